import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { useAccountDispatch, useAccountSelector } from '../../../store/hooks';
import { colours, spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { useActiveClient } from '../../clients/useActiveClient';
import { type CatalogFilter, type CatalogQuery, countFilterConditions } from '../catalogFilter';
import type { VisibleSupplier } from '../catalogRepository';
import { AppliedFilterChips, SupplierChips } from '../filter/FilterChips';
import { FilterSheet } from '../filter/FilterSheet';
import { OtherCurrencyNote } from '../filter/OtherCurrencyNote';
import { filterSlice } from '../filterSlice';
import { SortDialog } from './SortDialog';

const { filterApplied, searchTextChanged, sortOrderChanged } = filterSlice.actions;

interface CatalogToolbarProps {
  query: CatalogQuery;
  suppliers: VisibleSupplier[];
  /** Undefined until the first page has loaded. */
  total: number | undefined;
}

export function CatalogToolbar({ query, suppliers, total }: CatalogToolbarProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAccountDispatch();
  const { gutter, isCompact } = useWindowLayout();
  const typedText = useAccountSelector(state => state.filter.searchText);
  const hasClientPd = Boolean(useActiveClient()?.pdMm);
  const [overlay, setOverlay] = useState<'sort' | 'filters' | 'suppliers' | null>(null);
  const { filter, searchText, storeCurrency } = query;
  const criteria = { filter, searchText, storeCurrency };
  const conditionCount = countFilterConditions(filter);
  const sortLabel = t(`catalog.sort.${query.sort.order}`);
  const gutterStyle = { paddingHorizontal: gutter };
  const buttonSize = isCompact ? 'small' : 'regular';

  function applyFilter(nextFilter: CatalogFilter): void {
    dispatch(filterApplied(nextFilter));
    setOverlay(null);
  }

  const totalText = total !== undefined && (
    <Text
      role="status"
      variant="caption"
      colour="secondaryText"
      style={isCompact ? styles.trailingTotal : styles.separatedTotal}
    >
      {t('catalog.frameCount', { count: total })}
    </Text>
  );

  return (
    <View style={styles.toolbar}>
      <View style={[styles.controls, gutterStyle]}>
        <SearchField
          label={t('catalog.search')}
          variant="filled"
          value={typedText}
          onChangeText={text => dispatch(searchTextChanged(text))}
          style={isCompact ? styles.fullWidth : styles.fill}
        />
        <Button
          label={sortLabel}
          accessibilityLabel={t('catalog.sort.current', { order: sortLabel })}
          icon="swap-vertical-outline"
          variant="outlined"
          size={buttonSize}
          onPress={() => setOverlay('sort')}
        />
        <Button
          label={
            conditionCount > 0
              ? t('catalog.filter.titleWithCount', { count: conditionCount })
              : t('catalog.filter.title')
          }
          icon="options-outline"
          variant={conditionCount > 0 ? 'tinted' : 'outlined'}
          size={buttonSize}
          onPress={() => setOverlay('filters')}
        />
        {isCompact && totalText}
      </View>
      <View style={[styles.supplierRow, !isCompact && { paddingRight: gutter }]}>
        <View style={styles.fill}>
          <SupplierChips
            filter={filter}
            onChange={applyFilter}
            suppliers={suppliers}
            onShowMore={() => setOverlay('suppliers')}
          />
        </View>
        {!isCompact && totalText}
      </View>
      <AppliedFilterChips filter={filter} onChange={applyFilter} />
      <OtherCurrencyNote criteria={criteria} style={gutterStyle} />
      <FilterSheet
        isOpen={overlay === 'filters' || overlay === 'suppliers'}
        criteria={criteria}
        suppliers={suppliers}
        areSuppliersFirst={overlay === 'suppliers'}
        onApply={applyFilter}
        onClose={() => setOverlay(null)}
      />
      {overlay === 'sort' && (
        <SortDialog
          selectedOrder={query.sort.order}
          hasClientPd={hasClientPd}
          onSelect={order => {
            dispatch(sortOrderChanged(order));
            setOverlay(null);
          }}
          onDismiss={() => setOverlay(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingBottom: spacing.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  supplierRow: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  trailingTotal: { marginLeft: 'auto' },
  // The line marks the edge at which overflowing supplier chips scroll out of view.
  separatedTotal: {
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colours.hairline,
  },
});
