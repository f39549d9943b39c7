import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { useScreenReaderMessage } from '../../../components/useScreenReaderMessage';
import { colours, radii, spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import type { PixelPoint } from '../clientPhoto';
import type { PhotoProblem } from '../photoProblem';
import { MarkerControls } from './MarkerControls';
import { MarkerPane } from './MarkerPane';
import {
  findUnplacedMarker,
  hasOverlappingPupils,
  type MarkedPhoto,
  type MarkerName,
  type Markers,
} from './markers';

const PANEL_WIDTH = 380;

interface MarkerEditorProps {
  photo: MarkedPhoto;
  problem?: PhotoProblem | null;
  /** A consequence of the main action, shown above it. */
  note?: string;
  onChange(markers: Markers): void;
  /** The buttons, the main one last. */
  children: ReactNode;
}

export function MarkerEditor({
  photo,
  problem,
  note,
  onChange,
  children,
}: MarkerEditorProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes, isCompact } = useWindowLayout();
  const unplacedName = findUnplacedMarker(photo.angle, photo.markers);
  const [selectedName, setSelectedName] = useState<MarkerName>(unplacedName ?? 'rightPupil');
  const promptedName = photo.markers[selectedName] ? unplacedName : selectedName;
  const prompt = promptedName && t(`photos.markers.prompts.${promptedName}`);
  useScreenReaderMessage(prompt);

  function moveMarker(name: MarkerName, position: PixelPoint): void {
    onChange({ ...photo.markers, [name]: position });
  }

  function dropMarker(name: MarkerName, position: PixelPoint): void {
    moveMarker(name, position);
    setSelectedName(
      findUnplacedMarker(photo.angle, { ...photo.markers, [name]: position }) ?? name,
    );
  }

  const selection = { selectedName, onSelect: setSelectedName };
  const paddingStyle = { padding: hasTwoPanes ? spacing.xl : spacing.lg };
  return (
    <View style={[styles.editor, hasTwoPanes && styles.twoPanes]}>
      <MarkerPane
        {...selection}
        photo={photo}
        isInitiallyZoomed={problem !== 'severalFaces'}
        onMove={dropMarker}
      />
      <View style={[styles.panel, hasTwoPanes ? styles.sidePanel : styles.bottomPanel]}>
        <ScrollView contentContainerStyle={[styles.panelContent, paddingStyle]}>
          {problem && (
            <Banner
              icon="warning-outline"
              tone="warning"
              message={t(`photos.problems.${problem}`)}
            />
          )}
          <View style={styles.heading}>
            <Text role="heading" variant={isCompact ? 'subheading' : 'heading'}>
              {t(prompt ? 'photos.markers.placeTitle' : 'photos.markers.checkTitle')}
            </Text>
            <Text colour="secondaryText">{prompt ?? t('photos.markers.checkMessage')}</Text>
          </View>
          <MarkerControls {...selection} photo={photo} onMove={moveMarker} />
        </ScrollView>
        <View style={[styles.footer, paddingStyle]}>
          {hasOverlappingPupils(photo.markers) && (
            <FieldError message={t('photos.markers.pupilsOverlap')} />
          )}
          {note && (
            <Text variant="caption" colour="secondaryText">
              {note}
            </Text>
          )}
          <View style={styles.buttons}>{children}</View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: spacing.md },
  twoPanes: { flexDirection: 'row', gap: spacing.lg },
  panel: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colours.screen },
  sidePanel: { width: PANEL_WIDTH },
  // A fixed share, so that the photo does not resize under the finger when the texts change.
  bottomPanel: { height: '50%', maxHeight: 450 },
  panelContent: { gap: spacing.lg },
  heading: { gap: spacing.xs },
  footer: { gap: spacing.sm, borderTopWidth: 1, borderTopColor: colours.hairline },
  buttons: { flexDirection: 'row', gap: spacing.md },
});
