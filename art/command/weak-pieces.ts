import sharp, { type Sharp } from 'sharp';
import { HEIGHT, WIDTH } from '../medium/format';
import { times } from '../medium/maths';

/** The hardest cut: 240 pieces, tabs ignored. */
const COLUMNS = 15;
const ROWS = 16;
/** A piece is flat if its RMS CIELAB spread is under `limit`, at `samples` a side; grain is too fine to count. */
const FLAT = { samples: 16, limit: 6 };
/** A piece is a twin if its RMS CIELAB distance to another is under `limit`. */
const TWIN = { samples: 6, limit: 5 };

/** Any distance beyond a limit. */
const FAR = Infinity;

export const PIECE_ON_SHEET = { width: WIDTH / COLUMNS, height: HEIGHT / ROWS };
export const MOST_WEAK_PIECES = 2;

export interface WeakPiece {
  /** The piece's centre on the sheet. */
  readonly x: number;
  readonly y: number;
  readonly faults: readonly string[];
}

/** Each piece as L, a, b, L, a, b, ... */
async function labPieces(picture: Sharp, samples: number): Promise<Float32Array[]> {
  const bytes = await picture
    .resize(COLUMNS * samples, ROWS * samples, { fit: 'fill' })
    .toColourspace('lab')
    .raw({ depth: 'float' })
    .toBuffer();
  const lab = new Float32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
  const line = samples * 3;
  return times(COLUMNS * ROWS, (piece) => {
    const values = new Float32Array(samples * line);
    times(samples, (row) => {
      const start = ((((piece / COLUMNS) | 0) * samples + row) * COLUMNS + (piece % COLUMNS)) * line;
      values.set(lab.subarray(start, start + line), row * line);
    });
    return values;
  });
}

/** The RMS distance between two pieces, or FAR as soon as it is sure to reach `limit`. */
function distanceUnder(limit: number, first: Float32Array, second: Float32Array): number {
  const count = first.length / 3;
  let sum = 0;
  for (let i = 0; i < first.length && sum < limit * limit * count; i++)
    sum += ((first[i] ?? 0) - (second[i] ?? 0)) ** 2;
  return sum < limit * limit * count ? (sum / count) ** 0.5 : FAR;
}

/** The same piece in its mean colour. */
function flattened(piece: Float32Array): Float32Array {
  const sums = [0, 0, 0];
  piece.forEach((value, i) => (sums[i % 3] = (sums[i % 3] ?? 0) + value));
  return piece.map((_, i) => ((sums[i % 3] ?? 0) * 3) / piece.length);
}

const centreOf = (piece: number) => ({
  x: Math.round((((piece % COLUMNS) + 0.5) * WIDTH) / COLUMNS),
  y: Math.round(((Math.floor(piece / COLUMNS) + 0.5) * HEIGHT) / ROWS),
});

/** The pieces of an encoded picture that a player could not place by eye. */
export async function weakPieces(picture: Buffer | string): Promise<WeakPiece[]> {
  const { data, info } = await sharp(picture).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const fine = await labPieces(sharp(data, { raw: info }), FLAT.samples);
  const coarse = await labPieces(sharp(data, { raw: info }), TWIN.samples);
  const spreads = fine.map((piece) => distanceUnder(FLAT.limit, piece, flattened(piece)));
  return coarse.flatMap((piece, index) => {
    const spread = spreads[index] ?? FAR;
    const distances = coarse.map((other) => (other === piece ? FAR : distanceUnder(TWIN.limit, piece, other)));
    const nearest = Math.min(...distances);
    const twin = centreOf(distances.indexOf(nearest));
    const faults = [
      ...(spread < FLAT.limit ? [`flat (${spread.toFixed(1)}, needs ${FLAT.limit})`] : []),
      ...(nearest < TWIN.limit ? [`twin of ${twin.x},${twin.y} (${nearest.toFixed(1)}, needs ${TWIN.limit})`] : []),
    ];
    return faults.length > 0 ? [{ ...centreOf(index), faults }] : [];
  });
}
