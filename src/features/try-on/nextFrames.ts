import type { CatalogResult } from '../catalog/useCatalogResults';
import type { Mode } from '../client-mode/modeSlice';
import type { ShortlistItem } from '../shortlist/shortlistItem';

export interface NextFrame {
  frameId: string;
  variantId: string;
  modelName: string;
  thumbnailUrl: string | null;
  isShortlisted: boolean;
}

interface NextFrameSources {
  shortlist: ShortlistItem[];
  results: CatalogResult[];
  suggestions: CatalogResult[];
  mode: Mode;
  /** The frame that Try-On was opened with. */
  openedFrameId: string;
}

/**
 * Lists each frame once: the shortlist (a client sees only favourites), then the catalog results
 * starting at the opened frame, then the suggestions. Results without a model are left out.
 */
export function listNextFrames({
  shortlist,
  results,
  suggestions,
  mode,
  openedFrameId,
}: NextFrameSources): NextFrame[] {
  const shortlisted = shortlist
    .filter(item => item.unavailableReason === null && (mode === 'retailer' || item.favourite))
    .map(({ frameId, variantId, modelName, thumbnailUrl }) => ({
      frameId,
      variantId,
      modelName,
      thumbnailUrl,
      isShortlisted: true,
    }));
  const startIndex = Math.max(
    0,
    results.findIndex(({ frame }) => frame.id === openedFrameId),
  );
  const browsed = [...results.slice(startIndex), ...results.slice(0, startIndex), ...suggestions]
    .filter(({ frame }) => frame.modelUrl !== null)
    .map(({ frame, variant }) => ({
      frameId: frame.id,
      variantId: variant.id,
      modelName: frame.modelName,
      thumbnailUrl: variant.thumbnailUrl,
      isShortlisted: false,
    }));
  return [...shortlisted, ...browsed].filter(
    ({ frameId }, index, all) => all.findIndex(other => other.frameId === frameId) === index,
  );
}
