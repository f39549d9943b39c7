import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colours, radii, spacing } from '../../theme';

const PIN_LENGTH = 4;
const KEY_SIZE = 72;
const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

interface PinPadProps {
  /** The pad takes no input until the result settles, and is then empty. */
  onComplete(pin: string): void | Promise<void>;
  error?: string;
  isLocked?: boolean;
}

export function PinPad({ onComplete, error, isLocked = false }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const isDisabled = isLocked || digits.length === PIN_LENGTH;

  async function appendDigit(digit: string): Promise<void> {
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length === PIN_LENGTH) {
      await onComplete(pin);
      setDigits('');
    }
  }

  return (
    <View style={styles.pad}>
      <View
        accessible
        role="img"
        aria-label={t('pin.progress', { entered: digits.length, total: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </View>
      <Text variant="captionBold" colour="error" isCentred style={styles.error}>
        {error}
      </Text>
      <View style={[styles.keys, isLocked && styles.locked]}>
        {DIGITS.map(digit => (
          <Touchable
            key={digit}
            aria-label={digit}
            disabled={isDisabled}
            onPress={() => void appendDigit(digit)}
            style={[styles.key, styles.digitKey]}
          >
            <Text variant="keypad">{digit}</Text>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('pin.deleteDigit')}
          disabled={isDisabled}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} colour="text" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: spacing.sm },
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colours.accent,
  },
  filledDot: { backgroundColor: colours.accent },
  error: { minHeight: 18 },
  keys: {
    width: 3 * KEY_SIZE + 2 * spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
  locked: { opacity: 0.35 },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  digitKey: { backgroundColor: colours.fill },
});
