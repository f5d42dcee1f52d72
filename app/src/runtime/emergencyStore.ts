import { create } from 'zustand';

export const useEmergencyStore = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export function openEmergency(): void {
  useEmergencyStore.setState({ isOpen: true });
}

export function closeEmergency(): void {
  useEmergencyStore.setState({ isOpen: false });
}
