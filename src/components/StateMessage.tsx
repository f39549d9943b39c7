import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type ToneName } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { useScreenReaderMessage } from './useScreenReaderMessage';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: ToneName;
  /** The action. */
  children?: ReactNode;
}

/** An empty or error state, centred in the space that is left. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: StateMessageProps): ReactElement {
  useScreenReaderMessage(tone === 'error' ? title : undefined);
  return (
    <View style={styles.state}>
      <IconCircle icon={icon} size={64} tone={tone} />
      <View style={styles.texts}>
        <Text variant="subheading" isCentred>
          {title}
        </Text>
        {message && (
          <Text colour="secondaryText" isCentred>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** The error state of a failed local query. */
export function LoadFailure({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
    >
      <Button label={t('common.retry')} variant="tinted" icon="refresh" onPress={onRetry} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { gap: spacing.xs, maxWidth: 400 },
});
