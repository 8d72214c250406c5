import { minus, plus, towards } from '../../figure/space';
import { mix, ramp } from '../../medium/colour';
import { abs, clamp, lerp, nth, step, times } from '../../medium/maths';
import { bounds, oval } from '../../medium/shapes';
import { surf } from '../../motifs/surf';
import type { Spot } from '../view';
import { bunting, pennant, plume } from './airs';
import { GOLD, IRON, plain, planks, RED, SNOW_WHITE, WHITE, WOOD, type Material } from './materials';
import { glass } from './openings';
import { corners } from './outlines';
import { Panel } from './panel';
import { place, UP, type Guests, type Part, type Site } from './site';
import { block, blockShadow, cask, hoop, pole, railing, skin, stacked, turned } from './solids';
import { lifebelt } from './yards';

const HULL = '#1c2240';
const DECK = '#e8bc7c';
const TEAK = '#b86830';
const MAIN_DECK = 8.5;
const BOAT_DECK = 16;
const COAL_SMOKE = ramp('#38305c #6c5484 #a8809c #e8bca8');
const [FOREMAST, MAINMAST] = [31, -40];

const sheer = (t: number) => MAIN_DECK + (t > 0.45 ? 15 : 9) * (t - 0.45) ** 2;

/** The hull's side: `t` runs from stern to stem and `up` from the water to the deck. `side` is -1 for starboard. */
function plating(side: number, t: number, up: number): Spot {
  const fullness = t > 0.5 ? 1 - abs(t * 2 - 1) ** 2.6 : Math.sqrt(clamp(1 - abs(t * 2 - 1) ** 4));
  return [
    lerp(-60 + 6 * step(0.8, 0, up), 57 + 3 * up, t),
    side * 11 * fullness * lerp(0.86, 1, Math.sqrt(clamp(up))),
    up * sheer(t),
  ];
}

/** A place on the main deck, `x` feet forward of amidships (-60..60) and `y` to port. */
export const onDeck = (x: number, y = 0): Spot => [x, y, sheer((x + 60) / 120)];

function plateAt(s: Site, side: number, t: number, up: number): Panel {
  const here = plating(side, t, up);
  return new Panel(
    s,
    s.view.face(
      here,
      minus(plating(side, t - side * 0.02, up), plating(side, t + side * 0.02, up)),
      minus(plating(side, t, up + 0.05), here),
    ),
  );
}

function porthole(p: Panel, u: number, v: number, radius: number) {
  p.paint(oval(u, v, radius * 1.35), GOLD, [1, 0], 0.5);
  glass(p, oval(u, v, radius));
  if (p.s.weather.night) p.s.glow(p.face.spot(u, v), radius * 5);
}

