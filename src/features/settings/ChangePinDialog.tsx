import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useToast } from '../../components/Toast';
import { NewPinEntry } from '../client-mode/NewPinEntry';
import { PinChallenge } from '../client-mode/PinChallenge';

export function ChangePinDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isVerified, setIsVerified] = useState(false);

  function finishChange(): void {
    onClose();
    showToast({ message: t('settings.pinChanged') });
  }

  return (
    <Dialog label={t('settings.changePin')} onDismiss={onClose}>
      {isVerified ? (
        <NewPinEntry cancelLabel={t('common.cancel')} onSaved={finishChange} onCancel={onClose} />
      ) : (
        <PinChallenge
          message={t('settings.currentPinMessage')}
          onVerified={() => setIsVerified(true)}
          onPinReset={finishChange}
          onCancel={onClose}
        />
      )}
    </Dialog>
  );
}
