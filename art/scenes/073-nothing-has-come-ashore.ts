import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { banded, checks } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, cos, floor, lerp, max, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  rect,
  ribbon,
  rotate,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { cloth, patterned } from '../motifs/cloth';
import { plate, teacup } from '../motifs/crockery';
import { basket, cask } from '../motifs/gear';
import { halo, oilLamp } from '../motifs/lamps';
import { paper } from '../motifs/papers';
import { moon, stars } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { dispatchCase } from '../places/indoors/station-things';
import { steamer } from '../places/outdoors/steamer';
import { view } from '../places/view';
import { stockingStitch } from '../props/stocking-stitch';
import { calico, calicoCloth, calicoPiece, type PrintName } from '../props/wreck-prints';

const LAMP: Point = [398, 262];
const WHITE_HAIR = ramp('#6c5c88 #c8b0ac #f8e8cc #fffcec');
const TAN_HAIR = ramp('#401c24 #8c4424 #d08438 #f8c070');
const [CREAM, BLUE, RED] = ['#f8ecd0', '#2a58b0', '#e0261f'];
const SHAWL_STITCHES = 65;
const SHAWL_ROWS = 26;
const BORDER_ROW = 19;
const RED_DIAMOND = 3;

function inNewClothes(seed: string, blouse: PrintName, skirt: PrintName, kerchief?: PrintName): Person {
  return {
    ...islander(seed, 'woman'),
    top: { cloth: calicoCloth(blouse, 11) },
    legs: { kind: 'skirt', cloth: calicoCloth(skirt, 15), hem: 0.9 },
    hat: kerchief && { kind: 'headscarf', cloth: calicoCloth(kerchief, 8) },
    shawl: undefined,
    apron: undefined,
  };
}

/** A gathered frill, hanging to the right of the way that its seam runs. */
function frill(b: Brush, seam: ShapeLike, depth: number, colour: Colour) {
  const ruffles = round(lengthOf(seam) / (depth * 0.5));
  const gathered: Surface = (u, v) => {
    const wave = u * ruffles * TAU + noise(u * ruffles, 0, 2);
    return polar(
      ...along(seam, u),
      heading(seam, u) + PI / 2 + 0.05 * sin(2 * wave),
      v * depth * (1 + 0.09 * sin(wave)),
    );
  };
  const outline = patch(gathered, 0, 0, 1, 1, ruffles * 14);
  b.fill(outline, colour);
  b.fill(patch(gathered, 0, 0.82, 1, 0.18, ruffles * 14), '#fff4e4');
  times(ruffles, (i) => {
    b.shadow(patch(gathered, (i + 0.64) / ruffles, 0, 0.2 / ruffles, 1, 6), 0.36);
    b.cut([gathered((i + 0.25) / ruffles, 0.1), gathered((i + 0.25) / ruffles, 0.8)], depth * 0.14, b.lit(colour, 0.6));
  });
  b.key(outline, 0.8);
}

/** A length hung up to dry in a loop between two nails. */
function swag(b: Brush, name: PrintName, [left, right]: Point, top: number, drop: number) {
  const hang: Surface = (u, v) => [
    lerp(left, right, v),
    top + u * 12 + abs(sin(v * PI)) ** 0.8 * (drop * (0.12 + 0.88 * u) + 2.5 * sin(u * 20)),
  ];
  const [width, height] = [drop / 62, (right - left) / 56];
  b.shadow(move(patch(hang), 0, 9), 0.45);
  const outline = calicoPiece(b, name, { x: 0, y: 0, width, height }, (u, v) => hang(u / width, v / height));
  for (const u of [0.12, 0.42, 0.72]) {
    for (const breadth of [11, 4])
      b.shadow(
        ribbon(
          times(30, (_, v) => hang(u, v)),
          (t) => breadth * sin(t * PI),
        ),
        0.3,
      );
    b.cut(
      times(30, (_, v) => hang(u + 0.17, v)),
      4,
      b.light.colour,
      0.3,
    );
  }
  b.key(outline, 1.1);
}

