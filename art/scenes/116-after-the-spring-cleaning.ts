import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { checks } from '../figure/cloths';
import { figure } from '../figure/figure';
import { dye } from '../figure/model';
import type { Person } from '../figure/person';
import { plus, towards, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { abs, clamp, cos, floor, fract, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { along, curve, loft, move, oval, points, poly, rect, ribbon, rough, segment, shape } from '../medium/shapes';
import { berthed, fittedBoat, grained } from '../modelling/boat';
import { Diorama, stance, type Pigment, type Stance, type Touch } from '../modelling/diorama';
import { bodyShadow, coursed, enter, transfer, type Player } from '../modelling/dressing';
import { flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { patterned } from '../motifs/cloth';
import { jug, plate, teapot } from '../motifs/crockery';
import { drivenClouds } from '../motifs/driven-clouds';
import { flower, leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { boulder } from '../motifs/rock';
import { calm, glitter, ripples } from '../motifs/sea';
import { METALS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { luggageLabel } from '../places/indoors/records';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { view, type Spot } from '../places/view';
import { longcaseClock, mantelClock } from '../props/house-clocks';
import { roostingBird } from '../props/roosting-birds';
import { calico, calicoCloth, type PrintName } from '../props/wreck-prints';
import { OLDEST_MAN } from './008-minutes-of-a-meeting';

const PEARL = ramp('#5890c8 #88c0d8 #c8e0dc #fce4cc');
const NACRE = ramp('#8888c0 #b8b0d4 #e8d8e0 #fff0dc #fffdf0');
const HEATHER = ramp('#6860a8 #9880b8 #d0b0b8');
const SETTS = ramp('#4c4468 #88789c #b898a0 #d8bca8 #f0e0c8');
const KERB = ramp('#482c48 #905858 #c88868 #e8b890');
const HARBOUR = ramp('#144070 #18789c #38a8ac #98d8cc #fcece0');
const GLAZE = ramp('#6868a8 #b4b8d8 #f0e8e4 #fffaec #ffffff');
const RUSSET = ramp('#481828 #90301c #cc5c24 #f09848');
const [CREAM, GILT, RIBBON, PINE, MAHOGANY] = ['#fff4dc', '#f0b838', '#f06890', '#e09c48', '#8c3c28'];
const TWENTY_PAST_NOON = [12, 20] as const;

const HORIZON = 190;
/** Feet from the water up to the quay. */
const LEVEL = 4;
const QUAY = view({ eye: [0, 0, LEVEL + 9.5], target: [0, 20, LEVEL + 9.5], at: [384, HORIZON], scale: 58 });
const onQuay = (x: number, y: number) => QUAY.ground(x, y, LEVEL);
/** On the sheet, from the near end round the head of the harbour. */
const EDGE = curve('-60 900,60 690,170 520,236 410,232 352,150 322,-40 306');
const DRESSER = stance(onQuay(446, 668), -16);
const CHAIR = stance(onQuay(478, 812), -32);
const KIST = stance(onQuay(196, 968), 10);
const TABLE = stance(onQuay(190, 716));
const LAMP_POST = stance(onQuay(44, 770));
const LONGCASE = onQuay(618, 668);

const set = new Diorama(QUAY, {
  sun: [-0.72, -0.3, 0.85],
  skylight: '#9c98d4',
  bounce: '#b89ca8',
  sunlight: '#a08c48',
  focus: [0, 40, LEVEL],
  reach: 36,
  opening: ([x, y]) => 1 - 0.6 * step(8, 3, abs(y - 46 + x * 0.5) + 3 * noise(x, y, 5)),
  air: (colour, { spot }) => mix(colour, '#f0e4e4', 0.3 * step(30, 130, spot[1])),
});

function oldSister(seed: number, shawl: Colour): Person {
  return {
    ...islander(seed, 'woman'),
    face: { lined: true, spectacles: '#584030' },
    hair: { colour: '#c4c0c8', style: 'bun' },
    hat: undefined,
    shawl: { cloth: checks(shawl, mix(shawl, CREAM, 0.4), 5), fringe: CREAM },
  };
}

const NEIGHBOURS: readonly Player[] = [
  { person: islander('cooper', 'man'), spot: onQuay(700, 430), pose: 'carry-on-back', facing: -62 },
  {
    person: oldSister(6, '#d84870'),
    spot: onQuay(250, 474),
    pose: 'hands-clasped',
    facing: -110,
    head: { nod: 14 },
    expression: 'sad',
    wind: 0.2,
  },
  {
    person: oldSister(3, '#38805c'),
    spot: onQuay(282, 482),
    pose: 'hands-clasped',
    facing: -120,
    leftHand: [256, 376],
    head: { nod: 10, tilt: 12 },
    expression: 'sad',
    wind: 0.2,
  },
];

/** A chimneypiece spaniel, 100 tall, sitting on 0, 0 with its chest to the right. */
function chinaDog(b: Brush) {
  const body = shape('-42 0!,-45 -16,-36 -34,-17 -47,-5 -66,26 -66,32 -46,29 -24,28 -9,35 -5,34 1!,0 3');
  b.shadow(oval(-2, 1, 46, 6), 0.55);
  b.solid(body, GLAZE, { vary: 0.03 });
  b.clip(body, () => {
    for (const [x, y, radius] of [
      [-17, -39, 11],
      [-24, -15, 8],
      [29, -30, 5],
    ] as const)
      b.solid(rough(b.blob(x, y, radius), 1.4, 4), RUSSET, { edge: 0 });
  });
  for (const mould of ['-22 -28,-8 -25,-3 -14,-7 -7', '7 -34,9 -18,8 -6', '19 -30,19 -16,20 -4'])
    b.cut(mould, 1.8, GLAZE(0.05));
  for (const x of [-6, 14, 28]) {
    b.solid(oval(x, -2.5, 8, 4.6), GLAZE, { edge: 0.4 });
    for (const toe of [0, 3.4]) b.flick(x + toe, -3, 1.4, 5, 0.8, '#a06820');
  }
  const tail = shape('-36 -3,-50 -10,-56 -26,-50 -40,-37 -46!,-41 -34,-40 -24,-33 -14');
  b.solid(tail, RUSSET);
  b.carve(tail, { flow: (_, y) => 1.3 + 0.6 * sin(y / 2), gap: 2.6, length: 14, width: 0.25, colour: RUSSET(1) });
  for (const [x, y] of b.scatter(oval(17, -44, 11, 11), 5.5)) b.flick(x, y, 1.1, 6, 0.8, GLAZE(0.2), 1);
  times(13, (_, t) => b.key(oval(...along('12 -57,3 -42,-10 -34,-27 -40', t), 1.7), 0.9, '#c88818'));
  b.flat(ribbon('-4 -64,12 -58,28 -63', 4.4), GILT);
  b.solid('13 -57,17 -53,13 -47!,9 -53', METALS.brass, { edge: 0.4 });
  b.at(12, -80, 1, 0.1, () => {
    b.solid('0 -20,13 -16,18 -2,14 13,0 19,-14 13,-18 -2,-13 -16', (tone: number) => GLAZE(tone + 0.16), {
      vary: 0.02,
    });
    for (const side of [-1, 1])
      b.at(0, 0, [side, 1], 0, () => {
        const ear = shape('9 -18,19 -16,24 -5,27 5,28 16,22 24,15 19,14 6,14 -7');
        b.solid(ear, RUSSET);
        b.carve(ear, { flow: (_, y) => 1.45 + 0.6 * sin(y / 2), gap: 2.6, length: 14, width: 0.25, colour: RUSSET(1) });
        b.fill('3 -6,8 -11,14 -8,14 2,8 3,4 0', RUSSET(0.85));
        b.flat(oval(7.4, -3.4, 3.5, 3), '#ffe8a0', 0.6);
        b.dot(7.2, -3.5, 2.3);
        b.dot(7.2 - side * 0.8, -4.4, 0.7, '#ffffff');
        b.cut('3 -11,7 -12.6,12 -10', 0.9);
        b.flat('0 4!,6 3.6,9 8,6 12,0 10!', '#fffcf4', 0.4);
        for (const [x, y] of points('4 8,6.4 7,5.6 9.8')) b.dot(x, y, 0.45);
      });
    b.fill('-3 11.4!,0 10!,3 11.4!,0 14', '#e05860');
    b.fill('-3.6 2,0 1,3.6 2,0 6.6', b.ink);
    b.dot(-1, 2.4, 0.7, '#ffffff');
  });
  b.cut('-38 -22,-33 -31,-26 -36', 2.2, '#ffffff');
}

/** Standing on 0, 0 and facing right, with a glass eye. */
function stuffedGannet(b: Brush) {
  b.solid('-38 0!,-30 -13,-6 -18,24 -15,36 0!', '#887898');
  for (const x of [-6, 7]) {
    b.line(segment(x - 2, -32, x, -16), 4, '#303848');
    b.flat(move(poly('-3 -18,13 -15,9 -11,-3 -12'), x, 0), '#38585c');
  }
  const body = shape(
    '-48 -16!,-28 -44,-12 -70,-6 -88,-9 -104,-1 -116,13 -115,21 -109!,19 -99!,12 -92,18 -74,21 -54,10 -32,-14 -24',
  );
  b.solid(body, (_, y) => mix('#fffcf0', '#f4b840', step(-76, -108, y)));
  const wing = shape('4 -72,8 -56,-10 -34,-52 -21!,-28 -48,-10 -69');
  b.solid(wing, GLAZE);
  b.clip(wing, () => b.fill(poly('-34 -48,-27 -38,-24 -39,-16 -26,-60 -10'), '#24203c'));
  times(5, (i) => b.flick(2 - i * 3, -54 - i * 2, 2.3, 22, 0.9, GLAZE(0.1)));
  b.flat('15 -112!,32 -110,50 -104!,32 -101,13 -99!,8 -106!', '#b8ccdc');
  b.line('6 -102,28 -105,49 -104', 0.9);
  b.flat(oval(11, -108, 3), '#e8f8ff', 1.2);
  b.dot(11.4, -108, 1.3);
}

function paintedPosy(b: Brush, x: number, y: number, radius: number, colour: Colour) {
  for (const angle of [-0.3, 0.35, PI - 0.35, PI + 0.3]) leaf(b, x, y, angle, radius * 2.4, '#78b868', { edge: 0 });
  for (const side of [-1, 1]) flower(b, x + side * radius * 2.5, y, radius * 0.45, [CREAM, GILT], { edge: 0 });
  flower(b, x, y, radius, [colour, CREAM, GILT], { petals: 8, edge: 0 });
}

/** One of the wreck's prints, repeating so many times each way over a surface. */
function printed(name: PrintName, across: number, up = across) {
  const cloth = calicoCloth(name, 1);
  return ({ u, w }: Touch) => dye(cloth, u * across, w * up);
}

function patchwork(columns: number, rows: number): Pigment {
  const prints = (
    ['sprigsOnPink', 'spotsOnBlue', 'roses', 'sprigsOnGreen', 'rosesOnRed', 'spots', 'paisley'] as const
  ).map((name) => printed(name, columns, rows));
  return (touch) => {
    const [column, row] = [touch.u * columns, touch.w * rows];
    const seam = step(0.36, 0.5, max(abs(fract(column) - 0.5), abs(fract(row) - 0.5)));
    return mix(nth(prints, floor(column) + floor(row) * 3)(touch), '#584070', 0.4 * seam);
  };
}

/** A painted board with a posy on it, `width` by `height` feet. */
const posyBoard = (b: Brush, [width, height]: readonly [number, number], ground: Colour, bloom: Colour) =>
  transfer(b, [width * 100, height * 100], (board) => {
    board.paint(rect(-4, -4, width * 100 + 8, height * 100 + 8), ground, { flow: 0 });
    board.key(rect(9, 9, width * 100 - 18, height * 100 - 18), 3, GILT);
    paintedPosy(board, width * 50, height * 50, min(width * 13, height * 26), bloom);
  });

const spindle = (from: Spot, to: Spot, girth: number, colour: Colour) =>
  set.tube([from, to], (t) => girth * (0.8 + 0.3 * sin(t * 19) * sin(t * PI)), colour, { gloss: 0.25, edge: 0.7 });

/** Belongings knotted up in calico, a foot across before `at` enlarges them. */
function bundle(at: Stance, print: PrintName) {
  const gathered = (u: number, w: number) => {
    const radius = 0.5 * abs(sin(lerp(0.5, PI - 0.04, w))) ** 0.7 * (1 + 0.14 * w * sin(u * TAU * 8));
    return at(radius * cos(u * TAU), radius * sin(u * TAU), w * 0.7);
  };
  set.surface(gathered, [64, 20], printed(print, 7, 2.2));
  for (const side of [-1, 1])
    set.tube(
      (t) => at(side * t * 0.32, 0, 0.68 + 0.2 * sin(t * 2)),
      (t) => 0.03 + 0.15 * sin(t * PI),
      printed(print, 1),
    );
}

function rushChair(at: Stance, colour: Colour, back = 3.4) {
  for (const side of [-0.75, 0.75]) {
    spindle(at(side, -0.75, 0), at(side, -0.75, 1.3), 0.17, colour);
    set.tube([at(side, 0.55, 0), at(side, 0.75, back)], 0.15, colour);
    set.turned(stance(at(side, 0.75, back)), '0 0,0.11 0.1,0 0.24', colour);
    set.tube([at(side, -0.75, 0.5), at(side, 0.58, 0.5)], 0.08, colour);
  }
  set.tube([at(-0.75, -0.75, 0.6), at(0.75, -0.75, 0.6)], 0.08, colour);
  set.box(at, [-0.8, -0.8, 1.12], [0.8, 0.62, 1.27], grained('#e0b868'));
  times(4, (_, t) =>
    set.box(at, [-0.75, 0.66, lerp(1.7, back - 0.4, t)], [0.75, 0.72, lerp(1.7, back - 0.4, t) + 0.24], colour),
  );
}

export default scene(
  { colour: '#fff2d4', shade: '#50488c', ink: '#241c38', from: -2.3 },
  {
    sky(b) {
      drivenClouds(b, {
        horizon: 220,
        clear: (_, y) => PEARL(y / 190),
        cloud: (tone) => NACRE(tone + 0.08),
        cover: () => 0.14,
        from: -2,
        slant: -0.08,
        stretch: 2.2,
      });
    },
    bay(b) {
      const water = rect(-8, HORIZON, 420, 110);
      calm(b, water, HARBOUR);
      glitter(b, water, 110, { width: 50, colour: '#fffbe8' });
      boat(b, 170, 254, 40, { colour: '#2868b0', tilt: 0.2, sail: '#c86038' });
    },
    hill(b) {
      const ward = shape('170 204!,270 164,400 108,540 62,640 56,790 84!,790 300!,260 300!,250 226');
      b.paint(ward, (x, y) => HEATHER(0.62 - (x - 500) / 900 + 0.3 * noise(x + y, y, 110, 26)), {
        flow: (x) => (x - 620) / 800,
        edge: 0,
      });
      b.haze('#e8e0e8', 0.2, () =>
        fields(b, loft('176 203,330 164,540 116,800 118', '270 270,420 300,640 300,900 300'), 8, 5, [
          '#78a858',
          '#a8c068',
          '#a07860',
          '#58946c',
        ]),
      );
      b.haze('#e8e0e8', 0.15, () =>
        chapel(b, view({ at: [440, 186], scale: 2.1, yaw: 24, pitch: 2 }), { time: [12, 0], graveyard: false }),
      );
    },
    quay(b) {
      const edge = (t: number) => onQuay(...along(EDGE, t));
      const setts = ({ spot: [x, y], x: across, y: down }: Touch) => {
        const stone = coursed(x * 0.96 - y * 0.28, y * 0.96 + x * 0.28, [0.8, 0.55], SETTS);
        return mix(stone, '#a8c8e0', 0.4 * step(0.2, 0.6, noise(across, down, 110, 44)));
      };
      set.surface((u, w) => onQuay(lerp(along(EDGE, w)[0], 800, u), along(EDGE, w)[1]), [8, 90], setts, { edge: 0 });
      for (const [left, top, foot] of [
        [240, 256, 288.5],
        [-60, 288, 306.5],
        [-60, 899, 990],
      ] as const)
        set.surface((u, w) => onQuay(lerp(left, 800, u), lerp(foot, top, w)), [8, 8], setts, { edge: 0 });
      const wall = ({ spot: [x, y, z] }: Touch) =>
        mix(coursed(x - y, z, [2.6, 1], KERB), '#486838', step(1.8, 0.6, z + noise(x, y, 1)));
      set.surface((u, w) => plus(edge(u), [0, 0, -LEVEL * w]), [90, 2], wall);
      times(34, (i) => {
        const [from, to] = [edge(i / 34), edge((i + 0.96) / 34)];
        const inland = unit([to[1] - from[1], from[0] - to[0], 0]);
        set.box(
          (t, back, up) => plus(plus(towards(from, to, t), inland, back), [0, 0, up]),
          [0, -0.1, -0.5],
          [1, 0.85, 0.06],
          KERB(b.random(0.6, 1)),
          { edge: 0.6 },
        );
      });
    },
    harbour() {
      const water = ({ spot: [east, north], x, y, sun }: Touch) => {
        const ripple = noise(east + 0.5 * noise(east, north, 1.2), north, 1.9, 0.8);
        const own = HARBOUR(
          lerp(0.66, 0.24, step(340, 800, y)) + sun * 0.08 + 0.12 * ripple + 0.26 * step(0.1, 0.02, abs(ripple - 0.35)),
        );
        return mix(own, set.mirrored(x + ripple * 7, y + ripple * 4) ?? own, 0.5 * step(0.3, 0.1, ripple));
      };
      set.surface((u, w) => QUAY.ground(lerp(-20, 260, u), lerp(900, 330, w)), [4, 20], water, {
        kind: 'water',
        edge: 0,
      });
      const yole = berthed(
        { length: 14, beam: 5.2, colour: '#d84838', trim: CREAM },
        { at: QUAY.ground(96, 470), course: 74, size: 0.8 },
        set,
      );
      fittedBoat(set, yole);
      rushChair((x, y, z) => yole.spot(x + 2, y, z + 1.2), '#2868b0');
      bundle(stance(yole.spot(-1.4, 0, 1.1), 0, 2.8), 'rosesOnRed');
    },
    lampPost() {
      const green = '#20705c';
      set.turned(LAMP_POST, '0.36 0,0.32 0.3!,0.2 0.5,0.18 1.6!,0.24 1.7!,0.11 2,0.08 9.6!,0.2 9.8,0 9.85', green, {
        gloss: 0.4,
      });
      const corner = (i: number, reach: number, z: number) =>
        LAMP_POST(reach * cos((i * PI) / 2 + 0.6), reach * sin((i * PI) / 2 + 0.6), z);
      times(4, (i) => {
        const pane = (u: number, w: number) =>
          towards(corner(i, 0.3 + w * 0.25, 9.85 + w), corner(i + 1, 0.3 + w * 0.25, 9.85 + w), u);
        set.surface(pane, [1, 1], ({ u, w }) => PEARL(0.6 + 0.35 * sin(u * 4 + w * 5)), { kind: 'window' });
        set.tube([pane(0, 0), pane(0, 1)], 0.06, green);
        set.surface(
          (u, w) => towards(towards(corner(i, 0.64, 10.85), corner(i + 1, 0.64, 10.85), u), LAMP_POST(0, 0, 11.4), w),
          [1, 4],
          green,
        );
      });
      set.tube((t) => LAMP_POST(t * 1.1, 0, 8.5 + 0.45 * sin(t * 2.4)), 0.06, green);
    },
    dresser(b) {
      const pine = grained(PINE);
      const rack = transfer(b, [420, 330], (back) => {
        times(9, (i) =>
          back.paint(rect(i * 47 - 2, -4, 47, 340), back.lit('#58a8a8', back.jitter(0.15)), { flow: PI / 2 }),
        );
        const glazes = ['#2450a8', '#c83838', '#20846c', '#2450a8', '#884098'];
        for (const [count, radius, shelf] of [
          [5, 36, 116],
          [4, 43, 222],
        ] as const)
          times(count, (i) =>
            plate(back, 14 + ((i + 0.5) * 392) / count, shelf - radius, radius, {
              accent: nth(glazes, i + count),
              border: nth(['sprigs', 'lattice', 'band'] as const, i + count),
              middle: (i + count) % 2 ? 'flower' : 'ship',
            }),
          );
      });
      set.panel(DRESSER(-2.1, 0.45, 2.9), DRESSER(2.1, 0.45, 2.9), DRESSER(-2.1, 0.45, 6.2), rack, { sheer: 1 });
      for (const z of [3.9, 4.96]) set.box(DRESSER, [-2.1, 0.3, z], [2.1, 0.6, z + 0.08], pine);
      for (const side of [-1, 1]) {
        set.box(DRESSER, [side * 2.05, 0.2, 2.9], [side * 2.2, 0.7, 6.2], pine);
        for (const y of [-0.6, 0.5]) set.turned(stance(DRESSER(side * 1.95, y, 0)), '0.1 0,0.2 0.18,0.12 0.36', PINE);
      }
      set.box(DRESSER, [-2.25, 0.26, 6.2], [2.25, 0.7, 6.42], pine);
      set.box(DRESSER, [-2.38, 0.14, 6.42], [2.38, 0.8, 6.54], pine);
      set.box(DRESSER, [-2.2, -0.75, 0.35], [2.2, 0.7, 2.76], pine);
      set.box(DRESSER, [-2.32, -0.86, 2.76], [2.32, 0.7, 2.9], grained('#f0b868'));
      times(3, (i) => {
        const x = (i - 1) * 1.42;
        set.box(DRESSER, [x - 0.62, -0.8, 2.14], [x + 0.62, -0.7, 2.6], grained('#ecb058', i));
        set.box(DRESSER, [x - 0.62, -0.8, 0.5], [x + 0.62, -0.7, 2.02], grained('#ecb058', i + 3));
        set.panel(
          DRESSER(x - 0.42, -0.81, 0.7),
          DRESSER(x - 0.42, -0.81, 1.82),
          DRESSER(x + 0.42, -0.81, 0.7),
          grained('#c87c38', i),
        );
        for (const knob of [DRESSER(x, -0.88, 2.3), DRESSER(x + 0.52, -0.88, 1.2)])
          set.turned(stance(knob), '0 0,0.07 0.07,0 0.14', CREAM);
      });
      set.box(stance(LONGCASE), [-0.6, 0, 0], [0.6, 0.8, 6.6], b.ink, { kind: 'shadow' });
    },
    spinningWheel() {
      const [at, teal] = [stance(onQuay(684, 812), -12, 0.95), '#208c94'];
      const bench: Stance = (x, y, z) => at(x, y, 1.3 + z - x * 0.16);
      const hub = at(0.35, 0, 2.5);
      const rim = (turn: number) => at(0.35 + 0.95 * cos(turn * TAU), 0, 2.5 + 0.95 * sin(turn * TAU));
      set.box(bench, [-1.3, -0.26, -0.1], [0.9, 0.26, 0.1], teal);
      for (const [x, y] of points('-1.35 0,0.95 -0.7,0.95 0.7'))
        spindle(at(x, y, 0), bench(x * 0.7, y * 0.2, 0), 0.17, teal);
      for (const y of [-0.2, 0.2]) {
        spindle(bench(0.25, y, 0), at(0.35, y, 2.65), 0.14, teal);
        spindle(bench(-1.05 + y, y, 0), at(-1.05 + y * 1.4, y, 2.6), 0.11, teal);
      }
      set.tube(rim, 0.16, '#c84838', { gloss: 0.3 });
      times(12, (i) => spindle(hub, rim(i / 12), 0.07, '#f0c070'));
      set.tube([at(-1.28, -0.17, 2.36), at(-0.82, 0.17, 2.36)], (t) => 0.2 + 0.16 * sin(t * PI), CREAM);
      for (const turn of [0.3, 0.72]) set.tube([at(-0.85, 0.1, 2.36), rim(turn)], 0.03, CREAM, { edge: 0.2 });
      set.box(at, [-0.4, -0.66, 0.16], [0.85, -0.34, 0.22], grained(PINE));
      set.tube([at(0.75, -0.4, 0.2), at(0.5, -0.32, 2.4)], 0.05, PINE);
    },
    oddments() {
      const rug = stance(onQuay(450, 812));
      const rags = ['#a83840', '#d87858', '#784068', '#e8b878', '#3c5890', '#c05860'];
      const plaited = ({ u, w }: Touch) =>
        mix(nth(rags, floor(w * 11)), '#402848', 0.35 * step(0.5, 1, fract(u * 14 * (1 + floor(w * 11)) + w * 11)));
      set.surface((u, w) => rug(w * 2.1 * cos(u * TAU), w * 1.8 * sin(u * TAU), 0.04), [48, 4], plaited);
      rushChair(CHAIR, '#58a0c8', 3.7);
      bodyShadow(set, CHAIR(0, -0.2, 0), 4.2);
      set.turned(TABLE, '0.1 0.6,0.2 0.9,0.09 1.4,0.14 2!,0.95 2.02!,0.95 2.12!,0 2.12', MAHOGANY, { gloss: 0.3 });
      for (const turn of [0.4, 2.5, 4.6])
        set.tube(
          (t) => TABLE(t * 0.85 * cos(turn), t * 0.85 * sin(turn), 0.75 * cos((t * PI) / 2) + 0.05),
          0.15,
          MAHOGANY,
        );
      bundle(stance(onQuay(302, 742), 0, 1.5), 'paisleyOnRed');
      bundle(stance(onQuay(48, 904), 30, 1.5), 'paisley');
      for (const t of [0.6, 0.8, 0.92])
        set.turned(
          stance(plus(onQuay(...along(EDGE, t)), [0.5, 0.5, 0])),
          '0.42 0,0.3 0.3,0.28 0.8,0.44 1,0.3 1.25,0 1.3',
          '#485070',
          { gloss: 0.4 },
        );
    },
    bedstead() {
      const at = stance(onQuay(742, 570), 58, 0.9);
      for (const [x, height] of [
        [-2.8, 3],
        [2.8, 3.9],
      ] as const) {
        for (const y of [-1.7, 1.7]) {
          set.tube([at(x, y, 0), at(x, y, height)], 0.16, GILT, { gloss: 0.6 });
          set.turned(stance(at(x, y, height)), '0 0,0.17 0.16,0 0.34', GILT, { gloss: 0.8 });
        }
        for (const z of [1.2, height - 0.3]) set.tube([at(x, -1.7, z), at(x, 1.7, z)], 0.11, GILT);
        times(5, (i) =>
          set.tube([at(x, (i - 2) * 0.57, 1.2), at(x, (i - 2) * 0.57, height - 0.3)], 0.08, GILT, { edge: 0.6 }),
        );
      }
      set.surface(
        (u, w) => at(lerp(-2.7, 2.7, u), 1.75 * cos(w * PI), 0.7 + 1.3 * abs(sin(w * PI)) ** 0.35),
        [2, 30],
        patchwork(6, 6),
      );
      set.tube([at(2.2, -1.4, 2.2), at(2.2, 1.4, 2.2)], 0.7, CREAM);
    },
    quilts(b) {
      (['spotsOnBlue', 'rosesOnRed', 'sprigsOnGreen', undefined] as const).forEach((print, i) => {
        const at = stance(plus(onQuay(730, 940), [0, 0, 0.15 + i * 0.27]), b.jitter(12) - 14);
        const squared = (side: number) => Math.sign(side) * abs(side) ** 0.35;
        const folded = (u: number, w: number) =>
          at(0.9 * (u * 2 - 1), 0.65 * cos(w * TAU), 0.16 * squared(sin(w * TAU)) * squared(sin(u * PI)));
        set.surface(folded, [24, 40], print ? printed(print, 4, 6) : patchwork(4, 8));
      });
    },
    cradle(b) {
      const [at, paint] = [stance(onQuay(562, 962), 24, 0.86), '#58b0a8'];
      const hood = (x: number, over: number) => at(x, -0.58 * cos(over * PI), 1.15 + 0.8 * abs(sin(over * PI)) ** 0.6);
      for (const side of [-1, 1]) {
        set.box(at, [-1.3, side * 0.52, 0.3], [1.3, side * 0.58, 1.15], paint);
        set.box(at, [side * 1.24, -0.55, 0.3], [side * 1.3, 0.55, 1.2], paint);
        set.tube(
          (t) => at(side * 1.05, t * 2 - 1, 0.1 + 0.26 * (t * 2 - 1) ** 2),
          (t) => 0.1 + 0.16 * sin(t * PI),
          MAHOGANY,
        );
        set.turned(stance(at(-1.3, side * 0.56, 0.3)), '0.06 0,0.06 0.9!,0.04 0.94,0.1 1.04,0 1.14', '#f0c070');
      }
      set.panel(
        at(-1.25, -0.59, 0.3),
        at(1.3, -0.59, 0.3),
        at(-1.25, -0.59, 1.15),
        posyBoard(b, [2.5, 0.85], paint, '#e04858'),
      );
      set.surface((u, w) => hood(lerp(0.5, 1.3, u), w), [1, 28], paint);
      set.surface((u, w) => towards(at(1.3, 0, 1.15), hood(1.3, u), w), [28, 1], paint);
      set.tube((t) => hood(0.5, t), 0.09, '#f0c070');
      set.surface((u, w) => at(lerp(-1.24, 0.3, u), w * 1.04 - 0.52, 1 + 0.2 * sin(w * PI)), [4, 12], patchwork(4, 3));
      set.tube([at(0.55, -0.48, 1.08), at(0.55, 0.48, 1.08)], (t) => 0.3 + 0.2 * sin(t * PI), CREAM);
    },
    kist(b) {
      set.box(KIST, [-1.5, -0.75, 0], [1.5, 0.75, 1.4], '#b02c34');
      for (const x of [-1.5, 0])
        set.panel(
          KIST(x, -0.76, 0.4),
          KIST(x + 1.5, -0.76, 0.4),
          KIST(x, -0.76, 1.36),
          posyBoard(b, [1.5, 0.96], '#c03038', x ? '#68a8e0' : '#f8a8b8'),
        );
      set.box(KIST, [-1.57, -0.8, 1.4], [1.57, 0.8, 1.56], grained('#2454a0'));
      const lace = ({ u, w }: Touch) => (abs(w - 0.88) < 0.04 && fract(u * 36) < 0.45 ? '#2454a0' : '#e8d0d0');
      set.surface(
        (u, w) =>
          KIST(
            w * (1.25 + 0.04 * sin(u * TAU * 36)) * cos(u * TAU),
            w * (0.56 + 0.03 * sin(u * TAU * 36)) * sin(u * TAU),
            1.58,
          ),
        [144, 2],
        lace,
        { edge: 0.3 },
      );
    },
    noon(b) {
      for (const { spot, person } of NEIGHBOURS) bodyShadow(set, spot, person.build.height * 5.3);
      set.paint(b);
    },
    shoreStreet(b) {
      for (const [x, y] of points('240 256,232 268,240 278,226 288')) boulder(b, x, y, 26, 14, { tones: KERB });
      const street = [
        ['cooper', 296, 258],
        ['smith', 376, 270],
        ['baker', 474, 286],
        ['sisters', 596, 306],
        ['oldestMan', 756, 334],
      ] as const;
      for (const [of, x, y] of street) {
        const frontage = view({ at: [x, y], scale: (y - HORIZON) / 17, yaw: 38, pitch: 6, stretch: 1.15 });
        b.haze('#f0e4e4', 0.2 * step(800, 200, x), () =>
          house(b, frontage, { of, open: x > 400, smoke: x < 400, wind: 0.4 }),
        );
      }
    },
    cart(b) {
      b.shadow(oval(326, 317, 58, 6), 0.4);
      presently(b, {
        at: [290, 320],
        size: 68,
        pose: 'stand',
        facing: -70,
        inCart: ({ seat }) =>
          figure(b, CAST.jess, { at: seat, on: 'seat', size: 68, pose: 'sit-forward', facing: -70 }),
      });
    },
    neighbours(b) {
      const mattress = shape('672 296,690 282,724 286,748 316,752 368,730 378,712 366,706 322,690 304');
      patterned(b, mattress, calico('stripes', 22), -0.3);
      const { tone } = b.form(mattress);
      b.shade(mattress, (x, y) => 0.12 - 0.75 * tone(x, y));
      b.key(mattress);
      for (const neighbour of NEIGHBOURS) enter(b, set, neighbour, { rim: CREAM });
    },
    birdcage(b) {
      b.at(...QUAY.point(...LAMP_POST(1.08, 0, 8.8)), 0.9, 0, () => {
        b.line(segment(0, 0, 0, 20), 1.6);
        b.line(segment(-22, 68, 22, 68), 1.6);
        b.at(1, 68, 0.26, 0, () => roostingBird(b, 'siskin', 'upright'));
        times(8, (_, t) =>
          metalRod(
            b,
            [
              [0, 20],
              [t * 40 - 20, 32],
              [t * 50 - 25, 54],
              [t * 50 - 25, 84],
            ],
            0.9,
          ),
        );
        b.solid(rect(-28, 80, 56, 11), METALS.brass);
      });
    },
    crockery(b) {
      const top = (x: number) => QUAY.point(...DRESSER(x, -0.3, 2.9));
      for (const x of [-1.4, 0.1, 1.5]) b.shadow(oval(...top(x + 0.2), 26, 5), 0.4);
      teapot(b, ...top(-1.4), 42, { pattern: 'flowers' });
      mantelClock(b, ...top(0.1), 58, 'humped', '#30385c', TWENTY_PAST_NOON);
      jug(b, ...top(1.5), 46, { colour: '#f090a8', pattern: 'spots', accent: CREAM });
      set.inset(b, plus(LONGCASE, [0, -1, 0]), rect(570, 540, 110, 140), () =>
        longcaseClock(b, ...QUAY.point(...LONGCASE), 350, TWENTY_PAST_NOON),
      );
      b.shadow(oval(392, 930, 50, 14), 0.5);
      basket(b, 376, 934, 88, {
        handle: false,
        contents: () => {
          plate(b, -14, -12, 25, { accent: '#c83838' });
          plate(b, 14, -6, 23, { accent: '#2450a8', border: 'sprigs' });
        },
      });
    },
    gannet(b) {
      b.at(...QUAY.point(...TABLE(0, 0, 2.12)), [-0.76, 0.86], 0, () => {
        const dome = shape('-58 -4!,-58 -80,-48 -122,0 -146,48 -122,58 -80,58 -4!,0 10');
        b.solid(oval(0, 0, 63, 17), '#482430');
        b.fill(dome, '#284878', 0.18);
        b.at(0, 2, 1.04, 0, () => stuffedGannet(b));
        b.wash(dome, (x) => fade('#e8fcff', 0.55 * clamp(abs(x) / 58) ** 5));
        b.key(dome, 1.1);
        b.cut('50 -24,51 -80,41 -117,16 -136', 4.4, '#ffffff', 0.8);
        b.cut('-52 -20,-53 -56,-51 -90', 2.4, '#ffffff', 0.6);
      });
    },
    gulls(b) {
      standingGull(b, ...QUAY.point(...DRESSER(1.2, 0.2, 6.54)), -58, { afloat: true });
      ripples(b, 88, 574, 26, { tilt: 0.3 });
      standingGull(b, 88, 574, 44, { afloat: true });
      flyingBird(b, 'gull', 180, 66, 56, { pose: 'glide', rotation: 0.2 });
      flyingBird(b, 'gull', 320, 50, 44, { pose: 'up', rotation: -0.2 });
    },
    oldestMan(b) {
      b.shadow(
        QUAY.outline([CHAIR(-0.6, -0.8, 1.27), CHAIR(0.7, -0.8, 1.27), CHAIR(0.8, 0.6, 1.27), CHAIR(-0.6, 0.6, 1.27)]),
        0.4,
      );
      const { chest } = figure(b, OLDEST_MAN, {
        at: QUAY.point(...CHAIR(0.16, 0.12, 1.25)),
        on: 'seat',
        size: QUAY.scaleAt(CHAIR(0, 0, 0)) * 5.5,
        pose: 'sit',
        facing: -36,
        above: 22,
        adjust: { lean: -10, leftFoot: { at: [8, 0, 24] }, rightFoot: { at: [-8, 0, 26] } },
        expression: 'asleep',
        head: { nod: 6, tilt: 10, turn: 4 },
      });
      luggageLabel(b, chest[0] + 14, chest[1] - 8, 54, ['This', 'way', 'up'], { angle: -0.22 });
    },
    chinaDogs(b) {
      b.at(...QUAY.point(...KIST(0, 0, 1.58)), 0.88, 0, () => {
        for (const side of [-1, 1]) b.at(side * 42, 4, [-side, 1], 0, () => chinaDog(b));
        b.flat(ribbon('-18 -57,0 -49,18 -57', 4), RIBBON);
        b.line('0 -48,-2 0,-22 32', 1.2, '#a06820');
        for (const side of [-1, 1])
          b.at(0, -48, [side * 0.6, 0.6], 0, () => {
            b.solid(ribbon('0 0,9 18,8 34,17 50', 9), RIBBON);
            b.solid('0 0!,14 -16,28 -12,27 6,14 8', RIBBON);
          });
        b.solid(oval(0, -48, 3.6), RIBBON);
        b.at(6, 31, 0.8, -0.08, () => {
          const card = poly('-44 -8,-34 -17,44 -17,44 17,-34 17,-44 8');
          b.shadow(move(card, 3, 4), 0.5);
          b.paint(card, '#f8dc9c', { vary: 0.05 });
          b.flat(oval(-35, 0, 3.4), '#b85830');
          write(b, 'For Dot', 7, 7, 21, { font: 'italic', align: 'centre', fit: 66 });
        });
        b.detail('wedding-present', rect(-112, -112, 224, 170));
      });
    },
  },
);
