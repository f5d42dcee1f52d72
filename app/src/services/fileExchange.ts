export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads up to `length` bytes at `offset`, so that a large file is never in memory as a whole. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** `files` rejects if the files cannot be copied from the other app. */
export type IncomingFilesListener = (files: Promise<PickedFile[]>) => void;

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Produces the content by passing consecutive chunks to `writeChunk`. */
  writeContent(writeChunk: (bytes: Uint8Array) => void): Promise<void>;
}

export interface PrintableDocument {
  /** File name, including `.pdf`. */
  name: string;
  html: string;
  /** In points. It repeats the `@page` rule of `html`, which iOS ignores. */
  pageSize: { width: number; height: number; margin: number };
}

/** Moves files into and out of the app through the system's picker and share sheet. */
export interface FileExchange {
  /** Returns null if the pilot cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Returns an empty array if the pilot cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /**
   * Calls `listener` whenever another app passes files to this one, also for those that launched it.
   * Returns the function that unsubscribes.
   */
  subscribeToIncomingFiles(listener: IncomingFilesListener): () => void;
  shareFile(file: OutgoingFile): Promise<void>;
  /** Renders `document` as a PDF and opens the share sheet, which offers printing. */
  sharePdf(document: PrintableDocument): Promise<void>;
}

export function createTextFile(name: string, mimeType: string, text: string): OutgoingFile {
  return { name, mimeType, writeContent: async (writeChunk) => writeChunk(new TextEncoder().encode(text)) };
}