/** A bolt of cloth standing on its end. */
function uprightBolt(b: Brush, name: PrintName, foot: Point, height: number, lean: number) {
  b.at(...foot, 1, lean, () => {
    const side = calicoPiece(b, name, { x: 0, y: 0, width: 1, height: height / 44 }, (u, v) => [
      -16 * cos(u * PI),
      v * 44 - height + 5 * sin(u * PI),
    ]);
    b.shade(side, (x) => abs(x - 4) / 30, { flow: PI / 2 });
    b.key(side);
    b.flat(oval(0, -height, 16, 6), '#f8dcd0');
    for (const radius of [4, 8, 12]) b.key(oval(0, -height, radius, radius * 0.36), 0.8, '#a82c48');
  });
}

function turnedSpindle(b: Brush, from: Point, to: Point, girth: number, colour: Colour) {
  const spine = times(50, (_, t): Point => [lerp(from[0], to[0], t), lerp(from[1], to[1], t)]);
  b.solid(
    ribbon(spine, (t) => girth * (0.62 + 0.3 * sin(t * PI) + 0.3 * max(0, sin(t * 26)) ** 3)),
    colour,
    { edge: 0.8 },
  );
}

/** An upright spinning wheel, 300 high, standing on 0, 0. */
function spinningWheel(b: Brush, colour: Colour) {
  const hub: Point = [0, -170];
  b.shadow(oval(-10, 4, 84, 14), 0.5);
  for (const [x, y] of points('8 -14,-62 0,62 4')) turnedSpindle(b, [x * 0.5, -78], [x, y], 13, colour);
  wood(b, '-54 -20!,54 -16!,54 -8!,-54 -12!', colour);
  wood(b, '-52 -88!,52 -88!,56 -72!,-56 -72!', colour);
  for (const x of [-34, 34]) turnedSpindle(b, [x, -86], [x, -300], 11, b.lit(colour, -0.2));
  times(12, (i) => turnedSpindle(b, hub, polar(...hub, (i / 12) * TAU + 0.1, 68), 7, b.lit(colour, 0.25)));
  b.solid(ribbon(arc(...hub, 72, 72, 0, TAU, 80), 14), colour, { depth: 7 });
  b.key(oval(...hub, 72), 1.4, b.lit(colour, 0.7));
  b.solid(oval(...hub, 12), METALS.brass);
  b.line('0 -170,14 -154!,22 -18', 3, b.lit(colour, -0.4));
  for (const side of [-1, 1])
    b.line(
      [
        [side * 66, -212],
        [side * 6, -276],
      ],
      1,
      CREAM,
    );
  b.line('-42 -276,42 -276', 4, b.lit(colour, -0.3));
  b.solid('-20 -286!,0 -290,20 -286!,20 -266!,0 -262,-20 -266!', CREAM, { flow: PI / 2, vary: 0.3 });
}

function woolBall(b: Brush, [x, y]: Point, radius: number, dye: Colour) {
  const ball = oval(x, y, radius);
  b.shadow(oval(x + 2, y + radius * 0.9, radius, radius * 0.3), 0.5);
  b.solid(ball, dye);
  b.carve(ball, {
    flow: (u, v) => (u - x > (v - y) * 0.5 ? 1.1 + (v - y) / radius / 2 : -0.4 + (u - x) / radius / 2),
    gap: 3.4,
    length: 40,
    width: 0.35,
    colour: b.lit(dye, -0.5),
  });
}

function roughCoat(b: Brush, outline: ShapeLike, tones = WHITE_HAIR, flow = 1.7) {
  b.coat(outline, (_x, _y, tone) => tones(0.64 + tone * 0.36), {
    flow: (x, y) => flow + 0.5 * noise(x, y, 16),
    length: 12,
    edge: 0.8,
  });
}

