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
  lengthOf,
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
  SHEET,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { leaf } from '../motifs/foliage';
import { cask } from '../motifs/gear';
import { writeAlong } from '../motifs/lettering';
import { flagstones, stonework } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { net } from '../motifs/rope';
import { reflect, ripples, swell } from '../motifs/sea';
import { fish, shell } from '../motifs/shore-life';
import { sun } from '../motifs/sky';
import { foam, surf } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { beam } from '../motifs/weather';
import { flungSpray } from '../motifs/winter-sea';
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
const BUFF = ramp('#582418 #b06428 #eca850 #fcdc98 #fff8dc');
const SANDSTONE = ramp('#28143c #682848 #b44838 #e88444 #fcc878');
const WINTER_GRASS = ramp('#1c3040 #386038 #80982c #d0c848 #f8e888');
const LIMEWASH = ramp('#7078b0 #b8b8d8 #f8ecd8');
const TERRACOTTA = ramp('#481830 #a03828 #e06830 #fcb070');

const WAVE_BACK = curve('-400 890,-290 640,-130 400,30 205,190 100,370 56,540 70,660 135,722 225,712 300');
const WAVE_FACE = curve('740 760,560 660,436 560,384 430,402 300,478 216,580 198,664 232,712 300');
/** u runs from the wave's foot to its lip, and v from its back to its hollow face. */
const WAVE = loft(WAVE_BACK, WAVE_FACE);
const WAVE_BANDS = 13;
const sunThrough = near(285, 235, 210, 190);
const HORIZON = 566;
const STATION = view({ at: [548, 612], scale: 5.1, yaw: 14, pitch: 7 });
/** The foot of the wall that runs along the brink of the cliff, from the oil store to the viewer. */
const BRINK = curve('420 620,452 646,440 696,366 764,200 826,-12 862');
const YARD: Shape = [...BRINK, ...points('-12 968,776 968,776 604,420 604')];

/** How tall Ida would stand at a level of the yard. */
const sizeAt = (y: number) => (y - HORIZON) * 0.68;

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

function straw(b: Brush, bed: string, count: number) {
  times(count, () => {
    const [x, y] = along(curve(bed), b.random());
    b.flick(x, y + b.jitter(4), b.jitter(0.8) + b.pick([0, PI]), 16, 1.5, b.pick(['#fce080', '#d09830']), 0.5);
  });
}

/** A plump speckled hen, craning to the right. */
function tenant(b: Brush) {
  for (const [x, y] of points('11 -34,16 -37,21 -36,25 -33')) b.flat(oval(x, y, 3.2, 4.2), '#f03c30', 0.6);
  const body = '-30 8,-36 -14!,-22 -4,-6 -4,3 -16,8 -30,19 -34,28 -26,27 -12,33 6,29 26,8 37,-18 32';
  b.coat(body, (_, y, tone) => BUFF(0.62 + tone * 0.3 - y / 130), { flow: 1.9 });
  for (const [x, y] of b.scatter(oval(17, 14, 13, 18), 6.5, 6)) b.cut(arc(x, y, 3, 3, 0, PI), 1.2, BUFF(0.12));
  b.solid('8 8,-4 2,-20 4,-32 12!,-18 26,0 26', BUFF(0.36));
  times(4, (i) => b.flick(2 - i, 9 + i * 4.4, 3.1 + i * 0.06, 26 - i * 3, 1.6, BUFF(0.95), 0.3));
  times(8, (_, t) => b.flick(7 + t * 18, -14, 2.1 - t * 0.7, 13, 1.2, BUFF(0.35)));
  b.flat(oval(26, -16, 2.6, 3.6), '#f03c30', 0.5);
  b.fill(oval(22, -24, 6, 5), '#f07860');
  b.flat('26 -28!,37 -23!,26 -20!', '#fcc038', 0.7);
  b.flat(oval(20, -25, 3.8), '#fff8e4', 0.6);
  b.dot(20.4, -25, 2.2);
}

