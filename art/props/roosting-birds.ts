import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, type Colour } from '../medium/colour';
import { fromEdge, near, type Field } from '../medium/fields';
import { abs, hypot, lerp, nth, PI, step, times } from '../medium/maths';
import { along, arc, move, oval, rough, shape, type Point } from '../medium/shapes';
import { featherOutline } from '../motifs/feather-outline';
import { convexHull } from '../places/outdoors/outlines';

interface Plumage {
  readonly back: Colour;
  readonly head: Colour;
  readonly throat: Colour;
  readonly breast: Colour;
  readonly belly: Colour;
  readonly flank: Colour;
  readonly quills: Colour;
  /** The pale edge of each wing feather. */
  readonly fringe: Colour;
  readonly bill: Colour;
  /** Its length and depth. */
  readonly billSize: Point;
  readonly spots?: Colour;
  readonly brow?: Colour;
  readonly eyeRing?: Colour;
  readonly mask?: Colour;
  readonly crest?: Colour;
  readonly wingBar?: Colour;
}

const PLUMAGES = {
  redwing: {
    back: '#80502c',
    head: '#6c4028',
    throat: '#fff0cc',
    breast: '#fce4b4',
    belly: '#fff4dc',
    flank: '#e8481c',
    quills: '#543020',
    fringe: '#c89050',
    bill: '#c88c30',
    billSize: [19, 8],
    spots: '#54301c',
    brow: '#fff0c0',
  },
  fieldfare: {
    back: '#9c401c',
    head: '#848ca0',
    throat: '#fce0a0',
    breast: '#f4a838',
    belly: '#fff4e0',
    flank: '#fcecd0',
    quills: '#402c38',
    fringe: '#c0a498',
    bill: '#f8b828',
    billSize: [19, 8],
    spots: '#301c24',
    brow: '#dce0e4',
  },
  thrush: {
    back: '#a06c30',
    head: '#9c6830',
    throat: '#fff0c8',
    breast: '#fcd078',
    belly: '#fff4dc',
    flank: '#ecc070',
    quills: '#744420',
    fringe: '#e4b060',
    bill: '#84542c',
    billSize: [18, 8],
    spots: '#40241c',
    eyeRing: '#fff0c8',
  },
  starling: {
    back: '#185c54',
    head: '#402c68',
    throat: '#582c78',
    breast: '#146c60',
    belly: '#28285c',
    flank: '#502c70',
    quills: '#1c2440',
    fringe: '#d89c58',
    bill: '#8c7458',
    billSize: [25, 7],
    spots: '#fff0d0',
  },
  blackbird: {
    back: '#282c50',
    head: '#282844',
    throat: '#343458',
    breast: '#38386c',
    belly: '#282c50',
    flank: '#282c50',
    quills: '#1c1c38',
    fringe: '#6064a0',
    bill: '#ffa010',
    billSize: [21, 9],
    eyeRing: '#ffb018',
  },
  brambling: {
    back: '#f08828',
    head: '#484054',
    throat: '#f8a040',
    breast: '#f88c28',
    belly: '#fff8e8',
    flank: '#f8c080',
    quills: '#282034',
    fringe: '#f0b058',
    bill: '#f8d050',
    billSize: [13, 12],
    wingBar: '#fff4dc',
  },
  chaffinch: {
    back: '#985030',
    head: '#6888b8',
    throat: '#e4846c',
    breast: '#e8887c',
    belly: '#f8d8c8',
    flank: '#e8a08c',
    quills: '#282838',
    fringe: '#d0cc88',
    bill: '#c0c8d8',
    billSize: [13, 12],
    mask: '#d87054',
    wingBar: '#ffffff',
  },
  siskin: {
    back: '#789c2c',
    head: '#587428',
    throat: '#ece040',
    breast: '#d8dc3c',
    belly: '#f8f4c8',
    flank: '#c8d060',
    quills: '#242c28',
    fringe: '#d0d850',
    bill: '#d0b8a0',
    billSize: [13, 10],
    mask: '#b8c434',
    wingBar: '#f8e838',
  },
  robin: {
    back: '#8c6838',
    head: '#8c6838',
    throat: '#f8601c',
    breast: '#f4541c',
    belly: '#fcf0dc',
    flank: '#c8b8a8',
    quills: '#644428',
    fringe: '#c0985c',
    bill: '#483030',
    billSize: [13, 6],
    mask: '#f8681c',
  },
  goldcrest: {
    back: '#88a038',
    head: '#9cac54',
    throat: '#f0e8b8',
    breast: '#e4dca0',
    belly: '#f8f0cc',
    flank: '#ccc878',
    quills: '#303828',
    fringe: '#ccd470',
    bill: '#302830',
    billSize: [12, 5],
    eyeRing: '#fffbe0',
    crest: '#ffc010',
    wingBar: '#fffbe8',
  },
} as const satisfies Record<string, Plumage>;

