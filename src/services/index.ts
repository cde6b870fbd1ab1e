import type { DatabaseAdapter } from '@nozbe/watermelondb';
import type { AppSchema } from '@nozbe/watermelondb/Schema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import type { AudioEngineBinding } from '../../modules/audio-engine/src';
import type { FileSystem } from './fileSystem';

export * from './fileSystem';

export type AudioDecoder = {
  /**
   * Decodes the first `maxSeconds` of a compressed file, detected by content, to a WAV file at the
   * file's own sample rate. Rejects when the content is not audio that the system can decode.
   */
  decodeToWav(inputPath: string, outputPath: string, maxSeconds: number): Promise<void>;
};

/** `path` is a copy under `cache/`, which the caller deletes. */
export type PickedFile = { path: string; name: string };

export type MicrophonePermission = 'undetermined' | 'granted' | 'denied';

export type Permissions = {
  getMicrophonePermission(): Promise<MicrophonePermission>;
  requestMicrophonePermission(): Promise<MicrophonePermission>;
  openSettings(): Promise<void>;
};

export type Lifecycle = {
  /** Whether the system lets audio continue while the app is in the background. */
  supportsBackgroundAudio: boolean;
  /** Returns the function that removes the listener. */
  addListener(listener: (isForeground: boolean) => void): () => void;
  /** Also resolves in the background, where Android pauses JavaScript timers. */
  waitMs(durationMs: number): Promise<void>;
};

export type DatabaseOptions = { schema: AppSchema; migrations: SchemaMigrations };

export type ToastKind = 'done' | 'notice' | 'error';

/** What the app needs from the phone. */
export type Services = {
  engineBinding: AudioEngineBinding;
  audioDecoder: AudioDecoder;
  fileSystem: FileSystem;
  permissions: Permissions;
  lifecycle: Lifecycle;
  createDatabaseAdapter(options: DatabaseOptions): DatabaseAdapter;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(path: string, mimeType: string): Promise<void>;
  showToast(message: string, kind: ToastKind): void;
  triggerHaptic(): void;
  setKeepAwake(isAwake: boolean): void;
  createUuid(): string;
  /** Resolves after pending touches and frames have run. On Android a timer waits a whole frame. */
  waitForIdle(): Promise<void>;
  /** Writes to the device's local log. */
  logError(error: unknown): void;
};
