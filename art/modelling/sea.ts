import { DEGREE, plus } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, type Colour, type Ramp } from '../medium/colour';
import { abs, banded, clamp, cos, exp, lerp, max, min, sin, step, times } from '../medium/maths';
import type { Spot } from '../places/view';
import type { Boat } from './boat';
import type { Diorama, Touch } from './diorama';

interface Sea {
  /** The level on the sheet at which the water stops. */
  readonly foot?: number;
  /** The height of the waves in feet. */
  readonly swell: number;
  /** Tone runs from 0 on a steep face to 1 on a wave's back, where it mirrors the sky. */
  readonly colour: (tone: number, touch: Touch) => Colour;
  /** From foam in shadow to foam in the sun. */
  readonly foam: Ramp;
  /** The boats that leave a wake. */
  readonly boats?: readonly Boat[];
  /** More white water, in 0..1. */
  readonly broken?: (touch: Touch) => number;
  readonly whitecaps?: number;
  readonly mirror?: number;
}

/** In feet. Each size shows only at the distances where it is a few sheet units high. */
const RIPPLES = [0.35, 1, 3, 9, 27, 81, 243];

/** In about -1..1, with sharp crests and round troughs. */
export function waveHeight(x: number, y: number): number {
  const crest = (phase: number) => 1 - 2 * Math.sqrt(sin(phase) ** 2 + 0.02);
  return (
    0.6 * crest((y + x * 0.45) * 0.36 + 0.9 * noise(x, y, 15)) * (0.8 + 0.4 * noise(x + 50, y, 9)) +
    0.28 * crest((y - x * 0.7) * 0.8 + noise(x, y + 90, 6)) +
    0.14 * noise(x, y, 2.4, 1.6)
  );
}

/** White water that starts at a boat's stem, spreads from her shoulders and trails astern. */
function wakeOf({ at, course, size, design }: Boat): (spot: Spot) => number {
  const [c, s] = [cos(course * DEGREE) / size, sin(course * DEGREE) / size];
  const half = design.length * 0.45;
  return (spot) => {
    const ahead = ((spot[0] - at[0]) * c + (spot[1] - at[1]) * s) / half;
    const abeam = abs((spot[1] - at[1]) * c - (spot[0] - at[0]) * s);
    if (ahead > 1.3 || ahead < -3.4 || abeam > 11) return 0;
    const clear = abeam - design.beam * 0.36 * max(0, 1 - ahead * ahead);
    const alongside = step(2, 0, clear) * step(1.24, 1, abs(ahead));
    const shoulder =
      exp(-((abeam - 3.7 * max(0, 1.1 - ahead) ** 0.65) ** 2) * 1.4) * step(-2, 0.9, ahead) * step(1.25, 1, ahead);
    const trail = step(2.8, 0.2, abeam) * step(-3.4, -0.6, ahead) * step(0, -0.6, ahead);
    return max(alongside * 0.9, shoulder * 0.8, trail * 0.6);
  };
}

/** 1 well inside a boat's waterline, and 0 outside it. */
function bilge({ at, course, size, design }: Boat, x: number, y: number): number {
  const [c, s] = [cos(course * DEGREE) / size, sin(course * DEGREE) / size];
  const ahead = ((x - at[0]) * c + (y - at[1]) * s) / (design.length * 0.41);
  return step(0, 0.4, design.beam * 0.4 * (1 - ahead * ahead) - abs((y - at[1]) * c - (x - at[0]) * s));
}

