import { z } from 'zod';
import { toCalendarDate } from '../../locales/dates';
import { i18n } from '../../locales/i18n';
import { CLIENT_FACE_SHAPES, type ClientDetails } from './client';

const MAX_NAME_LENGTH = 60;
const MAX_EMAIL_LENGTH = 254;
const MAX_NOTES_LENGTH = 2000;
const MIN_PD_MM = 40;
const MAX_PD_MM = 80;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const PHONE_PATTERN = /^(?=.*\d)[\d +-]{6,20}$/;
/** Brackets, dots, and the invisible direction marks that a pasted contact carries. */
const IGNORED_PHONE_CHARACTERS = /[()[\].\u200e\u200f\u202a-\u202e]/g;
const MILLIMETRE_PATTERN = /^\s*(\d+(?:[.,]\d+)?)\s*(?:mm)?\s*$/i;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function cleanPhone(text: string): string {
  return collapseWhitespace(text.replace(IGNORED_PHONE_CHARACTERS, '').replace(/[‐‑–—]/g, '-'));
}

/** Reads one distance, or sums a monocular pair. Returns NaN for any other text. */
function parsePd(text: string): number {
  const distances = text
    .split('/')
    .map(part => Number(MILLIMETRE_PATTERN.exec(part)?.[1].replace(',', '.')));
  const total = distances.length > 2 ? NaN : distances[0] + (distances[1] ?? 0);
  return Math.round(total * 100) / 100;
}

function convertBlankToNull(text: string): string | null {
  return text.trim() || null;
}

function describeMaxLength(maxLength: number): string {
  return i18n.t('clients.errors.tooLong', { maxLength });
}

function createNameSchema(requiredMessage: string): z.ZodType<string, string> {
  return z
    .string()
    .transform(text => collapseWhitespace(text.normalize('NFC')))
    .refine(name => name !== '', requiredMessage)
    .refine(name => [...name].length <= MAX_NAME_LENGTH, describeMaxLength(MAX_NAME_LENGTH));
}

export const clientFormSchema = z.object({
  firstName: createNameSchema(i18n.t('clients.errors.firstNameRequired')),
  lastName: createNameSchema(i18n.t('clients.errors.lastNameRequired')),
  phone: z
    .string()
    .transform(text => convertBlankToNull(cleanPhone(text)))
    .pipe(z.string().regex(PHONE_PATTERN, i18n.t('clients.errors.phone')).nullable()),
  email: z
    .string()
    .max(MAX_EMAIL_LENGTH, describeMaxLength(MAX_EMAIL_LENGTH))
    .transform(convertBlankToNull)
    .pipe(z.string().regex(EMAIL_PATTERN, i18n.t('clients.errors.email')).nullable()),
  dateOfBirth: z
    .string()
    .refine(date => date <= toCalendarDate(new Date()), i18n.t('clients.errors.dateOfBirth'))
    .nullable(),
  pdMm: z
    .string()
    .transform(text => (text.trim() === '' ? null : parsePd(text)))
    .pipe(
      z
        .number(i18n.t('clients.errors.pdFormat'))
        .min(MIN_PD_MM, i18n.t('clients.errors.pdRange'))
        .max(MAX_PD_MM, i18n.t('clients.errors.pdRange'))
        .nullable(),
    ),
  faceShape: z.enum(CLIENT_FACE_SHAPES).nullable(),
  notes: z
    .string()
    .max(MAX_NOTES_LENGTH, describeMaxLength(MAX_NOTES_LENGTH))
    .transform(convertBlankToNull),
});

export type ClientFormValues = z.input<typeof clientFormSchema>;

export function getFormValues(client: ClientDetails | null): ClientFormValues {
  return {
    firstName: client?.firstName ?? '',
    lastName: client?.lastName ?? '',
    phone: client?.phone ?? '',
    email: client?.email ?? '',
    dateOfBirth: client?.dateOfBirth ?? null,
    pdMm: client?.pdMm?.toString() ?? '',
    faceShape: client?.faceShape ?? null,
    notes: client?.notes ?? '',
  };
}
