import { FIRST_ACCOUNT } from '../fake-server/testAccounts';
import { PROJECT_DIRECTORY } from '../paths';
import { LOOPBACK_HOST, readAddresses } from './addresses';
import { runApp } from './runApp';
import { runCommand } from './runCommand';
import { startService } from './service';

runCommand(async () => {
  const addresses = { ...(await readAddresses()), serverHost: LOOPBACK_HOST };
  const server = startService({
    name: 'The fake server',
    executable: process.execPath,
    commandArguments: ['--require=tsx/cjs', 'dev/fake-server/main.ts', `${addresses.serverPort}`],
    directory: PROJECT_DIRECTORY,
    healthUrl: `http://${LOOPBACK_HOST}:${addresses.serverPort}/health`,
  });
  // It prints the commands that switch its faults.
  server.subscribeToOutput(console.log);
  await runApp(server, addresses, FIRST_ACCOUNT);
});
