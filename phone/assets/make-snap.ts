// Usage: npm run snap-sound. Synthesises snap.wav: card touches down, then seats with a soft knock.
import { writeFileSync } from 'node:fs';
import { seededRandom } from '../../src/jigsaw/random';

const RATE = 44_100;
const SECONDS = 0.11;
const KNOCKS = [
  { at: 0, strength: 0.3, pitch: 1.25 },
  { at: 0.022, strength: 1, pitch: 1 },
];
const MODES = [
  { hertz: 190, strength: 0.13, decay: 0.016 },
  { hertz: 540, strength: 0.15, decay: 0.009 },
  { hertz: 1230, strength: 0.1, decay: 0.005 },
  { hertz: 2480, strength: 0.05, decay: 0.003 },
];

const random = seededRandom('snap');
const samples = Int16Array.from({ length: RATE * SECONDS }, (_, index) => {
  let level = 0;
  for (const knock of KNOCKS) {
    const time = index / RATE - knock.at;
    if (time < 0) continue;
    const scrape = random.within(0.09) * Math.exp(-time / 0.002);
    const ring = MODES.map(
      ({ hertz, strength, decay }) =>
        strength * Math.sin(2 * Math.PI * hertz * knock.pitch * time) * Math.exp(-time / decay),
    );
    level += knock.strength * ring.reduce((sum, part) => sum + part, scrape);
  }
  return level * 0x7fff;
});

const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
const PCM_MONO = 0x0001_0001;
const TWO_BYTES_OF_16_BITS = 0x0010_0002;
writeFileSync(
  'phone/assets/snap.wav',
  Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + samples.byteLength),
    Buffer.from('WAVEfmt '),
    words(16, PCM_MONO, RATE, 2 * RATE, TWO_BYTES_OF_16_BITS),
    Buffer.from('data'),
    words(samples.byteLength),
    Buffer.from(samples.buffer),
  ]),
);
