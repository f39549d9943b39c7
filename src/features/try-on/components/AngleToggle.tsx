import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colours, radii, shadows, sizes, spacing } from '../../../theme';
import type { PhotoAngle } from '../../photos/clientPhoto';

const ANGLES: PhotoAngle[] = ['front', 'side'];

interface AngleToggleProps {
  angle: PhotoAngle;
  hasSidePhoto: boolean;
  onChange(angle: PhotoAngle): void;
}

export function AngleToggle({ angle, hasSidePhoto, onChange }: AngleToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!hasSidePhoto && <Tag tone="dark" label={t('tryOn.angle.noSidePhoto')} />}
      <View role="radiogroup" aria-label={t('tryOn.angle.label')} style={styles.toggle}>
        {ANGLES.map(option => {
          const isSelected = option === angle;
          const isDisabled = option === 'side' && !hasSidePhoto;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(option)}
              style={[styles.option, isSelected && styles.selected, isDisabled && styles.disabled]}
            >
              <Text variant="bodyBold" colour={isSelected ? 'inverseText' : 'label'}>
                {t(`tryOn.angle.${option}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colours.screen,
    boxShadow: shadows.raised,
  },
  option: {
    minWidth: 104,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colours.accent },
  disabled: { opacity: 0.45 },
});
