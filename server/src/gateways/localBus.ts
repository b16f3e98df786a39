import {EventEmitter} from 'node:events';

import type {Bus} from './bus';

/** The bus of a server that runs as one process. It loses nothing, so it has no gaps. */
export function createLocalBus(): Bus {
  const topics = new EventEmitter();
  return {
    publish(topic, message) {
      topics.emit(topic, message);
    },
    subscribe(topic, listener) {
      topics.on(topic, listener);
      return {ready: Promise.resolve(), end: () => topics.off(topic, listener)};
    },
    onGap() {},
  };
}
