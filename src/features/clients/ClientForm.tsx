import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RouteNavigation } from '../../navigation/routes';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { maxWidths, spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { type ClientRecord, formatClientName, formatClientReference } from './client';
import { ClientFields } from './ClientFields';
import { clientFormSchema, getFormValues } from './clientFormSchema';
import { DeleteClientButton } from './DeleteClientButton';
import { useClientSave } from './useClientSave';

/** `client` is null for a new client. Save is in the header, where no keyboard covers it. */
export function ClientForm({ client }: { client: ClientRecord | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteNavigation>();
  const { gutter, isCompact } = useWindowLayout();
  const form = useForm({
    resolver: zodResolver(clientFormSchema),
    defaultValues: getFormValues(client),
  });
  const { isDirty, dirtyFields, isSubmitting } = form.formState;
  const leave = useLeaveConfirmation(isDirty);
  const { saveDetails, duplicate, dismissDuplicate, error } = useClientSave(
    client?.id ?? null,
    clientId => {
      leave.allowLeave();
      // For a new client no Client Detail is on the stack, so this replaces the form with one.
      navigation.popTo('ClientDetail', { clientId });
    },
  );
  const isIdentityChanged = Boolean(
    dirtyFields.firstName || dirtyFields.lastName || dirtyFields.phone,
  );

  function submitForm(shouldCheckDuplicates: boolean): void {
    void form.handleSubmit(details => saveDetails(details, shouldCheckDuplicates))();
  }

  function returnToList(): void {
    leave.allowLeave();
    navigation.popToTop();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(client ? 'clients.form.editTitle' : 'clients.newClient')}
        subtitle={
          client ? formatClientReference(client.referenceNumber) : t('clients.form.subtitle')
        }
        onBack={navigation.goBack}
      >
        <Button
          label={t('common.save')}
          icon="checkmark"
          isBusy={isSubmitting}
          onPress={() => submitForm(isIdentityChanged)}
        />
      </ScreenHeader>
      {error && (
        <View style={[styles.error, { paddingHorizontal: gutter }]}>
          <Banner icon="alert-circle-outline" tone="error" message={error} style={styles.column} />
        </View>
      )}
      <ScrollView
        // Makes iOS scroll to the focused field, as Android does by itself.
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      >
        <Card style={[styles.column, { padding: isCompact ? spacing.lg : spacing.xl }]}>
          <ClientFields form={form} isNewClient={!client} />
        </Card>
        {client && <DeleteClientButton client={client} onDeleted={returnToList} />}
      </ScrollView>
      {duplicate && (
        <ConfirmDialog
          icon="people-outline"
          title={t('clients.form.duplicateTitle')}
          message={t(`clients.form.${duplicate.phone ? 'sameNameAndPhone' : 'sameName'}`, {
            name: formatClientName(duplicate),
            reference: formatClientReference(duplicate.referenceNumber),
          })}
          confirmLabel={t('clients.form.saveAnyway')}
          isBusy={isSubmitting}
          onConfirm={() => submitForm(false)}
          onCancel={dismissDuplicate}
        />
      )}
      {leave.isAsking && (
        <ConfirmDialog
          icon="create-outline"
          title={t('clients.form.discardTitle')}
          message={t('clients.form.discardMessage')}
          confirmLabel={t('clients.form.discard')}
          cancelLabel={t('clients.form.keepEditing')}
          isDestructive
          onConfirm={leave.confirmLeave}
          onCancel={leave.cancelLeave}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xl, paddingBottom: spacing.xl },
  column: { width: '100%', maxWidth: maxWidths.form },
  error: { alignItems: 'center', paddingBottom: spacing.md },
});
