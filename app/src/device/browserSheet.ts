import {openAuthSessionAsync} from 'expo-web-browser';

import type {BrowserSheet} from './types';

export const browserSheet: BrowserSheet = {
  async signIn(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
