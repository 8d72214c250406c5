import { plus, scaled } from '../../figure/space';
import { fade } from '../../medium/colour';
import { abs, hypot, nth } from '../../medium/maths';
import type { Point, Shape } from '../../medium/shapes';
import type { Spot } from '../view';
import { backGreen } from './back-greens';
import { boatyard } from './boatyard';
import { chapel, type ChapelOptions } from './chapel';
import { aunts, cliffParts, harrows } from './cliffs';
import { isSand, paintGround } from './ground';
import { house, washingOf, type Household } from './households';
import { COASTS, heightAt, HOUSES, LANDMARKS, QUAY_LEVEL, seaLevel, STATION_LEVEL } from './map';
import { corners } from './outlines';
import { pier, quay } from './pier';
import { Relief } from './relief';
import { place, type Anchor, type Part, type Site } from './site';
import { turned } from './solids';
import { station } from './station';
import { towerAnchors, type TowerOptions } from './tower';
import { sands, setts, wadeFurniture } from './wade';
import { washingLine, type Garment } from './washing';
import { boatShed, peatStack, ruin } from './yards';

interface IslandOptions extends TowerOptions, ChapelOptions {
  /** From 0 at low water to 1 at high. The Wade starts to cover at 0.5. */
  readonly tide?: number;
  readonly washing?: boolean;
  /** Hangs a yellow duster on every line. */
  readonly dusters?: boolean;
  /** Enlarges the buildings, as Ida does in far views and on maps. */
  readonly enlarge?: number;
  /** Exaggerates the Ward. */
  readonly hill?: number;
  readonly lands?: readonly (keyof typeof COASTS)[];
}

const [HAVEN_X, HAVEN_Y] = LANDMARKS.haven;
const LOADS: readonly (readonly Garment[])[] = [
  ['sheet', 'duster', 'shirt', 'sock'],
  ['jersey', 'drawers', 'duster', 'sheet'],
  ['shirt', 'duster', 'jersey'],
];
const onQuay = (x: number, y: number) => abs(x - HAVEN_X + 10) < 225 && abs(y - HAVEN_Y) < 9;

function shoals(s: Site, coast: Shape, sea: number) {
  for (const reach of coast.length > 1000 ? [330, 150] : [95, 60]) {
    const rim = coast.map(([x, y], i): Spot => {
      const [before, after] = [nth(coast, i - 12), nth(coast, i + 12)];
      const share = reach / hypot(after[0] - before[0], after[1] - before[1]);
      return [x + (after[1] - before[1]) * share, y + (before[0] - after[0]) * share, sea];
    });
    s.b.fill(s.view.outline(rim), fade('#50d0c0', 0.17));
  }
}

