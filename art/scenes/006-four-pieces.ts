import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { hoops, spots } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, clamp, lerp, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  loft,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cloth } from '../motifs/cloth';
import { stormClouds, streak } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { cask } from '../motifs/gear';
import { drystoneWall } from '../motifs/masonry';
import { gingham } from '../motifs/patterns';
import { pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { rainbow, sky } from '../motifs/sky';
import { tuft, turf } from '../motifs/turf';
import { rain } from '../motifs/weather';
import { wildFlower } from '../motifs/wild-flowers';
import { duster } from '../places/indoors/station-things';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';

const GRASS = ramp('#12383c #1c6040 #3c8c38 #8cbc38 #e0e068');
const STONE = ramp('#2c2448 #64486c #a87880 #dcac94 #f8e0b8');
const HAY = ramp('#48283c #8c5028 #cc8c34 #ecc060 #fff0a8');
const HORN = ramp('#44303c #94704c #dcb878 #fff0c4');
const LEATHER = ramp('#1c1428 #38222c #643828 #a87048');
const MOORIT = ramp('#2c1830 #5c2c28 #9c5028 #d48c44 #f8d088');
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
const WHITE: Breed = { wool: CREAM, face: CREAM, blaze: CREAM };
const BLACK: Breed = { wool: SOOT, face: SOOT, blaze: CREAM };
const BLUE: Breed = { wool: GREY, face: SOOT, blaze: GREY };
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

/** Long crimped locks, laid from the belly up so that each hangs over the one below. */
function fleece(b: Brush, body: ShapeLike, wool: Ramp) {
  const form = b.coat(body, (_x, _y, tone) => wool(0.36 + tone * 0.35), { edge: 0 });
  const size = 14 / b.scale ** 0.45;
  for (const [x, y] of b.scatter(move(body, 0, -5), size * 0.95, size).reverse()) {
    const level = clamp(0.52 + form.tone(x, y) * 0.42 + 0.14 * noise(x, y, 60), 0.15, 0.76) + b.jitter(0.06);
    const fall = -x / 700 + 0.3 * noise(x, y, 55) + b.jitter(0.2);
    const phase = b.random(TAU);
    const crimp = (offset: number) =>
      times(16, (_, t): Point => [offset * (1 - t * t * 0.7) + 1.8 * sin(t * 11 + phase), t * 30 - 6]);
    b.at(x, y, (size / 15) * b.random(0.85, 1.2), fall, () => {
      const lock = ribbon(crimp(0), (t) => 17 * sqrt(abs(sin(PI * t ** 0.8))));
      b.fill(move(lock, 1.4, 2.6), wool(level - 0.3), 0.65);
      b.fill(lock, wool(level));
      for (const offset of [-5, -1.5, 2]) b.cut(crimp(offset), 1.4, wool(level + 0.17 - offset * 0.016));
      b.cut(crimp(5), 1, wool(level - 0.16));
    });
  }
}

function ear(b: Brush, x: number, y: number, droop: number, face: Ramp) {
  b.at(x, y, 1, droop, () => {
    b.solid('-4 -7,20 -14,44 -10,58 0!,42 12,18 13,-4 7', face);
    b.paint('6 0!,22 -6,38 -5,49 0!,36 7,20 7', (u) => mix('#a84860', '#f8b098', u / 44), { edge: 0 });
  });
}

function muzzle(b: Brush, y: number) {
  b.flat(move('-11 -5,0 -6,11 -5,7 2,0 7!,-7 2', 0, y), '#c87078');
  b.cut(move('-6 -4,0 -5,5 -4', 0, y), 1.6, '#f8c8b8');
  b.at(0, y, 1, 0, () => {
    for (const side of [-1, 1]) b.cut(`${side * 12} -5,${side * 6} 0,0 6`, 2.8);
    b.line('0 6,0 13', 1.3);
    b.cut('-16 10,-8 16,0 13!,8 16,16 10', 2);
  });
}

function eweHead(b: Brush, { wool, face, blaze }: Breed, horned: boolean) {
  const [stripe, snout] = [near(0, 0, 10, 70), near(0, 54, 34, 24)];
  for (const side of [-1, 1]) b.at(0, 0, side, 0, () => ear(b, 32, -20, 0.22, face));
  b.coat(
    '0 -52,26 -46,39 -20,37 4,27 32,22 56,0 71,-22 56,-27 32,-37 4,-39 -20,-26 -46',
    (x, y, tone) => mix(face(0.46 + tone * 0.4), blaze(0.68 + tone * 0.4), step(0.35, 0.6, stripe(x, y) + snout(x, y))),
    { flow: rays(0, 90), length: 8, gap: 1.7 },
  );
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () => {
      b.cut('15 2,21 -14,36 -17', 4, face(0.85));
      b.cut('19 2,16 18,16 34', 3, face(0.15), 0.6);
      b.flat('18 1!,22 -9,30 -11,37 -9!,33 0,26 3', '#e8a838', 2);
      b.fill(oval(27.5, -5, 7, 5), b.ink);
      b.cut('16 3,21 -9,30 -12,41 -9', 4.4);
      b.dot(27 - side * 2.5, -7, 1.7, '#fffcec');
      if (!horned) return;
      const curl = curve('16 -40,28 -60,48 -67,66 -56,72 -36,66 -18');
      b.solid(
        ribbon(curl, (t) => 21 - 18 * t ** 1.3),
        HORN,
      );
      times(20, (_, t) =>
        b.at(...along(curl, t * 0.88), 0.85 - t * 0.62, heading(curl, t * 0.88), () =>
          b.cut('0 -12,3 0,0 12', 2, HORN(0.12), 0.7),
        ),
      );
    });
  curls(b, '-26 -42,-14 -58,12 -58,27 -42,12 -30,0 -24,-12 -30', wool);
  muzzle(b, 44);
}

