import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { VARIANTS } from '../cast/variants';
import { figure, type Anchors, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import { dot, plus, scaled, shifted, towards, turned, unit, type Frame, type Vec } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromPath, near, type Field } from '../medium/fields';
import { abs, clamp, max, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  between,
  curve,
  grow,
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
import { gilded } from '../modelling/dressing';
import { lump, lumpsIn, posed, sculpture, seenAt, within } from '../modelling/sculpture';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cloth } from '../motifs/cloth';
import { drivenClouds } from '../motifs/driven-clouds';
import { leaf } from '../motifs/foliage';
import { scribble, write } from '../motifs/lettering';
import { paper } from '../motifs/papers';
import { stripes } from '../motifs/patterns';
import { boulder } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { calm, glitter } from '../motifs/sea';
import { turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { headland } from '../places/outdoors/island';
import { steamer } from '../places/outdoors/steamer';
import { view } from '../places/view';
import { HEATHERS, heatherSprig } from '../props/heather-sprig';
import { theLoaf } from '../props/the-loaf';

const PEAT = ramp('#1c0c1c #48241c #84502c #d89450');

const FLAXEN = ramp('#7c4848 #d09c64 #f8dc9c #fffae0');

const SOOTY = ramp('#100c24 #282040 #584868 #c09878');

const SANDSTONE = ramp('#34204c #8c6078 #d8a888 #fce8b8');

const CHESTNUT = ramp('#38142c #7c2c20 #bc5c20 #ec9c38 #ffdc88');

const GREY = ramp('#443c6c #8c84a4 #d8ccc8 #fff4d8');

const DUN = ramp('#402040 #886044 #c89858 #f8d890');
const MOOR_GRASS = ramp('#283048 #586030 #b89830 #f8d060 #fff0a8');
const BRACKEN = ramp('#482020 #b85020 #f8a838 #ffe080');
const GOLD = '#ffd878';

const HORIZON = 330;
const SUN: Point = [690, 226];
const HILL = shape('-12 392!,90 410,220 470,400 520,600 540,780 520!,780 970!,-12 970!');
const TRACK = curve('-20 424,70 446,130 490,110 550,230 610,480 630,800 640');
const SHADOW_FALL: Point = [-0.8, 0.36];
const SUNLIT = { rim: '#ffe8a0', tint: '#fff0e4' };
/** How tall Ida would stand at a level of the hillside. */
const sizeAt = (y: number) => (y - HORIZON) * 0.62;

interface Pony {
  readonly hide: Ramp;
  readonly mane: Ramp;
  readonly halter: Colour;
  readonly pose: keyof typeof CARRIAGES;
  readonly facing: number;
}

/** Where the poll is, in hundredths of Ida's height, and how many degrees the nose drops. */
const CARRIAGES = {
  listening: { poll: [0, 78, 44], nod: 46 },
  grazing: { poll: [0, 34, 52], nod: 70 },
  thieving: { poll: [0, 75, 49], nod: 24 },
} as const;

const PONY_BODY = [
  lump([0, 45, -18, 17], [0, 43, 12, 18], 4),
  ...[-1, 1].flatMap((side) => {
    const [x, stride] = [side * 8, side * 4];
    return [
      lump([x * 0.8, 47, 19, 11], [x, 33, 21, 7], 3),
      lump([x, 33, 21, 6], [x, 18, 21 + stride * 0.6, 3.6], 2),
      lump([x, 17, 21 + stride * 0.6, 3.1], [x, 4, 21 + stride, 4], 1.5),
      lump([x * 0.8, 48, -22, 13], [x, 31, -21, 8], 3),
      lump([x, 31, -22, 7], [x, 19, -29 - stride * 0.6, 3.8], 2),
      lump([x, 18, -29 - stride * 0.6, 3.2], [x, 4, -27 - stride, 4], 1.5),
    ];
  }),
];
/** About the poll, with z towards the muzzle. */
const PONY_HEAD = [
  lump([0, -4, 4, 7.4], [0, -3.6, 21, 4.4], 3),
  lump([0, -9, 7, 7.4], [0, -7.4, 20, 3.2], 2),
  lump([0, -4.2, 24, 4.7], [0, -5.2, 27.6, 3], 1.5),
  lump([0, -9, 21.5, 2.7], [0, -10.4, 25.4, 1.9], 1),
];

function peat(b: Brush, [x, y]: Point, length: number, angle: number) {
  const tone = b.jitter(0.14);
  b.at(x, y, length / 40, angle, () => {
    b.paint(rough(poly('-20 -6,14 -6,14 9,-20 9'), 1.2, 7), PEAT(0.36 + tone), { vary: 0.22, length: 7 });
    b.flat(rough(poly('-20 -6,-14 -12,20 -12,14 -6'), 1.2, 7), PEAT(0.72 + tone));
    b.flat(rough(poly('14 -6,20 -12,20 3,14 9'), 1.2, 7), PEAT(0.92 + tone));
  });
}

/** A straw basket of peats, 36 wide, hung from the origin. */
function peatBasket(b: Brush) {
  const basketwork = shape('-19 0!,0 3,19 0!,18 16,11 30,0 32,-11 30,-18 16');
  const straw = ramp('#482438 #986030 #e0a850 #ffe8a0');
  b.shadow(move(basketwork, -3, 3), 0.45);
  for (const at of b.scatter(oval(0, -4, 17, 9), 5.5, 4.5)) peat(b, at, 14, -1.3 + at[0] / 26 + b.jitter(0.3));
  b.flat(basketwork, straw(0.1));
  b.clip(basketwork, () =>
    times(14, (row) =>
      times(8, (column) => {
        const x = (column - 4 + (row % 2) / 2) * 5.4 * (1 - (row / 22) ** 2);
        b.flick(x, row * 2.3 + 3.5 - (x / 11) ** 2, -x / 60, 5.8, 2.3, straw(0.58 + x / 60 - row / 60 + b.jitter(0.1)));
      }),
    ),
  );
  rope(b, curve('-19 0,0 3,19 0'), 2.6, straw(0.8));
}

/** An island pony under its load. Returns where its lips are. */
function packPony(b: Brush, at: Point, size: number, { hide, mane, halter, pose, facing }: Pony): Point {
  const { poll, nod } = CARRIAGES[pose];
  const [scale, nearSide] = [size / 100, -Math.sign(facing)];
  const body = posed(at, scale, { facing, above: 8 });
  const head = turned(shifted(body, poll, 1.12), 0, nod);
  const on = (frame: Frame, ...places: Vec[]) => curve(places.map(([x, y, z]) => seenAt(frame, [x * nearSide, y, z])));
  const lock = (path: Shape, tone: number) => {
    b.cut(move(path, -0.5, 0.8), scale * 2.8, mane(tone - 0.35));
    b.cut(path, scale * 2, mane(tone));
    b.cut(move(path, scale * 0.4, 0), scale * 0.4, mane(tone + 0.3));
  };
  const ear = (side: number) =>
    b.at(...seenAt(head, [side * nearSide * 4.4, 1, 0.5 - side]), -nearSide * scale, 0, () => {
      b.solid('-2.6 1,-3 -4,0.6 -10!,3 -4,2.4 1', hide);
      b.fill('-0.8 0,-1 -4,0.7 -7.4!,1.8 -3.6,1.2 0', hide(0.1));
    });
  const sunward = unit([0.7, -0.62, 0.35]);

  b.shade(
    oval(at[0] - size * 0.3, at[1] + size * 0.06, size, size * 0.2),
    near(at[0] - size * 0.2, at[1] + size * 0.04, size * 0.5, size * 0.08),
    { flow: -0.2 },
  );
  b.at(...seenAt(body, [-nearSide * 19, 59, -3]), scale * 0.75, 0, () => peatBasket(b));
  times(36, (_, t) =>
    lock(
      on(
        body,
        [0, 58, -31],
        [b.jitter(3), 52, -39 + b.jitter(3)],
        [b.jitter(5), 32, -42 + b.jitter(5)],
        [b.jitter(6), b.random(4, 22), -44 + b.jitter(8)],
      ),
      0.3 + t * 0.4 + b.jitter(0.15),
    ),
  );
  ear(-1);
  sculpture(
    b,
    [
      ...lumpsIn(body, [...PONY_BODY, lump([0, 50, 20, 14], [0, poll[1] - 6, poll[2] - 2, 8], 5)]),
      ...lumpsIn(head, PONY_HEAD),
    ],
    {
      gap: 1.8,
      grain: ({ at: touched }) => scaled([nearSide * 0.6, 1, 0], scale * (within(head, touched)[2] > 2 ? 0.8 : 2.2)),
      colour({ at: touched, normal, open }, lift) {
        const [x, y, z] = within(head, touched);
        const tone = 0.42 + 0.42 * dot(normal, sunward) - 0.3 * (1 - open) + lift * 0.08;
        const onFace = step(-17, -14, y);
        if (within(body, touched)[1] < 3.4) return SOOTY(tone + 0.2);
        const pale = max(
          onFace * step(19, 25, z),
          onFace * step(2.8, 2, abs(x)) * step(-3, -1, y) * step(3, 6, z),
          step(13, 8, within(body, touched)[1]),
        );
        return mix(
          mix(hide(tone), GREY(tone + 0.35), pale * 0.9),
          GOLD,
          0.8 * step(0.5, 0.15, normal[2]) * step(0.3, 0.8, dot(normal, sunward)),
        );
      },
    },
  );
  b.cut(on(head, [3, -3.8, 27.8], [3.4, -3.4, 26.6], [3.4, -2.2, 25.8]), scale * 1.3, '#784450');
  b.cut(on(head, [1, -8.4, 28], [3, -8.2, 24], [3.6, -7.2, 20.5]), scale * 0.8, '#48202c');
  for (const strap of [
    on(head, [0, 1.7, 17], [4.6, -2, 17], [4.4, -8, 16.5], [0, -12.2, 16]),
    on(head, [5, -5, 17], [7.4, -8, 6], [6, -3, -2]),
  ])
    b.flat(ribbon(strap, scale * 1.5), halter, 0.5);
  b.key(oval(...seenAt(head, [nearSide * 5, -5, 17]), scale * 1.2), scale * 0.6, GOLD);
  for (const [drop, tone] of points('19 0.42,13 0.62,7 0.8'))
    times(30, (_, t) => {
      const root = plus(towards([0, 63, 12], plus(poll, [0, 2.6, -3]), t), [0, 2.6 * sin(t * PI), 0]);
      lock(
        on(
          body,
          root,
          plus(root, [6, -drop * 0.25, -1.5]),
          plus(root, [10, -drop * b.random(0.7, 1.25), b.jitter(2.6) - 2]),
        ),
        tone + b.jitter(0.16),
      );
    });
  ear(1);
  times(8, () =>
    lock(on(head, [2, 3, -3], [5.5, 1 + b.jitter(1), -1], [7, b.random(-7, -3), b.random(-3, 3)]), b.random(0.6, 0.9)),
  );
  times(16, (_, t) =>
    lock(
      on(head, [0, 3, 0], [t * 3, 5 - t * 2, 5], [t * 6, 3.4 - t * 4.4, b.random(11, 16) - t * 6]),
      b.random(0.6, 0.95),
    ),
  );
  b.at(...seenAt(head, [nearSide * 6.2, -3.2, 9.6]), -nearSide * scale, 0, () => {
    b.fill(oval(0, 0, 3.2, 2.5), hide(0.15), 0.5);
    b.fill('-2.4 -0.2!,0 -1.8,2.3 0.7!,0 1.7', '#1c0c18');
    b.cut('-3.2 -0.4,0 -2.1,3 0.2', 0.7);
    b.dot(0.6, -0.6, 0.5, '#fff');
  });
  b.flat(ribbon(on(body, [18, 50, 8], [15, 46, 23], [4, 43, 33]), scale * 2.6), halter, 0.5);
  b.at(...seenAt(body, [nearSide * 19, 59, -4]), scale, 0, () => {
    cloth(
      b,
      loft('-16 -7,0 -5,16 -7', '-19 14,0 17,19 13'),
      stripes([
        [halter, 4],
        ['#f8e8c4', 1.4],
      ]),
      { folds: 2, depth: 0.3 },
    );
    b.at(0, 1, 0.76, 0, () => peatBasket(b));
  });
  return seenAt(head, [0, -8, 29]);
}

const sunOnTheBrow = near(520, 590, 520, 130);
const sunInFront = near(560, 880, 260, 90);
/** From 0 in the hollow's shadow to 1 where the low sun rakes the hill. */
const sunOnHill: Field = (x, y) =>
  clamp(max(sunOnTheBrow(x, y), 0.7 * sunInFront(x, y), step(560, 420, y) * 0.8) + 0.3 * noise(x + y * 2, y, 300, 44));

/** A cushion of heather: spikes of tiny bells, dark at the root and gilded towards the sun. */
function heatherClump(b: Brush, x: number, y: number, size: number, tones: Ramp) {
  const cushion = b.blob(x, y, size, size * 0.46);
  const sunshine = sunOnHill(x, y);
  b.fill(move(cushion, -size * 0.3, size * 0.16), '#281450', 0.45);
  b.fill(cushion, mix(tones(0.1), '#203848', 0.4));
  for (const [u, v] of b.scatter(cushion, 1.8 + size * 0.085)) {
    const tone = 0.22 + sunshine * 0.34 + ((u - x) * 0.22 + (y - v) * 0.7) / size + b.jitter(0.1);
    const colour = tone < 0.1 ? '#305848' : mix(tones(tone), '#ffc888', step(0.6, 1.05, tone) * sunshine);
    const [angle, length] = [-PI / 2 + ((u - x) / size) * 0.6 + b.jitter(0.2), size * b.random(0.2, 0.36)];
    b.flick(u, v, angle, length, 1.3 + size * 0.03, colour);
    if (size > 24 && tone > 0.1)
      times(5, (_, t) =>
        b.dot(
          ...polar(u + b.jitter(size * 0.035), v, angle, length * (0.3 + t * 0.7)),
          size * 0.028 * (1.2 - t * 0.5),
          b.lit(colour, t * 0.35),
        ),
      );
  }
}

function banknote(b: Brush) {
  const note = shape('-54 -28!,-20 -35,20 -30,54 -35!,56 30!,20 35,-20 30,-52 34!,-56 4');
  b.paint(note, (x) => mix('#fffef4', '#d8d0e4', 0.2 + 0.3 * sin(x / 11)), { vary: 0.02, edge: 1.8 });
  write(b, 'Five Pounds', 0, -10, 21, { font: 'copperplate', align: 'centre', fit: 90 });
  write(b, '£5', -42, 24, 36, { font: 'sign' });
  times(3, (i) => scribble(b, 8, 4 + i * 8, 34, 7));
}

function redGrouse(b: Brush) {
  const plumage = ramp('#28101c #70281c #b85420 #f0a048');
  const body = shape('-50 -30!,-24 -40,4 -48,12 -66,22 -76,33 -70,34 -54,37 -32,22 -12,-6 -8,-30 -18,-52 -20!');
  for (const x of [-2, 12])
    b.line(
      points([
        [x, -14],
        [x, 0],
        [x + 8, 2],
      ]),
      4.5,
      '#fcf0dc',
    );
  b.flat('32 -70!,42 -64!,33 -61!', '#e8c890');
  const { tone } = b.solid(body, plumage);
  for (const at of b.scatter(grow(body, 0.88), 7, 5))
    b.cut(arc(...at, 3.4, 2.6, 0.2, 3, 6), 1.4, plumage(tone(...at) * 0.4 + b.pick([0.1, 0.9])));
  times(5, (i) => leaf(b, 8 - i * 2, i * 3.4 - 38, 3.05, 38, plumage(0.2 + i * 0.08), { width: 0.12, edge: 0.6 }));
  b.flat('19 -70,22 -79,29 -78,31 -71', '#f83020');
  b.flat(oval(26, -67, 2.8), '#fcf0dc');
  b.dot(26, -67, 1.8);
}

function onTheHill(b: Brush, person: Person, [x, y]: Point, options: Partial<FigureOptions>) {
  const size = sizeAt(y);
  b.shadow(
    ribbon(
      segment(x + size * 0.06, y - 2, x + SHADOW_FALL[0] * size * 0.8, y + SHADOW_FALL[1] * size * 0.6),
      (t) => size * 0.11 * (1 - t ** 3),
    ),
    0.45,
  );
  gilded(b, rect(x - size * 0.6, y - size * 1.3, size * 1.2, size * 1.4), SUNLIT, () =>
    figure(b, person, { at: [x, y], size, wind: -0.3, expression: 'smile', ...options }),
  );
}

export default scene(
  { colour: GOLD, shade: '#48287c', ink: '#20102c', from: -0.55 },
  {
    sky(b) {
      const [clear, cloud] = [
        ramp('#2858b0 #3890c8 #88ccc8 #f8e0a0 #fcb058'),
        ramp('#585098 #9878b0 #e8a080 #ffd890 #fff8d8'),
      ];
      const blaze = near(...SUN, 130, 90);
      const behindPurser = near(410, 300, 70, 60);
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => mix(clear(y / HORIZON + (x - 384) / 3000), '#ffd060', blaze(x, y)),
        cloud: (tone, x, y) => cloud(tone + 0.02 + 0.06 * blaze(x, y)),
        cover: (x, y) => 0.2 + 0.1 * step(300, 700, x) - 0.6 * max(behindPurser(x, y), blaze(x, y) ** 4),
        from: 0.7,
        slant: 0.22,
        stretch: 2.2,
      });
      b.glow(...SUN, 110, '#ffc050', 0.9);
      b.dot(...SUN, 24, '#fffce8');
      for (const [x, y, span] of [
        [250, 214, 44],
        [196, 244, 32],
        [556, 250, 30],
      ] as const)
        flyingBird(b, 'oystercatcher', x, y, span, { pose: b.pick(['up', 'down']) });
    },
    sea(b) {
      const sea = rect(-8, HORIZON, 784, 230);
      calm(b, sea, ramp('#141c70 #1c48b0 #3090d0 #b8e0d8'), { tone: (x, y) => 0.2 * noise(x, y, 170, 14) });
      b.wash(sea, (x, y) =>
        fade('#ffa868', 0.9 * step(0.15, 0.8, near(SUN[0], HORIZON, 120, 300)(x, y) + 0.2 * noise(x, y, 40, 4))),
      );
      b.wash(sea, (x, y) =>
        fade('#d8f0d8', 0.75 * step(0.1, 0.9, near(420, 370, 150, 60)(x, y) + 0.2 * noise(x, y, 50, 4))),
      );
      glitter(b, sea, SUN[0], { width: 70, colour: '#fff4b8' });
      b.haze('#c8a0c0', 0.2, () => {
        theLoaf(b, 70, 356, 70);
        headland(b, view({ at: [580, 420], scale: 0.25, yaw: 20, pitch: 9, distance: 4000, stretch: 1.4 }), {
          enlarge: 3,
        });
        steamer(b, view({ at: [262, 384], scale: 0.62, yaw: 14, pitch: 6 }), { smoke: true, wind: -0.4 });
      });
      boat(b, 506, 470, 30, { sail: '#c85028' });
      boat(b, 150, 356, 18, { sail: '#c85028' });
    },
    moor(b) {
      turf(b, HILL, MOOR_GRASS, { blade: [4, 20], tone: (x, y) => 0.6 * sunOnHill(x, y) - 0.34 });
      b.paint(
        ribbon(TRACK, (t) => 14 + t * 70),
        (x, y) => mix('#fcd488', '#c07850', 0.35 + 0.5 * noise(x, y, 40, 8)),
        { edge: 0, loose: true, flow: 0.1 },
      );
      for (const rut of [-6, 12]) b.cut(move(TRACK, 0, rut), 3.4, '#905038', 0.6);
    },
    heather(b) {
      const offTrack = fromPath(TRACK);
      for (const [x, y, size] of b.recede(HILL, [8, 54], [1.35, 0.55])) {
        if (offTrack(x, y) < size * 1.5 || noise(x + y, y, 170, 44) > 0.42) continue;
        const tones = noise(x, y + 300, 90, 40) > 0.6 ? BRACKEN : nth(HEATHERS, 3 + 2.4 * noise(x, y, 170, 70));
        heatherClump(b, x, y, size * b.random(0.75, 1.2), tones);
      }
    },
    hollow(b) {
      const hollow = near(300, 770, 460, 100);
      b.shade(HILL, (x, y) => 0.6 * hollow(x, y), { flow: PI / 2, length: 12 });
      b.shine(HILL, (x, y) => 0.3 * sunOnTheBrow(x, y), '#ffa850');
    },
    string(b) {
      for (const [at, pony] of [
        [[40, 440], { hide: DUN, mane: SOOTY, halter: '#208868', pose: 'listening', facing: 70 }],
        [[122, 486], { hide: SOOTY, mane: SOOTY, halter: '#e85030', pose: 'listening', facing: 55 }],
        [[40, 526], { hide: CHESTNUT, mane: FLAXEN, halter: '#208868', pose: 'grazing', facing: 76 }],
        [[138, 610], { hide: GREY, mane: FLAXEN, halter: '#d83830', pose: 'listening', facing: 68 }],
      ] as const)
        packPony(b, at, sizeAt(at[1]) * 0.92, pony);
      onTheHill(b, islander('peat boy', 'boy'), [186, 500], { pose: 'walk', facing: 60 });
      onTheHill(b, CAST.lowrie, [70, 618], {
        pose: 'kneel-on-one',
        facing: 105,
        expression: 'intent',
        rightHand: [118, 552],
        leftHand: [120, 544],
      });
    },
    farListeners(b) {
      for (const [person, x, y, pose] of [
        [CAST.erland, 316, 566, 'arms-folded'],
        [CAST.umphray, 246, 556, 'hands-clasped'],
      ] as const)
        onTheHill(b, person, [x, y], { pose, facing: 62, head: { nod: -20 } });
    },
    cart(b) {
      const inspector = {
        ...CAST.tibbet,
        build: { ...CAST.tibbet.build, girth: 1.6 },
        face: { ...CAST.tibbet.face, spectacles: '#586078' },
      };
      const report = ({ leftHand, rightHand }: Anchors) =>
        b.at(...polar(...between(leftHand, rightHand, 0.5), -0.6, 6), 1, 0.25, () => paper(b, 24, 32, { lines: 5 }));
      const load = ({ seat: [x, y] }: { readonly seat: Point }) => {
        const heap = move('-50 30!,-52 -6,-32 -52,14 -66,58 -50,76 -2,78 36!', x, y);
        b.fill(heap, PEAT(0.1));
        for (const at of b.scatter(heap, 17, 8, 0.25).reverse()) peat(b, at, 22, b.jitter(0.35));
        figure(b, inspector, {
          at: [x + 12, y - 40],
          size: 196,
          pose: 'read',
          facing: 40,
          above: -2,
          expression: 'talk',
          head: { nod: -10 },
          shadow: false,
          between: report,
        });
        for (const at of b.scatter(oval(x + 14, y - 48, 40, 20), 15, 7, 0.25).reverse())
          peat(b, at, 22, b.jitter(0.35));
      };
      b.shade(poly('350 628,610 634,500 690,220 690'), (_, y) => 0.75 * step(700, 640, y), { flow: -0.3 });
      gilded(b, rect(300, 250, 400, 400), SUNLIT, () =>
        presently(b, { at: [548, 638], size: 194, facing: 74, inCart: load }),
      );
    },
    nearListeners(b) {
      onTheHill(b, CAST.jess, [694, 604], {
        pose: 'hands-on-hips',
        facing: -60,
        expression: 'laugh',
        head: { nod: -14 },
      });
      onTheHill(b, VARIANTS.mossieInSpectacles, [742, 610], { pose: 'hands-behind', facing: -100, head: { nod: -18 } });
      onTheHill(b, CAST.ida, [282, 650], { pose: 'hands-behind', facing: 130, head: { nod: -20 } });
    },
    thief(b) {
      const [x, y] = packPony(b, [186, 956], 360, {
        hide: CHESTNUT,
        mane: FLAXEN,
        halter: '#2860d0',
        pose: 'thieving',
        facing: 76,
      });
      onTheHill(b, CAST.rendall, [716, 984], {
        size: 372,
        pose: 'talk',
        facing: -66,
        expression: 'stern',
        head: { nod: 14 },
      });
      onTheHill(b, CAST.grannyYule, [x + 146, 970], {
        size: 372,
        pose: 'stand',
        facing: -40,
        carry: 'left',
        head: { turn: 84, nod: -14 },
        rightHand: { to: [x + 62, y + 16], grip: 'pinch' },
        inFront: 'hands',
        between: () => b.at(x + 34, y + 8, 0.52, 0.16, () => banknote(b)),
      });
      b.detail('banknote', rect(x - 124, y - 122, 214, 172));
    },
    grouse(b) {
      boulder(b, 420, 930, 110, 44, { tones: SANDSTONE });
      b.at(420, 894, -0.7, 0, () => redGrouse(b));
    },
    nearHeather(b) {
      for (const [x, y] of points('336 950,496 960')) wildFlower(b, 'cottonGrass', x, y, 70);
      wildFlower(b, 'harebell', 640, 966, 80);
      times(40, (i, t) =>
        heatherSprig(
          b,
          [t * 790 - 10, 990],
          -PI / 2 + b.jitter(0.5),
          b.random(50, 76) + 26 * noise(t * 5, 0),
          nth(HEATHERS, i),
          2.6,
        ),
      );
    },
  },
);