function hullSide(s: Site, side: number) {
  const { b } = s;
  const eased = (u: number) => (side < 0 ? u : 1 - u) ** 1.5;
  for (const [foot, top, colour] of [
    [0, 0.2, RED],
    [0.2, 0.9, HULL],
    [0.9, 1, WHITE],
  ] as const) {
    skin(
      s,
      (u, v) => plating(side, eased(clamp(u)), lerp(foot, top, v)),
      [44, colour === HULL ? 4 : 1],
      (u, v) => mix(colour, '#4c84a0', colour === HULL ? 0.3 * (1 - v) * (1 + Math.sin(u * 40) * 0.4) : 0),
    );
  }
  times(40, (i) => {
    const t = (i + 0.5) / 40;
    const p = plateAt(s, side, clamp(t, 0.03, 0.97), 0.62);
    if (!p.face.visible || !p.shows(0, 0, 14)) return;
    const seam = (up: number) => [plating(side, i / 40, up), plating(side, (i + 1) / 40, up)] as const;
    s.line(seam(0.85), 0.18, GOLD);
    if (p.size() > 4) {
      for (const up of [0.36, 0.52]) s.line(seam(up), 0.06, '#607498');
      if (i % 3 === 0) s.line([plating(side, t, 0.2), plating(side, t, 0.52)], 0.06, '#607498');
      if (b.chance(0.4))
        p.cut(
          [
            [0, -0.5],
            [0, -b.random(2, 4.5)],
          ],
          0.3,
          '#c06c38',
          0,
          0.6,
        );
    }
    if (p.size() > 8)
      for (const up of [0.25, 0.39, 0.55, 0.8]) times(5, (k) => s.dot(towards(...seam(up), k / 5), 0.06, '#8494b0'));
    if (i % 2 === 0 && t > 0.1 && t < 0.72) porthole(p, 0, 0.4, 0.5);
    const waterline = s.view.path(seam(0));
    if (waterline.length > 1) surf(b, waterline, clamp(p.size() * (0.5 + t ** 6), 1, 9) / b.scale);
  });
  [...'GOOD INTENT'].forEach((letter, i) => {
    const p = plateAt(s, side, 0.83 - side * (i - 5) * 0.0135, 0.66);
    if (p.face.visible && letter !== ' ') p.write(letter, 0, 0, 1.9, '#ffe090');
  });
  const bow = plateAt(s, side, 0.945, 0.62);
  if (!bow.face.visible) return;
  bow.line(
    [
      [0, 1],
      [0, -2.8],
    ],
    0.3,
    '#c0c4d0',
  );
  bow.line(
    [
      [-0.8, 0.2],
      [0.8, 0.2],
    ],
    0.25,
    '#c0c4d0',
  );
  bow.cut(
    [
      [-1.5, -1.4],
      [-0.9, -2.5],
      [0, -2.9],
      [0.9, -2.5],
      [1.5, -1.4],
    ],
    0.45,
    '#c0c4d0',
  );
}

const saloon: Material = (p, shape) => {
  const { width } = bounds(shape);
  p.paint(shape, WHITE);
  p.board(0, 0, width, 0.7, TEAK);
  times(width / 4.2, (i, t) => {
    const u = lerp(2.4, width - 2.4, t);
    if (i % 6 === 1) planks(TEAK)(p, corners(u - 1.1, 0.4, 2.2, 5.8));
    if (i === 4) lifebelt(p, u, 4);
    else porthole(p, u, 4.6, i % 6 === 1 ? 0.4 : 0.75);
  });
  p.s.b.shadow(p.outline(corners(0, 6.5, width, 1)), 0.35);
};

const wheelhouse: Material = (p, shape) => {
  const { width } = bounds(shape);
  planks(TEAK)(p, shape);
  times(3, (i) => {
    const pane = corners(0.6 + (i * (width - 0.6)) / 3, 3.4, (width - 2.4) / 3, 2.7);
    glass(p, pane);
    p.line([...pane, nth(pane, 0)], 0.18, WHITE);
  });
};

function funnel(s: Site, smoke: boolean) {
  if (smoke) plume(s, [0, 0, 17], 52, COAL_SMOKE);
  turned(
    s,
    [
      [3.2, 0],
      [3.2, 14],
    ],
    '#e04428',
  );
  turned(
    s,
    [
      [3.2, 14],
      [3.2, 18],
    ],
    HULL,
    '#141428',
  );
  for (const z of [5, 9.5, 14]) hoop(s, 3.25, z, 0.14, z < 14 ? '#8c2428' : GOLD);
  pole(s, [3.7, 0, 0], [3.7, 0, 14], 0.35, GOLD);
}

function ventilator(s: Site) {
  turned(
    s,
    [
      [0.6, 0],
      [0.6, 3.6],
      [1.15, 4.4],
      [1, 5.3],
      [0.1, 5.8],
    ],
    WHITE,
  );
  const mouth = new Panel(s, s.view.face([0.8, Math.sign(s.eye[1]) * 0.7, 4.7], [-Math.sign(s.eye[1]), 1, 0]));
  if (mouth.face.visible) mouth.paint(oval(0, 0, 0.95), RED);
}

