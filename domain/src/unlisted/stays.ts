import { type Fix, metersBetween, type Point } from '../rules/geo';
import { MINUTE_MS } from '../rules/time';

export const DWELL_RADIUS_METERS = 40;

/** Wi-Fi positions report up to this. Coarser ones stand still while the phone moves. */
const WORST_ACCURACY_METERS = 65;
const BEST_ACCURACY_METERS = 5;
const FIX_SPACING_MS = 10_000;
const CLOCK_SET_BACK_MS = 10 * MINUTE_MS;
/** GPS jumps away and back, so leaving takes several fixes elsewhere, over some time. */
const LEAVING = { fixes: 3, ms: 30_000 };
const TOWN_METERS_PER_MS = 0.008;

/** Time spent at one place, which is the weighted mean of its fixes. */
export interface Stay extends Point {
  weight: number;
  firstSeenAt: number;
  lastSeenAt: number;
}

export interface EndedStay extends Stay {
  /** How late the phone may have left, given where and when it was seen next. */
  leftBy: number;
}

export interface Whereabouts {
  stay: Stay;
  /** The unbroken run of latest fixes that lie outside the stay. */
  strays: Fix[];
}

export interface StayProgress {
  whereabouts: Whereabouts | null;
  ended: EndedStay[];
}

export const isUsableFix = (fix: Fix): boolean =>
  fix.accuracyMeters >= 0 && fix.accuracyMeters <= WORST_ACCURACY_METERS;

const weightOf = (fix: Fix): number => Math.max(fix.accuracyMeters, BEST_ACCURACY_METERS) ** -2;

const arriveAt = (fix: Fix): Whereabouts => {
  const { lat, lng, at } = fix;
  return { stay: { lat, lng, weight: weightOf(fix), firstSeenAt: at, lastSeenAt: at }, strays: [] };
};

const extend = (stay: Stay, fix: Fix): Stay => {
  const weight = stay.weight + weightOf(fix);
  const pull = weightOf(fix) / weight;
  return {
    lat: stay.lat + (fix.lat - stay.lat) * pull,
    lng: stay.lng + (fix.lng - stay.lng) * pull,
    weight,
    firstSeenAt: stay.firstSeenAt,
    lastSeenAt: fix.at,
  };
};

const withFix = (before: Whereabouts, fix: Fix): Whereabouts => {
  const { stay, strays } = before;
  const elapsed = fix.at - (strays.at(-1)?.at ?? stay.lastSeenAt);
  if (elapsed < FIX_SPACING_MS) {
    return elapsed < -CLOCK_SET_BACK_MS ? arriveAt(fix) : before;
  }
  const meters = metersBetween(stay, fix);
  if (meters <= DWELL_RADIUS_METERS) {
    return { stay: extend(stay, fix), strays: [] };
  }
  const mayBeJitter = meters <= 2 * fix.accuracyMeters;
  return mayBeJitter ? before : { stay, strays: [...strays, fix] };
};

/**
 * Takes in one fix. A gap between two fixes at one place counts as time spent there, since people
 * pocket the phone while they browse. A fix that tells nothing leaves `whereabouts` the same object.
 */
export const followFix = (before: Whereabouts | null, fix: Fix): StayProgress => {
  if (!isUsableFix(fix)) {
    return { whereabouts: before, ended: [] };
  }
  const whereabouts = before ? withFix(before, fix) : arriveAt(fix);
  const { stay, strays } = whereabouts;
  const [first, ...later] = strays;
  if (strays.length < LEAVING.fixes || strays[strays.length - 1].at - first.at < LEAVING.ms) {
    return { whereabouts, ended: [] };
  }

  const setOutFor = (stray: Fix): number =>
    stray.at - metersBetween(stay, stray) / TOWN_METERS_PER_MS;
  // The first stray alone could be a jump just before a gap.
  const leftBy = Math.max(stay.lastSeenAt, setOutFor(first), setOutFor(later[0]));
  // The strays may already be the start of the next stay.
  return later.reduce<StayProgress>(
    (progress, stray) => {
      const next = followFix(progress.whereabouts, stray);
      return { ...next, ended: [...progress.ended, ...next.ended] };
    },
    { whereabouts: arriveAt(first), ended: [{ ...stay, leftBy }] },
  );
};
