import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { abs, atan2, clamp, cos, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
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
  type Surface,
} from '../medium/shapes';
import { bowl, jug } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { flame, halo } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { rope } from '../motifs/rope';
import { METALS } from '../motifs/tones';
import { turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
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
  [128, 372, 742],
  [186, 470, 790],
  [76, 500, 776],
] as const;
const CANDLELIGHT: Point = [140, 430];
const CHANCEL = view({
  target: [0, -2, 5],
  at: [330, 590],
  scale: 76,
  yaw: -26,
  pitch: 0,
  distance: 22,
  stretch: 0.91,
});

/** The shadow that the candles throw across the cloth from a thing `radius` wide, standing on x, y. */
function thrownShadow(b: Brush, x: number, y: number, radius: number, length = radius * 2.4) {
  b.at(x, y, [1, 0.42], 0, () =>
    b.at(0, 0, 1, atan2((y - 730) * 1.5, x - 110), () => {
      b.shade(oval(length * 0.36, 0, length * 0.7, radius), (u) => 0.5 + 0.6 * step(length, 0, u), {
        colour: '#20205c',
      });
      b.shadow(oval(0, 0, radius * 0.9), 0.6);
    }),
  );
}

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

/** A leaf's outline from the stalk round to the stalk, its midrib, and its tone. */
type CabbageLeaf = readonly [outline: string, midrib: string, tone: number];

const OUTER_LEAVES: readonly CabbageLeaf[] = [
  ['0 40!,-44 -20,-42 -72,0 -92,46 -74,48 -20', '0 40,4 -30,0 -88', 0.34],
  ['0 50!,-66 30,-102 -14,-90 -60,-48 -72,-16 -30', '0 50,-50 4,-86 -54', 0.42],
  ['0 50!,20 -30,56 -68,94 -52,104 -6,68 34', '0 50,54 6,90 -48', 0.36],
];
const HEART_LEAVES: readonly CabbageLeaf[] = [
  ['0 50!,-52 16,-54 -36,-4 -66,50 -40,54 16', '0 50,-14 -10,4 -64', 0.82],
  ['10 54!,-8 10,-8 -30,16 -62,52 -42,62 4,44 40', '10 54,40 4,24 -58', 0.7],
  ['-4 56!,-46 38,-62 -4,-48 -46,-18 -34,14 -2,30 34', '-4 56,-32 14,-44 -42', 0.72],
];
const CUPPING_LEAVES: readonly CabbageLeaf[] = [
  ['6 72!,16 36,48 10,74 -22,102 -8,94 30,58 64', '6 72,58 40,94 -10', 0.42],
  ['6 72!,-50 66,-88 38,-106 0,-76 -14,-44 18,-4 38', '6 72,-54 44,-96 -4', 0.52],
  ['0 60!,-40 50,-52 72,-22 92,24 94,58 76,44 50', '0 52,2 72,0 93', 0.5],
];

function cabbageLeaf(b: Brush, [edge, midrib, tone]: CabbageLeaf, tones: Ramp, frill: number) {
  const [smooth, rib] = [shape(edge), curve(midrib)];
  const outline = rough(smooth, frill, 9);
  const form = b.form(smooth);
  const level: Field = (x, y) => tone + 0.26 * form.tone(x, y) - x / 620 - y / 520;
  b.shadow(grow(outline, 1.07), 0.4);
  b.paint(outline, (x, y) => tones(level(x, y) + frill * 0.025 * noise(x, y, 5)), {
    flow: form.flow,
    length: 8,
    vary: 0.06,
    edge: 0,
  });
  b.clip(outline, () => {
    times(5, (_, t) => {
      const share = lerp(0.1, 0.74, t);
      for (const side of [-1, 1]) {
        const tip = along(smooth, 0.5 + side * lerp(0.3, 0.05, t));
        b.cut(
          [along(rib, share), between(along(rib, share + 0.06), tip, 0.55), between(tip, along(rib, 1), 0.16)],
          2.2,
          (x, y) => tones(level(x, y) + 0.26),
        );
      }
    });
    b.fill(
      ribbon(rib, (t) => lerp(7, 1, t)),
      (x, y) => tones(level(x, y) + 0.3),
    );
    b.key(outline, 5, (x, y) => tones(level(x, y) + 0.24));
  });
  b.key(outline, 1, tones(0.05));
}

