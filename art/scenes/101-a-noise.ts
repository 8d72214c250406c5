import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { inWinter } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { abs, atan2, hypot, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  rough,
  segment,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { openBook } from '../motifs/books';
import { streak } from '../motifs/clouds';
import { crag, lichen } from '../motifs/rock';
import { swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { glint, sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { pocketWatch } from '../places/indoors/clocks';
import { aunts } from '../places/outdoors/cliffs';
import { station } from '../places/outdoors/station';
import { view } from '../places/view';
import { spreadWing } from '../props/spread-wing';

const SANDSTONE = ramp('#24123c #5c1c48 #a42c3c #dc5438 #f89860 #ffd8a0');
const ICE = ramp('#1c3890 #2c74c8 #58b8e8 #a8e4f4 #e8fafc #fffef4');
const RIME = ramp('#384090 #6878c0 #a0b8e4 #dce4f0 #fff6e8');
const FROSTED_TURF = ramp('#1c4060 #2c7478 #68a890 #b8d8b8 #fcf8e0');
const SPECTRUM = ramp('#8848d0 #3c78e8 #28c890 #f8ec48 #fc9428 #f03850');
const GINGER = ramp('#481424 #8c2c18 #cc5814 #f48c24 #fcbc58 #fff0b8');
const WHITE_FUR = ramp('#6868a8 #b0b0d4 #f0e8e0 #fffdf0');
const FULMAR_GREY = ramp('#283058 #586490 #98a0bc #dcdce4');

const PILOT: Person = { ...inWinter(islander('pilot', 'man'), '#a83830'), boots: { kind: 'sea', colour: '#382830' } };
const KETTLE: Point = [268, 606];

/** A raft of small ice clouds, peach where the low sun finds them. */
function cloudRaft(b: Brush, course: string, breadth: number) {
  const spine = curve(course);
  const away = fromPath(spine);
  for (const [x, y] of b.scatter(
    ribbon(spine, (t) => breadth * 2 * sin(PI * t)),
    10 + breadth * 0.45,
    4 + breadth * 0.13,
  )) {
    const size = (5 + (breadth - away(x, y)) * 0.4) * b.random(0.7, 1.3);
    const fleece = rotate(b.blob(x, y, size * 1.3, size * 0.3, 0.35, 14), -0.22);
    b.fill(move(fleece, -2, 2.6), '#9888d0', 0.85);
    b.paint(fleece, (_, v) => mix('#fff4dc', '#f8b8b8', 0.45 + (v - y) / size), { flow: -0.22, vary: 0.06, edge: 0 });
  }
}

function icicle(b: Brush, x: number, y: number, length: number) {
  const girth = 2.5 + length * 0.13;
  const spine = times(24, (_, t): Point => [x, y + t * length]);
  const spike = ribbon(spine, (t) => girth * (1 - t) ** 0.85 * (1 + 0.12 * sin(t * length * 0.5 + x)));
  b.shadow(move(spike, -girth * 0.6, 3), 0.45);
  b.wash(spike, (u, v) => ICE(0.66 + ((u - x) / girth) * 0.8 + 0.16 * noise(u, v, 4, 9)), 0.5);
  b.key(spike, 0.6, ICE(0.15));
  b.flick(x + girth * 0.2, y, PI / 2 + 0.02, length * 0.8, girth * 0.2, ICE(1));
}

/** Level rock under hoar frost. Its thin beds overlap like slates, and show red at their broken edges. */
function rimedSlabs(b: Brush, area: Shape) {
  const frost = (tone: number) => (x: number, y: number) =>
    mix(RIME(tone + 0.16 * noise(x, y, 120, 26)), '#f8c0b0', step(0.1, 0.8, noise(x + 300, y, 90, 22)) * 0.7);
  b.paint(area, frost(0.7), { flow: 0.08, edge: 0 });
  b.clip(area, () => {
    for (const [x, y] of b.scatter(area, 170, 62).reverse()) {
      const corners = times(7, (i): Point => {
        const [u, v] = polar(0, 0, i * 0.9 + b.jitter(0.3), b.random(0.8, 1.2));
        return [x + u * y * 0.13, y + v * y * 0.042 + u * 7];
      });
      const slab = rough(poly(corners), 1.2, 12);
      b.shadow(move(slab, -14, 9), 0.35);
      b.paint(
        move(slab, 1, b.random(6, 12)),
        (u, v) => mix(SANDSTONE(0.4 + 0.3 * noise(u, v, 14, 60)), RIME(0.1), 0.4),
        { flow: PI / 2, vary: 0.3, edge: 0.7 },
      );
      b.paint(slab, frost(b.random(0.5, 0.85)), { flow: 0.08, vary: 0.16, edge: 0 });
      b.key(slab, 1.8, ICE(0.95));
    }
  });
  for (const [x, y] of b.scatter(area, 15, 9))
    if (noise(x, y, 50, 20) > 0.1)
      times(3, (i) => b.flick(...polar(x, y, i * 1.05, -y / 260), i * 1.05, y / 130, 0.9, ICE(1)));
}

/** A shelf of sandstone: a rimed top reaching `back` behind its lip, and courses of worn blocks under it. */
function ledge(b: Brush, course: string, back: number, beds: readonly number[]) {
  const lip = rough(curve(course), 3, 26);
  const length = lengthOf(lip);
  let foot = beds.reduce((sum, bed) => sum + bed, 0);
  // The beds dip to the right, where they run into the ground.
  const under = (drop: number) =>
    times(60, (_, t): Point => {
      const [x, y] = along(lip, t);
      return [x + drop * 0.18 * (1 - t), y + drop * step(1.04, 0.66, t) * (1 + 0.16 * noise(x, drop, 60, 20))];
    });
  b.shade(patch(loft(under(foot - 6), move(under(foot + 16), -34, 0))), 0.7, { flow: 0 });
  b.fill(patch(loft(lip, under(foot - 2)), 0.01, 0, 0.98, 1, 40), SANDSTONE(0.05));
  for (const bed of [...beds].reverse()) {
    const face = loft(under(foot - bed - 3), under(foot));
    for (let u = 0; u < 0.99;) {
      const du = Math.min(1 - u, (bed > 30 ? b.random(18, 64) : b.random(60, 200)) / length);
      const block = rough(patch(face, u, 0, du - 1.5 / length, b.random(0.88, 1.08)), 4, 20);
      const tone = b.jitter(0.13) - (bed > 30 ? 0 : 0.12);
      b.solid(block, (level: number) => SANDSTONE(level * 0.8 + 0.13 + tone), {
        depth: 14,
        flow: b.jitter(0.2),
        vary: 0.24,
      });
      b.carve(block, { flow: b.jitter(0.3), gap: 5, length: 40, width: 0.2, colour: SANDSTONE(0.25 + tone) });
      u += du;
    }
    foot -= bed;
  }
  const behind = times(40, (_, t): Point => {
    const [x, y] = along(lip, 1 - t);
    return [x, y - back * abs(sin(PI * t)) ** 0.35 * (1 + 0.14 * noise(x, y, 50))];
  });
  const top = [...lip, ...behind];
  rimedSlabs(b, top);
  if (back < 30) b.key(top, 1, SANDSTONE(0.15));
}

/** A glaze of ice along a lip, dripping in bunches. */
function icicles(b: Brush, course: string, longest: number) {
  const lip = rough(curve(course), 3, 26);
  const places = times(lengthOf(lip) / (3 + longest * 0.07), (_, t) => along(lip, t));
  for (const [x, y] of b.shuffle(places)) {
    const bunch = 0.5 + 0.5 * sin(x / (6 + longest * 0.13) + y * 0.1 + 2 * noise(x, y, 60));
    if (bunch > 0.22) icicle(b, x + b.jitter(2), y, longest * bunch * b.random(0.35, 1));
  }
  b.fill(
    ribbon(move(lip, 0, 2), (_, x, y) => 5 + 4 * noise(x, y, 9)),
    ICE(0.6),
  );
  b.fill(
    ribbon(lip, (_, x, y) => 4 + 3 * noise(x, y, 12)),
    ICE(0.97),
  );
}

/** One tongue of the plume, with its tip at x, y: blue water at the root, torn to white spray at the head. */
function spout(b: Brush, x: number, y: number, girth: number) {
  const aim = atan2(y - KETTLE[1] - 150, (x - KETTLE[0]) * 1.5);
  const sunlit = (x - KETTLE[0]) / 1100 + b.jitter(0.06);
  const place = (t: number, across: number) =>
    polar(
      ...polar(x, y, aim, -girth * (3.8 * (1 - t) + 1.9 * abs(across) ** 1.5 - 0.4)),
      aim + PI / 2,
      across * girth * (0.4 + t * 0.6),
    );
  times(girth * 7, (_, t) => {
    const across = b.jitter(1);
    b.flick(
      ...place(t, across),
      aim + across * 0.35 * t,
      girth * b.random(0.5, 1.1) * (1.7 - t),
      b.random(2, 7) * (1.5 - t * 0.8),
      ICE(0.14 + t * 0.74 + across * 0.12 + sunlit + b.jitter(0.14)),
      across * 0.5 * t,
    );
  });
  times(girth * 4, () => {
    const [across, flung] = [b.jitter(1.15), b.random() ** 2];
    b.dot(
      ...polar(...place(1, across), aim + across, girth * (0.1 + flung * 1.3)),
      b.random(0.8, 3.4) * (1 - flung * 0.6),
      ICE(0.95 + sunlit),
    );
  });
}

/** A block that the Kettle has thrown out, glazed by its spray. */
function glazedBlock(b: Brush, x: number, y: number, size: number, tilt: number) {
  const placed = (flat: Shape) => move(rotate(grow(flat, size / 50, [0, 0]), tilt, [0, 0]), x, y);
  b.shade(b.blob(x - size * 0.9, y - 2, size * 1.4, size * 0.2), 0.7, { flow: 0 });
  for (const [face, tone] of [
    ['-50 -4,-44 -36,-4 -26,2 8', 0.3],
    ['2 8,-4 -26,46 -38,54 -6', 0.66],
  ] as const)
    b.paint(rough(placed(poly(face)), 2.5, 14), (u, v) => SANDSTONE(tone + 0.14 * noise(u, v, 40, 5)), {
      flow: tilt,
      vary: 0.25,
    });
  times(9, (_, t) => icicle(b, ...along(placed(poly('-43 -37,-4 -27,45 -39')), t), size * b.random(0.25, 0.7)));
  b.solid(
    rough(placed(poly('-45 -36,-12 -54,30 -52,47 -38,-4 -25')), 2.5, 14),
    (tone: number) => ICE(0.4 + tone * 0.6),
    { edge: 0.6 },
  );
}

/** Last summer's thrift: a cushion furred with frost, and papery heads. */
function frozenThrift(b: Brush, x: number, y: number, size: number) {
  b.at(x, y, size / 40, 0, () => {
    const cushion = shape('-40 0,-30 -18,0 -27,30 -19,40 0,0 8');
    b.shadow(move(cushion, -12, 5), 0.5);
    b.fill(cushion, FROSTED_TURF(0.05));
    for (const [u, v] of b.scatter(cushion, 9, 7))
      times(9, (_, t) => b.flick(u, v, -3.4 + t * 3.7, 8, 1.7, FROSTED_TURF(0.5 + u / 130 - v / 90 + b.jitter(0.25))));
    times(7, (_, t) => {
      const head = polar(t * 40 - 20, -16, -2.1 + t * 1.1, b.random(26, 52));
      b.line([[t * 40 - 20, -14], head], 1.4, '#603030');
      b.flat(b.blob(...head, 6.4, 5.4), '#c88060');
      times(16, (i) => b.flick(...polar(...head, i * 2.4, b.random(5)), i * 2.4, 5, 1.7, b.pick([ICE(1), '#f8d0b0'])));
    });
  });
}

function nearFulmar(b: Brush, x: number, y: number, scale: number, bank: number) {
  b.at(x, y, scale, bank, () => {
    b.at(4, -6, [0.85, -0.8], -1.8, () => spreadWing(b, FULMAR_GREY, '#404870'));
    b.solid('-30 -8,-62 -10!,-67 0,-62 11!,-30 10', FULMAR_GREY(0.8), { flow: 0, vary: 0.3 });
    b.solid('-44 0,-20 -13,14 -15,32 -19,47 -15,52 -4,42 7,22 15,-14 15', (tone: number) => WHITE_FUR(tone + 0.25), {
      vary: 0.05,
    });
    b.flat('50 -9!,61 -7,66 -2,64 3!,60 0,49 -1!', '#e8c060');
    b.flat('50 -11!,58 -9.5!,58 -6!,50 -7!', '#788098');
    b.flick(38, -9, 0.1, 11, 5, FULMAR_GREY(0.5));
    b.dot(41, -9, 2.5);
    b.dot(41.8, -9.8, 0.7, ICE(1));
    b.at(2, 2, [1, 0.85], 1.85, () => spreadWing(b, FULMAR_GREY, '#404870'));
  });
}

/** Tabby fur standing straight out from its outline. `stripe` counts half-turns of the bars. */
function bristling(b: Brush, outline: Shape, flow: Field, stripe: Field, spike: Field) {
  const { tone } = b.form(outline);
  const fur = (x: number, y: number, lit: number) =>
    GINGER(0.66 + lit * 0.3 - 0.34 * step(0.1, 0.6, sin(stripe(x, y) + 1.1 * noise(x, y, 20))));
  const roots = times(lengthOf(outline) / 4, (_, t) => along(outline, t));
  for (const [x, y] of b.shuffle(roots)) {
    const [angle, reach] = [flow(x, y) + b.jitter(0.2), spike(x, y) * b.random(0.55, 1.15)];
    if (reach < 2) continue;
    const lock = ribbon(segment(...polar(x, y, angle, -8), ...polar(x, y, angle, reach)), (t) => 9 * (1 - t));
    b.fill(lock, fur(x, y, tone(x, y) + b.jitter(0.4)));
    b.key(lock, 0.8, GINGER(0.05));
  }
  b.coat(outline, fur, { flow, edge: 0 });
}

function affrontedFace(b: Brush) {
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], side * 0.16, () => {
      b.solid('12 -34,34 -56,58 -68!,58 -40,46 -12', GINGER);
      b.paint('26 -34,39 -49,52 -58!,51 -38,44 -22', '#f09890', { flow: -0.9, edge: 0.4 });
      times(6, (_, t) => b.flick(29 + t * 12, -34 + t * 10, -0.9, 16, 1.2, WHITE_FUR(1)));
    });
  bristling(
    b,
    shape('0 -42,34 -35,52 -8,54 16,32 38,0 46,-32 38,-54 16,-52 -8,-34 -35'),
    rays(0, 8),
    (x, y) => (hypot(x, y * 1.3) < 27 ? -1.5 : atan2(abs(x), 12 - y) * 15 + 1.5),
    (_, y) => 7 + 10 * step(-14, 10, y),
  );
  b.coat('0 2,10 12,25 20,22 36,0 47,-22 36,-25 20,-10 12', (_x, _y, tone) => WHITE_FUR(0.85 + tone * 0.3), {
    flow: rays(0, 14),
    edge: 0,
    length: 7,
  });
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      const eye = shape('10 2!,14 -6,25 -11,37 -11!,33 0,22 5');
      b.fill(move(grow(eye, 1.22), 0, 1), GINGER(0.95));
      b.wash(eye, (_, y) => mix('#288038', '#d8f070', step(-12, 4, y)), 0.5);
      b.clip(eye, () => {
        b.fill(oval(23 - side * 3.5, -4, 3, 8), b.ink);
        b.dot(23, -6, 1.7, ICE(1));
      });
      b.key(eye, 1.3);
      b.cut('8 4,14 -6,25 -11,41 -12', 3.2);
      b.cut('7 -10,14 -17,28 -22', 3, GINGER(0.25));
      b.cut('9 4,8 9,6 13', 2, GINGER(0.3));
      b.line('0 19,1 25,7 28,13 33', 1.4);
      times(4, (_, t) => {
        b.dot(9 + t * 7, 21 + (t > 0.5 ? 3 : 0), 0.7, GINGER(0.2));
        b.flick(16, 21 + t * 5.5, -0.2 + t * 0.6, 62, 1.2, WHITE_FUR(1), 0.25);
      });
    });
  b.flat('-7 12!,0 11,7 12!,0 20!', '#e8687c');
}

