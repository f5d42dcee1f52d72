import { type ComponentType, createContext } from 'react';

/** Feature components that every screen and dialog displays. The root supplies them. */
export interface ScreenSlots {
  EmergencyButton: ComponentType;
  /** Renders nothing without a recording. */
  RecordingBar: ComponentType;
  /** Renders nothing unless a recording has stopped by itself. */
  StopNotice: ComponentType;
}

export const ScreenSlotsContext = createContext<ScreenSlots>({
  EmergencyButton: () => null,
  RecordingBar: () => null,
  StopNotice: () => null,
});
