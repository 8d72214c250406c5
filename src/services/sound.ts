export interface Sound {
  /** Obeys the silent switch and leaves other apps' music playing. It never fails: at worst it is not heard. */
  playSnap(): void;
}
