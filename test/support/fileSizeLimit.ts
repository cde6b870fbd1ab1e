import { constants } from 'node:os';

import koffi from 'koffi';

const RLIMIT_FSIZE = 1;
const SIG_IGN = 1;

const libc = koffi.load(process.platform === 'darwin' ? 'libSystem.dylib' : 'libc.so.6');
const getrlimit = libc.func('int getrlimit(int, uint64_t*)');
const setrlimit = libc.func('int setrlimit(int, const uint64_t*)');
const signal = libc.func('intptr_t signal(int, intptr_t)');

/**
 * Runs the synchronous `action` while no file of this process can grow past `byteCount`, which the
 * engine sees as it would a full disk.
 */
export function runWithFileSizeLimit(byteCount, action) {
  // Node ignores this signal, but a dependency of Jest makes it end the process.
  signal(constants.signals.SIGXFSZ, SIG_IGN);
  const limits = new BigUint64Array(2);
  getrlimit(RLIMIT_FSIZE, limits);
  setrlimit(RLIMIT_FSIZE, BigUint64Array.of(BigInt(byteCount), limits[1]));
  try {
    return action();
  } finally {
    setrlimit(RLIMIT_FSIZE, limits);
  }
}
