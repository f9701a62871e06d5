import type { BrowserContext } from '@playwright/test';
import { instantIn } from '@saturhaul/domain';
import { TOWN_TIME_ZONE } from '../../../dev/phone/conditions';
import { TODAY } from '../../support/clock';

export const at = (clockTime: string, date = TODAY, timeZone = TOWN_TIME_ZONE) =>
  instantIn(timeZone, date, clockTime);

/** The time of the server, the store and the phones. It runs on from wherever it is put. */
export class WorldClock {
  private readonly phones = new Set<BrowserContext>();
  private origin: number;

  constructor(start: number) {
    this.origin = start - performance.now();
  }

  now = () => Math.floor(this.origin + performance.now());

  async govern(context: BrowserContext) {
    await context.clock.install({ time: this.now() });
    this.phones.add(context);
    context.on('close', () => this.phones.delete(context));
  }

  /** Lets time pass everywhere. Due timers, and so position fixes, fire once in each step. */
  async advance(ms: number, stepMs = ms) {
    for (let passed = 0; passed < ms; passed += stepMs) {
      const step = Math.min(stepMs, ms - passed);
      this.origin += step;
      await Promise.all([...this.phones].map(({ clock }) => clock.fastForward(step)));
    }
  }

  advanceTo = (instant: number) => this.advance(instant - this.now());

  /** Leaves the phones' clocks as they are. */
  setServer(instant: number) {
    this.origin = instant - performance.now();
  }
}
