import type {PermissionKind, Permissions} from '../../src/device/types';

/** Everything is granted unless it is in `unasked` (granted once asked for) or in `refused`. */
export class FakePermissions implements Permissions {
  readonly unasked = new Set<PermissionKind>();
  readonly refused = new Set<PermissionKind>();
  readonly requested: PermissionKind[] = [];
  settingsOpened = false;

  async has(kind: PermissionKind) {
    return !this.unasked.has(kind) && !this.refused.has(kind);
  }

  async request(kind: PermissionKind) {
    this.requested.push(kind);
    this.unasked.delete(kind);
    return this.has(kind);
  }

  async openSettings() {
    this.settingsOpened = true;
  }
}
