import { getClickHits } from '../../domain/clickPattern';
import { formatByteCount } from '../../domain/formatting';
import type { Project } from '../../domain/project';
import type { ExportKind, ExportPlan } from '../../export/exportPlan';
import { MAX_FILE_BYTE_COUNT } from '../../export/writeExport';

function isMixSilent(project: Project): boolean {
  const { tracks, pattern, isPatternEnabled, isClickEnabled, clickToMaster } = project;
  const hasLoop = tracks.some(({ loop, isMuted }) => loop && !isMuted);
  const hasPattern = isPatternEnabled && Boolean(pattern?.hits.length);
  const hasClick =
    isClickEnabled && clickToMaster && getClickHits(project.clickPattern, project).length > 0;
  return !hasLoop && !hasPattern && !hasClick;
}

function countSounds({ tracks, sources }: Project): number {
  return tracks.filter(({ loop }) => loop).length + sources.length;
}

/** What the player should know before exporting `project` by `plan`, most important first. */
export function getExportNotes(kind: ExportKind, project: Project, plan: ExportPlan): string[] {
  const hasUnstretchedLoop = plan.project.tracks.some(
    ({ loop }) => loop && loop.bpm !== project.bpm,
  );
  const notes = [
    plan.fileByteCount > MAX_FILE_BYTE_COUNT &&
      `That is over the limit of ${formatByteCount(MAX_FILE_BYTE_COUNT)}. Choose fewer repeats.`,
    countSounds(plan.project) < countSounds(project) && 'Damaged loops and pads are left out.',
    kind === 'stems' &&
      !project.pattern?.hits.length &&
      'The sampler stem will be silent, because there is no pattern.',
    kind === 'stems' && hasUnstretchedLoop && 'A loop kept at another tempo will not fit the grid.',
    kind === 'mix' &&
      isMixSilent(plan.project) &&
      'The mix will be silent: nothing is switched on.',
  ];
  return notes.filter((note) => note !== false);
}
