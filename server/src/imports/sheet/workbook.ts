import { MINUTE_MS, toIso } from '@saturhaul/domain';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import {
  MAX_SHEET_BYTES,
  MAX_UNPACKED_BYTES,
  MAX_WORKBOOK_CELLS,
  MAX_WORKSHEET_ROWS,
  MAX_WORKSHEETS,
} from './limits';
import { fileProblems } from './text';
import { SheetProblem } from './SheetProblem';

export interface Worksheet {
  name: string;
  lines: string[][];
}

/** Deflate shrinks at most a thousandfold, so one step can't unpack to more than 4 MB. */
const STEP_BYTES = 4096;

export const isWorkbook = (file: Buffer): boolean => file.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Counts bytes as they come out, because the sizes that an archive declares may be false. */
const unpackXml = (file: Buffer): [name: string, xml: Buffer][] => {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const archive = new Unzip(entry => {
    if (!/\.(xml|rels)$/.test(entry.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    parts.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unpacked += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < file.length; at += STEP_BYTES) {
    archive.push(file.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= file.length);
    if (unpacked > MAX_UNPACKED_BYTES) {
      throw new SheetProblem(fileProblems.unpacksTooLarge);
    }
  }
  return [...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]);
};

/** LibreOffice and Excel store formatted but empty cells and rows, down to row 1,048,576. */
const removeEmptyCells = (xml: string): string =>
  xml.replace(/<c\b[^<>]*\/>/g, '').replace(/<row\b[^<>]*(?:\/>|><\/row>)/g, '');

const countElements = (xml: string, tagName: string): number =>
  xml.match(new RegExp(String.raw`<(?:\w+:)?${tagName}\b`, 'g'))?.length ?? 0;

/** The reader allocates every cell up to the last one, so one distant cell would cost gigabytes. */
const countSpannedCells = (xml: string): number => {
  let [rows, columns] = [0, 1];
  const references = xml.includes('sheetData')
    ? xml.matchAll(/(?<!xmlns:)\br\s*=\s*["']([^"'<]*)/g)
    : [];
  for (const [, reference] of references) {
    const [, letters = '', row = Infinity] = /^([A-Z]*)(\d+)$/.exec(reference) ?? [];
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows * columns;
};

/** A new archive of the XML entries within the limits, so that the reader sees nothing else. */
const repackWithinLimits = (file: Buffer): Blob => {
  const entries = unpackXml(file).map(([name, bytes]) => ({
    name,
    xml: removeEmptyCells(bytes.toString()),
  }));
  if (entries.some(({ xml }) => countElements(xml, 'sheet') > MAX_WORKSHEETS)) {
    throw new SheetProblem(fileProblems.tooManySheets);
  }
  if (entries.some(({ xml }) => countElements(xml, 'row') > MAX_WORKSHEET_ROWS)) {
    throw new SheetProblem(fileProblems.tooManyRows);
  }
  if (entries.reduce((sum, { xml }) => sum + countSpannedCells(xml), 0) > MAX_WORKBOOK_CELLS) {
    throw new SheetProblem(fileProblems.tooManyCells);
  }
  const files = Object.fromEntries(entries.map(({ name, xml }) => [name, Buffer.from(xml)]));
  return new Blob([zipSync(files, { level: 0 })]);
};

/** A workbook holds a time of day as a moment on its day zero, and a date as that day's midnight. */
const cellText = (value: unknown): string => {
  if (!(value instanceof Date)) {
    return String(value ?? '');
  }
  const [date, time] = toIso(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS)
    .slice(0, 16)
    .split('T');
  return [date > '1905' && date, time !== '00:00' && time].filter(Boolean).join(' ');
};

/** Cells can share one stored string, so this may far exceed the size of the XML. */
const countCharacters = (worksheets: Worksheet[]): number =>
  worksheets.flatMap(({ lines }) => lines.flat()).reduce((sum, cell) => sum + cell.length, 0);

export const readWorkbook = async (file: Buffer): Promise<Worksheet[]> => {
  try {
    const sheets = await readExcelFile(repackWithinLimits(file));
    // A malformed workbook can list one worksheet many times, which would multiply its cells.
    const namesByData = new Map(sheets.map(({ sheet, data }) => [data, sheet]));
    const worksheets = [...namesByData].map(([data, name]) => ({
      name,
      lines: data.map(row => row.map(cellText)),
    }));
    if (countCharacters(worksheets) > MAX_SHEET_BYTES) {
      throw new SheetProblem(fileProblems.tooMuchText);
    }
    return worksheets;
  } catch (error) {
    throw error instanceof SheetProblem
      ? error
      : new SheetProblem(fileProblems.notWorkbook, { cause: error });
  }
};