function bristlingSundries(b: Brush) {
  const tail = curve('690 740,716 690,712 630,700 570');
  const fromSpine = fromPath('540 740,570 670,624 644,680 680,706 750');
  const leg = (course: string, width: number) => {
    const limb = ribbon(course, (t) => lerp(width * 1.1, 24, t ** 0.8));
    b.key(limb, 2.4, GINGER(0.05));
    bristling(
      b,
      limb,
      () => PI / 2,
      (_, y) => y / 3.4,
      () => 0,
    );
    const [x, y] = nth(curve(course), -1);
    b.solid(move('-17 6,-13 -6,0 -12,11 -6,12 6,-2 9', x, y), (tone: number) => WHITE_FUR(tone + 0.2), {
      vary: 0.05,
    });
    for (const toe of [-9, -1]) b.flick(x + toe, y - 1, 1.8, 10, 1.3);
  };
  b.haze(GINGER(0.1), 0.3, () => {
    leg('570 780,574 830,574 880', 36);
    leg('656 770,654 812,666 844,660 878', 44);
  });
  bristling(
    b,
    ribbon(tail, (t) => 22 + 26 * sin(PI * t ** 1.3) ** 0.6),
    (x, y) => -PI / 2 + max(-1.2, Math.min(1.2, (x - 714 + max(0, 630 - y) * 0.22) / 14)),
    (_, y) => y / 5,
    () => 24,
  );
  leg('684 760,690 806,708 846,708 892', 64);
  leg('546 770,534 830,520 894', 46);
  bristling(
    b,
    shape(
      '520 770,536 716,572 668,622 646,672 668,704 720,714 776,696 812,664 796,644 762,616 752,590 776,566 810,532 806',
    ),
    rays(618, 800),
    (x, y) => atan2(x - 618, 810 - y) * 21,
    (x, y) => 29 * step(46, 12, fromSpine(x, y)),
  );
  b.coat('496 770,560 770,566 802,540 838!,508 810', (_x, _y, tone) => WHITE_FUR(0.75 + tone * 0.35), {
    flow: rays(530, 750),
    edge: 0,
  });
  b.shade(oval(556, 748, 44, 52), near(560, 752, 30, 36), { colour: GINGER(0.15) });
  b.solid(ribbon(arc(524, 756, 46, 42, 0.2, 2.4), 11), '#209c98');
  b.solid(oval(532, 808, 7), METALS.brass);
  b.at(520, 738, 0.98, -0.16, () => affrontedFace(b));
  b.detail('listening-cat', rect(438, 538, 330, 370));
}

