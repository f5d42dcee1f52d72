import { useEffectEvent, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

const useOpenModalIds = create<readonly string[]>(() => []);
const closeHandlers = new Map<string, () => void>();

/** Closes each modal that a tap on its backdrop would close. */
export function closeOpenModals(): void {
  for (const closeModal of closeHandlers.values()) closeModal();
}

/** Registers the calling component as an open modal. Returns true while a later modal covers it. */
export function useModalRegistration(onClose?: () => void): boolean {
  const modalId = useId();
  const closeModal = useEffectEvent(() => onClose?.());
  useLayoutEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    useOpenModalIds.setState((ids) => [...ids, modalId], true);
    closeHandlers.set(modalId, () => closeModal());
    return () => {
      closeHandlers.delete(modalId);
      useOpenModalIds.setState((ids) => ids.filter((id) => id !== modalId), true);
    };
  }, [modalId]);
  return useOpenModalIds((ids) => ids.includes(modalId) && ids.at(-1) !== modalId);
}

export function useIsModalOpen(): boolean {
  return useOpenModalIds((ids) => ids.length > 0);
}
