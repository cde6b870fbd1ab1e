import type { Device } from '../device/createDevice';
import type { SessionCore } from '../sessionCore';
import type { Takes } from '../takes/createTakes';
import { createAnalysis, type Analysis } from './analysis';
import { createChopper, type Chopper } from './chopper';
import { createPadEditor, type PadEditor } from './padEditor';
import { createPads, type Pads } from './pads';
import { createPatternRecorder, type PatternRecorder } from './patternRecorder';
import { createSelection, type Selection } from './selection';

export type Sampler = {
  selection: Selection;
  analysis: Analysis;
  chopper: Chopper;
  pads: Pads;
  editor: PadEditor;
  patternRecorder: PatternRecorder;
};

export function createSampler(core: SessionCore, device: Device, takes: Takes): Sampler {
  const selection = createSelection(core);
  const analysis = createAnalysis(core);
  const chopper = createChopper(core, device, selection, analysis);
  return {
    selection,
    analysis,
    chopper,
    pads: createPads({ core, device, takes }, selection, chopper),
    editor: createPadEditor(core, selection),
    patternRecorder: createPatternRecorder(core),
  };
}
