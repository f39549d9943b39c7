import { createQueryFn, localApi } from '../../store/localApi';
import {
  listSuppliers,
  markSuppliersSeen,
  saveSupplierChoices,
  type SupplierChoices,
  type SupplierSummary,
} from './supplierRepository';

export const {
  useListSuppliersQuery,
  useSaveSupplierChoicesMutation,
  useMarkSuppliersSeenMutation,
} = localApi.injectEndpoints({
  endpoints: build => ({
    listSuppliers: build.query<SupplierSummary[], void>({
      queryFn: createQueryFn(({ database }) => listSuppliers(database)),
      providesTags: ['Catalog', 'Shortlist'],
      // The next visit must not open on the "New" marks of this one.
      keepUnusedDataFor: 0,
    }),
    saveSupplierChoices: build.mutation<void, SupplierChoices>({
      queryFn: createQueryFn(({ database }, choices) => saveSupplierChoices(database, choices)),
      invalidatesTags: ['Catalog'],
    }),
    markSuppliersSeen: build.mutation<void, string[]>({
      queryFn: createQueryFn(({ database }, ids) => markSuppliersSeen(database, ids)),
    }),
  }),
});
