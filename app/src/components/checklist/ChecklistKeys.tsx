import { type KeyEvent, useKeyEventListener } from 'expo-key-event';
import { type ReactElement, useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

import type { SessionProps } from './useChecklistSession';

/** The two buttons of a page turner send one of these pairs. */
const FORWARD_KEYS = ['PageDown', 'ArrowDown', 'ArrowRight', 'Space'];
const BACKWARD_KEYS = ['PageUp', 'ArrowUp', 'ArrowLeft'];

const useMountedIds = create<readonly string[]>(() => []);

function KeyListener({ session }: SessionProps): null {
  const { startListening, stopListening } = useKeyEventListener(handleKey, {
    captureModifiers: true,
    preventReload: true,
  });

  function handleKey({ key, repeat, ctrlKey, altKey, metaKey }: KeyEvent): void {
    // Keys are not consumed, so on Android an arrow also moves the focus off the listener view.
    if (Platform.OS === 'android' && key.startsWith('Arrow')) {
      stopListening();
      startListening();
    }
    if (repeat || ctrlKey || altKey || metaKey) return;
    if (FORWARD_KEYS.includes(key)) session.stepForward();
    else if (BACKWARD_KEYS.includes(key)) session.stepBack();
  }

  return null;
}

/**
 * Lets a clicker or keyboard drive `session`. Mount it only while no text field can have the focus.
 * Only the latest instance listens, because unmounting any listener stops the native module.
 */
export function ChecklistKeys({ session }: SessionProps): ReactElement | null {
  const instanceId = useId();
  useEffect(() => {
    useMountedIds.setState((ids) => [...ids, instanceId], true);
    return () => useMountedIds.setState((ids) => ids.filter((id) => id !== instanceId), true);
  }, [instanceId]);
  return useMountedIds((ids) => ids.at(-1) === instanceId) ? <KeyListener session={session} /> : null;
}
