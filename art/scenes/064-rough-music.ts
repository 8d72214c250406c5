import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { near, rays, rings, type Field } from '../medium/fields';
import { atan2, hypot, lerp, min, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  distance,
  heading,
  oval,
  patch,
  points,
  polar,
  rect,
  ribbon,
  rough,
  segment,
  SHEET,
  type Point,
  type Surface,
} from '../medium/shapes';
import { mug } from '../motifs/crockery';
import { cask } from '../motifs/gear';
import { lantern } from '../motifs/lamps';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { station } from '../places/outdoors/station';
import { view } from '../places/view';
import { galleryLadder } from '../props/gallery-ladder';
import { distantMigrant, flyingMigrant } from '../props/migrant-flying';
import { perchedMigrant } from '../props/migrant-perched';
import { regattaCup } from '../props/regatta-cup';

/** The tower's axis, off the corner of the sheet. Everything upright leans away from it. */
const AXIS: Point = [880, 1210];
const FLOOR_RADIUS = 570;
const RAIL_RADIUS = 650;
const GRASS = ramp('#184848 #287050 #789840 #d8b050');
const IRON = ramp('#100c24 #24244c #485080 #c89868 #ffe0a0');
const PLATES = ramp('#181838 #303868 #505c94 #8890b8 #e0c098');
const LANTERNS = points(
  '430 496,222 410,636 396,316 280,530 262,740 330,290 640,450 690,680 520,226 790,620 150,120 240,196 570,230 96,716 170,440 110',
);
const POOLS = LANTERNS.map((at) => near(...at, 52)).concat(near(440, 410, 92));
const lanternLight: Field = (x, y) =>
  min(
    1.25,
    POOLS.reduce((sum, pool) => sum + pool(x, y), 0),
  );

const DOWN = view({ target: [8, -36, 0], at: [0, 900], scale: 16.6, yaw: -97, pitch: 89, distance: 62, stretch: 0.8 });

/** The yard is widened to hold everybody. */
const widened = (b: Brush, draw: () => unknown) => b.at(900, 0, [1.52, 1], 0, draw);

type Instrument = 'pan' | 'tin' | 'lids' | 'drum' | 'tray' | 'bell' | 'horn' | 'colander' | 'anvil';

/** Draws about a spot on the ground, leaning as an upright thing does when seen from the gallery. */
function standingAt(b: Brush, [x, y]: Point, draw: () => unknown) {
  b.at(x, y, lerp(0.72, 1, y / 900), (atan2(y - AXIS[1], x - AXIS[0]) + PI / 2) * 0.5, draw);
}

function longShadow(b: Brush, at: Point) {
  const lamp = LANTERNS.reduce((best, next) => (distance(next, at) < distance(best, at) ? next : best));
  const away = atan2(at[1] - lamp[1], at[0] - lamp[0]);
  b.shadow(
    ribbon([polar(...at, away, -10), polar(...at, away, 84)], (t) => 34 * sin(PI * t) ** 0.5),
    0.45,
  );
}

function player(b: Brush, person: Person, options: Partial<FigureOptions>) {
  return figure(b, person, {
    at: [0, 0],
    size: 170,
    above: 48,
    head: { nod: -30 },
    expression: 'laugh',
    carry: false,
    shadow: false,
    ...options,
  });
}

function din(b: Brush, [x, y]: Point, radius: number) {
  times(6, (_, t) => {
    const angle = lerp(-2.9, -0.25, t);
    b.flick(...polar(x, y, angle, radius + 3), angle, radius * 0.35 + 5, 2.4, '#fff0b0');
  });
}

function disc(b: Brush, [x, y]: Point, radius: number, tones: Ramp) {
  b.flat(oval(x + 1.5, y + 3, radius), tones(0.25));
  b.paint(oval(x, y, radius), (u, v) => tones(0.68 + 0.26 * sin(2 * atan2(v - y, u - x))), {
    flow: rings(x, y),
    gap: 1.6,
    drift: 1,
    vary: 0.06,
  });
  b.key(oval(x, y, radius * 0.72), 0.9, tones(0.25));
}

function beater(b: Brush, hand: Point, angle: number) {
  const end = polar(...hand, angle, 24);
  b.flat(ribbon([hand, end], 2.8), '#f0c880');
  b.flat(oval(...end, 4.6), '#f8e0a8');
}

