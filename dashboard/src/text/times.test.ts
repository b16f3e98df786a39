import {expect, it} from 'vitest';

import {timeAgo} from './times';

it.each([
  ['2026-06-20T12:00:30', 'just now'],
  ['2026-06-20T11:18:00', '42 min ago'],
  ['2026-06-20T10:30:00', '1 hour ago'],
  ['2026-06-18T11:00:00', '2 days ago'],
  ['2026-06-03T12:00:00', '3 Jun'],
  ['2025-12-03T12:00:00', '3 Dec 2025'],
])('at noon on 20 June, tells %s as "%s"', (instant, words) => {
  expect(timeAgo(instant, Date.parse('2026-06-20T12:00:00'))).toBe(words);
});
