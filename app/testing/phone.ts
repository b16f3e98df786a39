import {AxiosError} from 'axios';

import type {Person} from '@earshot/server/testing/company';

import {selectAccountPhase} from '../src/redux/accountSlice';
import {selectIsOnline} from '../src/redux/connectionSlice';
import type {RootState} from '../src/redux/slices';
import {watch} from '../src/redux/watch';
import {type Runtime, startRuntime} from '../src/runtime';
import type {Session} from '../src/session/openSession';
import {type FakeServices, createFakeServices} from './fakes/services';
import type {Workplace} from './realServer';

const running = new Set<Phone>();

afterEach(async () => {
  const faults = [...running].flatMap(phone => phone.services.crashReports.reported);
  await Promise.all([...running].map(phone => phone.kill()));
  expect(faults).toEqual([]);
});

/** The whole app but its screens, on fake hardware. `renderApp` draws one. */
export class Phone {
  readonly runtime: Runtime;

  constructor(readonly services: FakeServices) {
    this.runtime = startRuntime(services);
    watch(this.runtime.store, selectAccountPhase, () => failRequestsWhileOffline(this));
    running.add(this);
  }

  get state(): RootState {
    return this.runtime.store.getState();
  }

  get session(): Session {
    return this.runtime.account.session!;
  }

  /** Resolves once the state meets the condition. */
  until(condition: (state: RootState) => unknown): Promise<void> {
    return new Promise(resolve => {
      const check = () => {
        if (condition(this.state)) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.runtime.store.subscribe(check);
      check();
    });
  }

  /** Resolves once a sign-in, sign-out or wipe that is under way has finished. */
  settled(): Promise<void> {
    return this.runtime.account['turns'].waitForUnlock();
  }

  async kill(): Promise<void> {
    running.delete(this);
    await this.runtime.account.close();
  }

  /** Kills the app and starts it again on the same hardware. */
  async restart(): Promise<Phone> {
    await this.kill();
    return startPhone(this.services);
  }
}

/** Requests do not go through the fake radio, so they are stopped here while it is off. */
function failRequestsWhileOffline({runtime, services}: Phone): void {
  runtime.account.session?.http.interceptors.request.use(request => {
    if (!services.network.isConnected) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    return request;
  });
}

export async function startPhone(services: FakeServices): Promise<Phone> {
  const phone = new Phone(services);
  await phone.until(state => state.account.phase !== 'starting');
  await phone.settled();
  return phone;
}

/** A phone on which the app has just been installed. */
export function newPhone({server}: Workplace): Promise<Phone> {
  return startPhone(createFakeServices(server.url, server.clock.now()));
}

/** A phone on which this person is signed in and online. */
export async function phoneOf(workplace: Workplace, person: Person): Promise<Phone> {
  const {company} = workplace;
  const phone = await newPhone(workplace);
  await phone.runtime.account.signIn(person.token!, {employee: person.employee, company});
  await phone.until(selectIsOnline);
  return phone;
}
