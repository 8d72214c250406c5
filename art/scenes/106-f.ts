import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { dot, magnitude, minus, plus, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { abs, atan2, banded, clamp, cos, exp, hypot, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
  heading,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { fractured, landform, type Ground, type Tract } from '../modelling/landform';
import { oar } from '../motifs/boats';
import { featherOutline } from '../motifs/feather-outline';
import { halo, lantern } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { fish, shell } from '../motifs/shore-life';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { lace } from '../motifs/winter-sea';
import { view, type Spot } from '../places/view';
import { barnacle, bottomF, type PipeLie } from '../props/bottom-f';
import { clinkerBoat, hullOf } from '../props/clinker-boat';

const CORALLINE = ramp('#180c38 #401858 #84245c #cc4870 #f88c88 #ffd4a8');
const WATER = ramp('#0c2050 #08546c #08947c #30d0a0 #a8f8c8 #fcffe0');
const BRONZE = ramp('#301418 #78381c #c07830 #f0b860 #fff0c0');
const LEATHER = ramp('#28101c #682c1c #a85828 #dc9048 #fcd090');
const CEMENT = ramp('#382050 #806080 #c8a8a0 #f8e0c0');
const PLUMAGE = ramp('#0a0c24 #0c2434 #105044 #389060 #b8dc88');
const GUTWEED = ramp('#082830 #105840 #389c50 #c8f480');
const NEST = ramp('#30281c #786418 #c8a428 #fce478');

/** We hang level with the pipe, and look down the cave to its mouth. */
const EYE: Spot = [0, 0, 24];
const LENS = 652;
const VIEW = view({ eye: EYE, target: [0, 40, 7], scale: LENS / hypot(40, 17) });
/** Where all uprights meet, far below the sheet. */
const NADIR = VIEW.point(0, 0, -1e5);
const BOAT = VIEW.ground(580, 742);
const LANTERN: Point = [594, 634];
const LAMP = VIEW.ground(...LANTERN, 6);
const PIPE: PipeLie = { toe: [206, 520], head: [150, 44], radii: [31, 43], bow: 0.26, gleam: 0.42 };
const CLEFT = fromPath(segment(136, -80, 212, 590));
/** The edge of the near buttress, against the cave beyond. */
const BUTTRESS_EDGE = curve('352 1040,350 860,352 720,340 560,336 420,318 260,310 110,350 -80');
/** The lips of the ledges on which the shags stand. */
const LEDGES = [curve('-30 366,40 376,122 366'), curve('246 338,320 346,404 334')];

const downwards: Field = (x, y) => atan2(NADIR[1] - y, NADIR[0] - x);

/** The ribs of the cave from its mouth inwards: the edge of each, its distance in feet, and its colours. */
const RIBS = [
  ['500 500,512 450,540 420,590 412,628 424,650 456,660 500', 62, ramp('#289890 #50c8a8 #98e8c0 #e8fcd8')],
  ['462 570,476 480,500 392!,560 356,610 330!,660 400,672 490,660 570', 50, ramp('#103c68 #14687c #289c94 #80d8b0')],
  [
    '400 640,420 500,452 400!,480 290,560 206!,640 262,706 320!,716 440,690 560!,700 640',
    39,
    ramp('#181850 #303078 #684c98 #b870a8'),
  ],
  [
    '320 760,350 520,420 330!,446 170,510 60!,620 110,724 140!,770 340,756 520!,722 620,716 760',
    28,
    ramp('#140c34 #301858 #682874 #b8487c'),
  ],
] as const;

/** The place behind a point of the sheet that lies `north` feet along the cave. */
function behind(x: number, y: number, north: number): Spot {
  const ray = VIEW.inFeet([x - 384, 480 - y, LENS]);
  return plus(EYE, ray, north / ray[1]);
}

/** Sea-worn sandstone: upright flutes about a unit wide, broken into facets. */
const hewn: Field = (u, v) =>
  0.5 -
  1.1 * abs(noise(u - v * 0.2, v, 2.2, 5)) +
  0.6 * fractured(u * 1.2, 0.5, (v + u * 0.3) / 1.7) +
  0.1 * fractured(u * 2, 3.5, (v + u * 0.3) * 2.6);

function rib(edge: Shape, north: number): Tract {
  const block = 2100 / north;
  return {
    mesh: [900, 260],
    place(u, v) {
      const [inner, outwards] = [along(edge, u), lerp(PI, TAU, step(0.05, 0.95, u))];
      const [x, y] = polar(
        ...inner,
        outwards,
        v * 290 + block * 0.34 * fractured(inner[0] / block, 0.5, inner[1] / block) * step(0.5, 0, v),
      );
      const proud = hewn(x / block + north, y / block);
      return [...behind(x, y, north * (1 + 0.07 * exp(-v * 9) - 0.14 * v - 0.06 * proud)), v];
    },
  };
}

/** The near rock, with the cleft that holds the pipe and a ledge to each side of it. */
const BUTTRESS: Tract = {
  mesh: [400, 900],
  place(u, v) {
    const [edge, y] = along(BUTTRESS_EDGE, v);
    const bracket = step(322, 332, y) * step(450, 336, y);
    const x = lerp(-30, edge + 84 * bracket + 13 * fractured(0.5, 0.5, y / 46), u);
    const cleft = step(66, 54, CLEFT(x, y) + 10 * fractured(x / 200, 0.5, y / 50));
    const lip = x < 180 ? 378 : 348;
    const ledge = clamp((y - lip + 26) / 26) * step(lip + 100, lip + 14, y) * (1 - cleft);
    const proud = hewn(x / 80, y / 80);
    return [
      ...behind(x, y, 11.6 - y / 600 + u ** 9 + 0.7 * u + 1.6 * cleft - 1.2 * ledge - 0.8 * proud),
      proud - cleft * 5,
    ];
  },
};

/** What the gales brought down from the roof. */
const FALLEN_SLAB: Tract = {
  mesh: [220, 220],
  place(u, v) {
    const [east, north] = [lerp(7, 21, u), lerp(8, 25, v)];
    const proud = fractured(east / 1.2, north / 1.4, 0.5);
    return [east, north, 1.7 + proud * 0.6 - (hypot(east - 14.6 - (north - 15) * 0.3, north - 14.2) / 3) ** 2, proud];
  },
};

/** The net of light that ripples throw: 1 on a thread and 0 between. */
const ripplingLight: Field = (u, v) => step(0.13, 0.03, abs(noise(u + 0.4 * noise(u, v, 0.7), v, 1.7, 0.9)));

function ribColour(tones: Ramp, { at, normal, proud: fromEdge, hollow }: Ground, x: number, y: number): Colour {
  const height = at[2];
  if (height < 0)
    return fade(mix(tones(0.2), WATER(0.15), 0.5), 0.8 * step(-2.2, 0, height + 0.8 * noise(x, y, 30, 3)));
  const facing = dot(normal, unit(minus([10, at[1] - 7, -4], at)));
  const rock = tones(banded(0.3 + facing * 0.5 - fromEdge * 0.36 - hollow * 0.4, 12));
  const lamplit = clamp(dot(normal, unit(minus(LAMP, at)))) * exp(-((magnitude(minus(LAMP, at)) / 19) ** 2));
  const underlit = clamp(facing + 0.2) * step(0.16, 0, fromEdge);
  const rippled = ripplingLight(x / 40, (y + x * 0.3) / 36) * step(0.3, 0.7, facing) * step(0.7, 0.1, fromEdge);
  const lit = mix(
    mix(rock, WATER(0.3 + underlit * 0.4), underlit * 0.8),
    CORALLINE(0.36 + lamplit * 0.5 - normal[0] * 0.2 - hollow * 0.4),
    step(0.08, 0.34, lamplit) * step(560, 660, x),
  );
  return mix(mix(lit, WATER(0.7), rippled * 0.6), tones(0), 0.7 * step(0.8, 0.5, height));
}

function buttressColour({ normal, proud, hollow }: Ground, x: number, y: number): Colour {
  const facing = clamp(normal[0] * 0.62 - normal[1] * 0.42 + normal[2] * 0.62);
  const pool = exp(-(((x - 290) / 270) ** 2) - ((y - 440) / 400) ** 2);
  const crust = step(0.1, 0.14, noise(x, y, 46) + 0.35 * noise(x, y, 9));
  const tone = banded(
    0.08 + 0.26 * pool + facing * (0.3 + 0.46 * pool) + proud * 0.09 + crust * 0.05 - hollow * 0.4,
    14,
  );
  const underlit = step(0.3, 0.8, normal[0] * 0.4 - normal[2] * 0.9) * step(-3, -1, proud) * (1 - hollow);
  return mix(
    CORALLINE(max(tone, 0.1 + facing * 0.16 - hollow * 0.2) * lerp(0.4, 1, step(-4, -2, proud))),
    WATER(0.24 + 0.3 * ripplingLight(x / 26, y / 22)),
    underlit * lerp(0.85, 0.3, step(240, 320, x)),
  );
}

function anemone(b: Brush, x: number, y: number, radius: number, colour: Colour) {
  b.shadow(oval(x - 1, y + radius * 0.3, radius, radius * 0.75), 0.4);
  b.at(x, y, [1, 0.78], 0, () => {
    for (const [reach, tone] of [
      [1.25, -0.2],
      [0.85, 0.25],
    ] as const)
      times(15, (i) => {
        const [way, long, phase] = [(i / 15) * TAU + reach * 4, radius * reach * b.random(0.8, 1.15), b.random(TAU)];
        const tentacle = times(10, (_, t) =>
          polar(t * t * radius * 0.25, -t * radius * 0.3, way + 0.22 * sin(t * 6 + phase), long * t),
        );
        b.flat(
          ribbon(tentacle, (t) => radius * (0.27 - t * 0.14)),
          b.lit(colour, tone),
          0.35,
        );
        b.dot(...nth(tentacle, -1), radius * 0.075, '#fff0f0');
      });
    b.dot(0, 0, radius * 0.2, b.lit(colour, -0.5));
  });
}

function hangingWeed(b: Brush, x: number, y: number, length: number, tones: Ramp) {
  times(length, (_, t) => {
    const offset = b.jitter(1);
    b.flick(
      x + offset * length * 0.3,
      y + b.jitter(length * 0.12),
      downwards(x, y) + b.jitter(0.06),
      length * b.random(0.3, 1) * (1 - abs(offset) * 0.7),
      2.2,
      tones(t * 0.5 + b.random(0.3)),
      b.jitter(0.15),
    );
  });
}

/** A shag in its spring crest, 100 high before scaling and facing right. `peer` tips its head down. */
function shag(b: Brush, x: number, y: number, scale: number, { peer = 0, drying = false } = {}) {
  b.at(x, y, scale, 0, () => {
    const quill = (root: Point, angle: number, length: number, width: number, tone: number) => {
      const { shaft, vane } = featherOutline(root, angle, length, width);
      b.flat(vane, PLUMAGE(tone), 0.55);
      b.cut(shaft.slice(4), width * 0.22, PLUMAGE(tone + 0.25));
    };
    b.shadow(oval(-4, 0, 24, 5), 0.5);
    times(5, (_, t) => quill([-11, -20], 2.15 + t * 0.45, 28, 4.5, 0.25 + t * 0.15));
    for (const leg of [-3, 6]) {
      b.line(segment(leg - 1, -16, leg, -2), 3.2, PLUMAGE(0.1));
      b.flat(move('-2 -3!,11 -3!,9 0,11 2!,6 2,3 5!', leg, 0), '#403850');
    }
    if (drying)
      for (const side of [-1, 1])
        b.at(side * 6, -54, [side, 1], 0, () => {
          const arm = curve('0 0,14 -6,27 -16,38 -12');
          for (const [reach, tone] of [
            [1, 0.28],
            [0.6, 0.48],
            [0.3, 0.62],
          ] as const)
            times(14, (_, t) =>
              quill(along(arm, 1 - t), 0.6 + t ** 0.7 * 1.05, (36 - t * 10) * reach, 6, tone + b.jitter(0.07)),
            );
        });
    const body = shape('-15 -14,-18 -34,-11 -54,-1 -65,1 -76,0 -88,7 -94,12 -87,10 -77,14 -64,18 -48,15 -28,6 -13');
    b.coat(body, (_, __, tone) => PLUMAGE(0.42 + tone * 0.42), { flow: 1.75, length: 5 });
    b.cut('11 -82,11 -75,15 -63,18 -48,15 -28,8 -15', 1.8, WATER(0.75));
    if (!drying) {
      times(5, (_, t) => quill([-9 + t * 11, -38], 1.9 + t * 0.25, 28, 5, 0.35));
      for (const root of b.scatter('-5 -60,5 -57,7 -44,0 -32,-14 -32,-13 -46', 4, 4.6, 0.2).reverse())
        quill(root, 1.95, 10, 5.4, 0.6 + b.jitter(0.12) + root[0] / 90);
    }
    b.at(6, -89, 1, peer, () => {
      times(6, (_, t) => b.flick(1 + t * 4, -4, -2.1 + t * 0.2, 15 - t * 4, 2.2, PLUMAGE(0.15 + t * 0.4), 0.8));
      b.solid('-7 0,-3 -6,5 -6.5,12 -3!,12 2!,3 6,-4 5', (tone: number) => PLUMAGE(tone * 0.8));
      b.flat('10 -3!,24 -2.4,27.5 -1,27 2!,25 0.6,10 2.4!', '#686070');
      b.flat('4 1!,11 -0.8,19 0!,11 3,7 4', '#fcc828', 0.3);
      b.cut('4 1,12 0.2,26 -0.3', 0.6);
      b.dot(4.6, -2.4, 1.9, '#58f8b0');
      b.dot(4.8, -2.4, 0.9);
    });
  });
}

/** A bronze strap over red felt, bolted to the rock on each side of the pipe. */
function pipeClamp(b: Brush, strap: Shape, radius: number) {
  for (const [end, side] of [
    [nth(strap, 0), -1],
    [nth(strap, -1), 1],
  ] as const)
    b.at(...end, [(side * radius) / 60, radius / 60], -0.15, () => {
      const anchorPlate = shape('30 -26!,58 -24!,62 0,58 24!,30 26!');
      b.shadow(move(anchorPlate, 2, 7), 0.55);
      b.solid(anchorPlate, BRONZE, { depth: 5 });
      for (const level of [-16, 16]) {
        b.fill(b.blob(46, level + 3, 9, 7), '#48c0a0', 0.7);
        b.flat(
          times(6, (i) => polar(46, level, (i * TAU) / 6, 6.4)),
          BRONZE(0.85),
        );
        b.dot(46, level, 2.4, BRONZE(0.2));
      }
      metalRod(b, segment(-4, 0, 50, 0), 11, BRONZE);
      times(8, (i) => b.flick(22 + i * 3.4, -5.5, 1.35, 11, 1.2, BRONZE(0.1)));
      b.solid('10 -5!,6 -20,13 -25,19 -19,17 -5!,17 5!,19 19,13 25,6 20,10 5!', METALS.brass);
    });
  b.shadow(ribbon(move(strap, 0, 6), radius * 0.42), 0.5);
  b.paint(rough(ribbon(strap, radius * 0.42), 1.2, 3), '#f4e4c8', { edge: 0.6 });
  b.solid(ribbon(strap, radius * 0.29), BRONZE, { depth: 6, from: -1 });
  times(7, (_, t) => b.solid(oval(...along(strap, 0.08 + t * 0.84), radius * 0.06), METALS.brass, { edge: 0.6 }));
}

function funnel(b: Brush) {
  b.at(...PIPE.toe, 0.56, -0.12, () => {
    const cement = rough(
      poly('-112 84,-40 70,50 70,118 84,124 150,84 200,50 250,10 310,-30 240,-86 204,-120 150'),
      6,
      26,
    );
    b.shadow(move(cement, -6, 8), 0.5);
    b.paint(
      cement,
      (x, y) => CEMENT(0.6 + x / 500 - 0.3 * step(164, 180, y + (x * x) / 500) + 0.12 * noise(x, y, 40, 16)),
      { vary: 0.2 },
    );
    for (const [x, y] of b.scatter('-80 190,80 190,10 280', 30, 20))
      b.cut(arc(x, y - 14, 22, 14, 0.4, 2.4), 2.4, CEMENT(0.7));
    const hide: Surface = (u, v) => {
      const flare = 20 + 74 * v ** 1.5;
      return [flare * sin((u - 0.5) * PI), v * 112 + flare * 0.52 * cos((u - 0.5) * PI) - 6];
    };
    times(5, (i) =>
      b.solid(patch(hide, i / 5, 0, 0.2, 1), (tone: number) => LEATHER(tone * 0.7 + 0.08 + i * 0.06), {
        from: -0.5,
        flow: rays(0, -40),
      }),
    );
    times(4, (seam) =>
      times(13, (_, t) => {
        const [x, y] = hide((seam + 1) / 5, 0.2 + t * 0.72);
        b.flick(x - 4, y - 1, 0.3, 8, 1.7, '#fff0c8');
      }),
    );
    const hoop = times(30, (_, u) => hide(u, 1));
    metalRod(b, hoop, 11, METALS.copper);
    times(11, (_, t) => b.flat(oval(...along(hoop, 0.03 + t * 0.94), 2.6), BRONZE(0.95)));
  });
}

/** One of Mr Orde's iron pegs, with its tip at x, y and a stain of rust under its root. */
function peg(b: Brush, [x, y]: Point, length: number) {
  const root: Point = [x - length, y - length * 0.12];
  b.flick(...root, downwards(...root), length * 0.9, length * 0.16, '#883018', 0, 0.5);
  b.dot(...root, length * 0.12, CORALLINE(0));
  metalRod(b, segment(...root, x, y), length * 0.13, METALS.iron);
  b.solid(oval(x, y, length * 0.06, length * 0.12), METALS.iron);
}

export default scene(
  { colour: '#fff0c8', shade: '#2c1c64', ink: '#180e30', from: LANTERN },
  {
    water(b) {
      const pool = rect(280, 380, 496, 590);
      const daylight = near(582, 420, 100, 130);
      const shoal = near(540, 690, 200, 240);
      const level: Field = (x, y) => 0.14 + 0.56 * daylight(x, y) + 0.5 * shoal(x, y) + 0.15 * noise(x, y, 70, 20);
      b.wash(
        pool,
        (x, y) => {
          const [east, north] = VIEW.ground(x, y);
          const bed = step(0.15, 0.3, noise(east, north, 3.4) + 0.3 * noise(east, north, 0.9, 0.3)) * step(560, 800, y);
          const ring = sin(hypot(east - BOAT[0], north - BOAT[1]) * 3.4 + 2.6 * noise(east, north, 4));
          const water = WATER(
            banded(level(x, y) + ring * 0.045 - bed * 0.1, 16) + 0.26 * lace(east * 0.6, north * 0.7, 0.17),
          );
          return mix(water, '#783c88', bed * 0.22);
        },
        0.5,
      );
      b.carve(pool, { gap: 4, length: 30, colour: WATER(1), width: (x, y) => daylight(x, y) * 0.6 });
    },
    sillocks(b) {
      const course = curve('620 880,560 924,480 920,420 870,420 810');
      times(30, (_, t) => {
        const at = polar(...along(course, t), b.random(TAU), b.random(14, 44));
        b.flick(at[0] + 6, at[1] + 14, heading(course, t), 20, 4, WATER(0.05), 0, 0.5);
        b.haze(WATER(0.6), 0.3, () =>
          fish(b, ...at, b.random(18, 27), heading(course, t), ramp('#187888 #98f0d8 #fcffe8')),
        );
      });
    },
    ribs(b) {
      for (const [edge, north, tones] of RIBS)
        landform(b, rect(280, -8, 496, 790), VIEW, rib(curve(edge), north), {
          colour: (ground, x, y) => ribColour(tones, ground, x, y),
        });
      b.glow(580, 440, 170, '#70f8c0', 0.4);
    },
    farRoost(b) {
      b.at(700, 196, 1, 0, () => {
        crag(b, poly('-84 2,-30 -8,80 -12,80 90,20 52,-40 34'), CORALLINE, {
          block: [22, 30],
          tone: (x, y) => 0.36 - y / 420 - x / 900,
        });
        b.paint(rough(poly('-84 2,-50 -12,80 -20,80 0,-20 8'), 2, 12), (x) => CORALLINE(0.66 - x / 500), { edge: 0.6 });
        hangingWeed(b, -24, 12, 70, GUTWEED);
        b.glow(-10, -46, 130, '#e860a0', 0.7);
        shag(b, -56, -3, -0.66, { peer: 0.9 });
        shag(b, 4, -6, 0.62, { peer: -0.5 });
        shag(b, 44, -8, -0.7, { peer: 0.5 });
      });
      for (const [x, length] of [
        [580, 64],
        [610, 40],
        [690, 70],
      ] as const)
        hangingWeed(b, x, -8, length, GUTWEED);
    },
    lamplitWater(b) {
      b.wash(oval(...LANTERN, 84), (x, y) => fade('#ffe080', step(84, 0, distance([x, y], LANTERN)) ** 1.5));
      const lamplit = near(556, 690, 84, 66);
      b.carve(rect(400, 560, 320, 280), {
        gap: 4,
        length: 20,
        flow: (x, y) => 0.2 * noise(x, y, 30),
        colour: (x, y) => mix('#fca028', '#fff0a0', lamplit(x, y)),
        width: (x, y) => lamplit(x, y) * 1.2 - 0.12,
      });
    },
    fallenSlab(b) {
      landform(b, rect(560, 760, 216, 210), VIEW, FALLEN_SLAB, {
        colour({ at: [, , height], normal, hollow }) {
          const rock = CORALLINE(
            0.4 - normal[0] * 0.2 + normal[1] * 0.42 - hollow * 0.3 - 0.16 * step(0.8, 0.5, height),
          );
          if (height < 0) return fade(mix(rock, WATER(0.25), 0.65), step(-2.6, 0, height));
          return mix(rock, WATER(0.5), step(0.5, 0, height) * 0.7);
        },
      });
      for (const [x, y] of points('716 912,748 884,700 944')) shell(b, 'starfish', x, y, b.random(7, 10), '#fcb030');
    },
    boatParty(b) {
      const afloat = VIEW.moved(BOAT, -140, 0.88);
      const size = 5.5 * afloat.scaleAt() * 1.34;
      const design = { length: 13, beam: 5.2, colour: '#d5382c', trim: '#fcf0d8', inside: '#78b0d8' };
      const oars = [-1, 1].map((side) => [afloat.point(1, side * 0.7, 2.4), afloat.point(0.4, side * 6.4, 0)] as const);
      b.shade(rough(move(hullOf(afloat, design).gunwale, 2, 26), 4, 12), 0.7, { colour: '#083c58', flow: 0 });
      for (const [, tip] of oars) ripples(b, ...tip, 26, { tilt: 0.6, colour: WATER(0.9) });
      clinkerBoat(b, afloat, design, {
        aboard() {
          const [x, y] = afloat.point(-3.6, 0, 1.2);
          b.shine(hullOf(afloat, design).gunwale, near(x - 20, y + 10, 60), '#ffa030');
          figure(b, CAST.umphray, {
            at: [x, y],
            on: 'seat',
            size,
            pose: 'sit',
            facing: -40,
            above: 28,
            head: { nod: -28, turn: -14 },
            shadow: false,
            rightHand: [LANTERN[0] + 2, LANTERN[1] - 18],
            leftHand: { to: [x + 24, y - 28], grip: 'grip', nearer: 8 },
            between({ leftHand: [u, v] }) {
              b.flat(ribbon(segment(u - 6, v + 48, u + 7, v - 66), 3), '#d89848');
              metalRod(b, move(curve('2 -16,0 2!,8 -2,10 -9'), u + 7, v - 66), 2.2);
            },
          });
          figure(b, CAST.lowrie, {
            at: afloat.point(2.4, 0, 1),
            on: 'seat',
            size: size * 0.98,
            pose: 'row-pull',
            adjust: { lean: 4 },
            facing: 140,
            above: 42,
            head: { turn: 50, nod: -24 },
            shadow: false,
            leftHand: nth(oars, 0)[0],
            rightHand: nth(oars, 1)[0],
          });
        },
      });
      for (const [grip, tip] of oars) oar(b, grip, tip, 3.6, '#f0c070');
    },
    lantern(b) {
      halo(b, ...LANTERN, 26, '#ffb838');
      lantern(b, LANTERN[0], LANTERN[1] + 12, 30, { metal: METALS.iron });
    },
    buttress(b) {
      const groundAt = landform(b, rect(-8, -8, 460, 976), VIEW, BUTTRESS, { colour: buttressColour });
      for (const [x, y] of b.scatter(rect(0, 640, 350, 330), 8)) {
        if (!groundAt(x + 12, y)) continue;
        const bed = noise(x, y + x * 0.25, 90, 44) * step(600, 860, y);
        if (bed > b.random(0.25, 0.7)) b.haze(CORALLINE(0.3), 0.25, () => barnacle(b, x, y, b.random(2.2, 4.6)));
        if (bed < -b.random(0.45, 0.7))
          b.at(x, y, 1, b.random(0.6, 2.4), () => shell(b, 'mussel', 0, 0, b.random(6, 8)));
      }
      points('46 690,78 716,40 742,250 850,222 880,262 892').forEach(([x, y], i) =>
        anemone(b, x, y, b.random(11, 18), nth(['#fc9028', '#f83838', '#48e8d0', '#fff0d0'], i)),
      );
      shell(b, 'starfish', 92, 880, 21, '#fc9428');
      shell(b, 'starfish', 190, 930, 15, '#f8c040');
    },
    roosts(b) {
      for (const lip of LEDGES) {
        times(12, () =>
          b.flick(...along(lip, b.random(0.05, 0.9)), 1.5, b.random(8, 40), b.random(1, 3), '#fff0e0', 0, 0.5),
        );
        hangingWeed(b, ...along(move(lip, 0, 6), 0.6), 84, GUTWEED);
      }
      shag(b, 26, 366, 1.2, { peer: 0.3 });
      shag(b, 84, 368, -1.1, { peer: 0.9 });
      shag(b, 284, 338, -1.14, { peer: 0.7 });
      b.glow(390, 270, 130, '#58e8b8', 0.5);
      shag(b, 374, 335, 1.14, { peer: 0.8, drying: true });
      times(110, () =>
        b.flick(
          b.random(-10, 44),
          b.random(356, 376),
          b.jitter(0.5),
          b.random(8, 20),
          1.8,
          NEST(b.random()),
          b.jitter(0.8),
        ),
      );
    },
    funnel,
    pipe(b) {
      const place = bottomF(b, PIPE, 0.8);
      times(4, (i) =>
        rope(b, arc(PIPE.toe[0] + i * 0.4, PIPE.toe[1] - 6 + i * 3.2, 12.5, 5, -0.2, PI - 0.05), 3.4, '#f0d8a0'),
      );
      for (const level of [102, 158])
        pipeClamp(
          b,
          times(25, (_, t) => place((t - 0.5) * PI, level).at),
          place(0, level).radius,
        );
      glint(b, ...place(0.45, 214).at, 15, '#fffce8');
    },
    lanternLight(b) {
      const pool = near(180, 340, 170, 330);
      b.shine(rect(-8, -8, 560, 976), (x, y) => 0.3 * pool(x, y), '#ffd8a0');
    },
    pegs(b) {
      points('338 868,356 910,344 946').forEach((tip, i) => peg(b, tip, 40 - i * 4));
    },
    ida(b) {
      figure(b, CAST.ida, {
        at: [350, 826],
        size: 300,
        pose: 'climb',
        facing: -78,
        above: 16,
        expression: 'surprised',
        head: { nod: 6, turn: 16 },
        adjust: { lean: 6 },
        rightHand: { to: [286, 540], grip: 'pinch' },
        leftHand: [296, 640],
        behind({ leftFoot, rightFoot, leftHand }) {
          for (const [x, y] of [leftFoot, rightFoot]) peg(b, [x + 16, y + 4], 52);
          peg(b, [leftHand[0] + 14, leftHand[1] + 1], 46);
        },
        between() {
          b.line('212 514,222 522,232 520', 1.4, '#fff0c8');
          b.at(228, 519, 0.5, 0.12, () => {
            const card = poly('-6 -12,10 -26,122 -26,122 26,10 26,-6 12');
            b.shadow(move(card, -8, 8), 0.45);
            b.paint(card, (x) => mix('#f0c878', '#fff4c8', x / 90), { vary: 0.04 });
            b.flat(oval(6, 0, 5), '#b85830');
            write(b, 'Borrowed.', 66, 6, 23, { font: 'italic', align: 'centre', fit: 102, colour: b.ink });
          });
        },
      });
      b.detail('borrowed-label', rect(196, 476, 120, 100));
    },
    drips(b) {
      for (const [x, y] of points('452 590,660 570,690 830,470 790')) {
        ripples(b, x, y, y / 36, { tilt: 0.55, colour: WATER(0.95) });
        times(3, (i) => b.flick(...polar(x, y, downwards(x, y), -24 - i * i * 34), downwards(x, y), 11, 1.6, WATER(1)));
      }
    },
  },
);
