/** One interstitial at a time. Nothing of the ad SDK runs before the first call, and no method rejects. */
export interface AdSlot {
  /** Refreshes the player's consent without showing anything. True if they must be offered a way to change it. */
  privacyOptionsRequired(): Promise<boolean>;
  /** Fetches an ad if consent allows one and none is waiting. Shows nothing. */
  load(): Promise<void>;
  /** Shows what is ready now, and resolves once it is gone. With nothing ready it resolves at once: no ad comes late. */
  show(): Promise<void>;
  showPrivacyOptions(): Promise<void>;
}
