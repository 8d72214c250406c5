import type { Brush } from '../../medium/brush';
import { mix, type Colour } from '../../medium/colour';
import { near } from '../../medium/fields';
import { HEIGHT, WIDTH } from '../../medium/format';
import { cos, hypot, max, min, times } from '../../medium/maths';
import { bounds, poly, rect, shape, SHEET, type Box, type Shape } from '../../medium/shapes';
import { sky } from '../../motifs/sky';
import { METALS } from '../../motifs/tones';
import type { Face, Spot, View } from '../view';
import { curtain } from './drapes';
import { CORNERS } from './furniture';
import { block, knob, onFace, panel, shadowOn, slab, trimmed, WOODS } from './joinery';
import { anchor, assemble } from './parts';
import { boards, limewash, type Finish } from './surfaces';
import { rod } from './turnery';

type Side = 'north' | 'east' | 'south' | 'west';

/** Paints what is outside a window. It is clipped to the glass. */
export type Outlook = (glass: Shape, box: Box) => unknown;

interface RoomOptions extends Partial<Record<Side, (wall: View) => unknown>> {
  /** Feet from west to east, from south to north, and up. */
  readonly size?: Spot;
  readonly walls?: Finish;
  readonly floor?: Finish;
  readonly ceiling?: Finish;
  readonly skirting?: Colour;
  readonly beams?: boolean;
  /** Keeps the room to its true size. Otherwise it runs on past a viewer who stands outside, to fill the sheet. */
  readonly cutaway?: boolean;
  /** Rugs and anything else that lies under the furniture. */
  readonly underfoot?: () => unknown;
}

/** The shadow that gathers along one edge of a face, as overlapping hatched bands. */
function gloom(b: Brush, band: (depth: number) => Shape): void {
  for (const depth of [1.5, 0.8, 0.3]) {
    const outline = trimmed(b, band(depth));
    if (outline.length > 2) b.shade(outline, 0.11);
  }
}

/** Gathers the light towards the middle of the sheet, so that the shell sits back behind its furniture. */
function poolOfLight(b: Brush): void {
  const pool = near(WIDTH / 2 + 110 * cos(b.lightAngle(WIDTH / 2, HEIGHT / 2)), HEIGHT * 0.46, 400, 440);
  b.shade(SHEET, (x, y) => max(0, 0.42 - 0.62 * pool(x, y)));
  b.shine(SHEET, (x, y) => 0.6 * (pool(x, y) - 0.55), mix(b.light.colour, '#ffb046', 0.5));
}

/** The patch of sun that a four-paned window throws on a floor or table, about u, v. `slant` leans it sideways. */
export function sunPatch(b: Brush, face: Face, u: number, v: number, { size = 3, slant = 0.4 } = {}): void {
  for (const [across, up] of CORNERS) {
    const pane = rect(across * 0.25 - 0.23, up * 0.25 - 0.23, 0.46, 0.46).map(([x, y]) => [
      u + (x + y * slant) * size,
      v + y * size,
    ]);
    b.shine(face.map(pane), 0.75);
  }
}

/**
 * A room with its origin in the middle of the floor. Walls that would hide it are left out, with what stands against
 * them. Each side's function is given a view from the middle of that wall's foot, with the room towards negative y.
 */
export function room(b: Brush, v: View, options: RoomOptions = {}): void {
  const {
    size: [width, depth, height] = [14, 12, 8.5],
    walls = limewash(),
    floor = boards(),
    ceiling = boards('#e09848'),
    skirting = WOODS.oak,
    beams = true,
  } = options;
  const [eyeX, eyeY, eyeZ] = options.cutaway || hypot(...v.eye) > 80 ? [0, 0, 0] : v.eye;
  const [west, east, south, north] = [
    min(-width / 2, eyeX * 1.05),
    max(width / 2, eyeX * 1.05),
    min(-depth / 2, eyeY * 1.05),
    max(depth / 2, eyeY * 1.05),
  ];
  const top = max(height, eyeZ);
  const sides = (
    [
      ['north', v.moved([0, depth / 2, 0]), west, east],
      ['east', v.moved([width / 2, 0, 0], -90), -north, -south],
      ['south', v.moved([0, -depth / 2, 0], 180), -east, -west],
      ['west', v.moved([-width / 2, 0, 0], 90), south, north],
    ] as const
  )
    .filter(([, wall]) => wall.eye[1] < 0)
    .sort((p, q) => q[1].depth([0, 0, 0]) - p[1].depth([0, 0, 0]));
  b.seeded('floor', () => floor(b, v.floor(), { x: west, y: south, width: east - west, height: north - south }));
  for (const [side, wall, left, right] of sides)
    b.seeded(side, () => {
      const face = wall.face([0, 0, 0]);
      gloom(b, (reach) => wall.floor().rect(left, -reach, right - left, reach));
      walls(b, face, { x: left, y: 0, width: right - left, height: top });
      slab(b, face, rect(left, 0, right - left, 0.55), skirting);
      gloom(b, (reach) => face.rect(left, 0, reach, top));
      gloom(b, (reach) => face.rect(right - reach / 2, 0, reach / 2, top));
      gloom(b, (reach) => face.rect(left, top - reach, right - left, reach));
    });
  if (v.eye[2] < height) {
    ceiling(b, v.face([0, 0, height], [1, 0, 0], [0, -1, 0]), {
      x: west,
      y: -north,
      width: east - west,
      height: north - south,
    });
  }
  options.underfoot?.();
  if (!options.cutaway && hypot(...v.eye) <= 80) poolOfLight(b);
  for (const [side, wall] of sides) b.seeded(`${side} furniture`, () => options[side]?.(wall));
  const beam = (x: number) =>
    block(
      b,
      v,
      [
        [x - 0.18, x + 0.18],
        [south, north],
        [height - 0.4, height],
      ],
      WOODS.oak,
    );
  if (beams && v.eye[2] < height)
    assemble(
      v,
      times(width / 2.6, (_, t) => beam((t - 0.5) * (width - 4))),
    );
}

