import {
  type ChecklistFormat,
  MAX_TEXT_FILE_BYTES,
} from '@chockmark/core/checklists/formats/checklistFormat';
import { readPlainText } from '@chockmark/core/checklists/formats/text/textFormat';

/** A heading, the rule below a table's header, a comment or an alert. */
const MARKDOWN_PATTERN = /^(?:#{1,6} +[^\s,;|]|\|? ?:?-{3,}:? ?\||<!--|> \[!)/m;

export const markdownFormat: ChecklistFormat = {
  label: 'Markdown',
  maxByteCount: MAX_TEXT_FILE_BYTES,
  findReader({ fileName, getText }) {
    const isMarkdown =
      /\.(?:md|markdown)$/i.test(fileName) || (!/\.csv$/i.test(fileName) && MARKDOWN_PATTERN.test(getText()));
    if (!isMarkdown) return null;
    return async () => {
      const { convertMarkdown } = await import('./convertMarkdown');
      return readPlainText(convertMarkdown(getText()));
    };
  },
};
