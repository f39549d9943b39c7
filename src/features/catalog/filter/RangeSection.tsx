import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { spacing } from '../../../theme';
import { useStoreCurrency } from '../../settings/retailerEndpoints';
import type { RangeField } from '../catalogFilter';
import { FilterSection } from './FilterSection';
import { RANGE_LIMITS } from './rangeInput';
import type { FilterDraft } from './useFilterDraft';

/** The "5" of "52" is out of range, so a message waits for a pause in typing. */
export const ERROR_DELAY_MS = 500;
const MAX_INPUT_LENGTH = 14;

interface RangeSectionProps {
  field: RangeField;
  draft: FilterDraft;
}

export function RangeSection({ field, draft }: RangeSectionProps): ReactElement {
  const { t } = useTranslation();
  const storeCurrency = useStoreCurrency();
  const title = t(`catalog.fields.${field}`);
  const texts = draft.rangeTexts[field];
  const limits = RANGE_LIMITS[field];
  const [delayedError] = useDebounce(draft.rangeErrors[field], ERROR_DELAY_MS);
  const error = delayedError && draft.rangeErrors[field];

  function renderBound(bound: 'min' | 'max'): ReactElement {
    return (
      <TextField
        label={t(`catalog.range.${bound}Label`, { field: title })}
        isLabelHidden
        placeholder={t(`catalog.range.${bound}`)}
        inputMode="decimal"
        maxLength={MAX_INPUT_LENGTH}
        value={texts[bound]}
        onChangeText={text => draft.setRangeTexts(field, { ...texts, [bound]: text })}
        isInvalid={Boolean(error)}
        style={styles.bound}
      />
    );
  }

  return (
    <FilterSection
      title={title}
      note={field === 'price' ? storeCurrency : t('catalog.range.limits', limits)}
    >
      <View style={styles.bounds}>
        {renderBound('min')}
        <Text aria-hidden>–</Text>
        {renderBound('max')}
      </View>
      <FieldError
        message={error && t(`catalog.range.errors.${error}`, { field: title, ...limits })}
      />
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  bounds: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bound: { flex: 1 },
});
