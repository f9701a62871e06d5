import { setImmediate } from 'node:timers/promises';
import { MAX_LENGTH, newSaleSchema, SALE_KINDS, type Point, type SaleDay } from '@saturhaul/domain';
import { z } from 'zod';
import { parseAddress } from '../../geocoding/address';
import { findTowns } from '../../geocoding/gazetteer';
import { readPin, splitCoordinates } from '../../geocoding/typedPin';
import { rowProblems, untitledSale } from './text';
import { readTable } from './readTable';
import { parseRecords, type SheetRecord } from './records';
import { readSchedule } from './schedule';
import { SheetProblem } from './SheetProblem';

/** What the form gives for rows that lack it. */
export interface SheetDefaults extends SaleDay {
  town: string;
}

export const sheetSaleSchema = newSaleSchema
  .pick({
    kind: true,
    title: true,
    description: true,
    address: true,
    days: true,
    lat: true,
    lng: true,
  })
  .required()
  .extend({ line: z.int() });
export type SheetSale = z.infer<typeof sheetSaleSchema>;

/** A row with a problem is refused. */
export interface SheetRow extends SheetSale {
  problem: string | null;
}

// Parsing yields to the event loop, so that a large sheet doesn't block other requests.
const ROWS_PER_YIELD = 100;

type Cells = SheetRecord['cells'];

/** Spreadsheets take a ZIP code or a house number for an amount: 02139 becomes 2139 or 2139.0. */
const wholeNumber = (cell = ''): string => cell.replace(/[.,]0+$/, '');

const formatStreetLine = ({ number, address, unit }: Cells): string =>
  [
    wholeNumber(number?.[0]),
    address?.[0].replace(/ ?\n+ ?/g, ', '),
    unit?.[0].replace(/^(?=\w?\d|\w$)/, '#'),
  ]
    .filter(Boolean)
    .join(' ');

const formatPostcode = (cell = ''): string =>
  wholeNumber(cell.replace(/^="(.*)"$/, '$1')).replace(/^\d{3,4}$/, digits =>
    digits.padStart(5, '0'),
  );

const joinAddress = (...parts: (string | undefined)[]): string =>
  parts
    .map(part => part?.trim())
    .filter(Boolean)
    .join(', ');

/** Completes the address cell from the town, state and ZIP columns, or else from `formTown`. */
const buildAddress = (cells: Cells, formTown: string, homeRegion: string): string => {
  if (!cells.address?.[0]) {
    return '';
  }
  const streetLine = formatStreetLine(cells);
  const parsed = parseAddress(streetLine.slice(0, MAX_LENGTH.address));
  if (parsed.postcode || (parsed.town && parsed.region)) {
    return streetLine;
  }
  const town = cells.town?.[0];
  const region = cells.region?.[0] ?? '';
  const postcode = formatPostcode(cells.postcode?.[0]);
  const includesTown =
    (parsed.number || streetLine.includes(',')) && findTowns(parsed.town, parsed.region).length;
  if (includesTown) {
    return joinAddress(streetLine, `${region} ${postcode}`);
  }
  if (!town && !postcode) {
    return joinAddress(streetLine, formTown);
  }
  const isInHomeRegion =
    town &&
    !town.includes(',') &&
    findTowns(parseAddress(town.slice(0, MAX_LENGTH.address)).town, homeRegion).length;
  const defaultRegion = isInHomeRegion ? homeRegion : '';
  return joinAddress(streetLine, town, `${region || defaultRegion} ${postcode}`);
};

const parsePinCells = (cells: Cells): Point | undefined => {
  const [lat = '', lng = ''] = cells.coordinates
    ? splitCoordinates(cells.coordinates[0])
    : [cells.lat?.[0], cells.lng?.[0]];
  const pin = readPin(lat, lng);
  if (!pin && (lat || lng)) {
    throw new SheetProblem(rowProblems.unreadablePin(lat, lng));
  }
  return pin;
};

const readRow = (
  { line, cells, problem }: SheetRecord,
  address: string,
  form: SaleDay,
): SheetRow => {
  const row: SheetSale = {
    line,
    kind:
      SALE_KINDS.find(kind => cells.kind?.[0].toLowerCase().split(/\W/).includes(kind)) ?? 'yard',
    address,
    title: cells.title?.[0].replace(/\s+/g, ' ') ?? untitledSale(address),
    description: cells.description?.join('\n') ?? '',
    days: [],
    lat: null,
    lng: null,
  };
  if (problem || !address) {
    return { ...row, problem: problem ?? rowProblems.noAddress };
  }
  try {
    const { when = [], day = [], from = [], until = [] } = cells;
    const description = row.description.slice(0, MAX_LENGTH.description);
    const days = readSchedule({ when: [...when, ...day], from, until, description }, form);
    const sale = { ...row, ...parsePinCells(cells), days };
    const issue = sheetSaleSchema.safeParse(sale).error?.issues[0];
    return {
      ...sale,
      problem: issue ? rowProblems.inField(String(issue.path[0]), issue.message) : null,
    };
  } catch (error) {
    if (error instanceof SheetProblem) {
      return { ...row, problem: error.message };
    }
    throw error;
  }
};

/** Reads a list of sales as organizers write them. Throws a `SheetProblem` for the file as a whole. */
export const readSheet = async (
  file: Buffer,
  { town, ...day }: SheetDefaults,
): Promise<SheetRow[]> => {
  const { region } = parseAddress(town);
  const rows: SheetRow[] = [];
  for (const record of parseRecords(await readTable(file), region)) {
    rows.push(readRow(record, buildAddress(record.cells, town, region), day));
    if (rows.length % ROWS_PER_YIELD === 0) {
      await setImmediate();
    }
  }
  return rows;
};
