import {
  BRASS,
  COLORS,
  CREAM,
  dot,
  INK,
  LEAVES,
  line,
  mirrored,
  oval,
  placed,
  rect,
  repeat,
  ring,
  SHADE,
  shape,
  SHINE,
  slab,
  STEEL,
  thing,
} from './svg';

export const lamp = thing(150, ({ main }) => [
  slab(-140, 10, 40, BRASS),
  shape('M-24 0C-62 -40 -48 -84 -13 -112H13C48 -84 62 -40 24 0Z', main),
  line('M-26 -34Q-34 -60 -16 -86', SHINE, 8),
  slab(-8, 60, 8, BRASS, 3),
  shape('M-46 -226H46L72 -128H-72Z', '#FFE9B8'),
  shape('M22 -226H46L72 -128H36Z', SHADE),
  slab(-134, 146, 7, main, 3),
]);

export const books = thing(170, ({ random }) =>
  random.sample(COLORS, 6).map((color, level) => {
    const width = random.between(120, 160) - level * 5;
    return placed(random.between(-9, 9), -level * 26, 1, [
      slab(-26, width, 26, color, 5),
      level % 2
        ? rect(10 - width / 2, -21, width - 10, 16, CREAM, 3)
        : [slab(-18, 44, 10, CREAM, 2), mirrored(rect(width / 2 - 20, -26, 5, 26, BRASS))],
    ]);
  }),
);

export const vase = thing(130, ({ main, second }) => [
  [-24, 22, -2].map((lean, index) =>
    placed(
      0,
      -80,
      1 + index * 0.09,
      [
        line('M0 0V-104', LEAVES[0], 4),
        placed(9, -66, 1, oval(0, 0, 6, 16, LEAVES[1]), 35),
        repeat(6, petal =>
          placed(0, -108, 1, oval(0, -13, 8, 12, index === 2 ? CREAM : second), petal * 60),
        ),
        dot(0, -108, 7, BRASS),
      ],
      lean,
    ),
  ),
  shape('M-24 0C-60 -50 -34 -78 -16 -94L-22 -118H22L16 -94C34 -78 60 -50 24 0Z', main),
  line('M-38 -52H38M-36 -36H36', CREAM, 5),
]);

export const teapot = thing(190, ({ main }) => [
  ring(56, -62, 28, main, 12),
  shape('M-44 -24C-84 -34 -70 -76 -96 -98L-78 -102C-58 -86 -66 -66 -44 -64Z', main),
  slab(-12, 70, 12, main, 4),
  oval(0, -58, 62, 54, main),
  shape('M-32 -104Q0 -132 32 -104Z', CREAM),
  dot(0, -124, 9, main),
  repeat(7, index => dot(index * 14 - 42, index % 2 ? -42 : -68, 6, CREAM)),
]);

export const dishes = thing(200, ({ main, second }) => [
  dot(-18, -80, 80, '#FFFFFF'),
  ring(-18, -80, 70, main, 12),
  ring(-18, -80, 48, SHADE, 3),
  repeat(8, petal => placed(-18, -80, 1, oval(0, -20, 6, 14, main), petal * 45)),
  [second, CREAM, second].map((color, level) =>
    placed(48, level * 18 - 36, 1, shape('M-52 -42H52Q48 -8 22 0H-22Q-48 -8 -52 -42Z', color)),
  ),
]);

export const pots = thing(190, ({ main, second }) =>
  [main, second].map((color, level) =>
    placed(0, -84 * level, 1 - level * 0.26, [
      slab(-66, 186, 13, color, 6),
      slab(-78, 148, 78, color, 20),
      slab(-86, 156, 14, color, 7),
      slab(-72, 148, 6, SHADE),
      line('M-54 -52V-24', SHINE, 9),
      level ? [shape('M-70 -84Q0 -120 70 -84Z', color), slab(-116, 34, 16, INK, 7)] : [],
    ]),
  ),
);

export const mixer = thing(175, ({ main }) => [
  shape('M34 -140H72L80 -8H24Q46 -70 34 -140Z', main),
  slab(-16, 164, 16, main, 8),
  rect(-34, -136, 12, 50, INK),
  rect(-80, -186, 164, 58, main, 29),
  rect(-84, -156, 166, 8, STEEL, 4),
  line('M-50 -173H20', SHINE, 7),
  shape('M-80 -98H24Q26 -22 -12 -16H-44Q-82 -22 -80 -98Z', STEEL),
  line('M-64 -82Q-62 -50 -48 -34', '#FFFFFF90', 7),
]);

