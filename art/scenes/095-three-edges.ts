import { BELONGINGS } from '../cast/belongings';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { stripes } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { fromPath, near } from '../medium/fields';
import { cos, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { cumulus } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { lichen } from '../motifs/rock';
import { coil, rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { fields, tuft, turf } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { planks, wood } from '../motifs/wood';
import { onFace } from '../places/indoors/joinery';
import { glassCone } from '../places/outdoors/cradwell';
import { view, type Face } from '../places/view';
import { brickCourses } from '../props/brick-courses';
import { IDA_AT_HOME, workman } from '../props/cradwell-folk';
import { draughtHorse } from '../props/draught-horse';

const [SCARLET, GREEN, GOLD, CREAM, BLUE, PINK, TAR] = [
  '#e02c24',
  '#0c5c40',
  '#f8c440',
  '#fff4dc',
  '#2c64b8',
  '#f888a0',
  '#20203c',
];
const WATER = ramp('#0c3840 #14644c #4c9448 #b4bc44 #f4d860 #fff4b8');
const FOLIAGE = ramp('#103c3c #24703c #68a83c #b8d454 #f0f498');
const STRAW = ramp('#8c5c2c #d8a858 #f8e0a0 #fff8dc');
/** The boat's stern is at the origin and her bow to the north. The eye is level, to keep her people upright. */
const BOAT = view({ eye: [29.6, -37.8, 27], target: [0, 0, 27], at: [160, -139], scale: 37 });
const STARBOARD = curve('0 -1.8,2.2 -1,3.3 1.6,3.3 8,3.3 18,3.3 27,2.2 32,0 35');
const BANK = curve('-8 668,110 570,260 452,420 360,560 300');

const sheer = (y: number) => 1.7 + 1.3 * step(26, 36, y);
const hullSide: Surface = (u, v) => {
  const [x, y] = along(STARBOARD, u);
  return BOAT.point(x, y, sheer(y) * (1 - v));
};
const aboard = (x: number, y: number, z: number) => ({
  at: BOAT.point(x, y, z),
  size: 6.6 * BOAT.scaleAt([x, y, z]),
  above: 20,
  shadow: false,
});

const lady = (frock: Colour, hair: Colour): Person => ({
  build: { height: 0.97, frame: 'woman' },
  face: { expression: 'smile' },
  hair: { colour: hair, style: 'topknot' },
  top: { cloth: frock, neck: 'collar', collar: CREAM },
  legs: { kind: 'skirt', cloth: stripes(frock, CREAM, 3, 0.3) },
});

/** A boat painter's rose: rings of pale petals on a darker ground. */
function canalRose(b: Brush, x: number, y: number, radius: number, colour: Colour): void {
  b.at(x, y, radius / 10, b.jitter(0.6), () => {
    for (const angle of [0.5, 2.6, 4.6]) leaf(b, 0, 0, angle, 19, '#68b048');
    for (const [reach, petals] of points('7 7,4 5,1.6 3'))
      times(petals, (i) => {
        const turn = (i / petals) * TAU + reach;
        b.dot(...polar(0, 0, turn, reach), 2.2 + reach * 0.33, mix(colour, '#901830', 0.65));
        b.dot(...polar(0, 0, turn, reach + 0.2), 1.5 + reach * 0.3, colour);
      });
  });
}

/** The castle, lake and sunset of every boat's panels, within 100 each way of 0, 0. */
function castle(b: Brush): void {
  const sunset = ramp('#58a8e0 #fff0c8 #f8a070');
  b.wash(rect(-130, -130, 260, 170), (_, y) => sunset((y + 100) / 130));
  b.fill(poly('-130 40,-80 -20,-40 20,70 -14,130 40'), '#8078c0');
  b.fill(rect(-130, 36, 260, 100), '#3c88d0');
  b.fill('-110 56,-50 26,50 26,100 52,0 68', '#48983c');
  b.flat(rect(-46, -4, 92, 46), '#f0d098');
  for (const [x, top] of points('-48 -26,0 -50,48 -18')) {
    b.flat(rect(x - 15, top, 30, 42 - top), CREAM);
    b.flat(move(poly('-21 0,0 -40,21 0'), x, top), SCARLET);
    b.fill(rect(x - 4, top + 12, 8, 16), TAR);
  }
  b.fill(arc(0, 42, 10, -26, 0, PI), TAR);
  for (const [x, y] of points('-70 78,10 84')) b.flick(x, y, 0, 56, 6, CREAM);
}

function paintedPanel(b: Brush, face: Face, u: number, width: number, subject: 'castle' | 'roses'): void {
  const field = face.rect(u, 0.35, width, 2.6);
  b.paint(field, GREEN);
  b.clip(field, () =>
    onFace(b, face, u + width / 2, 1.65, () => {
      if (subject === 'castle') b.at(0, 0, [width / 2, 1.3], 0, () => castle(b));
      else
        [CREAM, PINK, GOLD].forEach((colour, i) => canalRose(b, (i % 2 ? 14 : -14) * width, i * 78 - 78, 42, colour));
    }),
  );
  b.key(field, 3.2, GOLD);
}

function parasol(b: Brush, hand: Point, lean: number, colour: Colour): void {
  b.at(...hand, 1, lean, () => {
    b.line(segment(0, 4, 0, -84), 1.8, TAR);
    const gore: Surface = (u, v) => [-cos(u * PI) * 46 * sin(v * 1.4), -78 + 26 * v * v + sin(u * PI) * 10 * v];
    times(15, (_, u) => b.flat(oval(...gore(u, 1.03), 4.4), CREAM, 0.5));
    times(6, (i) =>
      b.paint(patch(gore, i / 6, 0, 1 / 6, 1), b.lit(colour, 0.35 - i * 0.1 - (i % 2) * 0.14), {
        edge: 0.6,
        flow: PI / 2,
      }),
    );
    b.line(
      times(16, (_, u) => gore(u, 0.8)),
      2,
      CREAM,
    );
  });
}

function frond(
  b: Brush,
  x: number,
  y: number,
  length: number,
  leafLength: number,
  tone: number,
  outwards: number,
): void {
  const stem = times((length / leafLength) * 3.4, (_, t): Point => [
    x + outwards * (1 - (1 - t) ** 3),
    y + length * t ** 1.3,
  ]);
  b.line(stem, leafLength / 22, FOLIAGE(tone - 0.2));
  stem.forEach((at, i) =>
    leaf(b, ...at, PI / 2 + (i % 2 ? 0.45 : -0.45), leafLength, FOLIAGE(tone + b.jitter(0.12)), { width: 0.26 }),
  );
}

/** A weeping willow, 260 high on 0, 0: cascades of fronds, the lowest and darkest first. */
function willow(b: Brush): void {
  b.shade(b.blob(10, 2, 140, 26), 0.55, { flow: 0 });
  b.paint('-120 -50,-100 -170,0 -226,100 -170,116 -50,80 -44,54 -70,20 -50,-30 -72,-70 -46', FOLIAGE(0.06), {
    flow: PI / 2,
    edge: 0,
    loose: true,
  });
  b.solid('-28 6!,-12 -14,-8 -46,-24 -130!,-4 -110,22 -140!,17 -50,14 -14,28 6!,2 2', '#7c583c', {
    flow: 1.65,
    vary: 0.45,
  });
  for (const [x, y] of points('-104 -150,104 -150,-56 -168,60 -160,-80 -214,84 -210,0 -204,-30 -254,34 -256'))
    times(24, (_, t) => {
      const side = b.jitter(1);
      frond(b, x + side * 12, y + b.random(10), lerp(140, 44, t), 11, 0.08 + t * 0.8 + side * 0.16, side * 32);
    });
}

function hedgerowElm(b: Brush, x: number, y: number): void {
  b.line(segment(x, y + 2, x, y - 14), 2.6, '#403038');
  for (const [u, v] of b.scatter(b.blob(x, y - 20, 14, 16, 0.3), 3.4))
    b.fill(b.blob(u, v, 3.6, 2.6), FOLIAGE(0.28 + (u - x + y - 20 - v) / 70 + b.jitter(0.14)));
}

const PLUMAGE = {
  drake: ['#e0dcd8', '#108058'],
  duck: ['#b8783c', '#a87040'],
  duckling: ['#8c6030', '#f0cc58'],
} as const;

function duck(b: Brush, x: number, y: number, size: number, kind: keyof typeof PLUMAGE): void {
  const [body, head] = PLUMAGE[kind];
  b.at(x, y, size / 60, 0, () => {
    b.shadow(oval(0, 5, 30, 7), 0.55);
    b.cut(arc(0, 1, 36, 9, -0.3, PI + 0.3), 1.8, CREAM);
    b.solid('-33 -17!,-18 -15,4 -19,22 -15,26 -3,14 4,-16 3', body);
    if (kind === 'drake') b.solid('10 -17,23 -15,26 -3,13 4', '#8c402c', { edge: 0 });
    b.solid('8 -14,-6 -18,-24 -12!,-6 -4', b.lit(body, -0.35), { vary: 0.4 });
    if (kind === 'duck')
      for (const [x, y] of b.scatter('-24 -13,4 -16,22 -10,14 1,-14 0', 4.5))
        b.cut(arc(x, y, -2.6, 1.8, -1.4, 1.4), 1, b.pick(['#542c24', '#f0d098']));
    if (kind !== 'duckling') b.cut('-15 -9,-9 -7,-2 -7', 3.6, BLUE);
    b.flat('27 -30!,39 -25!,27 -23!', '#f89828');
    b.solid('14 -15!,13 -27,20 -35,28 -31,27 -23,22 -15!', head);
    if (kind === 'drake') b.cut('13 -16,18 -15,24 -16', 2.4, CREAM);
    b.dot(23, -29, 1.4);
  });
}

export default scene(
  { colour: '#fff6c0', shade: '#1c4060', ink: '#14202c', from: -1.2 },
  {
    distance(b) {
      sky(b, rect(-8, -8, 784, 130), ramp('#3890d8 #88d0e8 #f0f4d0'));
      for (const [x, y] of points('330 58,560 44,730 70')) cumulus(b, x, y, 150, 46, ramp('#98b8dc #e4ecf0 #fffcec'));
      b.haze('#b8c8e0', 0.3, () => {
        for (const [x, scale] of points('412 0.6,452 0.8,496 0.55'))
          glassCone(b, view({ at: [x, 108], scale }), { shadows: 0 });
        fields(b, loft('-8 96,300 104,560 100,776 90', '-200 230,300 220,600 210,900 220'), 8, 4, [
          '#e8c850',
          '#88b848',
          '#f0dc78',
          '#58a050',
        ]);
        for (const [x, y] of points('330 108,356 112,536 108,560 112,384 150,410 154,740 104,500 140'))
          hedgerowElm(b, x, y);
        for (const [x, y] of points('446 172,468 164,430 162,608 166,628 172,622 156'))
          b.solid(move(shape('-8 0!,-6 -9,0 -15!,6 -9,8 0!'), x, y), STRAW, { edge: 0.5 });
      });
    },
    meadow(b) {
      turf(b, '-8 190!,300 186,560 176,776 180!,776 680!,-8 680!', FOLIAGE, {
        blade: [5, 14],
        flowers: [SCARLET, CREAM, GOLD],
        tone: () => 0.1,
      });
      const towpath = ribbon('-40 640,90 528,240 416,400 328,500 274,540 214', (t) => lerp(74, 24, t));
      b.paint(towpath, (x, y) => STRAW(0.55 + 0.25 * noise(x, y, 40, 14)), { flow: -0.55, edge: 0, loose: true });
      for (const [x, y] of b.scatter(towpath, 15)) b.fill(b.blob(x, y, 2.4, 1.4), STRAW(b.pick([0.1, 1])));
    },
    lockCottage(b) {
      const [front, roof] = [plane('672 134,760 134,760 190,672 190'), plane('662 100,748 100,764 136,670 136')];
      b.shadow(oval(704, 192, 70, 8), 0.5);
      b.paint(poly('648 134,662 102,672 134,672 190,648 180'), '#b0a8c0');
      b.flat(patch(front), '#d0c0b0');
      brickCourses(b, front, [10, 14], () => CREAM);
      b.solid(rect(676, 82, 12, 22), '#b85040');
      b.flat(patch(roof), '#70303c');
      brickCourses(b, roof, [12, 7], () => b.pick(['#e06838', '#c05038']));
      b.shadow(rect(672, 136, 88, 7));
      b.flat('704 190!,704 160,711 152,718 160,718 190!', BLUE);
      for (const x of [680, 728]) times(6, (i) => b.fill(rect(x + (i % 3) * 5.5, i < 3 ? 152 : 161, 4.5, 8), TAR));
      for (const [x, y] of [...b.scatter(rect(664, 182, 36, 12), 3), ...arc(711, 176, 13, -30, 0, PI)]) {
        leaf(b, x, y, b.random(TAU), 7, FOLIAGE(b.random(0.5)));
        if (b.chance(0.5)) b.dot(x + b.jitter(3), y, 1.9, b.pick([PINK, SCARLET]));
      }
    },
    canal(b) {
      const water = [...BANK, ...points('720 300,776 340,776 968,-8 968')];
      const [fromBank, noon, ahead] = [fromPath(BANK), near(620, 690, 210, 170), near(500, 390, 200, 70)];
      const underWillow = near(325, 470, 105, 110);
      const tone = (x: number, y: number) => {
        const ripple = noise(x + 14 * noise(x, y, 30), y, 30 + y * 0.03, 7);
        const glow =
          0.14 +
          0.26 * step(5, 70, Math.abs(fromBank(x, y))) +
          0.42 * noon(x, y) +
          0.36 * ahead(x, y) -
          0.22 * step(770, 900, y) -
          0.4 * underWillow(x, y);
        return glow + 0.13 * step(0.12, 0.2, ripple) - 0.12 * step(-0.2, -0.28, ripple);
      };
      b.wash(water, (x, y) => WATER(tone(x, y)), 0.5);
      b.carve(water, {
        flow: 0,
        gap: 4,
        length: 26,
        width: 0.35,
        colour: (x, y) => WATER(tone(x, y) + b.jitter(0.16)),
      });
      const skyLight = [near(540, 850, 150, 70), near(40, 900, 130, 90), near(110, 610, 70, 36)];
      b.carve(water, {
        flow: 0,
        gap: 6,
        length: 34,
        width: (x, y) => 0.8 * Math.max(...skyLight.map((pool) => pool(x, y))) - 0.12,
        colour: () => b.pick(['#58a8c8', '#3888b0', '#98d4dc']),
      });
      const [coping, wall] = [loft(move(BANK, -5, -9), BANK), loft(BANK, move(BANK, 1, 15))];
      for (const part of [coping, wall]) b.flat(patch(part), '#40343c');
      brickCourses(b, coping, [24, 1], () => b.pick(['#d8c0a0', '#c0a898', '#f0dcb0']));
      brickCourses(b, wall, [40, 3], ({ row }) => (row === 2 ? '#38543c' : '#a05040'));
    },
    lock(b) {
      const upperPound = '582 236!,694 236!,650 196,590 176,520 170,470 174!,530 178,580 196';
      b.key(upperPound, 5, STRAW(0.6));
      b.paint(upperPound, (x, y) => b.lit('#68b8d0', 0.5 * noise(x, y, 20, 3)), { flow: 0, edge: 0.5 });
      for (const corners of ['524 256,580 228,580 304,524 322', '696 228,776 262,776 346,696 304']) {
        const wing = plane(corners);
        b.flat(patch(wing), '#583040');
        brickCourses(b, wing, [5, 11], ({ row }) =>
          row === 0 ? CREAM : row > 8 ? '#485c40' : b.pick(['#c86040', '#984450']),
        );
      }
      for (const corners of ['580 230,638 224,638 298,580 304', '638 224,696 230,696 304,638 298']) {
        const gate = plane(corners);
        planks(b, (u, v) => gate(v, u), 5, '#483848');
        for (const v of [0.1, 0.5, 0.85]) b.line([gate(0, v), gate(1, v)], 4, '#8c6858');
      }
      for (const [from, to] of [
        [634, 520],
        [642, 756],
      ] as const) {
        b.flat(ribbon(segment(from, 220, to, 226), 8), TAR);
        b.flat(ribbon(segment(lerp(from, to, 0.68), 224, to, 226), 9), CREAM);
      }
      for (const x of [608, 638, 668])
        times(14, () =>
          b.flick(x + b.jitter(3), b.random(252, 272), PI / 2 + b.jitter(0.22), 38, 1.6, b.pick([CREAM, '#a8e0d8'])),
        );
      for (const [x, y] of b.scatter(oval(638, 308, 62, 10), 6, 4))
        b.cut(arc(x, y, b.random(3, 7), -2.6, 0, PI), 2, b.pick([CREAM, '#a8e0d8']));
    },
    willows(b) {
      b.haze('#c8e0b0', 0.15, () => b.at(270, 246, 0.72, 0, () => willow(b)));
      b.at(84, 380, 1.36, 0, () => willow(b));
    },
    horse(b) {
      b.shadow(ribbon('300 378,350 358,410 338', 16), 0.45);
      b.skewed([352, 358], [0.86, -0.2], [0, 0.92], () =>
        draughtHorse(b, ramp('#381420 #843420 #c8682c #f8b868'), '#30202c'),
      );
      figure(b, workman('#a83030'), { at: [468, 304], size: 106, pose: 'walk', facing: 115, above: 18 });
      b.line('424 254,442 262,458 248', 1, TAR);
    },
    bankFlowers(b) {
      for (const [x, y] of points('20 420,110 446,130 424,190 384,204 404,60 424,150 452'))
        wildFlower(b, x % 20 ? 'poppy' : 'daisy', x, y, 40, { stems: 7 });
      for (const t of [0.08, 0.2, 0.27, 0.42, 0.75, 0.86])
        tuft(b, ...along(move(BANK, 6, 10), t), 34, { tones: FOLIAGE });
    },
    reflection(b) {
      const mirrored = (from: number, to: number, top: number, depth: number) =>
        BOAT.wall([3.3, from], [3.3, to]).rect(0, -top - depth, to - from, depth);
      for (const [area, colour] of [
        [mirrored(0, 31, 0, 1.5), '#0c2c38'],
        [mirrored(2, 11.5, 1.4, 2.4), SCARLET],
        [mirrored(12, 31, 1.4, 0.6), SCARLET],
      ] as const)
        b.carve(area, { flow: 0, gap: 4.5, length: 30, width: 0.85, colour, loose: true, alpha: 0.85 });
      times(4, (i) => b.cut(arc(150, 858, 110 + i * 20, 44 + i * 15, 0.6 + b.jitter(0.3), 3.4), 2.6, WATER(0.9), 0.8));
    },
    hull(b) {
      const gunwale = [...STARBOARD, ...STARBOARD.map(([x, y]): Point => [-x, y]).reverse()].map(([x, y]) =>
        BOAT.point(x, y, sheer(y)),
      );
      b.paint(
        move(
          gunwale.filter(([, y]) => y > 700),
          0,
          60,
        ),
        TAR,
      );
      b.paint(patch(hullSide, 0, 0, 1, 1, 60), TAR, { flow: -0.7, vary: 0.22 });
      b.paint(patch(hullSide, 0, 0, 1, 0.45, 60), CREAM);
      times(40, (i) =>
        b.fill(
          points('0 0.24,0.5 0.04,1 0.24,0.5 0.44').map(([u, v]) => hullSide((i + u) / 40, v)),
          nth([SCARLET, BLUE, GOLD, GREEN], i),
        ),
      );
      b.clip(gunwale, () => {
        b.paint(gunwale, b.lit(SCARLET, -0.2));
        planks(b, (u, v) => BOAT.point(lerp(-3.6, 3.6, v), lerp(-2, 31, u), 1.7), 9, '#d09850');
      });
      b.key(gunwale, 7);
      b.key(gunwale, 5, SCARLET);
    },
    towline(b) {
      const [foot, head] = [BOAT.point(-1, 28.6, 1.7), BOAT.point(-1, 28.6, 8)];
      rope(b, [head, [430, 338], [322, 302]], 2.6, CREAM);
      times(8, (i) =>
        b.flat(
          ribbon([between(foot, head, i / 8), between(foot, head, (i + 1) / 8)], 6),
          nth([SCARLET, CREAM, BLUE, CREAM], i),
        ),
      );
    },
    passengers(b) {
      const underParasol = (x: number, y: number, person: Person, facing: number, colour: Colour) => {
        const place = aboard(x, y, 1.7);
        const grip: Point = [place.at[0] + Math.sign(facing) * 14, place.at[1] - place.size * 0.42];
        const held = { to: grip, grip: 'grip', nearer: 10 } as const;
        const lean = -Math.sign(facing) * 0.42;
        figure(b, person, {
          ...place,
          pose: 'knit',
          seat: 'stool',
          facing,
          head: { nod: -18 },
          expression: 'smile',
          leftHand: held,
          rightHand: held,
          behind: () => parasol(b, grip, lean, colour),
          between: () => b.line([grip, polar(...grip, lean - PI / 2, 28)], 1.8, TAR),
        });
      };
      const atTea = { pose: 'drink', holds: BELONGINGS.cup, seat: 'stool' } as const;
      figure(b, IDA_AT_HOME, {
        ...aboard(0.4, 32.6, 2.7),
        pose: 'look-out',
        facing: 62,
        head: { turn: 35 },
        wind: -0.3,
      });
      underParasol(-1.6, 24.5, lady('#9868c0', '#40282c'), 35, PINK);
      figure(b, workman('#70402c'), { ...aboard(1.7, 26.4, 1.7), ...atTea, facing: -50 });
      underParasol(-1.6, 18, lady(CREAM, '#40282c'), 45, SCARLET);
      underParasol(2, 17.6, lady(PINK, '#d8a050'), -30, '#48b0c8');
    },
    cake(b) {
      b.at(...BOAT.point(2.3, 21.6, 1.7), 1, 0, () => {
        b.flat(oval(0, 0, 19, 9), BLUE);
        b.solid([...arc(0, -1, 14, 6, 0, PI), ...points('-14 -13,14 -13')], STRAW);
        b.flat(oval(0, -13, 14, 6), CREAM);
        times(6, (i) => b.dot(cos(i) * 9, sin(i) * 3.4 - 14, 2.2, SCARLET));
      });
    },
    cabin(b) {
      const [side, back] = [BOAT.wall([3, 2], [3, 11.5], 1.7), BOAT.wall([-3, 2], [3, 2], 1.7)];
      b.paint(side.rect(0, 0, 9.5, 3.3), SCARLET, { flow: -0.7 });
      b.paint(back.rect(0, 0, 6, 3.3), b.lit(SCARLET, -0.15));
      paintedPanel(b, side, 0.35, 2, 'roses');
      paintedPanel(b, side, 2.75, 4, 'castle');
      paintedPanel(b, side, 7.15, 2, 'roses');
      paintedPanel(b, back, 0.25, 1.2, 'roses');
      paintedPanel(b, back, 1.75, 2.5, 'castle');
      paintedPanel(b, back, 4.55, 1.2, 'roses');
      const roof = BOAT.floor(5);
      b.paint(roof.rect(-3.1, 1.9, 6.2, 9.7), SCARLET);
      b.paint(roof.rect(-2.7, 2.3, 5.4, 8.9), '#f4dca8', { flow: -0.7 });
      b.paint(roof.rect(-1.2, 2, 2.4, 2.8), GREEN);
      onFace(b, roof, 0, 3.4, () => b.flat('0 90!,-80 -10,-50 -76,0 -40!,50 -76,80 -10', SCARLET));
    },
    hobday(b) {
      const place = aboard(0.2, 9.6, 5);
      figure(
        b,
        { ...CAST.hobday, hat: undefined, carries: undefined },
        {
          ...place,
          shadow: true,
          pose: 'kneel-on-one',
          facing: -60,
          expression: 'surprised',
          leftHand: { to: [place.at[0] - 12, place.at[1] - 156], grip: 'flat', palm: 'down' },
        },
      );
    },
    chimneyAndCan(b) {
      b.at(...BOAT.point(-2.2, 4.6, 5), 1, 0, () => {
        b.shadow(oval(-5, 3, 17, 6));
        turnedMetal(b, '10 0,10 30,10 62', METALS.iron, { open: true, tilt: 0.4 });
        for (const y of [-54, -44, -34]) metalRod(b, arc(0, y, 10, 4, 0, PI), 3.4);
      });
      b.at(...BOAT.point(2.1, 3.6, 5), 1, 0, () => {
        b.shadow(oval(-6, 4, 28, 9));
        b.solid(ribbon('18 -14,30 -30,38 -48', 8), SCARLET);
        metalRod(b, arc(0, -46, 18, -22, 0, PI), 3);
        b.solid('-22 0!,0 8,22 0!,18 -46!,0 -52,-18 -46!', GREEN);
        b.flat(oval(0, -46, 18, 7), SCARLET);
        b.cut(arc(0, -3, 22, 7, 0, PI), 5, GOLD);
        canalRose(b, -8, -22, 8, CREAM);
        canalRose(b, 9, -18, 8, PINK);
      });
    },
    steerer(b) {
      coil(b, ...BOAT.point(1.1, 0.4, 1.7), 26, { tilt: 0.55, colour: CREAM });
      const tiller = curve('84 826,66 780,62 736,84 716,122 716');
      figure(b, workman(BLUE), {
        ...aboard(-1.2, -0.5, 1.7),
        size: 205,
        shadow: true,
        pose: 'hands-on-hips',
        facing: 110,
        rightHand: [118, 712],
      });
      wood(b, '76 808!,120 830!,120 896!,40 934!,32 898,68 866', SCARLET, { angle: PI / 2 });
      times(10, (i) =>
        b.flat(
          ribbon([along(tiller, i / 10), along(tiller, (i + 1) / 10)], 10 - i * 0.4),
          nth([BLUE, CREAM, SCARLET, CREAM], i),
        ),
      );
      for (const y of [828, 836]) rope(b, segment(71, y - 2, 121, y + 16), 7, CREAM);
      flower(b, 84, 886, 18, [CREAM, BLUE, GOLD], { petals: 6 });
    },
    lilies(b) {
      for (const [x, y] of [
        ...b.scatter(oval(738, 850, 70, 74), 38, 22),
        ...b.scatter(oval(14, 730, 36, 40), 30, 20),
      ]) {
        const notch = b.random(TAU);
        const pad: Point[] = [[x, y], ...arc(x, y, 22, 12, notch, notch + 5.8)];
        b.shadow(move(pad, -1, 3), 0.5);
        b.paint(pad, FOLIAGE(b.random(0.4, 0.75)), { edge: 0.7 });
      }
      for (const [x, y] of points('716 820,748 872,16 730'))
        for (const fan of [1.4, -1.4, 0.9, -0.9, 0.45, -0.45, 0])
          leaf(b, x, y, fan - PI / 2, 21, Math.abs(fan) > 1 ? PINK : CREAM, { edge: 0.5, bend: -fan * 0.2 });
    },
    ducks(b) {
      duck(b, 716, 630, -62, 'drake');
      duck(b, 622, 722, -72, 'duck');
      for (const [x, y] of points('680 706,716 724,676 752')) duck(b, x, y, -32, 'duckling');
    },
    kingfisher(b) {
      b.at(734, 524, 0.9, -0.15, () => {
        b.solid('-2 -4!,4 -26,24 -40!,22 -18,12 -2!', '#1468b0');
        b.solid('-18 -2,-10 -10,6 -6,28 2!,8 9,-8 7', '#f07828');
        b.solid('-19 -4,-11 -12,6 -8,32 1!,8 0,-8 -3', '#20a8d8');
        b.solid('0 -2!,16 -16,40 -20!,30 -6,14 2!', '#2088d0');
        b.flat(poly('-18 -5,-38 0,-17 0'), TAR);
        b.flick(-9, -1, 0.1, 8, 3, CREAM);
        b.dot(-13, -5, 1.4);
      });
    },
    boater(b) {
      ripples(b, 540, 846, 104, { tilt: 0.45, colour: WATER(0.95) });
      b.at(540, 840, 1, -0.14, () => {
        b.shadow(oval(-2, 9, 60, 27), 0.6);
        b.paint(oval(0, 0, 58, 27), (x) => STRAW(0.6 + x / 260), { flow: (x, y) => Math.atan2(x * 0.22, -y) });
        for (const radius of [42, 48, 53]) b.key(oval(0, 0, radius, radius * 0.465), 0.7, STRAW(0.15));
        b.solid([...arc(0, -1, 34, 16, 0, PI), ...points('-33 -25,33 -25')], STRAW);
        b.solid([...arc(0, -1, 34, 16, 0, PI), ...arc(0, -15, 34, 16, PI, 0)], '#b83040');
        b.paint(oval(0, -25, 33, 15), STRAW(0.8));
        for (const radius of [7, 14, 21, 27]) b.key(oval(0, -25, radius, radius * 0.45), 0.7, STRAW(0.25));
        b.detail('hobday-overboard', rect(-62, -42, 124, 76));
      });
    },
    dot(b) {
      figure(b, VARIANTS.dotUnladen, {
        at: [0, 618],
        size: 250,
        pose: 'carry',
        facing: 105,
        head: { turn: 65 },
        adjust: { lean: -2 },
        rightHand: [36, 506],
        inFront: 'near-arm',
        between() {
          const side = plane('14 470,82 466,78 514,18 518');
          b.flat(patch(side), STRAW(0));
          brickCourses(b, side, [7, 9], () => '#c88438');
          b.solid('10 472!,20 456!,78 452!,86 468!', '#dca050');
          for (const u of [0.3, 0.75]) b.line([side(u, -0.3), side(u, 1)], 4, '#68302c');
        },
      });
      b.detail('dot', rect(0, 388, 92, 234));
    },
    parapet(b) {
      const wall = loft('180 972,420 926,620 916,790 930', '180 1030,420 984,620 974,790 988');
      b.shadow(move(patch(wall), -10, -14), 0.5);
      b.flat(patch(wall), '#d8b898');
      brickCourses(b, wall, [13, 3], () => b.pick(['#c8603c', '#a04850', '#e08048']));
      times(8, (i) =>
        b.solid(patch(wall, i / 8, -0.06, 1 / 8, 0.42), b.pick(['#d8c0a0', '#c0a898']), { vary: 0.3, depth: 6 }),
      );
      for (const u of [0.33, 0.52, 0.58, 0.9]) lichen(b, ...wall(u, 0.14), 9, '#e8a030');
      for (const x of [330, 690]) wildFlower(b, 'daisy', x, 962, 54, { stems: 6 });
    },
    nearFronds(b) {
      for (const [x, length] of points('778 440,766 330,772 200'))
        frond(b, x + 16, -20, length, 30, b.random(0.35, 0.7), -22);
    },
  },
);
