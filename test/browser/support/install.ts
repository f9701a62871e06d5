import type { Browser, ViewportSize } from '@playwright/test';
import {
  DEFAULT_CONDITIONS,
  STORAGE_KEYS,
  TOWN_TIME_ZONE,
  type Conditions,
} from '../../../dev/phone/conditions';
import { encodeSession, SESSION_KEY } from '../../../dev/phone/savedSession';
import type { Account } from '../../support/backend';
import { CHICAGO } from '../../support/client';
import { Phone } from './phone';
import type { World } from './world';

export interface InstallOptions extends Partial<Conditions> {
  /** Signs the phone in to this account, with a session of its own. A guest otherwise. */
  account?: Account;
  colorScheme?: 'light' | 'dark';
  viewport?: ViewportSize;
}

export const PHONE_BROWSER = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: TOWN_TIME_ZONE,
};

/** A phone with the app on it, not yet launched. */
export const installPhone = async (browser: Browser, backend: World, options: InstallOptions) => {
  const { account, colorScheme, viewport = PHONE_BROWSER.viewport, ...chosen } = options;
  const conditions: Conditions = {
    ...DEFAULT_CONDITIONS,
    position: CHICAGO,
    map: 'plain',
    storeAccount: account?.user.email ?? crypto.randomUUID(),
    ...chosen,
  };
  const localStorage = [
    { name: STORAGE_KEYS.conditions as string, value: JSON.stringify(conditions) },
  ];
  if (account) {
    const session = await backend.signIn(account.user.email);
    localStorage.push({ name: SESSION_KEY, value: encodeSession(session) });
  }
  const context = await browser.newContext({
    ...PHONE_BROWSER,
    viewport,
    colorScheme,
    baseURL: backend.url,
    storageState: { cookies: [], origins: [{ origin: backend.url, localStorage }] },
  });
  return new Phone(await context.newPage(), backend.store.account(conditions.storeAccount));
};
