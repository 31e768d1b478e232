import { z } from 'zod';
import { emailSchema, nameSchema } from '../validation/index.js';

export const LOCALES = ['pt-BR', 'en'];
export const DEFAULT_LOCALE = 'pt-BR';
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH).normalize();
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

/** An invite or reset code, in any case and with any spaces or hyphens. */
export const oneTimeCodeSchema = z
  .string()
  .trim()
  .min(1)
  .max(100)
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase());

export const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  locale: z.enum(LOCALES).default(DEFAULT_LOCALE),
});

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const updateProfileSchema = z.object({ locale: z.enum(LOCALES) });

export const requestPasswordResetSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export const confirmPasswordSchema = z.object({ password: passwordSchema });
