import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { IconRow } from '../../components/IconRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { RouteProps } from '../../navigation/routes';
import { useAccount } from '../../store/Account';
import { useSaveFeedback } from '../../store/useSaveFeedback';
import { maxWidths, spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { SyncSummary } from '../sync/SyncSummary';
import { ChangePinDialog } from './ChangePinDialog';
import { CurrencyDialog } from './CurrencyDialog';
import { DeleteLocalDataDialog } from './DeleteLocalDataDialog';
import { DownloadedFilesRow } from './DownloadedFilesRow';
import { useGetRetailerQuery, useSaveStoreDetailsMutation } from './retailerEndpoints';
import { SignOutDialog } from './SignOutDialog';
import { StoreNameDialog } from './StoreNameDialog';

type DialogName = 'storeName' | 'currency' | 'changePin' | 'signOut' | 'deleteLocalData';

function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="overline" colour="secondaryText" style={styles.groupTitle}>
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { gutter, isCompact } = useWindowLayout();
  const { email, services } = useAccount();
  const reportSave = useSaveFeedback();
  const { data: retailer } = useGetRetailerQuery();
  const [saveStoreDetails] = useSaveStoreDetailsMutation();
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);

  function closeDialog(): void {
    setOpenDialog(null);
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      >
        <SettingsGroup title={t('settings.storeSection')}>
          <IconRow
            icon="storefront-outline"
            label={t('settings.storeName')}
            title={retailer?.storeName ?? ''}
            onPress={() => setOpenDialog('storeName')}
          />
          <IconRow
            icon="pricetag-outline"
            label={t('settings.currency')}
            title={retailer?.currency ?? ''}
            onPress={() => setOpenDialog('currency')}
          />
          <IconRow
            icon="keypad-outline"
            title={t('settings.changePin')}
            description={t('settings.changePinDescription')}
            onPress={() => setOpenDialog('changePin')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.catalogSection')}>
          <View style={styles.syncRow}>
            {!isCompact && <IconCircle icon="sync-outline" />}
            <SyncSummary style={styles.syncSummary} />
          </View>
          <DownloadedFilesRow />
        </SettingsGroup>
        <SettingsGroup title={t('settings.tabletSection')}>
          <IconRow
            icon="tablet-landscape-outline"
            title={t('settings.pinningTitle')}
            description={t('settings.pinningMessage')}
          />
          <IconRow
            icon="information-circle-outline"
            label={t('settings.version')}
            title={services.device.appVersion}
          />
          <IconRow
            icon="log-out-outline"
            title={t('settings.signOut')}
            description={email}
            onPress={() => setOpenDialog('signOut')}
          />
        </SettingsGroup>
        <View style={styles.group}>
          <RowGroup>
            <IconRow
              icon="trash-outline"
              title={t('settings.deleteAll')}
              description={t('settings.deleteAllDescription')}
              isDestructive
              onPress={() => setOpenDialog('deleteLocalData')}
            />
          </RowGroup>
        </View>
      </ScrollView>
      {retailer && openDialog === 'storeName' && (
        <StoreNameDialog details={retailer} onClose={closeDialog} />
      )}
      {retailer && openDialog === 'currency' && (
        <CurrencyDialog
          currency={retailer.currency}
          onSelect={currency => void reportSave(saveStoreDetails({ ...retailer, currency }))}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'changePin' && <ChangePinDialog onClose={closeDialog} />}
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'deleteLocalData' && <DeleteLocalDataDialog onClose={closeDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xl, paddingBottom: spacing.xxl },
  group: { width: '100%', maxWidth: maxWidths.reading, gap: spacing.sm },
  groupTitle: { paddingHorizontal: spacing.lg },
  syncSummary: { flex: 1 },
  syncRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
