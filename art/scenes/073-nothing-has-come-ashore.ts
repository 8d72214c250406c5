import { BELONGINGS } from '../cast/belongings';
import { GRANNY_AT_EIGHTY_FOUR } from '../cast/granny-at-eighty-four';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { banded, checks } from '../figure/cloths';
import { figure } from '../figure/figure';
import { dye } from '../figure/model';
import type { Person } from '../figure/person';
import { onFace as onHead } from '../figure/skull';
import { DEGREE, dot, plus, towards, unit, type Knot } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, max, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  rect,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { bulkOf, paintMember, type Member } from '../modelling/moulded-company';
import { carried, lathed, meshOf, piped, placing, spotSeenAt, stuffed, type Form } from '../modelling/moulded-forms';
import { MouldingLight } from '../modelling/moulded-light';
import { lump, lumpsIn, posed, sculpture, seenAt, within, type Touch } from '../modelling/sculpture';
import { patterned } from '../motifs/cloth';
import { jug, plate, teacup } from '../motifs/crockery';
import { basket } from '../motifs/gear';
import { halo, oilLamp } from '../motifs/lamps';
import { paper } from '../motifs/papers';
import { glitter } from '../motifs/sea';
import { moon, stars } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { ragRug, shelf } from '../places/indoors/furniture';
import { block, onFace, slab, trimmed } from '../places/indoors/joinery';
import { anchor } from '../places/indoors/parts';
import { deepWindow } from '../places/indoors/room';
import { boards, stone } from '../places/indoors/surfaces';
import { steamer } from '../places/outdoors/steamer';
import { view, type Face, type Spot } from '../places/view';
import { printed } from '../props/moulded-calico';
import { woolBall } from '../props/wool-ball';
import { calico, calicoCloth, type PrintName } from '../props/wreck-prints';

const VIEW = view({ eye: [0, 0, 5.6], target: [0, 13, 5.6], at: [384, 300], scale: 71 });
const FLAME: Spot = [0.25, 12.7, 5.3];
const LAMP = VIEW.point(...FLAME);
const TABLE: Spot = [-0.75, 13.1, 0];
const CEILING = 9;
/** Both walls have their origin in the far corner. */
const [WINDOW_WALL, HEARTH_WALL] = [VIEW.moved([2.9, 19, 0], 14), VIEW.moved([2.9, 19, 0], -58)];
const [BACK, SIDE] = [
  VIEW.wall([2.9, 19], polar(2.9, 19, 14 * DEGREE, 1)),
  VIEW.wall([2.9, 19], polar(2.9, 19, -58 * DEGREE, 1)),
];
const FIRE = ramp('#28142c #781c20 #d84018 #f88c20 #ffe080');
const WHITE_HAIR = ramp('#54487c #a890a0 #f4dcbc #fffae4');
const TAN_HAIR = ramp('#301828 #783820 #c87830 #f8c070');
const GREY_PLAID = checks('#585068', '#343044', 7, '#7c7488');

function inNewClothes(seed: string, blouse: PrintName, skirt: PrintName, own: Partial<Person>): Person {
  return {
    ...islander(seed, 'woman'),
    top: { cloth: calicoCloth(blouse, 12) },
    legs: { kind: 'skirt', cloth: calicoCloth(skirt, 16), hem: 0.92 },
    hat: undefined,
    shawl: undefined,
    apron: undefined,
    ...own,
  };
}

/** Her shawl is turned so that the red diamond lies on her right shoulder blade. */
const GRANNY: Person = {
  ...GRANNY_AT_EIGHTY_FOUR,
  shawl: {
    fringe: '#f8ecd0',
    cloth: (across, along) => dye(CAST.grannyYule.shawl.cloth, (across + 20) * 1.15, along - 1),
  },
  top: { cloth: banded('#403c50', [64, 90, '#f8ecd0']), sleeves: banded('#484458', [24, 60, '#f8ecd0']) },
  // The back of the waistband comes through the shawl when she stoops, so it takes the shawl's colour.
  legs: {
    ...CAST.grannyYule.legs,
    cloth: (across, along) => (along > 50 && abs(across) > 20 ? '#f8ecd0' : dye(GREY_PLAID, across, along)),
  },
};

