import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import type { Person } from '../figure/person';
import { plus } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { abs, cos, hypot, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { between, bounds, loft, oval, points, poly, rect, ribbon, segment, shape, type Point } from '../medium/shapes';
import { berthed, boatName, fittedBoat, lugRig, seated, type Boat } from '../modelling/boat';
import { Diorama, stance, type Touch } from '../modelling/diorama';
import { bowSpray, seaway } from '../modelling/sea';
import { flyingBird } from '../motifs/birds';
import { teapot } from '../motifs/crockery';
import { drivenClouds } from '../motifs/driven-clouds';
import { boulder, crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { surf } from '../motifs/surf';
import { fields } from '../motifs/turf';
import { headland } from '../places/outdoors/island';
import { view, type Spot } from '../places/view';
import { LARCH } from '../props/clinker-boat';
import { AFTER_YOU, BY_ALL_MEANS, GUNN_PAINT } from '../props/gunn-boats';
import { havenInLittle } from '../props/haven-in-little';

const HORIZON = 196;
const BAY = view({ eye: [0, 0, 24], target: [0, 50, 24], at: [384, HORIZON], scale: 24 });
const DEEPS = ramp('#081850 #0c3080 #1858b0 #3890d0 #98d4e8 #e8f8f0');
const SHOALS = ramp('#083c60 #087484 #18a8a0 #58d4b0 #b8f0cc #f8fce0');
const FOAM = ramp('#4880c0 #98c8e4 #e8f4f0 #fffcec');
const CLOUD = ramp('#6888c8 #a0bce4 #e4ecf0 #fffae8 #fffdf4');
const TURF = ramp('#187050 #38a048 #88c444 #d8dc68');
const CLIFF = ramp('#281c40 #64345c #a85454 #e4905c #fcdca0');
const HAZE = '#b8dcec';

const set = new Diorama(BAY, {
  sun: [-0.72, -0.85, 0.6],
  skylight: '#8c9cd0',
  bounce: '#b0c0d0',
  sunlight: '#b89c60',
  focus: [0, 120, 0],
  reach: 115,
  air: (colour, { spot }) => mix(colour, HAZE, 0.4 * step(60, 1200, spot[1])),
});

/** The nine boats in front, from the farthest: x, y, course, hull and sail. */
const FLEET = (
  [
    [584, 270, 60, '#f8f0dc', '#e88840'],
    [704, 262, 70, '#f08828', '#c85030'],
    [470, 270, 45, '#e85c88', '#e8a860'],
    [646, 290, 55, '#f8f0dc', '#d05830'],
    [742, 322, 62, '#58c058', '#e88840'],
    [346, 306, 30, '#f8a830', '#b84028'],
    [512, 332, 42, '#a860c8', '#f0b068'],
    [578, 378, 40, '#f8f0dc', '#c04830'],
    [402, 396, 20, '#f07830', '#d86830'],
  ] as const
).map(([x, y, course, colour, sail]) => ({
  sail,
  boat: berthed(
    { length: 16, beam: 5.6, freeboard: 1.9, colour, trim: '#fff4dc' },
    { at: BAY.ground(x, y), course, heel: -5, size: lerp(1.15, 0.85, (y - 250) / 150) },
    set,
  ),
}));
const MOTHER = berthed(
  { length: 10, beam: 6, freeboard: 2.4, colour: '#28985c', trim: '#fce4c0', name: 'MOTHER' },
  { at: BAY.ground(672, 494), course: 6, size: 1.1 },
  set,
);
const RED = berthed(
  { ...AFTER_YOU, inside: LARCH, freeboard: 2.4 },
  { at: BAY.ground(248, 706), course: 52, heel: -12, lift: 2 },
  set,
);
const BLUE = berthed(
  { ...BY_ALL_MEANS, inside: LARCH, freeboard: 2.4 },
  { at: BAY.ground(540, 838), course: 35, heel: -12, lift: 2 },
  set,
);
const [ERLAND, FERGUS, HELMSWOMAN] = [RED.spot(-3, -0.3, 1.9), BLUE.spot(-3, -0.3, 1.9), MOTHER.spot(-2.2, 0, 1.9)];
const [RED_HELM, BLUE_HELM, MOTHERS_HELM] = [
  plus(ERLAND, [-1.7, -0.9, 0.9]),
  plus(FERGUS, [-0.5, -1, 1]),
  plus(HELMSWOMAN, [-0.6, -0.8, 1.2]),
];
const SHELF = MOTHER.spot(3.4, -2, 2.9);
const LOAF = BAY.ground(96, 338);
const LOAF_RADIUS = 34;

function oldSister(seed: number, shawl: Colour): Person {
  const woman = islander(seed, 'woman');
  return {
    ...woman,
    face: { lined: true, spectacles: '#584030' },
    hair: { colour: '#f2eee8', style: 'bun' },
    hat: { kind: 'mutch', cloth: '#fff8ec' },
    shawl: { cloth: shawl },
  };
}

/** u runs round the islet, and w up its cliffs and over its dome. */
function loaf(u: number, w: number): Spot {
  const [east, north] = [cos(u * TAU), sin(u * TAU)];
  const [cliff, dome] = [Math.min(1, w / 0.4), max(0, w - 0.4) / 0.6];
  const buttress =
    0.1 * abs(noise(east * 3, north * 3)) + 0.05 * abs(noise(east * 9 + w, north * 9)) + 0.012 * noise(u * 60, w * 30);
  const radius = LOAF_RADIUS * (0.94 - cliff * 0.08 + buttress * step(0.22, 0, dome)) * (1 - dome);
  const brow = 9 + 3 * noise(east * 1.6, north * 1.6) * step(0.5, 0, dome);
  const hummocks = 0.8 * noise(east * radius, north * radius, 14) * step(0, 0.2, dome);
  return plus(LOAF, [east * radius, north * radius, cliff * brow - 1 + 17 * (1 - (1 - dome) ** 2.3) + hummocks]);
}

function turf({ w, spot: [x, y, z] }: Touch): Colour {
  if (w < 0.36) return CLIFF(0.4);
  const bloom = step(0.62, 0.72, noise(x, y + z, 0.7) * 0.6 + noise(x, y, 8) * 0.5 + 0.4 * step(0.6, 0.4, w));
  return mix(
    TURF(0.42 + 0.3 * noise(x, y, 13) - 0.34 * step(0.25, 0.5, noise(x * 0.16, z * 1.1)) - (x - LOAF[0]) / 130),
    w < 0.52 ? '#ff98c0' : '#fff8d8',
    bloom,
  );
}

/** Returns the outline round the line, from the sternpost to where it enters the sea. */
function tautLine(b: Brush, { plank }: Boat, [x, y]: Point): Point[] {
  const post = BAY.point(...plank(0, 0, 1.1));
  b.cut([between(post, [x, y], 0.9), between(post, [x, y], 1.4)], 4, DEEPS(0.7), 0.7);
  ripples(b, x, y, 26, { tilt: 0.4 });
  rope(b, [post, [x, y]], 3.8, '#fcd888');
  b.solid(oval(...post, 6, 4), '#fcd888');
  times(14, () =>
    b.flick(x + b.jitter(5), y + 3, b.jitter(1.3) - PI / 2, b.random(6, 16), 2.2, FOAM(1), b.jitter(0.6)),
  );
  return [...oval(...post, 36, 16), ...oval(x, y, 20)];
}

export default scene(
  { colour: '#fff0c0', shade: '#283c88', ink: '#121a3c', from: -2.6 },
  {
    sky(b) {
      const blue = ramp('#2068c4 #58a8e4 #d0f0e8');
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => blue(y / HORIZON + (384 - x) / 2400),
        cloud: CLOUD,
        cover: () => 0.04,
        from: -2.1,
        slant: -0.12,
        stretch: 1.5,
      });
    },
    boats() {
      for (const { boat, sail } of FLEET) {
        fittedBoat(set, boat);
        lugRig(set, boat, { sheet: -18, colour: sail });
      }
      fittedBoat(set, MOTHER, MOTHERS_HELM);
      lugRig(set, MOTHER, { sheet: -32, colour: '#f0b888', clew: 0.42, peak: 1.05 });
      set.box(stance(SHELF), [-0.9, -0.5, -0.2], [0.9, 0.5, 0], LARCH);
      fittedBoat(set, RED, RED_HELM);
      lugRig(set, RED, { sheet: -30, peak: 0.88, colour: '#b83c24' });
      fittedBoat(set, BLUE, BLUE_HELM);
      lugRig(set, BLUE, { sheet: -34, peak: 0.88, colour: '#c87430' });
    },
    loaf: () => set.surface(loaf, [260, 70], turf, { edge: 0.7 }),
    sea() {
      const offshore = ({ spot: [x, y] }: Touch) => hypot(x - LOAF[0], y - LOAF[1]) - LOAF_RADIUS;
      const sandy = (touch: Touch) =>
        step(110, 30, offshore(touch)) +
        step(0, 0.8, noise(touch.x + touch.y, touch.y, 520, 190)) * 0.6 +
        step(250, 205, touch.y);
      seaway(set, {
        swell: 0.8,
        colour: (tone, touch) => mix(DEEPS(tone - 0.08), SHOALS(tone - 0.04), sandy(touch)),
        foam: FOAM,
        boats: [RED, BLUE, MOTHER, ...FLEET.map(({ boat }) => boat)],
        broken: (touch) => step(20, -2, offshore(touch)),
        whitecaps: 0.55,
        mirror: 0.36,
      });
    },
    race: (b) => set.paint(b),
    ullasay: (b) =>
      set.inset(b, BAY.ground(384, 222), rect(200, 60, 576, 162), () => {
        const ward = shape('470 200!,540 160,610 118,668 96,720 108,776 126!,776 200!');
        b.paint(ward, (x, y) => b.lit('#9488cc', 0.26 * noise(x + y * 1.4, y, 50, 40) + (680 - x) / 600), {
          edge: 0,
          flow: -0.4,
        });
        b.fill(ribbon('360 211,420 209,600 211,780 213', 6), '#fcecc8');
        b.flat(ribbon('366 208,404 207,446 205', 3), '#c86858', 0.4);
        times(7, (i) => b.line(segment(384 + i * 8, 209, 384 + i * 8, 202), 1, '#fff'));
        b.haze(HAZE, 0.2, () => {
          fields(b, loft('440 200,540 170,660 152,790 150', '430 207,600 209,800 211'), 10, 3, [
            '#48a048',
            '#88c048',
            '#d8cc60',
            '#2c8858',
          ]);
          havenInLittle(b, [664, 208], 0.62);
          b.clip(rect(210, 60, 172, 160), () =>
            headland(b, view({ at: [308, 208], scale: 0.17, yaw: 20, pitch: 2, distance: 4000, stretch: 1.6 }), {
              enlarge: 4,
            }),
          );
        });
      }),
    cliffs(b) {
      const level = (w: (u: number) => number) =>
        BAY.path(times(90, (_, t) => lerp(0.6, 1.01, t)).map((u) => loaf(u, w(u))));
      const foot = level(() => 0.02);
      crag(b, [...foot, ...level((u) => 0.39 + 0.035 * noise(u * 30, 0)).reverse()], CLIFF, {
        block: [15, 30],
        tone: (x, y) => 0.82 - x / 900 - 0.3 * step(325, 372, y),
      });
      surf(b, foot, 4);
      for (const skerry of ['236 378,242 352,254 346,262 360,280 366,286 378', '8 400,20 380,40 376,62 400']) {
        crag(b, poly(skerry), CLIFF, { block: [11, 14] });
        const { x, y, width, height } = bounds(poly(skerry));
        surf(b, segment(x - 4, y + height, x + width + 4, y + height), 4);
      }
    },
    turningMark(b) {
      const [x, y] = BAY.point(...loaf(0, 1));
      b.at(x, y + 2, 1, 0, () => {
        b.line('0 0,0 -44', 1.8, '#503040');
        b.solid('0 -44!,-12 -41,-26 -44!,-19 -36!,-27 -28!,-12 -27,0 -30!', '#e83830');
        b.solid('-8 2!,-5 -6,0 -10,5 -6,8 2!', CLIFF);
      });
      for (const [u, w] of points('0.8 0.66,0.83 0.62,0.72 0.7,0.9 0.72,0.77 0.56'))
        sheep(b, ...BAY.point(...loaf(u, w)), b.pick([-12, 12]), { pose: 'grazing' });
      for (const [u, w] of points('0.73 0.5,0.86 0.52,0.92 0.58,0.81 0.47'))
        boulder(b, ...BAY.point(...loaf(u, w)), b.random(14, 24), 9, { tones: CLIFF });
    },
    crews(b) {
      FLEET.forEach(({ boat }, place) => {
        const hands = place === FLEET.length - 1 ? 7 : 1;
        times(hands, (i) =>
          seated(
            b,
            set,
            boat,
            islander(place * 7 + i, hands > 1 ? 'boy' : 'man'),
            boat.spot((hands - i) * 1.35 - 6, -1.3, 2),
            6.4,
            { facing: 70 },
          ),
        );
      });
    },
    oldSisters(b) {
      const knitter = MOTHER.spot(0.6, -1, 1.9);
      seated(b, set, MOTHER, oldSister(3, '#8c48a8'), HELMSWOMAN, 7.4, {
        facing: 60,
        above: 16,
        rightHand: BAY.point(...MOTHERS_HELM),
      });
      seated(b, set, MOTHER, oldSister(6, '#e05880'), knitter, 7.4, {
        pose: 'knit',
        facing: -30,
        above: 16,
        holdsInBoth: BELONGINGS.knitting,
      });
      b.at(...BAY.point(...knitter), 1, 0, () => {
        const sock = ribbon('-10 -16,-9 -2,-10 12,-1 17', 8);
        b.flat(sock, '#fff4dc');
        b.clip(sock, () => times(6, (i) => b.fill(rect(-20, i * 6 - 15, 30, 3), '#e03830')));
      });
      boatName(b, set, MOTHER, -1, 0.08, 0.38);
      teapot(b, ...BAY.point(...SHELF), 19);
      b.detail('old-sisters', oval(...BAY.point(...MOTHER.spot(0, 0, 2)), 94, 64));
    },
    erland(b) {
      const cap = BAY.point(...plus(ERLAND, [2.7, 0, 2.7]));
      seated(b, set, RED, { ...CAST.erland, hat: undefined }, ERLAND, 6.8, {
        facing: 40,
        above: 20,
        expression: 'worried',
        head: { turn: 16 },
        rightHand: BAY.point(...RED_HELM),
        leftHand: cap,
        inFront: 'hands',
        between: ({ leftHand }) =>
          b.at(...leftHand, 0.66, -0.1, () => {
            b.solid('-3 -12!,14 -16,32 -10,42 6!,26 2,14 8,-1 10!', GUNN_PAINT.erland, { edge: 1.8 });
            b.solid(oval(43, 9, 5.5), GUNN_PAINT.erland);
          }),
      });
    },
    fergus(b) {
      seated(b, set, BLUE, CAST.fergus, FERGUS, 7, {
        facing: -50,
        above: 22,
        leftHand: BAY.point(...BLUE_HELM),
        rightHand: { to: BAY.point(...plus(FERGUS, [-2.4, 0, 2.5])), grip: 'open', palm: 'up' },
      });
    },
    fuss(b) {
      for (const boat of [RED, BLUE]) {
        boatName(b, set, boat, -1, 0.08, 0.32);
        bowSpray(b, set, boat, -1, 2.2, FOAM);
        surf(b, BAY.path([boat.spot(-9.8, 0, 0.75), boat.spot(-7, -0.3, 0.65)]), 5, { under: FOAM(0.3) });
      }
      b.detail('taut-lines', [...tautLine(b, RED, [24, 846]), ...tautLine(b, BLUE, [190, 930])]);
    },
    terns(b) {
      flyingBird(b, 'tern', 706, 606, 64, { pose: 'glide', rotation: -0.2 });
      flyingBird(b, 'gull', 440, 64, 56, { pose: 'glide' });
      flyingBird(b, 'gull', 190, 44, 40, { pose: 'up' });
    },
  },
);
