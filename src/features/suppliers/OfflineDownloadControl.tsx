import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccountSelector } from '../../store/hooks';
import { sizes, spacing } from '../../theme';
import type { OfflineDownload } from '../sync/files/pinnedFrameRepository';
import { useSyncStatus } from '../sync/useSyncStatus';
import type { SupplierSummary } from './supplierRepository';
import { useOfflineDownloadActions } from './useOfflineDownloadActions';

interface DownloadProgressProps {
  name: string;
  download: OfflineDownload;
  onCancel(): void;
}

function DownloadProgress({ name, download, onCancel }: DownloadProgressProps): ReactElement {
  const { t } = useTranslation();
  const { failure, syncNow } = useSyncStatus();
  const pauseReason = useAccountSelector(state => state.sync.downloadFailure) ?? failure;
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={t(`suppliers.offline.progress.${pauseReason ?? 'running'}`, { ...download })}
        value={download.downloadedFrameCount}
        maximum={download.frameCount}
        colour={pauseReason ? 'warning' : 'accent'}
      />
      {pauseReason && (
        <IconButton
          icon="refresh"
          label={t('suppliers.offline.resumeLabel', { name })}
          variant="plain"
          colour="label"
          onPress={syncNow}
        />
      )}
      <IconButton
        icon="close"
        label={t('suppliers.offline.cancelLabel', { name })}
        variant="plain"
        colour="label"
        onPress={onCancel}
      />
    </View>
  );
}

interface OfflineDownloadControlProps {
  supplier: SupplierSummary;
  /** Undefined unless the supplier was chosen for offline use. */
  download: OfflineDownload | undefined;
  /** Asks to end a finished download. */
  onEndRequest(supplier: SupplierSummary): void;
}

export function OfflineDownloadControl({
  supplier,
  download,
  onEndRequest,
}: OfflineDownloadControlProps): ReactElement {
  const { t } = useTranslation();
  const { startDownload, endDownload } = useOfflineDownloadActions();
  const { id, name } = supplier;

  if (!download) {
    return (
      <Button
        label={t('suppliers.offline.download')}
        accessibilityLabel={t('suppliers.offline.downloadLabel', { name })}
        icon="cloud-download-outline"
        variant="outlined"
        size="small"
        onPress={() => startDownload(id)}
      />
    );
  }
  if (download.downloadedFrameCount < download.frameCount) {
    return <DownloadProgress name={name} download={download} onCancel={() => endDownload(id)} />;
  }
  return (
    <Touchable
      aria-label={t('suppliers.offline.readyLabel', { name })}
      onPress={() => onEndRequest(supplier)}
      style={styles.ready}
    >
      <Icon name="checkmark-circle" size={18} colour="success" />
      <Text variant="caption" colour="success">
        {t('suppliers.offline.ready')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  ready: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: sizes.touchTarget },
});
