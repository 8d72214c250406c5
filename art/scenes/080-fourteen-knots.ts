import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { noise } from '../medium/chance';
import { ramp, type Colour } from '../medium/colour';
import { near, rays, rings } from '../medium/fields';
import { atan2, cos, hypot, lerp, max, nth, PI, sin, TAU, times } from '../medium/maths';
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
import { plate } from '../motifs/crockery';
import { flower } from '../motifs/foliage';
import { halo, lantern } from '../motifs/lamps';
import { scribble } from '../motifs/lettering';
import { gingham } from '../motifs/patterns';
import { net, netHeap, rope } from '../motifs/rope';
import { METALS } from '../motifs/tones';
import { wood } from '../motifs/wood';
import { calico, calicoCloth, calicoPiece, type PrintName } from '../props/wreck-prints';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';

const MIDDLE: Point = [384, 500];
const HONEY = ramp('#6c3020 #b86c2c #e8a848 #fcdc88');
const LINEN = '#fdf1dc';
const DANCER_SIZE = 250;
const SKIRT_RADIUS = 104;
const LANTERNS = points('268 84,524 86,34 80');

const WOMEN: readonly (readonly [who: Person, print: PrintName, bodice: Colour, flounce: Colour])[] = [
  [CAST.jess, 'rosesOnRed', '#188868', '#28307c'],
  [islander(11, 'woman'), 'spotsOnBlue', '#f06888', '#cc2430'],
  [islander(5, 'woman'), 'sprigsOnPink', '#28307c', '#1c8860'],
  [{ ...CAST.ida, hat: undefined }, 'paisley', '#d83424', '#f690a4'],
  [islander(8, 'woman'), 'paisleyOnRed', LINEN, '#2850b0'],
  [islander(2, 'woman'), 'roses', '#2850b0', '#ec4c7c'],
];
const MEN = [CAST.lowrie, CAST.tibbet, CAST.erland, CAST.fergus, islander(4, 'man'), islander(9, 'man')];

/** A spot on the ring, counted in women clockwise from the top. */
function onRing(place: number, reach = 1): Point {
  const angle = (place / WOMEN.length) * TAU - PI / 2 + 0.06;
  return [MIDDLE[0] + 268 * reach * cos(angle), MIDDLE[1] + 276 * reach * sin(angle)];
}

/** Seen from the rafters, everyone leans away from the middle of the floor. */
function leaningOut(b: Brush, at: Point, draw: () => unknown) {
  b.at(...at, 1, atan2(at[1] - MIDDLE[1], at[0] - MIDDLE[0]) + PI / 2, draw);
}

