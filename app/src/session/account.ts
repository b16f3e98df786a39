import {Mutex} from 'async-mutex';

import type {Me, SessionEndReason} from '@earshot/protocol';

import {fetchMe} from '../apis/account';
import {createHttp, endReasonOf} from '../apis/http';
import type {Services} from '../device/services';
import {advanceFirstRun} from '../permissions/firstRun';
import {
  type SessionEnd,
  meChanged,
  signedIn,
  signedOut,
  storageFailed,
} from '../redux/accountSlice';
import type {AppStore} from '../redux/store';
import {
  type Credentials,
  forgetCredentials,
  readCredentials,
  saveCredentials,
  wereSavedByThisInstall,
} from './credentials';
import {type Session, openSession} from './openSession';
import {RetiredTokens} from './retiredTokens';
import {wipePhone} from './wipePhone';

/** Who is signed in on this phone, and their open session. */
export class Account {
  session: Session | null = null;
  /** Of the employee whose data is on the phone, whether or not their session is open. */
  private credentials: Credentials | null = null;
  private readonly turns = new Mutex();
  private readonly retiredTokens: RetiredTokens;

  constructor(
    private readonly services: Services,
    private readonly store: AppStore,
  ) {
    this.retiredTokens = new RetiredTokens(services);
  }

  /** Picks up where the last run left off, without waiting for the network. */
  restore(): Promise<void> {
    return this.inTurn(async () => {
      if (this.session) {
        return;
      }
      this.credentials = await readCredentials(this.services);
      if (!this.credentials || !(await wereSavedByThisInstall(this.services))) {
        // This also finishes a wipe that a killed app left half done.
        await this.leave();
      } else if (this.credentials.isExpired) {
        this.store.dispatch(signedOut({reason: 'expired', me: this.credentials.me}));
      } else {
        await this.open(this.credentials);
      }
      this.checkWithServer();
    });
  }

  /** An employee who comes back after an expiry keeps their data. Anyone else starts clean. */
  signIn(token: string, me: Me): Promise<void> {
    return this.inTurn(async () => {
      if (this.credentials && this.credentials.me.employee.id !== me.employee.id) {
        await this.leave();
      }
      const databaseKey = this.credentials?.databaseKey ?? (await this.services.random.key());
      const account = {...me, pendingPhoneE164: null, deletionRequestedAt: null};
      const credentials = {token, databaseKey, me: account};
      await this.save(credentials);
      await this.open(credentials);
    });
  }

  signOut(): Promise<void> {
    return this.inTurn(async () => {
      this.session?.calls.hangUp();
      await this.leave();
      this.checkWithServer();
    });
  }

  /** Closes the session and leaves everything that is stored as it is. */
  close(): Promise<void> {
    return this.inTurn(() => this.closeSession());
  }

  async refreshMe(): Promise<void> {
    const {session} = this;
    if (!session) {
      return;
    }
    const me = await fetchMe(session.http);
    await this.turns.runExclusive(async () => {
      if (this.session === session && this.credentials) {
        await this.save({...this.credentials, me});
        this.store.dispatch(meChanged(me));
      }
    });
  }

  /** Reports offline sign-outs and rechecks an expired session, whenever the network may be back. */
  checkWithServer(): void {
    Promise.all([this.retiredTokens.handBack(), this.recheckExpired()]).catch(
      this.services.crashReports.report,
    );
  }

  /** An expired session's data is kept, until its employee turns out to have been deactivated. */
  private async recheckExpired(): Promise<void> {
    if (!this.credentials?.isExpired) {
      return;
    }
    const {token} = this.credentials;
    const reason = await fetchMe(createHttp(this.services.serverUrl, token)).catch(endReasonOf);
    if (reason === 'deactivated' || reason === 'revoked') {
      await this.endedByServer(token, reason);
    }
  }

  private endedByServer(token: string, reason: SessionEndReason): Promise<void> {
    return this.inTurn(async () => {
      const {credentials} = this;
      if (credentials?.token !== token) {
        return;
      }
      if (reason === 'expired') {
        await this.closeSession({reason, me: credentials.me});
        await this.save({...credentials, isExpired: true});
      } else {
        await this.wipe({reason});
      }
    });
  }

  private async open({token, databaseKey, me}: Credentials): Promise<void> {
    const {services, store} = this;
    const firstRunStep = await advanceFirstRun(services);
    const session = await openSession({
      employeeId: me.employee.id,
      services,
      store,
      token,
      databaseKey,
      onEnded: reason => void this.endedByServer(token, reason),
    });
    const refreshMe = (): void => session.inBackground(this.refreshMe());
    session.socket.on('session.ready', refreshMe);
    session.socket.on('account.changed', refreshMe);
    this.session = session;
    store.dispatch(signedIn({me, firstRunStep}));
  }

  /** Wipes the phone while the server still counts it as signed in. */
  private async leave(): Promise<void> {
    if (this.credentials) {
      await this.retiredTokens.add(this.credentials.token).catch(this.services.crashReports.report);
    }
    await this.wipe();
  }

  private async wipe(end?: SessionEnd): Promise<void> {
    // The keys go first: from here on the database is unreadable, even if the app is killed.
    this.credentials = null;
    await forgetCredentials(this.services).catch(this.services.crashReports.report);
    await this.closeSession(end);
    await wipePhone(this.services, this.store);
  }

  private async closeSession(end?: SessionEnd): Promise<void> {
    const {session} = this;
    this.session = null;
    this.store.dispatch(signedOut(end));
    await session?.close().catch(this.services.crashReports.report);
  }

  private async save(credentials: Credentials): Promise<void> {
    this.credentials = credentials;
    await saveCredentials(this.services, credentials);
  }

  /** Changes run one at a time. If storage fails, nothing is erased until the person chooses to. */
  private inTurn(change: () => Promise<void>): Promise<void> {
    return this.turns.runExclusive(change).catch((error: unknown) => {
      this.services.crashReports.report(error);
      this.store.dispatch(storageFailed());
    });
  }
}
