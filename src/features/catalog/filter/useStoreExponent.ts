import { useStoreCurrency } from '../../settings/retailerEndpoints';
import { useGetCurrencyExponentQuery } from '../catalogEndpoints';

const DEFAULT_EXPONENT = 2;

/** The number of decimals that the catalog uses for the store's currency. */
export function useStoreExponent(): number {
  return useGetCurrencyExponentQuery(useStoreCurrency()).data ?? DEFAULT_EXPONENT;
}
