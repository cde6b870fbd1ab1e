import fs from 'node:fs';
import path from 'node:path';

import { parsePath, type FileSystem } from '../../src/services/fileSystem';
import type { DataDirectories } from '../engine/nativeEngine';

export function createDataDirectories(parentDirectory: string): DataDirectories {
  const directories = {
    documents: path.join(parentDirectory, 'documents'),
    cache: path.join(parentDirectory, 'cache'),
  };
  Object.values(directories).forEach((directory) => fs.mkdirSync(directory, { recursive: true }));
  return directories;
}

/** Converts a `documents/...` or `cache/...` path to an absolute one. */
export function resolveAppPath(directories: DataDirectories, appPath: string): string {
  const { rootName, segments } = parsePath(appPath);
  return path.join(directories[rootName], ...segments);
}

/** Every call has completed when it returns, so tests need not wait for the thread pool. */
export function createNodeFileSystem(directories: DataDirectories): FileSystem {
  const resolvePath = (appPath: string): string => resolveAppPath(directories, appPath);

  return {
    async createDirectory(appPath) {
      fs.mkdirSync(resolvePath(appPath), { recursive: true });
    },
    async listDirectory(appPath) {
      if (!fs.statSync(resolvePath(appPath), { throwIfNoEntry: false })) return [];
      const entries = fs.readdirSync(resolvePath(appPath), { withFileTypes: true });
      return entries.map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },
    getFileSize: async (appPath) =>
      fs.statSync(resolvePath(appPath), { throwIfNoEntry: false })?.size ?? null,
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFileSync(resolvePath(sourcePath), resolvePath(destinationPath)),
    deletePath: async (appPath) =>
      fs.rmSync(resolvePath(appPath), { recursive: true, force: true }),
    async openReader(appPath) {
      const descriptor = fs.openSync(resolvePath(appPath), 'r');
      return {
        async readBytes(offset, byteCount) {
          const bytes = new Uint8Array(byteCount);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    async openWriter(appPath) {
      const descriptor = fs.openSync(resolvePath(appPath), 'w');
      return {
        appendBytes: async (bytes) => fs.appendFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    async getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(directories.documents);
      return bavail * bsize;
    },
  };
}
