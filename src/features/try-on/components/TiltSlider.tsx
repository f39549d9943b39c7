import Slider from '@react-native-community/slider';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { colours, sizes } from '../../../theme';
import { MAX_TILT_DEG } from '../placement';

interface TiltSliderProps {
  tiltDeg: number;
  onPreview(tiltDeg: number): void;
  onCommit(tiltDeg: number): void;
  /** Shown at the end of the label's row. */
  children: ReactNode;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function TiltSlider({
  tiltDeg,
  onPreview,
  onCommit,
  children,
}: TiltSliderProps): ReactElement {
  const { t } = useTranslation();
  const [draftDeg, setDraftDeg] = useState<number | null>(null);

  function previewTilt(value: number): void {
    setDraftDeg(value);
    onPreview(value);
  }

  function commitTilt(value: number): void {
    setDraftDeg(null);
    onCommit(value);
  }

  return (
    <View>
      <View style={styles.labelRow}>
        <Text variant="overline" colour="secondaryText">
          {t('tryOn.tilt.title', { degrees: draftDeg ?? tiltDeg })}
        </Text>
        {children}
      </View>
      {/* A screen reader moves the native slider without ending a slide, so nothing would be saved. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('tryOn.tilt.label')}
        aria-valuemin={-MAX_TILT_DEG}
        aria-valuemax={MAX_TILT_DEG}
        aria-valuenow={tiltDeg}
        aria-valuetext={t('tryOn.tilt.value', { degrees: tiltDeg })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onCommit(tiltDeg + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <View aria-hidden>
          {/* The slider treats a value of 0 as unset, so its range starts there. */}
          <Slider
            minimumValue={0}
            maximumValue={2 * MAX_TILT_DEG}
            step={1}
            value={tiltDeg + MAX_TILT_DEG}
            onValueChange={value => previewTilt(value - MAX_TILT_DEG)}
            onSlidingComplete={value => commitTilt(value - MAX_TILT_DEG)}
            minimumTrackTintColor={colours.buttonBorder}
            maximumTrackTintColor={colours.buttonBorder}
            thumbTintColor={colours.accent}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
  slider: { height: sizes.touchTarget },
});
