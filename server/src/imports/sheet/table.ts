import { stripVTControlCharacters } from 'node:util';
import { getHeaderRole, isAddressRole } from './columns';
import { MAX_SHEET_COLUMNS } from './limits';

export interface TableRow {
  /** The row's number in a spreadsheet. */
  line: number;
  cells: string[];
}

export interface Table {
  /** Empty for a bare list. */
  header: string[];
  rows: TableRow[];
}

export const LINES_ABOVE_HEADER = 30;

const STREET_ADDRESS =
  /^(?:[nsew]?\d+[nsew])?\d[\d/½-]*[a-z]?(?:,| -)? (?:\d\/\d )?(?:\d+(?:st|nd|rd|th)\b|(?![ap]m\b)\p{L})/iu;
// A Markdown code fence, table rule or horizontal rule.
const MARKUP_CELL = /^(```\w*|[-=_:]{3,})$/;

export const looksLikeAddress = (cell: string): boolean => STREET_ADDRESS.test(cell);

const tidy = (cell: string): string =>
  cell &&
  stripVTControlCharacters(cell)
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/(?!\n)\p{Cc}/gu, '')
    .trim();

export const knownColumns = (cells: string[]): number => cells.filter(getHeaderRole).length;

/** Finds the header under any titles, and drops empty lines. */
export const tableOf = (lines: string[][]): Table => {
  const rows = lines
    .map((cells, index) => ({
      line: index + 1,
      cells: cells.slice(0, MAX_SHEET_COLUMNS).map(tidy),
    }))
    .filter(({ cells }) => cells.some(cell => cell && !MARKUP_CELL.test(cell)));
  // A title may say "address" too. The header names more columns, or else comes after it.
  const header = rows
    .slice(0, LINES_ABOVE_HEADER)
    .filter(
      ({ cells }) =>
        cells.map(getHeaderRole).some(isAddressRole) &&
        !cells.some(cell => looksLikeAddress(cell) && !/^20\d\d /.test(cell)),
    )
    .sort((a, b) => knownColumns(a.cells) - knownColumns(b.cells))
    .at(-1);
  if (!header) {
    return { header: [], rows };
  }
  const headerText = header.cells.join();
  return {
    header: header.cells,
    rows: rows.filter(({ line, cells }) => line > header.line && cells.join() !== headerText),
  };
};
