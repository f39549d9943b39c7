import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { formatFullDate } from '../../locales/dates';
import { useSyncStatus } from './useSyncStatus';

/** Says why the catalog may be out of date. Renders nothing while sync and downloads work. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { problem, isOffline, isSyncing, lastSyncAt, syncNow } = useSyncStatus();
  if (!problem) {
    return null;
  }

  const offlineMessage = lastSyncAt
    ? t('sync.offlineBanner', { date: formatFullDate(new Date(lastSyncAt)) })
    : t('sync.offlineBannerNeverSynced');
  return (
    <Banner
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      message={isOffline ? offlineMessage : t(`sync.failure.${problem}`)}
      action={{ label: t(isSyncing ? 'sync.status.syncing' : 'sync.syncNow'), onPress: syncNow }}
      style={style}
    />
  );
}
