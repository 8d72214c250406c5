import type { Brush } from '../medium/brush';
import { ramp } from '../medium/colour';
import { fromPath, near, type Field } from '../medium/fields';
import { clamp, lerp, PI, round, sin, step, times } from '../medium/maths';
import {
  arc,
  curve,
  grow,
  inside,
  loft,
  move,
  oval,
  points,
  polar,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
} from '../medium/shapes';

const CHESTNUT = ramp('#24122c #58242c #9c4824 #d88434 #f8c470 #fff0c8');
const HORN = ramp('#2c2c44 #60646c #a8a488 #e0d4a4 #fff4d4');
const WEB = ramp('#40302c #84682c #c8a440 #f4dc88');
const BAR = '#28121c';

const OUTLINE = shape(
  '-186 -196,-140 -108,-20 -64,110 -86,196 -146,240 -200!,170 -232,60 -274,-36 -280,-72 -306,-72 -362,-94 -416,-144 -438,-192 -418,-250 -362!,-240 -340,-194 -328,-168 -302,-180 -250',
);

/** The way that the plumage lies: back from the bill, down the neck and along the flank. */
const lie: Field = (x, y) => {
  const onHead = lerp(lerp(-0.6, 0.2, step(-410, -340, y)), 1.55, step(-190, -70, x + clamp(y + 360, 0, 99) * 2));
  const onBody = lerp(lerp(1.5, 0.4, step(-190, -50, x)), lerp(0.3, -0.6, step(-250, -100, y)), step(-70, 150, x));
  return lerp(onHead, onBody, step(-310, -250, y));
};

/** One barred feather. `tone` is how much light it has, 0..1. */
function feather(b: Brush, root: Point, angle: number, length: number, tone: number): void {
  b.at(...root, length / 60, angle, () => {
    const vane = shape('0 -9,28 -16,51 -12,60 0,51 12,28 16,0 9');
    b.shadow(move(vane, 3, 2), 0.36);
    b.fill(vane, CHESTNUT(tone + 0.26));
    b.clip(move(grow(vane, 0.88), -2, 0), () => {
      b.fill(vane, CHESTNUT(tone));
      const bars = round(clamp(b.scale * 3.6, 1, 4));
      times(bars, (i) => b.cut(arc(36 - (i * 42) / bars + b.jitter(2), 0, 15, 21, -1.4, 1.4), 3 + 7 / bars, BAR, 0.9));
    });
    if (b.scale < 0.5) return;
    times(16, (i, t) =>
      b.flick(14 + t * 36, 0, (i % 2 ? 1 : -1) * (0.8 - t * 0.4), 17, 0.6, CHESTNUT(tone + 0.3), 0, 0.55),
    );
    b.flick(0, 0, 0, 56, 0.9, CHESTNUT(tone + 0.35), 0, 0.7);
  });
}

function quill(b: Brush, root: Point, tip: Point, width: number, tone: number): void {
  const shaft = curve([root, [(root[0] + tip[0]) / 2, (root[1] + tip[1]) / 2 + 9], tip]);
  const vane = ribbon(shaft, (t) => width * Math.abs(sin(PI * (0.15 + t * 0.85))) ** 0.5);
  b.shadow(move(vane, 0, 4), 0.4);
  b.paint(vane, CHESTNUT(tone), { flow: 0.4, vary: 0.2, edge: 0 });
  b.key(vane, 1.8, CHESTNUT(tone + 0.5));
  b.cut(shaft, 1.2, CHESTNUT(0.6));
}

function wing(b: Brush): void {
  const underWing = fromPath('-70 -200,10 -152,110 -150,200 -186');
  b.shade(OUTLINE, (x, y) => 0.6 * step(30, 4, underWing(x, y)), { flow: 0.1, colour: '#581c38' });
  times(6, (i) => quill(b, [60, -176 - i * 7], [232 - i * 14, -222 - i * 2], 21, 0.12));
  times(6, (i) => {
    const tip: Point = [84 + i * 12, -158 - i * 9];
    quill(b, [i * 10 - 6, -186 - i * 8], tip, 23, 0.24);
    b.cut(arc(tip[0] - 11, tip[1], 9, 10, -1.1, 1.3), 4.4, '#fff4dc');
  });
  const coverts = loft('84 -246,36 -262,-14 -266,-62 -258', '10 -196,-24 -192,-56 -204,-80 -226');
  times(6, (_, u) =>
    times(4, (__, v) => {
      const [x, y] = coverts(u, 1 - v);
      feather(
        b,
        [x + b.jitter(6), y + b.jitter(3)],
        0.36 - v * 0.16 * u * 2 + b.jitter(0.07),
        lerp(80, 46, u),
        0.48 + v * 0.2 + b.jitter(0.09),
      );
    }),
  );
}

