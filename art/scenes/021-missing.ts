import { CAST } from '../cast/people';
import { sundries } from '../cast/sundries';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { near, rays, rings, type Field } from '../medium/fields';
import { abs, atan2, clamp, floor, hypot, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  grow,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  plane,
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
  type Shape,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cloth } from '../motifs/cloth';
import { cumulus } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { cask } from '../motifs/gear';
import { writeAlong } from '../motifs/lettering';
import { flagstones } from '../motifs/masonry';
import { stripes } from '../motifs/patterns';
import { lichen } from '../motifs/rock';
import { swell } from '../motifs/sea';
import { glint, sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { METALS, SEAS } from '../motifs/tones';
import { fields, tuft, turf } from '../motifs/turf';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { luggageLabel } from '../places/indoors/records';
import { crest, duster, gearWheel } from '../places/indoors/station-things';
import { house } from '../places/outdoors/households';
import { cottage } from '../places/outdoors/station';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';

const STEEL_BLUE = ramp('#080a1e #111840 #1c3478 #3870bc #9cd8ec');
const VIOLET = ramp('#0c081e #1e1444 #3c2878 #7450b4 #d8acec');
const HORN = ramp('#080a1c #181c38 #343c60 #7884a8 #e8e4dc');
const LIMEWASH = ramp('#5c5c9c #9c9ccc #dcd0d8 #fcf0d8 #fffcec');
const RHUBARB = ramp('#0c2430 #14483c #2c7844 #74ac44 #d4e078');
const RHUBARB_STALK = ramp('#400c2c #941838 #d83850 #f4808c #ffd8c0');
const LAWN = ramp('#16383c #2c6848 #62a044 #b0cc50 #f4ec90');
const SILVER = ramp('#1c2040 #606c94 #b8c4d4 #f0f0e8 #fffef4');
const LINEN = '#fcf2dc';

const BODY = shape(
  '238 130,270 102,320 91,368 110,400 160,440 212,520 262,590 340,640 430,655 480,590 482,520 474,450 464,380 428,322 368,290 300,270 242,252 200',
);
const GLOSSES = [
  near(318, 112, 60, 26),
  near(440, 245, 70, 50),
  near(318, 300, 34, 80),
  near(530, 330, 70, 50),
  near(356, 196, 26, 40),
  near(470, 450, 70, 20),
];
const gloss: Field = (x, y) => max(...GLOSSES.map((patchOfSun) => patchOfSun(x, y)));

/** Blue in one place and violet in the next, like tempered steel. */
const temperAt = (x: number, y: number): Ramp => {
  const share = step(-0.5, 0.6, sin((x + y * 0.9) / 46) + 0.5 * noise(x, y, 50));
  return (tone) => mix(STEEL_BLUE(tone), VIOLET(tone), share);
};

function feather(b: Brush, root: Point, tip: Point, width: number, tone: number, tones = temperAt(...tip)) {
  const length = distance(root, tip);
  const half = width / 2;
  b.at(...root, 1, atan2(tip[1] - root[1], tip[0] - root[0]), () => {
    const shoulder = max(length * 0.62, length - width * 1.5);
    const upper = curve([
      [0, -half * 0.5],
      [shoulder * 0.5, -half],
      [shoulder, -half * 0.95],
      [length - half * 0.5, -half * 0.45],
      [length, 0],
    ]);
    const vane = [...upper, ...upper.map(([x, y]): Point => [x, -y]).reverse()];
    b.fill(move(vane, 1.6, 1.6), STEEL_BLUE(0), 0.6);
    b.wash(vane, (x, y) => tones(tone + 0.22 * (x / length - 0.6) + (y < 0 ? 0.08 : -0.07)), 1);
    b.carve(vane, {
      flow: (_, y) => (y < 0 ? -0.5 : 0.5),
      gap: 2.4,
      length: 12,
      width: 0.3,
      alpha: 0.7,
      colour: () => tones(tone + b.jitter(0.24)),
    });
    b.cut(upper.slice(floor(upper.length * 0.3)), length > 80 ? 2.4 : 1.4, tones(tone + 0.42));
    if (length > 40) b.cut(segment(0, 0, length * 0.94, 0), 1.2, tones(tone - 0.3));
  });
}

/** Overlapping feathers from one path to another, the first lowest. */
function featherRow(b: Brush, roots: string, tips: string, count: number, width: number, tone: number) {
  times(count, (_, t) => {
    const [x, y] = along(tips, t);
    feather(b, along(roots, t), [x + b.jitter(3), y + b.jitter(3)], width, tone + t * 0.16 + b.jitter(0.05));
  });
}

function ravenLeg(b: Brush, hock: Point, [x, y]: Point) {
  const scaly = (path: Shape, width: number) => {
    b.solid(ribbon(path, width), (tone) => HORN(tone * 0.8));
    times(lengthOf(path) / 6, (_, t) => {
      const across = heading(path, t) + PI / 2;
      b.flick(...polar(...along(path, t), across, -width * 0.45), across, width * 0.9, 1.3, HORN(0.78), 0.3);
    });
  };
  for (const [dx, dy] of points('30 -2,-40 -5,-48 8,-20 17')) {
    scaly(
      curve([
        [x, y - 3],
        [x + dx * 0.5, y + dy * 0.5 - 4],
        [x + dx, y + dy],
      ]),
      9,
    );
    b.flick(x + dx * 0.92, y + dy - 2, dx > 0 ? 0.2 : 2.9, 18, 5, HORN(0.05), dx > 0 ? 0.5 : -0.5);
  }
  scaly(segment(...hock, x, y), 13);
}

function rhubarbLeaf(b: Brush, crown: Point, [x, y]: Point, angle: number, length: number, tone: number) {
  const stem = curve([crown, polar(...between(crown, [x, y], 0.6), angle, -12), [x, y]]);
  metalRod(b, stem, length * 0.085, RHUBARB_STALK);
  b.at(x, y, length / 100, angle, () => {
    const blade = rough('0 0!,-16 -18,-6 -42,24 -50,56 -40,82 -20,102 0!,80 22,54 42,22 50,-8 40,-15 17', 4.5, 9);
    const veins = [-1, 1].flatMap((side) =>
      [
        [0, -4, 34],
        [2, 24, 45],
        [18, 54, 36],
        [42, 76, 21],
        [66, 90, 9],
      ].map(([from = 0, to = 0, out = 0]) =>
        curve([
          [from, 0],
          [lerp(from, to, 0.62), side * out * 0.45],
          [to, side * out],
        ]),
      ),
    );
    const pucker: Field = (u, v) => sin(atan2(abs(v), u + 16) * 15 - u / 9);
    b.shadow(move(blade, ...polar(0, 0, 1 - angle, 9)), 0.5);
    b.paint(blade, (u, v) => RHUBARB(tone + v / 300 + 0.1 * pucker(u, v) + 0.13 * noise(u, v, 7)), {
      flow: rays(-10, 0),
      length: 8,
      edge: 0,
    });
    b.clip(blade, () => {
      for (const { corners } of b.cells(blade, 10)) b.key(poly(corners), 0.5, RHUBARB(tone - 0.26), 0.55);
      for (const vein of veins) {
        b.cut(move(vein, 1.4, 0.6), 3, RHUBARB(tone - 0.34));
        b.fill(
          ribbon(vein, (t) => 2.6 - t * 2.2),
          (u, v) => mix('#ec7080', '#e4eca0', clamp(hypot(u, v) / 42)),
        );
      }
      b.fill(
        ribbon(segment(-2, 0, 98, 0), (t) => 6 - t * 5.4),
        (u) => mix('#d83850', '#ecf0a8', clamp(u / 75)),
      );
    });
    b.key(blade, b.hairline * 1.1, RHUBARB(0));
  });
}

function campion(b: Brush, foot: Point, [x, y]: Point, radius: number) {
  const stem = curve([foot, [lerp(foot[0], x, 0.3), lerp(foot[1], y, 0.55)], [x, y]]);
  b.line(stem, 2.4, '#5c3040');
  for (const t of [0.3, 0.52, 0.72])
    for (const side of [-0.9, 0.9])
      leaf(b, ...along(stem, t), heading(stem, t) + side, radius * 2.2, RHUBARB(b.random(0.45, 0.8)), { edge: 0.6 });
  for (const side of [-1, 1, 0]) {
    const fork = along(stem, 0.8);
    const head = side
      ? polar(...fork, -PI / 2 + side * b.random(0.6, 1.1), radius * b.random(1.9, 2.6))
      : ([x, y] as const);
    b.line([fork, head], 1.5, '#6c3044');
    b.cut([between(fork, head, 0.4), head], radius * 0.62, '#8c2448');
    if (side && b.chance(0.25)) b.dot(...head, radius * 0.24, '#f470a4');
    else
      flower(
        b,
        ...head,
        radius * b.random(0.85, 1.1),
        [b.pick(['#f0559c', '#f878b0', '#e03c88', '#fc98c0']), '#fff0e0'],
        { petals: 5, notched: true, edge: 0.7, tilt: b.random(0.7, 1) },
      );
  }
}

/** Stands a piece on the cloth over its shadow. */
function onCloth(b: Brush, x: number, y: number, radius: number, draw: () => void) {
  b.shadow(oval(x + radius * 0.7, y + 3, radius * 1.5, radius * 0.42), 0.5);
  b.at(x, y, 1, 0, draw);
}

function butterfly(b: Brush, x: number, y: number, angle: number) {
  const colour = '#f07828';
  b.at(x, y, 1, angle, () => {
    for (const side of [-1, 1])
      b.at(0, 0, side, 0, () => {
        b.flat('0 1!,13 2,14 12,6 15', b.lit(colour, -0.2));
        b.flat('0 0!,8 -13,21 -15,18 -1', colour, 1.4);
        for (const spot of points('10 -7,16 -10,9 9')) b.dot(...spot, 1.9);
        b.flick(0, -6, -1.3, 10, 0.9);
      });
    b.cut('0 -8,0 12', 4);
  });
}

export default scene(
  { colour: '#fff0bc', shade: '#44448c', ink: '#14142e', from: -2.4 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 440), ramp('#1c58a4 #3888c4 #78c0d4 #d4ecd4 #ffe4b0'), { wisps: 0.6 });
      const sunlit = ramp('#7c84c0 #b8a8d4 #f4c8c4 #ffe8c0 #fffcec');
      cumulus(b, 690, 110, 250, 100, sunlit);
      cumulus(b, 440, 290, 470, 280, sunlit);
      cumulus(b, 720, 300, 220, 90, sunlit);
      cumulus(b, 130, 64, 190, 56, sunlit);
      flyingBird(b, 'gull', 655, 160, 78, { pose: 'up', rotation: -0.2 });
      flyingBird(b, 'gull', 738, 152, 44, { pose: 'glide' });
      flyingBird(b, 'tern', 505, 36, 56, { pose: 'glide', rotation: 0.2 });
      flyingBird(b, 'gull', 280, 40, 52, { pose: 'glide' });
    },
    seaAndIsland(b) {
      swell(b, rect(-8, 372, 784, 130), SEAS.day, { size: 50 });
      const ward = rough('520 380!,600 346,650 322,690 312,740 324,790 346!,790 384!', 1.5, 18);
      b.paint(ward, (x, y) => mix('#584c98', '#d0a0b8', step(-1, 1, noise(x + y, y, 40, 14) + (690 - x) / 70)), {
        flow: rings(690, 480),
        edge: 0,
      });
      fields(b, loft('560 368,680 346,790 356', '560 392,680 396,790 408'), 7, 3);
      (['sisters', 'smith', 'cooper'] as const).forEach((of, i) =>
        house(b, view({ at: [676 + i * 36, 392 + i * 4], scale: 1.2, yaw: 20, pitch: 8 }), { of }),
      );
      surf(b, '580 394,680 398,790 410', 3);
      boat(b, 728, 462, 50, { sail: '#c8502c', colour: '#f4e8cc' });
    },
    yard(b) {
      turf(b, '-8 455!,300 452,620 486,776 492!,776 968!,-8 968!', LAWN, {
        blade: [4, 22],
        flowers: ['#fffcec', '#fcd848'],
        tone: (_, y) => 0.06 - (y - 460) / 1600,
      });
      const path = loft('192 476,196 520,214 600,200 740', '228 476,262 520,340 600,400 740');
      flagstones(b, (u, v) => path(v * (0.3 + 0.7 * v), u), 3, 15);
      b.shade('-8 470!,100 472,380 476,440 492,200 494,-8 506!', 0.45, { flow: 0 });
    },
    station(b) {
      const v = view({ at: [-2, 470], scale: 8.8, yaw: 6, pitch: 4 });
      cottage(b, v.moved([24, 0, 0]), { open: true, smoke: false });
      b.withLight({ from: -0.8 }, () => tower(b, v));
      cask(b, 388, 484, 44);
      standingGull(b, 226, 329, 30);
      flyingBird(b, 'gull', 30, 150, 56, { pose: 'up' });
      flyingBird(b, 'oystercatcher', 34, 326, 44, { pose: 'up' });
    },
    ida(b) {
      const { leftHand } = figure(b, VARIANTS.idaInApron, {
        at: [258, 530],
        size: 128,
        pose: 'run',
        facing: 40,
        expression: 'cross',
        head: { nod: -14 },
        leftHand: [284, 404],
        carry: false,
      });
      duster(b, leftHand[0] + 4, leftHand[1] + 6, 26, { as: 'hung', angle: -0.7 });
    },
    mossieAtTheGauge(b) {
      wildFlower(b, 'daisy', 16, 610, 62);
      wildFlower(b, 'buttercup', 22, 532, 36);
      b.shadow('60 668,150 660,250 676,230 690,110 684', 0.4);
      const { eyes, rightHand } = figure(b, CAST.mossie, {
        at: [84, 672],
        size: 330,
        pose: 'carry-pail',
        facing: 62,
        expression: 'squint',
        adjust: { lean: 24 },
        head: { nod: -28, turn: 16 },
        carry: false,
      });
      b.at(rightHand[0], rightHand[1] + 56, 1, 0, () => {
        metalRod(b, arc(0, -36, 11, 20, PI, TAU), 1.8, SILVER);
        turnedMetal(b, '15 0,15 24!,9 33!,9 39!,11 41', METALS.tin);
      });
      const [x, y] = [eyes[0] + 17, eyes[1] + 22];
      b.paint(rect(x - 8, y, 16, 672 - y), (u) => LIMEWASH(u < x + 2 ? 0.9 : 0.3), { flow: PI / 2 });
      b.paint(rect(x - 17, y, 48, 7), '#2c7858');
      b.at(x, y, 1, 0, () => {
        turnedMetal(b, '15 0,15 26!,6 32!,6 38!,19 54!,19 60', METALS.copper, { open: true });
        b.flat(rect(17, -46, 11, 46), LINEN);
        b.fill(rect(18, -20, 9, 19), '#48a8d8');
        times(8, (i) => b.line(segment(17, -41 + i * 5, i % 2 ? 21 : 25, -41 + i * 5), 0.9));
      });
      tuft(b, x, 676, 26, { tones: LAWN });
      b.detail('too-close', rect(eyes[0] - 62, eyes[1] - 46, 114, 110));
    },
    wall(b) {
      const face = rough(poly('300 575,776 590,776 900,296 900'), 3, 30);
      b.fill(face, LIMEWASH(0.2));
      b.clip(face, () => {
        times(9, (row) => {
          for (let x = 270 + b.random(30); x < 800;) {
            const width = b.random(50, 96);
            const stone = rough(grow(rect(x, 590 + row * 35 + b.jitter(3), width, 35), 0.95), 3.5, 16);
            const lift = b.random(0.14, 0.42);
            b.solid(stone, (tone) => LIMEWASH(lift + tone * 0.62), { edge: 0, depth: 8, flow: 0.1, vary: 0.07 });
            if (b.chance(0.3))
              b.carve(stone, {
                flow: 0.1,
                gap: 2.4,
                length: 9,
                width: (u, v) => 1.6 * noise(u, v, 30, 16),
                colour: () => mix('#d88878', '#f0c098', b.random()),
              });
            x += width;
          }
        });
        b.shade('296 570!,776 580!,776 690!,700 650,610 640,520 618,400 612,296 604!', 0.42);
      });
      b.key(face, 1.3);
      for (const [left, right] of points('650 790,520 654,396 524,284 400')) {
        const drop = (left - 284) * 0.03;
        b.solid(rough(rect(left, 560 + drop, right - left, 34), 2.6, 18), (tone) => LIMEWASH(0.22 + tone * 0.7), {
          depth: 9,
          flow: 0,
        });
        b.paint(
          rough(
            poly([
              [left + 14, 528 + drop],
              [right + 12, 531 + drop],
              [right, 566 + drop],
              [left, 563 + drop],
            ]),
            2.4,
            18,
          ),
          LIMEWASH(0.9),
          { vary: 0.1 },
        );
      }
      for (const [x, y] of b.scatter(rect(296, 570, 480, 26), 6))
        if (noise(x, y, 36, 18) > 0.25) lichen(b, x, y, b.random(2, 6), b.pick(['#f0a828', '#ec8820', '#a8bc80']));
      b.shade('372 552,440 536,600 540,776 556!,776 580!,600 568,450 562', 0.7, { flow: 0.1, colour: '#6060c0' });
    },
    tailAndLegs(b) {
      featherRow(b, '560 460,600 420', '690 566,738 566,760 540,748 500', 7, 28, 0.36);
      ravenLeg(b, [412, 470], [388, 541]);
      ravenLeg(b, [486, 484], [466, 549]);
      for (const thigh of ['378 410,440 420,432 468,410 496,390 462', '440 440,520 440,508 484,484 510,458 482'])
        b.coat(thigh, (_, __, tone) => STEEL_BLUE(0.22 + tone * 0.2), { flow: 1.5, length: 22 });
    },
    body(b) {
      const lie: Field = (x, y) => lerp(0.2, lerp(1.5, 0.55, step(290, 500, x + (y - 300) * 0.35)), step(95, 230, y));
      const form = b.coat(BODY, (x, y, tone) => temperAt(x, y)(0.24 + tone * 0.2 + gloss(x, y) * 0.34), { flow: lie });
      for (const [x, y] of b.scatter(grow(BODY, 0.95), 13, 15).reverse()) {
        if (y < 175 - (x - 330) * 0.7) continue;
        const size = lerp(18, 36, step(130, 380, y));
        feather(
          b,
          [x, y],
          polar(x, y, lie(x, y) + b.jitter(0.1), size),
          size * 0.52,
          0.24 + form.tone(x, y) * 0.18 + gloss(x, y) * 0.36 + b.jitter(0.04),
        );
      }
    },
    wing(b) {
      featherRow(b, '470 400,540 350', '610 482,680 496,736 484', 7, 22, 0.36);
      featherRow(b, '420 360,480 330,540 300', '530 452,600 446,648 424,640 388', 9, 27, 0.38);
      feather(b, [440, 362], [650, 470], 25, 0.68, LIMEWASH);
      featherRow(b, '392 318,450 290,500 262', '452 408,516 392,566 360,578 326', 9, 24, 0.46);
      featherRow(b, '382 290,430 262,474 240', '412 358,468 346,512 320,530 282', 8, 22, 0.5);
      featherRow(b, '378 268,410 244,448 224', '392 316,436 308,472 286,488 252', 7, 19, 0.56);
      featherRow(b, '376 250,396 226,426 208', '384 284,414 276,442 258,456 230', 6, 17, 0.58);
      featherRow(b, '372 228,388 208,410 190', '380 258,402 250,422 236,432 210', 5, 15, 0.5);
    },
    hackles(b) {
      for (const [x, y] of b.scatter('264 198,320 190,346 226,330 280,292 290,272 246', 8, 14).reverse()) {
        const [angle, length] = [1.5 + (320 - x) / 110 + b.jitter(0.14), b.random(30, 50)];
        const tones = temperAt(x, y);
        const tone = b.random(0.25, 0.62) + (300 - x) / 600;
        b.flick(x, y, angle, length + 3, 10, tones(0.02), -0.15);
        b.flick(x, y, angle, length, 7, tones(tone), -0.15);
        b.flick(x - 1.5, y + 4, angle, length * 0.8, 1.5, tones(tone + 0.36), -0.15);
      }
    },
    upperBeak(b) {
      b.fill('150 186,280 168,280 190,160 200', '#481c38');
      b.solid('262 120!,215 127,168 146,138 176,129 204!,152 191,200 182,284 177!,270 150', HORN, {
        flow: (x) => -0.1 - (260 - x) / 220,
        edge: 1.6,
      });
      b.cut('222 134,174 151,144 178', 3.4, '#e0e8f4');
      times(70, () =>
        b.flick(
          b.random(250, 292),
          b.random(118, 166),
          2.92 + b.jitter(0.1),
          b.random(30, 54),
          2.8,
          STEEL_BLUE(b.random(0.05, 0.62)),
        ),
      );
    },
    teaspoon(b) {
      b.at(170, 172, 0.98, 0.3, () => {
        const handle = shape('-4 54!,-4 24,-4 -36,-13 -60,-18 -82,0 -100,18 -82,13 -60,4 -36,4 24,4 54!');
        metalPlate(b, handle, SILVER);
        b.cut('-1 -56,-1 36', 2.6, SILVER(1));
        b.flat(oval(0, -78, 13, 15), '#24387c');
        crest(b, 0, -77, 23);
        const bowl = shape('0 48,15 57,20 77,12 98,0 105,-12 98,-20 77,-15 57');
        b.flat(bowl, SILVER(0.95), 1.4);
        b.solid(grow(bowl, 0.86), SILVER, { from: 0.4, edge: 0, vary: 0.05 });
        b.cut('-6 60,-11 76,-6 92', 4, '#c85848', 0.7);
        b.cut('8 60,13 77,7 94', 4.5, SILVER(1));
        b.detail('teaspoon', rect(-26, -104, 52, 212));
      });
    },
    lowerBeak(b) {
      b.solid('284 178!,200 185,140 201!,172 209,222 209,268 208!', (tone) => HORN(tone * 0.75), { flow: -0.1 });
      b.cut('200 184,270 178,298 185', 3, HORN(0));
      times(24, () =>
        b.flick(b.random(240, 274), b.random(190, 208), 0.5 + b.jitter(0.3), 24, 4, STEEL_BLUE(b.random(0.1, 0.55))),
      );
    },
    eye(b) {
      b.dot(303, 146, 16, STEEL_BLUE(0.04));
      times(20, (_, t) => b.dot(...polar(303, 146, t * TAU, 13.5), 1.3, '#a8c4e8'));
      b.dot(303, 146, 11, (_, y) => mix('#381818', '#d88c38', clamp((y - 138) / 18)));
      b.dot(303, 146, 6.5, '#08081a');
      b.cut('282 138,302 133,326 138', 7, STEEL_BLUE(0.1));
      b.cut('282 133,302 128,328 134', 2.4, STEEL_BLUE(0.9));
      b.dot(299, 142, 2.8, '#fffcec');
    },
    campionByTheWall(b) {
      sundries(b, { at: [494, 770], size: 620, pose: 'sit', facing: -20, look: 10 });
      for (const [x, y] of points(
        '742 630,690 650,612 640,380 630,640 676,760 690,712 706,668 730,300 640,256 662,336 672,214 690,18 690',
      ))
        campion(b, [x + b.jitter(30), y + 150], [x, y], 14);
    },
    stripedCloth(b) {
      const ticking = stripes([
        [LINEN, 22],
        ['#2c58a8', 20],
        [LINEN, 7],
        ['#d84848', 4],
        [LINEN, 7],
        ['#2c58a8', 6],
      ]);
      const top = plane('96 738,640 738,720 892,10 892');
      cloth(b, (u, v) => [top(u, 1)[0], 888 + v * 90], ticking, { folds: 7 });
      b.shade(rect(10, 890, 710, 80), 0.3);
      cloth(b, (u, v) => top(u, v), ticking, { folds: 3, depth: 0.14 });
      b.cut('10 892,360 893,720 892', 4, LINEN, 0.7);
    },
    tallBrass(b) {
      onCloth(b, 420, 790, 46, () => {
        metalRod(b, '-36 -24,-66 -58,-80 -110,-104 -128', 9);
        metalRod(b, '26 -92,66 -96,76 -58,42 -22', 8);
        turnedMetal(b, '47 0,47 6!,44 8!,40 66!,18 96!,18 108!,22 111!,12 120,4 124!,7 132,1 137');
        b.flat(oval(2, -30, 19, 21), '#7c4420');
        crest(b, 2, -29, 34);
        glint(b, -19, -62, 17);
      });
      onCloth(b, 556, 782, 32, () => {
        metalRod(b, '18 -78,50 -76,52 -44,30 -24', 7, METALS.copper);
        turnedMetal(b, '30 0,36 8,36 26,20 58,16 72,25 92', METALS.copper, { open: true });
      });
      onCloth(b, 168, 790, 32, () => {
        turnedMetal(b, '36 0,33 6,25 20,21 42,12 54,4 57');
        b.solid('-4 -55!,-7 -76,-8 -92,0 -99,8 -92,7 -76,4 -55!', '#8c3428');
        glint(b, -11, -28, 12);
      });
    },
    barometer(b) {
      onCloth(b, 282, 822, 44, () =>
        b.at(0, -50, [1, 0.94], -0.12, () => {
          b.flat(oval(7, 3, 56), METALS.brass(0.25));
          metalRod(b, arc(0, -64, 9, 9, 0, TAU), 4);
          b.paint(oval(0, 0, 50), LINEN, { vary: 0.05, flow: rings(0, 0) });
          metalRod(b, arc(0, 0, 51, 51, 0, TAU + 0.1, 60), 11);
          times(29, (i, t) => b.flick(...polar(0, 0, 2.3 + t * 4.8, 44), 2.3 + t * 4.8, i % 4 ? -4 : -8, 1.3));
          writeAlong(b, 'RAIN  CHANGE  FAIR', arc(0, 0, 27, 27, 2.4, 7), 10, { font: 'sign', colour: '#a82830' });
          b.flick(-12, 10, -0.7, 50, 4, '#1c2858');
          b.dot(0, 0, 4, METALS.brass(0.5));
          glint(b, -36, -36, 16);
        }),
      );
    },
    smallThings(b) {
      duster(b, 520, 862, 128, { angle: 0.3, tilt: 0.62 });
      b.at(520, 852, [1, 0.6], 0, () => {
        gearWheel(b, -10, 0, 40, { tones: METALS.copper });
        gearWheel(b, 44, -20, 24, { teeth: 14, spokes: 4 });
      });
      onCloth(b, 392, 862, 26, () => {
        turnedMetal(b, '30 0,30 10,30 22', METALS.tin, { tilt: 0.42 });
        b.solid(oval(0, -23, 26, 11), '#c82c30');
        b.fill(ribbon(arc(0, -10, 29, 12, 0.3, PI - 0.3), 14), LINEN);
        writeAlong(b, 'ROUGE', '-26 0,0 7,26 0', 11, { font: 'sign', colour: '#8c1828' });
      });
      b.shadow('150 872,330 868,334 884,160 890', 0.5);
      b.at(350, 868, 1, -PI / 2 + 0.04, () => {
        turnedMetal(b, '9 0,9 8!,7 9!,7 44!,10 45!,10 84!,13 85!,14 170!,17 171!,17 196', METALS.brass, { tilt: 0.3 });
        b.solid(rect(-14, -160, 28, 62), '#7c2830', { flow: PI / 2 });
      });
      luggageLabel(b, 312, 872, 84, ['Look in', 'this end.'], { angle: 0.2 });
    },
    rhubarb(b) {
      rhubarbLeaf(b, [10, 990], [22, 812], -1.3, 104, 0.5);
      rhubarbLeaf(b, [20, 990], [76, 872], -0.9, 100, 0.68);
      rhubarbLeaf(b, [40, 1000], [128, 940], -0.1, 108, 0.55);
      rhubarbLeaf(b, [740, 990], [752, 836], -1.8, 112, 0.48);
      rhubarbLeaf(b, [730, 990], [690, 892], -2.5, 112, 0.7);
    },
    morningSun(b) {
      const sunniest = near(200, 640, 340, 260);
      b.shine(SHEET, (x, y) => 0.22 * sunniest(x, y), '#ffd080');
      b.shade(rect(-8, 880, 784, 88), (_, y) => step(880, 968, y) * 0.3);
    },
    nearCampion(b) {
      for (const [x, y] of points('16 900,744 912,600 922,548 944,420 938,244 942'))
        campion(b, [x + b.jitter(30), y + 130], [x, y], 19);
      butterfly(b, 572, 650, 0.5);
    },
  },
);
