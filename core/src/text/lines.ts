export const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Removes a byte order mark and converts CRLF, CR and CR CR LF to LF.
 * CR CR LF results from writing CRLF to a Windows file in text mode.
 */
export function normalizeLineEndings(text: string): string {
  return (text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text).replace(/\r\r\n|\r\n?/g, '\n');
}

/** Counts the LF characters from `startIndex` up to but excluding `endIndex`. */
export function countLineBreaks(text: string, startIndex: number, endIndex: number): number {
  let lineBreakCount = 0;
  for (let index = startIndex; index < endIndex; index++) {
    index = text.indexOf('\n', index);
    if (index === -1 || index >= endIndex) break;
    lineBreakCount++;
  }
  return lineBreakCount;
}
