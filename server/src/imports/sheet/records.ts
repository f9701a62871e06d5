import { MAX_LENGTH } from '@saturhaul/domain';
import { parseAddress } from '../../geocoding/address';
import { findTowns } from '../../geocoding/gazetteer';
import { isAddressRole, roleOf, type Role } from './columns';
import { fileProblems } from './text';
import { SheetProblem } from './SheetProblem';
import { looksLikeAddress, type Table, type TableRow } from './table';

/** A row's filled cells by what they mean. */
export interface SheetRecord {
  line: number;
  cells: Partial<Record<Role, string[]>>;
  overflows: boolean;
}

const EMAIL = /[^\s@,;()<>]{1,64}@[\w-]+(?:\.[\w-]+)+/g;
const PHONE =
  /(?<![\w-])(?:\+?1[ .-]?)?(?:\(\d{3}\) ?|\d{3}[ .-]?)\d{3}[ .-]?\d{4}(?![\w-])|^\d{3}[.-]\d{4}$/g;
const TICKED = /^(x|y|yes|true|1|✓|✔)$/i;
const UNTICKED = /^(n|no|false|0|closed|n\/?a|-)$/i;
const ADDRESS_CELLS = 6;

const withoutContacts = (cell: string): string =>
  (cell.includes('@') ? cell.replace(EMAIL, '') : cell).replace(PHONE, '').trim();

/** Keeps one address column: "Sale address" before "Address", and that before "Location". */
const rolesOf = (header: string[]): (Role | undefined)[] => {
  const roles = header.map(roleOf);
  const ranks = header.map((name, index) =>
    isAddressRole(roles[index])
      ? 1 +
        Number(/^\w+$/.test(name)) +
        2 * Number(/\bsale\b/i.test(name)) +
        4 * Number(roles[index] === 'address')
      : 0,
  );
  const best = Math.max(...ranks);
  const candidates = header.filter((_, index) => ranks[index] === best);
  if (candidates.length > 1) {
    throw new SheetProblem(fileProblems.severalAddressColumns(candidates));
  }
  return roles.map((role, index) =>
    ranks[index] === best ? 'address' : ranks[index] ? undefined : role,
  );
};

/** Under "Friday", a tick means that day, and hours mean that day with those hours. */
const dayCell = (day: string, cell: string): string =>
  !cell || UNTICKED.test(cell) ? '' : `${day} ${cell.replace(TICKED, '')}`;

const headedRecords = ({ header, rows }: Table): SheetRecord[] => {
  const roles = rolesOf(header);
  return rows.map(({ line, cells: all }) => {
    const values = header.length === 1 ? [all.filter(Boolean).join(', ')] : all;
    const cells: SheetRecord['cells'] = {};
    roles.forEach((role, index) => {
      const value = values[index] ?? '';
      const isText = role === 'address' || role === 'title' || role === 'description';
      const text =
        role === 'day' ? dayCell(header[index], value) : isText ? withoutContacts(value) : value;
      if (role && text) {
        (cells[role] ??= []).push(text);
      }
    });
    return { line, cells, overflows: values.slice(header.length).some(Boolean) };
  });
};

/** How many cells an address takes, as commas part "12 Elm St, Apt 2, Oak Park, IL, toys". */
const addressLength = (cells: string[], homeRegion: string): number => {
  const start = cells.slice(0, ADDRESS_CELLS).map(cell => cell.slice(0, MAX_LENGTH.address));
  const afterUnit = start[1] && parseAddress(start[1]).unit ? 2 : 1;
  const last = start.findLastIndex((cell, index) => {
    const { town, region, postcode } = parseAddress(start.slice(afterUnit, index + 1).join(', '));
    const isFirstAfterStreet = !town || town === parseAddress(start[afterUnit]).town;
    return isFirstAfterStreet && (postcode || findTowns(town, region || homeRegion).length);
  });
  return Math.max(afterUnit, last + 1);
};

/** Without a header, a row is an address and then what is for sale. */
const bareRecords = (rows: TableRow[], homeRegion: string): SheetRecord[] => {
  const first = rows.findIndex(({ cells }) => cells.some(looksLikeAddress));
  if (first < 0) {
    throw new SheetProblem(fileProblems.noAddresses);
  }
  // What an empty line parts from the first address is a title.
  const start = rows.findIndex(({ line }, index) => rows[first].line - line === first - index);
  return rows.slice(start).map(({ line, cells: all }) => {
    const filled = all.map(withoutContacts).filter(Boolean);
    const rest = filled.slice(Math.max(0, filled.findIndex(looksLikeAddress)));
    const length = addressLength(rest, homeRegion);
    const cells = {
      address: [rest.slice(0, length).join(', ')],
      description: [rest.slice(length).join(', ')],
    };
    return { line, cells, overflows: false };
  });
};

export const recordsOf = (table: Table, homeRegion: string): SheetRecord[] =>
  table.header.length ? headedRecords(table) : bareRecords(table.rows, homeRegion);
