import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  grow,
  loft,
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
  type Point,
  type Surface,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { cumulus } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { basket, cask, crate } from '../motifs/gear';
import { scribble, write } from '../motifs/lettering';
import { cobbles, drystoneWall, flagstones } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { ripples } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { fish } from '../motifs/shore-life';
import { sky } from '../motifs/sky';
import { fields, tuft, turf } from '../motifs/turf';
import { planks } from '../motifs/wood';
import { dispatchCase } from '../places/indoors/station-things';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { washingLine, type Garment } from '../places/outdoors/washing';
import { view } from '../places/view';

const SKY = ramp('#1c54b0 #3888d4 #80c4e8 #d8f0e8');
const GREENS = ramp('#143040 #1c5c48 #38904c #84bc48 #e0e878');
const SETTS = ramp('#68405c #a86468 #d49078 #f0c098 #fcecc8');
const HEATHER = ramp('#3c4088 #6858a4 #9c7cb8 #dcb8c0');
const SLATE = ramp('#1c2048 #38447c #5c70a8 #a0b4d4');
const PANTILE = ramp('#58202c #b03c28 #e86c34 #fcb870');
const RUSSET = ramp('#481820 #9c3818 #dc7424 #fcc060');
const SNOWY = ramp('#6c70a4 #c0bcd0 #fcf4e0 #fffef4');
const BEETLE = ramp('#0c1028 #14344c #1c7470 #68c8a0');
const [WHITE, INDOORS, COMB] = ['#fcf4e0', '#241830', '#e42828'];

const WIND = 0.7;
const SHADOW_FALL: Point = [0.5, 0.16];

const idaHeightAt = ([x, y]: Point) => 0.64 * (y - 384 + x * 0.06);

function inStreet(b: Brush, who: Person, at: Point, options: Partial<Parameters<typeof figure>[2]>) {
  b.cast(at[1], SHADOW_FALL, () => figure(b, who, { at, size: idaHeightAt(at), wind: WIND * 0.6, ...options }), 0.62);
}

function washing(b: Brush, at: Point, scale: number, slope: number, garments: readonly Garment[]) {
  b.at(...at, 1, slope, () => washingLine(b, view({ at: [0, 0], scale, pitch: 8 }), { washing: garments, wind: 0.5 }));
}

function roof(b: Brush, half: number, eaves: number, tones: Ramp) {
  const slope: Surface = (u, v) => [(u * 2 - 1) * (half - 5 + 9 * v), eaves - 62 * (1 - v) + sin(u * PI) * (5 - 3 * v)];
  const [columns, rows] = tones === SLATE ? [14, 7] : [18, 5];
  b.flat(patch(slope), tones(0.05));
  times(rows, (up) =>
    times(columns, (column) => {
      const stagger = tones === SLATE && column < columns - 1 ? (up % 2) * 0.4 : 0;
      const tile: Surface = (u, v) =>
        slope((column + stagger + u * 0.95) / columns, (rows - 1 - up + v * (1 + 0.2 * sin(u * PI))) / rows);
      const tone = 0.55 + b.jitter(0.18) + 0.2 * noise(...tile(0, 0), 60, 30);
      b.flat(patch(tile), tones(tone), 0.6);
      b.cut([tile(0.3, 0.05), tile(0.3, 1)], 2.6, tones(tone + 0.25));
    }),
  );
  b.solid(patch(slope, 0, -0.06, 1, 0.1), '#d8b098');
}

/** A sash window. A `watcher` looks out from between its curtains. */
function sashWindow(b: Brush, x: number, trim: Colour, watcher?: Person) {
  const pane = rect(x - 17, -88, 34, 46);
  b.paint(rect(x - 22, -93, 44, 56), trim);
  b.flat(pane, (_, y) => mix('#4878b0', INDOORS, step(-100, -56, y)));
  b.clip(pane, () => {
    if (watcher)
      figure(b, watcher, {
        at: [x, 62 - (1 - watcher.build.height) * 140],
        size: 140,
        facing: 0,
        expression: 'worried',
      });
    for (const side of [-1, 1])
      b.at(x, 0, [side, 1], 0, () =>
        b.paint('3 -88!,18 -88!,18 -42!,13 -42!,13 -62', '#fce4d8', { flow: 1.4, vary: 0.3, edge: 0.5 }),
      );
    if (!watcher) for (const bar of [segment(x, -88, x, -42), segment(x - 17, -65, x + 17, -65)]) b.line(bar, 2, WHITE);
  });
  b.shadow(rect(x - 21, -36, 49, 8), 0.35);
  b.paint(rect(x - 25, -40, 50, 6), '#d08c78');
}