/** A leg and its webbed foot, with the heel on 0, 0 and the toes to the left. */
export function eidersFoot(b: Brush): void {
  b.shadow(oval(-26, 12, 52, 17), 0.45);
  b.solid('8 -2,-4 -9,-66 -12!,-62 0,-78 12!,-56 17,-46 32!,-4 10', (tone) => WEB(tone * 0.6 + 0.05));
  for (const [x, y] of points('-66 -12,-78 12,-46 32')) {
    b.line(
      curve([
        [0, 0],
        [x / 2, y / 2 - 3],
        [x, y],
      ]),
      5,
      WEB(0.8),
    );
    b.flick(x + 2, y, PI - y / 60, 11, 4);
  }
  b.solid(
    ribbon(segment(14, -80, 0, 5), (t) => 15 + 26 * (t - 0.55) ** 2),
    WEB,
  );
  times(8, (i) => b.cut(arc(1 + i * 1.1, -6 - i * 7, 6, 2, 0, PI), 1, WEB(0.15)));
}

function face(b: Brush): void {
  b.solid('-292 -318!,-246 -336,-196 -344!,-212 -328,-252 -318,-284 -312', (tone) => HORN(tone - 0.1));
  b.solid(
    '-188 -416!,-218 -402,-252 -372,-284 -352,-303 -342,-306 -326!,-288 -329,-242 -335,-194 -345!,-222 -352,-244 -360!,-216 -384,-190 -405',
    HORN,
    { from: -1.8 },
  );
  b.solid('-287 -350,-303 -342,-307 -324!,-292 -330,-283 -340', '#ecdca4');
  b.cut('-200 -408,-238 -379,-278 -352', 3, HORN(1), 0.8);
  b.cut('-262 -353,-255 -359,-246 -363', 4.4);
  b.cut('-240 -335,-198 -343,-182 -354', 2.4);
  b.fill(oval(-156, -389, 14, 12), CHESTNUT(0.86));
  b.flat(oval(-156, -390, 11, 10), '#5c2c18', 1.8);
  b.dot(-157, -390, 7);
  b.dot(-160, -394, 2.8, '#fffae0');
}

/** Ida's eider, facing left and 440 high, standing on 0, 0. Sitting, her breast rests on the level -70. */
export function eiderDuck(b: Brush, { sitting = false } = {}): void {
  if (!sitting) for (const heel of points('-44 -18,44 0')) b.at(...heel, 1, 0, () => eidersFoot(b));
  times(6, (i) => quill(b, [170, -176], [276 - Math.abs(i - 3) * 6, -172 - i * 11], 21, 0.2));
  const [brow, eyeStripe, crown] = [
    fromPath('-190 -404,-154 -411,-110 -394'),
    fromPath('-206 -378,-156 -390,-100 -372'),
    fromPath('-196 -420,-144 -438,-96 -416'),
  ];
  const cheek = near(-160, -350, 60, 30);
  const marking: Field = (x, y) =>
    0.2 * step(10, 2, brow(x, y)) -
    0.22 * step(13, 2, eyeStripe(x, y)) -
    0.3 * step(18, 4, crown(x, y)) +
    0.22 * cheek(x, y);
  const form = b.coat(OUTLINE, (x, y, tone) => CHESTNUT(0.55 + 0.26 * tone + marking(x, y)), {
    flow: lie,
    length: 10,
    from: -2,
  });
  b.carve(OUTLINE, {
    flow: lie,
    gap: 3.8,
    length: 7,
    colour: BAR,
    alpha: 0.8,
    width: (x, y) => 0.36 - marking(x, y) * 0.7 + 0.2 * step(-350, -290, y),
  });
  const lengthAt: Field = (x, y) => lerp(11, lerp(34, 64, step(-170, 30, x)), step(-330, -190, y));
  const tailFirst = b
    .scatter(rect(-200, -336, 440, 280), 5)
    .filter(([x, y]) => b.chance((22 / lengthAt(x, y)) ** 2 * 0.42 * step(-350, -270, y)))
    .sort((one, other) => other[0] + other[1] * 0.8 - one[0] - one[1] * 0.8);
  for (const root of tailFirst) {
    const tip = polar(...root, lie(...root), lengthAt(...root) * 0.8);
    if (inside(OUTLINE, ...root) && inside(OUTLINE, ...tip))
      feather(
        b,
        root,
        lie(...root) + b.jitter(0.08),
        lengthAt(...root),
        0.53 + 0.28 * form.tone(...tip) + b.jitter(0.07),
      );
  }
  b.shade(OUTLINE, (_, y) => 0.45 * step(-150, -64, y), { flow: 0 });
  const [throat, nape] = [near(-160, -304, 60, 22), near(-66, -320, 30, 70)];
  b.shade(OUTLINE, (x, y) => 0.36 * (throat(x, y) + nape(x, y)), { flow: lie, colour: '#843834' });
  wing(b);
  face(b);
}
