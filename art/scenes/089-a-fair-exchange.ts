import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { inWinter, VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { fromPath, near, rings } from '../medium/fields';
import { abs, max, min, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
  lengthOf,
  move,
  oval,
  points,
  poly,
  rect,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { oar } from '../motifs/boats';
import { stormClouds, streak } from '../motifs/clouds';
import { crate } from '../motifs/gear';
import { rope } from '../motifs/rope';
import { glitter, swell } from '../motifs/sea';
import { glint, sky } from '../motifs/sky';
import { foam, surf } from '../motifs/surf';
import { tuft } from '../motifs/turf';
import { snowfall, snowfield } from '../motifs/weather';
import { stove, tulipTile } from '../places/indoors/stove';
import { view } from '../places/view';
import { clinkerBoat, type Hull } from '../props/clinker-boat';
import { AFTER_YOU } from '../props/gunn-boats';
import { trawler } from '../props/trawler';

const JADE = ramp('#102850 #0c5868 #189080 #58cca0 #d8f8c0');
const FROTH = ramp('#6078b0 #b8b8dc #ffdcd4 #fffaf0');
const DRIFT = ramp('#5c5ca0 #a898cc #f4c8d0 #fff4ec');
const HORIZON = 262;
const SUN: Point = [104, 208];
const CREST = curve('-20 500,120 478,300 440,460 385,590 335,690 322,790 360');
const FOAM_CLAW = shape('-16 4,-12 -10,4 -15,20 -10,27 2!,17 -4!,19 9!,10 1!,9 14!,1 6!,-4 14');
const SHORE = curve('-10 770,150 782,300 812,470 812,620 846,780 850');

/** Broken water heaped along a path, with fingers of foam thrown towards `toss`. */
function whiteWater(b: Brush, path: Shape, size: number, toss: number) {
  const claw = min(size, 15);
  for (const [tone, drop] of [
    [0.92, -0.5],
    [0.2, 0.7],
    [0.45, 0.3],
    [0.8, -0.1],
  ] as const)
    times((lengthOf(path) * size * 3) / claw ** 2, (_, t) => {
      const [x, y] = along(path, t);
      const reach = claw * (0.75 + 0.55 * noise(x, y, 60)) * (0.4 + 0.6 * sin(t * PI) ** 0.4) * b.random(0.35, 0.85);
      const colour = FROTH(tone + b.jitter(0.22));
      b.at(
        x + b.jitter(size * 0.7),
        y + size * (drop + b.jitter(0.45)) * (0.85 + 0.6 * noise(x, y, 34)),
        reach / 20,
        toss + b.jitter(0.5),
        () => {
          b.fill(move(FOAM_CLAW, 2, 4), FROTH(tone - 0.6));
          b.fill(FOAM_CLAW, colour);
          times(2, () => b.dot(b.random(10, 44), b.jitter(30), b.random(0.8, 2.6), FROTH(0.95)));
        },
      );
    });
}

function lashedStove(b: Brush, hull: Hull) {
  const stand = view({ at: hull.view.point(-4.1, 0, 1.15), scale: 53, yaw: -20, pitch: 3 });
  stove(b, stand, { make: 'enamel', lit: false, withKettle: false, flue: 5.2 });
  const front = stand.wall([-1.7, -1.9], [1.7, -1.9], 0.4);
  b.flat(front.rect(2.42, 0.43, 0.54, 0.53), '#584858');
  times(5, (i) => b.line(front.map(segment(2.47, 0.5 + i * 0.1, 2.91, 0.5 + i * 0.1)), 1.2, '#a898a0'));
  for (const [x, splay] of [
    [-1.55, -0.4],
    [-0.1, 0],
    [1.6, 0.5],
  ] as const) {
    const corner = stand.point(x, -2, 2.78);
    rope(b, [stand.point(x, -0.2, 2.8), corner], 4, '#f0c070');
    rope(b, [corner, stand.point(x + splay, -2.5, -0.4)], 4, '#f0c070');
  }
  b.cut([stand.point(-1.8, -2, 2.76), stand.point(1.8, -2, 2.76)], 3, '#ffb890');
  for (const [x, z] of points('1.75 2.7,-0.35 1.65,-1.7 2.7')) glint(b, ...stand.point(x, -2, z), 13, '#fff0d8');
}

export default scene(
  { colour: '#ffd0b0', shade: '#38387c', ink: '#181834', from: -2.8 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#484080 #a05890 #f08888 #ffc080'), { sun: SUN, wind: 0.5 });
      b.glow(...SUN, 190, '#ffb060', 0.8);
      b.paint(oval(...SUN, 50), (_, y) => mix('#f85830', '#d01c38', step(160, 255, y)), { edge: 0, vary: 0.05 });
      for (const [x, y, width] of [
        [30, 186, 150],
        [210, 140, 230],
        [70, 100, 200],
        [270, 206, 210],
        [370, 236, 170],
      ] as const)
        streak(b, x, y, width, 10, '#a04880', '#ffc090');
    },
    squall(b) {
      const tones = ramp('#242858 #484884 #8868a0 #f8a0a0');
      stormClouds(b, poly('230 -20,790 -20,790 110,520 80'), tones, { size: 60, slant: 0.15 });
      b.carve(poly('470 60,790 60,790 270,380 270'), {
        flow: 2.05,
        gap: 5,
        length: 90,
        colour: (x, y) => tones(0.55 + 0.3 * noise(x + y / 2, 0, 30)),
        alpha: 0.7,
        width: (x, y) => step(440, 760, x) * (0.7 + 0.4 * noise(x + y / 2, 0, 40)),
      });
    },
    offing(b) {
      const sea = rect(-8, HORIZON, 784, 270);
      swell(b, sea, ramp('#202860 #384888 #587ca0 #e8a0a8'), { steep: 1.4, whitecaps: 0.5 });
      glitter(b, sea, SUN[0], { width: 52, colour: '#ff8860' });
      trawler(b, 618, HORIZON + 12, 250, { casks: 1 });
      surf(b, '230 296,340 286,450 296', 5);
      surf(b, '-20 376,80 362,240 372', 8);
    },
    breaker(b) {
      const foot = curve('-160 800,40 830,240 860,460 880,700 900,900 900');
      const depth = fromPath(CREST);
      const water = (x: number, y: number) =>
        JADE(
          max(0.98 - depth(x, y) / 330, 0.12) +
            0.45 * step(690, 830, y) +
            0.1 * noise(x + y, y, 50, 130) -
            0.22 * step(400, 0, x),
        );
      const flow = (x: number, y: number) => -1.15 + step(0, 380, depth(x, y)) * 1.05;
      const face = [...CREST, ...points('790 900,-20 900')];
      b.paint(face, water, { flow, length: 60, gap: 4.5, vary: 0.2, edge: 0 });
      b.wash(
        face,
        (x, y) => {
          const down = depth(x, y);
          const across = x + (down * down) / 330 + down * 0.3;
          const vein = abs(noise(across, down, 46, 70) + 0.35 * noise(across, down, 15, 20));
          return fade(
            FROTH(0.85 - down / 700),
            0.85 * step(0.04 + down / 4200, 0.015 + down / 4200, vein) * step(20, 110, down),
          );
        },
        0.5,
      );
      const backwash = curve('560 640,660 606,790 590');
      foam(b, oval(720, 630, 190, 90), backwash, { reach: 64, colour: FROTH(0.7) });
      foam(b, [...move(SHORE, 0, -90), ...[...foot].reverse()], SHORE, { reach: 70, colour: FROTH(0.85) });
      whiteWater(b, CREST, 22, 0.6);
    },
    curl(b) {
      const lip = shape('640 345!,700 322,790 340!,790 560!,735 540,716 470,694 400');
      b.shade(rect(600, 370, 150, 230), near(704, 480, 46, 90), { flow: rings(590, 520) });
      b.paint(lip, (x, y) => JADE(0.95 - (y - 330) / 420 + 0.22 * noise(distance([x, y], [590, 520]), 0, 12)), {
        flow: rings(590, 520),
        length: 70,
        vary: 0.25,
        edge: 0,
      });
      whiteWater(b, curve('610 338,670 362,708 440,722 520,790 580'), 25, 1.7);
      whiteWater(b, curve('630 600,700 566,800 560'), 34, -2.2);
    },
    boat(b) {
      b.at(362, 548, 1, -0.33, () => {
        const v = view({ at: [0, 0], scale: 35, yaw: -17, pitch: 15, distance: 60 });
        b.shadow('-290 40,0 20,260 -10,200 60,-40 110,-240 100', 0.5);
        const grips: Point[] = [];
        const hull = clinkerBoat(b, v, AFTER_YOU, {
          aboard(within) {
            for (const [who, x, expression] of [
              [CAST.fergus, 5.5, 'talk'],
              [CAST.nilo, 3.2, 'worried'],
              [CAST.erland, 0.7, 'stern'],
            ] as const)
              grips.push(
                figure(b, who, {
                  at: v.point(x, -0.4, 1.6),
                  on: 'seat',
                  size: 235,
                  pose: 'row-pull',
                  facing: -62,
                  adjust: { lean: -20 },
                  expression,
                  shadow: false,
                  wind: -0.6,
                }).leftHand,
              );
            lashedStove(b, within);
          },
        });
        whiteWater(b, move(v.path(times(30, (_, u) => hull.waterline(-1, u))), 0, 12), 17, PI + 0.3);
        for (const [x, y] of grips) {
          oar(b, [x, y], [x + 34, y + 190], 7, '#f0b868');
          whiteWater(b, arc(x + 34, y + 180, 30, 12, 0, PI), 11, -2);
        }
      });
    },
    spindrift(b) {
      times(420, () => {
        const [x, y] = along(CREST, b.random(0.7, 1));
        const flight = b.random(1) ** 2 * 60;
        b.dot(x - flight, y - 10 - flight * b.random(0.2, 0.8), b.random(0.6, 2.2), FROTH(b.random(0.6, 1)));
      });
    },
    gulls(b) {
      flyingBird(b, 'gull', 650, 742, 130, { pose: 'up', rotation: -0.15 });
      flyingBird(b, 'gull', 400, 150, 96, { pose: 'up', rotation: -0.3 });
      flyingBird(b, 'gull', 126, 72, 70, { pose: 'glide', rotation: 0.2 });
      flyingBird(b, 'gull', 52, 36, 54, { pose: 'up' });
      flyingBird(b, 'gull', 700, 70, 60, { pose: 'down', rotation: -0.3 });
    },
    beach(b) {
      const sand = [...SHORE, ...points('780 970,-10 970')];
      b.paint(sand, (x, y) => mix('#8c6090', '#ffac80', 0.5 + 0.5 * noise(x, y, 140, 14)), { flow: 0.1, edge: 0 });
      whiteWater(b, SHORE, 13, 1.2);
      const snow = rough('-20 826!,150 836,300 868,480 862,620 892,790 890!,790 980!,-20 980!', 7, 30);
      b.shadow(move(snow, 2, -4), 0.3);
      b.clip(snow, () => snowfield(b, rect(-8, 810, 784, 160), DRIFT));
    },
    packingCase(b) {
      b.shadow('560 938,660 924,720 954,610 966', 0.4);
      crate(b, 612, 938, 92, 52, { colour: '#c88850', label: 'THIS SIDE UP' });
      const straw = ramp('#985028 #e8a848 #fff0a8');
      times(190, (i) =>
        b.flick(
          616 + b.jitter(i < 140 ? 44 : 70),
          (i < 140 ? 882 : 942) + b.jitter(6),
          PI + b.random(-0.3, i < 140 ? 2 : 0.5),
          b.random(10, 26),
          1.8,
          straw(b.random(1)),
        ),
      );
    },
    watchers(b) {
      for (const shadow of [
        '20 915,220 890,340 950,120 965',
        '330 938,372 930,460 965,370 970',
        '410 944,450 940,520 968,440 970',
      ])
        b.shadow(shadow, 0.4);
      const { mouth } = presently(b, { at: [112, 926], size: 250, facing: 84, above: 12 });
      const { leftHand } = figure(b, inWinter(CAST.jess, '#a83048'), {
        at: [352, 940],
        size: 256,
        facing: -125,
        leftHand: [304, 812],
        rightHand: [338, 744],
        wind: -0.7,
        expression: 'sad',
        carry: false,
      });
      rope(b, [mouth, [mouth[0] + 2, mouth[1] + 44], leftHand], 3, '#c89050');
    },
    mossieAndHerTile(b) {
      figure(b, inWinter(VARIANTS.mossieInSpectacles, '#4868b8'), {
        at: [426, 950],
        size: 300,
        facing: -8,
        head: { turn: -34 },
        wind: -0.6,
        carry: false,
        leftHand: { to: [474, 846], nearer: 8 },
        inFront: 'near-arm-and-hands',
        between: () => b.at(448, 842, 1.3, -0.2, () => tulipTile(b)),
      });
      b.detail('kept-tile', rect(404, 792, 88, 88));
    },
    lowSun: (b) =>
      b.relight((x, y) => 1 - 0.2 * step(640, 900, y) + 0.14 * step(600, 0, x) * step(700, 400, y), {
        colour: '#ff9870',
      }),
    marram(b) {
      for (const [x, y] of points('745 962,705 972,770 940,10 975'))
        tuft(b, x, y, b.random(60, 95), { tones: ramp('#583048 #b87040 #f8d088'), wind: -0.7 });
    },
    snow(b) {
      snowfall(b, poly('330 -8,776 -8,776 760,640 300,420 240'), { gap: 22, wind: -0.7 });
      snowfall(b, SHEET, { gap: 70, wind: -0.7 });
    },
  },
);
