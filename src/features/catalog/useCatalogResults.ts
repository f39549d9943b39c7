import { useMemo } from 'react';
import type { FrameVariant } from '../../api/types';
import { useAccountSelector } from '../../store/hooks';
import { useGetCatalogPageQuery } from './catalogEndpoints';
import type { CatalogFrame } from './catalogFrame';
import { findMatchedVariant } from './matchedVariant';
import { useCatalogQuery } from './useCatalogQuery';

export interface CatalogResult {
  frame: CatalogFrame;
  /** The variant that the frame's card shows. */
  variant: FrameVariant;
}

const PRECEDING_COUNT = 20;
const RESULT_COUNT = 80;

/** The current results around the frame that was last opened from the grid, in grid order. */
export function useCatalogResults(): CatalogResult[] {
  const query = useCatalogQuery();
  const openedIndex = useAccountSelector(state => state.filter.openedIndex);
  const { data } = useGetCatalogPageQuery({
    query,
    offset: Math.max(0, openedIndex - PRECEDING_COUNT),
    limit: RESULT_COUNT,
  });
  return useMemo(
    () =>
      (data?.frames ?? []).map(frame => ({
        frame,
        variant: findMatchedVariant(frame, query.filter) ?? frame.variants[0],
      })),
    [data, query.filter],
  );
}
