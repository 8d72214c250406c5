import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { fromEdge, near, rays, type Field } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  heading,
  move,
  oval,
  patch,
  points,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Surface,
} from '../medium/shapes';
import { featherOutline } from '../motifs/feather-outline';
import { swell } from '../motifs/sea';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { rain } from '../motifs/weather';
import { distantMigrant, flyingMigrant } from '../props/migrant-flying';
import { fringedFeather, markPlumage, migrantFace, perchedMigrant } from '../props/migrant-perched';
import { plumageOf, type Migrant, type Plumage } from '../props/migrant-plumage';
import { broom, hayRake, lashing, LIVERIES, paintedOar, spar } from '../props/perch-timber';
import { roostingBird, toes, type Carriage, type Species } from '../props/roosting-birds';

const NIGHT = ramp('#081c38 #083850 #0c6068 #289080 #88c890');
const BLAZE = ramp('#8c3414 #e07814 #fcb424 #ffe070 #fffce0');
const DEAD_LEAF = ramp('#24141c #64281c #b05420 #e09848 #f8d898 #fff4d4');
const FLAME: Point = [170, 112];

const WHITEWASH = ramp('#14405c #2c7c8c #78bcb4 #e0e8c0');

const SIZES: Record<Migrant, number> = {
  fieldfare: 1.08,
  blackbird: 1.04,
  redwing: 0.96,
  starling: 0.94,
  snowBunting: 0.8,
  brambling: 0.78,
  robin: 0.72,
  goldcrest: 0.48,
};

interface Posture {
  readonly body: string;
  readonly eye: Point;
  /** How the head tips, and whether it points forwards (1), over the shoulder (-1) or at us (0). */
  readonly tip: number;
  readonly way: number;
  readonly shoulder: Point;
  /** The direction of the folded wing and the tail. */
  readonly droop: number;
  /** How much of the perch it takes. */
  readonly room: number;
}

const POSTURES = {
  tucked: {
    body: '-44 -14,-42 -44,-22 -62,-2 -78,22 -76,40 -54,46 -28,28 -4,-10 -2',
    eye: [10, -62],
    tip: 0.5,
    way: -1,
    shoulder: [4, -40],
    droop: 2.7,
    room: 80,
  },
  craning: {
    body: '-34 -12!,-28 -44,-10 -72,-4 -98,10 -114,28 -111,34 -98,32 -78,38 -50,26 -18,2 -9',
    eye: [19, -101],
    tip: -0.35,
    way: 1,
    shoulder: [2, -62],
    droop: 2.1,
    room: 62,
  },
  peering: {
    body: '-46 -30!,-30 -56,0 -68,26 -70,46 -70,58 -56,54 -38,40 -26,22 -8,-12 -8',
    eye: [44, -54],
    tip: 0.6,
    way: 1,
    shoulder: [14, -48],
    droop: 2.95,
    room: 94,
  },
  staring: {
    body: '-34 -16,-36 -46,-20 -70,-14 -90,6 -100,26 -92,33 -70,43 -44,34 -14,2 -4',
    eye: [8, -80],
    tip: 0.2,
    way: 0,
    shoulder: [-22, -58],
    droop: 1.85,
    room: 74,
  },
} as const satisfies Record<string, Posture>;

/** Who sits in a place, and how: in a posture, standing in profile, or blown up into a ball. */
type Lodger =
  | { readonly kind: Migrant; readonly posture: keyof typeof POSTURES }
  | { readonly kind: Migrant; readonly lean: number; readonly asleep: boolean }
  | { readonly species: Species; readonly carriage: Carriage };

const posed = (kind: Migrant, posture: keyof typeof POSTURES): Lodger => ({ kind, posture });
const alert = (kind: Migrant, lean = -0.3): Lodger => ({ kind, lean, asleep: false });
const dozing = (kind: Migrant): Lodger => ({ kind, lean: -0.16, asleep: true });
const ball = (species: Species, carriage: Carriage): Lodger => ({ species, carriage });

