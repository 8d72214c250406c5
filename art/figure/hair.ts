import { abs, cos, lerp, max, PI, sin, step, times } from '../medium/maths';
import { knot, type Finish, type Skin } from './model';
import type { Face } from './person';
import { CHIN, CROWN, onFace, onSkull } from './skull';
import { aim, atLevel, minus, place, plus, through, unit, type Knot } from './space';
import { onTrunk, type Fitting } from './trunk';

/** The level of the hairline at each place round the head. */
const hairline = (...levels: readonly (readonly [number, number])[]): Knot[] =>
  levels.map(([around, level]) => [around, level, 0, 0]);
const CROPPED = hairline(
  [0, 3.9],
  [0.2, 3.9],
  [0.33, 2.4],
  [0.43, -0.8],
  [0.51, 0.9],
  [0.62, -1.4],
  [0.8, -3.4],
  [1, -3.8],
);
const PARTED = hairline(
  [0, 4.6],
  [0.12, 3.7],
  [0.27, 2.2],
  [0.4, 0.2],
  [0.5, -0.5],
  [0.62, -2.2],
  [0.8, -3.4],
  [1, -3.6],
);
const BOBBED = hairline(
  [0, 2.5],
  [0.15, 2.5],
  [0.28, 2.2],
  [0.35, -2.8],
  [0.5, -4],
  [0.62, -4.2],
  [0.8, -4.3],
  [1, -4.3],
);
const BEARD_DROPS = { chops: 0, fringe: 2, short: 0.8, full: 3.4, spade: 8, pointed: 5.5, forked: 7.5 };

function plait(fitting: Fitting, finish: Finish, turn: number): void {
  const { model, skeleton, wind, person } = fitting;
  const ease = person.shawl ? 3.2 : person.coat ? 2.4 : 1.6;
  const overShoulder = [
    onSkull(fitting, 0.62, -3, 0.6),
    onTrunk(fitting, 0.3, 81, ease),
    onTrunk(fitting, 0.2, 74, ease),
    onTrunk(fitting, 0.2, 65, ease + 1),
  ];
  const stickingOut = times(4, (_, t) =>
    place(skeleton.head, [turn * (5 + 8 * t), -1.6 - 3 * sin(t * 2.2), -2.5 - 2 * t]),
  );
  const course = (turn === 0 ? overShoulder : stickingOut).map((at, i) => knot(plus(at, wind, i * i * 0.5), 0));
  times(12, (i, t) => {
    const [x, y, z] = through(course, t);
    const size = lerp(1.9, 1, t);
    const cloth = i === 10 ? '#c8382e' : finish.cloth;
    model.ball(
      { ...finish, cloth, piece: `plait${i % 2}` },
      { ...skeleton.trunk(78), origin: [x, y, z] },
      [i % 2 ? 0.4 : -0.4, i % 2 ? 0.25 : -0.25, 0],
      [size, turn === 0 ? 1.9 : size * 0.85, size],
    );
  });
}

function whiskers(fitting: Fitting, finish: Finish, kind: NonNullable<Face['whiskers']>): void {
  const { model, skeleton } = fitting;
  if (kind !== 'fringe' && kind !== 'chops') {
    const bush = kind === 'walrus' ? 1.45 : 0.9;
    for (const turn of [-1, 1]) {
      const at = (x: number, level: number, radius: number) =>
        knot(onFace(fitting, turn * x, level, 0.55), radius * bush);
      const ends =
        kind === 'square'
          ? [at(2.1, -3.2, 0.75), at(2.25, -3.2, 0.1)]
          : [at(2.2, -3.3 - bush * 0.4, 0.55), at(3, -3 - bush * 1.1, 0.1)];
      model.tube({ ...finish, piece: 'moustache' }, [at(0, -3.1, 0.55), at(1.1, -3.2, 0.7), ...ends]);
    }
  }
  if (kind === 'moustache' || kind === 'square' || kind === 'walrus') return;
  const drop = BEARD_DROPS[kind];
  for (const turn of [-1, 1]) {
    const beard: Skin = (share, t) => {
      const around = lerp(kind === 'chops' ? 0.22 : 0, 0.5, (share + 1) / 2);
      const edge =
        kind === 'fringe'
          ? lerp(-5.7, 0, step(0.15, 0.52, around))
          : lerp(-4.8, -3, step(0.05, 0.2, around)) + 3.2 * step(0.25, 0.48, around);
      const at = onSkull(
        fitting,
        turn * around,
        lerp(edge, kind === 'chops' ? -5.2 : CHIN, t),
        0.05 + (0.7 + Math.min(drop, 3) * 0.25) * sin(t * PI * 0.92) ** 0.6,
      );
      const outline = kind === 'forked' ? 0.35 + 0.65 * step(0, 0.25, around) : kind === 'pointed' ? 1 - around : 1;
      const fall = drop * t * t * outline * (1 + 0.07 * cos(around * 44));
      const spread = kind === 'pointed' ? 0 : Math.min(drop, 4.2) * t * t * sin(around * PI);
      return plus(at, aim(skeleton.head, [turn * spread, -fall, fall * 0.5]));
    };
    model.surface({ ...finish, piece: 'beard' }, beard, { columns: 21 });
    times(5, (i, share) =>
      model.crease(beard, [share * 1.5 - 0.9, 0.25 + (i % 2) * 0.2], [share * 1.5 - 0.95, 0.95], 0.2),
    );
  }
}

