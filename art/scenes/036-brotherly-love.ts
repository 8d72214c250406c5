import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { minus, plus } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp, type Colour, type Rgb } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { abs, cos, floor, fract, hypot, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  curve,
  inside,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  SHEET,
  type Point,
} from '../medium/shapes';
import { grained } from '../modelling/boat';
import { Diorama, stance, type Stance, type Touch } from '../modelling/diorama';
import { coursed, gilded, transfer } from '../modelling/dressing';
import { boat } from '../motifs/boats';
import { cloth } from '../motifs/cloth';
import { drivenClouds } from '../motifs/driven-clouds';
import { flower, leaf } from '../motifs/foliage';
import { lantern } from '../motifs/lamps';
import { gingham, stripes } from '../motifs/patterns';
import { ripples } from '../motifs/sea';
import { smoke } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { tuft } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { rain } from '../motifs/weather';
import { planks } from '../motifs/wood';
import { view, type Spot } from '../places/view';
import { hullOf, LARCH } from '../props/clinker-boat';
import { GUNN_PAINT, type Brother } from '../props/gunn-boats';
import { NEAR_ENOUGH } from '../props/near-enough';

const LIMEWASH = ramp('#a06890 #e0a49c #fccca8 #ffe8d0');
const SLATE = ramp('#141c48 #2c4488 #4c70b8 #98a0d8 #ffd8b8');
const STONE = ramp('#201840 #504070 #946c84 #d0a090 #fcdca8');
const PEAT = ramp('#201018 #503028 #886044 #c09c6c');
const AFTERGLOW = ramp('#286c90 #58b0b0 #e8d8a0 #ffc060 #ff9048 #ffe890');
const RAINCLOUD = ramp('#182058 #303c84 #5c54a0 #b06c9c #ffa880 #ffe0a0');
const LEAF = ramp('#082c34 #10583c #2c8c44 #84c454 #e0f090');
const POPPY = ramp('#580c2c #b81424 #ec3420 #ff7438 #ffc070');
const [TAR, WHITE, LAMPLIGHT] = ['#282440', '#fffaf0', '#ffc050'];
const HALVES = [
  ['erland', -1],
  ['fergus', 1],
] as const;

const HORIZON = 440;
const STREET = view({ eye: [0, 0, 5.2], target: [0, 21.5, 5.2], at: [432, HORIZON], scale: 41 });
/** The house in feet, about the foot of the white line: along its front, into it, and up. */
const home = stance([0, 21.5, 0], -29);
const [GABLE, EAVES, RIDGE, RIDGE_BACK] = [9.3, 8.5, 15, 5.5];
const [DOOR, WINDOW] = [2.15, 5.85];
const LANTERNS = [-1, 1].map((side) => home(side * DOOR, -1, 7.15));
const SILLS = [-1, 1].map((side) => home(side * WINDOW, -1.6, 4));
const BOAT_BERTH = rect(-10, 670, 340, 190);
const IDAS_PLACE = home(0.2, -1.2, 0);

const onHouse = (x: number, y: number, z: number) => STREET.point(...home(x, y, z));

function lamplit([red, green, blue]: Rgb, { spot }: Touch): Rgb {
  const from = (lamps: readonly Spot[], reach: number) =>
    lamps.reduce((sum, lamp) => sum + 1 / (1 + (hypot(...minus(spot, lamp)) / reach) ** 3), 0);
  const gain = (from(LANTERNS, 1.75) + 0.22 * from(SILLS, 2.6)) * step(EAVES + 0.1, EAVES - 0.2, spot[2]);
  return [min(255, red * (1 + gain * 1.5) + gain * 14), min(232, green * (1 + gain * 0.85)), blue * (1 - gain * 0.2)];
}

const set = new Diorama(STREET, {
  sun: [-1, 0.34, 0.2],
  skylight: '#6c84d0',
  bounce: '#6470b8',
  sunlight: '#c06c28',
  focus: [0, 19, 5],
  reach: 18,
  air: lamplit,
});

