import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { checks, gansey } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Ramp } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, hypot, lerp, max, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  poly,
  rect,
  ribbon,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { cloth } from '../motifs/cloth';
import { flower } from '../motifs/foliage';
import { basket, cask } from '../motifs/gear';
import { candle, halo, lantern } from '../motifs/lamps';
import { coil, rope } from '../motifs/rope';
import { fish, shell } from '../motifs/shore-life';
import { METALS } from '../motifs/tones';
import { planks, wood } from '../motifs/wood';

const TAN = ramp('#381c28 #7c3820 #b86828 #e8a448 #ffdc88');
const BARKED = ramp('#28142c #5c2028 #9c3828 #d06838 #f8b068');
const GREEN_TWINE = ramp('#0c2030 #144440 #28785c #70b078 #d8e8a0');
const WOOL = ramp('#6c6494 #b4a0a8 #ecd8b4 #fff2d0 #fffae8');
const BLACK_CLOTH = ramp('#100e24 #1c1830 #2c2640 #54404c #d09860');
const GLASSES = [
  ramp('#08282c #0c6044 #28a868 #b8f098'),
  ramp('#101c50 #145890 #30a8c0 #c0f4e0'),
  ramp('#401418 #9c4414 #e89420 #ffe890'),
];
const FLOOR_LEVEL = 520;
const YULE_BLUE = '#2a58b0';
/** The foot and height of each lantern. The last stands on the floor. */
const LANTERNS = [
  [410, 232, 104],
  [150, 330, 80],
  [650, 318, 84],
  [730, 950, 104],
] as const;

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
function swag(b: Brush, head: string, foot: string, twine: Ramp, mesh: number, caught?: () => void) {
  const hang = loft(head, foot);
  const strand = (v: number, from = 0, to = 1) => times(40, (_, t) => hang(lerp(from, to, t), v));
  b.shadow(move(patch(hang), 0, 12), 0.4);
  b.fill(patch(hang, 0, 0, 1, 1, 40), twine(0.25), 0.8);
  times(6, (_, t) => {
    const v = 0.08 + t * 0.82 + b.jitter(0.03);
    b.cut(strand(v + 0.07), mesh * 0.9, twine(0.02), 0.7);
    b.cut(strand(v, b.random(0.15), b.random(0.85, 1)), mesh * 1.1, twine(0.55), 0.85);
  });
  caught?.();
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
    b.solid(oval(...along(foot, 0.06 + t * 0.88), mesh * 0.7, mesh * 0.55), b.pick(['#e8a050', '#d87838', '#f0d8a0'])),
  );
}

