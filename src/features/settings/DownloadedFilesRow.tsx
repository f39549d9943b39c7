import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconRow } from '../../components/IconRow';
import { useToast } from '../../components/Toast';
import { describeSaveError } from '../../store/localApi';
import { useDownloadedFiles } from '../sync/useDownloadedFiles';

const BYTES_PER_MEGABYTE = 1_000_000;

export function DownloadedFilesRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { sizeBytes, clear } = useDownloadedFiles();
  const [isConfirming, setIsConfirming] = useState(false);
  const size = (sizeBytes / BYTES_PER_MEGABYTE).toLocaleString(undefined, {
    maximumFractionDigits: 1,
  });

  function clearFiles(): void {
    setIsConfirming(false);
    clear().then(
      () => showToast({ message: t('settings.cleared') }),
      error => showToast({ message: describeSaveError(error), isError: true }),
    );
  }

  return (
    <>
      <IconRow
        icon="cloud-download-outline"
        label={t('settings.downloads')}
        title={t('settings.megabytes', { size })}
        trailing={
          <Button
            label={t('settings.clear')}
            variant="outlined"
            size="small"
            isDisabled={sizeBytes === 0}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          icon="cloud-download-outline"
          title={t('settings.clearTitle')}
          message={t('settings.clearMessage')}
          confirmLabel={t('settings.clear')}
          onConfirm={clearFiles}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
