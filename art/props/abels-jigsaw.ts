import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Paint } from '../medium/colour';
import { floor, PI, times } from '../medium/maths';
import {
  arc,
  curve,
  move,
  oval,
  points,
  poly,
  rect,
  ribbon,
  rotate,
  rough,
  segment,
  type Point,
  type Shape,
  type ShapeLike,
} from '../medium/shapes';

const RED = '#cc3024';
const BLACK = '#221c2c';
const AMBER = '#e09a30';
const WHITE = '#fbf3e0';
const SKY = ramp('#4c94d4 #9cd0ec');
const PINE = ramp('#8c5028 #d8a060 #f8dca0');

/** The pieces by the boat that brought them. They are numbered from 0, in rows from the top left. */
export const PARCELS = [[3, 12, 11], [0, 4, 7], [10, 8, 15], [1, 5, 9], [6, 13, 14], [2]] as const;
/** The pieces that the letters speak of. */
export const PIECES = { pennant: 3, rail: 10, sling: 6, portholes: 13, face: 2 } as const;

const KNOB = '0 0!,20 2,39 0,42 -5,38 -12,49 -18,61 -13,58 -5,62 0,80 -2,100 0!';

/** One cell's length of a saw cut, the same for the pieces on both sides of it. */
function sawCut(line: number, cell: number, upright: boolean): Point[] {
  const side = (line + cell + Number(upright)) % 2 === 0 ? 1 : -1;
  const course = line % 4 === 0 ? segment(0, 0, 100, 0) : curve(KNOB);
  return course.map(([run, rise]) => {
    const [lengthwise, across] = [cell * 100 + run, line * 100 + rise * side];
    return upright ? [across, lengthwise] : [lengthwise, across];
  });
}

const middleOf = (piece: number): Point => [(piece % 4) * 100 + 50, floor(piece / 4) * 100 + 50];

function outlineOf(piece: number): Shape {
  const [column, row] = [piece % 4, floor(piece / 4)];
  const meant = [
    ...sawCut(row, column, false),
    ...sawCut(column + 1, row, true),
    ...sawCut(row + 1, column, false).reverse(),
    ...sawCut(column, row, true).reverse(),
  ];
  return rough(rough(meant, 4, 34), 1, 5);
}

function varnish(b: Brush, area: ShapeLike, paint: Paint, flow = 0): void {
  b.paint(area, paint, { flow, gap: 2, length: 22, vary: 0.12, edge: 1 });
}

function skyAndRigging(b: Brush): void {
  varnish(b, rect(-12, -12, 424, 424), (x, y) => SKY(0.25 + y / 520 + 0.35 * noise(x, y, 70, 14)));
  for (const [x, y] of points('22 140,68 186,376 150,326 196'))
    b.paint(move('-26 6!,-20 -4,-10 -5,0 -13,12 -6,21 -4,27 6!', x, y), '#cce8f4', { edge: 0 });
  for (const stay of ['40 62,14 282', '40 62,84 282', '380 24,394 258', '380 70,322 282']) b.line(stay, 0.9, BLACK);
  varnish(b, poly('38 56,42 56,51 290,45 290'), AMBER, PI / 2);
  varnish(b, poly('378 16,382 16,383 280,377 280'), AMBER, PI / 2);
  varnish(b, '378 24!,350 20,320 25!,340 43!,320 64!,350 59,378 62!', RED);
}

function funnelAndDeckhouse(b: Brush): void {
  varnish(b, '134 56!,122 44,108 40,103 26,108 12,124 9,136 16,150 18,156 32,162 42,158 56!', '#d4d0dc', 0.7);
  b.line('146 48,134 36,122 32,118 22,127 21', 1.2, BLACK);
  varnish(b, poly('121 58,166 54,180 262,131 262'), RED, 1.5);
  varnish(b, poly('120 57,167 53,170 91,122 95'), BLACK);
  varnish(b, rect(70, 256, 134, 40), WHITE);
  varnish(b, rect(65, 251, 142, 7), AMBER);
  times(5, (i) => b.flat(rect(79 + i * 25, 265, 13, 14), AMBER));
}