function glassFloat(b: Brush, x: number, y: number, radius: number, tones: Ramp, drop: number) {
  rope(
    b,
    [
      [x, y - radius - drop],
      [x, y - radius],
    ],
    1.4 + radius / 16,
  );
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

/** The long shadow of whatever stands at x, y, thrown outwards from under the middle lantern. */
function floorShadow(b: Brush, x: number, y: number, width: number) {
  b.at(x, y, 1, rays(410, 500)(x, y), () =>
    b.shade(oval(56, 0, 80, width), (u) => 0.75 * step(150, 10, u), { flow: 0 }),
  );
}

function woolBall(b: Brush, x: number, y: number, radius: number, colour: string) {
  b.shadow(oval(x, y + radius * 0.9, radius * 1.1, radius * 0.35), 0.6);
  b.solid(oval(x, y, radius), colour);
  b.clip(oval(x, y, radius), () =>
    b.at(x, y, radius / 20, b.random(PI), () =>
      times(7, (i) => {
        b.cut(arc(-24, 0, 8 + i * 4, 26, -1.3, 1.3), 1.3, b.lit(colour, 0.5));
        b.cut(arc(18, -26, 22, 10 + i * 5.5, 0.9, 2.1), 1.3, b.lit(colour, -0.6));
      }),
    ),
  );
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
  if (redAt !== undefined) b.detail('red-diamond', oval(...band((redAt + 0.5) / count, 0.5), 48));
}

export default scene(
  { colour: '#ffd488', shade: '#302c70', ink: '#18122a', from: [410, 200] },
  {
    roof(b) {
      planks(b, plane('400 -200,400 110,-8 470,-300 -100'), 16, '#3c3868');
      planks(b, plane('400 -200,400 110,776 440,1100 -100'), 16, '#3c3868');
    },
    gable(b) {
      b.clip(poly('400 90,776 400,776 600,-8 600,-8 420'), () =>
        planks(b, plane('-8 80,-8 600,776 600,776 80'), 24, '#9c5c34', { nails: true }),
      );
      for (const left of [338, 412]) {
        planks(b, plane(`${left} 250,${left} 450,${left + 72} 450,${left + 72} 250`), 4, '#2c8870');
        for (const y of [272, 410]) b.solid(rect(left + 4, y, 64, 7), METALS.iron);
      }
      wood(b, rect(326, 238, 170, 13), '#6c3c24');
      wood(b, rect(322, 336, 178, 11), '#e0b070');
    },
    driedFish(b) {
      for (const string of ['206 254,266 266,326 246', '496 246,552 264,606 250']) {
        b.line(string, 1.2);
        times(6, (_, t) => {
          const [x, y] = along(string, 0.1 + t * 0.8);
          fish(b, x, y + 22, 46, PI / 2 + b.jitter(0.1));
        });
      }
    },
    floor(b) {
      b.clip(rect(-8, FLOOR_LEVEL, 784, 450), () =>
        planks(b, plane('-20 520,-700 970,1500 970,800 520'), 30, '#a06c48', { joints: true, nails: true }),
      );
    },
    rafters(b) {
      for (const [apex, girth] of [
        [90, 18],
        [-10, 26],
        [-150, 36],
      ] as const)
        for (const side of [-1, 1])
          wood(
            b,
            ribbon(
              [
                [400, apex],
                [400 + side * 440, apex + 360],
              ],
              girth,
            ),
            '#84482c',
            { angle: side * 0.69 },
          );
      wood(b, rect(150, 64, 500, 24), '#9c5830');
    },
    farNets(b) {
      swag(b, '-20 270,110 250,290 150', '-20 370,150 330,290 156', GREEN_TWINE, 8);
      swag(b, '520 150,680 240,790 250', '520 156,650 320,790 360', BARKED, 8);
    },
    nearNets(b) {
      swag(b, '-30 70,170 120,372 70', '-30 130,170 236,376 78', TAN, 11);
      swag(b, '446 70,620 110,800 50', '442 78,630 222,800 130', TAN, 11);
      swag(b, '-40 -30,110 -10,300 -20', '-40 40,120 96,310 -14', BARKED, 14, () => {
        shell(b, 'starfish', 62, 32, 28, '#ffb868');
        fish(b, 164, 34, 84, -0.2);
      });
      swag(b, '470 -20,650 -14,810 -30', '460 -14,650 84,810 20', GREEN_TWINE, 14, () => {
        shell(b, 'scallop', 626, 32, 22, '#ffd0b0');
        shell(b, 'starfish', 700, 30, 22, '#ff9070');
      });
    },
    shadows(b) {
      for (const at of points('290 616,520 636,626 650,730 690,50 690,140 566,200 530,690 548,560 524'))
        floorShadow(b, ...at, 26);
    },
    standingRoom(b) {
      b.haze('#583860', 0.3, () =>
        points('56 506,190 504,240 492,294 494,520 492,580 496,626 506').forEach((at, i) =>
          figure(b, islander(`bench ${i}`), {
            at,
            size: 178,
            pose: 'hands-behind',
            facing: at[0] < 400 ? 25 : -25,
            shadow: false,
          }),
        ),
      );
      for (const left of [-8, 490]) wood(b, rect(left, 492, 334, 32), '#6c3c24');
    },
    backRow(b) {
      points('18 560,92 556,190 556,236 550,552 550,610 556,752 560').forEach((at, i) =>
        figure(b, islander(`loft ${i}`, i % 2 ? 'woman' : 'man'), {
          at,
          size: 190,
          pose: nth(['arms-folded', 'hands-clasped', 'think'] as const, i),
          facing: at[0] < 400 ? 35 : -35,
          expression: 'worried',
        }),
      );
      figure(b, CAST.lowrie, {
        at: [690, 548],
        size: 200,
        pose: 'wave',
        facing: -35,
        expression: 'worried',
        carry: false,
      });
      figure(b, CAST.crake, { at: [140, 566], size: 215, pose: 'stand', facing: 45 });
    },
    chair(b) {
      figure(b, CAST.rendall, {
        at: [400, 586],
        size: 300,
        pose: 'talk',
        facing: 32,
        head: { nod: 6 },
        expression: 'stern',
      });
      floorShadow(b, 408, 616, 56);
      cask(b, 404, 622, 128, { colour: '#a86030' });
      cloth(b, loft('359 495,404 505,449 495', '350 540,404 566,458 540'), '#a83828', { folds: 5, fringe: 9 });
      b.solid(oval(404, 494, 45, 12), '#c84c30');
      b.flat(poly('372 490,398 486,406 499,378 503'), '#fff4d8');
      candle(b, 426, 498, 40);
    },
    secretary(b) {
      figure(b, CAST.ida, {
        at: [532, 636],
        size: 272,
        pose: 'sit-and-read',
        facing: -32,
        above: 14,
        head: { nod: -14, turn: 12 },
        seat: 'stool',
        expression: 'worried',
        holdsInBoth: BELONGINGS.book,
      });
    },
    leftBenches(b) {
      figure(b, CAST.umphray, { at: [274, 616], size: 250, pose: 'wave', facing: 42, above: 14, expression: 'talk' });
      figure(b, CAST.erland, {
        at: [50, 690],
        size: 270,
        pose: 'arms-folded',
        facing: 30,
        head: { turn: -50 },
        above: 14,
        expression: 'stern',
      });
      figure(b, islander('baker’s wife', 'woman'), {
        at: [196, 660],
        size: 250,
        pose: 'hands-clasped',
        facing: 60,
        above: 14,
      });
    },
    rightBenches(b) {
      figure(b, CAST.jess, { at: [626, 650], size: 252, facing: -40, above: 14, expression: 'calm' });
      figure(b, CAST.fergus, {
        at: [730, 690],
        size: 280,
        pose: 'arms-folded',
        facing: 10,
        head: { turn: 45, nod: -14 },
        above: 14,
        expression: 'cross',
        carry: false,
      });
    },
    rug(b) {
      times(11, (i) => {
        const braid = arc(500, 806, 130 - i * 12, 62 - i * 5.7, 0, 2 * PI, 80);
        const rag = nth(['#28508c', '#2c8870', '#dccba4', '#a83830', '#2c8870'], i);
        b.fill(braid, b.lit(rag, -0.3));
        rope(b, braid, 7, rag);
      });
    },
    mossie(b) {
      b.shade(oval(520, 812, 84, 34), near(520, 812, 50, 17));
      const { hand } = figure(b, CAST.mossie, {
        at: [514, 806],
        size: 330,
        pose: 'kneel',
        facing: -32,
        above: 18,
        head: { turn: -20, tilt: 10 },
        carry: false,
      });
      b.line([[430, 730], [452, 790], [474, 780], hand], 1.8, '#88b0f0');
      woolBall(b, hand[0] + 6, hand[1] - 6, 14, YULE_BLUE);
    },
    oldestMan(b) {
      const pole = (from: Point, to: Point) => {
        b.shadow(move(ribbon([from, to], 12), 8, 74), 0.35);
        b.solid(ribbon([from, to], 12), '#f8e0b0');
        for (const t of [0.34, 0.64])
          times(4, (i) =>
            rope(
              b,
              move(
                [
                  [-2, -8],
                  [2, 8],
                ],
                ...between(from, to, t + i * 0.012),
              ),
              3,
              '#b84830',
            ),
          );
      };
      b.shade(oval(650, 890, 190, 70), near(650, 890, 120, 40));
      const { project, head } = figure(b, OLDEST_MAN, {
        at: [650, 884],
        size: 400,
        pose: 'sit',
        facing: -52,
        above: 16,
        seat: 'chair',
        expression: 'asleep',
        head: { nod: 14, tilt: 20, turn: 22 },
        adjust: { lean: -8 },
        behind: (sitter) => pole(sitter.project(-14, 22, -42), sitter.project(-14, 22, 52)),
      });
      pole(project(14, 21, -42), project(14, 21, 52));
      b.detail(
        'oldest-man',
        poly([
          [510, head[1] - 50],
          [764, head[1] - 50],
          [764, 915],
          [510, 915],
        ]),
      );
    },
    workBasket(b) {
      basket(b, 470, 980, 130, { handle: false });
      woolBall(b, 470, 896, 22, '#b84830');
      woolBall(b, 442, 912, 22, '#f0e0c0');
      woolBall(b, 492, 914, 23, '#3c8860');
      coil(b, 626, 956, 46);
    },
    lamplight(b) {
      const pools = [
        near(410, 380, 190, 270),
        near(150, 370, 110, 150),
        near(650, 380, 120, 170),
        near(620, 690, 130, 140),
        near(460, 800, 110, 150),
        near(720, 910, 130, 110),
      ];
      b.relight((x, y) => 0.3 + pools.reduce((sum, pool, i) => sum + pool(x, y) * (i ? 0.55 : 1.05), 0), {
        dark: '#2c3088',
      });
    },
    lanterns(b) {
      for (const [x, y, height] of LANTERNS) {
        if (y < FLOOR_LEVEL)
          rope(
            b,
            [
              [x, y - height - 56],
              [x, y - height + 2],
            ],
            3,
          );
        b.glow(x, y - height * 0.35, height * 1.5, '#ff9830', 0.7);
        halo(b, x, y - height * 0.35, height * 0.9);
        b.glow(...lantern(b, x, y, height, { metal: METALS.iron }), height * 0.4, '#ffe8a0', 0.9);
      }
    },
    floats(b) {
      (
        [
          [44, 170, 36],
          [262, 92, 30],
          [100, 128, 24],
          [548, 112, 33],
          [728, 176, 36],
          [672, 126, 22],
          [330, 34, 24],
          [420, 30, 20],
          [36, 300, 19],
          [300, 204, 19],
          [516, 206, 18],
          [740, 290, 18],
        ] as const
      ).forEach(([x, y, radius], i) => glassFloat(b, x, y, radius, nth(GLASSES, i), radius * 1.7));
    },
    grannysArm(b) {
      b.solid('10 800,190 760,350 790,384 880,396 975!,-8 975!', BLACK_CLOTH, { flow: rays(190, 600), vary: 0.25 });
      b.carve('10 800,190 760,350 790,384 880,396 975!,-8 975!', {
        flow: rays(190, 600),
        gap: 3,
        length: 60,
        width: (x, y) => 0.6 * sin(rays(190, 600)(x, y) * 44),
        colour: '#585078',
      });
      for (const at of b.scatter('10 800,350 790,376 880,386 975!,-8 975!', 24))
        flower(b, ...at, 4, ['#585078', '#8880a0'], { petals: 4 });
      b.solid('310 760,350 744,372 716!,396 734!,384 784,346 812', BLACK_CLOTH);
      const sock = '396 700!,430 694!,434 750,452 770,444 786,410 774,402 744';
      b.solid(sock, WOOL);
      b.clip(sock, () => times(6, (i) => b.line(`390 ${712 + i * 13},460 ${700 + i * 13}`, 6, YULE_BLUE)));
      for (const needle of ['366 716,452 678', '384 668,440 712']) b.flat(ribbon(needle, 3), '#e8ecf4');
      b.solid('372 718,376 700,390 690,402 694,398 702!,406 708,402 722,392 732', '#f0b890');
      for (const y of [704, 711, 718]) b.flick(390, y, 0.1, 13, 1, '#8c4838');
    },
    shawl(b) {
      const back = shape(
        '190 630,250 646,300 668,328 712,346 760!,280 830,186 888!,80 830,2 764!,30 712,66 670,124 648',
      );
      const form = b.solid(back, (tone: number) => WOOL(0.3 + tone * 0.6), { flow: rays(190, 560), vary: 0.06 });
      const lace = loft('124 636,190 662,256 636', '-40 700,60 806,186 860,300 804,390 696');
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
            if (i % 5 && i % 5 < 4)
              b.fill(oval(x, y + 8, 0.8 + v * 1.5, 1.6 + v * 1.8), WOOL(0.1 + 0.2 * form.tone(x, y)));
          });
        }),
      );
      border(b, loft('26 724,100 790,186 838', '-22 790,70 868,186 930'));
      border(b, loft('326 718,264 786,186 838', '372 784,296 866,186 930'), 2);
      const fromNeck = rays(190, 560);
      b.shade(
        '190 630,250 646,300 668,328 716,372 784!,296 866,186 930!,70 868,-22 790!,28 718,66 670,124 648',
        (x, y) =>
          max(0, 0.3 * sin(fromNeck(x, y) * 19 + noise(x, y, 90)) * step(660, 780, y)) + 0.45 * step(210, -20, x),
        { flow: fromNeck },
      );
    },
    lampOnShawl: (b) =>
      b.blend('multiply', () =>
        b.wash(oval(300, 710, 170), (x, y) => fade('#ffc060', 0.5 * step(170, 20, hypot(x - 300, y - 710)))),
      ),
    grannysHead(b) {
      b.shadow(oval(196, 668, 56, 18), 0.45);
      b.at(26, 80, 0.88, 0, () => {
        b.solid(
          '230 566,262 572,270 594,271 602!,283 620,272 626!,272 634,268 638!,268 650,250 658,220 644',
          ramp('#8c5058 #d89070 #f8c498 #ffe4b8'),
        );
        b.dot(256, 626, 9, '#e87868', 0.45);
        for (const crease of ['255 603,261 606,267 604', '270 637,264 637,259 634', '253 594,260 591,268 594'])
          b.cut(crease, 1.8, '#583038');
        for (const crease of ['269 622,262 628,259 640', '254 606,249 611', '256 611,261 613,266 611'])
          b.cut(crease, 1, '#a86450');
        b.coat('232 554,256 558,268 576,254 584,244 606,230 600', (_x, _y, tone) => WOOL(0.75 + tone * 0.3), {
          edge: 0.4,
        });
        times(5, (i) => b.flick(262 - i * 4, 574 - i * 4, 2.3, 30, 1, WOOL(0.15), -0.2));
        for (const tail of ['250 656!,274 664,290 686!,264 680', '248 656!,258 678,254 700!,242 680'])
          b.solid(tail, BLACK_CLOTH);
        b.solid(
          '134 612,142 584,156 558,194 538,226 541,244 552!,230 586,232 624,254 656!,220 664,204 684,180 712!,168 676,156 650!,140 636',
          BLACK_CLOTH,
        );
        b.solid(oval(251, 658, 8, 7), BLACK_CLOTH);
        for (const fold of [
          '226 556,214 600,240 650',
          '196 552,192 606,232 650',
          '156 648,190 654,228 654',
          '150 590,172 604,174 634',
          '186 662,184 680,181 700',
        ])
          b.cut(fold, 3.4, '#68608c');
        b.cut('166 550,196 538,226 541,244 552', 4, '#f8b868');
        b.cut('158 557,142 584,134 612,140 636', 3, '#9890d0');
      });
    },
  },
);
