import {useEffect, useEffectEvent, useState} from 'react';

import type {FolderPage, RefusalBody, SourceEntry} from '@earshot/protocol';

import {fetchFolderPage} from '../../../apis/documentSources';
import {failureOf} from '../../../apis/failure';
import {useSession} from '../../../contexts/SessionContext';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {watch} from '../../../redux/watch';

/** What follows the entries that have loaded. */
export type NextPage =
  | {phase: 'waiting' | 'loading'; offset: number}
  | {phase: 'failed'; offset: number; failure: RefusalBody}
  | {phase: 'none'};

interface Listing {
  entries: SourceEntry[];
  next: NextPage;
}

/** A file that was added between two pages pushes an entry that is already shown onto the second. */
function withPage(shown: SourceEntry[], {entries, nextOffset}: FolderPage): Listing {
  const shownIds = new Set(shown.map(({id}) => id));
  const added = entries.filter(({id}) => !shownIds.has(id));
  // With nothing new to scroll past, no scrolling would ask for the next page.
  const phase = added.length > 0 ? 'waiting' : 'loading';
  return {
    entries: [...shown, ...added],
    next: nextOffset === null ? {phase: 'none'} : {phase, offset: nextOffset},
  };
}

function askedForMore(listing: Listing): Listing {
  const {entries, next} = listing;
  return next.phase === 'waiting' || next.phase === 'failed'
    ? {entries, next: {phase: 'loading', offset: next.offset}}
    : listing;
}

/** A folder's entries, a page at a time. A page that failed is tried again when the link returns. */
export function useFolder(sourceId: string, folderId?: string): Listing & {loadMore(): void} {
  const {http, store} = useSession();
  const [{entries, next}, setListing] = useState<Listing>({
    entries: [],
    next: {phase: 'loading', offset: 0},
  });
  const loadMore = (): void => setListing(askedForMore);

  useEffect(() => {
    if (next.phase === 'loading') {
      const {offset} = next;
      fetchFolderPage(http, sourceId, {folderId, offset}).then(
        page => setListing(withPage(entries, page)),
        error => setListing({entries, next: {phase: 'failed', offset, failure: failureOf(error)}}),
      );
    }
  }, [http, sourceId, folderId, entries, next]);

  const onLinkChanged = useEffectEvent((isOnline: boolean) => {
    if (isOnline && next.phase === 'failed') {
      loadMore();
    }
  });
  useEffect(() => watch(store, selectIsOnline, isOnline => onLinkChanged(isOnline)), [store]);

  return {entries, next, loadMore};
}
