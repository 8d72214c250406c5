import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Expression, Person } from '../figure/person';
import { DEGREE } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near, type Field } from '../medium/fields';
import { abs, cos, exp, floor, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  curve,
  move,
  oval,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
} from '../medium/shapes';
import { streak } from '../motifs/clouds';
import { plate, pot } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { lantern } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { flagstones } from '../motifs/masonry';
import { swell } from '../motifs/sea';
import { glint, sky, stars } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { glass, lathe, metalRod, turnedMetal } from '../motifs/turned';
import { beam, snowCap, snowfall } from '../motifs/weather';
import { around, hoop, rod, turned } from '../places/indoors/turnery';
import { house } from '../places/outdoors/households';
import { view, type Spot } from '../places/view';
import { OLDEST_MAN } from './008-minutes-of-a-meeting';

const STONE = ramp('#382050 #84405c #d07858 #f8b878 #fff0c0');
const SEA_GREEN = ramp('#102c4c #186068 #309480 #98d8a8');
const LIMEWASH = ramp('#241c50 #5c3860 #b06450 #f0ac58 #ffe090 #fff8d0');
const SNOW = ramp('#303878 #6070b8 #b0b8e4 #f8e8f0');
const STRAW = ramp('#a86420 #f0bc48 #fff4b8');
const [RUBY, COBALT, CHINA_WHITE] = ['#d81848', '#1c48d0', '#fff4e0'];

const TOWER = view({ at: [384, 790], scale: 28, pitch: 7 });
const [STEPS, STEPS_TO_A_TURN, RISE, WELL] = [40, 24, 0.5, 2.9];
const LANTERN_FLOOR = 25.2;
const wallAt = (z: number) => 11.2 - z * 0.15;
/** The bearing of a step's front edge. The stair begins in front and climbs to the right. */
const bearing = (n: number) => ((n - 6.5) / STEPS_TO_A_TURN) * TAU;
/** A place at the height of step `n`. `out` runs from 0 at the well to 1 at the wall, and `back` from its front edge. */
const onStep = (n: number, out: number, back: number, lift = 0): Spot =>
  around(lerp(WELL, wallAt((n + 1) * RISE), out), bearing(n + back), (n + 1) * RISE + lift);
const fromTheTrap: Field = (x, y) => exp(-(((x - 384) / (150 + y * 0.1)) ** 2)) * (1 - y / 1700);

const underTheTrap = near(384, 60, 260, 210);

/** Dressed without a looking-glass. */
const unkempt = (person: Person): Person => ({
  ...person,
  hat: undefined,
  hair: { ...person.hair, style: person.legs.kind === 'skirt' ? 'falling' : 'tousled' },
});

type Doing = 'eating' | 'drinking' | 'singing' | 'passing' | 'toasting';
type Diner = readonly [step: number, out: number, who: Person, Doing, Expression];

const DINERS: readonly Diner[] = [
  [1, 0.8, OLDEST_MAN, 'drinking', 'asleep'],
  [3, 0.82, CAST.grannyYule, 'eating', 'smile'],
  [4, 0.3, CAST.nilo, 'toasting', 'laugh'],
  [6, 0.8, CAST.rendall, 'drinking', 'calm'],
  [8, 0.6, unkempt(islander(881, 'man')), 'passing', 'smile'],
  [11, 0.5, islander(88, 'woman'), 'eating', 'laugh'],
  [19, 0.8, unkempt(islander(872, 'woman')), 'drinking', 'laugh'],
  [21, 0.86, CAST.erland, 'eating', 'laugh'],
  [22, 0.88, CAST.fergus, 'drinking', 'laugh'],
  [23, 0.88, unkempt(islander(899, 'woman')), 'eating', 'smile'],
  [24, 0.88, CAST.crake, 'drinking', 'calm'],
  [25, 0.88, VARIANTS.mossieInSpectacles, 'eating', 'calm'],
  [26, 0.9, CAST.ida, 'toasting', 'smile'],
  [28, 0.62, unkempt(islander(886, 'girl')), 'singing', 'talk'],
  [31, 0.8, CAST.umphray, 'singing', 'talk'],
  [33, 0.6, CAST.lowrie, 'eating', 'smile'],
];

