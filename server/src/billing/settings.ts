import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/ });

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform(pem => createPrivateKey(pem)),
  token_uri: webAddress,
});

/** Read at the start, so that a wrong file stops the server and not someone's purchase. */
const fileHolding = <Content>(what: string, read: (bytes: Buffer) => Content) =>
  z.string().transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`Name a readable file that holds ${what}.`);
      return z.NEVER;
    }
  });

/** Merged into the server's settings. A store that lacks one of its own grants nothing. */
export const billingSettings = {
  PREMIUM_PRODUCT_ID: z.string().optional(),
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_ROOT_CERT: fileHolding(
    'a certificate, as PEM or DER',
    bytes => new X509Certificate(bytes),
  ).optional(),
  GOOGLE_PACKAGE_NAME: z.string().optional(),
  GOOGLE_SERVICE_ACCOUNT: fileHolding("a service account's JSON key", bytes =>
    serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  ).optional(),
  GOOGLE_PLAY_URL: webAddress.default('https://androidpublisher.googleapis.com'),
};
