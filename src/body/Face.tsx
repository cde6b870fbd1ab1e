import { memo, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FocusableContext } from '../controls';
import type { FaceId, SideFaceId } from '../session/navigation';
import { useProject, useSession } from '../session/react/hooks';
import type { BodyLayout } from './bodyLayout';
import { FACE_NAMES } from './faceNames';
import { FACE_COMPONENTS } from './faceTable';
import { Feet } from './frame/Feet';
import { Panel } from './frame/Panel';
import { WoodFrame } from './frame/WoodFrame';
import { useVisiblePrompt } from './prompt/useVisiblePrompt';
import { getNeighbors } from './rotation/faceGraph';
import { TransportStrip } from './transport/TransportStrip';

type FaceProps = { faceId: FaceId; sideFaceId: SideFaceId; layout: BodyLayout };

/** One side of the box: frame, panel, transport strip and the face's own controls. */
export const Face = memo(function Face({ faceId, sideFaceId, layout }: FaceProps): ReactElement {
  const { navigation, library } = useSession();
  const isUnsaved = useStore(library, (state) => state.saveFailure !== null);
  const projectName = useProject((project) => project.name);
  const title = useStore(navigation, (state) =>
    faceId === 'loopAdjust'
      ? `${FACE_NAMES[faceId]} ${state.adjustedTrackIndex + 1}`
      : FACE_NAMES[faceId],
  );
  return (
    <>
      <WoodFrame layout={layout} neighbors={getNeighbors(faceId, sideFaceId)} />
      <Panel
        layout={layout}
        title={title.toUpperCase()}
        subtitle={projectName}
        warning={isUnsaved ? 'NOT SAVED' : undefined}
      >
        <TransportStrip layout={layout} />
        <FaceContent faceId={faceId} layout={layout} />
      </Panel>
      {faceId === 'master' && <Feet />}
    </>
  );
});

function FaceContent({ faceId, layout }: Omit<FaceProps, 'sideFaceId'>): ReactElement {
  const isFront = use(FocusableContext);
  const isCovered = useVisiblePrompt((prompt) => isFront && prompt !== undefined);
  const { width, height } = layout.content;
  return (
    <View
      aria-hidden={isCovered}
      style={[styles.content, { top: layout.contentTop, left: layout.panelPadding, width, height }]}
    >
      <FocusableContext value={isFront && !isCovered}>
        <FaceControls faceId={faceId} />
      </FocusableContext>
    </View>
  );
}

const FaceControls = memo(function FaceControls({ faceId }: { faceId: FaceId }): ReactElement {
  const Controls = FACE_COMPONENTS[faceId];
  return (
    <View style={styles.controls}>
      <Controls />
    </View>
  );
});

const styles = StyleSheet.create({
  content: { position: 'absolute' },
  controls: { flex: 1 },
});