export const clock = thing(190, ({ wood }) => [
  shape('M-92 -10V-26C-50 -30 -72 -136 0 -136S50 -30 92 -26V-10Z', wood),
  slab(-12, 190, 12, INK, 4),
  dot(0, -78, 42, CREAM),
  ring(0, -78, 42, BRASS, 6),
  repeat(12, hour => placed(0, -78, 1, dot(0, -32, 2, INK), hour * 30)),
  line('M-15 -90L0 -78L20 -98', INK, 4),
]);

export const globe = thing(150, ({ wood }) => [
  shape('M-42 0Q-36 -16 -6 -20V-44H6V-20Q36 -16 42 0Z', wood),
  dot(0, -118, 62, '#7DBBD6'),
  shape(
    'M-40 -160Q-10 -176 -6 -152L-22 -130Q6 -122 -2 -100L-16 -70Q-34 -96 -32 -118Q-58 -132 -40 -160Z',
    '#EAD08A',
  ),
  shape('M18 -168Q52 -156 58 -128L44 -120Q46 -88 30 -84L18 -120Q2 -140 18 -168Z', '#8DB873'),
  line('M28 -184A72 72 0 0 1 -28 -52', BRASS, 7),
]);

export const plant = thing(160, ({ main }) => [
  [-58, 56, -32, 30, -4].map((lean, index) =>
    placed(
      0,
      -60,
      0.8 + index * 0.08,
      [
        shape('M0 -36C-38 -58 -24 -108 0 -130C24 -108 38 -58 0 -36Z', LEAVES[index % 4]),
        line('M0 0V-40', LEAVES[2], 4),
        line('M0 -42V-112', SHINE, 3),
      ],
      lean * 0.75,
    ),
  ),
  shape('M-42 -66H42L32 0H-32Z', main),
  slab(-76, 94, 20, main, 4),
  slab(-56, 80, 6, SHADE),
]);

export const wateringCan = thing(205, ({ main }) => [
  ring(52, -74, 40, main, 11),
  line('M-30 -26L-82 -104', main, 15),
  placed(-86, -110, 1, oval(0, 0, 21, 9, BRASS), -35),
  shape('M-32 -116H52L62 0H-42Z', main),
  line('M-33 -92H53M-38 -22H58', SHADE, 6),
  line('M-16 -78L-19 -38', SHINE, 8),
]);

export const sweaters = thing(170, ({ random }) =>
  random
    .sample(COLORS, 5)
    .map((color, level) =>
      placed(random.between(-6, 6), -level * 28, 1, [
        slab(-30, 156, 30, color, 15),
        level % 2
          ? repeat(7, index => dot(index * 19 - 57, -15, 4, CREAM))
          : line('M-30 -14H74', SHADE, 4),
      ]),
    ),
);

export const handbag = thing(150, ({ main, wood }) => [
  line('M-36 -96C-40 -176 40 -176 36 -96', wood, 9),
  shape('M-56 -104H56L72 -14Q72 0 58 0H-58Q-72 0 -72 -14Z', main),
  shape('M-56 -104H56L62 -66Q0 -34 -62 -66Z', SHADE),
  slab(-62, 22, 22, BRASS, 5),
]);

export const boots = thing(165, ({ main }) =>
  [-40, 8].map(x =>
    placed(x, 0, 1, [
      shape('M-36 -148H24L20 -58Q70 -48 70 -10H-32Z', main),
      shape('M-36 -148H-22L-18 -10H-32Z', SHADE),
      rect(-38, -152, 64, 14, CREAM, 4),
      rect(-34, -12, 106, 12, INK, 4),
    ]),
  ),
);

export const painting = thing(190, ({ main, second }) => [
  slab(-156, 186, 156, BRASS, 4),
  slab(-146, 166, 136, CREAM),
  slab(-134, 142, 112, '#CFE5EA'),
  dot(34, -104, 15, '#F3B64C'),
  shape('M-71 -22V-60L-30 -108L26 -46L71 -22Z', main),
  shape('M-71 -22Q10 -92 71 -62V-22Z', second),
]);
