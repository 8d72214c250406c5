import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import { dot, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { abs, atan2, banded, clamp, cos, hypot, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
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
  rough,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { fractured, landform, plateau, type Ground } from '../modelling/landform';
import { openBook } from '../motifs/books';
import { drapery } from '../motifs/drapery';
import { drivenClouds } from '../motifs/driven-clouds';
import { boulder, crag } from '../motifs/rock';
import { sheep } from '../motifs/sheep';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { chop, flungSpray, lace, modelledSea } from '../motifs/winter-sea';
import { pocketWatch } from '../places/indoors/clocks';
import { aunts } from '../places/outdoors/cliffs';
import { station } from '../places/outdoors/station';
import { view } from '../places/view';
import { wheelingSeabird } from '../props/wheeling-seabird';

const SKY = ramp('#14247c #1c48a8 #2478cc #58b8e0 #c8e8dc #ffd4a0');
const SEA = ramp('#101c5c #14448c #1478a8 #28b4b8 #a0ecd8');
const SANDSTONE = ramp('#20123c #4c1c54 #942c48 #d84c34 #f88c48 #ffd088');
const ICE = ramp('#1c3890 #2c74c8 #58b8e8 #a8e4f4 #e8fafc #fffef4');
const SPRAY = ramp('#2848a8 #4880d0 #84b4ec #c8dcf8 #fffaf0 #ffe8b8');
const RIME = ramp('#28307c #5060b4 #90a4e0 #d0d8f0 #fff0e0 #fffae4');
const WINTER_GRASS = ramp('#14284c #1c5060 #488474 #a0b078 #f0d088');
const DEAD_STEM = ramp('#301430 #70302c #b86030 #f0a858');
const SPECTRUM = ramp('#8848d0 #3c78e8 #28c890 #f8ec48 #fc9428 #f03850');
const SERGE = ramp('#101438 #1c2858 #2c4480 #5070b0');
const GINGER = ramp('#481424 #8c2c18 #cc5814 #f48c24 #fcbc58 #fff0b8');
const WHITE_FUR = ramp('#6868a8 #b0b0d4 #f0e8e0 #fffdf0');

const PILOT: Person = {
  ...islander('pilot', 'man'),
  coat: { cut: 'jacket', cloth: '#2c7c8c', buttons: '#e8c060', doubleBreasted: true },
  scarf: { cloth: '#f0e3c2', long: true },
  hands: { left: '#f0e3c2', right: '#f0e3c2' },
  boots: { kind: 'sea', colour: '#382830' },
};

const [HORIZON, EYE_HEIGHT, LENS] = [372, 66, 800];
/** The sea is modelled in fathoms, so that it reaches to the horizon. */
const FATHOM = 6;
const VIEW = view({ eye: [0, 0, EYE_HEIGHT], target: [0, 100, EYE_HEIGHT], at: [384, HORIZON], scale: LENS / 100 });
const SUN = view({ target: [10, 190, 30], yaw: 52, pitch: 17, scale: 2.6 });
const TO_SUN = unit([0.75, -0.59, 0.29]);
const KETTLE: Point = [272, 752];
const KETTLE_RADII: Point = [138, 33];
const [SHELF_EAST, SHELF_NORTH] = VIEW.ground(278, 506, 35);
const COAST = curve('-40 380,-66 270,-72 205,-58 166,-34 152,-12 158,6 176,24 168,36 140,56 122,90 112');
const BRINK = curve('-20 796,70 762,150 718,290 704,430 712,540 714,680 694,790 684');
const NEAR_TURF = [...BRINK, ...points('790 970,-20 970')];
/** The shadow of a point 1 above the ground. */
const SHADOW_FALL: Point = [-1.3, -0.26];

/** 1 on the bare shelf at the end of the point, and 0 on the turf behind. */
const bareness: Field = (x, y) =>
  step(62, 52, hypot(x - SHELF_EAST + 14, (y - SHELF_NORTH) * 0.8) + 8 * noise(x, y, 18));

const landHeight: Field = (x, y) =>
  33 +
  20 * step(-30, 70, x) +
  19 * step(190, 340, y) * step(-30, 60, x) +
  1.3 * noise(x, y, 26, 34) +
  1.5 * bareness(x, y) * fractured(x / 12, y / 12, 0.5);

function frostedRock({ at: [x, y, z], normal, proud, sun, hollow }: Ground): Colour {
  const light = clamp(dot(normal, TO_SUN)) * sun;
  const bed = noise(x / 90, z - x * 0.12, 1, 5);
  const rock = SANDSTONE(
    banded(
      0.28 + light * 0.54 + normal[0] * 0.13 + bed * 0.05 + proud * 0.11 - hollow * 0.4 - 0.24 * step(7, 3, z + bed),
      12,
    ),
  );
  const glow = step(0.1, 0.42, light) - hollow;
  const rime = RIME(0.36 + glow * 0.5);
  const turf = mix(
    rime,
    WINTER_GRASS(0.4 + glow * 0.5),
    step(-0.3, 0.6, noise(x, y, 16, 22) + 0.5 * noise(x, y, 2, 5)) * 0.8,
  );
  const shelf = mix(SANDSTONE(0.4 + glow * 0.4), rime, step(-0.2, 0.2, noise(x, y, 9) + 0.4 * noise(x, y, 1.5)));
  return mix(
    mix(rock, mix(turf, shelf, bareness(x, y)), step(0.72, 0.86, normal[2]) * step(8, 16, z)),
    '#b8c8f0',
    0.35 * step(190, 380, y),
  );
}

function icicle(b: Brush, x: number, y: number, length: number, tone: number) {
  const girth = 1.6 + length * 0.09;
  const spike = ribbon(
    times(16, (_, t): Point => [x, y + t * length]),
    (t) => girth * step(-0.06, 0.1, t) * (1 - t) ** 0.8 * (1 + 0.14 * sin(t * length * 0.5 + x)),
  );
  b.shadow(move(spike, -girth * 0.8, 2), 0.4);
  b.wash(spike, (u, v) => ICE(tone + ((u - x) / girth) * 0.7 + 0.12 * noise(u, v, 4, 12)), 0.5);
}

/** A crust of ice along a lip of rock, with the icicles that grow down out of it. */
function iceFringe(b: Brush, lip: Shape, longest: Field, tone: Field) {
  for (const [x, y] of b.shuffle([...lip])) {
    const wet = step(-0.35, 0.5, noise(x, 0, 26));
    if (wet > 0.1) icicle(b, x, y - 1, 4 + wet * longest(x, y) * b.random() ** 2, tone(x, y));
  }
  for (const [lift, gleam] of [
    [1.6, -0.12],
    [-1, 0.18],
  ] as const)
    for (const [x, y] of lip)
      b.fill(b.blob(x, y + lift, 4.4, b.random(1.8, 3), 0.3), ICE(tone(x, y) + gleam + b.jitter(0.05)));
}

/** A block of sandstone standing on x, y, with frost on its tilted top. */
function brokenSlab(b: Brush, x: number, y: number, width: number, height: number) {
  const corner = (across: number, up: number): Point => [
    x + (across + b.jitter(0.07)) * width,
    y - (up + b.jitter(0.12)) * height,
  ];
  const [left, ridge, right, foot] = [corner(-0.46, 0.66), corner(0, 0.55), corner(0.46, 0.6), corner(0.04, -0.08)];
  const facet = (corners: Shape, colour: Colour) =>
    b.paint(rough(poly(corners), 1.4, 9), colour, { flow: -0.15, vary: 0.3, edge: 0.6 });
  facet([left, ridge, foot, corner(-0.56, 0.1)], SANDSTONE(0.36));
  facet([ridge, right, corner(0.56, 0.1), foot], SANDSTONE(0.66));
  facet([left, corner(-0.2, 1.05), corner(0.3, 0.95), right, ridge], mix(SANDSTONE(0.85), RIME(0.7), 0.55));
}

/** One tongue of the plume with its tip at x, y: a feather of spray, bright at the head and blue at the root. */
function tongue(b: Brush, x: number, y: number, girth: number, light: number) {
  const aim = atan2(y - KETTLE[1] - 60, (x - KETTLE[0]) * 1.5);
  const place = (t: number, across: number) =>
    polar(
      ...polar(x, y, aim, -girth * (3.6 * (1 - t) + 2.1 * abs(across) ** 1.4)),
      aim + PI / 2,
      across * girth * (0.25 + t * 0.75),
    );
  const tone = (t: number, across: number) => SPRAY(light + t * t * 0.54 + across * 0.13 + b.jitter(0.07));
  times(girth * 11, (_, t) => {
    const across = b.jitter(1);
    b.flick(
      ...place(t, across),
      aim + across * 0.4 * t,
      girth * b.random(0.4, 1) * (1.5 - t),
      b.random(2, 6) * (1.4 - t * 0.8),
      tone(t, across),
      across * 0.5 * t,
    );
  });
  times(girth * 11, () => {
    const [across, flung] = [b.jitter(1.1), b.random() ** 3];
    b.dot(
      ...polar(...place(b.random(0.98, 1.08), across), aim + across * 1.3, girth * flung * 0.8),
      b.random(0.5, 2) * (1 - flung * 0.6),
      tone(1.04, across),
    );
  });
}

/** A blade of grass, furred with frost along its upper side. */
function rimedBlade(b: Brush, x: number, y: number, length: number, lean: number, light: number) {
  const width = 0.9 + length * 0.035;
  b.flick(x, y, -PI / 2 + lean, length, width * 1.3, WINTER_GRASS(light * 0.8 + b.jitter(0.2)), lean);
  b.flick(
    x + width * 0.5,
    y - length * 0.1,
    -PI / 2 + lean,
    length * 0.95,
    width * 0.8,
    RIME(light + b.random(0.3)),
    lean,
  );
}

function tussock(b: Brush, x: number, y: number, height: number, light: number) {
  b.shadow(b.blob(x - height * 0.8, y - height * 0.1, height * 1.1, height * 0.17), 0.3);
  times(14 + height * 0.6, (_, t) => {
    const fan = b.jitter(0.75);
    rimedBlade(
      b,
      x + fan * height * 0.4,
      y + t * 3,
      height * b.random(0.5, 1.1),
      fan,
      light + fan * 0.25 + t * 0.2 - 0.15,
    );
  });
}

function rimedStem(b: Brush, path: Shape, width: number) {
  times(lengthOf(path) / 1.3, (_, t) =>
    b.flick(
      ...along(path, t),
      heading(path, t) + b.pick([-1.3, 1.3]) + b.jitter(0.4),
      width * 0.5 + b.random(1.5, 4),
      1,
      RIME(b.random(0.65, 1)),
    ),
  );
  b.line(path, width, DEAD_STEM(0.2));
  b.line(move(path, width * 0.22, 0), width * 0.45, DEAD_STEM(0.8));
}

/** Last summer's angelica, each spoke of its umbel ending in a star of hoar frost. */
function frozenAngelica(b: Brush, course: string, radius: number) {
  const stem = curve(course);
  const [hub, upright] = [nth(stem, -1), heading(stem, 0.98)];
  rimedStem(b, stem, radius * 0.085);
  for (const [count, reach] of [
    [9, 1],
    [6, 0.62],
  ] as const)
    times(count, (_, t) => {
      const fan = (t - 0.5) * 2.4 + b.jitter(0.08);
      const tip = polar(...hub, upright + fan * 0.88, radius * reach * b.random(0.92, 1.06));
      rimedStem(b, curve([hub, polar(...hub, upright + fan * 1.1, radius * reach * 0.55), tip]), 1.3);
      times(13, (_, s) => {
        const seed = polar(...tip, upright + fan * 0.5 + (s - 0.5) * 3.4, radius * b.random(0.1, 0.2));
        b.line([tip, seed], 0.7, DEAD_STEM(0.4));
        b.dot(seed[0] - 0.6, seed[1] + 0.8, 2, DEAD_STEM(b.random(0.2, 0.8)));
        times(5, () => b.flick(...seed, b.random(TAU), b.random(2, 5), 1.2, RIME(b.random(0.7, 1))));
      });
    });
}

/** Cat ice: a puddle that drained as it froze, and left a white ring at each level. */
function frozenPuddle(b: Brush, x: number, y: number, width: number) {
  const rim = b.blob(x, y, width, width * 0.24, 0.22, 11);
  b.fill(move(grow(rim, 1.05), 0, -2), RIME(0.1));
  b.paint(
    rim,
    (u, v) =>
      mix(
        ICE(0.3 - ((v - y) / width) * 0.9),
        SPRAY(0.9),
        0.8 * step(46, 6, abs(u - KETTLE[0] + 14 * noise(u, v, 40, 4))),
      ),
    { edge: 0, vary: 0.06 },
  );
  for (const share of [0.97, 0.88, 0.74]) b.key(rough(grow(rim, share), 2, 18), share * 2, ICE(0.95), 0.85);
  b.clip(rim, () =>
    times(130, (_, t) => {
      const root = along(rim, t);
      b.flick(...root, atan2(y - root[1], x - root[0]) + b.jitter(0.6), b.random(5, 13), 1.1, ICE(0.9));
    }),
  );
}

/** Tabby fur standing straight out from its outline. `stripe` counts half-turns of the bars. */
function bristling(b: Brush, outline: Shape, flow: Field, stripe: Field, spike: Field) {
  const { tone } = b.form(outline);
  const fur = (x: number, y: number, lit: number) =>
    GINGER(0.64 + lit * 0.3 - 0.28 * step(0.1, 0.6, sin(stripe(x, y) + 1.1 * noise(x, y, 20))));
  for (const shade of [-1, 0.1])
    times(lengthOf(outline) / 2, (_, t) => {
      const [x, y] = along(outline, t);
      const angle = flow(x, y) + b.jitter(0.22);
      b.flick(
        ...polar(x, y, angle, -8),
        angle,
        8 + spike(x, y) * b.random(0.5, 1.15),
        3,
        fur(x, y, tone(x, y) + shade + b.jitter(0.3)),
      );
    });
  b.coat(outline, fur, { flow, edge: 0, length: 14, gap: 3 });
}

function affrontedFace(b: Brush) {
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], side * 0.16, () => {
      b.solid('12 -34,34 -56,58 -68!,58 -40,46 -12', GINGER);
      b.paint('26 -34,39 -49,52 -58!,51 -38,44 -22', '#f09890', { flow: -0.9, edge: 0.4 });
      times(6, (_, t) => b.flick(29 + t * 12, -34 + t * 10, -0.9, 16, 1.2, WHITE_FUR(1)));
    });
  bristling(
    b,
    shape('0 -42,34 -35,52 -8,54 16,32 38,0 46,-32 38,-54 16,-52 -8,-34 -35'),
    rays(0, 8),
    (x, y) => (hypot(x, y * 1.3) < 27 ? -1.5 : atan2(abs(x), 12 - y) * 15 + 1.5),
    (_, y) => 7 + 10 * step(-14, 10, y),
  );
  b.coat('0 2,10 12,25 20,22 36,0 47,-22 36,-25 20,-10 12', (_x, _y, tone) => WHITE_FUR(0.85 + tone * 0.3), {
    flow: rays(0, 14),
    edge: 0,
    length: 7,
  });
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      const eye = shape('10 2!,14 -6,25 -11,37 -11!,33 0,22 5');
      b.fill(move(grow(eye, 1.22), 0, 1), GINGER(0.95));
      b.wash(eye, (_, y) => mix('#288038', '#d8f070', step(-12, 4, y)), 0.5);
      b.clip(eye, () => {
        b.fill(oval(23 - side * 3.5, -4, 3, 8), b.ink);
        b.dot(23, -6, 1.7, ICE(1));
      });
      b.key(eye, 1.3);
      b.cut('8 4,14 -6,25 -11,41 -12', 3.2);
      b.cut('7 -10,14 -17,28 -22', 3, GINGER(0.25));
      b.cut('9 4,8 9,6 13', 2, GINGER(0.3));
      b.line('0 19,1 25,7 28,13 33', 1.4);
      times(4, (_, t) => {
        b.dot(9 + t * 7, 21 + (t > 0.5 ? 3 : 0), 0.7, GINGER(0.2));
        b.flick(16, 21 + t * 5.5, -0.2 + t * 0.6, 62, 1.2, WHITE_FUR(1), 0.25);
      });
    });
  b.flat('-7 12!,0 11,7 12!,0 20!', '#e8687c');
}

