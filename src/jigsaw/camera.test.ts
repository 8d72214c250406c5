import * as fc from 'fast-check';
import { constrained, doubleTapped, dragged, followStep, showing, toPicture, toScreen, viewportOf } from './camera';
import { contains } from './geometry';
import { GRIDS } from './grid';
import { TABLE } from './moves';

const viewport = viewportOf({ x: 0, y: 100, width: 390, height: 500 }, 9, GRIDS[240]);
const middle = { x: 195, y: 350 };
const close = doubleTapped(viewport, viewport.home, middle);

test('home shows the whole frame in the middle', () => {
  expect(viewport.home).toEqual({ x: 9, y: 118, scale: 372 / 1536 });
});

test('a pinch keeps the picture under the fingers', () => {
  const [from, to] = [
    { x: 100, y: 200 },
    { x: 140, y: 260 },
  ];
  const after = toScreen(dragged(viewport, viewport.home, from, to, 2), toPicture(viewport.home, from));
  expect(after).toEqual({ x: expect.closeTo(to.x), y: expect.closeTo(to.y) });
});

test('a double tap goes in until pieces suit a thumb, and another comes home', () => {
  expect((close.scale * 1536) / 15).toBeGreaterThan(44);
  expect(doubleTapped(viewport, close, middle)).toBe(viewport.home);
});

test('in any window at any zoom, every point of the table can be dragged into view', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const size = fc.record({ width: between(200, 2000), height: between(150, 1400) });
  const point = fc.record({ x: between(TABLE.x, TABLE.x + TABLE.width), y: between(TABLE.y, TABLE.y + TABLE.height) });
  const reachable = fc.property(size, between(0.1, 20), point, ({ width, height }, zoom, target) => {
    const view = viewportOf({ x: 0, y: 0, width, height }, 9, GRIDS[96]);
    const centre = { x: width / 2, y: height / 2 };
    const zoomed = dragged(view, view.home, centre, centre, zoom);
    const panned = dragged(view, zoomed, toScreen(zoomed, target), centre, 1);
    expect(contains(view.rect, toScreen(panned, target))).toBe(true);
    expect(constrained(view, view.home)).toEqual(view.home);
  });
  fc.assert(reachable, { seed: 1 });
});

test('the view moves for a hint only if its slot is out of sight', () => {
  const corner = { x: 50, y: 60 };
  expect(showing(viewport, viewport.home, corner)).toBe(viewport.home);
  expect(contains(viewport.rect, toScreen(close, corner))).toBe(false);
  expect(contains(viewport.rect, toScreen(showing(viewport, close, corner), corner))).toBe(true);
});

test('the view follows a piece at its edge, until the side of the frame is in', () => {
  const atLeft = { x: 5, y: 350 };
  expect(followStep(viewport, close, middle, 16)).toEqual({ x: 0, y: 0 });
  expect(followStep(viewport, close, atLeft, 16).x).toBeGreaterThan(5);
  expect(followStep(viewport, { ...close, x: 44 }, atLeft, 16).x).toBe(0);
});
