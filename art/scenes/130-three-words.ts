import { CAST } from '../cast/people';
import { sundries } from '../cast/sundries';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp } from '../medium/colour';
import { fromPath, near, rays, rings, type Field } from '../medium/fields';
import { abs, atan2, exp, floor, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
  grow,
  loft,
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
  type Point,
} from '../medium/shapes';
import { flock } from '../motifs/birds';
import { cloth } from '../motifs/cloth';
import { flower, leaf } from '../motifs/foliage';
import { tartan } from '../motifs/patterns';
import { boulder, crag } from '../motifs/rock';
import { glitter, swell } from '../motifs/sea';
import { glint, moon, stars, sun } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { surf } from '../motifs/surf';
import { tuft, turf } from '../motifs/turf';
import { glass, metalRod } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { rushChair, stool, wingChair } from '../places/indoors/chairs';
import { jigsaw, jigsawPiece } from '../places/indoors/jigsaw-pieces';
import { luggageLabel } from '../places/indoors/records';
import { cottage } from '../places/outdoors/station';
import { steamer } from '../places/outdoors/steamer';
import { tower } from '../places/outdoors/tower';
import { view, type Spot } from '../places/view';
import { cloudBank } from '../props/cloud-bank';
import { eiderDuck } from '../props/eider-duck';
import { LIVERIES, paintedOar } from '../props/perch-timber';

const HORIZON = 414;
const SUN: Point = [352, 394];
const SKY = ramp('#141c58 #1c3c88 #1c74a4 #48b0b0 #b8d8a4 #fcd078 #fc9c48 #ffc850 #fff0a8');
const HIGH_CLOUD = ramp('#302c7c #603c94 #b04890 #f06c78 #ffb078');
const LOW_CLOUD = ramp('#6c3888 #c04478 #f46c50 #ffac48 #fff0a0');
const SEA = ramp('#101c50 #183c80 #1c7094 #30a8a8 #a8d8b8');
const AFTERGLOW = ramp('#7c4898 #d85880 #fc8858 #ffc858 #fff6c0');
const TURF = ramp('#0c1830 #10383c #1c6440 #58963c #c0c048 #ffe080');
const CLIFF = ramp('#1c1840 #44285c #843c5c #d4684c #ffb868');
const SOOT = ramp('#0a0c20 #181c3c #303c68 #c88868');
const BREAST = ramp('#585c9c #a098c8 #f0d8d0 #fff0cc #fffcec');
const ORANGE = ramp('#901c20 #e84818 #fc8420 #ffd068');
const LAMPLIGHT = ramp('#58a0e8 #c8b8e0 #ffc898 #ffdc78 #fff4c0');
const RIM_LIGHT = '#ffd878';

const WATER = rect(-8, HORIZON, 784, 330);
const BROW = curve('-8 690,90 684,220 700,360 706,480 690,600 656,776 636');
const LIGHTHOUSE = view({ at: [650, 500], scale: 5.8, yaw: -24, pitch: 2, distance: 220, stretch: 1.06 });
const IDAS_HEIGHT = 430;
const FOOT = IDAS_HEIGHT / 6.05;

/** Paints a thing against the sunset: a burning edge on the side towards the sun, and dusk on the other. */
function backlit(b: Brush, name: string, [x, y]: Point, draw: () => unknown) {
  const sunward = Math.sign(SUN[0] - x);
  const same = () => b.seeded(name, draw);
  const about = rect(x - 200, y - 380, 400, 420);
  b.clip(rect(x - 200, y - 380, 400, 330), () =>
    b.at(sunward * 2, -1.8, 1, 0, () => b.recolour(() => RIM_LIGHT, same)),
  );
  b.onto(same, () => {
    b.shade(about, (u, v) => 0.26 * step(-30, 110, (x - u) * sunward) + 0.16 * step(y - 150, y, v), { flow: 1.3 });
    b.shine(about, (u, v) => 0.4 * step(-10, 110, (u - x) * sunward) * step(y - 40, y - 160, v), '#ff9850');
  });
}

