import { createPrompts } from './prompts';

const getVisiblePrompt = (prompts) => prompts.getState().prompts.at(-1);
const QUESTION = { title: 'Clear?', choices: [{ label: 'CLEAR', value: 'clear' }] };

test('requestChoice resolves with the value of the pressed choice', async () => {
  const prompts = createPrompts();
  const answer = prompts.requestChoice(QUESTION);

  getVisiblePrompt(prompts).actions[0].onPress('');

  expect(await answer).toBe('clear');
});

test('requestChoice resolves with null when dismissed', async () => {
  const prompts = createPrompts();
  const answer = prompts.requestChoice(QUESTION);

  getVisiblePrompt(prompts).dismissAction.onPress();

  expect(await answer).toBeNull();
});

test('closing a prompt reveals the one that it covered', () => {
  const prompts = createPrompts();
  void prompts.requestChoice(QUESTION);
  void prompts.showMessage({ title: 'Saving failed' });

  getVisiblePrompt(prompts).dismissAction.onPress();

  expect(getVisiblePrompt(prompts).title).toBe('Clear?');
});

test('CANCEL aborts the signal of a task with progress', async () => {
  const prompts = createPrompts();

  const isAborted = await prompts.runWithProgress({ title: 'Exporting' }, async ({ signal }) => {
    getVisiblePrompt(prompts).dismissAction.onPress();
    return signal.aborted;
  });

  expect(isAborted).toBe(true);
});

test('a task that rejects closes its progress prompt', async () => {
  const prompts = createPrompts();

  const task = prompts.runWithProgress({ title: 'Exporting' }, () =>
    Promise.reject(new Error('ENOSPC')),
  );

  await expect(task).rejects.toThrow('ENOSPC');
  expect(getVisiblePrompt(prompts)).toBeUndefined();
});
