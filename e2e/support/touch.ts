import type { Page } from '@playwright/test';
import { between, type Point } from '../../src/jigsaw/geometry';

function createFingers(page: Page) {
  const session = page.context().newCDPSession(page);
  let touching: readonly Point[] = [];

  async function send(type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', points: readonly Point[]) {
    touching = points;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await (await session).send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  const fingers = {
    /** Adds a finger to those that are down. */
    down: (at: Point) => send('touchStart', [...touching, at]),
    /** Takes each finger to its own point. */
    async move(to: readonly Point[], steps = 2) {
      const from = touching;
      for (let step = 1; step <= steps; step++) {
        await send(
          'touchMove',
          from.map((point, finger) => between(point, to[finger] ?? point, step / steps)),
        );
      }
    },
    up: () => send('touchEnd', []),
    /** What the system does for a phone call. */
    cancel: () => send('touchCancel', []),
    /** The taps are sent without waiting on the page, so that a busy machine cannot draw them apart. */
    async tap(at: Point, times = 1) {
      await Promise.all(Array.from({ length: times }, () => [fingers.down(at), fingers.up()]).flat());
    },
    async swipe(from: Point, to: Point, steps = 4) {
      await fingers.down(from);
      await fingers.move([to], steps);
      // The finger stops before it lifts, since Chromium swallows the tap that follows a fling.
      await page.waitForTimeout(120);
      await fingers.up();
    },
    async pinch({ x, y }: Point, fromSpan: number, toSpan: number) {
      await fingers.down({ x: x - fromSpan / 2, y });
      await fingers.down({ x: x + fromSpan / 2, y });
      await fingers.move(
        [
          { x: x - toSpan / 2, y },
          { x: x + toSpan / 2, y },
        ],
        4,
      );
      await fingers.up();
    },
  };
  return fingers;
}

const hands = new WeakMap<Page, ReturnType<typeof createFingers>>();

/** Real touches, which go through the browser's own hit testing and scrolling. */
export function fingersOn(page: Page) {
  const fingers = hands.get(page) ?? createFingers(page);
  hands.set(page, fingers);
  return fingers;
}
