import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colours, radii, spacing, type ToneName, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A short status label, such as "In store". */
export function Tag({ label, tone = 'neutral', icon, style }: TagProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colours[background] }, style]}>
      {icon && <Icon name={icon} size={13} colour={foreground} />}
      <Text variant="badge" colour={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
