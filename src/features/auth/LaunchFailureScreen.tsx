import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { type LaunchFailure, useSessionManager } from './SessionManager';

export function LaunchFailureScreen({ failure }: { failure: LaunchFailure }): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  return (
    <Screen>
      <StateMessage
        icon={failure === 'newerDatabase' ? 'arrow-up-circle-outline' : 'alert-circle-outline'}
        tone="error"
        title={t(`auth.launchFailure.${failure}.title`)}
        message={t(`auth.launchFailure.${failure}.message`)}
      >
        <Button label={t('common.retry')} onPress={() => void sessionManager.launch()} />
        {/* After a sign-in, the scheduled deletion would also erase the records added since. */}
        {failure !== 'unfinishedDeletion' && (
          <Button
            label={t('settings.signOut')}
            variant="plain"
            onPress={() => void sessionManager.signOut().catch(() => sessionManager.launch())}
          />
        )}
      </StateMessage>
    </Screen>
  );
}
