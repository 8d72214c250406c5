import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { certifiedLowrie } from '../cast/keepers-jersey';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { sundries } from '../cast/sundries';
import { VARIANTS } from '../cast/variants';
import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { abs, clamp, cos, floor, fract, hypot, lerp, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  type Point,
  type Surface,
} from '../medium/shapes';
import { landform, plateau } from '../modelling/landform';
import { boat } from '../motifs/boats';
import { drivenClouds } from '../motifs/driven-clouds';
import { crate } from '../motifs/gear';
import { heapedCloud } from '../motifs/heaped-cloud';
import { stonework } from '../motifs/masonry';
import { glint } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { steamer } from '../places/outdoors/steamer';
import { view, type Spot } from '../places/view';
import { havenInLittle } from '../props/haven-in-little';
import { wheelingSeabird } from '../props/wheeling-seabird';

const SKY = ramp('#1848a8 #2478d0 #48b0e4 #a0e0e8 #f0f4d8');
const CLOUD = ramp('#5870c0 #90a4dc #d0d8f0 #fff4e0 #fffcec');
const RED = ramp('#481040 #8c1038 #d01c30 #f44838 #ffac70 #fff0d0');
const SEA = ramp('#144890 #1478b0 #18a8bc #48d4c4 #e0fce8');
const GRASS = ramp('#144048 #247048 #4c9c44 #94c448 #e4e878');
const WHITE_PAINT = ramp('#28306c #6874b0 #b0bcdc #f0ece8 #fffdf0');
const SANDSTONE = ramp('#301c48 #702c48 #b45048 #e48c60 #fcd098');

const [HORIZON, EYE_HEIGHT, LENS] = [512, 9.6, 800];
const VIEW = view({ eye: [0, 0, EYE_HEIGHT], target: [0, 40, EYE_HEIGHT], at: [384, HORIZON], scale: LENS / 40 });
const BALLOON = { x: 420, y: 206, radius: 176, lean: 0.2 };
const BROW = curve('-20 650,120 658,300 672,480 676,640 664,790 642');

/** How tall Ida would stand at this level of the sheet. */
const statureAt = (y: number) => ((y - HORIZON) * 5.5) / EYE_HEIGHT;

const lookingUp = ([x, y]: Point, options: Partial<FigureOptions>): FigureOptions => ({
  at: [x, y],
  size: statureAt(y),
  above: 10,
  wind: 0.45,
  expression: 'laugh',
  head: { nod: -26 },
  carry: false,
  ...options,
});

function onlooker(b: Brush, person: Person, [x, y]: Point, options: Partial<FigureOptions>) {
  b.shadow(oval(x + statureAt(y) * 0.14, y - 1, statureAt(y) * 0.26, statureAt(y) * 0.04), 0.4);
  return figure(b, person, lookingUp([x, y], options));
}

/** Two open cells on four spars, flown from `hand`. */
function boxKite(b: Brush, [x, y]: Point, scale: number, turn: number, colours: readonly Colour[], hand: Point) {
  const string = curve([[x, y], [lerp(x, hand[0], 0.42), lerp(y, hand[1], 0.58)], hand]);
  b.line(string, 1, '#fff8e0');
  times(9, (i, t) => {
    const [u, v] = along(string, 0.16 + t * 0.3);
    b.flat(
      poly([
        [u, v - scale * 0.22],
        [u + scale * 0.9, v + b.jitter(3)],
        [u - 1, v + scale * 0.22],
      ]),
      nth(colours, i),
      0.6,
    );
  });
  b.at(x, y, 1, turn, () => {
    const v = view({ at: [0, 0], scale, yaw: 32, pitch: -24, distance: 14 });
    const corners = points('-1 1,1 1,1 -1,-1 -1');
    const corner = (i: number, z: number): Spot => [...nth(corners, i), z];
    const spar = (from: Spot, to: Spot) => b.flat(ribbon(v.path([from, to]), scale * 0.09), '#f0c880', 0.7);
    const sails = (side: number, tone: number) =>
      [-2.4, 1].forEach((foot, cell) => {
        const sail = plane(
          v.outline([
            corner(side, foot + 1.4),
            corner(side + 1, foot + 1.4),
            corner(side + 1, foot),
            corner(side, foot),
          ]),
        );
        b.solid(patch(sail), b.lit(nth(colours, cell * 2 + (side % 2)), tone), { flow: PI / 2, depth: scale * 0.3 });
        times(4, (i) =>
          b.fill(
            [sail(i / 4, 0.5), sail((i + 0.5) / 4, 0.3), sail((i + 1) / 4, 0.5), sail((i + 0.5) / 4, 0.7)],
            b.lit('#fff8e4', tone),
          ),
        );
      });
    sails(0, -0.2);
    sails(3, -0.5);
    spar(corner(0, -2.6), corner(0, 2.6));
    for (const z of [-1.1, 2.3]) for (const i of [0, 1]) spar(corner(i, z), corner(i + 2, z));
    sails(1, -0.15);
    sails(2, 0.15);
    for (const i of [1, 3, 2]) spar(corner(i, -2.6), corner(i, 2.6));
  });
}

