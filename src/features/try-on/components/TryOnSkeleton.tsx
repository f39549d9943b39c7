import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceholderBlock, PlaceholderGroup } from '../../../components/Placeholder';
import { spacing } from '../../../theme';
import { usePaneLayout } from './usePaneLayout';

export function TryOnSkeleton(): ReactElement {
  const { rootStyle, stageStyle, panelStyle, gutter } = usePaneLayout();
  return (
    <PlaceholderGroup style={rootStyle}>
      <View style={stageStyle}>
        <PlaceholderBlock flex={1} borderRadius={0} />
      </View>
      <View style={[panelStyle, styles.lines, { padding: gutter }]}>
        <PlaceholderBlock width="40%" height={14} />
        <PlaceholderBlock width="70%" height={28} />
        <PlaceholderBlock width="55%" height={18} />
        <PlaceholderBlock height={96} />
      </View>
    </PlaceholderGroup>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md },
});
