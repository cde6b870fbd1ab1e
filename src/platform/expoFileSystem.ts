import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileReader, FileSystem, FileWriter } from '../services';
import { createDirectory, getUri } from './appDirectories';

function getFile(path: string): File {
  return new File(getUri(path));
}

function openReader(path: string): FileReader {
  const handle = getFile(path).open(FileMode.ReadOnly);
  return {
    async readBytes(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    close: async () => handle.close(),
  };
}

function openWriter(path: string): FileWriter {
  const file = getFile(path);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

export const expoFileSystem: FileSystem = {
  createDirectory: async (path) => createDirectory(path),
  async listDirectory(path) {
    const directory = new Directory(getUri(path));
    const entries = directory.exists ? directory.list() : [];
    return entries.map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
  },
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  copyFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).copy(getFile(destinationPath), { overwrite: true }),
  async deletePath(path) {
    const uri = getUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  openReader: async (path) => openReader(path),
  openWriter: async (path) => openWriter(path),
  getFreeByteCount: async () => Paths.availableDiskSpace,
};
