import {
  memo,
  startTransition,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';

import { FaceLayoutContext } from '../controls';
import type { FaceId, NavigationState } from '../session/navigation';
import { useSession } from '../session/react/hooks';
import type { BodyLayout } from './bodyLayout';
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
          <Box layout={layout} rotation={rotation} />
          <PromptLayer layout={layout} boxBottom={boxBottom} rotation={rotation} />
        </FaceLayoutContext>
      )}
    </Stage>
  );
}

type BoxProps = { layout: BodyLayout; rotation: Rotation };
type PartProps = BoxProps & { navigationState: NavigationState };

/** The turn starts at once on the UI thread. Its render is deferred, so a touch can interrupt it. */
function Box(props: BoxProps): ReactElement {
  const navigationState = useDeferredValue(useStore(useSession().navigation));
  return (
    <>
      <Faces {...props} navigationState={navigationState} />
      <EdgeHandles {...props} navigationState={navigationState} />
    </>
  );
}

/** The front face mounts first. The others follow one by one and stay, so no turn has to mount one. */
function useMountedFaceIds(frontFaceId: FaceId): FaceId[] {
  const [mountedCount, setMountedCount] = useState(0);
  useEffect(() => {
    if (mountedCount < FACE_IDS.length) startTransition(() => setMountedCount(mountedCount + 1));
  }, [mountedCount]);
  return FACE_IDS.filter((faceId, index) => index < mountedCount || faceId === frontFaceId);
}

const Faces = memo(function Faces(props: PartProps): ReactElement[] {
  const { faceId: frontFaceId, sideFaceId } = props.navigationState;
  useAnnouncement(FACE_NAMES[frontFaceId]);
  return useMountedFaceIds(frontFaceId).map((faceId) => (
    <RotatingFace
      key={faceId}
      faceId={faceId}
      // Only the top and the bottom depend on it.
      sideFaceId={faceId === 'inputOutput' || faceId === 'master' ? sideFaceId : 'perform'}
      isFront={faceId === frontFaceId}
      rotation={props.rotation}
      layout={props.layout}
    />
  ));
});

const EdgeHandles = memo(function EdgeHandles(props: PartProps): ReactElement[] {
  const { layout, rotation } = props;
  const { faceId, sideFaceId } = props.navigationState;
  const { navigation } = useSession();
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
});
