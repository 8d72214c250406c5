import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { fromEdge, near, rays } from '../medium/fields';
import { abs, cos, lerp, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  grow,
  heading,
  inside,
  move,
  oval,
  points,
  polar,
  rect,
  ribbon,
  rough,
  shape,
  SHEET,
  type ShapeLike,
} from '../medium/shapes';
import { crag, lichen, pebble } from '../motifs/rock';
import { dulse, wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { glint } from '../motifs/sky';

const POOL = rough(
  '150 96,290 50,430 74,560 44,690 120,716 270,756 400,730 560,748 720,690 860,650 1000,130 1000,84 850,28 720,48 560,18 400,70 270,76 160',
  9,
  46,
);
const WATER = ramp('#0c2c5c #0c5878 #109098 #40c4b4 #a8e8c8 #f4f0c4');
const SANDSTONE = ramp('#48244c #884060 #c06868 #e49878 #f8cca0');
const CRUST = ramp('#48286c #9c4890 #e078a4 #f8b0bc #ffe4dc');
const CORAL = ramp('#581430 #b02c20 #ec6428 #fca850 #ffe8b0');
const JAM = ramp('#400c30 #901030 #d82838 #f87068 #ffc0a8');
const JADE = ramp('#0c4040 #1c8048 #60c048 #c8f078');
const PURPLE = ramp('#241450 #582888 #9850b8 #dc9ce0 #fce4f4');
const IVORY = ramp('#54406c #a87868 #e4b884 #fce8bc #fffcec');
const GOLD_WEED = ramp('#40301c #8c6418 #d09c20 #f8d858');
const LEATHER = ramp('#0c0c20 #181830 #2c2c44 #50587c #a8c8d8');

function bedShadow(b: Brush, outline: ShapeLike, height: number) {
  b.shadow(move(outline, ...polar(0, 0, b.lightAngle() + PI, height)), 0.5);
}

function barnacle(b: Brush, x: number, y: number, radius: number) {
  const cone = b.blob(x, y, radius);
  bedShadow(b, cone, radius * 0.5);
  b.flat(cone, IVORY(b.random(0.6, 0.95)), 0.6);
  b.cut(arc(x, y, radius * 0.7, radius * 0.7, -0.6, 2.4), radius * 0.5, IVORY(0.3));
  b.fill(oval(x - 0.5, y - 0.5, radius * 0.42, radius * 0.32), IVORY(0.05));
  b.flick(x - radius * 0.4, y - 0.5, 0, radius * 0.7, 1, IVORY(0.7));
}

/** An open anemone: rings of banded tentacles round a rayed disc. */
function dahlia(b: Brush, x: number, y: number, radius: number, tones: Ramp) {
  b.at(x, y, radius / 60, b.random(TAU), () => {
    bedShadow(b, b.blob(0, 0, 58, 58, 0.1, 20), 9);
    b.dot(0, 0, 42, tones(0.1));
    times(3, (ring) => {
      const count = 30 - ring * 6;
      times(count, (i) => {
        const turn = ((i + ring / 2) / count) * TAU;
        const [root, bend, length] = [
          polar(0, 0, turn, 33 - ring * 8),
          0.4 * sin(turn * 2) + b.jitter(0.3),
          b.random(26, 33) - ring * 4,
        ];
        const arm = times(10, (_, t) => polar(...root, turn + bend * t, length * t));
        const outline = ribbon(arm, (t) => 9 * sqrt(1 - t ** 2.2));
        b.fill(outline, tones(0.42 + ring * 0.13 + b.jitter(0.06)));
        b.key(outline, 0.8, tones(0.08));
        b.cut(arm.slice(2), 2.2, tones(0.72 + ring * 0.1));
        b.dot(...along(arm, 0.86), 2, tones(1));
      });
    });
    b.flat(oval(0, 0, 18), '#68b8b0');
    times(20, (i) => b.flick(...polar(0, 0, (i / 20) * TAU, 5), (i / 20) * TAU, 17, 2.2, tones(i % 2 ? 0.3 : 0.95)));
    b.solid(oval(0, 0, 8, 6.5), tones);
    b.cut('-5 0,0 1,5 0', 2.4, tones(0));
  });
}

function snakelocks(b: Brush, x: number, y: number, radius: number) {
  bedShadow(b, b.blob(x, y, radius), 8);
  b.fill(b.blob(x, y, radius * 0.8), JADE(0.05));
  times(90, (i, inwards) => {
    const [turn, phase, length] = [i * 2.4, b.random(TAU), radius * lerp(1.05, 0.45, inwards)];
    const arm = times(18, (_, t) =>
      polar(x + t * t * radius * 0.14, y, turn + 0.17 * sin(t * 7 + phase), lerp(radius * 0.1, length, t)),
    );
    const outline = ribbon(arm, (t) => radius * lerp(0.12, 0.05, t));
    b.fill(outline, JADE(0.42 + inwards * 0.5 + b.jitter(0.12)));
    b.key(outline, 0.7, JADE(0.05));
    b.line(arm.slice(15), radius * 0.045, '#d848b0');
    b.dot(...along(arm, 1), radius * 0.028, '#f888d0');
  });
  b.solid(oval(x, y, radius * 0.11), CRUST);
}

function urchin(b: Brush, x: number, y: number, radius: number) {
  bedShadow(b, oval(x, y, radius * 0.92), 11);
  const form = b.solid(oval(x, y, radius * 0.72), (tone: number) => PURPLE(tone * 0.6));
  times(8, (ring, inwards) =>
    times(60 - ring * 6, (_, t) => {
      const turn = t * TAU + b.jitter(0.06);
      const root = polar(x, y, turn, radius * lerp(0.68, 0.12, inwards));
      const [angle, length] = [turn + b.jitter(0.2), radius * lerp(0.42, 0.17, inwards) * b.random(0.8, 1.2)];
      b.flick(...root, angle, length, 3.6, PURPLE(0.05));
      b.flick(...root, angle, length, 2.2, PURPLE(0.58 + 0.3 * form.tone(...root) + 0.22 * cos(turn * 5)));
    }),
  );
  b.flat(oval(x, y, radius * 0.08), '#f8b070');
}

function starfish(b: Brush, x: number, y: number, radius: number, arms: number, tones: Ramp) {
  b.at(x, y, radius / 100, b.random(TAU), () => {
    const [share, web] = [TAU / arms, arms > 5 ? 50 : 27];
    const curls = times(arms, () => b.jitter(share * 0.22));
    const body = shape(
      curls.flatMap((curl, i) =>
        (
          [
            [-0.5 * share, web],
            [curl * 0.4 - share * (arms > 5 ? 0.3 : 0.19), 64],
            [curl - 0.06, 96],
            [curl + 0.06, 96],
            [curl * 0.4 + share * (arms > 5 ? 0.3 : 0.19), 64],
          ] as const
        ).map(([turn, reach]) => polar(0, 0, i * share + turn, reach)),
      ),
    );
    bedShadow(b, body, 9);
    const form = b.solid(body, tones, { depth: 18 });
    if (arms > 5) b.clip(body, () => [40, 72].forEach((reach) => b.key(oval(0, 0, reach), 11, tones(1), 0.6)));
    for (const at of b.scatter(body, 7)) b.dot(...at, 1.3, tones(0.8 + form.tone(...at) * 0.4));
    curls.forEach((curl, i) =>
      times(9, (_, t) =>
        b.flat(oval(...polar(0, 0, i * share + curl * t ** 2 * 0.9, 12 + t * 78), 3.6 - t * 1.5), tones(1), 0.5),
      ),
    );
  });
}

/** A crab's limb: one swollen plate between each pair of joints, and a pointed last one. */
function limb(b: Brush, course: string, girth: number, tones: Ramp) {
  const joints = points(course);
  bedShadow(
    b,
    ribbon(joints, (t) => girth * (1 - t * 0.8)),
    9,
  );
  joints.forEach((joint, i) => {
    const next = joints[i + 1];
    if (!next) return;
    const bone = times(12, (_, t) => between(joint, next, t * 1.12 - 0.06));
    const isLast = i === joints.length - 2;
    b.solid(
      ribbon(bone, (t) => girth * (1 - i * 0.14) * (isLast ? 0.9 * (1 - t ** 2) : 0.5 + 0.5 * sqrt(abs(sin(t * PI))))),
      tones,
    );
    times(4, (_, t) => b.dot(...along(bone, 0.2 + t * 0.5), girth * 0.08, tones(1)));
    b.at(...along(bone, 0.14), 1, heading(bone, 0.14), () =>
      b.cut(
        [
          [0, -girth * 0.36],
          [1.5, 0],
          [0, girth * 0.36],
        ],
        3.4,
        tones(1),
      ),
    );
  });
}

function claw(b: Brush, x: number, y: number, scale: number, angle: number, tones: Ramp) {
  b.at(x, y, scale, angle, () => {
    const hand = '-4 0,6 -19,30 -23,46 -12,50 2!,66 6,84 0!,72 18,44 26,12 21';
    bedShadow(b, hand, 10);
    b.solid('38 -21!,62 -25,78 -17,85 -6!,66 -11,46 -4!', tones);
    const form = b.solid(hand, tones);
    for (const at of b.scatter(oval(25, 1, 22, 18), 7))
      b.flat(oval(...at, 1.9), tones(0.85 + form.tone(...at) * 0.3), 0.3);
    for (const tooth of points('55 2,62 4,69 3,58 -7,66 -9')) b.flat(oval(...tooth, 2.2), IVORY(0.9), 0.4);
  });
}

function blenny(b: Brush, x: number, y: number, scale: number, angle: number) {
  b.at(x, y, scale, angle, () => {
    const spine = curve('60 0,20 -3,-24 8,-60 4,-82 -10');
    const body = ribbon(spine, (t) => 36 * sqrt(step(-0.01, 0.14, t)) * (1 - t * 0.84));
    const fin = (u: number, v: number, turn: number, reach: number) => {
      b.flat([[u, v], ...arc(u, v, reach, reach, turn - 0.6, turn + 0.6)], '#f8c058');
      times(7, (_, t) => b.flick(u, v, turn - 0.55 + t * 1.1, reach, 1.5, '#a84820'));
    };
    bedShadow(b, body, 22);
    fin(28, -12, -2.2, 32);
    fin(28, 10, 2.2, 32);
    fin(-76, -6, -2.5, 30);
    b.solid(body, GOLD_WEED);
    times(6, (_, t) =>
      b.at(...along(spine, 0.26 + t * 0.62), 1 - t * 0.6, heading(spine, 0.26 + t * 0.62), () =>
        b.cut('0 -14,5 0,0 14', 8, '#58341c'),
      ),
    );
    for (const side of [-1, 1]) {
      b.flat(oval(46, side * 9 - 1, 5), '#f08030');
      b.dot(47, side * 9 - 1, 3.4);
    }
  });
}

function prawn(b: Brush, x: number, y: number, angle: number) {
  b.at(x, y, 1, angle, () => {
    const back = curve('-38 14,-22 2,0 -2,14 0');
    bedShadow(b, ribbon(back, 10), 16);
    for (const side of [-1, 1]) {
      b.flick(28, side * 2, side * 0.2, 70, 1.3, '#ffe4dc', side * 0.9);
      times(4, (i) => b.flick(18 - i * 6, side * 4, side * (0.9 + i * 0.3), 20, 1.6, '#ffd890', -side * 0.4));
      b.flick(-36, 12, 2.4 + side * 0.35, 19, 7, '#f8a890');
    }
    times(6, (_, t) => b.flat(oval(...along(back, t * 0.8), 7, 4 + t * 3.5), '#fcd0b8', 0.6));
    b.solid('2 -7,20 -7,38 0!,20 7,2 6', '#fcc0a8', { edge: 0.7 });
    for (const side of [-1, 1]) b.dot(27, side * 6, 2.2);
  });
}

/** A boot as its wearer sees it, with the ankle at 0, 0: the foot under water, and the leg widening towards us. */
function seaBoot(b: Brush, x: number, y: number, side: number, angle: number) {
  b.at(x, y, [side * 1.14, 1.14], angle, () => {
    const foot = shape('-4 -92,24 -84,37 -56,35 -14,30 30!,-30 30!,-33 -14,-36 -56,-28 -82');
    const leg = shape('0 -22,24 -15,36 6,46 42,58 84!,-58 84!,-47 42,-36 6,-24 -15');
    const welt = grow(foot, 1.1);
    bedShadow(b, welt, 10);
    b.haze(WATER(0.3), 0.2, () => {
      b.paint(welt, '#8c5838');
      b.solid(foot, LEATHER);
      b.cut('-25 -56,-18 -76,2 -82', 6, '#c8e4e0', 0.8);
      for (const crease of ['-26 -34,-2 -43,26 -36', '-24 -24,2 -33,28 -24']) b.cut(crease, 2.6, LEATHER(0.8));
    });
    for (const reach of [0, 13]) b.cut(arc(0, 10, 45 + reach, 36 + reach, 2.5, 6.9), 3.4 - reach / 9, '#f0fff0', 0.85);
    b.solid(leg, LEATHER, { flow: PI / 2 });
    for (const crease of ['-30 6,-4 -6,28 2', '-34 24,4 9,38 22']) {
      b.cut(crease, 4, LEATHER(0));
      b.cut(move(curve(crease), 0, -4), 2.6, LEATHER(0.8));
    }
    b.cut('-16 -12,-24 16,-32 48', 6, LEATHER(1), 0.7);
    const stocking = shape('0 38,36 45,58 66,68 130!,-68 130!,-58 66,-36 45');
    b.solid(stocking, (tone: number) => IVORY(0.3 + tone * 0.7));
    b.clip(stocking, () =>
      times(13, (rib) =>
        times(11, (row) => {
          const across = rib - 6;
          const [u, v] = [across * (9 + row * 0.3), 46 + row * 7 + across ** 2 * 0.6];
          const yarn = row === 2 || row === 3 ? '#2c4488' : IVORY(0.3);
          for (const splay of [-0.5, 0.5]) b.flick(u, v, splay - PI / 2, 9, row === 2 || row === 3 ? 4 : 1.8, yarn);
        }),
      ),
    );
  });
}

export default scene(
  { colour: '#fff6d0', shade: '#1c3470', ink: '#1a1434', from: -2.2 },
  {
    bed(b) {
      const [shore, sand, deep] = [fromEdge(POOL), near(380, 540, 230, 210), near(430, 230, 230, 130)];
      const ripple = (x: number, y: number) => sin((y + x * 0.4) / 6 + 3 * noise(x, y, 80));
      const level = (x: number, y: number) =>
        0.24 + 0.26 * step(0, -170, shore(x, y)) + sand(x, y) * (0.46 + 0.08 * ripple(x, y)) - 0.28 * deep(x, y);
      b.paint(SHEET, (x, y) => WATER(level(x, y)), { flow: -0.38, edge: 0, vary: 0.08 });
      for (const [x, y] of b.scatter(oval(380, 540, 260, 250), 13))
        b.dot(x, y, b.random(0.6, 2), b.pick(['#fff8e0', '#e8a888', WATER(0.35)]));
      for (const [x, y] of b.scatter(POOL, 19)) {
        if (sand(x, y) + deep(x, y) * 0.7 + 0.3 * noise(x, y, 70) > b.random(0.15, 0.6)) continue;
        pebble(
          b,
          x,
          y,
          b.random(5, 14),
          mix(b.pick(['#f8e8c8', '#d87880', '#584c94', '#e8b060', '#285878']), WATER(0.45), 0.28),
        );
      }
    },
    enamelledStones(b) {
      for (const [x, y, radius] of [
        [170, 200, 104],
        [660, 200, 90],
        [86, 440, 90],
        [700, 470, 76],
        [660, 690, 108],
        [110, 700, 96],
        [330, 90, 56],
      ] as const) {
        const stone = rough(b.blob(x, y, radius, radius * 1.05, 0.22), 4, 22);
        bedShadow(b, stone, 18);
        const form = b.solid(stone, ramp('#101c48 #283070 #485890 #6898b0'), { vary: 0.25 });
        b.clip(stone, () => {
          for (const at of b.shuffle(b.scatter(stone, 12))) {
            if (noise(...at, 46) < -0.12) continue;
            const [scale, level] = [
              b.blob(...at, b.random(6, 11), b.random(6, 11), 0.2, 12),
              0.46 + form.tone(...at) * 0.5 + b.jitter(0.1),
            ];
            b.fill(scale, CRUST(level));
            b.cut(scale.slice(scale.length / 2), 1.6, CRUST(level + 0.3));
          }
        });
      }
    },
    weeds(b) {
      for (const [x, y, angle] of [
        [440, 50, 1.7],
        [30, 570, -0.1],
        [740, 350, 3],
        [690, 860, -2.6],
      ] as const)
        times(9, (_, fan) => {
          const [phase, length] = [b.random(TAU), b.random(100, 170)];
          const rib = times(24, (__, t) =>
            polar(x, y, angle + (fan - 0.5) * 1.2 + 0.14 * sin(t * 7 + phase), t * length),
          );
          const blade = ribbon(rib, (t) => (17 + 4 * sin(t * 34)) * sqrt(abs(sin(t * PI))));
          bedShadow(b, blade, 9);
          b.paint(blade, JADE(b.random(0.3, 0.8)), { flow: rays(x, y), edge: 0.6 });
          b.cut(rib, 2, JADE(1));
        });
      dulse(b, 60, 320, 120, 0.1);
      dulse(b, 736, 580, 110, PI);
      dulse(b, 120, 880, 120, -0.8);
    },
    sunNet(b) {
      const sunlit = near(390, 520, 330, 400);
      for (const { at, corners } of b.cells(POOL, 62, 50)) {
        const loop = corners.flatMap((corner, i) =>
          [0.16, 0.84].map((t) => between(corner, corners[i + 1] ?? corners[0] ?? corner, t)),
        );
        const wavering = shape(loop).map(([x, y]) => [x + 9 * noise(x, y, 40), y + 9 * noise(y, x, 40)]);
        b.cut(wavering, 3, '#f8ffe0', 0.62 * sunlit(...at));
      }
    },
    shells(b) {
      for (const [kind, x, y, radius, colour] of [
        ['scallop', 500, 668, 34, '#f8a0a0'],
        ['winkle', 232, 400, 15, '#f8c020'],
        ['winkle', 430, 672, 13, '#f08828'],
        ['winkle', 560, 566, 19, '#9868b8'],
        ['limpet', 290, 356, 19, '#f8ecd0'],
        ['winkle', 590, 820, 16, '#f8c020'],
        ['scallop', 190, 836, 24, '#fcd8a0'],
      ] as const) {
        bedShadow(b, oval(x, y, radius * 0.7), radius * 0.35);
        shell(b, kind, x, y, radius, colour);
      }
    },
    anemones(b) {
      dahlia(b, 176, 204, 88, JAM);
      dahlia(b, 286, 128, 40, CORAL);
      dahlia(b, 676, 478, 54, JAM);
      dahlia(b, 150, 770, 48, IVORY);
      snakelocks(b, 106, 446, 84);
      snakelocks(b, 636, 196, 72);
      for (const [x, y] of points('346 96,104 296,700 548,716 410,76 730,690 776')) {
        const blob = b.blob(x, y, b.random(13, 20), b.random(13, 18), 0.14);
        bedShadow(b, blob, 6);
        b.solid(blob, (tone: number) => JAM(tone * 0.75));
        times(9, (i) => b.flick(x + 1, y + 1, i * 0.7, 9, 1.8, JAM(i % 2 ? 0.05 : 0.8), 0.4));
        b.cut(arc(x, y, 11, 10, 3.3, 4.6), 3.4, '#fff0e8');
      }
    },
    urchins(b) {
      urchin(b, 106, 656, 62);
      urchin(b, 640, 344, 44);
    },
    starfish(b) {
      starfish(b, 634, 690, 104, 5, ramp('#782420 #d86018 #f8a020 #ffd860 #fff8d0'));
      starfish(b, 196, 334, 46, 11, PURPLE);
      starfish(b, 574, 886, 44, 11, JAM);
      starfish(b, 198, 904, 34, 5, CORAL);
    },
    swimmers(b) {
      blenny(b, 376, 226, 1.05, 2.9);
      blenny(b, 490, 306, 0.66, -2.8);
      prawn(b, 318, 306, 0.1);
      prawn(b, 222, 706, -1.7);
      blenny(b, 414, 742, 0.62, 0.55);
    },
    shoreCrab(b) {
      const carapace = ramp('#182c30 #486828 #98a838 #e8e088');
      b.at(536, 190, 0.5, 0.7, () => {
        for (const side of [-1, 1])
          b.at(0, 0, side, 0, () => {
            for (const course of [
              '30 -30,58 -62,86 -70,106 -58',
              '40 -20,80 -40,108 -34,124 -12',
              '44 -6,86 -12,112 4,120 30',
              '40 14,70 30,66 52',
            ])
              limb(b, course, 15, carapace);
            claw(b, 68, 38, -0.72, -0.75, carapace);
            b.flat(oval(13, 38, 6), b.ink);
          });
        b.solid(
          '0 -42,30 -38,58 4!,50 10!,51 19!,41 21!,38 30!,20 34,0 38,-20 34,-38 30!,-41 21!,-51 19!,-50 10!,-58 4!,-30 -38',
          carapace,
        );
        for (const groove of ['-34 8,-12 -2,0 -14,12 -2,34 8', '-12 22,0 12,12 22']) b.cut(groove, 4, carapace(0.15));
      });
    },
    whelk(b) {
      b.at(392, 490, 1.12, -0.62, () => {
        bedShadow(b, '-76 0,-40 -70,40 -70,130 -36,196 0!,130 36,40 74,-40 76', 18);
        for (const [x, size] of [
          [190, 0.13],
          [174, 0.22],
          [150, 0.35],
          [116, 0.52],
          [70, 0.74],
          [0, 1],
        ] as const)
          b.at(x, 0, size, 0.12, () => {
            const whorl =
              size < 1
                ? '-50 -70,0 -82,40 -62,54 0,40 62,0 80,-50 70'
                : '-104 34!,-78 -20,-44 -72,6 -84,46 -62,60 0,46 62,0 84,-56 66';
            const form = b.form(whorl);
            const flame = (u: number, v: number) => step(0.2, 0.8, sin(v / 7 + 1.6 * sin(u / 13)));
            b.paint(
              whorl,
              (u, v) =>
                b.lit(
                  mix(IVORY(0.66 + form.tone(u, v) * 0.4), '#b85424', flame(u, v) * 0.7),
                  -0.6 * step(10, 90, v) - (size < 1 ? 0.4 * step(10, -24, u) : 0),
                ),
              { flow: PI / 2, edge: b.hairline * 1.5 },
            );
            b.clip(whorl, () =>
              times(13, (i) => {
                b.cut(arc(i * 11 - 112, 0, 36, 92, -1.5, 1.5), 1.8, IVORY(0.12), 0.6);
                b.cut(arc(i * 11 - 109, 0, 36, 92, -1.4, 0.4), 2.6, IVORY(1), 0.8);
              }),
            );
          });
        for (const at of points('18 -40,32 -28,14 -22,34 -48,84 -20,92 -6,26 34')) barnacle(b, ...at, b.random(6, 9));
        b.solid(oval(-50, 14, 44, 60), IVORY, { depth: 10 });
        b.paint(oval(-53, 14, 35, 50), (x) => mix('#301430', '#d87860', step(-50, -14, x)));
      });
    },
    hermit(b) {
      b.at(342, 536, 1.08, 0.62, () => {
        for (const side of [-1, 1])
          b.at(0, 0, side, 0, () => {
            limb(b, '16 4,66 -14,104 8,122 50', 16, CORAL);
            limb(b, '16 16,60 20,86 54,88 98', 16, CORAL);
          });
        limb(b, '-14 26,-44 54,-40 76', 20, CORAL);
        limb(b, '14 26,42 56,38 76', 16, CORAL);
        claw(b, -46, 62, 1, 1.25, CORAL);
        claw(b, 42, 62, -0.66, -1.2, CORAL);
        for (const [y, dim] of [
          [-32, 0.35],
          [-22, 0.55],
          [-12, 0.75],
        ] as const)
          b.solid(oval(3, y, 18 + dim * 6, 12), (tone: number) => CORAL(tone * dim));
        const shield = '0 -14,22 -10,28 12,22 32!,12 34,0 46!,-12 34,-22 32!,-28 12,-22 -10';
        b.solid(shield, CORAL);
        for (const at of b.scatter(shield, 7)) b.dot(...at, 1.2, CORAL(0.95));
        for (const groove of ['-14 -8,-18 8,-12 24', '14 -8,18 8,12 24', '0 -10,0 4,0 20'])
          b.cut(groove, 2, CORAL(0.15));
        for (const side of [-1, 1]) {
          b.cut(`${side * 4} 40,${side * 12} 100,${side * 44} 138,${side * 90} 138`, 2.4, CORAL(0.2));
          b.solid(
            ribbon(`${side * 8} 26,${side * 11} 42,${side * 14} 56`, (t) => 4 + 5 * t),
            IVORY,
          );
          b.solid(oval(side * 14, 58, 7.5, 9), '#183038');
          b.dot(side * 14 - 3, 57, 2.2, '#fff');
        }
      });
      b.detail('hermit-crab', rect(196, 346, 390, 340));
    },
    rocks(b) {
      const shore = fromEdge(POOL);
      b.shade(POOL, (x, y) => 0.8 * step(-34, 0, shore(x - 10, y - 12)));
      b.clipOut(POOL, () =>
        crag(b, SHEET, SANDSTONE, { block: [64, 50], tone: (x, y) => 0.42 - 0.2 * step(16, 0, shore(x, y)) }),
      );
      b.key(POOL, 5, SANDSTONE(0));
      times(40, (i) =>
        b.cut(
          times(14, (_, t) => along(grow(POOL, 0.992), (i + t * 0.7) / 40)),
          2.4,
          '#d8f8e8',
          0.85,
        ),
      );
      for (const [x, y] of b.scatter(SHEET, 11)) {
        if (inside(POOL, x, y) || noise(x, y, 60) < b.random(0.1, 0.7)) continue;
        barnacle(b, x, y, b.random(3.5, 6.5));
      }
    },
    rockDwellers(b) {
      for (const at of points('322 10,20 380')) lichen(b, ...at, 16, '#f0a020');
      for (const at of b.scatter('640 10,768 0,768 190,724 150,690 80', 23))
        shell(b, 'mussel', ...at, b.random(17, 23));
      for (const at of points('250 24,400 34,446 22,22 520,752 600,40 830,730 850,24 250'))
        shell(b, 'limpet', ...at, b.random(14, 20));
    },
    wrack(b) {
      for (const [x, y, length, angle] of [
        [-10, 60, 170, 0.7],
        [60, -14, 170, 0.6],
        [-16, 130, 130, 0.9],
        [560, -24, 130, 1.5],
        [784, 250, 110, 2.9],
        [-10, 950, 170, -0.7],
        [780, 970, 170, -2.3],
      ] as const) {
        wrack(b, x + 4, y + 8, length, angle + 0.12, (tone) => GOLD_WEED(tone * 0.35));
        wrack(b, x, y, length, angle, GOLD_WEED);
      }
    },
    boots(b) {
      seaBoot(b, 304, 862, -1, -0.1);
      seaBoot(b, 466, 870, 1, 0.14);
    },
    surface(b) {
      for (const gleam of [
        '330 430,372 424,400 446,446 440,470 470',
        '400 446,396 486,430 512,436 548',
        '446 440,462 404,500 398,520 420',
      ])
        b.cut(gleam, 4, '#fffff0', 0.7);
      b.clip(POOL, () =>
        times(9, (i) => {
          const [reach, from] = [170 + (i % 3) * 22, b.random(3.7, 5.2)];
          b.cut(arc(384, 910, reach * 1.15, reach * 0.95, from, from + b.random(0.3, 0.7)), 2, '#d0fff0', 0.55);
        }),
      );
      for (const at of points('560 290,200 560,590 450,540 760')) glint(b, ...at, 12, '#fffff0');
    },
  },
);
