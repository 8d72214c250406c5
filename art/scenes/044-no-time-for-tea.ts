import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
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
  rotate,
  rough,
  segment,
  shape,
  type Point,
  type Shape,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cloth, patterned } from '../motifs/cloth';
import { bowl, jug, mug, plate } from '../motifs/crockery';
import { leaf } from '../motifs/foliage';
import { cask } from '../motifs/gear';
import { candle } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { floral, gingham, stripes } from '../motifs/patterns';
import { calm } from '../motifs/sea';
import { glint, sky } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { fields, turf } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { stationClock } from '../places/indoors/clocks';
import { luggageLabel } from '../places/indoors/records';
import { dispatchCase } from '../places/indoors/station-things';
import { stove } from '../places/indoors/stove';
import { BLUE_TILES, limewash, OCHRE_STENCIL } from '../places/indoors/surfaces';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { HEATHERS } from '../props/heather-sprig';

const BOILED = ramp('#480c28 #a81420 #ec3418 #fc7838 #ffd8a0');
const ALIVE = ramp('#0c1030 #182c70 #2c58b0 #68a0e0 #e0f0fc');
const CRAB = ramp('#481824 #a04428 #dc7c3c #f8b468 #fff0c0');
const CRUST = ramp('#50201c #a85420 #e09c38 #fcd070 #fff4c0');
const CHINA = ramp('#6c74b0 #b8c0dc #f8f4e8 #fffef8');
const JELLIES = {
  milk: ramp('#7868a8 #d0b0c0 #fce8d0 #fffef4'),
  rhubarb: ramp('#58042c #b80830 #f82c40 #ff9070'),
  lemon: ramp('#a04c08 #f09c10 #fcd840 #fffcc0'),
  lime: ramp('#044838 #109860 #50dc88 #d8fcb8'),
};
const GREENS = ramp('#08342c #1c7438 #68b840 #d0ec80');
const GLEAM = '#fffcec';

const TABLE: Shape = [...curve('-10 412,240 388,520 388,780 410'), [780, 970], [-10, 970]];
const WINDOW = plane('516 40,752 40,752 304,516 304');

/** A piece of wet shell: rounded, freckled, and with a gleam on the side towards the window. */
function armour(b: Brush, outline: ShapeLike, tones: Ramp) {
  const form = b.solid(outline, tones, { vary: 0.08, edge: 0.9 * b.hairline });
  for (const [x, y] of b.scatter(outline, 5.5))
    if (b.chance(0.5)) b.dot(x, y, b.random(0.4, 1.1), tones(b.pick([0.2, 0.9])), 0.7);
  b.carve(outline, {
    flow: form.flow,
    gap: 4,
    length: 22,
    colour: GLEAM,
    alpha: 0.85,
    width: (x, y) => 0.5 - abs(form.tone(x, y) - 0.55) * 5,
  });
}

function jointedLeg(b: Brush, joints: Shape, width: number, tones: Ramp) {
  times(joints.length - 1, (i) => {
    const isTip = i === joints.length - 2;
    const girth = (t: number) => width * (1 - i * 0.16) * (isTip ? 1 - t * 0.9 : 0.7 + 0.4 * sin(t * PI));
    const limb = ribbon(segment(...nth(joints, i), ...nth(joints, i + 1)), girth);
    b.shadow(move(limb, 2, 4), 0.3);
    b.solid(limb, tones, { edge: 0.8 * b.hairline });
  });
}

/** A great claw from its wrist, pointing up, about 110 long. */
function claw(b: Brush, tones: Ramp, tips = tones) {
  const palm = shape('-8 2,-22 -18,-28 -50,-22 -84,-4 -112!,-3 -88,0 -64!,20 -56,22 -30,10 0');
  const thumb = shape('4 -60!,11 -80,6 -106!,22 -88,25 -68,19 -52!');
  b.shadow(move(grow(palm, 1.08), 3, 5), 0.4);
  for (const [x, y] of points('-1 -72,-2 -80,-2 -88,-3 -96,8 -72,9 -81,9 -90'))
    b.flat(oval(x, y, 3, 2.8), '#fff0d0', 0.5);
  armour(b, thumb, tips);
  armour(b, palm, tones);
  if (tips !== tones) b.clip(oval(-8, -104, 34), () => armour(b, palm, tips));
  for (const [x, y] of points('19 -22,22 -33,22 -44')) b.flat(move(poly('-2 4,6 -3,-2 -3'), x, y), tones(0.9), 0.5);
}

