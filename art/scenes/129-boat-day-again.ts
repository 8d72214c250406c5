import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp } from '../medium/colour';
import { near, type Field } from '../medium/fields';
import { clamp, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  asPath,
  between,
  curve,
  grow,
  lengthOf,
  loft,
  move,
  oval,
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
  type ShapeLike,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cumulus, streak } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { cobbles, drystoneWall } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { calm, reflect, ripples } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { shell } from '../motifs/shore-life';
import { sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { fields, turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { bloom } from '../motifs/wild-flowers';
import { rushChair } from '../places/indoors/chairs';
import { block } from '../places/indoors/joinery';
import { luggageLabel } from '../places/indoors/records';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { steamer } from '../places/outdoors/steamer';
import { view, type Spot } from '../places/view';
import { cloudBank } from '../props/cloud-bank';
import { certifiedLowrie } from '../props/keepers-jersey';

const HORIZON = 232;
const SKY = ramp('#1c6ca4 #34a4b8 #90d4bc #fce4a0 #fcb478 #f49488');
const CLOUD = ramp('#7870a8 #dc8878 #fcac48 #ffd860 #fff8c8');
const BAY = ramp('#10245c #0c4c80 #0c8098 #24b0b0 #90dcc0 #fff4c8');
const TURF = ramp('#1c3848 #2c6448 #68983c #c4bc40 #ffdc68');
const HEATHER = ramp('#3c347c #74489c #c0689c #fca880');
const SETTS = ramp('#482450 #94404c #d8684c #f8a060 #ffd890');
const WRACK = ramp('#381c2c #7c4820 #c88420 #f4bc30 #ffe880');
const SKERRY = ramp('#201c48 #4c3060 #94505c #e08c60 #ffd890');
const DUSTER = '#ffd410';

const WATER = rect(-8, HORIZON, 784, 740);
/** The two edges of the Wade, from the island to the Head. */
const NORTH = curve('150 362,300 388,470 420,590 474,612 550,500 650,200 760,-260 900');
const SOUTH = curve('176 354,330 374,520 402,690 456,800 570,790 730,640 900,380 1200');
const SHADOW_FALL: Point = [0.62, -0.2];
const PONY: Point = [290, 880];
const CART = { size: 338, facing: -33, above: 13 } as const;

const idaHeightAt = (y: number) => 28 + (y - 370) * 0.56;

type Bearing = Partial<Parameters<typeof figure>[2]>;

function walking(b: Brush, who: Person, at: Point, bearing: Bearing = {}) {
  const size = idaHeightAt(at[1]);
  b.shadow(rotate(oval(at[0] + size * 0.3, at[1] - size * 0.09, size * 0.38, size * 0.05), -0.3), 0.55);
  return figure(b, who, {
    at,
    size,
    pose: 'walk',
    facing: -30,
    above: 12,
    wind: 0.3,
    expression: 'smile',
    otherHanded: b.chance(0.5),
    ...bearing,
  });
}

/** A washing line with nothing on it but the duster. */
function dusterLine(b: Brush, [x, y]: Point, scale: number) {
  b.at(x, y, scale, b.jitter(0.06), () => {
    for (const side of [-24, 24]) {
      b.shadow(ribbon(segment(side, 0, side + 14, -3), 2), 0.5);
      b.flat(rect(side - 1, -30, 2, 30), '#f8dcb0', 0.6);
    }
    b.line('-24 -29,0 -26,24 -29', 0.8);
    const gust = b.random(2, 6);
    const square = shape([
      [-9, -27, 1],
      [9, -27, 1],
      [10 + gust * 0.3, -19],
      [10 + gust, -11, 1],
      [gust, -9.5],
      [gust - 8, -8.5, 1],
      [-8.5, -18],
    ]);
    b.shadow(move(square, 3, 1.5), 0.5);
    b.paint(square, (u, _) => b.lit(DUSTER, 0.14 * sin(u * 0.7)), { edge: 0.6, flow: 1.3, vary: 0.05 });
    b.key(grow(square, 0.82), 0.7, '#d83020');
  });
}

function skerry(b: Brush, x: number, y: number, width: number) {
  ripples(b, x, y, width * 0.8);
  b.shadow(oval(x, y + width * 0.05, width * 0.54, width * 0.1), 0.4);
  b.at(x, y, width / 100, 0, () => {
    crag(b, poly('-54 2,-40 -16,-26 -18,-12 -38,10 -30,22 -32,34 -12,56 0,20 8,-20 7'), SKERRY, {
      block: [15, 20],
      tone: 0.34,
    });
    weed(b, oval(-24, -4, 24, 6), 9);
    surf(b, '-58 3,-16 9,24 9,60 1', 2);
  });
}

function weed(b: Brush, bed: ShapeLike, frond: number) {
  for (const [x, y] of b.scatter(bed, frond * 0.34, frond * 0.2)) {
    const [tone, angle] = [0.55 + 0.36 * noise(x, y, frond * 3, frond) + b.jitter(0.2), PI / 2 + b.jitter(1.2)];
    b.flick(x + 1, y + 1, angle, frond, frond * 0.26, WRACK(tone - 0.45), 0.4);
    b.flick(x, y, angle, frond, frond * 0.2, WRACK(tone), 0.4);
    if (frond > 10) b.dot(...polar(x, y, angle + 0.2, frond * 0.5), frond * 0.08, WRACK(tone + 0.3));
  }
}

function markerPost(b: Brush, [x, y]: Point) {
  b.at(x, y, idaHeightAt(y) / 130, b.jitter(0.04), () => {
    b.solid('-5 0!,-4.5 -88!,4.5 -88!,5 0!,0 2', ramp('#8478b4 #e8ccc0 #fff0c8 #fffce8'), { flow: PI / 2 });
    b.solid('-4.8 -74!,-4.8 -90!,0 -94!,4.8 -90!,4.8 -74!,0 -73', '#302840');
    weed(b, oval(0, -6, 6, 7), 8);
  });
}

function seal(b: Brush, at: Point, scale: number) {
  b.at(...at, scale, 0, () => {
    ripples(b, 0, 0, 44);
    const head = shape('-19 0!,-16 -22,-8 -38,6 -41,17 -34,29 -29,29 -20,17 -14,17 0!,0 4');
    b.solid(head, ramp('#242848 #585c80 #a09ca8 #fce0b0'));
    for (const spot of b.scatter(oval(-2, -12, 12, 12), 6)) b.dot(...spot, b.random(0.8, 1.8), '#303454', 0.7);
    b.dot(9, -31, 3.2);
    b.dot(8, -32, 1, '#fffce8');
    b.dot(28, -27, 2.6);
    times(3, (i) => b.flick(22, -22, 2.2 + i * 0.35, 13, 0.7, '#fffce8'));
  });
}

/** The visitor's chair from Cradwell, standing on a trunk at the tail of the cart. */
function ropedChair(b: Brush, [x, y]: Point) {
  const v = view({ at: [x, y], scale: 48, yaw: 30, pitch: 14 });
  block(
    b,
    v,
    [
      [-0.78, 0.76],
      [-0.8, 0.76],
      [-0.7, 0],
    ],
    '#74382c',
  ).draw();
  rushChair(b, v, { colour: '#98542c' });
  for (const corner of [-0.7, 0.7]) {
    rope(b, segment(...v.point(corner, -0.7, 1.2), ...v.point(corner * 0.2, -0.9, -0.7)), 3, '#fce8b8');
    for (const z of [1.12, 1.2, 1.28])
      rope(b, segment(...v.point(corner - 0.12, -0.72, z), ...v.point(corner + 0.12, -0.72, z)), 3, '#fce8b8');
  }
  rope(b, segment(...v.point(0.7, 0.7, 1.3), ...v.point(0.78, 0, -0.7)), 3, '#fce8b8');
  b.at(...v.point(-0.68, 0.7, 3.25), 1, -0.85, () => {
    luggageLabel(b, 0, 0, 46, [''], { angle: 0 });
    b.at(0, 32, 1, PI / 2, () => write(b, 'Ida', 0, 4.5, 13, { font: 'italic', align: 'centre', colour: b.ink }));
  });
  b.detail('chair-on-cart', rect(x - 70, y - 200, 160, 230));
}

function signalFlags(b: Brush, from: Point, to: Point) {
  const [x, y] = between(from, to, 0.5);
  const halyard = curve([from, [x, y + 10], to]);
  b.line(halyard, 0.7);
  times(lengthOf(halyard) / 13, (i, t) =>
    b.at(...along(halyard, 0.05 + t * 0.88), 1, b.jitter(0.2) - 0.15, () => {
      b.flat(
        i % 3 ? rect(-5, 0, 10, 12) : poly('-5 0,5 0,0 17'),
        nth(['#e03028', '#fff8e4', '#2048a8', '#18945c'], i),
        0.5,
      );
      if (i % 3)
        b.fill(
          poly(i % 3 === 1 ? '-5 0,5 0,-5 12' : '-5 0,0 0,0 12,5 12,5 6,-5 6'),
          i % 4 === 1 ? '#e03028' : '#fff8e4',
        );
    }),
  );
}

function garland(b: Brush, course: ShapeLike) {
  const path = asPath(course);
  times(lengthOf(path) / 2.5, (_, t) => leaf(b, ...along(path, t), b.random(TAU), 12, TURF(b.random(0.25, 0.6))));
  times(lengthOf(path) / 7, (i, t) => {
    const [x, y] = along(path, t);
    bloom(b, nth(['primrose', 'thrift', 'daisy'] as const, i), x + b.jitter(3), y + b.jitter(3), 6);
  });
}

export default scene(
  { colour: '#ffd888', shade: '#483890', ink: '#201434', from: -2.9 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), SKY, { wisps: 0.8 });
      cloudBank(b, '-90 50,120 34,380 4', 30, (tone) => CLOUD(0.36 + tone * 0.6));
      cloudBank(b, '190 80,340 66,540 30', 16, (tone) => CLOUD(0.5 + tone * 0.5));
      cumulus(b, 640, 196, 380, 176, CLOUD);
      cumulus(b, 390, 160, 220, 74, CLOUD);
      streak(b, 620, 208, 300, 8, '#f08070');
    },
    bay(b) {
      calm(b, WATER, BAY, { tone: (x, y) => 0.1 * noise(x, y, 200, 60) + 0.1 - 0.14 * step(430, 600, y) });
      const [underHill, underCloud] = [near(110, 420, 260, 80), near(660, 330, 200, 170)];
      const gilt: Field = (x, y) => underHill(x, y) + underCloud(x, y);
      for (const [x, y, size] of b.recede(WATER, [12, 70], [1.1, 0.12]))
        if (b.chance(0.03 + 0.9 * gilt(x, y) + 0.2 * noise(x, y, 160, 30)))
          b.flick(
            x,
            y,
            -0.05,
            size * b.random(0.6, 1.5),
            size * (0.05 + 0.08 * gilt(x, y)),
            CLOUD(b.random(0.35, 0.9)),
            0.08,
          );
    },
    hill(b) {
      crag(b, '-8 150!,-8 84!,70 62,150 70,260 112,380 170!', HEATHER, { block: [46, 18], shear: 0.7 });
      fields(b, loft('-20 116,140 112,320 146,500 232', '-20 200,160 200,330 214,520 250'), 8, 3);
      const shore = curve('540 250,500 286,420 318,300 344,170 366,-8 384');
      b.paint(
        rough(
          ribbon(shore, (t) => 10 + 26 * t),
          3,
          16,
        ),
        '#ffdc9c',
        { edge: 0, vary: 0.2 },
      );
      surf(b, move(shore, 6, 11), 2);
      turf(b, [...curve('-8 172,160 168,340 196,480 228'), ...move(shore, -4, -5)], TURF, {
        blade: [2, 6],
        tone: (x, y) => -0.3 + 0.2 * noise(x, y + x * 0.2, 150, 26),
      });
      for (const dyke of [
        '-8 222,60 220,130 208',
        '220 228,300 238,380 250',
        '-8 290,70 284,140 272',
        '400 312,450 290,500 268',
      ])
        drystoneWall(b, dyke, 7, SETTS);
      b.paint(
        ribbon('160 360,110 340,170 290,236 246,176 190', (t) => 13 - 8 * t),
        '#f8c488',
        { edge: 0 },
      );
      for (const at of points('330 176,356 186,40 140,66 146')) sheep(b, ...at, 13, { pose: 'grazing' });
      chapel(b, view({ at: [168, 184], scale: 1.9, yaw: 26, pitch: 9, stretch: 1.1 }), {
        time: [7, 30],
        fast: 0,
        graveyard: false,
      });
    },
    village(b) {
      for (const [of, x, y, yaw] of [
        ['crake', 116, 192, 50],
        ['umphray', 256, 200, 16],
        ['lobsterman', 312, 210, 60],
        ['weaver', 74, 206, 14],
        ['newlyWeds', 150, 246, 24],
        ['yules', 18, 262, 56],
        ['smith', 470, 252, 20],
        ['rendall', 420, 268, 34],
        ['pilot', 362, 282, 12],
        ['sisters', 310, 298, 64],
        ['cooper', 252, 312, 18],
        ['halcrows', 40, 350, 26],
      ] as const) {
        b.shadow(oval(x + 22, y - 1, 42, 7), 0.45);
        house(b, view({ at: [x, y], scale: 1.15 + y / 330, yaw: -yaw, pitch: 11, stretch: 1.2 }), {
          of,
          smoke: yaw > 40,
          wind: 0.5,
        });
      }
      const gilded = near(220, 220, 330, 170);
      b.shine(rect(-8, 40, 600, 360), (x, y) => 0.32 * step(0.3, 0.9, gilded(x, y)), '#ffa840');
    },
    dusters(b) {
      for (const at of points('24 196,366 226,212 240,284 250,84 258,186 300,96 306,330 324,216 346,126 346'))
        dusterLine(b, at, 0.34 + at[1] / 430);
    },
    steamer(b) {
      const ship = view({ at: [644, 336], scale: 2.05, yaw: 200, pitch: 7, stretch: 1.12 });
      const aloft = (spot: Spot) => ship.point(...spot);
      steamer(b, ship, { smoke: true, wind: 0.5, shadows: 0 });
      for (const [from, to] of [
        [
          [60, 0, 14],
          [29, 0, 48],
        ],
        [
          [29, 0, 44],
          [-42, 0, 48],
        ],
        [
          [-42, 0, 48],
          [-61, 0, 12],
        ],
      ] as const)
        signalFlags(b, aloft(from), aloft(to));
      reflect(b, rect(514, 340, 262, 70), 343, { depth: 44, alpha: 0.7 });
    },
    shoals(b) {
      boat(b, 84, 452, 96, { colour: '#d83428', trim: '#fff0d0', turn: 0.3 });
      boat(b, 206, 432, -72, { colour: '#58b0e8', trim: '#fff0d0', turn: 0.2 });
      for (const [x, y] of points('526 268,24 392,66 386')) skerry(b, x, y, b.random(28, 40));
      skerry(b, 30, 560, 120);
      standingGull(b, 44, 526, 40);
      seal(b, [216, 528], 0.8);
      seal(b, [286, 490], 0.5);
      skerry(b, 176, 600, 70);
    },
    theWade(b) {
      for (const edge of [NORTH, SOUTH])
        times(60, (_, t) => {
          const [x, y] = along(edge, t);
          const size = idaHeightAt(y);
          weed(
            b,
            oval(x + b.jitter(size * 0.06), y - size * 0.02, 10 + size * 0.14, 2 + size * 0.06),
            3 + size * 0.055,
          );
        });
      const road = loft(NORTH, SOUTH);
      cobbles(b, (u, v) => road(clamp(v) ** 1.5, u), 13, 96, SETTS);
      times(12, (_, t) => markerPost(b, along(move(SOUTH, 2, -3), 0.03 + 0.46 * t ** 1.2)));
    },
    theWholeIsland(b) {
      const route = curve('170 358,320 381,496 411,630 458,696 524');
      const places = times(40, (i, t): Point => {
        const [x, y] = along(route, clamp(t + 0.02 * sin(i * 1.3)));
        return [x + b.jitter(4 + 30 * t * t), y + (i % 2 ? 1 : -1) * (2 + t * 7)];
      }).sort((one, other) => one[1] - other[1]);
      places.forEach((at, i) => {
        const neighbour = islander(40 + i);
        const inSundayBest =
          neighbour.legs.kind === 'skirt'
            ? { shawl: { cloth: nth(['#e04838', '#fcecd0', '#f08ca8', '#8858b8'], i) } }
            : {};
        walking(b, { ...neighbour, ...inSundayBest }, at, {
          facing: lerp(75, 30, step(400, 520, at[1])),
          pose: i % 5 === 2 ? 'wave' : 'walk',
        });
      });
    },
    friends(b) {
      walking(b, CAST.crake, [646, 548], { facing: -50, expression: 'calm' });
      walking(b, CAST.erland, [746, 566], { facing: -45 });
      walking(b, CAST.fergus, [700, 580], { expression: 'talk', facing: -10, head: { turn: 60 } });
      walking(b, CAST.umphray, [636, 626], { facing: -45 });
      walking(b, CAST.tibbet, [750, 648], { facing: -50 });
      walking(b, CAST.rendall, [692, 668], { facing: -50, expression: 'calm' });
      walking(b, { ...CAST.hobday, face: { ...CAST.hobday.face, skin: '#dcd8a4' } }, [622, 730], { facing: -60 });
    },
    cart(b) {
      b.cast(
        PONY[1] - 14,
        SHADOW_FALL,
        () =>
          presently(b, {
            ...CART,
            at: PONY,
            pose: 'walk',
            inCart({ seat }) {
              ropedChair(b, [seat[0] + 70, seat[1] + 2]);
              b.clip(rect(0, 0, 768, seat[1] + 70), () =>
                figure(b, VARIANTS.abelOutdoors, {
                  ...CART,
                  facing: -14,
                  at: [seat[0] - 12, seat[1] - 2],
                  on: 'seat',
                  pose: 'sit',
                  adjust: { lean: -8 },
                  head: { nod: -12, turn: -36 },
                  expression: 'laugh',
                  shadow: false,
                  leftHand: [seat[0] + 14, seat[1] - 34],
                  between: ({ leftHand: [x, y] }) =>
                    metalRod(b, move(curve('2 100,1 40,0 -4,-4 -17,-14 -17,-17 -8'), x, y), 5, WRACK),
                }),
              );
            },
          }),
        0.7,
      );
      garland(b, '256 660,272 700,250 738,212 732');
    },
    besideTheCart(b) {
      b.shadow(oval(760, 790, 60, 12), 0.4);
      certifiedLowrie(b, {
        at: [730, 800],
        size: idaHeightAt(780),
        pose: 'walk',
        facing: -40,
        expression: 'laugh',
        above: 12,
      });
      walking(b, CAST.jess, [650, 836], { facing: -55, expression: 'laugh' });
      walking(b, VARIANTS.mossieInSpectacles, [436, 952], { size: 290, pose: 'run', facing: -62, expression: 'laugh' });
    },
    ida: (b) =>
      walking(b, CAST.ida, [78, 918], {
        facing: 24,
        head: { turn: 44, nod: -10 },
        leftHand: [150, 748],
        otherHanded: false,
        carry: false,
        wind: -0.5,
        between: ({ leftHand, rightHand }) =>
          rope(b, curve([[178, 736], leftHand, [112, 806], [78, 816], rightHand]), 3.4, '#fce8b8'),
      }),
    tideLine(b) {
      skerry(b, 724, 956, 150);
      shell(b, 'starfish', 736, 932, 20, '#fc7040');
      weed(b, '-10 944,70 940,170 954,230 972,-10 972', 20);
      shell(b, 'scallop', 182, 940, 15, '#ffe8d0');
      shell(b, 'mussel', 104, 950, 13);
      shell(b, 'limpet', 664, 880, 11);
    },
    terns(b) {
      flyingBird(b, 'tern', 420, 56, 70, { pose: 'up', rotation: -0.1 });
      flyingBird(b, 'tern', 730, 34, 50, { pose: 'glide' });
    },
    goldenHour(b) {
      const pool = near(300, 520, 520, 520);
      b.relight((x, y) => 0.84 + 0.4 * pool(x, y), { colour: '#ffa850' });
    },
  },
);
