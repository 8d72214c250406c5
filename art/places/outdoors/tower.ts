import { plus } from '../../figure/space';
import { noise } from '../../medium/chance';
import { fade, mix, ramp } from '../../medium/colour';
import { rays } from '../../medium/fields';
import { abs, clamp, cos, lerp, max, PI, sin, step, times } from '../../medium/maths';
import { bounds, shape, type Point } from '../../medium/shapes';
import { glint } from '../../motifs/sky';
import type { Spot } from '../view';
import { GOLD, GREEN, IRON, RED, SANDSTONE, stone, WHITE } from './materials';
import { door, sash } from './openings';
import { convexHull } from './outlines';
import { level, Panel } from './panel';
import { place, UP, type Guests, type Site } from './site';
import { around, hoop, pole, railing, ring, skin, turned } from './solids';

const GALLERY = 52;
const GALLERY_RADIUS = 9.8;
const LANTERN_RADIUS = 5.8;
const SILL = 55;
const EAVES = 63.5;
const FLAME: Spot = [0, 0, 59.2];
const VERDIGRIS = '#48b098';
const BANDS = [
  [1.6, 12, WHITE],
  [12, 21.5, RED],
  [21.5, 31, WHITE],
  [31, 40.5, RED],
  [40.5, 49, WHITE],
] as const;
const LENS_BY_DAY = ramp('#1c5c6c #3ca098 #a0e0c8 #f8fce0');
const BEAM = ramp('#4888e0 #e0b0a0 #ffc860 #ffe488');
const LENS_ALIGHT = ramp('#e88420 #ffc848 #fff0a8 #fffff0');

export interface TowerOptions extends Guests {
  /** By default lit at night and curtained by day. `bare` shows the unlit lens. */
  readonly lantern?: 'lit' | 'curtained' | 'bare';
  /** How far the beam reaches to each side, in feet; 0 for none. */
  readonly beam?: number;
  readonly perches?: boolean;
}

const girth = (z: number) => lerp(10.6, 7, (z / 49) ** 0.85);

/** A place to stand on the gallery, at a bearing measured like a camera's yaw. */
export const onGallery = (bearing: number): Spot => around(8, GALLERY, bearing / 360);

/** The panel that touches the shaft at a height, `turn` of the way round. */
const tangent = (s: Site, z: number, turn: number) =>
  new Panel(s, s.view.face(around(girth(z) + 0.05, z, turn), around(1, 0, turn + 0.25), around(-0.07, 1, turn)));

function stoneCourses(s: Site) {
  const { b } = s;
  for (let z = 1.6; z < 48; z += 1.36) {
    const colour = BANDS.find(([, top]) => z + 0.6 < top)?.[2] ?? WHITE;
    times(20, (i) => {
      const turn = (i + z * 0.37 + b.jitter(0.15)) / 20;
      const p = tangent(s, z, turn);
      if (!p.shows(0, 0, 3) || ![-0.03, 0.03].every((by) => s.sees(p.face.origin, around(1, 0, turn + by)))) return;
      const wear = noise(turn * 50, z, 9, 7);
      if (wear + step(7, 0, z) * 0.7 > b.random(0.85, 1.3))
        stone(p, -0.9, 0.1, 1.8, 1.1, mix(colour, SANDSTONE, 0.45), 0.3);
      else if (b.chance(0.3))
        p.fill(
          [
            [-1.1, 0.1],
            [1.1, 0.1],
            [1.1, 1.25],
            [-1.1, 1.25],
          ],
          colour,
          b.jitter(0.25),
          0.35,
        );
      if (b.chance(0.75))
        s.line(
          times(5, (_, t) => around(girth(z), z, turn + (t - 0.5) / 22)),
          0.055,
          p.tint(colour, -0.42),
          0.7,
        );
      if (b.chance(0.6))
        p.cut(
          [
            [-1.1, -0.1],
            [-1.1, 1.4],
          ],
          0.08,
          colour,
          -0.42,
          0.7,
        );
      if (z > 45 && b.chance(0.4))
        p.cut(
          [
            [0, 1.5],
            [0, -b.random(2, 6)],
          ],
          b.random(0.1, 0.3),
          '#d07838',
          0,
          0.55,
        );
      if (z < 9 && wear > 0.2)
        times(7, () => p.dot(b.jitter(0.8), b.random(1.2), b.random(0.05, 0.17), b.pick(['#f0a828', '#e88420'])));
    });
  }
}

