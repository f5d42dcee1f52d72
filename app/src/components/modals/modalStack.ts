import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

const useOpenModalIds = create<readonly string[]>(() => []);

/** Registers the calling component as an open modal. Returns true while a later modal covers it. */
export function useModalRegistration(): boolean {
  const modalId = useId();
  useLayoutEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    useOpenModalIds.setState((ids) => [...ids, modalId], true);
    return () => useOpenModalIds.setState((ids) => ids.filter((id) => id !== modalId), true);
  }, [modalId]);
  return useOpenModalIds((ids) => ids.includes(modalId) && ids.at(-1) !== modalId);
}

export function useIsModalOpen(): boolean {
  return useOpenModalIds((ids) => ids.length > 0);
}
