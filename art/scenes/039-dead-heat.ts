import { CAST } from '../cast/people';
import { plus, towards } from '../figure/space';
import { noise } from '../medium/chance';
import { mix, ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { floor, lerp, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { oval, rect, type Point } from '../medium/shapes';
import { flock, flyingBird } from '../motifs/birds';
import { sun } from '../motifs/sky';
import { headland } from '../places/outdoors/island';
import { view, type Spot } from '../places/view';
import { Diorama, stance } from '../props/diorama';
import { berthed, boatName, fittedBoat, lugRig, seated } from '../props/diorama-boat';
import { bowSpray, seaway, waveHeight } from '../props/diorama-sea';
import { drivenClouds } from '../props/driven-clouds';
import { AFTER_YOU, BY_ALL_MEANS } from '../props/gunn-boats';
import { theLoaf } from '../props/the-loaf';

const HORIZON = 606;
const SUN: Point = [668, 566];
const BAY = view({ eye: [0, 0, 4.7], target: [0, 25, 4.7], at: [384, HORIZON], scale: 42 });
const EVENING = ramp('#182868 #1c5890 #3898a8 #a0d0a8 #ffd878 #ff9840');
const STORM = ramp('#181c58 #34307c #684094 #d06890 #ffbc88');
const EMBERS = ramp('#682868 #c03c60 #f87840 #ffc050 #fff4c0');
const SEA = ramp('#0c2450 #14486c #30388c #6844a0 #b864a8 #f8a890');
const GILDED_SEA = ramp('#1c1858 #38287c #8c3884 #f07850 #ffc860 #fff4c0');
const SPRAY = ramp('#4858a8 #9890d8 #f0c0d0 #ffe8c8 #fffcf0');
const SWELL = 0.85;
const WHITE = '#fff8ec';

const set = new Diorama(BAY, {
  sun: [1, -1.25, 0.42],
  skylight: '#b098d0',
  bounce: '#a880c0',
  sunlight: '#a08c50',
  focus: [0, 28, 6],
  reach: 22,
});
const RED = berthed({ ...AFTER_YOU, freeboard: 2.3 }, { at: [-3.3, 30, 0], course: -106, heel: -11, lift: 3 }, set);
const BLUE = berthed(
  { ...BY_ALL_MEANS, freeboard: 2.3 },
  { at: [4.6, 29.1, 0], course: -120, heel: -11, lift: 3 },
  set,
);
const ERLAND = RED.spot(-5.2, 0.2, 2.2);
const FERGUS = BLUE.spot(-6, -0.7, 3);
const [RED_HELM, BLUE_HELM] = [plus(ERLAND, [1.3, -0.7, 0.7]), plus(FERGUS, [0.9, -0.6, 0.8])];
const BLUE_SHEET = plus(FERGUS, [0, -1, 1.5]);
const MARK: Spot = [4.6, 16.2, 0];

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
      fittedBoat(set, RED, RED_HELM);
      lugRig(set, RED, { sheet: -19, clew: 0.5, peak: 1.08, colour: '#b83c24' });
      fittedBoat(set, BLUE, BLUE_HELM);
      lugRig(set, BLUE, { sheet: -8, clew: 0.5, peak: 1.06, colour: '#c87430', hand: BLUE_SHEET });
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
      const afloat = (x: number, y: number): Spot => [x, y, SWELL * waveHeight(x, y) + 0.07];
      const line = (t: number): Spot => afloat(lerp(MARK[0], -6.8, t), MARK[1] + t * 1.4 - 0.5 * sin(t * 2.7));
      set.tube(line, 0.07, '#e8c890', { edge: 0.6 });
      times(11, (i, t) =>
        set.tube(
          [line(0.08 + t * 0.86), line(0.115 + t * 0.86)],
          (u) => 0.14 + 0.18 * sin(u * Math.PI) ** 0.6,
          i % 2 ? WHITE : '#28b070',
          { gloss: 0.6 },
        ),
      );
    },
    sea() {
      const path = near(SUN[0], HORIZON, 230, 420);
      seaway(set, {
        swell: SWELL,
        colour: (tone, { x, y, sun: lit }) => mix(SEA(tone - 0.04), GILDED_SEA(tone), path(x, y) * (0.6 + lit)),
        foam: SPRAY,
        boats: [RED, BLUE],
        whitecaps: 0.75,
        broken: ({ spot: [x, y] }) => 0.62 * step(0, 0.7, noise(x, y, 7, 2.6)) * step(70, 35, y),
        mirror: 0.5,
      });
    },
    race: (b) => set.paint(b),
    names(b) {
      for (const boat of [RED, BLUE]) boatName(b, set, boat, 1, 0.975, 0.79);
    },
    erland(b) {
      seated(b, set, RED, CAST.erland, ERLAND, 6.2, {
        facing: -38,
        expression: 'surprised',
        adjust: { lean: 10 },
        head: { nod: -10, turn: -12 },
        leftHand: BAY.point(...RED_HELM),
        rightHand: BAY.point(...plus(ERLAND, [-1.8, 0, 3.7])),
        wind: 0.9,
      });
    },
    fergus(b) {
      seated(b, set, BLUE, CAST.fergus, FERGUS, 6.6, {
        facing: 50,
        leftFoot: BAY.point(...plus(FERGUS, [2, 0, -1.5])),
        rightFoot: BAY.point(...plus(FERGUS, [1.7, 0, -1.7])),
        expression: 'stern',
        adjust: { lean: -34 },
        head: { turn: -20, nod: 20 },
        leftHand: BAY.point(...BLUE_HELM),
        rightHand: BAY.point(...BLUE_SHEET),
        wind: 0.9,
      });
    },
    spray(b) {
      for (const boat of [RED, BLUE]) {
        bowSpray(b, set, boat, -1, boat === RED ? 3.8 : 2.5, SPRAY);
        bowSpray(b, set, boat, 1, 1.7, SPRAY);
      }
      b.detail(
        'two-stems',
        [RED, BLUE].flatMap(({ plank }) => [0.1, 1.16].flatMap((w) => oval(...BAY.point(...plank(0, 1, w)), 60, 26))),
      );
    },
    gulls(b) {
      flock(b, rect(10, 400, 110, 110), { gap: 34, span: 14, colour: '#ffe8d0' });
      for (const [x, y, span, pose] of [
        [56, 58, 92, 'glide'],
        [52, 262, 54, 'up'],
        [520, 40, 62, 'soar'],
        [190, 140, 60, 'glide'],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { pose, rotation: -0.3 });
    },
  },
);
