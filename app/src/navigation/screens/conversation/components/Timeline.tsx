import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {type ReactNode, useCallback, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';

import {useSession} from '../../../../contexts/SessionContext';
import type {Chat, Thread} from '../../../../messenger/types';
import {type TimelineRow, UNREAD_LINE_KEY, startIndexOf} from '../timeline';
import {useFollowing} from '../useFollowing';
import {useOlderMessages} from '../useOlderMessages';
import {useOnSend} from '../useOnSend';
import {useReadReceipts} from '../useReadReceipts';
import {useTimeline} from '../useTimeline';
import {DayLine} from './DayLine';
import {JumpToLatest} from './JumpToLatest';
import {MessageRow} from './MessageRow';
import {OlderMessages} from './OlderMessages';
import {UnreadLine} from './UnreadLine';

/** The next page is fetched this far ahead, so that it is in place before it is reached. */
const PREFETCH_SCREENS = 1;

interface TimelineProps {
  chat: Chat;
  thread: Thread;
  foundId?: string;
  onHold(messageId: string): void;
}

export function Timeline({chat, thread, foundId, onHold}: TimelineProps): ReactNode {
  const {messenger, inBackground} = useSession();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const rows = useTimeline(thread);
  const older = useOlderMessages(chat.id);
  const readWatchers = useReadReceipts(list, rows);
  // The row to open at, or null for the end. A new one starts the list afresh.
  const [startKey, setStartKey] = useState<string | null>(foundId ?? UNREAD_LINE_KEY);
  const startIndex = startIndexOf(rows, startKey);
  const following = useFollowing(startIndex === undefined);
  const isGroup = chat.kind !== 'direct';

  async function showLatest(): Promise<void> {
    if (thread.hasNewer) {
      await messenger.threads.showLatest(chat.id);
      setStartKey(null);
    } else {
      list.current?.scrollToEnd({animated: true});
    }
  }

  useOnSend(chat, () => inBackground(showLatest()));

  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({item: row}) => {
      switch (row.type) {
        case 'day':
          return <DayLine day={row.day} />;
        case 'unread':
          return <UnreadLine />;
        case 'message':
          return (
            <MessageRow
              message={row.message}
              startsRun={row.startsRun}
              isGroup={isGroup}
              isFound={row.key === foundId}
              onHold={() => onHold(row.key)}
            />
          );
      }
    },
    [isGroup, foundId, onHold],
  );

  return (
    <>
      <FlashList
        key={startKey}
        ref={list}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => (row.type === 'message' ? row.message.kind : row.type)}
        renderItem={renderRow}
        initialScrollIndex={startIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: thread.hasNewer ? undefined : following.threshold,
        }}
        ListHeaderComponent={<OlderMessages exist={thread.hasOlder} {...older} />}
        onStartReached={thread.hasOlder ? older.load : undefined}
        onStartReachedThreshold={PREFETCH_SCREENS}
        onEndReached={() => thread.hasNewer && inBackground(messenger.threads.loadNewer(chat.id))}
        onEndReachedThreshold={PREFETCH_SCREENS}
        {...readWatchers}
        onScroll={following.onScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(following.isAway || thread.hasNewer) && (
        <JumpToLatest unreadCount={chat.unreadCount} onPress={() => inBackground(showLatest())} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: 10},
});
