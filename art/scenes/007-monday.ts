import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure, type Anchors } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Ramp } from '../medium/colour';
import { near, rays, rings } from '../medium/fields';
import { atan2, cos, hypot, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  type Point,
  type Surface,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cloth } from '../motifs/cloth';
import { cumulus } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { writeAlong } from '../motifs/lettering';
import { drystoneWall, stonework } from '../motifs/masonry';
import { gingham } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { surf } from '../motifs/surf';
import { calm, swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { glint, sky } from '../motifs/sky';
import { METALS, ROCKS } from '../motifs/tones';
import { fields, turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { luggageLabel } from '../places/indoors/records';
import { duster } from '../places/indoors/station-things';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';

const EYE: Point = [384, 436];
const FIELD_RADIUS = 362;
const BRASS = ramp('#38202c #7c4420 #c08424 #ecbc48 #fff4b8');
const GRASS = ramp('#14483c #24783c #4ca03c #98c848 #e0e878');
const LINEN = ramp('#6878b8 #a8bce0 #e8eef4 #fffdf0');
const PLUMAGE = ramp('#505c94 #94a4cc #e4e8f0 #fffdf4 #fffdf4');
const YARNS = ['#28447c', '#b8402c', '#2c7c8c', '#e88c9c', '#7c4c94'];

type Garment = 'sheet' | 'quilt' | 'jersey' | 'shirt' | 'drawers' | 'sock' | 'duster';
/** How much line each takes, where a sheet hangs 100 deep. */
const SPANS: Record<Garment, number> = {
  sheet: 112,
  quilt: 100,
  jersey: 70,
  shirt: 70,
  drawers: 46,
  sock: 20,
  duster: 70,
};

/** A passage that shows only in the telescope's field. */
const magnified = (draw: (b: Brush) => void) => (b: Brush) => b.clip(oval(...EYE, FIELD_RADIUS + 4), () => draw(b));

function pegs(b: Brush, ...places: number[]) {
  for (const x of places) b.flat(rect(x - 1.4, -6, 2.8, 11), '#d8b078', b.hairline * 0.6);
}

function billow(b: Brush): Surface {
  const [lift, phase] = [b.random(30, 42), b.random(TAU)];
  return (u, v) => [
    lerp(-50, 50, u) + lift * v * v + sin(v * PI) * lerp(-9, 9, u) + 3 * v * sin(v * 10 + phase),
    v * (98 - lift * u * u) + 7 * sin(u * PI) + 6 * v * v * sin(u * 13 + phase),
  ];
}

function sheet(b: Brush, patched: boolean) {
  const surface = billow(b);
  const outline = patch(surface, 0, 0, 1, 1, 40);
  const fromPeg = rays(-58, -14);
  const fold = (x: number, y: number) => sin(fromPeg(x, y) * 17 + 1.5 * noise(x, y, 50)) * step(-10, 70, y);
  b.paint(outline, (x, y) => LINEN(0.76 + 0.46 * fold(x, y) - y / 700), { flow: fromPeg, vary: 0.05, edge: 0 });
  b.carve(outline, { flow: fromPeg, length: 40, colour: LINEN(0.15), width: (x, y) => -0.42 * fold(x, y) });
  if (patched) {
    times(36, (i) => {
      const [u, v] = [(i % 6) / 6, Math.floor(i / 6) / 6];
      b.fill([surface(u, v), surface(u + 1 / 6, v), surface(u, v + 1 / 6)], nth(YARNS, i + v * 18));
    });
    b.shade(outline, (x, y) => -0.45 * fold(x, y), { flow: fromPeg });
  } else {
    const border = b.pick(['#3868b8', '#d04838', '#2c8c78', '#3868b8']);
    for (const v of [0.8, 0.87]) b.fill(patch(surface, 0, v, 1, 0.03, 40), border, 0.85);
  }
  b.key(outline, b.hairline * 0.8);
  pegs(b, -48, 48);
}

function garment(b: Brush, kind: Garment) {
  const body =
    '-22 0!,-8 1!,0 6,8 1!,22 0!,40 8,56 4!,58 15!,40 22,25 18!,30 38,38 54!,14 62,-10 62!,-17 42,-20 24!,-22 38,-14 52!,-25 56!,-34 36,-32 14';
  const yarn = b.pick(YARNS);
  switch (kind) {
    case 'sheet':
    case 'quilt':
      return sheet(b, kind === 'quilt');
    case 'duster':
      duster(b, 0, 29, 60, { as: 'pegged' });
      return;
    case 'sock':
      b.solid('-5 0!,5 0!,9 18,13 29,26 32,25 40,6 40,0 22', '#b8402c');
      for (const y of [5, 12]) b.line(`${y / 4 - 5} ${y},${y / 4 + 5} ${y}`, 2.6, '#f8ecd0');
      return pegs(b, 0);
    case 'drawers':
      b.solid('-16 0!,16 0!,28 28,50 56!,39 64!,18 42,5 26!,8 48,20 72!,7 77!,-10 46', b.pick(['#e8788c', '#d04838']));
      return pegs(b, -14, 14);
    case 'shirt':
      b.solid(body, LINEN);
      b.carve(body, { flow: 1.3, gap: 6, length: 90, width: 0.35, colour: '#3868b8' });
      return pegs(b, -20, 20);
    case 'jersey':
      b.solid(body, yarn);
      b.clip(body, () => {
        for (const y of [14, 30, 46]) {
          b.line(
            times(24, (i) => [i * 4 - 36, y + (i % 2) * 4 - i * 0.2]),
            1.8,
            '#f8ecd0',
          );
          times(16, (i) => b.dot(i * 6 - 36, y + 10 - i * 0.3, 1.1, '#f8c890'));
        }
      });
      return pegs(b, -20, 20);
  }
}

/** A line between the tops of two poles, with its washing scaled to fill it. */
function washing(b: Brush, from: Point, to: Point, garments: readonly Garment[], drop = 125) {
  const line = curve([from, [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2 + distance(from, to) * 0.04], to]);
  const total = garments.reduce((sum, kind) => sum + SPANS[kind], 16);
  const scale = lengthOf(line) / total;
  for (const [x, y] of [from, to])
    b.solid(
      ribbon(
        [
          [x, y - 8 * scale],
          [x + 1, y + drop * scale],
        ],
        2 + 3 * scale,
      ),
      '#8c5c38',
    );
  b.line(line, 0.7 + scale * 0.6);
  let taken = 8;
  for (const kind of garments) {
    const t = (taken + SPANS[kind] / 2) / total;
    b.at(...along(line, t), scale, heading(line, t), () => {
      b.shadow(b.blob(22, drop, SPANS[kind] * 0.55, 9), 0.4);
      garment(b, kind);
    });
    taken += SPANS[kind];
  }
}

const HEN_CARRIAGES = {
  staring: { neck: '14 -20,24 -44,30 -60,42 -62,47 -52,42 -38,42 -10', head: [38, -54], tilt: -0.35 },
  pecking: { neck: '16 -20,40 -10,58 14,64 30,54 36,46 24,34 18', head: [57, 29], tilt: 1.1 },
} as const;

function hen(b: Brush, [x, y]: Point, scale: number, feathers: Ramp, carriage: keyof typeof HEN_CARRIAGES) {
  const { neck, head, tilt } = HEN_CARRIAGES[carriage];
  const feather = (at: Point, angle: number, length: number, tone: number, width = 0.3) =>
    leaf(b, ...at, angle, length, feathers(tone), { width, edge: 0.5, bend: -0.15 });
  b.shadow(oval(x + 10, y, 32, 5), 0.5);
  b.at(x, y - 54 * Math.abs(scale), scale, 0, () => {
    for (const shank of ['-8 26,-13 38!,-10 52', '6 26,5 38!,13 53']) {
      b.flat(ribbon(shank, 3.6), '#e8a040');
      for (const toe of [-0.25, 0.3, 3]) b.flick(...along(shank, 1), toe, 13, 3, '#b87028');
    }
    times(7, (_, t) => feather([-28, -4], -1.85 - t * 0.85, 48 - t * 12, 0.08 + b.random(0.25)));
    const body = `-42 -20,-16 -16,${neck},28 20,8 34,-16 32,-36 12`;
    const form = b.coat(body, (_x, _y, tone) => feathers(0.5 + tone * 0.4), { length: 9, edge: 0.6 });
    for (const at of b.scatter(oval(0, 6, 33, 22), 7, 6))
      b.cut(arc(...at, 4.4, 3.4, 1.2, 4, 8), 1.5, feathers(0.2 + 0.2 * form.tone(...at)));
    times(6, (_, t) => feather([4, t * 17 - 6], 2.9 + t * 0.2, 40 - t * 10, 0.2 + t * 0.15, 0.22));
    times(9, (i) => feather([6 + Math.floor(i / 3) * 6, (i % 3) * 7 - 6], 2.8, 17, b.random(0.45, 0.75), 0.5));
    const toShoulder = atan2(-12 - head[1], 20 - head[0]);
    times(22, () =>
      b.flick(
        head[0] - 4 + b.jitter(5),
        head[1] + b.jitter(3),
        toShoulder + b.jitter(0.26),
        b.random(24, 46),
        2.4,
        feathers(b.random(0.55, 1)),
      ),
    );
    b.at(head[0], head[1], 1, tilt, () => {
      b.flat('-7 -6,-9 -13,-4 -11!,-2 -17,2 -11!,6 -15,7 -9!,10 -9,8 -3', '#d82c28', 0.7);
      b.flat(poly('7 -3,17 1,7 3'), '#f0b040', 0.7);
      b.fill('-1 -3,6 -4,8 3,8 11,3 11,1 4', '#d83830');
      b.dot(2, -1, 2.6, '#f8d060');
      b.dot(2.2, -1, 1.6);
    });
  });
}

/** Jess's overskirt, caught up by its hem in each hand and spread like a curtain. */
function spreadSkirt(b: Brush, { leftHand, rightHand }: Anchors) {
  const waist = curve('346 532,384 538,422 532');
  const hem = curve([rightHand, [294, 618], [330, 660], [396, 676], [462, 658], [502, 610], leftHand]);
  const flat = loft(waist, hem);
  const pleat = (u: number) => sin(u * 40 + 1.6 * sin(u * 13));
  const drape: Surface = (u, v) => {
    const [x, y] = flat(u, v);
    const held = (2 * u - 1) ** 2;
    return [x + (u - 0.5) * 16 * sin(v * PI), y + 20 * held * sin(v * PI) + 6 * v * v * pleat(u) * (1 - held ** 3)];
  };
  b.shadow(move(patch(drape, 0.3, 0.8, 0.4, 0.2), 2, 8), 0.4);
  times(168, (i) => {
    const u = i / 168;
    const dye = i % 8 < 4 ? '#e87c28' : '#70401f';
    const strip = patch(drape, u, 0, Math.min(0.012, 1 - u), 1);
    b.fill(strip, b.lit(dye, 0.24 * pleat(u + 0.03) - 0.16 + 0.2 * sin(u * 4.4)));
  });
  const outline = patch(drape, 0, 0, 1, 1, 90);
  b.carve(outline, { flow: rays(392, 510), gap: 3.4, width: 0.22, colour: '#58281c', alpha: 0.4 });
  for (const [from, to] of points('0 0.2,0 0.32,1 0.8,1 0.68'))
    b.cut(
      times(16, (_, t) => drape(lerp(from, to, t), 1 - 0.55 * t * t)),
      3.4,
      '#48201c',
      0.5,
    );
  b.key(outline);
  b.flat(ribbon(waist, 6), '#70401f');
}

/** A spread wing from a shoulder at 0, 0 to a tip at about 150, 0, with its feathers trailing downwards. */
function wing(b: Brush, lift: number) {
  const edge = curve('0 -8,34 -26,66 -32,100 -22');
  times(19, (i, t) =>
    b.at(...along(edge, 1 - t ** 1.5), 1, lerp(0.25, 1.65, t ** 0.9), () => {
      const length = lerp(72, 46, step(0, 0.5, t));
      const feather = `0 -5!,${length * 0.7} -6,${length} 0,${length * 0.7} 6,0 5!`;
      b.flat(feather, i < 4 ? '#24243c' : PLUMAGE(lift + b.jitter(0.04)), 0.7);
      b.flick(length - 12, 0, 0, 12, 5, '#fffdf4');
    }),
  );
  const coverts = '-14 -4!,34 -29,66 -35,108 -22!,70 -10,40 2,-10 26!';
  b.solid(coverts, (tone: number) => PLUMAGE(lift + tone * 0.25), { edge: 0 });
  for (const [x, y] of b.scatter(coverts, 8, 7)) b.cut(arc(x, y, 4, 5, 0, 2.6, 8), 1, PLUMAGE(lift - 0.15));
  b.cut('-4 -8,34 -28,66 -34,108 -21', 4, '#fffdf4');
}

function wheelingGull(b: Brush, x: number, y: number, scale: number, bank: number, stroke: 'up' | 'down') {
  b.at(x, y, scale, bank, () => {
    b.at(18, -10, -0.85, stroke === 'up' ? 1.75 : 1.25, () => wing(b, 0.2));
    b.solid('-40 -6!,-84 -8!,-86 6,-80 20!,-38 12!', PLUMAGE, { flow: 0 });
    times(4, (i) => b.flick(-52, i * 3 - 2, PI + 0.1 - i * 0.11, 33, 1.2, PLUMAGE(0.1)));
    b.line('-26 16,-46 24,-58 23', 3, '#e8907c');
    b.flat('64 -12!,82 -9,88 -2!,80 -2,63 -2!', '#f8b828');
    b.dot(79, -3, 2, '#d83020');
    b.solid('-56 2,-20 -12,22 -14,42 -22,58 -21,67 -10,60 2,40 12,10 22,-24 18', PLUMAGE);
    b.dot(55, -12, 2.2);
    if (stroke === 'up') b.at(8, -14, -1, 0.85, () => wing(b, 0.3));
    else b.at(16, 12, 0.9, 1.9, () => wing(b, 0.3));
  });
}

/** One turned moulding of the eyepiece. A hollow one catches the light on the far side. */
function moulding(b: Brush, inner: number, outer: number, lift: number, hollow = false) {
  const band = [...arc(...EYE, outer, outer, 0, TAU, 200), ...arc(...EYE, inner, inner, TAU, 0, 200)];
  const gleam = (x: number, y: number) => {
    const turn = atan2(y - EYE[1], x - EYE[0]) + (hollow ? 1.2 : 0);
    const across = (hypot(x - EYE[0], y - EYE[1]) - inner) / (outer - inner);
    return BRASS(lift + 0.22 * cos(2 * turn - 1.7) + 0.09 * sin(turn * 11) + 0.2 * sin(across * PI));
  };
  b.paint(band, gleam, { flow: rings(...EYE), length: 50, edge: 0 });
  for (const radius of [inner, outer]) b.line(arc(...EYE, radius, radius, 0, TAU, 200), 1.4, BRASS(0));
}

export default scene(
  { colour: '#fff4c8', shade: '#34448c', ink: '#181c38', from: -2.3 },
  {
    openSky(b) {
      sky(b, rect(-8, -8, 784, 440), ramp('#205098 #3080c4 #70bcdc'), { wind: 0.6 });
      const shaded = ramp('#28549c #4880c0 #80b0dc #c0dcec');
      cumulus(b, 20, 230, 240, 130, shaded);
      cumulus(b, 30, 60, 220, 80, shaded);
      cumulus(b, 730, 70, 260, 90, shaded);
    },
    seaBelow(b) {
      swell(b, rect(-8, 430, 784, 540), ramp('#101c50 #143c78 #18709c #48b0b8 #e8f8e8'), {
        whitecaps: 0.6,
        horizon: 200,
      });
      boat(b, 160, 944, 58, { sail: '#c8582c', colour: '#f4ecd8' });
      standingGull(b, 432, 944, 44, { afloat: true });
    },
    hillside: magnified((b) => {
      sky(b, rect(60, 60, 660, 170), ramp('#48a8e0 #a0dcec #f8f4d8'));
      cumulus(b, 540, 168, 200, 70);
      const heath = ramp('#443c84 #7858a0 #b880a0 #d8a868');
      b.paint(
        '80 220!,180 146,240 116,300 108,360 118,410 136,470 166,680 210!',
        (x, y) => heath(0.3 + (y - 100) / 160 + 0.4 * noise(x + y * 1.5, y, 40, 26)),
        { flow: rings(300, 420), vary: 0.25, edge: 0.5 },
      );
      fields(b, loft('60 190,260 144,460 164,720 200', '20 280,260 250,500 250,750 290'), 8, 4);
      turf(b, '10 262!,240 226,480 220,760 262!,760 810!,10 810!', GRASS, {
        blade: [2, 16],
        flowers: ['#fffdf0'],
        tone: (_x, y) => 0.06 + 0.22 * step(630, 720, y),
      });
      b.paint(
        ribbon('396 234,372 280,392 330,374 390,350 452', (t) => 9 + t * 34),
        '#e8c498',
        { edge: 0, vary: 0.25 },
      );
      for (const [x, y] of points('236 168,262 160,300 170')) sheep(b, x, y, 17);
    }),
    bay: magnified((b) => {
      const water = '10 474!,380 462,760 440!,760 622!,10 628!';
      calm(b, water, ramp('#143c84 #1868a8 #38a8c8 #c8f0e8'));
      stonework(b, loft('10 458,380 446,760 424', '10 480,380 468,760 446'), 56, 3, ROCKS.sandstone);
      surf(b, '10 480,380 468,760 446', 3);
      boat(b, 690, 474, 62, { colour: '#d04030' });
      boat(b, 170, 494, 48, { colour: '#58a8e0' });
    }),
    brae: magnified((b) => {
      chapel(b, view({ at: [408, 232], scale: 2.25, yaw: 24, pitch: 12 }), { time: [10, 30], graveyard: false });
      for (const [of, x, y] of [
        ['crake', 330, 228],
        ['yules', 140, 272],
        ['umphray', 540, 250],
        ['lobsterman', 664, 290],
      ] as const)
        house(b, view({ at: [x, y], scale: 3, yaw: 22, pitch: 14 }), { of, wind: 1 });
      washing(b, [176, 196], [288, 184], ['sheet', 'duster', 'jersey']);
      washing(b, [184, 256], [318, 246], ['jersey', 'sheet', 'duster', 'drawers']);
      washing(b, [366, 250], [500, 246], ['duster', 'quilt', 'shirt', 'sock']);
      washing(b, [520, 268], [634, 278], ['sheet', 'drawers', 'duster']);
    }),
    shoreStreet: magnified((b) => {
      for (const [of, x, y] of [
        ['rendall', 690, 400],
        ['smith', 574, 378],
        ['sisters', 462, 370],
        ['baker', 312, 376],
        ['pilot', 196, 380],
        ['cooper', 80, 376],
      ] as const)
        house(b, view({ at: [x, y], scale: 3.7, yaw: 22, pitch: 14 }), { of, wind: 1 });
      washing(b, [160, 386], [330, 382], ['shirt', 'duster', 'sheet', 'jersey']);
      washing(b, [452, 378], [622, 368], ['drawers', 'sheet', 'jersey', 'duster']);
      washing(b, [26, 384], [134, 392], ['sock', 'duster', 'sheet']);
      figure(b, islander('cooper’s wife', 'woman'), {
        at: [148, 446],
        size: 36,
        pose: 'reach-up',
        facing: -70,
        wind: 0.8,
      });
      figure(b, islander('brae boy', 'boy'), { at: [346, 290], size: 28, pose: 'run', facing: 80 });
      figure(b, CAST.rendall, { at: [374, 396], size: 31, pose: 'walk', facing: 30, wind: 0.8 });
    }),
    cloudShadows: magnified((b) => {
      const [west, east, sunlit] = [near(130, 250, 170, 70), near(680, 300, 120, 60), near(390, 320, 220, 110)];
      b.blend('multiply', () =>
        b.wash(rect(10, 140, 750, 300), (x, y) =>
          fade('#5868b8', 0.42 * step(0.25, 0.7, west(x, y) + east(x, y) + 0.15 * noise(x, y, 70, 24))),
        ),
      );
      b.shine(rect(10, 100, 750, 380), (x, y) => 0.2 * sunlit(x, y), '#ffe090');
    }),
    dyke: magnified((b) => drystoneWall(b, '10 640,200 640,420 632,600 636,760 630', 50, ROCKS.sandstone)),
    jessLine: magnified((b) => {
      const line = curve('20 496,200 508,400 513,600 500,750 484');
      rope(b, line, 3, '#f0dcb0');
      for (const [t, kind] of [
        [0.15, 'sheet'],
        [0.27, 'sock'],
        [0.3, 'sock'],
        [0.85, 'quilt'],
      ] as const)
        b.at(...along(line, t), 1.5, heading(line, t), () => {
          b.shadow(b.blob(30, 118, SPANS[kind] * 0.5, 8), 0.4);
          garment(b, kind);
        });
      duster(b, 492, 554, 92, { as: 'pegged', angle: -0.06 });
    }),
    jess(b) {
      b.shade(oval(420, 764, 150, 26), near(420, 764, 100, 15), { flow: 0 });
      figure(
        b,
        { ...CAST.jess, legs: { kind: 'skirt', cloth: '#f4e8d4', hem: 0.68 } },
        {
          at: [392, 766],
          size: 372,
          pose: 'stand',
          facing: -4,
          adjust: { sway: 7 },
          head: { turn: -18, nod: -10, tilt: 10 },
          expression: 'smile',
          carry: false,
          rightHand: { to: [288, 556], grip: 'grip' },
          leftHand: { to: [504, 558], grip: 'grip' },
          inFront: 'hands',
          between: (anchors) => spreadSkirt(b, anchors),
        },
      );
      b.detail('jess-line', rect(272, 392, 400, 386));
    },
    yard: magnified((b) => {
      b.shadow(oval(224, 728, 50, 9), 0.5);
      basket(b, 214, 730, 92, { handle: false, colour: '#b87038' });
      ['#3868b8', '#fffdf0', '#e8788c', '#fffdf0'].forEach((linen, i) =>
        b.at(214 + b.jitter(3), 682 - i * 8, 1 - i * 0.06, b.jitter(0.08), () => {
          b.solid('-38 -5,0 -6,38 -5,41 1,37 6,0 7,-37 6,-41 1', linen);
          b.cut('-10 1,20 2,40 0', 1.4, b.lit(linen, -0.6));
        }),
      );
      cloth(b, loft('180 682,198 688,218 690', '182 714,202 722,224 716'), gingham('#d04838', 5), { folds: 2 });
      const russet = ramp('#381824 #8c3820 #d07430 #f8c878');
      hen(b, [572, 706], -0.56, ramp('#181830 #40405c #9090a4 #f0e8dc'), 'pecking');
      hen(b, [290, 768], 0.62, russet, 'staring');
      hen(b, [492, 760], -0.64, PLUMAGE, 'staring');
      for (const [x, y] of points('132 690,344 800,450 800,636 680')) wildFlower(b, 'daisy', x, y, 34);
      b.solid(oval(540, 742, 7, 5.4), '#f8e4c8');
    }),
    glass: magnified((b) =>
      b.shade(oval(...EYE, FIELD_RADIUS + 4), (x, y) => 0.5 * step(338, 370, hypot(x - EYE[0] - 6, y - EYE[1] - 8)), {
        flow: rings(...EYE),
        colour: '#286c94',
      }),
    ),
    galleryRail(b) {
      const rail = curve('-20 812,170 872,384 890,600 872,790 812');
      times(9, (_, t) => {
        const [x, y] = along(rail, lerp(0.05, 0.95, t));
        metalRod(
          b,
          [
            [x, y],
            [lerp(x, 384, 0.08), 975],
          ],
          11,
          METALS.iron,
        );
        b.solid(oval(lerp(x, 384, 0.02), y + 24, 10, 7), METALS.iron);
      });
      metalRod(b, rail, 22, METALS.iron);
      b.cut(move(rail, 0, -6), 3, '#c8e0f0');
    },
    eyepiece(b) {
      moulding(b, FIELD_RADIUS, 372, 0.25, true);
      moulding(b, 372, 400, 0.52);
      moulding(b, 400, 414, 0.42);
      times(260, (i) => b.flick(...polar(...EYE, (i / 260) * TAU, 401), (i / 260) * TAU + 0.4, 14, 3, BRASS(0.08)));
      const engraved = { font: 'sign', colour: BRASS(0.04), spacing: 0.22 } as const;
      writeAlong(b, 'ULLASAY LIGHT', arc(...EYE, 379, 379, -2.2, -0.94), 20, engraved);
      writeAlong(b, 'PROPERTY OF THE COMMISSIONERS', arc(...EYE, 393, 393, 2.4, 0.74), 19, engraved);
      for (const turn of [-2, -1.14, 0.55, 2.59])
        b.at(...polar(...EYE, turn, 386), 1, b.random(PI), () => {
          b.solid(oval(0, 0, 8), BRASS);
          b.line('-7 0,7 0', 2, BRASS(0));
        });
      glint(b, ...polar(...EYE, -2.68, 390), 26, '#fffdf0');
    },
    label(b) {
      b.line('548 812,556 824,562 836', 2.2, '#f8ecd0');
      b.key(oval(546, 818, 6), 3, BRASS(0.7));
      luggageLabel(b, 560, 830, 124, ['Other', 'end.'], { angle: -0.5 });
    },
    gulls(b) {
      wheelingGull(b, 112, 128, 0.84, -0.25, 'up');
      wheelingGull(b, 684, 124, -0.72, 0.55, 'down');
      wheelingGull(b, 84, 766, 0.66, 0.5, 'down');
      flyingBird(b, 'gull', 580, 30, 70, { pose: 'glide' });
      flyingBird(b, 'gull', 200, 30, 54, { pose: 'up' });
      standingGull(b, 700, 838, -118);
    },
  },
);
