import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { magnitude, minus } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type ColourField, type Ramp } from '../medium/colour';
import { near, rings, type Field } from '../medium/fields';
import {
  abs,
  atan2,
  clamp,
  cos,
  exp,
  hypot,
  lerp,
  max,
  min,
  nth,
  PI,
  sin,
  sqrt,
  step,
  TAU,
  times,
} from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  grow,
  heading,
  inside,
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
  SHEET,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { write } from '../motifs/lettering';
import { lichen } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { view, type Spot } from '../places/view';
import { glossyRaven } from '../props/glossy-raven';

const ROSE_ROCK = ramp('#1c1440 #48286c #8c3c70 #d05c60 #f49470 #ffd8a4');
const OCHRE_ROCK = ramp('#201840 #50346c #98506c #dc8058 #f8b868 #fff0c0');
const WHITEWASH = ramp('#484888 #8884bc #d0c0d8 #fcecdc #fffcec');
const WATER = ramp('#0c2458 #084c74 #087c84 #18ac98 #68dcb8 #d0f8d8');
const STICKS = ramp('#180c1c #48241c #84502c #c89048 #f8dc98');
const WOOL = ramp('#281838 #5c3c50 #a07460 #dcb890 #fff4d8');
const SILVER = ramp('#1c2040 #606c94 #b8c4d4 #f0f0e8 #fffef4');
const TURF = ramp('#14383c #2c6848 #62a044 #b0cc50 #f4ec90');
const HEMP = '#ecc880';
const HAZE = '#a8c4e8';
const EYE: Spot = [0, 0, 260];
const VIEW = view({ eye: EYE, target: [0, 64.3, 183.4], at: [392, 480], scale: 6.2 });
/** The sun's bearing, anticlockwise from the right, and the feet that its rays fall in each foot. */
const [SUN_BEARING, SUN_SLOPE] = [2.98, 0.8];
const NEST: Point = [540, 826];

/** One tower of the cliff, in feet. It widens from `crown` at the top to `foot` at the sea. */
interface Buttress {
  readonly at: Point;
  readonly crown: number;
  readonly foot: number;
  readonly height: number;
  /** The usual thickness of its beds. */
  readonly bed: number;
}

/** From far to near. */
const BUTTRESSES: readonly Buttress[] = [
  { at: [-130, 800], crown: 80, foot: 104, height: 200, bed: 20 },
  { at: [-310, 620], crown: 4, foot: 24, height: 50, bed: 9 },
  { at: [-250, 560], crown: 9, foot: 36, height: 96, bed: 12 },
  { at: [-30, 480], crown: 56, foot: 78, height: 220, bed: 14 },
  { at: [90, 330], crown: 60, foot: 70, height: 240, bed: 14 },
  { at: [14, 280], crown: 34, foot: 54, height: 240, bed: 10 },
  { at: [90, 190], crown: 44, foot: 54, height: 250, bed: 10 },
  { at: [46, 150], crown: 24, foot: 46, height: 250, bed: 8 },
  { at: [-146, 112], crown: 3, foot: 10, height: 20, bed: 5 },
  { at: [-112, 76], crown: 7, foot: 20, height: 66, bed: 7 },
  { at: [-88, 68], crown: 3, foot: 10, height: 22, bed: 5 },
  { at: [84, 90], crown: 36, foot: 46, height: 256, bed: 8 },
  { at: [42, 66], crown: 17, foot: 38, height: 256, bed: 6 },
  { at: [18, 18], crown: 8.6, foot: 25, height: 259, bed: 3.6 },
];

const radiusAt = ({ crown, foot, height }: Buttress, z: number) => lerp(crown, foot, max(0, 1 - z / height) ** 0.85);

