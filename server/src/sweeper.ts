import type {Sweep} from './feature';
import type {Tasks} from './tasks';

/** Runs each sweep at its interval, never twice at once. */
export class Sweeper {
  private readonly running = new Map<Sweep, Promise<void>>();
  private readonly timers: NodeJS.Timeout[];

  constructor(
    private readonly sweeps: Sweep[],
    tasks: Tasks,
  ) {
    this.timers = sweeps.map(sweep =>
      setInterval(() => tasks.watch(sweep.name, this.run(sweep)), sweep.everyMs),
    );
  }

  /** Settles every deadline that has passed by now. */
  async runAll(): Promise<void> {
    await Promise.allSettled(this.running.values());
    for (const sweep of this.sweeps) {
      await this.run(sweep);
    }
  }

  stop(): void {
    this.timers.forEach(timer => clearInterval(timer));
  }

  private run(sweep: Sweep): Promise<void> {
    const run = this.running.get(sweep) ?? sweep.run().finally(() => this.running.delete(sweep));
    this.running.set(sweep, run);
    return run;
  }
}
