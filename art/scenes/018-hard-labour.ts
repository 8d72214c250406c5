import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import { skinOf, type Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { atan2, clamp, cos, lerp, max, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  grow,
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
  rough,
  segment,
  shape,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { cloth } from '../motifs/cloth';
import { cloudBank } from '../motifs/cloud-bank';
import { jug, kettle, mug, plate } from '../motifs/crockery';
import { heapedCloud } from '../motifs/heaped-cloud';
import { gingham } from '../motifs/patterns';
import { boulder, crag } from '../motifs/rock';
import { calm, glitter } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { sky } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { surf } from '../motifs/surf';
import { METALS, ROCKS } from '../motifs/tones';
import { fields, tuft } from '../motifs/turf';
import { metalPlate } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { chapel } from '../places/outdoors/chapel';
import { view, type Spot, type View } from '../places/view';

const PEAT = ramp('#140c24 #2c1624 #54281c #8c4c24 #cc8840 #f8d088');
const SWARD = ramp('#102834 #1c4c38 #4c7834 #a8a838 #f8dc70');
const LING = ramp('#2c1c40 #5c3058 #94503c #d09040 #f4d070');
const LOCH = ramp('#142468 #2058a8 #48a0d8 #b0e0e8 #fff8d8');
const CLOUD = ramp('#405890 #7488b8 #b4b8c8 #fce8b8 #fffcec');
const CURLEW = ramp('#2c1824 #684028 #b88450 #ecd0a0 #fff8e4');
const DUCKLING = ramp('#301c18 #684420 #c8a040 #fce890');
const PEARWOOD = '#f8d488';

const HORIZON = 226;
const SUN: Point = [560, -70];
/** The hillside in feet. The lip of the nearest bank is the y axis, and its face looks towards positive x. */
const HILL = view({ eye: [0, 0, 8], target: [0, 10, 8], at: [384, HORIZON], scale: 80 }).moved([-0.9, 9, 0], -27);
const BANK_DEPTH = 3.2;
const SHADOW_FALL: Point = [-0.6, 0.14];
const THROWING_HAND: Point = [716, 640];
const SHORE = rough(
  '-40 326,60 316,130 330,190 318,270 312,370 318,420 334,350 346,300 364,200 372,110 404,-40 420',
  3,
  26,
);

const statureAt = (spot: Spot) => 5.5 * HILL.scaleAt(spot);
/** How far the nearest bank has swung towards positive x at each distance. */
const swing = (y: number) => 0.012 * max(0, y - 9) ** 2;

/** One peat, lying along x from the view's origin. `wobble` is how far it is from square, in feet. */
function peat(b: Brush, v: View, { wobble = 0.05, rise = 0, dryness = b.jitter(0.1) } = {}) {
  const corners = times(8, (i) => {
    const [x, y, z] = [(i & 1) * 1.15, ((i >> 1) & 1) * 0.3, (i >> 2) * 0.24];
    return v.point(
      x * cos(rise) - z * sin(rise) + b.jitter(wobble),
      y + b.jitter(wobble),
      x * sin(rise) + z * cos(rise) + b.jitter(wobble),
    );
  });
  const sides = [
    [[0, 1, 5, 4], [0, -1, 0], 0.26],
    [[2, 3, 7, 6], [0, 1, 0], 0.3],
    [[0, 2, 6, 4], [-cos(rise), 0, -sin(rise)], 0.2],
    [[1, 3, 7, 5], [cos(rise), 0, sin(rise)], 0.46],
    [[4, 5, 7, 6], [-sin(rise), 0, cos(rise)], 0.6],
  ] as const;
  for (const [indices, normal, tone] of sides) {
    if (!v.sees([0, 0, 0], normal)) continue;
    const outline = indices.map((i) => nth(corners, i));
    if (v.scaleAt() < 24) b.flat(outline, PEAT(tone + dryness), 0.4);
    else b.paint(rough(poly(outline), wobble * 20, 7), PEAT(tone + dryness), { vary: 0.26, length: 6, edge: 0.6 });
  }
}

/** A few peats stood on end against each other to dry. */
function raising(b: Brush, spot: Spot) {
  const [[x, y], foot] = [HILL.point(...spot), HILL.scaleAt(spot)];
  b.shadow(oval(x - foot * 0.5, y + foot * 0.1, foot, foot * 0.2), 0.5);
  b.fill(
    [
      [x - foot * 0.4, y],
      [x, y - foot * 0.6],
      [x + foot * 0.4, y],
    ],
    PEAT(0.08),
  );
  for (const turn of [340, 220, 20, 180, 60, 140, 100])
    peat(b, HILL.moved(spot, turn + b.jitter(14), b.random(0.64, 0.9)).moved([-0.56, -0.15, 0]), {
      rise: 0.9,
      dryness: b.random(0.14),
    });
}

/** A cut face: rusty and fibrous above, black as butter below, and polished in long strokes by the spade. */
function cutFace(b: Brush, face: Surface, strokes: number) {
  times(strokes, (i) => {
    const u = 1 - (i + 1) / strokes;
    const [top, foot] = [face(u, 0), face(u, 1)];
    const [height, width] = [foot[1] - top[1], face(u + 1 / strokes, 0)[0] - top[0]];
    const slope = (face(u + 1 / strokes, 0)[1] - top[1]) / width;
    const lift = b.jitter(0.04);
    const tone: Field = (x, y) => {
      const down = (y - top[1] - (x - top[0]) * slope) / height;
      const across = (x - lerp(top[0], foot[0], down)) / width;
      return 0.66 - 0.58 * down + 0.13 * noise(x, down * 100, 150, 9) + 0.13 * (clamp(across) - 0.5) + lift;
    };
    b.paint(patch(face, u, 0, 1.1 / strokes, 1), (x, y) => PEAT(tone(x, y)), {
      flow: 1.45,
      length: height / 6,
      vary: 0.12,
      edge: 0,
    });
    const gleam = b.random(0.3, 0.6);
    b.cut(
      times(8, (_, t) => face(u + 0.8 / strokes, gleam + t * 0.4)),
      height / 90,
      '#9ca8e0',
      b.random(0.3, 0.8),
    );
  });
  times(strokes * 7, (_, t) => {
    const [x, y] = face(1 - t, 0);
    const size = (face(1 - t, 1)[1] - y) * 0.12 * (1 + 0.6 * noise(x, y, 18));
    b.flick(x, y, 1.5 + b.jitter(0.3), size * 1.7, size / 4, PEAT(0.1), 0, 0.5);
    if (b.chance(0.25)) b.flick(x, y, 1.5, size * b.random(2, 3.4), 0.9, PEAT(0.92), b.jitter(0.4));
    times(6, () =>
      b.flick(
        x - size * 0.3 + b.jitter(3),
        y - size * 0.2,
        0.5 + b.jitter(0.9),
        size * b.random(0.6, 1.3),
        0.9 + size / 16,
        (noise(x, y, 40) > 0 ? LING : SWARD)(b.random(0.3, 1)),
        0.7,
      ),
    );
  });
}

/** A neighbour's bank further off, hanging from its lip. */
function farBank(b: Brush, line: string, height: number) {
  const lip = curve(line);
  const face: Surface = (u, v) => {
    const [x, y] = along(lip, clamp(u));
    return [x, y + (2 + height * sqrt(clamp(u))) * v];
  };
  b.paint(rough(patch(face, 0, 0.8, 1, 0.7, 40), 2, 18), PEAT(0.62), { vary: 0.3, edge: 0 });
  for (const at of b.scatter(ribbon(move(lip, 0, -height * 0.24), height * 0.3), height * 0.36, height * 0.12))
    peat(b, view({ at, scale: height * 0.4, yaw: 50 + b.jitter(20), pitch: 24 }), { dryness: b.random(0.2) });
  cutFace(b, face, 34);
}

/** The narrow peat spade, with a wing on one side of its blade. */
function spade(b: Brush, grip: Point, tip: Point) {
  b.at(...tip, distance(grip, tip) / 100, atan2(tip[1] - grip[1], tip[0] - grip[0]) - PI / 2, () => {
    wood(b, poly('-1.5 -100,1.5 -100,1.6 -42,3.4 -36,3.4 -16,-3.4 -16,-3.4 -36,-1.6 -42'), '#e0b070', {
      angle: PI / 2,
    });
    const iron = ramp('#181828 #3c4058 #787c94 #e0e0e0');
    metalPlate(b, poly('4 -9,10 -16,10.5 -8,4 0'), iron);
    metalPlate(b, poly('-3.6 -20,3.6 -20,4.6 0,-4.6 0'), iron);
    b.line(segment(-4.4, -0.6, 4.4, -0.6), 1, iron(1));
    for (const rivet of [-17, -13]) b.dot(0, rivet, 0.7, iron(1));
  });
}

function cutter(b: Brush, person: Person, at: Point, size: number, facing: number) {
  figure(b, person, {
    at,
    size,
    facing,
    pose: 'dig',
    above: 14,
    between: ({ project }) => spade(b, project(-8, 64, 7), project(10, 2, 42)),
  });
}

/** The missing peat, lying in Jess's palm with her fingers closed up its side. */
function peatInHand(b: Brush) {
  const skin = skinOf(CAST.jess);
  peat(b, view({ at: [-26, -3], scale: 54, yaw: 12, pitch: 26 }), { wobble: 0, dryness: 0 });
  b.solid('-5 10!,-9 3,-9 -6,-6 -8,-2 -10,3 -9,8 -6,8 3,5 10!', skin, { vary: 0.03, edge: 0.6 });
  for (const x of [-4.6, -0.4, 3.8]) b.line(segment(x, -8, x, -1), 0.6, PEAT(0.55));
}

/** Bannocks, eggs and tea on a cloth, about its middle. */
function dinner(b: Brush) {
  const spread = plane('-46 -40,82 -34,40 46,-80 34');
  b.shadow(move(patch(spread), -4, 4), 0.5);
  cloth(b, spread, gingham('#2c68d0', 9, '#fffcf0'), { folds: 3, depth: 0.3 });
  for (const [x, y] of points('-32 -10,30 -12,-22 20,22 24')) b.shadow(oval(x - 5, y, 19, 5), 0.4);
  jug(b, -28, -12, 38, { colour: '#d84028', accent: '#fff4d8', pattern: 'spots' });
  b.solid(oval(34, -16, 24, 13), PEARWOOD);
  b.flat(oval(34, -19, 21, 9), PEAT(0.5));
  for (const [x, y] of points('28 -25,41 -24,22 -19,34 -18,46 -18'))
    b.solid(oval(x, y, 6.6, 5.2), CLOUD(0.9), { edge: 0.5, vary: 0.03 });
  plate(b, -24, 16, 30, { tilt: 0.5, accent: '#d84028' });
  for (const [x, y] of points('-33 14,-15 16,-24 7')) {
    b.solid(oval(x, y, 13, 7.5), '#e8a850', { edge: 0.6 });
    for (const slant of [-3, 3]) b.cut(segment(x - 8, y - 1 - slant, x + 8, y - 1 + slant), 1.2, PEAT(0.55));
  }
  mug(b, 26, 26, 19, { colour: '#fff4d8', accent: '#209078', pattern: 'bands' });
}

/** A duck afloat and facing left, about 60 long. */
function duck(b: Brush, at: Point, scale: number, tones: Ramp) {
  b.at(...at, scale, 0, () => {
    b.cut(arc(2, 2, 38, 10, -0.5, 3.6), 2.4, LOCH(0.85));
    b.coat('-24 -2,-20 -15,2 -19,20 -15,33 -20!,26 -2,2 6', (_x, _y, tone) => tones(0.62 + tone * 0.3), { length: 6 });
    times(7, (i) => b.flick(-8 + i * 3, -13 + (i % 3) * 4, -0.1, 13, 2.4, tones(0.3)));
    b.flat('-28 -29!,-41 -23,-28 -22!', '#f08820', 0.6);
    b.solid('-23 -12,-29 -22,-28 -33,-17 -35,-11 -26,-13 -13', (tone: number) => tones(0.4 + tone * 0.5), {
      edge: 0.6,
    });
    b.dot(-23, -28, 1.7);
  });
}

/** Bog cotton with the sun behind it, blown to the left. */
function cotton(b: Brush, x: number, y: number, height: number) {
  const head = polar(x, y, -1.7 + b.jitter(0.25), height);
  b.line(curve([[x, y], [lerp(x, head[0], 0.3), y - height * 0.55], head]), 0.4 + height / 90, SWARD(0.85));
  times(height * 1.2, (_, t) =>
    b.flick(
      ...polar(...head, b.random(TAU), height * 0.04),
      2.2 + t * 1.7 + b.jitter(0.5),
      height * b.random(0.1, 0.3),
      0.7 + height * 0.008,
      CLOUD(0.3 + t * 0.9),
      b.jitter(0.7),
    ),
  );
}

function curlew(b: Brush, x: number, y: number, scale: number, angle: number, beat: 'up' | 'down' = 'up') {
  const wing = (leading: string, trailing: string, tone: number) => {
    const vane = loft(curve(leading), curve(trailing));
    for (const reach of [1, 0.62, 0.34])
      times(18, (_, t) => {
        const quill = times(8, (_, share) => between(vane((1 - t) * 0.68, 0.04), vane(1 - t, 1), share * reach));
        b.flat(
          ribbon(quill, (share) => 8.5 * sin(PI * (0.15 + share * 0.85)) ** 0.5),
          CURLEW(tone + t * 0.3 - reach * 0.35),
          0.5,
        );
        for (const spot of quill.slice(4, 7)) b.dot(...spot, 1.1, CURLEW(reach === 1 ? 0.85 : 0.15));
      });
  };
  b.at(x, y, scale, angle, () => {
    wing('20 -4,40 -34,36 -62,14 -98', '-10 -4,2 -32,8 -62,14 -98', 0.45);
    for (const leg of ['-30 10,-56 16,-80 15', '-30 12,-54 20,-77 21']) b.line(leg, 2, '#586888');
    const body = shape('62 -8,54 -16,42 -13,26 -8,-6 -10,-36 -4,-64 -2!,-62 8!,-34 14,0 20,28 12,46 2,58 -1');
    b.solid(body, (_, v) => CURLEW(0.58 + v / 50));
    b.carve(body, { gap: 3.4, length: 6, width: 0.3, colour: CURLEW(0.12) });
    b.at(0, 0, [1, beat === 'up' ? 1 : -0.9], 0, () =>
      wing('20 -2,10 -40,-24 -66,-76 -82', '-22 0,-28 -26,-46 -52,-76 -82', 0.62),
    );
    b.flat(
      ribbon('59 -6,80 -5,98 3,112 17', (t) => 4.6 - t * 3.6),
      '#583038',
      0.5,
    );
    b.dot(53, -9, 2.8, CURLEW(1));
    b.dot(53, -9, 1.9);
  });
}

export default scene(
  { colour: '#ffecb0', shade: '#342c78', ink: '#1c1228', from: -0.8 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 250), ramp('#24609c #3c9cb8 #a0d8c4 #fce8a8 #ffd888'), {
        sun: SUN,
        wisps: 1.2,
        wind: -0.2,
      });
      const backlit = {
        spread: 1.7,
        from: (x: number, y: number) => atan2(SUN[1] - 90 - y, (SUN[0] - x) / 2),
        tone: -0.12,
      };
      heapedCloud(
        b,
        [
          [50, 70, 56],
          [150, 124, 42],
          [0, 150, 52],
          [250, 166, 30],
          [120, 172, 36],
          [330, 178, 16],
        ],
        CLOUD,
        { ...backlit, density: (_, y) => step(186, 172, y) },
      );
      heapedCloud(
        b,
        [
          [750, 50, 52],
          [660, 104, 36],
          [780, 124, 40],
          [580, 132, 22],
          [690, 138, 22],
        ],
        CLOUD,
        { ...backlit, density: (_, y) => step(146, 134, y) },
      );
      cloudBank(b, '-40 186,160 186,400 182', 14, ramp('#7880b4 #c8b0c0 #fff0c8'));
      cloudBank(b, '500 142,660 146,820 142', 12, ramp('#7880b4 #c8b0c0 #fff0c8'));
      cloudBank(b, '300 210,460 204,640 196', 10, ramp('#b0a8c8 #f0d0b8 #fffcec'));
    },
    sea(b) {
      const water = rect(-8, HORIZON, 784, 70);
      calm(b, water, LOCH, { tone: (x) => 0.2 * near(440, 230, 130, 90)(x, 230) - 0.22 });
      glitter(b, water, 450, { width: 70 });
      b.haze('#88b0d8', 0.3, () => {
        crag(b, poly('106 247,112 238,166 237,172 247'), ROCKS.sandstone, { block: [5, 8] });
        b.paint('110 240!,126 231,150 229,168 239!', SWARD(0.65), { edge: 0 });
      });
      surf(b, '104 248,174 248', 1.4);
    },
    lowland(b) {
      b.haze('#d8e0b0', 0.2, () => {
        fields(b, loft('-10 266,90 274,220 264,340 274,520 262', '-10 322,120 320,260 320,520 326'), 11, 4);
      });
    },
    chapel(b) {
      b.shadow(oval(240, 288, 44, 5), 0.5);
      b.withLight({ from: -0.8, shade: '#e09060' }, () =>
        chapel(b, view({ at: [226, 286], scale: 0.95, yaw: 130, pitch: 8 }), { graveyard: false }),
      );
    },
    moor(b) {
      const hill = shape('-10 316!,200 310,380 296,500 256,620 206,710 184,780 180!,780 970!,-10 970!');
      const fromRow = fromPath(segment(190, 940, 450, 610));
      const heathery: Field = (x, y) => {
        const nearness = max(60, y - 150) / 300;
        return (
          noise(x / nearness, 300 / nearness - x * 0.2, 190, 46) +
          0.3 * noise(x, y, 14, 5) +
          0.8 * step(380, 240, y) -
          step(130, 50, fromRow(x, y))
        );
      };
      const colour = (x: number, y: number, lift = 0) =>
        mix(
          mix(
            SWARD(0.7 + lift + 0.2 * noise(x, y, 120, 30) - y / 6000),
            LING(0.52 + lift + 0.3 * noise(x + y * 2, y, 90, 24)),
            step(0, 0.3, heathery(x, y)),
          ),
          '#8874c0',
          0.55 * step(340, 190, y),
        );
      b.paint(hill, (x, y) => colour(x, y, -0.05), { flow: -0.2, length: 10, vary: 0.18, edge: 0 });
      for (const [x, y, height] of b.recede(rect(-10, 320, 790, 660), [4, 20], [0.9, 0.5]))
        tuft(b, x, y, height, {
          tones: (t) => colour(x, y, (t - 0.55) * 0.7),
          blades: clamp(height * 0.6, 2, 9),
          wind: -0.4,
        });
      for (const [x, y] of points('600 250,634 238,716 226,560 284'))
        sheep(b, x, y, b.pick([-14, 14]), { pose: 'grazing' });
    },
    loch(b) {
      b.fill(move(grow(SHORE, 1.02), 0, -3), SWARD(0.35));
      calm(b, SHORE, LOCH, { horizon: HORIZON, tone: (x, y) => 0.16 * near(360, 326, 150, 36)(x, y) - 0.24 });
      glitter(b, SHORE, 370, { width: 36 });
      times(1400, () => {
        const [x, y] = along(SHORE, b.random());
        const size = (y - 260) / 70;
        if (noise(x, y, 40) > -0.2)
          b.dot(
            x + b.jitter(8),
            y + b.random(size * 7),
            size * b.random(0.6, 1.1),
            b.pick(['#fcc820', '#ffe450', '#f49c14', '#2c7038']),
          );
      });
    },
    farBanks(b) {
      farBank(b, '490 340,600 318,690 310,780 296', 16);
      cutter(b, islander(3, 'man'), [610, 336], 50, 70);
      figure(b, islander(8, 'woman'), { at: [660, 310], size: 48, pose: 'bend', facing: -70 });
      cutter(b, CAST.fergus, [724, 326], 54, -70);
      farBank(b, '370 420,480 390,620 372,780 362', 32);
      figure(b, islander(5, 'girl'), { at: [560, 374], size: 96, pose: 'bend', facing: 70 });
      cutter(b, islander('smith', 'man'), [664, 416], 108, -70);
    },
    cloudShadows(b) {
      const patches = [near(740, 256, 190, 24), near(40, 296, 150, 14), near(-20, 560, 200, 50)];
      b.shade(
        rect(-8, 200, 784, 480),
        (x, y) => 0.42 * step(0.25, 0.5, max(...patches.map((patch) => patch(x, y))) + 0.12 * noise(x, y, 50, 10)),
        { flow: -0.1 },
      );
    },
    pony(b) {
      b.shadow(oval(290, 452, 100, 7), 0.45);
      presently(b, { at: [262, 452], size: 118, pose: 'graze', facing: -70, above: 12, cart: true });
    },
    dinnerFire(b) {
      smoke(b, '104 500,92 450,54 400,-10 350', 64, ramp('#8890c8 #d0d8f0 #fffcf0'));
      figure(b, islander(21, 'woman'), {
        at: [160, 518],
        size: 150,
        pose: 'kneel',
        facing: -70,
        above: 16,
        expression: 'smile',
      });
      figure(b, CAST.mossie, { at: [40, 536], size: 176, pose: 'crouch', facing: 70, above: 16 });
      b.fill(b.blob(104, 530, 30, 9), PEAT(0.1));
      b.glow(104, 520, 54, '#ff7820', 0.8);
      const blaze = ramp('#c02410 #f87014 #fcc030 #fff4a0');
      const tongues = (height: number) =>
        times(22, (_, t) =>
          b.flick(
            104 + b.jitter(19 - t * 8),
            532,
            b.jitter(0.4) - 1.7,
            height * b.random(0.6, 1) * (1 - t * 0.4),
            4,
            blaze(t),
            b.jitter(0.5),
          ),
        );
      tongues(40);
      kettle(b, 104, 518, -36, METALS.iron);
      tongues(20);
      for (const [x, y] of points('76 534,132 535,94 542,116 543'))
        boulder(b, x, y, 18, 11, { tones: ROCKS.sandstone });
    },
    raisings(b) {
      for (const at of points('452 438,504 436,566 432,426 472,486 470,536 460,372 502,448 516'))
        raising(b, HILL.ground(...at));
    },
    trench(b) {
      const floor: Shape = [...times(30, (_, t) => HILL.point(swing(t * 30), t * 30, -BANK_DEPTH + 0.3)), [800, 1100]];
      b.paint(floor, (x, y) => PEAT(0.46 + 0.2 * noise(x, y, 60, 14)), { flow: -0.3, vary: 0.25, length: 9, edge: 0 });
      const pool = rough(
        '420 990,480 850,590 690,690 580,790 520,790 620,720 670,690 730,610 800,566 890,560 990',
        5,
        24,
      );
      const bankFoot = fromPath(times(30, (_, t) => HILL.point(swing(t * 30) + 0.35, t * 30, -BANK_DEPTH)));
      for (const [x, y] of b.scatter(poly('600 880,776 650,776 968,590 968'), 26, 20))
        if (b.chance(0.5)) tuft(b, x, y, b.random(12, 26), { tones: SWARD, wind: -0.3 });
        else b.solid(b.blob(x, y, b.random(4, 10), 4, 0.4), PEAT, { edge: 0 });
      b.paint(
        pool,
        (x, y) =>
          mix(
            PEAT(0.14),
            LOCH(0.74 - (y - 560) / 640 + 0.22 * noise(x, y, 70, 13)),
            step(16, 26, bankFoot(x, y) + 12 * noise(x, y, 40, 4)),
          ),
        { length: 26, vary: 0.08, edge: 0 },
      );
      for (const [x, y] of points('764 690,752 770,776 800')) wildFlower(b, 'marigold', x, y, (y - 400) / 8);
    },
    nearBank(b) {
      const face: Surface = (u, v) => {
        const y = 8 * 5 ** u - 9;
        return HILL.point(swing(y) + v * 0.35 + 0.05 * sin(y * 2.3), y, -v * BANK_DEPTH);
      };
      cutFace(b, face, 40);
    },
    ducks(b) {
      for (const at of points('574 790,552 822,556 858')) duck(b, at, 0.42, DUCKLING);
      duck(b, [530, 918], 0.86, CURLEW);
    },
    bankFlowers(b) {
      for (const [kind, x, y, height] of [
        ['primrose', 690, 548, 26],
        ['redCampion', 626, 600, 36],
        ['primrose', 516, 756, 38],
        ['redCampion', 470, 822, 66],
        ['primrose', 376, 940, 60],
      ] as const) {
        times(height * 2, () =>
          b.flick(
            x + b.jitter(height * 0.3),
            y + b.jitter(3),
            PI / 2 + b.jitter(0.7),
            b.random(0.1, 0.4) * height,
            2,
            SWARD(b.random(0.3, 0.85)),
          ),
        );
        wildFlower(b, kind, x, y, height);
      }
    },
    bogBirch(b) {
      for (const [limb, width] of [
        ['428 926,450 900,462 872,486 850', 8],
        ['450 900,472 896,488 884', 4],
        ['462 872,460 854,466 840', 3],
      ] as const) {
        b.solid(
          ribbon(limb, (t) => width * (1 - t * 0.5)),
          (_, y) => mix(PEAT(0.2), '#c8c0cc', step(926, 896, y)),
        );
        times(width, () => b.flick(...along(move(curve(limb), -2, -1), b.random()), 0.6, width * 0.7, 1.2));
      }
    },
    jesssPeats(b) {
      times(34, (i) => {
        const y = 24 - i * 0.47;
        for (const layer of [0, 1])
          peat(b, HILL.moved([swing(y) - 1.7 + b.jitter(0.3), y, layer * 0.24], b.jitter(34)), {
            rise: layer * b.random(0.5),
          });
      });
    },
    idasRow(b) {
      const [first, pitch, missing] = [-0.7, 0.78, 7];
      for (const place of times(11, (i) => 10 - i).filter((place) => place !== missing)) {
        const y = first + place * pitch;
        b.shadow(HILL.floor().rect(-1.84, y - 0.1, 1.26, 0.36), 0.55);
        peat(b, HILL.moved([-1.7, y, 0]), { wobble: 0, dryness: 0 });
        b.line([HILL.point(-1.7, y, 0.24), HILL.point(-0.55, y, 0.24)], 1.2, PEAT(0.9));
      }
      b.line([HILL.point(-0.42, -1, 0.2), HILL.point(-0.42, 7.7, 0.2)], 1.4, '#fffcec');
      wood(b, ribbon([HILL.point(-0.42, 7.7, 0), HILL.point(-0.42, 7.7, 0.6)], 4), PEARWOOD, { angle: PI / 2 });
      const top = HILL.floor(0.28);
      const [square, opening] = [
        top.map(poly('-1.66 0.55,-0.56 0.55,-0.56 2.3')),
        top.map(poly('-1.3 0.75,-0.74 0.75,-0.74 1.64')),
      ];
      b.clipOut(move(opening, -2, 3), () => b.shadow(move(square, -2, 3), 0.8));
      b.clipOut(opening, () => b.paint(square, PEARWOOD, { vary: 0.08 }));
      b.key(opening);
      times(16, (i) =>
        b.line([top.point(-0.56, 0.62 + i * 0.1), top.point(i % 4 ? -0.62 : -0.67, 0.62 + i * 0.1)], 0.8),
      );
      b.detail('ida-peats', top.rect(-1.9, 0.1, 1.6, 3.6));
    },
    ida(b) {
      b.cast(700, SHADOW_FALL, () => b.clip(rect(80, 480, 140, 218), () => spade(b, [150, 552], [128, 706])));
      for (const x of [120, 132, 144]) tuft(b, x, 704, 14, { tones: SWARD });
      const spot: Spot = [-3, 3.1, 0];
      const at = HILL.point(...spot);
      b.cast(at[1], SHADOW_FALL, () =>
        figure(b, CAST.ida, {
          at,
          size: statureAt(spot),
          pose: 'kneel',
          facing: 62,
          above: 22,
          expression: 'intent',
          shadow: false,
          adjust: { lean: 14 },
          head: { nod: -8, turn: -12 },
          leftHand: { at: [9, 47, 27], grip: 'point', palm: 'down', elbow: [0.2, -1, -0.2] },
          rightHand: { at: [-8, 39, 18], grip: 'pinch' },
          holds: BELONGINGS.notebook,
        }),
      );
    },
    jess(b) {
      b.cast(930, SHADOW_FALL, () =>
        figure(
          b,
          { ...CAST.jess, top: { ...CAST.jess.top, rolledSleeves: false } },
          {
            at: [648, 930],
            size: 330,
            pose: 'stand',
            facing: -122,
            above: 12,
            expression: 'smile',
            carry: false,
            wind: -0.3,
            adjust: { lean: -5, leftFoot: { at: [5, 0, 13] }, rightFoot: { at: [-7, 0, -10], splay: 30 } },
            head: { nod: -10, turn: 34 },
            leftHand: { to: [556, 664], grip: 'point', palm: 'down', elbow: [0.3, -1, 0] },
            rightHand: { to: THROWING_HAND, grip: 'grip', elbow: [0.6, -1, -0.6] },
          },
        ),
      );
      b.at(...THROWING_HAND, 1, 0.2, () => peatInHand(b));
    },
    sunlight(b) {
      const [sunlit, bearing] = [near(440, 540, 330, 200), rays(...SUN)];
      b.relight((x, y) => 1 + 0.3 * sunlit(x, y) - 0.72 * step(630, 760, y - x * 0.95 + 30 * noise(x, y, 90, 40)), {
        colour: '#ffc868',
        dark: '#284888',
      });
      b.blend('screen', () =>
        b.wash(rect(-8, -8, 784, 440), (x, y) =>
          fade('#ffd890', 0.42 * step(-0.1, 0.6, noise(bearing(x, y) * 7, 5)) * step(500, 60, distance(SUN, [x, y]))),
        ),
      );
    },
    dinner: (b) => b.at(158, 772, 0.88, 0, () => dinner(b)),
    mayFlowers(b) {
      for (const [kind, roots] of [
        ['squill', '396 552,420 560,376 572,404 584'],
        ['thrift', '206 566,186 590,214 600'],
        ['buttercup', '340 636,366 626,322 660'],
        ['squill', '84 590,108 606,90 630'],
        ['thrift', '130 872,160 866'],
      ] as const)
        for (const [x, y] of points(roots)) wildFlower(b, kind, x, y, (y - 300) / 10);
    },
    bogCotton(b) {
      for (const [x, y] of b.scatter('-10 590,100 600,70 670,120 760,110 850,-10 880', 15, 11))
        if (noise(x, y, 50, 30) > -0.15) cotton(b, x, y, (y - 470) * b.random(0.11, 0.16));
      for (const [x, y] of points('10 900,70 950,130 990,20 990'))
        tuft(b, x, y, 80, { tones: SWARD, blades: 24, wind: -0.3 });
      for (const [x, y] of b.scatter(poly('0 890,110 900,160 1020,0 1040'), 30, 28)) cotton(b, x, y, b.random(60, 100));
      for (const [x, y] of points('770 950,560 1000,740 1004')) wildFlower(b, 'marigold', x, y, 76);
    },
    curlews(b) {
      curlew(b, 424, 128, 0.86, -0.2);
      b.at(570, 44, [1, 0.6], -0.1, () => curlew(b, 0, 0, 0.56, 0, 'down'));
      b.at(250, 44, [1, 0.7], 0.1, () => curlew(b, 0, 0, 0.4, 0));
    },
  },
);
