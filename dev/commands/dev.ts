import { checkServerPackages, prepareDemoDatabase, startFlask } from '../server/flask';
import { DEMO_LOGIN, getDevelopmentSettings } from '../server/settings';
import { readAddresses } from './addresses';
import { runApp } from './runApp';
import { runCommand } from './runCommand';

runCommand(async () => {
  const addresses = await readAddresses();
  const settings = getDevelopmentSettings();
  await checkServerPackages();
  console.log('Preparing the development database');
  await prepareDemoDatabase(settings, 'inherit');
  const { serverHost: host, serverPort: port } = addresses;
  await runApp(startFlask(settings, { host, port, reload: true }), addresses, DEMO_LOGIN);
});
