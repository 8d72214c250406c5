import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { rays, type Field } from '../medium/fields';
import { abs, atan2, cos, exp, hypot, lerp, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  oval,
  points,
  polar,
  rect,
  ribbon,
  segment,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { swell } from '../motifs/sea';
import { glint } from '../motifs/sky';
import { harrows } from '../places/outdoors/cliffs';
import { rain } from '../motifs/weather';
import { onGallery, tower } from '../places/outdoors/tower';
import { around } from '../places/outdoors/solids';
import { view, type View } from '../places/view';
import { featherOutline } from '../props/feather-outline';
import { galleryLadder } from '../props/gallery-ladder';
import { distantMigrant, flyingMigrant } from '../props/migrant-flying';
import { perchedMigrant } from '../props/migrant-perched';

const LAMP: Point = [440, 352];
const NIGHT = ramp('#0c1040 #16207c #2440b4 #3c60d0 #a86078 #ec8430 #ffcc58 #fff4b8');
const SPARKS = ramp('#4870d8 #90a0e8 #e8a070 #ffb838 #ffe070 #fff8d0');
const TAWNY = ramp('#38202c #844828 #d08c40 #f8cc80 #fff4d4');
const LAMPLIT = '#ffac38';
/** The whirl is a circle seen aslant: flattened by this much, and tipped by this angle. */
const FLATTEN = 0.66;
const TIP = -0.32;

function onWhirl(radius: number, angle: number): Point {
  const [u, v] = [radius * cos(angle), radius * sin(angle) * FLATTEN];
  return [LAMP[0] + u * cos(TIP) - v * sin(TIP), LAMP[1] + u * sin(TIP) + v * cos(TIP)];
}

function inWhirl(x: number, y: number) {
  const [dx, dy] = [x - LAMP[0], y - LAMP[1]];
  const [u, v] = [dx * cos(TIP) + dy * sin(TIP), (dy * cos(TIP) - dx * sin(TIP)) / FLATTEN];
  return { radius: hypot(u, v), angle: atan2(v, u) };
}

/** The way that the birds fly: to the right on the near side, and always a little inwards. */
const course: Field = (x, y) => {
  const { radius, angle } = inWhirl(x, y);
  const ahead = onWhirl(radius * 0.998, angle - 0.012);
  return atan2(ahead[1] - y, ahead[0] - x);
};

/** 1 along the arms of the spiral and 0 between them. */
const arms: Field = (x, y) => {
  const { radius, angle } = inWhirl(x, y);
  return 0.5 + 0.5 * sin(Math.log(radius + 30) * 17 - angle * 2 + 0.6 * noise(x, y, 90));
};

const beam: Field = (x, y) => step(1.15, 0.6, abs(y - LAMP[1] + (x - LAMP[0]) * 0.07) / (62 + abs(x - LAMP[0]) * 0.16));

const brightness: Field = (x, y) => {
  const { radius } = inWhirl(x, y);
  return 0.03 + 0.42 * exp(-((radius / 400) ** 2)) + 0.17 * arms(x, y) + 0.44 * beam(x, y) * step(1100, 100, radius);
};

function barredQuill(b: Brush, root: Point, angle: number, length: number, width: number, tone: number) {
  const { vane, shaft } = featherOutline(root, angle, length, width, 0.1);
  b.paint(vane, TAWNY(tone), { flow: angle + 0.5, vary: 0.08, edge: 0 });
  b.clip(vane, () =>
    times(length / 15, (i) =>
      b.flick(
        ...polar(...along(shaft, 0.95 - (i * 11) / length), angle - PI / 2, width * 0.7),
        angle + PI / 2,
        width * 1.4,
        4.4,
        TAWNY(0.12),
        0,
        0.9 - i * 0.14,
      ),
    ),
  );
  b.key(vane, 0.7);
}

function owlsWing(b: Brush) {
  const arm = curve('8 -4,40 -26,74 -34,100 -28');
  for (const [reach, tone] of [
    [1, 0.82],
    [0.55, 0.62],
    [0.28, 0.9],
  ] as const)
    times(15, (_, inwards) => {
      const t = 1 - inwards;
      barredQuill(
        b,
        along(arm, t),
        lerp(1.55, -0.2, t ** 1.7),
        reach * lerp(56, 78, t ** 2),
        15,
        tone + b.jitter(0.06),
      );
    });
  b.cut(arm, 10, TAWNY(0.6));
}

/** A long-eared owl, with its face turned to us. */
function owl(b: Brush) {
  b.at(8, 0, 0.82, -0.55, () => owlsWing(b));
  b.at(-12, 0, -0.9, 0.25, () => owlsWing(b));
  times(6, (_, t) => barredQuill(b, [-14, 40], lerp(1.6, 2.5, t), 54, 14, 0.68));
  const body = shape('0 -22,26 -6,24 28,4 56,-20 58,-30 30,-26 -4');
  b.coat(body, (_x, _y, tone) => TAWNY(0.72 + tone * 0.25), { flow: 1.8, length: 8 });
  for (const [x, y] of b.scatter(body, 8, 12)) b.flick(x, y - 4, 1.8, 11, 2.4, TAWNY(0.12));
  for (const x of [-16, -2]) times(3, (i) => b.flick(x + i * 3, 52, 1.7, 11, 3, TAWNY(1), 0.4));
  b.at(6, -16, 1, 0.14, () => {
    for (const side of [-1, 1])
      b.at(0, 0, [side, 1], 0, () => {
        b.flat('8 -24!,17 -42,26 -52!,26 -36,24 -18!', TAWNY(0.6));
        b.cut('16 -22,20 -36,25 -49', 5, TAWNY(0.05));
      });
    b.coat(oval(0, 0, 34, 30), (_x, _y, tone) => TAWNY(0.42 + tone * 0.35), { flow: rays(0, 0), length: 6 });
    for (const side of [-1, 1])
      b.at(0, 0, [side, 1], 0, () => {
        b.paint('1 -8,12 -20,26 -14,30 4,20 22,2 24', TAWNY(0.7), {
          flow: rays(13, -1),
          gap: 1.6,
          length: 9,
          edge: 1.8,
        });
        b.flat(oval(14, -2, 8), '#ff8c10', 2);
        b.dot(14, -2, 4.2, '#140c18');
        b.dot(14 + side * 2, -4.4, 1.5, '#ffffff');
        b.cut('16 -19,5 -11,3 2,9 16', 5, TAWNY(1));
      });
    b.flat('0 3,3.6 8,0 18!,-3.6 8', '#302438');
  });
}

function ship(b: Brush) {
  b.cut('-2 -34,-22 -44,-56 -44', 9, '#6878c0', 0.6);
  for (const mast of [-26, 26]) b.line(segment(mast, -8, mast, -46), 1.6, '#080c28');
  b.flat('-46 -12!,30 -11,50 -16!,44 0!,-42 0!', '#080c28');
  b.flat(rect(-16, -21, 30, 10), '#8890c8');
  b.flat(rect(-5, -35, 7, 14), '#080c28');
  times(6, (i) => b.dot(-30 + i * 11, -6, 1.2, '#ffd870'));
  b.dot(26, -44, 2, '#fff8d8');
  b.glow(14, -18, 26, '#20f090', 0.9);
  b.dot(14, -18, 3.4, '#80ffb8');
  times(5, (i) => b.flick(8 + b.jitter(3), 4 + i * 5, 0, 13 - i, 2, '#40e0a0'));
}

/** Darkens the tower away from the lamp, about 0, 0, and lets the golden flock shine in its wet paint. */
function nightOnTheTower(b: Brush) {
  const whole = rect(-240, -330, 480, 980);
  const dusk = ramp('#fffaf0 #f8d8b0 #c0a0d8 #7070d0');
  const away: Field = (x, y) =>
    step(80, 330, abs(y)) * 0.75 + step(90, 110, abs(y)) * (0.16 + 0.2 * step(170, 0, abs(x)));
  b.blend('multiply', () =>
    b.wash(whole, (x, y) =>
      y < -95 && y > -262 ? mix('#6890d8', '#e0f0e0', abs(x) / 150) : dusk(y < 0 ? 0 : away(x, y)),
    ),
  );
  const band = rect(-220, 454, 440, 200);
  b.shine(band, (x, y) => 0.42 + 0.3 * noise(x, y, 40, 30), '#f04060');
  b.carve(band, { gap: 7, length: 40, width: 0.26, alpha: 0.6, colour: () => b.pick(['#d84838', '#581838']) });
  const sheen: Field = (x, y) => step(30, 150, abs(x) + 40 * noise(x, y, 14, 70));
  b.carve(rect(-150, -215, 300, 112), {
    flow: rays(0, -250),
    gap: 4.4,
    colour: '#ffd868',
    width: (x, y) => 0.5 * sheen(x * (1 - (y + 110) / 90), y),
  });
  b.carve(rect(-220, 270, 440, 380), {
    flow: PI / 2,
    gap: 5,
    length: 34,
    colour: '#f8a048',
    alpha: 0.7,
    width: (x, y) => 0.36 * sheen(x * 0.7, y),
  });
}

/** The lens at full blaze, about its flame. */
function prisms(b: Brush) {
  const blaze = ramp('#b83810 #f07818 #ffc838 #fff4b0 #ffffff');
  b.clipOut(oval(0, 8, 80, 112), () =>
    b.carve(rect(-126, -82, 252, 178), {
      flow: rays(0, 0),
      gap: 5,
      length: 40,
      width: 0.45,
      colour: () => blaze(b.pick([0.25, 0.3, 0.75])),
    }),
  );
  times(17, (_, t) => {
    const y = lerp(-72, 86, t);
    const half = 80 * (1 - abs((y - 10) / 104) ** 2.4) ** 0.6;
    const ring = ribbon(arc(0, y, half, y / 16, 0, PI), 9);
    b.fill(ring, (x, _y) => blaze(1.05 - 0.7 * abs(x / half) ** 2 - abs(y) / 400));
    b.key(ring, 1.2, blaze(0.15));
    for (const side of [-1, 1])
      b.flick(
        side * half * b.random(0.5, 0.85),
        y + y / 24,
        side > 0 ? PI : 0,
        16,
        4.4,
        b.pick(['#58d8c8', '#f86888', '#78a8f8']),
      );
  });
  b.glow(0, 0, 90, '#fff8d0', 1);
}

/** Inks the near bars again, which the lamp's glare has washed out. */
function glazingBars(b: Brush, camera: View) {
  times(24, (i) => {
    const bar = times(20, (_, t) => around(5.8, lerp(55, 63.2, t), ((i >> 1) + (i % 2 ? 1.45 : -1.45) * t) / 12));
    const seen = bar.filter((spot) => camera.sees(spot, [spot[0], spot[1], 0]));
    if (seen.length > 1) b.line(camera.path(seen), 3.8, '#702810');
  });
}

/** Draws a near bird with the lamplight on it, strongest at the level `top`. */
function gilded(b: Brush, top: number, bird: () => void) {
  b.onto(bird, () => {
    b.blend('multiply', () => b.wash(SHEET, (_, y) => mix('#ffd890', '#fff8f0', step(top, top + 180, y))));
    b.shine(SHEET, (_, y) => 0.6 * step(top + 160, top - 60, y), LAMPLIT);
  });
}

export default scene(
  { colour: '#ffd878', shade: '#303490', ink: '#1c1230', from: LAMP },
  {
    night(b) {
      b.paint(SHEET, (x, y) => NIGHT(brightness(x, y)), {
        flow: course,
        gap: 3.6,
        length: 46,
        drift: 12,
        vary: 0.07,
        edge: 0,
      });
      b.carve(SHEET, {
        flow: course,
        gap: 6,
        length: 60,
        alpha: 0.7,
        colour: (x, y) => SPARKS(brightness(x, y) * 1.3),
        width: (x, y) => 0.24 * arms(x, y) ** 3,
      });
      b.carve(SHEET, {
        flow: rays(...LAMP),
        gap: 5,
        length: 110,
        colour: '#ffe890',
        alpha: 0.75,
        width: (x, y) => 0.34 * beam(x, y),
      });
    },
    sea(b) {
      const water = shape('-8 716!,776 660!,776 968!,-8 968!');
      b.clip(water, () =>
        b.at(0, 0, 1, -0.07, () =>
          swell(b, rect(-90, 704, 880, 340), ramp('#080a30 #0c1454 #142c80 #2050a8 #5890d0'), {
            size: 70,
            whitecaps: 0.15,
          }),
        ),
      );
      b.wash(rect(-8, 620, 784, 140), (x, y) => fade(NIGHT(0.26), 0.8 * step(34, 0, abs(y - 708 + x * 0.07))));
      b.haze('#182880', 0.45, () => harrows(b, view({ at: [60, 900], scale: 1.5, yaw: 20, pitch: 22 })));
    },
    farBirds(b) {
      for (const [x, y] of b.scatter(rect(-8, -8, 784, 700), 15, 12)) {
        if (!b.chance(arms(x, y) ** 2 * 0.85 * step(700, 600, y + x * 0.1))) continue;
        const glow = brightness(x, y);
        const colour =
          glow > 0.68 ? mix('#b84818', '#fffce0', b.pick([0, 0.15, 1])) : SPARKS(glow * 1.5 + b.jitter(0.25));
        distantMigrant(b, [x, y], b.random(7, 15) + (b.chance(0.12) ? 10 : 0), course(x, y) + b.jitter(0.2), colour);
      }
    },
    ship: (b) => b.at(696, 690, 1, -0.07, () => ship(b)),
    tower(b) {
      b.at(...LAMP, 1, -0.07, () => {
        const camera = view({ target: [0, 0, 59.2], at: [0, 0], scale: 22, yaw: 10, pitch: 4, distance: 90 });
        b.onto(
          () =>
            tower(b, camera, {
              lantern: 'lit',
              beam: 0,
              wind: -0.4,
              shadows: 0,
              guests: [
                {
                  at: onGallery(84),
                  draw: ({ x, y, scale }) =>
                    figure(b, CAST.ida, {
                      at: [x, y],
                      size: 6.6 * scale,
                      pose: 'reach-up',
                      facing: 60,
                      expression: 'surprised',
                      wind: 0.5,
                      shadow: false,
                    }),
                },
              ],
            }),
          () => nightOnTheTower(b),
        );
        prisms(b);
        glazingBars(b, camera);
        b.shine(rect(-49, 336, 37, 62), 1, '#ffc040');
        for (const [x, y] of points('-46 339,-29 339,-46 368,-29 368')) b.flat(rect(x, y, 14, 26), '#ffd060');
        glint(b, 0, 0, 46, '#fffef0');
      });
    },
    ladder(b) {
      b.at(...LAMP, 1, -0.07, () => {
        galleryLadder(b, [-176, 158], [136, 160], [0, 32], 10, 9);
        (['redwing', 'starling', 'robin', 'fieldfare', 'brambling', 'blackbird', 'redwing'] as const).forEach(
          (kind, i) =>
            perchedMigrant(b, kind, [-150 + i * 43, 155], (i % 3 === 2 ? -1 : 1) * b.random(60, 68), {
              fluffed: true,
              lean: -0.2,
            }),
        );
        b.detail('ladder-birds', rect(-180, 106, 320, 94));
      });
    },
    nearerBirds(b) {
      const streams = [
        '-10 400,60 520,200 620,400 660,600 610,740 500,790 400',
        '790 250,720 150,610 90,520 70',
        '230 300,170 360,200 440',
        '280 190,380 226,500 210,620 150',
        '620 970,720 940,790 860',
        '-10 690,60 720,140 730',
        '300 810,400 800,500 770',
      ];
      streams.forEach((stream, which) =>
        times(which === 0 ? 110 : 14, (_, t) => {
          const [x, y] = along(stream, t);
          const at: Point = [x + b.jitter(20), y + b.jitter(which === 0 ? 44 : 22)];
          distantMigrant(
            b,
            at,
            b.random(14, 32),
            course(...at) + b.jitter(0.2),
            SPARKS(b.random(0.55, 0.95)),
            '#8c3818',
          );
        }),
      );
    },
    drizzle: (b) => rain(b, SHEET, { slant: 0.3, gap: 17, length: 22, colour: '#d8e0ff', alpha: 0.5 }),
    namedBirds(b) {
      for (const [kind, x, y, length, heading, far, close] of [
        ['redwing', 690, 90, -120, 0.4, 1, -0.8],
        ['brambling', 580, 48, -70, 0.1, 0.9, 1],
        ['fieldfare', 722, 250, -84, 0.9, 0.9, -0.9],
        ['fieldfare', 320, 60, -80, -0.3, 0.8, -0.9],
        ['brambling', 40, 226, -64, -0.9, 0.9, -0.9],
        ['redwing', 62, 400, 96, 0.9, 0.9, -0.9],
        ['robin', 150, 500, 78, 0.5, 0.9, 1],
        ['fieldfare', 56, 580, 124, 0.55, 0.9, -0.7],
        ['redwing', 722, 540, 90, -0.7, 0.9, -0.8],
        ['robin', 734, 764, 62, -0.6, 0.9, -0.9],
        ['goldcrest', 372, 738, 70, -0.1, 0.9, -0.9],
        ['redwing', 372, 906, 150, -0.1, 0.85, 0.95],
      ] as const)
        flyingMigrant(b, kind, [x, y], length, { heading, beat: [far, close], glow: LAMPLIT });
    },
    owl(b) {
      b.at(166, 160, 0.9, -0.12, () => owl(b));
      b.detail('owl', rect(8, 52, 258, 196));
    },
    fieldfare: (b) =>
      gilded(b, 700, () =>
        flyingMigrant(b, 'fieldfare', [620, 876], 290, { heading: -0.3, beat: [0.85, 0.98], glow: LAMPLIT }),
      ),
    redwing: (b) =>
      gilded(b, 600, () =>
        flyingMigrant(b, 'redwing', [190, 790], 300, { heading: -0.04, beat: [0.92, -0.62], glow: LAMPLIT }),
      ),
  },
);
