import { abs, cos, lerp, max, PI, sin, step, times } from '../medium/maths';
import { ribbed } from './cloths';
import { knot, type Cloth, type Finish, type Skin } from './model';
import type { Hat } from './person';
import { CROWN, onSkull } from './skull';
import { place, plus, shifted, turned, type Frame, type Knot } from './space';
import type { Fitting } from './trunk';

interface Block {
  /** Rings of height, half-width, half-depth and forward shift, from the band up. */
  readonly crown: readonly Knot[];
  /** Its width in front, at the sides and behind, and how steeply it droops. */
  readonly brim?: Knot;
  readonly band?: number;
  readonly bobble?: number;
  readonly tilt?: number;
}

const BROW: Knot = [0, 5.8, 6.5, 0];
const BLOCKS: Record<Exclude<Hat['kind'], 'headscarf' | 'mutch'>, Block> = {
  peaked: {
    crown: [BROW, [2, 5.8, 6.5, 0], [3.7, 6.9, 7.6, 0.3], [4.7, 6, 6.8, 0.3], [5, 0, 0, 0]],
    brim: [3.2, 0, 0, 0.36],
    band: 1.8,
  },
  flat: {
    crown: [BROW, [1.4, 6.6, 7.8, 0.9], [3, 6, 7, 0.5], [4.4, 3.8, 4.4, -0.4], [4.8, 0, 0, -0.6]],
    brim: [3.6, 0, 0, 0.25],
    tilt: 5,
  },
  knitted: {
    crown: [BROW, [2.4, 5.7, 6.3, 0], [4.8, 4.6, 5, -0.3], [6.4, 2.6, 2.8, -0.7], [6.9, 0, 0, -0.9]],
    band: 2.3,
    bobble: 7.8,
  },
  tam: { crown: [BROW, [1.2, 6, 6.6, 0], [2.6, 8.2, 8.5, 0], [4.5, 5.6, 6, 0], [5.2, 0, 0, 0]], bobble: 6, tilt: 11 },
  bowler: {
    crown: [BROW, [2.6, 5.7, 6.3, 0], [5, 4.9, 5.4, 0], [6.5, 2.8, 3.1, 0], [6.9, 0, 0, 0]],
    brim: [2.1, 1.7, 2.1, -0.25],
    band: 1.3,
  },
  brimmed: {
    crown: [BROW, [2.5, 5.5, 6.1, 0], [4.9, 4.9, 5.5, 0], [5.7, 3.6, 4, 0], [5.4, 0, 0, 0]],
    brim: [4.4, 4, 4.2, 0.12],
    band: 1.6,
    tilt: -4,
  },
  tall: {
    crown: [
      BROW,
      [4, 5.3, 5.8, 0],
      [6.4, 4.7, 5, -0.7],
      [8, 5.4, 5.9, -0.1],
      [11.4, 5.7, 6.1, 0.7],
      [11.9, 5.2, 5.6, 0.7],
      [11.2, 0, 0, 0.7],
    ],
    brim: [2.8, 2.4, 2.8, -0.12],
    band: 2,
    tilt: -6,
  },
  boater: {
    crown: [BROW, [2, 5.7, 6.3, 0], [4.1, 5.6, 6.2, 0], [4.5, 5.2, 5.8, 0], [4.5, 0, 0, 0]],
    brim: [4.2, 4.2, 4.2, 0],
    band: 2,
    tilt: 5,
  },
  souwester: {
    crown: [BROW, [2.2, 5.7, 6.3, 0], [4.2, 4.6, 5.1, 0], [5.4, 2.6, 2.9, 0], [5.7, 0, 0, 0]],
    brim: [2.2, 2.6, 5.4, 1.05],
  },
  stocking: { crown: [BROW, [2.2, 5.7, 6.3, 0], [4, 4.8, 5.2, -0.2], [5.4, 0, 0, -0.5]], band: 2.2 },
  helmet: {
    crown: [BROW, [2.8, 6, 6.8, 0], [5.6, 4.9, 5.5, 0], [7.4, 2.4, 2.8, 0], [8.1, 0, 0, 0]],
    brim: [3.4, 2.2, 4.4, 0.42],
    band: 1.8,
  },
  wide: {
    crown: [BROW, [2, 6, 6.6, 0], [4, 5.8, 6.3, 0], [5, 4, 4.4, 0], [5.2, 0, 0, 0]],
    brim: [6.4, 7, 6, -0.06],
    band: 2,
    tilt: 9,
  },
};

export const hatFrame = (head: Frame, tilt = 0): Frame => turned(shifted(head, [0, 3.1, -0.35]), 0, -15, tilt);

