import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';

import { addCleanup, createTemporaryDirectory } from '../test/support/cleanup';
import { findFreePreviewPort } from './browser/previewProcess';

function runPreview(environment) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/startPreview.ts'], {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
  });
}

test('a busy port is reported in one line', async () => {
  const port = await findFreePreviewPort();
  const server = net.createServer().listen(port, '127.0.0.1');
  addCleanup(() => server.close());
  await once(server, 'listening');

  const { status, stderr } = runPreview({ PORT: String(port) });

  expect(status).toBe(1);
  expect(stderr).toBe(`Port ${port} is in use. Free it, or run PORT=${port + 10} npm run dev.\n`);
});

test('a missing cmake is reported in one line', async () => {
  const port = await findFreePreviewPort();

  const { status, stderr } = runPreview({ PORT: String(port), PATH: createTemporaryDirectory() });

  expect(status).toBe(1);
  expect(stderr).toBe('cmake was not found on PATH. Install CMake 3.22 or later.\n');
});
