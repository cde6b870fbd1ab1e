import { createStore } from 'zustand/vanilla';

import { DEFAULT_REPEAT_COUNT, type ExportKind } from '../../export/exportPlan';
import type { Session } from '../../session/createSession';
import { ExportOptions } from './ExportOptions';

const PROMPT_TEXTS = {
  stems: {
    title: 'Export stems',
    message: 'A zip with one WAV per part and the tempo map, for your DAW.',
  },
  mix: { title: 'Export the mix', message: 'One WAV of what you hear, from the first bar.' },
};

export function showExportPrompt(
  { prompts, library, projectStore }: Session,
  kind: ExportKind,
): void {
  const repeatCountStore = createStore(() => DEFAULT_REPEAT_COUNT);

  function startExport(): void {
    handle.close();
    void library.exportProject(kind, repeatCountStore.getState());
  }

  const handle = prompts.showPrompt({
    ...PROMPT_TEXTS[kind],
    caption: projectStore.getProject().name,
    content: <ExportOptions kind={kind} repeatCountStore={repeatCountStore} />,
    actions: [{ label: 'EXPORT', accessibleName: 'Export', isPrimary: true, onPress: startExport }],
    dismissAction: { label: 'CANCEL', onPress: () => handle.close() },
  });
}
