import type { Account } from '../../store/Account';
import { createQueryFn, localApi } from '../../store/localApi';
import { getClientPhotos } from '../photos/photoRepository';
import type { ClientRecord } from './client';
import {
  type ClientDraft,
  countClients,
  deleteClient,
  type DuplicateClient,
  findDuplicateClient,
  getClientRow,
  saveClient,
} from './clientRepository';
import {
  CLIENT_PAGE_SIZE,
  type ClientCursor,
  type ClientSummary,
  searchClients,
} from './clientSearch';

async function getClient({ database }: Account, clientId: string): Promise<ClientRecord | null> {
  const row = await getClientRow(database, clientId);
  return row && { ...row, photos: await getClientPhotos(database, clientId) };
}

function getNextCursor(page: ClientSummary[]): ClientCursor | undefined {
  const last = page[CLIENT_PAGE_SIZE - 1] as ClientSummary | undefined;
  return last && { lastVisitAt: last.lastVisitAt, referenceNumber: last.referenceNumber };
}

const clientEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    searchClients: build.infiniteQuery<ClientSummary[], string, ClientCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: getNextCursor },
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        searchClients(database, queryArg, pageParam),
      ),
      providesTags: ['Client', 'Shortlist'],
      keepUnusedDataFor: 0,
    }),
    getClient: build.query<ClientRecord | null, string>({
      queryFn: createQueryFn(getClient),
      providesTags: ['Client'],
    }),
    countClients: build.query<number, void>({
      queryFn: createQueryFn(({ database }) => countClients(database)),
      providesTags: ['Client'],
    }),
    findDuplicateClient: build.query<DuplicateClient | null, ClientDraft>({
      queryFn: createQueryFn(({ database }, draft) => findDuplicateClient(database, draft)),
      keepUnusedDataFor: 0,
    }),
    saveClient: build.mutation<string, ClientDraft>({
      queryFn: createQueryFn(saveClient),
      invalidatesTags: ['Client'],
    }),
    deleteClient: build.mutation<void, string>({
      queryFn: createQueryFn(deleteClient),
      invalidatesTags: ['Client', 'Shortlist'],
    }),
  }),
});

export const {
  useSearchClientsInfiniteQuery,
  useGetClientQuery,
  useCountClientsQuery,
  useLazyFindDuplicateClientQuery,
  useSaveClientMutation,
  useDeleteClientMutation,
} = clientEndpoints;
