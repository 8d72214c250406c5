import { belonging } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import { dot, unit } from '../figure/space';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp } from '../medium/colour';
import { fromPath, near } from '../medium/fields';
import { lerp, nth, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  between,
  curve,
  heading,
  move,
  oval,
  points,
  polar,
  rect,
  ribbon,
  rough,
  SHEET,
  type Point,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { flagstones } from '../motifs/masonry';
import { boulder } from '../motifs/rock';
import { coil, rope } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { foam, surf } from '../motifs/surf';
import { ROCKS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { house } from '../places/outdoors/households';
import { limewash, SANDSTONE } from '../places/outdoors/materials';
import { place } from '../places/outdoors/site';
import { around, wallParts } from '../places/outdoors/solids';
import { cottage, oilStore } from '../places/outdoors/station';
import { view, type Spot } from '../places/view';
import { GALLERY, lanternHead, nearSide, revolved, shaft, type Lighting } from '../props/lantern-head';
import { broom, hayRake, lashing, LIVERIES, paintedOar, spar } from '../props/perch-timber';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';

const COBALT = ramp('#0c1c60 #143c9c #1c6cc0 #38b0c8 #e8fcf0');
const GRASS = ramp('#143840 #2c6c40 #6ca038 #c0c848 #f8e488');
const GLASS = ramp('#102858 #1c5c84 #38a0a0 #a8e4c8 #fffce0');
const PERCH_COLOURS = ['#f4d08c', '#e0ac60', '#c8c4c0', '#fce8b8'];

const GULLS_EYE = {
  target: [10.6, -2.6, GALLERY],
  at: [566, 384],
  scale: 19.5,
  yaw: -14,
  pitch: 41,
  distance: 40,
} as const;
const CAMERA = view(GULLS_EYE);
/** The lantern is a little squat, so that its vane is in the picture. */
const ALOFT = view({ ...GULLS_EYE, stretch: 0.87 });
/** How uprights lean on the gallery, in radians. */
const LEAN = -0.14;
/** The yard is dropped and shrunk a little, to give the height its due. */
const GROUND_LEVEL = -4;
const YARD = CAMERA.moved([0, 0, GROUND_LEVEL], 0, 0.72);
const SUN = unit([-0.62, -0.72, 0.4]);

type Timber = keyof typeof LIVERIES | 'rake' | 'broom';
/** Anticlockwise from the gap on the near side, which is still to be filled. */
const RIBS: readonly Timber[] = [
  'red',
  'broom',
  'white',
  'rake',
  'orange',
  'pink',
  'rake',
  'green',
  'red',
  'rake',
  'sky',
  'rake',
  'orange',
  'white',
  'rake',
  'red',
  'green',
  'rake',
  'pink',
  'orange',
  'rake',
  'white',
];
const turnOfRib = (index: number) => lerp(0.09, 0.895, index / (RIBS.length - 1));

/** A spot by the gallery. A `turn` of 0 is towards us, and 0.25 to the right. */
const aloft = (radius: number, turn: number, rise = 0): Spot => around(radius, GALLERY + rise, nearSide(CAMERA) + turn);
const onRib = (turn: number, radius: number) => CAMERA.point(...aloft(radius, turn, (radius - 10) * 0.14));

const sunlit =
  (b: Brush): Lighting =>
  (paint, [x, , z], normal) => {
    const underGallery = z < GALLERY - 1 ? step(36, 40, z + x * 0.9) : 0;
    const facing = dot(normal, SUN) * (1 - underGallery);
    const shaded = mix(b.lit(paint, -0.62), '#6878d8', 0.3 * lightness(paint) ** 2);
    return mix(
      mix(shaded, '#e8b090', 0.3 * lightness(paint) * step(0.2, 0.9, normal[0])),
      b.lit(paint, (facing - 0.55) * 0.5 + 0.5 * step(0.93, 1, facing)),
      step(0, 0.5, facing),
    );
  };

function timber(b: Brush, kind: Timber, butt: Point, tip: Point, girth: number) {
  if (kind === 'rake') hayRake(b, butt, between(butt, tip, 0.94), girth * 0.72);
  else if (kind === 'broom') broom(b, butt, tip, girth);
  else paintedOar(b, butt, tip, girth, LIVERIES[kind]);
}

/** The causeway and the island's shore, with more timber on its way. */
function theWade(b: Brush) {
  const road = curve('610 40,604 90,660 150,730 200,800 300');
  const shore = curve('440 -20,500 26,600 52,690 44,790 70');
  const ashore = fromPath(road);
  b.wash(rect(400, -8, 380, 420), (x, y) =>
    fade(
      mix('#40c8c0', '#f0e0a0', step(44, 10, ashore(x, y))),
      0.8 * step(120, 10, ashore(x, y) + 30 * noise(x, y, 60, 14)),
    ),
  );
  surf(b, move(shore, 0, 8), 4);
  b.paint(ribbon(shore, 22), '#f0d098', { edge: 0 });
  turf(b, [...move(shore, 0, -5), [790, -20]], GRASS, { blade: [2, 3] });
  b.paint(ribbon('608 50,618 26,650 8,660 -10', 10), '#e0b880', { edge: 0 });
  times(700, () =>
    b.flick(
      ...polar(...along(road, b.random()), b.random(TAU), b.random(10, 27)),
      b.jitter(0.5),
      7,
      2.6,
      b.pick(['#d89820', '#885018', '#f0c040']),
    ),
  );
  b.paint(
    ribbon(road, (t) => lerp(13, 24, t)),
    '#c85844',
    { vary: 0.45, length: 4, edge: 0.6 },
  );
  times(9, (_, t) => {
    const [x, y] = along(road, lerp(0.06, 0.9, t));
    b.line(
      [
        [x + 9, y - 4],
        [x + 9, y - 14],
      ],
      2,
      '#fff8e8',
    );
    b.dot(x + 9, y - 14, 1.3);
  });
  house(b, view({ at: [690, 30], scale: 1.7, yaw: -24, pitch: 24 }), { of: 'halcrows', smoke: false });
  (['red', 'rake', 'white', 'orange'] as const).forEach((kind, i) => {
    const at = along(road, 0.16 + i * 0.19);
    const { rightShoulder } = figure(b, islander(50 + i), {
      at,
      size: 28 + i * 2,
      pose: 'carry-on-shoulder',
      facing: 60,
      above: 20,
    });
    timber(b, kind, polar(...rightShoulder, 0.6, 10), polar(...rightShoulder, 0.6, -26), 1.7);
  });
}

function headland(b: Brush) {
  const brink = curve('-20 740,50 680,170 650,300 600,470 590,560 610,660 596,790 560');
  const offshore = fromPath(brink);
  swell(b, SHEET, COBALT, {
    horizon: -300,
    size: 84,
    whitecaps: 0.3,
    tone: (x, y) => 0.34 * step(170, 10, offshore(x, y)) - 0.14 + 0.2 * noise(x + y, y, 260, 110),
  });
  const underThePerches = near(340, 420, 400, 200);
  b.wash(SHEET, (x, y) =>
    fade(COBALT(0.2 + 0.3 * step(170, 10, offshore(x, y))), 0.64 * step(0.1, 0.5, underThePerches(x, y))),
  );
  foam(b, SHEET, move(brink, 0, -18), { reach: 44 });
  for (const [x, y, width] of [
    [14, 194, 60],
    [56, 210, 44],
  ] as const) {
    const waterline = curve([
      [x - width * 0.6, y - 4],
      [x, y + 3],
      [x + width * 0.6, y - 4],
    ]);
    foam(b, oval(x, y, width + 40, 50), waterline, { reach: 26 });
    boulder(b, x, y, width, width * 0.44, { tones: ROCKS.sandstone });
    surf(b, waterline, 4);
  }
  theWade(b);
  for (const drop of [-16, 2])
    times(34, (_, t) =>
      boulder(b, ...along(move(brink, b.jitter(8), drop + b.jitter(7)), t), b.random(26, 52), b.random(14, 26), {
        tones: ROCKS.sandstone,
      }),
    );
  turf(b, rough([...brink, [790, 980], [-20, 980]], 5, 22), GRASS, {
    blade: [3, 7],
    tone: (x, y) => 0.04 + 0.2 * noise(x, y, 80, 40),
  });
  for (const [x, y, length] of [
    [24, 764, 22],
    [64, 712, -20],
    [140, 690, 20],
  ] as const)
    sheep(b, x, y, length, { pose: 'grazing' });
}

const yard = place((s) => {
  s.inOrder(wallParts(s, points('58 -9,58 21,-50 21,-50 -34'), 3.4, limewash(), SANDSTONE));
  oilStore.on(s.moved([-38, 10, 0], 0, 0.72), {});
  cottage.on(s.moved([27, 0, 0], 0, 0.9), { smoke: true });
});

function tower(b: Brush) {
  b.shade(
    ribbon([YARD.point(0, 0), YARD.point(70, 34)], (t) => lerp(130, 80, t)),
    0.5,
    { flow: -0.4 },
  );
  revolved(
    b,
    CAMERA,
    [
      [8.9, GROUND_LEVEL - 0.8],
      [8.9, GROUND_LEVEL],
      [8, GROUND_LEVEL + 0.3],
    ],
    () => '#b87860',
    sunlit(b),
  );
  shaft(b, CAMERA, sunlit(b), GROUND_LEVEL, 8.2);
  const onShaft = (turn: number, z: number) => CAMERA.point(...around(7.2, z, nearSide(CAMERA) + turn));
  for (const turn of [-0.2, -0.14, -0.08])
    b.shadow(
      ribbon(
        times(20, (_, t) => onShaft(turn + t * 0.07, lerp(44, 29, t))),
        (t) => 4 + 9 * step(0.6, 0.9, t),
      ),
      0.36,
    );
  for (const [radius, z, width, height, colour] of [
    [8.2, GROUND_LEVEL, 2.8, 7, '#248858'],
    [7.9, 10.5, 1.6, 3.4, '#284880'],
    [7.6, 21, 1.6, 3.4, '#284880'],
    [7.2, 40.2, 1.6, 2.8, '#284880'],
  ] as const) {
    const wall = CAMERA.face([0, -radius, z], [1, 0, 0], [0, 0.02, 1]);
    b.flat(wall.rect(-width / 2 - 0.35, -0.3, width + 0.7, height + 0.8), '#e8b890');
    times(2, (half) => b.flat(wall.rect((half - 1) * width * 0.5 + 0.05, 0, width * 0.44, height), colour));
  }
}

function perches(b: Brush) {
  RIBS.forEach((kind, i) =>
    timber(b, kind, onRib(turnOfRib(i), 9), onRib(turnOfRib(i), 17), CAMERA.scaleAt(aloft(14, turnOfRib(i))) * 0.4),
  );
  RIBS.slice(1).forEach((_, i) =>
    times(4, (row) => {
      const radius = 10.7 + row * 0.75;
      const girth = CAMERA.scaleAt(aloft(radius, turnOfRib(i))) * 0.17;
      const ends = [onRib(turnOfRib(i) - 0.003, radius), onRib(turnOfRib(i + 1) + 0.003, radius)] as const;
      spar(b, ...ends, girth, b.pick(PERCH_COLOURS));
      lashing(b, onRib(turnOfRib(i), radius), girth * 1.3, heading(ends, 0.5));
    }),
  );
}

/** Erland has both hands full, and Fergus has got out his saw. */
function gunns(b: Brush) {
  b.at(...CAMERA.point(...aloft(8.2, -0.045)), 0.94, LEAN, () => {
    b.shadow(oval(8, 2, 78, 12), 0.6);
    figure(b, CAST.fergus, {
      at: [0, 0],
      size: 180,
      pose: 'kneel',
      facing: -84,
      above: 24,
      shadow: false,
      expression: 'talk',
      adjust: {
        hips: [0, 14, -8],
        lean: 76,
        curl: -22,
        leftFoot: { at: [8, 14, -48], heel: 130 },
        rightFoot: { at: [-4, 26, -40], heel: 160 },
      },
      head: { nod: -52, turn: 22 },
      leftHand: { at: [12, 1, 34], grip: 'flat', palm: 'down' },
      rightHand: { at: [-8, 36, 50], grip: 'grip' },
      behind: ({ rightHand }) => b.at(...rightHand, 1, 2.5, () => belonging(b, 'handsaw', { at: [0, 0], size: 190 })),
    });
    const oar = [
      [48, 22],
      [34, -166],
    ] as const;
    figure(b, CAST.erland, {
      at: [-2, -34],
      on: 'seat',
      size: 166,
      pose: 'sit',
      facing: 14,
      above: 18,
      expression: 'calm',
      rightHand: between(...oar, 0.42),
      leftHand: between(...oar, 0.58),
      between: () => paintedOar(b, ...oar, 6.4, LIVERIES.orange),
    });
  });
}

/** With her left hand and her teeth. */
function idaLashing(b: Brush) {
  const knot = onRib(turnOfRib(1), 10.1);
  const { leftHand, mouth } = figure(
    b,
    { ...CAST.ida, hands: { right: '#faf3e2' } },
    {
      at: CAMERA.point(...aloft(8, turnOfRib(1) - 0.004)),
      size: 150,
      pose: 'kneel',
      facing: 52,
      above: 22,
      expression: 'intent',
      adjust: { lean: 8 },
      head: { nod: -10 },
      leftHand: [knot[0] + 4, knot[1] - 56],
      rightHand: { at: [-14, 46, 20], grip: 'flat' },
    },
  );
  b.line([mouth, leftHand], 1.4, '#fce8b8');
  b.line([leftHand, knot], 1.6, '#fce8b8');
  lashing(b, knot, 12, 0.4);
}

/** Oars and rakes waiting their turn, and the sexton's grey prunings. */
function timberPile(b: Brush) {
  b.shadow('104 912,180 880,226 900,236 926,140 952', 0.45);
  (['green', 'red', 'rake', 'white', 'sky', 'pink'] as const).forEach((kind, i) =>
    timber(b, kind, [196 + i * 7 + b.jitter(8), 880 + i * 8], [98 + i * 7, 906 + i * 8 + b.jitter(3)], 3.4),
  );
  times(8, (i) => spar(b, [130 + b.jitter(4), 876 + i], [176 + b.jitter(4), 872 - i], 1.8, '#c8c8c0'));
  lashing(b, [153, 874], 5, -0.2);
}

function tackle(b: Brush) {
  const block = onRib(turnOfRib(RIBS.length - 1), 13.4);
  const load: Point = [block[0] + 80, 690];
  const [lowrie, grip]: [Point, Point] = [
    [304, 858],
    [290, 816],
  ];
  coil(b, 286, 866, 9, { tilt: 0.6 });
  b.cast(lowrie[1], [0.9, -0.4], () =>
    figure(b, CAST.lowrie, {
      at: lowrie,
      size: 62,
      pose: 'haul',
      facing: -70,
      above: 30,
      leftHand: grip,
      rightHand: [293, 824],
    }),
  );
  rope(b, [[block[0] - 6, block[1]], grip], 1.8, '#fce8b8');
  b.line([grip, [293, 840], [286, 864]], 1.2, '#fce8b8');
  rope(b, [block, load], 2.8, '#fce8b8');
  b.solid(oval(block[0], block[1] + 16, 9, 13), '#c87030');
  b.flat(oval(block[0], block[1] + 16, 2.6), '#f8c848');
  for (const [kind, angle] of [
    ['rake', 3.05],
    ['white', -0.42],
    ['red', 2.62],
  ] as const)
    timber(b, kind, polar(...load, angle, -70), polar(...load, angle, 96), 5.8);
  lashing(b, load, 12, -0.4);
}

/** Everybody else, handing timber from the gate to the tackle. */
function chain(b: Brush) {
  const line = curve('770 868,690 892,600 924,500 944,400 950,300 936');
  const folk: readonly Person[] = [
    islander(3, 'woman'),
    islander('pilot', 'man'),
    CAST.rendall,
    islander('smith', 'man'),
    islander(41, 'boy'),
    CAST.jess,
    islander('cooper', 'man'),
    CAST.umphray,
    CAST.crake,
    VARIANTS.mossieInSpectacles,
    islander('baker', 'man'),
    islander(17, 'woman'),
  ];
  const loads: readonly Timber[] = ['sky', 'rake', 'red', 'white', 'rake', 'orange'];
  loads.forEach((kind, pair) => {
    const hands = [0, 1].map((second) => {
      const at = along(line, (pair * 2 + second * 0.86 + 0.2) / 11.1);
      const grip: Point = [at[0] + (second ? 7 : -7), at[1] - 28];
      const pose = b.pick(['carry', 'walk', 'work-at-bench'] as const);
      b.cast(at[1], [0.9, -0.4], () =>
        figure(b, nth(folk, pair * 2 + second), {
          at,
          size: lerp(54, 60, pair / 5),
          pose,
          facing: second ? 60 : -50,
          above: 32,
          wind: 0.6,
          leftHand: grip,
          rightHand: grip,
        }),
      );
      return grip;
    });
    const [middle, lie] = [between(nth(hands, 0), nth(hands, 1), 0.5), heading(hands, 0.5)];
    timber(b, kind, polar(...middle, lie, -34), polar(...middle, lie, 48), 2.6);
  });
}

export default scene(
  { colour: '#fff0c0', shade: '#3848a8', ink: '#181c40', from: -2.7 },
  {
    headland,
    boat(b) {
      surf(b, '10 122,50 120,96 116', 3);
      boat(b, 70, 112, 62, { sail: '#d86030', colour: '#fff0d8', tilt: 0.5 });
    },
    path: (b) =>
      flagstones(
        b,
        (u, v) => YARD.point(lerp(-26, 60, u), lerp(-10, -21, v)),
        30,
        4,
        ramp('#6c4c74 #c09078 #ecc498 #fce8b8'),
      ),
    yard: (b) => yard(b, YARD, { wind: -0.4 }),
    tower,
    timberPile,
    chain,
    tackle,
    perches,
    lantern: (b) =>
      lanternHead(b, ALOFT, {
        lighting: sunlit(b),
        glass: GLASS,
        bars: '#202848',
        curtained: true,
        onGallery: () => [idaLashing(b), gunns(b)],
      }),
    sunshine: (b) => b.relight((x, y) => 1.14 - 0.32 * step(200, 1000, x + y * 0.3), { colour: '#ffc070' }),
    oddPerch: (b) => b.detail('odd-perch', oval(...onRib(turnOfRib(1), 13.6), 92, 56)),
    gulls(b) {
      flyingBird(b, 'gull', 500, 130, -80, { pose: 'glide', rotation: -0.2 });
      flyingBird(b, 'gull', 140, 40, 70, { pose: 'up', rotation: 0.1 });
      flyingBird(b, 'gull', 716, 500, -64, { pose: 'up' });
    },
  },
);
