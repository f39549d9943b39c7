import { StyleSheet, type ViewStyle } from 'react-native';
import { useWindowLayout } from '../../../theme/useWindowLayout';

interface PaneLayout {
  rootStyle: ViewStyle;
  stageStyle: ViewStyle;
  panelStyle: ViewStyle;
  /** Horizontal padding of the panel. */
  gutter: number;
}

const SIDE_PANEL_GUTTER = 28;

/** The stage's size never depends on the panel's content, because a resize restarts GL. */
export function usePaneLayout(): PaneLayout {
  const { hasTwoPanes, isCompact, gutter } = useWindowLayout();
  if (hasTwoPanes) {
    return {
      rootStyle: styles.row,
      stageStyle: styles.fill,
      panelStyle: styles.sidePanel,
      gutter: SIDE_PANEL_GUTTER,
    };
  }
  const stageStyle = isCompact ? styles.compactStage : styles.stackedStage;
  return { rootStyle: styles.fill, stageStyle, panelStyle: styles.fill, gutter };
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sidePanel: { width: 380 },
  stackedStage: { height: '57%' },
  compactStage: { height: '52%' },
});
