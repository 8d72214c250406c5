import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromEdge, near, type Field } from '../medium/fields';
import { abs, clamp, cos, lerp, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  between,
  centre,
  distance,
  grow,
  heading,
  loft,
  move,
  oval,
  patch,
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
import { boat } from '../motifs/boats';
import { cloudBank } from '../motifs/cloud-bank';
import { mackerel } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { heapedCloud } from '../motifs/heaped-cloud';
import { scribble } from '../motifs/lettering';
import { drystoneWall, flagstones } from '../motifs/masonry';
import { crag, lichen } from '../motifs/rock';
import { calm, glitter } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { METALS, ROCKS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { metalPlate } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { chapel, gravestone } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { flyingStarling, starling } from '../props/starlings';

const MAY_SKY = ramp('#2050b0 #2878c8 #3c9cd0 #90d4d8 #f8f0cc');
const MAY_CLOUD = ramp('#5878c0 #8c9cd8 #c8c4e0 #fcecd0 #fffdf0');
const TURF = ramp('#0c2838 #14504c #2c8050 #84b840 #e8e870');
const SQUILL = ramp('#242888 #3850d0 #6088f4 #a0c0fc #e8ecff');
const EARTH = ramp('#241428 #502830 #8c4c34 #cc8850');
const LICHENS = ['#f49820', '#f8b830', '#e87818', '#c8dcb0'];

const KIRKYARD = view({ eye: [-36, -68, 8], target: [0, -7, 22], at: [346, 392], scale: 12.4 });
const PORCH_FACE = KIRKYARD.wall([0, -13], [5.5, -13]);
const TOWER_FACE = KIRKYARD.wall([-7, -7], [7, -7]);
const HORIZON = 536;
const PATH = loft('336 676,352 716,420 770,440 850,430 975', '424 668,470 706,570 760,680 850,770 975');
/** Where a point one unit above the ground throws its shadow. */
const SHADOW_FALL: Point = [-0.8, -0.1];

/** How tall Ida would stand on the ground at this level of the sheet. */
const statureAt = (y: number) => (y - HORIZON) * lerp(0.55, 0.92, step(660, 860, y));

/** Above 0 where the squill grows. The drifts broaden as they come nearer. */
const drift: Field = (x, y) => {
  const nearness = (y - 520) / 300;
  return 0.14 + noise((x - 384) / nearness + 900, 420 / nearness + x * 0.1, 190, 62) + 0.25 * noise(x, y, 22, 7);
};

/** One six-pointed star of spring squill. */
function squillStar(b: Brush, x: number, y: number, radius: number, tone: number) {
  const turn = b.random(TAU);
  times(6, (i) => {
    const angle = turn + (i * TAU) / 6;
    if (radius > 5) b.flick(x, y, angle, radius * 1.1, radius * 0.66, SQUILL(0));
    b.flick(x, y, angle, radius, radius * 0.52, SQUILL(tone - 0.14 * sin(angle)));
    if (radius > 7) b.flick(x, y, angle, radius * 0.85, 0.9, SQUILL(tone - 0.35));
  });
  if (radius < 4) return;
  b.dot(x, y, radius * 0.2, '#282470');
  times(6, (i) => b.dot(...polar(x, y, turn + i + 0.5, radius * 0.3), radius * 0.06, '#fff4c8'));
}

function squillPlant(b: Brush, x: number, y: number, height: number) {
  const [top, tone] = [
    polar(x, y, -PI / 2 + b.jitter(0.3), height),
    0.52 + 0.25 * noise(x, y, 70, 24) + b.jitter(0.14),
  ];
  times(3, () => b.flick(x, y, -PI / 2 + b.jitter(1), height, height * 0.06, TURF(b.random(0.45, 0.9)), b.jitter(1.2)));
  b.line([[x, y], top], height * 0.04, TURF(0.75));
  times(4, (i) => squillStar(b, ...polar(...top, i * 1.7 + x, height * 0.2), height * 0.22, tone + b.jitter(0.1)));
}

function crust(b: Brush, stone: Shape, count: number, radius: number) {
  b.clip(stone, () =>
    times(count, () => {
      const [x, y] = between(b.pick(stone), centre(stone), b.random(0.2));
      times(3, () => lichen(b, x + b.jitter(radius), y + b.jitter(radius), radius * b.random(0.4, 1), b.pick(LICHENS)));
    }),
  );
}

const SLABS = {
  round: '-46 0!,-46 -104!,-32 -136,0 -148,32 -136,46 -104!,46 0!',
  pointed: '-44 0!,-44 -110,0 -168!,44 -110,44 0!',
  shouldered: '-50 0!,-50 -116!,-38 -118!,-28 -138,0 -148,28 -138,38 -118!,50 -116!,50 0!',
  cross: '-26 0!,-14 -110!,-48 -106!,-48 -142!,-14 -138!,-17 -180!,17 -180!,14 -138!,48 -142!,48 -106!,14 -110!,26 0!',
};

function wingedHourglass(b: Brush, colour: Colour) {
  for (const way of [-1, 1])
    b.at(0, -112, way, 0, () =>
      times(5, (i) => leaf(b, 7, i, -0.5 + i * 0.3, 25 - i * 3, colour, { width: 0.3, edge: 0.6, bend: 0.1 })),
    );
  b.flat(poly('-8 -126,8 -126,1 -113,8 -100,-8 -100,-1 -113'), colour);
}

/** A lichened slab that faces the sun, with its shadow along the turf. */
function headstone(b: Brush, [x, y]: Point, kind: keyof typeof SLABS, colour: Colour, lean: number) {
  const size = statureAt(y) / 270;
  const slab = rough(SLABS[kind], 1.4, 12);
  b.shadow(
    slab.map(([u, v]): Point => [x + (u * 0.8 + v) * size, y + (v * 0.1 - u * 0.22) * size]),
    0.55,
  );
  b.skewed([x, y], [size * 0.86, -size * 0.06], [-lean * size, size], () => {
    for (const depth of [-15, -8]) b.paint(move(slab, depth, -1), b.lit(colour, -0.7), { edge: depth < -10 ? 1 : 0 });
    b.paint(
      slab,
      (u, v) => b.lit(mix(colour, '#58806c', step(-60, 10, v) * 0.7), 0.25 * noise(u, v, 22, 60) + u / 220),
      { flow: PI / 2, vary: 0.12 },
    );
    b.key(move(grow(slab, 0.86), -1, 1), 1.6, b.lit(colour, 0.6));
    b.key(grow(slab, 0.86), 1.3, b.lit(colour, -0.6));
    if (kind !== 'cross') {
      wingedHourglass(b, b.lit(colour, 0.5));
      times(4, (row) =>
        scribble(b, -29 + (row % 2) * 6, -80 + row * 14, 58 - (row % 2) * 12, 11, b.lit(colour, -0.85)),
      );
    }
    crust(b, slab, 8, 8);
    times(10, (_, t) => tuft(b, t * 112 - 62, 6, b.random(14, 30), { tones: TURF }));
  });
}

/** Two carved bands plaited along a straight line. */
function plait(b: Brush, from: Point, to: Point, width: number, tones: Ramp) {
  const crossings = round(distance(from, to) / width);
  const across = heading([from, to], 0.5) + PI / 2;
  for (const way of [-1, 1])
    times(crossings, (i) => {
      const band = times(12, (_, t) =>
        polar(...between(from, to, (i + t) / crossings), across, way * cos(t * PI) * width * 0.5),
      );
      b.line(band, width * 0.42, tones(0.08));
      b.line(band, width * 0.28, tones(0.6));
      b.cut(move(band, 1.4, -1), width * 0.1, tones(0.9));
    });
}

function appleBlossom(b: Brush) {
  b.line('-14 16,0 0,10 -26', 2.6, '#7c4830');
  for (const [x, y, angle] of [
    [-8, 8, 3.3],
    [4, -8, 0.1],
    [8, -22, -2.4],
    [8, -20, -0.5],
    [-2, 6, 0.8],
  ] as const)
    leaf(b, x, y, angle, 22, '#78bc48', { edge: 0.6, width: 0.5 });
  for (const at of points('12 -34,19 -28,-17 -4')) b.flat(oval(...at, 3.8, 4.4), '#f0608c', 0.5);
  for (const [x, y] of points('5 -17,-9 7,11 4')) {
    times(5, (i) => {
      const petal = polar(x, y, (i * TAU) / 5 + x, 6.4);
      b.flat(oval(...petal, 5.2), '#fca4bc', 0.5);
      b.dot(...between(petal, [x, y], 0.25), 3.9, '#fffaf0');
    });
    times(7, (i) => b.dot(...polar(x, y, i, 2), 0.9, '#e8a020'));
  }
}

export default scene(
  { colour: '#ffe8b0', shade: '#38388c', ink: '#1c1838', from: -0.75 },
  {
    sky: (b) => sky(b, rect(-8, -8, 784, 560), MAY_SKY, { wind: -0.3, wisps: 0.7 }),
    clouds(b) {
      mackerel(b, rect(-60, -70, 900, 300), ramp('#3878c8 #4890d8 #a4ccf0'), { size: 11, slant: -0.3 });
      heapedCloud(
        b,
        [
          [690, 150, 62],
          [610, 230, 58],
          [760, 250, 74],
          [540, 330, 44],
          [660, 350, 92],
          [440, 450, 56],
          [780, 450, 70],
          [550, 450, 68],
          [670, 476, 44],
        ],
        MAY_CLOUD,
        {
          from: -1.1,
          tone: (_, y) => -0.03 - 0.24 * step(400, 480, y),
          density: (x, y) => step(486, 456, y + 14 * noise(x, y, 90, 9)),
        },
      );
      heapedCloud(
        b,
        [
          [60, 230, 50],
          [150, 300, 48],
          [10, 320, 56],
          [90, 390, 60],
        ],
        MAY_CLOUD,
        { tone: -0.08 },
      );
      cloudBank(b, '430 506,600 496,820 502', 16, ramp('#a0b0dc #e8e0e0 #fffcec'));
    },
    bay(b) {
      const water = rect(300, HORIZON, 480, 130);
      calm(b, water, ramp('#142868 #184c98 #1c84b4 #48c4c0 #c8f4dc'), { tone: (_, y) => (y - 600) / 170 });
      glitter(b, water, 750, { width: 70 });
      b.haze('#88a8d8', 0.25, () => {
        crag(b, poly('548 548,554 534,618 534,626 548'), ROCKS.sandstone, { block: [6, 10] });
        b.paint('552 537!,570 525,598 522,620 536!', TURF(0.7), { edge: 0 });
        turf(b, '-8 430!,120 440,320 480!,320 660!,-8 660!', ramp('#403878 #7060a4 #88a060 #d0d070'), {
          blade: [1, 3],
        });
      });
      surf(b, '544 549,630 549', 1.6);
      boat(b, 716, 574, 30, { sail: '#c05830', colour: '#d83828' });
    },
    roofs(b) {
      for (const [of, x, y, scale] of [
        ['baker', 756, 648, 2.6],
        ['weaver', 578, 648, 2.8],
      ] as const)
        house(b, view({ at: [x, y], scale, yaw: -30, pitch: 10 }), { of, smoke: false });
      drystoneWall(b, '-8 660,300 650,560 662,776 690', [24, 38], ROCKS.sandstone);
    },
    turf: (b) => turf(b, '-8 656!,300 646,560 660,776 686!,776 968!,-8 968!', TURF, { blade: [3, 24], tone: 0.1 }),
    chapel: (b) => chapel(b, KIRKYARD, { graveyard: false, time: [11, 0] }),
    weathering(b) {
      const gable = PORCH_FACE.map(poly('-5.5 0,-5.5 9,0 15,5.5 9,5.5 0'));
      b.blend('overlay', () => {
        b.clipOut(gable, () => b.fill(TOWER_FACE.rect(0, 9, 14, 35), '#f09858', 0.34));
        b.fill(gable, '#f09858', 0.34);
      });
      const west = KIRKYARD.wall([-7, 7], [-7, -7]);
      const naveFront = KIRKYARD.wall([-16, 7], [-7, 7]);
      for (const [wall, width, height] of [
        [west, 14, 35],
        [naveFront, 9, 21],
      ] as const)
        for (const [u, v] of b.scatter(rect(0.3, 0.3, width - 0.6, height), 0.42, 0.3))
          if (noise(u, v, 3.4, 3) + 0.6 * step(5, 0, v) > b.random(0.46, 0.6))
            b.fill(
              b.blob(...wall.point(u, v), b.random(1.2, 3), b.random(1, 2.4), 0.4),
              v < 5 ? TURF(b.random(0.4, 0.9)) : b.pick(LICHENS),
              0.6,
            );
      b.shade(west.rect(0, 0, 14, 44), (_, y) => 0.42 - y / 3000);
      b.shade(TOWER_FACE.rect(0, 42.8, 14, 1.2), 0.6);
      for (const [u, v] of points('0.6 15,1 17,13 15,13.4 26,0.8 27,1 35,13 35,13 41,1 41,12.6 17'))
        times(30, () => {
          const [across, down] = [b.jitter(1) * b.random(1.3), b.jitter(2) * b.random(1.3)];
          const at = TOWER_FACE.point(clamp(u + across, 0.2, 13.8), v + down);
          b.fill(b.blob(...at, b.random(1, 3.6 - abs(down)), b.random(1, 2.4), 0.4), b.pick(LICHENS), 0.9);
        });
    },
    watcher(b) {
      for (const u of [4.7, 9.3]) {
        const opening = TOWER_FACE.map(move('-2 0!,-2 4,0 6.6!,2 4,2 0!', u, 35.8));
        const [x, y] = TOWER_FACE.point(u, 35.8);
        const occupied = u > 7;
        b.key(opening, 7, '#fce0b0');
        b.flat(opening, '#1c2040');
        b.clip(opening, () => {
          if (occupied)
            figure(b, CAST.rendall, {
              at: [x, y + 68],
              size: 112,
              pose: 'hands-clasped',
              facing: 30,
              head: { nod: 14 },
              expression: 'stern',
            });
          times(occupied ? 2 : 8, (i) => b.flat(TOWER_FACE.rect(u - 2, 41.8 - i * 0.82, 4, 0.48), '#7894b4'));
        });
      }
      b.detail('two-times', TOWER_FACE.rect(1, 18, 12, 25));
    },
    path(b) {
      flagstones(b, (u, v) => PATH(v ** 1.7, u), 4, 15, ramp('#2c5040 #907080 #d09c88 #f0c898 #fcecc0'));
      for (const side of [0, 1])
        times(70, (_, t) => {
          const [x, y] = PATH(t, side + b.jitter(0.04));
          tuft(b, x, y + 3, statureAt(y) * 0.06, { tones: TURF });
        });
    },
    squill(b) {
      const [ground, offPath] = [poly('-8 672,300 684,470 672,776 696,776 968,-8 968'), fromEdge(patch(PATH))];
      b.wash(ground, (x, y) =>
        fade(SQUILL(0.3 + 0.2 * noise(x, y, 40, 10)), 0.9 * step(0, 0.25, drift(x, y)) * step(2, 12, offPath(x, y))),
      );
      for (const [x, y, size] of b.recede(ground, [2.6, 11], [1.15, 0.62]))
        if (offPath(x, y) > 3 && drift(x, y) > b.random(-0.16, 0.16)) {
          const tone = 0.62 + 0.2 * noise(x, y, 50, 14) + b.jitter(0.2);
          if (size < 5) b.dot(x, y - size, size * 0.42, SQUILL(tone));
          else squillStar(b, x, y - size, size * 0.66, tone);
        }
    },
    sheep(b) {
      b.shadow(oval(348, 701, 40, 5), 0.5);
      sheep(b, 360, 704, 70, { pose: 'looking' });
      b.detail('sheep-in-porch', rect(320, 618, 100, 94));
    },
    stones(b) {
      headstone(b, [596, 690], 'cross', '#e8c8a8', 0.05);
      gravestone(b, view({ at: [222, 706], scale: 19, yaw: -24, pitch: 8 }), { kind: 'amalia' });
      headstone(b, [160, 784], 'pointed', '#e0b098', 0.09);
      headstone(b, [770, 800], 'round', '#b8c0c0', -0.06);
    },
    sexton(b) {
      const crake: Person = { ...CAST.crake, build: { ...CAST.crake.build, stoop: 24, girth: 0.92 } };
      let hat: Point = [0, 0];
      b.cast(868, SHADOW_FALL, () => {
        ({ hat } = figure(b, crake, {
          at: [482, 864],
          size: statureAt(864),
          pose: 'stand',
          facing: 42,
          above: 6,
          expression: 'stern',
          adjust: { lean: 5, curl: 10 },
          head: { turn: 2, nod: -20 },
          rightHand: { to: [550, 712], grip: 'grip', palm: 'down' },
          carry: false,
          wind: -0.3,
          leftHand: { to: [563, 715], grip: 'grip', palm: 'down' },
          behind() {
            wood(b, ribbon(segment(556, 718, 552, 830), 6.5), '#c88c4c', { angle: 1.6, knots: 0 });
            wood(b, ribbon(segment(541, 718, 571, 719), 6.5), '#c88c4c', { knots: 0 });
            const blade = shape('548 808!,557 808!,558 826!,570 827!,569 860,551 872,534 859,534 826!,547 826!');
            metalPlate(b, blade, METALS.tin);
            b.carve(blade, { flow: 1.5, colour: EARTH(0.6), width: (_, y) => step(836, 872, y) });
          },
        }));
      });
      b.at(hat[0] - 14, hat[1] - 9, 0.74, -0.5, () => appleBlossom(b));
      b.detail('blossom', oval(hat[0] - 6, hat[1] - 10, 39));
    },
    ida(b) {
      b.cast(930, SHADOW_FALL, () =>
        figure(
          b,
          { ...CAST.ida, hands: { left: '#faf3e2', right: '#faf3e2' } },
          {
            at: [668, 930],
            size: statureAt(930) * 0.95,
            pose: 'hands-on-hips',
            facing: -128,
            above: 8,
            wind: -0.3,
            head: { turn: 22, nod: -12 },
            expression: 'stern',
          },
        ),
      );
    },
    nearStone: (b) => headstone(b, [276, 892], 'shouldered', '#d89070', -0.07),
    wheelCross(b) {
      const stone = ramp('#0c1428 #1c3448 #386068 #88a490 #fcecb0');
      b.at(78, 600, 1, 0.04, () => {
        const cross = rough(
          poly('-44 420,-28 34,-20 20,-88 27,-88 -27,-20 -20,-27 -92,27 -92,20 -20,88 -27,88 27,20 20,28 34,44 420'),
          1.6,
          14,
        );
        const weathered = (x: number, y: number) => stone(0.52 - y / 1500 + x / 500 + 0.14 * noise(x, y, 24, 50));
        const wheel = ribbon(arc(0, 0, 60, 60, 0, TAU), 19);
        for (const part of [wheel, cross]) b.paint(move(part, -13, 2), stone(0.14));
        for (const part of [wheel, cross]) {
          b.flat(move(part, 3, -2), stone(1));
          b.paint(part, weathered, { flow: PI / 2, vary: 0.2, edge: 0.5 });
        }
        plait(b, [0, 40], [0, 400], 30, stone);
        for (const angle of [0, PI, -PI / 2]) plait(b, polar(0, 0, angle, 24), polar(0, 0, angle, 82), 20, stone);
        b.solid(oval(0, 0, 16), stone);
        crust(b, cross, 22, 8);
      });
      starling(b, 82, 508, 0.6, { singing: true });
    },
    cloudShadow(b) {
      const sunlit = near(470, 720, 330, 150);
      b.relight(
        (x, y) => 1 + 0.2 * sunlit(x, y) - 0.56 * step(790, 900, y - x * 0.2 + 50 + 24 * noise(x, y, 120, 30)),
        { colour: '#ffd890', dark: '#3840a0' },
      );
    },
    nearFlowers(b) {
      for (const [x, y] of points('166 930,20 900')) wildFlower(b, 'primrose', x, y, 52);
      for (const [x, y] of b.scatter(poly('-8 930,120 960,260 950,440 990,440 1020,-8 1020'), 30, 22))
        squillPlant(b, x, y, b.random(44, 66));
    },
    starlings(b) {
      for (const u of [0.5, 3, 13.4]) starling(b, ...TOWER_FACE.point(u, 45, 0.5), u < 7 ? -0.2 : 0.2);
      for (const [x, y, size, bank] of [
        [530, 96, 0.62, -0.5],
        [606, 44, 0.46, -0.2],
        [470, 170, 0.36, -0.8],
        [468, 40, 0.32, -0.3],
        [716, 36, 0.36, 0.1],
        [196, 140, 0.42, -0.6],
        [120, 160, 0.28, -0.2],
        [40, 30, 0.4, -0.3],
        [236, 76, 0.26, -0.9],
      ] as const)
        flyingStarling(b, x, y, size, bank);
    },
  },
);
