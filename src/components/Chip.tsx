import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `checkbox` for any of many, `radio` for one of many, `button` for an action. */
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  count?: number;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Defaults to `label` and `count`. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role,
  isSelected = false,
  count,
  leading,
  trailingIcon,
  accessibilityLabel = count === undefined ? label : `${label}, ${count}`,
}: ChipProps): ReactElement {
  const colour = isSelected ? 'accent' : 'label';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leading}
      <Text variant="captionBold" colour={colour} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" colour="secondaryText">
          {count.toLocaleString()}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} colour={colour} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.screen,
  },
  selected: { borderColor: colours.accent, backgroundColor: colours.accentTint },
  label: { flexShrink: 1, fontSize: 14 },
});
