import CRC32 from 'crc-32';
import { Inflate } from 'fflate';

import { BackupError } from '../backupError';
import { CHUNK_BYTE_COUNT, yieldToInterface, type Task } from '../task';
import { readDataOffset, readRange, type ZipEntry, type ZipFile } from './readZipDirectory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands at most 1,032-fold, so one step yields at most 8.5 MB. */
const DEFLATED_CHUNK_BYTE_COUNT = 8 * 1024;

type Decoder = {
  inputByteCount: number;
  decodeChunk(chunk: Uint8Array, isLast: boolean): Uint8Array[];
};

function createDecoder({ name, isEncrypted, compressionMethod }: ZipEntry): Decoder {
  if (isEncrypted) throw new BackupError('encrypted', name);
  if (compressionMethod === STORED_METHOD) {
    return { inputByteCount: CHUNK_BYTE_COUNT, decodeChunk: (chunk) => [chunk] };
  }
  if (compressionMethod !== DEFLATE_METHOD) {
    throw new BackupError('unsupportedCompression', `method ${compressionMethod} in ${name}`);
  }
  const output: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => output.push(chunk));
  return {
    inputByteCount: DEFLATED_CHUNK_BYTE_COUNT,
    decodeChunk(chunk, isLast) {
      try {
        inflater.push(chunk, isLast);
      } catch {
        throw new BackupError('damagedZip', `${name} cannot be decompressed`);
      }
      return output.splice(0);
    },
  };
}

async function* readDecodedChunks(file: ZipFile, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  const { inputByteCount, decodeChunk } = createDecoder(entry);
  const startOffset = await readDataOffset(file, entry);
  const endOffset = startOffset + entry.compressedByteCount;
  for (let offset = startOffset; offset < endOffset; offset += inputByteCount) {
    const input = await readRange(file, offset, Math.min(inputByteCount, endOffset - offset));
    for (const output of decodeChunk(input, offset + input.length === endOffset)) {
      // An empty chunk is yielded too, so that the caller can cancel an entry that yields nothing.
      for (let index = 0; index === 0 || index < output.length; index += CHUNK_BYTE_COUNT) {
        yield output.subarray(index, index + CHUNK_BYTE_COUNT);
      }
    }
  }
}

/**
 * Passes an entry's content to `writeChunk` in pieces, and never more than `entry.byteCount` bytes.
 * Rejects when its length or its checksum is wrong, which is known only after the last piece.
 */
export async function readZipEntry(
  task: Task,
  file: ZipFile,
  entry: ZipEntry,
  writeChunk: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  let byteCount = 0;
  let crc32 = 0;
  for await (const chunk of readDecodedChunks(file, entry)) {
    byteCount += chunk.length;
    if (byteCount > entry.byteCount) throw new BackupError('oversizedEntry', entry.name);
    crc32 = CRC32.buf(chunk, crc32);
    await writeChunk(chunk);
    task.onProgress(byteCount / Math.max(1, entry.byteCount));
    await yieldToInterface(task);
  }
  if (byteCount !== entry.byteCount || crc32 >>> 0 !== entry.crc32) {
    throw new BackupError('damagedZip', `${entry.name} fails its checksum`);
  }
}
