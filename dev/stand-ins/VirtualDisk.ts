/** What differs between the browser and Node. */
export interface DiskHost {
  /** Returns a URI that `readUri` and the host's image loader can read. */
  createUri(path: string, bytes: Uint8Array): string;
  releaseUri(uri: string): void;
  /** Reads a URI that this disk did not issue. */
  readUri(uri: string): Promise<Uint8Array>;
  saveEntries(entries: [path: string, content: DiskContent][]): Promise<void>;
  deleteEntries(paths: string[]): Promise<void>;
}

/** A file's bytes, or null for a directory. */
export type DiskContent = Uint8Array | null;

function listAncestors(path: string): string[] {
  const segments = path.split('/');
  return segments.slice(1).map((_segment, index) => segments.slice(0, index + 1).join('/'));
}

/** An in-memory file system. Each change is handed to the host before its promise resolves. */
export class VirtualDisk {
  private readonly entries: Map<string, DiskContent>;
  private readonly urisByPath = new Map<string, string>();
  private readonly bytesByUri = new Map<string, Uint8Array>();
  private readonly temporaryUris = new Set<string>();
  private temporaryFileCount = 0;

  constructor(
    private readonly host: DiskHost,
    initialEntries: [path: string, content: DiskContent][] = [],
  ) {
    this.entries = new Map(initialEntries);
  }

  hasEntry(path: string): boolean {
    return this.entries.has(path);
  }

  /** Returns the paths of all files, or of those at any depth under `directory`. */
  listFiles(directory?: string): string[] {
    return this.listEntries(directory).filter(path => this.entries.get(path));
  }

  listEntries(directory?: string): string[] {
    const prefix = directory ? `${directory}/` : '';
    return [...this.entries.keys()].filter(path => path.startsWith(prefix));
  }

  getSizeBytes(path: string): number {
    return this.entries.get(path) === null ? 0 : this.readFile(path).byteLength;
  }

  readFile(path: string): Uint8Array {
    const bytes = this.entries.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return bytes;
  }

  /** Creates the missing parent directories too. */
  async writeEntry(path: string, content: DiskContent): Promise<void> {
    const changes: [string, DiskContent][] = listAncestors(path)
      .filter(ancestor => !this.entries.has(ancestor))
      .map(ancestor => [ancestor, null]);
    changes.push([path, content]);
    this.releasePathUri(path);
    changes.forEach(change => this.entries.set(...change));
    await this.host.saveEntries(changes);
  }

  async removeEntry(path: string): Promise<void> {
    const paths = this.entries.get(path) === null ? [path, ...this.listEntries(path)] : [path];
    for (const removedPath of paths) {
      this.releasePathUri(removedPath);
      this.entries.delete(removedPath);
    }
    await this.host.deleteEntries(paths);
  }

  /** A missing file gets a URI that holds no bytes, so that loading it fails as on a tablet. */
  getUri(path: string): string {
    const uri =
      this.urisByPath.get(path) ?? this.issueUri(path, this.entries.get(path) ?? new Uint8Array());
    this.urisByPath.set(path, uri);
    return uri;
  }

  async readUri(uri: string): Promise<Uint8Array> {
    return this.bytesByUri.get(uri) ?? this.host.readUri(uri);
  }

  /** Returns the URI of a file that does not survive a page reload. */
  createTemporaryFile(bytes: Uint8Array): string {
    const uri = this.issueUri(`temporary/${++this.temporaryFileCount}.jpg`, bytes);
    this.temporaryUris.add(uri);
    return uri;
  }

  listTemporaryUris(): string[] {
    return [...this.temporaryUris];
  }

  releaseUri(uri: string): void {
    this.temporaryUris.delete(uri);
    this.bytesByUri.delete(uri);
    this.host.releaseUri(uri);
  }

  private issueUri(path: string, bytes: Uint8Array): string {
    const uri = this.host.createUri(path, bytes);
    this.bytesByUri.set(uri, bytes);
    return uri;
  }

  private releasePathUri(path: string): void {
    const uri = this.urisByPath.get(path);
    if (uri) {
      this.urisByPath.delete(path);
      this.releaseUri(uri);
    }
  }
}
