import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentPinEntry } from './CurrentPinEntry';
import { NewPinEntry } from './NewPinEntry';
import { PasswordCheck } from './PasswordCheck';

interface PinChallengeProps {
  /** What the PIN is needed for. */
  message: string;
  onVerified(): void;
  /** Called after "Forgot PIN" has stored a new PIN. Defaults to `onVerified`. */
  onPinReset?(): void;
  onCancel(): void;
}

/** The content of a `Dialog` that lets only staff continue. */
export function PinChallenge({
  message,
  onVerified,
  onPinReset = onVerified,
  onCancel,
}: PinChallengeProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'currentPin' | 'password' | 'newPin'>('currentPin');
  switch (step) {
    case 'currentPin':
      return (
        <CurrentPinEntry
          message={message}
          onVerified={onVerified}
          onForgotten={() => setStep('password')}
          onCancel={onCancel}
        />
      );
    case 'password':
      return (
        <PasswordCheck
          onVerified={() => setStep('newPin')}
          onCancel={() => setStep('currentPin')}
        />
      );
    case 'newPin':
      return (
        <NewPinEntry cancelLabel={t('common.cancel')} onSaved={onPinReset} onCancel={onCancel} />
      );
  }
}
