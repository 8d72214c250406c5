/** After this long the store counts as unavailable. A sheet that waits for the player has no limit. */
export const STORE_LIMIT_MS = 10_000;

/** The work's result, or `fallback` once `limitMs` has passed. The work itself carries on. */
export function within<T>(limitMs: number, work: Promise<T>, fallback: T): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), limitMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
