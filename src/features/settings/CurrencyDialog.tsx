import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Dialog, DialogHeading } from '../../components/Dialog';
import { spacing } from '../../theme';
import { useGetCatalogCurrenciesQuery } from '../catalog/catalogEndpoints';
import { COMMON_CURRENCIES } from './currencies';

interface CurrencyDialogProps {
  currency: string;
  onSelect(currency: string): void;
  onClose(): void;
}

export function CurrencyDialog({ currency, onSelect, onClose }: CurrencyDialogProps): ReactElement {
  const { t } = useTranslation();
  const { data: catalogCurrencies = [] } = useGetCatalogCurrenciesQuery();
  const options = [...new Set([currency, ...catalogCurrencies, ...COMMON_CURRENCIES])].sort();

  function selectOption(option: string): void {
    onClose();
    onSelect(option);
  }

  return (
    <Dialog label={t('settings.currency')} onDismiss={onClose}>
      <DialogHeading
        icon="pricetag-outline"
        title={t('settings.currency')}
        message={t('settings.currencyMessage')}
      />
      <View role="radiogroup" aria-label={t('settings.currency')} style={styles.options}>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === currency}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      <Button label={t('common.cancel')} variant="outlined" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
