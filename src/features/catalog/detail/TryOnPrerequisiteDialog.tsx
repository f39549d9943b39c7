import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { RouteNavigation } from '../../../navigation/routes';
import { useActiveClient } from '../../clients/useActiveClient';

/** Tells staff what try-on still needs and leads there. */
export function TryOnPrerequisiteDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteNavigation>();
  const client = useActiveClient();
  const prerequisite = client ? 'needsPhotos' : 'needsClient';

  function openPrerequisite(): void {
    onClose();
    if (client) {
      navigation.navigate('PhotoCapture', { clientId: client.id });
    } else {
      navigation.popTo('ClientList');
    }
  }

  return (
    <ConfirmDialog
      icon={client ? 'camera-outline' : 'person-outline'}
      title={t(`catalog.detail.${prerequisite}Title`)}
      message={t(`catalog.detail.${prerequisite}Message`, { firstName: client?.firstName })}
      confirmLabel={t(client ? 'catalog.detail.takePhotos' : 'catalog.detail.chooseClient')}
      onConfirm={openPrerequisite}
      onCancel={onClose}
    />
  );
}
