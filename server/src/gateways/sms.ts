export interface SmsSender {
  /** Resolves once the gateway has taken the message. */
  send(phoneE164: string, text: string): Promise<void>;
}