function shaft(s: Site) {
  turned(
    s,
    [
      [11.2, 0],
      [11.1, 1.3],
      [10.4, 1.7],
    ],
    (u) => mix(SANDSTONE, '#84608c', 0.4 + 0.4 * noise(Math.floor(u * 26), 0)),
  );
  for (const [foot, top, colour] of BANDS)
    turned(
      s,
      times(3, (_, t) => [girth(lerp(foot, top, t)), lerp(foot, top, t)]),
      (u, v) => mix(colour, '#f0a870', 0.1 + 0.12 * noise(u * 12, v + foot)),
    );
  if (s.size([0, 0, 25]) > 3) stoneCourses(s);
  s.b.blend('multiply', () => hoop(s, 6.9, 48.2, 1.5, mix(s.b.light.shade, '#fff', 0.68)));
  if (!s.sees([0, -9, 20], around(1, 0, 0.03)) || !s.sees([0, -9, 20], around(1, 0, -0.03))) return;
  door(tangent(s, 0.3, 0).moved(0, 0, 0.4), 0, GREEN);
  for (const z of [15.2, 24.8, 42.6]) sash(tangent(s, z, 0), 0, 0, { size: [1.7, 2.9], panes: [2, 2] });
}

function corbels(s: Site) {
  turned(
    s,
    [
      [7, 49],
      [7.5, 50.2],
      [GALLERY_RADIUS - 0.2, 51.4],
    ],
    WHITE,
  );
}

function brackets(s: Site) {
  times(s.size(FLAME) > 1.5 ? 20 : 0, (i) => {
    const turn = i / 20;
    if (!s.sees(around(7, 49, turn), around(1, 0, turn))) return;
    s.line(
      times(7, (_, t) => around(9.6 - 2.5 * cos((t * PI) / 2), 47.8 + 3.5 * sin((t * PI) / 2), turn)),
      0.26,
      IRON,
    );
    s.dot(around(7.2, 47.8, turn), 0.24, IRON);
  });
}

/** The lens as it shows through the panes: a beehive of prisms. */
function beehive(s: Site, lit: boolean) {
  const tones = lit ? LENS_ALIGHT : LENS_BY_DAY;
  const radius = (t: number) => 3.3 * (1 - abs(t * 1.7 - 0.75) ** 2.4) ** 0.6;
  const body = convexHull(times(9, (_, t) => s.outline(ring(radius(t), SILL + t * 8, 16))).flat());
  if (body.length < 3) return;
  const { x, width } = bounds(body);
  s.b.paint(body, (u) => tones(0.85 - 1.6 * abs((u - x) / width - 0.48)), { edge: 0, vary: 0.05 });
  times(s.size(FLAME) > 3 ? 15 : 0, (_, t) => {
    if (abs(t - 0.5) < 0.1) return;
    hoop(s, radius(t), SILL + t * 8, 0.09, tones(0.05));
    hoop(s, radius(t), SILL + t * 8 + 0.17, 0.1, tones(1));
  });
}

