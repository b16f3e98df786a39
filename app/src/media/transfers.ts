import {failureOf} from '../apis/failure';
import type {Transfer} from '../device/media/types';
import {ABSENT, type FileState, filesChanged} from '../redux/mediaSlice';
import type {AppStore} from '../redux/store';

/** A transfer that broke off and is worth another try. Its message is fit to show. */
export class TransferBroken extends Error {}

function reasonOf(error: unknown): string {
  return error instanceof TransferBroken ? error.message : failureOf(error).message;
}

interface Running {
  result: Promise<string>;
  controller: AbortController;
}

type Work = (transfer: Transfer) => Promise<string>;

/** Runs at most one upload or download of each file, and keeps its progress in the store. */
export class Transfers {
  private readonly running = new Map<string, Running>();

  constructor(private readonly store: AppStore) {}

  run(key: string, work: Work): Promise<string> {
    let running = this.running.get(key);
    if (!running) {
      const controller = new AbortController();
      running = {controller, result: this.follow(key, controller.signal, work)};
      this.running.set(key, running);
    }
    return running.result;
  }

  /** Resolves once none of them writes to the disk any more. */
  async cancel(keys = [...this.running.keys()]): Promise<void> {
    const cancelled = keys.flatMap(key => this.running.get(key) ?? []);
    cancelled.forEach(({controller}) => controller.abort());
    await Promise.allSettled(cancelled.map(({result}) => result));
  }

  private async follow(key: string, signal: AbortSignal, work: Work): Promise<string> {
    const show = (to: FileState): void => void this.store.dispatch(filesChanged({keys: [key], to}));
    const onProgress = (progress: number): void => show({phase: 'moving', progress});
    onProgress(0);
    try {
      return await work({signal, onProgress});
    } catch (error) {
      show(signal.aborted ? ABSENT : {phase: 'failed', reason: reasonOf(error)});
      throw error;
    } finally {
      this.running.delete(key);
    }
  }
}
