import { type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, Icon, Text, TextureImage } from '../../controls';
import type { FaceId } from '../../session/navigation';
import type { BodyLayout } from '../bodyLayout';
import { FACE_NAMES } from '../faceNames';
import { EDGES, type Edge, type Neighbors } from '../rotation/faceGraph';
import { getWoodBoards } from './woodTexture';

const ENGRAVING_LENGTH = 200;

type WoodFrameProps = { layout: BodyLayout; neighbors?: Neighbors };

/** The walnut boards, each engraved with the face that it leads to. */
export function WoodFrame(props: WoodFrameProps): ReactElement {
  const { layout, neighbors = {} } = props;
  return (
    <View aria-hidden style={styles.frame}>
      {getWoodBoards(layout).map(({ frame: { x, y, width, height }, texture }) => (
        <TextureImage
          key={`${x} ${y}`}
          texture={texture}
          style={{ position: 'absolute', left: x, top: y, width, height }}
        />
      ))}
      {EDGES.map((edge) => {
        const neighborId = neighbors[edge];
        return (
          neighborId && <Engraving key={edge} edge={edge} faceId={neighborId} layout={layout} />
        );
      })}
    </View>
  );
}

function getEngravingFrame(edge: Edge, layout: BodyLayout): ViewStyle {
  if (edge === 'top' || edge === 'bottom') {
    return { [edge]: 0, left: 0, right: 0, height: layout.frameY };
  }
  return {
    [edge]: (layout.frameX - ENGRAVING_LENGTH) / 2,
    top: (layout.height - layout.frameX) / 2,
    width: ENGRAVING_LENGTH,
    height: layout.frameX,
    transform: [{ rotate: edge === 'left' ? '-90deg' : '90deg' }],
  };
}

type EngravingProps = { edge: Edge; faceId: FaceId; layout: BodyLayout };

function Engraving({ edge, faceId, layout }: EngravingProps): ReactElement {
  const arrow = edge === 'bottom' ? 'triangleDown' : 'triangleUp';
  return (
    <View style={[styles.engraving, getEngravingFrame(edge, layout)]}>
      <Icon name={arrow} size={8} color={colors.engraving} />
      <Text variant="label" style={styles.engravingText}>
        {FACE_NAMES[faceId].toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, backgroundColor: '#6e4326' },
  engraving: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  engravingText: {
    marginTop: -1,
    letterSpacing: 2.4,
    color: colors.engraving,
    textShadowColor: '#000000aa',
    textShadowOffset: { width: 0, height: -1 },
    textShadowRadius: 0.5,
  },
});
