import { type ReactElement, useState } from 'react';
import { Provider } from 'react-redux';
import { RecoveryBoundary } from '../components/RecoveryBoundary';
import type { Session } from '../features/auth/openSession';
import { SetupScreen } from '../features/auth/SetupScreen';
import { enterRetailerMode } from '../features/client-mode/modeActions';
import { selectMode } from '../features/client-mode/modeSlice';
import { SyncProvider } from '../features/sync/SyncProvider';
import { AccountContext } from '../store/Account';
import { useAccountDispatch, useAccountSelector } from '../store/hooks';
import { ModeNavigator } from './ModeNavigator';

function AccountScreens({ needsSetup }: { needsSetup: boolean }): ReactElement {
  const dispatch = useAccountDispatch();
  const mode = useAccountSelector(selectMode);
  const [isInSetup, setIsInSetup] = useState(needsSetup);

  async function completeSetup(): Promise<void> {
    await dispatch(enterRetailerMode(null));
    setIsInSetup(false);
  }

  // The setup state and the mode live above the boundary, so recovering changes neither.
  return (
    <RecoveryBoundary>
      {isInSetup ? (
        <SetupScreen onComplete={() => void completeSetup()} />
      ) : (
        <ModeNavigator key={mode} mode={mode} />
      )}
    </RecoveryBoundary>
  );
}

export function AccountRoot({ session }: { session: Session }): ReactElement {
  return (
    <AccountContext value={session.account}>
      <Provider store={session.store}>
        <SyncProvider>
          <AccountScreens needsSetup={session.needsSetup} />
        </SyncProvider>
      </Provider>
    </AccountContext>
  );
}
