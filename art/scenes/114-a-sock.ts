import { CAST } from '../cast/people';
import { stripes } from '../figure/cloths';
import { figure } from '../figure/figure';
import { dye } from '../figure/model';
import { type Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near, rings } from '../medium/fields';
import { atan2, cos, hypot, lerp, min, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  heading,
  loft,
  oval,
  patch,
  points,
  polar,
  rect,
  ribbon,
  rough,
  SHEET,
  type Point,
  type Surface,
} from '../medium/shapes';
import { cumulus } from '../motifs/clouds';
import { kettle } from '../motifs/crockery';
import { cask } from '../motifs/gear';
import { halo, lantern } from '../motifs/lamps';
import { drystoneWall } from '../motifs/masonry';
import { rope } from '../motifs/rope';
import { glint, moon } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { beam } from '../motifs/weather';
import { wood } from '../motifs/wood';
import { house } from '../places/outdoors/households';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';
import { unwatchedLamp } from '../props/unwatched-lamp';

const NIGHT = ramp('#0c1048 #14208c #2040b8 #2874c8 #58b8c8');
const POLE: Point = [150, 120];
const HAND_LANTERN: Point = [250, 740];
const WOOL = {
  cream: '#fcecc8',
  navy: '#1c2c64',
  madder: '#d03030',
  moss: '#58902c',
  gold: '#f4b030',
  teal: '#109088',
  rust: '#d86420',
  sky: '#80c8e8',
  peat: '#603424',
  rose: '#f49090',
  violet: '#7440d8',
};

type Band = readonly [ground: Colour, figure: Colour, chart: string];

/** Each house's pattern, from the cuff to the toe. A chart's rows run the same way. */
const BANDS: readonly Band[] = [
  [WOOL.cream, WOOL.teal, '0011 0011 0011 0011'],
  [WOOL.madder, WOOL.cream, '0100 1010 0100'],
  [WOOL.cream, WOOL.navy, '0 00111000 01010100 10010010 00010000 00111000 00010000 0'],
  [WOOL.moss, WOOL.gold, '1000 0101 0010'],
  [WOOL.violet, WOOL.violet, '0 0 0 0'],
  [WOOL.gold, WOOL.peat, '0 00010000 01010100 10101010 01101100 0'],
  [WOOL.teal, WOOL.cream, '1 100 100 1'],
  [WOOL.madder, WOOL.cream, '0 001000 011100 111110 010100 0'],
  [WOOL.sky, WOOL.navy, '1100 0110 0011'],
  [WOOL.cream, WOOL.rust, '001000 010100 101010 010100 001000'],
  [WOOL.peat, WOOL.rose, '0 10 0'],
  [WOOL.moss, WOOL.cream, '100010 010100 001000 010100 100010'],
  [WOOL.gold, WOOL.madder, '1100 1100 0011 0011'],
  [WOOL.cream, '#2860c0', '001000 011100 111110 011100 001000'],
  [WOOL.rust, WOOL.cream, '0 100 0'],
  [WOOL.teal, WOOL.gold, '1000 0101 0010 0'],
  [WOOL.rose, WOOL.madder, '0100 1110 0100'],
  [WOOL.cream, WOOL.navy, '10 01'],
  [WOOL.madder, WOOL.madder, '0 0 0 0 0 0 0 0'],
];
const ROWS = BANDS.flatMap(([ground, pattern, chart]) =>
  chart.split(' ').map((row) => [...row].map((stitch) => (stitch === '1' ? pattern : ground))),
);
const STITCHES = 25;