/** 0 where a buttress other than `own` hides the sun, and 1 in the open. */
function sunAt([x, y, z]: Spot, own?: Buttress): number {
  let open = 1;
  for (const buttress of BUTTRESSES) {
    const [east, north] = [buttress.at[0] - x, buttress.at[1] - y];
    const run = east * cos(SUN_BEARING) + north * sin(SUN_BEARING);
    const level = z + run * SUN_SLOPE;
    if (buttress === own || run < 0 || level > buttress.height + 8) continue;
    const aside = abs(north * cos(SUN_BEARING) - east * sin(SUN_BEARING));
    open *= step(-1.5, 1.5, hypot(aside, max(0, level - buttress.height) * 1.4) - radiusAt(buttress, level));
  }
  return open;
}

const feetOffshore: Field = (east, north) =>
  BUTTRESSES.reduce((least, { at, foot }) => min(least, hypot(east - at[0], north - at[1]) - foot), 999);

function seaColour(x: number, y: number): Colour {
  const [east, north] = VIEW.ground(x, y);
  const offshore = feetOffshore(east, north) + 5 * noise(east, north, 26);
  const [u, v] = [east + 3 * noise(east, north, 11), north + 3 * noise(north, east, 11)];
  const swellCrest = sin((north * 0.9 - u * 0.6) / 2.7 + 1.8 * noise(east, north, 70));
  const tone =
    0.2 +
    0.66 * exp(-max(0, offshore) / 48) +
    0.12 * noise(east, north, 80) +
    0.085 * swellCrest +
    0.06 * noise(u, v, 3);
  const kelpBed = step(0.15, 0.5, noise(u, v, 30) + 0.4 * noise(u, v, 7)) * step(60, 24, offshore);
  const water = mix(WATER(tone - 0.24 * (1 - sunAt([u, v, 0]))), '#283c74', kelpBed * 0.5);
  const churn = step(34, 0, offshore + 12 * noise(east, north, 40));
  const lace = min(abs(noise(u, v, 13)), abs(noise(v, u, 6)) * 1.4);
  const froth = max(
    step(0, 0.07, churn * churn * 0.42 - lace - 0.01),
    step(4, 0, offshore),
    step(1.3, 1.5, swellCrest + 0.55 * noise(u, v, 24) + 0.3 * noise(u, v, 2)),
  );
  return mix(mix(water, '#f8fcec', froth), '#b8e8e8', 0.6 * step(260, 1200, north));
}

function scribbledEgg(b: Brush, x: number, y: number, length: number, angle: number, colour: Colour) {
  b.at(x, y, length / 60, angle, () => {
    const shell = shape('-30 0,-22 -16,-4 -18,20 -8,30 0,20 8,-4 18,-22 16');
    b.shadow(move(shell, 5, 5), 0.55);
    b.solid(shell, colour);
    b.clip(shell, () =>
      times(length / 6, () => {
        const [u, v] = [b.random(-26, 12), b.jitter(15)];
        b.cut(curve(times(5, (): Point => [u + b.jitter(8), v + b.jitter(6)])), 1.6, '#30203c');
      }),
    );
  });
}

/** It faces right, or left with a negative height. `sun` is its light, 0..1. */
function guillemot(b: Brush, [x, y]: Point, height: number, sun: number) {
  const [dark, white] = [mix('#201838', '#50302c', sun), WHITEWASH(0.5 + sun * 0.5)];
  const showsBack = b.chance(0.35);
  const isNear = abs(height) > 22;
  b.at(x, y, height / 100, (x - 392) / 1700 + b.jitter(0.14), () => {
    const body = shape('-34 2!,-26 -26,-14 -54,-3 -70,-1 -84,13 -84,16 -66,24 -46,20 -18,6 -2');
    const breast = shape(
      showsBack ? '15 -66!,24 -46,20 -18,8 -3!,13 -34' : '5 -66,15 -67!,24 -46,20 -18,6 -2,-18 -1!,-4 -24,3 -46',
    );
    if (isNear) {
      b.shadow(oval(4, 2, 32, 8), 0.5);
      for (const foot of [-6, 6]) b.fill(move(poly('0 -6,16 2,12 6,-3 3'), foot, 0), '#30243c');
      b.solid(body, dark);
      b.solid(breast, white, { edge: 0, vary: 0.06 });
      b.cut('-25 -20,-17 -17,-8 -21', 3, white);
      b.cut('-6 -58,-16 -40,-21 -26', 3, b.lit(dark, 0.35));
    } else {
      b.fill(body, dark);
      b.fill(breast, white);
    }
    b.at(6, -84, b.chance(0.25) ? -1 : 1, b.random(-0.7, 0.2), () => {
      b.fill('-9 6,-8 -7,4 -11,16 -6,38 -1!,16 4,6 10', dark);
      if (!isNear) return;
      b.cut('-6 -6,3 -9,13 -6', 2.6, b.lit(dark, 0.4));
      b.cut('7 -3,0 -2,-6 3', 1.6, white);
      b.dot(7, -3, 3.1, white);
      b.dot(7, -3, 2);
    });
    if (isNear && !showsBack && b.chance(0.6))
      scribbledEgg(b, 15, -1, 26, 0.2, b.pick(['#48c8b0', '#78c0e8', '#f8e8b8']));
  });
}

