export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  /** Longest wait for the connection, and between two chunks of the body. */
  timeoutMs: number;
  signal: AbortSignal;
}

/**
 * Every `path` is relative to the app's private data directory, which is excluded from backup and
 * whose absolute location changes on an iOS update. A `uri` is absolute and is never stored.
 * Methods that write a file create its parent directories.
 */
export interface FileService {
  getUri(path: string): string;
  /** Whether a file or a directory exists at `path`. */
  exists(path: string): Promise<boolean>;
  createDirectory(path: string): Promise<void>;
  /** Returns no entries for a missing directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  getSizeBytes(path: string): Promise<number>;
  readBytes(path: string): Promise<ArrayBuffer>;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Replaces any file at `targetPath`. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /**
   * Resolves for every HTTP status and follows no redirect. Rejects on a network error, a timeout
   * or an abort. After anything but a 2xx status, the caller removes what is left at `path`.
   */
  download(request: DownloadRequest): Promise<{ statusCode: number }>;
  /** Removes one output of the camera, the photo library, the encoder or a GL snapshot. */
  removeTemporaryFile(uri: string): Promise<void>;
  /** Removes all such outputs, including those that a killed process left. */
  clearTemporaryFiles(): Promise<void>;
}

const STORAGE_FULL_PATTERN =
  /ENOSPC|no space left|enough space|out of space|disk is full|SQLITE_FULL/i;

/** Whether a file or SQLite operation failed because the disk is full. */
export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && STORAGE_FULL_PATTERN.test(error.message);
}
