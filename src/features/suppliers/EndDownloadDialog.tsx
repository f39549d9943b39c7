import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { SupplierSummary } from './supplierRepository';
import { useOfflineDownloadActions } from './useOfflineDownloadActions';

interface EndDownloadDialogProps {
  supplier: SupplierSummary;
  onClose(): void;
}

export function EndDownloadDialog({ supplier, onClose }: EndDownloadDialogProps): ReactElement {
  const { t } = useTranslation();
  const { endDownload } = useOfflineDownloadActions();

  function confirmEnd(): void {
    endDownload(supplier.id);
    onClose();
  }

  return (
    <ConfirmDialog
      icon="cloud-offline-outline"
      title={t('suppliers.offline.endTitle', { name: supplier.name })}
      message={t('suppliers.offline.endMessage')}
      confirmLabel={t('suppliers.offline.end')}
      onConfirm={confirmEnd}
      onCancel={onClose}
    />
  );
}
