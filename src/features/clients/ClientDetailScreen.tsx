import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { HeaderButton } from '../../components/HeaderButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatRecentDay } from '../../locales/dates';
import type { RouteNavigation, RouteProps } from '../../navigation/routes';
import { useAccountDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { activeClientChanged } from '../client-mode/modeSlice';
import { useStartClientMode } from '../client-mode/useStartClientMode';
import { ShortlistSection } from '../shortlist/ShortlistSection';
import { type ClientRecord, formatClientName, formatClientReference } from './client';
import { ClientFacts } from './ClientFacts';
import { ClientLoader } from './ClientLoader';
import { ClientPhotosCard } from './ClientPhotosCard';

function ClientOverview({ client }: { client: ClientRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteNavigation>();
  const { gutter, columnCount, hasTwoPanes, isCompact } = useWindowLayout();
  const startClientMode = useStartClientMode(client.id);
  const isSummaryInRow = !hasTwoPanes && !isCompact;
  const mainActionStyle = !hasTwoPanes && styles.barButton;

  function openForm(): void {
    navigation.navigate('ClientForm', { clientId: client.id });
  }

  function openCatalog(): void {
    navigation.navigate('Catalog');
  }

  const mainActions = (
    <>
      <Button
        label={t('clients.detail.browse')}
        icon={isCompact ? undefined : 'glasses-outline'}
        variant="outlined"
        onPress={openCatalog}
        style={mainActionStyle}
      />
      <Button
        label={t('clientMode.start')}
        icon={isCompact ? undefined : 'lock-closed-outline'}
        isDoubleTapIgnored
        onPress={startClientMode}
        style={mainActionStyle}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={formatClientName(client)}
        subtitle={t('clients.detail.subtitle', {
          reference: formatClientReference(client.referenceNumber),
          day: formatRecentDay(new Date(client.lastVisitAt)),
        })}
        onBack={navigation.goBack}
      >
        <HeaderButton icon="create-outline" label={t('clients.detail.edit')} onPress={openForm} />
        {hasTwoPanes && mainActions}
      </ScreenHeader>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          hasTwoPanes && styles.row,
          { paddingHorizontal: gutter },
        ]}
      >
        <View style={[styles.summary, hasTwoPanes && styles.pane, isSummaryInRow && styles.row]}>
          <View style={isSummaryInRow && styles.fill}>
            <ClientPhotosCard client={client} />
          </View>
          <View style={isSummaryInRow && styles.fill}>
            <ClientFacts client={client} onEdit={openForm} />
          </View>
        </View>
        <View style={hasTwoPanes ? styles.fill : styles.grow}>
          <ShortlistSection
            clientId={client.id}
            columnCount={hasTwoPanes ? columnCount - 1 : columnCount}
            onBrowse={openCatalog}
          />
        </View>
      </ScrollView>
      {!hasTwoPanes && <ActionBar>{mainActions}</ActionBar>}
    </Screen>
  );
}

export function ClientDetailScreen({ route }: RouteProps<'ClientDetail'>): ReactElement {
  const { clientId } = route.params;
  const dispatch = useAccountDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(activeClientChanged(clientId));
    }, [dispatch, clientId]),
  );
  return (
    <ClientLoader clientId={clientId}>{client => <ClientOverview client={client} />}</ClientLoader>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  row: { flexDirection: 'row' },
  summary: { gap: spacing.lg },
  pane: { width: 372 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  barButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
