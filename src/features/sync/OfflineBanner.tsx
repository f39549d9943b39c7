import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { formatFullDate } from '../../locales/dates';
import { useAccountSelector } from '../../store/hooks';
import { selectIsClientMode } from '../client-mode/modeSlice';
import { useSyncStatus } from './useSyncStatus';

/** Says why the catalog may be out of date. Renders nothing while sync and downloads work. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { failure, isOffline, isSyncing, lastSyncAt, syncNow } = useSyncStatus();
  const isClientMode = useAccountSelector(selectIsClientMode);
  if (!failure) {
    return null;
  }

  const offlineMessage = lastSyncAt
    ? t('sync.offlineBanner', { date: formatFullDate(new Date(lastSyncAt)) })
    : t('sync.offlineBannerNeverSynced');
  const actionLabel = t(isSyncing ? 'sync.status.syncing' : 'sync.syncNow');
  return (
    <Banner
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      message={isOffline ? offlineMessage : t(`sync.failure.${failure}`)}
      action={isClientMode ? undefined : { label: actionLabel, onPress: syncNow }}
      style={style}
    />
  );
}
