import type { ComponentType } from 'react';

import { ClickFace } from '../faces/click/ClickFace';
import { MasterFace } from '../faces/master/MasterFace';
import { SamplerFace } from '../faces/sampler/SamplerFace';
import type { FaceId } from '../session/navigation';

/** Each component fills the content area below the transport strip. */
export const FACE_COMPONENTS: Partial<Record<FaceId, ComponentType>> = {
  sampler: SamplerFace,
  click: ClickFace,
  master: MasterFace,
};