const COMMONERS = [
  alert('redwing'),
  posed('starling', 'craning'),
  posed('fieldfare', 'tucked'),
  posed('brambling', 'staring'),
  ball('thrush', 'nodding'),
  alert('blackbird'),
  posed('brambling', 'peering'),
  posed('redwing', 'tucked'),
  ball('chaffinch', 'lolling'),
  dozing('starling'),
  posed('fieldfare', 'craning'),
  ball('siskin', 'sunk'),
  posed('robin', 'staring'),
];

type Perch = readonly [butt: Point, tip: Point];

/** The lantern's glass from a little below: u runs round to its right-hand edge, v from the eaves to the sill. */
const glazing: Surface = (u, v) => [
  130 + 350 * sin(lerp(-0.5, PI / 2, u)),
  lerp(-10, 470, v) - 70 * cos(lerp(-0.5, PI / 2, u)),
];

const GLASS = [...times(30, (_, u) => glazing(u, 0.1)), ...times(30, (_, u) => glazing(1 - u, 1))];

const onPerch = ([butt, tip]: Perch, x: number) => between(butt, tip, (x - butt[0]) / (tip[0] - butt[0]));

/** Two shanks that come down from under the belly, with their toes round a perch whose top is at 0, 0. */
function legs(b: Brush) {
  for (const x of [-4, 15])
    for (const [width, colour] of [
      [4.6, b.ink],
      [3, '#e0a078'],
    ] as const)
      b.line(segment(x - 5, -20, x, 0), width, colour);
  toes(b);
}

/** Both eyes and a foreshortened bill, about the middle of the face. */
function fullFace(b: Brush, { bill, brow, eyeRing }: Plumage) {
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      if (brow) b.cut('5 -3,13 -7,21 -8', 3.4, brow);
      b.fill(oval(15.5, -1, 3.4, 4.2), eyeRing);
      b.fill(oval(15.5, -1, 2.9, 3.7), '#140c18');
      b.dot(15.5 - side * 0.7, -2.4, 0.9, '#fff8dc');
    });
  b.flat('0 -1!,6 3!,4 17!,-5 4!', b.lit(bill, 0.15));
  b.line('-6 4,2 9,7 3', 0.8);
}

function posedBird(b: Brush, kind: Migrant, { body, eye, tip, way, shoulder, droop }: Posture) {
  const plumage = plumageOf(kind);
  const { back, belly, breast, head, quill, fringe, coverts, underwing, tailLength, markings } = plumage;
  const outline = shape(body);
  const depth = fromEdge(outline);
  const [hood, flank] = [near(eye[0] - way * 8, eye[1] - 6, 30, 21), near(shoulder[0] + 4, shoulder[1] + 26, 18, 16)];
  const bib = near(eye[0] + way * 6, eye[1] + 8, 24, 22);
  const mantle: Field = (x, y) => step(-6, 6, (y - shoulder[1]) * cos(droop) - (x - shoulder[0]) * sin(droop));
  const lie = rays(eye[0] + 8, eye[1] - 20);
  legs(b);
  b.at(...shoulder, 1, droop, () =>
    times(4, (i) => fringedFeather(b, [40, -2], [48 + tailLength, i * 5 - 14], 10, quill, fringe)),
  );
  b.coat(
    outline,
    (x, y, tone) => {
      const under = mix(mix(breast, belly, step(-46, -18, y)), underwing, kind === 'redwing' ? 1.5 * flank(x, y) : 0);
      const hooded = mix(mix(under, back, mantle(x, y)), head, step(0.3, 0.45, hood(x, y)));
      const own = kind === 'robin' ? mix(hooded, breast, step(0.4, 0.5, bib(x, y))) : hooded;
      return mix(
        b.lit(own, tone * 0.32 - 0.25 * step(-26, 0, y)),
        b.light.colour,
        0.9 * step(-5, -1, depth(x, y)) * step(-0.1, 0.5, tone),
      );
    },
    { flow: lie, length: 8, edge: b.hairline * 0.8 },
  );
  const marked = kind === 'starling' ? outline : oval(shoulder[0] + (way ? 22 : 32), -40, way ? 22 : 32, 22);
  if (kind !== 'brambling' && kind !== 'snowBunting')
    b.clip(outline, () => markings.forEach((marking) => markPlumage(b, marked, marking, lie)));
  b.at(...shoulder, 1, droop, () => {
    const half = way ? 14 : 9;
    times(7, (_, t) =>
      fringedFeather(b, [8, lerp(-half, half, t)], [lerp(66, 42, t), lerp(-4, half, t)], 9, quill, fringe),
    );
    [...coverts, back].forEach((colour, tier) =>
      times(5 - tier, (_, t) => {
        const across = lerp(-half, half, t) * (1 - tier * 0.2);
        fringedFeather(
          b,
          [6 - tier * 7, across * 0.8],
          [29 - tier * 11, across],
          9,
          colour,
          mix(fringe, back, tier * 0.35),
        );
      }),
    );
  });
  if (way) b.at(...eye, way * 0.95, tip * way, () => migrantFace(b, plumage, way < 0));
  else b.at(...eye, 1, b.jitter(tip), () => fullFace(b, plumage));
}

