import { Directory, File, Paths } from 'expo-file-system';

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

const TEMPORARY_FILE_NAME = 'pending-write.tmp';

/** Resolves `path` at every use, because the document directory moves when iOS updates the app. */
function resolveFile(path: string): File {
  const file = new File(Paths.document, path);
  if (path.split('/').includes('..') || !file.uri.startsWith(Paths.document.uri)) {
    throw new RangeError(`path must be inside the document directory, got ${JSON.stringify(path)}`);
  }
  return file;
}

function resolveWritableFile(path: string): File {
  const file = resolveFile(path);
  const directory = file.parentDirectory;
  if (!directory.exists) directory.create({ intermediates: true });
  return file;
}

export const expoFileStore: FileStore = {
  async readFile(path) {
    const file = resolveFile(path);
    return file.exists ? file.bytes() : null;
  },

  async writeFile(path, bytes) {
    const file = resolveWritableFile(path);
    // `File.write` truncates first, so writing in place would lose the old content on a full disk.
    const temporaryFile = new File(Paths.cache, TEMPORARY_FILE_NAME);
    temporaryFile.write(bytes);
    temporaryFile.moveSync(file, { overwrite: true });
  },

  async appendFile(path, bytes) {
    resolveWritableFile(path).write(bytes, { append: true });
  },

  async removeFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => Paths.join(directoryPath, file.name));
  },

  async getFileUri(path) {
    const file = resolveFile(path);
    return file.exists ? file.uri : null;
  },
};
