import type { PromptHandle, Prompts, PromptText } from '../prompts';

export type RetryPrompt = { show(text: PromptText): void; close(): void };

/** A prompt with TRY AGAIN, of which at most one instance is open. */
export function createRetryPrompt(prompts: Prompts, retry: () => void): RetryPrompt {
  let handle: PromptHandle | null = null;

  function close(): void {
    handle?.close();
    handle = null;
  }

  function closeAndRetry(): void {
    close();
    retry();
  }

  return {
    close,
    show(text) {
      close();
      handle = prompts.showPrompt({
        ...text,
        actions: [{ label: 'TRY AGAIN', isPrimary: true, onPress: closeAndRetry }],
        dismissAction: { label: 'NOT NOW', onPress: close },
      });
    },
  };
}
