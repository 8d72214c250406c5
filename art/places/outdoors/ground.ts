import { dot, unit } from '../../figure/space';
import { noise } from '../../medium/chance';
import { fade, mix, ramp, type Colour } from '../../medium/colour';
import { near } from '../../medium/fields';
import { abs, atan2, clamp, floor, hypot, max, nth, round, sin, step, times } from '../../medium/maths';
import { along, bounds, heading, lengthOf, polar, rect, SHEET, type Point } from '../../medium/shapes';
import { boulder } from '../../motifs/rock';
import { SNOW } from '../../motifs/tones';
import { tuft } from '../../motifs/turf';
import type { Spot } from '../view';
import { ROSE_ROCK } from './cliffs';
import { LANDMARKS, TRACKS } from './map';
import { GOLD, WHITE } from './materials';
import type { Relief } from './relief';
import type { Site } from './site';

const TURF = ramp('#143c4c #246448 #549440 #a4b844 #ecd068');
const MOOR = ramp('#3c2c54 #6c4468 #94604c #b88c4c #d8b868');
const HILL = ramp('#302c64 #54448c #8060a4 #b884a8 #ecb8a0');
const CROPS = ['#ecbc40', '#98ac40', '#c07c48', '#6ca04c', '#e8d070', '#48844c', '#945c4c', '#b8c058'];
const STRIP: Point = [62, 130];
const FIELDS = { x: 2610, y: 400, columns: 46, rows: 16 };
const CLEAR = fade('#4c7048', 0);

const beach = near(LANDMARKS.longSand[0] + 250, LANDMARKS.longSand[1], 800, 1500);
export const isSand = (x: number, y: number): boolean => beach(x, y) > 0.4;

/** Field walls wander: this is how far east of true they lie, and how far north. */
const driftEast = (y: number) => 34 * sin(y / 210);
const driftNorth = (column: number) => 50 * sin(column * 0.55) + 30 * sin(column * 2.4) + 70;

function cropAt(x: number, y: number): Colour | undefined {
  const column = floor((x - driftEast(y) - FIELDS.x) / STRIP[0]);
  const row = floor((y - driftNorth(column) - FIELDS.y) / STRIP[1]);
  return isField(column, row) ? nth(CROPS, abs(sin(column * 12.9 + row * 78.2)) * 437) : undefined;
}

const isField = (column: number, row: number) =>
  row >= 0 && hypot((column / FIELDS.columns) * 2 - 1, row / FIELDS.rows) < 1;

/** Rock breaks through the turf only on slopes, which keeps it out of streets and yards. */
const isRough = ({ height }: Relief, x: number, y: number) => abs(height(x + 2, y + 2) - height(x, y)) > 0.12;

function coverAt(s: Site, relief: Relief, x: number, y: number): Colour {
  const z = relief.height(x, y);
  const size = s.size([x, y, z]);
  const normal = unit([z - relief.height(x + 3, y), z - relief.height(x, y + 3), size < 0.3 ? 1.2 : 2.6]);
  const hummocks = [9, 40, 190, 900].reduce(
    (sum, span) => sum + noise(x, y, span) * step(8, 26, span * size) * step(900, 200, span * size),
    0,
  );
  const cloudShadow =
    0.17 * step(0.1, 0.4, noise(x + 900, y, clamp(260 / s.size(), 240, 3000), clamp(150 / s.size(), 170, 2200)));
  const tone = 0.6 + (dot(normal, s.sun) - s.sun[2]) * 0.5 + round(hummocks * 2.2) * 0.07 - cloudShadow;
  if (hypot((x - LANDMARKS.millLoch[0]) / 700, (y - LANDMARKS.millLoch[1]) / 420) < 1 + 0.25 * noise(x, y, 500))
    return mix('#2c74a8', '#90d0d8', tone - 0.2);
  const hole = Math.min(
    hypot(x - LANDMARKS.kettle[0], y - LANDMARKS.kettle[1]) / 6,
    hypot(x - LANDMARKS.kirn[0], y - LANDMARKS.kirn[1]) / 90,
  );
  if (hole < 1) return '#1c1830';
  if (s.weather.snow) return SNOW(tone + 0.24);
  if (hole < (x < 0 ? 4.5 + noise(x, y, 14) : 1.3)) return s.b.lit('#c46c60', tone - 0.6);
  if (isSand(x, y)) return s.b.lit('#f8e8c0', tone - 0.6);
  // From far off, several strips are painted as one.
  const crop = size < 0.12 ? cropAt(round((x + y * 0.2) / 260) * 260 - 250, round(y / 400) * 400 - 300) : cropAt(x, y);
  if (crop) return s.b.lit(crop, (tone - 0.66) * 0.8);
  const moor =
    step(2900, 3900, y + 900 * noise(x, y, 1400)) *
    step(14000, 12800, y) *
    step(70, 115, z) *
    step(1900, 3000, x + 500 * noise(x, y, 900));
  const high = step(3000, 1700, hypot(x - LANDMARKS.ward[0], y - LANDMARKS.ward[1]) + 400 * noise(x, y, 600));
  return mix(mix(TURF(tone), MOOR(tone), moor), HILL(tone), high);
}

