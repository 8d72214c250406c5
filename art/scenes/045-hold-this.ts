import { CAST } from '../cast/people';
import { figure, type Anchors } from '../figure/figure';
import type { Person } from '../figure/person';
import { dot, minus, plus, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp, type Rgb } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { abs, cos, floor, fract, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  grow,
  heading,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  shape,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { berthed, fittedBoat, grained } from '../modelling/boat';
import { Diorama, stance, type Stance, type Touch } from '../modelling/diorama';
import { enter, gilded, under } from '../modelling/dressing';
import { flame, halo } from '../motifs/lamps';
import { scribble } from '../motifs/lettering';
import { rope } from '../motifs/rope';
import { glitter, ripples } from '../motifs/sea';
import { fish, shell } from '../motifs/shore-life';
import { glint, sky } from '../motifs/sky';
import { glass, metalRod } from '../motifs/turned';
import { pocketWatch } from '../places/indoors/clocks';
import { organPipe } from '../places/indoors/organ';
import { view, type Spot } from '../places/view';
import { NEAR_ENOUGH } from '../props/near-enough';

const CORALLINE = ramp('#2c1040 #78205c #c44078 #f47c98 #ffc8c0');

const ROCK = ramp('#140c34 #34205c #684088 #b078b0 #f0c8d8');

const WATER = ramp('#0c2048 #08586c #08987c #30d4a0 #a8f8cc #fcffe0');

const OCTOPUS = ramp('#581030 #c03820 #f47c24 #fcb848 #fff0b0');

const WEEDS = {
  crimson: ramp('#40082c #981038 #e02c48 #fc8880'),
  olive: ramp('#20281c #5c6018 #a89c28 #e8dc68'),
  purple: ramp('#1c1040 #50207c #9048b8 #d898e8'),
  green: ramp('#083830 #187c40 #58c048 #c8f480'),
};

const JEWELS = ['#fc5898', '#a0f048', '#fc9028', '#b878fc', '#48e8d0'];

const PEARL = '#fff8e8';

const CAVE_LIGHT = ramp('#1c205c #484090 #9878b8 #e8c0d0 #fff0d8');

/** In feet from the viewer, who is on a ledge at the back of the cave. */
const MOUTH = 47;
const CAVE = view({ eye: [0, 0, 8], target: [0, 19, 8], at: [384, 340], scale: 40 });
const WADER: Point = [634, 728];
const CANDLE: Spot = [3.6, 17, 4];
/** Daylight falls from the blowhole to this place on the water. */
const SUNSPOT: Point = [400, 556];

/** The wavering net of light that water throws, with meshes about `size` across. */
const caustics =
  (size: number): Field =>
  (x, y) => {
    const bent = y + size * 0.14 * noise(x, y, size * 0.4);
    return step(
      0.085,
      0.02,
      min(abs(noise(x, bent, size * 1.3, size * 0.6)), abs(noise(x + 700, bent, size, size * 0.55)) * 1.4),
    );
  };
const [ripplesOnRock, ripplesOnSand] = [caustics(3.2), caustics(1.9)];
const heart = near(400, 520, 560, 560);

/** The cave is lit from below by the water, from above by the blowhole, and by one candle. */
function caveLight(colour: Rgb, { spot, normal, x, y }: Touch): Colour {
  const [east, north, up] = spot;
  const fromPool = max(0, dot(normal, unit(minus([1, 26, -3], spot))));
  const fromShaft = max(0, dot(normal, unit(minus([0, north + 0.5, 13], spot))));
  const toCandle = minus(CANDLE, spot);
  const candlelight = (0.4 + max(0, dot(normal, unit(toCandle)))) / (1 + dot(toCandle, toCandle) / 24);
  const threads = ripplesOnRock(east + north * 0.25, up * 1.4) * step(0.1, 0.6, fromPool) * step(20, 4, up);
  const strength = (0.2 + 0.72 * fromShaft ** 1.5 + candlelight * 0.7) * lerp(0.5, 1.1, heart(x, y));
  const lit = mix(
    under(colour, CAVE_LIGHT(strength), 1.15),
    WATER(0.62),
    0.5 * step(0.5, 0.85, fromPool) * step(28, 4, up) + 0.6 * threads,
  );
  return mix(
    mix(lit, '#ffb850', candlelight * 0.14),
    WATER(0.2 + 0.3 * step(30, 48, north)),
    0.72 * step(23, 40, north),
  );
}

const set = new Diorama(CAVE, {
  sun: [0.1, 0.2, 1],
  skylight: '#fff',
  bounce: '#fff',
  sunlight: '#000',
  focus: [0, 20, 0],
  reach: 30,
  opening: () => 0,
  air: caveLight,
});
const BOAT = berthed(
  { ...NEAR_ENOUGH, colour: NEAR_ENOUGH.starboard ?? NEAR_ENOUGH.colour },
  { at: CAVE.ground(322, 706, 0.3), course: 14, heel: -4, size: 0.86 },
  set,
);

/** The vault: `over` runs from the left waterline to the right, and the ribs close down towards the mouth. */
function vault(over: number, north: number): Spot {
  const turn = lerp(-0.08, PI + 0.08, over);
  const closing = step(19, MOUTH + 4, north);
  const rib = 1 - 0.19 * abs(sin(north * 0.46 + 0.8 * noise(over * 3, north * 0.08))) ** 3;
  const [half, height] = [lerp(10.4, 6, closing) * rib, lerp(21, 2.7, closing) * rib];
  const [x, z] = [-cos(turn) * half * (1 - 0.22 * max(0, sin(turn)) ** 3), sin(turn) * height];
  const bed = (z + x * 0.22 + 0.9 * noise(x + north, z, 6)) / 1.9;
  const ledge =
    step(0, 0.75, fract(bed)) * step(1, 0.84, fract(bed)) * (0.6 + 0.5 * noise(floor(bed) * 3, north * 0.3));
  const bosses =
    abs(noise(over * 11, north * 0.3)) * 0.9 +
    abs(noise(over * 34, north * 0.8)) * 0.34 +
    0.07 * noise(over * 90, north * 2.4);
  const proud = (ledge * 0.8 + bosses - 0.5 + 1.2 * step(2.2, -0.6, z)) * lerp(1, 0.45, closing);
  return [x + cos(turn) * proud + 5 * closing - 0.6, north, z - sin(turn) * proud];
}

/** Bedded violet rock, which is crusted pink as high as the tides reach. */
function crusted({ spot: [x, y, z] }: Touch): Colour {
  const [across, up] = [x + Math.sign(x) * y * -0.3, z + x * 0.22 + 0.9 * noise(x + y, z, 6)];
  const bedding = noise(up * 1.8, across * 0.2);
  const joint = max(
    step(0.05, 0.015, abs(fract(up / 1.9) - 0.9)),
    step(0.035, 0.01, abs(noise(across * 0.5 + floor(up / 1.9 + 0.1) * 9, z * 0.12))),
  );
  const crust = step(0, 0.05, noise(across, z, 1.7) * 0.4 + noise(across, z, 0.4) * 0.16 + (8.5 - z) / 9);
  const stone = mix(ROCK(0.74 + 0.12 * bedding), CORALLINE(0.7 + 0.08 * bedding), crust);
  return mix(stone, '#281448', 0.6 * joint + 0.75 * step(0.6, 0.15, z));
}

/** A wavy strap of weed that hangs from a place on the rock. */
function hangingStrap(b: Brush, root: Spot, length: number, tones: Ramp) {
  const [phase, drift, breadth, tone] = [b.random(TAU), b.jitter(0.25), b.random(0.1, 0.3), b.random(0.4, 0.72)];
  const blade = (u: number, w: number) => {
    const width = breadth * abs(sin(PI * (0.03 + u * 0.97))) ** 0.4 * (1 + 0.34 * sin(u * length * 15 + phase + w * 3));
    return plus(root, [
      drift * u + 0.07 * sin(u * length * 3.6 + phase) + (w - 0.5) * width,
      -1.1 * u ** 0.25 + phase * 0.02,
      -u * length,
    ]);
  };
  const backlit = ({ u, w }: Touch) =>
    mix(
      tones(tone - 0.42 + u * 0.62 + 0.22 * step(0.13, 0.04, abs(w - 0.5)) + 0.07 * sin(u * length * 11 + phase)),
      WATER(0.36),
      0.6 * step(24, 50, root[1]),
    );
  set.surface(blade, [70, 2], backlit, { kind: 'window', edge: 0.55 * step(50, 20, root[1]) });
}

const [poolGlow, mouthGlow, sunGlow] = [near(500, 770, 300, 210), near(455, 474, 130, 46), near(...SUNSPOT, 80, 20)];
const boatsShadow = near(0, 0, 226, 56);

function pool({ spot: [east, north], x, y }: Touch): Colour {
  const ripple = noise(east + 0.5 * noise(east, north, 1.2), north, 2, 0.55);
  const [bedX, bedY] = [east + ripple * 0.07, north * 0.85 + ripple * 0.05];
  const shadow = step(0.3, 0.42, boatsShadow(x - 316, y - 756 + (x - 316) * 0.14 + ripple * 9));
  const stones =
    step(0.25, 0.33, noise(bedX, bedY, 0.9, 0.6)) * step(-0.1, 0.3, noise(bedX, bedY, 4)) * step(26, 16, north);
  const glow = 0.3 + 0.36 * poolGlow(x, y) + 0.6 * mouthGlow(x, y) + 0.6 * sunGlow(x + ripple * 30, y);
  const threads = ripplesOnSand(bedX, bedY) * step(34, 15, north) * (1 - shadow * 0.4);
  const own = mix(WATER(glow + 0.07 * ripple + 0.24 * threads - 0.27 * shadow), '#386098', stones * 0.34);
  const image = set.mirrored(x + ripple * 10, y + ripple * 4);
  const glancing = step(760, 520, y) * step(70, 260, abs(x - 430));
  const underHull = 0.7 * shadow * step(-0.5, -0.3, ripple) * step(790, 740, y + (x - 316) * 0.14);
  return mix(own, image ?? own, underHull + 0.85 * step(0, 0.14, glancing - 0.45 + 0.6 * ripple) * step(800, 640, y));
}

/** A wavy strap of weed along a path. */
function strap(b: Brush, path: Shape, width: number, tones: Ramp) {
  const phase = b.random(TAU);
  const blade = ribbon(
    path,
    (t) => width * sin(PI * (0.04 + t * 0.96) ** 0.8) ** 0.6 * (1 + 0.2 * sin(t * 34 + phase)) || 0,
  );
  b.shadow(move(blade, -3, 4), 0.3);
  b.paint(blade, (x, y) => tones(0.55 + 0.36 * noise(x + phase * 40, y, 16, 34)), {
    flow: heading(path, 0.5),
    edge: 0.6,
  });
  b.cut(path, width * 0.14, tones(0.95), 0.8);
}

function hangingWeed(b: Brush, x: number, y: number, length: number, tones: Ramp, straps = 6) {
  times(straps, () => {
    const [spread, drop, phase] = [b.jitter(length * 0.16), length * b.random(0.55, 1), b.random(TAU)];
    strap(
      b,
      times(40, (_, t) => [x + spread * t ** 0.5 + sin(t * 7 + phase) * length * 0.025, y + t * drop]),
      4 + length * 0.055,
      tones,
    );
  });
}

/** Sea beech: a crimson leaf with every rib. */
function seaBeech(b: Brush, x: number, y: number, length: number, angle: number) {
  b.at(x, y, length / 100, angle, () => {
    b.paint(
      rough(shape('10 0!,30 -16,62 -19,88 -9,100 0!,86 11,60 19,30 15'), 2.2, 7),
      (u, v) => WEEDS.crimson(0.5 + abs(v) / 60 + 0.2 * noise(u, v, 20)),
      { edge: 0.7 },
    );
    b.cut('-4 0,50 -1,98 0', 3, WEEDS.crimson(1));
    times(8, (i) =>
      [-0.85, 0.85].forEach((side) => b.flick(16 + i * 9, 0, side, 21 - abs(i - 3) * 2.4, 1.3, WEEDS.crimson(1))),
    );
  });
}

/** An anemone from the side: a ribbed column under a crown of tentacles with pale tips. */
function anemone(b: Brush, x: number, y: number, size: number, lean: number, colour: Colour) {
  b.at(x, y, size / 40, lean, () => {
    b.solid('-17 2,-11 -10,-12 -26,12 -26,11 -10,17 2,0 6', b.lit(colour, -0.25), { flow: PI / 2, vary: 0.3 });
    for (const [count, reach, tone] of [
      [17, 30, 0],
      [13, 21, 0.4],
    ] as const)
      times(count, (_, t) => {
        const angle = -PI - 0.35 + t * (PI + 0.7);
        const root: Point = [cos(angle) * 10, -25];
        const tip = polar(...root, angle + b.jitter(0.2), reach * b.random(0.85, 1.1));
        b.flat(
          ribbon([root, polar(...root, lerp(angle, -PI / 2, 0.25), reach * 0.55), tip], (k) => 5 - k * 3),
          b.lit(colour, tone + b.jitter(0.15)),
          0.4,
        );
        b.dot(...tip, 1.7, PEARL);
      });
    b.flat(oval(0, -25, 10, 4.5), b.lit(colour, 0.7), 0.4);
  });
}

function urchin(b: Brush, x: number, y: number, radius: number) {
  b.solid(oval(x, y, radius, radius * 0.88), WEEDS.purple, { flow: rays(x, y - radius * 0.3) });
  for (const [u, v] of b.scatter(oval(x, y, radius, radius * 0.88), 4.6))
    b.flick(u, v, Math.atan2(v - y + radius * 0.3, u - x), radius * 0.36, 1.5, b.pick([PEARL, '#e8a0e0', '#b868d0']));
}

/** An arm that follows `course` and winds up at the tip, clockwise if `curl` is 1, with suckers outside the bend. */
function arm(b: Brush, course: string, width: number, curl: number) {
  const path = [...curve(course)];
  let angle = heading(path, 0.995);
  times(36, (_, t) => path.push(polar(...nth(path, -1), (angle += curl * (0.11 + t * 0.2)), 2.3 - t * 1.3)));
  const girth = (t: number) => lerp(width, 2, t ** 0.85);
  const even = times(90, (_, t) => along(path, t));
  const limb = ribbon(even, girth);
  b.shadow(move(limb, -2, 4), 0.3);
  b.solid(limb, OCTOPUS, { vary: 0.08, edge: 0.9 });
  times(24, (_, k) => {
    const t = 0.14 + k * 0.76;
    const [x, y] = polar(...along(even, t), heading(even, t) - (curl * PI) / 2, girth(t) * 0.38);
    b.flat(oval(x, y, girth(t) * 0.2 + 0.6), '#fff0d8', 0.5);
    b.dot(x, y, girth(t) * 0.08, OCTOPUS(0.3));
  });
}

/** The collecting jar and its tenant, drawn large, with the jar's foot at 176, 880. */
function escapingOctopus(b: Brush) {
  b.shadow(oval(170, 890, 104, 28), 0.6);
  b.fill('96 880,92 760,112 716!,240 716!,260 760,256 880,176 902', WATER(0.9), 0.4);
  b.fill('94 790!,176 796,258 790!,257 880!,176 900,95 880!', (x) => WATER(0.8 - abs(x - 190) / 260), 0.7);
  b.fill(oval(176, 790, 82, 16), WATER(0.9), 0.8);
  arm(b, '190 700,160 750,166 820,196 856', 24, -1);
  arm(b, '180 700,136 740,122 790', 20, -1);
  b.at(176, 880, 1, 0, () => glass(b, '80 0,84 8!,84 120,66 156!,66 172!,72 178', { tint: '#90f0d8', density: 0.04 }));
  metalRod(b, arc(176, 702, 72, 18, 0, TAU), 8, (tone: number) => WATER(0.5 + tone * 0.5));
  rope(b, arc(176, 724, 67, 17, 0, PI), 5, '#e8bc70');
  b.paint('104 836!,136 846,168 848!,168 882!,136 880,104 870!', PEARL);
  for (const y of [858, 870]) scribble(b, 112, y, 48, 7);
  arm(b, '250 700,300 700,336 720,366 716', 28, -1);
  arm(b, '200 704,150 712,106 706,80 730', 28, -1);
  arm(b, '246 706,286 750,304 830,340 876,390 880', 36, -1);
  arm(b, '236 706,262 760,258 830,274 890', 34, -1);
  arm(b, '216 706,212 756,222 806', 32, 1);
  b.at(-4, 16, 1, 0, () => {
    const body = shape(
      '186 690,186 664,160 664,122 648,108 606,132 572,180 566,218 590,238 618,262 634,268 664,280 690,262 712,236 722,206 714',
    );
    const { tone } = b.form(body);
    b.wash(body, (x, y) => fade(OCTOPUS(0.52 + 0.5 * tone(x, y) * step(710, 660, y)), step(720, 696, y)), 0.5);
    b.clipOut(rect(120, 672, 180, 70), () => b.key(body, 1.8));
    for (const [x, y] of b.scatter(grow(body, 0.92), 10))
      b.dot(x, y, b.random(1, 3.4), OCTOPUS(0.5 + 0.5 * tone(x, y) + b.pick([-0.25, 0.3])));
    b.cut('150 578,184 580,208 600', 6, PEARL, 0.85);
    for (const [x, y] of points('210 650,254 642')) {
      b.solid(oval(x, y - 2, 16, 17), OCTOPUS, { edge: 0.9 });
      b.flat(oval(x + 1, y, 11.5, 10.5), '#fff4c0');
      b.fill(oval(x + 5, y, 7, 5), b.ink);
      b.flat(arc(x + 1, y - 4, 12, 8, PI, TAU), OCTOPUS(0.55));
    }
  });
  b.detail('octopus', rect(50, 566, 380, 356));
}

/** A boulder that stands out of the pool. */
function skerry(at: Stance, seed: number) {
  const dome = (u: number, w: number) => {
    const [x, y] = [cos(u * TAU) * sin(w * 1.7), sin(u * TAU) * sin(w * 1.7)];
    const reach = 0.9 + 0.2 * abs(noise(x * 1.2 + seed, y * 1.2)) + 0.06 * abs(noise(x * 4, y * 4 + seed));
    return at(x * reach, y * reach * 0.75, 0.42 * reach * Math.tanh(2 * cos(w * 1.7)));
  };
  set.surface(dome, [90, 40], ({ spot }) => mix(ROCK(0.25), CORALLINE(0.45), spot[2]));
}

/** Tells rock from water by its height, and from weed and timber by the blue in it. */
const isRock = ([red, green, blue]: Rgb, spot?: Spot) =>
  (spot?.[2] ?? 0) > 0.05 && blue > red * 0.52 && blue > green * 0.85;

const CANDLELIT = { rim: '#ffe090' };

export default scene(
  { colour: '#f8ffd0', shade: '#28206c', ink: '#1a1030', from: CAVE.point(...CANDLE) },
  {
    daylight(b) {
      b.fill(SHEET, ROCK(0.1));
      sky(b, rect(330, 380, 260, 84), ramp('#78d8f0 #d8fcf0 #fffcd8'));
      b.paint(rect(330, 452, 260, 40), WATER(0.9), { flow: 0, edge: 0 });
    },
    rock() {
      set.surface((u, w) => vault(u, lerp(10, MOUTH, w ** 1.3)), [460, 300], crusted, { edge: 0.8 });
      set.surface((u, w) => [lerp(-14, 14, u), lerp(8, MOUTH + 1, w), 0], [4, 8], pool, { kind: 'water', edge: 0 });
      for (const [x, y, size] of [
        [110, 1010, 2.5],
        [-10, 900, 1.4],
        [320, 1030, 1.3],
        [750, 1000, 1.8],
      ] as const)
        skerry(stance(CAVE.ground(x, y), 0, size), x);
    },
    curtains(b) {
      const { crimson, olive, purple, green } = WEEDS;
      for (const [north, from, to, length, tones] of [
        [45, 0.2, 0.8, 0.8, olive],
        [37.4, 0.25, 0.5, 2.2, green],
        [37.4, 0.56, 0.8, 2.2, purple],
        [30.4, 0.2, 0.4, 3, crimson],
        [30.4, 0.5, 0.62, 2.4, olive],
        [30.4, 0.68, 0.84, 3, crimson],
        [23.4, 0.17, 0.26, 3.2, green],
        [23.4, 0.3, 0.4, 3.4, purple],
        [23.4, 0.55, 0.66, 3, crimson],
        [23.4, 0.8, 0.86, 2.6, olive],
        [17, 0.2, 0.34, 3.8, olive],
        [17, 0.35, 0.41, 3.2, crimson],
        [17, 0.58, 0.63, 3, green],
      ] as const)
        times((to - from) * 380, () => {
          const over = b.random(from, to);
          hangingStrap(
            b,
            vault(over, north + b.jitter(0.5)),
            length * (0.9 + 0.4 * noise(over * 26, north)) * b.random(0.6, 1.1),
            tones,
          );
        });
    },
    rowingBoat() {
      fittedBoat(set, BOAT);
      set.tube((u) => BOAT.plank(1, u, 1), 0.24, NEAR_ENOUGH.colour);
      set.tube(
        [BOAT.spot(-6.2, 0.9, 2.4), BOAT.spot(2.6, 1.3, 1.1)],
        (t) => 0.14 + 0.16 * step(0.3, 0.15, t),
        grained('#f8d890'),
      );
    },
    cave: (b) => set.paint(b),
    wetRock(b) {
      const painted = b.snapshot();
      const depthAt: Field = (x, y) => set.spotAt(x, y)?.[1] ?? MOUTH;
      const walls = rect(-8, -8, 784, 590);
      for (const { at, corners } of b.cells(walls, 46, 20, 0.3)) {
        const facet = rough(poly(corners), 1.6, 12);
        const strength = step(44, 20, depthAt(...at));
        b.shade(facet, (_, y) => strength * (0.14 + (at[1] - y) / 50), { flow: 0.3 });
        b.clip(rect(at[0] - 30, at[1] + 3, 60, 30), () =>
          b.key(grow(facet, 0.94), 1.7, at[1] < 330 ? WATER(0.6) : CORALLINE(0.9), strength * b.random(0.15, 0.6)),
        );
      }
      const towardsMouth = rays(450, 480);
      const rimmed = (x: number, y: number) => {
        if (!isRock(painted(x, y), set.spotAt(x, y))) return painted(x, y);
        const brink = (reach: number) =>
          step(1.2, 2, depthAt(...polar(x, y, towardsMouth(x, y), -reach)) - depthAt(x, y));
        return fade(WATER(0.72), 0.36 * brink(2.5) + 0.16 * brink(5) + 0.1 * brink(9));
      };
      b.wash(rect(-8, -8, 784, 680), rimmed, 0.5);
    },
    corallinePlates(b) {
      const painted = b.snapshot();
      for (const [x, y] of b.scatter(SHEET, 7.5, 6)) {
        const [spot, colour] = [set.spotAt(x, y), painted(x, y)];
        const isPink = isRock(colour, spot) && colour[0] > max(110, colour[1] * 1.5, colour[2] * 0.95);
        if (!spot || !isPink || noise(x, y, 46, 30) < spot[2] / 14 - 0.4) continue;
        const radius = CAVE.scaleAt(spot) * b.random(0.08, 0.17);
        b.fill(oval(x, y + 1.6, radius, radius * 0.7), b.lit(colour, -0.45));
        b.fill(b.blob(x, y, radius, radius * 0.7), under(colour, '#ffe8e8', b.random(1.05, 1.4)));
        b.cut(arc(x, y, radius, radius * 0.7, 0.1, 3), 1.2, under(mix(colour, PEARL, 0.16), '#fff', 1.45));
      }
    },
    crack(b) {
      const cleft = rough(
        poly('676 -10,692 -10,716 44,708 84,712 122,690 168,698 224,672 176,654 138,656 96,648 56'),
        3,
        12,
      );
      b.shade(grow(cleft, 1.9), near(682, 90, 50, 110));
      b.fill(move(cleft, -4, 3), ROCK(0.62));
      b.paint(cleft, '#181030', { flow: PI / 2 });
      b.clip(cleft, () => {
        organPipe(b, 670, 232, 318, { width: 36, angle: 0.07 });
        b.wash(cleft, (_, y) => fade('#181030', min(1, 0.1 + step(48, 76, abs(y - 90)))));
      });
      glint(b, 692, 52, 10, PEARL);
      b.detail('blue-glint', rect(636, 28, 88, 132));
    },
    wallLife(b) {
      for (const [x, y, reach, colour] of [
        [50, 440, 46, 2],
        [150, 500, 36, 4],
        [40, 570, 44, 1],
        [226, 470, 24, 2],
        [700, 400, 44, 4],
        [730, 520, 40, 2],
        [630, 480, 26, 1],
        [736, 290, 30, 0],
        [110, 350, 28, 3],
      ] as const)
        for (const [u, v] of b.scatter(b.blob(x, y, reach, reach * 0.8, 0.3), reach * 0.55)) {
          const size = reach * b.random(0.24, 0.5);
          b.shadow(oval(u, v, size * 0.6, size * 0.3), 0.4);
          anemone(b, u, v, size, (384 - u) / 600 + b.jitter(0.4), nth(JEWELS, colour));
        }
      for (const [x, y, radius] of [
        [124, 560, 20],
        [664, 540, 15],
        [742, 640, 20],
      ] as const)
        b.at(x, y, [0.8, 1], b.jitter(0.5), () => shell(b, 'starfish', 0, 0, radius, '#fc8830'));
    },
    blowholeLight(b) {
      const [footX, footY] = SUNSPOT;
      const shaft: Field = (x, y) => {
        const across = (x - lerp(316, footX, y / footY)) / lerp(30, 78, y / footY);
        return (
          step(1.1, 0.5, abs(across)) *
          (0.7 + 0.4 * noise(across * 3, 0)) *
          step(footY + 20, footY - 40, y) *
          lerp(1, 0.45, y / footY)
        );
      };
      const area = rect(240, -8, 280, footY + 40);
      b.blend('screen', () => b.wash(area, (x, y) => fade('#ffd880', 0.82 * shaft(x, y))));
      b.carve(area, {
        flow: rays(264, -350),
        gap: 5,
        length: 90,
        colour: PEARL,
        alpha: 0.5,
        width: (x, y) => 0.3 * shaft(x, y),
      });
      glitter(b, rect(300, 474, 260, 130), 420, { width: 44, colour: '#fffce0' });
    },
    lapping(b) {
      const waterline = times(24, (_, t) =>
        CAVE.point(
          ...(times(80, (__, w) => BOAT.plank(-1.04, lerp(0.02, 0.98, t), w)).find((spot) => spot[2] > 0) ?? BOAT.at),
        ),
      );
      for (const [x, y] of waterline)
        for (const out of [2, 9, 20])
          if ((set.spotAt(x, y + out)?.[2] ?? 1) < 0.02 && b.chance(1 - out / 28))
            b.flick(x - 16, y + out + 2, -0.1, b.random(24, 44), 2.2, WATER(0.86), 0, 0.8);
    },
    underwater(b) {
      b.haze(WATER(0.4), 0.22, () =>
        times(12, (i, t) =>
          strap(
            b,
            times(40, (_, k) => [800 - k * (110 + (i % 4) * 26), 770 + t * 70 + 8 * sin(k * 8 + i) + k * 30]),
            15,
            nth([WEEDS.olive, WEEDS.crimson, WEEDS.olive], i),
          ),
        ),
      );
      for (const [x, y] of b.scatter('400 880,480 836,590 820,600 870,520 930,430 940', 46, 26)) {
        const [length, angle] = [b.random(34, 50), -0.2 - (x - 400) / 500];
        b.flick(x - 22, y + 24, angle, length, 7, WATER(0.25), 0, 0.5);
        fish(b, x, y, length, angle, ramp('#103870 #3888b8 #e8fff0'));
      }
    },
    ida(b) {
      const thwart = BOAT.plank(0, 0.36, 0.84);
      const [x, y] = CAVE.point(...thwart);
      const [rightHand, leftHand] = [
        [x - 56, y - 88],
        [x + 66, y - 76],
      ] as const;
      const legsOut = { leftFoot: { at: [5, 6, 34] }, rightFoot: { at: [-5, 6, 32] } } as const;
      b.clip(rect(x - 120, y - 200, 240, 244), () =>
        enter(
          b,
          set,
          {
            person: { ...CAST.ida, hat: undefined },
            spot: thwart,
            on: 'seat',
            pose: 'sit',
            adjust: legsOut,
            facing: 58,
            above: 22,
            shadow: false,
            expression: 'worried',
            head: { turn: -8 },
            leftHand,
            rightHand,
          },
          CANDLELIT,
        ),
      );
      hangingWeed(b, leftHand[0], leftHand[1] + 2, 66, WEEDS.crimson);
      hangingWeed(b, rightHand[0], rightHand[1] + 2, 76, WEEDS.olive);
    },
    capFullOfWeed(b) {
      b.at(...CAVE.point(...BOAT.plank(0.1, 0.71, 0.9)), 1, 0, () => {
        b.solid('10 -14,34 -17,28 -9,12 -7', '#202038');
        b.solid('-17 -14!,17 -14!,22 -2,0 4,-22 -2', '#304078');
        times(5, (_, t) => seaBeech(b, t * 16 - 8, -11, 34, -2.7 + t * 2));
      });
    },
    missWintle(b) {
      const [x, y] = WADER;
      const submerged = [...arc(x, y - 5, 38, 11, 0, PI), ...move(poly('-90 0,-90 220,90 220,90 0'), x, y)];
      const person: Person = {
        ...CAST.wintle,
        build: { ...CAST.wintle.build, girth: 1.38 },
        face: { ...CAST.wintle.face, lined: true, skin: '#ffc8a0' },
        hair: { colour: '#c8c0bc', style: 'bun' },
        hat: { ...CAST.wintle.hat, kind: 'brimmed' },
        top: { cloth: '#0ca0c4', neck: 'collar', collar: PEARL, buttons: PEARL, rolledSleeves: true },
        coat: undefined,
      };
      const reading = {
        at: [x, y + 166],
        size: 300,
        pose: 'read',
        facing: -52,
        above: 6,
        shadow: false,
        expression: 'smile',
        head: { nod: -12 },
        wind: 1,
      } as const;
      b.shade(oval(x, y - 50, 130, 130), (u, v) => 0.5 * near(x + 6, y - 50, 66, 66)(u, v), { flow: 0 });
      const clearWater = b.snapshot();
      b.clip(submerged, () => figure(b, person, reading));
      const legs = b.snapshot();
      const refracted = (u: number, v: number) => {
        const bent: Point = [u + 4 * sin(v / 4.5) * step(y, y + 20, v), y + (v - y) * 1.9];
        const seen = legs(...bent);
        return mix(clearWater(u, v), mix(seen, WATER(0.15), 0.45), seen[1] === clearWater(...bent)[1] ? 0 : 0.62);
      };
      b.wash(submerged, refracted, 0.5);
      ripples(b, x, y, 86, { colour: PEARL });
      const greenNotebook = ({ leftHand, rightHand }: Anchors) =>
        b.at(...between(leftHand, rightHand, 0.5), 0.85, -0.25, () => {
          b.flat(poly('-22 -27,-3 -20,19 -29,17 0,-20 0'), PEARL);
          b.flat(poly('-25 -24,-4 -17,-4 9,-23 2'), '#58b050');
          b.flat(poly('-4 -17,20 -24,19 3,-4 9'), '#288040');
        });
      gilded(b, rect(x - 110, y - 220, 220, 230), CANDLELIT, () =>
        b.clipOut(submerged, () => {
          const { hat } = figure(b, person, { ...reading, between: greenNotebook });
          pocketWatch(b, hat[0] - 3, hat[1] + 3, 14, { time: [12, 58] });
        }),
      );
      b.cut(arc(x, y - 4, 40, 11, -0.2, PI + 0.2), 3.4, PEARL);
    },
    candle(b) {
      const [x, y] = CAVE.point(...BOAT.plank(0, 1, 1.2));
      b.glow(x, y - 30, 130, '#ff8830', 0.7);
      b.solid(rect(x - 4, y - 22, 8, 25), PEARL);
      halo(b, x, y - 30, 34);
      flame(b, x, y - 22, 18);
    },
    nearWeed: (b) =>
      times(5, (i) => hangingWeed(b, i * 20 - 6, -24, 230 - i * 34, (tone) => WEEDS.green(tone * 0.66), 3)),
    octopus: (b) => b.at(34, 470, 0.52, 0, () => escapingOctopus(b)),
    ledgeLife(b) {
      times(5, (_, t) => seaBeech(b, 716, 944, 96, -2.8 + t * 1.7));
      for (const [x, y, size, lean, colour] of [
        [22, 850, 36, 0.1, '#48d890'],
        [36, 960, 48, -0.1, '#e82848'],
        [330, 962, 38, 0.3, '#b878fc'],
        [744, 960, 50, -0.2, '#fc8830'],
        [660, 970, 36, -0.4, '#fcf0d8'],
      ] as const)
        anemone(b, x, y, size, lean, colour);
      urchin(b, 226, 956, 23);
    },
  },
);
