import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  doubleTapControl,
  dragControl,
  performAccessibilityAction,
} from '../../test/support/gestures';
import { ControlHostContext, Knob } from '.';

const parameter = {
  range: { min: 0, max: 180 },
  step: 1,
  defaultValue: 20,
  unit: 'ms',
  formatValue: String,
};

function renderKnob(props = {}) {
  const host = { requestValue: jest.fn(), showDisabledReason: jest.fn(), playHapticTick() {} };
  const handlers = { onChange: jest.fn(), onChangeEnd: jest.fn() };
  render(
    <ControlHostContext value={host}>
      <Knob label="Decay" parameter={parameter} value={90} {...handlers} {...props} />
    </ControlHostContext>,
  );
  return { host, ...handlers };
}

test('reports each value of a drag relative to the starting value', () => {
  const { onChange } = renderKnob();

  dragControl('Decay', [10, 20]);

  expect(onChange.mock.calls).toEqual([[100], [120]]);
});

test('reports the final value once when the drag ends', () => {
  const { onChangeEnd } = renderKnob();

  dragControl('Decay', [10, 20]);

  expect(onChangeEnd.mock.calls).toEqual([[120]]);
});

test('ends a drag when it unmounts', () => {
  const { onChangeEnd } = renderKnob();
  const { handlers } = getByGestureTestId('Decay drag');
  act(() => {
    handlers.onBegin();
    handlers.onChange({ changeX: 0, changeY: -10, velocityX: 0, velocityY: -1000 });
  });

  screen.unmount();

  expect(onChangeEnd.mock.calls).toEqual([[100]]);
});

test('takes finer steps during a slow drag', () => {
  const { onChangeEnd } = renderKnob();

  dragControl('Decay', [30], 10);

  expect(onChangeEnd).toHaveBeenCalledWith(96);
});

test('restores the default on a double tap', () => {
  const { onChangeEnd } = renderKnob();

  doubleTapControl('Decay');

  expect(onChangeEnd).toHaveBeenCalledWith(20);
});

test('takes a typed value through the host', () => {
  const { host, onChangeEnd } = renderKnob();

  fireEvent.press(screen.getByRole('button', { name: 'Type Decay' }));
  act(() => host.requestValue.mock.calls[0][0].onSubmit(45));

  expect(onChangeEnd).toHaveBeenCalledWith(45);
});

test('is adjustable by screen reader', () => {
  const { onChangeEnd } = renderKnob();
  const slider = screen.getByRole('adjustable', { name: 'Decay', value: { text: '90 ms' } });

  performAccessibilityAction(slider, 'increment');

  expect(onChangeEnd).toHaveBeenCalledWith(99);
});

test('shows the reason instead of changing while disabled', () => {
  const { host, onChange } = renderKnob({ disabledReason: 'Locked' });

  dragControl('Decay', [30]);

  expect(host.showDisabledReason).toHaveBeenCalledWith('Locked');
  expect(onChange).not.toHaveBeenCalled();
});
