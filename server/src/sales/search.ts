import {
  dateIn,
  foldText,
  FREE_LIMITS,
  isFreeSearchDate,
  MAX_SEARCH_RESULTS,
  METERS_PER_MILE,
  ROUNDING_GRID_METERS,
  type SaleSearch,
  type SearchResult,
  type Viewer,
} from '@saturhaul/domain';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../db/tables';
import { premiumRequired } from '../errors';
import type { Services } from '../services';
import { inBoxAround, metersFrom } from './area';
import { STORED_SALE, viewSales, visibleTo } from './read';
import { timeZoneAt } from './timeZone';

const ROUNDED_POINT = { lat: 'saleDays.lat', lng: 'saleDays.lng' };
const EXACT_POINT = { lat: 'saleDays.exactLat', lng: 'saleDays.exactLng' };

/** Narrows a query on `sales` to authors whom the viewer has not blocked. */
export const notBlockedBy = ({ userId }: Viewer): Expression<SqlBool> => {
  const { not, exists, selectFrom, lit } = expressionBuilder<Tables, 'sales'>();
  const block = selectFrom('blocks')
    .select('blocks.authorId')
    .where('blocks.userId', '=', userId)
    .whereRef('blocks.authorId', '=', 'sales.ownerId');
  return userId ? not(exists(block)) : lit(true);
};

const checkFreeLimits = (radiusMi: number, date: string, today: string): void => {
  if (radiusMi > FREE_LIMITS.radiusMi) {
    throw premiumRequired(`Searching beyond ${FREE_LIMITS.radiusMi} miles needs Premium.`);
  }
  if (!isFreeSearchDate(date, today)) {
    throw premiumRequired('Searching days other than today and tomorrow needs Premium.');
  }
};

/** The sales on one day within a circle, nearest first, within the limits of the viewer's plan. */
export const searchSales = async (
  services: Services,
  viewer: Viewer,
  search: SaleSearch,
): Promise<SearchResult> => {
  const now = services.clock.now();
  const today = dateIn(timeZoneAt(search), now);
  const { radiusMi, date = today, q = '' } = search;
  if (!viewer.premium) {
    checkFreeLimits(radiusMi, date, today);
  }

  const radius = radiusMi * METERS_PER_MILE;
  const distance = metersFrom(viewer.premium ? EXACT_POINT : ROUNDED_POINT, search);
  // Ordered from the index alone, so that sales are read nearest first and only up to the limit.
  const nearby = services.db
    .selectFrom('saleDays')
    .select(['saleId', distance.as('meters')])
    .where('saleDays.date', '=', date)
    .where(inBoxAround(ROUNDED_POINT, search, radius + ROUNDING_GRID_METERS))
    .where(distance, '<=', radius)
    .orderBy('meters')
    .orderBy('saleId');
  const stored = await services.db
    .selectFrom(nearby.as('nearby'))
    .innerJoin('sales', 'sales.id', 'nearby.saleId')
    .select(STORED_SALE)
    .where('sales.endsAt', '>=', new Date(now))
    .where(visibleTo(viewer, now))
    .where(notBlockedBy(viewer))
    .$if(q !== '', query =>
      query.where(({ fn, val }) => fn('strpos', ['sales.searchText', val(foldText(q))]), '>', 0),
    )
    .orderBy('nearby.meters')
    .orderBy('nearby.saleId')
    .limit(MAX_SEARCH_RESULTS + 1)
    .execute();

  return {
    sales: viewSales(services, viewer, stored.slice(0, MAX_SEARCH_RESULTS)),
    truncated: stored.length > MAX_SEARCH_RESULTS,
  };
};
