import { FlashList, type ViewToken } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import type { CatalogQuery } from '../catalogFilter';
import { PAGE_SIZE } from '../catalogRepository';
import { FrameRow, type OpenResult } from './FrameRow';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

interface FrameGridProps {
  query: CatalogQuery;
  total: number;
  onOpen: OpenResult;
}

/** The list holds only result indexes. Each row reads its frames from SQLite. */
export const FrameGrid = memo(function FrameGridContent({
  query,
  total,
  onOpen,
}: FrameGridProps): ReactElement {
  const { columnCount, gutter } = useWindowLayout();
  const [revealedCount, setRevealedCount] = useState(PAGE_SIZE);
  const topIndex = useRef(0);
  const rowCount = Math.ceil(Math.min(total, revealedCount) / columnCount);
  const startIndexes = useMemo(
    () => Array.from({ length: rowCount }, (_, row) => row * columnCount),
    [rowCount, columnCount],
  );
  // Rotation changes the column count. The new list starts at the frame that was on top.
  const initialRow = useMemo(() => Math.floor(topIndex.current / columnCount), [columnCount]);
  const recordTopIndex = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<number>[] }) => {
      topIndex.current = viewableItems.at(0)?.item ?? topIndex.current;
    },
    [],
  );

  return (
    <FlashList
      key={columnCount}
      data={startIndexes}
      keyExtractor={String}
      renderItem={({ item }) => <FrameRow query={query} startIndex={item} onOpen={onOpen} />}
      initialScrollIndex={initialRow || undefined}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={recordTopIndex}
      onEndReached={() => setRevealedCount(rowCount * columnCount + PAGE_SIZE)}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingTop: spacing.sm }}
    />
  );
});
