import type {ComponentType} from 'react';

import type {ContactPayload} from '@earshot/protocol';

import type {PickedFile} from '../media/types';

export interface CalendarEvent {
  title: string;
  start: Date;
  end: Date;
  place?: string;
  note?: string;
}

export interface PhoneCalendar {
  eventsBetween(start: Date, end: Date): Promise<CalendarEvent[]>;
  add(event: CalendarEvent): Promise<void>;
}

export interface PhoneContacts {
  /** Returns null if the person backs out. */
  pick(): Promise<ContactPayload | null>;
  /** Those whose name holds this one. */
  named(name: string): Promise<ContactPayload[]>;
  add(contact: ContactPayload): Promise<void>;
}

export interface SharedContent {
  text: string;
  files: PickedFile[];
}

/** What another app has shared. The system holds on to it until it is cleared. */
export interface IncomingShare {
  /** Tells one share from the next. Null if there is none. */
  waitingKey(): string | null;
  read(): Promise<SharedContent>;
  /** Removes its files too. */
  clear(): void;
}

export interface TimePickerProps {
  part: 'date' | 'time';
  value: Date;
  /** The other part is left as it was. */
  onChange(value: Date): void;
  onClose(): void;
}

export interface CardsDevice {
  /** The calendar that new events go in, if the phone has one. */
  openCalendar(): Promise<PhoneCalendar | null>;
  contacts: PhoneContacts;
  incomingShare: IncomingShare;
  /** Open while it is mounted: in place on iOS, and as a dialog on Android. */
  TimePicker: ComponentType<TimePickerProps>;
}
