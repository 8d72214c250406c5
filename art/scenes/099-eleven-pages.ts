import { bareLimb, CORNFLOWER, dotsHead, dotsNeck, healedBurn, lacedBoot, LINEN } from '../cast/dot-likeness';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { lerp, min, nth, PI, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  SHEET,
  type Point,
  type Surface,
} from '../medium/shapes';
import { drapery } from '../motifs/drapery';
import { flower, leaf } from '../motifs/foliage';
import { heapedCloud } from '../motifs/heaped-cloud';
import { write, writeAlong } from '../motifs/lettering';
import { pebble } from '../motifs/rock';
import { sky } from '../motifs/sky';
import { tuft, turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { CROPS, type Crop } from '../props/seed-crops';
import { seedRoundBicycle } from '../props/seed-round-bicycle';

const [CREAM, GOLD, TILE, SLATE, HAZE] = ['#fff4d8', '#f8c840', '#d04830', '#545c9c', '#f8dcb0'];
const [ROSE, GREEN, ORANGE, VIOLET] = ['#dc3c74', '#1c8458', '#f07818', '#6c48b8'];
const GREENS = ramp('#0c3438 #206c40 #68ac40 #d8e878');
const STOCKING = ramp('#884830 #e0a068 #fff0c0');

/** The crests of the hills, from the skyline forwards. A row of fields lies between each and the next. */
const CRESTS = [
  '-30 196,90 168,230 190,380 206,520 196,660 204,800 186',
  '-30 236,110 226,260 256,400 252,540 236,680 254,800 250',
  '-30 322,100 296,250 322,400 344,550 322,680 316,800 340',
  '-30 414,110 424,260 440,410 440,560 452,690 428,800 432',
  '-30 574,120 560,270 580,420 600,560 584,690 590,800 570',
  '-30 744,120 772,270 816,420 850,560 800,690 780,800 766',
];
/** In each row: where a field ends, as a share of the way across, its county's colour, and its crop if it is a packet. */
const ROWS: readonly (readonly (readonly [end: number, county: Colour, crop?: Crop])[])[] = [
  [
    [0.14, ROSE, 'TULIPS'],
    [0.26, ROSE],
    [0.37, ROSE, 'TOMATOES'],
    [0.49, GREEN, 'LEEKS'],
    [0.6, GREEN, 'ONIONS'],
    [0.73, GREEN],
    [0.85, GREEN, 'MARROWS'],
    [1, GREEN],
  ],
  [
    [0.17, ROSE, 'RADISHES'],
    [0.32, ROSE, 'POPPIES'],
    [0.52, GREEN],
    [0.67, GREEN, 'LETTUCE'],
    [0.8, GREEN, 'PEAS'],
    [1, GREEN],
  ],
  [
    [0.2, ROSE, 'SWEET PEAS'],
    [0.53, GREEN],
    [0.68, GREEN, 'BEANS'],
    [0.81, VIOLET, 'LUPINS'],
    [0.935, VIOLET, 'ASTERS'],
    [1, VIOLET],
  ],
  [
    [0.2, ORANGE, 'CARROTS'],
    [0.52, ORANGE],
    [0.77, VIOLET],
    [0.97, VIOLET, 'CORNFLOWERS'],
  ],
  [
    [0.205, ORANGE, 'DAHLIAS'],
    [0.47, ORANGE],
    [0.76, VIOLET],
    [0.975, VIOLET, 'PANSIES'],
  ],
];
const ROAD = curve(
  '790 850,690 818,606 790,582 700,584 610,560 540,580 460,680 428,752 418,760 350,700 314,560 318,430 336,392 296,420 252,510 234,536 206',
);
const [BROW, VERGE] = ['-8 742,150 772,400 836,600 872,776 868', '-8 846,150 884,330 930,520 956,776 950'];

function tree(b: Brush, x: number, y: number, size: number): void {
  b.shadow(oval(x - size * 0.7, y + 1, size * 1.1, size * 0.3), 0.35);
  b.line(segment(x, y, x, y - size), size / 4, '#50302c');
  for (const [dx, dy] of points('0 -1.7,-0.45 -1.1,0.45 -1.15'))
    b.solid(b.blob(x + dx * size, y + dy * size, size * 0.7), GREENS, { edge: 0, length: 4, vary: 0.3, loose: true });
}

/** A seed packet laid over the lie of the land. */
function packetField(b: Brush, land: Surface, county: Colour, crop: Crop): void {
  const [width, height] = [distance(land(0, 0.5), land(1, 0.5)), distance(land(0.5, 0), land(0.5, 1))];
  const paleLabel = b.chance(0.5);
  const picture = b.pick([
    patch(land, 0.1, 0.31, 0.8, 0.58),
    times(40, (i) => land(...polar(0.5, 0.6, (i / 40) * TAU, 0.31))).map(([x, y]): Point => [
      lerp(land(0.5, 0.6)[0], x, 1.3),
      y,
    ]),
  ]);
  b.paint(patch(land), b.lit(county, b.jitter(0.25)), { edge: 0 });
  b.key(patch(land, 0.06, 0.08, 0.88, 0.85), height / 90, CREAM);
  b.fill(picture, b.pick(['#ffe488', '#fff0c0', '#b8e8e0']));
  b.carve(picture, { flow: rays(...land(0.5, 0.62)), gap: 6, width: 0.35, colour: CREAM });
  b.key(picture, height / 70, GOLD);
  if (paleLabel) b.fill(patch(land, 0.06, 0.08, 0.88, 0.2), CREAM);
  b.at(...land(0.5, 0.625), [min(width / 120, height / 100), height / 156], b.jitter(0.12), () => CROPS[crop](b));
  writeAlong(
    b,
    crop,
    times(20, (_, u) => land(u, 0.245)),
    min(height / 6.4, (0.92 * width) / crop.length),
    { font: 'sign', colour: paleLabel ? b.lit(county, -0.5) : CREAM },
  );
}

/** A field in flower, in drills that follow the hill. */
function nurseryField(b: Brush, land: Surface, county: Colour): void {
  const bloom = county === GREEN ? GREENS(0.9) : county;
  const ground = county === GREEN ? GREENS(0.6) : county === ORANGE ? '#f0a030' : '#9878d0';
  b.paint(patch(land), ground, { edge: 0 });
  b.clip(patch(land), () =>
    times(15, (drill) => {
      const course = times(44, (_, u) =>
        land(u, drill / 9 - 0.55 * Math.sin(county === ORANGE ? u * 1.7 : 1.7 - u * 1.7)),
      );
      for (const [x, y] of course) b.dot(x, y + y / 170, y / 190, GREENS(0.36));
      for (const [x, y] of [...course, ...course])
        b.dot(
          x + b.jitter(2),
          y + b.jitter(y / 210),
          y / 250,
          b.lit(county === ORANGE && drill % 3 ? GOLD : bloom, b.random(-0.2, 0.5)),
        );
    }),
  );
}

function hedgerow(b: Brush, course: readonly Point[]): void {
  for (const [x, y] of course) {
    const size = (1.4 + y / 150) * b.random(0.8, 1.3);
    b.fill(b.blob(x, y, size), GREENS(b.random(0.1, 0.3)));
    b.fill(b.blob(x + size * 0.25, y - size * 0.35, size * 0.55), GREENS(b.random(0.45, 0.8)));
  }
}

function house(b: Brush, walls: readonly Colour[], roof: Colour): void {
  const [half, eaves, wall] = [b.random(8, 13), b.random(13, 23), b.pick(walls)];
  b.shadow(oval(-10, 1, half + 12, 4), 0.35);
  b.flat(rect(-half - 12, -eaves, 13, eaves), b.lit(wall, -0.4), 0.5);
  b.flat(poly(`${-half} 0,${-half} ${-eaves},0 ${-eaves - 11},${half} ${-eaves},${half} 0`), wall, 0.5);
  b.flat(rect(-11, -eaves - 16, 4, 8), TILE, 0.4);
  b.flat(
    poly(`${-half - 14} ${1 - eaves},-12 ${-eaves - 12},1 ${-eaves - 12},${-half} ${1 - eaves}`),
    b.lit(roof, b.jitter(0.25)),
    0.5,
  );
  for (const x of [-5.5, 2]) b.fill(rect(x, -eaves, 3.6, 5), '#304070');
  b.fill(rect(-2, -7, 4.4, 7), b.pick([TILE, GREEN, SLATE]));
}

const LANDMARKS = {
  spire(b: Brush) {
    b.solid(rect(-9, -56, 19, 52), '#f0d8a8', { edge: 0.6 });
    b.solid(poly('-11 -56,0.5 -100,12 -56'), SLATE, { edge: 0.6 });
    b.flat(oval(1, -45, 5), CREAM);
  },
  castle(b: Brush) {
    for (const [x, top] of points('-14 -46,-32 -56,14 -64')) {
      b.solid(rect(x, top, x === -14 ? 30 : 19, -top), '#d8b8a8', { edge: 0.6 });
      times(3, (i) => b.flat(rect(x + i * 7.4, top - 5, 4.4, 6), '#e8d0b8', 0.5));
      b.fill(rect(x + 8, top + 8, 3, 8), b.ink);
    }
    b.flat(poly('23 -68,23 -86,40 -81,24 -76'), TILE, 0.6);
  },
  minster(b: Brush) {
    b.solid(poly('-10 0,-10 -44,0 -56,10 -44,10 0'), '#e8c080', { edge: 0.6 });
    flower(b, 0, -38, 6, [SLATE, TILE]);
    for (const x of [-25, 10]) {
      b.solid(move(poly('0 0,0 -76,3 -67,12 -67,15 -76,15 0'), x, 0), '#f0cc88', { edge: 0.6 });
      for (const y of [-62, -44]) b.fill(move('5 12!,5 3,7.5 0!,10 3,10 12!', x, y), SLATE);
    }
  },
  windmill(b: Brush) {
    b.solid('-14 -6!,-8 -54,0 -61,8 -54,14 -6!', CREAM, { edge: 0.7 });
    times(4, (i) => b.at(0, -52, 1, 0.6 + (i * PI) / 2, () => b.flat(poly('0 0,38 0,38 9,9 8'), '#b85838', 0.7)));
  },
  marketHall(b: Brush) {
    b.solid(rect(-22, -46, 44, 40), '#e89060', { edge: 0.6 });
    b.solid('-18 -46!,-13 -62,0 -70!,13 -62,18 -46!', '#48b0a0', { edge: 0.6 });
    b.flat(oval(0, -74, 3), GOLD);
    times(4, (i) => b.fill(rect(-17 + i * 10, -41, 4.5, 10), CREAM));
  },
};

function town(b: Brush, landmark: keyof typeof LANDMARKS, walls: readonly Colour[], roof: Colour): void {
  tree(b, -48, -6, 13);
  tree(b, 50, -4, 11);
  LANDMARKS[landmark](b);
  for (const [x, y] of b.scatter(oval(4, 12, 56, 20), 24, 13)) b.at(x, y, 0.9, 0, () => house(b, walls, roof));
}

const onTheBicycle = (b: Brush, draw: () => void) => b.at(338, 762, 1.1, 0.23, draw);
const atHerHead = (b: Brush, draw: () => void) => b.at(-75, -353, 0.8, -0.4, draw);

export default scene(
  { colour: '#fff0b8', shade: '#30307c', ink: '#201830', from: -0.7 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 230), ramp('#2888b8 #70c4cc #e8ecb8 #ffcc78'), { sun: [640, 96] });
      const tones = ramp('#88a0c8 #e8d8d0 #fff8e0');
      heapedCloud(
        b,
        [
          [400, 130, 36],
          [450, 156, 30],
          [346, 160, 28],
          [30, 150, 34],
          [756, 172, 24],
        ],
        tones,
      );
      b.paint('-8 230!,-8 180!,140 186,300 170,440 184,580 172,776 182!,776 230!', '#a0a0c8', { edge: 0 });
    },
    sunflowerCompass(b) {
      b.glow(640, 96, 190, '#ffb050', 0.7);
      flower(b, 640, 96, 62, ['#f89818', '#ffd848', GOLD], { petals: 20, edge: 0.5 });
      b.solid(oval(640, 96, 27), '#a05820');
      [...'NESW'].forEach((quarter, i) => {
        b.at(640, 96, 1, (i * PI) / 2, () => {
          b.flat(poly('0 0,-8 -8,0 -64'), i ? SLATE : TILE, 0.6);
          b.flat(poly('0 0,8 -8,0 -64'), CREAM, 0.6);
        });
        write(b, quarter, ...polar(640, 101, ((i - 1) * PI) / 2, 75), 15, {
          font: 'sign',
          align: 'centre',
          colour: '#702830',
        });
      });
    },
    counties(b) {
      ROWS.forEach((fields, row) => {
        const slope = loft(nth(CRESTS, row), nth(CRESTS, row + 1));
        b.haze(HAZE, nth([0.3, 0.16, 0.06, 0, 0], row), () => {
          fields.forEach(([end, county, crop], i) => {
            const start = fields[i - 1]?.[0] ?? 0.025;
            const land: Surface = (u, v) => {
              const across = lerp(start, end, u);
              return slope(
                across + (v - 0.5) * (across - 0.55) * 0.09 + 0.012 * Math.sin(v * PI) * (row % 2 ? 1 : -1),
                v,
              );
            };
            if (i === 0) b.paint(patch(slope), GREENS(0.5), { edge: 0 });
            b.seeded(`${row} ${i}`, () => (crop ? packetField(b, land, county, crop) : nurseryField(b, land, county)));
            times(5, (_, t) => b.shadow(patch(land, 0, 0.72 + t * 0.22, 1, 0.28 - t * 0.22), 0.07));
            hedgerow(
              b,
              times(26, (_, v) => land(0, v)),
            );
          });
          hedgerow(
            b,
            times(200 - row * 16, (_, u) => slope(u, 0)),
          );
        });
      });
    },
    river(b) {
      const course = curve('310 300,262 274,230 316,254 372,200 422,90 418,-10 412');
      const water = ribbon(course, (t) => 4 + t * 18);
      b.key(water, 3, GREENS(0.15));
      b.paint(water, '#48b4dc', { vary: 0.5, edge: 0 });
      const mere = '400 900,430 846,560 796,680 780,790 764,790 900';
      b.paint(mere, (x, y) => mix('#2880b8', '#a8e0e0', 0.5 + 0.5 * noise(x, y, 60, 8)), { vary: 0.3 });
    },
    road(b) {
      const roads = [ROAD, '424 250,340 255,250 252,170 232,140 216', '130 214,106 262,104 296,170 310,196 350'].map(
        (course) => ribbon(course, (_, __, y) => y / 24 - 4),
      );
      for (const chalk of roads) b.key(chalk, 4, GREENS(0.1));
      for (const chalk of roads) b.paint(chalk, '#fff0d0', { edge: 0, vary: 0.12 });
      for (const [x, y] of points(
        '200 186,300 204,724 200,748 198,770 250,372 270,350 280,392 350,30 318,756 446,610 596,762 590,548 690,600 800',
      ))
        b.haze(HAZE, 0.3 * step(330, 180, y), () => tree(b, x, y, 3 + y / 46));
      times(7, (i) => tree(b, 350 + b.jitter(8), 690 + i * 22, 15));
    },
    wood(b) {
      for (const [x, y] of b.scatter(
        '270 310,330 284,376 310,400 400,470 450,460 560,480 620,400 620,300 520,270 440',
        23,
        17,
      ))
        b.haze(b.pick([GREENS(0), '#185868', '#405818']), 0.45, () => tree(b, x, y, b.random(11, 15)));
    },
    towns(b) {
      b.haze(HAZE, 0.12, () => {
        b.at(136, 204, 0.62, 0, () => town(b, 'windmill', [CREAM], '#d8a050'));
        b.at(526, 214, 0.62, 0, () => town(b, 'castle', [CREAM, '#f0d0a0'], SLATE));
      });
      b.at(700, 292, 0.86, 0, () => town(b, 'marketHall', ['#e88058', '#f0a878', CREAM], SLATE));
      b.at(192, 380, 0.86, 0, () => town(b, 'spire', [CREAM, '#f8b8b8'], TILE));
      b.at(546, 540, 1.1, 0, () => town(b, 'minster', [CREAM, '#f8d070', '#a8d8e0'], TILE));
    },
    morningLight(b) {
      const valley = near(330, 560, 190, 200);
      b.blend('multiply', () => b.wash(SHEET, (x, y) => fade('#305090', 0.34 * valley(x, y))));
      const sunward = near(660, 150, 380, 260);
      b.blend('screen', () => b.wash(SHEET, (x, y) => fade('#ff9830', 0.26 * sunward(x, y) * step(170, 210, y))));
    },
    title(b) {
      const band = curve('40 78,130 54,230 62,330 44');
      for (const tail of ['10 74!,50 68!,56 102!,16 112!,26 92!', '318 38!,362 34!,348 52!,368 66!,324 72!'])
        b.solid(tail, TILE);
      b.solid(ribbon(band, 36), CREAM, { depth: 7 });
      writeAlong(b, 'The Four Counties', move(band, 0, 8), 26, { font: 'italic', colour: '#702830' });
      for (const [x, y] of points('440 44,500 76,250 124,130 124'))
        b.at(x, y, [1, b.random(0.45, 1)], b.jitter(0.9), () => {
          b.fill('14 0!,6 -4!,0 -14,-16 -22!,-6 -3!,-26 -5!,-13 1!,-25 8!,-5 4!,-12 21!,2 13,7 3!', '#202c60');
          b.dot(9, 1, 2.2, TILE);
        });
    },
    hill(b) {
      const lane = loft(BROW, VERGE);
      b.paint(patch(lane), (x, y) => mix('#e0b080', '#fff0cc', 0.6 + 0.5 * noise(x, y - x / 4, 120, 10)), {
        flow: 0.24,
        edge: 0,
      });
      for (const v of [0.28, 0.36, 0.66, 0.74])
        b.cut(
          times(30, (_, u) => lane(u, v)),
          3.4,
          '#c09880',
          0.6,
        );
      times(40, () => pebble(b, ...lane(b.random(), b.random(0.1, 1)), b.random(1.5, 4), '#e0c0a0'));
      times(110, (_, t) => tuft(b, ...along(BROW, t), b.random(14, 28), { tones: GREENS, wind: -0.4 }));
      times(40, (_, t) =>
        flower(b, ...polar(...along(BROW, t), -1.57, b.random(4, 20)), 4.4, [b.pick([CREAM, TILE, GOLD]), GOLD]),
      );
      turf(b, [...curve(VERGE), [776, 990], [-8, 990]], GREENS, { blade: [16, 30], wind: -0.4 });
      onTheBicycle(b, () => {
        for (const hub of [-138, 138]) b.shadow(ribbon(arc(hub - 34, 106, 78, 17, 0, TAU, 50), 7), 0.45);
        b.shadow('-170 110,-60 104,60 104,100 112,0 126,-40 150,-200 150', 0.4);
      });
    },
    signpost(b) {
      b.shadow(poly('706 940,716 946,620 968,590 968'), 0.4);
      b.solid(rect(704, 786, 13, 160), CREAM);
      b.solid(oval(710.5, 780, 9), TILE);
      for (const [side, y, place] of [
        [1, 808, 'MARLBY'],
        [-1, 838, 'CRADWELL'],
      ] as const)
        b.at(704, y, 1, side * 0.06, () => {
          b.solid(poly(`${-side * 30} -12,${side * 46} -12,${side * 58} 0,${side * 46} 12,${-side * 30} 12`), CREAM, {
            depth: 3,
          });
          write(b, place, side * 10, 5, 14, { font: 'sign', align: 'centre', fit: 70 });
        });
    },
    dust(b) {
      heapedCloud(
        b,
        [
          [30, 776, 20],
          [70, 794, 17],
          [104, 808, 12],
          [132, 818, 7],
        ],
        ramp('#c8a8a0 #f8e4c8 #fffbe8'),
        { density: 0.85 },
      );
    },
    farLimbs(b) {
      onTheBicycle(b, () => {
        drapery(b, '50 -184!,100 -176,152 -168!,150 -148!,96 -144,46 -146!', STOCKING);
        b.at(158, -158, 0.74, -1.36, () => lacedBoot(b));
      });
    },
    bicycle: (b) => onTheBicycle(b, () => seedRoundBicycle(b, { spinning: true })),
    dot(b) {
      onTheBicycle(b, () => {
        for (const string of [
          '-92 -214,-130 -232,-166 -222,-204 -240,-240 -228',
          '-92 -214,-124 -246,-160 -252,-190 -276',
        ])
          drapery(
            b,
            ribbon(string, (t) => 5 + 7 * t + 3 * Math.sin(t * 14)),
            LINEN,
            { tone: 0.2 },
          );
        bareLimb(b, '-14 -280!,14 -262,48 -241,62 -240,73 -232,72 -220,60 -217,46 -226,16 -236,-24 -254!', [
          '62 -232,66 -226,65 -218',
          '56 -230,60 -224,58 -218',
        ]);
        healedBurn(b, 40, -237, 9);
        drapery(b, '-56 -308,-34 -302,-4 -280!,-20 -250!,-52 -268', CORNFLOWER, {
          folds: ['-46 -296,-30 -280,-12 -270'],
          breadth: 5,
        });
        drapery(b, '-8 -284,2 -277,-4 -260,-15 -247,-25 -253,-16 -267', CORNFLOWER, { tone: 0.2 });
        drapery(b, '40 -152!,92 -130,146 -102!,138 -84!,84 -98,30 -114!', STOCKING);
        b.at(148, -90, 0.78, -1.2, () => lacedBoot(b));
        drapery(
          b,
          '30 -186!,66 -190,76 -176!,72 -164,80 -150!,70 -138,74 -122!,60 -114,58 -98!,42 -96,32 -82!,14 -88,-2 -80!,-14 -94!',
          LINEN,
          {
            folds: ['30 -160,56 -152,84 -150', '26 -144,50 -130,78 -120', '20 -130,40 -110,60 -94'],
            breadth: 5,
            tone: 0.2,
          },
        );
        drapery(
          b,
          '-90 -218!,-32 -222!,-4 -200,32 -194,60 -188!,58 -168,64 -150,52 -128,42 -108,20 -98,-6 -92,-34 -98,-62 -94!,-50 -122,-56 -148!,-88 -156,-102 -182',
          CORNFLOWER,
          {
            folds: [
              '70 -164,10 -178,-50 -206',
              '60 -128,0 -152,-74 -200',
              '30 -94,-20 -132,-84 -176',
              '-14 -86,-34 -120,-56 -152',
            ],
            breadth: 9,
            flow: rays(-110, -230),
          },
        );
        drapery(b, '-58 -216!,-30 -222!,0 -204,40 -200!,30 -180,30 -160,10 -150,-8 -138!,-34 -170', LINEN, {
          folds: ['36 -172,-6 -190,-40 -218', '10 -144,-24 -180,-50 -216'],
          breadth: 6,
          tone: 0.18,
          flow: 0.6,
        });
        atHerHead(b, () => dotsNeck(b));
        drapery(
          b,
          '-82 -304!,-50 -298!,-40 -312!,-26 -288,-14 -264,-22 -242,-30 -216!,-90 -212!,-98 -250,-102 -286',
          CORNFLOWER,
          { folds: ['-88 -270,-80 -240,-78 -208'] },
        );
        drapery(b, '-52 -278!,-22 -284!,-12 -264,-20 -242,-29 -218!,-56 -216!,-50 -250', LINEN, {
          folds: ['-30 -258,-36 -236,-40 -212'],
          breadth: 5,
          tone: 0.2,
        });
        drapery(b, ribbon('-40 -310,-30 -297,-24 -282', 7), LINEN, { tone: 0.2 });
        drapery(b, '-92 -221!,-28 -226!,-28 -215!,-92 -210!', LINEN, { tone: 0.2 });
        bareLimb(b, '-50 -252!,-22 -238,16 -220,30 -221,42 -215,44 -203,36 -197,24 -199,13 -205,-24 -211,-64 -226!', [
          '33 -213,38 -207,37 -198',
          '27 -211,31 -205,30 -198',
          '22 -208,25 -204,24 -199',
        ]);
        drapery(b, '-103 -282,-97 -298,-82 -305!,-64 -282,-42 -252!,-68 -226!,-92 -250', CORNFLOWER, {
          folds: ['-86 -276,-76 -254,-58 -236', '-70 -278,-62 -262,-48 -250'],
          breadth: 5,
          tone: 0.06,
        });
        drapery(b, '-46 -257,-36 -249,-46 -232,-60 -219,-71 -227,-58 -240', CORNFLOWER, { tone: 0.22 });
        drapery(b, ribbon('-82 -304,-62 -290,-50 -274', 8), LINEN, { tone: 0.2 });
        for (const collar of [
          '-81 -310!,-66 -304,-50 -298!,-58 -287,-74 -289,-87 -300!',
          '-42 -317!,-43 -306,-50 -298!,-36 -297,-34 -309!',
        ])
          drapery(b, collar, LINEN, { tone: 0.25 });
        atHerHead(b, () =>
          dotsHead(b, {
            mood: 'laughing',
            fallen: [
              '-44 10,-76 0,-100 4,-128 -12,-150 -8',
              '-50 18,-78 9,-100 13,-134 -2',
              '-50 28,-78 18,-98 22,-120 14',
              '-40 -4,-68 -8,-92 -4,-118 -20',
            ],
          }),
        );
      });
      b.detail('bicycle', rect(90, 310, 520, 590));
    },
    flyingSeeds(b) {
      for (const trail of ['190 510,176 480,150 452', '170 506,140 500,116 530'])
        times(14, (_, t) =>
          b.at(...polar(...along(trail, t), b.random(TAU), t * 16), 1, b.random(PI), () =>
            b.flat(oval(0, 0, 3, 1.7), b.pick([CREAM, GOLD]), 0.5),
          ),
        );
    },
    verge(b) {
      for (const [x, y] of points('680 966,720 956,756 964,640 976')) tuft(b, x, y, 54, { tones: GREENS });
      for (const [x, y] of points('690 972,750 968')) wildFlower(b, 'poppy', x, y, 76, { stems: 4 });
      for (const [x, y] of b.scatter('-8 856,110 886,300 940,560 956,600 980,-8 980', 30, 22)) {
        const radius = lerp(12, 25, step(850, 970, y)) * b.random(0.8, 1.15);
        times(2, () =>
          leaf(b, x, y + radius, b.random(-3, 0), radius * 1.9, GREENS(b.random(0.2, 0.8)), { width: 0.26 }),
        );
        b.pick([
          () => flower(b, x, y, radius * 1.15, ['#e02c24', '#f86040', '#281838'], { petals: 5, edge: 0.6, tilt: 0.8 }),
          () => flower(b, x, y, radius, [CREAM, GOLD], { petals: 15, edge: 0.4, tilt: 0.75 }),
          () =>
            flower(b, x, y, radius * 0.85, ['#3060d8', '#70a0f8', '#402880'], { petals: 10, notched: true, edge: 0.4 }),
        ])();
      }
    },
  },
);
