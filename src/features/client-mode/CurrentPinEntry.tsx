import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DialogHeading } from '../../components/Dialog';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { useAccountDispatch, useAccountSelector } from '../../store/hooks';
import { MAX_FAILED_PIN_COUNT, verifyPin } from './pinActions';
import { selectFailedPinCount, selectLockoutSeconds } from './pinLockSlice';
import { PinPad } from './PinPad';

interface CurrentPinEntryProps {
  message: string;
  onVerified(): void;
  onForgotten(): void;
  onCancel(): void;
}

export function CurrentPinEntry({
  message,
  onVerified,
  onForgotten,
  onCancel,
}: CurrentPinEntryProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAccountDispatch();
  const failedCount = useAccountSelector(selectFailedPinCount);
  const lockoutSeconds = useAccountSelector(selectLockoutSeconds);
  const [error, setError] = useState<string>();
  const isLocked = lockoutSeconds > 0;
  useScreenReaderMessage(isLocked ? t('pin.lockedAnnouncement') : error);

  async function checkPin(pin: string): Promise<void> {
    setError(undefined);
    const remainingCount = MAX_FAILED_PIN_COUNT - failedCount - 1;
    try {
      if (await dispatch(verifyPin(pin))) {
        onVerified();
      } else if (remainingCount > 0) {
        setError(t('pin.wrong', { count: remainingCount }));
      }
    } catch {
      setError(t('pin.checkFailed'));
    }
  }

  return (
    <>
      <DialogHeading icon="lock-closed-outline" title={t('pin.title')} message={message} />
      <PinPad
        onComplete={checkPin}
        isLocked={isLocked}
        error={isLocked ? t('pin.locked', { count: lockoutSeconds }) : error}
      />
      <View style={styles.links}>
        <Button label={t('pin.forgot')} variant="plain" onPress={onForgotten} />
        <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'space-between' },
});
