import { isBackupFile } from '@chockmark/core/backup/backupFormat';
import { InputError } from '@chockmark/core/errors';
import { isLogbookFile } from '@chockmark/core/logbook/formats/import/logbookTable';
import { formatCount } from '@chockmark/core/text/formatValues';
import { isTrackFile } from '@chockmark/core/tracks/files/readTrackFile';
import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { closeOpenModals } from '@/components/modals/modalStack';
import { showFailure, showSnackbar } from '@/components/screen/snackbarStore';
import type { StackRoutes } from '@/routes/routes';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { PickedFile } from '@/services/fileExchange';

const LEADING_BYTE_COUNT = 64 * 1024;
const UNREADABLE_MESSAGE = 'That file could not be opened. Save it on the phone, then import it from there.';

type ImportRoute = {
  [Name in keyof StackRoutes]: [name: Name, params: StackRoutes[Name]];
}[keyof StackRoutes];

/** Only the track import takes several files, and it reports those that are no tracks. */
async function routeFiles(incomingFiles: Promise<PickedFile[]>): Promise<ImportRoute> {
  const files = await incomingFiles.catch((cause: unknown) => {
    throw new InputError(UNREADABLE_MESSAGE, { cause });
  });
  const [file] = files;
  if (!file) throw new InputError(UNREADABLE_MESSAGE);
  const leadingBytes = await file.readBytes(0, LEADING_BYTE_COUNT);
  if (isTrackFile(leadingBytes)) return ['TrackImport', { files }];
  if (files.length > 1)
    showSnackbar(`${formatCount(files.length - 1, 'other file')} not opened. Share one at a time.`);
  if (isBackupFile(leadingBytes)) return ['Backup', { file }];
  if (isLogbookFile(leadingBytes)) return ['LogbookImport', { file }];
  // It accepts any text, and names the type of any other file.
  return ['ChecklistImport', { source: 'text', file }];
}

/**
 * Opens files from other apps in the import that their content calls for. Returns the container's `onReady`
 * handler, which opens those that arrived earlier, such as during the introduction.
 */
export function useIncomingFiles(navigation: NavigationContainerRef<StackRoutes>): () => void {
  const { fileExchange } = useRuntime().services;
  const pendingRoutesRef = useRef<ImportRoute[]>([]);
  const openPendingRoutes = useCallback(() => {
    if (!navigation.isReady()) return;
    for (const [name, params] of pendingRoutesRef.current.splice(0))
      navigation.dispatch(StackActions.push(name, params));
  }, [navigation]);
  useEffect(
    () =>
      fileExchange.subscribeToIncomingFiles((files) => {
        routeFiles(files).then((route) => {
          closeOpenModals();
          pendingRoutesRef.current.push(route);
          openPendingRoutes();
        }, showFailure);
      }),
    [fileExchange, openPendingRoutes],
  );
  return openPendingRoutes;
}
