import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Colour, type Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, atan2, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  move,
  grow,
  loft,
  oval,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  segment,
  type Point,
  type Surface,
} from '../medium/shapes';
import { standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cumulus } from '../motifs/clouds';
import { flower } from '../motifs/foliage';
import { basket, cask, crate, creel } from '../motifs/gear';
import { scribble } from '../motifs/lettering';
import { cobbles, flagstones, stonework } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { calm, glitter, reflect } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { fish } from '../motifs/shore-life';
import { sky } from '../motifs/sky';
import { fields, turf } from '../motifs/turf';
import { planks } from '../motifs/wood';
import { dispatchCase } from '../places/indoors/station-things';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { blownWashing } from '../props/blown-washing';

const SKY = ramp('#123c9c #2068cc #48a4e4 #b8e8ec');
const GREENS = ramp('#102c44 #185448 #34884c #8cc044 #ece870');
const SETTS = ramp('#5c3858 #a46060 #dc9468 #f8c888 #fff0c0');
const WHINSTONE = ramp('#302c60 #585c94 #8c94b8 #c8d0d8 #fff4dc');
const QUAY_WALL = ramp('#281c44 #5c3058 #a04c54 #e48858 #ffd890');
const HARBOUR = ramp('#0c2450 #0c4c74 #0c848c #30b8ac #a8e8d4 #fffce8');
const HEATHER = ramp('#3c4088 #6858a4 #9c7cb8 #dcb8c0');
const SLATE = ramp('#1c2048 #38447c #5c70a8 #a0b4d4');
const RUSSET = ramp('#481820 #9c3818 #dc7424 #fcc060');
const SNOWY = ramp('#6c70a4 #c0bcd0 #fcf4e0 #fffef4');
const BEETLE = ramp('#0c1028 #14344c #1c7470 #68c8a0');
const [WHITE, COMB] = ['#fcf4e0', '#e42828'];

const HORIZON = 396;
/** In feet above the street. */
const EYE_HEIGHT = 10;
const STREET = view({ eye: [0, 0, EYE_HEIGHT], target: [0, 40, EYE_HEIGHT], at: [384, HORIZON], scale: 20 });
const WIND = -0.7;
const SHADOW_FALL: Point = [-0.62, 0.14];

/** Shore Street from its far end, each house with the two ends of its front in feet. */
const TERRACE = [
  ['sevenBoys', [52, 118], [79, 121], false],
  ['smith', [29.5, 109.5], [52, 118], false],
  ['sisters', [12, 93], [29.5, 109.5], false],
  ['baker', [-1.5, 72], [12, 93], true],
  ['pilot', [-10.5, 48.7], [-1.5, 72], false],
  ['cooper', [-17.5, 25.7], [-10.5, 48.7], true],
] as const;

const FAR_QUAY = curve('506 560,536 520,610 496,690 485,790 480');
const NEAR_QUAY = curve('506 560,510 610,570 690,680 770,800 836');
const WATER = [...[...FAR_QUAY].reverse(), ...NEAR_QUAY];
const ROADWAY = rect(-8, 456, 784, 512);

const idaHeightAt = (y: number) => (5.5 * (y - HORIZON)) / EYE_HEIGHT;

function inStreet(b: Brush, who: Person, at: Point, options: Partial<Parameters<typeof figure>[2]>) {
  b.cast(
    at[1],
    SHADOW_FALL,
    () => figure(b, who, { at, size: idaHeightAt(at[1]), above: 12, wind: WIND * 0.7, ...options }),
    0.62,
  );
}

function clothesPoles(b: Brush, tops: string, height: number) {
  for (const [x, y] of points(tops)) {
    b.shadow(ribbon(segment(x, y + height, x - height * 0.6, y + height + 6), 3), 0.4);
    b.solid(ribbon(segment(x, y - 4, x + 2, y + height), 4), '#c08848');
  }
}

/** Courses of setts laid in fans, each a little nearer than the last. */
function paving(b: Brush) {
  b.fill(ROADWAY, SETTS(0.62));
  times(96, (course) => {
    const away = (v: number) => 140 * (13 / 140) ** (((course + v + 1) / 97) ** 0.62);
    const half = away(0) * 0.52;
    const bed: Surface = (u, v) => {
      const x = lerp(-half, half, u) + (course % 2) * 0.25;
      return STREET.point(x, away(v) + 0.5 * abs(sin((x - 0.004 * (away(v) - 24) ** 2) * 0.9)));
    };
    cobbles(b, bed, Math.round(half / (0.2 + away(0) / 420)), 1, (tone) => SETTS(tone + 0.04));
  });
}

