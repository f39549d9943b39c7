import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconRow } from '../../components/IconRow';
import { formatFullDate, parseCalendarDate } from '../../locales/dates';
import type { ClientDetails } from './client';

interface ClientFactsProps {
  client: ClientDetails;
  onEdit(): void;
}

/** The details that were entered. A missing PD is pointed out, since try-on depends on it. */
export function ClientFacts({ client, onEdit }: ClientFactsProps): ReactElement {
  const { t } = useTranslation();
  const { pdMm, faceShape, dateOfBirth, phone, email, notes } = client;
  return (
    <RowGroup>
      <IconRow
        icon="eye-outline"
        label={t('clients.fields.pd')}
        title={
          pdMm === null ? t('clients.detail.pdMissing') : t('clients.detail.pdValue', { pdMm })
        }
        onPress={pdMm === null ? onEdit : undefined}
      />
      {faceShape && (
        <IconRow
          icon="person-outline"
          label={t('clients.fields.faceShape')}
          title={t(`clients.faceShapes.${faceShape}`)}
        />
      )}
      {dateOfBirth && (
        <IconRow
          icon="calendar-outline"
          label={t('clients.fields.dateOfBirth')}
          title={formatFullDate(parseCalendarDate(dateOfBirth))}
        />
      )}
      {phone && <IconRow icon="call-outline" label={t('clients.fields.phone')} title={phone} />}
      {email && <IconRow icon="mail-outline" label={t('clients.fields.email')} title={email} />}
      {notes && (
        <IconRow icon="document-text-outline" label={t('clients.fields.notes')} title={notes} />
      )}
    </RowGroup>
  );
}
