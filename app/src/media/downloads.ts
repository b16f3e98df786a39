import {Semaphore} from 'async-mutex';

import {fetchAttachmentUrls} from '../apis/attachments';
import type {Transfer} from '../device/media/types';
import {selectIsOnline, selectNetwork} from '../redux/connectionSlice';
import {filesChanged} from '../redux/mediaSlice';
import {selectSettings} from '../redux/settingsSlice';
import type {RootState} from '../redux/slices';
import type {SessionCore} from '../session/sessionCore';
import type {MediaFile} from './mediaFile';
import {TransferBroken, type Transfers} from './transfers';

/** A larger file always waits for a tap. */
export const MAX_UNASKED_DOWNLOAD_BYTES = 5 * 1024 * 1024;
const UNASKED_DOWNLOADS_AT_ONCE = 4;

export function selectMayDownloadUnasked(state: RootState): boolean {
  return selectIsOnline(state) && (!selectSettings(state).dataSaver || selectNetwork(state).isWifi);
}

export class Downloads {
  private readonly turns = new Semaphore(UNASKED_DOWNLOADS_AT_ONCE);

  constructor(
    private readonly core: SessionCore,
    private readonly transfers: Transfers,
  ) {}

  /** Returns the file's URI, or null if it was cancelled or the store shows a failure. */
  async fetch(file: MediaFile): Promise<string | null> {
    const {attachmentId, key, path} = file;
    const onPhone = this.core.services.media.files.find(path);
    if (onPhone || !attachmentId) {
      return onPhone;
    }
    return this.transfers
      .run(key, async transfer => {
        const download = (): Promise<string> => this.download(attachmentId, file, transfer);
        // The second try has a new URL, since the first can expire while the app is suspended.
        const uri = await download().catch(error =>
          transfer.signal?.aborted ? Promise.reject(error) : download(),
        );
        this.core.store.dispatch(filesChanged({keys: [key], to: {phase: 'downloaded', uri}}));
        return uri;
      })
      .catch(() => null);
  }

  /** Fetches a file in its turn, unless the returned function has been called by then. */
  queue(file: MediaFile): () => void {
    let isWanted = true;
    this.core.inBackground(
      this.turns.runExclusive(async () => {
        if (isWanted) {
          await this.fetch(file);
        }
      }),
    );
    return () => {
      isWanted = false;
    };
  }

  cancel(file: MediaFile): Promise<void> {
    return this.transfers.cancel([file.key]);
  }

  private async download(id: string, {part, path}: MediaFile, transfer: Transfer): Promise<string> {
    const {url, thumbnailUrl} = await fetchAttachmentUrls(this.core.http, id);
    const source = (part === 'thumbnail' && thumbnailUrl) || url;
    return this.core.services.media.files.download(source, path, transfer).catch(cause => {
      throw new TransferBroken('Download failed', {cause});
    });
  }
}
