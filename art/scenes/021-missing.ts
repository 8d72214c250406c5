import { farPlait } from '../cast/far-plait';
import { CAST } from '../cast/people';
import { sundries } from '../cast/sundries';
import { figure } from '../figure/figure';
import { dot, minus, scaled, unit, type Vec } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { lightness, mix, ramp, type ColourField, type Ramp } from '../medium/colour';
import { near, rings, type Field } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, max, min, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  grow,
  heading,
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
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cloth } from '../motifs/cloth';
import { drapery } from '../motifs/drapery';
import { flower, leaf } from '../motifs/foliage';
import { cask } from '../motifs/gear';
import { heapedCloud } from '../motifs/heaped-cloud';
import { writeAlong } from '../motifs/lettering';
import { flagstones, stonework } from '../motifs/masonry';
import { stripes } from '../motifs/patterns';
import { lichen } from '../motifs/rock';
import { swell } from '../motifs/sea';
import { glint, sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { lathe, metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { crest, gearWheel } from '../places/indoors/station-things';
import { aunts } from '../places/outdoors/cliffs';
import { cottage } from '../places/outdoors/station';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';
import { glossyRaven } from '../props/glossy-raven';
import { rhubarbLeaf } from '../props/rhubarb';

const LIMEWASH = ramp('#5c5c9c #9c9ccc #dcd0d8 #fcf0d8 #fffcec');
const FOLIAGE = ramp('#0c2430 #14483c #2c7844 #74ac44 #d4e078');
const LAWN = ramp('#16383c #2c6848 #62a044 #b0cc50 #f4ec90');
const SILVER = ramp('#1c2040 #606c94 #b8c4d4 #f0f0e8 #fffef4');
const BRASS = ramp('#2c1420 #74380c #c47c14 #f4bc34 #ffe890 #fffef0');
const COPPER = ramp('#280c20 #701c18 #c04820 #f08444 #ffc8a0 #fff8ec');
const LINEN = '#fcf2dc';
const HORIZON = 372;
/** How much of a level circle on the table we see. */
const TABLE_TILT = 0.34;
const TABLE = plane('-110 812,600 772,800 1010,-170 1060');

/** How tall Ida would stand at a level of the yard. */
const sizeAt = (y: number) => (y - HORIZON) * 1.42;
/** The far edge of the wall's top. */
const copingAt = (x: number) => 622 - x * 0.085;

function campion(b: Brush, foot: Point, [x, y]: Point, radius: number) {
  const stem = curve([foot, [lerp(foot[0], x, 0.3), lerp(foot[1], y, 0.55)], [x, y]]);
  b.line(stem, 2.4, '#5c3040');
  for (const t of [0.3, 0.52, 0.72])
    for (const side of [-0.9, 0.9])
      leaf(b, ...along(stem, t), heading(stem, t) + side, radius * 2.2, FOLIAGE(b.random(0.45, 0.8)), { edge: 0.6 });
  for (const side of [-1, 1, 0]) {
    const fork = along(stem, 0.8);
    const head = side
      ? polar(...fork, -PI / 2 + side * b.random(0.6, 1.1), radius * b.random(1.9, 2.6))
      : ([x, y] as const);
    b.line([fork, head], 1.5, '#6c3044');
    b.cut([between(fork, head, 0.4), head], radius * 0.62, '#8c2448');
    if (side && b.chance(0.25)) b.dot(...head, radius * 0.24, '#f470a4');
    else
      flower(
        b,
        ...head,
        radius * b.random(0.85, 1.1),
        [b.pick(['#f0559c', '#f878b0', '#e03c88', '#fc98c0']), '#fff0e0'],
        { petals: 5, notched: true, edge: 0.7, tilt: b.random(0.7, 1) },
      );
  }
}

function butterfly(b: Brush, x: number, y: number, angle: number) {
  const colour = '#f07828';
  b.at(x, y, 1, angle, () => {
    for (const side of [-1, 1])
      b.at(0, 0, side, 0, () => {
        b.flat('0 1!,13 2,14 12,6 15', b.lit(colour, -0.2));
        b.flat('0 0!,8 -13,21 -15,18 -1', colour, 1.4);
        for (const spot of points('10 -7,16 -10,9 9')) b.dot(...spot, 1.9);
        b.flick(0, -6, -1.3, 10, 0.9);
      });
    b.cut('0 -8,0 12', 4);
  });
}

/** Turned metal that mirrors the cloth, its neighbours and the sky. `profile` is "radius height, ..." from the foot up. */
function polished(b: Brush, profile: string, tones: Ramp, isOpen = false) {
  const { outline, mouth, rim, height } = lathe(profile, TABLE_TILT);
  const side = curve(profile);
  const hoops = times(420, (_, t) => ({ at: along(side, t), slope: heading(side, t) })).reverse();
  const around = b.snapshot();
  const toEye = unit([0, TABLE_TILT, 1]);
  const toSun = unit([-0.85, 0.42, 0.3]);
  const mirrored: ColourField = (x, y) => {
    const hoop = hoops.find(({ at }) => x * x + ((y + at[1]) / TABLE_TILT) ** 2 <= at[0] * at[0]);
    if (!hoop) return tones(0.2);
    const [radius, up] = hoop.at;
    const forward = sqrt(max(0, radius * radius - x * x));
    const normal: Vec = [(sin(hoop.slope) * x) / radius, -cos(hoop.slope), (sin(hoop.slope) * forward) / radius];
    const ray = minus(scaled(normal, 2 * dot(normal, toEye)), toEye);
    const bearing = atan2(ray[0], ray[2]) + 0.05 * noise(x, y, 16);
    const rise = ray[1] + 0.12 * noise(bearing, 3, 0.6);
    const sunlight =
      0.6 * step(0.8, 0.97, dot(ray, toSun)) +
      0.36 * step(0.34, 0.16, abs(bearing + 1.05)) -
      0.3 * step(0.55, 0.35, abs(bearing - 0.95));
    if (rise > -0.14) return tones(lerp(0.16, 0.78 - rise * 0.3, step(0.08, 0.16, rise)) + sunlight);
    const reach = min(130, up / -ray[1]);
    const seen = around(x + ray[0] * reach, min(60, (forward + ray[2] * reach) * TABLE_TILT));
    return mix(tones(0.2 + 0.48 * lightness(seen) + sunlight), seen, 0.1);
  };
  b.wash(outline, mirrored, 0.5);
  b.carve(outline, {
    flow: (x) => -x / 260,
    gap: 2.8,
    length: 12,
    width: 0.3,
    alpha: 0.45,
    colour: (x, y) => b.lit(mirrored(x, y), b.jitter(0.25)),
  });
  b.key(outline, 1.3, tones(0));
  if (!isOpen) return;
  b.wash(mouth, (x) => tones(0.08 + 0.45 * step(-rim * 0.2, rim, x)));
  metalRod(b, arc(0, -height, rim, rim * TABLE_TILT, 0, TAU + 0.1, 60), 5, tones);
}

/** The shadow on the cloth of a thing that stands at x, y. */
function standingShadow(b: Brush, x: number, y: number, radius: number, height: number) {
  b.at(x, y, 1, 0, () => {
    const tip = arc(height * 0.8, height * 0.2, radius * 0.5, radius * 0.2, -PI / 2, PI / 2);
    b.shade([...arc(0, 2, radius * 1.04, radius * 0.4, PI / 2, PI * 1.5), ...tip], 0.62, { flow: 0.25 });
    b.shadow(oval(4, 4, radius * 1.04, radius * 0.38), 0.6);
  });
}

function teaspoon(b: Brush) {
  b.at(0, 0, 1, -0.72, () => {
    const handle = shape('-4 54!,-4 24,-4 -36,-12 -58,-17 -80,0 -98,17 -80,12 -58,4 -36,4 24,4 54!');
    metalPlate(b, handle, SILVER);
    b.cut('-1 -56,-1 50', 2.6, SILVER(1));
    b.flat(oval(0, -76, 12.5, 15), '#24387c');
    crest(b, 0, -75, 25);
    const bowl = shape('0 48,15 57,20 77,12 98,0 105,-12 98,-20 77,-15 57');
    b.flat(bowl, SILVER(0.95), 1.4);
    b.solid(grow(bowl, 0.86), SILVER, { from: 0.4, edge: 0, vary: 0.05 });
    b.cut('-6 60,-11 76,-6 92', 4, '#3878c8', 0.7);
    b.cut('8 60,13 77,7 94', 4.5, SILVER(1));
    glint(b, 14, 66, 18, '#fffef0');
    b.detail('teaspoon', rect(-26, -104, 52, 216));
  });
}

export default scene(
  { colour: '#ffeab0', shade: '#40449c', ink: '#14142e', from: -2.7 },
  {
    sky(b) {
      const blue = ramp('#184c9c #2478c0 #58b0d8 #b4e4dc #fff0bc');
      sky(b, rect(-8, -8, 784, HORIZON + 12), blue, { wisps: 0.7, wind: -0.25 });
      const sunlit = ramp('#5878b8 #90a4d8 #d0d0e4 #fcecd0 #fffcec');
      heapedCloud(
        b,
        [
          [490, 76, 52],
          [420, 124, 46],
          [510, 170, 56],
          [350, 168, 40],
          [440, 214, 50],
          [300, 262, 44],
          [500, 270, 48],
          [420, 310, 50],
        ],
        sunlit,
        { tone: (x) => (430 - x) / 900 },
      );
      heapedCloud(
        b,
        [
          [-4, 62, 38],
          [60, 76, 28],
          [112, 88, 16],
        ],
        sunlit,
        { density: (_, y) => step(112, 84, y), spread: 1.5 },
      );
      heapedCloud(
        b,
        [
          [6, 278, 30],
          [62, 306, 26],
          [-4, 330, 26],
          [124, 332, 20],
          [190, 352, 14],
          [250, 350, 18],
        ],
        sunlit,
        { density: (_, y) => step(374, 346, y), tone: 0.06, spread: 1.5 },
      );
      heapedCloud(
        b,
        [
          [262, 8, 28],
          [196, 20, 20],
          [326, 12, 17],
          [378, 22, 11],
        ],
        sunlit,
        { density: (_, y) => step(52, 26, y), spread: 1.7 },
      );
      flyingBird(b, 'tern', 140, 146, 44, { pose: 'up', rotation: 0.2 });
      flyingBird(b, 'tern', 240, 96, 84, { pose: 'up', rotation: -0.2 });
      flyingBird(b, 'tern', 44, 158, 46, { pose: 'down' });
    },
    seaToTheNorth(b) {
      swell(b, rect(-8, HORIZON, 784, 70), ramp('#14488c #1c78b0 #40b0c4 #c8f0e0'), { size: 22 });
      b.haze('#c8d8ec', 0.25, () => aunts(b, view({ at: [50, 386], scale: 0.3, pitch: 3 })));
    },
    yard(b) {
      const sunlit = near(170, 520, 330, 80);
      turf(b, rect(-8, 436, 784, 200), LAWN, {
        blade: [3, 17],
        flowers: ['#fffcec', '#fcd848'],
        tone: (x, y) => 0.3 * sunlit(x, y) - 0.1,
      });
      stonework(b, plane('-8 410,560 404,560 436,-8 446'), 26, 3, (tone) => LIMEWASH(0.3 + tone * 0.7));
      b.line(segment(-8, 410, 560, 404), 4, '#e8a888');
      b.shade(poly('-8 446,560 436,560 446,-8 460'), 0.5, { flow: 0 });
      const path = loft('560 462,400 492,300 550,270 640', '620 466,470 506,410 560,430 640');
      flagstones(b, (u, v) => path(v * (0.5 + 0.5 * v), u), 3, 13, ramp('#886078 #d8a088 #f4d0a0 #fff0c8'));
    },
    station(b) {
      const v = view({ eye: [-22, -62, 5], target: [0, 0, 5], at: [632, HORIZON], scale: 14 });
      cottage(b, v.moved([25.5, 0, 0]), { smoke: false });
      tower(b, v);
      b.shade('600 452,776 440!,776 512!,690 490', 0.6, { flow: 0.2 });
      for (const [x, y] of points('744 462,762 472')) cask(b, x, y, 42, { colour: '#2c64c0' });
      b.recolour(
        () => '#b0a4c8',
        () => flyingBird(b, 'tern', 596, 70, 60, { pose: 'up', rotation: 0.3 }),
      );
      flyingBird(b, 'tern', 556, 44, 66, { pose: 'up', rotation: 0.1 });
      flyingBird(b, 'tern', 572, 186, 96, { pose: 'glide', rotation: -0.3 });
    },
    sundriesInTheSun(b) {
      for (const [x, y] of b.scatter('-8 476,330 470,290 520,240 590,-8 600', 44, 26))
        wildFlower(b, b.pick(['daisy', 'buttercup']), x, y, sizeAt(y) * 0.11);
      b.shade(oval(270, 548, 52, 7), 0.6, { flow: 0.1 });
      sundries(b, { at: [244, 546], size: sizeAt(546), pose: 'sit', facing: 35, look: -15 });
    },
    mossieAtTheGauge(b) {
      const ground = 590;
      b.shade('50 588,130 582,290 596,270 608,110 602', 0.6, { flow: 0.1 });
      const { eyes, rightHand } = figure(b, CAST.mossie, {
        at: [70, ground],
        size: sizeAt(ground),
        pose: 'stand',
        facing: 58,
        expression: 'calm',
        adjust: { lean: 24 },
        head: { nod: -32, turn: 6, tilt: 0 },
        rightHand: [72, 500],
        carry: false,
        behind: (anchors) => farPlait(b, anchors, -1),
      });
      b.at(rightHand[0], rightHand[1] + 55, 1, 0, () => {
        metalRod(b, arc(0, -36, 11, 20, PI, TAU), 1.8, SILVER);
        turnedMetal(b, '15 0,15 24!,9 33!,9 39!,11 41', METALS.tin);
      });
      const [x, y] = [eyes[0] + 18, eyes[1] + 26];
      wood(b, rect(x - 7, y, 14, ground - y), '#2c7858', { angle: PI / 2 });
      b.paint(rect(x - 19, y, 50, 7), '#2c7858');
      b.at(x, y, 1, 0, () => {
        turnedMetal(b, '15 0,15 34!,6 40!,6 45!,18 60!,18 65', METALS.copper, { open: true, tilt: 0.12 });
        b.flat(rect(18, -44, 10, 44), LINEN);
        b.fill(rect(19, -20, 8, 19), '#48a8d8');
        times(8, (i) => b.line(segment(18, -40 + i * 5, i % 2 ? 22 : 25, -40 + i * 5), 0.9));
      });
      tuft(b, x, ground + 4, 24, { tones: LAWN });
      wildFlower(b, 'daisy', x + 34, ground + 2, 40);
      wildFlower(b, 'buttercup', 14, 560, 36);
      b.detail('too-close', rect(eyes[0] - 66, eyes[1] - 48, 122, 112));
    },
    wallInShade(b) {
      const sunPatch: Field = (x, y) => step(0.15, 0.4, noise(x - y * 1.4, y, 90, 240));
      b.fill(poly('-8 660,776 600,776 968,-8 968'), '#484484');
      times(7, (row) => {
        for (let x = -60 + b.random(40); x < 790;) {
          const [left, width, lift] = [x, b.random(100, 180), b.random(-0.08, 0.08)];
          const stone = rough(rect(left + 2, 76 + row * 56, width - 4, 52), 4, 22).map(([u, v]): Point => [
            u,
            v + copingAt(u),
          ]);
          const { tone } = b.form(stone, { depth: 12 });
          b.paint(
            stone,
            (u, v) =>
              LIMEWASH(0.17 + lift + 0.16 * tone(u, v) + 0.3 * sunPatch(u, v) + 0.05 * noise(u, v, 12) - row * 0.03),
            { edge: 0, vary: 0.08, flow: -0.08 },
          );
          x += width;
        }
      });
    },
    coping(b) {
      for (const [left, right] of points('590 800,300 586,90 296,-60 86')) {
        const slab = (from: number, to: number, skew: number) =>
          rough(
            poly([
              [left + skew, copingAt(left) + from],
              [right + skew, copingAt(right) + from],
              [right, copingAt(right) + to],
              [left, copingAt(left) + to],
            ]),
            3,
            24,
          );
        b.shadow(slab(70, 100, 0), 0.55);
        b.solid(slab(50, 84, 0), (tone) => LIMEWASH(0.12 + tone * 0.5), { depth: 10, flow: 0 });
        b.paint(slab(0, 58, 20), (x, y) => LIMEWASH(0.68 + 0.18 * noise(x, y, 40, 9) + 0.1 * noise(x, y, 7, 3)), {
          vary: 0.09,
          flow: -0.08,
        });
      }
      for (const [x, drop] of b.scatter(rect(-8, 14, 784, 64), 7))
        if (noise(x, drop, 70, 40) > 0.48)
          lichen(b, x, copingAt(x) + drop, b.random(3, 7), b.pick(['#f0a828', '#ec8820', '#f4c850']));
      b.shade('372 612,440 596,600 590,776 584!,776 618!,600 628,450 630', 0.7, { flow: 0, colour: '#6060c0' });
    },
    bailiff: (b) => glossyRaven(b, 438, 613, 0.97, { inBill: () => teaspoon(b), stoop: -0.02 }),
    rhubarb(b) {
      for (const [x, y, length, tone] of [
        [730, 790, 150, 0.42],
        [640, 790, 170, 0.36],
        [770, 850, 150, 0.52],
        [706, 836, 160, 0.66],
      ] as const)
        rhubarbLeaf(b, [750, 1010], [x, y], length, tone);
    },
    campionByTheWall(b) {
      for (const [x, y] of points('18 668,70 690,330 700,376 726,290 738,34 730,96 750,420 690,560 676'))
        campion(b, [x + b.jitter(40), y + 170], [x, y], 14);
    },
    stripedCloth(b) {
      const ticking = stripes([
        [LINEN, 34],
        ['#2c58b8', 28],
        [LINEN, 9],
        ['#d84848', 5],
        [LINEN, 9],
        ['#2c58b8', 8],
      ]);
      const rumpled: Surface = (u, v) => {
        const [x, y] = TABLE(u, v);
        return [x + 7 * noise(u, v, 0.4, 0.22), y + 6 * noise(u, v, 0.2, 0.5)];
      };
      cloth(b, rumpled, ticking, { folds: 4, depth: 0.16 });
      b.clip(patch(rumpled), () => {
        b.shine(SHEET, 0.3);
        standingShadow(b, 486, 838, 56, 190);
        standingShadow(b, 190, 872, 84, 230);
        standingShadow(b, 590, 920, 56, 150);
      });
    },
    copperMeasure: (b) =>
      b.at(486, 832, 1, 0, () => {
        metalRod(b, '30 -132,76 -138,98 -98,66 -48', 13, COPPER);
        polished(b, '52 0,52 7!,50 9!,70 34,70 62,46 96,31 120,33 140,44 158', COPPER, true);
        glint(b, -42, -70, 20);
      }),
    oilCan: (b) =>
      b.at(190, 866, 1, 0, () => {
        metalRod(b, '22 -176,90 -182,124 -128,80 -62', 14, BRASS);
        const spout = curve('-70 -44,-112 -78,-128 -150,-166 -196');
        for (const [share, tone] of [
          [1.12, 0],
          [1, 0.3],
          [0.62, 0.58],
          [0.2, 0.95],
        ] as const)
          b.fill(
            ribbon(move(spout, -tone * 3, -tone), (t) => lerp(30, 8, t) * share),
            BRASS(tone),
          );
        polished(
          b,
          '88 0,88 9!,82 12!,85 50,79 100!,82 104,78 109!,54 138,25 160!,23 186!,31 189,31 200!,20 208,1 211',
          BRASS,
        );
        b.flat(oval(-2, -40, 24, 25), '#24387c');
        crest(b, -2, -39, 42);
        glint(b, -48, -102, 28);
      }),
    barometer(b) {
      standingShadow(b, 356, 886, 52, 130);
      b.at(352, 826, [0.9, 1], 0.16, () => {
        metalRod(b, arc(0, -84, 12, 12, 0, TAU), 5, BRASS);
        b.solid(oval(13, 2, 73), (tone) => BRASS(tone * 0.6));
        b.paint(oval(0, 0, 66), (x, y) => mix(LINEN, '#a8a8d8', step(50, 76, hypot(x - 14, y - 8))), {
          vary: 0.05,
          flow: rings(0, 0),
        });
        metalRod(b, arc(0, 0, 66, 66, 0, TAU + 0.1, 60), 13, BRASS);
        times(29, (i, t) => b.flick(...polar(0, 0, 2.3 + t * 4.8, 57), 2.3 + t * 4.8, i % 4 ? -5 : -10, 1.5));
        writeAlong(b, 'RAIN  CHANGE  FAIR', arc(0, 0, 35, 35, 2.4, 7), 12, { font: 'sign', colour: '#a82830' });
        gearWheel(b, 0, 0, 19, { tones: BRASS, teeth: 16, spokes: 4 });
        b.flick(-18, 15, -0.7, 72, 5, '#1c2858');
        glint(b, -50, -42, 18);
      });
    },
    handbell: (b) =>
      b.at(590, 916, 1, 0, () => {
        polished(b, '58 0,56 7,44 24,37 54,30 74,10 84,9 94', BRASS);
        b.at(0, -92, 1, 0, () =>
          turnedMetal(b, '11 0,7 8,9 26,15 52,11 66,1 70', ramp('#200c1c #601820 #a83828 #f0a070')),
        );
        glint(b, -24, -58, 18);
      }),
    polishingThings(b) {
      const rag = shape('318 968!,330 930,372 912!,420 918,470 900!,500 930,540 968!');
      b.shadow(move(rag, 12, 2), 0.5);
      drapery(b, rag, ramp('#904818 #e09c10 #fcd020 #fff080'), {
        folds: ['372 914,380 940,360 968', '468 904,440 934,430 968', '474 912,484 944,510 968'],
      });
      const hem = curve('330 962,339 934,373 920,420 925,468 909,494 936,526 964');
      times(24, (_, t) => b.flick(...along(hem, t), heading(hem, t), 7, 2.2, '#d02828'));
      b.at(8, 900, 1.55, 0.19, () => {
        b.shadow(rect(-20, 8, 200, 14), 0.55);
        b.at(176, 0, 1, -PI / 2, () => {
          turnedMetal(b, '9 0,9 8!,7 9!,7 44!,10 45!,10 84!,13 85!,14 170!,17 171!,17 196', BRASS, { tilt: 0.3 });
          b.solid(rect(-14.5, -164, 29, 62), '#8c2434', { flow: PI / 2 });
        });
      });
    },
    nearCampion(b) {
      for (const [x, y] of points('750 880,690 916,742 940,14 818'))
        campion(b, [x + (x - 384) / 9, y + 150], [x, y], 18);
      butterfly(b, 668, 700, 0.5);
    },
    morningSun(b) {
      const sunniest = near(60, 470, 380, 260);
      b.relight((x, y) => 1 - 0.42 * step(520, 800, x) * step(600, 760, y) - 0.3 * step(880, 980, y), {
        dark: '#5058b0',
      });
      b.shine(SHEET, (x, y) => 0.24 * sunniest(x, y), '#ffd080');
    },
  },
);