/** A lamb's close curls. */
function curls(b: Brush, body: ShapeLike, wool: Ramp) {
  const form = b.solid(rough(body, 1.6, 5), (tone: number) => wool(0.14 + tone * 0.85));
  for (const [x, y] of b.scatter(body, 6.5 / b.scale ** 0.5)) {
    const [level, start] = [0.58 + form.tone(x, y) * 0.45, b.jitter(0.9)];
    b.cut(arc(x, y, 3.4, 3.4, start - 0.6, start + 2.8, 9), 1.3, wool(level - 0.24));
    b.cut(arc(x, y, 2.4, 2.4, start + 2.6, start + 5.6, 9), 1.7, wool(level + 0.22));
  }
}

function leg(b: Brush, path: string, thigh: number, tones: Ramp, lift: number) {
  const width = (t: number) => lerp(thigh, 11, step(0, 0.7, t)) + 3 * near(0.55, 0, 0.1)(t, 0);
  b.solid(ribbon(path, width), (tone: number) => tones(tone * 0.8 + lift));
  b.at(...along(path, 1), 1, 0, () => b.flat(poly('-6 -3,6 -3,9 7,2 7,1 2,0 7,-6 7'), '#382838'));
}

function lambHead(b: Brush, { wool, face, blaze }: Breed) {
  const [cap, snout] = [near(0, -26, 12, 46), near(0, 30, 22, 20)];
  for (const side of [-1, 1]) b.at(0, 0, side, 0, () => ear(b, 32, -18, 0.1 + side * 0.14, face));
  b.coat(
    '0 -46,28 -38,40 -12,34 14,22 36,0 47,-22 36,-34 14,-40 -12,-28 -38',
    (u, v, tone) => mix(face(0.56 + tone * 0.5), blaze(0.74 + tone * 0.4), step(0.4, 0.6, cap(u, v) + snout(u, v))),
    { flow: rays(0, 40), length: 7, gap: 2 },
  );
  curls(b, '-36 -24,-24 -44,0 -51,24 -44,36 -24,16 -21,0 -12,-16 -21', wool);
  for (const side of [-1, 1]) {
    b.cut(`${side * 15} 0,${side * 12} 12,${side * 17} 28`, 4, face(0.35), 0.6);
    b.fill(oval(side * 22, -4, 9.5, 9), face(0.86));
    b.at(0, 0, side, 0, () => b.flat('15 1!,17 -8,24 -11,30 -7!,28 0,22 3', '#28182c'));
    b.dot(side * 22 - 2, -6.5, 2.2, '#fffcec');
  }
  b.at(0, 21, 0.82, 0, () => muzzle(b, 0));
}

