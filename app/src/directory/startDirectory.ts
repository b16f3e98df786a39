import {type DirectoryChanges, type DirectoryPage, SECOND_MS} from '@earshot/protocol';

import {fetchDirectoryPage} from '../apis/directory';
import type {Cancel} from '../device/types';
import {
  directoryChanged,
  directoryCleared,
  directoryFetchFailed,
  directoryFetched,
} from '../redux/directorySlice';
import type {SessionCore} from '../session/sessionCore';
import {CatchUp, type SaveCursor} from '../storage/catchUp';
import {PresenceWatch} from './presenceWatch';
import {clearDirectory, readDirectory, writeDirectory} from './storedDirectory';

/** After a large change the company's phones fetch it over this long, and not all at once. */
export const REFRESH_SPREAD_MS = 10 * SECOND_MS;

export interface Directory {
  refresh(): Promise<void>;
  /** Keeps this person's presence in the store until it is cancelled. */
  watchPresence(employeeId: string): Cancel;
}

function refreshWhenStale(core: SessionCore, refresh: () => Promise<void>): void {
  let cancelPlanned: Cancel | null = null;
  core.socket.on('directory.stale', () => {
    cancelPlanned ??= core.services.clock.after(Math.random() * REFRESH_SPREAD_MS, () => {
      cancelPlanned = null;
      core.inBackground(refresh());
    });
  });
  core.onClose(() => cancelPlanned?.());
}

export async function startDirectory(core: SessionCore): Promise<Directory> {
  const {db, http, socket, store, inBackground} = core;

  async function storeChanges(changes: DirectoryChanges, saveCursor?: SaveCursor): Promise<void> {
    await db.transaction(async transaction => {
      await writeDirectory(transaction, changes);
      await saveCursor?.(transaction);
    });
    store.dispatch(directoryChanged(changes));
  }

  async function clear(saveCursor: SaveCursor): Promise<void> {
    await db.transaction(async transaction => {
      await clearDirectory(transaction);
      await saveCursor(transaction);
    });
    store.dispatch(directoryCleared());
  }

  const catchUp = new CatchUp<DirectoryPage>(core, {
    name: 'directory',
    fetch: cursor => fetchDirectoryPage(http, cursor),
    store: storeChanges,
    clear,
    onCaughtUp: () => store.dispatch(directoryFetched()),
    onFailed: () => store.dispatch(directoryFetchFailed()),
  });

  store.dispatch(directoryCleared());
  store.dispatch(directoryChanged(await readDirectory(db)));
  await catchUp.start();
  socket.on('directory.changed', changes => inBackground(storeChanges(changes)));
  refreshWhenStale(core, () => catchUp.run());

  const presence = new PresenceWatch(core);
  return {refresh: () => catchUp.run(), watchPresence: id => presence.watch(id)};
}
