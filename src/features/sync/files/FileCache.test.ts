import { buildFrame, buildSupplier } from '../../../../dev/fake-server/catalogFixtures';
import {
  closeSyncFixtures,
  openSyncFixture,
  shortlistFrame,
  waitUntil,
} from '../../../../dev/testing/openSyncFixture';
import { saveSupplierChoices } from '../../suppliers/supplierRepository';
import { syncCatalog } from '../protocol/syncCatalog';
import { restrictToSession } from '../restrictToSession';
import { getCacheSize } from './cachedFileRepository';
import { FileCache } from './FileCache';
import { addOfflineSupplier } from './pinnedFrameRepository';

const HOUR_MS = 3_600_000;

/** The server has four files of 100 bytes. The first is the model of the one frame. */
async function openCache(maxBytes?: number) {
  const fixture = await openSyncFixture();
  const { account, server, services } = fixture;
  const urls = ['a', 'b', 'c', 'd'].map(text => server.catalog.addFile(text.repeat(100), 'glb'));
  const frame = buildFrame({ modelUrl: urls[0] });
  server.catalog.put({ suppliers: [buildSupplier()], frames: [frame] });
  await syncCatalog(account);
  server.requestLog.length = 0;

  const options = { isConnected: jest.fn(() => true), onStorageStateChanged: jest.fn(), maxBytes };
  const createCache = () => new FileCache(restrictToSession(account), options);
  const listFiles = () =>
    services.controls.disk.listFiles(account.directory).filter(path => !/\.(db|sqlite)/.test(path));
  const listCachedUrls = () =>
    urls.filter(url => listFiles().some(path => path.endsWith(url.replace('/files', ''))));
  const cache = createCache();
  return { ...fixture, urls, frame, options, cache, createCache, listFiles, listCachedUrls };
}

/** Views each file an hour after the one before. */
async function viewInOrder(cache: FileCache, urls: string[]) {
  for (const url of urls) {
    const viewTime = Date.now() + HOUR_MS;
    jest.spyOn(Date, 'now').mockReturnValue(viewTime);
    await cache.ensureFile(url);
    await new Promise(resolve => setImmediate(resolve));
  }
}

afterEach(async () => {
  jest.restoreAllMocks();
  await closeSyncFixtures();
});

describe('downloading', () => {
  test('stores the content that the URL names', async () => {
    const { cache, urls, services } = await openCache();

    const path = await cache.ensureFile(urls[0]);

    expect(Buffer.from(await services.files.readBytes(path)).toString()).toBe('a'.repeat(100));
  });

  test('is not needed again, after a restart and without a connection', async () => {
    const { cache, createCache, urls, options, server } = await openCache();
    const path = await cache.ensureFile(urls[0]);
    options.isConnected.mockReturnValue(false);

    expect(await createCache().ensureFile(urls[0])).toBe(path);
    expect(server.requestLog).toHaveLength(1);
  });

  test.each(['loginPage', 'truncatedBody', 'serverError', 'connectionReset'] as const)(
    'counts %s as offline and leaves no file',
    async fault => {
      const { cache, urls, server, listFiles } = await openCache();
      server.setFault(fault);

      await expect(cache.ensureFile(urls[0])).rejects.toMatchObject({ reason: 'offline' });

      expect(listFiles()).toEqual([]);
    },
  );

  test('counts a file that the server lacks as failed, not offline', async () => {
    const { cache, urls, server } = await openCache();
    server.catalog.removeFile(urls[0]);

    await expect(cache.ensureFile(urls[0])).rejects.toMatchObject({ reason: 'failed' });
  });

  test('ends the session on a 401', async () => {
    const { cache, urls, server, onUnauthorized } = await openCache();
    server.setFault('unauthorized');

    await expect(cache.ensureFile(urls[0])).rejects.toThrow();

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['an absolute URL', (url: string, serverUrl: string) => serverUrl + url],
    ['a parent directory', (url: string) => url.replace('/files/', '/files/../')],
    ['a query', (url: string) => `${url}?size=1`],
    ['another extension', (url: string) => url.replace('.glb', '.html')],
  ])('refuses %s without a request', async (_description, changeUrl) => {
    const { cache, urls, server } = await openCache();

    const attempt = cache.ensureFile(changeUrl(urls[0], server.url));

    await expect(attempt).rejects.toMatchObject({ reason: 'failed' });
    expect(server.requestLog).toEqual([]);
  });

  test('reports a full disk and leaves no broken file', async () => {
    const { cache, urls, services, options, listFiles } = await openCache();
    jest.spyOn(services.files, 'download').mockImplementation(async ({ path }) => {
      await services.controls.disk.writeEntry(path, new Uint8Array(10));
      throw new Error('ENOSPC: no space left on device');
    });

    await expect(cache.ensureFile(urls[0])).rejects.toMatchObject({ reason: 'storageFull' });

    expect(options.onStorageStateChanged).toHaveBeenLastCalledWith(true);
    expect(listFiles()).toEqual([]);
  });

  test('removes the partial files of a killed process', async () => {
    const { account, cache, urls, services, listFiles } = await openCache();
    const partialPath = `${account.directory}/partial-downloads/99`;
    await services.controls.disk.writeEntry(partialPath, new Uint8Array(10));

    const path = await cache.ensureFile(urls[0]);

    expect(listFiles()).toEqual([path]);
  });

  test('does not recreate the account directory after the session closes', async () => {
    const { account, cache, urls, server, services, close } = await openCache();
    const releaseReplies = server.holdReplies();
    const attempts = Promise.allSettled(urls.map(url => cache.ensureFile(url)));
    await waitUntil(() => server.requestLog.length === urls.length);

    await close();
    await services.files.remove(account.directory);
    releaseReplies();
    await attempts;

    expect(await services.files.exists(account.directory)).toBe(false);
  });
});

