import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { fromPath, near, rays, rings, type Field } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  heading,
  lengthOf,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  rough,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { leaf } from '../motifs/foliage';
import { halo, lantern } from '../motifs/lamps';
import { rope } from '../motifs/rope';
import { glint, stars } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { wood } from '../motifs/wood';
import { appleLimb, fern, KIRN_ROCK, ripeApple } from '../props/kirn-orchard';

const NIGHT = ramp('#141450 #24288c #3c50b8 #6c88d8');
const LAMPLIT_LEAVES = ramp('#0c1430 #0c343c #1c6440 #5c9c34 #c4cc3c #ffec80');
const NIGHT_ROCK = ramp('#141038 #38246c #782c60 #bc443c #f08c40 #ffd080');
const FELT = ramp('#0c0a1c #1c1830 #383048 #80645c #e8b068');
const GOLD = ramp('#582030 #c07420 #f8c030 #fff0a0');
const CRIMSON = ramp('#28082c #700c30 #bc1830 #f04c3c');

const ZENITH: Point = [404, 330];
const RIM = 176;
const LAMP: Point = [476, 836];
const lamplit = near(...LAMP, 400, 380);
const outwards = rays(...ZENITH);

/** A place on the wall: `drop` is 0 at the rim, and each 1 below it looks twice as far from the zenith. */
function onWall(angle: number, drop: number): Point {
  const bulge = 1 + 0.1 * noise(cos(angle) * 1.3 + 4, sin(angle) * 1.3) + 0.04 * noise(cos(angle) * 5, sin(angle) * 5);
  return polar(...ZENITH, angle, RIM * 2 ** drop * bulge);
}

/** The stair winds clockwise from the rim, `t` of the way down. */
const onStair = (t: number, below = 0) => onWall(lerp(-2.75, 0.75, t), lerp(0.5, 1.04, t) + below);

const ON_THE_RIM = [
  islander(3, 'man'),
  CAST.umphray,
  islander(5, 'boy'),
  CAST.fergus,
  islander(8, 'woman'),
  islander(11, 'man'),
  CAST.erland,
  islander(2, 'girl'),
  CAST.grannyYule,
  islander(14, 'man'),
  islander(21, 'woman'),
  islander(9, 'boy'),
  islander(17, 'man'),
  islander(6, 'woman'),
  islander(31, 'man'),
  islander(12, 'girl'),
].map((person, i, all) => ({ person, angle: ((i + 0.22 * sin(i * 2.3)) / all.length) * TAU, lit: i % 4 !== 3 }));

const ON_THE_STAIR = [
  [islander(40, 'woman'), 0.05],
  [islander(41, 'man'), 0.13],
  [islander(42, 'boy'), 0.22],
  [islander(43, 'boy'), 0.26],
  [islander(44, 'boy'), 0.3],
  [CAST.rendall, 0.39],
  [VARIANTS.mossieInSpectacles, 0.69],
  [islander(58, 'woman'), 0.765],
  [CAST.lowrie, 0.86],
  [CAST.jess, 0.96],
] as const;
const stairPools = [...ON_THE_STAIR.map(([, t]) => t), 0.5, 0.6].map((t) =>
  near(...onStair(t + 0.02, -0.2), lerp(42, 84, t)),
);
const [rimGlow, behindHat] = [near(...ZENITH, 280), near(270, 630, 140, 120)];
const wallLight: Field = (x, y) =>
  max(0.5 * rimGlow(x, y), 0.85 * behindHat(x, y), ...stairPools.map((pool) => pool(x, y) * 0.9));

/** Draws about `at`, turned so that up is towards the zenith. */
function upright(b: Brush, at: Point, draw: () => void) {
  b.at(...at, 1, outwards(...at) - PI / 2, draw);
}

/** A far lantern, hanging from x, y. */
function farLantern(b: Brush, [x, y]: Point, size: number) {
  b.at(x, y, size / 20, 0, () => {
    b.glow(0, 12, 46, '#ff9c30', 0.95);
    b.line(arc(0, 4, 4, -5, 0, PI), 1);
    b.flat('-4 5!,4 5!,6.5 12,4 19!,-4 19!,-6.5 12', '#ffe478', 0.7);
    b.dot(0, 12.5, 3.6, '#fffef0');
    for (const cap of ['-5 6,0 1,5 6', '-5 18,5 18,6 21,-6 21']) b.fill(poly(cap), '#60301c');
  });
}

