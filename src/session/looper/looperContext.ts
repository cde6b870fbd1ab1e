import type { Loop } from '../../domain/project';
import type { Device } from '../device/createDevice';
import type { SessionCore } from '../sessionCore';
import type { Takes } from '../takes/createTakes';
import type { Tempo } from './tempo';
import type { Transport } from './transport';

export type LooperContext = SessionCore & {
  device: Device;
  takes: Takes;
  transport: Transport;
  tempo: Tempo;
};

/** The track's loop, unless its audio is missing or the engine still plays an earlier version. */
export function getLoadedLoop(core: SessionCore, trackIndex: number): Loop | null {
  const { loop } = core.projectStore.getProject().tracks[trackIndex];
  return loop === core.engineSync.getPlayingProject().tracks[trackIndex].loop ? loop : null;
}
