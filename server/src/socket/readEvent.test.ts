import fc from 'fast-check';
import {expect, it} from 'vitest';

import {MEDIA_KINDS, clientEvents} from '@earshot/protocol';

import {chatOf} from '../../testing/chats';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {addChannelOf} from '../channels/testing/channel';
import {readEvent} from './readEvent';

fc.configureGlobal({seed: 8});

const server = await serverForThisFile();
const anyFrame = fc
  .record({type: fc.string({unit: 'binary'}), data: fc.jsonValue()})
  .map(event => Buffer.from(JSON.stringify(event)));

it('reads any envelope as JSON does', () => {
  fc.assert(
    fc.property(anyFrame, frame => {
      expect(JSON.stringify(readEvent(frame))).toBe(frame.toString());
    }),
  );
});

it('refuses any envelope that is cut short', () => {
  fc.assert(
    fc.property(anyFrame, fc.nat(), (frame, length) => {
      expect(() => readEvent(frame.subarray(0, length % frame.length))).toThrow('An event is JSON');
    }),
  );
});

const AWKWARD_VALUES = [
  ...['', '\0', 'a\0', '\ud800', "'; --", '$1', 'x'.repeat(5000)],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...[null, -1, 0.5, 1e308, 2 ** 53, [], [null], {}],
];
const anyValue = fc.oneof(fc.constantFrom(...AWKWARD_VALUES), fc.jsonValue({maxDepth: 2}));

/** Any field that is left alone is right, so an event gets past its schema often enough to matter. */
function withOneFieldSpoiled(fields: Record<string, fc.Arbitrary<unknown>>) {
  return fc
    .tuple(fc.record(fields), fc.constantFrom(...Object.keys(fields)), anyValue)
    .map(([data, field, value]) => ({...data, [field]: value}));
}

const anyPayload = withOneFieldSpoiled({
  url: fc.constant('https://example.com'),
  title: fc.string({minLength: 1}),
  name: fc.string({minLength: 1}),
  phones: fc.constant([]),
  startsAt: fc.constant('2030-01-01T08:00:00Z'),
  endsAt: fc.constant('2030-01-01T09:00:00Z'),
  lat: fc.nat(90),
  lng: fc.nat(180),
});

it('takes or refuses any data for any event, and never fails', async () => {
  const {admin, chat, ana, ben} = await chatOf(server, 2);
  const channel = await addChannelOf(admin, [ana, ben]);
  const anyEvent = fc.record({
    type: fc.constantFrom(...Object.keys(clientEvents)),
    data: withOneFieldSpoiled({
      id: fc.uuid(),
      callId: fc.uuid(),
      shareId: fc.uuid(),
      transmissionId: fc.uuid(),
      messageIds: fc.array(fc.uuid(), {maxLength: 2}),
      employeeIds: fc.array(fc.uuid(), {maxLength: 2}),
      calleeId: fc.constantFrom(ana.id, ben.id),
      channelId: fc.constant(channel.id),
      conversationId: fc.constant(chat.id),
      kind: fc.constantFrom('text', 'link', 'location', 'meeting', 'contact', ...MEDIA_KINDS),
      body: fc.string({unit: 'binary'}),
      payload: fc.option(anyPayload, {freq: 3}),
      microphone: fc.constant('muted'),
      isEmergency: fc.boolean(),
      // The server rests for half a second after each map that is opened.
      isWatching: fc.constant(false),
      waveform: fc.array(fc.nat(100)),
      lat: fc.double({min: -90, max: 90}),
      lng: fc.double({min: -180, max: 180}),
      accuracyM: fc.double({min: 0}),
      expiresAt: fc.date({min: new Date('0000-01-01'), max: new Date('9999-12-31')}),
    }),
  });

  fc.sample(anyEvent, 1000).forEach(event => ana.socket.raw.send(JSON.stringify(event)));

  const refusals = await ana.socket.all('error');
  expect(refusals.filter(({code}) => code === 'server_error')).toEqual([]);
  expect(ana.socket.raw.readyState).toBe(ana.socket.raw.OPEN);
});
