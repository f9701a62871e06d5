import { type Fix, metersBetween } from '../rules/geo';
import { MINUTE_MS } from '../rules/time';
import { isUsableFix } from '../unlisted/stays';
import { MAX_OUTING_MS, MAX_TRACK_POINTS, type Outing, type TimeSpan } from './shapes';

export const HUNT_IDLE_MS = 60 * MINUTE_MS;

/** Longer than GPS jitter and a stroll around a driveway. */
const TRACK_STEP_METERS = 75;

export const hasLapsed = ({ startedAt, endedAt }: TimeSpan, now: number): boolean =>
  now - endedAt >= HUNT_IDLE_MS || now - startedAt > MAX_OUTING_MS;

/** At most so many points, evenly picked, with the first and the last. */
export const thinTrack = <Item>(track: readonly Item[], most: number): Item[] =>
  track.length <= most
    ? [...track]
    : Array.from(
        { length: most },
        (_, index) => track[Math.round((index * (track.length - 1)) / (most - 1))],
      );

/** Moving extends the track and keeps the outing going. Any other fix gives the same object. */
export const trackFix = (outing: Outing, fix: Fix): Outing => {
  const { startedAt, track } = outing;
  const last = track.at(-1);
  const step = Math.max(TRACK_STEP_METERS, 3 * fix.accuracyMeters);
  const isNews = last ? fix.at > last.at && metersBetween(last, fix) >= step : fix.at >= startedAt;
  if (!isNews || !isUsableFix(fix) || hasLapsed(outing, fix.at)) {
    return outing;
  }
  const kept = track.length < MAX_TRACK_POINTS ? track : thinTrack(track, MAX_TRACK_POINTS / 2);
  const point = {
    lat: Number(fix.lat.toFixed(5)),
    lng: Number(fix.lng.toFixed(5)),
    at: fix.at,
  };
  return { startedAt, endedAt: Math.max(outing.endedAt, fix.at), track: [...kept, point] };
};
