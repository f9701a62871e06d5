import { MINUTE_MS, toIso } from '@saturhaul/domain';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { MAX_UNPACKED_BYTES, MAX_WORKBOOK_CELLS } from './limits';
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

/** The reader fills in every empty cell, so one far-off cell would cost gigabytes. */
const cellsSpanned = (xml: Buffer): number => {
  let [rows, columns] = [0, 1];
  const references = xml.includes('sheetData')
    ? xml.toString().matchAll(/(?<!xmlns:)\br\s*=\s*["']([^"'<]*)/g)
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

export const readWorkbook = async (file: Buffer): Promise<Worksheet[]> => {
  try {
    const parts = unpackXml(file);
    if (parts.reduce((sum, [, xml]) => sum + cellsSpanned(xml), 0) > MAX_WORKBOOK_CELLS) {
      throw new SheetProblem(fileProblems.tooManyCells);
    }
    // Packed again, so that the reader sees only what was measured.
    const sheets = await readExcelFile(
      new Blob([zipSync(Object.fromEntries(parts), { level: 0 })]),
    );
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      lines: data.map(row => row.map(cellText)),
    }));
  } catch (error) {
    throw error instanceof SheetProblem ? error : new SheetProblem(fileProblems.notWorkbook);
  }
};
