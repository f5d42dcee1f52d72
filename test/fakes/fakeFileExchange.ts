import type { FileExchange, OutgoingFile, PickedFile, PrintableDocument } from '@/services/fileExchange';
import { concatenateBytes } from './concatenateBytes';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeFileExchange extends FileExchange {
  /** The result of `pickFile`. Null cancels the picker. */
  pickedFile: PickedFile | null;
  readonly sharedFiles: SharedFile[];
  readonly printedDocuments: PrintableDocument[];
}

export function createFakeFileExchange(): FakeFileExchange {
  const exchange: FakeFileExchange = {
    pickedFile: null,
    sharedFiles: [],
    printedDocuments: [],
    pickFile: async () => exchange.pickedFile,
    pickFiles: async () => (exchange.pickedFile ? [exchange.pickedFile] : []),
    subscribeToIncomingFiles: () => () => {},
    async shareFile(file) {
      const bytes = await readOutgoingFile(file);
      exchange.sharedFiles.push({ name: file.name, mimeType: file.mimeType, bytes });
    },
    sharePdf: async (document) => void exchange.printedDocuments.push(document),
  };
  return exchange;
}

export function createPickedFile(name: string, content: Uint8Array | string): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

export async function readOutgoingFile(file: OutgoingFile): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  // The producer may reuse its buffer after `writeChunk` returns.
  await file.writeContent((bytes) => chunks.push(new Uint8Array(bytes)));
  return concatenateBytes(chunks);
}
