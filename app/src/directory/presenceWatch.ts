import {MAX_WATCHED_PEOPLE} from '@earshot/protocol';

import type {Cancel} from '../device/types';
import {selectIsInFront} from '../redux/connectionSlice';
import {presenceChanged, presenceKeptOnlyFor} from '../redux/directorySlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';

/** Tells the server whose presence is on screen, which is nobody's in the background. */
export class PresenceWatch {
  private readonly watches = new Set<{employeeId: string}>();
  private isTellingDue = false;
  private told = '';

  constructor(private readonly core: SessionCore) {
    const {socket, store, onClose} = core;
    socket.on('presence', ({people}) => store.dispatch(presenceChanged(people)));
    socket.on('session.ready', () => this.tellServer());
    socket.on('down', () => this.tellServer());
    onClose(watch(store, selectIsInFront, () => this.tellServerSoon()));
  }

  watch(employeeId: string): Cancel {
    const entry = {employeeId};
    this.watches.add(entry);
    this.tellServerSoon();
    return () => {
      this.watches.delete(entry);
      this.tellServerSoon();
    };
  }

  /** A screenful of rows mounts together, and makes one event. */
  private tellServerSoon(): void {
    if (!this.isTellingDue) {
      this.isTellingDue = true;
      queueMicrotask(() => this.tellServer());
    }
  }

  private tellServer(): void {
    const {socket, store} = this.core;
    this.isTellingDue = false;
    const isLooking = socket.isReady && selectIsInFront(store.getState());
    const latestFirst = new Set([...this.watches].reverse().map(entry => entry.employeeId));
    const employeeIds = isLooking ? [...latestFirst].slice(0, MAX_WATCHED_PEOPLE).sort() : [];
    if (employeeIds.join() !== this.told) {
      this.told = employeeIds.join();
      socket.send('presence.watch', {employeeIds});
      store.dispatch(presenceKeptOnlyFor(employeeIds));
    }
  }
}
