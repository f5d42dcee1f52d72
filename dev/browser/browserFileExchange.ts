import { readOutgoingFile } from '@chockmark/test/fakes/fakeFileExchange';
import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange, PrintableDocument } from '@/services/fileExchange';

const PRINT_FRAME_ID = 'print-frame';

async function openPrintDialog(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    hidden: true,
    srcdoc: html,
  });
  frame.setAttribute('sandbox', 'allow-modals allow-same-origin');
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** Sharing a file downloads it, and sharing a PDF opens the browser's print dialog. */
export function createBrowserFileExchange(onPrint: (document: PrintableDocument) => void): FileExchange {
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        sizeBytes: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      };
    },

    async shareFile(file) {
      const href = URL.createObjectURL(new Blob([await readOutgoingFile(file)], { type: file.mimeType }));
      Object.assign(document.createElement('a'), { href, download: file.name }).click();
      URL.revokeObjectURL(href);
    },

    async sharePdf(printableDocument) {
      onPrint(printableDocument);
      await openPrintDialog(printableDocument.html);
    },
  };
}
