import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FaceId } from './navigation';

export type PromptAction = {
  label: string;
  /** Replaces `label` as the accessible name. */
  accessibleName?: string;
  isPrimary?: boolean;
  icon?: 'lock' | 'microphone';
  /** `text` is the content of the prompt's field. The handler closes the prompt if it should. */
  onPress(text: string): void;
};

export type PromptField = {
  label: string;
  initialText: string;
  keyboard: 'text' | 'decimal' | 'signedDecimal';
  /** Returns the message to show beside the field. `actions` are not called while there is one. */
  getError(text: string): string | null;
};

export type PromptText = {
  caption?: string;
  captionColor?: string;
  title: string;
  message?: string;
  /** Pins the prompt to this face and lets the box turn away from it. */
  faceId?: FaceId;
};

export type Prompt = PromptText & {
  /** Shown between the text and the actions. */
  content?: ReactNode;
  field?: PromptField;
  /** 0 to 1. */
  progress?: number;
  actions: PromptAction[];
  /** The last button, which the system's back gesture also presses. */
  dismissAction?: { label: string; onPress(): void };
};

export type PromptHandle = { update(changes: Partial<Prompt>): void; close(): void };

export type Choice<Value> = Omit<PromptAction, 'onPress'> & { value: Value };

export type ProgressContext = { signal: AbortSignal; onProgress(progress: number): void };

/** The last prompt is the one in view. */
export type PromptState = { prompts: readonly (Prompt & { id: number })[] };

export type Prompts = StoreApi<PromptState> & {
  showPrompt(prompt: Prompt): PromptHandle;
  /** Resolves with null when dismissed. */
  requestChoice<Value>(
    prompt: PromptText & { choices: Choice<Value>[]; dismissLabel?: string },
  ): Promise<Value | null>;
  /** Resolves with null when dismissed. */
  requestText(
    prompt: PromptText & { field: PromptField; submitLabel: string },
  ): Promise<string | null>;
  showMessage(prompt: PromptText): Promise<void>;
  /** Shows a progress bar until `task` settles. CANCEL and `controller` abort the task's signal. */
  runWithProgress<Result>(
    prompt: PromptText,
    task: (context: ProgressContext) => Promise<Result>,
    controller?: AbortController,
  ): Promise<Result>;
};

const PROGRESS_STEP_COUNT = 100;

export function createPrompts(): Prompts {
  const store = createStore<PromptState>(() => ({ prompts: [] }));
  let nextId = 1;

  function showPrompt(prompt: Prompt): PromptHandle {
    const id = nextId++;
    store.setState(({ prompts }) => ({ prompts: [...prompts, { ...prompt, id }] }));
    return {
      update: (changes) =>
        store.setState(({ prompts }) => ({
          prompts: prompts.map((item) => (item.id === id ? { ...item, ...changes } : item)),
        })),
      close: () =>
        store.setState(({ prompts }) => ({ prompts: prompts.filter((item) => item.id !== id) })),
    };
  }

  function requestAnswer<Value>(
    prompt: Omit<Prompt, 'actions'>,
    dismissLabel: string,
    createActions: (resolveAndClose: (value: Value) => void) => PromptAction[],
  ): Promise<Value | null> {
    return new Promise((resolve) => {
      const resolveAndClose = (value: Value | null): void => {
        handle.close();
        resolve(value);
      };
      const handle = showPrompt({
        ...prompt,
        actions: createActions(resolveAndClose),
        dismissAction: { label: dismissLabel, onPress: () => resolveAndClose(null) },
      });
    });
  }

  return {
    ...store,
    showPrompt,
    requestChoice: ({ choices, dismissLabel = 'CANCEL', ...prompt }) =>
      requestAnswer(prompt, dismissLabel, (resolveAndClose) =>
        choices.map(({ value, ...action }) => ({
          ...action,
          onPress: () => resolveAndClose(value),
        })),
      ),
    requestText: ({ submitLabel, ...prompt }) =>
      requestAnswer<string>(prompt, 'CANCEL', (resolveAndClose) => [
        { label: submitLabel, isPrimary: true, onPress: resolveAndClose },
      ]),
    async showMessage(prompt) {
      await requestAnswer(prompt, 'OK', () => []);
    },
    async runWithProgress(prompt, task, controller = new AbortController()) {
      const handle = showPrompt({
        ...prompt,
        progress: 0,
        actions: [],
        dismissAction: { label: 'CANCEL', onPress: () => controller.abort() },
      });
      let shownProgress = 0;
      function onProgress(exactProgress: number): void {
        const progress = Math.floor(exactProgress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
        if (progress !== shownProgress) handle.update({ progress });
        shownProgress = progress;
      }
      try {
        return await task({ signal: controller.signal, onProgress });
      } finally {
        handle.close();
      }
    },
  };
}
