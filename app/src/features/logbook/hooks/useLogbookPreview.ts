import { AmbiguousDateOrderError } from '@chockmark/core/logbook/formats/ambiguousDateOrderError';
import type { LogbookImportPlan } from '@chockmark/core/logbook/formats/importPlan';
import type { DateOrder } from '@chockmark/core/time/parseDate';
import { useState } from 'react';

import { previewLogbookImport } from '@/features/logbook/services/importLogbook';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { PickedFile } from '@/services/fileExchange';
import { type ProgressAction, useProgressAction } from '@/utils/useProgressAction';

interface PreviewState {
  file?: PickedFile;
  plan?: LogbookImportPlan;
  /** Set while the pilot has to state the order of day and month. */
  dateQuestion?: AmbiguousDateOrderError;
}

interface LogbookPreview extends PreviewState {
  /** Picks and reads a file. With a date order, it reads the same file again. */
  readAction: ProgressAction<[dateOrder?: DateOrder]>;
}

export function useLogbookPreview(): LogbookPreview {
  const runtime = useRuntime();
  const [state, setState] = useState<PreviewState>({});
  const readAction = useProgressAction(async (reportProgress, dateOrder?: DateOrder) => {
    const file = dateOrder ? state.file : await runtime.services.fileExchange.pickFile();
    if (!file) return;
    setState({ file });
    try {
      setState({ file, plan: await previewLogbookImport(runtime, file, dateOrder, reportProgress) });
    } catch (error) {
      if (!(error instanceof AmbiguousDateOrderError)) throw error;
      setState({ file, dateQuestion: error });
    }
  });
  return { ...state, readAction };
}
