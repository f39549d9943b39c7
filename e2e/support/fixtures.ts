import { test as base, expect } from '@playwright/test';
import { type Backend, type FlaskRunner, startBackend } from './startBackend';

/** Chromium's own line for a failed request, which the app is expected to handle. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

interface TestFixtures {
  /** Runs a `flask` command on the server. The database is restored after the test. */
  runFlask: FlaskRunner;
  /** Uncaught exceptions and console errors. Any that remain at the end fail the test. */
  pageErrors: string[];
}

/** Each test has a new browser profile, which is a tablet with nothing on it. */
export const test = base.extend<TestFixtures, { backend: Backend }>({
  backend: [
    async ({}, provide, { workerIndex }) => {
      const backend = await startBackend(workerIndex);
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, provide) => provide(backend.previewUrl),
  runFlask: async ({ backend }, provide) => {
    await provide(backend.runFlask);
    await backend.resetDatabase();
  },
  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors: string[] = [];
      context.on('weberror', event => pageErrors.push(event.error().stack ?? `${event.error()}`));
      context.on('console', message => {
        if (message.type() === 'error' && !FAILED_REQUEST_MESSAGE.test(message.text())) {
          pageErrors.push(message.text());
        }
      });
      await provide(pageErrors);
      expect(pageErrors, 'uncaught exceptions and console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