/** Erland hangs big square slates, and Fergus small scalloped ones. */
function slated(across: number, up: number, scalloped: boolean, sheen: number): Colour {
  const [width, height] = scalloped ? [0.55, 0.5] : [1.1, 0.8];
  const offsetIn = (row: number) => across / width + row / 2;
  const hem = (row: number) =>
    scalloped ? 2.4 * (fract(offsetIn(row)) - 0.5) ** 2 : 0.08 + 0.1 * noise(floor(offsetIn(row)) * 3.3, row * 1.7);
  const course = floor(up / height);
  const row = fract(up / height) < hem(course) ? course - 1 : course;
  const rise = up / height - row - hem(row);
  const luck = noise(floor(offsetIn(row)) * 5.3, row * 3.7);
  const joint = step(0.45, 0.5, abs(fract(offsetIn(row)) - 0.5));
  const slate = SLATE(
    0.5 + sheen + 0.2 * luck + 0.34 * step(0.16, 0.04, rise) - 0.36 * step(0.55, 1.05, rise) - 0.3 * joint,
  );
  const lichen = step(0.52, 0.6, 0.6 * noise(across, up, 2.4) + 0.5 * noise(across, up, 0.2));
  return mix(mix(slate, luck > 0 ? '#38a098' : '#a058a0', abs(luck) * 0.4), '#ffc040', lichen * 0.85);
}

function limewashed(across: number, up: number): Colour {
  const wall = mix(coursed(across, up, [1.2, 0.62], LIMEWASH), LIMEWASH(0.75 + 0.4 * noise(across, up, 0.5, 4)), 0.3);
  return mix(wall, TAR, 0.8 * step(1.15, 1.1, up));
}

function wallAndRoof() {
  set.panel(home(-GABLE, 0, 0), home(GABLE, 0, 0), home(-GABLE, 0, EAVES + 0.4), ({ u, w }) =>
    limewashed(lerp(-GABLE, GABLE, u), w * EAVES),
  );
  set.panel(home(-GABLE, -0.45, EAVES), home(GABLE, -0.45, EAVES), home(-GABLE, RIDGE_BACK, RIDGE), ({ u, w }) => {
    const across = lerp(-GABLE, GABLE, u);
    return slated(across, w * 8.8, across > 0, 0.26 - u * 0.24 + 0.16 * noise(across, w, 1.3, 2));
  });
  const chalked = { kind: 'window', edge: 0.4 } as const;
  set.panel(home(-0.15, -0.05, 0), home(0.15, -0.05, 0), home(-0.15, -0.05, EAVES), WHITE, chalked);
  set.panel(
    home(-0.15, -0.55, EAVES),
    home(0.15, -0.55, EAVES),
    home(-0.15, RIDGE_BACK - 0.1, RIDGE),
    '#ece4f4',
    chalked,
  );
  times(14, (_, t) => {
    const x = lerp(-GABLE, GABLE - 1.3, t);
    set.tube([home(x, RIDGE_BACK, RIDGE), home(x + 1.28, RIDGE_BACK, RIDGE)], 0.45, '#e89068', { gloss: 0.4 });
  });
  times(8, (_, t) => {
    const [back, up] = [lerp(-0.5, RIDGE_BACK - 1.3, t), lerp(EAVES, RIDGE - 1.4, t)];
    set.box(home, [-GABLE - 0.3, back, up - 0.2], [-GABLE + 0.55, back + 1.2, up + 1], LIMEWASH(0.85));
  });
}

function rooftop(b: Brush, owner: Brother, side: number) {
  const paint = GUNN_PAINT[owner];
  const stack = side * 7.6;
  set.box(home, [stack - 1.1, 4.5, 13], [stack + 1.1, 6.4, 16], ({ u, spot }) =>
    coursed(u * 2, spot[2], [0.9, 0.5], LIMEWASH),
  );
  set.box(home, [stack - 1.3, 4.3, 16], [stack + 1.3, 6.6, 16.35], LIMEWASH(1));
  set.turned(stance(home(stack, 5.2, 16.3)), '0.55 0,0.45 0.6,0.42 1.1,0.55 1.3,0.4 1.45', paint, { gloss: 0.5 });
  set.tube([home(side * 0.2, -0.6, EAVES), home(side * GABLE, -0.6, EAVES - 0.1)], 0.34, paint, { gloss: 0.6 });
  set.tube([home(side * 8.95, -0.45, EAVES - 0.1), home(side * 8.95, -0.3, 0.5)], 0.28, paint, { gloss: 0.6 });

  const dormer = stance(home(side * 4.3, 0.5, 9.4), -29);
  const boarded = ({ spot }: Touch) => mix(paint, TAR, 0.5 * step(0.75, 1, fract(spot[2] * 3)));
  set.box(dormer, [-1.2, 0, 0], [1.2, 3, 2.3], boarded);
  set.surface((u, w) => dormer((u * 2.4 - 1.2) * (1 - w * 0.99), 0, 2.3 + w * 1.1), [2, 4], boarded, { edge: 0 });
  for (const slope of [-1, 1]) {
    const [eave, peak] = [dormer(slope * 1.5, -0.3, 2.1), dormer(0, -0.3, 3.5)];
    set.panel(eave, dormer(slope * 1.5, 4, 2.1), peak, ({ u, w }) => slated(u * 4, w * 2, side > 0, 0));
    set.tube([eave, peak], 0.22, WHITE);
  }
  const panes = transfer(b, [80, 90], (spare) => {
    const candle = near(40, 70, 50);
    spare.paint(rect(-4, -4, 88, 98), (x, y) => mix('#f07820', '#fff0a0', candle(x, y)), { flow: PI / 2 });
    for (const bar of [rect(0, 0, 40, 45), rect(40, 45, 40, 45)]) spare.key(bar, 4, '#683030');
    spare.key(rect(0, 0, 80, 90), 12, '#d8c8d8');
  });
  set.panel(dormer(-0.8, -0.05, 0.45), dormer(0.8, -0.05, 0.45), dormer(-0.8, -0.05, 2.25), panes, { kind: 'window' });
}

