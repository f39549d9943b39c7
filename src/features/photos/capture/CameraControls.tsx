import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { colours, radii, spacing } from '../../../theme';

const SHUTTER_SIZE = 64;

interface CameraControlsProps {
  isVertical: boolean;
  isCameraReady: boolean;
  isBusy: boolean;
  onCapture(): void;
  onFlip(): void;
  onImport(): void;
}

export function CameraControls({
  isVertical,
  isCameraReady,
  isBusy,
  onCapture,
  onFlip,
  onImport,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.controls, isVertical && styles.vertical]}>
      <IconButton
        icon="images-outline"
        label={t('photos.camera.library')}
        variant="onDark"
        isDisabled={isBusy}
        onPress={onImport}
      />
      <Touchable
        aria-label={t('photos.camera.shutter')}
        aria-busy={isBusy}
        disabled={isBusy || !isCameraReady}
        onPress={() => onCapture()}
        style={[styles.shutterRing, !isCameraReady && styles.disabled]}
      >
        <View style={styles.shutter}>
          {isBusy && <ActivityIndicator aria-hidden color={colours.accent} />}
        </View>
      </Touchable>
      <IconButton
        icon="camera-reverse-outline"
        label={t('photos.camera.flip')}
        variant="onDark"
        isDisabled={isBusy}
        onPress={onFlip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
  },
  vertical: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'column-reverse' },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colours.inverseText,
    borderRadius: radii.pill,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.screen,
  },
  disabled: { opacity: 0.45 },
});
