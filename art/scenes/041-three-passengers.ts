import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { cloth, patterned } from '../motifs/cloth';
import { cumulus } from '../motifs/clouds';
import { pot } from '../motifs/crockery';
import { cask } from '../motifs/gear';
import { scribble, write } from '../motifs/lettering';
import { flagstones } from '../motifs/masonry';
import { floral, stripes, tartan } from '../motifs/patterns';
import { coil, net, rope } from '../motifs/rope';
import { calm } from '../motifs/sea';
import { dulse } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { sky, sun } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { METALS, ROCKS } from '../motifs/tones';
import { glass, metalRod } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { luggageLabel } from '../places/indoors/records';
import { dispatchCase } from '../places/indoors/station-things';
import { steamer } from '../places/outdoors/steamer';
import { view } from '../places/view';

const CREAM = '#fff2d0';
const STRAP = '#7c3c20';
const LEATHER = ramp('#401820 #8c4020 #cc7c34 #f4bc68');
const ENAMEL = ramp('#6c74b0 #b8c0dc #f8f0e0 #fffef4');
const PIER_STONE = ramp('#7c4460 #c87868 #f0b080 #fcd8a0 #fff4cc');
/** u runs down from the deck to the pier, and v from the far side to the near. */
const GANGWAY = loft(segment(716, 338, 196, 628), segment(764, 366, 250, 672));

/** Hotel labels, each about 40 across. */
const LABELS = {
  sunrise(b: Brush) {
    b.flat(oval(0, 0, 19), CREAM);
    b.clip(oval(0, 0, 16), () => {
      times(14, (i) =>
        b.fill([[0, 4], ...arc(0, 4, 24, 24, (i / 14) * TAU, ((i + 1) / 14) * TAU)], i % 2 ? '#f05828' : '#fcc040'),
      );
      b.dot(0, 4, 6, CREAM);
      b.fill(rect(-18, 4, 36, 14), '#1c64b0');
      for (const y of [8, 12]) b.flick(-9, y, 0, 18, 1.6, CREAM);
    });
  },
  pyramids(b: Brush) {
    b.flat(rect(-23, -16, 46, 32), CREAM);
    b.fill(rect(-20, -13, 40, 19), '#38b0c0');
    b.fill(rect(-20, 6, 40, 7), '#f0b048');
    b.fill(poly('-6 7,7 -9,20 7'), '#d85828');
    b.line('-12 11,-13 2,-11 -6', 1.8);
    times(6, (i) => b.flick(-11, -6, -3.6 + i * 0.8, 9, 3, '#146038'));
  },
  peaks(b: Brush) {
    b.flat('-17 -19!,17 -19!,17 4,0 21!,-17 4', CREAM);
    b.fill('-14 -16!,14 -16!,14 3,0 17!,-14 3', '#d83038');
    b.fill(poly('-13 4,-5 -11,1 -2,6 -8,13 4'), CREAM);
    b.fill(poly('-5 -11,-3 4,5 4'), '#5878c0');
  },
  hydro(b: Brush) {
    b.flat(poly('-29 0,0 -18,29 0,0 18'), '#f888a8');
    b.key(poly('-24 0,0 -14,24 0,0 14'), 1, CREAM);
    write(b, 'HYDRO', 0, 3.4, 9.5, { font: 'sign', align: 'centre', fit: 32, colour: b.ink });
  },
  cabin(b: Brush) {
    b.flat(oval(0, 0, 24, 14), CREAM);
    b.key(oval(0, 0, 20.5, 10.8), 2, '#208858');
    write(b, 'CABIN', 0, 3.6, 10, { font: 'sign', align: 'centre', fit: 31, colour: '#c82830' });
  },
};

interface Trunk {
  /** The nearest bottom corner: the front runs to the right of it and the end to the left. */
  readonly at: Point;
  readonly size: readonly [width: number, height: number, depth: number];
  readonly colour: Colour;
  readonly turn?: number;
  readonly lean?: number;
  readonly dome?: number;
  readonly cover?: 'slats' | 'stripes' | 'wicker';
  readonly name?: string;
  readonly labels?: readonly (keyof typeof LABELS)[];
}

