import { getPadName } from '../../domain/pad';
import { importSample } from './importSample';
import { recordSample, type RecordingDependencies } from './recordSample';
import type { SamplingViews } from './samplingRequest';

/** Asks where the pad's sound should come from, and resolves when a take starts or an import ends. */
export async function promptForSampleSource(
  dependencies: RecordingDependencies,
  padIndex: number,
  views: SamplingViews,
  signal: AbortSignal,
): Promise<void> {
  const { core, device } = dependencies;
  const heading = { caption: `PAD ${getPadName(padIndex)}`, captionColor: views.captionColor };
  const request = { padIndex, views, heading, signal };
  const isLocked = device.getState().permission === 'denied';
  const choice = await core.prompts.requestChoice({
    ...heading,
    title: 'Sample a sound',
    message: isLocked
      ? 'The microphone is locked. You can still import a sound.'
      : 'Record from the microphone, or import a sound from your files.',
    choices: [
      {
        label: 'RECORD',
        value: 'record',
        icon: isLocked ? 'lock' : 'microphone',
        isPrimary: !isLocked,
      },
      { label: 'IMPORT FILE', value: 'import', isPrimary: isLocked },
    ],
  });
  if (signal.aborted) return;
  if (choice === 'record') await recordSample(dependencies, request);
  if (choice === 'import') await importSample(core, request);
}
