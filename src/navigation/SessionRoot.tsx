import { type ReactElement, useEffect, useState } from 'react';
import { LaunchScreen } from '../features/auth/LaunchScreen';
import { LaunchFailureScreen } from '../features/auth/LaunchFailureScreen';
import {
  SessionManager,
  SessionManagerContext,
  type SessionState,
} from '../features/auth/SessionManager';
import { SignInScreen } from '../features/auth/SignInScreen';
import { useDeviceServices } from '../platform/DeviceServices';
import { AccountRoot } from './AccountRoot';

function renderSessionState(state: SessionState): ReactElement {
  switch (state.status) {
    case 'launching':
      return <LaunchScreen />;
    case 'failed':
      return <LaunchFailureScreen failure={state.failure} />;
    case 'signedOut':
      return <SignInScreen isExpired={state.isExpired} />;
    case 'signedIn':
      return <AccountRoot session={state.session} />;
  }
}

export function SessionRoot(): ReactElement {
  const services = useDeviceServices();
  const [state, setState] = useState<SessionState>({ status: 'launching' });
  const [manager] = useState(() => new SessionManager(services, setState));

  useEffect(() => {
    void manager.launch();
    return () => void manager.closeSession();
  }, [manager]);

  return <SessionManagerContext value={manager}>{renderSessionState(state)}</SessionManagerContext>;
}
