import {
  getHeaderRole,
  isAddressRole,
  normalizeHeader,
  parseDayHeader,
  type Role,
} from './columns';
import { SheetProblem } from './SheetProblem';
import { looksLikeAddress, type Table } from './table';
import { fileProblems } from './text';

export interface Column {
  header: string;
  /** The header after `normalizeHeader`. */
  name: string;
  role: Role | undefined;
  /** Set for the roles `day` and `dayEnd`. */
  day: string | undefined;
  /** The non-empty cells of the first SAMPLE_ROW_COUNT rows. */
  samples: string[];
}

const SAMPLE_ROW_COUNT = 100;
const HOUSE_NUMBER_HEADER = /^(#|no|num|number|house|address)$/;
const STREET_HEADER = /^street( name)?$/;
const SIGN_UP_FORM_HEADER = /\b(e ?mail|phone|time ?stamp)\b/;

const hasAddresses = ({ samples }: Column): boolean => samples.some(looksLikeAddress);

/** "#" or "Address" holds house numbers if the next column holds street names without any. */
const isHouseNumberColumn = (column: Column, next: Column | undefined): boolean =>
  next !== undefined &&
  HOUSE_NUMBER_HEADER.test(column.name) &&
  STREET_HEADER.test(next.name) &&
  !hasAddresses(column) &&
  !hasAddresses(next);

/** Corrects the role of a header whose meaning depends on the other columns. */
const resolveRole = (column: Column, index: number, columns: Column[]): Role | undefined => {
  const hasHeader = (pattern: RegExp): boolean => columns.some(({ name }) => pattern.test(name));
  if (isHouseNumberColumn(column, columns[index + 1])) {
    return 'number';
  }
  // In a sign-up form's export, "Name" is the respondent's and must not become a public title.
  if (column.name === 'name' && hasHeader(SIGN_UP_FORM_HEADER)) {
    return undefined;
  }
  // Microsoft Forms exports each response's timestamps as "Start time" and "Completion time".
  if (column.name === 'start time' && columns[index + 1]?.name === 'completion time') {
    return undefined;
  }
  if (column.role === 'notes') {
    return columns.some(({ role }) => role === 'description') ? undefined : 'description';
  }
  return column.role;
};

/** By weight: its cells hold addresses; its header says "address"; says "sale"; is one word. */
const scoreAddressColumn = (column: Column): number =>
  8 * Number(hasAddresses(column)) +
  4 * Number(column.role === 'address') +
  2 * Number(/\bsale\b/.test(column.name)) +
  Number(/^\w+$/.test(column.header));

const selectAddressColumn = (columns: Column[]): Column => {
  const candidates = columns.filter(({ role }) => isAddressRole(role));
  const bestScore = Math.max(...candidates.map(scoreAddressColumn));
  const best = candidates.filter(column => scoreAddressColumn(column) === bestScore);
  if (best.length > 1) {
    throw new SheetProblem(fileProblems.severalAddressColumns(best.map(({ header }) => header)));
  }
  return best[0];
};

/** The table's columns, of which exactly one has the role `address`. */
export const resolveColumns = (table: Table): Column[] => {
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const columns = table.header
    .map((header, index) => ({
      header,
      name: normalizeHeader(header),
      role: getHeaderRole(header),
      day: parseDayHeader(header),
      samples: sampleRows.map(({ cells }) => cells[index]).filter(Boolean),
    }))
    .map((column, index, all) => ({ ...column, role: resolveRole(column, index, all) }));
  const addressColumn = selectAddressColumn(columns);
  return columns.map(column =>
    isAddressRole(column.role)
      ? { ...column, role: column === addressColumn ? 'address' : undefined }
      : column,
  );
};
