import { createQueryFn, localApi } from '../../store/localApi';
import { getPlacements, savePlacement, type StoredPlacement } from './placementRepository';

const placementEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    getPlacements: build.query<StoredPlacement[], string>({
      queryFn: createQueryFn(({ database }, clientId) => getPlacements(database, clientId)),
      providesTags: ['Placement'],
    }),
    savePlacement: build.mutation<void, StoredPlacement>({
      queryFn: createQueryFn(({ database }, placement) => savePlacement(database, placement)),
      invalidatesTags: ['Placement'],
    }),
  }),
});

export const { useGetPlacementsQuery, useSavePlacementMutation } = placementEndpoints;
