import {HOUR_MS, MINUTE_MS} from '@earshot/protocol';

import {dayName, stopwatch, timeAgo} from './time';

const justAfterMidnight = new Date(2027, 0, 8, 0, 5).getTime();

it('calls ten minutes ago yesterday when midnight lies between', () => {
  expect(dayName(justAfterMidnight - 10 * MINUTE_MS, justAfterMidnight)).toBe('Yesterday');
});

it.each([
  [-5 * MINUTE_MS, 'just now'],
  [59_000, 'just now'],
  [42 * MINUTE_MS, '42 min ago'],
  [3.5 * HOUR_MS, '3 h ago'],
])('words %i ms ago as "%s"', (agoMs, words) => {
  expect(timeAgo(justAfterMidnight - agoMs, justAfterMidnight)).toBe(words);
});

it.each([
  [-1, '0:00'],
  [24_900, '0:24'],
  [725_000, '12:05'],
  [3_767_000, '1:02:47'],
])('shows %i ms on a stopwatch as %s', (durationMs, shown) => {
  expect(stopwatch(durationMs)).toBe(shown);
});
