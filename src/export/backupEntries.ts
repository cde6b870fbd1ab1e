import { getLoadedByteCount, type AudioFile } from '../domain/audioFile';
import { getUniqueAudioFiles } from '../domain/project';
import { BackupError } from './backupError';
import { getAudioEntryName, MANIFEST_NAME, type BackupManifest } from './backupManifest';
import type { ZipEntry } from './zip/readZipDirectory';

/** Entries by their name relative to the directory that holds the manifest. */
export type BackupEntries = ReadonlyMap<string, ZipEntry>;

export type AudioEntry = ZipEntry & { audioFile: AudioFile };

/** A pattern with a hit on every pad and sixteenth of 64 bars of 12/8 takes 3 MB. */
const MAX_MANIFEST_BYTE_COUNT = 8_000_000;
/** For the header and metadata chunks of a WAV file, beside its 32-bit samples. */
const MAX_WAV_OVERHEAD_BYTE_COUNT = 1_000_000;

/** An absolute path, a drive letter or a `..` segment. */
const UNSAFE_NAME_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
/** Directories, and the files that Finder and Explorer add. */
const IGNORED_NAME_PATTERN = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

function findProjectDirectory(entries: ZipEntry[]): string {
  const manifests = entries.filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_NAME}`));
  if (manifests.length === 0) throw new BackupError('notBackup', `it has no ${MANIFEST_NAME}`);
  if (manifests.length > 1) throw new BackupError('multipleProjects', `${manifests.length}`);
  return manifests[0].name.slice(0, -MANIFEST_NAME.length);
}

/** Accepts any enclosing directory, and refuses an entry outside it. */
export function indexBackupEntries(allEntries: ZipEntry[]): BackupEntries {
  const unsafeEntry = allEntries.find(({ name }) => UNSAFE_NAME_PATTERN.test(name));
  if (unsafeEntry) throw new BackupError('unsafeEntry', unsafeEntry.name);

  const entries = allEntries.filter(({ name }) => !IGNORED_NAME_PATTERN.test(name));
  const directory = findProjectDirectory(entries);
  const entriesByName = new Map<string, ZipEntry>();
  for (const entry of entries) {
    if (!entry.name.startsWith(directory)) throw new BackupError('unsafeEntry', entry.name);
    const name = entry.name.slice(directory.length);
    if (entriesByName.has(name)) throw new BackupError('damagedZip', `it has ${entry.name} twice`);
    entriesByName.set(name, entry);
  }
  return entriesByName;
}

function getEntry(entries: BackupEntries, name: string, maxByteCount: number): ZipEntry {
  const entry = entries.get(name);
  if (!entry) throw new BackupError('missingAudio', name);
  if (entry.byteCount > maxByteCount) throw new BackupError('oversizedEntry', entry.name);
  return entry;
}

export function getManifestEntry(entries: BackupEntries): ZipEntry {
  return getEntry(entries, MANIFEST_NAME, MAX_MANIFEST_BYTE_COUNT);
}

function getAudioEntry(entries: BackupEntries, audioFile: AudioFile): AudioEntry {
  const maxByteCount = getLoadedByteCount(audioFile) + MAX_WAV_OVERHEAD_BYTE_COUNT;
  const entry = getEntry(entries, getAudioEntryName(audioFile.id), maxByteCount);
  return { ...entry, audioFile };
}

/** Only these are extracted, each to a path that is built from its validated ID. */
export function getAudioEntries(entries: BackupEntries, manifest: BackupManifest): AudioEntry[] {
  return getUniqueAudioFiles([manifest.project])
    .filter(({ id }) => !manifest.missingAudioFileIds.includes(id))
    .map((audioFile) => getAudioEntry(entries, audioFile));
}
