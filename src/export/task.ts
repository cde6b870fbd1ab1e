import type { Services } from '../services';
import { throwIfCancelled } from '../services/cancellation';

/** What a long file operation needs. It rejects with the code "cancelled" when `signal` aborts. */
export type Task = {
  services: Pick<Services, 'fileSystem' | 'waitForIdle'>;
  signal: AbortSignal;
  /** `progress` is 0 to 1. */
  onProgress(progress: number): void;
};

/** Checksumming this much takes about 2 ms without a JIT compiler. */
export const CHUNK_BYTE_COUNT = 32 * 1024;

/** Lets pending touches and frames run. */
export async function yieldToInterface({ services, signal }: Task): Promise<void> {
  await services.waitForIdle();
  throwIfCancelled(signal);
}

/** A part of `task` whose progress covers `start` to `end` of the whole. */
export function createSubtask(task: Task, start: number, end: number): Task {
  return { ...task, onProgress: (progress) => task.onProgress(start + progress * (end - start)) };
}
