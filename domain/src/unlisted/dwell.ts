import { z } from 'zod';
import type { Fix } from '../rules/geo';
import { dateIn, instantIn, MINUTE_MS, toIso } from '../rules/time';
import { instantSchema } from '../shapes/fields';
import { isAtFrequentPlace, type KnownPlace, learnPlace } from './frequentPlaces';
import { followFix, type Stay, type Whereabouts } from './stays';

export const DWELL_MINUTES = { least: 3, most: 20 } as const;
export const DWELL_HOURS = { start: '07:00', end: '16:00' } as const;

const LENGTH_MESSAGE = `A stop counts when it lasts ${DWELL_MINUTES.least} to ${DWELL_MINUTES.most} minutes.`;

/** The server works out `deviceHash` and `cellId` itself, and ignores any that are sent. */
export const dwellPingSchema = z.object({
  // The rounding grid has no whole cells at the poles and the antimeridian.
  lat: z.number().min(-85).max(85),
  lng: z.number().min(-179.9).max(179.9),
  startedAt: instantSchema,
  minutes: z.int().min(DWELL_MINUTES.least, LENGTH_MESSAGE).max(DWELL_MINUTES.most, LENGTH_MESSAGE),
});
export type DwellPing = z.infer<typeof dwellPingSchema>;

export const isInDwellHours = ({ startedAt, minutes }: DwellPing, timeZone: string): boolean => {
  const start = Date.parse(startedAt);
  const date = dateIn(timeZone, start);
  return (
    start >= instantIn(timeZone, date, DWELL_HOURS.start) &&
    start + minutes * MINUTE_MS <= instantIn(timeZone, date, DWELL_HOURS.end)
  );
};

/** What the phone keeps between fixes. None of it is sent. */
export interface DwellMemory {
  whereabouts: Whereabouts | null;
  places: KnownPlace[];
}

export const EMPTY_DWELL_MEMORY: DwellMemory = { whereabouts: null, places: [] };

const minutesSeen = (stay: Stay): number =>
  Math.floor((stay.lastSeenAt - stay.firstSeenAt) / MINUTE_MS);

const pingFor = (stay: Stay): DwellPing => ({
  lat: Number(stay.lat.toFixed(5)),
  lng: Number(stay.lng.toFixed(5)),
  startedAt: toIso(stay.firstSeenAt),
  minutes: minutesSeen(stay),
});

/** The dwell rule. A ping comes once the user has left, since only then is the length known. */
export const watchForDwells = (
  memory: DwellMemory,
  fix: Fix,
  timeZone: string,
): DwellMemory & { pings: DwellPing[] } => {
  const { whereabouts, ended } = followFix(memory.whereabouts, fix);
  let { places } = memory;
  const pings: DwellPing[] = [];
  for (const stay of ended.filter(each => minutesSeen(each) >= DWELL_MINUTES.least)) {
    places = learnPlace(places, stay, dateIn(timeZone, stay.lastSeenAt));
    const ping = pingFor(stay);
    if (
      stay.leftBy - stay.firstSeenAt < (DWELL_MINUTES.most + 1) * MINUTE_MS &&
      isInDwellHours(ping, timeZone) &&
      !isAtFrequentPlace(places, stay)
    ) {
      pings.push(ping);
    }
  }
  return { whereabouts, places, pings };
};
