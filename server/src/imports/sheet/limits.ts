const MEGABYTE = 1024 * 1024;

export const MAX_SHEET_BYTES = 5 * MEGABYTE;
export const MAX_SHEET_ROWS = 5000;
export const MAX_SHEET_COLUMNS = 200;
/** Counts empty lines too, of which a spreadsheet may save thousands. */
export const MAX_SHEET_LINES = 100_000;
export const MAX_LINE_LENGTH = 50_000;
/** Checked before parsing, so it leaves room for titles and for formulas with an empty result. */
export const MAX_WORKSHEET_ROWS = 2 * MAX_SHEET_ROWS;
export const MAX_WORKSHEETS = 100;
export const MAX_UNPACKED_BYTES = 40 * MEGABYTE;
export const MAX_WORKBOOK_CELLS = 3_000_000;
