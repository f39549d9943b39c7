// Usage: tsx dev/fake-server/main.ts [PORT]
import { loadSampleCatalog } from './loadSampleCatalog';
import { FAULTS } from './replies';
import { startFakeServer } from './startFakeServer';
import { FIRST_ACCOUNT } from './testAccounts';

async function runFakeServer(port: number): Promise<void> {
  const { url, catalog } = await startFakeServer({ port });
  loadSampleCatalog(catalog);
  console.log(
    [
      `Fake server: ${url}`,
      `Login: ${FIRST_ACCOUNT.email} / ${FIRST_ACCOUNT.password}`,
      `Delay:  curl -X POST '${url}/control?delayMs=3000'`,
      `Fail:   curl -X POST '${url}/control?fault=NAME' (${FAULTS.join(', ')})`,
      `Normal: curl -X POST '${url}/control'`,
    ].join('\n'),
  );
}

runFakeServer(Number(process.argv[2] ?? 0)).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
