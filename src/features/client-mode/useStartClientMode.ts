import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/Toast';
import { useAccountDispatch } from '../../store/hooks';
import { enterClientMode } from './modeActions';

/** Returns the press handler that hands the tablet to `clientId`, or to a guest for null. */
export function useStartClientMode(clientId: string | null): () => void {
  const { t } = useTranslation();
  const dispatch = useAccountDispatch();
  const showToast = useToast();
  return () => {
    dispatch(enterClientMode(clientId)).catch(() =>
      showToast({ message: t('clientMode.startFailed'), isError: true }),
    );
  };
}
