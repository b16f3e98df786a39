import {SECOND_MS} from '@earshot/protocol';

import type {SmsSender} from './sms';

const SEND_TIMEOUT_MS = 5 * SECOND_MS;
const ACCEPTED = 202;

/** The GSM 03.38 alphabet fits 160 characters into one SMS. Any other text needs UCS-2, at 70. */
const GSM_TEXT = /^[\n\r -_a-~£¥èéùìòÇØøÅåÆæßÉ¤¡ÄÖÑÜ§¿äöñüà]*$/;
const CODINGS = {gsm: '0', ucs2: '2'};

/** `sendUrl` is Kannel's `sendsms` address, with `username`, `password` and `from` in its query. */
export function createKannelSms(sendUrl: string): SmsSender {
  return {
    async send(phoneE164, text) {
      const url = new URL(sendUrl);
      url.searchParams.set('to', phoneE164);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      url.searchParams.set('coding', GSM_TEXT.test(text) ? CODINGS.gsm : CODINGS.ucs2);
      const response = await fetch(url, {signal: AbortSignal.timeout(SEND_TIMEOUT_MS)});
      // Kannel's own words may repeat the number, which must stay out of the log.
      await response.body?.cancel();
      if (response.status !== ACCEPTED) {
        throw new Error(`Kannel answered ${response.status}`);
      }
    },
  };
}
