import {
  constrainValue,
  formatValueWithUnit,
  parseDecimal,
  type ControlHost,
  type ValueRequest,
} from '../controls';
import type { Session } from '../session/createSession';
import type { Prompts } from '../session/prompts';

async function promptForValue(prompts: Prompts, request: ValueRequest): Promise<void> {
  const { label, value, parameter } = request;
  const { min, max } = parameter.range;
  const text = await prompts.requestText({
    title: label,
    message: `${formatValueWithUnit(parameter, min)} to ${formatValueWithUnit(parameter, max)}`,
    submitLabel: 'SET',
    field: {
      label: parameter.unit ?? 'Value',
      initialText: String(constrainValue(parameter, value)),
      keyboard: min < 0 ? 'signedDecimal' : 'decimal',
      getError: (typedText) => (parseDecimal(typedText) === null ? 'Type a number' : null),
    },
  });
  const typedValue = text === null ? null : parseDecimal(text);
  if (typedValue !== null) request.onSubmit(constrainValue(parameter, typedValue));
}

export function createControlHost({ prompts, services, playHaptic }: Session): ControlHost {
  return {
    requestValue: (request) => void promptForValue(prompts, request).catch(services.logError),
    showDisabledReason: (reason) => services.showToast(reason, 'notice'),
    playHapticTick: playHaptic,
  };
}