export function hair(fitting: Fitting): void {
  const { model, person, skeleton, wind } = fitting;
  const { colour, style } = person.hair;
  const finish: Finish = { cloth: colour, piece: 'hair', layer: 'head', texture: 'hair' };
  const isCropped = style === 'short' || style === 'tousled' || style === 'curls' || style === 'bald';
  const isCovered = person.hat?.kind === 'headscarf' || person.hat?.kind === 'mutch';
  const edge = isCropped ? CROPPED : style === 'bob' ? BOBBED : PARTED;
  const shell: Skin = (share, t) => {
    const around = style === 'bald' ? 1 + share * 0.62 : share;
    const fromFront = around > 1 ? 2 - around : abs(around);
    const locks = style === 'tousled' || style === 'bob' ? abs(sin(around * 26)) - 0.6 : 0;
    const sweep = style === 'short' ? 0.8 * step(0.3, 0, abs(around + 0.1)) : style === 'tousled' ? 0.7 : 0;
    const lowest = atLevel(edge, fromFront)[1] - sweep + locks * 0.9;
    const level = lerp(
      style === 'bald' ? max(lowest, 2.6) : CROWN,
      lowest,
      style === 'bald' ? t : 1 - cos((t * PI) / 2),
    );
    const body = isCovered
      ? 0.5
      : (isCropped ? 0.75 : 1.25) +
        (style === 'tousled' ? 0.5 - locks * 0.5 : 0) +
        (style === 'bob' ? step(0, -4, level) * 1.4 : 0);
    const flattened = person.hat && !isCovered ? lerp(1, 0.3, step(-1, 2, level)) : 1;
    return onSkull(
      fitting,
      around,
      level,
      0.1 + body * flattened * step(1.04, 0.8, t) * (style === 'bald' ? step(0, 0.3, t) : 1),
    );
  };
  model.surface(finish, shell, { columns: 81, rows: 17 });
  times(18, (i, share) =>
    model.crease(shell, [share * 1.9 - 0.95, 0.2 + (i % 3) * 0.1], [(share * 1.9 - 0.95) * 1.04, 0.96], 0.2),
  );
  if (!isCovered) {
    if (style === 'bun') model.ball({ ...finish, piece: 'bun' }, skeleton.head, [0, -1.7, -7.9], [3.5, 3, 3]);
    if (style === 'falling')
      model.ball(
        { ...finish, piece: 'bun' },
        skeleton.head,
        [fitting.seenFrom < 0 ? -3.4 : 3.4, -4, -5.6],
        [3.9, 3.4, 3],
      );
    if (style === 'curls' || (style === 'tousled' && !person.hat))
      times(64, (i, share) => {
        const root = shell(((i * 1.236) % 2) - 1, 0.12 + 0.8 * Math.sqrt(share));
        const out = unit(minus(root, skeleton.head.origin));
        if (style === 'curls' && (!person.hat || share > 0.6))
          model.ball(
            { ...finish, piece: `curl${i % 3}` },
            { ...skeleton.head, origin: root },
            [0, 0, 0],
            [1.25, 1.25, 1.25],
          );
        if (style === 'curls' || share > 0.7) return;
        const tip = plus(plus(plus(root, out, 1.7), aim(skeleton.head, [sin(i * 2.7), 0.7, 1.3])), wind, 2);
        model.tube(finish, [knot(plus(root, out, -1), 1.5), knot(plus(root, out, 0.7), 1), knot(tip, 0.05)]);
      });
    if (style === 'topknot' && !person.hat)
      model.ball({ ...finish, piece: 'bun' }, skeleton.head, [0, 8.2, -2.6], [2.9, 2.3, 2.9]);
    if (style === 'bun' || style === 'falling')
      for (const turn of [-1, 1])
        model.line(
          [
            onSkull(fitting, turn * 0.38, 1, 0.7),
            plus(onSkull(fitting, turn * 0.42, -1.6, 0.7), wind, 1),
            plus(place(skeleton.head, [turn * 5, -4.4, 1.8]), wind, 3.5),
          ],
          style === 'falling' ? 0.9 : 0.4,
          colour,
        );
  }
  for (const turn of style === 'plait' ? [0] : style === 'plaits' ? [-1, 1] : []) plait(fitting, finish, turn);
  if (person.face.whiskers) whiskers(fitting, finish, person.face.whiskers);
}
