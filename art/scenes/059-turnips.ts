import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, clamp, cos, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  heading,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  rough,
  segment,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { bowl } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { flame, halo } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { rope } from '../motifs/rope';
import { METALS } from '../motifs/tones';
import { turnedMetal } from '../motifs/turned';
import { star } from '../places/indoors/lantern-room';
import { organ } from '../places/indoors/organ';
import { view } from '../places/view';
import { ripeApple } from '../props/kirn-orchard';

const OATS = ramp('#40202c #8c501c #d8901c #f8c848 #fff4b8');
const WILLOW = ramp('#24142c #5c3028 #9c5c2c #d89c50 #fce0a0');
const CRUST = ramp('#481c20 #943c18 #d47c24 #f8bc54 #fff0b8');
const GREEN_CABBAGE = ramp('#0c2834 #18583c #489840 #a8d060 #f4f8c0');
const RED_CABBAGE = ramp('#1c1040 #4c1c6c #8c3c98 #c87cc4 #f8d8f0');
const SALT_FISH = ramp('#4c3848 #a08468 #e4cc9c #fff8dc');
const CARROT = ramp('#701c1c #d84c14 #fc8420 #ffc868');
const VELVET = ramp('#081430 #0c3858 #0c6c8c #38a8b4');
const [GILT, RIBBON] = ['#f4c048', '#d42430'];

/** The place of each flame, and the level that its candlestick stands on. */
const CANDLES = [
  [176, 330, 690],
  [594, 306, 660],
  [640, 392, 660],
  [34, 664, 850],
] as const;

function oatEar(b: Brush, root: Point, angle: number, length: number, tone: number) {
  const stalk = times(12, (_, t) => polar(...root, angle + cos(angle) * 0.55 * t ** 3, length * t));
  b.line(stalk, 1.5, OATS(tone - 0.1));
  times(9, (i, t) => {
    const at = along(stalk, lerp(0.6, 1, t));
    const hang = polar(...at, heading(stalk, 0.8) + (i % 2 ? 1.3 : -1.3), b.random(4, 11));
    b.line([at, hang], 0.6, OATS(tone));
    leaf(b, ...hang, PI / 2 - cos(angle) + b.jitter(0.6), b.random(13, 17), OATS(tone + b.random(0.2)), {
      width: 0.36,
      edge: 0.5,
    });
  });
}

function bow(b: Brush, x: number, y: number, scale: number) {
  for (const side of [-1, 1])
    b.at(x, y, [side * scale, scale], b.jitter(0.15), () => {
      b.solid('0 0!,16 22,24 52!,14 46!,6 54!,4 24', RIBBON);
      b.solid('0 0!,20 -18,36 -12,32 8', RIBBON);
    });
  b.solid(oval(x, y, 7 * scale), RIBBON);
}

/** A show sheaf of oats, about the band at its waist. */
function sheaf(b: Brush) {
  b.fill('-24 0!,-58 -130,-50 -200,0 -220,50 -200,58 -130,24 0!,56 150!,-56 150!', OATS(0.08));
  times(110, (_, t) => {
    const across = b.jitter(1);
    b.line(
      [
        [across * 44, -80],
        [across * 26, 0],
        [across * 58 + b.jitter(6), 150],
      ],
      2.2,
      OATS(0.3 + t * 0.4 + b.jitter(0.18)),
    );
  });
  times(96, (_, t) => {
    const across = b.jitter(1);
    oatEar(
      b,
      [across * 22, -6],
      -PI / 2 + across * 0.36,
      lerp(260, 140, t) + b.jitter(20),
      0.5 + t * 0.2 + b.jitter(0.16),
    );
  });
  b.carve(poly('-50 -84,50 -84,25 0,56 150,-56 150,-25 0'), {
    flow: (x, y) => PI / 2 - x / (y < 0 ? y - 90 : y + 120),
    gap: 5,
    length: 70,
    width: 0.3,
    colour: OATS(0.1),
  });
  for (const level of [-6, 3]) rope(b, arc(0, level, 30, 6, 0, PI), 9, OATS(0.75));
  bow(b, 0, 4, 0.9);
}

