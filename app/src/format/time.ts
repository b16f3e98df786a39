import {
  differenceInCalendarDays,
  differenceInHours,
  differenceInMinutes,
  isSameYear,
} from 'date-fns';

import {SECOND_MS} from '@earshot/protocol';

/** An ISO 8601 time, or milliseconds since 1970. */
export type Time = string | number;

const DAYS_IN_WEEK = 7;

/** "09:38", or "9:38 AM" where the phone's region writes it so. */
export function timeOfDay(time: Time): string {
  return new Date(time).toLocaleTimeString(undefined, {timeStyle: 'short'});
}

/** "3 Dec", with the year if it is not this one. */
export function shortDate(time: Time, now: Time): string {
  const year = isSameYear(time, now) ? undefined : 'numeric';
  return new Date(time).toLocaleDateString(undefined, {day: 'numeric', month: 'short', year});
}

/** "Today", "Yesterday", "Mon" or "3 Dec". */
export function dayName(time: Time, now: Time, weekday: 'short' | 'long' = 'short'): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo <= 1) {
    return daysAgo === 1 ? 'Yesterday' : 'Today';
  }
  return daysAgo < DAYS_IN_WEEK
    ? new Date(time).toLocaleDateString(undefined, {weekday})
    : shortDate(time, now);
}

/** The time of day for today, and the day for anything earlier. */
export function timeOrDay(time: Time, now: Time): string {
  return differenceInCalendarDays(now, time) <= 0 ? timeOfDay(time) : dayName(time, now);
}

/** ["Yesterday", "09:38"], without the day if it is today. */
export function dayAndTime(time: Time, now: Time): string[] {
  const isToday = differenceInCalendarDays(now, time) <= 0;
  return isToday ? [timeOfDay(time)] : [dayName(time, now), timeOfDay(time)];
}

/** To end a sentence with: "just now", "42 min ago", "3 h ago" or "on 3 Dec". */
export function timeAgo(time: Time, now: Time): string {
  const minutes = differenceInMinutes(now, time);
  const hours = differenceInHours(now, time);
  if (hours >= 24) {
    return `on ${shortDate(time, now)}`;
  }
  if (hours >= 1) {
    return `${hours} h ago`;
  }
  return minutes >= 1 ? `${minutes} min ago` : 'just now';
}

/** "0:24", "12:05" or "1:02:47". */
export function stopwatch(durationMs: number): string {
  const total = Math.floor(Math.max(durationMs, 0) / SECOND_MS);
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  const seconds = String(total % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
