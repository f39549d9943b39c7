import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeaderButton } from '../../components/HeaderButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import type { RouteProps } from '../../navigation/routes';
import { useAccountDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { activeClientChanged } from '../client-mode/modeSlice';
import { useGetRetailerQuery } from '../settings/retailerEndpoints';
import { ClientResults } from './ClientResults';

export function ClientListScreen({ navigation }: RouteProps<'ClientList'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAccountDispatch();
  const { gutter, isCompact } = useWindowLayout();
  const { data: retailer } = useGetRetailerQuery();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  useFocusEffect(
    useCallback(() => {
      dispatch(activeClientChanged(null));
    }, [dispatch]),
  );

  function openNewClientForm(): void {
    // The new client must be in the list on return.
    setSearchText('');
    navigation.navigate('ClientForm', {});
  }

  const newClientButton = (
    <Button label={t('clients.newClient')} icon="add" onPress={openNewClientForm} />
  );

  return (
    <Screen>
      <ScreenHeader overline={retailer?.storeName} title={t('clients.title')}>
        <HeaderButton
          icon="glasses-outline"
          label={t('clients.catalog')}
          onPress={() => navigation.navigate('Catalog')}
        />
        <HeaderButton
          icon="storefront-outline"
          label={t('clients.vendors')}
          onPress={() => navigation.navigate('VendorSettings')}
        />
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      <View style={[styles.content, { paddingHorizontal: gutter }]}>
        <View style={styles.toolbar}>
          <SearchField
            label={t('clients.search')}
            value={searchText}
            onChangeText={setSearchText}
            style={styles.fill}
          />
          {!isCompact && newClientButton}
        </View>
        <Card style={styles.fill}>
          <ClientResults
            query={query}
            onOpenClient={clientId => navigation.navigate('ClientDetail', { clientId })}
            onClearQuery={() => setSearchText('')}
          />
        </Card>
        {isCompact && newClientButton}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, paddingBottom: spacing.xl },
  toolbar: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
