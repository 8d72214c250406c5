import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { atan2, clamp, lerp, nth, PI, round, sin, sqrt, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  between,
  curve,
  distance,
  grow,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { standingGull } from '../motifs/birds';
import { cloth } from '../motifs/cloth';
import { cumulus, streak } from '../motifs/clouds';
import { kettle, mug } from '../motifs/crockery';
import { basket } from '../motifs/gear';
import { gingham } from '../motifs/patterns';
import { boulder, crag } from '../motifs/rock';
import { calm, reflect, ripples } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { sky } from '../motifs/sky';
import { smoke, steam } from '../motifs/smoke';
import { surf } from '../motifs/surf';
import { ROCKS } from '../motifs/tones';
import { fields, tuft, turf } from '../motifs/turf';
import { metalPlate } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';

const PEAT = ramp('#180c20 #341820 #5c2c1c #905028 #cc8c4c #f4cc88');
const EMERALD = ramp('#0c2c34 #14603c #38983c #94c440 #ece470');
const MOOR = ramp('#2c2444 #5c4c3c #8c8434 #c8b040 #f8dc78');
const LOCH = ramp('#183878 #2464b0 #4c9cdc #a0d4f0 #f4fcf4');
const CURLEW = ramp('#2c1824 #684028 #b88450 #ecd0a0 #fff8e4');
const PEARWOOD = '#f4c878';

const SHORE = shape(
  '-40 318,70 308,150 322,240 316,330 334,420 340,474 372,452 420,446 462,380 504,250 540,100 560,-40 560',
);
const NEAR_LIP = '-10 668,140 648,320 634,520 596,780 566';

/** One peat lying on x, y, `length` long. `wobble` is how far it is from square. */
function peat(b: Brush, x: number, y: number, length: number, angle: number, dryness = b.jitter(0.12), wobble = 1.6) {
  b.at(x, y, length / 50, angle, () => {
    const corners = points('-25 -10,19 -10,19 2,-25 2,-18 -19,26 -19,26 -7').map(([u, v]): Point => [
      u + b.jitter(wobble),
      v + b.jitter(wobble),
    ]);
    for (const [face, tone] of [
      [[0, 1, 2, 3], 0.38],
      [[1, 5, 6, 2], 0.18],
      [[0, 4, 5, 1], 0.64],
    ] as const) {
      const outline = face.map((corner) => nth(corners, corner));
      if (length < 30) b.flat(outline, PEAT(tone + dryness), 0.8);
      else b.paint(outline, PEAT(tone + dryness), { vary: 0.3, length: 4, edge: 0.7 });
    }
    b.cut(
      [nth(corners, 0), between(nth(corners, 0), nth(corners, 1), 0.5), nth(corners, 1)],
      1.2,
      PEAT(0.88 + dryness),
    );
  });
}

/** A cut bank hanging from its lip, every spade stroke showing, with the wet floor at its foot. */
function bank(b: Brush, line: string, heights: Point, floorDepth: number) {
  const lip = curve(line);
  const heightAt = (u: number) => lerp(...heights, sqrt(clamp(u)));
  const face: Surface = (u, v) => {
    const [x, y] = along(lip, clamp(u));
    return [x, y + heightAt(u) * v];
  };
  const columns = round(lengthOf(lip) / (heightAt(0.5) * 0.19));
  b.paint(rough(patch(face, 0, 0.5, 1, 0.5 + floorDepth, 40), 3, 18), (x, y) => PEAT(0.5 + 0.2 * noise(x, y, 60, 12)), {
    vary: 0.22,
    edge: 0,
  });
  b.fill(patch(face, 0, 0, 1, 1, 40), PEAT(0.08));
  b.shadow(patch(face, 0, 1, 1, 0.14, 40), 0.5);
  times(3, (tier) =>
    times(columns + 1, (column) => {
      const slant = tier % 2 ? -0.8 : 0.8;
      const corner = (across: number, down: number) =>
        face((column + across + slant * (down - 0.5) + b.jitter(0.05)) / columns, (tier + down + b.jitter(0.03)) / 3);
      const stroke = [corner(0, 0), corner(0.92, 0), corner(0.92, 0.98), corner(0, 0.98)];
      const tone = 0.56 - tier * 0.14 + b.jitter(0.06) + 0.1 * noise(...nth(stroke, 0), 110);
      b.paint(rough([...stroke, nth(stroke, 0)], heightAt(0.5) / 90, 9), PEAT(tone), {
        flow: 0.1,
        length: 7,
        vary: 0.24,
        edge: 0,
      });
      b.cut(
        [corner(0.1, 0), corner(0.1, 0.5), corner(0.1, 1)],
        heightAt(0.5) / 60,
        tier === 2 ? '#7c80b0' : PEAT(tone + 0.3),
      );
    }),
  );
  times(columns * 3, (_, u) => {
    const size = heightAt(u) * 0.15;
    times(7, () =>
      b.flick(
        ...face(u + b.jitter(0.004), -0.04),
        PI / 2 + b.jitter(0.9),
        size * b.random(0.6, 1.5),
        1 + size / 12,
        EMERALD(b.random(0.2, 0.9)),
        b.jitter(0.6),
      ),
    );
  });
  return face;
}

/** Wet peats leaning in herringbone courses along the top of a bank. */
function dyke(b: Brush, line: string, length: number, courses: number) {
  const foot = curve(line);
  b.shadow(ribbon(move(foot, length * 0.2, length * 0.2), length * 0.45), 0.4);
  times(courses, (course) =>
    times(lengthOf(foot) / (length * 0.46), (_, t) => {
      const [x, y] = along(foot, lerp(course * 0.04, 1 - course * 0.04, course % 2 ? 1 - t : t));
      peat(b, x, y - course * length * 0.46, length, (course % 2 ? 0.7 : -0.7) + b.jitter(0.14));
    }),
  );
}

/** The narrow peat spade, with a wing on one side of its blade. */
function spade(b: Brush, grip: Point, tip: Point) {
  b.at(...tip, distance(grip, tip) / 100, atan2(tip[1] - grip[1], tip[0] - grip[0]) - PI / 2, () => {
    wood(b, poly('-1.5 -100,1.5 -100,1.6 -42,3.4 -36,3.4 -16,-3.4 -16,-3.4 -36,-1.6 -42'), '#e0b070', {
      angle: PI / 2,
    });
    const iron = ramp('#181828 #3c4058 #787c94 #e0e0e0');
    metalPlate(b, poly('4 -9,10 -16,10.5 -8,4 0'), iron);
    metalPlate(b, poly('-3.6 -20,3.6 -20,4.6 0,-4.6 0'), iron);
    b.line(segment(-4.4, -0.6, 4.4, -0.6), 1, iron(1));
    for (const rivet of [-17, -13]) b.dot(0, rivet, 0.7, iron(1));
  });
}

function cutter(b: Brush, person: Person, at: Point, size: number, facing: number) {
  figure(b, person, {
    at,
    size,
    facing,
    pose: 'dig',
    above: 14,
    between: ({ project }) => spade(b, project(-8, 64, 7), project(10, 2, 42)),
  });
}

function carrier(b: Brush, person: Person, at: Point, size: number, facing: number, pose: 'carry' | 'bend') {
  figure(b, person, { at, size, facing, pose, above: 14, between: ({ hand }) => peat(b, ...hand, size * 0.2, 0) });
}

/** A red-throated diver, low in the water. */
function diver(b: Brush, x: number, y: number, scale: number) {
  b.at(x, y, scale, 0, () => {
    b.shadow(oval(0, 6, 34, 7), 0.4);
    ripples(b, 0, 0, 56);
    b.solid('-38 -4!,-16 -15,12 -14,30 -4,26 2!,-28 2!', '#544458');
    for (const spot of b.scatter(oval(-4, -7, 22, 5), 4)) b.dot(...spot, 0.7, '#fffcec');
    b.solid('16 -8!,20 -24,20 -36,30 -40,38 -36!,31 -28,31 -14,30 0!', '#a0a8c0');
    b.fill('31 -28!,25 -20,26 -11!,32 -11!', '#c03020');
    b.flat('36 -39!,52 -42!,37 -34!', b.ink);
    b.dot(30, -35.5, 1.3, '#801018');
  });
}

function wheatear(b: Brush, x: number, y: number) {
  b.at(x, y, 1, 0, () => {
    for (const leg of ['-3 -14,-4 0', '4 -14,6 0']) b.line(leg, 1.4);
    b.solid('-32 -24!,-12 -28,2 -38,10 -47,20 -43,20 -30,12 -15,-4 -12,-16 -18,-32 -19!', (_, v) =>
      mix('#fcb868', '#fff8e8', step(-30, -14, v)),
    );
    b.fill('-14 -27!,2 -38,10 -47,19 -44!,9 -38,3 -28', '#98a8c8');
    for (const mark of ['6 -31,-2 -21,-24 -20!,-8 -29', '8 -38!,14 -42,27 -41!,14 -37']) b.fill(mark, b.ink);
    b.dot(15, -40, 0.8, '#fffcec');
  });
}

function curlew(b: Brush, x: number, y: number, scale: number, angle: number, beat: 'up' | 'down' = 'up') {
  const wing = (leading: string, trailing: string, tone: number) => {
    const vane = loft(curve(leading), curve(trailing));
    for (const reach of [1, 0.62, 0.34])
      times(18, (_, t) => {
        const quill = times(8, (_, share) => between(vane((1 - t) * 0.68, 0.04), vane(1 - t, 1), share * reach));
        b.flat(
          ribbon(quill, (share) => 8.5 * sin(PI * (0.15 + share * 0.85)) ** 0.5),
          CURLEW(tone + t * 0.3 - reach * 0.35),
          0.5,
        );
        for (const spot of quill.slice(4, 7)) b.dot(...spot, 1.1, CURLEW(reach === 1 ? 0.85 : 0.15));
      });
  };
  b.at(x, y, scale, angle, () => {
    wing('20 -4,40 -34,36 -62,14 -98', '-10 -4,2 -32,8 -62,14 -98', 0.45);
    for (const leg of ['-30 10,-56 16,-80 15', '-30 12,-54 20,-77 21']) b.line(leg, 2, '#586888');
    const body = shape('62 -8,54 -16,42 -13,26 -8,-6 -10,-36 -4,-64 -2!,-62 8!,-34 14,0 20,28 12,46 2,58 -1');
    b.solid(body, (_, v) => CURLEW(0.58 + v / 50));
    b.carve(body, { gap: 3.4, length: 6, width: 0.3, colour: CURLEW(0.12) });
    b.at(0, 0, [1, beat === 'up' ? 1 : -0.9], 0, () =>
      wing('20 -2,10 -40,-24 -66,-76 -82', '-22 0,-28 -26,-46 -52,-76 -82', 0.62),
    );
    b.flat(
      ribbon('59 -6,80 -5,98 3,112 17', (t) => 4.6 - t * 3.6),
      '#583038',
      0.5,
    );
    b.dot(53, -9, 2.8, CURLEW(1));
    b.dot(53, -9, 1.9);
  });
}

export default scene(
  { colour: '#fff2c0', shade: '#38347c', ink: '#1c1228', from: -2.1 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 270), ramp('#2468c0 #4ca0e0 #a0d8ec #fcf0d0'), { wisps: 0.8 });
      cumulus(b, 560, 170, 380, 150);
      cumulus(b, 90, 226, 250, 66);
      streak(b, 330, 36, 240, 13, '#e0ecf8', '#fffcec');
      calm(b, rect(-8, 236, 500, 60), LOCH, { tone: -0.2 });
      b.haze('#88b0d8', 0.3, () => {
        crag(b, poly('46 257,52 248,106 247,112 257'), ROCKS.sandstone, { block: [5, 8] });
        b.paint('50 250!,66 241,90 239,108 249!', EMERALD(0.65), { edge: 0 });
      });
      surf(b, '44 258,114 258', 1.6);
    },
    ward(b) {
      const hill = shape('200 290!,340 236,470 190,590 140,680 124,780 146!,780 330!');
      const heather = ramp('#3c3078 #6c4898 #a868a4 #dca090');
      b.paint(
        hill,
        (x, y) =>
          mix(
            heather(0.5 + 0.45 * noise(x + y * 1.6, y, 90, 60)),
            MOOR(0.65),
            step(190, 290, y + 30 * noise(x, y, 50, 20)),
          ),
        { flow: -0.35, vary: 0.2, edge: 0 },
      );
      crag(b, poly('664 128,672 108,679 106,690 128'), ROCKS.granite, { block: [7, 5] });
      fields(b, loft(curve('-10 272,120 266,260 268,380 262'), curve('-10 318,120 312,260 320,420 330')), 8, 3);
      turf(b, '-10 306!,160 300,300 290,440 256,600 240,780 226!,780 680!,-10 680!', EMERALD, {
        blade: [3, 13],
        tone: (x, y) => 0.12 + 0.2 * noise(x, y, 160, 50),
        flowers: ['#fffcec', '#fcc820'],
      });
      const moor = shape('400 276!,600 236,780 220!,780 620!,440 640!,470 480,480 380');
      const ling = ramp('#402448 #84406c #b86c60 #e0a848');
      b.carve(moor, {
        flow: -1.4,
        gap: 2.6,
        length: 8,
        loose: true,
        width: (x, y) => 0.35 + 1.4 * noise(x, y, 90, 26),
        colour: (x, y) => ling(0.55 + 0.6 * noise(x + 200, y, 70, 24) + b.jitter(0.25)),
      });
      for (const [x, y] of points('560 204,600 190,700 196,736 176'))
        sheep(b, x, y, b.pick([-17, 17]), { pose: 'grazing' });
    },
    loch(b) {
      b.fill(move(grow(SHORE, 1.02), 0, -2), PEAT(0.3));
      calm(b, SHORE, LOCH, {
        horizon: 200,
        tone: (x, y) => -0.12 + 0.5 * near(390, 390, 120, 56)(x, y) + 0.35 * near(60, 330, 140, 22)(x, y),
      });
      reflect(b, SHORE, (x) => 306 + x * 0.06, { depth: 46, alpha: 0.55 });
      diver(b, 70, 436, 1);
      diver(b, 160, 392, 0.7);
      for (const [x, y] of points('20 372,44 378')) boulder(b, x, y, 38, 20, { tones: ROCKS.sandstone });
      standingGull(b, 30, 358, 22);
      const rim = times(110, (_, t) => along(SHORE, t)).sort((one, other) => one[1] - other[1]);
      for (const [x, y] of rim) {
        const height = lerp(12, 40, (y - 300) / 230) * b.random(0.7, 1.3);
        if (noise(x, y, 50) < -0.15) tuft(b, x, y + 5, height, { tones: EMERALD });
        else wildFlower(b, 'marigold', x + b.jitter(8), y + b.random(0.1, 0.7) * height, height);
      }
      for (const [x, y] of points('16 580,48 590')) wildFlower(b, 'iris', x, y, 92);
    },
    farBank(b) {
      dyke(b, '520 262,640 248,776 240', 15, 2);
      bank(b, '400 298,520 280,640 268,780 262', [2, 36], 0.6);
      cutter(b, islander(3, 'man'), [470, 284], 84, 70);
      carrier(b, islander(8, 'woman'), [548, 312], 92, -60, 'carry');
      cutter(b, CAST.fergus, [640, 308], 98, -70);
      carrier(b, islander(5, 'girl'), [716, 308], 100, -50, 'carry');
      presently(b, { at: [356, 312], size: 78, pose: 'graze', facing: -70 });
    },
    middleBank(b) {
      dyke(b, '570 364,670 354,776 356', 24, 2);
      bank(b, '470 410,560 384,660 374,780 376', [2, 62], 0.7);
      carrier(b, islander(12, 'boy'), [668, 456], 150, 60, 'carry');
      cutter(b, islander(21, 'man'), [742, 466], 155, -60);
    },
    nearBank(b) {
      dyke(b, '-10 636,130 620,300 606,430 584', 44, 2);
      bank(b, NEAR_LIP, [110, 140], 1.1);
      figure(b, islander(21, 'woman'), {
        at: [716, 566],
        size: 190,
        pose: 'sit-on-ground',
        facing: -50,
        above: 14,
        expression: 'laugh',
      });
      times(26, () => b.solid(b.blob(b.random(780), b.random(770, 830), b.random(3, 8), 3.4, 0.4), PEAT, { edge: 0 }));
      basket(b, 734, 796, 96, { depth: 0.74, colour: '#c88c38' });
      for (const [x, y] of points('718 734,752 734,734 718')) peat(b, x, y, 54, b.jitter(0.7));
    },
    cloudShadows(b) {
      b.shade(
        rect(380, 130, 400, 420),
        (x, y) => 0.45 * step(0.3, 0.5, near(760, 214, 170, 34)(x, y) + near(560, 470, 90, 36)(x, y)),
        { flow: -0.1 },
      );
      b.shade([...move(curve(NEAR_LIP), 0, 8), [780, 840], [-10, 840]], (x, y) => 0.75 * near(200, 700, 170, 56)(x, y));
      b.shine(rect(380, 580, 400, 200), (x, y) => 0.5 * near(560, 660, 170, 46)(x, y), '#ffb860');
    },
    puddles(b) {
      for (const [x, y, reach] of [
        [376, 796, 60],
        [10, 800, 30],
      ] as const) {
        const puddle = b.blob(x, y, reach, reach / 5, 0.3, 12);
        b.fill(move(puddle, 0, -3), PEAT(0.05));
        b.paint(puddle, (u, v) => LOCH(0.6 + 0.35 * noise(u, v, 50, 8)), { edge: 0 });
      }
      wheatear(b, 384, 790);
    },
    jess(b) {
      b.cast(826, [0.3, 0.06], () =>
        figure(b, CAST.jess, {
          at: [206, 826],
          size: 450,
          pose: 'walk',
          facing: 52,
          above: 12,
          expression: 'laugh',
          carry: false,
          wind: -0.4,
          adjust: { lean: 12, twist: 16 },
          head: { nod: -14, turn: -8 },
          leftHand: { to: [372, 470], grip: 'open', palm: 'up' },
          rightHand: [84, 500],
          between: ({ rightHand }) => peat(b, rightHand[0] - 4, rightHand[1] + 14, 66, -0.5, 0.08),
        }),
      );
    },
    ida(b) {
      b.cast(812, [0.3, 0.06], () =>
        figure(b, CAST.ida, {
          at: [556, 812],
          size: 440,
          pose: 'dig',
          facing: 38,
          above: 12,
          expression: 'surprised',
          wind: -0.4,
          adjust: { lean: 14, curl: 4, twist: -20 },
          head: { turn: -56, nod: -16, tilt: 8 },
          rightHand: { to: [486, 470], grip: 'open', palm: 'forward' },
          leftHand: [630, 590],
          between: () => spade(b, [622, 520], [662, 812]),
        }),
      );
      for (const [x, y] of points('480 756,548 762,510 730,586 704,534 686')) {
        b.fill(b.blob(x, y, b.random(5, 9), b.random(7, 12), 0.5, 12), PEAT(0.58), 0.85);
        times(7, () => b.dot(x + b.jitter(16), y + b.jitter(18), b.random(0.8, 2.4), PEAT(0.6)));
      }
    },
    missile(b) {
      for (const trail of ['350 456,352 424,372 400', '364 458,366 434,382 416', '338 446,340 412,362 386'])
        b.cut(trail, 2.6, LOCH(0.1));
      times(16, () => b.fill(b.blob(b.random(350, 420), b.random(400, 440), b.random(1, 3)), PEAT(b.random(0.1, 0.5))));
      peat(b, 412, 398, 72, -0.25, 0.08, 0);
    },
    nearTurf(b) {
      const edge = '-10 812,90 826,220 856,340 846,460 822,620 822,780 812';
      turf(b, [...curve(edge), [780, 970], [-10, 970]], EMERALD, {
        blade: [12, 20],
        tone: (x, y) => 0.3 * near(570, 870, 200, 60)(x, y) - 0.24,
      });
      times(46, (_, t) => tuft(b, ...along(move(curve(edge), 0, 8), t), b.random(12, 24), { tones: EMERALD }));
    },
    idasRow(b) {
      b.shadow(poly('446 928,716 870,724 884,690 934'), 0.55);
      times(7, (i) => {
        const x = 436 + i * 36;
        for (const [face, tone] of [
          ['0 900,27 900,27 928,0 928', 0.4],
          ['27 900,61 846,61 872,27 928', 0.12],
          ['0 900,34 846,61 846,27 900', 0.6],
        ] as const) {
          const outline = move(poly(face), x, 0);
          b.paint(outline, PEAT(tone), { length: 5, vary: 0.22 });
          for (const fibre of b.scatter(grow(outline, 0.8), 8))
            b.flick(...fibre, b.jitter(1), 4, 0.9, PEAT(tone + b.pick([-0.3, 0.25])));
        }
        b.line(segment(x, 900, x + 27, 900), 1.6, PEAT(0.9));
      });
      const [square, opening] = [poly('490 890,650 890,528 832'), poly('534 850,516 879,594 879')];
      b.clipOut(move(opening, 3, 4), () => b.shadow(move(square, 3, 4), 0.7));
      b.clipOut(opening, () => b.paint(square, PEARWOOD, { vary: 0.08 }));
      b.key(opening);
      times(23, (i) => b.line(segment(497 + i * 6, 890, 497.6 + i * 6, i % 4 ? 886 : 882), 0.8));
      b.line('420 932,570 934,724 932', 1.5, '#fffcec');
      for (const x of [420, 724]) wood(b, rect(x - 3, 920, 6, 26), PEARWOOD, { angle: PI / 2 });
      b.detail('ida-peats', rect(414, 822, 318, 126));
    },
    fire(b) {
      const blaze = ramp('#c02410 #f87014 #fcc030 #fff4a0');
      const tongues = (count: number, reach: number, height: number) =>
        times(count, (_, t) =>
          b.flick(
            100 + b.jitter(reach * (1 - t * 0.4)),
            930,
            b.jitter(0.45) - PI / 2,
            height * b.random(0.6, 1) * (1 - t * 0.5),
            10 - t * 4,
            blaze(t),
            b.jitter(0.5),
          ),
        );
      smoke(b, '50 880,26 800,52 730,24 660', 46, ramp('#7c84b8 #c0c8e0 #fcf8ec'));
      b.fill(b.blob(100, 924, 88, 30), PEAT(0.1));
      for (const [x, y] of points('24 918,176 916')) boulder(b, x, y, 48, 34, { tones: ROCKS.sandstone });
      tongues(40, 60, 100);
      kettle(b, 100, 884, -120, ramp('#101428 #242c50 #405888 #88a8cc #f4f4e8'));
      tongues(34, 50, 54);
      for (const [x, angle] of [
        [62, -0.45],
        [140, 0.45],
      ] as const)
        peat(b, x, 944, 60, angle, -0.12);
      for (const [x, y] of points('20 962,100 976,176 964')) boulder(b, x, y, 58, 34, { tones: ROCKS.sandstone });
      times(18, () => b.dot(b.random(20, 180), b.random(800, 900), b.random(0.7, 1.6), blaze(0.7)));
      steam(b, 182, 808, 50, { lean: -0.2 });
    },
    dinner(b) {
      cloth(b, plane('236 868,366 890,356 984,196 946'), gingham('#d83c34', 9), { folds: 3, depth: 0.3 });
      mug(b, 256, 906, 36, { pattern: 'bands' });
      for (const [x, y] of points('320 916,290 938')) {
        b.shadow(oval(x + 4, y + 6, 27, 14));
        b.solid(b.blob(x, y, 27, 15, 0.05), ramp('#784020 #d09848 #fce4a8'), { depth: 8 });
        for (const score of ['-18 -4,0 -2,18 1', '5 -11,0 -2,-6 8']) b.cut(move(curve(score), x, y), 1.8, '#784020');
      }
    },
    flowers(b) {
      for (const [x, y] of points('752 890,396 884,420 530')) wildFlower(b, 'cottonGrass', x, y, y / 13, { wind: 0.3 });
      for (const [x, y] of points('756 990,384 1004,670 1020')) wildFlower(b, 'marigold', x, y, 84);
      for (const [x, y] of points('196 972,480 990,560 996')) wildFlower(b, 'orchid', x, y, 58);
    },
    curlews(b) {
      curlew(b, 170, 140, 1.25, -0.08);
      curlew(b, 520, 92, 0.72, 0.05, 'down');
      curlew(b, 352, 170, 0.42, -0.35, 'down');
      curlew(b, 706, 58, 0.44, -0.2);
    },
  },
);