/** The knocker is still swinging. */
function slammedDoor(b: Brush, owner: Brother, side: number) {
  const leafOfDoor = transfer(b, [100, 230], (spare) => {
    planks(spare, plane('0 0,0 230,100 230,100 0'), side < 0 ? 3 : 7, spare.lit(GUNN_PAINT[owner], 0.1), {
      joints: false,
      worn: 0.1,
    });
    for (const y of [36, 196])
      spare.at(50 + side * 50, y, -side, 0, () => spare.flat('0 -5!,50 -2!,58 -8,72 0!,58 8,50 2!,0 5!', TAR));
    spare.solid(oval(50 + side * 14, 84, 7), METALS.brass);
    metalRod(spare, arc(50 + side * 22, 95, 11, 12, 0, TAU), 4);
    spare.solid(oval(50 - side * 36, 128, 6), METALS.brass);
    spare.shine(rect(0, 0, 100, 230), (_, y) => 0.4 * step(110, 0, y), side < 0 ? LAMPLIGHT : '#e0f4f0');
    spare.shade(rect(0, 0, 100, 230), (x, y) => 0.46 * step(60, 240, y) + 0.4 * step(12, 4, x), { flow: PI / 2 });
  });
  const middle = side * DOOR;
  set.panel(
    home(middle - 1.35, -0.04, 0.3),
    home(middle + 1.35, -0.04, 0.3),
    home(middle - 1.35, -0.04, 6.5),
    leafOfDoor,
    { kind: 'window' },
  );
  for (const jamb of [-1.65, 1.35])
    set.box(home, [middle + jamb, -0.18, 0], [middle + jamb + 0.3, 0, 6.5], ({ spot }) =>
      mix(coursed(0.4, spot[2], [9, 0.9], STONE), STONE(1), 0.45),
    );
  set.box(home, [middle - 1.8, -0.24, 6.5], [middle + 1.8, 0, 7.05], STONE(0.85));
  set.box(home, [middle - 1.7, -0.8, 0], [middle + 1.7, 0, 0.32], STONE(0.9), { gloss: 0.4 });
}

/** A lamplit room 160 wide and 180 high, whose tenant believes himself to be behind the curtain. */
function nobodyAtHome(b: Brush, owner: Brother, side: number) {
  const lamp = near(80, 60, 90);
  b.paint(rect(-4, -4, 170, 190), (x, y) => mix('#f89828', '#ffe888', lamp(x, y)), { flow: PI / 2 });
  const hang = (inner: string, outer: string) => {
    const drawn = loft(outer, inner);
    const pattern =
      side < 0
        ? gingham('#f04020', 8, '#ffe8a8')
        : stripes([
            ['#3c8ccc', 5],
            ['#ffe498', 6],
          ]);
    b.shadow(move(patch(drawn), 3, 2), 0.3);
    cloth(b, (u, v) => drawn(v, u), pattern, { folds: 4 });
  };
  const towardsTheLine = (draw: () => unknown) => b.at(80, 0, -side, 0, () => b.withLight({ shade: '#d06020' }, draw));
  b.wash(rect(0, 0, 160, 180), (x, y) => fade('#801c20', 0.85 * step(30, 130, y + 0.2 * abs(x - 80))));
  figure(b, CAST[owner], {
    at: side < 0 ? [96, 496] : [76, 412],
    size: side < 0 ? 424 : 410,
    facing: -side * 30,
    pose: 'hands-behind',
    expression: 'cross',
    above: 0,
    shadow: false,
  });
  towardsTheLine(() => {
    hang(side < 0 ? '44 -4,24 30,10 62,-12 110,-20 184' : '40 -4,22 44,6 84,-10 124,-2 184', '-84 -4,-84 90,-84 184');
    hang('52 -4,62 80,66 184', '84 -4,84 90,84 184');
  });
}