/** No white forelock shows under his cap, where it would run into his eyebrows. */
const TIBBET: Person = {
  ...CAST.tibbet,
  face: { ...CAST.tibbet.face, skin: mix(CAST.tibbet.face.skin, '#fcb870', 0.4) },
  hair: { ...CAST.tibbet.hair, style: 'bald' },
  extras: [
    (fitting) => {
      for (const side of [-1, 1]) {
        const eyebrow = points('1 2,2.3 1.98,3.7 1.05').map(([x, y]) => onHead(fitting, side * x, y));
        fitting.model.line(eyebrow, 0.66, '#80707c', { on: 'face' });
      }
    },
  ],
};

const KNITTING = {
  pose: 'knit',
  seat: 'chair',
  holdsInBoth: BELONGINGS.knitting,
  above: 14,
  expression: 'intent',
} as const;

const COMPANY = {
  ida: {
    who: { ...CAST.ida, legs: { ...CAST.ida.legs, cloth: banded('#24346c', [0, 8, calicoCloth('stripes', 8)]) } },
    spot: [-3.5, 16.2, 0],
    pose: 'hands-behind',
    facing: 52,
    head: { nod: -24 },
  },
  coopersWife: {
    who: inNewClothes('cooper’s wife', 'spotsOnBlue', 'sprigsOnPink', {}),
    spot: [3.2, 15.8, 0],
    pose: 'think',
    facing: -50,
    head: { nod: -18, tilt: 10 },
  },
  cooper: {
    who: {
      ...islander('cooper', 'man'),
      top: { cloth: calicoCloth('paisleyOnRed', 14), neck: 'collar', collar: '#f690a4', rolledSleeves: true },
    },
    spot: [1.6, 13.7, 0],
    pose: 'hands-on-hips',
    facing: -62,
    adjust: { lean: 5 },
    head: { nod: 10 },
    expression: 'smile',
  },
  tibbet: {
    who: TIBBET,
    spot: [-1.3, 13.4, 0.62],
    pose: 'write',
    adjust: { lean: 0, curl: 4 },
    facing: 26,
    above: 12,
    head: { turn: 4, nod: 5, tilt: -8 },
    expression: 'worried',
  },
  elderSister: {
    ...KNITTING,
    who: inNewClothes('elder sister', 'sprigsOnPink', 'paisley', {
      build: { frame: 'woman', height: 0.98, girth: 0.88, stoop: 16 },
      face: { lined: true, nose: 1.45, chin: 0.7, spectacles: '#d9a036' },
      hair: { colour: '#e6e2da', style: 'topknot' },
    }),
    spot: [-3.85, 13.2, 0],
    facing: 64,
  },
  bakersWife: {
    ...KNITTING,
    who: inNewClothes('baker’s wife', 'sprigsOnGreen', 'rosesOnRed', {
      build: { frame: 'woman', height: 0.95, girth: 1.4 },
      face: { nose: 0.7, skin: '#f0b090' },
      hat: { kind: 'headscarf', cloth: calicoCloth('spots', 9) },
    }),
    spot: [2.15, 12.1, 0],
    facing: -72,
  },
  granny: {
    ...KNITTING,
    who: GRANNY,
    spot: [1.85, 7.9, 0],
    facing: 78,
    above: 12,
    head: { nod: -20, turn: -36, tilt: -6 },
  },
} satisfies Record<string, Member>;

const hemFold = (u: number) => sin(u * TAU * 15 + 2 * sin(u * 31));

