import { useMemo } from 'react';
import { useCatalogQuery } from '../catalog/useCatalogQuery';
import { type CatalogResult, useCatalogResults, useResultPage } from '../catalog/useCatalogResults';
import type { Mode } from '../client-mode/modeSlice';
import { useGetShortlistQuery } from '../shortlist/shortlistEndpoints';
import { listNextFrames, type NextFrame } from './nextFrames';

const SUGGESTION_COUNT = 40;

/** A search often finds one frame, so the filter's results without the search are offered too. */
function useSuggestions(): CatalogResult[] {
  const query = useCatalogQuery();
  const request = { query: { ...query, searchText: '' }, offset: 0, limit: SUGGESTION_COUNT };
  return useResultPage(query.searchText ? request : null);
}

export function useNextFrames(clientId: string, openedFrameId: string, mode: Mode): NextFrame[] {
  const results = useCatalogResults();
  const suggestions = useSuggestions();
  const { data: shortlist } = useGetShortlistQuery(clientId);
  return useMemo(
    () => listNextFrames({ shortlist: shortlist ?? [], results, suggestions, mode, openedFrameId }),
    [shortlist, results, suggestions, mode, openedFrameId],
  );
}
