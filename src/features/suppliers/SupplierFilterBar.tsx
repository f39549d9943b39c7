import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { spacing } from '../../theme';
import type { SupplierSummary } from './supplierRepository';
import { filterByView, SUPPLIER_VIEWS, type SupplierView } from './supplierViews';

interface SupplierFilterBarProps {
  /** The suppliers that match `query`. */
  matches: SupplierSummary[];
  query: string;
  view: SupplierView;
  onQueryChange(query: string): void;
  onViewChange(view: SupplierView): void;
}

export function SupplierFilterBar({
  matches,
  query,
  view: selectedView,
  onQueryChange,
  onViewChange,
}: SupplierFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wrappingRow}>
      <SearchField
        label={t('suppliers.search')}
        value={query}
        onChangeText={onQueryChange}
        style={styles.search}
      />
      <View role="radiogroup" aria-label={t('suppliers.viewsLabel')} style={styles.wrappingRow}>
        {SUPPLIER_VIEWS.map(view => (
          <Chip
            key={view}
            role="radio"
            label={t(`suppliers.views.${view}`)}
            count={filterByView(matches, view).length}
            isSelected={view === selectedView}
            onPress={() => onViewChange(view)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  search: { flexGrow: 1, flexBasis: 240 },
});