/** One joint-bounded face of a bed, with the birds' whitewash running down it. */
function rockFace(b: Brush, face: Surface, tones: Ramp, tone: number, isRoost: boolean) {
  const size = distance(face(0, 0), face(1, 1));
  const outline = rough(patch(face), min(2.4, size / 34), 14);
  const [top, bottom] = [face(0.5, 0), face(0.5, 1)];
  const fall: Field = (x, y) =>
    ((x - top[0]) * (bottom[0] - top[0]) + (y - top[1]) * (bottom[1] - top[1])) / (distance(top, bottom) ** 2 + 1);
  const colour: ColourField = (x, y) => tones(tone + 0.05 - 0.13 * clamp(fall(x, y)) + 0.05 * noise(x, y, 18));
  if (size < 14) return b.fill(outline, tones(tone));
  b.paint(outline, colour, { flow: heading([face(0, 0), face(1, 0)], 0.5), edge: 0, vary: 0.16 });
  if (b.chance(0.5)) b.cut([face(0, 0.97), face(1, 0.97)], min(6, size / 12), tones(tone - 0.3), 0.8);
  const spall = [
    face(b.random(0.5), 0),
    face(b.random(0.5, 1), b.random(0.3)),
    face(b.random(0.4, 1), 1),
    face(b.random(0.4), b.random(0.5, 1)),
  ];
  b.fill(rough(poly(spall), size / 40, 9), tones(tone + b.jitter(0.17)), 0.6);
  b.cut([face(0, 0), face(0, 1)], min(3, size / 24), tones(tone - 0.36));
  times(size / 22, () => {
    const level = b.random(0.2, 0.9);
    b.cut([face(b.random(0.3), level), face(b.random(0.6, 1), level)], 1.3, tones(tone + b.pick([-0.24, 0.2])));
  });
  if (isRoost)
    times(b.random(5), () => {
      const across = b.random();
      b.fill(
        ribbon([face(across, 0), face(across, b.random(0.3, 0.95))], (t) => ((1 - t) * size) / 16),
        WHITEWASH(tone + 0.15),
        0.75,
      );
    });
  if (size > 70 && noise(...top, 110) > 0.15)
    times(7, () =>
      lichen(
        b,
        ...face(b.random(0.2, 0.8), b.random(0.1, 0.6)),
        b.random(size / 40, size / 15),
        b.pick(['#f8a020', '#f8c838']),
      ),
    );
}

/** The jutting lip on which birds stand, and its shadow. `foot` is the sheet units to a foot there. */
function sill(b: Brush, edge: Shape, foot: number, sun: number) {
  const slab = (from: number, to: number) =>
    rough(
      poly([...move(edge, -foot * from * 0.6, foot * from), ...move(edge, -foot * to * 0.6, foot * to).reverse()]),
      foot * 0.07,
      foot * 0.5,
    );
  b.shadow(slab(0.3, 1), 0.7);
  b.paint(slab(0.15, 0.52), ROSE_ROCK(0.36 + sun * 0.2), { edge: 0 });
  b.paint(slab(-0.25, 0.26), (x, y) => WHITEWASH(0.35 + sun * 0.4 + 0.2 * noise(x, y, 8)), { edge: 0 });
}

