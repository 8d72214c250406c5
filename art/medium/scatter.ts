import type { Chance } from './chance';
import { abs, lerp, nth } from './maths';
import { between, bounds, crossings, rect, type Point, type Shape } from './shapes';

const MOST_POINTS = 3_000_000;

/** Evenly jittered points inside an outline, row by row. */
export function scatterPoints(chance: Chance, outline: Shape, gapX: number, gapY: number, disorder: number): Point[] {
  const box = bounds(outline);
  if (!(gapX > 0 && gapY > 0) || (box.width / gapX) * (box.height / gapY) > MOST_POINTS) {
    throw new Error(`A gap of ${gapX} by ${gapY} is too fine for a shape ${box.width} by ${box.height}.`);
  }
  const sliceHeight = Math.min(gapY / 4, box.height / 200) || 1;
  const slices: (number[] | undefined)[] = new Array(Math.ceil(box.height / sliceHeight) + 1);
  const found: Point[] = [];
  for (let row = 0; row * gapY < box.height + gapY; row++) {
    for (let across = ((row % 2) * gapX) / 2; across < box.width + gapX; across += gapX) {
      const x = box.x + across + chance.jitter(gapX * disorder);
      const down = row * gapY + chance.jitter(gapY * disorder);
      if (down < 0 || down > box.height) continue;
      const slice = Math.floor(down / sliceHeight);
      let within = false;
      for (const crossing of (slices[slice] ??= crossings(outline, box.y + (slice + 0.5) * sliceHeight))) {
        if (crossing > x) within = !within;
      }
      if (within) found.push([x, box.y + down]);
    }
  }
  return found;
}

export function recedingPoints(chance: Chance, outline: Shape, sizes: Point, [across, down]: Point) {
  if (!(Math.min(...sizes, across, down) > 0)) throw new Error('Sizes and spacings must be greater than 0.');
  const box = bounds(outline);
  const found: (readonly [number, number, number])[] = [];
  for (let y = box.y; y < box.y + box.height;) {
    const size = lerp(...sizes, (y - box.y) / box.height);
    const edges = crossings(outline, y);
    for (let i = 0; i < edges.length; i += 2) {
      let x = nth(edges, i) + chance.random(size * across);
      for (; x < nth(edges, i + 1); x += size * across * chance.random(0.7, 1.3)) {
        found.push([x, y + chance.jitter(size * down * 0.5), size]);
      }
    }
    y += size * down;
  }
  return found.sort((a, b) => a[1] - b[1]);
}

export interface Cell {
  readonly at: Point;
  readonly corners: Shape;
}

/** The part of a convex polygon that is nearer to `site` than to `rival`. */
function nearerPart(polygon: Shape, site: Point, rival: Point): Shape {
  const beyond = polygon.map(
    (corner) =>
      (corner[0] - (site[0] + rival[0]) / 2) * (rival[0] - site[0]) +
      (corner[1] - (site[1] + rival[1]) / 2) * (rival[1] - site[1]),
  );
  if (beyond.every((amount) => amount < 0)) return polygon;
  const kept: Point[] = [];
  polygon.forEach((corner, i) => {
    const here = nth(beyond, i);
    const next = nth(beyond, i + 1);
    if (here < 0) kept.push(corner);
    if (here * next < 0) kept.push(between(corner, nth(polygon, i + 1), here / (here - next)));
  });
  return kept;
}

/** Voronoi cells of about `width` by `height` over an outline's bounds, leaning by `shear`, from the top down. */
export function voronoiCells(chance: Chance, outline: Shape, width: number, height: number, shear: number): Cell[] {
  const box = bounds(outline);
  const stretch = width / height;
  const margin = width + abs(shear) * box.height;
  const ground = rect(
    box.x - margin,
    box.y * stretch - width,
    box.width + 2 * margin,
    box.height * stretch + 2 * width,
  );
  const sites = scatterPoints(chance, ground, width, width, 0.55)
    .filter(() => chance.chance(0.8))
    .sort((a, b) => a[1] - b[1]);
  const place = ([x, y]: Point): Point => [x + (y / stretch - box.y) * shear, y / stretch];
  const reach = 2 * width;
  let first = 0;
  return sites.map((site) => {
    const [x, y] = site;
    let corners: Shape = [
      [x - reach, y - reach],
      [x + reach, y - reach],
      [x + reach, y + reach],
      [x - reach, y + reach],
    ];
    while (nth(sites, first)[1] < y - 3 * width) first++;
    for (let i = first, rival = sites[i]; rival && rival[1] < y + 3 * width; rival = sites[++i]) {
      if (rival !== site && abs(rival[0] - x) < 3 * width) corners = nearerPart(corners, site, rival);
    }
    return { at: place(site), corners: corners.map(place) };
  });
}
