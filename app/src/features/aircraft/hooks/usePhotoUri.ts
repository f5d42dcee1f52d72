import { skipToken, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/runtime/hooks/useRuntime';

/** Returns a displayable URI, or null while it is resolved, if `photoPath` is null, or if the file is missing. */
export function usePhotoUri(photoPath: string | null): string | null {
  const { fileStore } = useRuntime().services;
  const { data } = useQuery({
    queryKey: ['photoUri', photoPath],
    queryFn: photoPath === null ? skipToken : () => fileStore.getFileUri(photoPath),
  });
  return data ?? null;
}
