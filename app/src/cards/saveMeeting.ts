import {Mutex} from 'async-mutex';
import {differenceInYears, isSameMinute} from 'date-fns';

import type {MeetingPayload} from '@earshot/protocol';

import {Refused} from '../apis/failure';
import type {CalendarEvent, CardsDevice, PhoneCalendar} from '../device/cards/types';

const NO_CALENDAR = {
  code: 'no_calendar',
  message: 'This phone has no calendar to add to. Set one up in its Calendar app.',
};

/** Android works out every repeating event up to the date that it is asked about. */
const MAX_YEARS_LOOKED_AT_UNASKED = 10;

/** Keeps a second tap from looking before the first has added. */
const turns = new Mutex();

function eventOf({title, startsAt, endsAt, place, note}: MeetingPayload): CalendarEvent {
  return {
    title,
    start: new Date(startsAt),
    end: new Date(endsAt),
    place: place ?? undefined,
    note: note ?? undefined,
  };
}

/** The calendar itself is asked, so this holds after a reinstall and for a meeting sent twice. */
async function holds(
  calendar: PhoneCalendar,
  {title, start, end}: CalendarEvent,
): Promise<boolean> {
  return (await calendar.eventsBetween(start, end)).some(
    event =>
      event.title === title && isSameMinute(event.start, start) && isSameMinute(event.end, end),
  );
}

export async function isMeetingSaved(
  device: CardsDevice,
  meeting: MeetingPayload,
  now: number,
): Promise<boolean> {
  const yearsAway = Math.max(
    differenceInYears(now, meeting.startsAt),
    differenceInYears(meeting.endsAt, now),
  );
  if (yearsAway >= MAX_YEARS_LOOKED_AT_UNASKED) {
    return false;
  }
  const calendar = await device.openCalendar();
  return calendar !== null && holds(calendar, eventOf(meeting));
}

export function saveMeeting(device: CardsDevice, meeting: MeetingPayload): Promise<void> {
  return turns.runExclusive(async () => {
    const calendar = await device.openCalendar();
    if (!calendar) {
      throw new Refused(NO_CALENDAR);
    }
    if (!(await holds(calendar, eventOf(meeting)))) {
      await calendar.add(eventOf(meeting));
    }
  });
}
