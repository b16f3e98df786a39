import {Mutex} from 'async-mutex';

import type {ContactPayload} from '@earshot/protocol';

import type {CardsDevice} from '../device/cards/types';

/** Enough to tell numbers apart, whether or not they are written with a country code. */
const COMPARED_DIGITS = 8;

/** Keeps a second tap from looking before the first has added. */
const turns = new Mutex();

function waysToReach({phones, email}: ContactPayload): string[] {
  const numbers = phones.map(phone => phone.replace(/\D/g, '').slice(-COMPARED_DIGITS));
  return email ? [...numbers, email.toLowerCase()] : numbers;
}

/** A namesake does not count, and nor does an entry that lacks something on the card. */
export async function isContactSaved(
  {contacts}: CardsDevice,
  contact: ContactPayload,
): Promise<boolean> {
  return (await contacts.named(contact.name))
    .map(waysToReach)
    .some(known => waysToReach(contact).every(way => known.includes(way)));
}

export function saveContact(device: CardsDevice, contact: ContactPayload): Promise<void> {
  return turns.runExclusive(async () => {
    if (!(await isContactSaved(device, contact))) {
      await device.contacts.add(contact);
    }
  });
}
