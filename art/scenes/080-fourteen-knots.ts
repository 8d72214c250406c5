import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { noise } from '../medium/chance';
import { ramp, type Colour } from '../medium/colour';
import { near, rays, rings } from '../medium/fields';
import { atan2, cos, hypot, lerp, max, nth, PI, round, sin, TAU, times } from '../medium/maths';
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
  ribbon,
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
import { calico, calicoCloth, calicoPiece, type PrintName } from '../props/wreck-prints';
import type { Person } from '../figure/person';
import type { LegPose } from '../figure/skeleton';
import type { Brush } from '../medium/brush';

const MIDDLE: Point = [384, 600];
/** Degrees that Ida looks down from her beam, and how much that flattens a circle on the floor. */
const ABOVE = 38;
const TILT = 0.72;
const WALL_FOOT = 168;
const HONEY = ramp('#6c3020 #b86c2c #e8a848 #fcdc88');
const DUSK = ramp('#384898 #a868a8 #fca868');
const LINEN = '#fdf1dc';
const SKIRT_RADIUS = 96;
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
  const [x, y] = onRing(lerp(round(place), place, 0.9), 0.98);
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

/** Flung out like a bell from a waist at 0, 0. */
function whirlingSkirt(b: Brush, print: PrintName, flounce: Colour) {
  const [pleats, start] = [b.pick([9, 10, 11]), b.random(TAU)];
  const spread = (angle: number, out: number): Point =>
    polar(
      0,
      0,
      angle + 0.6 * out,
      SKIRT_RADIUS *
        out *
        (1 + 0.06 * out * sin(angle * pleats) + 0.06 * sin(angle * 2 + start) + 0.03 * sin(angle * 3 - start)),
    );
  const whirl = (angle: number, out: number): Point => {
    const [x, y] = spread(angle, out);
    return [x, y * TILT + 34 * out ** 0.7 - 4 * out * out * sin(angle * pleats)];
  };
  const hem = (out: number) => times(240, (_, t) => whirl(t * TAU, out));
  times(64, (_, t) => {
    b.flat(oval(...whirl(t * TAU, 1.04), 7.5), LINEN, 0.6);
    b.dot(...whirl(t * TAU, 1.065), 1.5, '#a86858');
  });
  b.paint(hem(1), flounce, { flow: rays(0, 0), vary: 0.3 });
  b.clip(hem(0.88), () =>
    calicoPiece(b, print, { x: -1.5, y: -1.5, width: 3, height: 3 }, (x, y) =>
      whirl(atan2(y, x) - 0.25 * hypot(x, y), hypot(x, y) / 1.6),
    ),
  );
  b.key(hem(0.88), 2.2, LINEN);
  times(pleats, (i) => {
    const fold = (phase: number) => times(16, (_, t) => whirl(((i + phase) / pleats) * TAU, lerp(0.12, 1.02, t)));
    for (const width of [17, 7])
      b.shadow(
        ribbon(fold(0.75), (t) => width * t + 1),
        0.28,
      );
    b.cut(fold(0.25), 7, '#fff0c8', 0.26);
  });
}

function woman(b: Brush, place: number) {
  const [who, print, bodice, flounce] = nth(WOMEN, place);
  const stance = inTheRing(place);
  const [x, y] = stance.at;
  const scale = stance.size / 255;
  b.shadow(oval(x + (x - MIDDLE[0]) * 0.06, y - 26, 100 * scale, 68 * scale), 0.5);
  const skirt = (waist: Point) =>
    b.seeded(print, () => b.at(...waist, scale, place % 2 ? 0.12 : -0.1, () => whirlingSkirt(b, print, flounce)));
  figure(
    b,
    {
      build: who.build,
      face: who.face,
      hair: who.hair,
      hat: who.hat,
      top: { cloth: bodice, buttons: LINEN },
      legs: { kind: 'trousers', cloth: LINEN },
    },
    {
      ...stance,
      pose: 'stand',
      adjust: {
        hips: [0, 51, 0],
        leftHand: { at: [36, 74, 4] },
        rightHand: { at: [-36, 74, 4] },
        leftFoot: { at: [3, 12, 0] },
        rightFoot: { at: [-3, 12, 0] },
      },
      inFront: 'arms',
      behind({ project }) {
        const waist = project(0, 57, 0);
        b.at(...waist, scale * (y > MIDDLE[1] ? -1 : 1), 0, () => dancingFeet(b));
        skirt(waist);
      },
      between({ project }) {
        const waist = project(0, 57, 0);
        b.clip(move('-16 2!,0 9,16 2!,60 10!,60 130!,-60 130!,-60 10!', ...waist), () => skirt(waist));
        b.at(...waist, scale, 0, () => sash(b, flounce));
      },
    },
  );
}