function drum(b: Brush) {
  b.solid('-25 -34!,-25 -10,0 4,25 -10,25 -34!', '#d02c28');
  b.line(
    times(9, (i, t): Point => [lerp(-24, 24, t), (i % 2 ? -12 : -30) + 15 * sin(PI * t)]),
    1.4,
    '#fff0c8',
  );
  b.flat(oval(0, -35, 26, 20), '#2858a8');
  b.solid(oval(0, -35, 22, 16.5), '#fce8b8');
}

/** Someone playing, about their own feet. `side` is 1 if they are turned to the right and -1 if to the left. */
function bandsman(b: Brush, person: Person, instrument: Instrument, side: number) {
  const tall = person.build.height;
  const low = instrument === 'drum' || instrument === 'anvil';
  const holding: Point = [side * b.random(28, 36) * tall, (low ? -62 : -b.random(84, 122)) * tall];
  const striking: Point = [-side * b.random(26, 36) * tall, -b.random(96, 124) * tall];
  const anchors = player(b, person, {
    pose: b.pick(['walk', 'dance', 'wave']),
    facing: side * b.random(12, 42),
    expression: person === CAST.rendall || person === CAST.crake ? 'stern' : b.pick(['laugh', 'smile', 'talk']),
    leftHand: side > 0 ? holding : striking,
    rightHand: side > 0 ? striking : holding,
  });
  const [held, free] = side > 0 ? [anchors.leftHand, anchors.rightHand] : [anchors.rightHand, anchors.leftHand];
  const aloft: Point = [held[0] + side * 4, held[1] - 24];
  if (instrument === 'lids') {
    for (const hand of [held, free]) {
      disc(b, hand, 14, METALS.brass);
      b.dot(...hand, 3);
      din(b, hand, 14);
    }
    return;
  }
  if (instrument === 'horn')
    return b.at(...anchors.mouth, 1, side * 1, () =>
      turnedMetal(b, '2 0,4 30,9 52,20 66', METALS.brass, { tilt: 0.5, open: true }),
    );
  if (instrument === 'bell') {
    b.at(...held, 1, side * 0.5, () =>
      turnedMetal(b, '3 0,3 10!,11 14,14 30,22 42', METALS.brass, { tilt: 0.55, open: true }),
    );
    b.dot(held[0] + side * 22, held[1] - 36, 4);
    return din(b, [held[0] + side * 20, held[1] - 36], 22);
  }
  beater(b, free, -PI / 2 + side * 0.8);
  if (instrument === 'drum') return b.at(side * 14, 2, 1, side * 0.15, () => drum(b));
  if (instrument === 'anvil')
    return b.at(side * 44, -12, [side, 1], 0.25, () => {
      b.solid('-24 -34!,14 -34!,14 -31!,38 -31!,24 -21,8 -18!,7 -8!,18 2!,-18 2!,-8 -8!,-9 -18!,-24 -24!', '#485078', {
        edge: 1.4,
      });
      b.flat('-24 -32!,-22 -42!,14 -42!,38 -32!', '#d8e0f0');
      din(b, [0, -30], 10);
    });
  if (instrument === 'tray') {
    b.flat(oval(...aloft, 20, 26), '#e8b040');
    b.flat(oval(...aloft, 17, 23), '#a01c30');
    times(5, (i) => b.dot(...polar(...aloft, (i / 5) * TAU, 6), 4, '#fcd8d0'));
  } else {
    b.line([held, aloft], 4, IRON(0.2));
    disc(b, aloft, b.random(14, 18), instrument === 'pan' ? METALS.copper : METALS.tin);
    if (instrument === 'colander') for (const hole of b.scatter(oval(...aloft, 11), 4.5, 4.5, 0)) b.dot(...hole, 1);
  }
  din(b, aloft, 19);
}

function flagRunner(b: Brush, child: Person, side: number, colours: readonly [string, string]) {
  const grip: Point = [side * 16, -82];
  player(b, child, {
    pose: 'run',
    facing: side * 60,
    ...(side > 0 ? { leftHand: grip } : { rightHand: grip }),
    behind() {
      const flag: Surface = (u, v) => [
        side * (24 - u * 74 - v * 4),
        -128 + (v - 0.5) * 40 * (1 - u * 0.9) + 7 * sin(u * 7),
      ];
      times(12, (column) =>
        b.fill(
          patch(flag, column / 12, 0, 0.09, 1),
          b.lit(colours[column % 6 < 3 ? 0 : 1], 0.25 * sin(column * 0.6 + 1.5)),
        ),
      );
      b.key(patch(flag));
      b.flat(ribbon(segment(side * 14, -64, side * 25, -150), 2.8), '#f0c880');
    },
  });
}

