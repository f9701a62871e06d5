import type { Random } from '../../random';
import {
  COLORS,
  CREAM,
  dot,
  HEIGHT,
  INK,
  LEAVES,
  line,
  oval,
  placed,
  rect,
  repeat,
  SHADE,
  shape,
  SHINE,
  slab,
  WIDTH,
  type Svg,
} from './svg';

// prettier-ignore
export const WALLS = [
  '#F3DFC1', '#CFE0D5', '#F2D0C4', '#C9DCE8', '#EFE6D6', '#DCD3E6', '#F5E3A9', '#B7CFC9',
];
export const BRICKS = ['#B5654A', '#C98A62', '#9E5643', '#D6B588'];

export const band = (top: number, bottom: number, fill: string): Svg =>
  rect(0, top, WIDTH, bottom - top, fill);

export const sky = (random: Random): Svg => [
  '<linearGradient id="sky" x2="0" y2="1">',
  `<stop stop-color="${random.pick(['#8FCBEE', '#A5D6EC', '#9CC4EE', '#B3DDE6'])}"/>`,
  `<stop offset="0.7" stop-color="${random.pick(['#EAF6F8', '#FFF0D4'])}"/></linearGradient>`,
  band(0, HEIGHT, 'url(#sky)'),
  repeat(3, index =>
    placed(
      index * 420 + random.between(60, 300),
      random.between(90, 230),
      random.between(0.7, 1.2),
      [
        slab(-20, 200, 44, '#FFFFFF', 22),
        dot(-28, -20, 34, '#FFFFFF'),
        dot(22, -28, 44, '#FFFFFF'),
      ],
    ),
  ),
];

export const foliage = (random: Random): Svg =>
  [2, 0, 1, 3].map((shade, layer) =>
    repeat(7 - layer, () =>
      dot(
        random.between(-110, 110) * (1 - layer / 6) - layer * 8,
        random.between(-70, 70) * (1 - layer / 6) - layer * 14,
        random.between(58, 84) - layer * 13,
        LEAVES[shade],
      ),
    ),
  );

export const lawn = (top: number, random: Random): Svg => [
  band(top, HEIGHT, random.pick(['#8DBF68', '#7FB565', '#9AC46E'])),
  band(top, top + 22, SHADE),
  repeat(36, () =>
    placed(
      random.between(0, WIDTH),
      random.between(top + 44, HEIGHT),
      1,
      line('M-9 -12L-4 0M0 -17V0M9 -12L4 0', '#3F7D4E55', 3),
    ),
  ),
];

export const bunting = (random: Random): Svg => {
  const colors = [...random.sample(COLORS, 4), CREAM];
  const [left, right] = [random.between(30, 110), random.between(30, 110)];
  const heightAt = (part: number): number => left + (right - left) * part + 300 * part * (1 - part);
  return [
    line(`M0 ${left}Q600 ${(left + right) / 2 + 150} 1200 ${right}`, '#FFFFFF', 4),
    repeat(14, flag => {
      const part = (flag + 0.5) / 14;
      const pennant = shape('M-34 0H34L0 76Z', colors[flag % colors.length]);
      return placed(part * WIDTH, heightAt(part), 1, pennant, 14 - part * 28);
    }),
  ];
};

export const brickwork = (width: number, height: number, random: Random): Svg => [
  rect(0, 0, width, height, random.pick(BRICKS)),
  repeat(Math.floor(height / 20), row =>
    repeat(Math.floor(width / 50 - 0.5), column =>
      random.chance(0.3)
        ? rect(
            column * 50 + (row % 2) * 25 + 2,
            row * 20 + 2,
            46,
            16,
            random.pick([SHADE, '#FFFFFF1F']),
            2,
          )
        : [],
    ),
  ),
];

