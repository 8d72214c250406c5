import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { sundries } from '../cast/sundries';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Colour } from '../medium/colour';
import { fromEdge, near, rays } from '../medium/fields';
import { clamp, cos, hypot, lerp, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  curve,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cask, crate } from '../motifs/gear';
import { drystoneWall, stonework } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { coil } from '../motifs/rope';
import { sheep } from '../motifs/sheep';
import { glint } from '../motifs/sky';
import { foam, surf } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { steamer } from '../places/outdoors/steamer';
import { view, type Spot } from '../places/view';
import { certifiedLowrie } from '../props/keepers-jersey';

const RED = ramp('#481040 #8c1038 #d01c30 #f44838 #ffac70 #fff0d0');
const SEA = ramp('#14307c #1858a4 #1888b8 #28b8bc #90e4cc');
const GRASS = ramp('#144048 #247048 #4c9c44 #94c448 #e4e878');
const WHITE_PAINT = ramp('#505c9c #98a8d0 #e0e4ec #fffdf0');
const SANDSTONE = ramp('#301c48 #702c48 #b45048 #e48c60 #fcd098');
const BALLOON = { x: 520, y: 204, radius: 196 };
const FAR_LIP = '40 372,84 398,140 404,196 424,236 462';
const LAND = rough(
  shape(
    `-20 690!,50 650,112 590,176 540,236 462!,196 424,140 404,84 398,40 372!,84 338,170 330,260 356,330 420,390 500,480 530,590 512,680 528,790 490!,790 980!,-20 980!`,
  ),
  5,
  22,
);
const LOOKING_DOWN = 34;

/** How tall Ida would stand at this level of the sheet. */
const statureAt = (y: number) => 0.27 * (y - 250);

/** Two open cells on four spars, flown from `hand`. */
function boxKite(b: Brush, [x, y]: Point, scale: number, turn: number, colours: readonly Colour[], hand: Point) {
  b.line([[x, y], [lerp(x, hand[0], 0.42), lerp(y, hand[1], 0.58)], hand], 1.3, '#fff8e0');
  b.at(x, y, 1, turn, () => {
    const v = view({ at: [0, 0], scale, yaw: 32, pitch: 36, distance: 14 });
    const corners = points('-1 1,1 1,1 -1,-1 -1');
    const corner = (i: number, z: number): Spot => [...nth(corners, i), z];
    const spar = (from: Spot, to: Spot) => b.flat(ribbon(v.path([from, to]), scale * 0.09), '#f0c880', 0.7);
    const sails = (side: number, tone: number) =>
      [-2.4, 1].forEach((foot, cell) => {
        const sail = plane(
          v.outline([
            corner(side, foot + 1.4),
            corner(side + 1, foot + 1.4),
            corner(side + 1, foot),
            corner(side, foot),
          ]),
        );
        b.solid(patch(sail), b.lit(nth(colours, cell * 2 + (side % 2)), tone), { flow: PI / 2, depth: scale * 0.3 });
        times(4, (i) =>
          b.fill(
            [sail(i / 4, 0.5), sail((i + 0.5) / 4, 0.3), sail((i + 1) / 4, 0.5), sail((i + 0.5) / 4, 0.7)],
            b.lit('#fff8e4', tone),
          ),
        );
      });
    sails(0, -0.2);
    sails(3, -0.5);
    spar(corner(0, -2.6), corner(0, 2.6));
    for (const z of [-1.1, 2.3]) for (const i of [0, 1]) spar(corner(i, z), corner(i + 2, z));
    sails(1, -0.15);
    sails(2, 0.15);
    for (const i of [1, 3, 2]) spar(corner(i, -2.6), corner(i, 2.6));
  });
}

/** A point on the balloon, by its angle round the valve and down from it, and whether it is on our side. */
function onBalloon(round: number, down: number) {
  const tip = 0.72;
  const [across, ahead, up] = [sin(down) * cos(round), sin(down) * sin(round), cos(down)];
  const at: Point = [across * BALLOON.radius, (ahead * sin(tip) - up * cos(tip)) * BALLOON.radius];
  return { at, seen: ahead * cos(tip) + up * sin(tip) > 0 };
}

const seenPath = (course: (t: number) => readonly [round: number, down: number]) =>
  times(70, (_, t) => onBalloon(...course(t)))
    .filter(({ seen }) => seen)
    .map(({ at }) => at);

