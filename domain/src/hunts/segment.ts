import { type Fix, metersBetween } from '../rules/geo';
import { MINUTE_MS } from '../rules/time';
import { isUsableFix } from '../unlisted/stays';
import { type HuntSegment, MAX_SEGMENT_MS, MAX_TRACK_POINTS, type TimeInterval } from './shapes';

export const HUNT_IDLE_TIMEOUT_MS = 60 * MINUTE_MS;

/** Exceeds GPS jitter and the distance walked within one sale. */
const MIN_TRACK_STEP_METERS = 75;

export const isSegmentExpired = ({ startedAt, endedAt }: TimeInterval, now: number): boolean =>
  now - endedAt >= HUNT_IDLE_TIMEOUT_MS || now - startedAt > MAX_SEGMENT_MS;

/** Returns at most `maxPoints` points at evenly spaced indices, including the first and last. */
export const downsampleTrack = <Item>(track: readonly Item[], maxPoints: number): Item[] => {
  if (track.length <= maxPoints) {
    return [...track];
  }
  const stride = (track.length - 1) / (maxPoints - 1);
  return Array.from({ length: maxPoints }, (_, index) => track[Math.round(index * stride)]);
};

const isNewPosition = ({ startedAt, track }: HuntSegment, fix: Fix): boolean => {
  const lastPoint = track.at(-1);
  if (!lastPoint) {
    return fix.at >= startedAt;
  }
  const minStepMeters = Math.max(MIN_TRACK_STEP_METERS, 3 * fix.accuracyMeters);
  return fix.at > lastPoint.at && metersBetween(lastPoint, fix) >= minStepMeters;
};

/** Appends `fix` if it shows movement, which resets the idle timeout. Otherwise returns `segment`. */
export const appendFix = (segment: HuntSegment, fix: Fix): HuntSegment => {
  if (!isUsableFix(fix) || !isNewPosition(segment, fix) || isSegmentExpired(segment, fix.at)) {
    return segment;
  }
  const { startedAt, endedAt, track } = segment;
  const retainedPoints =
    track.length < MAX_TRACK_POINTS ? track : downsampleTrack(track, MAX_TRACK_POINTS / 2);
  const point = { lat: Number(fix.lat.toFixed(5)), lng: Number(fix.lng.toFixed(5)), at: fix.at };
  return { startedAt, endedAt: Math.max(endedAt, fix.at), track: [...retainedPoints, point] };
};
