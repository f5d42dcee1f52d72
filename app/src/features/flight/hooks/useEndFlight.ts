import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime } from '@/runtime/RuntimeContext';

export interface EndFlightFlow {
  /** What the pilot must answer before the flight ends. */
  question: 'airborne' | 'unflown' | null;
  isEnding: boolean;
  errorMessage: string | null;
  /** Ends the flight, or sets `question`. */
  requestEnd: () => void;
  confirmEnd: (options?: { keepsUnflownLeg: boolean }) => void;
  cancelEnd: () => void;
}

/** After the flight has ended, its last entry replaces the flight view. */
export function useEndFlight(): EndFlightFlow {
  const { recorder } = useRuntime();
  const navigation = useAppNavigation();
  const [question, setQuestion] = useState<EndFlightFlow['question']>(null);

  const findQuestion = async (): Promise<EndFlightFlow['question']> => {
    if (await recorder.hasUnflownLeg()) return 'unflown';
    return recorder.store.getState().run?.detector.airborne ? 'airborne' : null;
  };
  const action = useAsyncAction(async (answer?: { keepsUnflownLeg: boolean }) => {
    const openQuestion = answer ? null : await findQuestion();
    setQuestion(openQuestion);
    if (openQuestion) return;
    const flight = await recorder.endFlight(answer);
    if (flight) navigation.replace('EntryEditor', { flight });
    else navigation.goBack();
  });

  return {
    question,
    isEnding: action.isRunning,
    errorMessage: action.errorMessage,
    requestEnd: () => action.run(),
    confirmEnd: (options = { keepsUnflownLeg: false }) => action.run(options),
    cancelEnd: () => setQuestion(null),
  };
}