function wicker(b: Brush, width: number, height: number, colour: Colour) {
  b.fill(rect(0, -height, width, height), b.lit(colour, -0.7));
  times(height / 4.5 + 1, (row) =>
    times(width / 16 + 2, (column) =>
      b.flick(column * 16 - (row % 2) * 8 - 4, -row * 4.5, 0, 17, 4.8, b.lit(colour, b.random(-0.15, 0.45))),
    ),
  );
}

/** One upright side of a trunk, from its bottom left corner. */
function trunkSide(b: Brush, width: number, height: number, colour: Colour, cover: Trunk['cover']) {
  const side = rect(0, -height, width, height);
  b.paint(side, (x, y) => b.lit(colour, 0.14 * noise(x, y, 30) - 0.22 - (y / height) * 0.36), { flow: 0 });
  b.clip(side, () => {
    if (cover === 'wicker') wicker(b, width, height, colour);
    if (cover === 'stripes') times(width / 13 + 1, (i) => b.fill(rect(i * 13, -height, 5, height), '#b82c30', 0.85));
    if (cover === 'slats')
      for (const level of [0.14, 0.62]) {
        wood(b, rect(0, -height * level, width, 8), '#dca458', { knots: 0 });
        times(width / 15, (i) => b.dot(8 + i * 15, 4 - height * level, 1.2, STRAP));
      }
    b.shadow(rect(0, -height * 0.76, width, 4), 0.6);
    metalRod(b, segment(0, -height * 0.78, width, -height * 0.78), 2.6);
    for (const [x, y] of [
      [0, 0],
      [width, 0],
      [0, -height],
      [width, -height],
    ] as const) {
      b.solid(oval(x, y, 13), METALS.brass, { edge: 0.7 });
      times(8, (i) => b.dot(...polar(x, y, ((i + 0.5) / 8) * TAU, 8.5), 1, STRAP));
    }
  });
  b.key(side, 1.3);
}

function trunk(
  b: Brush,
  { at, size: [width, height, depth], colour, turn = 0.42, lean = 0, dome = 0, cover, name, labels = [] }: Trunk,
) {
  const across: Point = [cos(turn), -sin(turn) * 0.36];
  const back: Point = [-sin(turn), -cos(turn) * 0.36];
  const lid: Surface = (u, v) => [
    across[0] * width * u + back[0] * depth * v,
    across[1] * width * u + back[1] * depth * v - height - dome * sin(v * PI),
  ];
  const sunny = b.lit(colour, 0.42);
  b.at(...at, 1, lean, () => {
    b.shadow(move([lid(-0.04, 0), lid(1.08, 0), lid(1.08, 1), lid(-0.04, 1)], 3, height + 11), 0.55);
    b.paint(patch(lid), sunny, { flow: -0.15 });
    if (dome)
      times(7, (i) =>
        b.paint(patch(lid, 0, 0.6 - i * 0.1, 1, 0.1), i % 3 === 1 ? '#ecb868' : b.lit(colour, 0.6 - i * 0.07), {
          flow: -0.15,
          edge: 0.5,
        }),
      );
    for (const u of [0.14, 0.8]) b.flat(patch(lid, u, 0, 0.06, dome ? 0.7 : 1), b.lit(STRAP, 0.35));
    if (dome)
      b.paint(
        times(16, (_, v) => lid(0, v)),
        b.lit(colour, -0.3),
      );
    b.skewed([back[0] * depth, back[1] * depth], [-back[0], -back[1]], [0, 1], () => {
      trunkSide(b, depth, height, colour, cover);
      metalRod(b, arc(depth / 2, -height * 0.55, 17, 13, 0, PI), 4);
      b.shadow(rect(0, -height, depth, height), 0.42);
    });
    b.skewed([0, 0], across, [0, 1], () => {
      trunkSide(b, width, height, colour, cover);
      for (const u of [0.14, 0.8]) {
        b.shadow(rect(width * u + 2, -height, width * 0.06, height));
        b.paint(rect(width * u, -height, width * 0.06, height), STRAP, { flow: PI / 2, edge: 0.7 });
        b.key(rect(width * u - 1, -height * 0.6, width * 0.06 + 2, 10), 2.2, METALS.brass(0.85));
      }
      b.solid(move(shape('-7 -6!,7 -6!,7 6,0 12,-7 6'), width / 2, -height * 0.8), METALS.brass);
      b.dot(width / 2, 3 - height * 0.8, 1.8);
      if (name)
        write(b, name, width / 2, -height * 0.27, 23, {
          font: 'sign',
          align: 'centre',
          fit: width * 0.54,
          colour: CREAM,
        });
      labels.forEach((label, i) => {
        const u = name ? nth([0.11, 0.9], i) : lerp(0.14, 0.88, (i + 0.5) / labels.length);
        b.at(width * u, -height * 0.36 + b.jitter(4), Math.min(1.2, height / 62), b.jitter(0.35), () =>
          LABELS[label](b),
        );
      });
    });
  });
}

