import { CAST } from '../cast/people';
import { figure, type Anchors } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { atan2, hypot, lerp, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  between,
  curve,
  heading,
  move,
  oval,
  patch,
  points,
  polar,
  rect,
  ribbon,
  type Point,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { rope } from '../motifs/rope';
import { glitter, swell } from '../motifs/sea';
import { sun } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalPlate } from '../motifs/turned';
import { view } from '../places/view';
import { clinkerBoat, hullOf, type BoatDesign, type Hull } from '../props/clinker-boat';
import { AFTER_YOU, BY_ALL_MEANS } from '../props/gunn-boats';
import { theLoaf } from '../props/the-loaf';

const HORIZON = 590;
const SUN: Point = [436, 528];
/** Both stemheads are placed on this level by construction, so a square finds no difference. */
const STEM_LEVEL = 520;
const [RED_STEM, BLUE_STEM] = [176, 516];
const CANVAS = ramp('#501438 #a02c2c #e06024 #fca040 #ffe090');
const HEMP = '#fcd888';
const SKY = ramp('#fff4b0 #ffc040 #fc8028 #e84440 #a02868 #502878');
const CLOUD = ramp('#341c64 #702470 #c03460 #ff8848 #ffd878');
const SEA = ramp('#140c40 #301c78 #5c309c #a04cac #f88c88 #ffe8c0');
const SPRAY = ramp('#5848b0 #a090dc #f4c4d8 #fff0d8 #fffef4');

/** A cloud torn into a long rag by the wind, lit from below. */
function rag(b: Brush, course: string, depth: number) {
  const spine = curve(course);
  times(5, (_, layer) => {
    const [from, drop] = [b.random(0.55), (0.5 - layer) * depth];
    const strand = times(50, (_, t) => along(spine, from + t * 0.45));
    const wisp = ribbon(move(strand, 0, drop), (t, x, y) => depth * 0.5 * sin(PI * t) * (1 + 0.35 * noise(x, y, 90)));
    b.paint(move(wisp, 8, 3 + depth * 0.12), CLOUD(0.88 - layer * 0.24), {
      flow: heading(spine, 0.5),
      edge: 0,
      length: 50,
      loose: true,
    });
    b.paint(wisp, (x, y) => CLOUD(0.3 - layer * 0.3 + y / 1100 + x / 3600), {
      flow: heading(spine, 0.5),
      edge: 0,
      length: 34,
      loose: true,
    });
  });
}

/** A lugsail from ahead, hard full and with the sun coming through it, about the stemhead. */
function strainingSail(b: Brush, design: BoatDesign, patches: string) {
  const [luff, leech] = [curve('66 -372,104 -270,92 -160,40 -62'), curve('-140 -478,-176 -360,-184 -240,-150 -120')];
  const sail: Surface = (u, v) => {
    const [x, y] = between(along(luff, v), along(leech, v), u);
    return [x - 34 * sin(PI * u) * sin(PI * v), y - sin(PI * u) * (12 + 30 * v * v)];
  };
  const [glow, dye] = [near(0.4, 0.3, 0.46, 0.44), b.random(99)];
  const level = (u: number, v: number) => 0.2 + 0.64 * glow(u, v);
  const across = (v: number) => times(30, (_, u) => sail(u, v));
  b.solid(
    ribbon(curve('-16 -464,-46 -486,-80 -484,-112 -506,-150 -504'), (t) => 24 * (1 - t)),
    design.colour,
  );
  times(9, (i) => {
    const tint = 0.14 * noise(i * 3.3, dye) + (i % 2) * 0.08;
    times(30, (j) =>
      b.fill(patch(sail, i / 9, j / 30, 1 / 9, Math.min(0.04, 1 - j / 30), 4), CANVAS(level(i / 9, j / 30) + tint)),
    );
    times(150, () => {
      const [u, v] = [(i + b.random(0.1, 0.9)) / 9, b.random(0.9)];
      b.cut(
        times(7, (_, t) => sail(u, v + t * 0.1)),
        b.random(0.8, 2.2),
        CANVAS(level(u, v) + tint + b.jitter(0.15)),
      );
    });
  });
  for (const [u, v] of points(patches)) {
    const darn = patch(sail, u, v, b.random(0.13, 0.2), b.random(0.09, 0.13));
    b.paint(darn, CANVAS(level(u, v) > 0.55 ? 0.3 : 0.85), { edge: 0.6 });
    times(26, (_, t) =>
      b.flick(...polar(...along(darn, t), heading(darn, t) - PI / 2, 3), heading(darn, t) + PI / 2, 6, 1.4, '#fff0c8'),
    );
  }
  times(10, (_, u) =>
    b.line(
      times(30, (_, v) => sail(u, v)),
      1.7,
      CANVAS(0.1),
    ),
  );
  b.fill(
    ribbon(
      times(20, (_, v) => sail(0.36 - 0.3 * v + 0.1 * sin(PI * v), v)),
      12,
    ),
    CANVAS(0.15),
    0.4,
  );
  for (const [u, v] of points('0 1,1 1,1 0'))
    times(5, (_, fan) =>
      b.cut(
        times(12, (_, t) => sail(Math.abs(u - t * lerp(0.08, 0.4, fan)), Math.abs(v - t * lerp(0.34, 0.06, fan)))),
        4,
        CANVAS(fan === 0.5 ? 0.8 : 0.05),
        0.6,
      ),
    );
  for (const reef of [0.62, 0.8]) {
    b.line(across(reef), 6, CANVAS(0.18), 0.7);
    times(9, (i) => b.flick(...sail((i + 0.5) / 9, reef), 2 + b.jitter(0.3), 24, 2.6, '#fff0c8', 0.5));
  }
  b.key(patch(sail), 3);
  b.cut(move(luff, -2, 0), 4.4, CANVAS(1));
  b.solid(ribbon([[84, -360], ...move(across(0), 0, -4), [-154, -486]], 11), '#e8a858');
  times(10, (_, u) => b.flick(...sail(u, 0.02), -1.3, 19, 2.6, '#582430'));
  b.solid(oval(-148, -112, 7, 10), '#a86030');
}

