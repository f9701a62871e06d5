import { MINUTE_MS, type Point, toIso } from '@saturhaul/domain';
import type { Backend } from './backend';

/** The body of `POST /dwell` for a stop of ten minutes. */
export const dwellAt = ({ lat, lng }: Point, endedAt: number, fields = {}) => ({
  deviceHash: 'chosen by the caller',
  cellId: 'chosen by the caller',
  lat,
  lng,
  startedAt: toIso(endedAt - 10 * MINUTE_MS),
  minutes: 10,
  ...fields,
});

/** Three newly signed-in devices report a stop at the point. */
export const gatherAt = async (backend: Pick<Backend, 'signIn' | 'services'>, point: Point) => {
  for (let device = 0; device < 3; device++) {
    const shopper = await backend.signIn();
    await shopper.ok('POST', '/dwell', dwellAt(point, backend.services.clock.now()));
  }
};
