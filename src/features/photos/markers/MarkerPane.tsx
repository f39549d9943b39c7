import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { colours, radii, spacing } from '../../../theme';
import { MarkerCanvas } from './MarkerCanvas';
import type { MarkedPhoto, Markers } from './markers';
import type { MarkerHandlers } from './useMarkerDrag';
import { fitViewport, type ViewSize } from './viewport';

interface MarkerPaneProps extends MarkerHandlers {
  photo: MarkedPhoto;
  isInitiallyZoomed: boolean;
}

/** Fits the canvas to the space that is left, zoomed to the face or showing the whole photo. */
export function MarkerPane({
  photo,
  isInitiallyZoomed,
  ...handlers
}: MarkerPaneProps): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState<ViewSize | null>(null);
  const canZoom = Boolean(photo.markers.rightPupil && photo.markers.leftPupil);
  // The markers at the time of zooming, so that the view stays still while they are dragged.
  const [zoomTarget, setZoomTarget] = useState<Markers | null>(
    isInitiallyZoomed && canZoom ? photo.markers : null,
  );

  return (
    <View
      testID="marker-pane"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.pane}
    >
      {size && (
        <MarkerCanvas
          {...handlers}
          photo={photo}
          size={size}
          viewport={fitViewport(size, photo, zoomTarget ?? {})}
        />
      )}
      {canZoom && (
        <IconButton
          icon={zoomTarget ? 'contract-outline' : 'expand-outline'}
          label={t(zoomTarget ? 'photos.markers.zoomOut' : 'photos.markers.zoomIn')}
          onPress={() => setZoomTarget(zoomTarget ? null : photo.markers)}
          style={styles.zoomButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colours.lightOverlay,
  },
  zoomButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