const TRIM = { heel: 16, lift: 6 };

function hullWithStemAt(design: BoatDesign, stemX: number): Hull {
  const from = (at: Point) => view({ at, scale: 43, pitch: 13, distance: 36, stretch: 1.45 }).moved([0, 0, 0], -98);
  const [x, y] = from([0, 0]).point(...hullOf(from([0, 0]), design, TRIM).stemhead);
  return hullOf(from([stemX - x, STEM_LEVEL - y]), design, TRIM);
}

/** Mast, cordage and sail, raked by `lean` about the stemhead. */
function rig(b: Brush, design: BoatDesign, stemX: number, lean: number, patches: string) {
  const { view: sea, plank } = hullWithStemAt(design, stemX);
  b.at(stemX + 14, STEM_LEVEL, 0.98, lean, () => {
    const rail = (side: number, u: number) => b.toLocal(...sea.point(...plank(side, u, 0.95)));
    for (const u of [0.5, 0.62]) rope(b, [[-14, -450], rail(1, u)], 2.4, '#683048');
    b.solid(
      ribbon('84 190,30 -180,-16 -466', (t) => 17 - t * 8),
      '#c07838',
    );
    rope(b, [[-150, -120], rail(-1, 0.6)], 3, HEMP);
    rope(b, '40 -62,-12 4', 4.4, HEMP);
    strainingSail(b, design, patches);
  });
}

function racer(b: Brush, design: BoatDesign, stemX: number, helmsman: () => unknown) {
  const { view: sea, plank } = hullWithStemAt(design, stemX);
  b.withLight({ from: -0.3, colour: '#ffd0a0' }, () => {
    clinkerBoat(b, sea, design, { ...TRIM, dry: true, aboard: helmsman });
    times(7, (strake) => {
      const land = (from: number, to: number, w: number) =>
        sea.path(times(16, (_, t) => plank(1, lerp(from, to, t), (strake + w) / 8)));
      b.cut(land(0.3, 1, 0.92), 5, b.lit(design.colour, -0.8), 0.7);
      times(5, () => {
        const from = b.random(0.55, 0.88);
        b.cut(
          land(from, from + 0.11, b.random(0.1, 0.6)),
          b.random(1.4, 3.4),
          b.lit(design.colour, b.random(0.4, 0.9)),
        );
      });
    });
    const stem = sea.path(times(30, (_, t) => plank(1, 1, lerp(0, 1.17, t))));
    b.solid(
      ribbon(stem, (t) => 10 + t * 10),
      '#e8a050',
      { edge: 1.6 },
    );
    b.cut(move(stem, 4, 0), 3, '#fff0c0');
    metalPlate(b, rect(stemX - 12, STEM_LEVEL - 8, 25, 15), METALS.brass);
  });
}

function roar(b: Brush, { mouth: [x, y], unit }: Anchors) {
  b.at(x, y + unit * 0.8, unit, 0, () => {
    b.flat('-2.3 -1.2,0 -1.6,2.3 -1.2,1.7 2,0 3,-1.7 2', '#500c24');
    b.fill(oval(0, 1.9, 1.3, 0.8), '#e86068');
    b.fill(rect(-1.6, -1.3, 3.2, 0.8), '#fffaf0');
  });
}

