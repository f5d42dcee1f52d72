import { setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  writeText(text: string): Promise<void>;
}

export const expoClipboard: Clipboard = {
  async writeText(text) {
    if (!(await setStringAsync(text))) throw new Error('Clipboard.setStringAsync returned false');
  },
};
