import { convertRgbToLab65, formatHex, type Lab65 } from 'culori';
import sharp from 'sharp';
import { nth, times } from '../medium/maths';

const COLOURS = 5;
const ROUNDS = 16;

const gap = (p: Lab65, q: Lab65): number => (p.l - q.l) ** 2 + (p.a - q.a) ** 2 + (p.b - q.b) ** 2;

function mean(colours: readonly Lab65[]): Lab65 {
  const of = (axis: 'l' | 'a' | 'b') => colours.reduce((sum, colour) => sum + colour[axis], 0) / colours.length;
  return { mode: 'lab65', l: of('l'), a: of('a'), b: of('b') };
}

/** A picture's five main colours, commonest first: k-means in CIELAB, started from bands of lightness. */
export async function paletteOf(picture: Buffer): Promise<string[]> {
  const bytes = await sharp(picture).resize(64, 80).removeAlpha().raw().toBuffer();
  const channel = (at: number) => bytes.readUInt8(at) / 255;
  const samples = times(bytes.length / 3, (i) =>
    convertRgbToLab65({ r: channel(i * 3), g: channel(i * 3 + 1), b: channel(i * 3 + 2) }),
  ).sort((p, q) => p.l - q.l);
  let clusters = times(COLOURS, (i) => ({ colour: nth(samples, ((i + 0.5) * samples.length) / COLOURS), size: 0 }));
  for (let round = 0; round < ROUNDS; round++) {
    const homes = samples.map((sample) =>
      clusters.reduce((best, other) => (gap(sample, other.colour) < gap(sample, best.colour) ? other : best)),
    );
    clusters = clusters.map((cluster) => {
      const members = samples.filter((_, i) => homes[i] === cluster);
      return { colour: members.length > 0 ? mean(members) : cluster.colour, size: members.length };
    });
  }
  return clusters.sort((p, q) => q.size - p.size).map(({ colour }) => formatHex(colour));
}
