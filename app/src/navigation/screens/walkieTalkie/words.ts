import type {PttChannel, Transmission} from '@earshot/protocol';

export function heardBy({heardCount, recipientCount}: Transmission): string {
  if (heardCount === 0) {
    return 'not heard yet';
  }
  if (heardCount < recipientCount) {
    return `heard by ${heardCount} of ${recipientCount}`;
  }
  return recipientCount === 1 ? 'heard' : 'heard by all';
}

export function retentionText({keepsHistory}: PttChannel): string {
  return keepsHistory ? 'kept 24 hours' : 'not recorded';
}
