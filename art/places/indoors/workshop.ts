import type { Brush } from '../../medium/brush';
import { ramp } from '../../medium/colour';
import { nth, PI, times } from '../../medium/maths';
import { curve, oval, polar, rect, ribbon, shape, type Point } from '../../medium/shapes';
import { METALS } from '../../motifs/tones';
import type { Face, View } from '../view';
import { stool } from './chairs';
import { BRICK, type HomeOptions } from './cradwell';
import { CORNERS } from './furniture';
import { block, onFace, shadowOn, slab, WOODS } from './joinery';
import { anchor, assemble, standing } from './parts';
import { dropShadow } from './placing';
import { deepWindow, door, room } from './room';
import { fretsaw, gearWheel, HANGING } from './station-things';
import { boards } from './surfaces';
import { rod, turned } from './turnery';

const VARNISHES = [ramp('#48101c #981c20 #d03c28 #f88858'), ramp('#582818 #b06820 #e8a030 #ffdc80'), METALS.iron];
const VALVE_BODY = shape(
  '-50 -20!,-42 -20!,-42 -11!,-24 -14,-11 -28!,-11 -42!,-20 -42!,-20 -50!,20 -50!,20 -42!,11 -42!,11 -28!,24 -14,42 -11!,42 -20!,50 -20!,50 24!,42 24!,42 15!,24 18,0 32,-24 18,-42 15!,-42 24!,-50 24!',
);
const OUTLINE_PAINT = '#f4e4c0';

function shavings(b: Brush, face: Face, [width, depth]: Point, count: number): void {
  times(count, () =>
    standing(face.view, face.spot(b.jitter(width), b.jitter(depth)), ({ x, y, foot }) =>
      b.at(x, y, (foot / 100) * b.pick([-1, -0.7, 0.8, 1.1]), b.jitter(0.6), () => {
        const curl = [...curve('-34 -4,-18 1,0 0'), ...times(30, (_, t) => polar(0, -10, PI / 2 - t * 10, 10 - t * 8))];
        b.shadow(oval(-6, 2, 20, 4));
        b.dot(0, -10, 10, '#a86830');
        b.flat(
          ribbon(curl, (t) => 7 - t * 5),
          b.pick(['#fce0a0', '#f0c078']),
          0.5 * b.hairline,
        );
      }),
    ).draw(),
  );
}

function hungPatterns(b: Brush, face: Face, places: readonly Point[]): void {
  places.forEach(([u, z], i) =>
    onFace(b, face, u, z, () => {
      const [tones, radius] = [nth(VARNISHES, i), b.random(52, 72)];
      if (i % 4 === 3) {
        dropShadow(b, VALVE_BODY, 6);
        return b.solid(VALVE_BODY, tones);
      }
      b.blend('multiply', () => b.key(oval(4, 7, radius * 0.82), radius * 0.3, b.light.shade, 0.45));
      return gearWheel(b, 0, 0, radius, { tones, teeth: b.pick([12, 18, 26]), spokes: b.pick([4, 5, 6]) });
    }),
  );
}

function gouges(b: Brush, face: Face, u: number, z: number): void {
  times(8, (i) =>
    onFace(b, face, u + i * 0.3, z, () => {
      const [handle, blade] = [
        shape('-4 0!,-8 -14,-7 -40,0 -46,7 -40,8 -14,4 0!'),
        rect(-2 - i * 0.4, 0, 4 + i * 0.8, 50 + i * 3),
      ];
      for (const part of [handle, blade]) b.key(part, 6, OUTLINE_PAINT);
      b.solid(blade, METALS.tin);
      b.solid(handle, nth(VARNISHES, i % 2));
    }),
  );
  slab(b, face, rect(u - 0.25, z - 0.12, 2.6, 0.12), WOODS.pine);
}

