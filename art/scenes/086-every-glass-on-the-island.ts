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
const PRISM_TINTS = ['#a0f0c8', '#2860a8', '#ffe8a0', '#208890', '#c8a8f0'];
const PINE = '#e0a050';

const FLAME: Point = [104, 320];
const ROOM = view({ at: FLAME, target: [0, 0, 6.7], scale: 56, pitch: 13, distance: 22 });
const STRIPS = 20;
const SOAP_STRIP = 7;

/** A place on the screen, which is bowed round the flame like the staves of a barrel: u from the far end, v down. */
const onScreen = (u: number, v: number, behind = 0): Spot =>
  around(8.5 + 0.7 * sin(v * PI) + behind, lerp(1.5, 0.12, u), lerp(10.2 + 1.4 * u ** 3, 2.1, v));
const screen: Surface = (u, v) => ROOM.point(...onScreen(u, v));

const SECOND_FLAME = shape('414 384,372 358,362 300,384 236,408 184,416 128!,444 190,464 252,468 314,454 362');
const fromSecondFlame = fromEdge(SECOND_FLAME);

/** What the screen would show if all its strips were true: the lamp, and Ida reaching to meet her own hand. */
function reflection(b: Brush) {
  b.wash(patch(screen), (x, y) => {
    const silver = SILVERING(0.4 + 0.36 * step(90, 470, y) + 0.08 * round(2 * noise(x * 0.8 + y, 0, 80)));
    return mix(silver, '#fff8e0', 0.75 * step(70, -10, fromSecondFlame(x, y)));
  });
  times(15, (i) => {
    const prism = arc(414, 20 + i * 30, 230, 34, 0, PI, 60);
    b.line(prism, 9, (x, y) => fade(nth(PRISM_TINTS, i), 0.5 * step(30, 110, fromSecondFlame(x, y))));
  });
  b.wash(SECOND_FLAME, (x, y) => BLAZE(round((fromSecondFlame(x, y) + 44) / 7) / 8), 0.5);
  times(30, (i) => {
    const [x, y] = along(SECOND_FLAME, i / 30);
    const out = Math.atan2(y - 290, x - 415);
    b.flick(...polar(x, y, out, 10), out, i % 2 ? 34 : 64, 3.4, BLAZE(0.32), 0);
  });
  b.at(414, 486, 1, 0, () =>
    turnedMetal(b, '9 0,9 44,15 50,9 56,34 68,38 78,18 88,20 96!,26 104', GILT, { tilt: 0.1 }),
  );
  b.haze(SILVERING(0.7), 0.22, () =>
    figure(b, VARIANTS.idaInApron, {
      at: [480, 640],
      size: 272,
      carry: false,
      shadow: false,
      facing: 48,
      head: { nod: -8 },
      leftHand: { to: [524, 412], grip: 'flat', palm: 'forward' },
      expression: 'smile',
    }),
  );
}

/** Looking-glass, with the light sliding across it. */
const silvered =
  (phase: number): ColourField =>
  (x, y) => {
    const gleam = noise(x + y * 0.9, phase, 44) + 0.4 * noise(x + y * 0.9, phase, 9);
    return mix(SILVERING(0.6 + round(gleam * 3) * 0.13), '#ffd878', 0.7 * step(0.2, 0.9, noise(x, y + phase, 130)));
  };

