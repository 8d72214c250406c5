import { BELONGINGS } from '../cast/belongings';
import { IDA_AT_HOME, workman } from '../cast/cradwell-folk';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { stripes } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { fromPath, near } from '../medium/fields';
import { abs, clamp, cos, hypot, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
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
  type Point,
  type Surface,
} from '../medium/shapes';
import { brickCourses } from '../motifs/brick-courses';
import { cumulus } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { fields, tuft, turf } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { planks } from '../motifs/wood';
import { onFace } from '../places/indoors/joinery';
import { glassCone } from '../places/outdoors/cradwell';
import { view, type Face, type View } from '../places/view';
import { harnessHorse } from '../props/harness-horse';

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
const CORN = ramp('#985420 #d89430 #f8cc58 #fff0a0');
const VAULT = ramp('#1c1430 #4c2038 #8c3838 #d07040 #f8c070');

/** The boat's stern is at the origin and her bow to the north. An `upright` of -1 gives her reflection. */
const boatView = (upright: 1 | -1) =>
  view({
    eye: [0, 0, 19 * upright],
    target: [0, 47.4, 19 * upright],
    at: [384, 124],
    scale: 38,
    stretch: upright,
  }).moved([-3.4, 49, 0], -25);
const BOAT = boatView(1);
const STARBOARD = curve('0 -2.4,2 -1.6,3 1,3 8,3 18,3 28,2 33,0 37');
const [DECK, CABIN_BACK, CABIN_LENGTH, CABIN_TOP] = [1.6, 1.6, 9.4, 4.9];
const TOWPATH_EDGE = curve('-8 764,130 660,300 556,450 480,535 425,566 362');
const OFF_BANK = curve('660 362,700 400,740 470,790 540');
const CANAL = [...TOWPATH_EDGE, ...OFF_BANK, ...points('790 968,-8 968')];
const MAST: Point = [-1.2, 14];
const BOATER: Point = [536, 838];

/** The underside of the bridge: u runs over it from the left, and v from its mouth towards the viewer. */
const vault: Surface = (u, v) => {
  const turn = lerp(-0.1, PI + 0.95, u);
  const [wide, high] = [392 + v * 270, 470 + v * 290];
  return turn > PI ? [340 + wide, 540 + (turn - PI) * high] : [340 - cos(turn) * wide, 540 - sin(turn) * high];
};

