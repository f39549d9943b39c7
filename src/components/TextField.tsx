import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { colours, fontFamilies, radii, sizes, spacing } from '../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isInvalid = Boolean(error),
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="captionBold">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        <TextInput
          aria-label={label}
          // Suggestions would show one client's details to the next person holding the tablet.
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
          placeholderTextColor={colours.secondaryText}
          selectionColor={colours.accentDecorative}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && hint && (
        <Text variant="caption" colour="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.screen,
  },
  focused: { borderColor: colours.accent, boxShadow: `0px 0px 0px 1px ${colours.accent}` },
  invalid: { borderColor: colours.error, boxShadow: `0px 0px 0px 1px ${colours.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
