import {Mutex} from 'async-mutex';

import {SECOND_MS} from '@earshot/protocol';

import type {Notice, Tray} from '../device/alerts/types';
import type {ChatMessage} from '../messenger/types';
import {selectFocusedChatId} from '../redux/alertsSlice';
import {selectIsCallOnScreen} from '../redux/callSlice';
import {selectChat, selectChatsPhase} from '../redux/chatsSlice';
import {selectIsInFront} from '../redux/connectionSlice';
import {selectSettings} from '../redux/settingsSlice';
import type {RootState} from '../redux/slices';
import {watch} from '../redux/watch';
import type {Session} from '../session/openSession';
import {describeChat} from './describeChat';

/** A message that comes this soon after a push for its chat has been announced by that push. */
const PUSH_LEAD_MS = 20 * SECOND_MS;

function selectChatOnScreenId(state: RootState): string | null {
  return selectIsInFront(state) && !selectIsCallOnScreen(state) ? selectFocusedChatId(state) : null;
}

function deservesNotice(state: RootState, conversationId: string): boolean {
  const chat = selectChat(state, conversationId);
  const hasNews = chat !== undefined && chat.unreadCount > 0 && !chat.muted;
  return hasNews && selectChatOnScreenId(state) !== conversationId;
}

function chatIdsOf(messages: ChatMessage[]): Set<string> {
  return new Set(messages.map(message => message.conversationId));
}

/** Keeps one notification for each chat that has news. */
export class ChatNotices {
  private readonly tray: Tray;
  private readonly turns = new Mutex();
  /** Some of these may have been swiped away since. */
  private readonly shownIds = new Set<string>();
  private readonly pushedAtById = new Map<string, number>();

  constructor(private readonly session: Session) {
    this.tray = session.services.alerts.tray;
  }

  start(): void {
    const {messenger, socket, store, inBackground, onClose} = this.session;
    onClose(() => this.turns.waitForUnlock());
    onClose(messenger.on('arrived', all => chatIdsOf(all).forEach(id => this.announce(id))));
    onClose(messenger.on('deleted', all => chatIdsOf(all).forEach(id => this.reword(id))));
    onClose(messenger.on('changed', () => this.dropSettled()));
    onClose(watch(store, selectChatOnScreenId, () => this.dropSettled()));
    socket.on('session.ready', () => inBackground(this.reviewAfterSync()));
  }

  /** A push says only "New message", so its words are replaced with the chat's own. */
  takeOverFromPush(conversationId: string): void {
    if (!selectIsInFront(this.state)) {
      this.pushedAtById.set(conversationId, this.session.services.clock.now());
      this.reword(conversationId);
      this.session.inBackground(this.reviewAfterSync());
    }
  }

  private get state(): RootState {
    return this.session.store.getState();
  }

  private announce(conversationId: string): void {
    // The first sync after signing in brings history, not news.
    if (selectChatsPhase(this.state) === 'ready' && deservesNotice(this.state, conversationId)) {
      this.inTurn(() => this.show(conversationId, this.arrivalFor(conversationId)));
    }
  }

  private arrivalFor(conversationId: string): Notice['arrival'] {
    const pushedAt = this.pushedAtById.get(conversationId) ?? -Infinity;
    if (this.session.services.clock.now() - pushedAt < PUSH_LEAD_MS) {
      return 'unnoticed';
    }
    return selectSettings(this.state).notificationSounds ? 'sounding' : 'silent';
  }

  private reword(conversationId: string): void {
    this.inTurn(async () => {
      if ((await this.readTray()).includes(conversationId)) {
        await this.show(conversationId, 'unnoticed');
      }
    });
  }

  /** Pushes and earlier runs leave notifications too, which only a phone that is current can judge. */
  private async reviewAfterSync(): Promise<void> {
    await this.session.messenger.sync();
    (await this.readTray()).forEach(id => this.shownIds.add(id));
    this.dropSettled();
  }

  private dropSettled(): void {
    this.inTurn(async () => {
      for (const id of this.shownIds) {
        if (!deservesNotice(this.state, id)) {
          this.shownIds.delete(id);
          await this.tray.cancel({kind: 'chat', id});
        }
      }
    });
  }

  private async show(conversationId: string, arrival: Notice['arrival']): Promise<void> {
    const words = await describeChat(this.session, conversationId);
    if (words.lines.length > 0 && deservesNotice(this.state, conversationId)) {
      this.shownIds.add(conversationId);
      await this.tray.show({...words, arrival});
    }
  }

  private async readTray(): Promise<string[]> {
    return (await this.tray.list()).filter(({kind}) => kind === 'chat').map(({id}) => id);
  }

  private inTurn(step: () => Promise<void>): void {
    this.session.inBackground(this.turns.runExclusive(step));
  }
}
