import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { fromPath, near, rays, rings, type Field } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  grow,
  heading,
  loft,
  move,
  oval,
  points,
  polar,
  rect,
  ribbon,
  rough,
  shape,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { lump, sculpture } from '../modelling/sculpture';
import { mist, streak } from '../motifs/clouds';
import { featherOutline } from '../motifs/feather-outline';
import { leaf } from '../motifs/foliage';
import { writeAlong } from '../motifs/lettering';
import { drystoneWall } from '../motifs/masonry';
import { glint } from '../motifs/sky';
import { ROCKS } from '../motifs/tones';
import { fields, tuft, turf } from '../motifs/turf';
import { chapel, gravestone } from '../places/outdoors/chapel';
import { view } from '../places/view';
import { kirnApple } from '../props/kirn-apple';

const SUN: Point = [668, 268];
const MORNING = ramp('#ffc838 #ffd460 #fcd49c #ccb8e0 #8c98e0 #5c74cc #3c54ac');
const GRASS = ramp('#141c3c #18404c #2c6c54 #74a044 #d4cc58 #fff0a0');
const MARBLE = ramp('#484078 #8478b0 #bcb0d8 #ece0e4 #fff4dc #fffce8');
const LILAC = ramp('#342470 #6448b4 #9878dc #c8a8f0 #f8e4fc');
const MAUVE = ramp('#48206c #8c44a8 #c474cc #eca8e0 #ffe8f0');
const RUSSET = ramp('#30181c #68341c #a45c28 #d89044 #fcd48c');
const ORANGE_LICHEN = ramp('#943818 #e87414 #fca824 #ffdc68');
const GREY_LICHEN = ramp('#38585c #68988c #a4ccac #e0f0cc');
const BUFF = ramp('#5c3c38 #a87850 #e0b880 #fff0c8');

/** An arc struck from the same centre as the round head of the stone, which is far wider than the picture. */
const stoneArc = (radius: number, sweep = 1.1) => arc(340, 1120, radius, radius, -PI / 2 - sweep, -PI / 2 + sweep, 90);
const BROW = rough(stoneArc(570), 1.8, 24);
const STONE = [...BROW, ...points('850 975,-170 975')];
const STONE_TOP = [...rough(move(stoneArc(570), 22, -50), 2, 20), ...[...BROW].reverse()];
const PANEL = shape('96 910!,104 816,152 738,240 694,340 682,440 694,528 738,576 816,584 910!');
const APPLE: Point = [350, 390];
const APPLE_RADIUS = 145;

const sunbeams: Field = (x, y) => sin(atan2(y - SUN[1], x - SUN[0]) * 17);

function dewdrop(b: Brush, x: number, y: number, radius: number) {
  b.shadow(oval(x - radius * 0.3, y + radius * 0.4, radius, radius * 1.15), 0.5);
  b.fill(oval(x, y, radius, radius * 1.15), '#ffe8d0', 0.45);
  b.cut(arc(x, y, radius * 0.7, radius * 0.85, 0.9, 3.3, 10), radius * 0.4, '#fff0b8');
  b.dot(x + radius * 0.35, y - radius * 0.45, radius * 0.28, '#ffffff');
}

/** An orb web whose spokes run from `hub` to a frame strung between `moorings`. */
function dewyWeb(b: Brush, hub: Point, moorings: readonly Point[], turns: number) {
  const ends = moorings.flatMap((mooring, i) =>
    times(3, (part) => between(between(mooring, nth(moorings, i + 1), part / 3), hub, part ? 0.1 : 0)),
  );
  b.key(ends, 0.9, '#fff0d8', 0.8);
  ends.forEach((end, i) => {
    b.line([hub, end], 0.9, '#fff4e0', 0.9);
    times(turns, (_, t) => {
      const out = lerp(0.12, 0.86, t);
      const [from, to] = [between(hub, end, out), between(hub, nth(ends, i + 1), out)];
      const [x, y] = between(between(from, to, 0.5), hub, 0.04);
      const thread = curve([from, [x, y + 2.5 * out], to]);
      b.line(thread, 0.6, '#f0e8ff', 0.8);
      times(1 + out * 4, () =>
        b.dot(...along(thread, b.random()), b.random(0.8, 1.9), b.pick(['#ffffff', '#ffe8a0', '#d0f0ff'])),
      );
      if (b.chance(0.035)) glint(b, x, y, 9, '#fff4c8');
    });
  });
}

