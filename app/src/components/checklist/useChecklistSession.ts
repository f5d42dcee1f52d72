import { formatProgress } from '@chockmark/core/checklists/runnerView';
import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ChecklistSession, type SessionInput, type SessionState } from '@/runtime/cockpit/checklistSession';
import { useRuntime } from '@/runtime/hooks/useRuntime';

export interface SessionProps {
  session: ChecklistSession;
}

/** Returns a session for a runner state other than the flight's. It can speak while the caller is mounted. */
export function useChecklistSession(input: SessionInput): ChecklistSession {
  const runtime = useRuntime();
  const [session] = useState(() => new ChecklistSession(runtime, runtime.voice));
  useLayoutEffect(() => session.setInput(input), [session, input]);
  useLayoutEffect(() => () => session.setInput(null), [session]);
  return session;
}

export function countHiddenItems({ view, firstHiddenIndex }: SessionState): number {
  return view && firstHiddenIndex !== null ? Math.max(0, view.checklist.items.length - firstHiddenIndex) : 0;
}

/** Returns `2 of 9 · 3 more below`, or as much of it as applies. */
export function useProgressText(session: ChecklistSession): string {
  return useStore(session.store, (state) => {
    const hiddenCount = countHiddenItems(state);
    return [state.view && formatProgress(state.view), hiddenCount > 0 && `${hiddenCount} more below`]
      .filter(Boolean)
      .join(' · ');
  });
}
