import {readFileSync} from 'node:fs';
import {z} from 'zod';

import {KEY_BYTES} from '../encryption/cipher';
import {SetupProblem} from '../setupProblem';

/** 32 random bytes repeat more than this less than once in a billion keys. */
const MIN_DISTINCT_KEY_BYTES = 18;

function looksRandom(key: Buffer): boolean {
  const isTypedText = key.every(byte => byte < 0x80);
  return key.length === KEY_BYTES && new Set(key).size >= MIN_DISTINCT_KEY_BYTES && !isTypedText;
}

const KEY_RULE = 'must be 32 random bytes in base64. Make one with `openssl rand -base64 32`';

export const keyField = z
  .base64(KEY_RULE)
  .transform(text => Buffer.from(text, 'base64'))
  .refine(looksRandom, KEY_RULE);

export function urlField(protocol: RegExp, example: string): z.ZodURL {
  return z.url({protocol, error: `must be an address such as ${example}`});
}

export const databaseUrlField = urlField(
  /^postgres(ql)?$/,
  'postgres://user:password@host/earshot',
);

export const countField = z.coerce.number('must be a whole number above 0').int().positive();

export const portField = z.coerce
  .number('must be a port, from 1 to 65535')
  .int()
  .min(1)
  .max(65_535);

export const listField = z.string().transform(text => text.split(/[\s,]+/).filter(Boolean));

export const addressListField = listField.pipe(
  z.array(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'must list addresses or subnets, such as 10.0.0.0/24',
    ),
  ),
);

/** A path, read as the file's content. */
export const fileField = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue('must be a file that the server may read');
    return z.NEVER;
  }
});

/** Reads environment variables. Each wrong one gets a line that names it, and never its value. */
export function readVariables<T>(schema: z.ZodType<T>, env: NodeJS.ProcessEnv): T {
  const set = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(set));
  if (!result.success) {
    const lines = result.error.issues.map(({path, message}) => `${String(path[0])} ${message}.`);
    throw new SetupProblem([...new Set(lines)].join('\n'));
  }
  return result.data;
}