function daffodilTub(b: Brush, x: number, y: number, size: number) {
  b.at(x, y, size / 100, 0, () => {
    b.at(0, 0, [1, 0.5], 0, () => cask(b, 0, 0, 100, { colour: '#2c78b0', tilt: 0.6, contents: () => undefined }));
    times(70, (_, t) => {
      const root = b.jitter(28);
      b.flick(root, -46, -PI / 2 + root / 50 + b.jitter(0.3), b.random(40, 70), 4.4, GREENS(0.15 + 0.6 * t), -0.3);
    });
    for (const at of b.scatter(oval(-6, -98, 52, 28), 17))
      flower(b, ...at, b.random(10, 13), [b.pick([WHITE, '#fff0a0']), '#f87818'], {
        petals: 6,
        edge: 0.6,
        tilt: b.random(0.7, 1),
      });
  });
}

function plume(b: Brush, root: Point, angle: number, length: number, colour: Colour, bend = 0.2) {
  const quill = times(16, (_, t) => polar(...root, angle + bend * t, length * t));
  b.flat(
    ribbon(quill, (t) => (7 + length * 0.08) * sin(PI * t ** 1.7) ** 0.5),
    colour,
    b.hairline * 0.55,
  );
  b.cut(quill, 1.6, b.lit(colour, 0.5));
}

function looseFeather(b: Brush, at: Point) {
  const angle = b.random(TAU);
  times(14, (_, t) =>
    [-0.6, 0.6].map((side) =>
      b.flick(...polar(...at, angle + 0.5 * t, 22 * t), angle + t + side, 9 - 3 * t, 1.8, SNOWY(0.9 + side * 0.4)),
    ),
  );
  b.flick(...polar(...at, angle, -6), angle, 30, 1, SNOWY(0), 0.4);
}

function henWing(b: Brush, root: Point, angle: number, tones: Ramp, tone: number) {
  for (const [length, lift] of [
    [72, 0],
    [46, 0.16],
    [26, 0.3],
  ] as const)
    times(8, (_, t) =>
      plume(
        b,
        [root[0] - t * 16, root[1] + t * 4],
        angle - t * 1.15,
        length * (1 - 0.3 * t),
        tones(tone + lift + b.jitter(0.08)),
        -0.25,
      ),
    );
}

/** A hen at full tilt, about 130 long, over the ground at `at`. A negative scale sends her left. */
function hen(b: Brush, at: Point, scale: number, tones: Ramp, { leap = 0, pitch = 0, cock = false } = {}) {
  b.shadow(oval(at[0] + 8, at[1], 46 * abs(scale), 8 * abs(scale)), 0.45);
  b.at(at[0], at[1] - leap - 58 * abs(scale), scale, pitch, () => {
    for (const [shank, toes] of [
      ['6 22!,24 38!,38 52!', -0.2],
      ['-8 22!,-18 42!,-42 42!', 2.4],
    ] as const) {
      const foot = points(shank).at(-1) ?? [0, 0];
      for (const [width, colour] of [
        [5, b.ink],
        [3.2, '#f8b038'],
      ] as const) {
        b.line(shank, width, colour);
        for (const fan of [-0.6, 0, 0.6]) b.flick(...foot, toes + fan, 16, width, colour);
      }
    }
    henWing(b, [14, -16], -1.25, tones, 0.25);
    times(8, (_, t) =>
      plume(
        b,
        [-32, -6],
        -1.9 - t * 0.9,
        cock ? 84 - t * 26 : 44,
        (cock ? BEETLE : tones)(b.random(0.25, 0.85)),
        cock ? -0.8 : -0.2,
      ),
    );
    for (const [x, y] of points('44 -60,50 -65,57 -65,63 -60')) b.flat(oval(x, y, 4, cock ? 10 : 6), COMB);
    b.coat(
      '-44 -14,-14 -18,16 -20,34 -38,44 -57,58 -59,66 -48,58 -32,50 -4,32 22,2 32,-28 18',
      (_, y, tone) => tones(0.58 + 0.36 * tone - y / 260),
      { length: 9 },
    );
    for (const [x, y] of b.scatter('-28 -4,20 -10,42 -8,28 18,0 26', 9, 8))
      b.cut(arc(x, y, 5, 4, 1.4, 4.2), 1.2, tones(0.2));
    times(12, (_, t) =>
      b.flick(40 + t * 16, -42 + t * 8, 2.3 - t * 0.4, b.random(22, 32), 3, tones(b.random(0.6, 1)), 0.2),
    );
    henWing(b, [8, -2], -1.95, tones, 0.42);
    b.flat(oval(62, -34, 4, 7), COMB);
    b.flat(poly('63 -53,79 -53,66 -46,76 -39,62 -42'), '#fcc040');
    b.flat(oval(56, -50, 4.2), WHITE);
    b.dot(55.4, -50, 2);
  });
}

