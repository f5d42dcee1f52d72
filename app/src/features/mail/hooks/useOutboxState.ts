import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/hooks/useRuntime';

export function useIsOffline(): boolean {
  return useStore(useRuntime().outbox.store, ({ isConnected }) => isConnected === false);
}

export function useIsSending(mailId: string): boolean {
  return useStore(useRuntime().outbox.store, ({ sendingMailId }) => sendingMailId === mailId);
}
