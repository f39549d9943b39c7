import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LoadFailure, StateMessage } from '../../components/StateMessage';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { useSyncStatus } from '../sync/useSyncStatus';
import { EndDownloadDialog } from './EndDownloadDialog';
import { SupplierList } from './SupplierList';
import { SupplierListPlaceholder } from './SupplierListPlaceholder';
import { SupplierOverview } from './SupplierOverview';
import type { SupplierSummary } from './supplierRepository';
import { filterByView } from './supplierViews';
import { useSupplierChoices } from './useSupplierChoices';

interface BulkButtonsProps {
  suppliers: SupplierSummary[];
  onPress(isEnabled: boolean): void;
}

function BulkButtons({ suppliers, onPress }: BulkButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bulkButtons}>
      <Button
        label={t('suppliers.disableAll')}
        variant="outlined"
        isDisabled={filterByView(suppliers, 'enabled').length === 0}
        isDoubleTapIgnored
        onPress={() => onPress(false)}
        style={styles.bulkButton}
      />
      <Button
        label={t('suppliers.enableAll')}
        variant="outlined"
        isDisabled={filterByView(suppliers, 'disabled').length === 0}
        isDoubleTapIgnored
        onPress={() => onPress(true)}
        style={styles.bulkButton}
      />
    </View>
  );
}

function NoSuppliers(): ReactElement {
  const { t } = useTranslation();
  const { isSyncing, syncNow } = useSyncStatus();
  if (isSyncing) {
    return <SupplierListPlaceholder />;
  }
  return (
    <StateMessage
      icon="cloud-offline-outline"
      title={t('suppliers.emptyTitle')}
      message={t('suppliers.emptyMessage')}
    >
      <Button label={t('sync.syncNow')} icon="sync-outline" onPress={syncNow} />
    </StateMessage>
  );
}

export function VendorSettingsScreen({ navigation }: RouteProps<'VendorSettings'>): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const { suppliers, isError, reload, setEnabled, setAllEnabled } = useSupplierChoices();
  const [downloadToEnd, setDownloadToEnd] = useState<SupplierSummary | null>(null);
  const bulkButtons = suppliers && suppliers.length > 0 && (
    <BulkButtons suppliers={suppliers} onPress={setAllEnabled} />
  );

  function renderContent(): ReactElement {
    if (!suppliers) {
      return isError ? <LoadFailure onRetry={reload} /> : <SupplierListPlaceholder />;
    }
    if (suppliers.length === 0) {
      return <NoSuppliers />;
    }
    return (
      <SupplierList
        suppliers={suppliers}
        onToggle={setEnabled}
        onEndDownloadRequest={setDownloadToEnd}
      >
        <SupplierOverview suppliers={suppliers} />
        {isCompact && bulkButtons}
      </SupplierList>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('suppliers.title')} onBack={navigation.goBack}>
        {!isCompact && bulkButtons}
      </ScreenHeader>
      {renderContent()}
      {downloadToEnd && (
        <EndDownloadDialog supplier={downloadToEnd} onClose={() => setDownloadToEnd(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bulkButtons: { flexDirection: 'row', gap: spacing.md },
  bulkButton: { flexGrow: 1 },
});
