import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { useAccountDispatch, useAccountSelector } from '../../store/hooks';
import { enterRetailerMode } from './modeActions';
import { selectActiveClientId, selectIsClientMode } from './modeSlice';
import { PinChallenge } from './PinChallenge';

/** The only way out of client mode. Renders nothing in retailer mode. */
export function LockButton(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAccountDispatch();
  const isClientMode = useAccountSelector(selectIsClientMode);
  const clientId = useAccountSelector(selectActiveClientId);
  const [isOpen, setIsOpen] = useState(false);
  if (!isClientMode) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="lock-closed-outline"
        label={t('clientMode.leave')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog label={t('pin.title')} onDismiss={() => setIsOpen(false)}>
          <PinChallenge
            message={t('clientMode.leaveMessage')}
            onVerified={() => void dispatch(enterRetailerMode(clientId))}
            onCancel={() => setIsOpen(false)}
          />
        </Dialog>
      )}
    </>
  );
}