const BACK_LEDGES = [
  ['372 440,420 446,500 470,620 506', 14, [10, 34, 12], 40],
  ['-30 440,40 452,120 476,290 530', 20, [12, 44, 14], 66],
  ['350 500,420 502,500 526,600 560,690 590', 20, [12, 46, 16], 70],
  ['-30 528,50 532,130 552,250 580', 18, [10, 50, 14], 64],
] as const;
const IDAS_SHELF = '-60 790,90 800!,150 812,300 816!,420 826,620 840,1100 850';
const BANK_TOP = curve('290 975,370 918,470 866,600 826,700 796,790 780');

export default scene(
  { colour: '#fff0cc', shade: '#34409c', ink: '#1c1438', from: -0.45 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 420), ramp('#142c84 #1c50b0 #2884d0 #68c4e0 #d8ecd8 #ffd0a8'), {
        wind: -0.25,
        wisps: 0.7,
      });
      for (const [course, breadth] of [
        ['390 96,520 50,660 20,820 -20', 40],
        ['430 256,560 214,700 168,840 140', 32],
        ['-80 50,60 20,230 -10', 32],
        ['-80 220,40 186,200 160', 26],
        ['-60 306,40 290,170 274', 18],
      ] as const)
        cloudRaft(b, course, breadth);
      streak(b, 60, 356, 240, 11, '#e8a8c0');
      streak(b, 690, 310, 260, 12, '#f0b8c0');
    },
    sea(b) {
      swell(b, rect(-8, 396, 500, 130), ramp('#142868 #1c54a0 #2890b8 #78d0d0 #fff8e0'), { size: 60 });
      aunts(b, view({ at: [68, 414], scale: 0.36, yaw: 20, pitch: 4, stretch: 1.3 }));
    },
    headland(b) {
      crag(b, '330 500!,350 430,392 396!,470 400!,470 500!', SANDSTONE, { block: [14, 34] });
      turf(b, '388 398!,430 362,600 338,776 346!,776 620!,470 600!,440 440', FROSTED_TURF, {
        blade: [3, 9],
        tone: (x, y) => 0.05 + 0.3 * noise(x, y + x * 0.2, 110, 18),
      });
      b.carve('420 404!,776 400!,776 600!,480 500!', {
        flow: 0.12,
        gap: 4,
        length: 30,
        colour: RIME(0.8),
        width: (x, y) => 0.4 + 0.9 * noise(x, y - x * 0.12, 90, 12),
      });
      const track = ribbon('640 404,690 432,660 462,720 500,790 512', (t) => 6 + t * 20);
      b.paint(track, (x, y) => RIME(0.7 + 0.25 * noise(x, y, 20, 5)), { edge: 0 });
      station(b, view({ at: [606, 378], scale: 3.7, yaw: -14, pitch: 7 }), {
        lantern: 'curtained',
        smoke: true,
        wind: 0.3,
      });
    },
    flock(b) {
      for (const [x, y, length, pose] of [
        [548, 432, 30, 'grazing'],
        [590, 446, -36, 'looking'],
        [728, 462, -40, 'looking'],
        [716, 556, -56, 'looking'],
      ] as const) {
        b.shadow(oval(x - abs(length) * 0.5, y, abs(length) * 0.9, 3.5), 0.4);
        sheep(b, x, y, length, { pose });
      }
    },
    backLedges(b) {
      rimedSlabs(b, rough(shape('-20 510!,400 490,600 510,690 560,790 590!,790 970!,-20 970!'), 5, 20));
      times(16, (_, t) => tuft(b, ...along('620 512,690 562,790 594', t), 16, { tones: FROSTED_TURF }));
      for (const [lip, back, beds, longest] of BACK_LEDGES) {
        ledge(b, lip, back, beds);
        icicles(b, lip, longest);
      }
    },
    shaft(b) {
      const mouth = rough(
        poly('84 628,120 596,190 574,300 570,390 584,452 618,420 648,350 660,300 678,200 668,140 654'),
        6,
        22,
      );
      b.paint(rough(grow(mouth, 1.16), 8, 26), (x, y) => SANDSTONE(0.6 + 0.3 * noise(x, y, 30, 6)), {
        flow: 0,
        edge: 0.6,
      });
      crag(b, mouth, SANDSTONE, { block: [22, 50] });
      b.shade(mouth, (_, y) => step(540, 640, y) * 1.2);
      b.clip(mouth, () => icicles(b, '84 628,120 596,190 574,300 570,390 584,452 618', 50));
    },
    plume(b) {
      const veil = near(320, 260, 150, 200);
      b.wash(rect(-8, -8, 784, 620), (x, y) => fade(ICE(0.8), veil(x, y) * 0.45));
      b.carve('280 60,440 150,500 320,480 500,110 480,110 220', {
        flow: (x) => PI / 2 - (x - 268) / 900,
        gap: 8,
        length: 12,
        loose: true,
        colour: ICE(0.92),
        width: (x, y) => veil(x, y) * 0.26,
      });
      b.clipOut(poly('0 650,140 654,200 668,300 676,350 660,768 648,768 900,0 900'), () => {
        times(420, () => {
          const across = b.jitter(1);
          b.flick(
            268 + across * 52,
            b.random(380, 720),
            -PI / 2 + across * 0.16,
            b.random(90, 260),
            b.random(2, 9),
            ICE(0.5 + across * 0.2 + b.jitter(0.25)),
            across * 0.06,
          );
        });
        for (const [x, y] of points(
          '272 36,326 74,222 84,278 116,372 140,184 156,324 176,236 182,396 226,160 250,280 240,350 280,208 296,284 326,376 350,182 376,326 400,240 410,290 470,346 480,204 490',
        ))
          spout(b, x, y, b.random(32, 42) - y / 40);
        times(150, () => {
          const across = b.jitter(1);
          b.flick(
            268 + across * 54,
            b.random(590, 720),
            -PI / 2 + across * 0.2,
            b.random(70, 160),
            b.random(1, 4),
            ICE(b.pick([0.25, 0.6, 0.9, 1])),
            across * 0.1,
          );
        });
        for (const [x, y] of points('190 620,346 616,214 646,318 650,264 660')) spout(b, x, y, 17);
      });
    },
    fallingSpray(b) {
      for (const [x, y] of points('300 150,240 270,340 330,270 440')) b.glow(x, y, 130, ICE(0.95), 0.7);
      for (const [x, y, reach, fall] of [
        [330, 70, 110, 190],
        [376, 150, 96, 220],
        [220, 100, -86, 170],
        [176, 250, -58, 180],
        [384, 340, 80, 220],
        [196, 420, -70, 150],
        [346, 480, 74, 120],
      ] as const) {
        const flight = times(40, (_, t): Point => [x + reach * t, y - 34 + fall * 2 * (t - 0.28) ** 2]);
        times(190, () => {
          const t = b.random() ** 1.5;
          const [u, v] = polar(...along(flight, t), b.random(TAU), b.random(5 + t * 20));
          const size = b.random(0.8, 3.2) * (1 - t * 0.5);
          if (b.chance(0.4)) return b.flick(u, v, heading(flight, t), size * 8, size, ICE(b.random(0.7, 1)));
          b.dot(u - 0.6, v + 0.8, size, ICE(0.35));
          b.dot(u, v, size, ICE(1));
        });
      }
    },
    sunOnSpray(b) {
      const painted = b.snapshot();
      const body = near(285, 320, 210, 420);
      const spray: Field = (x, y) => step(0.35, 0.6, body(x, y)) * step(0.6, 0.85, lightness(painted(x, y)));
      const area = rect(40, 0, 490, 660);
      b.blend('multiply', () => {
        b.wash(area, (x, y) => fade('#8498f0', 0.6 * spray(x, y) * step(300, 150, x + 50 * noise(x, y, 40, 70))), 0.5);
        b.wash(area, (x, y) => fade('#ffd8a8', 0.6 * spray(x, y) * step(300, 410, x)), 0.5);
      });
      const across: Field = (x, y) => (hypot(x - 190, y - 470) - 215) / 58;
      const strength: Field = (x, y) =>
        step(-0.2, 0.25, across(x, y)) * step(1.2, 0.8, across(x, y)) * step(210, 340, x) * step(430, 320, y);
      b.wash(area, (x, y) => fade(mix(SPECTRUM(across(x, y)), ICE(1), 0.15), strength(x, y) * 0.42));
      for (const [x, y] of b.scatter(area, 4))
        if (b.chance(strength(x, y) * 0.7)) b.dot(x, y, b.random(0.6, 1.5), SPECTRUM(across(x, y)), 0.7);
    },
    nearRim(b) {
      times(900, () => {
        const t = b.random();
        const [x, y] = along('170 664,230 676,300 680,372 660', t);
        const lift = b.random() ** 2;
        b.dot(x + b.jitter(6), y + 8 - lift * 40, b.random(1, 5) * (1 - lift * 0.7), ICE(b.random(0.55, 1) + lift));
      });
      for (const [x, y] of points('570 634,20 440,520 668,16 690')) frozenThrift(b, x, y, y / 30);
      for (const [x, y, size, tilt] of [
        [446, 660, 48, -0.2],
        [78, 672, 56, 0.25],
        [386, 682, 28, 0.2],
        [150, 684, 24, -0.1],
      ] as const)
        glazedBlock(b, x, y, size, tilt);
    },
    fulmars(b) {
      for (const [x, y, span, rotation] of [
        [520, 130, 62, -0.5],
        [716, 176, -70, 0.4],
        [690, 250, 40, -0.2],
        [540, 226, -36, 0.5],
        [44, 232, 56, 0.3],
      ] as const)
        flyingBird(b, 'fulmar', x, y, span, { pose: span > 0 ? 'soar' : 'glide', rotation });
      nearFulmar(b, 672, 66, -0.86, -0.9);
      nearFulmar(b, 76, 100, 0.8, 0.5);
    },
    shelf(b) {
      ledge(b, IDAS_SHELF, 116, [12, 50, 16, 60, 40]);
      b.shade(rect(-8, 830, 784, 140), (_, y) => step(820, 930, y) * 0.9);
      for (const [x, y] of points('170 876,270 890,214 904')) lichen(b, x, y, b.random(7, 11), '#d88828');
      icicles(b, IDAS_SHELF, 92);
    },
    longShadows(b) {
      for (const fall of ['230 690,100 716,-20 730,-20 690,100 680', '790 620,660 646,560 690,660 690,790 700'])
        b.shade(rough(shape(fall), 4, 12), 0.3, { flow: 0.05 });
      glazedBlock(b, 752, 660, 40, 0.1);
    },
    pilot(b) {
      b.cast(744, [-1.1, -0.16], () =>
        figure(b, PILOT, {
          at: [372, 744],
          size: 236,
          pose: 'hands-behind',
          facing: -72,
          above: 12,
          adjust: { lean: 16, curl: 16 },
          head: { nod: 16 },
          expression: 'sad',
          shadow: false,
        }),
      );
    },
    ida(b) {
      b.shade(b.blob(200, 764, 120, 13, 0.1), 0.9, { flow: 0 });
      const { head } = figure(
        b,
        { ...inWinter(CAST.ida), hat: undefined },
        {
          at: [206, 760],
          size: 256,
          pose: 'kneel',
          facing: 80,
          above: 14,
          shadow: false,
          expression: 'asleep',
          adjust: {
            hips: [0, 25, -4],
            lean: 108,
            curl: 8,
            twist: -16,
            head: { turn: -62, nod: -16 },
            rightHand: { at: [-20, 2, 38], grip: 'open', palm: 'down', elbow: [0.8, -1, 0] },
            leftHand: { at: [12, 2, 20], grip: 'flat', palm: 'down', elbow: [1, 0, 0.5] },
            leftFoot: { at: [5, 0, -27], heel: 85 },
            rightFoot: { at: [-5, 0, -23], heel: 85 },
          },
        },
      );
      // The Note shakes the rime into rings about her ear.
      times(3, (i) => b.cut(arc(head[0], 764, 30 + i * 15, 7 + i * 5, -0.5, 2.2), 2.2 - i * 0.4, ICE(1)));
      b.at(196, 786, [1, 0.45], 0.06, () =>
        openBook(b, 50, 34, { colour: '#2c8048', left: { lines: 5 }, right: { lines: 3 } }),
      );
      b.flat(ribbon(segment(226, 796, 246, 790), 2.2), '#2c8048');
      pocketWatch(b, 150, 784, 17, { time: [9, 10], tilt: 0.6, metal: METALS.brass });
    },
    idasCap(b) {
      b.at(84, 764, 1, -0.08, () => {
        b.shadow(oval(-12, 2, 30, 5), 0.5);
        b.solid('4 -3!,20 -2,27 4!,10 5', '#181830');
        b.solid('-15 -10!,15 -10!,15 0!,0 3,-15 0!', '#1c2450');
        b.solid(oval(0, -12, 20, 7), '#2c3c78');
        b.solid(oval(8, -4, 2.8), METALS.brass);
      });
    },
    nearBank(b) {
      const bank = [...BANK_TOP, ...poly('790 980,290 980')];
      b.shade(move(bank, -26, -6), 0.6, { flow: -0.3 });
      turf(b, bank, FROSTED_TURF, { blade: [20, 34], tone: (x, y) => -0.3 + 0.2 * noise(x, y, 70, 30) });
      times(30, (_, t) => tuft(b, ...along(move(BANK_TOP, 0, 10), t), b.random(30, 62), { tones: FROSTED_TURF }));
      frozenThrift(b, 760, 806, 62);
      b.shade(bank, near(590, 918, 130, 22), { flow: -1.3 });
      for (const [x, y] of b.scatter(bank, 9))
        if (noise(x, y, 50, 24) > (y - 880) / 160)
          b.flick(x, y, -1.6 + b.jitter(0.5), b.random(8, 22), 1.5, RIME(b.random(0.6, 1)), b.jitter(0.5));
    },
    sundries: (b) => b.at(104, 172, 0.84, 0, () => bristlingSundries(b)),
    frost(b) {
      times(16, (_, t) =>
        tuft(b, 516 + t * 220, b.random(928, 942), b.random(14, 24), { tones: FROSTED_TURF, blades: 7 }),
      );
      for (const [x, y] of points('770 976,470 984,-4 960,130 990')) tuft(b, x, y, 84, { tones: FROSTED_TURF });
      frozenThrift(b, 50, 974, 76);
      frozenThrift(b, 392, 970, 68);
      frozenThrift(b, 22, 742, 22);
      for (const [x, y] of points('130 880,292 872,66 490,452 540,150 660,600 540,742 926')) glint(b, x, y, 11, ICE(1));
    },
  },
);
