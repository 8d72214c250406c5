import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { near, rays, rings, type Field } from '../medium/fields';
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
import { mist, streak } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { drystoneWall } from '../motifs/masonry';
import { glint } from '../motifs/sky';
import { ROCKS } from '../motifs/tones';
import { fields, stalk, tuft, turf } from '../motifs/turf';
import { chapel, gravestone } from '../places/outdoors/chapel';
import { view } from '../places/view';
import { featherOutline } from '../props/feather-outline';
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

const STONE = rough(
  shape('112 975!,110 730,132 632,200 552,290 514,366 506,442 514,532 552,600 632,622 730,620 975!'),
  1.6,
  24,
);
const PANEL = shape('176 770!,182 690,220 618,290 574,366 562,442 574,512 618,550 690,556 770!');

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

function admiralWings(b: Brush) {
  const velvet = (x: number, y: number) => mix('#70402c', '#1c1428', hypot(x, y) / 42);
  const hind = shape('3 -2!,34 -4,60 2,63 14,59 20!,58 30,51 33!,47 44,39 44!,32 53,24 50!,14 51,5 26');
  const fore = shape('3 -8!,20 -34,52 -54,76 -58,81 -46,71 -30,69 -12,63 3!,30 2');
  b.key(hind, 3, '#fff4e0');
  b.paint(hind, velvet, { flow: rays(0, 0), edge: 0.6 });
  b.clip(hind, () => b.line('60 6,53 26,40 40,22 46', 11, '#f85820'));
  times(5, (_, t) => b.dot(...along('56 12,50 27,39 38,28 42', t), 1.5, '#1c1428'));
  b.fill(oval(16, 44, 4, 2.6), '#68a0f8');
  b.key(fore, 2.2, '#fff4e0');
  b.paint(fore, velvet, { flow: rays(0, 0), edge: 0.9 });
  b.clip(fore, () => {
    b.paint(rough(ribbon('22 -42,36 -26,50 -16,57 2', 12), 1.6, 6), '#f04820', {
      flow: rays(0, 0),
      vary: 0.3,
      edge: 0,
    });
    b.fill('43 -51!,51 -54!,57 -38!,52 -36!,48 -42!', '#fffaf0');
    points('65 -51,70 -45,66 -38,65 -29,63 -22').forEach(([x, y], i) =>
      b.dot(x, y, nth([2.8, 1.8, 1.5, 3, 1.3], i), '#fffaf0'),
    );
    b.cut('76 -52,75 -42,68 -28,66 -14', 1.3, '#7898e8');
    times(6, (_, t) => b.flick(4, -5, lerp(-0.8, 0, t), 80, 0.6, '#1c1428', 0.1, 0.6));
  });
  b.line('1 -18,7 -36,16 -50', 0.9);
  b.dot(16, -50, 1.8, '#fff0c8');
}

function redAdmiral(b: Brush, x: number, y: number, scale: number, rotation: number, farWing = 1) {
  b.at(x, y, scale, rotation, () => {
    for (const spread of [-farWing, 1]) b.at(0, 0, [spread, 1], 0, () => admiralWings(b));
    b.coat('0 -21,5 -15,7 -2,5 18,0 34,-5 18,-7 -2,-5 -15', (_x, _y, tone) => RUSSET(0.2 + tone * 0.25), { length: 5 });
    for (const side of [-3.4, 3.4]) b.dot(side, -18, 2.2, '#c88848');
  });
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
  const { shaft, vane } = featherOutline(root, angle, length, 11);
  b.flat(vane, RUSSET(tone), 0.7);
  b.clip(vane, () =>
    times(length / 7, (_, t) =>
      b.flick(...polar(...along(shaft, 0.2 + t * 0.74), angle - PI / 2, 7), angle + PI / 2, 14, 1.7, RUSSET(0.1)),
    ),
  );
}

