import { paintAnimal, type AnimalOptions } from '../cast/animal';
import { knotsIn, made } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { banded, checks, stripes } from '../figure/cloths';
import { figure, type FigureOptions } from '../figure/figure';
import { knot, Model, type Skin } from '../figure/model';
import type { Person } from '../figure/person';
import { dot, plus, shifted, turned, unit, UPRIGHT, type Knot } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, type Field } from '../medium/fields';
import { abs, atan2, clamp, cos, fract, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { along, curve, loft, move, oval, points, rect, ribbon, rough, segment, type Point } from '../medium/shapes';
import { fractured, landform, type Ground, type Tract } from '../modelling/landform';
import { drivenClouds } from '../motifs/driven-clouds';
import { featherOutline } from '../motifs/feather-outline';
import { write } from '../motifs/lettering';
import { drystoneWall } from '../motifs/masonry';
import { rope } from '../motifs/rope';
import { sheep } from '../motifs/sheep';
import { fields, tuft } from '../motifs/turf';
import { rain } from '../motifs/weather';
import { wildFlower } from '../motifs/wild-flowers';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { wheelingSeabird } from '../props/wheeling-seabird';

const EARTH = ramp('#180c28 #381c2c #683026 #a45c30 #e0a058 #fcdc98');
const LEA = ramp('#10344c #206448 #4c9838 #a0c840 #f0ec78');
const WALL_STONE = ramp('#241838 #583458 #9c5860 #d89070 #fcd8a0');
const WHITE = ramp('#6878b0 #b8c4e0 #f4f0e8 #fffcf0 #fffef8');
const PIED = ramp('#08081c #14142c #242448 #485888');
const ORANGE = ramp('#a82010 #f05010 #ff8020 #ffc060');
const HESSIAN = ramp('#684040 #b88850 #e8c880 #fcecb8');
const SILKS = {
  violet: ramp('#180c38 #3c1c78 #7040b0 #b078d8 #fcd0e0'),
  black: ramp('#0c0c24 #1c2040 #38446c #7888b0 #d8e0e8'),
  green: ramp('#081c28 #0c4444 #1c7864 #68b890 #e0f4c8'),
};
const SUNDAY = '#2c2c4c';
const LINEN = '#fcf4e0';
const OX_HAIR = ['#d06820', '#e88830', '#b4501c', '#f0a040'];

const [HORIZON, EYE_HEIGHT, LENS] = [310, 10, 800];
const VIEW = view({ eye: [0, 0, EYE_HEIGHT], target: [0, 40, EYE_HEIGHT], at: [384, HORIZON], scale: LENS / 40 });
const TO_SUN = unit([-0.72, -0.3, 0.6]);
const TEAM = { facing: -52, above: 17 };
const SHARE: Point = [330, 552];

/** How tall Ida would stand at this level of the sheet. */
const statureAt = (y: number) => ((y - HORIZON) * 5.5) / EYE_HEIGHT;

const sweep = (north: number) => 11 * Math.tanh((north - 29) / 19) - max(0, north - 48) ** 2 / 190;
const [SHARE_EAST, SHARE_NORTH] = VIEW.ground(...SHARE);
/** Feet to the right of the furrow that is being cut. */
const acrossField: Field = (east, north) => east - SHARE_EAST - sweep(north) + sweep(SHARE_NORTH);

/** 1 where the ground is turned: everywhere but the strip ahead of the team, and the headland by the wall. */
const ploughed: Field = (east, north) => {
  const across = acrossField(east, north);
  const edge = north > SHARE_NORTH ? 0 : 1;
  return max(step(edge - 0.1, edge + 0.1, across) * step(10.1, 9.9, across), step(-13.9, -14.1, across));
};

const PUDDLE_LEVEL = -0.2;

const BIG_FIELD: Tract = {
  mesh: [760, 620],
  place(u, v) {
    const [east, north] = VIEW.ground(lerp(-20, 788, u), lerp(1010, 392, v));
    const slice = fract(acrossField(east, north) + 0.05 * noise(east, north, 0.9));
    const ridge = sin(PI * slice ** 1.3);
    const clods = fractured(east / 0.24, north / 0.32, 0.5);
    const furrow = max(PUDDLE_LEVEL, ridge * 0.42 - 0.22 + clods * 0.1 + 0.16 * noise(east, north, 2.4, 3.4));
    return [east, north, furrow * ploughed(east, north), ridge];
  },
};

const SUNBURST = near(300, 640, 520, 270);

function fieldColour({ at: [east, north, up], normal, proud, hollow }: Ground, x: number, y: number): Colour {
  const sun = SUNBURST(x, y);
  if (ploughed(east, north) < 0.5) return LEA(0.3 + sun * 0.55 + 0.12 * noise(east, north, 2.4));
  if (up < PUDDLE_LEVEL + 0.002) return mix('#6880c8', '#d8f0e8', 0.5 + 0.5 * noise(x, y, 60, 30));
  return EARTH(0.13 + proud * 0.1 + clamp(dot(normal, TO_SUN)) * (0.34 + 0.36 * sun) - hollow * 0.2);
}

const THE_WARD: Tract = {
  mesh: [400, 160],
  place(u, v) {
    const [east, north] = [lerp(-900, 900, u), lerp(900, 1700, v)];
    const mass = 130 * near(380, 1450, 420, 300)(east, north) + 50 * near(-360, 1400, 400, 300)(east, north);
    return [
      east,
      north,
      mass * (1 - 0.2 * abs(noise(east, north, 190, 330)) - 0.05 * abs(noise(east, north, 50, 90))) - 14,
      0,
    ];
  },
};

/** No two Sunday blacks have faded alike. */
const FADED = { plum: '#642848', bottle: '#1c4840', rusty: '#5c3828', grey: '#686878', slate: '#34506c' };

function inSundayBlack(person: Person, cloth: Colour, changes: Partial<Person> = {}): Person {
  const isMan = person.build.frame === 'man';
  return {
    ...person,
    apron: undefined,
    shawl: undefined,
    carries: undefined,
    top: { cloth: isMan ? LINEN : cloth, neck: 'collar', collar: LINEN, buttons: LINEN },
    legs: {
      kind: person.legs.kind,
      cloth: isMan ? stripes(SUNDAY, mix(cloth, LINEN, 0.25), 2.4) : banded(cloth, [4, 6, mix(cloth, LINEN, 0.5)]),
    },
    coat: isMan ? { cloth, cut: 'jacket', oiled: true, buttons: '#f0c050' } : undefined,
    ...changes,
  };
}

const SMITH = inSundayBlack(islander('smith', 'man'), FADED.rusty, {
  face: { whiskers: 'walrus', nose: 1.4, skin: '#d89870' },
  hair: { colour: '#201820', style: 'short' },
  hat: { kind: 'bowler', cloth: SUNDAY },
});
const BAKER = inSundayBlack(islander('baker', 'man'), FADED.grey, {
  scarf: { cloth: '#d03828' },
  build: { height: 0.94, frame: 'man', girth: 1.3, belly: 0.3 },
  face: { whiskers: 'moustache' },
  hat: { kind: 'brimmed', cloth: '#585068' },
});
const MOTHER_OF_SEVEN = inSundayBlack(islander('mother of seven', 'woman'), FADED.slate, {
  face: {},
  hair: { colour: '#6c3c24', style: 'bun' },
  hat: { kind: 'boater', cloth: '#d8c088', trim: SUNDAY },
  shawl: { cloth: checks(LINEN, '#5878c0', 4), capeTo: 72 },
});
const PILOT = inSundayBlack(islander('pilot', 'man'), SUNDAY, { scarf: { cloth: LINEN, long: true } });
const COOPER = inSundayBlack(islander('cooper', 'man'), FADED.slate);
const ERLAND = inSundayBlack(CAST.erland, FADED.bottle, { carries: CAST.erland.carries });
const JESS = inSundayBlack(CAST.jess, FADED.plum, { apron: { cloth: stripes(LINEN, '#b088a0', 3) } });
const RENDALL: Person = {
  ...CAST.rendall,
  legs: {
    ...CAST.rendall.legs,
    cloth: banded(CAST.rendall.legs.cloth, [4, 7, SILKS.violet(0.5)], [10, 12, SILKS.violet(0.5)]),
  },
};

function standing(b: Brush, person: Person, [x, y]: Point, options: Partial<FigureOptions>) {
  const size = statureAt(y);
  b.shade(b.blob(x + size * 0.2, y - size * 0.02, size * 0.36, size * 0.05, 0.1), 0.55, { flow: -1.3 });
  figure(b, person, { at: [x, y], size, above: 14, wind: 0.25, ...options });
}

/** The shepherd's ox, shaggy and wide in the horn, in the same units as the pony. */
function ox(b: Brush, options: AnimalOptions<'walk'>) {
  const model = new Model();
  const hide = made('hide', '#c86020', 'fur');
  const hair = (i: number) => made('hide', nth(OX_HAIR, i), 'hair');
  const shag = (skin: Skin, count: number, drop: number) =>
    times(count, (i) => {
      const [around, t] = [b.jitter(0.66), b.random(0.08, 0.94)];
      const lower = skin(around + Math.sign(around) * 0.14, t);
      model.tube(hair(i), [
        knot(skin(around, t), 1),
        knot(plus(lower, [Math.sign(lower[0]), 0, 0]), 1.4),
        knot(plus(lower, [Math.sign(lower[0]) * 3, -drop * b.random(0.6, 1.2), -2]), 0.2),
      ]);
    });
  const upwards = { front: [0, 1, 0], flat: 1.2 } as const;
  shag(
    model.tube(
      hide,
      [
        [0, 66, -52, 3],
        [0, 62, -41, 16],
        [0, 59, -20, 16],
        [0, 56, 4, 19],
        [0, 61, 24, 21],
        [0, 58, 42, 15],
        [0, 62, 56, 10],
      ],
      upwards,
    ),
    300,
    8,
  );
  for (const side of [-1, 1]) {
    const [x, swing] = [side * 11, side * -13];
    const legs: Knot[][] = [
      [
        [x, 52, 25, 10],
        [x, 32, 25 + swing * 0.3, 7.4],
        [x, 19, 27 + swing * 0.7, 4.4],
        [x, 5, 26 + swing, 3.6],
      ],
      [
        [x, 56, -36, 12],
        [x, 36, -33 - swing * 0.3, 9],
        [x, 22, -44 - swing * 0.7, 4.4],
        [x, 5, -41 - swing, 3.6],
      ],
    ];
    for (const leg of legs) {
      model.tube(hide, leg);
      for (const toe of [-2.3, 2.3])
        model.ball(made('hoof', '#382c38'), UPRIGHT, [x + toe, 2.4, nth(leg, -1)[2] + 1.5], [2.8, 3.4, 5.4]);
    }
  }
  model.tube(made('tail', '#b4501c', 'hair'), [
    [0, 72, -50, 2.4],
    [0, 66, -60, 1.7],
    [0, 50, -65, 1.5],
    [0, 40, -69, 4],
    [0, 28, -72, 0.4],
  ]);
  const head = turned(shifted(UPRIGHT, [0, 68, 60], 1.12), 22, 56);
  model.tube(
    made('face', '#c86020', 'fur'),
    knotsIn(head, [0, 0, -8, 3], [0, 0, -2, 10], [0, 0, 7, 10.4], [0, 0, 16, 7.4], [0, 0, 23, 6.8]),
    { front: head.up },
  );
  model.ball(made('muzzle', '#ecc8a4', 'skin'), head, [0, 0.4, 24], [8, 7, 5.6]);
  for (const side of [-1, 1]) {
    model.ball(made('muzzle', '#48242c'), head, [side * 3.5, 5.6, 25.4], [1.6, 1.2, 1.7]);
    model.ball(made('eye', '#1c1020', 'gloss'), head, [side * 6.6, 6, 11], [1.7, 1.7, 1.7]);
    model.tube(
      made('ear', '#b4501c', 'fur'),
      knotsIn(head, [side * 8, -2, 2, 2], [side * 14, -2, 4, 3.6], [side * 20, -2, 6, 0.6]),
    );
    model.tube(
      made('horn', (_, fromTip) => mix('#483840', '#fcf0d0', step(2, 12, fromTip)), 'gloss'),
      knotsIn(head, [side * 7, 1, -3, 3.2], [side * 18, 3, -3, 2.8], [side * 27, 8, -6, 2], [side * 29, 14, -16, 0.3]),
    );
  }
  times(15, (i, t) => {
    const x = (t - 0.5) * 17;
    model.tube(
      made(`fringe${i % 2}`, nth(OX_HAIR, i * 2 + 1), 'hair'),
      knotsIn(
        head,
        [x * 0.4, 5, -7, 2],
        [x * 0.8, 10.5 - abs(x) * 0.25, 0, 2.4],
        [x * 1.1, 11.4 - abs(x) * 0.4, b.random(10, 15) - abs(x) * 0.6, 0.2],
      ),
    );
  });
  model.tube(
    made('collar', '#503028', 'gloss'),
    times(13, (_, t): Knot => [20 * sin(t * TAU), 59 + 24 * cos(t * TAU), 39 - 4 * cos(t * TAU), 3]),
  );
  return paintAnimal(b, { model, scale: 1, head: head.origin, mouth: head.origin }, options);
}

/** A swing plough with its share at the origin, its stilts behind and the whippletree across its nose. */
function plough(b: Brush, options: AnimalOptions<'walk'>) {
  const model = new Model();
  const [iron, timber] = [made('iron', '#2c80d0', 'gloss'), made('timber', '#e04028')];
  model.tube(iron, [
    [0, 2, -12, 2.2],
    [0, 20, -6, 2.2],
    [0, 26, 14, 2],
    [0, 22, 42, 1.8],
  ]);
  model.rod(made('steel', '#e0e8f0', 'gloss'), [0, 28, 12], [0, 0, 20], 1.2);
  model.surface(made('steel', '#e0e8f0', 'gloss'), (around, t) => [
    2 + t * (9 + around * 6 * t),
    (around + 1) * 9 * t ** 0.6,
    16 - t * 42,
  ]);
  for (const side of [-1, 1])
    model.tube(iron, [
      [0, 6, -10, 1.6],
      [side * 5, 30, -34, 1.5],
      [side * 11, 50, -58, 1.4],
    ]);
  model.rod(iron, [-7, 36, -41], [7, 36, -41], 0.9);
  model.rod(timber, [-44, 22, 44], [18, 22, 44], 1.9);
  return paintAnimal(b, { model, scale: 1, head: [0, 0, 0], mouth: [0, 0, 0] }, options);
}

/** Faces right, with its feet 54 below. */
function oystercatcher(b: Brush, nod: number) {
  b.shadow(oval(8, 54, 46, 7), 0.5);
  for (const leg of ['-8 18,-14 36,-10 54', '4 18,6 35,18 52']) {
    b.flat(ribbon(points(leg), 3), '#f88880');
    times(3, (i) => b.flick(...along(curve(leg), 0.98), i * 0.45 - 0.4, 14, 2.8, '#f88880'));
  }
  const body = '-62 2!,-30 -12,6 -20,20 -28,36 -22,36 0,20 20,-8 23,-36 13';
  b.solid(body, WHITE, { vary: 0.06 });
  b.clip(body, () =>
    b.coat('-66 6,-40 -24,30 -40,44 -10,34 5,20 0,12 -8,-20 4', (_x, _y, tone) => PIED(0.4 + tone * 0.4), { edge: 0 }),
  );
  times(18, (i, t) => {
    const { vane } = featherOutline(
      [lerp(-22, 14, t), -12 + (i % 3) * 6 - t * 3],
      2.95 - (i % 3) * 0.06,
      lerp(38, 20, t),
      8,
    );
    b.fill(vane, PIED(b.random(0.2, 0.7)));
    b.key(vane, b.hairline * 0.6, '#7080b8');
  });
  b.at(30, -27, 1, nod, () => {
    b.solid('9 -4!,34 -2,56 1,56 3!,32 4,9 5!', ORANGE);
    b.cut('12 0.6,34 1,54 2', 0.7, ORANGE(0));
    b.paint('-15 8,-12 -6,0 -12,11 -7,15 1,10 9,0 15', (x, y) => PIED(0.42 - (x + y) / 44), {
      edge: 0,
      flow: 2.2,
      length: 6,
    });
    b.dot(3, -3, 2.8, ORANGE(0.3));
    b.dot(3, -3, 1.2);
  });
}

/** A dripping umbrella, whose shaft runs from the hand to the middle of its rim. */
function umbrella(b: Brush, hand: Point, [x, y]: Point, radius: number, silk: Ramp) {
  b.flat(ribbon([hand, [x, y]], radius / 17), '#f0c070', 0.9);
  b.at(...hand, radius / 50, 0, () => b.flat(ribbon('0 -6,0 10,-2 17,-8 17,-10 11', 3.8), '#f0c070', 0.9));
  b.at(x, y, radius / 42, atan2(x - hand[0], hand[1] - y) * 0.6, () => {
    b.line(segment(0, -22, 0, -32), 1.6);
    const rib = (i: number) =>
      times(12, (_, t): Point => [
        -42 * cos((i * PI) / 5) * sin((t * PI) / 2),
        -24 * cos((t * PI) / 2) + 6 * t * sin((i * PI) / 5),
      ]);
    times(5, (i) => {
      const [left, right] = [rib(i), rib(i + 1).reverse()];
      const [tip, nextTip] = [nth(left, 11), nth(right, 0)];
      const scallop: Point = [(tip[0] + nextTip[0]) / 2, (tip[1] + nextTip[1]) / 2 - 2.5];
      b.paint([...left, scallop, ...right], (_, v) => silk(0.72 - i * 0.12 - v / 90), {
        flow: PI / 2 + (2 - i) * 0.35,
        vary: 0.08,
      });
      b.cut(move(left.slice(3, 10), 3, 0), 1.4, silk(1), 0.8 - i * 0.15);
      times(3, (drop) => b.flick(nextTip[0], nextTip[1] + 2 + drop * b.random(6, 10), PI / 2, 4, 1.1, '#e0f0fc'));
    });
  });
}

function seedSack(b: Brush) {
  b.shadow(oval(16, 0, 56, 10), 0.5);
  b.solid('-8 -86!,-22 -108!,-8 -104,0 -113!,8 -104,23 -107!,9 -86!', HESSIAN);
  const sack = '-46 2!,-41 -12,-42 -40,-35 -70,-8 -88!,9 -88!,32 -74,40 -44,41 -12,47 1!,0 7';
  b.solid(sack, HESSIAN);
  for (const flow of [0, PI / 2]) b.carve(sack, { flow, gap: 2.6, width: 0.2, colour: HESSIAN(0.2), alpha: 0.4 });
  times(5, (_, t) => b.flick(lerp(-6, 6, t), -86, lerp(2.2, 0.9, t), 26, 2.2, HESSIAN(0.1)));
  for (const y of [-56, -14]) b.line(move(curve('-39 0,0 6,39 0'), 0, y), 3.4, '#c03028');
  write(b, 'OATS', 0, -22, 21, { font: 'sign', align: 'centre', colour: '#20346c' });
  for (const cord of ['-11 -88,0 -85,12 -88', '-10 -91,0 -88,11 -91', '0 -86,-10 -76,-9 -62', '2 -86,16 -92,30 -100'])
    rope(b, cord, 3.4, '#d03828');
}

export default scene(
  { colour: '#fff0b0', shade: '#343874', ink: '#1a1228', from: -2.6 },
  {
    sky(b) {
      const clear = ramp('#1c70b0 #50b4c8 #c8e8c8 #ffe098');
      const cloud = ramp('#181c48 #2c3468 #4c5488 #8884a8 #e8c8a8 #fff4d0');
      const clearing = near(700, 190, 250, 170);
      drivenClouds(b, {
        horizon: HORIZON + 10,
        clear: (_, y) => clear(y / HORIZON),
        cloud: (tone, x, y) => cloud(tone * (0.6 + 0.3 * clearing(x, y)) + 0.1 + 0.3 * clearing(x, y)),
        cover: (x, y) => 0.58 - 0.7 * clearing(x, y),
        from: -0.8,
        slant: -0.12,
        stretch: 1.7,
      });
    },
    ward(b) {
      const heather = ramp('#282860 #4c4488 #8c5c98 #d88c78 #f8cc80');
      landform(b, rect(-8, 200, 784, 150), VIEW, THE_WARD, {
        colour: ({ normal }, x, y) =>
          heather(0.2 + 0.4 * step(300, 640, x) - normal[0] * 0.9 + 0.08 * noise(x, y, 40, 7)),
      });
    },
    farFields(b) {
      fields(b, loft('-40 322,200 316,500 322,800 316', '-120 410,200 404,500 404,900 410'), 9, 4, [
        '#88b838',
        '#489848',
        '#b8c848',
        '#8c5438',
        '#68a840',
      ]);
      house(b, view({ at: [660, 362], scale: 2.4, yaw: 24, pitch: 6 }), { of: 'shepherd', smoke: true, wind: 0.5 });
      for (const [x, y] of points('540 352,566 362,730 384,500 378'))
        sheep(b, x, y, b.pick([16, -16]), { pose: 'grazing' });
    },
    bigField(b) {
      const area = rect(-8, 386, 784, 584);
      landform(b, area, VIEW, BIG_FIELD, { colour: fieldColour });
      for (const [x, y, height] of b.recede(area, [2.5, 17], [0.8, 0.5])) {
        const [east, north] = VIEW.ground(x, y);
        const light = 0.5 * SUNBURST(x, y) + 0.2 * noise(east, north, 2.4);
        if (ploughed(east, north) < 0.5)
          tuft(b, x, y, height, { tones: (tone) => LEA(light + tone * 0.55), blades: 2 + height / 3 });
      }
    },
    walls(b) {
      drystoneWall(b, '-10 398,300 394,600 398', 11, WALL_STONE);
      drystoneWall(b, '570 398,660 432,730 486,800 560', [12, 84], WALL_STONE);
    },
    squall(b) {
      const curtain: Field = (x, y) =>
        step(470, 120, x) * step(120, 270, y) * step(480, 350, y) * (0.7 + 0.25 * noise(x - y * 0.3, y, 22, 400));
      b.wash(rect(-8, 100, 500, 400), (x, y) => fade('#384478', curtain(x, y) * 0.8));
    },
    farGulls(b) {
      const flock = '-10 20,330 10,380 160,500 250,560 400,520 470,450 490,420 400,300 420,180 380,-10 400';
      const thickest = near(450, 400, 190, 150);
      for (const [x, y] of b.scatter(flock, 30, 24)) {
        if (!b.chance(0.3 + 0.6 * thickest(x, y)) || near(150, 100, 130, 70)(x, y) > 0.4) continue;
        const towardsPlough = x < 400 ? 1 : -1;
        wheelingSeabird(b, [x, y], b.random(30, 78 - 26 * thickest(x, y)), {
          facing: towardsPlough * b.random(15, 75),
          bank: b.jitter(35),
          dive: b.random(30),
          beat: b.random(0.1, 1),
        });
      }
    },
    ploughTeam(b) {
      for (const underfoot of ['84 536,180 526,280 510', '136 650,216 636,306 612'])
        b.shade(
          rough(
            ribbon(underfoot, (t) => 30 * sin(PI * t) ** 0.5),
            3,
            14,
          ),
          0.55,
          { flow: -1.3 },
        );
      const stilts = plough(b, { ...TEAM, at: SHARE, size: 150 });
      const shepherd: Person = {
        ...islander('shepherd', 'man'),
        face: { whiskers: 'fringe', lined: true },
        hair: { colour: '#d8d0c8', style: 'short' },
        top: { cloth: '#f4e8d0', neck: 'collar', rolledSleeves: true },
        coat: { cloth: '#208078', cut: 'waistcoat' },
        boots: { kind: 'sea', colour: SUNDAY },
      };
      figure(b, shepherd, {
        ...TEAM,
        at: stilts.project(0, 0, -86),
        size: 142,
        pose: 'push',
        adjust: { lean: 22 },
        head: { nod: 12 },
        leftHand: stilts.project(11, 50, -58),
        rightHand: stilts.project(-11, 50, -58),
      });
      times(70, (_, t) => {
        const [x, y] = stilts.project(4 + t * 14, 9 * sin(t * PI) * b.random(), 20 - t * 60);
        const clod = b.blob(x, y, 2 + t * 3, 1.6 + t * 2, 0.3, 5);
        b.fill(move(clod, 1, 1.4), EARTH(0.15));
        b.fill(clod, EARTH(b.random(0.4, 0.75)));
      });
      const beast = ox(b, { facing: -72, above: 12, at: [156, 518], size: 162 });
      rope(b, [beast.project(22, 54, 38), stilts.project(-36, 22, 44)], 2.2, '#584040');
      const pony = presently(b, { ...TEAM, facing: -62, at: [192, 644], size: 168, pose: 'walk' });
      rope(b, [pony.project(11, 54, 28), stilts.project(16, 22, 44)], 2.6, '#584040');
      b.line([pony.mouth, pony.project(12, 58, -10), stilts.project(11, 50, -58)], 1, '#f0dcb0');
    },
    nearGulls(b) {
      for (const [x, y, span, facing, bank, beat, kind] of [
        [476, 508, 56, -50, 10, 1, 'gull'],
        [330, 384, 84, 60, 30, 0.7, 'gull'],
        [520, 300, 90, -70, -30, 0.5, 'gull'],
        [640, 90, 110, -76, -36, 0.6, 'oystercatcher'],
        [716, 186, 86, -70, -20, 0.1, 'oystercatcher'],
        [84, 316, 130, 64, 26, 0.8, 'gull'],
        [440, 76, 130, -40, 16, 0.6, 'gull'],
        [390, 230, 170, 60, 4, 1, 'gull'],
        [150, 130, 300, 66, 44, 0.45, 'gull'],
        [166, 756, 150, 70, 14, 0.95, 'gull'],
      ] as const)
        wheelingSeabird(b, [x, y], span, { kind, facing, bank, beat, dive: 10, above: (y - HORIZON) / 20 });
    },
    deputation(b) {
      const sheltering = (hand: Point, rim: Point, radius: number, silk: Ramp): Partial<FigureOptions> => ({
        pose: 'stand',
        leftHand: { to: hand, grip: 'grip', palm: 'in', elbow: [0.4, -1, 0] },
        inFront: 'near-arm',
        between: ({ leftHand }) => umbrella(b, leftHand, rim, radius, silk),
      });
      standing(b, PILOT, [590, 596], { pose: 'hands-behind', facing: -40, expression: 'worried' });
      standing(b, MOTHER_OF_SEVEN, [526, 650], {
        ...sheltering([498, 532], [508, 462], 46, SILKS.green),
        facing: -56,
        expression: 'worried',
      });
      standing(b, SMITH, [686, 622], {
        ...sheltering([652, 494], [666, 426], 52, SILKS.black),
        facing: -60,
        expression: 'stern',
      });
      standing(b, BAKER, [636, 752], { pose: 'hands-clasped', facing: -34, head: { tilt: 8 }, expression: 'worried' });
      standing(b, ERLAND, [738, 812], { pose: 'stand', facing: -48, carry: 'right', expression: 'cross' });
      standing(b, JESS, [548, 806], { pose: 'arms-folded', facing: -42, expression: 'cross' });
      standing(b, RENDALL, [444, 932], {
        ...sheltering([394, 706], [410, 598], 60, SILKS.violet),
        size: 322,
        facing: -62,
      });
    },
    ida(b) {
      b.withLight({ from: -1.2 }, () =>
        standing(b, CAST.ida, [284, 950], { pose: 'talk', facing: 62, expression: 'talk', size: 326 }),
      );
    },
    cooper(b) {
      b.at(586, 944, 1.16, 0, () => seedSack(b));
      standing(b, COOPER, [712, 950], {
        pose: 'kneel-on-one',
        facing: -74,
        size: 330,
        adjust: { lean: 16 },
        head: { nod: 12 },
        expression: 'sad',
        leftHand: [622, 828],
        rightHand: [614, 838],
      });
      b.detail('seed-sack', rect(520, 798, 140, 160));
    },
    waders(b) {
      b.at(52, 672, 0.46, 0, () => oystercatcher(b, 0.9));
      wheelingSeabird(b, [116, 868], 230, { kind: 'oystercatcher', facing: 74, bank: 50, beat: 0.45, above: 6 });
      for (const [x, y] of points('372 966,496 962')) wildFlower(b, 'primrose', x, y, 26);
    },
    shower: (b) => rain(b, rect(-8, -8, 784, 976), { slant: 0.22, gap: 19, alpha: 0.45 }),
  },
);
