import type {MediaPayload} from '@earshot/protocol';

import {filesChanged} from '../redux/mediaSlice';
import {selectPlaying} from '../redux/talkSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';
import {AudioTurns} from './audioTurns';
import {Downloads} from './downloads';
import {fileKey} from './mediaFile';
import {Player} from './player';
import {Transfers} from './transfers';
import {Uploads} from './uploads';

export interface Media {
  audio: AudioTurns;
  downloads: Downloads;
  player: Player;
  /** Returns the attachment's id. Only a `Refused` is final: anything else is worth a retry. */
  upload(messageId: string, payload: MediaPayload): Promise<string>;
  /** Stops these messages' transfers and removes their files from the phone. */
  forget(messageIds: string[]): Promise<void>;
}

export async function startMedia(core: SessionCore): Promise<Media> {
  const transfers = new Transfers(core.store);
  const uploads = new Uploads(core, transfers);
  const audio = new AudioTurns(core);
  const player = new Player(core, audio);
  core.onClose(() => transfers.cancel());
  core.onClose(() => player.stop());
  // A transmission counts as heard once it has played, so no track may drown it out.
  core.onClose(
    watch(core.store, selectPlaying, transmission => {
      if (transmission) {
        player.pause();
      }
    }),
  );

  return {
    audio,
    downloads: new Downloads(core, transfers),
    player,
    upload: (messageId, payload) => uploads.ensure(messageId, payload),
    async forget(messageIds) {
      const keys = messageIds.flatMap(id => [fileKey(id, 'content'), fileKey(id, 'thumbnail')]);
      player.stopIfAmong(messageIds);
      await transfers.cancel(keys);
      messageIds.forEach(id => core.services.media.files.removeFolder(id));
      core.store.dispatch(filesChanged({keys, to: {phase: 'removed'}}));
    },
  };
}
