import { createQueryFn, localApi } from '../../store/localApi';
import type { CatalogCriteria } from './catalogFilter';
import type { CatalogFrame } from './catalogFrame';
import {
  type CatalogOverview,
  type CatalogPage,
  type CatalogPageRequest,
  countMatches,
  getCatalogOverview,
  getCatalogPage,
  getCurrencyExponent,
  getVisibleFrame,
  listCurrencies,
  setStockFlag,
} from './catalogRepository';
import { countOtherCurrencyFrames, getOptionCounts, type OptionCounts } from './optionCounts';

const catalogApi = localApi.injectEndpoints({
  endpoints: build => ({
    getCatalogPage: build.query<CatalogPage, CatalogPageRequest>({
      queryFn: createQueryFn(({ database }, request) => getCatalogPage(database, request)),
      providesTags: ['Catalog'],
      keepUnusedDataFor: 10,
    }),
    getMatchCount: build.query<number, CatalogCriteria>({
      queryFn: createQueryFn(({ database }, criteria) => countMatches(database, criteria)),
      providesTags: ['Catalog'],
    }),
    getOptionCounts: build.query<OptionCounts, CatalogCriteria>({
      queryFn: createQueryFn(({ database }, criteria) => getOptionCounts(database, criteria)),
      providesTags: ['Catalog'],
    }),
    getOtherCurrencyCount: build.query<number, CatalogCriteria>({
      queryFn: createQueryFn(({ database }, criteria) =>
        countOtherCurrencyFrames(database, criteria),
      ),
      providesTags: ['Catalog'],
    }),
    getCatalogOverview: build.query<CatalogOverview, void>({
      queryFn: createQueryFn(({ database }) => getCatalogOverview(database)),
      providesTags: ['Catalog'],
    }),
    getCatalogCurrencies: build.query<string[], void>({
      queryFn: createQueryFn(({ database }) => listCurrencies(database)),
      providesTags: ['Catalog'],
    }),
    getCurrencyExponent: build.query<number | null, string>({
      queryFn: createQueryFn(({ database }, currency) => getCurrencyExponent(database, currency)),
      providesTags: ['Catalog'],
    }),
    getFrame: build.query<CatalogFrame | null, string>({
      queryFn: createQueryFn(({ database }, frameId) => getVisibleFrame(database, frameId)),
      providesTags: ['Catalog'],
    }),
    setStockFlag: build.mutation<void, { frameId: string; isInStore: boolean }>({
      queryFn: createQueryFn(({ database }, { frameId, isInStore }) =>
        setStockFlag(database, frameId, isInStore),
      ),
      invalidatesTags: ['Catalog'],
    }),
  }),
});

export const {
  useGetCatalogCurrenciesQuery,
  useGetCatalogOverviewQuery,
  useGetCatalogPageQuery,
  useGetCurrencyExponentQuery,
  useGetFrameQuery,
  useGetMatchCountQuery,
  useGetOptionCountsQuery,
  useGetOtherCurrencyCountQuery,
  useSetStockFlagMutation,
} = catalogApi;
