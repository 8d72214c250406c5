import { made } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { checks } from '../figure/cloths';
import { figure, type FigureOptions } from '../figure/figure';
import { knot } from '../figure/model';
import type { Person } from '../figure/person';
import { dot, plus, towards, unit } from '../figure/space';
import type { Fitting } from '../figure/trunk';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, max, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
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
  rect,
  ribbon,
  rough,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { lump, lumpsIn, posed, sculpture, type Lump } from '../modelling/sculpture';
import { flyingBird, standingGull } from '../motifs/birds';
import { streak } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { drystoneWall } from '../motifs/masonry';
import { rope } from '../motifs/rope';
import { glitter, swell } from '../motifs/sea';
import { smoke } from '../motifs/smoke';
import { ROCKS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { beam } from '../motifs/weather';
import { headland } from '../places/outdoors/island';
import { view } from '../places/view';
import { OLDEST_MAN } from './008-minutes-of-a-meeting';

const EARTH = ramp('#181028 #34203c #5c3430 #945830 #e0a050');
const STRAW = ramp('#301828 #74401c #c08028 #f0bc48 #fff0a8');
const RED = ramp('#30102c #801c38 #c83c50 #f08070 #ffd0a8');
const BLUE = ramp('#140c2c #2c2060 #54408c #9078b8 #e8c8d8');
const GOLD = ramp('#40202c #986028 #d8a040 #f8d470 #fff8c8');
const SCARLET = ramp('#600c24 #c01018 #f43014 #ff7828 #ffd070');
const MOSS = ramp('#0c2030 #184838 #3c7830 #88ac34 #e0dc68');
const EVENING = ramp('#185880 #3890a0 #90c8b0 #f4e098 #ffb050');
const VAPOUR = ramp('#20204c #383870 #605488 #a07890 #f0b070 #fff0b8');
const SMOKE = ramp('#60689c #98a8c8 #d8dcdc #fff4d0');
const IVORY = ramp('#786c98 #c8bcc0 #fff4dc #ffffff');
const SKINS = [RED, GOLD, BLUE, GOLD, RED, BLUE, GOLD];

const SEA_LEVEL = 286;
/** Where the furrows would meet. The field falls towards the sea, so this is below the sea's own horizon. */
const VANISHING: Point = [250, 352];
const EYE_HEIGHT = 3.9;
const SUN: Point = [110, 136];
const SUNWARD = unit([-0.66, -0.62, 0.42]);
const FIELD = shape('-8 404!,300 398,776 404!,776 968!,-8 968!');
const BRINK = '780 730,720 760,660 820,612 890,574 970';

const sizeAt = (y: number) => (5.5 * (y - VANISHING[1])) / EYE_HEIGHT;
const ridges: Field = (x, y) => sin(((x - VANISHING[0]) / (abs(y - VANISHING[1]) + 14)) * 9);

function westernSky(b: Brush) {
  const air = rect(-8, -8, 784, SEA_LEVEL + 14);
  const glare = near(...SUN, 210, 120);
  b.paint(air, (x, y) => EVENING(y / 320 + 0.4 * glare(x, y)), { flow: -0.08, length: 40, vary: 0.07, edge: 0 });
  b.glow(...SUN, 130, '#ffc060', 0.9);
  b.glow(...SUN, 90, '#fff8d8', 1);
  b.carve(air, {
    flow: rays(...SUN),
    gap: 5,
    length: 70,
    colour: '#fff8d0',
    alpha: 0.7,
    width: (x, y) => glare(x, y) * (0.2 + 0.6 * noise(atan2(y - SUN[1], x - SUN[0]), 0, 0.2)),
  });
}

/** A long shower cloud, slate above and gilded beneath, laid in with a loaded brush. */
function showerCloud(b: Brush, course: string, depth: number) {
  const spine = curve(course);
  const heaps = times(40 + depth * 0.4, () => {
    const t = b.random();
    const [x, y] = along(spine, t);
    const body = depth * sin(PI * t) ** 0.6;
    return [x, y + b.random(-0.7, 0.3) * body, 8 + body * b.random(0.2, 0.42)] as const;
  });
  for (const [x, y, radius] of heaps.sort((p, q) => q[1] - p[1])) {
    const gilding = 0.46 + 0.34 * step(760, 60, hypot(x - SUN[0], (y - SUN[1]) * 2));
    const tone = b.random(0.06, 0.32) + y / 1100;
    times(radius * 4, (_, up) => {
      const across = b.jitter(1) * sin(PI * lerp(0.16, 0.94, up));
      const length = radius * b.random(0.7, 1.5);
      b.flick(
        x + across * radius * 2 - length / 2,
        y + (0.5 - up) * radius * 1.3,
        0.05 - across * 0.16,
        length,
        lerp(2.4, 3 + radius * 0.16, up),
        VAPOUR(tone + gilding * (1 - up) ** 2.6 * (1 - across * 0.6) + b.jitter(0.03)),
        -0.2,
      );
    });
  }
}

function harrows(b: Brush) {
  for (const [x, y, length] of [
    [170, 302, 70],
    [206, 314, 96],
    [150, 326, 60],
  ] as const) {
    times(36, () => b.flick(x + b.jitter(length * 0.6) - 8, y + b.random(-1, 4), 0, 16, 2, '#fffcec'));
    times(length / 8, (_, t) =>
      b.at(x + (t - 0.5) * length, y, b.random(0.35, 0.85), 0, () =>
        b.fill(rough('-12 1!,-2 -8,4 -13!,7 -5,12 1!', 1.5, 4), '#201838'),
      ),
    );
    times(22, () =>
      b.flick(x - length * 0.4 + b.jitter(7), y, -1.3 + b.jitter(0.5), b.random(5, 17), 1.6, '#fffcec', 0.4),
    );
  }
}

function moor(b: Brush) {
  const rust = ramp('#403058 #684050 #985838 #c08840 #d8b860');
  const slope = rough('470 400!,540 350,620 310,700 270,780 254!,780 410!', 3, 20);
  b.haze('#9080a8', 0.15, () =>
    turf(b, slope, rust, { blade: [2, 6], tone: (x, y) => -0.16 + 0.25 * noise(x, y + x * 0.4, 90, 22) }),
  );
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

/** Skin with the earth still on it. `size` is the potato's length. */
function tuber(b: Brush, lumps: readonly Lump[], size: number, tones: Ramp, tone = 0) {
  sculpture(b, lumps, {
    gap: 3,
    grain: () => [size * 0.025, size * 0.02, 0],
    edge: EARTH(0.05),
    colour({ at: [x, y], normal, open }, lift) {
      const sun = dot(normal, SUNWARD);
      const level =
        0.36 +
        tone +
        0.36 * sun +
        0.2 * max(0, sun) ** 8 -
        0.4 * (1 - open) +
        0.06 * noise(x, y, size * 0.14) +
        lift * 0.06;
      const soil = step(0.2, 0.5, noise(x, y, size * 0.3) + 0.4 * noise(x, y, 3) + normal[1] * 0.3);
      return mix(tones(level), EARTH(level + 0.15), soil * 0.62);
    },
  });
}

function potato(b: Brush, x: number, y: number, length: number, tones: Ramp, tone = 0) {
  const lie = b.jitter(40);
  const knob = (across: number) => lump([across, b.jitter(12), b.random(10), b.random(17, 25)], undefined, 12);
  b.shadow(oval(x + length * 0.2, y + length * 0.24, length * 0.58, length * 0.24), 0.75);
  tuber(
    b,
    lumpsIn(posed([x, y], length / 100, { roll: lie }), [
      lump([-16, 0, 0, b.random(27, 34)], [b.random(12, 26), 0, 0, b.random(23, 30)]),
      knob(-26),
      knob(24),
    ]),
    length,
    tones,
    tone + b.jitter(0.05),
  );
  if (length < 30) return;
  b.at(x, y, length / 100, (lie * PI) / 180, () => {
    for (const [u, v] of b.scatter(oval(0, 0, 38, 22), 30, 22))
      b.at(u, v, b.random(0.5, 0.9), 1.3 + b.jitter(0.6), () => {
        b.dot(0, 2, 2.6, tones(0.08));
        b.cut(arc(0, 2, 8, 5, -2.9, -0.2, 10), 2, tones(0.8 + tone));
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

/** A potato, stout and choleric, with roots for a moustache and a field mushroom for a sun helmet. */
function potatoMajor(b: Brush) {
  b.shadow(oval(34, 58, 92, 24), 0.85);
  tuber(
    b,
    [lump([0, 12, 0, 54], [4, 16, 0, 56]), lump([-48, 4, 10, 17], undefined, 8), lump([52, 12, 14, 16], undefined, 8)],
    110,
    (tone) => mix(GOLD(tone), EARTH(tone + 0.3), 0.45),
    0.06,
  );
  for (const [x, y] of points('-10 10,-12 28,-9 46')) {
    b.cut(arc(x, y, 6, 5, 0.2, 2.9, 10), 1.8, GOLD(0.9));
    b.dot(x, y, 2.8, GOLD(0.04));
  }
  b.at(-2, -56, 1, -0.06, () => {
    tuber(
      b,
      [lump([0, -6, 0, 35]), lump([-19, 12, 8, 23], [15, 12, 8, 24], 8), lump([-7, 2, 38, 10], undefined, 4)],
      40,
      RED,
      0.14,
    );
    for (const side of [-1, 1]) {
      const x = side * 15 - 6;
      b.cut(arc(x, -8, 7, 6, 0.3, 2.8, 10), 1.8, RED(0.2));
      b.dot(x, -9, 2.8);
      times(6, (i) => b.flick(x - side * (8 - i * 2), -12 - i, -PI / 2 + side * 1.1, 12, 2, '#fff0d0', b.jitter(0.4)));
      times(22, () => {
        const t = b.random();
        const root = rough(
          curve([
            [-6 + side * 2, 12],
            [-6 + side * lerp(5, 22, t), lerp(21, 13, t)],
            [-6 + side * lerp(7, 42, t), b.random(28, 40)],
          ]),
          1,
          6,
        );
        b.cut(root, 3.6, GOLD(0.2));
        b.cut(root, 2.6, mix('#fffbe8', '#e0c8a0', b.random()));
      });
    }
    b.shadow('-36 -22,0 -28,35 -22,34 -12,0 -18,-35 -13', 0.5);
    b.solid(rough('-56 -15!,-40 -34,0 -42,40 -34,58 -11!,30 -20,0 -23,-30 -21', 0.8, 6), IVORY, { flow: rays(0, -70) });
    b.solid('-5 -76,-5 -86,0 -89,5 -86,5 -76', IVORY);
    b.solid('-36 -32!,-34 -56,-20 -74,0 -80,20 -74,34 -56,37 -31!,0 -35', IVORY, { flow: rays(0, -96) });
    for (const seam of ['0 -79,-16 -62,-19 -36', '0 -79,11 -62,14 -36']) b.cut(seam, 1.2, IVORY(0.15));
    rope(b, '-37 -35,-18 -39,0 -40,18 -39,37 -34', 7, STRAW(0.75));
  });
  b.detail('potato-major', oval(0, -36, 90, 118));
}

function chairPoles({ model }: Fitting) {
  for (const side of [-1, 1]) model.rod(made('pole', '#d8a868'), [side * 16, 21, -34], [side * 16, 21, 30], 1.3);
}

function stick({ model, skeleton }: Fitting) {
  model.rod(made('stick', '#582c20', 'gloss'), plus(skeleton.arms.right.grasp, [0, 4, 0]), [-9, 0, 40], 1);
}

/** A fat mitten of lint, with a thumb and one finger let out. */
function bandage({ model, skeleton }: Fitting) {
  const { elbow, wrist, grasp } = skeleton.arms.right;
  model.tube(
    made('bandage', (across, up) => (sin(up * 3 + across * 0.5) > 0.8 ? '#c8bcb8' : '#fffaec')),
    [knot(towards(wrist, elbow, 0.3), 2.8), knot(wrist, 2.7), knot(towards(wrist, grasp, 0.6), 3.5), knot(grasp, 2.2)],
  );
}

function inTheField(b: Brush, person: Person, at: Point, options: Partial<FigureOptions>) {
  b.cast(
    at[1],
    [0.95, 0.3],
    () => figure(b, person, { at, size: sizeAt(at[1]), wind: 0.4, carry: false, ...options }),
    0.65,
  );
}

function oldestMan(b: Brush) {
  const underHisRug: Person = {
    ...OLDEST_MAN,
    build: { ...OLDEST_MAN.build, height: 0.9, stoop: 28 },
    legs: { kind: 'skirt', cloth: checks('#b03428', '#284838', 7, '#f0c860'), hem: 0.88 },
    extras: [chairPoles, stick],
  };
  inTheField(b, underHisRug, [530, 650], {
    pose: 'sit',
    seat: 'chair',
    facing: -80,
    above: 12,
    expression: 'squint',
    adjust: { lean: -15, curl: 24 },
    head: { nod: -16, turn: -16 },
    leftHand: { at: [7, 38, 21], grip: 'loose', palm: 'down', elbow: [0.6, -1, -0.4] },
    rightHand: { at: [-8, 48, 30], grip: 'grip', palm: 'in', elbow: [0.3, -1, 0] },
  });
}

function ida(b: Brush) {
  inTheField(b, { ...CAST.ida, extras: [bandage] }, [270, 596], {
    pose: 'kneel',
    facing: 52,
    above: 16,
    expression: 'sad',
    adjust: { hips: [0, 19, -8], lean: 14, curl: 6 },
    head: { nod: -14, turn: 16 },
    leftHand: { to: [346, 532], grip: 'loose', palm: 'up' },
    rightHand: { at: [-8, 26, 12], grip: 'point', palm: 'down' },
  });
  potato(b, 348, 523, 26, GOLD, 0.2);
  fullKishie(b, 366, 640, 0.34);
}

function fastEnd(b: Brush) {
  inTheField(b, CAST.erland, [72, 440], {
    pose: 'dig',
    facing: -70,
    between({ leftHand, rightHand }) {
      const shoulder = between(rightHand, leftHand, 2.3);
      b.line([rightHand, shoulder], 2.6, STRAW(0.7));
      times(4, (i) => b.flick(shoulder[0] - 4 + i * 3, shoulder[1] - 2 + i, 2.1, 18, 1.4, b.ink));
    },
  });
  inTheField(b, CAST.jess, [150, 458], { pose: 'bend', facing: -80 });
  fullKishie(b, 122, 556, 0.24);
  inTheField(b, VARIANTS.mossieInSpectacles, [56, 556], { pose: 'crouch', facing: 70 });
}

function fire(b: Brush) {
  smoke(b, '690 450,684 400,700 340,716 270,760 190,830 130', 130, SMOKE);
  b.shine(oval(684, 480, 140, 50), near(684, 480, 70, 24), '#ff9030');
  b.glow(684, 452, 90, '#ff7020', 0.7);
  b.paint(b.blob(684, 472, 42, 14), EARTH(0.1), { edge: 0 });
  for (const [reach, tone] of [
    [1, 0.44],
    [0.76, 0.7],
    [0.5, 0.95],
  ] as const)
    times(9, (_, t) =>
      tongueOfFlame(b, 682 + (t - 0.5) * 56 * reach, 474, reach * (24 + 44 * sin(t * PI)) * b.random(0.7, 1.1), tone),
    );
  times(50, () =>
    b.flick(
      684 + b.jitter(38),
      480 + b.jitter(7),
      b.random(-PI, 0),
      b.random(9, 22),
      1.8,
      b.pick([EARTH(0), STRAW(0.4), SCARLET(0.8)]),
      b.jitter(1),
    ),
  );
  inTheField(b, islander('smith', 'man'), [738, 450], { pose: 'hands-behind', facing: -50 });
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
  { colour: '#ffdc90', shade: '#40307c', ink: '#201028', from: -2.75 },
  {
    westernSky,
    clouds(b) {
      for (const [x, y, width] of [
        [520, 232, 200],
        [600, 256, 190],
        [660, 204, 220],
        [30, 222, 150],
        [230, 250, 130],
      ] as const)
        streak(b, x, y, width, 11, VAPOUR(0.66), VAPOUR(0.92));
      showerCloud(b, '-120 128,60 120,260 104', 36);
      showerCloud(b, '220 130,420 100,620 84,900 40', 104);
      showerCloud(b, '-120 60,80 40,300 0', 52);
    },
    sea(b) {
      const water = rect(-8, SEA_LEVEL, 784, 120);
      swell(b, water, ramp('#14245c #1c4c88 #3884a4 #a0d0c0'), { size: 36, whitecaps: 0.12 });
      glitter(b, water, SUN[0], { width: 40, colour: '#ffe090' });
    },
    sunbeams(b) {
      for (const angle of [0.75, 1.1, 1.5, 1.95])
        beam(b, ...SUN, angle, 250, { spread: 0.1, colour: '#fff4c0', alpha: 0.35 });
    },
    harrows,
    wade(b) {
      const road = curve('486 313,524 318,556 329,600 332');
      b.line(move(road, 0, 4), 2.4, '#fffcec');
      b.line(move(road, 0, 1.5), 5, '#583038');
      b.line(road, 3.4, '#d87858');
      b.line('324 233,324 274', 1.1, '#786080');
    },
    theHead: (b) =>
      b.clip(rect(200, 60, 560, 270), () =>
        b.haze('#b898a8', 0.18, () =>
          headland(b, view({ at: [372, 312], scale: 0.3, yaw: 68, pitch: 2, distance: 2600, stretch: 1.2 }), {
            enlarge: 4.4,
            tide: 0.9,
          }),
        ),
      ),
    moor,
    wall: (b) => drystoneWall(b, '-8 408,300 402,780 412', [26, 36], ROCKS.granite),
    furrows(b) {
      const tone: Field = (x, y) => 0.72 - 0.4 * step(480, 860, y) + 0.27 * ridges(x, y) + 0.08 * noise(x, y, 50, 20);
      b.paint(FIELD, (x, y) => EARTH(tone(x, y)), { flow: rays(...VANISHING), vary: 0.22, edge: 0 });
      for (const [x, y, size] of b.recede(FIELD, [3, 24], [1.5, 0.9]))
        clod(b, x, y, size * b.random(0.15, 0.55), tone(x, y) + b.jitter(0.1));
      for (const [x, y, size] of b.recede(rect(0, 450, 768, 310), [8, 40], [1.5, 0.7]))
        if (ridges(x, y) > 0.7 && b.chance(0.5)) potato(b, x, y, size, b.pick(SKINS), 0.14);
    },
    unliftedRows(b) {
      for (const [x, y, size] of b.recede('290 408!,776 414!,776 450!,620 470!,420 490!', [4, 13], [0.5, 0.25]))
        if (ridges(x, y) > 0)
          leaf(b, x, y, b.random(-PI, 0), size * 1.2, MOSS(b.random(0.35, 1)), { width: 0.6, edge: 0.3 });
    },
    fastEnd,
    fire,
    ida,
    oldestMan,
    gulls(b) {
      flyingBird(b, 'gull', 560, 96, -130, { pose: 'up', rotation: -0.1 });
      flyingBird(b, 'gull', 690, 50, -84, { pose: 'glide', rotation: 0.1 });
      flyingBird(b, 'gull', 230, 180, -50, { pose: 'glide' });
      b.shadow(oval(724, 702, 44, 7), 0.7);
      b.at(712, 702, -1, 0, () => standingGull(b, 0, 0, 88));
    },
    bank(b) {
      turf(b, `${BRINK}!,780 970!`, MOSS, { blade: [16, 34], tone: (x, y) => -0.08 + 0.2 * noise(x, y, 60, 40) });
      times(40, (_, t) => tuft(b, ...along(BRINK, t), b.random(22, 44), { tones: MOSS, wind: 0.3 }));
    },
    spiltBasket(b) {
      b.shade(oval(210, 850, 300, 110), near(190, 846, 190, 54));
      b.at(150, 762, 1.08, 1.86, () => kishie(b, 0.6, () => undefined));
    },
    spill(b) {
      points(
        '150 742,122 768,180 764,142 796,112 812,204 790,250 798,304 810,166 826,222 834,364 824,286 850,536 846,354 870,124 872,204 882',
      ).forEach(([x, y], i) =>
        potato(b, x, y, lerp(58, 88, (y - 760) / 130) * b.random(0.85, 1.1), nth(SKINS, i), i < 3 ? -0.1 : 0.06),
      );
    },
    major: (b) => b.at(452, 838, 0.9, 0.16, () => potatoMajor(b)),
    nearestPotatoes(b) {
      haulm(b, '90 980,36 920,14 850', 46);
      for (const [x, y, length, tones] of [
        [290, 912, 104, RED],
        [540, 920, 84, BLUE],
        [170, 944, 116, GOLD],
        [396, 946, 108, BLUE],
        [462, 908, 66, RED],
        [490, 954, 58, GOLD],
      ] as const)
        potato(b, x, y, length, tones, 0.05);
    },
    waxcaps(b) {
      for (const [x, y, scale, lean, open] of [
        [748, 790, 0.5, 0.1, true],
        [712, 812, 0.42, -0.2, false],
        [660, 880, 0.55, -0.25, false],
        [716, 930, 1.05, -0.06, true],
        [756, 962, 0.7, 0.16, false],
        [634, 960, 0.66, -0.18, true],
      ] as const)
        waxcap(b, x, y, scale, lean, open);
    },
  },
);
