import { buildFrame, buildSupplier } from '../../../dev/fake-server/catalogFixtures';
import {
  closeSyncFixtures,
  listVisibleFrameIds,
  openSyncFixture,
  waitUntil,
} from '../../../dev/testing/openSyncFixture';
import { localApi } from '../../store/localApi';
import { createSyncRunner } from './createSyncRunner';
import { restrictToSession } from './restrictToSession';
import { syncSlice } from './syncSlice';

async function openRunner(frameCount = 1) {
  const frames = Array.from({ length: frameCount }, (_, index) => buildFrame({ id: `f${index}` }));
  const fixture = await openSyncFixture({ suppliers: [buildSupplier()], frames });
  const dispatchSpy = jest.spyOn(fixture.store, 'dispatch');
  const refreshCatalog = Object.assign(jest.fn(), { flush: jest.fn() });
  return {
    ...fixture,
    refreshCatalog,
    requestSync: createSyncRunner(
      restrictToSession(fixture.account),
      fixture.store,
      refreshCatalog,
    ),
    countInvalidations: () =>
      dispatchSpy.mock.calls.filter(([action]) => localApi.util.invalidateTags.match(action))
        .length + refreshCatalog.mock.calls.length,
  };
}

afterEach(async () => {
  jest.restoreAllMocks();
  await closeSyncFixtures();
});

test('a request during a running sync fetches what changed meanwhile', async () => {
  const { account, server, requestSync } = await openRunner();
  const releaseReplies = server.holdReplies({ pathPrefix: '/frames' });
  void requestSync();
  await waitUntil(() => server.requestLog.length === 2);
  server.catalog.put({ frames: [buildFrame({ id: 'late' })] });

  const secondSync = requestSync();
  releaseReplies();
  await secondSync;

  expect(await listVisibleFrameIds(account)).toEqual(['f0', 'late']);
});

test('many requests during a running sync share one further sync', async () => {
  const { server, requestSync } = await openRunner();
  const releaseReplies = server.holdReplies();
  void requestSync();
  await waitUntil(() => server.requestLog.length === 1);

  const syncs = [requestSync(), requestSync(), requestSync()];
  releaseReplies();
  await Promise.all(syncs);

  expect(server.requestLog).toHaveLength(4);
});

test('a sync with no changes invalidates nothing', async () => {
  const { requestSync, countInvalidations } = await openRunner();
  await requestSync();
  const earlierCount = countInvalidations();

  await requestSync();

  expect(countInvalidations()).toBe(earlierCount);
});

test('a failed sync refreshes screens at once with the pages that it stored', async () => {
  const { server, requestSync, refreshCatalog } = await openRunner(3);
  server.catalog.pageSize = 1;
  server.setFault('serverError', { pathPrefix: '/frames', skipCount: 2 });

  await requestSync();

  expect(refreshCatalog).toHaveBeenCalledTimes(2);
  expect(refreshCatalog.flush).toHaveBeenCalledTimes(1);
});

test('a failed sync keeps the time of the last successful one', async () => {
  const { server, store, requestSync } = await openRunner();
  await requestSync();
  const { lastSyncAt } = store.getState().sync;
  server.setFault('serverError');

  await requestSync();

  expect(lastSyncAt).not.toBeNull();
  expect(store.getState().sync).toMatchObject({ isSyncing: false, failure: 'offline', lastSyncAt });
});

test('a full disk is reported as such, not as offline', async () => {
  const { account, requestSync } = await openRunner();
  jest
    .spyOn(account.database, 'runTransaction')
    .mockRejectedValue(new Error('database or disk is full'));

  expect(await requestSync()).toBe('storageFull');
});

test('no request is made without a connection', async () => {
  const { server, store, requestSync } = await openRunner();
  store.dispatch(syncSlice.actions.connectionChanged(false));

  expect(await requestSync()).toBe('offline');
  expect(server.requestLog).toEqual([]);
});

test('closing the session ends the sync without another write', async () => {
  const { account, server, close, requestSync } = await openRunner();
  server.holdReplies({ pathPrefix: '/frames' });
  const sync = requestSync();
  await waitUntil(() => server.requestLog.length === 2);
  const transactionSpy = jest.spyOn(account.database, 'runTransaction');

  await close();
  await sync;

  expect(transactionSpy).not.toHaveBeenCalled();
});
