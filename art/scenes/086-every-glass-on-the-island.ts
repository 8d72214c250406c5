import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type ColourField, type Ramp } from '../medium/colour';
import { fromEdge, near, rays } from '../medium/fields';
import { cos, exp, floor, fract, hypot, lerp, nth, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  centre,
  curve,
  heading,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  segment,
  shape,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { streak } from '../motifs/clouds';
import { bowl } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { candle, flame, halo } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { drystoneWall } from '../motifs/masonry';
import { sheep } from '../motifs/sheep';
import { shell } from '../motifs/shore-life';
import { glint, moon, sky, stars } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { block, onFace } from '../places/indoors/joinery';
import { star } from '../places/indoors/lantern-room';
import { greatLens } from '../places/indoors/lens';
import { duster, gearWheel } from '../places/indoors/station-things';
import { around, hoop, rod } from '../places/indoors/turnery';
import { view, type Spot } from '../places/view';
import { GUNN_PAINT } from '../props/gunn-boats';

const GILT = ramp('#582418 #a86020 #e8a838 #fcdc78 #fff8d0');
const MAHOGANY = ramp('#200c20 #501820 #983c28 #f8b070');
const SILVERING = ramp('#141c50 #204888 #3888b0 #98d8dc #f8fff4');
const BLAZE = ramp('#fffef0 #fff4b8 #ffd050 #f89028 #d84838 #803070');
const IRON_FLOOR = ramp('#281440 #681c40 #b83030 #f07838 #ffd078');
const PINE = '#e0a050';

const FLAME: Point = [104, 320];
const ROOM = view({ at: FLAME, target: [0, 0, 6.7], scale: 56, pitch: 13, distance: 22 });
const STRIPS = 46;
const SOAP_STRIP = 17.5;

/** A place on the screen, which is bowed round the flame like the staves of a barrel: u from the far end, v down. */
const onScreen = (u: number, v: number, behind = 0): Spot =>
  around(8.5 + 0.7 * sin(v * PI) + behind, lerp(1.5, 0.12, u), lerp(10.2 + 1.4 * u ** 3, 2.1, v));
const screen: Surface = (u, v) => ROOM.point(...onScreen(u, v));

const fromSecondFlame = fromEdge('452 440,392 404,380 330,412 250,446 190,456 130!,496 196,524 280,530 360,506 420');

/** What the screen shows if all its strips are true: a second flame, ringed by the prisms. */
const image: ColourField = (x, y) => {
  const out = fromSecondFlame(x, y);
  const prisms = SILVERING(0.34 + 0.1 * sin((y - 0.0009 * (x - 250) ** 2) / 5) + 0.34 * noise(x + y * 0.7, y, 90, 400));
  return mix(BLAZE(round((out + 66) / 10) / 11), prisms, step(14, 46, out));
};

/** Looking-glass, with the light sliding across it. */
const silvered =
  (phase: number): ColourField =>
  (x, y) => {
    const gleam = noise(x + y * 0.9, phase, 44) + 0.4 * noise(x + y * 0.9, phase, 9);
    return mix(SILVERING(0.6 + round(gleam * 3) * 0.13), '#ffd878', 0.7 * step(0.2, 0.9, noise(x, y + phase, 130)));
  };

function mirrorStrip(b: Brush, i: number) {
  const joints = [0, b.random(0.16, 0.34), b.random(0.42, 0.58), b.random(0.66, 0.84), 1];
  times(4, (tier) => {
    const [top, foot] = [nth(joints, tier), nth(joints, tier + 1)];
    const piece = patch(screen, i / STRIPS, top, 1 / STRIPS, foot - top, 10);
    const [aside, slip, cast] = [b.jitter(9), b.jitter(20), b.pick(['#a8f4d8', '#ffb0c0', '#e8ecff', '#4870b0'])];
    b.wash(piece, (x, y) => mix(image(x + aside, y + slip), cast, 0.12), 0.5);
    b.clip(piece, () => {
      const [x, y] = screen(i / STRIPS, b.random(top, foot));
      for (const drop of [0, 12]) b.flick(x - 10, y + drop, -0.9, 54, 9 - drop / 2, '#ffffff', 0, 0.5);
    });
    b.key(piece, 0.8, '#282048', 0.8);
    b.cut(
      times(10, (_, t) => screen((i + 0.14) / STRIPS, lerp(top, foot, t))),
      1.4,
      '#f0fff4',
      0.85,
    );
  });
}

function cockle(b: Brush, radius: number, colour: Colour) {
  b.at(0, 0, radius / 20, 0, () => {
    b.flat('0 17!,-18 2,-16 -13,0 -20,16 -13,18 2', (x, y) => b.lit(colour, -0.1 - y / 40 - x / 70));
    times(7, (_, t) => b.cut([[0, 16], polar(0, -1, lerp(-3, -0.14, t), 18)], 1.7, mix(colour, '#803050', 0.6)));
  });
}

function acanthus(b: Brush, size: number) {
  for (const side of [-1, 1])
    b.at(0, 0, (side * size) / 40, 0, () => {
      times(3, (i) => leaf(b, 4 + i * 9, 2, -1 + i * 0.42, 26, GILT(0.75 - i * 0.1), { edge: 0.8, bend: 0.4 }));
      metalRod(b, '2 6,20 9,36 5,40 -5,32 -9,28 -2', 4.5, GILT);
    });
  flower(b, 0, 0, size * 0.3, [GILT(0.85), GILT(0.5), GILT(0.2)], { petals: 8, edge: 0.6 });
}

/** A frame about 0, 0, with `ornament` repeated round its moulding. `depth` is the way that its thickness shows. */
function frame(
  b: Brush,
  sight: Shape,
  width: number,
  depth: Point,
  tones: Ramp,
  count: number,
  ornament: (i: number) => unknown,
) {
  const loop = [...sight, nth(sight, 0)];
  const course = times(220, (_, t) => along(loop, fract(t * 1.015 + 0.1)));
  times(5, (i, t) => b.fill(ribbon(move(course, depth[0] * (1 - t), depth[1] * (1 - t)), width), tones(i ? 0.28 : 0)));
  metalRod(b, course, width, tones);
  times(count, (i) => b.at(...along(loop, i / count), 1, heading(loop, i / count), () => ornament(i)));
}

/** Draws something lying on the cutting table. */
function lying(b: Brush, x: number, y: number, angle: number, draw: () => unknown) {
  b.at(x, y, [1, 0.62], 0, () => b.at(0, 0, 1, angle, draw));
}

export default scene(
  { colour: '#ffe8a8', shade: '#30246c', ink: '#1c142c', from: FLAME },
  {
    night(b) {
      sky(b, rect(-8, -8, 784, 420), ramp('#101448 #203888 #3878b0'), { wind: 0.4 });
      stars(b, rect(-8, -8, 784, 300), { gap: 26 });
      for (const [x, y] of points('330 22,560 40,680 116,190 14')) streak(b, x, y, 190, 16, '#5858a8', '#c8d8f8');
      moon(b, 688, 70, 26, { phase: 0.3 });
    },
    unlitHill(b) {
      const snow = ramp('#202868 #4058a8 #88a8dc #d0e4f8');
      b.paint(
        [...curve('-8 330,300 300,600 250,700 206,780 196'), ...points('780 640,-8 640')],
        (x, y) => snow(0.72 - (y - 200) / 900 + 0.18 * noise(x + y * 2, y, 160, 26)),
        { flow: -0.25, edge: 0 },
      );
      drystoneWall(b, '600 340,700 300,780 290', [10, 8], snow);
      b.haze(snow(0.5), 0.3, () => {
        sheep(b, 720, 268, -26, { pose: 'grazing' });
        sheep(b, 668, 286, 34, { pose: 'lying' });
        sheep(b, 632, 392, -46, { pose: 'looking' });
      });
    },
    panesAndParapet(b) {
      times(24, (i) => {
        for (const lean of [-1, 1])
          rod(
            b,
            ROOM,
            times(20, (_, t) => around(12, -0.2 + i * 0.2 + lean * (t - 0.5) * 0.7, lerp(2.6, 15, t))).filter(
              ([, y]) => y > -1,
            ),
            0.09,
            METALS.iron,
          ).draw();
      });
      times(14, (i) => {
        const [left, right] = [around(12, 2.2 - i * 0.18, 0), around(12, 2.02 - i * 0.18, 0)];
        const plate = ROOM.wall([left[0], left[1]], [right[0], right[1]]);
        b.paint(plate.rect(0, 0, 2.16, 2.6), '#184858', { flow: PI / 2 });
        b.paint(plate.rect(0.25, 0.35, 1.66, 1.9), '#207870', { flow: PI / 2 });
        onFace(b, plate, 1.08, 1.2, () => gearWheel(b, 0, 0, 42, { teeth: 40, spokes: 8 }));
      });
      rod(b, ROOM, hoop(12, 2.6, -0.3, 2.2), 0.24, METALS.brass).draw();
    },
    floor(b) {
      const plates = [...ROOM.path(hoop(12, 0, 2.2, -0.3)), ...points('776 968,-8 968')];
      const thrownBack = (x: number, y: number) => {
        const [east, north] = ROOM.ground(x, y);
        const out = hypot(east, north);
        const spoke = step(-0.2, 0.3, noise(Math.atan2(north, east) * 17, 0));
        return (
          0.2 + step(9.4, 7.8, out) * (0.3 + exp(-(((x - 430) / 190) ** 2)) * (0.16 + 0.3 * spoke) * step(860, 620, y))
        );
      };
      b.paint(plates, (x, y) => IRON_FLOOR(thrownBack(x, y)), { flow: rays(...ROOM.point(0, 0, 0)), vary: 0.08 });
      for (let radius = 2.6; radius < 11.6; radius += 1.1) {
        b.key(ROOM.outline(hoop(radius + 0.55, 0, 0, TAU, 90)), 1, IRON_FLOOR(0.15));
        const count = floor(radius * 5.6);
        times(count, (i) =>
          onFace(
            b,
            ROOM.floor(),
            ...polar(0, 0, (i / count) * TAU, radius),
            () => {
              b.fill(move(star(32), 0, 7), IRON_FLOOR(0.9), 0.6);
              b.fill(star(30), IRON_FLOOR(0.05));
            },
            0.4,
          ),
        );
      }
    },
    trestles(b) {
      times(6, (i, u) => {
        const [x, y, z] = onScreen(u, 1, 0.1);
        b.shadow(ROOM.floor().map(oval(x + 0.3, y, 0.7, 0.4)), 0.6);
        block(
          b,
          ROOM,
          [
            [x - 0.17, x + 0.17],
            [y - 0.17, y + 0.17],
            [0, z],
          ],
          i % 2 ? GUNN_PAINT.erland : GUNN_PAINT.fergus,
        ).draw();
      });
    },
    mirrors: (b) => times(STRIPS, (i) => mirrorStrip(b, i)),
    soapStrip(b) {
      const piece = patch(screen, (SOAP_STRIP - 1.3) / STRIPS, 0.5, 2.6 / STRIPS, 0.42, 12);
      const [x, y] = centre(piece);
      b.flat(piece, (u, v) => mix('#fffcf0', '#a0d0e0', 0.5 + 0.5 * sin((u + v) / 17)));
      b.clip(piece, () => {
        [...'SOAP'].forEach((letter, i) =>
          write(b, letter, ...screen(SOAP_STRIP / STRIPS, 0.6 + i * 0.072), 28, {
            font: 'sign',
            colour: '#c81c30',
            align: 'centre',
          }),
        );
        for (const [dx, dy] of points('-10 62,0 72,4 56')) b.key(oval(x + dx, y + dy, 5), 1.2, '#3060b0');
      });
      b.detail('shaving-glass', rect(x - 48, y - 95, 96, 190));
    },
    ribs(b) {
      for (const v of [0, 1]) {
        rod(
          b,
          ROOM,
          times(40, (_, u) => onScreen(u * 1.02, v)),
          0.36,
          PINE,
        ).draw();
        times(STRIPS, (i) =>
          b.solid(b.blob(...screen((i + 0.5) / STRIPS, v ? 0.98 : 0.02), 4.4, 3.4), '#f4e4c4', { edge: 0.5 }),
        );
      }
      rod(
        b,
        ROOM,
        times(30, (_, v) => onScreen(1.01, lerp(-0.04, 1.04, v))),
        0.32,
        PINE,
      ).draw();
    },
    lens(b) {
      b.seeded('prisms', () => greatLens(b, ROOM, { state: 'unlit' }));
      const seaGreen = b.snapshot();
      b.seeded('prisms', () => greatLens(b, ROOM));
      b.wash(
        rect(0, 0, 460, 680),
        (x, y) => fade(seaGreen(x, y), 0.15 + 0.8 * step(70, 200, hypot((x - FLAME[0]) * 0.9, y - FLAME[1]))),
        0.5,
      );
      flame(b, FLAME[0], FLAME[1] + 22, 66);
    },
    sparkles(b) {
      b.glow(456, 340, 230, '#ff9830', 0.35);
      for (const [u, v] of points('0.36 0.14,0.56 0.08,0.86 0.2,0.7 0.36'))
        glint(b, ...screen(u, v), b.random(12, 22), '#fffdf0');
    },
    idaWithPutty(b) {
      b.shadow('540 684,600 666,720 690,680 716', 0.5);
      figure(b, VARIANTS.idaInApron, {
        at: [586, 684],
        size: 312,
        pose: 'stand',
        carry: false,
        facing: -112,
        above: 12,
        adjust: { lean: 6 },
        head: { nod: -12, turn: 14 },
        rightHand: { to: [510, 404], grip: 'flat', palm: 'forward' },
        leftHand: { to: [506, 494], grip: 'pinch' },
        expression: 'intent',
      });
    },
    mossieBehindTheCandle(b) {
      const stand = ROOM.moved(ROOM.ground(470, 750), 20);
      b.shadow(stand.floor().rect(-0.6, -0.7, 1.8, 1.2), 0.5);
      block(
        b,
        stand,
        [
          [-0.55, 0.55],
          [-0.45, 0.45],
          [0, 1.2],
        ],
        '#c88848',
        {
          front: (side) => [0.4, 0.8].map((z) => b.line(side.map(segment(0, z, 1.1, z)), 1.6)),
          ends: (side) => [0.4, 0.8].map((z) => b.line(side.map(segment(0, z, 0.9, z)), 1.6)),
        },
      ).draw();
      b.shadow(oval(326, 762, 70, 12), 0.55);
      figure(
        b,
        { ...VARIANTS.mossieInSpectacles, boots: { kind: 'laced' } },
        {
          at: [332, 758],
          size: 350,
          pose: 'kneel-on-one',
          facing: 70,
          above: 10,
          head: { nod: -20 },
          rightHand: { to: [410, 606], grip: 'point' },
          expression: 'talk',
        },
      );
      halo(b, ...candle(b, ...stand.point(0, 0, 1.2), 58), 30);
    },
    chevalFrame(b) {
      b.skewed([716, 836], [0.66, 0.1], [0, 1], () => {
        b.shadow(oval(20, 4, 150, 18), 0.5);
        metalRod(b, segment(-112, -30, 112, -30), 13, MAHOGANY);
        for (const side of [-1, 1])
          b.at(side * 116, 0, 1, 0, () => {
            metalRod(b, '-34 14,-22 -10,0 -24,22 -18,34 -4', 14, MAHOGANY);
            metalRod(b, segment(-side * 30, -236, side * 18, -236), 8);
            b.at(0, -20, 1, 0, () =>
              turnedMetal(b, '12 0,9 90,16 110,8 124,13 170,8 196,13 206,13 226,5 234,12 246,2 262', MAHOGANY),
            );
          });
        frame(b, shape('-84 -62!,-84 -370!,-58 -418,0 -438,58 -418,84 -370!,84 -62!'), 24, [-12, 0], MAHOGANY, 56, () =>
          b.fill(poly('-6 0,0 -3.5,6 0,0 3.5'), '#f8d890'),
        );
        b.at(0, -454, 1, 0, () => acanthus(b, 50));
      });
    },
    offcuts(b) {
      for (const [x, y] of points('716 900,744 936,690 884,540 786,568 770'))
        lying(b, x, y, b.random(TAU), () => b.flat(poly('-22 -4,22 -8,-8 9'), silvered(x)));
    },
    cuttingTable(b) {
      const top = poly('-8 752,250 790,640 852,700 968,-8 968');
      const lamplit = near(260, 800, 330, 150);
      b.shadow(move(top, 14, -6), 0.4);
      wood(b, top, '#b87038', { angle: 0.15 });
      b.paint(poly('-8 768,622 866,672 968,-8 968'), (x, y) => mix('#0c2c44', '#208868', lamplit(x, y)), {
        flow: 0.15,
      });
    },
    paintedFrame(b) {
      lying(b, 56, 838, 0.5, () => {
        b.shadow(rect(-90, -64, 206, 160), 0.4);
        frame(b, rect(-84, -62, 168, 124), 26, [8, 14], ramp('#102860 #2050a8 #3880d0 #88c0f0'), 16, () => {
          for (const turn of [0.3, PI + 0.3]) leaf(b, 0, 0, turn, 18, '#b8d868');
          flower(b, 0, 0, 9, ['#fff0e0', '#e04048', '#ffd860'], { petals: 6 });
        });
      });
    },
    giltFrame(b) {
      lying(b, 120, 936, 0.1, () => {
        b.shadow(oval(10, 20, 140, 108), 0.5);
        b.wash(arc(0, 0, 112, 80, -1.7, 1.7), silvered(5), 0.5);
        frame(b, oval(0, 0, 116, 84), 30, [2, 18], GILT, 10, () => acanthus(b, 26));
        times(52, (i) => b.flat(oval(100 * cos((i * TAU) / 52), 68 * sin((i * TAU) / 52), 4), GILT(0.85), 0.6));
      });
    },
    glassBeingCut(b) {
      lying(b, 350, 906, 0.24, () => {
        const pieces = [
          rect(-84, -70, 92, 140),
          ...times(5, (i) => rotate(rect(14 + i * 19, -70 + b.jitter(7), 13, 140), i * 0.05)),
        ];
        pieces.forEach((piece, i) => {
          b.shadow(move(piece, 4, 9), 0.6);
          b.fill(move(piece, 1, 4), '#58c8a8');
          b.wash(piece, silvered(i * 30), 0.5);
          b.key(piece, 0.8);
        });
        wood(b, rect(-24, -86, 17, 176), '#e8b060', { angle: PI / 2, knots: 0 });
        times(17, (i) => b.line(segment(-7, i * 10 - 80, i % 2 ? -12 : -16, i * 10 - 80), 0.9));
        metalRod(b, '-34 -20,-48 6', 8);
        b.solid(
          ribbon('-46 2,-76 56', (t) => 8 + 7 * sin(t * 2.6)),
          MAHOGANY,
        );
      });
    },
    cockleFrame(b) {
      b.shadow('150 836,250 830,310 868,190 866', 0.55);
      b.at(196, 764, [0.8, 0.86], 0.05, () => {
        wood(b, oval(0, 0, 58, 72), '#483040', { angle: PI / 2, knots: 0 });
        b.flat(poly('-50 0,-20 22,4 10,46 44,0 70,-50 50'), silvered(9));
        frame(b, oval(0, 0, 58, 72), 30, [7, 2], ramp('#582048 #b05878 #e898a0'), 14, (i) => {
          cockle(b, 18, nth(['#fff0dc', '#f8b0b0', '#fcd8a0'], i));
          shell(b, 'winkle', 13, 15, 6, nth(['#88c8d0', '#f8f0e0'], i));
        });
        wood(b, rect(-74, 58, 148, 42), '#a84858', { knots: 0 });
        b.flat(rect(-66, 63, 132, 32), '#fff4dc');
        ['A Present from', 'Port Averil'].forEach((line, i) =>
          write(b, line, 0, 77 + i * 14, 14, { font: 'italic', colour: '#283888', align: 'centre' }),
        );
      });
    },
    putty(b) {
      duster(b, 530, 930, 104, { as: 'flat', angle: 0.4, tilt: 0.6 });
      bowl(b, 560, 912, 92, { pattern: 'bands', within: '#d8c098', tilt: 0.42 });
      metalPlate(b, poly('552 872,570 842,583 850,570 878'), METALS.tin);
      b.solid(ribbon('576 847,587 828,596 812', 11), '#c87838');
      for (const [x, y] of points('300 856,436 886')) glint(b, x, y, 14, '#fffdf0');
    },
  },
);