/** Sundries on tiptoe with his back up, facing left. He stands on 0, 0 and is 230 high at the arch. */
function bristlingSundries(b: Brush) {
  const leg = (course: string, width: number) => {
    const limb = ribbon(course, (t) => lerp(width, 21, t ** 0.7));
    b.key(limb, 4, GINGER(0.05));
    bristling(
      b,
      limb,
      () => PI / 2,
      (_, y) => y / 3.8,
      () => 0,
    );
    const [x, y] = nth(curve(course), -1);
    b.solid(move('-18 6,-13 -6,-9 -20,10 -20,12 6,-2 9', x, y), (tone: number) => WHITE_FUR(tone + 0.2), {
      vary: 0.05,
    });
  };
  b.haze(GINGER(0.1), 0.35, () => {
    leg('-44 -120,-42 -60,-40 -12', 38);
    leg('52 -130,48 -80,62 -48,56 -12', 48);
  });
  const tail = curve('80 -160,124 -190,140 -246,128 -310');
  for (const shade of [-0.35, 0])
    times(420, (_, t) => {
      const way = heading(tail, t) + b.jitter(1.45);
      b.flick(
        ...along(tail, t),
        way,
        b.random(20, 30 + 16 * step(0, 0.5, t)),
        3,
        t > 0.9 ? WHITE_FUR(0.9 + shade * 2) : GINGER(0.6 + shade + 0.16 * sin(t * 30) + 0.16 * cos(way)),
      );
    });
  leg('74 -140,80 -90,100 -50,100 -2', 66);
  leg('-72 -130,-80 -60,-90 0', 48);
  const fromSpine = fromPath('-90 -170,-40 -206,10 -228,66 -200,100 -140');
  bristling(
    b,
    shape(
      '-140 -160,-92 -172,-46 -204,10 -228,66 -202,98 -152,100 -108,72 -88,44 -116,10 -132,-26 -112,-58 -84,-100 -94,-136 -116',
    ),
    rays(10, -70),
    (x, y) => atan2(x - 10, -50 - y) * 21,
    (x, y) => 6 + 30 * step(46, 12, fromSpine(x, y)),
  );
  b.coat('-134 -120,-98 -130,-84 -104,-88 -74!,-116 -92', (_x, _y, tone) => WHITE_FUR(0.75 + tone * 0.35), {
    flow: 1.2,
    edge: 0,
    length: 14,
  });
  b.solid(ribbon(arc(-140, -150, 46, 46, -0.6, 1.7), 10), '#209c98');
  b.at(-150, -158, 0.86, -0.14, () => affrontedFace(b));
}

