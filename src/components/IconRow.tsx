import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconRowProps {
  icon: IconName;
  title: string;
  /** Small text above the title. */
  label?: string;
  /** Small text below the title. */
  description?: string;
  trailing?: ReactNode;
  /** Makes the whole row a button with a chevron. */
  onPress?(): void;
  isDestructive?: boolean;
}

/** One row of a `RowGroup`. */
export function IconRow({
  icon,
  title,
  label,
  description,
  trailing,
  onPress,
  isDestructive = false,
}: IconRowProps): ReactElement {
  const content = (
    <>
      <IconCircle icon={icon} tone={isDestructive ? 'error' : 'accent'} />
      <View style={styles.texts}>
        {label && (
          <Text variant="caption" colour="secondaryText">
            {label}
          </Text>
        )}
        <Text variant="bodyBold" colour={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {description && (
          <Text variant="caption" colour="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[label, title, description].filter(Boolean).join(', ')}
      feedback="dim"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={18} colour="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 66,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
