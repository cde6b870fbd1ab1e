import { Buffer } from 'buffer';

import type { FileSystem, PickedFile } from '../../src/services';
import type { CallRemote } from './serverConnection';

const TRANSFER_CHUNK_BYTES = 1 << 18;

export function createRemoteFileSystem(callRemote: CallRemote): FileSystem {
  return {
    createDirectory: (path) => callRemote('createDirectory', path),
    listDirectory: (path) => callRemote('listDirectory', path),
    getFileSize: (path) => callRemote('getFileSize', path),
    copyFile: (sourcePath, destinationPath) => callRemote('copyFile', sourcePath, destinationPath),
    deletePath: (path) => callRemote('deletePath', path),
    getFreeByteCount: () => callRemote('getFreeByteCount'),
    // The server opens the file for each call, so there is nothing to close.
    openReader: async (path) => ({
      readBytes: async (offset, byteCount) =>
        new Uint8Array(
          Buffer.from(await callRemote('readBytes', path, offset, byteCount), 'base64'),
        ),
      close: () => Promise.resolve(),
    }),
    async openWriter(path) {
      await callRemote('createFile', path);
      return {
        appendBytes: (bytes) =>
          callRemote('appendBytes', path, Buffer.from(bytes).toString('base64')),
        close: () => Promise.resolve(),
      };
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
