import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromPath, near } from '../medium/fields';
import { hypot, lerp, max, nth, PI, sin, sqrt, step, times } from '../medium/maths';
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
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  shape,
  type Point,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cloth } from '../motifs/cloth';
import { streak } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { scribble, write } from '../motifs/lettering';
import { paper } from '../motifs/papers';
import { stripes } from '../motifs/patterns';
import { boulder } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { calm, glitter } from '../motifs/sea';
import { sky, sun } from '../motifs/sky';
import { turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { steamer } from '../places/outdoors/steamer';
import { view } from '../places/view';
import { HEATHERS, heatherSprig } from '../props/heather-sprig';
import { theLoaf } from '../props/the-loaf';

const PEAT = ramp('#1c0c1c #48241c #84502c #d89450');
const MOOR_GRASS = ramp('#403028 #847428 #d8ac38 #fce488');
const FLAXEN = ramp('#7c4848 #d09c64 #f8dc9c #fffae0');
const SOOTY = ramp('#100c24 #282040 #584868 #c09878');
const SANDSTONE = ramp('#34204c #8c6078 #d8a888 #fce8b8');
const HORIZON = 232;
const SUN: Point = [690, 150];
const HILL = shape('-12 172!,70 186,190 262,330 350,520 396,660 410,780 396!,780 970!,-12 970!');
const TRACK = curve('-20 250,70 286,170 336,110 400,110 470,300 520,560 540,800 570');

interface Pony {
  readonly hide: Ramp;
  readonly mane: Ramp;
  readonly blanket: Colour;
  readonly pose: keyof typeof CARRIAGES;
}

/** Where the poll is, and how far the nose drops. */
const CARRIAGES = {
  listening: { poll: [122, -252], nod: 0.75 },
  grazing: { poll: [146, -122], nod: 1.15 },
  thieving: { poll: [158, -232], nod: 0.16 },
} as const;

const CHESTNUT = ramp('#38142c #7c2c20 #bc5c20 #ec9c38 #ffdc88');
const GREY = ramp('#443c6c #8c84a4 #d8ccc8 #fff4d8');
const SHADOW_FALL: Point = [-0.9, 0.26];

function peat(b: Brush, [x, y]: Point, length: number, angle: number) {
  const tone = b.jitter(0.14);
  b.at(x, y, length / 40, angle, () => {
    b.paint(rough(poly('-20 -6,14 -6,14 9,-20 9'), 1.2, 7), PEAT(0.36 + tone), { vary: 0.22, length: 7 });
    b.flat(rough(poly('-20 -6,-14 -12,20 -12,14 -6'), 1.2, 7), PEAT(0.72 + tone));
    b.flat(rough(poly('14 -6,20 -12,20 3,14 9'), 1.2, 7), PEAT(0.92 + tone));
  });
}

function lockOfHair(b: Brush, [x, y]: Point, angle: number, length: number, tones: Ramp, tone: number) {
  const bend = b.random(-0.5, 0.1);
  b.flick(x - 1, y + 1, angle, length * 1.04, 11, tones(tone - 0.42), bend);
  b.flick(x, y, angle, length, 8, tones(tone), bend);
  times(4, (i) =>
    b.flick(
      x + b.jitter(3),
      y,
      angle + b.jitter(0.14),
      length * b.random(0.7, 1.2),
      1.2,
      tones(tone + (i % 2 ? 0.3 : -0.35)),
      bend,
    ),
  );
}

/** A head that points to the right from its poll, at the origin. */
function ponyHead(b: Brush, { hide, mane, blanket, pose }: Pony) {
  const agape = pose === 'thieving';
  const lips = agape
    ? '112 4,127 10,133 22,124 29,106 31,92 38!,104 46,117 51,112 61,96 61'
    : '108 6,120 16,121 32,114 44,102 52';
  const skull = shape(`-12 -2,18 -11,54 -6,88 3,${lips},80 54,62 60,38 72,10 66,-10 38`);
  b.solid('8 -4,8 -26,20 -42!,27 -24,24 -4', hide(0.3));
  if (agape) {
    b.flat('88 34,122 24,116 40,113 54,96 50', '#781c34');
    b.solid('94 42,110 39,123 43,112 50', '#f07c88');
    times(3, (i) => b.flat(move('0 0!,6 -1!,6 8,1 9', 108 + i * 6, 28 - i), '#fff8e0', 0.6));
  }
  const [cheek, blaze] = [near(36, 38, 22), near(76, -2, 46, 11)];
  b.coat(
    skull,
    (x, y, tone) => {
      const pale = max(step(88, 112, x), step(0.4, 0.55, blaze(x, y)));
      return mix(hide(0.56 + tone * 0.4 + cheek(x, y) * 0.16), b.lit('#f0d4bc', tone * 0.6), pale);
    },
    { length: 7, gap: 1.6 },
  );
  b.cut('50 24,60 42,48 62,26 66', 2.4, hide(0.15));
  b.fill('106 14,114 11,119 17,113 21,110 17', '#48202c');
  for (const strap of ['82 1,80 28,78 55', '2 -6,10 26,40 36,80 32', '10 26,12 48,22 69'])
    b.flat(ribbon(strap, 5.5), blanket);
  b.key(oval(80, 32, 4.5), 2.2, '#fcd458');
  b.solid('-10 6,-14 -18,-4 -38!,8 -20,9 4', hide);
  b.fill('-5 0,-8 -16,-3 -28!,3 -15,3 0', hide(0.1));
  times(16, (_, t) =>
    lockOfHair(b, [6 + b.jitter(4), -8], 1.45 - t * 1.3, b.random(28, 36) + t * 18, mane, b.random(0.6, 0.9)),
  );
  b.fill(oval(50, 18, 14, 10), hide(0.25), 0.5);
  b.flat('39 20!,48 11,61 17!,51 26', '#fff4e0');
  b.dot(53, 18, 6.8, '#201018');
  b.dot(55, 15.5, 2, '#ffffff');
  b.cut('36 20,48 10,64 17', 3);
}

function pannier(b: Brush, blanket: Colour) {
  const sett = stripes([
    [blanket, 12],
    ['#f8e8c4', 4],
    ['#202850', 3],
    ['#f8e8c4', 4],
  ]);
  cloth(b, loft('-98 -203,-40 -195,30 -206', '-104 -122,-36 -108,34 -124'), sett, { folds: 3, depth: 0.3 });
  for (const at of b.scatter(oval(-34, -214, 52, 18), 20, 13)) peat(b, at, 44, -1.2 + b.jitter(0.7));
  basket(b, -40, -116, 100, {
    depth: 0.62,
    colour: '#e8b870',
    contents: () =>
      b.scatter(oval(0, -6, 42, 16), 15, 11).forEach((at) => peat(b, at, 38, -1.2 + at[0] / 70 + b.jitter(0.4))),
  });
  b.shade(
    '-90 -178!,-40 -163,10 -178!,-3 -116!,-40 -105,-77 -116!',
    (x, y) => 0.25 - (x + 40) / 110 + (y + 150) / 200,
    { colour: '#883848' },
  );
  rope(b, curve('16 -160,56 -146,98 -142'), 5, '#e8c880');
}

/** An island pony under its load, 200 high at the withers. A negative scale turns it to the left. */
function packPony(b: Brush, [x, y]: Point, scale: number, pony: Pony) {
  const { hide, mane, blanket, pose } = pony;
  const { poll, nod } = CARRIAGES[pose];
  const throat = polar(poll[0], poll[1], nod + 1.3, 62);
  const arch: Point = [(30 + poll[0]) / 2 + 4, (poll[1] - 202) / 2 - 16];
  const crest = curve([[26, -203], arch, poll]);
  const foreleg = '98 -128,84 -96,75 -58,72 -32,79 -10!,47 -8!,48 -32,46 -58,38 -86!';
  const hindLeg = '-64 -88!,-82 -64,-97 -44,-96 -26,-89 -9!,-121 -8!,-122 -34,-130 -62,-131 -88';
  const body = shape(
    `-110 -200,-40 -190,26 -202,${arch.join(' ')},${poll.join(' ')}!,${throat.join(' ')}!,${pose === 'grazing' ? '' : '118 -158,'}${foreleg},-10 -74,${hindLeg},-150 -130,-144 -178`,
  );
  const [shoulder, groove] = [near(62, -140, 24, 40), near(96, -168, 12, 40)];
  b.at(x, y, scale, 0, () => {
    b.shadow(oval(-50 * Math.sign(scale), 2, 170, 17), 0.55);
    for (const leg of [
      '0 -100,40 -100,28 -54,22 -30,28 -10!,-2 -10!,2 -52',
      '-96 -110,-50 -100,-62 -56,-58 -30,-50 -10!,-80 -10!,-90 -56',
    ])
      b.coat(leg, (_, __, tone) => hide(0.2 + tone * 0.2));
    for (const hoof of [-105, -65, 13, 63]) b.solid(move('-15 -14!,14 -14!,20 2!,-16 2!', hoof, 0), '#504050');
    b.coat(
      body,
      (u, v, tone) => hide(0.5 + tone * 0.42 + 0.2 * shoulder(u, v) - 0.16 * groove(u, v) + 0.07 * noise(u, v, 16)),
      { depth: 56 },
    );
    times(30, (_, t) =>
      lockOfHair(
        b,
        [-136 - 22 * sqrt(1 - t) + b.jitter(7), lerp(-110, -192, t)],
        1.8 + t * 0.45,
        90,
        mane,
        b.random(0.4, 0.85),
      ),
    );
    pannier(b, blanket);
    b.at(poll[0], poll[1], 1, nod, () => ponyHead(b, pony));
    for (const [length, tone] of [
      [70, 0.5],
      [46, 0.75],
    ] as const)
      times(20, (_, t) =>
        lockOfHair(
          b,
          polar(...along(crest, t * 0.9), -PI / 2, 5),
          2.1 + b.jitter(0.2),
          length * b.random(0.75, 1.15),
          mane,
          tone + b.jitter(0.15),
        ),
      );
  });
}

/** A cushion of heather, dark at the root and gilded towards the sun. */
function heatherClump(b: Brush, x: number, y: number, size: number, tones: Ramp) {
  const cushion = b.blob(x, y, size, size * 0.5);
  b.fill(move(cushion, -size * 0.25, size * 0.16), '#281440', 0.6);
  b.fill(cushion, tones(0.16));
  for (const [u, v] of b.scatter(cushion, 1.6 + size * 0.09)) {
    const sunward = 0.45 + ((u - x) * 0.28 + (y - v) * 0.7) / size + b.jitter(0.12);
    const colour = sunward < 0.2 ? '#285040' : mix(tones(sunward), '#ffc890', step(0.7, 1.1, sunward));
    b.flick(u, v, -PI / 2 + ((u - x) / size) * 0.6 + b.jitter(0.15), size * 0.36, 1.4 + size * 0.055, colour);
  }
}

function banknote(b: Brush) {
  const note = shape('-54 -28!,-20 -35,20 -30,54 -35!,56 30!,20 35,-20 30,-52 34!,-56 4');
  b.shadow(move(note, -4, 6), 0.5);
  b.paint(note, (x) => mix('#fffef4', '#d8d0e4', 0.25 + 0.3 * sin(x / 11)), { vary: 0.02, edge: 1.3 });
  b.key(grow(note, 0.9), 0.6);
  write(b, 'Five Pounds', 0, -9, 20, { font: 'copperplate', align: 'centre', fit: 88 });
  write(b, '£5', -40, 21, 27, { font: 'sign' });
  times(3, (i) => scribble(b, 0, 4 + i * 8, 44, 7));
  b.detail('banknote', rect(-84, -50, 150, 100));
}

function redGrouse(b: Brush) {
  const plumage = ramp('#28101c #70281c #b85420 #f0a048');
  const body = shape('-50 -30!,-24 -40,4 -48,12 -66,22 -76,33 -70,34 -54,37 -32,22 -12,-6 -8,-30 -18,-52 -20!');
  for (const x of [-2, 12])
    b.line(
      points([
        [x, -14],
        [x, 0],
        [x + 8, 2],
      ]),
      4.5,
      '#fcf0dc',
    );
  b.flat('32 -70!,42 -64!,33 -61!', '#e8c890');
  const { tone } = b.solid(body, plumage);
  for (const at of b.scatter(grow(body, 0.88), 7, 5))
    b.cut(arc(...at, 3.4, 2.6, 0.2, 3, 6), 1.4, plumage(tone(...at) * 0.4 + b.pick([0.1, 0.9])));
  times(5, (i) => leaf(b, 8 - i * 2, i * 3.4 - 38, 3.05, 38, plumage(0.2 + i * 0.08), { width: 0.12, edge: 0.6 }));
  b.flat('19 -70,22 -79,29 -78,31 -71', '#f83020');
  b.flat(oval(26, -67, 2.8), '#fcf0dc');
  b.dot(26, -67, 1.8);
}

export default scene(
  { colour: '#ffd878', shade: '#48287c', ink: '#20102c', from: -0.55 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#2878b0 #68b8c0 #f0dc98 #fcb850'), { sun: SUN, wind: 0.14 });
      sun(b, ...SUN, 28);
    },
    maresTails(b) {
      for (const path of [
        '-30 96,50 44,170 56,350 120',
        '110 -6,220 10,330 46,480 80',
        '420 44,490 14,580 34,680 76',
        '600 -4,690 14,800 62',
        '-10 150,100 116,210 138,330 178',
        '470 140,540 122,640 160',
      ]) {
        const tail = curve(path);
        b.paint(
          ribbon(tail, (t, x) => 30 * sin(t * PI) * (1.1 - t) * (1 + 0.5 * noise(x, 0, 30))),
          '#fcd0a0',
          { flow: 0.25, length: 50, edge: 0, loose: true },
        );
        times(80, () => {
          const t = b.random(0.05, 0.9);
          const [x, y] = along(tail, t);
          const rise = b.jitter(16) * (1.1 - t);
          b.flick(
            x,
            y - rise,
            heading(tail, t) - rise / 50,
            b.random(30, 80),
            b.random(1, 3.6),
            rise > -4 ? '#fff4d4' : '#f0a090',
            0.2,
            0.85,
          );
        });
      }
      streak(b, 600, 204, 300, 7, '#e88870');
      streak(b, 250, 208, 220, 6, '#d888a0');
      for (const [x, y, span] of [
        [236, 96, 44],
        [186, 178, 30],
        [560, 86, 34],
      ] as const)
        flyingBird(b, 'oystercatcher', x, y, span, { pose: b.pick(['up', 'down']) });
    },
    sea(b) {
      const sea = rect(-8, HORIZON, 784, 200);
      calm(b, sea, ramp('#182c88 #2050b8 #3888d0 #a8d8e0'));
      glitter(b, sea, SUN[0], { width: 80, colour: '#ffe088' });
      theLoaf(b, 548, 300, 86);
      boat(b, 290, 280, 30, { sail: '#c85028' });
      steamer(b, view({ at: [556, 366], scale: 0.75, yaw: 10, pitch: 10 }), { smoke: true, wind: -0.4 });
    },
    moor(b) {
      turf(b, HILL, MOOR_GRASS, { blade: [4, 18], tone: (_, y) => 0.15 - 0.5 * step(520, 800, y) });
      b.paint(
        ribbon(TRACK, (t) => 22 + t * 60),
        (x, y) => mix('#f8cc78', '#b87048', 0.4 + 0.5 * noise(x, y, 40, 8)),
        { edge: 0, loose: true, flow: 0.15 },
      );
      for (const rut of [-7, 12]) b.cut(move(TRACK, 0, rut), 4, '#905038', 0.7);
    },
    heather(b) {
      const offTrack = fromPath(TRACK);
      for (const [x, y, size] of b.recede(HILL, [11, 52], [1.55, 0.7])) {
        if (offTrack(x, y) < size * 1.55 || hypot(x - 140, y - 372) < 40 || noise(x, y, 130, 40) > 0.26) continue;
        heatherClump(
          b,
          x,
          y,
          size * b.random(0.8, 1.15),
          b.chance(0.08) ? ramp('#582018 #c05820 #f8b040') : nth(HEATHERS, 3 + 3 * noise(x, y, 130, 60)),
        );
      }
      const [hollow, brow] = [near(400, 740, 330, 120), near(600, 470, 420, 150)];
      b.shade(HILL, (x, y) => 0.95 * hollow(x, y));
      b.shine(HILL, (x, y) => 0.4 * brow(x, y), '#ffb050');
    },
    string(b) {
      const procession = [
        [[44, 268], 0.22, { hide: GREY, mane: FLAXEN, blanket: '#d83830', pose: 'listening' }],
        [[132, 316], 0.27, { hide: SOOTY, mane: SOOTY, blanket: '#e85030', pose: 'listening' }],
        [[62, 392], 0.34, { hide: CHESTNUT, mane: FLAXEN, blanket: '#208868', pose: 'grazing' }],
        [[130, 524], 0.5, { hide: GREY, mane: FLAXEN, blanket: '#d83830', pose: 'listening' }],
      ] as const;
      for (const [at, scale, pony] of procession) b.cast(at[1], SHADOW_FALL, () => packPony(b, at, scale, pony));
      figure(b, islander('peat boy', 'boy'), { at: [196, 346], size: 110, pose: 'walk', facing: 60 });
      figure(b, CAST.lowrie, {
        at: [60, 556],
        size: 170,
        pose: 'kneel-on-one',
        facing: 110,
        expression: 'intent',
        rightHand: [104, 486],
        leftHand: [106, 478],
      });
    },
    cart(b) {
      b.shade(oval(490, 544, 210, 20), (x, y) => 0.8 * near(490, 544, 180, 12)(x, y), { flow: 0 });
      b.cast(546, SHADOW_FALL, () =>
        presently(b, {
          at: [572, 544],
          size: 228,
          facing: 76,
          pose: 'stand',
          inCart({ seat: [x, y] }) {
            const load = move('-60 36!,-62 -6,-36 -50,16 -64,66 -48,90 -2,92 44!', x, y);
            b.fill(load, PEAT(0.1));
            for (const at of b.scatter(load, 21, 10, 0.25).reverse()) peat(b, at, 27, b.jitter(0.35));
            figure(
              b,
              { ...CAST.tibbet, build: { ...CAST.tibbet.build, girth: 1.7 } },
              {
                at: [x + 14, y - 62],
                size: 225,
                pose: 'read',
                facing: 38,
                above: -4,
                expression: 'talk',
                adjust: { lean: -8 },
                shadow: false,
                inFront: 'near-arm',
                between: ({ leftHand, rightHand }) =>
                  b.at(...polar(...between(leftHand, rightHand, 0.5), -0.3, 8), 1, 0.25, () =>
                    paper(b, 34, 46, { lines: 6 }),
                  ),
              },
            );
          },
        }),
      );
    },
    listeners(b) {
      for (const [person, x, y, pose, facing] of [
        [CAST.erland, 272, 508, 'arms-folded', 70],
        [CAST.fergus, 246, 524, 'hands-on-hips', 60],
        [CAST.ida, 306, 584, 'hands-clasped', 115],
        [islander('baker’s wife', 'woman'), 196, 612, 'sit-on-ground', 75],
        [CAST.jess, 740, 596, 'hands-on-hips', -60],
        [VARIANTS.mossieInSpectacles, 690, 610, 'hands-behind', -100],
      ] as const) {
        b.cast(y, SHADOW_FALL, () =>
          figure(b, person, {
            at: [x, y],
            size: y * 0.33,
            pose,
            facing,
            head: { nod: -18 },
            wind: -0.3,
            expression: 'smile',
            shadow: false,
          }),
        );
        if (y > 560) for (const aside of [-16, 18]) heatherClump(b, x + aside, y + 10, 22, nth(HEATHERS, x));
      }
    },
    grouse(b) {
      boulder(b, 420, 930, 170, 74, { tones: SANDSTONE });
      b.at(424, 868, -0.9, 0, () => redGrouse(b));
      boulder(b, 530, 626, 70, 34, { tones: SANDSTONE });
    },
    thief: (b) => packPony(b, [126, 962], 1.26, { hide: CHESTNUT, mane: FLAXEN, blanket: '#2858c0', pose: 'thieving' }),
    payers(b) {
      figure(b, CAST.rendall, {
        at: [732, 996],
        size: 390,
        pose: 'point',
        facing: -52,
        expression: 'surprised',
        rightHand: { to: [606, 680], grip: 'point' },
        head: { nod: 10 },
        wind: -0.3,
      });
      figure(b, CAST.grannyYule, {
        at: [664, 994],
        size: 390,
        pose: 'point',
        facing: -28,
        carry: 'left',
        expression: 'talk',
        head: { turn: 62, nod: -14 },
        wind: -0.3,
        rightHand: { to: [580, 758], grip: 'pinch' },
        inFront: 'hands',
        between: () => b.at(534, 732, 0.95, 0.1, () => banknote(b)),
      });
    },
    nearHeather(b) {
      for (const [x, y] of points('296 930,548 920')) wildFlower(b, 'cottonGrass', x, y, 80);
      times(34, (i, t) =>
        heatherSprig(
          b,
          [t * 790 - 10, 985],
          -PI / 2 + b.jitter(0.5),
          b.random(60, 90) + 50 * near(0.9, 0, 0.14)(t, 0),
          nth(HEATHERS, i),
          3.4,
        ),
      );
    },
  },
);