/** A lobster from above with its head up, about 380 from claw to tail. */
function lobster(b: Brush, tones: Ramp, curl: number) {
  const tailRing = (ring: number, draw: () => void) =>
    b.at(
      curl * ring * ring * 1.3,
      38 + ring * 19 - abs(curl) * ring * ring * 0.35,
      1 - ring * 0.05,
      -curl * ring * 0.15,
      draw,
    );
  b.shadow(oval(4, 0, 44, 74), 0.4);
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      times(4, (i) =>
        jointedLeg(
          b,
          move(rotate(points('0 0,40 -10,68 4,84 28'), -0.2 + i * 0.25 + b.jitter(0.07), [0, 0]), 22, -20 + i * 15),
          9,
          tones,
        ),
      );
      armour(b, '16 -34,40 -40,70 -62,66 -78,48 -70,22 -54', tones);
      armour(b, '56 -66,74 -62,82 -84,74 -104,58 -100,58 -84', tones);
      b.at(68, -96, [side > 0 ? -1.15 : -1, 1.05], -0.2 + side * 0.1, () => claw(b, tones));
    });
  tailRing(6, () => {
    for (const splay of [-0.95, 0.95, -0.5, 0.5, 0])
      b.at(0, -4, 1.25, splay, () => {
        times(9, (_, t) => b.flick(-13 + t * 26, 46, PI / 2 + 0.4 - t * 0.8, 13, 2, '#fcc878'));
        armour(b, '-7 0,7 0,16 30,13 48,0 52,-13 48,-16 30', tones);
      });
  });
  times(6, (i) =>
    tailRing(5 - i, () => {
      const ring = shape('-30 -10,0 -14,30 -10,36 4,41 20!,26 15,0 18,-26 15,-41 20!,-36 4');
      b.shadow(move(ring, 0, 5), 0.45);
      armour(b, ring, tones);
      b.cut('-26 13,0 16,26 13', 2.4, tones(0.92));
    }),
  );
  armour(b, '0 -102!,6 -80!,17 -76,29 -48,35 -8,31 32!,0 38,-31 32!,-35 -8,-29 -48,-17 -76,-6 -80!', tones);
  b.cut('-29 -40,-14 -26,0 -20,14 -26,29 -40', 2.4, tones(0.1));
  b.cut('0 -84,0 -20,0 36', 1.8, tones(0.15));
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      b.flat(
        ribbon('8 -84,20 -128,44 -138,100 -96,128 -20,120 60', (t) => 4.4 - t * 3.6),
        tones(0.6),
        0.6,
      );
      for (const angle of [-1.5, -1.25]) b.flick(3, -94, angle, 40, 2, tones(0.3), 0.15);
      b.dot(12, -81, 4.8);
      b.dot(13, -83, 1.5, GLEAM);
    });
}

function crab(b: Brush) {
  const back = times(120, (i): Point => {
    const turn = (i / 120) * TAU;
    const crimp = 1 + (sin(turn) < 0.3 ? 0.05 * abs(sin(turn * 12)) : 0);
    return [cos(turn) * 74 * crimp * (1 - 0.28 * max(0, sin(turn))), sin(turn) * 48 * crimp];
  });
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      times(4, (i) =>
        jointedLeg(
          b,
          move(rotate(points('0 0,42 -6,66 12,72 40'), i * 0.3 - 0.1, [0, 0]), 52 - i * 8, 2 + i * 10),
          14,
          CRAB,
        ),
      );
      armour(b, '50 -24,70 -14,92 -36,88 -58,72 -54', CRAB);
      b.at(84, -50, [-0.85, 0.72], -1.1, () => claw(b, CRAB, METALS.iron));
    });
  b.shadow(move(back, -3, 8), 0.5);
  armour(b, back, CRAB);
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      b.cut('20 -26,13 -6,20 10,12 30', 2.6, CRAB(0.2));
      times(8, (i) => b.flick(cos(-i * 0.17) * 74, sin(-i * 0.17) * 48, PI - i * 0.17, 12, 1.8, CRAB(0.15)));
      b.dot(11, -50, 3.8);
      b.dot(12, -51, 1.2, GLEAM);
    });
}

