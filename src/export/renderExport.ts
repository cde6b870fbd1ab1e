import type { AudioEngine, Command } from '../../modules/audio-engine/src';
import { createFileName } from '../domain/projectName';
import { throwIfCancelled } from '../services/cancellation';
import { EXPORTS_DIRECTORY } from '../storage/paths';
import type { ExportPlan } from './exportPlan';
import { createSubtask, type Task } from './task';
import { encodeTempoMapMidi, formatTempoMapText } from './tempoMap';
import { type ExportedFile, writeExport } from './writeExport';
import { writeZip, ZIP_MIME_TYPE } from './zip/writeZip';

/** `commands` give a second engine `plan.project`, whose audio must stay loaded. */
export type Render = { engine: AudioEngine; plan: ExportPlan; commands: Command[] };

/** Rendering runs in C++; writing the zip takes most of the time. */
const RENDER_PROGRESS_SHARE = 0.2;

export function writeStems(task: Task, { engine, plan, commands }: Render): Promise<ExportedFile> {
  const stems = plan.stems.map((stem) => ({ ...stem, path: `${EXPORTS_DIRECTORY}/${stem.name}` }));
  return writeExport(task, plan, async () => {
    const { gainDb } = await engine.renderOffline(
      {
        commands,
        frameCount: plan.frameCount,
        outputs: stems.map(({ bus, path }) => ({ bus, path })),
        sampleFormat: 'int24',
        preventsClipping: true,
      },
      createSubtask(task, 0, RENDER_PROGRESS_SHARE),
    );
    const path = `${EXPORTS_DIRECTORY}/${createFileName(plan.project.name, 'stems.zip')}`;
    await writeZip(createSubtask(task, RENDER_PROGRESS_SHARE, 1), path, {
      documents: {
        'tempo-map.txt': formatTempoMapText(plan, gainDb),
        'tempo-map.mid': encodeTempoMapMidi(plan),
      },
      files: stems.map((stem) => ({ ...stem, byteCount: plan.wavByteCount, isTemporary: true })),
    });
    return { path, mimeType: ZIP_MIME_TYPE };
  });
}

export function writeMix(task: Task, { engine, plan, commands }: Render): Promise<ExportedFile> {
  const path = `${EXPORTS_DIRECTORY}/${createFileName(plan.project.name, 'mix.wav')}`;
  return writeExport(task, plan, async () => {
    await engine.renderOffline(
      {
        commands,
        frameCount: plan.frameCount,
        outputs: [{ bus: 'master', path }],
        sampleFormat: 'int24',
        preventsClipping: false,
      },
      task,
    );
    throwIfCancelled(task.signal);
    return { path, mimeType: 'audio/wav' };
  });
}
