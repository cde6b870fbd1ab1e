import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PickedFile } from '../services';
import { createDirectory, getUri } from './appDirectories';

/**
 * Offers every file, because formats are detected by content and file providers often report the
 * wrong type.
 */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (assets === null) return null;

  // The copy has no extension, since a wrong one would mislead iOS's decoder.
  const path = `cache/picked-${randomUUID()}`;
  createDirectory('cache');
  await new File(assets[0].uri).move(new File(getUri(path)));
  return { path, name: assets[0].name };
}

export async function shareFile(path: string, mimeType: string): Promise<void> {
  await shareAsync(getUri(path), { mimeType });
}
