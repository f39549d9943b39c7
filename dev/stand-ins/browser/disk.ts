import { createStore, delMany, entries, setMany } from 'idb-keyval';
import { type DiskContent, VirtualDisk } from '../VirtualDisk';

/** Loads the disk from IndexedDB and writes each change back to it. */
export async function openBrowserDisk(): Promise<VirtualDisk> {
  const store = createStore('panto-preview', 'disk');
  return new VirtualDisk(
    {
      createUri: (_path, bytes) => URL.createObjectURL(new Blob([new Uint8Array(bytes)])),
      releaseUri: uri => URL.revokeObjectURL(uri),
      readUri: async uri => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      saveEntries: changes => setMany(changes, store),
      deleteEntries: paths => delMany(paths, store),
    },
    await entries<string, DiskContent>(store),
  );
}
