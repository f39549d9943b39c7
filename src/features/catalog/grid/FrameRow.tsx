import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceholderGroup } from '../../../components/Placeholder';
import { LoadFailure } from '../../../components/StateMessage';
import type { FrameSelection } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { useGetCatalogPageQuery } from '../catalogEndpoints';
import type { CatalogQuery } from '../catalogFilter';
import { PAGE_SIZE } from '../catalogRepository';
import { findMatchedVariant } from '../matchedVariant';
import { FrameCard, FrameCardPlaceholder } from './FrameCard';

export type OpenResult = (selection: FrameSelection, resultIndex: number) => void;

interface FrameRowProps {
  query: CatalogQuery;
  /** The index of the row's first frame among the results. */
  startIndex: number;
  onOpen: OpenResult;
}

function Columns({ renderCell }: { renderCell(column: number): ReactElement }): ReactElement {
  const { columnCount, isCompact } = useWindowLayout();
  const gap = isCompact ? spacing.md : spacing.lg;
  return (
    <View style={[styles.row, { gap, paddingBottom: gap }]}>
      {Array.from({ length: columnCount }, (_, column) => renderCell(column))}
    </View>
  );
}

export function PlaceholderRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <PlaceholderGroup>
      {Array.from({ length: rowCount }, (_, row) => (
        <Columns key={row} renderCell={column => <FrameCardPlaceholder key={column} />} />
      ))}
    </PlaceholderGroup>
  );
}

/**
 * Each mounted row subscribes to its own page. A catalog change therefore reloads only the pages
 * on screen, however far the grid has been scrolled.
 */
export const FrameRow = memo(function FrameRowContent({
  query,
  startIndex,
  onOpen,
}: FrameRowProps): ReactElement {
  const indexInPage = startIndex % PAGE_SIZE;
  const {
    currentData: page,
    isError,
    refetch,
  } = useGetCatalogPageQuery({ query, offset: startIndex - indexInPage, limit: PAGE_SIZE });
  if (isError && indexInPage === 0) {
    return <LoadFailure onRetry={refetch} />;
  }
  // A failed reload keeps the earlier page, which can hold frames that are now hidden.
  if (isError || !page) {
    return <PlaceholderRows rowCount={1} />;
  }
  return (
    <Columns
      renderCell={column => {
        const frame = page.frames.at(indexInPage + column);
        return frame ? (
          <FrameCard
            key={column}
            frame={frame}
            matchedVariant={findMatchedVariant(frame, query.filter)}
            onOpen={variant =>
              onOpen({ frameId: frame.id, variantId: variant.id }, startIndex + column)
            }
          />
        ) : (
          <View key={column} style={styles.emptyCell} />
        );
      }}
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  emptyCell: { flex: 1 },
});
