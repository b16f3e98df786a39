import {subjectOfKey} from '@earshot/protocol';

import type {Press} from './types';

const BUTTONS = ['accept', 'decline', 'end'] as const;

export function readPress(key: unknown, buttonId: string | undefined): Press | undefined {
  const subject = subjectOfKey(key);
  return subject && {subject, action: BUTTONS.find(id => id === buttonId) ?? 'open'};
}
