import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, cos, hypot, nth, PI, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  grow,
  loft,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  rough,
  shape,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { standingGull } from '../motifs/birds';
import { write } from '../motifs/lettering';
import { drystoneWall, stonework } from '../motifs/masonry';
import { calm, glitter } from '../motifs/sea';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { fields, turf } from '../motifs/turf';
import { metalPlate, metalRod } from '../motifs/turned';
import { gearWheel } from '../places/indoors/station-things';
import { gravestone } from '../places/outdoors/chapel';
import { lancet } from '../places/outdoors/openings';
import { view, type Face } from '../places/view';
import { longcaseClock, mantelClock } from '../props/house-clocks';
import { flyingStarling, starling } from '../props/starlings';
import { OLDEST_MAN } from './008-minutes-of-a-meeting';

const AIR = view({ eye: [15, -39, 48], target: [0, -7, 28], at: [478, 452], scale: 36 });
/** The tower's south face, with u measured from its middle. */
const FRONT = AIR.face([0, -7, 0]);
const EAST = AIR.wall([7, -7], [7, 7]);
const TEN_TO_FOUR = [3, 50] as const;
const HOUR = TEN_TO_FOUR[0] + TEN_TO_FOUR[1] / 60;
const NUMERALS = ['XII', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI'];
const ROSE_STONE = ramp('#68406c #a86878 #d89488 #f0bca0 #fce0b8');
const ENAMEL = ramp('#101858 #183890 #2460c0 #58a0e0');
const GILT = ramp('#583018 #b87420 #f0b838 #ffdc68 #fffce0');
const GRASS = ramp('#143848 #206048 #408c44 #84b444 #d8dc68');
const DRESSED = '#f8dcb4';

const circle = (radius: number) => times(120, (i) => polar(0, 0, (i / 120) * TAU, radius));
const statureAt = (y: number) => 54 + y * 0.075;

/** A gilt piece that stands `out` feet from a face, over its shadow. */
function gilded(b: Brush, face: Face, piece: Shape, out: number) {
  b.shadow(face.map(move(piece, out * 0.7, -out * 0.5)), 0.55);
  metalPlate(b, face.map(piece, out), GILT);
}

/** A moulding that runs round the tower at a height. */
function stringCourse(b: Brush, z: number) {
  const reach = 7.55;
  b.shade(FRONT.rect(-7, z - 1.3, 14, 1), 0.5);
  b.paint(
    AIR.outline([
      [-reach, -reach, z],
      [reach, -reach, z],
      [reach, reach, z],
      [7, 7, z],
      [7, -7, z],
      [-7, -7, z],
      [-reach, -6.6, z],
    ]),
    '#fff0c8',
  );
  times(8, (i) =>
    b.paint(FRONT.rect(-reach + (i * reach) / 4, z - 0.45, reach / 4, 0.45, 0.55), b.lit('#e8b494', b.jitter(0.2))),
  );
  b.paint(EAST.rect(-0.55, z - 0.45, 15.1, 0.45, 0.55), '#8c6890');
}

function lichenCrust(b: Brush, x: number, y: number) {
  const colour = b.pick(['#f0a020', '#e88420', '#f0a020', '#98b880']);
  const thickness = near(x, y, 30, 24);
  for (const [u, v] of b.scatter(oval(x, y, 44, 36), 4.4)) {
    const radius = 4.4 * thickness(u, v) + 2.4 * noise(u, v, 13) - 1.2;
    if (radius > 0.6) b.fill(b.blob(u, v, radius), b.lit(colour, b.jitter(0.35)), 0.9);
  }
}

function daffodil(b: Brush, x: number, y: number, height: number) {
  const head: Point = [x + b.jitter(height * 0.3), y - height];
  const radius = height * 0.33;
  times(3, () =>
    b.flick(
      x,
      y,
      -PI / 2 + b.jitter(0.5),
      height * 0.9,
      height * 0.12,
      b.pick(['#185848', '#38885c', '#78b070']),
      b.jitter(0.5),
    ),
  );
  const [petal, spin] = [b.pick(['#ffe030', '#ffd020', '#fff078', '#fffbd8']), b.random(TAU)];
  const star = times(12, (i) => polar(...head, spin + (i / 12) * TAU, i % 2 ? radius * 0.58 : radius));
  b.fill(move(star, 0.8, 0.9), '#585820');
  b.fill(star, petal);
  b.dot(head[0] - radius * 0.12, head[1], radius * 0.4, '#f89010');
  b.dot(head[0] - radius * 0.2, head[1], radius * 0.18, '#b85010');
}

export default scene(
  { colour: '#ffe4a0', shade: '#483888', ink: '#201838', from: -2.75 },
  {
    beyondTheWall(b) {
      const water = rect(-8, -8, 784, 110);
      calm(b, water, ramp('#205898 #2888b0 #60c0c0 #f8ecc0'), { horizon: -80 });
      glitter(b, water, 30, { width: 70 });
      b.paint('-20 78!,80 70,180 44,300 40!,300 120!,-20 120!', '#fcecc4', { edge: 0 });
      fields(b, loft('-30 94,90 82,190 58,330 50', '-90 290,60 250,200 210,360 180'), 4, 3, [
        '#a06850',
        '#88b048',
        '#c08858',
        '#58984c',
        '#c8c060',
      ]);
      for (const [x, y] of points('40 170,66 180,130 130,150 140,176 120')) standingGull(b, x, y, b.pick([-15, 16]));
    },
    churchyard(b) {
      const yard = poly('-8 252,300 176,776 100,776 968,-8 968');
      turf(b, yard, GRASS, {
        blade: [4, 10],
        tone: (x, y) => 0.06 + 0.24 * noise(x, y + x * 0.3, 170, 50) - 0.2 * step(120, 280, x),
      });
      drystoneWall(b, '-12 262,130 226,300 180', [26, 22], ROSE_STONE);
      const path = rough(
        ribbon('-20 520,90 590,170 720,250 860,420 980', (t) => 46 + t * 40),
        3,
        20,
      );
      b.fill(path, '#886878');
      b.clip(path, () => {
        for (const { corners } of b.cells(path, 26, 17))
          b.paint(grow(corners, 0.9), ROSE_STONE(b.random(0.55, 1)), { edge: 0 });
      });
    },
    congregation(b) {
      const people = [
        [islander('shepherd', 'man'), 52, 340, 40],
        [islander('weaver', 'woman'), 76, 350, 20],
        [islander('twin', 'girl'), 98, 364, 10],
        [islander('other twin', 'girl'), 64, 372, 30],
        [CAST.crake, 214, 372, -10],
        [islander('pilot', 'man'), 168, 468, 10],
        [islander('baker', 'woman'), 142, 482, 40],
        [islander('lobsterman', 'man'), 196, 490, -10],
        [CAST.nilo, 44, 526, 40],
        [CAST.umphray, 168, 524, 15],
        [CAST.grannyYule, 70, 546, 20],
        [islander('first boy', 'boy'), 202, 546, 10],
        [islander('third boy', 'boy'), 140, 548, 40],
        [islander('fifth boy', 'boy'), 178, 568, 25],
        [islander('cooper', 'man'), 226, 662, 10],
        [islander('smith', 'woman'), 200, 676, 35],
        [CAST.erland, 58, 696, 35],
        [CAST.fergus, 130, 708, -15],
        [OLDEST_MAN, 232, 842, 15],
        [CAST.jess, 120, 868, 30],
        [VARIANTS.mossieInSpectacles, 158, 886, 10],
      ] as const;
      const standing: [y: number, draw: () => unknown][] = people.map(([person, x, y, facing], i) => [
        y,
        () =>
          figure(b, person, {
            at: [x, y],
            size: statureAt(y),
            pose: 'carry',
            facing,
            above: 28,
            head: { nod: -26, turn: 14 },
            carry: false,
            between: ({ leftHand, rightHand }) =>
              mantelClock(
                b,
                (leftHand[0] + rightHand[0]) / 2,
                (leftHand[1] + rightHand[1]) / 2 + statureAt(y) * 0.1,
                statureAt(y) * 0.3,
                nth(['steeple', 'arched', 'humped'] as const, i),
                nth(['#a84828', '#30305c', '#d89040', '#782838'], i),
                TEN_TO_FOUR,
              ),
            inFront: 'hands',
          }),
      ]);
      for (const [, x, y] of people) b.shadow(rotate(oval(x + 42, y, 48, 7), -0.2, [x, y]), 0.45);
      standing.push([696, () => longcaseClock(b, 94, 700, 136, TEN_TO_FOUR, -0.04)]);
      for (const [x, y, kind] of [
        [130, 300, 'cross'],
        [190, 286, 'round'],
        [24, 440, 'pointed'],
        [96, 440, 'round'],
        [36, 830, 'cross'],
        [186, 382, 'amalia'],
      ] as const)
        standing.push([
          y,
          () => gravestone(b, view({ at: [x, y], scale: statureAt(y) / 6.4, yaw: 22, pitch: 32 }), { kind }),
        ]);
      for (const [x, y] of b.scatter(poly('-8 280,260 220,400 975,-8 975'), 12, 9)) {
        const onPath = abs(x - (y - 470) * 0.66) < 44 && y > 500;
        const underfoot = people.some(([, u, v]) => hypot(x - u, y - v - 6) < 22);
        if (!onPath && !underfoot && noise(x, y + x * 0.3, 80, 46) > 0.08 - 0.5 * step(860, 950, y))
          standing.push([y, () => daffodil(b, x, y, statureAt(y) * b.random(0.14, 0.19))]);
      }
      for (const [, draw] of standing.sort((p, q) => p[0] - q[0])) draw();
    },
    shadedSide(b) {
      const corner = rect(720, 840, 60, 140);
      for (const [x, y] of b.scatter(corner, 14, 11)) daffodil(b, x, y, b.random(17, 22));
      b.shade(corner, 0.4);
    },
    tower(b) {
      stonework(b, EAST.surface(0, 0, 14, 46), 6, 40, ramp('#282050 #483470 #705088 #a07498'));
      stonework(b, FRONT.surface(-7, 0, 14, 46), 7, 42, ROSE_STONE);
      times(29, (row) => {
        const width = 1.1 + (row % 2) * 0.8;
        for (const u of [-7, 7 - width])
          b.solid(rough(FRONT.rect(u, row * 1.6, width, 1.56), 1, 14), mix(DRESSED, '#e09878', b.random(0.6)), {
            depth: 5,
          });
        b.paint(EAST.rect(0, row * 1.6, 3 - width, 1.56), mix('#a884a8', '#785888', b.random()));
      });
      b.shade(FRONT.rect(-7, 0, 14, 20), (_, y) => 0.45 * step(720, 980, y));
      for (const [u, z, width, height] of [
        [5, 36.3, 2.4, 5.7],
        [7, 20, 1.8, 6],
      ] as const) {
        b.paint(EAST.map(lancet(u, z - 0.4, width + 1, height + 1.1)), '#b090b0');
        b.paint(EAST.map(lancet(u, z, width, height)), '#28386c');
      }
      metalRod(b, [EAST.point(2.6, 46, 0.3), EAST.point(2.6, 0, 0.3)], 8, ramp('#102840 #186870 #38a8a0 #a0e0d0'));
      for (const [u, z] of points(
        '-6.2 34,-5.4 33.2,5.8 26.4,6.2 27.6,-6 25.6,-6.2 19,5.9 17.6,5.6 34,-5.8 39,5.4 38,-3 15,4 14.4,6 41',
      ))
        b.clip(FRONT.rect(-7, 0, 14, 46), () => lichenCrust(b, ...FRONT.point(u, z)));
      b.shade(FRONT.rect(-7, 0, 14, 46), (x, y) => 0.04 + 0.2 * step(420, 740, x) + 0.2 * noise(x, y, 26, 170), {
        flow: PI / 2,
        colour: '#985068',
      });
    },
    belfry(b) {
      for (const u of [-2.3, 2.3]) {
        const opening = FRONT.map(lancet(u, 35.9, 3.2, 5));
        b.solid(FRONT.map(lancet(u, 35.6, 4.3, 6.1)), DRESSED, { depth: 6 });
        b.paint(opening, '#281c40');
        b.clip(opening, () => {
          const [x, y] = FRONT.point(u, 35.9);
          b.haze('#281c40', 0.45, () => gearWheel(b, x - u * 20, y - 70, 52, { teeth: 24 }));
          figure(b, u > 0 ? CAST.rendall : CAST.ida, {
            at: [x, y + 158],
            size: 300,
            pose: 'hands-clasped',
            facing: u > 0 ? -62 : 55,
            above: 16,
            expression: u > 0 ? 'smile' : 'calm',
            head: { nod: 6 },
            shadow: false,
          });
          for (const z of [35.88, 39.5, 40.2]) {
            b.paint(FRONT.rect(u - 1.7, z, 3.4, 0.45), '#48749c');
            b.line([FRONT.point(u - 1.7, z + 0.42), FRONT.point(u + 1.7, z + 0.42)], 1.6, '#b8d8e0');
          }
        });
        b.key(opening, 1.6);
      }
      stringCourse(b, 35.6);
      stringCourse(b, 17.2);
    },
    clock(b) {
      const dial = FRONT.moved(0, 30, 0.4);
      const middle = dial.point(0, 0);
      const bearing = (turns: number) => PI / 2 - turns * TAU;
      const sheen = near(middle[0] - 70, middle[1] - 60, 230);
      b.shade(FRONT.map(move(circle(5), 0.6, 29.6)), 0.7);
      b.flat(dial.map(circle(5), -0.4), GILT(0.15));
      b.paint(dial.map(circle(5)), (x, y) => GILT(0.58 + 0.3 * cos(2 * rays(...middle)(x, y) - 1.2)));
      times(72, (i) => b.flat(dial.map(oval(...polar(0, 0, bearing(i / 72), 4.78), 0.11)), GILT(0.92), 0.5));
      b.paint(dial.map(circle(4.55)), (x, y) => ENAMEL(0.2 + 0.58 * sheen(x, y) + 0.08 * noise(x, y, 40)), {
        flow: rays(...middle),
      });
      times(12, (i) =>
        b.fill(
          dial.map([[0, 0], polar(0, 0, bearing(i / 12) - 0.13, 2.55), polar(0, 0, bearing(i / 12) + 0.13, 2.55)]),
          ENAMEL(0.05),
          0.4,
        ),
      );
      for (const radius of [2.6, 4.05, 4.38]) b.key(dial.map(circle(radius)), 1.8, GILT(0.65));
      times(60, (i) =>
        b.line(
          dial.map([polar(0, 0, bearing(i / 60), 4.05), polar(0, 0, bearing(i / 60), 4.38)]),
          i % 5 ? 1.3 : 4.4,
          GILT(0.7),
        ),
      );
      NUMERALS.forEach((numeral, hour) =>
        dial.on(b, ...polar(0, 0, bearing(hour / 12), 3.32), () =>
          b.at(0, 0, 0.03, 0, () =>
            write(b, numeral, 0, 12, 33, {
              font: 'sign',
              align: 'centre',
              fit: 40,
              colour: GILT(0.76),
              shadow: ENAMEL(0),
            }),
          ),
        ),
      );
      const hourHand = shape(
        '-0.9 0.26!,-0.3 0.15,1.4 0.15!,1.6 0.46,2 0.34,2.75 0!,2 -0.34,1.6 -0.46,1.4 -0.15!,-0.3 -0.15,-0.9 -0.26!',
      );
      const minuteHand = poly('-0.7 0.14,2.6 0.17,4.2 0,2.6 -0.17,-0.7 -0.14');
      gilded(b, dial, rotate(hourHand, bearing(HOUR / 12), [0, 0]), 0.14);
      gilded(b, dial, rotate(minuteHand, bearing(TEN_TO_FOUR[1] / 60), [0, 0]), 0.2);
      b.solid(dial.map(oval(0, 0, 0.4), 0.25), GILT);
      glint(b, ...dial.point(-3.2, 3.6), 24, '#fffce8');
    },
    sundial(b) {
      const slab = FRONT.moved(0, 23.5, 0.3);
      const towards = (hour: number, reach: number) => polar(0, 0, -PI / 2 + (hour - 12) * 0.3, reach);
      const outline = slab.rect(-5.1, -5.7, 10.2, 6.8);
      b.shade(FRONT.rect(-4.7, 17.4, 10.4, 6.9), 0.6);
      b.flat(slab.rect(-5.1, -5.7, 10.2, 6.8, -0.3), '#c89880');
      b.paint(outline, (x, y) => mix('#fff4d0', '#f4d090', 0.4 + 0.5 * noise(x, y, 90)), { vary: 0.05 });
      b.key(slab.rect(-4.9, -5.5, 9.8, 6.4), 3, '#208c90');
      times(8, (i) =>
        b.fill(
          slab.map([[0, 0], towards(8 + i, 3.7), towards(8.5 + i, 3.7), towards(9 + i, 3.7)]),
          i % 2 ? '#fce8a8' : '#f4a858',
          0.75,
        ),
      );
      times(33, (i) =>
        b.line(slab.map([towards(8 + i / 4, i % 4 ? 3.4 : 1), towards(8 + i / 4, 3.75)]), i % 4 ? 1 : 1.5, '#803828'),
      );
      times(9, (i) =>
        slab.on(b, ...towards(8 + i, 4.45), () =>
          b.at(0, 0, 0.03, 0, () =>
            write(b, String(((7 + i) % 12) + 1), 0, 14, 40, {
              font: 'sign',
              align: 'centre',
              fit: 34,
              colour: i === 8 ? '#c02828' : '#482434',
            }),
          ),
        ),
      );
      for (const u of [-4.1, 4.1])
        b.flat(
          slab.map(times(16, (i) => polar(u, -4.7, (i / 16) * TAU, i % 2 ? 0.25 : 0.6))),
          u < 0 ? '#d85040' : '#2868b8',
        );
      b.fill(
        slab.map([[0, 0.16], towards(12 + HOUR + 0.04, 3.95), towards(12 + HOUR - 0.04, 3.95), [0, -0.85]]),
        '#382868',
        0.92,
      );
      metalPlate(b, slab.map(times(28, (i) => polar(0, 0, (i / 28) * TAU, i % 2 ? 0.55 : 0.95))), GILT);
      b.solid(slab.map(oval(0, 0, 0.5)), GILT);
      metalPlate(b, poly([slab.point(0.1, 0), slab.point(-0.1, -0.9, 1), slab.point(0.2, -1)]), METALS.copper);
      b.detail('one-time', [...outline, ...FRONT.map(oval(0, 30, 5.1), 0.4)]);
    },
    porch(b) {
      const slates = ramp('#282858 #484888 #7878b0 #b8b0d0');
      for (const side of [-1, 1])
        stonework(
          b,
          (u, v) => AIR.point(side * 5.8 * v, -7 - u * 6.5, 14.4 - v * 6),
          7,
          9,
          (tone) => slates(tone - side * 0.2),
        );
      b.flat(
        ribbon(
          AIR.path([
            [0, -7, 14.5],
            [0, -13.5, 14.5],
          ]),
          9,
        ),
        '#d86848',
      );
      b.flat(
        ribbon(
          poly(
            AIR.path([
              [-5.9, -7, 8.4],
              [0, -7, 14.6],
              [5.9, -7, 8.4],
              [0, -7, 14.6],
            ]),
          ),
          6,
        ),
        DRESSED,
      );
    },
    starlings(b) {
      for (const [u, z, scale, singing] of [
        [-6.2, 35.6, 0.72, true],
        [6, 35.6, -0.8, false],
        [-6, 17.2, 0.56, false],
        [6.4, 17.2, -0.62, true],
      ] as const)
        starling(b, ...FRONT.point(u, z, 0.4), scale, { singing });
      flyingStarling(b, 150, 40, 0.9, -0.1);
      flyingStarling(b, 62, 44, 0.7, -0.3);
    },
    afternoon(b) {
      const sunlit = near(260, 330, 560);
      b.shine(SHEET, (x, y) => 0.2 * sunlit(x, y), '#ffc860');
    },
  },
);
