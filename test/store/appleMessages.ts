import { DAY_MS } from '@saturhaul/domain';
import { randomInt, randomUUID } from 'node:crypto';
import type { SigningChain } from './signingChain';

export const APP_ID = 'com.saturhaul.app';
export const PRODUCT_ID = 'com.saturhaul.premium.yearly';
export const YEAR_MS = 365 * DAY_MS;

/** The fields of Apple's JWSTransactionDecodedPayload that a yearly subscription has. */
export interface Transaction {
  transactionId: string;
  originalTransactionId: string;
  bundleId: string;
  productId: string;
  environment: string;
  type: string;
  purchaseDate: number;
  expiresDate: number;
  signedDate: number;
  appAccountToken?: string;
  revocationDate?: number;
}

export interface Notice {
  notificationType: string;
  subtype?: string;
  gracePeriodExpiresDate?: number;
}

/** A year bought at `at`: a new subscription, unless `fields` names the original transaction. */
export const newTransaction = (at: number, fields: Partial<Transaction> = {}): Transaction => {
  const transactionId = String(randomInt(1e14, 2e14));
  return {
    transactionId,
    bundleId: APP_ID,
    productId: PRODUCT_ID,
    environment: 'Production',
    type: 'Auto-Renewable Subscription',
    purchaseDate: at,
    expiresDate: at + YEAR_MS,
    signedDate: at,
    ...fields,
    originalTransactionId: fields.originalTransactionId ?? transactionId,
  };
};

/** The `signedPayload` of a version 2 server notification, signed when its transaction was. */
export const signNotification = async (
  chain: SigningChain,
  { gracePeriodExpiresDate, ...kind }: Notice,
  transaction: Transaction,
): Promise<string> => {
  const { bundleId, environment, originalTransactionId, productId, signedDate } = transaction;
  return chain.sign({
    ...kind,
    notificationUUID: randomUUID(),
    version: '2.0',
    signedDate,
    data: {
      bundleId,
      environment,
      signedTransactionInfo: await chain.sign(transaction),
      signedRenewalInfo: await chain.sign({
        originalTransactionId,
        productId,
        environment,
        signedDate,
        gracePeriodExpiresDate,
      }),
    },
  });
};
