import type {Subject} from '@earshot/protocol';

import type {Press} from '../src/device/alerts/types';
import {roundTrip} from './calls';
import type {Phone} from './phone';

/** Puts a phone away once it knows its colleagues and chats. */
export async function sendToBackground(phone: Phone) {
  await Promise.all([phone.session.directory.refresh(), phone.session.messenger.sync()]);
  phone.services.foreground.set(false);
}

export function pressNotice(phone: Phone, subject: Subject, action: Press['action'] = 'open') {
  return phone.services.alerts.presses.put({subject, action});
}

/** What the tray holds once the phone has dealt with all that has reached it. */
export async function noticesOn(phone: Phone) {
  await roundTrip(phone);
  await phone.session.messenger.sync();
  await roundTrip(phone);
  return phone.services.alerts.tray.notices;
}

/** What iOS does with a push before it wakes the app, if it wakes it at all. */
export function showPush(phone: Phone, subject: Subject) {
  const words = {title: 'Earshot', lines: ['From the relay']};
  return phone.services.alerts.tray.show({subject, ...words, arrival: 'sounding'});
}

/** Leaves the phone with no link, and no timer that would bring it back. */
export async function suspend(phone: Phone) {
  await sendToBackground(phone);
  phone.services.network.cutLink();
  await phone.until(state => state.connection.link === 'offline');
}
