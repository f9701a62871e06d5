import sharp from 'sharp';
import type { Random } from '../../random';
import { backyard, driveway, room, saleSign, wallpaper } from './backdrops';
import { street } from './houses';
import {
  COLORS,
  CREAM,
  dot,
  HEIGHT,
  INK,
  line,
  markup,
  mirrored,
  oval,
  paint,
  placed,
  rect,
  repeat,
  SHADE,
  shape,
  slab,
  WIDTH,
  WOODS,
  type Svg,
  type Thing,
} from './svg';

/** What a sale's pictures show: things that stand on the ground, and things for a table. */
export interface Wares {
  large: Thing[];
  small: Thing[];
  indoors?: boolean;
}

type Scene = (wares: Wares, random: Random) => Svg;

const GAP = 26;

const priceTag = (random: Random): Svg => [
  shape('M0 0L15 14V52H-15V14Z', random.pick(['#FFF7C9', '#FFFFFF', '#FFD9A8'])),
  dot(0, 11, 2.5, INK),
  line('M6 26C-8 20 -9 32 0 33S8 46 -6 41M0 20V46', INK, 2.2),
];

/** Stands the things side by side around the origin, as large as the width allows. */
const lineUp = (
  things: Thing[],
  width: number,
  maxScale: number,
  random: Random,
  toppings: Thing[] = [],
): Svg => {
  const total = things.reduce((sum, each) => sum + each.width + GAP, -GAP);
  let left = -total / 2;
  const row = things.map(each => {
    const x = left + each.width / 2;
    left += each.width + GAP;
    return placed(x, 0, 1, [
      oval(6, 0, each.width * 0.5, 9, '#1E14282B'),
      paint(each, random),
      each.top ? placed(0, -each.top, 0.72, paint(random.pick(toppings), random)) : [],
    ]);
  });
  return placed(0, 0, Math.min(maxScale, width / total), row);
};

const table = (things: Thing[], random: Random): Svg => {
  const check = `${random.pick(COLORS)}66`;
  return [
    oval(0, 236, 540, 22, SHADE),
    mirrored(line('M400 100L450 232M450 100L400 232', '#7D8590', 13)),
    slab(-24, 1050, 174, CREAM, 8),
    repeat(18, column => rect(column * 60 - 525, -24, 30, 174, check)),
    random.chance(0.6) ? repeat(3, row => slab(row * 56 + 10, 1050, 28, check)) : [],
    slab(-24, 1050, 42, '#FFFFFF80', 8),
    slab(18, 1050, 7, SHADE),
    lineUp(things, 940, 1.65, random),
    repeat(3, index =>
      placed(index * 310 - 310, 24, 1.5, priceTag(random), random.between(-14, 14)),
    ),
  ];
};

const backdropFor: Scene = ({ indoors }, random) =>
  random.pick(indoors ? [room, room, driveway] : [backyard, driveway])(random);

const onTable: Scene = (wares, random) => [
  backdropFor(wares, random),
  placed(600, 620, 1, table(random.sample(wares.small, random.whole(3, 4)), random)),
];

const onGround: Scene = (wares, random) => {
  const [lead, ...others] = wares.large;
  const things = random.sample([lead, ...random.sample(others, lead.width > 380 ? 1 : 2)], 3);
  return [
    backdropFor(wares, random),
    placed(600, 780, 1, lineUp(things, 980, 1.35, random, wares.small)),
  ];
};

const onShelves: Scene = ({ small }, random) => {
  const wood = random.pick(WOODS);
  const things = random.sample(small, small.length);
  return [
    wallpaper(random),
    [things.slice(0, 4), things.slice(-4).reverse()].map((row, level) =>
      placed(600, 390 + level * 370, 1, [
        mirrored(line('M400 24V84L350 24', INK, 9)),
        slab(20, 1030, 18, SHADE),
        lineUp(row, 950, 1.35, random),
        slab(0, 1060, 26, wood, 5),
        placed(random.between(-260, 260), 10, 1.3, priceTag(random), random.between(-12, 12)),
      ]),
    ),
  ];
};

export const fromStreet: Scene = ({ large, small }, random) => [
  street(random),
  placed(400, 756, 1, lineUp(random.sample(large, 2), 300, 0.46, random, small)),
  placed(720, 690, 0.28, table(random.sample(small, 4), random)),
  placed(960, 776, 0.85, saleSign(random.pick(COLORS)), 3),
];

export const WARE_SCENES = [onGround, onTable, onGround, onShelves, onTable];

export const toJpeg = (scene: Svg): Promise<Buffer> => {
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" stroke-linecap="round" stroke-linejoin="round">`,
    scene,
    '</svg>',
  ];
  return sharp(Buffer.from(markup(svg)))
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
};
