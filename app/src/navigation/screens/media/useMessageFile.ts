import type {MediaKind} from '@earshot/protocol';

import {useSession} from '../../../contexts/SessionContext';
import {fileSize} from '../../../format/fileSize';
import {useAttempt} from '../../../hooks/useAttempt';
import {contentOf} from '../../../media/mediaFile';
import {useFile} from '../../../media/useFile';
import type {ChatMessageOf} from '../../../messenger/types';
import type {FileState} from '../../../redux/mediaSlice';

export type MediaMessage = ChatMessageOf<MediaKind>;

export interface MediaContentProps {
  message: MediaMessage;
  isOwn: boolean;
  onLongPress?(): void;
}

export interface RunningTransfer {
  direction: 'upload' | 'download';
  progress: number;
  cancel(): void;
}

export interface MessageFile {
  /** Null while the file is not on the phone. */
  uri: string | null;
  transfer: RunningTransfer | null;
  /** How far the transfer is, or why it stopped. */
  news: string | null;
  state: FileState;
  /** Returns the URI once the file is on the phone, or null if it did not arrive. */
  fetch(): Promise<string | null>;
  open(): void;
  share(): void;
}

function newsOf(state: FileState, sizeBytes: number): string | null {
  if (state.phase === 'moving') {
    return `${Math.floor(state.progress * 100)}% of ${fileSize(sizeBytes)}`;
  }
  return state.phase === 'failed' ? state.reason : null;
}

export function useMessageFile(message: MediaMessage): MessageFile {
  const {inBackground, media, messenger, services} = useSession();
  const attempt = useAttempt();
  const {mime, sizeBytes} = message.payload;
  const file = contentOf(message);
  const {uri, state} = useFile(file, sizeBytes);
  const progress = state.phase === 'moving' ? state.progress : 0;
  const news = newsOf(state, sizeBytes);

  async function handOver(way: 'open' | 'share'): Promise<void> {
    const fetched = await media.downloads.fetch(file);
    if (fetched) {
      await services.media.files[way](fetched, mime);
    }
  }

  const shown = {
    uri,
    state,
    fetch: () => media.downloads.fetch(file),
    open: () => attempt(handOver('open')),
    share: () => attempt(handOver('share')),
  };
  if (message.localState === 'queued' || message.localState === 'sending') {
    const cancel = (): void => inBackground(messenger.discard(message.id));
    return {...shown, news, transfer: {direction: 'upload', progress, cancel}};
  }
  if (!uri && state.phase === 'moving') {
    const cancel = (): void => inBackground(media.downloads.cancel(file));
    return {...shown, news, transfer: {direction: 'download', progress, cancel}};
  }
  return {...shown, news: uri ? null : news, transfer: null};
}
