import {Inbox} from './inbox';
import type {Press, SystemPush} from './types';

/** Android has no pushes without Firebase, and holds the socket instead. iOS has a file of its own. */
export function createSystemPush(_presses: Inbox<Press>): SystemPush {
  return {readToken: async () => null, received: new Inbox()};
}
