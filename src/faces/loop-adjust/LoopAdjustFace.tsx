import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Display, MIN_TOUCH_SIZE, Text, useFaceLayout, useIsFaceVisible } from '../../controls';
import { getLoopAudioId, getLoopId } from '../../domain/loop';
import { useAudioStatus, useSession } from '../../session/react/hooks';
import { useLoop } from '../../session/react/looperHooks';
import { getLoopColor } from '../waveform/loopColor';
import { BracketDetail } from './BracketDetail';
import { EditButtons, NudgeButtons, PlayLoopButton, SnapSelector } from './LoopActions';
import { TrimDisplay } from './TrimDisplay';

const BRACKET_NAMES = ['start', 'end'] as const;
const COLUMN_GAP = 12;
const SELECTOR_HEIGHT = 59;
const ROW_GAP_COUNT = 5;

const PLACEHOLDERS = {
  empty: { title: 'This loop is empty', message: 'Record it on Perform, or press redo.' },
  loading: { title: 'Loading the loop', message: 'It can be adjusted in a moment.' },
  failed: {
    title: 'The audio is missing',
    message: 'Its file could not be read. To clear the loop, double-tap it on Perform.',
  },
};

export function LoopAdjustFace(): ReactElement {
  const { width, height, isShort } = useFaceLayout();
  const trackIndex = useStore(useSession().navigation, (state) => state.adjustedTrackIndex);
  const loop = useLoop(trackIndex);
  const audioStatus = useAudioStatus(loop && getLoopAudioId(loop));
  const isVisible = useIsFaceVisible();
  const status = loop ? (audioStatus ?? 'loading') : 'empty';
  const placeholder = status === 'ready' ? null : PLACEHOLDERS[status];
  const disabledReason = placeholder?.title ?? null;

  const gap = isShort ? 8 : 10;
  const playButtonHeight = isShort ? MIN_TOUCH_SIZE : 52;
  const controlsHeight = 2 * MIN_TOUCH_SIZE + SELECTOR_HEIGHT + playButtonHeight;
  const displaysHeight = height - controlsHeight - ROW_GAP_COUNT * gap;
  const detailHeight = Math.round(displaysHeight * 0.36);
  const color = getLoopColor(trackIndex);
  return (
    <View style={{ gap }}>
      {loop && !placeholder && isVisible ? (
        <>
          <TrimDisplay
            key={getLoopId(loop)}
            trackIndex={trackIndex}
            loop={loop}
            width={width}
            height={displaysHeight - detailHeight}
          />
          <View style={styles.columns}>
            {BRACKET_NAMES.map((bracket) => (
              <BracketDetail
                key={bracket}
                loop={loop}
                bracket={bracket}
                color={color}
                width={(width - COLUMN_GAP) / 2}
                height={detailHeight}
              />
            ))}
          </View>
        </>
      ) : (
        <Display style={[styles.placeholder, { height: displaysHeight + gap }]}>
          <Text variant="displayLabel" style={{ color }}>
            LOOP {trackIndex + 1}
          </Text>
          <Text variant="displayTitle" style={styles.centered}>
            {placeholder?.title}
          </Text>
          <Text variant="displayBody" style={styles.centered}>
            {placeholder?.message}
          </Text>
        </Display>
      )}
      <View style={styles.columns}>
        {BRACKET_NAMES.map((bracket) => (
          <NudgeButtons key={bracket} bracket={bracket} disabledReason={disabledReason} />
        ))}
      </View>
      <SnapSelector />
      <EditButtons trackIndex={trackIndex} disabledReason={disabledReason} />
      <PlayLoopButton height={playButtonHeight} disabledReason={disabledReason} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: 6, padding: 24 },
  centered: { textAlign: 'center' },
});
