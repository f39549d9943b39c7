import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardReveal } from '../../../components/useKeyboardReveal';
import { spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import type { CatalogCriteria, RangeField } from '../catalogFilter';
import type { VisibleSupplier } from '../catalogRepository';
import type { OptionCounts } from '../optionCounts';
import { FilterSection, OptionChip, OptionList } from './FilterSection';
import { OptionSection } from './OptionSection';
import { OtherCurrencyNote } from './OtherCurrencyNote';
import { RangeSection } from './RangeSection';
import { SupplierSection } from './SupplierSection';
import type { FilterDraft } from './useFilterDraft';

interface FilterFieldsProps {
  draft: FilterDraft;
  criteria: CatalogCriteria;
  counts: OptionCounts | undefined;
  suppliers: VisibleSupplier[];
  areSuppliersFirst: boolean;
}

export function FilterFields({
  draft,
  criteria,
  counts,
  suppliers,
  areSuppliersFirst,
}: FilterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { gutter, isCompact } = useWindowLayout();
  const scrollView = useRef<ScrollView>(null);
  const rowOffsets = useRef<Record<string, number>>({});
  const focusedRowKey = useRef<string | null>(null);

  /** The sheet shrinks when the keyboard opens, which can leave the focused field below it. */
  const revealFocusedRow = useCallback(() => {
    if (focusedRowKey.current !== null) {
      scrollView.current?.scrollTo({ y: rowOffsets.current[focusedRowKey.current] });
    }
  }, []);
  const revealAfterLayout = useKeyboardReveal(revealFocusedRow);

  function renderInputRow(key: string, children: ReactNode): ReactElement {
    return (
      <View
        key={key}
        onLayout={event => (rowOffsets.current[key] = event.nativeEvent.layout.y)}
        onFocus={() => (focusedRowKey.current = key)}
        style={styles.inputRow}
      >
        {children}
      </View>
    );
  }

  function renderRanges(fields: RangeField[]): ReactElement[] {
    const rows = isCompact ? fields.map(field => [field]) : [fields];
    return rows.map(rowFields =>
      renderInputRow(
        rowFields[0],
        rowFields.map(field => (
          <View key={field} style={styles.column}>
            <RangeSection field={field} draft={draft} />
            {field === 'price' && <OtherCurrencyNote criteria={criteria} />}
          </View>
        )),
      ),
    );
  }

  const supplierRow = renderInputRow(
    'supplierId',
    <View style={styles.column}>
      <SupplierSection suppliers={suppliers} draft={draft} counts={counts} />
    </View>,
  );

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onLayout={revealAfterLayout}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      {areSuppliersFirst && supplierRow}
      <View style={styles.optionRow}>
        <OptionSection field="type" draft={draft} counts={counts} />
        <OptionSection field="gender" draft={draft} counts={counts} />
      </View>
      <OptionSection field="shape" draft={draft} counts={counts} />
      <OptionSection field="colourFamily" draft={draft} counts={counts} />
      {renderRanges(['lensWidthMm', 'bridgeMm'])}
      {renderRanges(['templeMm', 'price'])}
      <OptionSection field="material" draft={draft} counts={counts} />
      <View style={styles.optionRow}>
        <OptionSection field="rimType" draft={draft} counts={counts} />
        <FilterSection title={t('catalog.fields.isInStore')}>
          <OptionList>
            <OptionChip
              label={t('catalog.inStore')}
              count={counts?.isInStore}
              isSelected={draft.filter.isInStore}
              onToggle={draft.toggleInStore}
            />
          </OptionList>
        </FilterSection>
      </View>
      {!areSuppliersFirst && supplierRow}
    </ScrollView>
  );
}

const SECTION_GAP = 20;

const styles = StyleSheet.create({
  content: { gap: SECTION_GAP, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  optionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    rowGap: SECTION_GAP,
  },
  inputRow: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1, gap: spacing.sm },
});
