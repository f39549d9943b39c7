import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from '../../../components/Text';
import { useGetOtherCurrencyCountQuery } from '../catalogEndpoints';
import { type CatalogCriteria, isRangeBounded } from '../catalogFilter';

interface OtherCurrencyNoteProps {
  criteria: CatalogCriteria;
  style?: StyleProp<TextStyle>;
}

/** Says how many frames the price range leaves out because of their currency. */
export function OtherCurrencyNote({
  criteria,
  style,
}: OtherCurrencyNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const hasPriceRange = isRangeBounded(criteria.filter.price);
  const { data: count } = useGetOtherCurrencyCountQuery(criteria, { skip: !hasPriceRange });
  if (!hasPriceRange || !count) {
    return null;
  }
  return (
    <Text variant="caption" colour="secondaryText" style={style}>
      {t('catalog.price.otherCurrencies', { count })}
    </Text>
  );
}
