import { plant } from './housewares';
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
  SHADE,
  shape,
  SHINE,
  slab,
  STEEL,
  thing,
  type Thing,
} from './svg';

const seating = (seats: number): Thing => {
  const width = seats * 170;
  return thing(width + 100, ({ main, second, wood }) => [
    mirrored(line(`M${width / 2 - 6} -56L${width / 2 + 10} -6`, wood, 14)),
    slab(-272, width + 30, 200, main, 38),
    slab(-272, width + 30, 200, SHADE, 38),
    repeat(seats, seat =>
      placed(seat * 170 + 85 - width / 2, 0, 1, [
        slab(-262, 164, 130, main, 28),
        mirrored(dot(32, -208, 5, '#00000038')),
        slab(-138, 168, 52, main, 20),
        slab(-138, 168, 22, SHINE, 11),
      ]),
    ),
    placed(
      58 - width / 2,
      -134,
      1,
      [slab(-88, 92, 88, second, 18), line('M-26 -56H26M-26 -34H26', CREAM, 6)],
      -9,
    ),
    slab(-90, width + 60, 42, main, 14),
    slab(-90, width, 8, SHADE),
    mirrored([
      rect(width / 2 - 4, -184, 50, 134, main, 23),
      line(`M${width / 2 + 12} -168h18`, SHINE, 9),
    ]),
  ]);
};

export const sofa = seating(2);
export const armchair = seating(1);

export const dresser = thing(
  300,
  ({ wood, main, random }) => {
    const front = random.pick([SHINE, main]);
    return [
      mirrored(line('M108 -44L120 -6', wood, 14)),
      slab(-250, 280, 210, wood, 8),
      slab(-260, 298, 16, wood, 5),
      slab(-244, 280, 6, SHADE),
      repeat(3, row => [
        slab(row * 62 - 232, 252, 54, front, 5),
        mirrored(dot(62, row * 62 - 205, 8, BRASS)),
      ]),
    ];
  },
  260,
);

export const sideTable = thing(
  190,
  ({ wood }) => [
    mirrored(line('M56 -124L78 -6', wood, 12)),
    slab(-176, 164, 58, wood, 6),
    slab(-164, 138, 36, SHINE, 4),
    slab(-184, 186, 13, wood, 6),
    dot(0, -146, 7, BRASS),
  ],
  184,
);

export const floorLamp = thing(170, ({ wood, main }) => [
  line('M-62 -5L0 -340L62 -5M0 -340V-5', wood, 10),
  shape('M-58 -450H58L82 -330H-82Z', '#FFE9B8'),
  shape('M30 -450H58L82 -330H44Z', SHADE),
  slab(-338, 166, 9, main, 4),
]);

export const bookcase = thing(260, ({ wood, random }) => [
  slab(-440, 256, 440, wood, 6),
  repeat(4, shelf => {
    const floor = -22 - shelf * 104;
    return [
      slab(floor - 92, 228, 92, '#00000055'),
      repeat(random.whole(6, 9), index => {
        const height = random.between(58, 84);
        const x = shelf % 2 ? index * 24 - 112 : 89 - index * 24;
        return [
          rect(x, floor - height, 22, height, random.pick([...COLORS, CREAM]), 3),
          rect(x + 4, floor - height + 12, 14, 6, '#FFFFFF80'),
        ];
      }),
    ];
  }),
]);

export const chair = thing(170, ({ main }) => [
  mirrored([line('M52 -140L72 -5', main, 12), line('M56 -150L66 -300M19 -150L22 -306', main, 8)]),
  line('M-62 -62H62', main, 8),
  line('M-72 -300Q0 -324 72 -300', main, 24),
  slab(-156, 160, 20, main, 10),
  slab(-156, 160, 8, SHINE, 4),
]);

export const mirror = thing(200, ({ wood }) => [
  mirrored(line('M90 -240V-30L98 -5M90 -50H0', wood, 11)),
  oval(0, -250, 84, 172, wood),
  oval(0, -250, 71, 159, '#D5E8EC'),
  line('M-40 -270L22 -356M-36 -220L40 -322', '#FFFFFFA0', 9),
]);

export const crib = thing(400, ({ main, second, random }) => {
  const frame = random.pick(['#FFFFFF', '#D9AE78']);
  return [
    line('M-186 -270V-380Q-186 -420 -120 -420H-70V-396M-124 -384Q-70 -408 -16 -384', frame, 7),
    [main, BRASS, second].map((color, index) => [
      line(`M${index * 50 - 120} -388v${index === 1 ? 56 : 36}`, STEEL, 2),
      dot(index * 50 - 120, index === 1 ? -322 : -342, 15, color),
    ]),
    slab(-250, 372, 180, SHADE),
    slab(-122, 364, 48, second, 14),
    repeat(10, bar => rect(bar * 34 - 158, -250, 10, 180, frame)),
    [-262, -82].map(y => slab(y, 380, 20, frame, 6)),
    mirrored([rect(177, -284, 20, 284, frame, 8), dot(187, -290, 14, frame)]),
    rect(40, -267, 104, 136, main, 10),
    repeat(9, index => dot(62 + (index % 3) * 30, -238 + Math.floor(index / 3) * 38, 7, CREAM)),
  ];
});

const GARMENTS = [
  'M-20 0L-56 20L-68 74L-44 80L-40 160H40L44 80L68 74L56 20L20 0Q0 18 -20 0Z',
  'M-20 0L-38 10L-26 88L-64 240Q0 260 64 240L26 88L38 10L20 0Q0 30 -20 0Z',
  'M-18 0L-52 18L-64 170H-46L-48 210H48L46 170H64L52 18L18 0L0 34Z',
];

export const clothesRack = thing(420, ({ random }) => [
  line('M-196 -14V-400H196V-14M-196 -50H196', '#7D8590', 9),
  mirrored(dot(196, -11, 11, INK)),
  random
    .sample(COLORS, 6)
    .map((color, index) =>
      placed(index * 49 - 122, -366, 1, [
        line('M0 -38V-10L-40 12H40L0 -10', KRAFT, 5),
        placed(-6, 2, 1, shape(GARMENTS[(index + 2) % 3], SHADE)),
        shape(GARMENTS[(index + 2) % 3], color),
        index % 3 === 2
          ? slab(82, 56, 11, CREAM)
          : repeat(4, button => dot(0, 46 + button * 28, 3.5, CREAM)),
      ]),
    ),
]);

export const boxes = thing(
  250,
  ({ main }) =>
    [1, 0.76].map((scale, level) =>
      placed(level * 8, -level * 140, scale, [
        slab(-140, 240, 140, level ? '#DDB27C' : KRAFT, 4),
        rect(70, -140, 50, 140, SHADE),
        rect(-42, -140, 34, 54, '#F1DDB4'),
        rect(-100, -58, 84, 38, CREAM, 3),
        line('M-88 -45H-30M-88 -33H-52', main, 4),
        line('M36 -22V-56M24 -44L36 -57L48 -44', INK, 5),
      ]),
    ),
  246,
);

export const palm = thing(230, paints => placed(0, 0, 1.6, plant.draw(paints)));
