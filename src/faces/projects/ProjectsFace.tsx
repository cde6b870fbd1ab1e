import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, Icon, Text, useFaceLayout, useIsFaceVisible } from '../../controls';
import type { LibraryState } from '../../session/library/libraryStore';
import { useSession } from '../../session/react/hooks';
import { ProjectButtons } from './ProjectButtons';
import { ProjectList } from './ProjectList';

const WELL_RADIUS = 9;

const SAVE_FAILURE_TEXTS = {
  storageFull: 'Not saved: storage is full. Free some space.',
  error: 'Not saved yet. Trying again…',
};

function createNoopSubscription(): () => void {
  return () => {};
}

/** An autosave changes the list, and must not cause a render while another face is played. */
function useVisibleLibraryState(): LibraryState {
  const { library } = useSession();
  const subscribe = useIsFaceVisible() ? library.subscribe : createNoopSubscription;
  return useSyncExternalStore(subscribe, library.getState);
}

export function ProjectsFace(): ReactElement {
  const { isShort } = useFaceLayout();
  const { projects, selectedProjectId, saveFailure } = useVisibleLibraryState();
  const listedSelectionId = projects.find(({ id }) => id === selectedProjectId)?.id ?? null;

  return (
    <View style={[styles.face, isShort && styles.shortFace]}>
      <View style={styles.well}>
        <View style={styles.wellContent}>
          {saveFailure && (
            <View accessible role="alert" style={styles.failure}>
              <Icon name="warning" size={15} color={colors.ink} />
              <Text variant="hint" style={styles.failureText}>
                {SAVE_FAILURE_TEXTS[saveFailure]}
              </Text>
            </View>
          )}
          <ProjectList projects={projects} selectedProjectId={listedSelectionId} />
        </View>
      </View>
      <ProjectButtons selectedProjectId={listedSelectionId} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, gap: 12, paddingBottom: 3 },
  shortFace: { gap: 9 },
  well: {
    flex: 1,
    borderRadius: WELL_RADIUS,
    backgroundColor: '#2a2622',
    boxShadow: 'inset 0 3px 8px #000000, 0 1px 0 #ffffffcc',
  },
  wellContent: { flex: 1, overflow: 'hidden', borderRadius: WELL_RADIUS },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: 10,
    backgroundColor: colors.armed,
  },
  failureText: { flex: 1, color: colors.ink },
});