function scabious(b: Brush, x: number, y: number, radius: number, lean: number, tones: Ramp) {
  const stem = curve([
    [x, y],
    [x - lean * 60, y + 90],
    [x - lean * 90, y + 480],
  ]);
  b.line(stem, radius * 0.07 + 2.2, GRASS(0.1));
  b.line(move(stem, 0.7, 0), radius * 0.07 + 0.4, GRASS(0.68));
  b.at(x, y, [radius / 50, radius / 60], lean, () => {
    for (const [count, reach, tone] of [
      [13, 1, 0.55],
      [11, 0.74, 0.7],
    ] as const)
      times(count, (i) => {
        const angle = (i / count) * TAU + b.jitter(0.1);
        const own = tone + 0.2 * cos(angle + 0.7) + b.jitter(0.07);
        b.at(0, 0, reach * b.random(0.92, 1.08), angle, () => {
          const floret = '16 0!,32 -8,44 -13,46 -9,41 -4!,51 -4,55 0,51 4,41 4!,46 9,44 13,32 8';
          b.wash(floret, (u) => tones(own + (u - 42) / 70));
          b.key(floret, 0.9, tones(0.08));
          for (const fan of [-0.4, 0, 0.4]) b.flick(26, 0, fan, 20, 1, tones(own + 0.3));
        });
      });
    b.dot(0, -2, 25, tones(0.15));
    times(54, (i, t) => {
      const [u, v] = polar(0, -4, i * 2.4, sqrt(1 - t) * 22);
      b.dot(u, v, 3.4, MAUVE(0.36 + (u - v) / 110));
      b.dot(u + 0.7, v - 0.8, 2.1, MAUVE(0.66 + (u - v) / 90));
    });
    times(18, (i, t) => {
      const [root, tip] = [polar(0, -4, i * 2.4, 8 + t * 14), polar(0, -9, i * 2.4, 12 + t * 22)];
      b.line([root, tip], 0.7, '#fce8f8');
      b.dot(...tip, 1.6, '#fff8dc');
    });
  });
}

const FOREWING = shape('3 -8!,20 -34,52 -54,76 -58,81 -46,71 -30,69 -12,63 3!,30 2');
const HINDWING = shape('3 -2!,34 -4,60 2,63 14,59 20!,58 30,51 33!,47 44,39 44!,32 53,24 50!,14 51,5 26');

function admiralWings(b: Brush, face: 'upper' | 'under') {
  const velvet = (x: number, y: number) => mix('#94582c', '#241830', hypot(x, y) / 48);
  const bark = ramp('#241830 #58384c #946448 #e0b888');
  const veins = (from: number, to: number) =>
    times(7, (_, t) => b.flick(4, -3, lerp(from, to, t), 80, 0.7, '#b88868', 0.1, 0.5));
  b.paint(FOREWING, velvet, { flow: rays(0, 0), edge: 0.7 });
  b.clip(FOREWING, () => {
    b.paint(rough(ribbon('22 -42,36 -26,50 -16,57 2', 12), 1.6, 6), face === 'upper' ? '#f04820' : '#f05858', {
      flow: rays(0, 0),
      vary: 0.3,
      edge: 0,
    });
    b.fill('43 -51!,51 -54!,57 -38!,52 -36!,48 -42!', '#fffaf0');
    points('65 -51,70 -45,66 -38,65 -29,63 -22').forEach(([x, y], i) =>
      b.dot(x, y, nth([2.8, 1.8, 1.5, 3, 1.3], i), '#fffaf0'),
    );
    b.cut('76 -52,75 -42,68 -28,66 -14', 1.3, '#7898e8');
    if (face === 'under') b.key(oval(43, -36, 3, 5), 1.6, '#68a0f8');
    veins(-0.8, 0);
  });
  if (face === 'under')
    b.wash(
      HINDWING,
      (x, y) => bark(0.5 + 0.3 * sin(hypot(x, y) / 2.6 + 4 * noise(x, y, 9)) + 0.3 * noise(x, y, 14)),
      0.5,
    );
  else {
    b.paint(HINDWING, velvet, { flow: rays(0, 0), edge: 0 });
    b.clip(HINDWING, () => b.line('60 6,53 26,40 40,22 46', 11, '#f85820'));
    b.fill(oval(16, 44, 4, 2.6), '#68a0f8');
  }
  times(5, (_, t) => b.dot(...along('56 12,50 27,39 38,28 42', t), 1.5, '#1c1428'));
  b.clip(HINDWING, () => veins(0.05, 1.3));
  b.key(HINDWING, 0.8);
  times(30, () => b.flick(3, b.jitter(8), b.random(-0.8, 1.3), b.random(10, 26), 0.7, RUSSET(0.7)));
}

