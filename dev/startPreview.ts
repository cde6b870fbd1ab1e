// `npm run dev`. PORT and PREVIEW_DATA_DIRECTORY override the defaults; arguments go to Expo.
import { spawn } from 'node:child_process';
import path from 'node:path';

import { buildEngine } from './engine/buildEngine';
import { findBusyPort } from './server/ports';

const DEFAULT_PORT = 8081;

async function startPreview(): Promise<void> {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const dataDirectory = process.env.PREVIEW_DATA_DIRECTORY ?? path.join(__dirname, '.data');
  const busyPort = await findBusyPort(port);
  if (busyPort) {
    throw new Error(`Port ${busyPort} is in use. Free it, or run PORT=${port + 10} npm run dev.`);
  }

  console.log('Building the audio engine…');
  buildEngine();

  // Importing the server loads the engine library, so it follows the build.
  const { startEngineServer } = await import('./server/engineServer');
  const stopEngineServer = await startEngineServer(port, dataDirectory);

  const expoArguments = ['start', __dirname, '--web', '--localhost', '--port', String(port)];
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments, ...process.argv.slice(2)],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  expo.on('exit', (exitCode) => {
    stopEngineServer();
    process.exitCode = exitCode ?? 0;
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expo.kill('SIGTERM'));
  }
}

startPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
