import type {PermissionKind} from '../device/types';
import {permissionRefused} from '../redux/permissionSlice';
import type {Runtime} from '../runtime';

/** Asks for a permission if it is missing. A refusal opens a sheet with a way to Settings. */
export async function ensurePermission(
  {services, store}: Pick<Runtime, 'services' | 'store'>,
  kind: PermissionKind,
): Promise<boolean> {
  const isGranted =
    (await services.permissions.has(kind)) || (await services.permissions.request(kind));
  if (!isGranted) {
    store.dispatch(permissionRefused(kind));
  }
  return isGranted;
}