function lodge(b: Brush, lodger: Lodger) {
  if ('posture' in lodger) posedBird(b, lodger.kind, POSTURES[lodger.posture]);
  else if ('lean' in lodger) perchedMigrant(b, lodger.kind, [2, 1], 164, { ...lodger, fluffed: lodger.asleep });
  else {
    legs(b);
    b.at(0, -4, 1, 0, () => roostingBird(b, lodger.species, lodger.carriage, 1));
  }
}

/** Birds shoulder to shoulder from `fromX`. `blade` is how far an oar swells towards its tip, in girths. */
function row(
  b: Brush,
  perch: Perch,
  fromX: number,
  scale: number,
  lodgers: readonly Lodger[],
  timber: (girth: number) => void,
  blade = 0,
) {
  const girth = 14 * scale;
  let edge = fromX;
  const seats = lodgers.map((lodger) => {
    const size = scale * ('kind' in lodger ? SIZES[lodger.kind] : lodger.species === 'thrush' ? 0.95 : 0.72);
    const room = size * ('posture' in lodger ? POSTURES[lodger.posture].room : 72);
    const [x, y] = onPerch(perch, edge + 36 * size);
    edge += room;
    return { lodger, size, x, y: y - girth * (0.36 + blade * step(12, 3, (perch[1][0] - x) / girth)) };
  });
  for (const { lodger, size, x, y } of [...seats].reverse()) b.at(x, y, size, 0, () => lodge(b, lodger));
  timber(girth);
  // Tails hang behind the timber, and toes come round the front of it.
  for (const { size, x, y } of seats) b.at(x, y - size, size, heading(perch, 0.5), () => toes(b));
}

/** Deepens to russet all but the gilded rims of whatever sits in front of the glass. */
function againstTheLight(b: Brush, depth: number, draw: () => void) {
  b.recolour(
    ([red, green, blue]) =>
      mix(
        [red, green, blue],
        [red * 0.56, green * 0.3, blue * 0.34],
        depth * (1 - step(90, 140, red - blue) * step(170, 200, green)),
      ),
    draw,
  );
}

/** A feather like a dead leaf: barred, blotched and tipped with ash. */
function marbledFeather(
  b: Brush,
  root: Point,
  angle: number,
  length: number,
  width: number,
  tone: number,
  blotched = false,
) {
  const { vane } = featherOutline([0, 0], 0, length, width);
  b.at(...root, 1, angle, () => {
    b.shadow(move(vane, 1.5, -1.5), 0.45);
    b.paint(vane, (x) => DEAD_LEAF(tone - 0.12 + (0.2 * x) / length), { edge: 0 });
    b.clip(vane, () => {
      for (let x = length - 9; x > 0; x -= 8.5)
        b.cut(`${x - 4} ${-width * 0.7},${x + b.jitter(1.5)} 0,${x - 4} ${width * 0.7}`, 3, DEAD_LEAF(tone - 0.4));
      if (blotched) b.fill(b.blob(length * 0.64, 1, length * 0.2, width * 0.33), DEAD_LEAF(0));
      b.fill(b.blob(length, 0, 5.5, width * 0.6), blotched ? '#ece0cc' : DEAD_LEAF(0.82));
    });
    b.key(vane, 0.6, DEAD_LEAF(0.05));
  });
}

