import { Buffer } from 'buffer';

import type { FileReader, FileSystem, FileWriter, PickedFile } from '../../src/services';
import type { CallRemote } from './serverConnection';

/** The app reads and writes in small chunks, and each call to the server costs a round trip. */
const TRANSFER_CHUNK_BYTES = 1 << 20;

function createRemoteReader(callRemote: CallRemote, path: string): FileReader {
  let cached = { offset: 0, bytes: new Uint8Array(0) };
  return {
    async readBytes(offset, byteCount) {
      if (offset < cached.offset || offset + byteCount > cached.offset + cached.bytes.length) {
        const transferByteCount = Math.max(byteCount, TRANSFER_CHUNK_BYTES);
        const base64 = await callRemote('readBytes', path, offset, transferByteCount);
        cached = { offset, bytes: new Uint8Array(Buffer.from(base64, 'base64')) };
      }
      return cached.bytes.slice(offset - cached.offset, offset - cached.offset + byteCount);
    },
    // The server opens the file for each call, so there is nothing to close.
    close: () => Promise.resolve(),
  };
}

function createRemoteWriter(callRemote: CallRemote, path: string): FileWriter {
  const chunks: Buffer[] = [];
  const flushChunks = (): Promise<void> =>
    callRemote('appendBytes', path, Buffer.concat(chunks.splice(0)).toString('base64'));
  return {
    async appendBytes(bytes) {
      chunks.push(Buffer.from(bytes));
      const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
      if (byteCount >= TRANSFER_CHUNK_BYTES) await flushChunks();
    },
    close: flushChunks,
  };
}

export function createRemoteFileSystem(callRemote: CallRemote): FileSystem {
  return {
    createDirectory: (path) => callRemote('createDirectory', path),
    listDirectory: (path) => callRemote('listDirectory', path),
    getFileSize: (path) => callRemote('getFileSize', path),
    copyFile: (sourcePath, destinationPath) => callRemote('copyFile', sourcePath, destinationPath),
    deletePath: (path) => callRemote('deletePath', path),
    getFreeByteCount: () => callRemote('getFreeByteCount'),
    openReader: async (path) => createRemoteReader(callRemote, path),
    async openWriter(path) {
      await callRemote('createFile', path);
      return createRemoteWriter(callRemote, path);
    },
  };
}

/** Opens the browser's file dialog and copies the chosen file to the server's cache. */
export async function uploadFile(fileSystem: FileSystem): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;

  const path = `cache/${crypto.randomUUID()}`;
  const writer = await fileSystem.openWriter(path);
  for (let offset = 0; offset < file.size; offset += TRANSFER_CHUNK_BYTES) {
    const chunk = await file.slice(offset, offset + TRANSFER_CHUNK_BYTES).arrayBuffer();
    await writer.appendBytes(new Uint8Array(chunk));
  }
  await writer.close();
  return { path, name: file.name };
}

export async function downloadFile(
  fileSystem: FileSystem,
  path: string,
  mimeType: string,
): Promise<void> {
  const byteCount = (await fileSystem.getFileSize(path)) ?? 0;
  const reader = await fileSystem.openReader(path);
  const chunks: BlobPart[] = [];
  for (let offset = 0; offset < byteCount; offset += TRANSFER_CHUNK_BYTES) {
    chunks.push(new Uint8Array(await reader.readBytes(offset, TRANSFER_CHUNK_BYTES)));
  }
  await reader.close();
  const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
}
