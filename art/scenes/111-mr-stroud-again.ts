import { bailiff } from '../cast/bailiff';
import { certifiedLowrie } from '../cast/keepers-jersey';
import { CAST } from '../cast/people';
import { figure, type Anchors } from '../figure/figure';
import { plus, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { abs, cos, hypot, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  curve,
  loft,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  segment,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { grained } from '../modelling/boat';
import { Diorama, stance, type Stance, type Touch } from '../modelling/diorama';
import { bodyShadow, coursed, gilded, hoopedCask, transfer } from '../modelling/dressing';
import { flyingBird } from '../motifs/birds';
import { cloudBank } from '../motifs/cloud-bank';
import { leaf } from '../motifs/foliage';
import { heapedCloud } from '../motifs/heaped-cloud';
import { write } from '../motifs/lettering';
import { swell } from '../motifs/sea';
import { glint, sky } from '../motifs/sky';
import { METALS, SEAS } from '../motifs/tones';
import { fields, tuft } from '../motifs/turf';
import { metalPlate, metalRod } from '../motifs/turned';
import { cottage } from '../places/outdoors/station';
import { tower } from '../places/outdoors/tower';
import { view, type Spot } from '../places/view';
import { havenInLittle } from '../props/haven-in-little';
import { brassNut, gasBottle, pressureGauge, smallLens, unwatchedLamp } from '../props/unwatched-lamp';

const SKY = ramp('#103c9c #1c68c4 #48a4dc #a4dce4 #fcf0c8');
const STRAW = ramp('#6c3820 #b87424 #e8b040 #fce080 #fff8d0');
const CLOUD = ramp('#6078c0 #98a8dc #d8d8ec #fcf0d4 #fffef4');
const FLAGS = ramp('#483858 #9c7084 #d4a088 #ecc898 #fce8c0');
const GRASS = ramp('#1c4838 #38783c #70a03c #b8c850');
const [DEAL, COPPER] = ['#e0a858', '#e87840'];
const SUNLIT = { rim: '#fff4c0' };

const HORIZON = 446;
const YARD = view({ eye: [0, -16, 6.3], target: [0, 0, 6.3], at: [424, HORIZON], scale: 61 });
const onFlags = (x: number, y: number) => YARD.ground(x, y);
const sizeAt = (spot: Spot) => YARD.scaleAt(spot) * 5.3;
/** The steps' own feet, about the ground under their platform: x towards the lamp, and y across the treads. */
const STEPS = stance([-2.35, 0.3, 0], 34);
const [PLATFORM, STEPS_SPREAD] = [6.95, 2.1];
const onSteps = (z: number, side: number, ahead = 0) =>
  STEPS(STEPS_SPREAD * (z / PLATFORM - 1) - 0.6 + ahead, side * lerp(1.1, 0.75, z / PLATFORM), z);
const IDA = STEPS(0, 0, PLATFORM);
const [STROUD, LOWRIE] = [onFlags(86, 832), onFlags(548, 706)];
const BOTTLES = times(4, (i) => onFlags(622 + i * 43, 764 + i * 14));
const RAVENS_CRATE = onFlags(630, 1036);
const OPEN_CRATES = [stance(onFlags(116, 1056), 14), stance(onFlags(250, 640), -20)] as const;

const set = new Diorama(YARD, {
  sun: [-0.8, -0.52, 0.72],
  skylight: '#8484cc',
  bounce: '#a88ca4',
  sunlight: '#c8ac48',
  focus: [0, 14, 3],
  reach: 32,
  opening: ([x, y]) => step(4, 7, abs(y - x * 0.37 - 34) + 3 * noise(x, y, 6)),
});

function straw(b: Brush, heap: ShapeLike, length: number) {
  b.solid(heap, (tone: number) => STRAW(tone * 0.6), { edge: 0 });
  for (const [gap, tone] of [
    [5, 0.4],
    [6, 0.7],
  ] as const)
    for (const [x, y] of b.scatter(heap, gap)) {
      const angle = 2.2 * noise(x, y, 46) + b.jitter(0.5);
      b.flick(
        ...polar(x, y, angle, -length / 2),
        angle,
        length * b.random(0.6, 1.4),
        length / 17,
        STRAW(tone + b.jitter(0.25) + 0.2 * noise(x, y, 24)),
        b.jitter(0.5),
      );
    }
}

function coltsfoot(b: Brush, x: number, y: number, height: number, lean: number) {
  const [headX, headY] = [x + lean * height, y - height];
  const stem = curve([
    [x, y],
    [x + lean * height * 0.25, y - height * 0.5],
    [headX, headY],
  ]);
  const radius = 2 + height * 0.17;
  b.line(stem, radius * 0.3, '#30402c');
  b.line(stem, radius * 0.2, '#c0d098');
  times(7, (i, t) =>
    leaf(b, ...along(stem, t * 0.8), -PI / 2 + lean + (i % 2 ? 0.35 : -0.35), radius * 0.7, '#a8485c'),
  );
  b.at(headX, headY, [1, b.random(0.5, 0.9)], lean * 2 + b.jitter(0.3), () => {
    b.dot(1, 2, radius * 0.98, '#6c3818', 0.75);
    for (const [reach, colours] of [
      [1.12, ['#f8b010', '#ffd020']],
      [0.85, ['#ffe040', '#fff080']],
    ] as const)
      times(36, (i) =>
        b.flick(0, 0, (i / 36) * TAU + reach, radius * reach * b.random(0.9, 1.1), radius * 0.11, b.pick(colours)),
      );
    b.dot(0, 0, radius * 0.34, '#c86810');
    for (const floret of b.scatter(oval(0, 0, radius * 0.3), radius * 0.15))
      b.dot(...floret, radius * 0.055, '#ffd040');
  });
}

/** Feet beyond the edge of the paving. */
const beyondFlags = ([x, y]: Spot) =>
  hypot((x + 1) * 0.95, (y - 3) * 0.62) - 8 + 1.1 * noise(x, y, 2.4) + 0.3 * noise(x, y, 0.5);

function yardFloor({ spot }: Touch): Colour {
  const [x, y] = spot;
  if (beyondFlags(spot) > 0) return GRASS(0.66 + 0.26 * noise(x, y, 4, 3));
  const flag = coursed(x * 0.94 + y * 0.34, y * 0.94 - x * 0.34, [1.9, 1.2], FLAGS);
  return mix(flag, GRASS(0.6), 0.3 * step(0.3, 0.8, noise(x, y, 1.8) + 0.3 * noise(x, y, 0.2)));
}

/** A battened packing case. An open one has no lid. */
function packingCase(b: Brush, at: Stance, [length, depth, height]: Spot, number: number, { open = false } = {}) {
  const [x, y, wide, high] = [length / 2, depth / 2, length * 90, height * 90];
  const deal = mix(DEAL, '#98502c', b.random(0.2, 0.55));
  const stencilled = transfer(b, [wide, high], (side) => {
    times(4, (i) =>
      side.paint(rect(-4, (i * high) / 4, wide + 8, high / 4 + 2), b.lit(deal, b.jitter(0.2)), { flow: 0 }),
    );
    write(side, `No. ${number}`, wide / 2, high * 0.56, 44, {
      font: 'sign',
      align: 'centre',
      fit: wide * 0.6,
      colour: '#882428',
    });
  });
  set.box(at, [-x, -y, 0], [x, y, height - 0.1], grained(deal, number));
  set.panel(at(-x, -y - 0.01, 0), at(x, -y - 0.01, 0), at(-x, -y - 0.01, height), stencilled);
  const batten = grained(mix(deal, '#fff0c0', 0.25), number);
  for (const end of [-1, 1]) {
    for (const z of [0, height - 0.22]) {
      set.box(at, [-x, end * y, z], [x, end * (y + 0.07), z + 0.22], batten, { edge: 0.7 });
      set.box(at, [end * x, -y, z], [end * (x + 0.07), y, z + 0.22], batten, { edge: 0.7 });
    }
    for (const side of [-1, 1])
      set.box(
        at,
        [end * (x - 0.2), side * (y - 0.2), 0],
        [end * (x + 0.08), side * (y + 0.08), height - 0.01],
        batten,
        { edge: 0.7 },
      );
  }
  if (open) set.box(at, [-x, -y, height - 0.1], [x, y, height - 0.08], STRAW(0.05));
  else
    times(4, (i) =>
      set.box(
        at,
        [-x, (i * depth) / 4 - y, height - 0.1],
        [x, ((i + 0.94) * depth) / 4 - y, height + 0.04],
        grained(deal, i),
        { edge: 0.7 },
      ),
    );
}

/** Held between Ida's eye and the valve. */
function readingGlass(b: Brush, { eyes: [x, y], rightHand }: Anchors) {
  const rim = oval(x + 19, y + 2, 8, 13);
  metalRod(
    b,
    [
      [rightHand[0], rightHand[1] + 8],
      [x + 19, y + 15],
    ],
    4,
    METALS.iron,
  );
  b.fill(rim, '#e0f8f8', 0.6);
  b.key(rim, 4.2);
  b.key(rim, 2.6, METALS.brass(0.75));
}

export default scene(
  { colour: '#fff0b8', shade: '#343c94', ink: '#1c1430', from: -2.6 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), SKY, { wind: -0.25 });
      const maresTail = ramp('#68a0dc #c0d8f0 #fffcec');
      cloudBank(b, '90 110,220 50,380 -6', 26, maresTail);
      cloudBank(b, '480 56,620 36,800 -20', 30, maresTail);
      cloudBank(b, '500 160,590 122,690 100', 18, maresTail);
      const density = (_: number, y: number) => step(440, 390, y);
      heapedCloud(
        b,
        [
          [730, 220, 70],
          [640, 290, 62],
          [770, 330, 70],
          [550, 360, 46],
          [660, 380, 50],
        ],
        CLOUD,
        { tone: -0.06, density },
      );
      heapedCloud(
        b,
        [
          [240, 290, 62],
          [160, 340, 50],
          [320, 360, 50],
        ],
        CLOUD,
        { tone: -0.02, density },
      );
    },
    island(b) {
      const ward = '440 450!,540 424,630 396,690 382,736 386,776 402!,776 450!';
      b.solid(ward, ramp('#5858a0 #8870b0 #d0a8b8'), { edge: 0 });
      b.carve(ward, { flow: (x) => (x - 705) / 160, gap: 4, length: 16, width: 0.35, colour: '#585098', alpha: 0.5 });
      b.haze('#c0d8e8', 0.15, () =>
        fields(b, loft('430 452,560 430,680 422,790 424', '410 458,560 460,680 462,790 464'), 9, 3, [
          '#8cb860',
          '#c8c868',
          '#609860',
          '#b08868',
        ]),
      );
      havenInLittle(b, [690, 460], 0.34);
      swell(b, poly('-8 446,420 446,430 458,776 463,776 560,-8 560'), SEAS.day, { whitecaps: 0.5 });
    },
    station(b) {
      b.paint(rect(-8, 500, 470, 50), GRASS(0.75), { edge: 0 });
      const site = view({ at: [44, 512], scale: 9.4, yaw: 10, pitch: 2, distance: 200 });
      tower(b, site);
      cottage(b, site.moved([25.5, 0, 0]), { smoke: false });
    },
    yard() {
      const wall = stance([0, 62, 0], -38);
      set.surface((u, w) => [lerp(-50, 0, u), lerp(-8, 58, w), 0], [20, 30], yardFloor, { edge: 0 });
      set.surface((u, w) => towards([u * 30, -8, 0], wall(u * 38, 0, 0), w), [20, 30], yardFloor, { edge: 0 });
      const limewashed = ramp('#8880a8 #c8bcc0 #e8dcc8 #fff4e0');
      set.box(wall, [0, 0, 0], [40, 1.4, 3.2], ({ spot }) => coursed(spot[0], spot[2], [1.3, 0.8], limewashed));
      times(20, (i) => set.box(wall, [i * 2, -0.15, 3.2], [i * 2 + 1.94, 1.5, 3.55], '#d89070', { edge: 0.5 }));
      for (const [x, y] of points('620 566,660 570,640 576'))
        hoopedCask(set, stance(onFlags(x, y), 0, 2.7), '#2c64c0', '#201c34');
    },
    crates(b) {
      const piled = (x: number, y: number, up: number, turn: number) => stance(plus(onFlags(x, y), [0, 0, up]), turn);
      packingCase(b, piled(20, 640, 0, -24), [3.4, 2.2, 2.1], 1);
      packingCase(b, piled(14, 640, 2.14, -40), [2.2, 1.6, 1.4], 7);
      packingCase(b, piled(160, 596, 0, -28), [4.6, 2, 1.7], 2);
      packingCase(b, piled(502, 612, 0, -26), [2.4, 2, 1.7], 3);
      packingCase(b, piled(750, 620, 0, -44), [3.2, 2, 2.2], 6);
      packingCase(b, piled(748, 620, 2.24, -24), [2, 1.5, 1.4], 8);
      packingCase(b, stance(RAVENS_CRATE, -16), [2.3, 1.6, 1.5], 9);
      OPEN_CRATES.forEach((at, i) => packingCase(b, at, [2.6, 1.6, 1.4], 4 + i, { open: true }));
      const coil = stance(onFlags(330, 912));
      times(4, (i) =>
        set.tube(
          (t) => coil(0.5 * cos(t * TAU) + 0.04 * sin(i * 4), 0.5 * sin(t * TAU), 0.05 + i * 0.085),
          0.09,
          COPPER,
          { gloss: 0.8, edge: 0.7 },
        ),
      );
    },
    steps() {
      const ash = grained('#f0c070');
      for (const side of [-1, 1]) {
        set.box((z, y, ahead) => onSteps(z, side + y, ahead), [0, -0.06, -0.13], [PLATFORM, 0.06, 0.13], ash);
        const prop = [STEPS(0.5, side * 0.7, PLATFORM), STEPS(1.1, side * 1.1 + 0.5, 0)] as const;
        set.tube(prop, 0.17, '#c88848');
        set.tube([onSteps(3, side), towards(...prop, 0.57)], 0.1, '#c88848');
        set.tube((t) => STEPS(-0.6 * cos(t * PI), side * 0.75, PLATFORM + 2.7 * abs(sin(t * PI)) ** 0.4), 0.1, ash);
      }
      times(7, (i) =>
        set.box(
          (y, ahead, up) => onSteps(((i + 1) * PLATFORM) / 8 + up, y, ahead),
          [-1, -0.22, -0.1],
          [1, 0.2, 0],
          ash,
        ),
      );
      set.box(STEPS, [-0.8, -0.88, PLATFORM - 0.2], [0.72, 0.88, PLATFORM], ash);
    },
    sunAndShadow(b) {
      const unseen = { kind: 'shadow' } as const;
      set.turned(stance([0, 0, 0]), '1.6 0,1.1 1,0.75 7!,1.45 7.7!,1.45 10!,0.5 11!,0.5 13', b.ink, unseen);
      for (const spot of BOTTLES) set.tube([spot, plus(spot, [0, 0, 2.8])], 0.9, b.ink, unseen);
      for (const spot of [STROUD, LOWRIE, IDA]) bodyShadow(set, spot);
      set.paint(b);
    },
    grass(b) {
      const sward = b.snapshot();
      for (const [x, y] of b.scatter(rect(-8, 520, 784, 300), 5, 3.4)) {
        const spot = set.spotAt(x, y);
        if (!spot || spot[2] > 0.01 || beyondFlags(spot) < 0) continue;
        const blade = (y - HORIZON) / 21;
        b.flick(x, y, -1.4 + b.jitter(0.4), blade * b.random(0.6, 1.3), 1.4, b.lit(sward(x, y), b.jitter(0.4)));
        if (noise(x, y, 50, 14) > 0.3 && b.chance(0.25)) b.dot(x, y - blade, blade * 0.24, '#ffd830');
      }
    },
    gulls(b) {
      flyingBird(b, 'gull', 724, 96, 56, { pose: 'glide', rotation: -0.2 });
      flyingBird(b, 'gull', 490, 96, 34, { pose: 'up' });
      flyingBird(b, 'gull', 40, 160, 50, { pose: 'up' });
      flyingBird(b, 'gull', 268, 84, 40, { pose: 'soar', rotation: 0.3 });
    },
    lowrie(b) {
      certifiedLowrie(b, {
        at: YARD.point(...LOWRIE),
        size: sizeAt(LOWRIE),
        pose: 'think',
        facing: -44,
        above: 10,
        adjust: { lean: -6 },
        head: { nod: -24, turn: -8 },
        expression: 'calm',
      });
    },
    bottles(b) {
      const manifoldAt = (x: number) => 588 + (x - 600) * 0.14;
      metalRod(
        b,
        curve([
          [780, manifoldAt(780)],
          [690, manifoldAt(690)],
          [616, manifoldAt(616)],
          [594, 594],
          [588, 616],
          [588, 700],
          [586, 748],
          [562, 764],
          [470, 766],
        ]),
        8,
        METALS.copper,
      );
      for (const spot of BOTTLES) {
        const foot = YARD.point(...spot);
        b.shadow(oval(foot[0] + 4, foot[1] + 3, 30, 9), 0.6);
        const [x, y] = gasBottle(b, ...foot, YARD.scaleAt(spot) * 2.9);
        const pigtail = times(60, (_, t): Point => [
          x + 9 * sin(t * TAU * 2) * sin(t * PI) ** 0.5,
          lerp(y, manifoldAt(x), t) + 6 * cos(t * TAU * 2) * sin(t * PI),
        ]);
        metalRod(b, pigtail, 3.6, METALS.copper);
        metalPlate(b, rect(x - 5, manifoldAt(x) - 7, 10, 14));
      }
      metalRod(b, segment(686, 598, 686, 584), 5);
      pressureGauge(b, 686, 574, 15);
    },
    lamp(b) {
      b.at(...YARD.point(0, 0), 1, 0, () => unwatchedLamp(b, { eye: 400 }));
      glint(b, 400, 68, 15, '#fffbe0');
    },
    ida(b) {
      const [x, y] = YARD.point(...IDA);
      const area = rect(160, 60, 280, 380);
      set.inset(b, plus(IDA, [0, -0.15, 0]), rect(200, 230, 130, 190), () =>
        gilded(b, area, SUNLIT, () =>
          figure(b, CAST.ida, {
            at: [x, y],
            size: sizeAt(IDA),
            pose: 'stand',
            facing: 72,
            above: -2,
            adjust: { lean: 24, hips: [0, 50.5, 3], leftFoot: { at: [4, 0, 0] }, rightFoot: { at: [-4, 0, -2] } },
            head: { nod: -26, turn: 10, tilt: -6 },
            expression: 'smile',
            rightHand: { to: [364, 164], grip: 'grip', elbow: [0.2, -1, 0] },
            leftHand: { to: [374, 190], grip: 'flat', palm: 'down' },
            wind: -0.3,
            shadow: false,
            between: (anchors) => readingGlass(b, anchors),
          }),
        ),
      );
    },
    stroud(b) {
      gilded(b, rect(0, 480, 260, 390), SUNLIT, () =>
        figure(b, CAST.stroud, {
          at: YARD.point(...STROUD),
          size: sizeAt(STROUD),
          pose: 'stand',
          facing: 42,
          above: 10,
          adjust: { lean: 5, leftFoot: { at: [7, 0, 5], splay: 20 }, rightFoot: { at: [-7, 0, -8], splay: 30 } },
          head: { nod: -13, turn: 2, tilt: -8 },
          expression: 'calm',
          leftHand: YARD.point(...onSteps(4.3, 1)),
          rightHand: YARD.point(...onSteps(3.1, 1)),
          leftFoot: YARD.point(...onSteps(PLATFORM / 8 - 0.12, 0.3, -0.1)),
          wind: -0.2,
          shadow: false,
        }),
      );
    },
    packing(b) {
      const bedding = (at: Stance, from: number, to: number) =>
        straw(
          b,
          YARD.outline(times(16, (_, t) => at(1.25 * cos(lerp(from, to, t)), 0.75 * sin(lerp(from, to, t)), 1.45))),
          YARD.scaleAt(at(0, 0, 0)) * 0.34,
        );
      const [nearer, further] = OPEN_CRATES;
      set.inset(b, further(0, -3, 0), rect(170, 560, 160, 60), () =>
        straw(b, oval(...YARD.point(...further(0, 0, 1.55)), 38, 8), 14),
      );
      bedding(nearer, 0, TAU);
      b.at(...YARD.point(...nearer(-0.5, 0, 1.78)), 0.56, -0.4, () => {
        smallLens(b, 0.2);
        metalPlate(b, oval(0, -62, 42, 11));
        b.flat(oval(0, -62, 30, 6), '#0c3850');
      });
      bedding(nearer, PI + 0.2, TAU - 0.2);
      for (const [x, y] of b.scatter(rect(220, 880, 300, 90), 24, 16))
        b.flick(x, y, b.jitter(0.9), b.random(12, 28), 1.5, STRAW(b.random(0.5, 1)), b.jitter(0.5));
      b.at(440, 930, [0.6, 0.42], -0.3, () => {
        const spanner = poly('-62 -6,34 -6,42 -19,62 -21,74 -10,52 -9,49 0,52 9,74 10,62 21,42 19,34 6,-62 6,-68 0');
        b.shadow(move(spanner, 5, 6), 0.5);
        metalPlate(b, spanner, METALS.tin);
      });
    },
    coltsfoot(b) {
      for (const [x, y, flowers] of [
        [512, 740, 5],
        [534, 790, 5],
        [250, 838, 7],
        [752, 860, 12],
        [270, 966, 12],
        [486, 976, 12],
        [650, 990, 14],
      ] as const) {
        const height = (y - HORIZON) / 15;
        b.shadow(oval(x + height * 0.4, y, height * 0.9, height * 0.22), 0.4);
        for (const side of [-1, 0, 1]) tuft(b, x + side * flowers, y + 4, height * 0.7);
        times(flowers, (_, t) =>
          coltsfoot(b, x + b.jitter(flowers * 1.7), y - 3 + t * 7, height * b.random(0.55, 1.2), b.jitter(0.45)),
        );
      }
    },
    nearShade: (b) => b.shade(rect(-8, 850, 784, 118), (_, y) => 0.24 * step(860, 970, y), { flow: 0 }),
    raven(b) {
      const [x, y] = YARD.point(...plus(RAVENS_CRATE, [0.1, 0, 1.54]));
      for (const [across, down] of points('-74 -6,-56 8,-38 -14')) {
        b.shadow(oval(x + across + 5, y + down + 2, 9, 4), 0.5);
        b.at(x + across, y + down, [1, 0.7], 0, () => brassNut(b, 0, 0, 8));
      }
      b.shadow(oval(x + 32, y - 3, 52, 10), 0.5);
      const { mouth } = bailiff(b, { at: [x, y], size: 470, pose: 'stand', facing: -78, above: 16, look: 6 });
      b.flick(x + 18, y - 43, 0.52, 36, 6, '#fbf6ea');
      brassNut(b, mouth[0] - 2, mouth[1] + 3, 9);
      glint(b, mouth[0] - 9, mouth[1] - 3, 9, '#fffbe0');
      b.detail('raven-inspects', rect(x - 96, y - 120, 180, 140));
    },
  },
);
