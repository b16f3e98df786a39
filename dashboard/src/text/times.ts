import {format, isSameYear} from 'date-fns';

import {DAY_MS, HOUR_MS, type Instant, MINUTE_MS} from '@earshot/protocol';

import {countOf} from './counts';

const JUST_NOW_MS = 2 * MINUTE_MS;
const WEEK_MS = 7 * DAY_MS;

/** `just now`, `42 min ago`, `2 days ago`, and after a week the date. */
export function timeAgo(instant: Instant, now = Date.now()): string {
  const elapsedMs = now - Date.parse(instant);
  if (elapsedMs < JUST_NOW_MS) {
    return 'just now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${countOf(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  }
  if (elapsedMs < WEEK_MS) {
    return `${countOf(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
  }
  return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy');
}

export function timeOfDay(instant: Instant): string {
  return format(instant, 'HH:mm');
}

export function dateAndTime(instant: Instant): string {
  return format(instant, 'd MMM yyyy, HH:mm');
}
