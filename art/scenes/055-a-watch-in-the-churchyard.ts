import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { contours, near, rays, type Field } from '../medium/fields';
import { abs, cos, hypot, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { along, arc, curve, loft, move, oval, points, rect, ribbon, shape, type Point } from '../medium/shapes';
import { leaf } from '../motifs/foliage';
import { halo, lantern } from '../motifs/lamps';
import { drystoneWall, flagstones } from '../motifs/masonry';
import { sheep } from '../motifs/sheep';
import { glint } from '../motifs/sky';
import { METALS, ROCKS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { chapel, gravestone } from '../places/outdoors/chapel';
import { lancet } from '../places/outdoors/openings';
import { view } from '../places/view';
import { featherOutline } from '../props/feather-outline';
import { kirnApple } from '../props/kirn-apple';

const DAWN = ramp('#fff4b0 #ffcc48 #fca050 #ec7c80 #9878a8 #288898 #186078 #183c64');
const CLOUD = ramp('#fffad0 #ffe070 #fcb058 #f88078 #e05c88 #a04c8c #584484');
const PLUMAGE = ramp('#241c34 #4c3c4c #806860 #b49c8c #e8d4bc #fff4dc');
const UNDERWING = ramp('#201c3c #443c5c #787090 #b4a8b8 #f4dcd0');
const GRASS = ramp('#101838 #143c4c #246860 #58946c #c0c078');
const SACKING = ramp('#50302c #a07444 #e4bc78');
const LEATHER = ramp('#100c20 #2c2438 #70607c');

/** The sun, which is still under the hill. */
const SUNRISE: Point = [250, 800];
const CHAPEL_VIEW = view({ eye: [-26, -66, 3], target: [0, -13, 17], at: [610, 650], scale: 13.5, stretch: 0.88 });
const PORCH = CHAPEL_VIEW.face([0, -13, 0]);

const altitude: Field = (x, y) => hypot((x - SUNRISE[0]) * 0.72, y - SUNRISE[1]) / 860;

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
    for (const level of [-4, 18]) {
      b.flat(move('-58 0,-66 -3,-92 -2!,-122 -9!,-120 -3,-128 1!,-120 4,-121 9!,-92 3!,-66 4', 0, level), '#f48868');
      b.cut(move(curve('-90 0,-126 1'), 0, level), 1.4, '#a83850');
    }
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

/** A laced boot on its heel at 0, 0, toe in the air, with the leg running off to the right. */
function boot(b: Brush) {
  b.solid('0 0!,-2 -22,-3 -40,4 -48,13 -42,17 -26,26 -20,44 -21!,44 -2!,20 0', LEATHER);
  b.flat('1 1!,-8 1!,-8 -13!,-3 -14!,-6 -24,-7 -40,0 -49!,-1 -38,0 -22', '#d8985c');
  times(4, (i) => b.dot(19 + i * 6, -20 + min(i, 1) * 4, 1.3, '#fcd070'));
  b.cut('4 -43,9 -39,12 -29', 2.4, '#f8c8a0');
}

function pocket(b: Brush) {
  const twig = curve('-4 6,-10 -20,-22 -44,-28 -62');
  b.line(twig, 4.6);
  b.line(twig, 2.8, '#b07840');
  for (const [t, angle] of [
    [0.3, -2.9],
    [0.45, -1],
    [0.62, -3],
    [0.8, -0.9],
    [1, -2],
  ] as const)
    leaf(b, ...along(twig, t), angle, 29, '#90dc48', { width: 0.58, edge: 1.2 });
  b.flat('9 -18!,11 -36,18 -50,31 -53,41 -42!,30 -43,22 -36,19 -16!', '#e8f4fc', 1.3);
  b.cut('13 -22,15 -36,21 -47,32 -49', 2.4, '#8ca0c4');
  b.solid(ribbon('10 6,14 -20', 11), '#d8904c');
  b.paint('-22 -2!,24 -2!,24 26,14 36,-14 36,-22 26', '#546c2c', { flow: 1.5, edge: 1.3 });
  times(7, (_, t) => b.flick(lerp(-19, 17, t), 4, 0, 4, 1.3, '#e0d498'));
}

/** A long cloud arching over the sunrise, `rise` above it: a gilded, scalloped hem that thins upwards into the sky. */
function cloudBank(b: Brush, rise: number, left: number, right: number) {
  const level = (x: number) =>
    SUNRISE[1] - rise + 110 * ((x - SUNRISE[0]) / 500) ** 2 + rise * 0.016 * noise(x, rise, 130);
  const thickness = (x: number) => rise * 0.072 * abs(sin((PI * (x - left)) / (right - left))) ** 0.7 + 0.5;
  const hem: Point[] = [];
  for (let start = left; start < right;) {
    const span = min(right - start, 8 + thickness(start) * b.random(0.5, 1.1));
    hem.push(
      ...times(12, (i): Point => {
        const x = start + (span * (1 - cos((i * PI) / 12))) / 2;
        return [x, level(x) + span * 0.26 * sin((i * PI) / 12)];
      }),
    );
    start += span;
  }
  const bank = [
    ...hem,
    ...times(40, (_, t): Point => [
      lerp(right, left, t),
      level(lerp(right, left, t)) - thickness(lerp(right, left, t)),
    ]),
  ];
  const height: Field = (x, y) => (level(x) - y) / thickness(x);
  const colour = (x: number, y: number, lift = 0) => CLOUD(altitude(x, y) * 0.56 - 0.05 + height(x, y) * 0.42 + lift);
  b.wash(bank, (x, y) => fade(colour(x, y), step(0.95, 0.25, height(x, y))));
  b.carve(bank, {
    flow: contours((x, y) => y - level(x) - 2 * sin(x / 8)),
    gap: 3.2,
    length: 34,
    colour: (x, y) => colour(x, y, b.random(-0.2, 0.02)),
    width: (x, y) => 0.6 * (1 - height(x, y)),
  });
  b.cut(hem, 2 + rise / 260, (x, y) => colour(x, y, -0.24));
}

function wheelCross(b: Brush) {
  const stone = ramp('#201c48 #443870 #705488 #e8987c');
  b.solid(ribbon(arc(0, -170, 38, 38, 0, TAU), 13), stone(0.4));
  const cross =
    '-24 0!,-14 -150!,-22 -158,-54 -154!,-54 -186!,-22 -182,-13 -192,-16 -226!,16 -226!,13 -192,22 -182,54 -186!,54 -154!,22 -158,14 -150!,24 0!';
  b.flat(move(cross, 4, -1), '#fcb070');
  b.solid(cross, (tone: number) => stone(tone * 0.7));
  for (const phase of [0, PI])
    b.line(
      times(60, (_, t) => [sin(t * 19 + phase) * lerp(8, 13, t), lerp(-144, -10, t)]),
      3,
      stone(phase ? 0.8 : 0.68),
    );
  b.solid(oval(0, -170, 9), stone);
}

export default scene(
  { colour: '#ffc890', shade: '#38387c', ink: '#1c1630', from: 2.5 },
  {
    sky(b) {
      const air = rect(-8, -8, 784, 850);
      b.paint(air, (x, y) => DAWN(altitude(x, y)), {
        flow: rays(...SUNRISE),
        gap: 3.6,
        length: 50,
        drift: 20,
        vary: 0.07,
        edge: 0,
      });
      for (const [x, y, radius] of [
        [226, 150, 17],
        [174, 156, 13],
        [744, 26, 14],
        [690, 20, 12],
        [756, 64, 7],
      ] as const) {
        glint(b, x, y, radius, '#fff0c8');
        b.dot(x, y, radius * 0.26, '#fff8e0');
      }
    },
    scallopedClouds(b) {
      for (const [rise, left, right] of [
        [790, -120, 420],
        [780, 440, 900],
        [742, -80, 330],
        [716, 340, 860],
        [690, -140, 250],
        [652, 300, 700],
        [620, 520, 900],
        [560, 300, 860],
        [520, -100, 300],
        [500, 420, 900],
        [470, -60, 420],
        [430, 560, 900],
        [420, -120, 240],
        [384, 120, 520],
        [350, 560, 860],
        [340, -80, 300],
        [300, 140, 520],
        [280, 600, 880],
        [236, -60, 230],
        [220, 260, 520],
        [210, 620, 860],
        [196, -40, 160],
        [164, 40, 400],
        [130, -40, 200],
        [104, 120, 380],
      ] as const)
        cloudBank(b, rise, left, right);
    },
    farSkeins(b) {
      skein(b, '24 516,110 484,220 462', 8, [0.66, 0.46], '#48284c');
      skein(b, '46 536,140 530,290 520', 9, [0.64, 0.36], '#48284c');
      skein(b, '280 616,340 590,430 578', 8, [0.36, 0.26], '#8c4054');
      skein(b, '294 624,330 626,380 622', 5, [0.36, 0.26], '#8c4054');
      skein(b, '672 540,720 506,770 492', 5, [0.5, 0.4], '#48284c');
      skein(b, '690 556,730 566,774 590', 4, [0.5, 0.4], '#48284c');
    },
    moor(b) {
      b.paint(
        '-8 750!,80 742,220 782,340 776,480 750,776 760!,776 860!,-8 860!',
        (x, y) => mix('#6c4888', '#e88c80', near(...SUNRISE, 170, 60)(x, y) + 0.2 * noise(x, y, 60, 10)),
        { edge: 0 },
      );
      turf(b, rect(-8, 826, 784, 144), GRASS, { blade: [6, 26] });
      b.haze('#44387c', 0.45, () => drystoneWall(b, '-8 836,300 832,776 836', 30, ROCKS.sandstone));
    },
    chapel(b) {
      const lanternLight = near(470, 820, 130, 130);
      b.withLight({ from: -2.9 }, () =>
        b.onto(
          () => chapel(b, CHAPEL_VIEW, { graveyard: false, time: [5, 40], shadows: 0 }),
          () =>
            b.relight((x, y) => max(0.2 + 1.2 * step(780, 360, y), 0.1 + lanternLight(x, y)), {
              colour: '#ff9060',
              dark: '#4c3c98',
            }),
        ),
      );
      flagstones(
        b,
        loft([PORCH.point(-9, 0), PORCH.point(4, 0)], '270 970,600 970'),
        4,
        5,
        ramp('#34244c #806078 #d8a088 #ffdca0'),
      );
    },
    graves(b) {
      for (const [x, y, scale, kind] of [
        [266, 850, 16, 'cross'],
        [100, 850, 18, 'round'],
        [330, 872, 19, 'pointed'],
        [388, 866, 16, 'round'],
        [752, 846, 20, 'pointed'],
      ] as const) {
        b.haze('#382c68', 0.4, () => gravestone(b, view({ at: [x, y], scale, yaw: -20 }), { kind }));
        times(6, (_, t) => tuft(b, x + lerp(-22, 22, t), y + 4, 18, { tones: GRASS }));
      }
      b.at(36, 920, 1, -0.05, () => wheelCross(b));
      b.withLight({ from: -1 }, () => gravestone(b, view({ at: [712, 956], scale: 38, yaw: -20 }), { kind: 'amalia' }));
      kirnApple(b, 710, 836, 12);
    },
    sleepingWatch(b) {
      const doorway = PORCH.map(lancet(0, 0, 5.8, 9.4));
      const [x, y] = PORCH.point(0, 0);
      b.paint(doorway, (_, v) => mix('#201434', '#a85c38', step(y - 110, y + 10, v)), { flow: PI / 2 });
      b.at(x, y, 1, 0, () => {
        b.shadow(oval(-30, 24, 54, 9), 0.6);
        b.clip(move(doorway, -x, -y), () => {
          figure(b, CAST.ida, {
            at: [0, 12],
            size: 200,
            pose: 'sit-up-in-bed',
            facing: -20,
            adjust: { lean: -30 },
            expression: 'asleep',
            head: { tilt: 18 },
            shadow: false,
          });
          b.solid('-22 -16!,-14 -42,4 -44,34 -50,40 6!,-22 6!', SACKING, { vary: 0.3 });
          b.shadow(rect(-50, -130, 100, 140), 0.35);
          times(7, (i) => {
            const left = -40 + b.jitter(2.5);
            b.flat(rect(left, -8 - i * 8, 23, 8), nth(['#b03038', '#286858', '#34448c'], i));
            b.fill(rect(left + 4, -5.5 - i * 8, 19, 3), '#f8e4b0');
          });
        });
        b.at(-66, 20, 0.7, -0.45, () => boot(b));
        b.at(-40, 33, 0.76, -0.3, () => boot(b));
        b.solid('-46 -7!,-22 -20,2 -22,24 -4,10 12,-10 25!,-16 12,-26 6,-32 -2', '#2c4080', { flow: -0.55, vary: 0.3 });
        b.line('-41 -9,-28 -4,-22 3,-12 9,-6 21', 2, '#78a8e0');
        b.solid('-20 -24!,6 -30,34 -16,34 2,16 10!,6 -8', SACKING, { vary: 0.3 });
        b.shadow(oval(30, 31, 23, 8), 0.5);
        b.solid(oval(28, 28, 23, 9), '#a0a4c0');
        for (const sprig of b.scatter(oval(28, 26, 16, 5), 3)) b.dot(...sprig, 2.4, GRASS(b.random(0.4, 0.8)));
        b.key(oval(19, 24, 4.4, 3.4), 2.2, '#ffd860');
        b.line('23 24,39 24!,39 29', 2.2, '#ffd860');
        b.detail('sleeping-watch', rect(-92, -100, 152, 144));
      });
    },
    wakefulSheep(b) {
      b.shadow(oval(456, 915, 50, 8), 0.55);
      b.withLight({ from: -2.6 }, () => sheep(b, 450, 914, 100, { pose: 'grazing' }));
    },
    sexton(b) {
      const pool = near(330, 920, 130, 50);
      b.shine(rect(60, 830, 520, 138), (x, y) => 0.7 * pool(x, y), '#ffc050');
      b.withLight({ from: [330, 700], colour: '#ffc060' }, () =>
        b.onto(
          () =>
            figure(b, CAST.crake, {
              at: [196, 950],
              size: 370,
              pose: 'hold-up',
              facing: 158,
              above: -2,
              carry: false,
              rightHand: [312, 722],
            }),
          () => b.relight((x) => 0.3 + 0.9 * step(166, 266, x)),
        ),
      );
      b.at(188, 806, 1, 0, () => {
        pocket(b);
        b.detail('leafy-twig', rect(-54, -92, 102, 132));
      });
      const flame = lantern(b, 316, 798, 80, { lit: true, metal: METALS.iron });
      b.glow(...flame, 90, '#ff9830', 0.45);
      halo(b, ...flame, 50, '#ffb850');
    },
    dewyGrass(b) {
      for (const [x, y] of points('10 970,60 976,250 976,290 980,600 976,640 980,760 976'))
        tuft(b, x, y, 60, { tones: GRASS });
      wildFlower(b, 'harebell', 50, 966, 80);
      wildFlower(b, 'daisy', 630, 974, 64);
      wildFlower(b, 'clover', 110, 976, 70);
      times(8, (_, t) => tuft(b, t * 70, 928, 26, { tones: GRASS }));
      times(8, (_, t) => tuft(b, 670 + t * 86, 966, 22, { tones: GRASS }));
    },
    geese(b) {
      b.haze('#301c44', 0.38, () => {
        goose(b, 724, 330, -0.19, 0.2, [0.6, -0.9]);
        goose(b, 690, 226, -0.26, 0.16, [1, -0.45]);
        goose(b, 630, 96, -0.36, 0.2, [0.55, -0.85]);
        goose(b, 96, 376, -0.3, 0.15, [0.95, -0.55]);
      });
      goose(b, 318, 244, -1.12, 0.16, [0.7, -0.8]);
    },
  },
);
