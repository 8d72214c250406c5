import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { hoops, spots } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { clamp, floor, fract, lerp, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { stormClouds, streak } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { drystoneWall } from '../motifs/masonry';
import { crag, pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { rainbow, sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { tuft, turf } from '../motifs/turf';
import { rain } from '../motifs/weather';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { duster } from '../places/indoors/station-things';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';

const HORIZON = 250;
const EYE_HEIGHT = 9;
/** Where the low sun throws a point one unit above the ground. */
const SHADOW_FALL: Point = [1.15, -0.16];
const sizeAt = (y: number) => (5.5 * (y - HORIZON)) / EYE_HEIGHT;

const GRASS = ramp('#12383c #1c6040 #3c8c38 #8cbc38 #e0e068');
const STONE = ramp('#2c2448 #64486c #a87880 #dcac94 #f8e0b8');
const HAY = ramp('#48283c #8c5028 #cc8c34 #ecc060 #fff0a8');
const HORN = ramp('#44303c #94704c #dcb878 #fff0c4');
const LEATHER = ramp('#1c1428 #38222c #643828 #a87048');
const MOORIT = ramp('#24142c #4c2430 #84442c #c8844c #fcdca0');
const CREAM = ramp('#605484 #b098a8 #ecd4b0 #fff2d0 #fffcec');
const GREY = ramp('#282848 #545478 #9490a4 #d0c8c4 #f8ecd8');
const SOOT = ramp('#120e24 #241c34 #403040 #785858 #b89478');

interface Breed {
  readonly wool: Ramp;
  readonly face: Ramp;
  /** The colour of the muzzle and of the stripe above it. */
  readonly blaze: Ramp;
}
const BROWN: Breed = { wool: MOORIT, face: MOORIT, blaze: CREAM };
const BLACK: Breed = { wool: SOOT, face: SOOT, blaze: CREAM };
const BLUE: Breed = { wool: GREY, face: SOOT, blaze: GREY };
const NEWBORN: Breed = { wool: ramp('#785468 #c89868 #f4d494 #fff0c0 #fffcec'), face: CREAM, blaze: CREAM };
const FOXY: Breed = { wool: CREAM, face: MOORIT, blaze: CREAM };

const TWIN: Person = {
  build: { frame: 'child', height: 0.62, girth: 1.12 },
  face: { freckled: true, nose: 0.65 },
  hair: { colour: '#c8642c', style: 'bob' },
  hat: { kind: 'tam', cloth: '#2f4474', trim: '#f0e0c0' },
  top: { cloth: hoops('#2c7c8c', '#f4e4c0', 5), neck: 'roll' },
  legs: { kind: 'trousers', cloth: '#6e4a32', hem: 0.6 },
  boots: { kind: 'bare' },
};

const WIFE: Person = {
  ...islander('north end', 'woman'),
  hat: { kind: 'headscarf', cloth: spots('#2f4474', '#f0e0c0') },
  top: { cloth: '#4a74a8', rolledSleeves: true },
  apron: { cloth: '#eadfc4', bib: true },
  shawl: undefined,
};

/** Soft crimped staples, laid from the belly up so that each swells over the one below. */
function fleece(b: Brush, body: ShapeLike, wool: Ramp, modelling: Field) {
  const form = b.form(body, { depth: 100 });
  const light: Field = (x, y) => clamp(0.5 + form.tone(x, y) * 0.42 - (y + 150) / 520 + modelling(x, y), 0.12, 0.88);
  b.coat(body, (x, y) => wool(light(x, y) - 0.08), { edge: 0 });
  const size = 10 / b.scale ** 0.55;
  for (const [x, y] of b.scatter(body, size).reverse()) {
    const level = light(x, y) + 0.05 * noise(x, y, 22, 70) + b.jitter(0.03);
    b.at(x, y, (size / 10) * b.random(0.8, 1.25), -x / 420 + 0.4 * noise(x, y, 40), () => {
      const staple = b.blob(0, 0, 7.5, 9.5, 0.18);
      b.fill(move(staple, -1.4, 2.4), wool(level - 0.22), 0.5);
      b.fill(staple, wool(level));
      times(9, (_, across) => {
        const [phase, start, lift] = [b.random(TAU), b.random(-11, -4), b.random(-0.08, 0.1) + across * 0.14];
        const crimp = times(12, (__, t): Point => [lerp(-7, 7, across) + 1.3 * sin(t * 9 + phase), start + t * 16]);
        b.cut(crimp, 1.2, wool(level + lift));
      });
    });
  }
}

/** A lamb's close curls. */
function curls(b: Brush, body: ShapeLike, wool: Ramp) {
  const form = b.coat(rough(body, 1.2, 5), (_x, _y, tone) => wool(0.56 + tone * 0.42), { length: 5, edge: 0.3 });
  for (const [x, y] of b.scatter(body, 4.6 / b.scale ** 0.6)) {
    const [level, start] = [0.58 + form.tone(x, y) * 0.42, b.jitter(0.9)];
    b.cut(arc(x, y, 2.5, 2.5, start - 0.6, start + 2.6, 8), 1, wool(level - 0.17));
    b.cut(arc(x, y, 1.8, 1.8, start + 2.6, start + 5.6, 8), 1.3, wool(level + 0.2));
  }
}

const FORELEG = [25, 20, 13, 15.5, 10, 9.5, 13, 11];
const HIND_LEG = [38, 28, 16, 16, 10.5, 10, 13, 11];

function leg(b: Brush, path: string, girths: readonly number[], tones: Ramp, lift: number, slim = 1) {
  const width = (t: number) =>
    slim * lerp(nth(girths, t * 7), nth(girths, min(7, floor(t * 7) + 1)), step(0, 1, fract(t * 7)));
  const bone = curve(path);
  b.at(...along(bone, 1), slim, heading(bone, 1) - PI / 2, () => {
    b.flat('-6 -3!,6 -3!,10 8!,-6 8!', '#382838');
    b.line('3 1,5 8', 1, '#907878');
  });
  b.coat(
    ribbon(
      times(40, (_, t) => along(bone, t)),
      width,
    ),
    (_x, _y, tone) => tones(lift + tone * 0.34),
    { length: 6, edge: 0.5 },
  );
}

/** The far pair and then the near pair, each hind leg before the fore. */
function legs(b: Brush, paths: readonly string[], tones: Ramp, lift: number, slim = 1) {
  paths.forEach((path, i) => leg(b, path, i % 2 ? FORELEG : HIND_LEG, tones, i < 2 ? lift - 0.22 : lift, slim));
}

function ear(b: Brush, root: Point, angle: number, face: Ramp) {
  b.at(...root, 0.82, angle, () => {
    b.coat('-2 -6,20 -13,42 -10,58 0!,42 11,18 12,-2 6', (_x, _y, tone) => face(0.58 + tone * 0.3), {
      length: 6,
      edge: 0.5,
    });
    b.paint('7 0!,22 -6,38 -5,50 0!,36 6,20 6', (u) => mix('#883850', '#f8b098', u / 40), { edge: 0 });
  });
}

function horn(b: Brush, course: string, lift: number) {
  const curl = curve(course);
  b.solid(
    ribbon(curl, (t) => 15 - 13 * t ** 1.4),
    (tone: number) => HORN(tone + lift),
  );
  times(16, (_, t) =>
    b.at(...along(curl, t * 0.85), 0.6 - t * 0.4, heading(curl, t * 0.85), () =>
      b.cut('0 -12,3 0,0 12', 2.4, HORN(0.12), 0.6),
    ),
  );
}

/** In profile facing right, about the top of the neck. */
function eweHead(b: Brush, { wool, face, blaze }: Breed, horned: boolean) {
  const [offBlaze, snout, socket, cheek] = [
    fromPath('26 -30,54 -16,92 6'),
    near(98, 28, 22, 24),
    near(40, -2, 15, 11),
    near(26, 28, 30, 12),
  ];
  if (horned) horn(b, '26 -20,24 -44,4 -58,-18 -54', -0.2);
  else ear(b, [12, -24], -3.2, face);
  b.coat(
    '-14 -8,2 -25,26 -28,50 -19,74 -5,92 7,99 19,95 29!,90 38,74 41,52 40,26 44,2 36,-14 16',
    (x, y, tone) =>
      mix(
        face(0.5 + tone * 0.3 + 0.3 * socket(x, y) - 0.14 * cheek(x, y)),
        blaze(0.62 + tone * 0.4),
        step(11, 6, offBlaze(x, y)) + step(0.3, 0.7, snout(x, y)),
      ),
    { flow: rays(120, 26), length: 7, gap: 1.5, edge: 0.5 },
  );
  b.cut('52 4,62 11,74 14', 3, face(0.2), 0.5);
  b.cut('8 22,26 34,52 30', 2.4, face(0.12), 0.5);
  b.flat('30 -5!,38 -8,46 -4,50 3!,41 4,33 1', '#c88428', 1.2);
  b.cut('33 -4,40 -2,47 1', 6);
  b.cut('26 -5,37 -8,46 -4,54 6', 3.2);
  b.dot(42, -3.4, 1.4, '#fffcec');
  b.fill('88 7,96 12,99 20,94 21,88 15', '#a86068');
  b.cut('83 12,90 17,97 21', 3);
  b.cut('98 21,95 29!,84 31,71 28', 1.9);
  curls(b, '-16 -10,-2 -28,22 -33,32 -25,16 -16,2 0,-12 14', wool);
  if (horned) horn(b, '16 -18,6 -40,-18 -48,-40 -36,-46 -14', 0.05);
  ear(b, [10, -2], 2.5, face);
}

function lambHead(b: Brush, { wool, face, blaze }: Breed, asleep = false) {
  const [cap, snout] = [near(28, -26, 18, 10), near(60, 16, 14)];
  ear(b, [6, -18], -2.6, face);
  b.coat(
    '-20 -4,-10 -23,12 -29,32 -20,44 -7,56 2,60 13,53 23,38 27,16 29,-8 22',
    (x, y, tone) => mix(face(0.6 + tone * 0.38), blaze(0.7 + tone * 0.3), step(0.4, 0.7, cap(x, y) + snout(x, y))),
    { flow: rays(70, 14), length: 5, gap: 1.6, edge: 0.5 },
  );
  curls(b, '-22 0,-12 -24,10 -31,24 -25,8 -17,-4 0,-14 16', wool);
  b.fill(oval(26, -2, 10, 8), face(0.88), 0.8);
  if (asleep) b.cut('17 -4,25 2,34 0', 2.8);
  else {
    b.flat('18 -4!,24 -8,31 -5,34 2!,27 4,21 1', '#28182c');
    b.dot(28, -4, 1.7, '#fffcec');
  }
  b.fill('50 2,57 3,60 10,56 13,52 8', '#e08888');
  b.cut('49 6,54 10,59 12', 1.8, '#582838');
  b.cut('58 13,54 18!,46 20,38 16', 1.6, '#582838');
  ear(b, [0, -6], 2.75, face);
}

const LAMB_LEGS = {
  tottering: [
    '-28 -80,-32 -56,-40 -40,-30 -10',
    '30 -80,42 -44,56 -10',
    '-44 -84,-52 -58,-66 -42,-70 -4',
    '20 -80,23 -42,14 -2',
  ],
  leaping: ['-30 -80,-52 -48,-80 -26', '30 -80,62 -62,56 -34', '-42 -82,-70 -58,-100 -44', '22 -78,50 -50,38 -26'],
};

/** Faces right, or left if `scale` is negative, with its nose lifted. */
function lamb(b: Brush, [x, y]: Point, scale: number, breed: Breed, gait: keyof typeof LAMB_LEGS = 'tottering') {
  b.cast(y, SHADOW_FALL, () =>
    b.at(x, y, scale, gait === 'leaping' ? -0.3 * Math.sign(scale) : 0, () => {
      legs(b, LAMB_LEGS[gait], breed.face, 0.64, 1.12);
      curls(b, '-52 -110,-68 -108,-80 -92,-80 -74,-72 -76,-66 -92,-52 -96', breed.wool);
      curls(
        b,
        '-62 -92,-50 -113,-14 -113,16 -118,32 -144,58 -136,52 -102,40 -74,22 -60,6 -68,-22 -72,-40 -60,-58 -66',
        breed.wool,
      );
      b.at(48, -144, 0.8, -0.3, () => lambHead(b, breed));
    }),
  );
}

const EWE_LEGS = [
  '-66 -88,-68 -58,-75 -42,-66 -13',
  '62 -84,67 -46,72 -13',
  '-98 -88,-104 -56,-114 -38,-111 -5',
  '34 -84,34 -42,31 -4',
];
const FOLDED_LEGS = ['-90 -74,-60 -60,-20 -58', '84 -86,124 -64,88 -54'];
const EWE_TRUNK = '80 -78,40 -64,-20 -58,-70 -66,-110 -68,-136 -110,-134 -162,-98 -194,-30 -202,40 -198';
const CARRIAGES = {
  raised: { neck: '78 -214,108 -238,138 -206,128 -136', head: [128, -222], nod: 0.2 },
  resting: { neck: '78 -214,108 -238,138 -206,128 -120', head: [126, -224], nod: 0.1 },
  nuzzling: { neck: '96 -202,146 -198,154 -146,120 -106', head: [158, -180], nod: 0.56 },
  grazing: { neck: '100 -176,154 -116,138 -76,108 -76', head: [150, -90], nod: 1 },
} as const;

function ewe(b: Brush, [x, y]: Point, scale: number, breed: Breed, carriage: keyof typeof CARRIAGES, horned = false) {
  const { neck, head, nod } = CARRIAGES[carriage];
  const resting = carriage === 'resting';
  const [flank, shoulder, haunch] = [near(-58, -130, 22, 60), near(44, -160, 40, 46), near(-96, -165, 30, 40)];
  b.cast(y, SHADOW_FALL, () =>
    b.at(x, resting ? y + 54 * Math.abs(scale) : y, scale, 0, () => {
      legs(b, resting ? FOLDED_LEGS : EWE_LEGS, breed.face, resting ? 0.7 : 0.42, 1.2);
      fleece(
        b,
        `${EWE_TRUNK},${neck}`,
        breed.wool,
        (u, v) => 0.14 * shoulder(u, v) + 0.2 * haunch(u, v) - 0.14 * flank(u, v),
      );
      b.shadow(oval(head[0] - 8, head[1] + 16, 17, 24), 0.25);
      b.at(head[0], head[1], 0.86, nod, () => b.at(0, 0, [0.88, 1], 0, () => eweHead(b, breed, horned)));
    }),
  );
}

/** A daffodil whose flower is at x, y, with its trumpet towards `gaze`. */
function daffodil(b: Brush, x: number, y: number, radius: number, gaze: number) {
  b.at(x, y, radius / 30, 0, () => {
    const petals = b.pick([ramp('#c88820 #f8d040 #fff49c'), ramp('#c0a888 #fff0c0 #fffcec')]);
    const root = b.jitter(22);
    times(3, (i) =>
      leaf(b, root, 135, -PI / 2 + (i - 1) * 0.2, b.random(100, 150), b.pick(['#2c7c60', '#58a068', '#1c5c50']), {
        width: 0.09,
        edge: 0.7,
      }),
    );
    b.flat(ribbon(`0 0,${root * 0.7} 50,${root} 135`, 4), '#78b050');
    b.at(0, 0, 1, gaze, () => {
      b.at(0, 0, [0.82, 1], 0, () => {
        for (const i of [0, 2, 4, 1, 3, 5])
          b.at(0, 0, 1, (i / 6) * TAU + 0.4 + b.jitter(0.1), () => {
            b.flat('0 0!,12 -10,24 -8,34 0!,24 8,12 10', petals(i % 2 ? 0.85 : 0.5), b.hairline * 0.6);
            for (const fan of [-0.2, 0, 0.2]) b.flick(4, 0, fan, 22, 1.1, petals(0.15));
          });
      });
      b.flat('-5 0,-1 -9,15 -12!,15 12!,-1 9', '#f4a818', b.hairline * 0.6);
      const frill = times(48, (_, t) => polar(0, 0, t * TAU, 13 + 1.1 * sin(t * TAU * 11)));
      b.at(14, 0, [0.68, 1], 0, () => {
        b.flat(frill, '#ffc830', b.hairline * 0.6);
        b.fill(grow(frill, 0.68), '#d86414');
        b.dot(-1, 0, 2.8, '#ffe878');
      });
    });
  });
}

/** One of Lowrie's sea boots, toe up, running right from the heel into the hay. */
function boot(b: Brush, x: number, y: number, angle: number) {
  b.shadow(oval(x + 34, y + 9, 42, 6), 0.6);
  b.at(x, y, 0.72, angle, () => {
    b.solid('0 12!,-2 -14,-5 -36,3 -46,14 -39,19 -20,30 -11,104 -16!,104 14!,28 11,12 14', LEATHER);
    b.flat('-7 13!,-7 -3!,-3 -5!,-8 -22,-9 -38,-2 -47!,-2 -34,1 -14,2 13!', '#d09858');
    for (const nail of points('-8 9,-8 2,-9 -22,-10 -30,-9 -38')) b.flat(oval(...nail, 1.6), '#e8e8f0', 0.5);
    b.cut('32 -7,50 -8,74 -10', 3, '#d8a880');
    b.cut('4 -41,10 -35,12 -26', 3, '#d8a880');
    for (const crease of [22, 28, 35]) b.flick(crease, -9, 1.9, 16, 1.4, b.ink, -0.4);
  });
}

function looseHay(b: Brush, area: ShapeLike, lie: number, gap: number, level = 0.7) {
  for (const [x, y] of b.scatter(area, gap).reverse())
    b.flick(x, y, lie + b.jitter(0.5), b.random(10, 22), 1.4, HAY(level + b.jitter(0.28)), b.jitter(0.5));
}

export default scene(
  { colour: '#ffe098', shade: '#343c84', ink: '#1c142c', from: -2.7 },
  {
    shower(b) {
      const heavens = rect(-8, -8, 784, 290);
      const squall = ramp('#20204c #38346c #584890 #9870ac #f0b8a8');
      const front: Field = (x, y) => x - y * 0.4 + 26 * noise(x + y * 0.3, y, 22, 200);
      sky(b, heavens, ramp('#2878b0 #60b8c8 #d8e4c0 #ffd890'));
      for (const [x, y, width] of [
        [30, 92, 210],
        [110, 176, 190],
        [20, 212, 230],
      ] as const)
        streak(b, x, y, width, 15, '#b890b8', '#fff0c0');
      b.wash(heavens, (x, y) =>
        fade(squall(0.42 + y / 700 - x / 3000 + 0.17 * noise(x + y * 0.3, y, 44, 300)), step(40, 220, front(x, y))),
      );
      rain(b, poly('190 40,776 40,776 280,220 280'), { slant: 0.3, gap: 9, alpha: 0.25 });
      stormClouds(b, rect(60, -24, 730, 80), ramp('#20204c #443c78 #7c5c9c #d898a0 #ffe0b0'));
    },
    rainbow: (b) => rainbow(b, 850, 360, 390, { width: 58, alpha: 0.72 }),
    birds(b) {
      flyingBird(b, 'gull', 376, 130, 62, { pose: 'glide', rotation: -0.2 });
      flyingBird(b, 'gull', 478, 158, 40, { pose: 'up' });
      flyingBird(b, 'gull', 716, 150, 56, { pose: 'glide', rotation: 0.2 });
      flyingBird(b, 'gull', 646, 166, 34, { pose: 'up' });
      flyingBird(b, 'oystercatcher', 70, 140, 50, { pose: 'up' });
    },
    sea: (b) => swell(b, rect(-8, HORIZON, 420, 80), ramp('#1c3c74 #1c7890 #48b8b0 #e8f8d8'), { size: 0.5 }),
    stacks(b) {
      b.haze('#c0a8c8', 0.3, () => {
        for (const rock of ['52 276,58 240,68 226,82 232,92 276', '100 272,104 252,113 248,120 272'])
          crag(b, poly(rock), STONE, { block: [7, 18] });
      });
      surf(b, '44 276,90 278,128 272', 3);
    },
    ward(b) {
      const heath = ramp('#302860 #583c84 #a86078 #e8a850');
      b.paint(
        '210 300!,340 250,470 214,570 190,680 204,776 186!,776 330!',
        (x, y) => heath((y - 176) / 110 + 0.26 * noise(x + y * 2, y, 90, 24)),
        { flow: -0.3, vary: 0.25, edge: 0 },
      );
    },
    pasture(b) {
      const [onFold, onBank] = [near(360, 570, 340, 90), near(240, 880, 300, 90)];
      turf(b, '-8 312!,120 304,260 284,500 274,776 262!,776 968!,-8 968!', GRASS, {
        blade: [2, 20],
        tone: (x, y) => 0.26 * onFold(x, y) + 0.34 * onBank(x, y),
        flowers: ['#fff8e8'],
      });
      b.paint(
        ribbon('352 342,318 366,344 400,318 440,322 490', (t) => 10 + t * 44),
        '#e8bc80',
        { edge: 0, vary: 0.3, loose: true },
      );
      sheep(b, 596, 292, -19);
      sheep(b, 556, 316, 24, { pose: 'grazing' });
    },
    croft(b) {
      house(b, view({ at: [364, 334], scale: 7, yaw: 24, pitch: 7, stretch: 1.15 }), {
        of: 'northEnd',
        smoke: true,
        wind: 0.6,
      });
    },
    showerShadow(b) {
      const beyondWall: Field = (x, y) => step(340, 380, y + 14 * noise(x, y, 120, 24) + x * 0.03) * step(500, 470, y);
      b.shade(rect(-8, 300, 784, 200), (x, y) => 0.5 * beyondWall(x, y), { flow: 0, colour: '#28588c' });
    },
    babyClothes(b) {
      const line = curve('-8 304,100 322,214 302');
      b.cast(432, SHADOW_FALL, () => b.solid(ribbon('214 294,216 360,214 432', 5), '#8c6040'));
      b.line(line, 1.4);
      const gown = '-9 0!,0 3,9 0!,24 8!,21 16!,11 12!,20 34,28 54!,8 58,-13 55!,-10 32,-9 12!,-18 18!,-23 10!';
      for (const [t, size, colour] of [
        [0.14, 0.85, '#fff8ec'],
        [0.85, 0.7, '#f8b0b8'],
      ] as const)
        b.at(...along(line, t), size, heading(line, t) - 0.1, () => {
          b.solid(gown, colour, { flow: 1.4 });
          b.line('-9 16,1 18,12 16', 2.4, '#5890d0');
          times(7, (i) => b.dot(i * 5.4 - 9, 51, 1.3, '#5890d0'));
          for (const peg of [-8, 8]) b.flat(rect(peg - 1.2, -5, 2.4, 9), '#d8b078');
        });
      for (const t of [0.27, 0.33, 0.7])
        b.solid(move('-4 0!,4 0!,5 13,13 16,12 22,-2 21', ...along(line, t)), t < 0.5 ? '#f8b0b8' : '#fff8ec');
      duster(b, 112, 346, 52, { as: 'pegged' });
      b.detail('duster', rect(70, 304, 86, 84));
    },
    gate(b) {
      times(4, (i) => wood(b, ribbon(segment(280, 422 + i * 16, 376, 420 + i * 16), 6), '#58949c'));
      wood(b, ribbon(segment(286, 470, 370, 421), 6), '#70acb0');
    },
    foldWall(b) {
      drystoneWall(b, '-14 570,60 520,160 494,280 482', [100, 68], STONE);
      drystoneWall(b, '374 482,520 486,660 500,790 530', [68, 84], STONE);
      for (const x of [274, 368]) b.cast(484, SHADOW_FALL, () => b.solid(rough(rect(x, 402, 15, 83), 1.4, 12), STONE));
    },
    twins(b) {
      for (const [x, side] of points('452 1,492 -1'))
        figure(b, TWIN, {
          at: [x, 420],
          on: 'seat',
          size: sizeAt(520),
          pose: 'sit',
          facing: side * 12 - 22,
          head: { tilt: side * 9 },
          expression: 'smile',
        });
    },
    wallDaffodils(b) {
      for (const [x, y] of points(
        '124 474,142 468,160 470,250 458,264 464,404 460,420 468,390 470,20 512,44 496,62 500',
      ))
        daffodil(b, x, y, b.random(7, 9), PI + b.jitter(0.9));
    },
    haystack(b) {
      const stack = '690 262,730 284,772 340,800 440,796 556!,690 576,584 556!,574 470,590 370,640 290';
      b.shade(oval(730, 566, 150, 24), 0.7, { flow: 0 });
      const form = b.solid(stack, HAY, { flow: rays(690, 200), edge: 0 });
      for (const [x, y] of b.scatter(stack, 3, 7).reverse()) {
        const courses = 0.1 * sin(y / 7 + ((x - 690) / 64) ** 2 + noise(x, y, 40));
        const level = 0.6 + form.tone(x, y) * 0.3 - (x - 670) / 330 + courses + b.jitter(0.16);
        b.flick(x, y - 8, rays(690, 180)(x, y) + b.jitter(0.26), b.random(14, 26), 1.5, HAY(level), b.jitter(0.4));
      }
      for (const tether of ['690 264,622 330,592 430', '690 264,660 340,648 444', '690 264,716 340,726 456']) {
        rope(b, tether, 2.6, '#9c5c34');
        pebble(b, ...along(tether, 1), 9, '#b898a0');
      }
      rope(b, '603 354,680 374,778 356', 2.6, '#9c5c34');
      times(16, (_, t) => b.flick(690, 270, -2.3 + t * 1.5, b.random(16, 26), 2.2, HAY(b.random(0.4, 1))));
    },
    boots(b) {
      b.fill(rough(oval(612, 548, 22, 24), 4, 6), HAY(0.02));
      boot(b, 528, 540, -0.04);
      boot(b, 556, 578, -0.24);
      b.wash(oval(614, 548, 26, 28), (x) => fade(HAY(0.02), step(588, 616, x)));
      looseHay(b, '582 508,630 504,664 540,660 570,620 566,612 530,586 522', 1.8, 2.4, 0.66);
      looseHay(b, oval(640, 580, 50, 7), 3, 4);
      b.detail('boots', rect(506, 494, 140, 104));
    },
    straw: (b) => looseHay(b, oval(290, 622, 150, 20), 0, 5),
    flock(b) {
      lamb(b, [466, 530], 0.24, BLACK, 'leaping');
      lamb(b, [500, 590], 0.31, FOXY);
      ewe(b, [112, 552], -0.3, { ...BLACK, blaze: GREY }, 'grazing');
    },
    lambing(b) {
      b.cast(614, SHADOW_FALL, () =>
        figure(b, WIFE, {
          at: [392, 614],
          size: sizeAt(614),
          pose: 'kneel',
          facing: -56,
          expression: 'intent',
          adjust: { lean: 26 },
          leftHand: [346, 580],
          rightHand: [336, 556],
        }),
      );
      ewe(b, [298, 630], -0.39, FOXY, 'raised', true);
      b.cast(626, SHADOW_FALL, () =>
        figure(b, CAST.ida, {
          at: [186, 626],
          size: sizeAt(626),
          pose: 'kneel',
          facing: 60,
          head: { nod: -22 },
          expression: 'talk',
          adjust: { lean: 10 },
          rightHand: [249, 527],
          leftHand: [243, 522],
        }),
      );
    },
    cloudShadow(b) {
      const edge: Field = (x, y) => y + 16 * noise(x, y, 130, 30) + x * 0.06;
      const depth: Field = (x, y) => step(648, 690, edge(x, y)) * step(880, 800, edge(x, y) - x * 0.12);
      b.shade(rect(-8, 580, 784, 388), (x, y) => 0.8 * depth(x, y), { flow: -0.1, colour: '#1c4878' });
    },
    rushes(b) {
      for (const at of points('214 716,244 700,290 826,330 850,366 820,120 790,420 862'))
        tuft(b, ...at, b.random(26, 42), { tones: GRASS, blades: 14 });
      for (const at of points('306 862,384 872')) wildFlower(b, 'marigold', ...at, 40);
    },
    restingEwes(b) {
      ewe(b, [760, 690], -0.46, { ...BLUE, wool: CREAM }, 'raised');
      ewe(b, [62, 752], 0.56, BLUE, 'resting', true);
      lamb(b, [52, 671], 0.5, BLACK);
    },
    bedding: (b) => looseHay(b, rough(oval(380, 920, 300, 30), 14, 50), 0, 6.5),
    mother: (b) => ewe(b, [546, 912], -1.26, BROWN, 'nuzzling'),
    newborn: (b) => lamb(b, [186, 920], 1.02, NEWBORN),
    sleeper(b) {
      b.cast(948, SHADOW_FALL, () =>
        b.at(598, 948, -0.9, 0, () => {
          leg(b, '20 -20,60 -10,94 -4', FORELEG, CREAM, 0.6);
          curls(b, '-70 -20,-56 -52,-10 -60,30 -60,58 -62,64 -30,50 -2,-10 2,-54 0', CREAM);
          leg(b, '-44 -14,-14 0,22 2', FORELEG, CREAM, 0.55);
          curls(b, '-66 -18,-50 -42,-20 -38,-8 -14,-24 2,-54 2', CREAM);
          b.at(58, -58, 0.78, 0.35, () => lambHead(b, FOXY, true));
        }),
      );
    },
    nearGrass(b) {
      for (const at of points('112 926,196 928,246 918,450 904,690 914,300 940,360 960,240 964'))
        tuft(b, ...at, b.random(16, 26), { tones: GRASS });
    },
    nearDaffodils(b) {
      for (const at of points('16 790,58 822,10 862,44 904,-2 940,88 950'))
        daffodil(b, ...at, b.random(22, 29), b.jitter(0.7));
      for (const at of points('756 836,730 884,768 914,690 944,738 952'))
        daffodil(b, ...at, b.random(24, 31), PI + b.jitter(0.7));
    },
    lowSun(b) {
      const shaft = near(200, 560, 480, 520);
      b.relight((x, y) => 0.68 + 0.52 * shaft(x, y), { colour: '#ffc060' });
    },
  },
);
