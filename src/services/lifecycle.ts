export type AppPhase = 'foreground' | 'background';

export interface Lifecycle {
  /** Tells of each change of phase. The app starts in the foreground. */
  subscribe(listener: (phase: AppPhase) => void): () => void;
}