/** A crown of plaited straw, hung by the top from x, y. */
function strawCrown(b: Brush, x: number, y: number, scale: number) {
  b.line(segment(x, -8, x, y), 3.4, RIBBON);
  b.at(x, y, scale, 0, () => {
    rope(b, arc(0, 84, 44, -10, 0, PI), 8, OATS(0.4));
    for (const reach of [-1, 1, -0.45, 0.45])
      rope(
        b,
        [
          [0, 18],
          [reach * 36, 10],
          [reach * 56, 40],
          [reach * 44, 88],
        ],
        8,
        OATS(0.8),
      );
    times(9, (_, t) => {
      const [u, v] = along(arc(0, 96, 44, 10, 0, PI), t);
      times(7, (i) =>
        leaf(b, u, v + i * 4, PI / 2 + (i % 2 ? 0.5 : -0.5), 11, OATS(b.random(0.65, 0.95)), { edge: 0.5 }),
      );
    });
    for (const level of [82, 91]) rope(b, arc(0, level, 46, 10, 0, PI), 10, OATS(0.82));
    for (const at of points('-32 92,0 97,32 92')) flower(b, ...at, 10, [RIBBON, '#301830'], { petals: 5, edge: 0.5 });
    bow(b, 0, 8, 0.55);
  });
}

/** A salted ling, hung by the tail from x, y. */
function driedFish(b: Brush, x: number, y: number, scale: number, swing: number) {
  b.at(x, y, scale, swing, () => {
    const body = shape('-4 8!,-15 50,-21 100,-16 136,-3 164!,2 150!,9 160!,20 128,21 90,13 46,4 8!');
    b.shadow(move(body, 6, 8), 0.5);
    for (const fin of ['0 14!,-17 -18!,0 -10!,17 -18!', '-14 46!,-28 50!,-20 86!', '14 50!,27 56!,20 80!'])
      b.paint(fin, SALT_FISH(0.36), { flow: PI / 2, vary: 0.4 });
    b.solid(body, (u: number, _: number) => mix('#587080', '#fce8b0', step(-18, 4, u)));
    for (const [u, v] of b.scatter('0 24,-14 70,-15 116,15 116,13 70', 7, 7, 0.1))
      b.cut(arc(u, v, 3.4, -3, 0, PI, 7), 0.9, SALT_FISH(0.15), 0.7);
    b.cut('-17 128,0 119,19 126', 2.2);
    b.flat(oval(-5, 139, 4.4), SALT_FISH(1));
    b.dot(-5, 139, 2.2);
    b.line('-6 10,6 10', 4, RIBBON);
  });
}

function cabbage(b: Brush, x: number, y: number, radius: number, tones: Ramp) {
  const blade = (angle: number, out: number, size: number, tone: number) =>
    b.at(...polar(0, 0, angle, out), size, out > 20 ? angle + 2.3 : angle, () => {
      const outline = rough(shape('0 0!,18 -36,58 -48,92 -28,102 0,92 28,58 48,18 36'), 4, 9);
      b.shadow(move(outline, 3, 4), 0.45);
      b.paint(outline, (u, v) => tones(tone - 0.2 + u / 330 + abs(v) / 300 + 0.13 * noise(u + angle * 99, v, 6)), {
        flow: rays(0, 0),
        length: 8,
        vary: 0.08,
        edge: 0,
      });
      b.key(outline, 1.8, tones(tone + 0.36));
      b.cut('-4 0,50 2,98 0', 6, tones(tone + 0.45));
      times(4, (i) =>
        [-1, 1].forEach((side) =>
          b.flick(12 + i * 19, 0, side * 0.95, 48 - i * 6, 2.6, tones(tone + 0.4), -side * 0.3),
        ),
      );
    });
  b.shadow(oval(x, y + radius * 0.7, radius * 1.05, radius * 0.3), 0.7);
  b.at(x, y, [radius / 100, radius / 112], 0, () => {
    times(7, (i) => blade(i * 2.69, 4, b.random(0.82, 1.08), 0.26));
    b.shadow(oval(2, 4, 64), 0.6);
    const heart = oval(0, -6, 58);
    b.solid(heart, (tone: number) => tones(tone * 0.5 + 0.45));
    b.clip(heart, () => {
      for (const angle of [-1.6, 0.3, 2.2]) blade(angle, 62, 0.95, 0.62);
      const { tone } = b.form(heart);
      b.shade(heart, (u, v) => -0.7 * tone(u, v));
    });
    b.key(heart, 1.4, tones(0));
    for (const [side, angle] of [
      [1, -0.75],
      [-1, -0.6],
      [1, -0.1],
    ] as const)
      b.at(-side * 12, 62, [side * 0.95, 0.8], 0, () => blade(angle, 0, 1, 0.46));
  });
}

