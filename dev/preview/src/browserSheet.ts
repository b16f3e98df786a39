import type {BrowserSheet} from '@earshot/app/src/device/types';

export const browserSheet: BrowserSheet = {signIn: async () => null};