/** Faces right, or left if `scale` is negative, with its head turned to us and cocked. */
function lamb(b: Brush, x: number, y: number, scale: number, breed: Breed, { cock = 0.15, leaping = false } = {}) {
  const { wool, face } = breed;
  b.at(x, y, scale, leaping ? -0.3 * Math.sign(scale) : 0, () => {
    const legs = leaping
      ? ['-30 -80,-52 -48,-80 -26', '30 -80,62 -62,56 -34', '-42 -82,-70 -58,-100 -44', '22 -78,50 -50,38 -26']
      : ['-28 -78,-34 -40,-24 -8', '34 -78,40 -40,50 -8', '-44 -80,-56 -40,-56 -4', '20 -78,20 -38,16 -2'];
    legs.forEach((path, i) => leg(b, path, i % 2 ? 22 : 30, face, i < 2 ? 0 : 0.2));
    curls(b, '-54 -112,-72 -116,-86 -100,-86 -82,-76 -84,-70 -98,-54 -96', wool);
    curls(b, '-62 -92,-50 -118,-10 -118,18 -124,34 -146,60 -136,56 -100,42 -68,10 -62,-20 -68,-50 -64', wool);
    b.at(50, -144, 0.68, cock, () => lambHead(b, breed));
  });
}

function standingEwe(
  b: Brush,
  x: number,
  y: number,
  scale: number,
  breed: Breed,
  { horned = false, grazing = false } = {},
) {
  groundShadow(b, x, y, abs(scale) * 170);
  b.at(x, y, scale, 0, () => {
    b.at(0, 0, 1.5, 0, () =>
      ['-50 -70,-54 -36,-46 -8', '56 -70,60 -36,62 -8', '-72 -70,-82 -36,-78 -4', '38 -70,38 -36,36 -2'].forEach(
        (path, i) => leg(b, path, 24, breed.face, i < 2 ? -0.1 : 0.1),
      ),
    );
    const neck = grazing ? '110 -196,164 -150,150 -110' : '100 -236,140 -200,132 -130';
    fleece(b, `-146 -150,-116 -208,-30 -214,50 -214,${neck},92 -92,0 -86,-110 -96`, breed.wool);
    b.at(grazing ? 150 : 128, grazing ? -78 : -216, 0.95, grazing ? -0.25 : -0.12, () => eweHead(b, breed, horned));
  });
}

