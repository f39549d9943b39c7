import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PlaceholderBlock, PlaceholderGroup } from '../../components/Placeholder';
import { radii, spacing } from '../../theme';
import { ShortlistCard } from './ShortlistCard';
import type { ShortlistItem } from './shortlistItem';
import { ShortlistItemDialog } from './ShortlistItemDialog';

interface ShortlistGridProps {
  /** Undefined shows the skeleton. */
  items: ShortlistItem[] | undefined;
  columnCount: number;
}

export function ShortlistGrid({ items, columnCount }: ShortlistGridProps): ReactElement {
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const openItem = items?.find(item => item.id === openItemId);
  const cellStyle: ViewStyle = { width: `${100 / columnCount}%`, padding: spacing.sm };

  if (!items) {
    return (
      <PlaceholderGroup style={styles.grid}>
        {Array.from({ length: columnCount }, (_, index) => (
          <View key={index} style={cellStyle}>
            <PlaceholderBlock aspectRatio={0.85} borderRadius={radii.lg} />
          </View>
        ))}
      </PlaceholderGroup>
    );
  }
  return (
    <View style={styles.grid}>
      {items.map(item => (
        <View key={item.id} style={cellStyle}>
          <ShortlistCard item={item} onPress={() => setOpenItemId(item.id)} />
        </View>
      ))}
      {openItem && <ShortlistItemDialog item={openItem} onClose={() => setOpenItemId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm },
});