function hatBox(b: Brush, x: number, y: number, scale: number, lean: number, stripe: Colour) {
  b.at(x, y, scale, lean, () => {
    b.shadow(oval(5, 4, 42, 15), 0.5);
    pot(b, '36 0,36 22,36 44', CREAM, {
      decorate: ({ surface }) => times(7, (i) => b.fill(patch(surface, i / 7 + 0.03, 0, 0.075, 1), stripe)),
    });
    b.at(0, -38, 1, 0, () => pot(b, '38 0,38 5,38 11', stripe));
    b.line('2 11,2 -37!,-2 -60', 3.4, '#242858');
    for (const side of [-1, 1]) b.key(oval(side * 9, -54, 9, 4.5), 2.6, '#242858');
  });
}

function carpetBag(b: Brush, x: number, y: number, scale: number) {
  b.at(x, y, scale, -0.05, () => {
    const body = shape('-42 -62!,42 -62!,54 -30,54 -4,30 3,-30 3,-54 -4,-54 -30');
    const form = b.form(body);
    b.shadow(oval(8, 3, 62, 12), 0.55);
    b.solid(ribbon('-20 -60,-16 -86,16 -86,20 -60', 6), LEATHER);
    patterned(b, body, floral('#8c1c48', ['#fcb860', '#f88098', CREAM], 24, '#48a070'));
    b.shade(body, (u, v) => 0.1 - form.tone(u, v) * 0.6);
    b.key(body);
    metalRod(b, segment(-44, -62, 44, -62), 6);
    b.solid('-7 -66!,7 -66!,7 -40,0 -35,-7 -40', LEATHER);
    b.solid(oval(0, -45, 4), METALS.brass);
  });
}

function specimenJar(b: Brush, x: number, y: number, scale: number, specimen: () => void) {
  b.at(x, y, scale, 0, () => {
    b.shadow(oval(5, 2, 23, 8), 0.4);
    b.fill('-18 0,-19 -38,-13 -50!,13 -50!,19 -38,18 0,0 5', '#d0f8e4', 0.85);
    specimen();
    glass(b, '18 0,19 4!,19 36,14 46!,15 52', { density: 0.08, tint: '#70d8c8' });
    b.solid('-14 -50!,-16 -60!,0 -63,16 -60!,14 -50!,0 -47', '#dca060');
  });
}

