import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { useDeviceServices } from '../../../platform/DeviceServices';
import type { ClientPhoto } from '../clientPhoto';
import { useUpdateFaceAnchorsMutation } from '../photoEndpoints';
import { useUnsavedChanges } from '../useUnsavedChanges';
import { MarkerEditor } from './MarkerEditor';
import {
  convertToAnchors,
  convertToMarkers,
  hasOverlappingPupils,
  type MarkedPhoto,
  type Markers,
} from './markers';

interface StoredMarkerEditorProps {
  storedPhoto: ClientPhoto;
  onClose(): void;
}

export function StoredMarkerEditor({
  storedPhoto,
  onClose,
}: StoredMarkerEditorProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const [updateFaceAnchors] = useUpdateFaceAnchorsMutation();
  const [editedMarkers, setEditedMarkers] = useState<Markers | null>(null);
  const { isSaving, saveAndClose, discardDialog } = useUnsavedChanges(editedMarkers !== null, {
    title: t('photos.discard.markersTitle'),
    message: t('photos.discard.markersMessage'),
  });

  const { id: photoId, angle, widthPx, heightPx } = storedPhoto;
  const stored = convertToMarkers(storedPhoto.faceAnchors);
  const photo: MarkedPhoto = {
    uri: files.getUri(storedPhoto.filePath),
    angle,
    widthPx,
    heightPx,
    markers: editedMarkers ?? stored.markers,
    landmarks: stored.landmarks,
  };
  const faceAnchors = convertToAnchors(photo);

  function saveMarkers(): void {
    if (editedMarkers && faceAnchors) {
      const save = updateFaceAnchors({ photoId, faceAnchors });
      void saveAndClose(save, t('photos.markers.saved'));
    } else {
      onClose();
    }
  }

  return (
    <>
      <MarkerEditor
        photo={photo}
        note={editedMarkers ? t('photos.markers.resetsPlacements') : undefined}
        onChange={setEditedMarkers}
      >
        <Button
          label={t(editedMarkers ? 'photos.markers.save' : 'common.done')}
          size="large"
          isDisabled={
            editedMarkers !== null && (!faceAnchors || hasOverlappingPupils(editedMarkers))
          }
          isBusy={isSaving}
          onPress={saveMarkers}
          style={styles.saveButton}
        />
      </MarkerEditor>
      {discardDialog}
    </>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
