import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { fromPath, near, rays, rings } from '../medium/fields';
import { abs, cos, exp, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  between,
  curve,
  distance,
  heading,
  oval,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
} from '../medium/shapes';
import { mug, plate, pot } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { halo, lantern } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { stonework } from '../motifs/masonry';
import { rope } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { fish } from '../motifs/shore-life';
import { glint, sky, sun } from '../motifs/sky';
import { METALS, SEAS, SKIES } from '../motifs/tones';
import { glass, lathe, metalRod, turnedMetal } from '../motifs/turned';

const STONE = ramp('#482858 #98485c #dc8464 #f8bc80 #fff0c0');
const SEA_GREEN = ramp('#143c54 #1c7070 #3c9c88 #98d8a8');
const STRAW = ramp('#a86420 #f0bc48 #fff4b8');
const [RUBY, COBALT, CHINA_WHITE] = ['#d81848', '#1c48d0', '#fff4e0'];
const WELL: Point = [262, 250];
/** The two ends of each step's front edge, from the bottom of the flight up. */
const RAIL_ENDS = points(
  '-90 925,-20 815,95 730,190 660,268 598,332 540,382 485,418 432,440 382,451 335,452 290,448 250',
);
const WALL_ENDS = points(
  '790 1040,790 900,800 782,800 680,795 590,770 508,742 434,712 368,680 308,648 256,618 210,590 170',
);
const TREAD_SHARE = 0.56;

const nosing = (n: number, across: number) => between(nth(RAIL_ENDS, n), nth(WALL_ENDS, n), across);
const onStep = (n: number, across: number, back = 0.25) => between(nosing(n, across), nosing(n + 1, across), back);
const lampFoot = (n: number, across: number) => onStep(n, across, n === 0 ? 0.44 : 0.33);
/** A place on the coil overhead, `n` steps on. `out` is 1 at the well and 1.85 at the wall. */
const coiled = (n: number, out: number) => polar(...WELL, (-n * TAU) / 20, 188 * out * 0.5 ** (n / 20));
const sunlight = (x: number, y: number) => exp(-(((y - 560 - x * 0.48) / 135) ** 2));

type Make = 'ruby' | 'cobalt' | 'china' | 'brass' | 'tin' | 'amber' | 'violet';
const GLOWS: Record<Make, Colour | undefined> = {
  ruby: RUBY,
  cobalt: COBALT,
  amber: '#f89010',
  violet: '#9838c0',
  china: undefined,
  brass: undefined,
  tin: undefined,
};

/** Step, place across it, height and make. The jam jar makes nineteen. */
const LAMPS = [
  [9, 0.25, 78, 'cobalt'],
  [8, 0.2, 88, 'brass'],
  [8, 0.55, 84, 'ruby'],
  [7, 0.36, 98, 'china'],
  [6, 0.1, 110, 'amber'],
  [6, 0.42, 90, 'tin'],
  [5, 0.07, 130, 'violet'],
  [5, 0.3, 126, 'ruby'],
  [4, 0.07, 140, 'china'],
  [4, 0.23, 96, 'tin'],
  [4, 0.42, 136, 'violet'],
  [3, 0.1, 165, 'cobalt'],
  [3, 0.38, 160, 'amber'],
  [2, 0.09, 150, 'tin'],
  [2, 0.63, 215, 'brass'],
  [0, 0.19, 300, 'ruby'],
  [0, 0.345, 235, 'china'],
  [0, 0.74, 215, 'cobalt'],
] as const;

function paintedChina(b: Brush, profile: string) {
  pot(b, profile, CHINA_WHITE, {
    tilt: 0.12,
    decorate: ({ band, around }) => {
      for (const v of [0.08, 0.86]) band(v, 0.07, '#289088');
      around(3, 0.5, () => {
        for (const angle of [0.7, 2.4, -0.9, -2.3]) leaf(b, 0, 0, angle, 27, '#48944c');
        flower(b, 0, 0, 17, ['#f06888', '#c82850', '#ffd060'], { petals: 7 });
      });
    },
  });
}

