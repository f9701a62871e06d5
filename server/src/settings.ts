import { resolve } from 'node:path';
import { z } from 'zod';
import { billingSettings } from './billing/settings';
import { websiteSettings } from './website/settings';

const webAddress = z.url({ protocol: /^https?$/ });

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Use postgres://host:port/database.'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    PUBLIC_URL: webAddress.overwrite(url => url.replace(/\/$/, '')),
    SECRET_KEY: z.string().min(16, 'Use at least 16 random characters.'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    CONTACT_EMAIL: z.email().optional(),
    PHOTO_DIR: z
      .string()
      .default('data/photos')
      .transform(folder => resolve(folder)),
    OIDC_ISSUER: webAddress.optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_NAME: z.string().optional(),
    TRUSTED_PROXIES: z.string().optional(),
    REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(30_000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    ...billingSettings,
    ...websiteSettings,
  })
  .refine(({ OIDC_ISSUER, OIDC_CLIENT_ID }) => !OIDC_ISSUER === !OIDC_CLIENT_ID, {
    path: ['OIDC_CLIENT_ID'],
    error: 'Set it together with OIDC_ISSUER.',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Reads settings from environment variables. A blank one counts as not set. */
export const parseSettings = (env: Record<string, string | undefined>): Settings => {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given, {
    error: issue => (issue.input === undefined ? 'It is not set.' : undefined),
  });
  if (error) {
    const problems = error.issues.map(({ path, message }) => `\n  ${path.join('.')}: ${message}`);
    throw new Error(`Check these settings:${problems.join('')}`);
  }
  return data;
};
