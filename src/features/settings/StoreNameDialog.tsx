import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormTextField } from '../../components/FormTextField';
import { describeSaveError } from '../../store/localApi';
import { useSaveStoreDetailsMutation } from './retailerEndpoints';
import { type StoreDetails, storeDetailsSchema } from './storeDetails';

interface StoreNameDialogProps {
  details: StoreDetails;
  onClose(): void;
}

export function StoreNameDialog({ details, onClose }: StoreNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [saveStoreDetails, { error, isLoading }] = useSaveStoreDetailsMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(storeDetailsSchema),
    defaultValues: details,
  });

  const submitName = handleSubmit(async editedDetails => {
    const result = await saveStoreDetails(editedDetails);
    if (!result.error) {
      onClose();
    }
  });

  return (
    <ConfirmDialog
      icon="storefront-outline"
      title={t('settings.renameStore')}
      confirmLabel={t('common.save')}
      isBusy={isLoading}
      error={error && describeSaveError(error)}
      onConfirm={() => void submitName()}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="storeName"
        label={t('settings.storeName')}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => void submitName()}
      />
    </ConfirmDialog>
  );
}