/** `spreads` are the ways that its far and near wings reach. When both go to one side, the near one shows its underside. */
function redAdmiral(b: Brush, [far, close]: readonly [Point, Point]) {
  const sideOn = far[0] * close[0] > 0;
  b.skewed([0, 0], far, [0, 1], () => b.haze('#f89040', 0.1, () => admiralWings(b, 'upper')));
  if (sideOn)
    for (const leg of ['0 -10!,-12 -18!,-22 -16!', '0 -4!,-13 -4!,-22 2!', '0 0!,-11 8!,-21 16!'])
      b.at(0, 0, [Math.sign(close[0]), 1], 0, () => b.line(leg, 1.2));
  b.coat('0 -21,4 -15,6 -2,4 16,0 30,-4 16,-6 -2,-4 -15', (_x, _y, tone) => RUSSET(0.2 + tone * 0.25), { length: 5 });
  b.skewed([0, 0], close, [0, 1], () => admiralWings(b, sideOn ? 'under' : 'upper'));
  for (const [reach] of [far, close]) {
    b.line(
      [
        [0, -18],
        [reach * 5, -38],
        [reach * 15, -54],
      ],
      0.9,
    );
    b.dot(reach * 15, -54, 1.6);
  }
  b.dot(0, -18, 2.2, '#c88848');
}

/** A dead head of angelica on its ribbed stem, with the sun on its right side. */
function angelica(b: Brush, course: string, spread: number) {
  const stem = curve(course);
  const head = along(stem, 1);
  b.solid(
    ribbon(stem, (t) => lerp(11, 5, t)),
    RUSSET,
  );
  b.cut(move(stem, 2, 0), 2, BUFF(1));
  times(13, (i, t) => {
    const angle = heading(stem, 0.98) + lerp(-1.25, 1.25, t);
    const tip = polar(...head, angle, spread * (i % 2 ? 0.72 : 1));
    b.line([head, tip], 2.2, RUSSET(0.15));
    b.line([head, tip], 1, RUSSET(0.9));
    times(7, (_, fan) => {
      const seed = polar(...tip, angle + lerp(-1.2, 1.2, fan), spread * b.random(0.16, 0.24));
      b.line([tip, seed], 0.7, RUSSET(0.5));
      b.flat(oval(...seed, 2.4), RUSSET(b.random(0.65, 1)), 0.5);
    });
  });
}

function gardenSpider(b: Brush) {
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      for (const leg of ['0 6!,8 13!,6 24!', '0 6!,12 9!,15 19!', '0 5!,11 2!,15 -3!', '0 4!,10 -6!,9 -17!'])
        b.line(leg, 1.5, RUSSET(0.85));
    });
  b.solid(oval(0, 7, 3.6), RUSSET);
  b.solid(oval(0, -3, 7, 8.5), ORANGE_LICHEN);
  for (const bar of ['0 -9,0 3', '-4 -2,4 -2']) b.cut(bar, 1.8, BUFF(1));
}

/** Part of the mason's relief, standing proud of the sunken panel. */
function relief(b: Brush, outline: ShapeLike, flow: number) {
  b.fill(move(outline, -4, 3.5), MARBLE(0.08), 0.85);
  b.solid(outline, (tone: number) => MARBLE(0.42 + tone * 0.62), { flow, vary: 0.08, edge: 0 });
  b.key(outline, 1, MARBLE(0.05));
}

