import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { PortraitName } from '../portraits';
import { VirtualDisk } from '../VirtualDisk';

/** A disk in memory that can also read the `file:` URI of a real file. */
export function createNodeDisk(): VirtualDisk {
  return new VirtualDisk({
    createUri: path => `file:///virtual-disk/${path}`,
    releaseUri: () => undefined,
    readUri: uri => readFile(fileURLToPath(uri)),
    saveEntries: async () => undefined,
    deleteEntries: async () => undefined,
  });
}

export function getPortraitUri(name: PortraitName): string {
  return pathToFileURL(join(__dirname, '../../portraits', `${name}.jpg`)).href;
}
