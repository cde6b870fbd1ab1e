import { fireEvent, render, screen } from '@testing-library/react-native';

import { performAccessibilityAction } from '../../test/support/gestures';
import { Button, ControlHostContext, KEY_COLORS, Selector, Toggle, Touchable } from '.';

function renderControl(control) {
  const host = { showDisabledReason: jest.fn(), playHapticTick() {} };
  render(<ControlHostContext value={host}>{control}</ControlHostContext>);
  return host;
}

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(['release', 'touchDown', 'repeat'])(
  'a screen reader presses a button with trigger %s once',
  (trigger) => {
    const onPress = jest.fn();
    renderControl(<Button label="CHOP" trigger={trigger} onPress={onPress} />);

    performAccessibilityAction(screen.getByRole('button', { name: 'CHOP' }), 'activate');

    expect(onPress).toHaveBeenCalledTimes(1);
  },
);

test('a screen reader reaches the extra actions of a control', () => {
  const action = { label: 'Clear', onActivate: jest.fn() };
  renderControl(<Touchable label="CHOP" actions={[action]} onPress={jest.fn()} />);

  performAccessibilityAction(screen.getByRole('button'), 'Clear');

  expect(action.onActivate).toHaveBeenCalled();
});

test('a disabled button shows its reason instead of acting', () => {
  const onPress = jest.fn();
  const host = renderControl(<Button label="DUB" disabledReason="No loop" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { disabled: true }));

  expect(host.showDisabledReason).toHaveBeenCalledWith('No loop');
  expect(onPress).not.toHaveBeenCalled();
});

test('a selector reports only a change of option', () => {
  const onChange = jest.fn();
  const options = ['A', 'B'].map((label, value) => ({ label, value }));
  renderControl(<Selector label="BANK" options={options} value={0} onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: 'A', checked: true }));
  fireEvent.press(screen.getByRole('radio', { name: 'B', checked: false }));

  expect(onChange.mock.calls).toEqual([[1]]);
});

test('a toggle reports the opposite of its value', () => {
  const onChange = jest.fn();
  renderControl(<Toggle label="MONITOR" isOn onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('white has a contrast of 4.5:1 on the accent gradient behind the legend', () => {
  const [, legendTopColor] = KEY_COLORS.accent.gradient.colors;

  expect(1.05 / (getLuminance(legendTopColor) + 0.05)).toBeGreaterThanOrEqual(4.5);
});