function kerchief(fitting: Fitting, finish: Finish, { kind, trim }: Hat): void {
  const { model, skeleton, wind } = fitting;
  const hood: Skin = (around, t) => {
    const level = lerp(CROWN, lerp(4.7, -5.6, step(0.1, 0.5, abs(around))), 1 - cos((t * PI) / 2));
    return onSkull(
      fitting,
      around,
      level,
      1.05 + step(0.5, 1, abs(around)) * (0.7 * step(CROWN, 3, level) + 2.2 * step(0, -5, level)),
    );
  };
  model.surface(finish, hood, {
    columns: 65,
    weave: (around, t) => [
      sin(around * PI) * t * 15,
      20 + cos(around * PI) * t * lerp(7, 16, step(0.1, 0.5, abs(around))),
    ],
  });
  const edging = times(15, (_, t) => knot(hood(lerp(-0.52, 0.52, t), 1), kind === 'mutch' ? 0.9 : 0.4));
  model.tube({ ...finish, cloth: trim ?? finish.cloth, piece: 'edging' }, edging, {
    ripple: (_, t) => (kind === 'mutch' ? 0.25 * cos(t * 36 * PI) : 0),
  });
  const at = (x: number, y: number, z: number, radius: number, blown = 0) =>
    knot(plus(place(skeleton.head, [x, y, z]), wind, blown), radius);
  for (const turn of [-1, 1]) {
    model.tube(finish, [knot(hood(turn * 0.5, 0.95), 1), at(turn * 2.2, -6.9, 2, 0.7), at(0, -7.4, 3.2, 0.7)]);
    model.tube(
      { ...finish, piece: 'ties' },
      [at(0, -7.3, 3.4, 0.6), at(turn * 1.5, -8.8, 4.6, 1, 1), at(turn * 2.4, -11, 5.4, 0.1, 3)],
      { flat: 0.4 },
    );
    model.crease(hood, [turn * 0.52, 0.95], [turn * 0.8, 0.5], 0.3);
  }
  if (kind === 'headscarf')
    model.tube(finish, [at(0, -1.5, -6, 3.6), at(0, -5.5, -6, 3.2, 1), at(0, -10.5, -7.4, 0.1, 5)], {
      flat: 0.25,
      front: skeleton.head.ahead,
    });
}

export function hat(fitting: Fitting, worn: Hat): void {
  const { model, skeleton } = fitting;
  const { kind, cloth, trim } = worn;
  const finish: Finish = { cloth, piece: 'hat', layer: 'head', texture: kind === 'souwester' ? 'gloss' : 'cloth' };
  if (kind === 'headscarf' || kind === 'mutch') return kerchief(fitting, finish, worn);
  const { crown, brim, band, bobble, tilt } = BLOCKS[kind];
  const frame = hatFrame(skeleton.head, tilt);
  const part = (piece: string, own: Cloth): Finish => ({ ...finish, cloth: own, piece });
  const leather = kind === 'peaked' ? '#242234' : undefined;
  model.lathe(finish, frame, crown.toReversed());
  if (band)
    model.lathe(
      part(
        'band',
        kind === 'knitted' ? ribbed(cloth) : kind === 'stocking' ? ribbed(cloth) : (leather ?? trim ?? cloth),
      ),
      frame,
      [
        [band, 5.9, 6.55, 0],
        [band / 2, 6.05, 6.75, 0],
        [-0.1, 5.9, 6.6, 0],
      ],
    );
  if (bobble && trim)
    model.ball({ ...part('bobble', trim), texture: 'hair' }, frame, [0, bobble, -0.6], [1.7, 1.6, 1.7]);
  if (leather && trim) model.ball(part('badge', trim), frame, [0, 2.3, 7], [1.2, 1.1, 0.5]);
  if (kind === 'stocking') {
    const side = fitting.seenFrom < 0 ? -1 : 1;
    const at = (x: number, y: number, z: number, radius: number) =>
      knot(plus(place(frame, [x * side, y, z * 1.4]), fitting.wind, x * 0.4), radius);
    model.tube(finish, [
      at(0, 1, 0, 5),
      at(0.8, 4.4, -1, 4.3),
      at(4.4, 6, -3, 3),
      at(7.6, 3.4, -4.2, 2),
      at(8.6, -1, -4.6, 1.2),
      at(8.7, -3.4, -4.6, 0.4),
    ]);
    model.tube({ ...part('tassel', cloth), texture: 'hair' }, [
      at(8.7, -3, -4.6, 0.4),
      at(8.8, -4.6, -4.6, 1.2),
      at(8.9, -6.8, -4.6, 1.3),
    ]);
  }
  if (!brim) return;
  const [front, sides, back, droop] = brim;
  const skin: Skin = (share, t) => {
    const around = share * (sides ? 1 : 0.5);
    const forward = cos(around * PI);
    const width = t * lerp(sides, forward > 0 ? front : back, abs(forward) ** 1.3);
    const slope = kind === 'souwester' ? droop - max(0, forward) * 1.7 : droop;
    return place(frame, [sin(around * PI) * (5.6 + width), -width * slope, forward * (6.3 + width)]);
  };
  const rim = part('brim', leather ?? cloth);
  model.surface(rim, skin, { rows: 5 });
  model.tube(
    rim,
    times(19, (_, t) => knot(skin(t * 2 - 1, 1), 0.28)),
    { front: frame.up },
  );
}
