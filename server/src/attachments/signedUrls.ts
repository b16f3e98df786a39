import {createHmac, timingSafeEqual} from 'node:crypto';
import {z} from 'zod';

import {SIGNED_URL_LIFETIME_MS, idField} from '@earshot/protocol';

import {deriveKey} from '../encryption/deriveKey';
import {Refusal} from '../refusal';
import type {Services} from '../services';

type Method = 'GET' | 'PUT';

const signedFields = z.object({
  id: idField,
  part: z.enum(['content', 'thumbnail']),
  expires: z.string(),
  signature: z.hash('sha256'),
});

/** An attachment's file, or its thumbnail. */
export type FileAddress = Pick<z.infer<typeof signedFields>, 'id' | 'part'>;

function sign({settings}: Services, method: Method, file: FileAddress, expires: string): Buffer {
  return createHmac('sha256', deriveKey(settings.masterKey, 'signed-urls'))
    .update(`${method} ${file.id} ${file.part} ${expires}`)
    .digest();
}

export function signedUrl(services: Services, method: Method, file: FileAddress): string {
  const expires = String(services.clock.now() + SIGNED_URL_LIFETIME_MS);
  const signature = sign(services, method, file, expires).toString('hex');
  const query = new URLSearchParams({expires, signature});
  return `${services.settings.publicUrl}/files/${file.id}/${file.part}?${query}`;
}

/** Takes the fields of a URL's path and query, and returns the file that they open. */
export function checkSignedUrl(services: Services, method: Method, fields: unknown): FileAddress {
  const {data: url} = signedFields.safeParse(fields);
  if (
    !url ||
    !timingSafeEqual(Buffer.from(url.signature, 'hex'), sign(services, method, url, url.expires))
  ) {
    throw new Refusal(403, 'link_invalid', 'This link is not valid');
  }
  if (services.clock.now() >= Number(url.expires)) {
    throw new Refusal(403, 'link_expired', 'This link has expired');
  }
  return {id: url.id, part: url.part};
}
