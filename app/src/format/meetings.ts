import {isSameDay, isSameYear} from 'date-fns';

import type {MeetingPayload} from '@earshot/protocol';

import {type Time, timeOfDay} from './time';

/** "Fri 8 Jan", with the year if it is not this one. */
export function meetingDay(time: Time, now: Time): string {
  const year = isSameYear(time, now) ? undefined : 'numeric';
  return new Date(time).toLocaleDateString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year,
  });
}

/** "Fri 8 Jan, 07:30–08:00", in this phone's time zone. */
export function meetingTimes({startsAt, endsAt}: MeetingPayload, now: Time): string {
  const inFull = (time: Time): string => `${meetingDay(time, now)}, ${timeOfDay(time)}`;
  return isSameDay(startsAt, endsAt)
    ? `${inFull(startsAt)}–${timeOfDay(endsAt)}`
    : `${inFull(startsAt)} – ${inFull(endsAt)}`;
}
