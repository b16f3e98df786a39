import type {SmsSender} from '../src/gateways/sms';

export class RecordingSms implements SmsSender {
  readonly sent: {phoneE164: string; text: string}[] = [];
  /** Sending to one of these fails. */
  readonly unreachable = new Set<string>();

  async send(phoneE164: string, text: string): Promise<void> {
    if (this.unreachable.has(phoneE164)) {
      throw new Error('The gateway refused the message');
    }
    this.sent.push({phoneE164, text});
  }

  textsTo(phoneE164: string): string[] {
    return this.sent.filter(sms => sms.phoneE164 === phoneE164).map(sms => sms.text);
  }

  /** The code that a person would read off their phone. */
  lastCodeTo(phoneE164: string): string {
    const codes = this.textsTo(phoneE164).flatMap(text => text.match(/\b\d{6}\b/) ?? []);
    if (codes.length === 0) {
      throw new Error(`No code was sent to ${phoneE164}`);
    }
    return codes.at(-1)!;
  }
}
