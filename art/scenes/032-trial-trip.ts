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
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { oar } from '../motifs/boats';
import { rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { dulse, wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { view } from '../places/view';
import { clinkerBoat, hullOf, LARCH } from '../props/clinker-boat';
import { AFTER_YOU, BY_ALL_MEANS, GUNN_PAINT } from '../props/gunn-boats';
import { gunnBucket } from '../props/gunn-bucket';
import { TAN } from '../props/lug-sail';
import { write } from '../motifs/lettering';

const PLAN = view({ scale: 35, pitch: 90, distance: 60 });
const WATER = ramp('#fcf0c0 #b8ecc8 #54d4c4 #1cacb8 #1478a8 #1c4890');
const KELP = ramp('#38281c #845018 #d08820 #fcc048');
const EELGRASS = ramp('#0c4850 #18805c #58b858 #c0e478');
/** Where the noon sun throws the shadow of what floats. */
const FALL: Point = [-66, 88];

const MOORINGS = [
  { owner: 'erland', design: AFTER_YOU, at: [226, 440], course: 106, buoy: [66, 84] },
  { owner: 'fergus', design: BY_ALL_MEANS, at: [556, 470], course: 77, buoy: [700, 96] },
] as const;
type Mooring = (typeof MOORINGS)[number];

const berth = ({ at, course }: Mooring) => PLAN.moved(PLAN.ground(at[0], at[1]), course);
const depth: Field = (x, y) =>
  0.8 - y / 1500 + (x - 384) / 3000 + 0.1 * noise(x, y, 230) - 0.16 * near(300, 900, 220, 130)(x, y);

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

function anemone(b: Brush, x: number, y: number, radius: number, colour: Colour) {
  for (const reach of [1, 0.68])
    times(22, (i) =>
      b.flick(x, y, (i / 22) * TAU + reach, radius * reach, radius * 0.2, b.lit(colour, 1 - reach), 0.3),
    );
  b.flat(oval(x, y, radius * 0.22), '#ffe8b0', 0.5);
}

function reef(b: Brush, area: string) {
  for (const [x, y] of b.shuffle(b.scatter(area, 34))) {
    const size = b.random(14, 44);
    const stone = rough(b.blob(x, y, size, size * 0.8, 0.3, 6), 3, 10);
    const rock = b.pick(['#585080', '#8c5870', '#38587c']);
    b.shadow(move(stone, -7, 8), 0.5);
    b.solid(stone, (u, v) => mix(rock, '#e8a0b0', 0.7 * step(0.15, 0.3, noise(u, v, 15))), {
      edge: 0.6,
      vary: 0.3,
      length: 8,
    });
    for (const [u, v] of b.scatter(grow(stone, 0.8), 6))
      if (noise(u + 70, v, 18) > 0.3) b.key(oval(u, v, b.random(1, 2.2)), 1.3, '#f8e8d0');
  }
  for (const [x, y] of b.scatter(area, 50))
    anemone(b, x, y, b.random(14, 22), b.pick(['#f04860', '#f88838', '#70d888']));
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
  const untidy = mooring.owner === 'erland' ? 1.6 : 0;
  const line = times(300, (_, t) =>
    polar(x, y, heading([[x, y], post], 0.5) - 0.7 - (1 - t) * TAU * 6, lerp(28, 58, t) + untidy * sin(t * 47)),
  );
  b.shadow(oval(x - 3, y + 4, 62), 0.6);
  rope(b, [...line, ...curve([along(line, 1), between([x, y], post, 0.68), post])], 5, '#f4dca4');
  b.solid(oval(...post, 8), LARCH);
  for (const turn of [9, 13]) rope(b, arc(...post, turn, turn, 0, TAU), 4.4, '#f4dca4');
  b.shadow(oval(x - 8, y + 4, 34, 38), 0.5);
  const eye = gunnBucket(b, view({ at: [x, y + 25], scale: 47, pitch: 42 }), mooring.owner, { handle: -2 });
  rope(b, [eye, [eye[0] + 8, eye[1] + 12], [x + 30, y + 30]], 4.4, '#f4dca4');
  b.flat(oval(...eye, 4), '#f4dca4');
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
      for (const [x, y] of points('90 880,730 720,236 30,30 830'))
        dulse(b, x, y, 70, x > 384 ? 2.6 : y < 99 ? 1.2 : -0.6);
      wrack(b, 120, 960, 110, -0.7);
    },
    seaBed(b) {
      chain(b, '66 84,50 40,70 -8');
      chain(b, '700 96,740 60,776 56');
      plaice(b, 268, 858, 1.25, -0.35);
      plaice(b, 392, 330, 0.62, -1.9);
      plaice(b, 650, 722, 0.66, 2.2);
      crab(b, 414, 912, 0.95, 0.4);
      shell(b, 'starfish', 150, 790, 30, '#f06c38');
      shell(b, 'starfish', 130, 44, 20, '#ff8048');
      shell(b, 'starfish', 548, 796, 19, '#b84898');
      for (const [x, y] of points('350 936,200 930,486 872'))
        shell(b, 'scallop', x, y, 14, b.pick(['#f8b098', '#fce8d0']));
    },
    sunNet(b) {
      b.wash(SHEET, (x, y) => fade(WATER(depth(x, y)), 0.03 + 0.17 * depth(x, y)));
      for (const { corners } of b.cells(grow(SHEET, 1.2), 58, 46)) {
        const mesh = poly(corners).map(([x, y]): Point => [x + 11 * noise(x, y, 36), y + 11 * noise(x + 200, y, 36)]);
        b.fill(
          ribbon(mesh, (_, x, y) => 1.5 + 2.6 * noise(x, y, 44)),
          '#f4ffe0',
          0.36,
        );
      }
    },
    boatShadows(b) {
      for (const mooring of MOORINGS) {
        const { gunwale } = hullOf(berth(mooring), mooring.design);
        b.shade(rough(move(grow(gunwale, 0.9), ...FALL), 4, 22), 0.92, { flow: -0.4, colour: '#1458a4' });
      }
    },
    sandEels(b) {
      const course = curve('560 960,520 860,440 790,330 770,200 740,110 640');
      times(44, (_, t) => {
        const [x, y] = along(course, t);
        b.at(x + b.jitter(20), y + b.jitter(22), b.random(0.8, 1.2), heading(course, t) + b.jitter(0.12), () => {
          b.flat('13 0!,5 -3.2,-9 -0.8!,-14 -4!,-12 0!,-14 4!,-9 0.8!,5 3.2', '#f0fcf4', 0.5);
          b.cut('12 -0.5,4 -2,-10 -0.5', 2.8, '#1c6c9c');
          b.dot(9, 0.2, 0.9);
        });
      });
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
        [506, 226, 20],
        [52, 440, 30],
        [44, 540, 19],
        [722, 210, 25],
        [728, 770, 24],
        [560, 150, 14],
        [330, 250, 13],
        [388, 560, 20],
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
      b.shadow(b.blob(578, 900, 38, 40, 0.08), 0.35);
      ripples(b, 622, 856, 84, { tilt: 1 });
      b.at(622, 850, 1.2, -0.4, () => {
        b.key(oval(0, 8, 47, 45), 2.4, '#fff', 0.8);
        b.solid('-32 14!,0 22,32 14!,37 32,22 44,0 47,-22 44,-37 32', METALS.iron);
        b.cut('-26 35,0 41,27 33', 3, '#c0d8f0');
        b.solid('-34 -4!,34 -4!,32 19!,0 28,-32 19!', '#1c2450');
        b.line('-31 17,0 26,31 17', 2, METALS.brass(0.75));
        b.solid(oval(0, -10, 41, 24), '#2c407c', { flow: rings(0, -10) });
        b.key(oval(0, -11, 35, 19), 0.9, '#7890c8');
        b.solid(oval(0, 16, 7, 7.5), METALS.brass);
        b.detail('ida-cap', oval(0, 6, 48));
      });
    },
  },
);
