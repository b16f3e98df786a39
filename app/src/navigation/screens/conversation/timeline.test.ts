import type {ChatMessage, Thread} from '../../../messenger/types';
import {timelineOf} from './timeline';

function text(senderId: string, dayAndTime: string): ChatMessage {
  const createdAt = new Date(`2027-01-${dayAndTime}`).toISOString();
  return {id: dayAndTime, kind: 'text', senderId, createdAt} as ChatMessage;
}

/** Each row as a word: the sender where a run starts, and "…" where it goes on. */
function outline(messages: ChatMessage[], thread: Partial<Thread> = {}): string[] {
  const whole = {messages, hasOlder: false, hasNewer: false, firstUnreadId: null, ...thread};
  const rows = timelineOf(whole, new Set());
  return rows.map(row => {
    if (row.type !== 'message') {
      return row.type;
    }
    return row.startsRun ? row.message.senderId : '…';
  });
}

it('puts a line above each day', () => {
  const messages = [text('ana', '07T23:59'), text('ana', '08T00:00')];

  expect(outline(messages)).toEqual(['day', 'ana', 'day', 'ana']);
});

it('leaves out the first day’s line while older messages may share that day', () => {
  expect(outline([text('ana', '08T09:00')], {hasOlder: true})).toEqual(['ana']);
});

it('does not go back a day for an old message that is still unsent', () => {
  const messages = [text('ben', '08T09:00'), text('ana', '07T09:00')];

  expect(outline(messages)).toEqual(['day', 'ben', 'ana']);
});

it('ends a run after a pause of five minutes', () => {
  const messages = [text('ana', '08T09:00'), text('ana', '08T09:04'), text('ana', '08T09:09')];

  expect(outline(messages)).toEqual(['day', 'ana', '…', 'ana']);
});

it('puts a line above the first unread message, and names its sender again', () => {
  const messages = [text('ben', '08T09:00'), text('ben', '08T09:01')];

  expect(outline(messages, {firstUnreadId: '08T09:01'})).toEqual(['day', 'ben', 'unread', 'ben']);
});
