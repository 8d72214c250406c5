import { dot, unit } from '../../figure/space';
import { noise } from '../../medium/chance';
import { mix, ramp, type Ramp } from '../../medium/colour';
import { clamp, lerp, max, nth, step, times } from '../../medium/maths';
import { bounds, distance, poly, type Shape } from '../../medium/shapes';
import { crag, lichen } from '../../motifs/rock';
import { surf } from '../../motifs/surf';
import type { Spot } from '../view';
import { convexHull, cropped } from './outlines';
import type { Relief } from './relief';
import { place, type Part, type Site } from './site';
import { around } from './solids';

export const ROSE_ROCK = ramp('#201838 #4c3464 #8c4c68 #d07c64 #f8c08c');
const REEF = ramp('#0c1024 #1c2440 #343c5c #5c6078 #a8a098');

/** One mass of rock, dark where the tide reaches. */
function rockFace(s: Site, outline: Shape, tone: number, tones: Ramp = ROSE_ROCK) {
  const { b } = s;
  const kept = cropped(b, outline);
  if (kept.length < 3) return;
  const { y, height } = bounds(outline);
  if (height * b.scale < 7) return b.flat(kept, tones(tone), 0.4);
  const width = clamp(height * 0.15, 6, 40);
  crag(b, poly(kept), tones, {
    block: [width, width * (height > 30 ? 2.3 : 1)],
    tone: (_, down) => tone + 0.08 - 0.3 * step(y + height * 0.55, y + height, down),
  });
  if (height < 40) return;
  for (const [u, v] of tones === ROSE_ROCK ? b.scatter(kept, width * 0.8) : [])
    if (b.chance(noise(u, v, width * 4) - (v - y) / height + 0.1)) lichen(b, u, v, width * b.random(0.1, 0.24));
}

function breakers(s: Site, foot: readonly Spot[]) {
  const line = s.view.path(foot);
  const size = clamp(s.size(nth(foot, 0)) * 2.6, 1.3, 7);
  if (line.length > 1) surf(s.b, line, size / s.b.scale);
}

/** The cliffs of a coast as buttresses, each standing out at its foot. They are entered in the relief as well. */
export function cliffParts(
  s: Site,
  relief: Relief,
  coast: Shape,
  sea: number,
  bare: (x: number, y: number) => boolean,
): Part[] {
  const ribs = coast.map(([x, y], i) => {
    const [before, after] = [nth(coast, i - 2), nth(coast, i + 2)];
    const out = unit([after[1] - before[1], before[0] - after[0], 0]);
    const top: Spot = [x, y, relief.height(x, y)];
    const flare = 3 + top[2] * (0.24 + 0.16 * noise(x, y, 45));
    return { top, out, foot: [x + out[0] * flare, y + out[1] * flare, sea] as Spot };
  });
  const parts: Part[] = [];
  for (let first = 0; first < ribs.length;) {
    const { top } = nth(ribs, first);
    const breadth = max(top[2] * 0.4, 9 / s.size(top)) * s.b.random(0.6, 1.4);
    const count = clamp(Math.round(breadth / distance(nth(coast, first), nth(coast, first + 1))), 1, 14);
    const run = times(count + 1, (i) => nth(ribs, first + i));
    const middle = nth(run, count / 2);
    first += count;
    if (
      bare(top[0], top[1]) ||
      !run.every((rib) => s.view.ahead(rib.top) && s.view.ahead(rib.foot)) ||
      !s.shows(middle.top, top[2] * 2 + breadth + 30)
    )
      continue;
    run.slice(1).forEach((rib, i) => relief.addCliff([nth(run, i).foot, rib.foot, rib.top, nth(run, i).top]));
    const draw = () => {
      if (run.some((rib) => s.sees(rib.foot, [rib.out[0], rib.out[1], 0.4])))
        rockFace(
          s,
          convexHull(run.flatMap((rib) => [s.point(rib.top), s.point(rib.foot)])),
          0.53 + 0.36 * dot(middle.out, s.sun),
        );
      breakers(
        s,
        run.map(({ foot }) => foot),
      );
    };
    parts.push({ at: middle.foot, draw });
    const fallen: Spot = [middle.foot[0] + middle.out[0] * 12, middle.foot[1] + middle.out[1] * 12, sea];
    if (s.size(top) > 0.3 && top[2] > 20 && s.b.chance(0.45))
      parts.push({ at: fallen, draw: () => stack(s.moved(fallen), s.b.random(5, 11), s.b.random(6, 26)) });
  }
  return parts;
}

function stack(s: Site, radius: number, height: number, lean = 0, tones?: Ramp) {
  if (!s.shows([0, 0, height / 2], height + radius)) return;
  const ribs = times(7, (i) => {
    const [wide, tall] = [radius * s.b.random(0.8, 1.2), height * s.b.random(0.86, 1)];
    return times(4, (_, t): Spot => {
      const [x, y, z] = around(wide * lerp(1, 0.34, t ** 1.5) * s.b.random(0.85, 1.2), tall * t, i / 7);
      return [x + lean * z, y, z];
    });
  });
  s.inOrder(
    ribs.map((rib, i) => ({
      at: around(radius, 0, (i + 0.5) / 7),
      draw: () => {
        rockFace(
          s,
          convexHull([...rib, ...nth(ribs, i + 1), [lean * height, 0, height] as const].map((spot) => s.point(spot))),
          0.53 + 0.36 * dot(around(1, 0, (i + 0.5) / 7), s.sun),
          tones,
        );
        breakers(s, [nth(rib, 0), nth(nth(ribs, i + 1), 0)]);
      },
    })),
  );
  if (height < 60) return;
  const { x, y, scale } = s.anchor([lean * height * 0.97, 0, height * 0.97]);
  const { b } = s;
  const crown = radius * scale * 0.32;
  times(clamp(crown * 6, 4, 300), () =>
    b.flick(
      x + b.jitter(crown),
      y + b.random(0.4) ** 2 * crown * 3,
      b.random(-2.2, -1),
      2 + crown * 0.2,
      1.6,
      s.weather.snow ? '#f4f8ff' : mix('#38784c', '#d8c860', b.random()),
    ),
  );
  // Whitewash from the birds' ledges.
  times(clamp(crown, 0, 30), () => {
    const drop = b.random(0.1, 0.55) * height * scale;
    const ledge = x - lean * drop * s.right[0] + b.jitter(crown);
    times(4, (i) => b.flick(ledge + i * 1.6 - 3, y + drop, 1.57, b.random(0.1, 0.5) * crown + 2, 1.1, '#fcf0dc'));
  });
}

/** The three stacks (tall, stout and leaning), about the sea between them. */
export const aunts = place((s) => {
  const sisters = [
    [[-110, 60, 0], 36, 200, 0],
    [[10, -30, 0], 62, 120, 0],
    [[125, 40, 0], 30, 150, 0.24],
  ] as const;
  s.inOrder(
    sisters.map(([at, radius, height, lean]) => ({ at, draw: () => stack(s.moved(at), radius, height, lean) })),
  );
});

/** Three rows of black teeth, 300 feet long, about the sea in their midst. */
export const harrows = place((s) => {
  s.inOrder(
    times(33, (i) => {
      const at: Spot = [((i % 11) - 5) * 28 + s.b.jitter(9), (Math.floor(i / 11) - 1) * 70 + s.b.jitter(9), 0];
      return { at, draw: () => stack(s.moved(at), s.b.random(9, 17), s.b.random(8, 26), 0.4, REEF) };
    }),
  );
});
