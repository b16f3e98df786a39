import {type RefusalBody, newMessage} from '@earshot/protocol';

import {Refused} from '../apis/failure';
import type {Cancel} from '../device/types';
import type {SessionCore} from '../session/sessionCore';
import {needsUpload} from './composeMessage';
import {ensureOnServer} from './ensureOnServer';
import {retryDelayMs} from './retryDelay';
import type {ChatMessage, MessageFiles} from './types';

/** Sends one message again and again, ever less often, until it is stopped. */
export class Delivery {
  private tries = 0;
  private isStopped = false;
  private cancelRetry: Cancel = () => {};

  constructor(
    private readonly core: SessionCore,
    private readonly files: MessageFiles,
    readonly message: ChatMessage,
    private readonly onRefused: (refusal: RefusalBody) => Promise<void>,
  ) {}

  start(): void {
    this.core.inBackground(this.tryOnce());
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry();
  }

  private async tryOnce(): Promise<void> {
    try {
      await this.send();
    } catch (error) {
      // Any other failure is the link's, which is what the next try is for.
      if (error instanceof Refused && !this.isStopped) {
        await this.onRefused(error.refusal);
      }
    }
    if (!this.isStopped) {
      const delayMs = retryDelayMs(this.tries);
      this.tries += 1;
      this.cancelRetry = this.core.services.clock.after(delayMs, () => this.start());
    }
  }

  private async send(): Promise<void> {
    const {core, files, message} = this;
    await ensureOnServer(core, message.conversationId);
    const uploadedId = needsUpload(message)
      ? await files.upload(message.id, message.payload)
      : null;
    if (!this.isStopped) {
      const attachmentId = uploadedId ?? message.attachmentId;
      core.socket.send('message.send', newMessage.parse({...message, attachmentId}));
    }
  }
}
