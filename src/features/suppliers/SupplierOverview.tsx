import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, RowSeparator } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { SyncSummary } from '../sync/SyncSummary';
import type { SupplierSummary } from './supplierRepository';
import { filterByView } from './supplierViews';

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible style={styles.statistic}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" colour="secondaryText">
        {label}
      </Text>
    </View>
  );
}

/** The totals of the store's choices, and the sync status. */
export function SupplierOverview({ suppliers }: { suppliers: SupplierSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const enabledSuppliers = filterByView(suppliers, 'enabled');
  const activeCount = suppliers.filter(supplier => supplier.isActive).length;
  const frameCount = enabledSuppliers.reduce((sum, supplier) => sum + supplier.frameCount, 0);

  return (
    <Card style={isCompact ? styles.stackedCard : styles.card}>
      <View style={styles.statistics}>
        <Statistic
          value={t('suppliers.enabledRatio', { count: enabledSuppliers.length, activeCount })}
          label={t('suppliers.enabledLabel', { count: activeCount })}
        />
        <Statistic
          value={frameCount.toLocaleString()}
          label={t('suppliers.framesLabel', { count: frameCount })}
        />
      </View>
      {isCompact && <RowSeparator />}
      <SyncSummary align={isCompact ? 'start' : 'end'} style={!isCompact && styles.inlineSync} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: 18,
    paddingHorizontal: spacing.xl,
  },
  stackedCard: { gap: spacing.md, padding: spacing.lg },
  statistics: { flexDirection: 'row', flexShrink: 1, gap: spacing.xxxl },
  statistic: { flexShrink: 1, gap: 2 },
  inlineSync: { flexGrow: 1, flexBasis: 280 },
});
