import type { Brush } from '../../medium/brush';
import type { Colour } from '../../medium/colour';
import { cos, lerp, nth, PI, sin, times } from '../../medium/maths';
import { arc, poly, rect, shape, type ShapeLike } from '../../medium/shapes';
import { flower } from '../../motifs/foliage';
import { tartan } from '../../motifs/patterns';
import { METALS } from '../../motifs/tones';
import type { Face, Spot, View } from '../view';
import { CORNERS, TURNED_LEG } from './furniture';
import { block, onFace, shadowOn, slab, toneOf, trimmed, WOODS } from './joinery';
import { anchor, assemble, standing, type Anchor, type Extent, type Part } from './parts';
import { covered } from './surfaces';
import { rod } from './turnery';

const SEAT = 1.5;
const LACE = '#f4e8cc';

interface ChairOptions {
  readonly colour?: Colour;
  /** Paints whoever sits there, between the far parts of the chair and the near ones. */
  readonly sitter?: (seat: Anchor) => unknown;
}

function seated(b: Brush, v: View, half: number, { sitter }: ChairOptions, parts: readonly Part[]) {
  shadowOn(b, v.floor(), -half, -half, 2 * half, 2 * half);
  assemble(v, sitter ? [...parts, standing(v, [0, 0, SEAT], sitter)] : parts);
  return { seat: anchor(v, [0, 0, SEAT]) };
}

/** A rush-seated ladder-back: the kitchen chair, and the visitor's chair at Cradwell. */
export function rushChair(b: Brush, v: View, options: ChairOptions = {}) {
  const { colour = WOODS.elm } = options;
  const rushes = (face: Face) => {
    CORNERS.forEach((corner, i) =>
      slab(
        b,
        face.moved(0.7, 0.7),
        poly([[0, 0], corner.map((side) => side * 0.7), nth(CORNERS, i + 1).map((side) => side * 0.7)]),
        '#dcb058',
        { tone: -0.2 * (i % 2) },
      ),
    );
    times(8, (i) => b.key(face.rect(i * 0.08, i * 0.08, 1.4 - i * 0.16, 1.4 - i * 0.16), 0.5 * b.hairline, '#8c5c2c'));
  };
  const slat = (z: number): Part => ({
    extent: [
      [-0.66, 0.66],
      [0.7, 0.72],
      [z, z + 0.3],
    ],
    draw: () => slab(b, v.face([0, 0.7, z]), '-0.68 0!,0 0.05,0.68 0!,0.68 0.17!,0 0.32,-0.68 0.17!', colour),
  });
  return seated(b, v, 0.6, options, [
    ...CORNERS.map(([x, y]) =>
      rod(
        b,
        v,
        [0, SEAT - 0.14].map((z): Spot => [x * 0.68, y * 0.68, z]),
        TURNED_LEG.map((girth) => girth * 0.15),
        colour,
      ),
    ),
    ...CORNERS.map((corner, i) =>
      rod(
        b,
        v,
        [corner, nth(CORNERS, i + 1)].map(([x, y]): Spot => [x * 0.68, y * 0.68, 0.5 + (i % 2) * 0.25]),
        [0.06, 0.1, 0.06],
        colour,
      ),
    ),
    ...[-0.68, 0.68].map((x) =>
      rod(
        b,
        v,
        [
          [x, 0.7, SEAT],
          [x, 0.7, 3.5],
        ],
        [...times(11, () => 0.14), 0.06, 0.17, 0.05],
        colour,
      ),
    ),
    ...[1.9, 2.4, 2.9].map(slat),
    block(
      b,
      v,
      [
        [-0.7, 0.7],
        [-0.7, 0.7],
        [SEAT - 0.14, SEAT],
      ],
      '#c89848',
      { top: rushes },
    ),
  ]);
}

