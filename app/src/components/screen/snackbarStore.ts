import { create } from 'zustand';

import { describeError } from '@/utils/errors';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 10_000;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarState {
  /** Increases with each message, so that a repeated text is displayed anew. */
  sequenceNumber: number;
  text: string | null;
  action?: SnackbarAction;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ sequenceNumber: 0, text: null }));

/** The timeout is independent of the view, which remounts on each screen and is absent from the flight view. */
let dismissalTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows `text` on the focused screen, replacing any earlier message. It survives navigation. */
export function showSnackbar(text: string, action?: SnackbarAction): void {
  clearTimeout(dismissalTimer);
  dismissalTimer = setTimeout(dismissSnackbar, action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
  useSnackbarStore.setState(({ sequenceNumber }) => ({ sequenceNumber: sequenceNumber + 1, text, action }));
}

export function dismissSnackbar(): void {
  clearTimeout(dismissalTimer);
  useSnackbarStore.setState({ text: null, action: undefined });
}

export function showFailure(error: unknown): void {
  showSnackbar(describeError(error));
}

/** Shows `text` with a button that calls `undoChange`, on whichever screen is focused by then. */
export function offerUndo(text: string, undoChange: () => Promise<unknown>): void {
  showSnackbar(text, { label: 'Undo', onPress: () => void undoChange().catch(showFailure) });
}
