import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp } from '../medium/colour';
import { fromEdge, near, rays, type Field } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  between,
  heading,
  move,
  oval,
  points,
  rect,
  ribbon,
  rough,
  shape,
  SHEET,
  type Point,
  type Surface,
} from '../medium/shapes';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { rain } from '../motifs/weather';
import { featherOutline } from '../props/feather-outline';
import { distantMigrant, flyingMigrant } from '../props/migrant-flying';
import { broom, hayRake, lashing, LIVERIES, paintedOar, spar } from '../props/perch-timber';
import { roostingBird, toes, type Carriage, type Species } from '../props/roosting-birds';

const NIGHT = ramp('#081c38 #083850 #0c6068 #289080 #88c890');
const BLAZE = ramp('#8c3414 #e07814 #fcb424 #ffe070 #fffce0');
const DEAD_LEAF = ramp('#24141c #64281c #b05420 #e09848 #f8d898 #fff4d4');
const FLAME: Point = [170, 96];

const SIZES: Record<Species, number> = {
  fieldfare: 1.1,
  blackbird: 1.06,
  thrush: 1,
  redwing: 0.97,
  starling: 0.95,
  brambling: 0.78,
  chaffinch: 0.78,
  robin: 0.72,
  siskin: 0.66,
  goldcrest: 0.46,
};
const COMMONERS: readonly Species[] = [
  'redwing',
  'starling',
  'fieldfare',
  'brambling',
  'thrush',
  'chaffinch',
  'redwing',
  'blackbird',
  'siskin',
  'fieldfare',
  'starling',
];
const CARRIAGES: readonly Carriage[] = ['sunk', 'upright', 'nodding', 'lolling', 'sunk', 'turned', 'upright'];

type Perch = readonly [butt: Point, tip: Point];

/** The lantern's glass from a little below: u runs round to its right-hand edge, v from the eaves to the sill. */
const glazing: Surface = (u, v) => [
  130 + 350 * sin(lerp(-0.5, PI / 2, u)),
  lerp(-10, 470, v) - 70 * cos(lerp(-0.5, PI / 2, u)),
];

const onPerch = ([butt, tip]: Perch, x: number) => between(butt, tip, (x - butt[0]) / (tip[0] - butt[0]));

/**
 * Birds shoulder to shoulder from `fromX`, with the timber over their tails and their toes over the timber.
 * `blade` is how far an oar swells towards its tip, in girths.
 */
function row(
  b: Brush,
  perch: Perch,
  fromX: number,
  scale: number,
  lodgers: readonly Species[],
  timber: (girth: number) => void,
  blade = 0,
) {
  const girth = 14 * scale;
  let edge = fromX;
  const seats = lodgers.map((species, i) => {
    const size = scale * SIZES[species];
    const [x, y] = onPerch(perch, edge + 36 * size);
    edge += 72 * size;
    return {
      species,
      size,
      x,
      y: y - girth * (0.36 + blade * step(12, 3, (perch[1][0] - x) / girth)),
      carriage: nth(CARRIAGES, i + fromX),
    };
  });
  for (const { species, size, x, y, carriage } of [...seats].reverse())
    b.at(x, y, size, b.jitter(0.09), () =>
      roostingBird(b, species, carriage, carriage === 'upright' || carriage === 'turned' ? 0 : b.pick([1, 1, 0.5])),
    );
  timber(girth);
  for (const { size, x, y } of seats) b.at(x, y, size, heading(perch, 0.5), () => toes(b));
}

/** Deepens to russet all but the gilded rims of whatever sits in front of the glass. */
function againstTheLight(b: Brush, depth: number, draw: () => void) {
  b.recolour(
    ([red, green, blue]) =>
      mix(
        [red, green, blue],
        [red * 0.56, green * 0.3, blue * 0.34],
        depth * (1 - step(90, 140, red - blue) * step(170, 200, green)),
      ),
    draw,
  );
}

