import {selectUnreadTotal} from '../redux/chatsSlice';
import {watch} from '../redux/watch';
import type {Session} from '../session/openSession';
import {startCallNotice} from './callNotice';
import {ChatNotices} from './chatNotices';
import {followPresses} from './followPresses';
import {followPushes} from './followPushes';
import {keepRunning} from './keepRunning';
import {startTalkNotices} from './talkNotices';

function startBadge({services, store, inBackground, onClose}: Session): void {
  const show = (count: number): void => inBackground(services.alerts.tray.setBadge(count));
  show(selectUnreadTotal(store.getState()));
  onClose(watch(store, selectUnreadTotal, show));
}

/** Notifies and keeps the app running by watching the session's other parts, which never call it. */
export function startAlerts(session: Session): void {
  const chats = new ChatNotices(session);
  chats.start();
  startBadge(session);
  startCallNotice(session);
  startTalkNotices(session);
  followPresses(session);
  followPushes(session, chats);
  keepRunning(session);
}