function woodcock(b: Brush) {
  const body = shape(
    '-128 -52!,-90 -92,-30 -116,20 -122,40 -146,64 -168,94 -166,112 -144,117 -118,116 -92,120 -58,98 -16,46 4,-30 2,-92 -20',
  );
  const depth = fromEdge(body);
  const tailFirst = (area: string, across: number, down: number) =>
    b.scatter(area, across, down, 0.25).sort((p, q) => p[0] - q[0]);
  times(6, (i) => marbledFeather(b, [-104, -48], PI - 0.4 + i * 0.13, 60, 17, 0.42, true));
  b.coat(
    body,
    (x, y, tone) =>
      mix(
        DEAD_LEAF(0.68 + tone * 0.16 + 0.16 * near(92, -116, 30)(x, y) - 0.24 * step(-50, 6, y)),
        '#ffe070',
        step(-8, 0, depth(x, y)) * step(0, 0.6, tone),
      ),
    { edge: 1.3 },
  );
  b.clip(body, () => {
    for (const [x, y] of b.scatter('-110 -30,20 -110,60 -108,120 -100,124 -40,70 10,-60 10', 13, 6.5))
      b.cut(rough(arc(x, y - 3, 8, 3.5, 0.2, 2.9, 9), 0.6, 4), 1.8, DEAD_LEAF(b.random(0.2, 0.42)));
    for (const bar of [
      '98 -172,93 -160,88 -152',
      '76 -176,75 -163,73 -151',
      '52 -168,58 -157,63 -146',
      '36 -152,46 -144,56 -136',
    ])
      b.paint(
        rough(
          ribbon(bar, (t) => lerp(14, 8, t)),
          1,
          4,
        ),
        DEAD_LEAF(0.06),
        { edge: 0, loose: true, length: 5 },
      );
    for (const [x, y] of b.scatter(oval(76, -122, 34, 16), 5)) b.flick(x, y, 2.6, 3.4, 1.2, DEAD_LEAF(0.42));
    b.cut('76 -121,64 -124,52 -130', 3.4, DEAD_LEAF(0.3));
  });
  times(6, (i) => marbledFeather(b, [-26 - i * 2, -28 - i * 7], PI + 0.14 - i * 0.035, 104, 15, 0.36));
  for (const [x, y] of tailFirst('-50 -70,10 -86,62 -84,70 -58,36 -32,-30 -34', 19, 12))
    marbledFeather(b, [x, y], 2.92, 42, 17, b.random(0.5, 0.66));
  for (const [x, y] of tailFirst('-92 -80,-40 -108,20 -120,52 -104,40 -88,-20 -80,-70 -66', 20, 11))
    marbledFeather(b, [x, y], 2.8 + x / 600, 36, 16, b.random(0.42, 0.54), true);
  for (const [x, y] of tailFirst('24 -118,50 -116,74 -92,84 -62,62 -32,42 -36,56 -60,48 -88', 8, 7))
    marbledFeather(b, [x + 4, y - 3], 2.5, 19, 10, 0.66 + b.jitter(0.08) - 0.12 * step(-70, -30, y));
  b.solid(
    ribbon('108 -124,138 -88,178 -32', (t) => lerp(15, 5, t ** 0.6)),
    (_, y) => mix('#e8a880', '#68383c', (y + 100) / 80),
  );
  b.line('107 -122,138 -87,177 -33', 0.8);
  times(26, (_, t) =>
    b.flick(
      lerp(96, 110, t) + b.jitter(1),
      lerp(-121, -133, t) + b.jitter(2),
      0.95,
      b.random(10, 15),
      2.2,
      DEAD_LEAF(b.random(0.6, 0.86)),
    ),
  );
  b.cut('113 -119,100 -130,84 -138', 5.4, DEAD_LEAF(0.1));
  b.dot(81, -139, 9.2, DEAD_LEAF(0.92));
  b.dot(81, -139, 7.8, '#140c18');
  b.dot(78, -141.5, 2.3, '#fff8dc');
}

