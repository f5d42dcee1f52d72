import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { logServiceFailure } from '@/utils/errors';
import type { FileExchange, PickedFile } from './fileExchange';

const OUTGOING_DIRECTORY_NAME = 'outgoing';
const INCOMING_DIRECTORY_NAME = 'incoming';
const DEFAULT_INCOMING_FILE_NAME = 'Shared file';
/** expo-sharing reports Android's share sheet with this link. */
const SHARE_SHEET_URL = 'chockmark://expo-sharing';
const FILE_URI_PATTERN = /^(?:file|content):\/\//;
/** iOS passes a copy in one of the app's inbox directories, and never deletes it. */
const INBOX_URI_PATTERN = /^file:.*[/-]Inbox\/[^/]+$/;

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

function wrapFile(file: File, name: string): PickedFile {
  return {
    name,
    sizeBytes: file.size,
    readBytes: async (offset, length) => readFileRange(file, offset, length),
  };
}

async function openPicker(multiple: boolean): Promise<PickedFile[]> {
  // No type filter: checklist formats have no registered MIME type, and importers check the content.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, multiple });
  return (assets ?? []).map(({ uri, name }) => wrapFile(new File(uri), name));
}

/** A content URI may allow no random access, and its permission ends with the activity. */
async function copyIncomingFile(uri: string): Promise<PickedFile> {
  const directory = new Directory(Paths.cache, INCOMING_DIRECTORY_NAME);
  directory.create({ intermediates: true, idempotent: true });
  // The other app controls the file's name, so that name must not become part of a path.
  const copy = new File(directory, randomUUID());
  const source = new File(uri);
  await source.copy(copy);
  const decodedUri = decodeURIComponent(uri);
  if (INBOX_URI_PATTERN.test(decodedUri)) source.delete();
  return wrapFile(copy, /[^/:]+\.[a-z]\w{1,4}$/i.exec(decodedUri)?.[0] ?? DEFAULT_INCOMING_FILE_NAME);
}

async function readIncomingFiles(url: string): Promise<PickedFile[]> {
  let uris = [url];
  if (url === SHARE_SHEET_URL) {
    uris = getSharedPayloads().map(({ value }) => value);
    clearSharedPayloads();
  }
  return Promise.all(uris.filter((uri) => FILE_URI_PATTERN.test(uri)).map(copyIncomingFile));
}

export const expoFileExchange: FileExchange = {
  pickFile: async () => (await openPicker(false))[0] ?? null,
  pickFiles: () => openPicker(true),

  subscribeToIncomingFiles(listener) {
    const handleUrl = (url: string | null | undefined): void => {
      if (url && (url === SHARE_SHEET_URL || FILE_URI_PATTERN.test(url))) listener(readIncomingFiles(url));
    };
    Linking.getInitialURL().then(handleUrl, (error: unknown) => logServiceFailure('getInitialURL', error));
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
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
    // Without `textZoom`, Android applies the system's font size, and the pages overflow.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const file = createOutgoingFile(name);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
