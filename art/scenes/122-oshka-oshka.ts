import { GRANNY_AT_EIGHTY_FOUR } from '../cast/granny-at-eighty-four';
import { certifiedLowrie } from '../cast/keepers-jersey';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { checks, spots } from '../figure/cloths';
import { figure, type FigureOptions } from '../figure/figure';
import { type Person } from '../figure/person';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Colour } from '../medium/colour';
import { contours, fromPath, near, rays, type Field } from '../medium/fields';
import { abs, lerp, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  heading,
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
  SHEET,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { patterned } from '../motifs/cloth';
import { stormClouds, streak } from '../motifs/clouds';
import { drapery } from '../motifs/drapery';
import { basket } from '../motifs/gear';
import { writeAlong } from '../motifs/lettering';
import { flagstones } from '../motifs/masonry';
import { floral, type Pattern } from '../motifs/patterns';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { glitter, ripples, swell } from '../motifs/sea';
import { sun } from '../motifs/sky';
import { smoke, steam } from '../motifs/smoke';
import { spreadWing } from '../motifs/spread-wing';
import { stockingStitch } from '../motifs/stocking-stitch';
import { surf } from '../motifs/surf';
import { GRASSES, METALS, ROCKS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { rain } from '../motifs/weather';
import { wood } from '../motifs/wood';
import { woolBall, woolStrand } from '../props/wool-ball';

const HORIZON = 352;
const SEA = rect(-8, HORIZON, 784, 616);
const JADE = ramp('#0c2844 #0c5460 #128470 #40b488 #a8e0ac #fff8d8');
const SHOWER = ramp('#182848 #28486c #487c8c #a8b894 #f8c068 #ffe8a8');
const HULL = ramp('#10122c #1c2444 #2c4c68 #58988c');
const WHITE = ramp('#485c90 #94acc0 #f0e4cc #fffcec');
const RED = ramp('#50142c #a82424 #e44828 #ffa050');
const TEAK = '#b06030';
const GOLD = '#f8c858';
const CREAM = '#fcf0d0';
const YULE_BLUE = '#2a58b0';
const SUN: Point = [52, 168];

const DECK_EDGE = curve('112 356,180 402,270 438,380 458,500 462,600 450,660 422');
const KNUCKLE = curve('118 400,186 456,274 502,382 528,498 534,594 518,646 484');
const WATERLINE = curve('130 452,196 512,284 568,384 602,470 608,546 592,584 560');
const PIER_EDGE = curve('-8 905,200 884,420 852,600 826,776 808');

const GRANNY_WITHOUT_SHAWL: Person = {
  ...GRANNY_AT_EIGHTY_FOUR,
  build: { ...GRANNY_AT_EIGHTY_FOUR.build, girth: 1.42 },
  shawl: undefined,
  top: { cloth: '#5c5868', neck: 'collar', collar: '#f2eee8' },
  carries: undefined,
};

/** A scroll of foam lying on the water. It winds the other way if `radius` is negative. */
function eddy(b: Brush, x: number, y: number, radius: number): void {
  b.at(x, y, [radius / 40, abs(radius) / 76], 0, () => {
    const start = b.random(1.2, 2.2);
    const scroll = times(70, (_, t) => polar(0, 0, start + t * 12, 50 * (1 - t) ** 1.25 + 2));
    b.fill(oval(0, 0, 38), JADE(0.8 - (y - 580) / 560 + b.jitter(0.14)), 0.9);
    b.cut(move(scroll, 0, 7), 10, JADE(0.26), 0.8);
    b.fill(
      ribbon(
        scroll,
        (t, u, v) => lerp(13, 7, step(600, 850, y)) * abs(sin(PI * t ** 0.5)) * (1 + 0.35 * noise(u + x, v, 6)),
      ),
      JADE(b.random(0.82, 1)),
    );
    times(16, (_, t) => b.dot(...polar(0, 0, start + 0.6 + t * 4, 57 - t * 17), b.random(1, 2.8), JADE(1)));
  });
}

function porthole(b: Brush, [x, y]: Point, radius: number, squash = 1): void {
  b.flat(oval(x, y, radius * squash, radius), GOLD);
  b.flat(oval(x, y, radius * squash * 0.68, radius * 0.68), (_, v) => JADE(0.4 + (y - v) / radius / 2));
}

/** Stanchions and three bars, growing from `far` high to `close` along the foot. */
function railing(b: Brush, foot: ShapeLike, far: number, close: number, posts: number): void {
  const on = (t: number, share: number): Point => {
    const [x, y] = along(foot, t);
    return [x, y - share * lerp(far, close, step(-0.2, 0.7, t))];
  };
  times(posts, (_, t) => metalRod(b, [on(t ** 1.2, 0), on(t ** 1.2, 1)], lerp(far, close, t) / 24, WHITE));
  for (const share of [0.34, 0.67])
    metalRod(
      b,
      times(40, (_, t) => on(t, share)),
      close / 36,
      WHITE,
    );
  metalRod(
    b,
    times(40, (_, t) => on(t, 1)),
    close / 14,
    METALS.copper,
  );
}

function lifeboat(b: Brush, x: number, y: number, scale: number): void {
  b.at(x, y, scale, 0.02, () => {
    for (const davit of ['-44 34,-45 -26,-36 -38,-28 -30', '52 38,52 -34,40 -48,30 -38'])
      metalRod(b, davit, 3, METALS.iron);
    for (const fall of ['-28 -30,-28 -6', '30 -38,30 -8']) b.line(fall, 1.2);
    b.solid('-42 -6!,0 -17,44 -12!,0 2', '#48a094');
    b.solid('-42 -6!,0 -1,44 -12!,38 14,20 23,-24 20,-37 10', WHITE);
    for (const drop of [6, 12, 17]) b.line(`-37 ${drop - 6},0 ${drop},38 ${drop - 9}`, 0.8, WHITE(0.1));
    b.line('-42 -6,0 -1,44 -12', 3.4, TEAK);
  });
}

/** The shawl on the wind: v runs from the edge between Nilo's hands to the edge that flies. */
function flyingShawl(b: Brush, upper: Point, lower: Point): void {
  const surface: Surface = (u, v) => {
    const [x, y] = between(between(upper, lower, u), along('680 208,712 236,732 274', u), v);
    return [
      x + 14 * sin(u * PI) * (1 - v) + 5 * v * sin(u * 8),
      y - 9 * sqrt(abs(v)) * sin(v * 10 - u * 1.6) - 22 * (1 - u) * sin(v * PI),
    ];
  };
  const outline = patch(surface, 0, 0, 1, 1, 60);
  times(40, (_, t) => {
    const tassels = [
      [surface(t, 1), -0.2],
      [surface(0, t), -0.7],
      [surface(1, t), 0.5],
    ] as const;
    for (const [root, angle] of tassels)
      b.flick(...root, angle + b.jitter(0.2), b.random(8, 14), 1.7, b.lit(CREAM, b.jitter(0.25)), 0.4);
  });
  b.paint(outline, CREAM, { flow: rays(500, 300), vary: 0.08, edge: 0 });
  stockingStitch(b, surface, [26, 36], () => '#fff8e0');
  b.fill(outline, CREAM, 0.5);
  b.key(patch(surface, 0.25, 0.2, 0.5, 0.6, 30), 1.4, '#4c7cd0');
  const diamond = (u: number, v: number, colour: Colour) =>
    b.fill(poly([surface(u - 0.1, v), surface(u, v + 0.07), surface(u + 0.1, v), surface(u, v - 0.07)]), colour);
  for (const u of [0.12, 0.88]) times(7, (_, t) => diamond(u, lerp(0.09, 0.91, t), YULE_BLUE));
  for (const u of [0.31, 0.5, 0.69])
    for (const v of [0.09, 0.91]) diamond(u, v, u === 0.5 && v > 0.5 ? '#e0261f' : YULE_BLUE);
  for (const v of [0.28, 0.72])
    for (const width of [22, 13, 5])
      b.shadow(
        ribbon(
          times(20, (_, u) => surface(u, v + u * 0.16)),
          (t) => width * sin(t * PI),
        ),
        0.12,
      );
  b.key(outline, 0.9, '#7c6058');
}

/** Flies to the right, or to the left if `scale` is negative. `lift` raises the wings, and above 1 shows its back. */
function kittiwake(b: Brush, x: number, y: number, scale: number, bank: number, lift: number): void {
  const mantle = ramp('#4c5c88 #a0b4d0 #fffcec');
  b.at(x, y, scale, bank, () => {
    b.at(8, -4, [0.85, lift > 1 ? -0.85 : 0.85], -lift, () => spreadWing(b, mantle, '#181830'));
    b.solid('-22 -2!,-58 4!,-57 13,-50 21!,-20 12!', WHITE);
    b.flat('41 -4!,51 -2,56 3!,41 2!', '#f4cc38');
    b.solid('44 -2,38 -10,27 -11,14 -7,-10 -5,-32 4,-14 16,12 16,30 7', (tone) => WHITE(0.3 + tone * 0.8));
    b.dot(35, -4, 1.7);
    if (lift > 1) b.at(6, 0, 1, 1.9, () => spreadWing(b, mantle, '#181830'));
    else b.at(6, -4, [-1, 1], lift * 0.9, () => spreadWing(b, mantle, '#181830'));
  });
}

/** A square of the wreck's calico, pinched by one corner and blown to the right. */
function handkerchief(b: Brush, [x, y]: Point, angle: number, print: Pattern): void {
  b.at(x, y, b.random(0.85, 1), angle, () => {
    const outline = rough(
      '-4 4!,0 -12,14 -27,32 -28,48 -33,62 -36!,69 -26,72 -12,84 0!,70 8,58 10,48 22!,38 10,24 2,10 -4',
      3,
      22,
    );
    b.flat('0 -2!,-9 9,-7 18!,2 11', print.ground);
    patterned(b, outline, print, -0.4);
    b.clip(outline, () => {
      b.key(outline, 3.4, CREAM);
      for (const fold of ['0 -4,16 -19,38 -20,62 -30', '0 -2,20 -12,42 -6,70 0', '4 -2,26 -4,48 18']) {
        b.shadow(
          ribbon(fold, (t) => 2 + 7 * sin(t * 2.8)),
          0.36,
        );
        b.cut(move(curve(fold), 0, -4), 2.4, CREAM, 0.45);
      }
    });
    b.key(outline, 0.8);
  });
}

/** Someone on the pier, seen from behind. */
const seeingHimOff = (b: Brush, person: Person, at: Point, options: Partial<FigureOptions>) =>
  figure(b, person, {
    at,
    size: (at[1] - HORIZON) * 0.5,
    facing: 150,
    above: 14,
    head: { nod: -10 },
    wind: 0.5,
    carry: false,
    pose: 'stand',
    ...options,
  });

function blackPlait(b: Brush, [x, y]: Point): void {
  const course = move(curve('-10 20,-13 46,-9 76,0 104'), x, y);
  times(13, (i, t) =>
    b.at(...along(course, t), lerp(1, 0.6, t), heading(course, t) + (i % 2 ? 0.5 : -0.5), () =>
      b.solid(oval(0, 0, 9, 6), i === 11 ? '#c8382e' : CAST.jess.hair.colour),
    ),
  );
}

function shrouds(b: Brush, top: Point, from: Point, to: Point): void {
  times(3, (_, t) => b.line([top, between(from, to, t)], 1));
  times(22, (_, t) => b.line([between(top, from, 0.14 + t * 0.8), between(top, to, 0.14 + t * 0.8)], 0.6));
}

function bollard(b: Brush, x: number, y: number): void {
  b.shadow(oval(x + 22, y + 4, 56, 13), 0.5);
  b.at(x, y, 1, 0, () =>
    turnedMetal(b, '32 0,31 5!,22 10,20 36,31 46,33 52,26 57', ramp('#14182c #284c58 #58988c #e8f0c8'), { tilt: 0.3 }),
  );
}

export default scene(
  { colour: '#fff0b4', shade: '#243c74', ink: '#14182c', from: -2.7 },
  {
    sky(b) {
      const clearing = near(20, 250, 420, 230);
      const tone: Field = (x, y) =>
        0.24 +
        0.66 * clearing(x, y) +
        0.46 * step(200, 370, y) * step(-200, 500, x) +
        0.07 * noise(x - y * 0.35, y, 26, 300);
      b.paint(rect(-8, -8, 784, 366), (x, y) => SHOWER(tone(x, y)), {
        flow: rays(...SUN),
        length: 50,
        vary: 0.07,
        edge: 0,
      });
      sun(b, ...SUN, 25, { reach: 11 });
    },
    clouds(b) {
      const tones = ramp('#141c40 #283c68 #4c6890 #b09c98 #ffd890');
      stormClouds(b, rect(470, -8, 330, 300), tones, { size: 44, slant: 0.16 });
      stormClouds(b, rect(-20, -8, 470, 116), (tone) => tones(tone + 0.16), { size: 40, slant: 0.1 });
      streak(b, 90, 150, 200, 8, '#d89070');
      streak(b, 70, 212, 190, 9, '#e0a070');
      streak(b, 60, 282, 220, 7, '#e8a878');
    },
    loaf(b) {
      const islet = shape('684 356!,694 338,724 324,760 322,790 332,800 356!');
      crag(b, islet, ROCKS.sandstone, { block: [9, 18] });
      b.solid('691 342!,700 331,724 321,760 319,790 331!,756 339,720 338', GRASSES.spring, { edge: 0 });
    },
    sea(b) {
      const sunlit = near(40, 420, 210, 260);
      swell(b, SEA, JADE, { size: 120, whitecaps: 0.25, tone: (x, y) => 0.3 * sunlit(x, y) - 0.13 });
      glitter(b, rect(-8, HORIZON, 300, 330), SUN[0], { width: 26, colour: '#ffe090' });
      const lee = near(520, 580, 300, 90);
      b.shade(SEA, (x, y) => lee(x, y) * (0.6 + 0.4 * noise(x, y, 60, 6)), { flow: 0 });
      boat(b, 52, 392, 52, { sail: '#b8502c', colour: '#d03828' });
    },
    wake(b) {
      const wake = loft('390 596,320 660,270 750,120 900', '560 580,620 640,690 720,800 860');
      for (const [wave, way] of [
        [loft('132 456,146 520,130 610,40 740', '150 462,220 540,250 620,220 760'), -1],
        [loft('570 570,650 610,776 720', '590 552,690 566,790 610'), 1],
      ] as const) {
        b.paint(patch(wave), (x, y) => JADE(0.52 + 0.16 * noise(x, y, 50, 14)), { edge: 0, loose: true });
        times(way < 0 ? 16 : 8, (row, t) =>
          times(3, (i) => {
            const [x, y] = wave(t ** 1.2, (i + (row % 2) * 0.5) / 2.5);
            eddy(b, x + b.jitter(6), y + b.jitter(4), way * (y - 400) * b.random(0.09, 0.12));
          }),
        );
      }
      b.paint(patch(wake), (x, y) => JADE(0.7 - (y - 580) / 520 + 0.2 * noise(x, y, 50, 14)), { edge: 0, loose: true });
      times(11, (row, t) =>
        times(6 + (row % 2), (_, v) => {
          const [x, y] = wake(0.02 + 0.9 * t ** 1.3, row % 2 ? v : lerp(0.08, 0.92, v));
          eddy(
            b,
            x + b.jitter(7),
            y + b.jitter(6) + 14 * sin(v * PI),
            lerp(18, 56, t) * b.random(0.8, 1.15) * (v < 0.5 ? -1 : 1),
          );
        }),
      );
    },
    foremast(b) {
      metalRod(b, '168 380,174 130', 4, METALS.brass);
      b.line('174 134,310 92,462 26', 0.8);
      for (const x of [114, 146, 156, 220]) b.line(segment(174, 150, x, 366), 0.9);
      b.paint('175 132!,200 128,232 138!,200 146,175 152!', YULE_BLUE);
    },
    funnel(b) {
      smoke(b, '296 86,322 50,400 34,540 6', 110, ramp('#241c40 #54446c #a07c88 #f0c098'));
      b.at(290, 270, 0.98, 0.03, () => {
        turnedMetal(b, '36 0,36 146', RED, { tilt: 0.06 });
        b.at(0, -144, 1, 0, () => turnedMetal(b, '36.5 0,36.5 42!,39 43,39 47', HULL, { tilt: 0.06 }));
        for (const y of [-60, -102, -144])
          metalRod(b, `-36 ${y + 2},0 ${y - 1},36 ${y + 2}`, 2.4, y < -140 ? METALS.brass : RED);
        metalRod(b, '-42 0,-42 -150', 4.4);
        metalRod(b, '-42 -146,-42 -166', 9);
      });
      steam(b, 252, 104, 60, { lean: 0.2 });
    },
    deckhouse(b) {
      const deck = [...DECK_EDGE, ...points('600 396,480 384,200 356')];
      b.paint(deck, '#d89c54', { flow: rays(-60, HORIZON), vary: 0.3, length: 60 });
      b.clip(deck, () => b.shade(poly('316 426,484 400,660 410,660 450,420 452'), 0.4, { flow: 0.2 }));
      railing(b, '484 384,600 396,660 422', 40, 66, 8);
      const side = plane('176 306,316 252,316 426,176 384');
      b.paint(patch(side), (x) => WHITE(1.05 - (x - 186) / 500), { flow: 1.57, vary: 0.06 });
      b.paint(rect(316, 252, 180, 174), (x, y) => WHITE(0.3 + 0.36 * step(252, 350, y - (x - 316) * 0.25)), {
        flow: 1.57,
        vary: 0.08,
      });
      times(7, (_, t) => porthole(b, side(0.1 + t * 0.83, 0.3), 4 + t * 5, 0.55));
      b.line([side(0, 0.52), side(1, 0.52)], 2.4, TEAK);
      b.line(segment(316, 342, 496, 342), 2.4, TEAK);
      times(17, (i) => b.line(segment(326 + i * 10, 344, 326 + i * 10, 424), 0.7, WHITE(0.2)));
      times(15, (_, t) => b.line([side(t, 0.53), side(t, 1)], 0.7, WHITE(0.3)));
      for (const x of [448, 466, 484]) {
        b.line(arc(x, 352, 6, 9, PI, TAU), 1);
        b.solid(move(poly('-7 0,7 0,5 16,-5 16'), x, 352), RED);
      }
      wood(b, rect(382, 274, 50, 152), TEAK, { angle: 1.57, knots: 0 });
      for (const x of [348, 407, 466]) porthole(b, [x, 302], 12);
      metalRod(b, '458 250,462 14', 7, METALS.brass);
      metalRod(b, '460 150,548 84', 4, METALS.brass);
      b.line(segment(462, 30, 548, 84), 0.9);
      b.paint('465 16!,496 12,540 24!,520 31!,538 44!,498 39,465 44!', RED(0.6));
      writeAlong(b, 'MAIL', '468 36,496 33,520 38', 15, { font: 'sign', colour: CREAM });
      shrouds(b, [461, 56], [392, 248], [422, 248]);
      shrouds(b, [462, 56], [480, 248], [500, 248]);
      b.solid('348 246!,348 206,354 186,374 182,380 206,368 214,367 246!', WHITE);
      b.solid(oval(376, 197, 12, 16), RED, { from: 0.4 });
      railing(b, '174 304,316 250!,502 250', 18, 40, 14);
      b.paint(poly('170 302,316 246,504 246,504 256,316 256,170 308'), TEAK);
      b.at(232, 244, 1, -0.22, () => lifeboat(b, 0, 0, 0.95));
    },
    luggage(b) {
      for (const [x, y, width, height, colour] of [
        [612, 436, 54, 28, '#8c4c2c'],
        [322, 438, 58, 30, '#2c6c9c'],
        [324, 408, 42, 22, '#a83838'],
        [474, 450, 52, 28, '#38845c'],
        [476, 422, 36, 20, '#d89848'],
      ] as const) {
        b.shadow(oval(x + 8, y, width * 0.66, 6), 0.5);
        b.flat(
          move(
            poly(`0 0,-12 -7,-12 ${-height - 5},${width - 12} ${-height - 5},${width} ${-height}`),
            x - width / 2,
            y,
          ),
          b.lit(colour, 0.4),
        );
        wood(b, rect(x - width / 2, y - height, width, height), colour, { knots: 0 });
        for (const side of [-0.26, 0.26]) rope(b, segment(x + width * side, y, x + width * side, y - height), 2.2);
      }
    },
    purser: (b) =>
      figure(b, CAST.tibbet, { at: [250, 422], size: 128, facing: -20, above: 4, pose: 'wave', carry: false }),
    nilo(b) {
      const { eyes } = figure(b, CAST.nilo, {
        at: [548, 452],
        size: 168,
        facing: -14,
        above: 2,
        pose: 'stand',
        expression: 'sad',
        head: { turn: -2, tilt: 4, nod: 0 },
        adjust: { sway: 4 },
        leftFoot: [564, 451],
        rightFoot: [534, 453],
        carry: false,
        wind: 0.6,
        rightHand: [518, 266],
        leftHand: [602, 292],
        behind: ({ leftHand, rightHand }) => flyingShawl(b, polar(...rightHand, PI, 5), leftHand),
      });
      for (const side of [-4, 5]) b.flick(eyes[0] + side, eyes[1] + 1.5, PI / 2, 5, 1.3, '#d8f4ff');
    },
    hull(b) {
      const [topside, counter] = [loft(DECK_EDGE, KNUCKLE), loft(KNUCKLE, WATERLINE)];
      const flow = contours(fromPath(DECK_EDGE));
      b.paint(patch(counter), (x, y) => HULL(0.25 + 0.25 * noise(x, y, 70, 30)), { flow });
      b.paint(patch(counter, 0, 0.52, 1, 0.48, 50), (x) => RED(0.75 - abs(x - 250) / 620), { flow });
      b.wash(
        patch(counter),
        (x, y) => fade(JADE(0.8), 0.55 * step(0.12, 0.03, abs(noise(x, y + 4 * noise(x, y, 14), 40, 15)))),
        0.5,
      );
      b.paint(
        patch(topside, 0, 0, 1, 1, 50),
        (x, y) => HULL(0.24 + 0.6 * step(400, 100, x) + 0.14 * noise(x, y, 24, 120)),
        { flow },
      );
      times(15, (i, u) => {
        b.line([topside(u, 0.2), topside(u, 1)], 0.9, HULL(0.8));
        times(7, (_, v) => b.dot(...topside(u + 0.006, 0.3 + v * 0.62), 1, HULL(1)));
        if (i > 0 && i < 6) porthole(b, topside(u - 0.03, 0.6), 5 + i, 0.55 + i * 0.06);
      });
      b.paint(patch(topside, 0, 0, 1, 0.2, 50), (x) => WHITE(1.1 - x / 900), { flow });
      rope(b, KNUCKLE, 5, GOLD);
      writeAlong(
        b,
        'GOOD INTENT',
        times(20, (_, t) => topside(lerp(0.5, 0.86, t), 0.72)),
        24,
        { font: 'sign', colour: GOLD },
      );
      for (const [u, way] of [
        [0.48, -1],
        [0.88, 0.8],
      ] as const)
        b.at(...topside(u, 0.6), way, way < 0 ? 0.17 : -0.4, () => {
          b.cut(
            times(40, (_, t) => polar(36, 0, PI - t * 10, 17 * (1 - t) + 2)),
            4,
            GOLD,
          );
          for (const angle of [-0.7, -0.2, 0.35, 0.8]) b.flick(22, 0, PI + angle, 20, 4.4, GOLD, angle * 0.5);
        });
      b.solid('488 540!,500 540!,516 566,522 612!,490 616!', RED);
      for (const y of [564, 588]) metalRod(b, segment(486, y, 514, y + 2), 4, METALS.iron);
      surf(b, WATERLINE, 7, { under: JADE(0.7), over: JADE(1) });
      surf(b, '420 610,500 620,570 590', 11, { under: JADE(0.7), over: JADE(1) });
    },
    taffrail(b) {
      railing(b, DECK_EDGE, 18, 68, 21);
      times(8, (i) =>
        b.solid(ribbon(arc(404, 424, 18, 18, (i * PI) / 4, ((i + 1) * PI) / 4), 10), i % 2 ? CREAM : RED(0.6)),
      );
    },
    socks(b) {
      times(7, (i, t) =>
        b.at(lerp(582, 650, t), lerp(387, 362, t * t), 0.72, -0.3 + b.jitter(0.15), () => {
          const sock = shape('-5 0!,5 0!,5 21,15 27,13 34,-4 29');
          b.solid(sock, nth(['#d83838', '#3868c8', '#58a848', '#e878a0', '#8850b8'], i));
          b.clip(sock, () => [3, 11, 18].map((y) => b.line(segment(-6, y, 6, y), 2.6, CREAM)));
        }),
      );
    },
    kittiwakes(b) {
      for (const [x, y, scale, bank, lift] of [
        [120, 72, 0.8, 0.1, 0.45],
        [668, 104, -0.82, 0.12, 0.6],
        [722, 500, -0.44, -0.15, 0.3],
        [556, 164, 0.34, -0.2, 0.8],
        [70, 490, 0.7, -0.6, 1.7],
        [110, 256, 0.28, 0.1, 0.3],
      ] as const)
        kittiwake(b, x, y, scale, bank, lift);
    },
    pier(b) {
      const stone = ramp('#301838 #70344c #b85c4c #e89c6c #ffe0a8');
      b.clip([...PIER_EDGE, [776, 968], [-8, 968]], () =>
        flagstones(b, plane('-60 905,800 806,1300 960,-300 1090'), 15, 8, stone),
      );
      flagstones(b, loft(PIER_EDGE, move(PIER_EDGE, 8, 16)), 10, 1, (tone) => stone(tone + 0.15));
      const puddle = rough(oval(690, 940, 74, 12), 4, 60);
      b.paint(puddle, (x, y) => WHITE(0.25 + 0.3 * noise(x, y, 50, 8)), { edge: 0 });
      for (const [x, y] of points('664 938,716 942')) ripples(b, x, y, 20);
    },
    lowrie(b) {
      const { leftHand, rightHand } = certifiedLowrie(b, {
        at: [694, 888],
        size: 280,
        pose: 'stand',
        facing: -52,
        above: 14,
        adjust: { lean: 12 },
        head: { nod: 16 },
        expression: 'worried',
        carry: false,
        rightHand: { to: [612, 706], grip: 'grip', elbow: [0.3, -1, 0] },
        leftHand: { to: [664, 722], grip: 'grip', elbow: [0.3, -1, -0.3] },
      });
      const serge = ramp('#281828 #583828 #8c6038 #c89858');
      b.at(...between(leftHand, rightHand, 0.5), 1, 0, () => {
        drapery(b, '-27 -5!,-36 20,-32 48,-24 70!,-11 66!,-16 30', serge, { tone: -0.15 });
        drapery(b, '-27 -5!,-10 10,8 15,27 10!,34 50,50 94!,26 102,6 96,-12 96!,-20 50', serge, {
          folds: ['-22 4,-8 44,2 94', '22 16,18 56,28 98', '-14 20,2 34,20 26'],
          breadth: 5,
        });
        drapery(b, '27 10!,42 28,52 54,68 74!,56 84!,38 62,26 36', serge, { tone: 0.1 });
        b.solid('-20 1!,0 12,20 12!,19 24!,0 25,-19 14!', serge(0.8));
        for (const at of points('-14 38,-11 56,-7 74')) b.flat(oval(...at, 2.4), GOLD, 0.5);
      });
    },
    granny(b) {
      bollard(b, 592, 912);
      const { leftHand, rightHand, head } = figure(b, GRANNY_WITHOUT_SHAWL, {
        at: [588, 852],
        on: 'seat',
        size: 320,
        pose: 'knit',
        facing: -46,
        above: 14,
        expression: 'asleep',
        head: { nod: -22 },
        wind: 0.2,
      });
      const [x, y] = between(leftHand, rightHand, 0.5);
      b.at(x - 10, y - 2, 1, 0.12, () => {
        b.flat(rect(-27, 0, 38, 15), CREAM, 1.6);
        stockingStitch(b, plane('-27 0,11 0,11 14,-27 14'), [8, 3], () => '#fff8e0');
        for (const needle of ['-42 0,28 0', '-24 -22,16 12']) metalRod(b, needle, 2.2, METALS.brass);
      });
      woolStrand(
        b,
        curve([
          [x - 30, y + 12],
          [x - 44, y + 50],
          [486, 884],
        ]),
        1.8,
        CREAM,
      );
      b.shadow(oval(486, 912, 44, 9), 0.5);
      basket(b, 474, 912, 64, { handle: false, colour: '#a86830' });
      woolBall(b, 459, 877, 10, YULE_BLUE);
      woolBall(b, 484, 874, 17, CREAM);
      b.detail('new-knitting', rect(head[0] - 135, head[1] - 36, 200, 220));
    },
    wavers(b) {
      seeingHimOff(b, CAST.fergus, [150, 975], {
        facing: 164,
        adjust: { sway: -8 },
        leftHand: [92, 690],
        rightHand: { to: [204, 692], grip: 'open', palm: 'forward' },
        behind: ({ leftHand }) => handkerchief(b, leftHand, -0.5, floral('#27408c', [CREAM, '#f08878'], 20)),
      });
      seeingHimOff(b, CAST.erland, [30, 1050], { facing: 116, pose: 'think', head: { nod: 14 }, expression: 'asleep' });
      seeingHimOff(b, CAST.ida, [318, 1010], {
        facing: 146,
        rightHand: [378, 680],
        behind: ({ rightHand }) => handkerchief(b, rightHand, -0.1, floral('#c82c34', [CREAM, '#f8b8b0'], 20)),
      });
      seeingHimOff(
        b,
        { ...CAST.umphray, shawl: { cloth: checks('#b02478', '#601858', 4, '#f8b8d0'), capeTo: 64 } },
        [84, 1170],
        { pose: 'hands-clasped' },
      );
      const jess = seeingHimOff(
        b,
        {
          ...CAST.jess,
          hair: { ...CAST.jess.hair, style: 'short' },
          hat: { kind: 'headscarf', cloth: spots('#f07c1c', CREAM, 2.4) },
        },
        [226, 1125],
        {
          facing: 158,
          pose: 'hands-on-hips',
          head: { turn: -30, tilt: -8 },
        },
      );
      blackPlait(b, jess.head);
      seeingHimOff(b, VARIANTS.mossieInSpectacles, [388, 1070], {
        facing: 160,
        rightHand: [432, 826],
        behind: ({ rightHand }) => handkerchief(b, rightHand, -0.6, floral('#f0a0b0', ['#b02050', CREAM], 20)),
      });
    },
    sunAndRain(b) {
      const warmth = near(...SUN, 420, 520);
      b.shine(SHEET, (x, y) => 0.24 * warmth(x, y), '#ffb858');
      rain(b, SHEET, { slant: 0.3, gap: 26, length: 40, colour: '#fff4c8', alpha: 0.5 });
    },
  },
);
