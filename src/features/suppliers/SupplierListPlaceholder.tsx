import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { PlaceholderBlock, PlaceholderGroup } from '../../components/Placeholder';
import { radii, sizes, spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { THUMBNAIL_SIZE } from './SupplierRow';

const NAME_WIDTHS = ['45%', '60%', '38%', '52%'] as const;

export function SupplierListPlaceholder(): ReactElement {
  const { gutter } = useWindowLayout();
  return (
    <PlaceholderGroup style={[styles.placeholder, { paddingHorizontal: gutter }]}>
      <PlaceholderBlock height={92} borderRadius={radii.lg} />
      <PlaceholderBlock height={sizes.button} borderRadius={radii.pill} />
      <RowGroup>
        {NAME_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <PlaceholderBlock {...THUMBNAIL_SIZE} />
            <View style={styles.texts}>
              <PlaceholderBlock width={width} height={16} />
              <PlaceholderBlock width="28%" height={12} />
            </View>
            <PlaceholderBlock width={52} height={32} borderRadius={radii.pill} />
          </View>
        ))}
      </RowGroup>
    </PlaceholderGroup>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: spacing.lg, paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.sm },
});