/** A clot of foam: lit scallops over violet ones, throwing off drops towards `angle`. */
function froth(b: Brush, [x, y]: Point, size: number, angle: number) {
  b.fill(b.blob(x, y + size * 0.35, size, size * 0.8, 0.3), SPRAY(b.random(0.2, 0.45)));
  b.fill(b.blob(x, y, size * 0.85, size * 0.6, 0.35), SPRAY(b.random(0.6, 1)));
  times(3, () =>
    b.flick(
      x,
      y,
      angle + b.jitter(0.7),
      size * b.random(1.4, 2.6),
      size * 0.42,
      SPRAY(b.random(0.7, 1)),
      Math.cos(angle) * 0.7,
    ),
  );
  times(4, () =>
    b.dot(
      ...polar(x, y, angle + b.jitter(0.8), size * b.random(1.5, 5.5)),
      b.random(0.7, 1 + size * 0.2),
      SPRAY(b.random(0.6, 1)),
    ),
  );
}

/** Water flung from `root`: jets that fan between two angles, arch over and break into drops. */
function sheetOfSpray(b: Brush, root: string, [low, high]: Point, reach: number) {
  const foot = curve(root);
  const jet = (u: number, from: number, to: number) => {
    const length = reach * (0.85 + 0.3 * noise(u * 7, reach));
    return times(16, (_, t): Point => {
      const out = lerp(from, to, t);
      const [x, y] = polar(...along(foot, u), lerp(low, high, u), length * out);
      return [x, y + length * 0.3 * out ** 3];
    });
  };
  times(60, (_, u) => b.cut(jet(u, 0, 0.9), reach / 20, SPRAY(0.2 + 0.2 * noise(u * 12, 1)), 0.5));
  times(reach * 0.8, () => {
    const [u, from] = [b.random(), b.random(0.7)];
    b.cut(
      jet(u, from, Math.min(1.05, from + b.random(0.2, 0.5))),
      b.random(1, 3.8),
      SPRAY(0.4 + from * 0.7 + 0.35 * noise(u * 12, 1)),
    );
  });
  times(reach / 5, () => {
    const path = jet(b.random(), 0.4, b.random(0.7, 1));
    froth(b, along(path, 1), b.random(2.5, 7), heading(path, 0.9));
  });
  times(reach, () => {
    const [x, y] = along(jet(b.random(), 0.5, 1.2), b.random());
    b.dot(x + b.jitter(20), y - b.random(40), 0.7 + 2.4 * b.random() ** 3, SPRAY(b.random(0.6, 1)));
  });
}

/** A near wave, whose face is laced with old foam. */
function nearWave(b: Brush, course: string) {
  const crest = curve(course);
  const face = [...crest, ...move(crest, 0, 190).reverse()];
  const across = (x: number) => (x + 20) / 808;
  const below = (x: number, y: number) => y - along(crest, across(x))[1];
  const flow = (x: number, y: number) => heading(crest, across(x)) - 0.3 * step(70, 0, below(x, y));
  const sunPath = near(384, 900, 110, 400);
  b.paint(
    face,
    (x, y) =>
      mix(
        SEA(0.58 - below(x, y) / 150 + 0.14 * noise(x, y, 80, 16)),
        '#1c90a8',
        0.55 * step(0, 0.6, noise(x, y, 190, 80)) * step(70, 0, below(x, y)),
      ),
    { flow, length: 40, edge: 0 },
  );
  b.carve(face, {
    flow,
    gap: 7,
    length: 44,
    colour: (x, y) => SKY(0.5 - 0.4 * sunPath(x, y)),
    width: (x, y) => (0.2 + 0.7 * sunPath(x, y)) * (0.25 + noise(x, y, 50, 10)),
  });
  b.carve(face, { flow, gap: 6, length: 70, width: 0.3, colour: (x, y) => SEA(0.36 - below(x, y) / 190) });
  b.wash(
    face,
    (x, y) =>
      fade(
        SPRAY(0.4),
        step(0.11, 0.05, Math.abs(noise(x + below(x, y) * 1.6, below(x, y), 52, 15))) * step(70, 0, below(x, y)),
      ),
    0.5,
  );
  times(300, () => {
    const [x, y] = along(crest, b.random());
    const breaking = noise(x, y, 120) + 0.55;
    if (breaking < 0.1) return;
    b.flick(x, y, 2.3, b.random(60) * breaking, b.random(1, 3), SPRAY(b.random(0.2, 0.7)), 0.5);
    froth(b, [x, y + b.jitter(5)], b.random(3, 10) * breaking, -0.7);
  });
}

