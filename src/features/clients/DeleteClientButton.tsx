import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSaveFeedback } from '../../store/useSaveFeedback';
import { type ClientRecord, formatClientName } from './client';
import { useDeleteClientMutation } from './clientEndpoints';

interface DeleteClientButtonProps {
  client: ClientRecord;
  onDeleted(): void;
}

export function DeleteClientButton({ client, onDeleted }: DeleteClientButtonProps): ReactElement {
  const { t } = useTranslation();
  const reportSave = useSaveFeedback();
  const [deleteClient, { isLoading }] = useDeleteClientMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    if (await reportSave(deleteClient(client.id), t('clients.form.deleted'))) {
      onDeleted();
    }
  }

  return (
    <>
      <Button
        label={t('clients.form.deleteClient')}
        icon="trash-outline"
        variant="destructiveTinted"
        isBusy={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('clients.form.deleteTitle', { name: formatClientName(client) })}
          message={t('clients.form.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => void confirmDeletion()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
