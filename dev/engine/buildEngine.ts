import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..', '..');

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules', 'audio-engine', 'cpp');
const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'engine');
const LIBRARY_EXTENSION = process.platform === 'darwin' ? 'dylib' : 'so';

export const ENGINE_LIBRARY_PATH = path.join(
  BUILD_DIRECTORY,
  `libaudio_engine.${LIBRARY_EXTENSION}`,
);

function runCmake(commandArguments: string[]): void {
  const result = spawnSync('cmake', commandArguments, { encoding: 'utf8', maxBuffer: Infinity });
  if (result.error) {
    throw new Error('cmake was not found on PATH. Install CMake 3.22 or later.');
  }
  if (
    /No CMAKE_CXX_COMPILER|Could not find compiler|CMAKE_MAKE_PROGRAM is not set/.test(
      result.stderr,
    )
  ) {
    throw new Error(
      'No C++ toolchain was found. Install make and a C++20 compiler (g++ or clang++).',
    );
  }
  if (result.status !== 0) {
    throw new Error(
      `cmake ${commandArguments.join(' ')} failed:\n${result.stdout}${result.stderr}`,
    );
  }
}

/** Builds the engine's shared library for this machine. Does nothing when it is up to date. */
export function buildEngine(): void {
  if (!existsSync(path.join(BUILD_DIRECTORY, 'cmake_install.cmake'))) {
    runCmake(['-S', SOURCE_DIRECTORY, '-B', BUILD_DIRECTORY, '-DCMAKE_BUILD_TYPE=Release']);
  }
  runCmake(['--build', BUILD_DIRECTORY, '--parallel', String(availableParallelism())]);
}
