import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { dismissSnackbar, showSnackbar, useSnackbarStore } from '@/components/screen/snackbarStore';
import type { ItemDraft } from '@/features/checklists/store/itemDraft';

/** Returns a function that deletes an item and offers to undo that for as long as the editor is in front. */
export function useItemDeletion(draft: ItemDraft): (itemId: string) => void {
  const restoreItemRef = useRef<(() => void) | null>(null);
  useFocusEffect(
    useCallback(
      () => () => {
        if (useSnackbarStore.getState().action?.onPress === restoreItemRef.current) dismissSnackbar();
      },
      [],
    ),
  );
  return (itemId) => {
    restoreItemRef.current = draft.deleteItem(itemId);
    showSnackbar('Item deleted', { label: 'Undo', onPress: restoreItemRef.current });
  };
}
