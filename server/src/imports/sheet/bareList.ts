import { MAX_LENGTH } from '@saturhaul/domain';
import { parseAddress } from '../../geocoding/address';
import { findTowns } from '../../geocoding/gazetteer';
import { removeContacts } from './contacts';
import { SheetProblem } from './SheetProblem';
import { looksLikeAddress, type TableRow } from './table';
import { fileProblems } from './text';

/** A cell, or the section of one between dashes or colons. */
interface Part {
  text: string;
  /** What preceded `text` in the row. */
  separator: string;
}

const MAX_ADDRESS_PARTS = 6;
// A bullet, or an item number that precedes a house number: "1. 12 Elm St", "#1 12 Elm St".
const LIST_MARKER = /^(?:[•*·\p{Pd}] ?|(?:#?\d{1,4}[.):]|#\d{1,4}) (?=\d+\w? ))/u;
// The dash in "123 - 4th St" is part of the address.
const PART_SEPARATOR = /(?<!^\d{1,6})( \p{Pd} |: )/u;
const LIST_TITLE =
  /\b(?:garage|yard|community|neighborhood|spring|fall) sales?(?: list| 20\d\d)?$/i;

const splitCell = (cell: string): Part[] => {
  const pieces = [', ', ...cell.split(PART_SEPARATOR)];
  return Array.from({ length: pieces.length / 2 }, (_, index) => ({
    separator: pieces[2 * index],
    text: pieces[2 * index + 1],
  }));
};

const splitRow = (cells: string[]): Part[] => {
  const [first = '', ...rest] = cells.map(removeContacts).filter(Boolean);
  return [first.replace(LIST_MARKER, ''), ...rest].flatMap(splitCell);
};

const joinParts = (parts: Part[]): string =>
  parts.map(({ text, separator }, index) => (index === 0 ? text : separator + text)).join('');

const isAddressPart = ({ text }: Part): boolean => looksLikeAddress(text);

/** How many leading parts form the address: 4 in "12 Elm St, Apt 2, Oak Park, IL, toys". */
const countAddressParts = (allParts: Part[], homeRegion: string): number => {
  const parts = allParts
    .slice(0, MAX_ADDRESS_PARTS)
    .map(({ text }) => text.slice(0, MAX_LENGTH.address));
  const townIndex = parts[1] && parseAddress(parts[1]).unit ? 2 : 1;
  const lastIndex = parts.findLastIndex((part, index) => {
    const { town, region, postcode } = parseAddress(parts.slice(townIndex, index + 1).join(', '));
    const startsWithTown = !town || town === parseAddress(parts[townIndex]).town;
    const isLocality = postcode || part === region || findTowns(town, region || homeRegion).length;
    return startsWithTown && isLocality;
  });
  return Math.max(townIndex, lastIndex + 1);
};

/** Parses a row without columns: an address, and then what is for sale. */
export const parseBareRow = (
  cells: string[],
  homeRegion: string,
): { address: string; description: string } => {
  const allParts = splitRow(cells);
  const parts = allParts.slice(Math.max(0, allParts.findIndex(isAddressPart)));
  const addressPartCount = countAddressParts(parts, homeRegion);
  return {
    address: joinParts(parts.slice(0, addressPartCount)),
    description: joinParts(parts.slice(addressPartCount)),
  };
};

const isListTitle = ({ cells }: TableRow): boolean => {
  const [{ text }, ...rest] = splitRow(cells);
  return rest.length === 0 && LIST_TITLE.test(text) && !looksLikeAddress(text);
};

/** Drops a first row such as "Spring Sale", and rows that an empty line separates from the list. */
export const dropTitleRows = (allRows: TableRow[]): TableRow[] => {
  const rows = isListTitle(allRows[0]) ? allRows.slice(1) : allRows;
  const firstIndex = rows.findIndex(({ cells }) => splitRow(cells).some(isAddressPart));
  if (firstIndex < 0) {
    throw new SheetProblem(fileProblems.noAddresses);
  }
  return rows.slice(
    rows.findIndex(({ line }, index) => rows[firstIndex].line - line === firstIndex - index),
  );
};
