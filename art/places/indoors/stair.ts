import { magnitude, minus } from '../../figure/space';
import type { Brush } from '../../medium/brush';
import { mix } from '../../medium/colour';
import { abs, clamp, nth, PI, TAU, times } from '../../medium/maths';
import { oval, poly, rect, shape, type Point } from '../../medium/shapes';
import { METALS } from '../../motifs/tones';
import type { Camera, Spot, View } from '../view';
import { slab } from './joinery';
import { anchor, type Part } from './parts';
import { around, hoop, rod, tangent, turned } from './turnery';

const [WALL, WELL, RISE, STEPS_TO_A_TURN] = [5, 1.9, 0.62, 16];
const SWEEP = TAU / STEPS_TO_A_TURN;
const STONES = ['#e89c6c', '#dc8464', '#f0b878', '#d07c70'];

export const STAIR_VIEWS = {
  down: { eye: [0.2, -0.5, 36], target: [0, 0, 14], scale: 34 },
  up: { eye: [0.6, -1, 1], target: [0, 0, 20], scale: 32 },
  cutaway: { target: [0, 0, 12], pitch: 14, distance: 30, scale: 70 },
} satisfies Record<string, Camera>;

/** The middle of a tread, counting from 0 at the foot. */
export const tread = (step: number): Spot => around(3.5, (step + 0.5) * SWEEP, (step + 1) * RISE);

function wallAbove(b: Brush, v: View, step: number): void {
  const face = tangent(v, WALL * Math.cos(SWEEP / 2), (step + 0.5) * SWEEP, step * RISE, -1);
  if (!face.visible) return;
  const half = WALL * Math.sin(SWEEP / 2) + 0.03;
  const band = (from: number, to: number) =>
    poly([
      [-half, from + RISE],
      [half, from],
      [half, to],
      [-half, to + RISE],
    ]);
  slab(b, face, band(3.6, STEPS_TO_A_TURN * RISE), '#f4e0b0', { edge: 0, grain: false });
  slab(b, face, band(-0.1, 3.6), '#3c9c88', { edge: 0, grain: false });
  b.fill(face.map(band(3.5, 3.72)), '#a83028');
  if (step % 19 !== 3) return;
  slab(b, face, shape('-0.8 4.4!,0.8 4.4!,0.8 6.6,0 7.5,-0.8 6.6'), '#d8a880');
  slab(b, face, shape('-0.5 4.8!,0.5 4.8!,0.5 6.5,0 7.1,-0.5 6.5'), mix('#58a8dc', b.light.colour, 0.25), {
    grain: false,
  });
  for (const bar of [rect(-0.04, 4.8, 0.08, 2.3), rect(-0.5, 5.9, 1, 0.08)]) b.fill(face.map(bar), '#f8f0dc');
}

function stoneStep(b: Brush, v: View, step: number): void {
  const [from, to, top] = [step * SWEEP, (step + 1.08) * SWEEP, (step + 1) * RISE];
  const plan = [...hoop(WALL, 0, from, to, 3), ...hoop(WELL, 0, to, from, 2)].map(([x, y]): Point => [x, y]);
  const colour = b.pick(STONES);
  plan.forEach((corner, i) => {
    const next = nth(plan, i + 1);
    const face = v.wall(corner, next, top - RISE);
    if (face.visible)
      slab(b, face, rect(0, 0, Math.hypot(next[0] - corner[0], next[1] - corner[1]), RISE), colour, {
        tone: -0.16,
        grain: false,
      });
  });
  const above = v.eye[2] > top;
  if (!above && v.eye[2] > top - RISE) return;
  const face = v.floor(above ? top : top - RISE);
  slab(b, face, poly(plan), colour, { tone: above ? 0.04 : -0.12, grain: false });
  const [back, reach] = above ? [to, -0.13] : [from, 0.13];
  b.shadow(face.map([...hoop(WALL, 0, back, back + reach, 2), ...hoop(WELL, 0, back + reach, back, 2)]), 0.3);
}

/** The spiral stair, 10 feet across, with the clock weight `weight` feet up the well. */
export function spiralStair(b: Brush, v: View, { steps = 48, weight = 14, among = [] as readonly Part[] } = {}) {
  const height = steps * RISE;
  const inside = Math.hypot(v.eye[0], v.eye[1]) < WALL;
  const dimmed = (z: number, draw: () => unknown) =>
    b.haze(z < v.eye[2] ? b.light.shade : b.light.colour, inside ? clamp(abs(z - v.eye[2]) / 50 - 0.22) : 0, draw);
  const pieces: { at: Spot; draw: () => unknown }[] = among.map(({ extent: [[x], [y], [z]], draw }) => ({
    at: [x, y, z + 2],
    draw,
  }));
  dimmed(0, () => slab(b, v.floor(), oval(0, 0, WALL), '#c04830', { grain: false }));
  if (inside && v.eye[2] < height) slab(b, v.floor(height + 4), oval(0, 0, WALL), '#ffd880', { grain: false });
  times(steps + STEPS_TO_A_TURN, (i) =>
    dimmed(
      (i - 10) * RISE,
      () => i >= (inside && v.eye[2] > 6 ? STEPS_TO_A_TURN : 0) && wallAbove(b, v, i - STEPS_TO_A_TURN),
    ),
  );
  times(steps, (step) => {
    const rail = (t: number, lift: number) => around(WELL + 0.12, (step + t) * SWEEP, (step + t + 0.5) * RISE + lift);
    pieces.push({ at: around(WELL + 0.5, (step + 0.5) * SWEEP, (step + 1) * RISE), draw: () => stoneStep(b, v, step) });
    for (const t of [0.25, 0.75])
      pieces.push({
        at: rail(t, inside && v.eye[2] > 6 ? 2.3 : 1.2),
        draw: rod(
          b,
          v,
          [rail(t, (0.5 - t) * RISE), rail(t, 2.9)],
          [0.12, 0.05, 0.05, 0.13, 0.05, 0.05, 0.07],
          METALS.iron,
        ).draw,
      });
    pieces.push({
      at: rail(0.5, 2.9),
      draw: rod(
        b,
        v,
        times(10, (_, t) => rail(t * 1.04, 2.9)),
        0.17,
        METALS.brass,
      ).draw,
    });
  });
  times((height + 2 - weight) / 0.26, (i) => {
    const at: Spot = [0, 0, weight + 1.9 + i * 0.26];
    const { x, y, foot } = anchor(v, at);
    const [nextX, nextY] = v.point(0, 0, at[2] + 0.26);
    const link = oval(0, 0, foot * (i % 2 ? 0.02 : 0.07), Math.hypot(nextX - x, nextY - y) * 0.62 + foot * 0.02);
    if (magnitude(minus(at, v.eye)) > 3 && v.ahead(at))
      pieces.push({
        at,
        draw: () =>
          b.at(x, y, 1, Math.atan2(nextY - y, nextX - x) + PI / 2, () =>
            b.key(link, foot * 0.045, METALS.iron(0.3 + (i % 2) * 0.35)),
          ),
      });
  });
  pieces.push({
    at: [0, 0, weight + 1],
    draw: turned(b, v, [0, 0, weight], '0.4 0,0.55 0.1,0.55 0.5,0.55 0.9,0.55 1.3,0.15 1.55,0.1 1.8', METALS.iron).draw,
  });
  const remoteness = (at: Spot) => (inside ? abs(at[2] - v.eye[2]) : magnitude(minus(at, v.eye)));
  for (const { at, draw } of pieces.sort((p, q) => remoteness(q.at) - remoteness(p.at))) dimmed(at[2], draw);
}
