import { parseDecimal } from '../../controls';
import { formatLatency } from '../../domain/formatting';
import type { Session } from '../../session/createSession';
import { ROUND_TRIP_RANGE_SECONDS } from '../../session/device/latency';
import type { PromptAction } from '../../session/prompts';

export type LatencyValues = { reportedSeconds: number; storedSeconds: number | null };

/** Lets the round trip of the current route be typed, or returned to the reported one. */
export function showLatencyPrompt(
  { prompts, device }: Session,
  { reportedSeconds, storedSeconds }: LatencyValues,
): void {
  function closeAndStore(seconds: number | null): void {
    prompt.close();
    device.setRoundTripSeconds(seconds);
  }

  const setAction: PromptAction = {
    label: 'SET',
    isPrimary: true,
    onPress: (text) => closeAndStore((parseDecimal(text) ?? 0) / 1000),
  };
  const resetAction: PromptAction = { label: 'RESET', onPress: () => closeAndStore(null) };
  const prompt = prompts.showPrompt({
    title: 'Latency',
    message: `Raise it if takes sound late, lower it if early. The phone reports ${formatLatency(reportedSeconds)}.`,
    field: {
      label: `Milliseconds, 0 to ${ROUND_TRIP_RANGE_SECONDS.max * 1000}`,
      initialText: ((storedSeconds ?? reportedSeconds) * 1000).toFixed(1),
      keyboard: 'decimal',
      getError: (text) => (parseDecimal(text) === null ? 'Type a number, such as 12.5' : null),
    },
    actions: storedSeconds === null ? [setAction] : [resetAction, setAction],
    dismissAction: { label: 'CANCEL', onPress: () => prompt.close() },
  });
}