function carvedSchooner(b: Brush) {
  for (const stay of ['30 -140,138 -28', '-44 -138,30 -140', '-44 -138,-112 -30']) b.line(stay, 1.4, MARBLE(0.8));
  for (const spar of ['-44 -10,-44 -146', '30 -10,30 -148', '84 -14,142 -30']) relief(b, ribbon(spar, 5), PI / 2);
  for (const sail of [
    '-49 -104!,-96 -122!,-100 -76,-116 -30!,-49 -26!',
    '-49 -138!,-90 -124!,-49 -110!',
    '25 -104!,-26 -120!,-24 -72,-36 -28!,25 -26!',
    '25 -140!,-20 -123!,25 -110!',
    '36 -116!,64 -74,78 -28!,36 -28!,42 -70',
    '48 -122!,98 -78,128 -34!,86 -32!,76 -74',
  ]) {
    relief(b, sail, PI / 2);
    b.carve(sail, { flow: 1.62, gap: 10, length: 140, width: 0.12, colour: MARBLE(0.3) });
  }
  relief(b, '-112 -24!,-40 -15,40 -15,104 -26!,90 2,70 18!,-90 18!,-104 0', 0);
  for (const drop of [8, 16]) b.cut(move(curve('-106 -22,-40 -14,40 -14,96 -24'), 0, drop), 1.8, MARBLE(0.2));
}

function barredFeather(b: Brush, root: Point, angle: number, length: number, tone: number) {
  const { shaft, vane } = featherOutline(root, angle, length, 11, 0.08);
  b.shadow(move(vane, -1, 2), 0.4);
  b.paint(vane, RUSSET(tone), { flow: angle + 0.5, length: 5, edge: 0, vary: 0.2 });
  b.clip(vane, () =>
    times(length / 7, (_, t) => {
      const [x, y] = polar(...along(shaft, 0.2 + t * 0.74 + b.jitter(0.03)), angle - PI / 2, 7);
      b.flick(x, y, angle + 1.4, 13, 2, RUSSET(0.1), 0.4, 0.8);
      b.flick(...polar(x, y, angle, 2.4), angle + 1.4, 9, 1.3, RUSSET(tone + 0.35), 0.4);
    }),
  );
}

/** The wren, leaning in to the apple with the sun behind it. */
function wren(b: Brush) {
  b.shade(STONE_TOP, near(574, 572, 40, 14), { flow: 0.4 });
  for (const [leg, x, y] of [
    ['584 520,592 542!,570 562', 570, 562],
    ['604 520,616 550!,596 576', 596, 576],
  ] as const) {
    b.line(leg, 4, RUSSET(0.1));
    b.line(leg, 2.2, '#e0a078');
    for (const toe of [0.2, 2.5, 3.2]) b.flat(featherOutline([x, y], toe, 16, 2.8, -0.3).vane, '#e8a878', 0.7);
  }
  times(5, (i, t) =>
    barredFeather(b, [634 + i * 3.5, 478], lerp(-1.62, -1.3, t), 80 - 8 * abs(t - 0.5), 0.48 + t * 0.28),
  );
  const brow = fromPath(curve('522 449,538 442,556 444,574 454'));
  const eyeStripe = fromPath(curve('518 456,540 453,568 461'));
  sculpture(
    b,
    [
      lump([590, 492, 0, 44]),
      lump([548, 462, 10, 28], [568, 486, 6, 34], 14),
      lump([610, 490, 0, 30], [640, 470, 0, 13], 12),
      lump([530, 459, 12, 12], [519, 458, 12, 5], 8),
    ],
    {
      colour({ at: [x, y], normal }, lift) {
        const sunward = normal[0] * 0.6 - normal[1] * 0.8;
        const breast = step(-12, 14, y - 466 - (x - 530) * 0.62);
        const bars = step(0.3, 0.9, sin(x / 1.3 + y / 4 + 3 * noise(x, y, 8))) * step(566, 610, x);
        const tone = 0.24 * sunward + 0.13 * lift - 0.22 * bars;
        const plumage = mix(RUSSET(0.42 + tone - 0.3 * step(5, 1, eyeStripe(x, y))), BUFF(0.66 + tone * 1.5), breast);
        const browed = mix(plumage, BUFF(0.95), step(3.6, 1.4, brow(x, y)));
        return mix(browed, '#ffe498', step(0.72, 1, sunward) * 0.85);
      },
      grain: ({ at: [x] }) => [
        lerp(4, 11, step(540, 590, x)),
        lerp(1, 4, step(540, 560, x)) - 8 * step(590, 640, x),
        0,
      ],
      gap: 1.8,
      ruffle: 0.25,
      edge: RUSSET(0.15),
    },
  );
  times(6, (i, t) => barredFeather(b, [586 + i, 500 - i * 4.6], lerp(0.06, 0.2, t), lerp(62, 44, t), 0.36 + t * 0.2));
  for (const [x, y] of b.scatter(oval(586, 486, 14, 15), 6, 5).sort(([one], [other]) => other - one)) {
    const { vane } = featherOutline([x - 6, y], 0.25, 16, 7);
    b.fill(move(vane, 1, 1), RUSSET(0.15), 0.6);
    b.fill(vane, RUSSET(0.5 + (486 - y) / 110 + b.jitter(0.05)));
    if (x > 592) b.dot(x + 8, y + 4, 1.3, BUFF(1));
  }
  b.flat('521 453!,506 454,490 460!,506 458,521 459!', RUSSET(0.08), 0.6);
  b.flat('521 459!,494 460!,508 462,522 463!', '#e8b068', 0.6);
  b.dot(539, 453, 5.8, BUFF(0.8));
  b.dot(539, 453, 4.8, '#180c18');
  b.dot(540.6, 451.2, 1.4, '#ffffff');
}