export type Species = keyof typeof PLUMAGES;

/** Where the head is, how it tips, and whether it looks forwards (1) or over the shoulder (-1). */
const CARRIAGES = {
  sunk: { at: [14, -72], tip: -0.1, way: 1 },
  nodding: { at: [21, -69], tip: 0.42, way: 1 },
  lolling: { at: [7, -77], tip: -0.55, way: 1 },
  upright: { at: [14, -84], tip: -0.08, way: 1 },
  turned: { at: [5, -79], tip: 0.15, way: -1 },
} as const;

export type Carriage = keyof typeof CARRIAGES;

function quill(b: Brush, root: Point, angle: number, length: number, width: number, colour: Colour, fringe: Colour) {
  const { shaft, vane } = featherOutline(root, angle, length, width, 0.08);
  b.shadow(move(vane, 0.3, 1.3), 0.4);
  b.flat(vane, fringe, b.hairline * 0.4);
  b.fill(featherOutline(root, angle, length - 1.3, width - 2.2, 0.08).vane, b.lit(colour, b.jitter(0.12)));
  b.cut(shaft, 0.7, b.lit(colour, -0.45));
}

function foldedWing(b: Brush, { back, quills, fringe, wingBar }: Plumage) {
  times(6, (_, t) =>
    quill(b, [lerp(-6, -29, t), lerp(-36, -47, t)], lerp(2.42, 2.02, t), lerp(62, 42, t), 9, quills, fringe),
  );
  times(6, (_, t) =>
    quill(
      b,
      [lerp(-1, -29, t), lerp(-43, -56, t)],
      lerp(2.2, 1.95, t),
      24,
      8.5,
      wingBar ?? mix(back, quills, 0.5),
      fringe,
    ),
  );
  for (const row of [0, 1, 2])
    times(5 - row, (_, t) =>
      quill(
        b,
        [lerp(-2 - row * 2, -26 + row * 4, t), lerp(-49, -61, t) - row * 5 + t * row],
        2.1,
        15 - row,
        9,
        back,
        mix(back, fringe, 0.5 - row * 0.15),
      ),
    );
}

/** About the middle of the head. A bird's eye shuts from the bottom: `sleep` is how far the lid has risen. */
function face(
  b: Brush,
  { bill, billSize: [length, depth], brow, crest, eyeRing, head, fringe }: Plumage,
  sleep: number,
) {
  if (crest) {
    b.cut('19 -11,6 -19,-8 -19,-21 -9', 12, '#20202c');
    b.cut('17 -14,5 -21,-8 -21,-19 -12', 8, crest);
    b.cut('10 -19,0 -22,-12 -19', 3, '#ff6810');
  }
  if (brow) {
    b.cut('20 -2,6 -2,-12 4', 9, b.lit(head, -0.45));
    b.cut('20 -7,8 -11,-4 -10,-16 -3', 4.6, brow);
    b.cut('17 5,6 9,-6 12', 3, brow);
  }
  b.flat(`16 1!,${18 + length} 1.4!,${19 + length / 2} ${1 + depth * 0.36},20 ${1 + depth / 2}!`, b.lit(bill, -0.12));
  b.flat(`16 1!,21 ${-depth / 2}!,${20 + length / 2} ${-depth * 0.34},${20 + length} 1.4!`, b.lit(bill, 0.2));
  b.dot(7, -3, 5.1, eyeRing ?? mix(head, fringe, 0.6));
  if (sleep < 1) {
    b.dot(7, -3, 4.2, '#140c18');
    b.dot(6, -4.8, 1.2, '#fff8dc');
  }
  if (sleep > 0) b.clip(oval(7, -3, 4.6), () => b.fill(oval(7, 7 - sleep * 9, 9, 5.4), mix(head, '#f0e4d8', 0.65)));
  if (sleep === 1) b.cut(arc(7, -5, 6, 4, 0.1, 3, 12), 2, '#140c18');
}

