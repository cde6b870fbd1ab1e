import type { AudioEngine } from '../../../modules/audio-engine/src';
import type { AudioFile, AudioFormat } from '../../domain/audioFile';
import { MAX_SAMPLE_SECONDS } from '../../domain/limits';
import { assignSource, createSampleSource } from '../../domain/pad';
import type { PickedFile } from '../../services';
import { isCancellation } from '../../services/cancellation';
import { CACHE_DIRECTORY, getAudioFilePath, getProjectDirectory } from '../../storage/paths';
import type { ProgressContext } from '../prompts';
import type { SessionCore } from '../sessionCore';
import { promptForExcerpt, type InspectedFile } from './excerptPicker';
import { getImportFailureText } from './importErrors';
import { inspectFile } from './inspectFile';
import { getAvailableSeconds, PROJECT_FULL_TEXT, type SamplingRequest } from './samplingRequest';

const MAX_LOADED_CHANNEL_COUNT = 2;

type Excerpt = { inputPath: string; startSeconds: number; maxSeconds: number };

/** Repeats a job that the engine cancels by itself, which it does when the sample rate changes. */
async function runImportJob(
  engine: AudioEngine,
  parameters: Excerpt & { audioId: string; outputPath: string },
  context: ProgressContext,
): Promise<AudioFormat> {
  try {
    return await engine.importAudio(parameters, context);
  } catch (error) {
    if (!isCancellation(error) || context.signal.aborted) throw error;
    return runImportJob(engine, parameters, context);
  }
}

/** Loads the excerpt and stores it in the open project. Returns null when cancelled too late. */
async function storeExcerpt(
  { engine, projectStore, services }: SessionCore,
  request: SamplingRequest,
  excerpt: Excerpt,
  context: ProgressContext,
): Promise<AudioFile | null> {
  const projectId = projectStore.getProject().id;
  const audioId = services.createUuid();
  const outputPath = getAudioFilePath(projectId, audioId);
  await services.fileSystem.createDirectory(getProjectDirectory(projectId));
  const format = await runImportJob(engine, { ...excerpt, audioId, outputPath }, context);
  if (!context.signal.aborted && !request.signal.aborted) return { ...format, id: audioId };

  engine.unloadAudio({ audioId });
  await services.fileSystem.deletePath(outputPath);
  return null;
}

function fitsInProject(core: SessionCore, file: InspectedFile): boolean {
  const channelCount = Math.min(file.channelCount, MAX_LOADED_CHANNEL_COUNT);
  const seconds = Math.min(file.durationSeconds, MAX_SAMPLE_SECONDS);
  return seconds <= getAvailableSeconds(core, channelCount);
}

async function importPickedFile(
  core: SessionCore,
  request: SamplingRequest,
  { path, name }: PickedFile,
  decodedPath: string,
): Promise<void> {
  const { prompts, projectStore, audioCache } = core;
  const heading = { ...request.heading, message: name };

  const file = await prompts.runWithProgress({ ...heading, title: 'Reading the file' }, (context) =>
    inspectFile(core, path, decodedPath, context),
  );
  if (request.signal.aborted) return;
  if (!fitsInProject(core, file)) return prompts.showMessage({ ...heading, ...PROJECT_FULL_TEXT });

  const isLong = file.durationSeconds > MAX_SAMPLE_SECONDS;
  const startSeconds = isLong ? await promptForExcerpt(core, request, file) : 0;
  if (startSeconds === null) return;

  const excerpt = { inputPath: file.path, startSeconds, maxSeconds: MAX_SAMPLE_SECONDS };
  const audioFile = await prompts.runWithProgress({ ...heading, title: 'Importing' }, (context) =>
    storeExcerpt(core, request, excerpt, context),
  );
  if (!audioFile) return;

  const source = createSampleSource(audioFile, 'file', name);
  audioCache.markLoaded(audioFile.id, audioFile.sampleRate);
  projectStore.applyEdit((project) => assignSource(project, request.padIndex, source, 0));
}

/** Picks a file and puts it on the pad, which changes only when every step has succeeded. */
export async function importSample(core: SessionCore, request: SamplingRequest): Promise<void> {
  const { services, prompts } = core;
  const decodedPath = `${CACHE_DIRECTORY}/${services.createUuid()}.wav`;
  let pickedFile: PickedFile | null = null;
  try {
    pickedFile = await services.pickFile();
    if (pickedFile) await importPickedFile(core, request, pickedFile, decodedPath);
  } catch (error) {
    if (isCancellation(error)) return;
    services.logError(error);
    const text = getImportFailureText(error, pickedFile?.name ?? 'the file');
    void prompts.showMessage({ ...request.heading, ...text });
  } finally {
    if (pickedFile) await services.fileSystem.deletePath(pickedFile.path);
    await services.fileSystem.deletePath(decodedPath);
  }
}
