import RNFS from 'react-native-fs';

/** Removes a file or a directory tree. A missing `absolutePath` is not an error. */
export async function removePath(absolutePath: string): Promise<void> {
  try {
    await RNFS.unlink(absolutePath);
  } catch (error) {
    // On Android the error for a missing file has no code.
    if (await RNFS.exists(absolutePath)) {
      throw error;
    }
  }
}
