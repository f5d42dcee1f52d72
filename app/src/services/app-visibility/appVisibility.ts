export interface AppVisibility {
  /** False while another app is in front, the screen is off, or the app runs headless. */
  isVisible(): boolean;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isVisible: boolean) => void): () => void;
}
