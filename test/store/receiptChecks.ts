import assert from 'node:assert/strict';
import { toIso } from '@saturhaul/domain';
import type { Account, ApiClient } from '../support';

const STATUSES = {
  receipt_invalid: 400,
  receipt_inactive: 400,
  receipt_other_account: 409,
  store_unavailable: 503,
};

export const assertRefused = async (
  call: ReturnType<ApiClient['post']>,
  code: keyof typeof STATUSES,
) => {
  const { status, body } = await call;
  assert.deepEqual([status, body.error?.code], [STATUSES[code], code]);
};

export const assertPremiumUntil = async (account: Account, until: number) => {
  const { premium, premiumUntil } = await account.ok('GET', '/me');
  assert.deepEqual({ premium, premiumUntil }, { premium: true, premiumUntil: toIso(until) });
};

export const assertFree = async (account: Account) => {
  assert.equal((await account.ok('GET', '/me')).premium, false);
};
