import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './fileStore';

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
