import { getErrorMessage } from '@chockmark/core/errors';
import type { SimulatorApi, SimulatorState } from '@chockmark/dev/simulator/simulatorApi';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 250;

export type RunAction = (action: (simulator: SimulatorApi) => void | Promise<void>) => Promise<void>;

export interface SectionProps {
  state: SimulatorState;
  runAction: RunAction;
}

/** Returns null until the app's frame has loaded. */
function readState(): SimulatorState | null {
  return Object.hasOwn(window, 'simulator') ? window.simulator.getState() : null;
}

/** Polls instead of subscribing, because a reload of the app's frame replaces `window.simulator`. */
export function useSimulator(): { state: SimulatorState | null; errorMessage: string; runAction: RunAction } {
  const [state, setState] = useState(readState);
  const [errorMessage, setErrorMessage] = useState('');

  useEffect(() => {
    const timer = setInterval(() => setState(readState()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const runAction: RunAction = async (action) => {
    setErrorMessage('');
    try {
      const completion = action(window.simulator);
      // A controlled input reverts unless its state changes within the event.
      setState(readState());
      await completion;
    } catch (error) {
      // An error from the frame is not an instance of this window's Error, so its text starts with its name.
      setErrorMessage(getErrorMessage(error).replace(/^\w*Error: /, ''));
    }
  };

  return { state, errorMessage, runAction };
}