/** A point on the balloon, by its angle round the neck and up from it, and whether it is on our side. */
function onBalloon(round: number, up: number) {
  const tip = 0.42;
  const [across, ahead, below] = [sin(up) * cos(round), sin(up) * sin(round), cos(up)];
  const at: Point = [across * BALLOON.radius, (below * cos(tip) - ahead * sin(tip)) * BALLOON.radius];
  return { at, seen: ahead * cos(tip) + below * sin(tip) > 0 };
}

const seenPath = (course: (t: number) => readonly [round: number, up: number]) =>
  times(70, (_, t) => onBalloon(...course(t)))
    .filter(({ seen }) => seen)
    .map(({ at }) => at);

/** The sun falls on the silk from the upper left, and comes through it at the lower right. */
const silkTone: Field = (x, y) => {
  const bulge = sqrt(clamp(1 - (hypot(x, y) / BALLOON.radius) ** 2));
  const facing = (-0.6 * x - 0.45 * y) / BALLOON.radius + 0.66 * bulge;
  return 0.2 + 0.4 * facing + 0.3 * clamp(facing) ** 26 + 0.5 * step(0.1, -0.7, facing);
};

function balloon(b: Brush) {
  const envelope = oval(0, 0, BALLOON.radius);
  const neck = onBalloon(0, 0).at;
  const hoop: Point = [0, 238];
  b.paint(envelope, (x, y) => RED(silkTone(x, y)), { flow: rays(...neck), vary: 0.07 });
  times(12, (i) => {
    const [left, right] = [0, 1].map((edge) => seenPath((t) => [((i * 2 + edge) / 24) * TAU + 0.1, t * PI]));
    if (!left || !right) return;
    const beyond = [nth(left, -1), nth(right, -1)].map(([x, y]): Point => [x * 1.2, y * 1.2]);
    b.clip(envelope, () =>
      b.paint([...left, ...beyond, ...[...right].reverse()], (x, y) => RED(silkTone(x, y) + 0.1), {
        flow: rays(...neck),
        vary: 0.07,
        edge: 0,
      }),
    );
    for (const seam of [left, right]) b.line(seam, 1, RED(0.15));
  });
  for (const twist of [-1, 1])
    times(24, (i) => {
      const cord = seenPath((t) => [((i + twist * t * 3) / 24) * TAU, 1.3 + t * 1.5]);
      if (cord.length > 4) b.line(cord, 1, (x, y) => b.lit('#ffdca8', (silkTone(x, y) - 0.6) * 1.3));
    });
  times(24, (i) => {
    const round = (i / 24) * TAU;
    const corners = [onBalloon(round, 1.3), onBalloon(round + TAU / 24, 1.3), onBalloon(round + TAU / 48, 1)];
    if (!corners.every(({ seen }) => seen)) return;
    b.line([...seenPath((t) => [round + TAU / 48, 1 - t * 0.3]), hoop], 1, '#ffe8c0');
    b.paint(poly(corners.map(({ at }) => at)), (x, y) =>
      b.lit(nth(['#fff4dc', '#2868c8', '#fff4dc', '#20b0a8'], i), (silkTone(x, y) - 0.42) * 1.2),
    );
  });
  b.key(envelope, 1.4);
  b.solid(move('-26 -6!,0 -12,26 -6!,10 20,6 40!,10 48!,-10 48!,-6 40!,-10 20', ...neck), (tone: number) =>
    RED(tone * 0.7),
  );
  b.line(segment(...hoop, 0, 248), 3);
  b.solid(oval(...hoop, 9, 4), METALS.brass);
  b.solid(rect(-12, 246, 24, 22), METALS.brass);
  b.flat(oval(0, 257, 7), '#fff8e4');
  b.flick(-2, 259, -0.9, 9, 1.6);
}