/** The letters are strokes, so that no font has to be installed. */
export const saleSign = (color: string): Svg => [
  slab(-90, 12, 90, '#8A5634'),
  slab(-196, 190, 122, '#FFFFFF', 8),
  line(
    'M-44 -172C-78 -184 -80 -156 -60 -153S-42 -122 -74 -132M-32 -130L-16 -176L0 -130M-26 -144H-6M14 -176V-130H36M74 -176H50V-130H74M50 -153H70',
    INK,
    8,
  ),
  line('M-58 -101H58L42 -113M58 -101L42 -89', color, 8),
];

/** Where the ground meets the backdrop. */
export const HORIZON = 650;

export const backyard = (random: Random): Svg => {
  const boards = random.pick(['#F4EFE6', '#E2C197', '#D8DEE0', '#EBD6B3']);
  return [
    sky(random),
    [80, random.between(380, 820), 1130].map(x =>
      placed(x, random.between(290, 380), 1.4, foliage(random)),
    ),
    band(400, HORIZON, '#A89478'),
    repeat(17, board =>
      shape(`M${board * 72 - 10} ${HORIZON}V372l34 -26l34 26V${HORIZON}Z`, boards),
    ),
    lawn(HORIZON, random),
    bunting(random),
  ];
};

export const driveway = (random: Random): Svg => [
  random.chance(0.5)
    ? placed(-30, 0, 1.5, brickwork(860, 440, random))
    : [
        band(0, HORIZON, random.pick(['#7FA1B5', '#93AE94', '#E3C27E', '#C97F68'])),
        repeat(16, row => band(row * 42, row * 42 + 5, SHADE)),
      ],
  rect(110, 130, 980, 520, '#FFFFFF'),
  rect(134, 154, 932, 496, random.pick(['#ECE7DD', '#DDE4E6', '#EADCC3'])),
  repeat(20, panel =>
    rect(
      156 + (panel % 5) * 181,
      186 + Math.floor(panel / 5) * 116,
      164,
      88,
      panel < 5 ? '#A9CBDD' : '#1E14280D',
      5,
    ),
  ),
  rect(134, 154, 932, 16, SHADE),
  band(HORIZON, HEIGHT, '#CFCAC1'),
  band(HORIZON, HORIZON + 14, SHADE),
  line('M330 664L170 900M870 664L1030 900M0 830H1200', SHADE, 3),
  random.chance(0.7) ? bunting(random) : [],
];

export const wallpaper = (random: Random): Svg => [
  band(0, HEIGHT, random.pick(WALLS)),
  random.pick([
    repeat(15, stripe => rect(stripe * 84, 0, 38, HEIGHT, SHINE)),
    repeat(180, index =>
      dot((index % 15.5) * 80, Math.floor(index / 15.5) * 78 + 30, 7, '#FFFFFF70'),
    ),
    repeat(12, plank => rect(plank * 104, 0, 3, HEIGHT, '#1E142812')),
  ]),
  shape('M620 0H1010L560 900H170Z', '#FFFFFF24'),
];

export const room = (random: Random): Svg => {
  const [curtain, rug] = random.sample(COLORS, 2);
  return [
    wallpaper(random),
    placed(random.pick([250, 950]), 90, 1, [
      slab(0, 270, 330, '#FFFFFF', 4),
      slab(16, 238, 298, '#BFE2F2'),
      oval(30, 268, 80, 46, '#8FC08B'),
      line('M0 16V314M-119 165H119', '#FFFFFF', 12),
      shape(
        'M-170 -14H-84Q-90 180 -140 250L-126 390H-170ZM170 -14H84Q90 180 140 250L126 390H170Z',
        curtain,
      ),
      line('M-188 -16H188', INK, 8),
    ]),
    band(HORIZON - 34, HORIZON, '#FFFFFF'),
    band(HORIZON, HEIGHT, random.pick(['#D9B382', '#C99C6B', '#E2C79E'])),
    repeat(5, plank =>
      band(
        HORIZON + plank * plank * 8 + plank * 24,
        HORIZON + plank * plank * 8 + plank * 24 + 3,
        SHADE,
      ),
    ),
    oval(600, 786, 530, 84, rug),
    oval(600, 786, 496, 72, '#FBF3E2C0'),
    oval(600, 786, 440, 56, `${rug}50`),
  ];
};