/** A terrier's face, all innocence. */
function terriersHead(b: Brush) {
  roughCoat(b, '18 -38!,34 -70,52 -84!,60 -56,48 -18!', TAN_HAIR, -1.1);
  b.fill('32 -40!,49 -70!,48 -32!', '#e89088');
  roughCoat(b, '0 -48,34 -40,50 -10,48 22,26 46,0 52,-28 46,-48 20,-50 -10,-34 -40');
  b.coat('10 -44,34 -39,49 -10,46 14,28 14,10 2,6 -20', (_x, _y, tone) => TAN_HAIR(0.66 + tone * 0.3), {
    flow: rays(0, 10),
    edge: 0,
  });
  roughCoat(b, '-18 -46!,-44 -58,-68 -44,-72 -8!,-52 -16,-38 -32', TAN_HAIR, 2.1);
  b.flat('-18 36,0 34,16 36,10 54,-2 58,-14 52', '#581c30');
  b.solid('-11 42!,8 42!,9 60,-1 69,-11 60', '#f47c8c', { edge: 0.8 });
  b.line('-1 46,-1 60', 0.9, '#b03c58');
  b.coat(
    '-2 0,16 8,32 28,28 44,12 42,-2 36,-16 42,-32 44,-36 28,-20 8',
    (_x, _y, tone) => WHITE_HAIR(0.78 + tone * 0.3),
    { flow: rays(-2, 10), edge: 0.35 },
  );
  b.line('-26 35,-14 40,-2 33!,10 40,23 35', 1.6);
  b.line('-2 24,-2 34', 1.6);
  b.solid('-14 13,-2 9,10 13,7 23,-2 27,-11 23', '#30243c');
  b.cut('-9 14,-3 12,3 13', 2.6, '#d0c4dc');
  for (const x of [-22, 21]) {
    b.flat(oval(x, -10, 9, 9.4), '#fff8e8', 1.4);
    b.dot(x + 1, -11.6, 7.4, '#5c2c1c');
    b.dot(x + 1, -12, 4.8);
    b.dot(x + 3, -15, 2.2, '#fff');
    times(5, (i) =>
      b.flick(x - 8 + i * 4, -22, -PI / 2 + x / 40 + b.jitter(0.3), 11, 2.6, x > 0 ? TAN_HAIR(1) : WHITE_HAIR(0.4)),
    );
  }
}

function shawlYarn(column: number, row: number): Colour {
  const fromBorder = abs(row - BORDER_ROW);
  if (fromBorder === 5) return BLUE;
  if (abs((column % 8) - 4) + fromBorder <= 3) return floor(column / 8) === RED_DIAMOND ? RED : BLUE;
  return row < 13 && (row + round(sin(column * 0.8))) % 4 === 0 ? '#c4a884' : CREAM;
}

/** Granny Yule's shawl and the knot of her kerchief, about the middle of her head. */
function shawl(b: Brush) {
  const draped = loft('-44 26,-26 46,2 52,26 32', '-136 160,-96 186,-18 196,56 184,96 150');
  const rounded: Surface = (u, v) => {
    const [x, y] = draped(u, v);
    return [x - 24 * cos(u * PI) * sin(v * PI), y - 24 * cos(u * PI) ** 2 * sin(v * PI) + 3.5 * v * sin(u * 22)];
  };
  times(90, (_, u) =>
    b.flick(...rounded(u, 0.99), PI / 2 + b.jitter(0.2), b.random(14, 20), 2.4, b.lit(CREAM, -b.random(0.4))),
  );
  stockingStitch(b, rounded, [SHAWL_STITCHES, SHAWL_ROWS], shawlYarn);
  const outline = patch(rounded, 0, 0, 1, 1, 40);
  for (const u of [0.2, 0.55, 0.78])
    b.shadow(
      ribbon(
        times(16, (_, v) => rounded(u, v)),
        (v) => 13 * v,
      ),
      0.22,
    );
  b.shade(outline, (x) => 0.45 * step(-20, 110, x), { flow: 1.2 });
  b.shine(outline, near(-100, 50, 70), '#f8b860');
  b.key(outline, 1.1);
  for (const end of ['6 50!,-14 62,-20 84!,0 70', '6 50!,24 58,32 78!,12 68', '-2 46,12 45,14 56,0 58'])
    b.solid(end, '#302c40');
  b.detail(
    'red-diamond',
    oval(...rounded((RED_DIAMOND * 8 + 4.5) / SHAWL_STITCHES, (BORDER_ROW + 0.5) / SHAWL_ROWS), 52, 46),
  );
}

