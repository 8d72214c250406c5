import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rays, rings } from '../medium/fields';
import { cos, fract, hypot, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  centre,
  heading,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { streak } from '../motifs/clouds';
import { bowl } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { candle, flame, halo } from '../motifs/lamps';
import { write, writeAlong } from '../motifs/lettering';
import { shell } from '../motifs/shore-life';
import { glint, moon, sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { snowfall } from '../motifs/weather';
import { wood } from '../motifs/wood';
import { star } from '../places/indoors/lantern-room';
import { greatLens } from '../places/indoors/lens';
import { duster, gearWheel } from '../places/indoors/station-things';
import { view } from '../places/view';
import { GUNN_PAINT } from '../props/gunn-boats';

const GILT = ramp('#582418 #a86020 #e8a838 #fcdc78 #fff8d0');
const SILVERING = ramp('#fff6cc #ffd070 #f09868 #b86890 #6884b0 #a8d4dc #487c9c');
const CASTS = ['#c8f4e8', '#ffc0c8', '#e8ecff', '#ffe0a0', '#5888b0'];
const STRIPS = 25;
const SOAP_STRIP = 13;
const FLAME: Point = [70, 345];

/** The hollow of the screen, bowed like the staves of a barrel: u across and v down. */
const screen: Surface = (u, v) => {
  const side = sin((u - 0.5) * 2.3) / sin(1.15);
  return [478 + side * (238 + 40 * sin(v * PI)), lerp(138 - 84 * side ** 2, 590 + 62 * side ** 2, v)];
};
const strip = (i: number, from = 0, to = 1) => patch(screen, i / STRIPS, from, 1 / STRIPS, to - from, 24);

function helpersInTheGlass(b: Brush) {
  const ground = (x: number, y: number) =>
    SILVERING(hypot((x - 470) / 620, (y - 345) / 290) + 0.1 * noise(x, y, 30, 120));
  b.paint(SHEET, ground, { flow: PI / 2, edge: 0 });
  figure(b, CAST.erland, { at: [352, 775], size: 560, facing: -15, expression: 'stern', carry: false });
  figure(b, CAST.fergus, { at: [455, 690], size: 590, facing: 20, expression: 'talk', carry: false });
  figure(b, CAST.umphray, {
    at: [612, 750],
    size: 600,
    facing: -20,
    head: { nod: -12 },
    expression: 'stern',
    carry: false,
  });
  b.wash(rect(190, 290, 580, 380), (x, y) => fade(ground(x, y), step(295, 330, y)));
  figure(b, VARIANTS.mossieInSpectacles, { at: [425, 990], size: 810, facing: 8, expression: 'smile', carry: false });
  figure(b, CAST.lowrie, { at: [290, 1110], size: 590, facing: 30, carry: false });
  figure(b, CAST.ida, { at: [592, 1030], size: 600, facing: 22, expression: 'smile', carry: false });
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

/** An empty frame about 0, 0, with `ornament` repeated round its moulding. */
function emptyFrame(
  b: Brush,
  sight: Shape,
  width: number,
  tones: Ramp,
  count: number,
  ornament: (i: number) => unknown,
) {
  const loop = [...sight, nth(sight, 0)];
  const course = times(220, (_, t) => along(loop, fract(t * 1.015 + 0.1)));
  b.shadow(ribbon(move(course, 11, 13), width * 1.15), 0.65);
  b.fill(ribbon(move(course, 3, 5), width), tones(0.05));
  metalRod(b, course, width, tones);
  times(count, (i) => b.at(...along(loop, i / count), 1, heading(loop, i / count), () => ornament(i)));
}

export default scene(
  { colour: '#ffe8a8', shade: '#38286c', ink: '#1c142c', from: FLAME },
  {
    night(b) {
      sky(b, SHEET, ramp('#141850 #283c88 #3870a0 #283c78'), { wind: 0.4 });
      for (const [x, y] of points('300 34,620 26,400 84,570 74,170 18,750 14'))
        streak(b, x, y, 190, 20, '#6860a8', '#c8d8f8');
      moon(b, 462, 36, 24, { phase: 0.25 });
      snowfall(b, rect(-8, -8, 784, 600), { gap: 24, wind: 0.6 });
      for (const lean of [-1, 1])
        times(11, (i) => metalRod(b, segment(i * 130 - 250, -10, i * 130 - 250 + lean * 330, 570), 5, METALS.iron));
    },
    parapet(b) {
      b.paint(rect(-8, 560, 784, 130), '#287870', { flow: PI / 2 });
      metalRod(b, segment(-8, 560, 776, 560), 12);
    },
    vents(b) {
      for (const x of [200, 306, 566]) gearWheel(b, x, 622, 17, { teeth: 40, spokes: 8 });
    },
    floor(b) {
      const plate = ramp('#f88c48 #d04430 #8c2438 #481c48');
      b.paint('-8 690!,380 640,776 680!,776 968!,-8 968!', (x, y) => plate(hypot((x - 400) / 560, (y - 680) / 300)), {
        flow: rings(70, 200),
      });
      times(8, (row) =>
        times(17, (i) =>
          b.at((i + (row % 2) / 2) * (50 + row * 5), 672 + row * 26 + row * row * 2, [1, 0.5], 0, () => {
            b.fill(move(star(13 + row * 1.5), 0, 4), '#f8a060');
            b.fill(star(13 + row * 1.5), '#401830');
          }),
        ),
      );
    },
    reflectedLight: (b) =>
      b.carve(oval(470, 730, 240, 56), {
        flow: rays(478, 420),
        gap: 8,
        length: 110,
        colour: '#ffc860',
        alpha: 0.55,
        width: near(470, 725, 220, 50),
      }),
    trestles(b) {
      for (const u of [0.03, 0.27, 0.73, 0.97]) {
        const [x, y] = screen(u, 1);
        b.shadow(oval(x + 16, y + 72, 34, 7), 0.6);
        wood(b, rect(x - 9, y, 18, 72), u < 0.5 ? GUNN_PAINT.erland : GUNN_PAINT.fergus, { angle: PI / 2 });
      }
    },
    mirrors(b) {
      b.clip(patch(screen, 0, 0, 1, 1, 40), () => helpersInTheGlass(b));
      const image = b.snapshot();
      times(STRIPS, (i) => {
        const joints = [0, b.random(0.34, 0.42), b.random(0.56, 0.62), 1];
        times(3, (tier) => {
          const piece = strip(i, nth(joints, tier), nth(joints, tier + 1));
          const [slip, cast] = [(i % 2 ? 1 : -1) * b.random(1, 3.2), b.pick(CASTS)];
          b.wash(piece, (x, y) => mix(image(x, y + slip), cast, 0.14), 0.5);
          b.clip(piece, () => {
            if (tier === 1) {
              b.fill(piece, nth(['#186c70', '#40307c', '#882c58', '#205890'], b.random(4)));
              flame(
                b,
                ...screen((i + 0.5) / STRIPS, 0.54 + b.jitter(0.022)),
                b.random(22, 36) + 24 * sin(((i + 0.5) / STRIPS) * PI),
              );
            }
            const [x, y] = screen(
              i / STRIPS,
              nth(joints, tier) + (tier === 2 ? b.random(0.38, 0.44) : b.random(0.06, 0.12)),
            );
            if (tier !== 1)
              for (const drop of [0, 12]) b.flick(x - 10, y + drop, -0.8, 64, 8 - drop / 2.5, '#ffffff', 0, 0.55);
          });
          b.key(piece, 1, '#283050');
        });
        b.cut(
          times(24, (_, v) => screen((i + 0.1) / STRIPS, v)),
          1.4,
          '#f0fff4',
          0.8,
        );
      });
    },
    soapStrip(b) {
      const piece = patch(screen, (SOAP_STRIP - 0.2) / STRIPS, 0.58, 1.4 / STRIPS, 0.42, 12);
      const [x, y] = centre(piece);
      b.flat(piece, (u, v) => mix('#fffcf0', '#a0d0e0', 0.5 + 0.5 * sin((u + v) / 17)));
      b.clip(piece, () => {
        write(b, 'SHAVING', x + 3, y - 68, 12, { font: 'sign', colour: '#204090', align: 'centre' });
        [...'SOAP'].forEach((letter, i) =>
          write(b, letter, x, y - 35 + i * 30, 34, { font: 'sign', colour: '#c81c30', align: 'centre' }),
        );
        for (const [dx, dy] of points('-10 68,8 72,17 62')) b.key(oval(x + dx, y + dy, 7), 1.2, '#3060b0');
      });
      b.detail('shaving-glass', rect(x - 45, y - 95, 90, 190));
    },
    ribs(b) {
      for (const u of [0, 1])
        wood(
          b,
          ribbon(
            times(30, (_, v) => screen(u, v)),
            14,
          ),
          '#e0a050',
          { angle: PI / 2 },
        );
      for (const v of [0, 1]) {
        wood(
          b,
          ribbon(
            times(40, (_, u) => screen(lerp(-0.03, 1.03, u), v)),
            22,
          ),
          '#e0a050',
        );
        times(STRIPS, (i) => {
          const [x, y] = screen((i + 0.5) / STRIPS, v);
          b.solid(b.blob(x, y + (v ? -11 : 11), 6, 4.5), '#f4e4c4');
          b.dot(x, y + (v ? 3 : -3), 1.8, '#703020');
        });
      }
      for (const [u, v] of points('0.08 0.2,0.56 0.1,0.92 0.3,0.1 0.7,0.58 0.33'))
        glint(b, ...screen(u, v), 17, '#fffdf0');
      duster(b, 700, 108, 84, { as: 'hung' });
    },
    lens(b) {
      const v = view({ at: FLAME, eye: [3, -15, 6.7], target: [0, 0, 6.7], scale: 59 });
      b.seeded('prisms', () => greatLens(b, v, { state: 'unlit' }));
      const seaGreen = b.snapshot();
      b.seeded('prisms', () => greatLens(b, v));
      b.wash(
        rect(0, 0, 262, 580),
        (x, y) => fade(seaGreen(x, y), 0.2 + 0.75 * step(70, 190, hypot((x - FLAME[0]) * 0.7, y - FLAME[1]))),
        0.5,
      );
      flame(b, FLAME[0], FLAME[1] + 22, 70);
      b.carve(poly('130 320,330 170,330 520,130 370'), {
        flow: rays(...FLAME),
        gap: 9,
        length: 90,
        colour: '#fff0b0',
        alpha: 0.7,
        width: (x) => 0.3 * step(320, 150, x),
      });
    },
    idaWithPutty(b) {
      b.shadow('640 770,700 752,790 790,770 830', 0.5);
      const { hand } = figure(b, VARIANTS.idaInApron, {
        at: [700, 778],
        size: 370,
        pose: 'work-at-bench',
        facing: -118,
        rightHand: [632, 510],
        leftHand: [622, 580],
        expression: 'intent',
      });
      b.solid(b.blob(hand[0] - 6, hand[1] - 4, 7, 6), '#f4e4c4');
    },
    mossieBehindTheCandle(b) {
      figure(b, VARIANTS.mossieInSpectacles, {
        at: [384, 752],
        size: 370,
        pose: 'kneel',
        facing: 70,
        adjust: { lean: 26 },
        head: { nod: -22 },
        leftHand: { to: [470, 618], grip: 'point' },
        expression: 'talk',
      });
      halo(b, ...candle(b, 514, 730, 100), 34);
    },
    chevalFrame(b) {
      b.at(128, 800, 1, -0.42, () => {
        const mahogany = ramp('#280c20 #601c24 #a04430 #f0a878');
        for (const side of [-1, 1]) {
          metalRod(b, segment(side * 90, -10, side * 132, -10), 8);
          b.at(side * 116, 200, 1, 0, () =>
            turnedMetal(b, '10 0,8 90,14 110,7 124,12 170,7 196,12 206,12 220,5 228,11 240,2 256', mahogany),
          );
        }
        emptyFrame(b, shape('-88 200!,-88 -70!,-60 -122,0 -142,60 -122,88 -70!,88 200!'), 24, mahogany, 46, () =>
          b.fill(poly('-6 0,0 -3.5,6 0,0 3.5'), '#f8d890'),
        );
        b.at(0, -156, 1, 0, () => acanthus(b, 44));
      });
    },
    paintedFrames(b) {
      for (const [x, y, angle, width, height, tones, petal] of [
        [120, 880, 0.28, 190, 130, '#102860 #2050a8 #3880d0 #88c0f0', '#fff0e0'],
        [700, 896, -0.22, 150, 160, '#0c3838 #187860 #30a880 #a0e8c0', '#f87890'],
        [480, 935, 0.12, 200, 130, '#303050 #8088a8 #c8d4e0 #ffffff', '#6888d8'],
      ] as const)
        b.at(x, y, 1, angle, () =>
          emptyFrame(b, rect(-width / 2, -height / 2, width, height), 28, ramp(tones), 18, () => {
            for (const turn of [0.3, PI + 0.3]) leaf(b, 0, 0, turn, 19, '#b8d868');
            flower(b, 0, 0, 10, [petal, '#e04048', '#ffd860'], { petals: 6 });
          }),
        );
    },
    glaziersTools(b) {
      bowl(b, 712, 896, 78, { pattern: 'bands', within: '#d8c098', tilt: 0.5 });
      metalPlate(b, poly('706 856,722 826,734 834,722 862'), METALS.tin);
      b.solid(ribbon('728 830,738 812,746 798', 11), '#c87838');
      times(3, (i) =>
        b.at(704 + i * 6, 922 + i * 11, 1, -0.3 + i * 0.14, () =>
          b.flat(rect(-54, -5, 108, 10), (x) => SILVERING(0.5 + 0.4 * sin(x / 22 + i * 2))),
        ),
      );
    },
    giltFrame(b) {
      b.at(300, 858, 1, 1.2, () => {
        emptyFrame(b, oval(0, 0, 76, 112), 32, GILT, 9, () => acanthus(b, 27));
        times(48, (i) => b.flat(oval(60 * cos((i * TAU) / 48), 96 * sin((i * TAU) / 48), 4), GILT(0.85), 0.6));
        b.at(0, -134, 1, 0, () => {
          acanthus(b, 48);
          b.at(0, -12, 1, 0, () => cockle(b, 22, GILT(0.75)));
        });
      });
    },
    shellFrame(b) {
      b.at(530, 862, 1.08, 0.2, () => {
        emptyFrame(b, oval(0, 0, 84, 68), 32, ramp('#582048 #b05878 #e898a0'), 16, (i) => {
          cockle(b, 19, nth(['#fff0dc', '#f8b0b0', '#fcd8a0'], i));
          shell(b, 'winkle', 13, 16, 7, nth(['#88c8d0', '#f8f0e0'], i));
        });
        b.flat(ribbon('-84 52,0 76,84 52', 22), '#fff4dc');
        writeAlong(b, 'A Present from Port Averil', '-82 57,0 80,82 57', 11.5, { font: 'italic', colour: '#283888' });
      });
    },
    handGlass(b) {
      b.at(128, 880, 1, -1.1, () => {
        b.solid('-5 36!,5 36!,7 70,13 100,0 114,-13 100,-7 70', METALS.tin);
        emptyFrame(b, oval(0, 0, 28, 35), 11, METALS.tin, 20, () => b.dot(0, 0, 2.2, '#ffffff'));
      });
      for (const [x, y] of points('290 850,335 835,318 880,500 836,540 828,580 730,596 712'))
        b.at(x, y, 1, b.random(TAU), () =>
          b.flat(poly('-20 -3,20 -7,-10 8'), (u) => mix('#fffce8', '#70c0d0', 0.5 + u / 40)),
        );
    },
  },
);