function louvres(b: Brush, side: Surface, tone: number) {
  b.paint(patch(side), WHITE_PAINT(tone), { vary: 0.05 });
  times(9, (i) => {
    b.fill(patch(side, 0.12, 0.09 + i * 0.094, 0.76, 0.042), WHITE_PAINT(tone - 0.36));
    b.fill(patch(side, 0.12, 0.09 + i * 0.094, 0.76, 0.014), WHITE_PAINT(0));
  });
}

function straw(b: Brush, x: number, y: number, reach: number, count = reach * 3) {
  times(count, () =>
    b.flick(
      x + b.jitter(reach),
      y + b.jitter(reach * 0.35),
      b.pick([0, PI]) + b.jitter(0.9),
      b.random(8, 18),
      1.3,
      b.pick(['#f8dc80', '#e0a840', '#fff0b8', '#a87030']),
      b.jitter(1),
    ),
  );
}

/** The glass ball on its pillar, with all that is painted behind it upside down inside. */
function sunshineRecorder(b: Brush, [x, y]: Point, radius: number) {
  const behind = b.snapshot();
  b.at(x, y, radius / 36, 0, () => {
    stonework(b, plane('-62 92,34 96,34 250,-62 250'), 2, 5, (tone) => SANDSTONE(tone + 0.2));
    stonework(b, plane('34 96,66 66,66 220,34 250'), 1, 5, (tone) => SANDSTONE(tone - 0.2));
    b.paint(poly('-72 84,38 88,76 52,76 64,38 102,-72 98'), '#c88870');
    b.paint(poly('-30 50,76 52,38 88,-72 84'), '#fcdcb0');
    b.shadow(oval(18, 68, 34, 10), 0.4);
    b.at(0, 68, 1, 0, () => turnedMetal(b, '26 0,26 5!,9 9,7 24', METALS.brass, { tilt: 0.35 }));
    metalRod(b, arc(0, 2, 47, 45, -0.5, PI + 0.1), 8);
    b.line(arc(0, 1, 41, 40, 0, PI - 0.3), 7, '#2850a8');
    b.line(arc(0, 1, 41, 40, 0.9, 1.5), 2, '#fc9028');
  });
  b.wash(
    oval(x, y, radius),
    (u, v) => {
      const out = hypot(u - x, v - y) / radius;
      const spread = (300 + 130 * out ** 3) / radius;
      return mix(behind(400 - (u - x) * spread, 400 - (v - y) * spread * 1.2), '#c8f8f0', 0.1 + 0.5 * out ** 8);
    },
    0.5,
  );
  b.key(oval(x, y, radius));
  b.cut(arc(x, y, radius * 0.84, radius * 0.84, 3.3, 4.6), 4, '#ffffff');
  glint(b, ...polar(x, y, 4, radius * 0.8), 18, '#ffffff');
}

