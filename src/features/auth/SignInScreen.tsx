import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsConnected } from '../../platform/useIsConnected';
import { spacing } from '../../theme';
import { getSignInFailure, type SignInFailure } from './authRequests';
import { BrandedLayout } from './BrandedLayout';
import { credentialsSchema } from './credentials';
import { PasswordField } from './PasswordField';
import { useSessionManager } from './SessionManager';

interface SignInNoticeProps {
  failure: SignInFailure | null;
  isExpired: boolean;
}

function SignInNotice({ failure, isExpired }: SignInNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  if (!isConnected || failure === 'unreachable') {
    return (
      <Banner icon="cloud-offline-outline" tone="warning" message={t('auth.failure.unreachable')} />
    );
  }
  if (failure) {
    return (
      <Banner icon="alert-circle-outline" tone="error" message={t(`auth.failure.${failure}`)} />
    );
  }
  return isExpired ? (
    <Banner icon="information-circle-outline" tone="information" message={t('auth.sessionEnded')} />
  ) : null;
}

export function SignInScreen({ isExpired }: { isExpired: boolean }): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitCredentials = handleSubmit(async credentials => {
    setFailure(null);
    await sessionManager.signIn(credentials).catch(error => setFailure(getSignInFailure(error)));
  });

  function signIn(): void {
    if (!formState.isSubmitting) {
      void submitCredentials();
    }
  }

  return (
    <BrandedLayout>
      <View style={styles.heading}>
        <Text role="heading" variant="display">
          {t('auth.signIn')}
        </Text>
        <Text colour="secondaryText">{t('auth.instruction')}</Text>
      </View>
      <SignInNotice failure={failure} isExpired={isExpired} />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" onSubmitEditing={signIn} />
      <Button
        label={t('auth.signIn')}
        size="large"
        isBusy={formState.isSubmitting}
        onPress={signIn}
      />
      <View style={styles.note}>
        <Icon name="lock-closed-outline" size={18} colour="secondaryText" />
        <Text variant="caption" colour="secondaryText" style={styles.noteText}>
          {t('auth.privacyNote')}
        </Text>
      </View>
    </BrandedLayout>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteText: { flex: 1 },
});
