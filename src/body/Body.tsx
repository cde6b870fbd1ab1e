import { useDeferredValue, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { FaceLayoutContext } from '../controls';
import { useSession } from '../session/react/hooks';
import type { BodyLayout } from './bodyLayout';
import { Face } from './Face';
import { FACE_IDS, FACE_NAMES } from './faceNames';
import { Stage } from './frame/Stage';
import { PromptLayer } from './prompt/PromptLayer';
import { useVisiblePrompt } from './prompt/useVisiblePrompt';
import { EdgeHandle } from './rotation/EdgeHandle';
import { EDGES, getNeighbors } from './rotation/faceGraph';
import { RotatingFace } from './rotation/RotatingFace';
import { useRotation, type Rotation } from './rotation/useRotation';
import { useAnnouncement } from './useAnnouncement';
import { useBackButton } from './useBackButton';

/** The instrument: a box with a face on each side. */
export function Body(): ReactElement {
  const rotation = useRotation();
  useBackButton();
  return (
    <Stage>
      {(layout, boxBottom) => (
        <FaceLayoutContext value={layout.content}>
          <Faces layout={layout} rotation={rotation} />
          <EdgeHandles layout={layout} rotation={rotation} />
          <PromptLayer layout={layout} boxBottom={boxBottom} rotation={rotation} />
        </FaceLayoutContext>
      )}
    </Stage>
  );
}

type PartProps = { layout: BodyLayout; rotation: Rotation };

/** The front face mounts first. The others follow and stay, so that no turn has to mount one. */
function Faces({ layout, rotation }: PartProps): ReactElement[] {
  const frontFaceId = useStore(useSession().navigation, (state) => state.faceId);
  const areAllMounted = useDeferredValue(true, false);
  useAnnouncement(FACE_NAMES[frontFaceId]);
  return (areAllMounted ? FACE_IDS : [frontFaceId]).map((faceId) => (
    <RotatingFace
      key={faceId}
      faceId={faceId}
      isFront={faceId === frontFaceId}
      rotation={rotation}
      size={layout}
    >
      <Face faceId={faceId} layout={layout} />
    </RotatingFace>
  ));
}

function EdgeHandles({ layout, rotation }: PartProps): ReactElement[] {
  const { navigation } = useSession();
  const { faceId, sideFaceId } = useStore(navigation);
  const isBlocked = useVisiblePrompt((prompt) => prompt !== undefined && !prompt.faceId);
  return EDGES.map((edge) => (
    <EdgeHandle
      key={edge}
      edge={edge}
      faceId={faceId}
      neighbors={getNeighbors(faceId, sideFaceId)}
      rotation={rotation}
      layout={layout}
      disabledReason={isBlocked ? 'Close the panel first' : null}
      onTurn={navigation.goToFace}
    />
  ));
}
