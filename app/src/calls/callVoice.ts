import type {Samples} from '../device/audio/types';
import type {Cancel} from '../device/types';
import {
  callLinkWeakened,
  selectCall,
  selectCallMicrophone,
  selectIsCallLinkWeak,
  selectIsOnLoudspeaker,
} from '../redux/callSlice';
import {watch} from '../redux/watch';
import {type Capture, type CapturedFrame, startCapture} from '../voice/capture';
import {createEchoGuard} from '../voice/echoGuard';
import type {CallCore} from './callCore';
import {CallStream} from './callStream';
import {type LinkWatchdog, startLinkWatchdog} from './linkWatchdog';

export interface VoiceListener {
  /** Each frame of the other side's, on its way to the speaker. */
  onHeard(samples: Samples): void;
  onMicrophoneFailed(): void;
}

/**
 * The microphone and the speaker, from placing or accepting a call until it ends. The microphone
 * opens before the call connects, because a phone that has been locked meanwhile may not open it.
 * Nothing is sent until then.
 */
export class CallVoice {
  private readonly echoGuard = createEchoGuard();
  private readonly watchdog: LinkWatchdog;
  private readonly subscriptions: Cancel[];
  private readonly releaseSession: Cancel;
  private capture: Capture | null = null;
  private stream: CallStream | null = null;
  private latestFrame: CapturedFrame | null = null;
  private isStopped = false;

  constructor(
    private readonly core: CallCore,
    private readonly listener: VoiceListener,
  ) {
    this.releaseSession = core.services.audio.session.claim('call');
    this.watchdog = startLinkWatchdog(core.socket);
    this.subscriptions = [
      watch(core.store, selectCall, call => {
        if (call.phase === 'connected') {
          this.connect(call.streamId);
        }
      }),
      watch(core.store, selectCallMicrophone, () => this.settleMicrophone()),
      watch(core.store, selectIsOnLoudspeaker, isOn => this.route(isOn)),
    ];
    this.route(selectIsOnLoudspeaker(core.store.getState()));
    this.settleMicrophone();
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach(cancel => cancel());
    this.settleMicrophone();
    this.stream?.stop();
    this.watchdog.stop();
    this.releaseSession();
  }

  private get isHeld(): boolean {
    return selectCallMicrophone(this.core.store.getState()) === 'held';
  }

  private connect(streamId: number): void {
    if (this.stream) {
      return;
    }
    const {socket, services} = this.core;
    this.stream = new CallStream(
      streamId,
      socket,
      services.audio.speaker,
      (samples, inMs) => {
        this.echoGuard.notePlaying(samples, inMs);
        this.listener.onHeard(samples);
      },
      () => this.isHeld,
    );
    // The other side plays once it has two frames, so starting with this one saves it a wait.
    if (this.latestFrame) {
      this.speak(this.latestFrame);
    }
  }

  private route(isOnLoudspeaker: boolean): void {
    this.core.services.audio.session.setLoudspeaker(isOnLoudspeaker);
    this.echoGuard.setLoudspeaker(isOnLoudspeaker);
  }

  /** The system stops the recorder at an interruption, so it is opened afresh afterwards. */
  private settleMicrophone(): void {
    if (this.isStopped || this.isHeld) {
      this.capture?.cancel();
      this.capture = null;
      return;
    }
    this.capture ??= startCapture(this.core.services.audio.microphone, {
      filter: this.echoGuard.filter,
      onFrame: frame => this.speak(frame),
      onError: () => this.listener.onMicrophoneFailed(),
    });
  }

  private speak(frame: CapturedFrame): void {
    this.watchdog.tick();
    if (!this.stream) {
      this.latestFrame = frame;
      return;
    }
    const state = this.core.store.getState();
    if (selectCallMicrophone(state) === 'on') {
      this.stream.send(frame);
    } else {
      this.stream.skip();
    }
    if (this.stream.isLinkWeak !== selectIsCallLinkWeak(state)) {
      this.core.store.dispatch(callLinkWeakened(this.stream.isLinkWeak));
    }
  }
}