/** A striped stocking hanging from its needles. */
function stocking(b: Brush, top: Point) {
  b.at(...top, 1, 0.06, () => {
    const leg = loft('-20 0,0 5,20 0', '-12 104,4 108,20 102');
    b.shadow(move(patch(leg), 6, 6), 0.5);
    stockingStitch(b, leg, [9, 24], (_, row) => (row % 6 < 3 ? BLUE : CREAM));
    b.key(patch(leg));
    for (const needle of ['-52 16,46 -14', '-46 -14,54 14']) metalRod(b, needle, 2.4, METALS.tin);
  });
}

/** Half a cask on rockers, with a baby in it who has been done out in roses like everything else. */
function cradle(b: Brush) {
  b.shadow(oval(6, 6, 66, 13), 0.6);
  wood(b, ribbon('-60 -12,0 2,60 -12', 8), '#8c4c2c');
  const tub = '-56 -56!,56 -56!,44 -10!,0 -2,-44 -10!';
  b.solid(tub, '#d89850', { flow: PI / 2 });
  b.clip(tub, () =>
    times(9, (_, t) =>
      b.line(
        [
          [lerp(-54, 54, t), -56],
          [lerp(-42, 42, t), 0],
        ],
        0.8,
      ),
    ),
  );
  for (const hoop of ['-53 -40,0 -26,53 -40', '-47 -20,0 -9,47 -20']) metalRod(b, hoop, 4.4, METALS.iron);
  b.flat(oval(0, -56, 56, 20), '#60342c');
  frill(b, arc(-28, -66, 11, 11, TAU, 0), 9, '#fca8b8');
  b.solid(oval(-28, -66, 13), '#fcc8a8', { vary: 0.03, edge: 0.6 });
  for (const feature of ['-37 -66,-34 -64,-31 -67', '-26 -69,-23 -67,-20 -70', '-29 -59,-27 -58,-24 -60'])
    b.line(feature, 0.9);
  const coverlet = '-22 -40!,-12 -60,-8 -76!,24 -78,52 -62,44 -44,12 -35';
  patterned(b, coverlet, calico('roses', 36));
  b.key(coverlet, 0.8);
}