interface WindowOptions {
  readonly outlook?: Outlook;
  readonly width?: number;
  readonly height?: number;
  readonly sill?: number;
  readonly panes?: readonly [across: number, up: number];
  /** The colour of gingham curtains. */
  readonly curtains?: Colour;
}

/** A deep window in a wall's view. Its sill runs from 0 at the left to 1 at the right. */
export function deepWindow(
  b: Brush,
  wall: View,
  {
    outlook = (glass) => sky(b, glass),
    width = 3.8,
    height = 4,
    sill = 3,
    panes = [2, 2],
    curtains,
  }: WindowOptions = {},
) {
  const [half, recess, frame] = [width / 2, 0.9, '#f8e8c4'];
  const [face, sash] = [wall.face([0, 0, sill]), wall.face([0, recess, sill])];
  const opening = slab(b, face, rect(-half, 0, width, height), frame);
  if (opening.length > 0)
    b.clip(opening, () => {
      const glass = trimmed(b, sash.rect(-half, 0, width, height));
      if (glass.length > 2) b.clip(glass, () => b.seeded('outlook', () => outlook(glass, bounds(glass))));
      times(panes[0] + 1, (_, t) =>
        slab(b, sash, rect(t * width - half - (t % 1 ? 0.04 : 0.14), 0, t % 1 ? 0.08 : 0.28, height), frame),
      );
      times(panes[1] + 1, (_, t) =>
        slab(b, sash, rect(-half, t * height - (t % 1 ? 0.04 : 0.14), width, t % 1 ? 0.08 : 0.28), frame),
      );
      const reveals = [
        [wall.wall([-half, 0], [-half, recess], sill), recess, height],
        [wall.wall([half, recess], [half, 0], sill), recess, height],
        [wall.floor(sill).moved(-half, 0), width, recess],
        [wall.face([-half, recess, sill + height], [1, 0, 0], [0, -1, 0]), width, recess],
      ] as const;
      for (const [reveal, across, up] of reveals)
        if (reveal.visible) slab(b, reveal, rect(0, 0, across, up), '#f0d4a0', { grain: false });
    });
  shadowOn(b, face, -half, -0.35, width, 0.1);
  block(
    b,
    wall,
    [
      [-half - 0.25, half + 0.25],
      [-0.25, 0],
      [sill - 0.18, sill],
    ],
    frame,
  ).draw();
  if (curtains) {
    for (const side of [-1, 1])
      curtain(b, face, [side * (half + 0.55), height + 0.25], -side * width * 0.42, height + 0.3, {
        colours: [curtains, '#fcf4e0'],
        stripes: 15,
        checks: 19,
      });
    rod(
      b,
      wall,
      [-1, 1].map((side) => face.spot(side * (half + 0.8), height + 0.28, 0.2)),
      0.1,
      METALS.brass,
    ).draw();
  }
  return { sill: (along: number) => anchor(wall, [(along - 0.5) * width, 0.2, sill]) };
}

/** A door in a wall's view: planked and arched, or panelled. With `beyond` it stands open on what that paints. */
export function door(
  b: Brush,
  wall: View,
  { colour = '#2c8050' as Colour, arched = false, beyond = undefined as Outlook | undefined } = {},
) {
  const face = wall.face([0, 0, 0]);
  const doorway = (half: number, top: number) =>
    arched
      ? shape([
          [-half, 0, 1],
          [half, 0, 1],
          [half, top - half, 1],
          [half * 0.7, top - half * 0.3],
          [0, top],
          [-half * 0.7, top - half * 0.3],
          [-half, top - half, 1],
        ])
      : rect(-half, 0, 2 * half, top);
  slab(b, face, doorway(1.62, 6.72), arched ? '#c87c64' : '#f0dcb0', { grain: !arched });
  const opening = slab(b, face, doorway(1.3, 6.4), colour);
  if (opening.length === 0) return;
  b.clip(opening, () => {
    if (beyond) return beyond(opening, bounds(opening));
    if (arched) {
      boards(colour, [0.52, 7])(b, face, { x: -1.3, y: 0, width: 2.6, height: 6.4 });
      for (const z of [1.2, 4.7])
        onFace(b, face, -1.3, z, () => b.solid(poly('0 -9,150 -5,160 -15,190 0,160 15,150 5,0 9'), METALS.iron));
    } else
      for (const u of [-1.02, 0.12])
        for (const [z, tall] of [
          [0.5, 2],
          [3.1, 2.9],
        ] as const)
          panel(b, face, u, z, 0.9, tall, colour);
    return knob(b, face, 1.05, 2.85);
  });
  b.key(opening, 1.6 * b.hairline);
}
