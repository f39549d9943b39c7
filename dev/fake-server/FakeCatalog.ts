import { createHash } from 'node:crypto';
import type { Frame, FramePage, Supplier, SupplierPage } from '../../src/api/types';

export interface CatalogContent {
  suppliers?: Supplier[];
  frames?: Frame[];
}

export type FileExtension = 'jpg' | 'png' | 'glb';

interface FrameRow {
  frame: Frame;
  isRemoved: boolean;
}

const INITIAL_REVISION = formatRevision(0);
const CURSOR_SEPARATOR = '|';

/** Revisions differ only in their microseconds, which a `Date` would drop. */
function formatRevision(revisionNumber: number): string {
  return `2026-01-01T00:00:00.${String(revisionNumber).padStart(6, '0')}Z`;
}

function getSortKey({ frame }: FrameRow): string {
  return `${frame.updatedAt} ${frame.id}`;
}

/** The server's side of the sync protocol, in memory. Each edit commits one revision. */
export class FakeCatalog {
  pageSize = 1000;
  private revisionCount = 0;
  private revisions = [INITIAL_REVISION];
  private readonly suppliers = new Map<string, Supplier>();
  private readonly frameRows = new Map<string, FrameRow>();
  private sortedRows: FrameRow[] = [];
  private readonly files = new Map<string, Buffer>();

  /** Adds or replaces suppliers and frames. `frameCount` and `updatedAt` are computed. */
  put({ suppliers = [], frames = [] }: CatalogContent): void {
    this.commitRevision(updatedAt => {
      suppliers.forEach(supplier => this.suppliers.set(supplier.id, { ...supplier, updatedAt }));
      frames.forEach(frame =>
        this.frameRows.set(frame.id, { frame: { ...frame, updatedAt }, isRemoved: false }),
      );
    });
  }

  removeFrames(frameIds: string[]): void {
    this.commitRevision(updatedAt => {
      for (const frameId of frameIds) {
        const row = this.frameRows.get(frameId);
        if (row) {
          this.frameRows.set(frameId, { frame: { ...row.frame, updatedAt }, isRemoved: true });
        }
      }
    });
  }

  /** Replaces the database, so that every earlier revision is unknown. Files stay. */
  reset(content: CatalogContent = {}): void {
    this.revisions = [INITIAL_REVISION];
    this.suppliers.clear();
    this.frameRows.clear();
    this.put(content);
  }

  /** Stores a file and returns its server-relative URL. */
  addFile(content: Uint8Array | string, extension: FileExtension): string {
    const url = `/files/${createHash('sha256').update(content).digest('hex')}.${extension}`;
    this.files.set(url, Buffer.from(content));
    return url;
  }

  removeFile(url: string): void {
    this.files.delete(url);
  }

  getFile(url: string): Buffer | undefined {
    return this.files.get(url);
  }

  listSuppliers(): Supplier[] {
    return [...this.suppliers.values()];
  }

  listFrames(): Frame[] {
    return this.sortedRows.filter(row => !row.isRemoved).map(row => row.frame);
  }

  readSupplierPage(updatedSince = INITIAL_REVISION): SupplierPage {
    const resetRequired = !this.revisions.includes(updatedSince);
    return {
      suppliers: this.listSuppliers().filter(
        supplier => resetRequired || supplier.updatedAt > updatedSince,
      ),
      nextUpdatedSince: this.getNewestRevision(),
      resetRequired,
    };
  }

  readFramePage(updatedSince = INITIAL_REVISION, cursor?: string): FramePage {
    const [revision, lastSortKey] = cursor?.split(CURSOR_SEPARATOR) ?? [updatedSince];
    const resetRequired = !this.revisions.includes(revision);
    const remainingRows = this.sortedRows.filter(
      row =>
        resetRequired || (cursor ? getSortKey(row) > lastSortKey : row.frame.updatedAt > revision),
    );
    const rows = remainingRows.slice(0, this.pageSize);
    const isLastPage = rows.length === remainingRows.length;
    return {
      frames: rows.filter(row => !row.isRemoved).map(row => row.frame),
      removedIds: rows.filter(row => row.isRemoved).map(row => row.frame.id),
      nextCursor: isLastPage
        ? null
        : [this.getNewestRevision(), getSortKey(rows[rows.length - 1])].join(CURSOR_SEPARATOR),
      nextUpdatedSince: isLastPage ? this.getNewestRevision() : null,
      resetRequired,
    };
  }

  private getNewestRevision(): string {
    return this.revisions[this.revisions.length - 1];
  }

  private commitRevision(write: (updatedAt: string) => void): void {
    const updatedAt = formatRevision(++this.revisionCount);
    this.revisions.push(updatedAt);
    write(updatedAt);
    this.sortedRows = [...this.frameRows.values()].sort((first, second) =>
      getSortKey(first) < getSortKey(second) ? -1 : 1,
    );

    const frameCounts = new Map<string, number>();
    for (const { supplierId } of this.listFrames()) {
      frameCounts.set(supplierId, (frameCounts.get(supplierId) ?? 0) + 1);
    }
    for (const supplier of this.listSuppliers()) {
      const frameCount = frameCounts.get(supplier.id) ?? 0;
      if (frameCount !== supplier.frameCount) {
        this.suppliers.set(supplier.id, { ...supplier, frameCount, updatedAt });
      }
    }
  }
}
