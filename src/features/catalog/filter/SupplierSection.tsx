import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import type { VisibleSupplier } from '../catalogRepository';
import type { OptionCounts } from '../optionCounts';
import { searchSuppliers } from '../searchSuppliers';
import { getFeaturedSuppliers } from './featuredSuppliers';
import { FilterSection, OptionChip, OptionList } from './FilterSection';
import type { FilterDraft } from './useFilterDraft';

const MAX_LISTED_SUPPLIERS = 12;

interface SupplierSectionProps {
  suppliers: VisibleSupplier[];
  draft: FilterDraft;
  counts: OptionCounts | undefined;
}

export function SupplierSection({ suppliers, draft, counts }: SupplierSectionProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const selectedIds = draft.filter.supplierId;
  const matches = searchSuppliers(suppliers, searchText);
  const listedSuppliers = getFeaturedSuppliers(matches, selectedIds, MAX_LISTED_SUPPLIERS);
  const unlistedCount = matches.length - listedSuppliers.length;
  return (
    <FilterSection title={t('catalog.fields.supplierId')}>
      {suppliers.length > MAX_LISTED_SUPPLIERS && (
        <SearchField
          label={t('catalog.filter.findSupplier')}
          variant="filled"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <OptionList>
        {listedSuppliers.map(({ id, name }) => (
          <OptionChip
            key={id}
            label={name}
            count={counts && (counts.supplierId[id] ?? 0)}
            isSelected={selectedIds.includes(id)}
            onToggle={() => draft.toggleOption('supplierId', id)}
          />
        ))}
      </OptionList>
      {(unlistedCount > 0 || matches.length === 0) && (
        <Text variant="caption" colour="secondaryText">
          {unlistedCount > 0
            ? t('catalog.filter.hiddenSuppliers', { count: unlistedCount })
            : t('catalog.filter.noSupplierFound')}
        </Text>
      )}
    </FilterSection>
  );
}
