import { z } from 'zod';

const requiredText = z.string({ error: 'is required' }).min(1, 'is required');

/** Percent-encodes what would end or corrupt the password of `url`, so that it can be given as it was issued. */
function escapeUrlPassword(url) {
  // The password ends at the last @, unless that is in the value of a query parameter.
  return url.replace(/^(\w+:\/\/[^:/]*:)(?![^@]*\?[\w.]+=)(.*)@/, (_match, prefix, password) => {
    const escapedPassword = password.replace(/[/?#\\@]|%(?![0-9a-f]{2})/gi, encodeURIComponent);
    return `${prefix}${escapedPassword}@`;
  });
}

const environmentSchema = z.object({
  DATABASE_URL: requiredText.transform(escapeUrlPassword),
  MEDIA_DIRECTORY: requiredText,
  COMPANY_STORAGE_MB: z.coerce
    .number('must be a number')
    .int('must be an integer')
    .positive('must be positive')
    .optional(),
  SMTP_URL: requiredText
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .transform(escapeUrlPassword)
    .refine((url) => URL.canParse(url), 'must be a valid URL'),
  MAIL_FROM: requiredText,
  ENCRYPTION_KEY: requiredText.regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  // Express takes a proxy count or a comma-separated list of proxy addresses.
  TRUST_PROXY: z.union([z.coerce.number().int().min(0), z.string()]).default('loopback'),
  ALLOW_COMPANY_CREATION: z.stringbool({ error: 'must be true or false' }).default(true),
});

/** Returns the server's settings. Throws an error that names each missing or invalid variable. */
export function readConfig(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path[0]} ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    mediaDirectory: data.MEDIA_DIRECTORY,
    maxCompanyStorageBytes: data.COMPANY_STORAGE_MB ? data.COMPANY_STORAGE_MB * 1e6 : null,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    encryptionKey: data.ENCRYPTION_KEY,
    port: data.PORT,
    host: data.HOST,
    trustProxy: data.TRUST_PROXY,
    isCompanyCreationAllowed: data.ALLOW_COMPANY_CREATION,
  };
}
