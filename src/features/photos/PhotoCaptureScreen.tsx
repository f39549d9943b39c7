import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../navigation/routes';
import { useDeviceServices } from '../../platform/DeviceServices';
import type { CameraFacing } from '../../platform/media';
import { CameraStep } from './capture/CameraStep';
import { FrontPhotoButton } from './capture/FrontPhotoButton';
import { convertToNewPhoto } from './capture/photoDraft';
import { ReviewStep } from './capture/ReviewStep';
import { useCameraPermission } from './capture/useCameraPermission';
import { usePhotoDrafts } from './capture/usePhotoDrafts';
import type { PhotoAngle } from './clientPhoto';
import { preloadFaceModels } from './face/detectFace';
import { useGetClientPhotosQuery, useSavePhotosMutation } from './photoEndpoints';
import { type PhotoScreenHeader, PhotoScreenLayout } from './PhotoScreenLayout';
import { useUnsavedChanges } from './useUnsavedChanges';

const STEP_NUMBERS = { front: 1, side: 2 };

/** Each step shows the camera until it has a photo, and then that photo's markers. */
export function PhotoCaptureScreen({
  navigation,
  route,
}: RouteProps<'PhotoCapture'>): ReactElement {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const { faceModels, files } = useDeviceServices();
  const permission = useCameraPermission();
  const { data: storedPhotos } = useGetClientPhotosQuery(clientId);
  const [savePhotos] = useSavePhotosMutation();
  const { drafts, addDraft, removeDraft, setMarkers } = usePhotoDrafts();
  const [angle, setAngle] = useState<PhotoAngle>('front');
  const [facing, setFacing] = useState<CameraFacing>('back');
  useEffect(() => preloadFaceModels(faceModels), [faceModels]);

  const draft = drafts[angle];
  const newDrafts = Object.values(drafts).filter(candidate => candidate !== null);
  const count = newDrafts.length;
  const { isSaving, saveAndClose, discardDialog } = useUnsavedChanges(count > 0, {
    title: t('photos.discard.photosTitle', { count }),
    message: t('photos.discard.photosMessage'),
  });

  function completeStep(): void {
    if (angle === 'front') {
      setAngle('side');
    } else if (count === 0) {
      navigation.goBack();
    } else {
      const photos = newDrafts.map(convertToNewPhoto);
      void saveAndClose(savePhotos({ clientId, photos }), t('photos.saved', { count }));
    }
  }

  function getSkipLabel(): string | null {
    if (storedPhotos?.[angle]) {
      return t(`photos.camera.keep.${angle}`);
    }
    return angle === 'side' ? t('photos.camera.skipSide') : null;
  }

  const storedFrontUri = storedPhotos?.front ? files.getUri(storedPhotos.front.filePath) : null;
  const header: PhotoScreenHeader = {
    title: t(`photos.angles.${angle}`),
    subtitle: t('photos.step', { number: STEP_NUMBERS[angle] }),
    onClose: navigation.goBack,
    action: angle === 'side' && (
      <FrontPhotoButton
        uri={drafts.front?.uri ?? storedFrontUri}
        isDisabled={isSaving}
        onPress={() => setAngle('front')}
      />
    ),
  };
  const skipLabel = getSkipLabel();

  return (
    <>
      {draft ? (
        <PhotoScreenLayout header={header}>
          <ReviewStep
            key={draft.uri}
            draft={draft}
            draftCount={count}
            isSaving={isSaving}
            onChange={markers => setMarkers(draft, markers)}
            onRetake={() => removeDraft(draft)}
            onConfirm={completeStep}
          />
        </PhotoScreenLayout>
      ) : (
        <CameraStep
          angle={angle}
          header={header}
          permission={permission}
          facing={facing}
          skipAction={skipLabel ? { label: skipLabel, onPress: completeStep } : null}
          isSaving={isSaving}
          onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
          onPhoto={originalUri => addDraft(angle, originalUri)}
        />
      )}
      {discardDialog}
    </>
  );
}