function mackerel(b: Brush, x: number, y: number, angle: number) {
  const flank = ramp('#0c3860 #0c8c94 #48ccac #d0ecdc #fff8ec #e8c4d4 #8890c0');
  const body = shape('-104 2!,-84 -13,-40 -23,10 -21,60 -10,88 -3!,88 3!,56 12,0 22,-50 21,-86 12');
  b.at(x, y, 1.08, angle, () => {
    b.shadow(move(body, -3, 8), 0.5);
    for (const fin of ['84 -3!,100 -16,118 -24!,104 0!,118 24!,100 16,84 3!', '-44 -21!,-32 -37!,-8 -21!'])
      b.paint(fin, flank(0.1), { flow: 0, vary: 0.4 });
    b.paint(body, (u, v) => flank(0.5 + v / (48 - abs(u + 20) * 0.22)), { flow: 0, vary: 0.06 });
    b.clip(body, () =>
      times(18, (i) =>
        b.cut(
          times(7, (k, t) => [-60 + i * 8.4 + (k % 3) * 2.4 + b.jitter(1.4) - t * 4, -27 + t * 26]),
          4,
          '#0c1838',
        ),
      ),
    );
    b.cut('-70 -15,-62 0,-70 17', 1.8);
    b.cut('-104 2,-94 5,-84 5', 1.6);
    b.flat('-60 2!,-36 0!,-44 9', flank(0.9));
    b.flat(oval(-84, -3, 5.6), '#fcecb0');
    b.dot(-84, -3, 3.2);
    b.dot(-83, -4.4, 1, GLEAM);
  });
}

/** A raised pie of radius 80 standing on 0, 0. */
function raisedPie(b: Brush) {
  const wall: Surface = (u, v) => [-cos(u * PI) * (76 + 5 * sin(v * PI)), sin(u * PI) * 34 - v * 66];
  b.shadow(oval(-10, 6, 86, 36), 0.5);
  times(13, (i, t) =>
    b.solid(patch(wall, i / 13, 0, 1 / 13, 1), (tone: number) => CRUST(tone * 0.4 + 0.08 + t * 0.36), {
      flow: PI / 2,
      edge: 0,
    }),
  );
  b.key(patch(wall));
  b.solid(
    ribbon(
      times(20, (_, u) => wall(u, 0.03)),
      8,
    ),
    CRUST,
    { edge: 0.6 },
  );
  times(7, (_, t) =>
    [-0.7, 0.5].forEach((splay) =>
      leaf(b, ...wall(0.2 + t * 0.54, 0.42), splay + 0.4 - t * 0.8, 20, CRUST(0.75), { edge: 0.6 }),
    ),
  );
  b.solid(oval(0, -71, 76, 38), (tone: number) => CRUST(tone * 0.8), { depth: 36 });
  for (const [x, y] of arc(0, -68, 77, 35, -PI / 2, PI * 1.5, 32).sort((p, q) => p[1] - q[1]))
    b.solid(rotate(oval(x, y, 7, 10), 0.5), (tone: number) => CRUST(tone + 0.14), { edge: 0.5 });
  b.at(0, -78, [1, 0.52], 0, () =>
    times(8, (i) =>
      leaf(b, ...polar(0, 0, (i / 8) * TAU + 0.2, 10), (i / 8) * TAU + 0.2, 46, CRUST(0.78), { edge: 0.8 }),
    ),
  );
  b.cut(arc(0, -74, 58, 24, -0.9, 0.3), 4, GLEAM, 0.8);
  b.solid(oval(0, -82, 13, 10), CRUST);
  b.fill(oval(0, -85, 6, 3.4), CRUST(0));
}

