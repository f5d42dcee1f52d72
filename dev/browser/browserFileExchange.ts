import { readOutgoingFile } from '@chockmark/test/fakes/fakeFileExchange';
import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange, PickedFile, PrintableDocument } from '@/services/fileExchange';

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

function wrapBrowserFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

async function openBrowserPicker(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ base64: false, multiple });
  return (assets ?? []).flatMap(({ file }) => (file ? wrapBrowserFile(file) : []));
}

/**
 * Sharing a file downloads it, and sharing a PDF opens the browser's print dialog.
 * Files dropped on the page arrive like those of "Open in Chockmark".
 */
export function createBrowserFileExchange(onPrint: (document: PrintableDocument) => void): FileExchange {
  return {
    pickFile: async () => (await openBrowserPicker(false))[0] ?? null,
    pickFiles: () => openBrowserPicker(true),

    subscribeToIncomingFiles(listener) {
      const handleDrag = (event: DragEvent): void => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        if (event.type === 'drop')
          listener(Promise.resolve(Array.from(event.dataTransfer.files, wrapBrowserFile)));
      };
      const abortController = new AbortController();
      document.addEventListener('dragover', handleDrag, { signal: abortController.signal });
      document.addEventListener('drop', handleDrag, { signal: abortController.signal });
      return () => abortController.abort();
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