function boyInBarrel(b: Brush) {
  const boy: Person = {
    ...islander(5, 'boy'),
    hat: undefined,
    face: { freckled: true, ears: 1.3, nose: 0.7 },
    hair: { colour: '#8c4c28', style: 'tousled' },
  };
  const [x, rim, size] = [84, 812, 420];
  cask(b, x, rim + 170, 170, { colour: '#c88c48', contents: () => undefined });
  b.clip([...arc(x, rim, 53, 15, 0, PI), [x - 70, 600], [x + 70, 600]], () => {
    const { hat } = figure(b, boy, {
      at: [x, rim - 42 + size * boy.build.height],
      size,
      pose: 'stand',
      facing: 34,
      expression: 'calm',
      shadow: false,
    });
    b.at(hat[0] - 6, hat[1] + 3, 1, -0.3, () => {
      b.flat(oval(0, 5, 56, 13), '#6c4028');
      b.clip(oval(0, 0, 56, 13), () => planks(b, plane('-58 -14,58 -14,58 14,-58 14'), 3, '#e0ac68'));
      b.key(oval(0, 0, 56, 13));
      fish(b, 2, -7, 76, 0.05);
    });
  });
  for (const side of [-1, 1])
    times(4, (i) => b.solid(oval(x + 4 + side * (24 + i * 5), rim + 15 - i * 1.3, 2.9, 7), '#f4c098', { edge: 0.7 }));
  b.detail('boy-in-barrel', rect(x - 76, rim - 76, 152, 170));
}

function speechPage(b: Brush, at: Point, angle: number) {
  b.at(...at, 1, angle, () => {
    b.paint('-15 -23!,2 -20,19 -24!,15 0,18 22!,0 25,-17 21!,-19 0', '#fff8e4', { vary: 0.08 });
    times(5, (line) => scribble(b, -13, line * 7 - 11, 25, 7));
  });
}

function loaf(b: Brush, angle: number) {
  b.shadow(oval(3, 7, 13, 3), 0.5);
  b.at(0, 0, 1, angle, () => {
    b.solid(oval(0, 0, 13, 7.5), (tone) => RUSSET(0.3 + 0.6 * tone));
    for (const x of [-7, -1, 5]) b.flick(x, -6, 1.1, 9, 2.2, '#fff0c8');
  });
}

