import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { type ImageRegion, Picture } from '../../../components/Picture';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useDeviceServices } from '../../../platform/DeviceServices';
import { colours, radii, shadows, spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { LockButton } from '../../client-mode/LockButton';
import type { ClientPhoto } from '../../photos/clientPhoto';
import type { PhotoRegion } from '../pose/viewRegion';
import { usePlacementGesture } from '../usePlacementGesture';
import type { TryOnState } from '../useTryOn';
import { AngleToggle } from './AngleToggle';
import { ProblemMessage } from './ProblemMessage';
import { SizeBadge } from './SizeBadge';
import { TryOnCanvas } from './TryOnCanvas';

interface TryOnStageProps {
  tryOn: TryOnState;
  /** The load has lasted long enough to be worth showing. */
  isLoadSlow: boolean;
  onClose(): void;
  onRetry(): void;
  style: StyleProp<ViewStyle>;
}

function getImageRegion(region: PhotoRegion, { widthPx, heightPx }: ClientPhoto): ImageRegion {
  return {
    left: region.left / widthPx,
    top: region.top / heightPx,
    width: region.width / widthPx,
    height: region.height / heightPx,
  };
}

/** The photo with the frame on it, and the controls and messages that lie over it. */
export function TryOnStage({
  tryOn,
  isLoadSlow,
  onClose,
  onRetry,
  style,
}: TryOnStageProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const inset = useWindowLayout().isCompact ? spacing.md : spacing.xl;
  const gesture = usePlacementGesture(tryOn);
  const { client, angle, photo, region, shownFrame, sizeLabel, problem } = tryOn;

  const angleToggle = (
    <AngleToggle
      angle={angle}
      hasSidePhoto={client.photos.side !== null}
      onChange={tryOn.setAngle}
    />
  );

  function measurePane({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      tryOn.setPaneSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View testID="try-on-stage" onLayout={measurePane} style={[styles.stage, style]}>
      {/* Shows at once while GL starts, and behind a message. */}
      {photo && region && (
        <Picture
          uri={files.getUri(photo.filePath)}
          region={getImageRegion(region, photo)}
          placeholderIcon={null}
          style={StyleSheet.absoluteFill}
        />
      )}
      <TryOnCanvas tryOn={tryOn} />
      {shownFrame && (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t(`tryOn.picture.${angle}`, {
              modelName: shownFrame.frame.modelName,
              colourName: shownFrame.variant.colourName,
            })}
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
      )}
      {problem && (
        <ScrollView contentContainerStyle={[styles.problem, photo && styles.belowFace]}>
          <Card style={styles.problemCard}>
            <ProblemMessage problem={problem} clientId={client.id} onRetry={onRetry} />
          </Card>
          {problem === 'unreadablePhoto' && angle === 'side' && angleToggle}
        </ScrollView>
      )}

      <View style={[styles.topBar, { top: inset, left: inset, right: inset }]}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <View style={styles.status}>
          {sizeLabel && <SizeBadge label={sizeLabel} />}
          <LockButton />
        </View>
      </View>
      {!problem && (
        <View style={[styles.bottomBar, { bottom: inset, left: inset, right: inset }]}>
          {isLoadSlow && (
            <View
              accessible
              role="progressbar"
              aria-label={t('tryOn.loading')}
              style={styles.loading}
            >
              <ActivityIndicator aria-hidden color={colours.accent} />
              <Text variant="captionBold" colour="label">
                {t('tryOn.loading')}
              </Text>
            </View>
          )}
          {shownFrame?.isTextureMissing && <Tag tone="warning" label={t('tryOn.textureMissing')} />}
          {angleToggle}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: colours.productBackground },
  problem: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xxxl + spacing.lg,
  },
  belowFace: { justifyContent: 'flex-end' },
  problemCard: { width: '100%', maxWidth: 420 },
  topBar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  bottomBar: {
    position: 'absolute',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colours.screen,
    boxShadow: shadows.raised,
  },
});
