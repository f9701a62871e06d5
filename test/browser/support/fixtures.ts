import { test as base, expect, type BrowserContext, type ViewportSize } from '@playwright/test';
import { DEFAULT_CONDITIONS, STORAGE_KEYS, type Conditions } from '../../../dev/phone/conditions';
import type { Account } from '../../support/backend';
import { CHICAGO } from '../../support/client';
import { at, WorldClock } from './clock';
import { Phone } from './phone';
import { startWorld, type World } from './world';

export interface PhoneOptions extends Partial<Conditions> {
  /** Signs the phone in to this account, with a session of its own. A guest otherwise. */
  account?: Account;
  /** The link that launches the app. */
  link?: string;
  colorScheme?: 'light' | 'dark';
  viewport?: ViewportSize;
  /** Runs before the first launch, to route or watch its requests. */
  beforeLaunch?(phone: Phone): unknown;
}

interface Fixtures {
  startTime: number;
  /** Further environment variables for the backend. */
  settings: Record<string, string>;
  clock: WorldClock;
  backend: World;
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Puts a browser context on the test's clock, and fails the test on its uncaught errors. */
  supervise(context: BrowserContext): Promise<void>;
}

export const test = base.extend<Fixtures>({
  startTime: [at('08:00'), { option: true }],
  settings: [{}, { option: true }],
  clock: ({ startTime }, provide) => provide(new WorldClock(startTime)),

  backend: async ({ clock, settings }, provide) => {
    const world = await startWorld(clock, settings);
    await provide(world);
    await world.close();
  },

  baseURL: ({ backend }, provide) => provide(backend.url),

  supervise: async ({ clock }, provide) => {
    const uncaught: string[] = [];
    await provide(context => {
      context.on('weberror', event => uncaught.push(event.error().stack || `${event.error()}`));
      return clock.govern(context);
    });
    expect(uncaught, 'uncaught errors in the browser').toEqual([]);
  },

  context: async ({ context, supervise }, provide) => {
    await supervise(context);
    await provide(context);
  },

  openPhone: async ({ browser, backend, supervise }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({ account, link, colorScheme, viewport, beforeLaunch, ...rest } = {}) => {
      const conditions: Conditions = {
        ...DEFAULT_CONDITIONS,
        position: CHICAGO,
        map: 'plain',
        storeAccount: account?.user.email ?? `phone ${contexts.length + 1}`,
        ...rest,
      };
      const localStorage = [{ name: STORAGE_KEYS.conditions, value: JSON.stringify(conditions) }];
      if (account) {
        const session = await backend.signIn(account.user.email);
        localStorage.push({ name: SESSION_KEY, value: encodeSession(session) });
      }
      const context = await browser.newContext({
        colorScheme,
        ...(viewport && { viewport }),
        storageState: { cookies: [], origins: [{ origin: backend.url, localStorage }] },
      });
      contexts.push(context);
      await supervise(context);

      const phone = new Phone(
        await context.newPage(),
        backend.store.account(conditions.storeAccount),
      );
      await beforeLaunch?.(phone);
      await phone.restart(link);
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
