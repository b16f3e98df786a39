import type {Logger} from 'pino';

/** Work that no request is waiting for. Its faults are logged, and shutdown waits for it. */
export class Tasks {
  private readonly running = new Set<Promise<unknown>>();

  constructor(private readonly log: Logger) {}

  watch(name: string, work: Promise<unknown>): void {
    const task: Promise<unknown> = work
      .catch((error: unknown) => this.log.error({err: error, task: name}, 'A task failed'))
      .then(() => this.running.delete(task));
    this.running.add(task);
  }

  async finished(): Promise<void> {
    while (this.running.size > 0) {
      await Promise.all(this.running);
    }
  }
}