/** A head 60 across, facing right. */
function puffinsHead(b: Brush) {
  b.cut('-33 4,-29 -18,-8 -32,14 -30,27 -19', 5, RIM_LIGHT);
  b.coat('-32 8,-28 -17,-8 -30,14 -28,27 -18,28 16,16 34,-20 34', (_x, _y, tone) => SOOT(0.3 + tone * 0.5), {
    edge: 0,
    length: 6,
  });
  b.coat('25 -16!,8 -21,-12 -16,-25 -1!,-15 15,4 23,25 16!', (_x, y, tone) => BREAST(0.72 + tone * 0.2 - y / 90), {
    edge: 0,
    length: 4,
    vary: 0.04,
  });
  b.cut('4 -5,-8 -4,-21 1', 1.6, '#545c80');
  b.fill(poly('2 -8,6 -17,11 -8'), '#485478');
  b.dot(6.5, -5.5, 4.3, '#e84420');
  b.dot(6.5, -5.5, 3.1);
  b.dot(7.6, -6.8, 1, '#fffef4');
  const bill = shape('23 -21!,38 -19,53 -8,62 8!,50 18,37 22,24 19!,22 4');
  b.paint(bill, (_, y) => ORANGE(0.45 - y / 70), { edge: 0 });
  b.clip(bill, () => {
    b.fill(oval(20, 3, 22, 29), '#ffd850');
    b.fill(oval(20, 3, 19, 27), '#50648c');
    b.fill(oval(18, 0, 8, 36), '#fce088');
    for (const x of [35, 41]) b.cut(arc(x, 4, 13, 24, -1.2, 1.1), 1.4, ORANGE(0));
  });
  b.key(bill);
  b.line('22 5,42 6,61 8', 1);
  b.dot(21, 6, 3.6, '#ffb028');
}

/** A puffin standing on x, y, 170 high at a scale of 1. A negative scale faces it left. */
function puffin(b: Brush, at: Point, scale: number, nod = 0) {
  b.at(...at, scale, 0, () => {
    b.shadow(oval(-6, 4, 48, 10), 0.55);
    for (const x of [12, -10]) {
      b.line(segment(x + 2, -30, x, -3), 7, ORANGE(0.5));
      b.flat(move('-5 -4!,28 -9!,27 -4,35 0!,25 2,22 7!,-4 1!', x, -x * 0.2), ORANGE(0.58));
    }
    b.cut('-22 -124,-39 -90,-46 -48,-59 -16', 4, RIM_LIGHT);
    b.coat(
      '-22 -122,20 -124,38 -94,42 -58,24 -26,-14 -20,-58 -14!,-44 -48,-38 -88',
      (_x, _y, tone) => SOOT(0.3 + tone * 0.45),
      { edge: 0, length: 8 },
    );
    b.coat(
      '35 -102!,44 -70,38 -38,16 -19,-20 -21,-14 -52,-4 -86,12 -98',
      (_x, y, tone) => BREAST(0.6 + tone * 0.45 - step(-70, -16, y) * 0.26),
      { edge: 0, length: 8, from: -0.3, vary: 0.05 },
    );
    times(12, (i) => {
      const root: Point = [-30 + (i % 4) * 7 + floor(i / 4) * 3, -66 - floor(i / 4) * 16];
      b.flick(root[0] + 1.2, root[1] + 1, 1.95, 48 - i * 1.4, 10, SOOT(0.84));
      b.flick(...root, 1.95, 48 - i * 1.4, 9.4, SOOT(0.25));
    });
    b.at(4, -138, 1, nod, () => puffinsHead(b));
  });
}

/** A puffin coming in to land, feet out. */
function landingPuffin(b: Brush, at: Point, scale: number, bank: number) {
  const wing = (x: number, angle: number, tone: number) =>
    b.at(x, -12, 1, angle, () => {
      times(13, (_, t) => {
        const root = along('70 -4,40 2,0 6', t);
        b.flick(root[0] + 1.5, root[1], -0.1 - t * 1.3, 62 - t * 26, 13, SOOT(1));
        b.flick(...root, -0.1 - t * 1.3, 60 - t * 26, 12, SOOT(tone + b.jitter(0.1)));
      });
      b.coat('-8 16,40 14,78 4,110 -6!,60 -12,0 -14', () => SOOT(tone - 0.1), { edge: 0, length: 8 });
    });
  b.at(...at, scale, bank, () => {
    wing(22, -1.25, 0.3);
    for (const angle of [2.3, 2.8])
      b.at(-38, 18, 1, angle, () => b.flat('0 -3!,20 -3!,44 -14!,41 -4,48 1!,41 5,43 14!,20 3!,0 3!', ORANGE(0.55)));
    b.coat(
      '-78 4!,-40 -18,10 -26,50 -20,54 14,10 32,-40 24',
      (_x, y, tone) => (y > 2 ? BREAST(0.6 + tone * 0.3) : SOOT(0.3 + tone * 0.4)),
      { edge: 0, length: 8 },
    );
    b.at(60, -12, 0.86, 0.1, () => puffinsHead(b));
    wing(4, -2.05, 0.5);
  });
}

