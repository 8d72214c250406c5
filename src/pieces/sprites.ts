import { useCallback, useSyncExternalStore } from 'react';
import type { Recipe, Sketch, Sprite } from './bake';

/** Baking yields after this long, so that it never holds up a frame by much. */
const SLICE_MS = 8;
/** When more pieces than this are missing, all are sketched first, since baking shows only about one a frame. */
const MOST_UNSEEN = 6;

interface Oven {
  readonly bake: (recipe: Recipe) => Sprite;
  readonly sketch: (wanted: Sketch) => Sprite;
}

const keyOf = ({ joined, scale }: Recipe): string => `${scale} ${joined.join()}`;

/** One board's sprites. Only what is on screen is baked, and each piece keeps one for each place that it has lain. */
export function createSprites() {
  const shelf = () => new Map<number, Sprite & { key: string }>();
  const baked = { tray: shelf(), table: shelf(), picture: shelf() };
  const sketches = new Map<number, Sprite>();
  const orders = new Map<() => void, Recipe>();
  const sketchOrders = new Set<Sketch>();
  let oven: Oven | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isBaked = (recipe: Recipe) => baked[recipe.lies].get(recipe.piece)?.key === keyOf(recipe);

  function bakeNow(recipe: Recipe): void {
    if (oven && !isBaked(recipe)) baked[recipe.lies].set(recipe.piece, { ...oven.bake(recipe), key: keyOf(recipe) });
  }

  /** The piece's last sprite, which serves until the right one is ready. */
  const nearest = ({ piece, lies }: Recipe): Sprite | undefined =>
    baked[lies].get(piece) ??
    baked.table.get(piece) ??
    baked.picture.get(piece) ??
    baked.tray.get(piece) ??
    sketches.get(piece);

  function sketchUnseen({ sketch }: Oven): void {
    const unseen = [...orders].filter(([, recipe]) => !nearest(recipe));
    if (unseen.length <= MOST_UNSEEN) return;
    for (const [deliver, recipe] of unseen) {
      sketches.set(recipe.piece, sketch(recipe));
      deliver();
    }
  }

  function bakeSome(): void {
    timer = undefined;
    if (!oven) return;
    const until = performance.now() + SLICE_MS;
    sketchUnseen(oven);
    const trayFirst = [...orders].sort(([, a], [, b]) => Number(b.lies === 'tray') - Number(a.lies === 'tray'));
    for (const [deliver, recipe] of trayFirst) {
      if (performance.now() > until) break;
      orders.delete(deliver);
      bakeNow(recipe);
      deliver();
    }
    for (const wanted of sketchOrders) {
      if (performance.now() > until) break;
      sketchOrders.delete(wanted);
      if (!sketches.has(wanted.piece)) sketches.set(wanted.piece, oven.sketch(wanted));
    }
    if (orders.size + sketchOrders.size > 0) timer ??= setTimeout(bakeSome);
  }

  return {
    /** Orders wait until this is called. */
    start(given: Oven): void {
      oven = given;
      clearTimeout(timer);
      bakeSome();
    },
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