function louvres(b: Brush, corners: string, tone: number) {
  const side = plane(corners);
  b.paint(patch(side), WHITE_PAINT(tone), { vary: 0.05 });
  times(9, (i) => {
    b.fill(patch(side, 0.14, 0.09 + i * 0.094, 0.72, 0.04), WHITE_PAINT(tone - 0.45));
    b.fill(patch(side, 0.14, 0.09 + i * 0.094, 0.72, 0.015), b.ink);
  });
}

function straw(b: Brush, x: number, y: number, reach: number) {
  times(reach * 3, () =>
    b.flick(
      x + b.jitter(reach),
      y + b.jitter(reach * 0.35),
      b.random(TAU),
      b.random(8, 18),
      1.5,
      b.pick(['#f8dc80', '#e0a840', '#fff0b8', '#a87030']),
      b.jitter(1),
    ),
  );
}

/** The glass ball on its pillar, with the headland and the balloon upside down in it. */
function sunshineRecorder(b: Brush) {
  b.shade(oval(370, 972, 50, 20), 0.5);
  stonework(b, plane('256 892,336 900,334 990,260 982'), 2, 4, (tone) => SANDSTONE(tone + 0.2));
  stonework(b, plane('336 900,362 866,358 954,334 990'), 1, 4, (tone) => SANDSTONE(tone - 0.25));
  b.flat(poly('246 890,340 900,372 856,372 868,340 913,246 902'), '#b87870');
  b.paint(poly('280 848,372 856,340 900,246 890'), '#fcdcb0');
  b.shadow(oval(322, 880, 32, 13), 0.4);
  b.at(308, 878, 1, 0, () => turnedMetal(b, '26 0,26 5!,9 9,7 24', METALS.brass, { tilt: 0.5 }));
  metalRod(b, arc(308, 818, 47, 44, -0.5, PI + 0.1), 9);
  b.line(arc(308, 816, 41, 38, 0.1, PI - 0.3), 7, '#2850a8');
  const inverted = ramp('#286c48 #88c858 #f0f8d0 #68d0e0 #2878d0 #b8e8f8');
  b.paint(oval(308, 812, 36), (x, y) => inverted((y - 776 + (x - 308) ** 2 / 90) / 76), { vary: 0.04 });
  b.fill(oval(296, 830, 8, 7), RED(0.5));
  b.cut(arc(308, 812, 30, 30, 3.3, 4.7), 5, '#ffffff');
  b.cut(arc(308, 812, 32, 32, 0.2, 1.3), 3, '#fff8c0');
  glint(b, 292, 792, 20, '#ffffff');
}