/** Calls `draw` with each short, visible length of a line laid over the ground. */
function trace(
  s: Site,
  relief: Relief,
  at: (t: number) => Point,
  length: number,
  draw: (from: Spot, to: Spot, t: number) => void,
) {
  const spot = (t: number): Spot => [...at(t), relief.height(...at(t))];
  for (let t = 0; t < 1;) {
    const from = spot(t);
    const next = t + clamp(4 / s.size(from), s.view.ahead(from) ? 0.5 : 12, 90) / length;
    if (relief.shows(from)) draw(from, spot(Math.min(1, next + (next - t) * 0.2)), t);
    t = next;
  }
}

function fieldWalls(s: Site, relief: Relief) {
  const wall = (from: Spot, to: Spot) => {
    s.line([from, to], 2.2, '#483c58', step(0.1, 0.9, s.size(from)));
    if (s.size(from) > 0.25)
      s.dot([from[0], from[1], from[2] + 1], s.b.random(0.3, 1), s.b.pick(['#d8b898', '#a8848c', '#887090']));
  };
  times(FIELDS.columns, (column) =>
    times(FIELDS.rows, (row) => {
      if (!isField(column, row)) return;
      const [x, y] = [FIELDS.x + column * STRIP[0], FIELDS.y + driftNorth(column) + row * STRIP[1]];
      trace(s, relief, (t) => [x + driftEast(y) + t * STRIP[0], y], STRIP[0], wall);
      const lengthwise =
        (across: number) =>
        (t: number): Point => [x + across * STRIP[0] + driftEast(y + t * STRIP[1]), y + t * STRIP[1]];
      const furrow = s.b.lit(s.weather.snow ? WHITE : (cropAt(...lengthwise(0.5)(0.5)) ?? GOLD), -0.5);
      const rows = (column + row * 2) % 3 ? clamp(s.size([x, y, 70]) * 12, 0, 13) : 0;
      times(rows > 4 ? rows : 0, (i) =>
        trace(s, relief, lengthwise((i + 1) / (floor(rows) + 1)), STRIP[1], (from, to) =>
          s.line([from, to], s.b.random(0.3, 0.9), furrow, 0.75),
        ),
      );
      for (const side of [0, 1]) trace(s, relief, lengthwise(side), STRIP[1], wall);
    }),
  );
}

function tracks(s: Site, relief: Relief) {
  const { b } = s;
  for (const track of TRACKS) {
    trace(
      s,
      relief,
      (t) => along(track, t),
      lengthOf(track),
      (from, to, t) => {
        const half = max(4, 0.8 / s.size(from)) * (1 + 0.2 * noise(from[0], from[1], 14));
        const aside = ([x, y]: Spot, by: number): Spot => {
          const at = polar(x, y, heading(track, t) + Math.PI / 2, by * half);
          return [...at, relief.height(...at)];
        };
        const colour = s.weather.snow ? '#c0cce8' : '#e4b484';
        b.fill(
          s.outline([aside(from, -1), aside(to, -1), aside(to, 1), aside(from, 1)]),
          b.lit(colour, 0.12 * noise(from[0], from[1], 20)),
        );
        if (s.size(from) > 0.6)
          times(clamp(s.size(from) * 2, 2, 14), () =>
            s.dot(
              aside(from, b.jitter(1.1)),
              b.random(0.4, 1) / s.size(from) ** 0.7,
              b.lit(colour, b.random(-0.5, 0.4)),
            ),
          );
      },
    );
  }
}