const TABLECLOTH: Form[] = carried(placing(TABLE), [
  {
    facets: [200, 10],
    dye: (u, v, b) => b.lit(printed('stripes', 11, 1)(u, v, b), 0.4 * v ** 0.5 * hemFold(u)),
    mould(u, v) {
      const radius = 1.75 + v ** 0.7 * (0.1 + 0.13 * hemFold(u));
      return [-radius * sin(u * TAU), radius * 0.8 * cos(u * TAU), 2.4 - v * (1.75 + 0.16 * sin(u * TAU * 4))];
    },
  },
  {
    facets: [60, 6],
    dye: (u, v, b) => printed('stripes', 1.8, 1)(v * sin(u * TAU + 0.5), 0, b),
    mould: (u, v) => [-1.75 * v * sin(u * TAU), 1.4 * v * cos(u * TAU), 2.4],
  },
]);

/** A length hung up to dry in a loop between two nails. */
const swag = (name: PrintName, from: Spot, to: Spot, drop: number): Form => ({
  facets: [50, 50],
  sheer: 0.5,
  dye: printed(name, drop * 1.25, abs(to[0] - from[0]) * 1.05),
  mould(u, v) {
    const sag = abs(sin(v * PI)) ** 0.85;
    return plus(towards(from, to, v), [
      0,
      sag * (u * 0.5 + 0.14 * sin(u * 21 + 2 * noise(v + drop * 9, u, 0.6))),
      -u * 0.12 - sag * drop * (0.1 + 0.9 * u),
    ]);
  },
});

/** A curtain whose outer edge hangs from `outer`, tied back at three fifths of its drop. */
const curtain = (name: PrintName, face: Face, [outer, top]: Point, width: number, drop: number, repeat = 1): Form => ({
  facets: [90, 50],
  sheer: 0.35,
  dye: printed(name, (abs(width) * 0.95) / repeat, drop / repeat),
  mould(u, v) {
    const fullness = v < 0.6 ? 0.28 + 0.72 * cos((v / 0.6) * (PI / 2)) ** 0.8 : 0.28 + 0.24 * step(0.6, 0.9, v);
    return face.spot(
      outer + u * width * fullness,
      top - v * drop,
      0.4 + 0.08 * abs(width) * sin(u * 30 + 1.5 * sin(u * 9 + v * 3)),
    );
  },
});

const spindle = (from: Spot, to: Spot, girth: number, colour: Colour): Form => ({
  dye: colour,
  gloss: 0.5,
  facets: [8, 40],
  mould: piped(
    ...[0.5, 0.7, 1.2, 0.6, 0.9, 1.1, 0.9, 0.6, 1.2, 0.7, 0.4].map((swell, i): Knot => [
      ...towards(from, to, i / 10),
      girth * swell,
    ]),
  ),
});

/** An upright wheel, with its bobbin above. */
function spinningWheel(timber: Colour): Form[] {
  const rim = (turn: number, radius = 0.88): Spot => [radius * cos(turn * TAU), 0, 2.3 + radius * sin(turn * TAU)];
  return [
    ...points('-0.75 -0.45,0.75 -0.45,0 0.7').map(([x, y]) =>
      spindle([x * 0.5, y * 0.4, 1.15], [x, y, 0], 0.075, timber),
    ),
    { dye: timber, mould: stuffed([0, 0, 1.2], [0.66, 0.36, 0.08], 0.25) },
    { dye: timber, mould: stuffed([0, -0.36, 0.2], [0.68, 0.14, 0.04], 0.25) },
    ...[-0.24, 0.24].map((y) => spindle([0, y, 1.2], [0, y, 3.4], 0.065, timber)),
    ...times(12, (i) => spindle(rim(0, 0), rim(i / 12 + 0.02), 0.04, '#e8b060')),
    {
      dye: timber,
      gloss: 0.5,
      facets: [10, 70],
      mould: (u, v) => plus(rim(v, 0.92 + 0.09 * cos(u * TAU)), [0, 0.08 * sin(u * TAU), 0]),
    },
    { dye: '#e8b040', gloss: 1, mould: stuffed([0, -0.1, 2.3], [0.12, 0.26, 0.12], 1) },
    spindle([-0.5, 0, 3.38], [0.5, 0, 3.38], 0.07, timber),
    ...[-0.4, 0.4].map((x) => spindle([x, 0, 3.38], [x, 0, 4], 0.05, timber)),
    spindle([-0.45, 0, 3.72], [0.45, 0, 3.72], 0.03, timber),
    { dye: '#f8ecd0', mould: stuffed([0, 0, 3.72], [0.24, 0.14, 0.14], 0.6) },
  ];
}

