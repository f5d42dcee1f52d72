/** The app's private files. Every `path` is relative to the document directory, such as `photos/1.jpg`. */
export interface FileStore {
  /** Returns null if the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Replaces the file's content, creating the file and its directory if necessary. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends to the file, creating the file and its directory if necessary. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file does not exist. */
  removeFile(path: string): Promise<void>;
  /** Returns the paths of the files in `directory`, or an empty array if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns a URI that an `Image` can display until the app restarts, or null if the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
}
