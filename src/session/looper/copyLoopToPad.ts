import { hasErrorCode } from '../../../modules/audio-engine/src';
import { getLoadedByteCount } from '../../domain/audioFile';
import { MAX_SAMPLE_SECONDS } from '../../domain/limits';
import { convertTakeSampleToSeconds, getLoopAudioId } from '../../domain/loop';
import { getAvailableByteCount } from '../../domain/memory';
import { assignSource, createSampleSource, getPadName } from '../../domain/pad';
import type { Loop, Project } from '../../domain/project';
import { getLoopRegion, getTrim } from '../../domain/trim';
import { getAudioFilePath } from '../../storage/paths';
import { getLoadedLoop, type LooperContext } from './looperContext';
import { MEMORY_FULL_MESSAGE } from './recordingChecks';

function findEmptyPadIndex(project: Project): number {
  return project.pads.findIndex((pad) => pad.sourceId === null);
}

/** Why the loop's region cannot be copied, in the player's words; null when it can. */
export function getPadCopyRefusal(project: Project, loop: Loop): string | null {
  const seconds = convertTakeSampleToSeconds(loop, loop.trimEndSample - loop.trimStartSample);
  if (findEmptyPadIndex(project) === -1) return 'Every pad is in use. Erase one first.';
  if (seconds > MAX_SAMPLE_SECONDS) {
    return `A pad holds up to ${MAX_SAMPLE_SECONDS} s. Move the brackets closer.`;
  }
  return null;
}

/** Copies the region as it sounds, with its overdubs and stretch, to the first empty pad. */
export async function copyLoopToPad(context: LooperContext, trackIndex: number): Promise<void> {
  const { engine, projectStore, services } = context;
  const loop = getLoadedLoop(context, trackIndex);
  if (!loop) return;
  const projectId = projectStore.getProject().id;
  const id = services.createUuid();
  const outputPath = getAudioFilePath(projectId, id);
  try {
    const format = await engine.saveAudio({
      audioId: getLoopAudioId(loop),
      outputPath,
      ...getLoopRegion(loop, getTrim(loop)),
    });
    const project = projectStore.getProject();
    const exceedsMemory = getLoadedByteCount(format) > getAvailableByteCount(project);
    const refusal = exceedsMemory ? MEMORY_FULL_MESSAGE : getPadCopyRefusal(project, loop);
    if (refusal) services.showToast(refusal, 'error');
    if (refusal || project.id !== projectId)
      return await services.fileSystem.deletePath(outputPath);

    const padIndex = findEmptyPadIndex(project);
    const source = createSampleSource({ ...format, id }, 'loop', `Loop ${trackIndex + 1}`);
    projectStore.applyEdit(() => assignSource(project, padIndex, source, 0));
    services.showToast(`Copied to pad ${getPadName(padIndex)}`, 'done');
  } catch (error) {
    services.logError(error);
    const isDiskFull = hasErrorCode(error, 'diskFull');
    services.showToast(isDiskFull ? 'Storage is full' : 'The loop could not be copied', 'error');
  }
}
