import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { near, rays, rings, type Field } from '../medium/fields';
import { atan2, hypot, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  heading,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  shape,
  type Point,
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { patterned } from '../motifs/cloth';
import { jug } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { drystoneWall } from '../motifs/masonry';
import { gingham } from '../motifs/patterns';
import { glitter, swell } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { ROCKS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { headland } from '../places/outdoors/island';
import { view } from '../places/view';
import { featherOutline } from '../props/feather-outline';

const STRAW = ramp('#542c30 #9c5820 #dc9420 #f8c440 #ffe488 #fff8cc');
const WEEDS = ramp('#10183c #143c48 #20644c #4c9454 #a4c468');
const TAWNY = ramp('#38201c #7c5028 #c08c44 #ecc47c #fff0c0');
const CHESTNUT = ramp('#481820 #943018 #d05c20 #f49440');
const SLATE = ramp('#40446c #7484a8 #acbcd0 #e8ecec');
const POPPY = ramp('#500c28 #b01420 #ec3018 #fc7838');

const HORIZON = 196;
const FIELD = shape('-8 330!,200 326,480 346,776 384!,776 968!,-8 968!');
const UNCUT = shape('-8 322!,200 322,420 342!,356 396,290 454,200 540,84 650,10 760!,-8 760!');
/** Where the swathes and the rows of stooks would meet. */
const VANISHING: Point = [500, 250];

/** Ida's height at a level of the field. */
const sizeAt = (y: number) => (y - 250) * 0.56;
const swathes: Field = (x, y) => sin(atan2(y - VANISHING[1], x - VANISHING[0]) * 30);

/** A pool of shade, broken at its edges by the stubble. */
function noonShadow(b: Brush, x: number, y: number, radius: number) {
  const pool = near(x, y, radius, radius * 0.24);
  b.shade(oval(x, y, radius * 1.5, radius * 0.4), (u, v) => step(0.25, 0.5, pool(u, v) + 0.14 * noise(u, v, 16, 3)), {
    flow: 0,
    colour: '#804878',
  });
}

/** A sheaf about 100 long, standing on its butt at x, y. */
function sheaf(b: Brush, x: number, y: number, scale: number, lean: number, tone = 0) {
  b.at(x, y, scale, lean, () => {
    b.solid(
      '-17 0!,-13 -22,-10 -42,-17 -68,0 -90,17 -68,10 -42,13 -22,17 0!,0 3',
      (t: number) => STRAW(0.2 + tone + t * 0.5),
      { flow: PI / 2, length: 40, vary: 0.3 },
    );
    times(8, (_, t) =>
      b.cut(
        [
          [lerp(-8, 8, t), -40],
          [lerp(-16, 16, t) + b.jitter(2), 3],
        ],
        1.3,
        STRAW(tone + b.pick([0.15, 0.8])),
      ),
    );
    times(40 + 80 * scale, () => {
      const [u, v] = polar(0, -48, -PI / 2 + b.jitter(0.55), b.random(14, 44));
      b.flick(
        u,
        v,
        -PI / 2 + u * 0.12 + b.jitter(0.5),
        8,
        3.4,
        STRAW(tone + b.pick([0.25, 0.55, 0.75, 0.9]) - u / 120),
      );
    });
    b.flat(ribbon('-11 -43,0 -40,11 -43', 5), STRAW(0.4 + tone));
  });
}

function stook(b: Brush, x: number, y: number) {
  const scale = sizeAt(y) / 180;
  noonShadow(b, x + 14 * scale, y + 6 * scale, 66 * scale);
  b.fill(
    [
      [x - 30 * scale, y + 2],
      [x, y - 80 * scale],
      [x + 30 * scale, y + 2],
    ],
    STRAW(0),
  );
  for (const [across, down, lean, tone] of [
    [44, -8, -0.42, -0.3],
    [-42, -7, 0.4, -0.12],
    [26, 4, -0.28, -0.2],
    [-25, 5, 0.28, -0.02],
  ] as const)
    sheaf(b, x + across * scale, y + down * scale, scale, lean + b.jitter(0.04), tone);
}

function mower(b: Brush, person: Person, x: number, y: number) {
  const size = sizeAt(y);
  const place = (across: number, up: number): Point => [x + (across * size) / 100, y - (up * size) / 100];
  noonShadow(b, ...place(6, 0), size * 0.28);
  figure(b, person, {
    at: [x, y],
    size,
    pose: 'dig',
    facing: -62,
    rightHand: place(-22, 40),
    leftHand: place(-4, 56),
    shadow: false,
    between: () =>
      b.at(x, y, size / 100, 0, () => {
        b.solid(ribbon('4 -66,-6 -54,-22 -40,-24 -16,-20 8', 2.8), '#8c4c28');
        b.flat('-18 5!,-38 5,-56 2,-72 -7!,-58 7,-38 12,-19 11!', '#88a8d0');
        b.cut('-20 7,-38 7,-56 3.6,-70 -5', 2.6, '#ffffff');
      }),
  });
}

/** One stem of oats, with its grains hanging from the upper part. */
function oat(b: Brush, line: string, grain: number) {
  const stem = curve(line);
  b.line(stem, 4.6, STRAW(0));
  b.line(move(stem, -0.5, 0), 2.4, STRAW(0.75));
  leaf(b, ...along(stem, 0.45), heading(stem, 0.45) + 0.1, 110, '#a8b048', { width: 0.07, edge: 0.9, bend: 0.7 });
  times(15, (i, t) => {
    const joint = along(stem, lerp(0.72, 1, t));
    const side = i % 2 ? 1 : -1;
    const reach = side * b.random(0.6, 1.7) * grain * (1.2 - t * 0.7);
    const tip: Point = [joint[0] + reach + 6, joint[1] + b.jitter(10)];
    b.line([joint, [joint[0] + reach * 0.6, tip[1] - 11], tip], 1, STRAW(0.8));
    b.at(...tip, grain / 30, -side * b.random(0.4) - 0.15, () => {
      b.line('0 10,1 30,5 44', 0.7, STRAW(0.85));
      b.flat('0 0!,7 10,9 22,8 32!,0 16', STRAW(b.random(0.4, 0.6)), 0.6);
      b.flat('0 0!,3 12,-1 24,-6 33!,-7 14', STRAW(b.random(0.7, 0.95)), 0.6);
    });
  });
}

function stemTo(b: Brush, x: number, y: number) {
  const stem = curve([
    [x, y],
    [x + b.jitter(14), y + 70],
    [x + b.jitter(30), y + 260],
  ]);
  b.line(stem, 4, WEEDS(0.1));
  b.line(stem, 2.4, WEEDS(0.85));
  times(4, (i) =>
    leaf(
      b,
      ...along(stem, 0.18 + i * 0.14),
      -PI / 2 + (i % 2 ? 0.9 : -0.9),
      b.random(28, 46),
      mix(WEEDS(b.random(0.5, 0.9)), '#60b0a0', 0.4),
      { width: 0.3, edge: 0.7 },
    ),
  );
}

function poppy(b: Brush, x: number, y: number, radius: number) {
  b.at(x, y, [radius / 50, radius / 58], b.jitter(0.5), () => {
    for (const [angle, reach] of [
      [-1.57, 1],
      [1.57, 1],
      [0, 0.9],
      [PI, 0.9],
    ] as const)
      b.at(0, 0, reach, angle, () =>
        b.paint(
          rough(shape('0 0!,18 -30,40 -32,53 -10,52 14,38 33,16 28'), 2.6, 9),
          (u, v) => POPPY(hypot(u, v) / 62 + (1 - reach) * 1.4),
          { flow: rays(0, 0), vary: 0.2, edge: 0.9 },
        ),
      );
    b.dot(0, 0, 14, '#24142c');
    times(20, (_, t) => b.dot(...polar(0, 0, t * TAU, b.random(12, 18)), 1.5, b.pick(['#24142c', '#f8d890'])));
    b.dot(0, -1, 7, WEEDS(0.95));
    times(7, (i) => b.flick(0, -1, i * 0.9, 7, 1.3, WEEDS(0.2)));
  });
}

function plume(b: Brush, root: Point, angle: number, length: number, width: number, tones: Ramp, tone: number) {
  const { shaft, vane } = featherOutline(root, angle, length, width, 0.08);
  b.shadow(move(vane, -1, 2.5), 0.35);
  b.paint(vane, tones(tone), { flow: angle + 0.4, length: 9, edge: 0 });
  b.key(vane, 0.7, tones(0.1));
  b.cut(shaft.slice(1, 13), tones === TAWNY ? width * 0.5 : 1.4, tones === TAWNY ? '#281820' : tones(tone + 0.35));
}

function corncrake(b: Brush) {
  for (const [leg, x, y] of [
    ['-20 50,-52 86!,-44 130', -44, 130],
    ['20 54,22 92!,62 122', 62, 122],
  ] as const) {
    for (const toe of [-0.25, 0.2, 0.7, 3]) b.flat(featherOutline([x, y], toe, toe > 2 ? 16 : 40, 5).vane, '#e0a890');
    b.solid(
      ribbon(leg, (t) => lerp(13, 6, step(0, 0.6, t))),
      '#e0a890',
    );
  }
  times(4, (i) => plume(b, [-112, -6 - i * 5], PI + 0.2 + i * 0.07, 74, 18, TAWNY, 0.6));
  const body = shape(
    '-150 -22!,-90 -50,-20 -70,26 -82,54 -110,66 -150,90 -177,120 -177,138 -162!,138 -136!,130 -112,134 -60,118 2,70 54,0 70,-70 48,-116 14',
  );
  const grey: Field = (x, y) => step(-12, 12, x - 84 + (y + 110) * 0.05) * step(10, -60, y) * step(-172, -162, y);
  const down = (x: number, y: number, tone: number) =>
    mix(TAWNY(0.56 + tone * 0.3), SLATE(0.5 + tone * 0.35), grey(x, y));
  const form = b.coat(body, down, { edge: 1.8, vary: 0.18 });
  b.clip(body, () => {
    for (const [x, y] of b.scatter('80 -70,130 -60,116 4,78 40,66 0', 10, 9))
      b.cut(arc(x, y, 5, 4, 0.2, 2.9, 8), 1.5, TAWNY(0.32));
    times(15, (i, t) =>
      b.cut(
        rough(
          curve([
            [lerp(-118, 66, t), -4],
            [lerp(-112, 76, t), 30],
            [lerp(-122, 52, t), 72 - 22 * step(0.7, 1, t)],
          ]),
          4,
          9,
        ),
        i % 2 ? 7 : 11,
        i % 2 ? '#fff4dc' : CHESTNUT(0.4),
      ),
    );
    for (const [x, y] of b.scatter('122 -176,92 -178,66 -150,52 -104,28 -80,66 -62,78 -110,84 -154', 7, 11))
      b.flick(x, y, y < -160 ? 2.8 : 1.9, 11, 3.4, TAWNY(0.04));
  });
  times(7, (i, t) => plume(b, [-10 - i * 3, 16 - i * 6], PI + lerp(0.12, -0.02, t), 112, 17, CHESTNUT, 0.3 + t * 0.2));
  for (const [x, y] of b.scatter('-40 -24,20 -40,70 -42,78 -14,44 14,-20 18', 19, 12, 0.25).sort((p, q) => p[0] - q[0]))
    plume(b, [x, y], 2.9, 46, 17, CHESTNUT, 0.62 - y / 130 + b.jitter(0.1));
  for (const [x, y] of b
    .scatter('-112 -34,-70 -54,-10 -70,50 -80,66 -56,20 -40,-40 -24,-90 -18', 19, 10, 0.25)
    .sort((p, q) => p[0] - q[0]))
    plume(b, [x, y], 2.78, lerp(48, 28, (x + 110) / 170), 15, TAWNY, 0.74 + b.jitter(0.12));
  for (const [x, y] of b
    .scatter('36 -82,64 -84,88 -46,92 -10,62 22,48 12,68 -20,58 -54', 7, 6)
    .sort((p, q) => p[0] - q[0])) {
    const { vane } = featherOutline([x + 4, y - 4], 2.4, 19, 9);
    b.fill(vane, down(x, y, form.tone(x, y) + b.jitter(0.25)));
    b.cut(vane.slice(7, 25), 1.3, TAWNY(0.2));
  }
  b.cut('136 -154,112 -153,92 -142,78 -124', 12, TAWNY(0.45));
  b.solid('130 -149!,168 -151!,152 -141,134 -137!', '#e8a090');
  b.solid('133 -165!,154 -168,174 -164!,154 -155,128 -148!', '#f0b0a0');
  b.dot(112, -154, 8, TAWNY(0.95));
  b.dot(112, -154, 6.6, CHESTNUT(0.25));
  b.dot(112.5, -154, 4.2, '#140c18');
  b.dot(110.5, -156.5, 1.8, '#ffffff');
}

function swallow(b: Brush, x: number, y: number, scale: number, rotation: number) {
  b.at(x, y, scale, rotation, () => {
    for (const side of [-1, 1])
      b.at(0, 0, [1, side], 0, () =>
        b.paint('14 0!,14 -20,-4 -42,-30 -58!,-10 -30,-4 -6!,-20 -4!,-56 -16!,-28 0!', '#18204c', {
          flow: 0.9,
          vary: 0.3,
        }),
      );
    b.solid('28 0,18 -7,0 -7,-26 0!,0 7,18 7', '#fff4dc');
    b.flat('33 0!,24 -6,17 -6!,17 6!,24 6', '#c83820');
  });
}

function fairWeatherCloud(b: Brush, x: number, y: number, width: number) {
  const vapour = ramp('#fffef0 #fff4dc #c0d0f4 #88a4e4');
  b.at(x, y, [(b.pick([-1, 1]) * width) / 100, (b.random(0.75, 1.1) * width) / 100], -0.04, () =>
    b.clip('-70 -60!,70 -60!,70 0!,0 4,-70 0!', () => {
      for (const [u, radius] of [
        [-8, 23],
        [16, 18],
        [-28, 15],
        [34, 11],
        [-44, 8],
        [48, 6],
        [2, 12],
      ] as const) {
        const top = -radius * b.random(0.15, 0.9);
        b.paint(
          rough(oval(u + b.jitter(5), top, radius * 1.25, radius), 1.6, 6),
          (_, v) => vapour((v - top + radius) / (radius * 1.6)),
          { flow: rings(u, top + radius), vary: 0.05, edge: 0 },
        );
      }
    }),
  );
}

function thistle(b: Brush, x: number, y: number, scale: number) {
  b.at(x, y, scale, b.jitter(0.3), () => {
    for (const side of [-1, 1])
      b.at(0, 36, side, 0, () =>
        b.flat(poly('0 4,8 -12,13 -4,22 -22,25 -12,44 -26,34 -6,42 -2,24 2,27 11,12 6'), '#68ac88'),
      );
    times(46, (_, t) =>
      b.flick(
        b.jitter(5),
        -8,
        -PI / 2 + b.jitter(0.75),
        b.random(22, 34),
        2.6,
        mix('#702890', '#f098f0', t),
        b.jitter(0.2),
      ),
    );
    b.solid('-8 -12!,8 -12!,15 4,9 17,-9 17,-15 4', '#589858');
    for (const [u, v] of b.scatter(oval(0, 5, 13), 5)) b.flick(u, v, -PI / 2 + u / 10, 9, 1.5, '#e0f0b0');
  });
}

export default scene(
  { colour: '#fff4c0', shade: '#583088', ink: '#281830', from: -1.95 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#1440b0 #2068d8 #50a0e8 #c0e8ec'), { wisps: 0.6 });
      for (const [x, y, width] of [
        [226, 34, 110],
        [390, 70, 170],
        [660, 46, 130],
        [764, 96, 110],
        [500, 128, 110],
        [330, 150, 84],
        [700, 160, 70],
        [430, 178, 54],
        [540, 182, 40],
        [220, 180, 48],
      ] as const)
        fairWeatherCloud(b, x, y, width);
      swallow(b, 562, 72, 0.7, -0.4);
      swallow(b, 680, 92, 0.42, 3.5);
    },
    sea(b) {
      const shoal = near(560, 340, 300, 60);
      swell(b, rect(-8, HORIZON, 784, 190), ramp('#0c2480 #1440b0 #1c5cd0 #2890dc #78d8e4'), {
        size: 0.9,
        whitecaps: 0.2,
        tone: (x, y) => 0.3 * shoal(x, y),
      });
      glitter(b, rect(-8, HORIZON, 784, 120), 330, { width: 50, colour: '#d8f4ff' });
      boat(b, 256, 236, 30, { colour: '#fff0d0', sail: '#d85c28' });
    },
    head: (b) =>
      b.clip(rect(-8, 0, 784, 380), () =>
        headland(b, view({ at: [610, 262], scale: 0.42, yaw: 150, pitch: 4, distance: 2200, stretch: 1.3 }), {
          enlarge: 2.2,
        }),
      ),
    rigs(b) {
      const slope = loft('-8 244,160 250,360 290,560 312,776 322', '-8 340,200 336,480 356,640 376,900 400');
      [
        '#e8b030',
        '#78a844',
        '#f8d868',
        '#b86838',
        '#f0bc38',
        '#509050',
        '#fce080',
        '#d88c30',
        '#88b048',
        '#f4c848',
        '#a85c48',
        '#68a04c',
      ].forEach((colour, i, all) => {
        const rig = patch((u, v) => slope(u + (1 - v) * 0.12 * sin(PI * u), v), i / all.length, 0, 1 / all.length, 1);
        b.paint(rig, colour, { flow: -0.5, vary: 0.3, edge: 0.6 });
        b.carve(rig, { flow: -0.75, gap: 6, length: 90, width: 0.3, colour: b.lit(colour, -0.35) });
      });
      drystoneWall(b, '300 336,480 350,780 388', [12, 20], ROCKS.sandstone);
    },
    stubble(b) {
      const tone: Field = (x, y) => 0.66 - 0.12 * step(520, 740, y) + 0.14 * swathes(x, y) + 0.08 * noise(x, y, 90, 40);
      b.paint(FIELD, (x, y) => mix(STRAW(tone(x, y)), '#98b048', 0.6 * step(-0.4, -1, swathes(x, y))), {
        flow: rays(...VANISHING),
        edge: 0,
      });
      for (const [x, y, height] of b.recede(FIELD, [5, 24], [1.5, 0.9]))
        times(3, (i) =>
          b.flick(
            x + i * height * 0.2,
            y,
            -PI / 2 + b.jitter(0.25),
            height * 0.8,
            0.7 + height * 0.07,
            STRAW(tone(x, y) + (i === 1 ? 0.25 : -0.3)),
          ),
        );
    },
    standingOats(b) {
      b.shade(rough(move(UNCUT, 16, 6), 6, 9), 0.7, { flow: 0, colour: '#a05860' });
      b.paint(UNCUT, STRAW(0.18), { flow: 1.5, edge: 0, loose: true, vary: 0.4 });
      for (const [x, y, height] of b.recede(UNCUT, [16, 90], [0.17, 0.2])) {
        const tone = 0.44 + 0.3 * noise(x + y, y, 150, 30) - 0.2 * step(160, 0, x);
        const top = polar(x, y, -PI / 2 + b.jitter(0.16), height * 0.8);
        b.cut([[x, y], top], 1 + height * 0.02, STRAW(tone - b.random(0.4)));
        times(5, () =>
          b.flick(
            top[0] + b.jitter(height * 0.1),
            top[1] + b.jitter(height * 0.14),
            1.1 + b.jitter(0.4),
            3 + height * 0.1,
            1.4 + height * 0.035,
            STRAW(tone + b.random(0.35)),
          ),
        );
        if (noise(x, y, 50, 26) > b.random(0.2, 2.4))
          flower(b, ...top, 3 + height * 0.1, [POPPY(b.random(0.5, 0.75)), '#24142c'], { petals: 4, tilt: 0.8 });
      }
    },
    stooks(b) {
      for (const [x, y] of points('626 378,690 388,760 404,622 416,724 446,652 500')) stook(b, x, y);
    },
    cart(b) {
      noonShadow(b, 536, 364, 44);
      presently(b, {
        at: [556, 364],
        size: 62,
        pose: 'graze',
        facing: 80,
        inCart: ({ seat }) => times(5, (i) => sheaf(b, seat[0] - 10 + i * 4, seat[1] + 2, 0.28, i * 0.3 - 0.6)),
      });
    },
    binders(b) {
      for (const [x, y] of points('256 640')) {
        noonShadow(b, x + sizeAt(y) * 0.22, y + 6, sizeAt(y) * 0.26);
        sheaf(b, x, y, sizeAt(y) / 230, 1.45 + b.jitter(0.15), -0.06);
      }
      for (const [name, x, y, pose, facing] of [
        ['binder', 492, 420, 'bend', -80],
        ['gleaner', 570, 410, 'kneel', -55],
        ['weaver', 452, 520, 'bend', -65],
      ] as const) {
        const size = sizeAt(y);
        figure(b, islander(name, 'woman'), {
          at: [x, y],
          size,
          pose,
          facing,
          between: ({ hand }) => sheaf(b, hand[0] + size * 0.16, hand[1] + size * 0.12, size / 210, -1.1, -0.1),
        });
      }
    },
    mowers(b) {
      for (const [man, x, y] of [
        [islander('smith', 'man'), 446, 360],
        [CAST.fergus, 424, 398],
        [CAST.lowrie, 388, 452],
        [CAST.erland, 330, 566],
        [CAST.crake, 188, 672],
      ] as const)
        mower(b, man, x, y);
    },
    dinner(b) {
      b.at(618, 552, 0.8, 0, () => {
        noonShadow(b, 10, 2, 44);
        basket(b, 0, 0, 50, { handle: true, colour: '#a86430' });
        const napkin = shape('-24 -30!,0 -37,24 -30!,16 -18,2 -6!,-12 -16');
        patterned(b, napkin, gingham('#d83030', 4), 0.6);
        b.key(napkin, 0.8);
        jug(b, 34, 8, 36, { accent: '#2858b0', pattern: 'bands' });
      });
    },
    gossips(b) {
      noonShadow(b, 538, 602, 66);
      figure(b, islander('cooper', 'woman'), {
        at: [500, 596],
        size: sizeAt(580),
        pose: 'carry',
        facing: 35,
        expression: 'surprised',
        between: ({ hand }) => sheaf(b, hand[0] + 16, hand[1] + 34, 0.9, -0.6, -0.08),
      });
      figure(b, CAST.jess, {
        at: [562, 604],
        size: sizeAt(586),
        pose: 'talk',
        facing: -65,
        adjust: { lean: 18 },
        expression: 'talk',
      });
    },
    idasStook(b) {
      noonShadow(b, 724, 650, 48);
      figure(b, CAST.ida, {
        at: [712, 650],
        size: sizeAt(630),
        pose: 'think',
        facing: -45,
        head: { nod: 20 },
        expression: 'worried',
      });
      for (const y of [678, 700]) noonShadow(b, 636, y, 118);
      for (const [x, y, lean, tone] of [
        [676, 668, -1.25, -0.18],
        [630, 676, 1.5, -0.14],
        [640, 700, -1.6, -0.02],
        [636, 690, 1.8, 0],
        [596, 706, 0.85, 0.06],
      ] as const)
        sheaf(b, x, y, 1.15, lean, tone);
      b.detail('ida-stook', rect(522, 610, 228, 122));
    },
    weedyMargin(b) {
      const verge = curve('-8 730,90 750,260 746,440 760,600 790,776 780');
      turf(b, [...verge, [776, 968], [-8, 968]], WEEDS, { blade: [34, 60], tone: -0.24 });
      times(70, (_, t) =>
        tuft(b, ...along(move(verge, 0, 14), t), b.random(34, 70), {
          tones: (tone) => WEEDS(tone * 0.85),
          blades: 8,
          wind: b.jitter(0.4),
        }),
      );
      for (const [x, y] of b.scatter(rect(-8, 800, 784, 190), 30, 34))
        leaf(b, x, y, -PI / 2 + b.jitter(0.9), b.random(40, 70), WEEDS(b.random(0.25, 0.7)), {
          width: 0.24,
          edge: 0.7,
        });
    },
    tallOats(b) {
      for (const line of [
        '10 960,6 500,30 200,130 40',
        '40 960,30 560,80 240,270 70',
        '-10 900,-6 400,4 160,44 20',
        '24 960,20 640,44 380,150 210',
      ])
        oat(b, line, 31);
    },
    corncrake: (b) => b.at(286, 800, 1.14, 0, () => corncrake(b)),
    cornfieldFlowers(b) {
      const marigolds = points(
        '22 730,76 744,486 780,530 806,726 786,690 822,560 900,24 880,126 872,756 930,596 944,520 940,78 914,130 950',
      );
      const poppies = [
        [34, 790, 40],
        [752, 846, 38],
        [474, 858, 36],
        [684, 926, 52],
        [200, 948, 36],
        [610, 796, 30],
        [70, 836, 28],
      ] as const;
      const thistles = points('574 846,636 862,446 930,756 748');
      for (const [x, y] of [...marigolds, ...poppies, ...thistles]) stemTo(b, x, y);
      for (const [x, y] of thistles) thistle(b, x, y, 1);
      for (const [x, y] of marigolds)
        flower(b, x, y, b.random(26, 32) + (y - 760) / 18, ['#fcc418', '#e88c10'], {
          petals: 14,
          notched: true,
          edge: 0.8,
          tilt: b.random(0.7, 0.95),
        });
      for (const [x, y, radius] of poppies) poppy(b, x, y, radius);
    },
  },
);
