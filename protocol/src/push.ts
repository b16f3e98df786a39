import {z} from 'zod';

import {idField} from './fields';

const MAX_TOKEN_CHARACTERS = 512;

export const pushDeviceRequest = z.object({
  platform: z.enum(['ios', 'android']),
  token: z
    .string()
    .max(MAX_TOKEN_CHARACTERS)
    .regex(/^[!-~]+$/, 'That is not a push token'),
  /** The phone's Notification sounds switch. */
  hasSound: z.boolean().default(true),
});

export type PushDevice = z.infer<typeof pushDeviceRequest>;

const subjectFields = z.object({
  kind: z.enum(['chat', 'call', 'emergency', 'talk']),
  id: idField,
});

/** What a push or a notification is about. `emergency` and one-to-one `talk` name a channel. */
export type Subject = z.infer<typeof subjectFields>;

/** A push and the app's own notification share this key, so that one replaces the other. */
export function keyOfSubject({kind, id}: Subject): string {
  return `${kind}:${id}`;
}

export function subjectOfKey(key: unknown): Subject | undefined {
  const [kind, id] = String(key).split(':');
  return subjectFields.safeParse({kind, id}).data;
}