function whirlingSkirt(b: Brush, print: PrintName, flounce: Colour) {
  const [pleats, start] = [b.pick([9, 10, 11]), b.random(TAU)];
  const whirl = (angle: number, out: number): Point =>
    polar(
      0,
      0,
      angle + 0.6 * out,
      SKIRT_RADIUS *
        out *
        (1 + 0.06 * out * sin(angle * pleats) + 0.06 * sin(angle * 2 + start) + 0.03 * sin(angle * 3 - start)),
    );
  const hem = (out: number) => times(240, (_, t) => whirl(t * TAU, out));
  b.shadow(move(hem(1.12), 4, -14), 0.55);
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

function fiddler(b: Brush, who: Person, facing: number) {
  const { mouth, leftHand, rightHand } = figure(b, who, {
    at: [0, 0],
    size: 240,
    pose: 'sit',
    seat: 'stool',
    facing,
    above: 42,
    expression: 'laugh',
    head: { tilt: 16, nod: -14 },
    adjust: {
      leftHand: { at: [30, 58, 20], grip: 'grip', palm: 'up' },
      rightHand: { at: [-4, 48, 26], grip: 'pinch' },
    },
  });
  const chin: Point = [mouth[0] + 4, mouth[1] + 9];
  b.at(...chin, distance(chin, leftHand) / 56, atan2(leftHand[1] - chin[1], leftHand[0] - chin[0]), () => {
    b.solid(
      '0 0,4 -11,14 -12,19 -7!,25 -7!,30 -10,38 -7,40 0,38 7,30 10,25 7!,19 7!,14 12,4 11',
      ramp('#601818 #c85018 #fca040'),
    );
    b.line(segment(6, 0, 60, 0), 3.4);
    b.line(segment(6, 0, 60, 0), 0.7, LINEN);
    for (const y of [-5, 5]) b.cut(segment(13, y, 24, y), 1.4);
    b.solid(oval(63, 0, 4), '#a84018');
  });
  b.line(segment(...rightHand, ...between(rightHand, between(chin, leftHand, 0.36), 1.9)), 1.8, LINEN);
}

function apron(b: Brush, sash: Colour) {
  const linen = shape('-13 12!,13 12!,19 34,14 56!,-8 60,-32 50!,-19 32');
  b.shadow(move(linen, 2, 3), 0.4);
  times(8, (_, t) => b.flat(oval(...along(curve('14 56,-8 60,-32 50'), t), 4), LINEN, 0.5));
  b.paint(linen, LINEN, { flow: rays(0, -10), vary: 0.08, edge: 0.6 });
  for (const x of [-8, 0, 8]) b.cut(`${x} 18,${x * 1.3 - 1} 36,${x * 1.7 - 8} 54`, 2, '#c8a8a8');
  b.solid(
    ribbon(curve('15 8,36 16,52 4,72 10'), (t) => 4 + 5 * t),
    sash,
    { edge: 0.6 },
  );
  b.solid(ribbon(curve('-17 8,0 16,17 8'), 7), sash, { edge: 0.6 });
}

function bunting(b: Brush, line: Shape, count: number, hang: number) {
  b.line(line, 2, LINEN);
  times(count, (i) => {
    const t = (i + 0.5) / count;
    b.at(...along(line, t), 1, heading(line, t) + hang + b.jitter(0.1), () => {
      const pennant = poly('-19 0,19 0,0 40');
      b.shadow(move(pennant, 8, 14), 0.3);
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
      b.at(...MIDDLE, 1, -0.3, () =>
        times(28, (i) => {
          const joint = b.jitter(380);
          for (const [from, to] of [
            [-640, joint],
            [joint, 640],
          ] as const) {
            wood(b, rect(i * 40 - 560, from, 40, to - from), HONEY(b.random(0.42, 0.56) + (i % 2) * 0.22), {
              angle: PI / 2,
              knots: 1,
            });
            for (const [x, y] of points(`10 ${from + 8},30 ${from + 8},10 ${to - 8},30 ${to - 8}`))
              b.dot(i * 40 - 560 + x, y, 1.7);
          }
        }),
      );
      b.relight((x, y) => max(0.14, 1.62 - distance([x, y], MIDDLE) / 290));
      b.carve(oval(...MIDDLE, 420), {
        flow: rings(...MIDDLE),
        gap: 9,
        length: 110,
        colour: '#fff0b8',
        alpha: 0.55,
        width: (x, y) => 0.34 * noise(distance([x, y], MIDDLE), x, 14, 200),
      });
    },
    teaTable(b) {
      b.at(56, 912, 1, 0.72, () => {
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
        b.key(oval(-30, 22, 13, 5), 5, '#702c1c');
        b.solid('18 14,50 20!,50 25!,18 31', '#8c3820');
        for (const radius of [27, 14, 4]) b.solid(oval(0, 22, radius), ramp('#38141c #8c3820 #e88c48'));
        for (const cup of points('0 -52,-124 -52,124 -54')) {
          plate(b, ...cup, 17, { accent: '#cc2430' });
          b.flat(oval(...cup, 11), LINEN);
          b.dot(...cup, 8.5, '#a85824');
        }
      });
    },
    heapedNet(b) {
      netHeap(b, shape('724 20,790 10,790 260,748 236,732 170,740 100'), '#38a890');
      glassFloat(b, [756, 90], '#f09028');
      glassFloat(b, [752, 196], '#3890d8');
    },
    fiddlers(b) {
      b.at(186, 196, 0.94, -0.3, () => fiddler(b, islander(14, 'man'), -10));
      b.at(96, 246, 0.94, -0.42, () =>
        fiddler(
          b,
          { ...islander(21, 'man'), top: { cloth: LINEN, braces: '#cc2430', rolledSleeves: true }, hat: undefined },
          20,
        ),
      );
    },
    crake(b) {
      b.at(684, 232, 1, 0.16, () => {
        b.shine(oval(-20, -80, 170, 260), near(-20, -80, 70, 120), '#ffe8b0');
        b.shadow(shape('10 -2,-30 2,-64 6,-72 16,-50 18,-24 12,10 8'), 0.5);
        const { rightFoot, bounds } = figure(b, CAST.crake, {
          at: [0, 0],
          size: 215,
          pose: 'arms-folded',
          facing: -48,
          above: 34,
          expression: 'stern',
          head: { turn: 70, nod: -22 },
          adjust: { rightFoot: { at: [-4, 19, 33], heel: -35 }, leftFoot: { at: [3, 0, 0] } },
        });
        for (const radius of [24, 31]) b.cut(arc(...rightFoot, radius, radius, 2.9, 4.2), 2, LINEN);
        b.detail('crake-foot', rect(bounds.x - 20, bounds.y, bounds.width + 20, bounds.height + 12));
      });
    },
    skirts(b) {
      WOMEN.forEach(([, print, , flounce], i) => leaningOut(b, onRing(i), () => whirlingSkirt(b, print, flounce)));
    },
    men(b) {
      MEN.forEach((who, i) =>
        leaningOut(b, onRing(i + 0.5, 0.8), () => {
          const kick = i % 2 ? 1 : -1;
          const [planted, raised] = [
            { at: [-2 * kick, 0, 0] },
            { at: [4 * kick, 14, i % 3 ? 22 : -14], heel: 20, splay: 14 },
          ] as const;
          b.shadow(oval(0, -10, 42, 32), 0.4);
          figure(b, who, {
            at: [0, 0],
            size: DANCER_SIZE * 0.94,
            pose: 'dance',
            otherHanded: kick > 0,
            facing: 10,
            above: 60,
            expression: 'laugh',
            head: { nod: -14, turn: 10 * kick },
            leftHand: b.toLocal(...onRing(i + 0.75, 1.08)),
            rightHand: b.toLocal(...onRing(i + 0.25, 1.08)),
            adjust: {
              hips: [0, 48, 0],
              leftHand: { at: [36, 72, 4] },
              rightHand: { at: [-36, 72, 4] },
              leftFoot: kick > 0 ? raised : planted,
              rightFoot: kick > 0 ? planted : raised,
            },
          });
        }),
      );
    },
    women(b) {
      WOMEN.forEach(([who, , bodice], i) =>
        leaningOut(b, onRing(i), () =>
          // Her skirt is already painted, so her legs trail back out of sight beneath her body.
          figure(
            b,
            {
              build: who.build,
              face: who.face,
              hair: who.hair,
              hat: who.hat,
              top: { cloth: bodice, buttons: LINEN },
              legs: { kind: 'trousers', cloth: bodice },
            },
            {
              at: [0, 72],
              size: DANCER_SIZE,
              pose: 'stand',
              facing: 0,
              above: 56,
              expression: 'laugh',
              shadow: false,
              head: { nod: -30, turn: b.jitter(25) },
              leftHand: b.toLocal(...onRing(i + 0.25, 1.08)),
              rightHand: b.toLocal(...onRing(i - 0.25, 1.08)),
              adjust: {
                leftHand: { at: [36, 74, 4] },
                rightHand: { at: [-36, 74, 4] },
                leftFoot: { at: [1, 8, -26] },
                rightFoot: { at: [-3, 8, -26] },
              },
            },
          ),
        ),
      );
    },
    aprons(b) {
      WOMEN.forEach(([, , , flounce], i) => leaningOut(b, onRing(i), () => apron(b, flounce)));
    },
    niloAndGranny(b) {
      for (const [radius, from] of points('112 0.4,124 0.7,112 2.6,124 2.9,118 4.9'))
        b.cut(arc(...MIDDLE, radius, radius, from, from + 1.1), 4, '#fff4d0', 0.8);
      b.shadow(oval(388, 574, 62, 30), 0.45);
      figure(b, CAST.nilo, {
        at: [372, 580],
        size: 310,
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
              size: 290,
              pose: 'sit',
              facing: -48,
              above: 30,
              expression: 'laugh',
              head: { nod: -12, turn: 20 },
              adjust: {
                lean: -22,
                leftHand: { at: [26, 72, -10], grip: 'open' },
                rightHand: { at: [-18, 56, 2] },
                leftFoot: { at: [5, 12, 40], heel: -10 },
                rightFoot: { at: [-5, 18, 42], heel: -10 },
              },
            },
          ),
      });
    },
    childWithTheCord(b) {
      b.at(140, 850, 0.84, 0.2, () => {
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
    bunting(b) {
      bunting(b, curve('-14 380,14 560,-14 780'), 9, PI);
      bunting(b, curve('220 966,380 944,540 970'), 8, PI);
      bunting(b, curve('784 400,762 560,784 740'), 8, 0);
    },
    idasBeam(b) {
      const drape = loft(curve('470 975,620 842,780 724'), curve('560 1000,700 900,820 790'));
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
