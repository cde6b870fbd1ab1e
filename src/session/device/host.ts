import type { SessionCore } from '../sessionCore';
import type { DeviceStore } from './deviceStore';
import { createRetryPrompt } from './retryPrompt';

const FAILURE_TEXT = {
  title: 'MIDI clock isn’t working',
  message: 'The phone could not reach the computer’s MIDI port. Check the cable.',
};

export type Host = {
  /** Opens the computer's MIDI port, if there is one, and stores the status. Never rejects. */
  connectHost(): Promise<void>;
  handleFailure(error: unknown): void;
};

export function createHost({ services, prompts }: SessionCore, store: DeviceStore): Host {
  const retryPrompt = createRetryPrompt(prompts, connectHost);

  function handleFailure(error: unknown): void {
    services.logError(error);
    store.setState(({ host }) => ({ host: { ...host, isConnected: false } }));
    retryPrompt.show(FAILURE_TEXT);
  }

  async function connectHost(): Promise<void> {
    try {
      store.setState({ host: await services.engineBinding.connectHost() });
      retryPrompt.close();
    } catch (error) {
      handleFailure(error);
    }
  }

  return { connectHost, handleFailure };
}
