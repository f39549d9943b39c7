import { z } from 'zod';
import { i18n } from '../../locales/i18n';

export const credentialsSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^\S+@\S+$/, i18n.t('auth.emailRequired')),
  password: z.string().min(1, i18n.t('auth.passwordRequired')),
});

export type SignInCredentials = z.infer<typeof credentialsSchema>;