/** A plate of salt fish, split flat and stiff as a board. */
function saltFish(b: Brush, x: number, y: number, radius: number) {
  plate(b, x, y, radius, { tilt: 0.36 });
  b.at(x, y - 1, [radius / 50, radius / 110], 0, () => {
    b.flat(poly('-40 -26,-28 0,-40 26,-6 22,34 4,50 14,45 0,50 -14,34 -4,-6 -22'), (_, v) =>
      mix('#fce8b8', '#c88840', abs(v) / 24),
    );
    b.line('-28 0,40 0', 2.4, '#905030');
    times(7, (i) => b.line(move(points('-6 -13,0 0,-6 13'), i * 7 - 20, 0), 1.2, '#b87840'));
  });
}

function diner(b: Brush, [n, out, who, doing, expression]: Diner) {
  const [x, y] = TOWER.point(...onStep(n, out, 0.3));
  const downstairs = Math.asin(sin(bearing(n))) / DEGREE;
  const facing = cos(bearing(n)) < -0.8 ? 30 : downstairs * 0.46 - 14;
  const tall = who.build.height;
  const armUp = doing === 'passing' || doing === 'toasting';
  const held = (aside: number, height: number): Point => [
    x + (sin(facing * DEGREE) * 30 + aside) * tall,
    y - height * tall,
  ];
  const { rightHand } = figure(b, who, {
    at: [x, y],
    on: 'seat',
    size: 176,
    pose: 'sit',
    facing,
    expression,
    shadow: false,
    adjust: { hips: [0, 17, 0], lean: b.random(-6, 8) },
    head: { turn: -facing * b.random(0.2, 0.9), tilt: b.jitter(9), nod: -4 },
    rightHand: armUp
      ? { to: doing === 'passing' ? held(-40, 46) : held(-18, 60), palm: doing === 'passing' ? 'up' : 'in' }
      : { to: held(-9, doing === 'eating' ? 28 : 40), nearer: 6 },
    leftHand: { to: held(10, doing === 'singing' ? 40 : 25), nearer: 6 },
    holds: doing === 'drinking' || doing === 'toasting' ? BELONGINGS.cup : undefined,
    holdsInBoth: doing === 'singing' ? BELONGINGS.book : undefined,
  });
  if (doing === 'eating') saltFish(b, ...held(0, 31), 16);
  if (doing === 'passing') saltFish(b, rightHand[0], rightHand[1] - 4, 21);
}

function stoneStep(b: Brush, n: number) {
  const tone = b.jitter(0.04);
  const stone = (lift: number) => (x: number, y: number) =>
    STONE(tone + lift + 0.42 * fromTheTrap(x, y) + 0.05 * noise(x, y, 30, 9));
  const side = (corners: readonly Spot[], lift: number) => b.paint(TOWER.outline(corners), stone(lift), { edge: 0.6 });
  const [under, heel] = [-RISE * 2.1, -RISE * 1.1];
  const out = sin(bearing(n + 0.5)) < 0 ? 1 : 0;
  if (cos(bearing(n + 0.5)) < 0)
    side([onStep(n, 0, 0, under), onStep(n, 1, 0, under), onStep(n, 1, 1, heel), onStep(n, 0, 1, heel)], 0.12);
  else side([onStep(n, 0, 0), onStep(n, 1, 0), onStep(n, 1, 0, -RISE), onStep(n, 0, 0, -RISE)], 0.2);
  side([onStep(n, 0, 0), onStep(n, 1, 0), onStep(n, 1, 1), onStep(n, 0, 1)], 0.62);
  side([onStep(n, out, 0), onStep(n, out, 1), onStep(n, out, 1, heel), onStep(n, out, 0, under)], out ? 0.42 : 0.3);
}

function banister(b: Brush, n: number) {
  rod(
    b,
    TOWER,
    [onStep(n, 0.02, 0.5), onStep(n, 0.02, 0.5, 2.7)],
    [0.16, 0.08, 0.08, 0.2, 0.08, 0.08, 0.1],
    METALS.iron,
  ).draw();
  metalRod(b, TOWER.path(times(8, (_, t) => onStep(n, 0.02, t * 1.3 - 0.15, 2.7 + (t * 1.3 - 0.65) * RISE))), 6);
}

