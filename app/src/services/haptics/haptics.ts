export interface Haptics {
  /** Plays one short warning vibration. */
  playWarning(): void;
}