const CREEL: Surface = (u, v) => {
  const radius = lerp(178, 138, v ** 1.5);
  return [384 - cos(u * PI) * radius, 590 + v * 176 + sin(u * PI) * radius * 0.24];
};

function wickerwork(b: Brush) {
  const [stakes, rows] = [16, 19];
  b.flat(patch(CREEL), WILLOW(0.04));
  times(stakes + 1, (_, u) =>
    b.line(
      times(10, (__, v) => CREEL(u, v)),
      6,
      WILLOW(0.45),
    ),
  );
  times(rows, (row) =>
    times(stakes / 2 + 1, (i) => {
      const middle = (i * 2 + (row % 2)) / stakes;
      if (middle > 1) return;
      const weaver = times(12, (_, t) =>
        CREEL(lerp(clamp(middle - 1.05 / stakes, 0.04), clamp(middle + 1.05 / stakes, 0, 0.96), t), (row + 0.8) / rows),
      );
      const tone = 0.3 + 0.4 * sin(middle * PI) - row * 0.008 + b.jitter(0.08) - (row % 8 > 5 ? 0.22 : 0);
      b.cut(weaver, 13, WILLOW(0));
      b.cut(weaver, 10.4, WILLOW(tone));
      b.cut(move(weaver.slice(2, -2), 0, -2), 2.8, WILLOW(tone + 0.3));
    }),
  );
  for (const [level, girth] of [
    [1, 13],
    [0, 20],
  ] as const)
    rope(
      b,
      times(40, (_, u) => CREEL(lerp(0.09, 0.91, u), level)),
      girth,
      WILLOW(0.72),
    );
}

/** A round cheese standing on x, y, with a wedge out of it if it is `cut`. */
function cheese(b: Brush, [x, y]: Point, radius: number, height: number, rind: Ramp, cut = false) {
  b.at(x, y, 1, 0, () => {
    const depth = radius * 0.3;
    b.shadow(oval(4, 6, radius + 6, depth + 2), 0.6);
    const drum = [
      ...arc(0, 0, radius, depth, 0, PI),
      ...arc(-radius, -height / 2, 8, height / 2, PI / 2, PI * 1.5),
      ...arc(0, -height, radius, depth, PI, TAU),
      ...arc(radius, -height / 2, 8, height / 2, -PI / 2, PI / 2),
    ];
    b.solid(drum, rind, { vary: 0.2, length: 8 });
    b.carve(drum, { gap: 5, length: 9, colour: rind(0.95), alpha: 0.6, width: (u, v) => 0.5 * noise(u, v, 22) });
    b.paint(oval(0, -height, radius, depth), (u, v) => rind(0.7 - u / 500 + 0.12 * noise(u, v, 14, 6)), { edge: 0.5 });
    for (const at of arc(0, -height, radius * 0.8, depth * 0.76, 0, TAU, 30)) b.flick(...at, 0.6, 8, 2.4, rind(0.3));
    if (!cut) return;
    b.at(0, -height, [radius / 100, height / 100], 0, () => {
      const front = (depth / height) * 88;
      b.paint(
        poly([
          [-6, 0],
          [-52, front],
          [-52, front + 100],
          [0, front + 112],
          [-6, 100],
        ]),
        '#f0c868',
        { vary: 0.05 },
      );
      b.paint(
        poly([
          [-6, 0],
          [46, front],
          [46, front + 100],
          [-6, 100],
        ]),
        '#fff0b0',
        { vary: 0.05 },
      );
      b.fill(
        poly([
          [-6, 100],
          [46, front + 101],
          [0, front + 116],
          [-52, front + 101],
        ]),
        CRUST(0.6),
      );
      for (const at of points('-36 60,-22 44,-26 90,10 40,28 70,12 84,34 102'))
        b.fill(oval(...at, 3.4, 4.4), '#d09c40');
    });
  });
}