function watchedWindow(b: Brush, owner: Brother, side: number) {
  const paint = GUNN_PAINT[owner];
  const [left, right] = [side * WINDOW - 1.6, side * WINDOW + 1.6];
  const room = transfer(b, [160, 180], (spare) => nobodyAtHome(spare, owner, side));
  set.panel(home(left, -0.04, 3.3), home(right, -0.04, 3.3), home(left, -0.04, 6.9), room, { kind: 'window' });
  for (const x of [left - 0.14, right]) set.box(home, [x, -0.14, 3.2], [x + 0.14, 0, 7], WHITE);
  for (const z of [3.14, 6.9]) set.box(home, [left - 0.25, -0.24, z], [right + 0.25, 0, z + 0.18], WHITE);
  const shutter = side < 0 ? left - 1.15 : right + 0.15;
  set.box(home, [shutter, -0.14, 3.2], [shutter + 1, 0, 7], ({ u, w }) =>
    abs(u - 0.5) + abs(w - 0.6) * 2.4 < 0.24 ? TAR : paint,
  );
  set.box(home, [left, -0.8, 2.3], [right, 0, 2.95], grained(paint));
}

/** Erland cuts his peats large and throws them in a heap. Fergus cuts his small and lays them herringbone. */
function peatStack(b: Brush, middle: number, length: number, untidy: number) {
  const rise = length * 0.52;
  times(2 / rise, (row, height) => {
    const reach = 1.75 * Math.sqrt(1 - height * height * 0.75);
    times((reach * 2) / (length * 0.5), (_, t) => {
      const slant = (row % 2 ? 0.7 : -0.7) + b.jitter(0.12 + untidy);
      const [x, y, z] = [
        middle + lerp(-reach, reach, t),
        height * 0.4 - 1.2 - 0.3 * sin(t * PI) + b.jitter(0.08),
        (row + 0.5) * rise,
      ];
      const laid: Stance = (long, deep, thick) =>
        home(x + long * cos(slant) - thick * sin(slant), y + deep, z + long * sin(slant) + thick * cos(slant));
      const tone = b.random(0.45, 0.9);
      set.box(
        laid,
        [-length / 2, 0, -length * 0.16],
        [length / 2, 0.9, length * 0.16],
        (touch) => PEAT(tone + 0.2 * noise(touch.x, touch.y, 4, 2)),
        { edge: 0.8 },
      );
    });
  });
}

/** Five planks a side, with a ribband of each builder's colour round the heads of her ribs. */
function abandonedBoat() {
  const stocks = stance(plus(STREET.ground(64, 828), [0, 0, 0.42]), -8, 0.56);
  const lines = hullOf(STREET, { ...NEAR_ENOUGH, freeboard: 1.7 });
  const plank = (side: number, u: number, w: number) => stocks(...lines.plank(side, u, w));
  const larch = mix(LARCH, '#f8c880', 0.5);
  for (const [owner, side] of HALVES) {
    times(5, (i) => {
      const grain = grained(larch, i);
      const strake = (touch: Touch) =>
        mix(
          grain(touch),
          '#582018',
          0.6 * max(step(0.7, 0.95, touch.w), step(0.13, 0.08, hypot(fract(touch.u * 36) - 0.5, touch.w - 0.3))),
        );
      set.surface((u, w) => plank(-side * (1.03 - 0.03 * w), u, (i + w) / 7), [40, 2], strake, {
        gloss: 0.4,
        sheer: 1.3,
      });
    });
    times(11, (_, t) =>
      set.tube((w) => plus(plank(side * 0.93, lerp(0.08, 0.9, t), w), [0, 0, 0.07]), 0.085, larch, { sheer: 1.3 }),
    );
    set.tube((u) => plank(-side, u, 1), 0.1, GUNN_PAINT[owner], { gloss: 0.2, sheer: 0.8 });
  }
  set.tube((w) => plank(1, 1, w * 1.17), 0.16, larch, { sheer: 1.3 });
  for (const x of [-2.6, 3]) set.box(stocks, [x - 0.4, -1.9, -0.75], [x + 0.4, 1.7, -0.42], grained('#e0a070'));
}