const FAR_TO_NEAR = times(STEPS, (n) => n).sort((p, q) => sin(bearing(q + 0.5)) - sin(bearing(p + 0.5)));
const isBeyondTheWell = (n: number) => sin(bearing(n + 0.5)) > 0.3;

function paintedChina(b: Brush, profile: string) {
  pot(b, profile, CHINA_WHITE, {
    tilt: 0.12,
    decorate: ({ band, around }) => {
      for (const v of [0.08, 0.86]) band(v, 0.07, '#289088');
      around(3, 0.5, () => {
        for (const angle of [0.7, 2.4, -0.9, -2.3]) leaf(b, 0, 0, angle, 27, '#48944c');
        flower(b, 0, 0, 17, ['#f06888', '#c82850', '#ffd060'], { petals: 7 });
      });
    },
  });
}

/** Coloured glass with the light behind it, cut with thumbprints. */
function cutGlass(b: Brush, profile: string, colour: Colour) {
  const { outline, surface, height } = lathe(profile, 0.12);
  const tones = (glow: number) =>
    glow > 0.5
      ? mix(colour, colour === COBALT ? '#a8e8ff' : '#ffd0b0', (glow - 0.5) * 1.6)
      : mix('#280c40', colour, 0.4 + glow * 1.2);
  const heart = near(10, -height * 0.4, 36, height * 0.5);
  b.wash(outline, (x, y) => fade(tones(heart(x, y)), 0.94), 0.5);
  times(8, (_, t) => {
    const u = lerp(0.12, 0.88, t);
    b.cut(
      times(12, (__, v) => surface(u, v * 0.5)),
      2,
      tones(0.95),
      0.7,
    );
    b.key(oval(...surface(u, 0.6), 4.6 * sin(u * PI), 7), 1.3, tones(1));
    b.dot(...surface(u, 0.76), 1.8, '#fff4e0');
  });
  b.cut(
    times(12, (_, v) => surface(0.24, 0.35 + v * 0.45)),
    6,
    '#ffffff',
    0.9,
  );
  b.key(outline, 1.6, tones(0));
  times(9, (_, u) => b.flat(oval(...surface(u, 1), 5, 3.4), tones(0.75), 0.7));
}

const raised = (b: Brush, height: number, draw: () => unknown) => b.at(0, -height, 1, 0, draw);

/** A burner and its chimney, standing `height` above the origin. */
function coldBurner(b: Brush, height: number) {
  raised(b, height, () => {
    metalRod(b, '12 -14,38 -14', 3);
    b.flat(oval(40, -14, 4, 8), METALS.brass(0.8));
    turnedMetal(b, '20 0,14 8,17 16,28 24,28 31', METALS.brass, { tilt: 0.12 });
    raised(b, 30, () => glass(b, '20 0,30 22,27 44,15 70,13 124', { tint: '#c8e4f0', density: 0.25, tilt: 0.12 }));
  });
}

/** No two households have the same. Each stands on 0, 0. */
const LAMPS = {
  weddingPresent(b: Brush) {
    turnedMetal(b, '50 0,50 8!,30 18,11 34,19 46,9 58,20 76');
    raised(b, 74, () => cutGlass(b, '18 0,46 16,52 36,40 56,18 64', RUBY));
    coldBurner(b, 136);
    raised(b, 168, () => cutGlass(b, '24 0,52 22,56 52,42 82,54 106', RUBY));
  },
  postOffice(b: Brush) {
    turnedMetal(b, '56 0,56 10!,36 22,14 36,22 50,13 64,20 80,54 98,56 118,20 138');
    coldBurner(b, 136);
    raised(b, 186, () => pot(b, '76 0,70 26,48 56,24 68,26 80', '#20a070', { tilt: 0.1 }));
  },
  roses(b: Brush) {
    turnedMetal(b, '46 0,46 8!,34 18');
    raised(b, 16, () => paintedChina(b, '32 0,58 36,62 72,46 106,20 122'));
    coldBurner(b, 136);
  },
  cobalt(b: Brush) {
    cutGlass(b, '48 0,40 12,16 28,12 56,22 76', COBALT);
    raised(b, 74, () => cutGlass(b, '18 0,50 16,58 36,44 56,18 64', COBALT));
    coldBurner(b, 136);
  },
  bedside(b: Brush) {
    metalRod(b, arc(62, -34, 22, 22, -2.4, 2.4), 9);
    cutGlass(b, '40 0,58 18,56 44,20 64', '#e88010');
    coldBurner(b, 62);
  },
  copper(b: Brush) {
    turnedMetal(b, '58 0,58 8!,50 14,44 60,20 76', METALS.copper);
    coldBurner(b, 74);
  },
  sextons: (b: Brush) => lantern(b, 0, 0, 230, { lit: false }),
};

