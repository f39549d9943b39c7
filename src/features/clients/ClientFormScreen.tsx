import type { ReactElement } from 'react';
import type { RouteProps } from '../../navigation/routes';
import { ClientForm } from './ClientForm';
import { ClientLoader } from './ClientLoader';

export function ClientFormScreen({ route }: RouteProps<'ClientForm'>): ReactElement {
  const { clientId } = route.params;
  if (!clientId) {
    return <ClientForm client={null} />;
  }
  return (
    <ClientLoader clientId={clientId}>{client => <ClientForm client={client} />}</ClientLoader>
  );
}
