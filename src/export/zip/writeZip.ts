import './installBuffer';

import JSZip from 'jszip';

import type { FileWriter } from '../../services';
import { sumByteCounts } from '../../storage/projectFiles';
import { CHUNK_BYTE_COUNT, yieldToInterface, type Task } from '../task';

export const ZIP_MIME_TYPE = 'application/zip';

type FileEntry = {
  name: string;
  path: string;
  /** For progress only. */
  byteCount: number;
  /** Deletes the file once it is in the archive, so that storage never holds everything twice. */
  isTemporary?: boolean;
};

export type ZipContents = {
  /** Small entries that are in memory. A string is written as UTF-8. */
  documents: Record<string, string | Uint8Array>;
  files: FileEntry[];
};

type Listener = (chunk?: Uint8Array) => void;

/** The part of a Node stream that jszip uses. */
type EntryStream = {
  /** Resolves when jszip begins to write this entry. */
  started: Promise<void>;
  emit(event: 'data' | 'end', chunk?: Uint8Array): void;
  on(event: string, listener: Listener): EntryStream;
  pause(): void;
  resume(): void;
};

type Archive = { streams: EntryStream[]; output: Uint8Array[]; finished: Promise<void> };

function createEntryStream(): EntryStream {
  const listeners: Record<string, Listener> = {};
  let markStarted = (): void => {};
  const stream: EntryStream = {
    started: new Promise<void>((resolve) => (markStarted = resolve)),
    emit: (event, chunk) => listeners[event](chunk),
    on(event, listener) {
      listeners[event] = listener;
      return stream;
    },
    // jszip pauses an entry only until its turn, because the archive's output is never paused.
    pause(): void {},
    resume: (): void => markStarted(),
  };
  return stream;
}

/** jszip stores the UTC fields of a date, and readers take them as local time. */
function getLocalDate(): Date {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
}

/** Starts an archive whose file entries are fed by the caller. Its bytes collect in `output`. */
function startArchive({ documents, files }: ZipContents): Archive {
  const zip = new JSZip();
  const options = { date: getLocalDate(), createFolders: false };
  for (const [name, content] of Object.entries(documents)) zip.file(name, content, options);
  const streams = files.map(({ name }) => {
    const stream = createEntryStream();
    zip.file(name, stream as unknown as NodeJS.ReadableStream, options);
    return stream;
  });
  const output: Uint8Array[] = [];
  const finished = new Promise<void>((resolve, reject) => {
    zip
      .generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: true })
      .on('data', (chunk) => output.push(chunk))
      .on('end', resolve)
      .on('error', reject)
      .resume();
  });
  return { streams, output, finished };
}

async function* readChunks(task: Task, path: string): AsyncGenerator<Uint8Array> {
  const reader = await task.services.fileSystem.openReader(path);
  try {
    for (let offset = 0; ; offset += CHUNK_BYTE_COUNT) {
      await yieldToInterface(task);
      const chunk = await reader.readBytes(offset, CHUNK_BYTE_COUNT);
      if (chunk.length > 0) yield chunk;
      if (chunk.length < CHUNK_BYTE_COUNT) return;
    }
  } finally {
    await reader.close();
  }
}

async function streamArchive(task: Task, contents: ZipContents, writer: FileWriter): Promise<void> {
  const { streams, output, finished } = startArchive(contents);
  const totalByteCount = sumByteCounts(contents.files);
  let readByteCount = 0;

  async function flushOutput(): Promise<void> {
    for (const chunk of output.splice(0)) await writer.appendBytes(chunk);
  }

  for (const [index, file] of contents.files.entries()) {
    await Promise.race([streams[index].started, finished]);
    for await (const chunk of readChunks(task, file.path)) {
      streams[index].emit('data', chunk);
      await flushOutput();
      readByteCount += chunk.length;
      task.onProgress(Math.min(1, readByteCount / totalByteCount));
    }
    streams[index].emit('end');
    if (file.isTemporary) await task.services.fileSystem.deletePath(file.path);
  }
  await finished;
  await flushOutput();
}

/** Writes an uncompressed zip, holding one chunk of one file in memory at a time. */
export async function writeZip(task: Task, path: string, contents: ZipContents): Promise<void> {
  const writer = await task.services.fileSystem.openWriter(path);
  try {
    await streamArchive(task, contents, writer);
  } finally {
    await writer.close();
  }
}
