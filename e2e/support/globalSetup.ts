import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../../dev/preview/viteConfig';
import { checkServerPackages, manageDatabase, prepareDemoDatabase } from '../../dev/server/flask';
import {
  getPreviewDirectory,
  getRunDatabaseName,
  getRunDirectory,
  getServerSettings,
  getTemplateName,
} from './runSettings';

async function tearDownRun(): Promise<void> {
  await rm(getRunDirectory(), { recursive: true, force: true });
  await manageDatabase(getServerSettings(getRunDatabaseName('template')), ['drop']);
}

/** Builds the preview, and the demo database that each worker copies. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  await checkServerPackages();
  process.env.E2E_RUN_DIRECTORY = await mkdtemp(join(tmpdir(), 'panto_e2e_'));
  const buildOptions = { outDir: getPreviewDirectory(), emptyOutDir: true, minify: false };
  const results = await Promise.allSettled([
    process.env.E2E_TEMPLATE_DATABASE ||
      prepareDemoDatabase(getServerSettings(getTemplateName()), 'ignore'),
    build(mergeConfig(createViteConfig('production'), { build: buildOptions })),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await tearDownRun();
    throw failure.reason;
  }
  return tearDownRun;
}