/** Beds are laid from the sea upwards, since from above each hides the one below. */
function buttress(b: Brush, tower: Buttress) {
  const { at, height, bed } = tower;
  const sides = height < 100 ? 13 : bed < 4 ? 26 : 34;
  const joints = times(sides, (i) => ({
    bearing: ((i + b.jitter(0.3)) / sides) * TAU,
    proud: b.jitter(height < 100 ? 0.3 : bed < 4 ? 0.1 : 0.19),
  }));
  const veiled = (spot: Spot, draw: () => void) =>
    b.haze(HAZE, 0.78 * (1 - exp(-max(0, magnitude(minus(spot, EYE)) - 70) / 560)), draw);
  const isInPicture = (spot: Spot) => VIEW.ahead(spot) && inside(rect(-120, -160, 1060, 1200), ...VIEW.point(...spot));
  let waiting: (() => void)[] = [];
  for (let z = 0; z < height;) {
    const low = z;
    const high = min(height, z + max(bed, (height - z) / 22) * b.random(0.55, 1.5));
    const isRoost = low > 26 && b.chance(0.8);
    const tones = noise(low, 5, 22) > 0.2 ? OCHRE_ROCK : ROSE_ROCK;
    const lift = b.jitter(0.06) - 0.3 * step(24, 0, low);
    const rim = joints.map(({ bearing, proud }, i) =>
      polar(
        ...at,
        bearing + b.jitter(0.05),
        radiusAt(tower, high) *
          (1 + proud + 0.09 * noise(i * 9 + at[0], low, 22, 36) + b.jitter(height < 100 ? 0.16 : 0.03)) +
          (isRoost ? bed * 0.14 : 0),
      ),
    );
    const birds: (() => void)[] = [];
    const edges = rim
      .map((from, i) => ({ from, to: nth(rim, i + 1) }))
      .sort((p, q) => hypot(...q.from) - hypot(...p.from));
    const ledges = edges.map(({ from, to }) => {
      const middle: Spot = [...between(from, to, 0.5), high];
      const outwards = heading([from, to], 0.5) - PI / 2;
      const sunward = cos(atan2(middle[1] - at[1], middle[0] - at[0]) - SUN_BEARING);
      const sun = sunAt(middle, tower) * step(-0.1, 0.45, sunward);
      const shows = isInPicture(middle) && VIEW.sees(middle, [cos(outwards), sin(outwards), 0]);
      const isCrowded = isRoost && noise(middle[0] + middle[1], low, bed * 3, 6) > -0.55;
      if (shows)
        veiled(middle, () =>
          rockFace(
            b,
            (u, v) => VIEW.point(...between(from, to, u), lerp(high, low, v)),
            tones,
            (height < 100 ? 0.52 : 0.29) +
              lift +
              b.jitter(0.03) +
              0.1 * cos(outwards - SUN_BEARING) +
              0.4 * sun * step(-0.1, 0.9, cos(outwards - SUN_BEARING)),
            isCrowded,
          ),
        );
      const places = Math.ceil(distance(from, to) / max(1.05, bed / 5));
      if (shows && isCrowded)
        times(places, (place) => {
          const spot: Spot = [
            ...between(between(from, to, (place + b.random(0.3, 0.7)) / places), at, b.random(0.01, 0.04)),
            high,
          ];
          const stature = VIEW.scaleAt(spot) * b.random(1.5, 1.9) * max(1, sqrt(bed / 3.6)) * b.pick([-1, -1, 1]);
          birds.push(() => veiled(spot, () => guillemot(b, VIEW.point(...spot), stature, sun)));
        });
      return { from, to, middle, sun, isCrowded, shows };
    });
    for (const { from, to, middle, sun, isCrowded, shows } of ledges) {
      if (!isInPicture(middle)) continue;
      const ledge = VIEW.outline([
        [...from, high],
        [...to, high],
        [...at, high],
      ]);
      const colour: ColourField = (x, y) =>
        high === height && height > 40
          ? TURF(0.6 + 0.2 * noise(x, y, 40) + 0.2 * noise(x, y, 2, 4))
          : mix(tones(0.42 + sun * 0.5 + lift), WHITEWASH(0.3 + sun * 0.6), isCrowded ? 0.5 + noise(x, y, 12) : 0);
      veiled(middle, () => {
        b.wash(poly(ledge), colour);
        b.line(
          VIEW.path([
            [...from, high],
            [...to, high],
          ]),
          min(1.3, VIEW.scaleAt(middle) / 7),
          tones(0.12),
          0.8,
        );
        if (isCrowded && shows && bed < 7)
          b.seeded(high, () =>
            sill(
              b,
              VIEW.path([
                [...from, high],
                [...to, high],
              ]),
              VIEW.scaleAt(middle),
              sun,
            ),
          );
      });
    }
    // Birds stand in front of the bed above their own.
    for (const draw of waiting) draw();
    waiting = birds;
    z = high;
  }
}

