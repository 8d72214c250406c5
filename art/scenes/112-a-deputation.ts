import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, atan2, cos, lerp, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  curve,
  heading,
  inside,
  lengthOf,
  loft,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  type Point,
  type Surface,
} from '../medium/shapes';
import { cumulus, stormClouds } from '../motifs/clouds';
import { write } from '../motifs/lettering';
import { drystoneWall } from '../motifs/masonry';
import { pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { sheep } from '../motifs/sheep';
import { sky, sun } from '../motifs/sky';
import { GRASSES, METALS, ROCKS } from '../motifs/tones';
import { fields, tuft, turf } from '../motifs/turf';
import { metalPlate, metalRod } from '../motifs/turned';
import { rain } from '../motifs/weather';
import { wildFlower } from '../motifs/wild-flowers';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { featherOutline } from '../props/feather-outline';
import { spreadWing } from '../props/spread-wing';

const EARTH = ramp('#1c0c20 #3c1c24 #6c3424 #a86034 #e8a868');
const OX = ramp('#381420 #802c18 #c85818 #f09030 #ffd888');
const WHITE = ramp('#6878b0 #b8c4e0 #f4f0e8 #fffcf0 #fffef8');
const MANTLE = ramp('#48588c #8498c0 #bccce0 #e8ecf0 #fffcf0');
const PIED = ramp('#08081c #14142c #242448 #485888');
const ORANGE = ramp('#a82010 #f05010 #ff8020 #ffc060');
const PLOUGH_BLUE = ramp('#101c48 #1c58a8 #48a0e0 #d8f4fc');
const HESSIAN = ramp('#684040 #b88850 #e8c880 #fcecb8');
const YOKE = ramp('#20142c #502c28 #885030 #c89058');
const VIOLET_SILK = ramp('#180c38 #3c1c78 #7040b0 #b078d8 #fcd0e0');
const SUNDAY = '#22203a';

/** u runs from the far headland to our feet, and v from the newest furrow to the oldest. */
const FURROWS: Surface = loft(
  '-60 590,240 608,500 664,470 744,190 790,-160 830',
  '-60 396,520 420,1000 520,1200 800,900 1160,200 1400',
);

function inSundayBlack(person: Person): Person {
  const isMan = person.build.frame === 'man';
  return {
    ...person,
    apron: undefined,
    shawl: undefined,
    top: { cloth: isMan ? '#fcf4e0' : SUNDAY, neck: 'collar', collar: '#fcf4e0' },
    legs: { kind: person.legs.kind, cloth: SUNDAY },
    coat: isMan ? { cloth: SUNDAY, cut: 'jacket' } : undefined,
  };
}

const elder = (seed: number): Person => ({
  ...inSundayBlack(islander(seed, 'man')),
  face: { whiskers: nth(['full', 'walrus', 'chops', 'fringe'] as const, seed), lined: true },
  hat: { kind: 'bowler', cloth: SUNDAY },
  boots: { kind: 'laced' },
});

function eye(b: Brush, x: number, y: number, radius: number, iris: Colour) {
  b.dot(x, y, radius * 1.25, '#e84818');
  b.dot(x, y, radius, iris);
  b.dot(x, y, radius * 0.55);
  b.dot(x - radius * 0.25, y - radius * 0.25, radius * 0.2, '#ffffff');
}

/** A herring gull braking over the furrow, facing right. `spread` opens the wings from upright; beyond 1.5 the near one is on its downstroke. */
function gull(b: Brush, spread: number, calling = false) {
  b.at(8, -10, [0.95, -1], spread > 1.5 ? -1.9 : -PI / 2 + spread * 0.9 - 0.25, () =>
    spreadWing(b, (tone) => MANTLE(tone - 0.22), PIED(0.3)),
  );
  times(8, (_, t) =>
    b.flat(featherOutline([-30, 10], lerp(2.3, 3.2, t), 38, 9).vane, WHITE(b.random(0.35, 0.8)), b.hairline * 0.5),
  );
  for (const x of [-12, -2])
    b.at(x, 18, 1, -x / 30, () => {
      b.flat(ribbon('0 0,-2 9,2 20', 2.2), '#f09888');
      b.flat(poly('2 18,12 27,6 27,3 32,0 28,-5 29'), '#f8a890');
    });
  b.solid('-42 12,-18 -6,10 -13,26 -22,40 -24,50 -16,48 -7,36 2,22 18,-6 23', WHITE, { vary: 0.06 });
  b.at(47, -12, 1, calling ? 0.5 : 0.1, () => {
    b.flat('0 -1!,9 0,15 1!,11 3.4,-1 3!', '#f8b820');
    b.dot(11, 1.8, 1.3, '#e02818');
  });
  b.flat('48 -17!,58 -15.4,63 -13,64 -9!,58 -11,45 -11.5!', '#ffd030');
  eye(b, 40, -17, 1.5, '#fff0a0');
  b.cut('35 -18.4,40 -19.2,44 -17.6', 1.1, MANTLE(0));
  b.carve('-30 12,0 6,30 -6,20 16,-6 21', {
    flow: -0.35,
    gap: 2.6,
    length: 8,
    width: 0.3,
    colour: WHITE(0.15),
    alpha: 0.6,
  });
  const nearWing = () => spreadWing(b, MANTLE, PIED(0.3));
  if (spread > 1.5) b.at(4, 2, [0.95, 1.05], spread, nearWing);
  else b.at(2, -2, [1.08, -1.1], -PI / 2 - spread, nearWing);
}

function piedWing(b: Brush) {
  const arm = curve('0 -8,24 -18,54 -14');
  for (const [reach, tones] of [
    [1, PIED],
    [0.8, WHITE],
    [0.42, PIED],
  ] as const)
    times(16, (_, inwards) => {
      const t = 1 - inwards;
      const length = reach * lerp(32, 50, t ** 3) * (tones === WHITE ? 1.1 - t * 0.4 : 1);
      b.flat(
        featherOutline(along(arm, t), lerp(1.6, 0.25, t ** 1.6), length, 7).vane,
        tones(b.random(0.35, 0.8)),
        b.hairline * 0.4,
      );
    });
}

/** Faces right, with its feet 54 below when it stands. */
function oystercatcher(b: Brush, flying: boolean, nod: number) {
  if (flying) b.at(10, -10, [0.9, -0.9], -1, () => piedWing(b));
  for (const leg of flying ? ['-14 18,-34 24,-52 24'] : ['-8 18,-14 36,-10 54', '4 18,6 35,18 52']) {
    b.flat(ribbon(points(leg), 3), '#f88880');
    if (!flying) times(3, (i) => b.flick(...along(curve(leg), 0.98), i * 0.45 - 0.4, 14, 2.8, '#f88880'));
  }
  const body = '-62 2!,-30 -12,6 -20,20 -28,36 -22,36 0,20 20,-8 23,-36 13';
  b.solid(body, WHITE, { vary: 0.06 });
  b.clip(body, () =>
    b.coat('-66 6,-40 -24,30 -40,44 -10,34 5,20 0,12 -8,-20 4', (_x, _y, tone) => PIED(0.4 + tone * 0.4), { edge: 0 }),
  );
  if (flying) b.at(0, -6, [1, -1], -2.1, () => piedWing(b));
  else
    times(18, (i, t) => {
      const { vane } = featherOutline(
        [lerp(-22, 14, t), -12 + (i % 3) * 6 - t * 3],
        2.95 - (i % 3) * 0.06,
        lerp(38, 20, t),
        8,
      );
      b.fill(vane, PIED(b.random(0.2, 0.7)));
      b.key(vane, b.hairline * 0.6, '#7080b8');
    });
  b.at(30, -27, 1, nod, () => {
    b.solid('9 -4!,34 -2,56 1,56 3!,32 4,9 5!', ORANGE);
    b.cut('12 0.6,34 1,54 2', 0.7, ORANGE(0));
    b.paint('-15 8,-12 -6,0 -12,11 -7,15 1,10 9,0 15', (x, y) => PIED(0.42 - (x + y) / 44), {
      edge: 0,
      flow: 2.2,
      length: 6,
    });
    eye(b, 3, -3, 2.2, '#e82020');
  });
}

/** The shepherd's ox, walking left, with its feet on 0. */
function ox(b: Brush) {
  const hair = (shift: number) => (x: number, y: number, tone: number) =>
    OX(0.56 + shift + tone * 0.34 + 0.12 * noise(x, y, 6, 26));
  const hang = (x: number, y: number) => 1.45 + 0.3 * noise(x, y, 18);
  const horn = (path: string) =>
    b.solid(
      ribbon(curve(path), (t) => lerp(12, 1, t ** 1.4)),
      ramp('#584050 #c8a880 #f8e8c0 #fffcf0'),
    );
  for (const [leg, shift] of [
    ['-40 -80,-30 -40,-16 -6', -0.3],
    ['70 -90,70 -44,56 -6', -0.3],
    ['-56 -90,-76 -44,-80 0', 0],
    ['84 -100,108 -48,116 0', 0],
  ] as const) {
    const [x, y] = along(curve(leg), 1);
    b.flat(move(poly('-8 -10,8 -10,10 3,-13 3'), x, y), '#302434');
    b.coat(
      ribbon(move(curve(leg), 0, -8), (t) => lerp(42, 15, t ** 0.6)),
      hair(shift),
      { flow: hang },
    );
  }
  b.coat(
    ribbon('108 -140,130 -116,138 -66', (t) => 6 + 11 * t),
    hair(-0.1),
    { flow: hang },
  );
  const barrel = '-104 -140,-56 -166,0 -154,70 -158,110 -142,112 -90,80 -62,0 -52,-66 -54,-100 -88';
  b.coat(barrel, hair(0), { flow: hang, length: 26 });
  const { tone } = b.form(barrel);
  for (const [x, y] of b.scatter(barrel, 8, 14).reverse()) {
    b.flick(x + 1.5, y, hang(x, y), 27, 4, OX(0.2 + tone(x, y) * 0.2), -0.25);
    b.flick(x, y - 2, hang(x, y), 26, 4.4, hair(0.1)(x, y, tone(x, y)), -0.25);
  }
  b.solid(ribbon('-66 -168,-56 -130,-62 -92,-84 -70', 9), YOKE);
  b.at(-118, -122, 1, 0.12, () => {
    for (const side of [-1, 1]) b.coat(oval(side * 37, -8, 16, 8), hair(-0.15), { flow: side * 0.4 });
    horn('-16 -24,-48 -28,-68 -42,-70 -68');
    horn('18 -24,52 -28,76 -44,78 -72');
    b.coat('-27 -24,0 -34,28 -24,26 14,12 46,-22 46,-28 12', hair(0), { flow: 1.65 });
    b.coat('-24 36,-6 30,13 36,13 52,-6 59,-24 52', hair(0.3), { flow: 1.6, edge: 0 });
    b.solid('-22 38,-6 35,11 38,8 50,-6 52,-19 50', ramp('#281828 #684450 #b08888'));
    for (const side of [-1, 1]) b.flick(side * 13 - 6, 38, PI / 2 + side * 0.7, 11, 4.6);
    b.cut('-20 53,-6 55,9 53', 1.4);
    for (const x of [-20, 15]) {
      b.fill(oval(x, 9, 4, 2.8), b.ink);
      b.cut(segment(x - 6, 6, x + 6, 5), 2.4, OX(0.2));
      b.dot(x - 1, 8.6, 0.9, '#ffffff');
    }
    times(110, (_, t) => {
      const x = b.jitter(20);
      b.flick(x, lerp(-20, -42, t), PI / 2 - x / 36, b.random(22, 34), 3.6, OX(b.random(0.4, 1)), b.jitter(0.3));
    });
  });
}

function worm(b: Brush, course: string) {
  const path = curve(course);
  b.flat(
    ribbon(path, (t) => 7 * sin(lerp(0.1, 3, t)) ** 0.3),
    '#e87878',
  );
  times(Math.round(lengthOf(path) / 3), (_, t) => {
    const across = heading(path, t) + PI / 2;
    b.flick(...polar(...along(path, t), across, -3), across, 6, 0.7, '#984050');
  });
  b.cut(move(path, -1, -1), 1.4, '#ffd8c8');
}

/** An open umbrella whose shaft runs from the hand to the middle of its rim. */
function umbrella(b: Brush, hand: Point, [x, y]: Point, silk: Ramp) {
  b.line([hand, [x, y]], 2, '#c88038');
  b.at(x, y, 1, atan2(x - hand[0], hand[1] - y), () => {
    b.line(segment(0, -26, 0, -35), 2);
    const rib = (i: number) =>
      times(12, (_, t): Point => [-42 * cos((i * PI) / 5) * sin((t * PI) / 2), -27 * cos((t * PI) / 2)]);
    times(5, (i) => {
      const [left, right] = [rib(i), rib(i + 1).reverse()];
      const scallop: Point = [(nth(left, 11)[0] + nth(right, 0)[0]) / 2, -3];
      b.flat([...left, scallop, ...right], (_, v) => silk(0.76 - i * 0.11 - v / 110));
    });
  });
}

/** A lump of turned earth, lit from the left. */
function clod(b: Brush, x: number, y: number, size: number, tone: number) {
  const lump = times(6, (i): Point => [
    x + cos(i * 1.05) * size * b.random(0.8, 1.5),
    y + sin(i * 1.05) * size * b.random(0.5, 1),
  ]);
  b.fill(move(lump, size * 0.4, size * 0.45), EARTH(tone - 0.4));
  b.fill(lump, EARTH(tone));
  b.fill(poly([...lump.slice(3), [x, y]]), EARTH(tone + 0.2));
}

export default scene(
  { colour: '#fff0b0', shade: '#343874', ink: '#1a1228', from: -2.5 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 340), ramp('#2878a8 #68c0c8 #d8ecc0 #ffe098'), { sun: [40, 150] });
      sun(b, 44, 176, 20);
      cumulus(b, 600, 270, 420, 130, ramp('#384070 #5c6898 #9098b8 #e8d8c0'));
      stormClouds(b, poly('200 -20,790 -20,790 170,520 130,330 60'), ramp('#20284c #3c4878 #6874a0 #b0a8c0 #fce8c8'));
      b.carve(poly('380 90,776 130,776 320,460 320'), {
        flow: 1.25,
        gap: 3,
        length: 90,
        alpha: 0.6,
        colour: '#586498',
        width: (x, y) => step(400, 560, x) * (0.7 + 0.4 * noise(x - y / 3, 0, 26)),
      });
    },
    ward(b) {
      const hill = rough(
        '-8 240!,70 222,140 198,200 188,260 196,320 224,400 250,560 266,776 250!,776 340!,-8 340!',
        3,
        24,
      );
      const gully = (x: number, y: number) => noise(x, y - abs(x - 205) * 0.3, 46, 9);
      const heather = ramp('#302c64 #584890 #9868a0 #d89888 #f8d088');
      b.paint(hill, (x, y) => heather(0.68 - 0.46 * step(130, 330, x) + 0.22 * gully(x, y)), {
        flow: (x) => lerp(-0.3, 0.3, step(150, 260, x)),
        length: 14,
        edge: 0,
      });
      fields(b, loft('-40 276,200 250,500 284,800 272', '-120 390,200 380,500 390,900 390'), 9, 4, [
        '#88b838',
        '#489848',
        '#b8c848',
        '#d8c060',
        '#68a840',
      ]);
    },
    croft(b) {
      house(b, view({ at: [84, 322], scale: 2.3, yaw: 24, pitch: 8 }), { of: 'shepherd', smoke: true, wind: 0.5 });
      for (const [x, y] of points('150 300,176 310,214 292,24 336'))
        sheep(b, x, y, b.pick([17, -17]), { pose: 'grazing' });
    },
    headland: (b) =>
      turf(b, rect(-8, 360, 784, 608), GRASSES.spring, {
        blade: [4, 20],
        tone: (x, y) => 0.25 * near(260, 670, 380, 140)(x, y),
      }),
    wall: (b) => drystoneWall(b, '-10 374,200 378,480 396,780 430', [26, 74], ROCKS.sandstone),
    furrows(b) {
      const count = 17;
      const inSight = rect(-20, -20, 808, 1000);
      const line = (across: number) => times(90, (_, t) => FURROWS(t, across));
      const sunlit = near(300, 620, 460);
      b.clip(rough('-20 420!,250 432,500 470,790 520!,790 980!,-20 980!', 4, 9), () =>
        times(count, (i) => {
          const u = (count - 1 - i) / count;
          const strip = (from: number, to: number) => [...line(u + from / count), ...line(u + to / count).reverse()];
          b.fill(strip(0, 1.02), EARTH(0.1));
          b.fill(strip(0.02, 0.66), EARTH(0.36));
          b.fill(strip(0.14, 0.46), EARTH(0.56));
          if (i % 2) {
            const puddle = line(u + 0.84 / count).slice(34 + (i % 5) * 4);
            b.fill(
              ribbon(puddle, (t, x, y) => sin(t * PI) ** 0.5 * (9 + 8 * noise(x, y, 30))),
              (x, y) => mix('#5888c8', '#c8ece0', 0.5 + 0.5 * noise(x, y, 40, 6)),
            );
          }
          for (const [across, tone] of [
            [0.6, 0.36],
            [0.08, 0.44],
            [0.32, 0.62],
          ] as const) {
            const ridge = line(u + across / count);
            times(260, (_, t) => {
              const [x, y] = along(ridge, t);
              if (!inside(inSight, x, y)) return;
              const size = lerp(1.6, 9, step(440, 1040, y));
              b.flick(x, y + b.jitter(size), heading(ridge, t), size * 6, size * 0.3, EARTH(tone + b.jitter(0.25)));
              clod(
                b,
                x + b.jitter(size),
                y + b.jitter(size * 0.6),
                size * b.random(0.3, 1.15),
                tone + b.jitter(0.1) + 0.16 * sunlit(x, y) - 0.05,
              );
            });
          }
        }),
      );
    },
    deputation(b) {
      const waiting = [
        [elder(3), 424, 412, 'hands-behind', -62],
        [inSundayBlack(CAST.erland), 520, 422, 'stand', -35],
        [inSundayBlack(islander(8, 'woman')), 452, 428, 'hands-clasped', -70],
        [elder(11), 618, 434, 'think', -75],
        [inSundayBlack(CAST.umphray), 486, 438, 'hands-clasped', -55],
        [inSundayBlack(CAST.jess), 572, 450, 'hands-on-hips', -50],
        [elder(5), 654, 460, 'arms-folded', -60],
      ] as const;
      const sizeAt = (y: number) => 130 + (y - 410) * 0.7;
      b.shadow('360 424,460 416,690 452,700 472,560 460', 0.35);
      for (const [person, x, y, pose, facing] of waiting)
        figure(b, person, {
          at: [x, y],
          size: sizeAt(y),
          pose,
          facing,
          head: { nod: b.random(-4, 14) },
          expression: 'worried',
          wind: 0.35,
        });
      figure(b, CAST.rendall, {
        at: [372, 428],
        size: sizeAt(428),
        pose: 'hands-clasped',
        facing: -65,
        leftHand: [352, 332],
        wind: 0.35,
        behind: () => umbrella(b, [352, 334], [362, 278], VIOLET_SILK),
      });
      figure(b, CAST.ida, { at: [290, 424], size: sizeAt(424), pose: 'talk', facing: 80, wind: 0.35 });
    },
    sack(b) {
      b.at(716, 470, 0.8, 0.07, () => {
        b.shadow(oval(14, 0, 50, 9), 0.5);
        b.solid('-8 -86!,-22 -108!,-8 -104,0 -113!,8 -104,23 -107!,9 -86!', HESSIAN);
        const sack = '-46 2!,-39 -12,-40 -40,-35 -72,-8 -88!,9 -88!,32 -76,38 -44,40 -12,47 1!,0 5';
        b.solid(sack, HESSIAN);
        b.carve(sack, { gap: 2.4, width: 0.2, colour: HESSIAN(0.2), alpha: 0.5 });
        times(5, (_, t) => b.flick(lerp(-6, 6, t), -86, lerp(2.2, 0.9, t), 26, 2.2, HESSIAN(0.1)));
        for (const y of [-56, -14]) b.line(move(curve('-37 0,0 5,38 0'), 0, y), 3.4, '#c03028');
        write(b, 'OATS', 0, -23, 21, { font: 'sign', align: 'centre', colour: '#20346c' });
        for (const cord of [
          '-11 -88,0 -85,12 -88',
          '2 -86,20 -92,24 -80,2 -86',
          '2 -86,-8 -74,-6 -62',
          '2 -86,10 -74,16 -66',
        ])
          rope(b, cord, 3.6, '#d03828');
        b.detail('seed-sack', rect(-52, -120, 104, 132));
      });
    },
    ox(b) {
      b.shade('96 640,200 626,380 630,430 656,300 668,150 660', 0.7, { flow: -1.3 });
      b.at(210, 640, 1.08, 0, () => ox(b));
    },
    pony(b) {
      b.shadow(oval(340, 686, 96, 11), 0.45);
      const { project } = presently(b, { at: [314, 686], size: 226, pose: 'walk', facing: -76 });
      const hames = project(0, 70, 22);
      b.solid(
        ribbon(
          curve([
            [132, 468],
            [152, 464],
            [200, 490],
            [hames[0] - 8, hames[1] - 8],
            [hames[0] + 14, hames[1] + 4],
          ]),
          13,
        ),
        YOKE,
      );
      for (const [x, y] of [
        [146, 464],
        [hames[0], hames[1] - 4],
      ] as const)
        metalRod(b, segment(x + 2, y - 10, x - 2, y + 8), 5);
      rope(b, [project(10, 56, 26), [340, 592], [408, 626]], 3.4, '#584040');
      rope(b, [hames, [350, 540], [470, 572], [566, 572]], 1.6, '#f0dcb0');
    },
    plough(b) {
      b.shadow('420 684,500 676,680 696,690 716,560 712', 0.5);
      metalRod(b, '486 660,526 604,568 570', 6, PLOUGH_BLUE);
      const ploughman: Person = {
        ...islander(21, 'man'),
        face: { whiskers: 'full', lined: true },
        hair: { colour: '#d8d0c8', style: 'short' },
        hat: { kind: 'flat', cloth: '#487848' },
        top: { cloth: '#f4e8d0', neck: 'collar', rolledSleeves: true },
        coat: { cloth: '#208078', cut: 'waistcoat' },
        legs: { kind: 'trousers', cloth: '#7890b8' },
        boots: { kind: 'sea', colour: SUNDAY },
      };
      figure(b, ploughman, {
        at: [622, 706],
        size: 226,
        pose: 'push',
        facing: -82,
        adjust: { lean: 24 },
        head: { nod: 14 },
        rightHand: [566, 572],
        leftHand: [574, 590],
      });
      metalRod(b, segment(424, 620, 424, 662), 4, METALS.iron);
      times(8, (i) => b.flick(424, 662, (i * PI) / 4, 16, 2.2, '#d03828'));
      b.key(oval(424, 662, 15, 16), 5);
      b.key(oval(424, 662, 15, 16), 3, '#e84830');
      metalRod(b, '404 626,446 622,484 634,504 672', 9, PLOUGH_BLUE);
      metalPlate(b, poly('460 614,466 614,464 650,450 678'), METALS.tin);
      metalRod(b, '496 670,534 622,578 588', 7, PLOUGH_BLUE);
      metalRod(b, segment(528, 603, 538, 618), 3, PLOUGH_BLUE);
      b.solid('446 686!,478 662,508 652,540 640!,536 664,520 690!', METALS.tin, { flow: -0.4 });
      const slice = curve('446 688,486 686,520 676,540 690,528 716');
      b.solid(
        ribbon(slice, (t) => 4 + 22 * t),
        EARTH,
      );
      times(16, (_, t) => tuft(b, ...along(slice, t * 0.45), 9));
      times(44, (_, t) => {
        const [x, y] = along(slice, t);
        clod(b, x + b.jitter(9), y + 4 + b.jitter(3 + 10 * t), b.random(2, 3 + t * 4), b.random(0.4, 0.8));
      });
    },
    stonesAndWorms(b) {
      for (const [x, y] of b.scatter(poly('560 740,776 600,776 960,60 960,60 860'), 110, 80))
        pebble(b, x, y, (y - 480) / 55, b.pick(['#b87870', '#9888a8', '#c8a880']));
      worm(b, '380 930,396 916,414 930,434 918');
      clod(b, 378, 932, 9, 0.6);
      for (const [x, y] of points('24 730,84 716,40 770')) wildFlower(b, 'primrose', x, y, 36);
      for (const [x, y] of points('150 722,250 744,310 722,20 680,400 722')) wildFlower(b, 'daisy', x, y, 22);
    },
    sunburst(b) {
      const sunlit = near(200, 560, 620, 420);
      b.relight((x, y) => lerp(1, 0.74 + 0.4 * sunlit(x, y), step(250, 520, y)), { colour: '#ffc860' });
    },
    shower: (b) => rain(b, rect(-8, -8, 784, 976), { slant: 0.3, gap: 22, alpha: 0.4 }),
    farGulls(b) {
      const flock = '150 30,400 0,776 10,790 300,700 330,640 240,470 220,330 170,170 130';
      for (const [x, y] of b.scatter(flock, 54, 44)) {
        const way = y < 90 ? 1 : -1;
        b.haze('#8890c0', b.random(0.3), () =>
          b.at(x, y, way * b.random(0.13, 0.3), way * b.random(-0.3, 0.7), () =>
            gull(b, b.pick([0.2, 0.7, 1.2, 1.4, 1.8, 2.2])),
          ),
        );
      }
    },
    nearGulls(b) {
      for (const [x, y, scale, turn, spread] of [
        [84, 92, 0.62, 0.1, 1.2],
        [290, 100, 0.86, 0.35, 2.1],
        [520, 130, 0.8, 0.5, 0.4],
        [696, 226, -0.74, -0.5, 2],
        [440, 510, -0.36, -0.4, 1.2],
        [508, 526, -0.32, -0.2, 1.9],
        [730, 550, -0.5, -0.5, 2.2],
        [726, 660, -0.66, -0.6, 0.3],
        [236, 744, 0.56, 0.2, 1.3],
        [366, 850, 0.8, 0.3, 0.6],
        [604, 872, -1.75, -0.22, 1.05],
      ] as const) {
        if (y > 500) b.shadow(oval(x + 20, y + 62 * abs(scale), 60 * abs(scale), 10 * abs(scale)), 0.4);
        b.at(x, y, scale, turn, () => gull(b, spread, spread < 1.1));
      }
    },
    oystercatchers(b) {
      b.at(150, 410, 0.56, 0.2, () => oystercatcher(b, true, 0.1));
      b.at(26, 226, 0.2, 0, () => oystercatcher(b, true, 0.1));
      b.at(380, 212, 0.26, 0.1, () => oystercatcher(b, true, 0.1));
      b.at(690, 70, -0.55, -0.2, () => oystercatcher(b, true, 0.1));
      b.shadow(oval(424, 750, 34, 6), 0.45);
      b.at(414, 720, 0.54, 0, () => oystercatcher(b, false, 0.8));
      b.shadow(oval(150, 936, 100, 14), 0.45);
      worm(b, '270 838,274 870,268 900,284 930');
      clod(b, 286, 932, 10, 0.6);
      b.at(128, 836, 1.85, 0, () => oystercatcher(b, false, 0.55));
    },
  },
);
