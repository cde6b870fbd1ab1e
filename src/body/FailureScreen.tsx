import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, colors, Display, Grille, Icon, SectionRule, Text } from '../controls';
import { Panel } from './frame/Panel';
import { Stage } from './frame/Stage';
import { WoodFrame } from './frame/WoodFrame';

type FailureScreenProps = {
  title: string;
  advice: string;
  error: unknown;
  onRetry: () => void;
  /** Adds a button for the case that the open project is the cause. */
  onNewProject?: () => void;
};

/** Replaces the instrument when it cannot run. It reads nothing from the project. */
export function FailureScreen(props: FailureScreenProps): ReactElement {
  const { title, advice, error, onRetry, onNewProject } = props;
  return (
    <Stage>
      {(layout) => (
        <View style={styles.box}>
          <WoodFrame layout={layout} />
          <Panel layout={layout} title="POCKET MUSIC SAMPLER">
            <View style={[styles.content, { padding: layout.panelPadding }]}>
              <Display role="alert" style={styles.display}>
                <Icon name="warning" size={28} color={colors.armed} />
                <Text variant="displayTitle" role="heading">
                  {title}
                </Text>
                <Text variant="displayBody">{advice}</Text>
              </Display>
              <SectionRule title="DETAILS" />
              <ScrollView style={styles.details}>
                <Text variant="value" style={styles.detailText}>
                  {error instanceof Error ? error.message : String(error)}
                </Text>
              </ScrollView>
              <View style={styles.grille}>
                <Grille width={layout.content.width} height={layout.content.isShort ? 42 : 150} />
              </View>
              {onNewProject && <Button label="START A NEW PROJECT" onPress={onNewProject} />}
              <Button label="TRY AGAIN" variant="accent" onPress={onRetry} style={styles.retry} />
            </View>
          </Panel>
        </View>
      )}
    </Stage>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, overflow: 'hidden', borderRadius: 22 },
  content: { flex: 1, gap: 14 },
  display: { padding: 16, gap: 8 },
  details: { flex: 1 },
  detailText: { fontSize: 12, lineHeight: 17, color: colors.textSecondary, userSelect: 'text' },
  grille: { alignItems: 'center' },
  retry: { height: 52, marginBottom: 3 },
});
