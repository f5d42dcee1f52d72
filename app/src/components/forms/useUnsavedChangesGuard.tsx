import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';

interface UnsavedChangesGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactNode;
  /** Lets the following navigation pass without a question; call it after a save or delete. */
  disableGuard: () => void;
}

/** Asks before the screen is left by a button, gesture or hardware back press while `hasUnsavedChanges`. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);
  const disableGuard = useCallback(() => {
    isDisabledRef.current = true;
  }, []);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const discardDialog = blockedAction && (
    <ConfirmDialog
      title="Discard changes?"
      message="Your changes have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, disableGuard };
}