const NEAR_WHEEL = carried(placing([-3.15, 9.9, 0], 30, 0.92), spinningWheel('#b8602c'));
const FAR_WHEEL = carried(placing([3.95, 15, 0], -30, 0.9), spinningWheel('#2c8ca0'));

const LAMPLIGHT = new MouldingLight(VIEW, {
  at: plus(FLAME, [0, -0.9, 0.3]),
  aim: [0, 13.5, 0],
  spread: 1.9,
  power: 1.75,
  reach: 4.5,
  ambient: 0.23,
  tints: ramp('#282460 #5c4c8c #b08ca0 #f4d4b4 #fff6dc'),
  casters: () => [
    ...Object.values(COMPANY).flatMap(bulkOf),
    ...[...TABLECLOTH, ...NEAR_WHEEL, ...FAR_WHEEL].map(meshOf),
  ],
});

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

const lampOn = ({ normal, open }: Touch) => 0.26 + 0.42 * dot(normal, unit([0.45, -0.75, 0.5])) + 0.24 * open;

/** A terrier trotting to the right, with its feet about 0, 0. */
function terriersBody(b: Brush) {
  const limb = (...joints: Knot[]) => joints.slice(1).map((to, i) => lump(joints[i] ?? to, to, 5));
  sculpture(
    b,
    [
      lump([30, -80, 0, 28], [-30, -86, 0, 20]),
      lump([-48, -85, 0, 21]),
      lump([38, -96, 0, 20], [58, -136, 0, 15]),
      ...limb([34, -74, 16, 14], [28, -48, 17, 10], [28, -10, 17, 8], [37, -6, 17, 7]),
      ...limb([40, -70, -12, 12], [70, -58, -12, 8.5], [76, -38, -12, 7], [72, -30, -12, 7]),
      ...limb([-48, -80, 14, 19], [-48, -52, 17, 12], [-74, -32, 17, 7], [-78, -9, 17, 6.6], [-70, -6, 17, 6.6]),
      ...limb(
        [-44, -80, -12, 16],
        [-24, -54, -12, 10],
        [-38, -32, -12, 6.5],
        [-28, -13, -12, 6.4],
        [-20, -11, -12, 6.4],
      ),
      ...limb([-62, -98, 0, 8], [-76, -122, 0, 7], [-72, -146, 0, 3.6]),
    ],
    {
      colour: (touch, lift) =>
        (touch.at[0] < -56 && touch.at[1] < -72 && touch.at[1] > -132 ? TAN_HAIR : WHITE_HAIR)(
          lampOn(touch) + lift * 0.13 - 0.16 * step(4, -8, touch.at[2]),
        ),
      grain: () => [-3, 7, 0],
      ruffle: 0.5,
      gap: 2,
    },
  );
}

