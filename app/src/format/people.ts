import type {Employee, Presence} from '@earshot/protocol';

import {type Time, timeAgo} from './time';

export function firstName(fullName: string): string {
  return fullName.replace(/ .*/, '');
}

/** "18 members" */
export function memberCount(count: number): string {
  return count === 1 ? '1 member' : `${count} members`;
}

/** "Online" or "Last seen 5 min ago", and nothing while this phone cannot know. */
export function presenceText(
  employee: Employee,
  presence: Presence | undefined,
  now: Time,
): string {
  if (presence?.isOnline) {
    return 'Online';
  }
  if (employee.status === 'invited') {
    return 'Has not signed in yet';
  }
  return presence?.lastSeenAt ? `Last seen ${timeAgo(presence.lastSeenAt, now)}` : '';
}
