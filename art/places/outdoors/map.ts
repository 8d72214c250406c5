import { noise } from '../../medium/chance';
import { near } from '../../medium/fields';
import { abs, clamp, hypot, lerp, nth, sin, step, TAU, times } from '../../medium/maths';
import { along, curve, lengthOf, oval, shape, type Point, type Shape } from '../../medium/shapes';
import type { Household } from './households';

/** Feet east and north of the tower. Heights are above the sea at half tide. */
export const LANDMARKS = {
  tower: [0, 0],
  kettle: [-300, -310],
  wade: [880, 0],
  haven: [3800, 150],
  chapel: [3810, 335],
  pier: [3960, 150],
  loaf: [3960, -2500],
  harrows: [-3730, -3730],
  aunts: [300, 5280],
  pews: [1900, 10600],
  ward: [5100, 8800],
  peatBanks: [5200, 6200],
  millLoch: [5600, 4300],
  kirn: [9400, 12000],
  longSand: [9500, 2900],
  northEnd: [6200, 14400],
} as const satisfies Record<string, Point>;

export const STATION_LEVEL = 92;
export const QUAY_LEVEL = 11;
const WARD_HEIGHT = 620;

/** `tide` runs from 0 at low water to 1 at high. */
export const seaLevel = (tide: number): number => lerp(-5, 5, tide);

const inHaven = (x: number, y: number): Point => [LANDMARKS.haven[0] + x, LANDMARKS.haven[1] + y];

export const HOUSES: Readonly<Record<Household, Point>> = {
  gunns: inHaven(-128, 31),
  cooper: inHaven(-86, 28),
  pilot: inHaven(-58, 30),
  baker: inHaven(-29, 28),
  sisters: inHaven(-1, 29),
  smith: inHaven(36, 28),
  sevenBoys: inHaven(65, 30),
  oldestMan: inHaven(93, 27),
  rendall: inHaven(126, 28),
  yules: inHaven(-98, 100),
  weaver: inHaven(-58, 104),
  newlyWeds: inHaven(-16, 99),
  umphray: inHaven(50, 103),
  lobsterman: inHaven(96, 99),
  crake: inHaven(-48, 162),
  halcrows: [1800, 70],
  shepherd: [4750, 4000],
  northEnd: LANDMARKS.northEnd,
};

/** Breaks a smooth coast into points and inlets, except along the quay and at the ends of the Wade. */
function indented(smooth: Shape, stride: number, depth: number): Shape {
  const loop = [...smooth, nth(smooth, 0)];
  return times(lengthOf(loop) / stride, (_, t): Point => {
    const [x, y] = along(loop, t);
    const wild =
      step(230, 800, hypot(x - 3800, y - 150)) * step(20, 130, hypot(x - 440, y)) * step(30, 900, hypot(x - 1320, y));
    const jag = (u: number, v: number) => wild * depth * (noise(u, v, depth * 7) + 0.45 * noise(u, v, depth * 2));
    return abs(x - 3800) < 225 && abs(y - 150) < 60 ? [x, 150] : [x + jag(x, y), y + jag(y + 999, x)];
  }).slice(1);
}

/** Each runs anticlockwise. */
export const COASTS = {
  head: indented(
    shape('445 0,370 170,190 330,-60 360,-270 210,-300 -60,-370 -330,-270 -390,-90 -220,120 -190,340 -160'),
    7,
    17,
  ),
  ullasay: indented(
    shape(
      '1315 0,1600 -200,2500 -240,3150 -330,3480 -60,3560 150!,4040 150!,4200 -60,4700 -520,5500 -150,6700 -900,7400 200,8900 300,9900 1300,9300 2500,9700 3900,11200 4700,11500 5900,10100 6900,9300 7700,10700 8600,10900 10200,9900 10900,9900 12400,8500 12900,7700 14000,7500 15100,6200 15300,5000 14500,4900 13000,4000 12400,2700 12700,1800 11200,1900 9600,900 8200,1900 6900,1300 5200,2500 3700,2300 2600,1400 1900,1600 800',
    ),
    24,
    120,
  ),
  loaf: indented(oval(...LANDMARKS.loaf, 230), 12, 8),
};

/** The middle of the causeway, `t` of the way from the Head, in feet from `LANDMARKS.wade`. */
export const alongWade = (t: number) =>
  [lerp(-450, 450, t), 42 * sin(t * TAU), 7.5 * abs(t * 2 - 1) ** 2 - 0.2] as const;

export const TRACKS: readonly Shape[] = [
  curve('58 -12,150 -30,260 25,360 5,440 0'),
  curve('1320 0,1800 30,2500 20,3100 120,3450 190,3590 166'),
  curve('3818 170,3820 230,3812 270,3810 320'),
  curve('3680 234,3800 236,3920 234'),
  curve('3920 234,4050 500,4300 2000,4650 3900,5200 6200,7800 8000,7400 11600,6200 14380'),
];

const ward = near(...LANDMARKS.ward, 2100, 2300);
const pews = near(...LANDMARKS.pews, 1500, 2600);
const sands = near(...LANDMARKS.longSand, 1900, 2300);
const loch = near(...LANDMARKS.millLoch, 1300, 900);

/** The height of the land, which the coast cuts off in cliffs. `hill` exaggerates the Ward. */
export function heightAt(x: number, y: number, hill = 1): number {
  if (y < -1500) return 12 + 70 * clamp(1 - (hypot(x - LANDMARKS.loaf[0], y - LANDMARKS.loaf[1]) / 240) ** 2);
  if (x < 880 && y < 1000) {
    const out = step(70, 260, hypot(x, y));
    return lerp(
      7,
      STATION_LEVEL - out * (9 - 6 * noise(x, y, 150)) - 40 * step(300, 520, hypot(x, y)),
      step(445, 130, x - abs(y) * 0.7),
    );
  }
  const inland = y - LANDMARKS.haven[1];
  const wild = step(170, 520, hypot(x - LANDMARKS.haven[0], inland - 110));
  const terraces = 24 * step(40, 84, inland) + 24 * step(114, 152, inland);
  const rolling =
    wild * step(0, 900, inland) * (1 - clamp(loch(x, y) * 2)) * (24 * noise(x, y, 1100) + 6 * noise(x, y, 330));
  const upland =
    lerp(terraces, 48 * step(0, 420, inland), wild) + 61 * step(255, 900, inland) + rolling + 180 * pews(x, y);
  const rise = ward(x, y);
  const gullies = 1 - 0.5 * (1 - rise) * abs(noise(x, y, 1300));
  return (
    QUAY_LEVEL -
    4 * step(1700, 1330, x) +
    upland * (1 - clamp(sands(x, y) * 1.5)) +
    (WARD_HEIGHT - 120) * hill * rise * gullies
  );
}
