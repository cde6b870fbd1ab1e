import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PickedFile } from '../services';
import { getUri } from './appDirectories';
import { detectExtension } from './detectExtension';

function readExtension(file: File): string {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return detectExtension((offset, byteCount) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    });
  } finally {
    handle.close();
  }
}

/**
 * Offers every file, because formats are detected by content and file providers often report the
 * wrong type.
 */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (assets === null) return null;

  const file = new File(assets[0].uri);
  const path = `cache/picked-${randomUUID()}${readExtension(file)}`;
  await file.move(new File(getUri(path)));
  return { path, name: assets[0].name };
}

export async function shareFile(path: string, mimeType: string): Promise<void> {
  await shareAsync(getUri(path), { mimeType });
}