function glazing(s: Site, state: NonNullable<TowerOptions['lantern']>) {
  const { b } = s;
  const lit = state === 'lit';
  const drum = convexHull([SILL, EAVES].flatMap((z) => s.outline(ring(LANTERN_RADIUS, z))));
  if (drum.length < 3) return;
  const inside = () => {
    b.paint(drum, lit ? '#ffb038' : '#34648c', {
      flow: lit ? rays(...s.point(FLAME)) : -1,
      vary: lit ? 0.12 : 0.3,
      edge: s.edge(FLAME),
    });
    b.clip(drum, () => beehive(s, lit));
  };
  if (lit) s.shining(inside);
  else inside();
  if (state === 'curtained') {
    // The curtains are left a little apart on the viewer's side, so that the lens always shows.
    const gap = Math.atan2(s.eye[0], -s.eye[1]) / (2 * PI) + 0.03;
    const stripes = s.size(FLAME) > 3 ? 56 : 24;
    const linen = (u: number, v: number) =>
      around(5.6, lerp(SILL, EAVES, v), gap + lerp(0.075 - 0.06 * v * v, 0.925 + 0.06 * v * v, u));
    skin(s, linen, [stripes, 4], WHITE);
    times(stripes / 2, (i) => {
      const [x, y, z] = linen((i * 2 + 1) / stripes, 0.5);
      const band = [
        ...times(5, (_, v) => linen((i * 2 + 0.5) / stripes, v)),
        ...times(5, (_, v) => linen((i * 2 + 1.5) / stripes, 1 - v)),
      ];
      if (s.sees([x, y, z], [x, y, 0])) b.fill(s.outline(band), s.tint('#4888d8', [x / 5.6, y / 5.6, 0]));
    });
  }
  const bars = s.size(FLAME) > 2.5 ? 12 : 8;
  times(bars * 2, (i) =>
    times(6, (part) => {
      const at = (t: number) =>
        around(LANTERN_RADIUS, lerp(SILL, EAVES, t), ((i >> 1) + (i % 2 ? 1.5 : -1.5) * t) / bars);
      const middle = at((part + 0.5) / 6);
      if (s.sees(middle, [middle[0], middle[1], 0]))
        s.line([at(part / 6), at((part + 1) / 6)], 0.13, lit ? '#a85820' : IRON);
    }),
  );
}

function dome(s: Site) {
  const curve = (t: number): Point => [max(0.5, 6.1 * cos((t * PI) / 2)), EAVES + 0.5 + 4.4 * sin((t * PI) / 2)];
  const cap = () => {
    turned(
      s,
      times(8, (_, t) => curve(t)),
      (u, v) => mix(VERDIGRIS, noise(u * 22, v * 1.5) > 0 ? '#a8e4c0' : '#2c7880', 0.5 * abs(noise(u * 22, v * 1.5))),
    );
    times(s.size(FLAME) > 2.5 ? 12 : 0, (i) =>
      times(7, (part) => {
        const [from, to] = [around(...curve(part / 7), i / 12), around(...curve((part + 1) / 7), i / 12)];
        if (!s.sees(from, [from[0] / 37, from[1] / 37, (to[2] - EAVES - 0.8) / 19])) return;
        s.line([from, to], 0.1, '#1c5c60');
        if (s.size(from) > 10) s.dot(plus(from, s.right, 0.2), 0.06, '#d0f0d0');
      }),
    );
  };
  const vane = () => {
    pole(s, [0, 0, 68], [0, 0, 73.4], 0.16, IRON);
    turned(
      s,
      times(7, (_, t) => [0.1 + 0.9 * sin(t * PI), 69.2 - cos(t * PI)]),
      VERDIGRIS,
    );
    const fish = new Panel(s, s.view.face([0, 0, 72], s.right));
    const way = s.wind < 0 ? -1 : 1;
    fish.paint(
      shape('-2.2 0!,-1.2 .6,-.3 .6!,.2 1!,.4 .45!,1.3 .12!,2.2 .7!,1.9 0!,2.2 -.7!,1.3 -.12!,-.8 -.55').map(
        ([u, v]) => [u * way, v],
      ),
      GOLD,
      [1, 0],
      0.6,
    );
    fish.dot(-1.5 * way, 0.12, 0.1, IRON);
  };
  const gutter = () =>
    turned(
      s,
      [
        [LANTERN_RADIUS, EAVES - 0.3],
        [6.5, EAVES + 0.1],
        [6.5, EAVES + 0.5],
        [6, EAVES + 0.6],
      ],
      '#2c8078',
    );
  for (const draw of s.eye[2] > EAVES ? [gutter, cap, vane] : [vane, cap, gutter]) draw();
}

/** The fixed light: a level fan to each side. */
function fans(s: Site, reach: number) {
  const { b } = s;
  const { x, y, scale } = s.anchor(FLAME);
  const length = Math.min(reach * scale, 1100 / b.scale);
  const spread = (u: number) => scale * 3.6 + abs(u - x) * 0.15;
  const strength = (u: number, v: number) =>
    clamp(1 - abs(u - x) / length) ** 0.8 * step(1, 0.25, abs(v - y) / spread(u));
  for (const end of [x - length, x + length]) {
    const fan: Point[] = [
      [x, y - spread(x)],
      [end, y - spread(end)],
      [end, y + spread(end)],
      [x, y + spread(x)],
    ];
    b.wash(fan, (u, v) => fade(BEAM(strength(u, v)), strength(u, v) * 0.95));
    b.carve(fan, {
      flow: rays(x - Math.sign(end - x) * scale * 20, y),
      gap: 3.2 / b.scale,
      length: 70 / b.scale,
      colour: '#fff2b0',
      alpha: 0.85,
      width: (u, v) => strength(u, v) ** 0.6 * 0.42,
    });
  }
}

