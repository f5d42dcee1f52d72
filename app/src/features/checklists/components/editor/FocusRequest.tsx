import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { Platform, type TextInput } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useCommonValuesContext, useItemContext } from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';

/** The sortable list keeps a new row off screen, level with its first row, until it has measured it. */
function useIsRowPositioned(): boolean {
  const { itemKey } = useItemContext();
  const { itemLayoutPositions } = useCommonValuesContext();
  const [isPositioned, setIsPositioned] = useState(false);
  useAnimatedReaction(
    () => itemLayoutPositions.value[itemKey] !== undefined,
    (hasPosition) => scheduleOnRN(setIsPositioned, hasPosition),
  );
  return isPositioned;
}

function getBrowserElement(input: TextInput | null): HTMLElement | null {
  return Platform.OS === 'web' && input instanceof HTMLElement ? input : null;
}

interface FocusRequestProps {
  inputRef: RefObject<TextInput | null>;
  onFulfilled: () => void;
}

/**
 * Focuses an input in a sortable row and scrolls to it. A phone does both at once, so it waits for
 * the row's position. A browser takes the focus first, so that it drops no keystroke.
 */
export function FocusRequest({ inputRef, onFulfilled }: FocusRequestProps): null {
  const isPositioned = useIsRowPositioned();
  const revealInput = useEffectEvent(() => {
    const element = getBrowserElement(inputRef.current);
    if (element) element.scrollIntoView({ block: 'nearest' });
    else inputRef.current?.focus();
    onFulfilled();
  });

  useEffect(() => {
    getBrowserElement(inputRef.current)?.focus({ preventScroll: true });
  }, [inputRef]);

  useEffect(() => {
    if (!isPositioned) return undefined;
    const frameId = requestAnimationFrame(() => revealInput());
    return () => cancelAnimationFrame(frameId);
  }, [isPositioned]);
  return null;
}
