import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { fromPath, near, type Field } from '../medium/fields';
import { abs, atan2, clamp, cos, max, PI, round, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  bounds,
  centre,
  curve,
  grow,
  heading,
  inside,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Shape,
} from '../medium/shapes';
import { leaf } from '../motifs/foliage';
import { scribble, write } from '../motifs/lettering';
import { drystoneWall, flagstones } from '../motifs/masonry';
import { lichen } from '../motifs/rock';
import { sheep } from '../motifs/sheep';
import { sky } from '../motifs/sky';
import { METALS, ROCKS } from '../motifs/tones';
import { fields, tuft, turf } from '../motifs/turf';
import { metalPlate, metalRod } from '../motifs/turned';
import { bloom, wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { chapel, gravestone } from '../places/outdoors/chapel';
import { view } from '../places/view';
import { flyingStarling, starling } from '../props/starlings';

const MAY_SKY = ramp('#1c6cb0 #2c98c4 #60c4d0 #c0e8d4 #fcf0c8');
const MAY_CLOUD = ramp('#7488d0 #a8b0e4 #e4d0e0 #ffecd0 #fffdf4');
const TURF = ramp('#0c2838 #14504c #2c8050 #7cb448 #dce474');
const SQUILL = ramp('#2c3098 #4058d0 #6c8cf0 #a8c0fc #e8ecff');
const EARTH = ramp('#241428 #502830 #8c4c34 #cc8850');
const LICHENS = ['#f49820', '#f8b830', '#e87818', '#c8dcb0'];
const LOOKING_UP = view({ eye: [17, -56, 3.5], target: [0, -7, 22], at: [296, 414], scale: 14.6 });
const PORCH_FACE = LOOKING_UP.wall([0, -13], [5.5, -13]);
const GABLE = poly('-5.5 0,-5.5 9,0 15,5.5 9,5.5 0');
const TOWER_FACE = LOOKING_UP.wall([-7, -7], [7, -7]);

/** One six-pointed star of spring squill. */
function squillStar(b: Brush, x: number, y: number, radius: number, tone: number) {
  const turn = b.random(TAU);
  times(6, (i) => {
    const angle = turn + (i * TAU) / 6;
    if (radius > 5) b.flick(x, y, angle, radius * 1.1, radius * 0.66, SQUILL(0));
    b.flick(x, y, angle, radius, radius * 0.52, SQUILL(tone - 0.14 * sin(angle)));
    if (radius > 7) b.flick(x, y, angle, radius * 0.85, 0.9, SQUILL(tone - 0.35));
  });
  if (radius < 4) return;
  b.dot(x, y, radius * 0.2, '#282470');
  times(6, (i) => b.dot(...polar(x, y, turn + i + 0.5, radius * 0.3), radius * 0.06, '#fff4c8'));
}

function squillPlant(b: Brush, x: number, y: number, height: number) {
  const [top, tone] = [
    polar(x, y, -PI / 2 + b.jitter(0.3), height),
    0.52 + 0.25 * noise(x, y, 70, 24) + b.jitter(0.14),
  ];
  times(3, () => b.flick(x, y, -PI / 2 + b.jitter(1), height, height * 0.06, TURF(b.random(0.45, 0.9)), b.jitter(1.2)));
  b.line([[x, y], top], height * 0.04, TURF(0.75));
  times(4, (i) => squillStar(b, ...polar(...top, i * 1.7 + x, height * 0.2), height * 0.22, tone + b.jitter(0.1)));
}

function crust(b: Brush, stone: Shape, count: number, radius: number) {
  b.clip(stone, () =>
    times(count, () => {
      const [x, y] = between(b.pick(stone), centre(stone), b.random(0.2));
      times(3, () => lichen(b, x + b.jitter(radius), y + b.jitter(radius), radius * b.random(0.4, 1), b.pick(LICHENS)));
    }),
  );
}

/** A slab about 100 wide standing on 0, 0, with its thickness showing on the right. */
function headstone(b: Brush, outline: string, colour: Colour, carving: (cut: Colour) => unknown) {
  const slab = rough(outline, 1, 12);
  b.shadow('-52 0,0 -10,110 -22,130 -8,56 8', 0.45);
  b.paint(move(slab, 11, -1), b.lit(colour, -0.6));
  b.paint(slab, (x, y) => b.lit(mix(colour, '#68906c', step(-50, 10, y) * 0.6), 0.25 * noise(x, y, 22, 60) - x / 300), {
    flow: PI / 2,
    vary: 0.12,
  });
  b.key(move(grow(slab, 0.88), 0.8, 0.8), 1.4, b.lit(colour, 0.6));
  b.key(grow(slab, 0.88), 1.1, b.lit(colour, -0.6));
  crust(b, slab, 9, 7);
  carving(b.lit(colour, -0.85));
}

function epitaph(b: Brush, lines: readonly string[], y: number, size: number, colour: Colour) {
  lines.forEach((line, i) =>
    write(b, line, 0, y + i * size * 1.2, size, { font: 'sign', align: 'centre', colour, fit: 74 }),
  );
}

function appleBlossom(b: Brush) {
  b.line('-14 16,0 0,10 -26', 2.6, '#7c4830');
  for (const [x, y, angle] of [
    [-8, 8, 3.3],
    [4, -8, 0.1],
    [8, -22, -2.4],
    [8, -20, -0.5],
    [-2, 6, 0.8],
  ] as const)
    leaf(b, x, y, angle, 22, '#78bc48', { edge: 0.6, width: 0.5 });
  for (const at of points('12 -34,19 -28,-17 -4')) b.flat(oval(...at, 3.8, 4.4), '#f0608c', 0.5);
  for (const [x, y] of points('5 -17,-9 7,11 4')) {
    times(5, (i) => {
      const petal = polar(x, y, (i * TAU) / 5 + x, 6.4);
      b.flat(oval(...petal, 5.2), '#fca4bc', 0.5);
      b.dot(...between(petal, [x, y], 0.25), 3.9, '#fffaf0');
    });
    times(7, (i) => b.dot(...polar(x, y, i, 2), 0.9, '#e8a020'));
  }
}

function clods(b: Brush, heap: Shape) {
  for (const [x, y] of b.scatter(heap, 9, 6))
    b.solid(
      b.blob(x, y, b.random(2, 8), b.random(2, 7), 0.6, 11),
      b.chance(0.04) ? '#c8b0b0' : EARTH(0.55 + 0.3 * noise(x, y, 30, 16) + b.jitter(0.12)),
      { edge: 0 },
    );
}

/** A long drift of fair-weather cloud, curdled like a fleece and breaking up at its edges. */
function fleece(b: Brush, course: string, depth: number) {
  const spine = curve(course);
  const [away, slope] = [fromPath(spine), heading(spine, 0.5)];
  const mass: Field = (x, y) => 0.62 - away(x, y) / depth + 0.4 * noise(x, y + x * 0.3, 90, 40);
  const thickness: Field = (x, y) =>
    mass(x, y) + 0.34 * abs(noise(x, y + x * 0.2, 34, 22)) + 0.14 * abs(noise(x, y, 13, 10)) - 0.2;
  const tone: Field = (x, y) => round(5 * (0.66 + 1.5 * (thickness(x, y) - thickness(x - 5, y - 10)))) / 5;
  const box = bounds(spine);
  const reach = rect(box.x - depth, box.y - depth, box.width + depth * 2, box.height + depth * 2);
  b.wash(reach, (x, y) => fade(MAY_CLOUD(tone(x, y)), step(0, 0.04, thickness(x, y))), 0.5);
  b.carve(reach, {
    flow: slope,
    gap: 3.2,
    length: 26,
    colour: (x, y) => MAY_CLOUD(tone(x, y) + b.jitter(0.22)),
    width: (x, y) => 0.5 * step(-0.16, 0.1, thickness(x, y)),
  });
}

export default scene(
  { colour: '#fff0c4', shade: '#403c94', ink: '#1c1838', from: -2.2 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 720), MAY_SKY, { wind: -0.4, swirl: 1.4 });
      fleece(b, '-70 150,50 124,160 110,300 130', 70);
      fleece(b, '-70 350,40 326,140 330,260 290', 84);
      fleece(b, '-60 570,40 550,130 540,240 510', 56);
      fleece(b, '360 300,520 270,660 220,830 150', 100);
      fleece(b, '310 70,420 50,520 20,620 -50', 46);
      fleece(b, '560 420,680 380,750 370,840 330', 76);
      fleece(b, '640 520,720 500,830 490', 40);
    },
    murmuration(b) {
      const stream = curve('-20 470,90 440,150 330,70 270,130 210,330 220,480 200,600 150');
      times(500, (_, t) => {
        const [x, y] = along(stream, t);
        const spread = 24 + 14 * sin(t * 17);
        const at = polar(x, y, b.random(TAU), spread * sqrt(b.random()));
        const [span, bank] = [3.4 + t * t * 4, b.jitter(0.5)];
        for (const wing of [-0.8, -2.3]) b.flick(...at, wing + bank, span * 1.15, span * 0.26, b.ink, cos(wing) * 0.4);
        b.dot(...at, span * 0.2);
      });
    },
    hills(b) {
      turf(
        b,
        '-8 620!,80 600,300 610,560 590,690 548,776 560!,776 720!,-8 720!',
        ramp('#403878 #7060a4 #a888b8 #d8b8b0'),
        { blade: [1, 3] },
      );
      fields(b, loft('-8 636,200 630,560 630,776 600', '-8 700,300 700,560 700,776 700'), 12, 3);
      drystoneWall(b, '-8 716,300 706,776 716', 42, ROCKS.sandstone);
    },
    turf: (b) => turf(b, rect(-8, 702, 784, 270), TURF, { blade: [5, 30] }),
    chapel: (b) => chapel(b, LOOKING_UP, { graveyard: false, time: [11, 0] }),
    weathering(b) {
      const front = TOWER_FACE.rect(0, 0, 14, 44);
      b.shade(TOWER_FACE.rect(0, 42.6, 14, 1.4), 0.6);
      b.clipOut(PORCH_FACE.map(GABLE), () =>
        b.clip(front, () => b.shade(TOWER_FACE.map(poly('7 15,14 9,14 0,7 0')), 0.7)),
      );
      b.shade(LOOKING_UP.wall([7, -7], [7, 7]).rect(0, 0, 14, 44), 0.3);
      b.shade(LOOKING_UP.wall([7, 7], [16, 7]).map(poly('0 0,0 29,2.6 27,2.6 0')), 0.55);
      b.shine(PORCH_FACE.map(GABLE), 0.3, '#ffd8a0');
      for (const [u, v] of points('0.6 14,1 17,13 15,13.4 26,0.8 27,1 35,13 35,13 41,1 41,12.6 17'))
        times(34, () => {
          const [across, down] = [b.jitter(1) * b.random(1.3), b.jitter(2) * b.random(1.3)];
          const at = TOWER_FACE.point(clamp(u + across, 0.2, 13.8), v + down);
          b.fill(b.blob(...at, b.random(1, 4.6 - abs(down)), b.random(1, 3), 0.4), b.pick(LICHENS), 0.9);
        });
    },
    rainPipe(b) {
      const east = LOOKING_UP.wall([7, -7], [7, 7]);
      const verdigris = ramp('#0c2c3c #146068 #28a09c #b0e8d0');
      metalRod(b, [east.point(11, 0, 0.3), east.point(11, 27, 0.3)], 6, verdigris);
      for (const v of [3, 10, 17, 27])
        metalPlate(b, move(rect(-7, -4, 14, v > 20 ? 14 : 6), ...east.point(11, v, 0.3)), verdigris);
    },
    porch(b) {
      for (const way of [-1, 1]) {
        b.shade(
          PORCH_FACE.map(
            poly([
              [0, 15],
              [way * 5.5, 9],
              [way * 5.5, 7.8],
              [0, 13.6],
            ]),
          ),
          0.6,
        );
        times(6, (i) =>
          b.paint(
            patch((u, v) => PORCH_FACE.point(way * u * 6.2, 15.9 - u * 6.7 - v * 1.2, 0.1), i / 6, 0, 1 / 6, 1),
            mix('#fce4c0', '#e0a080', b.random(0.6)),
          ),
        );
      }
      for (const u of [-0.5, 0.6]) metalRod(b, arc(...PORCH_FACE.point(u, 5.9), 5, 6, 0, TAU), 1.8);
      starling(b, ...PORCH_FACE.point(-3.4, 12, 0.3), -0.32);
    },
    watcher(b) {
      for (const u of [4.7, 9.3]) {
        const opening = TOWER_FACE.map(move('-2 0!,-2 4,0 6.6!,2 4,2 0!', u, 35.8));
        const [x, y] = TOWER_FACE.point(u, 35.8);
        const occupied = u > 7;
        b.key(opening, 8, '#f8dcb8');
        b.flat(opening, '#1c2848');
        b.clip(opening, () => {
          if (occupied)
            figure(b, CAST.rendall, {
              at: [x, y + 102],
              size: 150,
              pose: 'hands-clasped',
              facing: -10,
              head: { nod: 14 },
              expression: 'stern',
            });
          times(occupied ? 3 : 8, (i) => b.flat(TOWER_FACE.rect(u - 2, 41.8 - i * 0.82, 4, 0.48), '#7894b4'));
        });
      }
      b.detail('two-times', TOWER_FACE.rect(1.4, 18, 11.2, 25));
    },
    path(b) {
      flagstones(
        b,
        loft('176 750,270 752,372 756', '262 968,370 968,480 968'),
        3,
        9,
        ramp('#1c4040 #706080 #b88c88 #e8b890 #fce4b8'),
      );
    },
    farStones(b) {
      b.at(424, 776, 0.62, 0.08, () =>
        headstone(b, '-46 0!,-46 -110,0 -168!,46 -110,46 0!', '#a8b0c0', (cut) =>
          epitaph(b, ['LOST', 'AT SEA'], -104, 20, cut),
        ),
      );
      b.at(28, 742, 0.72, -0.06, () =>
        headstone(
          b,
          '-24 0!,-14 -120!,-50 -116!,-50 -156!,-14 -152!,-18 -196!,18 -196!,14 -152!,50 -156!,50 -116!,14 -120!,24 0!',
          '#e0c0a8',
          (cut) => b.key(oval(0, -136, 9), 3, cut),
        ),
      );
      gravestone(b, view({ at: [488, 762], scale: 27, yaw: 12, pitch: 4 }), { kind: 'amalia' });
    },
    squill(b) {
      const path = poly('172 730,378 730,466 968,278 968');
      for (const [x, y, size] of b.recede(rect(-8, 744, 784, 226), [8, 38], [0.8, 0.42]))
        if (!inside(path, x, y) && noise(x, y + x * 0.15, 130, 30) > b.random(-0.35, 0.1)) squillPlant(b, x, y, size);
    },
    stoneShadows(b) {
      b.shade('150 900,250 860,330 846,372 856,366 880,290 930,190 968', 0.5, { flow: -0.4 });
      for (const [x, y] of points('262 812,300 846,392 826,300 936,366 796,232 790')) {
        tuft(b, x, y, (y - 720) * 0.13, { tones: TURF });
        bloom(b, 'daisy', x + 4, y - 10, (y - 660) * 0.036);
      }
    },
    latecomers(b) {
      b.cast(790, [0.5, -0.1], () =>
        figure(
          b,
          { ...CAST.ida, hands: { left: '#faf3e2', right: '#faf3e2' } },
          {
            at: [340, 790],
            size: 184,
            pose: 'hands-on-hips',
            facing: 25,
            above: -4,
            head: { turn: 20, nod: -10 },
            expression: 'cross',
          },
        ),
      );
      sheep(b, 236, 772, 100, { pose: 'looking' });
      b.detail('sheep-in-porch', rect(184, 684, 112, 94));
    },
    spoilHeap(b) {
      const heap = shape('470 968,500 915,570 886,660 880,740 900,790 968');
      b.solid(heap, EARTH);
      clods(b, heap);
    },
    sexton(b) {
      const { hat } = figure(b, CAST.crake, {
        at: [660, 926],
        size: 560,
        pose: 'hands-on-hips',
        facing: -40,
        above: 0,
        expression: 'stern',
        head: { turn: -8, nod: 5, tilt: -5 },
        carry: false,
        adjust: { lean: 4 },
        wind: 0.25,
        rightHand: { to: [528, 664], grip: 'grip', palm: 'down' },
        behind() {
          wood(b, ribbon(segment(524, 668, 532, 840), 13), '#c88c4c', { angle: 1.52, knots: 0 });
          wood(b, ribbon(segment(496, 670, 554, 667), 13), '#c88c4c', { knots: 0 });
          const blade = shape('524 800!,539 800!,542 836!,570 836!,572 900,536 922,498 904,494 840!,523 838!');
          metalPlate(b, blade, METALS.tin);
          b.cut('531 810,533 850,534 880', 6, METALS.tin(0.3));
          b.carve(blade, { flow: 1.5, colour: EARTH(0.7), width: (x, y) => step(845, 910, y) + 0.3 * noise(x, y, 12) });
          clods(b, oval(534, 916, 50, 16));
        },
      });
      b.at(hat[0] + 8, hat[1] - 14, 1.2, 0.2, () => appleBlossom(b));
      b.detail('blossom', oval(hat[0] + 10, hat[1] - 22, 46));
    },
    mendedCoat(b) {
      for (const [x, y, angle, colour] of [
        [626, 756, 0.14, '#9c8c48'],
        [676, 778, -0.1, '#28503c'],
      ] as const)
        b.at(x, y, 1, angle, () => {
          const mend = rect(-16, -18, 32, 36);
          b.paint(mend, colour, { vary: 0.3 });
          times(22, (_, t) =>
            b.flick(
              ...along(grow(mend, 0.82), t * 0.99),
              atan2(along(mend, t)[1], along(mend, t)[0]),
              7,
              1.3,
              '#f0e0b0',
            ),
          );
        });
      b.at(672, 700, 1, -0.06, () => {
        for (const angle of [-0.25, 0.1])
          b.at(0, 6, 1, angle, () => {
            b.flat(rect(-4, -48, 8, 50), '#ecc888');
            times(9, (i) => b.line(segment(-4, -44 + i * 5, i % 2 ? 0 : 2, -44 + i * 5), 0.7));
          });
        b.solid('-21 0!,21 0!,20 30,0 38,-20 30', '#4c7434', { depth: 6 });
      });
    },
    manWhoWasRight(b) {
      b.at(84, 968, 1.56, 0.06, () =>
        headstone(b, '-50 0!,-50 -116!,-38 -118!,-28 -138,0 -148,28 -138,38 -118!,50 -116!,50 0!', '#d8a098', (cut) => {
          for (const way of [-1, 1])
            b.at(0, -116, way, 0, () =>
              times(5, (i) =>
                leaf(b, 7, i, -0.5 + i * 0.3, 25 - i * 3, '#f8dcc0', { width: 0.3, edge: 0.6, bend: 0.1 }),
              ),
            );
          b.flat(poly('-8 -130,8 -130,1 -117,8 -104,-8 -104,-1 -117'), '#f8dcc0');
          epitaph(b, ['GONE', 'BEFORE'], -80, 16, cut);
          for (const y of [-48, -39]) scribble(b, -30, y, 60, 8, cut);
        }),
      );
      starling(b, 104, 740, 1.05, { singing: true });
    },
    nearFlowers(b) {
      for (const [x, y] of points('214 930,470 880,752 880')) wildFlower(b, 'primrose', x, y, 56);
      for (const [x, y] of points(
        '10 985,50 1000,96 996,140 1004,186 985,230 1000,270 990,500 1000,560 1010,690 1006,730 985,765 1000',
      ))
        squillPlant(b, x, y, b.random(54, 72));
      b.flat(ribbon('426 884,440 898,446 918,466 930', 4.5), '#f07888');
      b.shadow(oval(388, 932, 36, 6), 0.5);
      starling(b, 378, 934, 0.8, { lean: 0.5 });
    },
    cloudShadow(b) {
      const sunlit = near(290, 560, 520, 420);
      b.relight((x, y) => max(0.6 + 0.56 * sunlit(x, y), step(640, 420, y)), { colour: '#ffd890' });
    },
    starlings(b) {
      for (const u of [0.5, 3, 10.4, 13.4]) starling(b, ...TOWER_FACE.point(u, 45, 0.5), u < 7 ? -0.24 : 0.24);
      for (const [x, y] of points('590 126,620 170,640 110,676 150,690 70,734 120,744 36,630 30,540 40,450 50'))
        flyingStarling(b, x, y, b.random(0.24, 0.34) + step(540, 760, x) * 0.5, -0.5 + b.jitter(0.5));
      for (const [x, y] of points('36 40,124 28,84 84,220 36,26 212,538 96'))
        flyingStarling(b, x, y, b.random(0.35, 0.6), -0.4 + b.jitter(0.4));
    },
  },
);
