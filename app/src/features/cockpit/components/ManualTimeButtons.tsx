import { EXPECTED_MANUAL_EVENTS, type ManualEventType } from '@chockmark/core/detection/manualEvents';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { AppButton, type AppButtonProps } from '@/components/AppButton';
import { useGpsQuality } from '@/features/cockpit/hooks/useGpsQuality';
import { useRecordingValue } from '@/runtime/hooks/useRecording';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/useCockpitMetrics';
import { cockpitStyles } from './cockpitMetrics';

const BUTTONS: Record<ManualEventType, Pick<AppButtonProps, 'label' | 'icon'>> = {
  'block-off': { label: 'Off block', icon: 'timer-play-outline' },
  'take-off': { label: 'Take-off', icon: 'airplane-takeoff' },
  landing: { label: 'Landing', icon: 'airplane-landing' },
  'block-on': { label: 'On block', icon: 'timer-stop-outline' },
};

/** A tap replaces the button with that of the next event, which a bounce in turbulence must not record. */
const MIN_TAP_INTERVAL_MS = 1000;

/** Records the next event with one tap, while GPS cannot. */
export function ManualTimeButtons(): ReactElement | null {
  const { recorder, services } = useRuntime();
  const { quality } = useGpsQuality();
  const flightState = useRecordingValue(({ detector }) => detector.flightState);
  const lastTapMsRef = useRef(-Infinity);
  if (!flightState || quality === 'good' || quality === 'unknown') return null;

  const recordEvent = (eventType: ManualEventType): void => {
    const nowMs = services.clock.getNowMs();
    if (Math.abs(nowMs - lastTapMsRef.current) < MIN_TAP_INTERVAL_MS) return;
    lastTapMsRef.current = nowMs;
    void recorder.recordManualEvent(eventType);
  };
  return (
    <View role="group" aria-label="Log times by hand" style={cockpitStyles.buttonRow}>
      {EXPECTED_MANUAL_EVENTS[flightState].map((eventType) => (
        <AppButton
          key={eventType}
          {...BUTTONS[eventType]}
          variant="outlined"
          maxFontScale={MAX_CONTROL_FONT_SCALE}
          onPress={() => recordEvent(eventType)}
          style={cockpitStyles.button}
        />
      ))}
    </View>
  );
}
