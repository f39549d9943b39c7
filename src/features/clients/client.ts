import { i18n } from '../../locales/i18n';
import type { ClientPhotos } from '../photos/clientPhoto';

export const CLIENT_FACE_SHAPES = ['oval', 'round', 'square', 'heart', 'oblong'] as const;

export interface ClientName {
  firstName: string;
  lastName: string;
}

/** What staff enter in the client form. */
export interface ClientDetails extends ClientName {
  /** A calendar date, `YYYY-MM-DD`. */
  dateOfBirth: string | null;
  phone: string | null;
  email: string | null;
  pdMm: number | null;
  faceShape: (typeof CLIENT_FACE_SHAPES)[number] | null;
  notes: string | null;
}

export interface ClientRecord extends ClientDetails {
  id: string;
  referenceNumber: number;
  lastVisitAt: string;
  photos: ClientPhotos;
}

export function formatClientName({ firstName, lastName }: ClientName): string {
  return i18n.t('clients.fullName', { firstName, lastName });
}

export function formatClientReference(referenceNumber: number): string {
  return `C-${String(referenceNumber).padStart(4, '0')}`;
}
