import type {Me} from '@earshot/protocol';

import type {Services} from '../device/services';
import {signedIn, signedOut} from '../redux/accountSlice';
import type {AppStore} from '../redux/store';
import {type Session, openSession} from './openSession';

const CREDENTIALS_KEY = 'credentials';

interface Credentials {
  token: string;
  databaseKey: string;
  me: Me;
}

/** Who is signed in on this phone, and their open session. */
export class Account {
  session: Session | null = null;

  constructor(
    private readonly services: Services,
    private readonly store: AppStore,
  ) {}

  async restore(): Promise<void> {
    const stored = await this.services.secureStore.get(CREDENTIALS_KEY);
    if (stored) {
      await this.open(JSON.parse(stored));
    } else {
      this.store.dispatch(signedOut());
    }
  }

  async signIn(token: string, me: Me): Promise<void> {
    const credentials = {token, me, databaseKey: await this.services.random.key()};
    await this.services.secureStore.set(CREDENTIALS_KEY, JSON.stringify(credentials));
    await this.open(credentials);
  }

  /** Closes the session and leaves everything that is stored as it is. */
  async close(): Promise<void> {
    const {session} = this;
    this.session = null;
    this.store.dispatch(signedOut());
    await session?.close();
  }

  private async open({token, databaseKey, me}: Credentials): Promise<void> {
    const {services, store} = this;
    const onEnded = (): void => void this.close();
    this.session = await openSession({
      employeeId: me.employee.id,
      services,
      store,
      token,
      databaseKey,
      onEnded,
    });
    store.dispatch(signedIn(me));
  }
}
