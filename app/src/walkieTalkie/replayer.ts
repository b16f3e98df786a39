import type {TransmissionRef} from '@earshot/protocol';

import {fetchRecording} from '../apis/channels';
import {Refused} from '../apis/failure';
import {noLongerMissed} from '../redux/channelsSlice';
import {replayChanged} from '../redux/talkSlice';
import type {SessionCore} from '../session/sessionCore';
import {Clip} from './clip';
import type {PlayQueue} from './playQueue';
import type {ReportPlayed} from './playReports';

/** Plays stored transmissions one after another. None of their sound is saved on the phone. */
export class Replayer {
  private replay = new AbortController();

  constructor(
    private readonly core: SessionCore,
    private readonly queue: PlayQueue,
    private readonly report: ReportPlayed,
  ) {
    const {session} = core.services.audio;
    core.onClose(
      session.subscribe(event => {
        if (event === 'headsetUnplugged') {
          this.stop();
        }
      }),
    );
  }

  async play(transmissions: TransmissionRef[]): Promise<void> {
    this.stop();
    this.replay = new AbortController();
    const {signal} = this.replay;
    try {
      for (const transmission of transmissions) {
        const goesOn = await this.playOne(transmission, signal);
        if (!goesOn) {
          return;
        }
      }
    } finally {
      if (!signal.aborted) {
        this.stop();
      }
    }
  }

  stop(): void {
    this.replay.abort();
    this.queue.drop(about => !about.isLive);
    this.core.store.dispatch(replayChanged(null));
  }

  /** Returns whether to go on to the next. */
  private async playOne(transmission: TransmissionRef, signal: AbortSignal): Promise<boolean> {
    const {http, store, services} = this.core;
    store.dispatch(replayChanged(transmission.transmissionId));
    const frames = await fetchRecording(http, transmission.transmissionId);
    if (signal.aborted) {
      return false;
    }
    if (!frames) {
      store.dispatch(noLongerMissed(transmission));
      services.toast.show('That message is no longer kept');
      return true;
    }
    if (this.queue.isSilencedByCall) {
      throw new Refused({code: 'on_a_call', message: 'You can play this after your call'});
    }
    const clip = new Clip({...transmission, isLive: false});
    frames.forEach(frame => clip.push(frame));
    clip.end();
    const wasPlayed = await this.queue.play(clip);
    if (wasPlayed) {
      this.report(clip.about);
    }
    return wasPlayed;
  }
}