export default scene(
  { colour: '#ffd460', shade: '#38406c', ink: '#1c1424', from: [170, -40] },
  {
    night(b) {
      const tone: Field = (x, y) =>
        0.86 -
        hypot(x - 300, y - 120) / 1050 +
        0.14 * sin(atan2(y - FLAME[1], x - FLAME[0]) * 17) +
        0.1 * noise(x, y, 160, 60);
      b.paint(SHEET, (x, y) => NIGHT(tone(x, y) - 0.1), {
        flow: rays(...FLAME),
        gap: 3.6,
        length: 60,
        vary: 0.1,
        drift: 14,
        edge: 0,
      });
      b.carve(rect(440, -8, 340, 300), {
        flow: rays(...FLAME),
        gap: 5,
        length: 90,
        colour: '#ffd460',
        width: (x, y) => 0.5 * step(800, 440, x) * step(0, 1, sin(atan2(y - FLAME[1], x - FLAME[0]) * 17)),
      });
    },
    sea(b) {
      const firstGrey = ramp('#0c6068 #38a098 #a8d8a8 #f8dc98');
      b.wash(rect(440, 440, 340, 220), (x, y) =>
        fade(firstGrey((y - 490) / 170 + 0.14 * noise(x, y, 130, 10)), step(440, 540, y)),
      );
      swell(b, rect(380, 650, 400, 320), ramp('#081c44 #0c3860 #10607c #309c9c #c0e8c8'), { size: 60, whitecaps: 0.3 });
      for (const at of b.scatter(ribbon('610 590,690 570,780 566', 50), 19))
        distantMigrant(b, at, b.random(7, 12), b.jitter(0.4), NIGHT(0.15));
    },
    tower(b) {
      const drum = (from: number, to: number, swelling: number) => {
        const hoop = (v: number) =>
          times(30, (_, u): Point => [130 + (glazing(u, v)[0] - 130) * swelling, glazing(u, v)[1]]);
        return [...hoop(from), ...hoop(to).reverse()];
      };
      const roundness: Field = (x, y) => 0.66 - 0.5 * step(120, 500, x) + 0.07 * noise(x, y, 60, 20);
      const band = ramp('#301438 #78203c #c03830 #f07048');
      b.paint(drum(1.7, 2.3, 0.94), (x, y) => band(roundness(x, y)));
      b.paint(
        drum(1, 1.78, 1),
        (x, y) =>
          WHITEWASH(roundness(x, y) - 0.12 - 0.26 * step(600, 500, y) - 0.14 * step(0.3, 0.7, sin((x + y * 0.4) / 17))),
        { flow: PI / 2 },
      );
      for (const u of [0.16, 0.36, 0.56, 0.76]) {
        b.line([glazing(u, 1), glazing(u, 1.78)], 1.4, WHITEWASH(0.1));
        times(22, (_, t) => b.flat(oval(...glazing(u + 0.012, 1 + t * 0.78), 2.4), WHITEWASH(0.9 - u * 0.5), 0.5));
      }
      times(13, (_, t) => b.solid(move(poly('-8 0,8 0,7 26,-1 46,-8 26'), ...glazing(t * 0.8, 1.8)), WHITEWASH));
      b.paint(drum(1.76, 1.81, 1.03), (x, y) => WHITEWASH(roundness(x, y) + 0.1));
      b.flat(oval(128, 574, 31), BLAZE(0.45));
      b.flat(oval(128, 574, 25), BLAZE(0.15));
      times(8, (i) =>
        b.flat([[128, 574], ...arc(128, 574, 22, 22, (i * PI) / 4, (i * PI) / 4 + 0.42, 6)], BLAZE(0.92), 0.6),
      );
      b.solid(oval(128, 574, 7), METALS.brass);
    },
    lens(b) {
      const heat = near(...FLAME, 250, 330);
      b.paint(GLASS, (x, y) => BLAZE(0.14 + 0.46 * heat(x, y) + 0.1 * sin(atan2(y - FLAME[1], x - FLAME[0]) * 17)), {
        flow: rays(...FLAME),
        length: 50,
        vary: 0.12,
      });
      b.clip(GLASS, () =>
        times(14, (i) => {
          for (const way of [-1, 1])
            b.line(segment(i * 58 - 130, -10, i * 58 - 130 + way * 190, 470), 2.4, BLAZE(0), 0.5);
        }),
      );
      const beehive = shape('70 -20!,270 -20!,326 40,346 130,334 240,290 360!,50 360!,6 240,-6 130,14 40');
      b.flat(beehive, BLAZE(0.2), 3);
      b.clip(beehive, () => {
        times(17, (i, t) => {
          const prism = arc(FLAME[0], lerp(10, 390, t), 190, 38, PI, 2 * PI);
          b.fill(ribbon(prism, 17), (x, y) =>
            mix(
              BLAZE(0.3 + 0.6 * heat(x, y) ** 2 + 0.2 * noise(x, i * 40, 30)),
              '#28a890',
              0.85 * step(100, 180, abs(x - FLAME[0])),
            ),
          );
          b.cut(move(prism, 0, -6), 3.4, BLAZE(1));
        });
        times(7, (i, t) => {
          const radius = lerp(108, 26, t);
          b.flat(
            oval(...FLAME, radius),
            (x, y) => BLAZE(0.5 + t * 0.3 + (radius - hypot(x - FLAME[0], y - FLAME[1])) / 34),
            0,
          );
          b.key(oval(...FLAME, radius), i ? 1.6 : 5, BLAZE(0.12 + t * 0.3));
        });
      });
      b.glow(...FLAME, 90, '#fff4c0', 0.9);
    },
    panes(b) {
      b.clip(GLASS, () => {
        for (const [u, width] of [
          [0.62, 0.05],
          [0.7, 0.02],
        ] as const)
          b.fill(patch(glazing, u, -0.1, width, 1.1), BLAZE(0.9), 0.4);
        b.shade(GLASS, (x) => 0.6 * step(420, 486, x), { flow: PI / 2, colour: '#702848' });
        times(13, (i) => {
          for (const way of [-1, 1]) {
            const bar = times(50, (_, t) => [(i - 4) * 0.19 + 0.015 + way * t * 0.57, t * 1.1 - 0.06] as const)
              .filter(([u]) => u > -0.05 && u <= 1)
              .map(([u, v]) => glazing(u, v));
            if (bar.length > 4) metalRod(b, bar, 7, ramp('#281018 #481c18 #843c18 #f8a838'));
          }
        });
      });
      b.carve(oval(...FLAME, 150), {
        flow: rays(...FLAME),
        gap: 6,
        length: 70,
        colour: BLAZE(1),
        width: (x, y) => 0.6 * step(150, 10, hypot(x - FLAME[0], y - FLAME[1])),
      });
      b.dot(...FLAME, 22, BLAZE(1));
      metalRod(
        b,
        times(30, (_, u) => glazing(u, 1)),
        18,
        METALS.iron,
      );
    },
    eaves(b) {
      const gutter = arc(130, 92, 372, 84, -2, 0);
      const verdigris = ramp('#0c3844 #187868 #48b894 #d0f0b0');
      b.paint(
        [...gutter, [496, 40], [462, -8], [-8, -8]],
        (x, y) => verdigris(0.6 - x / 1500 + 0.16 * sin((x - y * 0.6) / 6)),
        { flow: 1 },
      );
      metalRod(b, gutter, 16, verdigris);
      times(30, (_, t) => b.flat(oval(...along(gutter, t), 2.6), BLAZE(0.7), 0.5));
    },
    lateComers(b) {
      for (const at of b.scatter(rect(524, 0, 246, 130), 34))
        distantMigrant(b, at, b.random(9, 17), PI + b.jitter(0.5), BLAZE(b.random(0.4, 0.8)));
      rain(b, SHEET, { slant: 0.2, gap: 26, length: 14, colour: '#f8e098', alpha: 0.5 });
    },
    rib: (b) => spar(b, [10, 990], [250, 386], 17, '#b87838'),
    farRows(b) {
      const pruning: Perch = [
        [250, 226],
        [790, 128],
      ];
      const rake: Perch = [
        [-20, 300],
        [756, 204],
      ];
      againstTheLight(b, 0.34, () =>
        row(
          b,
          pruning,
          388,
          0.52,
          times(12, (i) => nth(COMMONERS, i + 3)),
          (girth) => spar(b, ...pruning, girth, '#b8b0b0'),
        ),
      );
      againstTheLight(b, 0.38, () =>
        row(
          b,
          rake,
          -11,
          0.74,
          times(14, (i) => nth(COMMONERS, i * 3 + 1)),
          (girth) => hayRake(b, ...rake, girth),
        ),
      );
    },
    alighting(b) {
      flyingMigrant(b, 'redwing', [580, 70], 92, { heading: -0.3, glow: '#ffc040' });
      flyingMigrant(b, 'fieldfare', [706, 38], -56, { heading: 0.1, glow: '#ffc040' });
    },
    broomRow(b) {
      const perch: Perch = [
        [-40, 392],
        [770, 346],
      ];
      againstTheLight(b, 0.14, () =>
        row(
          b,
          perch,
          -22,
          1,
          [
            posed('starling', 'staring'),
            ball('thrush', 'sunk'),
            alert('brambling'),
            posed('redwing', 'tucked'),
            posed('blackbird', 'craning'),
            ball('siskin', 'sunk'),
            dozing('fieldfare'),
            alert('snowBunting'),
            posed('starling', 'peering'),
            alert('redwing'),
          ],
          (girth) => broom(b, ...perch, girth),
        ),
      );
      for (const [x, y] of points('742 310,712 316,684 324'))
        b.at(x, y, 0.46, -0.1, () => roostingBird(b, 'goldcrest', 'sunk', 1));
    },
    blueOar(b) {
      const perch: Perch = [
        [-60, 516],
        [790, 498],
      ];
      row(
        b,
        perch,
        -29,
        1.36,
        [
          dozing('redwing'),
          posed('brambling', 'staring'),
          posed('fieldfare', 'tucked'),
          alert('starling', -0.2),
          posed('redwing', 'staring'),
          posed('blackbird', 'tucked'),
          posed('fieldfare', 'peering'),
          ball('siskin', 'lolling'),
        ],
        (girth) => paintedOar(b, ...perch, girth, LIVERIES.sky),
        1.2,
      );
      lashing(b, onPerch(perch, 194), 20, 0);
      b.at(594, 402, 0.56, -0.05, () => roostingBird(b, 'goldcrest', 'lolling', 1));
    },
    woodcock: (b) => b.at(346, 752, 1.36, 0.03, () => woodcock(b)),
    redOar(b) {
      const perch: Perch = [
        [-90, 738],
        [830, 788],
      ];
      row(b, perch, -28, 1.7, [ball('thrush', 'nodding')], () =>
        row(
          b,
          perch,
          634,
          1.62,
          [posed('starling', 'craning')],
          (girth) => paintedOar(b, ...perch, girth, LIVERIES.red),
          1.2,
        ),
      );
      b.at(360, 752, 2, 0.05, () => toes(b));
      times(40, (_, t) =>
        b.flick(lerp(338, 408, t), 738 + b.jitter(3), 1.8 + b.jitter(0.3), 14, 3, DEAD_LEAF(b.random(0.36, 0.56))),
      );
    },
    goldcrest(b) {
      b.shadow(oval(300, 604, 36, 9), 0.5);
      b.at(296, 610, 0.92, -0.1, () => roostingBird(b, 'goldcrest', 'nodding', 1));
      b.detail('woodcock', rect(126, 518, 466, 246));
    },
    nearestRow(b) {
      const perch: Perch = [
        [-100, 926],
        [1000, 1006],
      ];
      row(
        b,
        perch,
        -20,
        1.72,
        [
          dozing('fieldfare'),
          ball('chaffinch', 'nodding'),
          posed('redwing', 'tucked'),
          alert('brambling', -0.2),
          ball('siskin', 'lolling'),
        ],
        (girth) => paintedOar(b, ...perch, girth, LIVERIES.green),
      );
    },
    oilCan(b) {
      metalRod(b, arc(764, 906, 22, 30, -PI, PI / 2), 8, METALS.brass);
      b.solid(
        ribbon('704 948,664 930,610 918,576 898,560 900', (t) => lerp(20, 6, t)),
        METALS.brass,
      );
      b.at(728, 966, 1, -0.06, () =>
        turnedMetal(b, '44 0,44 6,42 8,34 70,37 72,34 76,14 90,12 98,16 100,14 106,2 110', METALS.brass),
      );
      perchedMigrant(b, 'robin', [622, 915], 170, { lean: -0.1 });
    },
    glow(b) {
      const [lamp, pair] = [near(260, 220, 420, 330), near(360, 630, 230, 130)];
      b.relight((x, y) => 0.76 + 0.56 * lamp(x, y) + 0.4 * pair(x, y), { colour: '#ffa828', dark: '#185868' });
    },
  },
);
