import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RouteProps } from '../../navigation/routes';

export function PhotoCaptureScreen({ navigation }: RouteProps<'PhotoCapture'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
    </Screen>
  );
}
