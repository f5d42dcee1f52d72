import type { FlightState } from '@chockmark/core/detection/detectorState';
import { getDisplayedDate } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getFlightState } from '@chockmark/core/recording/recordingState';
import { useState } from 'react';

import { useAppNavigation } from '@/routes/routes';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useRecordingValue } from '@/runtime/hooks/useRecording';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { EndQuestion } from '@/runtime/recorder/recorder';
import { useAsyncAction } from '@/utils/useAsyncAction';

export interface EndRecordingFlow {
  /** What the pilot must answer before the recording ends. */
  question: EndQuestion | null;
  isEnding: boolean;
  errorMessage: string | null;
  /** Ends the recording, or sets `question`. */
  requestEnd: () => void;
  confirmEnd: (options?: { keepsUnflownLeg: boolean }) => void;
  cancelEnd: () => void;
}

/** Returns a function that replaces the screen with the day sheet of `flights`, or leaves it if there are none. */
export function useOpenRecordedFlights(): (flights: readonly Flight[]) => void {
  const navigation = useAppNavigation();
  const timeReference = useSetting('timeReference');
  return (flights) => {
    const dates = flights.map((flight) => getDisplayedDate(flight, timeReference)).sort();
    const [firstDate, lastDate] = [dates[0], dates.at(-1)];
    if (!firstDate || !lastDate) navigation.goBack();
    else navigation.replace('DaySheet', { firstDate, lastDate });
  };
}

/** After the recording has ended, its flights replace the flight view. */
export function useEndRecording(): EndRecordingFlow {
  const { recorder } = useRuntime();
  const openFlights = useOpenRecordedFlights();
  const flightState = useRecordingValue(getFlightState);
  const [dialog, setDialog] = useState<{ question: EndQuestion; flightState: FlightState | null } | null>(
    null,
  );
  // A take-off or landing outdates the question.
  if (dialog && (dialog.flightState === 'airborne') !== (flightState === 'airborne')) setDialog(null);

  const action = useAsyncAction(
    async (answeredQuestion?: EndQuestion, options?: { keepsUnflownLeg: boolean }) => {
      const question = await recorder.findEndQuestion();
      const isUnanswered = question !== null && question !== answeredQuestion;
      setDialog(isUnanswered ? { question, flightState } : null);
      if (isUnanswered) return;
      openFlights(await recorder.endRecording(options));
    },
  );

  return {
    question: dialog?.question ?? null,
    isEnding: action.isRunning,
    errorMessage: action.errorMessage,
    requestEnd: () => action.runAction(),
    confirmEnd: (options) => action.runAction(dialog?.question, options),
    cancelEnd: () => setDialog(null),
  };
}
