import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { describeSaveError } from '../../store/localApi';
import { useSessionManager } from '../auth/SessionManager';
import { useSyncStatus } from '../sync/useSyncStatus';

export function SignOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { isOffline } = useSyncStatus();
  const [error, setError] = useState<string>();

  function signOut(): void {
    sessionManager.signOut().catch(signOutError => setError(describeSaveError(signOutError)));
  }

  return (
    <ConfirmDialog
      icon={isOffline ? 'cloud-offline-outline' : 'log-out-outline'}
      title={t('settings.signOutTitle')}
      message={t(isOffline ? 'settings.signOutOfflineMessage' : 'settings.signOutMessage')}
      confirmLabel={t('settings.signOut')}
      error={error}
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
