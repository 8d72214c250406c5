import {
  centreOf,
  clamp,
  contains,
  distance,
  grown,
  minus,
  plus,
  type Point,
  type Rect,
  scaled,
  times,
} from './geometry';
import { FRAME, type Grid, meanSide, PICTURE } from './grid';
import { TABLE } from './moves';

/** `x` and `y` are where the picture's top left is on screen. `scale` is in screen points per picture pixel. */
export interface Camera extends Point {
  readonly scale: number;
}

/** What a camera may do in a part of the screen. */
export interface Viewport {
  readonly rect: Rect;
  /** Shows the whole frame. */
  readonly home: Camera;
  readonly leastScale: number;
  readonly mostScale: number;
  /** Where a double tap goes. */
  readonly closeScale: number;
}

/** In screen points. */
const CLOSE_PIECE = 64;
const LARGEST_PIECE = 130;
const HOME_PULL = 28;
const FOLLOW_BAND = 44;
/** Enough to pull the table's corner out from under a button that floats there. */
const TABLE_SLACK = 80;
/** Screen points per millisecond, at the very edge. */
const FOLLOW_SPEED = 0.55;

export function toScreen(camera: Camera, point: Point): Point {
  'worklet';
  return plus(times(point, camera.scale), camera);
}

export function toPicture(camera: Camera, point: Point): Point {
  'worklet';
  return times(minus(point, camera), 1 / camera.scale);
}

/** The camera that shows a point of the picture at a point of the screen. */
function aimed(picturePoint: Point, screenPoint: Point, scale: number): Camera {
  'worklet';
  return { x: screenPoint.x - picturePoint.x * scale, y: screenPoint.y - picturePoint.y * scale, scale };
}

export function viewportOf(rect: Rect, margin: number, grid: Grid): Viewport {
  const room = grown(rect, -margin);
  // A picture of whole points has crisp borders.
  const width = Math.max(4, 4 * Math.floor(Math.min(room.width / 4, room.height / 5)));
  const fit = width / PICTURE.width;
  const { x, y } = aimed(centreOf(FRAME), centreOf(rect), fit);
  return {
    rect,
    home: { x: Math.round(x), y: Math.round(y), scale: fit },
    leastScale: clamp(Math.min(room.width / TABLE.width, room.height / TABLE.height), fit / 3, fit),
    mostScale: Math.max(3 * fit, LARGEST_PIECE / meanSide(grid)),
    closeScale: Math.max(1.8 * fit, CLOSE_PIECE / meanSide(grid)),
  };
}

/** The part of the picture's plane that lies under a part of the screen. */
export const seenThrough = (camera: Camera, rect: Rect): Rect =>
  scaled({ ...rect, ...minus(rect, camera) }, 1 / camera.scale);

/** The one constraint: all of the table can be brought well into view, and it cannot be pushed away. */
export function constrained({ rect }: Viewport, camera: Camera): Camera {
  'worklet';
  const table = grown(scaled(TABLE, camera.scale), TABLE_SLACK);
  const along = (value: number, start: number, spare: number) =>
    clamp(value, start + Math.min(0, spare), start + Math.max(0, spare));
  return {
    x: along(camera.x, rect.x - table.x, rect.width - table.width),
    y: along(camera.y, rect.y - table.y, rect.height - table.height),
    scale: camera.scale,
  };
}

/** Carries whatever is under `from` to `to`, zooming about it. A pan, a pinch and the wheel are all this. */
export function dragged(viewport: Viewport, camera: Camera, from: Point, to: Point, zoom: number): Camera {
  'worklet';
  const scale = clamp(camera.scale * zoom, viewport.leastScale, viewport.mostScale);
  return constrained(viewport, aimed(toPicture(camera, from), to, scale));
}

export function isNearHome({ home }: Viewport, camera: Camera): boolean {
  const middle = centreOf(FRAME);
  const drift = distance(toScreen(camera, middle), toScreen(home, middle));
  return Math.abs(camera.scale / home.scale - 1) < 0.06 && drift < HOME_PULL;
}

/** In from the whole frame, and back to it from anywhere else. */
export const doubleTapped = (viewport: Viewport, camera: Camera, at: Point): Camera =>
  isNearHome(viewport, camera) ? dragged(viewport, camera, at, at, viewport.closeScale / camera.scale) : viewport.home;

/** The same camera if it shows the point well, and otherwise one that has it in the middle. */
export function showing(viewport: Viewport, camera: Camera, point: Point): Camera {
  const inView = contains(grown(viewport.rect, -FOLLOW_BAND), toScreen(camera, point));
  if (inView || isNearHome(viewport, camera)) return camera;
  return constrained(viewport, aimed(point, centreOf(viewport.rect), camera.scale));
}

/** How far the view moves in `ms` to follow a piece held near its edge. It stops once the frame's side is in view. */
export function followStep({ rect }: Viewport, camera: Camera, held: Point, ms: number): Point {
  'worklet';
  const along = (at: number, length: number, frameStart: number, frameLength: number) => {
    const push = (inset: number, hidden: number) =>
      clamp(FOLLOW_SPEED * ms * clamp(1 - inset / FOLLOW_BAND, 0, 1), 0, Math.max(0, hidden + FOLLOW_BAND));
    return push(at, -frameStart) - push(length - at, frameStart + frameLength - length);
  };
  const frame = scaled(FRAME, camera.scale);
  return {
    x: along(held.x - rect.x, rect.width, camera.x - rect.x, frame.width),
    y: along(held.y - rect.y, rect.height, camera.y - rect.y, frame.height),
  };
}