/** The row of nests on the long wall, with its lid blown up. */
function nestBox(b: Brush) {
  wood(b, poly('-100 -2,-38 8,-48 -16,-112 -25'), '#3c88c8', { angle: 0.15, knots: 0 });
  b.flat(poly('-100 -2,-38 8,-52 26,-116 14'), '#38142c');
  straw(b, '-108 12,-80 15,-50 20', 50);
  for (const [x, y] of points('-96 8,-79 10,-62 14')) b.solid(rotate(oval(x, y, 6.5, 8.5), x), PLUMAGE);
  planks(b, plane('-116 14,-52 26,-52 54,-116 40'), 3, '#2c68b0', { worn: 0.3, nails: true });
  wood(b, poly('-52 26,-38 8,-38 48,-52 54'), '#68b0e0', { angle: PI / 2, knots: 0 });
}

function henHouse(b: Brush) {
  net(b, loft('-104 30,-136 22,-168 30', '-96 76,-130 62,-158 70'), 8, 5, { colour: '#e8f0e0', width: 0.9 });
  for (const [x, y] of points('-102 40,-24 58,56 54')) {
    wood(b, rect(x, y - 6, 8, 40), '#c88848', { angle: PI / 2 });
    b.solid(b.blob(x + 4, y + 36, 10, 6), '#6c4030');
    tuft(b, x + 4, y + 34, 13, { tones: WINTER_GRASS, wind: 1 });
  }
  planks(b, plane('-104 -40,-24 -26,-24 62,-104 44'), 6, '#c02c30', { worn: 0.3, nails: true });
  const gable = poly('-24 -26,20 -70,66 -28,66 58,-24 62');
  b.clip(gable, () => planks(b, plane('-24 64,-24 -78,66 -78,66 64'), 7, '#e84830', { worn: 0.3 }));
  b.key(gable, 3, '#fce8c0');
  flagstones(b, plane('-68 -84,20 -76,-30 -24,-116 -38'), 6, 4, ramp('#583c60 #b08078 #f0c898'));
  for (const eave of ['20 -76,-32 -22', '20 -76,76 -24']) wood(b, ribbon(eave, 7), '#fce8c0', { knots: 0 });
  nestBox(b);
  const vent = plane('4 -44,38 -45,38 -25,4 -24');
  b.flat(patch(vent), '#28183c');
  net(b, vent, 5, 3, { colour: '#fce8c0', width: 0.7 });
  b.key(patch(vent), 2.4, '#fce8c0');
  const popHole = poly('-10 -14,52 -16,52 48,-10 50');
  b.flat(popHole, '#24102c');
  b.key(popHole, 3, '#fce8c0');
  const ladder = plane('14 50,38 49,104 96,80 104');
  for (const u of [0, 1]) wood(b, ribbon([ladder(u, 0), ladder(u, 1)], 4), '#c88848', { knots: 0 });
  times(5, (_, t) => b.flat(ribbon([ladder(-0.15, 0.2 + t * 0.72), ladder(1.15, 0.2 + t * 0.72)], 3.6), '#f8d890'));
  b.at(30, 14, 1.05, 0.12, () => tenant(b));
  straw(b, '-8 50,20 52,52 48', 30);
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
    times(3, (_, t) => foamClaw(b, [34 + t * 40, 48 - t * 30], -1, b.random(20, 30)));
  });
}

function bucket(b: Brush, x: number, y: number, scale: number, angle: number, tones: Ramp) {
  b.at(x, y, scale, angle, () => {
    turnedMetal(b, '16 0,23 42', tones, { open: true, tilt: 0.4 });
    metalRod(b, arc(0, -42, 23, 28, PI, TAU), 2, METALS.tin);
  });
}

/** The clay bell under which rhubarb spends the winter, standing on 0, 0. */
function forcingPot(b: Brush) {
  b.solid('-34 0!,-35 -30,-26 -62,-15 -80!,15 -80!,26 -62,35 -30,34 0!,0 8', TERRACOTTA);
  for (const [y, radius] of points('-8 34,-60 26')) b.cut(arc(0, y, radius, 6, 0, PI), 2.6, TERRACOTTA(1));
  writeAlong(b, 'RHUBARB', '-30 -32,0 -27,30 -32', 10, { font: 'sign', colour: '#fff0d0' });
  b.solid(oval(0, -81, 20, 6), TERRACOTTA);
  b.solid(oval(0, -88, 6, 5), TERRACOTTA);
}

