import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { MAX_LINE_LENGTH, MAX_SHEET_LINES, MAX_SHEET_ROWS } from './limits';
import { fileProblems } from './text';
import { SheetProblem } from './SheetProblem';
import { knownColumns, LINES_ABOVE_HEADER, tableOf, type Table } from './table';
import { isWorkbook, readWorkbook } from './workbook';

const DELIMITERS = ['\t', ',', ';', '|'];

// Spreadsheets copy a cell such as `"Frozen" toys` to the clipboard without escaping it.
const UNESCAPED_TSV_CELL = /(?<=^|\t)"[^"\t\n]+" *[^"\s][^\t\n]*/gm;

/** Papa recognizes an opening quote only directly after the delimiter, where people type a space. */
const normalizeQuotes = (text: string, delimiter: string): string => {
  const trimmed = text.replace(new RegExp(`(?<=[${delimiter}]) (?="(?!"\\w))`, 'g'), '');
  return delimiter === '\t'
    ? trimmed.replace(UNESCAPED_TSV_CELL, cell => `"${cell.replaceAll('"', '""')}"`)
    : trimmed;
};

const parseRows = (text: string, delimiter: string, maxRows: number): Papa.ParseResult<string[]> =>
  Papa.parse(normalizeQuotes(text, delimiter), { delimiter, preview: maxRows });

const delimiterOfBareList = (text: string): string => {
  const lines = text.split('\n', LINES_ABOVE_HEADER).filter(line => line.trim());
  const semicolons = lines.filter(line => line.includes(';')).length > lines.length / 2;
  return text.includes('\t') ? '\t' : semicolons ? ';' : ',';
};

/** Papa's own guess is misled by title lines and by commas in addresses, so the header decides. */
const delimiterOf = (text: string): string => {
  const scores = DELIMITERS.map(delimiter => {
    const { header } = tableOf(parseRows(text, delimiter, LINES_ABOVE_HEADER * 2).data);
    return header.length > 1 ? knownColumns(header) : 0;
  });
  const best = Math.max(...scores);
  return best ? DELIMITERS[scores.indexOf(best)] : delimiterOfBareList(text);
};

const parseTextTable = (file: Buffer): Table => {
  if (!isUtf8(file) || file.subarray(0, 8).includes(0)) {
    throw new SheetProblem(fileProblems.notText);
  }
  const text = new TextDecoder().decode(file).replace(/\r\n?/g, '\n');
  const longLineIndex = text
    .split('\n', MAX_SHEET_LINES)
    .findIndex(line => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) {
    throw new SheetProblem(fileProblems.longLine(longLineIndex + 1));
  }
  const { data, errors, meta } = parseRows(text, delimiterOf(text), MAX_SHEET_LINES);
  if (errors.length) {
    throw new SheetProblem(fileProblems.strayQuote((errors[0].row ?? 0) + 1));
  }
  if (meta.truncated) {
    throw new SheetProblem(fileProblems.tooManyRows);
  }
  return tableOf(data);
};

const parseWorkbookTable = async (file: Buffer): Promise<Table> => {
  const tables = (await readWorkbook(file))
    .map(({ name, lines }) => ({ name, ...tableOf(lines) }))
    .filter(({ rows }) => rows.length);
  const headed = tables.filter(({ header }) => header.length);
  if (headed.length > 1) {
    throw new SheetProblem(fileProblems.severalSheets(headed.map(({ name }) => name)));
  }
  return headed[0] ?? tables[0] ?? tableOf([]);
};

/** Reads CSV, TSV, a bare list or an .xlsx workbook, whatever the file is called. */
export const readTable = async (file: Buffer): Promise<Table> => {
  const table = isWorkbook(file) ? await parseWorkbookTable(file) : parseTextTable(file);
  if (table.rows.length === 0) {
    throw new SheetProblem(fileProblems.empty);
  }
  if (table.rows.length > MAX_SHEET_ROWS) {
    throw new SheetProblem(fileProblems.tooManyRows);
  }
  return table;
};
