import { plus } from '../../figure/space';
import { noise } from '../../medium/chance';
import { fade, mix, ramp } from '../../medium/colour';
import { abs, clamp, lerp, max, PI, round, step, times } from '../../medium/maths';
import { grow } from '../../medium/shapes';
import { boulder } from '../../motifs/rock';
import { ripples } from '../../motifs/sea';
import { wrack } from '../../motifs/seaweed';
import { surf } from '../../motifs/surf';
import type { Spot } from '../view';
import { gravestone } from './chapel';
import { ROSE_ROCK } from './cliffs';
import { alongWade, seaLevel } from './map';
import { IRON, masonry, stone, WHITE, WOOD } from './materials';
import { corners } from './outlines';
import { level, Panel } from './panel';
import { place, type Guests, type Part, type Site } from './site';
import { blockShadow, pole } from './solids';

const SETTS = '#cc6450';
const SHALLOWS = '#48c0b8';
const GOLDEN_WRACK = ramp('#402c20 #946420 #d8a028 #f8d868');
const HALF_WIDTH = 5.5;

/** A place on the causeway, `t` (0..1) of the way from the Head and `north` feet from its middle. */
export const onWade = (t: number, north = 0): Spot => plus(alongWade(t), [0, north, 0]);

/** How far the sands are dry to each side. */
const dryWidth = (t: number, sea: number) => clamp((alongWade(t)[2] - 0.8 - sea) * 20, 0, 110);

function rockPool(s: Site, [x, y, z]: Spot) {
  const { b } = s;
  const rim = b.blob(x, y, b.random(6, 15), b.random(3, 7), 0.4, 12);
  for (const [share, colour] of [
    [1.12, '#a07874'],
    [1, '#a8e0c8'],
    [0.8, SHALLOWS],
    [0.5, '#2890a8'],
  ] as const) {
    const outline = level(s, z).outline(grow(rim, share));
    if (outline.length > 2) b.paint(outline, colour, { length: 26, vary: 0.2, edge: 0 });
  }
}

export function sands(s: Site, sea: number) {
  const { b } = s;
  const shore = (side: number, extra: number) =>
    times(150, (_, t): Spot => {
      const [x, y] = alongWade(t);
      return [
        x * 1.06,
        y +
          side *
            (dryWidth(t, sea) + extra) *
            (1 + 0.3 * noise(x, side * 99, 90) + 0.1 * noise(x, side * 99, 22)) *
            Math.sqrt(step(0.5, 0.44, abs(t - 0.5))),
        sea,
      ];
    });
  const bank = (extra: number) => s.outline([...shore(-1, extra), ...shore(1, extra).reverse()]);
  for (const extra of [70, 44, 20]) b.fill(bank(extra), fade(mix(SHALLOWS, '#c8f0d0', 1 - extra / 50), 0.36));
  if (bank(0).length < 3) return;
  b.carve(bank(80), { gap: 5, length: 26, width: 0.25, colour: '#c0f0e0', alpha: 0.5 });
  const colour = (x: number, y: number) => {
    const [east, north] = s.view.ground(x, y, sea);
    return mix(s.weather.snow ? WHITE : '#f4d8a0', '#b88880', 0.35 + 0.25 * round(2 * noise(east, north, 60, 24)));
  };
  b.paint(bank(0), colour, { flow: (x, y) => 0.4 * noise(x, y, 50, 24), vary: 0.18, edge: 0 });
  b.carve(bank(0), {
    flow: (x, y) => 0.45 * Math.sin(x / 7 + 3 * noise(x, y, 60)),
    gap: 5.5,
    length: 46,
    colour: '#9c7078',
    alpha: 0.6,
    width: (x, y) => 0.14 + 0.3 * noise(x, y, 120, 50),
  });
  for (const side of [-1, 1])
    shore(side, 0).forEach(
      (spot, i, all) =>
        i > 0 &&
        dryWidth(i / 149, sea) > 0 &&
        s.shows(spot, 6) &&
        s.view.ahead(all[i - 1] ?? spot) &&
        surf(b, [s.point(all[i - 1] ?? spot), s.point(spot)], clamp(s.size(spot), 1.4, 5)),
    );
  const strewn = times(s.size() > 0.25 ? 900 : 60, () => {
    const t = b.random();
    const [x, y] = onWade(t, b.pick([-1, 1]) * lerp(8, dryWidth(t, sea) * 0.85, b.random() ** 1.6));
    return { at: [x, y, sea] as Spot, dry: dryWidth(t, sea) > 12 };
  }).filter(({ at, dry }) => dry && s.shows(at, 10));
  for (const { at } of strewn.filter((_, i) => i % 14 === 0)) rockPool(s, at);
  s.inOrder(
    strewn.map(({ at }, i): Part => ({
      at,
      draw: ({ x, y, scale }) => {
        const width = scale * b.random(2.4, 6);
        if (scale > 1.5) b.fill(b.blob(x, y, scale * 2.4, scale * 0.6, 0.6, 14), '#5c4c38', 0.4);
        if (i % 3 === 0 && width > 7) boulder(b, x, y, width, width * 0.55, { tones: ROSE_ROCK, crust: 0.1 });
        else if (i % 3 === 0) b.flat(b.blob(x, y, width * 0.7, width * 0.45), ROSE_ROCK(b.random(0.3, 0.8)), 0.4);
        if (scale > 5)
          b.at(x, y, [1, 0.5], 0, () =>
            times(7, () => wrack(b, b.jitter(scale * 1.6), 0, scale * 3.4, b.random(-0.5, PI + 0.5), GOLDEN_WRACK)),
          );
        else
          times(clamp(scale * 6, 4, 40), () =>
            b.flick(
              x + b.jitter(scale * 2.2),
              y + b.jitter(scale * 0.5),
              b.pick([0.2, PI - 0.2]) + b.jitter(0.4),
              max(3, scale * 1.6),
              clamp(scale * 0.24, 0.9, 5),
              b.pick(['#d8a028', '#a87020', '#6c5824', '#ecc048']),
              b.jitter(0.9),
            ),
          );
      },
    })),
  );
}

