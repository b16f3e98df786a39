import {Mutex} from 'async-mutex';

import type {Cancel} from '../device/types';
import {selectIsInFront} from '../redux/connectionSlice';
import {type OwnShare, ownShareChanged} from '../redux/locationSlice';
import {onReturnToFront} from '../redux/onReturnToFront';
import type {SessionCore} from '../session/sessionCore';
import {readRecord, writeRecord} from '../storage/records';
import {requireLocationOn} from './findPosition';
import {reportPositions} from './reportPositions';
import {SHARING_TITLE, untilWhen} from './words';

const RECORD = 'locationSharing';

/** `stopping` lasts until the server has confirmed it, which may be after a restart. */
type Sharing = {phase: 'off'} | {phase: 'on' | 'stopping'; share: OwnShare};

/** This phone's own share. Its changes run one at a time. */
export class OwnSharing {
  private sharing: Sharing = {phase: 'off'};
  private stopReporting: Cancel = () => {};
  private readonly turns = new Mutex();

  constructor(private readonly core: SessionCore) {}

  /** Carries on from where the last run left off. */
  async restore(): Promise<void> {
    const {db, socket, store, inBackground, onClose} = this.core;
    this.enter((await readRecord<Sharing>(db, RECORD)) ?? {phase: 'off'});

    const checkTracking = (): void => inBackground(this.turns.runExclusive(() => this.track()));
    socket.on('session.ready', () => this.tellOfStop());
    // In case the server failed to store it.
    socket.on('session.pulse', () => this.tellOfStop());
    socket.on('location.ended', ({shareId}) => inBackground(this.endedByServer(shareId)));
    onClose(() => this.turns.runExclusive(() => this.close()));
    onClose(onReturnToFront(store, checkTracking));
    checkTracking();
  }

  start(durationMs: number | null): Promise<void> {
    const {services, socket} = this.core;
    return this.turns.runExclusive(async () => {
      await requireLocationOn(services);
      const expiresAt =
        durationMs === null ? null : new Date(socket.serverNow() + durationMs).toISOString();
      await this.change({phase: 'on', share: {id: services.random.uuid(), durationMs, expiresAt}});
    });
  }

  stop(): Promise<void> {
    return this.turns.runExclusive(() => this.stopInTurn());
  }

  private async stopInTurn(): Promise<void> {
    if (this.sharing.phase === 'on') {
      await this.change({phase: 'stopping', share: this.sharing.share});
    }
  }

  private endedByServer(shareId?: string): Promise<void> {
    return this.turns.runExclusive(async () => {
      if (this.sharing.phase !== 'off' && this.sharing.share.id === shareId) {
        await this.change({phase: 'off'});
      }
    });
  }

  private async change(sharing: Sharing): Promise<void> {
    this.enter(sharing);
    await writeRecord(this.core.db, RECORD, sharing);
    await this.track();
  }

  private enter(sharing: Sharing): void {
    const {core} = this;
    const share = sharing.phase === 'on' ? sharing.share : null;
    this.sharing = sharing;
    this.stopReporting();
    if (share) {
      this.stopReporting = reportPositions(core, share, () => core.inBackground(this.stop()));
    }
    this.tellOfStop();
    core.store.dispatch(ownShareChanged(share));
  }

  /** Brings the system's tracking, which outlives the app, into line with the share. */
  private async track(): Promise<void> {
    const {places, permissions} = this.core.services;
    const {sharing} = this;
    if (sharing.phase !== 'on') {
      await places.stopTracking();
    } else if (await permissions.has('location')) {
      await this.trackVisibly(sharing.share);
    } else {
      await this.stopInTurn();
    }
  }

  /** A share that its owner could not see is ended. */
  private async trackVisibly({expiresAt}: OwnShare): Promise<void> {
    const {places} = this.core.services;
    const notice = {title: SHARING_TITLE, body: untilWhen(expiresAt)};
    if (selectIsInFront(this.core.store.getState())) {
      await places.startTracking(notice);
    } else if (!(await places.showTracking(notice))) {
      await this.stopInTurn();
    }
  }

  private tellOfStop(): void {
    if (this.sharing.phase === 'stopping') {
      this.core.socket.send('location.stop', {shareId: this.sharing.share.id});
    }
  }

  private close(): Promise<void> {
    this.stopReporting();
    return this.core.services.places.stopTracking();
  }
}
