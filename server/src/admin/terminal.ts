// Escape sequences could rewrite the screen, and line breaks or direction marks could fake a line.
const UNPRINTABLE = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

export type PrintLines = (...lines: string[]) => void;

const sanitizeLine = (line: string): string =>
  line.replace(UNPRINTABLE, character => (/\s/.test(character) ? ' ' : '\ufffd'));

/** Returns a function that sanitizes each line, which may hold user input, and calls `write`. */
export const createPrinter =
  (write: (text: string) => void): PrintLines =>
  (...lines) =>
    write(lines.map(sanitizeLine).join('\n'));