interface Cottage {
  readonly wall: Colour;
  readonly tiles: Ramp;
  readonly door: Colour;
  readonly height: number;
  /** The share of the doorway that is still open. */
  readonly ajar: number;
  readonly watcher?: Person;
  readonly inDoorway?: () => unknown;
}

/** A Shore Street front, 190 wide, about its doorstep. */
function cottage(b: Brush, { wall, tiles, door, height, ajar, watcher, inDoorway }: Cottage) {
  const front = rough(rect(-95, -height, 190, height), 1.4, 18);
  const doorway = rect(-23, -98, 46, 98);
  b.solid(rect(-84, -height - 96, 10, 16), '#d87840');
  b.solid(rect(-92, -height - 82, 27, 34), wall, { depth: 6 });
  b.paint(rect(-94, -height - 84, 31, 5), '#b87868');
  b.paint(front, (x, y) => b.lit(wall, 0.12 * noise(x, y, 30, 20) - 0.25 * step(-26, 0, y)), { length: 9, vary: 0.09 });
  for (const [x, y] of b.scatter(front, 22, 13)) b.flick(x - 5, y, 0, b.random(7, 14), 1.3, b.lit(wall, -0.25), 0.2);
  b.shadow(rough(rect(-95, -height, 190, 20), 2, 6), 0.42);
  for (const x of [-90, -40, 38, 84]) tuft(b, x + b.jitter(5), 1, 16, { tones: GREENS, wind: WIND });
  roof(b, 95, -height, tiles);
  sashWindow(b, -60, door, watcher);
  sashWindow(b, 60, door);
  b.paint(rect(-29, -104, 58, 104), wall === WHITE ? '#d89884' : WHITE);
  b.flat(doorway, INDOORS);
  inDoorway?.();
  const edge = -23 + 46 * ajar;
  planks(
    b,
    plane([
      [edge, -98 + 5 * ajar],
      [edge, -4 * ajar],
      [23, 0],
      [23, -98],
    ]),
    4,
    door,
    { nails: false },
  );
  b.shadow(poly('-23 -98,23 -98,23 -90,-18 -90,-18 0,-23 0'), 0.45);
  b.flat(oval(edge + 5, -48, 2.6), '#fcd060');
  b.paint(rect(-32, -2, 64, 8), '#e0b49c');
}

function plume(b: Brush, root: Point, angle: number, length: number, colour: Colour, bend = 0.2) {
  const quill = times(16, (_, t) => polar(...root, angle + bend * t, length * t));
  b.flat(
    ribbon(quill, (t) => (7 + length * 0.08) * sin(PI * t ** 1.7) ** 0.5),
    colour,
    b.hairline * 0.55,
  );
  b.cut(quill, 1.6, b.lit(colour, 0.5));
}

function looseFeather(b: Brush, at: Point) {
  const angle = b.random(TAU);
  times(14, (_, t) =>
    [-0.6, 0.6].map((side) =>
      b.flick(...polar(...at, angle + 0.5 * t, 22 * t), angle + t + side, 9 - 3 * t, 1.8, SNOWY(0.9 + side * 0.4)),
    ),
  );
  b.flick(...polar(...at, angle, -6), angle, 30, 1, SNOWY(0), 0.4);
}

function henWing(b: Brush, root: Point, angle: number, tones: Ramp, tone: number) {
  for (const [length, lift] of [
    [72, 0],
    [46, 0.16],
    [26, 0.3],
  ] as const)
    times(8, (_, t) =>
      plume(
        b,
        [root[0] - t * 16, root[1] + t * 4],
        angle - t * 1.15,
        length * (1 - 0.3 * t),
        tones(tone + lift + b.jitter(0.08)),
        -0.25,
      ),
    );
}