/** A feather like a dead leaf: barred, blotched and tipped with ash. */
function marbledFeather(
  b: Brush,
  root: Point,
  angle: number,
  length: number,
  width: number,
  tone: number,
  blotched = false,
) {
  const { vane } = featherOutline([0, 0], 0, length, width);
  b.at(...root, 1, angle, () => {
    b.shadow(move(vane, 1.5, -1.5), 0.45);
    b.paint(vane, (x) => DEAD_LEAF(tone - 0.12 + (0.2 * x) / length), { edge: 0 });
    b.clip(vane, () => {
      for (let x = length - 9; x > 0; x -= 8.5)
        b.cut(`${x - 4} ${-width * 0.7},${x + b.jitter(1.5)} 0,${x - 4} ${width * 0.7}`, 3, DEAD_LEAF(tone - 0.4));
      if (blotched) b.fill(b.blob(length * 0.64, 1, length * 0.2, width * 0.33), DEAD_LEAF(0));
      b.fill(b.blob(length, 0, 5.5, width * 0.6), blotched ? '#ece0cc' : DEAD_LEAF(0.82));
    });
    b.key(vane, 0.6, DEAD_LEAF(0.05));
  });
}

function woodcock(b: Brush) {
  const body = shape(
    '-128 -52!,-90 -92,-30 -116,20 -122,40 -146,64 -168,94 -166,112 -144,117 -118,116 -92,120 -58,98 -16,46 4,-30 2,-92 -20',
  );
  const depth = fromEdge(body);
  const tailFirst = (area: string, across: number, down: number) =>
    b.scatter(area, across, down, 0.25).sort((p, q) => p[0] - q[0]);
  times(6, (i) => marbledFeather(b, [-104, -48], PI - 0.4 + i * 0.13, 60, 17, 0.42, true));
  b.coat(
    body,
    (x, y, tone) =>
      mix(
        DEAD_LEAF(0.68 + tone * 0.16 + 0.16 * near(92, -116, 30)(x, y) - 0.24 * step(-50, 6, y)),
        '#ffe070',
        step(-8, 0, depth(x, y)) * step(0, 0.6, tone),
      ),
    { edge: 1.3 },
  );
  b.clip(body, () => {
    for (const [x, y] of b.scatter('-110 -30,20 -110,60 -108,120 -100,124 -40,70 10,-60 10', 13, 6.5))
      b.cut(rough(arc(x, y - 3, 8, 3.5, 0.2, 2.9, 9), 0.6, 4), 1.8, DEAD_LEAF(b.random(0.2, 0.42)));
    for (const bar of [
      '98 -172,93 -160,88 -152',
      '76 -176,75 -163,73 -151',
      '52 -168,58 -157,63 -146',
      '36 -152,46 -144,56 -136',
    ])
      b.paint(
        rough(
          ribbon(bar, (t) => lerp(14, 8, t)),
          1,
          4,
        ),
        DEAD_LEAF(0.06),
        { edge: 0, loose: true, length: 5 },
      );
    for (const [x, y] of b.scatter(oval(76, -122, 34, 16), 5)) b.flick(x, y, 2.6, 3.4, 1.2, DEAD_LEAF(0.42));
    b.cut('76 -121,64 -124,52 -130', 3.4, DEAD_LEAF(0.3));
  });
  times(6, (i) => marbledFeather(b, [-26 - i * 2, -28 - i * 7], PI + 0.14 - i * 0.035, 104, 15, 0.36));
  for (const [x, y] of tailFirst('-50 -70,10 -86,62 -84,70 -58,36 -32,-30 -34', 19, 12))
    marbledFeather(b, [x, y], 2.92, 42, 17, b.random(0.5, 0.66));
  for (const [x, y] of tailFirst('-92 -80,-40 -108,20 -120,52 -104,40 -88,-20 -80,-70 -66', 20, 11))
    marbledFeather(b, [x, y], 2.8 + x / 600, 36, 16, b.random(0.42, 0.54), true);
  for (const [x, y] of tailFirst('24 -118,50 -116,74 -92,84 -62,62 -32,42 -36,56 -60,48 -88', 8, 7))
    marbledFeather(b, [x + 4, y - 3], 2.5, 19, 10, 0.66 + b.jitter(0.08) - 0.12 * step(-70, -30, y));
  b.solid(
    ribbon('108 -124,138 -88,178 -32', (t) => lerp(15, 5, t ** 0.6)),
    (_, y) => mix('#e8a880', '#68383c', (y + 100) / 80),
  );
  b.line('107 -122,138 -87,177 -33', 0.8);
  times(26, (_, t) =>
    b.flick(
      lerp(96, 110, t) + b.jitter(1),
      lerp(-121, -133, t) + b.jitter(2),
      0.95,
      b.random(10, 15),
      2.2,
      DEAD_LEAF(b.random(0.6, 0.86)),
    ),
  );
  b.cut('113 -119,100 -130,84 -138', 5.4, DEAD_LEAF(0.1));
  b.dot(81, -139, 9.2, DEAD_LEAF(0.92));
  b.dot(81, -139, 7.8, '#140c18');
  b.dot(78, -141.5, 2.3, '#fff8dc');
}

