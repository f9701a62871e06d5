import { test as base, expect, type BrowserContext } from '@playwright/test';
import { at, WorldClock } from './clock';
import { installPhone, type InstallOptions } from './install';
import type { Phone } from './phone';
import { startWorld, type World } from './world';

export interface PhoneOptions extends InstallOptions {
  /** The link that launches the app. */
  link?: string;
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
    await provide(async ({ link, beforeLaunch, ...options } = {}) => {
      const phone = await installPhone(browser, backend, options);
      contexts.push(phone.page.context());
      await supervise(phone.page.context());
      await beforeLaunch?.(phone);
      await phone.restart(link);
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
