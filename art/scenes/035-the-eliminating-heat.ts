import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { lerp, PI, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { along, heading, move, oval, points, poly, rect, ribbon, rotate, rough, type Point } from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cumulus } from '../motifs/clouds';
import { teapot } from '../motifs/crockery';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { ripples, swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { sky } from '../motifs/sky';
import { foam, surf } from '../motifs/surf';
import { FOAM, ROCKS } from '../motifs/tones';
import { headland } from '../places/outdoors/island';
import { view } from '../places/view';
import { clinkerBoat, hullOf, LARCH, type BoatDesign, type Hull } from '../props/clinker-boat';
import { AFTER_YOU, BY_ALL_MEANS, GUNN_PAINT } from '../props/gunn-boats';
import { lugSail, TAN } from '../props/lug-sail';
import { theLoaf } from '../props/the-loaf';

const HORIZON = 138;
const SEA = ramp('#0c1c5c #123c8c #1468ac #18a4a8 #88dcc0 #fffce8');
const CLOUD = ramp('#5c84c4 #a4c0e4 #e8f0f0 #fffdf0');

interface Entry {
  readonly at: Point;
  /** Sheet units to a foot. */
  readonly scale: number;
  /** Degrees: 0 to the right, 90 away from us. */
  readonly course: number;
  readonly sheet: number;
  readonly sail?: Colour;
  readonly hoist?: number;
  /** Paints on the sail, before the crew. */
  readonly onSail?: () => unknown;
}

/** The nine boats in front, from the farthest: x, y, scale, course, sheet, hull and sail. */
const FLEET = [
  [632, 204, 4, 170, 25, '#f8f0dc', '#e88840'],
  [200, 232, 4.8, 195, 30, '#f08828', '#e8a860'],
  [714, 236, 5.2, 150, 25, '#e85c88', '#c85030'],
  [128, 280, 5.8, 200, 30, '#f8f0dc', '#d05830'],
  [66, 352, 6.8, 205, 35, '#58c058', '#e88840'],
  [700, 346, 6.6, 45, -35, '#f8a830', '#f0b068'],
  [590, 402, 7.6, 25, -25, '#a860c8', '#d05830'],
  [322, 398, 7.6, 5, -20, '#f8f0dc', '#f0b068'],
  [440, 440, 8.6, 12, -20, '#f07830', '#b84028'],
] as const;

function wake(b: Brush, { view: sea, length, waterline, gunwale }: Hull) {
  const foot = sea.scaleAt();
  b.carve(move(gunwale, foot * 1.3, foot * 2.6), { gap: 3.4, width: 0.8, colour: SEA(0.05), alpha: 0.7, loose: true });
  for (const side of [-1, 1])
    times(foot * 5, () => {
      const [from, spread] = [b.random(1.25), b.random() ** 2];
      const furrow = times(10, (_, t) => {
        const aft = from + t * 0.16;
        const [, abeam] = waterline(side, 1 - Math.min(0.5, aft));
        return sea.point(
          length * (0.44 - aft),
          abeam + side * (0.3 + spread * (0.8 + aft * 2.4)) + 0.16 * noise(aft * 6, spread * 5),
          0,
        );
      });
      b.cut(furrow, foot * b.random(0.08, 0.3) * (1.4 - from), SEA(b.random(0.72, 1.2) - from * 0.12), 0.9);
    });
}

function bowWave(b: Brush, { view: sea, waterline }: Hull) {
  const foot = sea.scaleAt();
  const side = sea.eye[1] > 0 ? 1 : -1;
  surf(b, sea.path(times(24, (_, u) => waterline(side, u))), foot * 0.22);
  times(foot * 4, () => {
    const [x, y] = waterline(side, b.random(0.5, 0.9));
    b.dot(...sea.point(x, y + side * b.random(0.8, 2.4), b.random(1.4)), b.random(0.5, 0.6 + foot * 0.07), FOAM);
  });
}

function racer(
  b: Brush,
  design: BoatDesign,
  { at, scale, course, sheet, sail = TAN, hoist, onSail }: Entry,
  crew: (hull: Hull) => unknown,
): Hull {
  const sea = view({ at, scale, pitch: lerp(8, 23, (at[1] - HORIZON) / 600), distance: 70 }).moved([0, 0, 0], course);
  const heel = Math.sign(sheet) * 9;
  wake(b, hullOf(sea, design, { heel }));
  const hull = clinkerBoat(b, sea, design, {
    heel,
    rudder: true,
    nameAt: 'quarter',
    aboard: (own) => {
      lugSail(b, own, { sheet, colour: sail, pennant: design.colour, hoist });
      onSail?.();
      // Legs reach below the floorboards, and would show under the hull.
      const rail = sea.path(times(20, (_, u) => own.plank(course < 90 ? -1 : 1, u, 0.9)));
      b.clipOut([...rail, ...move(rail, 0, scale * 8).reverse()], () => crew(own));
    },
  });
  bowWave(b, hull);
  return hull;
}

/** The sun in the belly of a near sail, the curved shadow of its mast, and twenty years of darning. */
function weatheredSail(b: Brush, [x, y]: Point, darns: string) {
  b.at(x, y, 1, 0.12, () => {
    const belly = near(4, 10, 40, 54);
    b.shine(oval(4, 10, 76, 96), (u, v) => 0.75 * belly(u, v));
    for (const [u, v] of points(darns)) {
      const darn = rotate(rough(rect(u, v, b.random(20, 36), b.random(22, 40)), 2, 12), b.jitter(0.4));
      b.paint(darn, b.pick(['#b04424', '#9c3c24', '#f0ac68']), { flow: PI / 2, edge: 0.5 });
      times(22, (_, t) => b.at(...along(darn, t), 1, heading(darn, t), () => b.line('0 -2.4,0 2.4', 0.9, '#ffe8bc')));
    }
    b.fill(
      ribbon('48 -70,32 -10,42 50,80 108', (t) => 5 + t * 6),
      '#8c3420',
      0.45,
    );
  });
}

const seat = ({ view: sea, spot }: Hull, ahead: number, abeam = 0): Point => sea.point(...spot(ahead, abeam, 1.5));

function oldSister(seed: number, shawl: Colour): Person {
  const woman = islander(seed, 'woman');
  return {
    ...woman,
    face: { lined: true, spectacles: '#584030' },
    hair: { colour: '#f2eee8', style: 'bun' },
    hat: { kind: 'mutch', cloth: '#fff8ec' },
    shawl: { cloth: shawl },
  };
}

/** Returns the outline round the line, from the sternpost to where it enters the sea. */
function tautLine(b: Brush, { view: sea, sternpost }: Hull, [x, y]: Point): Point[] {
  const post = sea.point(...sternpost);
  b.cut(
    [
      [x, y],
      [x + (x - post[0]) * 0.3, y + (y - post[1]) * 0.3],
    ],
    4,
    SEA(0.7),
    0.7,
  );
  ripples(b, x, y, 30, { tilt: 0.4 });
  rope(b, [post, [x, y]], 5, '#fcd888');
  b.solid(oval(...post, 7, 5), '#fcd888');
  times(14, () => b.flick(x + b.jitter(5), y + 3, b.jitter(1.3) - PI / 2, b.random(8, 20), 2.6, FOAM, b.jitter(0.6)));
  return [...oval(...post, 36, 16), ...oval(x, y, 20)];
}

export default scene(
  { colour: '#fff0c0', shade: '#283c88', ink: '#121a3c', from: -2.6 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#2870c4 #68b4e0 #d8f0e4'));
      for (const [x, y, width, height] of [
        [330, 84, 230, 70],
        [640, 104, 300, 96],
        [40, 50, 170, 50],
        [480, 128, 130, 30],
      ] as const)
        cumulus(b, x, y, width, height, CLOUD);
    },
    sea(b) {
      const shoal = near(400, 360, 300, 130);
      swell(b, rect(-8, HORIZON, 784, 830), SEA, {
        size: 130,
        steep: 1.25,
        whitecaps: 0.24,
        tone: (x, y) => 0.2 * shoal(x, y) - 0.05 + 0.08 * noise(x + y, y, 260, 110),
      });
    },
    theHead: (b) =>
      b.clip(rect(-8, -8, 240, 190), () =>
        b.haze('#a8d0e8', 0.2, () =>
          headland(b, view({ at: [120, 156], scale: 0.26, yaw: 35, pitch: 3, distance: 4000, stretch: 1.4 }), {
            enlarge: 3,
          }),
        ),
      ),
    loaf(b) {
      foam(b, rect(170, 270, 460, 120), '226 310,310 334,400 340,490 334,576 310', { reach: 30 });
      theLoaf(b, 400, 308, 350);
      for (const outcrop of [
        '188 330,198 300,214 292,228 332',
        '388 178,396 160,412 160,420 178',
        '270 244,282 224,306 216,312 234',
        '500 226,508 208,530 220,538 238',
      ])
        crag(b, rough(poly(outcrop), 2, 8), ROCKS.sandstone, { block: [10, 14] });
      surf(b, '182 330,208 335,234 332', 4);
      b.line('300 282,380 258,470 246,410 216,398 184', 2.6, '#e0d090', 0.8);
      for (const [x, y, span, pose] of [
        [196, 36, 50, 'glide'],
        [482, 34, 56, 'up'],
        [528, 52, 30, 'glide'],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { pose });
      b.line('404 168,404 112', 2.4, '#503040');
      b.flat('404 112!,386 116,366 112!,376 123!,364 134!,386 136,404 132!', '#e83830');
      for (const [x, y, length, pose] of [
        [356, 200, 24, 'looking'],
        [440, 226, -26, 'grazing'],
        [336, 240, 26, 'lying'],
        [500, 250, 24, 'grazing'],
      ] as const)
        sheep(b, x, y, length, { pose });
    },
    fleet(b) {
      FLEET.forEach(([x, y, scale, course, sheet, colour, sail], place) => {
        const hands = place === FLEET.length - 1 ? 7 : 2;
        racer(b, { length: 17, beam: 6, colour, trim: '#fff4dc' }, { at: [x, y], scale, course, sheet, sail }, (hull) =>
          times(hands, (i, t) =>
            figure(b, islander(place * 7 + i, hands > 2 ? 'boy' : 'man'), {
              at: seat(hull, lerp(hands > 2 ? 5 : -1, -5, t)),
              on: 'seat',
              size: scale * 7.5,
              pose: 'row-pull',
              facing: course < 90 ? 70 : -70,
              shadow: false,
            }),
          ),
        );
      });
    },
    oldSisters(b) {
      const tub = { length: 9.5, beam: 6, freeboard: 1.9, colour: '#28884c', trim: '#fce4c0', name: 'MOTHER' };
      const { gunwale } = racer(
        b,
        tub,
        { at: [676, 548], scale: 17.5, course: 14, sheet: -30, sail: '#e8a878', hoist: 1.05 },
        (hull) => {
          const seated = { on: 'seat', size: 138, above: 18, shadow: false } as const;
          figure(b, oldSister(3, '#8c48a8'), {
            ...seated,
            at: seat(hull, -2.6),
            pose: 'drink',
            facing: 50,
            holds: BELONGINGS.cup,
          });
          figure(b, oldSister(6, '#e05880'), {
            ...seated,
            at: seat(hull, 0.4),
            pose: 'knit',
            facing: -10,
            holdsInBoth: BELONGINGS.knitting,
          });
        },
      );
      const sock = ribbon('684 506,686 524,684 542,696 549', 10);
      b.flat(sock, '#fff4dc');
      b.clip(sock, () => times(6, (i) => b.fill(rect(674, 508 + i * 8, 30, 4), '#e03830')));
      for (const needle of ['668 494,694 509', '700 493,675 509']) b.flat(ribbon(needle, 2), '#fff', 0.6);
      b.solid(rect(718, 512, 36, 5), LARCH);
      teapot(b, 736, 512, 22);
      b.detail('old-sisters', [...move(gunwale, 0, -54), ...move(gunwale, 0, 34)]);
    },
    brothers(b) {
      const seated = {
        on: 'seat',
        size: 205,
        pose: 'row-pull',
        adjust: { lean: 4 },
        above: 18,
        shadow: false,
      } as const;
      const red = racer(
        b,
        AFTER_YOU,
        {
          at: [244, 752],
          scale: 22,
          course: 50,
          sheet: -42,
          sail: '#dc7030',
          hoist: 0.9,
          onSail: () => weatheredSail(b, [196, 514], '-54 -62,-16 -8,-66 6'),
        },
        (hull) => {
          const at = seat(hull, -3, 0.6);
          const { leftHand } = figure(
            b,
            { ...CAST.erland, hat: undefined },
            {
              ...seated,
              at,
              facing: 55,
              expression: 'worried',
              rightHand: hull.view.point(...hull.tiller),
              leftHand: [at[0] + 68, at[1] - 122],
            },
          );
          b.at(...leftHand, 1, 0, () => {
            b.solid('-3 -12!,14 -16,32 -10,42 6!,26 2,14 8,-1 10!', GUNN_PAINT.erland, { edge: 1.8 });
            b.solid(oval(43, 9, 5.5), GUNN_PAINT.erland);
            b.solid(rect(-4, -13, 7, 24), b.lit(GUNN_PAINT.erland, 0.2));
          });
        },
      );
      const blue = racer(
        b,
        BY_ALL_MEANS,
        {
          at: [556, 852],
          scale: 23,
          course: 46,
          sheet: -42,
          sail: '#dc7030',
          hoist: 0.84,
          onSail: () => weatheredSail(b, [510, 614], '-44 -62,-60 4'),
        },
        (hull) => {
          const at = seat(hull, -3.2, -0.7);
          figure(b, CAST.fergus, {
            ...seated,
            at,
            facing: -70,
            leftHand: hull.view.point(...hull.tiller),
            rightHand: { to: [at[0] - 70, at[1] - 84], grip: 'open', palm: 'up' },
          });
        },
      );
      b.detail('taut-lines', [...tautLine(b, red, [36, 880]), ...tautLine(b, blue, [290, 930])]);
    },
    terns(b) {
      flyingBird(b, 'tern', 48, 690, 84, { pose: 'up', rotation: -0.2 });
      flyingBird(b, 'tern', 716, 640, 74, { pose: 'down', rotation: -0.2 });
    },
  },
);
