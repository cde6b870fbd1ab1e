import { formatModifiedDate } from './formatModifiedDate';

const NOW = new Date(2026, 0, 10, 15, 0).getTime();

test.each([
  [new Date(2026, 0, 10, 14, 59, 30), 'Just now'],
  [new Date(2026, 0, 10, 14, 35), '25 min ago'],
  [new Date(2026, 0, 10, 9, 30), '5 h ago'],
  [new Date(2026, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2026, 0, 3), '3 Jan'],
  [new Date(2025, 11, 28), '28 Dec'],
  [new Date(2025, 0, 3), 'Jan 2025'],
  [new Date(2026, 1, 1), '1 Feb'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatModifiedDate(date.getTime(), NOW)).toBe(expected);
});
