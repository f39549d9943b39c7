import { File, FileMode } from 'expo-file-system';
import RNFS from 'react-native-fs';
import type { FileService } from '../files';
import { convertPathToUri, convertUriToPath } from './fileUris';
import { removePath } from './removePath';
import { streamDownload } from './streamDownload';
import { clearTemporaryFiles, removeTemporaryFile } from './temporaryFiles';

/** Under Documents on iOS. Under `files` on Android, where the manifest turns backup off. */
const DATA_DIRECTORY = `${RNFS.DocumentDirectoryPath}/panto`;

function getAbsolutePath(path: string): string {
  return `${DATA_DIRECTORY}/${path}`;
}

function getUri(path: string): string {
  return convertPathToUri(getAbsolutePath(path));
}

function exists(path: string): Promise<boolean> {
  return RNFS.exists(getAbsolutePath(path));
}

async function createDirectory(path: string): Promise<void> {
  // The flag covers the whole tree, but is set only on the directory that the call names.
  await RNFS.mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await RNFS.mkdir(getAbsolutePath(path));
}

/** Creates the parent directories and removes any file at `path`, which iOS would not replace. */
async function prepareTarget(path: string): Promise<void> {
  await createDirectory(path.split('/').slice(0, -1).join('/'));
  await removePath(getAbsolutePath(path));
}

export const fileService: FileService = {
  getUri,
  exists,
  createDirectory,
  removeTemporaryFile,
  clearTemporaryFiles,

  async listDirectory(path) {
    const entries = (await exists(path)) ? await RNFS.readDir(getAbsolutePath(path)) : [];
    return entries.map(({ name, size }) => ({ name, sizeBytes: size }));
  },

  getSizeBytes: async path => (await RNFS.stat(getAbsolutePath(path))).size,

  // react-native-fs reads only through base64.
  readBytes: path => new File(getUri(path)).arrayBuffer(),

  computeSha256: path => RNFS.hash(getAbsolutePath(path), 'sha256'),

  async copyFromUri(sourceUri, path) {
    await prepareTarget(path);
    await RNFS.copyFile(convertUriToPath(sourceUri), getAbsolutePath(path));
  },

  async move(sourcePath, targetPath) {
    await prepareTarget(targetPath);
    await RNFS.moveFile(getAbsolutePath(sourcePath), getAbsolutePath(targetPath));
  },

  remove: path => removePath(getAbsolutePath(path)),

  async download({ path, ...request }) {
    await prepareTarget(path);
    const file = new File(getUri(path));
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      return { statusCode: await streamDownload(request, chunk => handle.writeBytes(chunk)) };
    } finally {
      handle.close();
    }
  },
};
