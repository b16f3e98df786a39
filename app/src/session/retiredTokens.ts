import {Mutex} from 'async-mutex';

import {endSession} from '../apis/account';
import {createHttp, endReasonOf} from '../apis/http';
import type {Services} from '../device/services';

const RETIRED_TOKENS_KEY = 'retiredTokens';

/** Signing out needs no connection: its token waits here until the server has ended the session. */
export class RetiredTokens {
  private readonly edits = new Mutex();

  constructor(private readonly services: Services) {}

  add(token: string): Promise<void> {
    return this.edit(tokens => [...tokens, token]);
  }

  async handBack(): Promise<void> {
    for (const token of await this.read()) {
      const hasEnded = await endSession(createHttp(this.services.serverUrl, token)).then(
        () => true,
        error => endReasonOf(error) !== undefined,
      );
      if (hasEnded) {
        await this.edit(tokens => tokens.filter(each => each !== token));
      }
    }
  }

  private async read(): Promise<string[]> {
    return JSON.parse((await this.services.secureStore.get(RETIRED_TOKENS_KEY)) ?? '[]');
  }

  private edit(change: (tokens: string[]) => string[]): Promise<void> {
    const {secureStore} = this.services;
    return this.edits.runExclusive(async () => {
      const tokens = change(await this.read());
      await (tokens.length > 0
        ? secureStore.set(RETIRED_TOKENS_KEY, JSON.stringify(tokens))
        : secureStore.remove(RETIRED_TOKENS_KEY));
    });
  }
}