function plaitedLoaf(b: Brush) {
  const girth = (t: number) => 0.5 + 0.5 * sin(PI * lerp(0.06, 0.94, t));
  b.shadow(oval(-6, 36, 150, 30), 0.75);
  b.solid(oval(0, 14, 150, 42), (tone: number) => CRUST(tone * 0.6));
  times(12, (i, t) => {
    const side = i % 2 ? 1 : -1;
    b.at(lerp(132, -132, t), side * 17 * girth(t), girth(t), side * 0.62, () => {
      const strand = shape('-52 0,-28 -22,16 -24,52 0,28 22,-16 24');
      const [form, baked] = [b.form(strand, { from: -PI / 2 - side * 0.62 }), near(0, -2, 40, 17)];
      b.paint(strand, (x, y) => CRUST(0.76 + 0.3 * form.tone(x, y) - 0.48 * baked(x, y)), {
        flow: form.flow,
        vary: 0.08,
      });
      b.cut('-22 -7,0 -12,22 -7', 4, CRUST(1), 0.8);
      times(14, () => b.dot(b.jitter(28), b.jitter(12), 1.1, '#302038'));
    });
  });
}

/** The genuine article, for comparison. */
function turnip(b: Brush, x: number, y: number, scale: number, rotation: number) {
  b.shadow(oval(x + 4, y + 32 * scale, 42 * scale, 12 * scale), 0.6);
  b.at(x, y, scale, rotation, () => {
    for (const spread of [-0.5, 0.45, 0])
      leaf(b, 0, -16, -PI / 2 + spread, 76, GREEN_CABBAGE(b.random(0.4, 0.7)), { edge: 0.8 });
    b.solid('0 -34,30 -26,40 2,26 28,7 40,2 70!,-6 40,-28 27,-40 0,-30 -26', (u, v) =>
      mix('#a03494', '#fcecc4', step(-12, 14, v + 8 * noise(u, v, 7, 40))),
    );
    for (const spread of [-0.5, 0.45, 0]) b.flick(0, -26, -PI / 2 + spread, 36, 6, GREEN_CABBAGE(0.8));
    for (const level of [-22, 12, 22]) b.cut(arc(0, level, 22, 6, 0.3, 2.4), 1.2, '#603050', 0.6);
  });
}

function mouse(b: Brush) {
  const fur = ramp('#402838 #94684c #dcb080 #fff0d8');
  b.shadow(oval(4, 0, 30, 6), 0.6);
  b.cut('14 -4,44 0,60 -16,52 -38', 3.6, '#f0a898');
  b.coat(
    '-14 0,-18 -22,-12 -38,-32 -46!,-16 -58,2 -54,10 -38,22 -20,18 0',
    (x, y, tone) => fur(0.5 + tone * 0.3 + 0.5 * near(-16, -18, 10, 20)(x, y)),
    { length: 6 },
  );
  b.flat(oval(2, -60, 8, 10), '#f0a898');
  b.dot(-16, -50, 2.6);
  b.dot(-32, -46, 2.2, '#e06878');
  for (const angle of [2.3, 2.8, 3.9]) b.flick(-28, -46, angle, 16, 0.6, fur(1));
  leaf(b, -20, -26, -2.1, 19, OATS(0.85), { edge: 0.6 });
  for (const paw of ['-8 -28,-16 -27,-24 -30', '0 0,-12 1,-24 0']) b.cut(paw, 4.4, '#f0a898');
}

