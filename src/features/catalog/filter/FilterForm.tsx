import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { colours, spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { useGetMatchCountQuery, useGetOptionCountsQuery } from '../catalogEndpoints';
import { type CatalogCriteria, type CatalogFilter, RANGE_FIELDS } from '../catalogFilter';
import type { VisibleSupplier } from '../catalogRepository';
import { FilterFields } from './FilterFields';
import { ERROR_DELAY_MS } from './RangeSection';
import { useFilterDraft } from './useFilterDraft';

export interface FilterFormProps {
  /** The applied filter and search. The draft starts from them. */
  criteria: CatalogCriteria;
  suppliers: VisibleSupplier[];
  areSuppliersFirst: boolean;
  onApply(filter: CatalogFilter): void;
  onClose(): void;
}

export function FilterForm({
  criteria: { filter: appliedFilter, searchText, storeCurrency },
  suppliers,
  areSuppliersFirst,
  onApply,
  onClose,
}: FilterFormProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { gutter, isCompact } = useWindowLayout();
  const draft = useFilterDraft(appliedFilter);
  const criteria = { filter: draft.filter, searchText, storeCurrency };
  const { data: total } = useGetMatchCountQuery(criteria);
  const { data: counts } = useGetOptionCountsQuery(criteria);
  const invalidField = RANGE_FIELDS.find(field => draft.rangeErrors[field]);
  const [delayedInvalidField] = useDebounce(invalidField, ERROR_DELAY_MS);

  return (
    <View style={[styles.form, { paddingBottom: insets.bottom }]}>
      <View style={[styles.header, { paddingHorizontal: gutter }]}>
        <Text role="heading" variant="heading">
          {t('catalog.filter.title')}
        </Text>
        <IconButton icon="close" label={t('catalog.filter.close')} onPress={onClose} />
      </View>
      <FilterFields
        draft={draft}
        criteria={criteria}
        counts={counts}
        suppliers={suppliers}
        areSuppliersFirst={areSuppliersFirst}
      />
      {invalidField && delayedInvalidField && (
        <Text variant="caption" colour="error" isCentred style={styles.error}>
          {t('catalog.filter.fixRange', { field: t(`catalog.fields.${invalidField}`) })}
        </Text>
      )}
      <ActionBar>
        <Button
          label={t('catalog.filter.clear')}
          variant="outlined"
          onPress={draft.clearFilter}
          style={!isCompact && styles.button}
        />
        <Button
          label={
            invalidField || total === undefined
              ? t('catalog.filter.apply')
              : t('catalog.filter.applyWithCount', { count: total })
          }
          isDisabled={Boolean(invalidField)}
          onPress={() => onApply(draft.filter)}
          style={styles.button}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: spacing.sm,
  },
  error: { padding: spacing.sm, backgroundColor: colours.errorTint },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
