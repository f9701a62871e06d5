import { seededRandom } from '../../../random';
import { createBrush } from './canvas';

// prettier-ignore
export const ROOF_COLORS = [
  '#6E6C6A', '#595A5E', '#84807A', '#7D6656', '#8C7462', '#4B4C50', '#96918A', '#7E5A4B',
];
export const FLAT_ROOF_COLORS = ['#BDBAB2', '#A5A39D', '#8B8984', '#CFCDC6', '#626264', '#999083'];
export const CAR_COLORS = ['#E4E4E2', '#24262A', '#A9ADB2', '#8A2A28', '#31496E', '#6A6E73'];
export const TREE_COLORS = ['#2F4727', '#39532B', '#435D30', '#2A3F26', '#4E6335'];

const random = seededRandom(1);

/** A square of single pixels in the given colors. */
const speckle = (side: number, colors: string[]): OffscreenCanvas => {
  const brush = createBrush(side);
  colors.forEach((color, index) => {
    brush.fillStyle = color;
    brush.fillRect(index, 0, 1, 1);
  });
  const image = brush.getImageData(0, 0, side, side);
  const pixels = new Uint32Array(image.data.buffer);
  const choices = [...pixels.subarray(0, colors.length)];
  pixels.set(pixels.map(() => random.pick(choices)));
  brush.putImageData(image, 0, 0);
  return brush.canvas;
};

export const TILE_PIXELS = 384;

export const TOWN_TEXTURE = speckle(TILE_PIXELS, [
  ...ROOF_COLORS,
  ...TREE_COLORS,
  ...TREE_COLORS,
  ...['#A5A39D', '#5A6642', '#5A6642', '#646650'],
]);

export const PARK_TEXTURE = speckle(TILE_PIXELS / 3, [...TREE_COLORS, '#55703A', '#55703A']);

export const GRAIN = speckle(TILE_PIXELS, ['#00000016', '#0000000A', '#00000000', '#FFFFFF0A']);

/** One leafy crown with its shadow for each tree color. The crown's radius is a third of the side. */
export const CROWNS = TREE_COLORS.map(color => {
  const side = 96;
  const brush = createBrush(side);
  const dab = (fill: string, x: number, y: number, radius: number): void => {
    brush.fillStyle = fill;
    brush.beginPath();
    brush.arc(side / 2 + x, side / 2 + y, radius, 0, 2 * Math.PI);
    brush.fill();
  };
  dab('#0A120A30', 9, 9, 34);
  dab('#0A120A50', 9, 9, 29);
  dab(color, 0, 0, 25);
  for (let count = 0; count < 70; count++) {
    const angle = random.between(0, 2 * Math.PI);
    const reach = 27 * Math.sqrt(1 - count / 70);
    const [x, y] = [reach * Math.cos(angle), reach * Math.sin(angle)];
    const radius = random.between(4, 7.5);
    dab('#0A140A38', x + 1.5, y + 1.5, radius);
    dab(color, x, y, radius);
    dab(`rgba(190, 215, 120, ${0.11 - (x + y) / 330})`, x - 1, y - 1, radius * 0.75);
  }
  return brush.canvas.transferToImageBitmap();
});
