import type { Random } from '../../random';

export type Svg = string | Svg[];

export const markup = (svg: Svg): string => (Array.isArray(svg) ? svg.map(markup).join('') : svg);

export const rect = (x: number, y: number, w: number, h: number, fill: string, round = 0): Svg =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${round}" fill="${fill}"/>`;

/** A rectangle that is centered on the vertical axis. */
export const slab = (y: number, w: number, h: number, fill: string, round = 0): Svg =>
  rect(-w / 2, y, w, h, fill, round);

export const oval = (x: number, y: number, rx: number, ry: number, fill: string): Svg =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const dot = (x: number, y: number, r: number, fill: string): Svg => oval(x, y, r, r, fill);

export const ring = (x: number, y: number, r: number, stroke: string, width: number): Svg =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

export const shape = (path: string, fill: string): Svg => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, stroke: string, width: number): Svg =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

export const placed = (x: number, y: number, scale: number, svg: Svg, degrees = 0): Svg => [
  `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${degrees})">`,
  svg,
  '</g>',
];

export const mirrored = (svg: Svg): Svg => [svg, '<g transform="scale(-1 1)">', svg, '</g>'];

export const repeat = (count: number, draw: (index: number) => Svg): Svg =>
  Array.from({ length: count }, (_, index) => draw(index));

export const WIDTH = 1200;
export const HEIGHT = 900;

export const INK = '#2F3440';
export const CREAM = '#FBF3E2';
export const STEEL = '#B7BEC6';
export const BRASS = '#D9A842';
export const KRAFT = '#CFA06A';
export const SHADE = '#1E14281F';
export const SHINE = '#FFFFFF38';
export const LEAVES = ['#3F7D4E', '#559660', '#2F6845', '#6BA66A'];
export const WOODS = ['#A9703F', '#8A5634', '#C08A52', '#74472C'];
// prettier-ignore
export const COLORS = [
  '#E2603F', '#EDAE3B', '#2F8F8B', '#35598F', '#D9788B', '#6E9E5B', '#B8403A', '#5FA3CF', '#8067A8',
];

export interface Paints {
  main: string;
  second: string;
  wood: string;
  random: Random;
}

/** Something for sale. It stands on the origin and reaches up into negative y. */
export interface Thing {
  width: number;
  /** The height of a surface that can carry a small thing. */
  top?: number;
  draw(paints: Paints): Svg;
}

export const thing = (width: number, draw: Thing['draw'], top?: number): Thing => ({
  width,
  draw,
  top,
});

export const paint = ({ draw }: Thing, random: Random): Svg => {
  const [main, second] = random.sample(COLORS, 2);
  return draw({ main, second, wood: random.pick(WOODS), random });
};
