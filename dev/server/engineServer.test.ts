import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { WebSocket } from 'ws';

import { addCleanup, createTemporaryDirectory } from '../../test/support/cleanup';
import { findFreePreviewPort } from '../browser/previewProcess';
import { startEngineServer } from './engineServer';
import { getEngineServerPort } from './messages';

async function startServer() {
  const pagePort = await findFreePreviewPort();
  addCleanup(await startEngineServer(pagePort, createTemporaryDirectory()));
  return (path, origin = `http://localhost:${pagePort}`) =>
    new WebSocket(`ws://127.0.0.1:${getEngineServerPort(pagePort)}${path}`, { origin });
}

async function callMethod(socket, method, ...parameters) {
  socket.send(JSON.stringify({ callId: 1, method, parameters }));
  for await (const [data, isBinary] of on(socket, 'message')) {
    if (!isBinary) return JSON.parse(data);
  }
}

test('refuses a page of another origin', async () => {
  const connect = await startServer();

  const socket = connect(`/control/${randomUUID()}`, 'http://localhost:1');

  await expect(once(socket, 'open')).rejects.toThrow('401');
});

test('refuses a path outside the data directory', async () => {
  const socket = (await startServer())(`/control/${randomUUID()}`);
  await once(socket, 'open');

  const reply = await callMethod(socket, 'createFile', 'documents/../../outside');

  expect(reply.message).toMatch('must be inside documents/ or cache/');
});

test('a second page of one profile replaces the first', async () => {
  const connect = await startServer();
  const path = `/control/${randomUUID()}`;
  const firstSocket = connect(path);
  await once(firstSocket, 'open');

  connect(path);

  const [closeCode] = await once(firstSocket, 'close');
  expect(closeCode).toBe(4000);
});