export default scene(
  { colour: '#fff0cc', shade: '#34409c', ink: '#1c1438', from: -0.4 },
  {
    sky(b) {
      const cloud = ramp('#6c78c8 #a8a4dc #f8d0c0 #fff4d8');
      const behindPlume = near(250, 190, 230, 260);
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => SKY((y / HORIZON) ** 2 * 0.5 + y / 1100 + x / 3600 - 0.03),
        cloud: (tone) => cloud(tone + 0.1),
        cover: (x, y) => 0.06 - 0.7 * behindPlume(x, y) - step(345, 372, y),
        from: 0.3,
        slant: -0.3,
        stretch: 2,
      });
    },
    sea(b) {
      const offshore = fromPath(COAST);
      modelledSea(b, rect(-8, HORIZON, 640, 430), {
        horizon: HORIZON,
        eye: EYE_HEIGHT / FATHOM,
        lens: LENS,
        height: (across, away) => 0.3 * sin((away + across * 0.5) / 2) + 0.18 * chop(across * 2.2, away * 2.2),
        colour({ across, away, steepness }, x, y) {
          const out = away < 70 ? offshore(across * FATHOM, away * FATHOM) : 99;
          const water = SEA(
            banded(
              0.4 -
                steepness * 0.95 +
                0.3 * step(36, 0, out) +
                0.36 * step(60, 400, away) +
                0.13 * noise(x, y, 160, 22),
              10,
            ),
          );
          return mix(
            water,
            SPRAY(0.78 - 0.4 * step(360, 420, x)),
            lace(across * 1.8, away * 1.8, 0.62 * step(24, 0, out)),
          );
        },
      });
      b.haze('#c0b8e4', 0.35, () => aunts(b, view({ at: [62, 394], scale: 0.32, yaw: 20, pitch: 4, stretch: 1.3 })));
    },
    headland(b) {
      const head = plateau(
        { coast: COAST, inland: curve('30 400,120 420,260 380'), height: landHeight, block: 10 },
        [900, 420],
      );
      const groundAt = landform(b, rect(40, 320, 736, 460), VIEW, head, { colour: frostedRock, sun: SUN });
      const isLevel = (x: number, y: number) => (groundAt(x, y)?.normal[2] ?? 1) > 0.55;
      const lip = times(300, (i) => 112 + i * 2.2).flatMap((x): Point[] => {
        const y = times(100, (i) => 440 + i).find((level) => [1, 4, 8, 13].every((drop) => !isLevel(x, level + drop)));
        return y ? [[x, y]] : [];
      });
      iceFringe(
        b,
        lip,
        (x) => 52 + 30 * step(520, 300, x),
        (x) => 0.5 + 0.24 * step(460, 340, x),
      );
    },
    station(b) {
      station(b, view({ at: [640, 378], scale: 2.8, yaw: -14, pitch: 4 }), {
        lantern: 'curtained',
        smoke: true,
        wind: -0.3,
      });
      for (const [x, y, length, pose] of [
        [520, 412, -19, 'looking'],
        [548, 404, 17, 'grazing'],
        [690, 416, -23, 'looking'],
        [728, 424, -25, 'looking'],
      ] as const) {
        b.shadow(oval(x - abs(length) * 0.6, y - 1, abs(length), 2), 0.4);
        sheep(b, x, y, length, { pose });
      }
    },
    veil(b) {
      const drift = near(170, 270, 120, 190);
      const curtain: Field = (x, y) => drift(x, y) * (0.75 + 0.3 * noise(x + y * 0.16, y, 14, 190));
      const area = rect(-8, -8, 480, 600);
      b.wash(area, (x, y) => fade(SPRAY(0.55), curtain(x, y) * 0.9), 1);
      for (const [x, y] of b.scatter(area, 4))
        if (b.chance(curtain(x, y) * 0.6))
          b.flick(x, y, 1.74, b.random(2, 6), b.random(0.6, 1.2), SPRAY(b.random(0.5, 0.9)));
    },
    surf(b) {
      flungSpray(b, '84 660,78 622,98 596,116 630,140 640,150 690', [124, 720], (tone) => SPRAY(tone * 0.8), 8);
    },
    fulmars(b) {
      for (const [x, y, span, facing, bank, beat] of [
        [520, 84, 200, -62, -38, 0.25],
        [66, 84, 120, 60, 44, 0.3],
        [716, 190, 76, -110, -40, 0.2],
        [574, 208, 58, 70, 40, 0.3],
        [476, 26, 44, -80, -40, 0.3],
        [590, 104, 44, 70, 36, 0.3],
        [28, 214, 52, 70, -36, 0.3],
        [140, 32, 50, 80, 40, 0.3],
        [44, 478, 104, 120, -30, 0.2],
        [672, 566, 110, -70, 34, 0.25],
      ] as const)
        wheelingSeabird(b, [x, y], span, { kind: 'fulmar', facing, bank, beat, above: (y - HORIZON) / 12 });
    },
    nearTurf(b) {
      const sunlit = near(400, 800, 420, 105);
      const light: Field = (x, y) => 0.2 + 0.56 * sunlit(x, y) + 0.2 * noise(x, y - x * 0.2, 190, 24);
      b.paint(
        NEAR_TURF,
        (x, y) => mix(RIME(light(x, y)), WINTER_GRASS(light(x, y)), step(-0.3, 0.6, noise(x, y, 70, 16)) * 0.8),
        { flow: 0.15, edge: 0 },
      );
      for (const [x, y, width, height] of [
        [738, 716, 120, 74],
        [668, 720, 56, 32],
      ] as const)
        boulder(b, x, y, width, height, { tones: SANDSTONE, crust: 0.8 });
      for (const [x, y, height] of b.recede(NEAR_TURF, [7, 20], [0.36, 0.3]))
        if (x < 640 || y > 722)
          rimedBlade(b, x, y + 3, height * b.random(0.5, 1.2), b.jitter(0.5) + 0.4 * noise(x, y, 40), light(x, y));
      times(22, (_, t) => tussock(b, ...along(move(BRINK, b.jitter(12), 12), t * 0.82), b.random(14, 32), 0.62));
    },
    lowSun(b) {
      const [pool, slope] = [near(450, 812, 330, 74), near(620, 410, 200, 44)];
      b.blend('multiply', () => b.wash(NEAR_TURF, (x, y) => fade('#ffc8a8', pool(x, y) * 0.6)));
      b.shine(NEAR_TURF, (x, y) => pool(x, y) * 0.66, '#ffd0c0');
      b.shine(rect(380, 378, 396, 110), (x, y) => slope(x, y) * 0.4, '#ffc890');
      b.shade(NEAR_TURF, (x, y) => 0.5 * step(860, 990, y + 110 * step(200, 0, x)), { flow: -1.3 });
    },
    shaft(b) {
      const [wide, deep] = KETTLE_RADII;
      const mouth = rough(oval(...KETTLE, wide, deep), 4, 22);
      const glaze = rough(oval(...KETTLE, wide + 24, deep + 11), 9, 30);
      b.paint(glaze, (x, y) => ICE(0.6 + 0.3 * noise(x, y, 22, 4)), { edge: 0 });
      for (const [x, y, width, height] of [
        [146, 738, 60, 34],
        [196, 724, 44, 20],
        [372, 726, 70, 30],
        [420, 748, 44, 30],
      ] as const)
        brokenSlab(b, x, y, width, height);
      crag(b, mouth, (tone) => SANDSTONE(tone * 0.62), { block: [20, 44] });
      b.wash(mouth, (_, y) => fade(SANDSTONE(0), 0.9 * step(-deep * 0.6, deep, y - KETTLE[1])));
      const farLip = times(120, (_, t) => along(arc(...KETTLE, wide, deep, PI + 0.15, TAU - 0.15), t));
      iceFringe(
        b,
        farLip,
        (_, y) => 18 + KETTLE[1] - y,
        () => 0.72,
      );
    },
    plume(b) {
      const [east, foot] = KETTLE;
      b.clip([...points('776 -8,-8 -8,-8 752'), ...arc(east, foot, ...KETTLE_RADII, PI, 0), [776, 752]], () => {
        flungSpray(
          b,
          '250 790,244 600,226 420,196 270,196 150,250 70,296 34,350 90,392 170,372 290,334 420,306 600,294 790',
          [east, foot + 80],
          (tone) => SPRAY(tone * 0.62),
          15,
        );
        for (const [x, y] of points(
          '292 14,244 52,342 60,196 112,388 126,290 104,240 150,338 160,170 206,404 214,288 204,218 250,356 256,284 296,204 326,356 334,276 372,222 410,338 420,280 460,238 500,320 510',
        ))
          tongue(b, x, y, 38 - y / 24 + b.jitter(3), 0.26 + (x - east) / 640);
        times(520, () => {
          const [across, rise] = [b.jitter(1), b.random(-90, 170)];
          b.flick(
            east + across * (25 + rise / 12),
            foot - rise,
            -PI / 2 + across * 0.13,
            b.random(60, 150),
            b.random(1, 4),
            SPRAY(0.56 + across * 0.25 + b.jitter(0.3)),
          );
        });
        for (const [x, y] of points('226 566,328 556,232 640,320 620,290 590,226 716,320 710,250 748,298 752'))
          tongue(b, x, y, 10, 0.3 + (x - east) / 500);
      });
    },
    spindrift(b) {
      const body = near(KETTLE[0] + 10, 200, 125, 190);
      const puff: Field = (x, y) =>
        step(0.2, 0.6, body(x, y)) * step(-0.25, 0.7, noise(x, y, 52, 74) + 0.35 * noise(x, y, 15, 22));
      const area = rect(110, 0, 360, 480);
      const tone: Field = (x) => 0.76 + (x - KETTLE[0]) / 480;
      b.wash(area, (x, y) => fade(SPRAY(tone(x, y)), puff(x, y) * 0.62), 1);
      for (const [x, y] of b.scatter(area, 3))
        if (b.chance(puff(x, y) * 0.7)) b.dot(x, y, b.random(0.5, 1.7), SPRAY(tone(x, y) + 0.05));
    },
    fallingSpray(b) {
      for (const [x, y, reach, fall] of [
        [330, 70, 90, 130],
        [390, 160, 76, 170],
        [240, 80, -110, 150],
        [180, 190, -90, 190],
        [380, 280, 66, 170],
      ] as const) {
        const flight = times(40, (_, t): Point => [x + reach * t, y - 20 + fall * 2 * (t - 0.28) ** 2]);
        times(420, () => {
          const t = b.random() ** 1.6;
          const at = polar(...along(flight, t), b.random(TAU), b.random(4 + t * 22));
          b.flick(
            ...at,
            heading(flight, t),
            b.random(2, 9),
            b.random(0.8, 2.4) * (1 - t * 0.5),
            SPRAY(b.random(0.6, 0.85) + reach / 600),
          );
        });
      }
    },
    sprayBow(b) {
      const across: Field = (x, y) => (hypot(x - 330, y - 500) - 230) / 56;
      const strength: Field = (x, y) =>
        step(-0.25, 0.25, across(x, y)) * step(1.25, 0.8, across(x, y)) * step(80, 160, x) * step(440, 180, x);
      b.wash(
        rect(60, 180, 400, 300),
        (x, y) =>
          fade(
            mix(SPECTRUM(across(x, y)), ICE(1), 0.12),
            strength(x, y) * (0.46 + 0.14 * noise(x + y * 0.16, y, 4, 40)),
          ),
        1,
      );
    },
    nearLip(b) {
      for (const [x, y, width, height] of [
        [136, 778, 74, 42],
        [402, 780, 56, 28],
        [196, 790, 62, 24],
        [344, 793, 76, 24],
        [268, 796, 84, 22],
      ] as const)
        brokenSlab(b, x, y, width, height);
      for (const [x, y] of points('100 780,166 796,304 800,384 796,438 776')) tussock(b, x, y, b.random(14, 22), 0.62);
    },
    puddles(b) {
      frozenPuddle(b, 280, 928, 100);
      for (const [x, y] of points('186 930,236 952,330 954,384 932')) tussock(b, x, y, b.random(18, 28), 0.4);
    },
    pilot(b) {
      b.cast(
        830,
        SHADOW_FALL,
        () =>
          figure(b, PILOT, {
            at: [540, 830],
            size: 292,
            pose: 'hands-behind',
            facing: -62,
            above: 12,
            adjust: { lean: 17, curl: 14 },
            head: { nod: 14 },
            expression: 'sad',
            wind: -0.2,
          }),
        0.4,
      );
    },
    ida(b) {
      b.shade(
        ribbon('190 850,310 866,470 878', (t) => 36 * sin(PI * t) ** 0.4),
        0.85,
        { flow: 0.1 },
      );
      figure(
        b,
        { ...CAST.ida, scarf: { cloth: '#3f8a84' }, legs: { ...CAST.ida.legs, hem: 0.5, stockings: '#3f8a84' } },
        {
          at: [326, 868],
          size: 306,
          pose: 'lie',
          facing: 76,
          above: 18,
          shadow: false,
          expression: 'smile',
          adjust: {
            hips: [0, 7, 0],
            lean: 84,
            curl: -14,
            twist: -10,
            head: { turn: -56, nod: -8, tilt: 0 },
            rightHand: { at: [-13, 4, 44], grip: 'pinch', palm: 'down', elbow: [0.5, -0.6, 1] },
            leftHand: { at: [4, 3, 52], grip: 'flat', palm: 'down', elbow: [0.3, -0.6, 1] },
            leftFoot: { at: [3, 22, -22], heel: 150 },
            rightFoot: { at: [-3, 18, -35], heel: 140 },
          },
          inFront: 'hands',
          behind({ rightHand: [x, y] }) {
            b.shadow(oval(x + 16, y + 16, 46, 11), 0.4);
            b.at(x + 24, y + 13, [1, 0.55], -0.08, () =>
              openBook(b, 72, 48, { colour: '#2c8048', left: { lines: 5 }, right: { lines: 3 } }),
            );
          },
          between({ rightHand }) {
            b.flat(move(ribbon('-1 -24,8 7', 4), ...rightHand), '#f8b828', 0.7);
            b.flat(move('6 7!,10 6!,10 14!', ...rightHand), b.ink, 0.5);
          },
        },
      );
      const hem = '256 836!,244 846,238 858,232 868,236 880!';
      b.flat(ribbon(move(curve(hem), -2, 0), 7), '#faf3e2', 0.6);
      drapery(b, `${hem},256 886,284 883,312 874!,309 852,314 831!,296 826,272 834`, SERGE, {
        folds: ['306 842,280 846,250 850', '306 854,276 862,240 868', '306 866,280 876,244 886'],
        breadth: 5,
        flow: -0.2,
      });
      for (const inset of [8, 13])
        b.line(move(curve('256 837,245 847,238 859,233 869,237 882'), inset, 0), 1.8, SERGE(1));
    },
    watch: (b) => pocketWatch(b, 542, 884, 17, { time: [9, 10], tilt: 0.6, metal: METALS.brass }),
    sundries(b) {
      b.shade(b.blob(620, 908, 76, 9, 0.1), 0.7, { flow: 0.2 });
      b.at(656, 912, 0.38, 0, () => bristlingSundries(b));
      b.detail('listening-cat', rect(562, 768, 176, 160));
    },
    seedHeads(b) {
      frozenAngelica(b, '24 970,36 830,66 706', 62);
      frozenAngelica(b, '30 900,14 850,6 812', 36);
      frozenAngelica(b, '60 980,84 940,104 912', 44);
      for (const [x, y] of points('10 984,170 990,500 984,770 968,720 996,590 1000'))
        tussock(b, x, y, b.random(56, 80), 0.42);
      for (const [x, y] of points('110 664,286 918,212 566,452 770,742 850,590 740')) glint(b, x, y, 8, ICE(1));
    },
  },
);
