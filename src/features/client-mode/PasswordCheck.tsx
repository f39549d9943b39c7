import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../components/ConfirmDialog';
import { useAccount } from '../../store/Account';
import { getSignInFailure, verifyPassword } from '../auth/authRequests';
import { credentialsSchema } from '../auth/credentials';
import { PasswordField } from '../auth/PasswordField';

const passwordSchema = credentialsSchema.pick({ password: true });

const FAILURE_MESSAGE_KEYS = {
  wrongCredentials: 'pin.wrongPassword',
  tooManyAttempts: 'auth.failure.tooManyAttempts',
  unreachable: 'pin.connectToReset',
  storage: 'pin.checkFailed',
} as const;

interface PasswordCheckProps {
  onVerified(): void;
  onCancel(): void;
}

/** The first step of "Forgot PIN": the server checks this account's password. */
export function PasswordCheck({ onVerified, onCancel }: PasswordCheckProps): ReactElement {
  const { t } = useTranslation();
  const { services, email } = useAccount();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: '' },
  });

  const submitPassword = handleSubmit(async ({ password }) => {
    try {
      await verifyPassword(services, { email, password });
      onVerified();
    } catch (error) {
      setError('password', { message: t(FAILURE_MESSAGE_KEYS[getSignInFailure(error)]) });
    }
  });

  return (
    <Confirmation
      icon="key-outline"
      title={t('pin.forgot')}
      message={t('pin.forgotMessage')}
      confirmLabel={t('common.continue')}
      isBusy={formState.isSubmitting}
      onConfirm={() => void submitPassword()}
      onCancel={onCancel}
    >
      <PasswordField
        control={control}
        name="password"
        autoFocus
        onSubmitEditing={() => void submitPassword()}
      />
    </Confirmation>
  );
}
