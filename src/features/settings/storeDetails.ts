import { z } from 'zod';
import { i18n } from '../../locales/i18n';

const MAX_STORE_NAME_LENGTH = 60;

export const storeDetailsSchema = z.object({
  storeName: z
    .string()
    .trim()
    .min(1, i18n.t('settings.storeNameRequired'))
    .max(
      MAX_STORE_NAME_LENGTH,
      i18n.t('settings.storeNameTooLong', { maxLength: MAX_STORE_NAME_LENGTH }),
    ),
  /** An ISO 4217 code. */
  currency: z.string(),
});

export type StoreDetails = z.infer<typeof storeDetailsSchema>;
