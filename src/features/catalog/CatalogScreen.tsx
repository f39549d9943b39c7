import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LoadFailure } from '../../components/StateMessage';
import type { RouteProps } from '../../navigation/routes';
import { useAccountDispatch, useAccountSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { CatalogHeaderActions } from '../client-mode/CatalogHeaderActions';
import { selectIsClientMode } from '../client-mode/modeSlice';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useGetCatalogOverviewQuery, useGetCatalogPageQuery } from './catalogEndpoints';
import { countFilterConditions } from './catalogFilter';
import { type CatalogOverview, type CatalogPage, PAGE_SIZE } from './catalogRepository';
import { filterSlice } from './filterSlice';
import { CatalogNotices } from './grid/CatalogNotices';
import { CatalogToolbar } from './grid/CatalogToolbar';
import { NoMatches, NoVisibleFrames } from './grid/EmptyCatalog';
import { FrameGrid } from './grid/FrameGrid';
import { type OpenResult, PlaceholderRows } from './grid/FrameRow';
import { useCatalogQuery } from './useCatalogQuery';

const PLACEHOLDER_ROW_COUNT = 4;

/** Whether `page` was read before the frames that `overview` reports had arrived. */
function isPageBehindOverview({ query, total }: CatalogPage, overview: CatalogOverview): boolean {
  const hasConditions = query.searchText !== '' || countFilterConditions(query.filter) > 0;
  return overview.hasVisibleFrames && total === 0 && !hasConditions;
}

export function CatalogScreen({ navigation }: RouteProps<'Catalog'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAccountDispatch();
  const { gutter } = useWindowLayout();
  const isClientMode = useAccountSelector(selectIsClientMode);
  const { isSyncing } = useSyncStatus();
  const query = useCatalogQuery();
  const overviewResult = useGetCatalogOverviewQuery();
  const pageResult = useGetCatalogPageQuery({ query, offset: 0, limit: PAGE_SIZE });
  const { data: overview } = overviewResult;
  // `data` keeps the previous query's page until the next one loads, so the grid never blinks.
  const { data: firstPage } = pageResult;
  const isLoading =
    !overview ||
    !firstPage ||
    (!overview.hasFrames && (isSyncing || overviewResult.isFetching)) ||
    isPageBehindOverview(firstPage, overview);

  // The filter is a dependency because a draft can name a supplier hidden since the sheet opened.
  useEffect(() => {
    if (overview) {
      dispatch(filterSlice.actions.visibleSuppliersLoaded(overview.suppliers.map(({ id }) => id)));
    }
  }, [dispatch, overview, query.filter]);

  const openResult = useCallback<OpenResult>(
    (selection, resultIndex) => {
      dispatch(filterSlice.actions.resultOpened(resultIndex));
      navigation.navigate('FrameDetail', selection);
    },
    [dispatch, navigation],
  );

  function reloadCatalog(): void {
    void overviewResult.refetch();
    void pageResult.refetch();
  }

  function renderContent(): ReactElement {
    if (overviewResult.isError || pageResult.isError) {
      return <LoadFailure onRetry={reloadCatalog} />;
    }
    if (isLoading) {
      return (
        <View style={[styles.placeholder, { paddingHorizontal: gutter }]}>
          <PlaceholderRows rowCount={PLACEHOLDER_ROW_COUNT} />
        </View>
      );
    }
    if (firstPage.total > 0) {
      // The key returns the grid to the top for a new query, but not after a catalog change.
      return (
        <FrameGrid
          key={JSON.stringify(firstPage.query)}
          query={firstPage.query}
          total={firstPage.total}
          onOpen={openResult}
        />
      );
    }
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyState}>
        {overview.hasVisibleFrames ? (
          <NoMatches query={firstPage.query} />
        ) : (
          <NoVisibleFrames
            overview={overview}
            onChooseSuppliers={() => navigation.navigate('VendorSettings')}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <Screen background="screen">
      <ScreenHeader
        title={t('catalog.title')}
        onBack={isClientMode ? undefined : navigation.goBack}
      >
        <CatalogHeaderActions />
      </ScreenHeader>
      {(isLoading || overview.hasVisibleFrames) && (
        <CatalogToolbar
          query={query}
          suppliers={overview?.suppliers ?? []}
          total={isLoading ? undefined : firstPage.total}
        />
      )}
      <CatalogNotices hasFrames={overview?.hasFrames ?? false} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, overflow: 'hidden', paddingTop: spacing.sm },
  emptyState: { flexGrow: 1 },
});
