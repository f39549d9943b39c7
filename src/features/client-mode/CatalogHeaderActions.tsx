import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../components/HeaderButton';
import type { RouteNavigation } from '../../navigation/routes';
import { useAccountSelector } from '../../store/hooks';
import { ActiveClientChip } from '../clients/ActiveClientChip';
import { LockButton } from './LockButton';
import { selectActiveClientId, selectIsClientMode } from './modeSlice';
import { useStartClientMode } from './useStartClientMode';

/** The trailing header content of the catalog screens, for the current mode. */
export function CatalogHeaderActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteNavigation>();
  const isClientMode = useAccountSelector(selectIsClientMode);
  const clientId = useAccountSelector(selectActiveClientId);
  const startClientMode = useStartClientMode(clientId);
  return (
    <>
      <ActiveClientChip />
      {!isClientMode && (
        <HeaderButton
          icon="lock-closed-outline"
          label={t('clientMode.start')}
          onPress={startClientMode}
        />
      )}
      {isClientMode && clientId && (
        <HeaderButton
          icon="heart-outline"
          label={t('shortlist.favourites')}
          onPress={() => navigation.navigate('Favourites', undefined, { pop: true })}
        />
      )}
      <LockButton />
    </>
  );
}
