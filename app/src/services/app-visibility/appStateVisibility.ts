import { AppState } from 'react-native';

import type { AppVisibility } from './appVisibility';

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