/** The lighthouse, about the middle of its foot. */
export const tower = place(
  (s, { lantern = s.weather.night ? 'lit' : 'curtained', beam = 170, perches, guests = [] }: TowerOptions) => {
    const isNear = (spot: Spot) => s.sees([0, 0, spot[2]], [spot[0], spot[1], 0]);
    const rail = (near: boolean) =>
      times(20, (i) => {
        const [from, to] = [
          around(GALLERY_RADIUS - 0.2, GALLERY, i / 20),
          around(GALLERY_RADIUS - 0.2, GALLERY, (i + 1) / 20),
        ];
        if (isNear(around(1, GALLERY, (i + 0.5) / 20)) !== near) return;
        railing(s, from, to);
        if (!perches) return;
        pole(s, from, around(18, GALLERY + 1.6, i / 20), 0.22);
        for (const out of [0.4, 0.68, 0.96])
          pole(
            s,
            ...([-0.017, 0.017].map((by) => around(lerp(9.6, 18, out), GALLERY + 1.6 * out, i / 20 + by)) as [
              Spot,
              Spot,
            ]),
            0.13,
            '#e0b070',
          );
      });
    const company = (near: boolean, aloft: boolean) =>
      s.inOrder(guests.filter(({ at }) => isNear(at) === near && at[2] >= GALLERY === aloft));
    const pedestal = () => {
      turned(
        s,
        [
          [5.9, GALLERY],
          [5.9, SILL],
        ],
        WHITE,
      );
      hoop(s, 5.95, SILL, 0.3, IRON);
      if (s.size(FLAME) > 8)
        times(
          60,
          (i) =>
            isNear(around(1, SILL, i / 60)) &&
            [0.5, 2.4].map((up) => s.dot(around(5.85, GALLERY + up, i / 60), 0.06, '#8c7888')),
        );
    };
    const top = () => {
      rail(false);
      company(false, true);
      glazing(s, lantern);
      pedestal();
      dome(s);
      company(true, true);
      rail(true);
    };
    const floor = () => {
      turned(
        s,
        [
          [GALLERY_RADIUS, 51.3],
          [GALLERY_RADIUS, GALLERY],
        ],
        IRON,
        '#505878',
      );
      if (s.eye[2] > GALLERY && s.size(FLAME) > 4)
        times(40, (i) =>
          level(s, GALLERY).line(
            [6, 9.7].map((r) => [r * cos((i * PI) / 20), r * sin((i * PI) / 20)]),
            0.05,
            IRON,
          ),
        );
    };
    const lit = lantern === 'lit' && s.view.ahead(FLAME);

    s.shadow([...ring(11.4, 0), ...ring(7, GALLERY), ...ring(5, 66), [0, 0, 70]]);
    if (lit && beam > 0) s.shining(() => fans(s, beam));
    company(false, false);
    for (const draw of s.eye[2] > GALLERY
      ? [shaft, corbels, brackets, floor, top]
      : [top, floor, corbels, shaft, brackets])
      draw(s);
    company(true, false);
    if (lit) {
      s.glow(FLAME, 24, 0.4, '#6c9cd0');
      s.glow(FLAME, 12, 0.4);
      s.shining(() => glint(s.b, ...s.point(FLAME), Math.sqrt(s.view.scaleAt(FLAME)) * 8));
    }
    return towerAnchors(s);
  },
);

export function towerAnchors(s: Site) {
  const facing = Math.atan2(s.eye[0], -s.eye[1]) / (2 * PI);
  return {
    door: s.anchor([0, -11.5, 0]),
    gallery: s.anchor(onGallery(facing * 360)),
    rail: s.anchor(plus(around(9.6, GALLERY, facing), UP, 3.3)),
    lantern: s.anchor(FLAME),
    vane: s.anchor([0, 0, 72]),
  };
}
