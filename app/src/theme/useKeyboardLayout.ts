import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** The height of a header, one field and a row of buttons. */
const MIN_FORM_HEIGHT = 280;

interface KeyboardLayout {
  isKeyboardOpen: boolean;
  /** False if fixed bars would cover the focused field, as on a phone in landscape with the keyboard open. */
  canShowBars: boolean;
}

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

export function useKeyboardLayout(): KeyboardLayout {
  const keyboardHeight = useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
  const { height } = useWindowDimensions();
  return { isKeyboardOpen: keyboardHeight > 0, canShowBars: height - keyboardHeight >= MIN_FORM_HEIGHT };
}
