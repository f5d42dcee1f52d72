import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from './fileExchange';

const OUTGOING_DIRECTORY_NAME = 'outgoing';
const A4_SIZE_PT = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };
/** 10 mm. Only iOS reads this option; Android takes its margins from the document's `@page` rule. */
const IOS_MARGINS_PT = { top: 28, right: 28, bottom: 28, left: 28 };

/**
 * Returns an empty file in the cache. The receiving app may read it after the share sheet has
 * closed, so it is left for the system's cache eviction.
 */
function createOutgoingFile(name: string): File {
  // `name` can contain a tail number or title, in which path and URI delimiters are ordinary text.
  const safeName = name.replace(/[\\/:*?"<>|%#[\]^]/g, '-');
  const file = new File(new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME), safeName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function readFileRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const expoFileExchange: FileExchange = {
  async pickFile() {
    // No type filter: checklist formats have no registered MIME type, and importers check the content.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readBytes: async (offset, length) => readFileRange(file, offset, length),
    };
  },

  async shareFile(outgoingFile) {
    const file = createOutgoingFile(outgoingFile.name);
    const handle = file.open(FileMode.WriteOnly);
    try {
      await outgoingFile.writeContent((bytes) => handle.writeBytes(bytes));
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType: outgoingFile.mimeType });
  },

  async sharePdf({ name, html, orientation, pageSize }) {
    const pageLayout = pageSize ?? { ...A4_SIZE_PT[orientation], margins: IOS_MARGINS_PT };
    const { uri } = await printToFileAsync({ html, ...pageLayout });
    const file = createOutgoingFile(name);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
