import { useState } from 'react';

import { useAppNavigation } from '@/routes/routes';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { useAsyncAction } from '@/utils/useAsyncAction';

export interface EndRecordingFlow {
  /** What the pilot must answer before the recording ends. */
  question: 'airborne' | 'unflown' | null;
  isEnding: boolean;
  errorMessage: string | null;
  /** Ends the recording, or sets `question`. */
  requestEnd: () => void;
  confirmEnd: (options?: { keepsUnflownLeg: boolean }) => void;
  cancelEnd: () => void;
}

/** After the recording has ended, its last flight replaces the flight view. */
export function useEndRecording(): EndRecordingFlow {
  const { recorder } = useRuntime();
  const navigation = useAppNavigation();
  const [question, setQuestion] = useState<EndRecordingFlow['question']>(null);

  const findQuestion = async (): Promise<EndRecordingFlow['question']> => {
    if (await recorder.hasUnflownLeg()) return 'unflown';
    return recorder.store.getState().recording?.detector.airborne ? 'airborne' : null;
  };
  const action = useAsyncAction(async (answer?: { keepsUnflownLeg: boolean }) => {
    const openQuestion = answer ? null : await findQuestion();
    setQuestion(openQuestion);
    if (openQuestion) return;
    const flight = await recorder.endRecording(answer);
    if (flight) navigation.replace('FlightEditor', { flight });
    else navigation.goBack();
  });

  return {
    question,
    isEnding: action.isRunning,
    errorMessage: action.errorMessage,
    requestEnd: () => action.runAction(),
    confirmEnd: (options = { keepsUnflownLeg: false }) => action.runAction(options),
    cancelEnd: () => setQuestion(null),
  };
}
