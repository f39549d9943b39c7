import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useScreenReaderMessage } from '../../../components/useScreenReaderMessage';
import { useDeviceServices } from '../../../platform/DeviceServices';
import type { CameraFacing, CameraHandle, CameraPermission } from '../../../platform/media';
import { useIsForeground } from '../../../platform/useIsForeground';
import { sizes, spacing } from '../../../theme';
import type { PhotoAngle } from '../clientPhoto';
import { type PhotoScreenHeader, PhotoScreenLayout } from '../PhotoScreenLayout';
import { CameraControls } from './CameraControls';
import { CameraFallback, type CameraFault } from './CameraFallback';
import { CaptureGuide } from './CaptureGuide';
import { usePhotoSource } from './usePhotoSource';

type CameraStatus = 'starting' | 'ready' | 'failed';

interface CameraStepProps {
  angle: PhotoAngle;
  header: PhotoScreenHeader;
  permission: CameraPermission | null;
  facing: CameraFacing;
  /** Goes on without a new photo. Null when this photo is required. */
  skipAction: { label: string; onPress(): void } | null;
  isSaving: boolean;
  onFlip(): void;
  onPhoto(originalUri: string): Promise<void>;
}

function getCameraFault(
  permission: CameraPermission | null,
  status: CameraStatus,
): CameraFault | null {
  if (permission === 'denied' || permission === 'blocked') {
    return 'denied';
  }
  if (permission === 'unavailable') {
    return 'unavailable';
  }
  return status === 'failed' ? 'failed' : null;
}

export function CameraStep({
  angle,
  header,
  permission,
  facing,
  skipAction,
  isSaving,
  onFlip,
  onPhoto,
}: CameraStepProps): ReactElement {
  const { t } = useTranslation();
  const { CameraView, photoLibrary } = useDeviceServices();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const { isBusy, acquirePhoto } = usePhotoSource(onPhoto);
  const fault = getCameraFault(permission, status);
  const instruction = t(isBusy ? 'photos.camera.working' : `photos.camera.instructions.${angle}`);
  useScreenReaderMessage(fault ? t(`photos.camera.${fault}Title`) : instruction);

  function takePhoto(): void {
    void acquirePhoto(
      async () => camera.current?.takePhoto() ?? null,
      t('photos.camera.captureFailed'),
    );
  }

  function importPhoto(): void {
    void acquirePhoto(() => photoLibrary.pickPhoto(), t('photos.camera.importFailed'));
  }

  function retryOtherCamera(): void {
    onFlip();
    setStatus('starting');
  }

  const skipButton = (
    <View style={styles.skipRow}>
      {skipAction && (
        <Button
          {...skipAction}
          variant="onDark"
          size="small"
          isDisabled={isBusy}
          isBusy={isSaving}
        />
      )}
    </View>
  );

  if (fault) {
    return (
      <PhotoScreenLayout header={header}>
        <CameraFallback
          fault={fault}
          isBusy={isBusy}
          onRetry={() => setStatus('starting')}
          onFlip={retryOtherCamera}
          onImport={importPhoto}
        />
        {skipButton}
      </PhotoScreenLayout>
    );
  }

  const viewfinder = permission === 'granted' && (
    <View style={StyleSheet.absoluteFill}>
      <CameraView
        ref={camera}
        facing={facing}
        isActive={isFocused && isForeground}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
      />
      <CaptureGuide angle={angle} />
    </View>
  );

  return (
    <PhotoScreenLayout header={header} backdrop={viewfinder}>
      <View style={styles.overlay}>
        <Text variant="subheading" colour="inverseText" isCentred>
          {instruction}
        </Text>
        {skipButton}
        <CameraControls
          isVertical={width > height}
          isCameraReady={status === 'ready' && !isSaving}
          isBusy={isBusy}
          onCapture={takePhoto}
          onFlip={onFlip}
          onImport={importPhoto}
        />
      </View>
    </PhotoScreenLayout>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  skipRow: { minHeight: sizes.touchTarget, alignItems: 'center' },
});
