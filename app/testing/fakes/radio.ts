import {WebSocket as NodeWebSocket} from 'ws';

import type {Network, NetworkState} from '../../src/device/types';

/** The phone's radio: what it says of the network, and the sockets that go through it. */
export class FakeRadio implements Network {
  private state: NetworkState = {isConnected: true, isWifi: true};
  private readonly listeners = new Set<(state: NetworkState) => void>();
  private readonly sockets: NodeWebSocket[] = [];

  get isConnected(): boolean {
    return this.state.isConnected;
  }

  subscribe(listener: (state: NetworkState) => void) {
    this.listeners.add(listener);
    listener(this.state);
    return () => void this.listeners.delete(listener);
  }

  openWebSocket = (url: string): WebSocket => {
    const socket = new NodeWebSocket(url);
    this.sockets.push(socket);
    if (!this.state.isConnected) {
      this.cutLink();
    }
    return socket as unknown as WebSocket;
  };

  /** `{isConnected: false}` is airplane mode. */
  set(change: Partial<NetworkState>): void {
    this.state = {...this.state, ...change};
    this.cutLink();
    this.listeners.forEach(listener => listener(this.state));
  }

  /** Breaks the socket while the phone still believes that it has a network. */
  cutLink(): void {
    this.sockets.splice(0).forEach(socket => socket.terminate());
  }
}
