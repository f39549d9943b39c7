import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { StateMessage } from '../../../components/StateMessage';
import type { RouteNavigation } from '../../../navigation/routes';
import { useAccountSelector } from '../../../store/hooks';
import type { ToneName } from '../../../theme';
import { selectIsClientMode } from '../../client-mode/modeSlice';
import type { TryOnProblem } from '../tryOnProblem';

interface Presentation {
  icon: IconName;
  tone: ToneName;
  action?: 'retry' | 'capture';
}

const PRESENTATIONS: Record<TryOnProblem, Presentation> = {
  noModel: { icon: 'cube-outline', tone: 'accent' },
  noPhotos: { icon: 'camera-outline', tone: 'accent', action: 'capture' },
  unreadablePhoto: { icon: 'image-outline', tone: 'error', action: 'capture' },
  unreadableModel: { icon: 'cube-outline', tone: 'error' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning', action: 'retry' },
  storageFull: { icon: 'server-outline', tone: 'error', action: 'retry' },
  failed: { icon: 'alert-circle-outline', tone: 'error', action: 'retry' },
  graphics: { icon: 'alert-circle-outline', tone: 'error', action: 'retry' },
};

interface ProblemMessageProps {
  problem: TryOnProblem;
  clientId: string;
  onRetry(): void;
}

export function ProblemMessage({ problem, clientId, onRetry }: ProblemMessageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteNavigation>();
  const isClientMode = useAccountSelector(selectIsClientMode);
  const { icon, tone, action } = PRESENTATIONS[problem];
  const needsStaff = action === 'capture' && isClientMode;
  return (
    <StateMessage
      icon={icon}
      tone={tone}
      title={t(`tryOn.problems.${problem}.title`)}
      message={needsStaff ? t('tryOn.askStaff') : t(`tryOn.problems.${problem}.message`)}
    >
      {action === 'retry' && (
        <Button label={t('common.retry')} variant="tinted" icon="refresh" onPress={onRetry} />
      )}
      {action === 'capture' && !isClientMode && (
        <Button
          label={t('tryOn.capturePhotos')}
          variant="tinted"
          icon="camera-outline"
          onPress={() => navigation.navigate('PhotoCapture', { clientId })}
        />
      )}
    </StateMessage>
  );
}
