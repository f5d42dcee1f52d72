import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from './fileExchange';

const OUTGOING_DIRECTORY_NAME = 'outgoing';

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

  async sharePdf({ name, html, pageSize: { width, height, margin } }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    const file = createOutgoingFile(name);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
