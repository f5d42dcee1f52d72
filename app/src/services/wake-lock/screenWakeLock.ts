export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}
