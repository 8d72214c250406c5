import { GLOVED_MAJOR } from '../cast/gloved-major';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure, type Anchors } from '../figure/figure';
import { plus, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, floor, fract, hypot, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { arc, oval, points, polar, poly, rect } from '../medium/shapes';
import { berthed, grained, planking } from '../modelling/boat';
import { Diorama, stance, type Stance, type Touch } from '../modelling/diorama';
import { bodyShadow, coursed, enter, hoopedCask, transfer, type Player } from '../modelling/dressing';
import { flyingBird, standingGull } from '../motifs/birds';
import { heapedCloud } from '../motifs/heaped-cloud';
import { scribble, write } from '../motifs/lettering';
import { calm } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { dispatchCase } from '../places/indoors/station-things';
import { village } from '../places/outdoors/island';
import { view, type Spot } from '../places/view';

const [CREAM, STRAP, TEAK, NAVY, RED, BRASS] = ['#fff2d8', '#7c3c20', '#c06c30', '#1c2850', '#e84428', '#f8c850'];
const PIER_STONE = ramp('#5c3050 #b06058 #e09870 #f4c490 #fce8b8');
const HARBOUR = ramp('#0c3060 #08789c #18b8b8 #78ecd0 #f0ffe8');

/** In feet above the water. */
const [PIER, DECK, BOAT_DECK] = [1.6, 7.4, 14.9];
const QUAYSIDE = view({ eye: [0, 0, 12], target: [0, 20, 12], at: [384, 300], scale: 45 });
/** The steamer's own feet: x towards her bow from the gangway, and y inboard from her starboard side. */
const SHIP = stance([9.6, 26, 0], -60);
const PIER_EDGE = -6.4;
const onPier = (x: number, y: number) => QUAYSIDE.ground(x, y, PIER);
const GANGWAY_FOOT = onPier(236, 716);
/** `t` runs up from the pier, and `side` is feet away from the viewer. */
const onGangway = (t: number, side = 0, up = 0) =>
  plus(towards(GANGWAY_FOOT, SHIP(0, 0.3, DECK + 0.2), t), [-side * 0.4, side * 0.9, up]);

const set = new Diorama(QUAYSIDE, {
  sun: [-0.72, -0.72, 0.85],
  skylight: '#7c84cc',
  bounce: '#a89cb0',
  sunlight: '#c8a448',
  focus: [0, 38, 10],
  reach: 38,
  air: (colour, { spot }) => mix(colour, '#d0ecf0', 0.4 * step(35, 170, spot[1])),
});

const PASSENGERS: readonly Player[] = [
  {
    person: GLOVED_MAJOR,
    spot: onGangway(0.82),
    pose: 'stand',
    carry: false,
    facing: -42,
    head: { nod: 2 },
    expression: 'stern',
    rightHand: { to: [596, 392], grip: 'grip' },
  },
  {
    person: CAST.wintle,
    spot: onGangway(0.5),
    pose: 'point',
    facing: -58,
    wind: 0.8,
    adjust: { lean: 8, leftFoot: { at: [4, 4, -13], heel: 25 }, rightFoot: { at: [-4, -3, 14] } },
  },
  {
    person: CAST.stroud,
    spot: onGangway(0.17),
    pose: 'walk',
    facing: -55,
    head: { nod: 14 },
    wind: 0.4,
    carry: 'right',
    expression: 'intent',
  },
];
const SMALLEST_BOY: Player = {
  person: { ...islander(3, 'boy'), top: { cloth: CREAM, neck: 'collar', braces: '#b82c30' } },
  spot: onPier(204, 712),
  pose: 'hands-behind',
  facing: 80,
  head: { nod: -24 },
  expression: 'talk',
};
const FAR_WATCHERS: readonly Player[] = [
  { person: CAST.umphray, spot: onPier(128, 508), pose: 'look-out', facing: 60 },
  { person: CAST.rendall, spot: onPier(84, 520), pose: 'hands-clasped', facing: 50 },
  { person: CAST.fergus, spot: onPier(122, 596), pose: 'lean-on-rail', facing: 60 },
  { person: CAST.erland, spot: onPier(58, 612), pose: 'lean-on-rail', facing: 60, expression: 'worried' },
];
const NEAR_WATCHERS: readonly Player[] = [
  { person: CAST.ida, spot: onPier(40, 940), pose: 'lean-on-rail', facing: 122, head: { nod: -14 } },
  {
    person: VARIANTS.mossieInSpectacles,
    spot: onPier(164, 946),
    pose: 'hands-behind',
    facing: 125,
    adjust: { lean: 16 },
    head: { nod: -22 },
  },
];
const PORTER = onPier(356, 944);

/** Hotel labels, each about 40 across. */
const LABELS = {
  sunrise(b: Brush) {
    b.flat(oval(0, 0, 19), CREAM);
    b.clip(oval(0, 0, 16), () => {
      times(14, (i) =>
        b.fill([[0, 4], ...arc(0, 4, 24, 24, (i / 14) * TAU, ((i + 1) / 14) * TAU)], i % 2 ? '#f05828' : '#fcc040'),
      );
      b.dot(0, 4, 6, CREAM);
      b.fill(rect(-18, 4, 36, 14), '#1c64b0');
      for (const y of [8, 12]) b.flick(-9, y, 0, 18, 1.6, CREAM);
    });
  },
  pyramids(b: Brush) {
    b.flat(rect(-23, -16, 46, 32), CREAM);
    b.fill(rect(-20, -13, 40, 19), '#38b0c0');
    b.fill(rect(-20, 6, 40, 7), '#f0b048');
    b.fill(poly('-6 7,7 -9,20 7'), '#d85828');
    b.line('-12 11,-13 2,-11 -6', 1.8);
    times(6, (i) => b.flick(-11, -6, -3.6 + i * 0.8, 9, 3, '#146038'));
  },
  peaks(b: Brush) {
    b.flat('-17 -19!,17 -19!,17 4,0 21!,-17 4', CREAM);
    b.fill('-14 -16!,14 -16!,14 3,0 17!,-14 3', '#d83038');
    b.fill(poly('-13 4,-5 -11,1 -2,6 -8,13 4'), CREAM);
    b.fill(poly('-5 -11,-3 4,5 4'), '#5878c0');
  },
  hydro(b: Brush) {
    b.flat(poly('-29 0,0 -18,29 0,0 18'), '#f888a8');
    b.key(poly('-24 0,0 -14,24 0,0 14'), 1, CREAM);
    write(b, 'HYDRO', 0, 3.4, 9.5, { font: 'sign', align: 'centre', fit: 32, colour: b.ink });
  },
  cabin(b: Brush) {
    b.flat(oval(0, 0, 24, 14), CREAM);
    b.key(oval(0, 0, 20.5, 10.8), 2, '#208858');
    write(b, 'CABIN', 0, 3.6, 10, { font: 'sign', align: 'centre', fit: 31, colour: '#c82830' });
  },
};

interface Trunk {
  /** Length, depth and height in feet. */
  readonly size: Spot;
  readonly colour: Colour;
  readonly dome?: number;
  readonly name?: string;
  readonly labels?: readonly (keyof typeof LABELS)[];
}

function trunk(b: Brush, at: Stance, { size: [length, depth, height], colour, dome = 0.04, name, labels = [] }: Trunk) {
  const [x, y, wide, high] = [length / 2, depth / 2, length * 70, height * 70];
  const front = transfer(b, [wide, high], (side) => {
    side.paint(rect(-2, -2, wide + 4, high + 4), colour, { flow: 0 });
    if (name)
      write(side, name, wide / 2, high * 0.72, 24, { font: 'sign', align: 'centre', fit: wide * 0.52, colour: CREAM });
    labels.forEach((label, i) =>
      side.at(wide * lerp(0.22, 0.78, (i + 0.5) / labels.length), high * 0.64, 1.05, b.jitter(0.35), () =>
        LABELS[label](side),
      ),
    );
  });
  const lid = (along: number, over: number, proud = 0) =>
    at(along, -(y + proud) * cos(over * PI), height + (dome + proud) * sin(over * PI));
  set.box(at, [-x, -y, 0], [x, y, height], colour);
  set.panel(at(-x, -y - 0.01, 0), at(x, -y - 0.01, 0), at(-x, -y - 0.01, height), front);
  set.surface(
    (u, w) => lid(lerp(-x, x, u), w),
    [1, 14],
    ({ w }) => (dome > 0.1 && fract(w * 4 + 0.12) < 0.24 ? '#e8b060' : colour),
    { gloss: 0.15 },
  );
  set.box(at, [-x - 0.02, -y - 0.03, height * 0.76], [x + 0.02, y + 0.02, height * 0.76 + 0.06], BRASS, { edge: 0.5 });
  set.box(at, [-0.11, -y - 0.07, height * 0.76 - 0.14], [0.11, -y, height * 0.76 + 0.14], BRASS);
  for (const end of [-1, 1]) {
    const strap = end * x * 0.66;
    set.surface((u, w) => towards(at(end * x, 0, height), lid(end * x, u), w), [14, 1], colour);
    set.surface((u, w) => lid(strap + (w - 0.5) * 0.18, u, 0.04), [14, 1], STRAP, { edge: 0.5 });
    set.box(at, [strap - 0.09, -y - 0.05, 0], [strap + 0.09, -y, height], STRAP, { edge: 0.5 });
    set.box(at, [strap - 0.12, -y - 0.07, height * 0.45], [strap + 0.12, -y, height * 0.45 + 0.14], BRASS, {
      edge: 0.5,
    });
    set.tube((t) => at(end * (x + 0.06), 0.28 * cos(t * PI), height * 0.6 - 0.22 * sin(t * PI)), 0.08, STRAP);
    for (const z of [0, height - 0.2])
      set.box(at, [end * (x - 0.2), -y - 0.03, z], [end * (x + 0.03), 0.2 - y, z + 0.22], BRASS, { edge: 0.5 });
  }
}

function hatBox(at: Stance, stripe: Colour) {
  set.turned(at, '0.55 0,0.55 0.3,0.55 0.7', ({ u }) => (fract(u * 14) < 0.5 ? stripe : CREAM));
  set.turned(at, '0.58 0.6!,0.58 0.78!,0 0.8', ({ u }) => (fract(u * 2 + 0.3) < 0.05 ? NAVY : stripe));
}

const ringAbout = (at: Stance, radius: number, z: number) => (t: number) =>
  at(radius * cos(t * TAU), radius * sin(t * TAU), z);
/** For a thing fixed to the starboard side of something aboard, with z pointing outboard. */
const abeam =
  (x: number, y: number, z: number): Stance =>
  (u, v, out) =>
    SHIP(x + u, y - out, z + v);
/** The same on a bulkhead that faces the bow. */
const facingForward =
  (x: number, y: number, z: number): Stance =>
  (u, v, out) =>
    SHIP(x + out, y + u, z + v);

function porthole(at: Stance) {
  set.tube(ringAbout(at, 0.6, 0.08), 0.2, BRASS, { gloss: 0.7, edge: 0.6 });
  set.turned(at, '0.6 0.08,0.3 0.14,0 0.16', '#2888b8', { gloss: 0.9, edge: 0 });
}

function lifebelt(at: Stance) {
  set.tube(ringAbout(at, 0.95, 0.25), 0.5, ({ u }) => (fract(u * 4) < 0.4 ? RED : CREAM), { edge: 0.7 });
}

function guardRail(course: (t: number) => Spot, stanchions: number) {
  for (const z of [1, 2]) set.tube((t) => plus(course(t), [0, 0, z]), 0.09, CREAM, { edge: 0.3 });
  set.tube((t) => plus(course(t), [0, 0, 3]), 0.22, TEAK, { edge: 0.6 });
  times(stanchions, (_, t) => set.tube([course(t), plus(course(t), [0, 0, 3])], 0.14, CREAM, { edge: 0.4 }));
}

/** How far her side has drawn in towards the bow or the stern. */
const taper = (x: number) => 10 * (max(0, x + 4) / 28) ** 2.4 + 10 * (max(0, -x - 66) / 30) ** 3;

function plating({ u, spot }: Touch): Colour {
  const [x, z] = [u * 120, spot[2]];
  const [strake, butt] = [fract(z / 1.6), fract(x / 6 + floor(z / 1.6) / 2)];
  const paint = z < 1.3 ? RED : z > DECK - 0.7 ? CREAM : abs(z - DECK + 1.05) < 0.08 ? BRASS : NAVY;
  const rivet = step(0.07, 0.04, hypot((fract(x * 2.4) - 0.5) / 2.4, (strake - 0.14) * 1.6));
  const rust = step(0.45, 0.9, noise(x * 1.6, z * 0.16));
  const waterLight = step(0.13, 0.02, abs(noise(x * 0.5, z * 1.1 + 0.4 * noise(x * 1.3, z)))) * step(6, 0.5, z);
  const plate = mix(
    mix(paint, '#88a0c8', 0.5 * rivet + 0.35 * step(0.05, 0.02, min(strake, butt * 3))),
    '#b05830',
    rust * 0.4,
  );
  return mix(plate, '#58f0d8', 0.6 * waterLight + 0.12 * step(6, 1, z));
}

/** A japanned hip bath, upside down, with its high back hanging behind whoever is under it. */
function hipBath(at: Stance) {
  const shell = (turn: number, down: number): Spot => {
    const back = step(0.3, 1, cos(turn * TAU));
    const flare = 0.6 + 0.36 * sin((down * PI) / 2) ** 0.6;
    const squared = (side: number) => Math.sign(side) * abs(side) ** 0.75;
    return at(
      flare * 1.8 * squared(cos(turn * TAU)) + 0.4 * back * down ** 2,
      flare * 0.9 * squared(sin(turn * TAU)),
      -down * (1.25 + 0.75 * back),
    );
  };
  const japanned = ({ u, w }: Touch) => {
    const gilt = min(abs(w - 0.8), abs(w - 0.14), abs(w - 0.76 + 0.14 * abs(sin(u * PI * 14))));
    return mix('#20a070', BRASS, step(0.024, 0.012, gilt));
  };
  set.surface(shell, [56, 14], japanned, { gloss: 0.7 });
  set.surface((u, w) => towards(shell(u, 0), at(0, 0, 0.1), w * 0.99), [56, 2], '#38b880');
  set.tube((t) => shell(t, 1), 0.2, CREAM, { gloss: 0.6 });
  const plug = plus(shell(0.58, 1), [0.1, 0, -0.85]);
  set.tube([shell(0.58, 1), plug], (t) => 0.06 + 0.03 * sin(t * 40), BRASS, { edge: 0.6 });
  set.turned(stance(plug), '0 0,0.1 0!,0.15 0.16!,0 0.18', STRAP);
  const towel = (u: number, w: number) =>
    plus(shell(0.77 + w * 0.07, min(1, u * 1.5)), [0, -0.14 + 0.04 * sin(w * 12), 0.04 - max(0, u * 1.5 - 1)]);
  set.surface(towel, [18, 10], ({ u }) => (u > 0.6 && fract(u * 9) < 0.45 ? RED : CREAM));
  times(4, (i) =>
    set.tube((t) => plus(shell(0.69, 1.1 - t * 0.26), [i * 0.09, -0.1 - 0.08 * sin(t * PI), 0]), 0.1, '#f0b890', {
      edge: 0.5,
    }),
  );
  for (const [x, y] of points('-1 -1,1 -1,-1 1,1 1')) {
    set.tube(
      (t) => at(x * (0.8 + 0.26 * t * t), y * (0.34 + 0.1 * t * t), t * 0.4 - 0.08),
      (t) => 0.3 - 0.17 * t,
      BRASS,
      { gloss: 0.8 },
    );
    set.turned(stance(at(x * 1.06, y * 0.44, 0.24)), '0 0,0.13 0.1,0.1 0.2,0 0.24', BRASS, { gloss: 0.8 });
  }
}

function ticket(b: Brush, x: number, y: number, angle: number) {
  b.at(x, y, 1, angle, () => {
    b.flat(rect(-12, -7, 24, 14), b.pick(['#fca0b0', '#a0e0b8', CREAM]));
    b.fill(rect(4, -7, 2.4, 14), '#c82830');
    scribble(b, -9, 1, 12, 5);
  });
}

export default scene(
  { colour: '#fff0b0', shade: '#40388c', ink: '#18142e', from: -2.4 },
  {
    sky(b) {
      const cloud = ramp('#6890d0 #a0c0e8 #f0ecdc #fffcec');
      sky(b, rect(-8, -8, 784, 320), ramp('#1458b8 #2090d4 #60ccd8 #e0f8d8'), { sun: [-20, 10], wind: -0.2 });
      heapedCloud(
        b,
        [
          [640, 170, 80],
          [740, 220, 70],
          [560, 240, 60],
          [670, 270, 56],
        ],
        cloud,
      );
      heapedCloud(
        b,
        [
          [210, 170, 54],
          [130, 214, 44],
          [270, 220, 46],
          [30, 230, 40],
        ],
        cloud,
      );
      smoke(b, '344 44,384 14,470 14,560 2,660 0', 70, ramp('#484070 #7c6c9c #b8a0b4 #f8dcc0'));
    },
    haven(b) {
      calm(b, rect(-8, 298, 784, 260), HARBOUR);
      b.clip(rect(-8, 100, 330, 330), () =>
        village(b, view({ at: [70, 356], scale: 1.05, yaw: 12, pitch: 5, distance: 700, stretch: 1.4 }), {}),
      );
    },
    berth() {
      const water = ({ spot: [east, north], x, y, sun }: Touch) => {
        const ripple = noise(east + 0.4 * noise(east, north, 0.9), north, 1.3, 0.42);
        const own = HARBOUR(0.36 + sun * 0.16 + 0.14 * ripple + 0.3 * step(0.09, 0.02, abs(ripple - 0.3)));
        return mix(own, set.mirrored(x + ripple * 9, y + ripple * 5) ?? own, 0.5 * step(0, -0.15, ripple));
      };
      set.surface((u, w) => SHIP(lerp(-120, 16, w), lerp(PIER_EDGE, 10, u), 0), [4, 20], water, {
        kind: 'water',
        edge: 0,
      });
    },
    pier(b) {
      const setts = ({ u, w }: Touch) => coursed(u * 30, w * 160, [1.3, 0.8], PIER_STONE);
      set.surface((u, w) => SHIP(20 - w * 160, PIER_EDGE - 0.5 - (1 - u) * 30, PIER), [20, 80], setts, { edge: 0 });
      times(40, (i) =>
        set.box(
          SHIP,
          [12 - i * 2.6, PIER_EDGE - 1, 0],
          [14.54 - i * 2.6, PIER_EDGE, PIER + 0.1],
          PIER_STONE(b.random(0.7, 1)),
          { edge: 0.6 },
        ),
      );
      for (const x of [1.5, -16, -36]) {
        const bollard = stance(SHIP(x, PIER_EDGE - 0.6, PIER));
        set.turned(bollard, '0.5 0,0.36 0.3,0.34 0.9,0.52 1.15,0.36 1.4,0 1.46', '#384468', { gloss: 0.5 });
        for (const z of [0.5, 0.68]) set.tube(ringAbout(bollard, 0.42, z), 0.18, '#e8c080');
        set.tube(
          (t) =>
            plus(towards(bollard(0, 0, 0.6), SHIP(x + 11, taper(x + 11), DECK - 0.6), t), [0, 0, -1.2 * sin(t * PI)]),
          0.17,
          ({ u, w }) => (fract(u * 50 + w) < 0.3 ? TEAK : '#f0d090'),
        );
      }
    },
    hull() {
      const side = (x: number, z: number) => SHIP(x, taper(x) + 0.8 * (1 - z / DECK) ** 2, z);
      const farSide = (x: number) => SHIP(x, 20 - taper(x), DECK);
      set.surface((u, w) => side(lerp(-96, 24, u), w * DECK), [90, 8], plating);
      set.surface(
        (u, w) => towards(side(lerp(-96, 24, u), DECK), farSide(lerp(-96, 24, u)), w),
        [90, 2],
        ({ w }) => mix('#f0c888', STRAP, 0.6 * step(0.75, 1, fract(w * 30))),
      );
      times(15, (i) => porthole(abeam(0.1 - i * 4.6, 0.1, 4.7)));
      guardRail((t) => side(lerp(-90, -1.8, t), DECK), 26);
      guardRail((t) => side(lerp(1.8, 20, t), DECK), 6);
      guardRail((t) => farSide(lerp(-30, 20, t)), 14);
    },
    nameBoard(b) {
      const lettered = transfer(b, [360, 50], (board) => {
        board.fill(rect(0, 0, 360, 50), NAVY);
        write(board, 'GOOD INTENT', 180, 39, 38, { font: 'sign', align: 'centre', fit: 330, colour: BRASS });
      });
      set.panel(
        SHIP(-17.8, 7.5, BOAT_DECK + 1.2),
        SHIP(-17.8, 16, BOAT_DECK + 1.2),
        SHIP(-17.8, 7.5, BOAT_DECK + 2.6),
        lettered,
      );
    },
    deckhouse() {
      set.box(SHIP, [-66, 3.4, DECK], [-19, 16.6, BOAT_DECK], ({ spot }) => (spot[2] < DECK + 0.7 ? TEAK : CREAM));
      set.box(SHIP, [-67, 2.2, BOAT_DECK], [-17.8, 17.8, BOAT_DECK + 0.4], TEAK);
      times(10, (i) => {
        const x = -22 - i * 4.4;
        if (i % 4 === 1) set.box(SHIP, [x - 1.2, 3.3, DECK + 0.4], [x + 1.2, 3.4, DECK + 6.5], grained(TEAK));
        porthole(abeam(x, 3.3, DECK + 4.9));
      });
      for (const y of [5.6, 10, 14.4]) porthole(facingForward(-19, y, DECK + 4.9));
      lifebelt(abeam(-14, 0, DECK + 1.7));
      lifebelt(facingForward(-18, 5, BOAT_DECK + 2));
      guardRail((t) => SHIP(lerp(-67, -18, t), 2.4, BOAT_DECK + 0.4), 14);
      guardRail((t) => SHIP(-18, lerp(2.4, 17.6, t), BOAT_DECK + 0.4), 6);
      const glazed = ({ u, w }: Touch) => {
        const frame = max(abs(fract(u * 3) - 0.5) / 0.4, abs(w - 0.68) / 0.21);
        if (frame < 0.86) return mix('#184880', '#a0e8f0', step(0.2, 0.9, sin(u * 26 + w * 16)) * 0.7);
        return frame < 1 ? CREAM : mix(TEAK, STRAP, step(0.75, 1, fract(u * 15)));
      };
      set.box(SHIP, [-31, 5.5, BOAT_DECK], [-22, 14.5, BOAT_DECK + 7.2], glazed);
      set.box(SHIP, [-31.7, 4.8, BOAT_DECK + 7.2], [-21.3, 15.2, BOAT_DECK + 7.7], CREAM);
      const lifeboat = berthed(
        { length: 14, beam: 4.4, freeboard: 1.8, colour: CREAM, trim: TEAK },
        { at: SHIP(-54, 1.6, BOAT_DECK + 2), course: -60 },
        set,
      );
      planking(set, lifeboat);
    },
    funnel() {
      const foot = stance(SHIP(-40, 9, BOAT_DECK));
      set.turned(foot, '3.2 0,3.2 8,3.2 16', ({ w }) => (w > 0.775 ? NAVY : RED), { gloss: 0.3 });
      for (const z of [4.4, 8.4, 12.4])
        set.tube(ringAbout(foot, 3.22, z), 0.16, z > 11 ? BRASS : '#a82828', { edge: 0.3 });
      set.tube([foot(1, -3.5, 0), foot(1, -3.5, 12)], 0.35, BRASS, { edge: 0.5 });
      for (const x of [-35, -45]) {
        const cowl = (t: number) =>
          SHIP(x + 1 * step(0.55, 1.2, t), 4.4 - 1.8 * step(0.55, 1.2, t), BOAT_DECK + 5.4 * sin((t * PI) / 2));
        set.tube(
          cowl,
          (t) => 1.1 + 1.2 * step(0.5, 1, t),
          ({ u }) => (u > 0.981 ? mix(RED, '#301028', step(0.981, 0.993, u)) : CREAM),
          { edge: 0.7 },
        );
      }
    },
    rigging(b) {
      for (const [x, height] of [
        [-9, 44],
        [-76, 42],
      ] as const) {
        set.tube([SHIP(x, 10, DECK), SHIP(x - 1, 10, height)], (t) => 1 - t * 0.5, grained('#e8a040'));
      }
      for (const y of [-2, 0, 2]) set.tube([SHIP(-76 + y, 0.5, DECK), SHIP(-77, 10, 38)], 0.12, NAVY, { edge: 0 });
      const halyard = (t: number) =>
        plus(towards(SHIP(-9.4, 10, 23.5), SHIP(-77, 10, 41), t), [
          -5 * sin(t * PI),
          -1.5 * sin(t * PI),
          -1.6 * sin(t * PI),
        ]);
      set.tube(halyard, 0.07, NAVY, { edge: 0 });
      times(22, (i) => {
        const [field, charge] = nth(
          [
            [RED, CREAM],
            [CREAM, '#2058c8'],
            ['#2058c8', CREAM],
            [CREAM, RED],
            ['#18a070', CREAM],
          ] as const,
          i,
        );
        const phase = b.random(TAU);
        const flag = (u: number, w: number) =>
          plus(halyard((i + 0.2 + w * 0.7) / 22), [
            u * 0.5 + 0.14 * u * sin(u * 6 + phase),
            0.2 * sin(w * 5 + phase) * u,
            -u * 1.7,
          ]);
        set.surface(flag, [8, 6], ({ u, w }) => (max(abs(u - 0.5), i % 2 ? abs(w - 0.5) : 0) < 0.2 ? charge : field), {
          sheer: 1,
          edge: 0.5,
        });
      });
    },
    gangway() {
      const battened = (touch: Touch) =>
        mix(grained('#f0c078')(touch), STRAP, 0.7 * step(0.76, 0.82, fract(touch.u * 16)));
      set.panel(onGangway(0, -1.4), onGangway(1, -1.4), onGangway(0, 1.4), battened);
      for (const side of [-1.4, 1.4]) {
        set.box((t, y, z) => onGangway(t, side + y, z), [0, -0.08, -0.45], [1, 0.08, 0.1], grained(TEAK));
        set.tube((t) => onGangway(t, side, 2.6 - 0.3 * abs(sin(t * 3 * PI))), 0.1, '#f8dca0', { edge: 0.6 });
        times(4, (_, t) => {
          set.tube([onGangway(t, side), onGangway(t, side, 2.6)], 0.12, CREAM, { edge: 0.7 });
          set.turned(stance(onGangway(t, side, 2.55)), '0 0,0.14 0.1,0.12 0.22,0 0.28', BRASS, { gloss: 0.8 });
        });
      }
    },
    crane(b) {
      const [post, iron] = [
        stance(onPier(14, 560)),
        (touch: Touch) =>
          mix(
            '#208070',
            '#c86028',
            0.7 * step(0.2, 0.8, noise(touch.x, touch.y, 16, 60) + 0.3 * noise(touch.x, touch.y, 3)),
          ),
      ];
      const peak = post(5.4, -3, 19.8);
      set.turned(post, '1.1 0,0.6 1,0.45 5,0.36 11!,0.55 11.3,0 11.8', iron);
      set.tube([post(0.3, 0, 5), peak], (t) => 0.45 + 0.25 * sin(t * PI), iron);
      set.tube([post(0, 0, 11.3), peak], 0.12, NAVY);
      for (const [hub, radius] of [
        [post(0.3, -0.8, 6.6), 1.3],
        [plus(peak, [0, -0.4, 0]), 0.6],
      ] as const) {
        const rim = ringAbout((x, y) => plus(hub, [x, 0, y]), radius, 0);
        set.tube(rim, 0.22, RED);
        times(6, (i) => set.tube([hub, rim(i / 6)], 0.13, RED, { edge: 0.5 }));
      }
      const hook = plus(peak, [0.55, -0.4, -1.6]);
      const load = stance(plus(hook, [0, 0, -3.9]), 2, 0.85);
      set.tube([plus(peak, [0.55, -0.4, 0]), hook], 0.12, NAVY);
      set.turned(stance(hook), '0 0,0.26 0.25,0.2 0.6,0 0.7', TEAK);
      trunk(b, load, { size: [3.9, 2, 1.7], colour: '#e87828', labels: ['pyramids', 'cabin', 'peaks'] });
      trunk(b, stance(load(0, 0, 1.75), 14, 0.85), {
        size: [2.3, 1.4, 1],
        colour: '#8848b0',
        dome: 0.3,
        labels: ['sunrise'],
      });
      for (const [x, y] of points('-1.7 -1.1,1.7 -1.1,-1.7 1.1,1.7 1.1')) {
        set.tube([hook, load(x, y, 1.75)], 0.09, '#f0d090', { edge: 0.6 });
        set.tube([load(x, y, -0.05), load(x, y, 1.75)], 0.09, '#f0d090', { edge: 0.6 });
      }
    },
    barrels() {
      for (const [x, y, staves] of [
        [104, 536, '#c88040'],
        [156, 530, '#389088'],
        [96, 644, '#c85838'],
        [160, 622, '#d89850'],
        [20, 668, '#d89850'],
        [104, 866, '#2c9890'],
        [196, 850, '#c87838'],
      ] as const)
        hoopedCask(set, stance(onPier(x, y), x, y > 800 ? 2.45 : 2.7), staves, '#383050');
    },
    luggage(b) {
      const piled = (x: number, y: number, up: number, turn: number) => stance(plus(onPier(x, y), [0, 0, up]), turn);
      trunk(b, piled(520, 796, 0, -14), { size: [3, 1.5, 1.3], colour: '#8040a8', labels: ['sunrise', 'hydro'] });
      trunk(b, piled(510, 796, 1.35, 10), { size: [2.2, 1.2, 0.85], colour: '#14b0b8', name: 'WINTLE' });
      trunk(b, piled(600, 950, 0, -6), { size: [2.9, 1.4, 1.4], colour: '#208858', labels: ['pyramids', 'peaks'] });
      trunk(b, piled(770, 990, 0, -24), {
        size: [2.4, 1.5, 1.3],
        colour: '#d83430',
        dome: 0.5,
        labels: ['cabin', 'sunrise'],
      });
      trunk(b, stance(SHIP(-3, 5.6, DECK), -20), {
        size: [3, 1.8, 1.6],
        colour: '#d83430',
        dome: 0.5,
        labels: ['cabin'],
      });
      hatBox(piled(748, 960, 1.6, 0), '#e04868');
      trunk(b, stance(SHIP(-12, 4.6, DECK), -4), {
        size: [4.2, 2, 2],
        colour: '#2868c0',
        labels: ['peaks', 'sunrise'],
      });
      trunk(b, stance(SHIP(-12, 4.6, DECK + 2), -16), {
        size: [3, 1.6, 1.4],
        colour: '#8848b0',
        dome: 0.4,
        labels: ['hydro'],
      });
    },
    bath() {
      hipBath((x, y, z) => plus(PORTER, [x - y * 0.15 + z * 0.06, y + x * 0.15, 4 + z - x * 0.06], 0.86));
      bodyShadow(set, PORTER, 3.6);
    },
    harbour(b) {
      for (const { spot, person } of [...PASSENGERS, ...FAR_WATCHERS, ...NEAR_WATCHERS, SMALLEST_BOY])
        bodyShadow(set, spot, person.build.height * 5.3);
      set.paint(b);
    },
    people(b) {
      for (const player of [...FAR_WATCHERS, ...PASSENGERS, SMALLEST_BOY, ...NEAR_WATCHERS])
        enter(b, set, player, { rim: '#fff4c0' });
    },
    smithsEldest(b) {
      const [x, y] = QUAYSIDE.point(...PORTER);
      const person = {
        ...islander(5, 'boy'),
        build: { height: 0.86, frame: 'man' },
        legs: { kind: 'trousers', cloth: '#30407c', hem: 0.6, stockings: RED },
      } as const;
      const handsUp = { leftHand: [x, y - 240], rightHand: [x - 10, y - 240] } as const;
      b.clip(rect(x - 90, y - 150, 180, 190), () =>
        set.inset(b, plus(PORTER, [0, -0.3, 0]), rect(x - 90, y - 160, 180, 110), () =>
          figure(b, person, { at: [x - 12, y], size: 262, pose: 'walk', facing: -78, above: 20, ...handsUp }),
        ),
      );
      b.detail('hip-bath', rect(x - 118, y - 268, 250, 282));
    },
    purser(b) {
      const fanOfTickets = ({ rightHand }: Anchors) =>
        [-2.4, -1.9, -1.4].forEach((angle) =>
          b.at(...polar(...rightHand, angle, 11), 0.8, 0, () => ticket(b, 0, 0, angle)),
        );
      enter(
        b,
        set,
        {
          person: CAST.tibbet,
          spot: onPier(690, 880),
          pose: 'read',
          facing: -48,
          head: { nod: -8 },
          between: fanOfTickets,
        },
        { rim: '#fff4c0' },
      );
      b.shadow(poly('540 872,640 872,676 852,580 850'), 0.5);
      b.detail('dispatch-case', dispatchCase(b, 590, 834, 104, { shadow: false }));
      for (const [x, y] of points('522 868,662 880,462 930,244 930'))
        b.at(x, y, [0.9, 0.6], 0, () => ticket(b, 0, 0, b.jitter(1)));
    },
    shadedCorners(b) {
      const onTheGangway = near(400, 440, 560, 520);
      b.relight((x, y) => min(1.06, 0.5 + 0.8 * onTheGangway(x, y)), { dark: '#5848a8' });
    },
    gulls(b) {
      flyingBird(b, 'gull', 20, 160, 44, { pose: 'glide' });
      flyingBird(b, 'gull', 738, 34, -48, { pose: 'glide' });
      standingGull(b, 560, 114, -26);
      flyingBird(b, 'gull', 48, 84, 96, { pose: 'up', rotation: 0.2 });
    },
  },
);
