import { EngineError, hasErrorCode } from '../../modules/audio-engine/src';

// The app's own tasks report a cancellation with the same error code as the engine's jobs.

function createCancellationError(): EngineError {
  return new EngineError('cancelled', 'The task was cancelled by its abort signal');
}

export function isCancellation(error: unknown): boolean {
  return hasErrorCode(error, 'cancelled');
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw createCancellationError();
}

/** Never resolves. Race it against work that cannot be cancelled. */
export function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    throwIfCancelled(signal);
    signal.addEventListener('abort', () => reject(createCancellationError()));
  });
}
