// Version 1 of what is saved, on the device and in the cloud. Released apps read it, so a new shape takes a new key.
import { z } from 'zod';
import { CUT_IDS, PIECE_COUNTS } from '../jigsaw/grid';
import { BOARD_MODES, type BoardState } from './board';
import { HINTS_PER_DAY, type History } from './history';
import { unionOfRuns } from './runs';

/** Ids become the keys of plain objects, where a name such as `constructor` is already taken. */
export const idSchema = z.string().refine((id) => !(id in Object.prototype));
const count = z.int().min(0);
const time = z.number();
const shape = { pieceCount: z.literal(PIECE_COUNTS), cutId: z.enum(CUT_IDS) };

const runSchema = z.object({ from: z.iso.date(), to: z.iso.date() }).refine(({ from, to }) => from <= to);

export const historySchema: z.ZodType<History> = z.object({
  progress: z.object({
    firstOpenedAt: z.record(idSchema, time),
    highestChapterIndexBySeason: z.record(idSchema, count),
    activeRuns: z.array(runSchema).transform((runs) => unionOfRuns([], runs)),
    encoresSolved: count,
    preferred: z.object({ ...shape, chosenAt: time }),
  }),
  days: z.record(
    z.iso.date(),
    z.object({
      solve: z.object({ chapterId: idSchema, at: time, encore: z.boolean() }).nullable(),
      hintsUsed: count.max(HINTS_PER_DAY),
      utcOffset: z.number().nullable(),
    }),
  ),
});

const PIECES_PER_DIGIT = 4;

/** `placed` is a bitset in hexadecimal: piece n is bit n % 4 of digit ⌊n / 4⌋. A finished board needs none. */
export const packedBoardSchema = z.object({
  ...shape,
  placed: z.string().regex(/^[0-9a-f]*$/),
  placedBefore: count,
  hintsUsed: count,
  startedAt: time,
  completedAt: time.nullable(),
  mode: z.enum(BOARD_MODES),
});

type PackedBoard = z.infer<typeof packedBoardSchema>;

function packPieces({ placed, pieceCount }: BoardState): string {
  const digits = new Array<number>(Math.ceil(pieceCount / PIECES_PER_DIGIT)).fill(0);
  for (const piece of placed) {
    const at = Math.floor(piece / PIECES_PER_DIGIT);
    digits[at] = (digits[at] ?? 0) | (1 << (piece % PIECES_PER_DIGIT));
  }
  return digits.map((digit) => digit.toString(16)).join('');
}

export function packBoard(board: BoardState): PackedBoard {
  const { pieceCount, cutId, placedBefore, hintsUsed, startedAt, completedAt, mode } = board;
  const placed = completedAt === null ? packPieces(board) : '';
  return { pieceCount, cutId, placed, placedBefore, hintsUsed, startedAt, completedAt, mode };
}

const EVERY_PIECE = Array.from({ length: Math.max(...PIECE_COUNTS) }, (_, piece) => piece);

export function unpackBoard(chapterId: string, packed: PackedBoard): BoardState {
  const pieces = EVERY_PIECE.slice(0, packed.pieceCount);
  const isSet = (piece: number) =>
    parseInt(packed.placed.charAt(Math.floor(piece / PIECES_PER_DIGIT)), 16) & (1 << (piece % PIECES_PER_DIGIT));
  return { ...packed, chapterId, placed: packed.completedAt === null ? pieces.filter(isSet) : pieces };
}

/** The value that `text` holds as JSON, or nothing if it is not what `schema` describes. */
export function parseJson<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
