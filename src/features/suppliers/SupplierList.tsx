import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { colours, radii, spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { searchSuppliers } from '../catalog/searchSuppliers';
import { useGetOfflineDownloadsQuery } from '../sync/files/fileEndpoints';
import { SupplierFilterBar } from './SupplierFilterBar';
import type { SupplierSummary } from './supplierRepository';
import { SupplierRow } from './SupplierRow';
import { filterByView, type SupplierView } from './supplierViews';
import { useSeenSuppliers } from './useSeenSuppliers';

interface SupplierListProps {
  suppliers: SupplierSummary[];
  onToggle(supplier: SupplierSummary, isEnabled: boolean): void;
  onEndDownloadRequest(supplier: SupplierSummary): void;
  /** Scrolls with the list, above the search field. */
  children: ReactNode;
}

export function SupplierList({
  suppliers,
  onToggle,
  onEndDownloadRequest,
  children,
}: SupplierListProps): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useWindowLayout();
  const { data: downloads } = useGetOfflineDownloadsQuery();
  const recordSupplierShown = useSeenSuppliers();
  const [query, setQuery] = useState('');
  const [view, setView] = useState<SupplierView>('all');
  const matches = searchSuppliers(suppliers, query);
  const rows = filterByView(matches, view);
  const emptyReason = query.trim() !== '' || view === 'all' ? 'search' : view;

  function showAllSuppliers(): void {
    setQuery('');
    setView('all');
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={supplier => supplier.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: spacing.xl }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SupplierFilterBar
            matches={matches}
            query={query}
            view={view}
            onQueryChange={setQuery}
            onViewChange={setView}
          />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <StateMessage
            icon={emptyReason === 'search' ? 'search-outline' : 'toggle-outline'}
            title={t(`suppliers.noRows.${emptyReason}.title`)}
            message={t(`suppliers.noRows.${emptyReason}.message`)}
          >
            <Button label={t('suppliers.showAll')} variant="tinted" onPress={showAllSuppliers} />
          </StateMessage>
        </View>
      }
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === rows.length - 1 && styles.lastCell,
          ]}
        >
          <SupplierRow
            supplier={item}
            download={downloads?.[item.id]}
            onToggle={onToggle}
            onEndDownloadRequest={onEndDownloadRequest}
            onNewSupplierShown={recordSupplierShown}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  empty: { paddingTop: spacing.xxl },
  cell: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colours.hairline,
    backgroundColor: colours.screen,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastCell: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
});
