import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatFullDate, formatTime, toCalendarDate } from '../../locales/dates';
import { i18n } from '../../locales/i18n';
import { useAccountSelector } from '../../store/hooks';
import { type ColourName, spacing } from '../../theme';
import { useSyncStatus } from './useSyncStatus';

const STATUS_APPEARANCES = {
  syncing: { icon: 'cloud-download-outline', colour: 'label' },
  upToDate: { icon: 'checkmark-circle', colour: 'success' },
  offline: { icon: 'cloud-offline-outline', colour: 'warning' },
  storageFull: { icon: 'alert-circle', colour: 'error' },
  failed: { icon: 'alert-circle', colour: 'error' },
} as const satisfies Record<string, { icon: IconName; colour: ColourName }>;

function describeLastSync(lastSyncAt: string | null): string {
  if (lastSyncAt === null) {
    return i18n.t('sync.neverSynced');
  }
  const date = new Date(lastSyncAt);
  const time = formatTime(date);
  return toCalendarDate(date) === toCalendarDate(new Date())
    ? i18n.t('sync.lastSyncedToday', { time })
    : i18n.t('sync.lastSyncedOn', { date: formatFullDate(date), time });
}

interface SyncSummaryProps {
  /** `end` sets the status beside the button, for a row that has other content before it. */
  align?: 'start' | 'end';
  style?: StyleProp<ViewStyle>;
}

/** The sync status, the last sync time or the progress, and "Sync now". */
export function SyncSummary({ align = 'start', style }: SyncSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { isSyncing, failure, lastSyncAt, syncNow } = useSyncStatus();
  const progress = useAccountSelector(state => state.sync.progress);
  const status = isSyncing ? 'syncing' : (failure ?? 'upToDate');
  const { icon, colour } = STATUS_APPEARANCES[status];

  return (
    <View style={[styles.summary, style]}>
      <View style={[styles.texts, align === 'end' && styles.endAligned]}>
        <View aria-live="polite" style={styles.status}>
          <Icon name={icon} size={18} colour={colour} />
          <Text variant="bodyBold" colour={colour}>
            {t(`sync.status.${status}`)}
          </Text>
        </View>
        {progress ? (
          <ProgressBar
            label={t('sync.progress', { ...progress })}
            value={progress.storedFrameCount}
            maximum={progress.totalFrameCount}
          />
        ) : (
          <Text variant="caption" colour="secondaryText">
            {describeLastSync(lastSyncAt)}
          </Text>
        )}
      </View>
      <Button
        label={t('sync.syncNow')}
        icon="sync-outline"
        variant="tinted"
        isBusy={isSyncing}
        onPress={syncNow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: 2, alignItems: 'flex-start' },
  endAligned: { alignItems: 'flex-end', paddingRight: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
