import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, colors, Display, ProgressBar, Text, useFaceLayout } from '../../controls';
import type { Prompt, PromptAction } from '../../session/prompts';
import { useAnnouncement } from '../useAnnouncement';
import { PromptTextField } from './PromptTextField';

/** Two actions share a row when their labels have at most this many characters each. */
const MAX_PAIRED_LABEL_LENGTH = 14;

export const PromptCard = memo(function PromptCard({ prompt }: { prompt: Prompt }): ReactElement {
  const { title, field, actions, dismissAction, progress } = prompt;
  const { isShort } = useFaceLayout();
  const [text, setText] = useState(field?.initialText ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = field?.getError(text) ?? null;
  useAnnouncement(title);

  function submitAction(action: PromptAction | undefined): void {
    setHasSubmitted(true);
    if (error === null) action?.onPress(text);
  }

  const isPaired = actions.length === 2 && actions.every(hasShortLabel);
  const actionButtons = actions.map((action) => (
    <Button
      key={action.label}
      label={action.accessibleName ?? action.label}
      text={action.label}
      icon={action.icon}
      variant={action.isPrimary ? 'accent' : 'light'}
      onPress={() => submitAction(action)}
      style={[(isPaired || field) && styles.sharedButton, !isShort && !field && styles.tallButton]}
    />
  ));
  const dismissButton = dismissAction && (
    <Button
      label={dismissAction.label}
      variant="dark"
      onPress={dismissAction.onPress}
      style={field && styles.sharedButton}
    />
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={dismissAction?.onPress}
      style={[styles.card, isShort && styles.shortCard]}
    >
      <Display style={[styles.display, isShort && styles.shortDisplay]}>
        <PromptHeading prompt={prompt} />
        {field && (
          <PromptTextField
            field={field}
            text={text}
            error={hasSubmitted || text.trim().length > 1 ? error : null}
            onChangeText={setText}
            onSubmit={() => submitAction(actions.find((action) => action.isPrimary) ?? actions[0])}
          />
        )}
        {progress !== undefined && (
          <View style={styles.progress}>
            <ProgressBar label={title} progress={progress} color={prompt.captionColor} />
            <Text variant="displayLabel" aria-hidden style={styles.percentage}>
              {Math.round(progress * 100)}%
            </Text>
          </View>
        )}
      </Display>
      {prompt.content}
      {field ? (
        // One row, so that the card fits above the keyboard of a small phone.
        <View style={styles.row}>
          {dismissButton}
          {actionButtons}
        </View>
      ) : (
        <>
          {isPaired ? <View style={styles.row}>{actionButtons}</View> : actionButtons}
          {dismissButton}
        </>
      )}
    </View>
  );
});

function hasShortLabel(action: PromptAction): boolean {
  return action.label.length <= MAX_PAIRED_LABEL_LENGTH;
}

function PromptHeading({ prompt }: { prompt: Prompt }): ReactElement {
  const { caption, captionColor = colors.armed, title, message } = prompt;
  return (
    <ScrollView style={styles.heading} contentContainerStyle={styles.headingContent}>
      {caption ? (
        <Text
          variant="displayLabel"
          numberOfLines={1}
          style={[styles.caption, { color: captionColor }]}
        >
          {caption}
        </Text>
      ) : null}
      <Text variant="displayTitle" role="heading">
        {title}
      </Text>
      {message ? <Text variant="displayBody">{message}</Text> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    padding: 14,
    paddingBottom: 16,
    gap: 13,
    borderRadius: 12,
    backgroundColor: colors.panel,
    boxShadow: 'inset 0 1px 0 #ffffff, 0 8px 24px #000000',
  },
  shortCard: { padding: 10, paddingBottom: 12, gap: 10 },
  display: { flexShrink: 1, padding: 12, gap: 8 },
  shortDisplay: { paddingVertical: 9 },
  heading: { flexGrow: 0, flexShrink: 1 },
  headingContent: { gap: 3 },
  caption: { textTransform: 'uppercase' },
  progress: { gap: 4, marginTop: 4 },
  percentage: { textAlign: 'right' },
  row: { flexDirection: 'row', gap: 8 },
  sharedButton: { flex: 1 },
  tallButton: { height: 52 },
});