function mallet(b: Brush, hand: Point, angle: number) {
  b.at(...hand, 1, angle, () => {
    b.flat(rect(-6, -2.2, 36, 4.4), '#fce8b8', 1.2);
    b.solid(rect(26, -14, 17, 28), '#8c4424', { edge: 1.4 });
    for (const y of [-9, 9]) b.line(segment(26, y, 43, y), 2, '#fce8b8');
  });
}

function gunns(b: Brush) {
  b.at(0, 0, 1.2, 0.1, () => {
    const erland = player(b, CAST.erland, {
      at: [-68, 4],
      size: 184,
      pose: 'walk',
      facing: 24,
      leftHand: [-30, -134],
      head: { nod: -22 },
    });
    const fergus = player(b, CAST.fergus, {
      at: [72, 6],
      size: 190,
      pose: 'hands-on-hips',
      facing: -30,
      rightHand: { to: [30, -96], grip: 'grip', nearer: 10 },
    });
    cask(b, 0, 20, 40, { colour: '#8c6444', tilt: 0.6 });
    regattaCup(b, 0, -14, 104, { tilt: 0.45 });
    mallet(b, erland.leftHand, -0.3);
    mallet(b, fergus.rightHand, -3);
    din(b, [-6, -76], 24);
    b.detail('cup-gong', rect(-96, -160, 200, 184));
  });
}

function conductor(b: Brush) {
  cask(b, 0, 0, 62, { colour: '#8c6444', tilt: 0.6 });
  const { rightHand } = player(b, CAST.umphray, {
    at: [0, -56],
    size: 184,
    pose: 'wave',
    facing: 10,
    rightHand: [-44, -180],
    leftHand: { to: [48, -168], grip: 'open' },
    expression: 'talk',
  });
  b.flat(ribbon([rightHand, polar(...rightHand, -2, 30)], 6), '#fff8e0');
}

function cocoa(b: Brush) {
  player(b, islander('baker', 'man'), { at: [-26, -14], pose: 'work-at-bench', facing: 40 });
  b.glow(10, 14, 60, '#ff6818', 0.9);
  times(14, (i) => b.flick(10, 12, (i / 14) * TAU, 34, 8, i % 2 ? '#ffc838' : '#f06018', 0.3));
  b.at(10, 16, 1, 0, () => turnedMetal(b, '16 0,24 10,23 24', METALS.copper, { tilt: 0.7, open: true }));
  b.fill(oval(10, -6, 19, 12), '#683020');
  steam(b, 10, -8, 44);
  for (const [x, y] of points('52 10,46 32,-28 34')) mug(b, x, y, 15, { tilt: 0.6 });
}

function rhubarbLeaf(b: Brush) {
  b.line('0 0,24 0', 4.4, '#e03858');
  b.solid(rough('20 0!,19 -13,33 -18,47 -10,56 0!,47 10,33 18,19 13', 1.6, 5), b.pick(['#287858', '#489050']));
  times(5, (_, t) => b.flick(20, 0, (t - 0.5) * 2, 30 - 26 * Math.abs(t - 0.5), 1.4, '#e8a088'));
}

function stormLantern(b: Brush) {
  b.shadow(oval(0, 9, 15, 10), 0.7);
  b.glow(...lantern(b, 0, 10, 44, { metal: IRON }), 20, '#ffb840', 0.9);
}

