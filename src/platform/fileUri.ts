/**
 * `segments` are plain names. Expo's `Paths.join` leaves "[" and "]" unescaped, which Android's
 * `java.net.URI` rejects.
 */
export function joinFileUri(directoryUri: string, segments: string[]): string {
  return `${directoryUri.replace(/\/$/, '')}/${segments.map(encodeURIComponent).join('/')}`;
}

/** The absolute path of a `file://` URI, without a trailing slash. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');
}
