import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { contours, near, rays, rings, type Field } from '../medium/fields';
import { abs, cos, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  grow,
  heading,
  lengthOf,
  move,
  oval,
  points,
  polar,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { oar } from '../motifs/boats';
import { leaf } from '../motifs/foliage';
import { rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { wood } from '../motifs/wood';
import { view } from '../places/view';
import { clinkerBoat, hullOf, LARCH } from '../props/clinker-boat';
import { AFTER_YOU, BY_ALL_MEANS, GUNN_PAINT } from '../props/gunn-boats';
import { gunnBucket } from '../props/gunn-bucket';
import { write } from '../motifs/lettering';

const TAN = '#c8602c';
const PLAN = view({ scale: 35, pitch: 90, distance: 60 });
const WATER = ramp('#fcf0c0 #b8ecc8 #54d4c4 #1cacb8 #1478a8 #1c4890');
const KELP = ramp('#38281c #845018 #d08820 #fcc048');
const EELGRASS = ramp('#0c4850 #18805c #58b858 #c0e478');
const MANILA = '#dca858';
/** Where the noon sun throws the shadow of what floats. */
const FALL: Point = [-66, 88];

const MOORINGS = [
  { owner: 'erland', design: AFTER_YOU, at: [226, 440], course: 106, buoy: [66, 84] },
  { owner: 'fergus', design: BY_ALL_MEANS, at: [556, 470], course: 77, buoy: [700, 96] },
] as const;
type Mooring = (typeof MOORINGS)[number];

const berth = ({ at, course }: Mooring) => PLAN.moved(PLAN.ground(at[0], at[1]), course);
const depth: Field = (x, y) =>
  0.86 - y / 1600 + (x - 384) / 3000 + 0.1 * noise(x, y, 230) - 0.16 * near(300, 900, 220, 130)(x, y);

/** Draws in a boat: x towards the bow and y to starboard, in sheet units. */
function aboard(b: Brush, { at, course }: Mooring, draw: () => unknown) {
  b.at(at[0], at[1], 1, (-course * PI) / 180, draw);
}

function streaming(b: Brush, x: number, y: number, angle: number, length: number, sway: number): Point[] {
  const phase = b.random(TAU);
  return times(36, (_, t) => polar(...polar(x, y, angle, length * t), angle + PI / 2, sway * t * sin(t * 7 + phase)));
}

function weed(b: Brush, [x, y]: Point, angle: number, length: number, width: number, tones: Ramp, count: number) {
  times(count, (_, layer) => {
    const spine = streaming(
      b,
      x + b.jitter(12),
      y + b.jitter(12),
      angle + b.jitter(0.6),
      length * b.random(0.6, 1.1),
      14,
    );
    const blade = ribbon(spine, (t) => width * sin(PI * t ** 0.8) ** 0.6 * (1 + 0.14 * sin(t * 44)));
    const tone = 0.25 + layer * 0.5 + b.jitter(0.15);
    b.shadow(move(blade, -7, 8), 0.25);
    b.paint(blade, (u, v) => tones(tone + 0.2 * noise(u, v, 26)), { flow: angle + 0.6, edge: 0.4 });
    b.cut(spine, width * 0.16, tones(tone + 0.35));
  });
}

function urchin(b: Brush, x: number, y: number, radius: number, colour: Colour) {
  b.shadow(oval(x - 4, y + 5, radius * 1.15), 0.5);
  times(70, (i) => b.flick(x, y, i * 2.4, radius * b.random(1.2, 1.45), 1.6, b.lit(colour, 0.6)));
  b.solid(oval(x, y, radius), colour, { edge: 0 });
  times(10, (ray) =>
    times(5, (_, t) =>
      b.dot(
        ...polar(x, y, (ray - (ray % 2) * 0.45) * (TAU / 10), radius * lerp(0.3, 0.92, t)),
        0.7 + t * 0.7,
        '#fff0e8',
      ),
    ),
  );
  b.dot(x, y, radius * 0.14, b.lit(colour, -0.7));
}

/** Boulders of the island's red sandstone, with mussels in the gaps. */
function reef(b: Brush, area: string) {
  for (const [x, y] of b.shuffle(b.scatter(area, 44))) {
    const size = b.random(26, 46);
    const stone = b.blob(x, y, size, size * 0.8, 0.2, 6);
    const rock = b.pick(['#e88860', '#c86868', '#f0b078', '#9868a0']);
    b.shadow(move(stone, -8, 10), 0.55);
    b.solid(stone, (u, v) => b.lit(rock, 0.12 * sin((u + v * 2) / 5 + 3 * noise(u, v, 30))), { edge: 0.6 });
  }
  for (const [x, y] of b.scatter(area, 13))
    if (noise(x, y, 44) > 0.24) b.at(x, y, 1, b.random(TAU), () => shell(b, 'mussel', 0, 0, 10));
}

/** Flying under water towards the right, seen from above. */
function divingPuffin(b: Brush, sweep: number) {
  const back = ramp('#0c1030 #202858 #485c98 #b0d8e8');
  const body = shape('34 0,26 -12,2 -18,-24 -14,-42 -6,-52 0!,-42 6,-24 14,2 18,26 12');
  for (const side of [-1, 1])
    b.at(0, 0, [1, side], 0, () => {
      b.flat('-34 6!,-52 9!,-70 5!,-67 12!,-71 17!,-65 19!,-64 25!,-50 13!,-34 11!', '#ff7020');
      b.at(10, 11, 1, sweep, () => {
        times(11, (_, t) =>
          leaf(b, lerp(-4, 6, t), lerp(4, 38, t), lerp(3.1, 2, t), lerp(22, 40, t * t), back(0.3 + b.random(0.25)), {
            width: 0.16,
            edge: 0.5,
          }),
        );
        b.solid('10 -2!,15 20,12 40,-2 60!,-4 34,-14 0!', back, { edge: 0.5 });
        b.cut('11 2,15 22,11 42,0 58', 2, '#e0f8f8');
      });
    });
  b.flat(oval(-6, 0, 34, 20.5), '#fffcf0');
  b.coat(body, (_x, _y, tone) => back(0.3 + tone * 0.3), { flow: 0, length: 9 });
  b.solid(oval(40, 0, 16, 14), back(0.2));
  b.flat('31 3,38 -6,52 -7!,53 10!,41 12', '#fffcf0', 0.5);
  b.flat('51 -10!,63 -7,73 3!,63 11,52 12!', '#f84820');
  b.fill('51 -10!,58 -8!,59 2,58 11!,52 12!', '#587098');
  b.cut('58 -9,60 2,58 12', 2.4, '#ffd040');
  b.line('52 3,72 3', 0.7);
  b.dot(44, -1, 2.8, '#f84820');
  b.dot(44, -1, 1.9);
}

function bubbleTrail(b: Brush, course: string) {
  const path = curve(course);
  times(9, () =>
    b.cut(move(path, b.jitter(14), b.jitter(14)).slice(b.random(path.length * 0.6)), b.random(1, 3), '#fff', 0.55),
  );
  times(lengthOf(path) / 2.4, (_, t) => {
    const bubble = oval(
      ...polar(...along(path, t), b.random(TAU), b.random(22 - t * 12)),
      1 + b.random() ** 3 * (6 - t * 3),
    );
    b.fill(bubble, '#e8ffff', 0.4);
    b.key(bubble, 1, '#fff');
  });
}

function plaice(b: Brush, x: number, y: number, scale: number, angle: number) {
  b.at(x, y, scale, angle, () => {
    const fins = shape('44 0,22 -26,-6 -37,-40 -8!,-50 -6!,-68 -16!,-72 0,-68 16!,-50 6!,-40 8!,-6 37,22 26');
    const body = shape('56 1!,40 -15,4 -26,-28 -14,-52 -4!,-52 4!,-28 14,4 26,40 15');
    b.shadow(move(fins, -3, 6), 0.4);
    b.flat(fins, '#d0a868');
    b.carve(fins, { flow: rays(6, 0), gap: 2.6, width: 0.35, colour: '#6c4830' });
    b.solid(body, (u, v) => mix('#7c6038', '#b09858', noise(u, v, 9) + 0.4));
    for (const [u, v] of b.scatter(oval(-4, 0, 36, 20), 12)) {
      b.dot(u, v, 3.4, '#f8dca8');
      b.dot(u, v, 2.4, '#f06420');
    }
    b.line('32 -14,27 0,32 14', 1);
    for (const [u, v] of points('44 -5,39 4')) {
      b.flat(oval(u, v, 3.8), '#fff0b0');
      b.dot(u + 0.6, v, 2);
    }
  });
}

function crab(b: Brush, x: number, y: number, scale: number, angle: number) {
  b.at(x, y, scale, angle, () => {
    b.shadow(oval(-3, 6, 34, 22), 0.3);
    for (const side of [-1, 1])
      b.at(0, 0, side, 0, () => {
        times(4, (i) =>
          b.flat(
            ribbon(
              [
                [14, i * 3],
                [36 - i * 3, i * 8 - 3],
                [45 - i * 6, i * 8 + 10],
              ],
              (t) => 5.5 - t * 4.5,
            ),
            '#e88850',
          ),
        );
        b.solid(ribbon('18 -6,32 -16,28 -28', 7), '#e07040');
        b.solid('33 -25,28 -38,10 -40!,19 -33!,10 -29!,22 -23', '#e86838');
      });
    b.solid('0 -17,20 -13,27 0,14 15,-14 15,-27 0,-20 -13', '#d8542c');
    for (const eye of [-5, 5]) b.dot(eye, -17, 2);
  });
}

function moonJelly(b: Brush, x: number, y: number, radius: number) {
  b.shadow(oval(x - 24, y + 26, radius * 0.9), 0.16);
  times(70, (i) =>
    b.flick(...polar(x, y, (i / 70) * TAU, radius), (i / 70) * TAU, radius * 0.26, 0.9, '#fff', 0.6, 0.8),
  );
  b.fill(oval(x, y, radius), '#f4e8fc', 0.52);
  b.carve(oval(x, y, radius), { flow: rays(x, y), gap: 5, width: 0.2, colour: '#b890dc' });
  b.key(oval(x, y, radius), 1.8, '#fff8fc');
  const turn = b.random(TAU);
  times(4, (i) => {
    const angle = turn + (i * PI) / 2;
    b.cut(
      arc(...polar(x, y, angle, radius * 0.3), radius * 0.19, radius * 0.19, angle - 2.8, angle + 2.8),
      radius * 0.13,
      '#d050a8',
    );
  });
}

function chain(b: Brush, course: string) {
  const path = curve(course);
  times(lengthOf(path) / 8, (i, t) =>
    b.at(...along(path, t), 1, heading(path, t), () => b.key(oval(0, 0, 5.6, i % 2 ? 0.8 : 3.4), 2, '#40304c')),
  );
}

function furledSail(b: Brush, ties: number, fullness: number) {
  const spine = times(120, (_, t): Point => [lerp(-96, 262, t), lerp(-58, -8, t)]);
  const bundle = ribbon(
    spine,
    (t) => fullness * (0.3 + 0.7 * sin(PI * t) ** 0.6) * (0.72 + 0.28 * abs(sin(t * ties * PI))),
  );
  b.shadow(move(bundle, -7, -6), 0.55);
  b.solid(ribbon(segment(-116, -61, 284, -5), 8), LARCH);
  const clew = shape('-70 -56!,-20 -52,70 -40!,30 -68,-4 -80,-34 -98!,-46 -76');
  b.shadow(move(clew, -5, -4), 0.5);
  b.paint(clew, b.lit(TAN, 0.25), { flow: rays(-34, -98) });
  for (const x of [-50, -24, 4, 32])
    b.cut(
      [
        [-34, -96],
        [x, -52],
      ],
      2.6,
      '#8c3824',
    );
  b.key(oval(-33, -91, 3), 2, METALS.brass(0.85));
  const { flow } = b.solid(bundle, (x, y) => b.lit(TAN, 0.14 + 0.3 * sin(y * 0.5 - x * 0.13)));
  b.carve(bundle, { flow, gap: 6, length: 50, width: 0.26, colour: '#6c2420' });
  times(ties - 1, (i) => {
    const t = (i + 1) / ties;
    const [x, y] = along(spine, t);
    const reach = fullness * (0.12 + 0.27 * sin(PI * t) ** 0.6);
    rope(
      b,
      [
        [x + 2, y - reach],
        [x + 2, y],
        [x - 2, y + reach],
        [x - 10, y + reach + 9],
      ],
      3,
      '#fff0d0',
    );
  });
}

function boat(b: Brush, mooring: Mooring) {
  const { design, buoy, owner } = mooring;
  const paint = GUNN_PAINT[owner];
  const { view: afloat, gunwale, stemhead } = clinkerBoat(b, berth(mooring), design);
  b.clip(gunwale, () => b.clipOut(move(gunwale, -24, 16), () => b.shade(gunwale, 0.4, { colour: '#683868' })));
  b.key(gunwale, 15);
  b.key(gunwale, 13, '#fff4dc');
  b.key(gunwale, 8.5, paint);
  const stem = afloat.point(...stemhead);
  const [x, y] = between(stem, buoy, 0.5);
  ripples(b, buoy[0], buoy[1], 46, { tilt: 1 });
  b.solid(oval(buoy[0], buoy[1], 22), paint);
  b.key(oval(buoy[0], buoy[1], 12), 6, '#fff4dc');
  rope(b, [stem, [x, y + 14], buoy], 4.5);
  b.solid(oval(...stem, 8), LARCH);
  aboard(b, mooring, () => {
    for (const side of [-1, 1])
      for (const ahead of [-70, 70]) {
        b.solid(oval(ahead, side * 122, 19, 8), '#e8c890');
        for (const turn of [-9, 0, 9])
          b.line(segment(ahead + turn, side * 115, ahead + turn, side * 129), 2.4, b.lit(paint, -0.25));
        b.flat(oval(ahead, side * 111, 3.4), METALS.brass(0.8));
      }
  });
}

function nameBoard(b: Brush, { design }: Mooring) {
  b.at(-124, 0, 1, PI / 2, () => {
    b.flat(rect(-66, -11, 132, 22), '#fff4dc');
    write(b, design.name ?? '', 0, 5.5, 15, {
      font: 'sign',
      align: 'centre',
      fit: 122,
      colour: b.lit(design.colour, -0.5),
    });
  });
}

/** Returns the outline round the bucket and its line. */
function bucketAndLine(b: Brush, mooring: Mooring): Point[] {
  const afloat = berth(mooring);
  const [x, y] = afloat.point(-5.5, 0, 1);
  const post = afloat.point(...hullOf(afloat, mooring.design).sternpost);
  const { plank } = hullOf(afloat, mooring.design);
  times(6, (i) => {
    const edge = (across: number) => times(12, (_, t) => plank(across * 0.9, lerp(0.03, 0.27, t), 0.95));
    const board = afloat.outline([...edge(i / 3 - 1), ...edge((i + 1) / 3 - 1).reverse()]);
    wood(b, board, b.lit('#fce4ac', b.jitter(0.1)), { angle: (-mooring.course * PI) / 180, knots: 0, edge: 0.5 });
  });
  const untidy = mooring.owner === 'erland' ? 1.6 : 0;
  const line = times(300, (_, t) =>
    polar(x, y, heading([[x, y], post], 0.5) - 0.7 - (1 - t) * TAU * 4, lerp(36, 54, t) + untidy * sin(t * 47)),
  );
  b.shadow(ribbon(move(line, -2, 3), 5), 0.4);
  rope(b, [...line, ...curve([along(line, 1), between([x, y], post, 0.68), post])], 4.6, MANILA);
  b.solid(oval(...post, 8), LARCH);
  for (const turn of [9, 13]) rope(b, arc(...post, turn, turn, 0, TAU), 4.4, MANILA);
  // It lies on its side, with its mouth propped on the coil.
  const lie = mooring.owner === 'erland' ? 0.5 : 2.5;
  b.at(x - 7, y + 8, 1, lie, () => b.shadow('-36 -23!,20 -33,34 0,20 33,-36 23!', 0.6));
  const bottom = polar(x, y, lie, -32);
  const eye = gunnBucket(b, view({ at: bottom, scale: 44, pitch: 90 }), mooring.owner, {
    axis: [cos(lie), -sin(lie), 0.5],
    handle: 0.3,
  });
  rope(b, [eye, polar(x, y, lie + 0.35, 58), polar(x, y, lie + 0.8, 46)], 4.4, MANILA);
  b.flat(oval(...eye, 4), MANILA);
  return [...oval(x, y, 62), ...oval(...post, 16)];
}

export default scene(
  { colour: '#fff8d8', shade: '#28488c', ink: '#14203c', from: -0.85 },
  {
    sand(b) {
      const ridge: Field = (x, y) => y + x * 0.45 + 26 * noise(x, y, 120) + 7 * noise(x, y, 38);
      b.paint(SHEET, (x, y) => WATER(depth(x, y) + 0.055 * sin(ridge(x, y) / 3.4)), {
        flow: contours(ridge),
        vary: 0.06,
        edge: 0,
      });
      for (const [x, y] of b.scatter(SHEET, 15)) {
        if (noise(x, y, 90) < b.random(0.15, 1)) continue;
        const pebble = b.blob(x, y, b.random(2.5, 7), b.random(2.5, 5));
        b.shadow(move(pebble, -1.5, 2), 0.3);
        b.fill(pebble, mix(b.pick(['#fff4dc', '#d87c68', '#6c5c90']), WATER(depth(x, y)), 0.3));
      }
    },
    reefs(b) {
      reef(b, '-20 700,50 740,110 850,150 980,-20 980');
      reef(b, '790 540,720 600,700 690,790 740');
      reef(b, '150 -20,210 50,300 20,330 -20');
      weed(b, [-10, 300], -1.1, 190, 22, KELP, 9);
      weed(b, [10, 760], -1.2, 190, 24, KELP, 10);
      weed(b, [770, 560], -1.8, 240, 23, KELP, 10);
      weed(b, [590, -20], 1.9, 170, 20, KELP, 9);
      for (const root of points('790 960,730 1030,540 1040,775 270')) weed(b, root, -1.9, 150, 6, EELGRASS, 26);
      for (const [x, y] of points('30 850,96 900,38 930,742 640,724 700,236 22'))
        urchin(b, x, y, b.random(15, 21), b.pick(['#e83c78', '#a840b0']));
      wrack(b, 120, 960, 110, -0.7);
    },
    seaBed(b) {
      chain(b, '66 84,50 40,70 -8');
      chain(b, '700 96,740 60,776 56');
      plaice(b, 244, 890, 1, -0.35);
      plaice(b, 650, 722, 0.66, 2.2);
      crab(b, 540, 924, 0.8, 0.4);
      shell(b, 'starfish', 150, 790, 30, '#f06c38');
      shell(b, 'starfish', 130, 44, 20, '#ff8048');
      shell(b, 'starfish', 548, 796, 19, '#b84898');
      for (const [x, y] of points('350 936,200 930')) shell(b, 'scallop', x, y, 14, b.pick(['#f8b098', '#fce8d0']));
    },
    sunNet(b) {
      b.wash(SHEET, (x, y) => fade(WATER(depth(x, y)), 0.03 + 0.17 * depth(x, y)));
      const strand = (x: number, y: number, size: number) =>
        abs(noise(x + 14 * noise(x, y, 34), y + 14 * noise(x + 200, y, 34), size));
      const brightness: Field = (x, y) => {
        const nearest = Math.min(strand(x, y, 80), strand(y + 500, x, 66));
        return (0.6 * step(0.05, 0.02, nearest) + 0.24 * step(0.18, 0, nearest)) * (0.62 + 0.7 * noise(x, y, 150));
      };
      b.wash(SHEET, (x, y) => fade(mix('#fffce0', '#90f4e8', depth(x, y)), brightness(x, y)), 0.5);
    },
    boatShadows(b) {
      for (const mooring of MOORINGS) {
        const { gunwale } = hullOf(berth(mooring), mooring.design);
        const shadow = rough(move(grow(gunwale, 0.9), ...FALL), 4, 22);
        b.blend('multiply', () => b.wash(shadow, (x, y) => mix('#3c70b8', '#58a0c8', 0.5 + noise(x, y, 46)), 0.5));
      }
    },
    sandEels(b) {
      const course = curve('330 838,270 812,200 770,140 710,100 630');
      times(44, (_, t) => {
        const [x, y] = along(course, t);
        b.at(x + b.jitter(20), y + b.jitter(22), b.random(0.8, 1.2), heading(course, t) + b.jitter(0.12), () => {
          b.flat('13 0!,5 -3.2,-9 -0.8!,-14 -4!,-12 0!,-14 4!,-9 0.8!,5 3.2', '#f0fcf4', 0.5);
          b.cut('12 -0.5,4 -2,-10 -0.5', 2.8, '#1c6c9c');
          b.dot(9, 0.2, 0.9);
        });
      });
    },
    puffins(b) {
      for (const [trail, x, y, scale, angle, sweep] of [
        ['386 500,392 600,410 700,452 770,446 826', 402, 866, 1.12, 2.85, 0.15],
        ['540 110,500 190,470 260,420 304', 396, 344, 0.74, 2, 0.5],
      ] as const) {
        bubbleTrail(b, trail);
        b.at(x - 22, y + 30, scale, angle, () =>
          b.shadow('66 0,24 -16,16 -50,-10 -76!,-8 -20,-60 0,-8 20,-10 76!,16 50,24 16', 0.35),
        );
        b.at(x, y, [scale, -scale], angle, () => divingPuffin(b, sweep));
      }
    },
    lionsMane(b) {
      const [x, y] = [410, 176];
      times(80, () =>
        b.cut(
          streaming(b, x + b.jitter(40), y + b.jitter(26), -1.9 + b.jitter(0.55), b.random(120, 230), 18),
          b.random(0.8, 2),
          b.pick(['#ffe0b0', '#f8a870', '#fff4e0']),
          0.8,
        ),
      );
      times(7, () =>
        b.flat(
          ribbon(
            streaming(b, x + b.jitter(26), y, -1.9 + b.jitter(0.4), b.random(100, 150), 16),
            (t) => (1 - t) * (20 + 7 * sin(t * 50)),
          ),
          b.pick(['#e86840', '#f89858']),
          0.4,
        ),
      );
      const bell = times(160, (_, t) =>
        polar(x, y, t * TAU, 56 + 4 * abs(sin(t * TAU * 8)) ** 0.6 + 2 * sin(t * TAU * 3)),
      );
      const glow = ramp('#ffe0b0 #f89848 #d84030 #8c2040');
      const heart = near(x, y, 50);
      for (const [u, v] of bell) b.flick(u, v, rays(x, y)(u, v), b.random(14, 40), 1.3, '#ffe0c0', (x - u) / 60, 0.8);
      b.wash(bell, (u, v) => fade(glow(heart(u, v)), 0.68 + heart(u, v)));
      b.carve(bell, { flow: rings(x, y), width: 0.25, colour: '#ffd8b0', alpha: 0.5 });
      b.key(bell, 2, '#fff0d8');
      times(16, (i) =>
        b.flick(...polar(x, y, (i * PI) / 8, 14), (i * PI) / 8, i % 2 ? 42 : 30, 2.4, i % 2 ? '#b02c34' : '#ffd8a0'),
      );
      b.cut(arc(x, y, 42, 42, -1.4, -0.2), 5, '#fff', 0.8);
    },
    moonJellies(b) {
      for (const [x, y, radius] of [
        [300, 150, 24],
        [330, 256, 15],
        [506, 226, 20],
        [52, 440, 30],
        [44, 540, 19],
        [722, 210, 25],
        [728, 770, 24],
        [560, 150, 14],
      ] as const)
        moonJelly(b, x, y, radius);
    },
    surface(b) {
      for (const mooring of MOORINGS) {
        const { gunwale } = hullOf(berth(mooring), mooring.design);
        for (const spread of [1.1, 1.19])
          b.fill(
            ribbon(rough(grow(gunwale, spread), 3, 30), (_, x, y) => 0.8 + 3.4 * noise(x, y, 50)),
            '#fff',
            0.7,
          );
      }
      for (const [x, y] of b.scatter(oval(720, 40, 120, 130), 42)) glint(b, x, y, b.random(4, 11), '#fffce8');
    },
    afterYou(b) {
      const [mooring] = MOORINGS;
      boat(b, mooring);
      aboard(b, mooring, () => {
        for (const [x, y] of b.scatter(oval(66, 8, 38, 36), 21))
          b.solid(b.blob(x, y, 14, 12, 0.1), b.pick(['#b89890', '#e8d8c0', '#88848c']));
        nameBoard(b, mooring);
        furledSail(b, 4, 52);
        oar(b, [-100, 78], [214, 34], 7);
        oar(b, [-92, 62], [222, 16], 7);
        b.at(-58, 8, 1, 0.5, () => {
          b.shadow(rect(-34, -22, 34, 46), 0.5);
          b.solid(rect(-6, -4, 52, 8), LARCH);
          b.solid(rect(-28, -21, 26, 42), '#f0d098', { depth: 7 });
        });
      });
    },
    byAllMeans(b) {
      const [, mooring] = MOORINGS;
      boat(b, mooring);
      aboard(b, mooring, () => {
        nameBoard(b, mooring);
        furledSail(b, 9, 36);
        oar(b, [-100, 80], [214, 36], 6.4, '#fff0d0');
        oar(b, [-100, 66], [214, 20], 6.4, '#fff0d0');
        b.shadow(oval(-62, 6, 39), 0.5);
        b.solid(oval(-58, 10, 37), METALS.copper);
        b.paint(oval(-58, 10, 31), '#283c60', { flow: rings(-58, 10) });
        crab(b, -60, 10, 0.72, 1.9);
        b.solid(ribbon('34 10,102 10', 6), METALS.tin);
        b.solid(
          ribbon(arc(62, 10, 30, 27, PI * 0.52, PI * 1.48), (t) => 5 + 7 * abs(cos(PI * t)) ** 6),
          METALS.tin,
        );
        b.solid(rect(90, -10, 6, 40), LARCH);
        b.key(oval(107, 10, 6), 2.6, METALS.tin(0.8));
      });
    },
    buckets: (b) =>
      b.detail(
        'buckets',
        MOORINGS.flatMap((mooring) => bucketAndLine(b, mooring)),
      ),
    cap(b) {
      b.shadow(oval(596, 872, 23, 26), 0.4);
      ripples(b, 628, 836, 62, { tilt: 1 });
      b.at(628, 831, 1.12, -0.6, () => {
        b.key(oval(0, 5, 28, 33), 2.4, '#fff', 0.9);
        b.solid('-20 10!,20 10!,19 27,0 35,-19 27', '#181c34');
        b.cut('-14 27,0 31,15 26', 2.4, '#c0d8f0');
        b.flat(oval(0, 3, 21, 20), '#1c2450');
        b.line(arc(0, 3, 20, 20, 0.4, PI - 0.4), 2, METALS.brass(0.75));
        b.solid(oval(0, -3, 24, 20), '#2c407c', { flow: rings(0, -3) });
        b.key(oval(0, -3, 20.5, 16.5), 0.9, '#7890c8');
        b.solid(oval(0, 19, 5, 4.4), METALS.brass);
      });
      b.detail('ida-cap', oval(630, 836, 42));
    },
  },
);
