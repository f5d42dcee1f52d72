import { create } from 'zustand';

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarState {
  /** Increases with each message, so that a repeated text restarts the timeout. */
  sequenceNumber: number;
  text: string | null;
  action?: SnackbarAction;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ sequenceNumber: 0, text: null }));

/** Shows `text` on the focused screen, replacing any earlier message. It survives navigation. */
export function showSnackbar(text: string, action?: SnackbarAction): void {
  useSnackbarStore.setState(({ sequenceNumber }) => ({ sequenceNumber: sequenceNumber + 1, text, action }));
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ text: null, action: undefined });
}
