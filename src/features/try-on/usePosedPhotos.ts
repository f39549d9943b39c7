import { useCallback, useMemo } from 'react';
import { LinearFilter, type Texture } from 'three';
import { useDeviceServices } from '../../platform/DeviceServices';
import type { ClientRecord } from '../clients/client';
import type { ClientPhoto, PhotoAngle } from '../photos/clientPhoto';
import { estimateFacePose, type FacePose } from './pose/facePose';
import type { PosedPhoto } from './scene/TryOnRenderer';
import { type AsyncValue, useAsyncValue } from './useAsyncValue';

export interface PosedPhotoState {
  pose: FacePose | null;
  /** Null until the photo's texture has loaded. */
  posedPhoto: PosedPhoto | null;
  isUnreadable: boolean;
}

/** A tablet's pane has at least half the photo's pixels across, so mipmaps would go unused. */
const PHOTO_SAMPLING = { flipY: false, generateMipmaps: false, minFilter: LinearFilter };

function usePhotoTexture(filePath: string | undefined): AsyncValue<Texture> {
  const { files, graphics } = useDeviceServices();
  const loadTexture = useCallback(async () => {
    const texture = filePath ? await graphics.loadTexture(files.getUri(filePath)) : null;
    return texture && Object.assign(texture, PHOTO_SAMPLING);
  }, [filePath, files, graphics]);
  return useAsyncValue(loadTexture);
}

function usePosedPhoto(
  photo: ClientPhoto | null,
  pdMm: number | null,
  frontPose: FacePose | null,
): PosedPhotoState {
  const { value, error, isLoading } = usePhotoTexture(photo?.filePath);
  const texture = isLoading ? null : value;
  const pose = useMemo(
    () => photo && estimateFacePose(photo, pdMm, frontPose),
    [photo, pdMm, frontPose],
  );
  const posedPhoto = useMemo(
    () =>
      photo && pose && texture && { width: photo.widthPx, height: photo.heightPx, pose, texture },
    [photo, pose, texture],
  );
  return { pose, posedPhoto, isUnreadable: error !== null };
}

export function usePosedPhotos({
  photos,
  pdMm,
}: ClientRecord): Record<PhotoAngle, PosedPhotoState> {
  const front = usePosedPhoto(photos.front, pdMm, null);
  const side = usePosedPhoto(photos.side, pdMm, front.pose);
  return { front, side };
}
