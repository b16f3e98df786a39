import type {Permissions} from '@earshot/app/src/device/types';

import {toast} from './toast';

/** `?refuse=microphone&refuse=location` in the address plays a person who says no. */
const refused = new URLSearchParams(location.search).getAll('refuse');

export const permissions: Permissions = {
  has: async kind => sessionStorage.getItem(`permission:${kind}`) === 'true',
  async request(kind) {
    sessionStorage.setItem(`permission:${kind}`, String(!refused.includes(kind)));
    return this.has(kind);
  },
  openSettings: async () => toast.show("On a phone, this opens Earshot's page in Settings."),
};
