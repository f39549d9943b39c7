import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DialogHeading } from '../../components/Dialog';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { useAccountDispatch } from '../../store/hooks';
import { describeSaveError } from '../../store/localApi';
import { replacePin } from './pinActions';
import { PinPad } from './PinPad';

interface NewPinEntryProps {
  cancelLabel: string;
  onSaved(): void;
  onCancel(): void;
}

/** Asks for a new PIN twice and stores it. */
export function NewPinEntry({ cancelLabel, onSaved, onCancel }: NewPinEntryProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAccountDispatch();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const isRepeating = firstPin !== null;
  useScreenReaderMessage(isRepeating ? t('pin.repeatTitle') : error);

  function acceptFirstPin(pin: string): void {
    setError(undefined);
    setFirstPin(pin);
  }

  function restartEntry(message: string): void {
    setError(message);
    setFirstPin(null);
  }

  async function acceptRepeatedPin(pin: string): Promise<void> {
    if (pin !== firstPin) {
      restartEntry(t('pin.mismatch'));
      return;
    }
    try {
      await dispatch(replacePin(pin));
      onSaved();
    } catch (saveError) {
      restartEntry(describeSaveError(saveError));
    }
  }

  return (
    <>
      <DialogHeading
        icon="keypad-outline"
        title={t(isRepeating ? 'pin.repeatTitle' : 'pin.chooseTitle')}
        message={t(isRepeating ? 'pin.repeatMessage' : 'pin.chooseMessage')}
      />
      <PinPad onComplete={isRepeating ? acceptRepeatedPin : acceptFirstPin} error={error} />
      <Button label={cancelLabel} variant="plain" size="small" onPress={onCancel} />
    </>
  );
}