/** Feet along the house front and out from it, of a place in the yard. */
function inYard(spot: Spot): Point {
  const [east, north] = minus(spot, home(0, 0, 0));
  const [c, s] = minus(home(1, 0, 0), home(0, 0, 0));
  return [east * c + north * s, east * s - north * c];
}

function cobbled({ spot }: Touch): Colour {
  const [across, out] = inYard(spot);
  const sett = mix(coursed(across, out, [0.8, 0.62], STONE), LEAF(0.55), 0.3 * step(0.2, 0.6, noise(across, out, 2)));
  return mix(sett, WHITE, 0.9 * step(0.18, 0.15, abs(across)));
}

const [BEFORE_THE_DOORS, BY_THE_GABLE] = [near(490, 830, 220, 150), near(60, 634, 90, 26)];
/** Over 0 where the rain lies in the yard. */
const flooded: Field = (x, y) => {
  const [east, north] = STREET.ground(x, y);
  return (
    BEFORE_THE_DOORS(x, y) +
    BY_THE_GABLE(x, y) -
    0.38 +
    0.42 * noise(east, north, 1.5, 0.9) +
    0.12 * noise(east, north, 0.4, 0.3)
  );
};

const [WEST_CORNER, EAST_CORNER] = [onHouse(-GABLE, -0.5, 0), onHouse(GABLE, -0.5, 0)];
/** The level about which the house, or the sky beside it, is mirrored. */
const mirrorLevel = (x: number) =>
  x < WEST_CORNER[0]
    ? HORIZON + 30
    : lerp(WEST_CORNER[1], EAST_CORNER[1], (x - WEST_CORNER[0]) / (EAST_CORNER[0] - WEST_CORNER[0]));
const isGround = (x: number, y: number) => (set.spotAt(x, y)?.[2] ?? 1) < 0.01;

/** Stands on 0, 0 and looks to the right. */
function weathercock(b: Brush, colour: Colour) {
  metalRod(b, segment(0, 4, 0, -52), 3, METALS.iron);
  b.line('-26 -24,26 -24', 2.2);
  b.flat(poly('24 -30,38 -24,24 -18'), METALS.brass(0.7));
  b.flat(poly('-20 -24,-28 -31,-38 -31,-32 -24,-38 -17,-28 -17'), METALS.brass(0.7));
  b.solid(oval(0, -36, 5), METALS.brass);
  times(5, (i, t) =>
    b.flat(
      ribbon(
        [
          [-8, -64],
          [-20 - t * 4, -98 + t * 28],
          [-38 - t * 2, -100 + t * 36],
          [-50 + t * 12, -82 + t * 34],
        ],
        (s) => 8 * sin(PI * lerp(0.2, 1, s)),
      ),
      i % 2 ? METALS.brass(0.8) : colour,
    ),
  );
  b.flat('13 -98!,11 -108!,17 -105!,20 -112!,23 -105!,29 -107!,26 -97!', METALS.brass(0.8));
  b.flat(poly('26 -97,36 -94,26 -90,28 -82,22 -86'), METALS.brass(0.8));
  b.solid('-18 -72!,0 -72,10 -82,14 -98,24 -99,26 -88,26 -68,14 -53,0 -48!,-12 -56', colour);
  b.solid('14 -68,0 -68,-12 -66!,-2 -57,10 -58', METALS.brass);
  b.dot(21, -94, 1.5);
}

function nasturtiumLeaf(b: Brush, x: number, y: number, radius: number, tone: number) {
  b.at(x, y, [radius / 20, (radius / 20) * b.random(0.7, 1)], b.jitter(0.7), () => {
    const pad = b.blob(0, 0, 20, 20, 0.09, 11);
    b.shadow(move(pad, 3, 4), 0.5);
    b.paint(pad, (u, v) => LEAF(tone - (u + v) / 170), { flow: rays(0, -3), edge: b.hairline * 0.6 });
    times(8, (i) => b.flick(0, -3, (i / 8) * TAU, 17, 1.1, LEAF(tone + 0.4)));
    if (radius > 16) raindrop(b, b.jitter(9), b.random(2, 9), 2.4);
  });
}

function raindrop(b: Brush, x: number, y: number, radius: number) {
  b.dot(x + radius * 0.3, y + radius * 0.4, radius, LEAF(0.1), 0.7);
  b.dot(x, y, radius, '#c8ecdc');
  b.dot(x - radius * 0.3, y - radius * 0.3, radius * 0.4, WHITE);
}

