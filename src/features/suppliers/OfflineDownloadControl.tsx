import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useAccountSelector } from '../../store/hooks';
import { describeSaveError } from '../../store/localApi';
import { sizes, spacing } from '../../theme';
import { useSetSupplierOfflineMutation } from '../sync/files/fileEndpoints';
import type { OfflineDownload } from '../sync/files/pinnedFrameRepository';
import { useFileCache } from '../sync/useFileCache';
import { useSyncStatus } from '../sync/useSyncStatus';

interface DownloadProgressProps {
  name: string;
  download: OfflineDownload;
  onCancel(): void;
}

function DownloadProgress({ name, download, onCancel }: DownloadProgressProps): ReactElement {
  const { t } = useTranslation();
  const { problem, syncNow } = useSyncStatus();
  const pauseReason = useAccountSelector(state => state.sync.downloadFailure) ?? problem;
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
  supplierId: string;
  name: string;
  /** Undefined unless the supplier was chosen for offline use. */
  download: OfflineDownload | undefined;
}

export function OfflineDownloadControl({
  supplierId,
  name,
  download,
}: OfflineDownloadControlProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const fileCache = useFileCache();
  const [setSupplierOffline] = useSetSupplierOfflineMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  async function setOffline(isOffline: boolean): Promise<void> {
    setIsConfirmingRemoval(false);
    try {
      await setSupplierOffline({ supplierId, isOffline }).unwrap();
      if (!isOffline) {
        await fileCache.evictFiles();
      }
    } catch (error) {
      showToast({ message: describeSaveError(error), isError: true });
    }
  }

  if (!download) {
    return (
      <Button
        label={t('suppliers.offline.download')}
        accessibilityLabel={t('suppliers.offline.downloadLabel', { name })}
        icon="cloud-download-outline"
        variant="outlined"
        size="small"
        onPress={() => void setOffline(true)}
      />
    );
  }
  if (download.downloadedFrameCount < download.frameCount) {
    return (
      <DownloadProgress name={name} download={download} onCancel={() => void setOffline(false)} />
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('suppliers.offline.readyLabel', { name })}
        onPress={() => setIsConfirmingRemoval(true)}
        style={styles.ready}
      >
        <Icon name="checkmark-circle" size={18} colour="success" />
        <Text variant="caption" colour="success">
          {t('suppliers.offline.ready')}
        </Text>
      </Touchable>
      {isConfirmingRemoval && (
        <ConfirmDialog
          icon="cloud-offline-outline"
          title={t('suppliers.offline.removeTitle', { name })}
          message={t('suppliers.offline.removeMessage')}
          confirmLabel={t('suppliers.offline.remove')}
          onConfirm={() => void setOffline(false)}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ready: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: sizes.touchTarget },
});
