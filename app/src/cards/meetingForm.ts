import {roundToNearestMinutes} from 'date-fns';
import type {FormikErrors} from 'formik';

import {type Instant, MINUTE_MS, type MeetingPayload, meetingPayload} from '@earshot/protocol';

import {errorsBySchema} from './formErrors';

const USUAL_LENGTH_MS = 30 * MINUTE_MS;

export interface MeetingValues {
  title: string;
  startsAt: Instant;
  endsAt: Instant;
  place: string;
  note: string;
}

function timesFrom(start: Date, lengthMs: number): Pick<MeetingValues, 'startsAt' | 'endsAt'> {
  return {
    startsAt: start.toISOString(),
    endsAt: new Date(start.getTime() + lengthMs).toISOString(),
  };
}

/** Starts at the next half hour. */
export function blankMeeting(now: number): MeetingValues {
  const start = roundToNearestMinutes(now, {nearestTo: 30, roundingMethod: 'ceil'});
  return {title: '', place: '', note: '', ...timesFrom(start, USUAL_LENGTH_MS)};
}

/** The end moves with the start, as in a calendar. */
export function withStart(values: MeetingValues, start: Date): MeetingValues {
  const lengthMs = Date.parse(values.endsAt) - Date.parse(values.startsAt);
  return {...values, ...timesFrom(start, lengthMs > 0 ? lengthMs : USUAL_LENGTH_MS)};
}

export function meetingErrors(values: MeetingValues): FormikErrors<MeetingValues> {
  return errorsBySchema(meetingPayload, values);
}

export function toMeeting(values: MeetingValues): MeetingPayload {
  return meetingPayload.parse({...values, note: values.note.trim() || null});
}
