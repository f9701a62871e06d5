import type { Point } from '@saturhaul/domain';
import { anyOf } from '../db/anyOf';
import { parseAddress, type Address } from '../geocoding/address';
import { findHouses } from '../geocoding/houses';
import { isFarFromTown } from '../geocoding/typedPin';
import type { Services } from '../services';
import { findImported, findRepeats, identityOf } from './duplicates';
import type { SheetRow } from './sheet/readSheet';
import { rowProblems } from './sheet/text';
import type { RowIdentity } from './tables';

export const OUTCOMES = ['placed', 'draft', 'duplicate', 'refused'] as const;

/** A row with what importing makes of it. */
export interface ReviewedRow extends SheetRow {
  outcome: (typeof OUTCOMES)[number];
}

export const becomesSale = ({ outcome }: ReviewedRow): boolean =>
  outcome === 'placed' || outcome === 'draft';

const place = (row: SheetRow, address: Address, houses: Point[]): ReviewedRow => {
  const { lat, lng } = row;
  const hasPin = lat !== null && lng !== null;
  if (hasPin && !isFarFromTown({ lat, lng }, address)) {
    return { ...row, outcome: 'placed' };
  }
  if (houses.length === 1) {
    return { ...row, lat: houses[0].lat, lng: houses[0].lng, outcome: 'placed' };
  }
  const problem = hasPin ? rowProblems.distantPin : rowProblems.needsPin;
  return { ...row, lat: null, lng: null, outcome: 'draft', problem };
};

const earlierImports = (
  { db }: Services,
  userId: string,
  rows: RowIdentity[],
): Promise<RowIdentity[]> =>
  db
    .selectFrom('importedRows')
    .innerJoin('sales', 'sales.id', 'importedRows.saleId')
    .select(['place', 'content', 'dates'])
    .where('userId', '=', userId)
    .where('place', '=', anyOf(rows.map(row => row.place)))
    .where('sales.removedAt', 'is', null)
    .execute();

/** Places the rows, and marks those that the sheet repeats or that the user has imported before. */
export const reviewRows = async (
  services: Services,
  userId: string,
  rows: SheetRow[],
): Promise<ReviewedRow[]> => {
  const readable = rows
    .filter(row => !row.problem)
    .map(row => {
      const address = parseAddress(row.address);
      return { row, address, ...identityOf(row, address) };
    });
  const repeats = findRepeats(readable);
  const distinct = readable.filter(entry => !repeats.has(entry));
  const imported = findImported(distinct, await earlierImports(services, userId, distinct));
  const houses = await findHouses(
    services.db,
    readable.map(({ address }) => address),
  );

  const reviewed = new Map(
    readable.map((entry, index): [SheetRow, ReviewedRow] => {
      const placed = place(entry.row, entry.address, houses[index]);
      const first = repeats.get(entry);
      const problem = first
        ? rowProblems.repeat(first.row.line)
        : imported.has(entry) && rowProblems.alreadyImported;
      return [entry.row, problem ? { ...placed, outcome: 'duplicate', problem } : placed];
    }),
  );
  return rows.map(row => reviewed.get(row) ?? { ...row, outcome: 'refused' });
};
