import type {Clock} from '../../src/device/types';

interface Timer {
  dueMs: number;
  run(): void;
}

/** Moves only when it is advanced, and then runs its timers in order. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private nowMs = Date.now()) {}

  now = () => this.nowMs;

  after = (delayMs: number, run: () => void) => {
    const timer = {dueMs: this.nowMs + Math.max(delayMs, 0), run};
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  advance(ms: number): void {
    const endMs = this.nowMs + ms;
    for (let timer = this.firstDueBy(endMs); timer; timer = this.firstDueBy(endMs)) {
      this.timers.delete(timer);
      this.nowMs = timer.dueMs;
      timer.run();
    }
    this.nowMs = endMs;
  }

  private firstDueBy(endMs: number): Timer | undefined {
    return [...this.timers]
      .filter(timer => timer.dueMs <= endMs)
      .sort((a, b) => a.dueMs - b.dueMs)[0];
  }
}
