import { CAST } from '../cast/people';
import { inWinter } from '../cast/variants';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Ramp } from '../medium/colour';
import { fromPath, near } from '../medium/fields';
import { abs, hypot, lerp, min, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
  heading,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { leaf } from '../motifs/foliage';
import { cask } from '../motifs/gear';
import { flagstones, stonework } from '../motifs/masonry';
import { net } from '../motifs/rope';
import { reflect, ripples, swell } from '../motifs/sea';
import { fish, shell } from '../motifs/shore-life';
import { sun } from '../motifs/sky';
import { foam, surf } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { beam } from '../motifs/weather';
import { planks, wood } from '../motifs/wood';
import { oilCask } from '../places/indoors/oil-cask';
import { duster } from '../places/indoors/station-things';
import { cottage, oilStore } from '../places/outdoors/station';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';

const BOTTLE = ramp('#081c38 #06404c #067058 #20a468 #88d868 #f0f8a0');
const FOAM = ramp('#0c3c54 #2c8490 #84ccc0 #d4f0d8 #fffbe4');
const STORM = ramp('#1c1440 #382468 #644094 #a468a8 #eca898 #ffe4a0');
const FLAGS = ramp('#342454 #6c4470 #b0707c #e4a888 #fcd8a0');
const KELP = ramp('#301c14 #6c4818 #b88c20 #f0d060');
const CASK_BLUE = ramp('#101c50 #1c409c #3470d0 #88c0f4');
const PLUMAGE = ramp('#8c7098 #e8d0b8 #fff8e4 #fffef4');
const RHUBARB = ramp('#0c3038 #1c6438 #58a038 #c8dc58');

const WAVE_BACK = curve('-330 700,-130 400,30 205,190 100,370 56,540 70,660 135,722 225,712 300');
const WAVE_FACE = curve('800 668,580 640,440 560,384 430,402 300,478 216,580 198,664 232,712 300');
/** u runs from the wave's foot to its lip, and v from its back to its hollow face. */
const WAVE = loft(WAVE_BACK, WAVE_FACE);
const WAVE_BANDS = 13;
const sunThrough = near(285, 235, 210, 190);
const STATION = view({ at: [540, 684], scale: 6.1, yaw: 14, pitch: 7 });
const YARD = poly('-8 676,776 668,776 968,-8 968');

const waveLine = (v: number, from = 0, to = 1) => times(70, (_, t) => WAVE(lerp(from, to, t), v));

/** One ribbon of the wave, cut with scales, bubbles or a running ripple. */
function waveBand(b: Brush, band: number) {
  const across = (share: number) => (band + share) / WAVE_BANDS;
  const water = (lift: number) => (x: number, y: number) =>
    BOTTLE(0.25 + 0.56 * sunThrough(x, y) - 0.16 * step(9, 13, band) + lift);
  times(5, (i, t) => b.wash(patch(WAVE, 0, across(i / 5), 1, 0.24 / WAVE_BANDS, 90), water(0.12 - t * 0.27)));
  times(110, () => {
    const [start, share] = [b.random(0.92), b.random()];
    b.cut(
      waveLine(across(share), start, start + b.random(0.03, 0.08)),
      b.random(0.8, 2),
      water(0.2 - share * 0.3 + b.jitter(0.12)),
    );
  });
  const girth = (u: number) => distance(WAVE(u, across(0)), WAVE(u, across(1)));
  if (band % 3 === 0)
    times(64, (_, u) => {
      const scale = times(12, (__, t) => WAVE(u + 0.016 * sin(t * PI), across(0.1 + t * 0.8)));
      b.cut(scale, 2.8, water(0.34));
    });
  if (band % 3 === 1)
    times(66, (i, u) =>
      b.dot(...WAVE(u, across(0.55 + b.jitter(0.08))), min(30, girth(u)) * (i % 2 ? 0.08 : 0.15), water(0.42)),
    );
  if (band % 3 === 2)
    b.cut(
      times(400, (_, u) => WAVE(u, across(0.55 + 0.2 * sin(u * 170)))),
      2.6,
      water(0.36),
    );
  b.cut(waveLine(across(0)), 3.4, (x, y) => FOAM(0.36 + 0.7 * sunThrough(x, y)));
}

/** A path that sets off at `angle` and curls ever tighter, clockwise. */
function curl(root: Point, angle: number, length: number): Shape {
  let tip = root;
  return times(26, (_, t) => (tip = polar(...tip, angle + 0.7 * t + 2.5 * t ** 3, length / 26)));
}

/** A hooked hand of foam growing from `root`. `tone` is its lit colour, and a negative length mirrors it. */
function foamClaw(b: Brush, root: Point, angle: number, length: number, tone = 1) {
  b.at(...root, length / 100, 0, () => {
    const wrist = curl([0, 0], angle, 100);
    const fingers = times(4, (_, t) => {
      const knuckle = 0.14 + t * 0.5;
      const reach = b.random(46, 62) - t * 14;
      return { path: curl(along(wrist, knuckle), heading(wrist, knuckle) - b.random(0.7, 1), reach), reach };
    });
    const outlines = [{ path: wrist, reach: 100 }, ...fingers].map(({ path, reach }) =>
      ribbon(path, (t) => reach * 0.52 * t ** 0.45 * (1 - t)),
    );
    for (const outline of outlines) b.key(move(outline, 0.5, 1.5), 5, FOAM(tone - 0.8));
    for (const outline of outlines) b.fill(move(outline, 0.5, 3), FOAM(tone - 0.4));
    const froth = (x: number, y: number) => FOAM(tone - 0.5 * step(66, 6, hypot(x, y)));
    for (const outline of outlines) b.fill(outline, froth);
    for (const { path } of fingers) b.cut(path.slice(0, 18), 2.4, FOAM(tone));
    for (const shift of [-4, 0.5, 5]) b.cut(move(wrist.slice(1, 19), 0, shift), 1.6, FOAM(tone - 0.36 - shift * 0.05));
    times(7, () =>
      b.dot(...polar(...along(wrist, b.random(0.1, 0.6)), b.random(TAU), 7), b.random(1, 2.2), FOAM(tone)),
    );
  });
}

function kelpFrond(b: Brush, x: number, y: number, length: number, angle: number) {
  b.at(x, y, length / 100, angle, () => {
    const phase = b.random(TAU);
    for (const fan of [0.2, 0]) {
      const rib = times(90, (_, t): Point => [
        t * (110 - fan * 110),
        t * fan * 60 + sqrt(t) * 9 * sin(t * 8 + phase + fan * 3),
      ]);
      const blade = ribbon(rib, (t) => abs(sin(PI * t)) ** 0.35 * (14 + 3 * sin(t * 70)));
      b.paint(blade, (u) => KELP(0.62 - fan + 0.22 * sin(u * 0.64)), {
        edge: 0.6,
        flow: PI / 2,
        length: 5,
        drift: 0.5,
      });
      b.cut(rib, 4, KELP(0.3));
    }
    b.line('6 0,-12 3,-30 -3', 3.4, KELP(0.4));
    times(5, (_, t) => b.flick(-28, -3, 2.4 + t * 2, 11, 2.4, KELP(0.6), 0.4));
  });
}

function tenant(b: Brush) {
  b.solid('-12 -14,-22 -26,-10 -25!,-12 -39,-1 -28!,4 -41,9 -27!,19 -32,14 -12', '#f02c24');
  b.coat('-15 -8,0 -18,15 -10,17 14,26 42,0 50,-27 42,-19 14', (_, __, tone) => PLUMAGE(0.7 + tone * 0.4), {
    flow: 1.5,
  });
  times(18, () => b.flick(b.jitter(17), b.random(18, 36), 1.3, 13, 2, '#584058'));
  b.solid('7 6,17 6,21 21,12 25,6 16', '#f02c24');
  b.flat('13 -7!,33 0!,13 6!', '#fcb428');
  b.line('14 0,30 0', 0.8);
  b.flat(oval(4, -4, 5.6), '#fcc040');
  b.dot(4, -4, 3);
  b.dot(3, -5, 1, '#ffffff');
}

function henHouse(b: Brush) {
  for (const [x, y] of points('-84 36,-24 60,54 56')) wood(b, rect(x, y - 6, 9, 36), '#a87040', { angle: PI / 2 });
  planks(b, plane('-88 -36,-24 -24,-24 62,-88 40'), 5, '#b02c30', { worn: 0.3, nails: true });
  const gable = poly('-24 -24,20 -76,66 -26,66 58,-24 62');
  b.clip(gable, () => planks(b, plane('-24 64,-24 -78,66 -78,66 64'), 6, '#f0702c', { worn: 0.3 }));
  b.key(gable, 3, '#fce8c0');
  b.flat(poly('-72 -8,-42 -2,-42 24,-72 16'), '#28183c');
  net(b, plane('-72 -8,-42 -2,-42 24,-72 16'), 4, 4, { colour: '#fce8c0' });
  b.key(poly('-72 -8,-42 -2,-42 24,-72 16'), 2.4, '#fce8c0');
  flagstones(b, plane('-52 -88,20 -82,-30 -16,-100 -30'), 5, 4, ramp('#583c60 #b08078 #f0c898'));
  for (const eave of ['20 -82,-32 -16', '20 -82,76 -20']) wood(b, ribbon(eave, 8), '#fce8c0', { knots: 0 });
  const popHole = shape('-10 50!,-10 -4,21 -34,52 -4,52 48!');
  b.flat(popHole, '#24102c');
  b.key(popHole, 3, '#fce8c0');
  b.at(21, 4, 0.92, 0.1, () => tenant(b));
  const gangway = plane('-6 50,50 48,104 86,54 98');
  wood(b, patch(gangway), '#dca860', { angle: 0.6 });
  times(4, (_, t) => b.line([gangway(0, 0.2 + t * 0.7), gangway(1, 0.2 + t * 0.7)], 3, '#74401c'));
  times(26, () =>
    b.flick(
      b.random(-10, 50),
      b.random(44, 52),
      b.jitter(1) + b.pick([0, PI]),
      18,
      1.6,
      b.pick(['#fce080', '#d09830']),
      0.5,
    ),
  );
}

/** A cask on its side with its head towards us and its belly running away to the right. */
function rollingCask(b: Brush, x: number, y: number, size: number, angle: number, bung: 'tarred' | 'new') {
  b.at(x, y, size / 100, 0, () => {
    const stave: Surface = (u, v) => polar(v * 46, v * -36, lerp(-2.75, 1.4, u), 50 + 9 * sin(v * PI) - v * 6);
    b.shadow('-36 48,20 60,100 48,130 20,90 4', 0.6);
    times(12, (ring) =>
      times(13, (i, t) =>
        b.fill(
          patch(stave, i / 13, (11 - ring) / 12, 1 / 12.6, 1 / 11, 4),
          CASK_BLUE(0.85 - t * 0.75 + (i % 2) * 0.08),
        ),
      ),
    );
    times(14, (_, u) =>
      b.line(
        times(10, (__, v) => stave(u, v)),
        0.9,
      ),
    );
    times(50, () => {
      const [u, v] = [b.random(), b.random(0.7)];
      b.cut([stave(u, v), stave(u, v + 0.15), stave(u, v + 0.3)], 1, CASK_BLUE(1.1 - u * 0.7));
    });
    for (const v of [1, 0.68, 0.28])
      metalRod(
        b,
        times(40, (_, u) => stave(u, v)),
        5,
        METALS.iron,
      );
    oilCask(b, 0, 0, 102, { racked: true, bung, angle, shadow: false });
    if (bung === 'tarred')
      b.solid(b.blob(...polar(0, 0, angle + PI / 2, 24), 12, 12, 0.08), ramp('#040410 #0c0c1c #404060'));
    times(5, (_, t) => foamClaw(b, [t * 70 - 10, 56 - t * t * 22], -1, b.random(22, 34)));
  });
}

function bucket(b: Brush, x: number, y: number, scale: number, angle: number, tones: Ramp) {
  b.at(x, y, scale, angle, () => {
    turnedMetal(b, '16 0,23 42', tones, { open: true, tilt: 0.4 });
    metalRod(b, arc(0, -42, 23, 28, PI, TAU), 2, METALS.tin);
  });
}

function rhubarbLeaf(b: Brush, root: Point, [x, y]: Point, scale: number, angle: number) {
  b.solid(
    ribbon([root, [lerp(root[0], x, 0.44), lerp(root[1], y, 0.56)], [x, y]], (t) => (17 - t * 8) * scale),
    '#e82c50',
  );
  b.at(x, y, scale, angle, () => {
    b.solid(rough('0 0!,-16 -24,14 -42,56 -34,90 0,56 32,14 40,-16 24', 9, 13), RHUBARB);
    for (const side of [-1, 1])
      times(5, (i, t) => {
        b.flick(i * 14 + 5, side * 2, side * (1.5 - t * 0.7), 35 - i * 4, 4, RHUBARB(0.15), -side * 0.4, 0.6);
        b.flick(i * 14, 0, side * (1.5 - t * 0.7), 36 - i * 4, 2.2, '#f4c0a0', -side * 0.4);
      });
    b.cut('-14 0,40 -2,88 0', 4.4, '#f4607c');
  });
}

export default scene(
  { colour: '#fff0b0', shade: '#38307c', ink: '#14142e', from: -2.4 },
  {
    sky(b) {
      const [breakInCloud, lowLight] = [near(40, 40, 170, 130), near(740, 570, 200, 130)];
      const tone = (x: number, y: number) => 0.22 + 0.75 * breakInCloud(x, y) + 0.6 * lowLight(x, y);
      b.paint(rect(-8, -8, 784, 700), (x, y) => STORM(tone(x, y)), { flow: -0.3, edge: 0 });
      for (const [x, y] of b.scatter(rect(-30, -30, 840, 600), 74, 44)) {
        const radius = b.random(34, 54);
        const lift = b.jitter(0.1);
        b.at(x, y, [1.3, 0.7], -0.25, () => {
          b.wash(b.blob(0, 0, radius, radius, 0.1), (_, v) => STORM(tone(x, y) + lift - (v / radius) * 0.17));
          b.cut(
            times(70, (_, t) => polar(0, 0, 2.8 + t * 13, radius * (1 - t * 0.92))),
            3,
            STORM(tone(x, y) + 0.3),
          );
        });
      }
      sun(b, 62, 58, 30, { reach: 3 });
    },
    farSea: (b) => swell(b, rect(380, 566, 400, 120), BOTTLE, { steep: 2, whitecaps: 1 }),
    wave: (b) => times(WAVE_BANDS, (band) => waveBand(b, band)),
    codInTheWave(b) {
      for (const [u, v, length] of [
        [0.56, 0.5, 74],
        [0.66, 0.4, 46],
        [0.63, 0.68, 50],
        [0.5, 0.3, 48],
      ] as const)
        fish(b, ...WAVE(u, v), length, heading(waveLine(v), u), ramp('#082c38 #587838 #f0e8a0'));
    },
    crest(b) {
      for (const [v, tone, size, count, splay] of [
        [0.03, 1, 96, 14, 0.9],
        [0.22, 0.62, 70, 15, -0.1],
        [0.13, 0.85, 84, 14, 0.2],
        [0.04, 1, 76, 17, 0.45],
      ] as const)
        times(count, (_, order) => {
          const t = 1 - order;
          const u = lerp(0.35, 0.96, t) + b.jitter(0.008);
          const root = WAVE(u, v * (0.3 + t * t * 3.4));
          foamClaw(
            b,
            root,
            heading(WAVE_BACK, u) - splay + b.jitter(0.2),
            size * b.random(0.8, 1.2) * (0.7 + t * 0.5),
            tone,
          );
        });
    },
    fallingSpray(b) {
      times(420, () => {
        const u = b.random(0.42, 1);
        b.dot(
          ...polar(...along(WAVE_BACK, u), heading(WAVE_BACK, u) - 1, 24 + b.random() ** 2 * 90),
          b.random(0.7, 3),
          FOAM(b.random(0.6, 1)),
        );
      });
      times(240, (_, t) =>
        b.dot(700 + b.jitter(40 + t * 50), 330 + t * t * 250, b.random(0.7, 4 - t * 2.4), FOAM(b.random(0.6, 1))),
      );
    },
    yardWall(b) {
      for (const [y, tone] of [
        [626, 0.6],
        [648, 1],
      ] as const)
        times(20, (_, t) =>
          foamClaw(b, [t * 800 - 40, y + b.jitter(10)], -1.3 + b.jitter(0.3), b.random(50, 90), tone),
        );
      stonework(b, plane('-8 646,776 642,776 672,-8 680'), 30, 3, ramp('#7078b0 #b8b8d8 #f8ecd8'));
      stonework(b, plane('-8 640,776 637,776 644,-8 648'), 36, 1, FLAGS);
    },
    yard(b) {
      b.clip(YARD, () => flagstones(b, plane('-60 666,830 666,1300 980,-620 980'), 17, 11, FLAGS));
      const sunlit = near(400, 790, 330, 120);
      b.shade(YARD, (x, y) => 0.6 - 0.8 * sunlit(x, y), { flow: 0.1 });
      b.shine(YARD, (x, y) => 0.5 * sunlit(x, y), '#ffc860');
    },
    puddles(b) {
      for (const [x, y, reach] of [
        [50, 820, 90],
        [90, 944, 170],
        [440, 950, 130],
      ] as const) {
        const puddle = b.blob(x, y, reach, reach * 0.17, 0.35, 12);
        b.paint(puddle, (u, v) => FOAM(0.26 + 0.3 * noise(u, v, 60, 5)), { edge: 0 });
        b.key(puddle, 2, FOAM(0.8));
        times(3, () => ripples(b, x + b.jitter(reach * 0.6), y + b.jitter(6), 18, { tilt: 0.25 }));
      }
    },
    station(b) {
      oilStore(b, view({ at: [-6, 746], scale: 11.5, yaw: 36, pitch: 9 }));
      const stripped = poly('14 556,44 560,41 570,50 572,42 594,24 592,21 600,2 597,7 582,-2 580');
      b.flat(stripped, STORM(0));
      b.clip(stripped, () => times(5, (i) => b.line(segment(-8, 556 + i * 9, 56, 564 + i * 9), 2.6, '#d8a060')));
      tower(b, STATION, { lantern: 'curtained', wind: 2 });
      cottage(b, STATION.moved([25.5, 0, 0]), { smoke: false });
    },
    flood(b) {
      const edge = curve('776 712,660 716,580 712,520 724,530 750,580 770,610 804,690 826,776 830');
      const pool = [...edge, [776, 712] as const];
      b.paint(pool, (x, y) => FOAM(0.22 + 0.3 * noise(x, y, 70, 8)), { edge: 0 });
      reflect(b, pool, 694, { alpha: 0.65, depth: 200 });
      foam(b, pool, edge, { reach: 26 });
      surf(b, edge, 5);
    },
    waterButt(b) {
      cask(b, 716, 840, 96, { colour: '#8c6044', contents: () => b.fill(oval(0, 0, 31, 9), BOTTLE(0.6)) });
      b.clip(rect(660, 648, 116, 98), () => fish(b, 716, 742, 100, 1.9, ramp('#804018 #e8a840 #fcf0c0')));
      for (const way of [-1, 1]) foamClaw(b, [716 + way * 10, 748], -1.1, way * 38);
    },
    sunbeams(b) {
      const fromShaft = fromPath('62 58,640 760');
      b.shade(rect(-8, 520, 784, 450), (x, y) => 0.42 * step(520, 660, y) * step(190, 400, abs(x - 410)), {
        flow: -0.2,
      });
      b.shine(SHEET, (x, y) => 0.36 * step(50 + y * 0.1, 24 + y * 0.07, fromShaft(x, y)), '#ffd870');
      for (const [angle, spread] of [
        [0.6, 0.035],
        [0.76, 0.06],
        [1.12, 0.04],
      ] as const)
        beam(b, 62, 58, angle, 980, { spread, colour: '#fff4a0', alpha: 0.24 });
    },
    lowrie(b) {
      figure(b, inWinter(CAST.lowrie, '#b83838'), {
        at: [310, 730],
        size: 128,
        pose: 'push',
        facing: 72,
        wind: 1,
        expression: 'squint',
        adjust: { lean: 48 },
        leftHand: [364, 680],
        rightHand: [358, 686],
      });
      rollingCask(b, 378, 710, 60, 0.5, 'tarred');
      rollingCask(b, 458, 706, 56, -0.7, 'tarred');
    },
    ida(b) {
      b.shadow(oval(210, 924, 130, 15), 0.5);
      figure(b, inWinter(CAST.ida), {
        at: [150, 926],
        size: 300,
        pose: 'push',
        facing: 68,
        wind: 1,
        expression: 'surprised',
        adjust: { lean: 50 },
        head: { nod: -46, turn: -24 },
        leftHand: [270, 804],
        rightHand: [256, 820],
      });
      duster(b, 166, 838, 66, { as: 'hung', angle: -0.5 });
      rollingCask(b, 290, 872, 124, -0.5, 'new');
      rollingCask(b, 452, 866, 120, 0.6, 'new');
      b.detail('new-bungs', rect(222, 800, 296, 140));
    },
    gusts(b) {
      for (const gust of [
        '-8 500,40 470,100 456',
        '-8 440,30 416,84 404',
        '10 530,70 506,130 500',
        '300 470,400 470,500 430',
        '580 470,680 440,776 450',
        '570 530,660 520,740 490',
      ])
        times(3, (i) => b.cut(move(curve(gust), b.jitter(16), i * 6), 2, FOAM(1), 0.75));
    },
    slates(b) {
      for (const [x, y, size] of [
        [76, 520, 0.7],
        [134, 540, 0.75],
        [196, 566, 0.85],
        [268, 548, 1],
        [340, 556, 1.15],
        [446, 372, 1.1],
        [640, 520, 1],
      ] as const)
        b.skewed([x, y], polar(0, 0, x, size * 0.9), polar(0, 0, x + 0.95, size), () => {
          b.flat(rect(-11, -15, 26, 36), '#dcd4f4');
          b.paint(rect(-13, -18, 26, 36), b.pick(['#6870a8', '#8890c0']), { vary: 0.3 });
          for (const hole of [-6, 6]) b.dot(hole, -12, 1.6);
        });
    },
    flotsam(b) {
      kelpFrond(b, 30, 330, 110, -0.6);
      kelpFrond(b, 640, 466, 110, -0.15);
      bucket(b, 424, 486, 1.05, 1.1, METALS.tin);
      bucket(b, 612, 350, 0.8, 2.1, ramp('#481020 #d83028 #fcb890'));
    },
    henHouse(b) {
      b.at(212, 396, 1.12, -0.26, () => {
        henHouse(b);
        b.detail('flying-hen-house', oval(0, 2, 106, 100));
      });
      for (const [x, y] of points('330 372,362 338')) b.solid(rotate(oval(x, y, 9, 12), x), PLUMAGE);
      for (const [x, y] of points('306 330,344 410,96 486,372 392'))
        leaf(b, x, y, b.jitter(1.2), 26, PLUMAGE(0.8), { width: 0.2, bend: 0.5, edge: 0.6 });
    },
    rhubarb(b) {
      fish(b, 160, 944, 74, 0.1);
      shell(b, 'starfish', 34, 930, 22, '#f87830');
      for (const [x, y, scale, angle] of [
        [626, 868, 0.8, -0.9],
        [690, 862, 1, -0.3],
        [706, 922, 0.95, 0.1],
      ] as const)
        rhubarbLeaf(b, [400 + x * 0.3, 985], [x, y], scale, angle);
    },
  },
);
