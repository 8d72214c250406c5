import { mix, type Colour } from '../medium/colour';
import { abs, cos, hypot, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import type { Point } from '../medium/shapes';
import { knot, type Finish } from './model';
import { skinOf, type Expression } from './person';
import { CHIN, CROWN, JAWS, onFace, onSkull } from './skull';
import { place } from './space';
import type { Fitting } from './trunk';

interface Features {
  readonly eyes: 'open' | 'narrowed' | 'lowered' | 'shut' | 'creased';
  /** How far the inner and outer ends of the brows rise. */
  readonly brows: Point;
  /** How far the corners of the mouth rise. */
  readonly smile: number;
  readonly gape?: number;
}

const EXPRESSIONS: Record<Expression, Features> = {
  calm: { eyes: 'open', brows: [0.1, 0], smile: 0.32 },
  smile: { eyes: 'open', brows: [0.3, 0.05], smile: 0.7 },
  laugh: { eyes: 'creased', brows: [0.45, 0.1], smile: 0.65, gape: 1.05 },
  talk: { eyes: 'open', brows: [0.4, 0.2], smile: 0.2, gape: 0.75 },
  surprised: { eyes: 'open', brows: [0.8, 0.4], smile: -0.1, gape: 1.3 },
  worried: { eyes: 'open', brows: [0.6, -0.25], smile: -0.18 },
  sad: { eyes: 'lowered', brows: [0.5, -0.35], smile: -0.35 },
  cross: { eyes: 'open', brows: [-0.55, 0.3], smile: -0.35 },
  stern: { eyes: 'open', brows: [-0.1, 0.25], smile: -0.12 },
  intent: { eyes: 'lowered', brows: [0, 0.05], smile: 0.12 },
  squint: { eyes: 'narrowed', brows: [-0.5, -0.4], smile: 0.18 },
  asleep: { eyes: 'shut', brows: [0.1, -0.1], smile: 0.12 },
};
const IRISES = { man: 1.25, woman: 1.38, child: 1.5 };
const [EYE, BLUSH, LIP, WRINKLE] = ['#2c2032', '#e2604e', '#a23c38', '#a5604a'];

function form(fitting: Fitting): void {
  const { model, person, skeleton } = fitting;
  const { head } = skeleton;
  const skin = skinOf(person);
  const finish: Finish = { cloth: skin, piece: 'face', layer: 'head', texture: 'skin' };
  const levelAt = (t: number) => lerp(CROWN, CHIN, (1 - cos(t * PI)) / 2);
  const cheeks = (across: number, along: number) =>
    mix(skin, BLUSH, 0.46 * step(2.1, 0.5, hypot(abs(across) - 3.5, (along + 2.2) * 1.2)));
  model.surface({ ...finish, cloth: cheeks }, (around, t) => onSkull(fitting, around, levelAt(t)), {
    rows: 27,
    weave: (around, t) => [around * 16, levelAt(t)],
  });
  const throat = person.build.frame === 'woman' ? 2.15 : 2.7;
  model.tube({ ...finish, piece: 'neck' }, [
    knot(skeleton.trunk(81).origin, throat + 0.2),
    knot(skeleton.trunk(85).origin, throat),
    knot(place(head, [0, -2, -1]), throat + 0.3),
  ]);
  const nose = person.face.nose ?? { man: 1.1, woman: 0.85, child: 0.65 }[person.build.frame];
  const { ears = 1 } = person.face;
  const tip = -1.35 - 0.55 * nose;
  const { length } = JAWS[person.build.frame];
  model.lathe({ ...finish, cloth: (_, along) => mix(skin, BLUSH, 0.3 * step(3, 0.5, along)) }, head, [
    [1.2, 0.3, 0.3, 4.8],
    [-0.3, 0.5, 0.6 + 0.25 * nose, 4.85],
    [(tip + 0.3) * length, 0.55 + 0.3 * nose, 0.6 + 1.1 * nose, 5.1],
    [(tip - 0.3) * length, 0.6 + 0.4 * nose, 0.5 + nose, 5.15],
    [(tip - 0.7) * length, 0.2, 0.3, 5.1],
  ]);
  model.line(
    [
      onFace(fitting, -0.95, tip - 0.35, 0.1),
      onFace(fitting, 0, tip - 0.72, 0.55),
      onFace(fitting, 0.95, tip - 0.35, 0.1),
    ],
    0.32,
    WRINKLE,
  );
  for (const turn of [-1, 1]) {
    model.ball(
      { ...finish, cloth: mix(skin, BLUSH, 0.22), piece: 'ear' },
      head,
      [turn * (4.3 + 0.75 * ears), -0.8, -0.3],
      [0.7 * ears * ears, 1.5 * ears, 1],
    );
    model.line(
      [
        place(head, [turn * 5.6, 0, -0.1]),
        place(head, [turn * 5.7, -0.6, -0.6]),
        place(head, [turn * 5.6, -1.5, -0.1]),
      ],
      0.25,
      WRINKLE,
    );
  }
}

function spectacles(fitting: Fitting, rim: Colour): void {
  const { model, skeleton } = fitting;
  const at = (x: number, y: number, z: number) => place(skeleton.head, [x, y, z]);
  for (const turn of [-1, 1]) {
    const ring = times(13, (_, t) =>
      at(turn * (2.5 + 1.95 * cos(t * TAU)), 1.9 * sin(t * TAU) - 0.1, 5.7 - 0.5 * cos(t * TAU)),
    );
    model.line(ring, 0.8, mix(rim, EYE, 0.7), { even: true });
    model.line(ring, 0.36, rim, { even: true });
    model.line([at(turn * 3.85, 0.2, 5.2), at(turn * 5.1, 0.5, 2.6), at(turn * 5.4, 0.6, 0)], 0.28, rim, {
      even: true,
    });
  }
  model.line([at(-0.7, 0.2, 6.1), at(0, 0.5, 6.2), at(0.7, 0.2, 6.1)], 0.32, rim, { even: true });
}

/** `seesSide` tells whether the viewer can see the left (1) or right (-1) half of the face. */
export function face(fitting: Fitting, expression: Expression, seesSide: (turn: number) => boolean): void {
  const { model, person } = fitting;
  const { eyes, brows, smile, gape } = EXPRESSIONS[expression];
  const isMan = person.build.frame === 'man';
  const mark = (turn: number, width: number, colour: Colour, ...points: Point[]) =>
    model.line(
      points.map(([x, y]) => onFace(fitting, turn * x, y)),
      width,
      colour,
      { on: 'face' },
    );
  form(fitting);
  const seen = [-1, 1].filter(seesSide);
  for (const turn of seen) {
    if (eyes === 'open') {
      mark(turn, 0.95, mix(skinOf(person), '#fff8ea', 0.5), [1.45, -0.25], [2.3, -0.1], [3.2, -0.3]);
      mark(turn, IRISES[person.build.frame], EYE, [2.3, -0.1]);
      mark(turn, 0.38, EYE, [1.4, -0.15], [1.9, 0.52], [2.75, 0.48], [3.45, -0.3]);
      mark(turn, 0.34, '#fff8e8', [2.3 - turn * 0.22, 0.14]);
    } else if (eyes === 'narrowed') {
      mark(turn, 1.08, EYE, [2.1, -0.15]);
      mark(turn, 0.26, '#fff8e8', [2.1 - turn * 0.2, 0]);
      mark(turn, 0.26, WRINKLE, [1.3, -1], [2.2, -0.78], [3.2, -1.05]);
    } else {
      const bow = eyes === 'creased' ? 0.42 : -0.42;
      mark(turn, 0.46, EYE, [1.25, -0.15], [2.25, bow - 0.12], [3.4, -0.15]);
      if (eyes === 'lowered') mark(turn, 0.7, EYE, [2.15, -0.62]);
    }
    mark(
      turn,
      isMan ? 0.66 : 0.42,
      mix(person.hair.colour, EYE, 0.32),
      [1, 1.4 + brows[0]],
      [2.3, 1.8 + (brows[0] + brows[1]) / 2],
      [3.7, 1.3 + brows[1]],
    );
    if (person.face.lined) {
      mark(turn, 0.22, WRINKLE, [1.3, -2.3], [2.1, -3.1], [2.35, -4.3]);
      mark(turn, 0.18, WRINKLE, [1.6, -0.95], [2.5, -1.15], [3.5, -0.8]);
      mark(turn, 0.18, WRINKLE, [-0.6, 2.95], [1.2, 3.1], [2.8, 2.8]);
    }
    if (person.face.freckled) times(6, (i) => mark(turn, 0.3, WRINKLE, [1.4 + i * 0.42, -1.6 + 0.45 * sin(i * 2.4)]));
  }
  if (seen.length > 0) {
    const wide = 1.4 + smile * 0.7;
    if (gape) mark(1, gape * 1.15, '#6e2430', [-wide, -3.95 + smile], [0, -3.9 - gape * 0.3], [wide, -3.95 + smile]);
    else {
      mark(
        1,
        isMan ? 0.45 : 0.75,
        mix(skinOf(person), '#d0443e', isMan ? 0.35 : 0.7),
        [-1.05, -4.05 + smile * 0.4],
        [0, -4.2],
        [1.05, -4.05 + smile * 0.4],
      );
      mark(
        1,
        0.36,
        mix(LIP, EYE, 0.3),
        [-wide, -3.9 + smile],
        [-0.7, -3.92 + smile * 0.15],
        [0.7, -3.92 + smile * 0.15],
        [wide, -3.9 + smile],
      );
    }
    if (gape && smile > 0.4) mark(1, 0.4, '#fbf1de', [-1.2, -3.6], [0, -3.85], [1.2, -3.6]);
  }
  if (person.face.spectacles) spectacles(fitting, person.face.spectacles);
}
