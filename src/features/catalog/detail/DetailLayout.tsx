import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PlaceholderBlock, PlaceholderGroup } from '../../../components/Placeholder';
import { radii, spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { STACKED_PICTURE_ASPECT_RATIO } from './FrameGallery';

const FACTS_PANE_WIDTH = 416;

interface DetailLayoutProps {
  gallery: ReactNode;
  facts: ReactNode;
  actions?: ReactNode;
}

/** Two panes on a wide window. Otherwise one scrolling column above the pinned actions. */
export function DetailLayout({ gallery, facts, actions }: DetailLayoutProps): ReactElement {
  const { hasTwoPanes, gutter } = useWindowLayout();
  if (hasTwoPanes) {
    return (
      <View style={[styles.panes, { paddingHorizontal: gutter, paddingBottom: gutter }]}>
        {gallery}
        <View style={styles.factsPane}>
          <ScrollView style={styles.factsScroll} contentContainerStyle={styles.factsContent}>
            {facts}
          </ScrollView>
          {actions}
        </View>
      </View>
    );
  }
  return (
    <>
      <ScrollView contentContainerStyle={[styles.column, { paddingHorizontal: gutter }]}>
        {gallery}
        {facts}
      </ScrollView>
      {actions}
    </>
  );
}

export function DetailPlaceholder(): ReactElement {
  const { hasTwoPanes } = useWindowLayout();
  const pictureShape = hasTwoPanes ? { flex: 1 } : { aspectRatio: STACKED_PICTURE_ASPECT_RATIO };
  return (
    <PlaceholderGroup style={styles.fill}>
      <DetailLayout
        gallery={<PlaceholderBlock {...pictureShape} borderRadius={radii.xl} />}
        facts={
          <View style={styles.placeholderFacts}>
            <PlaceholderBlock width="30%" height={14} />
            <PlaceholderBlock width="60%" height={34} />
            <PlaceholderBlock width="40%" height={44} />
            <PlaceholderBlock height={68} />
            <PlaceholderBlock height={132} />
          </View>
        }
      />
    </PlaceholderGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', gap: 40 },
  factsPane: { width: FACTS_PANE_WIDTH },
  // The negative margin leaves room for the card's shadow inside the scroll view.
  factsScroll: { marginHorizontal: -spacing.sm },
  factsContent: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  column: { gap: spacing.xl, paddingBottom: spacing.xl },
  placeholderFacts: { gap: spacing.lg },
});
