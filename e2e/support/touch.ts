import type { CDPSession, Page } from '@playwright/test';
import { between, type Point } from '../../src/jigsaw/geometry';

const sessions = new WeakMap<Page, Promise<CDPSession>>();

/** Real touches, which go through the browser's own hit testing and scrolling. */
export function fingersOn(page: Page) {
  const session = sessions.get(page) ?? page.context().newCDPSession(page);
  sessions.set(page, session);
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
