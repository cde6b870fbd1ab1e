import type { ComponentType } from 'react';

import type { FaceId } from '../session/navigation';

/** Each component fills the content area below the transport strip. */
export const FACE_COMPONENTS: Partial<Record<FaceId, ComponentType>> = {};