/** An apple from underneath, with its eye towards us. */
function appleFromBelow(b: Brush, [x, y]: Point, radius: number) {
  const brightness = lerp(-0.14, 0.1, lamplit(x, y));
  b.at(x, y, radius / 40, 0, () => {
    const [eye, sunny] = [polar(0, 0, outwards(x, y) + b.jitter(0.7), 15), polar(0, 0, b.lightAngle(), 20)];
    const outline = times(60, (i) => polar(0, 0, (i / 60) * TAU, 40 + 0.9 * sin((i / 12) * TAU + x)));
    const [meridian, glow] = [rays(...eye), near(...sunny, 44)];
    const flush: Field = (u, v) =>
      0.2 + hypot(u - eye[0], v - eye[1]) / 46 + 0.4 * noise(x + cos(meridian(u, v)) * 5, y + sin(meridian(u, v)) * 5);
    const tone: Field = (u, v) => 0.25 + 0.65 * glow(u, v) + brightness;
    b.paint(outline, (u, v) => mix(GOLD(tone(u, v)), CRIMSON(tone(u, v)), step(0.3, 0.9, flush(u, v))), {
      flow: meridian,
      vary: 0.08,
      drift: 3,
    });
    b.dot(...eye, 7.5, GOLD(0.3), 0.6);
    times(5, (i) => b.flick(...eye, x + (i / 5) * TAU, 7.5, 3.4, '#38201c'));
    b.cut(arc(0, 0, 34, 34, b.lightAngle() - 0.6, b.lightAngle() + 0.6), 4.4, '#fff4c0', 0.85);
  });
}

/** A bough with rosettes of leaves `size` long on short spurs: dark ones above it and lamplit ones below. */
function bough(b: Brush, line: string, girth: number, size: number) {
  const path = curve(line);
  const spurs = times(lengthOf(path) / (size * 0.8), (i, share) => {
    const t = lerp(0.15, 1, share);
    const [root, way] = [
      along(path, t),
      heading(path, t) + (i % 2 ? 1 : -1) * b.random(0.6, 1.2) * step(1.05, 0.85, t),
    ];
    const length = size * lerp(1.1, 0.7, t);
    return { root, way, length, tip: polar(...root, way, length * b.random(0.6, 1.1)) };
  });
  const rosette = (at: Point, way: number, length: number, tone: number, count: number) =>
    times(count, (i, t) =>
      leaf(
        b,
        ...polar(...at, way, length * (t - 0.8) * 0.8),
        way + (i % 2 ? 1 : -1) * lerp(1.5, 0.25, t) + b.jitter(0.4),
        length * b.random(0.7, 1.15),
        LAMPLIT_LEAVES(tone + b.jitter(0.19)),
        { width: b.random(0.42, 0.62), edge: 0.7, bend: b.jitter(0.45) },
      ),
    );
  for (const { root, tip, way, length } of spurs)
    rosette(between(root, tip, 0.8), way + 0.4, length * 1.25, 0.2 + 0.14 * lamplit(...tip), 6);
  for (const { root, tip } of spurs) appleLimb(b, [root, tip], [size * 0.14, size * 0.08]);
  appleLimb(b, path, [girth, size * 0.14]);
  for (const { tip, way, length } of spurs) rosette(tip, way, length, 0.5 + 0.32 * lamplit(...tip), 5);
  for (const { root, tip, length } of spurs) {
    const [at, radius] = [between(root, tip, 0.9), length * b.random(0.46, 0.58)];
    if (b.chance(0.3)) appleFromBelow(b, at, radius);
    else if (b.chance(0.36)) ripeApple(b, ...at, radius, outwards(...at) - PI / 2);
  }
}

