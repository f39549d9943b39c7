import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RouteProps } from '../../navigation/routes';

export function PhotoMarkersScreen({ navigation }: RouteProps<'PhotoMarkers'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
    </Screen>
  );
}