function dancingFeet(b: Brush) {
  for (const [x, y, kick] of [
    [-12, 112, 0.15],
    [26, 110, -0.6],
  ] as const)
    b.at(x, y, 1, kick, () => {
      b.solid(rect(-5, -24, 10, 28), '#e8d0c8');
      b.solid('-6 0!,6 0!,7 9,19 15,17 21,2 19,-6 17!', '#40283c');
    });
}

function man(b: Brush, index: number) {
  const inProfile = index % 3 === 1;
  const stance = inTheRing(index + 0.5, inProfile ? 0.88 : 1.02);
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

function sash(b: Brush, colour: Colour) {
  for (const end of ['-14 4,-32 12,-46 2,-64 8', '-14 5,-26 22,-42 20,-54 30'])
    b.solid(
      ribbon(end, (t) => 4 + 5 * t),
      colour,
      { edge: 0.6 },
    );
  b.solid(ribbon('-17 1,0 9,17 1', 8), colour, { edge: 0.6 });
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
        b.cut('398 90,412 80,446 78', 7, '#584880');
        for (const x of [366, 428]) b.line(segment(x, 122, x, 88), 1.4);
        b.flat(rect(392, 92, 9, 22), '#d83424', 0.6);
        b.fill(rect(392, 91, 9, 5), b.ink);
        b.flat(rect(376, 110, 42, 12), LINEN, 0.6);
        b.flat('346 117!,396 122,444 119!,438 133!,354 133!', '#201c34');
        times(6, (i) => b.dot(366 + i * 12, 127, 1.7, '#ffd060'));
      });
      for (const x of [356, 436]) b.line(segment(x, 30, x, 146), 4, LINEN);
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
        b.cut(arc(...MIDDLE, radius, radius * TILT, from, from + 1.1), 4, '#fff4d0', 0.8);
      b.shadow(oval(376, 614, 62, 26), 0.45);
      figure(b, CAST.nilo, {
        at: [372, 612],
        size: 280,
        pose: 'carry',
        facing: 8,
        above: 42,
        expression: 'laugh',
        head: { nod: -24, turn: 22 },
        inFront: 'hands',
        adjust: {
          sway: -6,
          leftHand: { at: [19, 58, 19], grip: 'loose', palm: 'back' },
          rightHand: { at: [-13, 57, 21], grip: 'loose', palm: 'back', elbow: [1, -0.4, 0] },
          leftFoot: { at: [5, 0, 4] },
          rightFoot: { at: [-20, 10, 10], splay: 40 },
        },
        between: ({ project }) =>
          figure(
            b,
            {
              ...CAST.grannyYule,
              legs: { ...CAST.grannyYule.legs, cloth: calicoCloth('sprigsOnGreen', 34), hem: 0.85 },
            },
            {
              at: project(13, 52, 15),
              on: 'seat',
              size: 264,
              pose: 'sit',
              facing: -48,
              above: 30,
              expression: 'laugh',
              head: { nod: -12, turn: 20 },
              adjust: {
                lean: -22,
                leftHand: { at: [6, 42, 10] },
                rightHand: { at: [-18, 56, 2] },
                leftFoot: { at: [5, 12, 40], heel: -10 },
                rightFoot: { at: [-5, 18, 42], heel: -10 },
              },
            },
          ),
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
      bunting(b, curve('270 22,396 46,522 22'), 6, 0);
    },
  },
);
