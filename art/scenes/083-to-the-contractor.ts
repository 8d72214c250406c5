import { CAST } from '../cast/people';
import { inWinter } from '../cast/variants';
import { figure } from '../figure/figure';
import { type Person } from '../figure/person';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { lightness, mix, ramp, type Colour } from '../medium/colour';
import { near, type Field } from '../medium/fields';
import { abs, clamp, hypot, lerp, max, min, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  loft,
  move,
  oval,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { oar } from '../motifs/boats';
import { creel } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { drystoneWall, flagstones, stonework } from '../motifs/masonry';
import { boulder } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { glint } from '../motifs/sky';
import { breaker, surf } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { fields, turf } from '../motifs/turf';
import { turnedMetal } from '../motifs/turned';
import { beam } from '../motifs/weather';
import { luggageLabel } from '../places/indoors/records';
import { chapel } from '../places/outdoors/chapel';
import { house, type Household } from '../places/outdoors/households';
import { lampPost } from '../places/outdoors/pier';
import { tower } from '../places/outdoors/tower';
import { view, type View } from '../places/view';
import { clinkerBoat } from '../props/clinker-boat';

const DUSK = ramp('#101848 #20347c #3c5cac #7c94d0 #c8d8e0 #fce0b0');
const SEA = ramp('#060c30 #0c2458 #144884 #2878a8 #68b0cc');
const FOAM = ramp('#142c60 #4070b0 #98c0e4 #dcecf8 #fffdf0');
const DUSK_SURF = { under: FOAM(0.3), over: FOAM(0.7) };
const SETTS = ramp('#181c48 #303c7c #5868a8 #909cd0');
const LAMPLIT = ramp('#582c40 #b86430 #f4ac40 #ffe8a0');
const HEMP = '#f0cc88';
const QUAY_EDGE = curve('-8 850,90 760,190 640,262 530,312 430,296 350,226 290,120 248,60 222');
const LAND: Shape = [...QUAY_EDGE, ...curve('60 222,170 186,330 160,480 104,620 84,776 120'), [776, 968], [-8, 968]];
const STREET: Shape = [...QUAY_EDGE, ...curve('60 222,220 240,380 310,480 400,560 520,776 600'), [776, 968], [-8, 968]];
const POST_OFFICE = view({ at: [590, 752], scale: 11.6, yaw: 20, pitch: 20 });
const SHOP_FRONT = POST_OFFICE.wall([0, -9], [14, -9]);

/** Sheet units to a foot, for whatever stands at the level `y`. */
const scaleAt = (y: number) => (y - 20) / 72;
const viewAt = (at: Point, yaw: number) => view({ at, scale: scaleAt(at[1]), yaw, pitch: 18 });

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
const USUAL_ROOF: Roof = [24, 15, 9, 16.8];

const HOUSES: readonly (readonly [Household, Point, yaw: number, Roof])[] = [
  ['cooper', [176, 236], 8, USUAL_ROOF],
  ['yules', [440, 206], 14, [24, 15, 9, 15.3]],
  ['pilot', [276, 262], 14, [25, 16, 10.5, 18.8]],
  ['weaver', [548, 268], 22, [28, 15, 9, 16.8]],
  ['baker', [378, 312], 22, [25, 16, 10.5, 18.8]],
  ['newlyWeds', [700, 318], 30, [22, 15, 9, 16.8]],
  ['sisters', [492, 380], 26, USUAL_ROOF],
  ['lobsterman', [716, 452], 26, [24, 15, 9, 15.3]],
  ['smith', [540, 492], 26, USUAL_ROOF],
  ['sevenBoys', [402, 596], 26, [27, 16, 9.5, 17.8]],
];

const BOATS: readonly (readonly [Point, yaw: number, Colour])[] = [
  [[362, 222], 20, '#f8942c'],
  [[462, 268], -20, '#f04434'],
  [[276, 304], 160, '#58c4f8'],
  [[606, 326], -24, '#28c890'],
  [[372, 372], 160, '#f8942c'],
  [[612, 390], 20, '#f86ca0'],
  [[392, 436], 165, '#f04434'],
  [[300, 660], 160, '#58b4f8'],
];

const POOLS = [
  near(470, 812, 80, 50),
  near(684, 866, 76, 62),
  near(336, 622, 60, 26),
  near(150, 770, 70, 40),
  near(456, 404, 44, 14),
  near(350, 332, 44, 11),
  near(262, 278, 36, 8),
  near(170, 248, 30, 6),
];
const lamplit: Field = (x, y) => max(...POOLS.map((pool) => pool(x, y)));

/** Ropes over the ridge, each with a beach stone hung at the eaves. */
function lashRoof(b: Brush, v: View, [length, depth, eaves, ridge]: Roof) {
  const foot = v.scaleAt();
  const slope: Surface = (u, w) =>
    v.point((u - 0.5) * (length - 4), (-depth / 2 - 0.6) * w, lerp(ridge, eaves - 0.3, w));
  const lash = (path: Shape) => {
    b.line(move(path, 1, 1.2), foot * 0.3, b.ink, 0.6);
    if (foot > 7) rope(b, path, foot * 0.3, HEMP);
    else b.line(path, foot * 0.24, HEMP);
  };
  for (const w of [0.35, 0.7]) lash(times(41, (_, u) => slope(u, w + 0.06 * abs(sin(u * 5 * PI)))));
  times(6, (_, u) => {
    const [x, y] = slope(u, 1);
    const hang = y + foot * b.random(0.5, 1.1);
    lash(curve([slope(u, 0), slope(u + b.jitter(0.012), 0.5), [x, y, 1], [x, hang]]));
    b.solid(b.blob(x, hang, foot * 0.85, foot, 0.16), b.pick(['#c08890', '#9c98c0', '#d8b0a0']), {
      edge: min(1, foot / 6),
    });
    b.line(segment(x, hang - foot, x, hang + foot), foot * 0.18, HEMP);
    b.line(arc(x, hang, foot * 0.85, foot * 0.25, 0, PI), foot * 0.16, HEMP);
  });
}

function beachedBoat(b: Brush, v: View, colour: Colour, aboard?: () => unknown) {
  b.shadow(v.floor(-0.7).map(oval(0, -0.4, 9, 3.8)), 0.6);
  return clinkerBoat(b, v, { length: 18, beam: 6.4, freeboard: 2.7, colour, trim: '#f8ecd0' }, { dry: true, aboard });
}

/** A sea going up in spray, and blown over to the right. */
function burst(b: Brush, x: number, y: number, height: number) {
  const jet = (fan: number, reach: number) => {
    const length = height * reach * (0.6 + 0.3 * sin(fan * PI) + 0.14 * sin(fan * 19));
    return times(24, (_, s): Point => {
      const [u, v] = polar(x + (fan - 0.5) * height * 0.5, y, lerp(-2.2, -1.15, fan), length * s);
      return [u + length * 0.26 * s ** 3, v + length * 0.14 * s ** 5];
    });
  };
  b.glow(x + height * 0.15, y - height * 0.45, height * 0.8, FOAM(0.45), 0.7);
  for (const [reach, tone] of [
    [1.1, 0.5],
    [0.8, 0.62],
    [0.42, 0.74],
  ] as const)
    times(height * 0.36, () => {
      const path = jet(b.random(), reach * b.random(0.8, 1.05));
      const shade = tone + b.jitter(0.22);
      b.cut(path, b.random(1.5, 2 + height * 0.04), (_, v) =>
        mix(FOAM(shade), SEA(shade), step(y - height * reach * 0.5, y + 10, v)),
      );
      times(14, (_, t) =>
        b.dot(
          ...polar(...along(path, b.random(0.75, 1)), b.random(TAU), t * height * 0.09),
          lerp(1 + height * 0.01, 0.5, sqrt(t)),
          FOAM(tone + b.random(0.3)),
        ),
      );
    });
}

/** A clot of foam, bowling along like a sheep and shedding bubbles. */
function spume(b: Brush, x: number, y: number, size: number) {
  const clot = rough(b.blob(x, y, size, size * 0.5, 0.35), 3, 4);
  b.solid(clot, (tone: number) => FOAM(0.4 + tone * 0.6), { edge: 0, loose: true, length: 5 });
  times(size * 4, () => {
    const behind = b.random() ** 2 * 3.4 - 0.9;
    const [u, v, radius] = [
      x - behind * size,
      y + size * (behind * 0.18 + b.jitter(0.45)),
      b.random(0.6, 3 - behind * 0.7),
    ];
    b.dot(u, v + 0.5, radius + 0.4, FOAM(0.4));
    b.dot(u, v, radius, FOAM(b.random(0.65, 1)));
  });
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

/** The queue for tea, dark against a shop window whose middle is at `u`. */
function shopWindow(b: Brush, u: number, customers: readonly Person[]) {
  const pane = SHOP_FRONT.rect(u - 3.7, 1.9, 7.4, 5.2, 0.3);
  const [x, y] = SHOP_FRONT.point(u, 4.5);
  b.clip(pane, () => {
    b.paint(pane, (across, down) => LAMPLIT(1.05 - hypot(across - x, down - y) / 110));
    customers.forEach((person, i) =>
      figure(b, person, {
        at: [x - 22 + i * 40, y + 84],
        size: 104,
        facing: u < 0 ? 60 : -50,
        pose: 'arms-folded',
        shadow: false,
      }),
    );
  });
  b.line([SHOP_FRONT.point(u, 1.9, 0.3), SHOP_FRONT.point(u, 7.1, 0.3)], 2, '#582c90');
  b.key(pane, 5, '#6c38a8');
  b.glow(x, y, 90, '#fc8820', 0.35);
}

function letterBox(b: Brush) {
  b.shadow(rect(-20, -30, 54, 72), 0.5);
  b.flat(poly('20 -30,28 -35,28 32,20 38'), '#901420');
  b.solid('-22 38!,-22 -28!,0 -40,22 -28!,22 38!', '#f03024', { depth: 6 });
  b.flat(rect(-25, -29, 50, 5), '#fc6840');
  b.flat(rect(-14, -19, 28, 6), b.ink);
  write(b, 'LETTERS', 0, -4, 8, { font: 'sign', align: 'centre', colour: '#ffe8a0', fit: 36 });
  b.flat(rect(-9, 0, 18, 13), '#fff4d8');
  times(3, (i) => b.line(segment(-6, 3 + i * 3.4, 6, 3 + i * 3.4), 0.7));
  for (const y of [20, 25, 30])
    rope(
      b,
      curve([
        [-24, y],
        [0, y + 2],
        [21, y + 1],
        [29, y - 5],
      ]),
      4.6,
      HEMP,
    );
}

export default scene(
  { colour: '#e0ecff', shade: '#28348c', ink: '#0e1230', from: -2.6 },
  {
    sky(b) {
      const afterglow = near(110, 160, 330, 90);
      b.paint(rect(-8, -8, 784, 220), (x, y) => DUSK(0.42 + 0.6 * afterglow(x, y)), { flow: -0.15, edge: 0 });
      for (const [x, y] of b.scatter(rect(-60, -20, 900, 150), 120, 30).reverse()) {
        const scud = ribbon(
          [
            [x - 130, y + 22],
            [x - 30, y + 12],
            [x + 40, y - 10],
            [x + 130, y - 18],
          ],
          (t) => sin(t * PI) * (20 + 9 * abs(sin(t * 16))),
        );
        const tone = b.random(0.02, 0.36) + 0.4 * afterglow(x, y);
        b.fill(move(scud, -3, 4), DUSK(tone + 0.42));
        b.paint(scud, DUSK(tone), { flow: -0.2, edge: 0 });
      }
    },
    stormGulls(b) {
      for (const [x, y, span] of [
        [190, 146, 34],
        [380, 52, 52],
        [468, 34, 38],
        [716, 40, 44],
      ] as const)
        flyingBird(b, 'gull', x, y, -span, { rotation: b.jitter(0.5), pose: b.pick(['up', 'glide'] as const) });
    },
    theLight(b) {
      b.solid('-8 180!,-8 138,40 136,84 152,104 180!', DUSK(0.15), { edge: 0 });
      beam(b, 30, 108, -0.06, 440, { spread: 0.08, colour: '#ffd080', alpha: 0.9 });
      tower(b, view({ at: [30, 144], scale: 0.62 }), { night: true, beam: 0 });
      glint(b, 30, 108, 16, '#fff4c0');
    },
    sea(b) {
      b.haze(SEA(0.35), 0.3, () => swell(b, rect(-8, 170, 360, 720), SEA, { steep: 2, whitecaps: 0.25, size: 220 }));
      burst(b, 26, 182, 60);
      for (const [x, y, height] of [
        [44, 284, 40],
        [196, 352, 44],
        [34, 726, 70],
      ] as const)
        breaker(b, x, y, height, ramp([SEA(0.1), SEA(0.5), SEA(0.9), FOAM(0.9)]));
    },
    pier(b) {
      burst(b, 196, 530, 120);
      burst(b, 70, 536, 230);
      flagstones(b, plane('-8 512,270 520,246 560,-8 546'), 12, 3, ramp('#383878 #6060a0 #98a0d0'));
      stonework(b, plane('-8 546,246 560,246 610,-8 594'), 10, 4, ramp('#1c1438 #48244c #78405c'));
      for (const x of [48, 116, 196])
        b.at(x, 542 + x * 0.05, 1, 0, () => turnedMetal(b, '7 0,5 4,5 14,8 17,4 21', METALS.iron));
      times(14, (_, t) => spume(b, t * 246, 514 + t * 7 + b.jitter(4), b.random(9, 15)));
      for (const x of [20, 76, 150])
        times(26, () => {
          const u = x + b.jitter(18);
          b.cut(
            [
              [u - 12, 514],
              [u - 2, 544],
              [u + 3, 562],
              [u + 4, b.random(580, 612)],
            ],
            b.random(1, 3.4),
            FOAM(b.random(0.5, 1)),
            0.85,
          );
        });
      times(12, (_, t) => spume(b, t * 200, 598 + t * 10 + b.jitter(5), b.random(11, 17)));
    },
    quayWall(b) {
      const footOfWall = QUAY_EDGE.map(([x, y]): Point => [x - scaleAt(y) * 2.4, y + scaleAt(y) * 0.6]);
      stonework(b, loft(QUAY_EDGE, footOfWall), 44, 2, ramp('#301c48 #70385c #a85c68'));
      surf(b, footOfWall, 3, DUSK_SURF);
    },
    hill(b) {
      turf(b, LAND, ramp('#101c40 #1c4460 #307478 #70a898'), { wind: 1, blade: [4, 22] });
      b.clip(LAND, () =>
        fields(b, loft('200 160,480 84,790 70', '240 196,520 176,790 236'), 8, 3, [
          '#38588c',
          '#2c6c78',
          '#585090',
          '#487c88',
          '#6c6494',
        ]),
      );
      atDusk(b, () =>
        chapel(b, view({ at: [636, 204], scale: 2.5, yaw: 24, pitch: 16 }), {
          night: true,
          graveyard: false,
          time: [3, 30],
        }),
      );
      drystoneWall(b, '500 216,620 232,776 250', [9, 13], SETTS);
      b.haze('#4860b0', 0.3, () =>
        points('700 226,728 232,752 228').forEach((at) => sheep(b, ...at, 28, { pose: 'lying' })),
      );
    },
    street(b) {
      b.wash(STREET, (x, y) => mix(SETTS(0.05), LAMPLIT(0.1), lamplit(x, y)));
      b.clip(STREET, () => {
        for (const [x, y, size] of b.recede(STREET, [4, 21], [1, 0.52])) {
          const tone = 0.5 + b.jitter(0.2) + 0.25 * noise(x, y, 90, 30);
          const glow = lamplit(x, y);
          const colour = (lift: number) =>
            mix(SETTS(tone + lift), LAMPLIT(tone * 0.5 + glow * 0.55 + lift), glow * 1.35);
          b.fill(b.blob(x, y, size * 0.5, size * 0.26, 0.14), colour(0));
          b.flick(x - size * 0.3, y - size * 0.06, -0.4, size * 0.55, size * 0.1, colour(0.35), 0.4);
        }
      });
      flagstones(
        b,
        loft(
          QUAY_EDGE,
          QUAY_EDGE.map(([x, y]): Point => [x + scaleAt(y) * 1.6, y + scaleAt(y) * 0.5]),
        ),
        40,
        1,
        ramp('#6c6098 #b8a0b8'),
      );
    },
    village(b) {
      const houses = HOUSES.map(([of, at, yaw, roof]) => ({
        at,
        draw() {
          atDusk(b, () => house(b, viewAt(at, yaw), { of, night: true, wind: 2, smoke: at[1] < 330 }));
          lashRoof(b, viewAt(at, yaw), roof);
        },
      }));
      const boats = BOATS.map(([at, yaw, colour]) => ({
        at,
        draw: () => beachedBoat(b, viewAt(at, yaw).moved([0, 0, 0], 0, 1.1), colour),
      }));
      for (const each of [...houses, ...boats].sort((p, q) => p.at[1] - q.at[1])) each.draw();
    },
    postOffice(b) {
      atDusk(b, () => house(b, POST_OFFICE, { of: 'rendall', night: true }));
      const warmth = near(560, 770, 190, 80);
      b.shade(SHOP_FRONT.rect(-14, 0, 28, 16.5), (x, y) => 0.3 * step(700, 600, y) + 0.25 * noise(x, y, 14, 70), {
        flow: 1.5,
      });
      b.shine(SHOP_FRONT.rect(-14, 0, 28, 16), (x, y) => 0.7 * warmth(x, y), '#fc9030');
      b.paint(SHOP_FRONT.rect(-12.6, 7.5, 25.2, 2.5, 0.3), '#4c2484');
      SHOP_FRONT.on(b, 0, 8.05, () =>
        b.at(0, 0, 0.1, 0, () =>
          write(b, 'POST OFFICE', 0, 0, 19, { font: 'sign', align: 'centre', colour: '#fcd868', spacing: 0.2 }),
        ),
      );
      shopWindow(b, -8.4, [CAST.erland, CAST.umphray]);
      shopWindow(b, 9.4, [CAST.fergus, CAST.rendall]);
      lashRoof(b, POST_OFFICE, [28, 18, 17, 26.4]);
      times(7, (_, t) => b.at(...POST_OFFICE.point(lerp(-9.6, 9.6, t), 0, 26.3), 0.62, 0, () => hunchedGull(b)));
    },
    lifebelt(b) {
      POST_OFFICE.wall([14, -9], [14, 9]).on(b, 9, 9, () =>
        b.at(0, 0, 0.1, 0, () =>
          times(8, (i) =>
            b.flat(ribbon(arc(0, 0, 26, 19, (i * PI) / 4, ((i + 1) * PI) / 4), 11), i % 2 ? '#e04040' : FOAM(0.8)),
          ),
        ),
      );
    },
    quayLamp: (b) => lampPost(b, view({ at: [150, 756], scale: 12, pitch: 20 }), { night: true }),
    mooredBoat(b) {
      const v = view({ at: [388, 906], scale: 17, yaw: -14, pitch: 23 });
      const [x, y] = SHOP_FRONT.point(3.6, 4, 0.6);
      b.at(x, y, 1, 0.03, () => letterBox(b));
      const ballast = () => {
        creel(b, ...v.point(-3.6, 0.6, 2.2), 62);
        for (const east of [4.6, 3, 1.2, 2.2]) boulder(b, ...v.point(east, b.jitter(0.8), 1.9), 40, 28);
        oar(b, v.point(2, -1.6, 2.6), v.point(-8, 1, 5), 4.5);
      };
      const [stemX, stemY] = v.point(...beachedBoat(b, v, '#10c0a8', ballast).stemhead);
      const painter = curve([
        [stemX - 4, stemY + 14],
        [stemX + 28, stemY - 2],
        [x - 4, y + 30],
      ]);
      b.line(painter, 8);
      rope(b, painter, 5.4, HEMP);
      for (const knot of [nth(painter, 0), nth(painter, -1)]) rope(b, arc(...knot, 5, 4, 0, TAU), 4.6, HEMP);
      luggageLabel(b, stemX - 2, stemY + 14, 62, ['Over', 'weight'], { angle: -0.6 });
      b.detail('boat-in-street', rect(232, 704, 394, 228));
    },
    ida(b) {
      b.withLight({ colour: '#ffd080', from: -2 }, () =>
        figure(b, inWinter(CAST.ida), {
          at: [670, 900],
          size: 132,
          pose: 'walk-into-wind',
          facing: -70,
          above: 18,
          wind: 1,
        }),
      );
    },
    gulls(b) {
      for (const [from, to, count, scale] of [
        ['216 724', '366 722', 5, 0.7],
        ['170 782', '340 772', 5, 0.85],
        ['70 856', '226 826', 4, 1],
        ['44 908', '190 886', 3, 1.15],
        ['46 962', '200 952', 3, 1.35],
      ] as const)
        times(count, (_, t) =>
          b.at(...along(`${from},${to}`, t + b.jitter(0.03)), scale * b.random(0.92, 1.08), 0, () => hunchedGull(b)),
        );
    },
    gale(b) {
      for (const [x, y, size] of [
        [262, 400, 13],
        [300, 470, 14],
        [280, 574, 17],
        [230, 680, 12],
        [600, 930, 22],
        [748, 836, 14],
      ] as const)
        spume(b, x, y, size);
      b.carve(SHEET, {
        flow: (x) => -0.2 + 0.14 * sin(x / 110),
        gap: 30,
        length: 90,
        width: 0.062,
        colour: FOAM(0.8),
        alpha: 0.3,
      });
    },
  },
);
