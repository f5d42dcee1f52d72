import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './clipboard';

export const expoClipboard: Clipboard = {
  async writeText(text) {
    if (!(await setStringAsync(text))) throw new Error('Clipboard.setStringAsync returned false');
  },
};
