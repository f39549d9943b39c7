// Writes server/openapi.json and src/api/schema.ts. With --check, fails if either would change.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import execa from 'execa';
import { PROJECT_DIRECTORY } from '../paths';
import { checkServerPackages, runFlask } from '../server/flask';
import { getDevelopmentSettings } from '../server/settings';
import { runCommand, UsageError } from './runCommand';

/** Returns the content of each generated file by its path in the project. */
async function generateFiles(): Promise<Record<string, string>> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'panto-api-'));
  const documentPath = join(outputDirectory, 'openapi.json');
  const typesPath = join(outputDirectory, 'schema.ts');
  try {
    await runFlask(getDevelopmentSettings(), ['openapi', 'write', '--format=json', documentPath]);
    await execa('openapi-typescript', [documentPath, '--output', typesPath], { preferLocal: true });
    return {
      'server/openapi.json': await readFile(documentPath, 'utf8'),
      'src/api/schema.ts': await readFile(typesPath, 'utf8'),
    };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

runCommand(async () => {
  await checkServerPackages();
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const path = join(PROJECT_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) {
      await writeFile(path, content);
    } else if ((await readFile(path, 'utf8')) !== content) {
      throw new UsageError(`${relativePath} is stale. Run \`npm run generate:api\`.`);
    }
  }
});
