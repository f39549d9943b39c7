import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { useWindowLayout } from '../theme/useWindowLayout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Small capitals above the title. */
  overline?: string;
  subtitle?: string;
  onBack?(): void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { gutter, isCompact } = useWindowLayout();
  const wideTitleVariant = overline ? 'display' : 'title';
  return (
    <View style={[styles.header, isCompact && styles.compact, { paddingHorizontal: gutter }]}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <View style={styles.titles}>
        {overline && (
          <Text variant="overline" colour="secondaryText" numberOfLines={1}>
            {overline}
          </Text>
        )}
        {title && (
          <Text role="heading" variant={isCompact ? 'heading' : wideTitleVariant} numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle && (
          <Text variant="caption" colour="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
  compact: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.md },
  titles: { flex: 1, minHeight: sizes.button, justifyContent: 'center' },
});
