import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { FrameVariant } from '../../api/types';
import { useAccountSelector } from '../../store/hooks';
import { useGetCatalogPageQuery } from './catalogEndpoints';
import type { CatalogFrame } from './catalogFrame';
import type { CatalogPageRequest } from './catalogRepository';
import { findMatchedVariant } from './matchedVariant';
import { useCatalogQuery } from './useCatalogQuery';

export interface CatalogResult {
  frame: CatalogFrame;
  /** The variant that the frame's card shows. */
  variant: FrameVariant;
}

const PRECEDING_COUNT = 20;
const RESULT_COUNT = 80;

/** The frames of one page, each with its matching variant. A null `request` asks for none. */
export function useResultPage(request: CatalogPageRequest | null): CatalogResult[] {
  const { data: page } = useGetCatalogPageQuery(request ?? skipToken);
  return useMemo(
    () =>
      page?.frames.map(frame => ({
        frame,
        variant: findMatchedVariant(frame, page.query.filter) ?? frame.variants[0],
      })) ?? [],
    [page],
  );
}

/** The current results around the frame that was last opened from the grid, in grid order. */
export function useCatalogResults(): CatalogResult[] {
  const query = useCatalogQuery();
  const openedIndex = useAccountSelector(state => state.filter.openedIndex);
  const offset = Math.max(0, openedIndex - PRECEDING_COUNT);
  return useResultPage({ query, offset, limit: RESULT_COUNT });
}