/** A hen at full tilt, about 130 long, over the ground at `at`. A negative scale sends her left. */
function hen(b: Brush, at: Point, scale: number, tones: Ramp, { leap = 0, pitch = 0, cock = false } = {}) {
  b.shadow(oval(at[0] + 8, at[1], 46 * abs(scale), 8 * abs(scale)), 0.45);
  b.at(at[0], at[1] - leap - 58 * abs(scale), scale, pitch, () => {
    for (const [shank, toes] of [
      ['6 22!,24 38!,38 52!', -0.2],
      ['-8 22!,-18 42!,-42 42!', 2.4],
    ] as const) {
      const foot = points(shank).at(-1) ?? [0, 0];
      for (const [width, colour] of [
        [5, b.ink],
        [3.2, '#f8b038'],
      ] as const) {
        b.line(shank, width, colour);
        for (const fan of [-0.6, 0, 0.6]) b.flick(...foot, toes + fan, 16, width, colour);
      }
    }
    henWing(b, [14, -16], -1.25, tones, 0.25);
    times(8, (_, t) =>
      plume(
        b,
        [-32, -6],
        -1.9 - t * 0.9,
        cock ? 84 - t * 26 : 44,
        (cock ? BEETLE : tones)(b.random(0.25, 0.85)),
        cock ? -0.8 : -0.2,
      ),
    );
    for (const [x, y] of points('44 -60,50 -65,57 -65,63 -60')) b.flat(oval(x, y, 4, cock ? 10 : 6), COMB);
    b.coat(
      '-44 -14,-14 -18,16 -20,34 -38,44 -57,58 -59,66 -48,58 -32,50 -4,32 22,2 32,-28 18',
      (_, y, tone) => tones(0.58 + 0.36 * tone - y / 260),
      { length: 9 },
    );
    for (const [x, y] of b.scatter('-28 -4,20 -10,42 -8,28 18,0 26', 9, 8))
      b.cut(arc(x, y, 5, 4, 1.4, 4.2), 1.2, tones(0.2));
    times(12, (_, t) =>
      b.flick(40 + t * 16, -42 + t * 8, 2.3 - t * 0.4, b.random(22, 32), 3, tones(b.random(0.6, 1)), 0.2),
    );
    henWing(b, [8, -2], -1.95, tones, 0.42);
    b.flat(oval(62, -34, 4, 7), COMB);
    b.flat(poly('63 -53,79 -53,66 -46,76 -39,62 -42'), '#fcc040');
    b.flat(oval(56, -50, 4.2), WHITE);
    b.dot(55.4, -50, 2);
  });
}

function boyInBarrel(b: Brush) {
  const boy: Person = {
    ...islander(5, 'boy'),
    hat: undefined,
    face: { freckled: true, ears: 1.3, nose: 0.7 },
    hair: { colour: '#e0b058', style: 'tousled' },
  };
  const [x, rim] = [672, 796];
  cask(b, x, rim + 160, 160, { label: 'HERRING', colour: '#c88c48', contents: () => undefined });
  b.clip([...arc(x, rim, 50, 14, 0, PI), [x - 70, 600], [x + 70, 600]], () => {
    const size = 480;
    const { hat } = figure(b, boy, {
      at: [x, rim - 52 + size * boy.build.height],
      size,
      pose: 'stand',
      facing: -22,
      expression: 'worried',
      shadow: false,
    });
    b.at(hat[0] + 2, hat[1] + 4, 1, 0.2, () => {
      b.flat(oval(0, 5, 56, 13), '#6c4028');
      b.clip(oval(0, 0, 56, 13), () => planks(b, plane('-58 -14,58 -14,58 14,-58 14'), 3, '#e0ac68'));
      b.key(oval(0, 0, 56, 13));
      fish(b, 2, -7, 76, 0.05);
    });
  });
  for (const side of [-1, 1])
    times(4, (i) => b.solid(oval(x + side * (24 + i * 6), rim + 13 - i * 1.4, 3.4, 8), '#f4c098', { edge: 0.7 }));
  b.detail('boy-in-barrel', rect(x - 72, rim - 90, 144, 170));
}

