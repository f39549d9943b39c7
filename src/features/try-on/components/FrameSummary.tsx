import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FrameVariant } from '../../../api/types';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { type CatalogFrame, formatSizeLabel } from '../../catalog/catalogFrame';
import { describeDecentration } from '../../catalog/decentration';
import { Price } from '../../catalog/Price';

interface FrameSummaryProps {
  frame: CatalogFrame;
  variant: FrameVariant;
  pdMm: number | null;
}

/** A longer name would be cut off at title size. */
const MAX_TITLE_LENGTH = 24;

export function FrameSummary({ frame, variant, pdMm }: FrameSummaryProps): ReactElement {
  const { isCompact } = useWindowLayout();
  const decentration = pdMm === null ? [] : [describeDecentration(frame, pdMm).summary];
  return (
    <View>
      <Text variant="overline" colour="secondaryText" numberOfLines={1}>
        {frame.supplierName}
      </Text>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={isCompact || frame.modelName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={3}
          style={styles.name}
        >
          {frame.modelName}
        </Text>
        <Price frame={frame} variant={variant} textVariant="heading" />
      </View>
      <Text colour="secondaryText">{[formatSizeLabel(frame), ...decentration].join(' · ')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  name: { flex: 1 },
});
