import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Paint } from '../medium/colour';
import { floor, PI, times } from '../medium/maths';
import {
  arc,
  centre,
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
  shape,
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
  for (const [x, y, radius] of [
    [115, 23, 14],
    [131, 24, 13],
    [128, 36, 9],
    [144, 37, 11],
    [138, 50, 8],
    [151, 50, 9],
  ] as const) {
    varnish(b, oval(x, y, radius), '#e4e0e8', 0.7);
    b.cut(arc(x, y, radius * 0.62, radius * 0.62, 2.6, 5), 1.6, '#8884a0');
  }
  varnish(b, poly('121 58,166 54,180 262,131 262'), RED, 1.5);
  varnish(b, poly('120 57,167 53,170 91,122 95'), BLACK);
  times(3, (row) => times(7, (i) => b.dot(128 + row * 2.2 + i * 6.6, 128 + row * 44 - i * 0.5, 1.2, '#781820')));
  varnish(b, rect(70, 256, 134, 40), WHITE);
  varnish(b, rect(65, 251, 142, 7), AMBER);
  times(5, (i) => b.flat(rect(79 + i * 25, 265, 13, 14), AMBER));
}

function slungArm(b: Brush): void {
  varnish(b, '224 102!,211 108,204 130,202 172!,221 168!,222 136', WHITE, PI / 2);
  b.flat('262 162!,270 158,282 156,282 160!,292 162,294 169,290 176,275 178,262 177!', '#f4c48c');
  for (const y of [164.5, 168.5, 172.5]) b.line(segment(282, y, 292, y + 0.5), 0.7);
  b.flat(rect(252, 158, 13, 23), WHITE);
  for (const end of ['276 116!,288 108,294 114!,286 119', '276 116!,288 122,287 132!,278 126']) b.flat(end, RED);
  const sling = shape('252 112!,279 114!,264 140,257 162,257 185!,232 188,208 186,200 176,203 160!,228 143');
  varnish(b, sling, RED, 2.2);
  b.clip(sling, () => {
    times(56, (i) => b.dot(196 + (i % 8) * 11 + (floor(i / 8) % 2) * 5.5, 118 + floor(i / 8) * 10.3, 2.4, WHITE));
    for (const fold of ['208 163,234 160,257 159', '226 156,246 142,264 122']) b.cut(fold, 1.4, '#781820');
  });
}

function passenger(b: Brush): void {
  varnish(b, poly('220 190,284 190,282 296,257 296,252 226,247 296,222 296'), '#44404c', PI / 2);
  varnish(b, '280 104,297 116,306 170,304 222!,287 222!,282 160', WHITE, PI / 2);
  varnish(b, '222 104!,252 94,284 104!,287 196!,252 202,218 196!', AMBER, PI / 2);
  slungArm(b);
  b.flat(poly('272 58,289 42,294 41,292 46,275 61'), RED);
  for (const x of [228, 276]) b.flat(oval(x, 58, 4.5, 7), '#eeb47c');
  varnish(b, oval(252, 58, 23, 26), '#f4c48c');
  varnish(
    b,
    '229 60!,238 70,252 66,266 70,275 60!,278 92,275 122!,264 125,252 121,240 125,229 122!,226 92',
    WHITE,
    PI / 2,
  );
  times(7, (i) => b.flick(234 + i * 6, 86 + (i % 2) * 7, PI / 2, 26, 0.9, '#9ca8c0', 0.1));
  b.cut('242 77,252 82,262 77', 2.6, '#8c2420');
  for (const side of [-1, 1])
    b.at(252, 0, side, 0, () => {
      b.dot(15, 62, 4.6, '#ec8468');
      b.flat('0 68!,9 68,19 69!,13 77,5 77,0 74!', WHITE, 0.7);
      b.dot(9.5, 55, 2.4, BLACK);
      b.cut(arc(10, 52, 6, 3.5, PI, 2 * PI), 3, WHITE);
      for (const angle of [-0.3, 0.3]) b.flick(14, 55, angle, 5, 0.7);
    });
  b.flat('250 55,254 55,257 66,252 70,247 66', '#eea474', 0.7);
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

/** The grain and the eased edges of a piece among its fellows, no two of which lie quite level. */
function fittedFace(b: Brush, outline: Shape): void {
  const [x, y] = centre(outline);
  const [slope, shift] = [b.jitter(0.07), b.random(400)];
  b.shine(outline, (u, v) => 0.08 + slope - (u - x + v - y) / 420, WHITE);
  b.blend('multiply', () => {
    b.wash(outline, (u, v) => fade('#5890d0', 0.04 - slope + (u - x + v - y) / 700));
    b.carve(outline, {
      flow: (u, v) => 0.3 * noise(u + shift, v, 70, 26),
      length: 50,
      width: 0.22,
      colour: '#8c80a0',
      alpha: 0.2,
    });
  });
  b.clip(outline, () => {
    b.clipOut(move(outline, -2.4, -3), () => b.shadow(outline, 0.5));
    b.clipOut(move(outline, 2, 2.4), () => b.fill(outline, PINE(1), 0.9));
  });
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
      for (const outline of outlines) fittedFace(b, outline);
      for (const outline of outlines) b.key(outline, 1.7, '#381820');
    }),
  );
  return rotate(rect(x - size * 0.02, y - size * 0.49, size * 0.33, size * 0.82), angle, [x, y]);
}