const sheer = (y: number) => DECK + 1.3 * step(27, 38, y);
const aboard = (x: number, y: number, z: number) => ({
  at: BOAT.point(x, y, z),
  size: 5.7 * BOAT.scaleAt([x, y, z]),
  above: 14,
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

function hull(b: Brush, boat: View): void {
  for (const side of [-1, 1]) {
    const strakes: Surface = (u, v) => {
      const [x, y] = along(STARBOARD, u);
      return boat.point(x * side, y, sheer(y) * (1 - v));
    };
    const shown = side > 0 ? 1 : 0.1;
    b.paint(patch(strakes, 0, 0, shown, 1, 60), TAR, { flow: -0.7, vary: 0.22 });
    b.paint(patch(strakes, 0, 0, shown, 0.5, 60), CREAM);
    times(50 * shown, (i) =>
      b.fill(
        points('0 0.28,0.5 0.08,1 0.28,0.5 0.48').map(([u, v]) => strakes((i + u) / 50, v)),
        nth([SCARLET, BLUE, GOLD, GREEN], i),
      ),
    );
    b.cut(
      times(60, (_, t) => strakes(t * shown, 0.7)),
      2,
      '#6878a0',
    );
  }
}

function cabinSides(b: Brush, boat: View): void {
  const side = boat.wall([2.7, CABIN_BACK], [2.7, CABIN_BACK + CABIN_LENGTH], DECK);
  const back = boat.wall([-2.7, CABIN_BACK], [2.7, CABIN_BACK], DECK);
  b.paint(side.rect(0, 0, CABIN_LENGTH, 3.3), SCARLET, { flow: -0.7 });
  b.paint(back.rect(0, 0, 5.4, 3.3), SCARLET);
  paintedPanel(b, side, 0.35, 1.8, 'roses');
  paintedPanel(b, side, 2.55, 4.3, 'castle');
  paintedPanel(b, side, 7.25, 1.8, 'roses');
  paintedPanel(b, back, 0.2, 1.1, 'roses');
  paintedPanel(b, back, 1.55, 2.3, 'castle');
  paintedPanel(b, back, 4.1, 1.1, 'roses');
  b.shadow(back.map(poly('0 3.3,5.4 3.3,5.4 2.8,0 2.3')), 0.3);
}

function parasol(b: Brush, hand: Point, size: number, lean: number, colour: Colour): void {
  b.at(...hand, size, lean, () => {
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
  b.paint('-120 -60,-100 -170,0 -236,100 -170,112 -60,80 -54,54 -76,20 -60,-30 -78,-70 -56', FOLIAGE(0.02), {
    flow: PI / 2,
    edge: 0,
    loose: true,
  });
  b.solid('-24 6!,-11 -14,-6 -46,-24 -130!,-2 -104,26 -140!,17 -50,12 -14,24 6!,2 2', '#54402c', {
    flow: 1.65,
    vary: 0.45,
  });
  const cascades = points(
    '-110 -128,-60 -140,48 -136,112 -122,-8 -164,84 -168,-92 -186,-44 -206,36 -204,78 -222,-30 -250,26 -258',
  );
  for (const [x, y] of cascades)
    times(34, (_, t) => {
      const side = b.jitter(1);
      const tone = t * (0.76 + x / 700) + side * 0.2;
      frond(
        b,
        x + side * 14,
        y + b.random(14),
        lerp(112, 34, t) * b.random(0.7, 1.15),
        7.5,
        tone,
        side * 22 + x * 0.12,
      );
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

function swallow(b: Brush, x: number, y: number, size: number, bank: number): void {
  b.at(x, y, size, bank, () => {
    b.flat('2 -2!,-2 -16,-22 -30!,-11 -14,-8 -1!', '#1c2c60');
    b.flat('15 0!,9 -4,-4 -3,-14 -1!,-32 -4!,-18 2!,-30 9!,-12 4,4 5', '#203878');
    b.fill('9 1,-2 0.5,-13 3,2 5.4', CREAM);
    b.dot(10, 1.4, 2.2, '#c84028');
    b.flat('4 0!,0 14,-18 28!,-8 12,-6 1!', '#2c4890');
  });
}

export default scene(
  { colour: '#fff6c0', shade: '#1c4060', ink: '#14202c', from: -1.2 },
  {
    distance(b) {
      sky(b, rect(-8, 40, 784, 200), ramp('#2880d4 #70c0e8 #f0f4d0'));
      for (const [x, y] of points('330 150,590 178')) cumulus(b, x, y, 170, 60, ramp('#98b8dc #e4ecf0 #fffcec'));
      b.haze('#b8d0e0', 0.36, () => {
        for (const [x, scale] of points('446 0.55,482 0.8,520 0.5'))
          glassCone(b, view({ at: [x, 226], scale }), { shadows: 0 });
        fields(b, loft('-8 216,300 224,560 220,776 210', '-200 310,300 300,600 296,900 300'), 8, 4, [
          '#e8c850',
          '#88b848',
          '#f0dc78',
          '#58a050',
        ]);
        for (const [x, y] of points('400 228,556 226,578 230,630 224,650 250,420 250')) hedgerowElm(b, x, y);
      });
    },
    meadow(b) {
      turf(b, '-8 280!,300 280,560 270,776 272!,776 780!,-8 780!', FOLIAGE, {
        blade: [4, 14],
        flowers: [SCARLET, CREAM, GOLD],
        tone: () => 0.14,
      });
      turf(b, '220 496!,230 330!,400 318,496 322!,470 376,396 428,300 470', CORN, {
        blade: [7, 18],
        tone: (x, y) => 0.1 + 0.2 * sin((y + x * 0.4) / 6),
      });
      const towpath = patch(
        loft(
          '-8 650,110 580,270 496,400 440,480 396,512 340,530 290',
          '-8 764,130 660,300 556,450 480,530 420,548 350,550 290',
        ),
        0,
        0,
        1,
        1,
        60,
      );
      b.paint(towpath, (x, y) => STRAW(0.62 + 0.2 * noise(x + y, y, 50, 14)), { flow: -0.55, edge: 0, loose: true });
      for (const [x, y] of b.scatter(towpath, 13)) b.fill(b.blob(x, y, y / 280, y / 480), STRAW(b.pick([0.2, 1])));
      const underWillow = near(100, 556, 190, 62);
      b.blend('multiply', () =>
        b.wash(
          rect(-8, 360, 480, 340),
          (x, y) => fade('#28588c', 0.62 * step(0.36, 0.42, underWillow(x, y) * (0.85 + noise(x, y, 24, 7)))),
          0.5,
        ),
      );
    },
    lockCottage(b) {
      b.at(-82, 158, 0.78, 0, () => {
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
      });
    },
    stillWater(b) {
      const fromBank = fromPath(TOWPATH_EDGE);
      const [noon, ahead] = [near(620, 720, 190, 150), near(620, 430, 70, 70)];
      const openSky = [near(600, 860, 170, 56), near(40, 850, 110, 44)];
      b.wash(CANAL, (x, y) => {
        const tone =
          0.1 +
          0.24 * step(10, 110, fromBank(x, y)) +
          0.5 * noon(x, y) +
          0.45 * ahead(x, y) +
          0.14 * noise(x, y, 30, 260) +
          0.12 * noise(x, y, 60, 9);
        return mix(
          WATER(tone),
          '#68c0dc',
          0.9 * step(0.44, 0.5, max(...openSky.map((pool) => pool(x, y))) * (0.8 + noise(x, y, 70, 10))),
        );
      });
    },
    reflection(b) {
      b.haze(WATER(0.2), 0.24, () => {
        cabinSides(b, boatView(-1));
        hull(b, boatView(-1));
      });
    },
    ripples(b) {
      const still = b.snapshot();
      const wavelet = (x: number, y: number) => {
        const fromStern = hypot(x - 230, (y - 850) * 2.6);
        const wake = sin(fromStern / 6.5) * step(330, 120, fromStern);
        return noise(x, 620 * Math.log(y) + 2 * noise(x, y, 60), 64, 7) + 0.3 * wake;
      };
      const rippled = (x: number, y: number) => {
        const lift = wavelet(x, y);
        const seen = still(clamp(x + (lift * y) / 100, 1, 766), clamp(y + 5 + lift * 7, 1, 958));
        const sunlit = b.lit(seen, 0.26 * step(0.34, 0.4, lift) - 0.2 * step(-0.3, -0.36, lift));
        return mix(sunlit, '#0c2c48', 0.56 * step(0, 10, y + lift * 26 - 925 + (x - 300) ** 2 / 4200));
      };
      b.wash(CANAL, rippled, 0.5);
      b.carve(CANAL, { gap: 5, length: 26, width: 0.22, colour: (x, y) => b.lit(rippled(x, y), b.jitter(0.25)) });
      const dazzle = near(640, 700, 90, 90);
      b.carve(CANAL, { gap: 6, length: 14, width: (x, y) => dazzle(x, y) * (0.3 + wavelet(x, y)), colour: '#fffce0' });
    },
    bankWall(b) {
      const [coping, wall] = [
        loft(move(TOWPATH_EDGE, -5, -7), TOWPATH_EDGE),
        loft(TOWPATH_EDGE, move(TOWPATH_EDGE, 2, 15)),
      ];
      for (const part of [coping, wall]) b.flat(patch(part), '#40343c');
      brickCourses(b, coping, [28, 1], () => b.pick(['#d8c0a0', '#c0a898', '#f0dcb0']));
      brickCourses(b, wall, [44, 3], ({ row }) => (row === 2 ? '#38543c' : '#a05040'));
    },
    lock(b) {
      b.at(115, 128, 0.78, 0, () => {
        const upperPound = '582 236!,694 236!,690 206,720 190,760 184!,700 182!,640 192,600 208';
        b.key(upperPound, 5, STRAW(0.6));
        b.paint(upperPound, (x, y) => b.lit('#68b8d0', 0.5 * noise(x, y, 20, 3)), { flow: 0, edge: 0.5 });
        for (const corners of ['562 246,580 228,580 304,562 324', '696 228,776 262,776 346,696 304']) {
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
          [634, 536],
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
      });
    },
    stooks(b) {
      for (const [x, y] of points('446 338,400 344,372 368,418 376,306 404'))
        b.at(x, y, (y - 200) / 190, 0, () => {
          b.shadow(oval(-4, 1, 18, 4), 0.4);
          b.solid('-15 0!,-5 -22!,-10 -32,0 -36,10 -32,5 -22!,15 0!,0 3', CORN, { flow: PI / 2, vary: 0.4, edge: 0.5 });
          b.cut(segment(-6, -21, 6, -21), 2.4, CORN(0));
        });
    },
    willows(b) {
      b.shade(b.blob(272, 355, 76, 12), 0.4, { flow: 0 });
      b.haze('#c8e0b0', 0.2, () => b.at(276, 352, 0.66, 0, () => willow(b)));
      b.at(70, 544, [1.42, 1.55], 0, () => willow(b));
    },
    horse(b) {
      b.shadow(ribbon('440 452,480 436,520 416', 15), 0.4);
      const { tug } = harnessHorse(b, {
        at: [476, 436],
        height: 78,
        facing: 122,
        above: 16,
        hide: ramp('#381420 #843420 #c8682c #f8b868'),
        hair: ramp('#140c1c #30202c #604038'),
      });
      const towline = [tug, BOAT.point(...MAST, 6.6)];
      b.line(towline, 3.2, TAR);
      b.line(towline, 1.8, CREAM);
    },
    bankFlowers(b) {
      for (const [x, y] of points('250 494,216 510,180 530,140 552,60 600,96 580'))
        wildFlower(b, x % 20 ? 'poppy' : 'daisy', x, y, y / 17, { stems: 7 });
      for (const t of [0.05, 0.14, 0.22]) tuft(b, ...along(move(TOWPATH_EDGE, 6, 16), t), 36, { tones: FOLIAGE });
      times(16, (i, t) => {
        const [x, y] = along(OFF_BANK, 0.2 + t * 0.7);
        tuft(b, x + b.jitter(8), y + 10, 30 + t * 26, { tones: FOLIAGE });
        if (i % 2) wildFlower(b, 'redCampion', x + 4, y + 4, 34 + t * 20, { stems: 4 });
      });
    },
    hull(b) {
      const gunwale = [...STARBOARD, ...STARBOARD.map(([x, y]): Point => [-x, y]).reverse()].map(([x, y]) =>
        BOAT.point(x, y, sheer(y)),
      );
      hull(b, BOAT);
      b.clip(gunwale, () => {
        b.paint(gunwale, STRAW(0.8));
        planks(b, (u, v) => BOAT.point(lerp(-3.6, 3.6, v), lerp(-3, 32, u), DECK), 11, '#d09850');
        b.shadow(BOAT.floor(DECK).rect(-3, 0.4, 5.4, 1.3), 0.45);
        b.shadow(BOAT.floor(DECK).rect(-3, 11, 5.4, 18), 0.35);
      });
      b.key(gunwale, 6.5);
      b.key(gunwale, 4.5, SCARLET);
    },
    passengers(b) {
      const underParasol = (x: number, y: number, person: Person, facing: number, colour: Colour) => {
        const place = aboard(x, y, DECK);
        const grip: Point = [place.at[0] + Math.sign(facing) * 12, place.at[1] - place.size * 0.42];
        const held = { to: grip, grip: 'grip', nearer: 10 } as const;
        const lean = -Math.sign(facing) * 0.36;
        figure(b, person, {
          ...place,
          pose: 'knit',
          seat: 'stool',
          facing,
          head: { nod: -18 },
          leftHand: held,
          rightHand: held,
          behind: () => parasol(b, grip, place.size / 190, lean, colour),
          between: () => b.line([grip, polar(...grip, lean - PI / 2, 22)], 1.4, TAR),
        });
      };
      figure(b, IDA_AT_HOME, {
        ...aboard(0.3, 34.4, 2.6),
        pose: 'look-out',
        otherHanded: false,
        facing: 128,
        wind: -0.3,
        shadow: true,
      });
      underParasol(-0.4, 26, lady('#9868c0', '#40282c'), 50, PINK);
      figure(b, workman('#70402c'), {
        ...aboard(1.9, 25.4, DECK),
        pose: 'drink',
        holds: BELONGINGS.cup,
        seat: 'stool',
        facing: -55,
      });
      underParasol(-1, 19.4, lady(CREAM, '#40282c'), 55, SCARLET);
      const [foot, head] = [BOAT.point(...MAST, DECK), BOAT.point(...MAST, 6.6)];
      times(8, (i) =>
        b.flat(
          ribbon([between(foot, head, i / 8), between(foot, head, (i + 1) / 8)], 6),
          nth([SCARLET, CREAM, BLUE, CREAM], i),
        ),
      );
      b.solid(oval(...head, 4.5), METALS.brass);
      underParasol(2.1, 16.6, lady(PINK, '#d8a050'), -50, '#48b0c8');
    },
    cabin(b) {
      const roof = BOAT.floor(CABIN_TOP);
      cabinSides(b, BOAT);
      b.paint(roof.rect(-2.8, CABIN_BACK - 0.1, 5.6, CABIN_LENGTH + 0.2), SCARLET);
      b.paint(roof.rect(-2.5, CABIN_BACK + 0.3, 5, CABIN_LENGTH - 0.6), '#f4dca8', { flow: -0.7 });
      b.paint(roof.rect(-1, CABIN_BACK, 2, 2.8), GREEN);
      onFace(b, roof, 0, 3, () => b.flat('0 90!,-70 -10,-44 -76,0 -40!,44 -76,70 -10', SCARLET));
    },
    hobday(b) {
      const place = aboard(-0.1, 8, CABIN_TOP);
      const [x, y] = place.at;
      b.shadow(oval(x - 8, y + 1, 28, 7), 0.5);
      figure(
        b,
        {
          ...CAST.hobday,
          face: { ...CAST.hobday.face, ears: 1.9 },
          hair: { ...CAST.hobday.hair, colour: '#a86428' },
          hat: undefined,
          carries: undefined,
        },
        {
          ...place,
          pose: 'stand',
          facing: -18,
          head: { turn: -18, nod: 8 },
          expression: 'calm',
          leftHand: { to: [x + 2, y - place.size * 1.03], grip: 'flat', palm: 'down', elbow: [1, 0.2, 0] },
          rightHand: { to: [x - 36, y - place.size * 0.52], grip: 'open' },
        },
      );
    },
    chimneyAndCan(b) {
      b.at(...BOAT.point(-2, 4.4, CABIN_TOP), 0.8, 0, () => {
        b.shadow(oval(-5, 3, 17, 6));
        turnedMetal(b, '10 0,10 30,10 62', METALS.iron, { open: true, tilt: 0.4 });
        for (const y of [-54, -44, -34]) metalRod(b, arc(0, y, 10, 4, 0, PI), 3.4);
      });
      b.at(...BOAT.point(2.1, 6.4, CABIN_TOP), 0.7, 0, () => {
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
      const rudder = BOAT.wall([-2.1, -5.1], [0, -2.6]);
      const tiller = curve([
        BOAT.point(0, -2.7, 3),
        BOAT.point(0.1, -2.4, 3.9),
        BOAT.point(0.4, -1.8, 4.5),
        BOAT.point(0.9, -0.8, 4.6),
      ]);
      figure(b, workman(BLUE), {
        ...aboard(1.9, -0.1, DECK),
        shadow: true,
        pose: 'hands-on-hips',
        facing: 140,
        leftHand: along(tiller, 0.88),
        inFront: 'hands',
        between: () =>
          times(8, (i) =>
            b.flat(
              ribbon([along(tiller, i / 8), along(tiller, (i + 1) / 8)], 9 - i * 0.5),
              nth([BLUE, CREAM, SCARLET, CREAM], i),
            ),
          ),
      });
      b.solid(rudder.map('0.8 0!,0.8 0.9!,2 1.2,2.7 2,2.8 3.3!,3.7 3.3!,3.7 0!'), SCARLET, { depth: 6 });
      for (const u of [1.5, 2.1, 2.8]) b.line([rudder.point(u, 0), rudder.point(u, u * 0.6)], 1, b.lit(SCARLET, -0.6));
      b.fill(rudder.rect(0.8, 0, 2.9, 0.18), TAR);
      for (const v of [2.5, 2.7, 2.9]) rope(b, [rudder.point(2.7, v), rudder.point(3.8, v - 0.2)], 6, CREAM);
      onFace(b, rudder, 2.8, 0.85, () => flower(b, 0, 0, 52, [CREAM, BLUE, GOLD], { petals: 6 }));
      b.cut([rudder.point(0.3, 0), rudder.point(2, -0.06), rudder.point(4, 0)], 3, '#c8e8d8');
    },
    lilies(b) {
      for (const [x, y] of [
        ...b.scatter(oval(680, 930, 50, 36), 38, 18),
        ...b.scatter(oval(30, 930, 70, 36), 36, 18),
      ]) {
        const notch = b.random(TAU);
        const pad: Point[] = [[x, y], ...arc(x, y, b.random(17, 25), 10, notch, notch + 5.8)];
        b.shadow(move(pad, -1, 3), 0.5);
        b.paint(pad, FOLIAGE(b.random(0.25, 0.6)), { edge: 0.7 });
      }
      for (const [x, y] of points('660 922,700 946,44 922'))
        for (const fan of [1.4, -1.4, 0.9, -0.9, 0.45, -0.45, 0])
          leaf(b, x, y, fan - PI / 2, 19, abs(fan) > 1 ? PINK : CREAM, { edge: 0.5, bend: -fan * 0.2 });
    },
    ducks(b) {
      duck(b, 690, 668, -48, 'drake');
      for (const [x, y] of points('668 746,696 756,652 774')) duck(b, x, y, -22, 'duckling');
      duck(b, 620, 756, -52, 'duck');
      duck(b, 590, 826, -25, 'duckling');
    },
    boater(b) {
      ripples(b, BOATER[0], BOATER[1] + 3, 62, { tilt: 0.4, colour: WATER(1) });
      b.at(...BOATER, 0.54, -0.14, () => {
        b.shadow(oval(-2, 9, 60, 27), 0.6);
        b.paint(oval(0, 0, 58, 27), (x) => STRAW(0.6 + x / 260), { flow: (x, y) => Math.atan2(x * 0.22, -y) });
        for (const radius of [42, 48, 53]) b.key(oval(0, 0, radius, radius * 0.465), 0.7, STRAW(0.15));
        b.solid([...arc(0, -1, 34, 16, 0, PI), ...points('-33 -25,33 -25')], STRAW);
        b.solid([...arc(0, -1, 34, 16, 0, PI), ...arc(0, -15, 34, 16, PI, 0)], '#b83040');
        b.paint(oval(0, -25, 33, 15), STRAW(0.8));
        for (const radius of [7, 14, 21, 27]) b.key(oval(0, -25, radius, radius * 0.45), 0.7, STRAW(0.25));
      });
      b.detail('hobday-overboard', oval(...BOATER, 46, 40));
    },
    bridge(b) {
      const glow = (x: number, y: number) => 0.14 * noise(x, y, 90);
      b.fill(patch(vault, 0, 0, 1, 1, 120), VAULT(0.02));
      brickCourses(
        b,
        (u, v) => vault(v, u),
        [7, 130],
        ({ column, at }) =>
          mix(VAULT(0.44 - column * 0.075 + glow(...at) + b.jitter(0.07)), FOLIAGE(0.12), 0.8 * step(760, 900, at[1])),
      );
      // Sun on the water throws a net of light over the bricks.
      b.blend('screen', () =>
        b.wash(
          patch(vault, 0, 0, 1, 1, 120),
          (x, y) => {
            const [around, out] = [Math.atan2(x - 340, 540 - y) * 460, hypot(x - 340, (y - 540) * 0.84)];
            const mesh = abs(noise(around, out + 7 * noise(x, y, 36), 90, 20));
            return fade('#f89030', 0.62 * step(0.26, 0, mesh) * step(560, 400, out));
          },
          0.5,
        ),
      );
      times(46, (i) =>
        b.solid(patch(vault, i / 46, 0, 1 / 46, i % 2 ? 0.07 : 0.11, 4), b.pick(['#80584c', '#644858', '#946844']), {
          vary: 0.3,
          depth: 7,
          from: PI / 2,
        }),
      );
      b.line(
        times(120, (_, u) => vault(u, 0)),
        2.4,
        STRAW(0.8),
      );
    },
    ivy(b) {
      for (const [x, top, length] of [
        [596, -8, 120],
        [630, -8, 210],
        [664, -8, 150],
        [700, -8, 290],
        [730, -8, 220],
        [760, -8, 380],
        [12, -8, 170],
        [44, -8, 90],
      ] as const) {
        const trail = times(length / 8, (_, t): Point => [x + 12 * noise(x, t * length, 60), top + t * length]);
        b.line(trail, 1.6, '#30202c');
        trail.forEach(([u, v], i) =>
          b.at(u, v, lerp(1.3, 0.6, i / trail.length), (i % 2 ? 0.9 : -0.9) + b.jitter(0.5), () => {
            b.flat(
              '0 2!,7 0,12 6!,6 10!,0 21!,-6 10!,-12 6!,-7 0',
              FOLIAGE(b.random(0.3) + (0.45 * i) / trail.length),
              0.6,
            );
            b.flick(0, 3, PI / 2, 14, 0.9, FOLIAGE(0.8));
          }),
        );
      }
    },
    swallows(b) {
      swallow(b, 420, 116, 0.8, -0.3);
      swallow(b, 690, 570, -0.7, 0.2);
    },
    dot(b) {
      figure(b, VARIANTS.dotUnladen, {
        at: [4, 716],
        size: 206,
        pose: 'carry',
        facing: 105,
        head: { turn: 50 },
        adjust: { lean: -4 },
        rightHand: [36, 628],
        inFront: 'near-arm',
        between() {
          const side = plane('14 600,74 596,71 638,18 642');
          b.flat(patch(side), STRAW(0));
          brickCourses(b, side, [7, 9], () => '#d89440');
          b.solid('11 602!,19 588!,70 584!,77 598!', '#e8b058');
          for (const u of [0.3, 0.75]) b.line([side(u, -0.3), side(u, 1)], 3.4, '#68302c');
        },
      });
      b.detail('dot', rect(0, 520, 88, 204));
    },
  },
);
