import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { inOilskins, inWinter } from '../cast/variants';
import { banded, gansey, ribbed } from '../figure/cloths';
import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { contours, fromPath, near, type Field } from '../medium/fields';
import { abs, floor, fract, lerp, min, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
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
  rough,
  segment,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { oar } from '../motifs/boats';
import { flame, halo } from '../motifs/lamps';
import { flagstones, stonework } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { calm, glitter, ripples } from '../motifs/sea';
import { sky, sun } from '../motifs/sky';
import { foam } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';
import { clinkerBoat, hullOf, type Hull } from '../props/clinker-boat';

const SUNSET = ramp('#40245c #884058 #cc6c38 #ec9834 #f4a038 #f07838 #ffd878');
const CLOUD = ramp('#2c1848 #582860 #98405c #e07038 #ffc868');
/** Down the face of a swell: the sun through its crest, its dark belly, and the sky lying in the trough. */
const SWELL = ramp('#d8f090 #44b078 #147c64 #0c5054 #142c48 #34205c #70306c #b84c48 #ec8838 #ffd070');
const FROTH = ramp('#604888 #c088a0 #fcd0a8 #fff8dc');
const PIER = ramp('#241030 #582440 #94403c #d07848 #f8c078');
const LAMP_GREEN = ramp('#081c24 #0c4038 #1c7850 #58b068 #f0e890');
const RAIL_RED = ramp('#301020 #782028 #c84830 #fcc080');
const COD = ramp('#40301c #8c6828 #d0a848 #e4e4cc #fffcf0');

const SUN: Point = [300, 232];
const HORIZON = 276;
/** The rope, from the pilot's stem to the last hand on it. */
const ropeLevel = (x: number) => 596 + (x - 296) * 0.4;

const hill = (x: number, middle: number, breadth: number) => near(middle, 0, breadth)(x, 0);
const CRESTS = {
  farthest: (x: number) => 304 - 22 * hill(x, 90, 150) - 12 * hill(x, 560, 160),
  far: (x: number) => 362 - 50 * hill(x, 420, 190) - 14 * hill(x, -20, 120),
  middle: (x: number) => 452 - 84 * hill(x, 720, 240),
  great: (x: number) => 604 - 214 * hill(x, 40, 310) - 40 * hill(x, 800, 160),
  nearest: (x: number) => 770 - 60 * hill(x, -10, 170),
};

/** One unwrinkled hill of water, `depth` from crest to trough, with its colours lying in oily pools. */
function glassySwell(b: Brush, crest: (x: number) => number, depth: number) {
  const ridge = times(100, (_, t): Point => [lerp(-10, 778, t), crest(lerp(-10, 778, t))]);
  const face = [...ridge, ...move(ridge, 0, depth * 1.9).reverse()];
  const down: Field = (x, y) => (y - crest(x)) / depth;
  const slick: Field = (x, y) => {
    const level = y - crest(x) * 0.8;
    return (
      down(x, y) +
      step(-0.15, 0.7, down(x, y)) *
        0.3 *
        noise(x + depth * 9, level + 3 * noise(x, y, 50), 50 + depth * 0.5, 4 + depth * 0.085)
    );
  };
  const colour = (x: number, y: number) => {
    const level = slick(x, y);
    const sunlit = 0.76 + 0.24 * hill(x, SUN[0], 230);
    const bands = (sunlit - abs(sunlit - level - 0.12 * (1 - hill(x, SUN[0], 330)))) * 17;
    return SWELL((floor(bands) + step(0.7, 1, fract(bands))) / 17);
  };
  b.wash(face, colour, 0.5);
  const flow = contours(down);
  b.carve(face, { flow, gap: 3.6, length: 60, width: 0.3, colour: (x, y) => b.lit(colour(x, y), b.jitter(0.2)) });
  b.carve(face, {
    flow,
    gap: 3 + depth / 40,
    length: depth / 4,
    colour: '#ffe8a0',
    width: (x, y) => hill(x, SUN[0], 70) * step(0.4, 0.9, down(x, y)) * (0.4 + noise(x, y, 30, 6)),
  });
  // The sky slides over the dark water in closed loops, each with a bright rim.
  const gloss: Field = (x, y) =>
    noise(x + depth * 31, y - crest(x) * 0.9 + 3 * noise(x, y, 44), 60 + depth * 0.4, 4 + depth * 0.05) -
    0.5 * step(0.22, 0, down(x, y)) -
    0.08;
  b.wash(
    face,
    (x, y) => fade(mix('#ffe0a0', '#d06c48', step(0.46, 0.52, gloss(x, y))), step(0.42, 0.45, gloss(x, y)) * 0.9),
    0.5,
  );
  b.line(ridge, 1 + depth / 160, '#fff0a8');
}

/** Water thrown up along a line, falling towards `lean`. */
function wash(b: Brush, line: Shape, size: number, lean: number) {
  for (const tone of [0.25, 0.6, 0.95])
    times((lengthOf(line) / size) * 7, () => {
      const [x, y] = along(line, b.random());
      const [angle, reach] = [
        -PI / 2 + lean + b.jitter(0.5),
        size * b.random(0.3, 1.1) * (1 + noise(x, y, size * 1.6)),
      ];
      b.fill(b.blob(x, y + (1 - tone) * size * 0.4 + b.jitter(size * 0.15), size * 0.3, size * 0.12, 0.4), FROTH(tone));
      b.flick(x, y, angle, reach, size * 0.11, FROTH(tone), lean * 0.6);
      b.dot(...polar(x, y, angle + lean * 0.7, reach * 1.3), b.random(0.4, 0.6 + size * 0.06), FROTH(1));
    });
}

/** A cod, with its three back fins, pale line and barbel. A negative length faces left. */
function cod(b: Brush, x: number, y: number, length: number, angle: number) {
  const flex = b.jitter(0.004);
  const bent = (outline: Shape) => outline.map(([u, v]): Point => [u, v + flex * (u - 14) ** 2]);
  b.at(x, y, length / 100, angle, () => {
    for (const fin of [
      '20 -10!,13 -21,4 -11!',
      '2 -11!,-5 -18,-16 -8!',
      '-19 -7!,-25 -14,-34 -4!',
      '0 10!,-7 17,-16 7!',
      '-19 6!,-25 12,-33 3!',
      '-37 -3!,-54 -11!,-52 0,-54 11!,-37 3!',
    ])
      b.paint(bent(shape(fin)), COD(0.3), { flow: 0.6, vary: 0.4, edge: b.hairline * 0.7 });
    const body = bent(shape('50 0,40 -9,18 -13,-12 -9,-40 -3!,-40 3!,-12 9,16 14,38 9'));
    b.wash(body, (u, v) => COD(0.47 + (v - flex * (u - 14) ** 2) / 22), 0.5);
    for (const [u, v] of b.scatter(move(grow(body, 0.74), 0, -3), 3.4))
      b.dot(u, v, b.random(0.5, 1.1), '#583018', 0.85);
    b.cut(bent(curve('28 -4,10 -6,-10 0,-38 0')), 1.5, COD(1));
    b.key(body);
    b.line('30 -8,26 1,31 10', 0.8);
    b.line('50 1,44 3,38 3', 0.9);
    b.flat('24 3!,12 2,11 8', COD(0.4), 0.5);
    b.flick(44, 6, 1.7, 8, 1.4, COD(0.9));
    b.flat(oval(40, -3.4, 3.2), '#fce890', 0.5);
    b.dot(40.3, -3.4, 1.8);
  });
}

const FISHWIFE: Person = {
  ...islander(12, 'woman'),
  apron: undefined,
  shawl: undefined,
  top: { cloth: '#78b0e0' },
  legs: { kind: 'skirt', cloth: banded('#d03038', [3, 5, '#f0d8a8']) },
};

/** Mrs Rendall, with her cape thrown back clear of her arms. */
const HAULING_RENDALL: Person = {
  ...CAST.rendall,
  top: { ...CAST.rendall.top, sleeves: '#706488' },
  shawl: { ...CAST.rendall.shawl, capeTo: 74 },
};

/** Nilo, with his rust jersey darkened by the sea. */
const SOAKED_NILO: Person = {
  ...CAST.nilo,
  top: {
    ...CAST.nilo.top,
    cloth: banded(ribbed('#b8341c'), [66, 76, CAST.nilo.top.cloth]),
    sleeves: ribbed('#b8341c'),
  },
};

/** The near corner of the tread that is `count` steps down from the pier. */
const stair = (count: number): Point => [474 - count * 28, 838 + count * 17];
const ACROSS_STAIRS: Point = [-46, -52];
const DRY_STEPS = 5;

function stairTread(b: Brush, count: number) {
  const [x, y] = stair(count);
  const [farX, farY] = [x + ACROSS_STAIRS[0], y + ACROSS_STAIRS[1]];
  b.paint(
    poly([
      [x, y],
      [farX, farY],
      [farX, farY + 17],
      [x, y + 17],
    ]),
    PIER(0.25),
  );
  const tread = poly([
    [x, y],
    [farX, farY],
    [farX + 29, farY],
    [x + 29, y],
  ]);
  b.solid(rough(tread, 1.2, 10), mix(PIER(0.92), '#b8c868', count / 7), { depth: 5, vary: 0.3, flow: 0 });
}

const aboardAt = (hull: Hull, x: number, y: number, z: number) => hull.view.point(...hull.spot(x, y, z));

/** Paints a boat about 0, 0, with her colour trembling in the water under her and her wash along her side. */
function codBoat(
  b: Brush,
  foot: number,
  yaw: number,
  [colour, trim]: readonly [Colour, Colour],
  crew: (hull: Hull) => void,
) {
  const sea = b.snapshot();
  const seen = view({ at: [0, 0], scale: foot, yaw, pitch: 13, distance: 60 });
  const design = { length: 20, beam: 7, freeboard: 3.4, colour, trim };
  const hull = hullOf(seen, design, { heel: 5 });
  // The sun is behind her, but the troughs throw it back on to her planks.
  b.withLight({ shade: '#80508c', colour: '#fff0c0', from: 1.2 }, () =>
    clinkerBoat(b, seen, design, {
      heel: 5,
      aboard: () => b.clip(rect(-foot * 14, -foot * 14, foot * 28, foot * 14.2), () => crew(hull)),
    }),
  );
  const waterline = times(30, (_, u) => hull.view.point(...hull.waterline(-1, lerp(0.02, 0.99, u))));
  const lapping = move(waterline, 0, -foot * 0.35);
  const below = (depth: number) => [...lapping, ...move(lapping, 0, foot * depth).reverse()];
  const fromHull = fromPath(lapping);
  b.wash(below(3), sea, 0.5);
  b.wash(below(4), (x, y) =>
    fade(SWELL(0.42), 0.85 * step(foot * 3, 0, fromHull(x, y)) * step(foot * 9, foot * 6, abs(x))),
  );
  b.carve(below(4), {
    gap: foot * 0.36,
    length: foot * 3,
    colour: b.lit(colour, -0.3),
    width: (x, y) => 0.6 * step(foot * 3.6, 0, fromHull(x, y)) * step(foot * 9, foot * 6, abs(x)),
  });
  wash(b, lapping, foot * 0.45, -0.8);
  const [bowX, bowY] = waterline.reduce((fore, point) => (point[0] > fore[0] ? point : fore));
  wash(b, segment(bowX - foot * 4, bowY + foot * 0.4, bowX + foot * 0.6, bowY), foot * 0.9, -0.6);
  const [sternX, sternY] = lapping.reduce((aft, point) => (point[0] < aft[0] ? point : aft));
  times(22, () =>
    b.flick(
      sternX + b.random(-2, 3) * foot,
      sternY + b.random(0, 1.2) * foot,
      PI + b.jitter(0.14),
      foot * b.random(1.5, 4),
      foot * 0.16,
      FROTH(b.random(0.6, 1)),
    ),
  );
  return hull;
}

function runningBoat(b: Brush, [x, y]: Point, foot: number, [pitch, yaw]: Point, colours: readonly [Colour, Colour]) {
  b.at(x, y, 1, pitch, () => {
    const grips: Point[] = [];
    codBoat(b, foot, yaw, colours, (hull) => {
      for (const place of [-6.5, -1.5, 3.5]) {
        const man = { ...islander(x + place * 2, 'man'), top: { cloth: b.pick(['#f0e3c2', '#5888c8', '#e0c898']) } };
        const steers = place < -5;
        const { hand } = figure(b, man, {
          at: aboardAt(hull, place, 0, 2.7),
          on: 'seat',
          size: foot * 7,
          pose: steers ? 'sit-forward' : 'row-pull',
          facing: steers ? 60 : -100,
          shadow: false,
        });
        if (!steers) grips.push(hand);
      }
    });
    for (const grip of grips) {
      const tip: Point = [grip[0] - foot * 5, grip[1] + foot * 6];
      oar(b, grip, tip, foot * 0.26);
      wash(b, segment(tip[0] - foot, tip[1], tip[0] + foot, tip[1]), foot, -0.4);
    }
  });
}

/** A pail about 0, 0, with the water flying out of its mouth. */
function bailer(b: Brush) {
  times(30, () =>
    b.flick(
      b.jitter(6),
      -8,
      -PI / 2 + b.jitter(0.3),
      b.random(16, 46),
      2.4,
      mix('#48c8c0', FROTH(1), b.random()),
      -0.8,
    ),
  );
  b.solid(poly('-9 -9,9 -9,6.5 9,-6.5 9'), METALS.brass);
  b.flat(oval(0, -9, 9, 3), '#a0e8dc');
}

/** A long roll of cloud, made of curds that the sun catches from below. */
function cloudRoll(b: Brush, course: string, thickness: number) {
  const spine = curve(course);
  times((lengthOf(spine) / thickness) * 5, () => {
    const t = b.random();
    const bulk = thickness * (0.2 + 0.8 * sin(PI * t));
    const [x, level] = along(spine, t);
    const y = level + b.jitter(bulk * 0.7);
    const warmth = near(...SUN, 330, 170)(x, y);
    const curd = b.blob(x, y, bulk * b.random(1.2, 2.4), bulk * 0.36, 0.3, 12);
    b.fill(move(curd, (SUN[0] - x) / 120, 2 + bulk * 0.12), CLOUD(0.78 + warmth * 0.3));
    b.paint(curd, (_, v) => CLOUD(0.24 + warmth * 0.5 + (v - y) / bulk / 2.2), { edge: 0, length: 30 });
  });
}

export default scene(
  { colour: '#ffd088', shade: '#38205c', ink: '#1c1028', from: SUN },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), SUNSET, { wind: 0, swirl: 0.3, wisps: 0.8 });
      b.glow(...SUN, 280, '#ffc040', 0.85);
      sun(b, ...SUN, 34, { colour: '#fff4b8', reach: 6 });
      cloudRoll(b, '-80 20,120 44,340 30', 26);
      cloudRoll(b, '380 14,600 34,840 10', 24);
      cloudRoll(b, '-60 116,100 126,280 112', 17);
      cloudRoll(b, '540 110,680 116,820 96', 15);
      cloudRoll(b, '-40 196,80 200,220 192', 10);
      cloudRoll(b, '210 158,300 160,390 152', 8);
      cloudRoll(b, '120 246,230 248,340 250', 5);
    },
    head(b) {
      calm(b, rect(-8, HORIZON, 784, 50), CLOUD);
      glitter(b, rect(180, HORIZON, 240, 50), SUN[0], { width: 40 });
      // The brow of the Head hides the tower's foot and the cottage.
      b.haze('#783868', 0.35, () =>
        tower(b, view({ at: [596, 222], scale: 1.5, yaw: 20, pitch: 0 }), { lantern: 'curtained' }),
      );
      b.haze('#582868', 0.42, () => {
        crag(b, '392 296!,404 256,420 232!,520 222,600 212,700 230,776 262!,776 300!', PIER, { block: [13, 34] });
        b.paint(
          '416 236!,450 222,520 210,600 202,700 218,776 250!,776 266!,690 238,600 226,500 234',
          (x, y) => mix('#386038', '#c8b040', 0.4 + 0.7 * noise(x, y, 40, 7)),
          { edge: 0, vary: 0.3, length: 8 },
        );
      });
      b.cut('416 236,450 222,520 210,600 202,700 218', 2.4, CLOUD(1));
      wash(b, curve('380 294,520 292,776 300'), 13, -0.2);
    },
    flyingLid(b) {
      for (const tone of [0.3, 0.65, 1])
        times(70 - tone * 46, () => {
          const [angle, reach] = [-PI / 2 + b.jitter(0.3), b.random(30, 92)];
          b.flick(452 + b.jitter(5), 226, angle, reach, 3.4, FROTH(tone), (angle + PI / 2) * 0.6);
          b.dot(...polar(452, 226, angle + b.jitter(0.25), reach + 8), b.random(0.8, 3.4), FROTH(tone));
        });
      points('404 132,424 96,462 76,500 100,518 140,446 118,484 128,420 164,390 100').forEach(([x, y], i) =>
        b.at(x, y, b.random(0.5, 0.75), i * 1.9 + 0.6, () => {
          wood(b, poly('-22 -3.4,21 -3.4,17 -1,23 0.6,20 3.4,-22 3.4'), b.pick(['#582828', '#743c24']), { knots: 0 });
          b.cut(segment(-20, 2.6, 19, 2.6), 1, CLOUD(0.85));
        }),
      );
      times(20, () =>
        b.flat(
          b.blob(...polar(452, 200, -PI / 2 + b.jitter(0.7), b.random(50, 130)), b.random(1, 2.8)),
          CLOUD(0.1),
          0.4,
        ),
      );
      b.detail('flying-lid', rect(364, 50, 178, 182));
    },
    farSwells(b) {
      glassySwell(b, CRESTS.farthest, 46);
      runningBoat(b, [96, 298], 4.6, [-0.04, 40], ['#20a0a0', '#f06858']);
      glassySwell(b, CRESTS.far, 96);
      runningBoat(b, [280, 366], 6.8, [-0.16, 16], ['#58b0e8', '#fcf0d8']);
    },
    middleSwell(b) {
      glassySwell(b, CRESTS.middle, 140);
      runningBoat(b, [560, 424], 8, [-0.22, 44], ['#f08828', '#205898']);
      runningBoat(b, [520, 530], 10, [0.04, 26], ['#d83028', '#fcf0d8']);
    },
    greatSwell(b) {
      glassySwell(b, CRESTS.great, 270);
      const lip = times(30, (_, t): Point => [t * 140 - 10, CRESTS.great(t * 140 - 10) + 3]);
      foam(b, [...lip, [190, 450], [120, 520], [-10, 520]], lip, { reach: 60, tilt: 0.9, colour: FROTH(0.9) });
      wash(b, lip, 17, 0.7);
    },
    pilotsBoat(b) {
      b.at(146, 606, 1, 0.36, () =>
        codBoat(b, 16.5, 22, ['#f8ecd0', '#e03828'], (boat) => {
          const crew = { size: 132, shadow: false, carry: false } as const;
          figure(b, inOilskins(islander('pilot', 'man'), 'tan'), {
            ...crew,
            at: aboardAt(boat, -6.6, 0, 1.4),
            pose: 'haul',
            facing: 40,
            adjust: { hips: [0, 45, 0], lean: -14, curl: 4, twist: 0, sway: -10 },
            head: { turn: -30 },
            leftHand: { at: [20, 96, 6], grip: 'grip', palm: 'in', elbow: [1, -0.6, 0] },
            rightHand: aboardAt(boat, -9.6, 0, 5.6),
            expression: 'surprised',
            between: ({ leftHand }) =>
              b.flat(move(poly('-3 20,2 20,4 -30,2 -24,0 -38,-2 -26,-4 -32'), ...leftHand), '#f0c070'),
          });
          figure(
            b,
            { ...islander(31, 'man'), coat: undefined, top: { cloth: gansey('#2c54b0', '#6890e0'), neck: 'roll' } },
            {
              ...crew,
              at: aboardAt(boat, -2.4, 0, 0.6),
              pose: 'dig',
              facing: -34,
              head: { nod: -14 },
              leftHand: aboardAt(boat, -3.2, -2, 4.2),
              rightHand: aboardAt(boat, -4.2, -2, 4.9),
              expression: 'worried',
              between: ({ leftHand: [x, y] }) => b.at(x - 8, y - 4, 1, -1.25, () => bailer(b)),
            },
          );
          for (const [place, jersey, lean] of [
            [3.2, '#f0e3c2', -58],
            [6.8, '#e88428', -54],
          ] as const)
            figure(
              b,
              { ...islander(place * 5 - 1, 'man'), top: { cloth: ribbed(jersey), neck: 'roll' } },
              {
                ...crew,
                at: aboardAt(boat, place, 0, 1.2),
                pose: 'haul',
                facing: 66,
                adjust: {
                  hips: [0, 39, -7],
                  lean,
                  curl: 4,
                  leftFoot: { at: [6, 0, 24] },
                  rightFoot: { at: [-6, 0, 18] },
                },
                head: { nod: 26 },
                expression: 'cross',
                leftHand: aboardAt(boat, place - 0.1, 0, 5.7 - place * 0.1),
                rightHand: aboardAt(boat, place - 0.8, 0, 5.8 - place * 0.1),
                between: ({ rightHand }) =>
                  rope(b, [rightHand, place < 5 ? aboardAt(boat, 6, 0, 5.1) : aboardAt(boat, 9.8, 0, 4.7)], 3.4),
              },
            );
        }),
      );
      wash(b, curve('170 638,220 662,262 670,288 652'), 19, 0.7);
    },
    oarBlade(b) {
      ripples(b, 84, 668, 46, { colour: FROTH(0.8) });
      wood(b, poly('40 656,84 662,120 671,112 672,124 677,110 676,82 671,38 668'), '#f0c070', {
        knots: 0,
        angle: 0.15,
      });
      b.flat(poly('40 656,52 657.6,50 669,38 668'), '#e03828');
    },
    gulls(b) {
      for (const [x, y, span, pose] of [
        [70, 160, 84, 'up'],
        [196, 84, -64, 'glide'],
        [330, 470, -64, 'up'],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { pose });
    },
    nearestSwell: (b) => glassySwell(b, CRESTS.nearest, 230),
    sprayAtThePier: (b) => wash(b, curve('400 800,440 776,500 762,580 744'), 26, -0.3),
    pier(b) {
      const [edge, farEdge] = ['442 770,530 870,628 980', '800 690,900 820,1000 980'];
      stonework(b, loft(edge, '362 930,446 1020,556 1130'), 6, 7, (tone) => PIER(tone * 0.75));
      const deck = loft(edge, farEdge);
      flagstones(b, (u, v) => deck(v, u), 9, 8, PIER);
      b.shine(patch(deck), (x, y) => 0.8 * step(0.1, 0.4, noise(x, y, 70, 14)), '#ffb050');
      times(7, (i) =>
        b.solid(rough(patch(deck, i / 7, -0.01, 0.14, 0.07), 1.5, 14), PIER(b.random(0.65, 0.9)), { depth: 6 }),
      );
      times(10, (i) =>
        b.solid(rough(patch(deck, 0, i / 10, 0.06, 0.1), 1.5, 14), PIER(b.random(0.7, 0.95)), { depth: 5 }),
      );
    },
    drownedSteps(b) {
      const sea = b.snapshot();
      b.haze(SWELL(0.16), 0.45, () => times(5, (i) => stairTread(b, DRY_STEPS + 4 - i)));
      const depth: Field = (x, y) => 0.3 + 0.7 * step(330, 160, x) + 0.4 * step(920, 970, y);
      b.wash(rect(150, 850, 260, 120), (x, y) => fade(sea(x, y), min(1, depth(x, y))), 0.5);
      b.glow(290, 920, 100, SWELL(0.14), 0.45);
    },
    steps(b) {
      times(DRY_STEPS, (i) => {
        const count = DRY_STEPS - 1 - i;
        const [x, y] = stair(count);
        const end = 502 + count * 15;
        stonework(
          b,
          plane([
            [x, y],
            [end, y],
            [end + 15, y + 17],
            [x, y + 17],
          ]),
          count + 1,
          1,
          (tone) => PIER(tone * 0.75),
        );
        stairTread(b, count);
      });
      const lapping = curve('340 924,440 922,520 926,580 924');
      const lee: Shape = [...lapping, ...points('618 968,290 968')];
      b.wash(lee, (x, y) => fade(SWELL(0.3 + 0.3 * noise(x, y, 50, 6)), step(300, 366, x)), 0.5);
      foam(b, lee, lapping, { reach: 30, colour: FROTH(0.85) });
      metalRod(b, arc(480, 898, 10, 12, 0, 6.4), 4, METALS.copper);
      b.solid(oval(480, 885, 4.4), METALS.iron);
      wash(b, lapping, 9, 0.2);
      wash(b, curve('312 868,334 896,356 922'), 8, 0.4);
    },
    handrail(b) {
      const onRail = (count: number): Point => [
        stair(count)[0] + ACROSS_STAIRS[0] + 14,
        stair(count)[1] + ACROSS_STAIRS[1] - 50,
      ];
      for (const [count, length] of points('1 52,3.6 52,8.2 14')) {
        const [x, y] = onRail(count);
        metalRod(b, segment(x, y, x, y + length), 5, RAIL_RED);
        b.solid(oval(x, y - 2, 5), RAIL_RED);
      }
      metalRod(b, [onRail(1), onRail(9.2)], 5, RAIL_RED);
      ripples(b, ...onRail(9), 22, { colour: FROTH(0.8) });
    },
    nilo(b) {
      ripples(b, 268, 904, 56, { colour: FROTH(0.8) });
      b.clipOut(rough(rect(170, 904, 220, 170), 3, 16), () =>
        figure(b, SOAKED_NILO, {
          at: [272, 1016],
          size: 226,
          pose: 'stand',
          facing: -40,
          adjust: { lean: 6 },
          head: { nod: -24, turn: -40 },
          leftHand: [312, 846],
          rightHand: [222, 790],
          shadow: false,
          expression: 'talk',
          inFront: 'hands',
          between: ({ leftHand: [x, y], rightHand }) => {
            rope(b, `${rightHand.join(' ')},180 726,132 636,102 534`, 2, FROTH(0.9));
            rope(b, [rightHand, [236, 862], [280, 884], [x, y]], 2, FROTH(0.9));
            times(3, (i) => rope(b, arc(x + i, y + 15 + i * 2, 7 + i * 2, 16 + i * 2, 0, 6.4), 1.8, FROTH(0.9)));
          },
        }),
      );
      b.solid(oval(102, 532, 4), FROTH(0.9));
      wash(b, arc(270, 902, 30, 7, 0, PI), 7, 0);
    },
    lampPost(b) {
      b.at(704, 756, 1, 0, () => {
        turnedMetal(
          b,
          '32 0,32 14!,24 22,22 84!,27 90,16 104,19 122,12 140,10 300!,16 306,9 316,8 470!,15 478,8 490,12 508',
          LAMP_GREEN,
        );
        metalRod(b, segment(-52, -462, 52, -462), 6, LAMP_GREEN);
        const panes = poly('-26 -540,-46 -634,46 -634,26 -540');
        b.paint(panes, (x, y) => mix('#38b060', '#f8ffc0', near(0, -580, 30, 44)(x, y)), { flow: PI / 2 });
        halo(b, 0, -582, 84, '#b0f890');
        flame(b, 0, -560, 40);
        b.at(0, -540, 1, 0, () => turnedMetal(b, '10 0,14 8,5 16,8 22'));
        for (const side of [-1, 1])
          b.at(0, 0, [side, 1], 0, () => {
            b.solid(oval(54, -462, 6), LAMP_GREEN);
            metalRod(b, '4 -504,22 -516,26 -540!,46 -634!', 5, LAMP_GREEN);
            metalRod(b, segment(15, -540, 26, -634), 2.4, LAMP_GREEN);
            metalRod(
              b,
              times(40, (_, t) => polar(25, -442, 2.4 + t * 9, 19 - t * 16)),
              3,
              LAMP_GREEN,
            );
          });
        metalRod(b, segment(-29, -540, 29, -540), 6, LAMP_GREEN);
        b.at(0, -632, 1, 0, () =>
          turnedMetal(b, '52 0,52 6!,30 24,14 34!,14 46!,21 48!,6 60,4 66,8 72,1 84', LAMP_GREEN, { tilt: 0.05 }),
        );
      });
    },
    spareCoil(b) {
      b.shadow(oval(722, 952, 46, 12), 0.5);
      times(4, (i) => rope(b, arc(718 + b.jitter(3), 948 - i * 4, 36 - i, 11, 0, 6.4), 5));
      rope(b, '684 946,660 950,640 938,622 942', 5);
    },
    women(b) {
      const onRope = (x: number): Point => [x, ropeLevel(x)];
      rope(b, [onRope(296), onRope(790)], 5);
      const hauler = (woman: Person, [first, second]: Point, stance: Omit<FigureOptions, 'size'>) => {
        const [x, ground] = stance.at;
        b.cast(ground, [0.3, 0.3], () =>
          figure(b, woman, {
            size: (ground - HORIZON) * 0.39,
            pose: 'haul',
            above: 14,
            shadow: false,
            leftHand: onRope(second),
            rightHand: onRope(first),
            between: () => rope(b, [onRope(x - 60), onRope(x + 70)], 5),
            ...stance,
          }),
        );
      };
      hauler(inWinter(CAST.ida), [490, 472], {
        at: [498, 794],
        facing: -68,
        adjust: { hips: [0, 44, -7], lean: -30 },
        expression: 'cross',
      });
      hauler(FISHWIFE, [562, 544], {
        at: [568, 826],
        facing: -62,
        adjust: { hips: [0, 43, -8], lean: -32 },
        head: { nod: 6 },
        expression: 'worried',
      });
      hauler({ ...CAST.jess, top: { ...CAST.jess.top, rolledSleeves: false } }, [634, 614], {
        at: [640, 864],
        facing: -66,
        adjust: { hips: [0, 44, -7], lean: -26 },
        expression: 'cross',
      });
      hauler(HAULING_RENDALL, [702, 684], {
        at: [712, 908],
        facing: -60,
        adjust: { hips: [0, 45, -6], lean: -20 },
        expression: 'stern',
      });
    },
    afterglow(b) {
      b.shine(rect(0, 480, 776, 490), (x, y) => 0.45 * near(540, 690, 190, 70)(x, y), '#ffa850');
    },
    codAtLiberty(b) {
      ripples(b, 132, 934, 30, { colour: FROTH(0.8) });
      cod(b, 122, 908, -66, 0.8);
      wash(b, arc(138, 932, 16, 4, 0, PI), 7, 0);
    },
    flotsam(b) {
      ripples(b, 62, 850, 58, { colour: FROTH(0.8) });
      b.at(60, 848, 1, -0.22, () => {
        wood(b, rect(-2, -104, 4, 80), '#884820', { knots: 0, angle: PI / 2 });
        b.paint('2 -104!,16 -96,26 -74!,12 -78,2 -76!', '#e03828');
        b.solid('-24 0!,-26 -20,-12 -36,12 -36,26 -20,25 8!,0 8', '#f0e0c0');
        for (const seam of ['0 -37,-14 -20,-13 4', '0 -37,12 -18,12 8']) rope(b, seam, 1.8, PIER(0.3));
      });
      wash(b, arc(62, 850, 28, 6, 0, PI), 6, 0);
      rope(b, '44 856,22 880,58 902,30 926,70 946', 2.2, FROTH(0.8));
    },
  },
);
