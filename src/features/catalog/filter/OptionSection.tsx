import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOptionSelected } from '../catalogFilter';
import { ColourSwatch } from '../ColourSwatch';
import { ATTRIBUTE_VALUES, type AttributeField, COLOUR_FAMILIES } from '../frameAttributes';
import type { OptionCounts } from '../optionCounts';
import { FilterSection, OptionChip, OptionList } from './FilterSection';
import type { FilterDraft } from './useFilterDraft';

interface OptionSectionProps {
  field: AttributeField | 'colourFamily';
  draft: FilterDraft;
  counts: OptionCounts | undefined;
}

export function OptionSection({ field, draft, counts }: OptionSectionProps): ReactElement {
  const { t } = useTranslation();
  const options =
    field === 'colourFamily'
      ? COLOUR_FAMILIES.map(value => ({ value, swatch: <ColourSwatch family={value} size={20} /> }))
      : ATTRIBUTE_VALUES[field].map(value => ({ value, swatch: undefined }));
  return (
    <FilterSection title={t(`catalog.fields.${field}`)}>
      <OptionList>
        {options.map(({ value, swatch }) => (
          <OptionChip
            key={value}
            label={t(`catalog.values.${value}`)}
            count={counts && (counts[field][value] ?? 0)}
            isSelected={isOptionSelected(draft.filter, field, value)}
            onToggle={() => draft.toggleOption(field, value)}
            swatch={swatch}
          />
        ))}
      </OptionList>
    </FilterSection>
  );
}
