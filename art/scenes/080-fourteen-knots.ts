import { GRANNY_AT_EIGHTY_FOUR } from '../cast/granny-at-eighty-four';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure, type Anchors } from '../figure/figure';
import { knot, type Cloth, type Skin } from '../figure/model';
import type { Person } from '../figure/person';
import type { LegPose } from '../figure/skeleton';
import { DEGREE, plus, UPRIGHT, type Vec } from '../figure/space';
import type { Fitting } from '../figure/trunk';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Colour } from '../medium/colour';
import { near, rays, rings } from '../medium/fields';
import { atan2, cos, floor, lerp, max, nth, PI, round, sin, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  grow,
  heading,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  rotate,
  segment,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { patterned } from '../motifs/cloth';
import { plate, teacup, teapot } from '../motifs/crockery';
import { flower } from '../motifs/foliage';
import { halo, lantern } from '../motifs/lamps';
import { scribble } from '../motifs/lettering';
import { gingham } from '../motifs/patterns';
import { net, netHeap, rope } from '../motifs/rope';
import { METALS } from '../motifs/tones';
import { planks, wood } from '../motifs/wood';
import { steamer } from '../places/outdoors/steamer';
import { view } from '../places/view';
import { calico, calicoCloth, type PrintName } from '../props/wreck-prints';

const MIDDLE: Point = [384, 600];
/** Degrees that Ida looks down from her beam, and how much that flattens a circle on the floor. */
const ABOVE = 38;
const TILT = 0.72;
const WALL_FOOT = 168;
const HONEY = ramp('#6c3020 #b86c2c #e8a848 #fcdc88');
const DUSK = ramp('#384898 #a868a8 #fca868');
const LINEN = '#fdf1dc';
const PLEATS = 11;
const LANTERNS = points('268 84,524 86,24 70');

const WOMEN: readonly (readonly [who: Person, print: PrintName, bodice: Colour, flounce: Colour])[] = [
  [CAST.jess, 'rosesOnRed', '#188868', '#28307c'],
  [islander(11, 'woman'), 'spotsOnBlue', '#f06888', '#cc2430'],
  [islander(5, 'woman'), 'sprigsOnPink', '#28307c', '#1c8860'],
  [{ ...CAST.ida, hat: undefined }, 'paisley', '#d83424', '#f690a4'],
  [islander(8, 'woman'), 'paisleyOnRed', LINEN, '#2850b0'],
  [islander(2, 'woman'), 'roses', '#2850b0', '#ec4c7c'],
];
const MEN = [CAST.lowrie, CAST.tibbet, islander('smith', 'man'), CAST.fergus, islander(9, 'man'), CAST.erland];

/** A spot on the ring, counted in women clockwise from the top. */
function onRing(place: number, reach = 1): Point {
  const angle = (place / WOMEN.length) * TAU - PI / 2 + 0.1;
  return [MIDDLE[0] + 292 * reach * cos(angle), MIDDLE[1] + 256 * reach * sin(angle)];
}

const sizeAt = (y: number) => 208 + y * 0.075;

/** The way that a dancer faces: inwards, and a little the way the ring is going. */
const inwards = ([x, y]: Point) => (atan2(MIDDLE[0] - x, MIDDLE[1] - y) * 180) / PI + 12;

function joinedHands(place: number): Point {
  // The men have the longer arms, so hands meet nearer to the woman.
  const meeting = lerp(round(place), place, 0.9);
  // At the sides they meet off the line of the ring, or an arm would rise from behind its owner's head.
  const offTheLine = onRing(meeting)[1] < MIDDLE[1] ? 0.88 : 1.07;
  const [x, y] = onRing(meeting, floor(place + 6) % 3 === 1 ? offTheLine : 0.98);
  return [x, y - sizeAt(y) * 0.58];
}

/** What every dancer in the ring has in common: a place, and a neighbour by each hand. */
function inTheRing(place: number, reach = 1) {
  const at = onRing(place, reach);
  const facing = inwards(at);
  return {
    at,
    facing,
    size: sizeAt(at[1]),
    above: ABOVE,
    expression: 'laugh',
    shadow: false,
    carry: false,
    head: { nod: -4, turn: -24 * sin((facing * PI) / 180) },
    leftHand: joinedHands(place + 0.25),
    rightHand: joinedHands(place - 0.25),
  } as const;
}

/** A bell, swung out from the waist in spiral pleats. `swing` is the angle round her at which the hem flies highest. */
function whirlingSkirt({ model, skeleton }: Fitting, print: PrintName, flounce: Colour, swing: number) {
  const waist = skeleton.trunk(63).origin;
  const bell: Skin = (around, t) => {
    const pleat = sin(around * PI * PLEATS + sin(around * TAU + swing));
    const angle = around * PI + 0.45 * t * t;
    const radius = 6.4 + 34 * sin(t * 1.05) * (1 + 0.13 * t * pleat);
    const drop = 33 * (0.6 * t + 0.4 * t * t) - t * t * (0.6 * pleat + 5 * cos(angle - swing));
    return plus(waist, [radius * sin(angle), -drop, radius * cos(angle)]);
  };
  const tier = (cloth: Cloth, piece: string, from: number, to: number) =>
    model.surface({ cloth, piece }, (around, t) => bell(around, lerp(from, to, t)), {
      columns: 161,
      weave: (around, t) => [around * 72, (1 - lerp(from, to, t)) * 46],
    });
  tier(calicoCloth(print, 24), 'skirt', 0, 0.87);
  tier(flounce, 'flounce', 0.87, 1);
  times(96, (i) =>
    model.ball({ cloth: LINEN, piece: 'lace', texture: 'skin' }, UPRIGHT, bell(i / 48 - 1, 1.02), [2, 1.7, 2]),
  );
  const sash = { cloth: flounce, piece: 'sash' };
  model.tube(
    sash,
    times(13, (_, t) => knot(bell(2 * t - 1, 0.01), 1.6)),
    { front: [0, 1, 0] },
  );
}

function woman(b: Brush, place: number) {
  const [who, print, bodice, flounce] = nth(WOMEN, place);
  const stance = inTheRing(place);
  const [x, y] = stance.at;
  const scale = stance.size / 255;
  const toViewer = -stance.facing * DEGREE;
  const underTheHem = (aside: number, reach: number): Vec => [
    reach * sin(toViewer + aside),
    0,
    reach * cos(toViewer + aside),
  ];
  b.shadow(oval(x + (x - MIDDLE[0]) * 0.04, y - 8, 84 * scale, 48 * scale), 0.5);
  b.withLight({ from: x < MIDDLE[0] ? -1.2 : -1.95 }, () =>
    figure(
      b,
      {
        build: who.build,
        face: who.face,
        hair: who.hair,
        hat: who.hat,
        top: { cloth: bodice, buttons: LINEN },
        legs: { kind: 'trousers', cloth: LINEN },
        extras: [(fitting) => whirlingSkirt(fitting, print, flounce, toViewer + (place % 2 ? 1 : -1))],
      },
      {
        ...stance,
        pose: 'stand',
        adjust: {
          hips: [0, 50, 0],
          leftHand: { at: [36, 74, 4] },
          rightHand: { at: [-36, 74, 4] },
          leftFoot: { at: underTheHem(cos(toViewer) > 0 ? 0.6 : -0.6, 10), heel: 15 },
          rightFoot: { at: underTheHem(cos(toViewer) > 0 ? -0.7 : 0.7, 7) },
        },
      },
    ),
  );
}

/** Perched on Nilo's forearm, with her boots kicking. */
function granny(b: Brush, seat: Point) {
  figure(
    b,
    {
      ...GRANNY_AT_EIGHTY_FOUR,
      legs: { ...CAST.grannyYule.legs, cloth: calicoCloth('sprigsOnGreen', 26), hem: 0.85 },
    },
    {
      at: seat,
      on: 'seat',
      size: 290,
      pose: 'sit',
      facing: -52,
      above: 16,
      expression: 'laugh',
      head: { nod: 10, turn: 28, tilt: 4 },
      adjust: {
        lean: -20,
        leftHand: { at: [4, 41, 8] },
        rightHand: { at: [-3, 42, 7] },
        leftFoot: { at: [4, 6, 32], heel: -10, splay: 0 },
        rightFoot: { at: [-3, 10, 37], heel: -10, splay: 0 },
      },
    },
  );
}

function man(b: Brush, index: number) {
  const inProfile = index % 3 === 1;
  const stance = inTheRing(index + 0.5, inProfile ? 1.07 : 1.02);
  const [x, y] = stance.at;
  const kick = index % 2 ? 1 : -1;
  const planted: LegPose = { at: [-3 * kick, 0, 0] };
  const toTheSide: LegPose =
    y > MIDDLE[1] ? { at: [19 * kick, 5, -8], heel: 25, splay: 50 } : { at: [17 * kick, 12, 16], heel: -10, splay: 30 };
  const raised: LegPose = inProfile ? { at: [4 * kick, 14, 30], heel: -10 } : toTheSide;
  b.shadow(oval(x + (x - MIDDLE[0]) * 0.04, y, 36, 17), 0.5);
  figure(b, nth(MEN, index), {
    ...stance,
    pose: 'dance',
    otherHanded: kick > 0,
    adjust: {
      hips: [0, 51, 0],
      twist: 0,
      head: {},
      leftHand: { at: [36, 72, 4] },
      rightHand: { at: [-36, 72, 4] },
      leftFoot: kick > 0 ? raised : planted,
      rightFoot: kick > 0 ? planted : raised,
    },
  });
}

function fiddler(b: Brush, who: Person, at: Point, facing: number) {
  figure(b, who, {
    at,
    size: sizeAt(at[1]),
    pose: 'sit',
    seat: 'stool',
    facing,
    above: 30,
    expression: 'smile',
    head: { tilt: 20, turn: 22, nod: 10 },
    adjust: {
      leftHand: { at: [25, 58, 21], grip: 'grip', palm: 'up', elbow: [0.2, -1, 0] },
      rightHand: { at: [-6, 47, 22], grip: 'pinch' },
    },
    inFront: 'hands',
    between: ({ mouth, leftHand, rightHand }) => fiddle(b, [mouth[0] - 3, mouth[1] + 7], leftHand, rightHand),
  });
}

function fiddle(b: Brush, chin: Point, leftHand: Point, rightHand: Point) {
  b.at(...chin, distance(chin, leftHand) / 54, atan2(leftHand[1] - chin[1], leftHand[0] - chin[0]), () => {
    b.solid(
      '0 0,4 -11,14 -12,19 -7!,25 -7!,30 -10,38 -7,40 0,38 7,30 10,25 7!,19 7!,14 12,4 11',
      ramp('#601818 #c85018 #fca040'),
    );
    b.line(segment(6, 0, 60, 0), 3.4);
    b.line(segment(6, 0, 60, 0), 0.7, LINEN);
    for (const y of [-5, 5]) b.cut(segment(13, y, 24, y), 1.4);
    b.solid(oval(63, 0, 4), '#a84018');
  });
  b.line(segment(...rightHand, ...between(rightHand, between(chin, leftHand, 0.36), 1.6)), 1.6, LINEN);
}

function bunting(b: Brush, line: Shape, count: number, hang: number) {
  b.line(line, 2, LINEN);
  times(count, (i) => {
    const t = (i + 0.5) / count;
    b.at(...along(line, t), 1, heading(line, t) + hang + b.jitter(0.1), () => {
      const pennant = poly('-19 0,19 0,0 40');
      patterned(
        b,
        pennant,
        calico(nth(['stripes', 'sprigsOnGreen', 'spots', 'rosesOnRed', 'spotsOnBlue'] as const, i), 34),
      );
      b.key(pennant, 1);
    });
  });
}

function glassFloat(b: Brush, at: Point, colour: Colour) {
  b.shadow(move(oval(...at, 21), 4, 5), 0.5);
  b.solid(oval(...at, 20), colour);
  for (const turn of [0.7, -0.7]) b.key(rotate(oval(...at, 9, 20), turn), 1.4, '#f0cc88');
  b.cut(arc(...at, 14, 14, -2.8, -1.7), 4, LINEN);
}

export default scene(
  { colour: '#ffe0a0', shade: '#502858', ink: '#24122c', from: MIDDLE },
  {
    plankFloor(b) {
      b.at(...MIDDLE, [0.8, 1], -1.2, () =>
        times(36, (i) => {
          const joint = b.jitter(380);
          for (const [from, to] of [
            [-640, joint],
            [joint, 640],
          ] as const) {
            wood(b, rect(i * 40 - 680, from, 40, to - from), HONEY(b.random(0.42, 0.56) + (i % 2) * 0.22), {
              angle: PI / 2,
              knots: 1,
            });
            for (const [x, y] of points(`10 ${from + 8},30 ${from + 8},10 ${to - 8},30 ${to - 8}`))
              b.dot(i * 40 - 680 + x, y, 1.7);
          }
        }),
      );
      b.relight((x, y) => max(0.14, 1.66 - distance([x, y + 30], MIDDLE) / 265));
      b.carve(oval(...MIDDLE, 420), {
        flow: rings(...MIDDLE),
        gap: 9,
        length: 110,
        colour: '#fff0b8',
        alpha: 0.55,
        width: (x, y) => 0.34 * noise(distance([x, y], MIDDLE), x, 14, 200),
      });
    },
    gableWall(b) {
      planks(b, plane(`-20 -8,0 ${WALL_FOOT},768 ${WALL_FOOT},788 -8`), 20, '#1c6068', { worn: 0.3 });
      wood(b, rect(-8, WALL_FOOT - 8, 784, 12), '#804020');
      b.shade(rect(-8, WALL_FOOT, 784, 50), (_x, y) => 0.6 - (y - WALL_FOOT) / 80);
      for (const [drape, colour] of [
        [loft('-10 20,120 24,290 20', '-10 100,130 146,290 60'), '#e0a858'],
        [loft('500 20,640 24,780 20', '500 60,620 140,780 110'), '#e86030'],
      ] as const) {
        b.shadow(patch(drape), 0.3);
        net(b, drape, 26, 9, { colour, width: 1.4 });
        rope(
          b,
          times(24, (_, u) => drape(u, 1)),
          4,
        );
        times(7, (_, u) => b.solid(oval(...drape(u, 1), 8, 6), '#e88040'));
      }
    },
    hangingFloats(b) {
      for (const [x, y, colour] of [
        [596, 52, '#3890d8'],
        [630, 76, '#30b078'],
        [84, 58, '#f09028'],
      ] as const) {
        rope(b, segment(x, 20, x, y), 2.4);
        b.at(x, y, 0.7, 0, () => glassFloat(b, [0, 0], colour));
      }
    },
    steamerWaiting(b) {
      const opening = poly('318 30,474 30,470 146,322 146');
      b.clip(opening, () => {
        b.paint(opening, (_x, y) => DUSK((y - 40) / 80), { edge: 0 });
        b.paint(rect(316, 118, 160, 30), '#2c4c94', { vary: 0.35, edge: 0 });
        b.fill(oval(396, 137, 56, 4), '#1c2860');
        steamer(b, view({ at: [396, 134], scale: 0.94, yaw: 14, pitch: 5 }), { smoke: true, wind: -0.4 });
      });
      b.key(opening, 7, LINEN);
      wood(b, rect(310, 146, 172, 9), '#e09848');
    },
    heapedNet(b) {
      netHeap(b, shape('730 160,790 140,790 330,748 316,722 270,736 210'), '#38a890');
      glassFloat(b, [756, 210], '#f09028');
      glassFloat(b, [748, 292], '#3890d8');
    },
    fiddlers(b) {
      b.shine(oval(110, 210, 260), near(110, 210, 120), '#ffd890');
      fiddler(b, islander(14, 'man'), [150, 216], 4);
      fiddler(
        b,
        { ...islander(21, 'man'), top: { cloth: LINEN, braces: '#cc2430', rolledSleeves: true }, hat: undefined },
        [56, 278],
        16,
      );
    },
    crake(b) {
      b.at(706, 250, 1, 0, () => {
        b.shine(oval(-20, -80, 170, 260), near(-20, -80, 70, 120), '#ffe8b0');
        b.shadow(oval(-62, 6, 17, 6), 0.6);
        const { rightFoot, bounds } = figure(b, CAST.crake, {
          at: [0, 0],
          size: sizeAt(262),
          pose: 'arms-folded',
          facing: -72,
          above: 30,
          expression: 'stern',
          head: { turn: 36, nod: -22 },
          adjust: { rightFoot: { at: [-4, 11, 26], heel: -35 }, leftFoot: { at: [3, 0, 0] } },
        });
        for (const radius of [24, 31]) b.cut(arc(...rightFoot, radius, radius, 2.9, 4.2), 2, LINEN);
        b.detail('crake-foot', rect(bounds.x - 20, bounds.y, bounds.width + 20, bounds.height + 18));
      });
    },
    farSideOfTheRing(b) {
      woman(b, 0);
      for (const index of [5, 0]) man(b, index);
      for (const place of [5, 1]) woman(b, place);
      for (const index of [4, 1]) man(b, index);
    },
    niloAndGranny(b) {
      for (const [radius, from] of points('112 0.4,124 0.7,112 2.6,124 2.9,118 4.9'))
        b.cut(arc(MIDDLE[0] - 12, MIDDLE[1] + 8, radius, radius * TILT, from, from + 1.1), 4, '#fff4d0', 0.8);
      b.shadow(oval(372, 644, 62, 26), 0.45);
      const perch = ({ project }: Anchors) => project(15, 66, 8);
      b.withLight({ from: -2 }, () => {
        const nilo = figure(b, CAST.nilo, {
          at: [366, 646],
          size: 280,
          pose: 'carry',
          facing: 4,
          above: 24,
          expression: 'laugh',
          head: { nod: -14, turn: 26, tilt: -8 },
          inFront: 'arms',
          adjust: {
            sway: -8,
            leftHand: { at: [6, 61, 13], grip: 'flat', palm: 'up', elbow: [1, -0.5, 0.4] },
            rightHand: { at: [-4, 61, 15], grip: 'flat', palm: 'back', elbow: [1, -0.6, 0] },
            leftFoot: { at: [6, 0, 4] },
            rightFoot: { at: [-20, 8, 8], splay: 40 },
          },
          between: (anchors) => granny(b, perch(anchors)),
        });
        // His forearm passes in front of her skirt, but his shoulder is behind her.
        const [x, y] = perch(nilo);
        b.clip(rect(x - 26, y - 160, 120, 153), () => granny(b, [x, y]));
      });
    },
    nearSideOfTheRing(b) {
      for (const place of [4, 2]) woman(b, place);
      woman(b, 3);
      for (const index of [3, 2]) man(b, index);
    },
    teaTable(b) {
      b.at(50, 926, [0.9, 0.9 * TILT], 0, () =>
        b.at(0, 0, 1, 0.72, () => {
          const top = rect(-170, -78, 340, 190);
          b.shadow(grow(top, 1.07), 0.5);
          patterned(b, top, gingham('#4878c8', 11));
          b.key(top, 1.4);
          for (const x of [-62, 62]) {
            b.shadow(oval(x, -24, 40), 0.5);
            plate(b, x, -30, 39, { accent: '#cc2430' });
          }
          for (const scone of [...arc(-62, -30, 19, 19, 0, TAU * 0.8, 5), [-62, -30] as const]) {
            b.solid(oval(...scone, 11), '#e8a850');
            times(4, () => b.dot(scone[0] + b.jitter(6), scone[1] + b.jitter(6), 1.2));
          }
          b.solid(oval(62, -30, 30), '#e8a850');
          b.flat(oval(62, -30, 24), '#b01838');
          b.clip(oval(62, -30, 25), () =>
            net(b, plane('34 -58,90 -58,90 -2,34 -2'), 4, 4, { colour: '#f8d080', width: 3 }),
          );
        }),
      );
      teacup(b, 78, 912, 20, { accent: '#cc2430' });
      teapot(b, 36, 954, 48, { colour: '#8c3820' });
    },
    childWithTheCord(b) {
      b.at(150, 896, 0.94, 0, () => {
        const { hand } = figure(
          b,
          {
            ...islander(7, 'girl'),
            top: { cloth: LINEN },
            legs: { kind: 'skirt', cloth: calicoCloth('stripes', 30), hem: 0.6 },
          },
          {
            at: [0, 0],
            size: 230,
            pose: 'dance',
            otherHanded: false,
            facing: 15,
            above: 42,
            expression: 'laugh',
            head: { nod: -20 },
          },
        );
        rope(b, move(curve('0 0,-18 -6,-36 10,-58 -2,-80 10,-104 -8'), ...hand), 3, '#f4dca0');
      });
    },
    bunting: (b) => bunting(b, curve('110 975,330 928,640 884'), 13, 0),
    idasBeam(b) {
      const drape = loft(curve('490 975,626 852,780 740'), curve('560 1000,700 900,820 790'));
      b.shadow(move(patch(drape), -12, -14), 0.4);
      b.fill(patch(drape), '#104850', 0.75);
      net(b, drape, 30, 7, { colour: '#50c0a4', width: 1.5 });
      rope(
        b,
        times(30, (_, u) => drape(u, 0)),
        5,
      );
      times(7, (i, u) =>
        i % 2
          ? glassFloat(b, drape(u, 0.1), nth(['#30b078', '#3890d8', '#f09028'], i))
          : b.solid(oval(...drape(u, 0), 10, 8), '#e09850'),
      );
      b.at(700, 904, 1, -0.72, () => {
        wood(b, rect(-220, -54, 440, 16), '#e09848');
        wood(b, rect(-220, -40, 440, 140), '#80401f', { knots: 3, worn: 0.15 });
        b.at(-50, -2, 0.94, 0.3, () => {
          b.shadow(rect(-42, -28, 94, 68), 0.6);
          b.flat(rect(-47, -33, 94, 66), '#2c7c48');
          for (const x of [-44, 0]) b.flat(rect(x, -30, 44, 60), LINEN, 0.6);
          times(5, (i) => scribble(b, -39, i * 10 - 18, 34, 5, '#483868'));
          times(4, (i) =>
            flower(b, ...polar(22, 0, i * 1.15 + 2, 14), 7, [nth(['#cc2430', '#2850b0', '#f690a4'], i), '#e8a848']),
          );
          b.line(segment(8, 36, 56, 12), 4, '#e8b030');
        });
        b.at(42, -10, 1, 0.9, () => {
          b.shadow(oval(5, 10, 36, 30), 0.6);
          b.solid('-25 12!,25 12!,20 32,0 39,-20 32', '#201c2c');
          b.cut('-15 29,0 34,15 29', 2.4, '#a8a8c8');
          b.solid(oval(0, 6, 27, 20), '#1c2450');
          b.line(arc(0, 5, 26, 20, 0.4, 2.74), 2.4, '#f0c050');
          b.solid(oval(0, -8, 33, 22), '#30447c', { flow: rays(0, -8) });
          b.solid(oval(0, 17, 6), METALS.brass);
        });
      });
    },
    lanternBeam(b) {
      for (const [x, y] of LANTERNS) {
        b.glow(x, y, 90, '#ffa030', 0.6);
        b.at(x, y, [1, 0.85], (x - MIDDLE[0]) / 1100, () => {
          rope(b, segment(0, -90, 0, -46), 3);
          halo(b, ...lantern(b, 0, 36, 88, { metal: METALS.copper }), 44);
        });
      }
      wood(b, rect(-8, 14, 784, 12), '#e09848');
      wood(b, rect(-8, -8, 784, 24), '#703420', { knots: 4 });
      for (const x of [14, 260, 532]) times(3, (i) => rope(b, segment(x + i * 5 - 5, -8, x + i * 5 - 4, 28), 5));
      bunting(b, curve('270 18,396 28,522 18'), 6, 0);
    },
  },
);
