export interface Haptics {
  /** `snap` is a light tick, and `seal` the firmer one of a finished picture. */
  play(feel: 'snap' | 'seal'): void;
}
