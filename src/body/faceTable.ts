import type { ComponentType } from 'react';

import { ClickFace } from '../faces/click/ClickFace';
import { InputOutputFace } from '../faces/input-output/InputOutputFace';
import { LoopAdjustFace } from '../faces/loop-adjust/LoopAdjustFace';
import { MasterFace } from '../faces/master/MasterFace';
import { PerformFace } from '../faces/perform/PerformFace';
import { ProjectsFace } from '../faces/projects/ProjectsFace';
import { SamplerFace } from '../faces/sampler/SamplerFace';
import type { FaceId } from '../session/navigation';

/** Each component fills the content area below the transport strip. */
export const FACE_COMPONENTS: Record<FaceId, ComponentType> = {
  sampler: SamplerFace,
  perform: PerformFace,
  loopAdjust: LoopAdjustFace,
  click: ClickFace,
  projects: ProjectsFace,
  inputOutput: InputOutputFace,
  master: MasterFace,
};
