import { teddy } from './pastimes';
import {
  BRASS,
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
  type Svg,
} from './svg';

const spokedWheel = (x: number, radius: number): Svg =>
  placed(x, -radius - 5, 1, [
    repeat(8, spoke =>
      placed(0, 0, 1, line(`M0 ${-radius}V${radius}`, '#8D949D', 2), spoke * 22.5),
    ),
    ring(0, 0, radius - 7, CREAM, 6),
    ring(0, 0, radius, INK, 11),
    dot(0, 0, 8, INK),
  ]);

const solidWheel = (x: number, radius: number): Svg => [
  dot(x, -radius, radius, INK),
  dot(x, -radius, radius * 0.58, CREAM),
  dot(x, -radius, radius * 0.2, '#C6402F'),
];

export const bike = thing(500, ({ main, wood }) => [
  [-148, 148].map(x => spokedWheel(x, 94)),
  line('M-72 -236L-82 -272M96 -250L86 -300Q60 -316 36 -300', STEEL, 10),
  line('M-148 -99L-72 -236L-26 -92ZM-70 -230L100 -240L108 -208L-26 -92M96 -254L148 -99', main, 13),
  shape('M-122 -288Q-80 -296 -42 -280Q-70 -264 -112 -266Z', wood),
  line('M50 -306L28 -297', wood, 14),
  ring(-26, -92, 20, STEEL, 7),
  line('M-26 -92L-4 -52h22', INK, 7),
  shape('M112 -290H204L192 -220H124Z', KRAFT),
  line('M120 -268H196M124 -244H192', SHADE, 5),
]);

export const guitar = thing(180, ({ wood }) => [
  line('M-52 -4L0 -70L52 -4', INK, 8),
  [wood, '#E8B469'].map((color, inset) => [
    oval(0, -106, 86 - inset * 7, 80 - inset * 7, color),
    oval(0, -206, 63 - inset * 7, 58 - inset * 7, color),
  ]),
  slab(-410, 22, 210, '#513323'),
  slab(-458, 36, 58, wood, 8),
  repeat(3, peg => mirrored(dot(23, peg * 16 - 446, 5, STEEL))),
  dot(0, -178, 26, INK),
  ring(0, -178, 31, wood, 3),
  slab(-98, 64, 15, '#513323', 4),
  line('M-6 -92V-420M0 -92V-420M6 -92V-420', CREAM, 1.2),
]);

export const speaker = thing(
  200,
  ({ wood }) => [
    slab(-250, 190, 250, wood, 10),
    slab(-238, 166, 226, INK, 6),
    [dot(0, -88, 60, '#565D6B'), ring(0, -88, 60, STEEL, 5), dot(0, -88, 20, INK)],
    [ring(0, -194, 24, STEEL, 5), dot(0, -194, 10, BRASS)],
  ],
  250,
);

export const mower = thing(370, ({ main }) => [
  line('M-20 -80L-140 -300H-176', INK, 11),
  shape('M-30 -130L-150 -150Q-176 -90 -140 -60H-30Z', '#596170'),
  rect(22, -158, 106, 70, INK, 16),
  rect(12, -172, 126, 30, main, 14),
  line('M44 -128H106M44 -114H106', STEEL, 4),
  shape('M-56 -36V-100H120Q176 -92 182 -36Z', main),
  line('M20 -84H116', SHINE, 7),
  solidWheel(-30, 46),
  solidWheel(138, 36),
]);

export const ladder = thing(210, ({ main }) => [
  repeat(5, rung => slab(-72 - rung * 72, 168 - rung * 20, 15, STEEL)),
  mirrored([line('M92 -10L38 -420', main, 17), rect(80, -16, 26, 16, INK, 4)]),
  slab(-436, 112, 26, INK, 7),
]);

export const grill = thing(250, ({ main }) => [
  line('M-44 -170L-84 -26M44 -170L86 -5M-66 -84H66', STEEL, 9),
  solidWheel(-84, 28),
  line('M-24 -318V-342H24V-318', INK, 8),
  oval(0, -238, 114, 86, main),
  shape('M-114 -238A114 86 0 0 0 114 -238Z', SHADE),
  slab(-245, 244, 11, STEEL, 5),
  line('M-80 -270Q-62 -300 -26 -306', SHINE, 10),
]);

export const wagon = thing(350, paints => [
  placed(-50, -118, 0.95, teddy.draw(paints)),
  dot(56, -166, 42, paints.second),
  line('M104 -76L156 -236h14', INK, 8),
  shape('M-160 -152H122L108 -72H-146Z', '#CE3F30'),
  rect(-168, -160, 298, 16, '#E25544', 8),
  line('M-104 -116H66', CREAM, 7),
  [-100, 62].map(x => solidWheel(x, 42)),
]);

export const stroller = thing(310, ({ main }) => [
  line('M-70 -50L50 -170M80 -50L-40 -170M-96 -230L-128 -316H-150', STEEL, 9),
  [-70, 80].map(x => spokedWheel(x, 44)),
  shape('M-112 -240H138Q138 -130 50 -130H-24Q-112 -130 -112 -240Z', main),
  [main, SHADE].map(fill => shape('M22 -240L4 -356Q138 -362 138 -240Z', fill)),
  line('M22 -240L68 -346M22 -240L116 -304', SHINE, 4),
  line('M-112 -238H138', CREAM, 10),
]);

export const rockingHorse = thing(310, ({ main, wood }) => [
  line('M-56 -130L-88 -26M48 -130L84 -26', '#E7C99B', 22),
  line('M-144 -52Q0 34 144 -52', main, 15),
  line('M-82 -164Q-128 -170 -122 -104M34 -190Q40 -262 78 -282', wood, 20),
  rect(-90, -186, 172, 76, '#F3DDB8', 38),
  shape('M26 -176L62 -270L74 -300L88 -274L142 -226Q140 -198 114 -204L88 -214L80 -140Z', '#F3DDB8'),
  dot(94, -248, 5, INK),
  shape('M-44 -190H26Q26 -134 -9 -134T-44 -190Z', main),
]);
