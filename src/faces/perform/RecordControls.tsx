import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, colors, Icon, Selector } from '../../controls';
import { formatCount } from '../../domain/formatting';
import { QUANTIZE_MODES } from '../../domain/musicalTime';
import { RECORD_LENGTHS_BARS, type RecordLengthBars } from '../../domain/project';
import { RECORD_SOURCES } from '../../domain/take';
import { useIsTakeActive, useProject, useSession } from '../../session/react/hooks';
import { useIsRecordingLocked } from '../../session/react/looperHooks';

const QUANTIZE_OPTIONS = QUANTIZE_MODES.map((value) => ({ value, label: value.toUpperCase() }));
const SOURCE_OPTIONS = RECORD_SOURCES.map((value) => ({ value, label: value.toUpperCase() }));

export function QuantizeSelector(): ReactElement {
  const { projectStore } = useSession();
  return (
    <Selector
      label="QUANTIZE"
      options={QUANTIZE_OPTIONS}
      value={useProject((project) => project.quantize)}
      onChange={(quantize) => projectStore.applyEdit((project) => ({ ...project, quantize }))}
      style={styles.grow}
    />
  );
}

export function RecordSourceSelector(): ReactElement {
  const { projectStore } = useSession();
  return (
    <Selector
      label="RECORD FROM"
      options={SOURCE_OPTIONS}
      value={useProject((project) => project.recordSource)}
      disabledReason={useIsTakeActive() ? 'The source is locked during a take' : null}
      onChange={(recordSource) =>
        projectStore.applyEdit((project) => ({ ...project, recordSource }))
      }
      style={styles.grow}
    />
  );
}

function formatRecordLength(barCount: RecordLengthBars): string {
  return barCount === null ? 'Open' : formatCount(barCount, 'bar');
}

export function LengthButton(): ReactElement {
  const { projectStore } = useSession();
  const barCount = useProject((project) => project.recordLengthBars);
  const nextIndex = (RECORD_LENGTHS_BARS.indexOf(barCount) + 1) % RECORD_LENGTHS_BARS.length;
  const recordLengthBars = RECORD_LENGTHS_BARS[nextIndex];
  return (
    <Button
      label="LENGTH"
      value={formatRecordLength(barCount)}
      onPress={() => projectStore.applyEdit((project) => ({ ...project, recordLengthBars }))}
      style={styles.lengthButton}
    />
  );
}

export function ClickButton(): ReactElement {
  const { projectStore } = useSession();
  const isEnabled = useProject((project) => project.isClickEnabled);
  return (
    <Button
      label="CLICK"
      ledColor={colors.accent}
      isLatched={isEnabled}
      onPress={() =>
        projectStore.applyUntrackedEdit((project) => ({ ...project, isClickEnabled: !isEnabled }))
      }
      style={styles.clickButton}
    />
  );
}

export function CaptureButton(): ReactElement {
  const { looper } = useSession();
  const isLocked = useIsRecordingLocked();
  return (
    <Button
      label="CAPTURE"
      variant="dark"
      trigger="touchDown"
      onPress={looper.captureLoop}
      style={styles.grow}
    >
      {isLocked && <Icon name="lock" size={11} color={colors.textInverse} />}
    </Button>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  lengthButton: { flex: 1.28 },
  clickButton: { flex: 0.82 },
});