const BAND: readonly (readonly [Person, Instrument, x: number, y: number, side: number])[] = [
  [islander(3, 'woman'), 'pan', 470, 170, 1],
  [islander(4, 'man'), 'tin', 544, 150, -1],
  [islander(24, 'girl'), 'pan', 534, 222, -1],
  [islander(5, 'woman'), 'lids', 580, 226, -1],
  [islander('pilot', 'man'), 'horn', 664, 190, -1],
  [islander(25, 'boy'), 'pan', 644, 270, 1],
  [islander(7, 'woman'), 'pan', 236, 250, 1],
  [CAST.crake, 'tin', 180, 316, -1],
  [islander(26, 'man'), 'drum', 300, 200, -1],
  [islander(9, 'man'), 'bell', 474, 300, 1],
  [CAST.rendall, 'pan', 600, 350, -1],
  [islander('lobsterman', 'man'), 'tray', 690, 456, 1],
  [CAST.grannyYule, 'pan', 276, 366, -1],
  [islander(41, 'boy'), 'lids', 336, 530, 1],
  [islander(12, 'man'), 'drum', 636, 572, -1],
  [islander(13, 'woman'), 'pan', 716, 556, -1],
  [CAST.jess, 'pan', 290, 540, -1],
  [islander('twin', 'boy'), 'colander', 540, 622, 1],
  [islander('smith', 'man'), 'anvil', 360, 640, 1],
  [islander(27, 'girl'), 'tin', 470, 626, 1],
  [islander(17, 'woman'), 'lids', 390, 756, 1],
  [islander(19, 'woman'), 'pan', 322, 800, -1],
  [islander(21, 'woman'), 'tin', 130, 196, -1],
  [islander(22, 'man'), 'pan', 186, 160, 1],
];

function crowd(b: Brush) {
  const turns: (readonly [Point, () => unknown])[] = [
    ...BAND.map(([person, instrument, x, y, side]) => [[x, y], () => bandsman(b, person, instrument, side)] as const),
    [[440, 450], () => gunns(b)],
    [[392, 236], () => conductor(b)],
    [[252, 872], () => cocoa(b)],
    [[240, 706], () => flagRunner(b, VARIANTS.mossieInSpectacles, -1, ['#e02828', '#fff4dc'])],
    [[190, 490], () => flagRunner(b, islander('twin', 'boy'), -1, ['#2868d0', '#fff4dc'])],
    [[80, 280], () => flagRunner(b, islander(31, 'girl'), -1, ['#e02828', '#58a8f0'])],
    [[690, 318], () => flagRunner(b, islander(32, 'boy'), 1, ['#18a078', '#fff4dc'])],
  ];
  for (const [at] of turns) longShadow(b, at);
  turns.push(...LANTERNS.map((at) => [at, () => stormLantern(b)] as const));
  for (const [at, draw] of turns.sort((p, q) => p[0][1] - q[0][1])) b.seeded(at.join(), () => standingAt(b, at, draw));
}

function gallery(b: Brush) {
  const floor = oval(...AXIS, FLOOR_RADIUS);
  const outwards = (x: number, y: number) => hypot(x - AXIS[0], y - AXIS[1]);
  b.shade(oval(...AXIS, 720), (x, y) => 0.9 * step(720, 570, outwards(x, y)), { flow: rings(...AXIS) });
  b.paint(floor, (x, y) => PLATES(0.2 + 0.55 * step(390, 540, outwards(x, y)) + 0.16 * noise(x, y, 30)), {
    flow: rings(...AXIS),
    vary: 0.08,
  });
  times(40, (i) => {
    const angle = (i / 40) * TAU;
    b.line([polar(...AXIS, angle, 200), polar(...AXIS, angle, FLOOR_RADIUS)], 2, IRON(0.05));
    times(12, (rivet) => {
      const [x, y] = polar(...AXIS, angle + 0.018, 280 + rivet * 24);
      b.dot(x, y, 3, IRON(0.1));
      b.dot(x + 0.8, y + 0.8, 1.7, IRON(0.9));
    });
  });
  const hoop = (radius: number, width: number) =>
    metalRod(b, arc(...AXIS, radius, radius, PI, PI * 1.5, 90), width, IRON);
  hoop(FLOOR_RADIUS, 14);
  hoop(lerp(FLOOR_RADIUS, RAIL_RADIUS, 0.36), 4);
  hoop(lerp(FLOOR_RADIUS, RAIL_RADIUS, 0.66), 5);
  hoop(RAIL_RADIUS, 13);
  times(5, (i) => {
    const angle = 3.62 + i * 0.215;
    metalRod(b, [polar(...AXIS, angle, FLOOR_RADIUS - 6), polar(...AXIS, angle, RAIL_RADIUS)], 10, IRON);
    b.solid(oval(...polar(...AXIS, angle, RAIL_RADIUS + 3), 13), IRON);
  });
}

