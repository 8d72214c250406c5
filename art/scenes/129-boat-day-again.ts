import { type AnimalAnchors } from '../cast/animal';
import { made } from '../cast/belongings';
import { GRANNY_AT_EIGHTY_FOUR } from '../cast/granny-at-eighty-four';
import { islander } from '../cast/islanders';
import { certifiedLowrie } from '../cast/keepers-jersey';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { pencil } from '../cast/trimmings';
import { VARIANTS } from '../cast/variants';
import { spots } from '../figure/cloths';
import { figure } from '../figure/figure';
import { knot } from '../figure/model';
import type { Person } from '../figure/person';
import { towards } from '../figure/space';
import { onTrunk, type Fitting } from '../figure/trunk';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp } from '../medium/colour';
import { near, type Field } from '../medium/fields';
import { atan2, clamp, cos, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  asPath,
  between,
  curve,
  heading,
  lengthOf,
  loft,
  move,
  oval,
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
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cloudBank } from '../motifs/cloud-bank';
import { cumulus, streak } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { cask } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { cobbles, drystoneWall, stonework } from '../motifs/masonry';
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
import { blownWashing } from '../props/blown-washing';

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
/** The middle of the Wade, from the island to the Head. */
const CROWN = curve('160 360,270 374,350 398,330 432,220 484,120 570,116 700,280 826,540 912,960 1010');
const SHADOW_FALL: Point = [0.5, -0.16];
const PONY: Point = [512, 890];
const CART = { size: 318, facing: 42, above: 14 } as const;
const LEATHER = '#43291f';

const idaHeightAt = (y: number) => 28 + (y - 370) * 0.54;

/** u runs from the island to the Head, and v from the north edge to the south. */
const wade: Surface = (u, v) => {
  const [[x, y], angle] = [along(CROWN, clamp(u)), heading(CROWN, clamp(u))];
  const foreshortening = lerp(0.3, 0.56, step(380, 860, y));
  const [across, down] = polar(
    0,
    0,
    atan2(sin(angle) / foreshortening, cos(angle)) - PI / 2,
    lerp(-0.5 - 0.5 * step(600, 800, y), 0.5 - 0.2 * step(420, 480, y) * step(780, 660, y), v) *
      (idaHeightAt(y) * 1.05 + 36),
  );
  return [x + across, y + down * foreshortening];
};

/** A sling on narrow ties, which leaves the waistcoat showing. */
function narrowSling(fitting: Fitting): void {
  const { elbow, wrist } = fitting.skeleton.arms.right;
  const finish = { ...made('sling', spots('#cf3430', '#fbf0dc', 2.6)), layer: 'right-arm' as const };
  const onForearm = (t: number, radius: number) => knot(towards(elbow, wrist, t), radius);
  fitting.model.tube(finish, [onForearm(-0.32, 0.5), onForearm(-0.12, 4.2), onForearm(0.35, 4.7), onForearm(0.9, 3.6)]);
  fitting.model.tube(
    finish,
    [
      onForearm(0.55, 4.6),
      knot(onTrunk(fitting, -0.1, 74, 2), 1.7),
      knot(onTrunk(fitting, -0.3, 82, 1.6), 1.1),
      knot(onTrunk(fitting, -0.7, 83.4, 1.2), 1),
    ],
    { flat: 0.35, front: fitting.skeleton.trunk(70).ahead },
  );
}

const FATHER: Person = { ...VARIANTS.abelOutdoors, extras: [narrowSling, pencil] };
const IDA: Person = {
  ...CAST.ida,
  build: { ...CAST.ida.build, girth: 1 },
  scarf: { cloth: spots('#27386a', '#fbf0dc', 2) },
};

type Bearing = Partial<Parameters<typeof figure>[2]>;