/** Its head, carried high with a clear conscience. */
function terriersHead(b: Brush) {
  const head = posed([66, -152], 1.08, { facing: 62, roll: -12 });
  const ear = (outline: string, tone: number) =>
    b.coat(outline, (_x, _y, lit) => TAN_HAIR(tone + lit * 0.3), { length: 6, flow: 0.9, edge: 0.7 });
  ear('64 -168!,70 -184,84 -184,92 -172!,78 -170', 0.45);
  sculpture(
    b,
    lumpsIn(head, [
      lump([0, 0, 0, 19]),
      lump([0, -4, 12, 12], [0, -6, 35, 10], 6),
      lump([0, -13, 14, 8], [0, -16, 31, 7], 4),
      lump([-8, 10, 12, 5], [8, 10, 12, 5], 4),
    ]),
    {
      colour(touch, lift) {
        const [x, y, z] = within(head, touch.at);
        const tone = lampOn(touch) + 0.04 + lift * 0.14;
        return mix(
          WHITE_HAIR(tone),
          TAN_HAIR(tone),
          step(2, 5, abs(x)) * step(25, 20, z - y * 0.4) * step(-15, -10, y),
        );
      },
      grain: ({ at }) => (within(head, at)[2] > 20 ? [1.5, 7, 0] : [-4, 2, 0]),
      ruffle: 0.35,
      gap: 1.7,
    },
  );
  b.at(...seenAt(head, [0, -1, 44]), 1, -0.2, () => {
    b.solid('-7 -4,2 -6,7 -1,3 6,-5 4', '#30243c');
    b.cut('-3 -3,1 -4,4 -2', 1.8, '#d0c4dc');
  });
  b.cut([seenAt(head, [-4, -13, 41]), seenAt(head, [-10, -15, 28]), seenAt(head, [-13, -10, 16])], 2.2, '#50283c');
  b.at(...seenAt(head, [-12, 4.5, 14]), 1, -0.1, () => {
    b.flat('-5.6 1!,-1 -4,4.6 -1,4.4 2.4,-1 3.8', '#2c1820');
    b.dot(1.4, -1.2, 1.3, '#fff');
    times(6, (i) => b.flick(-5 + i * 1.8, -6, -0.7 + b.jitter(0.2), 8, 1.8, TAN_HAIR(1)));
  });
  ear('44 -160!,44 -178,58 -184,68 -172,64 -154!,54 -164', 0.36);
}