function nasturtiums(b: Brush, area: string, radius: number) {
  for (const at of b.scatter(area, radius * 1.3)) nasturtiumLeaf(b, ...at, radius, b.random(0.15, 0.35));
  for (const at of b.scatter(area, radius * 1.7))
    nasturtiumLeaf(b, ...at, radius * b.random(0.7, 1.15), b.random(0.45, 0.75));
  for (const at of b.scatter(area, radius * 2.3))
    flower(b, ...at, radius * b.random(0.8, 1.05), [b.pick(['#ff8820', '#ffb428', '#fc6820']), '#b82820'], {
      petals: 5,
      edge: 0.7,
      tilt: b.random(0.7, 1),
    });
}

function poppy(b: Brush, x: number, y: number, radius: number) {
  b.at(x, y, [radius / 40, (radius / 40) * b.random(0.72, 0.95)], b.jitter(0.6), () => {
    for (const angle of [0, PI, -PI / 2, PI / 2]) {
      const petal = rough(
        b.blob(...polar(0, 0, angle, 19), 22 + 9 * abs(sin(angle)), 22 + 6 * abs(cos(angle)), 0.08),
        1.6,
        7,
      );
      const lift = b.jitter(0.1) - 0.1 * sin(angle);
      b.paint(petal, (u, v) => POPPY(0.15 + Math.hypot(u, v) / 75 + lift - u / 300), { flow: rays(0, 0), edge: 0 });
      b.key(petal, b.hairline * 0.8, POPPY(0));
    }
    b.fill(b.blob(0, 0, 13), '#281030');
    if (radius > 16) times(22, (i) => b.dot(...polar(0, 0, i * 2.4, b.random(9, 15)), 1, '#d8b8d8'));
    b.dot(0, 0, 5.5, LEAF(0.8));
    times(7, (i) => b.flick(0, 0, (i / 7) * TAU, 5.5, 1, LEAF(0.1)));
  });
}

function poppyLeaves(b: Brush, area: string, length: number) {
  for (const at of b.scatter(area, length * 0.24))
    leaf(
      b,
      ...at,
      -PI / 2 + b.jitter(1.1),
      length * b.random(0.6, 1.1),
      mix(LEAF(b.random(0.15, 0.8)), '#48a090', 0.25),
      { width: 0.24, edge: 0.5 },
    );
}

/** About the top of its stick. */
function umbrella(b: Brush) {
  const tips = points('-104 52,-84 62,-36 68,24 68,78 62,104 50');
  const rib = ([x, y]: Point) =>
    curve([
      [0, 0],
      [x * 0.5, y * 0.14],
      [x * 0.86, y * 0.55],
      [x, y],
    ]);
  times(5, (i, t) => {
    const [left, right] = [nth(tips, i), nth(tips, i + 1)];
    const hem = curve([left, [(left[0] + right[0]) / 2, (left[1] + right[1]) / 2 - 7], right]);
    b.paint(
      [...rib(left), ...hem, ...rib(right).reverse()],
      (x, y) => mix(LEAF(0.85 - t * 0.42 - y / 260 - (x - left[0]) / 400), '#009c84', 0.3),
      { flow: rays(0, -10), edge: 1.2 },
    );
  });
  b.cut('-74 26,-52 11,-22 5', 3.4, WHITE, 0.8);
  metalRod(b, segment(0, 1, 0, -15), 3.4);
  for (const [x, y] of tips) times(3, (i) => b.flick(x, y + 3 + i * 15 + b.random(6), PI / 2 + 0.14, 7, 2.4, WHITE));
}

function idaOnTheLine(b: Brush) {
  const at = STREET.point(...IDAS_PLACE);
  const [grip, ferrule]: [Point, Point] = [
    [at[0] - 37, at[1] - 166],
    [at[0] - 9, at[1] - 292],
  ];
  figure(b, CAST.ida, {
    at,
    size: 5.5 * STREET.scaleAt(IDAS_PLACE),
    pose: 'hands-on-hips',
    facing: 8,
    above: 4,
    head: { turn: 38, nod: -4 },
    expression: 'worried',
    wind: 0.25,
    shadow: false,
    rightHand: { to: grip, grip: 'grip', nearer: 14, elbow: [0.3, -1, 0] },
    behind: () => {
      b.at(...ferrule, 0.8, 0.22, () => b.flat(oval(0, 58, 102, 20), LEAF(0.2)));
      metalRod(b, segment(...ferrule, ...grip), 3.4);
    },
    between: () => b.at(...grip, 1, 0.22, () => metalRod(b, '0 -44!,0 14!,3 21,9 20,10 14', 3.4)),
  });
  b.at(...ferrule, [0.8, 0.68], 0.22, () => umbrella(b));
}

