import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme';
import { MarkerEditor } from '../markers/MarkerEditor';
import { findUnplacedMarker, hasOverlappingPupils, type Markers } from '../markers/markers';
import type { PhotoDraft } from './photoDraft';

interface ReviewStepProps {
  draft: PhotoDraft;
  /** The number of photos that the side step saves. */
  draftCount: number;
  isSaving: boolean;
  onChange(markers: Markers): void;
  onRetake(): void;
  onConfirm(): void;
}

export function ReviewStep({
  draft,
  draftCount,
  isSaving,
  onChange,
  onRetake,
  onConfirm,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const isComplete = !findUnplacedMarker(draft.angle, draft.markers);
  const isPlacedManually = isComplete && !draft.landmarks;
  const problem = isPlacedManually ? null : draft.problem;
  const isRetakeAdvised = problem !== null && problem !== 'detectionFailed';
  const confirmLabels = {
    front: t(isComplete ? 'photos.markers.confirm' : 'photos.markers.continueWithout'),
    side: isComplete
      ? t('photos.markers.savePhotos', { count: draftCount })
      : t('photos.markers.saveWithout'),
  };

  return (
    <MarkerEditor
      photo={draft}
      problem={problem}
      note={isComplete ? undefined : t('photos.markers.withoutMarkers')}
      onChange={onChange}
    >
      <Button
        label={t('photos.markers.retake')}
        variant={isRetakeAdvised ? 'filled' : 'outlined'}
        size="large"
        isDisabled={isSaving}
        onPress={onRetake}
      />
      <Button
        label={confirmLabels[draft.angle]}
        variant={problem ? 'outlined' : 'filled'}
        size="large"
        isDisabled={hasOverlappingPupils(draft.markers)}
        isBusy={isSaving}
        onPress={onConfirm}
        style={styles.confirmButton}
      />
    </MarkerEditor>
  );
}

const styles = StyleSheet.create({
  confirmButton: { flex: 1, paddingHorizontal: spacing.sm },
});
