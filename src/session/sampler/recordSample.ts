import { MAX_SAMPLE_SECONDS } from '../../domain/limits';
import type { Device } from '../device/createDevice';
import type { SessionCore } from '../sessionCore';
import type { Takes } from '../takes/createTakes';
import { importSample } from './importSample';
import { getAvailableSeconds, PROJECT_FULL_TEXT, type SamplingRequest } from './samplingRequest';

export type RecordingDependencies = { core: SessionCore; device: Device; takes: Takes };

const MIN_AVAILABLE_SECONDS = 1;

async function showMicrophoneLockedPrompt(
  core: SessionCore,
  request: SamplingRequest,
): Promise<void> {
  const choice = await core.prompts.requestChoice({
    ...request.heading,
    title: 'The microphone is locked',
    message: 'Allow it in Settings to record. You can still import a sound.',
    choices: [
      { label: 'OPEN SETTINGS', value: 'settings' },
      { label: 'IMPORT FILE', value: 'import', isPrimary: true },
    ],
  });
  if (choice === 'settings') await core.services.permissions.openSettings();
  if (choice === 'import') await importSample(core, request);
}

/** The prompt has no dismiss action, so that a stray back gesture cannot discard the take. */
function startTake({ core, device, takes }: RecordingDependencies, request: SamplingRequest): void {
  const { engine, prompts, services } = core;
  if (request.signal.aborted) return;
  if (takes.hasActiveTake()) {
    return services.showToast('Finish recording the loop first', 'notice');
  }
  const availableSeconds = getAvailableSeconds(
    core,
    device.getState().route?.inputChannelCount ?? 1,
  );
  if (availableSeconds < MIN_AVAILABLE_SECONDS) {
    return void prompts.showMessage({ ...request.heading, ...PROJECT_FULL_TEXT });
  }

  const destination = takes.beginTake();
  const { takeId } = destination;
  const maxSeconds = Math.min(MAX_SAMPLE_SECONDS, availableSeconds);
  engine.recordSample({ ...destination, padIndex: request.padIndex, maxSeconds });
  const prompt = prompts.showPrompt({
    ...request.heading,
    title: 'Recording',
    message:
      maxSeconds < MAX_SAMPLE_SECONDS
        ? 'The project is nearly full, so there is less time.'
        : undefined,
    content: request.views.renderRecording(maxSeconds),
    actions: [
      { label: 'DISCARD', onPress: () => takes.discardTake(takeId) },
      { label: 'DONE', isPrimary: true, onPress: () => engine.endTake({ takeId }) },
    ],
  });
  const unsubscribe = takes.subscribe(({ activeTakeIds }) => {
    if (activeTakeIds.includes(takeId)) return;
    unsubscribe();
    prompt.close();
  });
}

/** Records the input onto the pad, or explains that the microphone is locked. */
export async function recordSample(
  dependencies: RecordingDependencies,
  request: SamplingRequest,
): Promise<void> {
  const { core, device, takes } = dependencies;
  if (await device.openInput()) {
    takes.runWhenReadyToRecord(true, () => startTake(dependencies, request));
  } else if (device.getState().permission !== 'granted') {
    await showMicrophoneLockedPrompt(core, request);
  }
}
