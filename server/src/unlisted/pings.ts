import {
  addDaysTo,
  cellIdOf,
  cellIdsAround,
  dateIn,
  DWELL_HOURS,
  DWELL_RADIUS_METERS,
  findGathering,
  instantIn,
  isInDwellHours,
  MINUTE_MS,
  SAME_SALE_METERS,
  type DwellPing,
} from '@saturhaul/domain';
import { keyedHash } from '../auth/secrets';
import { lockUntilCommit } from '../db/lock';
import { invalid } from '../errors';
import { timeZoneAt } from '../sales/timeZone';
import { inTransaction, type Services } from '../services';
import { detectSaleAt } from './detect';
import type { StoredPing } from './tables';

const TOLERATED_SKEW_MS = 5 * MINUTE_MS;

const storeAndDetect = (services: Services, ping: StoredPing, timeZone: string): Promise<void> =>
  inTransaction(services, async transaction => {
    const { db } = transaction;
    // Pings that could make the same sale share one of these cells, so they take turns.
    const cellIds = cellIdsAround(ping, DWELL_RADIUS_METERS + SAME_SALE_METERS);
    for (const cellId of cellIds) {
      await lockUntilCommit(db, `dwell ${cellId}`);
    }
    await db
      .insertInto('dwellPings')
      .values(ping)
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const known = await db
      .selectFrom('dwellPings')
      .select(['deviceHash', 'lat', 'lng', 'startedAt'])
      .where('cellId', 'in', cellIds)
      .execute();
    const spot = findGathering(ping, known);
    if (spot) {
      await detectSaleAt(transaction, spot, ping.startedAt.getTime(), timeZone);
    }
  });

/** A repeat does no harm, and a ping that arrives after its day is dropped. */
export const recordPing = async (
  services: Services,
  sessionId: string,
  ping: DwellPing,
): Promise<void> => {
  const now = services.clock.now();
  const startedAt = new Date(ping.startedAt);
  const timeZone = timeZoneAt(ping);
  if (startedAt.getTime() > now + TOLERATED_SKEW_MS) {
    throw invalid('startedAt', "This time is in the future. Check the device's clock.");
  }
  if (!isInDwellHours(ping, timeZone)) {
    const { start, end } = DWELL_HOURS;
    throw invalid('startedAt', `A stop counts only between ${start} and ${end}, local time.`);
  }

  const date = dateIn(timeZone, startedAt.getTime());
  if (date === dateIn(timeZone, now)) {
    const stored = {
      ...ping,
      startedAt,
      cellId: cellIdOf(ping),
      deviceHash: keyedHash(services.settings, 'dwell', date, sessionId),
      expiresAt: new Date(instantIn(timeZone, addDaysTo(date, 1), '00:00')),
    };
    await storeAndDetect(services, stored, timeZone);
  }
};

export const sweepPings = async ({ db, clock }: Services): Promise<void> => {
  await db.deleteFrom('dwellPings').where('expiresAt', '<=', new Date(clock.now())).execute();
};
