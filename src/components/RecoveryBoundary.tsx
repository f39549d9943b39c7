import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </StateMessage>
    </Screen>
  );
}

/** Shows a recovery screen after a render error, and mounts its children afresh on retry. */
export function RecoveryBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>;
}
