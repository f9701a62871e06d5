import axios, { type AxiosResponse } from 'axios';
import type { Billing } from '../../src/device/billing';
import { accountUrl } from './storeControls';

const answerOr = <Answer>(call: Promise<AxiosResponse>, unreachable: Answer): Promise<Answer> =>
  call.then(
    ({ data }) => data,
    () => unreachable,
  );

/** The `Billing` of a phone that is signed in to `account` at the local store. */
export const createLocalBilling = (storeUrl: string, account: string): Billing => {
  const http = axios.create({ baseURL: accountUrl(storeUrl, account) });
  return {
    purchase: accountId =>
      answerOr(http.post('/purchase', { accountId }), { outcome: 'storeUnavailable' }),
    restore: () => answerOr(http.post('/restore', {}), { outcome: 'storeUnavailable' }),
    status: () => answerOr(http.get('/status'), { price: null, receipt: null }),
  };
};
