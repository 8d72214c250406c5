import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import { through, type Knot } from '../figure/space';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp, type Rgb } from '../medium/colour';
import { contours, fromPath, near, rays, type Field } from '../medium/fields';
import { abs, exp, hypot, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  curve,
  distance,
  heading,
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
import { under } from '../modelling/dressing';
import { lump, sculpture } from '../modelling/sculpture';
import { oar } from '../motifs/boats';
import { stonework } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { glitter } from '../motifs/sea';
import { fish } from '../motifs/shore-life';
import { glint } from '../motifs/sky';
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
const BOAT_VIEW = view({ at: [412, 682], scale: 43, yaw: 172, pitch: 12 });
const HANDLINE_TOP: Point = [606, 586];
const MOSSIES_COLLAR: Point = [294, 484];
const HAT_BRIM: Point = [424, 622];
const WHIRLPOOLS = [
  [196, 738, 50],
  [622, 742, 52],
  [722, 686, 38],
  [724, 600, 28],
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

/** The seal's spine and girth, from tail to nape, as he banks under the boat. */
const SEAL_SPINE: readonly Knot[] = [
  [306, 796, -30, 8],
  [334, 826, -20, 21],
  [384, 850, 0, 35],
  [436, 846, 14, 33],
  [474, 824, 28, 22],
];

/** A grey seal, dark where he faces us and alight wherever the water slides off him. */
function burningSeal(b: Brush) {
  const wake = curve('440 856,370 850,310 806,262 776,206 790');
  times(26, () => {
    const strand = move(wake, b.jitter(16), b.jitter(30));
    const t = b.random(0.2, 0.85);
    b.flick(
      ...along(strand, t),
      heading(strand, t),
      b.random(30, 64),
      b.random(1, 2.6),
      FIRE(b.random(0.6, 0.95)),
      b.jitter(0.3),
      0.8,
    );
  });
  times(7, (_, t) => {
    const [x, y, , girth] = through(SEAL_SPINE, t);
    b.glow(x, y, girth + 44, FIRE(0.62), 0.4);
  });
  const webbed = (root: Knot, tips: string) => points(tips).map(([x, y]) => lump(root, [x, y, root[2] + 6, 3.4], 5));
  sculpture(
    b,
    [
      ...times(12, (i) => lump(through(SEAL_SPINE, i / 12), through(SEAL_SPINE, (i + 1) / 12), 2)),
      lump([490, 810, 38, 21], [514, 806, 54, 11], 8),
      ...webbed([306, 796, -30, 6], '292 762,284 766,278 773'),
      ...webbed([306, 798, -20, 6], '268 792,267 800,271 808'),
      ...webbed([438, 862, 42, 9], '404 898,411 902,419 903'),
    ],
    {
      colour({ at: [x, y], normal, open }, lift) {
        const dapple = step(0.25, 0.45, noise(x, y, 8, 6)) * step(490, 450, x);
        return FIRE(
          0.3 +
            0.7 * (1 - normal[2]) ** 1.2 -
            0.2 * normal[1] +
            0.14 * normal[0] +
            0.24 * dapple +
            0.16 * step(460, 510, x) -
            0.12 * (1 - open) +
            0.24 * step(320, 280, x) +
            0.07 * lift,
        );
      },
      grain: ({ at: [x] }) => [7, (400 - x) / 14, 0],
      edge: FIRE(0.85),
    },
  );
  for (const [x, y, radius] of [
    [497, 803, 4.4],
    [510, 795, 2.6],
  ] as const) {
    b.dot(x, y, radius, b.ink);
    b.dot(x + 1, y - 1.4, radius * 0.3, FIRE(1));
  }
  b.fill('517 801,524 800,523 807,520 807', b.ink);
  b.cut('522 808,516 814,505 814', 1.5);
  times(5, (i) => {
    for (const [x, angle] of [
      [514, 1.3 + i * 0.26],
      [524, i * 0.26 - 0.4],
    ] as const) {
      b.flick(x, 809, angle, 24, 0.9, FIRE(1));
      b.dot(...polar(x, 809, angle, 25), 1.2, FIRE(1));
    }
  });
  times(420, () => {
    const [x, y, , girth] = through(SEAL_SPINE, b.random());
    const flank = b.pick([-1, 1]) * (PI / 2) + (400 - x) / 120;
    b.dot(...polar(x, y, flank, girth + b.jitter(1) ** 3 * 18), b.random(0.4, 1.3), FIRE(b.random(0.8, 1)));
  });
  sparks(b, wake.slice(wake.length / 2), 160, 34);
}

/** Mossie's sou'wester, hanging by its brim from a hand. */
function souwester(b: Brush, [x, y]: Point) {
  b.at(x + 17, y + 16, 0.95, 0.7, () => {
    for (const tie of ['-10 12,2 24,20 26', '2 14,14 20,30 19']) b.line(tie, 1.2, '#f0d8a8');
    b.solid('-25 2!,-14 0,16 0,28 14,36 28!,12 22,-14 13', '#d89848');
    b.solid('-17 4!,-14 -10,0 -15,14 -10,18 7!,0 9', '#e8b058');
    for (const seam of ['0 -15,-7 -4,-8 7', '0 -15,7 -4,8 8', '-18 8,8 16,28 20']) b.line(seam, 0.7);
  });
}

/** Mossie's head in profile, thrown back from a collar at 0, 0, with a star in her spectacles. */
function upturnedHead(b: Brush) {
  const skin = ramp('#b88078 #ecb898 #ffe4c4');
  const hair = CAST.mossie.hair.colour;
  const plait = (course: string) => {
    times(8, (i, t) =>
      b.at(...along(course, t), lerp(1, 0.62, t), heading(course, t) + (i % 2 ? 0.5 : -0.5), () => {
        b.flat(oval(0, 0, 5, 3.8), i === 7 ? '#e84838' : hair, 0.6);
        b.flick(-3, -1.4, 0, 6, 1, NIGHT(0.85));
      }),
    );
    times(5, (_, t) =>
      b.flick(...polar(...along(course, 1), heading(course, 0.98), 2), heading(course, 0.98) + t - 0.5, 10, 2.2, hair),
    );
  };
  plait('24 -18,42 -18,60 -8');
  b.flat('-6 2!,-7 -14!,10 -14!,7 2!,0 4', skin(0.45), 0.7);
  b.at(5, -20, 1.04, 0.72, () => {
    const face = shape(
      '-14 -14,-18 -5,-17.5 0,-22.5 6,-18.5 8.5!,-19 11.5,-15.5 13.4!,-17.5 16,-15 21,-8 22,4 17,14 6,10 -14',
    );
    b.paint(face, (x, y) => mix(skin(0.62 - x / 50), FIRE(0.88), 0.7 * step(14, 23, y)), { vary: 0.02, edge: 0.8 });
    const cheek = near(-7, 10, 5.5);
    b.wash(face, (x, y) => fade('#f07880', 0.6 * cheek(x, y)), 0.5);
    b.fill(oval(-16.2, 13.5, 2, 1.4), '#a03848');
    const crown = shape('-17 -10!,-10 -19,4 -22,17 -15,21 -1,17 12,9 16!,6 2,-3 -6');
    b.flat(crown, hair);
    times(5, (i) =>
      b.cut(
        [
          [-12 + i, -16 + i * 1.4],
          [11 - i * 2, -15 + i * 3],
          [18 - i * 2, 4 + i],
        ],
        0.9,
        NIGHT(0.75),
      ),
    );
    b.flat(oval(5, 5.5, 2.8, 4), skin(0.5), 0.5);
    b.flat(oval(-12, 1, 3, 2.8), '#fffdf0', 0.5);
    b.dot(-13.2, 0.5, 2);
    b.cut('-16 -7,-12 -8.4,-8 -7', 1.2);
    b.fill(oval(-13.5, 1, 5.2, 6), '#c8ecff', 0.22);
    b.key(oval(-13.5, 1, 5.2, 6), 1.4, '#b87818');
    b.line(segment(-8.4, 0, 4, 1.6), 1.1, '#b87818');
    glint(b, -17, -3, 5, '#fffdf0');
  });
  plait('10 -2,28 2,42 14');
}

function crew(b: Brush, { spot }: Hull) {
  const seat = (x: number, z: number) => BOAT_VIEW.point(...spot(x, 0, z));
  const aboard = { size: 310, above: 6, shadow: false, carry: false } as const;
  for (const lift of [0, 0.3]) oar(b, seat(-0.5, 1.3), seat(-6.7 - lift, 2.3 + lift), 6, '#d8c080');
  figure(b, CAST.ida, {
    ...aboard,
    on: 'seat',
    at: seat(-3.2, 0.45),
    pose: 'sit',
    facing: -38,
    expression: 'smile',
    head: { turn: -16, nod: -16 },
    adjust: { lean: -6 },
    leftHand: { to: HANDLINE_TOP, grip: 'point', nearer: 14 },
  });
  b.at(...seat(-1.6, 0.85), 1, 0, () => {
    turnedMetal(b, '17 0,22 36', METALS.tin, { open: true });
    for (const lean of [-0.35, 0.3])
      b.clip(rect(-40, -90, 80, 58), () =>
        fish(b, lean * 20, -38, 50, PI / 2 + lean, (tone) => FIRE(0.6 + tone * 0.4)),
      );
  });
  b.clipOut(rect(276, MOSSIES_COLLAR[1] - 60, 70, 60), () =>
    figure(
      b,
      { ...VARIANTS.mossieInSpectacles, hair: { ...CAST.mossie.hair, style: 'short' } },
      {
        ...aboard,
        size: 330,
        at: seat(2.8, 0.25),
        pose: 'stand',
        facing: -44,
        head: { nod: -34 },
        adjust: { lean: -5, curl: -5 },
        leftHand: { to: [276, 520], nearer: 14 },
        rightHand: { to: [238, 436], grip: 'point', palm: 'in' },
      },
    ),
  );
  const fist: Point = [326, 570];
  b.paint('304 538!,314 558,327 566!,327 575!,314 580,300 592!,298 566', '#dc88a8', {
    flow: rays(...fist),
    edge: 0,
    vary: 0.1,
  });
  for (const hem of points('305 538,298 554,296 572,303 591')) b.cut([hem, fist], 1.3, '#783868');
  figure(b, CAST.jess, {
    ...aboard,
    on: 'seat',
    at: seat(0.5, 0.45),
    pose: 'sit',
    facing: -58,
    expression: 'smile',
    head: { nod: -26 },
    adjust: { lean: 10 },
    rightHand: fist,
    leftHand: { to: HAT_BRIM, grip: 'grip', nearer: 16 },
  });
}

/** Sinks what `draw` paints into the night, and lights it green from the sea, most of all along its under edges. */
function seaLit(b: Brush, area: Shape, draw: () => unknown) {
  const behind = b.snapshot();
  draw();
  const painted = b.snapshot();
  const same = (one: Rgb, other: Rgb) => one.every((channel, i) => channel === other[i]);
  const isClear = (x: number, y: number) => same(behind(x, y), painted(x, y));
  const towardsTheSea = points('-1.5 1,-3 2,-4.5 3.5,-6 5,1.5 1.5,3 3');
  b.wash(
    area,
    (x, y) => {
      const own = painted(x, y);
      if (isClear(x, y)) return fade(own, 0);
      const rim = towardsTheSea.filter(([u, v]) => isClear(x + u, y + v)).length / 4;
      const night = under(own, mix('#e0f4ff', '#d4ccec', step(480, 640, y)), 1 + 0.25 * step(510, 470, y));
      const glare =
        0.85 * rim * step(440, 520, y) +
        0.8 * step(662, 700, y + 5 * sin(x / 9 + 3 * noise(x, y, 30, 6))) +
        0.1 * step(540, 610, y) * step(630, 610, y);
      return mix(night, FIRE(0.6 + lightness(own) * 0.45), glare * step(0.02, 0.16, lightness(own)));
    },
    0.5,
  );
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
      const [stirred, deep] = [near(408, 704, 340, 70), near(400, 830, 230, 80)];
      const starlit = near(330, 520, 190, 44);
      const blaze: Field = (x, y) =>
        0.2 +
        0.3 * starlit(x, y) +
        0.5 * stirred(x, y) -
        0.2 * deep(x, y) +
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
        [104, 650, 0.42, 0.6],
        [640, 868, 0.62, -0.5],
        [736, 942, 0.6, -0.5],
        [130, 950, 0.5, 0.3],
        [250, 868, 0.56, 0.45],
        [446, 944, 0.5, -0.05],
        [590, 836, 0.5, -0.5],
      ] as const)
        b.at(x, y, scale, angle, () => burningMackerel(b));
    },
    seal: burningSeal,
    boat(b) {
      const { waterline } = hullOf(BOAT_VIEW, NEAR_ENOUGH);
      const wash = BOAT_VIEW.path(times(40, (_, u) => waterline(1, u)));
      const afloat = [...wash, ...points('120 640,120 380,740 380,740 640')];
      seaLit(b, rect(130, 400, 610, 330), () =>
        b.withLight({ from: 2, colour: '#a0ffb0' }, () =>
          clinkerBoat(b, BOAT_VIEW, NEAR_ENOUGH, { aboard: (hull) => b.clip(afloat, () => crew(b, hull)) }),
        ),
      );
      b.at(...MOSSIES_COLLAR, 1, 0, () => upturnedHead(b));
      b.carve('178 646,300 654,520 654,648 640,622 672,400 684,206 684', {
        flow: (x) => 0.14 * sin(x / 14),
        gap: 4.5,
        length: 26,
        width: (_, y) => 0.4 * step(636, 690, y),
        colour: FIRE(0.85),
        alpha: 0.7,
      });
      for (const [x, y] of points('360 560,274 590')) b.glow(x, y, 52, FIRE(0.7), 0.5);
      b.glow(480, 606, 56, FIRE(0.7), 0.8);
      b.haze(FIRE(0.5), 0.2, () => souwester(b, HAT_BRIM));
      burningLine(b, rough(wash, 2.5, 14), 3);
      sparks(b, wash, 300, 16);
    },
    handline(b) {
      const line = curve([HANDLINE_TOP, [618, 660], [622, 742]]);
      burningLine(b, line, 1);
      sparks(b, line, 50, 9);
    },
  },
);