function paintIsland(s: Site, options: IslandOptions) {
  const {
    tide = 0.3,
    washing = !s.weather.night && !s.weather.snow,
    dusters = true,
    enlarge = 1,
    hill = 1,
    lands = ['head', 'ullasay', 'loaf'],
    guests = [],
    ...rest
  } = options;
  const sea = seaLevel(tide);
  const relief = new Relief(s, (x, y) => heightAt(x, y, hill));
  /** Enlarged buildings of the Haven move apart, so that the village keeps its plan. */
  const standing = ([x, y]: Point): Spot => {
    const spread = hypot(x - HAVEN_X, y - HAVEN_Y) < 400 ? enlarge : 1;
    const at: Point = [HAVEN_X + (x - HAVEN_X) * spread, HAVEN_Y + (y - HAVEN_Y) * spread];
    return [...at, relief.height(...at)];
  };
  const built = (where: Point, reach: number, draw: (there: Site) => unknown, turn = 0): Part => {
    const at = standing(where);
    return {
      at,
      draw: () =>
        s.shows(at, (reach + 90) * enlarge) &&
        relief.behind(at, reach * enlarge, () => draw(s.moved(at, turn, enlarge))),
    };
  };
  const offshore = (where: Point, draw: (there: Site) => unknown): Part => ({
    at: [...where, sea],
    draw: () => draw(s.moved([...where, sea], 0, Math.sqrt(enlarge))),
  });
  const households = Object.entries(HOUSES) as [Household, Point][];
  const lineOf = ([x, y]: Point): Point =>
    abs(y - HAVEN_Y) < 50 ? [x, y + 42] : abs(y - HAVEN_Y - 100) < 20 ? [x, y + 38] : [x - 27, y];
  const haven = s.moved([HAVEN_X, HAVEN_Y, QUAY_LEVEL], 0, enlarge);
  const causeway = s.moved([...LANDMARKS.wade, 0]);
  const parts: Part[] = [];

  for (const land of lands) if (land !== 'ullasay' || haven.size() < 0.6 * enlarge) shoals(s, COASTS[land], sea);
  if (lands.includes('head')) sands(causeway, sea);
  for (const land of lands) relief.addLand(COASTS[land]);
  s.inOrder([
    ...lands.flatMap((land) => cliffParts(s, relief, COASTS[land], sea, (x, y) => onQuay(x, y) || isSand(x, y))),
    ...(lands.length > 1
      ? [
          offshore(LANDMARKS.aunts, (there) => aunts.on(there, {})),
          offshore(LANDMARKS.harrows, (there) => harrows.on(there, {})),
        ]
      : []),
  ]);
  const beyondLand = (spot: Spot) => s.shows(spot, 0) && !relief.shows(spot);
  if (lands.includes('head')) setts(causeway, sea, (spot) => beyondLand(plus(spot, [...LANDMARKS.wade, 1])));
  paintGround(s, relief);

  if (lands.includes('head')) {
    const inYard = guests
      .filter(({ at }) => hypot(at[0], at[1]) < 65)
      .map((guest) => ({ ...guest, at: plus(guest.at, [0, 0, -STATION_LEVEL]) }));
    parts.push(
      built(LANDMARKS.tower, 65, (there) =>
        station.on(there, { ...rest, washing: washing ? undefined : [], guests: inYard }),
      ),
    );
    parts.push(
      ...wadeFurniture(causeway, tide)
        .map((part) => ({ ...part, at: plus(part.at, [...LANDMARKS.wade, 0]) }))
        .filter(({ at }) => relief.shows(plus(at, [0, 0, 6]))),
    );
  }
  if (lands.includes('ullasay')) {
    if (enlarge === 1)
      for (const [i, [, where]] of households.entries())
        if (abs(where[1] - HAVEN_Y - 60) < 60) backGreen(s, relief, where, i);
    if (enlarge < 2)
      relief.behind([HAVEN_X, HAVEN_Y, QUAY_LEVEL], 240 * enlarge, () =>
        quay(haven, corners(-240, 0, 480, 23), sea - QUAY_LEVEL),
      );
    households.forEach(([of, where], i) => {
      parts.push(
        built(
          where,
          22,
          (there) => house.on(there, { of, smoke: i % 3 === 1 }),
          where[1] > HAVEN_Y + 50 ? 11 * Math.sin(i * 2.4) : 0,
        ),
      );
      const load = (washingOf(of) ?? nth(LOADS, i)).filter((kind) => dusters || kind !== 'duster');
      if (washing)
        parts.push(
          built(
            lineOf(where),
            14,
            (there) =>
              there.size() > 0.5 &&
              washingLine.on(there.moved([0, 0, 0], 0, load.length > 5 ? 1 : 1.45), { washing: load }),
          ),
        );
      if (where[1] > HAVEN_Y + 50)
        parts.push(built([where[0] + 21, where[1] - 2], 8, (there) => there.size() > 1 && peatStack.on(there, {}), 80));
    });
    parts.push(
      built(LANDMARKS.ward, 200, (there) =>
        turned(
          there,
          [
            [16, -4],
            [11, 14],
            [2, 26],
          ],
          '#887090',
        ),
      ),
      built(LANDMARKS.chapel, 70, (there) => chapel.on(there, rest)),
      built([HAVEN_X - 182, HAVEN_Y + 32], 60, (there) => boatyard.on(there, {})),
      built([HAVEN_X + 176, HAVEN_Y + 33], 20, (there) => ruin.on(there, {})),
      built([HAVEN_X + 212, HAVEN_Y + 38], 20, (there) => ruin.on(there, {}), 90),
      built([HAVEN_X + 140, HAVEN_Y + 98], 16, (there) => boatShed.on(there, {}), -14),
      built([HAVEN_X - 140, HAVEN_Y + 98], 16, (there) => boatShed.on(there, { colour: '#2c7478' }), 12),
      {
        at: [HAVEN_X + 160 * enlarge, HAVEN_Y - 70 * enlarge, 0],
        draw: () =>
          relief.behind([...LANDMARKS.pier, QUAY_LEVEL], 200 * enlarge, () =>
            pier.on(haven.moved([160, 0, 0]), { tide }),
          ),
      },
    );
  }
  s.inOrder([...parts, ...guests.filter(({ at }) => hypot(at[0], at[1]) >= 65)]);

  const each = (spot: (where: Point) => Spot) =>
    Object.fromEntries(households.map(([of, where]) => [of, s.anchor(spot(where))])) as Record<Household, Anchor>;
  return {
    ...towerAnchors(s.moved([0, 0, STATION_LEVEL], 0, enlarge)),
    kettle: s.anchor(standing(LANDMARKS.kettle)),
    clock: s.anchor(plus(standing(LANDMARKS.chapel), [0, -7, 30.4], enlarge)),
    pier: haven.anchor([160, -70, 0]),
    doors: each((where) => plus(standing(where), [0, -9, 0], enlarge)),
    lines: each((where) => plus(standing(lineOf(where)), [0, 0, 5], enlarge)),
  };
}

/** The island with its origin moved to a spot on the map, so that a camera can be set up close by. */
const about = (origin: Spot, lands: IslandOptions['lands']) =>
  place((s, { guests = [], ...options }: IslandOptions) =>
    paintIsland(s.moved(scaled(origin, -1)), {
      lands,
      ...options,
      guests: guests.map((guest) => ({ ...guest, at: plus(guest.at, origin) })),
    }),
  );

/** Everything, about the sea under the tower. */
export const island = about([0, 0, 0], undefined);
/** The Head with its station and the Wade, about the sea under the tower. */
export const headland = about([0, 0, 0], ['head']);
/** The Haven and the land behind it, about the middle of the quay's edge. */
export const village = about([HAVEN_X, HAVEN_Y, QUAY_LEVEL], ['ullasay']);
