import { Directory, Paths } from 'expo-file-system';

import { parsePath } from '../services';
import { convertUriToPath, joinFileUri } from './fileUri';

/** The app empties `cache/` at launch, so it must not be the directory in which Expo keeps fonts. */
const ROOT_DIRECTORIES = {
  documents: Paths.document,
  cache: new Directory(Paths.cache, 'temporary'),
};

/** The `file://` URI of a `documents/...` or `cache/...` path. */
export function getUri(path: string): string {
  const { rootName, segments } = parsePath(path);
  return joinFileUri(ROOT_DIRECTORIES[rootName].uri, segments);
}

/** The path that native code opens for a `documents/...` or `cache/...` path. */
export function getAbsolutePath(path: string): string {
  return convertUriToPath(getUri(path));
}

export function createDirectory(path: string): void {
  new Directory(getUri(path)).create({ intermediates: true, idempotent: true });
}
