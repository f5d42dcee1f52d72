import { useEffect, useState } from 'react';

import { useRuntime } from '@/runtime/RuntimeContext';
import { logServiceFailure } from '@/services/logServiceFailure';

/** Returns a displayable URI, or null while it is resolved, if `photoPath` is null, or if the file is missing. */
export function usePhotoUri(photoPath: string | null): string | null {
  const { fileStore } = useRuntime().services;
  const [uriByPath, setUriByPath] = useState<Record<string, string | null>>({});
  useEffect(() => {
    if (photoPath === null) return;
    fileStore.getFileUri(photoPath).then(
      (uri) => setUriByPath((resolved) => ({ ...resolved, [photoPath]: uri })),
      (error: unknown) => logServiceFailure(`Resolving photoPath ${photoPath}`, error),
    );
  }, [fileStore, photoPath]);
  return photoPath === null ? null : (uriByPath[photoPath] ?? null);
}