function blossomSpray(b: Brush, course: string) {
  const twig = curve(course);
  b.solid(
    ribbon(twig, (t) => 3.6 - 2 * t),
    '#6c3c34',
    { edge: 0.6 },
  );
  times(4, (_, share) => {
    const [x, y] = along(twig, lerp(0.56, 1, share));
    times(3, () =>
      leaf(b, x, y, b.random(TAU), b.random(22, 31), TURF(b.random(0.6, 0.85)), { width: 0.5, edge: 0.6 }),
    );
    times(3, (i) => {
      const at = polar(x, y, i * 2.1 + share * 5, b.random(6, 11));
      b.shadow(oval(at[0] + 1, at[1] + 2, 10), 0.3);
      flower(b, ...at, b.random(9, 12), [b.pick(['#fff4ec', '#ffe4e4', '#fcc0cc']), '#fffaf0', '#e8b030'], {
        petals: 5,
        edge: 0.4,
        tilt: b.random(0.75, 1),
      });
    });
    times(2, () => b.solid(oval(...polar(x, y, b.random(-PI, 0), 20), 3.8), '#f0507c', { edge: 0.5 }));
  });
}

/** The picture that they are doing, within ±50 by ±62: the one that they are in. */
function littleSunset(b: Brush) {
  b.wash(rect(-52, -64, 104, 70), (_, y) => SKY(0.2 + (y + 64) / 100));
  b.dot(-12, 2, 13, '#fffae0');
  b.fill(rect(-52, 4, 104, 60), SEA(0.45));
  times(6, (i) => b.cut(segment(-26 + b.jitter(5), 8 + i * 6, 2 + b.jitter(5), 8 + i * 6), 4, AFTERGLOW(0.8)));
  b.fill('-52 46!,10 40,52 20!,52 64!,-52 64!', TURF(0.6));
  times(5, (i) => b.fill(rect(22 - i * 0.6, i * 13 - 34, 14 + i * 1.2, 13), i % 2 ? '#e03828' : '#fff4dc'));
  b.dot(29, -41, 7, '#ffe060');
}

