import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { contours, fromEdge, fromPath, near, type Field } from '../medium/fields';
import { abs, exp, hypot, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  between,
  curve,
  distance,
  move,
  oval,
  plane,
  points,
  polar,
  rect,
  rough,
  segment,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { oar } from '../motifs/boats';
import { stonework } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { glitter } from '../motifs/sea';
import { fish } from '../motifs/shore-life';
import { METALS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { turnedMetal } from '../motifs/turned';
import { cottage } from '../places/outdoors/station';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';
import { clinkerBoat, hullOf, type Hull } from '../props/clinker-boat';
import { havenInLittle } from '../props/haven-in-little';
import { NEAR_ENOUGH } from '../props/near-enough';

const NIGHT = ramp('#0c0c3c #141c70 #2038a8 #3868c8 #70b0d8');
const GALAXY = ramp('#1c2488 #3c3cb0 #7860c8 #a8a0e8 #d8ecfc');
const FIRE = ramp('#0c1048 #10307c #086c84 #10b878 #68f478 #e8ffc0');
const STARLIGHT = ['#fff4c0', '#ffd060', '#c8ecff', '#ffb090', '#fffdf0'];
const HORIZON = 486;
const MILKY_WAY = curve('430 500,370 370,290 230,180 90,50 -30');
const BOAT_VIEW = view({ at: [408, 668], scale: 39, yaw: 170, pitch: 17 });
const OAR_TIP: Point = [206, 694];
const WHIRLPOOLS = [
  [212, 746, 66],
  [600, 728, 56],
  [716, 672, 40],
  [704, 590, 28],
] as const;
/** The brightest stars, round which the sky is carved. */
const GREAT_STARS = [
  [420, 70, 22],
  [700, 250, 19],
  [66, 170, 18],
  [500, 320, 16],
  [290, 40, 13],
  [730, 44, 15],
  [560, 112, 11],
] as const;

/** A star as Ida cuts them: the brighter it is, the more rings of ornament it has. */
function patternedStar(b: Brush, x: number, y: number, radius: number) {
  const colour = b.pick(STARLIGHT);
  const count = b.pick(radius > 9 ? [6, 8, 8] : [4, 4, 5, 6]);
  const turn = -PI / 2 + b.jitter(0.2);
  b.glow(x, y, radius * 3, '#5888f0', 0.7);
  b.fill(
    times(count * 2, (i) => polar(x, y, turn + (i * PI) / count, radius * (i % 2 ? 0.36 : 1))),
    colour,
  );
  if (radius < 6.5) return;
  times(count, (i) =>
    b.dot(...polar(x, y, turn + ((i + 0.5) * TAU) / count, radius * 1.05), radius * 0.09 + 0.3, colour),
  );
  b.dot(x, y, radius * 0.17, '#f08830');
  if (radius > 12)
    times(count * 3, (i) =>
      b.flick(
        ...polar(x, y, (i * TAU) / count / 3, radius * 1.35),
        (i * TAU) / count / 3,
        radius * (i % 2 ? 0.3 : 0.55),
        1.6,
        colour,
      ),
    );
}

function sparks(b: Brush, path: Shape, count: number, spread: number, size = 1.4) {
  times(count, () =>
    b.dot(
      ...polar(...along(path, b.random()), b.random(TAU), spread * b.random() ** 2),
      b.random(0.4, 1) * size,
      FIRE(b.random(0.7, 1)),
    ),
  );
}

function burningLine(b: Brush, path: Shape, width: number) {
  b.line(path, width * 5, FIRE(0.6), 0.25);
  b.line(path, width * 2.2, FIRE(0.72), 0.6);
  b.line(path, width, FIRE(0.98));
}

const loop = (outline: Shape): Shape => [...outline, nth(outline, 0)];

/** A mackerel 100 long, swimming to the right with its trail behind it. */
function burningMackerel(b: Brush) {
  const body = shape(
    '50 0!,34 -9,12 -12!,4 -20!,-4 -11!,-20 -7,-36 -2!,-53 -15!,-46 0!,-53 15!,-36 2!,-12 10,14 12,36 8',
  );
  times(5, () =>
    b.flick(
      -36,
      b.jitter(9),
      PI + b.jitter(0.1),
      b.random(50, 120),
      b.random(1.5, 4),
      FIRE(b.random(0.6, 0.9)),
      0.15,
      0.8,
    ),
  );
  b.wash(body, (_, y) => FIRE(0.66 + y / 36));
  b.clip(body, () => times(10, (i) => b.cut(move(curve('2 -14,-2 -8,2 -4,-2 3'), i * 6.4 - 30, 0), 3.6, FIRE(0.02))));
  burningLine(b, loop(body), 1.4);
  b.cut('32 -7,28 0,32 8', 1.6, FIRE(0.15));
  b.dot(39, -1.5, 3.8, FIRE(1));
  b.dot(39, -1.5, 2.4, FIRE(0));
  sparks(b, segment(-130, 0, 0, 0), 26, 18, 1.8);
}

/** A grey seal swimming to the right, 400 long. */
function burningSeal(b: Brush) {
  const body = shape(
    '196 -34,186 -48,168 -56,148 -70,118 -66,84 -44,30 -34,-40 -38,-104 -42,-146 -50!,-170 -78,-204 -90!,-196 -68,-180 -46!,-206 -36,-220 -16!,-184 -16,-150 -24!,-104 10,-40 44,36 54,100 34,142 0,172 -12,190 -20',
  );
  const flipper = shape('78 16!,62 48,30 78,-2 88!,4 66,22 40,38 18!');
  times(12, () =>
    b.flick(
      b.random(-210, -180),
      b.random(-70, -14),
      PI + b.jitter(0.2),
      b.random(30, 60),
      b.random(1.5, 4),
      FIRE(b.random(0.6, 1)),
      0.4,
      0.8,
    ),
  );
  const { flow } = b.form(body);
  const depth = fromEdge(body);
  b.wash(rect(-260, -130, 500, 230), (x, y) => fade(FIRE(0.62), 0.7 * step(30, -6, depth(x, y))));
  const glow: Field = (x, y) => 0.12 + 0.55 * exp(depth(x, y) / 13) + 0.2 * step(-20, 50, y);
  b.paint(body, (x, y) => FIRE(glow(x, y)), { flow, edge: 0, vary: 0.06 });
  b.carve(body, {
    flow,
    gap: 4.5,
    length: 22,
    width: (x, y) => glow(x, y) * 0.6 - 0.08,
    colour: (x, y) => FIRE(glow(x, y) + 0.3),
  });
  for (const [x, y] of b.scatter(body, 15, 12))
    if (x < 112 && depth(x, y) < -7)
      b.fill(b.blob(x, y, b.random(1.4, 4.6), b.random(1.2, 2.8)), FIRE(b.random(0.5, 0.85)));
  burningLine(b, loop(body), 2.4);
  b.paint(flipper, (_, y) => FIRE(0.2 + y / 260), { flow: 2.2, edge: 0 });
  burningLine(b, curve('78 16,62 48,30 78,-2 88!,4 66,22 40,38 18'), 2);
  times(4, (i) => {
    b.flick(34 + i * 6, 40 + i * 2, 2.2, 44 - i * 4, 1.6, FIRE(0.9));
    b.flick(-156, -48, 3.6 + i * 0.1, 50, 1.4, FIRE(0.9));
    b.flick(-160, -34, 2.85 + i * 0.09, 48, 1.4, FIRE(0.9));
  });
  b.dot(154, -45, 10.5, FIRE(0.75));
  b.dot(154, -45, 8.6, '#060824');
  b.dot(157, -48, 2.8, '#ffffff');
  b.fill(oval(180, -29, 14, 10), FIRE(0.7));
  b.fill('186 -45,196 -38,192 -31,185 -36', '#060824');
  b.cut('192 -24,178 -18,162 -24', 2.4, '#060824');
  times(6, (i) => {
    b.flick(180 - (i % 2) * 4, -31 + i, 1.3 + i * 0.25, 46, 1.6, FIRE(1), 0.35);
    b.flick(194, -30, -0.7 + i * 0.26, 34, 1.4, FIRE(1), 0.3);
  });
  sparks(b, loop(body), 420, 20);
}

function crew(b: Brush, { spot }: Hull) {
  const seat = (x: number, z: number) => BOAT_VIEW.point(...spot(x, 0, z));
  const seated = { on: 'seat', size: 300, above: 12, shadow: false } as const;
  figure(b, CAST.jess, {
    ...seated,
    at: seat(-3.7, 1.1),
    pose: 'sit-forward',
    facing: -48,
    expression: 'calm',
    leftHand: { to: [580, 596], grip: 'point', nearer: 14 },
  });
  b.at(...seat(1.9, 0.7), 1, 0, () => {
    turnedMetal(b, '17 0,22 36', METALS.tin, { open: true });
    b.glow(0, -40, 44, FIRE(0.7), 0.9);
    for (const lean of [-0.35, 0.3])
      b.clip(rect(-40, -90, 80, 58), () =>
        fish(b, lean * 20, -38, 50, PI / 2 + lean, (tone) => FIRE(0.6 + tone * 0.4)),
      );
  });
  figure(b, CAST.ida, {
    ...seated,
    at: seat(0.1, 1),
    pose: 'sit',
    facing: 28,
    expression: 'smile',
    head: { turn: -66, nod: -6 },
    rightHand: [410, 606],
    leftHand: [428, 596],
  });
  figure(b, VARIANTS.mossieInSpectacles, {
    ...seated,
    size: 310,
    at: seat(3.8, 1.75),
    pose: 'kneel',
    facing: 30,
    expression: 'surprised',
    head: { nod: -24 },
    adjust: { lean: -6, curl: 0 },
    rightHand: [232, 600],
    carry: false,
    leftHand: { to: [330, 466], grip: 'point', palm: 'in' },
  });
}

export default scene(
  { colour: '#b8ffd0', shade: '#1c2078', ink: '#0a0c2c', from: 2.2 },
  {
    sky(b) {
      const air = rect(-8, -8, 784, HORIZON + 12);
      const offRiver = fromPath(MILKY_WAY);
      const offRift = fromPath(rough(move(MILKY_WAY, 12, 0), 22, 60));
      const dust: Field = (x, y) =>
        exp(-(((offRiver(x, y) + 22 * noise(x, y, 60)) / 76) ** 2)) *
        (0.85 + 0.1 * noise(x, y, 30)) *
        step(560, 330, y) *
        (1 - 0.7 * exp(-(((offRift(x, y) + 9 * noise(x, y, 18)) / 13) ** 2)));
      const eddies: Field = (x, y) =>
        lerp(offRiver(x, y) * 0.5, 60, step(280, 440, y)) +
        y * 0.3 * step(240, 480, y) +
        GREAT_STARS.reduce((sum, [u, v, radius]) => sum + radius * 9 * exp(-hypot(x - u, y - v) / 60), 0);
      const blue: Field = (x, y) => 0.24 + 0.62 * step(240, 520, y) + 0.15 * sin(eddies(x, y) / 9);
      const flow = contours(eddies);
      b.paint(air, (x, y) => mix(NIGHT(blue(x, y)), GALAXY(dust(x, y)), step(0.03, 0.35, dust(x, y))), {
        flow,
        edge: 0,
        vary: 0.04,
        drift: 2,
      });
      b.carve(air, {
        flow,
        gap: 7,
        length: 34,
        width: (x, y) => 0.2 - dust(x, y) * 0.5,
        colour: (x, y) => NIGHT(blue(x, y) + 0.25),
      });
      b.shine(air, (x, y) => dust(x, y) * noise(x, y, 90), '#ff88b0');
      for (const at of b.scatter(air, 4))
        if (b.chance(0.02 + dust(...at) ** 2)) b.dot(...at, b.random(0.5, 1.3), b.pick(STARLIGHT));
    },
    stars(b) {
      for (const [x, y] of b.scatter(rect(0, 0, 768, 440), 39, 39, 0.55))
        if (GREAT_STARS.every(([u, v, radius]) => hypot(x - u, y - v) > radius * 2.4) && hypot(x - 536, y - 190) > 40)
          patternedStar(b, x, y, 3 + 7.5 * b.random() ** 2);
      for (const [x, y, radius] of GREAT_STARS) patternedStar(b, x, y, radius);
    },
    shootingStar(b) {
      const head: Point = [536, 190];
      const trail = ramp('#fffce0 #fff0a0 #ffc050 #f08070');
      b.glow(...head, 70, '#f06848', 0.8);
      times(9, (_, t) =>
        b.flick(
          ...head,
          -0.72 + (t - 0.5) * 0.26,
          220 - 190 * abs(t - 0.5) + b.jitter(16),
          2.8,
          (x, y) => trail(distance(head, [x, y]) / 220 + abs(t - 0.5)),
          0.14,
        ),
      );
      times(30, () =>
        b.dot(...polar(...head, -0.62 + b.jitter(0.26), b.random(40, 190)), b.random(0.7, 1.8), trail(b.random(0.5))),
      );
      b.fill(
        times(10, (i) => polar(...head, 0.2 + (i * TAU) / 10, i % 2 ? 8 : 20)),
        trail(0),
      );
      b.detail('shooting-star', rect(508, 66, 204, 152));
    },
    sea(b) {
      const water = rect(-8, HORIZON, 784, 490);
      const current: Field = (x, y) =>
        hypot((x - 408) * lerp(0.06, 0.5, step(480, 800, y)), y - 640) + 16 * noise(x, y, 170, 90) * step(480, 700, y);
      const [stirred, deep] = [near(408, 690, 340, 74), near(400, 850, 230, 80)];
      const starlit = near(330, 520, 190, 44);
      const blaze: Field = (x, y) =>
        0.2 +
        0.3 * starlit(x, y) +
        0.5 * stirred(x, y) -
        0.14 * deep(x, y) +
        0.13 * sin(current(x, y) / 10) +
        0.12 * noise(x, y, 120, 40);
      const flow = contours(current);
      b.paint(water, (x, y) => FIRE(blaze(x, y)), { flow, edge: 0, vary: 0.05, length: 34 });
      b.carve(water, {
        flow,
        gap: 6,
        length: 54,
        width: (x, y) => blaze(x, y) * 0.7 - 0.06,
        colour: (x, y) => FIRE(blaze(x, y) + 0.3),
      });
      for (const at of b.scatter(water, 9)) if (b.chance(blaze(...at))) b.dot(...at, b.random(0.5, 1.4), FIRE(0.9));
    },
    head(b) {
      const cliff = rough(shape('-12 420!,60 410,140 418,176 446,200 496!,100 504,-12 506!'), 4, 16);
      crag(b, cliff, ramp('#0c0c34 #28205c #54387c #9868a0'), { block: [16, 40] });
      b.paint(rough(shape('-12 404!,60 398,134 406,168 436!,110 428,50 432,-12 428!'), 2, 10), '#145058', {
        flow: 0.1,
        vary: 0.25,
      });
      b.shine(cliff, (_, y) => 0.6 * step(460, 506, y), '#40f0a0');
      burningLine(b, rough(curve('-10 506,100 505,204 496'), 3, 12), 1.6);
      cottage(b, view({ at: [116, 416], scale: 1.6, yaw: 10, pitch: 4 }), { night: true, shadows: 0 });
      tower(b, view({ at: [76, 416], scale: 2.3, yaw: 10, pitch: 2 }), {
        night: true,
        lantern: 'lit',
        beam: 80,
        shadows: 0,
      });
      b.glow(76, 280, 70, '#f88030', 0.7);
      glitter(b, rect(0, 508, 200, 130), 76, { width: 24, colour: '#ffd060' });
    },
    haven(b) {
      const brae = shape('440 490!,520 452,600 396,670 366,730 374,780 400!,780 494!');
      b.paint(brae, (x, y) => mix('#302470', '#104858', step(390, 460, y + 20 * noise(x, y, 50, 16))), {
        flow: -0.3,
        vary: 0.2,
      });
      b.clip(brae, () => b.haze('#10386c', 0.8, () => fields(b, plane('540 392,790 400,800 444,470 462'), 8, 3)));
      stonework(b, plane('486 486,780 486,780 498,480 496'), 30, 2, ramp('#181440 #483868 #806080'));
      havenInLittle(b, [654, 486], 0.92, { night: true });
      const lamplit = near(660, 462, 110, 44);
      b.shine(rect(480, 360, 296, 138), (x, y) => 0.6 * lamplit(x, y), '#ffb868');
      times(8, (i) =>
        times(7, (row) =>
          b.flick(560 + i * 26 + b.jitter(4), 502 + row * 5.5, 0, b.random(6, 15), 2.2 - row * 0.2, '#ffc850'),
        ),
      );
    },
    whirlpools(b) {
      for (const [x, y, radius] of WHIRLPOOLS)
        b.at(x, y, [1, 0.42], 0, () => {
          b.glow(0, 0, radius * 1.7, FIRE(0.65), 0.9);
          b.dot(0, 0, radius * 0.8, FIRE(0.3), 0.6);
          times(4, (arm) => {
            const spiral = times(50, (_, t) => polar(0, 0, (arm * TAU) / 4 + t * 7, radius * t * 1.1));
            b.cut(spiral, radius * 0.09, FIRE(arm % 2 ? 1 : 0.8));
            sparks(b, spiral, 30, 14, 2);
          });
        });
    },
    shoal(b) {
      for (const [x, y, scale, angle] of [
        [62, 660, 0.55, 0.7],
        [104, 716, 0.66, 0.7],
        [44, 756, 0.72, 0.85],
        [96, 846, 0.9, 0.7],
        [50, 900, 0.8, 0.7],
        [196, 916, 0.95, 0.35],
        [560, 926, 0.95, -0.2],
        [690, 900, 0.95, -0.55],
        [716, 818, 0.75, -0.75],
        [712, 752, 0.6, -0.7],
        [318, 940, 0.7, 0.1],
        [140, 790, 0.66, 0.6],
        [118, 640, 0.42, 0.6],
        [640, 868, 0.62, -0.5],
        [736, 942, 0.6, -0.5],
        [130, 950, 0.5, 0.3],
      ] as const)
        b.at(x, y, scale, angle, () => burningMackerel(b));
    },
    seal: (b) => b.at(424, 836, 0.98, -0.1, () => burningSeal(b)),
    boat(b) {
      const { waterline } = hullOf(BOAT_VIEW, NEAR_ENOUGH);
      const wash = BOAT_VIEW.path(times(40, (_, u) => waterline(1, u)));
      const afloat = [...wash, ...points('120 640,120 400,700 400,700 640')];
      b.onto(
        () =>
          b.seeded('boat', () =>
            clinkerBoat(b, BOAT_VIEW, NEAR_ENOUGH, {
              aboard: (hull) =>
                b.clip(afloat, () => b.withLight({ from: -2.7, colour: '#fff0c8' }, () => crew(b, hull))),
            }),
          ),
        () => {
          b.blend('multiply', () => b.fill(rect(140, 420, 540, 300), '#d4d8fc'));
          b.shine(rect(140, 420, 540, 300), (_, y) => 0.08 + 0.5 * step(640, 690, y), '#60ffa0');
        },
      );
      burningLine(b, rough(wash, 2.5, 14), 3);
      sparks(b, wash, 300, 16);
    },
    oar(b) {
      const grip: Point = [424, 598];
      oar(b, grip, OAR_TIP, 7, '#c8c880');
      times(4, (i, t) => {
        const [x, y] = between(grip, OAR_TIP, 0.78 + t * 0.22);
        times(2, (drop) => b.flat(move('0 -7!,3 2,0 5,-3 2', x, y + 18 + drop * 17 + (i % 2) * 6), FIRE(1), 0.5));
      });
      burningLine(b, move([between(grip, OAR_TIP, 0.7), OAR_TIP], 4, 6), 1.8);
    },
    souwester(b) {
      b.at(640, 560, 1, 0.45, () => {
        for (const tie of ['-10 12,-4 30,4 42', '2 14,12 28,16 40']) b.line(tie, 1.2, '#e0c898');
        b.solid('-25 2!,-14 0,16 0,28 14,36 28!,12 22,-14 13', '#90683c');
        b.solid('-17 4!,-14 -10,0 -15,14 -10,18 7!,0 9', '#a07844');
        for (const seam of ['0 -15,-7 -4,-8 7', '0 -15,7 -4,8 8', '-18 8,8 16,28 20']) b.line(seam, 0.7);
      });
    },
    handline(b) {
      const line = curve('580 600,592 660,600 728');
      burningLine(b, line, 1);
      sparks(b, line, 50, 9);
    },
  },
);
