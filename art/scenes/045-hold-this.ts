import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { abs, cos, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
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
import { boat, oar } from '../motifs/boats';
import { flame, halo } from '../motifs/lamps';
import { scribble } from '../motifs/lettering';
import { net, rope } from '../motifs/rope';
import { glitter, ripples } from '../motifs/sea';
import { fish, shell } from '../motifs/shore-life';
import { glint, sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { glass, metalRod } from '../motifs/turned';
import { pocketWatch } from '../places/indoors/clocks';
import { organPipe } from '../places/indoors/organ';

const CORALLINE = ramp('#2c1040 #78205c #c44078 #f47c98 #ffc8c0');
const ROCK = ramp('#140c34 #34205c #684088 #b078b0 #f0c8d8');
const WATER = ramp('#0c2048 #08586c #08987c #30d4a0 #a8f8cc #fcffe0');
const OCTOPUS = ramp('#581030 #c03820 #f47c24 #fcb848 #fff0b0');
const ASH = ramp('#48241c #a86c34 #e8bc70 #fff0c0');
const WEEDS = {
  crimson: ramp('#40082c #981038 #e02c48 #fc8880'),
  olive: ramp('#20281c #5c6018 #a89c28 #e8dc68'),
  purple: ramp('#1c1040 #50207c #9048b8 #d898e8'),
  green: ramp('#083830 #187c40 #58c048 #c8f480'),
};
const JEWELS = ['#fc5898', '#a0f048', '#fc9028', '#b878fc', '#48e8d0'];
const PEARL = '#fff8e8';

const MOUTH: Point = [500, 470];
/** The ribs of the cave from the mouth inwards. `stone` is the size of a rib's boulders, and `weeds` hang from its crown. */
const RIBS = [
  {
    lip: '372 512,380 440,430 372,510 350,584 384,626 446,640 512',
    stone: 20,
    tone: 0.3,
    haze: 0.5,
    weeds: [WEEDS.olive, WEEDS.green],
  },
  {
    lip: '310 540,316 440,372 320,470 262,570 296,652 390,690 540',
    stone: 30,
    tone: 0.5,
    haze: 0.14,
    weeds: [WEEDS.purple, WEEDS.olive, WEEDS.crimson],
  },
  {
    lip: '206 578,214 440,280 270,390 150,490 136,620 220,716 370,756 586',
    stone: 44,
    tone: 0.62,
    haze: 0,
    weeds: [WEEDS.crimson, WEEDS.olive, WEEDS.purple, WEEDS.crimson],
  },
  {
    lip: '40 680,56 470,104 270,200 96,340 0,470 -16,590 30,720 170,810 340,850 700',
    stone: 64,
    tone: 0.27,
    haze: 0,
    weeds: [WEEDS.olive, WEEDS.green, WEEDS.purple, WEEDS.olive],
  },
];

/** A faceted block of violet rock, green on the side that the water lights. The lower it lies, the more of it is crusted pink. */
function crustedBoulder(b: Brush, x: number, y: number, size: number, tone: number, angle = 0) {
  const long = b.random(1.05, 1.5);
  const corners = rotate(
    times(6, (i): Point => {
      const [u, v] = polar(0, 0, (i / 6) * TAU + b.jitter(0.34), size * b.random(0.9, 1.2));
      return [x + u * long, y + v * 0.84];
    }),
    angle,
    [x, y],
  );
  const crown = grow(corners, b.random(0.5, 0.7), [x + b.jitter(size * 0.5), y + b.jitter(size * 0.5)]);
  const light = b.lightAngle(x, y);
  const facet = (face: Shape, lit: number) => {
    const level = tone + 0.28 * lit;
    b.paint(face, mix(ROCK(level), CORALLINE(level), step(0, 520, y) * 0.8), {
      flow: heading([nth(face, 0), nth(face, 1)], 0.5),
      vary: 0.24,
      edge: 0,
    });
    b.clip(face, () => {
      for (const [u, v] of b.scatter(face, 3 + size * 0.14)) {
        if (noise(u, v, 64) + min(v, 500) / 1100 < 0.3) continue;
        const plate = b.blob(u, v, size * b.random(0.1, 0.19), size * 0.11, 0.25, 10);
        b.fill(plate, CORALLINE(level + b.random(0.08, 0.22)));
        b.key(plate, 0.9, CORALLINE(level + 0.4));
      }
      b.carve(face, {
        flow: light + PI / 2,
        gap: 3.2,
        colour: WATER(0.68),
        width: (u, v) => (lit - 0.62) * (1.8 + 1.6 * noise(u, v, 18)),
      });
    });
    b.key(face, 0.8, ROCK(level + 0.3), 0.6);
  };
  b.shadow(grow(corners, 1.12), 0.3);
  corners.forEach((corner, i) => {
    const next = nth(corners, i + 1);
    facet([corner, next, nth(crown, i + 1), nth(crown, i)], cos(heading([corner, next], 0.5) - PI / 2 - light));
  });
  facet(crown, b.jitter(0.3));
  b.key(corners, 1.3, ROCK(tone - 0.5));
}

/** A wavy strap of weed along a path. */
function strap(b: Brush, path: Shape, width: number, tones: Ramp) {
  const phase = b.random(TAU);
  const blade = ribbon(
    path,
    (t) => width * sin(PI * (0.04 + t * 0.96) ** 0.8) ** 0.6 * (1 + 0.2 * sin(t * 34 + phase)) || 0,
  );
  b.shadow(move(blade, -3, 4), 0.3);
  b.paint(blade, (x, y) => tones(0.55 + 0.36 * noise(x + phase * 40, y, 16, 34)), {
    flow: heading(path, 0.5),
    edge: 0.6,
  });
  b.cut(path, width * 0.14, tones(0.95), 0.8);
}

function hangingWeed(b: Brush, x: number, y: number, length: number, tones: Ramp, straps = 6) {
  times(straps, () => {
    const [spread, drop, phase] = [b.jitter(length * 0.16), length * b.random(0.55, 1), b.random(TAU)];
    strap(
      b,
      times(40, (_, t) => [x + spread * t ** 0.5 + sin(t * 7 + phase) * length * 0.025, y + t * drop]),
      4 + length * 0.055,
      tones,
    );
  });
}

/** Sea beech: a crimson leaf with every rib. */
function seaBeech(b: Brush, x: number, y: number, length: number, angle: number) {
  b.at(x, y, length / 100, angle, () => {
    b.paint(
      rough(shape('10 0!,30 -16,62 -19,88 -9,100 0!,86 11,60 19,30 15'), 2.2, 7),
      (u, v) => WEEDS.crimson(0.5 + abs(v) / 60 + 0.2 * noise(u, v, 20)),
      { edge: 0.7 },
    );
    b.cut('-4 0,50 -1,98 0', 3, WEEDS.crimson(1));
    times(8, (i) =>
      [-0.85, 0.85].forEach((side) => b.flick(16 + i * 9, 0, side, 21 - abs(i - 3) * 2.4, 1.3, WEEDS.crimson(1))),
    );
  });
}

/** An anemone from the side: a ribbed column under a crown of tentacles with pale tips. */
function anemone(b: Brush, x: number, y: number, size: number, lean: number, colour: Colour) {
  b.at(x, y, size / 40, lean, () => {
    b.solid('-17 2,-11 -10,-12 -26,12 -26,11 -10,17 2,0 6', b.lit(colour, -0.25), { flow: PI / 2, vary: 0.3 });
    for (const [count, reach, tone] of [
      [17, 30, 0],
      [13, 21, 0.4],
    ] as const)
      times(count, (_, t) => {
        const angle = -PI - 0.35 + t * (PI + 0.7);
        const root: Point = [cos(angle) * 10, -25];
        const tip = polar(...root, angle + b.jitter(0.2), reach * b.random(0.85, 1.1));
        b.flat(
          ribbon([root, polar(...root, lerp(angle, -PI / 2, 0.25), reach * 0.55), tip], (k) => 5 - k * 3),
          b.lit(colour, tone + b.jitter(0.15)),
          0.4,
        );
        b.dot(...tip, 1.7, PEARL);
      });
    b.flat(oval(0, -25, 10, 4.5), b.lit(colour, 0.7), 0.4);
  });
}

function jewelColony(b: Brush, x: number, y: number, reach: number, colour: Colour) {
  for (const [u, v] of b.scatter(b.blob(x, y, reach, reach * 0.9, 0.3), 15)) {
    const radius = b.random(5.5, 9.5);
    b.shadow(oval(u, v + 2, radius * 1.1), 0.5);
    times(12, (i) => {
      b.flick(u, v, (i / 12) * TAU, radius * 1.1, 2.4, colour);
      b.dot(...polar(u, v, (i / 12) * TAU, radius), 0.95, PEARL);
    });
    b.dot(u, v, radius * 0.42, b.lit(colour, 0.5));
    b.dot(u, v, 1.1, b.lit(colour, -0.7));
  }
}

function urchin(b: Brush, x: number, y: number, radius: number) {
  b.solid(oval(x, y, radius, radius * 0.88), WEEDS.purple, { flow: rays(x, y - radius * 0.3) });
  for (const [u, v] of b.scatter(oval(x, y, radius, radius * 0.88), 4.6))
    b.flick(u, v, Math.atan2(v - y + radius * 0.3, u - x), radius * 0.36, 1.5, b.pick([PEARL, '#e8a0e0', '#b868d0']));
}

/** An arm that follows `course` and winds up at the tip, clockwise if `curl` is 1, with suckers outside the bend. */
function arm(b: Brush, course: string, width: number, curl: number) {
  const path = [...curve(course)];
  let angle = heading(path, 0.995);
  times(36, (_, t) => path.push(polar(...nth(path, -1), (angle += curl * (0.11 + t * 0.2)), 2.3 - t * 1.3)));
  const girth = (t: number) => lerp(width, 2, t ** 0.85);
  const even = times(90, (_, t) => along(path, t));
  const limb = ribbon(even, girth);
  b.shadow(move(limb, -2, 4), 0.3);
  b.solid(limb, OCTOPUS, { vary: 0.08, edge: 0.9 });
  times(24, (_, k) => {
    const t = 0.14 + k * 0.76;
    const [x, y] = polar(...along(even, t), heading(even, t) - (curl * PI) / 2, girth(t) * 0.38);
    b.flat(oval(x, y, girth(t) * 0.2 + 0.6), '#fff0d8', 0.5);
    b.dot(x, y, girth(t) * 0.08, OCTOPUS(0.3));
  });
}

/** The wavering net of light that water throws, with meshes about `size` across. */
const caustics =
  (size: number): Field =>
  (x, y) => {
    const bent = y + size * 0.14 * noise(x, y, size * 0.4);
    return step(
      0.085,
      0.02,
      min(abs(noise(x, bent, size * 1.3, size * 0.6)), abs(noise(x + 700, bent, size, size * 0.55)) * 1.4),
    );
  };

export default scene(
  { colour: '#e8ffd0', shade: '#28206c', ink: '#1a1030', from: MOUTH },
  {
    daylight(b) {
      b.fill(rect(-8, -8, 784, 480), CORALLINE(0.08));
      sky(b, shape('376 460!,400 390,510 356,610 400,634 460!'), ramp('#38b0e8 #a0e8e8 #fff8c8'));
      flyingBird(b, 'gull', 560, 424, 40, { pose: 'glide' });
    },
    water(b) {
      const pool = rect(-8, 456, 784, 514);
      const [atMouth, inPool] = [near(500, 490, 200, 110), near(450, 700, 170, 260)];
      const threads = caustics(80);
      const swirl: Field = (x, y) => noise(x + 30 * noise(x, y, 90, 24), y, 110, 5 + (y - 450) / 50);
      const colour = (x: number, y: number) => {
        const glow = 0.55 * atMouth(x, y) + 0.42 * inPool(x, y);
        const mirrored = step(0, 0.1, step(70, 250, abs(x - 480)) * step(860, 560, y) - 0.5 + 0.7 * swirl(x, y));
        return mix(
          WATER(0.14 + glow + 0.14 * swirl(x + 300, y)),
          CORALLINE(0.34 + glow * 0.8 + 0.2 * swirl(x, y + 90)),
          mirrored * 0.9,
        );
      };
      b.paint(pool, colour, { flow: 0, length: 34, vary: 0.08, drift: 1, edge: 0 });
      b.wash(
        pool,
        (x, y) => fade(WATER(0.78), threads(x, y * 1.6) * step(660, 800, y) * (0.15 + 0.6 * inPool(x, y))),
        0.5,
      );
      glitter(b, rect(330, 470, 340, 260), 490, { width: 44, colour: '#f8ffe0' });
    },
    ribs(b) {
      for (const { lip, stone, tone, haze, weeds } of RIBS) {
        const course = curve(lip);
        b.haze('#10b898', haze, () => {
          times(34, (_, t) => {
            const [x, y] = along(course, 0.2 + t * 0.56);
            const thickness = noise(x, stone * 40, stone * 1.5);
            if (thickness > -0.15)
              hangingWeed(
                b,
                x,
                y + stone * 0.3,
                stone * (1.7 + thickness * 1.6),
                nth(weeds, t * weeds.length * 0.99),
                3,
              );
          });
          const waterline = nth(course, 0)[1] + stone * 0.1;
          b.clipOut(rough(rect(-40, waterline, 850, 200), 4, 24), () => {
            for (const out of [3.4, 2.3, 1.15, 0])
              times(17 + out * 2, (_, t) => {
                const share = t < 0.5 ? 0.5 - t : t;
                const angle = heading(course, share);
                const [x, y] = polar(...along(course, share), angle - PI / 2, stone * (out + b.jitter(0.25)));
                if (abs(x - 384) < 384 + stone && y > -stone)
                  crustedBoulder(
                    b,
                    x,
                    y,
                    stone * b.random(0.85, 1.25),
                    tone - out * 0.075,
                    abs(share - 0.5) > 0.47 ? 0 : angle + b.jitter(0.5),
                  );
              });
          });
          for (const [x] of [nth(course, 0), nth(course, -1)]) {
            const wash = oval(x + Math.sign(x - MOUTH[0]) * stone, waterline + 2, stone * 2.5, 7);
            b.shade(wash, 0.7, { flow: 0 });
            b.carve(wash, { gap: 4.5, length: 40, width: 0.45, colour: WATER(0.85), loose: true });
          }
        });
      }
    },
    waterLight(b) {
      const threads = caustics(90);
      const reach = near(460, 250, 200, 110);
      b.blend('screen', () =>
        b.wash(rect(-8, -8, 784, 480), (x, y) => fade('#38f0a8', threads(x, y * 1.5) * reach(x, y) * 0.6), 0.5),
      );
    },
    crack(b) {
      const cleft = rough(
        poly('664 -10,700 -10,722 40,712 84,716 128,690 168,700 214,672 176,646 140,650 96,640 52'),
        2.5,
        12,
      );
      b.fill(move(cleft, 6, -2), CORALLINE(0.55));
      b.paint(cleft, '#181030', { flow: PI / 2 });
      b.clip(cleft, () => {
        organPipe(b, 670, 232, 318, { width: 36, angle: 0.07 });
        b.wash(cleft, (_, y) => fade('#181030', step(54, 80, abs(y - 86))));
      });
      crustedBoulder(b, 664, 186, 40, 0.36, 0.5);
      crustedBoulder(b, 716, -2, 42, 0.26, 0.4);
      glint(b, 692, 48, 11, PEARL);
      b.detail('blue-glint', rect(636, 28, 88, 122));
    },
    wallLife(b) {
      points('60 330,30 290,80 500,724 440,214 450,20 450,44 540,700 400,24 360,120 470').forEach(([x, y], i) =>
        jewelColony(b, x, y, b.random(26, 40), nth(JEWELS, i)),
      );
      for (const bed of ['-8 590,60 570,110 620,60 650,-8 660', '700 520,776 500,776 570,720 560'])
        for (const [x, y] of b.scatter(bed, 13)) b.at(x, y, 1, b.jitter(1), () => shell(b, 'mussel', 0, 0, 13));
      for (const [x, y] of b.scatter('214 250,270 230,274 400,220 400', 22))
        if (b.chance(0.55)) shell(b, 'limpet', x, y, b.random(4, 8));
      for (const [x, y] of points('232 566,310 530,684 528,748 574,716 578,30 640'))
        anemone(b, x, y, b.random(18, 27), b.jitter(0.4), b.pick(['#fc8830', '#e82848']));
      for (const [x, y] of points('300 190,640 270,170 400'))
        b.at(x, y, 1, b.random(TAU), () => shell(b, 'starfish', 0, 0, 27, '#fc9830'));
    },
    curtains(b) {
      const { crimson, olive, purple, green } = WEEDS;
      for (const [ledge, length, tones] of [
        ['96 300,150 280,196 300', 120, crimson],
        ['130 150,180 110,250 96', 130, olive],
        ['250 -20,300 -24,340 -30', 130, crimson],
        ['520 -30,560 -24,600 -20', 170, olive],
        ['60 -20,120 -20,170 -30', 190, purple],
        ['-10 -20,20 -20,50 -20', 290, olive],
        ['748 -20,760 -20,776 -20', 210, crimson],
        ['690 230,720 226,750 240', 110, green],
      ] as const) {
        times(5, (_, t) => hangingWeed(b, ...along(ledge, t), length * b.random(0.7, 1.1), tones, 3));
        for (const t of [0.2, 0.8]) crustedBoulder(b, ...along(ledge, t), 24, 0.42);
      }
    },
    boat(b) {
      boat(b, 468, 566, -220, {
        colour: '#d5382c',
        inside: '#78b0d8',
        turn: 0.3,
        tilt: 0.26,
        aboard(seat) {
          const [leftHand, rightHand] = [
            [536, 484],
            [424, 462],
          ] as const;
          b.clipOut(rect(380, 556, 200, 80), () =>
            figure(b, CAST.ida, {
              at: seat(-0.1),
              on: 'seat',
              size: 200,
              pose: 'row-pull',
              adjust: { lean: 0 },
              facing: -35,
              head: { turn: 40, nod: -12 },
              expression: 'surprised',
              leftHand,
              rightHand,
            }),
          );
          hangingWeed(b, ...leftHand, 54, WEEDS.crimson);
          hangingWeed(b, ...rightHand, 58, WEEDS.olive);
          const [x, y] = seat(0.88);
          b.flat(rect(x - 3, y - 30, 6, 24), PEARL);
          halo(b, x, y - 36, 26);
          flame(b, x, y - 30, 13);
        },
      });
      ripples(b, 362, 604, 26);
      oar(b, [466, 538], [356, 606], 4);
    },
    shoal(b) {
      for (const [x, y] of b.scatter('380 850,470 826,600 850,560 910,420 930', 44, 24))
        b.haze(WATER(0.8), 0.12, () => fish(b, x, y, b.random(40, 54), -0.3 + (x - 380) / 500));
      b.haze(WATER(0.25), 0.3, () =>
        times(7, (i, t) =>
          strap(
            b,
            times(40, (_, k) => [790 - k * (110 + (i % 3) * 30), 770 + t * 80 + 7 * sin(k * 8 + i) + k * 16]),
            15,
            nth([WEEDS.olive, WEEDS.green], i),
          ),
        ),
      );
    },
    missWintle(b) {
      const surface = 772;
      const bag = loft(arc(388, 664, 46, 17, PI, 0), '372 730,388 740,404 730');
      b.shade(oval(650, 700, 150, 130), (x, y) => 0.7 * near(650, 700, 84, 70)(x, y), { flow: 0 });
      b.carve(oval(626, surface + 22, 50, 30), { gap: 6, length: 40, colour: '#40c8d0', loose: true });
      ripples(b, 634, surface, 120, { colour: PEARL });
      ripples(b, 388, 776, 50, { colour: PEARL });
      b.clipOut(rough(rect(480, surface, 280, 170), 3, 18), () =>
        figure(
          b,
          { ...CAST.wintle, coat: { ...CAST.wintle.coat, cloth: b.lit(CAST.wintle.coat.cloth, 0.3) } },
          {
            at: [640, 892],
            size: 360,
            pose: 'haul',
            facing: -48,
            adjust: { lean: 12 },
            head: { nod: -16, turn: 10 },
            wind: 0.5,
            carry: false,
            shadow: false,
            expression: 'laugh',
            rightHand: [540, 688],
            leftHand: { to: [604, 702], grip: 'grip', nearer: 14 },
            between: () => metalRod(b, segment(432, 664, 700, 724), 6, ASH),
          },
        ),
      );
      surf(b, arc(634, surface - 4, 50, 7, 0, PI), 2.6);
      pocketWatch(b, 606, 582, 15, { time: [12, 44] });
      b.fill(patch(bag), WATER(0.15), 0.5);
      metalRod(b, arc(388, 664, 46, 17, PI, TAU), 4.5, ASH);
      times(3, (_, t) => seaBeech(b, 388, 734, 74 + t * 18, -1.85 + t * 0.5));
      net(b, bag, 8, 6, { colour: PEARL, width: 1.1 });
      metalRod(b, arc(388, 664, 46, 17, -0.7, PI + 0.7), 4.5, ASH);
      hangingWeed(b, 418, 676, 66, WEEDS.green, 3);
      times(9, () => b.flick(388 + b.jitter(18), b.random(738, 766), PI / 2, 10, 2.4, PEARL));
    },
    gloom(b) {
      const [lit, onPipe] = [near(480, 540, 360, 400), near(680, 90, 70)];
      b.relight((x, y) => 0.42 + 0.7 * max(lit(x, y), 0.8 * onPipe(x, y)), { colour: '#d0ffc8', dark: '#40308c' });
    },
    ledges(b) {
      for (const [x, y, size] of [
        [20, 810, 70],
        [280, 900, 64],
        [150, 890, 104],
        [10, 930, 70],
        [340, 970, 62],
        [180, 984, 76],
        [760, 900, 66],
        [650, 966, 66],
      ] as const)
        crustedBoulder(b, x, y, size, 0.42);
    },
    jar(b) {
      b.shadow(oval(160, 888, 104, 28), 0.6);
      b.fill('96 880,92 760,112 716!,240 716!,260 760,256 880,176 902', WATER(0.85), 0.45);
      b.paint(
        '94 790!,176 796,258 790!,257 880!,176 900,95 880!',
        (x, y) => WATER(0.78 - abs(x - 190) / 300 - (y - 790) / 600),
        { edge: 0, vary: 0.08 },
      );
      b.fill(oval(176, 790, 82, 16), WATER(0.85));
      arm(b, '200 700,170 750,176 820,206 856', 24, -1);
      arm(b, '210 700,206 750,196 780', 20, 1);
      arm(b, '190 700,146 740,128 790', 20, -1);
      b.at(176, 880, 1, 0, () =>
        glass(b, '80 0,84 8!,84 120,66 156!,66 172!,72 178', { tint: '#90f0d8', density: 0.04 }),
      );
      metalRod(b, arc(176, 702, 72, 18, 0, TAU), 7, (tone: number) => WATER(0.4 + tone * 0.6));
      rope(b, arc(176, 724, 67, 17, 0, PI), 5, ASH(0.7));
      b.paint('104 836!,136 846,168 848!,168 882!,136 880,104 870!', PEARL);
      for (const y of [858, 870]) scribble(b, 112, y, 48, 7);
    },
    octopus(b) {
      const body = shape(
        '186 690,186 660,162 646,130 626,118 586,142 556,186 556,220 586,238 618,262 634,268 664,280 690,262 712,236 722,206 714',
      );
      arm(b, '250 680,296 660,318 626,312 596', 28, 1);
      arm(b, '206 690,160 682,116 676,84 694', 28, -1);
      arm(b, '250 690,300 716,322 770,336 820,366 840', 34, -1);
      arm(b, '240 690,272 750,272 810,282 868', 34, -1);
      arm(b, '220 690,222 740,232 786', 32, 1);
      const form = b.form(body);
      b.wash(body, (x, y) => fade(OCTOPUS(0.52 + 0.5 * form.tone(x, y) * step(710, 660, y)), step(720, 696, y)), 0.5);
      b.carve(body, {
        flow: form.flow,
        colour: OCTOPUS(0.15),
        alpha: 0.5,
        width: (x, y) => (0.15 - form.tone(x, y) * 0.4) * step(690, 660, y),
      });
      b.clipOut(rect(120, 668, 180, 70), () => b.key(body, 1.2));
      for (const [x, y] of b.scatter(grow(body, 0.92), 9))
        b.dot(x, y, b.random(0.8, 3), OCTOPUS(0.5 + 0.5 * form.tone(x, y) + b.pick([-0.25, 0.3])));
      b.cut('158 566,188 570,210 594', 5, PEARL, 0.85);
      for (const [x, y] of points('208 650,254 640')) {
        b.solid(oval(x, y - 2, 16, 17), OCTOPUS, { edge: 0.6 });
        b.flat(oval(x + 1, y, 11.5, 10.5), '#fff4c0');
        b.fill(oval(x + 5, y + 1, 7, 4), b.ink);
        b.flat(arc(x + 1, y - 2, 12, 10, PI, TAU), OCTOPUS(0.55));
      }
      b.detail('octopus', rect(64, 546, 326, 354));
    },
    ledgeLife(b) {
      times(5, (_, t) => seaBeech(b, 690, 950, 120, -2.7 + t * 1.7));
      for (const [x, y, size, lean, colour] of [
        [34, 900, 52, -0.1, '#48d890'],
        [110, 966, 48, 0.1, '#e82848'],
        [330, 950, 46, 0.4, '#b878fc'],
        [740, 950, 56, -0.2, '#fc8830'],
        [630, 970, 42, -0.4, '#fcf0d8'],
      ] as const)
        anemone(b, x, y, size, lean, colour);
      urchin(b, 230, 940, 30);
      jewelColony(b, 34, 786, 30, nth(JEWELS, 2));
    },
  },
);
