import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useAccountSelector } from '../../store/hooks';
import { useActiveClient } from '../clients/useActiveClient';
import { useStoreCurrency } from '../settings/retailerEndpoints';
import type { CatalogQuery, SortOrder } from './catalogFilter';

const SEARCH_DELAY_MS = 150;

function resolveSort(order: SortOrder, pdMm: number | null): CatalogQuery['sort'] {
  if (order !== 'bestFit') {
    return { order };
  }
  return pdMm === null ? { order: 'name' } : { order, pdMm };
}

/** The applied filter, search and sort. "Best fit" falls back to the name without a PD. */
export function useCatalogQuery(): CatalogQuery {
  const filter = useAccountSelector(state => state.filter.applied);
  const typedText = useAccountSelector(state => state.filter.searchText);
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DELAY_MS);
  const sortOrder = useAccountSelector(state => state.filter.sortOrder);
  const storeCurrency = useStoreCurrency();
  const pdMm = useActiveClient()?.pdMm ?? null;
  return useMemo(
    () => ({ filter, searchText, storeCurrency, sort: resolveSort(sortOrder, pdMm) }),
    [filter, searchText, storeCurrency, sortOrder, pdMm],
  );
}