function snail(b: Brush) {
  b.solid('-44 2!,-14 -10,20 -12,34 -22,44 -17,40 -4,24 3', BUFF);
  for (const tip of points('44 -40,56 -32')) {
    b.line([[39, -19], tip], 1.8, BUFF(0.2));
    b.dot(...tip, 2);
  }
  b.solid(oval(-4, -26, 26, 23), ramp('#8c4820 #e8a030 #ffe890'));
  b.cut(
    times(60, (_, t) => polar(-3, -26, 1 - t * 15, 22 * (1 - t) ** 1.2)),
    4,
    RUSSET(0.12),
  );
}

function mossCushion(b: Brush, x: number, y: number, radius: number) {
  const cushion = b.blob(x, y, radius * 1.15, radius * 0.8, 0.2);
  b.shadow(move(cushion, -5, 5), 0.5);
  b.fill(cushion, GRASS(0.2));
  for (const [u, v] of b.scatter(cushion, 4.6)) {
    const tone = 0.58 + (u - x - v + y) / radius / 5 + b.jitter(0.14);
    times(5, (i) => b.flick(u, v, i * 1.26 + u, 5, 1.7, GRASS(tone)));
  }
}

/** A ragged crust of lichen: pale lobes where it is spreading, and little cups where it is old. */
function crust(b: Brush, x: number, y: number, radius: number, tones: Ramp) {
  const outline = rough(b.blob(x, y, radius, radius, 0.4, 9), radius * 0.3, 13);
  b.shadow(move(outline, -2.5, 2.5), 0.4);
  b.wash(outline, (u, v) => tones(0.4 + 0.3 * noise(u, v, 11)));
  times(radius * 2.6, (_, t) => {
    const [u, v] = along(outline, t);
    b.at(u, v, b.random(0.7, 1.2), atan2(v - y, u - x) + b.jitter(0.5), () => {
      b.fill(oval(-1.5, 0.7, 5.4, 2.7), tones(0.15));
      b.fill(oval(-1.5, 0, 5.4, 2.3), tones(b.random(0.55, 0.85)));
    });
  });
  for (const cup of b.scatter(grow(outline, 0.66), 7)) {
    const size = b.random(1.2, 2.8);
    b.dot(...cup, size, tones(0.85));
    b.dot(...cup, size * 0.62, tones(0.1));
  }
}

function cow(b: Brush) {
  b.shadow(oval(-14, 3, 44, 5), 0.3);
  for (const x of [-24, -16, 14, 22])
    b.line(
      [
        [x, -22],
        [x + b.jitter(2), 0],
      ],
      5,
      RUSSET(0.3),
    );
  b.line('28 -42,34 -30,33 -12', 2, RUSSET(0.3));
  const hide = '28 -44!,0 -43,-24 -45,-40 -30,-50 -16,-50 -3,-42 -3,-34 -18,-24 -19,0 -15,26 -20';
  b.solid(hide, RUSSET(0.45));
  b.clip(hide, () => points('8 -38,-14 -22,-48 -8').forEach(([x, y]) => b.fill(b.blob(x, y, 10, 9), '#fff4dc')));
  for (const angle of [-2.6, -1.5]) b.flick(-44, -22, angle, 11, 2.4, BUFF(0.2), 0.5);
}

