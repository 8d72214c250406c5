import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp } from '../medium/colour';
import { contours, near, rays, type Field } from '../medium/fields';
import { clamp, hypot, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  curve,
  heading,
  loft,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { cumulus } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { drystoneWall } from '../motifs/masonry';
import { glitter, swell } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { ROCKS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { headland } from '../places/outdoors/island';
import { view } from '../places/view';

const STRAW = ramp('#48243c #94501c #dc9420 #f8c440 #ffe488 #fff8cc');
const PRICKLES = ramp('#10183c #14404c #287060 #68ac84 #d0e8b0');
const POPPY = ramp('#500c28 #b01420 #ec3018 #fc7838');
const THISTLE = ramp('#481878 #9434b0 #dc70e0 #fcd0fc');

const HORIZON = 220;
const FIELD = shape('-8 372!,200 366,480 384,776 408!,776 968!,-8 968!');
/** The ground under the standing oats. Each mower has cut a step out of its edge. */
const UNCUT = poly(
  '-30 384,200 380,490 396,596 402,584 420,520 432,506 462,430 486,408 526,300 590,268 648,170 740,112 868,60 900,-30 930',
);
const SHADOW_FALL: Point = [0.46, 0.17];

/** Ida's height at a level of the field. */
const sizeAt = (y: number) => (y - HORIZON) * 0.45;
/** Constant along each swathe, as it bends over the brow of the field. */
const swathe: Field = (x, y) => (x - 600 + 0.0003 * (y - 400) ** 2) / (y - 250);
const breeze: Field = (x, y) => sin(1900 / (y - 130) ** 0.72 + x / 46 + 1.6 * noise(x, y, 170, 120));

/** A sheaf about 100 long, with its butt at x, y and its grain hanging. */
function sheaf(b: Brush, x: number, y: number, scale: number, lean: number, tone = 0) {
  b.at(x, y, scale, lean, () => {
    const sunny = lean < -0.8 ? 1 : -1;
    b.solid(
      '-16 0!,-12 -22,-8 -42,-15 -68,0 -86,15 -68,8 -42,12 -22,16 0!,0 3',
      (lit: number) => STRAW(0.14 + tone + lit * 0.4),
      { flow: PI / 2, edge: 0.6 },
    );
    times(16 + 20 * scale, () => {
      const across = b.jitter(1);
      b.cut(
        curve([
          [across * 17, -72],
          [across * 8, -42],
          [across * 13, -18],
          [across * 17 + b.jitter(2), b.random(7)],
        ]),
        1.5 / scale ** 0.5,
        STRAW(0.52 + tone + sunny * across * 0.26 + b.jitter(0.24)),
      );
    });
    times(60 + 250 * scale, (_, t) => {
      const [u, v] = polar(0, -48, -PI / 2 + b.jitter(0.58), b.random(18, 48));
      b.flick(
        u,
        v,
        lerp(-PI / 2 + u * 0.12, PI / 2 - lean, 0.15) + b.jitter(0.5),
        6 / scale ** 0.5,
        2.1 / scale ** 0.5,
        STRAW(0.2 + tone + t * 0.42 + (sunny * u) / 90 + b.jitter(0.26)),
      );
    });
    b.line('-10 -42,0 -39,10 -42', 6, STRAW(0.1));
    times(6, (_, t) => b.flick(lerp(-11, 6, t), -38, -0.8, 8, 2.4, STRAW(0.8 + tone)));
  });
}

function stook(b: Brush, x: number, y: number) {
  const scale = sizeAt(y) / 150;
  b.at(x, y, scale, 0, () => {
    b.shadow(rough(shape('-44 4,10 22,84 26,76 8,40 -10'), 3, 6), 0.5);
    b.fill(poly('-30 2,0 -76,30 2'), STRAW(0));
  });
  for (const [across, down, lean, tone] of [
    [38, -8, -0.36, -0.26],
    [-38, -7, 0.36, 0],
    [23, 4, -0.26, -0.16],
    [-22, 5, 0.26, 0.08],
  ] as const)
    sheaf(b, x + across * scale, y + down * scale, scale, lean + b.jitter(0.05), tone);
}

/** Somebody standing in the field, in its scale and over their own shadow. */
function harvester(b: Brush, person: Person, at: Point, options: Omit<FigureOptions, 'at' | 'size'>) {
  b.cast(at[1], SHADOW_FALL, () =>
    figure(b, person, { at, size: sizeAt(at[1]), above: 12, carry: false, wind: 0.25, ...options }),
  );
}

/** A scythe in mid stroke, in hundredths of Ida's height about the mower's feet. */
function scythe(b: Brush) {
  b.solid(
    ribbon('-31 -64,-25 -50,-18 -34,-15 -12,-15 9', (t) => lerp(2, 2.8, t)),
    '#b87440',
    { edge: 0.4 },
  );
  for (const nib of ['-26 -54,-32 -52', '-18 -36,-24 -35']) b.line(nib, 2, '#6c3820');
  b.flat('-14 6!,-28 5,-42 0,-54 -9!,-45 3,-30 10,-14 11!', '#6884b8', 0.45);
  b.cut('-16 7,-28 6.2,-42 1.2,-53 -7.6', 2.2, '#f8fcff');
  b.line('-15 4,-15 10', 3.2, '#38344c');
}

/** One plant of the standing crop. */
function oatPlant(b: Brush, x: number, y: number, lean: number, tone: number) {
  const height = sizeAt(y) * b.random(0.36, 0.47);
  const angle = -PI / 2 + lean;
  b.flick(x, y, angle - 0.1, height, 0.6 + height / 90, STRAW(tone - b.random(0.3)), 0.12);
  times(clamp(height / 7, 3, 14), (i, t) => {
    const [u, v] = polar(x, y, angle, height * lerp(0.72, 1.02, t));
    b.flick(
      u + b.jitter(height * 0.09 * (1.3 - t)),
      v,
      1.15 + b.jitter(0.4),
      3 + height * 0.058,
      1.3 + height * 0.018,
      STRAW(tone + (i % 4 ? b.random(0.05, 0.24) : -0.17)),
    );
  });
}

function mower(b: Brush, person: Person, x: number, y: number) {
  const unit = sizeAt(y) / 100;
  const place = (across: number, down: number): Point => [x + across * unit, y + down * unit];
  harvester(b, person, [x, y], {
    pose: 'dig',
    facing: -66,
    adjust: { lean: person === CAST.crake ? 12 : 26, twist: 10 },
    rightHand: { to: place(-28, -53), grip: 'grip', elbow: [0.4, -1, -0.1] },
    leftHand: { to: place(-19, -37), grip: 'grip', nearer: 8 },
    between: () => b.at(x, y, unit, 0, () => scythe(b)),
  });
  times(30, (_, t) =>
    oatPlant(b, ...place(lerp(-62, -38, t), lerp(5, 9, t) + b.jitter(2)), b.jitter(0.12) - t * t * 0.25, 0.46),
  );
}

/** One stem of oats, with its grains hanging from the upper part. */
function oat(b: Brush, line: string, grain: number) {
  const stem = curve(line);
  b.line(stem, 3.6, STRAW(0.1));
  b.line(move(stem, -0.5, 0), 2, STRAW(0.75));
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

/** A spear thistle's leaf, cut into spined lobes. */
function thistleLeaf(b: Brush, root: Point, angle: number, length: number, tone: number) {
  b.at(...root, length / 100, angle, () => {
    for (const side of [-1, 1])
      b.at(0, 0, [1, side], 0, () => {
        const half = poly('0 0,8 5,14 19,21 9,27 6,35 26,41 13,49 6,60 21,63 10,71 4,81 12,83 4,108 0');
        b.paint(half, (_, y) => PRICKLES(tone + side * 0.09 + y / 90), { flow: 0.8, edge: 0 });
        b.key(half, 0.9, PRICKLES(tone + 0.4));
        for (const [x, y] of points('14 19,35 26,60 21,81 12'))
          b.cut(segment(x - 10, 0, x + 3, y + 7), 1.2, PRICKLES(0.95));
      });
  });
}

function thistle(b: Brush, line: string, scale: number) {
  const stem = curve(line);
  b.solid(ribbon(stem, 5.5 * scale), PRICKLES);
  times(4, (i, t) =>
    thistleLeaf(
      b,
      along(stem, lerp(0.8, 0.2, t)),
      heading(stem, 0.5) + (i % 2 ? 1 : -1) * b.random(0.7, 1.1),
      scale * lerp(40, 74, t),
      b.random(0.25, 0.5),
    ),
  );
  b.at(...along(stem, 1), scale, heading(stem, 1) + PI / 2, () => {
    times(80, (_, t) =>
      b.flick(
        b.jitter(5),
        -8,
        -PI / 2 + b.jitter(0.7),
        b.random(20, 34) - t * 5,
        2,
        THISTLE(t * 0.8 + b.jitter(0.2)),
        b.jitter(0.2),
      ),
    );
    b.solid('-7 -13!,7 -13!,14 4,9 16,-9 16,-14 4', PRICKLES);
    for (const [u, v] of b.scatter(oval(0, 5, 13), 4.4)) b.flick(u, v, -PI / 2 + u / 9, 9, 1.2, PRICKLES(0.95));
  });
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
    b.dot(0, -1, 7, PRICKLES(0.95));
    times(7, (i) => b.flick(0, -1, i * 0.9, 7, 1.3, PRICKLES(0.2)));
  });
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

export default scene(
  { colour: '#fff4c0', shade: '#583088', ink: '#281830', from: -2.3 },
  {
    sky(b) {
      const vapour = ramp('#5878c8 #98a8e0 #e0dcec #fff4dc #fffef4');
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#1440b0 #2068d8 #50a8e8 #d0f0e4'), { wisps: 0.9 });
      for (const [x, y, width, height] of [
        [470, 176, 400, 170],
        [730, 120, 200, 80],
        [130, 196, 220, 60],
      ] as const)
        cumulus(b, x, y, width, height, vapour);
      swallow(b, 246, 50, 0.56, -0.4);
      swallow(b, 336, 32, 0.34, -0.9);
      swallow(b, 620, 30, 0.36, 3.5);
    },
    sea(b) {
      const shoal = near(560, 330, 300, 50);
      swell(b, rect(-8, HORIZON, 784, 150), ramp('#0c2480 #1440b0 #1c5cd0 #28a0dc #78e4dc'), {
        size: 0.7,
        whitecaps: 0.2,
        tone: (x, y) => 0.4 * shoal(x, y),
      });
      glitter(b, rect(-8, HORIZON, 784, 100), 230, { width: 70, colour: '#e8f8ff' });
      boat(b, 350, 238, 26, { colour: '#fff0d0', sail: '#d85c28' });
    },
    head: (b) =>
      b.clip(rect(400, 130, 380, 240), () =>
        b.haze('#88b0e8', 0.16, () =>
          headland(b, view({ at: [660, 270], scale: 0.32, yaw: 150, pitch: 4, distance: 2200, stretch: 1.3 }), {
            enlarge: 2.2,
          }),
        ),
      ),
    lowerFields(b) {
      b.haze('#98b8e0', 0.14, () =>
        fields(
          b,
          loft('-20 262,180 266,400 280,480 312,620 334,790 338', '-60 384,200 378,480 394,640 404,860 420'),
          9,
          4,
          ['#f0bc38', '#78a844', '#f8d868', '#509050', '#c87840', '#98b848'],
        ),
      );
      drystoneWall(b, '-8 374,200 368,480 386,780 410', [14, 20], ROCKS.sandstone);
    },
    stubble(b) {
      const ridge: Field = (x, y) => sin(swathe(x, y) * 24);
      const tone: Field = (x, y) => 0.76 - 0.17 * step(520, 900, y) + 0.09 * ridge(x, y) + 0.06 * noise(x, y, 90, 40);
      b.paint(FIELD, (x, y) => mix(STRAW(tone(x, y)), '#88ac48', 0.66 * step(-0.3, -1, ridge(x, y))), {
        flow: contours(swathe),
        edge: 0,
      });
      for (const [x, y, height] of b.recede(FIELD, [4, 17], [1.5, 0.9]))
        times(3, (i) =>
          b.flick(
            x + i * height * 0.2,
            y,
            -PI / 2 + b.jitter(0.25),
            height * 0.75,
            0.6 + height * 0.06,
            STRAW(tone(x, y) + (i === 1 ? 0.25 : -0.3)),
          ),
        );
    },
    cutSwathes(b) {
      for (const line of [
        '290 810,350 780,420 762',
        '300 716,350 700,400 696',
        '420 590,440 570,470 562',
        '560 752,590 746,624 750',
      ])
        times(260, (_, t) => {
          const [x, y] = along(line, b.random());
          const [length, angle] = [sizeAt(y) * b.random(0.14, 0.22), 0.4 + b.jitter(0.2)];
          b.flick(x - length / 2, y + b.jitter(4), angle, length, 1.5, STRAW(0.1 + t * 0.6 + b.jitter(0.12)));
          b.flick(
            x - length / 2 - b.random(12),
            y + b.jitter(6) - 2,
            angle + b.jitter(0.8),
            6,
            2.4,
            STRAW(0.15 + t * 0.6 + b.jitter(0.2)),
          );
        });
    },
    standingOats(b) {
      b.shade(rough(move(UNCUT, 20, 8), 5, 9), 0.6, { flow: 0, colour: '#98485c' });
      b.paint(UNCUT, STRAW(0.16), { flow: 1.5, edge: 0, loose: true, vary: 0.3 });
      for (const [x, y] of b.recede(UNCUT, [5, 11.5], [1, 0.9])) {
        const size = sizeAt(y);
        oatPlant(b, x, y, 0.04 + 0.1 * breeze(x, y) + b.jitter(0.08), 0.47 + 0.17 * breeze(x, y));
        if (noise(x, y, 110, 44) < b.random(0.4, 1.5)) continue;
        const top = y - size * b.random(0.45, 0.53);
        times(7, (i, t) =>
          b.flick(
            x,
            top + t * size * 0.12,
            -PI / 2 + (i % 2 ? 1 : -1),
            size * 0.06,
            size * 0.014,
            PRICKLES(b.random(0.3, 0.7)),
          ),
        );
        b.dot(x, top, size * 0.016, PRICKLES(0.45));
        times(7, (_, t) =>
          b.flick(x, top, lerp(-2.3, -0.85, t), size * 0.04, size * 0.011, THISTLE(b.random(0.2, 0.7))),
        );
      }
    },
    passingCloud(b) {
      const cover = near(60, 366, 330, 56);
      b.shade(rect(-8, 270, 560, 220), (x, y) => 0.5 * step(0.3, 0.55, cover(x, y) + 0.16 * noise(x, y, 90, 18)), {
        flow: 0,
        colour: '#784078',
      });
    },
    cart(b) {
      b.shadow(oval(712, 418, 50, 5), 0.45);
      presently(b, {
        at: [724, 416],
        size: sizeAt(384),
        pose: 'graze',
        facing: 80,
        inCart: ({ seat }) => times(6, (i) => sheaf(b, seat[0] - 16 + i * 5, seat[1] + 2, 0.36, i * 0.26 - 0.65)),
      });
    },
    farStooks(b) {
      for (const [x, y] of points('764 486,724 530,786 576')) stook(b, x, y);
    },
    mowers(b) {
      for (const [man, x, y] of [
        [islander('smith', 'man'), 622, 416],
        [CAST.fergus, 550, 458],
        [CAST.lowrie, 462, 520],
        [CAST.erland, 344, 640],
        [CAST.crake, 226, 868],
      ] as const)
        mower(b, man, x, y);
    },
    binders(b) {
      for (const [name, x, y, pose, facing] of [
        ['binder', 676, 466, 'bend', -80],
        ['gleaner', 542, 600, 'bend', -70],
      ] as const) {
        const size = sizeAt(y);
        harvester(b, islander(name, 'woman'), [x, y], {
          pose,
          facing,
          between: ({ hand }) => sheaf(b, hand[0] + size * 0.06, hand[1] + size * 0.24, size / 190, -0.35, -0.1),
        });
      }
    },
    gossips(b) {
      harvester(b, islander('cooper', 'woman'), [606, 668], {
        pose: 'carry',
        facing: -40,
        expression: 'surprised',
        between: ({ hand }) => sheaf(b, hand[0] + 2, hand[1] + 30, 0.8, 0.6, -0.04),
      });
      harvester(b, CAST.jess, [670, 672], {
        pose: 'talk',
        facing: -75,
        adjust: { lean: 9 },
        expression: 'talk',
        rightHand: { to: [640, 520], grip: 'flat' },
      });
    },
    nearStook: (b) => stook(b, 742, 762),
    idasStook(b) {
      b.shadow(rough(oval(656, 868, 126, 34), 6, 12), 0.55);
      for (const [x, y, lean, tone] of [
        [760, 836, -1.3, -0.2],
        [560, 826, 1.42, -0.14],
        [690, 850, -1.62, -0.06],
        [622, 862, 1.75, -0.04],
        [566, 890, 0.95, 0.1],
      ] as const) {
        b.shadow(ribbon([[x + 6, y + 12], polar(x + 6, y + 12, lean - PI / 2, 136)], 40), 0.35);
        sheaf(b, x, y, 1.55, lean, tone);
      }
      b.detail('ida-stook', rect(528, 764, 238, 160));
    },
    ida: (b) =>
      harvester(b, CAST.ida, [462, 876], {
        pose: 'stand',
        facing: 62,
        head: { nod: 18 },
        expression: 'worried',
        rightHand: [502, 726],
        leftHand: [514, 714],
        between: () => sheaf(b, 478, 778, 1.5, 0.52, 0.04),
      }),
    cloudShadow: (b) =>
      b.shade(
        rect(-8, 780, 784, 190),
        (x, y) => 0.6 * step(890, 950, y + 22 * noise(x, y, 120, 20) + 60 * step(200, 0, x)),
        { flow: 0 },
      ),
    tallOats(b) {
      for (const line of ['-10 960,-4 500,20 220,110 60', '4 960,6 600,44 320,180 150', '-20 900,-14 400,-2 160,36 30'])
        oat(b, line, 27);
    },
    thistles(b) {
      b.paint('-8 850!,70 890,200 926,420 930,620 950,776 940!,776 968!,-8 968!', PRICKLES(0.2), {
        flow: -1.5,
        length: 44,
        gap: 4,
        vary: 0.3,
        loose: true,
        edge: 0,
      });
      for (const [x, y] of b.scatter(rect(-8, 968, 784, 30), 24, 20))
        thistleLeaf(
          b,
          [x, y],
          -PI / 2 + b.jitter(0.9),
          b.random(40, 64) + 60 * step(200, 20, x) + 24 * noise(x, 0, 150),
          b.random(0.15, 0.5),
        );
      for (const [line, scale] of [
        ['10 980,30 830,44 700', 1.3],
        ['30 1000,62 900,84 806', 1.2],
        ['-10 1020,10 950,26 872', 1.55],
        ['350 1040,346 970,334 900', 1.25],
        ['370 1040,384 990,398 936', 1.1],
        ['770 1050,756 990,738 936', 1.3],
      ] as const)
        thistle(b, line, scale);
    },
    poppies(b) {
      for (const [x, y, radius] of [
        [14, 768, 22],
        [212, 930, 24],
        [158, 938, 33],
        [84, 912, 36],
        [272, 950, 27],
        [470, 940, 26],
        [520, 956, 21],
        [672, 952, 22],
      ] as const)
        poppy(b, x, y, radius);
    },
  },
);
