import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { StateMessage } from '../../../components/StateMessage';
import { useAccountDispatch, useAccountSelector } from '../../../store/hooks';
import { selectIsClientMode } from '../../client-mode/modeSlice';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { type CatalogQuery, countFilterConditions, EMPTY_FILTER } from '../catalogFilter';
import type { CatalogOverview } from '../catalogRepository';
import { filterSlice } from '../filterSlice';

interface NoVisibleFramesProps {
  overview: CatalogOverview;
  onChooseSuppliers(): void;
}

/** The catalog has never synced, or every frame is hidden. Client mode gets no action. */
export function NoVisibleFrames({
  overview,
  onChooseSuppliers,
}: NoVisibleFramesProps): ReactElement {
  const { t } = useTranslation();
  const isClientMode = useAccountSelector(selectIsClientMode);
  const { hasSynced, syncNow } = useSyncStatus();
  const clientMessage = isClientMode ? t('catalog.empty.clientMessage') : undefined;

  if (!overview.hasFrames) {
    const state = hasSynced ? 'noFrames' : 'notSynced';
    return (
      <StateMessage
        icon={hasSynced ? 'glasses-outline' : 'cloud-download-outline'}
        title={t(`catalog.empty.${state}Title`)}
        message={clientMessage ?? t(`catalog.empty.${state}Message`)}
      >
        {!isClientMode && (
          <Button label={t('sync.syncNow')} icon="sync-outline" onPress={syncNow} />
        )}
      </StateMessage>
    );
  }

  const staffTitle = overview.suppliers.length ? 'noSupplierFramesTitle' : 'noSuppliersTitle';
  return (
    <StateMessage
      icon="storefront-outline"
      title={t(`catalog.empty.${isClientMode ? 'clientTitle' : staffTitle}`)}
      message={clientMessage ?? t('catalog.empty.noSuppliersMessage')}
    >
      {!isClientMode && (
        <Button label={t('catalog.empty.chooseSuppliers')} onPress={onChooseSuppliers} />
      )}
    </StateMessage>
  );
}

export function NoMatches({ query }: { query: CatalogQuery }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAccountDispatch();
  const { filter, searchText } = query;
  const isSearchOnly = countFilterConditions(filter) === 0;

  function showAllFrames(): void {
    dispatch(filterSlice.actions.filterApplied(EMPTY_FILTER));
    dispatch(filterSlice.actions.searchTextChanged(''));
  }

  return (
    <StateMessage
      icon="search-outline"
      title={t('catalog.empty.noMatchTitle')}
      message={
        isSearchOnly
          ? t('catalog.empty.noSearchMatchMessage', { searchText })
          : t('catalog.empty.noMatchMessage')
      }
    >
      <Button label={t('catalog.empty.showAll')} variant="tinted" onPress={showAllFrames} />
    </StateMessage>
  );
}
