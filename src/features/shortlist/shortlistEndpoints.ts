import { createQueryFn, localApi } from '../../store/localApi';
import type { ShortlistAddition, ShortlistItem, SnapshotAddition } from './shortlistItem';
import {
  addToShortlist,
  getShortlist,
  removeFavourites,
  removeShortlistItems,
  saveSnapshot,
} from './shortlistRepository';

const shortlistEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    getShortlist: build.query<ShortlistItem[], string>({
      queryFn: createQueryFn(({ database }, clientId) => getShortlist(database, clientId)),
      providesTags: ['Shortlist', 'Catalog'],
    }),
    addToShortlist: build.mutation<void, ShortlistAddition>({
      queryFn: createQueryFn(addToShortlist),
      invalidatesTags: ['Shortlist', 'Client'],
    }),
    saveSnapshot: build.mutation<void, SnapshotAddition>({
      queryFn: createQueryFn(saveSnapshot),
      invalidatesTags: ['Shortlist', 'Client'],
    }),
    removeShortlistItems: build.mutation<void, string[]>({
      queryFn: createQueryFn(removeShortlistItems),
      invalidatesTags: ['Shortlist'],
    }),
    removeFavourites: build.mutation<void, string[]>({
      queryFn: createQueryFn(removeFavourites),
      invalidatesTags: ['Shortlist'],
    }),
  }),
});

export const {
  useGetShortlistQuery,
  useAddToShortlistMutation,
  useSaveSnapshotMutation,
  useRemoveShortlistItemsMutation,
  useRemoveFavouritesMutation,
} = shortlistEndpoints;
