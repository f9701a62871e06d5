import {
  downsampleTrack,
  listNonEmptyHunts,
  NO_SEGMENTS,
  summarizeHunt,
  type Heatmap,
  type Hunt,
  type Point,
  type User,
  type Visit,
} from '@saturhaul/domain';
import { asViewer } from '../auth/access';
import { groupBy } from '../geocoding/groupBy';
import { loadSales } from '../sales/read';
import type { Services } from '../services';

const HEATMAP_MAX_HUNTS = 20;
const HEATMAP_MAX_TRACK_POINTS = 200;

const pickPoint = ({ lat, lng }: Point): Point => ({ lat, lng });

/** Uses the points visible to `user`, so a distance can't reveal a rounded sale's exact position. */
const readVisits = async (
  services: Services,
  user: User,
): Promise<(Visit & { date: string })[]> => {
  const stops = await services.db
    .selectFrom('routeStops')
    .select(['date', 'saleId', 'visitedAt'])
    .where('userId', '=', user.id)
    .where('visitedAt', 'is not', null)
    .orderBy('position')
    .$narrowType<{ visitedAt: Date }>()
    .execute();
  const saleIds = stops.map(stop => stop.saleId);
  const sales = await loadSales(services, asViewer(user), saleIds);
  return stops.map(({ date, saleId, visitedAt }) => ({
    date,
    at: visitedAt.getTime(),
    point: sales.get(saleId),
  }));
};

export const listHunts = async (services: Services, user: User): Promise<Hunt[]> => {
  const [visits, rows] = await Promise.all([
    readVisits(services, user),
    services.db
      .selectFrom('hunts')
      .select(['date', 'mergedSegments'])
      .where('userId', '=', user.id)
      .execute(),
  ]);
  const visitsByDate = groupBy(visits, visit => visit.date);
  const segmentsByDate = new Map(rows.map(row => [row.date, row.mergedSegments]));
  const dates = new Set([...visitsByDate.keys(), ...segmentsByDate.keys()]);
  return listNonEmptyHunts(
    [...dates].map(date =>
      summarizeHunt(date, segmentsByDate.get(date) ?? NO_SEGMENTS, visitsByDate.get(date) ?? []),
    ),
  );
};

/** Returns every visit, and the tracks of the latest `HEATMAP_MAX_HUNTS` hunts. */
export const readHeatmap = async (services: Services, user: User): Promise<Heatmap> => {
  const [visits, rows] = await Promise.all([
    readVisits(services, user),
    services.db
      .selectFrom('hunts')
      .select('segments')
      .where('userId', '=', user.id)
      .orderBy('date', 'desc')
      .limit(HEATMAP_MAX_HUNTS)
      .execute(),
  ]);
  return {
    visits: visits.flatMap(({ point }) => (point ? pickPoint(point) : [])),
    tracks: rows
      .flatMap(({ segments }) => Object.values(segments))
      .filter(({ track }) => track.length > 1)
      .map(({ track }) => downsampleTrack(track, HEATMAP_MAX_TRACK_POINTS).map(pickPoint)),
  };
};
