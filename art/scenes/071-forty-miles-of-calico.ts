import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import { dot, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { contours, fromPath, near, type Field } from '../medium/fields';
import { abs, clamp, cos, lerp, min, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  curve,
  loft,
  move,
  oval,
  patch,
  plane,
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
import { bulkOf, paintMember, type Member } from '../modelling/moulded-company';
import { piped, spotSeenAt, type Form } from '../modelling/moulded-forms';
import { MouldingLight } from '../modelling/moulded-light';
import { lump, lumpsIn, posed, sculpture, seenAt, within, type Touch } from '../modelling/sculpture';
import { flyingBird } from '../motifs/birds';
import { oar } from '../motifs/boats';
import { drivenClouds } from '../motifs/driven-clouds';
import { boulder, crag, pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { ripples, swell } from '../motifs/sea';
import { wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { spreadWing } from '../motifs/spread-wing';
import { foam, spray, surf } from '../motifs/surf';
import { turf } from '../motifs/turf';
import { planks, wood } from '../motifs/wood';
import { aunts } from '../places/outdoors/cliffs';
import { view } from '../places/view';
import { looseLength, printed, type Station } from '../props/moulded-calico';
import type { PrintName } from '../props/wreck-prints';

const JADE = ramp('#0c2850 #0a546c #0e8880 #38bc98 #a8ecc0 #fffcec');
const FROTH = ramp('#4c90a8 #98bcd4 #dce8e8 #fffae4');
const RED_ROCK = ramp('#281838 #682848 #b04438 #e87c44 #fcc480');
const SAND = ramp('#587ca0 #a88c98 #dcac88 #f8d49c #fff0c8');
const TURF = ramp('#143838 #2c6438 #6c9430 #bcb840 #f4dc78');
const FLEECE = ramp('#484070 #94809c #dcb898 #fce8bc #fffcec');
const MOORIT = ramp('#1c142c #40283c #7c4c38 #c88c54');
const GULL = ramp('#4c5888 #8c9cc0 #d0d8e8 #fffcf0');
const HORIZON = 200;
const VIEW = view({ eye: [0, 0, 12], target: [0, 25, 12], at: [384, HORIZON], scale: 40 });
const SEA_CAVE = '540 268!,546 222,568 184,590 214,600 274!';
const SHORE = curve(
  '660 276,606 296,622 326,590 356,612 404,590 462,560 520,548 580,452 660,400 740,270 812,150 900,-8 950',
);
const BEACH: Shape = [...SHORE, [-8, 968], [776, 968], [776, 270]];

const onSand = (who: Person, [x, y]: Point, options: Partial<Member> = {}): Member => ({
  who,
  spot: VIEW.ground(x, y),
  above: 16,
  wind: 0.6,
  pose: 'haul',
  facing: -74,
  expression: 'intent',
  ...options,
});

const FOLK = {
  smith: onSand(islander('smith', 'man'), [668, 306]),
  baker: onSand(islander('baker', 'woman'), [716, 312], { pose: 'carry' }),
  pilot: onSand(islander('pilot', 'man'), [600, 362]),
  weaver: onSand(islander('weaver', 'woman'), [644, 358], { pose: 'carry', facing: -60 }),
  erland: onSand(CAST.erland, [596, 530]),
  fergus: onSand(CAST.fergus, [684, 524], { pose: 'carry', facing: -58 }),
  rendall: onSand(CAST.rendall, [732, 636], {
    pose: 'stand',
    facing: -24,
    expression: 'stern',
    head: { turn: -30, nod: -8 },
  }),
  jess: onSand(CAST.jess, [548, 716], { facing: -66, adjust: { lean: -32 } }),
  ida: onSand(CAST.ida, [440, 752], {
    facing: -84,
    adjust: { lean: -30 },
    expression: 'worried',
    head: { turn: -12, nod: -6 },
  }),
};

const SUN = new MouldingLight(VIEW, {
  at: [640, -250, 480],
  aim: [6, 34, 0],
  spread: 0.022,
  power: 0.98,
  reach: 1e6,
  ambient: 0.25,
  tints: ramp('#484890 #8884bc #c8b8cc #fcecd8 #fffcf0'),
  casters: () => Object.values(FOLK).flatMap(bulkOf),
});

/** Stations are written "x y foot width twist, ...". */
function length(b: Brush, name: PrintName, course: string, repeat?: number) {
  const stations = course.split(',').map((station): Station => {
    const [x = 0, y = 0, foot = 1, width = 2, twist = 0] = station.trim().split(' ').map(Number);
    return [x, y, foot, width, twist];
  });
  SUN.paint(b, [looseLength(VIEW, name, stations, repeat)], { edge: clamp(nth(stations, 0)[2] / 50 - 0.1, 0.1, 0.8) });
}

/** Draws something adrift, then lets the water back over it: not at all where `depth` is 0, and wholly at 1. */
function awash(b: Brush, area: Shape, depth: Field, draw: () => unknown) {
  const water = b.snapshot();
  draw();
  const dry = b.snapshot();
  b.wash(
    area,
    (x, y) => {
      const [under, over] = [water(x, y), dry(x, y)];
      if (under[0] === over[0] && under[1] === over[1]) return fade(under, 0);
      const sunk = depth(x, y) + 0.09 * noise(x - y, y, 34, 9);
      const drowned = mix(
        [over[0] * 0.62, over[1] * 0.9 + 16, over[2] * 0.8 + 22],
        under,
        0.15 + 0.85 * step(0.3, 1, sunk),
      );
      return fade(mix(drowned, FROTH(1), step(0.03, 0.012, abs(sunk - 0.3))), step(0.27, 0.29, sunk));
    },
    0.5,
  );
}

/** Tumbling white water about x, y: clots shaded beneath, with drops flung off them. */
function froth(b: Brush, [x, y]: Point, radius: number, tone: number) {
  const clot = b.blob(x, y, radius * 1.25, radius, 0.38, 12);
  b.fill(move(clot, -radius * 0.25, radius * 0.4), FROTH(tone - 0.36));
  b.fill(clot, FROTH(tone));
  b.flick(x, y, 0.5 + b.jitter(0.5), radius * b.random(2, 3.4), radius * 0.6, FROTH(tone), 0.6);
  times(3, () => b.dot(...polar(x, y, b.random(-2.4, 0.8), radius * b.random(1.5, 5)), b.random(0.4, 1.2), FROTH(1)));
}

interface Wave {
  readonly crest: string;
  /** How far its face runs down the sheet, at the left and the right. */
  readonly drop: Point;
  /** The share of the face that has broken, at each x. */
  readonly broken: (x: number) => number;
  readonly cargo: () => unknown;
  readonly depth: Field;
}

/** A wave with the light coming through its crest, and calico rolling in its face. */
function wave(b: Brush, { crest, drop, broken, cargo, depth }: Wave) {
  const line = curve(crest);
  const [left, right] = [nth(line, 0)[0], nth(line, -1)[0]];
  const fine = times(1600, (_, t) => along(line, t));
  const levels = times(right - left + 1, (i) => (fine.find(([x]) => x >= left + i) ?? nth(fine, -1))[1]);
  const top = (x: number) =>
    nth(levels, clamp(x - left, 0, levels.length - 1)) + drop[0] * 0.012 * noise(x, drop[0], 30);
  const fall = (x: number) => lerp(...drop, clamp((x - left) / (right - left)));
  const sweep = (down: number) => drop[0] * (1.1 * down * down - 0.45 * down);
  const face: Surface = (u, down) => {
    const x = lerp(left - drop[0], right, u) + sweep(down);
    return [x, top(x) + fall(x) * down];
  };
  const downAt: Field = (x, y) => (y - top(x)) / fall(x);
  const tone: Field = (x, y) => {
    const down = downAt(x, y);
    return (
      0.8 -
      0.66 * step(-0.12, 0.62, down) +
      0.3 * step(0.6, 1.1, down) +
      0.07 * noise(x - sweep(down), down, 40, 1.5) +
      0.2 * step(right - 220, right, x) * down
    );
  };
  const edge = (down: number) =>
    times(160, (_, t): Point => [lerp(left, right, t), top(lerp(left, right, t)) + down * fall(lerp(left, right, t))]);
  const area = [...edge(0), ...edge(1).reverse()];
  const presence: Field = (x, y) => step(1, 0.82, downAt(x, y)) * step(right, right - 40, x);
  b.wash(area, (x, y) => fade(JADE(tone(x, y)), presence(x, y)), 1);
  const streaks = (count: number, lift: Point, alpha: number) =>
    b.clip(area, () =>
      times(count, () => {
        const [u, from] = [b.random(), b.random(-0.1, 0.72)];
        const run = times(12, (_, t) => face(u, from + t * 0.26));
        b.cut(run, b.random(0.6, 1 + drop[0] / 150), JADE(tone(...nth(run, 6)) + b.random(...lift)), alpha);
      }),
    );
  streaks(1500, [-0.14, 0.16], 0.9);
  awash(b, rect(-8, HORIZON, 784, 768), depth, cargo);
  streaks(170, [0.2, 0.5], 0.5);
  const mesh = 10 + drop[0] * 0.14;
  b.wash(
    area,
    (x, y) => {
      const down = downAt(x, y);
      const strand = abs(
        noise(x - sweep(down) + 2.5 * noise(x, y, 9), (down + down * down) * drop[0], mesh, mesh * 1.5),
      );
      const thickness =
        0.16 * step(0.6, 1, down) +
        0.3 * step(0.26, 0, down - broken(x)) * step(0, 0.1, broken(x)) +
        0.06 * noise(x, y, 130, 70) -
        0.02;
      return fade(FROTH(0.95 - 0.4 * sin(down * PI)), step(0, 0.04, thickness - strand) * presence(x, y));
    },
    0.5,
  );
  const grain = 1 + drop[0] / 70;
  times(((right - left) * 13) / grain, (_, t) => {
    const [x, share] = [b.random(left, right), 1 - t];
    if (b.random(0.2) > broken(x) + 0.012) return;
    const y = top(x) + fall(x) * broken(x) * (share * (1.15 + 0.45 * noise(x, 0, grain * 9)) - 0.25);
    froth(
      b,
      [x, y],
      grain * b.random(0.35, 1.2) * min(1, 0.45 + broken(x) * 5),
      1 - share * 0.22 + 0.42 * noise(x, y, grain * 9),
    );
  });
}

/** Calico wound into a fat roll between two sheet points. */
function roll(name: PrintName, from: Point, to: Point, foot: number, girth = 0.42): Form {
  const [start, end] = [spotSeenAt(VIEW, from, foot), spotSeenAt(VIEW, to, foot)];
  return {
    dye: printed(name, 2, 1.6),
    mould: (u, v) => {
      const radius = girth * (1 - abs(2 * v - 1) ** 14) ** 0.5;
      return piped([...start, radius], [...end, radius])(u, v);
    },
  };
}

/** Someone winding a length on an oar that stands in the sand at x. */
function winder(b: Brush, member: Member, name: PrintName, x: number) {
  const [[, y], foot] = [VIEW.point(...member.spot), VIEW.scaleAt(member.spot)];
  paintMember(b, VIEW, {
    ...member,
    leftHand: [x + 1, y - foot * 3.3],
    rightHand: [x + 1, y - foot * 3.9],
    between() {
      oar(b, [x + 2, y - foot * 6.4], [x - 1, y + 6], foot * 0.13);
      SUN.paint(b, [roll(name, [x, y - foot * 0.9], [x + 1, y - foot * 3], foot)]);
    },
  });
}

/** A herring gull backing away with something in its beak, which is at 0, 0. */
function tuggingGull(b: Brush) {
  b.at(-62, -22, [1.05, -1.15], -1.25, () => spreadWing(b, (tone) => GULL(tone - 0.2), '#20203c'));
  for (const [x, y] of points('-62 34,-76 38')) {
    b.line(
      [
        [x - 16, y - 30],
        [x - 10, y - 14],
        [x, y],
      ],
      2.6,
      '#e88878',
    );
    b.flat(move('0 -2!,13 -3!,10 3,11 9!,5 8,0 12!', x, y), '#f49c88');
  }
  times(6, (_, t) =>
    b.flat(
      ribbon([[-98, -4], polar(-98, -4, 2.55 + t * 0.7, 42)], (s) => 6 + s * 4),
      GULL(0.8 + t * 0.2),
      0.6,
    ),
  );
  b.solid(
    '-15 -6,-22 -19,-36 -22,-52 -22,-76 -22,-104 -10,-106 2,-80 12,-54 9,-36 0,-22 0',
    (tone) => GULL(tone + 0.3),
    { vary: 0.05 },
  );
  b.flat('-18 -10!,-4 -5,3 2!,-5 2,-19 -2!', '#f8b830');
  b.dot(-5, 0.4, 1.6, '#d82c28');
  b.line('-19 -5,-8 -2,1 1', 0.6);
  b.flat(oval(-26, -13, 2.4), '#fcec9c', 0.6);
  b.dot(-25.6, -13, 1.2);
  b.line('-31 -17,-22 -14.6', 1);
  b.at(-62, -16, [1.15, -1.25], -2.35, () => spreadWing(b, (tone) => GULL(tone - 0.08), '#20203c'));
}

const sunOn = ({ normal, open }: Touch) => 0.2 + 0.38 * dot(normal, unit([0.7, -0.6, 0.45])) + 0.22 * open;

function woolLocks(b: Brush, outline: Shape, lock: number) {
  const form = b.coat(outline, (_x, _y, tone) => FLEECE(0.45 + tone * 0.35));
  for (const [x, y] of b.scatter(outline, lock * 0.9).reverse()) {
    const tone = 0.68 + form.tone(x, y) * 0.42 + b.jitter(0.06);
    const tuft = b.blob(x, y, lock * 0.72, lock, 0.25);
    b.fill(move(tuft, -1, 1.8), FLEECE(tone - 0.24));
    b.fill(tuft, FLEECE(tone));
    for (const side of [-0.3, 0.25])
      b.cut(
        times(9, (i, t): Point => [x + lock * side + sin(i * 1.3 + x) * 1.1, y + (t - 0.5) * lock * 1.7]),
        1.1,
        FLEECE(tone + side * 0.6),
      );
  }
}

/** Walking to the right, with her feet about 0, 0. */
function ewesLegs(b: Brush) {
  for (const [joints, dim] of [
    ['-46 -78,-52 -44,-38 -12', 0.2],
    ['42 -76,36 -42,28 -12', 0.2],
    ['-68 -76,-86 -42,-84 -5', 0],
    ['56 -74,66 -38,70 -5', 0],
  ] as const) {
    const [hip, knee, hoof] = [nth(points(joints), 0), nth(points(joints), 1), nth(points(joints), 2)];
    sculpture(
      b,
      [
        lump([...hip, 0, 15], [...knee, 0, 6], 3),
        lump([...knee, 0, 6.6], [...knee, 0, 6.6], 2),
        lump([...knee, 0, 4.6], [...hoof, 0, 5.2], 3),
      ],
      {
        colour: (touch, lift) => MOORIT(sunOn(touch) - dim + lift * 0.1),
        grain: () => [0, 5, 0],
      },
    );
    b.flat(move('-6 -1!,5 -2!,10 8!,-6 8!', ...hoof), '#241c2c');
    b.flick(hoof[0] + 2, hoof[1], 1.2, 8, 1, '#a88068');
  }
}

/** Nose in the air, about 0, 0. */
function ewesHead(b: Brush) {
  const head = posed([0, 0], 1, { facing: 56, roll: -4 });
  b.solid('8 -14!,24 -28,42 -28!,32 -15,14 -7!', MOORIT);
  sculpture(
    b,
    lumpsIn(head, [
      lump([0, 0, 0, 19]),
      lump([0, 0, 8, 15], [0, -12, 37, 10], 6),
      lump([0, -12, 2, 12], [0, -20, 32, 5.6], 3),
    ]),
    {
      colour(touch, lift) {
        const [x, y, z] = within(head, touch.at);
        const blaze = step(7, 4, abs(x) - 12 * step(27, 40, z)) * step(0, 8, z + y);
        return mix(MOORIT(sunOn(touch) + 0.1 + lift * 0.1), FLEECE(sunOn(touch) + 0.24 + lift * 0.06), blaze);
      },
      grain: () => [-3, -1.5, 0],
      gap: 1.8,
    },
  );
  const on = (...spots: (readonly [number, number, number])[]) => spots.map((spot) => seenAt(head, spot));
  b.fill(on([-6, -8, 44], [0, -8.6, 47], [5, -8, 45], [0, -14, 47]), '#40242c');
  b.line(on([0, -13, 47], [-1, -18, 45], [-7, -19.4, 38], [-10, -17, 27]), 1.2, '#40242c');
  b.at(...seenAt(head, [-15, 3, 11]), 1, 0.25, () => {
    b.fill(oval(0, 0, 7.4, 5), MOORIT(0.95));
    b.flat('-5.6 0!,0 -3.2,5.6 0.6!,0 3.4', '#e8a838', 1);
    b.fill(oval(0, 0, 3.6, 1.5), b.ink);
    b.cut('-7 -0.6,0 -3,7 0', 2.4);
  });
  b.solid('-10 -10!,-26 -17,-48 -10!,-30 0,-12 -1!', (tone) => MOORIT(tone + 0.1));
  b.cut('-15 -6,-28 -8,-42 -9', 5, '#d88880');
  woolLocks(b, oval(-1, -18, 13, 6), 5);
}

export default scene(
  { colour: '#fff0c4', shade: '#38347c', ink: '#1c1834', from: -0.5 },
  {
    clearingSky(b) {
      const clear = ramp('#2c6cb0 #60b0cc #c4e4cc #fce0a0');
      const [squall, sunlit] = [ramp('#20244c #3c3c74 #6c6098 #d8a8a0'), ramp('#7470a8 #c8a8b0 #fcdcb0 #fffae0')];
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => clear(y / HORIZON + 0.1 * noise(x, y, 200, 60)),
        cloud: (tone, x, y) => mix(squall(tone), sunlit(tone), step(160, 520, x + y * 0.6)),
        cover: (x, y) => 0.55 * step(460, 60, x) - 0.1 - 0.55 * step(130, 200, y),
        from: 0.3,
        slant: -0.16,
        stretch: 1.9,
      });
    },
    sea(b) {
      const [offshore, squallShadow] = [fromPath(SHORE), near(40, 210, 380, 90)];
      swell(b, rect(-8, HORIZON, 784, 768), JADE, {
        size: 300,
        steep: 1.1,
        whitecaps: 0.3,
        tone: (x, y) => 0.36 * step(200, 10, offshore(x, y)) - 0.1 - 0.3 * squallShadow(x, y),
      });
    },
    theAunts: (b) => b.haze('#e8c8b8', 0.25, () => aunts(b, view({ at: [356, 208], scale: 0.25, pitch: 4 }))),
    farWave: (b) =>
      wave(b, {
        crest: '-8 246,110 238,250 250,380 244,600 258',
        drop: [48, 36],
        broken: (x) => 0.3 * step(0, 0.7, noise(x, 3, 90)),
        cargo: () =>
          length(
            b,
            'paisleyOnRed',
            '-10 266 8 2.2 0,110 258 8 2.2 0.3,250 272 8 2.2 0,380 262 8 2.2 0.3,540 280 8 2.2 0',
            3,
          ),
        depth: (x) => 0.2 + 0.5 * noise(x, 5, 110) + step(320, 400, x),
      }),
    beach(b) {
      const inland = fromPath(SHORE);
      const ribs: Field = (x, y) => sin((inland(x, y) * 170) / (y - 150) + 3 * noise(x, y, 70, 30));
      const tone: Field = (x, y) => 0.12 + 0.5 * step(0, (y - 200) * 0.2, inland(x, y)) + 0.12 * noise(x, y, 90, 22);
      b.paint(BEACH, (x, y) => SAND(tone(x, y) + 0.08 * ribs(x, y)), { flow: contours(inland), vary: 0.07, edge: 0 });
      b.carve(BEACH, {
        flow: -0.05,
        gap: 5,
        length: 40,
        colour: '#c8ecec',
        width: (x, y) => (0.5 - tone(x, y)) * (1 + noise(x, y, 50, 9)),
      });
      for (const [x, y, size] of b.recede(BEACH, [5, 16], [1.3, 0.9]))
        if (noise(x, y, 90, 34) > 0.45 && inland(x, y) > 30)
          pebble(b, x, y, size * b.random(0.15, 0.5), b.pick(['#b04438', '#74507c', '#e8a070', '#586c8c']));
    },
    headland(b) {
      b.haze('#d8b8c8', 0.42, () =>
        crag(b, '420 222!,428 180,440 152!,500 138,560 130!,560 232!', RED_ROCK, { block: [8, 30] }),
      );
      surf(b, '410 222,460 227,520 230', 2);
      const cliff = '540 112!,640 76,776 40!,776 296!,700 284,620 276,550 270,490 260!,502 214,520 186,522 146';
      const sunlit: Field = (x, y) => 0.74 - (y - 80) / 900 + 0.14 * noise(x, y, 40, 200);
      crag(b, cliff, RED_ROCK, { block: [15, 46], tone: sunlit });
      b.clip(cliff, () => {
        for (const gully of [
          '590 80,596 170,612 280',
          '690 50,684 160,702 290',
          '756 30,748 150,764 300',
          '540 110,530 190,514 266',
        ])
          b.shade(
            rough(
              ribbon(gully, (t) => 10 + t * 24),
              5,
              20,
            ),
            0.75,
            { flow: PI / 2 },
          );
      });
      for (const cave of [SEA_CAVE, '722 288!,728 244,746 214,762 248,770 296!'])
        b.paint(rough(cave, 4, 14), (_, y) => mix('#1c1434', '#34487c', step(210, 320, y)), { flow: PI / 2 });
      turf(b, rough('534 116!,570 88,650 56,720 36,780 22!,780 56!,720 66,660 84,590 104', 3, 14), TURF, {
        blade: [3, 6],
        tone: 0.1,
        wind: 0.7,
      });
      spray(b, 488, 264, 62, { tones: JADE, lean: 0.2 });
      for (const [x, width] of points('716 20,768 34,734 12'))
        boulder(b, x, 294 + width / 5, width, width * 0.6, { tones: RED_ROCK, crust: 0 });
    },
    onTheCliff(b) {
      b.shadow(ribbon('636 276,644 230,630 170,640 130,634 90', 16), 0.5);
      length(
        b,
        'spotsOnBlue',
        '610 286 9 2 0.9,646 266 9 2.2 0.3,654 220 9 2.2 -0.3,640 174 9 2.2 0.4,650 126 9 1.8 0,640 76 9 2.2 0.5,660 34 9 2.2 1.9,712 26 9 2.4 3,780 4 9 2.4 3.6',
        3,
      );
      length(b, 'roses', '400 278 8 1 1,450 274 8 2 0.5,496 282 8 2.2 0.3,544 264 8 2.2 0.3,588 250 8 2.2 0', 3);
      surf(b, '388 280,420 282,456 284', 2.4);
      b.clip(SEA_CAVE, () => b.wash(rect(540, 230, 60, 44), (x) => fade('#201c40', step(552, 586, x))));
    },
    middleWave: (b) =>
      b.clipOut(BEACH, () =>
        wave(b, {
          crest: '-8 304,120 292,270 300,400 308,520 304,640 306',
          drop: [104, 50],
          broken: (x) => 0.22 * step(-0.1, 0.6, noise(x, 13, 110)) + 0.2 * step(480, 600, x),
          cargo: () =>
            length(
              b,
              'spots',
              '-10 340 12 2.2 0,90 322 12 2.2 0.3,180 338 12 2.2 0,270 326 12 2.2 0.3,380 352 12 2.2 0,470 340 12 2 0.4,540 344 13 1.2 0,586 322 13 0.2 0',
              2.8,
            ),
          depth: (x) => (0.2 + 0.4 * sin(x / 42)) * step(560, 480, x),
        }),
      ),
    greatWave(b) {
      spray(b, 40, 396, 70, { tones: JADE, lean: 0.5, spread: 0.9 });
      b.clipOut(BEACH, () =>
        wave(b, {
          crest: '-8 388,70 364,170 362,290 392,410 424,520 440,620 452',
          drop: [310, 110],
          broken: (x) => 0.24 * step(170, 10, x) + 0.17 * step(400, 560, x),
          cargo() {
            length(
              b,
              'roses',
              '-20 500 22 2 0.3,50 474 22 1.8 0.2,130 420 22 1.6 0.5,220 422 22 1.7 0.3,310 452 22 1.8 0.3,390 466 22 1.6 0.5,460 462 22 1.4 0.5',
              1.9,
            );
            length(
              b,
              'stripes',
              '-20 556 28 2 0.2,50 588 28 1.9 0.5,140 580 28 1.6 0.7,240 612 28 1.8 0.4,340 606 28 1.6 0.6,420 560 28 1.7 0.3,476 524 28 1.5 0.2,526 482 27 0.9 0,568 448 27 0.2 0',
            );
          },
          depth: (x, y) =>
            (0.2 + 0.5 * noise(x + 40, y, 130, 120)) * step(560, 440, x + (y - 480) * 0.8) +
            0.8 * near(450, 460, 44, 26)(x, y),
        }),
      );
    },
    castaway(b) {
      const hatch = plane('112 446,306 468,286 552,66 520');
      const side = loft('66 520,286 552', '68 533,286 565');
      b.shadow(move(patch(hatch), -12, 24), 0.45);
      wood(b, patch(side), '#70402c', { angle: 0.14 });
      wood(b, '286 552!,306 468!,309 480!,287 565!', '#c88848');
      planks(b, hatch, 5, '#e0a860', { worn: 0.4 });
      for (const u of [0.06, 0.9]) b.paint(patch(hatch, u, 0, 0.035, 1), '#585068');
      b.shadow(
        ribbon('96 490,180 504,280 512', (t) => 42 * sin(0.5 + t * 2.2)),
        0.45,
      );
      const tarred: Person = {
        ...CAST.nilo,
        top: { cloth: '#483444', neck: 'roll' },
        legs: { kind: 'trousers', cloth: '#4c4858' },
        boots: { kind: 'sea' },
      };
      b.at(186, 502, 1, 0.14, () =>
        figure(b, tarred, {
          at: [0, 0],
          size: 196,
          pose: 'lie',
          facing: -90,
          above: 46,
          expression: 'asleep',
          shadow: false,
          head: { turn: 52, nod: -6 },
          adjust: {
            leftHand: { at: [42, -3, -31], grip: 'open', palm: 'up', elbow: [0.2, 0.4, 1] },
            rightHand: { at: [-29, 7, -14], grip: 'grip' },
            rightFoot: { at: [-6, 0, 33], heel: -10 },
          },
          behind: ({ rightHand }) =>
            wood(b, move('-16 -3!,44 -12!,54 -10,56 -3,48 1!,-15 9!,-11 4!', ...rightHand), '#c8783c', {
              angle: -0.15,
            }),
        }),
      );
      for (const turn of ['208 457,208 478,200 508,186 538,186 551', '218 458,214 480,207 510,198 540,198 553'])
        rope(b, turn, 2.8, '#f0d8a0');
      surf(b, '52 522,110 542,170 552', 5, { under: JADE(0.74) });
      surf(b, '256 570,286 570,312 552', 4, { under: JADE(0.74) });
      times(26, (_, t) => froth(b, along('110 442,84 480,58 524', t), b.random(1.5, 4), 1));
    },
    lowrie(b) {
      awash(
        b,
        rect(250, 440, 190, 290),
        (x, y) => 0.3 + (y - 566 + (x - 350) * 0.1) / 44,
        () =>
          figure(b, CAST.lowrie, {
            at: [366, 708],
            size: 190,
            pose: 'walk',
            facing: -98,
            above: 14,
            carry: false,
            shadow: false,
            expression: 'worried',
            adjust: { lean: 14 },
            head: { nod: -10 },
            leftHand: [294, 540],
            rightHand: [300, 508],
          }),
      );
      ripples(b, 358, 568, 52, { tilt: 0.24 });
      surf(b, '332 568,358 572,386 562', 3.4);
    },
    nearWave: (b) =>
      b.clipOut(BEACH, () =>
        wave(b, {
          crest: '-8 668,80 650,190 664,310 660,400 640,520 612',
          drop: [210, 70],
          broken: (x) => 0.13 * step(-0.4, 0.5, noise(x, 31, 100)) + 0.4 * step(270, 440, x),
          cargo: () =>
            length(b, 'sprigsOnPink', '-30 826 46 1.5 0.7,50 836 46 1.5 0.7,130 826 46 1.3 0.9,230 806 46 1.2 1', 1.2),
          depth: (x) => 0.1 + 0.9 * step(40, 230, x),
        }),
      ),
    swash(b) {
      b.clipOut(BEACH, () => foam(b, rect(-8, 280, 784, 688), SHORE, { reach: 58, tilt: 0.5 }));
      b.shadow(ribbon(move(SHORE, 3, 6), 9), 0.25);
      times(420, (_, t) =>
        froth(
          b,
          polar(...along(SHORE, t), b.random(7), b.random(7)),
          lerp(1.2, 4.4, t) * b.random(0.5, 1.1),
          b.random(0.85, 1.1),
        ),
      );
      SUN.fallOn(b, VIEW.floor(), [
        ...move(SHORE, -10, 0).filter(([, y]) => y > 300),
        [-8, 968],
        [776, 968],
        [776, 300],
      ]);
    },
    farPairs(b) {
      paintMember(b, VIEW, FOLK.smith);
      length(b, 'sprigsOnPink', '584 300 8 0.4 0.6,624 296 8 1.4 0,662 279 8 0.2 0,686 296 8 1.4 0,708 293 8 1.9 0');
      winder(b, FOLK.baker, 'sprigsOnPink', 708);
      paintMember(b, VIEW, { ...FOLK.pilot, leftHand: [586, 322], rightHand: [595, 322] });
      length(b, 'spots', '595 323 13 0.2 0,612 338 13 1.2 0,632 333 13 1.9 0', 2.8);
      winder(b, FOLK.weaver, 'spots', 632);
      b.cast(
        400,
        [-1.2, -0.1],
        () => presently(b, { at: [730, 400], size: 92, facing: -52, above: 12, cart: true }),
        0.3,
      );
      length(b, 'stripes', '500 506 27 1.2 0.1,526 482 27 0.9 0,568 448 27 0.2 0');
      paintMember(b, VIEW, {
        ...FOLK.erland,
        leftHand: [566, 449],
        rightHand: [586, 448],
        between: () => length(b, 'stripes', '562 452 28 0.25 0,588 449 28 0.25 0,620 480 28 1.3 0.3,658 472 28 1.9 0'),
      });
      winder(b, FOLK.fergus, 'stripes', 660);
    },
    measuring(b) {
      paintMember(b, VIEW, {
        ...FOLK.rendall,
        rightHand: [678, 520],
        leftHand: { to: [728, 488], grip: 'pinch', nearer: 10 },
        inFront: 'arms',
        between: () =>
          length(
            b,
            'spots',
            '676 518 37 0.2 0,700 534 37 0.9 0,728 494 37 0.25 0,746 540 37 1 0,738 600 37 1.3 0.3,756 646 38 1.6 0.5,790 660 39 2 1',
          ),
      });
      b.shadow(oval(662, 636, 56, 9), 0.45);
      for (const [name, x, y] of [
        ['sprigsOnGreen', 634, 622],
        ['roses', 660, 630],
        ['sprigsOnPink', 646, 604],
      ] as const) {
        SUN.paint(b, [roll(name, [x - 4, y + 2], [x + 52, y - 22], 36, 0.36)]);
        b.flat(oval(x, y, 11, 12.4), '#f8dcd0');
        b.line(
          times(50, (i, t) => [x + cos(i * 0.5) * 10 * t, y + sin(i * 0.5) * 11.4 * t]),
          1,
          '#a82c48',
        );
      }
    },
    idaAndJess(b) {
      awash(
        b,
        rect(-8, 600, 420, 260),
        (x, y) => (0.16 + (y - 750) / 110 + 0.2 * sin(x / 30)) * step(290, 190, x),
        () =>
          length(
            b,
            'rosesOnRed',
            '-40 750 40 1.7 0.3,46 728 40 1.7 0.3,140 756 41 1.7 0.5,236 734 42 1.6 0.3,320 676 43 1 0,392 622 44 0.2 0',
            1.5,
          ),
      );
      b.shadow(ribbon('560 716,620 716,680 693,780 695', 12), 0.35);
      length(
        b,
        'rosesOnRed',
        '536 594 41 0.2 0,572 630 40 0.6 0,590 682 40 0.9 0.3,622 700 40 1.2 0.9,680 678 39 1.3 1.1,780 680 40 1.4 1.1',
      );
      paintMember(b, VIEW, {
        ...FOLK.jess,
        leftHand: [532, 594],
        rightHand: [506, 598],
        between: () => length(b, 'rosesOnRed', '420 616 43 0.2 0,470 610 42 0.5 0,506 598 42 0.2 0,540 594 42 0.2 0'),
      });
      paintMember(b, VIEW, {
        ...FOLK.ida,
        leftHand: [424, 615],
        rightHand: [398, 620],
        between: () => length(b, 'rosesOnRed', '386 626 44 0.25 0,408 618 44 0.2 0,436 613 44 0.22 0'),
      });
    },
    airborneRoses: (b) =>
      length(
        b,
        'roses',
        '-40 270 28 1.8 0.2,40 250 30 1.8 0.2,84 206 32 1.7 0.8,84 146 33 1.7 2.3,122 94 35 1.9 3,190 90 36 2 3.3,256 122 36 1.7 3.5,312 126 36 0.8 3.2,346 106 36 0.1 3.1',
      ),
    gulls(b) {
      b.at(344, 106, [-0.72, 0.72], -0.1, () => tuggingGull(b));
      for (const [x, y, span, pose] of [
        [496, 96, 40, 'glide'],
        [540, 30, 34, 'up'],
        [70, 28, 48, 'glide'],
        [190, 176, 30, 'down'],
        [716, 170, 44, 'up'],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { pose });
    },
    ledge(b) {
      const rock = '300 968!,350 930!,450 906!,560 896,690 892!,776 868!,776 968!';
      b.shadow(oval(340, 950, 90, 22), 0.3);
      crag(b, rock, RED_ROCK, {
        block: [90, 26],
        shear: -0.5,
        tone: (x, y) => 0.74 - (y - 890) / 170 + 0.1 * noise(x, y, 80),
      });
      for (const [x, y] of points('350 930,400 920,742 884,770 900,730 940')) wrack(b, x, y, 54, 2 + b.jitter(0.7));
      shell(b, 'starfish', 262, 934, 17);
      shell(b, 'scallop', 196, 940, 11);
      b.shade(b.blob(548, 922, 120, 13, 0.1), 0.8, { flow: 0 });
    },
    ewe(b) {
      b.shadow(ribbon('500 884,400 880,300 872,200 894', 22), 0.25);
      length(
        b,
        'paisley',
        '560 790 60 0.5 0,488 806 60 0.5 0.2,430 840 60 1 0.4,360 826 59 1.2 0.2,296 852 58 1.2 0.5,236 896 57 1.3 0.9,150 890 56 1.3 0.7,70 920 58 1.4 0.7,-30 916 60 1.4 0.7',
        1.35,
      );
      surf(b, '-8 946,60 950,130 922', 4);
      b.at(590, 922, 1.06, 0, () => {
        ewesLegs(b);
        woolLocks(
          b,
          shape('-102 -104,-84 -140,-30 -146,30 -146,62 -172,92 -178,104 -146,94 -100,66 -66,0 -58,-70 -64'),
          7.5,
        );
        b.at(104, -172, 1.1, 0, () => ewesHead(b));
      });
      const mantle = loft('486 782,520 763,570 759,620 757,650 738', '474 816,530 812,596 822,660 812,702 784');
      SUN.paint(
        b,
        [
          {
            facets: [70, 60],
            dye: printed('paisley', 1.4, 3.6),
            mould(down, u) {
              const [x, y] = mantle(u, (1 - cos(down * 2.2)) / (1 - cos(2.2)));
              const fold = sin(down * 15 + 2.4 * noise(u, down, 0.5));
              return spotSeenAt(
                VIEW,
                [x, y + 2 * fold + 3 * down * sin(u * 19)],
                62 + 3 * sin(down * 2.2) + 2.4 * sin(u * PI) + 0.3 * fold,
              );
            },
          },
        ],
        { lift: 0.08 },
      );
      b.detail('dressed-sheep', rect(470, 696, 290, 244));
    },
  },
);
