import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LoadFailure, StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { useGetShortlistQuery } from './shortlistEndpoints';
import { ShortlistGrid } from './ShortlistGrid';

interface ShortlistSectionProps {
  clientId: string;
  columnCount: number;
  onBrowse(): void;
}

/** The shortlist on Client Detail. */
export function ShortlistSection({
  clientId,
  columnCount,
  onBrowse,
}: ShortlistSectionProps): ReactElement {
  const { t } = useTranslation();
  const { currentData: items, isError, refetch } = useGetShortlistQuery(clientId);
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {t('shortlist.title')}
        </Text>
        <Text variant="subheading" colour="secondaryText">
          {items?.length || null}
        </Text>
      </View>
      {isError && <LoadFailure onRetry={() => void refetch()} />}
      {!isError && items?.length === 0 && (
        <Card style={styles.emptyCard}>
          <StateMessage
            icon="bookmark-outline"
            title={t('shortlist.emptyTitle')}
            message={t('shortlist.emptyMessage')}
          >
            <Button label={t('shortlist.browse')} variant="tinted" onPress={onBrowse} />
          </StateMessage>
        </Card>
      )}
      {!isError && items?.length !== 0 && <ShortlistGrid items={items} columnCount={columnCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  emptyCard: { flexGrow: 1 },
});