function cabbage(b: Brush, x: number, y: number, radius: number, tones: Ramp, lean: number) {
  thrownShadow(b, x, y + radius * 0.72, radius * 0.85);
  b.at(x, y, radius / 100, lean, () => {
    for (const blade of OUTER_LEAVES) cabbageLeaf(b, blade, tones, 4.5);
    b.shade(oval(4, -4, 84, 78), near(8, -2, 90, 84), { colour: tones(0.1) });
    for (const blade of HEART_LEAVES) cabbageLeaf(b, blade, tones, 1);
    for (const blade of CUPPING_LEAVES) cabbageLeaf(b, blade, tones, 4);
  });
}

/** A jug of marigolds standing on 0, 0. */
function marigolds(b: Brush) {
  const heads = points('-4 -176,34 -160,-40 -156,58 -126,-58 -122,8 -142,-24 -120,28 -112');
  jug(b, 0, 0, 96, { pattern: 'flowers' });
  for (const [x, y] of heads) {
    b.line(
      [
        [x * 0.25, -91],
        [x * 0.5, (y - 94) / 2],
        [x, y],
      ],
      3,
      GREEN_CABBAGE(0.45),
    );
    for (const side of [-1, 1])
      leaf(b, x * 0.5, (y - 90) / 2, -PI / 2 + x / 50 + side * 0.7, 34, GREEN_CABBAGE(b.random(0.3, 0.6)), {
        edge: 0.6,
      });
  }
  for (const [x, y] of heads)
    b.at(x, y, 1, x / 90, () =>
      flower(b, 0, 0, b.random(19, 24), [b.pick(['#f05810', '#f88414']), '#fca420', '#ffd040', '#802818'], {
        petals: 16,
        edge: 0.5,
        tilt: b.random(0.65, 0.95),
      }),
    );
}