function strawStar(b: Brush, x: number, y: number, radius: number) {
  b.at(x, y, radius / 40, b.random(TAU), () => {
    times(16, (i) => {
      const angle = (i * TAU) / 16;
      const tip = polar(0, 0, angle, i % 2 ? 28 : 42);
      for (const side of i % 2 ? [0] : [-1, 1])
        b.flat(ribbon([polar(0, 0, angle + side * 1.3, 12), tip], 3.2), STRAW(b.random(0.4, 1)), 0.6);
      if (i % 2 === 0) b.dot(...polar(0, 0, angle, 37), 2.6, '#d82030');
    });
    b.key(oval(0, 0, 15), 1.8, '#d82030');
  });
}

const TABLE = [...curve('-8 838,180 822,384 818,590 822,776 838'), ...points('776 968,-8 968')];

export default scene(
  { colour: '#ffecb0', shade: '#382c74', ink: '#20142c', from: [384, -60] },
  {
    dusk(b) {
      sky(b, rect(-8, -8, 784, 420), ramp('#141c58 #284098 #7060b0 #e88890 #ffc888'), { wind: 0.3 });
      stars(b, rect(-8, -8, 784, 200), { gap: 24 });
      for (const [x, y] of points('40 230,730 190,60 330,720 300')) streak(b, x, y, 170, 12, '#604890', '#ffb8a0');
      swell(b, rect(-8, 400, 784, 300), ramp('#101c50 #204080 #4870b0 #e0a8b8'), { whitecaps: 0.4 });
    },
    seawardBeam: (b) => beam(b, 384, 14, PI - 0.03, 760, { spread: 0.14, colour: '#ffc880', alpha: 0.9 }),
    landwardClouds: (b) => points('720 34,750 88').forEach((at) => streak(b, ...at, 150, 14, '#7060b0', '#f8c8c0')),
    darkVillage(b) {
      b.solid('600 440!,660 390,720 366,790 350!,790 450!', SNOW, { edge: 0 });
      for (const [x, y] of points('742 392,700 418,756 432'))
        b.haze(SNOW(0.1), 0.5, () => house(b, view({ at: [x, y], scale: 1.2, yaw: 20 }), { snow: true, smoke: false }));
      b.paint('-20 620!,100 590,660 580,790 610!,790 900!,-20 900!', (x, y) => SNOW(0.5 + 0.35 * noise(x, y, 90, 22)), {
        edge: 0,
      });
      snowfall(b, rect(-8, -8, 784, 840), { gap: 30, wind: 0.3 });
    },
    innerWall(b) {
      const shell = TOWER.outline([
        [-wallAt(-2), 0, -2],
        [wallAt(-2), 0, -2],
        [wallAt(LANTERN_FLOOR), 0, LANTERN_FLOOR],
        [-wallAt(LANTERN_FLOOR), 0, LANTERN_FLOOR],
      ]);
      b.clip(shell, () => {
        times(28, (course) =>
          times(14, (i) => {
            const [z, from] = [course - 2, ((i - (course % 2) / 2) * PI) / 13];
            const stone = TOWER.outline([
              ...hoop(wallAt(z), z, from, from + PI / 13, 3),
              ...hoop(wallAt(z + 1), z + 1, from + PI / 13, from, 3),
            ]);
            const tone = b.random(0.04, 0.18);
            b.paint(stone, (x, y) => LIMEWASH(tone + 0.26 * fromTheTrap(x, y) + 0.6 * underTheTrap(x, y)), {
              edge: 0.3,
              vary: 0.08,
            });
          }),
        );
        for (const first of [6.5, 30.5]) {
          const skirting = (lift: number) =>
            TOWER.path(
              times(30, (_, t) => {
                const z = (first + t * 12) * RISE + lift;
                return around(wallAt(z), t * PI, z);
              }),
            );
          b.paint([...skirting(0), ...skirting(3.6).reverse()], (x, y) => SEA_GREEN(0.2 + 0.6 * fromTheTrap(x, y)), {
            edge: 0,
            flow: 0.3,
          });
          b.line(skirting(3.6), 5, '#b83028');
        }
        b.clip([...TOWER.path(hoop(wallAt(0), 0, 0, PI)), ...points('0 860,768 860')], () =>
          flagstones(b, plane('60 748,708 748,800 850,-32 850'), 12, 5, ramp('#202858 #485888 #9890a0')),
        );
      });
    },
    cutMasonry(b) {
      for (const side of [-1, 1])
        times(27, (course) => {
          const z = course - 1.8;
          const stone = (from: number, to: number) =>
            TOWER.outline([
              [side * (wallAt(z) + from), 0, z],
              [side * (wallAt(z) + to), 0, z],
              [side * (wallAt(z + 1) + to), 0, z + 1],
              [side * (wallAt(z + 1) + from), 0, z + 1],
            ]);
          b.paint(stone(0, 0.7), STONE(b.random(0.05, 0.28)));
          b.paint(stone(0.7, 1.4), floor(course / 5.4) % 2 ? '#d83030' : '#e8e0ec', { edge: 0.5 });
        });
    },
    window(b) {
      b.skewed([222, 340], [1, -0.08], [0, 1], () => {
        b.paint('-32 34!,-32 -30,0 -60,32 -30,32 34!', LIMEWASH(0.55));
        const pane = shape('-22 26!,-22 -26,-2 -48,18 -26,18 26!');
        b.flat(pane, (_, y) => mix('#283890', '#f89888', step(-40, 30, y)));
        glint(b, -11, -24, 7, '#ffffff');
        snowCap(b, segment(-22, 23, 18, 23), 4);
        for (const bar of ['-2 -48,-2 26', '-22 -8,18 -8']) b.line(bar, 2.4, LIMEWASH(0.8));
      });
    },
    bakerAtTheDoor(b) {
      b.paint('222 762!,222 616,240 584,272 572,304 582,322 612,322 753!', STONE(0.5));
      b.paint(
        '233 761!,233 620,248 594,272 584,297 592,311 616,311 754!',
        (_, y) => mix('#b83028', '#ffb850', step(580, 740, y)),
        { flow: PI / 2 },
      );
      b.shine(poly('233 761,311 754,380 820,230 830'), 0.6, '#ff9040');
      metalRod(b, '128 618,208 606', 5, METALS.copper);
      ['#c03038', '#e8d0a0', '#38a090'].forEach((wool, i) =>
        b.at(142 + i * 26, 614 - i * 4, 1, 0, () => {
          for (const end of ['0 0,-4 30,-5 74', '0 0,4 26,6 56'])
            b.paint(
              ribbon(end, (t) => 5 + 6 * t ** 0.4),
              (_, y) => (sin(y / (1.6 + i)) > 0.4 ? '#503870' : wool),
              { edge: 0.6 },
            );
        }),
      );
      const baker = { ...unkempt(islander(883, 'man')), apron: { cloth: '#faf3e2', bib: true } };
      figure(b, baker, {
        at: [290, 790],
        size: 168,
        pose: 'carry',
        facing: 56,
        expression: 'smile',
        leftHand: [334, 685],
        rightHand: [304, 687],
        between() {
          plate(b, 320, 681, 28, { tilt: 0.25 });
          b.at(320, 681, 0.42, 0, () => cutGlass(b, '46 0,44 22,34 30,32 46,16 58', '#e85818'));
        },
      });
    },
    farFlights(b) {
      const beyond = FAR_TO_NEAR.filter(isBeyondTheWell);
      for (const n of beyond) stoneStep(b, n);
      for (const each of DINERS.filter(([n]) => isBeyondTheWell(n)).reverse())
        b.haze(LIMEWASH(0.5), 0.1, () => diner(b, each));
      for (const n of beyond) banister(b, n);
    },
    clockWeight(b) {
      times(70, (i) => b.key(oval(384, 86 + i * 8, i % 2 ? 0.8 : 2.6, 5), 1.5, METALS.iron(0.35)));
      turned(b, TOWER, [0, 0, 3.4], '0.4 0,0.55 0.1,0.55 0.5,0.55 0.9,0.55 1.3,0.15 1.55,0.1 1.8', METALS.iron).draw();
    },
    nearFlights(b) {
      const before = FAR_TO_NEAR.filter((n) => !isBeyondTheWell(n));
      for (const n of before) {
        banister(b, n);
        stoneStep(b, n);
      }
      for (const each of DINERS.filter(([n]) => !isBeyondTheWell(n)).reverse()) diner(b, each);
    },
    landingAndSevenBoys(b) {
      const level = STEPS * RISE + 0.3;
      const rim = (z: number) => TOWER.path(hoop(wallAt(level), z, PI, PI * 1.53));
      const inner = TOWER.path(hoop(WELL, level, PI * 1.53, PI * 0.8));
      b.paint([...TOWER.path(hoop(wallAt(level), level, PI * 0.8, PI)), ...rim(level), ...inner], STONE(0.85));
      b.paint([...rim(level), ...rim(level - 0.8).reverse()], (x, y) => STONE(0.46 + 0.42 * fromTheTrap(x, y)));
      (['wave', 'dance', 'point'] as const).forEach((pose, i) =>
        figure(b, unkempt(islander(880 + i, 'boy')), {
          at: [226 + i * 56, 230 + i * 2],
          size: 176,
          pose,
          facing: 40 - i * 10,
          expression: 'laugh',
          shadow: false,
        }),
      );
      times(4, (i, t) => {
        const seat = TOWER.point(...around(wallAt(level) - 0.3, PI * lerp(1.19, 1.48, t ** 0.85), level));
        figure(b, unkempt(islander(890 + i, 'boy')), {
          at: seat,
          on: 'seat',
          size: 176,
          pose: i % 2 ? 'sit-forward' : 'sit',
          facing: nth([20, -24, 10, 40], i),
          head: { nod: 8, tilt: b.jitter(14) },
          leftHand: i === 3 ? [seat[0] + 42, seat[1] - 26] : undefined,
          expression: i % 2 ? 'smile' : 'laugh',
          shadow: false,
        });
      });
    },
    thingsDropped(b) {
      b.at(408, 318, 1, 0.9, () => saltFish(b, 0, 0, 17));
      b.at(338, 326, 1, -0.7, () => {
        metalRod(b, '0 -14,0 6', 2.4, METALS.tin);
        b.solid(oval(0, 10, 4.5, 7), METALS.tin);
      });
    },
    strawStars(b) {
      b.line(segment(634, 400, 640, 516), 1, '#d82030');
      strawStar(b, 640, 516, 22);
      for (const [x, y] of points('456 116,520 140,572 116')) {
        b.line(segment(x, 88, x, y), 1, '#d82030');
        strawStar(b, x, y, 22);
      }
      for (const n of [22, 26, 28]) {
        const [x, y] = TOWER.point(...onStep(n, 1, 0.5, -0.8));
        const drop = b.random(22, 36);
        b.line(segment(x, y, x, y + drop), 1, '#d82030');
        strawStar(b, x, y + drop, b.random(14, 19));
      }
    },
    lantern(b) {
      const drum = rect(204, -8, 360, 76);
      b.paint(drum, (x, y) => LIMEWASH(1.05 - abs(x - 384) / 330 + 0.1 * sin(y / 2.4) * step(110, 90, abs(x - 384))));
      b.clip(drum, () =>
        times(15, (_, t) => {
          for (const lean of [-1, 1])
            b.line(
              segment(384 - 180 * cos(t * PI), 68, 384 - 180 * cos(t * PI + lean * 0.225), -8),
              2.2,
              METALS.iron(0.3),
            );
        }),
      );
      b.glow(384, 10, 380, '#ff9838', 0.5);
      for (const deck of ['118 66,336 66,336 90,150 90,118 78', '432 66,650 66,650 78,618 90,432 90'])
        b.paint(poly(deck), METALS.iron(0.3));
      for (const side of [-1, 1])
        b.at(384, 0, side, 0, () => {
          for (const x of [204, 232, 260]) metalRod(b, segment(x, 66, x, 6), 3.4, METALS.iron);
          metalRod(b, segment(180, 6, 264, 6), 4.4, METALS.iron);
          snowCap(b, segment(182, 64, 268, 64), 6);
          times(6, (i) => b.flick(240 + i * 5, 78, PI / 2, b.random(14, 34), 3, SNOW(0.9)));
        });
    },
    lightFromTheTrap(b) {
      b.fill(rect(336, 66, 96, 24), LIMEWASH(1));
      b.shine(
        poly('336 88,432 88,600 820,168 820'),
        (x, y) => step(860, 60, y) * (0.3 + 0.22 * noise((x - 384) / (y + 120), 0, 0.05)),
        '#ffe0a0',
      );
      b.glow(384, 70, 110, '#fff0c0', 0.5);
    },
    table(b) {
      const pool = near(384, 880, 200, 120);
      const mahogany = ramp('#200c24 #581c28 #a04028 #f0a050');
      b.shadow(move(TABLE, 0, -6), 0.5);
      b.paint(TABLE, (x, y) => mahogany(0.25 + 0.62 * pool(x, y) + 0.12 * noise(x, y, 200, 7)), { length: 60 });
      metalRod(b, TABLE.slice(0, -2), 7, mahogany);
      b.at(376, 930, [1, 0.3], 0, () => {
        times(20, (i) =>
          flower(b, ...polar(0, 0, (i * TAU) / 20, 72), 14, [CHINA_WHITE, '#a04028'], { petals: 7, edge: 0 }),
        );
        b.dot(0, 0, 62, CHINA_WHITE);
      });
    },
    emptyLamps(b) {
      for (const [make, x, y, scale] of [
        ['sextons', 132, 880, 0.6],
        ['copper', 610, 890, 0.52],
        ['cobalt', 196, 894, 0.62],
        ['bedside', 514, 922, 0.56],
        ['roses', 244, 956, 0.62],
        ['weddingPresent', 58, 946, 1.02],
        ['postOffice', 706, 950, 0.92],
      ] as const)
        b.at(x, y, scale, 0, () => {
          b.shadow(oval((x - 384) / 14, 10, 74, 18), 0.7);
          LAMPS[make](b);
        });
      b.shadow(oval(600, 945, 52, 18), 0.6);
      saltFish(b, 596, 940, 50);
    },
    jamJar(b) {
      b.at(376, 936, 1, 0, () => {
        b.shadow(oval(0, 8, 48, 13), 0.45);
        glass(b, '30 0,34 6,34 58,27 70,27 80', { tint: '#b8f0e0', density: 0.55, tilt: 0.2 });
        b.line('0 -78,-6 -56,12 -30,14 -8,-10 -2,-20 -8', 3.4, '#402820');
        b.flat('-27 -52!,0 -48,22 -51!,22 -27!,14 -21!,0 -20,-27 -24!', '#fff4dc');
        write(b, 'JAM', -2, -28, 17, { font: 'sign', colour: '#c02040', align: 'centre' });
        b.at(0, -74, 1, 0, () => turnedMetal(b, '31 0,31 5,31 10', METALS.tin, { tilt: 0.22 }));
        b.line('0 -84,1 -96,8 -103', 4, '#301c1c');
        glint(b, -24, -62, 13, '#fffdf0');
        b.detail('jam-jar-lamp', rect(-46, -110, 92, 124));
      });
    },
  },
);
