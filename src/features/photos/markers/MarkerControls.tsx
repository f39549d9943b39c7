import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { colours, radii, spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import type { PixelPoint } from '../clientPhoto';
import { getDistance } from '../face/squareRegion';
import { Magnifier } from './Magnifier';
import { getNudgedPosition, MARKER_NAMES, type MarkedPhoto } from './markers';
import type { MarkerHandlers } from './useMarkerDrag';

const NUDGES = [
  { direction: 'left', icon: 'arrow-back', delta: [-1, 0] },
  { direction: 'up', icon: 'arrow-up', delta: [0, -1] },
  { direction: 'down', icon: 'arrow-down', delta: [0, 1] },
  { direction: 'right', icon: 'arrow-forward', delta: [1, 0] },
] as const;

/** Both are fractions of the eye distance: a nudge is about 0.5 mm, and the close-up 30 mm. */
const NUDGE_STEP = 0.008;
const CLOSE_UP_WIDTH = 0.48;
/** The eye distance of a face that fills the capture guide, as a fraction of the photo's width. */
const TYPICAL_EYE_DISTANCE = 0.2;

interface MarkerControlsProps extends MarkerHandlers {
  photo: MarkedPhoto;
}

function estimateEyeDistancePx({ markers, widthPx }: MarkedPhoto): number {
  return markers.rightPupil && markers.leftPupil
    ? Math.max(1 / NUDGE_STEP, getDistance(markers.rightPupil, markers.leftPupil))
    : TYPICAL_EYE_DISTANCE * widthPx;
}

/** The alternative to dragging: choose a marker, see it close up and move it in small steps. */
export function MarkerControls({
  photo,
  selectedName,
  onSelect,
  onMove,
}: MarkerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes, isCompact } = useWindowLayout();
  const position = photo.markers[selectedName];
  const centre = useDerivedValue((): PixelPoint => position ?? [0, 0]);
  const eyeDistancePx = estimateEyeDistancePx(photo);
  const rowCloseUpSize = isCompact ? 72 : 112;
  const closeUpSize = hasTwoPanes ? 168 : rowCloseUpSize;
  const selectedLabel = t(`photos.markers.names.${selectedName}`);

  function nudgeMarker([deltaX, deltaY]: readonly number[]): void {
    const stepPx = NUDGE_STEP * eyeDistancePx;
    onMove(
      selectedName,
      getNudgedPosition(photo, selectedName, [deltaX * stepPx, deltaY * stepPx]),
    );
  }

  return (
    <View style={styles.controls}>
      <View role="radiogroup" aria-label={t('photos.markers.group')} style={styles.chips}>
        {MARKER_NAMES[photo.angle].map(name => {
          const label = t(`photos.markers.names.${name}`);
          return (
            <Chip
              key={name}
              role="radio"
              label={t(`photos.markers.shortNames.${name}`)}
              accessibilityLabel={
                photo.markers[name] ? label : t('photos.markers.unplaced', { name: label })
              }
              isSelected={name === selectedName}
              onPress={() => onSelect(name)}
            />
          );
        })}
      </View>
      <View style={[styles.adjuster, hasTwoPanes && styles.stackedAdjuster]}>
        {position ? (
          <Magnifier
            photo={photo}
            centre={centre}
            scale={closeUpSize / (CLOSE_UP_WIDTH * eyeDistancePx)}
            size={closeUpSize}
          />
        ) : (
          <IconCircle icon="locate-outline" size={closeUpSize} />
        )}
        <View style={styles.nudges}>
          <Text variant="captionBold" colour="label" isCentred>
            {selectedLabel}
          </Text>
          <View style={styles.arrows}>
            {NUDGES.map(({ direction, icon, delta }) => (
              <IconButton
                key={direction}
                icon={icon}
                label={t(`photos.markers.nudge.${direction}`, { name: selectedLabel })}
                onPress={() => nudgeMarker(delta)}
              />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  adjuster: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colours.groupedScreen,
  },
  stackedAdjuster: { flexDirection: 'column', padding: spacing.lg },
  nudges: { gap: spacing.sm },
  arrows: { flexDirection: 'row', gap: spacing.sm },
});