export default scene(
  { colour: '#ffd490', shade: '#383488', ink: '#181434', from: -2.9 },
  {
    sky(b) {
      const west = near(20, 400, 380, 330);
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => AFTERGLOW(y / HORIZON + 0.2 * west(x, y) - 0.14),
        cloud: (tone, x, y) => RAINCLOUD(tone * 0.82 + 0.4 * west(x, y)),
        cover: (_, y) => 0.42 - 0.62 * step(40, 400, y),
        from: 2.2,
        slant: -0.14,
        stretch: 2.8,
      });
    },
    bay(b) {
      b.paint(
        '-8 442!,30 434,80 412,130 400,190 396!,190 442!',
        (x, y) => mix('#6c5094', '#d88888', step(160, 0, x) * 0.6 + 0.5 * noise(x + y * 2, y, 40, 12)),
        { edge: 0, flow: -0.3 },
      );
      b.paint(
        rect(-8, HORIZON, 220, 150),
        (x, y) =>
          mix(
            AFTERGLOW(1 - (y - HORIZON) / 260),
            mix('#6c68b0', '#206888', step(490, 560, y) + noise(x, y, 40, 3)),
            step(-0.2, 0.3, 0.6 * noise(x, y, 60, 2.6) + (y - 505) / 110),
          ),
        { edge: 0 },
      );
      b.haze('#684888', 0.2, () => {
        boat(b, 96, 470, 50, { colour: GUNN_PAINT.fergus, trim: WHITE, tilt: 0.12 });
        boat(b, 44, 502, 74, { colour: GUNN_PAINT.erland, trim: WHITE, tilt: 0.14 });
      });
    },
    house(b) {
      set.surface((u, w) => STREET.ground(lerp(-30, 800, u), lerp(990, 562, w)), [20, 40], cobbled);
      times(5, (i) =>
        set.box(stance(STREET.ground(i * 42 - 20, 572)), [0, 0, 0], [1.6, 3, 0.3], STONE(b.random(0.6, 0.9))),
      );
      wallAndRoof();
      for (const [owner, side] of HALVES) {
        rooftop(b, owner, side);
        slammedDoor(b, owner, side);
        watchedWindow(b, owner, side);
      }
      peatStack(b, -6.6, 0.95, 0.8);
      peatStack(b, 6.3, 0.58, 0);
      set.turned(stance(STREET.ground(56, 584), 0, 0.9), '0.8 0,0.55 0.4,0.5 1.3,0.8 1.7,0.6 2.1,0.01 2.2', '#485070', {
        gloss: 0.8,
      });
      abandonedBoat();
      set.paint(b);
      b.detail(
        'two-curtains',
        [-1, 1].flatMap((side) => [3.2, 7].map((up) => onHouse(side * (WINDOW + 1.3), 0, up))),
      );
    },
    skyline(b) {
      for (const [owner, side] of HALVES) {
        b.at(...onHouse(side * 7.6, 5.2, 17.7), side, 0, () =>
          smoke(b, '0 0,8 -24,44 -42,110 -50', 30, ramp('#6860a0 #c0a0c0 #ffe0c0')),
        );
        b.at(...onHouse(side * 1.9 - 0.7, RIDGE_BACK, RIDGE + 0.1), side * 0.8, 0, () =>
          weathercock(b, GUNN_PAINT[owner]),
        );
      }
    },
    lanterns(b) {
      for (const spot of LANTERNS) {
        const [[x, y], foot] = [STREET.point(...spot), STREET.scaleAt(spot)];
        b.line(segment(x, y - foot * 1.3, x, y - foot * 0.7), 2, TAR);
        b.glow(x, y, foot * 1.5, '#ff8020', 0.3);
        lantern(b, x, y + foot * 0.4, foot * 1.3, { metal: METALS.copper });
        b.glow(x, y, foot * 0.45, LAMPLIGHT, 0.6);
      }
    },
    windowBoxes(b) {
      times(46, (_, t) =>
        leaf(
          b,
          ...onHouse(lerp(-7.4, -4.3, t), -0.7, 2.9),
          -PI / 2 + b.jitter(1.5),
          b.random(12, 22),
          LEAF(b.random(0.25, 0.8)),
          { width: 0.24, edge: 0.4 },
        ),
      );
      times(10, (_, t) => poppy(b, ...onHouse(lerp(-7.5, -4.2, t), -0.8, b.random(2.9, 3.5)), b.random(7, 10)));
      nasturtiums(
        b,
        '604 528!,736 538,752 470,752 340,700 300,740 270,780 260!,780 690!,748 640,720 580,650 560,610 566',
        9,
      );
    },
    wetYard(b) {
      const [dry, underTheBoat] = [b.snapshot(), near(100, 846, 190, 50)];
      const [idaX, idaY] = STREET.point(...IDAS_PLACE);
      b.wash(rect(-8, 562, 784, 410), (x, y) => dry(x, max(1, 2 * mirrorLevel(x) - y)), 1);
      b.at(0, idaY * 1.86, [1, -0.86], 0, () => idaOnTheLine(b));
      const inverted = b.snapshot();
      const wet = (x: number, y: number) => {
        if (!isGround(x, y)) return dry(x, y);
        const [depth, wavelet] = [flooded(x, y), noise(x, y, 46, 4.5)];
        const onTheLine = step(0.2, 0.15, abs(inYard(STREET.ground(x, y))[0]));
        const pooled = step(0, 0.05, depth);
        const image = inverted(x + lerp(12, 2 + (y - 660) / 70, pooled) * wavelet, y);
        const ground = mix(dry(x, y), STONE(0), 0.5 * step(-0.1, 0, depth));
        const glossy = mix(
          ground,
          image,
          lerp(0.42 * step(0.16, 0.4, lightness(ground)) * step(-0.5, 0.3, noise(x, y, 20, 7)), 0.92, pooled),
        );
        return mix(
          mix(glossy, '#c8d0f8', 0.36 * pooled * step(0.44, 0.52, wavelet)),
          mix(dry(x, y), WHITE, 0.55),
          onTheLine * (1 - 0.3 * pooled),
        );
      };
      b.wash(rect(-8, 556, 784, 416), wet, 0.5);
      for (const [x, y] of b.scatter(rect(-8, 620, 784, 340), 44, 26))
        if (isGround(x, y) && flooded(x, y) > 0.14 && b.chance(0.6))
          ripples(b, x, y, b.random(6, 14) + (y - 620) / 24, { tilt: 0.3 });
      for (const [x, y] of b.scatter(rect(-8, 570, 784, 400), 11, 8))
        if (isGround(x, y) && flooded(x, y) < -0.25 && !inside(BOAT_BERTH, x, y) && noise(x, y, 60, 24) > 0.42)
          tuft(b, x, y, (y - HORIZON) / 20, { tones: LEAF, blades: 6 });
      b.wash(rect(-8, 760, 340, 160), (x, y) => fade(STONE(0), isGround(x, y) ? 0.8 * underTheBoat(x, y) : 0), 0.5);
      b.shadow(oval(idaX, idaY, 36, 6), 0.6);
    },
    ida: (b) => gilded(b, rect(270, 350, 240, 360), { rim: '#ffc878', tint: '#f8ecec' }, () => idaOnTheLine(b)),
    poppies(b) {
      const heads = [
        [18, 838, 25],
        [84, 872, 31],
        [168, 902, 25],
        [26, 918, 38],
        [116, 946, 36],
      ] as const;
      poppyLeaves(b, '-8 900,80 920,170 950,210 1000!,-8 1000!', 64);
      for (const [x, y] of points('52 826,136 858,208 922')) {
        b.line(move(curve('-24 170,-20 30,-8 -10,4 2'), x, y), 2.4, LEAF(0.7));
        b.solid(oval(x + 5, y + 9, 5.5, 9), LEAF(0.65));
      }
      for (const [x, y] of heads) b.line(move(curve('0 0,-10 80,-6 200'), x, y), 3, LEAF(0.6));
      for (const [x, y, radius] of heads) poppy(b, x, y, radius);
    },
    nasturtiums: (b) => nasturtiums(b, '560 980!,610 944,690 924,738 860,780 820!,780 980!', 22),
    rain(b) {
      const shower = () => {
        rain(b, SHEET, { slant: 0.16, gap: 11, length: 26, colour: '#c8d0f8', alpha: 0.3 });
        rain(b, SHEET, { slant: 0.16, gap: 26, length: 52, colour: '#fff0d0', alpha: 0.6 });
      };
      const [erland, fergus] = [onHouse(-WINDOW + 0.3, 0, 5.1), onHouse(WINDOW - 0.3, 0, 5.1)];
      b.clipOut(poly('320 410,460 440,440 690,320 690'), () =>
        b.clipOut(oval(...erland, 30, 50), () => b.clipOut(oval(...fergus, 40, 60), shower)),
      );
    },
  },
);
