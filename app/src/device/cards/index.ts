import {TimePicker} from './TimePicker';
import {openCalendar} from './calendar';
import {contacts} from './contacts';
import {incomingShare} from './incomingShare';
import type {CardsDevice} from './types';

export function createCardsDevice(): CardsDevice {
  return {openCalendar, contacts, incomingShare, TimePicker};
}
