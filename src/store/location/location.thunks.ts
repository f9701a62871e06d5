import { metersBetween, type Point } from '@saturhaul/domain';
import type { AppThunk } from '../../types/store.types';
import {
  fixFailed,
  locationDenied,
  positionSeen,
  selectOrigin,
  type ZonedPoint,
  zoneLearned,
} from './location.slice';

const SAME_ZONE_METERS = 10_000;
const ZONE_TIMEOUT_MS = 2_000;
const MIN_MOVE_METERS = 80;

/** Adds the point's time zone, or gives null if the server doesn't answer soon. */
export const lookUpZone =
  ({ lat, lng }: Point): AppThunk<Promise<ZonedPoint | null>> =>
  async (_dispatch, _getState, { http }) => {
    const answer = await http
      .get<{ timeZone?: string }>('/time-zone', { params: { lat, lng }, timeout: ZONE_TIMEOUT_MS })
      .catch(() => null);
    return answer?.data.timeZone ? { lat, lng, timeZone: answer.data.timeZone } : null;
  };

/** Stores `fix` if it is MIN_MOVE_METERS from the stored position, so GPS jitter renders nothing. */
export const updatePosition =
  (fix: Point): AppThunk =>
  (dispatch, getState) => {
    const { position, status } = getState().location;
    if (status !== 'found' || !position || metersBetween(position, fix) >= MIN_MOVE_METERS) {
      dispatch(positionSeen(fix));
    }
  };

/** Takes a fresh position and resolves to the best origin there is. */
export const locate =
  ({ prompt = true }: { prompt?: boolean } = {}): AppThunk<Promise<Point | null>> =>
  async (dispatch, getState, { device: { location } }) => {
    try {
      if (await (prompt ? location.requestPermission() : location.hasPermission())) {
        const fix = await location.current();
        const { zone } = getState().location;
        if (!zone || metersBetween(zone, fix) > SAME_ZONE_METERS) {
          dispatch(zoneLearned(await dispatch(lookUpZone(fix))));
        }
        dispatch(positionSeen(fix));
      } else {
        dispatch(locationDenied());
      }
    } catch {
      dispatch(fixFailed());
    }
    return selectOrigin(getState());
  };