/** Crake's hat from below, about the middle of its brim. */
function tallHat(b: Brush) {
  const crown = shape(
    '-52 0!,-50 -50,-56 -84!,-48 -100,-54 -138!,-20 -154,22 -152,52 -132!,47 -96,52 -70!,48 -44,52 0!',
  );
  const sheen: Field = (x, y) => 0.22 + 0.6 * step(18, 0, abs(x - 30 - 5 * sin(y / 15))) + 0.1 * noise(x, y, 26, 12);
  b.paint(crown, (x, y) => FELT(sheen(x, y)), { flow: (x) => x / 110, vary: 0.08, edge: 1.6 });
  b.clip(crown, () =>
    b.paint(ribbon(arc(0, -26, 60, -28, 0, PI), 22), (x) => mix('#383450', '#b08c70', step(-20, 50, x)), {
      vary: 0.08,
    }),
  );
  for (const dent of ['-54 -86,-30 -100,-2 -96', '52 -72,30 -88,10 -86', '-46 -126,-20 -136,4 -132'])
    b.cut(dent, 2.6, FELT(0.74));
  const brim = shape('-92 2,-70 -28,0 -42,68 -30,94 -4,72 30,0 46,-68 34');
  b.paint(brim, (x, y) => FELT(0.46 + (x + y) / 300), { flow: b.form(brim).flow, vary: 0.1, edge: 1.6 });
  b.cut('-70 32,0 45,72 29,93 -4,68 -30', 4, FELT(1));
  b.paint(oval(0, 2, 52, 29), '#b87040', { flow: rings(0, 2), edge: 1.6 });
  b.paint(oval(0, 7, 45, 22), (x) => mix('#8c2838', '#180c24', step(-50, 20, x)), { flow: rays(0, 30) });
}

function moth(b: Brush, at: Point, scale: number) {
  b.at(...at, scale, atan2(LAMP[1] - at[1], LAMP[0] - at[0]) + PI / 2, () => {
    for (const side of [-1, 1])
      b.at(0, 0, [side, 1], 0, () => {
        b.flat('0 0!,17 6,16 17,5 16', '#f8c888');
        b.flat('0 -4!,16 -13,28 -12!,24 2,14 7', '#fff4d4');
        b.line('18 -12,16 -4,18 4', 1.6, '#b87848');
        b.dot(10, -2, 2, '#8c5038');
        b.flick(0, -7, -1.2, 11, 1.2, b.ink, 0.5);
      });
    b.flat(oval(0, 3, 3, 11), '#d8a060');
  });
}

