import { certifiedLowrie } from '../cast/keepers-jersey';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp } from '../medium/colour';
import { fromEdge, near, type Field } from '../medium/fields';
import { abs, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  curve,
  grow,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  rough,
  segment,
  shape,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { patterned } from '../motifs/cloth';
import { cumulus } from '../motifs/clouds';
import { jug, plate } from '../motifs/crockery';
import { leaf } from '../motifs/foliage';
import { crate } from '../motifs/gear';
import { oilLamp } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { flagstones, stonework } from '../motifs/masonry';
import { gingham } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { METALS, ROCKS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { bloom } from '../motifs/wild-flowers';
import { planks, wood } from '../motifs/wood';
import { luggageLabel } from '../places/indoors/records';
import { abelsPiece, PIECES } from '../props/abels-jigsaw';
import { eiderDuck, eidersFoot } from '../props/eider-duck';
import { rhubarbLeaf } from '../props/rhubarb';

const LIMEWASH = ramp('#6068ac #a4a8d4 #e8dcd8 #fff4d8 #fffdf0');
const YARD = ramp('#584478 #a07890 #dcac98 #f8d8ac #fff4d4');
const STRAW = ramp('#5c3024 #b07424 #e8b038 #fcdc70 #fff8c8');
const CANVAS = ramp('#081c2c #0c3c40 #1c6450 #38906c #90c890');
const LEATHER = ramp('#4c2020 #9c5428 #dc9848 #f8d088');
const SEA = ramp('#14307c #1858b0 #2090c8 #58d0d0 #f0fcf0');
const GRASS = ramp('#0c2c34 #1c5c40 #4c9838 #a8cc48 #f4f090');
const CHESTNUT = ramp('#24122c #58242c #9c4824 #d88434 #f8c470 #fff0c8');
const HORN = ramp('#303428 #687048 #a8a868 #dcd494 #fff4d4');
const DOWN = ramp('#484058 #8c8088 #c8bcb8 #f8f0e4');

const LID = plane('66 536,668 492,764 838,14 884');
const FRONT = plane('14 884,764 838,736 1040,44 1090');
const DUCK: Point = [462, 654];

/** Pieces that Ida has joined, each given with its column and row in the clump. */
function clump(
  b: Brush,
  at: Point,
  size: number,
  angle: number,
  members: readonly (readonly [piece: number, column: number, row: number])[],
) {
  b.at(...at, [1, 0.8], 0, () => {
    const laid = members.map(([piece, column, row]) => ({
      piece,
      middle: polar(...polar(0, 0, angle, column * size), angle + PI / 2, row * size),
    }));
    for (const { piece, middle } of laid.sort((one, other) => one.middle[1] - other.middle[1]))
      abelsPiece(b, piece, ...middle, size, angle);
  });
}

function straw(b: Brush, area: ShapeLike, gap: number, length: number) {
  const roots = b.shuffle(b.scatter(area, gap));
  roots.forEach(([x, y], i) => {
    const angle = 1.5 * noise(x, y, 50) + b.jitter(0.6) + b.pick([0, PI]);
    const [reach, bend] = [length * b.random(0.5, 1.2), b.jitter(0.5)];
    b.flick(x + 1, y + 2, angle, reach, length / 17, STRAW(0), bend, 0.45);
    b.flick(x, y, angle, reach, length / 19, STRAW(0.35 + (0.55 * i) / roots.length + b.jitter(0.12)), bend);
  });
}

function limewashed(b: Brush, wall: ShapeLike, tone: Field) {
  b.paint(wall, (x, y) => LIMEWASH(tone(x, y) + 0.08 * noise(x, y, 40, 20)), { vary: 0.06 });
  b.clip(wall, () => {
    for (const { at, corners } of b.cells(wall, 28, 15)) {
      b.fill(grow(corners, 0.86), LIMEWASH(tone(...at) + b.jitter(0.22)), 0.6);
      b.cut(move(curve('-12 3,-6 7,5 7,12 5'), ...at), 1.4, LIMEWASH(tone(...at) - 0.5), 0.8);
    }
  });
}

/** The drake, facing left, with his head thrown back to call. */
function drake(b: Brush) {
  const [breast, nape] = [near(-74, -84, 46, 50), near(6, -176, 26, 30)];
  b.shadow(oval(14, 4, 112, 20), 0.5);
  for (const heel of points('-14 -6,28 2')) b.at(...heel, 0.5, 0, () => eidersFoot(b));
  b.coat(
    '-72 -62,-20 -96,80 -104,146 -108!,116 -64,60 -30,-24 -28',
    (_x, _y, tone) => mix('#12142c', '#48548c', tone),
    { flow: -0.2 },
  );
  b.coat(
    '-96 -88,-82 -128,-52 -152,-54 -186,-36 -216,-2 -218,18 -190,14 -156,10 -136,54 -130,104 -108!,44 -84,-20 -76,-46 -42!,-80 -56',
    (x, y, tone) =>
      mix(mix(LIMEWASH(0.66 + tone * 0.6), '#f8a484', 0.8 * breast(x, y)), '#80bc58', step(0.3, 0.5, nape(x, y))),
    { length: 9 },
  );
  b.coat(oval(76, -66, 17, 14), (_x, _y, tone) => LIMEWASH(0.6 + tone * 0.4), { edge: 0, length: 6 });
  times(5, (i) => leaf(b, 44, -88 - i * 4, -0.2, 88 - i * 7, '#303860', { width: 0.14, bend: 0, edge: 0.6 }));
  times(14, (i, t) => {
    const root: Point = [48 - t * 74, -122 + (i % 3) * 12];
    b.flick(root[0], root[1] + 2.4, 0, 56, 12, LIMEWASH(0.2), 0.45);
    b.flick(...root, 0, 56, 11, LIMEWASH(b.random(0.75, 1)), 0.45);
  });
  b.coat(
    '-52 -204!,-36 -222,-6 -224,14 -204,17 -190!,-8 -196,-32 -194',
    (_x, _y, tone) => mix('#12142c', '#48548c', tone),
    { length: 6 },
  );
  b.solid('-50 -190!,-86 -200,-90 -196,-52 -178!', '#b0a048');
  b.solid('-32 -214!,-58 -216,-88 -224,-98 -218!,-76 -204,-48 -190!,-58 -206!', '#e4c048');
  b.dot(-74, -213, 1.7);
  b.dot(-22, -203, 4.6, '#b88850');
  b.dot(-22, -203, 3.2);
  b.dot(-23, -204.6, 1.2, '#fffae0');
}

/** Short legs under feathered thighs and a dusky belly, in the duck's own units. */
function ducksUnderside(b: Brush) {
  const dusky = (_x: number, _y: number, tone: number) => CHESTNUT(0.3 + tone * 0.14);
  for (const heel of points('-44 -22,44 -8'))
    b.at(...heel, 1, 0, () => {
      b.at(0, 0, [1.15, 1], 0, () => eidersFoot(b));
      b.solid('-4 -60,24 -60,17 -26,15 0,2 9,-13 2,-7 -22', '#c8a440');
      times(4, (i) => b.cut(arc(3 + i, -3 - i * 7, 9, 3, 0, PI), 1.2, '#84682c'));
      b.coat('-26 -84,48 -84,38 -52,20 -32,-2 -33,-16 -52', dusky, { flow: 1.7, length: 11 });
    });
  b.coat('-146 -124,-96 -74,-16 -54,70 -62,140 -96,190 -146,0 -160', dusky, { flow: 0, length: 14 });
}

/** Her head sunk on her shoulders, with the porthole piece nipped in her bill. */
function ducksHead(b: Brush) {
  const head = shape(
    '-240 -350!,-200 -392,-152 -414,-102 -400,-72 -358,-60 -312,-40 -280!,-100 -270,-150 -274,-178 -270!,-184 -294,-226 -308!',
  );
  const [cheek, brow, stripe] = [near(-160, -324, 56, 26), near(-156, -386, 50, 8), near(-140, -364, 76, 10)];
  const level: Field = (x, y) => 0.58 + 0.24 * cheek(x, y) + 0.2 * brow(x, y) - 0.24 * stripe(x, y);
  b.coat(head, (x, y, tone) => CHESTNUT(level(x, y) + 0.16 * tone), {
    flow: (x, y) => 1.4 * step(-210, -60, x + (y + 350) * 0.8) - 0.2,
    length: 10,
    edge: 0,
  });
  for (const [x, y] of b.scatter(head, 6)) {
    if (x > -184 && y > b.random(-306, -274)) {
      b.cut(arc(x, y + 2, 5, 6, 0, PI), 2, CHESTNUT(0.22));
      b.cut(arc(x, y + 5, 5, 6, 0, PI), 2.2, CHESTNUT(0.76));
    } else b.flick(x, y, 1.4 * step(-210, -60, x) - 0.3, 7, 1.5, CHESTNUT(level(x, y) - 0.45));
  }
  b.solid('-206 -322!,-250 -316,-292 -300,-288 -290,-250 -294,-210 -303!', (tone) => HORN(tone - 0.15));
  b.detail('duck-opinion', grow(abelsPiece(b, PIECES.portholes, -318, -256, 108, 0.1), 1.35));
  const bill = shape(
    '-208 -384!,-240 -358,-274 -337,-300 -329,-312 -316,-307 -303!,-280 -305,-240 -311,-198 -318!,-212 -338,-214 -358',
  );
  b.shadow(move(bill, 0, 4), 0.4);
  b.solid(bill, HORN, { from: -1.8, vary: 0.06 });
  b.solid('-297 -329,-310 -320,-308 -303!,-297 -308,-292 -319', '#ecdca4', { edge: 0.6 });
  b.cut('-266 -331,-257 -338,-246 -341', 4.6);
  b.cut('-240 -311,-202 -317,-186 -328', 2.4);
  b.fill(oval(-160, -365, 14, 12), CHESTNUT(0.86));
  b.flat(oval(-160, -366, 11, 10), '#5c2c18', 1.8);
  b.dot(-161, -366, 7);
  b.dot(-164, -370, 2.8, '#fffae0');
}

/** A ring of straw lined with down, about 0, 0. */
function nest(b: Brush) {
  b.shadow(oval(6, 14, 54, 16), 0.6);
  b.solid(oval(0, 4, 46, 21), STRAW(0.15));
  times(190, (_, t) => {
    const [from, reach] = [b.random(2 * PI), b.random(0.8, 1.1)];
    b.cut(
      arc(b.jitter(3), 9 - t * 13, 45 * reach, 17 * reach, from, from + 0.8),
      1.8,
      STRAW(0.15 + t * 0.55 + b.jitter(0.22)),
    );
  });
  b.fill(oval(0, -4, 30, 11), DOWN(0.1));
  for (const [x, y] of arc(0, -4, 29, 10, 0, 2 * PI, 40))
    times(5, () => b.flick(x, y, b.random(2 * PI), 7, 3, DOWN(b.random(0.35, 1)), 0.6));
}

/** A rhubarb stem run to flower, standing on 0, 0. */
function rhubarbPlume(b: Brush) {
  b.line('0 0,3 -70,0 -150', 5, '#c83850');
  times(150, (_, t) =>
    b.dot(
      b.jitter(4 + t * 20),
      -160 + t * 76 + b.jitter(4),
      b.random(1.6, 3.4),
      b.pick(['#fff4d0', '#f8d8a8', '#ec9088']),
    ),
  );
}

/** The curls that tell Abel's beard from his shirt, about the middle of the sling piece. */
function beardTip(b: Brush) {
  const beard = shape('-44 -76!,16 -84!,14 -58,2 -42,-12 -34!,-28 -42,-40 -54');
  b.shadow(move(beard, 0, 5), 0.6);
  b.flat(beard, '#a8b0c8');
  for (const [x, y] of b.scatter(beard, 4)) b.flick(x, y - 3, 1.4 + b.jitter(0.5), 10, 2.6, '#fffef8', b.jitter(1));
}

function brassCorner(b: Brush, u: number, v: number) {
  const inward = (across: number, down: number) => LID(abs(u - across), abs(v - down));
  metalPlate(b, [
    inward(-0.006, -0.01),
    inward(0.11, 0),
    inward(0.1, 0.05),
    inward(0.055, 0.075),
    inward(0.035, 0.14),
    inward(0, 0.15),
  ]);
  for (const [across, down] of points('0.02 0.03,0.08 0.025,0.018 0.11'))
    b.solid(oval(...inward(across, down), 4), METALS.brass);
}

function saucepan(b: Brush, at: Point, scale: number, tilt: number) {
  b.at(...at, scale, tilt, () => {
    b.shadow(oval(6, 0, 56, 22), 0.5);
    metalRod(b, '-40 -46,-76 -62,-118 -70', 10, METALS.iron);
    turnedMetal(b, '40 0,45 6,46 48,49 52', METALS.copper, { tilt: 0.5, open: true });
    b.paint(oval(0, -52, 45, 22), (x, _) => METALS.tin(0.5 + 0.3 * sin(x / 14)), { flow: PI / 2 });
    b.clip(oval(0, -52, 45, 22), () => straw(b, oval(0, -36, 40, 9), 5, 30));
  });
}

export default scene(
  { colour: '#fff4c8', shade: '#383c8c', ink: '#1c1430', from: -2 },
  {
    skyAndSea(b) {
      sky(b, rect(-8, -8, 480, 80), ramp('#2878d0 #68b8e8 #d8f4e8'));
      cumulus(b, 60, 58, 170, 52);
      cumulus(b, 300, 54, 130, 36);
      swell(b, rect(-8, 62, 480, 110), SEA, { size: 44, whitecaps: 0.4 });
      boat(b, 150, 104, 46, { sail: '#d0502c' });
      flyingBird(b, 'gull', 196, 30, 56, { pose: 'up' });
    },
    yard(b) {
      flagstones(b, plane('-80 206,850 206,1500 980,-700 980'), 13, 13, YARD);
      for (const [x, y, size] of b.recede(rect(-8, 230, 784, 500), [10, 30], [5, 2.4])) {
        tuft(b, x, y, size, { tones: GRASS });
        if (b.chance(0.5)) bloom(b, 'daisy', x + 4, y - size * 0.5, size * 0.3);
      }
      b.shade(
        rect(-8, 200, 784, 300),
        (x, y) => 0.4 * step(0, 14, 560 - x - (y - 300) * 0.1 + 40 * noise(x, y, 40, 18) - 90 * step(340, 270, y)),
      );
      limewashed(b, rough(poly('-8 142,400 136,400 214,-8 220'), 1.5, 14), () => 0.36);
      stonework(b, plane('-8 132,400 126,400 140,-8 146'), 14, 1, YARD);
    },
    towerFoot(b) {
      b.shade('350 226,460 256,620 254,790 236,790 200,350 200', 0.45, { flow: 0 });
      limewashed(b, poly('600 -8,776 -8,776 216,600 222'), (x, y) => 0.12 + 0.55 * step(20, 44, y) * step(650, 690, x));
      limewashed(
        b,
        '366 -8!,634 -8!,650 222!,570 238,440 238,346 218!',
        (x, y) => 0.72 - 0.6 * step(470, 660, x) - 0.3 * step(400, 346, x) - 0.2 * step(150, 240, y),
      );
      b.paint('366 -8!,634 -8!,635 12!,500 6,364 14!', (x, _) => b.lit('#dc3828', (470 - x) / 300));
      stonework(b, loft('348 198,440 214,570 214,648 200', '344 220,440 240,570 240,652 224'), 9, 1, ROCKS.sandstone);
      for (const [x, y] of b.scatter(rect(356, 150, 284, 56), 4))
        if (noise(x, y, 30, 20) + (y - 190) / 60 > b.random(0.1, 0.9)) b.dot(x, y, b.random(0.8, 2.2), '#f0a028');
      b.shadow(oval(398, 116, 24, 40), 0.3);
      times(4, (i) => rope(b, arc(394, 100 + i * 3, 15 + i * 2, 30 + i * 3, -PI / 2, PI * 1.5), 4));
      b.dot(394, 70, 3.4);
      for (const x of [428, 523]) stonework(b, (u, v) => [x + u * 17, 36 + v * 200], 1, 8, ROCKS.sandstone);
      stonework(b, plane('422 18,546 18,546 38,422 38'), 1, 1, ROCKS.sandstone);
      const door = rect(444, 38, 80, 196);
      b.clip(door, () => {
        planks(b, plane('440 20,440 240,528 240,528 20'), 5, '#28905c', { worn: 0.2 });
        b.shade(door, (_, y) => 0.6 * step(90, 60, y));
      });
      for (const y of [84, 200])
        metalPlate(b, move(poly('526 -3,482 -2,478 -6,468 0,478 6,482 2,526 3'), 0, y), METALS.iron);
      b.key(oval(458, 132, 7), 2.6, METALS.brass(0.8));
      luggageLabel(b, 458, 138, 34);
      stonework(b, plane('424 232,544 232,550 254,418 254'), 2, 1, ROCKS.sandstone);
      b.at(486, 238, 1, 0, () => nest(b));
      plate(b, 456, 288, 22, { tilt: 0.4, border: 'sprigs' });
    },
    kitchenWindow(b) {
      b.paint(rect(684, 44, 70, 84), '#28386c');
      for (const drape of ['684 44!,716 44!,702 90,692 128!,684 128!', '754 44!,722 44!,738 90,746 128!,754 128!'])
        patterned(b, drape, gingham('#5890dc', 4));
      for (const pane of points('684 44,719 44,684 86,719 86')) b.key(rect(...pane, 35, 42), 3, '#fff4d8');
      for (const x of [658, 757]) wood(b, rect(x, 42, 24, 88), '#28905c', { angle: PI / 2 });
      b.paint(rect(676, 128, 88, 8), '#d08870');
    },
    lowrieOvercome(b) {
      b.cast(256, [0.3, 0.1], () =>
        certifiedLowrie(b, {
          at: [600, 256],
          size: 166,
          pose: 'bend',
          facing: -52,
          adjust: {
            hips: [0, 44, -10],
            lean: 44,
            leftFoot: { at: [7, 0, 1] },
            rightFoot: { at: [-7, 0, 1] },
            leftHand: { at: [3, 50, 5], grip: 'flat', elbow: [1, 0, -0.4] },
            rightHand: { at: [-8, 32, 10], grip: 'flat', palm: 'down', elbow: [1, 0, 0] },
          },
          head: { nod: -46, turn: 18 },
          expression: 'laugh',
          carry: false,
          above: 14,
        }),
      );
      crate(b, 716, 262, 84, 52);
      straw(b, oval(722, 204, 38, 9), 3, 22);
      jug(b, 704, 208, 38, { pattern: 'bands' });
      oilLamp(b, 744, 208, 66, { lit: false });
    },
    drake: (b) => b.at(672, 396, 0.64, 0, () => drake(b)),
    rhubarbPatch(b) {
      turf(b, '-8 230!,150 222,330 250,400 340,380 560!,-8 720!', GRASS, { blade: [10, 30], tone: -0.36 });
      for (const [crown, necks, length, tone] of [
        [[300, 400], '240 290,296 280,340 310,366 360', 80, 0.3],
        [[96, 370], '14 280,62 258,116 270,164 262,196 310,70 320', 80, 0.56],
        [[220, 560], '150 440,220 400,290 430,196 500', 112, 0.3],
        [[50, 580], '-6 400,56 392,130 480,14 490,70 520', 112, 0.6],
      ] as const)
        for (const neck of points(necks)) {
          const [breadth, flush] = [b.random(0.6, 1.2), b.pick([0, 0, 0.16, 0.32])];
          const root: Point = [(crown[0] - neck[0]) / breadth, crown[1] - neck[1]];
          b.haze(b.pick(['#e8b030', '#c85038']), flush, () =>
            b.at(...neck, [breadth, 1], 0, () =>
              rhubarbLeaf(b, root, [0, 0], length * b.random(0.7, 1.2), tone + b.jitter(0.16)),
            ),
          );
        }
      b.at(44, 344, 1, -0.08, () => rhubarbPlume(b));
      b.at(126, 300, 0.76, 0.16, () => rhubarbPlume(b));
      const behindHerBill = near(215, 300, 120, 100);
      b.shade(rect(-8, 170, 400, 380), (x, y) => 0.85 * step(0.15, 0.8, behindHerBill(x, y)) * step(170, 220, y), {
        colour: '#10506c',
      });
    },
    packing(b) {
      b.shadow(move(patch(LID), 40, 40), 0.5);
      straw(b, '640 470,780 440,790 860,720 800', 5, 46);
      saucepan(b, [748, 560], 0.95, 0.3);
      straw(b, oval(746, 584, 44, 14), 6, 40);
      plate(b, 770, 670, 58, { tilt: 0.85, border: 'sprigs', middle: 'ship' });
      straw(b, '-10 600,60 580,30 900,-10 960', 5, 46);
      const fromTrunk = fromEdge(patch(LID));
      b.shade(rect(-8, 440, 784, 530), (x, y) => 0.6 * step(40, 0, fromTrunk(x, y)));
    },
    trunkFront(b) {
      b.paint(patch(FRONT), (x, y) => CANVAS(0.34 + 0.14 * noise(x, y, 90, 40)), { flow: PI / 2 });
      wood(b, patch(FRONT, 0, 0, 1, 0.09), LEATHER(0.36), { angle: -0.06 });
      times(30, (_, u) => b.solid(oval(...FRONT(0.02 + u * 0.96, 0.045), 3.6), METALS.brass, { edge: 0.5 }));
      b.at(...FRONT(0.695, 0.36), 1, 0.2, () => {
        b.paint(oval(0, 0, 27), '#f8e4b8');
        b.key(oval(0, 0, 22), 3, '#d03028');
        boat(b, 0, 11, 28, { sail: '#d03028', beached: true });
      });
      b.at(...FRONT(0.49, 0.24), 1, -0.06, () => {
        metalPlate(b, '-34 -26!,34 -26!,38 10,22 32,0 40!,-22 32,-38 10');
        metalPlate(b, '-11 -52!,11 -52!,12 -10,0 -2,-12 -10');
        b.dot(0, 10, 5);
        b.fill(poly('-2 10,2 10,4 25,-4 25'), b.ink);
        write(b, 'I.', -66, 28, 48, { font: 'sign', align: 'centre', colour: '#fff0c8' });
        write(b, 'P.', 70, 28, 48, { font: 'sign', align: 'centre', colour: '#fff0c8' });
      });
    },
    trunkLid(b) {
      const sunlit = near(300, 760, 420, 220);
      b.paint(patch(LID), (x, y) => CANVAS(0.42 + 0.26 * sunlit(x, y) + 0.12 * noise(x, y, 70, 30)), {
        flow: -0.06,
        edge: 1.6,
      });
      b.carve(patch(LID), {
        flow: 1.5,
        gap: 3.4,
        length: 9,
        colour: CANVAS(0.95),
        alpha: 0.5,
        width: (x, y) => 0.2 + 0.3 * noise(x, y, 60),
      });
      for (const v of [0, 0.965]) wood(b, patch(LID, 0, v, 1, 0.035), LEATHER(0.6), { angle: -0.06 });
      for (const u of [0, 0.98]) wood(b, patch(LID, u, 0, 0.02, 1), LEATHER(0.6), { angle: PI / 2 });
      for (const u of [0.2, 0.75]) {
        b.solid(patch(FRONT, u, 0, 0.06, 1), (tone) => LEATHER(tone - 0.14), { depth: 6, flow: PI / 2 });
        b.solid(patch(LID, u, -0.005, 0.06, 1.01), (tone) => LEATHER(tone - 0.04), { depth: 6, flow: PI / 2 });
        for (const side of [0.009, 0.051])
          times(40, (i) => b.line([LID(u + side, i / 40), LID(u + side, (i + 0.55) / 40)], 1.1, LEATHER(1)));
        b.key(patch(FRONT, u - 0.006, 0.16, 0.072, 0.17), 7);
        b.key(patch(FRONT, u - 0.006, 0.16, 0.072, 0.17), 5, METALS.brass(0.8));
        metalRod(b, segment(...FRONT(u + 0.03, 0.16), ...FRONT(u + 0.03, 0.28)), 4);
      }
      for (const [u, v] of points('0 0,1 0,0 1,1 1')) brassCorner(b, u, v);
    },
    theFoundry(b) {
      clump(b, [256, 580], 84, PI - 0.08, [
        [14, 0, 0],
        [15, 1, 0],
      ]);
      clump(b, [368, 566], 82, PI + 0.12, [[12, 0, 0]]);
      clump(b, [606, 566], 82, 0.3, [[7, 0, 0]]);
      clump(b, [490, 646], 88, PI / 2 - 0.06, [
        [0, 0, 0],
        [4, 0, 1],
      ]);
      clump(b, [146, 672], 90, 0.16, [
        [1, 0, 0],
        [5, 0, 1],
        [9, 0, 2],
      ]);
      clump(b, [270, 690], 88, PI - 0.3, [[8, 0, 0]]);
      clump(b, [636, 662], 88, -1.2, [[3, 0, 0]]);
      clump(b, [662, 766], 94, PI - 0.14, [
        [10, 0, 0],
        [11, 1, 0],
      ]);
    },
    spottedPiece(b) {
      b.at(412, 776, [1, 0.88], 0, () => {
        const piece = abelsPiece(b, PIECES.sling, 0, 0, 122, -0.26);
        b.clip(grow(piece, 0.97), () => beardTip(b));
        b.detail('sling-piece', grow(piece, 1.12));
      });
      luggageLabel(b, 262, 874, 78, ['With', 'care'], { angle: 0.1 });
      luggageLabel(b, 226, 752, 122, ['Miss Pask', 'Cradwell'], { angle: -0.72 });
      straw(b, '200 850,330 836,520 830,330 862', 17, 46);
    },
    duck(b) {
      const beneath = near(500, 606, 200, 74);
      b.shade(patch(LID), (x, y) => 0.5 * step(0.25, 0.55, beneath(x, y)), { flow: -0.1 });
      b.at(...DUCK, 1, 0, () => {
        ducksUnderside(b);
        b.clip(rect(-220, -292, 540, 300), () => eiderDuck(b, { sitting: true }));
        ducksHead(b);
      });
    },
    foreground(b) {
      straw(b, '640 968,690 920,780 880,780 968', 4.5, 54);
      saucepan(b, [730, 984], 1.1, 0.12);
      rhubarbLeaf(b, [-80, 1010], [-10, 970], 168, 0.6);
      b.at(62, 930, 1, 0.6, () => {
        b.dot(0, -11, 5.5);
        b.solid(oval(0, 0, 10.5, 12), '#ec3020');
        b.line('0 -12,0 12', 0.9);
        for (const spot of points('-5 -4,5 -4,-6 3,6 3,-3 8,3 8,0 -9')) b.dot(...spot, 1.9);
      });
    },
    noon(b) {
      const pool = near(360, 480, 560, 620);
      b.relight((x, y) => 0.78 + 0.38 * pool(x, y), { colour: '#ffd890' });
    },
  },
);
