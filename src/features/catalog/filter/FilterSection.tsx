import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

interface FilterSectionProps {
  title: string;
  /** Small text at the trailing edge of the title. */
  note?: string;
  children: ReactNode;
}

export function FilterSection({ title, note, children }: FilterSectionProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="overline" colour="secondaryText">
          {title}
        </Text>
        {note && (
          <Text variant="caption" colour="secondaryText">
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function OptionList({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.options}>{children}</View>;
}

interface OptionChipProps {
  label: string;
  /** Undefined until the counts have loaded. */
  count: number | undefined;
  isSelected: boolean;
  onToggle(): void;
  swatch?: ReactNode;
}

export function OptionChip({
  label,
  count,
  isSelected,
  onToggle,
  swatch,
}: OptionChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      label={label}
      count={count}
      isSelected={isSelected}
      onPress={onToggle}
      leading={
        <>
          {isSelected && <Icon name="checkmark" size={16} colour="accent" />}
          {swatch}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { flexShrink: 1, gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