/** Seen from above, flying towards `angle`. */
function kittiwake(b: Brush, x: number, y: number, span: number, angle: number) {
  b.at(x, y, span / 200, angle + PI / 2, () => {
    const isNear = span > 50;
    for (const side of [-1, 1])
      b.at(0, 0, [side * b.random(0.8, 1), 1], side * b.jitter(0.16), () => {
        const wing = shape('4 -12!,24 -20,44 -25!,74 -13,104 12!,72 5,46 2,24 9,4 12!');
        if (isNear)
          b.paint(wing, (u, v) => mix('#8498c4', '#e4ecf4', 0.4 - v / 36 + 0.3 * step(40, 48, u)), {
            flow: (u) => lerp(1.4, 0.5, u / 80),
            vary: 0.07,
          });
        else b.fill(wing, '#e4ecf8');
        b.clip(wing, () => {
          b.line('4 12,24 9,46 2,72 5', 6, '#fffcf0');
          if (isNear)
            times(13, (_, t) =>
              b.flick(lerp(10, 62, t), -3 - 9 * sin(t * 2.2), lerp(1.5, 0.5, t), lerp(14, 30, t), 1, '#586898'),
            );
          b.fill(poly('86 -14,110 0,108 18,78 10'), '#18142c');
        });
      });
    const body = shape('0 -38,7 -31,8 -18,10 0,6 22,13 44!,0 47,-13 44!,-6 22,-10 0,-8 -18,-7 -31');
    b.fill(poly('-3 -36,0 -49,3 -36'), '#f8d038');
    if (!isNear) return b.fill(body, '#fffcf0');
    b.solid(body, (tone) => WHITEWASH(0.45 + tone * 0.7), { vary: 0.04 });
    b.fill(oval(0, -1, 9, 12), '#a8b8d8');
    for (const side of [-5, 5]) b.dot(side, -31, 1.2);
  });
}

function teaspoon(b: Brush, x: number, y: number, angle: number, tones = SILVER) {
  b.at(x, y, 0.92, angle, () => {
    const handle = shape('12 -2!,44 -2,62 -6,74 -6,79 0,74 6,62 6,44 2,12 2!');
    const bowl = shape('-18 0,-10 -9,4 -11,15 0,4 11,-10 9');
    for (const part of [handle, bowl]) b.shadow(move(part, ...polar(0, 0, 0.6 - angle, 5)), 0.7);
    metalPlate(b, handle, tones);
    b.flat(bowl, tones(0.95));
    b.solid(grow(bowl, 0.82), tones, { from: -angle, edge: 0, vary: 0.04 });
    b.cut('-10 -2,-2 -5,7 -4', 3, '#58a8e0', 0.7);
    b.cut('-9 4,0 7,9 4', 2.4, tones(1));
  });
}

