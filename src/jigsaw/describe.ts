import type { Cut } from './cut';
import type { Rect } from './geometry';
import { cellOf, type Grid, neighbourOf, neighboursOf, type Side, SIDES } from './grid';
import { itemAt } from './item-at';
import { type Lab, meanColour, type Samples, SAMPLES_PER_SIDE } from './tones';

const STRIP = SAMPLES_PER_SIDE / 3;
const STRIPS: Readonly<Record<Side, Rect>> = {
  top: { x: 0, y: 0, width: SAMPLES_PER_SIDE, height: STRIP },
  right: { x: SAMPLES_PER_SIDE - STRIP, y: 0, width: STRIP, height: SAMPLES_PER_SIDE },
  bottom: { x: 0, y: SAMPLES_PER_SIDE - STRIP, width: SAMPLES_PER_SIDE, height: STRIP },
  left: { x: 0, y: 0, width: STRIP, height: SAMPLES_PER_SIDE },
};

/** Each name runs up to a CIELAB hue angle, and has a pale and a dark form. */
const HUES = [
  { upTo: 45, names: ['pink', 'red', 'dark red'] },
  { upTo: 75, names: ['peach', 'orange', 'brown'] },
  { upTo: 105, names: ['yellow', 'ochre', 'olive'] },
  { upTo: 170, names: ['pale green', 'green', 'dark green'] },
  { upTo: 230, names: ['pale turquoise', 'turquoise', 'teal'] },
  { upTo: 300, names: ['pale blue', 'blue', 'dark blue'] },
  { upTo: 345, names: ['lilac', 'purple', 'dark purple'] },
] as const;

function colourName({ lightness, a, b }: Lab): string {
  if (Math.hypot(a, b) < 8) {
    return itemAt(['black', 'dark grey', 'grey', 'pale grey', 'white'], Math.round(lightness / 25));
  }
  const hue = ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
  const { names } = HUES.find(({ upTo }) => hue < upTo) ?? HUES[0];
  return names[lightness > 72 ? 0 : lightness > 42 ? 1 : 2];
}

function coloursOf(samples: Samples, piece: number): string {
  const main = colourName(meanColour(samples, piece));
  const others = SIDES.map((side) => ({ side, name: colourName(meanColour(samples, piece, STRIPS[side])) }))
    .filter(({ name }) => name !== main)
    .map(({ side, name }) => `${name} at the ${side}`);
  return [main, ...others].join(', ');
}

function shapeOf(cut: Cut, piece: number, sides: readonly Side[]): string {
  const phrases = sides.map((side) => {
    const { tab } = itemAt(cut.pieces, piece)[side];
    if (!tab) return `${side} flat`;
    return `${side} ${tab.shape === 'round' ? '' : `${tab.shape} `}${tab.into === piece ? 'socket' : 'tab'}`;
  });
  return phrases.join(', ');
}

/** What a sighted player sees of a loose piece, and nothing of where it goes. */
export function describePiece(cut: Cut, samples: Samples, piece: number): string {
  const kind = itemAt(['Corner', 'Edge', 'Inner'], neighboursOf(cut.grid, piece).length - 2);
  return `${kind} piece: ${coloursOf(samples, piece)}. Shape: ${shapeOf(cut, piece, SIDES)}.`;
}

/** What the lid, the frame and the placed neighbours show of an empty slot, in the words used for its piece. */
export function describeSlot(cut: Cut, samples: Samples, placed: readonly number[], slot: number): string {
  const { column, row } = cellOf(cut.grid, slot);
  const known = SIDES.filter((side) => {
    const neighbour = neighbourOf(cut.grid, slot, side);
    return neighbour === null || placed.includes(neighbour);
  });
  const needs = known.length > 0 ? ` Needs: ${shapeOf(cut, slot, known)}.` : '';
  return `Row ${row + 1}, column ${column + 1}: ${coloursOf(samples, slot)}.${needs}`;
}

/** Words carry less than a glance at the picture does, so a wrong try says which way to go. */
export function describeMiss(grid: Grid, piece: number, slot: number): string {
  const own = cellOf(grid, piece);
  const tried = cellOf(grid, slot);
  const ways = [
    own.row !== tried.row && (own.row < tried.row ? 'higher' : 'lower'),
    own.column !== tried.column && (own.column < tried.column ? 'further left' : 'further right'),
  ];
  return `It does not fit row ${tried.row + 1}, column ${tried.column + 1}. Try ${ways.filter(Boolean).join(' and ')}.`;
}