describe('eviction', () => {
  test('removes the least recently viewed files once the limit is passed', async () => {
    const { account, cache, urls, listCachedUrls } = await openCache(300);
    const [first, second, third, fourth] = urls;

    await viewInOrder(cache, [first, second, third, first, fourth]);
    await waitUntil(async () => (await getCacheSize(account.database)).totalBytes <= 240);

    expect(listCachedUrls()).toEqual([first, fourth]);
  });

  test('counts the files of earlier sessions against the limit', async () => {
    const { account, cache, createCache, urls, listCachedUrls } = await openCache(300);
    await viewInOrder(cache, urls.slice(0, 3));

    await viewInOrder(createCache(), [urls[3]]);
    await waitUntil(async () => (await getCacheSize(account.database)).totalBytes <= 240);

    expect(listCachedUrls()).toEqual([urls[2], urls[3]]);
  });

  test('keeps the files of a shortlisted frame, even of a disabled supplier', async () => {
    const { account, cache, urls, frame, listCachedUrls } = await openCache();
    await viewInOrder(cache, urls);
    await shortlistFrame(account, frame);
    await saveSupplierChoices(account.database, { [frame.supplierId]: false });

    await cache.evictFiles(0);

    expect(listCachedUrls()).toEqual([urls[0]]);
  });

  test('keeps the thumbnail of a shortlisted frame that has left the catalog', async () => {
    const { account, cache, urls, listCachedUrls } = await openCache();
    const removedFrame = buildFrame({ id: 'removed', variants: [{ thumbnailUrl: urls[1] }] });
    await viewInOrder(cache, urls);
    await shortlistFrame(account, removedFrame);

    await cache.evictFiles(0);

    expect(listCachedUrls()).toEqual([urls[1]]);
  });

  test('keeps the files of an offline supplier', async () => {
    const { account, cache, urls, frame, listCachedUrls } = await openCache();
    await viewInOrder(cache, urls);
    await addOfflineSupplier(account.database, frame.supplierId);

    await cache.evictFiles(0);

    expect(listCachedUrls()).toEqual([urls[0]]);
  });

  test('makes an evicted file download again', async () => {
    const { cache, urls, server } = await openCache();
    await cache.ensureFile(urls[1]);
    await cache.evictFiles(0);
    const peekedPath = cache.peekFile(urls[1]);

    await cache.ensureFile(urls[1]);

    expect(peekedPath).toBeNull();
    expect(server.requestLog).toEqual([urls[1], urls[1]]);
  });
});