const SPINE = curve('384 474,382 380,384 280,392 196,428 136,500 122,590 150,690 212');
/** Half the sock's width along its spine, on the heel's side and on the instep's. */
const HEEL_SIDE = [88, 76, 92, 94, 84, 76, 104, 104, 66, 64, 72, 72, 70];
const INSTEP_SIDE = [88, 76, 92, 94, 84, 70, 58, 54, 56, 60, 64, 66, 66];
const girth = (widths: readonly number[]) => {
  const last = widths.length - 1;
  return (v: number) => {
    const place = Math.min(v * last, last - 0.001);
    return (
      lerp(nth(widths, place), nth(widths, place + 1), step(0, 1, place % 1)) *
      Math.sqrt(Math.max(0.01, 1 - Math.max(0, (v - 0.88) / 0.12) ** 2))
    );
  };
};
const [heelGirth, instepGirth] = [girth(HEEL_SIDE), girth(INSTEP_SIDE)];
const SOCK: Surface = (u, v) => {
  const across = lerp(u * 2 - 1, -cos(u * PI), 0.5);
  const angle = heading(SPINE, v);
  const bowed = polar(...along(SPINE, v), angle, 15 * sin(u * PI) * step(1, 0.8, v));
  return polar(...bowed, angle + PI / 2, lerp(-heelGirth(v), instepGirth(v), (across + 1) / 2));
};

function knitting(b: Brush) {
  ROWS.forEach((row, i) =>
    times(STITCHES, (column) => {
      const [u, v, du, dv] = [column / STITCHES, i / ROWS.length, 1 / STITCHES, 1 / ROWS.length];
      const inHeel = hypot(u / 0.42, (v - 0.54) / 0.085) < 1;
      const light = 0.42 * sin(u * 3.4 + 0.7) - 0.26 + 0.07 * noise(column, i, 5);
      const yarn = b.lit(inHeel ? WOOL.madder : nth(row, column), light);
      b.fill(patch(SOCK, u, v, du * 1.05, dv * 1.05), b.lit(yarn, -0.5));
      const root = SOCK(u + du / 2, v - dv * 0.25);
      for (const side of [0.04, 0.96])
        b.cut(
          [root, SOCK(u + du * side, v + dv * 1.3)],
          distance(SOCK(u, v), SOCK(u + du, v)) * 0.56,
          b.lit(yarn, b.jitter(0.08) + 0.12 - side * 0.14),
        );
    }),
  );
}

function constellation(b: Brush, stars: string) {
  const path = points(stars);
  path.forEach((star, i) => {
    if (i > 0)
      b.line([between(nth(path, i - 1), star, 0.15), between(nth(path, i - 1), star, 0.85)], 1, '#ffd878', 0.8);
    b.glow(...star, 20, '#88c0ff', 0.7);
    glint(b, ...star, b.random(9, 14), '#ffe8a0');
    b.dot(...star, 2.6, '#fffcf0');
  });
}