/** Coloured glass with the sun in it, cut with thumbprints. */
function cutGlass(b: Brush, profile: string, colour: Colour) {
  const { outline, surface, height } = lathe(profile, 0.12);
  const tones = (glow: number) =>
    glow > 0.5
      ? mix(colour, colour === COBALT ? '#a8e8ff' : '#ffd0b0', (glow - 0.5) * 1.6)
      : mix('#280c40', colour, 0.4 + glow * 1.2);
  const heart = near(10, -height * 0.4, 36, height * 0.5);
  b.wash(outline, (x, y) => fade(tones(heart(x, y)), 0.94), 0.5);
  times(8, (_, t) => {
    const u = lerp(0.12, 0.88, t);
    b.cut(
      times(12, (__, v) => surface(u, v * 0.5)),
      2,
      tones(0.95),
      0.7,
    );
    b.key(oval(...surface(u, 0.6), 4.6 * sin(u * PI), 7), 1.3, tones(1));
    b.dot(...surface(u, 0.76), 1.8, '#fff4e0');
  });
  b.cut(
    times(12, (_, v) => surface(0.24, 0.35 + v * 0.45)),
    6,
    '#ffffff',
    0.9,
  );
  b.key(outline, 1.6, tones(0));
  times(9, (_, u) => b.flat(oval(...surface(u, 1), 5, 3.4), tones(0.75), 0.7));
}

/** A table lamp 300 high, standing on 0, 0. */
function tableLamp(b: Brush, make: Exclude<Make, 'tin'>) {
  const raised = (height: number, draw: () => unknown) => b.at(0, -height, 1, 0, draw);
  const tint = GLOWS[make];
  if (tint) {
    if (make === 'ruby') turnedMetal(b, '50 0,50 8!,30 18,11 34,19 46,9 58,20 76');
    else cutGlass(b, '48 0,40 12,16 28,12 56,22 76', tint);
    raised(74, () => cutGlass(b, '18 0,46 16,52 36,40 56,18 64', tint));
  } else if (make === 'china') {
    turnedMetal(b, '46 0,46 8!,34 18');
    raised(16, () => paintedChina(b, '32 0,58 36,62 72,46 106,20 122'));
  } else turnedMetal(b, '56 0,56 10!,36 22,14 36,22 50,13 64,20 80,54 98,56 118,20 138');
  metalRod(b, '12 -150,38 -150', 3);
  b.flat(oval(40, -150, 4, 8), METALS.brass(0.8));
  raised(136, () => turnedMetal(b, '20 0,14 8,17 16,28 24,28 31', METALS.brass, { tilt: 0.12 }));
  raised(166, () => glass(b, '20 0,30 22,27 44,15 70,13 134', { tint: '#e0f4f0', density: 0.4, tilt: 0.12 }));
  if (make === 'ruby') raised(168, () => cutGlass(b, '24 0,52 22,56 52,42 82,54 106', RUBY));
  if (make === 'cobalt') raised(168, () => cutGlass(b, '24 0,48 22,51 48,40 74,24 86', COBALT));
  if (make === 'china') raised(168, () => paintedChina(b, '26 0,52 24,55 52,44 80,24 94'));
  if (make === 'brass') raised(186, () => pot(b, '76 0,70 26,48 56,24 68,26 80', '#20a070', { tilt: 0.1 }));
}

function strawStar(b: Brush, x: number, y: number, radius: number) {
  b.at(x, y, radius / 40, b.random(TAU), () => {
    times(16, (i) => {
      const angle = (i * TAU) / 16;
      const tip = polar(0, 0, angle, i % 2 ? 28 : 42);
      for (const side of i % 2 ? [0] : [-1, 1])
        b.flat(ribbon([polar(0, 0, angle + side * 1.3, 12), tip], 3.2), STRAW(b.random(0.4, 1)), 0.6);
      if (i % 2 === 0) b.dot(...polar(0, 0, angle, 37), 2.6, '#d82030');
    });
    b.key(oval(0, 0, 15), 1.8, '#d82030');
  });
}

