import { useCallback, useSyncExternalStore } from 'react';
import type { Recipe, Sprite } from './bake';

/** Baking yields after this long, so that it never holds up a frame by much. */
const SLICE_MS = 8;

const keyOf = ({ joined, scale }: Recipe): string => `${scale} ${joined.join()}`;

/** One board's sprites. Only what is on screen is baked, and each piece keeps one for each place that it has lain. */
export function createSprites(bake: (recipe: Recipe) => Sprite) {
  const shelf = () => new Map<number, Sprite & { key: string }>();
  const baked = { tray: shelf(), table: shelf(), picture: shelf() };
  const orders = new Map<() => void, Recipe>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isBaked = (recipe: Recipe) => baked[recipe.lies].get(recipe.piece)?.key === keyOf(recipe);

  function bakeNow(recipe: Recipe): void {
    if (!isBaked(recipe)) baked[recipe.lies].set(recipe.piece, { ...bake(recipe), key: keyOf(recipe) });
  }

  function bakeSome(): void {
    const until = performance.now() + SLICE_MS;
    const trayFirst = [...orders].sort(([, a], [, b]) => Number(b.lies === 'tray') - Number(a.lies === 'tray'));
    for (const [deliver, recipe] of trayFirst) {
      orders.delete(deliver);
      bakeNow(recipe);
      deliver();
      if (performance.now() > until) break;
    }
    timer = orders.size > 0 ? setTimeout(bakeSome) : undefined;
  }

  return {
    bakeNow,
    /** The piece's last sprite, which serves until the right one is ready. */
    nearest: ({ piece, lies }: Recipe): Sprite | undefined =>
      baked[lies].get(piece) ?? baked.table.get(piece) ?? baked.picture.get(piece) ?? baked.tray.get(piece),
    /** Returns a function that cancels the order. */
    order(recipe: Recipe, deliver: () => void): () => void {
      if (!isBaked(recipe)) {
        orders.set(deliver, recipe);
        timer ??= setTimeout(bakeSome);
      }
      return () => orders.delete(deliver);
    },
  };
}

export type Sprites = ReturnType<typeof createSprites>;

/** `recipe` must keep its identity between renders. */
export function useSprite(sprites: Sprites, recipe: Recipe): Sprite | undefined {
  const order = useCallback((deliver: () => void) => sprites.order(recipe, deliver), [sprites, recipe]);
  return useSyncExternalStore(order, () => sprites.nearest(recipe));
}
