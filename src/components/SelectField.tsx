import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colours, radii, sizes, spacing } from '../theme';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string | null;
  placeholder?: string;
  icon: IconName;
  error?: string;
  onPress(): void;
  /** Shown in place of `icon` while there is a value. */
  clearAction?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** A field whose value is chosen in a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  icon,
  error,
  onPress,
  clearAction,
  style,
}: SelectFieldProps): ReactElement {
  const canClear = clearAction !== undefined && value !== null;
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionBold">{label}</Text>
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        <Touchable
          aria-label={`${label}: ${value ?? placeholder}`}
          feedback="dim"
          onPress={() => onPress()}
          style={styles.button}
        >
          <Text colour={value === null ? 'secondaryText' : 'text'} style={styles.value}>
            {value ?? placeholder}
          </Text>
          {!canClear && <Icon name={icon} colour="secondaryText" />}
        </Touchable>
        {canClear && (
          <IconButton {...clearAction} icon="close-circle" variant="plain" colour="secondaryText" />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.screen,
  },
  invalid: { borderColor: colours.error },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field - 2,
    paddingHorizontal: spacing.lg,
  },
  value: { flex: 1 },
});
