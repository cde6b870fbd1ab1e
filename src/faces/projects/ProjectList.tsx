import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, Text, useFaceLayout, useIsFaceVisible } from '../../controls';
import type { ProjectSummary } from '../../domain/projectSummary';
import { useProject } from '../../session/react/hooks';
import { formatModifiedDate } from './formatModifiedDate';
import { ProjectCard } from './ProjectCard';
import { ProjectThumbnail } from './ProjectThumbnail';

type ProjectListProps = { projects: readonly ProjectSummary[]; selectedProjectId: string | null };

const CARD_GAP = 8;
const CARD_HEIGHT = { short: 56, full: 64 };
const DATE_REFRESH_INTERVAL_MS = 30_000;
const EMPTY_STATE_THUMBNAIL = '953210420731100420953210420731105310';

/** Advances only while the face is in view. */
function useCurrentTime(): number {
  const isVisible = useIsFaceVisible();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isVisible) return;
    let timer = setTimeout(function refreshTime() {
      setNow(Date.now());
      timer = setTimeout(refreshTime, DATE_REFRESH_INTERVAL_MS);
    });
    return () => clearTimeout(timer);
  }, [isVisible]);
  return now;
}

export function ProjectList({ projects, selectedProjectId }: ProjectListProps): ReactElement {
  const cardHeight = CARD_HEIGHT[useFaceLayout().isShort ? 'short' : 'full'];
  const rowHeight = cardHeight + CARD_GAP;
  const openProjectId = useProject((project) => project.id);
  const now = useCurrentTime();
  const listRef = useRef<FlatList<ProjectSummary>>(null);

  // A project that has just been saved, copied, renamed or restored moves to the top.
  const selectedTopId = projects[0]?.id === selectedProjectId ? selectedProjectId : null;
  useEffect(() => {
    if (selectedTopId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [selectedTopId]);

  if (projects.length === 0) return <EmptyState />;
  return (
    <FlatList
      ref={listRef}
      data={projects}
      initialNumToRender={7}
      maxToRenderPerBatch={3}
      windowSize={5}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: CARD_GAP / 2 + index * rowHeight,
      })}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ProjectCard
            summary={item}
            dateText={formatModifiedDate(item.updatedAt, Math.max(now, projects[0].updatedAt))}
            height={cardHeight}
            isOpen={item.id === openProjectId}
            isSelected={item.id === selectedProjectId}
          />
        </View>
      )}
    />
  );
}

function EmptyState(): ReactElement {
  return (
    <View style={styles.emptyState}>
      <ProjectThumbnail thumbnail={EMPTY_STATE_THUMBNAIL} size={104} color="#6f675b" />
      <Text variant="displayTitle">No saved projects</Text>
      <Text variant="displayBody" style={styles.emptyHint}>
        Record a loop or build a beat, and it is saved here by itself.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: CARD_GAP / 2 },
  row: { paddingVertical: CARD_GAP / 2, paddingHorizontal: CARD_GAP },
  emptyState: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 20 },
  emptyHint: { maxWidth: 220, textAlign: 'center', color: colors.displayTextBody },
});
