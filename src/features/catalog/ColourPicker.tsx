import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FrameVariant } from '../../api/types';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colours, radii, sizes, spacing } from '../../theme';
import { ColourSwatch } from './ColourSwatch';

interface ColourPickerProps {
  variants: FrameVariant[];
  selectedVariant: FrameVariant;
  onSelect(variant: FrameVariant): void;
}

/** The name of the selected colour above a swatch for each variant. */
export function ColourPicker({
  variants,
  selectedVariant,
  onSelect,
}: ColourPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <Text variant="overline" colour="secondaryText">
        {t('catalog.detail.colour', { name: selectedVariant.colourName })}
      </Text>
      <View role="radiogroup" aria-label={t('catalog.fields.colourFamily')} style={styles.swatches}>
        {variants.map(variant => {
          const isSelected = variant.id === selectedVariant.id;
          return (
            <Touchable
              key={variant.id}
              role="radio"
              aria-label={variant.colourName}
              aria-checked={isSelected}
              onPress={() => onSelect(variant)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <ColourSwatch family={variant.colourFamily} hex={variant.colourHex} size={32} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colours.transparent,
  },
  selected: { borderColor: colours.accent },
});