export default scene(
  { colour: '#fff4c8', shade: '#283c84', ink: '#181c38', from: -2.3 },
  {
    sea(b) {
      const offshore = fromEdge(LAND);
      const water = rect(-8, -8, 784, 720);
      const swell = (x: number, y: number) => sin((y + x * 0.3) / 9 + 2.4 * noise(x, y, 110, 70));
      b.paint(water, (x, y) => SEA(0.82 - offshore(x, y) / 560 + 0.16 * noise(x, y, 150, 70) + 0.07 * swell(x, y)), {
        flow: -0.28,
        edge: 0,
      });
      b.carve(water, {
        flow: -0.28,
        gap: 4,
        length: 26,
        colour: '#e8fcf0',
        width: (x, y) => (swell(x, y) - 0.72) * 2.2 * (0.5 + noise(x, y, 60)),
      });
    },
    steamer(b) {
      b.shadow(oval(104, 82, 84, 13), 0.35);
      steamer(b, view({ at: [98, 72], scale: 1.3, yaw: -14, pitch: 34 }), { dressed: true, wind: 0.7 });
    },
    cliffs(b) {
      const foot = '26 456,70 494,130 506,180 540';
      foam(b, rect(-8, 400, 240, 290), foot, { reach: 60 });
      crag(b, [...move(curve(FAR_LIP), 0, -8), ...points('230 560,180 540,130 506,70 494,26 456')], SANDSTONE, {
        block: [16, 30],
      });
      surf(b, foot, 9);
      for (const [x, y, scale] of [
        [742, 430, 1],
        [22, 596, -0.6],
      ] as const)
        b.at(x, y, scale, 0, () => {
          crag(
            b,
            poly('-44 0,-38 -22,-28 -30,-20 -18,-14 -58,-4 -66,4 -92,14 -80,18 -52,28 -42,36 -2,4 10'),
            SANDSTONE,
            { block: [12, 24] },
          );
          surf(b, '-52 -4,-16 8,14 10,46 -4', 7);
        });
      for (const [x, y, colour] of [
        [634, 462, '#e04030'],
        [322, 322, '#f8f0dc'],
      ] as const) {
        surf(b, segment(x - 52, y - 2, x + 16, y + 4), 3);
        boat(b, x, y, 38, { colour, tilt: 0.55, sail: '#c87038' });
      }
    },
    headland(b) {
      crag(b, rough(move(LAND, -2, -5), 5, 46), SANDSTONE, { block: [14, 9] });
      const sunlit = near(430, 660, 300, 150);
      b.clip(LAND, () => {
        turf(b, LAND, GRASS, {
          blade: [3, 15],
          wind: 0.5,
          flowers: ['#fff8e0', '#fce050'],
          tone: (x, y) => 0.28 * sunlit(x, y) + 0.16 * noise(x, y, 130, 60) - 0.2 * step(760, 960, y),
        });
        const track = rough(
          ribbon('790 590,700 640,620 720,520 780,440 860,420 980', (t) => 26 + t * 50),
          4,
          14,
        );
        b.paint(track, (x, y) => b.lit('#e8bc84', 0.3 * noise(x, y, 40, 20)), { edge: 0, flow: 2.2 });
        for (const [x, y] of b.scatter(track, 17))
          b.fill(b.blob(x, y, b.random(1.5, 4), 1.8), b.pick(['#b87060', '#fff0d0', '#987890']));
      });
      for (const [x, y, length] of [
        [112, 376, 28],
        [152, 388, -30],
        [290, 450, 34],
        [310, 470, 22],
      ] as const)
        sheep(b, x, y, length, { pose: 'looking' });
    },
    dyke(b) {
      b.shade(ribbon('-8 776,100 758,186 786,256 846', 22), 0.4);
      drystoneWall(b, '-12 764,100 746,190 774,262 838', [26, 32], ramp('#484078 #9888a8 #d8c8c0 #fff4dc'));
    },
    crates(b) {
      b.shadow(oval(706, 612, 60, 10), 0.35);
      presently(b, { at: [676, 616], size: 100, pose: 'graze', facing: -65, above: LOOKING_DOWN, cart: true });
      for (const [x, y, width] of [
        [732, 664, 42],
        [700, 684, 34],
        [130, 656, 38],
        [100, 680, 32],
      ] as const) {
        straw(b, x, y, 28);
        crate(b, x, y, width, width * 0.6, { colour: '#e0a860', depth: width * 0.5 });
        straw(b, x + 6, y - width * 0.74, 9);
      }
      coil(b, 372, 686, 15, { tilt: 0.55 });
    },
    crowd(b) {
      const crowd = [
        [islander('first boy', 'boy'), 262, 516, 'haul', -70],
        [islander('pilot', 'man'), 330, 578, 'cheer', 30],
        [islander('baker', 'woman'), 356, 590, 'wave', 20],
        [CAST.crake, 580, 586, 'stand', -40],
        [CAST.erland, 512, 600, 'cheer', -20],
        [CAST.umphray, 298, 608, 'look-out', 50],
        [CAST.fergus, 544, 616, 'dance', -40],
        [islander('third boy', 'boy'), 190, 622, 'haul', -80],
        [CAST.nilo, 604, 640, 'cheer', -30],
        [islander('smith', 'man'), 246, 644, 'cheer', 30],
        [CAST.grannyYule, 574, 654, 'hands-clasped', -50],
        [CAST.rendall, 282, 668, 'hands-clasped', 50],
        [VARIANTS.mossieInSpectacles, 436, 668, 'cheer', 5],
        [CAST.wintle, 490, 684, 'look-out', -40],
        [islander('weaver', 'woman'), 232, 722, 'wave', 110],
        [CAST.jess, 570, 730, 'cheer', -150],
        [CAST.stroud, 526, 750, 'look-out', -130],
        [islander('cooper', 'man'), 400, 792, 'cheer', 170],
        [islander('twin', 'girl'), 488, 764, 'cheer', -170],
      ] as const;
      for (const [, x, y] of crowd) b.shadow(oval(x + 11, y + 2, 19, 6), 0.4);
      cask(b, 398, 606, 22, { tilt: 0.5 });
      figure(b, CAST.tibbet, {
        at: [398, 585],
        size: 94,
        pose: 'wave',
        facing: 15,
        above: LOOKING_DOWN,
        head: { nod: -25 },
        expression: 'smile',
        shadow: false,
      });
      for (const [person, x, y, pose, facing] of crowd) {
        const size = statureAt(y);
        const spread = size * 0.3 * cos((facing * PI) / 180);
        const gesture =
          pose === 'cheer'
            ? ({
                leftHand: [x + spread, y - size * 1.1],
                rightHand: [x - spread, y - size * 1.1],
                carry: false,
              } as const)
            : { pose };
        figure(b, person, {
          ...gesture,
          at: [x, y],
          size,
          facing,
          above: LOOKING_DOWN,
          head: { nod: -28 },
          expression: person === CAST.crake ? 'calm' : 'smile',
          wind: 0.5,
        });
      }
    },
    kites(b) {
      boxKite(b, [92, 560], 15, -0.9, ['#f8a020', '#f05898', '#f05898', '#f8a020'], [179, 592]);
      boxKite(b, [176, 218], 39, -0.62, ['#f89818', '#e84828', '#e83c8c', '#7840b8'], [251, 487]);
    },
    balloon(b) {
      b.line('456 446,444 476,450 510,438 552,442 586', 1.6, '#fff8e0');
      b.at(BALLOON.x, BALLOON.y, 1, 0.26, () => {
        const { radius } = BALLOON;
        const envelope = oval(0, 0, radius);
        times(9, (_, t) => b.line([polar(0, 0, lerp(0.95, PI - 0.95, t), radius), [0, 240]], 1.1, '#fff0d0'));
        b.solid(poly('-14 192,14 192,5 214,8 220,-8 220,-5 214'), RED(0.3));
        b.solid(rect(-13, 236, 26, 22), METALS.brass);
        b.flat(oval(0, 247, 7), '#fff8e4');
        b.flick(-2, 249, -0.9, 9, 1.6);
        const tone = (x: number, y: number) => {
          const bulge = sqrt(clamp(1 - (hypot(x, y) / radius) ** 2));
          const facing = (-0.6 * x - 0.42 * y) / radius + 0.68 * bulge;
          return 0.22 + 0.34 * facing + 0.26 * clamp(facing) ** 22 + 0.3 * step(0, -0.7, facing);
        };
        const valve = onBalloon(0, 0).at;
        b.paint(envelope, (x, y) => RED(tone(x, y)), { flow: rays(...valve), vary: 0.07 });
        times(8, (i) => {
          const [left, right] = [0, 1].map((edge) => seenPath((t) => [((i * 2 + edge) / 16) * TAU + 0.1, t * PI]));
          if (!left || !right) return;
          const beyond = [nth(left, -1), nth(right, -1)].map(([x, y]): Point => [x * 1.2, y * 1.2]);
          b.clip(envelope, () =>
            b.paint([...left, ...beyond, ...[...right].reverse()], (x, y) => RED(tone(x, y) + 0.07 + (i % 2) * 0.09), {
              flow: rays(...valve),
              vary: 0.07,
              edge: 0,
            }),
          );
          for (const seam of [left, right]) b.line(seam, 1.2, RED(0.1));
        });
        for (const twist of [-1, 1])
          times(20, (i) => {
            const cord = seenPath((t) => [(i / 20) * TAU + twist * t * 0.94, 0.16 + t * 1.3]);
            if (cord.length < 5) return;
            b.line(move(cord, 1.4, 1.4), 1.4, RED(0.05), 0.5);
            b.line(cord, 1.2, (x, y) => b.lit('#ffdca8', (tone(x, y) - 0.6) * 1.3));
          });
        times(20, (i) => {
          const round = (i / 20) * TAU;
          const corners = [onBalloon(round, 1.46), onBalloon(round + TAU / 20, 1.46), onBalloon(round + TAU / 40, 1.8)];
          if (corners.every(({ seen }) => seen))
            b.paint(poly(corners.map(({ at }) => at)), (x, y) =>
              b.lit(nth(['#fff4dc', '#2868c8', '#fff4dc', '#20b0a8'], i), (tone(x, y) - 0.5) * 1.4),
            );
        });
        b.key(envelope, 1.4);
        b.at(...valve, 1, 0, () => turnedMetal(b, '33 0,33 4!,14 7,11 16!,15 18,15 22', METALS.brass, { tilt: 0.66 }));
      });
    },
    gulls(b) {
      flyingBird(b, 'gull', 290, 56, 70, { pose: 'soar', rotation: 0.6 });
      flyingBird(b, 'gannet', 730, 44, 76, { pose: 'soar', rotation: -0.5 });
      flyingBird(b, 'gull', 40, 290, 58, { pose: 'soar', rotation: 0.9 });
    },
    screen(b) {
      b.shade(poly('560 930,700 890,790 930,776 968,620 968'), 0.6);
      for (const [x, top, foot] of [
        [722, 850, 912],
        [566, 880, 944],
        [686, 890, 958],
      ] as const) {
        b.paint(rect(x - 5, top, 11, foot - top), WHITE_PAINT(0.6), { flow: PI / 2 });
        tuft(b, x, foot + 3, 18, { tones: GRASS });
      }
      for (const brace of [segment(568, 890, 686, 944), segment(568, 934, 686, 900)])
        b.flat(ribbon(brace, 6), WHITE_PAINT(0.5));
      louvres(b, '694 786,732 744,728 856,692 900', 0.45);
      b.paint(poly('556 774,694 786,692 900,559 886'), WHITE_PAINT(0.95), { vary: 0.05 });
      louvres(b, '566 784,685 794,683 890,568 878', 0.16);
      b.paint(poly('568 878,588 852,684 860,683 890'), WHITE_PAINT(0.55));
      for (const x of [662, 675]) {
        b.flat(rect(x - 4.5, 798, 9, 48), '#fff0c8');
        b.line(segment(x, 801, x, 840), 2, '#e02828');
      }
      const roof = plane('586 722,742 734,700 786,544 772');
      b.flat(move(patch(roof), 0, 7), WHITE_PAINT(0.4));
      times(5, (i) =>
        b.paint(patch(roof, i / 5, 0, 0.2, 1), WHITE_PAINT(0.95 - (i % 2) * 0.12), {
          flow: -0.9,
          edge: 0.6,
          vary: 0.08,
        }),
      );
      louvres(b, '506 806,557 780,559 884,510 912', 0.85);
      sundries(b, { at: [626, 874], size: 400, pose: 'loaf', facing: -48, look: 40, above: 14 });
      b.detail('cat-on-strength', rect(504, 718, 240, 200));
    },
    assistant(b) {
      b.shadow(oval(480, 968, 44, 12), 0.4);
      certifiedLowrie(b, {
        at: [462, 990],
        size: 200,
        pose: 'hands-on-hips',
        facing: 55,
        above: 26,
        head: { turn: 30 },
        expression: 'smile',
        wind: 0.4,
      });
    },
    keeper(b) {
      b.shadow(oval(352, 880, 36, 10), 0.4);
      figure(b, CAST.ida, {
        at: [338, 878],
        size: 176,
        pose: 'read',
        facing: -55,
        above: 28,
        holdsInBoth: BELONGINGS.letter,
        wind: 0.5,
      });
    },
    sunBall: (b) => b.at(14, 180, 0.8, 0, () => sunshineRecorder(b)),
    windCups(b) {
      for (const [x, y] of points('26 956,172 954,50 900')) wildFlower(b, 'primrose', x, y, 30);
      b.shadow(ribbon('124 960,190 930,250 920', 10), 0.35);
      metalRod(b, segment(124, 970, 112, 790), 15, METALS.iron);
      b.solid(oval(119, 884, 27), METALS.brass);
      b.flat(oval(119, 884, 21), '#fff8e4');
      times(10, (i) => b.line([polar(119, 884, (i / 10) * TAU, 15), polar(119, 884, (i / 10) * TAU, 20)], 1.2));
      b.flick(115, 888, -0.8, 24, 3.4, RED(0.4));
      for (const start of [0.9, 2.5, 4.05, 5.6]) b.cut(arc(112, 786, 98, 64, start, start + 0.7), 3, '#fffce8', 0.85);
      for (const turn of [3.6, 5.17, 0.46, 2.03]) {
        const cup: Point = [112 + 84 * cos(turn), 786 + 54 * sin(turn)];
        metalRod(b, [[112, 786], cup], 5);
        b.at(...cup, 1, turn + PI / 2, () => {
          b.solid([...arc(0, 0, 28, 25, -PI / 2, PI / 2), ...arc(0, 0, 11, 25, PI / 2, PI * 1.5)], METALS.copper);
          if (cos(turn) > 0.6) return;
          b.paint(oval(0, 0, 12, 25), (_, y) => METALS.copper(0.3 + y / 80));
          b.key(oval(0, 0, 11, 24), 2, METALS.copper(0.95));
        });
      }
      b.at(112, 794, 1, 0, () => turnedMetal(b, '14 0,14 12!,7 16,8 24,2 30', METALS.brass, { tilt: 0.55 }));
    },
  },
);