function speechPage(b: Brush, at: Point, angle: number) {
  b.at(...at, 1, angle, () => {
    b.paint('-15 -23!,2 -20,19 -24!,15 0,18 22!,0 25,-17 21!,-19 0', '#fff8e4', { vary: 0.08 });
    times(5, (line) => scribble(b, -13, line * 7 - 11, 25, 7));
  });
}

function loaf(b: Brush, angle: number) {
  b.shadow(oval(3, 7, 13, 3), 0.5);
  b.at(0, 0, 1, angle, () => {
    b.solid(oval(0, 0, 13, 7.5), (tone) => RUSSET(0.3 + 0.6 * tone));
    for (const x of [-7, -1, 5]) b.flick(x, -6, 1.1, 9, 2.2, '#fff0c8');
  });
}

export default scene(
  { colour: '#fff4cc', shade: '#3c4090', ink: '#1c1834', from: -2.2 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 210), SKY, { swirl: 2, wind: -0.15 });
      cumulus(b, 110, 150, 360, 140);
      cumulus(b, 420, 56, 190, 50);
      crag(b, '440 120!,540 66,640 30,700 22,780 40!,780 130!', HEATHER, { block: [50, 22], shear: -0.7 });
      flyingBird(b, 'gull', 280, 56, 70, { pose: 'up', rotation: 0.2 });
    },
    brae(b) {
      fields(b, loft('-8 166,200 124,480 84,776 72', '-8 220,260 190,500 160,776 150'), 9, 3);
      turf(b, '-8 200!,240 164,500 136,776 126!,776 400!,-8 400!', GREENS, {
        blade: [3, 9],
        wind: WIND,
        tone: (x, y) => 0.2 - 0.4 * step(190, 230, y + x * 0.08) + 0.34 * step(290, 340, y + x * 0.08),
      });
      chapel(b, view({ at: [500, 150], scale: 2.05, yaw: 18, pitch: 4 }), { time: [12, 0], graveyard: false });
      for (const [of, x, y] of [
        ['yules', 56, 200],
        ['weaver', 190, 182],
        ['newlyWeds', 330, 166],
        ['umphray', 670, 142],
      ] as const)
        house(b, view({ at: [x, y], scale: 3, yaw: 22, pitch: 5, stretch: 1.15 }), { of, smoke: true, wind: 1 });
      for (const [x, y] of points('410 160,436 150,580 150')) sheep(b, x, y, 20, { pose: 'grazing' });
      drystoneWall(b, '-8 222,240 196,500 174,776 160', 13, SETTS);
    },
    backGreens(b) {
      for (const [x, y] of points('60 346,150 338,250 318,340 312,450 296,540 296,650 296,730 290')) {
        times(9, () => b.flick(x + b.jitter(14), y, -1.4 + b.jitter(0.4), 22, 2.4, GREENS(b.random(0.2, 0.6))));
        times(6, () => flower(b, x + b.jitter(18), y - b.random(10, 24), 5, [WHITE, '#f88020'], { petals: 6 }));
      }
    },
    washingLines(b) {
      washing(b, [88, 324], 15.5, -0.08, ['sheet', 'duster', 'jersey']);
      washing(b, [288, 302], 16, -0.03, ['shirt', 'drawers', 'sock', 'duster']);
      washing(b, [486, 284], 15.5, -0.09, ['duster', 'sheet', 'shirt']);
      washing(b, [684, 268], 16, -0.02, ['drawers', 'drawers', 'duster', 'jersey']);
      b.detail('dusters', rect(312, 170, 140, 76));
    },
    street(b) {
      const roadway = poly('-8 530,776 480,776 968,-8 968');
      const ringsOfSetts: Surface = (u, v) => [
        290 - cos(u * TAU) * v * 760,
        850 + (sin(u * TAU) * v * 470) / (1 - 0.24 * v * sin(u * TAU)),
      ];
      b.fill(roadway, SETTS(0.5));
      b.clip(roadway, () =>
        times(34, (course) => {
          const tones: Ramp = course % 5 === 4 ? (tone) => mix(SETTS(tone - 0.1), '#7880b0', 0.45) : SETTS;
          cobbles(b, (u, v) => ringsOfSetts(u, (course + 1 + v) / 27), 14 + course * 6.5, 1, tones);
        }),
      );
      flagstones(b, plane('-10 528,780 478,800 506,-30 558'), 16, 2, SETTS);
      const sunlit = near(350, 730, 340, 200);
      b.shine(roadway, (x, y) => 0.45 * sunlit(x, y), '#ffe0a0');
      b.shade(roadway, (x, y) => 0.62 * step(0.5, 0.2, sunlit(x, y) + 0.08 * noise(x, y, 90, 30)) * step(600, 800, y), {
        flow: 0.1,
      });
    },
    puddle(b) {
      const puddle = rough('470 790,510 770,570 772,620 790,590 812,540 806,500 812', 5, 16);
      b.shadow(grow(puddle, 1.14), 0.35);
      b.paint(puddle, (_, y) => SKY(0.85 - (y - 770) / 70), { edge: 0.6, vary: 0.05 });
      b.clip(puddle, () => ripples(b, 560, 790, 40));
    },
    cooper: (b) =>
      b.at(94, 530, 1.04, -0.05, () =>
        cottage(b, {
          wall: '#f8a8a0',
          tiles: SLATE,
          door: '#18988c',
          height: 130,
          ajar: 0.45,
        }),
      ),
    pilot(b) {
      b.at(290, 518, 1.04, -0.04, () => {
        cottage(b, { wall: WHITE, tiles: PANTILE, door: '#2050a8', height: 146, ajar: 0, watcher: islander(2, 'man') });
        b.key(oval(0, -120, 10), 7.5);
        times(8, (i) => b.line(arc(0, -120, 10, 10, (i * PI) / 4, ((i + 1) * PI) / 4), 5.6, i % 2 ? COMB : WHITE));
      });
    },
    baker(b) {
      b.at(484, 504, 1.04, -0.035, () => {
        cottage(b, { wall: '#fce0b0', tiles: PANTILE, door: '#b84424', height: 140, ajar: 0.5 });
        b.paint(rect(-42, -126, 84, 20), '#7c3024');
        write(b, 'BAKER', 0, -110, 16, { font: 'sign', align: 'centre', colour: '#fce0a0' });
      });
    },
    sisters(b) {
      b.at(680, 492, 1.04, -0.03, () => {
        cottage(b, {
          wall: '#a0d0ec',
          tiles: SLATE,
          door: '#ec6890',
          height: 126,
          ajar: 0.42,
          watcher: islander(9, 'woman'),
          inDoorway: () =>
            figure(b, islander(12, 'woman'), {
              at: [-4, 0],
              size: 94,
              facing: -20,
              adjust: { sway: -12 },
              expression: 'surprised',
            }),
        });
        for (const x of [-60, 60]) {
          for (const at of b.scatter(rect(x - 22, -48, 44, 12), 6)) leaf(b, ...at, b.random(-3, 0), 9, '#388848');
          for (const at of b.scatter(rect(x - 22, -52, 44, 12), 9)) flower(b, ...at, 4.4, [COMB, WHITE], { petals: 5 });
          b.paint(rect(x - 24, -39, 48, 11), '#287060');
        }
      });
    },
    onTheRoofs(b) {
      standingGull(b, 96, 334, 40);
      standingGull(b, 700, 300, -38);
      hen(b, [500, 356], 0.46, SNOWY, { leap: 6, pitch: -0.4 });
    },
    retreat(b) {
      inStreet(b, islander(8, 'man'), [82, 534], { pose: 'run', facing: -150 });
      inStreet(b, { ...islander(6, 'man'), top: { cloth: WHITE }, apron: { cloth: WHITE } }, [470, 510], {
        pose: 'run',
        facing: 140,
      });
      inStreet(b, CAST.umphray, [176, 584], { pose: 'walk-into-wind', facing: -80, expression: 'surprised' });
      inStreet(b, CAST.grannyYule, [424, 718], {
        size: 182,
        pose: 'read',
        facing: -25,
        head: { nod: -14 },
        holdsInBoth: BELONGINGS.knitting,
        expression: 'stern',
      });
      inStreet(b, CAST.jess, [46, 618], {
        pose: 'run',
        facing: -75,
        head: { turn: 60 },
        expression: 'surprised',
        carry: false,
      });
    },
    cloudShadows(b) {
      const sunlit = (x: number, y: number) =>
        step(400, 230, abs(x - 400 - (y - 500) * 0.25) + 60 * noise(x, y, 160, 70));
      const land = rect(-8, 150, 784, 500);
      const within = (y: number) => step(150, 260, y) * step(650, 540, y);
      b.blend('multiply', () => b.wash(land, (x, y) => fade('#6868c0', 0.32 * within(y) * (1 - sunlit(x, y)))));
      b.blend('overlay', () => b.wash(land, (x, y) => fade('#ffd890', 0.3 * within(y) * sunlit(x, y))));
    },
    lowrieRemoved(b) {
      const lard: Person = { ...CAST.lowrie, face: { ...CAST.lowrie.face, skin: '#f8dcc0' } };
      inStreet(b, lard, [530, 734], {
        pose: 'stand',
        facing: -20,
        adjust: { lean: -6 },
        expression: 'surprised',
        carry: false,
        leftHand: [630, 574],
        rightHand: { to: [482, 612], grip: 'open', palm: 'forward' },
        rightFoot: [498, 734],
      });
      inStreet(b, CAST.erland, [664, 716], {
        pose: 'haul',
        facing: -62,
        expression: 'worried',
        rightHand: [616, 570],
        leftHand: [626, 576],
      });
    },
    ida(b) {
      b.cast(880, SHADOW_FALL, () => {
        crate(b, 270, 880, 150, 62, { label: 'FISH', colour: '#38a098', depth: 36 });
        figure(b, CAST.ida, {
          at: [286, 810],
          size: 384,
          pose: 'talk',
          facing: 28,
          wind: 0.3,
          expression: 'laugh',
          adjust: { lean: -4 },
          head: { nod: -8, tilt: -5 },
          leftHand: { to: [428, 548], grip: 'open', palm: 'forward' },
          rightHand: [180, 432],
          inFront: 'hands',
          between: ({ rightHand }) => speechPage(b, [rightHand[0] - 2, rightHand[1] - 20], -0.3),
        });
      });
      for (const [x, y, angle] of [
        [246, 346, 0.5],
        [330, 300, 1.3],
      ] as const) {
        b.shadow(oval(x + 16, y + 26, 18, 9), 0.4);
        speechPage(b, [x, y], angle);
      }
    },
    tibbet(b) {
      inStreet(b, CAST.tibbet, [112, 1010], {
        size: 450,
        pose: 'stand',
        facing: 25,
        carry: false,
        head: { turn: -10, nod: -12, tilt: 8 },
        expression: 'smile',
        rightHand: { to: [62, 858], nearer: 10 },
        leftHand: { to: [204, 770], palm: 'up' },
        inFront: 'near-arm',
        between: ({ leftHand }) => {
          b.detail('dispatch-case', dispatchCase(b, 100, 808, 118, { angle: -0.14 }));
          b.solid(oval(leftHand[0] + 2, leftHand[1] - 12, 16, 11), (tone) => RUSSET(0.35 + 0.6 * tone));
          times(6, () => b.dot(leftHand[0] + b.jitter(11), leftHand[1] - 14 + b.jitter(6), 1.4));
        },
      });
    },
    droppedShopping(b) {
      b.shadow(oval(232, 950, 44, 9), 0.55);
      b.at(206, 930, 1, 1.1, () => basket(b, 0, 0, 66, { handle: true }));
      for (const at of points('262 926,310 912,300 944')) b.at(...at, 1.8, 0, () => loaf(b, b.jitter(0.5)));
    },
    boyInBarrel,
    spiltHerring(b) {
      for (const [x, y] of points('590 926,566 948,640 950')) {
        b.shadow(oval(x + 3, y + 7, 30, 6), 0.4);
        fish(b, x, y, 68, b.jitter(0.5));
      }
    },
    hens(b) {
      hen(b, [724, 700], 0.46, SLATE, { leap: 6, pitch: 0.1 });
      hen(b, [196, 676], -0.46, RUSSET, { leap: 10 });
      hen(b, [330, 900], 0.84, SNOWY, { leap: 116, pitch: -0.3 });
      hen(b, [474, 946], 1.1, RUSSET, { cock: true, pitch: 0.2 });
      for (const at of points('430 760,466 776,268 690')) looseFeather(b, at);
    },
  },
);
