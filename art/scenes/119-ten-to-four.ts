import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure, type Anchors, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import { plus, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, cos, fract, hypot, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  between,
  loft,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  rotate,
  shape,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { Diorama, stance, type Stance, type Touch } from '../modelling/diorama';
import { bodyShadow, coursed } from '../modelling/dressing';
import { boat } from '../motifs/boats';
import { write } from '../motifs/lettering';
import { calm, glitter } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { metalPlate, metalRod } from '../motifs/turned';
import { gearWheel } from '../places/indoors/station-things';
import { house } from '../places/outdoors/households';
import { lancet } from '../places/outdoors/openings';
import { view, type Face, type Spot } from '../places/view';
import { longcaseClock, mantelClock } from '../props/house-clocks';
import { flyingStarling, starling } from '../props/starlings';
import { OLDEST_MAN } from './008-minutes-of-a-meeting';

/** Heights on the tower, in feet. */
const [PORCH_RIDGE, SUNDIAL, CLOCK, SILL, TOP] = [10.4, 16.3, 22.8, 28.6, 42];
const AIR = view({ eye: [24, -36, 40], target: [0, -7, CLOCK], at: [540, 386], scale: 29 });
/** The tower's south face, with u measured from its middle. */
const FRONT = AIR.face([0, -7, 0]);
const SITE = stance([0, 0, 0]);
const TEN_TO_FOUR = [3, 50] as const;
const HOUR = TEN_TO_FOUR[0] + TEN_TO_FOUR[1] / 60;
const NUMERALS = ['XII', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI'];
const ROSE_STONE = ramp('#482c58 #885470 #b87c80 #dca894 #f4d4b0');
const FLAGS = ramp('#586050 #a89890 #d8c0a4 #f4e4c0');
const SLATE = ramp('#202048 #585890 #b0a8c8 #fff0e8');
const ENAMEL = ramp('#101858 #183890 #2460c0 #58a0e0');
const GILT = ramp('#583018 #b87420 #f0b838 #ffdc68 #fffce0');
const GRASS = ramp('#143848 #206048 #408c44 #84b444 #d8dc68');
const [DRESSED, LOUVRE] = ['#e8c8a4', '#5890b0'];

const set = new Diorama(AIR, {
  sun: [-0.7, -0.62, 0.5],
  skylight: '#7c80c8',
  bounce: '#c098c0',
  sunlight: '#d0a840',
  focus: [-10, -4, 14],
  reach: 48,
});

/** Who waits where on the sheet, which way they face, and what they do if they are not watching the clock. */
const CONGREGATION: readonly (readonly [
  who: Person,
  x: number,
  y: number,
  facing: number,
  manner?: Partial<FigureOptions>,
])[] = [
  [islander('shepherd', 'man'), 30, 634, 70],
  [CAST.crake, 122, 664, 48, { head: { nod: 12 } }],
  [islander('weaver', 'woman'), 56, 656, 56],
  [islander('twin', 'girl'), 22, 690, 80],
  [islander('pilot', 'man'), 172, 730, 76, { head: { nod: 4 } }],
  [islander('baker', 'woman'), 226, 738, -50, { head: { nod: -10, turn: 40 } }],
  [CAST.nilo, 92, 770, 112],
  [CAST.grannyYule, 126, 792, 66],
  [
    islander('first boy', 'boy'),
    290,
    800,
    64,
    { pose: 'sit-on-ground', adjust: { leftHand: { at: [7, 16, 14] }, rightHand: { at: [-7, 16, 14] } } },
  ],
  [islander('third boy', 'boy'), 246, 822, 124],
  [CAST.umphray, 42, 812, 62],
  [CAST.fergus, 176, 900, -58, { head: { nod: -14 }, expression: 'talk' }],
  [OLDEST_MAN, 340, 888, 118],
  [CAST.erland, 66, 940, 84],
  [CAST.jess, 232, 946, 122],
  [VARIANTS.mossieInSpectacles, 290, 950, 104],
];

const circle = (radius: number) => times(120, (i) => polar(0, 0, (i / 120) * TAU, radius));
/** Feet from the edge of the path to the porch. */
const offPath = ([x, y]: Spot) => abs(y + 13.2 + 2 * step(0, -14, x) + 0.3 * noise(x, y, 3)) - 2.3;

/** A gilt piece that stands `out` feet from a face, over its shadow. */
function gilded(b: Brush, face: Face, piece: Shape, out: number) {
  b.shadow(face.map(move(piece, out * 0.7, -out * 0.5)), 0.55);
  metalPlate(b, face.map(piece, out), GILT);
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

const masonry = ({ spot: [x, y, z] }: Touch) =>
  mix(coursed(x + y, z, [1.9, 0.95], ROSE_STONE), '#a86078', 0.3 * step(0, 0.7, noise(x + y, z, 1, 7)));

/** A lichened headstone. */
function headstone(at: Stance, colour: Colour, isCross: boolean) {
  const weathered = ({ x, y }: Touch) =>
    mix(colour, '#e8a030', 0.8 * step(0.4, 0.55, noise(x, y, 12) + 0.4 * noise(x, y, 3)));
  set.box(at, [-1.15, -0.5, 0], [1.15, 0.5, 0.4], weathered);
  if (isCross) {
    set.box(at, [-0.3, -0.22, 0], [0.3, 0.22, 4], weathered);
    set.box(at, [-1.05, -0.21, 2.5], [1.05, 0.21, 3.1], weathered);
    return;
  }
  const rim = (t: number, y: number, up = 1) => at(-0.95 * cos(t * PI), y, up * (2.3 + 0.8 * sin(t * PI)));
  const lettered = (touch: Touch) =>
    mix(
      weathered(touch),
      '#403050',
      abs(touch.u - 0.5) < 0.22 && abs(touch.spot[2] - 1.7) < 0.7 && fract(touch.spot[2] * 2.6) < 0.3 ? 0.6 : 0,
    );
  set.box(at, [-0.95, -0.21, 0], [0.95, 0.21, 2.3], weathered);
  set.surface((u, w) => rim(u, lerp(-0.22, 0.22, w)), [16, 1], weathered);
  set.surface((u, w) => rim(u, -0.23, w), [16, 1], lettered);
}

/** Draws what stands at a sheet point, leaning with the perspective, at a size for `figure`. */
function upright(b: Brush, x: number, y: number, draw: (size: number) => unknown) {
  b.at(x, y, 1, (x - 540) / 4200, () => draw(AIR.scaleAt(AIR.ground(x, y)) * 5.5));
}

export default scene(
  { colour: '#ffe4a0', shade: '#483888', ink: '#201838', from: -2.75 },
  {
    bay(b) {
      const water = rect(-8, -8, 784, 190);
      calm(b, water, ramp('#205898 #2888b0 #60c0c0 #f8ecc0'), { horizon: -80 });
      glitter(b, water, 30, { width: 70 });
      boat(b, 226, 72, 34, { colour: '#d84838', tilt: 0.3, sail: '#c86030' });
      b.paint('-20 150!,80 140,180 108,340 96,790 90!,790 220!,-20 220!', '#fcecc4', { edge: 0 });
    },
    crofts(b) {
      b.haze('#f8e0b0', 0.14, () => {
        fields(b, loft('-30 166,100 150,200 120,420 108,800 100', '-160 460,60 420,240 380,480 360,900 360'), 9, 4, [
          '#a06850',
          '#88b048',
          '#c08858',
          '#58984c',
          '#c8c060',
        ]);
        for (const [of, x, y, scale] of [
          ['weaver', 250, 172, 2.6],
          ['yules', 150, 214, 3.2],
          ['crake', 40, 318, 5],
        ] as const)
          house(b, view({ at: [x, y], scale, yaw: 34, pitch: 20 }), { of, wind: 0.4 });
        for (const [x, y] of points('196 290,240 268,262 300')) sheep(b, x, y, b.pick([-24, 24]), { pose: 'grazing' });
      });
    },
    churchyard(b) {
      const [left, right] = [AIR.ground(-40, 440), AIR.ground(820, 250)];
      const sward = ({ spot }: Touch) =>
        offPath(spot) < 0
          ? coursed(spot[0], spot[1], [1.7, 1.2], FLAGS)
          : GRASS(0.64 + 0.2 * noise(spot[0], spot[1], 6));
      set.surface((u, w) => towards(AIR.ground(lerp(-40, 820, u), 990), towards(left, right, u), w), [20, 30], sward, {
        edge: 0,
      });
      set.box(
        (t, out, z) => plus(towards(left, right, t), [-out, 0, z]),
        [0, 0, 0],
        [1, 1.5, 3],
        ({ spot: [x, y, z] }) => coursed(y, z + x * 0.02, [1.7, 0.75], ROSE_STONE),
        { edge: 0.6 },
      );
      points('40 496,132 478,214 446,310 440,318 560,168 556,256 630,350 690').forEach(([x, y], i) =>
        headstone(stance(AIR.ground(x, y), 26 + b.jitter(10)), b.pick(['#b8b0c8', '#d0a090', '#a0b0b0']), i % 3 === 1),
      );
      headstone(stance(AIR.ground(244, 520), 14, 0.75), '#fffaf0', false);
    },
    tower(b) {
      set.box(SITE, [-7, -7, 0], [7, 7, TOP], masonry);
      times(26, (row) => {
        const long = 1.1 + (row % 2) * 0.7;
        for (const side of [-1, 1])
          set.box(
            SITE,
            [side * (7 - long), -7.07, row * 1.6],
            [side * 7.07, -4.1 - long, row * 1.6 + 1.54],
            mix(DRESSED, '#b87870', b.random(0.7)),
            { edge: 0.6 },
          );
      });
      for (const z of [PORCH_RIDGE + 0.5, SILL]) set.box(SITE, [-7.5, -7.5, z - 0.45], [7.5, 7.5, z], DRESSED);
      set.tube(
        [
          [7.3, -3.6, 0],
          [7.3, -3.6, TOP],
        ],
        0.36,
        '#38a8a0',
        { gloss: 0.5 },
      );
      for (const side of [-1, 1]) {
        const shutter = stance([side * 4, -7.1, SILL + 0.3], side > 0 ? -14 : 204);
        for (const x of [0, 2]) set.box(shutter, [x, -0.12, 0], [x + 0.2, 0.12, 5], LOUVRE);
        times(10, (i) =>
          set.panel(
            shutter(0, -0.16 * side, i * 0.5),
            shutter(2.1, -0.16 * side, i * 0.5),
            shutter(0, 0.1 * side, i * 0.5 + 0.33),
            LOUVRE,
          ),
        );
      }
    },
    porch() {
      const eaves = 6.4;
      set.box(SITE, [-4, -11, 0], [4, -7, eaves], masonry);
      set.surface((u, w) => [lerp(-4, 4, u) * (1 - w), -11, lerp(eaves, PORCH_RIDGE - 0.3, w)], [2, 8], masonry, {
        edge: 0,
      });
      for (const side of [-1, 1]) {
        const slope: Stance = (t, y, up) => [side * 4.5 * t, y, lerp(PORCH_RIDGE - 0.2, eaves - 0.3, t) + up];
        set.panel(slope(1, -11, 0), slope(1, -7, 0), slope(0, -11, 0), ({ u, w }) =>
          coursed(u * 4, w * 6, [0.8, 0.6], SLATE),
        );
        set.box(slope, [0, -11.3, -0.2], [1, -10.7, 0.25], DRESSED);
      }
      set.tube(
        [
          [0, -10.8, PORCH_RIDGE - 0.1],
          [0, -7, PORCH_RIDGE - 0.1],
        ],
        0.45,
        '#d86848',
      );
    },
    sunAndShadow(b) {
      for (const [who, x, y] of CONGREGATION) bodyShadow(set, AIR.ground(x, y), who.build.height * 5.5);
      set.paint(b);
    },
    openings(b) {
      const [gable, east] = [AIR.face([0, -11, 0]), AIR.wall([7, -7], [7, 7])];
      b.paint(gable.map(lancet(0, 0, 5, 7.8)), '#fce0b0');
      b.paint(gable.map(lancet(0, 0, 3.8, 6.9)), '#a05430', { flow: PI / 2, vary: 0.25 });
      b.line([gable.point(0, 0), gable.point(0, 6.9)], 1.4);
      for (const z of [1.4, 4]) b.cut([gable.point(-1.9, z), gable.point(1.9, z)], 3);
      for (const z of [15, SILL + 1]) {
        b.paint(east.map(lancet(7, z - 0.4, 3.4, 6.8)), '#a888a8');
        b.paint(east.map(lancet(7, z, 2.4, 5.7)), '#202858');
        times(8, (i) =>
          b.line([east.point(5.9, z + 0.3 + i * 0.55), east.point(8.1, z + 0.3 + i * 0.55)], 4, '#406898'),
        );
      }
      for (const [u, z] of points('-6.2 27,5.8 18.4,6.2 19.6,-6 18.6,-6.2 13,5.9 12,5.6 27,5.6 7'))
        b.clip(FRONT.rect(-7, 0, 14, SILL - 0.8), () => lichenCrust(b, ...FRONT.point(u, z)));
    },
    roofLichen(b) {
      for (const [x, y] of points('546 748,580 806'))
        b.haze(b.light.shade, 0.2, () => b.at(x, y, 0.7, 0, () => lichenCrust(b, 0, 0)));
    },
    grass(b) {
      const sward = b.snapshot();
      for (const [x, y] of b.scatter(rect(-8, 260, 784, 710), 5, 4)) {
        const spot = set.spotAt(x, y);
        if (spot && spot[2] < 0.01 && offPath(spot) > 0)
          b.flick(x, y, -1.5 + b.jitter(0.5), y / 110, 1.4, b.lit(sward(x, y), b.jitter(0.35)));
      }
    },
    congregation(b) {
      const standing = CONGREGATION.map(([person, x, y, facing, manner], i): [y: number, draw: () => unknown] => {
        const clockInArms = ({ leftHand, rightHand, unit }: Anchors) => {
          const [across, down] = between(leftHand, rightHand, 0.5);
          b.at(across + unit, down + unit * 2, [0.82, 1], -0.14, () =>
            mantelClock(
              b,
              0,
              0,
              unit * 25 + 4,
              nth(['steeple', 'arched', 'humped'] as const, i),
              nth(['#a84828', '#30305c', '#d89040', '#782838'], i),
              TEN_TO_FOUR,
            ),
          );
        };
        const hold =
          person === CAST.erland
            ? (held: Anchors) => longcaseClock(b, held.unit * 26, 2, held.unit * 112, TEN_TO_FOUR, -0.05)
            : clockInArms;
        const cradling = (side: number) => ({ at: [side * 7, 56, 18], grip: 'loose', palm: 'up' }) as const;
        return [
          y,
          () =>
            upright(b, x, y, (size) =>
              figure(b, person, {
                at: [0, 0],
                size,
                pose: 'stand',
                otherHanded: i % 2 === 0,
                facing,
                above: 24,
                adjust: { lean: -6, leftHand: cradling(1), rightHand: cradling(-1) },
                head: { nod: -8 - (i % 3) * 5, turn: -8 },
                carry: false,
                wind: 0.2,
                between: hold,
                ...manner,
              }),
            ),
        ];
      });
      for (const [x, y] of b.scatter(rect(-8, 280, 784, 700), 9, 7)) {
        const spot = AIR.ground(x, y);
        const isOpen =
          (set.spotAt(x, y)?.[2] ?? 1) < 0.01 && (set.spotAt(x, y - 14)?.[2] ?? 0) < 3 && offPath(spot) > 0.4;
        const underfoot = CONGREGATION.some(([, u, v]) => hypot(x - u, (y - v + 30) * 0.5) < 27);
        const drift = noise(spot[0], spot[1], 6) + 0.5 * step(880, 950, y) + 0.4 * step(2.5, 1, offPath(spot)) + 0.1;
        if (isOpen && !underfoot && drift > 0.1)
          standing.push([
            y,
            () =>
              b.haze(b.light.shade, 0.2 * (1 - set.sunAt(plus(spot, [0, 0, 1]))), () =>
                daffodil(b, x, y, AIR.scaleAt(spot) * b.random(0.7, 0.95)),
              ),
          ]);
      }
      for (const [, draw] of standing.sort((p, q) => p[0] - q[0])) draw();
    },
    belfry(b) {
      const arch = (t: number, out: number): Point => [
        (3.8 + out) * -cos(t * PI),
        SILL + 4.8 + (2.3 + out) * sin(t * PI) + 0.5 * (1 - abs(t * 2 - 1)),
      ];
      const outline: Shape = [[3.8, SILL], [-3.8, SILL], ...times(25, (_, t) => arch(t, 0))];
      const opening = FRONT.map(outline);
      times(12, (i) =>
        b.paint(
          FRONT.map([arch(i / 12, 0), arch((i + 1) / 12, 0), arch((i + 1) / 12, 0.8), arch(i / 12, 0.8)]),
          b.lit('#fce0b0', b.jitter(0.2)),
        ),
      );
      b.paint(opening, '#a87880');
      b.clip(opening, () => {
        const lit = near(...FRONT.point(0.8, SILL + 3), 90);
        b.clip(FRONT.map(outline, -0.7), () => {
          b.paint(opening, (x, y) => mix('#301c40', '#c07840', lit(x, y)), { edge: 0 });
          b.haze('#482840', 0.35, () => {
            gearWheel(b, ...FRONT.point(-1, SILL + 5.6), 40, { teeth: 24 });
            gearWheel(b, ...FRONT.point(1.3, SILL + 6.4), 26, { teeth: 16 });
          });
        });
        b.paint(AIR.floor(SILL).map(rect(-3.8, -7, 8, 2.6)), '#e8b070');
        const [pivot, bob] = [FRONT.point(-0.3, SILL + 7.4), FRONT.point(0.7, SILL + 1.3)];
        const size = AIR.scaleAt([0, -6, SILL + 3]) * 5.4;
        figure(b, CAST.ida, {
          at: AIR.point(-2.6, -6.3, SILL),
          size,
          pose: 'hands-clasped',
          facing: 48,
          above: 12,
          head: { tilt: 6 },
        });
        figure(b, CAST.rendall, {
          at: AIR.point(1.7, -6.4, SILL),
          size,
          pose: 'stand',
          facing: -58,
          above: 12,
          adjust: { lean: 5 },
          expression: 'smile',
          head: { nod: 8 },
          leftHand: between(pivot, bob, 0.66),
          rightHand: between(pivot, bob, 0.52),
          between: () => {
            metalRod(b, [pivot, bob], 4.4);
            b.solid(oval(...bob, 19, 21), GILT);
          },
        });
      });
      b.key(opening, 1.6);
    },
    clock(b) {
      const dial = FRONT.moved(0, CLOCK, 0.4);
      const middle = dial.point(0, 0);
      const bearing = (turns: number) => PI / 2 - turns * TAU;
      const sheen = near(middle[0] - 70, middle[1] - 60, 230);
      b.shade(FRONT.map(move(circle(5), 0.6, CLOCK - 0.3)), 0.7);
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
      const slab = FRONT.moved(0, SUNDIAL, 0.3);
      /** On a wall, the hours spread wider the further they are from noon. */
      const onDial = (hour: number, reach: number) => polar(0, 0, -PI / 2 + hour * 0.27 + hour ** 3 * 0.0058, reach);
      const outline = slab.rect(-5.4, -5, 10.8, 6.1);
      b.shade(FRONT.rect(-5, SUNDIAL - 5.2, 10.9, 6.2), 0.6);
      b.flat(slab.rect(-5.4, -5, 10.8, 6.1, -0.3), '#c89880');
      b.paint(outline, (x, y) => mix('#fff4d0', '#f4d090', 0.4 + 0.5 * noise(x, y, 90)), { vary: 0.05 });
      b.key(slab.rect(-5.2, -4.8, 10.4, 5.7), 2.4, '#208c90');
      times(8, (i) =>
        b.fill(slab.map([[0, 0], ...times(7, (_, t) => onDial(i - 4 + t, 3.5))]), i % 2 ? '#fff8dc' : '#f4a858', 0.75),
      );
      times(49, (i) =>
        b.line(
          slab.map([onDial(i / 6 - 4, i % 6 ? 3.2 : 0.8), onDial(i / 6 - 4, i % 48 ? 3.55 : 4)]),
          i % 6 ? 0.7 : 1.4,
          '#803828',
        ),
      );
      times(9, (i) =>
        slab.on(b, ...onDial(i - 4, 4.15 + abs(i - 4) * 0.1), () =>
          b.at(0, 0, 0.03, 0, () =>
            write(b, String(((7 + i) % 12) + 1), 0, 13, 37, {
              font: 'sign',
              align: 'centre',
              fit: 30,
              colour: '#482434',
            }),
          ),
        ),
      );
      b.fill(slab.map([onDial(HOUR, 0.3), onDial(HOUR + 0.02, 3.8), onDial(HOUR - 0.05, 3.8), [0, -0.5]]), '#382868');
      metalPlate(b, slab.map(times(28, (i) => polar(0, 0, (i / 28) * TAU, i % 2 ? 0.45 : 0.78))), GILT);
      b.solid(slab.map(oval(0, 0, 0.42)), GILT);
      metalPlate(b, poly([slab.point(0, 0), slab.point(0, -1.1, 1.2), slab.point(0, -0.9)]), METALS.copper);
      b.detail('one-time', [...outline, ...FRONT.map(oval(0, CLOCK, 5.1), 0.4)]);
    },
    starlings(b) {
      for (const [u, z, scale] of [
        [-7.1, SILL, 0.3],
        [-5.2, SILL + 5, 0.3],
        [3.4, SILL, -0.3],
        [7.1, SILL, -0.36],
        [6.6, PORCH_RIDGE + 0.5, -0.26],
      ] as const)
        starling(b, ...FRONT.point(u, z, 0.4), scale, { singing: scale > 0 });
      for (const [x, y] of points('420 96,274 40,332 30,166 74,128 40,76 92'))
        flyingStarling(b, x, y, b.random(0.36, 0.5), b.jitter(0.4));
    },
    afternoon(b) {
      const sunlit = near(300, 330, 460);
      b.shine(SHEET, (x, y) => 0.14 * sunlit(x, y), '#ffc860');
    },
  },
);
