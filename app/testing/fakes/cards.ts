import {createElement} from 'react';
import {TextInput} from 'react-native';

import type {ContactPayload} from '@earshot/protocol';

import type {
  CalendarEvent,
  CardsDevice,
  IncomingShare,
  PhoneCalendar,
  PhoneContacts,
  SharedContent,
  TimePickerProps,
} from '../../src/device/cards/types';

/** A field into which a test types an ISO time. */
function TimePicker({onChange, onClose}: TimePickerProps) {
  return createElement(TextInput, {
    'aria-label': 'Time picker',
    onChangeText(time) {
      onChange(new Date(time));
      onClose();
    },
  });
}

class FakeContacts implements PhoneContacts {
  readonly saved: ContactPayload[] = [];

  pick = async () => this.saved[0] ?? null;
  named = async (name: string) => this.saved.filter(contact => contact.name.includes(name));
  add = async (contact: ContactPayload) => void this.saved.push(contact);
}

class FakeIncomingShare implements IncomingShare {
  waiting: Partial<SharedContent> | null = null;

  waitingKey = () => this.waiting && JSON.stringify(this.waiting);
  read = async () => ({text: '', files: [], ...this.waiting});
  clear = () => void (this.waiting = null);
}

export function createFakeCards() {
  const events: CalendarEvent[] = [];
  return {
    events,
    openCalendar: async (): Promise<PhoneCalendar | null> => ({
      eventsBetween: async (start, end) =>
        events.filter(event => event.start < end && event.end > start),
      add: async event => void events.push(event),
    }),
    contacts: new FakeContacts(),
    incomingShare: new FakeIncomingShare(),
    TimePicker,
  } satisfies CardsDevice & {events: unknown};
}
