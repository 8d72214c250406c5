import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { plus, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { floor, lerp, max, nth, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { along, curve, heading, move, oval, points, polar, rect, rough, type Point } from '../medium/shapes';
import { berthed, boatName, fittedBoat, lugRig } from '../modelling/boat';
import { Diorama, stance } from '../modelling/diorama';
import { seaway } from '../modelling/sea';
import { flock, flyingBird } from '../motifs/birds';
import { patterned } from '../motifs/cloth';
import { drivenClouds } from '../motifs/driven-clouds';
import { gingham } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { sun } from '../motifs/sky';
import { headland } from '../places/outdoors/island';
import { view, type Spot } from '../places/view';
import { AFTER_YOU, BY_ALL_MEANS } from '../props/gunn-boats';
import { theLoaf } from '../props/the-loaf';

const HORIZON = 606;
const SUN: Point = [622, 572];
const BAY = view({ eye: [0, 0, 4.7], target: [0, 25, 4.7], at: [384, HORIZON], scale: 42 });
const EVENING = ramp('#182868 #1c5890 #3898a8 #a0d0a8 #ffd878 #ff9840');
const STORM = ramp('#181c58 #34307c #684094 #d06890 #ffbc88');
const EMBERS = ramp('#682868 #c03c60 #f87840 #ffc050 #fff4c0');
const SEA = ramp('#0c2450 #14486c #30388c #6844a0 #b864a8 #f8a890');
const GILDED_SEA = ramp('#1c1858 #38287c #8c3884 #f07850 #ffc860 #fff4c0');
const GREEN_WATER = ramp('#202c78 #18689c #30a8b8 #90e0d0 #f0fce8');
const SPRAY = ramp('#4858a8 #9890d8 #f0c0d0 #ffe8c8 #fffcf0');
const SWELL = 1.15;
/** The level of the finishing line on the sheet. */
const FINISH = 846;
const HEMP = '#ecd098';
const WHITE = '#fff8ec';

const set = new Diorama(BAY, {
  sun: [0.3, -1.25, 0.42],
  skylight: '#b098d0',
  bounce: '#a880c0',
  sunlight: '#a08c50',
  focus: [0, 28, 6],
  reach: 22,
});
/** Each heads straight for the eye from the same distance, so that the two stems stand level on the sheet. */
const RED = berthed({ ...AFTER_YOU, freeboard: 2.3 }, { at: [-5.5, 29, 0], course: -82, heel: 8, lift: 3 }, set);
const BLUE = berthed({ ...BY_ALL_MEANS, freeboard: 2.3 }, { at: [2.6, 29, 0], course: -98, heel: 8, lift: 3 }, set);
const ERLAND = RED.spot(-1.5, 1.55, 1.2);
const FERGUS = BLUE.plank(1, 0.56, 1);
const MARK: Spot = [5.5, 19.4, 0];
const FLAGS = ['#e42c30', WHITE, '#2c68d8', '#f88828', '#18a868', '#f06ca8'];

/** The sheet of water that a bow at 0, 0 throws to the right: glassy at the root, and curling over into foam. */
function bowWave(b: Brush, reach: number, height: number) {
  times(3, (_, nearness) => {
    const [wide, high] = [reach * (1 - nearness * 0.2), height * (1 - nearness * 0.68)];
    const crest = curve([
      [0, -10],
      [wide * 0.25, -high * 0.5],
      [wide * 0.58, -high * 0.95],
      [wide * 0.86, -high * 0.96],
      [wide, -high * 0.62],
    ]);
    const foot = curve([
      [0, 8],
      [wide * 0.3, 12],
      [wide * 0.72, 6],
    ]);
    const [sheet, offCrest] = [[...crest, [wide * 0.8, -high * 0.42] as const, ...foot.toReversed()], fromPath(crest)];
    const tone: Field = (x, y) => 0.9 - offCrest(x, y) / (high * 0.9 + 10);
    b.wash(sheet, (x, y) =>
      fade(
        GREEN_WATER(tone(x, y)),
        step(12, -14, y) * max(step(wide * 0.8, wide * 0.5, x), step(30, 10, offCrest(x, y))),
      ),
    );
    b.carve(sheet, {
      flow: rays(-20, 40),
      gap: 5,
      length: 36,
      width: 0.3,
      colour: (x, y) => GREEN_WATER(tone(x, y) + 0.3),
    });
    for (const [drop, light] of points('8 0.22,3 0.52,-3 0.9'))
      times(wide * 0.6, (__, t) => {
        const [[x, y], girth] = [along(crest, t), (2 + height * 0.055 * sin(t * 2.4)) * (1 - nearness * 0.3)];
        b.fill(
          b.blob(
            x + b.jitter(girth),
            y + drop + b.jitter(girth * 0.7),
            girth * b.random(0.3, 0.9),
            girth * b.random(0.3, 0.7),
            0.4,
          ),
          SPRAY(light + b.jitter(0.08)),
        );
      });
    times(high * 3, () => {
      const [t, flung] = [b.random(0.2, 1), b.random() ** 2];
      b.dot(
        ...polar(...along(crest, t), lerp(-2, -0.2, t) + b.jitter(0.5), 8 + flung * high * 0.9 * t),
        lerp(2.4, 0.7, flung) * b.random(0.5, 1),
        SPRAY(b.random(0.7, 1)),
      );
    });
  });
}

export default scene(
  { colour: '#ffd898', shade: '#48348c', ink: '#1c1038', from: -0.3 },
  {
    sunset(b) {
      const blaze = near(...SUN, 520, 270);
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => EVENING((y / HORIZON) * 0.62 + x / 5000 + blaze(x, y) * 0.26),
        cloud: (tone, x, y) => mix(STORM(tone), EMBERS(tone), blaze(x, y) * 1.3),
        cover: (x, y) => 0.08 - 0.08 * blaze(x, y) - 0.2 * step(380, 540, y),
        from: 0.9,
        slant: 0.4,
        stretch: 3.4,
      });
      sun(b, ...SUN, 21);
    },
    landmarks(b) {
      b.clip(rect(660, 480, 116, 132), () =>
        b.haze('#a84878', 0.4, () =>
          headland(b, view({ at: [744, 609], scale: 0.15, yaw: 20, pitch: 1, distance: 4000, stretch: 1.5 }), {
            enlarge: 4,
          }),
        ),
      );
      b.haze('#c890a0', 0.2, () => theLoaf(b, 52, HORIZON, 112));
    },
    boats() {
      for (const boat of [RED, BLUE]) {
        fittedBoat(set, boat);
        lugRig(set, boat, { sheet: 25, clew: 0.58, peak: 1.14, colour: boat === RED ? '#d04828' : '#f0a040' });
      }
    },
    finishingLine() {
      const top = plus(MARK, [0.1, 0, 2]);
      set.turned(
        stance(MARK, 0, 0.75),
        '0.3 -0.4,0.62 0.1,0.5 0.7,0.1 1',
        ({ u }) => (floor(u * 8) % 2 ? WHITE : '#18985c'),
        { gloss: 0.6 },
      );
      set.tube([MARK, top], 0.07, WHITE);
      set.surface(
        (u, w) => plus(towards(top, MARK, w * 0.33), [u * 1, 0.16 * sin(u * 8 + w * 2) * u, 0.1 * sin(u * 7)]),
        [20, 6],
        ({ u, w }) => ((floor(u * 2.99) + floor(w * 1.99)) % 2 ? WHITE : '#18985c'),
        { sheer: 1 },
      );
    },
    sea() {
      const path = near(SUN[0], HORIZON, 230, 420);
      seaway(set, {
        swell: SWELL,
        colour: (tone, { x, y, sun: lit }) => mix(SEA(tone - 0.04), GILDED_SEA(tone), path(x, y) * (0.6 + lit)),
        foam: SPRAY,
        boats: [RED, BLUE],
        whitecaps: 0.9,
        broken: ({ spot: [x, y] }) => 0.75 * step(-0.2, 0.6, noise(x, y, 7, 2.6)) * step(160, 45, y),
        mirror: 0.5,
      });
    },
    race: (b) => set.paint(b),
    patches(b) {
      for (const [x, y, slant, cloth] of [
        [44, 318, 0.2, gingham('#28589c', 5, '#f8dcb0')],
        [84, 408, -0.1, gingham('#207858', 7, '#f0c888')],
        [388, 270, 0.25, gingham('#c83030', 5, '#f8e4c0')],
        [338, 396, 0.05, gingham('#683890', 7, '#e8c0c8')],
      ] as const)
        b.at(x, y, 1, slant, () => {
          const mend = rough(rect(-21, -25, 42, 50), 1.4, 16);
          patterned(b, mend, cloth);
          b.fill(mend, '#e06828', 0.2);
          b.key(mend, 0.8);
          times(28, (_, t) => b.flick(...along(mend, t), heading(mend, t) - 1.4, 5, 1.4, HEMP));
        });
    },
    names(b) {
      for (const boat of [RED, BLUE]) boatName(b, set, boat, 1, 0.975, 0.72);
    },
    erland(b) {
      const at = BAY.point(...ERLAND);
      const rail = BAY.path(times(30, (_, t) => RED.plank(1, lerp(0.58, 1, t), 1.03)));
      b.clipOut([...rail, ...move(rail, 0, 120).reverse()], () =>
        figure(b, CAST.erland, {
          at,
          size: 200,
          pose: 'hands-on-hips',
          facing: 14,
          expression: 'surprised',
          adjust: { lean: 8, sway: 6 },
          head: { nod: -10, turn: 22 },
          rightHand: BAY.point(...RED.spot(3.6, 0, 4.6)),
          leftHand: { at: [30, 102, 6], grip: 'grip', palm: 'in', elbow: [1, -0.8, 0] },
          wind: -0.9,
          shadow: false,
        }),
      );
    },
    fergus(b) {
      const pastLuff: Point = [419, 216];
      b.at(...BAY.point(...FERGUS), 1, 0.55, () =>
        figure(b, CAST.fergus, {
          at: [0, 0],
          size: 210,
          pose: 'haul',
          facing: -52,
          expression: 'cross',
          adjust: {
            hips: [0, 48, -9],
            lean: -12,
            curl: 6,
            twist: 0,
            head: { turn: 26, tilt: -12 },
            leftHand: { at: [3, 70, 8], grip: 'grip' },
            rightHand: { at: [0, 78, 16], grip: 'grip' },
            leftFoot: { at: [5, 0, 0] },
            rightFoot: { at: [-4, 3, 3] },
          },
          wind: -0.9,
          shadow: false,
          inFront: 'hands',
          between({ leftHand, rightHand }) {
            rope(b, [b.toLocal(...pastLuff), rightHand], 2.6, HEMP);
            rope(b, [rightHand, leftHand], 2.6, HEMP);
          },
        }),
      );
    },
    bowWaves(b) {
      for (const [boat, side, reach, height] of [
        [RED, -1, 210, 150],
        [BLUE, 1, 205, 108],
        [RED, 1, 128, 66],
        [BLUE, -1, 124, 84],
      ] as const)
        b.at(BAY.point(...boat.plank(0, 1, 0.1))[0], FINISH - 14, side, 0, () => bowWave(b, reach, height));
      b.detail(
        'two-stems',
        [RED, BLUE].flatMap(({ plank }) => [0.1, 1.16].flatMap((w) => oval(...BAY.point(...plank(0, 1, w)), 60, 26))),
      );
    },
    floats(b) {
      const line = curve([
        [-8, FINISH],
        [BAY.point(...MARK)[0] - 20, FINISH],
      ]);
      rope(b, line, 3.4, HEMP);
      times(14, (i, t) => {
        const [x, y] = along(line, 0.03 + t * 0.92);
        b.shadow(oval(x, y + 10, 17, 4), 0.6);
        b.at(x, y, 1, b.jitter(0.2), () => b.solid(oval(0, 0, 14, 10), i % 2 ? WHITE : '#28b070'));
      });
    },
    bunting(b) {
      const cord = curve('400 -30,560 62,790 112');
      rope(b, cord, 2.4, HEMP);
      times(9, (i, t) =>
        b.at(...along(cord, 0.06 + t * 0.88), 1, heading(cord, 0.06 + t * 0.88), () =>
          b.solid(`-21 0!,21 0!,6 28,${b.random(-34, -16)} 58!,-19 28`, nth(FLAGS, i), { depth: 0.4 }),
        ),
      );
    },
    gulls(b) {
      flock(b, rect(560, 430, 200, 50), { gap: 34, span: 16, colour: '#883868' });
      for (const [x, y, span, pose] of [
        [690, 262, 130, 'glide'],
        [560, 300, 76, 'up'],
        [668, 496, 62, 'up'],
        [500, 190, 60, 'glide'],
        [476, 506, 46, 'glide'],
        [200, 96, 84, 'up'],
        [38, 34, 56, 'glide'],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { pose, rotation: -0.3 });
    },
  },
);