export default scene(
  { colour: '#ffd080', shade: '#40308c', ink: '#1c1030', from: [430, 560] },
  {
    yard(b) {
      turf(b, SHEET, GRASS, { blade: [6, 9], tone: (x, y) => 0.25 * noise(x, y, 70) });
      widened(b, () => station(b, DOWN, { beam: 0, smoke: false, shadows: 0, washing: [] }));
    },
    night(b) {
      b.relight((x, y) => 0.12 + 1.5 * lanternLight(x, y) + 0.5 * step(260, 60, x) * (0.6 + noise(x, y, 90)), {
        colour: '#ff8020',
        dark: '#5838a8',
      });
      b.wash(SHEET, (x, y) => fade('#30209c', 0.36 * step(0.6, 0, lanternLight(x, y)) * step(40, 200, x)));
      for (const at of [...LANTERNS, [440, 420] as const]) {
        const pool = near(...at, 52);
        b.wash(oval(...at, 120), (x, y) => fade('#f07820', 0.6 * pool(x, y)));
        b.carve(oval(...at, 90), {
          flow: rays(...at),
          gap: 4,
          length: 16,
          colour: (x, y) => mix('#e86820', '#ffe078', pool(x, y)),
          width: (x, y) => pool(x, y) * 0.9,
        });
      }
    },
    windows(b) {
      const front = DOWN.wall([25.5, -8.5], [42.5, -8.5]);
      widened(b, () => {
        for (const middle of [-9, 9]) {
          b.glow(...front.point(middle, 5), 50, '#ff9028', 0.7);
          times(6, (pane) =>
            b.flat(front.rect(middle - 1.4 + (pane % 2) * 1.4, 3 + (pane >> 1) * 1.2, 1.4, 1.2), '#ffd060', 1.6),
          );
        }
      });
    },
    rhubarb(b) {
      b.paint(b.blob(566, 470, 88, 104, 0.05), '#402440', { flow: rings(566, 470), edge: 0 });
      for (const [x, y] of b.scatter(oval(568, 492, 56, 84), 30, 26))
        times(3, (i) => b.at(x, y, b.random(0.7, 0.95), -2.6 + i * 0.85 + b.jitter(0.3), () => rhubarbLeaf(b)));
    },
    crowd,
    wheelingBirds(b) {
      for (const stream of [
        '170 980,90 760,50 520,20 340',
        '-10 200,60 60,300 20,520 16,780 50',
        '40 980,10 800,0 640',
      ])
        times(34, (_, t) => {
          const [x, y] = along(stream, t);
          distantMigrant(
            b,
            [x + b.jitter(36), y + b.jitter(26)],
            b.random(14, 30),
            heading(stream, t) + b.jitter(0.2),
            b.pick(['#ffd070', '#ffa840', '#fff0b0']),
            '#703018',
          );
        });
      for (const [kind, x, y, length, course] of [
        ['fieldfare', 90, 866, 124, -1.2],
        ['snowBunting', 66, 640, 84, -1.1],
        ['redwing', 50, 390, 76, -1],
        ['snowBunting', 700, 44, 66, 0.2],
        ['redwing', 56, 56, 76, -0.5],
      ] as const) {
        const gloom = near(x, y, length * 0.7);
        b.shade(oval(x, y, length * 1.3), (u, v) => 0.9 * gloom(u, v));
        flyingMigrant(b, kind, [x, y], length, {
          heading: course,
          beat: [0.9, -0.9],
          glow: '#ffc848',
          fromAbove: kind !== 'redwing',
        });
      }
    },
    gallery: (b) => b.withLight({ from: AXIS }, () => gallery(b)),
    ladder(b) {
      const [foot, top]: [Point, Point] = [
        [400, 980],
        [810, 736],
      ];
      galleryLadder(b, foot, top, [46, 70], 8, 17);
      (['redwing', 'robin', 'fieldfare', 'goldcrest', 'starling'] as const).forEach((kind, i) =>
        b.at(...between(foot, top, 0.8 - i * 0.16), 1, -0.5, () =>
          perchedMigrant(b, kind, [0, -4], i % 2 ? -96 : -128, { fluffed: true, asleep: i === 2, lean: -0.25 }),
        ),
      );
      b.detail('ladder-birds', rect(396, 700, 370, 258));
    },
  },
);
