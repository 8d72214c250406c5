import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import { dot, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Colour, type Ramp } from '../medium/colour';
import { near, type Field } from '../medium/fields';
import { abs, clamp, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  bounds,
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
  segment,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { fractured, landform, plateau, type Ground, type Tract } from '../modelling/landform';
import { standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { drivenClouds } from '../motifs/driven-clouds';
import { scribble, write } from '../motifs/lettering';
import { drystoneWall } from '../motifs/masonry';
import { calm, glitter } from '../motifs/sea';
import { wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { glint } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { METALS, ROCKS } from '../motifs/tones';
import { fields, tuft } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { crest } from '../places/indoors/station-things';
import { station } from '../places/outdoors/station';
import { view } from '../places/view';
import { flyingStarling, starling } from '../props/starlings';
import { wheelingSeabird } from '../props/wheeling-seabird';

const MILD_SKY = ramp('#2c84c8 #68bce0 #c0e8d8 #fcecb0 #fcc870');
const SOIL = ramp('#241438 #4c2840 #84442c #c47c40 #f4c880');
const SAND = ramp('#6c5078 #b88c84 #ecc490 #fcecb8');
const NEW_GREEN = ramp('#103c44 #28744c #7cb838 #c8e058 #f8f8a8');
const KELPS = {
  gold: ramp('#381818 #884410 #d88c14 #fcc838 #fff4b0'),
  bronze: ramp('#201018 #502818 #8c501c #c88c30 #f8dc88'),
  crimson: ramp('#280828 #600c38 #a01838 #e04840 #ffc0a0'),
  olive: ramp('#182018 #40481c #7c8020 #c0b838 #f8f0a0'),
};

const SEALING_WAX = '#d8342c';

const [HORIZON, EYE_HEIGHT, LENS] = [250, 11, 800];
const VIEW = view({ eye: [0, 0, EYE_HEIGHT], target: [0, 40, EYE_HEIGHT], at: [384, HORIZON], scale: LENS / 40 });
const TO_SUN = unit([0.88, 0.1, 0.42]);
/** The shadow of a point 1 above the ground. */
const SHADOW_FALL: Point = [-1.1, 0.16];
/** In feet: how far the grass reaches from the middle of the track, and where water stands in its ruts. */
const [VERGE, PUDDLE_LEVEL] = [3, -0.1];
const RIDGE_WIDTH = 2.4;

/** A wet strap of kelp, which twists as it hangs and shines on each turn. */
function strap(b: Brush, rib: Shape, width: number, tones: Ramp, tone: number) {
  const phase = b.random(99);
  const twist = (t: number) => 0.62 + 0.38 * sin(t * 8 + phase);
  const blade = ribbon(
    rib,
    (t) => width * abs(sin(PI * (0.03 + t * 0.97))) ** 0.45 * twist(t) * (1 + 0.1 * sin(t * 60)),
  );
  b.shadow(move(blade, -1.5, 2.5), 0.5);
  b.wash(blade, (x, y) => tones(tone + 0.2 * noise(x + phase * 9, y, 24, 16)), 1);
  b.key(blade, 0.6, tones(0.05));
  times(3, () => {
    const from = b.random(0.05, 0.8);
    if (twist(from) > 0.6)
      b.cut(
        move(
          times(6, (_, t) => along(rib, from + t * 0.14)),
          width * 0.14,
          -width * 0.1,
        ),
        width * 0.17,
        tones(tone + 0.5),
      );
  });
}

/** The path of a strap that sets out at `angle` and sags until it hangs. */
function draped(b: Brush, from: Point, angle: number, length: number): Point[] {
  const phase = b.random(TAU);
  let here = from;
  return times(
    44,
    (_, t) =>
      (here = polar(...here, lerp(angle, PI / 2, min(1, t * 1.6) * 0.95) + 0.38 * sin(t * 10 + phase), length / 44)),
  );
}

/** A stalk of tangle, with the claw that held it to the rock. */
function stipe(b: Brush, from: Point, angle: number, length: number) {
  const bend = b.jitter(0.5);
  const stalk = times(12, (_, t) => polar(...from, angle + bend * t, length * t));
  b.solid(
    ribbon(stalk, (t) => 2 + t * 3),
    KELPS.gold,
    { edge: 0.6 },
  );
  times(8, (_, t) =>
    b.flick(
      ...along(stalk, 0.96),
      heading(stalk, 1) + (t - 0.5) * 2.4,
      b.random(7, 11),
      2.4,
      KELPS.bronze(b.random(0.3, 0.9)),
      0.5 - t,
    ),
  );
}

function kelpHeap(b: Brush, mound: Shape, size: number) {
  const box = bounds(mound);
  const { tone } = b.form(mound);
  b.fill(mound, KELPS.bronze(0.12));
  for (const [x, y] of b.scatter(mound, size * 0.15, size * 0.13).reverse()) {
    const across = (x - box.x) / box.width - 0.5;
    const height = 1 - (y - box.y) / box.height;
    const kind = noise(x, y, size * 0.9) + b.jitter(0.2);
    const tones = kind > 0.36 ? KELPS.crimson : kind > -0.1 ? KELPS.gold : kind > -0.5 ? KELPS.bronze : KELPS.olive;
    const angle = PI / 2 - across * (1 + height * 4) + b.jitter(0.4 + height);
    strap(
      b,
      draped(b, [x, y - size * 0.08], angle, size * b.random(0.5, 1.1)),
      size * b.random(0.12, 0.22),
      tones,
      0.34 + height * 0.2 + tone(x, y) * 0.24,
    );
    if (b.chance(0.03)) wrack(b, x, y, size * 0.55, PI / 2 - across, KELPS.olive);
  }
  for (const at of b.scatter(grow(mound, 0.8), size * 1.1)) stipe(b, at, b.pick([-0.3, 0.3, 2.8, 3.5]), size * 0.7);
}

/** How tall Ida would stand at this level of the sheet. */
const statureAt = (y: number) => ((y - HORIZON) * 5.5) / EYE_HEIGHT;

/** Feet to the right of the middle of the track. The ridges keep step with its bends. */
const fromTrack: Field = (east, north) => east + 0.4 - north * 0.19 - 2.6 * sin((north - 17) / 7.5);

const RIDGED_FIELD: Tract = {
  mesh: [700, 600],
  place(u, v) {
    const [east, north] = VIEW.ground(lerp(-20, 788, u), lerp(1040, 404, v));
    const out = abs(fromTrack(east, north)) + 0.08 * noise(east, north, 0.6);
    const ridge = out > VERGE ? abs(sin(((out - VERGE) * PI) / RIDGE_WIDTH)) : 0;
    const rut = step(0.45, 0.1, abs(out - 1.15)) * (0.1 + 0.07 * noise(east, north, 3));
    const clods = fractured(east / 0.2, north / 0.26, 0.5) * (out > VERGE ? 0.07 * (1 - ridge) : 0.012);
    return [east, north, max(PUDDLE_LEVEL, ridge * 0.66 - rut + clods), ridge];
  },
};

const grassy: Field = (east, north) => {
  const out = abs(fromTrack(east, north)) + 0.16 * noise(east, north, 0.7);
  const ridge = out > VERGE && abs(sin(((out - VERGE) * PI) / RIDGE_WIDTH)) > 0.74;
  return Number(out < 0.22 || (out > 1.9 && out < VERGE) || ridge);
};

const sunlit = near(560, 500, 520, 300);

function fieldColour({ at: [east, north, up], normal, hollow }: Ground, x: number, y: number): Colour {
  const light = clamp(dot(normal, TO_SUN)) * (0.55 + 0.45 * sunlit(x, y));
  if (up < PUDDLE_LEVEL + 0.002) return MILD_SKY(0.75 - (y - 400) / 900 + 0.1 * noise(x, y, 40, 5));
  if (grassy(east, north)) return NEW_GREEN(0.1 + light * 0.8 + 0.2 * sunlit(x, y));
  return abs(fromTrack(east, north)) < VERGE ? SAND(0.2 + light * 1.3) : SOIL(0.12 + light * 0.6 - hollow * 0.2);
}

/** Held by its bottom corner, and curling in the wind of his running. */
function certificate(b: Brush, hand: Point) {
  b.at(...hand, 0.7, 0.2, () =>
    b.at(29, -20, 1, 0, () => {
      const sheet = shape('-34 -25!,-10 -30,14 -23,38 -29!,33 -2,38 20!,12 27,-12 21,-34 26!');
      b.flat(sheet, (x) => b.lit('#fffae4', -0.1 - 0.1 * sin(x / 9 + 1)), 1.1);
      b.key(grow(sheet, 0.88), 1.2, '#2c4c98');
      b.dot(-1, -14, 7.5, '#20346c');
      crest(b, -1, -14, 13);
      write(b, 'Certificate', -1, 3, 10, { font: 'italic', align: 'centre', fit: 48, colour: '#20346c' });
      scribble(b, -20, 11, 28, 4);
      for (const angle of [1.2, 1.9]) b.flick(20, 14, angle, 17, 4, SEALING_WAX);
      b.flat(oval(20, 13, 5.5), SEALING_WAX);
      b.at(23, -16, 1.15, 0.7, () => {
        b.fill(b.blob(0, -2, 5, 10), KELPS.olive(0.6), 0.7);
        times(4, (i) => b.cut(arc(0, 0, 1 + i * 1.2, 2 + i * 1.8, -0.9, 4.2), 0.8, KELPS.olive(0.25)));
      });
    }),
  );
  b.detail('certificate', rect(hand[0] - 24, hand[1] - 52, 96, 90));
}

export default scene(
  { colour: '#ffe4a0', shade: '#3c2c70', ink: '#20122c', from: -0.75 },
  {
    sky(b) {
      const cloud = ramp('#7880b8 #b8a8c0 #f8d8a8 #fff8dc');
      const west = near(790, 190, 330, 190);
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => MILD_SKY((y / HORIZON) * 0.62 - 0.04 + 0.45 * west(x, y)),
        cloud: (tone, x, y) => cloud(tone + 0.2 * west(x, y)),
        cover: (_, y) => 0.08 - y / 1400,
        from: 0.5,
        slant: 0.12,
        stretch: 2.4,
      });
    },
    sea(b) {
      const bay = rect(-8, HORIZON, 784, 110);
      calm(b, bay, ramp('#14508c #2484b0 #58bcc8 #c8f0dc'));
      glitter(b, bay, 760, { width: 90 });
      for (const [x, y, length] of [
        [60, 278, 30],
        [316, 286, 30],
        [366, 268, 20],
      ] as const)
        boat(b, x, y, length, { sail: '#b85830' });
    },
    head(b) {
      const offshore = view({ at: [560, 290], scale: 1, pitch: 9 });
      const cliffs = plateau(
        {
          coast: curve('-130 90,-126 20,-70 -10,20 -16,100 0,136 60'),
          inland: curve('-60 130,0 140,70 130'),
          height: (x, y) => 36 - 27 * step(20, 120, x) + 6 * step(0, 80, y),
          block: 13,
        },
        [340, 110],
      );
      surf(b, '424 286,500 294,590 295,696 286', 3);
      landform(b, rect(410, 210, 310, 100), offshore, cliffs, {
        colour: ({ normal, proud }, x, y) =>
          normal[2] > 0.8
            ? NEW_GREEN(0.56 + normal[0] + 0.12 * noise(x, y, 30, 6))
            : ROCKS.sandstone(0.42 + normal[0] * 0.5 + proud * 0.14),
      });
      b.paint(poly('636 290,644 290,612 326,592 326'), '#c87058', { length: 4, vary: 0.4, edge: 0.4 });
      times(5, (_, t) => b.flat(rect(632 - t * 36, 288 + t * 26, 1.8, 6), '#fffcf0', 0.3));
      b.line(segment(480, 197, 480, 238), 0.9, '#786880');
      station(b, view({ at: [530, 240], scale: 1.25, yaw: 20, pitch: 6, stretch: 1.15 }), { shadows: 0 });
    },
    farFields(b) {
      const land = loft('-20 300,160 314,380 330,560 320,790 324', '-200 420,200 416,500 420,900 424');
      b.paint(patch(land), NEW_GREEN(0.6), { edge: 0 });
      fields(b, land, 8, 4, ['#88b840', '#8c5440', '#58a048', '#a0b860', '#70404c', '#78a858']);
      b.paint(
        patch(loft('592 322,616 340,540 366,474 388,466 404', '612 322,644 342,580 370,526 390,522 404')),
        (x, y) => SAND(0.72 + 0.2 * noise(x, y, 20, 4)),
        { length: 7, edge: 0 },
      );
    },
    ridges(b) {
      const field = rect(-8, 396, 784, 574);
      const groundAt = landform(b, field, VIEW, RIDGED_FIELD, { colour: fieldColour });
      for (const [x, y, height] of b.recede(field, [2.5, 17], [0.7, 0.45])) {
        const ground = groundAt(x, y);
        if (ground && grassy(ground.at[0], ground.at[1]))
          tuft(b, x, y, height, {
            tones: (tone) => NEW_GREEN(tone * 0.5 + 0.4 * sunlit(x, y) + 0.5 * ground.normal[0]),
            blades: 2 + height / 3,
          });
      }
      for (const wall of ['-8 412,220 406,452 408', '530 408,660 410,780 416'])
        drystoneWall(b, wall, 18, ROCKS.sandstone);
    },
    spreadWeed(b) {
      for (const [x, y] of points('330 446,720 446,730 520')) {
        const size = statureAt(y) / 5;
        b.shadow(oval(x - size, y + size * 0.4, size * 1.6, size * 0.3), 0.45);
        kelpHeap(b, arc(x, y, size, size * 0.7, PI, TAU), size * 0.8);
      }
      for (const [x, y, height] of [
        [392, 452, -20],
        [280, 560, 30],
        [716, 476, 22],
      ] as const)
        standingGull(b, x, y, height);
    },
    lowSun(b) {
      const west = near(760, 330, 420, 170);
      b.relight((x, y) => 1 + 0.5 * west(x, y) * step(290, 340, y) - 0.4 * step(560, 1000, y - x * 0.15), {
        colour: '#ffb848',
        dark: '#584898',
      });
    },
    lowrie(b) {
      b.cast(
        640,
        SHADOW_FALL,
        () =>
          figure(b, CAST.lowrie, {
            at: [584, 640],
            size: statureAt(640),
            pose: 'run',
            facing: -52,
            above: 14,
            expression: 'laugh',
            carry: false,
            wind: 0.5,
            adjust: {
              hips: [0, 46, 0],
              lean: 16,
              leftFoot: { at: [3.5, 0, 20], heel: -6 },
              rightFoot: { at: [-3.5, 9, -36], heel: 75 },
            },
            leftHand: { to: [596, 420], grip: 'pinch' },
            inFront: 'hands',
            between: ({ leftHand }) => certificate(b, leftHand),
          }),
        0.4,
      );
    },
    cart(b) {
      b.shade('-20 800,120 790,300 850,420 900,380 936,180 950,-20 930', 0.6, { flow: -0.15 });
      const size = 345;
      const { project } = presently(b, {
        at: [356, 892],
        size,
        pose: 'stand',
        facing: 54,
        above: 17,
        inCart({ load: [x, y] }) {
          figure(b, CAST.jess, {
            at: [x - 44, y - 34],
            size: 310,
            pose: 'wave',
            facing: 50,
            above: 10,
            expression: 'laugh',
            shadow: false,
            carry: false,
            wind: -0.3,
            rightHand: [x - 86, y - 226],
            between({ rightHand: [u, v] }) {
              b.flat(ribbon(segment(u + 10, v + 110, u - 8, v - 96), 5), '#e0b068');
              for (const tines of ['-15 -46,-13 -10,0 0,12 -12,9 -48', '0 0,-1 -20,-3 -50'])
                metalRod(b, move(curve(tines), u - 8, v - 96), 2.8, METALS.iron);
              times(5, (i) =>
                strap(
                  b,
                  draped(b, [u - 4 - i * 3, v - 110], 2.6, b.random(50, 96)),
                  11,
                  i % 3 ? KELPS.gold : KELPS.crimson,
                  0.6,
                ),
              );
            },
          });
          kelpHeap(b, move('-168 -66!,-150 -120,-96 -160,-30 -168,36 -146,76 -100,84 -58!,0 -20!', x, y), 62);
        },
      });
      for (const [across, ahead] of [
        [-25, -104],
        [-25, -96],
        [-25, -60],
        [-25, -53],
        [-14, -47],
        [-4, -47],
      ] as const)
        times(3, (i) =>
          strap(
            b,
            draped(b, project(across, 60, ahead + i * 2), 1.9, b.random(46, 104)),
            11,
            b.pick([KELPS.gold, KELPS.bronze, KELPS.crimson]),
            0.5,
          ),
        );
      times(4, (i) =>
        strap(
          b,
          draped(b, project(0, 64, -20 + i * 3), 2.5, b.random(56, 92)),
          11,
          i % 2 ? KELPS.gold : KELPS.olive,
          0.55,
        ),
      );
      starling(b, ...project(0, 62, -8), 0.4, { singing: true });
      shell(b, 'starfish', ...project(-12, 70, -58), 13, '#c878d8');
      for (const height of [66, 80]) glint(b, ...project(height - 70, height, -62), 7, '#fffce4');
    },
    sunOnCart(b) {
      const [onPony, onLoad] = [near(410, 740, 170, 130), near(150, 600, 150, 190)];
      b.shine(rect(-8, 200, 784, 770), (x, y) => 0.34 * max(onPony(x, y), onLoad(x, y)), '#ffd890');
    },
    ida(b) {
      b.cast(
        946,
        SHADOW_FALL,
        () =>
          figure(b, CAST.ida, {
            at: [700, 946],
            size: statureAt(900),
            pose: 'hands-clasped',
            facing: -80,
            leftHand: { at: [6, 58, 17], grip: 'open', palm: 'up' },
            rightHand: { at: [-6, 58, 17], grip: 'open', palm: 'up' },
            above: 14,
            expression: 'smile',
            head: { nod: -14, turn: -4 },
            adjust: { lean: 3 },
            wind: -0.2,
            between: ({ leftHand, rightHand }) => {
              const [x, y] = between(leftHand, rightHand, 0.5);
              b.solid(b.blob(x - 2, y - 10, 23, 17, 0.1), ROCKS.granite);
            },
          }),
        0.4,
      );
    },
    nearWeed(b) {
      b.at(60, 938, [1, 0.5], 0, () =>
        times(6, (i) => wrack(b, 0, 0, 84, i * 1.05, nth([KELPS.gold, KELPS.olive], i))),
      );
      shell(b, 'starfish', 66, 934, 15, '#f87848');
      standingGull(b, 214, 944, -58);
      starling(b, 456, 948, 0.44, { lean: 0.4 });
      starling(b, 574, 930, -0.42);
    },
    birds(b) {
      const skein = curve('250 190,340 120,460 110,560 60,700 50');
      times(46, (_, t) =>
        flyingStarling(
          b,
          ...polar(...along(skein, t), b.random(TAU), b.random(10, 46)),
          b.random(0.1, 0.16 + t * 0.16),
          b.jitter(0.4) - 0.3,
        ),
      );
      for (const [x, y, span, facing, bank, beat] of [
        [84, 96, 230, 72, -48, 0.3],
        [330, 370, 150, -66, -10, 0.95],
        [660, 190, 100, -70, -44, 0.4],
        [26, 30, 50, 70, 44, 0.4],
        [392, 530, 110, -66, -20, 0.9],
      ] as const)
        wheelingSeabird(b, [x, y], span, { facing, bank, beat, dive: 12 });
    },
  },
);