function walking(b: Brush, who: Person, at: Point, bearing: Bearing = {}) {
  const size = idaHeightAt(at[1]);
  b.shadow(rotate(oval(at[0] + size * 0.3, at[1] - size * 0.09, size * 0.38, size * 0.05), -0.3), 0.55);
  return figure(b, who, {
    at,
    size,
    pose: 'walk',
    facing: 30,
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
      b.shadow(ribbon(segment(side, 0, side + 14, -3), 2), 0.4);
      b.line(segment(side, 0, side * 1.08, -29), 1.7, '#f0d0a0');
    }
    blownWashing(b, '-26 -28,0 -24,26 -28', b.random(0.5, 1.2), [['duster', 0.28, 0.62]]);
    b.line('-26 -28,0 -24,26 -28', 1, '#fff0d0');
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

function seal(b: Brush) {
  ripples(b, 0, 0, 44);
  const head = shape('-19 0!,-16 -22,-8 -38,6 -41,17 -34,29 -29,29 -20,17 -14,17 0!,0 4');
  b.solid(head, ramp('#242848 #585c80 #a09ca8 #fce0b0'));
  for (const spot of b.scatter(oval(-2, -12, 12, 12), 6)) b.dot(...spot, b.random(0.8, 1.8), '#303454', 0.7);
  b.dot(9, -31, 3.2);
  b.dot(8, -32, 1, '#fffce8');
  b.dot(28, -27, 2.6);
  times(3, (i) => b.flick(22, -22, 2.2 + i * 0.35, 13, 0.7, '#fffce8'));
}

/** The visitor's chair from Cradwell, standing on a trunk at the tail of the cart. */
function ropedChair(b: Brush, [x, y]: Point) {
  const v = view({ at: [x, y], scale: 46, yaw: -34, pitch: 14 });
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
  const chair = () => b.seeded('chair', () => rushChair(b, v, { colour: '#b87030' }));
  b.at(2, 1, 1, 0, () => b.recolour(() => b.ink, chair));
  b.at(-1.8, -1.2, 1, 0, () => b.recolour(() => '#ffe8a0', chair));
  chair();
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
  b.detail('chair-on-cart', rect(x - 72, y - 176, 150, 216));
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

function harness(b: Brush, { project }: AnimalAnchors) {
  const strap = (width: number, ...course: Point[]) => {
    b.line(curve(course), width, LEATHER);
    times(lengthOf(curve(course)) / 9, (_, t) => b.dot(...along(curve(course), t), 1.1, DUSTER));
  };
  strap(4, project(0, 64, -22), project(-10, 59, -22), project(-15, 49, -22), project(-19.5, 42, -22));
  b.solid(
    shape([
      project(4, 65, 1),
      project(4, 66, 13),
      project(-9, 62, 15),
      project(-14.5, 53, 14),
      project(-14.5, 53, 1),
      project(-9, 62, 0),
    ]),
    '#d3342c',
  );
  strap(7, project(2, 67, 8), project(-9, 63, 8), project(-15, 55, 8), project(-18.4, 46, 8));
  b.key(oval(...project(-18.4, 48, 8), 4.4, 7.5), 3, LEATHER);
  b.key(oval(...project(0, 69, 8), 4), 2, DUSTER);
  const trace = curve([project(-11, 58, 29), project(-17.5, 50, 25), project(-18, 41, -8), project(-21, 36, -48)]);
  times(lengthOf(trace) / 4, (_, t) => b.flat(oval(...along(trace, t), 2.4, 2), '#f0c050', 0.6));
  metalRod(b, [project(-17.7, 50.2, 22), project(-17.5, 51.2, 27)], 10);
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
      const [underHill, underCloud] = [near(90, 420, 220, 70), near(630, 420, 190, 250)];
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
      fields(b, loft('-20 116,140 112,320 146,500 232', '-20 200,160 200,330 214,520 250'), 8, 3, [
        '#58a044',
        '#84b848',
        '#7c4838',
        '#3c8850',
        '#985840',
        '#6cb058',
      ]);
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
      for (const at of points(
        '22 194,356 226,206 232,284 244,70 250,186 294,100 300,350 310,212 338,112 336,28 300,330 250,108 226,246 270,128 280',
      ))
        dusterLine(b, at, 0.42 + at[1] / 760);
    },
    pier(b) {
      b.paint(poly('424 290,440 284,776 322,776 334'), SETTS(0.86), { edge: 0.6 });
      stonework(b, plane('424 290,776 334,776 356,436 308'), 34, 3, SETTS);
      reflect(b, rect(450, 312, 110, 36), 316, { depth: 20, alpha: 0.5 });
      surf(b, '440 309,520 321,600 332', 1.4);
      b.line(segment(506, 297, 506, 270), 2, '#14684c');
      b.flat(poly('502 262,510 262,509 271,503 271'), '#fff0b0', 0.7);
      for (const [x, y] of points('456 292,466 293,482 296')) cask(b, x, y, 10);
    },
    steamer(b) {
      const ship = view({ at: [640, 362], scale: 2.05, yaw: 200, pitch: 7, stretch: 1.12 });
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
      reflect(b, rect(514, 366, 262, 70), 369, { depth: 44, alpha: 0.7 });
    },
    shoals(b) {
      for (const [x, y] of points('526 268,24 396,66 388')) skerry(b, x, y, b.random(28, 40));
      boat(b, 548, 450, -74, { colour: '#58b0e8', trim: '#fff0d0', turn: 0.2 });
      boat(b, 690, 490, 104, { colour: '#d83428', trim: '#fff0d0', turn: 0.3 });
      for (const [x, y, half] of [
        [548, 450, 34],
        [690, 490, 48],
      ] as const) {
        const masthead: Point = [x, y - half * 1.5];
        b.line([[x, y - half * 0.25], masthead], 2.4, '#8c4c28');
        for (const side of [-1, 1]) signalFlags(b, masthead, [x + side * half, y - half * 0.45]);
      }
      skerry(b, 742, 596, 120);
      standingGull(b, 730, 556, -36);
      for (const [x, y, scale] of [
        [590, 590, 0.72],
        [520, 544, 0.5],
      ] as const)
        b.at(x, y, -scale, 0, () => seal(b));
    },
    theWade(b) {
      for (const edge of [-0.03, 1.03])
        times(90, (_, t) => {
          const [x, y] = wade(t, edge);
          const size = idaHeightAt(y);
          weed(b, oval(x + b.jitter(size * 0.06), y - size * 0.02, 10 + size * 0.12, 2 + size * 0.05), 3 + size * 0.05);
        });
      cobbles(b, (u, v) => wade(clamp(v) ** 1.5, u), 13, 96, SETTS);
    },
    crossAndTideBoard(b) {
      b.solid(
        move(
          poly(
            '-7 0,-6 -5,-2.4 -5,-2.4 -19,-8 -19,-8 -24,-2.4 -24,-2.4 -31,2.4 -31,2.4 -24,8 -24,8 -19,2.4 -19,2.4 -5,6 -5,7 0',
          ),
          140,
          372,
        ),
        '#c8b0b8',
      );
      for (const x of [168, 180]) b.line(segment(x, 352, x, 334), 1.6, LEATHER);
      b.flat(rect(165, 329, 18, 13), '#fff4dc', 1.2);
      for (const y of [333, 336, 339]) b.line(segment(168, y, 180, y), 0.6);
    },
    theWholeIsland(b) {
      const walkers = times(34, (i, t) => {
        const u = 0.03 + 0.32 * t + b.jitter(0.004);
        const neighbour = islander(40 + i);
        const inSundayBest =
          neighbour.legs.kind === 'skirt'
            ? { shawl: { cloth: nth(['#e04838', '#fcecd0', '#f08ca8', '#8858b8'], i) } }
            : {};
        const at = wade(u, nth([0.2, 0.72, 0.46], i) + b.jitter(0.06));
        const bearing: Bearing = { facing: 58 * cos(heading(CROWN, u)), pose: i % 5 === 2 ? 'wave' : 'walk' };
        return { at, draw: () => walking(b, { ...neighbour, ...inSundayBest }, at, bearing) };
      });
      const posts = [0.03, 0.06, 0.09, 0.12, 0.155, 0.185, 0.215, 0.25, 0.29, 0.32, 0.36, 0.4]
        .map((u) => wade(u, 1.02))
        .map((at) => ({ at, draw: () => markerPost(b, at) }));
      for (const { draw } of [...walkers, ...posts].sort((one, other) => one.at[1] - other.at[1])) draw();
    },
    friends(b) {
      walking(b, CAST.crake, [62, 580], { facing: 20, expression: 'calm' });
      walking(b, CAST.erland, [160, 578], { facing: -10 });
      walking(b, CAST.fergus, [114, 604], { expression: 'talk', facing: 10, head: { turn: 50 } });
      walking(b, CAST.umphray, [36, 650], { facing: 40 });
      walking(b, CAST.rendall, [184, 668], { facing: 30, expression: 'calm' });
      walking(b, CAST.tibbet, [96, 700], { facing: 40 });
      walking(b, { ...CAST.hobday, face: { ...CAST.hobday.face, skin: '#dcd8a4' } }, [156, 770], { facing: 55 });
    },
    cart(b) {
      const draw = () => {
        const pony = presently(b, {
          ...CART,
          at: PONY,
          pose: 'walk',
          inCart({ seat }) {
            ropedChair(b, [seat[0] - 58, seat[1] + 4]);
            b.clip(rect(0, 0, 768, seat[1] + 66), () =>
              figure(b, FATHER, {
                ...CART,
                facing: 26,
                at: [seat[0] + 16, seat[1] - 2],
                on: 'seat',
                pose: 'sit',
                adjust: { lean: -8 },
                head: { nod: -6, turn: 24 },
                expression: 'laugh',
                shadow: false,
                leftHand: [seat[0] + 104, seat[1] - 128],
                between: ({ leftHand: [x, y] }) =>
                  metalRod(
                    b,
                    move(curve('32 -88,16 -44,-4 12,-12 24,-22 20,-22 10'), x, y),
                    5,
                    ramp('#281420 #6c3820 #b87030'),
                  ),
              }),
            );
          },
        });
        harness(b, pony);
        garland(
          b,
          curve([
            pony.project(-3, 72, 24),
            pony.project(-12, 62, 28),
            pony.project(-10, 50, 35),
            pony.project(2, 46, 39),
          ]),
        );
      };
      b.cast(PONY[1] - 14, SHADOW_FALL, draw, 0.6);
    },
    behindTheCart(b) {
      b.shadow(oval(80, 790, 70, 12), 0.4);
      certifiedLowrie(b, {
        at: [42, 800],
        size: idaHeightAt(750),
        pose: 'walk',
        facing: 22,
        head: { turn: 30 },
        expression: 'laugh',
        above: 12,
        carry: false,
      });
      walking(b, { ...GRANNY_AT_EIGHTY_FOUR, shawl: undefined }, [104, 830], { facing: 36, head: { nod: -14 } });
      walking(b, CAST.jess, [196, 884], {
        size: 290,
        facing: 30,
        expression: 'laugh',
        head: { turn: 20, nod: -6 },
        wind: -0.2,
        carry: false,
        otherHanded: false,
        rightHand: [146, 762],
      });
      walking(b, VARIANTS.mossieInSpectacles, [88, 908], {
        size: 290,
        facing: 34,
        expression: 'laugh',
        otherHanded: false,
        carry: 'right',
        leftHand: [146, 764],
      });
    },
    ida: (b) =>
      walking(b, IDA, [708, 934], {
        size: 322,
        pose: 'stand',
        facing: -48,
        head: { turn: -16, nod: -12, tilt: -10 },
        expression: 'laugh',
        rightHand: [650, 748],
        leftHand: [690, 786],
        otherHanded: false,
        carry: false,
        between: ({ leftHand, rightHand }) =>
          rope(b, curve([[636, 728], rightHand, [664, 786], leftHand, [700, 812], [696, 846]]), 3.4, '#fce8b8'),
      }),
    tideLine(b) {
      skerry(b, 30, 972, 130);
      shell(b, 'starfish', 44, 946, 15, '#fc7040');
      weed(b, '150 960,230 940,330 944,440 968', 18);
      shell(b, 'scallop', 286, 944, 12, '#ffe8d0');
    },
    terns(b) {
      flyingBird(b, 'tern', 420, 56, 70, { pose: 'up', rotation: -0.1 });
      flyingBird(b, 'tern', 730, 34, 50, { pose: 'glide' });
    },
    goldenHour(b) {
      const pool = near(400, 540, 540, 540);
      b.relight((x, y) => 0.88 + 0.42 * pool(x, y), { colour: '#ffa850' });
    },
  },
);