/** Abel's Windsor armchair. */
export function windsorChair(b: Brush, v: View, options: ChairOptions = {}) {
  const { colour = WOODS.elm } = options;
  const bow = (angle: number, reach: number, z: number): Spot => [reach * cos(angle), reach * 0.9 * sin(angle), z];
  const hoopBack = (t: number) =>
    bow(lerp(0.5, PI - 0.5, 0.5 - cos(t * PI) / 2), 1 + 0.12 * sin(t * PI), 2.3 + 1.55 * sin(t * PI) ** 0.8);
  const saddle = shape('-0.85 -0.75,0 -0.82,0.85 -0.75,0.9 0.1,0.55 0.72,-0.55 0.72,-0.9 0.1');
  const seat = () => {
    times(3, (i) =>
      slab(b, v.floor(SEAT - 0.14 + i * 0.07), saddle, colour, {
        tone: i < 2 ? -0.45 : 0,
        edge: i === 1 ? 0 : b.hairline,
      }),
    );
    covered(
      b,
      v.floor(SEAT + 0.05),
      saddle.map(([x, y]) => [x * 0.78, y * 0.78]),
      tartan([
        ['#b83428', 8],
        ['#e8b048', 2],
        ['#2c5848', 5],
      ]),
    );
  };
  return seated(b, v, 0.75, options, [
    ...CORNERS.map(([x, y]) =>
      rod(
        b,
        v,
        [
          [x * 0.88, y * 0.8, 0],
          [x * 0.6, y * 0.5, SEAT - 0.14],
        ],
        TURNED_LEG.map((girth) => girth * 0.17),
        colour,
      ),
    ),
    ...[-0.77, 0.77].map((x) =>
      rod(
        b,
        v,
        [
          [x, -0.68, 0.55],
          [x, 0.68, 0.55],
        ],
        [0.06, 0.14, 0.06],
        colour,
      ),
    ),
    rod(
      b,
      v,
      [
        [-0.77, 0, 0.55],
        [0.77, 0, 0.55],
      ],
      [0.06, 0.14, 0.06],
      colour,
    ),
    {
      extent: [
        [-0.9, 0.9],
        [-0.8, 0.8],
        [SEAT - 0.14, SEAT],
      ],
      draw: seat,
    },
    ...times(13, (i, t) =>
      rod(
        b,
        v,
        [bow(lerp(-0.5, PI + 0.5, t), 0.8, SEAT), bow(lerp(-0.5, PI + 0.5, t), 1, 2.3)],
        i % 12 ? [0.06, 0.08, 0.05] : [0.08, 0.16, 0.07, 0.1],
        colour,
      ),
    ),
    ...times(3, (i) =>
      rod(
        b,
        v,
        times(16, (_, t) => bow(lerp(-0.7, PI + 0.7, (i + t) / 3), 1, 2.3)),
        0.16,
        colour,
      ),
    ),
    ...times(7, (_, t) => {
      const head = hoopBack(Math.acos(0.76 - 1.52 * t) / PI);
      return rod(
        b,
        v,
        [bow(Math.atan2(head[1] / 0.9, head[0]), 1, 2.3), head],
        t === 0.5 ? [0.14, 0.12, 0.36, 0.3, 0.1, 0.26, 0.1, 0.2] : 0.055,
        colour,
      );
    }),
    rod(
      b,
      v,
      times(40, (_, t) => hoopBack(t)),
      0.13,
      colour,
    ),
  ]);
}

