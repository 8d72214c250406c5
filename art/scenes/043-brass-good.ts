import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { near, rings, type Field } from '../medium/fields';
import { exp, lerp, max, PI, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  heading,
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
  SHEET,
  type Point,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cumulus } from '../motifs/clouds';
import { basket } from '../motifs/gear';
import { lantern } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { flagstones, stonework } from '../motifs/masonry';
import { calm } from '../motifs/sea';
import { glint, sky } from '../motifs/sky';
import { GRASSES, METALS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { glass, lathe, metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { oilCask } from '../places/indoors/oil-cask';
import { luggageLabel } from '../places/indoors/records';
import { duster } from '../places/indoors/station-things';

const COPPER = ramp('#300c24 #7c2420 #c85024 #f48c44 #fcc888 #fff8e0');
const KID = ramp('#8c88c0 #dcd8e4 #fffcf0 #fffff8');
const SANDSTONE = ramp('#381c40 #7c3848 #b86050 #e09868 #f8d098');
const TIMBER = '#b06c34';

const DOORWAY = poly('14 716,14 282,150 302,150 660');
const BENCH = plane('-30 868,800 770,860 980,-60 1010');
const EYE_LEVEL = 470;
/** The rack runs away to the left, so a cask's size depends on how far across it lies. */
const caskSize = (x: number) => 40 + x * 0.136;
const tierLevel = (x: number, tier: number) => EYE_LEVEL + (1.85 - tier * 1.09) * caskSize(x);
const BAYS = [222, 297, 383, 481, 594];

/** How fully a place lies in the shaft of sun from the door. */
const sunbeam: Field = (x, y) => step(-8, 8, y - 250 - x * 0.42) * step(20, -20, y - 690 - x * 0.62) * step(10, 150, x);

/** A haystack measure, 100 high before scaling, which mirrors the door on one flank and the casks on the other. */
function measure(b: Brush, x: number, y: number, height: number, capacity: string) {
  b.shadow(
    [
      [x - height * 0.2, y + height * 0.1],
      [x + height * 0.2, y - height * 0.08],
      [x + height * 0.95, y + height * 0.08],
      [x + height * 0.7, y + height * 0.24],
    ],
    0.5,
  );
  b.at(x, y, height / 100, 0, () => {
    const { outline, surface, across, mouth } = lathe('36 0,35 5!,37 18,37 32!,31 48,19 66,14 76!,16 86,23 100', 0.24);
    const sheen = (u: number, v: number) => {
      const round = across(u, v) + 0.035 * noise(u, v, 5);
      const band = (middle: number, width: number) => exp(-(((round - middle) / width) ** 4));
      const metal = COPPER(
        0.48 -
          0.14 * round +
          0.42 * band(-0.52, 0.15) +
          0.16 * band(-0.16, 0.07) -
          0.26 * band(0.36, 0.22) -
          0.25 * band(-0.97, 0.08) +
          0.08 * step(-22, -30, v),
      );
      return mix(metal, '#4878d8', 0.6 * band(0.78, 0.1));
    };
    metalRod(b, '16 -86,34 -92,50 -80,50 -58,36 -36', 6, COPPER);
    b.wash(outline, sheen, 0.5);
    b.clip(outline, () => {
      for (const [u, v] of b.scatter(outline, 4.2, 3.4)) b.fill(oval(u, v, 1.7, 1.2), sheen(u + b.jitter(5), v), 0.6);
    });
    b.key(outline, b.hairline, COPPER(0));
    for (const v of [0.02, 0.3, 0.76])
      metalRod(
        b,
        times(24, (_, u) => surface(u, v)),
        2.4,
        v > 0.5 ? METALS.brass : COPPER,
      );
    times(11, (_, t) => b.flat(oval(...surface(0.1 + t * 0.8, 0.075), 1), COPPER(0.85), 0.3));
    b.fill(mouth, (u) => COPPER(0.22 + u / 90));
    metalRod(b, '-28 -101,-14 -95,8 -95,23 -100,8 -105,-14 -105,-28 -101', 2.2, COPPER);
    b.solid(oval(0, -10, 15, 7), METALS.brass, { depth: 2 });
    write(b, capacity, 0, -7.4, 7.5, { font: 'sign', align: 'centre', fit: 24, colour: COPPER(0) });
    glint(b, -17, -38, 9, '#fffce8');
  });
}

function funnel(b: Brush, x: number, y: number, size: number, tones: Ramp) {
  b.at(x, y, size / 100, b.jitter(0.08), () => {
    b.shadow(poly('10 6,56 104,-28 108'), 0.4);
    metalRod(b, arc(0, 0, 7, 7, 0, TAU), 2.4, METALS.tin);
    b.at(0, 104, 1, 0, () => turnedMetal(b, '42 0,42 10!,24 34,8 56!,4 98', tones));
  });
}

/** A roll of flat wick with a blue thread, seen from its end. */
function wickRoll(b: Brush, x: number, y: number, radius: number) {
  b.solid(oval(x + radius * 0.3, y - radius * 0.08, radius), '#d8c098');
  b.paint(oval(x, y, radius), '#fcf0d0', { flow: rings(x, y) });
  b.line(
    times(120, (_, t) => polar(x, y, t * 28, radius * t * 0.96)),
    1.2,
    '#4060a8',
  );
}

/** The glove from its wrist, pointing right, with the forefinger black to the second joint. */
function glove(b: Brush) {
  const hand = shape('0 -10!,14 -15,30 -16,48 -16,64 -15,68 -10,63 -6,38 -5!,38 12,26 17,10 14,0 10!');
  b.solid('-14 -16!,3 -10!,3 10!,-14 17!,-17 0', KID);
  b.solid(hand, KID, { vary: 0.04 });
  b.clip(hand, () => b.wash(hand, (x, y) => fade('#14101c', step(42, 49, x + 3 * noise(x, y, 3))), 0.5));
  times(3, (i) => b.solid(oval(36 - i * 2.5, -1 + i * 7, 9, 4), KID, { edge: 0.8, vary: 0.04 }));
  b.solid('10 -8,22 -9,36 -5,38 0,32 2,20 0,10 2', KID, { edge: 0.7, vary: 0.04 });
  b.solid(oval(-4, 5, 2.4), METALS.brass, { edge: 0.5 });
}

/** A figure rimmed and gilded on the side towards the door, and in shadow on the other. */
function sunlit(b: Brush, person: Person, options: FigureOptions) {
  b.recolour(
    () => '#ffe8a0',
    () => b.at(-2.6, -1, 1, 0, () => figure(b, person, { ...options, shadow: false })),
  );
  const anchors = figure(b, person, options);
  const [x, y] = anchors.chest;
  const body = rect(x - 130, y - 50, 270, 380);
  const fold: Field = (u, v) =>
    (person.shawl ? 1 : 0) *
    Math.cos(Math.atan2(u - x + 20, v - y + 110) * 15) *
    step(y - 40, y + 30, v) *
    step(y + 80, y + 60, v);
  b.onto(
    () => figure(b, person, { ...options, shadow: false }),
    () => {
      b.shine(body, (u, v) => step(x + 10, x - 90, u) * (0.55 + 0.3 * fold(u, v)), '#ffac80');
      b.shade(body, (u, v) => step(y - 50, y, v) * (0.42 * step(x - 20, x + 70, u) - 0.24 * fold(u, v)), { flow: 1.4 });
    },
  );
  return anchors;
}

function peats(b: Brush, heap: string) {
  for (const [x, y] of b.scatter(heap, 16, 9))
    b.at(x, y, 1, b.jitter(0.5), () => b.solid(rect(-12, -5, 24, 11), b.pick(['#6c3c28', '#94582c'])));
}

function mouse(b: Brush) {
  const fur = ramp('#40283c #8c6458 #d0a880 #fcecd0');
  b.shadow(oval(18, 2, 26, 5), 0.5);
  b.cut('-8 -4,-26 2,-42 -6,-38 -22', 3.4, '#e89890');
  b.coat('-13 -2,-14 -20,-6 -38,6 -38,12 -20,11 -2', (x, _, tone) => fur(0.5 + tone * 0.35 + 0.4 * step(0, 8, x)), {
    flow: PI / 2,
    length: 6,
  });
  b.solid('-9 -42,-4 -52,8 -53,21 -50!,10 -39,0 -35', fur);
  b.flat(oval(-6, -55, 7, 8), fur(0.5));
  b.dot(-5.5, -55, 4.6, '#f4a8a0');
  b.dot(8, -48, 1.9);
  b.dot(21, -50, 2, '#e06878');
  for (const angle of [0.3, 0.8, -0.7]) b.flick(16, -48, angle, 15, 0.7, '#fff8e0');
  b.cut('0 -32,-1 -22,0 -12', 4.5, fur(0.25));
  for (const x of [0, 10]) b.flat(oval(x, 0, 6, 2.2), '#f4a8a0');
}

export default scene(
  { colour: '#ffe098', shade: '#282878', ink: '#14122c', from: -2.9 },
  {
    gable(b) {
      stonework(b, plane('160 -8,776 -8,776 650,160 650'), 11, 22, SANDSTONE);
      b.shade(rect(160, -8, 620, 660), (x) => 1.15 * step(720, 640, x));
    },
    floor: (b) =>
      flagstones(b, plane('60 626,776 660,1100 900,-260 900'), 12, 8, ramp('#383060 #74608c #b8949c #ecc8a0')),
    rack(b) {
      times(7, (tier) => {
        const under = (x: number, drop: number): Point => [x, tierLevel(x, tier) + caskSize(x) * drop];
        BAYS.forEach((x, bay) => {
          const [y, size] = [tierLevel(x, tier), caskSize(x)];
          const isNew = tier === 4 && (bay === 1 || bay === 2);
          b.solid(oval(x + size * 0.1, y, size * 0.52), '#1c3480');
          oilCask(b, x, y, size, { racked: true, angle: isNew ? 0 : b.jitter(0.4), bung: isNew ? 'new' : 'tarred' });
          b.shade(oval(x, y, size / 2), (u, v) => (isNew ? 0 : 0.2 * noise(x, y, 9)) + (u - x - (v - y) * 0.4) / size, {
            flow: rings(x, y),
          });
        });
        wood(b, [under(176, 0.47), under(680, 0.47), under(680, 0.59), under(176, 0.59)], TIMBER, {
          angle: heading([under(176, 0), under(680, 0)], 0.5),
        });
      });
    },
    doorWall(b) {
      stonework(b, plane('-30 -80,180 20,180 644,-30 740'), 4, 19, SANDSTONE);
      wood(b, rect(172, 0, 14, 648), TIMBER, { angle: PI / 2 });
      wood(b, poly('-8 232,166 258,166 268,-8 245'), '#dc9c50');
      for (const [x, y, scale] of [
        [24, 236, 0.62],
        [84, 245, 0.54],
        [136, 253, 0.46],
      ] as const)
        b.at(x, y, scale, 0, () => {
          metalRod(b, '22 -16,42 -50,56 -88', 7);
          metalRod(b, arc(-26, -44, 16, 22, 1.4, 4.9), 5);
          turnedMetal(b, '30 0,29 6!,24 66!,10 80,8 92');
        });
      b.key(DOORWAY, 22);
      b.key(DOORWAY, 18, '#d03828');
    },
    yard(b) {
      b.clip(DOORWAY, () => {
        sky(b, rect(0, 260, 160, 180), ramp('#2890e0 #68c8e8 #d8f4e0'));
        cumulus(b, 70, 424, 150, 60, KID);
        calm(b, rect(0, 430, 160, 60), ramp('#1878a8 #38c0c0 #e0fce0'));
        turf(b, rect(0, 484, 160, 240), (tone: number) => mix(GRASSES.spring(tone), '#fcf090', 0.35));
        stonework(b, plane('0 474,160 474,160 506,0 506'), 6, 3, KID);
        flyingBird(b, 'gull', 90, 336, 66, { pose: 'glide' });
        presently(b, { at: [26, 540], size: 116, pose: 'stand', facing: 60 });
        figure(b, CAST.jess, { at: [120, 662], size: 196, pose: 'think', facing: 50, expression: 'worried' });
        peats(b, '10 700,20 640,56 630,90 680');
      });
    },
    roof(b) {
      for (const slope of [plane('-8 -8,420 -50,176 104,-8 70'), plane('776 -8,620 -30,680 190,776 170')]) {
        planks(b, slope, 6, '#8c4c34');
        for (const u of [0.3, 0.64, 1])
          wood(b, ribbon([slope(u, 0), slope(u, 1)], 17), TIMBER, { angle: heading([slope(u, 0), slope(u, 1)], 0.5) });
        wood(b, ribbon([slope(0, 1), slope(1.15, 1)], 18), TIMBER);
      }
    },
    shelves(b) {
      planks(b, (u, v) => [lerp(676, 780, v), lerp(190, 700, u)], 4, '#1c7c78');
      for (const level of [320, 420]) {
        b.shadow(rect(676, level, 100, 26));
        wood(b, rect(668, level, 112, 11), '#dc9c50');
      }
      for (const x of [692, 724, 756])
        b.at(x, 318, 1, 0, () => glass(b, '11 0,11 8!,15 24,10 46,8 60,8 90', { tint: '#d8fcf0', density: 0.4 }));
      for (const [x, y] of points('736 400,696 400,716 366')) wickRoll(b, x, y, 20);
      funnel(b, 742, 440, 84, METALS.tin);
      funnel(b, 694, 438, 56, METALS.brass);
      luggageLabel(b, 752, 328, 44);
    },
    frontRank(b) {
      b.shine(poly('14 716,150 660,776 790,776 900,150 900'), 0.7, '#ffb850');
      b.line('300 738,776 840', 4, '#fffcf0', 0.9);
      for (const [x, y, size] of [
        [346, 672, 124],
        [438, 684, 138],
        [650, 712, 170],
      ] as const)
        oilCask(b, x, y, size);
    },
    dusk(b) {
      const [atDoor, onRack, onShelves] = [near(70, 470, 120, 300), near(400, 250, 260, 150), near(730, 360, 70, 200)];
      b.relight(
        (x, y) => 0.3 + max(0.86 * sunbeam(x, y), 0.8 * atDoor(x, y), 0.62 * onRack(x, y), 0.6 * onShelves(x, y)),
        { dark: '#34308c' },
      );
    },
    newBungs(b) {
      for (const x of BAYS.slice(1, 3)) {
        const y = tierLevel(x, 4) + caskSize(x) * 0.25;
        b.flat(oval(x + 2, y + 2, 10), '#c09858');
        b.paint(oval(x, y, 10), '#fff8e0', { flow: rings(x - 3, y), vary: 0.08 });
        for (const ring of [3, 6.5]) b.cut(arc(x - 1, y, ring, ring, -2, 2.2), 1, '#d8b070');
      }
      b.detail('new-bungs', rect(254, 190, 178, 122));
    },
    sunbeam(b) {
      const slant: Field = (x, y) => Math.atan2(y + 94, x + 820);
      const rays: Field = (x, y) =>
        sunbeam(x, y) * step(640, 60, x) * step(150, 166, x) * step(-0.5, 0.3, Math.cos((slant(x, y) - 0.42) * 70));
      b.shine(
        rect(180, 320, 490, 400),
        (x, y) => 0.5 * sunbeam(x, y) * step(700, 600, y) * step(670, 600, x),
        '#90d8ff',
      );
      b.wash(SHEET, (x, y) => fade('#ffe8a0', 0.6 * rays(x, y) ** 2));
      b.carve(SHEET, {
        flow: slant,
        gap: 4.5,
        length: 120,
        colour: '#ffe080',
        alpha: 0.9,
        width: (x, y) => 0.6 * rays(x, y),
      });
      for (const [x, y] of b.scatter(rect(150, 300, 500, 380), 30))
        if (b.chance(0.5 * sunbeam(x, y))) b.dot(x, y, b.random(0.7, 1.7), '#fff4c8');
    },
    dusters(b) {
      for (const [course, count, size] of [
        ['-8 110,200 132,480 132,776 96', 11, 50],
        ['-8 -4,240 30,520 26,776 -8', 9, 68],
      ] as const) {
        const line = curve(course);
        b.line(line, 2, '#f0d8a8');
        times(count, (i) => {
          const t = (i + 0.5 + b.jitter(0.1)) / count;
          const [x, y] = along(line, t);
          const hung = {
            as: (i * i + count) % 7 === 1 || i === 6 ? 'hung' : 'pegged',
            angle: heading(line, t) + b.jitter(0.1),
            shadow: false,
          } as const;
          b.haze('#883838', b.random(0, 0.14) + 0.3 * step(200, 800, x), () =>
            duster(b, x, y + size * 0.48, size, hung),
          );
        });
      }
    },
    peatBasket(b) {
      b.shade(poly('140 786,190 756,330 790,260 830'), 0.6, { flow: 0.2 });
      basket(b, 156, 780, 92, { handle: false });
      peats(b, '118 738,134 712,164 700,194 728,160 744');
    },
    lowrie(b) {
      sunlit(b, CAST.lowrie, {
        at: [548, 790],
        size: 384,
        pose: 'hands-behind',
        facing: -38,
        carry: false,
        shadow: false,
        head: { nod: -14 },
        expression: 'surprised',
        adjust: {
          lean: -5,
          leftHand: { at: [11.5, 41, -1], grip: 'flat' },
          rightHand: { at: [-11.5, 41, -1], grip: 'flat' },
          leftFoot: { at: [3, 0, 0], splay: 25 },
          rightFoot: { at: [-3, 0, 0], splay: 25 },
        },
      });
    },
    major(b) {
      const major = {
        ...CAST.knapp,
        build: { ...CAST.knapp.build, girth: 1.55 },
        hands: { left: KID(0.7), right: KID(0.7) },
      };
      b.shade(poly('216 806,270 778,560 800,480 860'), 0.8, { flow: 0.2 });
      b.withLight({ from: -2.2, shade: '#882838' }, () => {
        const { leftHand } = sunlit(b, major, {
          at: [240, 800],
          size: 450,
          pose: 'point',
          facing: 40,
          adjust: { lean: -3 },
          head: { nod: -4, turn: 10 },
          leftHand: { to: [392, 470], grip: 'grip' },
          expression: 'stern',
        });
        b.at(leftHand[0] - 14, leftHand[1] + 10, 1.1, -0.25, () => {
          b.glow(54, -10, 50, '#b0e0ff', 1);
          b.withLight({ shade: '#282878' }, () => glove(b));
          b.detail('white-glove', rect(-20, -30, 96, 56));
        });
      });
    },
    bench(b) {
      planks(b, BENCH, 5, '#1c7870', { worn: 0.5 });
      b.shade(patch(BENCH), (x, y) => 0.6 * step(900, 980, y - x * 0.05), { flow: -0.1 });
      b.line([BENCH(0, 0), BENCH(1, 0)], 3, '#ffe8b0');
    },
    measures(b) {
      for (const [x, y, height, capacity] of [
        [684, 872, 286, '4 GAL'],
        [508, 888, 204, '2 GAL'],
        [372, 898, 150, '1 GAL'],
        [266, 906, 110, 'QUART'],
        [186, 912, 80, 'PINT'],
        [126, 916, 58, 'GILL'],
      ] as const)
        measure(b, x, y, height, capacity);
    },
    lastInRank: (b) => b.at(74, 926, 0.8, 0, () => mouse(b)),
    oddments(b) {
      lantern(b, 36, 880, 140, { lit: false, metal: METALS.brass });
      b.shadow(ribbon('614 955,564 945,514 959,454 945,404 957', 12));
      b.paint(ribbon('610 950,560 940,510 954,450 940,400 952', 12), '#fcf0d0', { flow: 0 });
      b.line('610 950,560 940,510 954,450 940,400 952', 1.4, '#4060a8');
      wickRoll(b, 618, 930, 27);
      b.at(110, 952, 1, -0.04, () => {
        wood(b, rect(0, -6, 270, 12), '#f8dc98');
        times(26, (i) => b.line(segment(8 + i * 10, -6, 8 + i * 10, i % 5 ? -1 : 4), 1));
        metalRod(b, arc(-10, 0, 11, 8, 0, TAU), 3.4);
      });
    },
  },
);
