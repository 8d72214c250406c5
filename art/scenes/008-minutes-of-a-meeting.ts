import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { checks, gansey } from '../figure/cloths';
import { figure, type Anchors, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, clamp, hypot, lerp, max, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  loft,
  move,
  oval,
  patch,
  points,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { cask } from '../motifs/gear';
import { halo, lantern } from '../motifs/lamps';
import { paper } from '../motifs/papers';
import { coil, netHeap, rope } from '../motifs/rope';
import { fish } from '../motifs/shore-life';
import { METALS } from '../motifs/tones';
import { planks, wood } from '../motifs/wood';
import { block } from '../places/indoors/joinery';
import { view } from '../places/view';
import { woolBall, woolStrand } from '../props/wool-ball';

const TAN = ramp('#381c28 #7c3820 #b86828 #e8a448 #ffdc88');
const BARKED = ramp('#28142c #5c2028 #9c3828 #d06838 #f8b068');
const GREEN_TWINE = ramp('#0c2030 #144440 #28785c #70b078 #d8e8a0');
const WOOL = ramp('#6c6494 #b4a0a8 #ecd8b4 #fff2d0 #fffae8');
const GLASSES = [
  ramp('#08282c #0c6044 #28a868 #b8f098'),
  ramp('#101c50 #145890 #30a8c0 #c0f4e0'),
  ramp('#401418 #9c4414 #e89420 #ffe890'),
];
const YULE_BLUE = '#2a58b0';

const HORIZON = 300;
const EYE_HEIGHT = 7.2;
/** In feet from the foot of the gable's middle: the loft is 18 wide and runs south towards us. */
const LOFT = view({ eye: [-4.5, -30, EYE_HEIGHT], target: [-4.5, 0, EYE_HEIGHT], at: [300, HORIZON], scale: 30 });
const [EAVES, COLLAR, RIDGE] = [6, 10.6, 13.4];
const GABLE = poly([
  [-9, 0],
  [9, 0],
  [9, EAVES],
  [0, RIDGE],
  [-9, EAVES],
]);
const BARREL: Point = [402, 690];
const FLAME: Point = [402, 520];
const SMALL_LANTERNS = points('132 300,676 300');

const footAt = (y: number) => (y - HORIZON) / EYE_HEIGHT;

export const OLDEST_MAN: Person = {
  build: { frame: 'man', height: 0.95, girth: 0.92, stoop: 8 },
  face: { lined: true, nose: 1.35, ears: 1.3, whiskers: 'pointed' },
  hair: { colour: '#f4f0e8', style: 'short' },
  hat: { kind: 'tam', cloth: '#5c7440', trim: '#c83828' },
  scarf: { cloth: checks('#dccba4', '#a83830', 3) },
  top: { cloth: gansey('#2f4c88', '#6484b8'), neck: 'roll' },
  legs: { kind: 'trousers', cloth: '#6c7444' },
  boots: { kind: 'laced', colour: '#a83830' },
};

/** A swag of herring net between two curves, gathered at both ends and corked along its foot. */
function swag(b: Brush, head: string, foot: string, twine: Ramp, mesh: number) {
  const hang = loft(head, foot);
  const strand = (v: number, from = 0, to = 1) => times(40, (_, t) => hang(lerp(from, to, t), v));
  b.shadow(move(patch(hang), 0, 12), 0.4);
  b.fill(patch(hang, 0, 0, 1, 1, 40), twine(0.25), 0.8);
  times(6, (_, t) => {
    const v = 0.08 + t * 0.82 + b.jitter(0.03);
    b.cut(strand(v + 0.07), mesh * 0.9, twine(0.02), 0.7);
    b.cut(strand(v, b.random(0.15), b.random(0.85, 1)), mesh * 1.1, twine(0.55), 0.85);
  });
  const columns = Math.round(420 / mesh);
  b.clip(patch(hang, 0, 0, 1, 1, 40), () => {
    for (const lay of [-0.3, 0.3])
      times(columns * 1.6, (i) => {
        const thread = times(24, (_, v): Point => [i / columns - 0.3 + lay * v + 0.004 * sin(v * 36), v])
          .filter(([u]) => u >= 0 && u <= 1)
          .map(([u, v]) => hang(u, v));
        if (thread.length > 4) b.line(thread, mesh * 0.09, twine(b.random(0.62, 0.95)), 0.9);
      });
  });
  rope(b, foot, mesh * 0.36);
  times(11, (_, t) =>
    b.solid(
      oval(...along(foot, 0.06 + t * 0.88 + b.jitter(0.015)), mesh * 0.7, mesh * 0.5),
      b.pick(['#e8a050', '#d87838', '#f0d8a0']),
    ),
  );
}

function glassFloat(b: Brush, x: number, y: number, radius: number, tones: Ramp, drop: number) {
  rope(b, segment(x, y - radius - drop, x, y - radius), 1.4 + radius / 16);
  b.at(x, y, radius / 30, 0, () => {
    const ember = near(x < 400 ? -8 : 8, 10, 22);
    b.paint(oval(0, 0, 30), (u, v) => tones(0.2 + 0.75 * ember(u, v)), { flow: (u, v) => rays(0, 0)(u, v) + PI / 2 });
    b.cut(arc(0, 0, 25, 25, 0.5, 2.4), 3, tones(1));
    for (const cord of [
      '0 -30,-20 -12,-27 12',
      '0 -30,20 -12,27 12',
      '-20 -12,0 8,14 26',
      '20 -12,0 8,-14 26',
      '-27 12,-14 26,0 30,14 26,27 12',
    ])
      rope(b, cord, 2, '#d8a860');
    b.fill(oval(x < 400 ? 9 : -9, -13, 5, 3.4), '#fff8d8');
    b.solid(oval(0, -31, 5, 4), '#d8a860');
  });
}

/** The long shadow of whoever is at `at`, thrown outwards from the barrel. */
function floorShadow(b: Brush, at: Point, feetWide = 1.5) {
  const [[x, y], [lampX, lampY]] = [LOFT.ground(...at), LOFT.ground(...BARREL)];
  const reach = 6 / hypot(x - lampX, y - lampY);
  const path = segment(x, y, x + (x - lampX) * reach, y + (y - lampY) * reach);
  b.shade(LOFT.floor().map(ribbon(path, (t) => feetWide * (0.8 + t * reach * 0.7))), 0.72, { flow: rays(...BARREL) });
}

type Bearing = Omit<FigureOptions, 'at' | 'size'> & { readonly raised?: number };

/** Someone at the meeting, in scale with the floor, gilded towards the lantern and blue away from it. */
function member(b: Brush, person: Person, [x, y]: Point, { raised = 0, ...bearing }: Bearing) {
  const size = 5.5 * footAt(y);
  const lampward = clamp((FLAME[0] - x) / 90, -1, 1);
  const across = (u: number) => ((u - x) * lampward) / (size * 0.13);
  const box = rect(x - size * 0.6, y - size * 1.4, size * 1.2, size * 1.55);
  b.withLight({ from: -PI / 2 + lampward * 1.4 }, () =>
    b.onto(
      () => figure(b, person, { at: [x, y - raised * footAt(y)], size, above: (y - 400) / 22, ...bearing }),
      () => {
        b.blend('multiply', () => b.wash(box, (u) => fade('#5854a8', 0.5 * step(0.5, -1.1, across(u)))));
        b.shine(box, (u) => 0.26 * step(0, 1.1, across(u)), '#ffb850');
      },
    ),
  );
}

/** A slatted fish box whose middle stands at `at`. */
function fishBox(b: Brush, at: Point, turn: number, height: number, colour: string, half = 1.1) {
  const placed = LOFT.moved(LOFT.ground(...at), turn);
  b.shadow(placed.floor().rect(-half - 0.15, -0.75, half * 2 + 0.3, 1.5), 0.55);
  times(3, (i) =>
    block(
      b,
      placed,
      [
        [-half, half],
        [-0.6, 0.6],
        [(i * height) / 3 + 0.04, ((i + 1) * height) / 3],
      ],
      b.lit(colour, b.jitter(0.15)),
    ).draw(),
  );
}

/** A painted ladder-back, in the space of the figure who sits on it. */
function kitchenChair(b: Brush, project: Anchors['project']) {
  const paint = '#98e0dc';
  const stick = (from: Point, to: Point, girth: number) => b.solid(ribbon([from, to], girth), paint);
  const frame = (x: number) => {
    stick(project(x, 9, 11.5), project(x, 9, -10.5), 6);
    stick(project(x, 23, 11), project(x, 0, 12), 10);
    b.solid(ribbon([project(x, 0, -12), project(x, 24, -10), project(x, 58, -14)], 10), paint);
    b.solid(oval(...project(x, 59, -14), 7), paint);
  };
  frame(-11.5);
  stick(project(-11.5, 11, -10.5), project(11.5, 11, -10.5), 6);
  for (const up of [35, 44, 53]) stick(project(-11.5, up, -7 - up / 8), project(11.5, up, -7 - up / 8), 13);
  b.paint(poly([project(-12, 24, -10), project(12, 24, -10), project(12, 24, 13), project(-12, 24, 13)]), '#e8c068', {
    vary: 0.4,
  });
  frame(11.5);
  stick(project(12, 23.5, -10), project(12, 23.5, 13), 8);
}

/** Half of the shawl's border: u runs from the arm down to the point, and v outwards to the hem. */
function border(b: Brush, band: Surface, redAt?: number) {
  const count = 5;
  times(70, (_, u) =>
    b.flick(...band(u, 0.96), PI / 2 + b.jitter(0.16), b.random(22, 32), 3, WOOL(b.random(0.3, 0.9)), b.jitter(0.3)),
  );
  b.paint(patch(band), WOOL(0.72), { edge: 0, vary: 0.06 });
  const [columns, rows] = [count * 15, 21];
  times(columns * rows, (i) => {
    const [column, row] = [i % columns, Math.floor(i / columns)];
    const inDiamond = abs((column % 15) - 7) + abs(row - 10) <= 7;
    const dye = Math.floor(column / 15) === redAt && inDiamond ? '#d82c24' : YULE_BLUE;
    const yarn = inDiamond || row === 0 || row === rows - 1 ? dye : WOOL(0.66);
    const stitch = (u: number, v: number) => band((column + u) / columns, (row + v) / rows);
    b.fill([stitch(0, 0), stitch(1, 0), stitch(1, 1), stitch(0, 1)], b.lit(yarn, -0.14));
    for (const side of [0.1, 0.9]) b.line([stitch(side, 0), stitch(0.5, 0.95)], 1.5, b.lit(yarn, b.random(0.22)));
  });
  if (redAt !== undefined) b.detail('red-diamond', oval(...band((redAt + 0.5) / count, 0.5), 80));
}

/** Granny Yule's shawl from behind, hung from a nape at 190, 640. */
function shawl(b: Brush) {
  const shoulders = '190 640,236 632,286 660,318 704';
  const back = shape(`${shoulders},334 760!,280 830,186 888!,90 830,32 764!,54 706,90 662,142 634`);
  const fromNeck = rays(190, 560);
  const form = b.solid(back, (tone: number) => WOOL(0.3 + tone * 0.6), { flow: fromNeck, vary: 0.06 });
  const lace = loft('124 636,190 662,256 636', '-10 700,70 806,186 860,296 804,380 696');
  b.clip(back, () =>
    times(11, (row, v) => {
      const wave = (u: number) => lace(u, v * 0.92 + 0.045 * abs(sin(u * PI * 9)));
      b.line(
        times(150, (_, u) => wave(u)),
        row % 3 ? 1.2 : 3.4,
        row % 3 ? WOOL(0.3) : '#b88c60',
      );
      times(45, (i) => {
        const [x, y] = wave((i + 0.5) / 45);
        if (i % 5 && i % 5 < 4) b.fill(oval(x, y + 8, 0.8 + v * 1.5, 1.6 + v * 1.8), WOOL(0.1 + 0.2 * form.tone(x, y)));
      });
    }),
  );
  border(b, loft('42 736,108 800,186 850', '14 832,84 890,186 950'));
  border(b, loft('328 730,262 796,186 850', '352 826,286 888,186 950'), 2);
  b.shade(
    `${shoulders},352 826!,286 888,186 950!,84 890,14 832!,54 706,90 662,142 634`,
    (x, y) =>
      max(0, 0.36 * sin(fromNeck(x, y) * 19 + noise(x, y, 90)) * step(660, 780, y)) + 0.12 + 0.45 * step(300, 20, x),
    { flow: fromNeck },
  );
  b.cut('232 635,284 662,316 706,334 762,348 820', 9, '#ffdc88');
}

export default scene(
  { colour: '#ffd488', shade: '#302c70', ink: '#18122a', from: FLAME },
  {
    roof(b) {
      for (const side of [-9, 9]) {
        planks(b, (u, v) => LOFT.point(side * v, -26 * u, lerp(RIDGE, EAVES, v)), 13, '#3c64a8', { nails: false });
        planks(b, (u, v) => LOFT.point(side, -22 * v, EAVES * u), 24, '#486888', { nails: false });
      }
    },
    gable(b) {
      const wall = LOFT.wall([0, 0], [1, 0]);
      b.clip(wall.map(GABLE), () =>
        planks(b, (u, v) => wall.point(lerp(-9, 9, v), u * RIDGE), 22, '#d89c58', { nails: true }),
      );
      for (const left of [-2.6, -0.55]) {
        planks(b, (u, v) => wall.point(left + v * 2, lerp(2.4, 8.2, u)), 4, '#2c9078');
        for (const up of [3.3, 7.2]) b.solid(wall.rect(left + 0.1, up, 1.8, 0.18), METALS.iron);
      }
      wood(b, wall.rect(-3, 8.2, 4.9, 0.4), '#6c3c24');
      wood(b, wall.rect(-3.1, 5.5, 5.1, 0.34), '#e0b070');
    },
    shadowOfTheChair(b) {
      const wall = b.snapshot();
      b.onto(
        () =>
          figure(b, CAST.rendall, {
            at: [572, 628],
            size: 400,
            pose: 'talk',
            facing: -44,
            head: { turn: -44 },
            shadow: false,
          }),
        () => b.wash(rect(420, 200, 280, 460), (x, y) => mix(wall(x, y), '#48284c', 0.62), 0.5),
      );
    },
    floor: (b) =>
      planks(b, (u, v) => LOFT.point(lerp(-9, 9, v), -21 * u), 26, '#c47c48', { joints: true, nails: false }),
    trusses(b) {
      for (const south of [0.2, 8.5, 14.6, 18.6]) {
        const frame = LOFT.wall([0, -south], [1, -south]);
        wood(b, frame.rect(-3.3, COLLAR, 6.6, 0.36, -0.9), '#f8b860');
        wood(b, frame.rect(-3.3, COLLAR, 6.6, 0.36), '#80482c');
        for (const side of [-1, 1]) {
          const rafter = ribbon(segment(0, RIDGE, side * 9.2, EAVES - 0.16), 0.36);
          wood(b, frame.rect(side * 8.8 - 0.2, 0, 0.4, EAVES), '#74402c', { angle: PI / 2 });
          wood(b, frame.map(rafter, -0.5), '#f8b060', { angle: side * 0.69 });
          wood(b, frame.map(rafter), '#74402c', { angle: side * 0.69 });
        }
      }
    },
    farNets(b) {
      swag(b, '-20 290,190 256,372 176', '-20 400,210 324,378 180', GREEN_TWINE, 7);
      swag(b, '520 140,660 196,800 220', '516 146,690 280,800 400', BARKED, 8);
      const string = '376 180,450 204,530 176';
      b.line(string, 1.2);
      for (const t of [0.14, 0.25, 0.33, 0.5, 0.6, 0.79]) {
        const [x, y] = along(string, t);
        fish(b, x, y + 16, b.random(30, 38), PI / 2 + b.jitter(0.12));
      }
    },
    floorShadows(b) {
      for (const at of points('290 716,186 676,100 730,40 700,612 664,690 700,492 664,590 880,170 930,384 916,286 600'))
        floorShadow(b, at);
      b.shade(oval(...BARREL, 76, 28), 0.7);
    },
    backRows(b) {
      const attitudes = ['hands-clasped', 'hands-behind', 'think', 'arms-folded'] as const;
      points('250 530,322 536,654 536,716 548,552 544,150 560,226 566,288 562,590 532,760 590,66 590').forEach(
        (at, i) =>
          member(b, islander(`loft ${i + 1}`, i % 2 ? 'man' : 'woman'), at, {
            pose: nth(attitudes, i),
            facing: (at[0] < 400 ? 38 : -42) + b.jitter(20),
            head: { turn: b.jitter(24), tilt: b.jitter(8) },
            expression: 'calm',
          }),
      );
    },
    children(b) {
      member(b, { ...islander('loft girl', 'girl'), hat: undefined, top: { cloth: '#a83830' } }, [356, 586], {
        pose: 'hands-behind',
        facing: 20,
      });
      member(b, islander('loft boy', 'boy'), [334, 612], { pose: 'sit-on-ground', facing: 40 });
    },
    leftSide(b) {
      member(b, CAST.lowrie, [182, 608], {
        pose: 'hands-clasped',
        facing: 52,
        head: { nod: 12 },
        expression: 'worried',
      });
      member(b, CAST.crake, [104, 640], { pose: 'hands-behind', facing: 62 });
      member(b, CAST.erland, [30, 694], { pose: 'arms-folded', facing: 44, expression: 'calm' });
      fishBox(b, [182, 676], 40, 1.3, '#38749c');
      member(b, islander('baker’s wife', 'woman'), [184, 676], { pose: 'sit', facing: 52, expression: 'calm' });
      fishBox(b, [72, 740], 70, 1.35, '#c86040', 0.85);
      member(b, islander('cooper', 'man'), [80, 738], { pose: 'sit-forward', facing: 92, expression: 'sad' });
    },
    rightSide(b) {
      member(b, CAST.umphray, [606, 652], { pose: 'wave', facing: -58, expression: 'talk' });
      member(b, CAST.jess, [680, 690], { facing: -62, expression: 'calm' });
      member(b, CAST.fergus, [744, 738], { pose: 'arms-folded', facing: 110, head: { nod: -14 }, expression: 'cross' });
    },
    theChair(b) {
      fishBox(b, [502, 660], -32, 1.1, '#3c8478');
      member(b, CAST.rendall, [498, 660], {
        pose: 'talk',
        facing: -44,
        head: { nod: 12 },
        expression: 'stern',
        raised: 1.1,
      });
      cask(b, ...BARREL, 134, { colour: '#b06834', tilt: 0.3 });
    },
    secretary(b) {
      member(b, CAST.ida, [262, 722], {
        pose: 'sit-and-read',
        facing: 62,
        head: { nod: -8 },
        seat: 'chair',
        expression: 'worried',
        holdsInBoth: BELONGINGS.book,
      });
    },
    minutes(b) {
      for (const [x, y, turn] of [
        [432, 742, 0.3],
        [462, 760, -0.5],
      ] as const)
        b.at(x, y, [1, 0.5], 0, () => b.at(0, 0, 1, turn, () => paper(b, 38, 50, { lines: 6 })));
    },
    spareNet(b) {
      netHeap(b, '-30 790,20 776,66 800,90 880,80 980,-30 980', '#48a080');
    },
    oldestMan(b) {
      const pole = (from: Point, to: Point) => {
        b.solid(ribbon([from, to], 10), '#e8c488');
        for (const t of [0.33, 0.63])
          times(4, (i) => rope(b, move(segment(-1, -7, 1, 7), ...between(from, to, t + i * 0.012)), 2.6, '#b84830'));
      };
      member(b, OLDEST_MAN, [614, 890], {
        pose: 'sit',
        facing: -62,
        expression: 'asleep',
        head: { nod: 20, tilt: 14, turn: 8 },
        adjust: { lean: -8 },
        behind({ project }) {
          pole(project(-13.5, 21, -36), project(-13.5, 21, 37));
          kitchenChair(b, project);
        },
        between: ({ project }) => pole(project(13.5, 21, -36), project(13.5, 21, 37)),
      });
      b.detail('oldest-man', rect(454, 558, 314, 376));
    },
    mossie(b) {
      member(b, CAST.mossie, [374, 934], {
        pose: 'kneel',
        facing: -68,
        head: { nod: -6 },
        expression: 'calm',
        carry: false,
        leftHand: [330, 866],
        rightHand: [312, 858],
        between: () => woolBall(b, 318, 855, 14, '#3c78d8'),
      });
    },
    nearNets(b) {
      swag(b, '-30 120,150 130,360 92', '-30 330,150 240,366 100', TAN, 10);
      swag(b, '440 96,620 100,800 60', '436 102,640 200,800 170', TAN, 11);
      swag(b, '-40 -30,110 -10,280 -20', '-40 150,110 110,290 -14', BARKED, 14);
      swag(b, '500 -20,650 -14,810 -30', '490 -14,670 84,810 60', GREEN_TWINE, 14);
    },
    warp(b) {
      b.shadow(oval(730, 950, 74, 28), 0.5);
      coil(b, 726, 950, 58, { colour: '#58a088' });
    },
    granny(b) {
      member(b, { ...CAST.grannyYule, shawl: { cloth: WOOL(0.6), fringe: WOOL(0.7) } }, [150, 1010], {
        pose: 'knit',
        facing: 150,
        above: 14,
        seat: 'stool',
        head: { turn: -62, nod: -18 },
        expression: 'asleep',
        rightHand: [260, 796],
        leftHand: [242, 782],
        inFront: 'hands',
        between() {
          const sock = '264 780!,288 782!,289 816,300 830,295 843,271 836,266 812';
          woolStrand(b, curve('286 780,300 808,306 838,316 852'), 1.4, '#5888e0');
          b.solid(sock, WOOL);
          b.clip(sock, () => times(7, (i) => b.line(`250 ${788 + i * 10},310 ${786 + i * 10}`, 4.6, YULE_BLUE)));
          for (const needle of ['240 786,300 774', '258 804,290 758']) b.flat(ribbon(needle, 2.4), '#f8f0e0', 0.5);
        },
      });
    },
    lamplight(b) {
      const pools = [
        [near(410, 510, 240, 260), 1.12],
        [near(...FLAME, 110), 0.3],
        [near(132, 310, 120, 140), 0.5],
        [near(676, 300, 110, 140), 0.5],
        [near(600, 760, 170, 190), 0.52],
        [near(400, 120, 420, 130), 0.3],
        [near(290, 820, 180, 150), 0.46],
      ] as const;
      b.relight((x, y) => pools.reduce((sum, [pool, strength]) => sum + pool(x, y) * strength, 0.24), {
        dark: '#3040a8',
      });
    },
    shawl(b) {
      b.at(160, 756, 0.6, -0.04, () => b.at(-190, -640, 1, 0, () => shawl(b)));
      b.cut('187 690,191 702,187 716', 4.4, WOOL(0.8));
      const kerchief = '125 724,152 716,180 726,182 744,168 762,150 784!,136 760,127 742';
      b.shadow(move(kerchief, -4, 6), 0.4);
      b.paint(kerchief, (x) => mix('#14142c', '#302230', step(125, 185, x)), { flow: 1.6, edge: 0 });
      for (const fold of [
        '136 712,150 734,178 744',
        '160 692,164 720,180 740',
        '140 744,146 760,150 778',
        '166 750,160 762,153 776',
      ])
        b.cut(fold, 2, '#504870');
    },
    lanterns(b) {
      for (const [x, y] of SMALL_LANTERNS) {
        rope(b, segment(x, y - 130, x, y - 24), 2);
        b.glow(x, y, 90, '#ff9830', 0.7);
        b.glow(...lantern(b, x, y + 22, 50, { metal: METALS.iron }), 24, '#ffe8a0', 0.9);
      }
      b.glow(...FLAME, 140, '#ff9830', 0.55);
      halo(b, ...FLAME, 76);
      b.glow(...lantern(b, FLAME[0], 558, 92, { metal: METALS.brass }), 50, '#ffe8a0', 1);
    },
    floats(b) {
      (
        [
          [44, 196, 30],
          [100, 168, 20],
          [236, 84, 24],
          [560, 96, 27],
          [730, 128, 30],
          [330, 50, 25],
          [672, 34, 20],
          [62, 330, 14],
          [290, 226, 13],
          [604, 226, 14],
        ] as const
      ).forEach(([x, y, radius], i) => glassFloat(b, x, y, radius, nth(GLASSES, i), radius * 1.7));
    },
  },
);
