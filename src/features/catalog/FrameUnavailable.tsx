import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';

/** Replaces the content of a screen whose frame was removed or whose supplier is hidden. */
export function FrameUnavailable({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="eye-off-outline"
      title={t('catalog.unavailable.title')}
      message={t('catalog.unavailable.message')}
    >
      <Button label={t('catalog.unavailable.back')} variant="tinted" onPress={onBack} />
    </StateMessage>
  );
}
