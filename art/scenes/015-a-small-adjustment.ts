import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rays, rings } from '../medium/fields';
import { abs, atan2, clamp, cos, floor, lerp, max, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  between,
  distance,
  grow,
  loft,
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
  type Point,
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { cloth } from '../motifs/cloth';
import { streak } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { cask } from '../motifs/gear';
import { halo, lantern } from '../motifs/lamps';
import { write, writeAlong } from '../motifs/lettering';
import { stonework } from '../motifs/masonry';
import { coil, rope } from '../motifs/rope';
import { calm, glitter } from '../motifs/sea';
import { fish, shell } from '../motifs/shore-life';
import { moon, sky, stars } from '../motifs/sky';
import { METALS, SEAS } from '../motifs/tones';
import { fields, turf } from '../motifs/turf';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { pocketWatch } from '../places/indoors/clocks';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { flyingStarling, starling } from '../props/starlings';

const DUSK = ramp('#141c50 #283878 #68488c #c05c80 #f4884c #fcc868');
const DUSK_CLOUD = ramp('#282860 #58407c #a85484 #f08868 #ffc888');
const OUTER_STONE = ramp('#20183c #48346c #80588c #b88098 #e8b0a0');
const CUT_STONE = ramp('#382448 #805470 #c08c90 #e8bca4 #fce4c0');
const LAMPLIT_STONE = ramp('#48182c #8c3830 #cc6830 #f4a040 #ffd880');
const PLUM_STONE = ramp('#180c2c #38184c #602c68 #8c4880 #c07898');
const TEAL_STONE = ramp('#081828 #0c3444 #145c68 #2c8888 #78bca8');
const IRON_GREEN = ramp('#04141c #08303c #105c58 #309078 #c8dc98');
const BRONZE = ramp('#201828 #4c4030 #94702c #dcac48 #fff0b0');
const TIMBER = '#94502c';
const GILT = '#fcc850';

const LEFT = 226;
const RIGHT = 680;
const CORNER = 622;
const LANTERN: Point = [540, 338];
/** The south face, seen aslant to the left of the cut. */
const SOUTH = plane('104 150,204 116,196 968,84 968');

const wallBetween = (top: number, foot: number) =>
  plane(`${LEFT} ${top},${RIGHT} ${top},${RIGHT} ${foot},${LEFT} ${foot}`);

function timber(b: Brush, x0: number, y0: number, x1: number, y1: number, width: number, colour: Colour = TIMBER) {
  const piece = ribbon(segment(x0, y0, x1, y1), width);
  b.shadow(move(piece, -3, 4), 0.4);
  wood(b, piece, colour, { angle: atan2(y1 - y0, x1 - x0), knots: width > 10 ? 1 : 0 });
}

/** Boards running back from the cut at `y`, on the sawn ends of their joists. */
function loftFloor(b: Brush, y: number, depth: number, colour: Colour) {
  const boards = plane(`${LEFT - 10} ${y - depth},${CORNER} ${y - depth},${RIGHT + 10} ${y},${LEFT - 10} ${y}`);
  planks(b, (u, v) => boards(v, u), 18, colour, { nails: false });
  timber(b, LEFT, y + 5, RIGHT, y + 5, 11, '#c07c40');
  times(8, (_, t) => {
    const x = lerp(LEFT + 22, RIGHT - 22, t);
    b.flat(rect(x - 7, y + 10, 14, 13), '#e0a860');
    for (const radius of [2, 5]) b.key(oval(x, y + 17, radius), 0.6, TIMBER);
  });
}

/** The inside of the north wall, which runs back from the cut, and the dusk that gathers in its corner. */
function northWall(b: Brush, top: number, foot: number, rise: number, tones: Ramp) {
  const wall = plane(`${CORNER} ${top},${RIGHT} ${top},${RIGHT} ${foot},${CORNER} ${foot - rise}`);
  stonework(b, wall, 3, round((foot - top) / 21), tones);
  b.shade(rect(CORNER - 44, top, 44, foot - rise - top), (x) => 0.6 * step(CORNER - 44, CORNER, x), { flow: PI / 2 });
  b.line(segment(CORNER, top, CORNER, foot - rise), 1.6, tones(0));
}

function keeper(b: Brush) {
  figure(
    b,
    { ...CAST.ida, hat: undefined },
    {
      at: [582, 602],
      size: 246,
      pose: 'stand',
      facing: -62,
      expression: 'smile',
      head: { turn: -2, nod: 12, tilt: -6 },
      adjust: {
        hips: [0, 49.6, 0],
        lean: -5,
        twist: 10,
        leftFoot: { at: [6, 0, -9], splay: 30 },
        rightFoot: { at: [-4, 0, 9] },
      },
      rightHand: [500, 464],
      leftHand: { to: [552, 448], at: [8, 64, 18], grip: 'loose', palm: 'up', elbow: [0.5, -1, -0.3] },
      carry: false,
      between({ leftHand: [x, y], chest }) {
        b.line([[x, y - 18], [x + 14, y - 2], chest], 1.2, GILT);
        pocketWatch(b, x - 2, y - 10, 19, { time: [8, 25] });
      },
    },
  );
}

function ladder(b: Brush, foot: Point, top: Point) {
  times(distance(foot, top) / 19, (_, t) => {
    const [x, y] = between(foot, top, 0.06 + t * 0.88);
    timber(b, x - 17, y, x + 17, y, 4.5, '#e0a458');
  });
  for (const side of [-17, 17]) timber(b, foot[0] + side, foot[1], top[0] + side, top[1], 6, '#d08c48');
}

/** A clock wheel with fine teeth and curved spokes. */
function wheel(b: Brush, x: number, y: number, radius: number, spokes: number, tones = METALS.brass) {
  const teeth = round(radius * 0.7);
  const rim = times(teeth * 4, (i) => polar(x, y, (i / teeth / 4) * TAU, radius - (i % 4 < 2 ? 0 : 5.5)));
  const hole = oval(x, y, radius * 0.84 - 6);
  const sheen = (u: number, v: number) => tones(0.72 + 0.24 * cos(2 * atan2(v - y, u - x) + 1));
  b.shadow(ribbon(arc(x - 4, y + 4, radius * 0.9 - 2, radius * 0.9 - 2, 0, TAU), radius * 0.16 + 4), 0.6);
  times(spokes, (i) => {
    const spoke = times(10, (_, t) => polar(x, y, (i / spokes) * TAU + x + 0.3 * t * t, t * radius * 0.84));
    b.flat(
      ribbon(spoke, (t) => 2 + radius * lerp(0.13, 0.05, t)),
      sheen,
    );
  });
  b.clipOut(hole, () => b.paint(rim, sheen, { flow: rings(x, y), vary: 0.1 }));
  b.key(hole);
  b.key(oval(x, y, radius - 8), 0.7, tones(0.3));
  b.solid(oval(x, y, 3 + radius * 0.17), tones);
  b.flat(oval(x, y, 3), METALS.tin(0.6));
}

function dove(b: Brush, x: number, y: number, scale: number, plumage: Colour = '#a8b0d8') {
  b.at(x, y, scale, 0, () => {
    for (const leg of [-2, 5])
      b.line(
        [
          [leg, -10],
          [leg, 0],
          [leg + 5, 0],
        ],
        1.8,
        '#f06070',
      );
    b.solid('22 -44,15 -50,7 -46,3 -34,-14 -26,-42 -14!,-40 -8!,-16 -9,4 -6,19 -15,23 -28,20 -38', plumage);
    times(12, (i) => b.flick(7 + (i % 4) * 3.8, -38 + floor(i / 4) * 4, 1.7, 6, 3, i < 6 ? '#30b890' : '#b058b0'));
    b.solid('8 -26,-6 -29,-22 -21,-34 -13!,-10 -11,6 -16', b.lit(plumage, 0.3));
    for (const bar of [-10, -17]) b.flick(bar, -24, 1.4, 13, 3, '#282848', 0.4);
    b.flat('21 -45!,29 -41!,21 -40!', '#e8b8a0');
    b.dot(16, -44, 2.1, '#fc8820');
    b.dot(16, -44, 1);
  });
}

function nest(b: Brush, x: number, y: number, holding: 'eggs' | 'chicks' | 'nothing') {
  for (const offset of [-13, 0, 13])
    b.at(x + offset, y - 13, 1, offset / 40, () => {
      if (holding === 'eggs') b.solid(oval(0, -2, 6, 8), '#90e0e0');
      if (holding !== 'chicks') return;
      b.solid(oval(0, -6, 6.5, 11), '#8c7888');
      b.flat(poly('-5 -13,-7 -26,0 -18,7 -26,5 -13'), GILT);
      b.dot(0, -16, 2.4, '#e84030');
      b.dot(-3, -9, 1.1);
    });
  b.fill(arc(x, y - 13, 27, 15, 0, PI), '#6c4024');
  times(70, () =>
    b.flick(
      x + b.jitter(20),
      y - b.random(13),
      b.pick([0, PI]) + b.jitter(0.5),
      b.random(10, 22),
      1.4,
      b.pick(['#f0c868', '#c08838', '#80502c']),
      b.jitter(0.6),
    ),
  );
}

/** A silk banner 104 wide, hung by the middle of its pole. */
function banner(b: Brush, silk: Colour, [above, below]: readonly [string, string], emblem: () => unknown) {
  const hanging = loft('-52 0,0 2,52 0', '-52 128,0 150,52 128');
  b.shadow(move(patch(hanging), -6, 6), 0.5);
  times(36, (_, u) => b.flick(...hanging(u, 0.98), PI / 2 + b.jitter(0.2), 13, 2.4, GILT));
  const folded = cloth(b, hanging, silk, { folds: 3, depth: 0.45 });
  b.key(patch(folded, 0.06, 0.05, 0.88, 0.9), 2.4, GILT);
  b.paint(oval(0, 70, 35, 30), '#fce8b8', { vary: 0.06 });
  times(20, (i) => leaf(b, cos((i * TAU) / 20) * 36, 70 + sin((i * TAU) / 20) * 31, (i * TAU) / 20 + 1.2, 12, GILT));
  emblem();
  const lettering = { font: 'sign', align: 'centre', colour: '#fff0c0', shadow: b.ink, fit: 80 } as const;
  write(b, above, 0, 29, 15, lettering);
  write(b, below, 0, 122, 14, lettering);
  const offset = b.random(99);
  b.shade(patch(folded), (x, y) => 0.1 + 0.45 * noise(x + offset + y * 0.12, y, 16, 170), { flow: 1.65 });
  for (const x of [-57, 57]) {
    const drop = b.random(44, 84);
    rope(b, segment(x, 0, x, drop), 2, GILT);
    times(5, (i) => b.flick(x, drop, 1.3 + i * 0.14, 17, 2.4, GILT));
  }
  metalRod(b, segment(-60, 0, 60, 0), 4.5);
  for (const x of [-60, 60]) b.solid(oval(x, 0, 5), METALS.brass);
}

function cobweb(b: Brush, x: number, y: number, from: number, radius: number) {
  const spoke = (i: number, reach: number) => polar(x, y, from + (i * PI) / 8, reach);
  times(5, (i) => b.line([[x, y], spoke(i, radius)], 0.7, '#f0e0e8', 0.8));
  times(5, (ring) =>
    times(4, (i) => {
      const reach = (radius * (ring + 1)) / 5.5;
      b.line([spoke(i, reach), spoke(i + 0.5, reach * 0.9), spoke(i + 1, reach)], 0.6, '#f0e0e8', 0.8);
    }),
  );
}

function mouse(b: Brush) {
  const fur = (x: number, y: number, tone: number) =>
    b.lit(mix('#c07840', '#fcecd0', step(-8, 8, x) * step(-44, -30, y)), tone * 0.5);
  b.cut('-24 -6,-42 -6,-52 10,-46 26,-54 40', 3.8, '#f8b8a8');
  b.coat('-28 -6,-26 -28,-12 -42,4 -40,10 -22,6 -2,-10 1', fur, { length: 5, gap: 1.4 });
  b.flat(oval(2, -62, 7, 9), '#c88878');
  b.coat('-14 -48,-6 -59,8 -57,22 -47!,8 -39,-6 -38', fur, { length: 4, gap: 1.4 });
  b.flat(oval(-12, -60, 9, 10), '#c88850');
  b.fill(oval(-11.5, -59.5, 6, 7), '#f8b0a8');
  b.cut('-18 -24,-6 -18,-6 -4', 1.4, '#6c3820');
  for (const paw of ['2 -30,14 -27,28 -31', '-4 -1,4 0,13 0']) b.flat(ribbon(paw, 3.6), '#f8c0b0');
  b.dot(7, -50, 2.6);
  b.dot(7.8, -51, 0.9, '#fffae0');
  b.dot(22, -47, 2.2, '#f07888');
  for (const angle of [-0.7, 0.5, 1.1, 2.2]) b.flick(17, -45, angle, 16, 0.7, '#fffae0');
}

/** Draws about the pendulum's pivot, at the end of its swing. */
const heldAside = (b: Brush, draw: () => unknown) => b.at(430, 312, 1, -0.43, draw);

function sleepingBat(b: Brush) {
  for (const way of [-1, 1]) {
    b.line(segment(way * 3, -2, way * 2, 8), 1.6, '#e8b098');
    b.flat(
      poly([
        [way, 42],
        [way * 9, 52],
        [way * 8, 37],
      ]),
      '#e8a090',
    );
  }
  b.solid(oval(0, 37, 8, 7), '#d89860');
  for (const way of [-1, 1])
    b.at(0, 0, way, 0, () => {
      b.solid('0 5!,9 12,12 26,8 35!,-4 26', '#a87890');
      b.cut('2 8,6 20,7 32', 1);
      b.cut('1.5 39,3.5 38,5.5 39', 1.2);
    });
}

export default scene(
  { colour: '#ffd088', shade: '#381c5c', ink: '#1c102c', from: LANTERN },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 640), DUSK, { wind: -0.2 });
      stars(b, rect(-8, -8, 784, 260));
      moon(b, 70, 62, 26, { phase: 0.3 });
      for (const [x, y] of points('720 50,750 130,30 220,750 250,40 300,740 350,40 400,750 430,30 480,740 490,50 545'))
        streak(b, x, y, 190, 22 - y / 40, DUSK_CLOUD(0.5 - y / 2600), DUSK_CLOUD(0.66 + y / 1400));
    },
    land(b) {
      calm(b, rect(-8, 600, 200, 150), SEAS.golden);
      glitter(b, rect(-8, 600, 120, 130), 40, { colour: '#ffb060', width: 30 });
      const grass = ramp('#0c1430 #14344c #24605c #588868');
      turf(b, '660 560!,720 540,776 520!,776 968!,660 968!', ramp('#201848 #483070 #785090'), { blade: [1, 3] });
      b.haze('#302c70', 0.5, () => fields(b, loft('680 600,776 574', '680 700,776 690'), 2, 4));
      turf(b, '-8 716!,100 700,776 680!,776 968!,-8 968!', grass, { blade: [2, 9] });
      for (const [of, x, y, scale] of [
        ['sisters', 44, 756, 2.8],
        ['baker', 30, 846, 3.5],
        ['cooper', 44, 950, 4],
        ['weaver', 748, 750, 2.8],
        ['umphray', 752, 846, 3.3],
        ['crake', 750, 950, 3.8],
      ] as const)
        house(b, view({ at: [x, y], scale, yaw: 20, pitch: 18 }), { of, night: true, smoke: true });
    },
    spire(b) {
      for (const [corners, lift, columns] of [
        ['330 -90,350 -90,204 112,104 146', 0.2, 7],
        ['350 -90,470 -90,700 112,204 112', 0, 22],
      ] as const) {
        const slope = loft(points(corners).slice(0, 2), points(corners).slice(2).reverse());
        b.flat(patch(slope), TEAL_STONE(0.3));
        b.clip(patch(slope), () =>
          times(10, (row) =>
            times(columns + 1, (column) => {
              const [x, y] = slope(clamp((column + (row % 2) / 2) / columns), 0.97 - row * 0.062);
              const tone = 0.62 + lift + b.jitter(0.16) + 0.16 * noise(x, y, 110);
              b.flat(move('-11 -12!,11 -12!,10 3,0 9,-10 3', x, y), TEAL_STONE(tone));
              b.cut(arc(x, y, 8, 6, 0.8, 2.9, 8), 1.4, TEAL_STONE(tone + 0.3));
            }),
          ),
        );
      }
      metalRod(b, segment(204, 112, 350, -90), 6, METALS.copper);
    },
    rafters(b) {
      const breach = poly(
        '290 108,304 84,322 82,330 56,350 54,360 24,392 20,400 6,470 6,480 22,516 26,528 52,556 56,566 82,590 84,604 108',
      );
      b.key(breach, 7, TEAL_STONE(1));
      b.clip(breach, () => {
        planks(b, plane('280 0,620 0,620 110,280 110'), 7, '#4c2858', { nails: false });
        for (const x of [320, 380, 520, 580]) timber(b, x, 112, lerp(x, 440, 0.5), -4, 9);
        timber(b, 330, 34, 560, 34, 11, '#c07c40');
      });
      for (const x of [384, 412, 508]) b.at(x, 39, 1, b.jitter(0.1), () => sleepingBat(b));
      nest(b, 458, 108, 'nothing');
      dove(b, 460, 99, 0.7, '#f0e0dc');
    },
    southFace(b) {
      stonework(b, SOUTH, 4, 44, OUTER_STONE);
      b.shine(patch(SOUTH), (x, y) => 0.6 * step(200, 80, x) * step(100, 500, y), '#ff9060');
      b.shade(patch(SOUTH), (x) => 0.15 + 0.45 * step(120, 200, x));
      for (const [x, y] of points('130 262,172 252'))
        b.skewed([x, y], [1, -0.24], [0, 1], () => {
          const louvre = shape('-13 0!,-13 -56,0 -84!,13 -56,13 0!');
          b.key(louvre, 8, CUT_STONE(0.7));
          b.flat(louvre, '#181c40');
          b.clip(louvre, () => times(8, (i) => b.line(segment(-14, -5 - i * 10, 14, -5 - i * 10), 4.5, '#58709c')));
        });
      b.skewed([149, 410], [0.6, -0.1], [0, 1], () => {
        b.paint(oval(0, 0, 76), '#204ca8', { flow: rings(0, 0) });
        metalRod(b, arc(0, 0, 76, 76, 0, TAU + 0.1, 60), 7);
        'XII I II III IV V VI VII VIII IX X XI'.split(' ').forEach((numeral, hour) =>
          write(b, numeral, ...polar(0, 6, (hour * TAU) / 12 - PI / 2, 57), 17, {
            font: 'sign',
            align: 'centre',
            colour: GILT,
            fit: 25,
          }),
        );
        for (const [turns, reach] of points('0.715 36,0.583 52'))
          b.at(0, 0, [1, reach / 60], turns * TAU, () => b.flat(poly('0 14,-5 -8,0 -60,5 -8'), GILT));
      });
      b.skewed([146, 530], [0.56, -0.05], [0, 1], () => {
        b.paint(rect(-80, 0, 160, 96), '#ecc8a8');
        times(9, (i) => {
          const angle = PI / 2 + (4 - i) * 0.36;
          b.line([polar(0, 14, angle, 14), polar(0, 14, angle, 52)], 1.2, '#7c4830');
          write(b, String(((7 + i) % 12) + 1), ...polar(0, 20, angle, 66), 16, {
            font: 'sign',
            align: 'centre',
            colour: '#40242c',
          });
        });
        metalRod(b, segment(0, 14, -26, 42), 4);
      });
    },
    porchRoof(b) {
      stonework(b, plane('104 846,160 830,194 968,150 990'), 4, 9, ramp('#141838 #283064 #485490 #9080b0'));
      b.clip(poly('60 980,104 846,150 980'), () =>
        stonework(b, plane('60 850,150 834,150 980,60 980'), 4, 8, OUTER_STONE),
      );
      for (const eave of points('60 976,150 984')) b.paint(ribbon([[104, 842], eave], 9), CUT_STONE(0.65));
      starling(b, 132, 838, -0.3);
    },
    bannerLoft(b) {
      stonework(b, wallBetween(770, 968), 12, 10, PLUM_STONE);
      northWall(b, 770, 1010, 40, PLUM_STONE);
      ladder(b, [612, 975], [648, 770]);
      b.at(298, 802, 1, 0.08, () =>
        banner(b, '#c82840', ['SUCCESS TO', 'THE HERRING'], () => fish(b, 0, 70, 64, -0.3)),
      );
      b.at(522, 804, 0.96, -0.1, () => banner(b, '#2850b8', ['ULLASAY', 'COOPERS'], () => cask(b, 0, 90, 40)));
      b.at(410, 808, 1.04, -0.02, () =>
        banner(b, '#148c6c', ['PEACE AND', 'PLENTY'], () => boat(b, 0, 88, 46, { sail: '#c04828' })),
      );
    },
    starlingLoft(b) {
      const boarding = wallBetween(610, 770);
      planks(b, (u, v) => boarding(v, u), 15, '#58b0a8', { worn: 0.5 });
      b.shade(patch(boarding), (x, y) => 0.75 * step(680, 616, y) + 0.5 * step(400, 230, x), { colour: '#143c68' });
      northWall(b, 610, 770, 36, TEAL_STONE);
      loftFloor(b, 770, 36, '#9c7868');
      timber(b, LEFT, 680, 276, 620, 13);
      timber(b, 390, 684, CORNER, 684, 10);
      b.shadow(poly('560 764,594 764,520 738,496 738'), 0.35);
      ladder(b, [580, 762], [630, 612]);
    },
    clockRoom(b) {
      const room = wallBetween(270, 610);
      stonework(b, room, 11, 16, LAMPLIT_STONE);
      northWall(b, 270, 610, 40, (tone) => LAMPLIT_STONE(tone + 0.14));
      const pool = near(...LANTERN, 170, 150);
      b.shade(patch(room), (x, y) => 0.8 - 1.05 * pool(x, y), { flow: rings(...LANTERN), colour: '#481c58' });
      const recess = shape('226 590!,226 400,266 322,362 296,456 322,498 400,498 590!');
      b.paint(recess, (_, y) => LAMPLIT_STONE(0.5 - y / 1800));
      b.clip(recess, () =>
        b.clip(move(recess, -16, 2), () => stonework(b, room, 14, 20, (tone) => PLUM_STONE(tone * 0.55))),
      );
      loftFloor(b, 610, 40, '#e09848');
      b.shade(rect(LEFT, 570, 310, 40), (x) => 0.7 * step(520, 400, x), { flow: 0 });
      b.clip(patch(room), () =>
        b.blend('multiply', () =>
          b.recolour(
            () => '#b08098',
            () => b.at(-6, -14, 1.07, 0, () => keeper(b)),
          ),
        ),
      );
    },
    belfry(b) {
      stonework(b, wallBetween(124, 270), 12, 7, PLUM_STONE);
      northWall(b, 124, 270, 16, (tone) => PLUM_STONE(tone + 0.16));
      for (const x of [274, 588]) {
        const opening = move('-22 0!,-22 -56,0 -90!,22 -56,22 0!', x, 244);
        b.key(opening, 9, CUT_STONE(0.5));
        b.paint(opening, (_, y) => DUSK((y - 60) / 190));
        b.clip(opening, () => times(6, (i) => timber(b, x - 24, 236 - i * 15, x + 24, 236 - i * 15, 6, '#384c68')));
      }
      loftFloor(b, 270, 16, '#7c5060');
      for (const [foot, top] of points('322 362,578 538')) timber(b, foot, 266, top, 140, 14);
      times(8, (i) => timber(b, 388, 192, ...polar(388, 192, (i * TAU) / 8 + 0.2, 56), 5, '#d85838'));
      metalRod(b, arc(388, 192, 58, 58, 0, TAU + 0.1, 50), 7, METALS.copper);
      b.at(456, 244, 1, 0, () => {
        b.solid(oval(4, 13, 9), METALS.iron);
        turnedMetal(b, '66 0,63 7,49 24,40 52,37 76,28 90,8 95', BRONZE, { tilt: 0.1 });
        for (const band of ['-38 -68,0 -64,38 -68', '-42 -46,0 -42,42 -46', '-56 -14,0 -8,56 -14'])
          b.line(band, 2, '#48a890');
        writeAlong(b, 'BE IN TIME', '-38 -52,0 -48,38 -52', 11, { font: 'sign' });
      });
      timber(b, 346, 144, 556, 144, 20);
      for (const x of [436, 474]) metalPlate(b, rect(x - 4, 133, 8, 26), METALS.iron);
    },
    movement(b) {
      metalRod(b, segment(LEFT - 10, 410, 320, 410), 6, METALS.tin);
      for (const x of [262, 486]) timber(b, x, 520, x + (x < 300 ? -10 : 10), 596, 18);
      timber(b, 256, 566, 492, 566, 10);
      b.at(300, 561, 1, 0, () => {
        metalRod(b, '8 -12,24 -20,40 -32', 3);
        metalRod(b, arc(-14, -13, 9, 8, 1.2, 5.2), 2.4);
        turnedMetal(b, '16 0,16 5!,9 22!,4 24,4 29');
      });
      coil(b, 440, 556, 24);
      wheel(b, 286, 362, 36, 4, METALS.copper);
      wheel(b, 470, 378, 42, 5, METALS.copper);
      wheel(b, 388, 380, 54, 6);
      wheel(b, 452, 456, 58, 6);
      wheel(b, 318, 448, 76, 8);
      wheel(b, 392, 470, 26, 4, METALS.tin);
      wheel(b, 340, 326, 22, 4);
      b.solid(oval(318, 448, 30), TIMBER);
      rope(
        b,
        times(90, (_, t) => polar(318, 448, t * 19, 10 + t * 19)),
        5,
        '#e8c890',
      );
      for (const standard of [
        '356 500,374 440,392 380,430 314',
        '430 500,418 440,418 380,430 314',
        '318 500,318 448',
        '452 500,452 456',
      ])
        metalRod(b, standard, 9, IRON_GREEN);
      for (const at of points('318 448,452 456,393 380')) b.solid(oval(...at, 8), METALS.brass);
      const bed = shape(
        '234 494!,516 494!,516 504!,508 510,508 538!,474 538!,460 524,290 524,276 538!,242 538!,242 510,234 504!',
      );
      metalPlate(b, bed, IRON_GREEN);
      for (const way of [-1, 1])
        b.at(375, 510, way, 0, () => {
          b.line(
            times(40, (_, t) => [12 + t * 84, 3 * sin(t * 15)]),
            1.4,
            GILT,
          );
          times(8, (i) => leaf(b, 14 + i * 10, 0, i % 2 ? 0.7 : -0.7, 13, GILT));
        });
      shell(b, 'scallop', 375, 510, 11, GILT);
      for (const x of [258, 492]) flower(b, x, 516, 10, [GILT, '#d83828']);
    },
    cap: (b) =>
      b.at(370, 560, 1, 0, () => {
        b.solid('-8 -4!,-26 1,-22 4,2 1!', '#201c30');
        b.solid('-14 -10!,14 -10!,13 0!,0 2,-13 0!', '#24305c');
        b.solid(oval(0, -12, 19, 6), '#3c5498');
        b.dot(-7, -4, 2.4, GILT);
      }),
    spanner: (b) =>
      b.at(420, 600, 0.42, -0.08, () => {
        const spanner = poly(
          '-34 -4,26 -4,32 -12,48 -12,52 -5,40 -5,40 4,52 4,48 11,32 11,26 4,-34 4,-40 9,-52 7,-44 3,-44 -3,-52 -6,-40 -9',
        );
        b.shadow(move(spanner, -3, 4), 0.6);
        metalPlate(b, spanner, METALS.tin);
      }),
    cutWalls(b) {
      times(30, (row) => {
        const y = 122 + row * 28.4;
        for (const [from, to] of [
          [200 - row * 0.3, LEFT + b.random(8)],
          [RIGHT - b.random(8), 702 + row * 0.3],
        ] as const)
          b.solid(
            rough(rect(from, y, to - from, 28), 1, 10),
            b.lit(CUT_STONE(b.random(0.62, 1)), -abs(y - 420) / 2600),
            { depth: 4, flow: -0.8 },
          );
      });
      stonework(b, plane('196 106,712 106,708 128,198 128'), 11, 1, CUT_STONE);
      stonework(b, plane('96 142,196 106,198 128,100 160'), 3, 1, OUTER_STONE);
      for (const x of [LEFT + 8, RIGHT - 22])
        b.shade(rect(x - 4, 128, 22, 840), (u) => 0.6 * step(205, 224, abs(u - 453)), { flow: PI / 2 });
      cobweb(b, LEFT + 4, 130, 0, 48);
      cobweb(b, RIGHT - 4, 782, PI / 2, 50);
    },
    mouseOnWeight: (b) =>
      b.at(330, 712, 1, 0, () => {
        b.glow(-6, -14, 70, '#ffc070', 0.55);
        b.flat(oval(0, 46, 46, 7), '#140c24');
        for (const x of [-8, 18]) rope(b, segment(x, -90, x, -50), 3.6, '#e8c890');
        b.at(0, 34, 1, 0, () =>
          turnedMetal(b, '40 0,42 3!,37 30!,35 33', ramp('#141428 #303850 #586484 #98a4b8 #f0e0c8'), { tilt: 0.14 }),
        );
        b.solid(oval(5, -50, 14), METALS.brass);
        b.key(oval(5, -50, 9), 1, METALS.brass(0.2));
        metalRod(b, segment(5, -50, 5, -10), 3.4, METALS.iron);
        metalRod(b, arc(5, -5, 5, 5, 0, TAU), 2.6, METALS.iron);
        b.at(-9, 0, 0.44, 0, () => mouse(b));
        b.detail('mouse', rect(-46, -50, 80, 80));
      }),
    lanternLight(b) {
      const pool = near(LANTERN[0] - 50, 440, 280, 250);
      const [bell, weight, banners] = [near(460, 240, 130, 90), near(324, 704, 70), near(450, 870, 210, 100)];
      const hatchway = poly('596 622,664 622,640 770,430 770');
      const downTheLadder = near(560, 720, 130, 90);
      const tower = poly('104 146,330 -90,470 -90,693 106,712 106,704 128,712 968,84 968');
      b.clip(tower, () =>
        b.relight(
          (x, y) => {
            const inClockRoom = step(268, 290, y) * step(626, 606, y) * step(196, 230, x) * step(704, 676, x);
            const spill = max(bell(x, y), weight(x, y), banners(x, y), downTheLadder(x, y));
            return (
              0.38 +
              0.4 * step(206, 150, x) +
              0.2 * step(130, 60, y) +
              max(lerp(0.3, 1.12, inClockRoom) * pool(x, y), 0.8 * spill)
            );
          },
          { colour: '#ffb848', dark: '#3c3888' },
        ),
      );
      b.shine(hatchway, (_, y) => 0.55 * step(860, 620, y), '#ffb060');
      b.carve(hatchway, { flow: rays(670, 550), gap: 6, length: 50, width: 0.16, colour: '#ffd890', alpha: 0.5 });
      for (const x of [410, 468, 520, 566]) {
        const chink: Point[] = [
          [x, 264],
          [x + 9, 264],
        ];
        const shaft = [...chink, ...grow(chink, 1.9, [LANTERN[0], 410]).toReversed()];
        b.wash(poly(shaft), (_, y) => fade('#ffc070', 0.5 * step(130, 270, y)));
      }
    },
    lantern(b) {
      const flare = near(...LANTERN, 120);
      b.carve(rect(LEFT, 284, RIGHT - LEFT, 300), {
        flow: rays(...LANTERN),
        gap: 6,
        length: 44,
        width: (x, y) => 0.34 * flare(x, y) - 0.04,
        colour: '#fff0b0',
        alpha: 0.7,
      });
      halo(b, ...LANTERN, 62, '#ffb040');
      b.line(segment(LANTERN[0], 282, LANTERN[0], 308), 1.8);
      lantern(b, LANTERN[0], LANTERN[1] + 20, 52, { metal: METALS.iron });
      b.glow(...LANTERN, 30, '#fff0b0', 0.9);
    },
    pendulumRod: (b) =>
      heldAside(b, () => {
        metalRod(b, segment(0, 0, 0, 250), 7, METALS.tin);
        metalRod(b, '-30 30,-22 10,0 2,22 10,30 30', 6, METALS.tin);
        b.solid(oval(0, 0, 9), METALS.brass);
      }),
    ida(b) {
      b.shadow(oval(540, 596, 36, 6), 0.5);
      keeper(b);
    },
    pendulumBob: (b) =>
      heldAside(b, () => {
        metalRod(b, segment(0, 206, 0, 296), 7, METALS.tin);
        b.paint(oval(0, 254, 34), (x, y) => METALS.brass(0.66 + 0.28 * cos(2 * atan2(y - 254, x) + 1)), {
          flow: rings(0, 254),
          edge: 1.6,
        });
        b.key(oval(0, 254, 27), 1.2, METALS.brass(0.2));
        b.solid(oval(0, 254, 7), METALS.copper);
        b.flat(oval(0, 219, 25, 7), IRON_GREEN(0.4));
        points('-16 218,-5 221,8 221,17 217').forEach(([x, y], i) =>
          b.flat(oval(x, y, i < 3 ? 6 : 4.2, 3), METALS.copper(0.8)),
        );
      }),
    starlings(b) {
      b.at(470, 680, 0.62, 0, () => nest(b, 0, 0, 'chicks'));
      b.at(432, 760, 0.62, 0, () => nest(b, 0, 0, 'eggs'));
      for (const [x, y, scale, lean] of [
        [438, 679, 0.33, 0.5],
        [520, 679, -0.32, 0],
        [552, 679, 0.3, -0.2],
        [470, 758, -0.36, 0.7],
        [528, 764, 0.36, 0.1],
        [612, 706, -0.32, -0.2],
        [646, 764, -0.36, 0.3],
        [254, 760, 0.33, -0.15],
      ] as const) {
        b.shadow(oval(x - 4, y, 14, 2.4), 0.4);
        starling(b, x, y, scale, { lean, singing: lean < 0 });
      }
    },
    belfryDoves(b) {
      dove(b, 286, 260, 0.7);
      nest(b, 282, 269, 'nothing');
      b.at(572, 266, 1, 0.4, () => dove(b, 0, 0, 0.66, '#d8a898'));
      dove(b, 630, 266, -0.72);
    },
    homingBirds(b) {
      for (const [x, y] of points('60 350,30 440,56 512,740 310,738 460'))
        flyingStarling(b, x, y, x < 400 ? 0.5 : -0.5, b.jitter(0.5));
      dove(b, 664, 106, -0.66);
    },
  },
);