export default scene(
  { colour: '#ffe0a0', shade: '#382860', ink: '#20142c', from: LAMP },
  {
    room(b) {
      planks(b, (u, v) => [-8 + v * 784, -8 + u * 500], 17, '#2c7c6c', { joints: false });
      planks(b, (u, v) => plane('-60 480,830 480,1300 975,-520 975')(v, u), 17, '#b06c3c');
      wood(b, rect(-8, 468, 784, 18), '#743828');
    },
    window(b) {
      const glass = rect(250, 130, 220, 220);
      b.paint(glass, (_, y) => mix('#182060', '#3868a8', step(130, 270, y) - 0.6 * step(262, 268, y)));
      b.clip(glass, () => {
        stars(b, rect(250, 130, 220, 110), { gap: 20 });
        moon(b, 338, 182, 13, { phase: 0.4 });
        steamer(b, view({ at: [330, 272], scale: 0.9 }), { night: true });
      });
      for (const bar of [rect(357, 130, 6, 220), rect(250, 208, 220, 5), rect(236, 346, 248, 12)])
        b.flat(bar, '#f0dcb0');
      for (const [outer, inner] of [
        ['196 110,194 300,190 430', '340 110,300 230,240 312,262 430'],
        ['524 110,526 300,530 430', '380 110,420 230,480 312,458 430'],
      ] as const) {
        const hung = loft(outer, inner);
        b.shadow(move(patch(hung), 0, 8), 0.4);
        cloth(b, (u, v) => hung(v, u), calico('roses', 60), { folds: 4, depth: 0.6 });
      }
      for (const tie of ['192 296,216 312,246 312', '528 296,504 312,474 312']) b.flat(ribbon(tie, 7), '#28307c');
    },
    coopersWall(b) {
      for (const radius of [56, 44, 32])
        metalRod(b, arc(690, 150 + radius, radius, radius, 0, TAU, 50), 5, radius === 44 ? METALS.copper : METALS.tin);
      wood(b, ribbon('584 160,586 210,582 262', 9), '#e0b070');
      metalPlate(b, '556 184!,566 160,590 152,612 160!,610 172!,584 168', METALS.tin);
      wood(b, rect(-8, 226, 184, 10), '#b87038');
      for (const [x, middle] of [
        [26, 'ship'],
        [86, 'flower'],
        [146, 'ship'],
      ] as const)
        plate(b, x, 198, 28, { middle, accent: middle === 'ship' ? undefined : '#c03038' });
      cloth(b, plane('-8 236,176 236,176 266,-8 266'), calico('spotsOnBlue', 34), { folds: 9 });
      for (const [name, x, height, lean] of [
        ['stripes', 672, 130, -0.22],
        ['paisleyOnRed', 742, 150, 0.14],
        ['spots', 706, 150, -0.04],
      ] as const)
        uprightBolt(b, name, [x, 430], height, lean);
      cask(b, 708, 530, 150, { tilt: 0.02 });
    },
    dryingLengths(b) {
      swag(b, 'spots', [170, 370], 66, 66);
      swag(b, 'sprigsOnPink', [360, 560], 66, 66);
      swag(b, 'rosesOnRed', [-50, 180], 62, 88);
      swag(b, 'stripes', [550, 810], 62, 76);
      wood(b, rect(-8, 48, 784, 26), '#8c4c2c');
      swag(b, 'sprigsOnGreen', [-70, 130], -14, 66);
      swag(b, 'paisley', [110, 390], -14, 80);
      swag(b, 'rosesOnRed', [380, 640], -14, 76);
      swag(b, 'spotsOnBlue', [630, 840], -14, 70);
    },
    backRow(b) {
      b.shade(rect(-8, 300, 784, 290), (_, y) => 0.55 * step(330, 480, y) * step(590, 500, y));
      b.at(590, 510, 0.66, 0, () => spinningWheel(b, '#d89848'));
      figure(
        b,
        { ...CAST.ida, legs: { ...CAST.ida.legs, cloth: banded('#24346c', [0, 7, calicoCloth('stripes', 8)]) } },
        { at: [66, 524], size: 280, pose: 'hands-behind', facing: 50, head: { nod: -20 } },
      );
      figure(b, inNewClothes('baker’s wife', 'sprigsOnPink', 'paisley', 'spotsOnBlue'), {
        at: [140, 560],
        size: 310,
        pose: 'knit',
        facing: 45,
        seat: 'chair',
        holdsInBoth: BELONGINGS.knitting,
        head: { nod: -18, turn: -30 },
        expression: 'calm',
      });
      figure(b, inNewClothes('cooper’s wife', 'spotsOnBlue', 'sprigsOnGreen'), {
        at: [226, 560],
        size: 310,
        pose: 'think',
        facing: 40,
        head: { nod: -16, tilt: 10 },
        expression: 'worried',
      });
    },
    cooper(b) {
      const loudShirt = { cloth: calicoCloth('paisleyOnRed', 14), neck: 'collar', collar: '#f690a4' } as const;
      figure(
        b,
        { ...islander('cooper', 'man'), top: loudShirt },
        {
          at: [482, 570],
          size: 330,
          pose: 'hands-on-hips',
          facing: -35,
          rightHand: [400, 318],
          head: { nod: -8, turn: 30 },
          expression: 'smile',
        },
      );
    },
    inquiry(b) {
      const cushion = '272 372!,330 362,388 372!,392 430,388 480!,272 480!,268 430';
      frill(b, '272 470,268 420,274 372,330 362,386 372,392 420,388 470', 13, '#f690a4');
      patterned(b, cushion, calico('sprigsOnGreen', 34));
      b.shade(b.blob(350, 640, 190, 36, 0.05), 0.8, { flow: 0 });
      const table = () => {
        const top = oval(350, 500, 142, 40);
        const fall = cloth(
          b,
          loft(arc(350, 500, 142, 40, PI, 0), arc(350, 580, 152, 46, PI, 0)),
          calico('stripes', 50),
          { folds: 8 },
        );
        b.shade(patch(fall, 0, 0, 1, 1, 60), 0.2);
        patterned(b, top, calico('stripes', 50), 1.2);
        b.key(top, 0.8);
      };
      const { leftHand } = figure(b, CAST.tibbet, {
        at: [332, 610],
        size: 400,
        pose: 'sit-at-table',
        facing: -8,
        head: { turn: -8, nod: 2, tilt: -8 },
        expression: 'worried',
        leftHand: [416, 486],
        rightHand: [300, 484],
        holds: BELONGINGS.pen,
        inFront: 'arms',
        between: table,
        shadow: false,
      });
      b.at(leftHand[0] + 2, leftHand[1] - 38, 1, 0.1, () => paper(b, 52, 68, { lines: 6, ruled: true }));
      b.flat(oval(leftHand[0], leftHand[1] - 5, 3, 6), '#f7b8a4', 0.4);
      teacup(b, 250, 506, 20);
      (['spots', 'rosesOnRed', 'sprigsOnGreen', 'paisley', 'sprigsOnPink', 'spotsOnBlue'] as const).forEach(
        (name, i) => {
          const handkerchief = move('-30 0!,4 -11!,32 2!,-2 15!', 412 + b.jitter(6), 520 - i * 3.4);
          patterned(b, handkerchief, calico(name, 22));
          b.key(handkerchief, 0.7);
        },
      );
      dispatchCase(b, 356, 640, 78, { angle: 0.06 });
    },
    offcuts(b) {
      for (const [name, x, y, turn] of [
        ['rosesOnRed', 474, 852, 0.3],
        ['spots', 140, 930, -0.4],
        ['sprigsOnGreen', 430, 950, 2.6],
        ['stripes', 742, 566, 0.2],
        ['roses', 130, 604, 2.9],
      ] as const)
        b.at(x, y, [y / 900, y / 1500], 0, () => {
          const scrap = rotate('-34 -18!,0 -24,38 -14!,22 6,16 30!,-12 20,-38 20!', turn);
          b.shadow(move(scrap, 0, 5), 0.5);
          patterned(b, scrap, calico(name, 44), turn);
          b.key(scrap, 0.9);
        });
    },
    knitters(b) {
      figure(b, inNewClothes('elder sister', 'roses', 'sprigsOnGreen', 'rosesOnRed'), {
        at: [640, 610],
        size: 330,
        pose: 'knit',
        facing: -40,
        seat: 'chair',
        holdsInBoth: BELONGINGS.knitting,
        expression: 'smile',
      });
      figure(b, inNewClothes('weaver’s wife', 'spots', 'rosesOnRed'), {
        at: [556, 650],
        size: 345,
        pose: 'knit',
        facing: -65,
        seat: 'chair',
        holdsInBoth: BELONGINGS.knitting,
        expression: 'intent',
      });
      b.at(486, 800, 1.15, 0, () => cradle(b));
      b.at(44, 830, 0.96, 0, () => spinningWheel(b, '#2c8ca0'));
    },
    lamplight(b) {
      const [pool, onFloor] = [near(370, 380, 310, 270), near(320, 830, 210, 140)];
      const core = near(...LAMP, 150);
      b.relight((x, y) => 0.27 + max(0.9 * pool(x, y), 1.15 * onFloor(x, y)) + 0.55 * core(x, y));
      halo(b, ...LAMP, 104);
      b.glow(...LAMP, 70, '#ffc860', 0.9);
      oilLamp(b, LAMP[0], LAMP[1] + 75, 110, { font: '#e05070' });
    },
    witness(b) {
      b.withLight({ from: -1.2 }, () => {
        b.shade(b.blob(280, 916, 150, 24, 0.1), 0.8, { flow: 0 });
        roughCoat(
          b,
          ribbon('376 770,410 736,418 696,404 664', (t) => 28 - t * 20),
          WHITE_HAIR,
          -1,
        );
        const shaded = (tone: number) => WHITE_HAIR(tone - 0.25);
        roughCoat(b, '320 820,358 826,352 862,342 896,314 902,308 890,324 880,322 856', shaded);
        roughCoat(b, '200 810,190 846,152 852,148 876,128 878,124 846,140 826', shaded);
        roughCoat(b, '340 790,394 776,404 830,424 862,422 910,394 916,388 904,400 894,394 870,356 846');
        roughCoat(b, '150 740,220 720,250 790,244 850,234 890,236 920,202 926,194 912,208 900,198 856,160 830,146 790');
        const coat = loft('218 724,262 744,320 744,366 742,396 768', '176 800,226 836,290 842,350 830,404 812');
        frill(b, '176 798,226 834,290 840,350 828,406 808', 24, '#f8789c');
        const outline = calicoPiece(b, 'paisley', { x: 0, y: 0, width: 3.2, height: 1.5 }, (u, v) => {
          const [x, y] = coat(u / 3.2, v / 1.5);
          return [x + 7 * sin((v / 1.5) * PI), y];
        });
        const form = b.form(outline);
        b.shade(outline, (x, y) => -0.5 * form.tone(x, y), { flow: form.flow });
        b.shine(outline, (x, y) => 0.5 * form.tone(x, y));
        b.key(outline, 1.3);
        for (const loop of ['0 0!,-26 -26,-34 -6,-22 4', '0 0!,20 -30,34 -14,24 2', '-6 -6,6 -7,7 5,-6 6'])
          b.solid(move(loop, 330, 742), '#f8789c');
        b.fill(oval(190, 722, 48, 42), '#c84878');
        frill(b, arc(188, 718, 44, 36, PI + 0.3, -0.9), 36, '#f8789c');
        frill(b, arc(186, 712, 40, 32, PI + 0.3, -0.9), 24, '#fca8b8');
        b.at(180, 686, 1.08, -0.2, () => terriersHead(b));
      });
      b.detail('calico-dog', rect(96, 584, 340, 348));
    },
    grannyYule(b) {
      const { head, leftHand, rightHand } = figure(
        b,
        {
          ...CAST.grannyYule,
          shawl: undefined,
          legs: { kind: 'skirt', cloth: '#403c50' },
          apron: { cloth: checks('#6c6478', '#2c2840', 7, '#a89c98') },
        },
        {
          at: [636, 960],
          size: 700,
          pose: 'sit',
          facing: 24,
          above: 16,
          seat: 'chair',
          expression: 'cross',
          head: { turn: 6, nod: -8 },
          carry: false,
          leftHand: { to: [706, 812], grip: 'pinch', nearer: 8 },
          rightHand: { to: [648, 820], grip: 'pinch', nearer: 8 },
        },
      );
      stocking(b, between(leftHand, rightHand, 0.5));
      b.at(...head, 0.94, 0, () => shawl(b));
    },
    workbasket(b) {
      basket(b, 50, 960, 130, { handle: false, colour: '#a87038' });
      for (const [x, y, dye] of [
        [20, 884, '#3c8c60'],
        [84, 888, '#d04868'],
        [50, 896, '#3860b8'],
      ] as const)
        woolBall(b, [x, y], 23, dye);
      b.line('490 930,540 936,600 890,650 826', 1.8, '#3860b8');
      woolBall(b, [480, 916], 22, '#3860b8');
    },
  },
);
