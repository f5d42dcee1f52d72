import { fromByteArray } from 'base64-js';
import { useEffect, useMemo, useState } from 'react';

import type { PhotoChange } from '@/features/aircraft/services/aircraftOperations';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { PhotoSource } from '@/services/photoPicker';
import { logServiceFailure } from '@/utils/errors';
import { type AsyncAction, useAsyncAction } from '@/utils/useAsyncAction';
import { usePhotoUri } from './usePhotoUri';

export interface PhotoDraft {
  change: PhotoChange;
  uri: string | null;
  /** The source of the last pick, if its permission was denied. */
  deniedSource: PhotoSource | null;
  pickAction: AsyncAction<[PhotoSource]>;
  removePhoto: () => void;
}

/** Holds a picked photo in memory, so that a discarded edit leaves no file behind. */
export function usePhotoDraft(storedPath: string | null): PhotoDraft {
  const { photoPicker } = useRuntime().services;
  const [change, setChange] = useState<PhotoChange>('keep');
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const storedUri = usePhotoUri(change === 'keep' ? storedPath : null);
  const pickedUri = useMemo(
    () => (typeof change === 'string' ? null : `data:image/jpeg;base64,${fromByteArray(change.jpegBytes)}`),
    [change],
  );
  const pickAction = useAsyncAction(async (source: PhotoSource) => {
    const result = await photoPicker.pickPhoto(source);
    setDeniedSource(result.status === 'denied' ? source : null);
    if (result.status === 'picked') setChange(result);
  });

  useEffect(() => {
    photoPicker.recoverPendingPhoto().then(
      (result) => result.status === 'picked' && setChange(result),
      (error: unknown) => logServiceFailure('Recovering the pending photo', error),
    );
  }, [photoPicker]);

  return {
    change,
    uri: pickedUri ?? storedUri,
    deniedSource,
    pickAction,
    removePhoto: () => setChange(storedPath === null ? 'keep' : 'remove'),
  };
}
