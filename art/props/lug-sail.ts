import { DEGREE } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, type Colour } from '../medium/colour';
import { clamp, cos, floor, lerp, PI, sin, times } from '../medium/maths';
import { patch, ribbon } from '../medium/shapes';
import { rope } from '../motifs/rope';
import { rod } from '../places/indoors/turnery';
import type { Spot } from '../places/view';
import { LARCH, type Hull } from './clinker-boat';
import { Skin, type Mould } from './curved-skin';

export const TAN = '#c8602c';
const CLOTHS = 9;

interface SailOptions {
  /** Degrees that the sail is let out to starboard, or if negative to port. It bellies that way. */
  readonly sheet?: number;
  readonly colour?: Colour;
  /** The colour of a streamer at the peak. */
  readonly pennant?: Colour;
  /** Times the usual height of the rig, which is about the boat's length. */
  readonly hoist?: number;
}

function canvas(b: Brush, skin: Skin, colour: Colour) {
  const foot = skin.foot(0.5, 0.5);
  const dye = b.random(99);
  const barked = (up: number, aft: number) => {
    const cloth = noise(floor(aft * CLOTHS) * 3.3, dye);
    const faded = mix(colour, '#ffc070', 0.34 * sin(PI * aft) * sin(PI * up ** 0.8));
    return b.lit(faded, 0.2 * cloth + 0.12 * noise(up * 3, aft * 3 + dye) - 0.5 * (1 - aft) ** 2.5 - 0.3 * up ** 4);
  };
  skin.paint(foot > 12 ? [26, CLOTHS * 4] : [10, CLOTHS * 2], barked, 0.12);
  const [up, aft] = [b.random(0.4, 0.7), floor(b.random(2, 6)) / CLOTHS];
  if (skin.shows(up, aft) && skin.shows(up, aft + 0.2))
    b.paint(patch(skin.point, up, aft, 0.1, 1.5 / CLOTHS), skin.lit(colour, up, aft, b.pick([-0.3, 0.4])), {
      edge: 0.4,
    });
  times(CLOTHS + 1, (_, seam) => skin.line([0, seam], [1, seam], clamp(foot * 0.03, 0.3, 1), b.lit(colour, -0.7), 0.8));
  times(6, (_, t) => {
    for (const crease of skin.runs([0.02, 0.98], [lerp(0.1, 0.6, t), lerp(0.45, 0.85, t * t)], 16))
      b.cut(crease, foot * 0.16, b.lit(colour, -0.6), 0.35);
  });
  for (const reef of [0.14, 0.28]) {
    skin.line([reef, 0], [reef, 1], foot * 0.1, b.lit(colour, -0.45), 0.55);
    times(CLOTHS, (i) => {
      const at = [reef, (i + 0.5) / CLOTHS] as const;
      if (skin.shows(...at))
        b.flick(...skin.point(...at), 1.4 + b.jitter(0.25), foot * 0.7, foot * 0.07, '#ffe8bc', 0.3);
    });
  }
  for (const edge of [0, 1]) {
    skin.line([0, edge], [1, edge], clamp(foot * 0.06, 0.6, 1.8));
    skin.line([edge, 0], [edge, 1], clamp(foot * 0.06, 0.6, 1.8));
  }
}

/** A mast and a full lugsail. Call it from a boat's `aboard`. */
export function lugSail(
  b: Brush,
  hull: Hull,
  { sheet = 30, colour = TAN, pennant, hoist = 1 }: SailOptions = {},
): void {
  const { view, length, plank } = hull;
  const lee = sheet < 0 ? 1 : -1;
  /** In boat lengths: aft of the mast along the sail, to leeward of it, and up. */
  const rigged = (aft: number, belly: number, up: number): Spot => {
    const swing = -lee * sheet * DEGREE * (0.85 + 0.4 * up);
    return hull.spot(
      length * (0.19 - aft * cos(swing) + belly * sin(swing)),
      length * lee * (aft * sin(swing) + belly * cos(swing)),
      length * (up > 0.2 ? 0.2 + (up - 0.2) * hoist : up),
    );
  };
  const sail: Mould = (up, aft) =>
    rigged(
      lerp(lerp(-0.17, -0.12, up), lerp(0.47, 0.29, up), aft),
      0.012 + 0.085 * sin(PI * aft ** 0.85) * (1 - up ** 3) + 0.045 * sin(PI * up) * (0.3 + aft),
      lerp(lerp(0.2, 0.25, aft) + 0.035 * sin(PI * aft), lerp(0.7, 0.98, aft), up),
    );
  const masthead = rigged(0, 0, 0.86);
  const foot = view.scaleAt(masthead);
  const line = (from: Spot, to: Spot) => rope(b, view.path([from, to]), foot * 0.05);
  const mast = () => {
    rod(b, view, [rigged(0, 0, 0.07), masthead], [0.36, 0.22], LARCH).draw();
    for (const u of [0.56, 0.66]) line(masthead, plank(-lee, u, 1));
  };
  const hollow = new Skin(b, view, sail, lee < 0 ? 'inside' : 'outside');
  const bulge = new Skin(b, view, sail, lee < 0 ? 'outside' : 'inside');
  const fromWindward = hollow.shows(0.5, 0.3);

  line(sail(0, 0), plank(1, 0.99, 1));
  if (!fromWindward) mast();
  for (const skin of [hollow, bulge])
    b.withLight({ shade: mix(b.light.shade, '#90303c', 0.6) }, () => canvas(b, skin, colour));
  rod(b, view, [rigged(-0.14, 0.012, 0.686), rigged(0.31, 0.012, 0.994)], [0.14, 0.25, 0.12], LARCH).draw();
  if (fromWindward) mast();
  line(sail(0, 1), plank(lee, 0.14, 1));
  b.dot(...view.point(...sail(0, 1)), foot * 0.13, '#5c3020');
  if (!pennant) return;
  const streamer = times(20, (_, t) => rigged(0.31 + t * 0.13, 0.012 + t * 0.1, 0.99 + 0.012 * sin(t * 8)));
  b.flat(
    ribbon(view.path(streamer), (t) => foot * 0.75 * (1 - t)),
    pennant,
    0.6,
  );
}
