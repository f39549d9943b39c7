import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { describeSaveError } from '../../store/localApi';
import { spacing } from '../../theme';
import { getRegionCurrency } from '../settings/currencies';
import { CurrencyDialog } from '../settings/CurrencyDialog';
import { useSaveStoreDetailsMutation } from '../settings/retailerEndpoints';
import type { Retailer } from '../settings/retailerRepository';
import { storeDetailsSchema } from '../settings/storeDetails';

interface StoreSetupFormProps {
  retailer: Retailer | null;
  onSaved(): void;
}

export function StoreSetupForm({ retailer, onSaved }: StoreSetupFormProps): ReactElement {
  const { t } = useTranslation();
  const [saveStoreDetails, saveResult] = useSaveStoreDetailsMutation();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const { control, handleSubmit, watch, setValue } = useForm({
    resolver: zodResolver(storeDetailsSchema),
    defaultValues: {
      storeName: retailer?.storeName ?? '',
      currency:
        retailer?.currency ?? getRegionCurrency(new Intl.NumberFormat().resolvedOptions().locale),
    },
  });
  const currency = watch('currency');

  const submitDetails = handleSubmit(async details => {
    const { error } = await saveStoreDetails(details);
    if (!error) {
      onSaved();
    }
  });

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="display">
          {t('auth.setup.title')}
        </Text>
        <Text colour="secondaryText">{t('auth.setup.message')}</Text>
      </View>
      <FormTextField
        control={control}
        name="storeName"
        label={t('settings.storeName')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => void submitDetails()}
      />
      <SelectField
        label={t('settings.currency')}
        value={currency}
        icon="chevron-down"
        onPress={() => setIsChoosingCurrency(true)}
      />
      <Banner icon="shield-checkmark-outline" tone="neutral" message={t('auth.setup.localOnly')} />
      <FieldError message={saveResult.error && describeSaveError(saveResult.error)} />
      <Button
        label={t('common.continue')}
        size="large"
        isBusy={saveResult.isLoading}
        onPress={() => void submitDetails()}
      />
      {isChoosingCurrency && (
        <CurrencyDialog
          currency={currency}
          onSelect={selectedCurrency => setValue('currency', selectedCurrency)}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginTop: -spacing.lg },
});