function mirrorStrip(b: Brush, i: number, image: ColourField) {
  const piece = patch(screen, i / STRIPS, 0, 1 / STRIPS, 1, 24);
  const edge = (share: number) => times(24, (_, v) => screen((i + share) / STRIPS, v));
  const slip = b.jitter(i > 13 ? 1.5 : 7);
  b.wash(piece, (x, y) => mix(image(x, y + slip), i % 2 ? '#ffffff' : SILVERING(0.4), 0.08), 0.5);
  b.line(edge(0), 1.1, SILVERING(0.1), 0.7);
  b.cut(edge(0.1), 1.6, '#ffffff', 0.7);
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
          0.42 +
          step(9.4, 7.8, out) * (0.14 + exp(-(((x - 430) / 190) ** 2)) * (0.16 + 0.3 * spoke) * step(860, 620, y))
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
    mirrors(b) {
      b.clip(patch(screen), () => reflection(b));
      const image = b.snapshot();
      times(STRIPS, (i) => mirrorStrip(b, i, image));
      b.clip(patch(screen), () => {
        for (const [y, width] of points('236 26,268 7,470 20,496 6'))
          b.cut(segment(200, y, 640, y - 380), width, '#ffffff', 0.5);
      });
    },
    soapStrip(b) {
      const middle = (v: number) => screen((SOAP_STRIP + 0.54) / STRIPS, v);
      [...'SOAP'].forEach((letter, i) =>
        write(b, letter, ...middle(0.6 + i * 0.072), 24, { font: 'sign', colour: '#c01428', align: 'centre' }),
      );
      for (const v of [0.5, 0.87]) flower(b, ...middle(v), 7, [GILT(0.6), '#c01428'], { petals: 4, edge: 0.5 });
      const [x, y] = middle(0.69);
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
          b.solid(b.blob(...screen(i / STRIPS, v ? 0.98 : 0.02), 4.4, 3.4), '#f4e4c4', { edge: 0.5 }),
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
    spareStrips(b) {
      times(4, (i) => b.flat(ribbon(segment(108 + i * 11, 728 + i, 116 + i * 8, 664), 7), silvered(i * 40)));
    },
    sparkles(b) {
      b.glow(414, 300, 150, '#ff9830', 0.25);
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
        rightHand: { to: [534, 414], grip: 'flat', palm: 'forward' },
        leftHand: { to: [520, 512], grip: 'pinch' },
        expression: 'intent',
      });
    },
    mossieBehindTheCandle(b) {
      const stand = ROOM.moved(ROOM.ground(478, 756), 20);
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
      b.shadow(oval(356, 762, 62, 12), 0.55);
      figure(
        b,
        { ...VARIANTS.mossieInSpectacles, boots: { kind: 'laced' }, carries: undefined },
        {
          at: [374, 764],
          size: 390,
          pose: 'kneel',
          facing: 72,
          above: 10,
          adjust: { hips: [0, 25, -4], lean: 4, curl: 0 },
          head: { nod: -14, turn: -20 },
          leftHand: { to: [464, 610], grip: 'point' },
          rightHand: { to: [436, 686], grip: 'flat', palm: 'down' },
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
      for (const [x, y] of points('470 800,508 790,60 732,92 742'))
        lying(b, x, y, b.random(TAU), () => b.flat(poly('-22 -4,22 -8,-8 9'), silvered(x)));
    },
    emptiedFrames(b) {
      lying(b, 742, 916, -0.4, () => {
        b.shadow(rect(-54, -48, 122, 122), 0.3);
        frame(b, rect(-48, -50, 96, 100), 20, [0, 12], ramp('#184858 #38a0a0 #b8f0d8'), 14, () =>
          flower(b, 0, 0, 7, ['#fff4dc', '#f8b030'], { petals: 5 }),
        );
      });
    },
    workbox(b) {
      b.at(590, 806, 1, 0.06, () => {
        b.shadow(oval(10, 2, 58, 10), 0.5);
        wood(b, poly('-36 -44,-30 -92,50 -92,44 -44'), '#e0a858', { knots: 0 });
        b.paint(poly('-28 -50,-24 -85,42 -85,38 -50'), '#3868c0');
        b.flat(poly('-20 -55,-17 -80,2 -80,-6 -68,0 -55'), silvered(3));
        b.flat(poly('-44 -28,-36 -44,44 -44,40 -28'), MAHOGANY(0.2));
        ['#e84860', '#58b890', '#fff0d8', '#9868c8'].forEach((thread, i) => {
          b.solid(rect(-30 + i * 17, -46, 12, 20), thread, { flow: 0 });
          b.flat(oval(-24 + i * 17, -46, 7.5, 3), PINE);
        });
        wood(b, rect(-44, -30, 84, 32), '#e0a858', { knots: 0 });
        times(6, (i) => b.flat(move(poly('-6 0,0 -8,6 0,0 8'), -34 + i * 13, -14), i % 2 ? '#fff0d8' : MAHOGANY(0.4)));
      });
    },
    cuttingTable(b) {
      const top = poly('-8 752,250 790,640 852,700 968,-8 968');
      const lamplit = near(260, 800, 330, 150);
      b.shadow(move(top, 14, -6), 0.4);
      wood(b, top, '#b87038', { angle: 0.15 });
      b.paint(poly('-8 768,622 866,672 968,-8 968'), (x, y) => mix('#187870', '#58c088', lamplit(x, y)), {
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
    handGlass(b) {
      lying(b, 448, 852, 0.3, () => {
        b.shadow(oval(4, 10, 44, 38), 0.4);
        b.solid(
          ribbon('34 0,100 0', (t) => 9 + 9 * sin(t * t * 2.8)),
          GILT,
        );
        b.wash(oval(0, 0, 36, 30), silvered(14), 0.5);
        frame(b, oval(0, 0, 36, 30), 10, [0, 6], GILT, 14, () => b.dot(0, 0, 2.4, '#d83858'));
      });
    },
    shavingStand(b) {
      b.shadow(oval(296, 840, 32, 7), 0.5);
      b.at(288, 838, 1, 0, () => {
        turnedMetal(b, '22 0,18 5,5 10,7 18,4 26', GILT);
        metalRod(b, arc(0, -54, 29, 29, 0, PI), 4, GILT);
        b.wash(oval(0, -54, 22), silvered(21), 0.5);
        metalRod(b, arc(0, -54, 23, 23, 0, TAU), 4.5, GILT);
        glint(b, -8, -62, 11, '#fffdf0');
      });
    },
    putty(b) {
      duster(b, 530, 930, 104, { as: 'flat', angle: 0.4, tilt: 0.6 });
      bowl(b, 560, 912, 92, { pattern: 'bands', within: '#d8c098', tilt: 0.42 });
      metalPlate(b, poly('552 872,570 842,583 850,570 878'), METALS.tin);
      b.solid(ribbon('576 847,587 828,596 812', 11), '#c87838');
      for (const [x, y] of points('330 872,436 886')) glint(b, x, y, 14, '#fffdf0');
    },
  },
);
