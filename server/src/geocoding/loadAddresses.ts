import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MAX_LENGTH, pointSchema } from '@saturhaul/domain';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { Database } from '../db/tables';
import { parseHouseNumber } from './address';
import { findPostcode, findRegionCode } from './gazetteer';
import { groupBy } from './groupBy';
import { parseStreet } from './street';
import type { AddressPoint } from './tables';
import { nameKey, wordsOf } from './words';

export interface LoadProgress {
  loaded: number;
  /** Rows that lack a number, a street, a usable point, or both city and postcode. */
  skipped: number;
}

const CSV_COLUMNS = ['number', 'street', 'city', 'region', 'postcode', 'lat', 'lon'] as const;
type CsvRow = Record<(typeof CSV_COLUMNS)[number], string>;

const KEY = ['town', 'name', 'number', 'region', 'postcode', 'prefix', 'type', 'suffix'] as const;
const BATCH_ROWS = 5000;

const rowReader = (header: string[]): ((cells: string[]) => CsvRow) => {
  const names = header.map(name => name.trim().toLowerCase());
  const missing = CSV_COLUMNS.filter(name => !names.includes(name));
  if (missing.length) {
    throw new Error(`The file's first line lacks these columns: ${missing.join(', ')}.`);
  }
  const indices = CSV_COLUMNS.map(name => names.indexOf(name));
  return cells => {
    const [number, street, city, region, postcode, lat, lon] = indices.map(
      index => cells[index]?.trim() ?? '',
    );
    return { number, street, city, region, postcode, lat, lon };
  };
};

/** The rows share a street and a town, which are read once for all. */
const pointsOnStreet = (rows: CsvRow[]): AddressPoint[] => {
  const [first] = rows;
  const postcode = /^\d{3,5}/.exec(first.postcode)?.[0].padStart(5, '0') ?? '';
  const area = findPostcode(postcode);
  const city = first.city || area?.townName;
  const region = findRegionCode(wordsOf(first.region)) ?? area?.region ?? '';
  const street = parseStreet(wordsOf(first.street));
  const streetLabel = [first.street, city, `${region} ${postcode}`.trim()]
    .filter(Boolean)
    .join(', ');
  if (!city || !street.name) {
    return [];
  }
  const shared = { ...street, town: nameKey(wordsOf(city)), region, postcode, streetLabel };
  return rows.flatMap(({ number, lat, lon }) => {
    const point = pointSchema.safeParse({ lat: Number(lat), lng: Number(lon) }).data;
    const isUsable = number && number.length + streetLabel.length < MAX_LENGTH.address;
    // A blank reads as zero, and files also write zero for "unknown".
    return isUsable && point?.lat && point.lng
      ? [{ ...shared, lat: point.lat, lng: point.lng, number: parseHouseNumber(number) }]
      : [];
  });
};

const store = async (db: Database, points: AddressPoint[]): Promise<void> => {
  const column = (part: keyof AddressPoint) => points.map(point => point[part]);
  const key = sql.join(KEY.map(part => sql.id(part)));
  await sql`
    insert into address_points (${key}, street_label, lat, lng)
    select distinct on (${key}) *
    from unnest(
      ${sql.join(KEY.map(part => sql`${column(part)}::text[]`))},
      ${column('streetLabel')}::text[], ${column('lat')}::float8[], ${column('lng')}::float8[]
    ) as point (${key}, street_label, lat, lng)
    on conflict (${key}) do update
    set (street_label, lat, lng) = (excluded.street_label, excluded.lat, excluded.lng)
  `.execute(db);
};

/** Adds a CSV of address points, a batch at a time. A house that is known gets the new point. */
export const loadAddresses = async (
  db: Database,
  csv: Readable,
  onProgress?: (progress: LoadProgress) => void,
): Promise<LoadProgress> => {
  const progress: LoadProgress = { loaded: 0, skipped: 0 };
  const loadBatch = async (rows: CsvRow[]): Promise<void> => {
    const streets = groupBy(rows, row => [row.street, row.city, row.region, row.postcode].join());
    const points = [...streets.values()].flatMap(pointsOnStreet);
    await store(db, points);
    progress.loaded += points.length;
    progress.skipped += rows.length - points.length;
    onProgress?.({ ...progress });
  };

  const lines = Papa.parse(Papa.NODE_STREAM_INPUT, { skipEmptyLines: 'greedy' });
  const consume = async (): Promise<void> => {
    const batch: CsvRow[] = [];
    let readRow: ReturnType<typeof rowReader> | undefined;
    for await (const cells of lines) {
      if (!readRow) {
        readRow = rowReader(cells);
      } else if (batch.push(readRow(cells)) === BATCH_ROWS) {
        await loadBatch(batch.splice(0));
      }
    }
    await loadBatch(batch);
  };
  await Promise.all([consume(), pipeline(csv.setEncoding('utf8'), lines)]);
  return progress;
};
