import type { Random } from '../../random';
import { band, brickwork, foliage, lawn, sky } from './backdrops';
import {
  BRASS,
  COLORS,
  CREAM,
  dot,
  HEIGHT,
  line,
  placed,
  rect,
  repeat,
  SHADE,
  shape,
  SHINE,
  slab,
  type Svg,
} from './svg';

const STONE = '#E9E0CE';
const ROOFS = ['#565B66', '#6E5348', '#4C6259'];

const sash = (x: number, y: number, height = 110): Svg =>
  placed(x, y, 1, [
    slab(0, 70, height, '#FFFFFF', 2),
    slab(7, 56, height - 14, '#6F9DB8'),
    shape(`M-28 7H14L-28 ${height * 0.7}Z`, SHINE),
    slab(height / 2 - 3, 60, 6, '#FFFFFF'),
    slab(height, 82, 9, STONE),
  ]);

const entrance = (random: Random): Svg =>
  placed(130, 0, 1, [
    slab(-222, 96, 166, STONE, 4),
    slab(-212, 74, 156, random.pick(COLORS), 3),
    slab(-196, 44, 56, '#CFE5EA', 3),
    dot(25, -124, 5, BRASS),
    repeat(4, step => [
      slab(step * 15 - 58, 108 + step * 12, 15, STONE),
      slab(step * 15 - 47, 108 + step * 12, 4, SHADE),
    ]),
  ]);

const frontWindows = (y: number): Svg => [-150, -74, 2].map(x => sash(x, y));

const twoFlat = (random: Random): Svg => [
  placed(-215, -450, 1, brickwork(430, 450, random)),
  slab(-474, 456, 28, STONE, 3),
  slab(-496, 170, 24, STONE, 3),
  repeat(14, tooth => rect(tooth * 31 - 210, -446, 16, 14, STONE)),
  slab(-252, 430, 10, STONE),
  [frontWindows(-396), sash(130, -396)],
];

const bungalow = (random: Random): Svg => {
  const roof = random.pick(ROOFS);
  return [
    rect(120, -420, 42, 120, '#9E5643'),
    placed(-225, -260, 1, brickwork(450, 260, random)),
    slab(-260, 450, 24, SHADE),
    shape('M-262 -256L-90 -416H90L262 -256Z', roof),
    slab(-366, 170, 84, CREAM),
    [roof, SHINE].map(fill => shape('M-108 -362L0 -432L108 -362Z', fill)),
    [-38, 38].map(x => sash(x, -354, 60)),
    slab(-262, 530, 12, '#FFFFFF', 4),
  ];
};

const cottage = (random: Random): Svg => [
  shape(
    'M-210 0V-290L0 -490L210 -290V0Z',
    random.pick(['#7FA1B5', '#93AE94', '#EBCB85', '#D9917B']),
  ),
  repeat(21, row => slab(-22 * (row + 1), Math.min(420, (468 - 22 * row) * 2.1), 3, SHADE)),
  line('M-232 -274L0 -496L232 -274', random.pick(ROOFS), 26),
  line('M-222 -264L0 -476L222 -264', '#FFFFFF', 10),
  [-40, 40].map(x => sash(x, -372, 96)),
];

const house = (random: Random): Svg => [
  random.pick([twoFlat, bungalow, cottage])(random),
  frontWindows(-206),
  entrance(random),
  [-160, -70].map(x => placed(x, -26, 0.36, foliage(random))),
];

/** Three Chicago houses from across the street. The lawn in front of them is left free. */
export const street = (random: Random): Svg => [
  sky(random),
  [320, 890].map(x => placed(x, 470, 1.5, foliage(random))),
  [30, 1170].map(x => placed(x, 620, 0.95, house(random))),
  lawn(618, random),
  placed(600, 632, 1.1, house(random)),
  placed(random.pick([130, 1070]), 0, 1, [
    shape('M-20 740L-12 260H12L22 740Z', '#6B4A35'),
    placed(0, 210, 1.5, foliage(random)),
  ]),
  band(780, 846, '#DDD8CE'),
  repeat(8, joint => line(`M${joint * 170 + 20} 782l${joint * 8 - 28} 62`, SHADE, 3)),
  band(846, 860, '#B9B4AA'),
  band(860, HEIGHT, '#666A72'),
];
