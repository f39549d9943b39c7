import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/Toast';
import { useDeviceServices } from '../../platform/DeviceServices';
import { useAccountSelector } from '../../store/hooks';
import { describeSaveError } from '../../store/localApi';
import { selectMode } from '../client-mode/modeSlice';
import type { FaceAnchors } from '../photos/clientPhoto';
import { useSaveSnapshotMutation } from '../shortlist/shortlistEndpoints';
import { getSnapshotRegion, type PhotoRegion } from './pose/viewRegion';
import type { TryOnState } from './useTryOn';

interface SnapshotAction {
  isSaving: boolean;
  /** Adds the picture on screen to the client's shortlist and reports the result in a toast. */
  saveSnapshot(): Promise<void>;
}

function cropPupils(
  [left, right]: FaceAnchors['pupils'],
  region: PhotoRegion,
): FaceAnchors['pupils'] {
  return [
    [left[0] - region.left, left[1] - region.top],
    [right[0] - region.left, right[1] - region.top],
  ];
}

export function useSaveSnapshot(tryOn: TryOnState): SnapshotAction {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const showToast = useToast();
  const mode = useAccountSelector(selectMode);
  const [addSnapshot] = useSaveSnapshotMutation();
  const [isSaving, setIsSaving] = useState(false);

  async function captureAndStore(): Promise<void> {
    const { client, angle, photo, picture, shownFrame, sizeLabel, sceneRef } = tryOn;
    if (!sceneRef.current || !picture || !shownFrame || !sizeLabel) {
      throw new Error('The scene has no frame to capture');
    }
    const region = getSnapshotRegion(picture.region, picture.photo);
    const snapshotUri = await sceneRef.current.capturePicture({ ...picture, region });
    try {
      await addSnapshot({
        clientId: client.id,
        frame: shownFrame.frame,
        variant: shownFrame.variant,
        source: mode,
        snapshotUri,
        details: {
          angle,
          scaleLabel: sizeLabel.text,
          widthPx: region.width,
          heightPx: region.height,
          pupils: photo?.faceAnchors ? cropPupils(photo.faceAnchors.pupils, region) : null,
        },
      }).unwrap();
    } finally {
      // A file that stays behind is removed at the next launch.
      await files.removeTemporaryFile(snapshotUri).catch(() => undefined);
    }
  }

  async function saveSnapshot(): Promise<void> {
    // The scene still has the previous frame, and the button is disabled only for a slow load.
    if (tryOn.isLoading) {
      return;
    }
    setIsSaving(true);
    try {
      await captureAndStore();
      showToast({ message: t(`tryOn.snapshot.saved.${mode}`) });
    } catch (error) {
      showToast({ message: describeSaveError(error), isError: true });
    } finally {
      setIsSaving(false);
    }
  }

  return { isSaving, saveSnapshot };
}
