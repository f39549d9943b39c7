const FILE_SCHEME = 'file://';

export function convertPathToUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs and react-native-nitro-image take paths and do not decode a URI's escapes. */
export function convertUriToPath(fileUri: string): string {
  if (!fileUri.startsWith(FILE_SCHEME)) {
    throw new Error(`fileUri must start with ${FILE_SCHEME}`);
  }
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
