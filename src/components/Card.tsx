import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colours, radii, shadows } from '../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A card with a hairline between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <RowSeparator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.screen,
    boxShadow: shadows.card,
  },
  separator: { height: 1, backgroundColor: colours.hairline },
});
