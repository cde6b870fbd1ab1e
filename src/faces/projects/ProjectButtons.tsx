import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, HighlightTarget, useFaceLayout, type ButtonProps } from '../../controls';
import { useSession } from '../../session/react/hooks';
import { showExportPrompt } from './showExportPrompt';

const COLUMN_GAP = 8;

function RowButton({ style, ...props }: ButtonProps): ReactElement {
  const { isShort } = useFaceLayout();
  return <Button {...props} isCompact={isShort} style={style ?? styles.rowButton} />;
}

/** `selectedProjectId` is null when no card is selected. */
export const ProjectButtons = memo(function ProjectButtons({
  selectedProjectId,
}: {
  selectedProjectId: string | null;
}): ReactElement {
  const session = useSession();
  const { library } = session;
  const { width, isShort } = useFaceLayout();
  const columnWidth = (width - 2 * COLUMN_GAP) / 3;

  function getSelectionProps(
    action: (projectId: string) => void,
  ): Pick<ButtonProps, 'disabledReason' | 'onPress'> {
    return {
      disabledReason: selectedProjectId ? null : 'Select a saved project first',
      onPress: () => selectedProjectId && action(selectedProjectId),
    };
  }

  return (
    <View style={isShort ? styles.shortRows : styles.rows}>
      <View style={styles.row}>
        <RowButton label="NEW" onPress={library.openNewProject} />
        <RowButton label="SAVE" onPress={library.saveProject} />
        <RowButton label="SAVE AS" onPress={library.saveProjectAs} />
      </View>
      <View style={styles.row}>
        <RowButton label="RENAME" {...getSelectionProps(library.renameProject)} />
        <RowButton label="DUPLICATE" {...getSelectionProps(library.duplicateProject)} />
        <RowButton label="DELETE" {...getSelectionProps(library.deleteProject)} />
      </View>
      <HighlightTarget name="projects.export" style={styles.row}>
        <RowButton
          label="EXPORT STEMS"
          variant="accent"
          onPress={() => showExportPrompt(session, 'stems')}
        />
        <RowButton
          label="EXPORT MIX"
          variant="dark"
          onPress={() => showExportPrompt(session, 'mix')}
          style={{ width: columnWidth }}
        />
      </HighlightTarget>
      <View style={styles.row}>
        <RowButton label="BACK UP" onPress={library.backUpProject} />
        <RowButton label="RESTORE" onPress={library.restoreProject} />
        <RowButton label="TUTORIAL" onPress={session.tutorial.showWelcome} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { gap: 11 },
  shortRows: { gap: 8 },
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  rowButton: { flex: 1 },
});