export default scene(
  { colour: '#ffdc88', shade: '#34246c', ink: '#160e28', from: LAMP },
  {
    sky(b) {
      const dome = oval(...ZENITH, 230);
      b.paint(dome, (x, y) => NIGHT(hypot(x - 380, y - 300) / 250 + 0.12 * noise(x, y, 60)), {
        flow: rings(...ZENITH),
        length: 40,
        vary: 0.07,
        edge: 0,
      });
      stars(b, dome, { gap: 15, milkyWay: '300 480,400 340,520 190' });
      b.cut('300 372,340 392,392 410', 3, '#d8e8ff', 0.8);
      for (const at of points('392 410,330 290,362 322,392 296,428 326,456 282')) glint(b, ...at, 10, '#fff8d8');
    },
    faces(b) {
      for (const { person, angle, lit } of ON_THE_RIM)
        b.withLight({ from: ZENITH }, () =>
          upright(b, onWall(angle, 0), () => {
            const size = 150;
            const { hand } = figure(b, person, {
              at: [0, size * person.build.height * 0.62],
              size,
              pose: lit ? 'hold-up' : 'point',
              facing: b.jitter(24),
              above: -10,
              head: { nod: 12, tilt: b.jitter(16) },
              expression: b.pick(['surprised', 'worried', 'talk'] as const),
              carry: false,
              shadow: false,
            });
            if (lit) farLantern(b, hand, 17);
          }),
        );
    },
    walls(b) {
      // The rock is laid out flat, 100 units to a radian and to a doubling, then bent round the zenith.
      const bent = ([x, y]: Point) => onWall(x / 100, max(0, y) / 100);
      for (const { at, corners } of b.cells(rect(0, 0, TAU * 100, 230), 13, 28, 0.1)) {
        const outline = rough(poly(corners).map(bent), 1.6, 12);
        const facing = b.jitter(0.08) + 0.07 * sin(at[0] * 0.11);
        const tone: Field = (x, y) => 0.15 + facing + 0.68 * wallLight(x, y);
        b.paint(outline, (x, y) => NIGHT_ROCK(tone(x, y)), { flow: rings(...ZENITH), vary: 0.13, edge: 0 });
        corners.forEach((corner, i) => {
          const next = nth(corners, i + 1);
          const turned = cos(atan2(next[1] - corner[1], next[0] - corner[0]) - 2.2);
          const bevel = poly([corner, next, between(next, at, 0.4), between(corner, at, 0.3)]).map(bent);
          b.fill(bevel, NIGHT_ROCK(tone(...bent(at)) + turned * 0.17), 0.75);
          if (turned < 0) b.cut(curve([corner, next]).map(bent), 2.4, KIRN_ROCK(0));
        });
      }
      times(46, () => {
        const [start, drop, sweep] = [b.random(TAU), b.random(0.08, 1.7), b.random(0.2, 0.7)];
        const ledge = (below: number) => times(24, (_, t) => onWall(start + t * sweep, drop + below));
        b.cut(ledge(0), 2 + drop * 2, NIGHT_ROCK(0.05), 0.6);
        b.cut(ledge(0.014), 1.6 + drop, NIGHT_ROCK(0.46 + 0.6 * wallLight(...onWall(start + sweep / 2, drop))), 0.8);
      });
      times(700, () => {
        const angle = b.random(TAU);
        b.flick(
          ...onWall(angle, b.random(0.01, 0.07)),
          angle + PI + b.jitter(0.6),
          b.random(6, 14),
          2.2,
          LAMPLIT_LEAVES(b.random(0.15, 0.75)),
        );
      });
      times(34, (i) => {
        const at = onWall(i * 2.4, b.random(0.25, 1.4));
        if (wallLight(...at) < 0.36)
          fern(b, at, hypot(at[0] - ZENITH[0], at[1] - ZENITH[1]) * 0.12, 0.36 + 0.4 * wallLight(...at), {
            angle: i * 2.4 + PI,
            tones: LAMPLIT_LEAVES,
          });
      });
    },
    ropes(b) {
      for (const line of [
        '396 496,390 550,402 620,394 720',
        '500 478,522 530,540 600,586 690',
        '240 380,180 402,100 420,-10 464',
        '236 290,170 282,100 262,-10 250',
      ])
        rope(b, line, 4, '#f4cc80');
    },
    procession(b) {
      const offStair = fromPath(times(60, (_, t) => onStair(lerp(0.04, 0.96, t), -0.16)));
      const litWall = [
        ...times(60, (_, t) => onStair(t * 1.2 - 0.1)),
        ...times(60, (_, t) => onWall(lerp(1.1, -3.1, t), 0.07)),
      ];
      b.wash(litWall, (x, y) =>
        fade(NIGHT_ROCK(1.05 - offStair(x, y) / 170), 0.8 * step(lerp(40, 100, step(100, 700, x)), 10, offStair(x, y))),
      );
      upright(b, onStair(0.005), () =>
        b.fill(rough(shape('-13 8!,-15 -30,-2 -56,13 -28,13 8!'), 3, 12), NIGHT_ROCK(0)),
      );
      b.carve(litWall, {
        flow: outwards,
        gap: 4.4,
        length: 26,
        colour: NIGHT_ROCK(0.72),
        alpha: 0.7,
        width: (x, y) => 0.3 * step(70, 20, offStair(x, y)),
      });
      for (const [person, t] of ON_THE_STAIR)
        upright(b, onStair(t), () =>
          b.withLight({ from: onStair(t + 0.1, -0.3) }, () => {
            const size = lerp(76, 150, t);
            const { leftHand } = figure(b, person, {
              at: [0, 0],
              size,
              pose: 'walk',
              facing: -55,
              above: -18,
              head: { nod: 20 },
              expression: 'worried',
              leftHand: [-size * 0.3, -size * 0.7 * person.build.height],
              carry: false,
              shadow: false,
            });
            farLantern(b, leftHand, size * 0.18);
          }),
        );
      upright(b, onStair(0.555), () => {
        for (const [seed, x] of [
          [50, -44],
          [53, 46],
        ] as const)
          figure(b, islander(seed, 'man'), {
            at: [x, -x * 0.12 - 3],
            size: 104,
            pose: 'carry',
            facing: -60,
            above: -18,
            shadow: false,
          });
        b.at(0, -46, 1, -0.12, () => {
          wood(b, rect(-50, -19, 100, 38), '#38a0a8');
          for (const corner of points('-43 -14,-43 3,4 -14,4 3')) b.flat(rect(...corner, 38, 11), '#207484');
          b.flat(oval(0, -13, 3), '#ffd860');
        });
      });
    },
    stair(b) {
      const count = 54;
      b.shade([...times(60, (_, t) => onStair(t, 0.06)), ...times(60, (_, t) => onStair(1 - t, 0.2))], 0.7);
      times(count, (i) => {
        const [from, to] = [i / count, (i + 1.1) / count];
        const tread = [onStair(from, 0.012), onStair(to, -0.022)];
        b.paint(poly([...tread, onStair(to, 0.07), onStair(from, 0.1)]), KIRN_ROCK(b.random(0.36, 0.56)), { edge: 1 });
        b.line(tread, 2.4, KIRN_ROCK(1));
        if (i % 4 === 0) b.line([onStair(from, 0.02), onStair(from, -0.17)], 1.8);
      });
      rope(
        b,
        times(109, (i, t) => onStair(t, -0.165 + 0.03 * abs(sin((i * PI) / 8)))),
        2,
        '#8c4828',
      );
    },
    farBoughs(b) {
      bough(b, '-30 -20,50 30,90 90,140 130', 26, 40);
      bough(b, '60 -30,150 30,220 24,290 30', 18, 36);
      bough(b, '800 -30,740 30,690 44,650 70', 26, 40);
      bough(b, '660 -40,560 0,440 -10', 16, 32);
      bough(b, '-50 90,20 170,40 260,110 330', 22, 40);
      bough(b, '810 60,764 130,770 210', 16, 32);
      bough(b, '-40 400,30 380,70 390', 16, 36);
    },
    nearBoughs(b) {
      bough(b, '-20 640,60 560,130 530,190 470', 26, 42);
      bough(b, '30 860,110 760,130 690,120 630', 24, 48);
      bough(b, '200 1000,290 880,340 800,350 730', 24, 48);
      bough(b, '790 780,750 700,756 630,720 590', 28, 44);
      bough(b, '700 1000,640 900,630 820,600 790', 24, 50);
      bough(b, '-20 1020,36 880,14 760,40 640,20 520', 96, 46);
      bough(b, '820 1000,740 860,716 760,640 690,550 668,470 672,420 640', 76, 46);
    },
    stairFoot: (b) => bough(b, '740 720,700 650,672 590', 16, 40),
    hat(b) {
      b.at(236, 728, 1.12, 0.3, () => {
        tallHat(b);
        b.detail('crake-hat', poly('-94 0,-54 -154,54 -154,96 0,60 46,-60 46'));
      });
      appleLimb(b, '20 930,90 868,166 850,214 802,226 756,238 716', [48, 15]);
      const hollow = near(238, 720, 30, 22);
      b.wash(rotate(oval(234, 735, 50, 24), 0.3), (x, y) => fade(FELT(0.1), 1.4 * hollow(x, y)));
    },
    lowBoughs(b) {
      bough(b, '0 990,110 940,220 950,330 940', 30, 60);
      bough(b, '820 900,720 930,620 950,540 980', 26, 60);
      for (const [x, y, radius] of [
        [150, 912, 42],
        [664, 868, 44],
        [596, 716, 30],
        [346, 900, 34],
      ] as const)
        ripeApple(b, x, y, radius, outwards(x, y) - PI / 2, 0.5);
    },
    lantern(b) {
      appleLimb(b, '580 672,530 664,480 670,436 660', [22, 9]);
      const gilding = near(...LAMP, 250);
      b.shine(SHEET, (x, y) => 0.6 * gilding(x, y), '#ffb038');
      halo(b, ...LAMP, 150);
      b.at(LAMP[0], LAMP[1] + 68, 1, 0, () => {
        rope(b, '0 -194,-8 -226,0 -246,9 -226,0 -194', 5);
        lantern(b, 0, 0, 200, { metal: METALS.brass });
        b.solid(oval(0, 0, 41, 15), METALS.brass);
      });
      b.glow(...LAMP, 70, '#ffd060', 0.9);
      moth(b, [410, 898], 0.8);
      moth(b, [548, 860], 0.7);
      moth(b, [452, 572], 0.55);
    },
  },
);