export default scene(
  { colour: '#fff0b8', shade: '#383890', ink: '#1c1834', from: -0.75 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 330), SKY, { swirl: 2, wind: 0.15 });
      cumulus(b, 690, 270, 340, 120);
      cumulus(b, 60, 220, 260, 70);
      b.haze('#90b8e8', 0.25, () =>
        crag(b, '-8 210!,110 184,250 158,330 172,460 220!,-8 300!', HEATHER, { block: [50, 22], shear: 0.7 }),
      );
    },
    brae(b) {
      fields(b, loft('-8 216,200 190,480 200,776 286', '-8 290,260 232,500 246,776 336'), 9, 3);
      turf(b, '-8 260!,240 218,500 226,776 316!,776 480!,-8 480!', GREENS, {
        blade: [3, 7],
        wind: WIND,
        tone: (x, y) => 0.4 * step(560, 720, x) - 0.2 + 0.16 * noise(x, y, 120, 30),
      });
      chapel(b, view({ at: [704, 336], scale: 2.1, yaw: -22, pitch: 2 }), { time: [12, 0], graveyard: false });
      for (const [x, y] of points('744 334,760 326,540 312,506 322,610 320')) sheep(b, x, y, 15, { pose: 'grazing' });
    },
    backGreens(b) {
      clothesPoles(b, '236 208,400 216', 76);
      clothesPoles(b, '420 222,590 258', 76);
      blownWashing(b, '236 208,320 220,400 216', WIND, [
        ['guernsey', 0.14, 0.36],
        ['shirt', 0.43, 0.65],
        ['duster', 0.74, 0.96],
      ]);
      blownWashing(b, '420 222,504 244,590 258', WIND, [
        ['duster', 0.1, 0.31],
        ['sheet', 0.42, 0.72],
        ['drawers', 0.81, 0.96],
      ]);
    },
    paving,
    gutter(b) {
      const [left, right] = [
        curve('560 476,440 512,384 580,340 720,250 970'),
        curve('566 477,449 514,400 582,370 722,304 970'),
      ];
      cobbles(b, (u, v) => between(along(left, v ** 1.25), along(right, v ** 1.25), u), 3, 52, WHINSTONE);
    },
    terrace(b) {
      for (const [of, west, east, open] of TERRACE) {
        const bearing = atan2(east[1] - west[1], east[0] - west[0]);
        const middle = polar(...between(west, east, 0.5), bearing + PI / 2, 7.7);
        house(b, STREET.moved([...middle, 0], (bearing * 180) / PI), { of, open, wind: WIND, shadows: 0 });
      }
    },
    harbour(b) {
      b.clip(WATER, () => {
        calm(b, rect(490, 470, 290, 380), HARBOUR, { horizon: HORIZON, tone: (_, y) => -0.14 * step(560, 760, y) });
        stonework(b, loft(FAR_QUAY, '506 600,540 552,612 522,690 508,790 502'), 26, 4, QUAY_WALL);
        reflect(
          b,
          poly('506 600,540 552,612 522,690 508,790 502,790 660,506 660'),
          (x) => 503 + 90 * Math.exp((506 - x) / 62),
          { depth: 80, alpha: 0.5, tint: '#087c8c' },
        );
        glitter(b, rect(600, 540, 180, 300), 750, { width: 46 });
      });
      stonework(b, loft(move(FAR_QUAY, -5, -3), FAR_QUAY), 24, 1, SETTS);
      flagstones(b, loft('496 560,494 614,548 702,654 792,780 868', NEAR_QUAY), 13, 1, (tone) => SETTS(tone + 0.2));
    },
    mooredBoat: (b) => boat(b, 704, 608, -124, { colour: '#2458b0', trim: WHITE, sail: '#c4502c', turn: 0.3 }),
    sunAndCloud(b) {
      const pool = near(420, 690, 400, 230);
      const sunlit = (x: number, y: number) =>
        step(0.3, 0.5, pool(x, y - (x - 420) * 0.3) + 0.12 * noise(x, y, 110, 26));
      const land = rect(-8, 440, 784, 530);
      b.clipOut(WATER, () => {
        b.shine(land, (x, y) => 0.34 * sunlit(x, y) * step(480, 580, y), '#ffd880');
        b.blend('multiply', () =>
          b.wash(land, (x, y) => fade('#5858c0', 0.66 * (1 - sunlit(x, y)) * step(600, 720, y))),
        );
      });
    },
    doorsteps(b) {
      b.line(segment(-8, 468, 40, 458), 1.4);
      for (const [x, y] of points('4 488,18 485,32 482')) {
        b.shadow(oval(x - 4, y + 5, 5, 20), 0.35);
        fish(b, x, y, 44, -PI / 2 + 0.1);
      }
      daffodilTub(b, 604, 474, 15);
      daffodilTub(b, 20, 668, 70);
    },
    retreat(b) {
      inStreet(b, islander(12, 'woman'), [548, 482], { pose: 'run', facing: -130 });
      inStreet(b, CAST.rendall, [640, 477], { pose: 'walk', facing: 100 });
      inStreet(b, { ...islander(6, 'man'), top: { cloth: WHITE }, apron: { cloth: WHITE } }, [446, 502], {
        pose: 'run',
        facing: -140,
      });
      inStreet(b, CAST.umphray, [456, 548], { pose: 'walk-into-wind', facing: 140 });
      inStreet(b, islander(8, 'man'), [338, 542], { pose: 'run', facing: -110 });
      inStreet(b, CAST.mossie, [424, 634], { pose: 'run', facing: -80, carry: false });
      inStreet(b, CAST.jess, [372, 598], { pose: 'run', facing: -115, carry: false });
      inStreet(b, islander(4, 'woman'), [104, 618], {
        pose: 'carry',
        facing: -70,
        head: { turn: 24, nod: 14 },
        adjust: { lean: 10 },
        between: ({ chest: [x, y] }) => {
          b.at(x - 10, y + 4, 1, 0.5, () => b.solid(oval(0, 0, 15, 8), SNOWY, { edge: 0.6 }));
          b.flat(oval(x - 20, y - 3, 7), WHITE, 0.6);
          b.flat(oval(x - 19, y - 3, 4.6), '#f8c8a4', 0.4);
          for (const eye of [-21, -17.4]) b.dot(x + eye, y - 3.6, 0.6);
        },
      });
    },
    farHens(b) {
      hen(b, [138, 392], -0.36, SNOWY, { leap: 2, pitch: -0.4 });
      hen(b, [478, 582], 0.24, SNOWY, { leap: 6, pitch: -0.2 });
      hen(b, [446, 736], -0.42, SLATE, { leap: 4, pitch: 0.2 });
    },
    lowrieInTow(b) {
      const lard: Person = { ...CAST.lowrie, face: { ...CAST.lowrie.face, skin: '#f8dcc0' } };
      const heels: Point = [372, 742];
      const size = idaHeightAt(heels[1]);
      const [tilt, reach] = [-0.52, [-46, -150] as Point];
      const wrist = nth(rotate([[heels[0] + reach[0], heels[1] + reach[1]]], tilt, heels), 0);
      b.cast(
        heels[1],
        SHADOW_FALL,
        () =>
          b.at(...heels, 1, tilt, () =>
            figure(b, lard, {
              at: [0, 0],
              size,
              pose: 'stand',
              facing: 62,
              head: { turn: 4, nod: 22 },
              expression: 'surprised',
              carry: false,
              shadow: false,
              rightHand: reach,
            }),
          ),
        0.62,
      );
      inStreet(b, CAST.erland, [204, 746], {
        pose: 'walk',
        adjust: { lean: 16 },
        facing: -75,
        expression: 'stern',
        carry: false,
        leftHand: wrist,
      });
      times(9, () =>
        b.flick(
          heels[0] + b.random(10, 30),
          heels[1] + b.jitter(5),
          b.random(-0.4, 0),
          b.random(20, 44),
          2,
          WHITE,
          -0.3,
        ),
      );
    },
    quayGear(b) {
      creel(b, 742, 862, -104);
      creel(b, 752, 820, -92);
      standingGull(b, 744, 776, -52);
    },
    grannyYule(b) {
      inStreet(b, CAST.grannyYule, [96, 726], {
        pose: 'knit',
        seat: 'chair',
        facing: 50,
        holdsInBoth: BELONGINGS.knitting,
        expression: 'intent',
        wind: 0,
      });
    },
    ida(b) {
      b.cast(
        896,
        SHADOW_FALL,
        () => {
          crate(b, 546, 896, 104, 50, { label: 'FISH', colour: '#38a098', depth: -30 });
          figure(b, CAST.ida, {
            at: [540, 838],
            size: idaHeightAt(900),
            pose: 'talk',
            facing: -66,
            wind: WIND,
            expression: 'smile',
            head: { nod: -6 },
            rightHand: { to: [466, 634], grip: 'open', palm: 'up' },
            leftHand: [538, 668],
            between: ({ leftHand }) =>
              b.at(leftHand[0] - 12, leftHand[1] - 6, 0.7, 0, () => speechPage(b, [0, 0], -0.5)),
          });
        },
        0.6,
      );
    },
    tibbet(b) {
      const at: Point = [628, 914];
      inStreet(b, CAST.tibbet, at, {
        pose: 'stand',
        facing: -34,
        carry: false,
        head: { turn: -24, nod: -14 },
        expression: 'smile',
        rightHand: { to: [578, 652], grip: 'flat', palm: 'up' },
        leftHand: [668, 800],
      });
      b.detail('dispatch-case', grow(dispatchCase(b, 668, 836, 88, { shadow: false }), 1.15));
      times(4, (finger) => b.flat(oval(663 + finger * 3.2, 799, 1.8, 4.6), '#f4b098', 0.5));
    },
    droppedShopping(b) {
      b.shadow(oval(420, 812, 34, 7), 0.55);
      b.at(444, 792, 1, -1.2, () => basket(b, 0, 0, 48, { handle: true }));
      for (const at of points('408 802,376 812,400 826')) b.at(...at, 1.25, 0, () => loaf(b, b.jitter(0.6)));
    },
    boyInBarrel,
    nearHens(b) {
      hen(b, [208, 846], -0.6, SNOWY, { leap: 14, pitch: -0.2 });
      hen(b, [322, 962], -1.02, RUSSET, { cock: true, leap: 8, pitch: 0.2 });
      for (const at of points('300 790,450 920,180 900')) looseFeather(b, at);
    },
    washingOverhead(b) {
      blownWashing(b, '-30 -2,200 34,480 42,840 -12', WIND, [
        ['sheet', 0.02, 0.235],
        ['jersey', 0.29, 0.455],
        ['duster', 0.515, 0.605],
        ['quilt', 0.65, 0.86],
        ['shirt', 0.89, 1],
      ]);
      b.detail('dusters', rect(300, 30, 220, 244));
    },
  },
);