function dinner(b: Brush, x: number, y: number, radius: number, course: 'fish' | 'jelly') {
  b.shadow(oval(x + 8, y + 4, radius, radius * 0.36), 0.5);
  plate(b, x, y, radius, { tilt: 0.38 });
  if (course === 'fish') fish(b, x, y - 3, radius * 1.6, 0.08);
  else b.at(x, y + 2, radius / 70, 0, () => cutGlass(b, '46 0,44 22,34 30,32 46,16 58', '#e85818'));
}

export default scene(
  { colour: '#ffecb0', shade: '#402c74', ink: '#20142c', from: -2.8 },
  {
    wall(b) {
      const limewash = ramp('#403060 #8c6080 #d8a890');
      stonework(b, plane('-20 -20,790 -60,790 640,-20 640'), 9, 15, (tone) => limewash(0.25 + tone * 0.6));
      for (const [edge, corners] of [
        ['-8 420,200 440,470 330', '470 968,-8 968'],
        ['500 -8,640 90,730 210,780 310', '780 700,400 300'],
      ] as const) {
        const dado = [...curve(edge), ...points(corners)];
        b.clip(dado, () =>
          stonework(b, plane('-20 40,800 -160,800 760,-20 960'), 11, 22, (tone) => SEA_GREEN(0.1 + tone * 0.6)),
        );
        b.line(edge, 8, '#b83028');
      }
    },
    window(b) {
      b.paint('12 700!,12 540,30 492,78 470,126 486,146 530,146 650!', '#fcdca0', { flow: rays(70, 580) });
      const pane = shape('32 668!,32 545,46 510,76 497,106 508,118 540,118 636!');
      b.clip(pane, () => {
        sky(b, rect(20, 490, 110, 120), SKIES.golden);
        sun(b, 58, 565, 16);
        swell(b, rect(20, 600, 110, 80), SEAS.golden, { size: 0.4 });
      });
      for (const bar of ['76 497,76 652', '32 590,118 570']) b.line(bar, 4, '#784838');
      b.key(pane, 3, '#784838');
    },
    coilOverhead(b) {
      const fromCoil = fromPath(times(90, (i) => coiled(i / 4 - 1, 1.85)));
      b.shade(rect(-8, -8, 784, 480), (x, y) => 0.7 * step(70, 0, fromCoil(x, y)) * step(470, 380, y));
      b.paint(oval(...WELL, 200), (x, y) => mix('#fff4c0', '#287c7c', step(10, 150, distance([x, y], WELL))), {
        flow: rings(...WELL),
        edge: 0,
      });
      times(64, (i) => {
        const n = 63 - i;
        const wedge = (from: number, to: number, inner = 1, outer = 1.62) =>
          poly([coiled(n + from, inner), coiled(n + from, outer), coiled(n + to, outer), coiled(n + to, inner)]);
        const tone = 0.3 + n / 95 + 0.12 * cos((n * TAU) / 20) + b.jitter(0.06);
        b.paint(wedge(0, 1.04, 1.6, 1.85), SEA_GREEN(tone + b.random(0.25)), { edge: 0.5 });
        const inner = distance(coiled(n, 1), WELL);
        b.paint(
          wedge(0, 1),
          (x, y) => STONE(tone + 0.95 - (0.72 * distance([x, y], WELL)) / inner + 0.07 * noise(x, y, 22)),
          { flow: rays(...WELL) },
        );
        b.flat(wedge(0, 0.26), STONE(tone + 0.4), 0.6);
        b.shadow(wedge(0.8, 1), 0.35);
      });
      halo(b, ...WELL, 46);
    },
    garland(b) {
      const swags = times(200, (_, t) => coiled(1.4 + t * 15, 1.8 - 0.14 * abs(sin(t * PI * 8))));
      rope(b, swags, 4.5, STRAW(0.6));
      times(8, (i) => strawStar(b, ...coiled(1.4 + ((i + 0.5) * 15) / 8, 1.6), 29 - i * 1.3));
      times(9, (_, t) => flower(b, ...coiled(1.4 + t * 15, 1.8), 9, ['#e02838', STRAW(0.8)], { petals: 4 }));
    },
    boysAtTheRail(b) {
      const shaft = times(81, (i) => coiled(i / 4, 1));
      b.clip(shaft, () =>
        [2.2, 4, 5.7, 7.6, 9.6, 11.8, 14.2].forEach((n, i) =>
          b.at(...coiled(n, 1.3), 0.5 ** (n / 20), (-n * TAU) / 20 - PI / 2, () =>
            figure(b, islander(880 + i, 'boy'), {
              at: [0, 0],
              size: 220,
              pose: nth(['wave', 'lean-on-rail', 'point'] as const, i),
              facing: b.jitter(30),
              above: -12,
              expression: 'laugh',
              shadow: false,
            }),
          ),
        ),
      );
      times(110, (i) => b.line([coiled(i / 2, 1), coiled(i / 2, 0.86)], 2.6 * 0.5 ** (i / 50)));
      const rail = times(240, (i) => coiled(i / 4, 0.86));
      b.flat(
        ribbon(rail, (t) => lerp(6, 1.5, t)),
        (x, y) => METALS.brass(0.75 + 0.25 * noise(x, y, 30)),
        0.7,
      );
    },
    flight(b) {
      times(11, (i) => {
        const n = 10 - i;
        const edge = (back: number) => times(12, (_, t) => onStep(n, t, back));
        const flow = heading(edge(0), 0.5);
        const stone = (tone: number) => (x: number, y: number) =>
          STONE(tone + 0.28 * sunlight(x, y) + 0.09 * noise(x, y + n * 99, 70, 24));
        b.paint([...edge(TREAD_SHARE), ...edge(1).reverse()], stone(0.12), { flow: PI / 2 });
        b.shadow([...edge(0.88), ...edge(1).reverse()], 0.5);
        b.paint([...edge(-0.06), ...edge(TREAD_SHARE).reverse()], stone(0.56), { flow });
        b.carve([...edge(0), ...edge(TREAD_SHARE).reverse()], {
          flow,
          gap: 5,
          length: 26,
          colour: STONE(0.42),
          alpha: 0.55,
          width: (x, y) => 0.5 * noise(x, y + n * 50, 60, 16),
        });
        for (const joint of [0.3, 0.6].map((t) => t + (n % 2) * 0.13))
          b.line(poly([onStep(n, joint, 0), onStep(n, joint, TREAD_SHARE)]), 1.2, STONE(0.2));
        b.cut(edge(0.01), 4 - n * 0.2, '#fff4cc');
      });
      b.paint(poly('-8 942,230 972,-8 972'), STONE(0.15));
    },
    banister(b) {
      const feet = curve(RAIL_ENDS.slice(1));
      const rail = curve('-30 700,90 612,220 520,330 432,398 340,424 250');
      times(24, (_, t) => {
        const post = [along(feet, t), along(rail, t)] as const;
        metalRod(b, [...post], lerp(6, 2.5, t), METALS.iron);
        b.solid(oval(...between(...post, 0.5), lerp(7, 3, t)), METALS.iron);
      });
      metalRod(b, rail, 9);
    },
    colouredShadows(b) {
      for (const [n, across, height, make] of LAMPS)
        b.at(...lampFoot(n, across), height / 300, heading([nosing(n, 0), nosing(n, 1)], 0.5), () => {
          const tint = GLOWS[make];
          b.shadow(oval(34, 2, 84, 15), 0.5);
          if (!tint) return;
          b.carve(oval(120, 0, 80, 20), { gap: 4, length: 40, colour: tint, alpha: 0.6, width: near(120, 0, 70, 18) });
        });
    },
    diners(b) {
      for (const [who, n, across, size, pose, expression] of [
        [CAST.umphray, 10, 0.55, 190, 'sit-and-read', 'talk'],
        [CAST.fergus, 9, 0.85, 220, 'sit-forward', 'laugh'],
        [CAST.nilo, 7, 0.72, 255, 'drink', 'smile'],
        [CAST.rendall, 6, 0.95, 290, 'sit', 'calm'],
        [CAST.grannyYule, 4, 0.78, 350, 'drink', 'smile'],
        [islander(88, 'woman'), 2, 0.91, 430, 'sit', 'laugh'],
      ] as const) {
        const holds = pose === 'drink' ? BELONGINGS.cup : undefined;
        const holdsInBoth = pose === 'sit-and-read' ? BELONGINGS.book : undefined;
        const { lap } = figure(b, who, {
          at: onStep(n, across, 0.12),
          on: 'seat',
          size,
          pose,
          expression,
          facing: -28 - (n % 2) * 20,
          holds,
          holdsInBoth,
        });
        if (pose === 'sit') dinner(b, ...lap, size * 0.1, 'fish');
      }
    },
    afternoonSun(b) {
      const fromAbove = near(...WELL, 230);
      const onFaces = near(620, 330, 150, 230);
      b.relight((x, y) => 0.42 + max(0.85 * sunlight(x, y), 0.85 * fromAbove(x, y), 0.6 * onFaces(x, y)), {
        colour: '#ffc860',
      });
      b.wash(poly('100 505,776 760,776 968,560 968,36 664'), (x, y) =>
        fade('#ffd890', step(700, 40, x) * (0.24 + 0.2 * noise(y - x * 0.48, 0, 22))),
      );
    },
    plates(b) {
      dinner(b, ...onStep(3, 0.25), 44, 'jelly');
      dinner(b, ...onStep(2, 0.3), 46, 'fish');
      mug(b, ...onStep(2, 0.49), 34, { pattern: 'bands', accent: '#c83030' });
      dinner(b, ...onStep(0, 0.53, 0.36), 66, 'fish');
    },
    lamps(b) {
      for (const [n, across, height, make] of LAMPS) {
        const [x, y] = lampFoot(n, across);
        b.shadow(oval(x + height * 0.07, y + height * 0.02, height * 0.23, height * 0.04), 0.6);
        if (make === 'tin') lantern(b, x, y, height, { lit: false });
        else b.at(x, y, height / 300, 0, () => tableLamp(b, make));
      }
    },
    sparkles(b) {
      for (const [x, y] of points('66 650,250 524,540 652,524 790')) glint(b, x, y, 15, '#fffdf0');
    },
    jamJar(b) {
      b.at(...onStep(1, 0.5, 0.2), 1.12, 0, () => {
        b.shadow(oval(36, 5, 62, 11), 0.45);
        glass(b, '30 0,34 6,34 58,27 70,27 80', { tint: '#b8f0e0', density: 0.55, tilt: 0.2 });
        b.line('0 -78,-6 -56,12 -30,14 -8,-10 -2,-20 -8', 3.4, '#402820');
        b.flat('-27 -52!,0 -48,22 -51!,22 -27!,14 -21!,0 -20,-27 -24!', '#fff4dc');
        write(b, 'JAM', -2, -28, 17, { font: 'sign', colour: '#c02040', align: 'centre' });
        b.at(0, -74, 1, 0, () => turnedMetal(b, '31 0,31 5,31 10', METALS.tin, { tilt: 0.22 }));
        b.line('0 -84,1 -96,8 -103', 4, '#301c1c');
        b.detail('jam-jar-lamp', rect(-46, -110, 92, 124));
      });
    },
    strawStars(b) {
      for (const [x, y, radius] of [
        [46, 48, 46],
        [700, 64, 54],
        [612, 34, 28],
        [738, 178, 34],
        [26, 408, 34],
      ] as const) {
        b.line(segment(x, -8, x, y), 1.2, '#d82030');
        strawStar(b, x, y, radius);
      }
      for (const [x, y] of points('186 526,252 476')) strawStar(b, x, y, 28);
    },
  },
);