/** An apple in the creel. Those from the shady side of the tree are mostly gold. */
function heapedApple(b: Brush, x: number, y: number) {
  const gold = b.pick([0, 0, 0.3, 0.7]);
  b.recolour(
    ([red, green, blue]) => [red, lerp(green, max(green, red * 0.84), gold), blue],
    () => ripeApple(b, x, y, b.random(21, 24), b.jitter(1), gold ? 0.1 : b.random(0.4, 1)),
  );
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
      const tone = 0.4 + 0.36 * sin(middle * PI + 0.7) - row * 0.008 + b.jitter(0.08) - (row % 8 > 5 ? 0.22 : 0);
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
  thrownShadow(b, x, y + 32 * scale, 36 * scale);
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
  const fur = ramp('#301c30 #70442c #b07c4c #f8dcb0');
  b.shadow(oval(4, 0, 30, 6), 0.6);
  b.cut('14 -4,44 0,60 -16,52 -38', 3.6, '#c06868');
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
  { colour: '#ffe4a0', shade: '#38286c', ink: '#1c1028', from: CANDLELIGHT },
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
      const { gap } = organ(b, CHANCEL);
      b.detail('organ-gap', gap);
      b.shade(rect(-8, 590, 784, 130), (_, y) => step(600, 700, y) * 0.8, { colour: '#202060' });
      b.shade('430 640!,440 440,500 350,580 320,680 380,720 640!', (x) => 0.7 * step(430, 520, x));
    },
    emptyRack(b) {
      const front = CHANCEL.face([0, -2, 0]);
      [5.9, 6.9, 7.8, 8.7, 9.6, 10.5, 11.4].forEach((height, i) => {
        wood(b, front.rect(-1.1, height, 0.76, 0.17), mix('#94542c', '#583460', i / 6));
      });
      const hub: Point = [284, 84];
      const moorings = points('308 48,308 84,308 122,276 128,252 100,254 62,284 40');
      for (const mooring of moorings) b.line([hub, mooring], 0.8, '#e0d8f0');
      for (const share of [0.22, 0.42, 0.62, 0.8])
        b.key(poly(moorings.map((mooring) => between(hub, mooring, share))), 0.8, '#e0d8f0');
      b.flat(oval(...front.point(-0.72, 4.96), 11, 3.4), b.ink);
    },
    cloth(b) {
      const table = rect(-8, 680, 784, 290);
      const fold = rays(200, 420);
      b.paint(table, (x, y) => VELVET(0.86 - x / 2600 + 0.18 * sin(fold(x, y) * 26 + noise(x, y, 90) * 2)), {
        flow: fold,
        edge: 0,
      });
      for (const at of b.scatter(table, 30, 20, 0.05)) b.fill(move(poly('-6 0,0 -3,6 0,0 3'), ...at), GILT, 0.8);
    },
    runner(b) {
      const linen = loft('-30 740,120 850,250 990', '230 690,440 820,680 980');
      b.shadow(move(patch(linen), 3, 5), 0.5);
      b.paint(patch(linen), (x, y) => SALT_FISH(0.8 + 0.12 * noise(x - y, y, 40, 200)), { flow: 0.7, vary: 0.04 });
      for (const hem of [0.02, 0.87]) {
        for (const across of [hem, hem + 0.11])
          b.line(
            times(20, (_, u) => linen(u, across)),
            2.4,
            RIBBON,
          );
        times(20, (i) =>
          b.fill(
            poly([
              linen(i / 20, hem + 0.055),
              linen((i + 0.5) / 20, hem + 0.015),
              linen((i + 1) / 20, hem + 0.055),
              linen((i + 0.5) / 20, hem + 0.095),
            ]),
            i % 2 ? RIBBON : VELVET(0.6),
          ),
        );
      }
    },
    sheaves(b) {
      b.at(-4, 580, 0.95, -0.06, () => sheaf(b));
      b.at(706, 540, 1.22, 0.04, () => sheaf(b));
    },
    hangings(b) {
      strawCrown(b, 70, 40, 1);
      strawCrown(b, 530, 22, 0.74);
      for (const [x, y, swing] of [
        [640, 40, 0.12],
        [728, 44, -0.08],
        [686, 52, 0.02],
      ] as const) {
        rope(b, segment(688, -20, x, y + 8), 3);
        driedFish(b, x, y, 0.98, swing);
      }
    },
    leeks(b) {
      for (const [x, lean] of [
        [630, 0.1],
        [650, 0.3],
      ] as const)
        b.at(x, 760, 1, lean, () => {
          times(6, (i) =>
            leaf(b, 0, -96, -PI / 2 + (i - 2.5) * 0.1, 140, mix(GREEN_CABBAGE(b.random(0.4, 0.7)), '#389c9c', 0.4), {
              width: 0.12,
              edge: 0.7,
            }),
          );
          b.solid('-9 -110!,9 -110!,11 -10,0 2,-11 -10', (_, y) => GREEN_CABBAGE(1.15 + y / 200));
        });
      cabbage(b, 730, 690, 70, GREEN_CABBAGE, 0.3);
    },
    cheeses(b) {
      cheese(b, [250, 716], 84, 50, ramp('#300c24 #881828 #cc3430 #f88058'));
      cheese(b, [254, 662], 62, 44, CRUST, true);
    },
    creel(b) {
      thrownShadow(b, 470, 776, 160, 330);
      b.at(90, -22, 1, 0, () => {
        rope(b, arc(384, 594, 175, 40, 0, TAU, 90), 20, WILLOW(0.62));
        const heap = shape('228 590!,256 524,312 470,380 446,452 468,512 522,542 590!,470 618,384 626,298 618');
        b.fill(grow(heap, 0.84, [384, 620]), '#300820');
        b.fill(oval(384, 598, 160, 30), '#300820');
        for (const [x, y] of [
          ...points('384 436,290 498,480 490,252 548,524 552,238 578'),
          ...b.scatter(heap, 39, 28, 0.16),
        ]) {
          b.shadow(oval(x + 4, y - 1, 24), 0.6);
          b.haze('#481448', 0.3 * step(390, 570, x + (y - 520) * 0.3), () => heapedApple(b, x, y));
          if (b.chance(0.2))
            leaf(b, x, y - 16, -PI / 2 + b.jitter(1.4), 32, GREEN_CABBAGE(b.random(0.45, 0.7)), {
              width: 0.5,
              edge: 0.7,
            });
        }
        wickerwork(b);
        b.shade(patch(CREEL, 0, 0.06, 1, 1), (x, y) => step(340, 560, x) * 0.8 + step(720, 820, y) * 0.4);
      });
    },
    candlesticks(b) {
      for (const [x, top, foot] of CANDLES) {
        const socket = lerp(top, foot, 0.42);
        b.shadow(oval(x + 3, foot + 5, 42, 13), 0.6);
        b.at(x, foot, [0.9, (foot - socket) / 200], 0, () =>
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
    cabbages(b) {
      cabbage(b, 306, 764, 88, GREEN_CABBAGE, -0.2);
      cabbage(b, 654, 780, 90, RED_CABBAGE, 0.22);
    },
    loaf(b) {
      thrownShadow(b, 500, 884, 80, 150);
      b.at(490, 852, 0.8, -0.16, () => plaitedLoaf(b));
    },
    eggs(b) {
      thrownShadow(b, 696, 936, 46);
      bowl(b, 696, 940, 124, { pattern: 'bands', tilt: 0.32, within: '#a87838' });
      b.clip([...arc(696, 882, 60, 19, 0, PI), ...points('620 820,780 820')], () => {
        for (const [x, y] of points('682 866,710 864,658 880,734 880,696 880,675 895,717 895'))
          b.at(x, y, 0.72, b.jitter(1.2), () => {
            b.solid(
              '0 -26,15 -13,19 6,11 21,-11 21,-19 6,-15 -13',
              b.pick(['#fff4dc', '#e8ac74', '#c4e8dc', '#f8d4a4']),
              { vary: 0.03 },
            );
            times(12, () => b.dot(b.jitter(12), b.jitter(16), b.random(0.4, 1.1), '#945838'));
          });
      });
    },
    marigolds(b) {
      thrownShadow(b, 62, 916, 36);
      b.at(62, 920, 1, 0, () => marigolds(b));
    },
    turnips(b) {
      turnip(b, 196, 868, 0.8, 0.4);
      turnip(b, 146, 918, 0.86, -0.3);
    },
    carrots(b) {
      times(4, (i) =>
        b.at(572 + b.jitter(10), 914 + i * 10, 0.86, 3.1 - i * 0.09, () => {
          b.shadow('0 0,6 -22,50 -20,120 -6!,50 4', 0.5);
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
    spiltApples(b) {
      for (const [x, y] of points('350 868,250 918,424 934')) {
        thrownShadow(b, x, y + 21, 20, 60);
        ripeApple(b, x, y, 25, b.jitter(0.9));
      }
      b.at(320, 948, 0.9, 0, () => mouse(b));
    },
    card(b) {
      b.at(462, 646, 0.96, -0.07, () => {
        const card = rect(-92, -36, 184, 76);
        b.shadow(move(card, 12, 10), 0.7);
        b.paint(card, '#fff6dc', { vary: 0.03 });
        b.key(rect(-85, -29, 170, 62), 1.4, '#c02882');
        write(b, 'TURNIPS', 0, 9, 33, { font: 'italic', align: 'centre', fit: 156, colour: '#341848' });
        b.cut('-62 22,-24 17,6 25,14 19,0 17,-6 24,26 23,62 18', 2, '#c02882');
        b.solid(rect(-5, -54, 10, 34), OATS);
        b.detail('turnip-card', card);
      });
    },
    candlelight(b) {
      const [pool, core] = [near(300, 640, 440, 400), near(...CANDLELIGHT, 170, 200)];
      b.relight((x, y) => 0.5 + 0.66 * pool(x, y) + 0.4 * core(x, y), { colour: '#ff9c30' });
      for (const [x, y] of CANDLES) halo(b, x, y - 16, 66);
      for (const [x, y] of CANDLES) flame(b, x, y + 2, 46, -0.2);
    },
  },
);