/** A round off the griddle: flat, floury, mottled and scored into quarters. */
function bannock(b: Brush, x: number, y: number, angle: number, scorch: number) {
  b.at(x, y, 1, angle, () => {
    const top = b.blob(0, 0, 72, 42, 0.05, 12);
    b.shadow(move(top, -6, 22), 0.5);
    b.paint(move(top, 0, 13), (u) => CRUST(0.78 + u / 400), { length: 5, vary: 0.25 });
    b.paint(top, (u, v) => CRUST(0.95 - near(0, 0, 70, 40)(u, v) * (0.5 + scorch + 0.6 * noise(u + x, v, 15, 9))), {
      edge: 0.5,
      length: 6,
    });
    for (const score of ['-68 -10,0 -1,68 10', '16 -40,0 -1,-16 40']) {
      b.cut(score, 6, CRUST(0.95));
      b.cut(score, 2.6, CRUST(0.1));
    }
    for (const speck of b.scatter(oval(16, -8, 44, 24), 4)) b.dot(...speck, b.random(0.3, 1.1), GLEAM, 0.8);
  });
}

function lettuce(b: Brush, x: number, y: number, angle: number) {
  b.at(x, y, b.random(0.9, 1.15), angle, () => {
    const blade = rough(shape('-50 0,-26 -26,14 -34,40 -16,42 14,14 34,-26 26'), 5, 7);
    b.shadow(grow(blade, 1.08), 0.35);
    b.paint(blade, (u, v) => GREENS(0.42 + u / 130 + 0.2 * noise(u + x, v, 12)), { flow: (_, v) => v / 30, edge: 0.6 });
    b.cut('-50 0,0 1,36 0', 4, GREENS(0.95));
    times(8, (i) => b.flick(-30 + i * 6.5, 0, i % 2 ? 0.9 : -0.9, 28, 1.6, GREENS(0.9)));
  });
}

function halfEgg(b: Brush, x: number, y: number) {
  b.at(x, y, 1, b.jitter(0.9), () => {
    b.solid(oval(-1, 4, 21, 15), CHINA);
    b.flat(oval(0, 0, 21, 14), CHINA(0.85), 0.5);
    b.solid(oval(-3, 0, 10, 8.5), JELLIES.lemon, { edge: 0 });
  });
}

/** One fluted tier of the jelly, which bends further to the right the higher it is. */
function jellyTier(b: Brush, foot: number, height: number, radius: (v: number) => number, tones: Ramp) {
  const flutes = 7;
  const side: Surface = (u, v) => {
    const up = foot + v * height;
    const [lean, out] = [up / 760, -cos(u * PI) * radius(v)];
    return [
      (up * up) / 1500 + out * cos(lean),
      -up + out * sin(lean) + sin(u * PI) * radius(v) * 0.34 + (3.5 - v * 7) * abs(sin(u * PI * flutes)),
    ];
  };
  const top = foot + height;
  b.flat(rotate(oval((top * top) / 1500, -top, radius(1), radius(1) * 0.36), top / 760), tones(0.85), 0.6);
  times(flutes, (i, t) => {
    const flute = patch(side, i / flutes, 0, 1 / flutes, 1, 14);
    const form = b.form(flute, { from: 2 });
    b.wash(flute, (x, y) => tones(0.42 + 0.24 * sin(t * 2.6) + 0.36 * form.tone(x, y)), 0.5);
    b.key(flute, 0.8, tones(0.1));
    b.cut(
      times(8, (_, k) => side((i + 0.68) / flutes, 0.42 + k * 0.48)),
      1.4 + 2.2 * sin(t * 2.6),
      GLEAM,
      0.95,
    );
    b.dot(...side((i + 0.68) / flutes, 0.3), 1.1, GLEAM);
  });
}

function parsley(b: Brush, x: number, y: number) {
  times(46, (_, t) =>
    b.flat(
      b.blob(x + b.jitter(22 - t * 9), y + b.jitter(17 - t * 7) - t * 4, 5.5, 5, 0.45, 10),
      GREENS(t * 0.8 + b.jitter(0.15)),
      0.3,
    ),
  );
}

