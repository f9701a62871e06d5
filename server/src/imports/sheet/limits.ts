const MEGABYTE = 1024 * 1024;

export const MAX_SHEET_BYTES = 5 * MEGABYTE;
export const MAX_SHEET_ROWS = 5000;
export const MAX_SHEET_COLUMNS = 200;
/** Counts empty lines too, of which a spreadsheet may save thousands. */
export const MAX_SHEET_LINES = 100_000;
export const MAX_UNPACKED_BYTES = 40 * MEGABYTE;
export const MAX_WORKBOOK_CELLS = 3_000_000;
