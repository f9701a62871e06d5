export interface TextBox {
  width: number;
  height: number;
  largestSize: number;
}

export const LINE_HEIGHT = 1.05;

// Upper bounds in ems for bold Helvetica, Arial and Roboto, since the printing device picks the font.
const LETTER_WIDTHS: [RegExp, number][] = [
  [/[ Iijl.,'’/·]/, 0.31],
  [/[frt:;!()-]/, 0.39],
  [/[MWmw%@]/, 0.98],
  [/[A-Z&]/, 0.76],
  [/[ -~–]/, 0.61],
];
const OTHER_LETTER_WIDTH = 1.25;

const emsOf = (text: string): number =>
  [...text].reduce(
    (sum, letter) =>
      sum + (LETTER_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? OTHER_LETTER_WIDTH),
    0,
  );

// A word with its space, or a piece of one too long for any line.
const PIECE = /\S{1,20} ?/gu;

const wrap = (paragraph: string, lineEms: number): string[] => {
  const lines: string[] = [];
  for (const piece of paragraph.replace(/\s+/g, ' ').match(PIECE) ?? []) {
    const last = lines.length - 1;
    if (last >= 0 && emsOf((lines[last] + piece).trim()) <= lineEms) {
      lines[last] += piece;
    } else {
      lines.push(piece);
    }
  }
  return lines.map(line => line.trim());
};

/** Breaks paragraphs into lines, at the largest size at which they all fit the box. */
export const fitText = (
  paragraphs: readonly string[],
  { width, height, largestSize }: TextBox,
): { size: number; lines: string[] } => {
  for (let size = largestSize; ; size *= 0.97) {
    const lineEms = width / size;
    const lines = paragraphs.flatMap(paragraph => wrap(paragraph, lineEms));
    if (lines.length * size * LINE_HEIGHT <= height && lines.every(l => emsOf(l) <= lineEms)) {
      return { size, lines };
    }
  }
};