export default scene(
  { colour: '#ffe4a0', shade: '#38286c', ink: '#1c1028', from: [250, 330] },
  {
    starredVault(b) {
      const vault = rect(-8, -8, 784, 720);
      b.paint(vault, (x, y) => mix('#2450a8', '#2c2474', x / 900 + 0.3 * noise(x, y, 90)), {
        flow: rays(384, 500),
        edge: 0,
      });
      for (const at of b.scatter(vault, 42, 42, 0.2)) b.fill(move(star(b.random(8, 13), 8), ...at), GILT);
    },
    organ(b) {
      const { gap } = organ(b, view({ at: [384, 716], scale: 54, yaw: 0, pitch: 0 }));
      b.detail('organ-gap', gap);
      b.shade(rect(-8, 420, 784, 300), (_, y) => step(424, 510, y) * 1.1, { colour: '#202060' });
    },
    cloth(b) {
      const table = rect(-8, 650, 784, 320);
      const fold = rays(384, 380);
      b.paint(table, (x, y) => VELVET(0.52 + 0.3 * sin(fold(x, y) * 26 + noise(x, y, 90) * 2)), {
        flow: fold,
        edge: 0,
      });
      for (const at of b.scatter(table, 44, 30, 0.1)) flower(b, ...at, 8, [GILT, RIBBON], { petals: 4, tilt: 0.7 });
    },
    shadows(b) {
      const pools = [
        near(160, 830, 130, 44),
        near(400, 820, 210, 50),
        near(590, 860, 110, 40),
        near(690, 770, 120, 34),
      ];
      b.shade(rect(-8, 650, 784, 320), (x, y) => max(step(760, 660, y), ...pools.map((pool) => pool(x, y))));
    },
    sheaves(b) {
      b.at(84, 566, 1.08, -0.04, () => sheaf(b));
      b.at(716, 560, 1, 0.06, () => sheaf(b));
    },
    hangings(b) {
      strawCrown(b, 84, 34, 1.1);
      strawCrown(b, 192, 4, 0.66);
      strawCrown(b, 560, 4, 0.56);
      for (const [x, y, swing] of [
        [640, 40, 0.12],
        [734, 44, -0.08],
        [688, 52, 0.02],
      ] as const) {
        rope(b, segment(688, -20, x, y + 8), 3);
        driedFish(b, x, y, 1.05, swing);
      }
    },
    leeks(b) {
      for (const [x, lean] of [
        [226, -0.22],
        [560, 0.14],
        [578, 0.3],
      ] as const)
        b.at(x, 740, 1, lean, () => {
          times(6, (i) =>
            leaf(b, 0, -96, -PI / 2 + (i - 2.5) * 0.1, 140, mix(GREEN_CABBAGE(b.random(0.4, 0.7)), '#389c9c', 0.4), {
              width: 0.12,
              edge: 0.7,
            }),
          );
          b.solid('-9 -110!,9 -110!,11 -10,0 2,-11 -10', (_, y) => GREEN_CABBAGE(1.15 + y / 200));
        });
    },
    candlesticks(b) {
      for (const [x, top, foot] of CANDLES) {
        const socket = lerp(top, foot, 0.38);
        b.at(x, foot, [1, (foot - socket) / 200], 0, () =>
          turnedMetal(
            b,
            '34 0,32 8!,12 24,7 50,16 66,7 82,6 130,14 146,6 162,10 180,24 188!,12 190!,13 200',
            METALS.brass,
          ),
        );
        b.paint(
          rect(x - 9, top + 4, 18, socket - top - 2),
          (u, v) => mix('#fff8d8', '#e0a878', (v - top) / 220 + abs(u - x) / 26),
          { flow: PI / 2, vary: 0.04 },
        );
        for (const side of [-8, 2, 8]) b.flick(x + side, top + 2, PI / 2, b.random(18, 46), 5, '#fffce8');
      }
    },
    cheeses(b) {
      cheese(b, [660, 730], 104, 62, ramp('#300c24 #881828 #cc3430 #f88058'));
      cheese(b, [664, 664], 80, 58, CRUST, true);
    },
    creel(b) {
      b.shadow(oval(396, 790, 190, 44), 0.8);
      rope(b, arc(384, 594, 175, 40, 0, TAU, 90), 20, WILLOW(0.62));
      b.fill('224 596,270 520,384 474,500 520,546 596,384 634', '#300820');
      for (const [x, y, angle] of [
        [330, 470, -2.3],
        [450, 462, -0.7],
        [270, 520, -2.6],
        [510, 516, -0.5],
        [240, 566, -2.9],
        [534, 566, -0.2],
      ] as const)
        for (const fan of [-0.35, 0.4])
          leaf(b, x, y, angle + fan, 58, GREEN_CABBAGE(0.55 + fan * 0.3), { width: 0.5, edge: 0.8 });
      for (const at of points(
        '392 452,334 478,452 482,284 522,500 526,392 504,340 536,446 540,246 570,528 572,298 580,478 588,392 560,356 600,424 604',
      ))
        ripeApple(b, ...at, b.random(34, 39), b.jitter(1), b.pick([0.05, 0.5, 0.8, 1]));
      wickerwork(b);
      b.shade(patch(CREEL, 0, 0.06, 1, 1), (x, y) => step(60, 200, abs(x - 366)) * 0.8 + step(700, 820, y) * 0.5);
    },
    cabbages(b) {
      cabbage(b, 160, 736, 108, GREEN_CABBAGE);
      cabbage(b, 584, 790, 88, RED_CABBAGE);
    },
    eggs(b) {
      b.shadow(oval(690, 930, 80, 18), 0.7);
      bowl(b, 684, 930, 164, { pattern: 'bands', tilt: 0.32, within: '#a87838' });
      b.clip([...arc(684, 854, 80, 25, 0, PI), ...points('590 780,780 780')], () => {
        for (const [x, y] of points('664 830,704 828,634 850,736 850,684 850,656 870,712 870'))
          b.at(x, y, 1, b.jitter(1.2), () => {
            b.solid(
              '0 -26,15 -13,19 6,11 21,-11 21,-19 6,-15 -13',
              b.pick(['#fff4dc', '#e8ac74', '#c4e8dc', '#f8d4a4']),
              { vary: 0.03 },
            );
            times(12, () => b.dot(b.jitter(12), b.jitter(16), b.random(0.4, 1.1), '#945838'));
          });
      });
    },
    carrots(b) {
      times(5, (i) =>
        b.at(548 + b.jitter(10), 880 + i * 11, 1, 3.1 - i * 0.11, () => {
          times(9, () =>
            leaf(b, -b.random(26), b.jitter(6), PI + b.jitter(0.9), 26, GREEN_CABBAGE(b.random(0.35, 0.8)), {
              width: 0.25,
            }),
          );
          b.solid('0 0,6 -12,50 -10,124 0!,50 10,6 12', CARROT, { flow: PI / 2 });
          times(6, (_, t) => b.flick(14 + t * 70, b.jitter(4) - 4, 1.5, 9, 1.2, CARROT(0)));
        }),
      );
    },
    loaf: (b) => b.at(326, 836, 1.02, 0.05, () => plaitedLoaf(b)),
    turnips(b) {
      turnip(b, 132, 884, 0.95, 0.5);
      turnip(b, 56, 918, 1.05, -0.5);
    },
    strewings(b) {
      for (const [x, y] of points('252 776,500 812,752 762,192 936,380 940,600 944')) {
        for (const angle of [0.3, 2.6]) leaf(b, x, y, angle + b.jitter(0.4), 36, GREEN_CABBAGE(0.5), { edge: 0.6 });
        flower(b, x, y, 21, ['#f86c14', '#fca420', '#802818'], { petals: 14, edge: 0.5 });
      }
      b.at(278, 948, 1, 0, () => mouse(b));
    },
    card(b) {
      b.at(388, 640, 1, -0.07, () => {
        const card = rect(-92, -36, 184, 76);
        b.shadow(move(card, 6, 9), 0.7);
        b.paint(card, '#fff6dc', { vary: 0.03 });
        b.key(rect(-85, -29, 170, 62), 1.4, '#c02882');
        write(b, 'TURNIPS', 0, 9, 33, { font: 'italic', align: 'centre', fit: 156, colour: '#341848' });
        b.cut('-62 22,-24 17,6 25,14 19,0 17,-6 24,26 23,62 18', 2, '#c02882');
        b.solid(rect(-5, -54, 10, 34), OATS);
        b.detail('turnip-card', card);
      });
    },
    candlelight(b) {
      const pools = [near(384, 640, 290, 300), near(680, 800, 150), ...CANDLES.map(([x, y]) => near(x, y, 170))];
      b.relight(
        (x, y) =>
          0.3 + 0.86 * max(...pools.map((pool) => pool(x, y)), 0.58 * step(90, 190, abs(x - 384)) * step(260, 160, y)),
        { colour: '#ff9c30' },
      );
      for (const [x, y] of CANDLES) {
        halo(b, x, y - 16, 66);
        flame(b, x, y + 2, 42);
      }
    },
  },
);
