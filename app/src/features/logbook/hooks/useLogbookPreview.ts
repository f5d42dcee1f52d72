import { useEffect, useEffectEvent, useState } from 'react';

import {
  type ImportChoices,
  type LogbookPreview,
  openLogbookFile,
  previewLogbookImport,
} from '@/features/logbook/services/importLogbook';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { PickedFile } from '@/services/fileExchange';
import { type ProgressAction, useProgressAction } from '@/utils/useProgressAction';

interface PreviewState {
  fileName?: string;
  preview?: LogbookPreview;
}

interface PreviewActions {
  /** Reads the given file, or lets the pilot pick one. */
  openAction: ProgressAction<[file?: PickedFile]>;
  /** Reads the open file again with changed choices. */
  changeAction: ProgressAction<[changedChoices: ImportChoices]>;
}

export function useLogbookPreview(initialFile: PickedFile | undefined): PreviewState & PreviewActions {
  const runtime = useRuntime();
  const [state, setState] = useState<PreviewState>({});
  const openAction = useProgressAction(async (reportProgress, givenFile?: PickedFile) => {
    const file = givenFile ?? (await runtime.services.fileExchange.pickFile());
    if (!file) return;
    setState({ fileName: file.name });
    const preview = await previewLogbookImport(runtime, await openLogbookFile(file), {}, reportProgress);
    setState({ fileName: file.name, preview });
  });
  const changeAction = useProgressAction(async (reportProgress, changedChoices: ImportChoices) => {
    if (!state.preview) return;
    const choices = { ...state.preview.choices, ...changedChoices };
    setState({
      ...state,
      preview: await previewLogbookImport(runtime, state.preview.table, choices, reportProgress),
    });
  });
  const openFile = useEffectEvent(openAction.runAction);
  useEffect(() => {
    if (initialFile) openFile(initialFile);
  }, [initialFile]);
  return { ...state, openAction, changeAction };
}
