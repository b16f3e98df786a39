import {CODE_DIGITS, toAsciiDigits} from '@earshot/protocol';

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_DIGITS}}\\b`);

/** What the code's boxes hold after an edit. A pasted code, or a whole SMS, replaces what was there. */
export function readTypedCode(typed: string, before: string): string {
  const text = toAsciiDigits(typed);
  const added = text.startsWith(before) ? text.slice(before.length) : text;
  return added.match(WHOLE_CODE)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_DIGITS);
}