export default scene(
  { colour: '#ffd890', shade: '#48248c', ink: '#1c0c34', from: SUN },
  {
    sky(b) {
      const glow = (x: number, y: number) =>
        hypot((x - SUN[0]) * 0.42, Math.min(y - SUN[1], (y - SUN[1]) * 0.3)) / 520 +
        0.07 * noise(atan2(y - SUN[1], x - SUN[0]) * 9, 2);
      b.paint(rect(-8, -8, 784, HORIZON + 12), (x, y) => SKY(glow(x, y)), {
        flow: rays(...SUN),
        length: 44,
        drift: 16,
        edge: 0,
      });
      sun(b, ...SUN, 44, { colour: '#fffad0' });
    },
    clouds(b) {
      for (const [course, depth] of [
        ['-160 90,120 50,400 -20', 80],
        ['240 110,600 60,900 -20', 84],
        ['140 220,380 180,640 150', 50],
        ['520 200,700 160,900 120', 60],
        ['540 290,700 262,880 240', 44],
        ['150 330,280 310,420 300', 30],
        ['560 370,700 352,860 340', 26],
        ['-120 470,40 452,220 446', 32],
        ['-90 530,40 520,180 518', 18],
      ] as const)
        rag(b, course, depth);
    },
    sea(b) {
      const water = rect(-8, HORIZON, 784, 450);
      swell(b, water, SEA, { size: 190, steep: 1.7, whitecaps: 0.4 });
      glitter(b, water, SUN[0], { width: 50, colour: '#ffc860' });
      b.haze('#782880', 0.45, () => theLoaf(b, 100, HORIZON + 6, 120));
    },
    followingWave: (b) => nearWave(b, '-20 690,120 716,300 730,450 690,620 700,788 650'),
    rigs(b) {
      rig(b, AFTER_YOU, RED_STEM, -0.09, '0.56 0.12,0.44 0.42');
      rig(b, BY_ALL_MEANS, BLUE_STEM, 0.05, '0.08 0.38');
    },
    afterYou(b) {
      racer(b, AFTER_YOU, RED_STEM, () =>
        b.at(284, 660, 1, 0.16, () => {
          const erland = figure(b, CAST.erland, {
            at: [0, 104],
            size: 290,
            pose: 'wave',
            facing: -14,
            expression: 'cross',
            head: { nod: -8 },
            wind: -0.9,
            carry: false,
            shadow: false,
            leftHand: { to: [52, -236], grip: 'grip' },
            rightHand: { to: [-48, -92], grip: 'grip', nearer: 22 },
          });
          roar(b, erland);
        }),
      );
    },
    byAllMeans(b) {
      racer(b, BY_ALL_MEANS, BLUE_STEM, () =>
        b.at(630, 646, 1, 0.4, () => {
          figure(b, CAST.fergus, {
            at: [0, 40],
            size: 320,
            pose: 'haul',
            facing: -25,
            expression: 'cross',
            wind: -0.9,
            shadow: false,
            leftHand: [-16, -122],
            rightHand: [-44, -146],
            between: () => rope(b, [b.toLocal(600, 420), [-44, -146], [-16, -122], [-16, -122], [-34, 40]], 3.4, HEMP),
          });
        }),
      );
      b.detail('two-stems', rect(RED_STEM - 36, STEM_LEVEL - 100, BLUE_STEM - RED_STEM + 100, 290));
    },
    bowWaves(b) {
      sheetOfSpray(b, '640 866,690 856,730 830', [-0.5, -1.35], 270);
      sheetOfSpray(b, '120 856,180 860,250 856', [-2.7, -2.08], 330);
      sheetOfSpray(b, '500 860,550 860,596 856', [-2.3, -2.06], 270);
      sheetOfSpray(b, '370 860,320 860,266 856', [-0.5, -1], 180);
    },
    nearWaves(b) {
      nearWave(b, '-20 810,120 846,260 836,420 858,590 836,700 846,788 810');
      nearWave(b, '-20 930,110 892,300 934,480 940,660 900,788 926');
    },
    spindrift(b) {
      for (const course of ['150 780,90 600,20 470', '500 760,440 640,380 600', '790 700,790 520,760 360']) {
        const gust = curve(course);
        times(130, () => {
          const out = b.random() ** 1.6;
          const [x, y] = along(gust, out);
          b.flick(
            x + b.jitter(20 + out * 50),
            y + b.jitter(20),
            heading(gust, out),
            b.random(4, 10),
            b.random(1.4, 4.2 - out * 2),
            SPRAY(b.random(0.65, 1)),
          );
        });
      }
      for (const x of [262, 602])
        times(40, () => froth(b, [x + b.jitter(44), 836 + b.jitter(10)], b.random(4, 10), b.jitter(1) - PI / 2));
    },
    birds(b) {
      for (const [x, y] of points('700 96,330 150,722 236,690 322'))
        b.haze('#ffb070', 0.15, () =>
          flyingBird(b, 'tern', x, y, 104 - y * 0.17, {
            pose: b.pick(['up', 'glide'] as const),
            rotation: b.jitter(0.4),
          }),
        );
    },
  },
);
