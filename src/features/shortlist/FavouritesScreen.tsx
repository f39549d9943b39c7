import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LoadFailure, StateMessage } from '../../components/StateMessage';
import type { RouteProps } from '../../navigation/routes';
import { useAccountSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { LockButton } from '../client-mode/LockButton';
import { selectActiveClientId } from '../client-mode/modeSlice';
import { ActiveClientChip } from '../clients/ActiveClientChip';
import { useGetShortlistQuery } from './shortlistEndpoints';
import { ShortlistGrid } from './ShortlistGrid';

export function FavouritesScreen({ navigation }: RouteProps<'Favourites'>): ReactElement {
  const { t } = useTranslation();
  const { gutter, columnCount } = useWindowLayout();
  const clientId = useAccountSelector(selectActiveClientId);
  const { currentData: shortlist, isError, refetch } = useGetShortlistQuery(clientId ?? skipToken);
  const favourites = shortlist?.filter(item => item.favourite);

  function renderContent(): ReactElement {
    if (isError) {
      return <LoadFailure onRetry={() => void refetch()} />;
    }
    if (favourites?.length === 0) {
      return (
        <StateMessage
          icon="heart-outline"
          title={t('shortlist.favouritesEmptyTitle')}
          message={t('shortlist.favouritesEmptyMessage')}
        >
          <Button label={t('shortlist.browse')} onPress={() => navigation.popToTop()} />
        </StateMessage>
      );
    }
    return <ShortlistGrid items={favourites} columnCount={columnCount} />;
  }

  return (
    <Screen background="screen">
      <ScreenHeader title={t('shortlist.favourites')} onBack={navigation.goBack}>
        <ActiveClientChip />
        <LockButton />
      </ScreenHeader>
      <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}>
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
