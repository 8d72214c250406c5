import { Brush } from './brush';
import { Canvas } from './canvas';
import type { Light } from './colour';
import { press } from './press';
import type { Box } from './shapes';

type Passage = (brush: Brush) => unknown;

export interface Scene {
  readonly light: Light;
  /** Back to front. A passage's name seeds its random stream, so editing one leaves the others alone. */
  readonly passages: Readonly<Record<string, Passage>>;
}

export interface Print {
  /** RGB bytes, row by row, at the printed size. */
  readonly pixels: Uint8Array;
  /** Clue rectangles in printed pixels. */
  readonly details: Readonly<Record<string, Box>>;
}

export function scene(light: Light, passages: Scene['passages']): Scene {
  // An object lists whole-number keys first, which would silently change the order of painting.
  const numbered = Object.keys(passages).find((name) => /^\d+$/.test(name));
  if (numbered) throw new Error(`The passage "${numbered}" needs a name, not a number.`);
  return { light, passages };
}

export function printScene({ light, passages }: Scene, onPainted?: (passage: string) => void): Print {
  const canvas = new Canvas();
  const details = new Map<string, Box>();
  for (const [name, passage] of Object.entries(passages)) {
    try {
      passage(new Brush(name, canvas, light, details));
    } catch (cause) {
      throw new Error(`In the passage "${name}": ${cause instanceof Error ? cause.message : String(cause)}`, { cause });
    }
    onPainted?.(name);
  }
  return { pixels: press(canvas.pixels), details: Object.fromEntries(details) };
}
