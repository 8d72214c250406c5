import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import { plus, through, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { rays, type Field } from '../medium/fields';
import { abs, atan2, cos, floor, fract, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  curve,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  points,
  poly,
  rect,
  ribbon,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { berthed, boatName, fittedBoat, grained, lugRig, seated } from '../modelling/boat';
import { Diorama, stance, type Touch } from '../modelling/diorama';
import { seaway } from '../modelling/sea';
import { jug, plate, teacup, teapot } from '../motifs/crockery';
import { drivenClouds } from '../motifs/driven-clouds';
import { cask } from '../motifs/gear';
import { pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { dulse } from '../motifs/seaweed';
import { fish, shell } from '../motifs/shore-life';
import { fields } from '../motifs/turf';
import { wood } from '../motifs/wood';
import { view, type Spot } from '../places/view';
import { LARCH } from '../props/clinker-boat';
import { AFTER_YOU, BY_ALL_MEANS } from '../props/gunn-boats';
import { gunnBucket } from '../props/gunn-bucket';
import { regattaCup } from '../props/regatta-cup';

const HORIZON = 186;
const CUT = 540;
/** The height of the pier above the water, in feet. */
const DECK = 13;
const HARBOUR = view({ eye: [0, 0, 14], target: [0, 44, 14], at: [384, HORIZON], scale: 25 });
const SEA_BED = view({ eye: [0, 0, 7], target: [0, 20, 7], at: [384, 690], scale: 40 });
const DEEP = ramp('#06204c #084868 #0c7c80 #30b49c #a0e8bc #f8ffd8');
const HARBOUR_WATER = ramp('#083868 #0c6898 #20a8b8 #78dcd4 #e0fcf0');
const KELP = ramp('#683014 #b86014 #ec9418 #fcc040');
const OLIVE = ramp('#18482c #48782c #90a830 #d0d050');
const SEAL = ramp('#283048 #586478 #a0a4a4 #f0e8d0');
const PIER = ramp('#402c54 #743c50 #a45c54 #cc9470');
const MACKEREL = ramp('#0c3868 #18a0a8 #b8ecec #ffffff #f0d0d8');
const FLAGS = ['#e42c30', '#fffaf0', '#1c48b0', '#f86818', '#18985c', '#f06ca8'];
const WHITE = '#fffaf0';

const SURFACE = times(160, (_, t): Point => [lerp(-8, 776, t), CUT + 4 * sin(t * 27) + 3 * sin(t * 13 + 1)]);
const BELOW = [...SURFACE, ...points('776 968,-8 968')];
const shaft: Field = (x, y) => noise(atan2(x - 900, y + 100) * 17, 3);
const depths = (x: number, y: number) => DEEP(0.62 - 0.36 * step(CUT, 830, y) + 0.12 * shaft(x, y) + (x - 384) / 3400);

const above = new Diorama(HARBOUR, {
  sun: [-0.25, -0.8, 0.8],
  skylight: '#909cd0',
  bounce: '#90c0c8',
  sunlight: '#b8a068',
  focus: [0, 60, 5],
  reach: 40,
});
const below = new Diorama(SEA_BED, {
  sun: [0.6, -0.25, 1],
  skylight: '#98b0b8',
  bounce: '#7890a0',
  sunlight: '#c0a870',
  focus: [0, 26, 3],
  reach: 18,
  air: (colour, { spot, x, y }) => mix(colour, depths(x, y), 1 - Math.exp((21 - spot[1]) / 15)),
});
/** x runs along the pier's edge towards us, and y back from it. */
const QUAY = stance([12, 53, 0], -36);
const RED = berthed({ ...AFTER_YOU, freeboard: 2.3 }, { at: [-10.4, 53, 0], course: -48, heel: -4, size: 0.86 }, above);
const BLUE = berthed(
  { ...BY_ALL_MEANS, freeboard: 2.3 },
  { at: [-2.3, 53.6, 0], course: -55, heel: -4, size: 0.86 },
  above,
);
const POLE_TIP: Spot = [6.2, 48.6, 6.6];
const POLE_HEEL = QUAY(4.6, 0, 5.8);
const BARREL = HARBOUR.point(...QUAY(0.5, 0.1, DECK));
const LANDING = stance([10.4, 44.6, 0]);

const BAKER: Person = {
  build: { height: 1, frame: 'man', girth: 1.35 },
  face: { whiskers: 'moustache' },
  hair: { colour: '#6c4028', style: 'bald' },
  top: { cloth: WHITE, rolledSleeves: true, braces: '#e42c30' },
  legs: { kind: 'trousers', cloth: '#a8c8f0', hem: 0.65 },
  boots: { kind: 'bare' },
};

/** A string of flags, which the breeze holds out to the left. */
function bunting(from: Spot, to: Spot, count: number, size: number, droop = 0) {
  const cord = (t: number) => plus(towards(from, to, t), [0, 0, -size * sin(PI * t)]);
  above.tube(cord, size * 0.05, '#302848', { kind: 'window', edge: 0 });
  times(count, (i) => {
    const flag = (u: number, w: number) =>
      plus(
        cord((i + 0.5 + (w - 0.5) * 0.92 * (1 - u)) / count),
        [-u * 1.05, 0.14 * sin(u * 7 + i) - 0.2 * u, 0.1 * sin(u * 6 + i * 2) * u - droop * u],
        size,
      );
    above.surface(flag, [12, 1], ({ u }) => mix(nth(FLAGS, i + count), '#303878', 0.25 * sin(u * 7 + i)), {
      kind: 'window',
      edge: 0.7,
    });
  });
}

function flagstaff(foot: Spot, height: number, size: number, device: (touch: Touch) => Colour) {
  above.tube([foot, plus(foot, [0, 0, height])], size * 0.06, WHITE);
  above.surface(
    (u, w) =>
      plus(foot, [-u * size, 0.1 * size * sin(u * 9 + w * 2) * u, height - size * (w * 0.6 + 0.04 * sin(u * 8))]),
    [24, 6],
    device,
    { sheer: 1.4 },
  );
}

/** A stalk, and a hand of ruffled straps that twist as the tide takes them. */
function kelp(b: Brush, x: number, y: number, height: number) {
  const tones = b.chance(0.62) ? KELP : OLIVE;
  const crown: Spot = [x + b.jitter(0.3), y, height * b.random(0.1, 0.26)];
  below.tube([[x, y, -0.2], crown], 0.1, tones(0.2), { edge: 0.3 });
  times(b.random(3, 6), (_, fan) => {
    const [length, phase, breadth, tone] = [
      height * b.random(0.5, 0.82),
      b.random(TAU),
      b.random(0.2, 0.42),
      b.jitter(0.2),
    ];
    const [lean, drift, twist] = [lerp(-0.34, 0.2, fan), b.jitter(1), b.random(2, 6)];
    const strap = (u: number, w: number) => {
      const across = (w * 2 - 1) * breadth * (0.1 + sin(PI * u ** 0.7) ** 0.6) * step(1.02, 0.9, u);
      const turn = 1.1 * sin(phase + u * twist);
      const ruffle =
        (w * 2 - 1) ** 2 * breadth * 0.36 * sin(u * length * 8 + w * 4 + 2 * sin(u * 11)) * step(0, 0.2, u);
      return plus(crown, [
        lean * length * u ** 1.3 + 0.4 * sin(u * 7 + phase) * u + across * cos(turn) - ruffle * sin(turn),
        drift * u + across * sin(turn) + ruffle * cos(turn),
        length * u,
      ]);
    };
    below.surface(
      strap,
      [y < 32 ? 90 : 30, 4],
      ({ u, w }) => tones(0.3 + tone + u * 0.45 + 0.3 * step(0.04, 0.5, abs(w - 0.5))),
      { sheer: 1.2, edge: 0.75 * step(36, 20, y) },
    );
  });
}

/** From tail to nose: x, y, z and girth. */
const SEAL_BODY = [
  [7.3, 20.6, 5.7, 0.3],
  [6.6, 20.4, 5.3, 0.75],
  [5.7, 20.2, 5.15, 1.3],
  [4.75, 20, 5.4, 1.55],
  [3.95, 19.8, 5.95, 1.3],
  [3.5, 19.6, 6.5, 0.92],
  [3.1, 19.5, 6.92, 0.84],
  [2.72, 19.4, 7.1, 0.5],
  [2.48, 19.35, 7.17, 0.34],
] as const;

/** An edible crab from above, with its claws folded before it. */
function crab(b: Brush, colour: Colour) {
  b.shadow(oval(-6, 12, 58, 34), 0.45);
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () => {
      times(4, (i) =>
        b.flat(
          ribbon(
            curve([
              [24, -i * 4],
              [56 - i * 5, -i * 13 - b.random(8), 1],
              [74 - i * 6, 20 - i * 16],
            ]),
            (t) => 8 - t * 6.5,
          ),
          b.lit(colour, -0.2),
        ),
      );
      b.solid(ribbon('28 8,44 20,40 34', 10), colour);
      b.flat('24 32!,6 36!,20 40!,8 47!,28 47!', '#302030');
      b.solid('46 30,34 26,21 32,25 48,42 44', b.lit(colour, 0.25));
    });
  times(17, (_, t) => b.flat(oval(38 * cos(t * PI), 22 * sin(t * PI), 4.4), b.lit(colour, 0.3), 0.6));
  b.solid('-39 0,-26 -18,0 -25,26 -18,39 0,26 17,0 22,-26 17', colour);
  for (const groove of ['-12 -12,-7 -2,-13 8', '12 -12,7 -2,13 8']) b.cut(groove, 1.8, b.lit(colour, -0.6));
  for (const x of [-5, 5]) b.dot(x, 24, 1.8);
}

function mackerel(b: Brush, at: Point, length: number, course: number) {
  b.at(...at, length / 100, course, () =>
    b.at(0, 0, [1, Math.cos(course) < 0 ? -0.86 : 0.86], 0, () => {
      fish(b, 0, 0, 100, 0, MACKEREL);
      times(9, (_, t) => b.flick(lerp(-28, 24, t), lerp(-6, -12, t ** 0.5), 1, 9, 2.8, '#0c1c40', 0.9));
    }),
  );
}

function anemone(b: Brush, x: number, y: number, radius: number, colour: Colour) {
  b.solid(oval(x, y + radius * 0.15, radius * 0.5, radius * 0.35), b.lit(colour, -0.3), { edge: 0 });
  times(40, () =>
    b.flick(
      x + b.jitter(radius * 0.3),
      y,
      b.jitter(1.7) - PI / 2,
      radius * b.random(0.6, 1.1),
      radius * 0.15,
      b.lit(colour, b.random(-0.1, 0.7)),
      b.jitter(0.5),
    ),
  );
}

/** A stalk of kelp caught in a handle at 0, 0, and an end of rope that is lost among its straps. */
function snag(b: Brush, tones: Ramp) {
  rope(b, '0 0,16 -14,20 -36,10 -62', 3.4, '#f0dca0');
  b.flat(oval(0, 0, 4, 3.4), '#f0dca0');
  b.solid(
    ribbon('16 92,12 50,-4 14,-8 -4,-4 -22', (t) => 7 - t * 2.5),
    tones(0.25),
  );
  times(5, (_, t) => b.flick(16, 88, lerp(0.4, 2.7, t), 14, 4, tones(0.1)));
  for (const strap of [
    '-4 -18,-20 -50,-20 -86,-36 -124',
    '-4 -18,0 -60,-6 -104,2 -150',
    '-4 -18,8 -56,24 -88,24 -132',
  ]) {
    const blade = ribbon(strap, (t) => (2 + 17 * sin(PI * t) ** 0.7) * (1 + 0.16 * sin(t * 40)));
    b.paint(blade, (x, y) => tones(0.5 - y / 400 + 0.25 * noise(x, y, 14, 7)), { flow: -PI / 2, edge: 0.6 });
    b.cut(strap, 2, tones(0.2), 0.7);
  }
}

/** One of Mossie's plaits, with the sun on it to part it from the dark wall. */
function plait(b: Brush, course: Shape) {
  times(7, (i, t) =>
    b.at(...along(course, t), lerp(1, 0.7, t), heading(course, t) + (i % 2 ? 0.5 : -0.5), () => {
      b.flat(oval(0, 0, 3.8, 3), CAST.mossie.hair.colour);
      b.flick(-3, -1, 0, 6, 1.4, '#b8b0c8');
    }),
  );
  b.at(...along(course, 0.9), 1, heading(course, 0.9), () => b.flat(poly('-3 -6,3 -6,-3 6,3 6'), '#f04838', 0.5));
}

/** Draws a thing aslant, with the sand drifted up against it. */
function sunken(b: Brush, [x, y]: Point, slant: number, draw: () => unknown) {
  b.shadow(oval(x + 14, y, 54, 11), 0.5);
  b.at(x, y, 1, slant, () => b.haze(DEEP(0.6), 0.14, draw));
  const bank = move(shape('-56 8!,-30 -5,0 -7,28 -1,54 8!,0 14'), x, y);
  b.paint(bank, (_, v) => mix('#fce8a8', '#b8c890', step(y - 6, y + 14, v)), { edge: 0, loose: true });
  for (const at of b.scatter(bank, 17, 10)) pebble(b, ...at, b.random(2, 5), b.pick(['#c86078', '#486888', '#f8e8d0']));
}

function onlooker(b: Brush, person: Person, x: number, back: number, options: Partial<FigureOptions>) {
  const feet = QUAY(x, back, DECK);
  const [at, size] = [HARBOUR.point(...feet), HARBOUR.scaleAt(feet) * 5.2];
  above.inset(b, plus(feet, [0, -1.5, 0]), oval(...at, size * 0.7, size * 1.5), () =>
    figure(b, person, { at, size, facing: b.random(-70, -25), head: { nod: 16 }, above: 2, wind: -0.7, ...options }),
  );
}

export default scene(
  { colour: '#fff6c8', shade: '#243880', ink: '#12183a', from: -1.9 },
  {
    sky(b) {
      const blue = ramp('#1868cc #48a8ec #c0ecf4');
      drivenClouds(b, {
        horizon: HORIZON + 20,
        clear: (_, y) => blue(y / HORIZON),
        cloud: ramp('#78a8e0 #b8dcf4 #fffdf0 #fffdf0'),
        cover: () => -0.04,
        from: -1.9,
        slant: 0.1,
        stretch: 1.6,
      });
      b.paint(
        '-8 230!,-8 160!,110 130,250 112,350 130,500 170,776 180!,776 230!',
        (x, y) => b.lit('#a098d8', 0.3 * noise(x + y, y, 70, 20)),
        { edge: 0 },
      );
      b.haze('#e0f4d0', 0.3, () =>
        fields(b, loft('-20 172,200 160,480 172,790 180', '-60 230,300 230,830 230'), 12, 3, [
          '#2c8448',
          '#58a444',
          '#a8b848',
        ]),
      );
    },
    pier(b) {
      times(10, (course) => {
        for (let x = -62 - b.random(2); x < 12;) {
          const [length, tone] = [b.random(2, 3.6), b.random(0.25, 0.75) + (course === 9 ? 0.4 : 0)];
          const stone = ({ spot: [east, , up] }: Touch) => {
            const weathered = mix(
              PIER(tone + 0.16 * noise(east, up, 0.9, 0.4)),
              '#f0a838',
              0.5 * step(0.55, 0.7, noise(east, up, 2.2) + 0.3 * noise(east, up, 0.25)) * step(6, 10, up),
            );
            return mix(
              mix(weathered, '#402c60', 0.5 * step(11, 3, up)),
              mix('#1c3038', '#68602c', 0.4 + 0.6 * noise(east, up, 0.3, 0.45)),
              step(2.4, 1.6, up + 0.4 * noise(east, up, 1.4)),
            );
          };
          above.box(
            QUAY,
            [x, b.jitter(0.07) - (course === 9 ? 0.3 : 0), course * 1.3 - 0.02],
            [x + length - 0.07, 6, course * 1.3 + 1.24],
            stone,
            { edge: 0.5 },
          );
          x += length;
        }
      });
      times(6, (i) =>
        above.box(LANDING, [i ? 4.1 + i * 0.6 : 0, 0, i * 0.85 - 0.6], [9, 2.4, i * 0.85 + 1.1], ({ spot }) =>
          PIER(0.85 + 0.2 * noise(spot[0], spot[2], 0.5)),
        ),
      );
    },
    flags() {
      for (const [x, height, colour] of [
        [2, 8.6, 0],
        [-6, 9.6, 2],
        [-22, 9.4, 3],
        [-42, 9.6, 4],
      ] as const) {
        const staff = QUAY(x, 4, DECK);
        flagstaff(staff, height, 3.4, ({ u, w }) =>
          abs(u - abs(w - 0.5) * 0.6 - 0.3) < 0.12 ? WHITE : nth(FLAGS, colour),
        );
        if (colour) bunting(plus(staff, [0, 0, height - 0.4]), plus(staff, [7, -2, 4.6]), 7, 1.25, 0.6);
      }
      bunting([2, 40, 21.4], [-15, 40, 20.2], 14, 1.1, 0.9);
      bunting(QUAY(-0.5, -0.5, 12.4), QUAY(-12, -0.5, 12.4), 9, 1.05, 0.9);
      bunting(QUAY(-34, -0.5, 12.4), QUAY(-54, -0.5, 12.4), 12, 1.2, 0.9);
    },
    finishingLine() {
      const line = (t: number): Spot => [lerp(-13.6, 5.2, t), 45.6, 0.14];
      above.tube(line, 0.09, WHITE, { edge: 0.5 });
      times(18, (i) =>
        above.tube(
          [line((i + 0.3) / 18), line((i + 0.8) / 18)],
          (t) => 0.2 + 0.22 * sin(t * PI),
          i % 2 ? WHITE : '#28b070',
        ),
      );
      for (const end of [0, 1]) {
        above.turned(stance(line(end)), '0.3 -0.4,0.62 0.1,0.5 0.7,0.1 1', ({ u }) =>
          floor(u * 8) % 2 ? WHITE : '#18985c',
        );
        flagstaff(line(end), 3.4, 1.5, ({ u, w }) => ((floor(u * 2.99) + floor(w * 1.99)) % 2 ? WHITE : '#18985c'));
      }
    },
    greasyPole() {
      above.tube([POLE_HEEL, POLE_TIP], (t) => lerp(0.6, 0.34, t), grained('#f8d890'), { gloss: 0.8 });
      above.box(QUAY, [4, -0.35, 5.1], [5.3, 0, 6.5], '#384058');
      for (const t of [0.07, 0.27])
        above.tube([towards(POLE_HEEL, POLE_TIP, t), towards(POLE_HEEL, POLE_TIP, t + 0.035)], 0.7, '#384058');
      above.tube([QUAY(4.6, 0, 3), towards(POLE_HEEL, POLE_TIP, 0.29)], 0.3, LARCH);
    },
    boats() {
      for (const boat of [RED, BLUE]) {
        fittedBoat(above, boat, boat.spot(-6, 1, 3.2));
        lugRig(above, boat, { sheet: 16, clew: 0.46, peak: 1.04, colour: boat === RED ? '#b83c24' : '#c06c2c' });
      }
      seaway(above, {
        foot: CUT + 24,
        swell: 0.2,
        colour: (tone) => HARBOUR_WATER(tone),
        foam: ramp('#88d8d8 #fffcf0'),
        mirror: 0.62,
      });
    },
    harbour: (b) => b.clip(rect(-8, -8, 784, CUT + 20), () => above.paint(b)),
    backRow(b) {
      const poses = ['hands-on-hips', 'arms-folded', 'hands-behind', 'talk', 'hands-clasped'] as const;
      times(40, (i, t) => {
        const [x, back] = [lerp(-56, 7, t ** 0.85) + b.jitter(0.4), b.random(1, 3)];
        const isBehindCup = abs(HARBOUR.point(...QUAY(x, back, DECK))[0] - BARREL[0]) < 32;
        if (!isBehindCup) onlooker(b, islander(370 + i, i % 2 ? 'man' : 'woman'), x, back, { pose: nth(poses, i) });
      });
    },
    frontRow(b) {
      for (const [person, x, pose] of [
        [CAST.crake, -13, 'hands-behind'],
        [CAST.grannyYule, -10, 'hands-clasped'],
        [CAST.lowrie, -7.4, 'stand'],
        [CAST.umphray, -4.4, 'hands-clasped'],
        [CAST.rendall, -1.8, 'arms-folded'],
        [CAST.jess, 5, 'hands-on-hips'],
      ] as const)
        onlooker(b, person, x, 0.3, { pose });
      onlooker(b, CAST.ida, 2.8, 0.3, { pose: 'read', holdsInBoth: BELONGINGS.letter, expression: 'worried' });
      const [x, y] = BARREL;
      cask(b, x, y, 46, { tilt: 0.04 });
      regattaCup(b, x, y - 46, 46, { tilt: 0.04 });
    },
    brothers(b) {
      seated(b, above, RED, CAST.erland, RED.spot(-3.6, 0, 2), 5.4, { facing: 55, head: { nod: -34 }, wind: -0.7 });
      seated(b, above, BLUE, CAST.fergus, BLUE.spot(-3.6, 0, 2.2), 5.8, {
        pose: 'sit-and-read',
        facing: 50,
        inFront: 'hands',
        between: ({ rightHand }) =>
          b.at(...rightHand, -0.9, -0.7, () => b.solid('-7 -12!,7 -12!,6 18!,-18 18!,-16 11,-6 7!', '#583828')),
      });
      for (const boat of [RED, BLUE]) boatName(b, above, boat, -1, 0.72, 0.97);
    },
    baker(b) {
      b.at(...HARBOUR.point(...POLE_TIP), 0.8, 0, () => {
        b.line('6 0,6 18', 1.6, WHITE);
        b.solid('3 16!,10 16!,12 28,23 46,18 62,-4 62,-10 46,1 28', '#d86834');
        b.flat(oval(7, 55, 13, 9), WHITE);
        b.fill(oval(7, 55, 10, 6.5), '#f07888');
      });
      const [x, y] = HARBOUR.point(...towards(POLE_HEEL, POLE_TIP, 0.62));
      b.at(x, y - 4, 1, 0.5, () =>
        figure(b, BAKER, {
          at: [0, 0],
          size: 118,
          pose: 'dance',
          facing: -55,
          expression: 'surprised',
          shadow: false,
          leftHand: { to: [44, -108], grip: 'open' },
          rightHand: { to: [-40, -120], grip: 'open' },
          leftFoot: [0, 0],
          rightFoot: [-48, -30],
        }),
      );
      b.at(x + 88, y - 104, 0.8, 0.9, () => b.solid('-9 10!,-9 0!,-15 -8,-6 -15,6 -15,15 -8,9 0!,9 10!', WHITE));
      b.detail('greasy-pole', rect(x - 96, y - 140, 210, 192));
    },
    water(b) {
      b.paint(BELOW, depths, { flow: rays(900, -100), gap: 4, length: 60, edge: 0 });
    },
    seaBed(b) {
      const sand = ({ spot: [x, y] }: Touch) =>
        mix(
          mix('#d8c488', '#a09870', 0.5 + 0.5 * sin(y * 7 + 3 * noise(x, y, 2))),
          '#fffcd8',
          step(0.12, 0.03, abs(noise(x, y, 1.5))),
        );
      below.surface((u, w) => SEA_BED.ground(lerp(-20, 788, u), lerp(980, 740, w)), [2, 20], sand, { edge: 0 });
      for (const [x, y, size] of [
        [-9.4, 22.6, 1.7],
        [9.4, 22, 1.5],
        [-3.4, 24.4, 1.2],
        [1.6, 28, 1.6],
        [7, 27, 1.3],
        [-8, 31, 2],
      ] as const) {
        const rock = stance([x, y, 0], b.random(360), size);
        const mould = (u: number, w: number) => {
          const [east, north, up] = [cos(u * TAU) * cos(w * 1.57), sin(u * TAU) * cos(w * 1.57), sin(w * 1.57)];
          const reach = 0.9 + 0.3 * abs(noise(east + x, north + up)) + 0.06 * noise(east * 4, north * 4 + up * 3);
          return rock(east * reach, north * reach, up * reach * 0.8);
        };
        below.surface(mould, [40, 14], ({ spot }) =>
          mix(
            '#784890',
            '#f888a8',
            step(0, 0.15, noise(spot[0], spot[2], 0.6, 0.4) + 0.4 * noise(spot[0], spot[2], 0.12)),
          ),
        );
      }
    },
    kelpGroves(b) {
      times(30, () => {
        const y = b.random(31, 58);
        kelp(b, b.jitter(y * 0.5), y, b.random(9, 14));
      });
      for (const [x, y, height] of [
        [-10.6, 24, 11],
        [-8.6, 21.4, 10.4],
        [-7.4, 26, 11],
        [-5.6, 24, 9.6],
        [-4, 27, 11],
        [-2.4, 24.4, 8.6],
        [-0.6, 26, 9],
        [11.4, 24, 10.6],
        [9.9, 20.4, 6],
        [12, 28, 11],
        [-5.1, 22, 9],
        [-5.75, 22.2, 6],
        [-0.8, 22, 8.4],
        [-3.9, 22.3, 5],
        [-9, 28, 12],
        [-5.8, 29, 12],
        [-2, 29, 11.6],
        [1.4, 30, 9],
        [3.6, 26, 5],
      ] as const)
        kelp(b, x, y, height);
    },
    seal() {
      const spine = (t: number): Spot => {
        const [x, y, z] = through(SEAL_BODY, t);
        return [x, y, z];
      };
      const hide = ({ u, spot, normal }: Touch) =>
        SEAL(
          0.6 -
            0.42 * (normal[2] + normal[0] * 0.5) -
            0.36 *
              step(0.3, 0.45, noise(spot[0], spot[2], 0.24, 0.16) + 0.3 * noise(spot[0], spot[2])) *
              step(0.8, 0.6, u),
        );
      below.tube(spine, (t) => through(SEAL_BODY, t)[3] * max(0.4, step(1.03, 0.95, t)), hide, { gloss: 0.3 });
      for (const [root, reach, spread] of [
        [spine(0.03), [0.7, 0, 0.85], [0.4, 0, -0.25]],
        [spine(0.03), [1.1, -0.3, 0.15], [0, 0, 0.42]],
        [
          [4.3, 19.25, 5.45],
          [0.65, -0.4, -0.9],
          [0.3, 0, 0.2],
        ],
      ] as const)
        below.surface(
          (u, w) =>
            plus(
              plus(root, reach, u * (1 - 0.1 * abs(sin(w * 4 * PI)))),
              spread,
              (w * 2 - 1) * (0.35 + 0.55 * sin(u * 2)),
            ),
          [8, 16],
          ({ u, w }) => SEAL(0.55 - 0.5 * u * step(0.3, 0.5, abs(fract(w * 4) - 0.5))),
          { edge: 0.6 },
        );
    },
    underneath: (b) => b.clip(BELOW, () => below.paint(b)),
    sealsFace(b) {
      b.at(...SEA_BED.point(2.48, 19.35, 7.17), 1, 0, () => {
        b.fill(oval(2, -2, 3.2, 3.8), '#181830');
        b.fill(oval(22, 0, 4.2, 3.6), '#10102c');
        b.dot(21, -1.2, 1.2, WHITE);
        b.cut('0 5,8 9,17 10', 1.3);
        times(5, (_, t) => b.flick(7, 3, lerp(0.9, 2.1, t), 22, 0.9, WHITE, -0.4));
        for (const [x, y] of points('-4 -16,3 -32,-5 -52,2 -78')) b.key(oval(x, y, b.random(2, 5)), 1, WHITE);
      });
    },
    buckets(b) {
      for (const [owner, at, tones] of [
        ['erland', [112, 868], KELP],
        ['fergus', [278, 874], OLIVE],
      ] as const) {
        b.shadow(oval(at[0] + 22, at[1] + 18, 44, 8), 0.6);
        b.haze(DEEP(0.4), 0.12, () => {
          const eye = gunnBucket(b, view({ at, scale: 42, yaw: 18 }), owner, { axis: [1, -0.2, 0.8] });
          b.at(...eye, 1, 0, () => snag(b, tones));
        });
      }
      b.detail('buckets', rect(80, 736, 320, 170));
    },
    shoal(b) {
      for (const [course, length, distance] of [
        ['60 600,220 640,380 596,560 600', 34, 30],
        ['120 690,260 700,400 650,520 640', 40, 25],
        ['700 830,570 826,484 760,400 716', 40, 25],
        ['640 626,520 590,420 620,330 680', 56, 20],
        ['470 690,400 720,330 722,230 680', 60, 20],
      ] as const) {
        const path = curve(course);
        below.inset(b, [0, distance, 0], rect(0, CUT, 768, 330), () =>
          times((lengthOf(path) / length) * 1.4, (_, t) => {
            const [x, y] = along(path, t);
            b.haze(depths(x, y), (distance - 20) / 18, () =>
              mackerel(b, [x + b.jitter(10), y + b.jitter(18)], length * b.random(0.85, 1.1), heading(path, t)),
            );
          }),
        );
      }
    },
    lostCrockery(b) {
      for (const at of points('20 950,366 900,750 956')) dulse(b, ...at, b.random(44, 64), b.jitter(0.4) - PI / 2);
      b.at(0, 0, 0.72, 0, () => {
        sunken(b, [640, 1232], -0.4, () => plate(b, 6, -26, 50, { tilt: 0.9, middle: 'ship' }));
        sunken(b, [880, 1250], -1.15, () => jug(b, 22, 24, 70, { pattern: 'bands', accent: '#d04838' }));
        sunken(b, [740, 1304], 0.36, () => teapot(b, 0, 6, 84, { pattern: 'flowers' }));
        sunken(b, [290, 1310], -0.3, () => teacup(b, 0, 0, 38, { pattern: 'spots', within: '#d8d098' }));
      });
    },
    bedLife(b) {
      b.at(392, 928, [0.62, 0.46], -0.1, () => crab(b, '#d86838'));
      b.at(102, 934, [0.44, 0.34], 0.2, () => crab(b, '#e08848'));
      for (const [x, y, colour] of [
        [22, 892, '#ff7898'],
        [56, 906, '#ffb060'],
        [704, 906, '#ff9058'],
        [742, 898, '#f8e0f0'],
      ] as const)
        anemone(b, x, y, 19, colour);
      shell(b, 'starfish', 636, 938, 19, '#d84888');
      shell(b, 'scallop', 298, 946, 11);
    },
    mossie(b) {
      b.at(...HARBOUR.point(...LANDING(0, 0.8, 1.1)), 1, 0, () => {
        const pine = '#e8b868';
        wood(b, poly('-42 2,-2 2,-4 42,-40 42'), pine, { angle: PI / 2, knots: 0 });
        b.flat(poly('-42 2,-36 -7,2 -7,-2 2'), b.lit(pine, -0.8));
        for (const level of [2, 22]) b.flat(rect(-43, level, 42, 4), b.lit(pine, -0.3));
        b.fill(rect(-41, 32, 38, 10), DEEP(0.6), 0.5);
        b.flat(poly('-40 42,-4 42,-8 48,-36 48'), '#d8fcf4');
        b.shadow(oval(56, 1, 58, 4), 0.6);
        b.at(106, -8, 1, 0.1 - PI / 2, () =>
          figure(
            b,
            { ...VARIANTS.mossieInSpectacles, hair: { ...CAST.mossie.hair, style: 'short' } },
            {
              at: [0, 0],
              size: 205,
              facing: -72,
              above: 0,
              shadow: false,
              carry: false,
              expression: 'talk',
              adjust: { lean: 0, curl: -18, sway: 0, twist: 0, head: { nod: -14, turn: 26 } },
              leftHand: { to: [-21, -110], grip: 'grip', elbow: [0.4, -1, 0] },
              rightHand: { to: [-18, -116], grip: 'grip', elbow: [0.4, -1, 0] },
              leftFoot: [30, -26],
              behind: ({ head }) => plait(b, move(curve('6 -3,19 0,28 11'), ...head)),
              between: ({ head }) => plait(b, move(curve('5 3,14 12,16 26'), ...head)),
            },
          ),
        );
      });
    },
    sunbeams(b) {
      b.blend('screen', () =>
        b.wash(BELOW, (x, y) => fade('#c8f8b0', 0.3 * step(0.1, 0.6, shaft(x, y)) * step(900, CUT, y))),
      );
      b.wash(
        [...SURFACE, ...points('776 600,-8 600')],
        (x, y) => fade(DEEP(0.95), step(0.1, 0.03, abs(noise(x, y, 60, 12))) * step(CUT + 50, CUT, y) * 0.8),
        0.5,
      );
      b.fill(ribbon(move(SURFACE, 0, 4), 6), DEEP(0.8), 0.7);
      b.fill(
        ribbon(SURFACE, (_, x) => 3 + 2 * noise(x, 0, 14)),
        WHITE,
      );
    },
  },
);
