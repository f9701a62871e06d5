import { ApiError } from '../errors';

const receiptInvalid = (reason: string): ApiError =>
  new ApiError(400, 'receipt_invalid', `${reason} Restore your purchase to get a new receipt.`);

export const notFromTheStore = (): ApiError =>
  receiptInvalid("The store didn't issue this receipt.");

export const notForPremium = (): ApiError =>
  receiptInvalid("This receipt isn't for Saturhaul Premium.");

export const onlyATest = (): ApiError => receiptInvalid('This receipt is for a test purchase.');

export const receiptInactive = (): ApiError =>
  new ApiError(
    400,
    'receipt_inactive',
    "This subscription isn't running: it has ended, is unpaid or was refunded.",
  );

export const receiptOtherAccount = (): ApiError =>
  new ApiError(
    409,
    'receipt_other_account',
    'This subscription belongs to another Saturhaul account. Sign in to that one.',
  );

export const storeUnavailable = (cause: unknown): ApiError =>
  new ApiError(
    503,
    'store_unavailable',
    "We can't check this purchase with the store just now. Try again later.",
  ).causedBy(cause);
