import { AppState } from 'react-native';

export interface AppVisibility {
  /** False while another app is in front, the screen is off, or the app runs headless. */
  isVisible(): boolean;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isVisible: boolean) => void): () => void;
}

/** iOS reports `inactive` under a permission prompt or Control Center, while the app is still on screen. */
function isVisible(): boolean {
  return AppState.currentState === 'active' || AppState.currentState === 'inactive';
}

export const appStateVisibility: AppVisibility = {
  isVisible,
  subscribe(listener) {
    let wasVisible = isVisible();
    const subscription = AppState.addEventListener('change', () => {
      if (isVisible() === wasVisible) return;
      wasVisible = !wasVisible;
      listener(wasVisible);
    });
    return () => subscription.remove();
  },
};
