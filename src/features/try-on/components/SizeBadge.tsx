import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colours, radii, spacing } from '../../../theme';
import type { SizeLabel } from '../sizeLabel';

const ICONS: Record<SizeLabel['kind'], IconName> = {
  trueSize: 'checkmark-circle',
  approximate: 'information-circle',
  resized: 'resize',
};

export function SizeBadge({ label }: { label: SizeLabel }): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon name={ICONS[label.kind]} size={16} colour="inverseText" />
      <Text aria-live="polite" variant="captionBold" colour="inverseText" style={styles.text}>
        {label.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colours.darkOverlay,
  },
  text: { flexShrink: 1 },
});
