import {HISTORY_PAGE_MESSAGES as PAGE} from '@earshot/protocol';

import type {Cancel, SqlQueries} from '../device/types';
import {selectThread, threadClosed, threadRead} from '../redux/chatsSlice';
import {selectIsInFront} from '../redux/connectionSlice';
import type {SessionCore} from '../session/sessionCore';
import {
  LATEST_SEQ,
  type Stretch,
  readFirstUnreadId,
  readSeqAfter,
  readSeqOf,
  readSeqsBefore,
  readStretch,
} from './tables/threads';
import type {ChatMessage} from './types';

interface OpenThread extends Stretch {
  firstUnreadId: string | null;
  screens: number;
  loadingOlder: Promise<void> | null;
}

type Move = (thread: OpenThread, db: SqlQueries) => Promise<void>;

/** Keeps the identity of unchanged messages, so that their bubbles are not drawn again. */
function reuseUnchanged(messages: ChatMessage[], shown: ChatMessage[] = []): ChatMessage[] {
  const shownById = new Map(shown.map(message => [message.id, message]));
  return messages.map(message => {
    const old = shownById.get(message.id);
    const isUnchanged =
      old?.localState === message.localState &&
      old.tick === message.tick &&
      old.deletedAt === message.deletedAt;
    return isUnchanged ? old : message;
  });
}

async function growBack(thread: Stretch, db: SqlQueries): Promise<void> {
  const older = await readSeqsBefore(db, thread.conversationId, thread.fromSeq, PAGE);
  thread.fromSeq = older.at(-1) ?? 0;
}

async function growForward(thread: Stretch, db: SqlQueries): Promise<void> {
  thread.toSeq = await readSeqAfter(db, thread.conversationId, thread.toSeq, PAGE);
}

async function centreOn(thread: Stretch, db: SqlQueries, seq: number): Promise<void> {
  thread.fromSeq = seq;
  thread.toSeq = seq;
  await growBack(thread, db);
  await growForward(thread, db);
}

/** Keeps a stretch of each open chat's messages in the store. */
export class Threads {
  private readonly opened = new Map<string, OpenThread>();

  constructor(
    private readonly core: SessionCore,
    private readonly fetchOlder: (conversationId: string) => Promise<void>,
  ) {}

  /** Opens around the given message, or else the first unread one, or else the latest. */
  open(conversationId: string, atMessageId?: string): Cancel {
    const thread = this.opened.get(conversationId) ?? {
      conversationId,
      fromSeq: LATEST_SEQ,
      toSeq: LATEST_SEQ,
      firstUnreadId: null,
      screens: 0,
      loadingOlder: null,
    };
    thread.screens += 1;
    this.opened.set(conversationId, thread);
    this.core.inBackground(
      this.move(conversationId, async (_thread, db) => {
        thread.firstUnreadId = await readFirstUnreadId(db, conversationId);
        const anchorId = atMessageId ?? thread.firstUnreadId;
        await centreOn(thread, db, anchorId ? await readSeqOf(db, anchorId) : LATEST_SEQ);
      }),
    );
    return () => this.close(thread);
  }

  /** Rejects if the page has to come from the server, and cannot. */
  async loadOlder(conversationId: string): Promise<void> {
    const thread = this.opened.get(conversationId);
    if (thread) {
      thread.loadingOlder ??= this.addOlderPage(thread).finally(() => (thread.loadingOlder = null));
      await thread.loadingOlder;
    }
  }

  loadNewer(conversationId: string): Promise<void> {
    return this.move(conversationId, growForward);
  }

  showLatest(conversationId: string): Promise<void> {
    return this.move(conversationId, async (thread, db) => {
      if (thread.toSeq !== LATEST_SEQ) {
        await centreOn(thread, db, LATEST_SEQ);
      }
    });
  }

  /** Reads the chat's stretch again, if it is open and has been placed. */
  async refresh(conversationId: string, db: SqlQueries): Promise<void> {
    const {store} = this.core;
    const opened = this.opened.get(conversationId);
    if (!opened || opened.fromSeq === LATEST_SEQ) {
      return;
    }
    // A chat left open in the background gets the unread line above what arrives meanwhile.
    if (!selectIsInFront(store.getState())) {
      opened.firstUnreadId = await readFirstUnreadId(db, conversationId);
    }
    const stretch = await readStretch(db, opened);
    const shown = selectThread(store.getState(), conversationId);
    const messages = reuseUnchanged(stretch.messages, shown?.messages);
    if (opened.screens > 0) {
      const thread = {...stretch, messages, firstUnreadId: opened.firstUnreadId};
      store.dispatch(threadRead({conversationId, thread}));
    }
  }

  private async addOlderPage({conversationId, fromSeq}: Stretch): Promise<void> {
    const stored = await readSeqsBefore(this.core.db, conversationId, fromSeq, 1);
    if (stored.length === 0) {
      await this.fetchOlder(conversationId);
    }
    await this.move(conversationId, growBack);
  }

  private move(conversationId: string, move: Move): Promise<void> {
    return this.core.db.transaction(async transaction => {
      const thread = this.opened.get(conversationId);
      if (thread) {
        await move(thread, transaction);
        await this.refresh(conversationId, transaction);
      }
    });
  }

  private close(thread: OpenThread): void {
    thread.screens -= 1;
    if (thread.screens === 0) {
      this.opened.delete(thread.conversationId);
      this.core.store.dispatch(threadClosed(thread.conversationId));
    }
  }
}
