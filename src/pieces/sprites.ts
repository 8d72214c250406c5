import { useCallback, useSyncExternalStore } from 'react';
import type { Recipe, Sketch, Sprite } from './bake';

/** Baking yields after this long, so that it never holds up a frame by much. */
const SLICE_MS = 8;
/** A table with more unbaked pieces than this is sketched whole first, or the last would be missing for seconds. */
const MOST_UNSEEN = 12;

const keyOf = ({ joined, scale }: Recipe): string => `${scale} ${joined.join()}`;

/** One board's sprites. Only what is on screen is baked, and each piece keeps one for each place that it has lain. */
export function createSprites(bake: (recipe: Recipe) => Sprite, sketch: (wanted: Sketch) => Sprite) {
  const shelf = () => new Map<number, Sprite & { key: string }>();
  const baked = { tray: shelf(), table: shelf(), picture: shelf() };
  const sketches = new Map<number, Sprite>();
  const orders = new Map<() => void, Recipe>();
  const sketchOrders = new Set<Sketch>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isBaked = (recipe: Recipe) => baked[recipe.lies].get(recipe.piece)?.key === keyOf(recipe);

  function bakeNow(recipe: Recipe): void {
    if (!isBaked(recipe)) baked[recipe.lies].set(recipe.piece, { ...bake(recipe), key: keyOf(recipe) });
  }

  /** The piece's last sprite, which serves until the right one is ready. */
  const nearest = ({ piece, lies }: Recipe): Sprite | undefined =>
    baked[lies].get(piece) ??
    baked.table.get(piece) ??
    baked.picture.get(piece) ??
    baked.tray.get(piece) ??
    sketches.get(piece);

  function sketchUnseen(): void {
    const unseen = [...orders].filter(([, recipe]) => recipe.lies !== 'tray' && !nearest(recipe));
    if (unseen.length <= MOST_UNSEEN) return;
    for (const [deliver, recipe] of unseen) {
      sketches.set(recipe.piece, sketch(recipe));
      deliver();
    }
  }

  function bakeSome(): void {
    sketchUnseen();
    const until = performance.now() + SLICE_MS;
    const trayFirst = [...orders].sort(([, a], [, b]) => Number(b.lies === 'tray') - Number(a.lies === 'tray'));
    for (const [deliver, recipe] of trayFirst) {
      orders.delete(deliver);
      bakeNow(recipe);
      deliver();
      if (performance.now() > until) break;
    }
    for (const wanted of sketchOrders) {
      if (performance.now() > until) break;
      sketchOrders.delete(wanted);
      if (!sketches.has(wanted.piece)) sketches.set(wanted.piece, sketch(wanted));
    }
    timer = orders.size + sketchOrders.size > 0 ? setTimeout(bakeSome) : undefined;
  }

  return {
    bakeNow,
    nearest,
    /** Returns a function that cancels the order. */
    order(recipe: Recipe, deliver: () => void): () => void {
      if (!isBaked(recipe)) {
        orders.set(deliver, recipe);
        timer ??= setTimeout(bakeSome);
      }
      return () => orders.delete(deliver);
    },
    /** For a piece that is not on screen yet. Returns a function that cancels the order. */
    orderSketch(wanted: Sketch): () => void {
      sketchOrders.add(wanted);
      timer ??= setTimeout(bakeSome);
      return () => sketchOrders.delete(wanted);
    },
  };
}

export type Sprites = ReturnType<typeof createSprites>;

/** `recipe` must keep its identity between renders. */
export function useSprite(sprites: Sprites, recipe: Recipe): Sprite | undefined {
  const order = useCallback((deliver: () => void) => sprites.order(recipe, deliver), [sprites, recipe]);
  return useSyncExternalStore(order, () => sprites.nearest(recipe));
}
