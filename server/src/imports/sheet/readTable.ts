import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { MAX_SHEET_LINES, MAX_SHEET_ROWS } from './limits';
import { fileProblems } from './text';
import { SheetProblem } from './SheetProblem';
import { knownColumns, LINES_ABOVE_HEADER, tableOf, type Table } from './table';
import { isWorkbook, readWorkbook } from './workbook';

const DELIMITERS = ['\t', ',', ';', '|'];

/** Papa takes a quote as one only right after the delimiter, and people type a space there. */
const parse = (text: string, delimiter: string, preview: number): Papa.ParseResult<string[]> =>
  Papa.parse(text.replace(new RegExp(`(?<=[${delimiter}]) (?="(?!"\\w))`, 'g'), ''), {
    delimiter,
    preview,
  });

const delimiterOfBareList = (text: string): string => {
  const lines = text.split('\n', LINES_ABOVE_HEADER).filter(line => line.trim());
  const semicolons = lines.filter(line => line.includes(';')).length > lines.length / 2;
  return text.includes('\t') ? '\t' : semicolons ? ';' : ',';
};

/** Papa's own guess is misled by title lines and by commas in addresses, so the header decides. */
const delimiterOf = (text: string): string => {
  const scores = DELIMITERS.map(delimiter => {
    const { header } = tableOf(parse(text, delimiter, LINES_ABOVE_HEADER * 2).data);
    return header.length > 1 ? knownColumns(header) : 0;
  });
  const best = Math.max(...scores);
  return best ? DELIMITERS[scores.indexOf(best)] : delimiterOfBareList(text);
};

const tableInText = (file: Buffer): Table => {
  if (!isUtf8(file) || file.subarray(0, 8).includes(0)) {
    throw new SheetProblem(fileProblems.notText);
  }
  const text = new TextDecoder().decode(file).replace(/\r\n?/g, '\n');
  const { data, errors, meta } = parse(text, delimiterOf(text), MAX_SHEET_LINES);
  if (errors.length) {
    throw new SheetProblem(fileProblems.strayQuote((errors[0].row ?? 0) + 1));
  }
  if (meta.truncated) {
    throw new SheetProblem(fileProblems.tooManyRows);
  }
  return tableOf(data);
};

const tableInWorkbook = async (file: Buffer): Promise<Table> => {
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
  const table = isWorkbook(file) ? await tableInWorkbook(file) : tableInText(file);
  if (table.rows.length === 0) {
    throw new SheetProblem(fileProblems.empty);
  }
  if (table.rows.length > MAX_SHEET_ROWS) {
    throw new SheetProblem(fileProblems.tooManyRows);
  }
  return table;
};
