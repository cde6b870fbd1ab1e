import {
  createPressTracker,
  LONG_PRESS_DELAY_MS,
  REPEAT_DELAY_MS,
  REPEAT_INTERVAL_MS,
} from './pressTracker';

const FIRST_TOUCH = { id: 1, absoluteX: 0, absoluteY: 0 };
const SECOND_TOUCH = { id: 2, absoluteX: 30, absoluteY: 0 };

function createLoggingTracker(...extraHandlerNames) {
  const events = [];
  const names = ['onPressIn', 'onPressOut', 'onPress', ...extraHandlerNames];
  const handlers = Object.fromEntries(names.map((name) => [name, () => events.push(name)]));
  return { tracker: createPressTracker(() => handlers), events };
}

beforeEach(() => jest.useFakeTimers());

test('a tap is a press-in, a press-out and a press', () => {
  const { tracker, events } = createLoggingTracker();

  tracker.addTouches([FIRST_TOUCH]);
  tracker.removeTouches([FIRST_TOUCH]);

  expect(events).toEqual(['onPressIn', 'onPressOut', 'onPress']);
});

test('a second finger is another press-in, and the control stays down until both lift', () => {
  const { tracker, events } = createLoggingTracker();

  tracker.addTouches([FIRST_TOUCH]);
  tracker.addTouches([SECOND_TOUCH]);
  tracker.removeTouches([FIRST_TOUCH]);

  expect(events).toEqual(['onPressIn', 'onPressIn']);
});

test('a long-press replaces the press', () => {
  const { tracker, events } = createLoggingTracker('onLongPress');

  tracker.addTouches([FIRST_TOUCH]);
  jest.advanceTimersByTime(LONG_PRESS_DELAY_MS);
  tracker.removeTouches([FIRST_TOUCH]);

  expect(events).toEqual(['onPressIn', 'onLongPress', 'onPressOut']);
});

test('a finger that slides away does not press', () => {
  const { tracker, events } = createLoggingTracker();

  tracker.addTouches([FIRST_TOUCH]);
  tracker.moveTouches([{ ...FIRST_TOUCH, absoluteY: 60 }]);
  tracker.removeTouches([FIRST_TOUCH]);

  expect(events).toEqual(['onPressIn', 'onPressOut']);
});

test('a cancelled touch releases the control without a press', () => {
  const { tracker, events } = createLoggingTracker();

  tracker.addTouches([FIRST_TOUCH]);
  tracker.cancelTouches();

  expect(events).toEqual(['onPressIn', 'onPressOut']);
});

test('repeats only while held', () => {
  const { tracker, events } = createLoggingTracker('onRepeat');

  tracker.addTouches([FIRST_TOUCH]);
  jest.advanceTimersByTime(REPEAT_DELAY_MS + 2 * REPEAT_INTERVAL_MS);
  tracker.removeTouches([FIRST_TOUCH]);
  jest.advanceTimersByTime(10 * REPEAT_INTERVAL_MS);

  expect(events.filter((name) => name === 'onRepeat')).toHaveLength(3);
});
