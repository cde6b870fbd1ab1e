import { unzipSync } from 'fflate';

import { decodeWav } from './wav';

/** The entries of a zip by name, read independently of the library that wrote it. */
export function readZip(bytes) {
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([name, content]) => [name, Buffer.from(content)]));
}

/** The decoded WAV files of a zip by name. */
export function decodeStems(entries) {
  const wavNames = Object.keys(entries).filter((name) => name.endsWith('.wav'));
  return Object.fromEntries(wavNames.map((name) => [name, decodeWav(entries[name])]));
}

export async function createBackup(harness) {
  harness.session.navigation.goToFace('projects');
  await harness.finishTask(harness.session.library.backUpProject());
  return harness.sharedFiles.at(-1).bytes;
}

export async function restoreBackup(harness, bytes) {
  harness.addFileToPick('backup.zip', bytes);
  await harness.finishTask(harness.session.library.restoreProject());
}

/** Returns the file that the export shares. */
export async function exportFile(harness, kind, repeatCount = 1) {
  harness.session.navigation.goToFace('projects');
  await harness.finishTask(harness.session.library.exportProject(kind, repeatCount));
  return harness.sharedFiles.at(-1);
}
