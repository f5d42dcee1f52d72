import { EXPECTED_TAPS, findUndoableTap } from '@chockmark/core/detection/taps';
import type { TapType } from '@chockmark/core/detection/timeline';
import { getSystemTimeMs } from '@chockmark/core/recording/fixClock';
import {
  getFlightState,
  getSampleAgeMs,
  type RecordingState,
} from '@chockmark/core/recording/recordingState';
import { formatClockTime } from '@chockmark/core/time/clockTime';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import type { ReactElement } from 'react';

import { AppButton, type AppButtonProps } from '@/components/AppButton';
import { TouchDelayView } from '@/components/TouchDelayView';
import { useClockValue } from '@/runtime/hooks/useClockValue';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useLocationState } from '@/runtime/hooks/useLocation';
import { useRecordingValue } from '@/runtime/hooks/useRecording';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/useCockpitMetrics';
import { cockpitStyles } from './cockpitMetrics';

const BUTTONS: Record<TapType, Pick<AppButtonProps, 'label' | 'icon'>> = {
  'block-off': { label: 'Off block', icon: 'timer-play-outline' },
  'take-off': { label: 'Take-off', icon: 'airplane-takeoff' },
  landing: { label: 'Landing', icon: 'airplane-landing' },
  'block-on': { label: 'On block', icon: 'timer-stop-outline' },
};

/** Detection bridges a shorter dropout, in which the buttons would only risk an accidental tap. */
const MIN_OUTAGE_DURATION_MS = 20_000;
/** With working GPS, a tap that the fixes agree with stays on screen for this long. */
const TAP_DISPLAY_DURATION_MS = 5 * MS_PER_MINUTE;

/** Returns true while detection has no usable fixes. It does not re-render on a fix. */
function useIsDetectionPaused(): boolean {
  const { recorder } = useRuntime();
  const isLocationOff = useLocationState(({ access }) => access !== null && access !== 'granted');
  const hasOutage = useClockValue((nowMs) => {
    const { recording } = recorder.store.getState();
    return !recording || getSampleAgeMs(recording, nowMs) >= MIN_OUTAGE_DURATION_MS;
  });
  return isLocationOff || hasOutage;
}

function selectLastTap(
  recording: RecordingState,
): { tapType: TapType; timeMs: number; isDisputed: boolean } | null {
  const { clock, detector } = recording;
  const tap = findUndoableTap(detector.timeline);
  const isDisputed = (getFlightState(recording) === 'airborne') !== (detector.airborne !== null);
  return tap && { tapType: tap.tapType, timeMs: getSystemTimeMs(clock, tap.timeMs), isDisputed };
}

/** Returns the last tap and its time while it can be undone and is recent, disputed or unverifiable. */
function useUndoableTap(isDetectionPaused: boolean): { label: string; time: string } | null {
  const { clock } = useRuntime().services;
  const isLocal = useSetting('timeReference') === 'local';
  const tap = useRecordingValue(selectLastTap);
  const isRecent = useClockValue((nowMs) => tap !== null && nowMs - tap.timeMs < TAP_DISPLAY_DURATION_MS);
  if (!tap || !(isDetectionPaused || isRecent || tap.isDisputed)) return null;
  const time = formatClockTime(tap.timeMs, isLocal ? clock.getUtcOffsetMinutes(tap.timeMs) : 0);
  return { label: BUTTONS[tap.tapType].label, time: isLocal ? time : `${time}Z` };
}

/** Records the next event with one tap while GPS cannot, and shows the last tapped time with its undo. */
export function ManualTimeButtons(): ReactElement | null {
  const { recorder } = useRuntime();
  const isDetectionPaused = useIsDetectionPaused();
  const flightState = useRecordingValue(getFlightState);
  const lastTap = useUndoableTap(isDetectionPaused);
  const tapTypes = flightState && isDetectionPaused ? EXPECTED_TAPS[flightState] : [];
  if (tapTypes.length === 0 && !lastTap) return null;
  const sizeProps = { maxFontScale: MAX_CONTROL_FONT_SCALE, style: cockpitStyles.button };
  return (
    <TouchDelayView
      resetKey={tapTypes.join()}
      role="group"
      aria-label="Log times by hand"
      style={cockpitStyles.buttonRow}
    >
      {lastTap && (
        <AppButton
          {...sizeProps}
          variant="secondary"
          label={`Undo ${tapTypes.length > 1 ? '' : `${lastTap.label.toLowerCase()} `}${lastTap.time}`}
          onPress={() => void recorder.undoTap()}
        />
      )}
      {tapTypes.map((tapType) => (
        <AppButton
          key={tapType}
          {...sizeProps}
          variant="outlined"
          label={BUTTONS[tapType].label}
          icon={lastTap && tapTypes.length > 1 ? undefined : BUTTONS[tapType].icon}
          onPress={() => void recorder.recordTap(tapType)}
        />
      ))}
    </TouchDelayView>
  );
}
