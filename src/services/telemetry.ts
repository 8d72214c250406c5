import type { ProductId } from './purchases';

export type TelemetryEvent =
  | {
      readonly name: 'puzzle_solved';
      readonly chapterId: string;
      readonly pieceCount: number;
      readonly cutId: string;
      readonly hintsUsed: number;
    }
  | { readonly name: 'chapter_opened'; readonly chapterId: string }
  | { readonly name: 'purchase_completed'; readonly productId: ProductId };

/** Anonymous usage and crash reports. Nothing is kept or sent while sharing is off, and no method throws. */
export interface Telemetry {
  /** False when the publisher has configured no address, so that there is nothing to ask the player. */
  readonly available: boolean;
  /** Turning it off also discards whatever is still queued. */
  setSharing(sharing: boolean): void;
  record(event: TelemetryEvent): void;
  recordCrash(error: unknown): void;
  /** Tries again to send what is queued. */
  flush(): Promise<void>;
}
