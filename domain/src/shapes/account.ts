import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

/** Every answer carries the server's clock in this header, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';
export const SIGN_IN_CODE_LENGTH = 6;

export const UNLISTED_MODES = ['off', 'foreground', 'background'] as const;
export type UnlistedMode = (typeof UNLISTED_MODES)[number];

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  premium: z.boolean(),
  premiumUntil: instantSchema.nullable(),
  unlistedMode: z.enum(UNLISTED_MODES),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const userChangeSchema = userSchema.pick({ unlistedMode: true });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address like name@example.com.'));

export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'Enter the digits from the e-mail.');

export const emailLinkRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.union(
  [
    z.object({ token: z.string().min(1).max(200) }),
    z.object({ email: emailSchema, code: signInCodeSchema }),
    z.object({ idToken: z.string().min(1).max(16_384) }),
  ],
  'Send token, or email and code, or idToken.',
);
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

const identityProviderSchema = z.object({
  name: z.string(),
  issuer: z.string(),
  clientId: z.string(),
});
export type IdentityProvider = z.infer<typeof identityProviderSchema>;

export const serviceInfoSchema = z.object({
  provider: identityProviderSchema.nullable(),
  contactEmail: z.string(),
});
export type ServiceInfo = z.infer<typeof serviceInfoSchema>;

export const storeReceiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  receipt: z.string().min(1).max(32_768),
});
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;