function lifeboat(s: Site) {
  const hull =
    (side: number) =>
    (u: number, v: number): Spot => [
      -side * (u - 0.5) * (12 + v * 2),
      side * 2.1 * abs(Math.sin(u * Math.PI)) ** 0.6 * Math.sqrt(abs(v)),
      0.6 + v * (2.2 + 2 * (u - 0.5) ** 2),
    ];
  const cover = s.outline([-1, 1].flatMap((side) => times(10, (_, u) => hull(side)(u, 1))));
  for (const x of [-5.5, 5.5])
    s.line(
      [
        [x * 1.3, 0, 0],
        [x * 1.3, 0, 5],
        [x * 1.15, 0, 6],
        [x, 0, 5.8],
        [x, 0, 3],
      ],
      0.22,
      IRON,
    );
  if (cover.length > 2) s.b.paint(cover, s.weather.snow ? SNOW_WHITE : '#58a098');
  for (const side of [-1, 1]) skin(s, hull(side), [12, 4], (_, v) => (v > 0.75 ? TEAK : WHITE));
}

function mast(s: Site, x: number, height: number) {
  const top: Spot = [x - 2, 0, height];
  pole(s, onDeck(x), top, 0.8, '#d8983c');
  s.shining(() => s.dot(top, 0.55, GOLD));
  if (s.weather.night) s.glow(top, 7, 0.9);
}

function shrouds(s: Site, side: number) {
  for (const [x, height] of [
    [FOREMAST, 46],
    [MAINMAST, 40],
  ] as const) {
    const head: Spot = [x - 1.6, 0, height];
    const feet = [-5, -2.5, 0].map((aft) => plating(side, (x + aft + 60) / 120, 1));
    for (const foot of feet) s.line([foot, head], 0.1);
    if (s.size() > 2.5)
      times(16, (i) => s.line([towards(nth(feet, 0), head, i / 19), towards(nth(feet, 2), head, i / 19)], 0.06));
  }
}

interface SteamerOptions extends Guests {
  readonly smoke?: boolean;
  /** Dresses her overall with flags. */
  readonly dressed?: boolean;
  /** Degrees by which the derrick is swung to port, or if negative to starboard. */
  readonly derrick?: number;
}

