import {type ReactNode, createElement} from 'react';

import type {
  CalendarEvent,
  CardsDevice,
  IncomingShare,
  TimePickerProps,
} from '@earshot/app/src/device/cards/types';
import {type ContactPayload, MINUTE_MS} from '@earshot/protocol';

import {toast} from '../toast';

const query = new URLSearchParams(location.search);

/** `?share=https://…` or `?shareFile=Plan.pdf` in the address plays a share from another app. */
const incomingShare: IncomingShare = {
  waitingKey: () => query.get('share') ?? query.get('shareFile'),
  read: async () => ({
    text: query.get('share') ?? '',
    files: query.getAll('shareFile').map(fileName => ({
      uri: URL.createObjectURL(new Blob([fileName])),
      fileName,
      mime: 'application/octet-stream',
    })),
  }),
  clear() {
    query.delete('share');
    query.delete('shareFile');
  },
};

function TimePicker({value, onChange}: TimePickerProps): ReactNode {
  const local = new Date(value.getTime() - value.getTimezoneOffset() * MINUTE_MS);
  return createElement('input', {
    type: 'datetime-local',
    'aria-label': 'Time picker',
    defaultValue: local.toISOString().slice(0, 'yyyy-mm-ddThh:mm'.length),
    onChange: event => event.target.value && onChange(new Date(event.target.value)),
    style: {marginTop: 8, padding: 8},
  });
}

export function createBrowserCards(): CardsDevice {
  const events: CalendarEvent[] = [];
  const saved: ContactPayload[] = [];
  return {
    openCalendar: async () => ({
      eventsBetween: async () => events,
      add: async event => void events.push(event),
    }),
    contacts: {
      async pick() {
        toast.show('On a phone, this opens its contacts.');
        return null;
      },
      named: async name => saved.filter(contact => contact.name === name),
      add: async contact => void saved.push(contact),
    },
    incomingShare,
    TimePicker,
  };
}
