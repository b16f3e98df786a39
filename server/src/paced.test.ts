import {expect, it, onTestFinished, vi} from 'vitest';

import {TURN_MS, pacedMap} from './paced';

it('lets waiting work run once a turn is used up, and no sooner', async () => {
  vi.useFakeTimers({toFake: ['performance']});
  onTestFinished(() => void vi.useRealTimers());
  const done: string[] = [];
  setImmediate(() => done.push('audio'));

  await pacedMap(['row 1', 'row 2', 'row 3'], row => {
    vi.advanceTimersByTime(TURN_MS / 2);
    done.push(row);
  });

  expect(done).toEqual(['row 1', 'row 2', 'audio', 'row 3']);
});