/** The Good Intent, about the middle of her waterline, with her bow to the east. */
export const steamer = place((s, { smoke = true, dressed, derrick = 0, guests = [] }: SteamerOptions) => {
  const near = s.eye[1] < 0 ? -1 : 1;
  const part = (at: Spot, draw: (there: Site) => unknown): Part => ({ at, draw: () => draw(s.moved(at)) });
  const swing = (derrick * Math.PI) / 180;
  const peak: Spot = [FOREMAST + 19 * Math.cos(swing), 19 * Math.sin(swing), 31];
  const [foreTop, mainTop]: [Spot, Spot] = [
    [FOREMAST - 2, 0, 56],
    [MAINMAST - 2, 0, 49],
  ];
  const rails = (side: number) => {
    shrouds(s, side);
    times(28, (i) => railing(s, plating(side, (i / 28) ** 1.3, 1), plating(side, ((i + 1) / 28) ** 1.3, 1), WHITE));
  };
  const deck = () => {
    const outline = s.outline([
      ...times(30, (_, t) => plating(-1, t * t, 1)),
      ...times(30, (_, t) => plating(1, (1 - t) ** 2, 1)),
    ]);
    if (outline.length < 3 || s.eye[2] < MAIN_DECK) return;
    s.b.paint(outline, s.tint(s.weather.snow ? SNOW_WHITE : DECK, UP));
    s.b.clip(outline, () => {
      if (s.size() > 2)
        times(23, (i) =>
          s.line(
            times(12, (_, t) => onDeck(t * 120 - 60, i - 11)),
            0.05,
            TEAK,
          ),
        );
      blockShadow(s, [-6, 0, MAIN_DECK], [48, 14, 7]);
    });
  };
  const upperRails = (front: boolean) =>
    corners(-30.5, -7.7, 49, 15.4).forEach((from, i, all) => {
      const to = nth(all, i + 1);
      const count = i % 2 ? 4 : 12;
      const at = (k: number) => towards([...from, BOAT_DECK + 0.4], [...to, BOAT_DECK + 0.4], k / count);
      if (s.view.wall(from, to).visible === front) times(count, (k) => railing(s, at(k), at(k + 1), WHITE, 3));
    });
  const cabins = () =>
    stacked(
      s,
      BOAT_DECK,
      () => block(s, [-6, 0, MAIN_DECK], [48, 14, BOAT_DECK - MAIN_DECK], saloon, plain(DECK)),
      () => block(s, [-6, 0, BOAT_DECK], [49.4, 15.6, 0.4], plain(TEAK), planks(DECK, 1, true)),
    );
  const topsides = () => {
    upperRails(false);
    s.inOrder([
      part([-5, 0, BOAT_DECK], (there) => funnel(there, smoke)),
      part([10, 0, BOAT_DECK + 0.4], (there) =>
        stacked(
          there,
          7,
          () => block(there, [0, 0, 0], [9, 9, 7], wheelhouse, plain(WHITE)),
          () => block(s, [10, 0, BOAT_DECK + 7.4], [10.2, 10.2, 0.5], plain(WHITE)),
        ),
      ),
      ...[-1, 1].flatMap((side) => [
        part([1.5, side * 5, BOAT_DECK], ventilator),
        part([-21, side * 5, BOAT_DECK + 0.4], lifeboat),
      ]),
      ...guests.filter(({ at }) => at[2] >= BOAT_DECK),
    ]);
    upperRails(true);
  };
  const cargo = (there: Site) => {
    block(there, [0, 0, -0.4], [9, 7, 1.8], plain(TEAK), plain('#38847c'));
    block(there, [-1.5, 0, 1.4], [3.4, 3.4, 2.8], planks(DECK));
  };
  const hoist = () => {
    pole(s, plus(onDeck(FOREMAST), UP, 3), peak, 0.55, WOOD);
    s.line([[FOREMAST - 1.6, 0, 46], peak], 0.1);
    s.line([peak, plus(peak, UP, -8)], 0.12);
    for (const drop of [0, -8]) s.dot(plus(peak, UP, drop), 0.45, IRON);
  };

  hullSide(s, -near);
  deck();
  rails(-near);
  for (const [from, to] of [
    [onDeck(60), foreTop],
    [foreTop, mainTop],
    [mainTop, onDeck(-60)],
  ] as const) {
    if (dressed) bunting(s, from, to, 20);
    else s.line([from, to], 0.1);
  }
  s.inOrder([
    { at: [-6, 0, MAIN_DECK], reach: [24, 7], draw: () => stacked(s, BOAT_DECK, cabins, topsides) },
    { at: onDeck(FOREMAST), draw: () => [pennant(s, foreTop, 14, RED, 'MAIL'), mast(s, FOREMAST, 56)] },
    { at: onDeck(MAINMAST), draw: () => mast(s, MAINMAST, 49) },
    { at: onDeck((FOREMAST + peak[0]) / 2, peak[1] / 2), draw: hoist },
    part(onDeck(41), cargo),
    ...[onDeck(23, -4), onDeck(25.5, -5), onDeck(24, 4), onDeck(-50, 2)].map((at, i) =>
      part(at, (there) => cask(there, i < 2 ? '#2c64c0' : WOOD)),
    ),
    ...guests.filter(({ at }) => at[2] < BOAT_DECK),
  ]);
  rails(near);
  if (s.eye[2] < MAIN_DECK + 4) hullSide(s, -near);
  hullSide(s, near);
  return {
    deck: s.anchor(onDeck(26, near * 7)),
    rail: s.anchor(plus(plating(near, 0.7, 1), UP, 3.3)),
    bow: s.anchor([57, 0, 0]),
    stern: s.anchor([-54, 0, 0]),
    bridge: s.anchor([16.5, 0, BOAT_DECK]),
    funnel: s.anchor([-5, 0, 34]),
    hook: s.anchor(plus(peak, UP, -8)),
  };
});
