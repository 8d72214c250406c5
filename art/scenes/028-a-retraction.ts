import { BELONGINGS } from '../cast/belongings';
import { GRANNY_AT_EIGHTY_FOUR } from '../cast/granny-at-eighty-four';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { banded, checks } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import { scaled } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { contours, near, type Field } from '../medium/fields';
import { abs, clamp, cos, exp, floor, hypot, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  centre,
  curve,
  grow,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { patterned } from '../motifs/cloth';
import { basket } from '../motifs/gear';
import { heapedCloud } from '../motifs/heaped-cloud';
import { drystoneWall, stonework } from '../motifs/masonry';
import { gingham, knit } from '../motifs/patterns';
import { pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { calm, glitter, ripples } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { stockingStitch } from '../motifs/stocking-stitch';
import { METALS, ROCKS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { lathe, metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { glossyRaven } from '../props/glossy-raven';
import { woolBall, woolStrand } from '../props/wool-ball';

const INDIGO = ramp('#0c1038 #182c7c #2c5cb8 #68a4e0 #c8e8f8');
const MADDER = ramp('#380c28 #8c1428 #d8302c #f8785c #ffd0b0');
const MOSS = ramp('#102428 #285430 #5c8c34 #a8c450 #ecf0a0');
const CROTTLE = ramp('#381420 #84381c #cc7020 #f4ac44 #ffe8a8');
const CUDBEAR = ramp('#240c38 #58206c #9c409c #d884c0 #fcd8e8');
const VIOLET = ramp('#1c1048 #442890 #7c50cc #b890ec #ecdcfc');
const CREAM = ramp('#585080 #a090a8 #dcccb8 #f8ecd0 #fffcec');
const FLAGS = ramp('#302850 #685078 #a87880 #d8a890 #f8dcb0');
const HORIZON = 400;
const EYE_HEIGHT = 6.3;
const VIEW = view({ eye: [0, 0, EYE_HEIGHT], target: [0, 10, EYE_HEIGHT], at: [384, HORIZON], scale: 70 });
/** The cottage's front, from its far corner. */
const FRONT = VIEW.wall([-2.4, 25], [7.6, 11]);
const EAVES = 7.4;
const YULE_BLUE = '#2a58b0';
const STAR_BAND = [
  '00000000',
  '22222222',
  '01010101',
  '00000000',
  '00010000',
  '01111100',
  '00101000',
  '11010110',
  '00101000',
  '01111100',
  '00010000',
  '00000000',
  '01010101',
];

/** How tall Ida would stand at a level of the yard. */
const sizeAt = (y: number) => ((y - HORIZON) / EYE_HEIGHT) * 5.5;

/** Two-ply strands side by side along a course. */
function strands(b: Brush, course: Shape, girth: (t: number) => number, tones: Ramp, depth: number) {
  const widest = girth(0.6);
  const ply = clamp(widest / 8, 1.2, 3);
  const spine = times(36, (_, t) => ({ at: along(course, t), across: heading(course, t) + PI / 2, t }));
  b.fill(
    ribbon(course, (t) => girth(t) + 2),
    tones(depth - 0.42),
  );
  times((widest / ply) * 2.4, () => {
    const [lane, wander] = [b.jitter(0.5), b.random(99)];
    const strand = spine.map(({ at, across, t }) =>
      polar(...at, across, girth(t) * (lane + 0.13 * noise(t * 3, wander))),
    );
    const tone = depth + lane * 0.3 - lane * lane * 0.5 + b.jitter(0.1);
    b.line(strand, ply * 1.4, tones(tone - 0.24));
    b.line(strand, ply, (x, y) => tones(tone + 0.09 * noise(x, y, 90, 60)));
    if (ply > 2)
      times(lengthOf(strand) / 5, (_, t) =>
        b.flick(...along(strand, t), heading(strand, t) + 0.6, 3.4, 1, tones(tone + 0.2)),
      );
  });
}

/** An open skein hung over a line at x, y. `depth` is the strength of its dip: 0.3 is deep and 0.8 pale. */
function skein(b: Brush, [x, y]: Point, length: number, tones: Ramp, depth: number) {
  const [swing, gape, crossed] = [
    b.random(-0.12, 0.02),
    b.random(0.04, 0.072),
    length > 150 && b.chance(0.35) ? -0.6 : 1,
  ];
  const at = (out: number, down: number): Point => [x + (out + swing * down * down) * length, y + down * length];
  for (const side of [1, -1]) {
    const fall = curve([
      at(side * 0.03, -0.025),
      at(side * 0.04 * crossed, 0.25),
      at(side * gape, 0.62),
      at(side * gape * 0.9, 0.86),
      at(side * gape * 0.4, 0.945),
      at(-side * 0.02, 0.955),
    ]);
    strands(b, fall, (t) => length * (0.07 + 0.045 * sin(t * 2.7)), tones, depth - side * 0.05);
    if (side < 0)
      b.flick(
        ...polar(...along(fall, 0.45), 0, -length * 0.06),
        0.3,
        length * 0.125,
        max(1, length / 90),
        CREAM(0.85),
        -0.3,
      );
  }
  b.flick(...at(0.03, 0.95), 1.5, length * b.random(0.1, 0.24), max(1, length / 130), tones(depth), b.jitter(0.6));
}

type Dip = readonly [tones: Ramp, skeins: number];

/** Each dye runs from its first and deepest dip to its last and palest. */
function dryingLine(b: Brush, course: string, [first, last]: Point, dips: readonly Dip[]) {
  const skeins = dips.flatMap(([tones, count]) =>
    times(count, (_, t) => ({ tones, depth: tones === CREAM ? 0.8 : lerp(0.46, 0.78, t) })),
  );
  rope(b, course, max(first, last) / 48, '#c8a070');
  skeins.forEach(({ tones, depth }, i) => {
    const share = (i + 0.5 + b.jitter(0.15)) / skeins.length;
    const t = (share * first) / lerp(last, first, share);
    skein(b, along(course, lerp(share, t, 0.6)), lerp(first, last, t) * b.random(0.86, 1.1), tones, depth);
  });
}

/** A washed jersey on its stretching board, which stands at x, y. */
function jerseyBoard(b: Brush, x: number, y: number, yarns: readonly Colour[]) {
  const foot = sizeAt(y) / 550;
  b.shadow(oval(x + 14, y, foot * 110, foot * 16), 0.4);
  b.skewed([x, y], [foot * 0.82, foot * 0.06], [-foot * 0.06, foot], () => {
    for (const leg of [-86, 70]) wood(b, rect(leg, -360, 16, 360), '#c89050', { angle: PI / 2 });
    wood(b, rect(-86, -80, 172, 14), '#c89050');
    const jersey = shape(
      '-34 -392!,34 -392!,42 -376!,112 -360,152 -300,170 -186!,128 -180!,100 -288!,98 -146!,-98 -146!,-100 -288!,-128 -180!,-170 -186!,-152 -300,-112 -360,-42 -376!',
    );
    patterned(b, jersey, knit(yarns, 5.6, STAR_BAND));
    for (const rib of [
      rect(-98, -168, 196, 24),
      poly('-168 -206,-123 -200,-128 -178,-170 -184'),
      poly('168 -206,123 -200,128 -178,170 -184'),
      rect(-36, -394, 72, 20),
    ])
      b.paint(rib, nth(yarns, 1), { flow: PI / 2, vary: 0.4, edge: 0 });
    b.shade(jersey, (u) => 0.35 * step(0, 200, u));
    b.key(jersey);
  });
}

/** Needles through both hands, and a striped sock growing from them. */
function needlework(b: Brush, from: Point, to: Point, foot: number, tones: Ramp) {
  b.at(...between(from, to, 0.5), foot / 100, 0, () => {
    const sock = shape('-17 0!,17 0!,17 44,12 70,-14 84,-28 76,-14 56');
    b.solid(sock, tones);
    b.clip(sock, () => times(4, (i) => b.line(segment(-20, 12 + i * 13, 20, 14 + i * 13), 5, CREAM(0.8))));
    for (const needle of ['-50 -16,46 8', '-44 10,40 -24']) b.flat(ribbon(needle, 3.4), '#f0f0f4', 1);
  });
}

function dyePot(b: Brush, x: number, y: number, scale: number, dye: Ramp, metal: Ramp) {
  const belly = '56 0,94 20,112 60,108 100,102 116!,116 124';
  b.at(x, y, scale, 0, () => {
    b.shade(oval(14, 6, 150, 40), 0.6);
    b.glow(0, -10, 190, '#ff7020', 0.75);
    const hearthstones = (from: number, to: number) =>
      times(7, (_, t) => {
        const bearing = lerp(from, to, t);
        const [u, v] = [cos(bearing) * 122, sin(bearing) * 36 - 6];
        b.solid(b.blob(u, v, b.random(22, 27), b.random(13, 17), 0.2), b.pick(['#8c8498', '#a89490', '#70708c']));
      });
    b.fill(oval(0, -4, 120, 34), '#401020');
    hearthstones(PI + 0.3, TAU - 0.3);
    times(60, () =>
      b.fill(b.blob(b.jitter(84), b.random(-20, 8), 9, 5), b.pick(['#f85818', '#ffb030', '#a82018', '#581420'])),
    );
    for (const side of [-1, 1]) metalRod(b, segment(side * 72, -50, side * 88, 4), 12, METALS.iron);
    b.at(0, -38, 1, 0, () => turnedMetal(b, belly, metal, { tilt: 0.34, open: true }));
    const liquor = oval(0, -156, 104, 31);
    b.paint(liquor, (u, v) => dye(0.44 + 0.13 * sin(hypot(u - 10, (v + 156) * 3.2) / 5) - u / 700), {
      flow: contours(near(10, -156, 100, 31)),
      edge: 0,
    });
    times(22, () => b.cut(arc(b.jitter(84), -156 + b.jitter(17), b.random(3, 7), 4, PI, TAU), 1.8, dye(0.9)));
    metalRod(b, arc(0, -162, 115, 39, 0, TAU + 0.1, 70), 7, metal);
    for (const side of [-1, 1]) metalRod(b, arc(side * 116, -118, 9, 19, 0, TAU), 5, METALS.iron);
    b.clip(move(lathe(belly, 0.34).outline, 0, -38), () =>
      b.shade(rect(-120, -110, 240, 110), (u, v) => step(-100, -40, v + (u * u) / 400), { colour: '#401830' }),
    );
    b.glow(0, -6, 100, '#ff7020', 0.8);
    for (const [colour, height] of [
      ['#e03818', 62],
      ['#ff9020', 44],
      ['#ffe478', 24],
    ] as const)
      times(11, (_, t) =>
        b.at(
          lerp(-72, 72, t) + b.jitter(5),
          8 * sin(t * PI) - 4,
          [b.pick([-1, 1]) * (0.4 + height / 110), (height / 60) * b.random(0.6, 1.15)],
          (t - 0.5) * 0.7,
          () => b.fill('0 2,-10 -10,-5 -28,1 -42,-3 -62!,9 -42,7 -26,11 -10', colour, 0.92),
        ),
      );
    times(5, (i, t) =>
      b.at(lerp(-72, 72, t), 10 * sin(t * PI) - 4, 1, i % 2 ? 0.35 : -0.3, () => {
        const peat = rough(rect(-21, -10, 42, 20), 1.4, 8);
        b.paint(peat, '#48281c', { vary: 0.3 });
        b.cut('-20 -9,0 -11,20 -9', 3.4, '#ff8828');
      }),
    );
    hearthstones(0.15, PI - 0.15);
  });
}

/** Steam that thins as it climbs and leans with the air. */
function vapour(b: Brush, x: number, y: number, height: number, breadth: number) {
  const drift: Field = (u, v) => u - x + (y - v) * 0.16 + breadth * 0.3 * sin((y - v) / 30) + 9 * noise(u, v, 44);
  const thickness: Field = (u, v) =>
    exp(-((drift(u, v) / breadth) ** 2)) * step(y, y - 30, v) * step(y - height, y - height * 0.3, v);
  const air = rect(x - breadth * 4, y - height, breadth * 7, height);
  b.wash(air, (u, v) => fade('#fff0e4', thickness(u, v) * (0.62 + 0.14 * sin(drift(u, v) / 6))));
  b.carve(air, {
    flow: contours(drift),
    gap: 4.5,
    length: 50,
    colour: '#fffaf0',
    alpha: 0.3,
    width: (u, v) => thickness(u, v) * 0.4,
  });
}

/** The Yules' shawl, over the shoulders and near arm of one who faces left with her head at x, y. */
function yuleShawl(b: Brush, x: number, y: number) {
  const [stitches, rows, repeat, bandRow] = [51, 42, 10, 33];
  const [neck, shoulders, hem] = [
    curve('-22 40,-2 40,20 32,36 18'),
    curve('-52 84,-14 92,40 86,74 62'),
    curve('-74 132,-30 166,36 180,94 160'),
  ];
  const drape: Surface = (u, v) => {
    const middle = between(between(along(neck, u), along(hem, u), 0.5), along(shoulders, u), 2);
    const [across, down] = between(between(along(neck, u), middle, v), between(middle, along(hem, u), v), v);
    return [across, down + 2.2 * v * v * sin(u * 24)];
  };
  b.at(x, y, 1, 0, () => {
    const outline = patch(drape, 0, 0, 1, 1, 40);
    b.shadow(ribbon(move(hem, 2, 6).slice(8, -6), 18), 0.4);
    times(70, (_, u) =>
      b.flick(...drape(u, 0.98), PI / 2 + b.jitter(0.2), b.random(13, 20), 2.4, CREAM(b.random(0.5, 0.95))),
    );
    b.key(outline, 2.4);
    stockingStitch(b, drape, [stitches, rows], (column, row) => {
      const fromMiddle = abs((column % repeat) - repeat / 2);
      const isDiamond = fromMiddle + abs(row - bandRow) * 0.85 < 4.6;
      const ground = row < 24 && (row + fromMiddle) % 6 === 0 ? '#dcc8a8' : '#fcf2dc';
      const yarn = isDiamond
        ? floor(column / repeat) === 2
          ? '#e0261f'
          : YULE_BLUE
        : abs(row - bandRow) === 7
          ? YULE_BLUE
          : ground;
      return b.lit(yarn, 0.1 - 0.45 * step(30, 56, column) + (0.12 * cos((column / stitches) * 24) * row) / rows);
    });
    b.detail('red-diamond', oval(...drape(0.5, bandRow / rows), 58, 48));
  });
}

export default scene(
  { colour: '#ffeccc', shade: '#4c4490', ink: '#1c1630', from: -2.6 },
  {
    softSky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#5878b8 #88a8d0 #c8d0dc #fce8c8 #fff0c0'));
      const pearl = ramp('#7078b0 #a0a0c8 #d4ccd8 #fcecd8 #fffcec');
      heapedCloud(
        b,
        [
          [400, 100, 64],
          [540, 80, 50],
          [290, 150, 60],
          [400, 210, 66],
          [160, 250, 60],
          [30, 290, 50],
          [270, 280, 44],
        ],
        pearl,
        { spread: 1.6, density: (_, y) => step(370, 290, y) },
      );
    },
    bayAndShoreStreet(b) {
      const bay = rect(-8, HORIZON, 360, 140);
      calm(b, bay, ramp('#286088 #4898ac #90d0c8 #f8f4d8'));
      glitter(b, bay, 110, { width: 80, colour: '#fffce0' });
      b.solid('40 452!,58 436,94 430,130 452!', ramp('#507890 #70a080 #b8d088'), { edge: 0 });
      for (const [x, y, of] of [
        [30, 540, 'baker'],
        [150, 532, 'sisters'],
      ] as const)
        b.haze('#d8d8e0', 0.2, () => house(b, view({ at: [x, y], scale: 3.8, yaw: 150, pitch: 14 }), { of }));
    },
    yard(b) {
      b.fill(rect(-8, 560, 784, 410), FLAGS(0.2));
      const onGround = ([x, y]: Point) => VIEW.point(x / 50, y / 50);
      for (const { corners } of b.cells(rect(-760, 350, 1200, 1040), 66, 52)) {
        const slab = rough(grow(poly(corners), 0.94), 1.4, 14).map(onGround);
        if (abs(centre(slab)[0] - 384) > 480) continue;
        const [tone, cast] = [b.random(0.5, 0.78), b.random(0.35)];
        b.fill(move(slab, 0, 2), FLAGS(0.05));
        b.paint(slab, (x, y) => mix(FLAGS(tone + 0.08 * noise(x, y, 40, 12)), '#90a0b8', cast), { edge: 0 });
        if (b.chance(0.3)) tuft(b, ...nth(slab, 0), sizeAt(nth(slab, 0)[1]) * 0.04, { tones: MOSS });
      }
    },
    neighboursAtTheWall(b) {
      for (const [x, who] of [
        [22, islander('listener', 'man')],
        [112, islander('gossip', 'woman')],
      ] as const)
        figure(b, who, { at: [x, 578], size: sizeAt(566), pose: 'lean-on-rail', facing: 30, shadow: false });
      drystoneWall(b, '-8 590,150 580,330 566', [78, 66], ROCKS.sandstone);
    },
    chimney(b) {
      const stack = FRONT.moved(0, 12, -5.2);
      const side = VIEW.face(stack.spot(2.4, 0), scaled(FRONT.normal, -1));
      stonework(b, stack.surface(0, -1, 2.4, 4.4), 2, 7, ROCKS.sandstone);
      stonework(b, side.surface(0, -1, 2.6, 4.4), 2, 7, (tone) => ROCKS.sandstone(tone * 0.6));
      b.paint(stack.rect(-0.2, 3.3, 2.8, 0.4, 0.2), CREAM(0.75));
      b.paint(side.rect(-0.2, 3.3, 3, 0.4, 0.2), CREAM(0.35));
    },
    ravenAcquitted(b) {
      const [x, y] = FRONT.point(2.5, 15.72, -5.2);
      glossyRaven(b, x, y, 0.215, {
        stoop: 0.1,
        inBill() {
          const sock = shape('-190 30!,-60 10!,-56 150,-66 220,-170 270,-222 246,-176 180');
          b.solid(sock, MADDER);
          b.clip(sock, () => times(4, (i) => b.line(segment(-220, 66 + i * 40, -40, 44 + i * 40), 16, CREAM(0.85))));
          b.line('-60 20,-20 160,-60 320,-150 420,-130 520', 6, MADDER(0.45));
          metalRod(b, '-250 34,60 6', 12, METALS.tin);
        },
      });
      b.detail('raven-acquitted', rect(x - 132, y - 110, 216, 132));
    },
    front(b) {
      const wall = FRONT.rect(0, 0, 18, EAVES);
      b.paint(wall, CREAM(0.7));
      b.haze(CREAM(0.8), 0.55, () =>
        stonework(b, FRONT.surface(0, 0, 18, EAVES), 15, 13, (tone) => CREAM(0.25 + tone * 0.75)),
      );
      for (const u of [2.2, 8]) {
        b.paint(FRONT.rect(u - 0.25, 3.3, 2.9, 3.2), INDIGO(0.5));
        b.paint(FRONT.rect(u, 3.55, 2.4, 2.7), (x, y) => mix('#181838', '#a8c8e0', 0.35 + 0.5 * noise(x + y, 0, 34)), {
          flow: -0.8,
        });
        for (const [edge, inward] of [
          [u, 1],
          [u + 2.4, -1],
        ] as const)
          patterned(
            b,
            FRONT.map(
              poly([
                [edge, 6.25],
                [edge + inward, 6.25],
                [edge + inward * 0.3, 4.4],
                [edge + inward * 0.45, 3.55],
                [edge, 3.55],
              ]),
            ),
            gingham('#d84848', 3, CREAM(0.85)),
          );
        for (const bar of [
          FRONT.rect(u + 1.12, 3.55, 0.16, 2.7),
          FRONT.rect(u, 4.85, 2.4, 0.12),
          FRONT.rect(u - 0.4, 3.1, 3.2, 0.22, 0.2),
        ])
          b.flat(bar, CREAM(0.85));
      }
      b.paint(FRONT.rect(12.7, 0, 3.2, 6.3), ROCKS.sandstone(0.65));
      const door = FRONT.surface(13, 0, 2.6, 5.95);
      planks(b, (u, v) => door(v, u), 5, '#303c94');
      b.solid(oval(...FRONT.point(13.4, 3.1), 4), METALS.brass);
      b.shade(FRONT.rect(0, EAVES - 0.9, 18, 0.9), 0.5);
      b.shade(
        VIEW.outline([
          FRONT.spot(0, 1.4),
          FRONT.spot(18, 1.4),
          FRONT.spot(18, 0, 2.6),
          FRONT.spot(2, 0, 2.6),
          FRONT.spot(0, 0),
        ]),
        0.4,
        { flow: 0.4 },
      );
    },
    turfRoof(b) {
      const slope: Surface = (u, v) => FRONT.point(u * 19 - 0.3, EAVES + 4.6 * sin(v * 1.2), 0.5 - v * 5.6);
      turf(b, rough(patch(slope), 3, 14), MOSS, {
        blade: [9, 15],
        tone: () => 0.08,
        flowers: ['#fffcec', '#f890b8', '#fcd848'],
      });
      times(9, (_, t) => {
        rope(
          b,
          times(12, (__, v) => slope(0.02 + t * 0.9, v)),
          2 + t * 2,
          '#d8b070',
        );
        pebble(b, ...slope(0.02 + t * 0.9, -0.03), 5 + t * 6, '#a87880');
      });
    },
    lowrieRoundTheGable(b) {
      figure(b, CAST.lowrie, {
        at: [292, 586],
        size: sizeAt(580),
        pose: 'dig',
        facing: -110,
        expression: 'stern',
        carry: false,
        behind: ({ rightHand }) => b.flat(ribbon([rightHand, [246, 556]], 3), '#d8a860'),
      });
      dyePot(b, 246, 596, 0.25, MOSS, METALS.iron);
      vapour(b, 240, 556, 110, 14);
    },
    jerseys(b) {
      jerseyBoard(b, 64, 660, [CREAM(0.8), INDIGO(0.38), MADDER(0.45)]);
      jerseyBoard(b, 742, 800, [CREAM(0.8), MOSS(0.35), CROTTLE(0.5)]);
    },
    stockingsOnTheWall(b) {
      for (const [x, y, dye] of [
        [574, 470, INDIGO],
        [606, 476, MADDER],
      ] as const)
        b.at(x, y, 1, 0, () => {
          const stocking = shape('-10 8!,10 10!,11 34,7 66,9 84,-6 96,-20 98,-19 89,-6 76,-8 44');
          b.shadow(move(stocking, 5, 3), 0.35);
          b.line('-8 9,0 -2!,8 10', 1);
          patterned(b, stocking, knit([dye(0.42), CREAM(0.85), CROTTLE(0.7)], 2.4, STAR_BAND));
          b.key(stocking);
        });
    },
    bench(b) {
      for (const u of [4, 8.2, 12.4]) wood(b, FRONT.rect(u, 0, 0.3, 1.3, 1.5), '#185860', { angle: PI / 2 });
      planks(b, (u, v) => FRONT.point(3.7 + u * 9.3, 1.35, 0.1 + v * 1.5), 3, '#38988c');
      wood(b, FRONT.rect(3.7, 1.12, 9.3, 0.23, 1.6), '#207070', { angle: 0.3 });
    },
    knitters(b) {
      const sitting = (u: number) => {
        const at = FRONT.point(u, 0, 1.15);
        return { at, size: sizeAt(at[1]), pose: 'knit', above: 14, carry: false } as const;
      };
      const wife = (seed: string, skirt: Ramp, shawl: Ramp): Person => ({
        ...islander(seed, 'woman'),
        legs: { kind: 'skirt', cloth: banded(skirt(0.42), [3, 4.4, skirt(0.8)], [6, 6.8, skirt(0.8)]), hem: 0.98 },
        apron: undefined,
        shawl: { cloth: checks(shawl(0.62), shawl(0.3), 5, CREAM(0.7)), fringe: shawl(0.5) },
      });
      figure(b, wife('the weaver’s wife', MOSS, CUDBEAR), {
        ...sitting(5.2),
        facing: -35,
        expression: 'surprised',
        head: { nod: -26, turn: 40 },
        adjust: {
          rightHand: { at: [-17, 52, 12], grip: 'open', palm: 'up', elbow: [0.4, -1, 0] },
          leftHand: { at: [17, 46, 20], grip: 'open', palm: 'up', elbow: [0.4, -1, 0] },
        },
      });
      for (const [u, who, wool, turn] of [
        [8.4, wife('the baker’s wife', MADDER, MOSS), INDIGO, -14],
        [11.2, wife('the pilot’s wife', INDIGO, CROTTLE), MADDER, 4],
      ] as const)
        figure(b, who, {
          ...sitting(u),
          facing: -52,
          head: { turn, nod: turn },
          inFront: 'hands',
          between: ({ leftHand, rightHand, unit }) => needlework(b, leftHand, rightHand, unit * 17, wool),
        });
    },
    farLines(b) {
      wood(b, poly('-2 250,6 250,9 600,-1 600'), '#a87848', { angle: PI / 2 });
      dryingLine(
        b,
        '4 300,160 346,318 362',
        [84, 60],
        [
          [MOSS, 6],
          [CREAM, 2],
          [MADDER, 5],
          [INDIGO, 7],
        ],
      );
      dryingLine(
        b,
        '330 376,560 362,780 326',
        [58, 128],
        [
          [MOSS, 4],
          [CUDBEAR, 6],
          [MADDER, 7],
          [CROTTLE, 6],
        ],
      );
    },
    idaReading(b) {
      b.shade(oval(190, 704, 66, 12), 0.5);
      figure(b, CAST.ida, {
        at: [164, 702],
        size: sizeAt(702),
        pose: 'read',
        facing: 62,
        above: 12,
        expression: 'talk',
        head: { nod: -2, turn: -8 },
        holdsInBoth: BELONGINGS.letter,
      });
    },
    granny(b) {
      b.shade(oval(626, 936, 150, 30), 0.7);
      figure(
        b,
        { ...GRANNY_AT_EIGHTY_FOUR, build: CAST.grannyYule.build, shawl: undefined },
        {
          at: [650, 934],
          size: 560,
          pose: 'knit',
          facing: -82,
          above: 14,
          seat: 'stool',
          expression: 'calm',
          head: { nod: -22, turn: 26, tilt: 0 },
          adjust: { leftHand: { at: [3, 51, 25], grip: 'pinch' }, rightHand: { at: [-3, 48, 28], grip: 'pinch' } },
          inFront: 'hands',
          between({ leftHand, rightHand, head }) {
            const [x, y] = between(leftHand, rightHand, 0.5);
            const work = loft(move(curve('-54 0,-22 8,8 6'), x, y), move(curve('-58 78,-24 84,10 74'), x, y));
            const yarns = [MADDER(0.45), CREAM(0.85), INDIGO(0.3)];
            woolStrand(b, curve([rightHand, [470, 790], [462, 850], [440, 880]]), 1.6, MADDER(0.5));
            b.key(patch(work), 2);
            stockingStitch(b, work, [23, 28], (column, row) => nth(yarns, Number(nth(STAR_BAND, row)[column % 8])));
            for (const needle of [segment(x - 68, y - 3, x + 36, y + 8), segment(x - 30, y - 24, x + 22, y + 12)])
              metalRod(b, needle, 2.4, METALS.tin);
            yuleShawl(b, ...head);
          },
        },
      );
    },
    woolBasket(b) {
      b.shade(oval(420, 952, 96, 20), 0.6);
      basket(b, 400, 956, 140, {
        contents() {
          const [left, top] = b.toLocal(0, 0);
          b.at(left, top, 1 / b.scale, 0, () => {
            for (const [x, y, tones] of [
              [384, 862, MOSS],
              [424, 864, CUDBEAR],
              [356, 880, CROTTLE],
              [444, 884, MADDER],
              [400, 888, INDIGO],
            ] as const)
              woolBall(b, x, y, 24, tones(0.56));
          });
        },
      });
      b.shadow(oval(320, 902, 24, 7), 0.6);
      woolStrand(b, curve('312 898,290 916,318 936,286 966'), 2, CREAM(0.8));
      woolBall(b, 312, 884, 19, CREAM(0.95));
    },
    gleam(b) {
      const [onTheBench, onTheShawl] = [near(370, 540, 300, 200), near(620, 740, 130)];
      b.relight((x, y) => max(step(520, 330, y), 0.46 + 0.78 * onTheBench(x, y) + 0.4 * onTheShawl(x, y)), {
        colour: '#ffc880',
        dark: '#5048a0',
      });
    },
    nearLines(b) {
      dryingLine(
        b,
        '560 -14,680 4,800 -4',
        [190, 270],
        [
          [CREAM, 1],
          [MOSS, 2],
          [CROTTLE, 2],
        ],
      );
      dryingLine(
        b,
        '318 -60,150 -6,-40 4',
        [190, 300],
        [
          [INDIGO, 4],
          [MADDER, 3],
        ],
      );
    },
    indigoPot(b) {
      const firelight = near(344, 790, 110, 44);
      b.shine(oval(344, 790, 240, 100), (x, y) => 0.7 * firelight(x, y), '#ff9038');
      dyePot(b, 344, 792, 0.52, INDIGO, METALS.iron);
      vapour(b, 336, 712, 130, 24);
    },
    drainingHanks(b) {
      wood(b, poly('112 622,120 622,122 790,112 790'), '#a87848', { angle: PI / 2 });
      wood(b, ribbon('-12 636,130 632', 8), '#d8a860');
      times(5, (_, t) => skein(b, [lerp(10, 98, t), 632 - t * 3], 76, VIOLET, lerp(0.8, 0.48, t)));
    },
    violetPot(b) {
      const firelight = near(150, 930, 210, 100);
      b.shine(rect(-8, 720, 520, 250), (x, y) => 0.8 * firelight(x, y), '#ff9038');
      dyePot(b, 140, 918, 1, VIOLET, METALS.copper);
      ripples(b, 150, 762, 60, { tilt: 0.3, colour: VIOLET(0.85) });
      vapour(b, 226, 760, 120, 24);
    },
  },
);
