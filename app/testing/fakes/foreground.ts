import type {Foreground} from '../../src/device/types';

export class FakeForeground implements Foreground {
  private inFront = true;
  private readonly listeners = new Set<(isInFront: boolean) => void>();

  isInFront = () => this.inFront;

  subscribe(listener: (isInFront: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  set(isInFront: boolean): void {
    this.inFront = isInFront;
    this.listeners.forEach(listener => listener(isInFront));
  }
}
