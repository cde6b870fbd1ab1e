// Reads the central directory as specified in PKWARE's APPNOTE.TXT, section 4.3. jszip needs the
// whole archive in memory, and fflate's streaming reader finds the end of a stored entry with a data
// descriptor by searching for a signature, which audio samples contain by chance.

import type { FileReader } from '../../services';
import { BackupError } from '../backupError';

export type ZipEntry = {
  /** With forward slashes. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
};

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };

const ZIP64_EXTRA_FIELD_ID = 1;
/** In a 32-bit field: the value is in the zip64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
/** More than 10,000 entries. */
const MAX_DIRECTORY_BYTE_COUNT = 4_000_000;

const readUint16 = (view: DataView, offset: number): number => view.getUint16(offset, true);
const readUint32 = (view: DataView, offset: number): number => view.getUint32(offset, true);
const readUint64 = (view: DataView, offset: number): number =>
  readUint32(view, offset) + readUint32(view, offset + 4) * 2 ** 32;

/** An archive that is open for reading. */
export type ZipFile = { reader: FileReader; byteCount: number };

export async function readRange(file: ZipFile, offset: number, count: number): Promise<Uint8Array> {
  if (offset + count > file.byteCount) {
    throw new BackupError('damagedZip', `it ends at byte ${file.byteCount}, not ${offset + count}`);
  }
  return file.reader.readBytes(offset, count);
}

async function readView(file: ZipFile, offset: number, count: number): Promise<DataView> {
  const bytes = await readRange(file, offset, count);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function assertSignature(view: DataView, offset: number, signature: number): void {
  if (readUint32(view, offset) === signature) return;
  throw new BackupError('damagedZip', 'a header has a wrong signature');
}

async function createMissingEndError(file: ZipFile): Promise<BackupError> {
  const startsAsZip =
    file.byteCount >= 4 && readUint32(await readView(file, 0, 4), 0) === LOCAL_HEADER.signature;
  return startsAsZip
    ? new BackupError('damagedZip', 'its end is missing')
    : new BackupError('notZip', 'no zip signature');
}

async function locateDirectory(file: ZipFile): Promise<{ offset: number; byteCount: number }> {
  const maxTailByteCount = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT;
  const tailByteCount = Math.min(file.byteCount, maxTailByteCount);
  const tail = await readView(file, file.byteCount - tailByteCount, tailByteCount);
  let endOffset = tailByteCount - END_RECORD.byteCount;
  while (endOffset >= 0 && readUint32(tail, endOffset) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) throw await createMissingEndError(file);

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (locatorOffset < 0 || readUint32(tail, locatorOffset) !== ZIP64_LOCATOR.signature) {
    return {
      byteCount: readUint32(tail, endOffset + 12),
      offset: readUint32(tail, endOffset + 16),
    };
  }
  const recordOffset = readUint64(tail, locatorOffset + 8);
  const record = await readView(file, recordOffset, ZIP64_END_RECORD.byteCount);
  assertSignature(record, 0, ZIP64_END_RECORD.signature);
  return { byteCount: readUint64(record, 40), offset: readUint64(record, 48) };
}

/** Replaces each placeholder among `values` with the next value of the zip64 extra field. */
function resolveZip64Values(
  view: DataView,
  start: number,
  end: number,
  values: number[],
): number[] {
  for (let offset = start; offset + 4 <= end; offset += 4 + readUint16(view, offset + 2)) {
    if (readUint16(view, offset) !== ZIP64_EXTRA_FIELD_ID) continue;
    let valueIndex = 0;
    return values.map((value) =>
      value === ZIP64_PLACEHOLDER ? readUint64(view, offset + 4 + 8 * valueIndex++) : value,
    );
  }
  return values;
}

function parseEntry(view: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  assertSignature(view, offset, CENTRAL_HEADER.signature);
  const nameOffset = offset + CENTRAL_HEADER.byteCount;
  const extraOffset = nameOffset + readUint16(view, offset + 28);
  const commentOffset = extraOffset + readUint16(view, offset + 30);
  const name = new Uint8Array(view.buffer, view.byteOffset + nameOffset, extraOffset - nameOffset);
  const [byteCount, compressedByteCount, headerOffset] = resolveZip64Values(
    view,
    extraOffset,
    commentOffset,
    [24, 20, 42].map((fieldOffset) => readUint32(view, offset + fieldOffset)),
  );
  const entry = {
    name: new TextDecoder().decode(name).replaceAll('\\', '/'),
    isEncrypted: (readUint16(view, offset + 8) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: readUint16(view, offset + 10),
    crc32: readUint32(view, offset + 16),
    compressedByteCount,
    byteCount,
    headerOffset,
  };
  return { entry, nextOffset: commentOffset + readUint16(view, offset + 32) };
}

function parseEntries(view: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  try {
    for (let offset = 0; offset < view.byteLength;) {
      const { entry, nextOffset } = parseEntry(view, offset);
      entries.push(entry);
      offset = nextOffset;
    }
  } catch {
    throw new BackupError('damagedZip', `entry ${entries.length + 1} of its directory is invalid`);
  }
  return entries;
}

export async function readZipDirectory(file: ZipFile): Promise<ZipEntry[]> {
  const { offset, byteCount } = await locateDirectory(file);
  if (byteCount > MAX_DIRECTORY_BYTE_COUNT) {
    throw new BackupError('damagedZip', `its directory has ${byteCount} bytes`);
  }
  return parseEntries(await readView(file, offset, byteCount));
}

/** The local header repeats the name, with an extra field of its own. */
export async function readDataOffset(file: ZipFile, entry: ZipEntry): Promise<number> {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER.byteCount);
  assertSignature(header, 0, LOCAL_HEADER.signature);
  const variableByteCount = readUint16(header, 26) + readUint16(header, 28);
  return entry.headerOffset + LOCAL_HEADER.byteCount + variableByteCount;
}
