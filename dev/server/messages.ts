import type { StreamConfig } from '../stand-ins/simulatedDevice';

/** `microphone` is whatever the page sends; the server generates the others. */
export const INPUT_SIGNALS = ['microphone', 'demo', 'loopback', 'silence'] as const;
export type InputSignal = (typeof INPUT_SIGNALS)[number];

export const BLOCK_FRAMES = 128;

/** The engine server listens on the port after the page's. */
export function getEngineServerPort(pagePort: number): number {
  return pagePort + 1;
}

/** What the page can call on its connection. Bytes travel as base64. */
export type RemoteMethods = {
  sendCommand(json: string): void;
  startStream(config: StreamConfig): void;
  stopStream(): void;
  setInputSignal(signal: InputSignal): void;
  decodeToWav(inputPath: string, outputPath: string, maxSeconds: number): Promise<void>;
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<{ name: string; isDirectory: boolean }[]>;
  getFileSize(path: string): Promise<number | null>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  deletePath(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
  readBytes(path: string, offset: number, byteCount: number): Promise<string>;
  createFile(path: string): Promise<void>;
  appendBytes(path: string, base64: string): Promise<void>;
};

export type CallMessage = { callId: number; method: keyof RemoteMethods; parameters: unknown[] };

/** The server's text messages. Its binary messages are snapshots. */
export type ServerMessage =
  | { type: 'events'; events: unknown[] }
  | { type: 'result'; callId: number; value?: unknown }
  | { type: 'failure'; callId: number; message: string };