export default scene(
  { colour: '#ffd890', shade: '#382860', ink: '#20142c', from: LAMP },
  {
    room(b) {
      const ceiling = VIEW.face([0, 0, CEILING], [1, 0, 0], [0, -1, 0]);
      boards('#b87038')(b, ceiling, { x: -9, y: -21, width: 18, height: 12 });
      LAMPLIGHT.fallOn(b, ceiling, rect(-8, -8, 784, 160));
      boards('#c88444', [0.6, 8])(b, WINDOW_WALL.floor(), { x: -12, y: -12, width: 16, height: 12.5 });
      b.haze('#14585c', 0.56, () => ragRug(b, VIEW.moved([-0.85, 8.9, 0], 0, 0.6), 3.1));
      LAMPLIGHT.fallOn(b, VIEW.floor(), rect(-8, 560, 784, 408));
      boards('#2c8878', [0.7, 10])(b, BACK, { x: -11, y: 0, width: 11, height: CEILING });
      onFace(b, BACK, -7.6, 7.7, () => {
        for (const radius of [72, 56, 40])
          metalRod(b, arc(0, radius, radius, radius, 0, TAU, 50), 8, radius === 56 ? METALS.copper : METALS.tin);
      });
      LAMPLIGHT.fallOn(b, BACK, trimmed(b, BACK.rect(-11, 0, 11, CEILING)));
      stone(['#e8c8a0', '#dcb090', '#f0d8b0', '#d0a088'], [1.1, 0.6])(b, SIDE, {
        x: 0,
        y: 0,
        width: 7,
        height: CEILING,
      });
      LAMPLIGHT.fallOn(b, SIDE, trimmed(b, SIDE.rect(0, 0, 7, CEILING)));
    },
    window(b) {
      deepWindow(b, WINDOW_WALL.moved([-3.65, 0, 0]), {
        width: 4.4,
        height: 4.9,
        sill: 2.7,
        panes: [3, 3],
        outlook(glass, { x, y, width }) {
          const [middle, sea] = [x + width / 2 - 20, rect(x, 282, width, 140)];
          b.paint(glass, (_, level) => mix('#141c58', '#4878b8', step(y, 290, level)), { edge: 0 });
          stars(b, rect(x, y, width, 80), { gap: 18 });
          moon(b, middle + 24, 236, 12, { phase: 0.4 });
          b.paint(sea, '#1c3070', { edge: 0, vary: 0.3 });
          glitter(b, sea, middle + 20, { width: 26, colour: '#c8dcf8' });
          b.fill(oval(middle - 4, 326, 54, 5), '#101840');
          steamer(b, view({ at: [middle - 4, 323], scale: 0.86 }), { night: true });
        },
      });
      LAMPLIGHT.paint(
        b,
        [curtain('roses', BACK, [-6.7, 8], 2.2, 5.6, 1.15), curtain('roses', BACK, [-0.65, 8], -2.2, 5.6, 1.15)],
        { lift: 0.04 },
      );
      metalRod(b, [BACK.point(-6.9, 8, 0.5), BACK.point(-0.45, 8, 0.5)], 5);
    },
    hearth(b) {
      const fire = anchor(HEARTH_WALL, [4.3, 0, 0.5]);
      const embers = near(fire.x, fire.y, 70, 110);
      slab(b, SIDE, rect(2.6, 0, 3.4, 4.3), '#8c4434', { grain: false });
      b.paint(SIDE.map('3 0!,3 3,3.5 3.8,5.1 3.8,5.6 3,5.6 0!'), (x, y) => FIRE(0.6 * embers(x, y)), { flow: PI / 2 });
      times(60, (_, t) =>
        b.flick(
          fire.x + b.jitter(50 - t * 24),
          fire.y + 16,
          -PI / 2 + b.jitter(0.2),
          b.random(40, 104 - t * 44),
          11,
          FIRE(0.45 + t * 0.55),
          b.jitter(0.4),
        ),
      );
      times(9, (i, t) =>
        b.solid(b.blob(...SIDE.point(3.3 + t * 2, 0.15 + (i % 2) * 0.2), 13, 8), (tone) => FIRE(tone * 0.45), {
          from: -1.5,
        }),
      );
      b.glow(fire.x, fire.y, 150, '#f85810', 0.5);
      b.line([SIDE.point(4.3, 3.8), SIDE.point(4.3, 2.8)], 3);
      LAMPLIGHT.paint(b, [
        {
          dye: '#58486c',
          gloss: 0.3,
          mould: lathed('0 0,0.36 0.1,0.5 0.42,0.38 0.74,0.44 0.82,0 0.7', SIDE.spot(4.3, 1.7)),
        },
      ]);
      metalRod(b, arc(...SIDE.point(4.3, 2.5), 25, 20, PI, TAU), 2.4, METALS.iron);
      LAMPLIGHT.bathe(b, 0.7, () => {
        for (const height of [4.9, 6.6]) shelf(b, HEARTH_WALL.moved([3.6, 0, 0]), { width: 5, height });
        times(4, (i) =>
          onFace(b, SIDE.moved(0, 0, 0.3), 1.8 + i * 1.1, 7.1, () =>
            plate(b, 0, 0, 48, { middle: i % 2 ? 'ship' : 'flower', accent: i % 2 ? undefined : '#c03038' }),
          ),
        );
        jug(b, ...SIDE.point(2.9, 4.9, 0.4), 44, { pattern: 'bands' });
        jug(b, ...SIDE.point(4, 4.9, 0.4), 58, { colour: '#48a89c', accent: '#f8ecd0', pattern: 'spots' });
        jug(b, ...SIDE.point(5.1, 4.9, 0.4), 42, { colour: '#e08040' });
      });
      LAMPLIGHT.paint(b, [
        {
          dye: printed('spotsOnBlue', 6, 0.8),
          facets: [200, 6],
          mould: (u, v) => SIDE.spot(1.1 + u * 5, 4.82 - v * (0.6 + 0.04 * sin(u * 90)), 0.75 + v * 0.07 * sin(u * 90)),
        },
      ]);
    },
    dryingLengths(b) {
      const beam = (y: number) =>
        LAMPLIGHT.bathe(b, 0.55, () =>
          block(
            b,
            VIEW,
            [
              [-8, 8],
              [y, y + 0.4],
              [CEILING - 0.45, CEILING],
            ],
            '#8c4c2c',
          ).draw(),
        );
      const nail = (x: number, y: number): Spot => [x, y - 0.3, CEILING - 0.3];
      beam(15.4);
      LAMPLIGHT.paint(
        b,
        [
          swag('spots', nail(-6.8, 15.4), nail(-3.2, 15.4), 0.95),
          swag('sprigsOnPink', nail(-3.2, 15.4), nail(0.4, 15.4), 0.7),
          swag('paisley', nail(0.4, 15.4), nail(3.4, 15.4), 0.9),
        ],
        { lift: -0.1 },
      );
      beam(12.6);
      LAMPLIGHT.paint(
        b,
        [
          swag('sprigsOnGreen', nail(-5.6, 12.6), nail(-1.6, 12.6), 0.8),
          swag('stripes', nail(2.2, 12.6), nail(6, 12.6), 1),
        ],
        { lift: -0.06 },
      );
      LAMPLIGHT.paint(
        b,
        [
          swag('rosesOnRed', nail(-1.9, 9.8), nail(2.3, 9.8), 1.15),
          swag('spotsOnBlue', nail(2.3, 9.8), nail(5.4, 9.8), 0.7),
        ],
        { lift: 0.06 },
      );
    },
    bystanders(b) {
      LAMPLIGHT.paint(b, FAR_WHEEL);
      LAMPLIGHT.bathe(b, 0.76, () => paintMember(b, VIEW, COMPANY.ida));
      LAMPLIGHT.bathe(b, 0.8, () => paintMember(b, VIEW, COMPANY.coopersWife));
    },
    inquiry(b) {
      LAMPLIGHT.paint(
        b,
        carried(placing([-1.75, 14.9, 0], 24), [
          ...[-0.95, 0.95].map((x) => spindle([x, 0.1, 0], [x, 0.2, 3.3], 0.08, '#a8602c')),
          { dye: printed('sprigsOnGreen', 5, 2.6), mould: stuffed([0, 0, 3], [0.95, 0.25, 0.95], 0.55) },
        ]),
      );
      LAMPLIGHT.bathe(b, 1, () =>
        paintMember(b, VIEW, {
          ...COMPANY.cooper,
          rightHand: [LAMP[0] + 2, LAMP[1] + 50],
          inFront: 'hands',
          between: () => oilLamp(b, LAMP[0], LAMP[1] + 70, 103, { font: '#e05070' }),
        }),
      );
      paintMember(b, VIEW, {
        ...COMPANY.tibbet,
        holds: BELONGINGS.pen,
        inFront: 'arms',
        shadow: false,
        rightHand: { to: [290, 523], nearer: 10 },
        leftHand: { to: [350, 522], grip: 'flat', nearer: 10 },
        between() {
          LAMPLIGHT.paint(b, TABLECLOTH.slice(0, 1), { lift: 0.12 });
          LAMPLIGHT.paint(b, TABLECLOTH.slice(1), { lift: -0.3, edge: 0.2 });
          onFace(b, VIEW.floor(2.4), -0.95, 12.7, () =>
            b.at(0, 0, 1, 0.2, () => paper(b, 90, 130, { lines: 6, ruled: true })),
          );
        },
      });
      teacup(b, 238, 532, 16);
      (['spots', 'rosesOnRed', 'sprigsOnGreen', 'paisley', 'sprigsOnPink', 'spotsOnBlue'] as const).forEach(
        (name, i) => {
          const handkerchief = move('-26 0!,4 -8!,28 1!,-2 11!', 396 + b.jitter(5), 534 - i * 3);
          patterned(b, handkerchief, calico(name, 22));
          b.key(handkerchief, 0.7);
        },
      );
    },
    knitters(b) {
      LAMPLIGHT.bathe(b, 0.9, () => paintMember(b, VIEW, COMPANY.elderSister));
      LAMPLIGHT.bathe(b, 0.85, () => paintMember(b, VIEW, COMPANY.bakersWife));
      LAMPLIGHT.paint(b, NEAR_WHEEL, { lift: 0.14 });
    },
    doorCurtain: (b) =>
      LAMPLIGHT.paint(b, [curtain('paisleyOnRed', VIEW.face([0, 8.4, 0]), [-3.55, 8.4], 1.05, 8.6, 0.62)], {
        lift: 0.08,
      }),
    witness(b) {
      const [x, y, size] = [290, 912, 1.04];
      const underfoot = near(x - 14, y + 4, 110, 20);
      b.shade(oval(x - 14, y + 4, 190, 44), (u, v) => 1.1 * underfoot(u, v), { flow: 0 });
      b.at(x, y, size, 0, () => {
        terriersBody(b);
        frill(b, '-62 -76,-34 -68,4 -60,46 -66', 14, '#f8789c');
      });
      const coat = loft('-58 -106,-30 -110,4 -111,30 -118', '-63 -75,-34 -66,4 -58,50 -66');
      LAMPLIGHT.paint(
        b,
        [
          {
            dye: (u, v) => b.lit(printed('paisley', 2.2, 1.2)(u, v, b), 0.3 * step(0.5, 0, v) - 0.35 * step(0.6, 1, v)),
            mould(u, v) {
              const [across, down] = coat(u, (1 - cos(v * 2.1)) / (1 - cos(2.1)));
              return spotSeenAt(
                VIEW,
                [x + (across + 8 * sin(v * PI) * (1 - u * 0.4)) * size, y + down * size],
                110 + 4 * sin(v * 2.1) + 0.16 * v * sin(u * 20),
              );
            },
          },
        ],
        { lift: 0.5 },
      );
      b.at(x, y, size, 0, () => {
        frill(b, '30 -126,48 -114,72 -116', 19, '#f8789c');
        frill(b, '34 -132,50 -122,72 -123', 12, '#fca8b8');
        terriersHead(b);
        b.detail('calico-dog', rect(-96, -192, 222, 202));
      });
    },
    grannyYule(b) {
      LAMPLIGHT.bathe(b, 0.95, () =>
        b.at(...VIEW.point(...COMPANY.granny.spot), 1.1, 0, () => {
          const { rightShoulder } = figure(b, COMPANY.granny.who, { ...COMPANY.granny, at: [0, 0], size: 640 });
          b.detail('red-diamond', oval(rightShoulder[0] - 16, rightShoulder[1] + 50, 44));
        }),
      );
    },
    workbasket(b) {
      LAMPLIGHT.bathe(b, 0.72, () => {
        basket(b, 96, 990, 150, { handle: false, colour: '#c08848' });
        for (const [x, y, dye] of [
          [62, 906, '#3c9c68'],
          [130, 908, '#e04868'],
          [96, 918, '#e8a040'],
        ] as const)
          woolBall(b, x, y, 24, dye);
      });
    },
    lamplight(b) {
      const pool = near(380, 450, 330, 300);
      const [onDog, onGranny] = [near(310, 810, 220, 150), near(660, 660, 150, 170)];
      b.relight((x, y) => 0.4 + max(0.8 * pool(x, y), 0.62 * onDog(x, y), 0.55 * onGranny(x, y)));
      halo(b, ...LAMP, 84);
      b.glow(...LAMP, 34, '#ffe090', 0.7);
    },
  },
);
