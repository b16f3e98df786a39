import type {Inbox} from '@earshot/app/src/device/alerts/inbox';
import type {Press, Tray} from '@earshot/app/src/device/alerts/types';
import {keyOfSubject, subjectOfKey} from '@earshot/protocol';

/** The browser's own notifications, which appear once the site's settings allow them. */
export function createBrowserTray(presses: Inbox<Press>): Tray {
  const shown = new Map<string, Notification>();

  function close(key: string): void {
    shown.get(key)?.close();
    shown.delete(key);
  }

  return {
    async show({subject, title, lines, arrival}) {
      const tag = keyOfSubject(subject);
      const silent = arrival !== 'sounding';
      const notification = new Notification(title, {tag, body: lines.join('\n'), silent});
      notification.onclick = () => {
        focus();
        void presses.put({subject, action: 'open'});
      };
      shown.set(tag, notification);
    },
    cancel: async subject => close(keyOfSubject(subject)),
    cancelAll: async () => [...shown.keys()].forEach(close),
    list: async () => [...shown.keys()].flatMap(key => subjectOfKey(key) ?? []),
    async setBadge() {},
  };
}