/** The round, crusty end of a loaf, with its torn face to the right. */
function heelOfLoaf(b: Brush) {
  b.solid('8 -17!,-8 -16,-20 -6,-21 8,-12 14,8 15!', (tone: number) => CRUST(tone * 0.6));
  for (const x of [-13, -5]) b.flick(x, -12, 1.9, 14, 2.6, CRUST(0.85));
  const crumb = rough(oval(8, -1, 8, 15), 1.4, 4);
  b.flat(crumb, CRUST(0.95), 0.6);
  for (const hole of b.scatter(grow(crumb, 0.7), 4)) b.dot(...hole, b.random(0.5, 1.1), CRUST(0.45));
}

/** A crooked, woody stem of ling, which forks into short twigs of scale leaves and tiny bells. */
function ling(b: Brush, foot: Point, angle: number, length: number, tones: Ramp) {
  const stem = curve(times(5, (_, t) => polar(...foot, angle + b.jitter(0.12), length * t)));
  b.line(stem, 2, '#48282c');
  times(length / 9, (i, t) => {
    const root = along(stem, lerp(0.35, 1, t));
    const [towards, reach] = [angle + (i % 2 ? 1 : -1) * b.random(0.2, 0.95), b.random(18, 32)];
    b.line([root, polar(...root, towards, reach)], 1, '#48282c');
    times(10, (k, up) =>
      b.flick(
        ...polar(...root, towards, reach * up),
        towards + (k % 2 ? 0.6 : -0.6),
        6.5,
        2,
        GREENS(b.random(0.05, 0.5)),
      ),
    );
    if (b.chance(0.55 - t)) return;
    times(13, (_, up) => {
      const [x, y] = polar(...polar(...root, towards, reach * lerp(0.4, 1, up)), b.random(TAU), b.random(1, 4));
      b.dot(x + 0.4, y + 0.6, 2, tones(0.2));
      b.dot(x, y, 1.6, tones(b.random(0.5, 1)));
    });
  });
}

