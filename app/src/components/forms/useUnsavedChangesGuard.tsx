import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';

interface UnsavedChangesGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactNode;
  /** Lets the following navigation pass without a question; call it after a save or delete. */
  disableGuard: () => void;
}

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before the screen is left by a button, gesture or hardware back press while `hasUnsavedChanges`.
 * With `openPreviousStep`, going back calls it instead of leaving the screen.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  openPreviousStep?: () => void,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);
  const disableGuard = useCallback(() => {
    isDisabledRef.current = true;
  }, []);

  const performAction = (action: NavigationAction): void => {
    if (openPreviousStep && BACK_ACTION_TYPES.includes(action.type)) openPreviousStep();
    else navigation.dispatch(action);
  };
  usePreventRemove(hasUnsavedChanges || openPreviousStep !== undefined, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else if (hasUnsavedChanges) setBlockedAction(data.action);
    else performAction(data.action);
  });

  const discardDialog = blockedAction && (
    <ConfirmDialog
      title="Discard changes?"
      message="Your changes have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => performAction(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, disableGuard };
}
