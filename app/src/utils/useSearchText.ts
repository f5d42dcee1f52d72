import { useEffect, useState } from 'react';

/**
 * Holds the text of a search field, and calls `onChangeQuery` a frame later, so that a keystroke shows
 * before its results. Not a transition, because FlashList cannot take an interrupted render.
 */
export function useSearchText(onChangeQuery: (query: string) => void): [string, (text: string) => void] {
  const [text, setText] = useState('');
  useEffect(() => {
    const frameId = requestAnimationFrame(() => onChangeQuery(text.trim()));
    return () => cancelAnimationFrame(frameId);
  }, [text, onChangeQuery]);
  return [text, setText];
}
