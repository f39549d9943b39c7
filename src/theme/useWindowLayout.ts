import { useWindowDimensions } from 'react-native';
import { breakpoints, spacing } from './index';

export interface WindowLayout {
  /** Phone width, or a narrow split view. */
  isCompact: boolean;
  hasTwoPanes: boolean;
  columnCount: number;
  /** Horizontal padding of a screen. */
  gutter: number;
}

export function useWindowLayout(): WindowLayout {
  const { width } = useWindowDimensions();
  const isCompact = width < breakpoints.medium;
  const tabletColumnCount = width < breakpoints.wide ? 3 : 4;
  return {
    isCompact,
    hasTwoPanes: width >= breakpoints.twoPanes,
    columnCount: isCompact ? 2 : tabletColumnCount,
    gutter: isCompact ? spacing.lg : spacing.xxl,
  };
}
