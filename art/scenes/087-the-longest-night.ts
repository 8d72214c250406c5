import { CAST } from '../cast/people';
import { sundries } from '../cast/sundries';
import { inWinter } from '../cast/variants';
import { checks } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { near, rings } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, max, nth, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  bounds,
  curve,
  distance,
  grow,
  heading,
  inside,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flower, leaf } from '../motifs/foliage';
import { candle, flame, halo } from '../motifs/lamps';
import { write, writeAlong } from '../motifs/lettering';
import { coil, rope } from '../motifs/rope';
import { glint, stars } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { beam } from '../motifs/weather';
import { wood } from '../motifs/wood';
import { star } from '../places/indoors/lantern-room';
import { logbook, luggageLabel } from '../places/indoors/records';
import { gearWheel } from '../places/indoors/station-things';

const BRASS = ramp('#48200c #985818 #dc9c2c #f8d468 #fff8d0');
const STEEL = ramp('#141830 #384870 #88a4c8 #f0f8ff');
const ENAMEL = ramp('#082428 #10483c #1c7850 #68b868');
const BOTTLE = ramp('#0c4030 #208c48 #70d078 #f0ffd0');
const NIGHT = ramp('#e08838 #b05840 #683870 #203880 #2878b0');
const RIME = ramp('#ffe088 #ffd060 #ffd878 #f0f8f8 #a8e0fc');
const LAMP: Point = [120, 10];
const LAMPLIT = near(200, 100, 440);
const FLOORLIT = near(430, 680, 330, 300);
const OPENING = rect(78, 372, 384, 408);

const ELBOW_DOWN = [0.3, -1, 0] as const;
const HEMP = '#f0c878';
const SILVERING = ramp('#182868 #2858a8 #68a8d8 #d8f0f8');
const FLAME_IN_GLASS = ramp('#c04830 #f89030 #ffd860 #fffbe0');

/** The place on the taut cord at a level of the sheet. */
const onCord = (y: number): Point => [596 + (y - 60) * 0.075, y];
const fromLamp = (x: number, y: number) => distance([x, y], LAMP) / 800;

function frostFern(b: Brush, root: Point, angle: number, length: number, curl: number) {
  const spine = times(20, (_, t) => polar(...root, angle + curl * t * t, length * t));
  const colour = RIME(fromLamp(...root) + b.jitter(0.12));
  b.cut(spine, 2.2, colour);
  times(length / 7, (_, t) => {
    const foot = along(spine, t);
    const reach = length * 0.25 * sin(PI * (0.14 + 0.84 * t) ** 0.8);
    for (const side of [-1, 1]) {
      const out = heading(spine, t) + side * 0.8;
      b.flick(...foot, out, reach, 1.9, colour, 0);
      times(reach / 5, (i) => {
        for (const barb of [-0.8, 0.8])
          b.flick(...polar(...foot, out, 3 + i * 4.6), out + barb, 4.6 - i * 0.4, 1, colour, 0, 0.8);
      });
    }
  });
}

/** A clock wheel with curved crossings, over its own shadow. */
function wheel(b: Brush, x: number, y: number, radius: number, spokes: number, tones = BRASS) {
  const teeth = round(radius * 0.42);
  const start = b.random(TAU);
  const rim = times(teeth * 6, (i) => polar(x, y, (i / teeth / 6) * TAU, radius - nth([9, 0, 0, 9, 9, 9], i)));
  const hole = oval(x, y, radius * 0.82 - 10);
  const arms = times(spokes, (i) =>
    ribbon(
      times(12, (_, t) => polar(x, y, start + (i * TAU) / spokes + 0.5 * sin(t * 2.6), t * (radius - 14))),
      (t) => radius * (0.17 - 0.08 * t),
    ),
  );
  const sheen = (u: number, v: number) => tones(0.58 + 0.3 * cos(2 * atan2(v - y, u - x) - 1.9) - (v - y) / radius / 9);
  b.clipOut(move(hole, 7, 10), () => b.shadow(move(rim, 7, 10), 0.8));
  for (const arm of arms) b.shadow(move(arm, 7, 10), 0.7);
  for (const arm of arms) metalPlate(b, arm, tones);
  b.clipOut(hole, () => b.paint(rim, sheen, { flow: rings(x, y), length: 30 }));
  b.key(hole, 1.5, tones(0));
  b.key(grow(hole, 1.03), 1.2, tones(1));
  b.key(oval(x, y, radius - 13), 0.9, tones(0.15));
  b.paint(oval(x, y, radius * 0.24), sheen, { flow: rings(x, y) });
  b.solid(oval(x, y, radius * 0.12), STEEL);
  b.line([polar(x, y, start, -radius * 0.1), polar(x, y, start, radius * 0.1)], 2);
}