/** Paints all the ground that shows: turf, fields, moor, sand and tracks. */
export function paintGround(s: Site, relief: Relief) {
  const { b } = s;
  const samples = b
    .scatter(
      SHEET.map((point) => b.toLocal(...point)),
      5 / b.scale,
    )
    .filter((at) => relief.groundAt(...at));
  if (samples.length === 0) return;
  const box = bounds(samples);
  const area = rect(box.x - 30, box.y - 10, box.width + 60, box.height + 20);
  const air = mix('#8c90d0', b.light.colour, 0.3);
  const veil = ([x, y]: Point) =>
    hypot(...s.eye) > 1e5 ? 0 : 0.3 * step(500, 4500, hypot(x - s.eye[0], y - s.eye[1]));
  const known = new Map<number, Colour>();
  const colour = (x: number, y: number): Colour => {
    const ground = relief.groundAt(x, y);
    if (!ground) return CLEAR;
    const key = floor((y * b.scale) / 1.5) * 4096 + floor((x * b.scale) / 2.5);
    const cover = known.get(key) ?? mix(coverAt(s, relief, ...ground), air, veil(ground));
    known.set(key, cover);
    return cover;
  };
  const inland = (x: number, y: number, dx: number, dy: number) =>
    relief.groundAt(x - dx, y - dy) && relief.groundAt(x + dx, y + dy);
  const flow = (x: number, y: number) => {
    const [east, north] = relief.groundAt(x, y) ?? [0, 0];
    return (
      atan2(relief.height(east, north) - relief.height(east + s.right[0] * 4, north + s.right[1] * 4), 3) +
      0.2 * noise(x, y, 60, 30)
    );
  };
  b.wash(
    area,
    (x, y) => (!relief.groundAt(x, y) || inland(x, y, 0, 1) ? colour(x, y) : mix(colour(x, y), b.ink, 0.55)),
    1,
  );
  b.carve(area, {
    flow,
    gap: 3 / b.scale,
    length: 12 / b.scale,
    width: (x, y) => (inland(x, y, 1, 1) ? 0.62 : 0),
    colour: (x, y) => b.lit(colour(x, y), b.jitter(0.2)),
  });
  for (const [x, y] of s.weather.snow ? [] : samples) {
    const ground = relief.groundAt(x, y) ?? [0, 0];
    const size = s.size([...ground, relief.height(...ground)]);
    const height = clamp(size * 1.1, 3.4, 34);
    const drift = noise(...ground, max(12, 30 / size));
    if (size < 0.5 || isSand(...ground) || cropAt(...ground) || !b.chance((1.6 + drift * 1.6) / height)) continue;
    if (drift < -0.58 && isRough(relief, ...ground)) {
      const width = clamp(size * b.random(2, 6), 5, 70) / b.scale;
      if (width > 20) boulder(b, x, y, width, width * 0.55, { tones: ROSE_ROCK });
      else
        for (const [lift, tone] of [
          [0, 0.35],
          [0.14, 0.85],
        ] as const)
          b.fill(
            b.blob(x, y - width * lift, width * (0.6 - lift), width * 0.26, 0.3, 5),
            mix(ROSE_ROCK(tone), colour(x, y), 0.25),
          );
    }
    tuft(b, x, y, height / b.scale, {
      tones: (t) => b.lit(colour(x, y), (t - 0.66) * 1.2),
      blades: clamp(height * 0.7, 3, 9),
    });
    if (drift > 0.35)
      times(3, () =>
        b.dot(
          x + b.jitter(height),
          y - b.random(height * 0.7),
          (0.45 + height * 0.07) / b.scale,
          nth(['#f890b4', WHITE, '#f890b4', GOLD], 2 + 3 * noise(...ground, 90)),
        ),
      );
  }
  fieldWalls(s, relief);
  tracks(s, relief);
}
