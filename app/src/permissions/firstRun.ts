import type {Services} from '../device/services';

/** Belongs to the phone, as the permissions do, so a wipe leaves it. */
const FIRST_RUN_KEY = 'firstRunFinished';

export const FIRST_RUN_PERMISSIONS = [
  'notifications',
  'microphone',
  'location',
  'backgroundLocation',
] as const;

export type FirstRunPermission = (typeof FIRST_RUN_PERMISSIONS)[number];

async function isWorthAsking({permissions}: Services, kind: FirstRunPermission): Promise<boolean> {
  if (kind === 'backgroundLocation' && !(await permissions.has('location'))) {
    return false;
  }
  return !(await permissions.has(kind));
}

/** The next permission to explain. When there is none, the first run is over for good. */
export async function advanceFirstRun(
  services: Services,
  after?: FirstRunPermission,
): Promise<FirstRunPermission | null> {
  if (await services.settingsStorage.getItem(FIRST_RUN_KEY)) {
    return null;
  }
  const start = after ? FIRST_RUN_PERMISSIONS.indexOf(after) + 1 : 0;
  for (const kind of FIRST_RUN_PERMISSIONS.slice(start)) {
    if (await isWorthAsking(services, kind)) {
      return kind;
    }
  }
  await services.settingsStorage.setItem(FIRST_RUN_KEY, 'true');
  return null;
}
