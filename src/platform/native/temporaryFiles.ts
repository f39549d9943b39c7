import RNFS from 'react-native-fs';
import { convertUriToPath } from './fileUris';
import { removePath } from './removePath';

export const ANDROID_PICKER_FILE_PATTERN = /^rn_image_picker_lib_temp_/;

/** The names of temporary images, or of the directories that hold them. */
const TEMPORARY_NAME_PATTERNS = [
  /^[0-9A-F-]{36}\.\w+$/, // the camera and the photo library on iOS
  /^VisionCamera_/, // the camera on Android
  ANDROID_PICKER_FILE_PATTERN,
  /^ImageManipulator$/, // encoded JPEGs
  /^GLView$/, // GL snapshots
  /^model-textures$/, // textures that graphics.ts extracts from models
];

export function removeTemporaryFile(uri: string): Promise<void> {
  return removePath(convertUriToPath(uri));
}

/** Removes the temporary files and directories for which `isMatch` returns true. */
export async function removeTemporaryEntries(isMatch: (name: string) => boolean): Promise<void> {
  // These are two directories on iOS and one on Android.
  for (const directory of new Set([RNFS.TemporaryDirectoryPath, RNFS.CachesDirectoryPath])) {
    const entries = await RNFS.readDir(directory);
    await Promise.all(
      entries.filter(({ name }) => isMatch(name)).map(({ path }) => removePath(path)),
    );
  }
}

export function clearTemporaryFiles(): Promise<void> {
  return removeTemporaryEntries(name =>
    TEMPORARY_NAME_PATTERNS.some(pattern => pattern.test(name)),
  );
}