export default scene(
  { colour: '#ffd088', shade: '#40348c', ink: '#1c1434', from: SUN },
  {
    sky(b) {
      const heaven = rect(-8, -8, 784, HORIZON + 12);
      const blaze = near(...SUN, 300, 190);
      const tone: Field = (x, y) =>
        0.74 * (max(0, y) / HORIZON) ** 1.1 +
        0.26 * blaze(x, y) +
        0.05 * noise(x, y + x * 0.2, 220, 26) +
        0.1 * step(700, 0, x) * step(300, 0, y);
      const flow = rings(SUN[0], SUN[1] + 700);
      b.paint(heaven, (x, y) => SKY(tone(x, y)), { flow, gap: 3.4, length: 60, drift: 14, vary: 0.05, edge: 0 });
      b.carve(heaven, {
        flow,
        gap: 6,
        length: 70,
        colour: (x, y) => SKY(tone(x, y) + 0.12),
        width: (x, y) => 0.15 + 0.4 * noise(x, y, 140, 30),
      });
      b.shine(
        heaven,
        (x, y) =>
          0.3 * step(0, 0.5, sin(atan2(y - SUN[1], x - SUN[0]) * 19 + 1)) * step(460, 60, distance([x, y], SUN)),
        '#ffc8a0',
      );
      b.clipOut(oval(92, 62, 25), () => stars(b, '-8 -8!,776 -8!,776 130!,400 96,-8 70!', { gap: 17 }));
      moon(b, 92, 62, 24, { phase: 0.24, facing: 0.95 });
      glint(b, 176, 34, 13);
      sun(b, ...SUN, 38, { reach: 6 });
    },
    clouds(b) {
      cloudBank(b, '170 72,300 66,450 52', 20, HIGH_CLOUD);
      cloudBank(b, '300 34,420 30,560 18', 13, HIGH_CLOUD);
      cloudBank(b, '-110 150,60 186,250 214', 50, HIGH_CLOUD);
      cloudBank(b, '400 240,580 222,880 186', 50, HIGH_CLOUD);
      cloudBank(b, '-70 246,90 272,300 288', 36, LOW_CLOUD);
      cloudBank(b, '380 308,560 296,850 270', 32, LOW_CLOUD);
      cloudBank(b, '-60 322,60 330,200 334', 18, LOW_CLOUD);
      cloudBank(b, '420 362,600 356,830 344', 20, LOW_CLOUD);
      for (const at of points('590 34,738 40')) glint(b, ...at, b.random(10, 14));
    },
    sea(b) {
      swell(b, WATER, SEA, { size: 90, steep: 0.6, whitecaps: 0, tone: 0.04 });
      const path: Field = (x, y) =>
        exp(-(((x - SUN[0]) / (110 + (y - HORIZON) * 0.16)) ** 2)) * 0.8 + 0.34 * step(HORIZON + 110, HORIZON, y);
      b.wash(WATER, (x, y) => fade(AFTERGLOW(path(x, y) * 0.7), step(0.1, 0.8, path(x, y)) * 0.9));
      b.clip(WATER, () => {
        for (const [x, y, size] of b.recede(WATER, [9, 40], [0.8, 0.11])) {
          const heat = path(x, y) + b.jitter(0.28);
          if (b.chance(0.14 + path(x, y) * 0.6))
            b.flick(
              x - size / 2,
              y,
              -0.08,
              size * b.random(0.7, 1.6),
              size * 0.085,
              b.chance(0.2) ? SEA(0.45) : AFTERGLOW(heat + 0.12),
              0.1,
            );
        }
      });
      glitter(b, WATER, SUN[0], { width: 30 });
    },
    theAunts(b) {
      for (const [stack, sunny] of [
        ['18 452!,24 396,33 352!,44 348!,51 400,58 452!', 52],
        ['64 456!,66 420,76 398!,96 402!,104 426,108 456!', 104],
        ['-16 460!,-8 426,4 408!,14 414!,14 460!', 16],
      ] as const)
        b.haze('#c06898', 0.24, () =>
          crag(b, stack, CLIFF, { block: [8, 18], tone: (x) => 0.12 + 0.4 * step(sunny - 20, sunny, x) }),
        );
      surf(b, '-8 460,30 453,70 457,112 456', 2);
    },
    steamer(b) {
      const ship = view({ at: [252, 436], scale: 1.25, yaw: -48, pitch: 4, stretch: 1.15 });
      for (const wake of ['204 441,170 450,124 466', '210 444,196 456,176 474']) surf(b, wake, 1.3);
      smoke(
        b,
        move(curve('0 2,-12 -14,-44 -24,-110 -26'), ...ship.point(-5, 0, 34)),
        22,
        ramp('#48307c #8c4c90 #f09078'),
      );
      b.shadow(oval(252, 445, 52, 7), 0.5);
      steamer(b, ship, { smoke: false, wind: -0.6, shadows: 0 });
    },
    headland(b) {
      b.withLight({ from: PI + 0.3 }, () =>
        crag(b, '548 640!,556 580,552 540,566 504!,776 490!,776 660!', CLIFF, {
          block: [20, 40],
          tone: (x, y) => 0.42 - 0.16 * step(560, 760, x) - 0.1 * step(540, 640, y),
        }),
      );
      surf(b, '530 636,590 634,680 628,776 620', 3.4);
      turf(b, '560 510!,584 494,650 484,776 478!,776 540!,720 534,670 526,610 522', TURF, {
        blade: [2, 4],
        tone: (x) => 0.08 - 0.3 * step(580, 780, x),
        flowers: ['#fc98b8'],
      });
      b.cut('672 502,710 514,790 516', 6, '#e8a880');
      for (const [x, y] of points('580 508,596 514,626 519,692 524,742 531'))
        puffin(b, [x, y], b.pick([-0.055, 0.055]));
    },
    theLight(b) {
      const [x, y] = LIGHTHOUSE.point(0, 0, 59.2);
      const strength: Field = (u, v) =>
        step(760, 0, abs(u - x)) * step(1, 0.55, abs(v - y) / (17 + abs(u - x) * 0.075));
      const band = rect(-8, y - 70, 784, 140);
      b.wash(band, (u, v) => fade(LAMPLIGHT(strength(u, v)), min(0.96, strength(u, v) * 1.5)));
      for (const side of [-1, 1])
        b.carve(rect(side < 0 ? -8 : x, y - 70, side < 0 ? x + 8 : 140, 140), {
          flow: rays(x - side * 220, y),
          gap: 4,
          length: 90,
          colour: (u, v) => LAMPLIGHT(strength(u, v) + b.pick([-0.15, 0.4])),
          width: (u, v) => 0.5 * strength(u, v) ** 0.5,
        });
    },
    lighthouse(b) {
      const liveries = Object.values(LIVERIES);
      const perches = (side: number) =>
        times(14, (i) => {
          const rib = (reach: number, z: number): Spot => [...polar(0, 0, (i * TAU) / 14 + 0.1, reach), z];
          if (Math.sign(LIGHTHOUSE.depth(rib(9, 0))) === side)
            paintedOar(
              b,
              LIGHTHOUSE.point(...rib(9, 51)),
              LIGHTHOUSE.point(...rib(20, 49 - 1.2 * side * abs(LIGHTHOUSE.depth(rib(1, 0))))),
              2.1,
              nth(liveries, i),
            );
        });
      b.withLight({ from: PI + 0.1, colour: '#ffb868' }, () => {
        cottage(b, LIGHTHOUSE.moved([22, 2, 0], 0, 0.85), { shadows: 0, night: true });
        perches(1);
        const { lantern } = tower(b, LIGHTHOUSE, { lantern: 'lit', beam: 0, shadows: 0 });
        perches(-1);
        b.glow(lantern.x, lantern.y, 80, '#ff9030', 0.3);
      });
    },
    homingPuffins(b) {
      landingPuffin(b, [476, 262], 0.42, 0.2);
      landingPuffin(b, [304, 236], 0.27, -0.25);
      landingPuffin(b, [534, 388], 0.22, 0.55);
      flock(b, oval(200, 312, 70, 12), { gap: 22, span: 10, colour: '#58306c' });
    },
    turf(b) {
      const [below, sunlit] = [fromPath(BROW), near(SUN[0], 740, 200, 190)];
      turf(b, [...BROW, [776, 968], [-8, 968]], TURF, {
        blade: [11, 34],
        tone: (x, y) => 0.3 * sunlit(x, y) + 0.24 * step(36, 0, below(x, y)) - 0.2,
        flowers: ['#a898fc', '#fff0d0'],
      });
      times(17, (_, t) => wildFlower(b, 'thrift', ...along(move(BROW, 0, 14 + b.random(16)), t), b.random(30, 46)));
      for (const shadow of ['76 800!,280 810!,210 968!,-60 968!', '420 812!,580 800!,740 968!,500 968!'])
        b.shade(shadow, (_, y) => 0.5 * step(1000, 810, y), { flow: PI / 2 });
      b.shine(
        [...move(BROW, 0, -8), [776, 968], [-8, 968]],
        (x, y) =>
          0.55 * sunlit(x, y) * step(120, 30, abs(x - SUN[0]) - (y - 700) * 0.3) + 0.3 * step(90, 0, below(x, y)),
        '#ff9838',
      );
      puffin(b, [34, 716], 0.36, -0.1);
      puffin(b, [662, 692], -0.36);
      puffin(b, [744, 664], -0.27, -0.4);
    },
    father(b) {
      backlit(b, 'father', [178, 812], () =>
        wingChair(b, view({ at: [170, 812], scale: FOOT, yaw: -116, pitch: 13, stretch: 0.95 }), {
          sitter: ({ x, y }) =>
            figure(b, VARIANTS.abelOutdoors, {
              at: [x + 12, y - 3],
              on: 'seat',
              size: IDAS_HEIGHT,
              pose: 'sit-forward',
              facing: 114,
              above: 10,
              adjust: { lean: 11, curl: 10 },
              head: { nod: 8, turn: -8 },
              expression: 'laugh',
              leftHand: { to: [322, 640], grip: 'pinch', palm: 'down' },
              shadow: false,
              behind: ({ leftHand }) =>
                jigsawPiece(b, leftHand[0] + 11, leftHand[1] + 7, 26, {
                  colour: '#1c489c',
                  angle: 0.4,
                  shadow: false,
                  picture: () => glint(b, 0, 0, 26),
                }),
            }),
        }),
      );
    },
    squareBeard(b) {
      const beard = shape(
        '258 529!,264 535,273 539,281 535!,286 548,288 564,287 578!,276 580,266 574!,262 556,257 542',
      );
      b.cut('282 534,288 550,290 566,288 580', 3.4, RIM_LIGHT);
      b.coat(beard, (x, _y, tone) => BREAST(0.62 + tone * 0.24 + (x - 272) / 90), {
        flow: 1.35,
        gap: 1.6,
        length: 11,
        edge: 0.4,
      });
      b.carve(beard, { flow: 1.35, gap: 3, length: 18, width: 0.26, colour: BREAST(0.2) });
    },
    rugAndCat(b) {
      const rug = loft('59 552,90 546,126 556', '56 676,92 700,126 690');
      b.shadow(move(patch(rug), 2, 8), 0.4);
      cloth(
        b,
        rug,
        tartan([
          ['#30488c', 10],
          ['#e8c890', 2],
          ['#84305c', 6],
        ]),
        { folds: 3, fringe: 9 },
      );
      luggageLabel(b, 196, 604, 46, [], { angle: 0.1 });
      const stick = curve('212 838,226 760,240 684,246 668,258 666,263 678');
      b.shadow(ribbon(move(stick, -5, 3), 6), 0.4);
      metalRod(b, stick, 6, ramp('#381c20 #8c4c28 #dc9848 #ffd878'));
      backlit(b, 'cat', [110, 600], () =>
        sundries(b, { at: [108, 552], size: IDAS_HEIGHT, pose: 'loaf', facing: 100, look: 40, above: 10 }),
      );
    },
    trayBetweenThem(b) {
      stool(b, view({ at: [352, 826], scale: FOOT * 1.08, yaw: 12, pitch: 16 }), { colour: '#a86038' });
      const tray = shape('296 674,354 671,412 674,424 700,428 728,354 734,278 728,283 700');
      b.flat(move(tray, 0, 5), '#140c20');
      b.paint(tray, '#281c34');
      b.key(grow(tray, 0.96), 1.6, RIM_LIGHT);
      for (const at of points('292 720,414 720,302 682,406 682'))
        flower(b, ...at, 6.5, ['#f0587c', '#b82048', '#ffd0c0'], { tilt: 0.6 });
      b.at(354, 701, [1, 0.46], 0, () => jigsaw(b, 0, 0, 86, () => littleSunset(b)));
      for (const [x, y] of points('297 701,411 702'))
        jigsawPiece(b, x, y, 17, { colour: AFTERGLOW(b.random(0.4, 0.8)), tilt: 0.6 });
    },
    ida(b) {
      backlit(b, 'ida', [516, 826], () =>
        rushChair(b, view({ at: [524, 826], scale: FOOT, yaw: 140, pitch: 13 }), {
          sitter: ({ x, y }) =>
            figure(b, CAST.ida, {
              at: [x, y],
              on: 'seat',
              size: IDAS_HEIGHT,
              pose: 'sit',
              facing: -140,
              above: 13,
              head: { turn: 8, tilt: 12, nod: -2 },
              expression: 'smile',
              shadow: false,
            }),
        }),
      );
      b.detail('chair', rect(384, 474, 232, 380));
    },
    duck(b) {
      b.shadow(oval(412, 906, 70, 12), 0.55);
      b.at(412, 926, 0.25, 0, () => eiderDuck(b, { sitting: true }));
      times(9, (_, t) => tuft(b, 358 + t * 110, 918, 22, { tones: TURF }));
    },
    turnipBlossom(b) {
      const hollow = near(690, 810, 110, 100);
      b.shade(rect(590, 700, 190, 220), (x, y) => 0.5 * step(0.4, 0.9, hollow(x, y)));
      boulder(b, 690, 950, 190, 62, { tones: CLIFF, crust: 0 });
      b.shadow(oval(696, 908, 42, 9), 0.6);
      for (const course of [
        '676 900,694 820,724 738',
        '706 900,678 830,640 764',
        '670 898,704 832,756 780',
        '690 902,686 820,678 744',
        '708 886,672 828,622 812',
      ])
        blossomSpray(b, course);
      b.at(688, 906, 1, 0, () => glass(b, '26 0,30 6,30 48,23 58,25 66', { tint: '#88e0d0' }));
    },
    nearPuffins(b) {
      boulder(b, 120, 984, 290, 70, { tones: CLIFF, crust: 0 });
      puffin(b, [150, 930], -0.68, -0.3);
      puffin(b, [56, 940], 0.84, 0.3);
    },
    thrift(b) {
      for (const [x, y, height] of [
        [252, 930, 74],
        [300, 996, 100],
        [540, 946, 76],
        [470, 1010, 96],
        [600, 1010, 100],
        [770, 1000, 96],
        [-6, 1020, 84],
        [620, 742, 50],
        [20, 790, 60],
      ] as const)
        wildFlower(b, 'thrift', x, y, height);
      wildFlower(b, 'primrose', 384, 976, 60);
      wildFlower(b, 'primrose', 222, 984, 52);
    },
  },
);
