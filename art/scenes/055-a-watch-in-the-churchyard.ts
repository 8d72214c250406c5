import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { abs, hypot, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  centre,
  curve,
  grow,
  heading,
  loft,
  move,
  oval,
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
} from '../medium/shapes';
import { featherOutline } from '../motifs/feather-outline';
import { leaf } from '../motifs/foliage';
import { halo, lantern } from '../motifs/lamps';
import { drystoneWall, flagstones, stonework } from '../motifs/masonry';
import { paper } from '../motifs/papers';
import { lichen, stained } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { sheep } from '../motifs/sheep';
import { METALS, ROCKS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { gravestone } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { ripeApple } from '../props/kirn-orchard';

const DAWN = ramp('#fffcd0 #ffd850 #fcac60 #e8b8a0 #78c0b8 #2c90a8 #1c5c8c');
const CLOUD = ramp('#fff8c0 #ffd060 #fc9060 #ec5c80 #a04890 #584488');
const PLUMAGE = ramp('#241c34 #4c3c4c #806860 #b49c8c #e8d4bc #fff4dc');
const UNDERWING = ramp('#201c3c #443c5c #787090 #b4a8b8 #f4dcd0');
const GRASS = ramp('#101838 #144850 #2c7c64 #84ac60 #f0d878');
const MOSS = ramp('#143828 #3c8028 #90cc38 #e0f478');
const SACKING = ramp('#50302c #a87840 #f4cc84');
const STONE = ramp('#181438 #3c3068 #74508c #c07c84 #fcc088');
const PEWTER = ramp('#302c58 #7c80a8 #c8c8dc #fff0dc');
const GILT = '#fcd068';

const HORIZON = 480;
const THRESHOLD = 742;
const SUNRISE: Point = [236, 486];
const ARCH = curve(`112 ${THRESHOLD},112 330!,142 200,238 86,384 18!,530 86,626 200,656 330!,656 ${THRESHOLD}`);
/** The dawn that comes in at the door and lies across the floor. */
const DOORLIGHT = poly(`112 ${THRESHOLD},656 ${THRESHOLD},900 968,20 968`);

const altitude: Field = (x, y) => hypot((x - SUNRISE[0]) * 0.5, y - SUNRISE[1]) / 470;
/** A place on the floor, in feet to the right of the door's middle and in from its threshold. */
const onFloor = (across: number, inward: number): Point => {
  const foot = 1050 / (20 - inward);
  return [384 + across * foot, HORIZON + 5 * foot];
};

/** A wing from below, from a shoulder at 0, 0 to a tip near -70, -300. The bird flies to the right. */
function gooseWing(b: Brush, glow: number) {
  const bone = curve('16 10,30 -50,46 -110,40 -150,22 -186');
  const detailed = b.scale > 0.5;
  const quill = (root: Point, angle: number, length: number, width: number, tone: number) => {
    const { shaft, vane } = featherOutline(root, angle, length, width, -0.1);
    const colour = (x: number, y: number) =>
      mix(
        UNDERWING(tone + b.jitter(0.02)),
        '#fca070',
        glow * step(0.4, 1.1, hypot(x - root[0], y - root[1]) / length) * tone,
      );
    if (!detailed) return b.flat(vane, colour(...nth(shaft, 9)), 0.4 / b.scale);
    b.shadow(move(vane, -2, -1), 0.3);
    b.paint(vane, colour, { flow: angle + 0.5, length: 12, edge: 0.8 });
    b.cut(vane.slice(4, 19), 2, mix(UNDERWING(tone + 0.4), '#ffd098', 0.5));
    b.cut(shaft, 1.3, UNDERWING(tone + 0.35));
  };
  for (const [reach, tone, count] of [
    [1, 0.16, 23],
    [0.64, 0.46, 23],
    [0.4, 0.68, 24],
    [0.22, 0.84, 26],
  ] as const)
    times(detailed ? count : count * 0.6, (_, inwards) => {
      const t = 1 - inwards;
      const hand = step(0.4, 1.1, t);
      quill(
        along(bone, 1 - inwards ** 1.35),
        PI - 0.08 + hand * 1.2,
        reach * lerp(108, 160, hand),
        lerp(13, 21, reach) * (detailed ? 1 : 1.5),
        tone + b.jitter(0.05) + 0.1 * (1 - hand),
      );
    });
  b.coat(
    ribbon(bone, (t) => lerp(24, 6, t ** 2)),
    (_x, _y, tone) => PLUMAGE(0.45 + tone * 0.3),
    { edge: 0 },
  );
}

/** A grey goose from below. Each of `wings` is how far one is spread, negative for the lower. */
function goose(b: Brush, x: number, y: number, scale: number, rotation: number, wings: Point) {
  b.at(x, y, scale, rotation, () => {
    b.at(0, 14, [1, wings[1]], 0, () => gooseWing(b, 0.9));
    for (const [length, colour] of [
      [84, PLUMAGE(1)],
      [68, PLUMAGE(0.35)],
    ] as const)
      times(8, (_, t) =>
        b.flat(featherOutline([-96, lerp(14, -6, t)], PI + lerp(-0.34, 0.34, t), length, 17).vane, colour),
      );
    b.at(0, -14, [1, wings[0]], 0, () => gooseWing(b, 0.55));
    for (const drop of [0, 7])
      b.flat(move('-70 30,-108 26!,-146 17!,-143 24,-150 30!,-108 31!,-70 38', drop, drop), '#e88068');
    const body = shape(
      '-146 4!,-100 -24,-30 -40,40 -36,92 -18,140 -14,180 -20,204 -28,226 -22,236 -12!,234 4!,210 10,180 9,140 16,96 32,44 50,-30 52,-100 32',
    );
    const feathering: Field = (u, v) =>
      0.6 +
      0.42 * step(-50, -90, u) -
      0.3 * step(60, 170, u) -
      0.2 * step(0, -36, v) * step(-80, -40, u) * step(140, 80, u) +
      0.03 * noise(u, v, 12);
    b.coat(body, (u, v, tone) => mix(PLUMAGE(feathering(u, v) + tone * 0.2), '#ffb060', 0.8 * step(0.05, 0.8, tone)), {
      edge: 1.3,
    });
    for (const [u, v] of b.scatter(oval(24, 5, 80, 38), 15, 10, 0.25).sort((p, q) => p[0] - q[0])) {
      const strength = step(110, 30, u) * step(50, 0, v);
      times(5, (i) => b.flick(u + abs(i - 2) * 1.6, v + i * 2.2 - 4, PI, 13, 2, PLUMAGE(0.26 + v / 150), 0, strength));
      b.cut(arc(u - 6, v, 6, 6.5, PI - 1.3, PI + 1.3, 11), 2, PLUMAGE(0.9), 0.3 + 0.6 * strength);
    }
    times(5, (i) => b.flick(136 + i * 3, -9 + i * 4.4, -0.14, 50, 1.5, PLUMAGE(0.12)));
    b.solid('232 -2!,262 4!,256 8,230 6!', '#e87040');
    b.solid('232 -18!,250 -13,268 -8,268 -3!,229 -2!', '#fc9040');
    b.dot(213, -14, 5, '#fcb878');
    b.dot(213, -14, 3.7, '#140c1c');
    b.dot(214, -15.4, 1.2, '#ffffff');
  });
}

function skein(b: Brush, line: string, count: number, [first, last]: Point, colour: Colour) {
  times(count, (i, t) => {
    const [x, y] = along(line, t);
    b.at(x + b.jitter(2), y + b.jitter(2), -lerp(first, last, t), 0.2, () => {
      b.fill('-14 0!,-4 -3,6 -2,16 -2,22 -1!,16 1,6 2,-4 4', colour);
      for (const spread of nth(
        [
          [1, -0.7],
          [0.6, -1],
          [1.1, 0.6],
        ],
        i,
      ))
        b.at(0, 0, [1, spread], 0, () => b.fill('4 0!,5 -10,-6 -24!,-4 -10,-6 0!', colour));
    });
  });
}

/** What sticks out of the sexton's pocket, whose mouth is at 0, 0. */
function pocket(b: Brush) {
  const twig = curve('4 6,10 -16,24 -36,34 -54');
  b.line(twig, 4.6);
  b.line(twig, 2.8, '#b07840');
  for (const [t, angle] of [
    [0.3, -0.1],
    [0.5, -2],
    [0.62, -0.2],
    [0.84, -2.1],
    [1, -0.9],
  ] as const)
    leaf(b, ...along(twig, t), angle, 30, '#a0ec48', { width: 0.58, edge: 1.2 });
  b.at(-10, 0, 1, -0.25, () => {
    b.flat('6 -16!,7 -36,1 -52,-19 -56!,-9 -44,-7 -32,-6 -16!', '#90a4c8', 1.3);
    b.fill('-1 -17!,-1 -34,-5 -48,-17 -55!,-9 -44,-7 -32,-5 -17!', '#ffffff');
    b.solid(rect(-6, -16, 12, 24), '#a85c30');
    b.flat(rect(-7, -19, 14, 5), GILT);
  });
  b.paint('-20 -2!,20 -2!,20 22,12 30,-12 30,-20 22', '#586838', { flow: 1.5, edge: 0.8 });
}

function wheelCross(b: Brush) {
  const stone = ramp('#201c48 #443870 #705488 #e8987c');
  b.solid(ribbon(arc(0, -170, 38, 38, 0, TAU), 13), stone(0.4));
  const cross =
    '-24 0!,-14 -150!,-22 -158,-54 -154!,-54 -186!,-22 -182,-13 -192,-16 -226!,16 -226!,13 -192,22 -182,54 -186!,54 -154!,22 -158,14 -150!,24 0!';
  b.flat(move(cross, 5, -2), '#fcb070');
  b.solid(cross, (tone: number) => stone(tone * 0.7));
  for (const phase of [0, PI])
    b.line(
      times(60, (_, t) => [sin(t * 19 + phase) * lerp(8, 13, t), lerp(-144, -10, t)]),
      3,
      stone(phase ? 0.8 : 0.68),
    );
  b.solid(oval(0, -170, 9), stone);
}

/** Amalia's small white stone, with its schooner and the morning's apple. */
function amaliasStone(b: Brush) {
  const stone = '-22 0!,-22 -36,-14 -50,0 -54,14 -50,22 -36,22 0!';
  b.shadow(poly('-22 0,22 0,16 34,-40 34'), 0.4);
  b.solid(stone, '#f4e8f0', { edge: 0.8, depth: 4, vary: 0.05 });
  b.fill('-17 -20!,-15 -38,0 -48,15 -38,17 -20!', '#8478b8');
  for (const part of [
    '-14 -26,13 -26,9 -22,-11 -22',
    '-6 -27,-6 -40,-11 -41,-14 -27',
    '3 -27,3 -41,-3 -43,-5 -27',
    '4 -27,4 -43,14 -28',
  ])
    b.fill(poly(part), '#fff8f0');
  for (const level of [-14, -8]) times(5, (i) => b.fill(rect(-12 + i * 5, level, 3.4, 3.4), '#8478b8'));
  ripeApple(b, 0, -60, 7.5, 0, 1);
}

/** A shut hymn book lying flat, with the middle of its near lower edge at x, y. */
function hymnBook(b: Brush, x: number, y: number, cloth: Colour) {
  b.at(x, y, 1, b.jitter(0.03), () => {
    b.flat(poly('-27 -13,27 -13,19 -23,-33 -23'), b.lit(cloth, 0.3));
    b.flat(poly('-27 0,-27 -13,-33 -23,-33 -11'), '#ffe8b0');
    b.paint(rect(-27, -13, 54, 13), cloth, { edge: 0.8 });
    if (b.chance(0.3)) b.fill(rect(-25, -10.5, 50, 8), '#d8b888');
    else {
      for (const band of [-21, -17, 16, 20]) b.fill(rect(band, -12, 1.4, 11), GILT);
      b.fill(poly('-6 -6.5,0 -10,6 -6.5,0 -3'), GILT);
    }
  });
}

function hassock(b: Brush, x: number, y: number, wool: Colour) {
  b.at(x, y, 1, b.jitter(0.05), () => {
    b.solid('-62 -4,0 2,62 -4,66 -26,58 -50,0 -56,-60 -50,-66 -26', wool, { length: 4, vary: 0.3 });
    for (const level of [-38, -6]) b.line(move(curve('-62 -2,0 3,62 -2'), 0, level), 2, GILT);
    times(6, (i) => b.fill(move(poly('-8 0,0 -10,8 0,0 10'), i * 20 - 50, -21), i % 2 ? '#f8e8c8' : GILT));
  });
}

/** The pewter collection plate, lined with moss, and the chapel key in the very middle. */
function mossyPlate(b: Brush) {
  b.shadow(oval(8, 9, 62, 24), 0.6);
  b.solid(oval(0, 0, 60, 24), PEWTER, { depth: 8 });
  b.flat(oval(0, 0, 46, 17), MOSS(0.1));
  for (const [x, y] of b.scatter(oval(0, 0, 44, 15), 3.4, 2.6))
    times(4, () => b.flick(x, y, -PI / 2 + b.jitter(1.4), 5, 1.5, MOSS(0.42 + 0.3 * noise(x, y, 12) + b.jitter(0.2))));
  for (const [width, colour] of [
    [6, b.ink],
    [3.2, '#f0d8a8'],
  ] as const) {
    b.key(oval(-20, -1, 9, 6.5), width, colour);
    for (const bar of ['-11 -2,30 -7', '19 -5,21 4', '26 -6,28 3']) b.line(bar, width, colour);
  }
}

/** A piece of sack draped over somebody, creased along `folds`. */
function sacking(b: Brush, outline: string, folds: readonly string[]) {
  const sack = rough(shape(outline), 1.5, 14);
  const { tone } = b.solid(sack, SACKING, { flow: -0.4, vary: 0.25 });
  b.carve(sack, { flow: 1.2, gap: 3, length: 9, width: 0.3, colour: (x, y) => SACKING(0.25 + 0.4 * tone(x, y)) });
  for (const fold of folds) {
    b.cut(fold, 5, SACKING(0.12), 0.6);
    b.cut(move(curve(fold), -3, -2), 2.6, SACKING(1), 0.6);
  }
}

/** A round light of coloured glass. */
function roundel(b: Brush, x: number, y: number) {
  b.solid(oval(x, y, 58), STONE, { depth: 12 });
  b.dot(x, y, 47);
  times(16, (i) =>
    b.flat(ribbon(arc(x, y, 38, 38, (i * TAU) / 16, ((i + 1) * TAU) / 16, 5), 15), i % 2 ? '#2878d0' : '#40c0c0', 1.6),
  );
  times(6, (i) => b.solid(oval(...polar(x, y, (i * TAU) / 6, 20), 12.5), i % 2 ? '#f04858' : '#fc8858', { edge: 2 }));
  b.solid(oval(x, y, 11), GILT, { edge: 2 });
  b.glow(x, y, 90, '#ff8060', 0.3);
}

export default scene(
  { colour: '#ffd090', shade: '#38307c', ink: '#1c1630', from: SUNRISE },
  {
    sky(b) {
      b.paint(rect(104, 10, 560, 500), (x, y) => DAWN(altitude(x, y)), {
        flow: rays(...SUNRISE),
        gap: 3.2,
        length: 44,
        drift: 14,
        vary: 0.05,
        edge: 0,
      });
    },
    dappledClouds(b) {
      const air = rect(104, 10, 560, 460);
      const vapour: Field = (x, y) => {
        const away = 900 / (HORIZON + 130 - y);
        const [across, onward] = [((x - SUNRISE[0]) * away) / 420, away * 1.7 + (x * away) / 1500];
        return (
          0.62 * noise(across * 0.6 + 4, onward) + 0.34 * noise(across * 5, onward * 7) + 0.14 * noise(x, y, 16, 7)
        );
      };
      const colour = (x: number, y: number) =>
        CLOUD(altitude(x, y) * 0.46 + 0.06 + 0.42 * vapour(x, y + 7) - 0.12 * vapour(x, y - 4));
      b.wash(air, (x, y) => fade(colour(x, y), step(0.04, 0.24, vapour(x, y))), 1);
      b.carve(air, {
        flow: -0.14,
        gap: 2.6,
        length: 20,
        colour: (x, y) => b.lit(colour(x, y), b.jitter(0.1)),
        width: (x, y) => 0.8 * step(-0.12, 0.2, vapour(x, y)),
      });
    },
    farSkeins(b) {
      skein(b, '400 372,500 346,640 330', 10, [0.46, 0.28], '#48284c');
      skein(b, '420 384,510 394,620 396', 9, [0.42, 0.26], '#48284c');
      skein(b, '140 402,200 386,290 378', 9, [0.26, 0.18], '#8c4054');
      skein(b, '152 408,200 414,250 414', 6, [0.26, 0.18], '#8c4054');
    },
    geese(b) {
      b.withLight({ from: 2.2 }, () => {
        b.haze('#40244c', 0.32, () => {
          goose(b, 600, 276, -0.17, -0.06, [0.9, -0.4]);
          goose(b, 520, 160, -0.2, -0.1, [0.5, -0.85]);
          goose(b, 196, 318, -0.22, -0.05, [0.95, -0.4]);
        });
        goose(b, 368, 226, -0.6, -0.08, [0.9, -0.66]);
      });
    },
    bay(b) {
      const [path, warmth] = [near(SUNRISE[0], HORIZON, 50, 200), near(...SUNRISE, 260, 90)];
      b.dot(SUNRISE[0], HORIZON + 6, 22, '#fffff0');
      b.paint(
        rect(104, HORIZON, 560, 70),
        (x, y) => mix(mix('#f0a088', '#5890b0', (y - HORIZON) / 44), '#fff8c0', path(x, y) * (1 + noise(x, y, 14, 2))),
        { gap: 2, vary: 0.2, edge: 0 },
      );
      b.paint(
        '100 524!,220 534,340 530,450 526,670 520!,670 600!,100 600!',
        (x, y) => mix('#54488c', '#e08070', warmth(x, y) * 0.8 + 0.25 * noise(x, y, 50, 10)),
        { flow: -0.2, edge: 0 },
      );
    },
    roofsOfTheHaven(b) {
      for (const [of, x, y, scale, yaw] of [
        ['cooper', 540, 526, 2.4, 200],
        ['smith', 462, 540, 2.7, 150],
        ['sevenBoys', 626, 542, 3.4, 145],
      ] as const)
        b.haze('#885898', 0.3, () =>
          house(b, view({ at: [x, y], scale, yaw, pitch: 8 }), { of, smoke: true, wind: -0.2, shadows: 0 }),
        );
    },
    churchyard(b) {
      const sunlight = near(290, 630, 220, 130);
      turf(b, rect(104, 566, 560, 182), GRASS, {
        blade: [4, 15],
        tone: (x, y) => 0.36 * sunlight(x, y) - 0.08,
        flowers: ['#fff0d8'],
      });
      b.haze('#583c84', 0.45, () => {
        for (const foot of ['100 578,250 574,404 572', '452 572,560 574,670 578'])
          drystoneWall(b, foot, 32, ROCKS.sandstone);
      });
      times(8, (_, t) => b.line(segment(lerp(406, 450, t), 572, lerp(406, 450, t), 536 + abs(t - 0.5) * 14), 1.3));
      for (const level of [548, 567]) b.line(segment(404, level, 452, level), 1.3);
      flagstones(
        b,
        (u, v) => loft('408 572,384 610,320 670,250 746', '448 572,446 610,452 670,500 746')(abs(v) ** 1.4, u),
        3,
        9,
        ramp('#44305c #a06c84 #eca888 #ffe0a0'),
      );
    },
    graves(b) {
      for (const [x, y, scale, kind] of [
        [500, 594, 13, 'cross'],
        [290, 592, 11, 'round'],
        [626, 606, 15, 'round'],
        [612, 680, 25, 'pointed'],
      ] as const) {
        const slant = (x - SUNRISE[0]) * 0.012 * scale;
        b.shadow(
          [
            [x - scale, y],
            [x + scale, y],
            [x + scale * 1.3 + slant, y + scale * 2],
            [x - scale * 1.3 + slant, y + scale * 2],
          ],
          0.4,
        );
        b.haze('#483078', 0.42, () => gravestone(b, view({ at: [x, y], scale, yaw: -20 }), { kind, shadows: 0 }));
      }
      b.at(206, 600, 0.86, 0, () => amaliasStone(b));
      b.shadow(poly('130 690,160 690,130 744,96 744'), 0.45);
      b.at(146, 690, 0.72, -0.04, () => wheelCross(b));
      b.cast(640, [0.8, 0.4], () => sheep(b, 536, 640, -72, { pose: 'looking' }));
      for (const [x, y] of points('128 696,146 698,164 696,192 604,222 604'))
        tuft(b, x, y, (y - 540) / 6, { tones: GRASS });
      wildFlower(b, 'harebell', 190, 744, 52, { stems: 7 });
      wildFlower(b, 'daisy', 130, 746, 40, { stems: 6 });
      b.glow(...SUNRISE, 190, '#ffa040', 0.6);
    },
    sexton(b) {
      b.shadow(poly('318 704,356 704,392 746,330 746'), 0.5);
      const { project } = figure(
        b,
        { ...CAST.crake, coat: { ...CAST.crake.coat, cloth: b.lit(CAST.crake.coat.cloth, -0.4) } },
        {
          at: [336, 706],
          size: 256,
          pose: 'walk',
          facing: 128,
          carry: false,
          adjust: { lean: 8 },
          rightHand: [386, 584],
          shadow: false,
          between: ({ rightHand: [x, y] }) =>
            halo(b, ...lantern(b, x, y + 48, 50, { lit: true, metal: METALS.iron }), 30, '#ffb850'),
        },
      );
      b.at(...project(-9, 46, -5), [-0.68, 0.68], -0.05, () => {
        pocket(b);
        b.detail('leafy-twig', rect(-50, -92, 124, 132));
      });
    },
    porchWall(b) {
      b.clipOut(ARCH, () => {
        stonework(
          b,
          (u, v) => [lerp(-10, 778, u), lerp(-10, THRESHOLD + 4, v)],
          11,
          20,
          (tone) => STONE(tone * 0.55),
        );
        for (const x of [66, 702]) roundel(b, x, 68);
      });
    },
    archStones(b) {
      const fromOpening = fromPath(ARCH);
      const half = curve(`112 ${THRESHOLD},112 330!,142 200,238 86,384 18,420 4`);
      const course = (from: number, to: number, out: number): Shape =>
        times(6, (_, t) => polar(...along(half, lerp(from, to, t)), heading(half, lerp(from, to, t)) - PI / 2, out));
      for (const side of [1, -1])
        b.clip(rect(side > 0 ? -8 : 384, -8, 392, 760), () =>
          times(18, (i) => {
            const [from, to, tones, lift] = [i / 18, (i + 1) / 18, stained(b, STONE), b.jitter(0.07)];
            const band = (inner: number, outer: number) =>
              [...course(from, to, inner), ...course(to, from, outer)].map(([x, y]): Point => [
                384 + (x - 384) * side,
                y,
              ]);
            const face = band(14, i % 2 ? 46 : 60);
            b.paint(face, (x, y) => tones(0.66 + lift - fromOpening(x, y) / 240), {
              flow: i,
              length: 8,
              vary: 0.2,
              edge: 1.2,
            });
            b.paint(band(-2, 14), (x, y) => tones((side > 0 ? 0.86 : 1.02) + lift - fromOpening(x, y) / 120), {
              flow: i,
              length: 8,
            });
            if (b.chance(0.3)) lichen(b, ...centre(face), b.random(4, 8), b.pick(['#d88c38', '#78a098']));
          }),
        );
    },
    notices(b) {
      b.paint(rect(-8, 360, 74, 170), '#28585c', { flow: 1.5, edge: 3 });
      for (const [x, y, tilt] of [
        [28, 404, -0.06],
        [32, 484, 0.08],
      ] as const)
        b.at(x, y, 1, tilt, () => {
          paper(b, 48, 64, { lines: 7, colour: '#b898a0' });
          b.dot(0, -27, 2.2, '#c03030');
        });
    },
    bellRope(b) {
      const sally = ribbon('738 300,739 370,738 440', (t) => 20 * step(-0.1, 0.12, t) * step(1.1, 0.88, t));
      rope(b, '770 120,748 200,738 300,738 440,736 520,739 580', 6, '#c89868');
      b.onto(
        () => b.fill(sally, '#e8d0c8'),
        () =>
          times(10, (i) => b.line(segment(722, 300 + i * 17, 756, 282 + i * 17), 10, i % 2 ? '#c82838' : '#3058b0')),
      );
      b.shade(sally, (x) => step(732, 754, x));
    },
    tiles(b) {
      const floor = rect(-8, THRESHOLD, 784, 230);
      b.fill(floor, STONE(0.1));
      b.clip(floor, () => {
        times(24, (row) =>
          times(19, (column) => {
            const [across, inward] = [(column - 9 + (row % 2) / 2) * 0.9, row * 0.45];
            const tile = points('-0.45 0,0 -0.45,0.45 0,0 0.45').map(([u, v]) => onFloor(across + u, inward + v));
            b.paint(grow(tile, 0.95), b.lit(row % 2 ? '#b84838' : row % 4 ? '#e8bc84' : '#2c7880', b.jitter(0.2)), {
              length: 8,
              edge: 0,
            });
            if (row % 4 === 0) b.fill(grow(tile, 0.36), GILT);
          }),
        );
        b.paint(poly('108 740,660 740,672 758,100 758'), STONE(0.86), { vary: 0.25 });
        b.clipOut(DOORLIGHT, () => b.shade(floor, 0.8, { flow: 0 }));
        const gleam = near(240, 760, 170, 170);
        b.shine(DOORLIGHT, (x, y) => 0.75 * gleam(x, y), '#ffc060');
        b.shade(floor, (x, y) => 0.6 * max(step(880, 990, y), step(460, 760, x)), { flow: 0 });
      });
    },
    hymnBooks(b) {
      b.shadow(poly('470 800,776 800,776 850,500 850'), 0.5);
      for (const [x, count] of [
        [730, 13],
        [672, 11],
        [614, 9],
        [556, 8],
        [498, 5],
      ] as const)
        times(count, (i) =>
          hymnBook(b, x + b.jitter(4), 806 - i * 13, b.pick(['#a02838', '#1c6860', '#303c8c', '#a02838'])),
        );
    },
    sleepingWatch(b) {
      b.shade('290 868,420 850,740 850,776 920,560 916,360 906', 0.8, { flow: 0 });
      hassock(b, 678, 876, '#206070');
      hassock(b, 688, 830, '#344898');
      hassock(b, 684, 786, '#a82840');
      figure(
        b,
        { ...CAST.ida, shawl: { cloth: '#c09458', fringe: '#e8c488' } },
        {
          at: [540, 872],
          size: 410,
          pose: 'sit-up-in-bed',
          facing: -74,
          above: 16,
          expression: 'asleep',
          head: { tilt: 12, nod: -8, turn: 12 },
          shadow: false,
          leftHand: { to: [560, 888], grip: 'open', palm: 'up', nearer: 14 },
          inFront: 'arms',
          between: () =>
            sacking(b, '600 800!,560 782!,530 796,490 808,446 814!,438 850,452 890!,500 884,548 888,596 878!,608 840', [
              '556 790,548 830,560 884',
              '548 794,520 836,514 884',
              '530 802,494 830,480 876',
            ]),
        },
      );
      for (const shift of [0, 9])
        b.line(move(curve('458 814,451 850,464 888'), shift, 0), shift ? 2.4 : 6, '#a83830', 0.8);
      sacking(b, '612 738!,632 736,640 770,624 812,604 830!,588 822,570 808!,580 772', [
        '616 742,596 776,584 814',
        '626 746,618 786,602 824',
      ]);
      b.at(510, 922, 1, 0, () => mossyPlate(b));
      b.detail('sleeping-watch', rect(290, 660, 460, 292));
    },
    darkLantern(b) {
      b.shadow(poly('96 880,150 880,134 968,60 968'), 0.5);
      lantern(b, 124, 884, 112, { lit: false, metal: METALS.brass });
      b.shadow(poly('176 928,250 928,256 952,176 952'), 0.5);
      b.at(214, 930, 1.3, 0, () => hymnBook(b, 0, 0, '#1c6860'));
    },
  },
);
