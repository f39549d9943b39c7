import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FrameVariant } from '../../../api/types';
import { RowGroup } from '../../../components/Card';
import { IconRow } from '../../../components/IconRow';
import { Text } from '../../../components/Text';
import { colours, radii, spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { useActiveClient } from '../../clients/useActiveClient';
import { MEASUREMENT_FIELDS } from '../catalogFilter';
import { type CatalogFrame, formatSizeLabel } from '../catalogFrame';
import { ColourPicker } from '../ColourPicker';
import { describeDecentration } from '../decentration';
import { Price } from '../Price';
import { StockRow } from './StockRow';

interface FrameFactsProps {
  frame: CatalogFrame;
  variant: FrameVariant;
  onSelectVariant(variant: FrameVariant): void;
}

function Measurements({ frame }: { frame: CatalogFrame }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <Text variant="overline" colour="secondaryText">
        {t('catalog.detail.size', { size: formatSizeLabel(frame) })}
      </Text>
      <View style={styles.measurements}>
        {MEASUREMENT_FIELDS.map(field => (
          <View key={field} accessible style={styles.measurement}>
            <Text variant="caption" colour="secondaryText">
              {t(`catalog.detail.${field}`)}
            </Text>
            <Text variant="heading">
              {frame[field]}{' '}
              <Text variant="caption" colour="secondaryText">
                {t('catalog.detail.unit')}
              </Text>
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function FrameFacts({ frame, variant, onSelectVariant }: FrameFactsProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const pdMm = useActiveClient()?.pdMm;
  const decentration = pdMm ? describeDecentration(frame, pdMm) : null;
  const attributeLabels = [frame.type, frame.shape, frame.material, frame.rimType, frame.gender]
    .filter(value => value !== 'other')
    .map(value => t(`catalog.values.${value}`, { defaultValue: value }));
  return (
    <View style={styles.facts}>
      <View>
        <Text variant="overline" colour="secondaryText">
          {frame.supplierName}
        </Text>
        <View style={styles.titleRow}>
          <Text role="heading" variant={isCompact ? 'title' : 'display'} style={styles.name}>
            {frame.modelName}
          </Text>
          <Price frame={frame} variant={variant} textVariant="title" />
        </View>
        <Text colour="secondaryText">{[frame.code, ...attributeLabels].join(' · ')}</Text>
      </View>
      <ColourPicker
        variants={frame.variants}
        selectedVariant={variant}
        onSelect={onSelectVariant}
      />
      <Measurements frame={frame} />
      <RowGroup>
        {decentration && (
          <IconRow
            icon="eye-outline"
            title={decentration.summary}
            description={decentration.detail}
          />
        )}
        <StockRow frame={frame} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 20 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  name: { flexShrink: 1 },
  section: { gap: spacing.sm },
  measurements: { flexDirection: 'row', gap: spacing.sm },
  measurement: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colours.groupedScreen,
  },
});
