import {
  BRASS,
  COLORS,
  CREAM,
  dot,
  INK,
  KRAFT,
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

export const radio = thing(190, ({ main }) => [
  line('M50 -116L86 -196', STEEL, 4),
  line('M-46 -116V-138H30V-116', INK, 8),
  slab(-120, 184, 120, main, 22),
  rect(-78, -104, 92, 88, CREAM, 12),
  repeat(6, index => line(`M-66 ${index * 12 - 90}H2`, '#B9A582', 4)),
  dot(52, -78, 25, CREAM),
  line('M52 -78L63 -92', INK, 4),
  [38, 66].map(x => dot(x, -30, 9, INK)),
]);

export const camera = thing(165, ({ wood }) => [
  shape('M-30 -96L-18 -122H18L30 -96Z', STEEL),
  rect(-66, -108, 22, 14, INK, 3),
  slab(-98, 160, 98, STEEL, 12),
  slab(-72, 160, 58, wood),
  dot(0, -48, 42, CREAM),
  dot(0, -48, 35, INK),
  dot(0, -48, 21, '#44698F'),
  dot(-8, -56, 6, '#FFFFFFB0'),
  rect(46, -91, 22, 13, INK, 3),
]);

export const records = thing(205, ({ random, second }) => [
  dot(30, -152, 64, INK),
  [50, 38].map(radius => ring(30, -152, radius, SHINE, 2)),
  dot(30, -152, 21, second),
  random
    .sample(COLORS, 3)
    .map((color, index) =>
      placed(
        -index * 4,
        -10,
        1,
        [slab(index * 8 - 146, 136, 130, color, 3), ring(0, -92, 24, CREAM, 9)],
        6 - index * 9,
      ),
    ),
  [-76, -36].map(y => slab(y, 198, 36, KRAFT, 3)),
  slab(-41, 198, 6, '#7A5632'),
  slab(-66, 52, 14, '#7A5632', 7),
  mirrored(rect(81, -76, 18, 76, SHADE)),
]);

export const television = thing(205, ({ wood, main }) => [
  line('M-42 -214L0 -156L52 -206', STEEL, 4),
  mirrored(line('M62 -20L72 -3', INK, 8)),
  slab(-160, 200, 142, wood, 16),
  rect(-88, -148, 140, 118, CREAM, 20),
  rect(-81, -141, 126, 104, '#4C6B73', 22),
  line('M-64 -96Q-64 -124 -34 -126', SHINE, 7),
  [-128, -96].map(y => dot(75, y, 11, CREAM)),
  rect(63, -72, 24, 38, main, 4),
]);

export const teddy = thing(160, ({ main }) => [
  mirrored([dot(38, -166, 19, '#B98350'), dot(38, -166, 10, '#EBCB9F')]),
  mirrored(placed(50, -72, 1, oval(0, 0, 17, 33, '#A87444'), -32)),
  oval(0, -56, 47, 54, '#B98350'),
  oval(0, -50, 28, 33, '#EBCB9F'),
  oval(0, -134, 48, 42, '#B98350'),
  oval(0, -120, 20, 16, '#EBCB9F'),
  oval(0, -126, 7, 5, INK),
  mirrored([dot(19, -143, 4.5, INK), shape('M0 -92L28 -105V-79Z', main)]),
  mirrored([dot(48, -24, 25, '#A87444'), dot(50, -23, 14, '#EBCB9F')]),
]);

export const blocks = thing(175, ({ random }) => {
  const colors = random.sample(COLORS, 6);
  return [
    [-57, 0, 57, -29, 29].map((x, index) =>
      placed(x, index < 3 ? 0 : -54, 1, [
        slab(-54, 54, 54, colors[index], 6),
        index % 2 ? ring(0, -27, 12, CREAM, 6) : shape('M0 -43L16 -14H-16Z', CREAM),
      ]),
    ),
    shape('M-48 -108L0 -164L48 -108Z', colors[5]),
  ];
});

export const robot = thing(145, ({ main, second }) => [
  line('M0 -170V-192', INK, 4),
  dot(0, -196, 8, second),
  mirrored([
    rect(10, -48, 22, 44, STEEL),
    rect(6, -14, 38, 14, second, 5),
    line('M42 -106L62 -88V-60', STEEL, 14),
  ]),
  slab(-120, 88, 80, main, 10),
  slab(-174, 68, 52, STEEL, 10),
  mirrored([dot(15, -153, 10, CREAM), dot(15, -153, 4, INK)]),
  slab(-136, 30, 6, INK, 3),
  slab(-106, 58, 30, CREAM, 5),
  line('M-22 -90H-10L-3 -100L5 -82L11 -90H22', second, 3),
  repeat(3, index => dot(index * 20 - 20, -58, 6, BRASS)),
]);

export const toolbox = thing(215, ({ wood }) => [
  placed(-56, -70, 1, [slab(-96, 14, 96, wood, 4), slab(-112, 62, 24, INK, 6)], -14),
  placed(
    62,
    -70,
    1,
    [slab(-76, 14, 76, STEEL), line('M-13 -102V-86Q0 -68 13 -86V-102', STEEL, 12)],
    14,
  ),
  line('M-26 -92V-116H26V-92', INK, 9),
  slab(-94, 208, 94, '#C6402F', 10),
  slab(-64, 208, 7, SHADE),
  line('M-88 -81H88', SHINE, 5),
  mirrored(rect(52, -74, 18, 28, STEEL, 3)),
]);

export const drill = thing(185, ({ main }) => [
  line('M-92 -136H-50', STEEL, 6),
  rect(-62, -151, 40, 30, INK, 7),
  shape('M14 -116H54L64 -30H26Z', INK),
  rect(4, -110, 16, 22, '#C6402F', 4),
  rect(-30, -164, 112, 56, main, 20),
  repeat(3, index => line(`M${44 + index * 10} -148V-126`, INK, 4)),
  rect(-4, -38, 88, 38, main, 8),
  rect(-4, -16, 88, 16, INK, 5),
]);

export const paintCans = thing(180, ({ random }) =>
  random
    .sample(COLORS, 3)
    .map((color, index) =>
      placed([-45, 45, 0][index], index === 2 ? -88 : 0, 1, [
        slab(-86, 80, 86, STEEL, 4),
        slab(-66, 80, 50, CREAM),
        dot(0, -41, 16, color),
        slab(-88, 86, 9, color, 4),
        line('M-24 -82V-60', color, 9),
        rect(24, -79, 16, 79, SHADE),
      ]),
    ),
);

export const ball = thing(130, () => [
  dot(0, -62, 62, '#E0782F'),
  line('M0 -123V-1M-61 -62H61M-42 -106Q-10 -62 -42 -18M42 -106Q10 -62 42 -18', '#5A3118', 3.5),
]);

export const racket = thing(135, ({ main }) => [
  placed(
    -14,
    0,
    1,
    [
      oval(0, -172, 46, 46, SHINE),
      repeat(5, index =>
        line(`M${index * 14 - 28} -208V-136M-36 ${index * 14 - 200}H36`, CREAM, 2),
      ),
      ring(0, -172, 47, main, 9),
      line('M-24 -130L0 -78L24 -130', main, 8),
      line('M0 -78V-8', INK, 14),
    ],
    8,
  ),
  [22, 52].map(x => dot(x, -15, 15, '#CFDD45')),
]);