/** Orde's wing chair, in worn green. */
export function wingChair(b: Brush, v: View, options: ChairOptions = {}) {
  const { colour = '#3c7450' } = options;
  const stuffed = (extent: Extent, face: Face, area: ShapeLike, finish?: (side: Face) => unknown): Part => ({
    extent,
    draw() {
      const towardsViewer = face.visible ? 0.16 : -0.16;
      const layers = times(7, (_, t) => trimmed(b, face.map(area, towardsViewer * (2 * t - 1)))).filter(
        (layer) => layer.length > 2,
      );
      for (const layer of layers) b.key(layer, 2 * b.hairline);
      for (const layer of layers) b.paint(layer, b.lit(colour, 0.14), { edge: 0, flow: PI / 2 });
      if (layers.length === 0) return;
      b.solid(
        nth(layers, -1),
        b.lit(colour, toneOf(b, v, face.origin, face.normal) * Math.sign(towardsViewer) - 0.08),
        { edge: 0 },
      );
      const side = face.moved(0, 0, towardsViewer);
      b.clip(nth(layers, -1), () =>
        b
          .scatter(area, 0.36, 0.36, 0.15)
          .forEach(([u, z]) =>
            onFace(b, side, u, z, () => flower(b, 0, 0, 9, [b.lit(colour, 0.34), b.lit(colour, -0.5)], { petals: 4 })),
          ),
      );
      b.key(nth(layers, -1), b.hairline, '#d8c070');
      if (face.visible) finish?.(side);
    },
  });
  const flank = '-1.1 0.5!,1 0.5!,1.1 3.7,0.5 3.85,0.05 3.4,0.2 2.6,0.1 2.25,-0.8 2.25,-1.2 2,-1.1 1.5';
  const antimacassar = (side: Face) =>
    onFace(b, side, 0, 4.05, () => {
      for (const scallop of arc(0, 0, 50, 72, 0.1, PI - 0.1, 15)) b.dot(...scallop, 8, LACE);
      b.paint([...arc(0, 0, 52, 72, 0, PI), [0, -11]], LACE, { edge: 0 });
      for (const share of [1, 0.72, 0.44])
        for (const eyelet of arc(0, 0, 50 * share, 72 * share, 0.1, PI - 0.1, 15 * share))
          b.dot(...eyelet, 3.2, b.lit(colour, -0.3));
    });
  return seated(b, v, 1.15, options, [
    ...CORNERS.map(([x, y]) =>
      rod(
        b,
        v,
        [
          [x * 1.05, y, 0],
          [x, y * 0.9, 0.5],
        ],
        [0.2, 0.12, 0.26],
        WOODS.mahogany,
      ),
    ),
    block(
      b,
      v,
      [
        [-0.9, 0.9],
        [-1.05, 0.8],
        [0.5, 1.15],
      ],
      colour,
      {
        front: (face) =>
          times(12, (_, t) => onFace(b, face, 0.1 + t * 1.6, 0.1, () => b.dot(0, 0, 3.5, METALS.brass(0.8)))),
      },
    ),
    stuffed(
      [
        [-0.9, 0.9],
        [-1.1, 0.8],
        [1.15, SEAT],
      ],
      v.floor(1.33),
      '-0.88 -1,0 -1.15,0.88 -1,0.9 0.8!,-0.9 0.8!',
    ),
    stuffed(
      [
        [-0.9, 0.9],
        [0.8, 1.1],
        [0.5, 4],
      ],
      v.face([0, 0.95, 0]),
      '-1 0.5!,1 0.5!,1 3.7,0.5 4.05,0 4.15,-0.5 4.05,-1 3.7',
      antimacassar,
    ),
    ...[-1.05, 1.05].map((x) =>
      stuffed(
        [
          [x - 0.15, x + 0.15],
          [-1.2, 1.1],
          [0.5, 3.9],
        ],
        v.face([x, 0, 0], [0, 1, 0]),
        flank,
      ),
    ),
  ]);
}

/** A plain bench, or at the default width a stool. */
export function stool(b: Brush, v: View, options: ChairOptions & { width?: number } = {}) {
  const { colour = WOODS.pine, width = 1.3 } = options;
  const half = width / 2;
  return seated(b, v, 0.45, options, [
    ...CORNERS.map(([x, y]) =>
      rod(
        b,
        v,
        [
          [x * half, y * 0.55, 0],
          [x * (half - 0.22), y * 0.3, SEAT - 0.16],
        ],
        [0.11, 0.17],
        colour,
      ),
    ),
    block(
      b,
      v,
      [
        [-half, half],
        [-0.5, 0.5],
        [SEAT - 0.16, SEAT],
      ],
      colour,
      { top: (face) => slab(b, face, rect(0, 0, width, 0.5), colour) },
    ),
  ]);
}
