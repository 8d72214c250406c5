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

const LID = plane('66 536,668 492,764 838,14 884');
const FRONT = plane('14 884,764 838,736 1040,44 1090');
const DUCK: Point = [462, 640];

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
      stonework(
        b,
        loft(
          '429 236,429 150,430 70,448 29,484 15,520 29,538 70,539 150,539 236',
          '446 236,446 150,446 74,459 43,484 33,509 43,522 74,522 150,522 236',
        ),
        21,
        1,
        ROCKS.sandstone,
      );
      const door = shape('444 234!,444 74,458 42,484 31,510 42,524 74,524 234!');
      b.clip(door, () => {
        planks(b, plane('440 20,440 240,528 240,528 20'), 5, '#28905c', { worn: 0.2 });
        b.shade(door, (_, y) => 0.6 * step(90, 60, y));
      });
      for (const y of [84, 200])
        metalPlate(b, move(poly('526 -3,482 -2,478 -6,468 0,478 6,482 2,526 3'), 0, y), METALS.iron);
      b.key(oval(458, 132, 7), 2.6, METALS.brass(0.8));
      luggageLabel(b, 458, 138, 34);
      stonework(b, plane('424 232,544 232,550 254,418 254'), 2, 1, ROCKS.sandstone);
      straw(b, oval(500, 246, 30, 8), 3, 20);
      plate(b, 436, 270, 22, { tilt: 0.4, border: 'sprigs' });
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
          at: [584, 256],
          size: 190,
          pose: 'lean-on-wall',
          facing: -24,
          head: { nod: -18 },
          rightHand: { to: [538, 92], grip: 'flat' },
          leftHand: { to: [584, 134], grip: 'flat', nearer: 8 },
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
        [[300, 380], '240 264,296 250,340 290,366 350', 92, 0.3],
        [[96, 350], '30 250,84 226,146 236,190 280', 104, 0.56],
        [[220, 560], '150 440,220 400,290 430', 130, 0.26],
        [[50, 580], '-6 400,50 372,130 470,20 490', 130, 0.6],
      ] as const)
        for (const neck of points(necks))
          rhubarbLeaf(b, crown, neck, length * b.random(0.9, 1.1), tone + b.jitter(0.08));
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
      b.at(412, 776, [1, 0.88], 0, () =>
        b.detail('sling-piece', grow(abelsPiece(b, PIECES.sling, 0, 0, 122, -0.26), 1.12)),
      );
      luggageLabel(b, 496, 722, 92, ['With', 'care'], { angle: 0.5 });
      luggageLabel(b, 226, 752, 122, ['Miss Pask', 'Cradwell'], { angle: -0.72 });
      straw(b, '200 850,330 836,520 830,330 862', 17, 46);
    },
    duck(b) {
      const beneath = near(500, 606, 200, 74);
      b.shade(patch(LID), (x, y) => 0.5 * step(0.25, 0.55, beneath(x, y)), { flow: -0.1 });
      b.at(...DUCK, 1, 0, () =>
        eiderDuck(b, {
          inBill: ([x, y]) =>
            b.detail('duck-opinion', grow(abelsPiece(b, PIECES.portholes, x - 36, y + 42, 108, 0.1), 1.35)),
        }),
      );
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
