import {notifications} from '@mantine/notifications';

import {messageOf} from '../apis/http';

export function announce(message: string): void {
  notifications.show({message, color: 'live', role: 'status'});
}

/** For an action with no form of its own to show the failure in. It stays until dismissed. */
export function announceFailure(error: unknown): void {
  notifications.show({message: messageOf(error), color: 'danger', autoClose: false});
}
