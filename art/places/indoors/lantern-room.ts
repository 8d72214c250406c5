import type { Brush } from '../../medium/brush';
import { cos, hypot, lerp, nth, PI, round, sin, TAU, times } from '../../medium/maths';
import { oval, polar, poly, rect, type Point } from '../../medium/shapes';
import { METALS } from '../../motifs/tones';
import type { Camera, Face, View } from '../view';
import { curtain, LANTERN_STRIPES } from './drapes';
import { onFace, panel, slab } from './joinery';
import { greatLens, spectrumPatch, type LensOptions } from './lens';
import { assemble, type Part } from './parts';
import { gearWheel } from './station-things';
import { around, hoop, nearSide, rod, tangent } from './turnery';

const [RADIUS, SILL, EAVES, SIDES] = [7.5, 3.4, 12.4, 16];
const HALF_SIDE = RADIUS * Math.tan(PI / SIDES);

export const LANTERN_VIEWS = {
  level: { eye: [0, -14, 6.4], target: [0, 0, 6.2], scale: 62 },
  low: { eye: [9, -6.5, 2.6], target: [0, 0, 6], scale: 68 },
  high: { eye: [-6, -8, 12], target: [0, 0, 6.8], scale: 62 },
} satisfies Record<string, Camera>;

export const star = (radius: number, tips = 6): Point[] =>
  times(tips * 2, (i) => polar(0, 0, (i * PI) / tips - PI / 2, i % 2 ? radius * 0.45 : radius));

function piercedFloor(b: Brush, v: View, reach: number): void {
  const floor = v.floor();
  slab(b, floor, oval(0, 0, reach), '#c03c2c', { grain: false, tone: -0.15 });
  for (let radius = 2.4; radius < reach - 0.3; radius += 0.95) {
    const seam = v.outline(hoop(radius + 0.48, 0, 0, TAU, 70));
    b.key(seam, b.hairline, '#701c28');
    const count = round(radius * 6.4);
    times(count, (i) =>
      onFace(
        b,
        floor,
        ...polar(0, 0, (i / count) * TAU, radius),
        () => {
          b.at(0, 5, 1, 0, () => b.fill(star(34), '#f89060'));
          b.fill(star(32), '#301428');
        },
        0.4,
      ),
    );
  }
}

function rivetedSeam(b: Brush, roof: Face, up: number): void {
  const half = HALF_SIDE * (1 - up / (RADIUS * 1.14));
  slab(b, roof, rect(-half, up, 2 * half, 0.3), METALS.copper(0.62), { grain: false });
  times(half * 5, (_, t) =>
    onFace(b, roof, (t - 0.5) * half * 1.6, up + 0.15, () => b.flat(oval(0, 0, 7), METALS.brass(0.85))),
  );
}

interface LanternOptions extends LensOptions {
  /** Drawn by day, tied back, or taken down for the night. */
  readonly curtains?: 'drawn' | 'open' | 'none';
  /** How many scraps of rainbow the lens throws about. */
  readonly rainbows?: number;
  /** People and things, which are painted behind or before the lens as they stand. */
  readonly among?: readonly Part[];
}

/** The lantern, 15 feet across, with the lens in it. Paint the sky and sea first: they show through the panes. */
export function lanternRoom(b: Brush, v: View, options: LanternOptions = {}) {
  const {
    state = 'lit',
    curtains = state === 'lit' ? 'none' : 'open',
    rainbows = state === 'unlit' ? 16 : 0,
    among = [],
  } = options;
  const away = hypot(v.eye[0], v.eye[1]);
  const sides = times(SIDES, (i) => ({
    i,
    angle: (i / SIDES) * TAU,
    face: tangent(v, RADIUS, (i / SIDES) * TAU, 0, -1),
  })).filter(({ face }) => face.visible);
  piercedFloor(b, v, RADIUS + 0.2);
  for (const { i, angle, face } of sides) {
    const roof = v.face(face.spot(0, EAVES), face.across, [-cos(angle), -sin(angle), 0.55]);
    if (roof.visible) {
      slab(
        b,
        roof,
        poly([
          [-HALF_SIDE, 0],
          [HALF_SIDE, 0],
          [0, RADIUS * 1.14],
        ]),
        i % 2 ? '#58b098' : '#2c7878',
        { grain: false },
      );
      times(6, (row) => rivetedSeam(b, roof, 0.7 + row * 1.2 + (i % 2) * 0.6));
      rod(b, v, [roof.spot(HALF_SIDE, 0), roof.spot(0, RADIUS * 1.14)], 0.16, METALS.copper).draw();
    }
    slab(b, face, rect(-HALF_SIDE, 0, 2 * HALF_SIDE, SILL), '#f0e0b8');
    panel(b, face, 0.25 - HALF_SIDE, 0.5, 2 * HALF_SIDE - 0.5, SILL - 1, '#489c88');
    onFace(b, face, 0, 1.7, () => {
      b.dot(0, 0, 34);
      gearWheel(b, 0, 0, 42, { teeth: 40, spokes: 8 });
    });
    times(3, (tier) => {
      for (const lean of [-1, 1])
        rod(
          b,
          v,
          [-1, 1].map((end) => face.spot(end * lean * HALF_SIDE, lerp(SILL, EAVES, (tier + (end + 1) / 2) / 3))),
          0.1,
          METALS.iron,
        ).draw();
    });
  }
  for (const { face } of sides)
    for (const z of [SILL, EAVES])
      rod(b, v, [face.spot(-HALF_SIDE, z), face.spot(HALF_SIDE, z)], 0.28, METALS.brass).draw();
  for (const { i, face } of sides) {
    const weave = { colours: LANTERN_STRIPES, stripes: 10, loose: curtains === 'drawn' };
    const side = nth([-1, 1, 0], i) || (weave.loose ? 1 : 0);
    if (curtains !== 'none' && side)
      curtain(b, face, [-side * HALF_SIDE, EAVES - 0.15], side * 2 * HALF_SIDE, EAVES - SILL, weave);
  }
  times(rainbows, () => {
    const angle = nearSide(v) + PI + b.jitter(1.7);
    const spot = b.chance(0.5) ? around(RADIUS, angle, b.random(0.5, SILL)) : around(b.random(3, 7), b.random(TAU), 0);
    if (v.ahead(spot)) spectrumPatch(b, ...v.point(...spot), v.scaleAt(spot) * b.random(0.7, 1.3), b.jitter(0.6));
  });
  const isBeyond = ({ extent: [[x], [y]] }: Part) => hypot(x - v.eye[0], y - v.eye[1]) > away;
  assemble(v, among.filter(isBeyond));
  const anchors = greatLens(b, v, options);
  assemble(
    v,
    among.filter((part) => !isBeyond(part)),
  );
  return anchors;
}
