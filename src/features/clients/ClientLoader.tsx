import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceholderBlock, PlaceholderGroup } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LoadFailure, StateMessage } from '../../components/StateMessage';
import { radii, spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import type { ClientRecord } from './client';
import { useGetClientQuery } from './clientEndpoints';

interface ClientLoaderProps {
  clientId: string;
  children(client: ClientRecord): ReactElement;
}

/** The shape of Client Detail: photos and facts, then a row of shortlist cards. */
function ClientPlaceholder(): ReactElement {
  const { gutter, hasTwoPanes, isCompact } = useWindowLayout();
  return (
    <PlaceholderGroup
      style={[styles.placeholder, hasTwoPanes && styles.row, { paddingHorizontal: gutter }]}
    >
      <View style={[styles.section, hasTwoPanes && styles.summaryPane]}>
        <View style={[styles.section, styles.row]}>
          <PlaceholderBlock flex={1} height={200} borderRadius={radii.lg} />
          <PlaceholderBlock flex={1} height={200} borderRadius={radii.lg} />
        </View>
        <PlaceholderBlock height={132} borderRadius={radii.lg} />
      </View>
      <View style={[styles.section, hasTwoPanes && styles.shortlistPane]}>
        <PlaceholderBlock width={120} height={20} />
        <View style={[styles.section, styles.row]}>
          {Array.from({ length: isCompact ? 2 : 3 }, (_, index) => (
            <PlaceholderBlock key={index} flex={1} height={260} borderRadius={radii.lg} />
          ))}
        </View>
      </View>
    </PlaceholderGroup>
  );
}

/** Renders a screen about one client, or that screen's loading, error or missing state. */
export function ClientLoader({ clientId, children }: ClientLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: client, isError, refetch } = useGetClientQuery(clientId);
  if (client) {
    return children(client);
  }
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      {isError && <LoadFailure onRetry={() => void refetch()} />}
      {!isError && client === null && (
        <StateMessage icon="person-outline" title={t('clients.missingTitle')} />
      )}
      {!isError && client === undefined && <ClientPlaceholder />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, gap: spacing.xl, overflow: 'hidden' },
  section: { gap: spacing.lg },
  summaryPane: { flex: 1 },
  shortlistPane: { flex: 2 },
  row: { flexDirection: 'row' },
});
