import { createQueryFn, localApi } from '../../store/localApi';
import { DEFAULT_CURRENCY } from './currencies';
import { getRetailer, type Retailer, saveStoreDetails } from './retailerRepository';
import type { StoreDetails } from './storeDetails';

export const retailerEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    getRetailer: build.query<Retailer | null, void>({
      queryFn: createQueryFn(({ database }) => getRetailer(database)),
      providesTags: ['Retailer'],
    }),
    saveStoreDetails: build.mutation<void, StoreDetails>({
      queryFn: createQueryFn(saveStoreDetails),
      invalidatesTags: ['Retailer'],
    }),
  }),
});

export const { useGetRetailerQuery, useSaveStoreDetailsMutation } = retailerEndpoints;

export function useStoreCurrency(): string {
  return useGetRetailerQuery().data?.currency ?? DEFAULT_CURRENCY;
}
