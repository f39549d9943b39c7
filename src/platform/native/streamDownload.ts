import type { DownloadRequest } from '../files';

/**
 * Passes the body of a 2xx response to `writeChunk` and returns the status. A redirect is returned
 * as its status and is not followed, so that `headers` reach no other host.
 *
 * The global `fetch` is Expo's, which streams. react-native-fs's own download always follows
 * redirects, and on iOS never settles when a resumable transfer fails.
 */
export async function streamDownload(
  { url, headers, timeoutMs, signal }: Omit<DownloadRequest, 'path'>,
  writeChunk: (chunk: Uint8Array) => void,
): Promise<number> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) {
    abortRequest();
  }

  try {
    const response = await fetch(url, {
      // The file is our cache; the system's HTTP cache would hold a second copy.
      headers: { ...headers, 'Cache-Control': 'no-cache, no-store' },
      credentials: 'omit',
      redirect: 'manual',
      signal: controller.signal,
    });
    const reader = response.ok ? response.body?.getReader() : undefined;
    while (reader) {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, timeoutMs);
      const { done, value } = await reader.read();
      if (done) {
        break;
      }
      writeChunk(value);
    }
    return response.status;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
    // Closes the connection if the body was not read to its end.
    abortRequest();
  }
}