function groundShadow(b: Brush, x: number, y: number, reach: number) {
  const pool = near(x + reach * 0.3, y - 3, reach, reach * 0.2);
  b.shade(oval(x + reach * 0.3, y - 3, reach * 1.7, reach * 0.4), (u, v) => step(0.15, 0.6, pool(u, v)) * 0.8, {
    flow: -0.1,
  });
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

/** One of Lowrie's legs, toe up, running right from the heel into the hay. */
function bootedLeg(b: Brush, x: number, y: number, angle: number) {
  b.at(x, y, 0.8, angle, () => {
    b.solid(poly('70 -13,124 -16,124 14,70 12'), '#28447c');
    b.solid('68 -15!,82 -16!,83 14!,68 14!', CREAM);
    times(6, (i) => b.line(`69 ${i * 5 - 13},82 ${i * 5 - 13}`, 1, CREAM(0.15)));
    b.solid('0 12!,-2 -14,-5 -36,3 -46,14 -39,19 -20,30 -11,70 -15!,70 14!,28 11,12 14', LEATHER);
    b.flat('-7 13!,-7 -3!,-3 -5!,-8 -22,-9 -38,-2 -47!,-2 -34,1 -14,2 13!', '#d09858');
    for (const nail of points('-8 9,-8 2,-9 -22,-10 -30,-9 -38')) b.flat(oval(...nail, 1.6), '#e8e8f0', 0.5);
    b.cut('32 -7,50 -8,67 -10', 3, '#d8a880');
    b.cut('4 -41,10 -35,12 -26', 3, '#d8a880');
    for (const crease of [22, 28, 35]) b.flick(crease, -9, 1.9, 16, 1.4, b.ink, -0.4);
  });
}

export default scene(
  { colour: '#ffe8a8', shade: '#443884', ink: '#1c142c', from: -2.6 },
  {
    shower(b) {
      const heavens = rect(-8, -8, 784, 290);
      const squall = ramp('#20204c #38346c #584890 #8868a8 #d8a8b8');
      const front = (x: number, y: number) => x - y * 0.45 + 24 * noise(x + y * 0.3, y, 14, 200);
      sky(b, heavens, ramp('#2888b8 #70c8d0 #d8ecc8 #fff0b0'));
      for (const [x, y, width] of [
        [40, 96, 190],
        [70, 168, 230],
        [20, 214, 170],
      ] as const)
        streak(b, x, y, width, 16, '#fff8e0', '#f8c878');
      b.wash(heavens, (x, y) =>
        fade(squall(0.3 + y / 560 + 0.14 * noise(x + y * 0.3, y, 26, 260)), step(70, 190, front(x, y))),
      );
      rain(b, poly('190 40,776 40,776 280,220 280'), { slant: 0.3, gap: 8, alpha: 0.4 });
      stormClouds(b, rect(130, -20, 660, 84), squall);
    },
    rainbow: (b) => rainbow(b, 430, 390, 366, { width: 62, alpha: 0.9 }),
    birds(b) {
      flyingBird(b, 'oystercatcher', 404, 170, 76, { pose: 'up' });
      flyingBird(b, 'oystercatcher', 478, 138, 70, { pose: 'down' });
      flyingBird(b, 'oystercatcher', 70, 144, 62, { pose: 'down' });
      flyingBird(b, 'gull', 256, 36, 70, { pose: 'up' });
      flyingBird(b, 'gull', 724, 40, 84, { pose: 'glide' });
      flyingBird(b, 'oystercatcher', 226, 208, 44, { pose: 'up' });
      flyingBird(b, 'gull', 738, 146, 50, { pose: 'down' });
      flyingBird(b, 'gull', 560, 150, 48, { pose: 'up' });
    },
    sea: (b) => swell(b, rect(-8, 244, 420, 80), ramp('#1c3c74 #1c7890 #48b8b0 #e8f8d8'), { size: 0.5 }),
    ward(b) {
      const hill = '250 300!,380 246,500 204,590 186,690 204,776 190!,776 330!';
      const heath = ramp('#382c68 #68448c #a86880 #d8a058');
      b.paint(hill, (x, y) => heath((y - 170) / 150 + 0.3 * noise(x + y * 2, y, 90, 24)), {
        flow: -0.3,
        vary: 0.25,
        edge: 0.6,
      });
    },
    pasture(b) {
      const sunlit = near(330, 520, 420, 230);
      turf(b, '-8 312!,120 304,260 280,500 270,776 262!,776 968!,-8 968!', GRASS, {
        blade: [3, 22],
        tone: (x, y) => 0.24 * sunlit(x, y) - 0.2 * step(720, 940, y),
        flowers: ['#fff8e8'],
      });
      sheep(b, 752, 288, -30);
      sheep(b, 40, 378, 50, { pose: 'grazing' });
      sheep(b, 196, 362, -44, { pose: 'lying', fleece: '#9490a4' });
    },
    croft(b) {
      house(b, view({ at: [418, 356], scale: 8.6, yaw: 18, pitch: 9, stretch: 1.15 }), {
        of: 'northEnd',
        smoke: true,
        wind: 0.6,
      });
      b.line('446 374,452 306', 2.4, '#6c4028');
      b.line('452 306,449 298,441 301,444 311', 2.4, '#6c4028');
      cask(b, 424, 378, 32, { colour: '#a86838' });
    },
    babyClothes(b) {
      const line = curve('-8 262,110 280,244 258');
      b.solid(ribbon('244 250,246 330,244 402', 6), '#8c6040');
      b.line(line, 1.4);
      const gown = '-9 0!,0 3,9 0!,24 8!,21 16!,11 12!,20 34,28 54!,8 58,-13 55!,-10 32,-9 12!,-18 18!,-23 10!';
      for (const [t, size, colour] of [
        [0.12, 1, '#fff8ec'],
        [0.84, 0.8, '#f8b0b8'],
      ] as const)
        b.at(...along(line, t), size, heading(line, t) - 0.1, () => {
          b.solid(gown, colour, { flow: 1.4 });
          b.line('-9 16,1 18,12 16', 2.4, '#5890d0');
          times(7, (i) => b.dot(i * 5.4 - 9, 51, 1.3, '#5890d0'));
          for (const peg of [-8, 8]) b.flat(rect(peg - 1.2, -5, 2.4, 9), '#d8b078');
        });
      for (const t of [0.25, 0.31, 0.69])
        b.solid(move('-4 0!,4 0!,5 13,13 16,12 22,-2 21', ...along(line, t)), t < 0.5 ? '#f8b0b8' : '#fff8ec');
      duster(b, 118, 307, 58, { as: 'pegged' });
      b.detail('duster', rect(78, 264, 86, 84));
    },
    haystack(b) {
      const stack = '664 222!,706 246,752 300,778 380,774 462!,670 478,566 462!,558 384,580 304,624 246';
      groundShadow(b, 670, 470, 130);
      const form = b.solid(stack, HAY, { flow: rays(664, 170) });
      for (const [x, y] of b.scatter(stack, 4, 9).reverse()) {
        const level = 0.6 + form.tone(x, y) * 0.45 + 0.14 * sin(y / 8 + ((x - 664) / 60) ** 2) + b.jitter(0.2);
        b.flick(x, y - 6, rays(664, 150)(x, y) + b.jitter(0.3), b.random(14, 28), 1.8, HAY(level), b.jitter(0.4));
      }
      for (const tether of [
        '664 224,606 276,576 352',
        '664 224,640 284,630 356',
        '664 224,690 290,700 384',
        '664 224,730 284,758 366',
      ]) {
        rope(b, tether, 3.4, '#8c4c30');
        pebble(b, ...along(tether, 1), 11, '#a890a8');
      }
      rope(b, '590 290,660 308,744 292', 3.4, '#8c4c30');
      times(16, (_, t) => b.flick(664, 230, -2.3 + t * 1.5, b.random(18, 30), 2.4, HAY(b.random(0.4, 1))));
    },
    boots(b) {
      b.fill(rough(oval(622, 444, 30, 28), 4, 6), HAY(0.04));
      groundShadow(b, 560, 478, 56);
      bootedLeg(b, 524, 446, -0.1);
      bootedLeg(b, 552, 476, -0.26);
      for (const [x, y] of b.scatter('604 412,646 410,664 450,646 470,634 436', 3, 6))
        b.flick(x, y - 8, 1.7 + b.jitter(0.5), b.random(14, 24), 1.8, HAY(b.random(0.25, 0.85)), b.jitter(0.5));
      b.detail('boots', rect(506, 398, 132, 96));
    },
    foldWall(b) {
      b.shade('-8 486!,200 454,470 452!,490 466,220 474,-8 516!', 0.5, { flow: 0 });
      drystoneWall(b, '-12 500,120 470,300 456,474 458', [84, 62], STONE);
      drystoneWall(b, '690 520,740 540,790 574', [66, 84], STONE);
    },
    cloudShadow(b) {
      const passing = near(130, 650, 260, 84);
      b.shade(rect(-8, 500, 560, 300), (x, y) => 0.6 * step(0.25, 0.6, passing(x, y) + 0.12 * noise(x, y, 60, 16)), {
        flow: -0.1,
        colour: '#20547c',
      });
    },
    breadAndCheese(b) {
      groundShadow(b, 556, 706, 50);
      cloth(b, loft('524 664,560 668,600 660', '494 706,550 716,612 704'), gingham('#c83830', 8), {
        folds: 3,
        depth: 0.3,
      });
      b.shadow(oval(562, 692, 44, 7), 0.5);
      b.solid('516 686,522 668,542 660,562 668,566 686,542 693', ramp('#58281c #b06428 #f0b868'));
      for (const x of [530, 541, 552]) b.flick(x, 666, 1.9, 16, 3.4, '#fce8b8', -0.3);
      b.flat(poly('556 688,596 682,596 696,556 701'), '#f8dca0');
      b.flat(poly('556 688,582 673,592 676,596 682'), '#fff4d0');
      for (const at of points('500 714,540 722,606 712')) tuft(b, ...at, 15, { tones: GRASS });
    },
    straw(b) {
      for (const [x, y] of b.scatter(oval(520, 616, 150, 26), 7, 5))
        b.flick(x, y, b.jitter(0.6), b.random(12, 26), 1.6, HAY(b.random(0.4, 1)), b.jitter(0.4));
    },
    twins(b) {
      for (const [x, y, side] of [
        [274, 392, 1],
        [330, 392, -1],
      ] as const)
        figure(b, TWIN, {
          at: [x, y],
          on: 'seat',
          size: 215,
          pose: 'sit',
          facing: side * 14,
          head: { tilt: side * 9, turn: 18 },
          expression: 'smile',
          shadow: false,
        });
    },
    wallDaffodils(b) {
      for (const [x, y] of points(
        '14 462,36 448,58 460,84 444,150 430,172 440,130 442,206 428,226 436,378 424,398 432,416 420',
      ))
        daffodil(b, x, y, 11, b.pick([0.3, 2.8]));
    },
    flock(b) {
      standingEwe(b, 124, 528, 0.33, BROWN, { grazing: true });
      standingEwe(b, -4, 636, 0.44, BLUE);
      groundShadow(b, 264, 508, 26);
      lamb(b, 262, 506, 0.33, BLACK, { cock: -0.3 });
      groundShadow(b, 356, 546, 30);
      lamb(b, 354, 540, -0.4, FOXY, { leaping: true });
    },
    lambing(b) {
      figure(b, WIFE, {
        at: [440, 604],
        size: 222,
        pose: 'kneel',
        facing: 52,
        expression: 'intent',
        adjust: { lean: 20 },
        leftHand: [496, 542],
        rightHand: [486, 556],
      });
      standingEwe(b, 548, 626, 0.42, FOXY, { horned: true });
      figure(b, CAST.ida, {
        at: [672, 644],
        size: 226,
        pose: 'kneel',
        facing: -58,
        head: { turn: 14, nod: -22 },
        expression: 'talk',
        adjust: { lean: 6 },
        rightHand: [618, 508],
        leftHand: [628, 520],
      });
    },
    greyEwe: (b) => standingEwe(b, 740, 818, -0.62, { ...BLUE, face: GREY, blaze: CREAM }),
    mother(b) {
      groundShadow(b, 250, 890, 250);
      b.at(220, 800, 1, 0, () => {
        fleece(b, '-214 20,-190 -62,-110 -100,0 -96,90 -100,170 -60,170 56,0 74,-150 70', MOORIT);
        fleece(b, '-196 20,-160 -34,-90 -40,-44 10,-56 70,-150 76', MOORIT);
        fleece(b, '76 -50,104 -116,140 -150,200 -130,220 -50,208 26,160 66,96 36', MOORIT);
        const underside = (x: number, y: number) => 0.5 * step(-10, 90, y + x * 0.08) * step(112, 92, y);
        b.shade('-214 -30!,226 -60!,222 40,170 110!,-214 110!', underside, { flow: PI / 2 });
        b.shade(oval(186, -56, 50, 66), near(190, -56, 30, 40), { flow: PI / 2 });
      });
      b.at(396, 672, 1.22, -0.2, () => eweHead(b, BROWN, true));
    },
    climber(b) {
      b.shade(oval(180, 716, 110, 30), near(180, 716, 70, 14), { colour: '#78302c' });
      lamb(b, 166, 712, 1.12, WHITE, { cock: -0.16 });
    },
    newcomer(b) {
      groundShadow(b, 580, 906, 80);
      lamb(b, 574, 912, -1.02, BLACK, { cock: 0.3 });
    },
    sleeper(b) {
      groundShadow(b, 340, 930, 80);
      b.at(334, 930, 0.95, 0, () => {
        leg(b, '40 -14,74 -10,96 -6', 20, CREAM, 0.2);
        curls(b, '-70 -20,-56 -56,-10 -64,40 -60,64 -30,50 -2,-10 2,-54 0', CREAM);
        curls(b, '-66 -18,-50 -44,-20 -40,-8 -14,-24 2,-54 2', CREAM);
        b.at(46, -62, 0.7, 0.25, () => lambHead(b, FOXY));
      });
    },
    foreground(b) {
      for (const [x, y] of b.scatter(rect(0, 940, 768, 24), 30, 16)) tuft(b, x, y, 24, { tones: GRASS });
      wildFlower(b, 'primrose', 470, 968, 62);
      wildFlower(b, 'squill', 560, 976, 54);
      wildFlower(b, 'daisy', 244, 970, 62);
    },
    nearDaffodils(b) {
      for (const [x, y] of points('22 800,84 846,20 880,150 886,80 922,190 940,10 950'))
        daffodil(b, x, y, b.random(30, 37), b.jitter(0.7));
      for (const [x, y] of points('744 818,690 864,756 896,640 930,708 938'))
        daffodil(b, x, y, b.random(30, 37), PI + b.jitter(0.7));
    },
  },
);
