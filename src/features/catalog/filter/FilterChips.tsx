import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { useStoreCurrency } from '../../settings/retailerEndpoints';
import { type CatalogFilter, EMPTY_FILTER, toggleOption } from '../catalogFilter';
import type { VisibleSupplier } from '../catalogRepository';
import { formatAmount } from '../priceText';
import { getFeaturedSuppliers } from './featuredSuppliers';
import { listFilterConditions } from './filterLabels';
import { useStoreExponent } from './useStoreExponent';

const MAX_QUICK_SUPPLIERS = 6;

interface FilterChipsProps {
  filter: CatalogFilter;
  onChange(filter: CatalogFilter): void;
}

function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const { gutter } = useWindowLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

interface SupplierChipsProps extends FilterChipsProps {
  suppliers: VisibleSupplier[];
  onShowMore(): void;
}

/** The largest suppliers and the selected ones. The rest are in the filter sheet. */
export function SupplierChips({
  filter,
  onChange,
  suppliers,
  onShowMore,
}: SupplierChipsProps): ReactElement {
  const { t } = useTranslation();
  const featuredSuppliers = getFeaturedSuppliers(suppliers, filter.supplierId, MAX_QUICK_SUPPLIERS);
  const unlistedCount = suppliers.length - featuredSuppliers.length;
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label={t('catalog.allSuppliers')}
        isSelected={filter.supplierId.length === 0}
        onPress={() => onChange({ ...filter, supplierId: [] })}
      />
      {unlistedCount > 0 && (
        <Chip
          role="button"
          label={t('catalog.filter.findSupplier')}
          trailingIcon="search-outline"
          onPress={onShowMore}
        />
      )}
      {featuredSuppliers.map(({ id, name }) => {
        const isSelected = filter.supplierId.includes(id);
        return (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={isSelected}
            trailingIcon={isSelected ? 'close' : undefined}
            onPress={() => onChange(toggleOption(filter, 'supplierId', id))}
          />
        );
      })}
    </ChipRow>
  );
}

/** One removable chip for each applied condition. Renders nothing without any. */
export function AppliedFilterChips({ filter, onChange }: FilterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const currency = useStoreCurrency();
  const exponent = useStoreExponent();
  const conditions = listFilterConditions(filter, amount =>
    formatAmount(amount, currency, exponent, currency),
  );
  if (conditions.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {conditions.map(({ label, remainingFilter }) => (
        <Chip
          key={label}
          role="button"
          label={label}
          accessibilityLabel={t('catalog.filter.remove', { label })}
          isSelected
          trailingIcon="close"
          onPress={() => onChange(remainingFilter)}
        />
      ))}
      <Button
        label={t('catalog.filter.clear')}
        variant="plain"
        size="small"
        onPress={() => onChange(EMPTY_FILTER)}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { alignItems: 'center', gap: spacing.sm },
});
