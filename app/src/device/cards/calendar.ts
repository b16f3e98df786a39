import {type ExpoCalendar, getCalendars, getDefaultCalendarSync} from 'expo-calendar';
import {Platform} from 'react-native';
import {getTimeZone} from 'react-native-localize';

import type {PhoneCalendar} from './types';

/** Android has no default calendar, only a primary one for each account. */
async function mainAndroidCalendar(): Promise<ExpoCalendar | undefined> {
  const usable = (await getCalendars()).filter(each => each.allowsModifications && each.isVisible);
  return usable.find(each => each.isPrimary) ?? usable[0];
}

export async function openCalendar(): Promise<PhoneCalendar | null> {
  const calendar = Platform.OS === 'ios' ? getDefaultCalendarSync() : await mainAndroidCalendar();
  if (!calendar) {
    return null;
  }
  return {
    async eventsBetween(start, end) {
      return (await calendar.listEvents(start, end)).map(event => ({
        title: event.title,
        start: new Date(event.startDate),
        end: new Date(event.endDate),
      }));
    },

    async add({title, start, end, place, note}) {
      await calendar.createEvent({
        title,
        startDate: start,
        endDate: end,
        timeZone: getTimeZone(),
        location: place,
        notes: note,
      });
    },
  };
}
