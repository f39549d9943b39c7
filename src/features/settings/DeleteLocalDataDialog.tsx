import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { useAccount } from '../../store/Account';
import { describeSaveError } from '../../store/localApi';
import { useSessionManager } from '../auth/SessionManager';
import { PinChallenge } from '../client-mode/PinChallenge';
import { useCountClientsQuery } from '../clients/clientEndpoints';

/** Asks for the PIN, then confirms twice. */
export function DeleteLocalDataDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const sessionManager = useSessionManager();
  const { data: clientCount } = useCountClientsQuery();
  const [step, setStep] = useState<'pin' | 'summary' | 'lastWarning'>('pin');
  const [error, setError] = useState<string>();
  const [isDeleting, setIsDeleting] = useState(false);

  function deleteLocalData(): void {
    setIsDeleting(true);
    sessionManager.deleteLocalData(userId).catch(deletionError => {
      setError(describeSaveError(deletionError));
      setIsDeleting(false);
    });
  }

  return (
    <Dialog label={t('settings.deleteAll')} onDismiss={onClose}>
      {step === 'pin' && (
        <PinChallenge
          message={t('settings.currentPinMessage')}
          onVerified={() => setStep('summary')}
          onCancel={onClose}
        />
      )}
      {step === 'summary' && (
        <Confirmation
          icon="trash-outline"
          title={t('settings.deleteAllTitle')}
          message={
            clientCount === undefined
              ? t('settings.deleteAllDescription')
              : t('settings.deleteAllMessage', { count: clientCount })
          }
          confirmLabel={t('common.continue')}
          isDestructive
          onConfirm={() => setStep('lastWarning')}
          onCancel={onClose}
        />
      )}
      {step === 'lastWarning' && (
        <Confirmation
          icon="warning-outline"
          title={t('settings.deleteAllFinalTitle')}
          message={t('settings.deleteAllFinalMessage')}
          confirmLabel={t('settings.deleteAllFinalConfirm')}
          isDestructive
          // A double tap on "Continue" must not land on this button.
          isConfirmFirst
          isBusy={isDeleting}
          error={error}
          onConfirm={deleteLocalData}
          onCancel={onClose}
        />
      )}
    </Dialog>
  );
}
