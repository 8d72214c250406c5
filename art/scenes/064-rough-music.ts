import { made } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure, type FigureOptions } from '../figure/figure';
import { knot, type Cloth } from '../figure/model';
import type { Person } from '../figure/person';
import type { PoseName } from '../figure/poses';
import { minus, place, plus, turned, unit, UPRIGHT, type Vec } from '../figure/space';
import type { Fitting } from '../figure/trunk';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp } from '../medium/colour';
import { fromPath, near, rings, type Field } from '../medium/fields';
import { abs, atan2, cos, fract, hypot, lerp, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  heading,
  oval,
  patch,
  points,
  polar,
  rect,
  ribbon,
  rough,
  type Point,
  type Surface,
} from '../medium/shapes';
import { posed } from '../modelling/sculpture';
import { mug } from '../motifs/crockery';
import { cask } from '../motifs/gear';
import { lantern } from '../motifs/lamps';
import { flagstones } from '../motifs/masonry';
import { swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { steam } from '../motifs/smoke';
import { surf } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { GREEN, limewash, SANDSTONE } from '../places/outdoors/materials';
import { place as outdoorPlace } from '../places/outdoors/site';
import { wallParts } from '../places/outdoors/solids';
import { cottage, gate } from '../places/outdoors/station';
import { view } from '../places/view';
import { galleryLadder } from '../props/gallery-ladder';
import { perchedMigrant } from '../props/migrant-perched';
import { wheelingMigrant, wheelingSpark } from '../props/migrant-wheeling';
import { regattaCup } from '../props/regatta-cup';

const GRASS = ramp('#0c3040 #186050 #4c9448 #c0c058');
const FLAGS = ramp('#402848 #886070 #c89878 #f0d0a0');
const IRON = ramp('#0c0c24 #1c2048 #384070 #b08058 #ffe0a0');
const PLATES = ramp('#141c48 #1c4068 #307088 #78a8a8');
const SPARKS = ramp('#383078 #785898 #c06850 #f09830 #ffd058 #fffadc');
const FLAMES = ramp('#c82810 #f87018 #ffc838 #fff8c8');
const [COPPER, TIN, ENAMEL, BRASS, BEECH] = ['#ec8040', '#d0d8e4', '#3878c8', '#f0b838', '#f0cc88'];

const CAMERA = view({ eye: [-16, -31, 30], target: [32, -17, 0], at: [384, 530], scale: 19 });
const FIRE: Point = [486, 580];
const LANTERNS = points('596 838,330 470,272 560,690 480,420 440,500 380,752 900');
const POOLS = [
  near(...FIRE, 170, 120),
  near(570, 800, 110, 70),
  near(200, 470, 90, 90),
  ...LANTERNS.map((at) => near(...at, 54, 38)),
];
const firelight: Field = (x, y) =>
  min(
    1.2,
    POOLS.reduce((sum, pool) => sum + pool(x, y), 0),
  );
const sizeAt = (at: Point) => 6.1 * CAMERA.scaleAt(CAMERA.ground(...at));

type Instrument = (fitting: Fitting) => void;
/** A thing to paint, and the ground that it stands on. */
type Turn = readonly [at: Point, draw: (b: Brush) => unknown];

function spoon({ model, skeleton }: Fitting, target: Vec) {
  const { grasp } = skeleton.arms.right;
  const way = unit(minus(target, grasp));
  model.tube(
    made('spoon', BEECH),
    points('-3 1,8 1,14 1,18 2.6,22 .4').map(([reach, girth]) => knot(plus(grasp, way, reach), girth)),
  );
}

/** Held by its handle in the left hand, and beaten with the right. */
const pan =
  (metal: Cloth, radius: number, depth: number): Instrument =>
  (fitting) => {
    const { grasp } = fitting.skeleton.arms.left;
    const held = turned({ ...UPRIGHT, origin: grasp }, fitting.seenFrom * 180 + 38, 8, fitting.seenFrom > 0 ? -14 : 14);
    const bowl = turned({ ...held, origin: place(held, [0, 11 + radius, 0]) }, 0, 90);
    fitting.model.rod(made('handle', '#483040'), place(held, [0, -4, 0]), place(held, [0, 11, 0]), 1.3);
    fitting.model.lathe(made('pan', metal, 'gloss'), bowl, [
      [0, radius, radius, 0],
      [-depth * 0.8, radius * 0.95, radius * 0.95, 0],
      [-depth, radius * 0.8, radius * 0.8, 0],
      [-depth, 0, 0, 0],
    ]);
    fitting.model.tube(
      made('rim', '#ffe8b8'),
      times(17, (_, t) => knot(place(bowl, [radius * cos(t * TAU), 0, radius * sin(t * TAU)]), 0.7)),
    );
    spoon(fitting, plus(bowl.origin, [0, 8, 0]));
  };

const lids: Instrument = ({ model, skeleton, seenFrom }) =>
  [skeleton.arms.left, skeleton.arms.right].forEach(({ grasp }, i) =>
    model.lathe(made('lid', TIN, 'gloss'), turned({ ...UPRIGHT, origin: grasp }, seenFrom * 180 + (i ? 40 : -40), 70), [
      [3, 0, 0, 0],
      [2, 2, 2, 0],
      [0, 1.5, 1.5, 0],
      [-1, 6, 6, 0],
      [-3, 9, 9, 0],
    ]),
  );

const drum: Instrument = (fitting) => {
  const laced: Cloth = (across, up) => (abs(abs(fract(across / 9) - 0.5) * 30 - up) < 1.8 ? '#fff0c8' : '#d02c28');
  const shell = turned({ ...UPRIGHT, origin: [0, 46, 20] }, 0, 10);
  fitting.model.lathe(made('drum', laced), shell, [
    [7, 12, 12, 0],
    [-8, 12, 12, 0],
  ]);
  fitting.model.rod(made('skin', '#fce8b8'), place(shell, [0, 6, 0]), place(shell, [0, 8, 0]), 12.6);
  fitting.model.rod(made('stick', BEECH), fitting.skeleton.arms.left.grasp, [2, 56, 24], 1);
  spoon(fitting, [-8, 100, 34]);
};

const flared =
  (profile: string, nod: number): Instrument =>
  ({ model, skeleton }) =>
    model.lathe(
      made('brass', BRASS, 'gloss'),
      turned({ ...UPRIGHT, origin: skeleton.arms.left.grasp }, 0, nod),
      points(profile).map(([reach, girth]) => [reach, girth, girth, 0]),
    );

const mallet: Instrument = ({ model, skeleton }) => {
  const { grasp, elbow } = skeleton.arms.right;
  const swing = turned({ ...UPRIGHT, origin: grasp }, 0, grasp[1] - elbow[1] > 9 ? -20 : 62);
  model.rod(made('haft', BEECH), place(swing, [0, -6, 0]), place(swing, [0, 18, 0]), 1.2);
  model.rod(made('head', '#c88848'), place(swing, [0, 20, -7]), place(swing, [0, 20, 7]), 4.6);
};

const INSTRUMENTS = {
  saucepan: pan(COPPER, 8.5, 10),
  milkPan: pan(ENAMEL, 7.5, 9),
  fryingPan: pan(COPPER, 11, 3.5),
  colander: pan((across, up) => (sin(across * 1.7) + sin(up * 1.7) > 1.2 ? '#282040' : TIN), 11, 8),
  lids,
  drum,
  bell: flared('-4 1.2,7 1.2,9 4.5,16 6,22 10', 40),
  foghorn: flared('-12 1,4 2.4,20 5,30 11', 66),
  tray(fitting) {
    const held = turned({ ...UPRIGHT, origin: fitting.skeleton.arms.left.grasp }, fitting.seenFrom * 180, -14, 12);
    const japanned: Cloth = (u, v) => (v < 2.4 ? BRASS : abs(v - 7) < 1.8 && sin(u * 1.2) > 0 ? '#fcd8d0' : '#a01c30');
    fitting.model.lathe(made('tray', japanned), turned({ ...held, origin: place(held, [0, 13, 0]) }, 0, 90), [
      [0, 0, 0, 0],
      [1, 11, 14, 0],
    ]);
    spoon(fitting, place(held, [0, 18, 0]));
  },
  anvil(fitting) {
    fitting.model.rod(made('block', '#8c5830'), [0, 0, 34], [0, 22, 34], 10);
    fitting.model.box(made('anvil', '#586088'), UPRIGHT, [0, 26, 34], [3.4, 4, 5]);
    fitting.model.box(made('anvil', '#a0acc8'), UPRIGHT, [0, 33, 33], [4.6, 3, 10]);
    fitting.model.tube(made('anvil', '#a0acc8'), [
      [0, 33, 42, 3.2],
      [0, 35, 56, 0.3],
    ]);
    mallet(fitting);
  },
  mallet,
  music: ({ model, skeleton: { arms } }) =>
    model.rod(made('music', '#fff8e0'), arms.right.grasp, plus(arms.right.grasp, [-9, 18, 3]), 1.8),
} as const satisfies Record<string, Instrument>;

/** A pose, and where the left and right hands are in it. */
const MANNERS = {
  steady: ['stand', [12, 60, 22], [-16, 70, 18]],
  marching: ['walk', [14, 66, 24], [-20, 80, 10]],
  aloft: ['wave', [24, 90, 12], [-21, 98, 6]],
  capering: ['dance', [27, 88, 10], [-20, 98, 8]],
  drumming: ['hands-on-hips', [12, 62, 14], [-17, 78, 16]],
  blowing: ['look-out', [0, 95, 17], [-10, 57, 3]],
  swinging: ['walk', [10, 62, 22], [-22, 96, -6]],
  striking: ['walk', [16, 60, -10], [-6, 70, 24]],
  conducting: ['wave', [32, 90, 14], [-25, 104, 10]],
} as const satisfies Record<string, readonly [PoseName, Vec, Vec]>;

type Player = readonly [Person, keyof typeof INSTRUMENTS, keyof typeof MANNERS, x: number, y: number, facing: number];

/** An islander in the brightest thing that they own. */
function inColours(seed: number | string, kind: 'man' | 'woman' | 'boy' | 'girl', cloth: string): Person {
  const person = islander(seed, kind);
  return { ...person, top: { ...person.top, cloth, sleeves: cloth }, shawl: undefined };
}

const BAND: readonly Player[] = [
  [inColours(22, 'man', '#2c68b8'), 'fryingPan', 'aloft', 468, 426, -30],
  [islander(3, 'woman'), 'saucepan', 'steady', 560, 420, -50],
  [islander(4, 'man'), 'milkPan', 'aloft', 606, 408, -40],
  [inColours('pilot', 'man', '#3878c8'), 'foghorn', 'blowing', 690, 410, 70],
  [inColours(5, 'woman', '#d03838'), 'lids', 'capering', 452, 492, -20],
  [islander(26, 'man'), 'drum', 'drumming', 516, 484, -35],
  [CAST.rendall, 'saucepan', 'steady', 580, 500, -55],
  [islander(9, 'man'), 'bell', 'aloft', 636, 490, 10],
  [CAST.crake, 'milkPan', 'steady', 736, 520, -70],
  [islander(24, 'girl'), 'saucepan', 'aloft', 614, 562, -12],
  [islander('lobsterman', 'man'), 'tray', 'capering', 670, 596, -30],
  [inColours(13, 'woman', '#c83058'), 'fryingPan', 'marching', 742, 636, -85],
  [CAST.grannyYule, 'saucepan', 'steady', 306, 556, 70],
  [inColours(41, 'boy', '#188890'), 'lids', 'capering', 420, 616, 25],
  [islander('smith', 'man'), 'anvil', 'swinging', 250, 700, 60],
  [CAST.jess, 'fryingPan', 'capering', 396, 770, 140],
  [inColours(12, 'man', '#f0e0c0'), 'drum', 'drumming', 664, 716, -100],
  [inColours(17, 'woman', '#d85828'), 'saucepan', 'aloft', 744, 830, -130],
  [inColours(21, 'woman', '#e87838'), 'saucepan', 'aloft', 650, 404, -20],
  [islander(7, 'woman'), 'lids', 'aloft', 742, 440, -40],
  [inColours(25, 'boy', '#6840a0'), 'milkPan', 'marching', 418, 528, 30],
  [inColours(19, 'woman', '#2858b0'), 'milkPan', 'marching', 366, 640, 115],
  [islander(33, 'girl'), 'saucepan', 'capering', 604, 654, -160],
  [islander('twin', 'boy'), 'colander', 'marching', 586, 956, -60],
  [islander('twin', 'boy'), 'saucepan', 'aloft', 668, 966, -110],
];

function play(b: Brush, [person, instrument, manner, x, y, facing]: Player, options: Partial<FigureOptions> = {}) {
  const [pose, left, right] = MANNERS[manner];
  figure(
    b,
    { ...person, extras: [...(person.extras ?? []), INSTRUMENTS[instrument]] },
    {
      at: [x, y],
      size: sizeAt([x, y]),
      pose,
      facing,
      above: lerp(18, 32, step(380, 900, y)),
      head: { nod: -8 },
      expression: person.face.expression ?? b.pick(['laugh', 'smile']),
      leftHand: { at: left, grip: 'grip', palm: 'in', elbow: [0.7, -1, 0] },
      rightHand: { at: right, grip: 'grip', palm: 'in', elbow: [0.7, -1, 0] },
      carry: false,
      wind: b.jitter(0.4),
      ...options,
    },
  );
}

function flagRunner(b: Brush, child: Person, at: Point, colour: string) {
  b.at(...at, sizeAt(at) / 170, 0, () =>
    figure(b, child, {
      at: [0, 0],
      size: 170,
      pose: 'run',
      facing: -70,
      above: 24,
      head: { nod: -14 },
      carry: false,
      shadow: false,
      rightHand: [-24, -88],
      behind() {
        const flag: Surface = (u, v) => [-36 + u * 66 + v * 7, -150 + (v - 0.5) * 36 * (1 - u * 0.9) + 7 * sin(u * 7)];
        times(12, (column) =>
          b.fill(
            patch(flag, column / 12, 0, 0.09, 1),
            b.lit(column % 6 < 3 ? colour : '#fff4dc', 0.25 * sin(column * 0.6 + 1.5)),
          ),
        );
        b.key(patch(flag));
        b.flat(ribbon('-22 -76,-37 -172', 2.8), BEECH);
      },
    }),
  );
}

function gunns(b: Brush) {
  play(b, [CAST.erland, 'mallet', 'swinging', 500, 800, 50]);
  cask(b, 566, 808, 44, { colour: '#8c6444', tilt: 0.45 });
  regattaCup(b, 566, 768, 92, { tilt: 0.42 });
  play(b, [CAST.fergus, 'mallet', 'striking', 654, 832, -66]);
  times(3, (i) => b.cut(arc(566, 724, 34 + i * 10, 26 + i * 10, -2.3, -0.8), 2.4, '#fff0b0'));
}

function conductor(b: Brush) {
  cask(b, 372, 450, 56, { colour: '#8c6444', tilt: 0.4 });
  play(b, [CAST.umphray, 'music', 'conducting', 372, 396, 24], { size: 124, expression: 'talk' });
}

function cocoaFire(b: Brush) {
  b.at(...FIRE, 1, 0, () => {
    b.glow(0, -14, 110, '#ff7818', 0.8);
    b.fill(oval(0, 0, 30, 14), FLAMES(0.1));
    times(13, (i) => b.solid(b.blob(32 * cos(i * 0.483), 16 * sin(i * 0.483), 7, 5), '#885058'));
    times(40, (_, t) =>
      b.flick(
        b.jitter(24 - t * 14),
        6,
        -PI / 2 + b.jitter(0.3),
        b.random(26, 70 - t * 36),
        9,
        FLAMES(t),
        b.jitter(0.5),
      ),
    );
    b.at(-14, 6, 0.8, 0, () => turnedMetal(b, '16 0,24 10,23 24', METALS.copper, { tilt: 0.5, open: true }));
    b.fill(oval(-14, -12, 15, 6.5), '#683020');
    steam(b, -14, -14, 44);
    for (const [x, y] of points('18 36,34 30,4 40')) mug(b, x, y, 11, { tilt: 0.5 });
    times(26, () => b.flick(b.jitter(24), b.random(-96, -50), -1.4, 5, 1.6, FLAMES(0.9)));
  });
}

function crowd(b: Brush) {
  const runner = (child: Person, at: Point, colour: string): Turn => [at, () => flagRunner(b, child, at, colour)];
  const turns: Turn[] = [
    ...BAND.map((player): Turn => [[player[3], player[4]], () => play(b, player)]),
    [[566, 814], gunns],
    [[372, 450], conductor],
    [
      [556, 630],
      () =>
        figure(
          b,
          {
            ...islander('baker', 'man'),
            apron: { cloth: '#fff4e0', bib: true },
            extras: [(fitting) => spoon(fitting, [-10, 50, 60])],
          },
          { at: [556, 630], size: sizeAt([556, 630]), pose: 'work-at-bench', facing: -110, above: 26, shadow: false },
        ),
    ],
    runner(VARIANTS.mossieInSpectacles, [170, 660], '#e02828'),
    runner(inColours(31, 'girl', '#2858b0'), [238, 560], '#2868d0'),
    runner(islander(32, 'boy'), [522, 384], '#18a078'),
  ];
  for (const at of LANTERNS) {
    b.glow(at[0], at[1] - 12, 46, '#ffa030', 0.9);
    b.shadow(oval(...at, 9, 4), 0.7);
    lantern(b, ...at, sizeAt(at) * 0.24, { metal: METALS.iron });
  }
  for (const [at, draw] of [...turns, [FIRE, cocoaFire] as const].sort((p, q) => p[0][1] - q[0][1])) {
    const away = atan2((at[1] - FIRE[1]) * 1.8, at[0] - FIRE[0]);
    b.seeded(at.join(), () => {
      if (at === FIRE) return draw(b);
      b.withLight({ from: [FIRE[0], FIRE[1] - 110] }, () =>
        b.cast(
          at[1],
          [cos(away) * 0.7, sin(away) * 0.42 + 0.06],
          () =>
            b.recolour(
              (colour) => mix(colour, b.lit(colour, 0.2), firelight(...at) * step(0.1, 0.4, lightness(colour))),
              () => draw(b),
            ),
          0.55,
        ),
      );
    });
  }
  b.detail('cup-gong', rect(436, 606, 262, 250));
}

const yardWall = outdoorPlace((s) => {
  gate(s.moved([58, -12.5, 0], 90), 7, GREEN);
  for (const run of ['58 28,58 -9', '58 -16,58 -37,10 -37'])
    s.inOrder(wallParts(s, points(run), 3.4, limewash(), SANDSTONE));
});

function theSound(b: Brush) {
  b.paint(rect(-8, -8, 784, 80), (x, y) => mix('#241c60', '#8858a0', y / 70 + 0.4 * noise(x, y, 150, 16)), { edge: 0 });
  swell(b, rect(-8, 62, 784, 220), ramp('#0c0c30 #141850 #20306c #385890 #7890c0'), { size: 60, whitecaps: 0.12 });
  b.paint(
    rough('-8 30!,90 14,220 34,380 52,500 72!,300 84,120 100,-8 104!', 3, 24),
    (x, y) => mix('#101838', '#284858', 0.4 + noise(x, y, 60, 12)),
    { edge: 0 },
  );
  times(17, (_, t) => {
    const [x, y] = [lerp(210, 440, t) + b.jitter(5), lerp(80, 68, t) + b.jitter(5)];
    b.glow(x, y, 11, '#ff8830', 0.8);
    b.fill(rect(x - 1, y - 1, 2.4, 2.8), '#ffe090');
  });
}

function yard(b: Brush) {
  const brink = '-8 216!,130 200,300 216,460 200,620 224,776 262!';
  b.haze('#5060b0', 0.4, () => surf(b, brink, 5));
  b.onto(
    () => {
      turf(b, rough(`${brink},776 968!,-8 968!`, 4, 26), GRASS, {
        blade: [4, 16],
        tone: (x, y) => 0.25 * noise(x, y, 90, 30),
      });
      for (const [x, y, length] of [
        [500, 270, -34],
        [546, 280, -38],
        [452, 256, 30],
        [680, 292, -36],
      ] as const)
        sheep(b, x, y, length, { pose: 'looking' });
      flagstones(b, (u, v) => CAMERA.point(lerp(58, 8, v), lerp(-7, -31, u)), 12, 27, FLAGS);
      yardWall(b, CAMERA, { shadows: 0 });
      b.withLight({ from: -0.5 }, () => cottage(b, CAMERA.moved([25.5, 0, 0]), { smoke: false, shadows: 0 }));
    },
    () =>
      b.relight((x, y) => 0.2 + 0.08 * noise(x, y, 70) + 1.35 * firelight(x, y), {
        colour: '#ff8820',
        dark: '#4840b8',
      }),
  );
}

function windows(b: Brush) {
  const front = CAMERA.wall([25.5, -8.5], [42.5, -8.5]);
  for (const middle of [-9, 9]) {
    b.glow(...front.point(middle, 5), 60, '#ff9028', 0.6);
    times(6, (pane) =>
      b.flat(front.rect(middle - 1.4 + (pane % 2) * 1.4, 3 + (pane >> 1) * 1.2, 1.4, 1.2), '#ffd860', 1.2),
    );
  }
}

/** One skein of the flock, swelling from the first size and breadth to the second as it comes nearer. */
function skein(b: Brush, course: string, count: number, sizes: Point, breadths: Point, tone: number) {
  const path = curve(course);
  const fromCourse = fromPath(path);
  b.blend('screen', () =>
    b.wash(rect(-8, -8, 784, 490), (x, y) =>
      fade('#a04878', tone * 0.5 * step(70, 0, fromCourse(x, y)) * step(480, 240, y)),
    ),
  );
  times(count, (i, share) => {
    const t = share * 0.62 + 0.38 * share ** 7;
    const angle = heading(path, t);
    const off = (fract(i * 0.618) * 2 - 1) * b.random(0.35, 1) * (0.72 + 0.28 * sin(t * 15)) + 0.2 * sin(t * 11);
    const at = polar(...along(path, t), angle + PI / 2, off * lerp(...breadths, t));
    const size = lerp(...sizes, t * t) * b.random(0.7, 1.2);
    const level = tone - 0.25 * abs(off) + b.jitter(0.12);
    b.flick(...at, angle + PI, size * 130, 0.5 + size * 3, SPARKS(level), 0.1, 0.35);
    wheelingSpark(
      b,
      posed(at, size, { facing: 90 - (angle * 180) / PI + b.jitter(12), above: b.random(18, 56) }),
      b.random(-0.5, 1.1),
      SPARKS,
      level,
    );
  });
}

function gallery(b: Brush) {
  const [x, y] = [-150, 1150];
  const edge = (angle: number, rise = 0): Point => [x + (790 + rise * 0.1) * cos(angle), y - rise + 372 * sin(angle)];
  const hoop = (rise: number) => times(60, (_, t) => edge(lerp(-1.5, -0.15, t), rise));
  const outwards: Field = (u, v) => hypot((u - x) / 790, (v - y) / 372);
  b.at(0, 0, [0.86, 1], 0, () => {
    b.shade(oval(x, y, 1200, 570), (u, v) => 0.8 * step(1.42, 1, outwards(u, v)), { flow: 0.3 });
    b.paint(
      oval(x, y, 790, 372),
      (u, v) => PLATES(0.1 + 0.8 * step(0.66, 1.02, outwards(u, v)) + 0.14 * noise(u, v, 50, 16)),
      { flow: rings(x, y + 500), vary: 0.1 },
    );
    times(9, (_, t) => {
      const rim = edge(lerp(-1.4, -0.5, t));
      b.line([[x, y], rim], 2, IRON(0));
      times(16, (rivet) =>
        b.flat(oval(...between([x + 10, y], [rim[0] + 10, rim[1] + 2], 0.97 - rivet * 0.035), 2.6, 2), IRON(0.75)),
      );
    });
    metalRod(b, hoop(0), 12, IRON);
    metalRod(b, hoop(58), 6, IRON);
    metalRod(b, hoop(112), 13, IRON);
    for (const angle of [-1.33, -1.02, -0.71, -0.4]) {
      metalRod(b, [edge(angle), edge(angle, 116)], 12, IRON);
      b.solid(oval(...edge(angle, 122), 16, 14), IRON);
    }
  });
}

function ladder(b: Brush) {
  const [heel, tip]: [Point, Point] = [
    [-20, 826],
    [400, 930],
  ];
  galleryLadder(b, heel, tip, [-34, 62], 7, 14);
  const sitters = [
    ['fieldfare', 0.15, 126],
    ['starling', 0.34, 104],
    ['robin', 0.5, -80],
    ['goldcrest', 0.64, 54],
    ['goldcrest', 0.73, -52],
    ['redwing', 0.89, -114],
  ] as const;
  sitters.forEach(([kind, share, length], i) =>
    perchedMigrant(b, kind, between([heel[0], heel[1] - 4], tip, share), length, {
      fluffed: true,
      asleep: i === 0 || i === 4,
      lean: nth([-0.2, -0.1, -0.3], i),
    }),
  );
  b.detail('ladder-birds', rect(4, 740, 420, 214));
}

export default scene(
  { colour: '#ffc870', shade: '#40308c', ink: '#1c1030', from: -1.2 },
  {
    theSound,
    yard,
    windows,
    crowd,
    flock(b) {
      skein(b, '790 40,620 20,470 30', 70, [0.08, 0.1], [30, 20], 0.5);
      skein(b, '790 110,560 84,300 108,100 150,-20 250', 240, [0.09, 0.15], [44, 40], 0.62);
      skein(b, '790 230,620 170,400 176,200 230,80 340,24 480,30 620', 330, [0.12, 0.3], [54, 96], 0.88);
    },
    nearBirds(b) {
      wheelingMigrant(b, 'redwing', posed([246, 150], 0.95, { facing: -80, above: -40, roll: -20 }), 0.3);
      wheelingMigrant(b, 'fieldfare', posed([690, 84], 1, { facing: -84, above: -40, roll: 10 }), 0.3);
    },
    gallery,
    ladder,
  },
);