/** A chain whose last link is torn open. `size` is a link's length at each end. */
function brokenChain(b: Brush, course: string, [first, last]: Point) {
  const path = curve(course);
  const length = lengthOf(path);
  const stops: number[] = [];
  for (let t = 0; t < 1 || stops.length % 2 === 0; t += (lerp(first, last, t) * 0.68) / length) stops.push(t);
  const end = nth(stops, -1);
  for (const edgeOn of [0, 1])
    stops.forEach((stop, i) => {
      if (i % 2 !== edgeOn) return;
      const t = stop / end;
      const flat =
        t === 1 ? '8 -17,0 -11,-12 -9,-18 0,-12 8,10 9,18 1' : '0 -9,12 -8,18 0,12 8,-12 8,-18 0,-12 -8,1 -9';
      const link = edgeOn ? segment(-19, 0, 19, 0) : curve(flat);
      b.at(...along(path, t), lerp(first, last, t) / 40, heading(path, t), () => {
        b.shadow(ribbon(move(link, 2, 5), 7), 0.6);
        metalRod(b, link, 6.4, STEEL);
        if (t === 1) for (const tip of [0, -1]) glint(b, ...nth(link, tip), 8, '#ffffff');
      });
    });
}

/** Lowrie's lens about its middle: rings of bottle neck above and below a clear belt, framed in herring tin. */
function modelLens(b: Brush) {
  b.glow(0, 0, 52, '#68e890', 0.6);
  for (const [y, radius] of points('-34 13,-28.5 18,-23 22,-17.5 25,-12 27,29 22,23.5 25,18 27,12.5 28')) {
    const ring = move(
      poly([
        [3 - radius, -2.2],
        [radius - 3, -2.2],
        [radius + 1, 2],
        [-radius - 1, 2],
      ]),
      0,
      y,
    );
    b.wash(ring, (x) => BOTTLE(0.9 - abs(x) / radius / 1.9 - abs(y) / 170), 0.5);
    b.key(ring, 0.5, BOTTLE(0.1));
    b.cut(segment(-radius * 0.8, y - 0.8, -radius * 0.1, y - 0.8), 1.2, '#ffffff');
    b.flick(radius * b.random(0.2, 0.5), y, 0, 6, 1.8, b.pick(['#f88878', '#ffd860', '#78b8f8']), 0);
  }
  const belt = '-27 -9!,27 -9!,29 0,28 9.5!,-28 9.5!,-29 0';
  b.wash(belt, (x) => mix('#fff8c0', BOTTLE(0.6), step(4, 30, abs(x))), 0.5);
  b.key(belt, 1.2, METALS.tin(0.8));
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => metalRod(b, '8 -37,16 -20,19 0,18 18,14 33', 1.3, METALS.tin));
  b.key(rect(20, -6, 6, 12), 0.8, METALS.tin(0.3));
  b.dot(21.6, 0, 1, BRASS(0.3));
  b.key(oval(-6, -17.5, 1.4), 0.5, BOTTLE(0));
  b.at(0, -36, 1, 0, () => turnedMetal(b, '14 0,11 3,3 7,2 9,3.4 11,0.5 14', METALS.tin, { tilt: 0.06 }));
  b.flat(rect(-27, 33, 54, 12), '#d83830', 0.7);
  for (const y of [33, 45]) metalRod(b, segment(-28, y, 28, y), 1.8, METALS.tin);
  write(b, 'FINEST HERRI', 0, 41.4, 6.4, { font: 'sign', colour: '#fff0d0', align: 'centre', fit: 50 });
  flame(b, 0, 8, 16);
}