export function setts(s: Site, sea: number, hidden: (spot: Spot) => boolean = () => false) {
  const { b } = s;
  const lengths = times(150, (i): Part => {
    const [from, to] = [onWade(i / 150), onWade((i + 1) / 150)];
    const draw = () => {
      if ((!s.shows(from, 16) && !s.shows(to, 16)) || hidden(from)) return;
      const run = plus(to, from, -1);
      const [long, depth] = [Math.hypot(...run), sea - from[2]];
      const deck = new Panel(s, s.view.face(from, run, [0, 1, 0]));
      const slab = corners(0, -HALF_WIDTH, long + 0.1, HALF_WIDTH * 2);
      if (depth > 1.6) return deck.fill(slab, '#8c6c84', 0, clamp(0.6 - depth * 0.09));
      const kerb = new Panel(
        s,
        s.eye[1] < from[1]
          ? s.view.face(onWade(i / 150, -HALF_WIDTH), run)
          : s.view.face(onWade((i + 1) / 150, HALF_WIDTH), plus(from, to, -1)),
      );
      if (depth < -0.2 && s.size(from) > 1) masonry('#8c5058')(kerb, corners(0, depth, long, -depth));
      b.haze(SHALLOWS, depth > 0 ? 0.3 + depth * 0.15 : 0, () => {
        deck.fill(slab, SETTS, s.size(from) > 0.5 ? -0.5 : 0);
        const columns = round(clamp(s.size(from) * 3.4, 2, 9));
        const rows = round(columns * 0.45);
        const wide = (HALF_WIDTH * 2) / columns;
        times(s.size(from) > 0.5 ? rows : 0, (row) =>
          times(columns, (column) =>
            stone(
              deck,
              (row * long) / rows,
              -HALF_WIDTH + (column + (row % 2) * 0.4 - 0.2) * wide,
              long / rows,
              wide,
              s.weather.snow && from[2] > 3 ? WHITE : SETTS,
              0.26,
            ),
          ),
        );
      });
    };
    return { at: plus(from, [3, 0, 0]), draw };
  });
  s.inOrder(lengths);
}

function post(s: Site, [x, y, z]: Spot, sea: number) {
  const foot: Spot = [x, y, sea];
  const at = s.anchor(foot);
  if (sea > z - 1.2) ripples(s.b, at.x, at.y, at.scale * 3.5);
  blockShadow(s, foot, [1, 1, z + 8 - foot[2]]);
  pole(s, foot, [x, y, z + 8], max(0.9, 1.2 / s.size(foot)), WHITE);
  pole(s, [x, y, z + 6.5], [x, y, z + 8.1], max(0.95, 1.2 / s.size(foot)), IRON);
  s.dot([x, y, z + 8.1], max(0.52, 0.8 / s.size(foot)), IRON);
}

/** The notice board with the tide table, facing south. */
export const tideBoard = place((s) => {
  for (const x of [-1.6, 1.6]) pole(s, [x, 0, 0], [x, 0, 6.8], 0.35, WOOD);
  const p = new Panel(s, s.view.face([0, -0.2, 3]));
  p.board(-2.1, 0, 4.2, 3.6, '#28486c');
  if (!p.face.visible) return;
  p.board(-1.6, 0.3, 3.2, 2.3, WHITE);
  p.write('TIDES', 0, 2.8, 0.72, WHITE);
  if (p.size() > 4)
    times(18, (i) =>
      p.cut(
        [0, 0.7].map((du) => [-1.35 + (i % 3) + du, 0.55 + Math.floor(i / 3) * 0.35]),
        0.1,
        IRON,
      ),
    );
});

export function wadeFurniture(s: Site, tide: number): Part[] {
  const [cross, board] = [onWade(1, 10), plus(onWade(1, 11), [9, 0, 0])];
  return [
    ...times(12, (i) => onWade((i + 0.5) / 12, -6.4)).map((at) => ({
      at,
      draw: () => s.shows(at, 12) && post(s, at, seaLevel(tide)),
    })),
    { at: cross, draw: () => gravestone.on(s.moved(cross, 30, 1.2), { kind: 'cross' }) },
    { at: board, draw: () => tideBoard.on(s.moved(board, 30), {}) },
  ];
}

/** The causeway alone, about its middle, with the Head to the west. */
export const causeway = place((s, { tide = 0.15, guests = [] }: Guests & { tide?: number }) => {
  sands(s, seaLevel(tide));
  setts(s, seaLevel(tide));
  s.inOrder([...wadeFurniture(s, tide), ...guests]);
  return { head: s.anchor(onWade(0)), middle: s.anchor(onWade(0.5)), cross: s.anchor(onWade(1, 10)) };
});
