import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colours, radii, sizes, spacing, type ToneName, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useScreenReaderMessage } from './useScreenReaderMessage';

interface BannerProps {
  icon: IconName;
  message: string;
  tone: ToneName;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, tone, action, style }: BannerProps): ReactElement {
  const { foreground, background } = tones[tone];
  useScreenReaderMessage(message);
  return (
    <View style={[styles.banner, { backgroundColor: colours[background] }, style]}>
      <Icon name={icon} colour={foreground} />
      <Text role="alert" colour={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyBold" colour={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
