import net from 'node:net';

import { getEngineServerPort } from './messages';

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

/** The first of the two ports of a preview on `pagePort` that is in use, if any. */
export async function findBusyPort(pagePort: number): Promise<number | undefined> {
  for (const port of [pagePort, getEngineServerPort(pagePort)]) {
    if (!(await isPortFree(port))) return port;
  }
  return undefined;
}
