import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FrameVariant } from '../../../api/types';
import { Card } from '../../../components/Card';
import { PlaceholderBlock } from '../../../components/Placeholder';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { useStoreCurrency } from '../../settings/retailerEndpoints';
import { ShortlistIconButton } from '../../shortlist/ShortlistButton';
import { CatalogPicture } from '../../sync/CatalogPicture';
import { type CatalogFrame, formatSizeLabel } from '../catalogFrame';
import { ColourSwatch } from '../ColourSwatch';
import { Price } from '../Price';
import { formatPrice } from '../priceText';

const PICTURE_ASPECT_RATIO = 1.54;
const MAX_SWATCH_COUNT = 3;

interface FrameCardProps {
  frame: CatalogFrame;
  /** The variant that the colour or price filter matched. */
  matchedVariant: FrameVariant | undefined;
  onOpen(variant: FrameVariant): void;
}

function VariantSwatches({ variants }: { variants: FrameVariant[] }): ReactElement {
  const { t } = useTranslation();
  const extraCount = variants.length - MAX_SWATCH_COUNT;
  return (
    <View style={styles.swatches}>
      {variants.slice(0, MAX_SWATCH_COUNT).map(({ colourFamily, colourHex }, index) => (
        <ColourSwatch key={index} family={colourFamily} hex={colourHex} size={14} />
      ))}
      {extraCount > 0 && (
        <Text variant="caption" colour="secondaryText">
          {t('catalog.moreColours', { count: extraCount })}
        </Text>
      )}
    </View>
  );
}

export function FrameCard({ frame, matchedVariant, onOpen }: FrameCardProps): ReactElement {
  const { t } = useTranslation();
  const storeCurrency = useStoreCurrency();
  const variant = matchedVariant ?? frame.variants[0];
  const sizeLabel = formatSizeLabel(frame);
  const accessibleName = [
    frame.modelName,
    frame.supplierName,
    variant.colourName,
    sizeLabel,
    formatPrice(frame, matchedVariant, storeCurrency),
    ...(frame.isInStore ? [t('catalog.inStore')] : []),
  ].join(', ');
  return (
    <View style={styles.cell}>
      <Touchable aria-label={accessibleName} onPress={() => onOpen(variant)} style={styles.fill}>
        <Card style={styles.fill}>
          <CatalogPicture url={variant.thumbnailUrl} fit="contain" style={styles.picture} />
          {frame.isInStore && (
            <Tag label={t('catalog.inStore')} tone="success" style={styles.stockTag} />
          )}
          <View style={styles.texts}>
            <View style={styles.row}>
              <Text variant="subheading" numberOfLines={2} style={styles.name}>
                {frame.modelName}
              </Text>
              <Price frame={frame} variant={matchedVariant} />
            </View>
            <Text variant="caption" colour="secondaryText" numberOfLines={1}>
              {frame.supplierName}
            </Text>
            <View style={[styles.row, styles.lastRow]}>
              <Text variant="caption" colour="secondaryText">
                {sizeLabel}
              </Text>
              <VariantSwatches
                variants={[variant, ...frame.variants.filter(other => other !== variant)]}
              />
            </View>
          </View>
        </Card>
      </Touchable>
      <View style={styles.shortlistButton}>
        <ShortlistIconButton frame={frame} variant={variant} />
      </View>
    </View>
  );
}

export function FrameCardPlaceholder(): ReactElement {
  return (
    <Card style={styles.cell}>
      <PlaceholderBlock width="100%" aspectRatio={PICTURE_ASPECT_RATIO} borderRadius={0} />
      <View style={[styles.texts, styles.placeholderTexts]}>
        <PlaceholderBlock width="60%" height={19} />
        <PlaceholderBlock width="45%" height={14} />
        <PlaceholderBlock width="35%" height={14} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  fill: { flexGrow: 1 },
  picture: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO },
  stockTag: { position: 'absolute', top: spacing.md, left: spacing.md },
  shortlistButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  texts: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  placeholderTexts: { gap: 11 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  lastRow: { marginTop: 'auto', paddingTop: 6 },
  name: { flexShrink: 1 },
  swatches: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
