import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, spacing } from '../theme';
import { useWindowLayout } from '../theme/useWindowLayout';

/** A row of main actions, pinned below a screen's scrolling content. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const { gutter } = useWindowLayout();
  return <View style={[styles.bar, { paddingHorizontal: gutter }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
});
