import { useEffect, useEffectEvent, useState } from 'react';

import type { BackendResult } from '@/services/backend/backendClient';

interface BackendRequest<Input, Value> {
  /** Null before the first request and while one is pending. */
  result: BackendResult<Value> | null;
  isPending: boolean;
  /** Starts a request, and discards the result of any earlier one. Null only discards. */
  startRequest: (input: Input | null) => void;
}

/** Tracks the latest call of `sendRequest`. The first starts on mount, unless `initialInput` is null. */
export function useBackendRequest<Input, Value>(
  sendRequest: (input: Input) => Promise<BackendResult<Value>>,
  initialInput: Input | null,
): BackendRequest<Input, Value> {
  // The wrapper object makes a retry with the same input a new request.
  const [request, setRequest] = useState({ input: initialInput });
  const [result, setResult] = useState<BackendResult<Value> | null>(null);
  const sendLatestRequest = useEffectEvent(sendRequest);

  useEffect(() => {
    if (request.input === null) return;
    let isCurrent = true;
    void sendLatestRequest(request.input).then((response) => {
      if (isCurrent) setResult(response);
    });
    return () => {
      isCurrent = false;
    };
  }, [request]);

  return {
    result,
    isPending: request.input !== null && result === null,
    startRequest(input) {
      setResult(null);
      setRequest({ input });
    },
  };
}
