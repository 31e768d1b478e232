import { z } from 'zod';
import { describeIssue, emailSchema, idSchema, nameSchema } from '../validation/index.js';
import { ONE_TIME_CODE_LENGTH } from './codes.js';

export const LOCALES = ['pt-BR', 'en'];
export const DEFAULT_LOCALE = 'pt-BR';
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH).normalize();
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

/** A one-time code, in any case and with any spaces or hyphens. */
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

export const signInWithCodeSchema = z.object({ code: oneTimeCodeSchema, attemptId: idSchema.optional() });

/** A kitchen shares one limit of failed codes, so its form sends none of the wrong length. */
export const signInCodeFormSchema = z.object({
  code: oneTimeCodeSchema.refine(
    (code) => code.length === ONE_TIME_CODE_LENGTH,
    describeIssue('code_length', `must have ${ONE_TIME_CODE_LENGTH} characters`),
  ),
});

export const changeNameSchema = z.object({ name: nameSchema });

export const updateProfileSchema = changeNameSchema.extend({ locale: z.enum(LOCALES) }).partial();

/** `password` is the current one, or the first one of an account that signs in by code. */
export const changeEmailSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const confirmEmailSchema = z.object({ code: oneTimeCodeSchema });

export const requestPasswordResetSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export const confirmPasswordSchema = z.object({ password: passwordSchema });
