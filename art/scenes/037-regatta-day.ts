import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rays, rings } from '../medium/fields';
import { atan2, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
} from '../medium/shapes';
import { cumulus } from '../motifs/clouds';
import { jug, plate, teacup, teapot } from '../motifs/crockery';
import { cask } from '../motifs/gear';
import { stonework } from '../motifs/masonry';
import { boulder, pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { dulse } from '../motifs/seaweed';
import { fish, shell } from '../motifs/shore-life';
import { sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { lampPost } from '../places/outdoors/pier';
import { view } from '../places/view';
import { clinkerBoat, LARCH, type BoatDesign, type Hull } from '../props/clinker-boat';
import { AFTER_YOU, BY_ALL_MEANS, type Brother } from '../props/gunn-boats';
import { gunnBucket } from '../props/gunn-bucket';
import { lugSail } from '../props/lug-sail';
import { regattaCup } from '../props/regatta-cup';

const DEEP = ramp('#082448 #08505c #0c8874 #38bc94 #a8ecb4 #f8ffd8');
const KELP = ramp('#302818 #7c5414 #c88c18 #f4c438 #fff098');
const OLIVE = ramp('#0c3030 #28582c #6c8c24 #b8c03c #f0f090');
const SEAL = ramp('#141c3c #38486c #7c8898 #d0ccb8 #fff8dc');
const MACKEREL = ramp('#0c3868 #18a0a8 #b8ecec #ffffff #f0d0d8');
const PIER = ramp('#301c48 #6c3458 #a85058 #d87c60');
const FLAGS = ['#e42c30', '#fffaf0', '#1c48b0', '#ff8c20', '#18985c', '#f06ca8'];
const WHITE = '#fffaf0';

const surfaceAt = (x: number) => 474 + 5 * sin(x / 27) + 3 * sin(x / 61 + 1);
const SURFACE = times(160, (_, t): Point => [lerp(-8, 776, t), surfaceAt(lerp(-8, 776, t))]);
const BELOW = [...SURFACE, ...points('776 968,-8 968')];
const deckAt = (x: number) => lerp(282, 226, x / 768);
const sizeAt = (x: number) => lerp(98, 132, x / 768);

const BAKER: Person = {
  build: { height: 1, frame: 'man', girth: 1.35 },
  face: { whiskers: 'moustache' },
  hair: { colour: '#6c4028', style: 'bald' },
  top: { cloth: WHITE, rolledSleeves: true, braces: '#e42c30' },
  legs: { kind: 'trousers', cloth: '#a8c8f0', hem: 0.65 },
  boots: { kind: 'bare' },
};

function bunting(b: Brush, course: string, size: number) {
  const cord = curve(course);
  const first = b.random(6);
  b.line(cord, 1.2);
  times(lengthOf(cord) / (size * 1.1), (i, t) =>
    b.at(...along(cord, t), size / 20, heading(cord, t), () => {
      const blown = b.random(-11, -4);
      const flag = shape(
        i % 3
          ? [
              [-9, 0, 1],
              [9, 0, 1],
              [4, 13],
              [blown, 27, 1],
              [-7, 12],
            ]
          : [
              [-9, 0, 1],
              [9, 0, 1],
              [8, 11],
              [9 + blown, 22, 1],
              [-9 + blown, 21, 1],
              [-10, 10],
            ],
      );
      const device = nth(FLAGS, first + i) === WHITE ? nth(FLAGS, 0) : WHITE;
      b.paint(flag, nth(FLAGS, first + i), { flow: 1.8 });
      b.clip(flag, () => {
        if (i % 3 === 0) for (const quarter of points('-21 0,-1 11')) b.fill(rect(...quarter, 20, 11), device);
        if (i % 3 === 1) b.dot(-1, 8, 3.6, device);
        b.shadow(ribbon('7 0,2 12,-4 28', 5), 0.25);
      });
    }),
  );
}

function racer(b: Brush, design: BoatDesign, x: number, helmsman: (seat: Point) => unknown) {
  clinkerBoat(b, view({ at: [x, 474], scale: 17, pitch: 5, stretch: 1.25 }).moved([0, 0, 0], 228), design, {
    dry: true,
    rudder: true,
    aboard: (hull) => {
      // The sail is carried high, so that its foot clears the helmsman's face.
      const spot: Hull['spot'] = (ahead, abeam, up) => hull.spot(ahead, abeam, up > 2 ? up + 1.3 : up);
      const belly = near(x - 6, 304, 74, 96);
      b.onto(
        () => lugSail(b, { ...hull, spot }, { sheet: -30, colour: '#f48430', pennant: design.colour, hoist: 0.5 }),
        () => {
          const area = rect(x - 100, 232, 210, 146);
          b.shade(area, (u, v) => 0.7 * step(0.55, 0.1, belly(u, v)), { colour: '#a83030', flow: rings(x - 60, 304) });
          b.shine(area, (u, v) => 0.5 * step(0.55, 1, belly(u, v)));
        },
      );
      b.clip(rect(0, 0, 768, 466), () => helmsman(hull.view.point(...hull.spot(-4.4, 0, 1.1))));
    },
  });
}

/** One long ruffled blade, which the tide carries to the right. */
function kelpBlade(b: Brush, [x, y]: Point, length: number, lean: number, width: number, tones: Ramp) {
  const [phase, tone] = [b.random(TAU), b.jitter(0.14)];
  const rib = times(length / 2.5, (_, t): Point => [
    x + lean * length * t * t + (sin(t * 9 + phase) - sin(phase)) * length * 0.06 * t ** 0.5,
    y - length * t,
  ]);
  const breadth = (t: number) => 3 * (1 - t) + width * sin(PI * t * 0.995) ** 0.55 * step(0.08, 0.3, t);
  const blade = ribbon(rib, (t) => breadth(t) * (1 + 0.13 * sin((t * length) / 2.6 + 2 * sin(t * 17))));
  b.wash(blade, (u, v) => tones(0.22 + tone + (0.62 * (y - v)) / length + 0.16 * noise(u, v, 50, 26)));
  b.fill([...blade.slice(0, rib.length), ...[...rib].reverse()], tones(0.1), 0.3);
  times(length / 8, (_, t) => {
    for (const side of [-1, 1])
      b.flick(
        ...along(rib, t),
        heading(rib, t) + side * 1.1,
        breadth(t) * 0.52,
        1.9,
        tones(t * 0.5 + b.pick([0.05, 0.55])),
        side * 0.3,
        0.75,
      );
  });
  b.cut(rib, width * 0.14, tones(0.85 + tone));
  b.key(blade, 0.8, tones(0));
}

function kelpGrove(b: Brush, [x, y]: Point, height: number, blades: number, tones: Ramp) {
  for (const t of b.shuffle(times(blades, (_, share) => share)))
    kelpBlade(b, [x + (t - 0.5) * 30, y], height * b.random(0.68, 1), lerp(-0.16, 0.26, t), 16 + height * 0.045, tones);
}

function mackerel(b: Brush, at: Point, length: number, course: number) {
  b.at(...at, length / 100, course, () =>
    b.at(0, 0, [1, Math.cos(course) < 0 ? -0.86 : 0.86], 0, () => {
      fish(b, 0, 0, 100, 0, MACKEREL);
      times(9, (_, t) => b.flick(lerp(-28, 24, t), lerp(-6, -12, t ** 0.5), 1, 9, 2.8, '#0c1c40', 0.9));
    }),
  );
}

/** Swims to the right and turns its face to us, about the middle of its body. */
function seal(b: Brush) {
  const flipper = (x: number, y: number, scale: number, angle: number, tone: number) =>
    b.at(x, y, scale, angle, () => {
      b.solid('-8 -11,24 -15,58 -22!,55 -11,59 -5,54 2,57 9,52 14,54 22!,22 14,-8 11', (level: number) =>
        SEAL(level * 0.6 + tone),
      );
      times(4, (_, t) => b.flick(18, lerp(-6, 6, t), lerp(-0.2, 0.24, t), 37, 1.6, SEAL(0)));
    });
  const body = shape(
    '-150 -74,-112 -48,-60 -42,0 -50,56 -44,92 -46,122 -62,156 -56,174 -30,168 2,140 26,100 52,40 72,-30 62,-92 22,-136 -26,-160 -58',
  );
  flipper(-146, -60, 0.95, -1.75, 0);
  flipper(-148, -60, 1, -2.85, 0.1);
  flipper(92, 40, 0.85, 0.9, 0);
  const { tone, flow } = b.form(body, { depth: 56 });
  const belly = near(40, 36, 120, 40);
  const level = (x: number, y: number) => 0.3 + 0.36 * tone(x, y) + 0.62 * belly(x, y) + 0.25 * step(90, 150, x);
  b.paint(body, (x, y) => SEAL(level(x, y)), { flow, edge: 1.5, vary: 0.2, length: 11, gap: 2.2 });
  b.clip(body, () => {
    for (const [x, y] of b.scatter(body, 9, 7.5))
      if (x < 108 && noise(x, y, 40) > b.random(-0.7, 0.4))
        b.fill(
          b.blob(x, y, b.random(1.4, 5), b.random(1.2, 3), 0.35),
          SEAL(level(x, y) + (level(x, y) < 0.45 ? 0.3 : -0.36)),
          0.8,
        );
    b.wash(
      body,
      (x, y) =>
        fade(
          DEEP(0.92),
          0.8 * step(0.12, 0.04, Math.abs(noise(x, y, 34, 50))) * step(0.15, 0.7, tone(x, y)) * step(125, 95, x),
        ),
      0.5,
    );
    b.wash(body, (x, y) => fade(DEEP(0.45), 0.6 * step(-0.2, -0.9, tone(x, y))));
  });
  for (const fold of ['104 -26,104 2,122 24', '90 -18,90 10,104 32']) b.cut(fold, 1.6, SEAL(0.25));
  flipper(52, 30, 1.05, 2.15, 0.12);
  for (const [x, y] of points('54 26,-140 -54')) {
    const joint = near(x, y, 19);
    b.wash(body, (u, v) => fade(SEAL(level(u, v) - 0.08), step(0.2, 0.7, joint(u, v))));
  }
  for (const [x, y] of points('128 -32,160 -35')) {
    b.fill(oval(x, y + 1, 10.5, 9), SEAL(0.25), 0.6);
    b.cut(arc(x, y, 10, 12, 3.7, 5.7), 2.4, SEAL(0.95));
    b.fill(oval(x, y, 7.4, 6.6), '#10102c');
    b.dot(x - 2, y - 3, 2.3, WHITE);
  }
  b.solid(oval(149, 3, 11, 8), SEAL(0.8));
  for (const side of [-1, 1]) {
    b.solid(oval(149 + side * 10, -7 - side, 13, 10.5), SEAL(0.92), { edge: 0.6 });
    times(5, (_, t) => {
      b.dot(149 + side * (9 + 6 * sin(t * 9) ** 2), -11 + t * 9, 0.9);
      b.flick(149 + side * 16, -10 + t * 8, PI / 2 - side * lerp(1.7, 0.95, t), 32, 1.1, WHITE, side * 0.3);
    });
  }
  b.fill('140 -19,148 -21,157 -20,153 -13,149 -9!,144 -13', '#10102c');
}

function crab(b: Brush, colour: Colour) {
  b.shadow(oval(0, 24, 56, 9), 0.5);
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () => {
      times(4, (i) =>
        b.flat(
          ribbon(
            curve([
              [20, 4],
              [52 - i * 7, -2 + i * 5, 1],
              [62 - i * 11, 22 + i * 2],
            ]),
            (t) => 7 - t * 5.5,
          ),
          b.lit(colour, -0.15),
        ),
      );
      b.solid(ribbon('24 -6,44 -16,44 -32', 9), colour);
      b.solid('38 -28,32 -42,34 -62!,42 -46!,52 -62!,56 -42,50 -29', b.lit(colour, 0.2));
    });
  b.solid('-35 -2,-26 -16,0 -21,26 -16,35 -2,20 14,0 18,-20 14', colour);
  times(11, (_, t) => b.dot(lerp(-27, 27, t), -5 - 10 * sin(PI * t), 1.5, b.lit(colour, 0.7)));
  for (const x of [-8, 8]) {
    b.flat(oval(x, -22, 3.6), WHITE);
    b.dot(x, -22.5, 2);
  }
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

/** Draws a thing aslant, with the sand drifted up against it. */
function sunken(b: Brush, [x, y]: Point, slant: number, draw: () => unknown) {
  b.shadow(oval(x + 14, y, 54, 11), 0.5);
  b.at(x, y, 1, slant, () => b.haze(DEEP(0.6), 0.14, draw));
  const bank = move(shape('-56 8!,-30 -5,0 -7,28 -1,54 8!,0 14'), x, y);
  b.paint(bank, (_, v) => mix('#fce8a8', '#b8c890', step(y - 6, y + 14, v)), { edge: 0, loose: true });
  for (const at of b.scatter(bank, 17, 10)) pebble(b, ...at, b.random(2, 5), b.pick(['#c86078', '#486888', '#f8e8d0']));
}

function towedBucket(b: Brush, owner: Brother, stern: Point, at: Point) {
  const eye = gunnBucket(b, view({ at, scale: 50, yaw: -18 }), owner, {
    axis: [stern[0] - at[0], -30, at[1] - stern[1]],
  });
  rope(b, [stern, eye], 3.2, '#fce8b0');
}

export default scene(
  { colour: '#fff6c8', shade: '#243880', ink: '#12183a', from: -2.1 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 310), ramp('#1868cc #48a8ec #c0ecf4 #fff8dc'), { wind: -0.2 });
      for (const [x, y, width] of [
        [120, 120, 300],
        [640, 96, 320],
      ] as const)
        cumulus(b, x, y, width, 76, ramp('#68a0dc #b8dcf4 #fffdf0'));
      const ward = shape('-8 300!,-8 170!,110 140,250 104,350 116,500 150,776 130!,776 300!');
      b.paint(ward, (x, y) => b.lit('#a098d8', 0.3 * noise(x + y, y, 70, 20)), { edge: 0 });
      b.haze('#e0f4d0', 0.52, () =>
        fields(b, loft('-20 176,200 160,480 166,790 136', '-60 300,300 290,830 250'), 11, 4, [
          '#2c8448',
          '#58a444',
          '#1c6c50',
          '#a8b848',
        ]),
      );
    },
    flagstaffs(b) {
      lampPost(b, view({ at: [470, deckAt(470)], scale: 15 }));
      b.solid(ribbon('22 290,22 60', 6), WHITE);
      bunting(b, '22 70,240 112,470 84', 19);
      bunting(b, '470 84,630 66,790 14', 21);
      bunting(b, '-20 4,240 46,520 30,720 -24', 33);
    },
    backRow(b) {
      times(27, (i, t) => {
        const x = lerp(10, 764, t) + b.jitter(9);
        figure(b, islander(370 + i, i % 2 ? 'man' : 'woman'), {
          at: [x, deckAt(x) - 5],
          size: sizeAt(x) * b.random(0.86, 1),
          pose: nth(['look-out', 'point', 'hands-behind', 'wave', 'think'] as const, i),
          adjust: { lean: b.random(24) },
          facing: (250 - x) / 8 + b.jitter(35),
          head: { nod: 6 },
          wind: -0.6,
        });
      });
    },
    pier(b) {
      const wall = plane(`-8 ${deckAt(0)},776 ${deckAt(768)},776 452,-8 440`);
      b.paint(ribbon(segment(-8, deckAt(0) - 4, 776, deckAt(768) - 4), 12), '#f8d0a0', { edge: 0 });
      stonework(b, wall, 17, 10, PIER);
      b.shade(patch(wall, 0, 0, 1, 1), (x, y) => 0.15 + 0.5 * step(280, 430, y) * step(660, 590, x));
      b.paint(rough(poly('-20 408,610 408,660 436,790 436,790 458,-20 458'), 6, 14), '#182c3c', {
        flow: PI / 2,
        edge: 0,
      });
      for (const at of b.scatter(poly('-8 400,620 400,652 440,-8 440'), 5, 8))
        b.flick(...at, PI / 2, b.random(6, 16), 2, OLIVE(b.random(0.35)));
      times(18, (i) => b.paint(patch(wall, i / 18, 0, 1 / 18, 0.06), b.lit('#e8a888', b.jitter(0.2))));
    },
    frontRow(b) {
      for (const [person, x, pose, facing] of [
        [CAST.crake, 232, 'hands-behind', -40],
        [CAST.grannyYule, 270, 'hands-clasped', -20],
        [CAST.lowrie, 306, 'point', -55],
        [CAST.umphray, 486, 'look-out', -50],
        [CAST.rendall, 528, 'arms-folded', -30],
        [CAST.jess, 730, 'hands-on-hips', -40],
      ] as const)
        figure(b, person, {
          at: [x, deckAt(x)],
          size: sizeAt(x),
          pose,
          facing,
          head: { nod: 14 },
          wind: -0.6,
          expression: person === CAST.jess ? 'laugh' : undefined,
        });
      figure(b, CAST.ida, {
        at: [634, deckAt(634)],
        size: 132,
        pose: 'read',
        holdsInBoth: BELONGINGS.letter,
        facing: -50,
        expression: 'worried',
        wind: -0.6,
      });
      cask(b, 584, deckAt(584), 54, { tilt: 0.08 });
      regattaCup(b, 584, deckAt(584) - 54, 62, { tilt: 0.08 });
      for (const x of [20, 48, 76])
        figure(b, islander(x, 'boy'), {
          at: [x, deckAt(x)],
          on: 'seat',
          size: 108,
          pose: 'sit-forward',
          facing: 40 - x / 2,
          shadow: false,
        });
    },
    harbour: (b) =>
      swell(b, rect(-8, 436, 784, 56), ramp('#0c4880 #1888b0 #48d0cc #c0f8e8 #ffffff'), {
        size: 50,
        horizon: 380,
        whitecaps: 0.3,
      }),
    water(b) {
      const shaft = (x: number, y: number) => noise(atan2(x - 60, y + 100) * 15, 3);
      const colour = (x: number, y: number) =>
        DEEP(0.66 - (y - 474) / 720 + 0.17 * shaft(x, y) - 0.1 * step(400, 768, x));
      b.wash(BELOW, colour);
      b.carve(BELOW, {
        flow: rays(60, -100),
        gap: 4,
        length: 60,
        width: 0.5,
        colour: (x, y) => b.lit(colour(x, y), b.jitter(0.16)),
      });
    },
    steps(b) {
      times(5, (i) => {
        const [x, y] = [i ? 728 + i * 10 : 674, 456 - i * 20];
        stonework(b, plane(`${x} ${y},790 ${y},790 ${y + 22},${x} ${y + 22}`), i ? 2 : 4, 1, (tone) =>
          PIER(tone + 0.35),
        );
        b.flat(rect(x - 2, y - 2, 120, 5), '#fcd8a8');
      });
      figure(b, VARIANTS.mossieInSpectacles, {
        at: [702, 455],
        size: 165,
        pose: 'kneel',
        adjust: { lean: 68 },
        head: { nod: -22, turn: 24 },
        facing: -70,
        leftHand: [678, 446],
        rightHand: [662, 442],
      });
      wood(b, poly('646 440,680 440,684 494,642 494'), LARCH, { angle: PI / 2, knots: 0 });
      b.flat(oval(663, 494, 21, 5), '#e0fcf8');
    },
    wallFittings(b) {
      for (const x of [150, 386]) b.shadow(move(shape('-60 310!,70 272!,104 330,122 408!,-70 408!'), x, 0), 0.4);
      for (const [x, y] of points('34 338,540 376')) metalRod(b, arc(x, y, 8, 9, 0, TAU), 3.4, METALS.tin);
      rope(b, '540 384,543 410,552 440', 3, '#d8b070');
      b.shadow(oval(744, 370, 22), 0.4);
      times(8, (i) => b.flat(ribbon(arc(738, 364, 16, 16, (i * TAU) / 8, ((i + 1) * TAU) / 8), 10), nth(FLAGS, i % 2)));
    },
    boats(b) {
      const seated = { on: 'seat', size: 140, shadow: false, wind: -0.7 } as const;
      racer(b, AFTER_YOU, 150, (at) =>
        figure(b, CAST.erland, { ...seated, at, pose: 'sit', facing: -50, head: { nod: -32 } }),
      );
      racer(b, BY_ALL_MEANS, 386, (at) => {
        const { rightHand } = figure(b, CAST.fergus, {
          ...seated,
          at,
          size: 156,
          pose: 'sit-and-read',
          facing: -55,
          head: { nod: 8 },
        });
        b.at(...rightHand, 1, 0.6, () => b.solid('-7 -12!,7 -12!,6 18!,-18 18!,-16 11,-6 7!', '#583828'));
      });
    },
    greasyPole(b) {
      b.shadow(ribbon('776 262,560 320', 9), 0.4);
      b.solid(
        ribbon('780 246,660 258,524 274', (t) => 14 - t * 6),
        '#fce0a0',
      );
      for (const x of [570, 596, 668, 700, 742]) b.flick(x, 332 - x * 0.105, PI / 2, b.random(9, 17), 3.4, WHITE);
      b.line('532 272,532 290', 1.6, WHITE);
      b.solid('529 288!,536 288!,538 300,549 318,544 334,522 334,516 318,527 300', '#d86834');
      b.flat(oval(533, 327, 13, 9), WHITE);
      b.fill(oval(533, 327, 10, 6.5), '#f07888');
      b.dot(533, 327, 2.4, WHITE);
      b.at(618, 310, 0.96, 1.85, () =>
        figure(b, BAKER, {
          at: [0, 68],
          size: 140,
          pose: 'run',
          facing: -25,
          expression: 'surprised',
          shadow: false,
          leftHand: { to: [34, -84], grip: 'open' },
          rightHand: { to: [-58, -44], grip: 'open' },
          leftFoot: [8, 66],
          rightFoot: [-44, 50],
        }),
      );
      b.at(720, 300, 1, 0.6, () => b.solid('-9 10!,-9 0!,-15 -8,-6 -15,6 -15,15 -8,9 0!,9 10!', WHITE));
      b.detail('greasy-pole', rect(508, 240, 236, 136));
    },
    finishingMark(b) {
      b.line('30 470,27 380', 3, WHITE);
      b.solid('27 378!,14 386,-4 394!,14 402,28 406!', nth(FLAGS, 4));
      b.fill(poly('19 383,12 387,12 401,20 404'), WHITE);
      b.solid(oval(30, 474, 15, 17), '#ff8c20');
    },
    waterline(b) {
      b.wash([...SURFACE, ...points('776 520,-8 520')], (_, y) => fade(DEEP(0.55), 0.4 * step(520, 496, y)));
      b.fill(ribbon(move(SURFACE, 0, 4), 6), DEEP(0.8), 0.7);
      b.fill(
        ribbon(SURFACE, (_, x) => 3.6 + 2.4 * noise(x, 0, 14)),
        WHITE,
      );
    },
    sunOnTheUnderside(b) {
      b.wash(
        rect(-8, 484, 784, 50),
        (x, y) => fade(DEEP(0.95), step(0.1, 0.03, Math.abs(noise(x, y, 60, 12))) * step(530, 480, y) * 0.8),
        0.5,
      );
    },
    farKelp(b) {
      times(9, (_, t) =>
        b.haze(DEEP(0.27), 0.72, () =>
          kelpGrove(b, [lerp(20, 750, t) + b.jitter(20), 890], b.random(200, 330), 3, OLIVE),
        ),
      );
    },
    seaBed(b) {
      const bed = rough(shape('-8 850!,160 862,380 850,600 866,776 846!,776 968!,-8 968!'), 4, 30);
      b.paint(bed, (x, y) => mix(DEEP(0.42), '#fce4a0', step(830, 920, y) * (0.85 + 0.3 * noise(x, y, 60, 9))), {
        edge: 0,
      });
      for (const [x, y] of b.scatter(bed, 34, 22))
        pebble(b, x, y, b.random(3, 7), b.pick(['#b06878', '#587888', '#f8e8d0']));
      for (const [x, y, width] of [
        [40, 900, 150],
        [440, 872, 130],
        [720, 900, 170],
        [590, 866, 100],
      ] as const)
        boulder(b, x, y, width, width * 0.48, { tones: ramp('#201c50 #58347c #b05890 #f4a0a8') });
    },
    groves(b) {
      kelpGrove(b, [22, 860], 290, 5, KELP);
      kelpGrove(b, [150, 870], 220, 4, OLIVE);
      kelpGrove(b, [470, 850], 260, 5, OLIVE);
      kelpGrove(b, [600, 850], 270, 4, KELP);
      kelpGrove(b, [734, 860], 330, 5, KELP);
    },
    buckets(b) {
      towedBucket(b, 'erland', [252, 402], [524, 796]);
      towedBucket(b, 'fergus', [488, 402], [684, 780]);
      for (const [x, length, lean] of [
        [470, 130, 0.3],
        [556, 190, -0.14],
        [628, 140, 0.3],
        [712, 190, -0.12],
      ] as const)
        kelpBlade(b, [x, 872], length, lean, 24, lean > 0 ? KELP : OLIVE);
      b.detail('buckets', rect(440, 664, 280, 156));
    },
    shoal(b) {
      for (const [course, length, distance] of [
        ['130 520,300 540,480 510,760 520', 40, 0.55],
        ['250 566,420 560,560 596,770 556', 44, 0.5],
        ['760 512,620 520,500 548,420 536', 62, 0.1],
        ['780 566,680 548,570 570,470 596', 76, 0],
        ['750 640,690 600,600 616,530 654', 88, 0],
      ] as const) {
        const path = curve(course);
        times(lengthOf(path) / length + 1, (_, t) => {
          const [x, y] = along(path, t);
          b.haze(DEEP(0.35), distance, () =>
            mackerel(b, [x + b.jitter(10), y + b.jitter(11)], length * b.random(0.85, 1.1), heading(path, t)),
          );
        });
      }
    },
    seal(b) {
      b.at(212, 660, 1.02, 0.14, () => seal(b));
      for (const [x, y] of points('398 588,384 570,392 548,378 526,110 520,124 502')) {
        const radius = b.random(3, 7);
        b.key(oval(x, y, radius), 1.2, WHITE);
        b.cut(arc(x, y, radius * 0.6, radius * 0.6, 3, 5), 1.6, WHITE);
      }
    },
    lostCrockery(b) {
      for (const at of points('130 880,560 900,764 956,10 964'))
        dulse(b, ...at, b.random(44, 70), b.jitter(0.4) - PI / 2);
      b.at(330, 872, 1, 0.5, () => {
        const rust = ramp('#201830 #683030 #b86030 #e8a860');
        for (const iron of [segment(0, 0, 0, -118), arc(0, -44, 54, 46, 0.1, PI - 0.1), segment(-34, -100, 34, -100)])
          metalRod(b, iron, 10, rust);
        metalRod(b, arc(0, -130, 12, 12, 0, TAU), 5, rust);
        for (const side of [-1, 1]) b.at(0, 0, side, 0, () => b.solid(poly('-68 -32,-56 -66,-38 -36'), rust));
        for (const [x, y] of points('0 -30,0 -76,-24 -100,-40 -12'))
          times(6, () => b.flat(oval(x + b.jitter(6), y + b.jitter(9), b.random(1.8, 3.4)), '#f4e8c8', 0.5));
      });
      sunken(b, [190, 898], -0.4, () => plate(b, 6, -26, 50, { tilt: 0.9, middle: 'ship' }));
      sunken(b, [318, 938], 0.36, () => teapot(b, 0, 6, 76, { pattern: 'flowers' }));
      sunken(b, [630, 936], -1.15, () => jug(b, 22, 24, 70, { pattern: 'bands', accent: '#d04838' }));
      sunken(b, [216, 942], -0.3, () => teacup(b, 0, 0, 32, { pattern: 'spots', within: '#d8d098' }));
    },
    bedLife(b) {
      b.at(480, 922, 0.95, -0.08, () => crab(b, '#ec5828'));
      b.at(98, 932, 0.66, 0.15, () => crab(b, '#f08838'));
      for (const [x, y, colour] of [
        [24, 842, '#ff7898'],
        [66, 852, '#ffb060'],
        [704, 838, '#ff9058'],
        [746, 850, '#f8e0f0'],
      ] as const)
        anemone(b, x, y, 24, colour);
      shell(b, 'starfish', 706, 926, 26, '#d84888');
      shell(b, 'scallop', 562, 944, 14);
    },
  },
);
