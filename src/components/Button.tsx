import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColourName, colours, radii, shadows, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const labelColours = {
  filled: 'inverseText',
  outlined: 'label',
  tinted: 'accent',
  plain: 'accent',
  destructive: 'inverseText',
  destructiveTinted: 'error',
  onDark: 'inverseText',
} as const satisfies Record<string, ColourName>;

interface PillButtonProps {
  label: string;
  onPress(): void;
  /** A view has one `filled` button. */
  variant?: keyof typeof labelColours;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  isDoubleTapIgnored?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  isDoubleTapIgnored,
  accessibilityLabel = label,
  style,
}: PillButtonProps): ReactElement {
  const colour = labelColours[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isDoubleTapIgnored={isDoubleTapIgnored}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colours[colour]} />}
      {!isBusy && icon && <Icon name={icon} colour={colour} />}
      <Text
        variant={size === 'small' ? 'captionBold' : 'bodyBold'}
        colour={colour}
        isCentred
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  regular: { minHeight: sizes.button, paddingHorizontal: 22 },
  large: { minHeight: sizes.largeButton, paddingHorizontal: spacing.xl },
  filled: { backgroundColor: colours.accent, boxShadow: shadows.raised },
  outlined: { backgroundColor: colours.screen, borderWidth: 1, borderColor: colours.buttonBorder },
  tinted: { backgroundColor: colours.accentTint },
  plain: { paddingHorizontal: spacing.sm, minWidth: sizes.touchTarget },
  destructive: { backgroundColor: colours.error },
  destructiveTinted: { backgroundColor: colours.errorTint },
  onDark: { backgroundColor: colours.lightOverlay },
  disabled: { opacity: 0.45 },
});