/** A japanned bath with a high back and claw feet, packed with what goes with it. Its base is at 0, 0. */
function hipBath(b: Brush) {
  const rim = shape('-92 -66,-70 -88,-20 -96,16 -114,44 -152,78 -164,100 -142,94 -104,66 -70,20 -52,-50 -48');
  const japan = ramp('#0c3440 #146858 #30a070 #88d898 #f0fcd0');
  const clawFoot = (x: number, y: number, side: number) =>
    b.at(x, y, side, 0, () => b.solid('-9 -12,8 -14,10 0,17 8,16 17,5 17,1 4', METALS.brass));
  b.paint(
    '-92 -66!,-80 -28,-62 0!,-4 12,54 -2!,78 -50,96 -112!,0 -80',
    (x, y) => japan(0.78 - abs(x + 36 - y * 0.16) / 190 + 0.06 * sin(x / 7)),
    { flow: (x) => PI / 2 + x / 200, vary: 0.07 },
  );
  b.line('-82 -40,-48 -30,20 -33,62 -48,84 -72', 2.6, '#fce090');
  times(8, (_, t) => b.line(arc(-64 + t * 116, -31 - 12 * (t - 0.35) ** 2 - 6 * t * t, 8, 11, 0, PI), 1.8, '#fce090'));
  metalRod(b, '-62 0,-4 12,54 -2', 4.5);
  clawFoot(-56, 2, -1);
  clawFoot(48, 2, 1);
  const hollow = b.form(rim, { from: 0.9 });
  b.paint(rim, (x, y) => ENAMEL(0.6 + 0.4 * hollow.tone(x, y) - 0.4 * near(-10, -54, 70, 22)(x, y)), {
    flow: hollow.flow,
    vary: 0.05,
  });
  metalRod(b, [...rim, nth(rim, 0), nth(rim, 1)], 8, ENAMEL);
  b.clipOut('-92 -68!,-50 -52,20 -56,66 -74!,66 0!,-92 0!', () => {
    b.at(-28, -48, 1, -0.4, () => {
      times(9, (i) => b.flick(3, -88 + i * 3.4, 0, 17, 3.4, CREAM));
      b.solid('-3 0!,-3 -52,-7 -62,-7 -88,0 -94,7 -88,7 -62,3 -52,3 0!', LEATHER);
    });
    b.solid(b.blob(-2, -66, 23, 19, 0.2, 14), '#e8a850');
    for (const pore of b.scatter(oval(-2, -66, 19, 15), 4.4)) b.dot(...pore, b.random(0.5, 1.5), '#b06828');
  });
  cloth(
    b,
    loft('26 -60,44 -66,60 -74', '24 -8,42 -16,62 -16'),
    stripes([
      [CREAM, 6],
      ['#e04038', 4],
    ]),
    { folds: 2, fringe: 6 },
  );
}

function handrail(b: Brush, side: number) {
  const top = (u: number): Point => [GANGWAY(u, side)[0], GANGWAY(u, side)[1] - lerp(62, 82, u)];
  times(5, (_, u) => {
    metalRod(b, [GANGWAY(u, side), top(u)], 4.5, ENAMEL);
    if (u < 1) rope(b, [top(u), [top(u + 0.125)[0], top(u + 0.125)[1] + 10], top(u + 0.25)], 4, '#f0cc88');
    b.solid(oval(...top(u), 5.5), METALS.brass);
  });
}

function ticket(b: Brush, x: number, y: number, angle: number) {
  b.at(x, y, 1, angle, () => {
    b.flat(rect(-12, -7, 24, 14), b.pick(['#fca0b0', '#a0e0b8', CREAM]));
    b.fill(rect(4, -7, 2.4, 14), '#c82830');
    scribble(b, -9, 1, 12, 5);
  });
}

