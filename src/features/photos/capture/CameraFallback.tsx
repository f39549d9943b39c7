import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { DialogHeading } from '../../../components/Dialog';
import { useToast } from '../../../components/Toast';
import { useDeviceServices } from '../../../platform/DeviceServices';
import { colours, maxWidths, radii, spacing } from '../../../theme';

export type CameraFault = 'denied' | 'unavailable' | 'failed';

interface CameraFallbackProps {
  fault: CameraFault;
  isBusy: boolean;
  onRetry(): void;
  onFlip(): void;
  onImport(): void;
}

/** Explains why there is no camera picture, and offers the remedy and the photo library. */
export function CameraFallback({
  fault,
  isBusy,
  onRetry,
  onFlip,
  onImport,
}: CameraFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDeviceServices();
  const showToast = useToast();

  function openSettings(): void {
    permissions
      .openSettings()
      .catch(() => showToast({ message: t('photos.camera.settingsFailed'), isError: true }));
  }

  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <View style={styles.card}>
        <DialogHeading
          icon={fault === 'failed' ? 'alert-circle-outline' : 'camera-outline'}
          tone={fault === 'failed' ? 'error' : 'accent'}
          title={t(`photos.camera.${fault}Title`)}
          message={t(`photos.camera.${fault}Message`)}
        />
        <View style={styles.buttons}>
          {fault === 'denied' && (
            <Button
              label={t('photos.camera.openSettings')}
              icon="settings-outline"
              onPress={openSettings}
            />
          )}
          {fault === 'failed' && (
            <>
              <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
              <Button
                label={t('photos.camera.flip')}
                icon="camera-reverse-outline"
                variant="outlined"
                onPress={onFlip}
              />
            </>
          )}
          <Button
            label={t('photos.camera.library')}
            icon="images-outline"
            variant={fault === 'unavailable' ? 'filled' : 'outlined'}
            isBusy={isBusy}
            onPress={onImport}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: maxWidths.dialog,
    gap: spacing.xl,
    padding: spacing.xxl,
    borderRadius: radii.xl,
    backgroundColor: colours.screen,
  },
  buttons: { gap: spacing.md },
});