export default scene(
  { colour: '#ffd460', shade: '#38406c', ink: '#1c1424', from: [170, -40] },
  {
    night(b) {
      const tone: Field = (x, y) =>
        0.86 -
        hypot(x - 300, y - 120) / 1050 +
        0.14 * sin(atan2(y - FLAME[1], x - FLAME[0]) * 17) +
        0.1 * noise(x, y, 160, 60);
      b.paint(SHEET, (x, y) => NIGHT(tone(x, y) - 0.1), {
        flow: rays(...FLAME),
        gap: 3.6,
        length: 60,
        vary: 0.1,
        drift: 14,
        edge: 0,
      });
      b.carve(rect(440, -8, 340, 300), {
        flow: rays(...FLAME),
        gap: 5,
        length: 90,
        colour: '#ffd460',
        width: (x, y) => 0.5 * step(800, 440, x) * step(0, 1, sin(atan2(y - FLAME[1], x - FLAME[0]) * 17)),
      });
    },
    lantern(b) {
      const glass = [...times(30, (_, u) => glazing(u, -0.1)), ...times(30, (_, u) => glazing(1 - u, 1))];
      const heat = near(...FLAME, 250, 330);
      b.paint(glass, (x, y) => BLAZE(0.16 + 0.5 * heat(x, y) + 0.12 * sin(atan2(y - FLAME[1], x - FLAME[0]) * 17)), {
        flow: rays(...FLAME),
        length: 50,
        vary: 0.12,
      });
      times(15, (i, t) => {
        const [y, radius] = [lerp(-20, 370, t), 200 * (1 - abs(t - 0.3) ** 2.2 * 1.2)];
        const prism = arc(FLAME[0] - 14, y + 30, radius, 34, PI, 2 * PI);
        b.fill(ribbon(prism, 24), (u, v) =>
          mix(
            BLAZE(0.3 + 0.56 * heat(u, v) ** 2 + 0.2 * noise(u, i * 40, 30)),
            '#68c898',
            0.6 * step(0.3, 0.8, noise(u, i * 50, 50)),
          ),
        );
        b.cut(move(prism, 0, 12), 5.4, BLAZE(0.14));
        b.cut(move(prism, 0, -7), 3.4, BLAZE(1));
      });
      b.carve(oval(...FLAME, 170), {
        flow: rays(...FLAME),
        gap: 6,
        length: 70,
        colour: BLAZE(1),
        width: (x, y) => 0.5 * step(170, 10, hypot(x - FLAME[0], y - FLAME[1])),
      });
      b.glow(...FLAME, 90, '#fff4c0', 0.9);
      glint(b, ...FLAME, 70, '#ffffff');
      b.clip(glass, () =>
        times(13, (i) => {
          for (const way of [-1, 1]) {
            const bar = times(50, (_, t) => [(i - 4) * 0.19 + 0.015 + way * t * 0.57, t * 1.1 - 0.06] as const)
              .filter(([u]) => u > -0.05 && u <= 1)
              .map(([u, v]) => glazing(u, v));
            if (bar.length > 4) metalRod(b, bar, 7, ramp('#281018 #481c18 #843c18 #f8a838'));
          }
        }),
      );
      metalRod(b, [glazing(1, -0.1), glazing(1, 1)], 8, METALS.copper);
      metalRod(
        b,
        times(30, (_, u) => glazing(u, 1)),
        18,
        METALS.iron,
      );
    },
    lateComers(b) {
      for (const at of b.scatter(rect(490, 0, 280, 130), 34))
        distantMigrant(b, at, b.random(9, 17), PI + b.jitter(0.5), BLAZE(b.random(0.4, 0.8)));
      rain(b, SHEET, { slant: 0.2, gap: 26, length: 14, colour: '#f8e098', alpha: 0.5 });
    },
    racksBelow(b) {
      b.haze('#083c54', 0.62, () =>
        times(9, (i) => {
          const perch: Perch = [
            [i < 3 ? 420 : 60, 440 + i * 58],
            [790, 400 + i * 68],
          ];
          row(
            b,
            perch,
            perch[0][0] + i,
            0.46,
            times(i < 3 ? 13 : 25, (seat) => nth(COMMONERS, seat * 2 + i)),
            (girth) => spar(b, ...perch, girth),
          );
        }),
      );
    },
    rib: (b) => spar(b, [10, 990], [250, 386], 17, '#b87838'),
    farRows(b) {
      const pruning: Perch = [
        [250, 226],
        [790, 128],
      ];
      const rake: Perch = [
        [-20, 300],
        [756, 204],
      ];
      againstTheLight(b, 0.34, () =>
        row(
          b,
          pruning,
          388,
          0.52,
          times(12, (i) => nth(COMMONERS, i + 3)),
          (girth) => spar(b, ...pruning, girth, '#b8b0b0'),
        ),
      );
      againstTheLight(b, 0.5, () =>
        row(
          b,
          rake,
          -11,
          0.74,
          times(14, (i) => nth(COMMONERS, i * 3 + 1)),
          (girth) => hayRake(b, ...rake, girth),
        ),
      );
    },
    alighting(b) {
      flyingMigrant(b, 'redwing', [540, 74], 92, { heading: -0.3, glow: '#ffc040' });
      flyingMigrant(b, 'fieldfare', [690, 42], -56, { heading: 0.1, glow: '#ffc040' });
    },
    broomRow(b) {
      const perch: Perch = [
        [-40, 392],
        [770, 346],
      ];
      againstTheLight(b, 0.26, () =>
        row(
          b,
          perch,
          -22,
          1,
          [
            'starling',
            'thrush',
            'chaffinch',
            'redwing',
            'fieldfare',
            'siskin',
            'blackbird',
            'brambling',
            'redwing',
            'thrush',
          ],
          (girth) => broom(b, ...perch, girth),
        ),
      );
      for (const [x, y] of points('742 310,712 316,684 324'))
        b.at(x, y, 0.46, -0.1, () => roostingBird(b, 'goldcrest', 'sunk', 1));
    },
    blueOar(b) {
      const perch: Perch = [
        [-60, 516],
        [790, 498],
      ];
      row(
        b,
        perch,
        -29,
        1.36,
        ['redwing', 'brambling', 'fieldfare', 'starling', 'redwing', 'starling', 'fieldfare', 'siskin'],
        (girth) => paintedOar(b, ...perch, girth, LIVERIES.sky),
        1.2,
      );
      lashing(b, onPerch(perch, 194), 20, 0);
    },
    woodcock: (b) => b.at(346, 752, 1.36, 0.03, () => woodcock(b)),
    redOar(b) {
      const perch: Perch = [
        [-90, 738],
        [830, 788],
      ];
      b.at(522, 766, 0.62, 0.05, () => roostingBird(b, 'siskin', 'lolling'));
      row(b, perch, -28, 1.75, ['thrush'], () =>
        row(b, perch, 609, 1.7, ['starling'], (girth) => paintedOar(b, ...perch, girth, LIVERIES.red), 1.2),
      );
      b.at(522, 762, 0.62, 0.05, () => toes(b));
      b.at(370, 754, 2.2, 0.05, () => toes(b));
    },
    goldcrest(b) {
      b.shadow(oval(300, 604, 36, 9), 0.5);
      b.at(296, 610, 0.92, -0.1, () => roostingBird(b, 'goldcrest', 'nodding', 1));
      b.detail('woodcock', rect(126, 510, 468, 256));
    },
    nearestRow(b) {
      const perch: Perch = [
        [-100, 926],
        [1000, 1006],
      ];
      row(b, perch, -20, 1.72, ['fieldfare', 'chaffinch', 'redwing', 'brambling', 'thrush'], (girth) =>
        paintedOar(b, ...perch, girth, LIVERIES.green),
      );
    },
    oilCan(b) {
      metalRod(b, arc(764, 906, 22, 30, -PI, PI / 2), 8, METALS.brass);
      b.solid(
        ribbon('704 948,664 930,610 918,576 898,560 900', (t) => lerp(20, 6, t)),
        METALS.brass,
      );
      b.at(728, 966, 1, -0.06, () =>
        turnedMetal(b, '44 0,44 6,42 8,34 70,37 72,34 76,14 90,12 98,16 100,14 106,2 110', METALS.brass),
      );
      b.at(624, 916, 1.1, 0.15, () => {
        roostingBird(b, 'robin', 'upright');
        toes(b);
      });
    },
    glow(b) {
      const [lamp, pair] = [near(260, 220, 420, 330), near(360, 630, 230, 130)];
      b.relight((x, y) => 0.76 + 0.56 * lamp(x, y) + 0.4 * pair(x, y), { colour: '#ffa828', dark: '#185868' });
    },
  },
);
