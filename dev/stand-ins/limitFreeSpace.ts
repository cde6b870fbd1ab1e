import type { FileSystem } from '../../src/services';
import type { SimulatedSystem } from './simulatedSystem';

/** Reports the simulated system's free space, when it has one, instead of the disk's. */
export function limitFreeSpace(fileSystem: FileSystem, system: SimulatedSystem): FileSystem {
  return {
    ...fileSystem,
    getFreeByteCount: async () => system.getState().freeByteCount ?? fileSystem.getFreeByteCount(),
  };
}
