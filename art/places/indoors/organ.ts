import type { Brush } from '../../medium/brush';
import { fade } from '../../medium/colour';
import { abs, cos, PI, times } from '../../medium/maths';
import { move, poly, rect, shape } from '../../medium/shapes';
import { flower } from '../../motifs/foliage';
import { fish } from '../../motifs/shore-life';
import { CHINA, METALS } from '../../motifs/tones';
import type { Face, View } from '../view';
import { block, knob, onFace, panel, shadowOn, slab, WOODS } from './joinery';
import { anchor, assemble } from './parts';
import { GOLD } from './station-things';

const [PEACOCK, RED] = ['#0c80a4', '#d03428'];
const [PIPES, MISSING, PITCH, IMPOST] = [15, 6, 0.72, 5];

/** One stencilled pipe standing on its toe at x, y. Returns its outline. */
export function organPipe(b: Brush, x: number, y: number, length: number, { width = length / 11, angle = 0 } = {}) {
  const top = (-length / width) * 20;
  const body = poly([
    [-3, 0],
    [-10, -28],
    [-10, top],
    [10, top],
    [10, -28],
    [3, 0],
  ]);
  const onSheet = b.at(x, y, width / 20, angle, () => {
    const shine = 4 * cos(b.lightAngle());
    const band = (level: number) => {
      b.fill(rect(-10, level, 20, 11), RED);
      for (const edge of [0, 10]) b.fill(rect(-10, level + edge - 0.5, 20, 2), GOLD);
      for (const across of [-6.6, 0, 6.6]) {
        b.fill(move(poly('-3.3 11,3.3 11,0 18'), across, level), GOLD);
        b.dot(across, level + 5.5, 1.7, GOLD);
      }
    };
    b.paint(body, PEACOCK, { flow: PI / 2, edge: 0 });
    b.clip(body, () => {
      b.paint(rect(-10, -44, 20, 44), METALS.brass(0.72), { flow: PI / 2, edge: 0 });
      const repeats = Math.max(1, Math.round((-top - 44) / 62));
      const reach = (-top - 44) / repeats;
      times(repeats, (i) => {
        band(top + i * reach + 1);
        fish(b, 0, top + (i + 0.5) * reach + 9, Math.min(42, reach - 22), -PI / 2);
      });
      b.flat(shape('-6.5 -31!,-6 -40,0 -49!,6 -40,6.5 -31!'), RED);
      b.fill(rect(-6.5, -31, 13, 4), b.ink);
      b.blend('multiply', () =>
        b.wash(body, (across) => fade(b.light.shade, (abs(across - shine) / 15) ** 2 * 0.8), 0.5),
      );
      b.cut(
        [
          [shine * 1.5, top],
          [shine * 1.5, -20],
        ],
        1.8,
        b.light.colour,
        0.55,
      );
    });
    b.key(body);
    return body.map((point) => b.toSheet(...point));
  });
  return onSheet.map((point) => b.toLocal(...point));
}

/** The organ in a wall's view: 12 feet wide and 14 high. Returns an outline round the gap for `b.detail`. */
export function organ(b: Brush, wall: View, { gap = true } = {}) {
  const front = wall.face([0, -2, 0]);
  const across = (i: number) => (i - (PIPES - 1) / 2) * PITCH;
  const lengthOf = (i: number) => 8 - abs(across(i)) * 0.72;
  const gable = (margin: number) =>
    poly([
      [-5.5 - margin, IMPOST],
      [5.5 + margin, IMPOST],
      [5.5 + margin, 9.4 + margin],
      [0, 13.5 + margin * 1.4],
      [-5.5 - margin, 9.4 + margin],
    ]);
  const panelling = (face: Face) =>
    times(8, (i) => {
      panel(b, face, 0.2 + i * 1.47, 0.4, 1.3, 2.6, WOODS.elm);
      panel(b, face, 0.2 + i * 1.47, 3.2, 1.3, 1.3, RED);
      onFace(b, face, 0.85 + i * 1.47, 3.85, () => flower(b, 0, 0, 44, [GOLD, PEACOCK, GOLD], { petals: 4 }));
    });
  const keyboard = (face: Face) => {
    b.flat(face.rect(0.3, 0.05, 3.8, 0.6), CHINA);
    times(28, (i) => i % 7 !== 2 && i % 7 !== 6 && b.fill(face.rect(0.39 + i * 0.134, 0.28, 0.08, 0.37), b.ink));
  };
  shadowOn(b, wall.floor(), -6, -2.6, 12, 2.3);
  times(6, (i) =>
    slab(b, wall.face([0, -i * 0.4, 0]), gable(0.5), WOODS.elm, {
      tone: i < 5 ? -0.4 : 0,
      edge: i % 5 ? 0 : b.hairline,
    }),
  );
  slab(b, front, gable(0), '#201430');
  times(23, (_, t) =>
    onFace(b, front, t * 11.4 - 5.7, 13.85 - abs(t - 0.5) * 8.4, () => flower(b, 0, 0, 22, [GOLD, RED], { petals: 5 })),
  );
  times(PIPES, (i) => {
    if (gap && i === MISSING) return;
    const [toe, head] = [front.point(across(i), IMPOST), front.point(across(i), IMPOST + lengthOf(i))];
    const [left, right] = [front.point(across(i) - 0.33, IMPOST + 3), front.point(across(i) + 0.33, IMPOST + 3)];
    const length = lengthOf(i) * 100;
    if (wall.ahead(front.spot(across(i), IMPOST)))
      b.skewed(
        toe,
        [(right[0] - left[0]) / 66, (right[1] - left[1]) / 66],
        [(toe[0] - head[0]) / length, (toe[1] - head[1]) / length],
        () => organPipe(b, 0, 0, length, { width: 66 }),
      );
  });
  assemble(wall, [
    block(
      b,
      wall,
      [
        [-6, 6],
        [-2.2, 0],
        [0, IMPOST - 0.3],
      ],
      WOODS.elm,
      { front: panelling },
    ),
    block(
      b,
      wall,
      [
        [-6.2, 6.2],
        [-2.4, -2],
        [IMPOST - 0.3, IMPOST],
      ],
      WOODS.honey,
    ),
    block(
      b,
      wall,
      [
        [-2.2, 2.2],
        [-3.3, -2.2],
        [2.2, 2.55],
      ],
      WOODS.mahogany,
      { front: (face) => keyboard(wall.face(face.spot(0, 0.3), [1, 0, 0], [0, 1, 0.7])) },
    ),
    block(
      b,
      wall,
      [
        [-2.2, 2.2],
        [-2.55, -2.2],
        [3, 3.5],
      ],
      WOODS.mahogany,
      { front: (face) => times(10, (_, t) => knob(b, face, 0.3 + t * 3.8, 0.25, METALS.tin)) },
    ),
  ]);
  return { gap: front.rect(across(MISSING) - 1.3, IMPOST, 2.6, 8), keys: anchor(wall, [0, -3, 2.7]) };
}
