import type {MediaPayload} from '@earshot/protocol';

import type {SessionCore} from '../session/sessionCore';

export interface Media {
  /** Answers with the attachment's id. Only a `Refused` is final: anything else is worth a retry. */
  upload(messageId: string, payload: MediaPayload): Promise<string>;
  /** Stops these messages' transfers and removes their files from the phone. */
  forget(messageIds: string[]): Promise<void>;
}

export async function startMedia(_core: SessionCore): Promise<Media> {
  return {upload: () => Promise.reject(new Error('No file to upload')), forget: async () => {}};
}
