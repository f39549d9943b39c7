import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useAccountDispatch, useAccountSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { OfflineBanner } from '../../sync/OfflineBanner';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { filterSlice } from '../filterSlice';

/** Without frames the empty state explains the missing connection, so there is no offline banner. */
export function CatalogNotices({ hasFrames }: { hasFrames: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAccountDispatch();
  const { gutter } = useWindowLayout();
  const { hasSynced, isOffline, isSyncing } = useSyncStatus();
  const removedSupplierCount = useAccountSelector(state => state.filter.removedSupplierCount);
  const style = { marginHorizontal: gutter, marginBottom: spacing.sm };
  return (
    <>
      {(hasFrames || !isOffline) && <OfflineBanner style={style} />}
      {isSyncing && !hasSynced && (
        <Banner
          icon="cloud-download-outline"
          tone="information"
          message={t('catalog.syncing')}
          style={style}
        />
      )}
      {removedSupplierCount > 0 && (
        <Banner
          icon="information-circle-outline"
          tone="information"
          message={t('catalog.supplierRemoved', { count: removedSupplierCount })}
          action={{
            label: t('catalog.dismiss'),
            onPress: () => dispatch(filterSlice.actions.supplierNoticeDismissed()),
          }}
          style={style}
        />
      )}
    </>
  );
}
