import { DownloadQueue, MAX_CONCURRENT_DOWNLOADS } from './DownloadQueue';

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Returns a queue whose every slot is taken until `finishAll` is called. */
function createBusyQueue() {
  const startedUrls: string[] = [];
  const signalsByUrl = new Map<string, AbortSignal>();
  let finishDownloads: () => void;
  const finished = new Promise<void>(resolve => {
    finishDownloads = resolve;
  });
  const queue = new DownloadQueue((url, signal) => {
    startedUrls.push(url);
    signalsByUrl.set(url, signal);
    return finished;
  });
  const runningController = new AbortController();
  for (let index = 0; index < MAX_CONCURRENT_DOWNLOADS; index++) {
    void queue.request(`running-${index}`, 'background', runningController.signal);
  }
  startedUrls.length = 0;

  function finishAll() {
    finishDownloads();
    return flushPromises();
  }
  return { queue, startedUrls, signalsByUrl, runningController, finishAll };
}

test('a download waits while every slot is taken', async () => {
  const { queue, startedUrls } = createBusyQueue();

  void queue.request('next', 'blocking');
  await flushPromises();

  expect(startedUrls).toEqual([]);
});

test('blocking files start before on-screen ones, and those before background ones', async () => {
  const { queue, startedUrls, finishAll } = createBusyQueue();
  void queue.request('offline-file', 'background');
  void queue.request('picture', 'onScreen');
  void queue.request('model', 'blocking');

  await finishAll();

  expect(startedUrls).toEqual(['model', 'picture', 'offline-file']);
});

test('a queued background file moves ahead, and downloads once, when it comes on screen', async () => {
  const { queue, startedUrls, finishAll } = createBusyQueue();
  void queue.request('first', 'background');
  void queue.request('second', 'background');

  void queue.request('second', 'onScreen');
  await finishAll();

  expect(startedUrls).toEqual(['second', 'first']);
});

test('a picture that scrolled away never starts', async () => {
  const { queue, startedUrls, finishAll } = createBusyQueue();
  const controller = new AbortController();
  queue.request('picture', 'onScreen', controller.signal).catch(() => undefined);

  controller.abort();
  await finishAll();

  expect(startedUrls).toEqual([]);
});

test('a picture that scrolled away and back downloads', async () => {
  const { queue, startedUrls, finishAll } = createBusyQueue();
  const controller = new AbortController();
  queue.request('picture', 'onScreen', controller.signal).catch(() => undefined);
  controller.abort();

  void queue.request('picture', 'onScreen');
  await finishAll();

  expect(startedUrls).toEqual(['picture']);
});

test('a running download is aborted only when its last requester withdraws', () => {
  const { queue, signalsByUrl, runningController } = createBusyQueue();
  void queue.request('running-0', 'onScreen');

  runningController.abort();

  expect(signalsByUrl.get('running-0')?.aborted).toBe(false);
  expect(signalsByUrl.get('running-1')?.aborted).toBe(true);
});
