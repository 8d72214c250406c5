import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { inOilskins, VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import { plus, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, floor, fract, lerp, min, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { along, arc, curve, move, oval, points, polar, rect, ribbon, shape, type Point } from '../medium/shapes';
import { berthed, fittedBoat, grained, lugRig, seated } from '../modelling/boat';
import { Diorama, stance, type Touch } from '../modelling/diorama';
import { seaway } from '../modelling/sea';
import { flock, flyingBird } from '../motifs/birds';
import { streak } from '../motifs/clouds';
import { drivenClouds } from '../motifs/driven-clouds';
import { glitter, ripples } from '../motifs/sea';
import { sun } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { surf } from '../motifs/surf';
import { turf } from '../motifs/turf';
import { view, type Spot } from '../places/view';

const HORIZON = 236;
const SUN: Point = [668, 196];
/** The height of the gutting quay above the sea, in feet. */
const QUAY = 10;
const BAY = view({ eye: [0, 0, 20], target: [0, 20, 20], at: [384, HORIZON], scale: 45 });
const DAWN = ramp('#2c48a8 #6480d0 #c8a8d8 #fcc0b0 #fff0c0');
const CLOUD = ramp('#484098 #7860b0 #c888b8 #ffc8a8 #fff4d8');
const SEA = ramp('#10185c #182c90 #2858bc #6888dc #e8b0cc #ffe8d8');
const SUNLIT_SEA = ramp('#28308c #6858b0 #d888b0 #ffb898 #ffe8b8 #fffce8');
const PLUMAGE = ramp('#5858a8 #b0a8d8 #fce0e0 #fffcf4');
const FLANKS = ['#f8b8d0', '#b0ecd8', '#c8b8f4', '#d8e8f4'].map((sheen) =>
  ramp(['#101c60', '#20689c', sheen, '#fffcf4', '#e4e4f0', '#9090c8']),
);
const HERRING = shape('50 0!,40 -7,14 -11.5,-16 -9,-38 -3!,-38 3!,-14 10,16 12,40 7');
const TAIL = shape('-36 -3!,-54 -13!,-47 0!,-54 13!,-36 3!');
const SHORE = '-8 326,90 312,220 290,380 266,520 246';
const RUST = '#d8642c';

const set = new Diorama(BAY, {
  sun: [1, 0.12, 0.42],
  skylight: '#a8a0d8',
  bounce: '#c0a0b8',
  sunlight: '#e0a070',
  focus: [0, 18, QUAY],
  reach: 20,
  air: (colour, { spot }) => mix(colour, '#f0c0d0', 0.4 * step(60, 900, spot[1])),
});
const TROUGH = stance([-0.3, 12.7, QUAY], 53);
const HAULER = berthed(
  { length: 22, beam: 7.6, freeboard: 2.8, colour: '#18a090', trim: '#f87860' },
  { at: BAY.ground(150, 452), course: 12, heel: 9 },
  set,
);
const LADEN = berthed(
  { length: 18, beam: 6.4, freeboard: 2.2, colour: '#f8f0dc', trim: '#3878c8' },
  { at: BAY.ground(700, 372), course: 215, heel: 5 },
  set,
);
const TRAWLER = stance(BAY.ground(262, 338), -10, 0.74);

const gutter = (seed: number, scarf: Colour, blouse: Colour): Person => ({
  ...islander(seed, 'woman'),
  hat: { kind: 'headscarf', cloth: scarf },
  top: { cloth: blouse, rolledSleeves: true },
  apron: { cloth: '#5c5848', bib: true },
  shawl: undefined,
  coat: undefined,
});

function herring(b: Brush, x: number, y: number, length: number, angle: number, tone = 0) {
  const flank = b.pick(FLANKS);
  const flex = b.jitter(0.005);
  const bent = (outline: readonly Point[]) => outline.map(([u, v]): Point => [u, v + flex * (u - 36) * (u + 4)]);
  b.at(x, y, [length / 100, (cos(angle) < 0 ? -length : length) / 100], angle, () => {
    b.flat(bent(TAIL), b.lit('#5878b8', tone));
    b.flat(bent(shape('10 -10!,0 -19!,-9 -9!')), b.lit('#5878b8', tone));
    b.wash(bent(HERRING), (u, v) => b.lit(flank((v - flex * (u - 36) * (u + 4) + 12) / 24), tone), 1);
    for (const [u, v] of bent(b.scatter(oval(0, -2, 28, 5), 6, 4)))
      b.cut(arc(u, v, 2.4, 2.4, 2, 4.3), 0.9, '#fff', 0.75);
    b.key(bent(HERRING), b.hairline * 0.85);
    b.line('31 -8,27 0,31 8', 0.9, '#b04870');
    b.flick(26, 4, 2.8, 12, 3.4, '#8890c8');
    b.flat(oval(39, -1.5, 3.5), '#ffe8b0', 0.5);
    b.dot(39, -1.5, 1.9);
  });
}

function splash(b: Brush, x: number, y: number, height: number) {
  ripples(b, x, y, height * 0.9);
  b.shadow(oval(x, y, height * 0.4, height * 0.1), 0.6);
  times(height * 0.4, () => {
    const lean = b.jitter(1);
    const rise = height * b.random(0.5, 1.1) * (1 - 0.55 * lean * lean);
    const flight = (t: number): Point => [x + lean * height * (0.2 + 0.5 * t * t), y - rise * t * (2 - t)];
    b.cut(
      times(12, (_, t) => flight(t * 0.8)),
      b.random(1, 2 + height * 0.04),
      PLUMAGE(b.random(0.35, 1.2)),
      0.85,
    );
    times(4, () => b.dot(...flight(b.random(0.7, 1.5)), b.random(0.6, 2), '#fff8f0'));
  });
  surf(b, arc(x, y - 1, height * 0.32, height * 0.07, 0, PI), height * 0.06);
}

/** Plunging, with its bill to the right before it is turned. `spread` is 0 when it is shut like an umbrella. */
function gannet(b: Brush, x: number, y: number, scale: number, angle: number, spread: number) {
  b.at(x, y, scale, angle, () => {
    const edge = b.hairline * 0.7;
    for (const side of [-1, 1])
      b.at(0, 0, [1, side * lerp(0.62, 1.5, spread)], 0, () => {
        const wing = shape('20 4!,16 20,2 31!,-50 33,-128 24!,-70 17,-36 12,-30 4!');
        b.solid(wing, (u, v) => mix(PLUMAGE(side > 0 ? 0.7 : 1), '#201c40', step(-62, -68, u + 3 * sin(v * 2))), {
          edge,
          flow: 0,
        });
        times(7, (_, t) => b.flick(-6 - t * 12, lerp(27, 10, t), PI - 0.04, lerp(62, 22, t), 1, PLUMAGE(0.2)));
      });
    const body = shape('64 -4.5!,52 -8,34 -8,8 -12,-28 -10,-52 -5,-88 0!,-52 5,-28 10,8 13,34 8,52 8,64 4.5!');
    b.coat(body, (u, _, tone) => mix(PLUMAGE(0.78 + tone * 0.4), '#f8bc58', step(22, 50, u) * 0.85), {
      flow: 0,
      length: 8,
      edge,
    });
    b.flat('60 -5!,76 -3.4,92 1!,76 4,60 5!', '#c8dcec');
    b.line('52 3,70 1,90 1', 0.9);
    b.fill('52 -3!,62 -6!,62 5!,59 0!', '#1c1838');
    b.dot(56.5, -2.6, 1.5, '#e8f8ff');
  });
}

const staved =
  (colour: Colour, hoops: Colour) =>
  ({ u, w, front }: Touch) => {
    if (front && min(abs(abs(w - 0.5) - 0.42), abs(abs(w - 0.5) - 0.22)) < 0.032) return hoops;
    const stave = grained(
      mix(colour, '#683838', 0.15 + 0.2 * noise(floor(u * 20) * 5, 0)),
      floor(u * 20),
    )({ u: w, w: fract(u * 20) * 0.4 });
    return mix(stave, '#301830', 0.7 * step(0.42, 0.49, abs(fract(u * 20) - 0.5)));
  };

/** Where each stands on the quay, its height in feet, its colour and what is in it. */
const BARRELS = [
  [-8.4, 22.4, 2.5, '#e0a868', 'lid'],
  [-6.4, 22, 2.5, '#c88850', 'lid'],
  [-7.6, 19.6, 2.5, '#e8b878', 'salt'],
  [-3.6, 20.6, 1.3, '#38a098', 'fish'],
  [-5, 18.4, 1.3, '#d85848', 'fish'],
  [-6, 16.2, 1.3, '#58a060', 'fish'],
  [8.2, 19.6, 2.5, '#d89858', 'salt'],
  [3.35, 10.1, 2.5, '#e0a060', 'lid'],
  [1.55, 9.35, 2.5, '#c88850', 'fish'],
] as const;

/** Along the trough from the far end: who, where, and how high a box she stands on. */
const CREW = [
  [gutter(11, '#f8f0e0', '#38887c'), 11.6, 2.2, 0],
  [gutter(5, '#e84850', '#5868b8'), 9, 2.2, 0],
  [gutter(21, '#48b0a8', '#b04878'), 6.4, 2.2, 0],
  [gutter(8, '#f088a8', '#3868a8'), 8.2, -2.4, 0],
  [CAST.grannyYule, 3.4, 2.25, 1.1],
  [{ ...VARIANTS.idaInApron, hands: { left: '#faf3e2', right: '#faf3e2' } }, 0.5, 2.25, 0],
] as const;

export default scene(
  { colour: '#ffe0c8', shade: '#383c9c', ink: '#161440', from: -0.5 },
  {
    dawn(b) {
      const glow = near(...SUN, 360, 190);
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => DAWN((y / HORIZON) * 0.66 + glow(x, y) * 0.3),
        cloud: (tone, x, y) => CLOUD(tone * 0.85 + glow(x, y) * 0.3),
        cover: (x, y) => 0.06 - 0.2 * glow(x, y),
        from: 1.1,
        slant: 0.22,
        stretch: 3.2,
      });
      sun(b, ...SUN, 19);
      for (const [x, y, width] of [
        [720, 214, 170],
        [616, 222, 130],
        [640, 150, 170],
      ] as const)
        streak(b, x, y, width, 7, CLOUD(0.52), '#fff4d0');
    },
    trawler() {
      const rusted =
        (paint: Colour, share: number) =>
        ({ x, y }: Touch) =>
          mix(paint, RUST, share * step(-0.6, 0.5, noise(x, y, 30, 18) + 0.5 * noise(x, y, 4, 30)));
      const plating = (side: number, u: number, w: number) =>
        TRAWLER(lerp(-25 - w * 4, 28 + w, u), side * 6.5 * (1 - abs(u * 2 - 1) ** 3.4), w * (4 + 16 * (u - 0.42) ** 2));
      const fine = { edge: 0.55, sheer: 2 };
      for (const side of [-1, 1])
        set.surface(
          (u, w) => plating(side, u, w),
          [30, 3],
          (touch) => (abs(touch.w - 0.82) < 0.04 ? '#f0c898' : rusted('#34304c', 0.9)(touch)),
          { edge: 0.7 },
        );
      set.surface((u, w) => plating(w * 2 - 1, u, 0.92), [30, 1], '#e8c8a0', { edge: 0.5 });
      set.box(TRAWLER, [-18, -3, 3], [-5, 3, 7.4], rusted('#8c6858', 0.8), fine);
      set.box(TRAWLER, [-5, -3, 3], [2.5, 3, 14], rusted('#fff0dc', 0.35), fine);
      set.box(TRAWLER, [-5.6, -3.5, 14], [3.1, 3.5, 14.7], '#34304c', fine);
      times(3, (i) => set.box(TRAWLER, [i * 2.3 - 4.4, -3.1, 10.4], [i * 2.3 - 2.8, 0, 12.8], '#38487c', fine));
      set.tube(
        [TRAWLER(-10, 0, 7), TRAWLER(-11, 0, 21)],
        2.7,
        (touch) => (touch.u > 0.8 ? '#34304c' : rusted('#f0b860', 0.6)(touch)),
        fine,
      );
      for (const [x, height] of [
        [20, 29],
        [-21, 21],
      ] as const) {
        set.tube([TRAWLER(x, 0, 4), TRAWLER(x - 0.5, 0, height)], 0.55, '#c88c48', fine);
        for (const foot of [x * 1.42, x * 0.1])
          set.tube([TRAWLER(x - 0.5, 0, height - 1), TRAWLER(foot, 0, abs(foot) > 9 ? 7.5 : 14.5)], 0.14, '#302848', {
            edge: 0,
          });
      }
      set.surface((u, w) => TRAWLER(-21.6 - w * lerp(8, 4, u), 0, lerp(9, 19 - w * 2, u)), [2, 2], '#b85030', fine);
      for (const x of [7.6, 13])
        set.turned(
          stance(TRAWLER(x, -4, 4.2), 0, 1.75),
          '0.8 0,1 1.25,0.8 2.5!,0 2.5',
          ({ w }) => (abs(abs(w - 0.38) - 0.2) < 0.035 ? '#141830' : '#2058e0'),
          { edge: 0.8, sheer: 1 },
        );
    },
    boats() {
      fittedBoat(set, HAULER);
      fittedBoat(set, LADEN);
      lugRig(set, LADEN, { sheet: -20 });
    },
    sea() {
      const path = near(SUN[0], HORIZON, 190, 420);
      const boil = near(160, 486, 130, 30);
      const shoal = (x: number, y: number) => step(50, 0, y - 326 + x * 0.15) * step(560, 380, x);
      seaway(set, {
        foot: 720,
        swell: 0.4,
        colour: (tone, { x, y }) =>
          mix(mix(SEA(tone - 0.05), SUNLIT_SEA(tone), path(x, y) * 1.25), '#70e0d0', shoal(x, y) * 0.6),
        foam: PLUMAGE,
        boats: [LADEN, HAULER],
        broken: ({ x, y }) => boil(x, y),
        mirror: 0.6,
      });
    },
    quay(b) {
      times(12, (row) => {
        for (let x = -15 - b.random(2); x < 15;) {
          const [width, north] = [b.random(1.6, 3), 8 + row * 1.6];
          const stone = mix(b.pick(['#a87068', '#806880', '#b89878', '#887c80']), '#786098', b.random(0.4));
          const wet = ({ spot }: Touch) =>
            mix(
              mix(stone, '#503868', 0.2 * noise(spot[0], spot[1], 0.5)),
              '#b8c8f8',
              0.6 * step(0.45, 0.52, noise(spot[0], spot[1], 2.6, 1.8)),
            );
          if (north < 25 + x * 0.2)
            set.box(stance([x, north, QUAY]), [0, 0, -1], [width - 0.06, 1.54, b.jitter(0.03)], wet, { edge: 0.7 });
          x += width;
        }
      });
    },
    trough() {
      for (const y of [-1.7, 1.55])
        times(3, (i) =>
          set.box(TROUGH, [-7, y, 0.8 + i * 0.62], [13, y + 0.15, 1.4 + i * 0.62], grained('#885848', i + y)),
        );
      set.box(TROUGH, [12.9, -1.7, 0.8], [13.05, 1.7, 2.64], grained('#c08858'));
      set.box(TROUGH, [-7, -1.55, 0.8], [12.9, 1.55, 2.4], '#303880');
      times(5, (i) => set.box(TROUGH, [i * 4 - 3.4, -1.95, 0], [i * 4 - 3.05, -1.7, 2.7], grained('#604048', i)));
      set.box(TROUGH, [2.4, 1.75, 0], [4.4, 3.4, 1.1], grained('#e8b878'));
      for (const [, x, y] of CREW)
        set.tube([TROUGH(x, y, 0), TROUGH(x, y, 4.8)], (t) => 1.7 - t, RUST, { kind: 'shadow' });
    },
    barrels() {
      for (const [x, y, height, colour, contents] of BARRELS) {
        const at = stance([x, y, QUAY], x * 40);
        set.turned(
          at,
          height > 2 ? '0.76 0,0.94 1.25,0.78 2.5' : '0.76 0,0.88 0.65,0.96 1.3',
          staved(colour, '#484068'),
        );
        const mouth = height > 2 ? 0.77 : 0.95;
        set.tube((t) => at(mouth * cos(t * TAU), mouth * sin(t * TAU), height), 0.09, colour);
        if (contents === 'salt')
          set.turned(
            at,
            '0.76 2.4,0.4 2.7,0 2.95',
            ({ spot }) => mix('#fff', '#c0c0e8', noise(spot[0], spot[1], 0.1)),
            { edge: 0.4 },
          );
        else
          set.turned(stance([x, y, QUAY + height - 0.14]), `${mouth} 0,0 0`, ({ spot }) =>
            contents === 'fish'
              ? '#303880'
              : mix(
                  grained(colour)({ u: spot[0] / 3, w: spot[1] }),
                  '#402030',
                  step(0.44, 0.5, abs(fract(spot[1] * 2.6) - 0.5)),
                ),
          );
      }
    },
    morning(b) {
      set.paint(b);
      set.inset(b, [0, 190, 0], rect(560, HORIZON, 216, 90), () =>
        glitter(b, rect(560, HORIZON, 216, 90), SUN[0], { width: 30 }),
      );
    },
    longSand: (b) =>
      set.inset(b, [0, 188, 0], rect(130, 170, 270, 170), () => {
        for (const [hill, colour] of [
          ['-8 240!,-8 150!,60 136,120 154,200 172,300 206,420 240!', '#9070b8'],
          ['-8 240!,-8 176!,70 184,170 190,280 216,340 240!', '#60789c'],
        ] as const)
          b.paint(hill, (x, y) => b.lit(colour, 0.3 * step(0, 0.3, noise(x - y * 1.6, y, 44, 50)) - 0.1), {
            edge: 0,
            flow: 0.35,
          });
        b.paint(
          [...curve(SHORE), ...points('500 236,-8 216')],
          (x, y) => mix('#fff4e0', '#e8b0b8', 0.3 + 0.6 * noise(x, y + x * 0.15, 110, 12)),
          { edge: 0, vary: 0.05, flow: -0.14 },
        );
        for (const dune of [
          '-8 252!,-8 200!,40 198,74 212!,56 232,30 246',
          '90 212!,150 200,260 214,400 226,512 238!,380 242,240 246,130 244,92 232',
        ])
          turf(b, shape(dune), ramp('#305c68 #58906c #a8b870 #f8dc98'), { blade: [2, 4] });
        for (const rut of ['80 216,66 246,72 278,104 309', '86 216,79 246,92 276,130 305'])
          b.fill(
            ribbon(rut, (t) => 1.4 + t * 2.6),
            '#94587c',
          );
        times(13, (i, t) =>
          b.dot(
            ...along(move(curve('80 226,73 248,82 277,116 306'), (i % 2) * 3 - 1.5, 0), t),
            0.7 + t * 0.7,
            '#94587c',
          ),
        );
        surf(b, SHORE, 2.6);
      }),
    funnelSmoke(b) {
      b.at(...BAY.point(...TRAWLER(-11, 0, 21)), 1, 0, () =>
        smoke(b, '0 0,-6 -18,-26 -34,-60 -44', 14, ramp('#484070 #8c74a0 #e0b8c0')),
      );
      b.detail('trawler', rect(50, 204, 340, 150));
    },
    haul(b) {
      [0.3, 0.42, 0.55, 0.68].forEach((u, i) => {
        const grip = (shift: number) => BAY.point(...plus(HAULER.plank(-1, u + shift, 1), [0, 0, 1.1]));
        const hand = i === 2 ? CAST.lowrie : inOilskins(islander(4 + i * 5, 'man'), i % 2 ? 'olive' : 'tan');
        seated(b, set, HAULER, hand, HAULER.spot((u - 0.5) * 22, -1.6, 0.7), 6.2, {
          on: 'ground',
          pose: i % 2 ? 'dig' : 'haul',
          facing: i < 2 ? 55 : -55,
          leftHand: grip(0.03),
          rightHand: grip(-0.03),
        });
      });
      const bag = (u: number, v: number) =>
        BAY.point(
          ...plus(
            towards(
              HAULER.plank(-1, lerp(0.26, 0.72, u), 1),
              HAULER.spot(lerp(-6, 7, u), -6 - 5 * sin(u * PI), 1.6),
              v,
            ),
            [0, 0, (1 - v) * 0.7],
          ),
        );
      times(300, () =>
        herring(
          b,
          ...bag(b.random(0.04, 0.96), b.random(0.14, 1)),
          b.random(16, 21),
          b.jitter(0.9) + b.pick([0, PI]),
          0.25,
        ),
      );
      times(9, (_, u) =>
        b.line(
          times(12, (_i, v) => bag(u, v)),
          0.9,
          '#883828',
        ),
      );
      times(4, (_, v) =>
        b.line(
          times(24, (_i, u) => bag(u, v)),
          v ? 0.9 : 2,
          '#883828',
        ),
      );
      times(14, (_, u) => b.flat(oval(...bag(u, 1), 3.4, 2.4), '#f89838'));
      seated(b, set, LADEN, islander(31, 'man'), LADEN.spot(-5, 0, 2), 6.2, { facing: -60 });
    },
    shoal(b) {
      for (const [x, y] of b.scatter('304 400,420 350,620 330,600 400,400 440,310 470', 30, 17)) {
        ripples(b, x, y, b.random(5, 10));
        if (b.chance(0.45)) herring(b, x, y - 6, 14, b.random(-2.6, -0.5), 0.3);
      }
    },
    gannets(b) {
      flock(b, rect(300, 60, 300, 150), { gap: 46, span: 13, colour: '#fff8f0' });
      for (const [x, y, span] of [
        [70, 52, 86],
        [700, 52, 70],
        [214, 96, 44],
      ] as const)
        flyingBird(b, 'gannet', x, y, span, { pose: 'glide', rotation: b.jitter(0.5) });
      for (const [x, y, scale, angle, spread] of [
        [372, 102, 0.8, 1.2, 0.7],
        [482, 216, 0.6, 1.42, 0.2],
        [560, 84, 0.46, 1.75, 1],
        [570, 300, 0.36, 1.62, 0],
        [436, 356, 0.36, 1.5, 0],
      ] as const)
        gannet(b, x, y, scale, angle, spread);
      for (const [x, y, height] of [
        [438, 386, 30],
        [512, 350, 36],
        [352, 420, 40],
      ] as const)
        splash(b, x, y, height);
    },
    packed(b) {
      for (const [x, y, height, , contents] of BARRELS) {
        if (contents !== 'fish') continue;
        const middle: Spot = [x, y, QUAY + height - 0.05];
        b.at(...BAY.point(...middle), [1, min(0.72, (QUAY - height) / y)], 0, () => {
          const foot = BAY.scaleAt(middle);
          if (height > 2)
            times(22, (i) => herring(b, ...polar(0, 0, (i / 22) * TAU, foot * 0.38), foot * 0.72, (i / 22) * TAU));
          else
            for (const at of b.shuffle(b.scatter(oval(0, 0, foot * 0.6, foot * 0.72), foot * 0.2)))
              herring(b, ...at, foot * 0.75, b.jitter(0.8) + b.pick([0, PI]));
        });
      }
    },
    catch(b) {
      const heap = b.scatter(rect(-5.5, -1.48, 18, 2.62), 0.3, 0.21).map(([x, y]) => ({ x, y, lift: b.random(0.3) }));
      for (const { x, y, lift } of heap.sort((p, q) => q.x - p.x + (p.lift - q.lift) * 9)) {
        const spot = TROUGH(x, y, 2.5 + lift * 0.6 + 0.25 * cos(y * 1.2));
        herring(
          b,
          ...BAY.point(...spot),
          BAY.scaleAt(spot) * b.random(0.85, 1.05),
          0.7 * noise(x, y, 1.6) - 0.3 + b.jitter(0.25) + (b.chance(0.4) ? PI : 0),
          lift * 2.2 - 0.5 + 0.16 * noise(x, y, 3),
        );
      }
    },
    sheen(b) {
      const heap = BAY.outline([
        TROUGH(-7, 1.6, 2.7),
        TROUGH(13, 1.6, 2.7),
        TROUGH(13, -1.6, 2.7),
        TROUGH(-7, -1.6, 2.7),
      ]);
      const colours = ramp('#c4f8ec #ffffff #fff4f0 #ffe8f8 #d0c8fc');
      b.blend('multiply', () =>
        b.wash(heap, (x, y) => mix(colours(0.5 + 0.6 * noise(x, y, 190, 130)), '#fff0dc', step(440, 700, x))),
      );
    },
    gutters(b) {
      for (const [person, x, y, box] of CREW) {
        const feet = TROUGH(x, y, box);
        const foot = BAY.scaleAt(feet);
        const hidden = BAY.outline([
          TROUGH(-7, 1.7, 2.64),
          TROUGH(13, 1.7, 2.64),
          TROUGH(13, -1.7, 0),
          TROUGH(-7, -1.7, 0),
        ]);
        const draw = () =>
          figure(b, person, {
            at: BAY.point(...feet),
            size: foot * 5.5,
            pose: 'work-at-bench',
            facing: y > 0 ? 58 : -112,
            above: 18,
            adjust: { lean: x > 5 ? b.random(18, 34) : 10 },
            head: box ? { turn: -12, nod: 0 } : { nod: 16 },
            expression: box ? 'talk' : 'calm',
            leftHand: { at: [3, 60, 24], grip: 'grip' },
            rightHand: { at: [-7, 62, 21], grip: 'grip' },
            inFront: 'hands',
            between: ({ leftHand, rightHand }) => {
              if (y < 0) return;
              herring(b, leftHand[0] + foot * 0.08, leftHand[1] + foot * 0.08, foot * 0.95, -2.5, 0.2);
              b.flick(...rightHand, -0.3, foot * 0.36, foot * 0.07, '#e8f0ff');
            },
          });
        if (y > 0) b.clipOut(hidden, draw);
        else draw();
      }
      b.cut('376 528,340 500,296 500,256 524,232 570', 1.6, '#fff4f0', 0.7);
      for (const [x, y, angle] of [
        [330, 497, 3.35],
        [240, 552, 2],
      ] as const)
        herring(b, x, y, 46, angle, 0.2);
    },
    gull(b) {
      b.at(...BAY.point(3.2, 10.1, QUAY + 2.4), -0.95, 0, () => {
        b.shadow(oval(20, 2, 44, 10), 0.5);
        for (const x of [-8, 8]) {
          b.flat(
            ribbon(
              [
                [x - 2, -42],
                [x, x * 0.3],
              ],
              3.6,
            ),
            '#f0a8a0',
          );
          b.flat(move(shape('-3 -2!,17 -3!,14 1!,18 5!,8 5!'), x, x * 0.3), '#f0a8a0');
        }
        for (const [angle, length] of [
          [-0.2, 0.5],
          [0.32, 0.58],
          [0.86, 0.54],
        ] as const)
          b.at(56, -125, length, angle, () => b.clip(rect(0, -30, 120, 60), () => herring(b, 36, 0, 128, PI, 0.1)));
        const body = shape(
          '-84 -62!,-44 -74,0 -88,12 -108,16 -132,34 -145,53 -137,56 -118,58 -98,48 -64,16 -38,-26 -40,-56 -54',
        );
        b.coat(body, (_x, _y, tone) => PLUMAGE(0.8 + tone * 0.45), { length: 7 });
        times(4, (i) => {
          b.flat(
            ribbon(
              [
                [-44, -62 - i * 2],
                [-76 - i * 8, -64 - i * 3],
              ],
              (t) => 11 - 8 * t * t,
            ),
            '#20203c',
          );
          b.dot(-72 - i * 8, -64 - i * 2.9, 1.7, '#fff');
        });
        const wing = shape('28 -76,10 -91,-26 -85,-66 -70!,-36 -54,6 -53');
        b.solid(wing, '#a8b4d8', { flow: -0.15 });
        for (const [x, y] of b.scatter(oval(-14, -69, 34, 12), 11, 6))
          b.cut(arc(x, y, 11, 3.4, 1, 4.2), 1.2, '#f8f0f8');
        b.flat('50 -137!,68 -142,82 -143,85 -136!,70 -135,52 -126!', '#fcc030');
        b.flat('52 -124!,66 -114,77 -105!,64 -106,53 -115!', '#fcc030');
        b.dot(68, -109, 2.2, '#e03828');
        b.flat(oval(39, -133, 3.2), '#fff4b0');
        b.dot(39.4, -133, 1.5);
        for (const bulge of ['40 -112,49 -100,47 -86', '30 -106,38 -96,37 -86']) b.cut(bulge, 1.5, PLUMAGE(0.3));
        b.detail('greedy-gull', rect(-100, -168, 232, 180));
      });
    },
  },
);
