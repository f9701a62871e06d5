// Escape sequences could rewrite the screen, and line breaks or direction marks could fake a line.
const UNPRINTABLE = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

/** Makes users' text safe to print on one line. */
export const inert = (text: string): string =>
  text.replace(UNPRINTABLE, character => (/\s/.test(character) ? ' ' : '\ufffd'));

export const say = (...lines: string[]): void => console.log(lines.map(inert).join('\n'));
