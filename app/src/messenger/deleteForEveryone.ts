import {DELETE_WINDOW_MS} from '@earshot/protocol';

import {NO_CONNECTION, Refused} from '../apis/failure';
import type {Cancel} from '../device/types';
import type {SessionCore} from '../session/sessionCore';
import type {ChatMessage} from './types';

export function canDelete({employeeId, socket}: SessionCore, message: ChatMessage): boolean {
  return (
    message.senderId === employeeId &&
    message.localState === 'sent' &&
    message.kind !== 'system' &&
    message.deletedAt === null &&
    socket.serverNow() - Date.parse(message.createdAt) <= DELETE_WINDOW_MS
  );
}

/** It is never queued: a person must know at once whether the message is gone. */
export function deleteForEveryone({socket}: SessionCore, id: string): Promise<void> {
  const listening: Cancel[] = [];
  const answered = new Promise<void>((resolve, reject) => {
    const giveUp = (): void => reject(new Refused(NO_CONNECTION));
    listening.push(
      socket.on('message.deleted', message => {
        if (message.id === id) {
          resolve();
        }
      }),
      socket.on('error', refusal => {
        if (refusal.id === id) {
          reject(new Refused(refusal));
        }
      }),
      socket.on('down', giveUp),
    );
    if (!socket.send('message.delete', {id})) {
      giveUp();
    }
  });
  return answered.finally(() => listening.forEach(stop => stop()));
}
