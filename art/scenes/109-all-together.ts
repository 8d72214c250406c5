import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure, type FigureOptions } from '../figure/figure';
import { skinOf, type Expression, type Person } from '../figure/person';
import { POSES } from '../figure/poses';
import { skeletonOf, type Pose } from '../figure/skeleton';
import { DEGREE, place, type Knot } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near, rings } from '../medium/fields';
import { abs, cos, lerp, min, PI, sin, sqrt, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  between,
  bounds,
  centre,
  curve,
  grow,
  heading,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { lump, sculpture } from '../modelling/sculpture';
import { boat } from '../motifs/boats';
import { drapery } from '../motifs/drapery';
import { flower, leaf } from '../motifs/foliage';
import { candle, flame, halo } from '../motifs/lamps';
import { flagstones } from '../motifs/masonry';
import { boulder } from '../motifs/rock';
import { shell } from '../motifs/shore-life';
import { METALS, ROCKS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { star } from '../places/indoors/lantern-room';
import { frontPipe, type PipeLie } from '../props/bottom-f';

const NIGHT_BLUE = ramp('#101450 #1c348c #2c5cc0 #58a0dc');
const HIDE = ramp('#400c28 #901c2c #d43c2c #f88850');
const MAGENTA = ramp('#2c0830 #701858 #c02882 #ec5ca4 #ffb0c8');
const SKIN = ramp('#783848 #c87860 #f0b488 #ffe4c0');
const CHALK = ramp('#384050 #8c9490 #e0dcc4 #fffcec');
const BREECHES = ramp('#102c28 #28603c #58984c #b8d880');
const [ELM, HONEY, MAHOGANY, DEAL] = ['#a86430', '#e0a040', '#702820', '#f0c478'];
const [GILDING, PEACOCK, RED, IVORY] = ['#f8c848', '#0c80a4', '#d03428', '#fff4d8'];

/** The middle of the organ's front, and the level that its pipes stand on. */
const [MIDDLE, IMPOST] = [312, 560];
const ZENITH: Point = [350, -1900];
const BOTTOM_F = 6;
const CANDLES = points('150 668,456 668');

/** Where an upright that passes the impost at `x` has got to at the level `y`. */
const upright = (x: number, y: number): Point => [lerp(x, ZENITH[0], (IMPOST - y) / (IMPOST - ZENITH[1])), y];
const board = (left: number, right: number, top: number, bottom: number) =>
  poly([upright(left, top), upright(right, top), upright(right, bottom), upright(left, bottom)]);
const GABLE = [upright(-14, 238), upright(MIDDLE, 34), upright(638, 238)] as const;

function paintedPanel(b: Brush, outline: Shape, ground: Colour) {
  const { width, height } = bounds(outline);
  const [x, y] = centre(outline);
  b.solid(outline, HONEY, { depth: 5 });
  b.paint(grow(outline, 0.84), ground, { flow: PI / 2 });
  for (const way of [-1, 1])
    for (const fan of [-0.4, 0, 0.4])
      leaf(b, x, y, (way * PI) / 2 + fan, height * (fan ? 0.3 : 0.39), GILDING, { edge: 0.4, width: 0.14 });
  flower(b, x, y, min(width, height) * 0.3, [GILDING, ground === RED ? PEACOCK : RED, GILDING], { petals: 4 });
}

/** A wind chest of leather folds between two boards. */
function bellows(b: Brush, left: number, right: number, top: number, folds: number) {
  times(folds * 2, (i) => {
    const [upper, lower] = i % 2 ? [12, 0] : [0, 12];
    const y = top + i * 11;
    b.paint(
      poly([
        [left + upper, y],
        [right - upper, y],
        [right - lower, y + 11],
        [left + lower, y + 11],
      ]),
      (x) => HIDE((i % 2 ? 0.9 : 0.42) - (x - left) / 700),
    );
    for (const [x, side] of [
      [left, 1],
      [right, -1],
    ] as const)
      b.flat(
        poly([
          [x + side * upper, y],
          [x + side * 24, y],
          [x + side * 24, y + 11],
          [x + side * lower, y + 11],
        ]),
        b.lit(IVORY, i % 2 ? 0 : -0.45),
      );
  });
  for (const y of [top - 11, top + folds * 22]) {
    wood(b, rect(left - 5, y, right - left + 10, 11), DEAL, { knots: 0 });
    times(14, (_, t) => b.dot(lerp(left, right, t), y + 5.5, 1.5, MAHOGANY));
  }
}

function keyboard(b: Brush, y: number, half: number) {
  const keys = plane([
    [MIDDLE - half + 5, y],
    [MIDDLE + half - 5, y],
    [MIDDLE + half, y + 17],
    [MIDDLE - half, y + 17],
  ]);
  wood(b, rect(MIDDLE - half - 9, y - 2, half * 2 + 18, 27), MAHOGANY, { knots: 0 });
  times(28, (i) => b.flat(patch(keys, i / 28, 0, 1 / 28, 1, 2), IVORY, 0.5));
  times(27, (i) => i % 7 !== 2 && i % 7 !== 6 && b.fill(patch(keys, (i + 0.7) / 28, 0, 0.6 / 28, 0.6, 2), b.ink));
}

function hymnBook(b: Brush) {
  b.flat(rect(-62, -36, 124, 74), '#187860');
  for (const side of [-1, 1]) {
    b.paint(
      shape([
        [0, -30, 1],
        [side * 26, -36],
        [side * 58, -33, 1],
        [side * 58, 33, 1],
        [side * 26, 31],
        [0, 35, 1],
      ]),
      IVORY,
      { vary: 0.05 },
    );
    times(3, (stave) => {
      times(5, (line) =>
        b.line(segment(side * 6, stave * 20 - 26 + line * 2.6, side * 53, stave * 20 - 26 + line * 2.6), 0.4),
      );
      times(5, (note) => {
        const [x, y] = [side * (11 + note * 9), stave * 20 - 20 + side * (note - 2) * 2.4];
        b.dot(x, y, 1.9);
        b.line(segment(x + 1.6, y, x + 1.6, y - 8), 0.7);
      });
    });
  }
  b.key(oval(47, 24, 7), 1.6, RED);
}

function chandelier(b: Brush, x: number, y: number) {
  times(12, (i) => b.key(oval(x - i * 0.8, y - 60 - i * 9, i % 2 ? 1.5 : 3.6, 6), 1.8, GILDING));
  b.at(x, y + 34, 1, -0.06, () => turnedMetal(b, '1 0,6 5,18 16,18 28,5 40,11 52,4 62,8 78,2 94', METALS.brass));
  for (const reach of [-34, 34, -72, 72]) {
    const cup = y - 14 - (abs(reach) < 40 ? 14 : 0) - reach * 0.06;
    metalRod(
      b,
      curve([
        [x, y - 6],
        [x + reach * 0.35, y - 14],
        [x + reach * 0.6, y + 14],
        [x + reach, y + 8],
        [x + reach, cup],
      ]),
      4,
    );
    halo(b, x + reach - 2, cup - 38, 30, '#ff9838');
    b.solid(oval(x + reach, cup, 10, 3.5), METALS.brass);
    b.flat(ribbon(segment(x + reach, cup - 2, x + reach - 2, cup - 30), 6), IVORY);
    flame(b, x + reach - 2, cup - 30, 17, 0.3);
  }
}

/** Draws in the organ's own frame, which stands back from the pews on its platform. */
const onPlatform = (passage: (b: Brush) => unknown) => (b: Brush) => b.at(62, -4, 0.85, 0, () => passage(b));

/** An acorn barnacle: a squat, ribbed volcano with a beak in its crater. */
function barnacle(b: Brush, x: number, y: number, radius: number) {
  b.at(x, y, radius / 10, (x - 263) / 50 + b.jitter(0.2), () => {
    const cone = shape('-6.5 -7!,6.5 -7!,11 5!,0 8.5,-11 5!');
    b.shadow(move(cone, 0, 2.5), 0.6);
    b.flat(cone, CHALK(0.72), 0.7);
    b.fill(poly('2.5 -7,6.5 -7,11 5,4 8'), CHALK(0.4));
    for (const rib of [-4, 0, 4]) b.line(segment(rib, -4, rib * 1.6, 7), 0.7, CHALK(0.1));
    b.flat(oval(0, -7, 7, 4.4), CHALK(1), 0.6);
    b.fill(oval(0, -7, 5.2, 3), b.ink);
    b.fill(poly('-2 -5,0 -8.4,2 -5'), CHALK(0.4));
  });
}

const UPRIGHT_POSE: Pose = { ...POSES.stand, hips: [0, 51, 0], lean: 0, curl: 0, sway: 0, twist: 0, head: {} };

/** Somebody's head and hat alone, on a neck that ends at 0, 0. */
function headOf(b: Brush, person: Person, options: Pick<FigureOptions, 'size' | 'facing' | 'head' | 'expression'>) {
  const neck = options.size * person.build.height * 0.835;
  b.clip(poly('-90 -130,90 -130,90 -6,14 -6,8 2,-24 4,-90 4'), () =>
    figure(b, person, {
      ...options,
      at: [0, neck],
      pose: 'stand',
      adjust: UPRIGHT_POSE,
      above: 0,
      shadow: false,
      carry: false,
    }),
  );
}

/** Bare limbs, each a chain of knots, melted into one body and lit from the candles on the left. */
function flesh(b: Brush, limbs: readonly (readonly Knot[])[], melt: number) {
  sculpture(
    b,
    limbs.flatMap((knots) => knots.slice(1).map((knot, i) => lump(knots[i] ?? knot, knot, melt))),
    {
      colour: ({ normal: [across, down, out], open }, lift) =>
        SKIN(0.12 - across * 0.22 - down * 0.2 + out * 0.3 + open * 0.24 + lift * 0.02),
      grain: () => [0, 4, 0],
      edge: SKIN(0),
    },
  );
}

interface Singer {
  readonly person: Person;
  /** Where the middle of the head comes. */
  readonly head: Point;
  /** The way the body faces: more or less towards the organ. */
  readonly facing: number;
  /** The way the face looks, in the same degrees. */
  readonly glance: number;
  readonly expression: Expression;
}

/** A finger and thumb closed on a nose at 0, 0 that points right, with the little finger cocked. In figure units. */
function pinchingFingers(b: Brush, skin: Colour) {
  const digits = [
    ribbon('6.6 3.4,8 0.6,8.2 -1.8', 1.25),
    ribbon('6 2.4,6.4 -0.8,5 -2.8', 1.35),
    ribbon('5 2,4.8 -1.2,2.8 -2.8', 1.4),
    ribbon('4.6 2,3.2 -1,1.2 -1.6,-0.6 -0.7', 1.5),
    ribbon('4.4 5.4,1.6 3.4,-0.5 0.9', (t) => 2.3 - t * 0.8),
    ...points('8.2 -1.8,5 -2.8,2.8 -2.8,-0.6 -0.7,-0.5 0.9').map((tip) => oval(...tip, 0.7)),
    shape('3.6 1,6 1,7.6 3.4,6.8 6.6,5 8,3 6'),
  ];
  b.fill(oval(0.3, 0.1, 1.4, 1.2), mix(skin, RED, 0.55));
  for (const digit of digits) b.key(digit, 0.55, SKIN(0));
  for (const digit of digits) b.wash(digit, (_, y) => b.lit(skin, 0.15 - y / 22), 0.5);
  for (const parting of ['2.4 -2.1,4 -1,4.7 0.8', '4.2 -2.5,5.6 -1,5.7 1']) b.line(parting, 0.28, SKIN(0.1));
}

/** One of the congregation, singing with their nose held so as not to hum. */
function notHumming(b: Brush, { person, head: [x, y], facing, glance, expression }: Singer, size: number) {
  const way = Math.sign(facing);
  const adjust = { ...UPRIGHT_POSE, head: { turn: glance - facing, nod: -6 } };
  const build = { ...person.build, stoop: 0 };
  const { head } = skeletonOf(adjust, build);
  const unit = (size * build.height) / 100;
  const ground = y + head.origin[1] * unit;
  const [left, up, ahead] = place(head, [0, -1.7, 6.2]);
  const nose: Point = [x + (left * cos(facing * DEGREE) + ahead * sin(facing * DEGREE)) * unit, ground - up * unit];
  figure(
    b,
    { ...person, build },
    {
      at: [x, ground],
      size,
      facing,
      expression,
      adjust,
      above: 0,
      shadow: false,
      carry: false,
      pose: 'stand',
      [way > 0 ? 'rightHand' : 'leftHand']: {
        at: place(head, [0, -6, 9]),
        to: [nose[0] + way * unit * 4.4, nose[1] + unit * 5],
        grip: 'grip',
        palm: 'forward',
        elbow: [0.8, -1, 0.2],
      },
    },
  );
  b.at(...nose, [way * unit * 0.85, unit * 0.85], 0, () => pinchingFingers(b, skinOf(person)));
}

const FAR_PEW: readonly Singer[] = [
  { person: CAST.erland, head: [30, 742], facing: 140, glance: 92, expression: 'surprised' },
  { person: CAST.lowrie, head: [122, 730], facing: 136, glance: 84, expression: 'surprised' },
  { person: CAST.fergus, head: [748, 776], facing: -140, glance: -88, expression: 'surprised' },
];
/** The children stand on the seat. */
const NEAR_PEW: readonly Singer[] = [
  { person: CAST.jess, head: [48, 826], facing: 138, glance: 76, expression: 'laugh' },
  { person: CAST.ida, head: [160, 818], facing: 136, glance: 80, expression: 'surprised' },
  { person: VARIANTS.mossieInSpectacles, head: [264, 840], facing: 140, glance: 84, expression: 'surprised' },
  {
    person: { ...islander('youngest of seven', 'boy'), top: { cloth: '#e87828', neck: 'roll' } },
    head: [380, 842],
    facing: -138,
    glance: -82,
    expression: 'worried',
  },
  { person: CAST.rendall, head: [484, 820], facing: -156, glance: -104, expression: 'stern' },
  { person: CAST.nilo, head: [592, 826], facing: -140, glance: -84, expression: 'surprised' },
  { person: CAST.grannyYule, head: [700, 846], facing: -158, glance: -102, expression: 'stern' },
];

export default scene(
  { colour: '#ffe8b0', shade: '#34205c', ink: '#1c1030', from: [320, 540] },
  {
    ceiling(b) {
      b.paint(SHEET, (x, y) => NIGHT_BLUE(0.35 + y / 600 + 0.18 * noise(x, y, 90)), {
        flow: rings(328, 360),
        edge: 0,
      });
      for (const at of b.scatter(rect(-8, -8, 790, 420), 38, 34, 0.2))
        b.flat(move(star(b.random(6, 13), 8), ...at), b.lit(GILDING, b.jitter(0.3)), 0.4);
    },
    wall(b) {
      const cornice = curve('-8 250,328 300,776 236');
      const plaster = [...cornice, ...points('776 760,-8 760')];
      b.paint(plaster, (_, y) => mix('#a05878', '#e8a878', (y - 260) / 300), { flow: PI / 2 });
      for (const at of b.scatter(plaster, 30, 30, 0.05)) flower(b, ...at, 7, [GILDING, RED], { petals: 4, edge: 0 });
      b.paint(ribbon(cornice, 28), '#b83830');
      times(29, (_, t) => flower(b, ...along(cornice, t), 10, [GILDING, PEACOCK], { petals: 4 }));
      planks(b, plane('776 560,776 760,-8 760,-8 560'), 36, '#2c8088');
      wood(b, rect(-8, 554, 784, 10), HONEY);
      flagstones(b, plane('-8 744,776 744,900 822,-130 822'), 10, 2, ramp('#683040 #b87468 #dca878 #f8d8a0'));
      planks(b, plane('776 826,776 960,-8 960,-8 826'), 24, '#183c60');
      b.shine(rect(-8, 826, 784, 80), near(330, 850, 260, 80), '#58d0c0');
      wood(b, rect(-8, 818, 784, 10), ELM);
    },
    innerRanks: onPlatform((b) => {
      const side = poly([upright(630, 236), upright(752, 330), upright(752, 600), upright(630, 600)]);
      b.paint(side, '#183848', { flow: PI / 2 });
      times(6, (i) => {
        const [x, top] = [640 + i * 18, 286 + i * 19];
        b.solid(board(x + 5, x + 12, top - 15, top), RED);
        wood(b, board(x, x + 17, top, 570), b.lit(DEAL, -0.1 - i * 0.05), { angle: PI / 2, knots: 0 });
      });
      for (const [count, first, fall, tones] of [
        [8, 384, 12, METALS.tin],
        [11, 470, 5, METALS.copper],
      ] as const)
        times(count, (i, t) => {
          const [x, girth, mouth] = [646 + t * 96, 92 / count, first + 70 + i * fall * 0.3];
          metalRod(b, [upright(x, first + i * fall), upright(x, 580)], girth, tones);
          b.flat(oval(...upright(x, first + i * fall), girth / 2, 2), '#281838');
          b.fill(board(x - girth * 0.3, x + girth * 0.3, mouth, mouth + 4), b.ink);
        });
      wood(b, ribbon([upright(630, 238), upright(758, 334)], 16), ELM, { angle: 0.6 });
      wood(b, board(748, 760, 330, 890), ELM, { angle: PI / 2 });
    }),
    casework: onPlatform((b) => {
      b.paint(poly([...GABLE, upright(638, IMPOST), upright(-14, IMPOST)]), '#38142c', { flow: PI / 2 });
      times(30, (i, t) => {
        const [x, y] = upright(6 + t * 612, 78 + abs(t - 0.5) * 384);
        b.line(
          times(28, (_, s) => polar(x, y, (i % 2 ? 1 : -1) * s * 9 - PI / 2, 12 * (1 - s * 0.9))),
          2.4,
          GILDING,
        );
      });
      for (const x of [-16, 620]) wood(b, board(x, x + 20, 236, IMPOST), ELM, { angle: PI / 2 });
      for (const eave of [GABLE[0], GABLE[2]]) {
        const slope = [eave, GABLE[1]];
        times(12, (_, t) =>
          b.solid(
            move('0 0!,-8 -10,0 -25!,8 -10', ...between(eave, GABLE[1], t * 0.94)).map(([x, y]): Point => [x, y - 14]),
            METALS.brass,
          ),
        );
        wood(b, ribbon(slope, 34), ELM, { angle: heading(slope, 0.5), knots: 0 });
        for (const offset of [-19, 19]) metalRod(b, move(slope, 0, offset), 5);
        times(12, (_, t) => flower(b, ...between(eave, GABLE[1], 0.03 + t * 0.88), 11, [GILDING, RED], { petals: 5 }));
      }
      flower(b, ...GABLE[1], 29, [GILDING, RED, PEACOCK, GILDING], { petals: 10 });
    }),
    pipes: onPlatform((b) => {
      const lieOf = (i: number): PipeLie => {
        const out = i - 7;
        const x = MIDDLE + out * (50 - abs(out) * 1.2);
        const radius = 24 - abs(out) * 1.2;
        return {
          toe: [x, IMPOST - 3],
          head: upright(x, 98 + abs(x - MIDDLE) * 0.6),
          radii: [radius, radius * 0.82],
          bow: -0.35,
          gleam: -out * 0.07 - 0.1,
          herrings: abs(out) > 4 ? 2 : 3,
        };
      };
      times(
        15,
        (i) => i !== BOTTOM_F && b.haze('#301850', 0.14 + abs(i - BOTTOM_F) * 0.022, () => frontPipe(b, lieOf(i))),
      );
      b.glow(263, 470, 130, '#ffb040', 0.55);
      frontPipe(b, { ...lieOf(BOTTOM_F), radii: [27, 21] });
    }),
    barnacles: onPlatform((b) => {
      for (const crust of [
        '238 366,250 380,256 404,276 412,291 402,292 440,290 466,266 458,238 470,235 420',
        '238 488,262 492,289 488,282 520,272 544,256 540,246 516',
      ]) {
        b.paint(rough(shape(crust), 3, 8), (x, y) => CHALK(0.2 + 0.2 * noise(x, y, 5)), { edge: 0 });
        for (const at of b.scatter(crust, 7)) barnacle(b, ...at, b.random(3, 4.2));
        for (const at of b.scatter(crust, 17, 16)) barnacle(b, ...at, b.random(7, 11));
      }
      for (const at of points('246 352,254 364,243 338,284 388,276 398,286 372')) barnacle(b, ...at, b.random(4, 5.6));
      times(7, (i) =>
        b.flick(
          280 + i * 2,
          466,
          1.4 + b.jitter(0.2),
          b.random(24, 54),
          4,
          i % 2 ? '#186848' : '#48a048',
          b.jitter(0.4),
        ),
      );
      for (const at of points('282 468,242 472')) shell(b, 'mussel', ...at, 10);
      shell(b, 'starfish', 268, 322, 19, '#fc9838');
      b.detail('barnacles', rect(190, 330, 148, 232));
    }),
    lowerCase: onPlatform((b) => {
      wood(b, board(-20, 500, IMPOST, 890), ELM, { angle: PI / 2 });
      for (const left of [0, 76])
        for (const [top, bottom, ground] of [
          [598, 700, RED],
          [708, 870, PEACOCK],
        ] as const)
          paintedPanel(b, board(left, left + 70, top, bottom), ground);
    }),
    action: onPlatform((b) => {
      const opening = rough(poly('486 580,752 580,790 892,470 892,494 800,474 730,498 660'), 2.5, 40);
      const lamplit = near(590, 720, 130);
      b.paint(opening, (x, y) => mix('#101c40', '#1c7878', lamplit(x, y)), { flow: PI / 2 });
      b.clip(opening, () => {
        times(9, (i) => b.line([upright(500 + i * 30, 580), upright(500 + i * 30, 892)], 1.2, '#101c40', 0.7));
        times(9, (i) => {
          const [y, from, to] = [600 + i * 11, 506 + i * 9, 742 - i * 17];
          b.flat(rect(to, 580, 3, y - 580), DEAL, 0.4);
          b.flat(rect(from, y, 3, 722 - i * 2 - y), DEAL, 0.4);
          metalRod(b, segment(from - 3, y, to + 6, y), 4.4, i % 2 ? METALS.brass : METALS.tin);
          for (const x of [from, to]) b.flat(oval(x + 1.5, y, 3.8), RED);
          b.line(segment(470, 722 - i * 2, from + 2, 722 - i * 2), 1.2, DEAL);
        });
        wood(b, rect(668, 660, 30, 110), DEAL, { angle: PI / 2 });
        wood(b, rect(668, 646, 110, 28), DEAL);
        for (const x of [516, 680]) wood(b, rect(x, 836, 14, 60), ELM, { angle: PI / 2 });
        bellows(b, 506, 704, 764, 3);
        for (const [x, width] of [
          [556, 46],
          [616, 56],
        ] as const)
          boulder(b, x, 754, width, 26, { tones: ROCKS.granite });
        times(5, (i) =>
          b.paint(
            poly([
              [534, 846],
              [650 - (i % 2) * 9, 843 + i * 8],
              [641 + (i % 2) * 9, 851 + i * 8],
            ]),
            HIDE(i % 2 ? 0.85 : 0.4),
          ),
        );
        wood(b, ribbon(segment(530, 848, 656, 886), 7), DEAL, { knots: 0 });
      });
      b.key(opening, 7);
      b.key(opening, 4.5, '#fce0a0');
      wood(b, rect(460, 884, 320, 15), ELM);
    }),
    impost: onPlatform((b) => {
      b.shadow(rect(-8, IMPOST, 770, 42), 0.45);
      wood(b, rect(-8, IMPOST, 648, 28), HONEY);
      wood(b, poly('640 560,764 574,764 596,640 588'), ELM);
      times(40, (i) => b.flat(rect(i * 16, IMPOST + 16, 9, 11), i % 2 ? PEACOCK : RED, 0.5));
      metalRod(b, segment(-8, IMPOST + 3, 640, IMPOST + 3), 6);
    }),
    console: onPlatform((b) => {
      wood(b, rect(160, 594, 304, 172), MAHOGANY, { angle: PI / 2 });
      b.key(rect(164, 598, 296, 164), 2, GILDING);
      for (const x of [182, 204, 420, 442])
        times(4, (i) => {
          const y = 618 + i * 23 + (x % 4) * 3;
          b.dot(x, y + 3, 8, '#200c20');
          b.solid(oval(x, y, 7.5), IVORY);
          b.dot(x, y, 2.4, i % 2 ? RED : PEACOCK);
        });
      b.at(MIDDLE + 34, 640, 1, 0, () => hymnBook(b));
      keyboard(b, 706, 122);
      keyboard(b, 732, 136);
      planks(b, plane('448 766,448 890,176 890,176 766'), 11, '#186870');
      b.shade(rect(176, 766, 272, 110), (_, y) => (860 - y) / 110);
      b.fill(poly('176 872,448 872,500 940,124 940'), '#301428');
      const pedals = plane('180 872,444 872,494 936,130 936');
      times(15, (i) => b.paint(patch(pedals, i / 15, 0, 0.05, 1, 2), i === 2 ? '#ffe890' : HONEY, { flow: PI / 2 }));
      times(
        14,
        (i) => i % 7 !== 2 && i % 7 !== 6 && b.flat(patch(pedals, (i + 0.65) / 15, -0.14, 0.03, 0.44, 2), '#483050'),
      );
    }),
    sand: onPlatform((b) => {
      times(260, () => {
        const fallen = b.random();
        b.dot(258 - 34 * sqrt(fallen) + b.jitter(2 + fallen * 6), 488 + fallen * 70, b.random(0.5, 1.1), '#fff4d0');
      });
      b.solid('202 561!,224 548,248 561!', '#f8e4b0', { edge: 0.4 });
    }),
    organistsLegs: onPlatform((b) => {
      for (const [shin, ankle, way, tip] of [
        ['246 846,226 872,210 892', [208, 892], 1, -0.1],
        ['332 850,333 876,334 900', [334, 902], -1, -0.1],
      ] as const) {
        const stocking = ribbon(shin, (t) => 25 - t * 11);
        b.solid(stocking, IVORY);
        b.clip(stocking, () => times(8, (_, t) => b.line(move(curve('-16 -2,0 2,16 0'), ...along(shin, t)), 3, RED)));
        b.at(ankle[0], ankle[1], [way, 1], tip, () => {
          b.solid('-8 -8!,8 -8!,9 10,9 26!,2 26!,0 20!,-12 25,-32 25!,-26 17,-10 9', '#40243c', { edge: 1.2 });
          times(4, (i) => b.dot(-2 - i * i * 0.5, i * 5 - 4, 1.3, GILDING));
        });
      }
      const hem = '206 868!,232 888,270 897,310 898,346 895,378 890!';
      times(34, (_, t) => b.flat(oval(...along(move(curve(hem), 0, 2), t), 4.4), IVORY, 0.4));
      drapery(b, `${hem},372 840,366 796,340 778,286 778,260 796,236 832`, MAGENTA, {
        folds: [
          '268 812,244 846,222 878',
          '282 822,264 858,250 892',
          '300 824,294 860,288 896',
          '320 824,322 860,318 896',
          '340 824,348 860,350 892',
        ],
        tone: 0.04,
        flow: (x) => PI / 2 + (320 - x) / 170,
      });
      for (const leg of ['254 816,264 816,258 946,246 946', '364 816,374 816,384 946,372 946'])
        wood(b, poly(leg), ELM, { angle: PI / 2, knots: 0 });
      wood(b, rect(250, 812, 128, 13), ELM);
      b.solid('250 813!,255 800,316 802,373 800,378 813!', '#187860');
    }),
    organist: onPlatform((b) => {
      flesh(
        b,
        [
          [
            [222, 730, 0, 5],
            [208, 722, 0, 7.5],
          ],
          ...points('186 722,189 712,197 707,206 705,220 710').map(([x, y]): Knot[] => [
            [207, 721, 0, 3],
            [x, y, 0, 2],
          ]),
        ],
        1,
      );
      flesh(
        b,
        [
          [
            [414, 670, 0, 5],
            [418, 655, 0, 7.5],
          ],
          ...points('408 646,414 640,420 639,426 642').map(([x, y]): Knot[] => [
            [418, 654, 0, 3.4],
            [x, y, 0, 2.4],
          ]),
        ],
        1,
      );
      for (const [forearm, upperArm, cuff] of [
        [
          '250 734,256 748,244 756,218 738!,225 724!',
          '284 672,288 700,266 728,256 750,240 750,238 732,244 696,260 672',
          '217 738,225 723',
        ],
        [
          '390 710,406 668!,422 671!,414 712,402 726',
          '342 670,366 664,386 684,408 708,404 725,386 722,346 704',
          '405 667,423 671',
        ],
      ] as const) {
        drapery(b, forearm, MAGENTA, { tone: -0.06 });
        b.flat(ribbon(points(cuff), 6), IVORY);
        drapery(b, upperArm, MAGENTA, { folds: ['268 676,254 700,248 732', '352 672,374 690,394 714'], breadth: 5 });
      }
      b.at(314, 668, 1, 0.1, () =>
        headOf(b, CAST.umphray, { size: 400, facing: -172, head: { turn: 34, nod: 4 }, expression: 'asleep' }),
      );
      drapery(b, '288 750!,338 750!,358 774,368 804!,340 808,314 805,288 809,260 804!,268 774', MAGENTA, {
        folds: ['296 756,284 780,280 806', '314 758,313 780,314 804', '330 756,342 780,346 806'],
        breadth: 6,
      });
      drapery(b, '302 664!,276 675,274 706,284 734,289 756!,337 756!,343 732,352 702,348 671,326 663!', MAGENTA, {
        folds: ['284 684,298 720,302 754', '342 682,328 720,324 754'],
        breadth: 4,
      });
      b.solid(ribbon('301 663,314 666,327 662', 7), IVORY);
      b.solid(ribbon('287 752,313 757,339 752', 8), '#701858');
      for (const side of [-1, 1])
        b.at(313, 757, [side, 1], 0, () => b.solid('0 0!,14 -10,23 -6,21 7,6 3!,14 26!,5 23', '#701858'));
    }),
    blower: onPlatform((b) => {
      const boy = islander('eldest of seven', 'boy');
      const skin = skinOf(boy);
      b.at(278, -44, 0.8, 0, () => {
        const jersey = shape(
          '534 918,566 910,592 916,618 934,610 942,590 932!,592 950,540 954,536 936!,516 946,506 938',
        );
        b.shadow(move(jersey, 4, 4), 0.5);
        b.solid(jersey, '#3c64b0', { flow: PI / 2 });
        b.flat(oval(564, 914, 11, 5), IVORY);
        b.fill(oval(564, 913.5, 7, 2.6), b.ink);
        for (const y of [927, 938])
          b.line(
            times(13, (i) => [540 + i * 4, y + (i % 2) * 5 - i * 0.2]),
            1.8,
            IVORY,
          );
        for (const rib of ['542 951,590 947', '509 937,516 944', '615 934,609 940']) b.line(rib, 3.4, IVORY);
      });
      b.solid(oval(729, 684, 3.4), METALS.brass);
      b.shadow(oval(724, 942, 62, 8), 0.5);
      flesh(
        b,
        [
          [
            [696, 784, 0, 8],
            [664, 800, 0, 6],
            [636, 803, 0, 4.4],
            [629, 804, 0, 6.5],
          ],
        ],
        2,
      );
      metalRod(b, segment(590, 820, 596, 866), 4, METALS.tin);
      wood(b, ribbon(segment(516, 844, 676, 790), 12), '#58b0c8', { angle: -0.3, knots: 0, edge: 1.3 });
      b.solid(oval(523, 842, 7), METALS.brass);
      flesh(
        b,
        [
          [
            [742, 890, 0, 9],
            [753, 906, 0, 8.5],
            [768, 930, 0, 5],
            [752, 941, 0, 3.6],
          ],
          [
            [694, 884, 0, 9],
            [699, 906, 0, 8.5],
            [702, 937, 0, 5.4],
            [682, 941, 0, 3.6],
          ],
        ],
        2,
      );
      b.at(693, 776, 1, -0.2, () =>
        headOf(
          b,
          { ...boy, build: { ...boy.build, height: 0.8 }, hat: undefined, top: { cloth: skin } },
          { size: 330, facing: -70, head: { nod: -10 }, expression: 'surprised' },
        ),
      );
      flesh(
        b,
        [
          [
            [724, 836, 0, 17],
            [714, 812, 0, 18],
            [704, 792, 0, 19],
            [696, 776, 0, 9.5],
          ],
          [
            [704, 788, 20, 10],
            [694, 806, 24, 8],
            [684, 820, 26, 6],
            [672, 812, 26, 6.4],
            [657, 800, 26, 4.4],
            [652, 797, 26, 7],
          ],
        ],
        3,
      );
      times(3, (i) => b.cut(move(curve('706 812,714 811,721 805'), i * 2.4, i * 6), 1.1, SKIN(0.25)));
      b.cut('712 790,706 806,690 824', 1.3, SKIN(0.1));
      drapery(b, '716 846,744 832,750 862,754 892!,732 899!,720 872', BREECHES, { tone: -0.14 });
      drapery(b, '704 838!,740 824!,747 846,732 866,708 880,707 894!,684 892!,684 872', BREECHES, {
        folds: ['728 840,708 860,690 874'],
      });
      b.flat(ribbon('724 832,722 806,712 780,700 773', 4.6), RED);
      b.flat(oval(724, 833, 2.6), GILDING);
      for (const [x, y] of points('722 738,730 756,738 744')) b.flat(move('0 0!,8 -5,10 -1,7 2', x, y), '#c8f0f8', 0.5);
    }),
    candlelight: onPlatform((b) => {
      const [keys, front, works] = [near(300, 620, 330, 300), near(270, 280, 100, 320), near(660, 780, 160)];
      const aloft = near(664, 120, 170, 260);
      b.relight(
        (x, y) => min(1.3, 0.42 + 0.72 * keys(x, y) + 0.6 * front(x, y) + 0.45 * works(x, y) + 0.7 * aloft(x, y)),
        { dark: '#5040a0' },
      );
      for (const [x, y] of CANDLES) {
        const foot = x + Math.sign(x - MIDDLE) * 18;
        metalRod(
          b,
          curve([
            [x, y + 44],
            [foot, y + 40],
            [foot, y + 14],
          ]),
          5,
        );
        halo(b, foot, y - 62, 60, '#ffb040');
        candle(b, foot, y + 16, 88);
      }
    }),
    hangings: onPlatform((b) => {
      chandelier(b, 700, 132);
      for (const [x, y] of points('-36 470,796 470')) {
        b.solid(oval(x, y - 44, 22, 48), METALS.copper);
        halo(b, x, y - 70, 56, '#ffb040');
        candle(b, x, y, 80);
      }
      for (const x of [-14, 96]) b.line(segment(x, 130, 46, -8), 1.1, GILDING);
      b.at(38, 150, 1.1, -0.12, () => boat(b, 0, 0, 128, { sail: '#d87038', beached: true, tilt: 0.05, turn: 0.3 }));
    }),
    farPew(b) {
      b.haze('#301850', 0.12, () => FAR_PEW.forEach((singer) => notHumming(b, singer, 330)));
      wood(b, rect(-8, 900, 784, 60), ELM);
      wood(b, rect(-8, 892, 784, 10), HONEY);
    },
    congregation(b) {
      for (const singer of NEAR_PEW) notHumming(b, singer, 370);
    },
    nearPew(b) {
      b.shade(rect(-8, 880, 784, 50), (_, y) => (y - 885) / 90);
      wood(b, rect(-8, 924, 784, 44), ELM);
      times(8, (i) => {
        const x = 48 + i * 96;
        b.paint(rect(x - 42, 938, 84, 30), i % 2 ? PEACOCK : RED);
        for (const angle of [0, PI]) leaf(b, x, 951, angle, 36, GILDING, { edge: 0.4, width: 0.2 });
        flower(b, x, 951, 10, [IVORY, GILDING], { petals: 4 + (i % 3) });
      });
      b.solid(rect(-20, 920, 808, 13), HONEY, { flow: 0 });
    },
  },
);
