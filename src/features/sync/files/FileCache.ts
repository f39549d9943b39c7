import type { Account } from '../../../store/Account';
import { createSerialRunner } from '../createSerialRunner';
import { getFailureReason, TransferError } from '../TransferError';
import {
  deleteCachedFile,
  getCacheSize,
  insertCachedFile,
  planEviction,
  recordViews,
} from './cachedFileRepository';
import { type DownloadPriority, DownloadQueue } from './DownloadQueue';
import { downloadVerifiedFile } from './downloadVerifiedFile';
import { parseFileUrl } from './fileUrl';

/** Files of shortlisted frames and offline downloads do not count against it. */
const MAX_CACHE_BYTES = 500_000_000;
/** An eviction frees this share of the limit, so that the next download does not start another. */
const EVICTION_SHARE = 0.2;
/** Scrolling past a picture again within this time writes nothing. */
const VIEW_TIME_RESOLUTION_MS = 10 * 60 * 1000;

export interface FileCacheOptions {
  isConnected(): boolean;
  /** Called after each download that was stored or that found the disk full. */
  onStorageStateChanged(isStorageFull: boolean): void;
  maxBytes?: number;
}

/**
 * The catalog's pictures, textures and models on disk. A file in the cache directory is always
 * verified and has a `cached_files` row: the row is written before it and deleted after it.
 */
export class FileCache {
  private readonly account: Account;
  private readonly options: FileCacheOptions;
  private readonly queue = new DownloadQueue((url, signal) => this.storeFile(url, signal));
  /** The cached files viewed in this session. */
  private readonly viewTimesByUrl = new Map<string, number>();
  private readonly unsavedViewUrls = new Set<string>();
  private readonly saveViews = createSerialRunner(() => this.writeViews());
  private lastEviction: Promise<void> = Promise.resolve();
  private preparation: Promise<void> | null = null;
  /** An upper bound on the size of the files that may be evicted. */
  private unpinnedBytes = 0;
  private downloadCount = 0;

  constructor(account: Account, options: FileCacheOptions) {
    this.account = account;
    this.options = options;
    account.closeSignal.addEventListener('abort', () => this.queue.abortAll());
  }

  /** Returns the path of a file viewed earlier in this session, without reading the disk. */
  peekFile(url: string): string | null {
    return this.viewTimesByUrl.has(url) ? this.getPath(url) : null;
  }

  /** Makes a cached file available to `peekFile`. Never downloads. */
  async findFile(url: string): Promise<void> {
    if (await this.account.services.files.exists(this.getPath(url))) {
      this.recordView(url);
    }
  }

  /** Returns the path of the file, downloading it if needed. Rejects with a `TransferError`. */
  async ensureFile(
    url: string,
    priority: DownloadPriority = 'blocking',
    signal?: AbortSignal,
  ): Promise<string> {
    try {
      if (priority === 'background') {
        // A running eviction may have selected this file before its frame was pinned.
        await this.lastEviction;
      }
      const path = this.getPath(url);
      if (!(await this.account.services.files.exists(path))) {
        await this.queue.request(url, priority, signal);
      }
      if (priority !== 'background') {
        this.recordView(url);
      }
      if (this.unpinnedBytes > this.getMaxBytes()) {
        this.startEviction();
      }
      return path;
    } catch (error) {
      throw new TransferError(getFailureReason(error), `${url} is unavailable`, { cause: error });
    }
  }

  /** Marks a cached file as recently used. */
  recordView(url: string): void {
    const now = Date.now();
    if (now - (this.viewTimesByUrl.get(url) ?? 0) >= VIEW_TIME_RESOLUTION_MS) {
      this.viewTimesByUrl.set(url, now);
      this.unsavedViewUrls.add(url);
      // A lost view time only makes the file an earlier candidate for eviction.
      this.saveViews().catch(() => undefined);
    }
  }

  /** Trims the cache to below its limit in the background. A failure only postpones that. */
  startEviction(): void {
    this.evictFiles(this.getMaxBytes() * (1 - EVICTION_SHARE)).catch(() => undefined);
  }

  /** Removes unpinned files, least recently viewed first, until `targetBytes` of them are left. */
  evictFiles(targetBytes: number): Promise<void> {
    this.unpinnedBytes = 0;
    const eviction = this.lastEviction.then(() => this.runEviction(targetBytes));
    this.lastEviction = eviction.catch(() => undefined);
    return eviction;
  }

  private getMaxBytes(): number {
    return this.options.maxBytes ?? MAX_CACHE_BYTES;
  }

  private getPath(url: string): string {
    return `${this.account.directory}/catalog-files/${parseFileUrl(url).fileName}`;
  }

  private getPartialDirectory(): string {
    return `${this.account.directory}/partial-downloads`;
  }

  private async writeViews(): Promise<void> {
    const urls = [...this.unsavedViewUrls];
    this.unsavedViewUrls.clear();
    await recordViews(this.account.database, urls, Date.now());
  }

  private async runEviction(targetBytes: number): Promise<void> {
    const { database, services } = this.account;
    await this.saveViews();
    const startTime = Date.now();
    const { evictedUrls, remainingBytes } = await planEviction(database, targetBytes);
    this.unpinnedBytes += remainingBytes;
    for (const url of evictedUrls) {
      const isInUse = (this.viewTimesByUrl.get(url) ?? 0) > startTime;
      if (!isInUse) {
        this.viewTimesByUrl.delete(url);
        await services.files.remove(this.getPath(url));
        await deleteCachedFile(database, url);
      }
    }
  }

  /** Runs before the session's first download. A killed process leaves partial files behind. */
  private async prepareDownloads(): Promise<void> {
    try {
      await this.account.services.files.remove(this.getPartialDirectory());
      this.unpinnedBytes = (await getCacheSize(this.account.database)).unpinnedBytes;
    } catch (error) {
      this.preparation = null;
      throw error;
    }
  }

  private async storeFile(url: string, signal: AbortSignal): Promise<void> {
    if (!this.options.isConnected()) {
      throw new TransferError('offline', 'The device has no network connection');
    }
    this.preparation ??= this.prepareDownloads();
    await this.preparation;

    const { database, services } = this.account;
    const partialPath = `${this.getPartialDirectory()}/${++this.downloadCount}`;
    try {
      await downloadVerifiedFile(this.account, url, partialPath, signal);
      const sizeBytes = await services.files.getSizeBytes(partialPath);
      await insertCachedFile(database, url, sizeBytes);
      this.unpinnedBytes += sizeBytes;
      await services.files.move(partialPath, this.getPath(url));
      this.options.onStorageStateChanged(false);
    } catch (error) {
      if (getFailureReason(error) === 'storageFull') {
        this.options.onStorageStateChanged(true);
      }
      await services.files.remove(partialPath);
      throw error;
    }
  }
}
