import type {AudioContext} from 'react-native-audio-api';

import {createSpeaker} from './speaker';

const CHUNK = new Float32Array(4);

class StubSource {
  private nextId = 0;
  onBufferEnded: ((event: {bufferId: string}) => void) | null = null;
  connect = jest.fn();
  start = jest.fn();
  clearBuffers = jest.fn();
  enqueueBuffer = () => String(this.nextId++);
}

function speakerOnStubs() {
  const sources: StubSource[] = [];
  const context = {
    createBuffer: () => ({getChannelData: () => CHUNK.slice()}),
    createBufferQueueSource() {
      sources.push(new StubSource());
      return sources.at(-1);
    },
  };
  return {speaker: createSpeaker(context as unknown as AudioContext), sources};
}

it('plays one sound after another from the same source', () => {
  const {speaker, sources} = speakerOnStubs();
  speaker.open().close();

  speaker.open();

  expect(sources).toHaveLength(1);
});

it('gives open queues a source each, even after one was closed twice', () => {
  const {speaker, sources} = speakerOnStubs();
  const earlier = speaker.open();
  earlier.close();
  earlier.close();

  speaker.open();
  speaker.open();

  expect(sources).toHaveLength(2);
});

it('reports only its own chunks to a queue', () => {
  const {speaker, sources} = speakerOnStubs();
  const earlier = speaker.open();
  earlier.enqueue(CHUNK);
  earlier.close();
  const onPlayed = jest.fn();
  speaker.open(onPlayed).enqueue(CHUNK);

  ['0', '1'].forEach(bufferId => sources[0].onBufferEnded?.({bufferId}));

  expect(onPlayed).toHaveBeenCalledTimes(1);
});
