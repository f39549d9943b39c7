import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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

/** Renders a screen about one client, or that screen's loading, error or missing state. */
export function ClientLoader({ clientId, children }: ClientLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gutter, hasTwoPanes } = useWindowLayout();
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
      {!isError && client === undefined && (
        <PlaceholderGroup
          style={[styles.placeholder, hasTwoPanes && styles.row, { paddingHorizontal: gutter }]}
        >
          <PlaceholderBlock flex={1} borderRadius={radii.lg} />
          <PlaceholderBlock flex={2} borderRadius={radii.lg} />
        </PlaceholderGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, gap: spacing.xl, paddingBottom: spacing.xl },
  row: { flexDirection: 'row' },
});
