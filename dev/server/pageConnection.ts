import fs from 'node:fs/promises';
import type { WebSocket } from 'ws';

import { SNAPSHOT_LENGTH } from '../../modules/audio-engine/src';
import { createNativeEngine, type DataDirectories } from '../engine/nativeEngine';
import { createNodeAudioDecoder } from '../stand-ins/nodeAudioDecoder';
import { createNodeFileSystem, resolveAppPath } from '../stand-ins/nodeFileSystem';
import { createBlockProcessor } from './blockProcessor';
import { BLOCK_FRAMES, type CallMessage, type RemoteMethods, type ServerMessage } from './messages';

export type PageConnection = { attachAudioSocket(socket: WebSocket): void; close(): void };

const PUSH_INTERVAL_MS = 12;
const BLOCK_HEADER_BYTES = 4;
const BLOCK_BYTES = BLOCK_HEADER_BYTES + 2 * BLOCK_FRAMES * Float32Array.BYTES_PER_ELEMENT;

type FileMethods = Omit<
  RemoteMethods,
  'sendCommand' | 'startStream' | 'stopStream' | 'setInputSignal'
>;

function createFileMethods(directories: DataDirectories): FileMethods {
  const { openReader, openWriter, ...pathMethods } = createNodeFileSystem(directories);
  return {
    ...pathMethods,
    ...createNodeAudioDecoder(directories),
    async readBytes(path: string, offset: number, byteCount: number): Promise<string> {
      const reader = await openReader(path);
      const bytes = await reader.readBytes(offset, byteCount).finally(reader.close);
      return Buffer.from(bytes).toString('base64');
    },
    createFile: async (path: string) => (await openWriter(path)).close(),
    appendBytes: (path: string, base64: string) =>
      fs.appendFile(resolveAppPath(directories, path), base64, 'base64'),
  };
}

/** One engine for one page. */
export function createPageConnection(
  controlSocket: WebSocket,
  directories: DataDirectories,
): PageConnection {
  const nativeEngine = createNativeEngine(directories);
  const { processBlock, ...streamMethods } = createBlockProcessor(nativeEngine);
  const methods: RemoteMethods = {
    sendCommand: nativeEngine.sendCommand,
    ...streamMethods,
    ...createFileMethods(directories),
  };
  const sendMessage = (message: ServerMessage): void => controlSocket.send(JSON.stringify(message));

  controlSocket.on('message', async (data) => {
    const { callId, method, parameters }: CallMessage = JSON.parse(data.toString());
    try {
      const value = await Reflect.apply(methods[method], methods, parameters);
      sendMessage({ type: 'result', callId, value });
    } catch (error) {
      sendMessage({ type: 'failure', callId, message: (error as Error).message });
    }
  });

  function pushEngineState(): void {
    const events = JSON.parse(nativeEngine.pollEvents());
    const snapshot = new Float64Array(SNAPSHOT_LENGTH);
    nativeEngine.readSnapshot(snapshot);
    controlSocket.send(snapshot);
    if (events.length > 0) sendMessage({ type: 'events', events });
  }
  pushEngineState();
  const pushTimer = setInterval(pushEngineState, PUSH_INTERVAL_MS);

  return {
    attachAudioSocket(socket) {
      socket.on('message', (data: Buffer) => {
        if (data.length !== BLOCK_BYTES) return socket.terminate();
        const block = new Uint8Array(data).buffer;
        const samples = new Float32Array(block, BLOCK_HEADER_BYTES);
        const output = new Float32Array(samples.length);
        processBlock(samples, output);
        samples.set(output);
        socket.send(block);
      });
    },
    close() {
      clearInterval(pushTimer);
      streamMethods.stopStream();
      nativeEngine.destroy();
    },
  };
}
