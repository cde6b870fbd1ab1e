export type DirectoryEntry = { name: string; isDirectory: boolean };

export type FileReader = {
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
};

export type FileWriter = {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
};

/** Every path starts with `documents/` or `cache/`, as in the engine's commands. */
export type FileSystem = {
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** A missing directory is empty; any other failure rejects. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Returns null for a missing file. */
  getFileSize(path: string): Promise<number | null>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  /** Creates the file, or replaces an existing one. */
  openWriter(path: string): Promise<FileWriter>;
  getFreeByteCount(): Promise<number>;
};

const ROOT_NAMES = ['documents', 'cache'] as const;

export type ParsedPath = { rootName: (typeof ROOT_NAMES)[number]; segments: string[] };

/** Throws unless `path` stays inside one of the two roots. */
export function parsePath(path: string): ParsedPath {
  const [firstSegment, ...segments] = path.split('/');
  const rootName = ROOT_NAMES.find((name) => name === firstSegment);
  if (!rootName || segments.some((segment) => segment === '..' || segment.includes('\\'))) {
    throw new Error(`path (${path}) must be inside documents/ or cache/`);
  }
  return { rootName, segments };
}
