import {
  type ChecklistFormat,
  MAX_TEXT_FILE_BYTES,
} from '@chockmark/core/checklists/formats/checklistFormat';

import { readDisplayText } from './readDisplayText';

/** Advanced Flight Systems uses the same lines. */
export const dynonFormat = createDisplayFormat('Dynon', /^CHKLST\d+\.TITLE,/im, /^CHKLST\d+\.LINE\d+,/im);
export const grtFormat = createDisplayFormat('GRT', /^LIST /m, /^ITEM(?: |$)/m);

function createDisplayFormat(label: string, titlePattern: RegExp, itemPattern: RegExp): ChecklistFormat {
  return {
    label,
    maxByteCount: MAX_TEXT_FILE_BYTES,
    findReader({ getText }) {
      const text = getText();
      return titlePattern.test(text) && itemPattern.test(text)
        ? () => readDisplayText(text, titlePattern, itemPattern)
        : null;
    },
  };
}
