import { MAX_LENGTH, newSaleSchema, SALE_KINDS, type Point, type SaleDay } from '@saturhaul/domain';
import { z } from 'zod';
import { parseAddress } from '../../geocoding/address';
import { findTowns } from '../../geocoding/gazetteer';
import { readPin } from '../../geocoding/typedPin';
import { rowProblems, untitledSale } from './text';
import { readTable } from './readTable';
import { recordsOf, type SheetRecord } from './records';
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

type Cells = SheetRecord['cells'];

/** Spreadsheets take a ZIP code or a house number for an amount: 02139 becomes 2139 or 2139.0. */
const wholeNumber = (cell = ''): string => cell.replace(/[.,]0+$/, '');

const namesItsTown = (address: string): boolean => {
  const { number, town, region, postcode } = parseAddress(address.slice(0, MAX_LENGTH.address));
  const isKnownTown = (number || address.includes(',')) && findTowns(town, region).length;
  return Boolean(postcode || (town && region) || isKnownTown);
};

const addressOf = (cells: Cells, formTown: string, homeRegion: string): string => {
  if (!cells.address?.[0]) {
    return '';
  }
  const unit = cells.unit?.[0].replace(/^(?=\w?\d|\w$)/, '#');
  const street = [wholeNumber(cells.number?.[0]), cells.address[0].replace(/ ?\n+ ?/g, ', '), unit]
    .filter(Boolean)
    .join(' ');
  if (namesItsTown(street)) {
    return street;
  }
  const town = cells.town?.[0];
  const isNearHome =
    town &&
    findTowns(parseAddress(town.slice(0, MAX_LENGTH.address)).town, homeRegion).length &&
    !town.includes(',');
  const region = cells.region?.[0] ?? (isNearHome ? homeRegion : '');
  const postcode = wholeNumber(cells.postcode?.[0]).replace(/^\d{3,4}$/, digits =>
    digits.padStart(5, '0'),
  );
  const locality = town || postcode ? [town, `${region} ${postcode}`.trim()] : [formTown];
  return [street, ...locality].filter(Boolean).join(', ');
};

const pinOf = ({ lat: [lat = ''] = [], lng: [lng = ''] = [] }: Cells): Point | undefined => {
  const pin = readPin(lat, lng);
  if (!pin && (lat || lng)) {
    throw new SheetProblem(rowProblems.unreadablePin(lat, lng));
  }
  return pin;
};

const readRow = (
  { line, cells, overflows }: SheetRecord,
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
  if (overflows || !address) {
    return { ...row, problem: overflows ? rowProblems.extraCells : rowProblems.noAddress };
  }
  try {
    const { when = [], day = [], from = [], until = [] } = cells;
    const description = row.description.slice(0, MAX_LENGTH.description);
    const days = readSchedule({ when: [...when, ...day], from, until, description }, form);
    const sale = { ...row, ...pinOf(cells), days };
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
  return recordsOf(await readTable(file), region).map(record =>
    readRow(record, addressOf(record.cells, town, region), day),
  );
};
