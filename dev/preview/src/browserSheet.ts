import type {BrowserSheet} from '@earshot/app/src/device/types';

/** A browser has no event for a popup that was closed. */
const CLOSED_POLL_MS = 200;

/** A popup, in which the stand-in's sign-in page posts back the link that was chosen. */
export const browserSheet: BrowserSheet = {
  signIn: (url, returnUrl) =>
    new Promise(resolve => {
      const popup = window.open(url, '_blank', 'popup,width=420,height=640');
      const watcher = setInterval(() => {
        if (!popup || popup.closed) {
          finish(null);
        }
      }, CLOSED_POLL_MS);

      function onMessage({source, data}: MessageEvent<string>): void {
        if (source === popup) {
          finish(returnUrl + new URL(data).search);
        }
      }

      function finish(returnedUrl: string | null): void {
        clearInterval(watcher);
        window.removeEventListener('message', onMessage);
        popup?.close();
        resolve(returnedUrl);
      }

      window.addEventListener('message', onMessage);
    }),
};
