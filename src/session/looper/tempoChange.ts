import { formatBpm, formatByteCount } from '../../domain/formatting';
import { MAX_LOADED_AUDIO_BYTES } from '../../domain/limits';
import { getLoopAudioId } from '../../domain/loop';
import { getLoadedProjectByteCount } from '../../domain/memory';
import type { Project } from '../../domain/project';
import { setBpm, stretchLoops } from '../../domain/tempo';
import { isCancellation } from '../../services/cancellation';
import type { SessionCore } from '../sessionCore';

/** A loop whose audio is already missing does not prevent the stretch of the others. */
function hasStretchFailed(
  { audioCache }: SessionCore,
  original: Project,
  stretched: Project,
): boolean {
  const hasFailed = (project: Project, trackIndex: number): boolean => {
    const { loop } = project.tracks[trackIndex];
    return loop !== null && audioCache.getState()[getLoopAudioId(loop)] === 'failed';
  };
  return original.tracks.some(
    (_, trackIndex) => hasFailed(stretched, trackIndex) && !hasFailed(original, trackIndex),
  );
}

/** Computes the stretched audio while the loops play, then applies it. A project switch cancels. */
async function stretchWithProgress(core: SessionCore, bpm: number): Promise<void> {
  const { projectStore, prompts, engineSync, services, navigation } = core;
  const original = projectStore.getProject();
  const stretched = stretchLoops(original, bpm);
  if (getLoadedProjectByteCount(stretched) > MAX_LOADED_AUDIO_BYTES) {
    return prompts.showMessage({
      title: 'The loops would be too long',
      message: `At ${formatBpm(bpm)} BPM this project would hold more than ${formatByteCount(MAX_LOADED_AUDIO_BYTES)} of audio. Clear a loop or choose a faster tempo.`,
    });
  }

  const prompt = {
    // The box may turn away from it, so that loops can be muted and pads played meanwhile.
    faceId: navigation.getState().faceId,
    caption: 'TEMPO',
    title: `Stretching to ${formatBpm(bpm)} BPM`,
    message: 'The loops keep playing, and change together when they are ready.',
  };
  function applyStretch(): void {
    if (hasStretchFailed(core, original, stretched)) {
      services.showToast('The loops could not be stretched. The tempo is unchanged.', 'error');
    } else {
      projectStore.applyEdit((project) => stretchLoops(project, bpm));
    }
  }

  const controller = new AbortController();
  const removeListener = projectStore.addOpenListener(() => controller.abort());
  try {
    await prompts.runWithProgress(
      prompt,
      (context) => engineSync.runWithAudio(stretched, context, applyStretch),
      controller,
    );
  } catch (error) {
    if (!isCancellation(error)) throw error;
  } finally {
    removeListener();
  }
}

/** Asks what happens to the loops at `bpm`, and applies the answer as one undo step. */
export async function changeTempoWithLoops(core: SessionCore, bpm: number): Promise<void> {
  const { projectStore, prompts } = core;
  const { id: projectId, bpm: currentBpm } = projectStore.getProject();
  const choice = await prompts.requestChoice<'stretch' | 'keep'>({
    caption: 'TEMPO',
    title: `${formatBpm(currentBpm)} to ${formatBpm(bpm)} BPM`,
    message:
      'Stretch the loops to the new tempo at the same pitch, or keep their audio and change only the click.',
    choices: [
      { label: 'STRETCH LOOPS', value: 'stretch', isPrimary: true },
      { label: 'KEEP AUDIO', value: 'keep' },
    ],
  });
  if (projectStore.getProject().id !== projectId) return;
  if (choice === 'keep') projectStore.applyEdit((project) => setBpm(project, bpm));
  if (choice === 'stretch') await stretchWithProgress(core, bpm);
}