function enamelled(b: Brush, piece: Shape, flow = 0) {
  b.paint(piece, (x, y) => ENAMEL(0.95 - y / 1500 + 0.16 * noise(x, y, 70)), { flow });
}

export default scene(
  { colour: '#ffe4a0', shade: '#202c70', ink: '#12142c', from: LAMP },
  {
    panes(b) {
      b.paint(SHEET, (x, y) => NIGHT(fromLamp(x, y) + 0.1 * noise(x, y, 90)), { flow: rings(...LAMP), edge: 0 });
      stars(b, rect(300, 0, 470, 600), { gap: 40 });
      times(6, (row) =>
        times(6, (column) => {
          const root: Point = [column * 170 - (row % 2) * 85, row * 135 + 90];
          if (inside(OPENING, root[0], root[1] - 60)) return;
          const lean = b.pick([-1, 1]);
          frostFern(b, root, -PI / 2 - lean * 0.22, b.random(170, 215), lean * b.random(0.3, 0.5));
          frostFern(b, [root[0] + lean * 82, root[1] - 135], -PI / 2 - lean * 2, b.random(70, 95), lean * 0.7);
          frostFern(b, root, -PI / 2 + lean * 0.35, b.random(90, 130), lean * 0.5);
          frostFern(b, [root[0] - lean * 82, root[1] - 135], -PI / 2 + lean * 0.9, b.random(70, 100), -lean * 0.3);
        }),
      );
      for (const lean of [-1, 1])
        times(11, (i) =>
          metalRod(b, segment((i - 3) * 170 - lean * 85, -45, (i - 3) * 170 + lean * 340, 630), 7, METALS.iron),
        );
    },
    parapet(b) {
      b.paint(rect(-8, 622, 784, 150), '#98a8c0', { flow: PI / 2 });
      times(7, (i) => {
        b.paint(rect(i * 120 - 10, 650, 100, 96), '#307c84', { flow: PI / 2 });
        gearWheel(b, i * 120 + 40, 700, 20, { teeth: 40, spokes: 8 });
      });
      times(60, (i) => b.flick(i * 13 + b.jitter(4), 616, PI / 2, b.random(18, 52), 6, '#e0f4ff', 0));
      metalRod(b, segment(-8, 622, 776, 622), 12, BRASS);
    },
    floor(b) {
      const iron = ramp('#f87c40 #c8382c #802038 #40204c');
      b.paint(rect(-8, 765, 784, 205), (x, y) =>
        iron(hypot((x - 540) / 620, (y - 860) / 190) + 0.1 * noise(x, y, 120, 14)),
      );
      times(6, (row) =>
        times(19, (i) =>
          b.at(
            480 + (i - 11 + (row % 2) / 2) * (46 + row * 15),
            776 + row * 13 + row * row * 4.4,
            [1, 0.22 + row * 0.04],
            0,
            () => {
              b.fill(move(star(14 + row * 4.5), 0, 7), '#ffa868');
              b.fill(star(14 + row * 4.5), '#381430');
            },
          ),
        ),
      );
      b.shadow(poly('-8 830,500 815,560 850,500 880,-8 892'), 0.6);
    },
    mirrorScreen(b) {
      const screen = loft('-8 60,180 50,372 10', '-8 312,180 306,372 280');
      const flameImage = near(150, 250, 130, 170);
      wood(b, rect(344, 270, 12, 60), '#58a0d0', { angle: PI / 2, knots: 0 });
      times(30, (i) => {
        const [strip, slip] = [patch(screen, i / 30, 0, 1 / 30, 1), b.jitter(26)];
        b.wash(strip, (x, y) => {
          const heat = flameImage(x + slip * 0.6, y + slip);
          const night = SILVERING(0.5 + 0.6 * noise(x, y + x * 1.2 + slip, 90, 20));
          return mix(night, FLAME_IN_GLASS(heat * 1.3 - 0.25), step(0.24, 0.36, heat));
        });
        b.key(strip, 0.8, SILVERING(0));
        b.cut([screen((i + 0.2) / 30, 0), screen((i + 0.2) / 30, 1)], 1.2, '#ffffff', 0.7);
      });
      b.fill(patch(screen, 27 / 30, 0, 1 / 30, 1), SILVERING(0.95), 0.85);
      [...'SOAP'].forEach((letter, i) =>
        write(b, letter, screen(27.5 / 30, 0.8)[0], 221 + i * 15, 13, {
          font: 'sign',
          align: 'centre',
          colour: '#d03030',
        }),
      );
      for (const batten of ['-8 314,180 308,376 282', '372 0,372 286'])
        wood(b, ribbon(batten, 10), '#e0a048', { knots: 0 });
      times(30, (i) => b.flat(move(oval(...screen((i + 0.5) / 30, 1), 4, 3), 0, -4), '#f8ecd8', 0.5));
    },
    lensOverhead(b) {
      const prisms = ramp('#105058 #28987c #b8d070 #ffc848 #fff8d0');
      times(7, (i) => {
        const ring = arc(120, 28 + i * 27, 268 - i * i * 2.1, 62, PI, TAU, 60);
        const tier = [...ring, ...arc(120, 28 + i * 27, 268 - i * i * 2.1, 30, 0, PI, 30)];
        b.paint(
          tier,
          (x, y) => prisms(1.02 - abs(x - 120) / 330 - i * 0.04 - (i % 2) * 0.14 + 0.16 * noise(x, y + i * 90, 26, 60)),
          { flow: (x) => (x - 120) / 600 },
        );
        b.cut(move(ring, 0, 5), 4, '#fffdf0', 0.9);
        b.clip(tier, () =>
          b.cut(move(ring, 0, 22), 8, (x) => mix('#c86818', '#105860', step(40, 190, abs(x - 120))), 0.75),
        );
        glint(b, ...along(move(ring, 0, 8), b.random(0.35, 0.9)), 13, '#ffffff');
      });
      for (const rib of ['-20 -20,-8 70,24 150', '150 -40,149 60,144 140', '312 -14,298 76,250 160'])
        metalRod(b, rib, 9, BRASS);
      b.paint(oval(120, 198, 192, 54), (x, y) => BRASS(0.3 + 0.2 * cos(4 * atan2((y - 198) * 3.5, x - 120))));
      times(18, (i) =>
        metalRod(b, segment(126, 202, 120 + 188 * cos((i * TAU) / 18), 198 + 52 * sin((i * TAU) / 18)), 5, BRASS),
      );
      metalRod(b, arc(120, 196, 192, 54, 0, PI), 8, BRASS);
      metalRod(b, arc(120, 196, 192, 54, PI - 0.3, TAU + 0.3), 14, BRASS);
      times(22, (_, t) => b.dot(120 - 192 * cos(t * PI), 196 - 54 * sin(t * PI), 2.4, BRASS(0.05)));
      b.at(130, 322, 1, 0, () =>
        turnedMetal(b, '92 0,90 12!,58 26,42 52,54 62,44 74,66 104,104 122', BRASS, { tilt: 0.03 }),
      );
      halo(b, ...LAMP, 130);
    },
    keepersAtTheCord(b) {
      metalRod(b, segment(566, -8, 566, 60), 8, STEEL);
      rope(b, '300 -4,440 22,566 33', 5, HEMP);
      b.solid(oval(566, 64, 31), METALS.copper);
      b.key(oval(566, 64, 23), 1.5);
      metalRod(b, segment(566, 20, 566, 64), 9, STEEL);
      b.solid(oval(566, 64, 8), BRASS);
      b.shadow('520 812,680 786,790 810,790 846,600 846', 0.5);
      const cord = (from: number, to: number) => rope(b, [onCord(from), onCord(to)], 5, HEMP);
      cord(60, 670);
      rope(b, '641.7 670,644 720,640 796,652 822,686 832', 5, HEMP);
      const lowrie = inWinter({ ...CAST.lowrie, top: { ...CAST.lowrie.top, outgrown: false } }, '#d84838');
      figure(b, lowrie, {
        at: [700, 800],
        size: 345,
        pose: 'stand',
        carry: false,
        facing: -42,
        above: 2,
        adjust: { hips: [0, 49, -4], lean: 6, curl: 10 },
        leftHand: { to: onCord(548), grip: 'grip', palm: 'in', elbow: ELBOW_DOWN },
        rightHand: { to: onCord(516), grip: 'grip', palm: 'in', elbow: ELBOW_DOWN },
        expression: 'talk',
        head: { nod: 2, turn: -4 },
        inFront: 'hands',
        between: () => cord(490, 570),
      });
      const blanket = { cloth: checks('#f4e0b8', '#884878', 4), fringe: '#e8d8b0' };
      figure(
        b,
        { ...inWinter(CAST.ida, '#58b8a8'), shawl: blanket },
        {
          at: [566, 814],
          size: 352,
          pose: 'stand',
          carry: false,
          facing: 42,
          above: 2,
          adjust: { hips: [0, 49.5, -3], lean: 4, curl: 8 },
          leftHand: { to: onCord(574), grip: 'grip', palm: 'in', elbow: ELBOW_DOWN },
          rightHand: { to: onCord(602), grip: 'grip', palm: 'in', elbow: ELBOW_DOWN },
          expression: 'smile',
          head: { nod: -12, turn: 8 },
          inFront: 'hands',
          between: () => cord(562, 670),
        },
      );
    },
    catUnhurt(b) {
      coil(b, 690, 850, 76, { tilt: 0.24, colour: HEMP });
      sundries(b, { at: [690, 836], size: 600, pose: 'sleep', facing: 70 });
      for (const y of [832, 839]) rope(b, arc(694, y, 70, 12, 0.1, PI - 0.1), 8, HEMP);
    },
    caseAndDoor(b) {
      enamelled(b, rect(48, 345, 444, 470), PI / 2);
      b.paint(OPENING, (x, y) => mix('#1c6060', '#0c1830', 0.6 + 0.5 * noise(x, y, 110)), { flow: PI / 2 });
      for (const moulding of [
        rect(40, 334, 460, 16),
        rect(30, 318, 480, 18),
        rect(38, 802, 464, 18),
        rect(26, 818, 488, 36),
      ]) {
        const { x, y, width } = bounds(moulding);
        enamelled(b, moulding);
        b.cut(segment(x, y + 3, x + width, y + 3), 3, '#c8e890');
      }
      times(26, (i) => b.flick(246 + i * 10.4, 332, PI / 2, b.random(8, 14 + i), 4, '#e0f4ff', 0));
      b.key(rect(62, 359, 416, 433), 1.8, BRASS(0.75));
      times(12, (i) => {
        for (const angle of [-0.2, PI + 0.2]) leaf(b, 52 + i * 40, 839, angle, 17, BRASS(0.55));
        flower(b, 52 + i * 40, 838, 7, [BRASS(0.8), '#c83028']);
      });
    },
    wheels(b) {
      b.clip(OPENING, () => {
        for (const y of [470, 650]) metalRod(b, segment(70, y, 470, y), 16, STEEL);
        b.haze('#0c3038', 0.5, () => {
          for (const [x, y] of points('190 410,400 450,330 570,120 750,260 760')) wheel(b, x, y, 76, 6);
        });
        wheel(b, 110, 560, 70, 5, STEEL);
        wheel(b, 400, 740, 84, 5, METALS.copper);
        wheel(b, 262, 470, 68, 5, METALS.copper);
        wheel(b, 205, 655, 142, 6);
        writeAlong(b, 'SIXTY TURNS TO THE HOUR', arc(205, 655, 113, 113, PI + 0.3, TAU - 0.3), 12, {
          font: 'sign',
          colour: BRASS(0.08),
        });
        times(15, (_, t) =>
          flower(b, ...polar(205, 655, lerp(-0.1, PI + 0.1, t), 118), 7, [BRASS(0.22), BRASS(0.9)], {
            petals: 4,
            edge: 0,
          }),
        );
        wheel(b, 205, 655, 50, 4, METALS.copper);
        wheel(b, 382, 606, 52, 4);
        wheel(b, 262, 470, 30, 3);
      });
      b.key(OPENING, 6, BRASS(0.65));
    },
    governor(b) {
      b.at(388, 380, 1, 0, () => {
        metalRod(b, segment(0, -6, 0, 178), 8, STEEL);
        for (const side of [-1, 1]) {
          metalRod(b, segment(0, 22, side * 44, 100), 5, BRASS);
          metalRod(b, segment(side * 28, 72, 0, 132), 4, BRASS);
          b.solid(oval(side * 46, 106, 22), BRASS);
          b.dot(side * 46 - 7, 97, 4.5, '#fffdf0');
        }
        for (const y of [30, 146, 176])
          b.at(0, y, 1, 0, () => turnedMetal(b, '15 0,15 5!,8 9,13 18', BRASS, { tilt: 0.05 }));
      });
    },
    bell(b) {
      metalRod(b, '84 400,104 384,134 384,142 402', 5, STEEL);
      b.at(136, 486, 1, 0.1, () => {
        b.solid(oval(8, 8, 11), STEEL);
        turnedMetal(b, '50 0,47 7,35 24,30 56,20 74,6 80,6 88', BRASS, { tilt: 0.06 });
      });
    },
    door(b) {
      const leafOfDoor = poly('52 362,-14 316,-14 850,52 796');
      const pane = poly('38 380,-14 348,-14 818,38 778');
      b.fill(pane, '#b8f0e8', 0.3);
      b.clipOut(pane, () => enamelled(b, leafOfDoor, PI / 2));
      b.key(pane, 3, BRASS(0.7));
      for (const y of [410, 720]) metalRod(b, segment(52, y, 52, y + 40), 11, BRASS);
      luggageLabel(b, 318, 520, 74, ['Mind', 'fingers.'], { angle: -0.1 });
    },
    modelLens(b) {
      const heart: Point = [448, 265];
      b.wash(oval(...heart, 76), (x, y) => fade('#20205c', 0.92 * step(76, 44, distance([x, y], heart))));
      for (const angle of [0, PI])
        beam(b, ...heart, angle, angle ? 76 : 130, { spread: 0.17, colour: '#e0ffc0', alpha: 0.8 });
      b.at(...heart, 1.16, 0, () => modelLens(b));
      b.detail('model-lens', rect(392, 200, 112, 126));
    },
    snappedChain(b) {
      brokenChain(b, '428 600,446 630,450 680,452 712', [30, 34]);
      brokenChain(b, '120 772,132 820,110 870,150 912,240 900,320 892,400 916,470 906', [34, 84]);
    },
    nightShade: (b) => b.relight((x, y) => 0.62 + 0.55 * max(LAMPLIT(x, y), FLOORLIT(x, y))),
    logAndGrease(b) {
      logbook(b, 668, 918, 200, {
        open: true,
        tilt: 0.55,
        angle: -0.12,
        left: ['21 Dec.', '2.55 Lit.', 'Wind N.', 'Hard frost.'],
        right: 7,
      });
      b.shadow(oval(528, 950, 30, 7), 0.6);
      halo(b, ...candle(b, 530, 946, 70), 44);
      b.shadow(oval(52, 944, 50, 10), 0.6);
      metalRod(b, '42 900,48 860,78 818', 6, METALS.copper);
      b.at(42, 942, 1, 0, () => turnedMetal(b, '38 0,38 8!,32 28,12 44,9 54', METALS.copper, { tilt: 0.12 }));
    },
  },
);
