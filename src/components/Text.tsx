import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { type ColourName, colours, textStyles, type TextVariant } from '../theme';

interface StyledTextProps extends TextProps {
  variant?: TextVariant;
  colour?: ColourName;
  isCentred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  isCentred = false,
  style,
  ...textProps
}: StyledTextProps): ReactElement {
  return (
    <NativeText
      {...textProps}
      style={[textStyles[variant], { color: colours[colour] }, isCentred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