/** Seawater draining off the cliff, in threads that spread as they fall. */
function cascade(b: Brush, [x, y]: Point, drop: number) {
  times(26, () => {
    const [drift, start] = [b.jitter(1), b.random(0.6) ** 2];
    const thread = times(12, (_, t): Point => {
      const fallen = lerp(start, start + 0.64, t);
      return [x + drift * (3 + fallen * 9) + fallen ** 2 * 14, y + fallen * drop];
    });
    b.cut(thread, b.random(1, 2.6), FOAM(b.random(0.5, 1)));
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
    farSea: (b) => swell(b, rect(380, HORIZON, 400, 60), BOTTLE, { steep: 2, whitecaps: 1 }),
    wave: (b) => times(WAVE_BANDS, (band) => waveBand(b, band)),
    codInTheWave(b) {
      for (const [u, v, length] of [
        [0.6, 0.5, 74],
        [0.69, 0.5, 46],
        [0.67, 0.72, 50],
        [0.55, 0.33, 48],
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
          const u = lerp(0.43, 0.965, t) + b.jitter(0.008);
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
        const u = b.random(0.49, 1);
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
    burstOverTheBrow(b) {
      for (const [x, y, size, tone] of [
        [236, 600, 108, 0.66],
        [130, 612, 100, 0.62],
        [282, 606, 84, 1],
        [226, 610, 66, 0.95],
        [166, 618, 104, 1],
        [108, 650, 92, 1],
        [78, 706, 84, 0.85],
      ] as const)
        foamClaw(b, [x, y], -1.6 + b.jitter(0.15), size, tone);
      for (const at of b.scatter(oval(210, 550, 130, 34), 15)) b.dot(...at, b.random(0.6, 2.2), FOAM(0.95));
    },
    cliff(b) {
      const face = poly('132 622,470 606,470 850,70 850,84 770,104 752,100 706,122 684,116 646');
      crag(b, face, SANDSTONE, {
        block: [17, 44],
        tone: (x, y) => 0.72 - 0.3 * step(620, 800, y) - 0.3 * step(280, 450, x),
      });
      b.shade(face, (_, y) => 0.75 * step(650, 790, y), { flow: PI / 2 });
      const brow = rough('120 626,150 608,250 596,470 590,470 634,380 628,300 636,210 630,160 634', 4, 12);
      b.shadow(move(brow, 3, 7), 0.6);
      turf(b, brow, WINTER_GRASS, { blade: [4, 7], wind: 1 });
      for (const [x, drop] of points('164 150,206 70,318 130,384 60')) cascade(b, [x, 630], drop);
    },
    boilingSea(b) {
      flungSpray(b, '150 830,176 764,232 730,286 734,330 762,396 740,380 830', [250, 900], FOAM, 11);
      for (const [course, tone, size] of [
        ['-40 722,30 734,84 752', 0.6, 70],
        ['-40 756,40 764,110 780', 0.85, 74],
        ['-30 796,130 804,250 812', 0.7, 52],
        ['-30 826,80 822,170 816', 1, 58],
      ] as const) {
        const line = curve(course);
        b.paint(rough([...line, ...move(line, 30, 70).reverse()], 5, 16), FOAM(tone - 0.45), { edge: 0 });
        times(lengthOf(line) / 24, (_, t) =>
          foamClaw(b, along(line, t), -1.4 + b.jitter(0.3), size * b.random(0.75, 1.2), tone),
        );
      }
    },
    yard(b) {
      stonework(b, plane('420 590,776 590,776 606,420 606'), 30, 2, LIMEWASH);
      b.clip(YARD, () => flagstones(b, plane('330 600,800 600,1300 980,-620 980'), 19, 17, FLAGS));
      const sunlit = near(500, 760, 260, 190);
      b.shade(YARD, (x, y) => 0.5 - 0.8 * sunlit(x, y), { flow: 0.1 });
      b.shine(YARD, (x, y) => 0.55 * sunlit(x, y), '#ffc860');
    },
    yardWall(b) {
      const raised = (share: number) => BRINK.map(([x, y]): Point => [x - share * 40, y - sizeAt(y) * share]);
      b.shadow([...BRINK, ...move(BRINK, 18, 9).reverse()], 0.45);
      stonework(b, loft(raised(0.17), BRINK), 26, 3, LIMEWASH);
      stonework(b, loft(raised(0.23), raised(0.17)), 30, 1, (tone) => FLAGS(0.4 + tone * 0.6));
    },
    puddles(b) {
      for (const [x, y, reach] of [
        [60, 890, 80],
        [90, 944, 150],
        [430, 954, 130],
      ] as const) {
        const puddle = b.blob(x, y, reach, reach * 0.15, 0.35, 12);
        b.paint(puddle, (u, v) => FOAM(0.3 + 0.3 * noise(u, v, 60, 5)), { edge: 0 });
        b.key(puddle, 2, FOAM(0.8));
        times(3, () => ripples(b, x + b.jitter(reach * 0.6), y + b.jitter(6), 18, { tilt: 0.25 }));
      }
    },
    station(b) {
      oilStore(b, STATION.moved([-32, 2, 0]));
      const stripped = poly('352 516,378 518,376 526,384 528,378 540,362 538,358 543,346 540');
      b.flat(stripped, STORM(0));
      b.clip(stripped, () => times(5, (i) => b.line(segment(340, 516 + i * 6, 390, 518 + i * 6), 1.6, '#d8a060')));
      surf(b, '300 612,350 616,410 616', 5);
      for (const [x, size] of points('390 38,384 34,344 36,336 44,324 56,316 44')) foamClaw(b, [x, 617], -1.3, size);
      tower(b, STATION, { lantern: 'curtained', wind: 2 });
      cottage(b, STATION.moved([25.5, 0, 0]), { smoke: false });
    },
    flood(b) {
      const edge = curve('776 640,660 640,590 642,576 660,640 682,664 722,700 750,776 764');
      const pool = [...edge, [776, 640] as const];
      b.paint(pool, (x, y) => FOAM(0.26 + 0.3 * noise(x, y, 70, 8)), { edge: 0 });
      reflect(b, pool, 626, { alpha: 0.55, depth: 160 });
      foam(b, pool, edge, { reach: 20 });
      surf(b, edge, 4);
    },
    waterButt(b) {
      b.shadow(oval(734, 800, 46, 11), 0.55);
      cask(b, 722, 798, 92, { colour: '#8c6044', contents: () => b.fill(oval(0, 0, 30, 9), BOTTLE(0.6)) });
      b.clip(rect(660, 610, 116, 98), () => fish(b, 722, 704, 96, 1.9, ramp('#804018 #e8a840 #fcf0c0')));
      for (const way of [-1, 1]) foamClaw(b, [722 + way * 12, 711], -1.1, way * 28);
    },
    sunbeams(b) {
      const fromShaft = fromPath('62 58,640 760');
      b.shade(rect(-8, 520, 784, 450), (x, y) => 0.3 * step(520, 660, y) * step(220, 420, abs(x - 410)), {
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
        at: [456, 756],
        size: sizeAt(756),
        pose: 'push',
        facing: 80,
        wind: 1,
        expression: 'squint',
        adjust: { lean: 58 },
        leftHand: [514, 696],
        rightHand: [505, 702],
        inFront: 'arms',
        between: () => rollingCask(b, 520, 732, 58, 0.5, 'tarred'),
      });
      rollingCask(b, 598, 738, 60, -0.7, 'tarred');
    },
    ida(b) {
      b.shadow(oval(214, 930, 110, 12), 0.5);
      const { seat } = figure(b, inWinter(CAST.ida, '#58b8a8'), {
        at: [176, 930],
        size: sizeAt(930),
        pose: 'push',
        facing: 84,
        wind: 1,
        expression: 'squint',
        adjust: { hips: [0, 43, 0], lean: 50, curl: 10, rightFoot: { at: [-5, 0, -34], heel: 50 } },
        head: { nod: -14 },
        leftHand: { to: [290, 816], grip: 'open', palm: 'down' },
        rightHand: { to: [276, 830], grip: 'open', palm: 'down' },
        inFront: 'arms',
        between: () => rollingCask(b, 306, 880, 114, -0.5, 'new'),
      });
      duster(b, seat[0] + 14, seat[1] + 2, 46, { as: 'hung', angle: -0.7 });
      rollingCask(b, 462, 878, 112, 0.6, 'new');
      b.detail('new-bungs', rect(240, 810, 290, 134));
    },
    drenching(b) {
      times(7, (_, t) => cascade(b, [t * 92 - 6, 814 - t * 8], 62 - t * 8));
      surf(b, '-8 884,50 880,116 866', 8);
      for (const [x, y, size] of [
        [66, 816, 92],
        [22, 822, 80],
        [-24, 828, 96],
      ] as const)
        foamClaw(b, [x, y], -1.3, size);
      times(170, () => {
        const flown = b.random();
        const y = 762 - 18 * sin(flown * PI) + flown * 44 + b.jitter(10 + flown * 26);
        b.dot(112 + flown * 104, y, b.random(0.6, 2.4 - flown), FOAM(b.random(0.6, 1)));
      });
      times(12, (_, t) => b.flick(122 + t * 120, 902 + t * 10 + b.random(8), 1.2, 7, 1.6, FOAM(0.8)));
    },
    gusts(b) {
      for (const gust of [
        '-8 500,40 470,100 456',
        '-8 440,30 416,84 404',
        '10 530,70 506,130 500',
        '300 470,400 470,500 430',
        '580 470,680 440,776 450',
      ])
        times(3, (i) => b.cut(move(curve(gust), b.jitter(16), i * 6), 2, FOAM(1), 0.75));
    },
    slates(b) {
      for (const [x, y, size] of [
        [396, 496, 0.4],
        [428, 470, 0.5],
        [452, 424, 0.65],
        [446, 356, 0.9],
        [492, 272, 1],
        [650, 500, 0.8],
      ] as const)
        b.skewed([x, y], polar(0, 0, x, size * 0.9), polar(0, 0, x + 0.95, size), () => {
          b.flat(rect(-11, -15, 26, 36), '#dcd4f4');
          b.paint(rect(-13, -18, 26, 36), b.pick(['#6870a8', '#8890c0']), { vary: 0.3 });
          for (const hole of [-6, 6]) b.dot(hole, -12, 1.6);
        });
    },
    flotsam(b) {
      kelpFrond(b, 30, 340, 110, -0.6);
      kelpFrond(b, 650, 440, 110, -0.15);
      bucket(b, 26, 590, 1, 1.1, METALS.tin);
      bucket(b, 612, 350, 0.8, 2.1, ramp('#481020 #d83028 #fcb890'));
    },
    henHouse(b) {
      b.at(226, 392, 1.14, -0.22, () => {
        henHouse(b);
        b.detail('flying-hen-house', oval(-6, 8, 112, 98));
      });
      for (const [x, y] of points('346 372,372 332')) b.solid(rotate(oval(x, y, 9, 12), x), PLUMAGE);
      for (const [x, y] of points('316 320,344 414,150 530,372 396'))
        leaf(b, x, y, b.jitter(1.2), 26, PLUMAGE(0.8), { width: 0.2, bend: 0.5, edge: 0.6 });
    },
    stranded(b) {
      kelpFrond(b, 606, 826, 74, -0.4);
      fish(b, 130, 946, 64, 0.1);
      shell(b, 'starfish', 34, 930, 22, '#f87830');
    },
    rhubarb(b) {
      turf(b, rough('580 970!,610 900,680 846,780 826!,780 970!', 5, 14), WINTER_GRASS, { blade: [10, 16], wind: 1 });
      b.paint(b.blob(712, 930, 92, 42), '#542c38', { vary: 0.3, edge: 0 });
      b.shadow(oval(750, 912, 44, 10), 0.6);
      b.at(734, 908, 1, 0.04, () => forcingPot(b));
      for (const [x, y, height] of [
        [652, 930, 56],
        [664, 936, 40],
        [640, 938, 34],
        [706, 954, 26],
      ] as const) {
        const tip: Point = [x + height * 0.4, y - height];
        b.solid(
          ribbon([[x, y], [x + height * 0.08, y - height * 0.55], tip], (t) => 9 - t * 4),
          '#f83868',
        );
        b.solid(b.blob(...tip, 11, 8, 0.4, 14), '#d8dc50');
        times(4, (i) => b.flick(tip[0] - 4, tip[1] + 5, -1.9 + i * 0.55, 12, 1.2, '#e85068'));
      }
      straw(b, '626 942,690 952,770 916', 70);
    },
  },
);
