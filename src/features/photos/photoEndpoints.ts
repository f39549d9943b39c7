import { createQueryFn, localApi } from '../../store/localApi';
import type { ClientPhotos, FaceAnchors } from './clientPhoto';
import {
  deletePhotos,
  getClientPhotos,
  type NewPhoto,
  savePhotos,
  updateFaceAnchors,
} from './photoRepository';

const photoEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    getClientPhotos: build.query<ClientPhotos, string>({
      queryFn: createQueryFn(({ database }, clientId) => getClientPhotos(database, clientId)),
      providesTags: ['Client'],
    }),
    savePhotos: build.mutation<void, { clientId: string; photos: NewPhoto[] }>({
      queryFn: createQueryFn((account, { clientId, photos }) =>
        savePhotos(account, clientId, photos),
      ),
      invalidatesTags: ['Client', 'Placement'],
    }),
    updateFaceAnchors: build.mutation<void, { photoId: string; faceAnchors: FaceAnchors }>({
      queryFn: createQueryFn((account, { photoId, faceAnchors }) =>
        updateFaceAnchors(account, photoId, faceAnchors),
      ),
      invalidatesTags: ['Client', 'Placement'],
    }),
    deletePhotos: build.mutation<void, string>({
      queryFn: createQueryFn(deletePhotos),
      invalidatesTags: ['Client', 'Placement', 'Shortlist'],
    }),
  }),
});

export const {
  useDeletePhotosMutation,
  useGetClientPhotosQuery,
  useSavePhotosMutation,
  useUpdateFaceAnchorsMutation,
} = photoEndpoints;
