import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromPath, near, rays, rings, type Field } from '../medium/fields';
import { abs, atan2, clamp, cos, min, nth, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  grow,
  heading,
  lengthOf,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { oar } from '../motifs/boats';
import { halo, lantern } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { crag, pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { dulse, wrack } from '../motifs/seaweed';
import { fish, shell } from '../motifs/shore-life';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { view } from '../places/view';
import { barnacle, bottomF, type PipeLie } from '../props/bottom-f';
import { clinkerBoat, hullOf } from '../props/clinker-boat';
import { featherOutline } from '../props/feather-outline';

const CORALLINE = ramp('#38104c #80205c #cc4478 #f8849c #ffd0bc');
const ROCK = ramp('#160c38 #38205c #70387c #b86498 #f4b0b8');
const WATER = ramp('#0c2050 #08546c #08947c #30d0a0 #a8f8c8 #fcffe0');
const BRONZE = ramp('#301418 #78381c #c07830 #f0b860 #fff0c0');
const LEATHER = ramp('#28101c #682c1c #a85828 #dc9048 #fcd090');
const PLUMAGE = ramp('#0a0c24 #0c2434 #105044 #389060 #b8dc88');
const WEEDS = {
  crimson: ramp('#40082c #981038 #e02c48 #fc8880'),
  olive: ramp('#30281c #786418 #c8a428 #fce478'),
  green: ramp('#083830 #187c40 #58c048 #c8f480'),
};
const JEWELS = ['#fc9028', '#a0f048', '#48e8d0', '#fff0d0', '#f83838'];

const PIPE: PipeLie = { toe: [279, 702], head: [184, 78], radii: [47, 76], bow: 0.5, gleam: 0.42 };
/** Where all uprights meet, far below the sheet. */
const NADIR: Point = [470, 2100];
const CAVE_MOUTH: Point = [640, 292];
const LANTERN: Point = [598, 470];
const CLEFT = rough(
  poly(
    '60 -10,296 -10,282 120,318 230,306 330,340 450,332 560,366 680,400 840,210 860,196 700,160 590,166 480,112 360,120 240,74 130',
  ),
  7,
  26,
);

const downwards = (x: number, y: number) => atan2(NADIR[1] - y, NADIR[0] - x);

function anemone(b: Brush, x: number, y: number, radius: number, colour: Colour) {
  b.shadow(oval(x - 1, y + radius * 0.3, radius, radius * 0.75), 0.4);
  b.at(x, y, [1, 0.78], 0, () => {
    for (const [reach, tone] of [
      [1.25, -0.2],
      [0.85, 0.25],
    ] as const)
      times(15, (i) => {
        const [way, long, phase] = [(i / 15) * TAU + reach * 4, radius * reach * b.random(0.8, 1.15), b.random(TAU)];
        const tentacle = times(10, (_, t) =>
          polar(t * t * radius * 0.25, -t * radius * 0.3, way + 0.22 * sin(t * 6 + phase), long * t),
        );
        b.flat(
          ribbon(tentacle, (t) => radius * (0.27 - t * 0.14)),
          b.lit(colour, tone),
          0.35,
        );
        b.dot(...nth(tentacle, -1), radius * 0.075, '#fff0f0');
      });
    b.dot(0, 0, radius * 0.2, b.lit(colour, -0.5));
  });
}

function hangingWeed(b: Brush, x: number, y: number, length: number, tones: Ramp) {
  times(10, () => {
    const [offset, drop, phase] = [b.jitter(length * 0.2), length * b.random(0.5, 1), b.random(TAU)];
    const rib = times(30, (_, t) =>
      polar(x + offset + sin(t * 7 + phase) * length * 0.03, y - 6 + phase * 1.4, downwards(x, y), t * drop),
    );
    const blade = ribbon(
      rib,
      (t) => (3 + length * 0.07) * abs(sin(PI * (0.01 + t * 0.99))) ** 0.6 * (1 + 0.2 * sin(t * 30 + phase)),
    );
    b.paint(blade, (u, v) => tones(0.6 + 0.36 * noise(u + phase * 40, v, 16, 34)), { flow: PI / 2, edge: 0.5 });
    b.cut(rib, 1, tones(1), 0.8);
  });
}

/** A bed of sandstone seen from above: a shelf crusted pink, over a broken face that the water lights green. */
function ledge(b: Brush, lipLine: string, drop: number, tone: number) {
  const course = curve(lipLine);
  const count = round(lengthOf(course) / (drop * 0.5));
  const lip = times(count + 1, (_, t): Point => {
    const [x, y] = along(course, clamp(t + b.jitter(0.4 / count) * sin(t * PI)));
    return [x, y + b.jitter(drop * 0.15)];
  });
  const foot = lip.map(([x, y]) => polar(x + b.jitter(drop * 0.2), y, downwards(x, y), drop * b.random(0.75, 1.2)));
  b.shadow([...lip, ...move(foot, -4, drop * 0.22).reverse()], 0.45);
  times(count, (fromEnd) => {
    const i = count - 1 - fromEnd;
    const [left, right] = [nth(lip, i), nth(lip, i + 1)];
    const face = rough(poly([left, right, nth(foot, i + 1), nth(foot, i)]), drop * 0.04, drop * 0.3);
    const turned = clamp(-heading([left, right], 0.5), -0.7, 0.7);
    const level = (left[1] + right[1]) / 2;
    const underlit = (x: number, y: number) =>
      step(0.35, 1.3, (y - level) / drop + turned * 0.4 + 0.2 * noise(x, y, 40));
    b.paint(
      face,
      (x, y) => mix(ROCK(tone - 0.22 + turned * 0.26 + 0.1 * noise(x, y, 90, 7)), WATER(0.5), underlit(x, y) * 0.75),
      { flow: -turned, vary: 0.2, edge: 0 },
    );
    b.carve(face, {
      flow: (x, y) => -turned + 0.6 * noise(x, y, 16),
      gap: 4.5,
      colour: WATER(0.72),
      width: (x, y) => underlit(x, y) * 0.4,
    });
    b.cut([left, between(left, nth(foot, i), b.random(0.5, 1))], drop * 0.035, ROCK(0.05));
  });
  const [first, last] = [nth(lip, 0), nth(lip, -1)];
  const shelf = rough(
    poly([...lip, [last[0] - drop * 0.6, last[1] - drop * 1.1], [first[0], min(first[1], last[1]) - drop * 1.6]]),
    drop * 0.04,
    drop * 0.3,
  );
  const fromLip = fromPath(lip);
  const crust = (x: number, y: number) =>
    tone + 0.14 - 0.42 * step(0, drop * 1.2, fromLip(x, y)) + 0.12 * noise(x, y, 80, 44);
  b.paint(shelf, (x, y) => CORALLINE(crust(x, y) - 0.08), { flow: -0.2, edge: drop * 0.02 });
  b.clip(shelf, () => {
    for (const [x, y] of b.scatter(shelf, drop * 0.2, drop * 0.14)) {
      if (noise(x, y, drop * 0.7) < -0.15) continue;
      const scale = b.blob(x, y, drop * b.random(0.08, 0.19), drop * 0.08, 0.25, 10);
      b.shadow(move(scale, 0, drop * 0.025), 0.3);
      b.fill(
        scale,
        mix(CORALLINE(crust(x, y) + b.jitter(0.1)), '#fca048', 0.6 * step(0.3, 0.7, noise(x + 300, y, 70))),
      );
      b.key(scale, 0.8, CORALLINE(crust(x, y) + 0.3));
    }
    b.line(lip, drop * 0.06, CORALLINE(tone + 0.35), 0.8);
  });
}

/** A shag in its spring crest, 100 high before scaling and facing right. `peer` tips its head down. */
function shag(b: Brush, x: number, y: number, scale: number, { peer = 0, drying = false } = {}) {
  b.at(x, y, scale, 0, () => {
    const quill = (root: Point, angle: number, length: number, width: number, tone: number) => {
      const { shaft, vane } = featherOutline(root, angle, length, width);
      b.flat(vane, PLUMAGE(tone), 0.55);
      b.cut(shaft.slice(4), width * 0.22, PLUMAGE(tone + 0.25));
    };
    b.shadow(oval(-4, 0, 24, 5), 0.5);
    times(5, (_, t) => quill([-11, -20], 2.15 + t * 0.45, 28, 4.5, 0.25 + t * 0.15));
    for (const leg of [-3, 6]) {
      b.line(segment(leg - 1, -16, leg, -2), 3.2, PLUMAGE(0.1));
      b.flat(move('-2 -3!,11 -3!,9 0,11 2!,6 2,3 5!', leg, 0), '#403850');
    }
    if (drying)
      for (const side of [-1, 1])
        b.at(side * 6, -54, [side, 1], 0, () => {
          const arm = curve('0 0,14 -6,27 -16,38 -12');
          for (const [reach, tone] of [
            [1, 0.28],
            [0.6, 0.48],
            [0.3, 0.62],
          ] as const)
            times(14, (_, t) =>
              quill(along(arm, 1 - t), 0.6 + t ** 0.7 * 1.05, (36 - t * 10) * reach, 6, tone + b.jitter(0.07)),
            );
        });
    const body = shape('-15 -14,-18 -34,-11 -54,-1 -65,1 -76,0 -88,7 -94,12 -87,10 -77,14 -64,18 -48,15 -28,6 -13');
    b.coat(body, (_, __, tone) => PLUMAGE(0.42 + tone * 0.42), { flow: 1.75, length: 5 });
    b.cut('11 -82,11 -75,15 -63,18 -48,15 -28,8 -15', 1.8, WATER(0.75));
    if (!drying) {
      times(5, (_, t) => quill([-9 + t * 11, -38], 1.9 + t * 0.25, 28, 5, 0.35));
      for (const root of b.scatter('-5 -60,5 -57,7 -44,0 -32,-14 -32,-13 -46', 4, 4.6, 0.2).reverse())
        quill(root, 1.95, 10, 5.4, 0.6 + b.jitter(0.12) + root[0] / 90);
    }
    b.at(6, -89, 1, peer, () => {
      times(6, (_, t) => b.flick(1 + t * 4, -4, -2.1 + t * 0.2, 15 - t * 4, 2.2, PLUMAGE(0.15 + t * 0.4), 0.8));
      b.solid('-7 0,-3 -6,5 -6.5,12 -3!,12 2!,3 6,-4 5', (tone: number) => PLUMAGE(tone * 0.8));
      b.flat('10 -3!,24 -2.4,27.5 -1,27 2!,25 0.6,10 2.4!', '#686070');
      b.flat('4 1!,11 -0.8,19 0!,11 3,7 4', '#fcc828', 0.3);
      b.cut('4 1,12 0.2,26 -0.3', 0.6);
      b.dot(4.6, -2.4, 1.9, '#58f8b0');
      b.dot(4.8, -2.4, 0.9);
    });
  });
}

function boatParty(b: Brush) {
  const above = view({ at: [618, 560], scale: 21, yaw: 0, pitch: 52 }).moved([0, 0, 0], -122);
  const size = 150;
  const gown: Person = { ...CAST.umphray, coat: { cut: 'long', cloth: '#d860a0' } };
  const design = { length: 14, beam: 5.6, colour: '#d5382c', trim: '#fcf0d8', inside: '#78b0d8' };
  b.shade(rough(move(hullOf(above, design).gunwale, -8, 40), 5, 12), 0.7, { colour: '#083c58', flow: 0 });
  for (const side of [-1, 1]) ripples(b, ...above.point(0, side * 7, 0), 30, { tilt: 0.7, colour: WATER(0.9) });
  clinkerBoat(b, above, design, {
    aboard() {
      b.shine(oval(...LANTERN, 120), near(620, 520, 44), '#ffa030');
      figure(b, gown, {
        at: above.point(-3.9, 0, 1.2),
        on: 'seat',
        size,
        pose: 'sit',
        facing: -32,
        above: 30,
        head: { nod: -24, turn: -14 },
        rightHand: [612, 446],
        leftHand: { to: [687, 446], grip: 'grip', nearer: 8 },
        shadow: false,
        between() {
          b.flat(ribbon(segment(680, 520, 692, 384), 3.4), '#d89848');
          metalRod(b, '693 368,692 388!,700 384,702 376', 2.6);
        },
      });
      figure(b, CAST.lowrie, {
        at: above.point(2.4, 0, 1),
        on: 'seat',
        size,
        pose: 'row-pull',
        adjust: { lean: 4 },
        facing: 148,
        above: 42,
        shadow: false,
        leftHand: above.point(1, -0.9, 2.6),
        rightHand: above.point(1, 0.9, 2.6),
      });
    },
  });
  for (const side of [-1, 1]) oar(b, above.point(1, side * 0.9, 2.6), above.point(0, side * 7.4, 0), 4, '#f0c070');
}

/** A bronze strap over red felt, bolted to the rock on each side of the pipe. */
function pipeClamp(b: Brush, strap: Shape, radius: number) {
  for (const [end, side] of [
    [nth(strap, 0), -1],
    [nth(strap, -1), 1],
  ] as const)
    b.at(...end, [(side * radius) / 60, radius / 60], -0.15, () => {
      const anchorPlate = shape('30 -26!,58 -24!,62 0,58 24!,30 26!');
      b.shadow(move(anchorPlate, 2, 7), 0.55);
      b.solid(anchorPlate, BRONZE, { depth: 5 });
      for (const level of [-16, 16]) {
        b.fill(b.blob(46, level + 3, 9, 7), '#48c0a0', 0.7);
        b.flat(
          times(6, (i) => polar(46, level, (i * TAU) / 6, 6.4)),
          BRONZE(0.85),
        );
        b.dot(46, level, 2.4, BRONZE(0.2));
      }
      metalRod(b, segment(-4, 0, 50, 0), 11, BRONZE);
      times(8, (i) => b.flick(22 + i * 3.4, -5.5, 1.35, 11, 1.2, BRONZE(0.1)));
      b.solid('10 -5!,6 -20,13 -25,19 -19,17 -5!,17 5!,19 19,13 25,6 20,10 5!', METALS.brass);
    });
  b.shadow(ribbon(move(strap, 0, 6), radius * 0.42), 0.5);
  b.paint(rough(ribbon(strap, radius * 0.42), 1.2, 3), '#f4e4c8', { edge: 0.6 });
  b.solid(ribbon(strap, radius * 0.29), BRONZE, { depth: 6, from: -1 });
  times(7, (_, t) => b.solid(oval(...along(strap, 0.08 + t * 0.84), radius * 0.06), METALS.brass, { edge: 0.6 }));
}

function funnel(b: Brush) {
  b.at(279, 704, 1, -0.14, () => {
    const cement = rough(b.blob(0, 128, 124, 62, 0.1, 14), 4, 13);
    b.shadow(move(cement, -4, 9), 0.5);
    b.solid(cement, ramp('#484070 #9890a8 #dcd4c8 #fff8e0'), { depth: 9, vary: 0.3 });
    for (const [x, y] of b.scatter(grow(cement, 0.92), 15))
      pebble(b, x, y, b.random(2, 4.5), b.pick(['#988890', '#80789c', '#c8bcb4']));
    const hide: Surface = (u, v) => {
      const flare = 20 + 74 * v ** 1.5;
      return [flare * sin((u - 0.5) * PI), v * 112 + flare * 0.52 * cos((u - 0.5) * PI) - 6];
    };
    times(5, (i) =>
      b.solid(patch(hide, i / 5, 0, 0.2, 1), (tone: number) => LEATHER(tone * 0.7 + 0.08 + i * 0.06), {
        from: -0.5,
        flow: rays(0, -40),
      }),
    );
    times(4, (seam) =>
      times(13, (_, t) => {
        const [x, y] = hide((seam + 1) / 5, 0.2 + t * 0.72);
        b.flick(x - 4, y - 1, 0.3, 8, 1.7, '#fff0c8');
      }),
    );
    const hoop = times(30, (_, u) => hide(u, 1));
    metalRod(b, hoop, 11, METALS.copper);
    times(11, (_, t) => b.flat(oval(...along(hoop, 0.03 + t * 0.94), 2.6), BRONZE(0.95)));
  });
}

export default scene(
  { colour: '#fff0c8', shade: '#2c1c64', ink: '#180e30', from: LANTERN },
  {
    water(b) {
      const pool = rect(330, 180, 450, 790);
      const [daylight, shoal] = [near(...CAVE_MOUTH, 150, 130), near(600, 560, 200, 260)];
      const level: Field = (x, y) => 0.16 + 0.5 * daylight(x, y) + 0.4 * shoal(x, y) + 0.13 * noise(x, y, 64, 22);
      b.paint(pool, (x, y) => WATER(level(x, y)), { flow: rings(640, 60), edge: 0 });
      for (const [x, y] of b.scatter(rect(420, 620, 360, 340), 34))
        if (noise(x, y, 90) > -0.1)
          b.fill(
            b.blob(x, y, b.random(8, 20), 11),
            mix(WATER(level(x, y) - 0.16), b.pick(['#703880', '#084060', '#c8b860']), 0.25),
            0.8,
          );
      for (const { at, corners } of b.cells(pool, 50, 32))
        b.key(
          rough(
            shape(corners.flatMap((corner, i) => [0.2, 0.8].map((t) => between(corner, nth(corners, i + 1), t)))),
            4,
            24,
          ),
          1.9,
          WATER(level(...at) + 0.3),
          0.8,
        );
      b.carve(pool, {
        flow: rings(640, 180),
        gap: 6,
        length: 44,
        colour: WATER(1),
        width: (x, y) => daylight(x, y) * 0.7,
      });
      const lamplit = near(560, 505, 50, 56);
      b.carve(pool, {
        gap: 4.5,
        colour: (x, y) => mix('#fca028', '#fff0a0', lamplit(x, y)),
        width: (x, y) => lamplit(x, y) * 1.3 - 0.15,
      });
    },
    sillocks(b) {
      times(22, (_, t) => {
        const course = '760 630,700 700,620 730,560 800,570 900';
        const [x, y] = along(course, t);
        const at: Point = [x + b.jitter(30), y + b.jitter(26)];
        b.flick(at[0] + 6, at[1] + 10, heading(course, t), 26, 6, WATER(0.1), 0, 0.4);
        fish(b, ...at, b.random(26, 38), heading(course, t), ramp('#187888 #98f0d8 #fcffe8'));
      });
    },
    farWall(b) {
      b.paint(
        poly('280 -8,776 -8,776 250,640 180,520 220,330 340'),
        (x, y) => mix(ROCK(0.35), WATER(0.55), 0.5 + 0.3 * noise(x, y, 40, 9)),
        { edge: 0 },
      );
      b.haze('#48b8a8', 0.2, () => {
        ledge(b, '330 370,440 340,510 296,548 250', 36, 0.62);
        ledge(b, '716 250,740 300,800 350', 36, 0.6);
        ledge(b, '330 306,450 270,540 214,640 190,720 212,800 280', 40, 0.66);
      });
      b.haze('#584098', 0.16, () => ledge(b, '310 226,440 180,560 140,680 136,810 196', 52, 0.58));
      b.haze('#302070', 0.24, () => ledge(b, '290 110,420 96,540 52,690 56,820 90', 72, 0.6));
      b.haze('#201858', 0.3, () => ledge(b, '280 10,440 -6,600 -30,820 0', 58, 0.4));
    },
    farLife(b) {
      const ledgeLight = near(640, 112, 130, 60);
      for (const [x, y, length, tones] of [
        [590, 200, 56, WEEDS.olive],
        [690, 204, 50, WEEDS.crimson],
        [470, -6, 96, WEEDS.green],
        [745, 76, 70, WEEDS.olive],
        [640, -8, 60, WEEDS.crimson],
        [350, -8, 70, WEEDS.olive],
      ] as const)
        hangingWeed(b, x, y, length, tones);
      b.shine(oval(620, 120, 260, 130), (x, y) => 0.9 * ledgeLight(x, y), '#ffb8a8');
      shag(b, 566, 134, 0.72, { peer: 0.5 });
      shag(b, 660, 130, -0.8, { peer: 0.3, drying: true });
      shag(b, 742, 218, -0.62, { peer: 0.6 });
      shell(b, 'starfish', 520, 190, 13, '#fca030');
    },
    boatParty,
    lantern(b) {
      b.wash(oval(610, 466, 56), (x, y) => fade('#ffd060', step(56, 4, distance([x, y], [610, 466])) * 0.6));
      halo(b, 610, 468, 54, '#ffb838');
      lantern(b, 611, 484, 40, { metal: METALS.brass });
    },
    buttress(b) {
      ledge(b, '-20 1010,200 1010,420 990,540 966,566 920,500 880', 70, 0.6);
      ledge(b, '-20 850,120 880,290 912,400 880,432 810', 80, 0.68);
      ledge(b, '-20 690,90 716,240 730,370 716,410 660', 84, 0.6);
      ledge(b, '-20 540,100 566,250 560,370 540,412 480', 80, 0.74);
      ledge(b, '-20 356,90 384,260 380,400 366,462 330,440 296', 92, 0.7);
      ledge(b, '-20 130,80 150,220 140,300 110,322 50', 104, 0.56);
    },
    cleft(b) {
      crag(b, CLEFT, ramp('#0c0828 #181040 #301c60 #583080'), { block: [20, 70], shear: 0.15 });
      b.key(CLEFT, 4, ROCK(0));
      b.key(grow(CLEFT, 1.012), 1.8, CORALLINE(0.85), 0.8);
    },
    nearLife(b) {
      for (const [x, y, length, tones] of [
        [26, 136, 96, WEEDS.green],
        [396, 366, 110, WEEDS.olive],
        [112, 566, 100, WEEDS.green],
        [20, 548, 84, WEEDS.crimson],
        [376, 884, 80, WEEDS.olive],
        [190, 896, 80, WEEDS.crimson],
      ] as const)
        hangingWeed(b, x, y, length, tones);
      points('34 70,372 510,150 690,286 892,40 520').forEach(([x, y], i) => {
        anemone(b, x + (i % 2 ? -14 : 20), y - 24, 12, nth(JEWELS, i + 2));
        anemone(b, x, y + 4, b.random(20, 25), nth(JEWELS, i));
      });
      for (const [x, y] of b.scatter(oval(124, 530, 34, 20), 13, 11))
        b.at(x, y, 1, b.random(TAU), () => shell(b, 'mussel', 0, 0, 12));
      for (const [x, y] of b.scatter(oval(40, 672, 44, 20), 15)) barnacle(b, x, y, b.random(5, 9));
      shell(b, 'starfish', 84, 440, 32, '#fc9428');
    },
    funnel,
    pipe(b) {
      const place = bottomF(b, PIPE);
      times(5, (i) => rope(b, arc(278 + i * 0.7, 691 + i * 4.6, 20 + i * 0.8, 10, -0.2, PI - 0.05), 5, '#f0d8a0'));
      for (const level of [97, 153])
        pipeClamp(
          b,
          times(25, (_, t) => place((t - 0.5) * PI, level).at),
          place(0, level).radius,
        );
      b.line([place(1.5, 9).at, [318, 690], [334, 676]], 2, '#fff0c8');
    },
    gloom(b) {
      const [pool, pipeHead] = [near(560, 520, 340, 350), near(220, 200, 130, 260)];
      b.relight((x, y) => min(1.08, 0.46 + 0.75 * pool(x, y) + 0.5 * pipeHead(x, y)), {
        colour: '#ffd8a0',
        dark: '#4838a0',
      });
    },
    shags(b) {
      for (const at of points('440 220,36 250,96 790')) b.glow(...at, 110, '#f870a0', 0.5);
      shag(b, 46, 350, -1.45, { peer: 1 });
      shag(b, 414, 334, 1.75, { peer: 0.6 });
      shag(b, 84, 964, 2.25, { peer: -0.3 });
    },
    label(b) {
      b.at(330, 678, 1, -0.36, () => {
        const card = poly('-6 -12,10 -26,122 -26,122 26,10 26,-6 12');
        b.shadow(move(card, -6, 6), 0.45);
        b.paint(card, (x) => mix('#eab460', '#fff0b8', x / 110), { vary: 0.06 });
        b.flat(oval(6, 0, 6), '#b85830');
        b.dot(6, 0, 2.6);
        b.line('6 0,-8 3,-20 2', 2, '#fff0c8');
        write(b, 'Borrowed.', 67, 7, 22, { font: 'italic', align: 'centre', fit: 98, colour: b.ink });
        b.cut('30 -21,70 -22,116 -20', 2.6, '#fffcf0');
        b.detail('borrowed-label', rect(-14, -38, 146, 76));
      });
    },
    ida(b) {
      metalRod(b, segment(386, 770, 442, 774), 6, METALS.iron);
      figure(b, CAST.ida, {
        at: [488, 930],
        size: 300,
        pose: 'reach-up',
        facing: -128,
        above: 26,
        head: { nod: -20, turn: 14 },
        adjust: { lean: 8 },
        rightHand: [446, 660],
        leftHand: [428, 773],
      });
    },
    nearRock(b) {
      ledge(b, '636 930,660 968,740 990,830 950', 60, 0.62);
      wrack(b, 776, 900, 130, -2.3, WEEDS.olive);
      dulse(b, 660, 930, 84, -2.3, WEEDS.crimson);
      for (const [x, y, radius] of [
        [690, 912, 25],
        [740, 936, 21],
      ] as const) {
        times(70, (i) => b.flick(x, y, (i * TAU) / 70, radius * b.random(1.2, 1.5), 2, b.pick(['#fff0e0', '#b878e8'])));
        b.solid(oval(x, y, radius), ramp('#581858 #c84060 #fc9878 #fff0d0'));
        times(10, (row) =>
          times(5, (k) => b.dot(...polar(x, y, (row * TAU) / 10, 5 + (k * radius) / 5.6), 0.8 + k * 0.25, '#fff8e8')),
        );
      }
    },
    drips(b) {
      for (const [x, y] of points('500 420,730 420,486 590,720 780')) {
        ripples(b, x, y, 22, { tilt: 0.7, colour: WATER(0.95) });
        glint(b, x, y - 26, 6, '#fffce8');
      }
    },
  },
);
