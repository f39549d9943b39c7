import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { useSaveFeedback } from '../../store/useSaveFeedback';

interface UnsavedChanges {
  isSaving: boolean;
  /** A failure is shown, and leaves the screen open for another attempt. */
  saveAndClose(mutation: Promise<{ error?: unknown }>, successMessage: string): Promise<void>;
  /** Asks before the screen is left with unsaved changes. The screen renders it. */
  discardDialog: ReactNode;
}

export function useUnsavedChanges(
  hasChanges: boolean,
  question: { title: string; message: string },
): UnsavedChanges {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportSave = useSaveFeedback();
  const { isAsking, confirmLeave, cancelLeave, allowLeave } = useLeaveConfirmation(hasChanges);
  const [isSaving, setIsSaving] = useState(false);

  return {
    isSaving,
    async saveAndClose(mutation, successMessage) {
      setIsSaving(true);
      if (await reportSave(mutation, successMessage)) {
        allowLeave();
        navigation.goBack();
      } else {
        setIsSaving(false);
      }
    },
    discardDialog: isAsking && !isSaving && (
      <ConfirmDialog
        {...question}
        icon="trash-outline"
        confirmLabel={t('photos.discard.confirm')}
        cancelLabel={t('photos.discard.cancel')}
        isDestructive
        onConfirm={confirmLeave}
        onCancel={cancelLeave}
      />
    ),
  };
}
