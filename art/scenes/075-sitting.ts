import { CAST } from '../cast/people';
import { sundries } from '../cast/sundries';
import { stripes } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { fromPath, near, rays, rings } from '../medium/fields';
import { abs, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  rect,
  ribbon,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { jug, kettle, mug, teapot } from '../motifs/crockery';
import { flower } from '../motifs/foliage';
import { candle, halo, oilLamp } from '../motifs/lamps';
import { flagstones, stonework } from '../motifs/masonry';
import { rope } from '../motifs/rope';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { bottle, metalPlate, metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { stool, wingChair } from '../places/indoors/chairs';
import { ragRug } from '../places/indoors/furniture';
import { luggageLabel, notebookShelf } from '../places/indoors/records';
import { duster, fretsaw } from '../places/indoors/station-things';
import { stove } from '../places/indoors/stove';
import { BLUE_TILES, OCHRE_STENCIL } from '../places/indoors/surfaces';
import { view } from '../places/view';
import { calicoPiece, type PrintName } from '../props/wreck-prints';

const FROM_RAFTERS = view({ at: [384, 520], scale: 78, pitch: 54, distance: 26 });
const LAMP: Point = [432, 232];
const LINEN = ramp('#7470a4 #c8b8c0 #f8ecd8 #fffcec');
const CHINA = '#f8f0dc';
const BED = loft('112 400,260 412,420 376', '84 790,276 806,470 752');
const [COLUMNS, ROWS] = [6, 8];
/** The prints of the quilt, in rings from its middle outwards. */
const RINGS: readonly PrintName[] = [
  'roses',
  'paisleyOnRed',
  'spots',
  'paisley',
  'sprigsOnPink',
  'sprigsOnGreen',
  'rosesOnRed',
  'stripes',
];

const [chest, knees, feet] = [near(0.5, 0.1, 0.3, 0.3), near(0.56, 0.52, 0.22, 0.16), near(0.46, 0.84, 0.2, 0.08)];
/** How far the sleeper lifts the quilt, and how far it falls away at the bed's sides. */
const rise = (u: number, v: number) =>
  10 * chest(u, v) + 24 * knees(u, v) + 18 * feet(u, v) - 30 * step(0.34, 0.52, abs(u - 0.5));

const quilted: Surface = (u, v) => {
  const [x, y] = BED(u, v);
  return [x + 3 * noise(x, y, 50) + 20 * (u - 0.5) ** 3 * sin(v * 24), y - rise(u, v) + 2 * noise(y, x, 40)];
};

const standingAt = (x: number, y: number, turn = 0, size = 1) =>
  FROM_RAFTERS.moved(FROM_RAFTERS.ground(x, y), turn, size);

/** One square of the quilt: two triangles, split so that the seams run in rings round the middle. */
function quiltBlock(b: Brush, column: number, row: number) {
  const [east, south] = [column - (COLUMNS - 1) / 2, row - (ROWS - 1) / 2];
  const ring = abs(east) + abs(south) - 1;
  const block: Surface = (u, v) =>
    quilted((column + (east > 0 ? u : 1 - u)) / COLUMNS, (row + (south > 0 ? v : 1 - v)) / ROWS);
  const scrap = (name: PrintName) => {
    const [x, y, side] = [b.random(), b.random(), 1];
    return calicoPiece(b, name, { x, y, width: side, height: side }, (u, v) => block((u - x) / side, (v - y) / side));
  };
  const square = scrap(nth(RINGS, ring + 1));
  const seam = times(10, (_, t) => block(1 - t, t));
  b.clip([...times(10, (_, t) => block(t, 0)), ...seam, ...times(10, (_, t) => block(0, 1 - t))], () =>
    scrap(nth(RINGS, ring)),
  );
  const form = b.form(square, { depth: 14 });
  b.shade(square, (x, y) => -0.4 * form.tone(x, y));
  b.line(seam, 0.9);
  b.key(square, 0.8, b.ink, 0.7);
}

/** A basin seen from well above. `trim` is repeated round its rim, and `contents` is drawn in a well of radius 36. */
function basin(b: Brush, [x, y]: Point, radius: number, colour: Colour, trim: () => unknown, contents: () => unknown) {
  b.at(x, y, [radius / 50, radius / 58], 0, () => {
    b.shadow(oval(...polar(0, 18, b.lightAngle() + PI, 14), 52), 0.6);
    b.solid([...arc(0, 0, 49, 49, PI, TAU), ...arc(0, 0, 49, 68, 0, PI)], b.lit(colour, -0.35));
    b.paint(oval(0, 0, 50), colour, { flow: rings(0, 0), vary: 0.07 });
    b.paint(oval(0, 0, 38), (_, v) => b.lit(colour, v / 70 - 0.25), { flow: rings(0, 10), vary: 0.07, edge: 0.6 });
    times(14, (i) => b.at(...polar(0, 0, (i / 14) * TAU, 44), 1, (i / 14) * TAU, trim));
    b.cut(arc(0, 0, 38, 38, 0.7, 2.2), 2.6, '#fffbe8');
    contents();
  });
}

function water(b: Brush) {
  b.paint(oval(0, 7, 30, 27), (_, y) => mix('#2c6ca0', '#8cd4d0', step(-20, 30, y)), { flow: rings(0, 7), edge: 0.5 });
  for (const radius of [12, 21]) b.cut(arc(0, 7, radius, radius * 0.9, -2.6, -0.9), 2.6, '#ffe4a0');
}

function spoon(b: Brush, [x, y]: Point, length: number, angle: number, metal = METALS.tin) {
  b.at(x, y, length / 60, angle, () => {
    b.shadow(ribbon('-28 4,28 4', 7), 0.4);
    metalPlate(b, '-30 -4,-10 -2,10 -1.6!,18 -8,30 -5,33 0,30 5,18 8,10 1.6!,-10 2,-30 4', metal);
    b.cut('16 -3,23 -4,29 -1', 2.4, metal(1));
  });
}

function bedEnd(b: Brush, rail: string, foot: string) {
  times(9, (_, t) => {
    metalRod(b, [along(foot, t), along(rail, t)], t % 1 ? 4.4 : 10);
    b.solid(oval(...loft(foot, rail)(t, 0.55), 5), METALS.brass);
  });
  metalRod(b, foot, 5);
  metalRod(b, rail, 8);
  for (const end of [0, 1]) b.solid(oval(...along(rail, end), 13), METALS.brass);
}

export default scene(
  { colour: '#ffd888', shade: '#282868', ink: '#18142c', from: LAMP },
  {
    floor(b) {
      flagstones(b, plane('-60 120,830 120,900 980,-130 980'), 7, 8, ramp('#1c2450 #34447c #54689c #8c94b4'));
      ragRug(b, standingAt(366, 540, 0, 0.62), 7);
      b.shade('450 540!,700 420!,740 500,640 610,520 616', 0.6);
    },
    walls(b) {
      const north = standingAt(664, 186, -14, 0.8);
      const redWall = view({ at: [560, 262], scale: 62, yaw: 14, pitch: 42 }).face([0, 0, 0]);
      OCHRE_STENCIL(b, redWall, { x: -4.4, y: 0, width: 9, height: 8 });
      BLUE_TILES(b, redWall, { x: -0.3, y: 0, width: 4.8, height: 7.2 });
      const { rail } = stove(b, north, { flue: 6 });
      duster(b, rail.x + 26, rail.y + 24, 52, { as: 'hung' });
      teapot(b, 728, 134, 40, { tilt: 0.6 });
      const flank = '-8 -8!,366 -8!,360 232!,200 290,-8 316!';
      b.clip(flank, () =>
        stonework(
          b,
          loft('-20 -40,200 -60,380 -110', '-20 320,200 292,370 230'),
          6,
          9,
          ramp('#b8a0a0 #e0ccb4 #f4e4c8 #fcf4dc'),
        ),
      );
      b.shade(flank, (x, y) => 0.3 * step(200, -20, x) + 0.3 * step(200, 320, y));
      b.key(flank, 1.4);
      fretsaw(b, 78, 236, 100, { angle: -0.7 });
    },
    notebooks(b) {
      const wall = view({ target: [-0.3, -0.4, 4.9], at: [150, 80], scale: 104, yaw: -14, pitch: 28 });
      b.detail('notebooks', notebookShelf(b, wall, 16));
      candle(b, 286, 96, 70, { lit: false });
      luggageLabel(b, 322, 112, 50);
    },
    bedHead(b) {
      b.shade('120 260!,400 250!,440 800!,250 860,50 850!,70 500', 0.85);
      bedEnd(b, '142 216,254 186,374 196', '152 290,260 276,368 272');
      const mattress = '142 268!,380 250!,400 310,416 400!,114 420!,124 330';
      b.solid(mattress, (tone) => LINEN(tone - 0.1));
      b.carve(mattress, { flow: rays(280, 380), gap: 13, length: 60, width: 0.25, colour: LINEN(0.2) });
      const pillow =
        '156 246!,200 244,262 232,320 234,364 226!,366 262,376 304,374 350!,330 350,266 364,200 362,156 370!,158 334,150 290';
      b.shadow(move(pillow, -8, 9), 0.5);
      times(60, (_, t) => b.flat(oval(...along([...shape(pillow), [156, 246]], t), 7), '#f4a0ac', 0.6));
      b.solid(pillow, (tone) => LINEN(tone + 0.14), { vary: 0.05, depth: 44 });
      for (const crease of [
        '164 252,200 266,236 286',
        '358 234,334 254,312 272',
        '164 362,200 340,240 326',
        '368 344,340 332,312 324',
        '176 306,206 302,236 306',
      ])
        b.cut(crease, 4, LINEN(0.28));
      b.shade(oval(262, 310, 70, 60), (x, y) => 0.6 * step(66, 36, Math.hypot(x - 264, y - 308)));
      b.shade('250 338,204 350,188 410,260 410', 0.5);
    },
    lampStool(b) {
      stool(b, standingAt(436, 366));
    },
    ida(b) {
      wingChair(b, standingAt(560, 500, -38, 1.08), {
        sitter: ({ x, y }) =>
          figure(b, CAST.ida, {
            at: [x, y],
            on: 'seat',
            size: 450,
            pose: 'sit',
            facing: -42,
            above: 34,
            head: { turn: -4, nod: 2, tilt: -8 },
            expression: 'worried',
            carry: false,
            shadow: false,
            rightHand: { to: [452, 440], grip: 'loose', palm: 'up', nearer: 9 },
          }),
      });
    },
    sleeper(b) {
      const quilt = () => {
        times(ROWS, (row) => times(COLUMNS, (column) => quiltBlock(b, column, row)));
        times(90, (row) =>
          times(70, (column) => {
            const [u, v] = [column / 70, row / 90];
            const slope = rise(u + 0.02, v - 0.02) - rise(u, v) + 2 * step(0.38, 0.5, u - 0.5);
            const scrap = patch(quilted, u, v, 1 / 70, 1 / 90, 1);
            if (slope > 0) b.shadow(scrap, Math.min(0.6, slope * 0.2));
            else b.fill(scrap, b.light.colour, Math.min(0.14, -slope * 0.05));
          }),
        );
        const hem = patch(quilted, 0, 0, 1, 1, 60);
        b.key(hem, 8);
        b.key(hem, 6, '#cc2430');
        const sheet = [...times(30, (_, u) => quilted(u, -0.02)), ...times(30, (_, u) => quilted(1 - u, 0.05))];
        b.shadow(move(sheet, -2, 7), 0.45);
        times(28, (_, u) => b.flat(oval(...quilted(0.015 + u * 0.97, 0.052), 5.6), LINEN(0.8), 0.6));
        b.solid(sheet, (tone) => LINEN(tone + 0.2), { vary: 0.05, edge: 0.6 });
      };
      const nightshirt = { cloth: stripes('#88a8dc', '#f4ecdc', 1.8) };
      b.clip(rect(0, 0, 768, 830), () =>
        figure(
          b,
          { ...CAST.nilo, top: nightshirt },
          {
            at: [280, 746],
            size: 500,
            facing: 0,
            above: 0,
            head: { turn: 22, tilt: 14 },
            expression: 'asleep',
            carry: false,
            shadow: false,
            leftHand: { to: [462, 412], grip: 'grip' },
            rightHand: { to: [272, 446], grip: 'flat', nearer: 10 },
            inFront: 'arms',
            between: quilt,
          },
        ),
      );
      bedEnd(b, '96 790,276 778,456 752', '110 836,278 824,444 798');
    },
    jugs(b) {
      const tilt = 0.62;
      jug(b, 730, 380, 62, { tilt, pattern: 'bands' });
      jug(b, 46, 430, 54, { tilt, colour: '#e88890', accent: CHINA, pattern: 'bands' });
      jug(b, 40, 540, 64, { tilt, colour: '#f0c050', accent: '#c0402e' });
      mug(b, 30, 630, 32, { tilt, pattern: 'spots', accent: '#c0402e' });
      jug(b, 44, 760, 76, { tilt, colour: '#48a89c', accent: CHINA, pattern: 'spots' });
      kettle(b, 84, 920, 104);
      bottle(b, 84, 366, 60, { tilt });
      jug(b, 716, 930, 92, { tilt });
      points('570 926,596 922,622 916').forEach((at, i) =>
        spoon(b, at, 54 + i * 8, -1.3 - i * 0.15, i === 1 ? METALS.brass : METALS.tin),
      );
    },
    basins(b) {
      basin(
        b,
        [232, 892],
        56,
        CHINA,
        () => flower(b, 0, 0, 5.4, ['#27509c', '#f0b040']),
        () => water(b),
      );
      basin(
        b,
        [356, 884],
        58,
        '#f4a0ac',
        () => b.dot(0, 0, 3.4, CHINA),
        () => {
          water(b);
          b.solid('-6 -4,18 -12,48 20!,44 56!,20 52!,14 24', LINEN);
          b.line('21 45,44 48', 3, '#cc2430');
        },
      );
      basin(
        b,
        [478, 852],
        54,
        '#e08040',
        () => b.dot(0, 0, 1.8, '#ffe0a0'),
        () => {
          const sponge = b.blob(0, 6, 22, 19);
          b.solid(sponge, '#f0cc80');
          for (const at of b.scatter(sponge, 7)) b.dot(...at, b.random(0.8, 2.2), '#a86c30');
        },
      );
      basin(
        b,
        [596, 790],
        68,
        '#3c68c0',
        () => b.flick(0, -7, PI / 2, 14, 4, CHINA),
        () => undefined,
      );
      sundries(b, { at: [596, 806], size: 520, pose: 'sleep', facing: 70, above: 45 });
      basin(
        b,
        [684, 694],
        48,
        '#48a070',
        () => flower(b, 0, 0, 5, [CHINA, '#cc2430']),
        () => water(b),
      );
      basin(
        b,
        [716, 596],
        43,
        CHINA,
        () => b.fill(rect(-4, -5, 9, 10), '#cc2430'),
        () => {
          b.solid(oval(0, 8, 27, 24), '#d8a850');
          spoon(b, [14, -14], 70, 2.1);
        },
      );
      basin(
        b,
        [724, 504],
        37,
        '#b4c4d4',
        () => b.line('-4 0,5 0', 1.2),
        () => water(b),
      );
      b.detail('seven-basins', rect(172, 468, 592, 486));
    },
    lamplight(b) {
      const [pool, core] = [near(370, 400, 250, 300), near(400, 300, 190)];
      const [onShelf, fromBasins] = [
        near(150, 90, 170, 90),
        fromPath('40 420,44 740,100 870,356 884,596 790,700 640,724 500'),
      ];
      b.relight(
        (x, y) =>
          0.22 + max(pool(x, y) + 0.42 * core(x, y), 0.5 * onShelf(x, y), 0.6 * step(230, 20, fromBasins(x, y))),
      );
      halo(b, ...LAMP, 110);
      b.glow(...LAMP, 60, '#ffd070', 0.9);
      oilLamp(b, LAMP[0], LAMP[1] + 78, 116);
      b.glow(606, 170, 56, '#ff6818', 0.9);
      steam(b, 20, 852, 70);
    },
    rafter(b) {
      wood(b, '400 -8!,560 -8!,776 40!,776 84!', '#5c3430', { angle: 0.23 });
      b.cut('400 -8,590 39,776 84', 6, '#e89040');
      rope(b, '530 -4,524 24,522 60', 4);
      for (const [x, y] of points('520 128,506 110,534 104,508 84,538 76,504 56,534 46'))
        b.at(x, y, 1.6 - y / 220, b.jitter(0.6), () =>
          b.solid('0 -16!,5 -9,12 0,8 10,0 13!,-8 10,-12 0,-5 -9', b.pick(['#e8a848', '#d88038', '#b85050']), {
            from: 2.2,
          }),
        );
    },
  },
);