/** The sea out to the horizon, for a view that looks north. */
export function seaway(
  set: Diorama,
  { foot = 1060, swell, colour, foam, boats = [], broken, whitecaps = 0, mirror = 0.4 }: Sea,
): void {
  const { view } = set;
  const { horizon, eye } = view;
  const wakes = boats.map(wakeOf);
  const mould = (u: number, w: number): Spot => {
    const [x, y] = view.ground(lerp(-20, 788, u), lerp(foot, horizon + 1, w));
    // Waves are smoothed round a boat and hollowed under her, or they would come up through her floorboards.
    const shelter = min(1, ...boats.map(({ at }) => 0.35 + step(4, 12, Math.hypot(x - at[0], y - at[1]))));
    return [
      x,
      y,
      swell * shelter * waveHeight(x, y) * step(420, 90, y - eye[1]) -
        0.7 * max(0, ...boats.map((boat) => bilge(boat, x, y))),
    ];
  };
  const water = (touch: Touch) => {
    const { spot, normal, sun, x, y } = touch;
    const range = spot[1] - eye[1];
    let ripple = 0;
    for (const size of RIPPLES) {
      const height = (size * (y - horizon)) / range;
      const weight = step(1.5, 4.5, height) * step(36, 12, height);
      if (weight > 0)
        ripple += weight * noise(spot[0] + size * 40, spot[1] + spot[0] * 0.12 + spot[2] * 2, size ** 0.8 * 1.7, size);
    }
    const tone = 0.5 + normal[1] * 0.75 + ripple * 0.15 + 0.2 * step(30, 400, range) - 0.16 * (1 - sun);
    let own = colour(banded(tone, 8, 0.35, 0.65), touch);
    const image = set.mirrored(
      x + ripple * (2 + (y - horizon) * 0.014) + normal[0] * 30,
      y + ripple * 3 + normal[1] * 24,
    );
    if (image) own = mix(own, mix(image, colour(0.1, touch), 0.22), mirror * step(0.62, 0.42, ripple));
    let white = max(broken?.(touch) ?? 0, whitecaps * step(0.15, 0.75, spot[2] / swell));
    for (const wake of wakes) white = max(white, wake(spot));
    if (white < 0.05) return own;
    const fray = noise(x, y, 4, 2.4);
    const lace = min(abs(noise(spot[0], spot[1], 1.7, 1.5) + fray * 0.1), abs(noise(spot[0] + 70, spot[1], 0.8)) + 0.1);
    const cover = white * white * (0.8 + 0.35 * noise(spot[0], spot[1], 3)) - 0.03 + fray * 0.04 - lace;
    return mix(
      mix(own, colour(0.75, touch), white * 0.4),
      foam(0.22 + sun * 0.36 + cover * 0.5 + ripple * 0.22),
      step(0, 0.05, cover),
    );
  };
  set.surface(mould, [240, 320], water, { kind: 'water', edge: 0 });
}

/** The sheet of water that one bow throws, `height` feet high, breaking into drops. Paint it after the diorama. */
export function bowSpray(b: Brush, set: Diorama, boat: Boat, side: number, height: number, tones: Ramp): void {
  const { view } = set;
  const foot = view.scaleAt(boat.at);
  const heading = boat.course * DEGREE;
  const ahead: Spot = [cos(heading), sin(heading), 0];
  const outwards: Spot = [-ahead[1] * side, ahead[0] * side, 0];
  times(foot * height * 8, (_, layer) => {
    const aft = b.random() ** 1.3;
    const [x, y] = boat.plank(side, lerp(0.99, 0.4, aft), lerp(0.45, 0.9, step(0, 0.3, aft)));
    const vigour = b.random(0.2, 1) * (0.85 + 0.4 * noise(aft * 8, boat.at[0])) * (0.55 + 0.45 * sin(aft * 4));
    const reach = b.random(0.6, 1.5) * Math.sqrt(height) * (1.1 + vigour * 1.5);
    const flight = (t: number) =>
      plus(plus([x, y, height * vigour * 4 * t * (1 - t)], outwards, reach * t), ahead, -reach * t * t * 0.5);
    const [from, to] = [b.random(0.22) * layer, b.random(0.3, 0.7)];
    const jet = times(14, (_i, t) => flight(lerp(from, to, t))).filter((spot) => set.shows(spot));
    const tone = layer * 0.6 + vigour * 0.45 + b.jitter(0.14);
    if (jet.length > 4)
      b.cut(view.path(jet), foot * b.random(0.015, lerp(0.17, 0.05, layer)), tones(tone), 0.75 - vigour * 0.3);
    times(8, () => {
      const drop = plus(flight(b.random(to - 0.1, 0.9)), [b.jitter(1), b.jitter(1), b.random(1.3) ** 3], height * 0.06);
      if (set.shows(drop))
        b.dot(...view.point(...drop), clamp(foot * 0.055 * b.random() ** 7, 0.4, 2), tones(tone + 0.3), 0.85);
    });
  });
}
