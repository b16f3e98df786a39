import {type Browser, chromium} from 'playwright-core';
import which from 'which';

import {SetupProblem} from '@earshot/server/src/setupProblem';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export function findChromium(): string {
  const places = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_PLACES;
  const found = places.map(place => which.sync(place, {nothrow: true})).find(Boolean);
  if (!found) {
    throw new SetupProblem('Chromium was not found. Install it, or set CHROMIUM_PATH to it.');
  }
  return found;
}

export function launchChromium(flags: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      ...flags,
    ],
  });
}
