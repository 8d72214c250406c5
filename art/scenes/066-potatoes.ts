import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { fromEdge, near, rays, rings, type Field } from '../medium/fields';
import { abs, cos, hypot, lerp, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  grow,
  heading,
  move,
  oval,
  patch,
  points,
  polar,
  rect,
  ribbon,
  rough,
  shape,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { streak } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { drystoneWall } from '../motifs/masonry';
import { rope } from '../motifs/rope';
import { glitter, swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { sky } from '../motifs/sky';
import { ROCKS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { OLDEST_MAN } from './008-minutes-of-a-meeting';

const EARTH = ramp('#1c1028 #3c2038 #66362c #9c5c34 #d89858');
const STRAW = ramp('#301828 #74401c #c08028 #f0bc48 #fff0a8');
const RED = ramp('#38102c #8c1c40 #d0405c #f4847c #ffd0b0');
const BLUE = ramp('#140c30 #302470 #5848a8 #9080d4 #dcc8f0');
const GOLD = ramp('#4c2430 #a86828 #e4ac40 #fcdc78 #fff8c8');
const GINGER = ramp('#3c1824 #8c4018 #d07c24 #f0b050 #ffe8a0');
const SCARLET = ramp('#600c24 #c01018 #f43014 #ff7828 #ffd070');
const MOSS = ramp('#0c2030 #184838 #3c7830 #88ac34 #e0dc68');
const MOOR = ramp('#402458 #7c3048 #b84824 #e4802c #f8c058');
const VAPOUR = ramp('#2c2860 #504488 #8468a8 #c894a0 #f8c890 #fff0c8 #fffcec');
const SMOKE = ramp('#54588c #8c9cc0 #c8d4e0 #fff8e8');
const STEEL = ramp('#181830 #404868 #8898b8 #f0f0e8');
const SKINS = [RED, GOLD, BLUE, GOLD, RED, BLUE, GOLD];

const HORIZON = 392;
/** Where the furrows would meet. */
const VANISHING: Point = [300, 400];
const FIELD = shape('-8 446!,300 440,776 452!,776 968!,-8 968!');
const BANK = shape('780 640!,716 672,660 740,600 812,548 890,500 970!,780 970!');

const ridges: Field = (x, y) => sin(((x - VANISHING[0]) / (abs(y - VANISHING[1]) + 14)) * 6.5);

/** Billows heaped within an outline, small at its edge. Each melts into the mass on the side away from the sun. */
function thunderhead(b: Brush, outline: Shape, size: number, tone: Field) {
  const form = b.form(outline);
  const depth = fromEdge(outline);
  const mass: Field = (x, y) => tone(x, y) + 0.13 * form.tone(x, y) + 0.1 * noise(x, y + x * 0.4, 150, 70);
  const rim = times(70, (_, t) => [...along(outline, t), size * b.random(0.25, 0.6)] as const);
  const heart = b
    .scatter(outline, size * 1.1)
    .filter(([x, y]) => depth(x, y) < -size * 0.4)
    .map(([x, y]) => [x, y, size * b.random(0.6, 1.5)] as const);
  b.wash(outline, (x, y) => VAPOUR(mass(x, y)));
  for (const [x, y, radius] of rim)
    b.paint(b.blob(x, y, radius, radius * 0.9, 0.1), (u, v) => VAPOUR(mass(u, v)), {
      flow: rings(x, y),
      vary: 0.04,
      edge: 0,
    });
  for (const [x, y, radius] of heart) {
    const sunward: Field = (u, v) => ((x - u) * 0.65 + (y - v) * 0.75) / radius;
    const phase = b.random(TAU);
    const billow = times(90, (_, t) =>
      polar(x, y, t * TAU, radius * (0.88 + 0.14 * abs(sin(t * TAU * 4.5 + phase + sin(t * TAU * 2))))),
    );
    const colour = (u: number, v: number, lift = 0) => VAPOUR(mass(u, v) + 0.24 * sunward(u, v) - 0.05 + lift);
    b.wash(billow, (u, v) => fade(colour(u, v), step(-0.8, 0.1, sunward(u, v))));
    b.carve(billow, {
      flow: rings(x + radius * 0.2, y + radius * 0.3),
      gap: 3.4,
      width: 0.36,
      colour: (u, v) => colour(u, v, b.jitter(0.08)),
    });
  }
}

/** Damp smoke, rolling over on itself as it climbs. */
function reek(b: Brush, course: Shape) {
  times(64, (i, share) => {
    const t = (1 - share) ** 1.25;
    const radius = lerp(15, 44, t) * b.random(0.6, 1.1);
    const [x, y] = polar(...along(course, t), b.random(TAU), lerp(12, 40, t));
    const tone: Field = (u, v) => 0.5 + (x - u + y - v) / radius / 3.6;
    const density = lerp(0.95, 0.5, t);
    b.wash(b.blob(x, y, radius, radius, 0.12, 12), (u, v) =>
      fade(mix(SMOKE(tone(u, v)), '#ffa050', 0.7 * step(430, 530, v)), density * step(0.1, 0.6, tone(u, v))),
    );
    if (i % 2)
      b.cut(
        times(40, (_, s) => polar(x, y, 2 + s * 8, radius * (0.95 - s * 0.8))),
        2.2,
        SMOKE(1),
        density,
      );
  });
}

function tongueOfFlame(b: Brush, x: number, y: number, height: number, tone: number) {
  const phase = b.random(TAU);
  const spine = times(24, (_, t): Point => [x + t * (8 + 7 * sin(t * 7 + phase)), y - height * t]);
  b.fill(
    ribbon(spine, (t) => height * 0.22 * (1 - t) * step(-0.3, 0.3, t)),
    (_, v) => SCARLET(tone + 0.2 - (0.3 * (y - v)) / height),
  );
}

function clod(b: Brush, x: number, y: number, radius: number, tone: number) {
  const lump = b.blob(x, y, radius, radius * 0.7, 0.3, 7);
  b.fill(move(lump, radius * 0.4, radius * 0.25), EARTH(tone - 0.3));
  b.fill(lump, EARTH(tone));
  b.fill(grow(lump, 0.6, [x - radius * 0.8, y - radius * 0.7]), EARTH(tone + 0.2));
}

/** Skin with the earth still on it, in coordinates where a potato is about 100 long. */
function skin(b: Brush, outline: Shape, tones: Ramp, tone = 0) {
  const form = b.form(outline, { depth: 40 });
  const [sunX, sunY] = polar(0, 0, b.lightAngle(), 20);
  const sheen = near(sunX * 1.2, sunY, 24, 15);
  const offset = b.random(900);
  const level: Field = (x, y) =>
    0.44 + tone + 0.46 * form.tone(x, y) + 0.22 * sheen(x, y) + 0.06 * noise(x + offset, y, 20);
  b.paint(outline, (x, y) => tones(level(x, y)), { flow: form.flow, length: 12, vary: 0.09, edge: 0 });
  b.carve(outline, {
    flow: form.flow,
    gap: 3,
    length: 7,
    colour: EARTH(0.45),
    alpha: 0.55,
    width: (x, y) => 1.3 * noise(x + offset, y, 30) - 0.1 - form.tone(x, y) * 0.4,
  });
  for (const [x, y] of b.scatter(grow(outline, 0.9), 10))
    b.dot(x, y, b.random(0.4, 1.1), tones(level(x, y) + b.pick([-0.25, 0.25])));
  b.key(outline, b.hairline * 1.3);
}

function potato(b: Brush, x: number, y: number, length: number, tones: Ramp, tone = 0) {
  b.shadow(oval(x + length * 0.16, y + length * 0.2, length * 0.54, length * 0.3), 0.6);
  b.at(x, y, length / 100, b.jitter(0.7), () => {
    const outline = rough(b.blob(0, 0, b.random(46, 60), b.random(32, 39), 0.05, 14), 2.6, 46);
    skin(b, outline, tones, tone + b.jitter(0.05));
    for (const [u, v] of b.scatter(grow(outline, 0.86), 36, 30))
      b.at(u, v, b.random(0.5, 1), 1.3 + b.jitter(0.6), () => {
        b.fill(b.blob(0, 0, 9, 5), tones === GOLD ? RED(0.6) : tones(0.25), 0.3);
        b.cut(arc(0, 2, 7, 3, -2.9, -0.2, 10), 2.6, tones(0.12));
        b.cut(arc(0, 4.4, 5, 2.6, -2.9, -0.2, 10), 1.6, tones(0.85 + tone));
      });
  });
}

/** A basket of oat straw twined with cord: its mouth, 200 across, is on 0, 0, and it is 190 deep. */
function kishie(b: Brush, tilt: number, contents: () => void) {
  const girth = (v: number) => 100 * sqrt(1 - 0.8 * v ** 2.6) + 8 * sin(v * PI);
  const wall: Surface = (u, v) => [girth(v) * cos(u * PI), 190 * v + girth(v) * tilt * sin(u * PI)];
  const sun = b.lightAngle();
  const weave = (from: number, tone: number) =>
    times(8, (course) => {
      const v = (7 - course) / 8;
      times(15, (i) => {
        const u = from + i / 15;
        const level = tone + 0.3 * cos((u + 0.03) * PI) * cos(sun) * (from ? -0.5 : 1.2) + b.jitter(0.07);
        b.fill(patch(wall, u, v, 1 / 15, 1 / 8, 4), STRAW(level - 0.36));
        times(5, (_, t) =>
          b.cut(
            times(7, (__, s) => wall(u + (0.5 + (t - 0.5) * (0.45 + 0.35 * sin(s * PI))) / 15, v + s / 7.6)),
            1.6 + 2 * abs(sin(u * PI)),
            STRAW(level + 0.2 * sin(t * PI) - 0.08 + b.jitter(0.1)),
          ),
        );
      });
      rope(
        b,
        times(40, (_, t) => wall(from + t, v + 1 / 8)),
        4,
        from ? '#58302c' : course % 3 === 1 ? '#2c7c80' : '#a85828',
      );
    });
  const plait = (from: number) =>
    times(24, (i) => {
      const u = from + i / 24;
      const run = [wall(u, 0), wall(u + 0.04, 0)];
      b.at(...wall(u, 0), 1, heading(run, 0.5) + 0.8, () =>
        b.solid(oval(0, 0, 14, 6), (t: number) => STRAW(0.35 + t * 0.65), { flow: 0, vary: 0.25, edge: 0.7 }),
      );
    });
  const mouth = oval(0, 0, 100, 100 * tilt);
  weave(0, 0.6);
  b.fill(mouth, STRAW(0.03));
  b.clip(mouth, () => weave(1, 0.22));
  plait(1);
  contents();
  plait(0);
  times(26, () =>
    b.flick(...wall(b.random(), b.random(0.1, 1)), b.random(TAU), b.random(10, 26), 1.1, STRAW(0.95), b.jitter(0.5)),
  );
}

function fullKishie(b: Brush, x: number, y: number, scale: number) {
  b.shadow(oval(x + 70 * scale, y - 4 * scale, 140 * scale, 22 * scale), 0.6);
  b.at(x, y - 200 * scale, scale, b.jitter(0.08), () =>
    kishie(b, 0.3, () =>
      points('0 -56,-42 -36,42 -34,-2 -24,-66 -8,66 -6,-26 4,28 6').forEach(([u, v], i) =>
        potato(b, u, v, 60, nth(SKINS, i + x)),
      ),
    ),
  );
}

/** Russet tweed, a crimson knob, roots for a moustache, and a limpet off the seaweed manure for a sun helmet. */
function potatoMajor(b: Brush) {
  const body = shape('-34 -48,10 -52,42 -36,62 -6,64 24,48 50,26 61,4 60,-22 61,-48 46,-63 16,-57 -18');
  b.shadow(oval(22, 44, 72, 26), 0.7);
  skin(b, body, GINGER);
  for (const flow of [0.8, -0.8])
    b.carve(body, { flow: (x) => flow + x / 200, gap: 4, length: 8, width: 0.2, colour: GINGER(0.12), alpha: 0.6 });
  for (const [x, y] of points('-8 -4,-10 15,-8 34')) {
    b.cut(arc(x, y, 6, 5, 0.2, 2.9, 10), 1.8, GINGER(1));
    b.dot(x, y, 2.8, GINGER(0.04));
  }
  b.at(-2, -60, 0.86, -0.06, () => {
    skin(b, shape('-30 -32,4 -40,34 -28,44 4,42 26,10 40,-26 36,-46 20,-41 -4'), RED, 0.03);
    for (const side of [-1, 1]) {
      const x = side * 17 - 4;
      b.fill(oval(x, -8, 9, 6), RED(0.25), 0.7);
      b.cut(arc(x, -7, 8, 7, 0.3, 2.8, 10), 2, RED(0.9));
      b.dot(x, -8, 3.4);
      b.dot(x - 1, -9, 1, '#fff8e0');
      times(6, (i) => b.flick(x - side * (9 - i * 2), -13 - i, -PI / 2 + side * 1.1, 13, 2, '#fff0d0', b.jitter(0.4)));
      times(22, () => {
        const t = b.random();
        const root = rough(
          curve([
            [-4 + side * 2, 10],
            [-4 + side * lerp(5, 24, t), lerp(20, 11, t)],
            [-4 + side * lerp(7, 46, t), b.random(30, 42)],
          ]),
          1,
          6,
        );
        b.cut(root, 4.2, GINGER(0.25));
        b.cut(root, 2.8, mix('#fffbe8', '#e0c8a0', b.random()));
      });
    }
    b.solid(b.blob(-5, 4, 11, 9.5, 0.08), (t: number) => RED(0.15 + t * 0.7));
    b.dot(-9, 0, 2.2, RED(1));
    const limpet = shape('-56 -17!,-42 -32,-32 -56,-2 -70,28 -57,40 -34,57 -19!,28 -22,0 -25,-28 -21');
    b.shadow('-40 -20,0 -28,38 -22,36 -14,0 -19', 0.5);
    b.solid(rough(limpet, 1.2, 5), ramp('#8c7ca8 #e0d4d0 #fff8e4 #ffffff'), { flow: rays(-2, -74) });
    b.clip(limpet, () => {
      times(13, (_, t) =>
        b.cut(
          [
            [-2, -72],
            [lerp(-66, 66, t), -10],
          ],
          2,
          '#9c8494',
          0.7,
        ),
      );
      for (const reach of [22, 38]) b.line(arc(-2, -74, reach * 1.6, reach, 0.4, 2.8), 1.2, '#c0a080', 0.8);
    });
  });
  b.detail('potato-major', shape('-54 -110,0 -126,56 -100,72 20,30 68,-30 68,-72 20'));
}

function waxcap(b: Brush, x: number, y: number, scale: number, lean: number, open: boolean) {
  b.at(x, y, scale, lean, () => {
    b.shadow(oval(20, 0, 36, 8), 0.5);
    if (open) {
      b.flat(rough(oval(0, -62, 43, 13), 2, 12), '#f8a830');
      times(34, (i) =>
        b.cut(
          [
            [0, -57],
            [43 * cos(i * 0.185), -62 + 13 * sin(i * 0.185)],
          ],
          1.3,
          SCARLET(0.3),
        ),
      );
    }
    b.solid('-7 -60!,7 -60!,7 -30,10 0!,-6 2!,-9 -28', (_, v) => mix('#f05018', '#ffd860', (v + 56) / 54), {
      flow: PI / 2,
    });
    const cap = open
      ? '-45 -62!,-34 -78,-12 -88,2 -94,16 -87,36 -77,45 -61!,24 -68,0 -68,-22 -69'
      : '-29 -48!,-26 -70,-12 -89,2 -94,16 -85,26 -68,30 -47!,14 -45,0 -42,-16 -46';
    b.solid(rough(shape(cap), 1.2, 9), (t: number) => SCARLET(0.08 + t * 0.72), { flow: rays(0, -104) });
    b.cut(open ? '-32 -73,-20 -81,-6 -86' : '-20 -60,-16 -76,-5 -87', 3.6, '#fff0d0', 0.9);
  });
  tuft(b, x, y + 6, 26 * scale, { tones: MOSS, blades: 9 });
}

/** A pulled potato top, going yellow. */
function haulm(b: Brush, line: string, size: number) {
  const stem = curve(line);
  b.line(stem, size * 0.16, EARTH(0.05));
  b.line(stem, size * 0.1, '#b8b050');
  times(9, (i, t) =>
    leaf(
      b,
      ...along(stem, lerp(0.25, 1, t)),
      heading(stem, t) + (t === 1 ? 0 : i % 2 ? 0.95 : -0.95),
      size * b.random(0.8, 1.1),
      b.pick(['#58903c', '#88a838', '#c8b838', '#387444']),
      { width: 0.6, edge: 0.9, bend: b.jitter(0.4) },
    ),
  );
}

export default scene(
  { colour: '#ffe4a0', shade: '#48307c', ink: '#201028', from: -2.6 },
  {
    sky: (b) =>
      sky(b, rect(-8, -8, 784, HORIZON + 20), ramp('#14508c #2484a8 #68c0b8 #e8e4a8 #ffd078'), {
        wind: -0.2,
        sun: [-40, 330],
      }),
    clouds(b) {
      for (const [x, y] of points('10 326,60 362,-10 268')) streak(b, x, y, 170, 11, VAPOUR(0.48), VAPOUR(0.9));
      thunderhead(
        b,
        shape('110 350!,150 300,160 250,206 214,230 150,300 140,340 220,400 350!,260 356'),
        26,
        (x, y) => 0.7 - step(170, 370, y) * 0.3 - step(220, 380, x) * 0.2,
      );
      streak(b, 220, 362, 280, 13, VAPOUR(0.3), VAPOUR(0.62));
      thunderhead(
        b,
        shape('290 390,320 290,386 240,376 160,430 110,440 44,520 14,600 40,650 100,730 84,810 130,810 400,520 420'),
        40,
        (x, y) => 0.7 - step(120, 380, y) * 0.36 - step(470, 740, x) * 0.3,
      );
    },
    sea(b) {
      const water = rect(-8, HORIZON, 420, 70);
      swell(b, water, ramp('#142c70 #1c58a0 #3890b8 #a0dcd0'), { size: 0.4, whitecaps: 0.1 });
      glitter(b, water, 10, { width: 60 });
      times(12, (i) => {
        const [x, y] = [112 + i * 8 + b.jitter(3), 400 + (i % 3) * 3];
        b.cut(
          [
            [x - 14, y + 1],
            [x + 14, y + 1],
          ],
          4,
          '#fffcec',
        );
        b.fill(
          [
            [x - 5, y],
            [x + 2, y - b.random(5, 11)],
            [x + 5, y],
          ],
          '#201838',
        );
      });
    },
    moor(b) {
      b.paint(
        '330 420!,450 372,560 330,640 290,700 282,776 300!,776 440!',
        (x, y) => mix('#48347c', '#9c5c88', 0.4 + noise(x + y * 2, y, 110, 30)),
        { flow: -0.3, edge: 0 },
      );
      const moor = shape('170 452!,270 420,380 384,500 370,640 356,776 326!,776 470!');
      const tone: Field = (x, y) => 0.6 + 0.42 * noise(x, y + x * 0.16, 130, 22);
      b.paint(
        moor,
        (x, y) => mix(MOOR(tone(x, y)), '#5c3068', 0.8 * step(0.25, 0.4, noise(x + 300, y + x * 0.2, 70, 10))),
        { flow: -0.18, vary: 0.2, edge: 0 },
      );
      for (const [x, y] of b.scatter(moor, 15, 8))
        b.cut(arc(x, y + 3, 5, 3, -3, 0, 6), 1.8, MOOR(tone(x, y) + b.pick([-0.3, 0.25])));
      for (const [x, y] of points('716 372,748 392,420 400')) sheep(b, x, y, -17, { pose: 'grazing' });
      drystoneWall(b, '-8 452,300 444,780 458', [12, 28], ROCKS.sandstone);
    },
    furrows(b) {
      const tone: Field = (x, y) => 0.74 - 0.44 * step(560, 800, y) + 0.3 * ridges(x, y) + 0.08 * noise(x, y, 50, 20);
      b.paint(FIELD, (x, y) => EARTH(tone(x, y)), { flow: rays(...VANISHING), vary: 0.22, edge: 0 });
      for (const [x, y, size] of b.recede(FIELD, [4, 26], [1.5, 0.9]))
        clod(b, x, y, size * b.random(0.15, 0.55), tone(x, y) + b.jitter(0.1));
      for (const [x, y, size] of b.recede(rect(0, 470, 768, 200), [6, 26], [1.6, 0.8]))
        if (ridges(x, y) > 0.7 && hypot(x - 400, y - 540) > 90 && b.chance(0.55))
          potato(b, x, y, size, b.pick(SKINS), 0.1);
    },
    unliftedRows(b) {
      for (const [x, y, size] of b.recede('-8 454!,190 452!,110 520!,-8 580!', [5, 17], [0.6, 0.3]))
        if (ridges(x, y) > 0.1)
          leaf(b, x, y, b.random(-PI, 0), size * 1.2, MOSS(b.random(0.3, 1)), { width: 0.6, edge: 0.4 });
    },
    fastEnd(b) {
      b.cast(508, [0.9, 0.08], () => {
        figure(b, CAST.erland, {
          at: [178, 508],
          size: 94,
          pose: 'dig',
          facing: -70,
          shadow: false,
          between: ({ leftHand, rightHand }) =>
            b.line([between(leftHand, rightHand, 0.5), [150, 510]], 2.4, STRAW(0.8)),
        });
        figure(b, CAST.jess, { at: [232, 506], size: 98, pose: 'bend', facing: -70, shadow: false });
      });
      fullKishie(b, 262, 508, 0.12);
    },
    fire(b) {
      reek(b, curve('694 520,684 450,706 380,700 310,734 240,800 180'));
      b.shine(oval(690, 560, 170, 70), near(690, 560, 90, 36), '#ff9030');
      b.glow(690, 510, 130, '#ff7020', 0.7);
      b.paint(b.blob(694, 546, 66, 24), EARTH(0.1), { edge: 0 });
      for (const [reach, tone] of [
        [1, 0.5],
        [0.76, 0.76],
        [0.5, 1],
      ] as const)
        times(9, (_, t) =>
          tongueOfFlame(
            b,
            692 + (t - 0.5) * 90 * reach,
            550,
            reach * (40 + 74 * sin(t * PI)) * b.random(0.7, 1.1),
            tone - 0.08,
          ),
        );
      times(60, () =>
        b.flick(
          694 + b.jitter(58),
          556 + b.jitter(12),
          b.random(-PI, 0),
          b.random(14, 34),
          2.6,
          b.pick([EARTH(0), EARTH(0.2), STRAW(0.4), SCARLET(0.8)]),
          b.jitter(1),
        ),
      );
      times(30, () => b.flick(696 + b.jitter(44), b.random(370, 480), -1.2, 6, 1.8, SCARLET(b.random(0.7, 1))));
    },
    ida(b) {
      b.shade(oval(346, 572, 100, 26), near(346, 572, 56, 13), { flow: 0 });
      b.cast(
        572,
        [0.8, 0.1],
        () =>
          figure(
            b,
            { ...CAST.ida, hands: { right: '#faf3e2' } },
            {
              at: [322, 572],
              size: 290,
              pose: 'crouch',
              facing: 55,
              head: { nod: -26 },
              shadow: false,
              leftHand: { to: [394, 470], grip: 'open', palm: 'up' },
              rightHand: { to: [352, 520], nearer: 14 },
              between: ({ leftHand: [x, y] }) => potato(b, x + 2, y - 11, 28, RED, 0.15),
            },
          ),
        0.6,
      );
    },
    oldestMan(b) {
      const pole = (from: Point, to: Point) => {
        b.solid(ribbon([from, to], 9), '#f8e0b0');
        for (const t of [0.34, 0.62])
          times(4, (i) => rope(b, move(points('-1 -6,1 6'), ...between(from, to, t + i * 0.012)), 2.6, '#b84830'));
      };
      b.shade(oval(540, 642, 190, 44), near(540, 642, 110, 22), { flow: 0 });
      b.cast(
        646,
        [0.8, 0.1],
        () => {
          const { project } = figure(b, OLDEST_MAN, {
            at: [536, 642],
            size: 420,
            pose: 'sit',
            facing: -58,
            seat: 'chair',
            expression: 'squint',
            head: { nod: -6, turn: 4 },
            shadow: false,
            rightHand: [436, 476],
            behind: (sitter) => {
              pole(sitter.project(-14, 22, -26), sitter.project(-14, 22, 30));
              b.at(...sitter.rightHand, 1, 0.16, () =>
                b.solid(ribbon('-18 -4,-14 -16,-2 -14,0 10,0 80,0 164', 6), '#482028'),
              );
            },
          });
          pole(project(14, 21, -26), project(14, 21, 38));
        },
        0.6,
      );
    },
    fork(b) {
      b.at(84, 610, 1, -0.07, () => {
        const ash = (t: number) => GINGER(0.1 + t * 0.85);
        b.solid(ribbon('0 -150,0 -260,0 -380', 17), ash, { flow: PI / 2, length: 60, vary: 0.25 });
        for (const side of [-1, 1])
          b.at(0, 0, side, 0, () => b.solid(ribbon('3 -366,12 -392,27 -412,28 -446', 10), ash));
        b.solid(ribbon('-34 -442,0 -443,34 -442', 15), ash);
        metalRod(b, '0 -196,0 -160,0 -124', 20, STEEL);
        for (const tine of [
          '0 -128,-36 -118,-44 -80,-44 0',
          '0 -128,36 -118,44 -80,44 0',
          '-12 -126,-15 -70,-15 0',
          '12 -126,15 -70,15 0',
        ])
          metalRod(b, tine, 8, STEEL);
        for (const y of [-184, -160, -368]) b.dot(0, y, 2.4, STEEL(0.1));
      });
      standingGull(b, 64, 160, 88);
    },
    gulls(b) {
      flyingBird(b, 'gull', 262, 92, 140, { pose: 'up', rotation: 0.2 });
      flyingBird(b, 'gull', 590, 226, -120, { pose: 'glide', rotation: -0.2 });
      flyingBird(b, 'gull', 700, 40, -90, { pose: 'glide', rotation: 0.1 });
      flyingBird(b, 'gull', 486, 104, -64, { pose: 'up' });
      flyingBird(b, 'gull', 160, 160, 50, { pose: 'glide' });
      flyingBird(b, 'gull', 92, 28, 56, { pose: 'glide', rotation: 0.2 });
      flyingBird(b, 'gull', 346, 36, 46, { pose: 'up' });
    },
    fullBasket: (b) => fullKishie(b, 664, 770, 0.7),
    bank(b) {
      turf(b, BANK, MOSS, { blade: [16, 34], tone: (x, y) => -0.08 + 0.2 * noise(x, y, 60, 40) });
      times(40, (_, t) =>
        tuft(b, ...along('780 646,716 678,660 746,600 818,548 896,506 970', t), b.random(22, 44), {
          tones: MOSS,
          wind: 0.3,
        }),
      );
    },
    spiltBasket(b) {
      b.shade(oval(230, 790, 300, 110), near(220, 780, 200, 60));
      b.at(226, 690, 1.32, 1.86, () => kishie(b, 0.6, () => undefined));
      rope(b, '150 566,96 610,70 700,84 790,40 830,-10 820', 9, '#d8a858');
    },
    spill(b) {
      points(
        '236 650,206 690,262 690,190 738,244 730,306 716,368 700,350 748,292 762,226 782,420 690,530 720,572 752,400 770,540 790,160 826,338 808,262 836',
      ).forEach(([x, y], i) =>
        potato(b, x, y, lerp(62, 104, (y - 650) / 200) * b.random(0.9, 1.08), nth(SKINS, i), i < 4 ? -0.14 : 0),
      );
    },
    major: (b) => b.at(456, 812, 0.98, 0.26, () => potatoMajor(b)),
    nearestPotatoes(b) {
      haulm(b, '120 970,50 900,20 810', 50);
      for (const [x, y, length, tones] of [
        [372, 880, 112, BLUE],
        [170, 900, 128, RED],
        [284, 930, 138, GOLD],
        [470, 936, 120, RED],
        [70, 950, 116, BLUE],
        [384, 962, 60, GOLD],
      ] as const)
        potato(b, x, y, length, tones);
    },
    waxcaps(b) {
      for (const [x, y, scale, lean, open] of [
        [742, 706, 0.5, 0.1, true],
        [704, 730, 0.46, -0.2, false],
        [668, 800, 0.62, -0.2, true],
        [748, 812, 0.8, 0.14, false],
        [612, 872, 0.62, -0.25, false],
        [690, 930, 1.35, -0.06, true],
        [750, 964, 0.9, 0.16, false],
        [590, 966, 0.8, -0.18, true],
        [646, 968, 0.55, 0.05, false],
      ] as const)
        waxcap(b, x, y, scale, lean, open);
    },
  },
);
