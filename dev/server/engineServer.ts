import { once } from 'node:events';
import path from 'node:path';
import { WebSocketServer, type WebSocket } from 'ws';

import { createDataDirectories } from '../stand-ins/nodeFileSystem';
import { getEngineServerPort } from './messages';
import { createPageConnection, type PageConnection } from './pageConnection';

const URL_PATTERN = /^\/(control|audio)\/([0-9a-f-]{36})$/;
const REPLACED_CLOSE_CODE = 4000;

/**
 * Serves `/control/<profileId>` and `/audio/<profileId>` on loopback, to the preview page only. A
 * profile has one data directory and one engine, which belongs to the page that connected last.
 * Returns the function that stops the server.
 */
export async function startEngineServer(
  pagePort: number,
  dataDirectory: string,
): Promise<() => void> {
  const allowedOrigins = [`http://localhost:${pagePort}`, `http://127.0.0.1:${pagePort}`];
  const pages = new Map<string, { socket: WebSocket; connection: PageConnection }>();
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: getEngineServerPort(pagePort),
    verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
  });

  function closePage(profileId: string): void {
    const page = pages.get(profileId);
    pages.delete(profileId);
    page?.socket.close(REPLACED_CLOSE_CODE);
    page?.connection.close();
  }

  function openPage(profileId: string, socket: WebSocket): void {
    closePage(profileId);
    const directories = createDataDirectories(path.join(dataDirectory, profileId));
    pages.set(profileId, { socket, connection: createPageConnection(socket, directories) });
    socket.on('close', () => {
      if (pages.get(profileId)?.socket === socket) closePage(profileId);
    });
  }

  server.on('connection', (socket, request) => {
    const [, channel, profileId] = URL_PATTERN.exec(request.url ?? '') ?? [];
    socket.on('error', () => socket.terminate());
    if (channel === 'control') openPage(profileId, socket);
    else if (pages.has(profileId)) pages.get(profileId)?.connection.attachAudioSocket(socket);
    else socket.terminate();
  });
  await once(server, 'listening');

  return () => {
    [...pages.keys()].forEach(closePage);
    server.clients.forEach((socket) => socket.terminate());
    server.close();
  };
}