/** Toes curled over a perch whose top is at 0, 0. */
export function toes(b: Brush): void {
  for (const x of [-4, 15])
    for (const spread of [-1, 0, 1]) {
      const toe = `${x + spread} -3,${x + spread * 3.4 + 1} 2,${x + spread * 3.8} 8`;
      b.cut(toe, 3.6);
      b.cut(toe, 2.2, '#e0a078');
    }
}

/** A small bird with its feathers blown up, 100 tall, sitting on 0, 0 and facing right. Place it with `b.at`. */
export function roostingBird(b: Brush, species: Species, carriage: Carriage = 'sunk', sleep = 0): void {
  const plumage: Plumage = PLUMAGES[species];
  const {
    at: [headX, headY],
    tip,
    way,
  } = CARRIAGES[carriage];
  const hull = convexHull([...oval(1, -37, 41, 39), ...oval(headX, headY, 23, 22), [-38, -6]]);
  const body = rough(shape(times(26, (i) => along([...hull, nth(hull, 0)], i / 26))), 0.9, 7);
  const depth = fromEdge(body);
  const flank = near(-4, -24, 17, 22);
  const throat = near(headX + way * 14, headY + 16, 15, 11);
  const mask = near(headX + way * 11, headY + 3, 17, 16);
  const underside: Field = (x, y) => step(-5, 5, x + 22 + y * 0.4) * step(19, 26, hypot(x - headX, y - headY + 3));
  const flow: Field = (x, y) =>
    PI / 2 + ((x - 12) / 40) * lerp(-0.9, 0.8, step(-100, 10, y)) * (x < 12 && y > -45 ? -0.2 : 1);
  const colour = (x: number, y: number, tone: number) => {
    const under = mix(mix(plumage.breast, plumage.belly, step(-42, -18, y)), plumage.flank, flank(x, y) * 1.5);
    const upper = mix(plumage.head, plumage.back, step(22, 32, hypot(x - headX, y - headY)));
    const own = mix(mix(upper, under, underside(x, y)), plumage.throat, step(0.3, 0.5, throat(x, y)));
    const masked = plumage.mask ? mix(own, plumage.mask, step(0.3, 0.45, mask(x, y))) : own;
    const modelled = b.lit(masked, tone * 0.36 - 0.4 * step(-30, 6, y));
    return mix(modelled, b.light.colour, step(-7, -1.5, depth(x, y)) * step(-0.2, 0.4, tone) * 0.95);
  };
  const droop = b.jitter(0.14);
  times(4, (i) =>
    quill(
      b,
      [-22 - i * 2, -14],
      1.92 + droop + i * 0.075,
      plumage.billSize[0] > 15 ? 68 : 54,
      10,
      plumage.quills,
      plumage.fringe,
    ),
  );
  const form = b.coat(body, colour, { edge: b.hairline * 0.8 });
  for (const [x, y] of b.scatter(body, 7.5, 8, 0.36)) {
    if (depth(x, y) > -3) continue;
    const starry = species === 'starling';
    const spotted =
      starry ||
      (underside(x, y) > 0.7 && y < -16 + 10 * noise(x, y, 14) && (species !== 'redwing' || flank(x, y) < 0.5));
    if (plumage.spots && spotted) {
      const size =
        (starry ? lerp(0.25, 0.62, step(-90, -30, y)) : lerp(1, 0.55, abs(y + 36) / 26)) * b.random(0.8, 1.2);
      b.at(x, y, species === 'redwing' ? [size * 0.7, size * 1.7] : size, flow(x, y) - PI / 2, () =>
        b.fill('0 -3!,2.2 0.8,0 2.8,-2.2 0.8', plumage.spots ?? b.ink),
      );
    } else if (y > headY + 16)
      times(3, (i) =>
        b.flick(
          x + i * 1.5,
          y,
          flow(x, y) + (1 - i) * 0.2,
          6,
          0.8,
          b.lit(colour(x, y, form.tone(x, y)), i === 1 ? 0.25 : -0.25),
        ),
      );
  }
  foldedWing(b, plumage);
  b.at(headX, headY, way, tip * way, () => face(b, plumage, sleep));
}
