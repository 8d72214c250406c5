import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { certifiedLowrie } from '../cast/keepers-jersey';
import { CAST } from '../cast/people';
import { sundries } from '../cast/sundries';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { fade, mix, ramp } from '../medium/colour';
import { contours, near, rings } from '../medium/fields';
import { abs, atan2, cos, floor, max, nth, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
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
  rotate,
  segment,
  shape,
  type Box,
  type Point,
  type Shape,
  type ShapeLike,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { patterned } from '../motifs/cloth';
import { jug, mug, plate, teacup, teapot } from '../motifs/crockery';
import { cask } from '../motifs/gear';
import { candle, oilLamp } from '../motifs/lamps';
import { scribble, write } from '../motifs/lettering';
import { flagstones, stonework } from '../motifs/masonry';
import { gingham, tartan } from '../motifs/patterns';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { calm, swell } from '../motifs/sea';
import { surf } from '../motifs/surf';
import { METALS, ROCKS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { bottle, metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { planks, wood } from '../motifs/wood';
import { stool, windsorChair, wingChair } from '../places/indoors/chairs';
import { stationClock } from '../places/indoors/clocks';
import { japannedTray } from '../places/indoors/cradwell';
import { ragRug, shelf } from '../places/indoors/furniture';
import { jigsaw } from '../places/indoors/jigsaw-pieces';
import { block, knob, onFace, shadowOn } from '../places/indoors/joinery';
import { kitchenTable } from '../places/indoors/kitchen';
import { assemble, type Extent } from '../places/indoors/parts';
import { notebookShelf } from '../places/indoors/records';
import { deepWindow } from '../places/indoors/room';
import { duster, gearWheel } from '../places/indoors/station-things';
import { stove } from '../places/indoors/stove';
import { BLUE_TILES, boards, limewash, OCHRE_STENCIL, SLATE_FLAGS, stone } from '../places/indoors/surfaces';
import { view } from '../places/view';
import { clinkerBoat } from '../props/clinker-boat';
import { eiderDuck } from '../props/eider-duck';
import { NEAR_ENOUGH } from '../props/near-enough';
import { spar } from '../props/perch-timber';
import { rhubarbLeaf } from '../props/rhubarb';

const GRASS = ramp('#0c2c38 #1c5c44 #48983c #a4c844 #f8ec88');
const SEA = ramp('#14307c #1860b0 #209cc4 #68d8cc #f8fce8');
const PATH = ramp('#60406c #b07880 #e4ac90 #fcdcb0');
const WHITEWASH = '#fcf0d8';
const BEDROOM_WASH = '#fcc8a0';
const LARCH_WOOD = '#f0ac50';
const TEAL = '#1c8088';
const DOOR_GREEN = '#2c9058';
const BLANKET = tartan([
  ['#2c68b8', 12],
  ['#f8e8c0', 4],
  ['#d84030', 8],
  ['#f8e8c0', 4],
]);

const HOUSE = view({ at: [412, 440], scale: 29.5, yaw: 9, pitch: 47, distance: 70, stretch: 1.2 });
/** The inner faces of the outer walls, in feet. The kitchen is south of 0, and the bedroom west of it. */
const [WEST, EAST, SOUTH, NORTH] = [-10, 10, -10, 10.5];
const EAVES = 7.4;
/** Walls that would hide a room are cut down to these heights. */
const [WAIST, KNEE] = [3.3, 1.6];
const THICK = 0.8;
const SHADOW_FALL: Point = [-1.15, 0.2];

type Bearing = Omit<Parameters<typeof figure>[2], 'at' | 'size'>;

const placeOf = ([x, y]: Point) => ({ at: HOUSE.point(x, y), size: HOUSE.scaleAt([x, y, 3]) * 5.3, above: 30 });

function person(b: Brush, who: Person, spot: Point, bearing: Bearing) {
  const place = placeOf(spot);
  b.cast(
    place.at[1],
    SHADOW_FALL,
    () => figure(b, who, { ...place, expression: 'smile', carry: false, ...bearing }),
    0.5,
  );
}

/** One of Ida's labels, which are white where Orde's were buff. */
function label(b: Brush, at: Point, lines: readonly string[] = [], scale = 1) {
  b.at(...at, scale, b.jitter(0.4), () => {
    const card = poly('-3.5 6,3.5 6,7 10,7 28,-7 28,-7 10');
    b.shadow(move(card, -2, 2), 0.5);
    b.flat(card, '#fffef6', 0.7 / scale);
    b.dot(0, 9, 1.5, '#d83020');
    b.line('0 9,-1 4,0 -1', 0.9, '#d83020');
    if (lines.length === 0) times(3, (i) => scribble(b, -5, 15.5 + i * 4.6, 10, 4));
    lines.forEach((line, i) =>
      write(b, line, 0, 17 + i * 6, 5, { font: 'hand', align: 'centre', fit: 11.2, colour: b.ink }),
    );
  });
}

/** A wall with its cut top showing the red stone inside the limewash. */
function wall(b: Brush, extent: Extent, { front = limewash(WHITEWASH), side = limewash(WHITEWASH) } = {}) {
  const [[x0, x1], [y0, y1], [, top]] = extent;
  for (const [face, width, finish] of [
    [HOUSE.wall([x1, y0], [x1, y1]), y1 - y0, side],
    [HOUSE.wall([x0, y1], [x0, y0]), y1 - y0, side],
    [HOUSE.wall([x0, y0], [x1, y0]), x1 - x0, front],
  ] as const) {
    if (!face.visible) continue;
    finish(b, face, { x: 0, y: 0, width, height: top });
    b.shade(face.rect(0, 0, width, 0.5), 0.25);
  }
  const cut = HOUSE.floor(top).surface(x0, y0, x1 - x0, y1 - y0);
  stonework(b, x1 - x0 > y1 - y0 ? cut : (u, v) => cut(v, u), max(x1 - x0, y1 - y0), 1, PATH);
  b.key(patch(cut), 2.6);
  b.key(patch(cut), 1.5, WHITEWASH);
}

function handrail(b: Brush, from: Point, to: Point, height = 2.7) {
  const spans = round(distance(from, to) / 2.2);
  const eye = (i: number, z = height) => HOUSE.point(...between(from, to, i / spans), z);
  times(spans, (i) => {
    const swag = curve([eye(i), eye(i + 0.5, height - 0.35), eye(i + 1)]);
    b.shadow(ribbon(move(swag, -1, 4), 4), 0.4);
    rope(b, swag, 4.4, '#fce4ac');
  });
  times(spans + 1, (i) => b.solid(oval(...eye(i), 3.6), METALS.brass));
}

function shavings(b: Brush, area: ShapeLike, gap: number) {
  for (const [x, y] of b.scatter(area, gap)) {
    const turn = b.random(TAU);
    const curl = times(24, (_, t) => polar(x, y, turn + t * 9, 1 + t * 4.4));
    b.cut(move(curl, -0.6, 1), 3, '#7c4424');
    b.cut(curl, 2.2, '#fff0c0');
  }
}

function seaView(b: Brush, glass: Shape, { x, y, width, height }: Box) {
  b.wash(glass, (_, v) => mix('#78c0ec', '#fff4d0', (2 * (v - y)) / height));
  calm(b, rect(x, y + height * 0.4, width, height), SEA);
  boat(b, x + width * 0.36, y + height * 0.52, 18, { sail: '#d0402c' });
}

/** The foot of the tower, as far up as the sheet goes. */
function towerFoot(b: Brush) {
  const shaft = shape('-90 -8!,34 -8!,62 300,94 628!,70 684,14 716,-90 720!');
  const hoopAt = (x: number, y: number) => y + 80 * ((x + 60) / 150) ** 3;
  const colour = (x: number, y: number) =>
    b.lit(
      hoopAt(x, y) > 130 && hoopAt(x, y) < 380 ? '#dc3828' : WHITEWASH,
      0.3 - 0.75 * step(0, 100, 34 + y * 0.095 - x),
    );
  b.paint(shaft, colour, { flow: contours(hoopAt), drift: 1, edge: 1.4 });
  b.clip(shaft, () => {
    times(46, (row) =>
      times(5, (column) => {
        const left = column * 26 - 24 + (row % 2) * 13;
        const joint = times(8, (_, t): Point => [left + t * 24, row * 17 + 11 - hoopAt(left + t * 24, 0)]);
        const own = colour(...along(move(joint, 0, -8), 0.5));
        b.fill([...joint, ...move(joint, 0, -15).reverse()], b.lit(own, b.jitter(0.45)), 0.6);
        b.cut(joint, 1.4, b.lit(own, -0.5));
      }),
    );
    stonework(b, loft('-10 696,40 684,74 652,94 606', '-10 722,40 710,80 676,98 630'), 6, 1, ROCKS.sandstone);
  });
  for (const [x, y] of points('10 40,24 240,34 420'))
    b.skewed([x, y], [1, -0.42], [0.09, 1], () => {
      b.paint(rect(-16, -26, 32, 52), '#f0c8a0');
      b.paint(rect(-11, -20, 22, 40), (_, v) => SEA(0.25 - v / 70));
      for (const pane of points('-11 -20,0 -20,-11 0,0 0')) b.key(rect(...pane, 11, 20), 1.8, WHITEWASH);
    });
  stonework(b, plane('38 572,49 566,60 694,50 700'), 1, 6, ROCKS.sandstone);
  stonework(b, plane('-16 578,50 552,52 567,-16 593'), 1, 1, ROCKS.sandstone);
  b.clip(poly('-6 720,-16 593,39 572,50 700'), () => planks(b, plane('-16 560,-6 730,54 730,40 560'), 4, DOOR_GREEN));
  b.key(oval(36, 644, 5), 2.2, METALS.brass(0.8));
}

function jackPlane(b: Brush) {
  b.shadow(oval(-3, 1, 28, 6), 0.5);
  b.flat(poly('2 -10,-6 -27,0 -29,9 -10'), METALS.tin(0.6));
  b.solid('-20 -10!,-21 -20,-14 -25,-10 -21,-13 -10!', '#74341c');
  b.solid(rect(-25, -12, 50, 12), '#a8502c', { depth: 3 });
}

function seaBoots(b: Brush) {
  b.shadow(oval(-4, 2, 24, 7), 0.5);
  for (const [x, y] of points('-9 -2,6 2')) {
    b.solid(move('-7 -34!,6 -34!,5 -12,14 -6,15 0!,-7 0!', x, y), '#48344c');
    b.flat(oval(x - 0.5, y - 34, 7, 3.4), '#f0dcb0');
  }
}

function scuttle(b: Brush) {
  b.shadow(oval(-5, 1, 18, 7), 0.5);
  turnedMetal(b, '9 0,8 3,13 10,15 22', METALS.copper, { tilt: 0.55, open: true });
  for (const lump of b.scatter(oval(0, -24, 11, 6), 5)) b.solid(b.blob(...lump, 4), '#383050', { edge: 0.5 });
  metalRod(b, arc(0, -22, 15, 17, PI, TAU), 2);
}

/** The line painted round a fretsaw that is not there, hanging from a nail at 0, 0. */
function emptyOutline(b: Brush) {
  const frame = curve('-84 -20!,-42 -21,-14 -20,2 -13,6 0,0 13,-16 18,-42 18,-84 18!');
  const parts = [
    ribbon(frame, 8),
    shape('-86 20!,-77 20!,-77 34,-73 52,-75 66,-82 70,-89 66,-90 52,-86 34'),
    rect(-92, -26, 16, 12),
    rect(-92, 12, 16, 12),
  ];
  const boarding = b.snapshot();
  times(4, (i) => b.line(segment(-82, -12 + i * 6, -82, -9 + i * 6), 1.4, WHITEWASH));
  for (const part of parts) b.key(part, 4, WHITEWASH);
  for (const part of parts) b.wash(part, boarding, 0.5);
}

function silhouetteOfOrde(b: Brush) {
  b.solid(oval(0, 0, 50, 62), METALS.brass);
  b.flat(oval(0, 0, 38, 50), '#f4e4c0');
  b.fill(
    '-26 38!,-14 20,-12 10,-18 -4,-18 -18!,-22 -30,-4 -35,16 -32!,14 -22!,27 -17!,14 -15!,15 -10,22 -1!,16 2!,20 12,17 26!,8 23!,20 39!,0 45',
    b.ink,
  );
}

/** One panelled end of the wooden bed. */
function bedEnd(b: Brush, y: number, height: number) {
  const face = HOUSE.face([-7.5, y, height]);
  wood(b, face.map('-2 -2.4!,-2 -0.4!,0 0.2,2 -0.4!,2 -2.4!'), '#b86834', { knots: 0 });
  for (const x of [-1.7, -0.5, 0.7]) b.paint(face.rect(x, -1.9, 1, 1.3), '#e09c50');
  for (const x of [-2, 2]) {
    wood(b, face.rect(x - 0.16, -height, 0.32, height), '#8c4424', { angle: PI / 2, knots: 0 });
    b.solid(oval(...HOUSE.point(x - 7.5, y, height + 0.1), 6), '#b86834');
  }
}

/** The east window, tipped outwards like the flap of a box so that its view of the Wade shows. */
function eastWindow(b: Brush) {
  const flap = poly('712 506,774 420,774 610,697 652');
  b.paint(flap, '#b04828');
  for (const at of b.scatter(flap, 13)) b.dot(...at, 1.8, '#f0a840');
  b.key(flap, 5, WHITEWASH);
  const glass = poly('721 514,764 462,762 592,710 622');
  b.clip(glass, () => {
    b.wash(glass, (_, y) => mix('#ffd070', '#fffce0', step(470, 530, y)));
    b.paint('706 540!,730 526,770 520!,770 542!', '#88a858', { edge: 0 });
    for (const x of [730, 739, 748]) b.flat(move(poly('0 0,0 -5,3 -8,6 -5,6 0'), x, 537), WHITEWASH, 0.5);
    b.paint(rect(700, 540, 70, 90), (_, y) => SEA(0.85 - (y - 540) / 190), { edge: 0 });
    const wade = curve('742 540,735 556,743 578,728 618');
    b.flat(
      ribbon(wade, (t) => 3 + t * 15),
      '#d86848',
      0.5,
    );
    times(6, (_, t) =>
      b.at(...along(move(wade, 4 + t * 8, 0), 0.08 + t * 0.7), 0.5 + t * 0.6, 0, () => {
        b.fill(rect(-1.3, -10, 2.6, 10), '#ffffff');
        b.dot(0, -10, 1.6);
      }),
    );
  });
  b.key(glass, 3.4, WHITEWASH);
  for (const drape of [
    '718 512!,738 488!,724 540,716 570,716 620!,705 626!',
    '750 474!,770 452!,770 592!,760 596!,762 540',
  ])
    patterned(b, drape, gingham('#5890dc', 3));
  metalRod(b, segment(715, 514, 770, 449), 3);
  label(b, [736, 608]);
}

/** How squarely a place on the sheet lies in the sunbeam from the east window, 0..1. */
function inSunbeam(x: number, y: number) {
  const run = 730 - x;
  return step(1.1, 0.7, abs(y - 535 - run * 0.05) / (46 + run * 0.07)) * step(250, 330, x);
}

export default scene(
  { colour: '#fff0c0', shade: '#3c3888', ink: '#20142c', from: -0.6 },
  {
    seaAndTurf(b) {
      swell(b, rect(-8, -8, 784, 330), SEA, { size: 60, horizon: -200, whitecaps: 0.4 });
      const brow = curve('-8 60,200 44,420 62,620 84,720 150,790 280');
      surf(b, move(brow, 8, -26), 6);
      crag(b, ribbon(move(brow, 4, -6), 34), ROCKS.sandstone, { block: [22, 14] });
      turf(b, [...brow, [790, 968], [-8, 968]], GRASS, { blade: [7, 17], flowers: ['#fffae8', '#fca0c0'] });
      flyingBird(b, 'gull', 706, 44, 70, { pose: 'up' });
      flagstones(b, loft('276 660,330 780,520 850,800 850', '178 648,214 850,460 970,800 990'), 19, 5, PATH);
      b.shade(HOUSE.floor().rect(-14, SOUTH - 2, 24.4, 3), 0.4);
    },
    floors(b) {
      const floor = HOUSE.floor();
      boards('#d89050')(b, floor, { x: WEST, y: 0, width: 10, height: NORTH });
      stone(['#c8684c', '#b85848', '#dc8860'], [1.3, 0.8])(b, floor, { x: 0, y: 0, width: 10, height: NORTH });
      SLATE_FLAGS(b, floor, { x: WEST, y: SOUTH, width: 20, height: 10 });
      for (const reach of [0.7, 1.6]) for (const y of [0, NORTH]) b.shade(floor.rect(WEST, y - reach, 20, reach), 0.2);
      for (const strip of [floor.rect(-2, 0, 2, NORTH), floor.rect(8.6, SOUTH, 1.4, 20.5)]) b.shade(strip, 0.36);
    },
    sunOnTheFloors(b) {
      const floor = HOUSE.floor();
      b.shadow(floor.rect(WEST, SOUTH, 20, 20.5), 0.26);
      for (const shaft of ['10 -2.6,10 -4.4,-8 -4.6,-8 -2.4', '10 -4.7,10 -6.8,-8 -8,-8 -5']) {
        b.fill(floor.map(poly(shaft)), '#ffc888', 0.28);
        b.shine(floor.map(poly(shaft)), 0.6, '#ffb070');
      }
      for (const shaft of ['9 7.6,9 3,0.4 2,0.4 7', '-2 9,-2 2,-6 1,-6 8'])
        b.shine(floor.map(poly(shaft)), 0.9, '#ffc070');
    },
    rug(b) {
      ragRug(b, HOUSE.moved([-0.6, -4.9, 0]), 2.6);
      b.paint(HOUSE.floor().map(oval(-0.6, -4.9, 1.5)), '#28488c', {
        flow: rings(...HOUSE.point(-0.6, -4.9)),
        length: 5,
        vary: 0.4,
        edge: 0,
      });
    },
    backWalls(b) {
      wall(
        b,
        [
          [WEST - THICK, 0],
          [NORTH, NORTH + THICK],
          [0, EAVES],
        ],
        { front: limewash(BEDROOM_WASH) },
      );
      wall(
        b,
        [
          [0, EAST + THICK],
          [NORTH, NORTH + THICK],
          [0, EAVES],
        ],
        { front: boards(TEAL, [0.8, 8]) },
      );
      wall(
        b,
        [
          [WEST - THICK, WEST],
          [0, NORTH],
          [0, EAVES],
        ],
        { side: limewash(BEDROOM_WASH) },
      );
    },
    bedroom(b) {
      const north = HOUSE.moved([-3.1, NORTH, 0]);
      deepWindow(b, north, {
        width: 3,
        height: 3.2,
        sill: 3.2,
        curtains: '#6c98d8',
        outlook: (glass, box) => seaView(b, glass, box),
      });
      onFace(b, north.face([0, 0, 0]), -4.4, 6, () =>
        jigsaw(b, 0, 0, 130, () => {
          b.wash(rect(-50, -63, 100, 126), (_, y) => (y < 10 ? mix('#58b8c8', '#fcc060', (y + 60) / 60) : SEA(0.4)));
          boat(b, 0, 34, 70, { sail: '#d0402c' });
        }),
      );
      handrail(b, [WEST + 0.1, 0.8], [WEST + 0.1, NORTH - 0.2]);
      const west = HOUSE.moved([WEST, 5, 0], 90);
      const { top } = shelf(b, west, { width: 6, height: 4.8, colour: TEAL });
      wildFlower(b, 'redCampion', top(0.86).x, top(0.86).y - 10, 40);
      mug(b, top(0.86).x, top(0.86).y, 16, { pattern: 'spots' });
      bottle(b, top(0.5).x, top(0.5).y, 24, { tint: '#2858c0', liquid: '#2858c0' });
      jug(b, top(0.15).x, top(0.15).y, 24, { pattern: 'bands' });
      label(b, west.point(-2, -0.7, 4.7));
      handrail(b, [-5.2, NORTH - 0.1], [-0.5, NORTH - 0.1]);
      const { seat } = stool(b, HOUSE.moved([-2.5, 9.2, 0]), { colour: TEAL });
      const jess = figure(b, CAST.jess, {
        at: [seat.x, seat.y],
        size: 144,
        above: 24,
        pose: 'reach-up',
        facing: 172,
        leftHand: north.point(-0.1, -0.3, 6.4),
        rightHand: north.point(1.5, -0.3, 6.4),
        shadow: false,
      });
      times(8, (i) =>
        b.solid(oval(jess.head[0] + (i % 2) * 2 - 1, jess.head[1] + 9 + i * 4, 3.8 - i * 0.2, 3.4), '#241c30', {
          edge: 0.4,
        }),
      );
      bedEnd(b, 10.3, 4.5);
      for (const side of [
        HOUSE.wall([-5.5, 4], [-5.5, 10.2]).rect(0, 0.7, 6.2, 1.4),
        HOUSE.floor(2.1).rect(-9.5, 4, 4, 6.2),
      ])
        patterned(b, side, BLANKET, 0.14);
      b.shade(HOUSE.wall([-5.5, 4], [-5.5, 10.2]).rect(0, 0, 6.2, 2.1), 0.4);
      b.solid(HOUSE.floor(2.1).rect(-9.5, 8, 4, 2.2), WHITEWASH, { depth: 5 });
      b.solid(
        HOUSE.floor(2.4).map('-9 8.7!,-7.5 8.5,-6 8.7!,-6.1 9.4,-6 10.1!,-7.5 10.2,-9 10.1!,-8.9 9.4'),
        '#fffaec',
      );
      bedEnd(b, 3.9, 3.3);
      const post = HOUSE.point(-5.5, 3.9, 3.3);
      person(b, CAST.ida, [-3.7, 3.9], {
        pose: 'stand',
        facing: -60,
        above: 20,
        leftHand: [post[0] + 6, post[1] + 2],
        rightHand: [post[0] + 3, post[1] - 4],
      });
      times(4, (i) => b.at(...post, 1, 1.1 - i * 0.45, () => label(b, [0, 0])));
      label(b, [post[0] + 54, post[1] - 6], ['Exag-', 'gerates.'], 1.7);
      label(b, HOUSE.point(-8.2, 9.4, 2.7));
      b.at(...HOUSE.point(-7, 6.8, 2.1), 1, 0, () => {
        b.shadow(oval(-4, 1, 15, 7), 0.6);
        turnedMetal(b, '11 0,8 4,7 13,3 18,2 20', METALS.brass, { tilt: 0.45 });
        b.solid('-2 -19!,2 -19!,3.4 -31,0 -35,-3.4 -31', '#74341c');
        b.at(0, -22, 1, 0.7, () => label(b, [0, 0], ['Ring it', 'anyway.'], 1.9));
      });
    },
    workshop(b) {
      const north = HOUSE.moved([5.2, NORTH, 0]);
      const [x, y] = north.point(0, 0, 5.5);
      b.at(x + 4, y - 32, 0.8, -1.2, () => emptyOutline(b));
      b.solid(oval(x + 2, y - 26, 3), METALS.brass);
      b.detail('new-outline', rect(x - 62, y - 56, 116, 120));
      for (const [along, z, radius, tones] of [
        [-3.7, 5.9, 21, ramp('#601020 #d03024 #f89060')],
        [-2.9, 4.4, 14, METALS.brass],
      ] as const)
        gearWheel(b, ...north.point(along, 0, z), radius, { tones });
      times(5, (i) =>
        b.at(...north.point(2.3 + i * 0.5, 0, 6.3), 1, 0, () => {
          metalRod(b, segment(0, 14, 0, 44 - i * 3), 3, METALS.tin);
          b.solid('-3 0,3 0,4 10,2 19,-2 19,-4 10', i % 2 ? '#e04830' : LARCH_WOOD);
        }),
      );
      wood(b, north.face([0, 0, 0]).rect(1.9, 5.35, 2.8, 0.26), LARCH_WOOD, { knots: 0 });
      shadowOn(b, north.floor(), -4, -2.4, 8, 2.2);
      assemble(north, [
        ...[-3.7, 3.2].map((leg) =>
          block(
            b,
            north,
            [
              [leg, leg + 0.5],
              [-2.2, -1.7],
              [0, 2.2],
            ],
            LARCH_WOOD,
          ),
        ),
        block(
          b,
          north,
          [
            [-3.2, 3.2],
            [-2.1, -1.8],
            [0.5, 0.85],
          ],
          LARCH_WOOD,
        ),
        block(
          b,
          north,
          [
            [-4.2, 4.2],
            [-2.4, 0],
            [2.2, 2.7],
          ],
          LARCH_WOOD,
        ),
        block(
          b,
          north,
          [
            [2.5, 3.9],
            [-2.85, -2.5],
            [1.5, 2.75],
          ],
          '#a85830',
        ),
      ]);
      metalRod(b, segment(...north.point(2.6, -3, 1.7), ...north.point(3.8, -3, 2.3)), 3.4, METALS.tin);
      b.solid(oval(...north.point(3.2, -3, 2), 4.6), METALS.iron);
      b.at(...north.point(-1.6, -0.9, 2.7), 1, 0, () =>
        turnedMetal(b, '9 0,12 6,12 16,13 18', METALS.copper, { tilt: 0.6, open: true }),
      );
      b.at(...north.point(0.9, -1.4, 2.7), 1, 0.1, () => jackPlane(b));
      for (const [along, dye] of [
        [2.7, '#d03024'],
        [3.5, '#30283c'],
      ] as const)
        mug(b, ...north.point(along, -0.8, 2.7), 17, { colour: dye, pattern: 'plain', tilt: 0.5 });
      shavings(b, north.floor(2.7).rect(-1.8, -2.3, 1.8, 0.9), 16);
      shavings(b, north.floor().map(oval(0, -3.6, 2.4, 0.9)), 9);
      label(b, north.point(0.2, -2.4, 2.6), ['Larch.'], 1.6);
      person(b, CAST.erland, [3, 6.2], { pose: 'arms-folded', facing: 40, above: 20 });
      person(b, { ...CAST.fergus, build: { ...CAST.fergus.build, girth: 1.1 } }, [7.3, 5.4], {
        pose: 'hands-on-hips',
        facing: -28,
        above: 20,
        expression: 'talk',
      });
    },
    innerWalls(b) {
      wall(b, [
        [-0.3, 0.3],
        [0.6, NORTH],
        [0, WAIST],
      ]);
      handrail(b, [0.5, 1.6], [0.5, 8]);
      wall(
        b,
        [
          [WEST, -5.2],
          [0, 0.6],
          [0, WAIST],
        ],
        { front: OCHRE_STENCIL },
      );
      wall(
        b,
        [
          [5.2, EAST],
          [0, 0.6],
          [0, 4.6],
        ],
        { front: OCHRE_STENCIL },
      );
      wall(
        b,
        [
          [-2.6, 2.6],
          [0, 0.6],
          [0, 4.6],
        ],
        { front: BLUE_TILES },
      );
      wall(
        b,
        [
          [WEST - THICK, WEST],
          [SOUTH, 0],
          [0, EAVES],
        ],
        { side: OCHRE_STENCIL },
      );
      const west = HOUSE.wall([WEST, -4], [WEST, 0]);
      const stairDoor = west.map('0.5 0!,0.5 4.4,1 5.5,2 5.9,3 5.5,3.5 4.4,3.5 0!');
      b.clip(stairDoor, () => boards(DOOR_GREEN, [0.75, 6])(b, west, { x: 0, y: 0, width: 4, height: 6 }));
      b.key(stairDoor, 3.4, WHITEWASH);
      b.solid(oval(...HOUSE.point(WEST, -1.2, 2.8), 3), METALS.brass);
      notebookShelf(b, HOUSE.moved([-7.8, 0, -3.5], 0, 1.3), 24);
      handrail(b, [5.4, -0.1], [EAST - 0.2, -0.1], 2.2);
      b.at(...HOUSE.point(7.6, 0, 3.4), 0.38, 0.06, () => silhouetteOfOrde(b));
      for (const x of [6, 9.2]) plate(b, ...HOUSE.point(x, 0, 3.4), 14, { tilt: 1, border: 'lattice', middle: 'ship' });
    },
    kitchen(b) {
      const { rail, fire } = stove(b, HOUSE, { flue: 4.6, lit: true });
      const mantel = shelf(b, HOUSE.moved([0, 0.5, 0]), { width: 5.6, height: 4.8, colour: '#a85830' }).top;
      stationClock(b, mantel(0.52).x, mantel(0.52).y - 17, 40, { time: [9, 5] });
      candle(b, mantel(0.26).x, mantel(0.26).y, 26, { lit: false });
      label(b, [mantel(0.9).x, mantel(0.9).y + 4]);
      b.at(...HOUSE.point(2.7, -1.8), 1, 0, () => scuttle(b));
      label(b, HOUSE.point(3.1, -1.9, 1), [], 0.8);
      b.at(...HOUSE.point(-8.4, -1.3), 1, 0, () => seaBoots(b));
      label(b, HOUSE.point(-8, -1.4, 1.2), [], 0.8);
      b.glow(fire.x, fire.y + 14, 70, '#ff8830', 0.6);
      duster(b, rail.x + 16, rail.y + 14, 28, { as: 'hung' });
      const cat = sundries(b, { ...placeOf([-0.6, -5.8]), size: 290, above: 14, pose: 'sit', facing: 20 });
      label(b, [cat.head[0] + 8, cat.head[1] + 11], ['Has', 'been fed.'], 2);
      windsorChair(b, HOUSE.moved([6.4, -4, 0], -10));
      const { top } = kitchenTable(b, HOUSE.moved([5.2, -6.6, 0]));
      japannedTray(b, top(-1.1, -0.3).x, top(-1.1, -0.3).y, 62, { tilt: 0.75 });
      teapot(b, top(0.7, -0.7).x, top(0.7, -0.7).y, 28);
      oilLamp(b, top(1.7, 0.6).x, top(1.7, 0.6).y, 58, { lit: false });
      teacup(b, top(-1.1, -0.4).x, top(-1.1, -0.4).y, 14);
      label(b, [top(-1.4, 1.4).x, top(-1.4, 1.4).y - 4], ['Mine', 'now.'], 1.6);
      label(b, [top(1.4, -0.6).x, top(1.4, -0.6).y]);
      certifiedLowrie(b, {
        ...placeOf([-4.1, -3.7]),
        above: 20,
        pose: 'carry-on-shoulder',
        facing: -50,
        expression: 'smile',
        carry: false,
        behind({ hand: [x, y] }) {
          for (const shift of [-3, 3]) spar(b, [x - 74, y + 32 + shift], [x + 74, y - 28 + shift], 5);
          label(b, [x - 44, y + 22]);
        },
      });
    },
    dresserCutDown(b) {
      block(
        b,
        HOUSE,
        [
          [-0.6, 4.4],
          [SOUTH, SOUTH + 1.3],
          [0, 2.3],
        ],
        TEAL,
        { front: (face) => boards(TEAL, [0.5, 3])(b, face, { x: 0, y: 0, width: 5, height: 2.3 }) },
      ).draw();
      wood(b, HOUSE.floor(2.3).rect(-0.7, SOUTH, 5.2, 1.4), LARCH_WOOD);
      const onTop = (x: number) => HOUSE.point(x, SOUTH + 0.65, 2.3);
      for (const x of [0.1, 1.2, 3.7]) plate(b, ...onTop(x), 15, { tilt: 0.72, border: 'sprigs', middle: 'flower' });
      jug(b, ...onTop(2.4), 26, { pattern: 'bands' });
    },
    nearWalls(b) {
      wall(b, [
        [EAST, EAST + THICK],
        [SOUTH, NORTH],
        [0, KNEE],
      ]);
      eastWindow(b);
      for (const [from, to, height] of [
        [WEST - THICK, -8.6, KNEE],
        [-8.6, -7.2, 3.8],
        [-7.2, -5.6, 6],
        [-2.6, -1.7, 6],
        [-1.7, -0.8, 3.4],
        [-0.8, EAST + THICK, KNEE],
      ] as const)
        wall(b, [
          [from, to],
          [SOUTH - THICK, SOUTH],
          [0, height],
        ]);
      times(9, (i, t) =>
        wildFlower(
          b,
          nth(['thrift', 'marigold', 'squill'] as const, i),
          ...HOUSE.point(-1.6 + t * 11.4, SOUTH - 1.5 - b.random(0.4)),
          b.random(34, 46),
        ),
      );
    },
    towerFoot,
    yardDoor(b) {
      const reveal: Point = [SOUTH - THICK, SOUTH - 0.4];
      for (const x of [-5.8, -2.8]) block(b, HOUSE, [[x, x + 0.4], reveal, [0, 5.5]], '#d88c68').draw();
      block(b, HOUSE, [[-6, -2.2], reveal, [5.5, 6]], '#d88c68').draw();
      const hung = HOUSE.moved([-5.5, SOUTH - THICK, 0], -16);
      b.shadow(hung.floor().rect(0, -1.6, 2.8, 1.6), 0.5);
      block(
        b,
        hung,
        [
          [0, 2.8],
          [-0.1, 0.1],
          [0, 5.4],
        ],
        DOOR_GREEN,
        {
          front(face) {
            boards(DOOR_GREEN, [0.56, 6])(b, face, { x: 0, y: 0, width: 2.8, height: 5.4 });
            b.fill(face.map(b.blob(2.1, 0.6, 0.45, 0.35)), '#e8c890', 0.85);
            knob(b, face, 2.5, 2.8);
            for (const level of [0.9, 4.8]) b.flat(face.rect(-0.2, level, 1.3, 0.2), METALS.iron(0.3));
          },
        },
      ).draw();
      label(b, hung.point(1.4, 0, 4.6), ['Sticks.', 'Kick low.'], 2.5);
    },
    duck(b) {
      b.shadow(oval(40, 754, 48, 18), 0.5);
      times(260, (_, t) => {
        const angle = b.random(TAU);
        b.flick(
          44 + cos(angle) * b.random(16, 40),
          748 + sin(angle) * b.random(4, 15),
          atan2(cos(angle) * 0.4, -sin(angle)) + b.jitter(0.3),
          15,
          1.6,
          mix('#74442c', '#fce090', t),
        );
      });
      b.at(44, 762, -0.14, 0, () => eiderDuck(b, { sitting: true }));
      label(b, [24, 756], ['Go', 'round.'], 1.5);
    },
    rhubarbAndButt(b) {
      for (const crown of points('560 800,650 806'))
        times(6, (i) =>
          rhubarbLeaf(
            b,
            crown,
            polar(...crown, -PI / 2 + (i % 2 ? 1 : -1) * (0.25 + floor(i / 2) * 0.55), 22),
            38,
            b.random(0.45, 0.7),
          ),
        );
      b.shadow(oval(716, 812, 44, 16), 0.5);
      cask(b, 730, 812, 74, { tilt: 0.55 });
    },
    wingChairComingBack(b) {
      const chair = view({ at: [378, 836], scale: 31, yaw: 12, pitch: 30 });
      const hold = (side: number, away: number) => ({ to: chair.point(side * 1.1, away, 1.9), grip: 'grip' as const });
      const laden = { size: 190, above: 24, pose: 'carry', expression: 'smile', carry: false } as const;
      b.shadow('450 890,400 866,300 872,130 900,150 916,250 906,230 930,340 914', 0.45);
      figure(b, islander(8, 'man'), {
        ...laden,
        at: [310, 876],
        facing: 66,
        leftHand: hold(-1, 0.3),
        rightHand: hold(-1, -0.9),
        between: () => wingChair(b, chair),
      });
      label(b, chair.point(0, -1.1, 1.5), [], 1.2);
      figure(b, islander(31, 'man'), {
        ...laden,
        at: [440, 888],
        facing: -80,
        leftHand: hold(1, -0.9),
        rightHand: hold(1, 0.4),
      });
    },
    moreNeighbours(b) {
      b.cast(
        944,
        SHADOW_FALL,
        () =>
          figure(b, CAST.umphray, {
            at: [700, 944],
            size: 196,
            above: 28,
            pose: 'walk',
            facing: -75,
            holds: BELONGINGS.basket,
            expression: 'smile',
          }),
        0.5,
      );
      b.cast(
        934,
        SHADOW_FALL,
        () =>
          figure(b, VARIANTS.mossieInSpectacles, {
            at: [580, 934],
            size: 196,
            above: 28,
            pose: 'run',
            facing: -70,
            expression: 'smile',
          }),
        0.5,
      );
    },
    boatComeHome(b) {
      b.shadow(rotate(oval(96, 924, 150, 40), 0.3), 0.5);
      clinkerBoat(b, view({ at: [96, 906], scale: 25, yaw: 22, pitch: 44 }), NEAR_ENOUGH, { dry: true });
      label(b, [216, 902], [], 1.3);
    },
    morning(b) {
      const sunward = near(800, 120, 520, 420);
      const acrossTheYard = (x: number, y: number) =>
        step(700, 760, y + (x - 400) * 0.06) * step(60, 480, x) * (0.75 + 0.25 * sin((y + x * 0.18) / 17));
      const overTheWalls = (x: number, y: number) => step(330, 250, y) * step(-0.2, 0.3, sin((y + x * 0.42) / 34 - 1));
      b.relight(
        (x, y) =>
          0.68 + 0.5 * sunward(x, y) + 0.62 * inSunbeam(x, y) + 0.9 * acrossTheYard(x, y) + 0.6 * overTheWalls(x, y),
        { colour: '#ffc468', dark: '#4058c0' },
      );
      b.wash(rect(250, 440, 470, 220), (x, y) =>
        fade('#ffe0a0', inSunbeam(x, y) * step(330, 720, x) * (0.16 + 0.08 * sin(((y - 535) * 90) / (1200 - x)))),
      );
      b.glow(780, 0, 240, '#ffb860', 0.6);
      for (const [x, y] of b.scatter(rect(400, 470, 310, 140), 20))
        if (b.chance(inSunbeam(x, y))) b.dot(x, y, b.random(0.5, 1.2), '#fff8d8');
    },
  },
);
