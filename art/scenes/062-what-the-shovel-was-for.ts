import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { aim, dot, place, turned, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { abs, atan2, cos, exp, hypot, lerp, max, nth, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { between, oval, polar, rect, rough, segment, SHEET, type Point } from '../medium/shapes';
import { lump, lumpsIn, posed, sculpture, seenAt, within } from '../modelling/sculpture';
import { swell } from '../motifs/sea';
import { glint } from '../motifs/sky';
import { around } from '../places/outdoors/solids';
import { view } from '../places/view';
import { galleryLadder } from '../props/gallery-ladder';
import { FLAME, GALLERY, lanternHead, shaft, type Lighting } from '../props/lantern-head';
import { perchedMigrant } from '../props/migrant-perched';
import { farThenNear, featheredTail, featheredWing, wheelingMigrant, wheelingSpark } from '../props/migrant-wheeling';

const NIGHT = ramp('#0a0e38 #121c6c #2034a0 #4848b4 #985c98 #e47c48 #ffb848 #fff0b0');
const SPARKS = ramp('#283890 #5068c8 #9080b8 #d07838 #f09830 #ffd058 #fffadc');
const BLAZE = ramp('#882810 #e06014 #ffa828 #ffe078 #fffef0');
const TAWNY = ramp('#30182c #784028 #c88440 #f4c880 #fff4d4');

const LAMP: Point = [452, 312];
const CAMERA = view({ target: FLAME, at: LAMP, scale: 19.5, yaw: 14, pitch: 17, distance: 60 });
/** The whirl is a circle seen from this many degrees above, and tipped by this many. */
const [ABOVE, TIP] = [30, -13];
const WHIRL = posed(LAMP, 1, { above: ABOVE, roll: TIP });
/** Sheet units from the lamp to the viewer, by which the near side of the whirl swells. */
const VIEWING_DISTANCE = 1150;
/** Kind, place, size, attitude in degrees, and wingbeat. */
const NEAR_BIRDS = [
  ['redwing', 712, 530, 0.85, { facing: 104, above: -50, roll: -30 }, 0.4],
  ['fieldfare', 78, 540, 1.15, { facing: 76, above: -50, roll: 40 }, 0.3],
  ['brambling', 520, 600, 1, { facing: 92, above: -40, roll: -6 }, 0.4],
  ['robin', 456, 908, 1, { facing: 84, above: -30, roll: -4 }, 0.6],
  ['redwing', 50, 690, 0.7, { facing: 80, above: -30, roll: 30 }, 0.6],
  ['brambling', 46, 46, 0.5, { facing: -80, above: -36, roll: -24 }, 0.5],
  ['fieldfare', 650, 866, 2.05, { facing: 80, above: -46, roll: -14 }, 0.3],
  ['redwing', 186, 800, 2.6, { facing: 80, above: -42, roll: 20 }, 0.28],
] as const;
const SEA_LEVEL = 640;

/** A place in the whirl, and its enlargement. A `turn` of 0 is nearest to us, and the birds fly towards greater turns. */
function onWhirl(radius: number, turn: number, rise = 0) {
  const [x, y, z] = aim(WHIRL, [radius * sin(turn * TAU), rise, radius * cos(turn * TAU)]);
  const swelling = VIEWING_DISTANCE / max(200, VIEWING_DISTANCE - z);
  const at: Point = [LAMP[0] + x * swelling, LAMP[1] + y * swelling];
  return { at, swelling };
}

const fromLamp: Field = (x, y) => hypot(x - LAMP[0], (y - LAMP[1] + (x - LAMP[0]) * 0.2) * (y > LAMP[1] ? 1.3 : 1.55));
const course: Field = (x, y) => atan2(fromLamp(x, y) - fromLamp(x + 1, y), fromLamp(x, y + 1) - fromLamp(x, y));
const beam: Field = (x, y) => exp(-(((y - LAMP[1]) / (50 + abs(x - LAMP[0]) * 0.2)) ** 2));
const brightness: Field = (x, y) =>
  0.08 +
  0.6 * exp(-((fromLamp(x, y) / 350) ** 2)) +
  0.36 * beam(x, y) * step(900, 100, abs(x - LAMP[0])) +
  0.07 * noise(fromLamp(x, y), x, 46, 500);

const lamplit =
  (b: Brush): Lighting =>
  (paint, [x, y, z], normal) => {
    if (z === GALLERY) return mix(b.lit(paint, -0.5), '#b85030', 0.6 * step(6.5, 10.5, hypot(x, y)));
    const [right, up, away] = CAMERA.direction(normal);
    const flock = step(0.45, 1, hypot(right, max(0, up) * 0.85)) * lerp(0.45, 1, step(25, 56, z));
    const underGallery = step(43, 48, z) * step(51.5, 50.5, z);
    const dark = mix(
      b.lit(paint, -0.3 - 0.4 * lightness(paint) + 0.1 * away - 0.2 * underGallery + 0.1 * step(50, 56, z)),
      '#141850',
      0.05 + 0.4 * underGallery,
    );
    const wet = 0.2 * step(0, 0.6, noise(right, z, 0.16, 9)) * (1 - underGallery);
    return mix(dark, mix(b.lit(paint, 0.4), '#ffb040', 0.55), flock * 0.9 + wet);
  };

function night(b: Brush) {
  b.paint(SHEET, (x, y) => NIGHT(brightness(x, y)), {
    flow: course,
    gap: 3.6,
    length: 46,
    drift: 10,
    vary: 0.06,
    edge: 0,
  });
  b.carve(SHEET, {
    flow: rays(...LAMP),
    gap: 6,
    length: 130,
    colour: '#ffd878',
    alpha: 0.5,
    width: (x, y) => 0.3 * beam(x, y),
  });
}

function sea(b: Brush) {
  const drizzle = b.snapshot();
  const water = rect(-8, SEA_LEVEL - 40, 784, 370);
  swell(b, water, ramp('#060a28 #0a1c50 #10407c #2070a0 #88c8d8'), { size: 84, whitecaps: 0.3 });
  for (const [x, y, length] of [
    [680, 698, 110],
    [740, 724, 130],
  ] as const) {
    times(40, () => b.flick(x + b.jitter(length * 0.6) - 10, y + b.random(-2, 7), 0, 22, 2, '#a0c8e8', 0, 0.7));
    times(length / 11, (_, t) =>
      b.at(x + (t - 0.5) * length, y + b.jitter(2), [1.2, b.random(0.3, 0.8)], 0, () =>
        b.fill(rough('-10 1!,-2 -8,3 -14!,6 -5,11 1!', 1.5, 4), '#080a24'),
      ),
    );
  }
  b.wash(water, (x, y) => fade(drizzle(x, y), step(SEA_LEVEL + 50, SEA_LEVEL - 30, y)), 0.5);
}

function ship(b: Brush) {
  b.glow(0, -16, 130, '#4878d0', 0.7);
  b.cut('-2 -34,-22 -44,-66 -44', 9, '#101848', 0.6);
  for (const mast of [-26, 26]) b.line(segment(mast, -8, mast, -46), 2, '#080c28');
  b.fill('-46 -12!,-16 -11!,-16 -21!,-5 -21!,-6 -35!,2 -35!,3 -21!,14 -21!,14 -11!,50 -16!,44 0!,-42 0!', '#080c28');
  b.dot(26, -44, 2.4, '#fff8d8');
  b.glow(14, -18, 40, '#20f090', 1);
  b.dot(14, -18, 4.4, '#80ffb8');
  times(5, (i) => b.flick(8 + b.jitter(3), 6 + i * 7, 0, 15 - i, 2.6, '#40e0a0'));
}

/** The half of the flock between two turns. It flies in skeins, each bird trailing a thread of light. */
function flock(b: Brush, from: number, to: number) {
  const isNear = from < 0;
  const keptClear = [
    near(440, 470, 220, 80),
    near(...LAMP, 100, 110),
    near(704, 690, 80, 76),
    near(420, 672, 30, 36),
    near(250, 450, 80, 56),
    near(600, 400, 44, 70),
    near(136, 160, 70, 70),
    ...NEAR_BIRDS.map(([, x, y, size]) => near(x, y, size * 54, size * 34)),
  ];
  const birds = [205, 255, 300, 350, 410, 470, 550, 610, 680, 780, 900, 1080, 1300, 1560].flatMap((skein) =>
    times(skein * (isNear ? 0.3 : 0.3), () => {
      const turn = b.random(from, to);
      const radius = skein * (1 + 0.05 * sin(turn * TAU * 2 + skein) + b.jitter(0.07) * b.random());
      const rise = b.jitter(26) * b.random();
      return { turn, radius, rise, ...onWhirl(radius, turn, rise) };
    }),
  );
  for (const { turn, radius, rise, at, swelling } of birds.sort((p, q) => p.swelling - q.swelling)) {
    if (abs(at[0] - 384) > 420 || abs(at[1] - 480) > 520 || !b.chance(1.45 / swelling ** 1.8)) continue;
    if (keptClear.some((field) => field(...at) > 0.36)) continue;
    const againstGlare = brightness(...at) > 0.72 && at[1] < 430;
    const tone = againstGlare
      ? b.pick([0.6, 0.62, 1.1])
      : lerp(0.93, isNear ? 0.7 : 0.3, step(330, isNear ? 700 : 1400, radius)) + b.jitter(0.13);
    const size = 0.155 * swelling ** (isNear ? 1.7 : 1) * b.random(0.7, 1.25);
    b.cut(
      times(8, (_, t) => onWhirl(radius, turn - (t * 11) / radius, rise).at),
      0.5 + size * 3,
      SPARKS(tone),
      0.4,
    );
    wheelingSpark(
      b,
      turned(
        posed(at, size, { above: ABOVE, roll: TIP, facing: 90 + turn * 360 }),
        b.jitter(10),
        0,
        isNear ? b.random(-12, 30) : b.random(-10, 30),
      ),
      b.random(-0.6, 1.2),
      SPARKS,
      tone,
    );
  }
}

function keeper(b: Brush) {
  const spot = around(8, GALLERY, 0.205);
  figure(b, CAST.ida, {
    at: CAMERA.point(...spot),
    size: 6.2 * CAMERA.scaleAt(spot),
    pose: 'look-out',
    facing: 62,
    above: 18,
    head: { nod: -16 },
    wind: -0.5,
    carry: false,
  });
}

/** One end has slid out under the rail, where its rungs show against the night. */
function ladder(b: Brush) {
  const [tip, heel]: [Point, Point] = [
    [206, 456],
    [500, 488],
  ];
  galleryLadder(b, tip, heel, [-13, 25], 11, 6);
  const kinds = [
    'redwing',
    'fieldfare',
    'robin',
    'redwing',
    'snowBunting',
    'brambling',
    'fieldfare',
    'goldcrest',
    'redwing',
    'snowBunting',
    'robin',
    'fieldfare',
    'redwing',
  ] as const;
  kinds.forEach((kind, i) => {
    const length = kind === 'goldcrest' ? 22 : kind === 'redwing' || kind === 'fieldfare' ? 36 : 29;
    b.haze('#ffc860', 0.12, () =>
      perchedMigrant(
        b,
        kind,
        between([tip[0], tip[1] - 2], heel, 0.03 + i * 0.074),
        nth([1, 1, 1, -1, 1], i) * length,
        { fluffed: true, lean: -0.3 },
      ),
    );
  });
  b.detail('ladder-birds', rect(186, 412, 324, 116));
}

function tower(b: Brush) {
  shaft(b, CAMERA, lamplit(b));
  const wall = CAMERA.face([0, -7.6, 41.5]);
  b.glow(...wall.point(0, 1.5), 60, '#f07820', 0.6);
  b.flat(wall.rect(-1.1, -0.3, 2.2, 3.4), '#583858');
  times(4, (pane) =>
    b.flat(wall.rect(-0.8 + (pane % 2) * 0.85, (pane >> 1) * 1.45, 0.75, 1.35), BLAZE(0.7 - pane * 0.06)),
  );
  lanternHead(b, CAMERA, {
    lighting: lamplit(b),
    glass: BLAZE,
    bars: '#702810',
    onGallery: () => [keeper(b), ladder(b)],
  });
  b.glow(LAMP[0], LAMP[1] + 14, 210, '#ff8828', 0.55);
  b.glow(LAMP[0], LAMP[1] + 14, 96, '#fff4c0', 1);
  glint(b, LAMP[0], LAMP[1] + 14, 54, '#fffef0');
}

/** A long-eared owl, looking where he is going. */
function owl(b: Brush) {
  const bird = posed([146, 146], 1.7, { facing: -44, above: -34, roll: -30 });
  const [neckX, neckY, nearer] = place(bird, [0, 3, 25]);
  const head = posed([neckX, neckY], 1.9, { facing: -36, above: 6, roll: -10, nearer });
  const wing = { quill: TAWNY(0.66), upper: TAWNY(0.45), under: TAWNY(0.9), bars: TAWNY(0.1) };
  const [far, close] = farThenNear(bird);
  const lamp = unit([0.3, 0.6, 0.7]);
  featheredWing(b, bird, far, 0.25, wing, 0.4);
  featheredTail(b, bird, 46, TAWNY(0.45));
  featheredWing(b, bird, close, 0.4, wing, 0.4);
  sculpture(
    b,
    [
      ...lumpsIn(bird, [lump([0, -2, 8, 14], [0, 0, -26, 5], 4)]),
      ...lumpsIn(head, [
        lump([-2, 0, 0, 14.5], [2, 0, 0, 14.5], 5),
        lump([7, 11, 4, 3.4], [10, 22, -2, 0.8], 2),
        lump([-7, 11, 4, 3.4], [-10, 22, -2, 0.8], 2),
      ]),
    ],
    {
      gap: 1.8,
      grain: () => aim(bird, [0, 0, -2.6]),
      colour({ at, normal }, lift) {
        const [x, y, z] = within(bird, at);
        const [across, up, ahead] = within(head, at);
        const disc = ahead > 4 ? hypot(abs(across) - 5.6, (up + 1) * 0.8) : 99;
        const streaked = 0.55 - 0.36 * step(0.1, 0.3, noise(atan2(x, y) * 14, z, 2, 8));
        const tone = disc < 7.6 ? 0.58 + 0.4 * step(4, 1.5, abs(across)) : disc < 9 ? 0 : streaked;
        return TAWNY(tone + 0.22 * dot(normal, lamp) + lift * 0.07);
      },
    },
  );
  for (const side of [-1, 1]) {
    const [x, y] = seenAt(head, [side * 6, 1, 13.6]);
    const squash = side === close ? 1 : 0.62;
    b.flat(oval(x, y, 5 * squash, 5), '#ff8c10', 1.5);
    b.fill(oval(x - 0.8, y, 2.4 * squash, 2.5), '#140c18');
    b.dot(x + 0.4, y - 1.2, 0.8, '#ffffff');
  }
  b.cut([seenAt(head, [0, 0, 15]), seenAt(head, [0, -3.4, 17]), seenAt(head, [0, -7, 15])], 3.6, '#282030');
  b.detail('owl', rect(50, 18, 180, 236));
}

export default scene(
  { colour: '#ffd878', shade: '#303490', ink: '#1c1230', from: LAMP },
  {
    night,
    sea,
    ship: (b) => b.at(704, 662, 0.46, 0, () => ship(b)),
    farSide: (b) => flock(b, 0.25, 0.75),
    tower,
    nearSide: (b) => flock(b, -0.25, 0.25),
    drizzle(b) {
      for (const [x, y] of b.scatter(SHEET, 24))
        b.cut([[x, y], polar(x, y, 1.9, b.random(10, 24))], 0.8, SPARKS(0.25 + brightness(x, y) * 1.2), 0.55);
    },
    owl,
    namedBirds(b) {
      for (const [kind, x, y, size, attitude, beat] of NEAR_BIRDS)
        wheelingMigrant(b, kind, posed([x, y], size, attitude), beat);
    },
  },
);
