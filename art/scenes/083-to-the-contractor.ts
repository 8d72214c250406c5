import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { inWinter } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp, type Colour } from '../medium/colour';
import { near, type Field } from '../medium/fields';
import { abs, banded, clamp, exp, hypot, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  centre,
  curve,
  inside,
  loft,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { oar } from '../motifs/boats';
import { drivenClouds } from '../motifs/driven-clouds';
import { creel } from '../motifs/gear';
import { halo, lantern } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { flagstones, stonework } from '../motifs/masonry';
import { paper } from '../motifs/papers';
import { boulder, crag } from '../motifs/rock';
import { netHeap, rope } from '../motifs/rope';
import { shell } from '../motifs/shore-life';
import { glint } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { beam } from '../motifs/weather';
import { chop, flungSpray, lace, modelledSea } from '../motifs/winter-sea';
import { block, onFace } from '../places/indoors/joinery';
import { luggageLabel } from '../places/indoors/records';
import { rod } from '../places/indoors/turnery';
import { chapel } from '../places/outdoors/chapel';
import { house, type Household } from '../places/outdoors/households';
import { tower } from '../places/outdoors/tower';
import { view, type View } from '../places/view';
import { clinkerBoat } from '../props/clinker-boat';

const DUSK = ramp('#142468 #2450a8 #3890c0 #90d8d0 #fcf0b8');
const SCUD = ramp('#101440 #202868 #444c98 #9c90c8');
const SEA = ramp('#060c30 #0c2c5c #106080 #28a0a0 #98e0c0');
const FOAM = ramp('#183c78 #3878b8 #88c0e4 #d4ecf8 #fffdf0');
const SETTS = ramp('#0c1038 #202c6c #3c58a0 #70a8d0 #c8ecec');
const LAMPLIT = ramp('#48203c #a8502c #f0a038 #ffdc80 #fff8d0');
const LIMEWASH = ramp('#303880 #6868a8 #b890a0 #f4b878 #ffe8a8');
const BALLAST = ramp('#181c48 #585c88 #c8a898');
const [HEMP, VIOLET] = ['#e8c080', '#60309c'];

const [HORIZON, EYE, LENS] = [430, 11, 800];
const STREET = view({ eye: [0, 0, EYE], target: [0, 20, EYE], at: [384, HORIZON], scale: LENS / 20 });
/** The shop, with its origin on the doorstep. */
const SHOP = STREET.moved([8.6, 29.5, 0], -40);
const FRONT = SHOP.wall([0, 0], [1, 0]);
const LETTER_BOX = FRONT.point(3.75, 3.1, 0.7);
const DOOR_LAMP = FRONT.point(3.6, 7.1, 1.2);

/** Sheet units to a foot, for whatever stands on the street at the level `y`. */
const footAt = (y: number) => (y - HORIZON) / EYE;
const raised = (path: Shape, feet: number, seaward = 0) =>
  path.map(([x, y]): Point => [x - footAt(y) * seaward, y - footAt(y) * feet]);
const WALL_FOOT = curve('-30 790,70 690,160 610,206 556,212 530,206 500');
const PAVING: Shape = [...WALL_FOOT, ...points('150 486,776 486,776 968,-30 968')];

const POOLS = [
  near(580, 760, 130, 50),
  near(640, 860, 70, 170),
  near(420, 690, 110, 36),
  near(322, 580, 26, 34),
  near(262, 536, 16, 20),
];
const lamplit: Field = (x, y) => max(...POOLS.map((pool) => pool(x + 14 * noise(x, y, 60, 9), y)));

/** Gives back some of the colour that full night takes from a building. */
function atDusk(b: Brush, draw: () => unknown) {
  b.recolour((colour) => {
    const grey = lightness(colour) * 255;
    const lifted = (channel: number) => clamp((grey + (channel - grey) * 1.25) * 1.2, 0, 255);
    return [lifted(colour[0] * 1.08), lifted(colour[1]), lifted(colour[2] * 0.94)];
  }, draw);
}

/** Length, depth, and the heights of the eaves and the ridge, in feet. */
type Roof = readonly [length: number, depth: number, eaves: number, ridge: number];

/** Each household's place in feet, and how far it is turned. Farthest first. */
const HOUSES: readonly (readonly [Household, x: number, y: number, z: number, turn: number, Roof])[] = [
  ['pilot', -37, 150, 0, -16, [25, 16, 10.5, 18.8]],
  ['sisters', -14, 108, 0, -32, [24, 15, 9, 16.8]],
  ['sevenBoys', 3, 72, 0, -42, [27, 16, 9.5, 17.8]],
];

/** Ropes over the ridge, each with a beach stone swinging at the eaves. */
function lashRoof(b: Brush, v: View, [length, depth, eaves, ridge]: Roof, count = 6) {
  const slope: Surface = (u, w) =>
    v.point((u - 0.5) * (length - 3), (-depth / 2 - 0.7) * w, lerp(ridge, eaves - 0.3, w));
  const lash = (path: Shape, foot: number) => {
    b.line(move(path, 1, 1.5), 0.6 + foot * 0.17, b.ink, 0.6);
    if (foot > 14) rope(b, path, foot * 0.17, HEMP);
    else b.line(path, 0.4 + foot * 0.13, HEMP);
  };
  for (const w of [0.35, 0.7])
    lash(
      times(61, (_, u) => slope(u, w + 0.05 * abs(sin(u * (count - 1) * PI)))),
      v.scaleAt(),
    );
  times(count, (_, u) => {
    const foot = v.scaleAt([(u - 0.5) * length, -depth / 2, 0]);
    const [x, y] = slope(u, 1);
    const stone: Point = [x + foot * b.random(0.1, 0.4), y + foot * b.random(0.7, 1.4)];
    lash(curve([slope(u, 0), slope(u + b.jitter(0.008), 0.5), [x, y, 1], stone]), foot);
    b.at(...stone, (foot * b.random(0.8, 1.2)) / 20, -0.25, () => {
      b.solid(
        poly(times(7, (i) => polar(0, 0, i * 0.9, b.random(10, 15)))),
        b.pick(['#78506c', '#485888', '#787088']),
        { vary: 0.3 },
      );
      for (const turn of ['0 -13,-5 0,-4 11', '0 -13,4 0,3 11']) b.line(turn, 2, HEMP);
    });
  });
}

function sashWindow(b: Brush, u: number, lit: boolean) {
  const glass = FRONT.rect(u - 1.3, 11.2, 2.6, 3.5);
  const [, middle] = centre(glass);
  b.paint(FRONT.rect(u - 1.65, 10.9, 3.3, 4.1), VIOLET, { flow: PI / 2 });
  b.paint(glass, (x, y) => (lit ? LAMPLIT(0.75 + (y - middle) / 200) : DUSK(0.3 + 0.22 * sin((x + y) / 13))));
  for (const side of [-1, 1])
    b.paint(
      FRONT.map(
        poly('1.3 14.7,0.1 14.7,0.5 13.4,1.05 12.5,0.85 11.2,1.3 11.2').map(([x, y]): Point => [u + side * x, y]),
      ),
      lit ? '#e86858' : '#785898',
      { flow: PI / 2, vary: 0.4, edge: 0.5 },
    );
  for (const bar of [FRONT.rect(u - 0.06, 11.2, 0.12, 3.5), FRONT.rect(u - 1.3, 12.9, 2.6, 0.14)])
    b.fill(bar, '#381c58');
  block(
    b,
    SHOP,
    [
      [u - 1.8, u + 1.8],
      [-0.35, 0],
      [10.6, 10.9],
    ],
    '#9890c0',
  ).draw();
}

/** The shop's shelves, and the queue for tea in front of them. */
function shopWindow(b: Brush, u: number, queue: () => unknown) {
  const glass = FRONT.rect(u - 3.6, 2.9, 7.2, 4.5);
  const [x, y] = centre(glass);
  b.paint(FRONT.rect(u - 4, 2.5, 8, 5.3), VIOLET, { flow: PI / 2 });
  b.clip(glass, () => {
    b.paint(glass, (across, down) => LAMPLIT(1 - hypot(across - x, down - y) / 190));
    for (const level of [5.1, 6.4]) {
      b.fill(FRONT.rect(u - 3.6, level - 0.12, 7.2, 0.12), LAMPLIT(0.25));
      times(11, (i) =>
        b.flat(
          FRONT.rect(u - 3.5 + i * 0.66, level, 0.48, b.random(0.4, 0.8)),
          b.pick(['#e05838', '#68a868', '#fff0c8', '#c87838', '#e890a0']),
          0.4,
        ),
      );
    }
    queue();
  });
  for (const bar of [-1.8, 0, 1.8]) b.fill(FRONT.rect(u + bar - 0.06, 2.9, 0.12, 4.5), '#482070');
  b.fill(FRONT.rect(u - 3.6, 6.1, 7.2, 0.1), '#482070');
  block(
    b,
    SHOP,
    [
      [u - 4.1, u + 4.1],
      [-0.4, 0],
      [2.4, 2.75],
    ],
    '#e8a878',
  ).draw();
}

function letterBox(b: Brush) {
  b.shadow(FRONT.rect(2.7, 2, 2.2, 3.2), 0.5);
  block(
    b,
    SHOP,
    [
      [2.8, 4.5],
      [-0.6, 0],
      [2.4, 5.3],
    ],
    '#e82c24',
    {
      front: (face) =>
        onFace(b, face, 0.85, 1.9, () => {
          b.flat(rect(-56, -66, 112, 20), b.ink);
          write(b, 'LETTERS', 0, -10, 30, { font: 'sign', align: 'centre', colour: '#ffe8a0', fit: 140 });
          b.flat(rect(-34, 8, 68, 56), '#fff4d8');
          times(3, (i) => b.line(segment(-24, 22 + i * 14, 24, 22 + i * 14), 3));
        }),
    },
  ).draw();
  block(
    b,
    SHOP,
    [
      [2.68, 4.62],
      [-0.74, 0],
      [5.3, 5.55],
    ],
    '#f85030',
  ).draw();
  for (const z of [2.8, 3, 3.2])
    rope(
      b,
      curve([SHOP.point(2.74, -0.66, z - 0.1), [...SHOP.point(4.55, -0.66, z), 1], SHOP.point(4.55, 0, z)]),
      5,
      HEMP,
    );
}

/** A boat lying over on her bilge. */
function beachedBoat(b: Brush, v: View, colour: Colour, aboard?: () => unknown) {
  for (const spread of [1, 0.55]) b.shadow(v.floor(-0.5).map(oval(0, 0.2, 5.4 + 0.6 * spread, 1.7 * spread)), 0.55);
  const hull = clinkerBoat(
    b,
    v,
    { length: 14, beam: 5.4, freeboard: 2.1, colour, trim: '#e8dcd0', inside: '#e08840' },
    { dry: true, heel: -2, aboard },
  );
  for (const x of [-3.9, -3.1, 2.2])
    boulder(b, ...v.point(x, -0.9, -0.6), v.scaleAt() * b.random(0.9, 1.3), v.scaleAt() * 0.8, { tones: BALLAST });
  return hull;
}

/** A gull 50 long, head to wind, with its neck drawn in. */
function hunchedGull(b: Brush) {
  const neck = b.random(-5, 2);
  b.shadow(oval(6, 0, 22, 4), 0.6);
  for (const x of b.chance(0.3) ? [0] : [-4, 4])
    b.line(
      [
        [x, -12],
        [x + 1, 0, 1],
        [x - 5, 1],
      ],
      1.7,
      '#f8a078',
    );
  b.at(0, -12, 1, b.random(-0.3, 0), () => {
    b.flat('14 -13!,39 -17!,32 -12!,36 -10!,16 -4!', '#181830');
    for (const x of [26, 31]) b.dot(x, -12.5, 1.1, FOAM(1));
    b.flat(move('-21 -20!,-31 -18,-33 -14!,-21 -15!', 0, neck), '#fcc030', 0.5);
    b.dot(-29, neck - 15, 1, '#e02820');
    b.solid(
      shape([
        [-23, neck - 17],
        [-16, neck - 26],
        [-6, neck - 23],
        [2, -18],
        [27, -6, 1],
        [8, 2],
        [-10, 2],
        [-20, -6],
      ]),
      (tone: number) => FOAM(0.5 + tone * 0.7),
      { edge: 0.7, vary: 0.04 },
    );
    b.solid('-8 -12,0 -18,14 -16,26 -10!,12 -3,-2 -4', '#8ca4d0', { edge: 0.6 });
    times(4, (i) => b.flick(2 + i * 4, -12 + i, 0.3, 10, 1, FOAM(1), -0.4));
    times(3, (i) => b.flick(i * 6 - 2, -17, -0.8 + b.jitter(0.3), 8, 1.8, FOAM(0.85), 0.4));
    if (b.chance(0.35)) b.flick(-19, neck - 20, 0.2, 5, 1.2);
    else b.dot(-17, neck - 20, 1.3);
  });
}

export default scene(
  { colour: '#ffe0a8', shade: '#202c80', ink: '#0e1230', from: [640, 560] },
  {
    sky(b) {
      const afterglow = near(190, 330, 300, 210);
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => DUSK(0.2 + 0.8 * afterglow(x, y)),
        cloud: (tone, x, y) => mix(SCUD(tone), '#f8c8b0', afterglow(x, y) * step(0.45, 1, tone)),
        cover: (_, y) => 0.24 - 0.5 * step(120, 360, y),
        from: 1.9,
        slant: -0.34,
        stretch: 1.8,
      });
    },
    sea(b) {
      modelledSea(b, rect(-8, HORIZON, 260, 330), {
        horizon: HORIZON,
        eye: 13,
        lens: LENS,
        height: (across, away) => 2.6 * chop(across / 1.6, away / 2.2),
        colour: ({ across, away, height, steepness }) =>
          mix(
            SEA(banded(0.55 + height * 0.2, 9)),
            FOAM(0.8 - steepness * 0.4),
            lace(across / 1.5, away / 2, 0.5 + height * 0.45),
          ),
      });
    },
    theLight(b) {
      crag(
        b,
        poly('160 440,176 384,190 372,196 340,226 332,270 336,310 356,340 440'),
        ramp('#182058 #403c7c #9070a0'),
        { block: [12, 30] },
      );
      beam(b, 236, 252, -0.42, 420, { spread: 0.08, colour: '#ffd080', alpha: 0.9 });
      atDusk(b, () => tower(b, view({ at: [236, 336], scale: 1.42 }), { night: true, beam: 0 }));
      glint(b, 236, 252, 22, '#fff4c0');
    },
    steeple: (b) =>
      atDusk(b, () =>
        chapel(b, view({ at: [318, 400], scale: 2.2, yaw: 24, pitch: 2 }), {
          night: true,
          graveyard: false,
          time: [3, 30],
        }),
      ),
    street(b) {
      const skyShine = near(240, 600, 110, 130);
      b.wash(PAVING, (x, y) => mix(SETTS(0.08), LAMPLIT(0.15), lamplit(x, y)));
      for (let away = 15.6; away < 110; away += 0.36 + away * 0.012)
        for (let across = -24, long = 0; across < 16; across += long) {
          long = b.random(0.5, 1.15);
          const [x, y] = STREET.point(across + long / 2, away + 0.25 * sin(across * 0.7));
          if (!inside(PAVING, clamp(x, 0, 768), min(y, 960))) continue;
          const width = footAt(y) * long * 0.5;
          const depth = (footAt(y) * EYE * (0.17 + away * 0.006)) / away;
          const tone = 0.38 + b.jitter(0.16) + 0.12 * noise(x, y, 90, 30) + 0.5 * skyShine(x, y);
          const glow = lamplit(x, y);
          const cast = b.pick(['#684890', '#287890', '#3850a0']);
          const colour = (lift: number) =>
            mix(mix(SETTS(tone + lift), cast, 0.25), LAMPLIT(tone * 0.66 + glow * 0.42 + lift), step(0.05, 0.55, glow));
          b.fill(b.blob(x, y, width, depth * 1.05, 0.16, 9), (_, down) => colour((0.1 * (y - down)) / depth));
          b.flick(x - width * 0.6, y - depth * 0.3, -0.3, width * 1.2, depth * 0.3, colour(0.32), 0.35);
        }
    },
    cottages(b) {
      for (const [of, x, y, z, turn, roof] of HOUSES) {
        const v = STREET.moved([x, y, z], turn);
        b.withLight({ from: -2.6, colour: '#e0ecff' }, () =>
          atDusk(b, () => house(b, v, { of, night: true, smoke: false, shadows: 0 })),
        );
        lashRoof(b, v, roof);
      }
    },
    redBoat(b) {
      b.haze(SETTS(0.3), 0.25, () => {
        beachedBoat(b, STREET.moved([-0.6, 55, 0.4], 0, 0.85), '#f04434');
      });
    },
    greatSea(b) {
      flungSpray(b, '130 560,124 480,150 424,190 410,186 470,200 540', [140, 620], FOAM, 11);
      flungSpray(
        b,
        '-60 700,-70 300,-10 210,30 240,70 150,140 110,150 170,126 250,170 240,150 340,120 420,150 450,130 600',
        [-10, 780],
        (tone) => FOAM(tone * 1.3 - 0.33),
        25,
      );
      b.blend('multiply', () =>
        b.wash(rect(-8, 440, 220, 290), (x, y) =>
          fade(SEA(0.75), 0.8 * step(520, 680, y + x * 0.4) * step(190, 120, x)),
        ),
      );
    },
    seaWall(b) {
      const coping = raised(WALL_FOOT, 2.8);
      b.shadow(
        ribbon(WALL_FOOT, (t) => 30 * (1 - t)),
        0.5,
      );
      stonework(b, loft(coping, WALL_FOOT), 17, 4, ramp('#1c1848 #48346c #845880 #c08890'));
      flagstones(b, loft(raised(WALL_FOOT, 2.9, 1.7), coping), 16, 1, ramp('#4858a0 #78a0d0 #c0e0ec'));
    },
    washOverTheStreet(b) {
      const flood = [near(60, 750, 130, 80), near(160, 640, 70, 34), near(0, 900, 130, 90)];
      b.wash(
        PAVING,
        (x, y) => {
          const [across, away] = STREET.ground(x, y);
          const depth = max(...flood.map((pool) => pool(x, y))) + 0.14 * noise(across, away, 2, 1.2);
          if (depth < 0.3) return fade(SEA(0), 0);
          const foam = lace(across * 1.5, away * 1.5, max(step(0.42, 0.3, depth) * 1.1, depth * 0.62));
          return fade(mix(FOAM(0.16), FOAM(0.72), foam), 0.6 + 0.35 * foam);
        },
        0.5,
      );
      for (const middle of [0.12, 0.38, 0.46]) {
        times(46, () => {
          const [x, y] = along(WALL_FOOT, middle + b.jitter(0.05) + b.jitter(0.05));
          b.at(x, y, footAt(y), 0, () =>
            b.cut(
              [
                [-1.8, -3],
                [-0.2, -2.85],
                [0.5, -1.9],
                [b.random(0.6, 1), b.random(-1, 0.2)],
              ],
              b.random(0.02, 0.09),
              FOAM(b.random(0.3, 0.95)),
              0.7,
            ),
          );
        });
        const [x, y] = along(WALL_FOOT, middle);
        flungSpray(b, move('-6 18,6 -4,36 -20,44 -4,20 14', x, y), [x + 14, y + 34], FOAM, 6);
      }
    },
    shopRoof(b) {
      smoke(b, '456 56,510 40,580 62,660 30,790 26', 84, ramp('#485098 #9098d0 #e0d8e8'));
      for (const y of [10, 8])
        rod(
          b,
          SHOP,
          [
            [-12.8, y, 29],
            [-12.8, y, 31.6],
          ],
          1,
          '#b86058',
        ).draw();
      for (const [side, width, lift] of [
        [SHOP.wall([-14, 7], [-11.6, 7]), 2.4, 0.25],
        [SHOP.wall([-11.6, 7], [-11.6, 11]), 4, 0],
      ] as const)
        stonework(b, side.surface(0, 23, width, 7), 2, 8, (tone) => LIMEWASH(lift * 0.6 + tone * 0.3));
      const slope = SHOP.face([0, -0.7, 16.7], [1, 0, 0], [0, 9.7, 9.7]);
      b.flat(slope.rect(-14.3, 0, 28, 13.7), SETTS(0.1));
      b.clip(slope.rect(-14.3, 0, 28, 13.7), () =>
        times(14, (row) =>
          times(26, (column) => {
            const slate = slope.rect(-15 + column * 1.1 + (row % 2) * 0.55, row + b.jitter(0.06), 1.06, 0.95);
            const [x, y] = centre(slate);
            const tone = 0.42 + 0.2 * noise(x + y, y, 110, 200) + b.jitter(0.1);
            b.paint(slate, mix(SETTS(tone), b.pick(['#7848a0', '#208898', '#3050b0']), 0.3), { flow: -0.9, edge: 0.5 });
            b.cut(slate.slice(0, 2), 1.6, SETTS(tone + 0.35));
          }),
        ),
      );
      rod(b, SHOP, [slope.spot(-14.2, 0), slope.spot(-14.2, 13.7)], 0.7, '#9890c0').draw();
      rod(b, SHOP, [slope.spot(-14.2, 13.7), slope.spot(14, 13.7)], 0.6, '#a85860').draw();
    },
    shopWall(b) {
      const wall = FRONT.rect(-14, 0, 24, 16.6);
      const [byTheLamp, byTheWindow] = [near(...DOOR_LAMP, 170, 190), near(480, 600, 110, 110)];
      const warmth: Field = (x, y) => 0.2 + 0.72 * max(byTheLamp(x, y), 0.6 * byTheWindow(x, y));
      b.paint(wall, (x, y) => LIMEWASH(warmth(x, y) - 0.08));
      b.clip(wall, () =>
        times(18, (row) => {
          for (let u = -15 + b.random(), length = 0; u < 10; u += length) {
            length = b.random(1.1, 2.3);
            const stone = FRONT.map(
              oval(0, 0, 1).map(([x, y]): Point => [
                u + length * (0.5 + 0.47 * Math.cbrt(x)),
                row * 0.95 + 0.43 * Math.cbrt(y),
              ]),
            );
            const tone = b.jitter(0.05);
            b.paint(stone, (x, y) => LIMEWASH(warmth(x, y) + tone), { edge: 0, vary: 0.07 });
          }
        }),
      );
      b.shade(FRONT.rect(-14, 15.4, 24, 1.1), 0.6);
      b.shade(FRONT.rect(-14, 0, 24, 1.3), 0.7);
    },
    upstairs(b) {
      for (const u of [-9.4, -3, 3.4]) sashWindow(b, u, u !== -3);
      lashRoof(b, SHOP.moved([0, 9, 0]), [28, 18, 17, 26.4], 9);
    },
    signboard(b) {
      block(
        b,
        SHOP,
        [
          [-12.4, 5.6],
          [-0.3, 0],
          [8.2, 10.1],
        ],
        '#48207c',
      ).draw();
      b.key(FRONT.rect(-12.1, 8.4, 17.4, 1.5, 0.3), 1.2, '#fcd868');
      [...'POST OFFICE'].forEach((letter, i) =>
        onFace(b, FRONT.moved(0, 0, 0.3), -10.7 + i * 1.47, 8.68, () =>
          write(b, letter, 0, 0, 135, { font: 'sign', align: 'centre', colour: '#fcd868' }),
        ),
      );
    },
    shopWindows(b) {
      shopWindow(b, -7.6, () => {
        [CAST.erland, islander(83, 'woman'), CAST.umphray, CAST.rendall].forEach((who, i) =>
          figure(b, who, {
            at: FRONT.point(-10.3 + i * 1.8, 0.3),
            size: 116 + i * 5,
            facing: nth([60, -40, 70, -50], i),
            pose: nth(['arms-folded', 'talk', 'hands-clasped'] as const, i),
            shadow: false,
          }),
        );
      });
      shopWindow(b, 9.6, () => undefined);
    },
    openDoor(b) {
      b.paint(FRONT.rect(-2.2, 0, 4.4, 7.8), VIOLET, { flow: PI / 2 });
      const doorway = FRONT.rect(-1.8, 0.3, 3.6, 7.1);
      b.paint(doorway, (_, y) => LAMPLIT(1 - abs(y - 590) / 330), { flow: PI / 2, vary: 0.06 });
      const leaf = SHOP.wall([-1.8, 0], [-2.9, 3]);
      b.clip(doorway, () => {
        times(4, (row) =>
          times(4, (column) => {
            const [u, z] = [-0.5 + column * 0.62, 4.3 + row * 0.7];
            b.fill(FRONT.rect(u, z, 0.5, 0.58), LAMPLIT(0.52));
            if (b.chance(0.5)) b.fill(FRONT.rect(u + 0.08, z, 0.2, 0.42), LAMPLIT(1));
          }),
        );
        b.paint(FRONT.rect(-1.8, 1.4, 3.6, 2.2), LAMPLIT(0.5), { flow: PI / 2, edge: 0 });
        b.paint(leaf.rect(0, 0.3, 3, 7.1), '#a860c0', { flow: PI / 2 });
        for (const z of [1, 4.2]) b.key(leaf.rect(0.6, z, 1.8, 2.6), 1, VIOLET);
      });
      block(
        b,
        SHOP,
        [
          [-2.4, 2.4],
          [-1.3, 0],
          [0, 0.35],
        ],
        '#e8a860',
      ).draw();
      b.glow(...centre(doorway), 170, '#fc8820', 0.35);
    },
    letterBox,
    doorLamp(b) {
      const [x, y] = DOOR_LAMP;
      metalRod(b, move(curve('26 -6,18 -24,0 -32,-10 -26'), x, y), 3, METALS.iron);
      b.at(x - 9, y - 27, 1, -0.35, () => halo(b, ...lantern(b, 0, 50, 50), 46));
    },
    idaWithTheLoaf(b) {
      figure(b, inWinter(CAST.ida), {
        at: FRONT.point(0.5, 0.35, 0.5),
        size: 158,
        pose: 'stand',
        facing: -50,
        above: 12,
        wind: 0.9,
        carry: false,
        expression: 'worried',
        adjust: { lean: 9 },
        rightHand: [604, 584],
        leftHand: [610, 634],
        between: ({ leftHand }) =>
          b.at(leftHand[0] + 2, leftHand[1] - 9, 1, 0.4, () => {
            b.solid(oval(0, 0, 17, 9), '#d89040');
            for (const x of [-9, -2, 5]) b.flick(x, -6, 1, 9, 2, '#fff0c0');
          }),
      });
    },
    lowrie(b) {
      b.shadow('220 662,284 660,220 684,170 686', 0.5);
      figure(b, inWinter(CAST.lowrie, '#b84038'), {
        at: [250, 662],
        size: 5.7 * footAt(662),
        pose: 'walk-into-wind',
        facing: -108,
        above: 12,
        wind: 1,
        carry: false,
        expression: 'sad',
      });
    },
    mooredBoat(b) {
      const v = STREET.moved([-1.1, 20.6, 0.4], 25, 0.92);
      const ballast = () => {
        for (const [x, y] of points('4.2 0.2,3 0.4,3.4 -1,1.9 -0.4,2 -1.6'))
          boulder(b, ...v.point(x, y, 1.6), 50, 34, { tones: BALLAST });
        creel(b, ...v.point(-0.6, -0.9, 1.5), 92, '#68c8c0');
        netHeap(b, b.blob(...v.point(-3.7, 0, 2), 58, 32), '#b84838');
        oar(b, v.point(-1.4, -1.5, 1.4), v.point(-5.6, 2.6, 3.6), 7);
      };
      let [x, y] = [0, 0];
      b.onto(
        () => ([x, y] = v.point(...beachedBoat(b, v, '#10a890', ballast).stemhead)),
        () => {
          b.shade(rect(40, 640, 540, 300), (u, w) => 0.34 * step(480, 80, u) + 0.5 * step(850, 960, w + u * 0.24), {
            flow: -0.15,
          });
          b.shine(rect(240, 630, 340, 260), (u) => 0.5 * step(330, 560, u), '#ffb040');
        },
      );
      const painter = curve([
        [x - 2, y + 24],
        [lerp(x, LETTER_BOX[0], 0.5), LETTER_BOX[1] + 30],
        [LETTER_BOX[0] - 20, LETTER_BOX[1]],
      ]);
      b.line(painter, 8);
      rope(b, painter, 5.6, HEMP);
      for (const knot of [nth(painter, 0), nth(painter, -1)]) rope(b, arc(...knot, 6, 4, 0, TAU), 5, HEMP);
      luggageLabel(b, x, y + 24, 84, ['Over', 'weight'], { angle: -0.4 });
      b.detail('boat-in-street', rect(60, 575, 700, 345));
    },
    starfish(b) {
      b.at(640, 930, [1, 0.65], 0, () => shell(b, 'starfish', 0, 0, 22, '#e03830'));
    },
    gullsInTheLee(b) {
      for (const [x, y, scale] of [
        [520, 888, 0.95],
        [424, 920, 1.15],
      ] as const)
        b.at(x, y, scale, 0, () => hunchedGull(b));
      b.shadow(oval(332, 946, 26, 5), 0.6);
      standingGull(b, 336, 946, 64);
    },
    ninePages(b) {
      for (const [x, y, size] of [
        [716, 772, 34],
        [734, 832, 42],
        [756, 722, 24],
      ] as const)
        b.skewed([x, y], [0.9, b.jitter(0.6)], [b.random(0.2, 0.7), 0.6], () =>
          paper(b, size * 0.8, size, { lines: 6 }),
        );
    },
    gulls(b) {
      for (const [x, y, span, pose] of [
        [250, 84, 92, 'up'],
        [390, 60, 54, 'glide'],
        [60, 50, 60, 'down'],
        [560, 96, 48, 'glide'],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { rotation: b.jitter(0.5), pose });
    },
    gale(b) {
      b.carve(SHEET, {
        flow: (x) => -0.2 + x / 1300,
        gap: 13,
        length: 46,
        width: (x, y) => 0.115 * exp(-x / 900) * (0.8 + 0.4 * noise(x, y, 300, 50)),
        colour: FOAM(0.85),
        alpha: 0.45,
      });
    },
  },
);