/** Abel's bench in a wall's view, 10 feet long, with its vice and glue pot. */
export function workbench(b: Brush, wall: View) {
  shadowOn(b, wall.floor(), -5, -2.3, 10, 2);
  assemble(wall, [
    ...CORNERS.map(([x, y]) =>
      block(
        b,
        wall,
        [
          [x * 4.4 - 0.2, x * 4.4 + 0.2],
          [y * 0.85 - 1.3, y * 0.85 - 0.95],
          [0, 2.4],
        ],
        WOODS.elm,
      ),
    ),
    block(
      b,
      wall,
      [
        [-4.2, 4.2],
        [-2, -0.2],
        [0.55, 0.7],
      ],
      WOODS.elm,
    ),
    ...times(3, (i) =>
      block(
        b,
        wall,
        [
          [i * 0.5 - 3.6, 2.8 - i],
          [-1.9, -0.6],
          [0.7 + i * 0.2, 0.9 + i * 0.2],
        ],
        nth([WOODS.pine, WOODS.mahogany, WOODS.honey], i),
      ),
    ),
    block(
      b,
      wall,
      [
        [-5, 5],
        [-2.3, 0],
        [2.4, 2.85],
      ],
      WOODS.pine,
    ),
    block(
      b,
      wall,
      [
        [-4.2, -2.9],
        [-2.65, -2.4],
        [1.9, 2.88],
      ],
      WOODS.oak,
    ),
    rod(
      b,
      wall,
      [
        [-3.8, -2.8, 1.7],
        [-3.3, -2.8, 2.8],
      ],
      [0.16, 0.08, 0.08, 0.22, 0.08, 0.08, 0.16],
      METALS.tin,
    ),
    turned(b, wall, [3.8, -1, 2.85], '0.3 0,0.4 0.2,0.38 0.5,0.44 0.55,0.28 0.58,0.28 0.7', METALS.copper),
    rod(
      b,
      wall,
      [
        [3.8, -1, 3.55],
        [4.05, -1, 4.15],
      ],
      0.07,
      WOODS.pine,
    ),
  ]);
  shavings(b, wall.floor(2.85).moved(0, -1.3), [3.2, 0.7], 9);
  return { top: (along: number) => anchor(wall, [along * 10 - 5, -1.3, 2.85]) };
}

function treadleLathe(b: Brush, wall: View): void {
  shadowOn(b, wall.floor(), -2.2, -1.6, 4.4, 1.3);
  onFace(b, wall.face([0, -0.8, 0]), -0.9, 1.35, () =>
    gearWheel(b, 0, 0, 115, { tones: nth(VARNISHES, 0), teeth: 70, spokes: 6 }),
  );
  assemble(wall, [
    ...[-2.3, 2].map((x) =>
      block(
        b,
        wall,
        [
          [x, x + 0.3],
          [-1.4, -0.6],
          [0, 3.8],
        ],
        '#2c5c50',
      ),
    ),
    block(
      b,
      wall,
      [
        [-2, 2],
        [-1.3, -0.7],
        [2.6, 2.9],
      ],
      WOODS.oak,
    ),
    block(
      b,
      wall,
      [
        [-1.6, 1.6],
        [-2, -1.4],
        [0.2, 0.32],
      ],
      WOODS.pine,
    ),
    rod(
      b,
      wall,
      [
        [-2, -1, 3.45],
        [2, -1, 3.45],
      ],
      [0.1, 0.7, 0.7, 0.2, 0.5, 0.3, 0.55, 0.6, 0.3, 0.45, 0.1],
      WOODS.pine,
    ),
  ]);
}

/** The workshop: the bench and window at positive y and the lathe on the left. Returns the saw's place for `b.detail`. */
export function workshop(
  b: Brush,
  v: View,
  { outlook, among = [], cutaway, sawIsHome = false }: HomeOptions & { sawIsHome?: boolean } = {},
) {
  const rowsOfPatterns = (wall: View, rows: readonly number[]) =>
    hungPatterns(
      b,
      wall.face([0, 0, 0]),
      rows.flatMap((z) => times(7, (_, t): Point => [t * 9.6 - 4.8, z + b.jitter(0.15)])),
    );
  room(b, v, {
    cutaway,
    walls: boards('#346c70', [0.75, 12]),
    floor: BRICK,
    underfoot: () => shavings(b, v.floor().moved(0, 1.5), [5, 2.5], 50),
    north(wall) {
      const face = wall.face([0, 0, 0]);
      deepWindow(b, wall, { outlook, width: 4.4, height: 3.8, sill: 3.4, panes: [5, 4] });
      gouges(b, face, -5, 4.2);
      gouges(b, face, -5, 5.7);
      hungPatterns(b, face, [
        [-4.7, 7.2],
        [-3.2, 7.1],
        [3.2, 7.1],
        [4.7, 7],
        [6.1, 5.6],
        [-6.1, 5.4],
      ]);
      onFace(b, face, 3.8, 5, () =>
        [true, false].forEach(
          (outline) => (outline || sawIsHome) && fretsaw(b, 0, 0, 185, { outline, angle: HANGING }),
        ),
      );
      workbench(b, wall);
    },
    west(wall) {
      rowsOfPatterns(wall, [5.2, 6.9]);
      treadleLathe(b, wall.moved([0.8, 0, 0]));
    },
    east: (wall) => rowsOfPatterns(wall, [3.4, 5.2, 6.9]),
    south: (wall) => door(b, wall, { colour: WOODS.oak }),
  });
  assemble(v, [standing(v, [1.5, 2.2, 0], () => stool(b, v.moved([1.5, 2.2, 0], 20))), ...among]);
  return {
    bench: (along: number) => anchor(v, [along * 10 - 5, 4.7, 2.85]),
    sawOutline: v.face([3.8, 6, 5]).rect(-1.1, -1.1, 2.2, 2.2),
  };
}
