import type { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import type { Settings } from '../../settings';
import { notForPremium, notFromTheStore, onlyATest, storeUnavailable } from '../refusals';
import { buyerIdSchema } from '../subscriptions';
import { verifyAppleSignature } from './signature';
import type { Statement } from './statements';

const LAPSES = ['EXPIRED', 'DID_FAIL_TO_RENEW', 'GRACE_PERIOD_EXPIRED'];
const ENDS_OF_GRACE = ['EXPIRED', 'GRACE_PERIOD_EXPIRED'];

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  purchaseDate: z.number().default(0),
  expiresDate: z.number().optional(),
  revocationDate: z.number().nullish(),
  appAccountToken: buyerIdSchema,
});
type Transaction = z.infer<typeof transactionSchema>;

const renewalSchema = z.object({ gracePeriodExpiresDate: z.number().nullish() });

const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: z.number(),
  data: z
    .object({
      bundleId: z.string(),
      environment: z.string(),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

export interface AppleNews {
  subscriptionId: string;
  statement: Statement;
}

const trustedRoot = (settings: Settings): X509Certificate => {
  if (!settings.PREMIUM_PRODUCT_ID || !settings.APPLE_BUNDLE_ID || !settings.APPLE_ROOT_CERT) {
    throw storeUnavailable(new Error('The settings for Apple purchases are not all set.'));
  }
  return settings.APPLE_ROOT_CERT;
};

const readSigned = <Payload>(
  settings: Settings,
  jws: string,
  schema: z.ZodType<Payload>,
): Promise<Payload> =>
  verifyAppleSignature(jws, trustedRoot(settings))
    .then(payload => schema.parse(payload))
    .catch(() => Promise.reject(notFromTheStore()));

const acceptsEnvironment = (settings: Settings, environment: string): boolean =>
  environment === 'Production' || (environment === 'Sandbox' && settings.ACCEPT_TEST_PURCHASES);

type PremiumTransaction = Transaction & { expiresDate: number };

const isForPremium = (settings: Settings, sold: Transaction): sold is PremiumTransaction =>
  sold.bundleId === settings.APPLE_BUNDLE_ID &&
  sold.productId === settings.PREMIUM_PRODUCT_ID &&
  sold.expiresDate !== undefined;

const newsOf = (transaction: PremiumTransaction, notice?: Partial<Statement>): AppleNews => ({
  subscriptionId: `${transaction.environment}:${transaction.originalTransactionId}`,
  statement: {
    transactionId: transaction.transactionId,
    source: 'receipt',
    signedAt: transaction.signedDate,
    purchasedAt: transaction.purchaseDate,
    expiresAt: transaction.expiresDate,
    revoked: typeof transaction.revocationDate === 'number',
    lapsed: false,
    graceUntil: null,
    buyerId: transaction.appAccountToken,
    ...notice,
  },
});

/** Reads the signed transaction that StoreKit gave the phone. */
export const readAppleReceipt = async (settings: Settings, jws: string): Promise<AppleNews> => {
  const transaction = await readSigned(settings, jws, transactionSchema);
  if (!isForPremium(settings, transaction)) {
    throw notForPremium();
  }
  if (!acceptsEnvironment(settings, transaction.environment)) {
    throw onlyATest();
  }
  return newsOf(transaction);
};

/** Reads a version 2 server notification. Null for a genuine one that says nothing of premium. */
export const readAppleNotification = async (
  settings: Settings,
  signedPayload: string,
): Promise<AppleNews | null> => {
  const { notificationType, signedDate, data } = await readSigned(
    settings,
    signedPayload,
    notificationSchema,
  );
  if (!data?.signedTransactionInfo || data.bundleId !== settings.APPLE_BUNDLE_ID) {
    return null;
  }
  const transaction = await readSigned(settings, data.signedTransactionInfo, transactionSchema);
  const accepted = [data, transaction].every(part =>
    acceptsEnvironment(settings, part.environment),
  );
  if (!accepted || !isForPremium(settings, transaction)) {
    return null;
  }
  const renewal =
    data.signedRenewalInfo && !ENDS_OF_GRACE.includes(notificationType)
      ? await readSigned(settings, data.signedRenewalInfo, renewalSchema)
      : undefined;
  return newsOf(transaction, {
    source: 'notification',
    // What it says is as old as the older of its signatures.
    signedAt: Math.min(signedDate, transaction.signedDate),
    lapsed: LAPSES.includes(notificationType),
    graceUntil: renewal?.gracePeriodExpiresDate ?? null,
  });
};
