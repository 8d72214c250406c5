import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { abs, atan2, cos, floor, fract, hypot, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  lengthOf,
  move,
  oval,
  patch,
  plane,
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
import { cumulus, stormClouds, streak } from '../motifs/clouds';
import { plate, teacup } from '../motifs/crockery';
import { flower } from '../motifs/foliage';
import { scribble, write } from '../motifs/lettering';
import { stonework } from '../motifs/masonry';
import { paper } from '../motifs/papers';
import { crag } from '../motifs/rock';
import { swell } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { fields, tuft } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { crest } from '../places/indoors/station-things';
import { house } from '../places/outdoors/households';
import { pier } from '../places/outdoors/pier';
import { steamer } from '../places/outdoors/steamer';
import { view } from '../places/view';
import { theLoaf } from '../props/the-loaf';

const OXBLOOD = ramp('#240818 #501024 #7c182c #a83840 #e88c60');
const THUNDER = ramp('#1c1840 #383468 #645490 #a884a8 #f0c0a0 #fff0c0');
const HAREBELL = ramp('#3834a0 #6878e4 #a4b4fc #f0f0ff');
const WAX = ramp('#600c20 #c82024 #f86848 #ffd0a8');
const GRASS = ramp('#0c2838 #185040 #488838 #b8c848');
const GOLD = '#f4c444';
const HORIZON = 300;
const WALL_TOP = rough(poly('-12 596,780 560,780 742,-12 800'), 4, 40);
const WALL_FACE = poly('-12 780,780 724,780 970,-12 970');

/** Draws on the front of the case, which is 440 by 300 about its middle. */
const onFront = (b: Brush, draw: () => unknown) => b.skewed([262, 520], [0.98, -0.07], [0.05, 0.98], draw);

/** Lays part of the chart, 300 by 240 about its middle, askew on the wall, so that one corner droops over the edge. */
const draped = (drawing: Shape): Shape =>
  rotate(drawing, 0.34, [0, 0]).map(([across, forward]): Point => {
    const beyond = forward - 12;
    const hanging = (beyond + hypot(beyond, 14)) / 2;
    const lying = beyond - hanging;
    const x = 362 + across - lying * 0.2 + hanging * 0.05 * sin(across / 26);
    return [x, 799 - x * 0.073 + lying * 0.5 + hanging * (1.04 + 0.07 * cos(across / 26))];
  });

/** The Commissioners' crest in raised gilt, 200 across: a crowned lighthouse in a wreath. */
function giltCrest(b: Brush) {
  const gilt = ramp('#8c4414 #dc9420 #fcd050 #fff8c8');
  const boss = (outline: Shape) => {
    b.fill(move(outline, 2, 2), OXBLOOD(0), 0.8);
    b.solid(outline, gilt, { depth: 4, edge: 0.6, vary: 0.06 });
  };
  for (const side of [-1, 1]) {
    const bough = (turn: number): Point => [side * cos(turn) * 80, 10 + sin(turn) * 80];
    boss(
      ribbon(
        times(30, (_, t) => bough(lerp(-0.5, 1.8, t))),
        3.4,
      ),
    );
    times(8, (_, t) => {
      const turn = lerp(-0.42, 1.36, t);
      const upwards = atan2(-cos(turn), side * sin(turn));
      for (const splay of [-0.55, 0.5])
        boss(move(rotate(shape('0 0!,11 -5.5,26 0!,11 5.5'), upwards + splay, [0, 0]), ...bough(turn)));
    });
    for (const fan of [-13, 0, 13])
      boss([
        [side * 17, -36 + fan * 0.3],
        [side * 52, -39 + fan],
        [side * 52, -33 + fan],
      ]);
  }
  times(4, (i) => {
    const [top, half] = [-18 + i * 21, 12 + i * 2.4];
    boss([
      [-half, top],
      [half, top],
      [half + 2, top + 17],
      [-half - 2, top + 17],
    ]);
  });
  for (const part of ['-32 66,32 66,36 73,-36 73', '-19 -26,19 -26,16 -20,-16 -20', '-12 -45,12 -45,12 -27,-12 -27'])
    boss(poly(part));
  for (const x of [-8.5, 1.5]) b.fill(rect(x, -42, 7, 12), OXBLOOD(0.2));
  boss(shape('-15 -46!,-9 -54,0 -57,9 -54,15 -46!'));
  b.fill('-5 63!,-5 53,0 48,5 53,5 63!', OXBLOOD(0.2));
  boss(poly('-21 -69,-30 -92,-12 -80,0 -98,12 -80,30 -92,21 -69'));
  boss(rect(-22, -68, 44, 6));
  for (const pearl of points('-30 -94,0 -100,30 -94')) boss(oval(...pearl, 4));
}

function stitches(b: Brush, seam: Shape) {
  times(lengthOf(seam) / 9, (_, t) => b.flick(...along(seam, t), heading(seam, t), 5.5, 1.6, '#e8ac70'));
}

function waxSeal(b: Brush, x: number, y: number, tape: Colour) {
  for (const side of [-1, 1])
    b.at(x, y, 1, side * 0.35, () => b.paint(poly('-6 0,6 0,6 44,0 37,-6 44'), tape, { flow: PI / 2 }));
  b.solid(b.blob(x, y, 19, 18, 0.12, 11), WAX, { depth: 6 });
  b.key(oval(x, y, 13), 1.4, WAX(0.1));
  b.haze(WAX(0.8), 0.6, () => crest(b, x, y, 21));
}

function report(b: Brush, title: string, colour: Colour, tape: Colour) {
  for (const turn of [0.11, -0.06]) b.at(0, -3, 1, turn, () => paper(b, 116, 190));
  paper(b, 118, 190, { colour });
  b.key(rect(-52, -88, 104, 176), 1, tape);
  write(b, title, 0, -68, 13, { font: 'sign', align: 'centre', fit: 94, colour: '#302848' });
  times(11, (i) => scribble(b, -45, -52 + i * 12, 92, 8, '#484068'));
  b.paint(rect(-59, -26, 118, 9), tape, { edge: 0.6 });
  b.shade(rect(-59, -95, 118, 190), (x, y) => 0.7 * step(-10, 100, y) + 0.22 * step(10, 60, x));
  waxSeal(b, 12, -21, tape);
}

function strap(b: Brush, path: string) {
  const spine = curve(path);
  const band = ribbon(spine, (t) => 28 * min(1, 0.2 + (1 - t) * 5));
  b.solid(band, ramp('#200818 #481420 #7c3028 #c87848'), { depth: 7 });
  for (const side of [-10, 10])
    stitches(
      b,
      times(20, (_, t) => polar(...along(spine, t * 0.76), heading(spine, t * 0.76) + PI / 2, side)),
    );
  times(3, (i) => b.flat(oval(...along(spine, 0.44 + i * 0.17), 2.6), '#e8b058'));
}

function dialGauge(b: Brush, radius: number, needle: number) {
  b.at(0, 0, radius / 50, 0, () => {
    b.shadow(oval(9, 7, 52), 0.5);
    metalRod(b, arc(0, -60, 12, 12, 0, TAU), 5, METALS.brass);
    b.solid(oval(0, 0, 50), METALS.brass, { depth: 12 });
    b.paint(oval(0, 0, 39), '#fcf4dc', { vary: 0.04 });
    b.line(arc(0, 0, 25, 25, -0.5, 0.8), 6, '#d83028');
    b.line(arc(0, 0, 25, 25, 2.35, 3.9), 6, '#38986c');
    times(25, (i, t) => b.line([polar(0, 0, 2.35 + t * 4.7, i % 4 ? 33 : 29), polar(0, 0, 2.35 + t * 4.7, 37)], 1.2));
    b.cut([polar(0, 0, needle, -14), polar(0, 0, needle, 35)], 4);
    b.flat(oval(0, 0, 4.5), GOLD);
  });
}

/** One nodding flower, hung from the origin, 50 long. */
function harebell(b: Brush) {
  b.flat('-25 42!,-12 38,12 38,25 42!,13 47,9 55!,0 50,-11 55!,-14 47', HAREBELL(0.12));
  b.line('0 36,1 48,2 56', 2.2, '#fff4d0');
  b.solid('0 0,11 5,16 20,19 34,29 43!,16 40,11 37!,1 48!,-9 37!,-16 40,-29 43!,-19 34,-16 20,-11 5', HAREBELL, {
    flow: rays(0, -30),
  });
  for (const side of [-1, 0, 1])
    b.cut(
      [
        [side * 3, 4],
        [side * 11, 22],
        [side * 19 + 1, 42],
      ],
      1.3,
      HAREBELL(side < 0 ? 1 : 0.25),
    );
  times(4, (_, t) => b.flick(0, 0, 0.3 + t * 2.5, 13, 3, GRASS(0.6)));
}

function harebellStem(b: Brush, [x, y]: Point, height: number, lean: number, size: number) {
  const way = Math.sign(lean);
  const stem = curve([
    [x, y],
    [x + lean * 0.2, y - height * 0.55],
    [x + lean * 0.7, y - height],
    [x + lean + way * 10, y - height + 6],
  ]);
  const fork = along(stem, 0.55);
  const branch = curve([fork, [fork[0] - way * 12, fork[1] - 30], [fork[0] - way * 30, fork[1] - 28]]);
  for (const [stalk, scale, tilt] of [
    [branch, size * 0.8, way * 0.5],
    [stem, size, -way * 0.5],
  ] as const) {
    b.line(stalk, 3.2, GRASS(0.1));
    b.line(stalk, 1.6, GRASS(0.85));
    b.at(...along(stalk, 1), scale, tilt + b.jitter(0.3), () => harebell(b));
  }
}

/** `spreads` are the ways that its far and near wings reach, foreshortened. */
function butterfly(b: Brush, kind: 'tortoiseshell' | 'blue', spreads: string) {
  const isBlue = kind === 'blue';
  const tones = isBlue ? ramp('#283498 #4890f0 #a0dcff') : ramp('#582018 #f06014 #fca830');
  for (const spread of points(spreads))
    b.skewed([0, 0], spread, [0, 1], () => {
      for (const [wing, margin] of [
        ['2 0!,30 0,39 12,32 28,18 35,6 24', '35 4,36 14,30 26,16 32'],
        ['2 -4!,18 -26,46 -36!,48 -24,42 -12,39 2!', '45 -34,45 -23,40 -12,37 1'],
      ] as const) {
        b.paint(wing, (x, y) => tones(hypot(x, y) / 38), { flow: rays(0, 0), edge: 0.7 });
        b.clip(wing, () => times(9, (i) => b.flick(2, 0, i * 0.27 - 0.95, 54, 0.7, tones(0))));
        b.line(margin, isBlue ? 2.4 : 6, '#281830');
        if (!isBlue) times(5, (_, t) => b.dot(...along(margin, 0.1 + t * 0.8), 1.6, '#68c0fc'));
      }
      if (!isBlue) times(6, (i) => b.flick(15 + i * 4.8, -21 - i * 2.6, 1.3, 13, 5, nth(['#281830', '#ffe890'], i)));
      b.line('1 -12,5 -26,11 -34', 0.9, '#f8e0b0');
      b.dot(11, -34, 1.5, '#f8e0b0');
    });
  b.solid('0 -15,4 -8,4 8,0 24,-4 8,-4 -8', isBlue ? '#485898' : '#58341c');
}

function gingerbread(b: Brush) {
  const crumb = ramp('#50200c #984818 #dc8c34');
  const cutFace = rough(poly('-44 -34,22 -26,22 16,-44 6'), 1.5, 8);
  b.shadow('-44 6,22 20,70 2,40 -16', 0.5);
  b.paint(rough(poly('22 -26,48 -50,48 -10,22 16'), 1.5, 8), crumb(0.15));
  b.paint(cutFace, (x, y) => crumb(0.7 + 0.3 * noise(x, y, 6)), { length: 4 });
  for (const at of b.scatter(grow(cutFace, 0.9), 7)) b.dot(...at, b.random(0.6, 1.7), crumb(b.pick([0, 0.2, 1])));
  b.solid('-45 -34!,-32 -50,-14 -59!,18 -59,49 -50!,22 -25!,-12 -32', ramp('#381010 #743014 #c07030'), { depth: 9 });
  for (const [x, y] of points('-14 -45,4 -50,18 -41'))
    b.at(x, y, 1, b.jitter(0.6), () => b.solid('-9 0!,0 -4,8 0,0 4', '#fce4b0'));
}

export default scene(
  { colour: '#ffe8a0', shade: '#3c3078', ink: '#1c1028', from: -2.6 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#242050 #443c78 #7c6090 #e09c70 #fce090'), { swirl: 2 });
      cumulus(b, 130, 262, 460, 270, THUNDER);
      cumulus(b, 640, 196, 440, 220, THUNDER);
      stormClouds(b, rect(180, -30, 340, 70), ramp('#181438 #383064 #70588c #c89498'), { size: 60 });
      streak(b, 270, 126, 200, 20, THUNDER(0.45), THUNDER(0.75));
      const squall = poly('560 196,776 196,776 304,520 304');
      const heart = near(716, 200, 70, 190);
      const downpour: Field = (x, y) => heart(x + (y - 196) * 0.3, y);
      b.wash(squall, (x, y) => fade(THUNDER(0.28), downpour(x, y)));
      b.carve(squall, { flow: 1.85, gap: 2.4, length: 80, colour: THUNDER(0.3), alpha: 0.7, width: downpour });
    },
    lightning(b) {
      b.glow(700, 254, 60, '#e090c0', 0.4);
      for (const [fork, width] of [
        ['690 214,702 236,691 240,708 266,699 270,716 302', 3.4],
        ['702 236,720 240,724 252,742 258,746 272', 1.4],
        ['724 252,722 264,729 274', 1],
      ] as const) {
        const bolt = points(fork).flatMap((corner) => [corner, corner]);
        b.line(bolt, width + 2.5, '#8c4ca8', 0.6);
        b.line(bolt, width, '#fffce8');
      }
    },
    cloudBase(b) {
      for (const [x, y] of points('740 190,640 202')) streak(b, x, y, 190, 16, THUNDER(0.22), THUNDER(0.6));
    },
    sea(b) {
      const sunlit = near(640, 470, 190, 70);
      swell(b, rect(-8, HORIZON, 784, 320), ramp('#201c54 #284478 #1c8088 #58c0a0 #f0f0b0'), {
        size: 22,
        whitecaps: 0.15,
        tone: (x, y) => 0.36 * sunlit(x, y) - 0.2,
      });
      theLoaf(b, 736, 336, 64);
    },
    shore(b) {
      const land = shape('-20 250!,60 262,300 300,500 340,596 372,584 402,560 440,500 470,200 490,40 500,-20 520!');
      crag(b, move(land, 3, 14), ramp('#38204c #8c4458 #e09060'), { block: [10, 18] });
      b.clip(land, () => fields(b, plane('-20 244,620 244,700 530,-100 530'), 16, 9));
      for (const [of, x, y] of [
        ['umphray', 540, 362],
        ['rendall', 566, 380],
        ['oldestMan', 538, 386],
      ] as const)
        house(b, view({ at: [x, y], scale: 0.9, yaw: -30, pitch: 18 }), { of });
    },
    steamerAtThePier(b) {
      const harbour = view({ at: [548, 430], scale: 1.42, yaw: -68, pitch: 22 });
      steamer(b, harbour.moved([23, -80, -5], -90), { smoke: false });
      pier(b, harbour, { tide: 0.8 });
      for (const [aboard, ashore] of points('-28 -10,-132 -140'))
        b.line([harbour.point(18, aboard, 6), harbour.point(7, ashore, 0)], 0.9, '#f8e8c0');
    },
    gulls(b) {
      for (const [x, y, span] of [
        [574, 268, 40],
        [590, 520, 34],
        [40, 36, 60],
        [470, 54, 70],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { pose: 'glide', rotation: b.jitter(0.3) });
    },
    wall(b) {
      b.clip(WALL_FACE, () =>
        stonework(b, plane('-40 784,800 722,800 980,-40 1040'), 8, 5, ramp('#6c6498 #b0a4c4 #e4d8d4 #fcf0dc')),
      );
      b.shade(WALL_FACE, (_, y) => 0.25 + 0.6 * step(780, 960, y));
      b.shadow(move(WALL_TOP, 0, 34), 0.5);
      b.paint(move(WALL_TOP, 0, 20), '#b8a4bc', { flow: 1.5, vary: 0.25 });
      b.paint(WALL_TOP, (x, y) => mix('#fff0cc', '#d8bcb0', 0.35 + 0.6 * noise(x, y, 60, 18)), { flow: -0.06 });
      for (const joint of [
        '20 596,10 680,-6 740',
        '560 570,590 660,606 756,606 776',
        '190 690,180 740,176 786,177 806',
      ])
        b.line(rough(curve(joint), 3, 14), 2.4, '#705878');
      const colonies = points('752 590,556 584,740 736,6 640,190 782,570 744').map(([x, y]) => near(x, y, 40, 22));
      for (const [x, y] of b.scatter(WALL_TOP, 5, 3)) {
        const crust = max(...colonies.map((colony) => colony(x, y)));
        if (crust > b.random(0.3, 0.7))
          b.fill(
            b.blob(x, y, b.random(2, 5), b.random(1, 2.6)),
            b.pick(crust > 0.55 ? ['#e88820', '#f8b838', '#c86820'] : ['#a8b898', '#88a088']),
          );
      }
    },
    flap(b) {
      b.shade(poly('56 694,490 664,720 628,690 570,480 570'), 0.8);
      onFront(b, () => {
        strap(b, '-116 -350,-117 -390,-124 -428');
        strap(b, '226 -350,229 -388,240 -420');
        const flap = shape('-186 -212!,-182 -330,-166 -362,-126 -372,56 -378,244 -372,280 -360,290 -328,274 -212!');
        const lining = shape('-166 -214!,-162 -324,-150 -345,-120 -352,56 -357,240 -352,262 -344,269 -322,256 -214!');
        const inks = ramp('#102c48 #186068 #38988c #f0d890 #186068 #102c48 #b83838 #e8a850 #102c48');
        const combed: Field = (x, y) => (y + 13 * abs(sin(x / 10)) + 22 * noise(x, y, 70)) / 46;
        b.solid(flap, OXBLOOD, { depth: 12 });
        b.wash(lining, (x, y) => inks(fract(combed(x, y))), 0.5);
        b.shade(lining, (x, y) => 0.8 * step(-330, -200, y) + 0.2 * step(100, 280, x));
        b.key(lining, 1.4, GOLD);
        stitches(b, curve('-176 -216,-172 -328,-158 -354,-122 -362,56 -367,242 -362,271 -352,280 -325,266 -216'));
        b.solid('34 -352!,34 -384,56 -402,78 -384,78 -352!', METALS.brass, { depth: 7 });
        b.flat(rect(50, -388, 12, 18), OXBLOOD(0.1));
        for (const x of [42, 70]) b.flat(oval(x, -360, 2.4), METALS.brass(0.3));
      });
    },
    caseBack(b) {
      onFront(b, () => {
        b.solid('-186 -214!,274 -214!,280 -196,250 126!,-200 126!', OXBLOOD, { depth: 14 });
        b.paint(poly('-178 -206,266 -206,236 -100,-210 -100'), OXBLOOD(0.06));
        b.solid(poly('-224 -146,-208 -166,-206 -186,-186 -212,-180 -130'), OXBLOOD);
      });
    },
    contents(b) {
      b.at(110, 384, 1, -0.12, () => {
        b.solid(rect(-22, -190, 44, 290), ramp('#487890 #a0d0c8 #fcf8dc'), { flow: PI / 2 });
        b.clip(rect(-21, -190, 42, 290), () => {
          for (const [x, y] of points('12 -150,-12 -70,14 -26'))
            b.solid(rough(b.blob(x, y, 19, 22, 0.4), 4, 7), b.pick(['#e8b058', '#90b848']));
          times(12, (i) => b.line(arc(0, i * 18 - 178, 22, 8, 0, PI), 0.6, '#38788c'));
          b.shade(rect(-22, -190, 44, 290), (x) => 0.6 * step(-4, 22, x), { flow: PI / 2 });
        });
        b.flat(oval(0, -190, 22, 9), '#f8ecc8');
        b.line(
          times(50, (_, t): Point => [cos(t * 17) * 20 * t, -190 + sin(t * 17) * 8 * t]),
          1.2,
        );
        b.line('-22 -108,0 -102,22 -108', 7, WAX(0.4));
      });
      for (const [x, y, angle, title, colour, tape] of [
        [204, 316, -0.12, 'NORTH ROCK', '#b8d4ec', '#c82848'],
        [418, 306, 0.14, 'PORT AVERIL', '#f4c0ac', '#28588c'],
        [312, 292, 0.02, 'ULLASAY', '#fff4d8', '#1c8058'],
        [160, 424, -0.2, 'OIL RETURNS', '#ecc880', '#683890'],
        [396, 424, 0.06, 'WICKS', '#c8e0b0', '#c82848'],
      ] as const)
        b.at(x, y, 1, angle, () => report(b, title, colour, tape));
      b.at(482, 340, 0.9, 0.16, () => {
        wood(b, shape('-15 -110,0 -122,15 -110,15 90!,-15 90!'), '#f0c068', { angle: PI / 2, knots: 0 });
        times(24, (i) => b.line(segment(i % 4 ? -7 : -12, i * 7 - 98, i % 4 ? 7 : 12, i * 7 - 98), 0.8));
        b.flat(rect(-3, -102, 6, 180), '#f0f8f4');
        b.fill(rect(-2.4, -62, 4.8, 140), WAX(0.4));
      });
      b.at(270, 356, 1, -0.1, () => dialGauge(b, 38, -0.2));
    },
    front(b) {
      onFront(b, () => {
        times(4, (i) =>
          b.paint(
            [
              [218 + i * 15, -148 - i * 16 + (i % 2) * 16],
              [233 + i * 15, -148 - i * 16 - (i % 2) * 16],
              [226 + i * 8, 142 - i * 6],
              [216 + i * 8, 148 - i * 6],
            ],
            (_, y) => OXBLOOD(i % 2 ? 0.55 - y / 500 : 0.1),
            { flow: 1.65 },
          ),
        );
        const front = shape(
          '-208 -150,0 -146,208 -150,222 -136,223 0,222 136,208 150,0 152,-208 150,-222 136,-223 0,-222 -136',
        );
        const { tone } = b.form(front, { depth: 30 });
        const sheen = near(-120, -60, 190, 130);
        const hide: Field = (x, y) => 0.3 + 0.4 * tone(x, y) + 0.42 * sheen(x, y) + 0.13 * noise(x + y, y, 46, 110);
        b.paint(front, (x, y) => OXBLOOD(hide(x, y)), { flow: -0.3, vary: 0.08, edge: 2 });
        b.clip(front, () => {
          for (const { at, corners } of b.cells(front, 13, 9)) b.key(corners, 0.7, OXBLOOD(hide(...at) - 0.22), 0.55);
          times(26, () =>
            b.flick(b.jitter(210), b.jitter(140), -0.5 + b.jitter(0.5), b.random(10, 34), 1.3, OXBLOOD(0.9), 0.2, 0.7),
          );
        });
        stitches(b, points('-208 -135,208 -135,208 137,-208 137,-208 -135'));
        for (const corner of points('-1 -1,1 -1,-1 1,1 1'))
          b.at(0, 0, corner, 0, () => {
            b.solid('176 152!,210 151,223 138,224 104!,204 116,190 132', METALS.brass, { depth: 9 });
            b.flat(oval(209, 137, 3), METALS.brass(0.3));
          });
      });
    },
    pieRing(b) {
      onFront(b, () => {
        const [middleX, middleY, radius] = [36, -4, 120];
        const outside: Field = (x, y) =>
          hypot(x - middleX, y - middleY) - radius + 0.6 * sin(atan2(y - middleY, x - middleX) * 34);
        const offRing: Field = (x, y) =>
          abs(outside(x, y)) / (1.05 + (x - middleX - y) / 380 + 0.3 * noise(x, y, 34) + 0.25 * noise(x, y, 4));
        const scorch = ramp('#180a0c #28120c #643418 #c08848 #98603c');
        b.shade(oval(middleX, middleY, radius), (x, y) => 0.5 * step(-50, 0, outside(x, y)), { colour: '#582818' });
        b.wash(
          oval(middleX, middleY, radius + 34),
          (x, y) => fade(scorch(offRing(x, y) / 13), step(18, 5, offRing(x, y))),
          0.5,
        );
        b.detail('pie-ring', oval(middleX, middleY, radius + 20));
      });
    },
    crestAndLock(b) {
      onFront(b, () => {
        b.at(-2, 24, 1, 0, () => giltCrest(b));
        b.solid('-24 -148!,28 -148!,28 -120,2 -108,-24 -120', METALS.brass, { depth: 9 });
        b.dot(2, -134, 4.4);
        b.fill(poly('0 -132,4 -132,6 -120,-2 -120'), b.ink);
      });
    },
    buckles(b) {
      onFront(b, () => {
        for (const x of [-164, 176]) {
          b.solid(rect(x - 15, 60, 30, 92), OXBLOOD(0.22), { depth: 6 });
          metalRod(
            b,
            move(curve('0 -20,16 -19,20 -12,20 12,16 19,-16 19,-20 12,-20 -12,-16 -19,0 -20'), x, 52),
            6,
            METALS.brass,
          );
          metalRod(b, segment(x, 70, x + 5, 30), 4, METALS.brass);
        }
      });
    },
    keys(b) {
      b.line('92 386,93 402,96 420!,100 402,104 385', 2, '#f8e8c0');
      b.at(96, 424, 0.9, 0.02, () => {
        for (const [turn, tones] of [
          [0.36, METALS.tin],
          [0, METALS.brass],
        ] as const)
          b.at(0, 8, 1, turn, () => {
            b.shadow(rect(3, 20, 8, 62), 0.5);
            b.solid(poly('0 58,16 58,16 63,10 63,10 68,16 68,16 75,0 75'), tones);
            metalRod(b, segment(0, 22, 0, 80), 6, tones);
            metalRod(b, arc(0, 12, 12, 11, 0, TAU), 5, tones);
          });
        metalRod(b, arc(0, 2, 11, 11, 0, TAU), 2.6, METALS.tin);
      });
    },
    chart(b) {
      const flat = plane('-150 -120,150 -120,150 120,-150 120');
      const curled = (outline: Shape) => outline.filter(([x, y]) => x + y < 216);
      const outline = draped(curled(patch(flat, 0, 0, 1, 1, 60)));
      const water = draped(curled(patch(flat, 0.035, 0.045, 0.93, 0.91, 60)));
      b.shadow(
        outline.map(([x, y]): Point => [x + 3 + 26 * step(770, 900, y), y + 2 + 12 * step(770, 900, y)]),
        0.65,
      );
      b.paint(outline, '#fcf0d0', { vary: 0.04 });
      b.paint(water, (x, y) => mix('#b8e4d0', '#48a0c0', 0.45 + 0.6 * noise(x, y, 50)), { vary: 0.07 });
      b.clip(water, () => {
        times(9, (_, line) => {
          b.line(draped(times(40, (__, t) => flat(line, t))), 0.6, '#38788c');
          b.line(draped(times(40, (__, t) => flat(t, line))), 0.6, '#38788c');
        });
        for (const [coast, colour] of [
          ['-160 -120,-70 -120,-60 -80,-96 -60,-84 -24,-120 -6,-160 -20', '#e8b058'],
          ['-110 50,-86 36,-72 58,-46 66,-64 82,-62 100,-96 100,-116 84', '#e89078'],
          ['-10 30,8 14,22 36,44 46,34 66,46 88,8 94,-20 84,-10 60', '#90b848'],
          ['72 6,100 -8,128 6,116 30,88 34', '#c890c0'],
          ['60 130,70 92,96 86,112 58,160 50,160 130', '#e8b058'],
          ['80 -130,160 -130,160 -60,124 -76,96 -70', '#90b848'],
        ] as const) {
          const land = draped(rough(coast, 5, 9));
          b.key(land, 8, '#e0f4dc');
          b.paint(land, colour, { edge: 0.8 });
        }
        const round = draped(curve('104 84,70 56,100 18,56 0,12 66,-36 34,-84 78,-116 26,-108 -36'));
        times(56, (_, t) => b.flick(...along(round, t), heading(round, t), 5, 1.8, WAX(0.3)));
        for (const [x, y] of draped(points('-108 -36,-84 84,12 70,100 26,126 -84'))) {
          times(12, (i) => b.flick(x, y - 18, (i * TAU) / 12, 15, 3, '#fff078'));
          b.flat(move(poly('-6 4,-3 -16,3 -16,6 4'), x, y), '#fffcf0');
          b.fill(rect(x - 4.2, y - 9, 8.4, 6), WAX(0.4));
          b.flat(oval(x, y - 18, 3.4), '#f89820');
        }
        b.flat(draped(times(16, (i) => polar(-56, -4, (i * TAU) / 16, nth([26, 6, 16, 6], i)))), WAX(0.4));
      });
      const belowEdge: Field = (x, y) => y - 799 + x * 0.073;
      b.shine(outline, (x, y) => 0.5 * step(12, 0, abs(belowEdge(x, y) + 2)));
      b.shade(
        outline,
        (x, y) => step(0, 16, belowEdge(x, y)) * (0.34 + 0.24 * step(0, 80, belowEdge(x, y)) * sin((x - 362) / 26)),
        { flow: 1.5 },
      );
      const corner = draped(shape('94 120!,126 96,150 64!,124 68,96 56!,102 90'));
      b.shadow(move(corner, -4, 5), 0.4);
      b.solid(corner, ramp('#a88ca0 #f0dcbc #fffae0'));
    },
    spectacles(b) {
      b.at(404, 734, [0.9, 0.66], -0.06, () => {
        const wires = [
          arc(-40, 0, 29, 29, 0, TAU),
          arc(40, 0, 29, 29, 0, TAU),
          curve('-12 -6,0 -15,12 -6'),
          curve('-69 -4,-60 -40,-30 -66,-14 -56'),
          curve('69 -4,92 -40,112 -62,126 -48'),
        ];
        for (const wire of wires) b.line(move(wire, 8, 7), 4, b.light.shade, 0.4);
        for (const x of [-40, 40]) {
          b.fill(oval(x, 0, 29), '#f0fcff', 0.5);
          for (const shift of [0, 11]) b.flick(x - 19 + shift, 6 + shift * 0.7, -0.9, 34, 6 - shift * 0.3, '#ffffff');
        }
        for (const wire of wires) metalRod(b, wire, 4.4, ramp('#141830 #485878 #c8d8e8'));
      });
    },
    tea(b) {
      b.shade(oval(664, 704, 104, 36), 0.6);
      teacup(b, 640, 690, 82, { pattern: 'plain', accent: '#27509c' });
      b.carve(oval(640, 616, 54, 13), {
        flow: (x, y) => atan2((x - 640) * 0.1, 616 - y),
        gap: 3.5,
        width: 0.4,
        colour: (x) => mix('#f0b060', '#803414', (x - 590) / 100),
      });
      b.line(arc(640, 616, 63, 23, 0.1, PI - 0.1), 5, '#27509c');
      b.haze('#986010', 0.55, () => crest(b, 636, 668, 40));
      metalRod(b, curve('596 716,650 722,716 704'), 4.5, METALS.tin);
      b.solid(oval(586, 712, 17, 8), METALS.tin);
      steam(b, 636, 604, 70, { lean: -0.3 });
    },
    cake(b) {
      b.shade(oval(112, 748, 98, 40), 0.6);
      plate(b, 96, 738, 98, { tilt: 0.42, border: 'sprigs' });
      b.at(92, 738, 1.1, 0, () => gingerbread(b));
      for (const [x, y, reach] of [
        [190, 740, 50],
        [520, 730, 60],
        [290, 700, 40],
      ] as const)
        times(9, () =>
          b.flat(
            b.blob(x + b.jitter(reach), y + b.jitter(22), b.random(1.6, 4.4)),
            b.pick(['#984818', '#c87428']),
            0.5,
          ),
        );
    },
    stormLight(b) {
      const sunbeam = near(230, 520, 420, 330);
      b.relight((x, y) => 0.72 + 0.5 * sunbeam(x, y) + 0.3 * step(420, 200, y), { colour: '#ffd070' });
    },
    grasses(b) {
      for (const side of [
        '-12 850,50 862,130 880,186 930,210 990!,-12 990!',
        '780 810,700 836,630 870,580 940,560 990!,780 990!',
      ])
        for (const at of b.scatter(side, 6, 12))
          b.flick(...at, -PI / 2 + b.jitter(0.3), b.random(50, 90), 6, GRASS(b.random() ** 2 * 0.55), b.jitter(0.4));
      times(22, (_, t) =>
        tuft(b, t * 780, 984, 56 + 380 * (t - 0.5) ** 2 + b.jitter(14), { tones: GRASS, blades: 22 }),
      );
      for (const [x, y] of points('22 936,150 944,186 914,214 946,560 940,596 916,744 926'))
        flower(b, x, y, b.random(15, 21), ['#fcc820', '#f8a018', '#c86810'], { petals: 16, tilt: 0.8, edge: 0.5 });
      for (const x of [290, 440]) wildFlower(b, 'clover', x, 1000, 84);
    },
    harebells(b) {
      for (const [x, height, lean, size] of [
        [760, 270, -26, 0.85],
        [20, 190, 24, 0.9],
        [690, 216, -50, 1],
        [150, 170, -30, 0.95],
        [700, 170, 30, 1.1],
        [100, 130, 56, 1.05],
        [630, 140, -30, 1],
        [60, 104, -16, 0.9],
        [650, 104, 20, 0.9],
        [540, 120, -14, 0.8],
        [330, 72, 26, 0.75],
      ] as const)
        harebellStem(b, [x, 975], height, lean, size);
    },
    ladybird(b) {
      b.at(156, 440, 0.8, 0.7, () => {
        b.shadow(oval(4, 1, 11, 13), 0.6);
        times(6, (i) => b.flick(0, 0, (i % 2) * PI + floor(i / 2) * 0.7 - 0.7, 17, 1.6, b.ink, 0.2));
        b.dot(0, -11, 6);
        b.solid(oval(0, 0, 10, 12), ramp('#c02018 #fc5820 #ffc080'));
        b.line(segment(0, -12, 0, 12), 0.8);
        for (const side of [-1, 1]) {
          b.dot(side * 3, -14, 1.5, '#fffcf0');
          for (const [x, y] of points('4 -6,6.5 0,4 6')) b.dot(side * x, y, 1.9);
        }
      });
    },
    butterflies(b) {
      b.at(652, 96, 1, -0.9, () => butterfly(b, 'tortoiseshell', '0.55 -0.5,1 0.1'));
      b.at(606, 800, 0.85, -0.4, () => butterfly(b, 'tortoiseshell', '-0.6 -0.3,1 -0.1'));
      b.at(236, 896, 0.66, 0.5, () => butterfly(b, 'blue', '0.6 -0.35,-1 0'));
      b.at(262, 98, 0.66, 1, () => butterfly(b, 'blue', '-0.5 -0.5,-1 0.15'));
    },
  },
);
