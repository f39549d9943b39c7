import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';
import { colours, fontFamilies, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 130;

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(value: string): void;
  /** `filled` on a white screen, `outlined` on a grouped one. */
  variant?: 'filled' | 'outlined';
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  variant = 'outlined',
  style,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, styles[variant], style]}>
      <Icon name="search-outline" colour="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondaryText}
        selectionColor={colours.accentDecorative}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          variant="plain"
          colour="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  filled: { backgroundColor: colours.fill, borderColor: colours.fill },
  outlined: { backgroundColor: colours.screen, borderColor: colours.border },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