export default scene(
  { colour: '#fff0b8', shade: '#2c2878', ink: '#1c122c', from: -0.8 },
  {
    walls(b) {
      const wall = view({ at: [384, 470], scale: 62 }).face([0, 0, 0]);
      OCHRE_STENCIL(b, wall, { x: -3, y: 0, width: 9.4, height: 7.8 });
      BLUE_TILES(b, wall, { x: -2.7, y: 0, width: 4, height: 5.4 });
      b.shade(rect(210, 134, 256, 300), 0.8);
      stove(b, view({ at: [338, 500], scale: 70, pitch: 14 }), { flue: 5.6, lit: true });
      wood(b, rect(204, 124, 274, 15), '#8c5430');
      candle(b, 244, 124, 76, { lit: false });
      mug(b, 436, 124, 44, { pattern: 'bands', tilt: 0.1 });
      stationClock(b, 338, 62, 104, { time: [12, 25], redHand: true });
      b.withLight({ shade: '#b87890' }, () => limewash('#fce8c4')(b, wall, { x: -6.4, y: 0, width: 3.7, height: 7.8 }));
      b.shade(
        rect(-8, -8, 225, 440),
        (x, y) => 0.5 * step(90, -20, x) + 0.4 * step(0, 14, abs(y + x * 0.4 - 200) - 120),
      );
    },
    notebooks(b) {
      b.shadow(poly('-8 116,204 116,186 146,-8 156'));
      wood(b, rect(-8, 108, 216, 13), '#d09850');
      times(9, (i) =>
        b.at(14 + i * 19 + (i === 8 ? 11 : 0), 108, 1, i === 8 ? -0.15 : 0, () => {
          b.solid(rect(0, -76 + b.jitter(2), 18.5, 76), nth(['#2c8c50', '#44a45c', '#247848'], i), { depth: 5 });
          b.flat(rect(3, -56, 12.5, 20), GLEAM);
          write(b, `${i + 1}`, 9.4, -41, 14, { font: 'sign', align: 'centre', colour: b.ink });
          for (const y of [-66, -12]) b.line(segment(1, y, 18, y), 2.4, METALS.brass(0.8));
        }),
      );
      b.detail('notebooks', rect(8, 26, 194, 96));
      luggageLabel(b, 184, 120, 58, ['Not', 'level.']);
    },
    outlook(b) {
      b.paint(grow(patch(WINDOW), 1.14), '#fce8bc');
      b.clip(patch(WINDOW), () => {
        sky(b, rect(510, 10, 260, 170), ramp('#38a0e0 #90dce8 #fff8d0'));
        calm(b, rect(510, 170, 260, 80), ramp('#1878a8 #38c0c0 #e0fce0'));
        fields(b, loft('510 150,620 122,770 140', '510 180,640 184,770 190'), 7, 3, [
          '#88c060',
          '#b8d870',
          '#e0d078',
          '#60a868',
        ]);
        for (const [x, of] of [
          [548, 'halcrows'],
          [704, 'pilot'],
          [730, 'cooper'],
        ] as const)
          house(b, view({ at: [x, 182], scale: 1, yaw: -20, pitch: 6 }), { of });
        flyingBird(b, 'gull', 672, 68, -46, { pose: 'glide' });
        turf(b, rect(510, 236, 260, 90));
      });
    },
    purser(b) {
      b.clip(patch(WINDOW), () => {
        cask(b, 664, 392, 124, { tilt: 0.16 });
        const tibbet = { ...CAST.tibbet, face: { ...CAST.tibbet.face, lined: true, nose: 1.35 } };
        figure(b, tibbet, {
          at: [654, 266],
          on: 'seat',
          size: 340,
          pose: 'sit',
          facing: -52,
          head: { turn: 12, tilt: 5, nod: 4 },
          expression: 'sad',
          carry: false,
          shadow: false,
          rightHand: { to: [602, 212], grip: 'grip', palm: 'up' },
          inFront: 'near-arm-and-hands',
          between: ({ rightHand }) => b.at(rightHand[0] - 1, rightHand[1] - 11, 0.9, -0.4, () => heelOfLoaf(b)),
        });
        for (const x of [540, 730]) b.fill(ribbon(segment(x + 50, 20, x - 50, 320), 16), GLEAM, 0.16);
      });
    },
    window(b) {
      for (const bar of [patch(WINDOW, 0, 0.19, 1, 0.025), patch(WINDOW, 0.485, 0, 0.03, 0.19)]) b.flat(bar, GLEAM);
      b.key(patch(WINDOW), 7, GLEAM);
      wood(b, rect(488, 304, 288, 19), '#f0cc88');
      b.shadow(poly('488 323,776 323,776 346,482 346'));
      for (const fall of [
        loft('486 18,524 18,566 18', '486 296,504 299,524 296'),
        loft('704 18,746 18,786 18', '744 296,764 299,786 296'),
      ])
        cloth(b, fall, gingham('#4878c8', 7), { folds: 3 });
      metalRod(b, segment(476, 18, 776, 18), 5);
    },
    table(b) {
      patterned(b, TABLE, floral('#24347c', ['#f8e4b8', '#f0a060', '#e88878'], 44, '#6c9ca0'), -0.3);
      const sunlit = (x: number, y: number) => step(250, 230, abs(y + x * 0.75 - 960));
      b.shade(TABLE, (x, y) => 0.5 * (1 - sunlit(x, y)), { flow: -0.4 });
      b.shine(TABLE, (x, y) => 0.26 * sunlit(x, y), '#c0e0ff');
      cloth(
        b,
        loft('-20 520,110 500,250 530', '-20 740,120 730,290 690'),
        stripes([
          ['#fcf4e0', 30],
          ['#d84038', 4],
          ['#fcf4e0', 3],
          ['#d84038', 2],
        ]),
        { folds: 4 },
      );
    },
    eggs(b) {
      b.at(548, 310, 0.66, 0, () => {
        b.shadow(oval(-6, 0, 36, 7), 0.5);
        bowl(b, 0, 0, 92, { pattern: 'bands', accent: '#188878', tilt: 0.3 });
        for (const [x, y] of points('0 -60,-22 -52,22 -52,0 -45'))
          b.at(x, y, 1, b.jitter(0.6), () =>
            b.solid('0 -17,10 -7,12 5,0 14,-12 5,-10 -7', b.pick(['#fcdcb0', '#fff0d8']), { vary: 0.03 }),
          );
      });
    },
    escapingLobster(b) {
      b.shadow(oval(502, 450, 84, 48), 0.5);
      plate(b, 506, 442, 84, { tilt: 0.58, accent: '#e8a030', border: 'band' });
      b.at(500, 446, [1, 0.72], 0, () => b.at(0, 0, 0.42, 0.8, () => lobster(b, ALIVE, -0.6)));
    },
    heather(b) {
      jug(b, 88, 500, -146, { colour: '#f0c050', accent: '#c0402e', tilt: 0.25, within: '#284830' });
      for (const reach of [150, 116, 80, 46])
        times(8, (i, t) =>
          ling(
            b,
            [68 + t * 40, 360],
            -PI / 2 + (t - 0.5) * (3 - reach / 110) + b.jitter(0.1),
            reach * b.random(0.88, 1.1),
            nth(HEATHERS, i),
          ),
        );
    },
    dispatchCase(b) {
      const lie = { tilt: 0.8, angle: -0.3 };
      for (const drop of [26, 18, 10])
        b.haze('#2c0c1c', drop === 18 ? 0.8 : 0.4, () => dispatchCase(b, 622, 526 + drop, 256, lie));
      dispatchCase(b, 622, 526, 256, { ...lie, shadow: false });
      b.detail('dispatch-case', rect(478, 400, 288, 244));
      b.shine(rect(470, 420, 306, 210), (x, y) => 0.5 * near(630, 560, 100, 50)(x, y));
    },
    hotPie(b) {
      b.at(660, 490, 1.02, -0.03, () => raisedPie(b));
      for (const lean of [-0.5, 0.3]) steam(b, 660, 400, 84, { lean });
    },
    smallPies(b) {
      b.at(268, 432, 0.5, 0, () => raisedPie(b));
      b.at(208, 488, 0.64, 0, () => raisedPie(b));
    },
    jelly(b) {
      b.shadow(oval(336, 612, 110, 44), 0.65);
      b.at(362, 628, 1, 0, () => turnedMetal(b, '54 0,52 5!,24 14,11 26,17 36,11 46,24 70', METALS.tin, { tilt: 0.3 }));
      plate(b, 362, 536, 116, { tilt: 0.38, border: 'lattice' });
      b.at(360, 530, 1, 0, () => {
        b.fill(oval(-8, 10, 92, 31), JELLIES.rhubarb(0.7), 0.4);
        times(5, (tier) =>
          jellyTier(
            b,
            tier * 44,
            44,
            (v) => 78 - tier * 7.6 - v * 7 + 4 * sin(v * PI),
            tier % 2 ? JELLIES.rhubarb : JELLIES.milk,
          ),
        );
        b.at(33, -224, 1, 0.29, () => b.solid(oval(0, 0, 54, 19), '#5c2c28'));
        jellyTier(b, 228, 48, (v) => 31 + 2 * sin(v * PI), JELLIES.lemon);
        jellyTier(b, 276, 36, (v) => 4 + 34 * cos(v * 1.5), JELLIES.lime);
        b.at(33, -228, 1, 0.29, () => {
          for (const [x, y] of arc(0, 0, 49, 17, -0.5, PI + 0.5, 15).sort((p, q) => p[1] - q[1])) {
            b.solid(oval(x, y, 6), ramp('#100c28 #38245c #8870b8'));
            b.dot(x + 2, y - 2, 1.3, GLEAM);
          }
        });
        b.solid('-13 28!,-12 2,1 -7,13 3,12 28!', JELLIES.lime);
        for (const [x, y] of points('1 -44,6 -92,19 -180')) b.solid(rotate(oval(x, y, 5.5, 9), -y / 700), '#48245c');
        for (const [x, y, side] of [
          [104, -250, 1],
          [112, -246, 1],
          [-22, -268, -1],
          [-30, -266, -1],
        ] as const)
          b.flick(x, y - 16, PI / 2 + 0.3 - side * 0.3, 34, 2.2, GLEAM, side * 0.3);
        b.solid(oval(68, -320, 10), JELLIES.rhubarb);
        b.flick(70, -328, -1.2, 24, 2.2, '#88b040', 0.6);
        glint(b, 52, -246, 17, GLEAM);
        b.detail('jelly-tower', rect(-90, -350, 200, 390));
      });
    },
    mackerel(b) {
      for (const [x, y, angle] of [
        [120, 546, 0.16],
        [112, 620, -0.1],
        [136, 580, 0.06],
        [108, 676, -0.42],
        [150, 634, -0.5],
      ] as const)
        mackerel(b, x, y, angle);
    },
    crabs(b) {
      plate(b, 652, 736, 140, { tilt: 0.72, accent: '#188878', border: 'band' });
      b.at(716, 680, 0.62, 3.6, () => crab(b));
      b.at(648, 732, [0.98, 0.9], 3.3, () => crab(b));
    },
    platter(b) {
      b.at(296, 812, 1, -0.14, () => {
        const rim = times(200, (i): Point => [
          cos((i / 200) * TAU) * (274 + 5 * abs(sin(i * 0.44))),
          sin((i / 200) * TAU) * (156 + 5 * abs(sin(i * 0.44))),
        ]);
        b.shadow(move(rim, -10, 14), 0.6);
        b.paint(rim, (x) => CHINA(0.66 + x / 1400), { vary: 0.05 });
        b.key(grow(rim, 0.99), 4, METALS.brass(0.7));
        const border = arc(0, 0, 256, 140, 0, TAU);
        times(44, (_, t) => times(5, (petal) => b.flick(...along(border, t), (petal / 5) * TAU, 11, 5.5, '#2450b0')));
        b.paint(oval(0, 0, 236, 122), (x, y) => CHINA(0.68 - x / 1100 + y / 500), { vary: 0.05 });
        for (const reach of [1, 0.5])
          times(reach * 17, (_, t) => lettuce(b, cos(t * 5.9) * 184 * reach, sin(t * 5.9) * 78 * reach, t * 5.9));
      });
      for (const [x, y] of points('486 820,452 858,410 884,96 866,160 736')) halfEgg(b, x, y);
      for (const [x, y] of points('262 600,446 638')) parsley(b, x, y);
    },
    lobster: (b) => b.at(286, 812, 1.26, -1.86, () => lobster(b, BOILED, 0.8)),
    rollingPin(b) {
      const drift = near(510, 930, 50, 36);
      for (const grain of b.scatter(oval(520, 930, 60, 50), 3.4))
        if (b.chance(drift(...grain))) b.dot(...grain, b.random(0.5, 1.5), GLEAM);
      b.at(520, 890, 1, -0.86, () => {
        const barrel = shape('-58 -16!,58 -16!,63 0,58 16!,-58 16!,-63 0');
        b.shadow(move(barrel, -8, 8), 0.55);
        for (const side of [-1, 1])
          b.at(side * 58, 0, side, 0, () => b.solid('0 -4!,12 -4,32 -9,44 0,32 9,12 4,0 4!', '#28988c'));
        b.paint(barrel, (_, y) => CRUST(0.92 - abs(y + 5) / 30), { flow: 0, length: 50 });
      });
    },
    bannocks(b) {
      for (const [x, y, angle, scorch] of [
        [716, 916, 0.1, 0],
        [722, 894, -0.08, 0],
        [712, 870, 0.12, 0.6],
        [606, 918, -0.3, 0.05],
      ] as const)
        bannock(b, x, y, angle, scorch);
    },
    midday(b) {
      const [atWindow, onTable, onShelf] = [near(640, 170, 190, 220), near(400, 660, 400, 330), near(110, 110, 170)];
      b.relight(
        (x, y) =>
          lerp(0.52, 1.2, max(atWindow(x, y), onTable(x, y), 0.8 * onShelf(x, y), near(410, 290, 110, 160)(x, y))),
        { dark: mix(b.light.shade, '#a04880', 0.4) },
      );
    },
  },
);
