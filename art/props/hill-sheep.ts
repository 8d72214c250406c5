import { paintAnimal, type AnimalAnchors, type AnimalOptions } from '../cast/animal';
import { made } from '../cast/belongings';
import { knot, Model, type Cloth, type Finish } from '../figure/model';
import {
  aim,
  dot,
  magnitude,
  minus,
  place,
  plus,
  scaled,
  shifted,
  squareTo,
  towards,
  turned,
  unit,
  UPRIGHT,
  type Frame,
  type Knot,
  type Vec,
} from '../figure/space';
import { viewFrom } from '../figure/stage';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { atan2, cos, lerp, min, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { move, points, polar, ribbon, type Point } from '../medium/shapes';

export const FLEECES = {
  cream: ramp('#585088 #a890a0 #e4ccac #fcf0d0 #fffef0'),
  moorit: ramp('#301838 #6c3430 #b06030 #e49c4c #ffdc90'),
  grey: ramp('#28244c #545484 #9090b0 #ccc8d0 #fff8e8'),
  black: ramp('#120c24 #2c1c38 #503440 #885848 #d8a070'),
  fawn: ramp('#483058 #906058 #cc9c68 #f0cc90 #fff4d0'),
} as const;

/** The height and reach ahead of knee and hoof, for the two forelegs and then the two hind legs. */
const GAITS = {
  stand: ['10 10,0 10', '10 13,0 14', '11 -15,0 -14', '11 -12,0 -10'],
  stretch: ['14 20,7 28', '11 17,0 22', '12 -20,6 -29', '10 -17,0 -22'],
  gather: ['10 9,2 2', '14 18,6 14', '10 -9,0 -3', '11 -15,2 -12'],
  bound: ['16 21,7 20', '10 13,0 13', '11 -19,1 -25', '11 -12,3 -6'],
} as const;
const [HOOF, HORN] = ['#281c30', '#e0b470'];

interface SheepOptions extends AnimalOptions<keyof typeof GAITS> {
  readonly facing: number;
  readonly fleece: Ramp;
  readonly face: Colour;
  readonly kind?: 'ewe' | 'lamb' | 'half-plucked-ram';
  /** Degrees: the head's turn to its own left, and its nod. */
  readonly look?: number;
  readonly nod?: number;
}

/** One crimped lock of wool, from its root towards `angle`. */
export function woolLock(b: Brush, root: Point, angle: number, length: number, tones: Ramp, tone: number): void {
  const phase = b.random(TAU);
  const course = times(10, (_, t) =>
    polar(...polar(...root, angle, (t - 0.3) * length), angle + PI / 2, sin(t * 8 + phase) * length * 0.06),
  );
  const swelling = (share: number) => (t: number) => share * length * sin(PI * t ** 0.6);
  b.fill(ribbon(move(course, length * 0.03, length * 0.05), swelling(0.44)), tones(tone - 0.2), 0.8);
  b.fill(ribbon(course, swelling(0.38)), tones(tone));
  if (length < 9) return;
  for (const side of [-0.1, 0, 0.1])
    b.cut(
      move(course, ...polar(0, 0, angle + PI / 2, side * length)),
      min(1.4, length * 0.06),
      tones(tone + (side ? 0.16 : -0.12)),
    );
}

function sheepHead(model: Model, head: Frame, { face, kind, size }: SheepOptions) {
  const near = (piece: string, cloth: Cloth, texture: Finish['texture'] = 'skin'): Finish => ({
    piece,
    cloth,
    texture,
    layer: 'near-side',
  });
  const isRam = kind === 'half-plucked-ram';
  const muzzle = mix(face, '#fcf0dc', isRam ? 0.85 : 0.3);
  const on = (...spots: Vec[]) => spots.map((spot) => place(head, spot));
  const girth = magnitude(head.up);
  const knots = (...list: Knot[]) => list.map(([x, y, z, radius]) => knot(place(head, [x, y, z]), radius * girth));
  model.ball(near('head', face), head, [0, 0, 0], [3.9, 4.1, 4.6]);
  model.tube(
    near('head', (_, fromNose) => mix(muzzle, face, step(0.5, 4, fromNose))),
    knots([0, -0.1, 0.5, 3.8], [0, -0.8, 4, 3.1], [0, -1.6, 7.6, 2.25]),
    { front: head.up },
  );
  model.ball(near('head', muzzle), head, [0, -1.6, 7.5], [2.25, 2.25, 1.9]);
  if (size > 160) {
    model.line(on([-1.2, -0.6, 9], [0, -1.4, 9.5], [1.2, -0.6, 9]), 0.55, HOOF);
    model.line(on([-2.1, -2.5, 6.6], [-1.4, -2.7, 8.7], [0, -2.5, 9.3], [1.4, -2.7, 8.7], [2.1, -2.5, 6.6]), 0.3, HOOF);
  }
  for (const side of [-1, 1]) {
    model.ball(near('eye', kind === 'lamb' ? HOOF : '#e8b040'), head, [side * 2.8, 0.9, 2.5], [0.9, 0.85, 1.1]);
    model.ball(near('eye', HOOF), head, [side * 3.08, 0.95, 2.72], [0.76, 0.6, 0.88]);
    model.line(on([side * 3.6, 1.25, 3.2]), 0.3, '#ffffff');
    model.tube(
      near('ear', face),
      knots(
        [side * 3, 1.6, -1.4, 0.7],
        [side * 4.9, 2.2, -2.8, 1.5],
        [side * 6.3, 2.7, -4.6, 1.2],
        [side * 7.4, 3, -6.4, 0.1],
      ),
      { flat: 0.45, front: head.ahead },
    );
    if (!isRam) continue;
    model.line(on([side * 2.2, 1.9, 3.7], [side * 2.9, 2.2, 2.6], [side * 3.6, 1.6, 1.3]), 0.7, muzzle);
    const spiral = times(12, (_, t): Knot => {
      const [turn, reach] = [0.9 + t * 7.4, lerp(6.4, 3.4, t)];
      return [side * (1.8 + 9 * t ** 0.8), -1.4 + sin(turn) * reach, -3 + cos(turn) * reach, lerp(2.3, 0.3, t ** 1.5)];
    });
    model.tube(
      near('horn', (_, fromTip) => mix(HORN, '#7c4828', 0.7 * step(0.3, 0.9, sin(fromTip * 4.6)))),
      knots([side * 1.4, 2, 1.4, 1.8], ...spiral),
      { front: head.left },
    );
  }
}

/** A small island sheep, modelled in the round and hung with locks of wool. */
export function hillSheep(b: Brush, options: SheepOptions): AnimalAnchors {
  const { fleece, face, kind = 'ewe', pose = 'stand', look = 0, nod = 14, size } = options;
  const isRam = kind === 'half-plucked-ram';
  const model = new Model();
  const hide = made('body', isRam ? '#f8dcc4' : fleece(0.4), 'fur');
  const trunk: Knot[] = [
    [0, 25, -14, 8],
    [0, 24.5, -6, 9.2],
    [0, 24.5, 3, 8.8],
    [0, 25, 10, 7.8],
  ];
  const neck: Knot[] = [
    [0, 26, 11, 6.6],
    [0, 31, 15.5, 4.8],
    [0, 36, 18.5, 3.7],
  ];
  model.tube(hide, [[0, 25, -21, 1], ...trunk, [0, 25, 15, 5.4], [0, 25, 17.6, 0.4]], { front: [0, 1, 0] });
  model.tube(hide, neck);
  GAITS[pose].forEach((joints, i) => {
    const [knee, hoof] = [nth(points(joints), 0), nth(points(joints), 1)];
    const [x, z] = [i % 2 ? 4.4 : -4.4, i < 2 ? 10 : -12];
    const [joint, toe]: [Vec, Vec] = [
      [x, ...knee],
      [x * 0.85, ...hoof],
    ];
    const stocking: Cloth = (_, up) => mix(face, isRam && i < 2 ? '#f8dcc4' : fleece(0.4), step(8, 14, up));
    model.tube(
      made('body', stocking, 'fur'),
      [
        [x * 0.8, 26, z, 4.4],
        knot(towards([x, 22, z], joint, 0.4), 3),
        knot(joint, 1.6),
        knot(towards(joint, toe, 0.45), 1.05),
        knot(towards(joint, toe, 0.84), 1.25),
      ],
      { front: [1, 0, 0] },
    );
    for (const cleft of [-0.55, 0.55])
      model.rod(
        made('hoof', HOOF),
        plus(towards(joint, toe, 0.8), [cleft, 0, 0]),
        plus(toe, [cleft * 1.3, 0, 0.4]),
        0.95,
      );
  });
  const skull = turned(shifted(UPRIGHT, [0, 37, 20.5], kind === 'lamb' ? 1.6 : 1.12), look, nod);
  const head = kind === 'lamb' ? { ...skull, ahead: scaled(skull.ahead, 0.8) } : skull;
  sheepHead(model, head, options);

  const scale = { ewe: 1, lamb: 0.72, 'half-plucked-ram': 1.42 }[kind];
  const unitLength = (size * scale) / 100;
  const seenFrom = viewFrom(options);
  const toSun = unit([cos(b.lightAngle()), -sin(b.lightAngle()) + 0.3, 0.25]);
  const woolly: Knot[] = isRam
    ? [
        [0, 26, -15, 11.4],
        [0, 26, -7.5, 11.6],
      ]
    : [...trunk, ...neck];
  const lock = kind === 'lamb' ? 3.6 : size < 150 ? 7 : isRam ? 5.2 : 5.8;
  const hangWool = ({ project }: AnimalAnchors) => {
    const roots = woolly.flatMap(([x, y, z, radius]) =>
      times((radius / lock) ** 2 * 120, (i, t) => {
        const level = 1 - 2 * t;
        const out: Vec = [cos(i * 2.4) * sqrt(1 - level * level), level, sin(i * 2.4) * sqrt(1 - level * level)];
        return { out, at: plus([x, y, z], out, radius + b.random(0.8)) };
      }),
    );
    const toViewer: Vec = [seenFrom.left[2], seenFrom.up[2], seenFrom.ahead[2]];
    const isBuried = (at: Vec) =>
      [...woolly, ...trunk, ...neck].some(([x, y, z, radius]) => magnitude(minus(at, [x, y, z])) < radius - 0.3);
    const showing = roots.filter(
      ({ at, out }) =>
        dot(out, toViewer) > -0.2 && ![0, 6, 12, 18].some((reach) => isBuried(plus(at, toViewer, reach))),
    );
    for (const { at, out } of showing.sort((p, q) => p.at[1] + p.at[2] * 0.6 - q.at[1] - q.at[2] * 0.6)) {
      const root = project(...at);
      const trail: Vec = [0, -1, pose === 'stand' ? -0.3 : -0.9];
      const tip = project(...plus(plus(at, trail, 0.8), squareTo(out, trail)));
      const tone = 0.5 + 0.36 * dot(aim(seenFrom, out), toSun) + 0.08 * noise(at[2] + at[0], at[1], 6) + b.jitter(0.06);
      woolLock(
        b,
        root,
        atan2(tip[1] - root[1], tip[0] - root[0]) + b.jitter(0.3),
        lock * unitLength * b.random(0.8, 1.25),
        fleece,
        tone,
      );
    }
  };
  return paintAnimal(
    b,
    { model, scale, head: head.origin, mouth: place(head, [0, -1.4, 9.4]), between: hangWool },
    options,
  );
}
