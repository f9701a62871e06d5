import { dropTitleRows, parseBareRow } from './bareList';
import type { Role } from './columns';
import { removeContacts } from './contacts';
import { resolveColumns, type Column } from './resolveColumns';
import type { Table, TableRow } from './table';
import { rowProblems } from './text';

/** A row's non-empty cells, by role. */
export interface SheetRecord {
  line: number;
  cells: Partial<Record<Role, string[]>>;
  /** Set if the cells don't match their columns. */
  problem?: string;
}

const CHECKED = /^(x|y|yes|true|1|✓|✔)$/i;
const UNCHECKED = /^(n|no|false|0|closed|n\/?a|\p{Pd}+|☐)$/iu;
// These are parsed as numbers, whose digits may have the shape of a phone number.
const NUMERIC_ROLES: Role[] = ['lat', 'lng', 'coordinates', 'when', 'from', 'until'];

const DATE_HEADER = /^((sale|start|end) )?dates?$/;
const HOURS_HEADER = /^((sale|start|end) )?(times?|hours)$/;
const NUMBER_OR_RANGE = /^\d{1,2}([-.]\d{1,2})?$/;
const DATE_ONLY = /^(\d{1,2}-[a-z]{3}|\d{1,2}\/\d{1,2}(\/\d{2,4})?|\d{4}-\d\d-\d\d)$/i;

/** Detects a date that would parse as hours ("6-11"), and hours converted to a date ("2-Aug"). */
const findCellProblem = ({ name, day }: Column, cell: string): string | undefined => {
  if (DATE_HEADER.test(name) && NUMBER_OR_RANGE.test(cell)) {
    return rowProblems.unreadableDate(cell);
  }
  if ((day || HOURS_HEADER.test(name)) && DATE_ONLY.test(cell)) {
    return rowProblems.dateForHours(cell);
  }
  return undefined;
};

const groupCellsByRole = (columns: Column[], values: string[]): SheetRecord['cells'] => {
  const cells: SheetRecord['cells'] = {};
  columns.forEach(({ role }, index) => {
    const value = values[index] ?? '';
    const text = role && (NUMERIC_ROLES.includes(role) ? value : removeContacts(value));
    if (role && text) {
      (cells[role] ??= []).push(text);
    }
  });
  return cells;
};

/** One schedule text for each day that has a check mark or hours, such as "Friday 9am until 3pm". */
const mergeDayCells = (columns: Column[], values: string[]): string[] => {
  const scheduleByDay = new Map<string, string>();
  columns.forEach(({ day, role }, index) => {
    const value = values[index];
    if (day && value && !UNCHECKED.test(value)) {
      const hours = role === 'dayEnd' ? `until ${value}` : value.replace(CHECKED, '');
      scheduleByDay.set(day, `${scheduleByDay.get(day) ?? day} ${hours}`);
    }
  });
  return [...scheduleByDay.values()];
};

const parseRecord = (columns: Column[], { line, cells: values }: TableRow): SheetRecord => ({
  line,
  cells: { ...groupCellsByRole(columns, values), day: mergeDayCells(columns, values) },
  problem: values.slice(columns.length).some(Boolean)
    ? rowProblems.extraCells
    : columns.map((column, index) => findCellProblem(column, values[index] ?? '')).find(Boolean),
});

export const parseRecords = (table: Table, homeRegion: string): SheetRecord[] => {
  if (table.header.length > 1) {
    const columns = resolveColumns(table);
    return table.rows.map(row => parseRecord(columns, row));
  }
  const rows = table.header.length ? table.rows : dropTitleRows(table.rows);
  return rows.map(({ line, cells }) => {
    const { address, description } = parseBareRow(cells, homeRegion);
    return { line, cells: { address: [address], description: [description] } };
  });
};