export default scene(
  { colour: '#ffd070', shade: '#242878', ink: '#12102c', from: HAND_LANTERN },
  {
    night(b) {
      b.paint(
        rect(-8, -8, 784, 976),
        (x, y) => {
          const radius = distance([x, y], POLE);
          return mix(
            NIGHT(0.12 + y / 1900 + 0.24 * noise(radius, x + y, 26, 500)),
            '#6830a0',
            0.6 * near(760, 380, 300)(x, y),
          );
        },
        { flow: rings(...POLE), length: 50, edge: 0 },
      );
    },
    starTrails(b) {
      for (const [x, y] of b.scatter(SHEET, 25)) {
        const [radius, angle] = [distance([x, y], POLE), atan2(y - POLE[1], x - POLE[0])];
        const [colour, size] = [
          b.pick(['#ffd878', '#a8d8ff', '#fff8e0', '#68a8f8', '#f8a888']),
          1 + 2.4 * b.random() ** 2,
        ];
        b.fill(
          ribbon(
            arc(
              ...POLE,
              radius,
              radius,
              angle - 0.002 - (0.05 + 34 / (radius + 20)) * step(560, 240, radius),
              angle,
              16,
            ),
            (t) => t * size * 1.2,
          ),
          colour,
          0.65,
        );
        b.dot(x, y, size, colour);
      }
    },
    constellations(b) {
      glint(b, ...POLE, 24, '#fff8e0');
      constellation(b, '150 120,130 160,104 186,72 196,50 228,22 208,44 180,72 196');
      constellation(b, '590 30,630 66,666 40,702 84,746 52');
      constellation(b, '610 436,640 432,664 452,692 470,690 510,742 522,752 478,692 470');
      constellation(b, '516 262,560 286,600 268,640 276,690 262,738 236,746 160');
      constellation(b, '640 508,632 556,660 574');
      constellation(b, '40 50,96 26,200 36,262 70');
    },
    ward(b) {
      b.dot(712, 606, 28, NIGHT(0.3));
      moon(b, 712, 606, 28, { phase: 0.3, facing: 2.6 });
      const moonlit = ramp('#182070 #2c48a0 #5888d0 #a8d0ec #f0f4e0');
      cumulus(b, 680, 770, 330, 120, moonlit);
      cumulus(b, 250, 836, 260, 60, moonlit);
      b.solid('120 880!,250 826,400 800,560 764,660 786,776 816!,776 968!,120 968!', ramp('#141450 #302878 #6058b0'), {
        edge: 0,
        from: -0.8,
      });
    },
    haven(b) {
      fields(b, loft('400 812,560 792,680 806,790 830', '380 910,560 910,680 910,800 910'), 6, 3, [
        '#205870',
        '#284880',
        '#307078',
        '#483c84',
      ]);
      const kettlesOn = [
        ['yules', 486, 822],
        ['baker', 636, 822],
        ['cooper', 660, 846],
        ['weaver', 560, 836],
      ] as const;
      for (const [of, x, y] of kettlesOn) {
        house(b, view({ at: [x, y], scale: 1.15, yaw: -20, pitch: 3 }), { of, night: true, shadows: 0 });
        b.glow(x, y - 6, 22, '#ffa040', 0.6);
      }
    },
    conspirators(b) {
      b.haze('#283890', 0.22, () => {
        for (const [person, x, crown, facing] of [
          [CAST.grannyYule, 276, 846, 50],
          [CAST.jess, 306, 832, 55],
          [CAST.erland, 470, 834, -60],
        ] as const)
          figure(b, person, {
            at: [x, crown + 180 * person.build.height],
            size: 180,
            pose: 'think',
            facing,
            head: { nod: -20 },
            expression: 'worried',
            shadow: false,
          });
      });
      drystoneWall(b, '100 976,440 970,790 966', 78, ramp('#242c70 #6068a8 #b0b0d0 #f0e8e0'));
      for (const [x, metal] of [
        [238, METALS.copper],
        [522, METALS.brass],
      ] as const) {
        b.solid(rough(rect(x - 26, 894, 52, 11), 1.5, 9), '#a0a0c8');
        kettle(b, x, 896, 38, metal);
        steam(b, x - 23, 872, 44);
      }
    },
    greatLight(b) {
      b.at(66, 990, 1, 0.085, () => {
        const lookingUp = view({ at: [0, 0], scale: 10.6, yaw: 10, pitch: -14, distance: 220 });
        const [x, y] = lookingUp.point(0, 0, 59);
        for (const angle of [-0.2, PI - 0.14]) beam(b, x, y, angle, 1150, { spread: 0.1 });
        metalRod(b, [lookingUp.point(0, 0, 66), lookingUp.point(0, 0, 72)], 3);
        tower(b, lookingUp, { night: true, lantern: 'lit', beam: 0, shadows: 0 });
      });
    },
    stroud(b) {
      b.haze('#20308c', 0.2, () => {
        cask(b, 712, 990, 118);
        figure(b, CAST.stroud, {
          at: [706, 874],
          on: 'seat',
          size: 250,
          pose: 'sit',
          facing: -82,
          above: 4,
          head: { nod: -22 },
          expression: 'calm',
        });
      });
    },
    lamp(b) {
      const lamp = () => b.at(384, 1240, 1.2, 0, () => unwatchedLamp(b, { eye: 220 }));
      b.onto(lamp, () => b.shade(rect(250, 280, 280, 690), (x, y) => 0.1 + 0.55 * step(350, 480, x)));
      b.blend('multiply', () => b.fill(oval(384, 580, 76, 82), '#5080f8', 0.75));
    },
    sock(b) {
      const outline = patch(SOCK, 0, 0, 1, 1, 80);
      b.key(outline, 5);
      knitting(b);
      times(420, (_, t) =>
        b.flick(...along(outline, t), b.random(7), b.random(4, 9), 0.7, '#ffe0a8', b.jitter(1), 0.7),
      );
      const first = ROWS.findIndex(([yarn]) => yarn === WOOL.violet);
      b.detail('violet-row', patch(SOCK, 0, (first - 5) / ROWS.length, 1, 14 / ROWS.length));
    },
    ladder(b) {
      const rails = [
        [
          [476, 520],
          [556, 980],
        ],
        [
          [512, 512],
          [640, 980],
        ],
      ] as const;
      times(8, (i) =>
        wood(
          b,
          ribbon(
            rails.map(([top, foot]) => between(top, foot, 0.1 + i * 0.12)),
            8 + i * 0.5,
          ),
          '#c88040',
          { knots: 0 },
        ),
      );
      for (const rail of rails)
        wood(
          b,
          ribbon(rail, (t) => 10 + t * 6),
          '#e09c50',
          { angle: 1.35, knots: 0 },
        );
    },
    lowrie(b) {
      rope(
        b,
        times(20, (_, u) => SOCK(u, 0.07)),
        4,
        '#e8d0a0',
      );
      const inNightshirt: Person = {
        ...CAST.lowrie,
        // The jersey is cut as a jacket to hang over the nightshirt. A jacket's levels run 51 below a top's.
        coat: { cut: 'jacket', cloth: (across, level) => dye(CAST.lowrie.top.cloth, across, min(84, level + 51)) },
        legs: { kind: 'skirt', cloth: stripes('#f4f0e8', '#e09898', 3, 0.25), hem: 0.52, stockings: '#f0b088' },
      };
      const { leftHand } = figure(b, inNightshirt, {
        at: [556, 790],
        size: 320,
        pose: 'climb',
        facing: -118,
        above: -4,
        adjust: { lean: 14, hips: [0, 54, -2] },
        head: { nod: 4, turn: 40 },
        expression: 'calm',
        leftHand: { to: [470, 446], grip: 'pinch' },
        rightHand: { to: [474, 426], grip: 'pinch' },
        rightFoot: [574, 784],
        leftFoot: [548, 784],
        shadow: false,
      });
      for (const end of [
        [
          [486, 402],
          [470, 396],
        ],
        [
          [478, 456],
          [470, 486],
        ],
      ] as const)
        rope(b, curve([SOCK(1, 0.07), leftHand, ...end]), 3, '#e8d0a0');
    },
    ida(b) {
      figure(b, CAST.ida, {
        at: [168, 1064],
        size: 372,
        pose: 'hold-up',
        facing: 118,
        above: 0,
        head: { nod: -16, turn: -10 },
        expression: 'calm',
        rightHand: [250, 688],
        leftHand: [160, 880],
        wind: -0.5,
        carry: false,
        shadow: false,
      });
    },
    lanternLight(b) {
      const [pool, wool] = [near(...HAND_LANTERN, 270), near(340, 380, 240)];
      b.relight((x, y) => lerp(1, 0.68, step(520, 900, y)) + 0.85 * pool(x, y) + 0.2 * wool(x, y), {
        colour: '#ff9838',
      });
      halo(b, ...HAND_LANTERN, 110);
      b.glow(...lantern(b, 250, 776, 90, { metal: METALS.brass }), 46, '#fff0b0', 0.9);
    },
  },
);
