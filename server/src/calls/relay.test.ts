import {expect, it} from 'vitest';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {type Handset, colleaguesOn, handsetOf} from './testing/callers';

const server = await serverForThisFile();
const otherNode = await server.addNode();

async function framesHeardBy(listener: Handset, sender: Handset) {
  await sender.socket.settle();
  await listener.socket.settle();
  return listener.socket.frames;
}

it('passes a frame to the other side unchanged', async () => {
  const [ana, ben] = await colleaguesOn(server, 2);
  const {streamId} = await ana.talkTo(ben);
  const frame = {codec: 1, flags: 0, streamId, sequence: 7, payload: Uint8Array.of(1, 2, 3)};

  ana.socket.sendFrame(frame);

  expect(await framesHeardBy(ben, ana)).toEqual([frame]);
});

it('carries both directions between two nodes', async () => {
  const [ana, {person}] = await colleaguesOn(server, 2);
  const ben = await handsetOf(await person.onAnotherPhone(), otherNode);
  const {streamId} = await ana.talkTo(ben);

  ana.socket.sendFrame({streamId, sequence: 1});
  ben.socket.sendFrame({streamId, sequence: 2});

  expect(await ben.socket.nextFrame()).toMatchObject({sequence: 1});
  expect(await ana.socket.nextFrame()).toMatchObject({sequence: 2});
});

it('acknowledges each 200 ms of audio with an event, and sends no frame back', async () => {
  const [ana, ben] = await colleaguesOn(server, 2);
  const {streamId} = await ana.talkTo(ben);

  for (let sequence = 0; sequence < 12; sequence++) {
    ana.socket.sendFrame({streamId, sequence});
  }

  expect(await ana.socket.all('call.ack')).toEqual([
    {streamId, sequence: 4},
    {streamId, sequence: 9},
  ]);
  expect(ana.socket.frames).toEqual([]);
});

it('drops a frame from someone who is not on the call', async () => {
  const [ana, ben, cleo] = await colleaguesOn(server, 3);
  const {streamId} = await ana.talkTo(ben);

  cleo.socket.sendFrame({streamId});

  expect(await framesHeardBy(ben, cleo)).toEqual([]);
});

it('keeps the audio from a phone that rang and did not answer', async () => {
  const [ana, ben] = await colleaguesOn(server, 2);
  const tablet = await handsetOf(await ben.person.onAnotherPhone());
  const {streamId} = await ana.talkTo(ben);

  ana.socket.sendFrame({streamId});

  expect(await framesHeardBy(tablet, ana)).toEqual([]);
});

it('relays nothing once the call has ended', async () => {
  const [ana, ben] = await colleaguesOn(server, 2);
  const {callId, streamId} = await ana.talkTo(ben);
  ben.socket.send('call.end', {callId});
  await ana.reaches('ended');

  ana.socket.sendFrame({streamId});

  expect(await framesHeardBy(ben, ana)).toEqual([]);
});

it('tells the other side of a mute, and of nothing else', async () => {
  const [ana, ben] = await colleaguesOn(server, 2);
  const {callId} = await ana.talkTo(ben);

  ana.socket.send('call.microphone', {callId, microphone: 'muted'});

  expect(await ben.socket.next('call.peer')).toMatchObject({callId, microphone: 'muted'});
  expect(await ben.socket.all('call.state')).toEqual([]);
});