function passenger(b: Brush): void {
  varnish(b, poly('220 190,284 190,282 296,257 296,252 226,247 296,222 296'), '#44404c', PI / 2);
  varnish(b, '280 104,297 116,306 170,304 222!,287 222!,282 160', WHITE, PI / 2);
  varnish(b, '226 102,208 114,202 150,210 174,228 166', WHITE, PI / 2);
  varnish(b, '222 104!,252 94,284 104!,287 196!,252 202,218 196!', AMBER, PI / 2);
  const sling = '226 106!,278 106!,283 150,280 182!,240 190,206 176!,212 140';
  varnish(b, sling, RED, 2.2);
  b.clip(sling, () =>
    times(42, (i) => b.dot(208 + (i % 6) * 15 + (floor(i / 6) % 2) * 7, 110 + floor(i / 6) * 13, 3.2, WHITE)),
  );
  for (const x of [228, 276]) b.flat(oval(x, 58, 4.5, 7), '#eeb47c');
  varnish(b, oval(252, 58, 23, 26), '#f4c48c');
  varnish(
    b,
    '229 60!,238 70,252 66,266 70,275 60!,278 92,275 122!,264 125,252 121,240 125,229 122!,226 92',
    WHITE,
    PI / 2,
  );
  times(7, (i) => b.flick(234 + i * 6, 86 + (i % 2) * 7, PI / 2, 26, 0.9, '#9ca8c0', 0.1));
  b.cut('243 75,252 80,261 75', 2.2, RED);
  b.line('252 53,248 64,255 65', 1);
  for (const x of [242, 262]) {
    b.dot(x, 54, 2.3, BLACK);
    b.cut(arc(x, 51, 6, 3.5, PI, 2 * PI), 2.6, WHITE);
  }
  varnish(b, '229 40!,233 20,252 11,271 20,275 40!', '#7c4420');
  varnish(b, '219 35!,252 38,285 35!,277 43,252 45,227 43', '#542c1c');
}

function railAndLifebelt(b: Brush): void {
  for (const x of [210, 237, 264, 291, 318]) b.flat(rect(x - 2, 226, 4, 70), WHITE);
  for (const y of [224, 246, 268]) b.flat(rect(206, y, 116, 5), WHITE);
  b.flat(oval(295, 225, 9, 7), '#f4c48c');
  times(8, (i) => b.flat(ribbon(arc(262, 292, 27, 27, (i * PI) / 4, ((i + 1) * PI) / 4), 14), i % 2 ? WHITE : RED));
}

function hullAndSea(b: Brush): void {
  const hull = '10 282!,120 293,290 291,396 262!,380 318,356 364!,44 364!,18 326';
  varnish(b, hull, BLACK);
  b.clip(hull, () => varnish(b, rect(0, 340, 400, 30), RED));
  b.line('12 289,120 300,290 298,393 270', 2.4, AMBER);
  for (const x of [128, 151, 174]) {
    b.dot(x, 326, 9.5, AMBER);
    b.flat(oval(x, 326, 6), SKY(0.9));
  }
  times(3, (row) => {
    const crest = times(12, (i) => arc(i * 40 - row * 14, 350 + row * 16, 20, 10, PI, 0, 10)).flat();
    varnish(b, [...crest, [430, 414], [-40, 414]], row % 2 ? '#3474c0' : '#2454a4');
    b.line(crest, 2.4, WHITE);
  });
}

function picture(b: Brush): void {
  for (const passage of [skyAndRigging, funnelAndDeckhouse, passenger, hullAndSea, railAndLifebelt])
    b.seeded(passage.name, () => passage(b));
}

/** The shadow and the sawn side of half-inch pine, below faces that are `cell` across. */
function sawnSides(b: Brush, faces: readonly Shape[], cell: number): void {
  for (const face of faces) b.shadow(move(face, cell * 0.08, cell * 0.12), 0.5);
  times(8, (_, t) => {
    const drop = (1 - t) * cell * 0.07;
    for (const face of faces) b.fill(move(face, drop * 0.45, drop), PINE(t * 0.8 + b.jitter(0.1)));
  });
}

function sawnRim(b: Brush, outline: Shape): void {
  b.clip(outline, () => b.key(outline, 2.4, PINE(1), 0.85));
  b.key(outline, 0.8, '#48281c');
}

/** One piece, centred on x, y and `size` across without its knobs. Returns its outline. */
export function abelsPiece(b: Brush, piece: number, x: number, y: number, size: number, angle = 0): Shape {
  const [midX, midY] = middleOf(piece);
  const outline = outlineOf(piece);
  const scaled = outline.map(([u, v]): Point => [x + ((u - midX) * size) / 100, y + ((v - midY) * size) / 100]);
  const face = rotate(scaled, angle, [x, y]);
  sawnSides(b, [face], size);
  b.at(x, y, size / 100, angle, () =>
    b.at(-midX, -midY, 1, 0, () => {
      b.clip(outline, () => picture(b));
      sawnRim(b, outline);
    }),
  );
  return face;
}

/** All sixteen pieces put together, centred on x, y and `size` square. Returns the outline of the man at the rail. */
export function abelsJigsaw(b: Brush, x: number, y: number, size: number, angle = 0): Shape {
  const outlines = times(16, outlineOf);
  b.at(x, y, size / 400, angle, () =>
    b.at(-200, -200, 1, 0, () => {
      sawnSides(b, outlines, 100);
      b.onto(
        () => b.fillAll(outlines, WHITE),
        () => picture(b),
      );
      for (const outline of outlines) sawnRim(b, outline);
    }),
  );
  return rotate(rect(x - size * 0.02, y - size * 0.49, size * 0.33, size * 0.82), angle, [x, y]);
}
