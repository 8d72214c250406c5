import { belonging } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp } from '../medium/colour';
import { rings } from '../medium/fields';
import { abs, clamp, cos, lerp, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  between,
  heading,
  move,
  oval,
  plane,
  points,
  polar,
  rect,
  ribbon,
  rotate,
  SHEET,
  type Point,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { coil, rope } from '../motifs/rope';
import { flagstones } from '../motifs/masonry';
import { swell } from '../motifs/sea';
import { SEAS } from '../motifs/tones';
import { sky } from '../motifs/sky';
import { turf } from '../motifs/turf';
import { around } from '../places/outdoors/solids';
import { cottage } from '../places/outdoors/station';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';
import { broom, hayRake, lashing, LIVERIES, paintedOar, spar } from '../props/perch-timber';

const VAPOUR = ramp('#4c64c8 #849ce4 #b8c4f4 #f0dce0 #fff0d0 #fffdf4');
const GRASS = ramp('#143040 #286840 #60a038 #b8cc48 #f0e888');
const PERCH_COLOURS = ['#f4d08c', '#e0ac60', '#c8c4c8', '#fce8b8'];

/** The middle of the gallery on the sheet, about which the whole tower leans. */
const HUB: Point = [400, 276];
const LEAN = 0.1;
const FROM_THE_YARD = view({ eye: [0, -44, 4], target: [0, 0, 52], at: [0, 0], scale: 11.6, stretch: 0.69 });
/** The lantern is seen less steeply than the shaft, or the gallery would hide it. */
const FROM_FURTHER_OFF = view({ target: [0, 0, 52], at: [0, -40], scale: 11.4, pitch: -14, stretch: 0.92 });

/** A place by the tower on the sheet. A `turn` of 0 is towards us, and 0.25 to the right. */
const aloft = (radius: number, z: number, turn: number): Point =>
  nth(move(rotate([FROM_THE_YARD.point(...around(radius, z, turn))], LEAN, [0, 0]), ...HUB), 0);
const onRib = (turn: number, out: number) =>
  aloft(lerp(9.4, 28.5 - 3.5 * cos(turn * 2 * PI), out), 51.6 + out * 2, turn);

const RIBS = (
  [
    'white',
    'rake',
    'green',
    'rake',
    'red',
    'broom',
    'orange',
    'rake',
    'pink',
    'green',
    'rake',
    'red',
    'rake',
    'white',
    'orange',
    'rake',
    'red',
    'green',
    'rake',
    'pink',
    'orange',
    'rake',
    'red',
    'rake',
    'sky',
  ] as const
).map((kind, i, all) => ({
  kind,
  turn: lerp(0.088, 0.912, i / (all.length - 1)) - 0.028 * sin((i / (all.length - 1)) * 2 * PI),
}));

/** A cloud running before the wind: billows at its head, and long tatters behind. */
function scud(b: Brush, x: number, y: number, length: number, thickness: number) {
  b.at(x, y, 1, -0.42, () => {
    times(30, () => {
      const v = b.random(-0.5, 0.6) * thickness;
      b.flick(
        b.jitter(length * 0.4),
        v,
        PI,
        length * b.random(0.7, 1.4),
        b.random(2, thickness * 0.2),
        VAPOUR(0.5 - v / thickness / 1.6 + b.jitter(0.1)),
        b.jitter(0.06),
      );
    });
    for (const [rise, tone] of [
      [0.7, 0.72],
      [0.2, 0.6],
      [-0.3, 0.42],
    ] as const)
      times(length / 22, (_, share) => {
        const t = 1 - share;
        const swelling = sin(PI * lerp(0.2, 0.88, t) ** 1.7);
        const radius = thickness * (0.14 + swelling * b.random(0.24, 0.6)) * (0.8 + rise * 0.4);
        const [u, v] = [lerp(-0.7, 0.55, t) * length + b.jitter(14), -rise * thickness * swelling];
        const billow = times(80, (__, s): Point => {
          const [across, down] = polar(0, 0, s * 2 * PI, radius * (0.88 + 0.16 * abs(sin(s * 9 * PI + u))));
          return [u + across * (across < 0 ? 2.2 : 1.15), v + down];
        });
        b.paint(billow, (run, level) => VAPOUR(tone + (0.42 * (v - level) + 0.06 * (run - u)) / radius), {
          flow: rings(u - radius * 0.5, v + radius),
          vary: 0.08,
          edge: 0,
        });
      });
  });
}

function pulley(b: Brush, at: Point, scale: number, angle: number) {
  b.at(...at, scale, angle, () => {
    b.key(oval(0, 25, 5, 7), 3, '#303858');
    b.solid(oval(0, 0, 14, 19), '#c87030');
    rope(b, '0 -22,0 0,0 20', 5, '#f4dca4');
    b.flat(oval(0, 0, 4), '#f8c848');
  });
}

export default scene(
  { colour: '#fff0c4', shade: '#3848a8', ink: '#181c40', from: -2.9 },
  {
    sky: (b) => sky(b, SHEET, ramp('#1434a8 #1850cc #2878e0 #58b0ec #d8f0dc'), { wind: -0.42, swirl: 1.6, wisps: 0.9 }),
    racingClouds(b) {
      for (const [x, y, length, thickness] of [
        [70, 60, 150, 46],
        [340, 30, 110, 30],
        [720, 100, 150, 44],
        [716, 450, 170, 58],
        [50, 400, 170, 50],
        [60, 600, 190, 54],
        [730, 580, 130, 34],
        [36, 266, 110, 34],
        [70, 690, 130, 24],
        [580, 20, 80, 22],
      ] as const)
        scud(b, x, y, length, thickness);
    },
    yard(b) {
      swell(b, rect(-8, 716, 300, 70), SEAS.day, { size: 0.5, whitecaps: 0.6 });
      turf(b, '-8 764!,380 760,776 800!,776 968!,-8 968!', GRASS, {
        blade: [8, 26],
        tone: (x, y) => 0.25 * noise(x, y, 90, 24),
      });
    },
    path: (b) => flagstones(b, plane('270 826,410 838,560 975,170 975'), 5, 5, ramp('#6c4c74 #b8847c #e8bc94 #fce4b4')),
    lantern: (b) =>
      b.at(...HUB, 1, LEAN, () =>
        b.clip(rect(-76, -300, 152, 250), () => tower(b, FROM_FURTHER_OFF, { lantern: 'bare', shadows: 0 })),
      ),
    ida(b) {
      figure(
        b,
        { ...CAST.ida, hands: { right: '#faf3e2' } },
        {
          at: aloft(8.2, 52, 0.17),
          size: 118,
          pose: 'lean-on-rail',
          facing: 70,
          above: -16,
          shadow: false,
          wind: 0.6,
          expression: 'worried',
        },
      );
    },
    rail(b) {
      times(15, (_, t) => b.line([aloft(9.6, 52, lerp(-0.35, 0.35, t)), aloft(9.9, 57, lerp(-0.35, 0.35, t))], 2.4));
      for (const z of [54.5, 57])
        b.line(
          times(60, (_, t) => aloft(9.9, z, lerp(-0.36, 0.36, t))),
          2.6,
        );
    },
    ribs(b) {
      RIBS.slice(1).forEach(({ turn }, i) => {
        for (const out of [0.14, 0.26, 0.38, 0.5])
          spar(
            b,
            onRib(nth(RIBS, i).turn - 0.003, out + b.jitter(0.012)),
            onRib(turn + 0.003, out + b.jitter(0.012)),
            4,
            b.pick(PERCH_COLOURS),
          );
      });
      for (const { kind, turn } of RIBS) {
        if (kind === 'broom') continue;
        const rib = [onRib(turn, -0.1), onRib(turn, kind === 'rake' ? 0.86 : 1)] as const;
        const girth = FROM_THE_YARD.scaleAt(around(20, 52, turn)) * 0.66;
        if (kind === 'rake') hayRake(b, ...rib, girth * 0.78);
        else paintedOar(b, ...rib, girth, LIVERIES[kind]);
        for (const out of [0.14, 0.26, 0.38, 0.5]) lashing(b, onRib(turn, out), girth * 0.7, heading(rib, 0.5));
      }
    },
    station(b) {
      const galleryEdge = times(41, (_, t) => FROM_THE_YARD.point(...around(9.85, 52, lerp(-0.27, 0.27, t))));
      b.at(...HUB, 1, LEAN, () => {
        cottage(b, FROM_THE_YARD.moved([25.5, 0, 0]), { smoke: true, wind: 0.8, shadows: 0 });
        b.clipOut([...galleryEdge, [170, 10], [170, -300], [-170, -300], [-170, 10]], () =>
          tower(b, FROM_THE_YARD, { shadows: 0 }),
        );
      });
    },
    shadowsOnTheShaft(b) {
      const onShaft = (z: number, turn: number) => aloft(lerp(10.6, 7, (z / 49) ** 0.85), z, clamp(turn, -0.17, 0.2));
      const thrown = (turn: number, out: number) => onShaft(47 - out * 24, turn + out * 0.1);
      times(8, (i) => {
        const turn = i * 0.045 - 0.24;
        b.shadow(
          ribbon(
            times(30, (_, t) => thrown(turn, t)),
            (t) => (i % 2 ? 5 + 17 * step(0.6, 0.95, t) : 5 + 36 * step(0.93, 0.96, t)),
          ),
          0.36,
        );
      });
      for (const out of [0.2, 0.34, 0.48])
        b.shadow(
          ribbon(
            times(40, (_, t) => thrown(lerp(-0.22, 0.13, t), out)),
            3,
          ),
          0.3,
        );
      b.shade([...times(20, (_, t) => onShaft(t * 48, 0.07)), ...times(20, (_, t) => onShaft(48 - t * 48, 0.2))], 0.2, {
        flow: 0.5,
      });
      b.shine(
        [...times(20, (_, t) => onShaft(t * 48, -0.04)), ...times(20, (_, t) => onShaft(48 - t * 48, -0.2))],
        (x, y) => 0.5 * step(440, 340, x + y * 0.22),
        '#ffc060',
      );
    },
    oddPerch(b) {
      broom(b, [512, 262], [730, 372], 9.4);
      lashing(b, [524, 268], 13, 0.5);
      b.line('524 272,532 294,522 310,534 328', 2, '#f4dca4');
      b.detail('odd-perch', rect(510, 250, 246, 162));
    },
    gunns(b) {
      const [x, y] = aloft(9.8, 52, -0.02);
      figure(b, CAST.fergus, {
        at: [x - 2, y + 2],
        size: 176,
        pose: 'lie',
        facing: 80,
        above: 10,
        shadow: false,
        expression: 'talk',
        head: { turn: -50 },
        rightHand: [x - 56, y - 66],
        between: ({ rightHand }) =>
          b.at(...rightHand, 1, 2.7, () => belonging(b, 'handsaw', { at: [0, 0], size: 190 })),
      });
      figure(b, CAST.erland, {
        at: [x + 4, y - 18],
        on: 'seat',
        size: 156,
        pose: 'sit',
        facing: 30,
        above: -10,
        shadow: false,
        rightHand: [x + 38, y - 44],
        leftHand: [x + 52, y - 80],
        between: () => paintedOar(b, [x + 22, y], [x + 96, y - 186], 8.5, LIVERIES.orange),
      });
    },
    gulls(b) {
      flyingBird(b, 'gull', 548, 88, 58, { pose: 'glide', rotation: -0.4 });
      flyingBird(b, 'gull', 40, 160, 66, { pose: 'up', rotation: -0.4 });
      flyingBird(b, 'gull', 78, 36, 70, { pose: 'glide', rotation: -0.3 });
    },
    hoist(b) {
      const [head, hook]: readonly [Point, Point] = [
        [200, 290],
        [160, 470],
      ];
      rope(b, [onRib(0.78, 0.5), head], 4);
      for (const dx of [-7, 7]) rope(b, move([head, hook], dx, 0), 3.4);
      pulley(b, head, 0.8, 0.22);
      hayRake(b, [300, 500], [30, 590], 8);
      paintedOar(b, [20, 570], [330, 530], 11, LIVERIES.green);
      paintedOar(b, [290, 470], [14, 640], 11, LIVERIES.red);
      paintedOar(b, [30, 606], [320, 478], 11, LIVERIES.orange);
      rope(b, [hook, [156, 546]], 5);
      pulley(b, hook, 1.1, 0.15);
      lashing(b, [156, 550], 24, -0.35);
    },
    secondLine(b) {
      rope(b, '566 330,580 430,592 520', 3.6);
      paintedOar(b, [730, 470], [424, 606], 10.5, LIVERIES.sky);
      hayRake(b, [470, 620], [700, 440], 8.4, '#f09838');
      lashing(b, [594, 527], 18, -0.55);
    },
    lowrie(b) {
      coil(b, 140, 900, 24);
      b.cast(888, [0.9, -0.12], () =>
        figure(b, CAST.lowrie, {
          at: [226, 888],
          size: 190,
          pose: 'haul',
          facing: -80,
          above: -8,
          head: { nod: -30 },
          expression: 'intent',
          leftHand: [196, 742],
          rightHand: [196, 718],
          between: () => rope(b, '208 296,196 718!,196 742!,164 820,142 896', 3.6),
        }),
      );
    },
    chain(b) {
      const handOn = (
        person: Person,
        at: Point,
        size: number,
        facing: number,
        hands: readonly [Point, Point],
        load?: () => void,
      ) =>
        b.cast(at[1], [0.9, -0.08], () =>
          figure(b, person, {
            at,
            size,
            pose: 'carry',
            facing,
            above: -6,
            wind: 0.7,
            head: { nod: -10 },
            expression: 'talk',
            rightHand: hands[0],
            leftHand: hands[1],
            between: () => load?.(),
          }),
        );
      for (const [x, y] of points('376 871,480 894,600 952')) b.shadow(oval(x, y, 38, 6), 0.4);
      const rake = [
        [480, 806],
        [300, 752],
      ] as const;
      const oar = [
        [790, 846],
        [492, 832],
      ] as const;
      handOn(CAST.crake, [372, 872], 166, 60, [between(...rake, 0.54), between(...rake, 0.44)]);
      handOn(CAST.umphray, [476, 896], 184, -55, [between(...rake, 0.28), between(...rake, 0.12)], () =>
        hayRake(b, ...rake, 5.6),
      );
      handOn(islander('cooper', 'man'), [596, 954], 224, 40, [between(...oar, 0.64), between(...oar, 0.52)], () =>
        paintedOar(b, ...oar, 9, LIVERIES.orange),
      );
      handOn(CAST.jess, [716, 1040], 310, -60, [between(...oar, 0.44), between(...oar, 0.3)], () =>
        spar(b, oar[0], between(...oar, 0.44), 9, LIVERIES.orange[0]),
      );
    },
    timberPile(b) {
      b.shadow(oval(380, 944, 190, 20), 0.5);
      times(9, (i) => spar(b, [250 + b.jitter(10), 900 + i * 2], [390 + b.jitter(10), 918 - i * 2], 3.6, '#a8a8a0'));
      lashing(b, [320, 909], 12, 0);
      paintedOar(b, [170, 966], [530, 924], 11, LIVERIES.pink);
      paintedOar(b, [560, 972], [160, 934], 12, LIVERIES.red);
    },
    mossie(b) {
      figure(b, VARIANTS.mossieInSpectacles, {
        at: [56, 948],
        size: 270,
        pose: 'haul',
        facing: 55,
        above: -6,
        wind: 0.6,
        head: { nod: -18 },
        leftHand: [100, 806],
        rightHand: [88, 830],
        between: () => rope(b, '156 564,144 680,100 806!,88 830!,96 900,120 970', 3.4),
      });
    },
  },
);