function wren(b: Brush) {
  for (const [leg, x, y] of [
    ['-16 -26,-24 -8!,-14 14', -14, 14],
    ['8 -26,4 -14!,18 -2', 18, -2],
  ] as const) {
    b.line(leg, 4, RUSSET(0.1));
    b.line(leg, 2.2, '#e0a078');
    for (const toe of [-0.55, 0.2, 2.6]) b.flat(featherOutline([x, y], toe, 15, 2.8, 0.2).vane, '#f0b890');
  }
  times(4, (i, t) => barredFeather(b, [-52 + i * 4.5, -70], lerp(-1.66, -1.5, t), 72, 0.4 + t * 0.2));
  const body =
    '63 -92,50 -109,26 -114,3 -102,-18 -91,-34 -90,-38 -102!,-57 -100!,-58 -60,-44 -32,-14 -18,20 -23,47 -46,59 -73';
  const underside: Field = (x, y) => step(-14, 12, y + 58 + x * 0.56);
  b.coat(body, (x, y, tone) => mix(RUSSET(0.42 + tone * 0.32), BUFF(0.82 + tone * 0.3), underside(x, y)), {
    length: 10,
    gap: 2,
    vary: 0.2,
    edge: 0.6,
  });
  for (const [x, y] of b.scatter('-50 -48,-10 -42,18 -40,6 -26,-22 -24', 7, 7))
    b.flick(x, y - 3, 1.3, 8, 1.6, RUSSET(0.22), 0.5);
  for (const [x, y] of b.scatter('-44 -76,0 -96,10 -86,-30 -70', 6, 6))
    b.flick(x, y - 3, 1.1, 6, 1.2, RUSSET(0.2), 0.5);
  times(6, (i, t) => barredFeather(b, [4 - i, -54 - i * 4.4], lerp(2.86, 2.76, t), lerp(68, 46, t), 0.72 - t * 0.2));
  b.coat('20 -70,8 -83,-12 -80,-18 -64,-6 -50,12 -54', (_x, _y, tone) => RUSSET(0.5 + tone * 0.2), {
    flow: 2.7,
    length: 8,
    edge: 0,
  });
  times(5, (_, t) => b.dot(...along('-16 -78,-17 -64,-7 -51', t), 1.7, BUFF(1)));
  b.cut('58 -96,42 -92,16 -86', 5, RUSSET(0.2));
  b.cut('58 -101,42 -103,26 -99,12 -92', 4.6, BUFF(1));
  b.flat('59 -100!,76 -104,94 -104!,76 -98,61 -93!', RUSSET(0.08));
  b.flat('61 -94!,90 -102!,76 -95,61 -89!', '#e8b068', 0.6);
  b.dot(42, -94, 6.2, BUFF(0.9));
  b.dot(42, -94, 5, '#180c18');
  b.dot(40.6, -96, 1.6, '#ffffff');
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
    strayCow: (b) => b.haze('#ffe0a8', 0.2, () => b.at(612, 404, 0.56, 0, () => cow(b))),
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
      for (const [x, y, scale, kind] of [
        [42, 640, 30, 'cross'],
        [742, 640, 32, 'pointed'],
      ] as const) {
        b.haze('#342c7c', 0.55, () => gravestone(b, view({ at: [x, y], scale, yaw: 20 }), { kind }));
        times(9, (_, t) => tuft(b, x + lerp(-40, 40, t), y + 8, 30, { tones: (tone) => GRASS(tone * 0.7) }));
      }
    },
    cobwebs(b) {
      for (const [x, y, height, lean] of [
        [3, 900, 640, 0.01],
        [766, 900, 360, 0],
      ] as const)
        stalk(b, x, y, height, lean);
      dewyWeb(b, [104, 452], points('14 290,150 320,236 420,222 546,122 664,4 600,6 440'), 12);
      dewyWeb(b, [684, 664], points('590 612,680 574,764 570,762 690,730 780,618 760'), 8);
    },
    headstone(b) {
      b.paint(move(STONE, 20, -7), (x, y) => mix('#ffe8a8', '#f0b878', 0.4 + noise(x, y, 30)), {
        flow: -0.3,
        edge: 1.5,
      });
      const tone: Field = (x, y) =>
        0.4 + 0.38 * step(120, 560, x - (y - 600) * 0.25) + 0.07 * noise(x, y, 26, 120) + 0.05 * noise(x, y, 50);
      b.paint(
        STONE,
        (x, y) => mix(MARBLE(tone(x, y)), '#88b098', 0.6 * step(800, 990, y + 60 * noise(x, y, 30, 110))),
        { flow: 1.2, length: 13, vary: 0.09, edge: 1.6 },
      );
      for (const [x, y] of b.scatter(STONE, 11))
        if (noise(x, y, 50) > b.jitter(0.6)) b.flick(x, y, 1.1, b.random(3, 7), 1.3, MARBLE(tone(x, y) - 0.32));
      const moulding = curve('140 960,138 732,158 644,218 574,296 540,366 532,436 540,514 574,574 644,594 732,592 960');
      b.line(moulding, 13, (x, y) => MARBLE(tone(x, y) * 0.3));
      times(104, (_, t) => {
        const [x, y] = along(moulding, t);
        b.at(x, y, 1, heading(moulding, t) + 0.7, () => b.fill(oval(0, 0, 10, 3.1), MARBLE(tone(x, y) + 0.16)));
      });
      for (const [word, y] of [
        ['AMALIA', 832],
        ['CRAKE', 888],
      ] as const) {
        write(b, word, 364, y + 2, 52, { font: 'sign', align: 'centre', colour: MARBLE(1) });
        b.onto(
          () => write(b, word, 366, y, 52, { font: 'sign', align: 'centre', colour: MARBLE(0) }),
          () => write(b, word, 363, y + 2, 52, { font: 'sign', align: 'centre', colour: MARBLE(0.18) }),
        );
      }
    },
    ship(b) {
      b.paint(PANEL, (x, y) => MARBLE(0.34 - 0.16 * step(400, 560, x) + 0.07 * sin(atan2(y - 770, x - 366) * 26)), {
        flow: rays(366, 770),
        edge: 0,
      });
      b.clip(PANEL, () => {
        b.clipOut(move(PANEL, -9, 8), () => b.shadow(PANEL, 0.5));
        b.at(362, 730, 1.04, -0.04, () => carvedSchooner(b));
        times(9, (i) =>
          b.at(556 - i * 47, 770, 1, 0, () => {
            relief(b, '-34 4!,-20 -16,-2 -32,16 -30,22 -18!,10 -18,10 -8,26 4!', -0.6);
            b.cut('-18 -2,-6 -18,6 -25,15 -23', 2, MARBLE(0.25));
          }),
        );
      });
      b.key(PANEL, 2, MARBLE(0.05));
    },
    lichens(b) {
      b.clip(grow(STONE, 1.02), () => {
        for (const [tones, patches] of [
          [
            GREY_LICHEN,
            [
              [128, 690, 28],
              [586, 790, 26],
              [464, 536, 17],
              [488, 552, 9],
              [262, 532, 12],
              [200, 880, 22],
              [520, 900, 18],
            ],
          ],
          [
            ORANGE_LICHEN,
            [
              [168, 598, 36],
              [214, 556, 23],
              [146, 652, 15],
              [216, 598, 9],
              [588, 700, 32],
              [606, 748, 17],
              [556, 742, 9],
              [540, 836, 20],
              [214, 836, 10],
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
      b.clip(STONE, () =>
        b.blend('multiply', () =>
          times(16, (_, t) =>
            b.flick(
              lerp(330, 680, t),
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
    apple(b) {
      const under = near(326, 514, 100, 26);
      b.clip(STONE, () => b.shade(oval(310, 530, 200, 60), (x, y) => 1.5 * under(x, y), { flow: -0.3 }));
      b.clip(STONE, () => b.shadow(oval(340, 516, 84, 15), 0.6));
      kirnApple(b, 356, 364, 156, -0.05);
      for (const [x, y, radius] of [
        [268, 330, 8],
        [286, 362, 4.5],
        [250, 392, 5],
        [332, 432, 9],
        [420, 410, 5],
        [300, 268, 4],
        [452, 376, 7],
      ] as const)
        dewdrop(b, x, y, radius);
    },
    wren(b) {
      for (const [x, y, radius] of [
        [534, 562, 20],
        [562, 586, 27],
        [596, 618, 27],
      ] as const)
        mossCushion(b, x, y, radius);
      b.at(586, 586, -1.2, 0.3, () => wren(b));
      b.detail('wren', rect(510, 424, 200, 200));
    },
    snail: (b) => b.at(512, 772, -0.8, 0, () => snail(b)),
    longGrass(b) {
      for (const [x, y] of b.scatter(rect(-10, 950, 790, 40), 20))
        tuft(b, x, y, 60 + 170 * step(130, 330, abs(x - 366)), {
          tones: (t) => GRASS(t * 0.75),
          blades: 6,
          wind: b.jitter(0.3),
        });
      times(30, (_, t) =>
        leaf(b, t * 768, 980, -PI / 2 + b.jitter(0.8), b.random(50, 90), GRASS(b.random(0.3, 0.7)), {
          width: 0.3,
          edge: 0.9,
        }),
      );
    },
    scabious(b) {
      for (const [x, y, radius, lean, tones] of [
        [34, 690, 36, -0.3, MAUVE],
        [728, 770, 40, 0.3, LILAC],
        [646, 826, 48, -0.2, MAUVE],
        [128, 826, 54, 0.2, LILAC],
        [26, 850, 44, -0.3, LILAC],
        [738, 892, 54, 0.2, LILAC],
        [204, 916, 44, 0.3, LILAC],
        [80, 932, 58, -0.1, MAUVE],
        [596, 930, 56, -0.25, LILAC],
        [470, 956, 34, 0.1, MAUVE],
      ] as const)
        scabious(b, x, y, radius, lean, tones);
    },
    redAdmirals(b) {
      redAdmiral(b, 112, 772, 1.08, 0.3);
      redAdmiral(b, 548, 138, 1.2, -0.5, 0.8);
      redAdmiral(b, 236, 108, 0.62, 0.6, 0.6);
    },
  },
);
