import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, concatBytes } from '@noble/hashes/utils';
import type { DownloadRequest, FileService } from '../../src/platform/files';
import type { VirtualDisk } from './VirtualDisk';

async function fetchBytes({
  url,
  headers,
  timeoutMs,
  signal,
}: DownloadRequest): Promise<{ statusCode: number; bytes: Uint8Array }> {
  const timeoutController = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => timeoutController.abort(new Error(`No data for ${timeoutMs} ms`)), timeoutMs);
  let timer = startTimer();
  try {
    const response = await fetch(url, {
      headers,
      redirect: 'manual',
      signal: AbortSignal.any([signal, timeoutController.signal]),
    });
    const reader = response.body?.getReader();
    const chunks: Uint8Array[] = [];
    for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
      chunks.push(chunk.value);
      clearTimeout(timer);
      timer = startTimer();
    }
    return { statusCode: response.status, bytes: concatBytes(...chunks) };
  } finally {
    clearTimeout(timer);
  }
}

export function createFileService(disk: VirtualDisk): FileService {
  return {
    getUri: path => disk.getUri(path),
    exists: async path => disk.hasEntry(path),
    createDirectory: path => disk.writeEntry(path, null),
    listDirectory: async directory =>
      disk
        .listEntries(directory)
        .map(path => ({
          name: directory ? path.slice(directory.length + 1) : path,
          sizeBytes: disk.getSizeBytes(path),
        }))
        .filter(entry => !entry.name.includes('/')),
    getSizeBytes: async path => disk.getSizeBytes(path),
    readBytes: async path => new Uint8Array(disk.readFile(path)).buffer,
    computeSha256: async path => bytesToHex(sha256(disk.readFile(path))),
    copyFromUri: async (sourceUri, path) => disk.writeEntry(path, await disk.readUri(sourceUri)),
    async move(sourcePath, targetPath) {
      await disk.writeEntry(targetPath, disk.readFile(sourcePath));
      await disk.removeEntry(sourcePath);
    },
    remove: path => disk.removeEntry(path),
    async download(request) {
      const { statusCode, bytes } = await fetchBytes(request);
      // As on a tablet, the body of an error response can reach the file.
      await disk.writeEntry(request.path, bytes);
      return { statusCode };
    },
    removeTemporaryFile: async uri => disk.releaseUri(uri),
    clearTemporaryFiles: async () => disk.listTemporaryUris().forEach(uri => disk.releaseUri(uri)),
  };
}
