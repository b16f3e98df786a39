import {CALL_RECONNECT_MS, type CallUpdate, type ServerEvents} from '@earshot/protocol';

import type {Cancel} from '../device/types';
import {callChanged, selectCall, selectCallMicrophone} from '../redux/callSlice';
import {watch} from '../redux/watch';
import type {CallCore} from './callCore';
import {type Call, type CallEvent, type CallOutcome, isLive, nextCall} from './callMachine';

/** Keeps the phone's call and the server's in agreement, across any loss of the socket. */
export class Signalling {
  private cancelGivingUp: Cancel | null = null;
  /** A call that this phone has left, until the server confirms that it is over. */
  private leftCallId: string | null = null;

  constructor(private readonly core: CallCore) {
    const {socket, store, onClose} = core;
    socket.on('call.incoming', ({callId, callerId}) => this.ring(callId, callerId));
    socket.on('call.state', update => this.follow(update));
    socket.on('call.peer', ({callId, ...peer}) => this.apply({type: 'peerChanged', callId, peer}));
    socket.on('error', refusal => this.refused(refusal));
    socket.on('session.pulse', () => this.repeatHangUp());
    socket.on('down', () => this.waitForSocket());
    socket.on('session.ready', () => this.resume());
    onClose(watch(store, selectCallMicrophone, () => this.reportMicrophone()));
    onClose(() => {
      this.leave('hungUp');
      this.dismiss();
    });
  }

  get call(): Call {
    return selectCall(this.core.store.getState());
  }

  place(callId: string, peerId: string): void {
    if (isLive(this.call)) {
      return;
    }
    this.apply({type: 'placed', callId, peerId});
    if (!this.core.socket.send('call.invite', {callId, calleeId: peerId})) {
      this.waitForSocket();
    }
  }

  accept(callId: string): void {
    if (this.call.phase === 'incoming' && this.isIn(callId)) {
      this.apply({type: 'accepted'});
      this.core.socket.send('call.accept', {callId});
    }
  }

  /** Declines or ends the call at once. If the socket is down, the server is told once it is back. */
  leave(outcome: CallOutcome): void {
    const {call} = this;
    if (isLive(call)) {
      const type = call.phase === 'incoming' ? 'call.decline' : 'call.end';
      this.core.socket.send(type, {callId: call.callId});
      this.leftCallId = call.callId;
      this.apply({type: 'stopped', outcome});
    }
  }

  dismiss(): void {
    this.apply({type: 'dismissed'});
  }

  private apply(event: CallEvent): void {
    const next = nextCall(this.call, event, this.core.socket.serverNow());
    if (!isLive(next)) {
      this.stopWaiting();
    }
    if (next !== this.call) {
      this.core.store.dispatch(callChanged(next));
    }
  }

  private isIn(callId: string | undefined): boolean {
    return isLive(this.call) && this.call.callId === callId;
  }

  private ring(callId: string, peerId: string): void {
    if (callId === this.leftCallId) {
      return;
    }
    // The server rings only someone who is free, so an earlier call ended while this phone was away.
    if (!this.isIn(callId) && this.call.phase !== 'calling') {
      this.apply({type: 'stopped', outcome: 'hungUp'});
    }
    this.apply({type: 'rung', callId, peerId});
  }

  private follow(update: CallUpdate): void {
    const {callId, state} = update;
    const isOver = state !== 'ringing' && state !== 'connected';
    if (callId === this.leftCallId) {
      this.leftCallId = isOver ? null : callId;
      return;
    }
    this.apply({type: 'updated', update});
    if (this.isIn(callId)) {
      this.reportMicrophone();
    } else if (!isOver) {
      // This phone gave the call up for lost, or the app has been restarted since.
      this.core.socket.send('call.end', {callId});
    }
  }

  private refused({event, callId, code}: ServerEvents['error']): void {
    if (callId === this.leftCallId && code === 'not_found') {
      this.leftCallId = null;
    }
    if (this.isIn(callId) && (event === 'call.invite' || event === 'call.accept')) {
      this.leave(code === 'not_found' ? 'unavailable' : 'failed');
    }
  }

  private reportMicrophone(): void {
    if (this.call.phase === 'connected') {
      const microphone = selectCallMicrophone(this.core.store.getState());
      this.core.socket.send('call.microphone', {callId: this.call.callId, microphone});
    }
  }

  private waitForSocket(): void {
    if (isLive(this.call)) {
      this.cancelGivingUp ??= this.core.services.clock.after(CALL_RECONNECT_MS, () =>
        this.apply({type: 'stopped', outcome: 'connectionLost'}),
      );
    }
  }

  private stopWaiting(): void {
    this.cancelGivingUp?.();
    this.cancelGivingUp = null;
  }

  /** A hang-up that was lost, or that the server could not store, would leave both people busy. */
  private repeatHangUp(): void {
    if (this.leftCallId) {
      this.core.socket.send('call.end', {callId: this.leftCallId});
    }
  }

  /** Says again whatever the server may not have heard. It answers with the call's state. */
  private resume(): void {
    this.stopWaiting();
    this.repeatHangUp();
    const {call} = this;
    if (call.phase === 'calling') {
      this.core.socket.send('call.invite', {callId: call.callId, calleeId: call.peerId});
    } else if (isLive(call)) {
      const type = call.phase === 'answering' ? 'call.accept' : 'call.check';
      this.core.socket.send(type, {callId: call.callId});
    }
  }
}