export default scene(
  { colour: '#ffe4a0', shade: '#4c3c90', ink: '#241838', from: -0.6 },
  {
    sky(b) {
      const air = rect(-8, -8, 784, 500);
      const depth: Field = (x, y) => hypot((x - SUN[0]) * 0.8, (y - SUN[1]) * (y < SUN[1] ? 1.6 : 0.8)) / 660;
      b.paint(air, (x, y) => MORNING(depth(x, y) - 0.05 * step(-0.3, 0.3, sunbeams(x, y))), {
        flow: rays(...SUN),
        gap: 3.6,
        length: 60,
        drift: 14,
        vary: 0.05,
        edge: 0,
      });
      b.carve(air, {
        flow: rays(...SUN),
        gap: 5,
        length: 90,
        colour: (x, y) => MORNING(depth(x, y) - 0.24),
        width: (x, y) => 0.5 * sunbeams(x, y),
      });
      b.carve(oval(...SUN, 130), {
        flow: rings(...SUN),
        gap: 5,
        length: 40,
        colour: '#fff4b0',
        width: (x, y) => 1.1 * near(...SUN, 74)(x, y),
      });
      b.paint(oval(...SUN, 42), '#fffce4', { flow: rings(...SUN), vary: 0.03, edge: 0 });
      for (const [x, y, width, thickness] of [
        [300, 50, 300, 20],
        [420, 96, 220, 13],
        [690, 36, 260, 18],
        [230, 150, 190, 12],
        [730, 156, 170, 14],
        [40, 84, 150, 14],
        [70, 26, 190, 12],
        [750, 282, 130, 9],
        [570, 262, 110, 8],
        [250, 208, 150, 11],
        [440, 212, 130, 9],
      ] as const)
        streak(b, x, y, width, thickness, '#d8a4d4', '#fff4c0');
    },
    hill(b) {
      b.paint(
        '-8 400!,200 410,440 340,540 318,640 332,776 318!,776 520!,-8 520!',
        (x, y) => mix('#a080c4', '#ffd890', near(...SUN, 110)(x, y) + 0.2 * noise(x, y, 80, 14)),
        { flow: -0.1, edge: 0 },
      );
      b.haze('#ffe0a8', 0.36, () =>
        fields(b, loft('420 380,600 356,790 362', '300 510,600 510,900 510'), 4, 4, [
          '#e8b030',
          '#589060',
          '#f8d468',
          '#78a850',
          '#9868a0',
        ]),
      );
      mist(b, rect(460, 400, 320, 70), '#fff4d4', 0.5);
    },
    strayCow: (b) => b.haze('#ffe0a8', 0.2, () => b.at(560, 392, 0.5, 0, () => cow(b))),
    sexton(b) {
      b.haze('#7c5c90', 0.22, () =>
        figure(b, CAST.crake, {
          at: [742, 532],
          size: 190,
          pose: 'hands-behind',
          facing: -50,
          carry: false,
          shadow: false,
        }),
      );
    },
    churchyard(b) {
      turf(b, rect(-8, 490, 784, 480), GRASS, {
        blade: [6, 44],
        tone: (x, y) =>
          0.26 * near(720, 540, 170, 110)(x, y) +
          0.1 * sunbeams(x, y) -
          0.3 * step(400, 100, x) -
          0.3 * step(560, 660, y),
      });
      b.haze('#7060a8', 0.45, () => drystoneWall(b, '180 496,500 500,640 506,780 540', [14, 62], ROCKS.sandstone));
      b.onto(
        () =>
          chapel(b, view({ at: [84, 520], scale: 7.6, yaw: 32, pitch: 0 }), {
            graveyard: false,
            time: [7, 0],
            shadows: 0,
          }),
        () => b.relight((x, y) => 1.3 * step(380, 110, y - x * 0.3), { dark: '#484098' }),
      );
      b.haze('#342c7c', 0.45, () => gravestone(b, view({ at: [738, 640], scale: 26, yaw: 20 }), { kind: 'cross' }));
      times(9, (_, t) => tuft(b, lerp(700, 780, t), 648, 26, { tones: (tone) => GRASS(tone * 0.8) }));
    },
    headstone(b) {
      b.paint(
        STONE_TOP,
        (x, y) =>
          mix(
            MARBLE(0.62 + 0.1 * noise(x, y, 20)),
            mix('#fff4c8', '#f8c880', 0.4 + noise(x, y, 30, 12)),
            step(20, 330, x),
          ),
        { flow: rings(340, 1120), edge: 1.2 },
      );
      const tone: Field = (x, y) =>
        0.36 + 0.34 * step(40, 700, x - (y - 600) * 0.4) + 0.07 * noise(x, y, 26, 120) + 0.05 * noise(x, y, 50);
      b.paint(
        STONE,
        (x, y) => mix(MARBLE(tone(x, y)), '#88b098', 0.6 * step(800, 990, y + 60 * noise(x, y, 30, 110))),
        { flow: 1.2, length: 13, vary: 0.09, edge: 1.6 },
      );
      for (const [x, y] of b.scatter(STONE, 11))
        if (noise(x, y, 50) > b.jitter(0.6)) b.flick(x, y, 1.1, b.random(3, 7), 1.3, MARBLE(tone(x, y) - 0.32));
      const moulding = stoneArc(548);
      b.line(moulding, 18, (x, y) => MARBLE(tone(x, y) * 0.3));
      times(104, (_, t) => {
        const [x, y] = along(moulding, t);
        b.at(x, y, 1, heading(moulding, t) + 0.7, () => b.fill(oval(0, 0, 13, 3.8), MARBLE(tone(x, y) + 0.16)));
      });
      for (const [aside, drop, depth] of [
        [-2, 2.5, 1],
        [1, -1, 0],
        [-0.6, 0.6, 0.14],
      ] as const)
        writeAlong(b, 'AMALIA CRAKE', move(stoneArc(472, 0.6), aside, drop), 52, {
          font: 'sign',
          colour: MARBLE(depth),
        });
    },
    ship(b) {
      b.paint(PANEL, (x, y) => MARBLE(0.3 - 0.16 * step(400, 580, x) + 0.07 * sin(atan2(y - 910, x - 340) * 26)), {
        flow: rays(340, 910),
        edge: 0,
      });
      b.clip(PANEL, () => {
        b.clipOut(move(PANEL, -9, 8), () => b.shadow(PANEL, 0.5));
        b.at(334, 872, 1.2, -0.04, () => carvedSchooner(b));
        times(11, (i) =>
          b.at(580 - i * 47, 912, 1, 0, () => {
            relief(b, '-34 4!,-20 -16,-2 -32,16 -30,22 -18!,10 -18,10 -8,26 4!', -0.6);
            b.cut('-18 -2,-6 -18,6 -25,15 -23', 2, MARBLE(0.25));
          }),
        );
      });
      b.key(PANEL, 2, MARBLE(0.05));
    },
    lichens(b) {
      b.clip(move(STONE, 14, -40), () => {
        for (const [tones, patches] of [
          [
            GREY_LICHEN,
            [
              [20, 720, 30],
              [640, 770, 30],
              [470, 548, 15],
              [494, 566, 9],
              [96, 762, 16],
              [580, 742, 12],
            ],
          ],
          [
            ORANGE_LICHEN,
            [
              [52, 612, 38],
              [112, 578, 23],
              [14, 664, 17],
              [150, 590, 9],
              [690, 668, 40],
              [742, 716, 24],
              [654, 716, 12],
              [604, 800, 14],
              [120, 748, 7],
            ],
          ],
        ] as const)
          for (const [x, y, radius] of patches) {
            times(14, () =>
              b.dot(
                ...polar(x, y, b.random(TAU), radius * b.random(1.1, 1.9)),
                b.random(0.8, 3),
                tones(b.random(0.3, 0.7)),
              ),
            );
            crust(b, x, y, radius, tones);
          }
      });
    },
    grassShadows(b) {
      b.shade(STONE, (x, y) => 1.1 * step(700, 900, y) * step(150, 380, abs(x - 356)) + 0.3 * step(860, 960, y), {
        flow: -2,
        colour: '#28306c',
      });
      b.clip(STONE, () =>
        b.blend('multiply', () =>
          times(16, (_, t) =>
            b.flick(
              lerp(430, 820, t),
              990,
              -2.05 + b.jitter(0.2),
              b.random(110, 170) + t * 120,
              9,
              '#8c7cc8',
              b.jitter(0.3),
              0.4,
            ),
          ),
        ),
      );
    },
    cobweb(b) {
      const hub: Point = [108, 452];
      dewyWeb(b, hub, points('30 388,92 346,168 330,208 440,176 540,96 562,22 520'), 11);
      b.line('208 440,216 436', 0.9, '#fff0d8');
      angelica(b, '24 470,40 384,92 346,168 330,190 300', 40);
      angelica(b, '-4 900,16 640,24 470,14 330', 46);
      b.at(...hub, 1, 0.2, () => gardenSpider(b));
    },
    apple(b) {
      const under = near(310, 534, 110, 26);
      b.shade(STONE_TOP, (x, y) => 1.4 * under(x, y), { flow: -0.3 });
      b.shadow(oval(338, 530, 70, 11), 0.7);
      kirnApple(b, ...APPLE, APPLE_RADIUS, -0.05);
    },
    bloom(b) {
      b.at(...APPLE, APPLE_RADIUS / 100, -0.05, () => {
        const skin = shape(
          '0 -86,30 -93,68 -83,96 -46,102 2,89 50,62 85,32 96,4 93,-26 97,-58 85,-87 48,-102 -2,-96 -48,-68 -81,-32 -91',
        );
        const gleam = near(...polar(0, 0, b.lightAngle(), 60), 26, 34);
        b.blend('multiply', () => b.wash(skin, (x, y) => fade('#f8c040', 1.3 * gleam(x, y))));
        b.blend('multiply', () => b.wash(skin, (x, y) => fade('#c02848', 0.5 * step(50, -70, x - y * 0.5))));
        const breath: Field = (x, y) =>
          (0.08 + 0.34 * step(55, 108, hypot(x - 8, y - 16)) + 0.14 * noise(x, y, 26)) *
          step(10, 36, hypot(x, (y + 72) * 1.2)) *
          step(110, 40, y);
        const powder = (x: number, y: number) => mix('#9ca4d0', '#dcdce4', step(-90, 70, x - y * 0.6));
        b.wash(skin, (x, y) => fade(powder(x, y), breath(x, y)), 0.5);
        for (const [x, y] of b.scatter(skin, 1.7))
          if (b.chance(breath(x, y))) b.dot(x, y, b.random(0.25, 0.55), powder(x + 40, y), 0.6);
        for (const [x, y, radius] of [
          [-37, 38, 5.5],
          [-58, -18, 4],
          [-48, 0, 2.4],
        ] as const)
          dewdrop(b, x, y, radius);
      });
    },
    moss(b) {
      for (const [x, y, radius] of [
        [640, 596, 22],
        [672, 612, 24],
        [760, 672, 26],
        [8, 606, 20],
      ] as const)
        mossCushion(b, x, y, radius);
    },
    wren(b) {
      wren(b);
      b.detail('wren', rect(480, 388, 204, 204));
    },
    snail: (b) => b.at(196, 552, 0.74, -0.26, () => snail(b)),
    longGrass(b) {
      for (const [x, y] of b.scatter(rect(-10, 950, 790, 40), 20))
        tuft(b, x, y, 50 + 210 * step(170, 360, abs(x - 356)), {
          tones: (t) => GRASS(t * 0.75),
          blades: 6,
          wind: b.jitter(0.3),
        });
      times(30, (_, t) =>
        leaf(b, t * 768, 980, -PI / 2 + b.jitter(0.8), b.random(44, 76), GRASS(b.random(0.3, 0.7)), {
          width: 0.3,
          edge: 0.9,
        }),
      );
    },
    scabious(b) {
      for (const [x, y, radius, lean, tones] of [
        [30, 770, 36, -0.3, MAUVE],
        [738, 796, 40, 0.3, LILAC],
        [650, 850, 48, -0.2, MAUVE],
        [108, 850, 50, 0.2, LILAC],
        [26, 850, 44, -0.3, LILAC],
        [738, 892, 54, 0.2, LILAC],
        [190, 940, 42, 0.3, LILAC],
        [80, 932, 58, -0.1, MAUVE],
        [596, 930, 56, -0.25, LILAC],
        [470, 956, 34, 0.1, MAUVE],
      ] as const)
        scabious(b, x, y, radius, lean, tones);
    },
    redAdmirals(b) {
      b.at(104, 822, 1, 0.5, () =>
        redAdmiral(b, [
          [-0.72, -0.22],
          [1, -0.08],
        ]),
      );
      b.at(648, 818, 1.15, -1.4, () =>
        redAdmiral(b, [
          [0.86, -0.3],
          [1, 0.1],
        ]),
      );
      b.at(520, 150, 1.1, -0.85, () =>
        redAdmiral(b, [
          [-0.4, -0.3],
          [1, -0.05],
        ]),
      );
    },
  },
);
