import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { contours, fromPath, near, rings } from '../medium/fields';
import { abs, cos, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  lengthOf,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  shape,
  type Point,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { oar } from '../motifs/boats';
import { streak } from '../motifs/clouds';
import { glitter, ripples } from '../motifs/sea';
import { fish, shell } from '../motifs/shore-life';
import { glint, sky, sun } from '../motifs/sky';
import { headland } from '../places/outdoors/island';
import { view } from '../places/view';
import { clinkerBoat, hullOf, LARCH } from '../props/clinker-boat';
import { GUNN_PAINT } from '../props/gunn-boats';
import { NEAR_ENOUGH } from '../props/near-enough';
import { regattaCup } from '../props/regatta-cup';

const [HORIZON, SHORE] = [150, 196];
const JADE = ramp('#083c58 #0c7070 #20a488 #6cd0a4 #d0f4c8');
const PEARL = ramp('#8878c8 #c0a0dc #f4c8d8 #ffecc8 #ffd878');
const HIDE = ramp('#141440 #302c68 #585090 #9084b4 #e4d0d0');
const GULLET = ramp('#301848 #885888 #dcb4c4 #fff4e8');
const SILVER = ramp('#28488c #88b8dc #ffffff #f4e0f0');
const GOLD = ramp('#a85818 #f4b030 #fff0a0 #fffce0');
const WATER = rect(-8, HORIZON, 784, 820);

/** The shark's own space: x across its back, and y from the tail to the snout. */
const onShark = (b: Brush, draw: () => unknown) => b.at(186, 818, 0.95, 0.7, draw);
const BODY = shape(
  '-114 14!,-134 -46,-128 -124,-112 -176!,-190 -212,-262 -300!,-180 -284,-116 -272,-90 -290!,-58 -360,-12 -440,34 -512,54 -578,14 -630,-22 -716!,40 -680,84 -652,130 -668,178 -668!,140 -626,108 -582,126 -510,134 -450!,152 -452,178 -462!,164 -414,134 -376!,126 -316,116 -274!,190 -262,280 -266!,204 -192,116 -162!,130 -104,134 -42,114 14!,90 -16,62 -14,46 20,26 62,0 84,-26 62,-46 20,-62 -14,-90 -16',
);
const SPINE = curve('0 120,0 0,-4 -150,16 -280,56 -400,82 -500,78 -600,50 -740');
const MOUTH = shape('-118 0,-90 -46,0 -60,90 -46,118 0,92 46,0 70,-92 46');
const AFLOAT: Point = [392, 590];
const BOAT = view({ at: AFLOAT, scale: 19, pitch: 54 }).moved([0, 0, 0], 140);

/** The long slow undulations in which calm water shows the sky. */
const slick = (x: number, y: number) =>
  noise(x / (90 + y * 0.2) + 0.4 * noise(x, y, 120, 50), 15 * Math.log(y - 60) + 0.8 * noise(x, y, 150, 90));

function dappledHide(b: Brush) {
  const { tone } = b.form(BODY, { from: -0.6, depth: 100 });
  const fromSpine = fromPath(SPINE);
  const flow = contours(fromSpine);
  const level = (x: number, y: number) =>
    0.34 + 0.3 * tone(x, y) + 0.1 * noise(x, y, 46) + 0.2 * step(70, 0, fromSpine(x, y));
  b.paint(BODY, (x, y) => HIDE(level(x, y)), { flow, edge: 0, vary: 0.1 });
  b.clip(BODY, () => {
    for (const [x, y] of b.scatter(BODY, 12, 14)) {
      const size = 3.2 + 3.6 * noise(x, y, 50) + b.jitter(1.6);
      if (size > 1)
        b.at(x, y, 1, flow(x, y), () =>
          b.fill(b.blob(0, 0, size * 1.4, size * 0.9, 0.3), HIDE(level(x, y) + b.pick([0.42, 0.26, -0.2])), 0.85),
        );
    }
    b.wash(
      BODY,
      (x, y) =>
        fade(
          '#e8fcc8',
          0.6 * step(0.07, 0.02, abs(noise(x + 8 * noise(x, y, 20), y, 64, 40))) * step(110, 20, fromSpine(x, y)),
        ),
      0.5,
    );
  });
  b.key(BODY, 1.6, JADE(0));
  // The deeper a part lies, the more green water is over it.
  b.wash(BODY, (x, y) => fade(JADE(0.28), 0.08 + 0.5 * step(40, 230, fromSpine(x, y)) + 0.36 * step(-400, -700, y)));
}

/** A ring spreading on the calm, which catches the sky on one slope. */
function skyRing(b: Brush, [x, y]: Point, radius: number, width: number) {
  const ring = arc(x, y, radius, radius * 0.7, 0, TAU, 160).map(([u, v]): Point => [u, v + 3 * noise(u, v, 40)]);
  const breadth = (_: number, u: number, v: number) => width * (0.55 + 1.1 * noise(u, v, 70));
  b.fill(ribbon(move(ring, 0, width * 0.6), breadth), JADE(0.15), 0.35);
  b.fill(ribbon(ring, breadth), (u) => PEARL(0.55 + (u - x) / radius / 3), 0.85);
}

/** A sunken reef from above: bosses of pink rock, and weed that streams with the tide. */
function reef(b: Brush, area: string) {
  for (const at of b.scatter(area, 40)) {
    const rock = b.blob(...at, b.random(20, 34), b.random(16, 26));
    b.shadow(move(rock, -7, 8), 0.4);
    b.solid(rock, b.pick(['#8850b0', '#d070b0', '#48449c']), { edge: 0.7 });
    for (const spot of b.scatter(rock, 11)) b.dot(...spot, b.random(0.8, 2.6), '#f8c8e0', 0.7);
  }
  for (const at of b.scatter(area, 58)) {
    const colour = b.pick(['#f8b838', '#d8c038', '#f87098', '#58b850']);
    times(9, () => {
      const [course, length, phase] = [b.jitter(0.45) - 1.3, b.random(44, 96), b.random(TAU)];
      const frond = times(24, (_, t) => polar(...at, course + 0.2 * sin(t * 7 + phase), t * length));
      b.cut(frond, 8, b.lit(colour, -0.7));
      b.cut(frond, 6, b.lit(colour, b.jitter(0.3)));
    });
  }
  for (const at of b.scatter(area, 110)) shell(b, 'starfish', ...at, 14);
}

/** Seen aslant, with its fringe and four frilled arms trailing below. */
function moonJelly(b: Brush, x: number, y: number, radius: number) {
  b.at(x, y, radius / 40, b.jitter(0.6), () => {
    const bell = shape('-40 6,-33 -18,0 -32,33 -18,40 6,24 20,0 24,-24 20');
    times(44, (_, t) =>
      b.flick(
        40 * cos(t * PI),
        5 + 18 * sin(t * PI),
        PI / 2 - 0.3 * cos(t * PI),
        b.random(12, 24),
        0.9,
        '#fff4fc',
        b.jitter(0.5),
        0.8,
      ),
    );
    times(4, (i, t) =>
      b.fill(
        ribbon(
          times(30, (_, s): Point => [lerp(-12, 12, t) * (1 + s) + 4 * sin(s * 8 + i * 2), 10 + s * 56]),
          (s) => (1 - s) * (9 + 3 * sin(s * 40)),
        ),
        '#f4c0ec',
        0.85,
      ),
    );
    b.wash(bell, (u, v) => fade(mix('#c8a0ec', '#fff4fc', step(16, 42, Math.hypot(u, (v + 3) * 1.4))), 0.82));
    times(20, (i) =>
      b.cut(
        [
          [20 * cos(i * 0.314), -6 + 13 * sin(i * 0.314)],
          [38 * cos(i * 0.314), -3 + 26 * sin(i * 0.314)],
        ],
        0.9,
        '#9868c8',
      ),
    );
    b.key(bell, 1.5, '#fffaf8');
    times(4, (i) => {
      const angle = 0.6 + (i / 4) * TAU;
      b.cut(arc(12 * cos(angle), -7 + 9 * sin(angle), 7.5, 5.6, angle - 2.8, angle + 2.8), 3.8, '#d03c9c');
    });
    b.cut('6 -27,22 -22,32 -10', 3.4, '#ffffff');
  });
}

function shoal(b: Brush, course: string, breadth: number, length: number, tones: Ramp) {
  const path = curve(course);
  times(lengthOf(path) / (length * 0.95), (_, t) =>
    times(1 + (sin(PI * t) * breadth) / (length * 0.3), (lane) => {
      const place = Math.min(1, Math.max(0, t + b.jitter(0.03)));
      const [x, y] = polar(
        ...along(path, place),
        heading(path, place) + PI / 2,
        (lane % 2 ? 1 : -1) * lane * length * 0.22 + b.jitter(4),
      );
      b.flick(x - 14, y + 14, heading(path, place), length * 0.8, length * 0.16, JADE(0.05), 0, 0.3);
      b.at(x, y, [1, cos(heading(path, place)) < 0 ? -0.85 : 0.85], heading(path, place), () =>
        fish(b, 0, 0, length * b.random(0.75, 1.1), 0, tones),
      );
    }),
  );
}

export default scene(
  { colour: '#ffe8b0', shade: '#443c94', ink: '#161840', from: -0.6 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#8884d4 #dcb0dc #ffd8b8 #fff0b0'), { sun: [660, 90] });
      for (const [x, y, width] of [
        [70, 44, 240],
        [420, 34, 280],
        [540, 84, 170],
        [730, 30, 180],
      ] as const)
        streak(b, x, y, width, 11, '#c898d0', '#fff4c8');
      sun(b, 640, 84, 24);
      b.paint(
        '470 154!,560 138,630 116,700 84,740 78,776 88!,776 154!',
        (x, y) => mix('#9c80c4', '#78b0a0', step(100, 150, y + 20 * noise(x, y, 40, 12))),
        { flow: -0.3, edge: 0 },
      );
    },
    water(b) {
      const clearing = near(360, 620, 380, 300);
      const depths = (x: number, y: number) =>
        JADE(
          0.54 -
            0.42 * step(450, 1000, y) +
            0.36 * clearing(x, y) +
            0.14 * noise(x, y, 150, 100) +
            0.06 * step(0, 0.1, slick(x, y)),
        );
      const colour = (x: number, y: number) =>
        mix(
          depths(x, y),
          PEARL(0.2 + x / 1500 + 0.36 * slick(x + 400, y) + 0.2 * step(330, 150, y)),
          step(-0.08, 0.08, slick(x, y) + (330 - y) / 210) * step(700, 250, y),
        );
      b.wash(WATER, colour, 0.5);
      b.carve(WATER, {
        flow: (x, y) => 0.16 * noise(x, y, 140, 70),
        gap: 4.4,
        length: 50,
        width: 0.4,
        colour: (x, y) => b.lit(colour(x, y), b.jitter(0.14)),
      });
      b.carve(rect(-8, 380, 784, 590), {
        flow: rings(...AFLOAT),
        gap: 7,
        length: 60,
        width: (x, y) => (0.2 + 0.4 * noise(x, y, 70)) * step(380, 480, y),
        colour: (x, y) => b.lit(depths(x, y), b.pick([0.3, -0.16])),
        alpha: 0.8,
      });
      glitter(b, rect(500, HORIZON, 276, 220), 640, { width: 34, colour: '#fff0b0' });
    },
    theHead(b) {
      const shore = shape('476 151!,776 148!,776 178!,740 176,690 164,590 159');
      b.fill(move(shore, 0, 4), '#fff4dc');
      b.paint(shore, (x, y) => b.lit('#70b094', 0.3 * noise(x, y, 40, 6)), { edge: 0 });
      // The clip keeps out the cart track, which runs on past the Wade and would cross the sky.
      b.clip(poly('-8 -8,440 -8,440 162,776 162,776 220,-8 220'), () =>
        headland(b, view({ at: [220, SHORE - 12], scale: 0.48, yaw: -20, pitch: 3, distance: 3000, stretch: 1.2 }), {
          enlarge: 2.7,
          lantern: 'curtained',
          tide: 1,
        }),
      );
    },
    reflection(b) {
      const above = b.snapshot();
      const shoreAt = (x: number) => SHORE + 2 - x * 0.03;
      const tower = near(220, 0, 120, 1e4);
      b.wash(
        rect(-8, SHORE - 14, 460, 220),
        (x, y) => {
          const below = y - shoreAt(x);
          const mirrored = above(x + (1 + below / 40) * noise(x, y, 90, 7), Math.max(1, shoreAt(x) - below));
          const reach = 84 + 130 * tower(x, 0) + 70 * noise(x, y, 110, 9) * step(60, 130, below);
          return fade(
            mix(mirrored, JADE(0.4), 0.16),
            step(0, 3, below) *
              step(reach, reach - 8, below) *
              step(450, 425, x) *
              step(200, 192, below + 30 * noise(x, y, 110, 9)),
          );
        },
        0.5,
      );
    },
    reefs(b) {
      b.haze(JADE(0.25), 0.28, () => reef(b, '790 660!,720 720,660 820,520 880,330 930,300 980!,790 980!'));
      b.haze(JADE(0.45), 0.36, () => reef(b, '-20 470!,60 480,100 530,50 600,30 700,-20 740!'));
    },
    deepShoals(b) {
      b.haze(JADE(0.4), 0.55, () => shoal(b, '-10 470,90 430,220 440,360 490', 44, 26, SILVER));
      b.haze(JADE(0.3), 0.45, () => shoal(b, '300 950,440 880,560 740,770 660', 60, 28, SILVER));
    },
    mouth: (b) =>
      onShark(b, () => {
        b.shade(move(BODY, 14, 40), (_, y) => 0.3 * step(-420, -100, y), { flow: -0.5 });
        b.key(MOUTH, 15, HIDE(0.2));
        times(8, (_, t) => {
          const arch = grow(MOUTH, 1 - t * 0.62, [0, -40]);
          b.key(arch, 7, GULLET(0.5 - t * 0.6));
          b.paint(arch, (_, y) => GULLET(1.02 - t * 0.9 - 0.4 * step(26, -20, y)), { edge: 0, vary: 0.05 });
        });
      }),
    shark: (b) => onShark(b, () => dappledHide(b)),
    gillsAndEyes(b) {
      for (const side of [-1, 1])
        onShark(b, () =>
          b.at(0, 0, side, 0, () => {
            times(5, (i) => {
              const slit = curve([
                [18 + i * 5, -76 - i * 22],
                [66, -78 - i * 23],
                [108 - i, -58 - i * 25],
                [133 - i * i, -26 - i * 30],
              ]);
              b.cut(move(slit, 0, -4), 11, HIDE(0), 0.85);
              b.cut(move(slit, 0, -1), 3, '#a868a0');
              b.cut(move(slit, 0, 3), 4, HIDE(0.88));
            });
            b.cut('114 12,90 -17,62 -16,50 6', 5, HIDE(0.85));
            b.fill(oval(39, 14, 7, 10), HIDE(0.8));
            b.fill(oval(41, 14, 5, 7), '#0c0c28');
            b.dot(40, 12, 1.7, '#ffffff');
          }),
        );
    },
    shoals(b) {
      shoal(b, '780 470,700 560,660 680,560 770', 64, 38, GOLD);
      shoal(b, '170 560,110 620,60 690,20 780', 50, 34, GOLD);
      shoal(b, '560 800,470 890,350 920,220 936', 50, 40, SILVER);
    },
    plankton(b) {
      const cloud = near(90, 910, 130, 110);
      for (const [x, y] of b.scatter(rect(-8, 730, 320, 240), 9))
        if (b.chance(cloud(x, y) * 0.6)) b.dot(x, y, b.random(0.6, 1.6), GOLD(b.random(0.4, 1)), 0.9);
    },
    jellies(b) {
      for (const [x, y, radius] of [
        [680, 850, 54],
        [590, 906, 30],
        [738, 740, 30],
        [40, 896, 34],
        [110, 936, 20],
        [356, 846, 26],
        [130, 440, 22],
        [460, 440, 17],
        [50, 390, 18],
        [560, 680, 26],
        [654, 500, 22],
        [250, 480, 24],
      ] as const)
        b.haze(JADE(0.6), 0.4 * step(30, 14, radius), () => moonJelly(b, x, y, radius));
    },
    surface(b) {
      b.wash(
        rect(440, 220, 336, 260),
        (x, y) => fade(PEARL(0.7), 0.6 * step(0.25, 0.34, slick(x, y)) * step(480, 340, y) * step(440, 520, x)),
        0.5,
      );
      for (const [radius, width] of points('124 8,148 7,178 5.5,216 4,262 3')) skyRing(b, AFLOAT, radius, width);
    },
    dorsalFin(b) {
      for (const radius of [46, 62]) skyRing(b, [540, 508], radius, 4);
      const fin = shape('502 528!,512 480,540 436,566 420!,564 456,580 490!,540 514');
      b.solid(fin, (tone: number) => HIDE(tone * 0.75), { edge: 1.6 });
      b.clip(fin, () => {
        for (const at of b.scatter(fin, 11))
          b.fill(b.blob(...at, b.random(1.4, 3.6), b.random(2, 4.6)), HIDE(b.random(0.55, 0.8)), 0.8);
      });
      b.cut('565 424,562 456,577 488', 4, GOLD(0.6));
      for (const lap of ['490 530,516 527,544 514', '532 521,566 504,590 484']) b.cut(lap, 4, PEARL(0.7));
      glint(b, 566, 421, 11, '#ffffff');
    },
    boat(b) {
      const { gunwale, plank, spot } = hullOf(BOAT, NEAR_ENOUGH);
      b.shadow(move(gunwale, -24, 44), 0.5);
      b.key(move(gunwale, 0, 14), 4, JADE(0.9), 0.8);
      for (const blade of points('486 516,296 664')) ripples(b, ...blade, 26, { tilt: 0.7 });
      clinkerBoat(b, BOAT, NEAR_ENOUGH);
      for (const [side, colour] of [
        [1, GUNN_PAINT.erland],
        [-1, GUNN_PAINT.fergus],
      ] as const)
        b.solid(ribbon(BOAT.path(times(40, (_, u) => plank(side * 0.95, u, 1))), 9), colour);
      const grips = { leftHand: [408, 550], rightHand: [386, 566] } as const;
      figure(b, CAST.ida, {
        ...grips,
        at: BOAT.point(...spot(1.4, 0, 1)),
        on: 'seat',
        size: 150,
        pose: 'row-pull',
        adjust: { lean: 6 },
        facing: 44,
        above: 28,
        head: { turn: -44, nod: -14 },
        expression: 'surprised',
        shadow: false,
        between: () => {
          oar(b, grips.leftHand, [490, 514], 5, LARCH);
          oar(b, grips.rightHand, [292, 668], 5, LARCH);
        },
      });
      const [x, y] = BOAT.point(...spot(-3.7, 0, 1.5));
      regattaCup(b, x, y + 2, 62, { tilt: 0.48, broth: true });
      b.detail('soup-cup', oval(x, y - 26, 42));
    },
    birds(b) {
      flyingBird(b, 'fulmar', 56, 44, 62, { pose: 'up', rotation: -0.1 });
      flyingBird(b, 'oystercatcher', 436, 34, 46, { pose: 'up' });
      flyingBird(b, 'oystercatcher', 380, 46, 40, { pose: 'down' });
      flyingBird(b, 'oystercatcher', 694, 26, 32, { pose: 'up' });
      flyingBird(b, 'fulmar', 112, 78, 40, { pose: 'glide' });
    },
  },
);