/** A point on the nest: `reach` is 1 at its rim. */
const onNest = (bearing: number, reach: number, drop = 0): Point => [
  NEST[0] + cos(bearing) * 168 * reach,
  NEST[1] + sin(bearing) * 112 * reach + drop,
];

function kelpStalks(b: Brush, count: number, [inner, outer]: Point, drop: number, tone: number) {
  times(count, () => {
    const bearing = b.random(TAU);
    const reach = b.random(inner, outer);
    const stalk = curve(
      times(4, (i, t) => onNest(bearing + (t - 0.5) * 0.7, reach + b.jitter(i % 3 ? 0.04 : 0.15), drop)),
    );
    const light = tone - 0.18 * cos(bearing) + b.jitter(0.2);
    const width = b.random(2.5, 7);
    b.line(move(stalk, 1.5, 2), width + 2, STICKS(0), 0.85);
    b.line(stalk, width, b.chance(0.15) ? TURF(light * 0.8) : STICKS(light));
    b.cut(move(stalk, -width / 5, -width / 5), width * 0.4, STICKS(light + 0.32));
  });
}

export default scene(
  { colour: '#ffecb8', shade: '#403484', ink: '#1c1430', from: -2.9 },
  {
    sea(b) {
      const area = rect(-8, -8, 560, 976);
      b.fill(SHEET, ROSE_ROCK(0.16));
      b.wash(area, seaColour, 0.5);
      const washed = b.snapshot();
      b.carve(area, {
        flow: -0.35,
        gap: 2.6,
        length: 9,
        width: 0.55,
        colour: (x, y) => b.lit(washed(x, y), b.jitter(0.17)),
      });
      const dazzle = near(0, 150, 150, 260);
      b.carve(area, {
        flow: -0.15,
        gap: 3.4,
        length: 6,
        colour: '#fff8d8',
        width: (x, y) => dazzle(x, y) * (0.55 + 0.8 * noise(x, y, 30, 7)) - 0.24,
      });
    },
    lobsterBoat(b) {
      for (const side of [-1, 1]) b.flick(252, 722, 2.8 + side * 0.16, 60, 2.4, '#e8fcec');
      boat(b, 262, 718, 30, { colour: '#f8f0dc', inside: '#d88040', sail: '#fff4dc', tilt: 0.8, turn: 0.4 });
    },
    cliffs: (b) => BUTTRESSES.forEach((tower, i) => b.seeded(`buttress ${i}`, () => buttress(b, tower))),
    shadeUnderTheLedge(b) {
      const gulf = near(600, 640, 190, 190);
      b.relight((x, y) => 1 - 0.95 * gulf(x, y), { dark: '#584ca8' });
    },
    wheelingBirds(b) {
      times(64, (_, t) => {
        const bearing = t * 15 + b.jitter(0.3);
        const [x, y] = [290 + cos(bearing) * (40 + t * 210), 640 + sin(bearing) * (50 + t * 290)];
        kittiwake(b, x + b.jitter(24), y + b.jitter(24), 9 + t * t * 26, bearing + PI / 2);
      });
      for (const [x, y, span, angle] of [
        [100, 34, 74, 1.2],
        [116, 420, 44, 0.4],
        [60, 560, 96, -0.9],
        [420, 250, 70, 2.7],
        [70, 300, 56, -0.4],
        [452, 560, 84, 3.6],
        [130, 886, 190, -0.95],
      ] as const)
        kittiwake(b, x, y, span, angle);
    },
    idaInTheSling: (b) =>
      b.at(226, 626, 1, -0.14, () => {
        const knotAt: Point = [58, -122];
        const ropeAt = (y: number): Point => [knotAt[0], y];
        figure(
          b,
          { ...CAST.ida, legs: { ...CAST.ida.legs, hem: 0.76, stockings: '#f4e4c8' } },
          {
            at: [0, 0],
            on: 'seat',
            size: 370,
            pose: 'sit',
            facing: 62,
            above: 12,
            wind: -0.4,
            expression: 'smile',
            adjust: {
              lean: -12,
              curl: 8,
              twist: 10,
              leftFoot: { at: [6, 33, 43], heel: -52 },
              rightFoot: { at: [-6, 20, 34], heel: -20 },
            },
            head: { nod: 16, turn: -22 },
            shadow: false,
            carry: false,
            leftHand: { to: ropeAt(-176), grip: 'grip' },
            rightHand: { to: [112, -100], grip: 'open', palm: 'down' },
            behind: ({ project }) => rope(b, [knotAt, project(10, 28, 8)], 6, HEMP),
            between() {
              rope(b, curve('22 4,4 40,-44 62,-80 54,-116 70'), 5, HEMP);
              for (const bight of ['58 -122,26 -62,-6 -12,-22 2,-32 -6', '58 -122,46 -60,32 -8,24 4,16 4'])
                rope(b, curve(bight), 6.5, HEMP);
              rope(b, segment(...knotAt, ...ropeAt(-660)), 6.5, HEMP);
              times(3, (i) => rope(b, move(curve('-8 1,0 2,8 -1'), ...ropeAt(-120 - i * 6)), 6, HEMP));
            },
          },
        );
      }),
    ravensLedge(b) {
      for (const [outline, tone] of [
        ['290 980,306 880,338 800,400 730,500 680,620 640,790 600,790 980', 0.56],
        ['330 980,326 900,366 846,372 770,450 706,540 690,590 628,690 606,790 560,790 980', 0.8],
      ] as const) {
        const slab = rough(poly(outline), 5, 26);
        b.paint(move(slab, -9, 12), ROSE_ROCK(0.2), { flow: 1.9, edge: 2 });
        b.paint(slab, (x, y) => OCHRE_ROCK(tone + 0.12 * noise(x + y, y, 70, 20) - (x - 400) / 2200), {
          flow: -0.5,
          vary: 0.18,
          edge: 1.6,
        });
        b.clip(slab, () => {
          for (const { corners } of b.cells(slab, 110, 60, 0.4))
            b.key(rough(poly(corners), 2, 12), 1.2, ROSE_ROCK(0.3), 0.7);
          for (const [x, y] of b.scatter(slab, 11))
            if (noise(x, y, 50) > 0.35) lichen(b, x, y, b.random(4, 10), b.pick(['#f89818', '#f8c030', '#c0d098']));
        });
      }
      b.shade(oval(NEST[0] + 40, NEST[1] + 26, 210, 140), 0.8);
    },
    nest(b) {
      b.fill(oval(NEST[0], NEST[1] + 10, 176, 126), STICKS(0.08));
      kelpStalks(b, 110, [0.95, 1.1], 24, 0.3);
      kelpStalks(b, 170, [0.8, 1.06], 0, 0.56);
      const cup = oval(...NEST, 132, 86);
      const hollow: Field = (x, y) =>
        0.2 + 0.62 * step(0.45, 1.15, hypot((x - NEST[0] + 26) / 132, (y - NEST[1] - 8) / 86));
      b.wash(cup, (x, y) => WOOL(hollow(x, y) - 0.1));
      for (const [x, y] of b.scatter(cup, 4))
        b.flick(
          x,
          y,
          rings(...NEST)(x, y) + b.jitter(0.8),
          b.random(9, 19),
          b.random(1.4, 3.6),
          WOOL(hollow(x, y) + b.jitter(0.14) + 0.14 * noise(x, y, 14)),
          b.jitter(1.3),
        );
      for (const bearing of [1.2, 2.3, 2.6, 4.3]) {
        const rib = curve([onNest(bearing, 0.86), onNest(bearing + 0.3, 1.02), onNest(bearing + 0.62, 1.02)]);
        b.solid(
          ribbon(rib, (t) => 10 - 6 * t),
          '#f8ecd0',
        );
      }
    },
    plunder(b) {
      b.at(586, 790, 1, -0.62, () => {
        metalRod(b, segment(0, 0, 104, 0), 15, ramp('#100818 #281828 #583038 #b08878'));
        for (const x of [2, 98]) metalPlate(b, rect(x, -8.5, 8, 17), SILVER);
        for (const x of [28, 48, 68]) b.flat(oval(x, -1, 4), SILVER(0.8));
      });
      for (const [x, y, angle] of [
        [440, 786, -0.3],
        [498, 772, 2.7],
        [580, 782, 3.4],
        [520, 754, 0.35],
        [426, 834, -0.7],
        [646, 812, 3.3],
        [462, 818, 1.9],
        [548, 890, 3.3],
        [596, 812, -0.6],
        [470, 886, -2.5],
        [504, 884, 0.3],
      ] as const)
        teaspoon(b, x, y, angle, x === 520 ? METALS.brass : SILVER);
      b.at(470, 850, 1, -0.5, () => {
        turnedMetal(b, '11 0,10 4,9 17,6 23,1 25');
        for (const [x, y] of b.scatter(rect(-7, -19, 14, 15), 3.4)) b.dot(x, y, 0.7, METALS.brass(0.1));
      });
      for (const [x, y] of points('432 780,584 776,650 808')) glint(b, x, y, 16, '#fffef0');
    },
    teeth(b) {
      b.at(526, 826, 1, 0.12, () => {
        b.shadow(oval(6, 14, 44, 30), 0.8);
        const arch = arc(0, -8, 35, 27, 0.1, PI - 0.1);
        for (const [place, width] of [
          [0.03, 9],
          [0.13, 9],
          [0.235, 9],
          [0.335, 9.5],
          [0.443, 12],
        ] as const)
          for (const t of [place, 1 - place])
            b.at(...along(arch, t), [width / 10, 0.75 + place * 0.7], 0, () => {
              b.flat('-4.6 0,0 -3,4.6 0,5 13,3 16,-3 16,-5 13', mix('#d8c8c0', '#fffcec', place * 3));
              b.cut('-2 4,-2 13', 1.6, '#ffffff');
            });
        const gum = ramp('#882848 #d85870 #f890a0 #ffd8d0');
        b.solid('-38 -16,-28 -27,0 -21,28 -27,38 -16,36 2,22 16,0 21,-22 16,-36 2', gum, { vary: 0.05 });
        b.solid('-27 -17,0 -14,27 -17,24 -1,0 10,-24 -1', gum, { from: 0.6, edge: 0, vary: 0.05 });
        b.cut('-32 0,-20 12,-4 16', 2.6, gum(1));
      });
      b.line('560 812,574 822,566 842,574 852', 1.6, '#fff4d8');
      b.at(570, 850, 1, 0.2, () => {
        const label = poly('0 -10,12 -22,88 -22,88 22,12 22,0 10');
        b.shadow(move(label, 5, 5), 0.6);
        b.paint(label, '#f8dc98', { vary: 0.05 });
        b.flat(oval(8, 0, 3), '#a85830');
        write(b, 'Spare.', 48, -3, 20, { font: 'italic', align: 'centre' });
        write(b, 'Not for toffee.', 48, 14, 11, { font: 'italic', align: 'centre', fit: 72 });
      });
      b.detail('teeth', rect(476, 780, 194, 120));
    },
    ravens(b) {
      for (const [x, y] of points('744 622,700 730')) b.shade(oval(x, y, 84, 15), 0.7);
      glossyRaven(b, 716, 616, 0.33, { isBailiff: false, stoop: -0.16 });
      glossyRaven(b, 650, 728, 0.43, { stoop: 0.3 });
    },
    thrift(b) {
      for (const [x, y, height] of [
        [452, 716, 62],
        [356, 846, 70],
        [330, 968, 96],
        [756, 900, 90],
        [716, 984, 100],
      ] as const)
        wildFlower(b, 'thrift', x, y, height, { stems: 11 });
      scribbledEgg(b, 484, 786, 44, -0.6, '#60e0c0');
    },
  },
);
