import { buildFrame, buildSupplier } from '../../../../dev/fake-server/catalogFixtures';
import { addTestClient } from '../../../../dev/testing/clientFixtures';
import {
  closeSyncFixtures,
  listVisibleFrameIds,
  listVisibleFrames,
  openSyncFixture,
  waitUntil,
} from '../../../../dev/testing/openSyncFixture';
import { REQUEST_TIMEOUT_MS } from '../../../api/httpClient';
import { getClientRow } from '../../clients/clientRepository';
import { syncCatalog } from './syncCatalog';

const suppliers = [buildSupplier()];
const frames = ['a', 'b', 'c', 'd', 'e'].map(id => buildFrame({ id }));

async function openPagedFixture() {
  const fixture = await openSyncFixture({ suppliers, frames });
  fixture.server.catalog.pageSize = 2;
  return fixture;
}

async function openSyncedFixture() {
  const fixture = await openPagedFixture();
  await syncCatalog(fixture.account);
  fixture.server.requestLog.length = 0;
  return fixture;
}

afterEach(closeSyncFixtures);

describe('a successful sync', () => {
  test('stores every page', async () => {
    const { account, server } = await openPagedFixture();

    await syncCatalog(account);

    expect(await listVisibleFrames(account)).toMatchObject(server.catalog.listFrames());
  });

  test('reports the progress of a full pull after each page', async () => {
    const { account } = await openPagedFixture();
    const onFramesChanged = jest.fn();

    await syncCatalog(account, { onFramesChanged });

    expect(onFramesChanged.mock.calls.flat()).toEqual([
      { storedFrameCount: 2, totalFrameCount: 5 },
      { storedFrameCount: 4, totalFrameCount: 5 },
      null,
    ]);
  });

  test('makes two requests and reports no change when nothing changed', async () => {
    const { account, server } = await openSyncedFixture();
    const onChange = jest.fn();

    await syncCatalog(account, { onSuppliersChanged: onChange, onFramesChanged: onChange });

    expect(server.requestLog).toHaveLength(2);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('applies an edit and a removal', async () => {
    const { account, server } = await openSyncedFixture();
    server.catalog.put({ frames: [buildFrame({ id: 'a', priceMinor: 100 })] });
    server.catalog.removeFrames(['b', 'c', 'd', 'e']);

    await syncCatalog(account);

    expect(await listVisibleFrames(account)).toMatchObject([{ id: 'a', priceMinor: 100 }]);
  });

  test('hides a frame until its supplier arrives', async () => {
    const { account, server } = await openSyncFixture({ frames: [frames[0]] });
    await syncCatalog(account);
    const idsWithoutSupplier = await listVisibleFrameIds(account);

    server.catalog.put({ suppliers });
    await syncCatalog(account);

    expect(idsWithoutSupplier).toEqual([]);
    expect(await listVisibleFrameIds(account)).toEqual(['a']);
  });

  test('fetches at most one page ahead of the one being stored', async () => {
    const { account, server } = await openPagedFixture();
    server.catalog.pageSize = 1;
    const requestCounts: number[] = [];
    const getSpy = jest.spyOn(account.http, 'get');

    await syncCatalog(account, {
      onFramesChanged: () => requestCounts.push(getSpy.mock.calls.length - 1),
    });

    expect(requestCounts).toEqual([2, 3, 4, 5, 5]);
  });
});

describe('a server reset', () => {
  test('removes the rows that the new server lacks', async () => {
    const { account, server } = await openSyncedFixture();
    server.catalog.reset({ suppliers, frames: [frames[1]] });

    await syncCatalog(account);

    expect(await listVisibleFrameIds(account)).toEqual(['b']);
  });

  test('keeps old frames readable until the last page', async () => {
    const { account, server } = await openSyncedFixture();
    server.catalog.reset({ suppliers, frames: frames.slice(1) });
    server.setFault('serverError', { pathPrefix: '/frames', skipCount: 1 });

    await expect(syncCatalog(account)).rejects.toMatchObject({ reason: 'offline' });

    expect(await listVisibleFrameIds(account)).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  test('is assumed when the server refuses the stored position', async () => {
    const { account, server } = await openSyncedFixture();
    server.catalog.reset({ suppliers, frames: [frames[1]] });
    jest.spyOn(server.catalog, 'readFramePage').mockImplementationOnce(() => {
      throw new Error('Invalid updatedSince');
    });

    await syncCatalog(account);

    expect(await listVisibleFrameIds(account)).toEqual(['b']);
  });
});

describe('a failed sync', () => {
  test.each(['serverError', 'truncatedBody', 'loginPage', 'connectionReset'] as const)(
    'counts %s as offline and leaves the cache intact',
    async fault => {
      const { account, server } = await openSyncedFixture();
      server.catalog.removeFrames(['a']);
      server.setFault(fault, { pathPrefix: '/frames' });

      await expect(syncCatalog(account)).rejects.toMatchObject({ reason: 'offline' });

      expect(await listVisibleFrameIds(account)).toHaveLength(5);
    },
  );

  test('ends a stalled body at the timeout', async () => {
    const { account, server } = await openSyncedFixture();
    server.setFault('stalledBody');
    const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
    const failure = syncCatalog(account).catch(error => error);
    await waitUntil(() => server.requestLog.length === 1);

    const timeoutCall = setTimeoutSpy.mock.calls.find(call => call[1] === REQUEST_TIMEOUT_MS);
    timeoutCall?.[0]();

    expect(await failure).toMatchObject({ reason: 'offline', cause: { code: 'ERR_CANCELED' } });
    setTimeoutSpy.mockRestore();
  });

  test.each([
    ['without variants', { ...buildFrame(), variants: [] }],
    ['with a text measurement', { ...buildFrame(), bridgeMm: '18' }],
    ['with a null variant', { ...buildFrame(), variants: [null] }],
  ])('stores nothing from a page that has a frame %s', async (_description, frame) => {
    const { account, server } = await openSyncFixture({ suppliers, frames: [frames[0]] });
    server.catalog.put({ frames: [frame as never] });

    await expect(syncCatalog(account)).rejects.toMatchObject({ reason: 'offline' });

    expect(await listVisibleFrameIds(account)).toEqual([]);
  });

  test('ends the session on a 401', async () => {
    const { account, server, onUnauthorized } = await openSyncedFixture();
    server.setFault('unauthorized');

    await expect(syncCatalog(account)).rejects.toThrow();

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('resumes behind the last stored page', async () => {
    const { account, server } = await openPagedFixture();
    server.setFault('serverError', { pathPrefix: '/frames', skipCount: 2 });
    await syncCatalog(account).catch(() => undefined);
    server.setFault(null);
    server.requestLog.length = 0;

    await syncCatalog(account);

    expect(server.requestLog.filter(path => path.startsWith('/frames'))).toHaveLength(1);
    expect(await listVisibleFrameIds(account)).toHaveLength(5);
  });

  test('keeps a client that was saved while a page was rolled back', async () => {
    const { account } = await openPagedFixture();
    await account.database.execute(
      `CREATE TRIGGER fail_page BEFORE UPDATE OF framesCursor ON sync_state
       BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    );
    const { runTransaction } = account.database;
    let clientSave: Promise<string> | undefined;
    jest
      .spyOn(account.database, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockImplementationOnce(work =>
        runTransaction(transaction => {
          clientSave = addTestClient(account);
          return work(transaction);
        }),
      );

    await expect(syncCatalog(account)).rejects.toThrow('disk is full');

    expect(await getClientRow(account.database, await clientSave!)).not.toBeNull();
    expect(await listVisibleFrameIds(account)).toEqual([]);
  });
});