export default scene(
  { colour: '#fff4c8', shade: '#283c84', ink: '#181c38', from: -2.3 },
  {
    sky(b) {
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => SKY(y / 600 + 0.16 - x / 3600),
        cloud: (tone) => CLOUD(tone + 0.2),
        cover: () => -0.04,
        from: -2.3,
        slant: -0.35,
        stretch: 2.2,
      });
    },
    cloudBank(b) {
      heapedCloud(
        b,
        [
          [690, 340, 70],
          [610, 410, 60],
          [760, 420, 70],
          [520, 470, 50],
          [660, 480, 60],
          [190, 400, 56],
          [270, 460, 50],
          [100, 460, 60],
          [0, 480, 50],
        ],
        CLOUD,
        { tone: -0.04, density: (_, y) => step(540, 470, y) },
      );
    },
    bay(b) {
      const bay = rect(-8, HORIZON, 784, 190);
      b.paint(bay, (x, y) => SEA(0.2 + (y - HORIZON) / 280 + 0.13 * noise(x, y, 130, 16)), { edge: 0 });
      b.carve(bay, { gap: 4, length: 12, colour: SEA(1), width: (x, y) => 0.6 * noise(x, y, 30, 7) - 0.1 });
    },
    island(b) {
      const ward = near(-250, 420, 200, 170);
      const land = plateau(
        {
          coast: curve('-460 -70,-330 -10,-180 10,-40 -20,60 20,130 110,110 260'),
          inland: curve('-480 520,-200 520,0 480'),
          height: (x, y) => 5 + 22 * step(-170, 0, x) + 76 * ward(x, y) * (1 - 0.14 * abs(noise(x, y, 70))),
          block: 13,
        },
        [700, 300],
      );
      surf(b, '-8 596,60 588,200 585,340 590,450 584,520 570', 3);
      landform(b, rect(-8, 420, 560, 190), view({ at: [384, 586], scale: 1, pitch: 8 }), land, {
        colour({ at: [x, y, z], normal, proud }) {
          if (normal[2] < 0.7) return SANDSTONE(0.55 - normal[0] * 0.4 + proud * 0.15);
          const [rig, row] = [(x - y * 0.2) / 34 + floor(z / 9 + 0.4) * 0.37, z / 9 + 0.4];
          const walled = fract(rig) < 0.05 || fract(row) < 0.07;
          const field = walled
            ? '#486058'
            : nth(['#88c048', '#489850', '#b8d060', '#985838', '#70b058'], floor(rig) * 2 + floor(row) ** 2);
          return mix(b.lit(mix(field, '#9870a8', step(42, 46, z)), -normal[0] * 1.2), SKY(0.7), 0.2);
        },
      });
      havenInLittle(b, [150, 582], 0.52);
    },
    shipping(b) {
      b.shadow(oval(584, 600, 60, 5), 0.35);
      steamer(b, view({ at: [584, 596], scale: 0.95, yaw: -14, pitch: 6 }), { dressed: true, wind: 0.7 });
      boat(b, 736, 620, 24, { colour: '#e04030', sail: '#c87038' });
    },
    headland(b) {
      const sunlit = near(360, 770, 330, 90);
      turf(b, [...BROW, ...points('790 970,-20 970')], GRASS, {
        blade: [4, 22],
        wind: 0.5,
        flowers: ['#fff8e0'],
        tone: (x, y) => 0.26 * sunlit(x, y) - 0.16 * step(840, 960, y),
      });
    },
    cloudShadow(b) {
      b.shade(
        rect(-8, 780, 784, 190),
        (x, y) => 0.42 * step(850, 890, y + 0.14 * abs(x - 420) + 16 * noise(x, y, 120, 30)),
        { flow: -1.1 },
      );
    },
    kites(b) {
      boxKite(b, [668, 92], 24, 0.7, ['#f89818', '#e84828', '#e83c8c', '#7840b8'], [620, 634]);
      boxKite(b, [190, 330], 14, 0.8, ['#20a878', '#186890', '#f89818', '#e84828'], [22, 622]);
      boxKite(b, [130, 120], 30, 0.5, ['#7840b8', '#e83c8c', '#f8b020', '#f07020'], [22, 622]);
    },
    balloon(b) {
      b.line('366 468,352 510,364 560,346 620,340 690', 1.4, '#fff8e0');
      b.at(BALLOON.x, BALLOON.y, 1, BALLOON.lean, () => balloon(b));
    },
    gulls(b) {
      for (const [x, y, span, facing, bank] of [
        [62, 40, 76, 70, 44],
        [552, 28, 60, -70, -40],
        [32, 272, 70, 70, -44],
        [230, 84, 48, 70, -44],
      ] as const)
        wheelingSeabird(b, [x, y], span, { facing, bank, beat: 0.35, above: -14 });
    },
    kiteFliers(b) {
      onlooker(b, islander('first boy', 'boy'), [14, 678], { pose: 'hold-up', facing: 70, leftHand: [22, 622] });
      onlooker(b, islander('third boy', 'boy'), [606, 704], { pose: 'hold-up', facing: 70, leftHand: [620, 634] });
      b.shadow(oval(116, 684, 70, 5), 0.4);
      presently(b, { at: [142, 686], size: statureAt(686), pose: 'graze', facing: 62, cart: true });
    },
    crowd(b) {
      const armsUp = (left: number, right: number): Partial<FigureOptions> => ({
        leftHand: { at: [left, 118, 4], grip: 'open', elbow: [1, -0.6, 0] },
        rightHand: { at: [-right, 116, 4], grip: 'open', elbow: [1, -0.6, 0] },
      });
      onlooker(b, CAST.crake, [262, 700], { facing: 50, expression: 'calm' });
      onlooker(b, CAST.umphray, [292, 708], { pose: 'look-out', facing: 46, expression: 'surprised' });
      onlooker(b, islander('cooper', 'man'), [318, 698], { pose: 'wave', facing: 30 });
      onlooker(b, CAST.fergus, [396, 704], { pose: 'dance', facing: 40 });
      onlooker(b, CAST.erland, [452, 712], { facing: -24, ...armsUp(40, 44) });
      onlooker(b, CAST.nilo, [490, 722], { pose: 'wave', facing: -50 });
      onlooker(b, CAST.rendall, [240, 730], { pose: 'hands-clasped', facing: 60, expression: 'smile' });
      onlooker(b, CAST.tibbet, [298, 774], { pose: 'hands-behind', facing: 48, expression: 'smile' });
      onlooker(b, CAST.grannyYule, [562, 726], { pose: 'hands-clasped', facing: -56 });
      onlooker(b, VARIANTS.mossieInSpectacles, [354, 806], { facing: 14, head: { nod: -20 }, ...armsUp(30, 24) });
      b.shadow(oval(530, 808, 40, 7), 0.4);
      certifiedLowrie(b, lookingUp([514, 810], { pose: 'dance', facing: -24, ...armsUp(36, 26) }));
      onlooker(b, CAST.wintle, [430, 872], {
        pose: 'walk',
        facing: -44,
        expression: 'talk',
        rightHand: { at: [-12, 112, 20], grip: 'point' },
        carry: 'left',
      });
    },
    crates(b) {
      for (const [x, y, width] of [
        [40, 770, 52],
        [330, 936, 70],
      ] as const) {
        b.shadow(oval(x + 30, y - 4, width * 0.7, 10), 0.4);
        straw(b, x, y, width * 0.7);
        crate(b, x, y, width, width * 0.56, { colour: '#e0a860', depth: width * 0.36 });
        straw(b, x + 8, y - width * 0.66, width * 0.3, 150);
      }
    },
    windCups(b) {
      const [x, y] = [692, 396];
      b.solid(
        ribbon(segment(x, 790, x, y + 60), (t) => 13 - t * 5),
        WHITE_PAINT,
        { flow: PI / 2 },
      );
      metalRod(b, segment(x, y + 70, x, y), 5, METALS.iron);
      b.solid(oval(x, y + 84, 21), METALS.brass);
      b.flat(oval(x, y + 84, 16), '#fff8e4');
      times(10, (i) =>
        b.line(
          [11, 15].map((out) => polar(x, y + 84, (i / 10) * TAU, out)),
          1,
        ),
      );
      b.flick(x - 3, y + 87, -0.8, 18, 3, RED(0.4));
      for (const start of [0.9, 2.5, 4.05, 5.6]) b.cut(arc(x, y, 80, 40, start, start + 0.7), 2.4, '#fffce8', 0.85);
      for (const turn of [2.03, 0.46, 3.6, 5.17]) {
        const cup: Point = [x + 62 * cos(turn), y + 28 * sin(turn)];
        metalRod(b, [[x, y], cup], 4);
        b.at(...cup, 0.72, sin(turn) < 0 ? 0 : PI, () => {
          const mouth = 6 + 14 * abs(cos(turn));
          b.solid([...arc(0, 0, 28, 25, -PI / 2, PI / 2), ...arc(0, 0, mouth, 25, PI / 2, PI * 1.5)], METALS.copper);
          if (cos(turn) > 0.6) return;
          b.paint(oval(0, 0, mouth, 25), (_, v) => METALS.copper(0.3 + v / 80));
          b.key(oval(0, 0, mouth - 1, 24), 2, METALS.copper(0.95));
        });
      }
      b.solid(oval(x, y, 7), METALS.brass);
    },
    jessAndIda(b) {
      onlooker(b, CAST.jess, [164, 884], {
        pose: 'hands-clasped',
        facing: 50,
        head: { tilt: 8 },
        expression: 'calm',
        leftHand: { at: [5, 60, 19] },
        rightHand: { at: [-7, 59, 18] },
        between: ({ rightHand: [x, y] }) => times(3, (i) => straw(b, x + 6, y - i * 9, 15, 90)),
      });
      onlooker(b, CAST.ida, [238, 946], {
        pose: 'read',
        facing: -52,
        head: { nod: -14, turn: -10 },
        expression: 'calm',
        holdsInBoth: BELONGINGS.letter,
      });
    },
    screen(b) {
      const box = VIEW.moved(VIEW.ground(652, 1136), 8);
      const [half, deep, shelf, high] = [1.15, 0.8, 3.8, 2.1];
      const timber = (from: Spot, to: Spot, tone: number) =>
        b.paint(ribbon(box.path([from, to]), 13), WHITE_PAINT(tone), { flow: PI / 2 });
      for (const side of [-1, 1]) {
        timber([side, deep, 0], [side, deep, shelf], 0.3);
        timber([side, -deep, shelf], [-side, -deep, 0.6], 0.45);
      }
      for (const side of [-1, 1]) timber([side * 1.05, -deep, 0], [side * 1.05, -deep, shelf], 0.7);
      louvres(b, box.wall([-half, deep], [half, deep], shelf).surface(0, 0, half * 2, high), 0.24);
      const flank = (side: number) =>
        box.wall([side * half, -deep], [side * half, deep], shelf).surface(0, 0, deep * 2, high);
      louvres(b, flank(1), 0.42);
      b.paint(box.floor(shelf).rect(-half, -deep, half * 2, deep * 2), WHITE_PAINT(0.55));
      louvres(b, flank(-1), 0.9);
      const front = box.wall([-half, -deep], [half, -deep], shelf);
      for (const across of [1.84, 2.06]) {
        b.flat(front.rect(across - 0.08, 0.6, 0.16, 1.1, -0.1), '#fff0c8');
        b.line([front.point(across, 0.72, -0.1), front.point(across, 1.62, -0.1)], 2.2, '#e02828');
        b.dot(...front.point(across, 0.72, -0.1), 3, '#e02828');
      }
      for (const across of [0, half * 2 - 0.12])
        b.paint(front.rect(across, 0, 0.12, high), WHITE_PAINT(0.92), { flow: PI / 2 });
      b.paint(front.rect(0, -0.14, half * 2, 0.16), WHITE_PAINT(0.88));
      b.shadow(oval(...box.point(0, -0.3, shelf), 50, 9), 0.5);
      sundries(b, { at: box.point(-0.06, -0.5, shelf), size: 400, pose: 'sit', facing: -34, look: 24, above: 12 });
      const roof: Surface = (u, v) => box.point(lerp(-1.32, 1.32, u), lerp(1, -0.92, v), shelf + high + v * 0.2);
      b.flat(move(patch(roof), 0, 9), WHITE_PAINT(0.55));
      times(6, (i) =>
        b.paint(patch(roof, i / 6, 0, 1 / 6, 1), WHITE_PAINT(0.95 - (i % 2) * 0.18), {
          flow: -1.4,
          edge: 0.6,
          vary: 0.08,
        }),
      );
      const [x, y] = front.point(half, high / 2);
      b.detail('cat-on-strength', rect(x - 124, y - 116, 204, 204));
    },
    sunBall: (b) => sunshineRecorder(b, [66, 846], 33),
    primroses(b) {
      for (const [x, y] of points('140 968,440 962,500 944')) {
        tuft(b, x - 14, y, 34, { tones: GRASS, wind: 0.5 });
        wildFlower(b, 'primrose', x, y, b.random(24, 34));
      }
    },
  },
);