export default scene(
  { colour: '#fff0b0', shade: '#34308c', ink: '#18142e', from: -1.9 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 560), ramp('#1458b8 #2090d4 #60ccd8 #d0f0d0 #fff4c0'), { sun: [70, 50], wind: -0.3 });
      sun(b, 70, 50, 30, { colour: '#fffce0' });
      const heat = ramp('#6c98d0 #a8cce4 #f0f0dc #fffcec');
      cumulus(b, 70, 470, 330, 170, heat);
      cumulus(b, 690, 230, 380, 200, heat);
      cumulus(b, 290, 270, 220, 110, heat);
      cumulus(b, 10, 286, 170, 84, heat);
    },
    sea: (b) => calm(b, rect(-8, 520, 784, 170), ramp('#0c4478 #108ca4 #48d0c0 #e0fce0')),
    steamer(b) {
      const { funnel } = steamer(
        b,
        view({ eye: [44, -38, 3.5], target: [14, -10, 3.5], at: [480, 540], scale: 23, stretch: 1.08 }),
        { smoke: false, derrick: 20 },
      );
      const soot = ramp('#38305c #6c5484 #a8809c #e8bca8');
      b.clipOut(rect(340, 14, 104, 90), () =>
        smoke(
          b,
          [
            [funnel.x + 10, funnel.y - 30],
            [500, 6],
            [620, 16],
            [790, 34],
          ],
          84,
          soot,
        ),
      );
      b.shade(rect(400, 84, 28, 110), (x) => (x - 400) / 70, { flow: PI / 2 });
      b.cut(segment(360, 88, 360, 270), 9, '#fca060', 0.8);
      for (const level of [112, 150])
        for (const rivet of arc(393, level + 10, 48, 11, PI + 0.2, TAU - 0.9, 10)) b.dot(...rivet, 1.5, '#781c28');
    },
    weathering(b) {
      const plates = poly('130 500,420 446,776 384,776 600,130 570');
      const ripple = (x: number, y: number) =>
        step(0.1, 0.03, abs(noise(x, y + x * 0.1 + 6 * noise(x, y, 22), 60, 20)));
      b.wash(plates, (x, y) => fade('#48d8d0', step(450, 600, y) * (0.14 + 0.55 * ripple(x, y))), 0.5);
      b.shade(poly('130 372,596 228,596 290,130 410'), (x, y) => 0.5 * step(56, 0, y - 412 + x * 0.31), {
        flow: -0.3,
        colour: '#7058c0',
      });
      b.shade(poly('573 82,686 142,686 268,596 228,573 222'), 0.75, { flow: PI / 2 });
      b.shade(
        poly('444 144,573 82,573 222,444 264'),
        (x, y) => 0.6 * step(130, 82, y + (x - 573) * 0.48) + 0.6 * near(580, 210, 50)(x, y),
        { flow: PI / 2 },
      );
      const halyard = '566 -8,680 70,776 110';
      b.line(halyard, 1.4);
      times(6, (i, t) =>
        b.at(...along(halyard, 0.1 + t * 0.8), 1, 0.5 - t * 0.16, () => {
          const flag = cloth(b, loft('-14 0,14 0', '-6 34,22 32'), nth(['#e03828', CREAM, '#2050b0'], i), { folds: 1 });
          b.fill(
            i % 2 ? patch(flag, 0.28, 0.28, 0.44, 0.44) : patch(flag, 0, 0.35, 1, 0.3),
            nth([CREAM, '#2050b0', CREAM], i),
          );
        }),
      );
    },
    cargoNet(b) {
      const hook: Point = [166, 96];
      rope(b, segment(176, -8, ...hook), 5, '#d8a860');
      for (const x of [96, 220]) rope(b, [hook, [x, 220]], 2.4, '#a87840');
      trunk(b, { at: [106, 296], size: [132, 66, 62], colour: '#d84830', lean: 0.2, labels: ['pyramids', 'cabin'] });
      trunk(b, { at: [108, 224], size: [90, 46, 46], colour: '#7c48a0', lean: -0.12, labels: ['sunrise'] });
      hatBox(b, 212, 222, 0.72, 0.3, '#209068');
      const sling = loft('76 196,150 232,252 200', '80 284,150 326,240 302');
      net(b, sling, 5, 3, { colour: '#e8bc70', width: 1.7 });
      times(4, (_, u) => rope(b, [hook, sling(u, 0)], 3, '#f0cc88'));
      b.solid(oval(168, 72, 11, 16), LEATHER);
      metalRod(b, arc(166, 96, 7, 9, -1.4, 3.6), 4, METALS.iron);
    },
    gulls(b) {
      flyingBird(b, 'gull', 254, 62, -116, { pose: 'up', rotation: 0.2 });
      flyingBird(b, 'gull', 40, 170, 60, { pose: 'glide' });
      flyingBird(b, 'gull', 500, 56, 62, { pose: 'glide' });
    },
    pier(b) {
      const berth = poly('-8 560,300 586,776 606,776 680,-8 640');
      calm(b, berth, ramp('#0c2858 #0c6c8c #28b8b0 #b0f8d8'));
      b.carve(berth, {
        gap: 5,
        length: 40,
        colour: (_, y) => (y < 606 ? '#a82830' : '#142050'),
        width: (x, y) => 0.5 + 0.6 * noise(x, y, 30, 6),
      });
      b.carve(berth, { gap: 9, length: 18, colour: '#e0fce8', width: 0.2 });
      flagstones(b, plane('-120 596,860 664,1300 990,-420 990'), 19, 15, PIER_STONE);
      flagstones(b, plane('-20 598,800 654,800 672,-20 612'), 16, 1, ROCKS.sandstone);
      b.shade(poly('246 680,330 624,776 650,776 800,420 790,350 716'), 0.7, { flow: 0 });
      b.shade(shape('-20 680,150 676,190 712,120 740,-20 744'), 0.55, { flow: 0 });
    },
    gangway(b) {
      handrail(b, 0);
      planks(b, GANGWAY, 4, '#f0c078');
      times(17, (_, t) => b.flat(patch(GANGWAY, t * 0.98, 0.04, 0.012, 0.92), '#a05c2c', 0.6));
    },
    major: (b) =>
      figure(
        b,
        { ...CAST.knapp, build: { ...CAST.knapp.build, girth: 1.5 }, hands: { left: '#fffcf0', right: '#fffcf0' } },
        {
          at: [640, 410],
          size: 262,
          pose: 'hold-up',
          facing: -42,
          leftFoot: [660, 402],
          rightFoot: [616, 420],
          rightHand: { to: [566, 204], grip: 'point' },
          expression: 'stern',
        },
      ),
    missWintle: (b) =>
      figure(b, CAST.wintle, {
        at: [486, 498],
        size: 256,
        pose: 'point',
        facing: -55,
        leftFoot: [520, 482],
        rightFoot: [450, 514],
        wind: 0.8,
        adjust: { lean: 10 },
        head: { nod: 8 },
      }),
    mrStroud: (b) =>
      figure(b, CAST.stroud, {
        at: [326, 590],
        size: 266,
        pose: 'walk',
        facing: -52,
        head: { nod: 14 },
        wind: 0.4,
        carry: 'right',
        expression: 'intent',
      }),
    nearRail(b) {
      const [head, foot] = [GANGWAY(0, 1), GANGWAY(1, 1)];
      wood(b, [head, foot, [foot[0] + 14, foot[1] + 8], [head[0] + 14, head[1] + 12]], '#c87034', { angle: -0.54 });
      handrail(b, 1);
    },
    watchers(b) {
      const peering = { size: 215, facing: 50, shadow: false } as const;
      figure(b, CAST.erland, {
        ...peering,
        at: [40, 640],
        pose: 'lean-on-rail',
        expression: 'worried',
        head: { nod: -14 },
      });
      figure(b, CAST.ida, { ...peering, at: [100, 640], pose: 'look-out', adjust: { lean: 24 }, head: { nod: -20 } });
      figure(b, CAST.jess, {
        ...peering,
        at: [92, 680],
        pose: 'lean-on-rail',
        adjust: { lean: 40 },
        expression: 'laugh',
        head: { nod: -20, turn: -10 },
        leftHand: [140, 584],
        rightHand: [116, 588],
      });
      cask(b, 26, 694, 104, { colour: '#b87038' });
      cask(b, 110, 698, 104);
      cask(b, 58, 594, 98, { colour: '#389088' });
      figure(b, VARIANTS.mossieInSpectacles, {
        ...peering,
        at: [36, 816],
        size: 260,
        facing: 30,
        pose: 'hands-clasped',
        head: { nod: -12 },
        carry: false,
      });
      cask(b, 36, 822, 116, { colour: '#c85838' });
    },
    smallestBoy: (b) =>
      figure(
        b,
        { ...islander(3, 'boy'), top: { cloth: CREAM, neck: 'collar', braces: '#b82c30' } },
        { at: [186, 712], size: 220, pose: 'talk', facing: 80, head: { nod: -28 }, expression: 'talk' },
      ),
    parasol(b) {
      b.at(548, 640, 1, -0.12, () => {
        metalRod(b, '0 -60,0 -104,-4 -118,-16 -118,-20 -106', 5, LEATHER);
        times(4, (i) =>
          b.solid(
            poly([
              [0, 30],
              [i * 7 - 15, -82],
              [i * 7 - 11, -90],
              [i * 7 - 7, -82],
            ]),
            i % 2 ? CREAM : '#f07830',
          ),
        );
      });
    },
    farLuggage(b) {
      trunk(b, {
        at: [640, 760],
        size: [170, 100, 80],
        colour: '#6c3c94',
        cover: 'slats',
        labels: ['sunrise', 'cabin'],
      });
      trunk(b, {
        at: [452, 770],
        size: [176, 84, 84],
        colour: '#e88c28',
        turn: 0.35,
        labels: ['hydro', 'peaks', 'pyramids'],
      });
      trunk(b, {
        at: [640, 660],
        size: [160, 76, 80],
        colour: '#f0dcb0',
        cover: 'stripes',
        lean: 0.05,
        labels: ['pyramids', 'cabin'],
      });
      trunk(b, { at: [500, 676], size: [124, 56, 64], colour: '#14acb0', lean: -0.04, name: 'WINTLE' });
      trunk(b, {
        at: [672, 572],
        size: [112, 54, 60],
        colour: '#389048',
        dome: 16,
        lean: -0.06,
        labels: ['sunrise', 'hydro'],
      });
      hatBox(b, 594, 594, 0.85, -0.1, '#e04868');
      standingGull(b, 716, 486, -62);
    },
    jars(b) {
      specimenJar(b, 508, 610, 0.8, () => dulse(b, 0, -2, 34, -PI / 2, LEATHER));
      specimenJar(b, 448, 676, 0.95, () => shell(b, 'starfish', 0, -22, 15));
    },
    nearLuggage(b) {
      trunk(b, { at: [484, 866], size: [130, 66, 70], colour: '#e0b060', cover: 'wicker', labels: ['cabin'] });
      trunk(b, {
        at: [556, 968],
        size: [250, 116, 120],
        colour: '#c42c2c',
        dome: 34,
        cover: 'slats',
        name: 'MAJ. KNAPP',
        labels: ['sunrise', 'peaks'],
      });
      const rug = tartan([
        ['#185848', 14],
        ['#20285c', 10],
        ['#e8c870', 2],
        ['#20285c', 10],
        ['#d84030', 3],
      ]);
      cloth(b, loft('664 776,700 768,756 764', '690 868,730 852,780 862'), rug, { folds: 3, fringe: 8 });
      specimenJar(b, 560, 808, 1.05, () => dulse(b, 0, -2, 34, -PI / 2));
      carpetBag(b, 490, 956, 0.95);
    },
    hipBath(b) {
      const porter = {
        ...CAST.lowrie,
        legs: { kind: 'trousers', cloth: '#30407c', hem: 0.6, stockings: '#d84838' },
      } as const;
      b.shade(oval(366, 932, 88, 19), 0.7, { flow: 0 });
      b.clipOut(rect(240, 600, 260, 226), () =>
        figure(b, porter, {
          at: [352, 936],
          size: 196,
          pose: 'walk',
          facing: -85,
          shadow: false,
          carry: false,
          leftHand: [350, 740],
          rightHand: [330, 740],
          leftFoot: [394, 930],
          rightFoot: [312, 936],
        }),
      );
      b.at(356, 828, 1, -0.1, () => hipBath(b));
      b.detail('hip-bath', rect(250, 652, 200, 292));
    },
    purser(b) {
      figure(b, CAST.tibbet, {
        at: [84, 1010],
        size: 350,
        pose: 'work-at-bench',
        facing: 40,
        expression: 'smile',
        head: { nod: -14 },
        rightHand: [108, 836],
        leftHand: [176, 818],
        inFront: 'arms',
        between() {
          trunk(b, { at: [70, 1010], size: [180, 60, 90], colour: '#288060', turn: 0.2 });
          b.detail('dispatch-case', dispatchCase(b, 148, 888, 136));
          for (const x of [146, 194])
            times(5, (i) => b.at(x + b.jitter(2), 846 - i * 2.6, [1.2, 0.45], 0, () => ticket(b, 0, 0, b.jitter(0.3))));
          for (const angle of [-1.4, -0.9, -0.4]) ticket(b, ...polar(178, 818, angle, 13), angle);
        },
      });
    },
    litter(b) {
      for (const [x, y] of points('262 918,274 946,428 916')) ticket(b, x, y, b.jitter(1));
      coil(b, 176, 756, 32);
      luggageLabel(b, 626, 690, 44);
    },
    noon(b) {
      const [onGangway, onPier] = [near(430, 300, 460, 340), near(330, 800, 330, 200)];
      b.relight((x, y) => 0.56 + 0.64 * max(onGangway(x, y), onPier(x, y)), {
        dark: mix(b.light.shade, '#c060a0', 0.3),
      });
    },
  },
);
